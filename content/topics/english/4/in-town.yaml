# The English voice mispronounces "live", so ((shown|spoken)) respells it.
title: In town
order: 3
picture: cityscape
competenceArea: Kommunikative Kompetenz
prerequisites: [english-3-at-home]
exercises:
  - id: hear-hospital
    difficulty: 1
    format: listenAndChoose
    prompt: Wo arbeitet Leos Mutter?
    listen: <<My mum works at the hospital.>>
    correct: Krankenhaus @hospital
    wrong: [Hotel @hotel, Schule @school]
    help: [Der Ort heißt <<hospital>>., Dorthin fährt der Rettungswagen.]
    solution: [<<Works>> heißt „arbeitet“., <<Hospital>> ist das **Krankenhaus**.]
    altRoute: word-hospital
  - id: tap-station
    difficulty: 1
    format: tapImage
    prompt: Welcher Ort wird gesucht? Tippe ihn im Stadtplan an.
    listen: <<Where is the train station?>>
    figure: { type: diagram, picture: town-map }
    answer: [Bahnhof]
    help: [<<Train>> heißt Zug., Suche im Plan nach Schienen.]
    solution: [An einer <<station>> halten Züge., Gesucht ist der **Bahnhof**.]
    altRoute: word-station
  - id: hear-left
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Schild passt zur Anweisung?
    listen: <<Turn left.>>
    correct: (links) @sign-turn-left
    wrong: [(rechts) @sign-turn-right, (geradeaus) @sign-straight-ahead]
    help: [<<Turn>> heißt abbiegen., Die Richtung beginnt in beiden Sprachen gleich.]
    solution: [<<Left>> heißt **links**., <<Turn left>> heißt „Biege links ab“.]
    altRoute: left-right
  - id: vehicles
    difficulty: 1
    format: matchPairs
    prompt: Was fährt durch die Stadt? Verbinde.
    pairs: [[<<bus>>, (Bus) @bus], [<<car>>, (Auto) @automobile], [<<bike>>, (Fahrrad) @bicycle], [<<train>>, (Zug) @locomotive]]
    help: [Ein Fahrzeug schreibt man wie im Deutschen., Ein <<bike>> hat zwei Räder und ein <<car>> vier.]
    solution: [<<Bus>> ist der **Bus** und <<car>> das **Auto**., <<Bike>> ist das **Fahrrad** und <<train>> der **Zug**.]
    altRoute: word-station
  - id: church
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt dieses Gebäude auf Englisch?
    figure: (Kirche) @church
    correct: <<church>>
    wrong: [<<school>>, <<supermarket>>]
    help: [Das Gebäude hat ein Kreuz auf dem Turm., Zwei Wörter erkennst du am deutschen Klang. Passen sie?]
    solution: [Das Bild zeigt eine Kirche., Sie heißt **<<church>>**.]
    altRoute: word-church
  - id: traffic-lights
    difficulty: 1
    format: trueFalse
    prompt: Zu diesem Bild passt „<<traffic lights>>“.
    figure: (Zebrastreifen) @zebra-crossing
    answer: false
    help: [<<Traffic>> heißt Verkehr., <<Lights>> sind Lichter. Welche Lichter regeln den Verkehr?]
    solution: [<<Traffic lights>> ist die **Ampel**., Das Bild zeigt aber einen Zebrastreifen. Er heißt <<zebra crossing>>.]
    altRoute: word-lights
  - id: hear-straight-on
    difficulty: 1
    format: trueFalse
    prompt: Die Anweisung passt zu diesem Schild.
    listen: <<Go straight on.>>
    figure: (Schild mit Pfeil nach rechts) @sign-turn-right
    answer: false
    help: [Beim Abbiegen würdest du <<turn>> hören., <<Straight>> heißt gerade.]
    solution: [<<Go straight on>> heißt „Geh **geradeaus**“., Zum Schild passt <<Turn right.>>]
    altRoute: word-straight
  - id: tap-playground
    difficulty: 1
    format: tapImage
    prompt: Wohin wollen die Kinder? Tippe auf den Ort.
    listen: <<Let's go to the playground!>>
    figure: { type: diagram, picture: town-map, regions: [Wald, Krankenhaus, Kirche, See, Spielplatz] }
    answer: [Spielplatz]
    help: [Im letzten Wort steckt <<play>>., Dort kannst du rutschen und schaukeln.]
    solution: [<<Play>> heißt spielen., <<Playground>> ist der **Spielplatz**.]
    altRoute:
      format: singleChoice
      prompt: Auf dem „<<playground>>“ toben Kinder. Was steht dort?
      correct: (Rutsche) @playground-slide
      wrong: [(Krankenwagen) @ambulance]
      help: [Was ist zum Spielen da?]
      solution: [<<Playground>> heißt Spielplatz.]
  - id: ask-way
    difficulty: 2
    format: dragOrder
    prompt: Frage höflich nach dem Museum. Beginne mit „Entschuldigung“.
    figure: (Museum) @classical-building
    order: ["<<Excuse me,>>", <<where>>, <<is>>, <<the>>, <<museum?>>]
    help: [Nach der Anrede kommt das Fragewort., Die Frage ist gebaut wie „Wo ist das Museum?“]
    solution: [Fremde sprichst du mit <<Excuse me>> an., "Die Frage lautet **<<Excuse me, where is the museum?>>**"]
    altRoute:
      format: singleChoice
      prompt: Mit welchem Wort fragst du nach einem Ort?
      correct: <<where>>
      wrong: [<<when>>]
      help: [<<When>> klingt ähnlich wie „wann“.]
      solution: [<<Where>> heißt „wo“.]
  - id: follow-directions
    difficulty: 2
    format: sequenceRhythm
    prompt: Höre die Wegbeschreibung. Tippe die Schilder der Reihe nach.
    listen: <<Go straight on. Turn right. Then turn left.>>
    pads: [(links) @sign-turn-left, (geradeaus) @sign-straight-ahead, (rechts) @sign-turn-right]
    answer: [geradeaus, rechts, links]
    help: [Zeige beim Hören mit der Hand mit., Erst im zweiten Satz biegst du ab.]
    solution: [<<Straight on>> heißt **geradeaus**., Dann geht es nach **rechts** und nach **links**.]
    altRoute: word-straight
  - id: what-where
    difficulty: 2
    format: matchPairs
    prompt: Was kannst du an welchem Ort tun?
    pairs: [[<<watch a film>>, <<cinema>>], [<<buy food>>, <<supermarket>>], [<<see a doctor>>, <<hospital>>], [<<take a train>>, <<station>>]]
    help: [Achte bei jeder Tätigkeit auf das letzte Wort., Im <<cinema>> gibt es eine große Leinwand.]
    solution: [Filme siehst du im **Kino** und Essen kaufst du im **Supermarkt**., Ärzte gibt es im **Krankenhaus** und Züge am **Bahnhof**.]
    altRoute: word-hospital
  - id: turn-at-church
    difficulty: 2
    format: clozeSelect
    prompt: Erkläre einem Gast, dass er an der Kirche rechts abbiegen soll.
    text: <<Turn _ at the _.>>
    gaps: [[<<right>>, <<left>>], [<<church>>, <<cinema>>, <<bridge>>]]
    help: [Auf Englisch kommt erst die Richtung und dann der Ort., Kino und Brücke brauchst du hier nicht.]
    solution: [Rechts heißt **<<right>>**., Die Kirche heißt **<<church>>**.]
    altRoute: left-right
  - id: which-bus
    difficulty: 2
    format: numberInput
    prompt: Welcher Bus fährt zum Zoo?
    listen: <<For the zoo, take bus number thirty-two.>>
    figure: (Bus) @bus
    answer: 32
    help: [Die Liniennummer folgt auf <<number>>., Du hörst zuerst den Zehner und dann den Einer.]
    solution: [<<Thirty>> ist 30 und <<two>> ist 2., Zum Zoo fährt der Bus **32**.]
    altRoute:
      format: singleChoice
      prompt: Zähle in Zehnerschritten „<<ten, twenty, thirty>>“. Welche Zahl ist „<<thirty>>“?
      correct: 30
      wrong: [13]
      help: [Was kommt nach 10 und 20?]
      solution: [<<Thirty>> ist 30.]
  - id: my-town
    difficulty: 2
    format: multipleChoice
    prompt: Was gibt es in Amiras Stadt? Wähle alles aus, was sie nennt.
    listen: <<In my town there is a church, a mosque and a bridge.>>
    correct: [Kirche @church, Moschee @mosque, Brücke @bridge-arch]
    wrong: [Burg @castle, Krankenhaus @hospital]
    help: [Amira nennt zwei Gotteshäuser., Eine <<bridge>> führt über den Fluss.]
    solution: [<<Church>> ist die **Kirche** und <<mosque>> die **Moschee**., <<Bridge>> ist die **Brücke**.]
    altRoute: word-church
  - id: place-or-vehicle
    difficulty: 2
    format: sorting
    prompt: Ist das ein Ort oder ein Fahrzeug?
    groups:
      - { category: Ort, items: [<<bus stop>>, <<car park>>, <<police station>>] }
      - { category: Fahrzeug, items: [<<school bus>>, <<police car>>, <<taxi>>] }
    help: [Bei zwei Wörtern entscheidet das letzte., Vergleiche mit „Schulbus“ und „Bushaltestelle“.]
    solution: ["Bushaltestelle, Parkplatz und Polizeiwache sind **Orte**.", "Schulbus, Polizeiauto und Taxi sind **Fahrzeuge**."]
    altRoute:
      format: singleChoice
      prompt: Du wartest am „<<bus stop>>“. Was ist das?
      correct: Haltestelle @sign-bus-stop
      wrong: [Reisebus @bus]
      help: [Dort stoppt der Bus.]
      solution: [<<Bus stop>> heißt Haltestelle. Das ist ein Ort.]
  - id: red-light
    difficulty: 2
    format: trueFalse
    prompt: Du sollst an der Ampel warten.
    listen: <<Stop! Wait at the traffic lights.>>
    answer: true
    help: [Das erste Wort kennst du von einem Verkehrsschild., <<Wait>> tust du bei Rot.]
    solution: [<<Wait>> heißt warten und <<traffic lights>> ist die Ampel., Du sollst also **an der Ampel warten**. Die Aussage stimmt.]
    altRoute: word-lights
  - id: between-map
    difficulty: 3
    format: tapImage
    prompt: Wo wartet dein Freund? Tippe auf den Ort.
    listen: <<I am between the school and the church.>>
    figure: { type: diagram, picture: town-map, captionedRegions: [Schule, Kirche, See, Wald] }
    answer: [Marktplatz]
    help: [Suche zuerst die beiden genannten Gebäude., <<Between>> heißt „zwischen“.]
    solution: [Dein Freund ist zwischen Schule und Kirche., Dort liegt der **Marktplatz**.]
    altRoute:
      format: singleChoice
      prompt: „<<The tree is between the houses.>>“ Was heißt „<<between>>“?
      figure: { type: scene, backdrop: plain, rows: [[(Haus) @house, (Baum) @deciduous-tree, (Haus) @house]] }
      correct: zwischen
      wrong: [unter]
      help: [Wo steht der Baum?]
      solution: [<<Between>> heißt „zwischen“.]
  - id: library
    difficulty: 3
    format: listenAndChoose
    prompt: Welcher Ort wird beschrieben?
    listen: <<There are lots of books here. You can take them home, but you don't buy them.>>
    correct: Bücherei
    wrong: [Buchladen, Bäckerei]
    help: [Der erste Satz passt zu zwei Orten., <<You don't buy them>> heißt „Du kaufst sie nicht“.]
    solution: [Du nimmst Bücher mit und kaufst sie nicht. Du leihst sie also aus., Das geht in der **Bücherei**. Sie heißt <<library>>.]
    altRoute:
      format: singleChoice
      prompt: „<<I buy a book for five pounds.>>“ Was heißt „<<buy>>“?
      figure: (Geldscheine) @pound-banknote
      correct: kaufen
      wrong: [lesen]
      help: [Dafür gibst du Geld aus.]
      solution: [<<Buy>> heißt kaufen.]
  - id: long-route
    difficulty: 3
    format: dragOrder
    prompt: Woran kommst du nacheinander vorbei? Ordne vom Start bis zum Ziel.
    listen: <<Start at the school. Go over the bridge. Turn left at the church. Then you see the hospital.>>
    order: [Schule @school, Brücke @bridge-arch, Kirche @church, Krankenhaus @hospital]
    help: [Jeder Satz endet mit einem Ort., <<Go over>> heißt „geh über“. Worüber kannst du gehen?]
    solution: [Du startest an der **Schule** und gehst über die **Brücke**., An der **Kirche** biegst du ab und siehst das **Krankenhaus**.]
    altRoute:
      format: dragOrder
      prompt: Höre den Weg in Kurzform. Ordne die ersten drei Orte.
      listen: <<School. Bridge. Church.>>
      order: [Schule @school, Brücke @bridge-arch, Kirche @church]
      help: [Der zweite Ort führt über einen Fluss.]
      solution: ["<<School>> ist die Schule, <<bridge>> die Brücke und <<church>> die Kirche."]
  - id: second-street
    difficulty: 3
    format: tapImage
    prompt: Du startest am Pfeil. Zu welchem Haus führt der Weg?
    listen: <<Go straight on. Take the second street on the right.>>
    figure:
      type: drawing
      label: Eine Straße mit zwei Kreuzungen und vier Häusern
      width: 300
      height: 220
      svg: '<rect width="300" height="220" rx="12" fill="#DDEFD0"/><path d="M132 0h36v220h-36zM70 36h160v28H70zM70 116h160v28H70z" fill="#B4ACBC"/><path d="M150 172l14 20h-8v20h-12v-20h-8z" fill="#0074BA"/><path d="M20 46h40v28H20zM240 46h40v28h-40zM20 126h40v28H20zM240 126h40v28h-40z" fill="#FFCE7C"/><path d="M14 46l26-22 26 22zM234 46l26-22 26 22zM14 126l26-22 26 22zM234 126l26-22 26 22z" fill="#F8312F"/><path d="M34 56h12v18H34zM254 56h12v18h-12zM34 136h12v18H34zM254 136h12v18h-12z" fill="#7D4533"/>'
      regions:
        - { label: oben links, box: [8, 18, 64, 64] }
        - { label: oben rechts, box: [228, 18, 64, 64] }
        - { label: unten links, box: [8, 98, 64, 64] }
        - { label: unten rechts, box: [228, 98, 64, 64] }
    answer: [oben rechts]
    help: [<<First>> heißt „erste“ und <<second>> heißt „zweite“., Zähle die Kreuzungen vom Pfeil aus. Das letzte Wort nennt die Seite.]
    solution: [Du gehst geradeaus und nimmst die zweite Straße rechts., Sie führt zum Haus **oben rechts**.]
    altRoute:
      format: matchPairs
      prompt: Diese Wörter brauchst du für den Weg. Verbinde.
      pairs: [[<<second>>, zweite], [<<street>>, Straße], [<<right>>, rechts]]
      help: [Zwei Paare beginnen mit denselben Buchstaben.]
      solution: [<<The second street on the right>> ist die zweite Straße rechts.]
  - id: london-tube
    difficulty: 3
    format: singleChoice
    prompt: Was meinen die Menschen in London mit „<<the Tube>>“?
    figure: { type: text, text: <<I ((live|liv)) in London. I go to school on the Tube. It is a train under the streets.>>, isSpoken: true }
    correct: die U-Bahn
    wrong: [den roten Bus, die Straßenbahn]
    help: [Der letzte Satz erklärt das Wort., Wo fährt dieser Zug? Achte auf <<under>>.]
    solution: [<<A train under the streets>> ist ein Zug unter den Straßen., Das ist **die U-Bahn**. <<Tube>> heißt eigentlich Röhre.]
    altRoute:
      format: singleChoice
      prompt: Was heißt „<<under the streets>>“?
      correct: unter den Straßen
      wrong: [auf den Straßen]
      help: [Das erste Wort sieht fast deutsch aus.]
      solution: [<<Under>> heißt „unter“.]
  - id: museum-sign
    difficulty: 3
    format: trueFalse
    prompt: Du kannst das Museum am Montag besuchen.
    figure: { type: text, picture: classical-building, text: <<Toy Museum. Open from Tuesday to Sunday. Closed on Monday.>>, isSpoken: true }
    answer: false
    help: [Suche den Montag auf dem Schild., Steht in diesem Satz <<open>> oder das Gegenteil?]
    solution: [Der Satz stimmt nicht. Geöffnet ist von Dienstag bis Sonntag., <<Closed on Monday>> heißt „montags **geschlossen**“.]
    altRoute:
      format: matchPairs
      prompt: Diese Wörter hängen an Ladentüren. Verbinde.
      pairs: [[<<open>>, offen @unlocked], [<<closed>>, geschlossen @locked]]
      help: [Ein Paar beginnt mit demselben Buchstaben.]
      solution: [<<Open>> heißt offen und <<closed>> heißt geschlossen.]
  - id: platform
    difficulty: 3
    format: numberInput
    prompt: Höre die Durchsage. Von welchem Bahnsteig fährt der Zug?
    listen: <<The train to London leaves at ten o'clock from platform four.>>
    figure: (Bahnhof) @station
    answer: 4
    help: [Die Zahl vor <<o'clock>> ist die Uhrzeit., Bahnsteig heißt <<platform>>.]
    solution: [Der Zug fährt um zehn Uhr., <<Platform four>> ist der Bahnsteig **4**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende der Durchsage. Welche Zahl kommt vor?
      listen: <<Platform four.>>
      correct: 4
      wrong: [10]
      help: [Sie folgt auf <<three>>.]
      solution: [<<Four>> ist die 4.]
  - id: help-grandpa
    difficulty: 3
    format: listenAndChoose
    prompt: Opa versteht kein Englisch. Erkläre ihm, wo das Hotel ist.
    listen: <<The hotel is on the left, next to the station.>>
    figure: (Opa) @old-man-medium
    correct: links, neben dem Bahnhof
    wrong: ["rechts, neben dem Bahnhof", "links, hinter dem Stadion"]
    help: [Opa braucht die Seite und ein Gebäude in der Nähe., An einer <<station>> steigen Reisende ein.]
    solution: [<<On the left>> heißt **links**., <<Next to the station>> heißt **neben dem Bahnhof**.]
    altRoute: word-station
altRoutes:
  - id: word-hospital
    format: singleChoice
    prompt: Im „<<hospital>>“ werden Kranke versorgt. Wer arbeitet dort?
    correct: Ärztin @woman-health-worker-medium
    wrong: [Bäuerin @woman-farmer-light]
    help: [Wer hilft bei einem gebrochenen Arm?]
    solution: [<<Hospital>> heißt Krankenhaus.]
  - id: word-station
    format: singleChoice
    prompt: Ein „<<train>>“ rollt auf Schienen in die „<<station>>“. Was ist ein „<<train>>“?
    correct: (Zug) @locomotive
    wrong: [(Auto) @automobile]
    help: [Wer braucht Gleise?]
    solution: [<<Train>> heißt Zug und <<station>> heißt Bahnhof.]
  - id: left-right
    format: matchPairs
    prompt: Verbinde die Richtungen.
    pairs: [[<<left>>, links @left-arrow], [<<right>>, rechts @right-arrow]]
    help: [Vergleiche die Anfangsbuchstaben.]
    solution: [<<Left>> heißt links und <<right>> heißt rechts.]
  - id: word-church
    format: singleChoice
    prompt: Im Turm der „<<church>>“ läuten Glocken. Welches Gebäude ist das?
    correct: Kirche @church
    wrong: [Fabrik @factory]
    help: [Dort feiern Christen Gottesdienst.]
    solution: [<<Church>> heißt Kirche.]
  - id: word-lights
    format: singleChoice
    prompt: „<<Traffic lights>>“ leuchten rot, gelb oder grün. Was ist das?
    correct: (Ampel) @vertical-traffic-light
    wrong: [(Zebrastreifen) @zebra-crossing]
    help: [Suche die drei Farben.]
    solution: [<<Traffic lights>> heißt Ampel.]
  - id: word-straight
    format: singleChoice
    prompt: Bei „<<straight on>>“ biegst du nicht ab. Welches Schild passt?
    correct: (geradeaus) @sign-straight-ahead
    wrong: [(links) @sign-turn-left]
    help: [Suche den Pfeil ohne Kurve.]
    solution: [<<Straight on>> heißt geradeaus.]
