title: Silben
order: 2
picture: clapping-hands-medium
competenceArea: Lesen
prerequisites: []
acceptedWords: [Krokofant]
exercises:
  - id: hase-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Klatsche das Wort **Hase**. Wie viele Silben hat es?
    figure: (Hase) @rabbit
    answer: 2
    help:
      - Sprich langsam wie ein Roboter und klatsche mit.
      - { text: Fahre die Bögen mit dem Finger nach und sprich dazu., figure: { type: syllableArcs, syllables: [Ha, se] } }
    solution:
      - Du klatschst Ha-se.
      - Das sind **2** Silben.
    solutionFigure: { type: syllableArcs, syllables: [Ha, se], picture: rabbit }
    altRoute:
      format: numberInput
      prompt: Jeder Bogen ist eine Silbe. Zähle die Bögen.
      figure: { type: syllableArcs, syllables: [Ha, se], picture: rabbit }
      answer: 2
      help: [Tippe auf jeden Bogen und zähle laut.]
      solution: [Unter Hase sind 2 Bögen.]
  - id: banane-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Schwinge das Wort **Banane**. Wie viele Silben sind es?
    figure: (Banane) @banana
    answer: 3
    help:
      - Male beim Sprechen Bögen in die Luft.
      - Sprich Ba-na-ne und zähle deine Bögen.
    solution:
      - Du schwingst Ba-na-ne.
      - Das sind **3** Silben.
    solutionFigure: { type: syllableArcs, syllables: [Ba, na, ne], picture: banana }
    altRoute:
      format: numberInput
      prompt: So wird „Banane“ geklatscht. Wie oft klatscht es?
      listen: { instrument: clap, notes: x x x, tempo: 80 }
      answer: 3
      help: [Strecke bei jedem Klatschen einen Finger aus.]
      solution: [Es klatscht dreimal.]
  - id: boegen-wolke
    difficulty: 1
    format: singleChoice
    prompt: Welche Silbenbögen passen zu **Wolke**?
    figure: (Wolke) @cloud
    correct: { label: zwei Bögen, figure: { type: syllableArcs, syllables: ["", ""] } }
    wrong:
      - { label: ein Bogen, figure: { type: syllableArcs, syllables: [""] } }
      - { label: drei Bögen, figure: { type: syllableArcs, syllables: ["", "", ""] } }
    help:
      - Jede Silbe bekommt ihren eigenen Bogen.
      - Sprich Wol-ke. Wort und Bögen müssen zusammen enden.
    solution:
      - Du schwingst Wol-ke.
      - Dazu gehören **zwei Bögen**.
    solutionFigure: { type: syllableArcs, syllables: [Wol, ke], picture: cloud }
    altRoute:
      format: numberInput
      prompt: Sprich Wol-ke. Wie oft klatschst du?
      answer: 2
      help: [Klatsche vor und nach der Pause.]
      solution: [Du klatschst zweimal.]
  - id: eine-silbe-kuh
    difficulty: 1
    format: singleChoice
    prompt: Bei welchem Tier klatschst du nur einmal?
    correct: (Kuh) @cow
    wrong: [(Tiger) @tiger, (Elefant) @elephant]
    help:
      - Klatsche jeden Tiernamen einzeln.
      - Welcher Name ist am schnellsten gesagt?
    solution:
      - Ti-ger hat zwei Silben und E-le-fant drei.
      - Nur **Kuh** hat eine Silbe.
    altRoute:
      format: numberInput
      prompt: Wie viele Bögen hat „Kuh“?
      figure: { type: syllableArcs, syllables: [Kuh], picture: cow }
      answer: 1
      help: [Schau unter das Wort.]
      solution: [Kuh hat nur einen Bogen.]
  - id: tomate-stimmt
    difficulty: 1
    format: trueFalse
    prompt: Diese Bögen passen zu **Tomate**.
    figure: { type: syllableArcs, syllables: ["", "", ""], picture: tomato }
    answer: true
    help:
      - Tippe bei jeder Silbe auf den nächsten Bogen.
      - Sprich To-ma-te. Bleibt ein Bogen übrig, oder fehlt einer?
    solution:
      - To-ma-te hat drei Silben.
      - Die **drei Bögen** passen.
    solutionFigure: { type: syllableArcs, syllables: [To, ma, te], picture: tomato }
    altRoute:
      format: numberInput
      prompt: Hier ist „Tomate“ zerschnitten. Zähle die Teile.
      figure: { type: wordCards, words: [To, ma, te] }
      answer: 3
      help: [Jede Karte ist eine Silbe.]
      solution: [Es sind 3 Silben.]
  - id: fisch-zwei
    difficulty: 1
    format: trueFalse
    prompt: Das Wort **Fisch** hat zwei Silben.
    figure: (Fisch) @fish
    answer: false
    help:
      - Mache für jede Silbe einen Schritt.
      - Vergleiche „Fisch“ mit „Fische“.
    solution:
      - Fi-sche hat zwei Silben.
      - Fisch hat nur **eine Silbe**.
    solutionFigure: { type: syllableArcs, syllables: [Fisch], picture: fish }
    altRoute:
      format: numberInput
      prompt: Wie viele Bögen stehen unter „Fisch“?
      figure: { type: syllableArcs, syllables: [Fisch] }
      answer: 1
      help: [Fahre die Linie mit dem Finger nach.]
      solution: [Unter Fisch steht ein Bogen.]
  - id: trommel-drei
    difficulty: 1
    format: listenAndChoose
    prompt: Die Trommel spielt Silben. Welches Wort passt?
    listen: { instrument: drum, notes: x x x, tempo: 90 }
    correct: (Rakete) @rocket
    wrong: [(Bus) @bus, (Auto) @automobile]
    help:
      - Zähle die Schläge der Trommel.
      - Sprich jedes Wort zur Trommel. Jeder Schlag ist eine Silbe.
    solution:
      - Die Trommel schlägt dreimal.
      - Ra-ke-te hat drei Silben. Die **Rakete** passt.
    altRoute:
      format: numberInput
      prompt: Wie oft schlägt die Trommel?
      listen: { instrument: drum, notes: x x x, tempo: 60 }
      answer: 3
      help: [Klopfe auf dem Tisch mit.]
      solution: [Es sind 3 Schläge. Das Wort braucht 3 Silben.]
  - id: roboter-kiwi
    difficulty: 1
    format: listenAndChoose
    prompt: Der Roboter spricht in Silben. Was möchte er?
    figure: (Roboter) @robot
    listen: Ki-wi
    correct: (Kiwi) @kiwi-fruit
    wrong: [(Kirschen) @cherries, (Käse) @cheese-wedge]
    help:
      - Sprich dem Roboter nach.
      - Werde immer schneller, bis die Pause verschwindet.
    solution:
      - Der Roboter sagt Ki-wi.
      - Ohne Pause heißt das **Kiwi**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort endet mit ((wi|wie))?
      correct: (Kiwi) @kiwi-fruit
      wrong: [(Käse) @cheese-wedge]
      help: [Höre auf das zweite Klatschen.]
      solution: [Kiwi endet mit dieser Silbe.]

  - id: tiere-sortieren
    difficulty: 2
    format: sorting
    prompt: Wie viele Silben hat jeder Tiername? Sortiere.
    groups:
      - { category: eine Silbe, items: [(Hund) @dog, (Frosch) @frog] }
      - { category: zwei Silben, items: [(Löwe) @lion, (Katze) @cat] }
      - { category: drei Silben, items: [(Krokodil) @crocodile, (Papagei) @parrot] }
    help:
      - Sprich den Namen des Tieres und klatsche dazu.
      - Zähle beim Klatschen mit. In jeden Korb gehören zwei Tiere.
    solution:
      - "**Hund** und **Frosch** haben eine Silbe."
      - "**Löwe** und **Katze** haben zwei Silben."
      - "**Krokodil** und **Papagei** haben drei Silben."
    altRoute:
      format: singleChoice
      prompt: Bei welchem Tier klatschst du öfter?
      correct: (Papagei) @parrot
      wrong: [(Hund) @dog]
      help: [Welcher Name dauert länger?]
      solution: [Pa-pa-gei hat drei Silben. Hund hat nur eine.]
  - id: essen-zahlen
    difficulty: 2
    format: matchPairs
    prompt: Verbinde jedes Bild mit der Zahl seiner Silben.
    pairs: [[(Brot) @bread, 1], [(Birne) @pear, 2], [(Zitrone) @lemon, 3], [(Schokolade) @chocolate-bar, 4]]
    help:
      - Lege die Hand unter dein Kinn. Bei jeder Silbe bewegt es sich.
      - Suche zuerst das kürzeste und das längste Wort.
    solution:
      - Brot hat **eine** Silbe und Bir-ne **zwei**.
      - Zi-tro-ne hat **drei** Silben und Scho-ko-la-de **vier**.
    altRoute:
      format: numberInput
      prompt: Wie viele Bögen hat „Schokolade“?
      figure: { type: syllableArcs, syllables: [Scho, ko, la, de], picture: chocolate-bar }
      answer: 4
      help: [Zähle von links nach rechts.]
      solution: [Schokolade hat 4 Silben.]
  - id: zwei-silben-finden
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter passen zu diesen zwei Bögen?
    figure: { type: syllableArcs, syllables: ["", ""] }
    correct: [(Schere) @scissors, (Pinsel) @paintbrush]
    wrong: [(Buch) @closed-book, (Gitarre) @guitar]
    help:
      - Schwinge jedes Wort auf den beiden Bögen.
      - Ein Wort ist zu kurz dafür. Ein anderes ist zu lang.
    solution:
      - Buch hat eine Silbe. Gitarre hat drei.
      - "**Schere** und **Pinsel** haben zwei Silben."
    altRoute:
      format: trueFalse
      prompt: Bei „Pinsel“ klatschst du zweimal.
      figure: { type: syllableArcs, syllables: [Pin, sel], picture: paintbrush }
      answer: true
      help: [Klatsche bei jedem Bogen.]
      solution: [Pin-sel hat zwei Silben.]
  - id: erste-silbe-gleich
    difficulty: 2
    format: singleChoice
    prompt: Was beginnt mit derselben Silbe wie **Nase**?
    figure: (Nase) @nose-medium-dark
    correct: (Nadel) @sewing-needle
    wrong: [(Hase) @rabbit, (Nest) @nest-with-eggs]
    help:
      - Sprich „Nase“ und stoppe nach dem ersten Klatschen.
      - Mit welchem Bild kannst du nach „Na“ weitersprechen?
    solution:
      - Na-se beginnt mit „Na“.
      - Auch **Nadel** beginnt mit „Na“.
    solutionFigure: { type: syllableArcs, syllables: [Na, del], picture: sewing-needle }
    altRoute:
      format: tapImage
      prompt: Tippe die erste Silbe von „Nase“ an.
      figure: { type: wordCards, words: [Na, se] }
      answer: ["#1"]
      help: [Ein Wort beginnt links.]
      solution: [Die erste Silbe heißt „Na“.]
  - id: lama-bauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Silben ((zum Bild|von Lama)) der Reihe nach.
    figure: (Lama) @llama
    pads: [ma, La, mi]
    answer: [La, ma]
    help:
      - Klatsche ((das Wort|Lama)). Was sagst du beim ersten Klatschen?
      - In beiden Silben hörst du ein A.
    solution:
      - Zuerst kommt **La**, dann **ma**.
      - Zusammen heißt das Lama.
    altRoute:
      format: singleChoice
      prompt: Mit welcher Silbe beginnt ((dieses Tier|Lama))?
      figure: (Lama) @llama
      correct: La
      wrong: [Mi]
      help: [Es beginnt wie „Laterne“.]
      solution: [Lama beginnt mit „La“.]
  - id: silbe-fehlt-rose
    difficulty: 2
    format: clozeSelect
    prompt: Welche Silbe fehlt am Anfang((| von Rose))?
    figure: (Rose) @garden-rose
    text: _((se|))
    gaps: [[Ro, Ho, Ra]]
    help:
      - Schwinge ((den Namen der Blume|Rose)) und halte nach einem Bogen an.
      - Die Silbe klingt wie der Anfang von „rot“.
    solution:
      - Du schwingst Ro-se.
      - Die erste Silbe heißt **Ro**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt mit derselben Silbe wie ((diese Blume|Rose))?
      figure: (Rose) @garden-rose
      correct: Roboter @robot
      wrong: [Rakete @rocket]
      help: [Dein Mund wird dabei rund.]
      solution: [Rose und Roboter beginnen mit „Ro“.]
  - id: drei-silben-tippen
    difficulty: 2
    format: tapImage
    prompt: Tippe das Tier mit drei Silben an.((| Biene, Schmetterling, Schnecke, Maus.))
    figure: { type: scene, backdrop: meadow, rows: [[(Biene) @honeybee, (Schmetterling) @butterfly], [(Schnecke) @snail, (Maus) @mouse]] }
    answer: [Schmetterling]
    help:
      - Strecke bei jeder Silbe einen Finger aus.
      - Die Tiere am Boden haben weniger als drei Silben.
    solution:
      - Maus hat eine Silbe. Biene und Schnecke haben zwei.
      - Der **Schmetterling** hat drei Silben.
    solutionFigure: { type: syllableArcs, syllables: [Schmet, ter, ling], picture: butterfly }
    altRoute:
      format: trueFalse
      prompt: „Biene“ hat drei Silben.
      figure: { type: syllableArcs, syllables: [Bie, ne], picture: honeybee }
      answer: false
      help: [Zähle die Bögen unter der Biene.]
      solution: [Biene hat nur zwei Silben.]
  - id: name-klatschen
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Kind klatscht seinen Namen. Wer ist es?
    listen: { instrument: clap, notes: x x, tempo: 80 }
    correct: Lena @girl-light
    wrong: [Tom @boy-medium-dark, Samira @girl-medium]
    help:
      - Höre hin und klatsche genauso oft.
      - Klatsche nun jeden Namen. Welcher geht genau auf?
    solution:
      - Es klatscht zweimal.
      - Le-na hat zwei Silben. Es ist **Lena**.
    altRoute:
      format: numberInput
      prompt: Wie oft klatscht das Kind?
      listen: { instrument: clap, notes: x x, tempo: 60 }
      answer: 2
      help: [Zähle laut mit.]
      solution: [Es klatscht zweimal. Der Name hat 2 Silben.]

  - id: kurz-nach-lang
    difficulty: 3
    format: dragOrder
    prompt: Ordne nach der Silbenzahl. Beginne mit einer Silbe.
    order: [(Pferd) @horse, (Igel) @hedgehog, (Ameise) @ant]
    help:
      - Es zählt nicht, wie groß das Tier ist.
      - Klatsche die Namen. Mit jeder Karte kommt eine Silbe dazu.
    solution:
      - "**Pferd** hat eine Silbe, **Igel** zwei und **Ameise** drei."
      - Das kleinste Tier hat hier den längsten Namen.
    altRoute:
      format: numberInput
      prompt: Wie viele Silben hat „Ameise“?
      figure: { type: syllableArcs, syllables: [A, mei, se], picture: ant }
      answer: 3
      help: [Auch das A allein ist eine Silbe.]
      solution: [A-mei-se hat 3 Silben.]
  - id: melone-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Silben zum Wort((| Melone)).
    figure: (Melone) @watermelon
    order: [Me, lo, ne]
    help:
      - Die Silbe mit dem großen Buchstaben steht vorn.
      - In der mittleren Silbe hörst du ein O.
    solution:
      - Du schwingst **Me-lo-ne**.
      - In dieser Reihenfolge legst du die Silben.
    solutionFigure: { type: syllableArcs, syllables: [Me, lo, ne], picture: watermelon }
    altRoute:
      format: singleChoice
      prompt: Mit welcher Silbe endet ((diese Frucht|Melone))?
      figure: (Melone) @watermelon
      correct: ne
      wrong: [lo]
      help: [Sie endet wie „Banane“.]
      solution: [Die letzte Silbe heißt „ne“.]
  - id: zaubertier
    difficulty: 3
    format: multipleChoice
    prompt: Aus welchen zwei Tieren besteht ein **Krokofant**?
    correct: [(Krokodil) @crocodile, (Elefant) @elephant]
    wrong: [(Kamel) @two-hump-camel, (Flamingo) @flamingo]
    help:
      - Schwinge das Zauberwort. Welches Tier beginnt mit Kro-ko?
      - Die letzte Silbe stammt vom Ende eines anderen Tieres.
    solution:
      - Die ersten zwei Silben kommen vom **Krokodil**.
      - Die letzte Silbe kommt vom **Elefanten**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier endet mit „fant“?
      correct: (Elefant) @elephant
      wrong: [(Kamel) @two-hump-camel]
      help: [Sprich die letzte Silbe extra laut.]
      solution: [E-le-fant endet so.]
  - id: silben-tauschen
    difficulty: 3
    format: singleChoice
    prompt: Erste Silbe von **Hase**, letzte von **Ofen**. Was entsteht?
    figure: { type: syllableArcs, syllables: ["", ""], picture: magic-wand }
    correct: Hafen
    wrong: [Hose, Haken]
    help:
      - Stoppe bei „Hase“ nach einem Bogen. Hänge das Ende von „Ofen“ an.
      - An dem gesuchten Ort legen Schiffe an.
    solution:
      - Von Ha-se nimmst du „Ha“. Von O-fen nimmst du „fen“.
      - Zusammen heißt das **Hafen**.
    solutionFigure: { type: syllableArcs, syllables: [Ha, fen] }
    altRoute:
      format: singleChoice
      prompt: Mit welcher Silbe beginnt ((dieses Tier|Hase))?
      figure: (Hase) @rabbit
      correct: Ha
      wrong: [Ho]
      help: [Dein Mund geht dabei weit auf.]
      solution: [Auch das neue Wort beginnt mit „Ha“.]
  - id: mitte-fehlt-tomate
    difficulty: 3
    format: clozeSelect
    prompt: Welche Silbe fehlt in der Mitte((| von Tomate))?
    figure: (Tomate) @tomato
    text: ((To|))_((te|))
    gaps: [[ma, mo, na]]
    help:
      - Sprich die zweite Silbe lauter als die anderen.
      - Erst sind deine Lippen zu. Dann geht der Mund weit auf.
    solution:
      - Du schwingst To-ma-te.
      - In der Mitte steht **ma**.
    altRoute:
      format: singleChoice
      prompt: Was klingt in der mittleren Silbe((| von Tomate))?
      figure: { type: syllableArcs, syllables: [To, "?", te], picture: tomato }
      correct: a
      wrong: [o]
      help: [Singe die mittlere Silbe ganz lang.]
      solution: [In der Mitte klingt ein a.]
  - id: zusammen-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Silben haben **Hund** und **Katze** zusammen?
    figure: { type: scene, backdrop: room, rows: [[(Hund) @dog, (Katze) @cat]] }
    answer: 3
    help:
      - Klatsche nur die beiden Tiernamen, ohne das Wort „und“.
      - Zähle beim zweiten Tier weiter, statt neu anzufangen.
    solution:
      - Hund hat eine Silbe. Katze hat zwei.
      - Zusammen sind das **3** Silben.
    altRoute:
      format: matchPairs
      prompt: Wie viele Silben hat jedes Wort allein?
      pairs: [[(Hund) @dog, 1], [(Katze) @cat, 2]]
      help: [Beginne mit dem kürzeren Namen.]
      solution: [Hund hat eine Silbe. Katze hat zwei.]
  - id: letzte-silbe-gleich
    difficulty: 3
    format: matchPairs
    prompt: Welche Wörter enden mit derselben Silbe? Verbinde.
    pairs: [[(Hose) @jeans, (Käse) @cheese-wedge], [(Biene) @honeybee, (Krone) @crown], [(Igel) @hedgehog, (Vogel) @bird]]
    help:
      - Flüstere die erste Silbe und rufe die zweite.
      - Die Wörter müssen sich nicht reimen. Nur der letzte Bogen zählt.
    solution:
      - "**Hose und Käse** enden mit „se“. **Biene und Krone** enden mit „ne“."
      - "**Igel und Vogel** enden mit „gel“."
    altRoute:
      format: singleChoice
      prompt: Was endet wie **Igel**?
      figure: { type: syllableArcs, syllables: [I, gel], picture: hedgehog }
      correct: (Vogel) @bird
      wrong: [(Krone) @crown]
      help: [Am Ende tippt deine Zunge nach oben.]
      solution: [Igel und Vogel enden mit derselben Silbe.]
  - id: silbe-weg-eimer
    difficulty: 3
    format: singleChoice
    prompt: Sprich **Eimer** ohne die letzte Silbe. Was bleibt?
    figure: (Eimer) @bucket
    correct: (Ei) @egg
    wrong: [(Eis) @soft-ice-cream, (Meer) @water-wave]
    help:
      - Klatsche das Wort. Beim zweiten Klatschen bleibst du stumm.
      - Was übrig bleibt, legt ein Huhn.
    solution:
      - Du schwingst Ei-mer.
      - Ohne die letzte Silbe bleibt **Ei**.
    altRoute:
      format: tapImage
      prompt: Tippe die letzte Silbe von „Eimer“ an.
      figure: { type: wordCards, words: [Ei, mer] }
      answer: ["#2"]
      help: [Ein Wort endet rechts.]
      solution: [Diese Silbe fällt weg. Die erste bleibt.]
