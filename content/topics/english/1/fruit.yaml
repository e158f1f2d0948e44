# The English voice mispronounces "pear", so ((shown|spoken)) respells it.
title: Fruit
order: 6
picture: red-apple
competenceArea: Kommunikative Kompetenz
prerequisites: [english-1-colours, english-1-numbers-to-10]
exercises:
  - id: apple
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Obst hörst du?
    listen: <<Apple. This is an apple.>>
    correct: (Apfel) @red-apple
    wrong: [(Banane) @banana, (Trauben) @grapes]
    help: [Das deutsche Wort endet mit demselben Laut., Daraus kocht man Mus.]
    solution: [<<Apple>> und das deutsche Wort sind verwandt., Es ist der **Apfel**.]
    altRoute: word-apple
  - id: banana
    difficulty: 1
    format: tapImage
    prompt: Was möchte Emil? Tippe darauf.
    listen: <<A banana, please!>>
    figure: { type: scene, backdrop: shelf, rows: [[(Erdbeere) @strawberry, (Zitrone) @lemon, (Banane) @banana]] }
    answer: [Banane]
    help: [Nur das Wortende klingt anders als bei uns., Die Frucht ist lang und krumm.]
    solution: [<<Please>> heißt „bitte“., <<Banana>> ist die **Banane**.]
    altRoute: word-banana
  - id: melon-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a melon.>>
    figure: (Melone) @watermelon
    answer: true
    help: [Wie nennst du die Frucht im Bild?, Hänge an <<melon>> noch ein e an.]
    solution: [<<Melon>> heißt **Melone**., Das Bild zeigt ein Stück davon.]
    altRoute: word-melon
  - id: strawberry
    difficulty: 1
    format: listenAndChoose
    prompt: Was hat Pia gepflückt?
    listen: <<Look, a red strawberry!>>
    correct: (Erdbeere) @strawberry
    wrong: [(Birne) @pear, (Banane) @banana]
    help: [Pia verrät auch die Farbe., <<Berry>> heißt Beere.]
    solution: [<<Red>> heißt rot., <<Strawberry>> ist die **Erdbeere**.]
    altRoute: word-strawberry
  - id: lemon-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a lemon.>>
    figure: (Apfel) @red-apple
    answer: false
    help: [<<Lemon>> erinnert an „Limonade“., Eine <<lemon>> ist gelb und sehr sauer.]
    solution: [<<Lemon>> heißt **Zitrone**., Das Bild zeigt einen Apfel. Er heißt <<apple>>.]
    altRoute: word-lemon
  - id: cherries
    difficulty: 1
    format: listenAndChoose
    prompt: Was mag Deniz?
    listen: <<I like cherries.>>
    correct: (Kirschen) @cherries
    wrong: [(Melone) @watermelon, (Banane) @banana]
    help: [<<Cherries>> sind klein und haben einen Stein., Zwei davon kannst du dir übers Ohr hängen.]
    solution: [<<I like>> heißt „ich mag“., <<Cherries>> sind **Kirschen**.]
    altRoute: word-cherries
  - id: three-fruits
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde das Obst.
    pairs:
      - [{ label: <<apple>>, listen: <<apple>> }, (Apfel) @green-apple]
      - [{ label: <<banana>>, listen: <<banana>> }, (Banane) @banana]
      - [{ label: <<melon>>, listen: <<melon>> }, (Melone) @watermelon]
    help: [Benenne zuerst die Bilder auf Deutsch., Jede Karte klingt ähnlich wie eines deiner Wörter.]
    solution: [<<Apple>> ist der **Apfel** und <<banana>> die **Banane**., <<Melon>> ist die **Melone**.]
    altRoute: word-apple
  - id: pear
    difficulty: 1
    format: tapImage
    prompt: Was darfst du dir nehmen? Tippe darauf.
    listen: <<((Pear|Pair)). Take a ((pear|pair)).>>
    figure: { type: scene, backdrop: shelf, rows: [[(Birne) @pear, (Banane) @banana, (Apfel) @red-apple]] }
    answer: [Birne]
    help: [Du hörst weder <<apple>> noch <<banana>>., Die Frucht ist oben schmal und unten rund.]
    solution: [<<Take>> heißt „nimm“., <<((Pear|Pair))>> ist die **Birne**.]
    altRoute: word-pear
  - id: fruit-salad
    difficulty: 2
    format: multipleChoice
    prompt: Was kommt in den Obstsalat? Wähle alles.
    listen: <<We need a ((pear|pair)) and a banana.>>
    correct: [(Birne) @pear, (Banane) @banana]
    wrong: [(Zitrone) @lemon, (Erdbeere) @strawberry]
    help: [<<We need>> heißt „wir brauchen“., Beide Früchte beginnen auf Deutsch mit B.]
    solution: [<<A ((pear|pair))>> ist eine **Birne**., <<A banana>> ist eine **Banane**.]
    altRoute: word-pear
  - id: count-lemons
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle am Marktstand.
    listen: <<How many lemons?>>
    figure: { type: scene, backdrop: shelf, rows: [[(Zitrone) @lemon, (Apfel) @red-apple, (Zitrone) @lemon], [(Zitrone) @lemon, (Zitrone) @lemon, (Apfel) @red-apple]] }
    answer: 4
    help: [<<How many>> heißt „wie viele“. Danach kommt die Frucht., <<Lemons>> sind gelb und sauer. Zähle nur sie.]
    solution: [<<Lemons>> sind Zitronen., Am Stand liegen **4** Zitronen.]
    altRoute: word-lemon
  - id: green-apple
    difficulty: 2
    format: listenAndChoose
    prompt: Was möchte die Kundin kaufen?
    listen: <<A green apple, please.>>
    correct: (grüner Apfel) @green-apple
    wrong: [(roter Apfel) @red-apple, (grüne Birne) @pear]
    help: [Du hörst eine Farbe und eine Frucht., Beides muss passen. <<Green>> ist die Farbe von Gras.]
    solution: [<<Green>> heißt grün und <<apple>> heißt Apfel., Sie möchte den **grünen Apfel**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre zuerst nur die Farbe. Welche ist es?
      listen: <<Green.>>
      correct: (Grün) @#43A047
      wrong: [(Rot) @#E53935]
      help: [Auch Gurken haben diese Farbe.]
      solution: [<<Green>> heißt grün. Die Kundin möchte etwas Grünes.]
  - id: say-grapes
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt dieses Obst? Höre die Karten.
    figure: (Trauben) @grapes
    correct: { label: <<grapes>>, listen: <<grapes>> }
    wrong: [{ label: <<apples>>, listen: <<apples>> }, { label: <<cherries>>, listen: <<cherries>> }]
    help: [Zwei Karten nennen Äpfel und Kirschen., Das neue Wort hat nur eine Silbe.]
    solution: [Das Bild zeigt Trauben., Sie heißen **<<grapes>>**.]
    altRoute: word-grapes
  - id: hungry-snail
    difficulty: 2
    format: dragOrder
    prompt: Was frisst die Schnecke zuerst? Ordne der Reihe nach.
    listen: <<First a strawberry. Then a melon. Then a ((pear|pair)).>>
    order: [(Erdbeere) @strawberry, (Melone) @watermelon, (Birne) @pear]
    help: [<<First>> heißt „zuerst“., Die Schnecke beginnt mit der kleinsten Frucht.]
    solution: [<<Strawberry>> ist die **Erdbeere**., Dann folgen **Melone** und **Birne**.]
    altRoute: word-strawberry
  - id: five-bananas
    difficulty: 2
    format: clozeSelect
    prompt: Was kauft Papa? Ergänze auf Deutsch.
    listen: <<Five bananas, please.>>
    figure: (Korb) @basket
    text: Papa kauft _ _.
    gaps: [[5, 4, 10], [Bananen, Birnen]]
    help: [Zuerst hörst du die Anzahl., Zeige <<five>> mit den Fingern einer Hand.]
    solution: [<<Five>> heißt fünf., Papa kauft **5 Bananen**.]
    altRoute:
      format: numberInput
      prompt: Zähle mit. Wie viele Finger sind es?
      listen: <<One, two, three, four, five.>>
      figure: (Hand) @hand-with-fingers-splayed-medium
      answer: 5
      help: [Zeige bei jedem Wort auf einen Finger.]
      solution: [Das letzte Wort ist <<five>>. Das ist die 5.]
  - id: red-cherries
    difficulty: 2
    format: trueFalse
    prompt: Obst und Farbe passen zum Bild.
    listen: <<The cherries are red.>>
    figure: (Kirschen) @cherries
    answer: true
    help: [Prüfe erst das Wort <<cherries>>., <<Red>> ist die Farbe der Feuerwehr.]
    solution: [Der Satz heißt „Die Kirschen sind rot“., Beides **passt** zum Bild.]
    altRoute: word-cherries
  - id: pineapple
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Frucht bringt Oma mit?
    listen: <<Here is a big pineapple.>>
    correct: (Ananas) @pineapple
    wrong: [(Melone) @watermelon, (Banane) @banana]
    help: [Hörst du <<melon>> oder <<banana>>? Oder etwas Neues?, Die Frucht sieht aus wie ein riesiger Zapfen.]
    solution: [<<Pineapple>> ist die **Ananas**., Im Wort steckt <<apple>>. Ein Apfel ist sie aber nicht.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<pineapple>>“ hat spitze Blätter. Finde sie.
      listen: <<Pineapple.>>
      correct: (Ananas) @pineapple
      wrong: [(Banane) @banana]
      help: [Die Blätter sitzen oben wie eine Krone.]
      solution: [<<Pineapple>> heißt Ananas.]
  - id: sour-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Welche Frucht spricht?
    listen: <<I am yellow. I am very sour.>>
    correct: (Zitrone) @lemon
    wrong: [(Banane) @banana, (Kirschen) @cherries]
    help: [Zwei Früchte sind <<yellow>>., <<Sour>> klingt wie ein deutscher Geschmack.]
    solution: [Die Frucht ist gelb und sehr sauer., Das ist die **Zitrone**.]
    altRoute:
      format: listenAndChoose
      prompt: Welcher Geschmack klingt fast genauso?
      listen: <<Sour.>>
      correct: sauer
      wrong: [süß]
      help: [Dabei verziehst du das Gesicht.]
      solution: [<<Sour>> heißt sauer.]
  - id: dislike
    difficulty: 3
    format: tapImage
    prompt: Was mag Luca nicht? Tippe darauf.
    listen: <<I like apples. I don't like grapes. I like pears.>>
    figure: { type: scene, backdrop: shelf, rows: [[(Birne) @pear, (Apfel) @red-apple, (Trauben) @grapes]] }
    answer: [Trauben]
    help: [<<I don't like>> heißt „ich mag nicht“., Das sagt Luca im mittleren Satz.]
    solution: [Äpfel und Birnen mag Luca., Er mag keine <<grapes>>. Das sind **Trauben**.]
    altRoute:
      format: listenAndChoose
      prompt: Luca schüttelt den Kopf. Mag er dieses Obst?
      listen: <<I don't like grapes.>>
      figure: (Trauben) @grapes
      correct: Nein @thumbs-down-light
      wrong: [Ja @thumbs-up-light]
      help: [Wann schüttelst du den Kopf?]
      solution: [<<I don't like grapes>> heißt „Ich mag keine Trauben“.]
  - id: red-or-yellow
    difficulty: 3
    format: sorting
    prompt: Welche Farbe hat das reife Obst meistens? Sortiere.
    groups:
      - category: Rot @#E53935
        items: [{ label: <<strawberry>>, listen: <<strawberry>> }, { label: <<cherries>>, listen: <<cherries>> }]
      - category: Gelb @#FDD835
        items: [{ label: <<lemon>>, listen: <<lemon>> }, { label: <<banana>>, listen: <<banana>> }]
    help: [Sage jede Frucht erst auf Deutsch., Mit welchem Stift würdest du sie malen?]
    solution: [Erdbeeren und Kirschen sind **rot**., Zitronen und Bananen sind **gelb**.]
    altRoute: word-cherries
  - id: fruit-stick
    difficulty: 3
    format: sequenceRhythm
    prompt: Mache einen Obstspieß. Tippe der Reihe nach.
    listen: <<Apple, strawberry, banana, strawberry, apple.>>
    pads: [(Banane) @banana, (Birne) @pear, (Apfel) @green-apple, (Erdbeere) @strawberry]
    answer: [Apfel, Erdbeere, Banane, Erdbeere, Apfel]
    help: [Der Spieß beginnt und endet gleich., <<Banana>> steckt genau in der Mitte.]
    solution: [Die Birne brauchst du nicht., "Du tippst **Apfel, Erdbeere, Banane, Erdbeere, Apfel**."]
    altRoute: word-strawberry
  - id: do-you-like
    difficulty: 3
    format: listenAndChoose
    prompt: Ida liebt Melone. Was antwortet sie auf diese Frage?
    listen: <<Do you like melon?>>
    figure: (Melone) @watermelon
    correct: { label: "<<Yes, I do.>>", listen: "<<Yes, I do.>>" }
    wrong:
      - { label: "<<No, I don't.>>", listen: "<<No, I don't.>>" }
      - { label: <<I am six.>>, listen: <<I am six.>> }
    help: [<<Do you like>> heißt „magst du“., Ida nickt bei ihrer Antwort.]
    solution: [Die Frage heißt „Magst du Melone?“, "Ida sagt **<<Yes, I do.>>**"]
    altRoute:
      format: listenAndChoose
      prompt: Ida nickt und antwortet. Was meint sie?
      listen: <<Yes, I do.>>
      correct: Ja @thumbs-up-medium
      wrong: [Nein @thumbs-down-medium]
      help: [Ihr erstes Wort passt zum Nicken.]
      solution: [<<Yes>> heißt Ja. So antwortet Ida bei ihrem Lieblingsobst.]
  - id: shopping-list
    difficulty: 3
    format: matchPairs
    prompt: Wie viele sollst du kaufen? Höre und verbinde.
    listen: <<One melon, six apples and three bananas, please.>>
    pairs: [[(Melone) @watermelon, 1], [(Apfel) @red-apple, 6], [(Banane) @banana, 3]]
    help: [Die Zahl steht immer vor ihrer Frucht., Von der größten Frucht brauchst du am wenigsten.]
    solution: [<<One melon>> ist **eine** Melone., Dazu kommen **6** Äpfel und **3** Bananen.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Teil. Wie viele Äpfel sind es?
      listen: <<Six apples.>>
      figure: (Apfel) @red-apple
      correct: 6
      wrong: [1]
      help: [Das erste Wort klingt fast wie die deutsche Zahl.]
      solution: [<<Six apples>> sind 6 Äpfel.]
  - id: odd-one-out
    difficulty: 3
    format: singleChoice
    prompt: Was gehört nicht in den Obstkorb? Höre die Karten.
    figure: (Korb) @basket
    correct: { label: <<a rabbit>>, listen: <<a rabbit>> }
    wrong: [{ label: <<a ((pear|pair))>>, listen: <<a ((pear|pair))>> }, { label: <<a lemon>>, listen: <<a lemon>> }, { label: <<an orange>>, listen: <<an orange>> }]
    help: [Drei Dinge wachsen an Bäumen., Eine Karte nennt ein Haustier.]
    solution: ["Birne, Zitrone und Orange sind Obst.", Ein Kaninchen gehört nicht dazu. Es heißt **<<rabbit>>**.]
    altRoute:
      format: listenAndChoose
      prompt: Es hoppelt und hat lange Ohren. Was ist es?
      listen: <<A rabbit.>>
      correct: (Kaninchen) @rabbit
      wrong: [(Birne) @pear]
      help: [Du kannst es streicheln.]
      solution: [<<A rabbit>> ist ein Kaninchen und kein Obst.]
  - id: offer
    difficulty: 3
    format: trueFalse
    prompt: Ben möchte einen Apfel.
    listen: <<An apple, Ben? No, thank you. A banana, please.>>
    figure: (Ben) @boy-medium
    answer: false
    help: [Jemand bietet Ben etwas an. Sagt er <<yes>>?, Seinen Wunsch hörst du vor <<please>>.]
    solution: [Zum Apfel sagt Ben <<no>>., Er möchte eine **Banane**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur Bens Wunsch. Was möchte er?
      listen: <<A banana, please.>>
      correct: (Banane) @banana
      wrong: [(Apfel) @red-apple]
      help: [Diese Frucht muss er erst schälen.]
      solution: [Ben bittet um eine Banane.]
altRoutes:
  - id: word-apple
    format: singleChoice
    prompt: Ein „<<apple>>“ ist rund und knackig. Finde ihn.
    listen: <<Apple.>>
    correct: (Apfel) @red-apple
    wrong: [(Banane) @banana]
    help: [Du kannst ihn mit Schale essen.]
    solution: [<<Apple>> heißt Apfel.]
  - id: word-banana
    format: singleChoice
    prompt: Eine „<<banana>>“ musst du schälen. Finde sie.
    listen: <<Banana.>>
    correct: (Banane) @banana
    wrong: [(Kirschen) @cherries]
    help: [Ihre Schale ist gelb.]
    solution: [<<Banana>> heißt Banane.]
  - id: word-melon
    format: listenAndChoose
    prompt: Welche Frucht beginnt auf Deutsch genauso?
    listen: <<Melon.>>
    correct: (Melone) @watermelon
    wrong: [(Zitrone) @lemon]
    help: [Am Anfang summen deine Lippen.]
    solution: [<<Melon>> heißt Melone.]
  - id: word-strawberry
    format: singleChoice
    prompt: Eine „<<strawberry>>“ ist rot mit Pünktchen. Finde sie.
    listen: <<Strawberry.>>
    correct: (Erdbeere) @strawberry
    wrong: [(Birne) @pear]
    help: [Sie wächst dicht am Boden.]
    solution: [<<Strawberry>> heißt Erdbeere.]
  - id: word-lemon
    format: singleChoice
    prompt: Eine „<<lemon>>“ schmeckt sehr sauer. Finde sie.
    listen: <<Lemon.>>
    correct: (Zitrone) @lemon
    wrong: [(Melone) @watermelon]
    help: [Man presst ihren Saft aus.]
    solution: [<<Lemon>> heißt Zitrone.]
  - id: word-cherries
    format: singleChoice
    prompt: „<<Cherries>>“ hängen oft zu zweit am Baum. Finde sie.
    listen: <<Cherries.>>
    correct: (Kirschen) @cherries
    wrong: [(Ananas) @pineapple]
    help: [Suche zwei lange Stiele.]
    solution: [<<Cherries>> sind Kirschen.]
  - id: word-pear
    format: singleChoice
    prompt: Eine „<<((pear|pair))>>“ wächst am Baum. Finde sie.
    listen: <<((Pear|Pair)).>>
    correct: (Birne) @pear
    wrong: [(Erdbeere) @strawberry]
    help: [Sie ist oft grün oder gelb.]
    solution: [<<((Pear|Pair))>> heißt Birne.]
  - id: word-grapes
    format: singleChoice
    prompt: „<<Grapes>>“ sind viele kleine Kugeln. Finde sie.
    listen: <<Grapes.>>
    correct: (Trauben) @grapes
    wrong: [(Apfel) @red-apple]
    help: [Getrocknet heißen sie Rosinen.]
    solution: [<<Grapes>> sind Trauben.]
