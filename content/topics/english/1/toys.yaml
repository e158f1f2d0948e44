title: Toys
order: 5
picture: teddy-bear
competenceArea: Kommunikative Kompetenz
prerequisites: [english-1-colours, english-1-numbers-to-10]
exercises:
  - id: ball
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Spielzeug hörst du?
    listen: <<Ball. This is my ball.>>
    correct: (Ball) @soccer-ball
    wrong: [(Auto) @automobile, (Drachen) @kite]
    help: [Das deutsche Wort klingt sehr ähnlich., Du kannst es werfen und fangen.]
    solution: [Ein <<ball>> ist rund und rollt., Es ist der **Ball**.]
    altRoute: word-ball
  - id: teddy
    difficulty: 1
    format: tapImage
    prompt: Was sucht Emil? Tippe darauf.
    listen: <<Where is my teddy bear?>>
    figure: { type: scene, backdrop: shelf, rows: [[(Zug) @locomotive, (Teddy) @teddy-bear, (Ball) @soccer-ball]] }
    answer: [Teddy]
    help: [<<Bear>> klingt wie „Bär“., Emil möchte damit kuscheln.]
    solution: [<<Where is my>> heißt „wo ist mein“., Emil sucht seinen **Teddy**.]
    altRoute: word-teddy
  - id: car
    difficulty: 1
    format: listenAndChoose
    prompt: Was zeigt dir Aylin?
    listen: <<Look at my car!>>
    correct: (Auto) @automobile
    wrong: [(Teddy) @teddy-bear, (Roboter) @robot]
    help: [Bei <<car>> drehst du ein Lenkrad., Es hupt und parkt in der Garage.]
    solution: [Ein <<car>> fährt auf der Straße., Es ist das **Auto**.]
    altRoute: word-car
  - id: robot-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<I am a robot.>>
    figure: (Roboter) @robot
    answer: true
    help: [Benenne das Bild auf Deutsch., Hänge an das letzte englische Wort „er“ an.]
    solution: [<<Robot>> heißt **Roboter**., Der Satz passt zum Bild.]
    altRoute: word-robot
  - id: train-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a train.>>
    figure: (Ball) @soccer-ball
    answer: false
    help: [Ein <<train>> hält am Bahnhof., Hat das Spielzeug im Bild Räder?]
    solution: [<<Train>> heißt **Zug**., Das Bild zeigt aber einen Ball.]
    altRoute: word-train
  - id: kite
    difficulty: 1
    format: listenAndChoose
    prompt: Was nimmt Juri mit auf die Wiese?
    listen: <<Kite. I have got a kite.>>
    correct: (Drachen) @kite
    wrong: [(Ball) @soccer-ball, (Teddy) @teddy-bear]
    help: [Für einen <<kite>> brauchst du Wind., Juri hält ihn an einer langen Schnur.]
    solution: [Ein <<kite>> steigt hoch in die Luft., Es ist der **Drachen**.]
    altRoute: word-kite
  - id: three-toys
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde das Spielzeug.
    pairs:
      - [{ label: <<balloon>>, listen: <<balloon>> }, (Ballon) @balloon]
      - [{ label: <<robot>>, listen: <<robot>> }, (Roboter) @robot]
      - [{ label: <<car>>, listen: <<car>> }, (Auto) @automobile]
    help: [Die beiden längeren Wörter klingen fast deutsch., Das kurze Wort gehört zum Fahrzeug.]
    solution: [<<Balloon>> ist der **Ballon** und <<robot>> der **Roboter**., <<Car>> ist das **Auto**.]
    altRoute: word-robot
  - id: train
    difficulty: 1
    format: tapImage
    prompt: Was kommt hier angefahren? Tippe darauf.
    listen: <<Here comes the train!>>
    figure: { type: scene, backdrop: room, rows: [[(Fahrrad) @bicycle, (Auto) @automobile, (Zug) @locomotive]] }
    answer: [Zug]
    help: [Ein <<train>> kann viele Wagen haben., Ganz vorne fährt die Lok.]
    solution: [<<Here comes>> heißt „hier kommt“., <<Train>> ist der **Zug**.]
    altRoute: word-train
  - id: tidy-up
    difficulty: 2
    format: multipleChoice
    prompt: Was soll in die Kiste? Wähle alles.
    listen: <<Put the car and the ball in the box.>>
    correct: [(Auto) @automobile, (Ball) @soccer-ball]
    wrong: [(Drachen) @kite, (Zug) @locomotive]
    help: [<<Box>> ist die Kiste. Davor hörst du zwei Spielsachen., Eines kann hupen und eines kannst du schießen.]
    solution: [<<The car>> ist das **Auto**., <<The ball>> ist der **Ball**.]
    altRoute: word-car
  - id: count-kites
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Bild.
    listen: <<How many kites can you see?>>
    figure: { type: scene, backdrop: meadow, rows: [[(Drachen) @kite, (Ballon) @balloon, (Drachen) @kite], [(Ballon) @balloon, (Ball) @soccer-ball, (Ballon) @balloon]] }
    answer: 2
    help: [Du sollst nur die <<kites>> zählen., Sie haben Ecken und fliegen im Wind.]
    solution: [<<Kites>> sind Drachen., Im Bild fliegen **2** Drachen.]
    altRoute: word-kite
  - id: presents
    difficulty: 2
    format: dragOrder
    prompt: Was packt Nora zuerst aus? Ordne der Reihe nach.
    listen: <<Oh, a train! And a teddy bear! And a kite!>>
    order: [(Zug) @locomotive, (Teddy) @teddy-bear, (Drachen) @kite]
    help: [Das Kuscheltier hörst du in der Mitte., Noras erstes Geschenk fährt auf Schienen.]
    solution: [Zuerst kommt <<train>>. Das ist der **Zug**., Dann folgen **Teddy** und **Drachen**.]
    altRoute: word-teddy
  - id: say-bike
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt das auf Englisch? Höre die Karten.
    figure: (Fahrrad) @bicycle
    correct: { label: <<bike>>, listen: <<bike>> }
    wrong: [{ label: <<car>>, listen: <<car>> }, { label: <<ball>>, listen: <<ball>> }]
    help: [Zwei Karten nennen Auto und Ball., In der Mitte des gesuchten Wortes hörst du „ei“.]
    solution: [Das Bild zeigt ein Fahrrad., Es heißt **<<bike>>**.]
    altRoute: word-bike
  - id: red-car
    difficulty: 2
    format: trueFalse
    prompt: Spielzeug und Farbe passen zum Bild.
    listen: <<My car is green.>>
    figure: (rotes Auto) @automobile
    answer: false
    help: [<<Car>> passt. Prüfe nun die Farbe., <<Green>> ist die Farbe von Gras.]
    solution: [Der Satz heißt „Mein Auto ist grün“., Dieses Auto ist aber **rot**.]
    altRoute:
      format: singleChoice
      prompt: Gras ist „<<green>>“. Welche Farbe ist das?
      listen: <<Green.>>
      correct: (Grün) @#43A047
      wrong: [(Rot) @#E53935]
      help: [Denk an eine Wiese.]
      solution: [<<Green>> heißt grün.]
  - id: boat
    difficulty: 2
    format: listenAndChoose
    prompt: Was ist Theos Lieblingsspielzeug?
    listen: <<My favourite toy is my boat.>>
    correct: (Boot) @sailboat
    wrong: [(Ball) @soccer-ball, (Fahrrad) @bicycle, (Ballon) @balloon]
    help: [Alle vier beginnen auf Englisch mit B. Höre weiter., Theo lässt es in der Badewanne segeln.]
    solution: [<<Favourite toy>> heißt Lieblingsspielzeug., <<Boat>> ist das **Boot**.]
    altRoute: word-boat
  - id: lets-play
    difficulty: 2
    format: clozeSelect
    prompt: Was schlägt Amira vor? Ergänze auf Deutsch.
    listen: <<Let's play with the robot!>>
    figure: (Amira) @girl-dark
    text: Wir spielen mit dem _.
    gaps: [[Roboter, Boot, Zug]]
    help: [<<Let's play>> heißt „lass uns spielen“., Das Spielzeug piepst und läuft ganz steif.]
    solution: [Amira sagt am Ende <<robot>>., Sie möchte mit dem **Roboter** spielen.]
    altRoute: word-robot
  - id: three-balls
    difficulty: 2
    format: trueFalse
    prompt: Das Kind beschreibt dieses Regal richtig.
    listen: <<I have got three balls.>>
    figure: { type: scene, backdrop: shelf, rows: [[(Ball) @soccer-ball, (Ball) @basketball, (Ball) @volleyball]] }
    answer: true
    help: [Sind das alles <<balls>>?, Zähle sie auf Englisch und vergleiche.]
    solution: [<<Three balls>> sind **drei Bälle**., So viele liegen im Regal.]
    altRoute:
      format: numberInput
      prompt: Zähle mit. Wie viele Bälle sind es?
      listen: <<One, two, three. Three balls.>>
      figure: { type: scene, backdrop: plain, rows: [[(Ball) @soccer-ball, (Ball) @soccer-ball, (Ball) @soccer-ball]] }
      answer: 3
      help: [Zeige bei jeder Zahl auf einen Ball.]
      solution: [<<Three balls>> sind 3 Bälle.]
  - id: fly-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Welches Spielzeug ist es?
    listen: <<It is red. It can fly.>>
    correct: (Ballon) @balloon
    wrong: [(Auto) @automobile, (Flugzeug) @airplane]
    help: [Zuerst hörst du eine Farbe. Zwei Bilder passen dazu., <<Fly>> heißt fliegen.]
    solution: [Das Spielzeug ist rot und kann fliegen., Beides passt nur zum **Ballon**.]
    altRoute:
      format: listenAndChoose
      prompt: Jemand ruft hoch aus der Luft. Wer ist es?
      listen: <<I can fly!>>
      correct: (Vogel) @bird
      wrong: [(Hund) @dog]
      help: [Wer hat Flügel?]
      solution: [<<Fly>> heißt fliegen. Das kann der Vogel.]
  - id: wheels
    difficulty: 3
    format: sorting
    prompt: Hat das Spielzeug Räder? Höre und sortiere.
    groups:
      - category: Räder @tractor
        items: [{ label: <<car>>, listen: <<car>> }, { label: <<train>>, listen: <<train>> }, { label: <<bike>>, listen: <<bike>> }]
      - category: keine Räder @soccer-ball
        items: [{ label: <<balloon>>, listen: <<balloon>> }, { label: <<teddy bear>>, listen: <<teddy bear>> }]
    help: [Sage das Spielzeug auf Deutsch. Kann es fahren?, Ein <<bike>> hat Pedale. Ein <<train>> rollt auf Schienen.]
    solution: ["Auto, Zug und Fahrrad haben **Räder**.", Ballon und Teddy haben **keine Räder**.]
    altRoute: word-bike
  - id: ask-for-ball
    difficulty: 3
    format: singleChoice
    prompt: Du möchtest den Ball haben. Was sagst du?
    figure: (Ball) @soccer-ball
    correct: { label: <<Can I have the ball?>>, listen: "<<Can I have the ball, please?>>" }
    wrong:
      - { label: <<Can I have the kite?>>, listen: "<<Can I have the kite, please?>>" }
      - { label: <<Here is your ball.>>, listen: <<Here is your ball.>> }
    help: [Zu einer Bitte gehört <<please>>., Achte bei beiden Bitten auf das Spielzeug.]
    solution: [<<Can I have>> heißt „kann ich haben“., "Du sagst **<<Can I have the ball, please?>>**"]
    altRoute:
      format: listenAndChoose
      prompt: Was tut das Kind, das hier spricht?
      listen: <<The ball, please!>>
      figure: (Ball) @soccer-ball
      correct: Es bittet.
      wrong: [Es dankt.]
      help: [Das Kind hat den Ball noch nicht.]
      solution: [<<Please>> heißt „bitte“. Das Kind bittet um den Ball.]
  - id: toy-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Spielzeugvers nach.
    listen: <<Car, car, train. Kite and aeroplane.>>
    pads: [(Flugzeug) @airplane, (Auto) @automobile, (Drachen) @kite, (Zug) @locomotive]
    answer: [Auto, Auto, Zug, Drachen, Flugzeug]
    help: [Erst fährt alles und dann fliegt alles., Ein <<aeroplane>> hat Flügel.]
    solution: [<<Aeroplane>> oder kurz <<plane>> heißt Flugzeug., "Du tippst **Auto, Auto, Zug, Drachen, Flugzeug**."]
    altRoute:
      format: sequenceRhythm
      prompt: Tippe nur den Anfang des Verses nach.
      listen: <<Car, car, train.>>
      pads: [(Zug) @locomotive, (Auto) @automobile]
      answer: [Auto, Auto, Zug]
      help: [Das letzte Fahrzeug braucht Schienen.]
      solution: [<<Car>> ist das Auto und <<train>> der Zug.]
  - id: whose-toy
    difficulty: 3
    format: matchPairs
    prompt: Wem gehört was? Höre und verbinde.
    listen: <<Anna has got a robot. Tom has got a kite. Lisa has got a boat.>>
    pairs: [[Anna @girl-light, (Roboter) @robot], [Tom @boy-medium-dark, (Drachen) @kite], [Lisa @girl-dark, (Boot) @sailboat]]
    help: [Jeder Satz beginnt mit einem Kind., Verbinde nach jedem Anhören ein Paar.]
    solution: [Anna hat den **Roboter** und Tom den **Drachen**., Lisa hat <<a boat>>. Das ist das **Boot**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den ersten Satz. Was hat Anna?
      listen: <<Anna has got a robot.>>
      correct: (Roboter) @robot
      wrong: [(Drachen) @kite]
      help: [Annas Spielzeug braucht Batterien.]
      solution: [Anna hat den Roboter.]
  - id: lost-toy
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst drei Spielsachen. Welche fehlt im Regal?
    listen: <<My teddy bear, my car and my train.>>
    figure: { type: scene, backdrop: shelf, rows: [[(Zug) @locomotive, null, (Teddy) @teddy-bear]] }
    correct: (Auto) @automobile
    wrong: [(Drachen) @kite, (Boot) @sailboat]
    help: [Suche jedes genannte Spielzeug im Regal., Beim zweiten Spielzeug findest du nichts.]
    solution: [Teddy und Zug stehen im Regal., Es fehlt <<my car>>. Das ist das **Auto**.]
    altRoute: word-car
  - id: toy-shop
    difficulty: 3
    format: tapImage
    prompt: Was möchte das Kind im Laden? Tippe darauf.
    listen: <<A robot? No, thank you. A ball? No, thank you. A kite? Yes, please!>>
    figure: { type: scene, backdrop: shelf, rows: [[(Drachen) @kite, (Ball) @soccer-ball, (Roboter) @robot]] }
    answer: [Drachen]
    help: [Dem Kind werden drei Dinge angeboten., Nur einmal antwortet es mit <<yes>>.]
    solution: [Roboter und Ball lehnt das Kind ab., Es möchte <<a kite>>. Das ist der **Drachen**.]
    altRoute:
      format: listenAndChoose
      prompt: Möchte das Kind dieses Spielzeug?
      listen: <<A kite? Yes, please!>>
      figure: (Drachen) @kite
      correct: Ja @thumbs-up-medium
      wrong: [Nein @thumbs-down-medium]
      help: [Bei <<yes>> nickt das Kind.]
      solution: ["<<Yes, please>> heißt „Ja, bitte“."]
  - id: train-colour
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Farbe hat der Zug?
    listen: <<My car is blue. My train is yellow. My boat is red.>>
    correct: (Gelb) @#FDD835
    wrong: [(Blau) @#1E66E0, (Rot) @#E53935]
    help: [Wie heißt der Zug auf Englisch?, Merke dir die Farbe nach <<my train is>>.]
    solution: [Das Auto ist blau und das Boot rot., Der Zug ist <<yellow>>. Das heißt **gelb**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur diesen Satz. Welche Farbe kommt vor?
      listen: <<My train is yellow.>>
      correct: (Gelb) @#FDD835
      wrong: [(Blau) @#1E66E0]
      help: [Auch Bananen sind <<yellow>>.]
      solution: [Der Satz heißt „Mein Zug ist gelb“.]
altRoutes:
  - id: word-ball
    format: singleChoice
    prompt: Du schießt einen „<<ball>>“ ins Tor. Was ist das?
    listen: <<Ball.>>
    correct: (Ball) @soccer-ball
    wrong: [(Boot) @sailboat]
    help: [Suche etwas Rundes.]
    solution: [<<Ball>> heißt Ball.]
  - id: word-teddy
    format: singleChoice
    prompt: Ein „<<teddy bear>>“ ist weich. Was ist das?
    listen: <<Teddy bear.>>
    correct: (Teddy) @teddy-bear
    wrong: [(Zug) @locomotive]
    help: [Er darf oft mit ins Bett.]
    solution: [<<Teddy bear>> heißt Teddybär.]
  - id: word-car
    format: singleChoice
    prompt: Ein „<<car>>“ hat vier Räder. Was ist das?
    listen: <<Car.>>
    correct: (Auto) @automobile
    wrong: [(Drachen) @kite]
    help: [Darin schnallst du dich an.]
    solution: [<<Car>> heißt Auto.]
  - id: word-robot
    format: singleChoice
    prompt: Ein „<<robot>>“ ist eine Maschine. Was ist das?
    listen: <<Robot.>>
    correct: (Roboter) @robot
    wrong: [(Teddy) @teddy-bear]
    help: [Wer braucht Strom?]
    solution: [<<Robot>> heißt Roboter.]
  - id: word-train
    format: singleChoice
    prompt: Ein „<<train>>“ fährt auf Schienen. Was ist das?
    listen: <<Train.>>
    correct: (Zug) @locomotive
    wrong: [(Fahrrad) @bicycle]
    help: [Viele Leute können mitfahren.]
    solution: [<<Train>> heißt Zug.]
  - id: word-kite
    format: singleChoice
    prompt: Ein „<<kite>>“ steigt im Herbstwind. Was ist das?
    listen: <<Kite.>>
    correct: (Drachen) @kite
    wrong: [(Auto) @automobile]
    help: [Was ist leicht genug zum Fliegen?]
    solution: [<<Kite>> heißt Drachen.]
  - id: word-bike
    format: singleChoice
    prompt: Ein „<<bike>>“ hat Pedale. Was ist das?
    listen: <<Bike.>>
    correct: (Fahrrad) @bicycle
    wrong: [(Drachen) @kite]
    help: [Dafür setzt du einen Helm auf.]
    solution: [<<Bike>> heißt Fahrrad.]
  - id: word-boat
    format: singleChoice
    prompt: Ein „<<boat>>“ fährt auf dem See. Was ist das?
    listen: <<Boat.>>
    correct: (Boot) @sailboat
    wrong: [(Zug) @locomotive]
    help: [Suche das Segel.]
    solution: [<<Boat>> heißt Boot.]
