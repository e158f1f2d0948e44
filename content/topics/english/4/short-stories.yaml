# The English voice mispronounces "live", so ((shown|spoken)) respells it.
title: Short stories
order: 6
picture: open-book
competenceArea: Kommunikative Kompetenz
prerequisites: [english-4-my-day, english-4-wild-animals]
acceptedWords: [Fred]
exercises:
  - id: main-character
    difficulty: 1
    format: listenAndChoose
    prompt: Von wem handelt die Geschichte?
    listen: <<This is Fred. Fred is a little green frog. He jumps all day.>>
    correct: (Frosch) @frog
    wrong: [(Fuchs) @fox, (Krokodil) @crocodile]
    help: [Im zweiten Satz hörst du Größe und Farbe., <<He jumps>> heißt „er springt“.]
    solution: [Fred ist klein und grün und springt den ganzen Tag., Er ist ein <<frog>>. Das heißt **Frosch**.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<frog>>“ quakt am Teich. Wer ist das?
      correct: (Frosch) @frog
      wrong: [(Fuchs) @fox]
      help: [Er war einmal eine Kaulquappe.]
      solution: [<<Frog>> heißt Frosch.]
  - id: setting
    difficulty: 1
    format: listenAndChoose
    prompt: Wo spielt die Geschichte?
    listen: <<A king and a queen ((live|liv)) in a big castle. It has got three towers.>>
    correct: (Burg) @castle
    wrong: [(Zelt) @tent, (Schiff) @ship]
    help: [<<King>> und <<queen>> tragen Kronen., <<Towers>> sind Türme.]
    solution: [König und Königin wohnen in einem Gebäude mit Türmen., <<Castle>> heißt **Burg** oder Schloss.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<castle>>“ hat dicke Mauern. Was ist das?
      correct: (Burg) @castle
      wrong: [(Zelt) @tent]
      help: [Was ist aus Stein gebaut?]
      solution: [<<Castle>> heißt Burg.]
  - id: pirate-box
    difficulty: 1
    format: tapImage
    prompt: Was findet die Piratin in der Kiste? Tippe darauf.
    listen: <<The pirate opens the box. What is in it? An old shoe!>>
    figure: { type: scene, backdrop: plain, rows: [[(Krone) @crown, (Münze) @coin], [(Schuh) @mans-shoe, (Schlüssel) @old-key]] }
    answer: [Schuh]
    help: [Der Fund ist das allerletzte Wort., Es ist kein Schatz. Man kann es anziehen.]
    solution: [Die Piratin öffnet die Kiste., Darin liegt <<an old shoe>>. Das ist ein alter **Schuh**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Was ist es?
      listen: <<An old shoe.>>
      correct: (Schuh) @mans-shoe
      wrong: [(Krone) @crown]
      help: [Das Wort klingt wie auf Deutsch.]
      solution: [<<Shoe>> heißt Schuh.]
  - id: lost-balloon
    difficulty: 1
    format: listenAndChoose
    prompt: Wie fühlt sich Ben am Ende?
    listen: <<Ben has got a balloon. The wind takes it away. Now Ben is sad.>>
    correct: (traurig) @crying-face
    wrong: [(fröhlich) @grinning-face, (müde) @yawning-face]
    help: [Was macht der Wind mit dem Ballon?, Das Gefühl hörst du im Satz mit <<now>>.]
    solution: [Der Wind trägt Bens Ballon fort., Ben ist <<sad>>. Das heißt **traurig**.]
    altRoute:
      format: singleChoice
      prompt: Wer „<<sad>>“ ist, muss manchmal weinen. Welches Gesicht passt?
      correct: (traurig) @crying-face
      wrong: [(fröhlich) @grinning-face]
      help: [Suche die Träne.]
      solution: [<<Sad>> heißt traurig.]
  - id: story-figures
    difficulty: 1
    format: matchPairs
    prompt: Diese Figuren kommen in vielen Geschichten vor. Verbinde.
    pairs: [[<<a dragon>>, (Drache) @dragon], [<<a ghost>>, (Geist) @ghost], [<<a princess>>, (Prinzessin) @princess-medium-dark]]
    help: [Vergleiche die Wortanfänge mit den deutschen Namen., Ein <<ghost>> spukt um Mitternacht.]
    solution: [<<Dragon>> ist der **Drache** und <<ghost>> der **Geist**., <<Princess>> ist die **Prinzessin**.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<dragon>>“ spuckt Feuer. Wer ist das?
      correct: (Drache) @dragon
      wrong: [(Geist) @ghost]
      help: [Er hat Schuppen.]
      solution: [<<Dragon>> heißt Drache.]
  - id: two-friends
    difficulty: 1
    format: trueFalse
    prompt: Das Bild passt zur Geschichte.
    listen: <<A cat and a mouse are good friends. They play with a ball.>>
    figure: { type: scene, backdrop: meadow, rows: [[(Maus) @mouse, (Ball) @soccer-ball, (Katze) @cat]] }
    answer: true
    help: [Welche zwei Tiere hörst du?, Prüfe dann das Spielzeug im zweiten Satz.]
    solution: [Katze und Maus sind gute Freunde und spielen Ball., Das Bild **passt** dazu.]
    altRoute:
      format: multipleChoice
      prompt: Wer sind „<<a cat and a mouse>>“? Wähle beide.
      correct: [(Katze) @cat, (Maus) @mouse]
      wrong: [(Hund) @dog]
      help: [Beide Namen ähneln den deutschen.]
      solution: [Es sind eine Katze und eine Maus.]
  - id: snowy-day
    difficulty: 1
    format: trueFalse
    prompt: Das Bild zeigt das Wetter in der Geschichte.
    listen: <<It is a cold day. It is snowing. Anna makes a snowman.>>
    figure: (Strand mit Sonnenschirm) @beach-with-umbrella
    answer: false
    help: [Was baut Anna?, Geht das an einem heißen Strand?]
    solution: [In der Geschichte ist es kalt und es **schneit**., Das Bild vom Strand passt nicht dazu.]
    altRoute:
      format: singleChoice
      prompt: Anna baut einen „<<snowman>>“. Was ist das?
      correct: (Schneemann) @snowman
      wrong: [(Burg) @castle]
      help: [„<<Man>>“ heißt Mann.]
      solution: [<<Snowman>> heißt Schneemann.]
  - id: caption
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz gehört unter dieses Bild?
    figure: { type: scene, backdrop: forest, rows: [[(Bär) @bear, (Honig) @honey-pot]] }
    correct: <<The bear finds some honey.>>
    wrong: [<<The bear finds some money.>>, <<The bird finds some honey.>>]
    help: [Prüfe in jedem Satz das Tier und den Fund., Beide beginnen auf Englisch wie auf Deutsch.]
    solution: [Im Bild findet ein Bär Honig., Dazu passt **<<The bear finds some honey.>>**]
    altRoute:
      format: singleChoice
      prompt: Wie heißt Honig auf Englisch?
      figure: (Honig) @honey-pot
      correct: <<honey>>
      wrong: [<<money>>]
      help: [Die ersten drei Buchstaben bleiben gleich.]
      solution: [Honig heißt <<honey>>. <<Money>> heißt Geld.]
  - id: journey
    difficulty: 2
    format: dragOrder
    prompt: Womit reist die Maus nacheinander? Ordne.
    listen: <<A mouse wants to visit her grandma. First she rides her bike. Then she takes a train. Then she goes by boat. Hello, Grandma!>>
    order: [(Fahrrad) @bicycle, (Zug) @locomotive, (Boot) @sailboat]
    help: [Nach <<first>> und <<then>> beginnt je ein Teil der Reise., Das letzte Stück führt über das Wasser.]
    solution: [Die Maus fährt zuerst **Fahrrad** und dann **Zug**., Mit dem **Boot** kommt sie bei Oma an.]
    altRoute:
      format: singleChoice
      prompt: „<<First she rides her bike.>>“ Womit beginnt die Reise?
      correct: (Fahrrad) @bicycle
      wrong: [(Boot) @sailboat]
      help: [Die Maus tritt in die Pedale.]
      solution: [Sie beginnt mit dem Fahrrad.]
  - id: witch-soup
    difficulty: 2
    format: multipleChoice
    prompt: Was wirft die Hexe in ihre Suppe? Wähle alles aus.
    listen: <<The witch is making soup. She puts in a carrot, a spider and two old socks. Yummy!>>
    correct: [(Karotte) @carrot, (Spinne) @spider, (Socken) @socks]
    wrong: [(Frosch) @frog, (Tomate) @tomato]
    help: [Die Zutaten folgen auf <<she puts in>>., Eine <<spider>> hat acht Beine.]
    solution: [Sie nimmt eine **Karotte** und eine **Spinne**., Dazu kommen zwei alte **Socken**.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<spider>>“ webt ein Netz. Wer ist das?
      correct: (Spinne) @spider
      wrong: [(Frosch) @frog]
      help: [Sie seilt sich an einem Faden ab.]
      solution: [<<Spider>> heißt Spinne.]
  - id: grandpas-glasses
    difficulty: 2
    format: singleChoice
    prompt: Wo ist Opas Brille?
    figure: { type: text, picture: glasses, text: <<Grandpa can't find his glasses. He looks under the bed. He looks in the kitchen. Mia laughs. They are on his head!>>, isSpoken: true }
    correct: auf seinem Kopf
    wrong: [unter seinem Bett, in seiner Hand]
    help: [<<He looks>> zeigt nur die Orte seiner Suche., Warum lacht Mia? Der letzte Satz verrät es.]
    solution: [Opa sucht unter dem Bett und in der Küche., Die Brille sitzt aber **auf seinem Kopf**.]
    altRoute:
      format: tapImage
      prompt: Einen Hut trägst du auf dem „<<head>>“. Tippe darauf.
      figure: { type: diagram, picture: body, regions: [Kopf, Hand] }
      answer: [Kopf]
      help: [Schau ganz nach oben.]
      solution: [<<Head>> heißt Kopf.]
  - id: dragon-birthday
    difficulty: 2
    format: numberInput
    prompt: Wie alt wird der Drache?
    listen: <<It is the dragon's birthday. Three friends come to his party. Today he is ninety-two years old!>>
    figure: (Drache) @dragon
    equation: _ Jahre
    answer: 92
    help: [Die erste Zahl nennt die Gäste., Vor <<years old>> hörst du erst den Zehner und dann den Einer.]
    solution: [Drei Freunde kommen zur Feier., Der Drache wird <<ninety-two>>. Das sind **92** Jahre.]
    altRoute:
      format: singleChoice
      prompt: „<<Sixty>>“ ist 60. Welche Zahl ist dann „<<ninety>>“?
      correct: 90
      wrong: [19]
      help: [Beide Wörter haben dieselbe Endung.]
      solution: [<<Ninety>> ist 90.]
  - id: hungry-rabbit
    difficulty: 2
    format: clozeSelect
    prompt: Ergänze die Geschichte so, dass sie Sinn ergibt.
    figure: (Kaninchen) @rabbit
    text: <<The rabbit is hungry. It eats a _. Now it is tired. It goes to _.>>
    gaps: [[<<carrot>>, <<car>>, <<cloud>>], [<<bed>>, <<bread>>, <<red>>]]
    help: [Was hilft gegen <<hungry>>?, <<Tired>> heißt müde. Wohin geht man dann?]
    solution: [Das hungrige Kaninchen frisst eine Karotte. Sie heißt **<<carrot>>**., Dann ist es müde und geht ins Bett. Das heißt **<<bed>>**.]
    altRoute:
      format: matchPairs
      prompt: Was möchtest du dann tun? Verbinde.
      pairs: [[<<hungry>>, essen @fork-and-knife-with-plate], [<<tired>>, schlafen @sleeping-face]]
      help: [Ein Wort klingt fast wie „hungrig“.]
      solution: [<<Hungry>> heißt hungrig und <<tired>> heißt müde.]
  - id: animal-band
    difficulty: 2
    format: matchPairs
    prompt: Die Tiere machen zusammen Musik. Wer spielt was?
    listen: <<Three animals start a band. The monkey plays the piano. The pig plays the guitar. The duck plays the trumpet.>>
    pairs: [[(Affe) @monkey, (Klavier) @musical-keyboard], [(Schwein) @pig, (Gitarre) @guitar], [(Ente) @duck, (Trompete) @trumpet]]
    help: [Vor <<plays>> steht das Tier und dahinter das Instrument., Achte bei jedem Anhören nur auf ein Tier.]
    solution: [Der Affe spielt **Klavier** und das Schwein **Gitarre**., Die Ente spielt **Trompete**.]
    altRoute:
      format: singleChoice
      prompt: „<<The pig plays the guitar.>>“ Was spielt das Schwein?
      correct: (Gitarre) @guitar
      wrong: [(Trompete) @trumpet]
      help: [Das letzte Wort beginnt mit G.]
      solution: [Das Schwein spielt Gitarre.]
  - id: scared-ghost
    difficulty: 2
    format: trueFalse
    prompt: Das Gespenst schläft mit Licht.
    figure: { type: text, picture: ghost, text: <<The little ghost doesn't like the dark. So he always sleeps with his lamp on.>>, isSpoken: true }
    answer: true
    help: [<<The dark>> ist die Dunkelheit., <<On>> und <<off>> stehen auf vielen Schaltern.]
    solution: [Der Satz **stimmt**. Das Gespenst mag die Dunkelheit nicht., Darum lässt es beim Schlafen die Lampe an.]
    altRoute:
      format: singleChoice
      prompt: „<<The lamp is on.>>“ Jetzt kannst du lesen. Wie ist es im Zimmer?
      correct: hell
      wrong: [dunkel]
      help: [Was brauchst du zum Lesen?]
      solution: [<<On>> heißt hier „an“. Es ist hell.]
  - id: fairy-tale
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Märchen wird hier erzählt?
    listen: <<A girl takes a cake to her grandma. In the forest she meets a wolf.>>
    correct: Rotkäppchen
    wrong: [Schneewittchen, Dornröschen]
    help: [Wen möchte das Mädchen besuchen?, Das letzte Wort nennt ein Tier.]
    solution: [Ein Mädchen bringt seiner Oma Kuchen und trifft im Wald einen Wolf., Das ist **Rotkäppchen**. Auf Englisch heißt es <<Little Red Riding Hood>>.]
    altRoute:
      format: multipleChoice
      prompt: Im Märchen kommen „<<grandma>>“ und „<<wolf>>“ vor. Wähle beide.
      correct: [(Oma) @old-woman-light, (Wolf) @wolf]
      wrong: [(Prinz) @prince-medium]
      help: [Gesucht sind eine Verwandte und ein Tier.]
      solution: [Es sind die Oma und der Wolf.]
  - id: who-ate-cake
    difficulty: 3
    format: listenAndChoose
    prompt: Wer hat wohl den Kuchen gefressen?
    listen: <<Oh no, the banana cake is gone! The cat is in the garden. The dog has got banana on his nose. The rabbit is sleeping.>>
    correct: (Hund) @dog
    wrong: [(Katze) @cat, (Kaninchen) @rabbit]
    help: [Die Geschichte nennt den Dieb nicht. Suche eine Spur., Bei welchem Tier hörst du noch einmal <<banana>>?]
    solution: [Der Bananenkuchen ist weg., Der **Hund** hat Banane an der Nase. Das verrät ihn.]
    altRoute:
      format: singleChoice
      prompt: „<<He has got banana on his nose.>>“ Was klebt an der Nase?
      correct: (Banane) @banana
      wrong: [(Honig) @honey-pot]
      help: [Schau auf das längste Wort.]
      solution: [An der Nase klebt Banane.]
  - id: ice-cream-order
    difficulty: 3
    format: dragOrder
    prompt: Die Sätze sind durcheinander. Ordne die Geschichte vom Anfang bis zum Ende.
    figure: (Eis) @soft-ice-cream
    order: [<<Tom buys an ice cream.>>, <<It falls on the ground.>>, <<A dog eats it up.>>, <<Now the dog is happy.>>]
    help: [Vor einem Satz mit <<it>> muss das Eis schon genannt sein., <<Now>> heißt „jetzt“ und leitet den Schluss ein.]
    solution: [Tom **kauft** ein Eis. Es **fällt** auf den Boden., Ein Hund **frisst** es auf und ist **glücklich**.]
    altRoute:
      format: singleChoice
      prompt: Mit welchem Satz kann eine Geschichte beginnen?
      correct: <<Tom buys an ice cream.>>
      wrong: [<<A dog eats it up.>>]
      help: ["<<It>> heißt „es“. Am Anfang weiß noch niemand, was damit gemeint ist."]
      solution: [Zuerst kauft Tom ein Eis.]
  - id: best-title
    difficulty: 3
    format: singleChoice
    prompt: Welche Überschrift passt zur ganzen Geschichte?
    figure: { type: text, text: <<Ali is new at school. He is alone. Emma gives him an apple. Now they play together every day.>>, isSpoken: true }
    correct: <<A new friend>>
    wrong: [<<The apple tree>>, <<Alone at home>>]
    help: [Ein einzelnes bekanntes Wort reicht für die Überschrift nicht., Am Anfang ist Ali allein. Was hat er am Ende gewonnen?]
    solution: [Ali ist neu und allein. Dann spielt er jeden Tag mit Emma., Es geht um eine neue Freundschaft. Dazu passt **<<A new friend>>**.]
    altRoute:
      format: singleChoice
      prompt: „<<They play together every day.>>“ Was erfährst du über die Kinder?
      correct: Sie sind Freunde.
      wrong: [Sie streiten oft.]
      help: [<<Together>> heißt zusammen.]
      solution: [Sie spielen jeden Tag zusammen. Sie sind <<friends>>.]
  - id: best-ending
    difficulty: 3
    format: listenAndChoose
    prompt: Welcher Satz passt als Schluss?
    listen: <<A snowman stands in the garden. Then spring comes. The sun is very warm.>>
    correct: <<Soon he is only water.>>
    wrong: [<<Soon he is much bigger.>>, <<Soon he is much colder.>>]
    help: [Wie ändert sich das Wetter in der Geschichte?, Was passiert mit Schnee in der Wärme?]
    solution: [Der Frühling kommt und der Schneemann schmilzt., Bald ist er nur noch Wasser. Das heißt **<<Soon he is only water.>>**]
    altRoute:
      format: singleChoice
      prompt: „<<The sun is very warm.>>“ Was passiert mit dem Schneemann?
      figure: (Schneemann) @snowman-without-snow
      correct: Er schmilzt.
      wrong: [Er wächst.]
      help: [<<Sun>> heißt Sonne.]
      solution: [In der warmen Sonne schmilzt er.]
  - id: lion-and-mouse
    difficulty: 3
    format: singleChoice
    prompt: Was zeigt diese alte Fabel?
    figure: { type: text, picture: lion, text: <<A big lion is in a net. He can't get out. A little mouse bites a hole in the net. The lion is free!>>, isSpoken: true }
    correct: Auch Kleine können Großen helfen.
    wrong: [Starke brauchen niemals Hilfe., "Wer zu viel will, verliert alles."]
    help: [<<Net>> heißt Netz und <<free>> heißt frei., Wer löst das Problem des Löwen?]
    solution: [Die kleine Maus beißt ein Loch ins Netz und befreit den Löwen., "Die Fabel zeigt: **Auch Kleine können Großen helfen.**"]
    altRoute:
      format: singleChoice
      prompt: „<<A little mouse bites a hole in the net.>>“ Wer öffnet das Netz?
      correct: (Maus) @mouse
      wrong: [(Löwe) @lion]
      help: [Das Tier steht am Satzanfang.]
      solution: [Die Maus beißt das Netz auf.]
  - id: unknown-word
    difficulty: 3
    format: singleChoice
    prompt: Finde mit der Geschichte heraus, was ein „<<torch>>“ ist.
    figure: { type: text, text: <<It is night. It is very dark in the tent. Lisa takes her torch. Click! Now she can read her book.>>, isSpoken: true }
    correct: (Taschenlampe) @flashlight
    wrong: [(Brille) @glasses, (Kamera) @camera]
    help: [Warum kann Lisa zuerst nicht lesen?, <<Dark>> heißt dunkel. Was hilft dagegen?]
    solution: [Im Zelt ist es dunkel. Nach einem Klick kann Lisa lesen., <<Torch>> heißt in England **Taschenlampe**.]
    altRoute:
      format: singleChoice
      prompt: „<<It is night. It is very dark.>>“ Was fehlt Lisa?
      correct: Licht
      wrong: [Wasser]
      help: [<<Night>> heißt Nacht.]
      solution: [Es ist dunkel. Lisa braucht Licht.]
  - id: race
    difficulty: 3
    format: trueFalse
    prompt: Der Fuchs gewinnt das Rennen.
    listen: <<A fox and a snail have a race. The fox is fast, but he sleeps under a tree. The snail goes on and on. She is the winner!>>
    figure: { type: scene, backdrop: meadow, rows: [[(Fuchs) @fox, (Zielflagge) @chequered-flag, (Schnecke) @snail]] }
    answer: false
    help: [„<<Fast>>“ heißt schnell. Aber was tut der Fuchs nach <<but>>?, <<The winner>> hat gewonnen. Von wem ist direkt davor die Rede?]
    solution: [Der Satz stimmt nicht. Der Fuchs schläft unter einem Baum., Die **Schnecke** kriecht immer weiter und gewinnt.]
    altRoute:
      format: singleChoice
      prompt: „<<He sleeps under a tree.>>“ Was tut der Fuchs?
      correct: schlafen @sleeping-face
      wrong: [rennen @pose-run]
      help: [<<Sleep>> tust du nachts im Bett.]
      solution: [Der Fuchs schläft.]
  - id: toy-swap
    difficulty: 3
    format: sorting
    prompt: Wem gehört am Ende was?
    figure: { type: text, text: <<Max has got a kite and a ball. Ida has got a book and a robot. Max gives Ida his kite. Ida gives Max her robot.>>, isSpoken: true }
    groups:
      - { category: Max, items: [(Ball) @soccer-ball, (Roboter) @robot] }
      - { category: Ida, items: [(Buch) @closed-book, (Drachen) @kite] }
    help: [<<Gives>> heißt „gibt“. Die Kinder tauschen., Jedes Kind behält eine Sache und bekommt eine neue.]
    solution: [Max behält den **Ball** und bekommt den **Roboter**., Ida behält das **Buch** und bekommt den **Drachen**.]
    altRoute:
      format: singleChoice
      prompt: „<<Max gives Ida his kite.>>“ Wer hat den Drachen danach?
      correct: Ida @girl-medium
      wrong: [Max @boy-light]
      help: [Max verschenkt etwas.]
      solution: [Max gibt Ida seinen Drachen. Nun hat sie ihn.]
