title: Selbstlaute
order: 5
picture: crown
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-1-silben, german-1-anlaute]
acceptedWords: [Apfl, Apfle, Olofont]
exercises:
  - id: selbstlaut-schaf
    difficulty: 1
    format: singleChoice
    prompt: Welchen Selbstlaut (Vokal) hörst du ((im Wort|in Schaf))?
    figure: (Schaf) @ewe
    correct: a
    wrong: [i, u]
    help:
      - Singe ((das Wort|das Wort Schaf)). Welcher Laut klingt am längsten?
      - Dein Mund ist dabei weit offen wie beim Zahnarzt.
    solution:
      - Mitten in „Schaf“ klingt ein **a**.
      - Es klingt von selbst. Darum heißt es Selbstlaut.
    altRoute:
      format: singleChoice
      prompt: Welches Tier klingt in der Mitte wie ((dieses|Schaf))?
      figure: (Schaf) @ewe
      correct: Wal @spouting-whale
      wrong: [Fisch @fish]
      help: [Achte auf deinen offenen Mund.]
      solution: [In Schaf und Wal klingt ein a.]
  - id: wo-klingt-o
    difficulty: 1
    format: singleChoice
    prompt: In welchem Wort hörst du ein **O**?
    correct: (Brot) @bread
    wrong: [(Milch) @glass-of-milk, (Salat) @green-salad]
    help:
      - Beim O sind deine Lippen rund.
      - Sprich jedes Wort gedehnt. Fühle dabei deine Lippen.
    solution:
      - In Milch klingt ein i, in Salat ein a.
      - Das o hörst du in **Brot**.
    altRoute:
      format: trueFalse
      prompt: In ((diesem Wort|Milch)) klingt ein O.
      figure: (Milch) @glass-of-milk
      answer: false
      help: [Wird dein Mund rund oder breit?]
      solution: [In Milch klingt ein i.]
  - id: fuenf-selbstlaute
    difficulty: 1
    format: singleChoice
    prompt: Welcher Selbstlaut (Vokal) fehlt in der Reihe?
    figure: { type: wordCards, words: [A, E, I, O, "?"], picture: crown }
    correct: U
    wrong: [M, T]
    help:
      - Einen Selbstlaut kannst du mit offenem Mund singen.
      - Der fehlende klingt wie der Ruf eines Gespenstes.
    solution:
      - Bei M und T ist der Luft etwas im Weg.
      - Die Reihe heißt A, E, I, O, **U**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort beginnt mit offenen Lippen?
      correct: Uhr @mantelpiece-clock
      wrong: [Maus @mouse]
      help: [Halte den ersten Laut lange an.]
      solution: [Beim U strömt die Luft frei. Es ist ein Selbstlaut.]
  - id: mitte-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Welcher Selbstlaut (Vokal) klingt im Wort? Verbinde.
    pairs: [[(Hut) @top-hat, u], [(Zahn) @tooth, a], [(Mond) @crescent-moon, o]]
    help:
      - Rufe jedes Wort wie über eine große Wiese.
      - Sind deine Lippen spitz, rund oder weit offen?
    solution:
      - In Hut klingt ein **u** und in Zahn ein **a**.
      - In Mond klingt ein **o**.
    altRoute:
      format: singleChoice
      prompt: Wo klingt ein U wie in „Kuh“?
      correct: (Hut) @top-hat
      wrong: [(Zahn) @tooth]
      help: [Spitze die Lippen wie zum Pfeifen.]
      solution: [In Hut klingt ein u.]
  - id: i-in-tiger
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Tiger)) hörst du ein I.
    figure: (Tiger) @tiger
    answer: true
    help:
      - Dehne die erste Silbe.
      - Klingt sie aus wie der Anfang von „Igel“?
    solution:
      - Du schwingst Ti-ger.
      - In der ersten Silbe klingt ein **i**.
    altRoute:
      format: tapImage
      prompt: In welcher Silbe von „Tiger“ steht ein i?
      figure: { type: wordCards, words: [Ti, ger] }
      answer: ["#1"]
      help: [Suche den Buchstaben mit dem Punkt.]
      solution: [Das i steht in der ersten Silbe.]
  - id: a-in-bus
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Bus)) hörst du ein A.
    figure: (Bus) @bus
    answer: false
    help:
      - Sprich ((das Wort|Bus)) vor einem Spiegel.
      - Geht dein Mund so weit auf wie bei „Ball“?
    solution:
      - In „Bus“ klingt ein u.
      - Du hörst darin **kein a**.
    altRoute:
      format: singleChoice
      prompt: Wo hörst du ein A?
      correct: (Ball) @soccer-ball
      wrong: [(Bus) @bus]
      help: [Es klingt wie der Anfang von „Apfel“.]
      solution: [Nur in Ball klingt ein a.]
  - id: tippen-nest
    difficulty: 1
    format: tapImage
    prompt: Tippe den Selbstlaut (Vokal) in „Nest“ an.
    figure: { type: wordCards, words: ["N", e, s, t], picture: nest-with-eggs }
    answer: ["#2"]
    help:
      - Sprich jede Karte. Bei welcher fließt die Luft ganz frei?
      - Mit diesem Laut beginnt „Ente“.
    solution:
      - Die Selbstlaute heißen a, e, i, o und u.
      - In „Nest“ steht das **e**.
    altRoute:
      format: singleChoice
      prompt: Welchen Buchstaben findest du bei den Selbstlauten wieder?
      figure: { type: wordCards, words: [a, e, i, o, u] }
      correct: e
      wrong: [s, t]
      help: [Vergleiche mit jeder Karte.]
      solution: [Das e gehört zu den Selbstlauten.]
  - id: hoeren-schnee
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Wörter. Welcher Selbstlaut (Vokal) klingt in allen?
    figure: (Ohr) @ear-medium-light
    listen: Schnee, Tee, See
    correct: e
    wrong: [a, o]
    help:
      - Sprich die drei Wörter nach und halte das Ende lange.
      - Mit demselben Laut beginnt ((ein graues Tier|das Wort Esel)).
    solution:
      - Du hast Schnee, Tee und See gehört.
      - In allen klingt ein langes **e**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier beginnt so, wie „Schnee“ endet?
      figure: (Schnee) @snowflake
      correct: Esel @donkey
      wrong: [Ameise @ant]
      help: [Bleib auf dem letzten Laut und sprich weiter.]
      solution: [Schnee endet mit e. Esel beginnt damit.]

  - id: luecke-hund
    difficulty: 2
    format: clozeSelect
    prompt: Welcher Selbstlaut fehlt((| in Hund))?
    figure: (Hund) @dog
    isReadingTask: true
    text: H_nd
    gaps: [[u, a, o]]
    help:
      - Setze jeden Selbstlaut ein und lies das Wort.
      - Mit einem entsteht ein Körperteil. Du suchst aber das Tier.
    solution:
      - Mit a hieße es „Hand“.
      - In „Hund“ klingt ein **u**.
    altRoute:
      format: singleChoice
      prompt: Was klingt in der Mitte wie ((dieses Tier|Hund))?
      figure: (Hund) @dog
      correct: Mund @mouth
      wrong: [Hand @raised-hand-medium]
      help: [Suche das Reimwort.]
      solution: [In Hund und Mund klingt ein u.]
  - id: selbstlaute-ballons
    difficulty: 2
    format: multipleChoice
    prompt: Welche Buchstaben sind Selbstlaute?
    correct: [A, I, O]
    wrong: [L, S, P]
    help:
      - Sprich nur den Laut, so wie am Anfang eines Wortes.
      - Bremsen Zunge, Zähne oder Lippen die Luft? Dann ist es keiner.
    solution:
      - "**A, I** und **O** klingen ganz frei."
      - L, S und P heißen Mitlaute oder Konsonanten.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wort kannst du den Anlaut singen?
      correct: Oma @old-woman-dark
      wrong: [Pinsel @paintbrush]
      help: [Einer der beiden Anlaute ist sofort vorbei.]
      solution: [Das O kannst du singen. Es ist ein Selbstlaut.]
  - id: o-oder-u
    difficulty: 2
    format: sorting
    prompt: Hörst du o oder u? Sortiere.
    groups:
      - { category: o, items: [(Frosch) @frog, (Mond) @crescent-moon, (Brot) @bread] }
      - { category: u, items: [(Kuh) @cow, (Fuchs) @fox, (Buch) @closed-book] }
    help:
      - Sprich jedes Wort einmal mit o und einmal mit u.
      - Beim u ist die Öffnung deiner Lippen kleiner.
    solution:
      - In **Frosch, Mond** und **Brot** klingt ein o.
      - In **Kuh, Fuchs** und **Buch** klingt ein u.
    altRoute:
      format: matchPairs
      prompt: Beginne mit zwei Wörtern. Was klingt darin?
      pairs: [[(Brot) @bread, o], [(Kuh) @cow, u]]
      help: [Beide Selbstlaute kannst du lange dehnen.]
      solution: [Brot hat ein o. Kuh hat ein u.]
  - id: alle-in-tomate
    difficulty: 2
    format: tapImage
    prompt: Tippe alle Selbstlaute in „Tomate“ an.
    figure: { type: wordCards, words: [T, o, m, a, t, e], picture: tomato }
    answer: ["#2", "#4", "#6"]
    help:
      - In jeder Silbe wohnt ein Selbstlaut. Er ist der Silbenkönig.
      - Schwinge To-ma-te. Was klingt am Ende jedes Bogens?
    solution:
      - Tomate hat drei Silben.
      - Ihre Selbstlaute sind **o, a** und **e**.
    solutionFigure: { type: syllableArcs, syllables: [To, ma, te] }
    altRoute:
      format: tapImage
      prompt: Tippe den Selbstlaut in der ersten Silbe an.
      figure: { type: wordCards, words: [T, o] }
      answer: ["#2"]
      help: [Welchen Laut kannst du lange halten?]
      solution: [In „To“ klingt das o.]
  - id: zaehlen-krokodil
    difficulty: 2
    format: numberInput
    prompt: Wie viele Selbstlaute stehen in „Krokodil“?
    figure: { type: text, text: Krokodil, picture: crocodile }
    answer: 3
    help:
      - Suche im Wort nach a, e, i, o und u.
      - Kommt ein Selbstlaut zweimal vor, zählst du ihn zweimal.
    solution:
      - In „Kr**o**k**o**d**i**l“ stehen o, o und i.
      - Das sind **3** Selbstlaute, in jeder Silbe einer.
    altRoute:
      format: numberInput
      prompt: Zähle erst die Silben von „Krokodil“.
      figure: { type: syllableArcs, syllables: [Kro, ko, dil] }
      answer: 3
      help: [Klatsche bei jedem Bogen.]
      solution: [Es sind 3 Silben. In jeder steht ein Selbstlaut.]
  - id: reihe-sofa
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Selbstlaute((| von Pizza)) der Reihe nach.
    figure: { type: syllableArcs, syllables: ["", ""], picture: pizza }
    pads: [a, e, i, o, u]
    answer: [i, a]
    help:
      - Zu jedem der beiden Bögen gehört ein Selbstlaut.
      - Bei ((diesem Wort|Pizza)) ist dein Mund erst breit und dann weit offen.
    solution:
      - „Pizza“ hat zwei Silben.
      - Erst klingt ein **i**, dann ein **a**.
    altRoute:
      format: singleChoice
      prompt: Was klingt in der ersten Silbe((| von Pizza))?
      figure: (Pizza) @pizza
      correct: i
      wrong: [a]
      help: [Stoppe nach dem ersten Klatschen.]
      solution: [Vorn klingt ein i wie in „Pinsel“.]
  - id: luecken-kamel
    difficulty: 2
    format: clozeSelect
    prompt: Setze beide Selbstlaute ein.((| Das Wort heißt Kamel.))
    figure: (Kamel) @two-hump-camel
    isReadingTask: true
    text: K_m_l
    gaps: [[a, o, e], [e, a, i]]
    help:
      - Sprich ((den Tiernamen|Kamel)) in zwei Silben. Jede hat eine Lücke.
      - Die zweite Silbe klingt wie ((das weiße Pulver zum Backen|das Wort Mehl)).
    solution:
      - Du schwingst Ka-mel.
      - Vorn fehlt ein **a**, hinten ein **e**.
    altRoute:
      format: clozeSelect
      prompt: Jetzt fehlt nur einer.((| Das Wort heißt Kamel.))
      figure: (Kamel) @two-hump-camel
      isReadingTask: true
      text: K_mel
      gaps: [[a, o]]
      help: [Das Tier beginnt wie „Katze“.]
      solution: [Die erste Silbe heißt „Ka“.]
  - id: beginnt-mit-selbstlaut
    difficulty: 2
    format: multipleChoice
    prompt: Welche Tiere beginnen mit einem Selbstlaut?
    correct: [(Ente) @duck, (Affe) @monkey]
    wrong: [(Löwe) @lion, (Biene) @honeybee]
    help:
      - Finde bei jedem Tier den allerersten Laut.
      - Gehört er zu A, E, I, O, U?
    solution:
      - Löwe und Biene beginnen mit Mitlauten.
      - "**Ente** beginnt mit E und **Affe** mit A."
    altRoute:
      format: singleChoice
      prompt: Womit beginnt ((dieses Tier|Ente))?
      figure: (Ente) @duck
      correct: E
      wrong: ["N"]
      help: [Es beginnt wie „Engel“.]
      solution: [Ente beginnt mit dem Selbstlaut E.]

  - id: zaubern-hose
    difficulty: 3
    format: singleChoice
    prompt: Tausche in **Hose** das o gegen a. Was entsteht?
    figure: (Hose) @jeans
    correct: (Hase) @rabbit
    wrong: [(Nase) @nose-medium, (Haus) @house]
    help:
      - Nur der erste Selbstlaut wird verzaubert.
      - Das H bleibt vorn. Die zweite Silbe bleibt auch.
    solution:
      - Aus Ho-se wird Ha-se.
      - "Ein Selbstlaut macht ein neues Wort: **Hase**."
    altRoute:
      format: singleChoice
      prompt: Tausche in „Ho“ das o gegen a.
      correct: Ha
      wrong: [Na]
      help: [Der erste Buchstabe bleibt stehen.]
      solution: [Die Silbe heißt jetzt „Ha“.]
  - id: muster-a-a-e
    difficulty: 3
    format: singleChoice
    prompt: Welches Wort hat diese Selbstlaute?
    figure: { type: syllableArcs, syllables: [a, a, e] }
    correct: (Banane) @banana
    wrong: [(Ananas) @pineapple, (Tomate) @tomato]
    help:
      - Schwinge jedes Wort und zeige dabei auf die Bögen.
      - Prüfe besonders den ersten und den letzten Bogen.
    solution:
      - Tomate hat vorn ein o. Ananas hat hinten ein a.
      - Nur in **Banane** klingen a, a und e.
    solutionFigure: { type: syllableArcs, syllables: [Ba, na, ne], picture: banana }
    altRoute:
      format: singleChoice
      prompt: Welches Wort endet mit e?
      correct: (Banane) @banana
      wrong: [(Ananas) @pineapple]
      help: [Sprich die letzte Silbe deutlich.]
      solution: [Banane endet mit e.]
  - id: muster-verbinden
    difficulty: 3
    format: matchPairs
    prompt: Welche Selbstlaute klingen nacheinander? Verbinde.
    pairs: [[(Lama) @llama, "a, a"], [(Igel) @hedgehog, "i, e"], [(Zebra) @zebra, "e, a"], [(Katze) @cat, "a, e"]]
    help:
      - Singe von jedem Tier nur die Selbstlaute.
      - Zwei Tiere haben dieselben. Achte dort auf die Reihenfolge.
    solution:
      - Lama hat **a, a** und Igel hat **i, e**.
      - Zebra hat **e, a** und Katze hat **a, e**.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Tier klingt das a am Ende?
      correct: (Zebra) @zebra
      wrong: [(Katze) @cat]
      help: [Wo bleibt dein Mund zum Schluss weit offen?]
      solution: [Zebra endet mit a.]
  - id: fehler-wolke
    difficulty: 3
    format: tapImage
    prompt: Ein Selbstlaut passt nicht ((zum Bild|zum Wort Wolke)). Tippe ihn an.
    figure: { type: wordCards, words: [W, u, l, k, e], picture: cloud }
    answer: ["#2"]
    help:
      - Lies genau das vor, was auf den Karten steht.
      - Vergleiche mit ((dem Bild|Wolke)). Welche Silbe klingt anders?
    solution:
      - Das **u** passt nicht.
      - In „Wolke“ steht dort ein o.
    altRoute:
      format: singleChoice
      prompt: Was klingt vorn in ((diesem Wort|Wolke))?
      figure: (Wolke) @cloud
      correct: o
      wrong: [u]
      help: [Es beginnt wie „Wolle“.]
      solution: [In der ersten Silbe klingt ein o.]
  - id: verstecktes-e
    difficulty: 3
    format: singleChoice
    prompt: Jede Silbe braucht einen Selbstlaut. Welches Wort stimmt?
    figure: (Apfel) @red-apple
    isReadingTask: true
    correct: Apfel
    wrong: [Apfl, Apfle]
    help:
      - Schwinge ((das Wort|Apfel)). In der zweiten Silbe versteckt sich ein leiser Selbstlaut.
      - Der letzte Laut im Wort ist ein l.
    solution:
      - Das e in der zweiten Silbe hörst du kaum.
      - "Du schreibst es trotzdem: **Apfel**."
    solutionFigure: { type: syllableArcs, syllables: [Ap, fel], picture: red-apple }
    altRoute:
      format: tapImage
      prompt: „Igel“ endet genauso. Tippe den leisen Selbstlaut hinten an.
      figure: { type: wordCards, words: [I, g, e, l], picture: hedgehog }
      answer: ["#3"]
      help: [Er steht vor dem letzten Buchstaben.]
      solution: [Vor dem l steht ein e.]
  - id: geheimschrift
    difficulty: 3
    format: singleChoice
    prompt: Hier fehlen alle Selbstlaute. Welches Bild ist gemeint?
    figure: { type: wordCards, words: [R, "?", k, "?", t, "?"] }
    correct: (Rakete) @rocket
    wrong: [(Roboter) @robot, (Paket) @package]
    help:
      - Sprich jedes Wort und zeige dabei auf die Karten.
      - Du musst nacheinander R, k und t hören.
    solution:
      - In die Lücken passen a, e und e.
      - So entsteht **Rakete**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du ein K?
      correct: (Rakete) @rocket
      wrong: [(Roboter) @robot]
      help: [Höre auf die mittlere Silbe.]
      solution: [Das k hörst du in Rakete.]
  - id: ein-selbstlaut-fuer-alle
    difficulty: 3
    format: listenAndChoose
    prompt: Alle Selbstlaute wurden zu O. Welches Tier ist gemeint?
    listen: Olofont
    correct: (Elefant) @elephant
    wrong: [(Flamingo) @flamingo, (Delfin) @dolphin]
    help:
      - Die Mitlaute und die Zahl der Silben sind gleich geblieben.
      - Sprich jeden Tiernamen mit ganz rundem Mund.
    solution:
      - Setze statt der drei O wieder e, e und a ein.
      - Dann hörst du **Elefant**.
    altRoute:
      format: singleChoice
      prompt: Das Zauberwort endet mit T. Welches Tier auch?
      correct: (Elefant) @elephant
      wrong: [(Flamingo) @flamingo]
      help: [Höre auf den allerletzten Laut.]
      solution: [Elefant endet mit t.]
  - id: zweimal-derselbe
    difficulty: 3
    format: trueFalse
    prompt: In beiden Silben ((dieses Wortes|von Kiwi)) klingt derselbe Selbstlaut.
    figure: { type: syllableArcs, syllables: ["", ""], picture: kiwi-fruit }
    answer: true
    help:
      - Singe erst den ersten Bogen und dann den zweiten.
      - Bleibt dein Mund beide Male breit?
    solution:
      - Du schwingst Ki-wi.
      - In beiden Silben klingt ein **i**.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Selbstlaut endet ((diese Frucht|Kiwi))?
      figure: (Kiwi) @kiwi-fruit
      correct: i
      wrong: [e]
      help: [Sie endet wie „Omi“.]
      solution: [Hinten klingt ein i. Prüfe nun die erste Silbe.]
