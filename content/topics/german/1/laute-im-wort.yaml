title: Laute im Wort
order: 6
picture: magnifying-glass-tilted-left
competenceArea: Schreiben
prerequisites: [german-1-anlaute, german-1-selbstlaute]
exercises:
  - id: m-in-baum
    difficulty: 1
    format: singleChoice
    prompt: Wo hörst du das M((| in Baum))?
    figure: (Baum) @deciduous-tree
    correct: am Ende
    wrong: [am Anfang, in der Mitte]
    help:
      - Sprich ((das Wort|Baum)) so langsam wie eine Schnecke.
      - Wann summst du? Kommt danach noch ein Laut?
    solution:
      - Bei „Bau**m**“ summst du zuletzt.
      - Das M steht **am Ende**.
    altRoute:
      format: trueFalse
      prompt: ((Dieses Wort|Baum)) beginnt wie „Maus“.
      figure: (Baum) @deciduous-tree
      answer: false
      help: [Summst du gleich zu Beginn?]
      solution: [Baum beginnt mit B. Das M kommt später.]
  - id: f-in-sofa
    difficulty: 1
    format: singleChoice
    prompt: Wo hörst du das F((| in Affe))?
    figure: (Affe) @monkey
    correct: in der Mitte
    wrong: [am Anfang, am Ende]
    help:
      - Beim F pustest du wie am Anfang von „Fisch“.
      - Hörst du vor dem Pusten etwas? Und danach?
    solution:
      - „A**ff**e“ beginnt mit A und endet mit e.
      - Das F hörst du **in der Mitte**.
    altRoute:
      format: singleChoice
      prompt: Was hörst du ganz am Ende((| von Affe))?
      figure: (Affe) @monkey
      correct: e
      wrong: [f]
      help: [Das Wort endet wie „Hase“.]
      solution: [Am Ende klingt e. Das f kommt davor.]
  - id: l-in-wal
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Wal)) hörst du ein L wie Löwe.
    figure: (Wal) @spouting-whale
    answer: true
    help:
      - Sprich ((den Tiernamen|Wal)) bis zum allerletzten Laut.
      - Tippt deine Zunge irgendwann oben hinter die Zähne?
    solution:
      - Du hörst W, a und l.
      - Das **l** steht am Ende von „Wal“.
    altRoute:
      format: singleChoice
      prompt: Was beginnt so, wie „Wal“ endet?
      figure: (Wal) @spouting-whale
      correct: Löwe @lion
      wrong: [Affe @monkey]
      help: [Lass deine Zunge oben und sprich weiter.]
      solution: [Wal endet mit l. Löwe beginnt damit.]
  - id: s-in-lama
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Lama)) hörst du ein S wie Sonne.
    figure: (Lama) @llama
    answer: false
    help:
      - Dehne ((das Wort|Lama)) wie ein Gummiband.
      - Zischt oder summt es irgendwo zwischen deinen Zähnen?
    solution:
      - In „Lama“ hörst du L, a, m und a.
      - Es ist **kein S** dabei.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Tier zischt es am Ende?
      correct: (Maus) @mouse
      wrong: [(Lama) @llama]
      help: [Es klingt wie bei einer Schlange.]
      solution: [In Maus hörst du ein s. In Lama nicht.]
  - id: endlaut-bus
    difficulty: 1
    format: clozeSelect
    prompt: Welchen Laut hörst du am Ende((| von Bus))?
    figure: (Bus) @bus
    isReadingTask: true
    text: Bu_
    gaps: [[s, t, m]]
    help:
      - Halte den letzten Laut von ((diesem Wort|Bus)) lange an.
      - Er klingt wie Luft, die aus einem Reifen zischt.
    solution:
      - Am Ende von „Bus“ zischt es.
      - Dafür schreibst du ein **s**.
    altRoute:
      format: singleChoice
      prompt: Was endet wie ((dieses Fahrzeug|Bus))?
      figure: (Bus) @bus
      correct: Haus @house
      wrong: [Hut @top-hat]
      help: [Achte auf das Zischen.]
      solution: [Bus und Haus enden mit s.]
  - id: wo-ist-n
    difficulty: 1
    format: tapImage
    prompt: Wo hörst du ein N wie Nase?((| Apfel, Banane, Kiwi.))
    figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @red-apple, (Banane) @banana, (Kiwi) @kiwi-fruit]] }
    answer: [Banane]
    help:
      - Der Laut versteckt sich mitten im Wort.
      - Schwinge den Namen jeder Frucht. Beginnt eine Silbe wie „Nase“?
    solution:
      - Du schwingst Ba-na-ne.
      - In **Banane** hörst du das N sogar zweimal.
    altRoute:
      format: singleChoice
      prompt: Welche Silbe beginnt wie „Nase“?
      correct: na
      wrong: [wi]
      help: [Der Laut brummt in der Nase.]
      solution: [„Na“ beginnt mit N. Suche diese Silbe beim Obst.]
  - id: hoeren-endlaut-a
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort. Welches Bild endet mit demselben Laut?
    listen: Oma
    correct: (Zebra) @zebra
    wrong: [(Auto) @automobile, (Igel) @hedgehog]
    help:
      - Sprich das gehörte Wort nach. Wie steht dein Mund am Schluss?
      - Suche ein Bild, bei dem er am Ende auch weit offen ist.
    solution:
      - Oma endet mit a.
      - Auch **Zebra** endet mit a.
    altRoute:
      format: singleChoice
      prompt: Womit endet ((dieses Wort|Oma))?
      figure: (Oma) @old-woman-medium
      correct: a
      wrong: [o]
      help: [Rufe das Wort und dehne den Schluss.]
      solution: [Oma endet mit a.]
  - id: endlaute-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Bild mit seinem letzten Laut.
    pairs: [[(Schaf) @ewe, f], [(Hut) @top-hat, t], [(Auto) @automobile, o]]
    help:
      - Flüstere das Wort und sprich nur das Ende laut.
      - Ein Ende pustet, eines tickt und eines kannst du singen.
    solution:
      - Schaf endet mit **f** und Hut mit **t**.
      - Auto endet mit **o**.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wort pustest du am Ende?
      correct: (Schaf) @ewe
      wrong: [(Auto) @automobile]
      help: [Halte die Hand vor den Mund.]
      solution: [Schaf endet mit f.]

  - id: l-sortieren
    difficulty: 2
    format: sorting
    prompt: Wo hörst du das L? Sortiere.
    groups:
      - { category: am Anfang, items: [(Löwe) @lion, (Lupe) @magnifying-glass-tilted-left] }
      - { category: in der Mitte, items: [(Salat) @green-salad, (Melone) @watermelon] }
      - { category: am Ende, items: [(Schal) @scarf, (Kamel) @two-hump-camel] }
    help:
      - Beim L geht deine Zungenspitze nach oben.
      - Prüfe erst den Anfang, dann das Ende. Sonst bleibt die Mitte.
    solution:
      - Vorn klingt es in **Löwe** und **Lupe**.
      - In der Mitte klingt es in **Salat** und **Melone**.
      - Hinten klingt es in **Schal** und **Kamel**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier beginnt mit L?
      correct: (Löwe) @lion
      wrong: [(Kamel) @two-hump-camel]
      help: [Es beginnt wie „Lampe“.]
      solution: [Löwe hat das L vorn. Kamel hat es hinten.]
  - id: alle-mit-m
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Wörtern hörst du ein M wie Maus?
    correct: [(Tomate) @tomato, (Blume) @blossom]
    wrong: [(Sonne) @sun, (Hose) @jeans]
    help:
      - Lege einen Finger an deine Lippen und sprich jedes Bild.
      - Beim M summst du mit geschlossenem Mund.
    solution:
      - Bei Sonne und Hose bleiben die Lippen offen.
      - In **Tomate** und **Blume** hörst du ein M.
    altRoute:
      format: tapImage
      prompt: Welche Silbe von „Tomate“ beginnt wie „Maus“?
      figure: { type: wordCards, words: [To, ma, te], picture: tomato }
      answer: ["#2"]
      help: [Sie kommt auch in „Mama“ vor.]
      solution: [Die mittlere Silbe beginnt mit m.]
  - id: mitte-lupe
    difficulty: 2
    format: clozeSelect
    prompt: Welcher Laut fehlt in der Mitte((| von Lupe))?
    figure: (Lupe) @magnifying-glass-tilted-left
    isReadingTask: true
    text: Lu_e
    gaps: [[p, t, k]]
    help:
      - Schwinge ((das Wort|Lupe)). Womit beginnt die zweite Silbe?
      - Deine Lippen gehen zu und platzen wieder auf.
    solution:
      - Du schwingst Lu-pe.
      - Die zweite Silbe beginnt mit **p**.
    altRoute:
      format: singleChoice
      prompt: Welcher Anlaut steckt mitten in ((diesem Wort|Lupe))?
      figure: (Lupe) @magnifying-glass-tilted-left
      correct: Pinsel @paintbrush
      wrong: [Tiger @tiger]
      help: [Du brauchst dafür beide Lippen.]
      solution: [In Lupe steckt ein p wie in Pinsel.]
  - id: laute-zaehlen-opa
    difficulty: 2
    format: numberInput
    prompt: Wie viele einzelne Laute hörst du((| in Opa))?
    figure: (Opa) @old-man-medium-dark
    answer: 3
    help:
      - Zähle diesmal nicht die Silben, sondern jeden Laut.
      - Strecke für jede neue Mundstellung einen Finger aus.
    solution:
      - Du hörst O, p und a.
      - Das sind **3** Laute.
    solutionFigure: { type: wordCards, words: [O, p, a] }
    altRoute:
      format: singleChoice
      prompt: Welcher Laut steht((| in Opa)) zwischen O und a?
      figure: { type: wordCards, words: [O, "?", a], picture: old-man-medium-dark }
      correct: p
      wrong: [m]
      help: [Es ist nicht die Oma gemeint.]
      solution: [Dazwischen hörst du ein p. Jede Karte ist ein Laut.]
  - id: rose-legen
    difficulty: 2
    format: dragOrder
    prompt: Lege die Laute((| von Rose)) der Reihe nach.
    figure: (Rose) @garden-rose
    order: [R, o, s, e]
    help:
      - Lege zuerst nur die erste Silbe.
      - Sprich nach jeder Karte ((das Wort|Rose)) wieder von vorn.
    solution:
      - Die erste Silbe ist **Ro**, die zweite **se**.
      - Zusammen heißt das Rose.
    altRoute:
      format: singleChoice
      prompt: Was hörst du((| in Rose)) direkt nach dem R?
      figure: (Rose) @garden-rose
      correct: o
      wrong: [e]
      help: [Deine Lippen werden rund.]
      solution: [Nach dem R kommt das o.]
  - id: gleiches-ende
    difficulty: 2
    format: matchPairs
    prompt: Welche Wörter enden mit demselben Laut? Verbinde.
    pairs: [[(Maus) @mouse, (Eis) @soft-ice-cream], [(Brot) @bread, (Zelt) @tent], [(Zahn) @tooth, (Delfin) @dolphin]]
    help:
      - Es muss kein Reim sein. Nur der allerletzte Laut zählt.
      - Suche zuerst die beiden Wörter, die hinten zischen.
    solution:
      - "**Maus und Eis** enden mit s. **Brot und Zelt** enden mit t."
      - "**Zahn und Delfin** enden mit n."
    altRoute:
      format: singleChoice
      prompt: Was endet wie **Maus**?
      correct: (Eis) @soft-ice-cream
      wrong: [(Zelt) @tent]
      help: [Diesen letzten Laut kannst du lange halten.]
      solution: [Maus und Eis enden mit s.]
  - id: nicht-im-wort
    difficulty: 2
    format: tapImage
    prompt: Welchen Laut hörst du ((im Wort|in Nase)) **nicht**?
    figure: { type: wordCards, words: [S, A, T, "N"], picture: nose-medium-light }
    answer: [T]
    help:
      - Sprich ((das Wort|Nase)) für jede Karte einmal ganz langsam.
      - Drei Laute findest du. Welche Karte bleibt übrig?
    solution:
      - In „Nase“ hörst du N, a, s und e.
      - Ein **T** kommt nicht vor.
    altRoute:
      format: multipleChoice
      prompt: Welche Laute hat die erste Silbe((| von Nase))?
      figure: (Nase) @nose-medium-light
      correct: ["N", A]
      wrong: [T]
      help: [Sie klingt wie der Anfang von „Name“.]
      solution: [Die erste Silbe besteht aus N und a.]
  - id: hoeren-haus-haut
    difficulty: 2
    format: listenAndChoose
    prompt: Höre beide Wörter. Wo klingen sie verschieden?
    figure: (Ohr) @ear-dark
    listen: Haus, Haut
    correct: am Ende
    wrong: [am Anfang, in der Mitte]
    help:
      - Sprich beide Wörter Laut für Laut nach.
      - Beide beginnen mit „Hau“. Wie geht es weiter?
    solution:
      - Haus endet mit s. Haut endet mit t.
      - Der Unterschied ist **am Ende**.
    altRoute:
      format: trueFalse
      prompt: „Haus“ und „Haut“ beginnen gleich.
      answer: true
      help: [Hauchst du bei beiden zuerst?]
      solution: [Beide beginnen mit H. Der Unterschied kommt später.]

  - id: salat-schreiben
    difficulty: 3
    format: sequenceRhythm
    prompt: Schreibe ((das Wort|Salat)) Laut für Laut.
    figure: (Salat) @green-salad
    pads: [l, a, S, o, t]
    answer: [S, a, l, a, t]
    help:
      - Schwinge erst beide Silben. Sprich beim Tippen leise mit.
      - Einen Buchstaben brauchst du zweimal, einen gar nicht.
    solution:
      - Du hörst S und a, dann l, a und t.
      - So schreibst du **Salat**.
    altRoute:
      format: sequenceRhythm
      prompt: Schreibe nur die erste Silbe((| von Salat)).
      figure: (Salat) @green-salad
      pads: [a, S, o]
      answer: [S, a]
      help: [Beginne mit dem großen Buchstaben.]
      solution: [Die erste Silbe heißt „Sa“.]
  - id: brot-schreiben
    difficulty: 3
    format: sequenceRhythm
    prompt: Schreibe ((das Wort|Brot)). Vorn stehen zwei Mitlaute dicht zusammen.
    figure: (Brot) @bread
    pads: [o, l, t, B, r]
    answer: [B, r, o, t]
    help:
      - Zwischen dem ersten Laut und dem o versteckt sich noch einer.
      - Ohne den ersten Laut hörst du eine Farbe.
    solution:
      - Nach dem B kommt das Wort „rot“.
      - So schreibst du **Brot**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du ein R?
      correct: (Brot) @bread
      wrong: [(Boot) @canoe]
      help: [Sprich den Anfang in Zeitlupe.]
      solution: [In Brot kommt nach dem B ein r.]
  - id: fehlender-laut-blume
    difficulty: 3
    format: singleChoice
    prompt: Welcher Buchstabe wurde ((hier|im Wort Blume)) vergessen?
    figure: { type: wordCards, words: [B, u, m, e], picture: blossom }
    correct: l
    wrong: [r, "n"]
    help:
      - Lies die Karten vor und vergleiche mit ((dem Bild|Blume)).
      - Was macht deine Zunge gleich nach dem B?
    solution:
      - Zwischen B und u hörst du ein **l**.
      - Das Wort heißt „Blume“.
    altRoute:
      format: singleChoice
      prompt: Was beginnt genau wie ((dieses Bild|Blume))?
      figure: (Blume) @blossom
      correct: Blatt @maple-leaf
      wrong: [Brille @glasses]
      help: [Vergleiche die ersten zwei Laute.]
      solution: [Blume und Blatt beginnen mit B und l.]
  - id: laut-zu-viel
    difficulty: 3
    format: tapImage
    prompt: Ein Buchstabe ist((| im Wort Hase)) zu viel. Tippe ihn an.
    figure: { type: wordCards, words: [H, a, "n", s, e], picture: rabbit }
    answer: ["#3"]
    help:
      - Sprich ((den Tiernamen|Hase)) und zeige bei jedem Laut auf eine Karte.
      - Was hörst du direkt nach dem a? Was liegt dort?
    solution:
      - In „Hase“ hörst du H, a, s und e.
      - Das **n** ist zu viel.
    altRoute:
      format: trueFalse
      prompt: In ((diesem Wort|Hase)) hörst du ein N wie Nest.
      figure: (Hase) @rabbit
      answer: false
      help: [Brummt es irgendwo in deiner Nase?]
      solution: [In Hase gibt es kein n.]
  - id: wortkette
    difficulty: 3
    format: dragOrder
    prompt: Starte mit „Igel“. Jedes Wort beginnt, wie das vorige endet.
    order: [(Igel) @hedgehog, (Lama) @llama, (Ananas) @pineapple, (Salat) @green-salad]
    help:
      - Sprich „Igel“ ganz langsam. Welchen Laut hörst du zuletzt?
      - Suche immer das Bild, das mit dem letzten Laut beginnt.
    solution:
      - Igel endet mit l, Lama mit a und Ananas mit s.
      - Die Kette heißt **Igel, Lama, Ananas, Salat**.
    altRoute:
      format: singleChoice
      prompt: „Igel“ endet mit L. Was beginnt damit?
      correct: (Lama) @llama
      wrong: [(Ananas) @pineapple]
      help: [Deine Zunge bleibt oben.]
      solution: [Auf Igel folgt Lama.]
  - id: laute-zaehlen-nest
    difficulty: 3
    format: numberInput
    prompt: ((Das Wort|Das Wort Nest)) hat nur eine Silbe. Zähle seine Laute.
    figure: (Nest) @nest-with-eggs
    answer: 4
    help:
      - Lege in Gedanken für jeden Laut einen Stein.
      - Nach dem Selbstlaut kommt mehr als ein Laut.
    solution:
      - Du hörst N, e, s und t.
      - Das sind **4** Laute in nur einer Silbe.
    solutionFigure: { type: wordCards, words: ["N", e, s, t] }
    altRoute:
      format: singleChoice
      prompt: Was hörst du((| in Nest)) vor dem t?
      figure: { type: wordCards, words: ["N", e, "?", t], picture: nest-with-eggs }
      correct: s
      wrong: [l]
      help: [Der Laut zischt.]
      solution: [Vor dem t steht ein s.]
  - id: verstecktes-wort
    difficulty: 3
    format: singleChoice
    prompt: Welches Tier versteckt sich im Wort **Waffel**?
    figure: (Waffel) @waffle
    correct: (Affe) @monkey
    wrong: [(Wurm) @worm, (Wolf) @wolf]
    help:
      - Die Laute des Tieres stehen direkt hintereinander.
      - Lass bei „Waffel“ den ersten und den letzten Laut weg.
    solution:
      - Nimm von „Waffel“ das W und das l weg.
      - Übrig bleibt der **Affe**.
    altRoute:
      format: tapImage
      prompt: Tippe den ersten und den letzten Buchstaben an.
      figure: { type: wordCards, words: [W, a, f, f, e, l] }
      answer: ["#1", "#6"]
      help: [Sie stehen ganz außen.]
      solution: [Zwischen W und l versteckt sich das Tier.]
  - id: in-allen-woertern
    difficulty: 3
    format: singleChoice
    prompt: Welcher Laut steckt in allen Wörtern?((| Ente, Brot, Tomate.))
    figure: { type: scene, backdrop: plain, rows: [[(Ente) @duck, (Brot) @bread, (Tomate) @tomato]] }
    correct: T
    wrong: [E, M]
    help:
      - Der Laut kann vorn, in der Mitte oder hinten stehen.
      - Beginne mit dem kürzesten Wort. Prüfe daran jeden Buchstaben.
    solution:
      - E und M hörst du nicht in „Brot“.
      - Das **T** steckt in Ente, Brot und Tomate.
    altRoute:
      format: singleChoice
      prompt: Welchen dieser Laute hörst du((| in Brot))?
      figure: (Brot) @bread
      correct: T
      wrong: [M]
      help: [Höre auf das Ende.]
      solution: [Brot endet mit t.]
