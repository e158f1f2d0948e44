title: Anlaute
order: 1
picture: monkey
competenceArea: Lesen
prerequisites: []
exercises:
  - id: wie-maus
    difficulty: 1
    format: singleChoice
    prompt: Was klingt am Anfang wie **Maus**?
    figure: (Maus) @mouse
    correct: (Mond) @crescent-moon
    wrong: [(Sonne) @sun, (Fisch) @fish]
    help:
      - Sprich „Maus“ ganz langsam. Halte den ersten Laut fest.
      - Deine Lippen sind zu und summen. Bei welchem Bild auch?
    solution:
      - Maus und **Mond** beginnen mit demselben Laut.
      - Der erste Laut im Wort heißt Anlaut.
    altRoute:
      format: trueFalse
      prompt: Am Anfang von „Maus“ sind deine Lippen zu.
      figure: (Maus) @mouse
      answer: true
      help: [Lege beim Sprechen einen Finger an die Lippen.]
      solution: [Die Lippen sind zu. Du summst wie bei „Mama“.]
  - id: wie-apfel
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier beginnt wie **Apfel**?
    figure: (Apfel) @red-apple
    correct: (Affe) @monkey
    wrong: [(Igel) @hedgehog, (Esel) @donkey]
    help:
      - Bei „Apfel“ geht dein Mund gleich weit auf.
      - Sprich jeden Tiernamen. Wo öffnet sich dein Mund genauso?
    solution:
      - Apfel beginnt mit A.
      - Auch **Affe** beginnt mit A.
    altRoute:
      format: trueFalse
      prompt: Apfel und Igel klingen am Anfang gleich.
      figure: { type: scene, backdrop: plain, rows: [[(Apfel) @red-apple, (Igel) @hedgehog]] }
      answer: false
      help: [Bei „Igel“ wird dein Mund breit.]
      solution: [Apfel beginnt mit A. Igel beginnt mit I.]
  - id: buchstabe-oma
    difficulty: 1
    format: singleChoice
    prompt: Mit welchem Buchstaben beginnt ((das Wort|Oma))?
    figure: (Oma) @old-woman-medium-light
    correct: O
    wrong: [A, M]
    help:
      - Rufe ((das Wort|Oma)) ganz lang gezogen.
      - Am Anfang ist dein Mund rund. So sieht auch der Buchstabe aus.
    solution:
      - Bei „Oma“ hörst du zuerst ein **O**.
      - M und A kommen erst danach.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Bild|Oma))?
      figure: (Oma) @old-woman-medium-light
      correct: Ohr @ear-medium
      wrong: [Apfel @red-apple]
      help: [Achte auf deine runden Lippen.]
      solution: [Oma und Ohr beginnen mit O.]
  - id: sonne-salat
    difficulty: 1
    format: trueFalse
    prompt: ((Beide Wörter|Sonne und Salat)) klingen am Anfang gleich.
    figure: { type: scene, backdrop: plain, rows: [[(Sonne) @sun, (Salat) @green-salad]] }
    answer: true
    help:
      - Beginne ((das erste Wort|das Wort Sonne)) und bleib beim ersten Laut stehen.
      - Kannst du von dort aus auch ((das zweite Wort|Salat)) sagen?
    solution:
      - Sonne beginnt mit S. Salat beginnt auch mit S.
      - Die Anlaute sind **gleich**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie **Sonne**?
      correct: (Seife) @soap
      wrong: [(Ball) @soccer-ball]
      help: [Die Luft strömt durch deine Zähne.]
      solution: [Sonne und Seife beginnen gleich. Prüfe so auch den Salat.]
  - id: fisch-loewe
    difficulty: 1
    format: trueFalse
    prompt: ((Beide Tiere|Fisch und Löwe)) beginnen mit demselben Laut.
    figure: { type: scene, backdrop: plain, rows: [[(Fisch) @fish, (Löwe) @lion]] }
    answer: false
    help:
      - Halte die Hand vor den Mund. Sprich beide Tiernamen.
      - Pustest du bei beiden am Anfang Luft aus?
    solution:
      - Fisch beginnt mit F. Löwe beginnt mit L.
      - Die Anlaute sind **verschieden**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier beginnt wie **Feder**?
      correct: (Fisch) @fish
      wrong: [(Löwe) @lion]
      help: [Die oberen Zähne berühren deine Lippe.]
      solution: [Nur der Fisch beginnt wie Feder.]
  - id: selbstlaute-paare
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Bild mit seinem ersten Buchstaben.
    pairs: [[(Igel) @hedgehog, I], [(Uhr) @mantelpiece-clock, U], [(Esel) @donkey, E]]
    help:
      - Singe den Anfang von jedem Bild.
      - Sprich die drei Buchstaben laut. Welcher klingt genauso?
    solution:
      - Igel beginnt mit **I** und Uhr mit **U**.
      - Esel beginnt mit **E**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt mit I wie Insel?
      figure: { type: text, text: I, picture: desert-island }
      correct: (Igel) @hedgehog
      wrong: [(Uhr) @mantelpiece-clock]
      help: [Dein Mund wird breit wie beim Lächeln.]
      solution: [Insel und Igel beginnen mit I.]
  - id: hoeren-lampe
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort. Welches Bild beginnt genauso?
    listen: Lampe
    correct: (Löffel) @spoon
    wrong: [(Kerze) @candle, (Besen) @broom]
    help:
      - Sprich das gehörte Wort nach. Wo ist deine Zunge?
      - Sie tippt oben hinter die Zähne. Bei welchem Bild auch?
    solution:
      - Du hast „Lampe“ gehört.
      - Lampe und **Löffel** beginnen mit L.
    altRoute:
      format: singleChoice
      prompt: Lampe, Lama, Löwe. Was beginnt auch so?
      correct: (Leiter) @ladder
      wrong: [(Kerze) @candle]
      help: [Sprich die Reihe mit jedem Bild weiter.]
      solution: [Auch Leiter beginnt mit L.]
  - id: tippen-wie-nase
    difficulty: 1
    format: tapImage
    prompt: Was beginnt wie **Nase**?((| Baum, Nest oder Hase?))
    figure: { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Nest) @nest-with-eggs, (Hase) @rabbit]] }
    answer: [Nest]
    help:
      - Höre nur auf den Anfang, nicht auf den Reim.
      - So beginnen auch „Nudel“ und „Nacht“.
    solution:
      - Hase reimt sich nur auf Nase.
      - Nase und **Nest** beginnen beide mit N.
    altRoute:
      format: singleChoice
      prompt: Nase, Nudel, Nacht. Was beginnt auch so?
      correct: (Nadel) @sewing-needle
      wrong: [(Baum) @deciduous-tree]
      help: [Der Laut brummt in deiner Nase.]
      solution: [Auch Nadel beginnt mit N.]

  - id: f-oder-r
    difficulty: 2
    format: sorting
    prompt: Sortiere die Bilder nach ihrem Anlaut.
    groups:
      - { category: F wie Fisch @fish, items: [(Feder) @feather, (Fuchs) @fox] }
      - { category: R wie Rose @garden-rose, items: [(Rakete) @rocket, (Ring) @ring] }
    help:
      - Sprich jedes Wort einmal nach „Fisch“ und einmal nach „Rose“.
      - Bei zwei Bildern pustest du am Anfang wie der Wind.
    solution:
      - "**Feder** und **Fuchs** beginnen wie Fisch."
      - "**Rakete** und **Ring** beginnen wie Rose."
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie **Rose**?
      figure: (Rose) @garden-rose
      correct: (Ring) @ring
      wrong: [(Feder) @feather]
      help: [Der Anfang klingt wie ein leises Knurren.]
      solution: [Rose und Ring beginnen mit R.]
  - id: alle-mit-b
    difficulty: 2
    format: multipleChoice
    prompt: Was beginnt mit B wie Ball?
    figure: { type: text, text: B, picture: soccer-ball }
    correct: [(Banane) @banana, (Bus) @bus]
    wrong: [(Tomate) @tomato, (Wal) @spouting-whale]
    help:
      - Bei „Ball“ springen deine Lippen sanft auf.
      - Prüfe jedes Bild. Sind die Lippen zuerst ganz zu?
    solution:
      - Tomate beginnt mit T und Wal mit W.
      - "**Banane** und **Bus** beginnen wie Ball."
    altRoute:
      format: trueFalse
      prompt: ((Beide Wörter|Ball und Banane)) beginnen gleich.
      figure: { type: scene, backdrop: plain, rows: [[(Ball) @soccer-ball, (Banane) @banana]] }
      answer: true
      help: [Sprich von beiden nur den Anfang.]
      solution: [Ball und Banane beginnen mit B.]
  - id: luecke-hose
    difficulty: 2
    format: clozeSelect
    prompt: Welcher Buchstabe fehlt am Anfang((| von Hose))?
    figure: (Hose) @jeans
    isReadingTask: true
    text: _ose
    gaps: [[H, R, D]]
    help:
      - Sprich ((das Wort|Hose)) in deine Hand. Spürst du den Hauch?
      - Setze jeden Buchstaben ein. Wann entsteht etwas zum Anziehen?
    solution:
      - Mit R hieße es Rose und mit D Dose.
      - Hose beginnt mit **H**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Bild|Hose))?
      figure: (Hose) @jeans
      correct: Haus @house
      wrong: [Rad @wheel]
      help: [Hauche wie an eine kalte Scheibe.]
      solution: [Hose und Haus beginnen mit H.]
  - id: gleiche-anlaute
    difficulty: 2
    format: matchPairs
    prompt: Welche Bilder beginnen gleich? Verbinde.
    pairs: [[(Tiger) @tiger, (Tomate) @tomato], [(Wal) @spouting-whale, (Wolke) @cloud], [(Kuh) @cow, (Kerze) @candle]]
    help:
      - Nimm ein Tier und sprich nur seinen Anfang.
      - Probiere diesen Anfang mit jedem Ding aus.
    solution:
      - "**Tiger und Tomate** beginnen mit T."
      - "**Wal und Wolke** beginnen mit W, **Kuh und Kerze** mit K."
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie **Wal**?
      correct: (Wolke) @cloud
      wrong: [(Tomate) @tomato]
      help: [Der Laut kitzelt an deiner Lippe.]
      solution: [Wal und Wolke beginnen gleich.]
  - id: passt-nicht-k
    difficulty: 2
    format: singleChoice
    prompt: Ein Tier beginnt anders als die anderen. Welches?
    correct: (Maus) @mouse
    wrong: [(Katze) @cat, (Kuh) @cow, (Kamel) @two-hump-camel]
    help:
      - Sprich alle vier Tiernamen nacheinander.
      - Drei von ihnen beginnen wie „König“.
    solution:
      - Katze, Kuh und Kamel beginnen mit K.
      - Nur die **Maus** beginnt mit M.
    altRoute:
      format: singleChoice
      prompt: Welches Tier beginnt wie **Katze**?
      correct: (Kamel) @two-hump-camel
      wrong: [(Maus) @mouse]
      help: [Der Laut knackt hinten im Mund.]
      solution: [Katze und Kamel beginnen gleich.]
  - id: zaehlen-mit-s
    difficulty: 2
    format: numberInput
    prompt: Wie viele Bilder beginnen wie **Sonne**?((| Säge, Hammer, Seife, Salat.))
    figure: { type: scene, backdrop: shelf, rows: [[(Säge) @carpentry-saw, (Hammer) @hammer, (Seife) @soap, (Salat) @green-salad]] }
    answer: 3
    help:
      - Zeige auf jedes Bild und sage davor „Sonne“.
      - Klingt der Anfang gleich? Dann strecke einen Finger aus.
    solution:
      - Säge, Seife und Salat beginnen wie Sonne.
      - Das sind **3** Bilder.
    altRoute:
      format: singleChoice
      prompt: Welches Werkzeug beginnt wie **Sonne**?
      correct: (Säge) @carpentry-saw
      wrong: [(Hammer) @hammer]
      help: [Deine Zähne sind dabei fast geschlossen.]
      solution: [Die Säge zählt mit. Der Hammer nicht.]
  - id: anlaut-tippen-pinguin
    difficulty: 2
    format: tapImage
    prompt: Womit beginnt ((dieser Tiername|das Wort Pinguin))? Tippe den Buchstaben an.
    figure: { type: wordCards, words: [I, "N", P, T], picture: penguin }
    answer: [P]
    help:
      - Manche dieser Laute hörst du erst später im Wort.
      - Am Anfang platzt Luft aus deinen Lippen((|, wie bei Papa)).
    solution:
      - Pinguin beginnt wie Papa und Pizza.
      - Der erste Buchstabe ist **P**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Tier|Pinguin))?
      figure: (Pinguin) @penguin
      correct: Pinsel @paintbrush
      wrong: [Insel @desert-island]
      help: [Zuerst sind die Lippen zu.]
      solution: [Pinguin und Pinsel beginnen mit P.]
  - id: hoeren-drei-woerter
    difficulty: 2
    format: listenAndChoose
    prompt: Höre den Satz. Womit beginnen alle Wörter?
    figure: (Ohr) @ear-medium-dark
    listen: Wilde Wale wollen Wasser.
    correct: W
    wrong: [L, M]
    help:
      - Sprich den Satz Wort für Wort nach.
      - Jedes Mal berühren deine Zähne zuerst die untere Lippe.
    solution:
      - Der Satz heißt „Wilde Wale wollen Wasser“.
      - Alle Wörter beginnen mit **W**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Tier|Wal))?
      figure: (Wal) @spouting-whale
      correct: Wolf @wolf
      wrong: [Löwe @lion]
      help: [Höre nur auf den ersten Laut.]
      solution: [Wal und Wolf beginnen mit W.]

  - id: geheimwort-oma
    difficulty: 3
    format: singleChoice
    prompt: Die Anlaute ergeben ein Wort. Welches?((| Ohr, Maus, Apfel.))
    figure: { type: scene, backdrop: plain, rows: [[(Ohr) @ear-light, (Maus) @mouse, (Apfel) @red-apple]] }
    correct: (Oma) @old-woman-medium
    wrong: [(Opa) @old-man-medium, (Lama) @llama]
    help:
      - Sprich von jedem Bild nur den ersten Laut.
      - Ziehe die drei Laute von links nach rechts zusammen.
    solution:
      - Ohr beginnt mit O, Maus mit M und Apfel mit A.
      - Zusammen heißt das **Oma**.
    altRoute:
      format: matchPairs
      prompt: Finde erst die drei Anlaute.
      pairs: [[(Ohr) @ear-light, O], [(Maus) @mouse, M], [(Apfel) @red-apple, A]]
      help: [Dehne den Anfang von jedem Wort.]
      solution: ["Die Anlaute sind O, M und A."]
  - id: wal-legen
    difficulty: 3
    format: dragOrder
    prompt: Lege das Wort **Wal** aus den Anlauten der Bilder.
    figure: { type: text, text: W A L, picture: spouting-whale }
    order: [(Wolke) @cloud, (Ameise) @ant, (Löwe) @lion]
    help:
      - Jedes Bild steht für seinen ersten Laut.
      - Welches Bild beginnt wie „Wal“? Es kommt nach vorn.
    solution:
      - Wal besteht aus W, A und L.
      - Dazu passen **Wolke, Ameise, Löwe**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild steht für das W?
      correct: (Wolke) @cloud
      wrong: [(Löwe) @lion]
      help: [Der Laut muss ganz vorn sein.]
      solution: [Wolke beginnt mit W.]
  - id: g-oder-k
    difficulty: 3
    format: sorting
    prompt: Diese Anlaute klingen ähnlich. Sortiere.
    groups:
      - { category: G wie Giraffe @giraffe, items: [(Gurke) @cucumber, (Gans) @white-goose, (Gitarre) @guitar] }
      - { category: K wie Kuh @cow, items: [(Käse) @cheese-wedge, (Korb) @basket, (Kaktus) @cactus] }
    help:
      - Halte beim Sprechen ein Blatt Papier vor den Mund.
      - Bei „Kuh“ wackelt es. Bei „Giraffe“ bleibt es fast still.
    solution:
      - "**Gurke, Gans** und **Gitarre** beginnen weich mit G."
      - "**Käse, Korb** und **Kaktus** beginnen hart mit K."
    altRoute:
      format: singleChoice
      prompt: Wo spürst du am Anfang einen Luftstoß?
      correct: (Korb) @basket
      wrong: [(Gurke) @cucumber]
      help: [Sprich beide Wörter gegen deine Hand.]
      solution: [Beim K in Korb spürst du die Luft.]
  - id: anlaute-tippen-hut
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe die Anlaute der Reihe nach.((| Hund, Uhr, Tiger.))
    figure: { type: scene, backdrop: plain, rows: [[(Hund) @dog, (Uhr) @mantelpiece-clock, (Tiger) @tiger]] }
    pads: [T, O, H, D, U]
    answer: [H, U, T]
    help:
      - Beginne links. Zu jedem Bild gehört ein Buchstabe.
      - Es entsteht ein Wort. Das Ding sitzt auf dem Kopf.
    solution:
      - Hund beginnt mit **H**, Uhr mit **U** und Tiger mit **T**.
      - Du hast „Hut“ geschrieben.
    altRoute:
      format: singleChoice
      prompt: Womit beginnt ((das erste Bild|Hund))?
      figure: (Hund) @dog
      correct: H
      wrong: [U]
      help: [Ganz vorn hörst du einen Hauch.]
      solution: [Hund beginnt mit H.]
  - id: anlaut-tauschen
    difficulty: 3
    format: singleChoice
    prompt: Sprich **Haus** mit dem Anlaut von **Mond**. Was entsteht?
    figure: (Haus) @house
    correct: (Maus) @mouse
    wrong: [(Mund) @mouth, (Hund) @dog]
    help:
      - Lass bei „Haus“ den ersten Laut weg.
      - Summe wie am Anfang von „Mond“ und hänge „aus“ daran.
    solution:
      - Von Haus bleibt „aus“. Davor kommt ein M.
      - So entsteht **Maus**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du hinten „aus“?
      correct: (Maus) @mouse
      wrong: [(Mund) @mouth]
      help: [Es reimt sich auf Haus.]
      solution: [In Maus steckt „aus“.]
  - id: luecke-trommel
    difficulty: 3
    format: clozeSelect
    prompt: Was hörst du ganz vorn((| in Trommel))?
    figure: (Trommel) @drum
    isReadingTask: true
    text: _rommel
    gaps: [[T, D, K]]
    help:
      - Vor dem R versteckt sich noch ein kurzer Laut.
      - Er klingt hart, wie das Ticken einer Uhr.
    solution:
      - Trommel beginnt wie Tiger und Tasse.
      - Ganz vorn steht ein **T**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt genau wie ((dieses Bild|Trommel))?
      figure: (Trommel) @drum
      correct: Trompete @trumpet
      wrong: [Krone @crown]
      help: [Die Zunge tippt vorn an die Zähne.]
      solution: [Trommel und Trompete beginnen mit T.]
  - id: wie-fatma
    difficulty: 3
    format: multipleChoice
    prompt: Was beginnt wie der Name **Fatma**?
    correct: [(Frosch) @frog, (Flugzeug) @airplane]
    wrong: [(Affe) @monkey, (Wolke) @cloud]
    help:
      - Womit beginnt „Fatma“? Halte den Laut lange an.
      - Der Laut muss ganz vorn sein, nicht in der Mitte.
    solution:
      - Fatma beginnt mit F. Bei Affe klingt es erst in der Mitte.
      - Ganz vorn hörst du es bei **Frosch** und **Flugzeug**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild beginnt wie **Fatma**?
      correct: (Fahrrad) @bicycle
      wrong: [(Auto) @automobile]
      help: [Am Anfang pustest du.]
      solution: [Fatma und Fahrrad beginnen mit F.]
  - id: ohne-anlaut-reis
    difficulty: 3
    format: singleChoice
    prompt: Sprich **Reis** ohne den ersten Laut. Was bleibt?
    figure: (Reis) @cooked-rice
    correct: (Eis) @soft-ice-cream
    wrong: [(Ei) @egg, (Ring) @ring]
    help:
      - Denke dir den Anfang nur. Sprich den Rest laut.
      - Das Zischen am Ende bleibt erhalten.
    solution:
      - Reis beginnt mit R.
      - Ohne das R bleibt **Eis**.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe von „Reis“ steht vorn?
      figure: { type: wordCards, words: [R, e, i, s] }
      answer: [R]
      help: [Schau ganz nach links.]
      solution: [Das R fällt weg. Alles andere bleibt.]
