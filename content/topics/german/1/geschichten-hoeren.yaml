title: Geschichten hören
order: 12
picture: headphone
competenceArea: Sich mit Texten und anderen Medien auseinandersetzen
prerequisites: [german-1-reime]
acceptedWords: [Minka]
exercises:
  - id: wer-klopft
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Geschichte. Wer kommt zu Besuch?
    listen: "Der Bär sitzt in seiner Höhle. Da klopft es. Draußen steht der Igel und sagt: „Guten Tag!“"
    correct: (Igel) @hedgehog
    wrong: [(Bär) @bear, (Fuchs) @fox]
    help:
      - Ein Tier ist schon zu Hause. Ein anderes kommt dazu.
      - Höre auf die Stelle nach dem Klopfen.
    solution:
      - Der Bär wohnt in der Höhle.
      - Draußen steht der **Igel**. Er ist der Besuch.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Satz. Wer steht draußen?
      listen: Draußen steht der Igel.
      correct: (Igel) @hedgehog
      wrong: [(Bär) @bear]
      help: [Das Tier hat Stacheln.]
      solution: [Der Igel steht draußen.]
  - id: was-findet-mila
    difficulty: 1
    format: listenAndChoose
    prompt: Was findet Mila im Sand?
    listen: Mila gräbt im Sand. Auf einmal glänzt dort etwas. Es ist ein kleiner Schlüssel.
    correct: (Schlüssel) @key
    wrong: [(Ring) @ring, (Muschel) @spiral-shell]
    help:
      - Glänzen können viele Dinge. Höre bis ganz zum Schluss.
      - Mit dem Fund kann man etwas öffnen.
    solution:
      - Der letzte Satz verrät, was da glänzt.
      - Mila findet einen **Schlüssel**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Schluss. Was ist es?
      listen: Es ist ein kleiner Schlüssel.
      correct: (Schlüssel) @key
      wrong: [(Ring) @ring]
      help: [Achte auf das letzte Wort.]
      solution: [Es ist ein Schlüssel.]
  - id: wetter
    difficulty: 1
    format: trueFalse
    prompt: In der Geschichte regnet es.
    figure: (Junge) @boy-medium-dark
    listen: Sami schaut aus dem Fenster. Es regnet. Schnell zieht er seine Stiefel an und hüpft in eine Pfütze.
    answer: true
    help:
      - Was sieht Sami, als er aus dem Fenster schaut?
      - Überlege, woher die Pfütze kommt.
    solution:
      - Du hörst den Satz „Es regnet“.
      - Das **stimmt** also. Darum gibt es auch Pfützen.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wetter entstehen Pfützen?
      correct: (Regen) @cloud-with-rain
      wrong: [(Sonne) @sun]
      help: [Pfützen sind aus Wasser.]
      solution: [Pfützen entstehen bei Regen.]
  - id: katze-schlaeft
    difficulty: 1
    format: trueFalse
    prompt: Die Katze schläft im Bett.
    figure: (Katze) @cat
    listen: Die Katze Minka ist müde. Sie klettert in einen Korb. Dort schläft sie ein.
    answer: false
    help:
      - Höre darauf, wohin Minka klettert.
      - Kommt in der Geschichte überhaupt ein Bett vor?
    solution:
      - Minka klettert in einen Korb.
      - Sie schläft **im Korb** und nicht im Bett.
    altRoute:
      format: listenAndChoose
      prompt: Wohin klettert die Katze?
      listen: Sie klettert in einen Korb.
      correct: (Korb) @basket
      wrong: [(Bett) @bed]
      help: [Das Wort beginnt wie „Katze“.]
      solution: [Sie klettert in den Korb.]
  - id: entenkinder
    difficulty: 1
    format: numberInput
    prompt: Wie viele Küken hat die Ente?
    figure: (Ente) @duck
    listen: Die Ente watschelt zum Teich. Ihre vier Küken laufen hinterher. Platsch, alle sind im Wasser!
    answer: 4
    help:
      - In der Geschichte kommt nur eine Zahl vor.
      - Du hörst sie direkt vor dem Wort „Küken“.
    solution:
      - Es heißt „Ihre vier Küken laufen hinterher“.
      - Die Ente hat **4** Küken.
    altRoute:
      format: listenAndChoose
      prompt: Welche Zahl hörst du?
      listen: vier Küken
      correct: 4
      wrong: [2]
      help: [Zeige die Zahl mit den Fingern.]
      solution: [Du hörst die Zahl vier.]
  - id: versteck
    difficulty: 1
    format: tapImage
    prompt: Wo versteckt sich Jonas? Tippe darauf.
    listen: Die Kinder spielen Verstecken. Jonas läuft am Baum vorbei. Er kriecht ins Zelt und ist ganz still.
    figure: { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Haus) @house, (Zelt) @tent]] }
    answer: [Zelt]
    help:
      - An einem Ort läuft Jonas nur vorbei.
      - Wo kriecht er hinein?
    solution:
      - Am Baum bleibt Jonas nicht stehen.
      - Er versteckt sich im **Zelt**.
    altRoute:
      format: listenAndChoose
      prompt: Wohin kriecht Jonas?
      listen: Er kriecht ins Zelt.
      correct: (Zelt) @tent
      wrong: [(Haus) @house]
      help: [Es ist aus Stoff.]
      solution: [Jonas kriecht ins Zelt.]
  - id: picknick
    difficulty: 1
    format: multipleChoice
    prompt: Was packt Opa für den Ausflug ein?
    listen: Opa und Nele machen einen Ausflug. Opa packt einen Apfel und ein Brot ein. Dann geht es los.
    correct: [(Apfel) @red-apple, (Brot) @bread]
    wrong: [(Banane) @banana, (Käse) @cheese-wedge]
    help:
      - Schau beim Hören auf die Bilder und zeige mit.
      - Opa nimmt zwei Dinge mit.
    solution:
      - Opa packt einen **Apfel** und ein **Brot** ein.
      - Banane und Käse kommen nicht vor.
    altRoute:
      format: listenAndChoose
      prompt: Welches Obst hörst du?
      listen: Opa packt einen Apfel ein.
      correct: (Apfel) @red-apple
      wrong: [(Banane) @banana]
      help: [Es beginnt mit A.]
      solution: [Opa packt einen Apfel ein.]
  - id: waldfest
    difficulty: 1
    format: matchPairs
    prompt: Wer spielt welches Instrument? Verbinde.
    listen: Im Wald ist ein Fest. Der Hase spielt Trommel. Der Fuchs spielt Gitarre. Alle tanzen.
    pairs: [[(Hase) @rabbit, (Trommel) @drum], [(Fuchs) @fox, (Gitarre) @guitar]]
    help:
      - Achte beim ersten Hören nur auf den Hasen.
      - Das Instrument kommt immer gleich nach dem Tier.
    solution:
      - Der Hase spielt **Trommel**.
      - Der Fuchs spielt **Gitarre**.
    altRoute:
      format: listenAndChoose
      prompt: Was spielt der Hase?
      listen: Der Hase spielt Trommel.
      correct: (Trommel) @drum
      wrong: [(Gitarre) @guitar]
      help: [Man schlägt darauf.]
      solution: [Der Hase spielt Trommel.]

  - id: maus-spaziert
    difficulty: 2
    format: dragOrder
    prompt: Wen trifft die Maus zuerst? Ordne der Reihe nach.
    listen: Die Maus geht spazieren. Zuerst trifft sie den Frosch. Dann begegnet sie der Schnecke. Zum Schluss besucht sie den Hasen.
    order: [(Frosch) @frog, (Schnecke) @snail, (Hase) @rabbit]
    help:
      - Achte auf die Wörter „zuerst“, „dann“ und „zum Schluss“.
      - Lege ein Tier und höre die Geschichte noch einmal.
    solution:
      - Zuerst kommt der **Frosch**, dann die **Schnecke**.
      - Zum Schluss kommt der **Hase**.
    altRoute:
      format: listenAndChoose
      prompt: Höre den Anfang. Wen trifft die Maus?
      listen: Zuerst trifft sie den Frosch.
      correct: (Frosch) @frog
      wrong: [(Hase) @rabbit]
      help: [Das Tier quakt.]
      solution: [Der Frosch kommt an die erste Stelle.]
  - id: wie-fuehlt-sich-ben
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Gesicht macht Ben am Ende?
    listen: Bens Ballon fliegt davon. Ben weint. Da schenkt ihm seine Schwester ihren Ballon. Nun lacht Ben wieder.
    correct: (fröhlich) @grinning-face-with-smiling-eyes
    wrong: [(traurig) @crying-face, (wütend) @angry-face]
    help:
      - Bens Gefühl ändert sich in der Geschichte.
      - Was tut Ben, nachdem er das Geschenk bekommt?
    solution:
      - Erst weint Ben. Am Ende lacht er wieder.
      - Sein Gesicht ist **fröhlich**.
    altRoute:
      format: listenAndChoose
      prompt: Welches Gesicht passt zu diesem Satz?
      listen: Nun lacht Ben wieder.
      correct: (lachen) @grinning-face-with-smiling-eyes
      wrong: [(weinen) @crying-face]
      help: [Schau auf die Münder.]
      solution: [Ben lacht.]
  - id: tierraetsel
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Tier erzählt von sich. Welches ist es?
    listen: Ich wohne auf dem Bauernhof. Ich habe vier Beine und fresse Gras. Aus meinem lockigen Fell macht man Wolle.
    correct: (Schaf) @ewe
    wrong: [(Kuh) @cow, (Huhn) @chicken]
    help:
      - Mit jedem Satz passen weniger Tiere.
      - Der letzte Hinweis hat mit warmen Pullovern zu tun.
    solution:
      - Das Huhn hat nur zwei Beine. Die Kuh gibt keine Wolle.
      - Es erzählt das **Schaf**.
    altRoute:
      format: singleChoice
      prompt: Von welchem Tier bekommen wir Wolle?
      figure: (Wolle) @yarn
      correct: (Schaf) @ewe
      wrong: [(Kuh) @cow]
      help: [Es ruft „mäh“.]
      solution: [Wolle kommt vom Schaf.]
  - id: zaubertrank
    difficulty: 2
    format: sequenceRhythm
    prompt: Koche die Zaubersuppe nach. Tippe die Zutaten der Reihe nach.
    listen: Die Hexe kocht eine Zaubersuppe. Erst nimmt sie eine Feder. Dann einen Stein. Und dann noch eine Feder. Puff!
    pads: [(Stein) @rock, (Blume) @blossom, (Feder) @feather]
    answer: [Feder, Stein, Feder]
    help:
      - Sprich die Zutaten wie einen Zauberspruch mit.
      - Eine Zutat kommt zweimal in den Topf, eine gar nicht.
    solution:
      - Die Hexe nimmt **Feder, Stein, Feder**.
      - Die Blume braucht sie nicht.
    altRoute:
      format: listenAndChoose
      prompt: Was kommt als Erstes in den Topf?
      listen: Erst nimmt sie eine Feder.
      correct: (Feder) @feather
      wrong: [(Stein) @rock]
      help: [Die Zutat ist ganz leicht.]
      solution: [Zuerst kommt eine Feder hinein.]
  - id: wer-kommt-nicht-vor
    difficulty: 2
    format: tapImage
    prompt: Welches Tier kommt in der Geschichte **nicht** vor?
    listen: Aylin ist im Zoo. Der Löwe gähnt. Der Affe schaukelt. Und der Elefant spritzt Aylin nass.
    figure: { type: scene, backdrop: meadow, rows: [[(Elefant) @elephant, (Zebra) @zebra], [(Löwe) @lion, (Affe) @monkey]] }
    answer: [Zebra]
    help:
      - Schau jedes Tier an, sobald du es hörst.
      - Drei Tiere tun etwas. Welches bleibt übrig?
    solution:
      - Du hörst vom Löwen, vom Affen und vom Elefanten.
      - Das **Zebra** kommt nicht vor.
    altRoute:
      format: multipleChoice
      prompt: Höre ein Stück. Welche Tiere kommen vor?
      listen: Der Löwe gähnt. Der Affe schaukelt.
      correct: [(Löwe) @lion, (Affe) @monkey]
      wrong: [(Zebra) @zebra]
      help: [In jedem Satz steckt ein Tier.]
      solution: [Löwe und Affe kommen vor.]
  - id: wer-faehrt-womit
    difficulty: 2
    format: matchPairs
    prompt: Wie kommen die Tiere zum Fest? Verbinde.
    listen: Die Eule feiert ein Fest. Der Bär kommt mit dem Bus. Mit dem Fahrrad kommt der Affe. Und der Pinguin reist mit dem Schiff.
    pairs: [[(Bär) @bear, (Bus) @bus], [(Affe) @monkey, (Fahrrad) @bicycle], [(Pinguin) @penguin, (Schiff) @ship]]
    help:
      - Stell dir jedes Tier auf seinem Fahrzeug vor.
      - Einmal hörst du erst das Fahrzeug und dann das Tier.
    solution:
      - Der Bär nimmt den **Bus** und der Affe das **Fahrrad**.
      - Der Pinguin kommt mit dem **Schiff**.
    altRoute:
      format: listenAndChoose
      prompt: Wer fährt Fahrrad?
      listen: Mit dem Fahrrad kommt der Affe.
      correct: (Affe) @monkey
      wrong: [(Bär) @bear]
      help: [Das Tier steht am Ende des Satzes.]
      solution: [Der Affe fährt Fahrrad.]
  - id: drache-angst
    difficulty: 2
    format: trueFalse
    prompt: Der Drache hilft der Prinzessin.
    figure: (Drache) @dragon
    listen: Die Prinzessin friert, denn ihr Ofen ist aus. Da kommt ein Drache. Er pustet eine kleine Flamme in den Ofen. Nun wird es warm.
    answer: true
    help:
      - Welche Sorge hat die Prinzessin am Anfang?
      - Geht es ihr nach dem Besuch besser oder schlechter?
    solution:
      - Der Drache macht den Ofen wieder an.
      - So **hilft** er der frierenden Prinzessin.
    altRoute:
      format: singleChoice
      prompt: Die Prinzessin friert. Was braucht sie?
      correct: (Wärme) @fire
      wrong: [(Kälte) @snowflake]
      help: [Was wünschst du dir im Winter?]
      solution: [Sie braucht Wärme. Die bringt der Drache.]
  - id: koffer-packen
    difficulty: 2
    format: sorting
    prompt: Was nimmt Luis mit? Was bleibt zu Hause?
    listen: Luis schläft heute bei Oma. Er packt den Teddy und die Zahnbürste ein. Der Ball und die Trommel bleiben zu Hause.
    groups:
      - { category: kommt mit @backpack, items: [(Teddy) @teddy-bear, (Zahnbürste) @toothbrush] }
      - { category: bleibt da @house, items: [(Ball) @soccer-ball, (Trommel) @drum] }
    help:
      - Du hörst alle vier Dinge, immer zwei zusammen.
      - Welche beiden nennt der Satz mit „Er packt“?
    solution:
      - Luis nimmt **Teddy** und **Zahnbürste** mit.
      - "**Ball** und **Trommel** bleiben zu Hause."
    altRoute:
      format: listenAndChoose
      prompt: Was packt Luis ein?
      listen: Er packt den Teddy und die Zahnbürste ein.
      correct: (Teddy) @teddy-bear
      wrong: [(Ball) @soccer-ball]
      help: [Damit kann er kuscheln.]
      solution: [Der Teddy kommt mit.]

  - id: wo-ist-der-schneemann
    difficulty: 3
    format: listenAndChoose
    prompt: Wer hat den Schneemann verschwinden lassen?
    listen: Lotte baut einen Schneemann. Ein Hund schaut zu. Am nächsten Tag ist es hell und warm. Am Abend liegt da nur noch eine Pfütze.
    correct: (die Sonne) @sun
    wrong: [(der Hund) @dog, (Lotte) @girl-light]
    help:
      - Die Geschichte verrät es nicht direkt. Achte auf das Wetter.
      - Wann wird aus Schnee eine Pfütze?
    solution:
      - An einem warmen Tag schmilzt Schnee zu Wasser.
      - Das war **die Sonne**.
    altRoute:
      format: singleChoice
      prompt: Was wird aus Schnee, wenn es warm ist?
      correct: (Wasser) @droplet
      wrong: [(Stein) @rock]
      help: [Denke an eine Flocke auf deiner Hand.]
      solution: [Wärme lässt den Schnee schmelzen.]
  - id: wie-geht-es-weiter
    difficulty: 3
    format: listenAndChoose
    prompt: Was holt Papa wohl als Nächstes?
    listen: "Papa liest am Abend vor. Plötzlich geht das Licht aus. Es ist ganz dunkel. Papa sagt: „Warte, gleich können wir weiterlesen.“"
    correct: (Taschenlampe) @flashlight
    wrong: [(Brille) @glasses, (Buch) @closed-book]
    help:
      - Warum kann Papa nicht mehr vorlesen?
      - Welches Ding hilft gegen die Dunkelheit?
    solution:
      - Zum Lesen fehlt nur das Licht.
      - Papa holt wohl eine **Taschenlampe**.
    altRoute:
      format: listenAndChoose
      prompt: Was fehlt auf einmal?
      listen: Plötzlich geht das Licht aus.
      correct: (Licht) @light-bulb
      wrong: [(Buch) @closed-book]
      help: [Danach ist es dunkel.]
      solution: [Das Licht fehlt.]
  - id: wo-spielt-es
    difficulty: 3
    format: listenAndChoose
    prompt: Wo spielt diese Geschichte?
    listen: Noah zieht die Schuhe aus. Der Sand ist warm. Eine Möwe schreit. Da rollt eine Welle über seine Füße.
    correct: (am Strand) @beach-with-umbrella
    wrong: [(auf dem Spielplatz) @playground-slide, (in den Bergen) @snow-capped-mountain]
    help:
      - Der Ort wird nicht genannt. Sammle Hinweise.
      - Sand gibt es an mehreren Orten. Wo gibt es auch Wellen?
    solution:
      - Sand, Möwe und Welle gehören zum Meer.
      - Noah ist **am Strand**.
    altRoute:
      format: listenAndChoose
      prompt: Was spürt Noah an den Füßen?
      listen: Da rollt eine Welle über seine Füße.
      correct: (Wasser) @water-wave
      wrong: [(Schnee) @snowflake]
      help: [Woraus besteht eine Welle?]
      solution: [Er spürt das Wasser des Meeres.]
  - id: tiere-im-boot
    difficulty: 3
    format: numberInput
    prompt: Wie viele Tiere sitzen am Ende im Boot?
    figure: (Boot) @canoe
    listen: Ein Hund und eine Katze sitzen im Boot. Ein Frosch hüpft dazu. Der Katze wird es zu eng. Sie springt ans Ufer.
    answer: 2
    help:
      - Spiele die Geschichte mit den Fingern nach.
      - Ein Tier steigt ein. Aber ein anderes steigt auch aus.
    solution:
      - Die Katze ist fort. Hund und Frosch bleiben.
      - Im Boot sitzen **2** Tiere.
    altRoute:
      format: numberInput
      prompt: Höre nur den Anfang. Wie viele Tiere sind es?
      listen: Ein Hund und eine Katze sitzen im Boot. Ein Frosch hüpft dazu.
      answer: 3
      help: [Strecke für jedes Tier einen Finger aus.]
      solution: [Erst sind es 3 Tiere. Danach springt die Katze hinaus.]
  - id: geflunkert
    difficulty: 3
    format: multipleChoice
    prompt: Opa flunkert. Welche Tiere tun etwas Unmögliches?
    listen: Opa erzählt. Heute war ich auf dem Bauernhof. Die Kuh fraß Gras. Das Schwein las Zeitung. Der Hahn krähte. Und das Pferd backte Kuchen.
    correct: [(Schwein) @pig, (Pferd) @horse]
    wrong: [(Kuh) @cow, (Hahn) @rooster]
    help:
      - Frage dich nach jedem Satz, ob es das wirklich gibt.
      - Zwei Tiere tun etwas, das nur Menschen können.
    solution:
      - Ein **Schwein** kann nicht lesen und ein **Pferd** nicht backen.
      - So etwas gibt es nur in erfundenen Geschichten.
    altRoute:
      format: trueFalse
      prompt: Ein echtes Schwein kann Zeitung lesen.
      figure: (Zeitung) @newspaper
      answer: false
      help: [Lernen Schweine Buchstaben?]
      solution: [Das hat Opa erfunden.]
  - id: vorher-gegessen
    difficulty: 3
    format: dragOrder
    prompt: Was tut Ida zuerst, danach und zuletzt? Ordne.
    listen: Ida liegt schon im Bett. Sie denkt an ihren Tag. Am Morgen war sie in der Schule. Am Nachmittag ist sie Fahrrad gefahren.
    order: [(Schule) @school, (Fahrrad) @bicycle, (Bett) @bed]
    help:
      - Die Geschichte beginnt mit dem Ende des Tages.
      - Was war am Morgen? Damit fängst du an.
    solution:
      - Morgens ist Ida in der **Schule**. Nachmittags fährt sie **Fahrrad**.
      - Zuletzt liegt sie im **Bett** und erinnert sich.
    altRoute:
      format: listenAndChoose
      prompt: Wo war Ida am Morgen?
      listen: Am Morgen war sie in der Schule.
      correct: (Schule) @school
      wrong: [(Spielplatz) @playground-slide]
      help: [Dort lernt sie lesen.]
      solution: [Die Schule kommt zuerst.]
  - id: titelbild
    difficulty: 3
    format: listenAndChoose
    prompt: Welcher Titel passt zur ganzen Geschichte?
    figure: (Buch) @open-book
    listen: Die kleine Eule traut sich nicht zu fliegen. Jeden Abend übt sie auf ihrem Ast. Eines Tages breitet sie die Flügel aus. Sie fliegt!
    correct: Die Eule lernt fliegen
    wrong: [Die Eule sucht Futter, Die Eule baut ein Nest]
    help:
      - Ein Titel sagt, worum es vor allem geht.
      - Was kann die Eule am Ende, was sie am Anfang nicht konnte?
    solution:
      - Die Eule übt, bis sie es schafft.
      - Dazu passt **Die Eule lernt fliegen**.
    altRoute:
      format: listenAndChoose
      prompt: Was schafft die Eule am Ende?
      listen: Sie breitet die Flügel aus. Sie fliegt!
      correct: fliegen
      wrong: [fressen]
      help: [Dafür braucht sie ihre Flügel.]
      solution: [Am Ende fliegt die Eule.]
  - id: wer-hat-genascht
    difficulty: 3
    format: trueFalse
    prompt: Der Bär sagt die Wahrheit.
    figure: { type: scene, backdrop: forest, rows: [[(Bär) @bear, (Honig) @honey-pot, (Hase) @rabbit]] }
    listen: "Der Bär schleckt heimlich den Honigtopf leer. Später fragt der Hase: „Wo ist mein Honig?“ Der Bär sagt: „Das weiß ich nicht.“"
    answer: false
    help:
      - Vergleiche, was der Bär tut und was er sagt.
      - Wer hat den Honig gefressen? Kann der Bär das wissen?
    solution:
      - Der Bär hat den Honig selbst gefressen. Er weiß also Bescheid.
      - Er sagt **nicht die Wahrheit**.
    altRoute:
      format: listenAndChoose
      prompt: Wer nascht den Honig?
      listen: Der Bär schleckt heimlich den Honigtopf leer.
      correct: (Bär) @bear
      wrong: [(Hase) @rabbit]
      help: [Das Tier wird gleich am Anfang genannt.]
      solution: [Der Bär nascht den Honig.]
