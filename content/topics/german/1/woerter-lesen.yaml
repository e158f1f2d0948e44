title: Wörter lesen
order: 7
picture: open-book
competenceArea: Lesen
prerequisites: [german-1-laute-im-wort, german-1-grosse-und-kleine-buchstaben]
acceptedWords: [Lompe, Punsel, WalEnteKuhHase]
exercises:
  - id: oma-lesen
    difficulty: 1
    format: singleChoice
    prompt: Lies das Wort. Welches Bild passt?
    figure: { type: syllableArcs, syllables: [O, ma] }
    correct: (Oma) @old-woman-medium
    wrong: [(Opa) @old-man-medium, (Ohr) @ear-medium]
    help:
      - Lies erst den ersten Bogen, dann den zweiten.
      - Der zweite Bogen beginnt wie „Maus“.
    solution:
      - Du liest O-ma.
      - Das Wort heißt **Oma**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild beginnt mit diesem Buchstaben?
      figure: { type: text, text: M m }
      correct: (Maus) @mouse
      wrong: [(Pinsel) @paintbrush]
      help: [Bei diesem Buchstaben summst du.]
      solution: [Das ist das M wie in Maus.]
  - id: wort-zum-wal
    difficulty: 1
    format: singleChoice
    prompt: Welches Wort passt zum Bild?
    figure: (Wal) @spouting-whale
    isReadingTask: true
    correct: Wal
    wrong: [Tal, Weg]
    help:
      - Sprich den Namen des Tieres. Womit beginnt er?
      - Zwei Wörter beginnen so. Schau bei ihnen auf die Mitte.
    solution:
      - Du ziehst W, a und l zusammen.
      - Das heißt **Wal**.
    altRoute:
      format: singleChoice
      prompt: Mit welchen zwei Buchstaben beginnt ((dieses Tier|Wal))?
      figure: (Wal) @spouting-whale
      isReadingTask: true
      correct: Wa
      wrong: [We]
      help: [Dein Mund geht weit auf.]
      solution: [Das Wort beginnt mit W und a.]
  - id: kurze-woerter
    difficulty: 1
    format: matchPairs
    prompt: Lies und verbinde mit dem Bild.
    isReadingTask: true
    pairs: [[Hut, (Hut) @top-hat], [Bus, (Bus) @bus], [Tor, (Tor) @goal-net]]
    help:
      - Sprich den ersten Buchstaben und rutsche zum nächsten weiter.
      - Jedes Bild beginnt mit einem anderen Laut.
    solution:
      - "**Hut** beginnt mit H und **Bus** mit B."
      - "**Tor** beginnt mit T."
    altRoute:
      format: matchPairs
      prompt: Verbinde erst nur die Anfangsbuchstaben.
      pairs: [[H, (Hut) @top-hat], [B, (Bus) @bus]]
      help: [Ein Bild beginnt wie „Hase“.]
      solution: [Hut beginnt mit H. Bus beginnt mit B.]
  - id: lama-stimmt
    difficulty: 1
    format: trueFalse
    prompt: Das Wort passt zum Bild.
    figure: { type: syllableArcs, syllables: [La, ma], picture: llama }
    answer: true
    help:
      - Lies jeden Bogen für sich. Beide enden mit a.
      - Sprich die Silben nun ohne Pause. Ist das ein Tier?
    solution:
      - Du liest La-ma.
      - Das Bild zeigt ein **Lama**. Es passt.
    altRoute:
      format: singleChoice
      prompt: Lies die Silbe. Was beginnt so?
      figure: { type: text, text: La }
      correct: (Lama) @llama
      wrong: [(Lupe) @magnifying-glass-tilted-left]
      help: [Der zweite Buchstabe klingt wie in „Affe“.]
      solution: [Mit „La“ beginnt Lama.]
  - id: dose-stimmt-nicht
    difficulty: 1
    format: trueFalse
    prompt: Hier steht der Name dieser Blume.
    figure: { type: syllableArcs, syllables: [Do, se], picture: garden-rose }
    answer: false
    help:
      - Decke das Bild zu und lies nur die Buchstaben.
      - Der erste Buchstabe klingt wie in „Dach“.
    solution:
      - Dort steht **Dose**.
      - Die Blume heißt aber Rose. Sie beginnt mit R.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Buchstaben beginnt ((diese Blume|Rose))?
      figure: (Rose) @garden-rose
      correct: R
      wrong: [D]
      help: [Sie beginnt wie „Rakete“.]
      solution: [Rose beginnt mit R.]
  - id: hoeren-mama
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort. Wo steht es?
    figure: (Ohr) @ear-light
    listen: Mama
    isReadingTask: true
    correct: Mama
    wrong: [Papa, Mami]
    help:
      - Am Anfang summt das gehörte Wort. Suche diesen Buchstaben.
      - Prüfe dann den letzten Buchstaben.
    solution:
      - Das Wort beginnt mit M und endet mit a.
      - Es heißt **Mama**.
    altRoute:
      format: singleChoice
      prompt: Wo steht die Silbe((| ma)) mit a?
      isReadingTask: true
      correct: ma
      wrong: [mi]
      help: [Der Buchstabe mit dem Punkt ist ein i.]
      solution: [Aus m und a wird „ma“.]
  - id: silbe-zum-bild
    difficulty: 1
    format: matchPairs
    prompt: Lies die Silbe. Welches Bild beginnt so?
    isReadingTask: true
    pairs: [[Na, (Nase) @nose-medium-dark], [To, (Tomate) @tomato], [Ba, (Banane) @banana]]
    help:
      - Ziehe die zwei Buchstaben einer Karte zusammen.
      - Klatsche dann jedes Wort und höre auf die erste Silbe.
    solution:
      - Mit Na beginnt **Nase** und mit To **Tomate**.
      - Mit Ba beginnt **Banane**.
    altRoute:
      format: singleChoice
      prompt: Ziehe beide Laute zusammen. Was beginnt so?
      figure: { type: wordCards, words: ["N", a] }
      correct: (Nase) @nose-medium-dark
      wrong: [(Tomate) @tomato]
      help: [Der erste Laut klingt wie in „Nest“.]
      solution: [Aus N und a wird „Na“ wie in Nase.]
  - id: esel-suchen
    difficulty: 1
    format: tapImage
    prompt: "Lies und tippe das Tier an: **((Esel|))**"
    figure: { type: scene, backdrop: meadow, rows: [[(Ente) @duck, (Igel) @hedgehog, (Esel) @donkey]] }
    answer: [Esel]
    help:
      - Zwei Tiere beginnen mit dem ersten Buchstaben.
      - Der zweite Buchstabe entscheidet. Er sieht aus wie eine Schlange.
    solution:
      - Du liest E-sel.
      - Gesucht ist der **Esel**.
    altRoute:
      format: singleChoice
      prompt: Lies in zwei Bögen. Welches Tier ist es?
      figure: { type: syllableArcs, syllables: [E, sel] }
      correct: (Esel) @donkey
      wrong: [(Igel) @hedgehog]
      help: [Der erste Bogen ist nur ein E.]
      solution: [Esel beginnt mit E.]

  - id: hose-hase-dose
    difficulty: 2
    format: singleChoice
    prompt: Die Wörter sehen sich ähnlich. Welches passt?
    figure: (Hose) @jeans
    isReadingTask: true
    correct: Hose
    wrong: [Hase, Dose]
    help:
      - Die zweite Silbe ist überall gleich.
      - Vergleiche die ersten beiden Buchstaben mit dem Bild.
    solution:
      - Das Wort zum Bild beginnt mit H und o.
      - Es heißt **Hose**.
    altRoute:
      format: singleChoice
      prompt: Mit welcher Silbe beginnt ((das Bild|Hose))?
      figure: (Hose) @jeans
      isReadingTask: true
      correct: Ho
      wrong: [Ha]
      help: [Deine Lippen werden rund.]
      solution: [Hose beginnt mit „Ho“.]
  - id: tier-oder-essen
    difficulty: 2
    format: sorting
    prompt: Lies die Wörter. Tier oder Obst?
    isReadingTask: true
    groups:
      - { category: Tiere @paw-prints, items: [Löwe, Kamel] }
      - { category: Obst @red-apple, items: [Birne, Melone] }
    help:
      - Lies jede Karte Silbe für Silbe und stell dir das Wort vor.
      - Kann es laufen? Oder passt es in den Obstsalat?
    solution:
      - "**Löwe** und **Kamel** sind Tiere."
      - "**Birne** und **Melone** kommen in den Obstsalat."
    altRoute:
      format: singleChoice
      prompt: Lies erst ein Wort. Was ist es?
      figure: { type: syllableArcs, syllables: [Ka, mel] }
      correct: (Kamel) @two-hump-camel
      wrong: [(Melone) @watermelon]
      help: [Beginne beim linken Bogen.]
      solution: [Dort steht Kamel. Das ist ein Tier.]
  - id: rakete-bauen
    difficulty: 2
    format: dragOrder
    prompt: Lies die Silben. Lege das Wort zum Bild.
    figure: (Rakete) @rocket
    isReadingTask: true
    order: [Ra, ke, te]
    help:
      - Was fliegt hier ins All? Schwinge das Wort.
      - Zwei Silben enden mit e. Achte auf ihren ersten Buchstaben.
    solution:
      - Du schwingst Ra-ke-te.
      - So entsteht **Rakete**.
    altRoute:
      format: clozeSelect
      prompt: Nur die letzte Silbe((| von Rakete)) fehlt. Welche?
      figure: (Rakete) @rocket
      isReadingTask: true
      text: Rake_
      gaps: [[te, ke]]
      help: [Sie beginnt wie „Tiger“.]
      solution: [Rakete endet mit „te“.]
  - id: zweite-silbe-wolke
    difficulty: 2
    format: clozeSelect
    prompt: Welche Silbe macht das Wort zum Bild fertig?
    figure: (Wolke) @cloud
    isReadingTask: true
    text: Wol_
    gaps: [[ke, le, te]]
    help:
      - Lies den Anfang mit jeder Silbe zusammen.
      - Mit einem Wort kann man stricken. Du suchst etwas am Himmel.
    solution:
      - Du schwingst Wol-ke.
      - Die zweite Silbe heißt **ke**.
    altRoute:
      format: singleChoice
      prompt: Welchen Laut hörst du in ((diesem Wort|Wolke))?
      figure: (Wolke) @cloud
      correct: k
      wrong: [t]
      help: [Er knackt hinten im Mund.]
      solution: [Die zweite Silbe beginnt mit k.]
  - id: was-siehst-du
    difficulty: 2
    format: multipleChoice
    prompt: Was siehst du im Bild? Lies und wähle aus.
    figure: { type: scene, backdrop: meadow, rows: [[(Sonne) @sun, null], [null, (Hase) @rabbit]] }
    isReadingTask: true
    correct: [Sonne, Hase]
    wrong: [Sofa, Hafen]
    help:
      - Je zwei Wörter beginnen gleich. Lies bis zum Ende.
      - Zeige nach jedem Wort auf das Ding im Bild.
    solution:
      - Ein Sofa und einen Hafen gibt es hier nicht.
      - Du siehst **Sonne** und **Hase**.
    altRoute:
      format: singleChoice
      prompt: Lies beide Silben. Was steht hier?
      figure: { type: syllableArcs, syllables: [So, fa] }
      correct: (Sofa) @plain-sofa
      wrong: [(Sonne) @sun]
      help: [Das Wort endet mit a.]
      solution: [Hier steht Sofa und nicht Sonne.]
  - id: silben-tippen-tiger
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die zwei Silben, die zum Bild passen.
    figure: (Tiger) @tiger
    isReadingTask: true
    pads: [ger, To, gel, Ti]
    answer: [Ti, ger]
    help:
      - Wie heißt die gestreifte Raubkatze? Klatsche ihren Namen.
      - Wähle erst zwischen den Silben mit dem großen T.
    solution:
      - Erst kommt **Ti**, dann **ger**.
      - Das Wort heißt Tiger.
    altRoute:
      format: singleChoice
      prompt: Welche Silbe steht vorn((| in Tiger))?
      figure: (Tiger) @tiger
      isReadingTask: true
      correct: Ti
      wrong: [To]
      help: [Du hörst darin ein I.]
      solution: [Tiger beginnt mit „Ti“.]
  - id: farben-lesen
    difficulty: 2
    format: matchPairs
    prompt: Lies die Farben und verbinde.
    isReadingTask: true
    pairs: [[rot, "(Rot) @#E53935"], [rosa, "(Rosa) @#F8A5C8"], [gelb, "(Gelb) @#FDD835"], [blau, "(Blau) @#1E6FD9"]]
    help:
      - Sage zuerst, wie jeder Klecks heißt.
      - Zwei Farben beginnen gleich. Eine davon hat zwei Silben.
    solution:
      - "**Rot** ist wie eine Tomate und **rosa** wie ein Ferkel."
      - "**Gelb** ist wie eine Zitrone und **blau** wie der Himmel."
    altRoute:
      format: singleChoice
      prompt: Lies die Farbe. Was sieht so aus?
      figure: { type: text, text: rot }
      correct: (Tomate) @tomato
      wrong: [(Zitrone) @lemon]
      help: [Das Wort reimt sich auf „Brot“.]
      solution: [Dort steht „rot“.]
  - id: zahlwort-lesen
    difficulty: 2
    format: numberInput
    prompt: Lies das Wort. Tippe die Zahl ein.
    figure: { type: syllableArcs, syllables: [sie, ben] }
    answer: 7
    help:
      - Das i und das e liest du zusammen als langes I.
      - So viele Tage hat eine Woche.
    solution:
      - Du liest sie-ben.
      - Das ist die Zahl **7**.
    altRoute:
      format: singleChoice
      prompt: Welche Zahl beginnt mit dieser Silbe?
      figure: { type: text, text: sie }
      correct: 7
      wrong: [6]
      help: [Sprich beide Zahlen und höre auf den Selbstlaut.]
      solution: [Sieben beginnt mit „sie“.]

  - id: passt-nicht-koerper
    difficulty: 3
    format: tapImage
    prompt: Welches Wort gehört nicht zum Gesicht?
    figure: { type: wordCards, words: [Nase, Mund, Nadel, Auge], picture: child-medium }
    answer: [Nadel]
    help:
      - Lies jedes Wort und zeige die Stelle in deinem Gesicht.
      - Zwei Wörter beginnen mit „Na“. Lies ihre zweite Silbe.
    solution:
      - Nase, Mund und Auge sind im Gesicht.
      - Die **Nadel** brauchst du zum Nähen.
    altRoute:
      format: matchPairs
      prompt: Beide beginnen gleich. Verbinde.
      isReadingTask: true
      pairs: [[Nase, (Nase) @nose-medium], [Nadel, (Nadel) @sewing-needle]]
      help: [Ein Wort endet mit l.]
      solution: [Nase endet mit e. Nadel endet mit l.]
  - id: ein-buchstabe-anders
    difficulty: 3
    format: matchPairs
    prompt: Hier zählt jeder Buchstabe. Verbinde.
    isReadingTask: true
    pairs: [[Hund, (Hund) @dog], [Hand, (Hand) @raised-hand-medium-dark], [Mund, (Mund) @mouth], [Mond, (Mond) @crescent-moon]]
    help:
      - Alle vier Wörter enden gleich.
      - Lies den ersten Buchstaben zusammen mit dem Selbstlaut.
    solution:
      - "**Hund** hat ein u und **Hand** ein a."
      - "**Mund** hat ein u und **Mond** ein o."
    altRoute:
      format: singleChoice
      prompt: Achte auf den dicken Buchstaben. Was steht hier?
      figure: { type: text, text: M**o**nd }
      correct: (Mond) @crescent-moon
      wrong: [(Mund) @mouth]
      help: [Er klingt wie der Anfang von „Oma“.]
      solution: [Mit o heißt das Wort Mond.]
  - id: langes-wort
    difficulty: 3
    format: singleChoice
    prompt: Lies das lange Wort. Welches Bild passt?
    figure: { type: text, text: Regenwurm }
    correct: (Regenwurm) @worm
    wrong: [(Regenbogen) @rainbow, (Regenwolke) @cloud-with-rain]
    help:
      - Alle drei Bilder beginnen mit „Regen“.
      - Decke die ersten fünf Buchstaben zu und lies den Rest.
    solution:
      - Du liest Re-gen-wurm.
      - Erst das Ende verrät den **Regenwurm**.
    altRoute:
      format: singleChoice
      prompt: Lies nur den letzten Teil.
      figure: { type: text, text: Wurm }
      correct: (Wurm) @worm
      wrong: [(Wolke) @cloud]
      help: [Am Ende summst du.]
      solution: [Der letzte Teil heißt Wurm.]
  - id: quatschwoerter
    difficulty: 3
    format: multipleChoice
    prompt: Der Roboter erfindet Wörter. Welche gibt es wirklich?
    figure: (Roboter) @robot
    isReadingTask: true
    correct: [Lampe, Pinsel]
    wrong: [Lompe, Punsel]
    help:
      - Lies genau das, was dasteht, auch wenn es lustig klingt.
      - Eines der echten Dinge leuchtet. Mit dem anderen malst du.
    solution:
      - In den Quatschwörtern ist ein Selbstlaut vertauscht.
      - Wirklich gibt es **Lampe** und **Pinsel**.
    altRoute:
      format: clozeSelect
      prompt: Welcher Selbstlaut gehört in ((das Wort|Pinsel))?
      figure: (Pinsel) @paintbrush
      isReadingTask: true
      text: P_nsel
      gaps: [[i, u]]
      help: [Es reimt sich auf „Insel“.]
      solution: [Das echte Wort heißt Pinsel.]
  - id: wortschlange
    difficulty: 3
    format: numberInput
    prompt: Wie viele Tiere stecken in der Wörterschlange?
    figure: { type: text, text: WalEnteKuhHase }
    answer: 4
    help:
      - Lies, bis du ein ganzes Tier erkennst. Dann beginnt das nächste.
      - Jedes neue Wort fängt mit einem Großbuchstaben an.
    solution:
      - Du findest Wal, Ente, Kuh und Hase.
      - Das sind **4** Tiere.
    altRoute:
      format: tapImage
      prompt: Hier kleben zwei Tiere zusammen. Wo beginnt das zweite?
      figure: { type: wordCards, words: [W, a, l, E, "n", t, e] }
      answer: ["#4"]
      help: [Suche den zweiten Großbuchstaben.]
      solution: [Nach „Wal“ beginnt mit dem E die Ente.]
  - id: tiere-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Lies die Tiere. Ordne vom kleinsten zum größten Tier.
    isReadingTask: true
    order: [Ameise, Igel, Esel, Elefant]
    help:
      - Die Länge des Wortes verrät nichts. Stell dir die Tiere vor.
      - Eines passt auf deinen Finger. Eines hat einen Rüssel.
    solution:
      - Die **Ameise** ist winzig. Dann kommt der **Igel**.
      - Größer ist der **Esel** und am größten der **Elefant**.
    altRoute:
      format: matchPairs
      prompt: Lies erst die beiden langen Wörter.
      isReadingTask: true
      pairs: [[Ameise, (Ameise) @ant], [Elefant, (Elefant) @elephant]]
      help: [Achte auf den ersten Buchstaben.]
      solution: [Die Ameise ist am kleinsten. Der Elefant ist am größten.]
  - id: was-gehoert-zusammen
    difficulty: 3
    format: matchPairs
    prompt: Lies ohne Bilder. Was gehört zusammen?
    isReadingTask: true
    pairs: [[Biene, Honig], [Kuh, Milch], [Huhn, Ei]]
    help:
      - Auf einer Seite stehen lauter Tiere.
      - Welches Lebensmittel bekommen wir von jedem Tier?
    solution:
      - Die Biene macht **Honig** und die Kuh gibt **Milch**.
      - Das Huhn legt ein **Ei**.
    altRoute:
      format: singleChoice
      prompt: Lies das Wort. Von welchem Tier kommt das?
      figure: { type: syllableArcs, syllables: [Ho, nig] }
      correct: (Biene) @honeybee
      wrong: [(Kuh) @cow]
      help: [Es ist süß und klebrig.]
      solution: [Honig kommt von der Biene.]
  - id: boot-oder-brot
    difficulty: 3
    format: trueFalse
    prompt: Alles auf diesem Zettel kann man essen.
    figure: { type: wordCards, words: [Salat, Nudel, Boot, Gurke], picture: memo }
    answer: false
    help:
      - Rate nicht nach dem Anfang. Lies jeden Buchstaben.
      - Steht im dritten Wort wirklich ein r?
    solution:
      - Das dritte Wort heißt **Boot** und nicht Brot.
      - Ein Boot kann man nicht essen.
    altRoute:
      format: matchPairs
      prompt: Welches Wort gehört zu welchem Bild?
      isReadingTask: true
      pairs: [[Boot, (Boot) @canoe], [Brot, (Brot) @bread]]
      help: [Vergleiche den zweiten Buchstaben.]
      solution: [Nur in Brot steht ein r.]
