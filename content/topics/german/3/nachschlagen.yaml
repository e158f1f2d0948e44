title: Nachschlagen
order: 10
picture: blue-book
competenceArea: Schreiben
prerequisites: [german-2-das-abc, german-3-wortfamilien]
exercises:
  - id: tiere-erster-buchstabe
    difficulty: 1
    format: dragOrder
    prompt: Ordne wie im Wörterbuch. Beginne mit dem Wort, das am weitesten vorn steht.
    order: [Delfin @dolphin, Igel @hedgehog, Pinguin @penguin, Tiger @tiger]
    help:
      - Hier reicht der erste Buchstabe.
      - Sage das Abc auf und halte bei jedem Tier an.
    solution:
      - Im Abc folgen D, I, P und T in dieser Reihenfolge.
      - "Also: **Delfin, Igel, Pinguin, Tiger**."
    altRoute:
      format: dragOrder
      prompt: Ordne nur die Anfangsbuchstaben nach dem Abc.
      order: [D, I, P, T]
      help: [Einer kommt gleich nach dem C.]
      solution: ["Die Reihenfolge ist D, I, P, T."]
  - id: zweiter-buchstabe-b
    difficulty: 1
    format: singleChoice
    prompt: Welches Wort steht im Wörterbuch zuerst?
    correct: Banane @banana
    wrong: [Birne @pear, Brot @bread]
    help:
      - Alle beginnen mit B. Dann entscheidet der zweite Buchstabe.
      - Vergleiche i, r und a.
    solution:
      - Das a kommt im Abc vor i und r.
      - Darum steht **Banane** zuerst.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe kommt im Abc zuerst?
      correct: a
      wrong: [i, r]
      help: [Womit fängt das Abc an?]
      solution: [Das a steht ganz vorn.]
  - id: vorn-mitte-hinten
    difficulty: 1
    format: sorting
    prompt: In welchem Teil des Wörterbuchs suchst du?
    groups:
      - { category: A bis H, items: [Ente @duck, Gurke @cucumber] }
      - { category: I bis Q, items: [Löwe @lion, Nase @nose] }
      - { category: R bis Z, items: [Tomate @tomato, Wolke @cloud] }
    help:
      - Schau nur auf den Anfangsbuchstaben.
      - Der mittlere Teil enthält I, J, K, L, M, N, O, P und Q.
    solution:
      - Vorn stehen **Ente** und **Gurke**, in der Mitte **Löwe** und **Nase**.
      - Für **Tomate** und **Wolke** schlägst du hinten auf.
    altRoute:
      format: trueFalse
      prompt: Der Anfangsbuchstabe von „Gurke“ kommt in dieser Reihe vor.
      figure: { type: text, text: A B C D E F G H }
      answer: true
      help: [Suche von rechts.]
      solution: [Das G gehört zum vorderen Teil.]
  - id: eintrag-mehrzahl
    difficulty: 1
    format: tapImage
    prompt: So sieht ein Eintrag im Wörterbuch aus. Tippe die Mehrzahl an.
    figure: { type: wordCards, words: [der, "**Fuchs**,", die Füchse], picture: fox }
    answer: ["#3"]
    help:
      - Das fett gedruckte Stichwort steht in der Einzahl.
      - Wie heißt es, wenn mehrere Tiere im Bau sitzen?
    solution:
      - Vorn stehen der Artikel und das Stichwort.
      - Nach dem Komma folgt die Mehrzahl **die Füchse**.
    altRoute:
      format: clozeSelect
      prompt: Bilde die Mehrzahl.
      text: ein Fuchs, viele _
      gaps: [[Füchse, Fuchs]]
      help: [Das u verändert sich.]
      solution: [Die Mehrzahl heißt „Füchse“.]
  - id: hund-vor-hase
    difficulty: 1
    format: trueFalse
    prompt: „Hund“ steht im Wörterbuch vor „Hase“.
    figure: { type: scene, backdrop: plain, rows: [[Hund @dog, Hase @rabbit]] }
    answer: false
    help:
      - Das H ist bei beiden gleich.
      - Kommt u oder a im Abc früher?
    solution:
      - Das a steht vor dem u.
      - Also findest du zuerst **Hase** und dann Hund.
    altRoute:
      format: tapImage
      prompt: Tippe den zweiten Buchstaben von „Hund“ an.
      figure: { type: wordCards, words: [H, u, n, d] }
      answer: ["#2"]
      help: [Er steht neben dem großen Buchstaben.]
      solution: [Es ist das u. Es steht im Abc weit hinten.]
  - id: lange-woerter-hinten
    difficulty: 1
    format: trueFalse
    prompt: Das lange Wort „Ameise“ steht im Wörterbuch vor dem kurzen Wort „Kuh“.
    figure: { type: scene, backdrop: plain, rows: [[Kuh @cow, Ameise @ant]] }
    answer: true
    help:
      - Die Länge eines Wortes ist hier nicht wichtig.
      - Vergleiche A und K.
    solution:
      - Im Wörterbuch zählt die Reihenfolge im Abc.
      - A kommt vor K, also steht **Ameise** vorn.
    altRoute:
      format: singleChoice
      prompt: Wonach ist ein Wörterbuch geordnet?
      correct: nach dem Abc
      wrong: [nach der Wortlänge]
      help: [Denke an die großen Buchstaben am Seitenrand.]
      solution: [Es ist nach dem Abc geordnet.]
  - id: seitenzahl-finden
    difficulty: 1
    format: numberInput
    prompt: Hinten im Tierbuch steht dieses Verzeichnis. Auf welcher Seite findest du den Luchs?
    figure: { type: table, rows: [[Stichwort, Seite], [Lachs, 41], [Lama, 18], [Löwe, 7], [Luchs, 26]] }
    answer: 26
    help:
      - Zwei Stichwörter sehen fast gleich aus. Achte auf den zweiten Buchstaben.
      - Fahre in der richtigen Zeile mit dem Finger nach rechts.
    solution:
      - „Luchs“ steht wegen des u ganz unten.
      - Daneben steht die Seite **26**.
    altRoute:
      format: tapImage
      prompt: Tippe das Wort „Luchs“ an.
      figure: { type: wordCards, words: [Lachs, Lama, Löwe, Luchs] }
      answer: ["#4"]
      help: [Es reimt sich auf „Fuchs“.]
      solution: [„Luchs“ ist das letzte Stichwort.]
  - id: einzahl-suchen
    difficulty: 1
    format: clozeSelect
    prompt: Nomen (Substantive) suchst du in der Einzahl. Ergänze.
    figure: (Bücher) @books
    text: „Bücher“ finde ich beim Stichwort _.
    gaps: [[Buch, Buche, Bücherei]]
    help:
      - Nimm nur eines vom Stapel.
      - Aus dem ü wird ein u, und die Endung fällt weg.
    solution:
      - Es heißt viele Bücher, aber ein Buch.
      - Du schlägst bei **Buch** nach.
    altRoute:
      format: singleChoice
      prompt: Was siehst du?
      figure: (ein Gegenstand zum Lesen) @closed-book
      correct: ein Buch
      wrong: [eine Buche]
      help: [Eines der Wörter meint einen Baum.]
      solution: [Die Einzahl heißt „Buch“.]
  - id: zweiter-buchstabe-k
    difficulty: 2
    format: dragOrder
    prompt: Ordne nach dem Abc. Was steht im Wörterbuch zuerst?
    order: [Kamel @camel, Kerze @candle, Kleid @dress, Krone @crown, Kuh @cow]
    help:
      - Decke überall das K zu.
      - Ordne jetzt nach r, a, u, l und e.
    solution:
      - Geordnet heißen die zweiten Buchstaben a, e, l, r, u.
      - "Also: **Kamel, Kerze, Kleid, Krone, Kuh**."
    altRoute:
      format: dragOrder
      prompt: Ordne drei der zweiten Buchstaben nach dem Abc.
      order: [l, r, u]
      help: [Sage das Abc ab k auf.]
      solution: [Das l kommt vor dem r und das r vor dem u.]
  - id: dritter-buchstabe
    difficulty: 2
    format: dragOrder
    prompt: Alle Wörter beginnen mit „Ma“. Ordne sie nach dem Abc.
    order: [Mais, Mantel, Maschine, Maus]
    help:
      - Sind zwei Buchstaben gleich, entscheidet der dritte.
      - Vergleiche s, i, u und n.
    solution:
      - Im Abc kommt erst i, dann n, dann s, dann u.
      - "Also: **Mais, Mantel, Maschine, Maus**."
    altRoute:
      format: singleChoice
      prompt: Vergleiche die markierten Buchstaben. Welches Wort kommt zuerst?
      correct: Ma**i**s
      wrong: [Ma**u**s]
      help: [Welcher der beiden folgt auf das h?]
      solution: [Das i kommt vor dem u.]
  - id: grundformen
    difficulty: 2
    format: matchPairs
    prompt: Verben suchst du in der Grundform. Wo schlägst du nach?
    pairs: [[er fällt, fallen], [er fehlt, fehlen], [er fängt, fangen], [er fand, finden]]
    help:
      - Die Grundform endet meist auf „en“.
      - Ein ä war in der Grundform oft ein a.
    solution:
      - „Fällt“ steht bei **fallen**, „fehlt“ bei **fehlen**.
      - „Fängt“ steht bei **fangen**, „fand“ bei **finden**.
    altRoute:
      format: clozeSelect
      prompt: Er fängt den Ball. Ergänze die Grundform.
      text: Er kann gut _.
      gaps: [[fangen, fängt]]
      help: [Nach „kann“ steht das Verb wie im Wörterbuch.]
      solution: [Die Grundform heißt „fangen“.]
  - id: eintrag-kaktus
    difficulty: 2
    format: multipleChoice
    prompt: Was verrät dir dieser Eintrag?
    figure: { type: text, text: "der **Kak·tus**, die Kakteen", picture: cactus }
    correct: [den Artikel, die Mehrzahl, die Trennung]
    wrong: [ein Reimwort, die Größe der Pflanze]
    help:
      - Schau vor das fett gedruckte Wort und hinter das Komma.
      - Auch der Punkt mitten im Wort hat eine Aufgabe.
    solution:
      - „Der“ ist der **Artikel**, „die Kakteen“ ist die **Mehrzahl**.
      - Der Punkt zeigt die **Trennung** am Zeilenende.
    altRoute:
      format: singleChoice
      prompt: Was zeigen die Punkte in diesem Stichwort?
      figure: { type: text, text: To·ma·te, picture: tomato }
      correct: wo man trennen darf
      wrong: [wo ein Satz endet]
      help: [Klatsche das Wort.]
      solution: [Sie zeigen die Trennstellen.]
  - id: adjektiv-grundstufe
    difficulty: 2
    format: singleChoice
    prompt: Bei welchem Stichwort findest du im Wörterbuch die Form „am kältesten“?
    figure: (frierendes Gesicht) @cold-face
    correct: kalt
    wrong: [am, Kälte]
    help:
      - Das Wort ist ein gesteigertes Adjektiv.
      - Gehe zwei Stufen zurück.
    solution:
      - Adjektive stehen in der Grundstufe im Wörterbuch.
      - Bei **kalt** findest du auch „kälter“ und „am kältesten“.
    altRoute:
      format: dragOrder
      prompt: Steigere. Beginne mit der Grundstufe.
      order: [kalt, kälter, am kältesten]
      help: [Die erste Form hat noch keinen Umlaut.]
      solution: [Die Grundstufe heißt „kalt“.]
  - id: zusammengesetzt
    difficulty: 2
    format: multipleChoice
    prompt: „Zitronenkuchen“ steht nicht in deinem Wörterbuch. Welche zwei Wörter schlägst du nach?
    correct: [Zitrone, Kuchen]
    wrong: [Küche, Zitat]
    help:
      - Das lange Wort ist aus zwei Nomen gebaut.
      - Was wird gebacken, und wonach schmeckt es?
    solution:
      - Zusammengesetzte Wörter zerlegst du zuerst.
      - Du suchst **Zitrone** bei Z und **Kuchen** bei K.
    altRoute:
      format: singleChoice
      prompt: Welche Frucht steckt in „Zitronenkuchen“?
      correct: (Zitrone) @lemon
      wrong: [(Kirschen) @cherries]
      help: [Sie schmeckt sehr sauer.]
      solution: [Der erste Teil ist „Zitrone“.]
  - id: entscheidender-buchstabe
    difficulty: 2
    format: numberInput
    prompt: Der wievielte Buchstabe entscheidet, welches Wort zuerst kommt?
    figure: { type: text, text: "Schaf\nSchal", picture: ewe }
    answer: 5
    help:
      - Vergleiche von links, bis du einen Unterschied findest.
      - Das Sch zählt dabei als drei Buchstaben.
    solution:
      - S, c, h und a sind gleich.
      - Erst Buchstabe **5** ist verschieden. Das f kommt vor dem l.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe ist bei „Schaf“ anders als bei „Schal“?
      figure: { type: wordCards, words: [S, c, h, a, f] }
      answer: ["#5"]
      help: [Höre auf das Wortende.]
      solution: [Es ist der letzte von fünf Buchstaben.]
  - id: nachbarwort
    difficulty: 2
    format: clozeSelect
    prompt: Welches Wort steht im Wörterbuch dazwischen?
    text: Wald – _ – Wiese
    gaps: [[Wetter, Wolke, Wurm]]
    help:
      - Die zweiten Buchstaben der Nachbarn sind a und i.
      - Suche einen zweiten Buchstaben, der im Abc dazwischen liegt.
    solution:
      - Das e liegt zwischen a und i. Das o und das u kommen später.
      - In die Lücke gehört **Wetter**.
    altRoute:
      format: singleChoice
      prompt: Welchen Buchstaben findest du in dieser Reihe?
      figure: { type: text, text: a b c d e f g h i }
      correct: e
      wrong: [o, u]
      help: [Er steht genau in der Mitte.]
      solution: [Nur das e liegt zwischen a und i.]
  - id: leitwoerter
    difficulty: 3
    format: multipleChoice
    prompt: Oben stehen das erste und das letzte Wort einer Seite. Welche Wörter findest du auf ihr?
    figure: { type: text, title: Seite 84, text: Feder – Finger }
    correct: [Fenster, Fieber]
    wrong: [Farbe, Fisch]
    help:
      - Ein Wort muss nach „Feder“ und vor „Finger“ kommen.
      - Bei Wörtern mit „Fi“ vergleichst du den dritten Buchstaben mit dem n.
    solution:
      - „Farbe“ kommt vor „Feder“, „Fisch“ erst nach „Finger“.
      - Auf der Seite stehen **Fenster** und **Fieber**.
    altRoute:
      format: dragOrder
      prompt: Ordne nach dem dritten Buchstaben. Was kommt zuerst?
      order: [Fieber, Finger, Fisch]
      help: ["Vergleiche s, e und n."]
      solution: [„Fieber“ steht vor „Finger“ und „Fisch“ dahinter.]
  - id: falsch-einsortiert
    difficulty: 3
    format: tapImage
    prompt: Die Liste soll nach dem Abc geordnet sein. Ein Wort steht viel zu weit vorn. Tippe es an.
    figure: { type: wordCards, words: [Stadt, Sturm, Stein, Stift, Stoff, Strand] }
    answer: ["#2"]
    help:
      - Lies von jedem Wort nur den dritten Buchstaben.
      - An welcher Stelle springt das Abc ganz nach hinten?
    solution:
      - Die dritten Buchstaben heißen a, u, e, i, o, r.
      - "**Sturm** gehört mit seinem u ans Ende."
    altRoute:
      format: singleChoice
      prompt: Welches Wort steht im Wörterbuch weiter hinten?
      correct: St**u**rm
      wrong: [St**e**in]
      help: [Welcher markierte Buchstabe liegt näher am z?]
      solution: [„Sturm“ kommt nach „Stein“.]
  - id: umlaut-einordnen
    difficulty: 3
    format: dragOrder
    prompt: Im Wörterbuch zählt ä wie a. Ordne die Wörter nach dem Abc.
    order: [Kabel, Käfer, Kamm, Käse, Katze]
    help:
      - Denke dir die Punkte über dem ä weg.
      - Dann beginnen alle mit „Ka“, und der nächste Buchstabe entscheidet.
    solution:
      - Die dritten Buchstaben sind b, f, m, s und t.
      - "Also: **Kabel, Käfer, Kamm, Käse, Katze**."
    altRoute:
      format: singleChoice
      prompt: Nur der markierte Buchstabe zählt. Welches Wort kommt zuerst?
      correct: Kä**f**er
      wrong: [Ka**m**m]
      help: [Sage das Abc bis zum m auf.]
      solution: [Das f kommt vor dem m.]
  - id: anderer-anfang
    difficulty: 3
    format: matchPairs
    prompt: Diese Wörter schreibt man am Anfang anders, als man sie hört. Wo findest du sie?
    pairs: [[(Clown) @clown-face, bei C], [(Qualle) @jellyfish, bei Q], [(Vulkan) @volcano, bei V], [(Stern) @star, bei St]]
    help:
      - Hörst du „kw“, schreibst du wie in „Quatsch“.
      - Ein Wort kommt aus dem Englischen und beginnt wie „Computer“.
    solution:
      - "**Clown** und **Qualle** stehen nicht bei K."
      - "**Vulkan** steht nicht bei W und **Stern** nicht bei Sch."
    altRoute:
      format: singleChoice
      prompt: Welches Wort beginnt wie „Quark“?
      correct: (Qualle) @jellyfish
      wrong: [(Clown) @clown-face]
      help: [Du musst am Anfang „kw“ hören.]
      solution: [„Qualle“ beginnt mit Qu.]
  - id: bedeutung-waehlen
    difficulty: 3
    format: numberInput
    prompt: Die Musikerin setzt sich an den Flügel. Welche Nummer hat diese Bedeutung?
    figure: { type: text, title: der Flügel, text: "1. Körperteil eines Vogels\n2. Seitenteil eines Gebäudes\n3. großes Klavier" }
    answer: 3
    help:
      - Manche Wörter haben mehrere Bedeutungen. Der Satz entscheidet.
      - Was davon braucht eine Musikerin für ein Konzert?
    solution:
      - Die Musikerin spielt auf einem großen Klavier.
      - Das ist Bedeutung **3**.
    altRoute:
      format: singleChoice
      prompt: Womit macht eine Musikerin Musik?
      correct: Klavier @musical-keyboard
      wrong: [Vogelflügel @wing]
      help: [Es hat Tasten.]
      solution: [Auch ein großes Klavier heißt Flügel.]
  - id: eintrag-anwenden
    difficulty: 3
    format: clozeSelect
    prompt: Nutze den Eintrag und ergänze den Satz.
    figure: { type: text, text: "**gie·ßen**, er gießt, er goss, er hat gegossen" }
    isReadingTask: true
    text: Gestern go_ Opa die Blumen. Heute gie_t er den Salat.
    gaps: [[ss, ß, s], [ß, ss, s]]
    help:
      - Der Eintrag nennt erst die Gegenwart und dann die Vergangenheit.
      - Suche die Form mit o und die Form mit ie. Schreibe genau ab.
    solution:
      - Für gestern steht im Eintrag „er **goss**“.
      - Für heute steht dort „er **gießt**“.
    altRoute:
      format: tapImage
      prompt: Welche Form passt zu „gestern“?
      figure: { type: wordCards, words: [er gießt, er goss] }
      answer: ["#2"]
      help: [In der Vergangenheit ändert sich der Selbstlaut.]
      solution: [Gestern goss er. Die Form hat ss.]
  - id: stichwort-weggerannt
    difficulty: 3
    format: singleChoice
    prompt: „Weggerannt“ steht nicht in deinem Wörterbuch. Wo prüfst du das nn?
    correct: bei „rennen“
    wrong: [bei „Rand“, bei „gern“]
    help:
      - Trenne zuerst den Baustein „weg“ ab.
      - Wie heißt die Grundform zu „er ist gerannt“?
    solution:
      - Ohne „weg“ bleibt „gerannt“.
      - Diese Form findest du **bei „rennen“**.
    altRoute:
      format: clozeSelect
      prompt: Ergänze die Grundform.
      text: Sie ist gerannt. Sie kann schnell _.
      gaps: [[rennen, gerannt]]
      help: [Die Grundform hat kein „ge“.]
      solution: [Die Grundform heißt „rennen“.]
  - id: vor-oder-zurueck
    difficulty: 3
    format: sorting
    prompt: Dein Finger zeigt im Wörterbuch auf „Regen“. Stehen diese Wörter davor oder danach?
    groups:
      - { category: davor, items: [Rasen, rechnen, Regal] }
      - { category: danach, items: [Reh, reisen, Regenwurm] }
    help:
      - Suche immer den ersten Buchstaben, der anders ist als in „Regen“.
      - Fängt ein längeres Wort mit dem ganzen Stichwort an, kommt es später.
    solution:
      - Davor stehen **Rasen**, **rechnen** und **Regal**.
      - Danach kommen **Regenwurm**, **Reh** und **reisen**. Groß oder klein spielt keine Rolle.
    altRoute:
      format: singleChoice
      prompt: Hier entscheidet der vierte Buchstabe. Was kommt zuerst?
      correct: Reg**a**l
      wrong: [Reg**e**n]
      help: [Vergleiche a und e.]
      solution: [„Regal“ steht vor „Regen“.]
