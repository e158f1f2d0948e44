title: Große und kleine Buchstaben
order: 4
picture: input-latin-uppercase
competenceArea: Schreiben
prerequisites: [german-1-anlaute]
acceptedWords: [lena, LeNa, LenA]
exercises:
  - id: kleines-m
    difficulty: 1
    format: singleChoice
    prompt: Welcher kleine Buchstabe gehört zum großen M?
    figure: { type: text, text: M, picture: mouse }
    isReadingTask: true
    correct: m
    wrong: ["n", w]
    help:
      - Das große M sieht aus wie zwei spitze Berge.
      - Beim kleinen Buchstaben sind daraus zwei runde Hügel geworden.
    solution:
      - Zum großen M gehört das kleine **m**.
      - Beide stehen für denselben Laut, wie in „Mama“.
    altRoute:
      format: tapImage
      prompt: In „Mama“ steht auch ein kleines m. Tippe darauf.
      figure: { type: wordCards, words: [M, a, m, a] }
      answer: ["#3"]
      help: [Damit beginnt die zweite Silbe.]
      solution: [Das kleine m hat zwei Bögen.]
  - id: gleiche-form
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jeden großen Buchstaben mit seinem kleinen.
    isReadingTask: true
    pairs: [[O @old-woman-medium, o], [S @sun, s], [W @spouting-whale, w]]
    help:
      - Diese Buchstaben haben groß und klein dieselbe Form.
      - Suche einen Kreis, eine Schlange und einen Zickzack.
    solution:
      - Zusammen gehören **O und o**, **S und s**, **W und w**.
      - Sie unterscheiden sich nur in der Größe.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe ist rund wie das O?
      isReadingTask: true
      correct: o
      wrong: [w]
      help: [Er hat keine Spitzen.]
      solution: [Das kleine o ist ein kleiner Kreis.]
  - id: grosser-in-nase
    difficulty: 1
    format: tapImage
    prompt: Tippe den großen Buchstaben in „Nase“ an.
    figure: { type: wordCards, words: ["N", a, s, e], picture: nose-medium }
    answer: ["#1"]
    help:
      - Ein Buchstabe ragt über die anderen hinaus.
      - Er besteht aus drei geraden Strichen.
    solution:
      - Das **N** ist ein Großbuchstabe.
      - Es steht am Anfang. Danach geht es klein weiter.
    altRoute:
      format: singleChoice
      prompt: Welches ist das große N?
      isReadingTask: true
      correct: "N"
      wrong: ["n"]
      help: [Es hat Spitzen und keinen Bogen.]
      solution: [Das große N ist hoch und spitz.]
  - id: paar-u
    difficulty: 1
    format: trueFalse
    prompt: Diese beiden Buchstaben gehören zusammen.
    figure: { type: wordCards, words: [U, u], picture: mantelpiece-clock }
    answer: true
    help:
      - Fahre beide Buchstaben mit dem Finger nach.
      - Sind beide oben offen wie ein Becher?
    solution:
      - Du siehst das große U und das kleine u.
      - Sie sind **ein Paar**, wie im Wort „Uhu“.
    altRoute:
      format: tapImage
      prompt: In „Uhu“ klingt das U zweimal. Tippe beide an.
      figure: { type: wordCards, words: [U, h, u], picture: owl }
      answer: ["#1", "#3"]
      help: [Höre auf den Anfang und das Ende.]
      solution: [Vorn steht das große U. Hinten steht das kleine u.]
  - id: paar-a-e
    difficulty: 1
    format: trueFalse
    prompt: Das ist das große A mit seinem kleinen Partner.
    figure: { type: wordCards, words: [A, e], picture: monkey }
    answer: false
    help:
      - Lies beide Karten laut vor.
      - Klingen beide wie der Anfang von „Affe“?
    solution:
      - Du siehst ein großes A und ein kleines e.
      - Zum A gehört aber das kleine **a**.
    solutionFigure: { type: wordCards, words: [A, a] }
    altRoute:
      format: tapImage
      prompt: „Oma“ endet mit dem kleinen a. Tippe es an.
      figure: { type: wordCards, words: [O, m, a] }
      answer: ["#3"]
      help: [Das Ende ist rechts.]
      solution: [So sieht das kleine a aus.]
  - id: grosses-e
    difficulty: 1
    format: singleChoice
    prompt: Welcher große Buchstabe gehört zum kleinen e?
    figure: { type: text, text: e, picture: donkey }
    isReadingTask: true
    correct: E
    wrong: [F, L]
    help:
      - Mit dem großen Buchstaben beginnt ((das Tier im Bild|Esel)).
      - Er sieht aus wie ein Kamm mit drei Zinken.
    solution:
      - Zum kleinen e gehört das große **E**.
      - Im Wort „Esel“ findest du beide.
    altRoute:
      format: tapImage
      prompt: „Esel“ beginnt mit dem großen E. Tippe es an.
      figure: { type: wordCards, words: [E, s, e, l] }
      answer: ["#1"]
      help: [Der Anfang ist links.]
      solution: [Das große E hat drei Querstriche.]
  - id: gross-klein-sortieren
    difficulty: 1
    format: sorting
    prompt: Ist der Buchstabe groß oder klein? Sortiere.
    groups:
      - { category: groß @elephant, items: [A, R, T] }
      - { category: klein @mouse, items: [a, r, t] }
    help:
      - Könnte dieser Buchstabe vorn in einem Namen stehen?
      - Mit den großen beginnen die Namen Ali, Rosa und Tom.
    solution:
      - "**A, R** und **T** sind Großbuchstaben."
      - Zu ihnen gehören die Kleinbuchstaben **a, r** und **t**.
    altRoute:
      format: tapImage
      prompt: Namen beginnen groß. Tippe das große A in „Anna“.
      figure: { type: wordCards, words: [A, "n", "n", a] }
      answer: ["#1"]
      help: [Es sieht aus wie ein Zelt.]
      solution: [Vorn steht das große A. Hinten steht das kleine a.]
  - id: hoeren-kleines-i
    difficulty: 1
    format: listenAndChoose
    prompt: Höre zu. Wie sieht dieser Buchstabe klein aus?
    figure: (Igel) @hedgehog
    listen: I wie Igel
    isReadingTask: true
    correct: i
    wrong: [t, r]
    help:
      - Du hörst den Laut auch am Ende von „Kiwi“.
      - Der kleine Buchstabe trägt einen Punkt.
    solution:
      - Du hast den Buchstaben I gehört.
      - Das kleine **i** ist ein Strich mit einem Punkt.
    altRoute:
      format: tapImage
      prompt: Tippe den letzten Buchstaben von „Omi“ an.
      figure: { type: wordCards, words: [O, m, i] }
      answer: ["#3"]
      help: [Er steht hinter dem m.]
      solution: [Das ist das kleine i.]

  - id: andere-form
    difficulty: 2
    format: matchPairs
    prompt: Diese Buchstaben sehen klein ganz anders aus. Verbinde.
    isReadingTask: true
    pairs: [[G @cucumber, g], [R @rocket, r], [H @rabbit, h], [N @nose-light, "n"]]
    help:
      - Das Bild verrät dir den Laut des großen Buchstabens.
      - Lies die kleinen Buchstaben laut. Welcher klingt genauso?
    solution:
      - Es passen **G und g** sowie **R und r**.
      - Das kleine **h** hat einen langen Strich, das kleine **n** einen kurzen.
    altRoute:
      format: tapImage
      prompt: „Hahn“ beginnt mit dem großen H. Tippe das kleine.
      figure: { type: wordCards, words: [H, a, h, "n"], picture: rooster }
      answer: ["#3"]
      help: [Es kommt direkt nach dem a.]
      solution: [Das kleine h ist höher als das n.]
  - id: alle-a-ananas
    difficulty: 2
    format: tapImage
    prompt: Tippe alle großen und kleinen A in „Ananas“ an.
    figure: { type: wordCards, words: [A, "n", a, "n", a, s], picture: pineapple }
    answer: ["#1", "#3", "#5"]
    help:
      - In jeder Silbe von „Ananas“ klingt ein A.
      - Das große ist spitz. Die kleinen haben einen runden Bauch.
    solution:
      - Vorn steht ein großes **A**.
      - Nach jedem n folgt ein kleines **a**.
    altRoute:
      format: singleChoice
      prompt: Wie sieht das kleine A aus?
      isReadingTask: true
      correct: a
      wrong: ["n", s]
      help: [Es steht am Ende von „Papa“.]
      solution: [Das kleine a hat einen runden Bauch.]
  - id: e-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Zähle alle großen und kleinen E.
    figure: { type: text, text: Erdbeere, picture: strawberry }
    answer: 4
    help:
      - Wandere mit dem Finger Buchstabe für Buchstabe durch das Wort.
      - Vergiss den Anfang nicht. In der Mitte stehen Zwillinge.
    solution:
      - In „**E**rdb**ee**r**e**“ stehen ein großes E und drei kleine.
      - Zusammen sind es **4**.
    altRoute:
      format: tapImage
      prompt: Übe am kurzen Wort. Tippe E und e an.
      figure: { type: wordCards, words: [E, r, d, e] }
      answer: ["#1", "#4"]
      help: [Sprich „Erde“ und höre auf Anfang und Ende.]
      solution: [Das große E und das kleine e zählen beide mit.]
  - id: anfang-tim
    difficulty: 2
    format: clozeSelect
    prompt: Womit beginnt der Name((| Tim))?
    figure: (Tim) @boy-medium-dark
    isReadingTask: true
    text: _im
    gaps: [[T, t]]
    help:
      - Denke daran, wie du deinen eigenen Namen schreibst.
      - Namen beginnen mit einem Großbuchstaben. Welcher ist das hier?
    solution:
      - Tim ist ein Name.
      - Darum beginnt er mit dem großen **T**.
    altRoute:
      format: trueFalse
      prompt: Alle diese Namen beginnen mit einem großen Buchstaben.
      figure: { type: wordCards, words: [Mia, Ali, Tom] }
      answer: true
      help: [Schau auf jeder Karte nach links.]
      solution: [Namen beginnen groß.]
  - id: mitte-sofa
    difficulty: 2
    format: clozeSelect
    prompt: Welcher Buchstabe passt in die Mitte((| von Sofa))?
    figure: (Sofa) @plain-sofa
    isReadingTask: true
    text: So_a
    gaps: [[f, F]]
    help:
      - Das Wort hat vorn schon seinen Großbuchstaben.
      - Mitten im Wort geht es klein weiter. Suche den gebogenen Buchstaben.
    solution:
      - Nur der erste Buchstabe ist groß.
      - In „Sofa“ steht ein kleines **f**.
    altRoute:
      format: singleChoice
      prompt: Wo steht in diesem Wort der große Buchstabe?
      figure: { type: text, text: Ofen }
      correct: am Anfang
      wrong: [in der Mitte]
      help: [Suche das runde O.]
      solution: [Nur der Anfang ist groß. Das f in der Mitte ist klein.]
  - id: richtige-paare
    difficulty: 2
    format: multipleChoice
    prompt: Auf welchen Karten passen groß und klein zusammen?
    isReadingTask: true
    correct: [K k, L l]
    wrong: [M n, F t]
    help:
      - Lies auf jeder Karte beide Buchstaben laut.
      - Bei einem Paar sagst du zweimal denselben Laut.
    solution:
      - "**K und k** sind ein Paar. **L und l** auch."
      - Zum M gehört das m. Zum F gehört das f.
    altRoute:
      format: singleChoice
      prompt: Welcher kleine Buchstabe gehört zum F?
      figure: { type: text, text: F, picture: fish }
      isReadingTask: true
      correct: f
      wrong: [t]
      help: [Er steht zweimal in „Affe“.]
      solution: [Zum F gehört das f und nicht das t.]
  - id: gleiches-wort-hut
    difficulty: 2
    format: singleChoice
    prompt: Wo steht dasselbe Wort wie auf der Karte?
    figure: { type: text, text: HUND }
    isReadingTask: true
    correct: Hund
    wrong: [Hand, Mund]
    help:
      - Vergleiche erst den ersten Buchstaben, dann den zweiten.
      - Das U ist auch klein oben offen.
    solution:
      - Aus U, N und D werden u, n und d.
      - Das Wort heißt **Hund**.
    altRoute:
      format: singleChoice
      prompt: Der zweite Buchstabe ist U. Wie sieht er klein aus?
      isReadingTask: true
      correct: u
      wrong: [a]
      help: [Die Form bleibt fast gleich.]
      solution: [Zum U gehört das u.]
  - id: kleine-angeln
    difficulty: 2
    format: tapImage
    prompt: Angle alle kleinen Buchstaben aus dem Teich.
    figure: { type: scene, backdrop: water, rows: [[B, e, H], [h, D, b]] }
    answer: ["#2", "#4", "#6"]
    help:
      - Auch kleine Buchstaben können einen langen Strich haben.
      - Mit den großen beginnen Ben, Hanna und David. Lass sie schwimmen.
    solution:
      - B, H und D sind Großbuchstaben.
      - Die kleinen Buchstaben sind **e, h** und **b**.
    altRoute:
      format: tapImage
      prompt: Tippe das kleine b in „Baby“ an.
      figure: { type: wordCards, words: [B, a, b, "y"], picture: baby-medium }
      answer: ["#3"]
      help: [Es hat nur einen Bauch.]
      solution: [Das kleine b ist hoch und trotzdem ein Kleinbuchstabe.]

  - id: b-d-p
    difficulty: 3
    format: matchPairs
    prompt: Diese kleinen Buchstaben sehen sich ähnlich. Verbinde.
    isReadingTask: true
    pairs: [[B @soccer-ball, b], [D @canned-food, d], [P @paintbrush, p]]
    help:
      - Nimm dem großen B in Gedanken den oberen Bauch weg.
      - Das P behält seine Form. Es rutscht nur nach unten.
    solution:
      - Das **b** hat den Bauch rechts wie das B. Das **d** hat ihn links.
      - Beim **p** geht der Strich nach unten.
    altRoute:
      format: singleChoice
      prompt: Wo zeigt der Bauch zur selben Seite wie hier?
      figure: { type: text, text: B }
      isReadingTask: true
      correct: b
      wrong: [d]
      help: [Erst kommt der Strich und dann der Bauch.]
      solution: [Bei B und b zeigt der Bauch nach rechts.]
  - id: alle-d
    difficulty: 3
    format: tapImage
    prompt: Welcher kleine Buchstabe gehört zum D? Tippe ihn überall an.
    figure: { type: scene, backdrop: plain, rows: [[b, d, p, d], [d, q, b, p]] }
    answer: [d]
    help:
      - Beim gesuchten Buchstaben ragt der Strich nach oben.
      - Sein Bauch sitzt links, wie am Ende von „Hund“.
    solution:
      - Das kleine **d** hat links den Bauch und rechts den hohen Strich.
      - Es kommt hier dreimal vor.
    altRoute:
      format: tapImage
      prompt: „Rad“ hat ein kleines d. Tippe es an.
      figure: { type: wordCards, words: [R, a, d], picture: wheel }
      answer: [d]
      help: [Es steht ganz am Ende.]
      solution: [So sieht das kleine d aus.]
  - id: name-umschreiben
    difficulty: 3
    format: sequenceRhythm
    prompt: Schreibe den Namen neu. Nur der Anfang bleibt groß.
    figure: { type: text, text: NINA, picture: girl-medium-dark }
    isReadingTask: true
    pads: ["n", A, i, "N", a]
    answer: ["N", i, "n", a]
    help:
      - Den ersten Buchstaben kannst du von der Karte abschauen.
      - Verwandle die drei anderen in ihre kleinen Partner.
    solution:
      - Das erste N bleibt groß. Dann folgen i, n und a.
      - So schreibst du **Nina**.
    altRoute:
      format: matchPairs
      prompt: Finde zuerst die kleinen Partner.
      isReadingTask: true
      pairs: [[I, i], ["N", "n"], [A, a]]
      help: [Das I bekommt einen Punkt.]
      solution: ["Aus I, N und A werden i, n und a."]
  - id: zu-gross-geraten
    difficulty: 3
    format: tapImage
    prompt: Ein Buchstabe in „Kamel“ muss klein sein. Welcher?
    figure: { type: wordCards, words: [K, a, M, e, l], picture: two-hump-camel }
    answer: ["#3"]
    help:
      - Auf den Karten stehen zwei Großbuchstaben.
      - Nur am Wortanfang darf einer stehen bleiben.
    solution:
      - Das **M** steht mitten im Wort.
      - "Dort gehört ein kleines m hin: Kamel."
    altRoute:
      format: multipleChoice
      prompt: Welche dieser Buchstaben sind groß?
      correct: [K, M]
      wrong: [a, e]
      help: [Mit ihnen beginnen Kim und Mia.]
      solution: [K und M sind Großbuchstaben.]
  - id: schilder-lesen
    difficulty: 3
    format: matchPairs
    prompt: Verbinde die gleichen Wörter.
    isReadingTask: true
    pairs: [[NADEL, Nadel], [NUDEL, Nudel], [NEBEL, Nebel], [NABEL, Nabel]]
    help:
      - Anfang und Ende sind überall gleich.
      - Vergleiche den zweiten und den dritten Buchstaben.
    solution:
      - "**Nudel** hat ein u und **Nebel** ein e an zweiter Stelle."
      - "**Nadel** erkennst du am d und **Nabel** am b."
    altRoute:
      format: matchPairs
      prompt: Verbinde erst die Buchstaben aus der Mitte.
      isReadingTask: true
      pairs: [[D, d], [B, b]]
      help: [Beim B bleibt der Bauch auf derselben Seite.]
      solution: [Zum B gehört b. Zum D gehört d.]
  - id: buchstaben-ordnen-ente
    difficulty: 3
    format: dragOrder
    prompt: Lege ((das Wort zum Bild|das Wort Ente)). Achte auf groß und klein.
    figure: (Ente) @duck
    isReadingTask: true
    order: [E, "n", t, e]
    help:
      - Einen Buchstaben gibt es groß und klein. Welcher darf nach vorn?
      - Schwinge ((das Wort|En-te)). Die zweite Silbe beginnt wie „Tisch“.
    solution:
      - Das große E steht am Anfang, das kleine e am Ende.
      - So entsteht **Ente**.
    altRoute:
      format: clozeSelect
      prompt: Welcher Buchstabe gehört ans Ende((| von Ente))?
      isReadingTask: true
      text: Ent_
      gaps: [[e, E]]
      help: [Hinten im Wort steht kein Großbuchstabe.]
      solution: [Ans Ende kommt das kleine e.]
  - id: name-richtig
    difficulty: 3
    format: singleChoice
    prompt: Wo ist der Name((| Lena)) richtig geschrieben?
    figure: (Lena) @girl-light
    isReadingTask: true
    correct: Lena
    wrong: [lena, LeNa, LenA]
    help:
      - Prüfe bei jeder Karte zuerst den Anfang.
      - Ein Name wie dieser hat genau einen Großbuchstaben.
    solution:
      - Der erste Buchstabe ist groß. Alle anderen sind klein.
      - Richtig ist **Lena**.
    altRoute:
      format: numberInput
      prompt: Wie viele Großbuchstaben hat dieser Name?
      figure: { type: text, text: Leon, picture: boy-medium }
      answer: 1
      help: [Vergleiche mit „LEON“. Was ist groß geblieben?]
      solution: [Nur das L am Anfang ist groß.]
  - id: immer-niedrig
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kleinbuchstaben hat dieses Wort?
    figure: { type: text, text: Apfel, picture: red-apple }
    answer: 4
    help:
      - Nicht jeder hohe Buchstabe ist ein Großbuchstabe.
      - Vergleiche mit „APFEL“. Welche Buchstaben sehen jetzt anders aus?
    solution:
      - Nur das A ist groß. Klein sind p, f, e und l.
      - Das sind **4** Kleinbuchstaben.
    altRoute:
      format: sorting
      prompt: Alle sind hoch. Welche sind trotzdem Kleinbuchstaben?
      groups:
        - { category: groß @elephant, items: [F, L] }
        - { category: klein @mouse, items: [f, l] }
      help: [Mit den großen beginnen Finn und Lea.]
      solution: [Das f und das l sind Kleinbuchstaben.]
