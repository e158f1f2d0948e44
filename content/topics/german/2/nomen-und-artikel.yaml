title: Nomen und Artikel
order: 1
picture: label
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-1-der-die-das]
acceptedWords: [vogel, gras, hase, tante, löwen, affen]
exercises:
  - id: tier-pflanze-ding
    difficulty: 1
    format: sorting
    prompt: Nomen heißen auch Namenwörter oder Substantive. Sortiere sie.
    groups:
      - { category: Tiere, items: [Igel @hedgehog, Ente @duck] }
      - { category: Pflanzen, items: [Baum @deciduous-tree, Tulpe @tulip] }
      - { category: Dinge, items: [Schere @scissors, Stuhl @chair] }
    help:
      - Frage dich bei jeder Karte, ob das fressen und laufen kann.
      - Was hat Wurzeln? Und was haben Menschen hergestellt?
    solution:
      - Igel und Ente sind Tiere. Baum und Tulpe sind Pflanzen. Schere und Stuhl sind Dinge.
      - Wörter für Menschen, Tiere, Pflanzen und Dinge sind **Nomen**.
    altRoute:
      format: singleChoice
      prompt: Was wächst aus der Erde?
      correct: Tulpe @tulip
      wrong: [Schere @scissors]
      help: [Was musst du gießen?]
      solution: [Die Tulpe wächst. Sie ist eine Pflanze.]
  - id: nomen-fuer-menschen
    difficulty: 1
    format: multipleChoice
    prompt: Welche Nomen (Namenwörter) stehen für Menschen?
    correct: [Oma @old-woman-medium, Junge @boy-dark]
    wrong: [Roboter @robot, Katze @cat]
    help:
      - Auch Tiere und Maschinen können ein Gesicht haben.
      - Wer könnte mit dir verwandt sein?
    solution:
      - Ein Roboter ist ein Ding. Eine Katze ist ein Tier.
      - Die Nomen **Oma** und **Junge** stehen für Menschen.
    altRoute:
      format: trueFalse
      prompt: Ein Roboter ist ein Mensch.
      figure: (Roboter) @robot
      answer: false
      help: [Wird ein Roboter geboren oder gebaut?]
      solution: [Ein Roboter wird gebaut. Er ist ein Ding.]
  - id: nomen-ball
    difficulty: 1
    format: singleChoice
    prompt: Welches Wort ist ein Nomen (Namenwort)?
    figure: (Spielzeug zum Kicken) @soccer-ball
    correct: BALL
    wrong: [RUND, ROLLT]
    help:
      - Ein Nomen sagt, wie ein Ding heißt.
      - Welches Wort steht für etwas zum Anfassen?
    solution:
      - Du kannst einen Ball anfassen und „der Ball“ sagen.
      - Darum ist **Ball** ein Nomen.
    altRoute:
      format: clozeSelect
      prompt: Was passt in den Satz?
      text: Ich wünsche mir einen _.
      gaps: [[BALL, RUND]]
      help: [Was kann man als Geschenk einpacken?]
      solution: [Einen Ball kannst du dir wünschen. Er ist ein Ding.]
  - id: artikel-wolke
    difficulty: 1
    format: clozeSelect
    prompt: Welcher Artikel (Begleiter) passt?
    figure: (Wolke) @cloud
    text: _ Wolke zieht vorbei.
    gaps: [[Die, Der, Das]]
    help:
      - Sprich jeden Artikel zusammen mit „Wolke“.
      - Wolke hat denselben Artikel wie Sonne.
    solution:
      - Zu jedem Nomen gehört ein Artikel.
      - Es heißt **die** Wolke.
    altRoute:
      format: singleChoice
      prompt: Wie sagst du es?
      correct: eine Wolke
      wrong: [ein Wolke]
      help: ["Sprich weiter: Am Himmel schwebt …"]
      solution: [Es heißt „eine Wolke“. Zu „eine“ gehört „die“.]
  - id: artikel-paare
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jeden Artikel (Begleiter) mit seinem Nomen.
    pairs: [[der, Fuchs @fox], [die, Eule @owl], [das, Pferd @horse]]
    help:
      - Beginne mit einem Tier, bei dem du sicher bist.
      - "Probiere es im Satz: Wo wohnt … Fuchs?"
    solution:
      - Der Artikel steht vor dem Nomen.
      - Es heißt **der** Fuchs, **die** Eule und **das** Pferd.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz klingt richtig?
      correct: Das Pferd wiehert.
      wrong: [Der Pferd wiehert.]
      help: [Pferd hat denselben Artikel wie Pony.]
      solution: [Es heißt „das Pferd“.]
  - id: hund-gross
    difficulty: 1
    format: trueFalse
    prompt: Dieses Wort schreibt man am Anfang groß.
    figure: { type: text, text: HUND, picture: dog }
    answer: true
    help:
      - Steht das Wort für einen Menschen, ein Tier, eine Pflanze oder ein Ding?
      - Denke an Katze und Maus. Wie beginnen diese Wörter?
    solution:
      - Hund ist ein Wort für ein Tier, also ein Nomen.
      - Nomen schreibst du am Anfang **groß**.
    altRoute:
      format: singleChoice
      prompt: Wofür steht das Nomen „Hund“?
      correct: für ein Tier
      wrong: [für ein Ding]
      help: [Ein Hund frisst und bellt.]
      solution: [Ein Hund ist ein Tier. Wörter für Tiere sind Nomen.]
  - id: pflanzen-tippen
    difficulty: 1
    format: tapImage
    prompt: Tippe alle Nomen (Namenwörter) für Pflanzen an.
    figure: { type: scene, backdrop: meadow, rows: [[Rose @garden-rose, Biene @honeybee, Eimer @bucket], [Schnecke @snail, Tanne @evergreen-tree, Kaktus @cactus]] }
    answer: [Rose, Tanne, Kaktus]
    help:
      - Pflanzen haben Wurzeln und bleiben an ihrem Platz.
      - Alle drei gesuchten Pflanzen können piksen.
    solution:
      - Biene und Schnecke sind Tiere. Der Eimer ist ein Ding.
      - Nomen für Pflanzen sind **Rose**, **Tanne** und **Kaktus**.
    altRoute:
      format: trueFalse
      prompt: Auch Bäume sind Pflanzen.
      figure: (Tanne) @evergreen-tree
      answer: true
      help: [Hat ein Baum Wurzeln?]
      solution: [Bäume haben Wurzeln und wachsen. Sie sind Pflanzen.]
  - id: artikel-hoeren-fahrrad
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Nomen. Welcher Artikel (Begleiter) gehört dazu?
    listen: Fahrrad
    correct: das
    wrong: [der, die]
    help:
      - Höre noch einmal zu und sprich nach.
      - Dieses Fahrzeug hat denselben Artikel wie Auto.
    solution:
      - Du hast „Fahrrad“ gehört.
      - Es heißt **das** Fahrrad.
    altRoute:
      format: singleChoice
      prompt: Welche Frage klingt richtig?
      figure: (Fahrrad) @bicycle
      correct: Wo steht das Rad?
      wrong: [Wo steht die Rad?]
      help: [Sprich beide Fragen laut.]
      solution: [Es heißt „das Rad“.]

  - id: nomen-im-satz-katze
    difficulty: 2
    format: tapImage
    prompt: Tippe die beiden Nomen an.
    figure: { type: wordCards, words: [DIE, KATZE, LIEGT, AUF, DEM, SOFA.], picture: cat }
    answer: ["#2", "#6"]
    help:
      - Suche ein Tier und ein Ding.
      - Vor beiden Nomen steht hier ein Artikel.
    solution:
      - "Die Artikelprobe klappt zweimal: die Katze, das Sofa."
      - Die Nomen sind **Katze** und **Sofa**.
    altRoute:
      format: singleChoice
      prompt: Was davon kannst du anfassen?
      correct: SOFA
      wrong: [LIEGT, ((AUF|auf))]
      help: [Es steht im Wohnzimmer.]
      solution: [Das Sofa ist ein Ding. Sofa ist ein Nomen.]
  - id: schulsachen-artikel
    difficulty: 2
    format: sorting
    prompt: Sortiere die Schulsachen nach ihrem Artikel.
    groups:
      - { category: der, items: [Pinsel @paintbrush, Stift @pencil] }
      - { category: die, items: [Schere @scissors, Tasche @briefcase] }
      - { category: das, items: [Buch @closed-book, Lineal @straight-ruler] }
    help:
      - "Frage bei jeder Karte: Wo ist …?"
      - In jeden Korb kommen zwei Schulsachen.
    solution:
      - Es heißt **der** Pinsel und **der** Stift.
      - Es heißt **die** Schere und **die** Tasche.
      - Es heißt **das** Buch und **das** Lineal.
    altRoute:
      format: clozeSelect
      prompt: Welcher Artikel passt?
      figure: (Lineal) @straight-ruler
      text: Wo ist _ Lineal?
      gaps: [[das, die]]
      help: [Lineal hat denselben Artikel wie Heft.]
      solution: [Es heißt „das Lineal“.]
  - id: ein-eine-teich
    difficulty: 2
    format: clozeSelect
    prompt: Setze die unbestimmten Artikel ein.
    figure: (Frosch) @frog
    text: Am Teich sitzen _ Frosch und _ Ente.
    gaps: [[ein, eine], [eine, ein]]
    help:
      - Heißt es der, die oder das Frosch? Und wie ist es bei Ente?
      - Zu Nomen mit „die“ gehört der längere Artikel.
    solution:
      - Aus „der Frosch“ wird **ein** Frosch.
      - Aus „die Ente“ wird **eine** Ente.
    altRoute:
      format: matchPairs
      prompt: Finde zuerst die bestimmten Artikel.
      pairs: [[der, Frosch @frog], [die, Ente @duck]]
      help: [Ente hat denselben Artikel wie Gans.]
      solution: [Es heißt „der Frosch“ und „die Ente“.]
  - id: nomen-ohne-bild
    difficulty: 2
    format: multipleChoice
    prompt: Mache die Artikelprobe. Welche Wörter sind Nomen?
    correct: [TISCH, BLUME, KIND]
    wrong: [((OFT|oft)), LEISE, SINGT]
    help:
      - Setze der, die oder das vor jedes Wort.
      - Von welchen Wörtern kann es viele geben?
    solution:
      - "Bei drei Wörtern passt ein Artikel: der Tisch, die Blume, das Kind."
      - Darum sind **Tisch**, **Blume** und **Kind** Nomen.
    altRoute:
      format: singleChoice
      prompt: Wo klappt die Artikelprobe?
      correct: ((DER|der)) TISCH
      wrong: [((DER|der)) ((OFT|oft))]
      help: ["Sprich weiter: Hier steht …"]
      solution: [„Der Tisch“ passt. Tisch ist ein Nomen.]
  - id: nomen-zaehlen-opa
    difficulty: 2
    format: numberInput
    prompt: Wie viele Nomen stehen in diesem Satz?
    figure: { type: text, text: OPA KAUFT SCHNELL BROT UND MILCH., picture: shopping-cart }
    answer: 3
    help:
      - Prüfe Wort für Wort, ob ein Artikel davor passt.
      - Zähle die Dinge und vergiss den Menschen nicht.
    solution:
      - "Die Artikelprobe zeigt: der Opa, das Brot, die Milch."
      - Das sind **3** Nomen.
    altRoute:
      format: trueFalse
      prompt: Das Wort „Opa“ ist ein Nomen.
      figure: (Opa) @old-man-medium-dark
      answer: true
      help: [Passt ein Artikel vor Opa?]
      solution: [Es heißt „der Opa“. Wörter für Menschen sind Nomen.]
  - id: sauer-kein-nomen
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz ist das letzte Wort ein Nomen.
    figure: { type: text, text: DIE ZITRONE IST SAUER., picture: lemon }
    answer: false
    help:
      - Lies nur das Wort vor dem Punkt.
      - Nennt es ein Ding? Oder sagt es, wie etwas schmeckt?
    solution:
      - Das Wort „sauer“ sagt, wie die Zitrone ist. Es ist **kein Nomen**.
      - Das Nomen im Satz ist „Zitrone“.
    altRoute:
      format: singleChoice
      prompt: Was kannst du in einen Korb legen?
      correct: ZITRONE
      wrong: [SAUER]
      help: [Denke an den Obststand.]
      solution: [Die Zitrone kannst du anfassen. Zitrone ist das Nomen.]
  - id: artikel-tippen-maus
    difficulty: 2
    format: tapImage
    prompt: Tippe die beiden Artikel an.
    figure: { type: wordCards, words: [Heute, findet, die, Maus, eine, Nuss.], picture: mouse }
    answer: ["#3", "#5"]
    help:
      - Suche zuerst Maus und Nuss im Satz.
      - Welche kleinen Wörter begleiten diese Nomen?
    solution:
      - Vor „Maus“ steht der bestimmte Artikel **die**.
      - Vor „Nuss“ steht der unbestimmte Artikel **eine**.
    altRoute:
      format: tapImage
      prompt: Tippe den Begleiter des Nomens an.
      figure: { type: wordCards, words: [eine, Nuss] }
      answer: ["#1"]
      help: [Ein Begleiter steht vor seinem Nomen.]
      solution: [„Eine“ begleitet das Nomen „Nuss“.]
  - id: artikel-reihe
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe zu jedem Bild den Artikel. Beginne links.
    figure: { type: scene, backdrop: plain, rows: [[Schaf @ewe, Kuh @cow, Esel @donkey, Ziege @goat]] }
    pads: [der, die, das]
    answer: [das, die, der, die]
    help:
      - "Sprich zu jedem Tier: Im Stall steht …"
      - Kuh und Ziege haben denselben Artikel.
    solution:
      - Es heißt das Schaf, die Kuh, der Esel und die Ziege.
      - Du tippst also **das, die, der, die**.
    altRoute:
      format: matchPairs
      prompt: Welcher Artikel gehört zu welchem Tier?
      pairs: [[das, Schaf @ewe], [der, Esel @donkey]]
      help: [Schaf hat denselben Artikel wie Lamm.]
      solution: [Es heißt „das Schaf“ und „der Esel“.]

  - id: satz-reparieren-vogel
    difficulty: 3
    format: tapImage
    prompt: Zwei Wörter müssen großgeschrieben werden. Tippe sie an.
    figure: { type: wordCards, words: [Der, kleine, vogel, baut, ein, weiches, nest.], picture: bird }
    answer: ["#3", "#7"]
    help:
      - Zwischen Artikel und Nomen kann noch ein anderes Wort stehen.
      - Wer baut hier? Und was wird gebaut?
    solution:
      - Die Wörter „kleine“ und „weiches“ sagen nur, wie etwas ist.
      - Die Nomen sind **Vogel** und **Nest**. Du schreibst sie groß.
    altRoute:
      format: tapImage
      prompt: Tippe das Wort für ein Tier an.
      figure: { type: wordCards, words: [DER, KLEINE, VOGEL] }
      answer: ["#3"]
      help: [Das Tier hat Federn.]
      solution: [Vogel ist ein Nomen. Du schreibst es groß.]
  - id: richtiger-satz-hase
    difficulty: 3
    format: singleChoice
    prompt: Welcher Satz ist richtig geschrieben?
    figure: (Hase) @rabbit
    correct: Der Hase frisst Gras.
    wrong: [Der Hase frisst gras., Der Hase Frisst Gras., Der hase frisst Gras.]
    help:
      - Groß schreibst du hier nur den Satzanfang und die Nomen.
      - Ein Nomen bleibt ein Nomen, auch wenn kein Artikel davorsteht.
    solution:
      - Der Hase und das Gras sind Nomen. Das Wort „frisst“ ist keines.
      - Richtig ist **Der Hase frisst Gras.**
    altRoute:
      format: multipleChoice
      prompt: Welche Wörter stehen für ein Tier oder eine Pflanze?
      correct: [HASE, GRAS]
      wrong: [FRISST]
      help: [Was kannst du auf einer Wiese entdecken?]
      solution: [Hase und Gras sind Nomen.]
  - id: gefuehle-nomen
    difficulty: 3
    format: multipleChoice
    prompt: Manche Nomen kann man nicht anfassen. Finde sie mit der Artikelprobe.
    figure: (nachdenkliches Gesicht) @thinking-face
    correct: [FREUDE, ((MUT|Mut))]
    wrong: [FROH, MUTIG]
    help:
      - Auch Gefühle haben Namen.
      - "Probiere jedes Wort im Satz: Ich habe viel …"
    solution:
      - Du kannst „die Freude“ und „der Mut“ sagen.
      - Darum sind **Freude** und **Mut** Nomen.
    altRoute:
      format: singleChoice
      prompt: Was passt zusammen?
      correct: ((DER|der)) ((MUT|Mut))
      wrong: [((DER|der)) MUTIG]
      help: ["Sprich weiter: Zum Springen fehlt mir …"]
      solution: [Es heißt „der Mut“. Mut ist ein Nomen.]
  - id: bestimmt-unbestimmt
    difficulty: 3
    format: clozeSelect
    prompt: Beide Sätze erzählen vom selben Drachen. Setze die Artikel ein.
    figure: (Drache) @dragon
    text: Es war einmal _ Drache. _ Drache hieß Funke.
    gaps: [[ein, der], [Der, Ein]]
    help:
      - Im ersten Satz kennst du den Drachen noch nicht.
      - Im zweiten Satz kennst du ihn schon. Dann passt sein bestimmter Artikel.
    solution:
      - "Zuerst ist er unbekannt: Es war einmal **ein** Drache."
      - "Danach ist genau dieser gemeint: **Der** Drache hieß Funke."
    altRoute:
      format: singleChoice
      prompt: Wie beginnt ein Märchen?
      correct: Es war einmal ein König.
      wrong: [Es war einmal der König.]
      help: [Noch kennt niemand diesen König.]
      solution: [Der König ist noch unbekannt. Darum heißt es „ein König“.]
  - id: warum-gross
    difficulty: 3
    format: singleChoice
    prompt: Warum ist das Wort „Heute“ hier großgeschrieben?
    figure: { type: text, text: "**Heute** scheint die Sonne.", picture: sun }
    correct: Es steht am Satzanfang.
    wrong: [Es ist ein Nomen., Es ist ein wichtiges Wort.]
    help:
      - "Stelle den Satz um: Die Sonne scheint heute."
      - Jetzt ist das Wort klein. Was hat sich verändert?
    solution:
      - Mitten im Satz schreibst du „heute“ klein. Es ist kein Nomen.
      - Hier ist es groß, weil es **am Satzanfang** steht.
    altRoute:
      format: tapImage
      prompt: Tippe das erste Wort des Satzes an.
      figure: { type: wordCards, words: [Heute, scheint, die, Sonne.] }
      answer: ["#1"]
      help: [Du liest von links nach rechts.]
      solution: [„Heute“ ist das erste Wort. Das erste Wort ist immer groß.]
  - id: nomen-zaehlen-zoo
    difficulty: 3
    format: numberInput
    prompt: Wie viele Wörter musst du noch großschreiben?
    figure: { type: text, text: Im zoo sieht meine tante einen löwen und zwei affen., picture: lion }
    answer: 4
    help:
      - Der Satzanfang ist schon groß. Suche nur die Nomen.
      - Wo spielt der Satz? Wer schaut? Welche Tiere sind da?
    solution:
      - Die Nomen sind Zoo, Tante, Löwen und Affen.
      - Du musst noch **4** Wörter großschreiben.
    altRoute:
      format: multipleChoice
      prompt: Vor welche Wörter passt „der“ oder „die“?
      correct: [((ZOO|Zoo)), TANTE]
      wrong: [((UND|und))]
      help: [Suche einen Ort und einen Menschen.]
      solution: [Der Zoo und die Tante sind Nomen.]
  - id: immer-nach-artikel
    difficulty: 3
    format: trueFalse
    prompt: Das Wort direkt nach einem Artikel ist immer ein Nomen.
    figure: { type: text, text: das rote Auto, picture: automobile }
    answer: false
    help:
      - Suche auf der Karte den Artikel.
      - Welches Wort folgt darauf? Ist es groß oder klein geschrieben?
    solution:
      - Nach „das“ steht hier „rote“. Das Nomen „Auto“ kommt erst danach.
      - Die Aussage **stimmt nicht**.
    altRoute:
      format: tapImage
      prompt: Tippe das Nomen an.
      figure: { type: wordCards, words: [das, rote, Auto], picture: automobile }
      answer: ["#3"]
      help: [Achte auf den großen Buchstaben.]
      solution: [Auto ist das Nomen. Es steht erst an dritter Stelle.]
  - id: nomen-hoeren-tulpe
    difficulty: 3
    format: listenAndChoose
    prompt: Höre den Satz. Wofür steht sein einziges Nomen?
    listen: Dort drüben blüht schon eine gelbe Tulpe.
    correct: für eine Pflanze
    wrong: [für einen Menschen, für ein Tier]
    help:
      - Sprich den Satz langsam nach.
      - Das Nomen kommt ganz am Schluss.
    solution:
      - Das Nomen im Satz ist „Tulpe“.
      - Es steht **für eine Pflanze**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort aus dem Satz ist das Nomen?
      correct: TULPE
      wrong: [DORT, SCHON]
      help: [Was kannst du in eine Vase stellen?]
      solution: [Es heißt „die Tulpe“. Tulpe ist das Nomen.]
