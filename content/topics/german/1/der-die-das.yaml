title: der, die, das
order: 10
picture: puzzle-piece
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-1-woerter-lesen]
exercises:
  - id: der-hund
    difficulty: 1
    format: singleChoice
    prompt: Welcher Artikel (Begleiter) gehört zu **Hund**?
    figure: (Hund) @dog
    correct: der
    wrong: [die, das]
    help:
      - Sprich alle drei Begleiter mit „Hund“.
      - Hund hat denselben Begleiter wie Papa und Opa.
    solution:
      - Der, die und das sind Artikel. Sie begleiten ein Wort.
      - Es heißt **der** Hund.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz über den Hund klingt richtig?
      correct: Der Hund bellt.
      wrong: [Das Hund bellt.]
      help: [Denke an „Der Wolf heult“.]
      solution: [Es heißt „Der Hund bellt“.]
  - id: die-sonne
    difficulty: 1
    format: clozeSelect
    prompt: Setze den Artikel (Begleiter) ein.
    figure: (Sonne) @sun
    text: _ Sonne scheint.
    gaps: [[Die, Der, Das]]
    help:
      - Wie sagst du es, wenn das Wetter schön ist?
      - Sonne hat denselben Begleiter wie Mama und Oma.
    solution:
      - Zu Sonne gehört der Artikel **die**.
      - Der Satz heißt „Die Sonne scheint“.
    altRoute:
      format: singleChoice
      prompt: Welche Frage klingt richtig?
      correct: Wo ist die Sonne?
      wrong: [Wo ist das Sonne?]
      help: [Denke an „Wo ist die Wolke?“.]
      solution: [Es heißt „die Sonne“.]
  - id: das-auto
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt es richtig?
    figure: (Auto) @automobile
    correct: das Auto
    wrong: [der Auto, die Auto]
    help:
      - "Sprich mit jeder Karte weiter: Da fährt …"
      - Auto hat denselben Begleiter wie Fahrrad und Schiff.
    solution:
      - Es heißt **das Auto**.
      - Merke dir jedes Wort gleich mit seinem Artikel.
    altRoute:
      format: tapImage
      prompt: „Das Auto hupt.“ Tippe das Wort vor „Auto“ an.
      figure: { type: wordCards, words: [Das, Auto, hupt.] }
      answer: ["#1"]
      help: [Damit beginnt der Satz.]
      solution: [Vor Auto steht der Artikel „das“.]
  - id: familie-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jeden Artikel (Begleiter) mit einem Bild.
    pairs: [[der, Opa @old-man-medium], [die, Oma @old-woman-medium], [das, Baby @baby-medium]]
    help:
      - "Sprich zu jedem Bild: Da ist …"
      - Es heißt „der Mann“, „die Frau“ und „das Kind“.
    solution:
      - Es heißt **der** Opa und **die** Oma.
      - Zu Baby gehört **das**.
    altRoute:
      format: singleChoice
      prompt: Die Frau, die Tante, die … Wer passt dazu?
      correct: Oma @old-woman-medium
      wrong: [Opa @old-man-medium]
      help: [Sprich beide Wörter mit „die“.]
      solution: [Es heißt „die Oma“.]
  - id: die-katze-stimmt
    difficulty: 1
    format: trueFalse
    prompt: Es heißt „die Katze“.
    figure: (Katze) @cat
    answer: true
    help:
      - Erzähle, wer da miaut.
      - Sagst du „eine Katze“? Dann passt auch „die“.
    solution:
      - Du sagst „Die Katze miaut“.
      - Der Artikel **die** passt.
    altRoute:
      format: singleChoice
      prompt: Was siehst du?
      figure: (Katze) @cat
      correct: eine Katze
      wrong: [ein Katze]
      help: [Es geht wie bei „eine Maus“.]
      solution: [Es heißt „eine Katze“ und darum „die Katze“.]
  - id: das-ball-stimmt-nicht
    difficulty: 1
    format: trueFalse
    prompt: Es heißt „das Ball“.
    figure: (Ball) @soccer-ball
    answer: false
    help:
      - Erzähle, was da ins Tor rollt.
      - Ball hat denselben Begleiter wie Baum.
    solution:
      - Du sagst „Der Ball rollt“.
      - Richtig ist **der** Ball.
    altRoute:
      format: singleChoice
      prompt: Was rufst du beim Spielen?
      correct: Wo ist der Ball?
      wrong: [Wo ist das Ball?]
      help: [Denke an „Wo ist der Stift?“.]
      solution: [Es heißt „der Ball“.]
  - id: hoeren-das-pferd
    difficulty: 1
    format: listenAndChoose
    prompt: Welchen Artikel (Begleiter) hörst du im Satz?
    figure: (Ohr) @ear-medium
    listen: Heute frisst das Pferd Heu.
    correct: das
    wrong: [der, die]
    help:
      - Warte beim Hören auf das Tier.
      - Welches kleine Wort kommt direkt vor „Pferd“?
    solution:
      - Der Satz heißt „Heute frisst das Pferd Heu“.
      - Vor Pferd steht **das**.
    altRoute:
      format: listenAndChoose
      prompt: Jetzt hörst du nur zwei Wörter. Welches kommt zuerst?
      listen: das Pferd
      correct: das
      wrong: [die]
      help: [Hörst du ein A oder ein I?]
      solution: [Zuerst hörst du „das“.]
  - id: artikel-tippen
    difficulty: 1
    format: tapImage
    prompt: Tippe den Artikel (Begleiter) an.((| Da schwimmt der Fisch.))
    figure: { type: wordCards, words: [Da, schwimmt, der, Fisch.], picture: fish }
    answer: ["#3"]
    help:
      - Suche zuerst das Wort für das Tier.
      - Sein Begleiter steht direkt davor.
    solution:
      - Das Tier ist der Fisch.
      - Sein Artikel heißt **der**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort begleitet „Fisch“?
      figure: { type: text, text: der Fisch, picture: fish }
      correct: der
      wrong: [schwimmt]
      help: [Es ist kurz und steht auf der Karte.]
      solution: [Der Begleiter heißt „der“.]

  - id: tiere-sortieren
    difficulty: 2
    format: sorting
    prompt: Bringe jedes Tier zu seinem Artikel.
    groups:
      - { category: der, items: [Löwe @lion, Affe @monkey] }
      - { category: die, items: [Giraffe @giraffe, Schlange @snake] }
      - { category: das, items: [Zebra @zebra, Kamel @two-hump-camel] }
    help:
      - "Sprich zu jeder Karte: Im Zoo wohnt …"
      - Probiere alle drei Artikel aus. In jeden Korb kommen zwei Tiere.
    solution:
      - Es heißt **der** Löwe und **der** Affe.
      - Es heißt **die** Giraffe und **die** Schlange.
      - Es heißt **das** Zebra und **das** Kamel.
    altRoute:
      format: singleChoice
      prompt: Das Pferd, das Pony, das … Welches Tier passt?
      correct: Zebra @zebra
      wrong: [Löwe @lion]
      help: [Sprich beide Tiernamen mit „das“.]
      solution: [Es heißt „das Zebra“.]
  - id: alle-mit-die
    difficulty: 2
    format: multipleChoice
    prompt: Zu welchen Wörtern gehört **die**?
    correct: [Banane @banana, Birne @pear]
    wrong: [Apfel @red-apple, Brot @bread]
    help:
      - "Probiere jedes Bild im Satz: Mir schmeckt die …"
      - Wörter mit e am Ende haben oft diesen Artikel.
    solution:
      - Es heißt der Apfel und das Brot.
      - „Die“ gehört zu **Banane** und **Birne**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz über das Obst klingt richtig?
      correct: Der Apfel ist rot.
      wrong: [Die Apfel ist rot.]
      help: [Apfel hat denselben Begleiter wie Baum.]
      solution: [Es heißt „der Apfel“. Er gehört nicht zu „die“.]
  - id: zimmer-das
    difficulty: 2
    format: tapImage
    prompt: Tippe alles mit **das** an.((| Tür, Fenster, Bett, Stuhl.))
    figure: { type: scene, backdrop: room, rows: [[Tür @door, Fenster @window], [Bett @bed, Stuhl @chair]] }
    answer: [Bett, Fenster]
    help:
      - "Zeige auf jedes Ding und sage: Hier ist das …"
      - Bei zwei Dingen klingt es richtig.
    solution:
      - Es heißt die Tür und der Stuhl.
      - „Das“ gehört zu **Bett** und **Fenster**.
    altRoute:
      format: trueFalse
      prompt: „Das Bett ist weich“ klingt richtig.
      figure: (Bett) @bed
      answer: true
      help: [Bett hat denselben Begleiter wie Sofa.]
      solution: [Es heißt „das Bett“.]
  - id: mond-und-eule
    difficulty: 2
    format: clozeSelect
    prompt: Setze beide Artikel ein.
    figure: { type: scene, backdrop: plain, rows: [[(Mond) @crescent-moon, (Eule) @owl]] }
    text: _ Mond scheint. _ Eule ruft.
    gaps: [[Der, Die, Das], [Die, Der, Das]]
    help:
      - Löse erst den einen Satz, dann den anderen.
      - Mond geht wie Stern. Eule geht wie Ente.
    solution:
      - Es heißt **der** Mond.
      - Und es heißt **die** Eule.
    altRoute:
      format: singleChoice
      prompt: Der Stern, der Himmel, der … Was passt dazu?
      correct: Mond @crescent-moon
      wrong: [Eule @owl]
      help: [Sprich die Reihe mit jedem Bild weiter.]
      solution: [Es heißt „der Mond“.]
  - id: kleidung-reihe
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Artikel der Reihe nach.((| Hose, Kleid, Schuh.))
    figure: { type: scene, backdrop: shelf, rows: [[Hose @jeans, Kleid @dress, Schuh @running-shoe]] }
    pads: [der, die, das]
    answer: [die, das, der]
    help:
      - "Beginne links und frage: Wo ist …?"
      - Du brauchst jede Taste genau einmal.
    solution:
      - Es heißt die Hose, das Kleid und der Schuh.
      - Du tippst **die, das, der**.
    altRoute:
      format: clozeSelect
      prompt: Beginne mit dem ersten Bild.
      figure: (Hose) @jeans
      text: Mir passt _ Hose.
      gaps: [[die, das]]
      help: [Hose hat denselben Begleiter wie Jacke.]
      solution: [Es heißt „die Hose“.]
  - id: der-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Zu wie vielen Bildern gehört **der**?((| Baum, Blume, Pilz, Igel.))
    figure: { type: scene, backdrop: plain, rows: [[Baum @deciduous-tree, Blume @blossom, Pilz @mushroom, Igel @hedgehog]] }
    answer: 3
    help:
      - "Sprich viermal: Im Wald ist …"
      - Zähle nur mit, wenn du dabei „der“ sagst.
    solution:
      - Es heißt der Baum, der Pilz und der Igel, aber die Blume.
      - Das sind **3** Bilder.
    altRoute:
      format: matchPairs
      prompt: Prüfe erst zwei Bilder.
      pairs: [[der, Baum @deciduous-tree], [die, Blume @blossom]]
      help: [Blume hat denselben Begleiter wie Rose.]
      solution: [Es heißt „der Baum“ und „die Blume“.]
  - id: gesicht-verbinden
    difficulty: 2
    format: matchPairs
    prompt: Welcher Artikel gehört zu welchem Körperteil?
    pairs: [[der, Mund @mouth], [die, Nase @nose-medium-dark], [das, Ohr @ear-medium-dark]]
    help:
      - Zeige auf dein Gesicht und benenne jeden Teil.
      - Mund geht wie Kopf. Ohr geht wie Auge.
    solution:
      - Es heißt **der** Mund und **die** Nase.
      - Zu Ohr gehört **das**.
    altRoute:
      format: singleChoice
      prompt: Was sagst du bei Schnupfen?
      correct: Mir läuft die Nase.
      wrong: [Mir läuft der Nase.]
      help: [Du hast „eine“ Nase.]
      solution: [Es heißt „die Nase“.]
  - id: wort-zum-artikel
    difficulty: 2
    format: clozeSelect
    prompt: Der Artikel steht schon da. Welches Bild passt?
    text: Dort fährt das _.
    gaps: [[Schiff @ship, Bus @bus, Traktor @tractor]]
    help:
      - Fahren können alle drei. Achte auf das Wort vor der Lücke.
      - Zwei der Fahrzeuge brauchen „der“.
    solution:
      - Es heißt der Bus und der Traktor.
      - Nur zu **Schiff** passt „das“.
    altRoute:
      format: singleChoice
      prompt: Was sagst du an der Haltestelle?
      figure: (Bus) @bus
      correct: Da kommt der Bus.
      wrong: [Da kommt das Bus.]
      help: [Bus hat denselben Begleiter wie Zug.]
      solution: [Es heißt „der Bus“. Er passt nicht zu „das“.]

  - id: anderer-artikel
    difficulty: 3
    format: singleChoice
    prompt: Ein Tier hat einen anderen Artikel. Welches?
    correct: Schwein @pig
    wrong: [Kuh @cow, Ziege @goat, Ente @duck]
    help:
      - Sprich jeden Tiernamen mit seinem Begleiter.
      - Dreimal sagst du „die“.
    solution:
      - Es heißt die Kuh, die Ziege und die Ente.
      - Aber es heißt **das Schwein**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier hat denselben Artikel wie „die Kuh“?
      correct: Ziege @goat
      wrong: [Schwein @pig]
      help: [Setze „die“ vor beide Tiere.]
      solution: [Es heißt „die Ziege“.]
  - id: artikel-reparieren
    difficulty: 3
    format: tapImage
    prompt: Ein Artikel passt nicht. Tippe ihn an.
    figure: { type: wordCards, words: [Die, Maus, und, das, Hase, spielen.], picture: rabbit }
    answer: ["#4"]
    help:
      - Im Satz stehen zwei Tiere mit ihren Begleitern.
      - Lies jedes Paar für sich. Welches klingt seltsam?
    solution:
      - „Die Maus“ stimmt. Aber **das** passt nicht zu Hase.
      - Es heißt „der Hase“.
    altRoute:
      format: singleChoice
      prompt: Welcher Artikel gehört zu **Hase**?
      figure: (Hase) @rabbit
      correct: der
      wrong: [das]
      help: [Hase hat denselben Begleiter wie Löwe.]
      solution: [Es heißt „der Hase“.]
  - id: ein-oder-eine
    difficulty: 3
    format: sorting
    prompt: Heißt es **ein** oder **eine**? Sortiere.
    groups:
      - { category: ein, items: [Pinsel @paintbrush, Buch @closed-book] }
      - { category: eine, items: [Schere @scissors, Uhr @mantelpiece-clock] }
    help:
      - "Sprich zu jeder Karte: Das ist …"
      - Zu „der“ und „das“ gehört das kürzere Wort.
    solution:
      - "Zu „der“ und „das“ gehört **ein**: ein Pinsel, ein Buch."
      - "Zu „die“ gehört **eine**: eine Schere, eine Uhr."
    altRoute:
      format: clozeSelect
      prompt: Die Tasche, eine Tasche. Mache es genauso.
      figure: (Schere) @scissors
      text: die Schere, _ Schere
      gaps: [[eine, ein]]
      help: [Schere hat denselben Begleiter wie Tasche.]
      solution: [Zu „die“ gehört „eine“.]
  - id: viele-froesche
    difficulty: 3
    format: clozeSelect
    prompt: Erst einer, dann viele. Setze die Artikel ein.
    figure: { type: scene, backdrop: meadow, rows: [[(Frosch) @frog, (Frosch) @frog, (Frosch) @frog]] }
    text: _ Frosch quakt. _ Frösche quaken.
    gaps: [[Der, Die, Das], [Die, Der, Das]]
    help:
      - Bei vielen Tieren kann sich der Begleiter ändern.
      - Wie sagst du es bei einem Hund? Wie bei vielen Hunden?
    solution:
      - Ein Tier ist **der** Frosch.
      - Bei vielen heißt es **die** Frösche.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz über viele Hunde klingt richtig?
      correct: Die Hunde bellen.
      wrong: [Der Hunde bellen.]
      help: [Denke an „Die Kinder spielen“.]
      solution: [Bei vielen sagst du „die“.]
  - id: gleicher-artikel
    difficulty: 3
    format: matchPairs
    prompt: Welche Wörter haben denselben Artikel? Verbinde.
    pairs: [[Vogel @bird, Löffel @spoon], [Biene @honeybee, Kerze @candle], [Schaf @ewe, Haus @house]]
    help:
      - Finde zuerst den Begleiter von jedem Tier.
      - Suche dann ein Ding, vor das derselbe Begleiter passt.
    solution:
      - Es heißt **der** Vogel und **der** Löffel, **die** Biene und **die** Kerze.
      - Übrig bleiben **das** Schaf und **das** Haus.
    altRoute:
      format: matchPairs
      prompt: Finde erst die Artikel der Tiere.
      pairs: [[der, Vogel @bird], [die, Biene @honeybee], [das, Schaf @ewe]]
      help: [Wer singt? Wer summt? Wer blökt?]
      solution: ["Es heißt der Vogel, die Biene und das Schaf."]
  - id: das-maedchen
    difficulty: 3
    format: trueFalse
    prompt: Mädchen, Kätzchen und Häschen haben denselben Artikel.
    figure: { type: scene, backdrop: plain, rows: [[Mädchen @girl-medium-dark, Kätzchen @cat, Häschen @rabbit]] }
    answer: true
    help:
      - Erzähle, wer lacht, wer schnurrt und wer hoppelt.
      - Alle drei Wörter enden wie „Märchen“. Welchen Begleiter hat das?
    solution:
      - Es heißt das Mädchen, das Kätzchen und das Häschen.
      - Alle drei haben den Artikel **das**.
    altRoute:
      format: singleChoice
      prompt: Nur ein Kind lacht. Welcher Satz klingt richtig?
      correct: Das Mädchen lacht.
      wrong: [Die Mädchen lacht.]
      help: [Mädchen hat denselben Begleiter wie Kind.]
      solution: [Es heißt „das Mädchen“.]
  - id: artikel-raetsel
    difficulty: 3
    format: singleChoice
    prompt: Ich kann fliegen. Mein Artikel ist **das**. Wer bin ich?
    correct: Flugzeug @airplane
    wrong: [Vogel @bird, Rakete @rocket, Fahrrad @bicycle]
    help:
      - Lass zuerst weg, was nicht fliegen kann.
      - Setze vor die übrigen drei Wörter „das“.
    solution:
      - Der Vogel und die Rakete haben andere Artikel. Das Fahrrad fliegt nicht.
      - Gesucht ist **das Flugzeug**.
    altRoute:
      format: multipleChoice
      prompt: Vor welche Wörter passt **das**?
      correct: [Flugzeug @airplane, Fahrrad @bicycle]
      wrong: [Vogel @bird]
      help: [Sie haben denselben Begleiter wie Auto.]
      solution: [Es heißt „das Flugzeug“ und „das Fahrrad“.]
  - id: alle-tiere-der
    difficulty: 3
    format: trueFalse
    prompt: Hahn, Henne und Küken haben alle denselben Artikel.
    figure: { type: scene, backdrop: meadow, rows: [[Hahn @rooster, Henne @chicken, Küken @front-facing-baby-chick]] }
    answer: false
    help:
      - Die Tiere sind eine Familie. Prüfe trotzdem jedes Wort.
      - Erzähle, wer kräht, wer gackert und wer piepst.
    solution:
      - Es heißt der Hahn, die Henne und das Küken.
      - Das sind **drei verschiedene** Artikel.
    altRoute:
      format: matchPairs
      prompt: Welcher Artikel passt zu Hahn, welcher zu Henne?
      pairs: [[der, Hahn @rooster], [die, Henne @chicken]]
      help: [Es geht wie bei Papa und Mama.]
      solution: [Es heißt „der Hahn“ und „die Henne“.]
