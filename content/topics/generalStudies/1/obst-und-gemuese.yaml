title: Obst und Gemüse
order: 7
picture: red-apple
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-jahreszeiten, generalStudies-1-meine-sinne]
exercises:
  - id: obst-oder-gemuese
    difficulty: 1
    format: sorting
    prompt: Obst oder Gemüse? Sortiere.
    groups:
      - { category: Obst, items: [(Apfel) @red-apple, (Banane) @banana, (Kirschen) @cherries] }
      - { category: Gemüse, items: [(Karotte) @carrot, (Brokkoli) @broccoli, (Zwiebel) @onion] }
    help:
      - Was passt in einen süßen Obstsalat?
      - Was kocht man in einer Suppe?
    solution:
      - Apfel, Banane und Kirschen sind süße Früchte. Sie sind **Obst**.
      - Karotte, Brokkoli und Zwiebel wachsen im Beet. Sie sind **Gemüse**.
    altRoute:
      format: singleChoice
      prompt: Was schneidest du in den Obstsalat?
      correct: Banane @banana
      wrong: [Zwiebel @onion]
      help: [Er soll nicht scharf schmecken.]
      solution: [Die **Banane** passt hinein. Sie ist Obst.]
  - id: birne-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Birne.
    figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @green-apple, (Zitrone) @lemon], [(Birne) @pear, (Pflaume) @plum]] }
    answer: [Birne]
    help:
      - Achte auf die Form, nicht auf die Farbe.
      - Sie ist oben schmal und unten dick.
    solution:
      - Die **Birne** hat einen schmalen Hals und einen dicken Bauch.
      - Sie wächst wie der Apfel an einem Baum.
    altRoute:
      format: singleChoice
      prompt: Welche Frucht ist oben schmaler als unten?
      correct: Birne @pear
      wrong: [Apfel @green-apple]
      help: [Schau unter den Stiel.]
      solution: [Die **Birne** ist oben schmal.]
  - id: gemuese-benennen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißt das Gemüse? Verbinde.
    pairs:
      - [(kleine rote Knolle) @radish, Radieschen]
      - [(langes grünes Gemüse) @cucumber, Gurke]
      - [(grüne Röschen) @broccoli, Brokkoli]
    help:
      - Beginne mit dem Gemüse, das du gut kennst.
      - Brokkoli sieht aus wie ein kleiner Baum.
    solution:
      - Das **Radieschen** ist rot und rund. Die **Gurke** ist lang und grün.
      - Der **Brokkoli** hat einen Stiel mit vielen Röschen.
    altRoute:
      format: singleChoice
      prompt: Was ist klein, rot und etwas scharf?
      correct: Radieschen @radish
      wrong: [Gurke @cucumber]
      help: [Vergleiche die Farben.]
      solution: [Das ist das **Radieschen**.]
  - id: apfel-am-baum
    difficulty: 1
    format: trueFalse
    prompt: Äpfel wachsen an Bäumen.
    figure: (Apfel) @red-apple
    answer: true
    help:
      - Wozu hat der Apfel einen Stiel?
      - Bei der Ernte braucht man oft eine Leiter.
    solution:
      - Der Satz stimmt. Äpfel wachsen am **Apfelbaum**.
      - Mit dem Stiel hängen sie am Zweig.
    altRoute:
      format: tapImage
      prompt: Wo hängt der Apfel? Tippe darauf.
      figure: { type: diagram, picture: tree, regions: [Frucht, Stamm, Wurzel] }
      answer: [Frucht]
      help: [Suche etwas Rotes.]
      solution: [Der **Apfel** hängt an einem Ast des Baumes.]
  - id: vorher-schaelen
    difficulty: 1
    format: multipleChoice
    prompt: Was schälst du vor dem Essen?
    correct: [Banane @banana, Mandarine @tangerine]
    wrong: [Erdbeere @strawberry, Trauben @grapes]
    help:
      - Welche Früchte haben eine dicke Schale?
      - Die anderen musst du nur waschen.
    solution:
      - '**Banane** und **Mandarine** haben eine dicke Schale. Die isst du nicht mit.'
      - Erdbeeren und Trauben wäschst du nur.
    altRoute:
      format: singleChoice
      prompt: Von welcher Frucht ist das übrig?
      figure: (gelbe Schale) @banana-peel
      correct: Banane @banana
      wrong: [Erdbeere @strawberry]
      help: [Die Frucht ist lang und krumm.]
      solution: [Das ist die Schale der **Banane**.]
  - id: raetsel-erdbeere
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Frucht ist es?
    listen: Ich bin rot und süß. Außen habe ich viele winzige Körnchen.
    correct: Erdbeere @strawberry
    wrong: [Kirsche @cherries, Pflaume @plum]
    help:
      - Merke dir die Farbe.
      - Zwei Früchte sind rot. Welche ist nicht glatt?
    solution:
      - Kirsche und Pflaume haben eine glatte Haut.
      - Die **Erdbeere** trägt außen viele Körnchen.
    altRoute:
      format: singleChoice
      prompt: Welche Frucht ist außen ganz glatt?
      correct: Kirsche @cherries
      wrong: [Erdbeere @strawberry]
      help: [Suche die Frucht ohne viele Punkte.]
      solution: [Die **Kirsche** ist glatt.]
  - id: obst-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Bilder zeigen Obst?
    figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @red-apple, (Karotte) @carrot], [(Birne) @pear, (Banane) @banana]] }
    answer: 3
    help:
      - Sage zu jedem Bild den Namen.
      - Ein Gemüse hat sich versteckt. Zähle es nicht mit.
    solution:
      - Apfel, Birne und Banane sind Obst. Das sind **3** Bilder.
      - Die Karotte ist ein Gemüse.
    altRoute:
      format: singleChoice
      prompt: Was davon ist ein Gemüse?
      correct: Karotte @carrot
      wrong: [Birne @pear]
      help: [Was zieht man aus dem Beet?]
      solution: [Die **Karotte** ist ein Gemüse. Sie heißt auch Möhre.]
  - id: obst-waschen
    difficulty: 1
    format: clozeSelect
    prompt: Du möchtest Trauben essen. Was tust du vorher?
    figure: (Trauben) @grapes
    text: Ich muss die Trauben _.
    gaps: [[waschen, kochen, salzen]]
    help:
      - Auf der Haut kann Staub kleben.
      - Dasselbe machst du vor dem Essen mit den Händen.
    solution:
      - Du musst die Trauben **waschen**.
      - Das Wasser spült Schmutz weg.
    altRoute:
      format: singleChoice
      prompt: Womit wird Obst sauber?
      correct: Wasser @droplet
      wrong: [Salz @salt]
      help: [Es kommt aus dem Hahn.]
      solution: [Mit **Wasser** wird Obst sauber.]
  - id: baum-oder-erde
    difficulty: 2
    format: sorting
    prompt: Wo wächst das? Sortiere.
    groups:
      - { category: am Baum, items: [(Birne) @pear, (Pflaume) @plum, (Kirschen) @cherries] }
      - { category: in der Erde, items: [(Karotte) @carrot, (Kartoffel) @potato] }
    help:
      - Was pflückt man, was gräbt man aus?
      - Früchte vom Baum hängen an einem dünnen Stiel.
    solution:
      - Birnen, Pflaumen und Kirschen hängen **am Baum**.
      - Karotten und Kartoffeln wachsen **in der Erde**.
    altRoute:
      format: singleChoice
      prompt: Was ziehst du am Grün aus dem Boden?
      correct: Karotte @carrot
      wrong: [Kirschen @cherries]
      help: [Nur die Blätter schauen heraus.]
      solution: [Die **Karotte** steckt in der Erde.]
  - id: erdbeeren-am-baum
    difficulty: 2
    format: trueFalse
    prompt: Erdbeeren wachsen hoch oben am Baum.
    figure: (Erdbeere) @strawberry
    answer: false
    help:
      - Hör auf den Anfang des Namens.
      - Beim Pflücken muss man sich bücken.
    solution:
      - Der Satz stimmt nicht. Erdbeeren wachsen **dicht über der Erde**.
      - Ihre Pflanzen sind ganz niedrig.
    altRoute:
      format: singleChoice
      prompt: Wie pflückst du auf dem Erdbeerfeld?
      correct: in der Hocke @pose-squat
      wrong: [auf der Leiter @ladder]
      help: [Die Pflanzen reichen dir nicht bis zum Knie.]
      solution: [Du pflückst **in der Hocke**.]
  - id: harter-stein
    difficulty: 2
    format: singleChoice
    prompt: In welcher Frucht steckt ein harter Stein?
    correct: Pflaume @plum
    wrong: [Banane @banana, Birne @pear]
    help:
      - Der Stein ist ein einziger großer Kern.
      - Denk daran, wie jede Frucht innen aussieht.
    solution:
      - In der **Pflaume** steckt ein Stein. Sie gehört zum Steinobst.
      - Die Birne hat kleine Kerne. Die Banane ist innen weich.
    altRoute:
      format: singleChoice
      prompt: Was spuckst du bei einer Kirsche aus?
      figure: (Kirschen) @cherries
      correct: einen harten Kern
      wrong: [viele Körnchen]
      help: [Worauf beißt du in der Mitte?]
      solution: [So ein **harter Kern** heißt Stein. Auch die Pflaume hat einen.]
  - id: was-daraus-wird
    difficulty: 2
    format: matchPairs
    prompt: Was macht man daraus? Verbinde.
    pairs:
      - [(Kartoffel) @potato, Pommes]
      - [(Erdbeere) @strawberry, Marmelade]
      - [(Tomate) @tomato, Ketchup]
    help:
      - Aus der süßen Frucht wird etwas fürs Frühstück.
      - Pommes sind innen hell und mehlig.
    solution:
      - Aus Kartoffeln schneidet man **Pommes**.
      - Aus Erdbeeren kocht man **Marmelade** und aus Tomaten **Ketchup**.
    altRoute:
      format: singleChoice
      prompt: Was ist innen gelb wie Pommes?
      figure: (Pommes) @french-fries
      correct: Kartoffel @potato
      wrong: [Tomate @tomato]
      help: [Eines ist auch innen rot.]
      solution: [Die **Kartoffel** ist innen gelb.]
  - id: raetsel-zwiebel
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Welches Gemüse ist es?
    listen: Ich habe viele Häute. Wer mich schneidet, dem kommen die Tränen.
    correct: Zwiebel @onion
    wrong: [Gurke @cucumber, Paprika @bell-pepper]
    help:
      - Achte darauf, was beim Schneiden passiert.
      - Welches Gemüse riecht sehr scharf?
    solution:
      - Die **Zwiebel** besteht aus vielen Schichten.
      - Beim Schneiden steigt ein scharfer Stoff in die Augen.
    altRoute:
      format: trueFalse
      prompt: Beim Schneiden einer Gurke brennen die Augen.
      figure: (Gurke) @cucumber
      answer: false
      help: [Schmeckt eine Gurke scharf oder mild?]
      solution: [Der Satz stimmt nicht. Eine Gurke ist ganz mild.]
  - id: passt-nicht-zum-gemuese
    difficulty: 2
    format: tapImage
    prompt: Im Gemüseregal liegt auch Obst. Tippe darauf.
    figure: { type: scene, backdrop: shelf, rows: [[(Brokkoli) @broccoli, (Radieschen) @radish, (Kiwi) @kiwi-fruit], [(Zwiebel) @onion, (Salat) @leafy-green, (Karotte) @carrot]] }
    answer: [Kiwi]
    help:
      - Nicht alles, was grün ist, ist Gemüse.
      - Was kannst du als Nachtisch auslöffeln?
    solution:
      - Die **Kiwi** ist eine saftige Frucht mit kleinen Kernen.
      - Sie gehört zum Obst.
    altRoute:
      format: singleChoice
      prompt: Was passt auf einen Obstkuchen?
      correct: Kiwi @kiwi-fruit
      wrong: [Brokkoli @broccoli]
      help: [Es schmeckt süß und etwas sauer.]
      solution: [Die **Kiwi** passt darauf.]
  - id: karotten-anbauen
    difficulty: 2
    format: dragOrder
    prompt: Ordne den Weg vom Beet bis in den Topf.
    order: [Pflanze wächst @seedling, Karotte ernten @carrot, Suppe kochen @pot-of-food]
    help:
      - Am Anfang ist die Pflanze winzig.
      - In die Küche kommt sie ganz zuletzt.
    solution:
      - Erst **wächst** die Pflanze viele Wochen lang.
      - Dann wird die Karotte **geerntet** und **gekocht**.
    altRoute:
      format: singleChoice
      prompt: Wann kannst du eine Karotte ernten?
      correct: wenn sie groß ist
      wrong: [gleich nach dem Säen]
      help: [Ein Samen ist nur ein Körnchen.]
      solution: ['Du erntest sie, **wenn sie groß ist**.']
  - id: reife-farbe
    difficulty: 2
    format: singleChoice
    prompt: Welche Farbe hat eine ganz unreife Erdbeere?
    correct: Grün @#8CC85F
    wrong: [Rot @#E53935, Blau @#1E63D6]
    help:
      - Unreif heißt, sie ist noch klein und hart.
      - Zwischen den Blättern fällt sie dann kaum auf.
    solution:
      - Zuerst ist die Erdbeere **grün**.
      - In der Sonne reift sie und wird rot und süß.
    altRoute:
      format: singleChoice
      prompt: Diese Erdbeere ist reif. Welche Farbe hat sie?
      figure: (reife Erdbeere) @strawberry
      correct: Rot @#E53935
      wrong: [Grün @#8CC85F]
      help: [Die Blättchen oben zählen nicht.]
      solution: [Reif ist sie **rot**. Vorher hatte sie eine andere Farbe.]
  - id: von-weit-her
    difficulty: 3
    format: sorting
    prompt: Wächst das bei uns oder nur in warmen Ländern?
    groups:
      - { category: bei uns, items: [(Apfel) @red-apple, (Pflaume) @plum, (Erdbeere) @strawberry] }
      - { category: warme Länder, items: [(Ananas) @pineapple, (Banane) @banana] }
    help:
      - Was hast du schon in einem Garten wachsen sehen?
      - Manche Pflanzen erfrieren in unserem Winter.
    solution:
      - Äpfel, Pflaumen und Erdbeeren wachsen **bei uns**.
      - Ananas und Bananen kommen mit dem Schiff aus **warmen Ländern**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du bei uns im Garten pflücken?
      correct: Apfel @red-apple
      wrong: [Ananas @pineapple]
      help: [Eine der Pflanzen braucht das ganze Jahr Hitze.]
      solution: [Den **Apfel** kannst du bei uns pflücken.]
  - id: pflanzenteile-essen
    difficulty: 3
    format: matchPairs
    prompt: Welchen Teil der Pflanze isst du? Verbinde.
    pairs:
      - [Karotte @carrot, Wurzel]
      - [Salat @leafy-green, Blätter]
      - [Kirsche @cherries, Frucht]
    help:
      - Was steckt tief im Boden?
      - Eine Frucht wächst aus einer Blüte.
    solution:
      - Die Karotte ist eine dicke **Wurzel**. Vom Salat isst du die **Blätter**.
      - Die Kirsche ist eine **Frucht**.
    altRoute:
      format: tapImage
      prompt: Tippe auf den Teil, der in der Erde wächst.
      figure: { type: diagram, picture: plant, regions: [Blüte, Blatt, Wurzel] }
      answer: [Wurzel]
      help: [Die Erde ist im Bild braun.]
      solution: [Das ist die **Wurzel**. Auch die Karotte wächst dort unten.]
  - id: nicht-roh
    difficulty: 3
    format: singleChoice
    prompt: Was isst man nicht roh?
    correct: Kartoffel @potato
    wrong: [Karotte @carrot, Paprika @bell-pepper, Radieschen @radish]
    help:
      - Roh heißt nicht gekocht und nicht gebraten.
      - Drei davon kannst du in der Pause knabbern.
    solution:
      - Eine rohe **Kartoffel** kann Bauchweh machen.
      - Darum wird sie gekocht, gebraten oder gebacken.
    altRoute:
      format: trueFalse
      prompt: Eine gewaschene Karotte kann man ungekocht knabbern.
      figure: (Karotte) @carrot
      answer: true
      help: [Denk an das Gemüse in deiner Brotdose.]
      solution: [Der Satz stimmt. Viel Gemüse schmeckt auch roh.]
  - id: kirschen-im-winter
    difficulty: 3
    format: trueFalse
    prompt: Im Winter sind in unseren Gärten Kirschen reif.
    figure: (Kirschen) @cherries
    answer: false
    help:
      - Früchte brauchen viel Sonne zum Reifen.
      - Wie sieht ein Obstbaum in der kalten Zeit aus?
    solution:
      - Der Satz stimmt nicht. Bei uns reifen Kirschen im **Sommer**.
      - Frische Kirschen im Winter hatten eine sehr weite Reise.
    altRoute:
      format: singleChoice
      prompt: Was hängt im Winter an diesem Obstbaum?
      figure: (kahler Baum) @apple-tree-winter
      correct: keine Früchte
      wrong: [viele Früchte]
      help: [Schau dir die Zweige an.]
      solution: [Dort hängen **keine Früchte**. Der Baum ruht.]
  - id: apfelsaft-machen
    difficulty: 3
    format: dragOrder
    prompt: Wie entsteht Apfelsaft? Beginne am Baum.
    figure: { type: scene, backdrop: plain, rows: [[(Apfelbaum) @apple-tree-autumn, (Pfeil) @right-arrow, (Apfelsaft) @beverage-box]] }
    order: [pflücken, Äpfel waschen, pressen, Saft abfüllen]
    help:
      - Am Anfang hängen die Äpfel noch am Baum.
      - In die Presse dürfen nur saubere Äpfel.
    solution:
      - Die Äpfel werden **gepflückt** und **gewaschen**.
      - Dann werden sie **gepresst**. Zuletzt wird der **Saft abgefüllt**.
    altRoute:
      format: singleChoice
      prompt: Wie kommt der Saft aus einer Frucht?
      figure: (Zitrone) @lemon
      correct: fest drücken
      wrong: [gut waschen]
      help: [Denk an einen nassen Schwamm.]
      solution: [Man muss **fest drücken**. Das heißt Pressen.]
  - id: kerne-innen
    difficulty: 3
    format: multipleChoice
    prompt: Du schneidest alles auf. Wo findest du Kerne?
    correct: [Apfel @green-apple, Paprika @bell-pepper]
    wrong: [Karotte @carrot, Kartoffel @potato]
    help:
      - Kerne gibt es nur in dem, was aus einer Blüte wächst.
      - Zwei der Dinge wachsen unter der Erde.
    solution:
      - Im **Apfel** sind braune Kerne, in der **Paprika** helle.
      - Karotte und Kartoffel haben keine Kerne.
    altRoute:
      format: singleChoice
      prompt: Was sind die braunen Punkte in der Mitte?
      figure: (Apfelrest) @apple-core
      correct: Kerne
      wrong: [Blätter]
      help: [Sie sind klein und hart.]
      solution: [Das sind **Kerne**. Aus ihnen können neue Pflanzen wachsen.]
  - id: rosinen
    difficulty: 3
    format: clozeSelect
    prompt: Aus Trauben werden kleine, runzlige Rosinen. Wie?
    figure: (Trauben) @grapes
    text: Die Trauben werden _.
    gaps: [[getrocknet, gekocht, eingefroren]]
    help:
      - Eine Traube ist voller Saft, eine Rosine nicht.
      - Die Trauben liegen lange in der warmen Sonne.
    solution:
      - Die Trauben werden **getrocknet**.
      - Dabei verlieren sie Wasser und schrumpfen.
    altRoute:
      format: singleChoice
      prompt: Nasse Wäsche hängt in der Sonne. Was passiert?
      figure: { type: scene, backdrop: plain, rows: [[(Sonne) @sun, (T-Shirt) @t-shirt]] }
      correct: Sie trocknet.
      wrong: [Sie kocht.]
      help: [Wie fühlt sie sich am Abend an?]
      solution: [Sie **trocknet**. Auch Früchte trocknen in der Sonne.]
  - id: marktraetsel
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Was kauft Emre auf dem Markt?
    listen: Es ist rot. Es ist kein Obst. Man zieht es aus der Erde.
    correct: Radieschen @radish
    wrong: [Erdbeere @strawberry, Tomate @tomato, Brokkoli @broccoli]
    help:
      - Du hörst drei Hinweise. Alle müssen passen.
      - Drei Dinge sind rot. Zwei davon werden gepflückt.
    solution:
      - Brokkoli ist grün. Erdbeere und Tomate wachsen über der Erde.
      - Emre kauft **Radieschen**.
    altRoute:
      format: singleChoice
      prompt: Woran siehst du unten eine kleine Wurzel?
      correct: Radieschen @radish
      wrong: [Tomate @tomato]
      help: [Suche eine helle Spitze.]
      solution: [Das **Radieschen** hat eine Wurzel. Es steckte in der Erde.]
