title: Das Abc
order: 2
picture: input-latin-letters
competenceArea: Schreiben
prerequisites: [german-1-grosse-und-kleine-buchstaben]
exercises:
  - id: nachfolger-d
    difficulty: 1
    format: singleChoice
    prompt: Das Abc heißt auch Alphabet. Wie geht es weiter?
    figure: { type: wordCards, words: [A, B, C, D, "?"] }
    correct: E
    wrong: [F, G]
    help:
      - Sprich die Karten im Takt und hör nicht auf.
      - Mit dem gesuchten Buchstaben beginnt „Esel“.
    solution:
      - Das Abc beginnt mit A, B, C, D, E.
      - Nach D kommt **E**.
    altRoute:
      format: dragOrder
      prompt: Lege den Anfang des Abc.
      order: [A, B, C]
      help: [Der Name „Abc“ verrät die Reihenfolge.]
      solution: ["Es beginnt mit A, B, C. Sprich von hier aus weiter."]
  - id: tiere-a-bis-e
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Tiere nach dem Abc (Alphabet).
    order: [Affe @monkey, Bär @bear, Delfin @dolphin, Ente @duck]
    help:
      - Schau nur auf den ersten Buchstaben jedes Tieres.
      - Sage das Abc auf. Für C liegt hier keine Karte.
    solution:
      - Die Anfangsbuchstaben stehen in der Reihenfolge A, B, D, E.
      - Also ordnest du **Affe, Bär, Delfin, Ente**.
    altRoute:
      format: dragOrder
      prompt: Ordne erst die Anfangsbuchstaben nach dem Abc.
      order: [A, B, D, E]
      help: [Sprich das Abc langsam bis F.]
      solution: ["Die Reihenfolge ist A, B, D, E."]
  - id: luecke-k-m
    difficulty: 1
    format: clozeSelect
    prompt: Die Raupe hat einen Buchstaben aus dem Abc gefressen. Welchen?
    figure: (Raupe) @bug
    text: I J K _ M N
    gaps: [[L, H, O]]
    help:
      - Nimm Anlauf und sprich das Abc ab G.
      - Mit dem fehlenden Buchstaben beginnt „Löwe“.
    solution:
      - Im Abc heißt es I, J, K, L, M, N.
      - Zwischen K und M steht **L**.
    altRoute:
      format: tapImage
      prompt: Tippe den Buchstaben direkt nach K an.
      figure: { type: wordCards, words: [J, K, L, M] }
      answer: [L]
      help: [Suche das K und gehe eine Karte nach rechts.]
      solution: [Nach K kommt L.]
  - id: letzter-buchstabe
    difficulty: 1
    format: tapImage
    prompt: Welches Tier beginnt mit dem letzten Buchstaben des Abc?
    figure: { type: scene, backdrop: meadow, rows: [[Wolf @wolf, Ameise @ant], [Zebra @zebra, Vogel @bird]] }
    answer: [Zebra]
    help:
      - "Sprich das Ende des Abc: U, V, W …"
      - Nach X und Y kommt nur noch ein Buchstabe.
    solution:
      - Das Abc endet mit X, Y, Z.
      - Mit Z beginnt das **Zebra**.
    altRoute:
      format: clozeSelect
      prompt: Wie endet das Abc?
      text: W X Y _
      gaps: [[Z, V]]
      help: [Mit diesem Buchstaben beginnt „Zahn“.]
      solution: [Der letzte Buchstabe ist Z.]
  - id: fisch-vor-hund
    difficulty: 1
    format: trueFalse
    prompt: Im Abc kommt F wie Fisch vor H wie Hund.
    figure: { type: scene, backdrop: plain, rows: [[Hund @dog, Fisch @fish]] }
    answer: true
    help:
      - Sprich das Abc von A bis I.
      - Welchen der beiden Buchstaben sagst du zuerst?
    solution:
      - Im Abc heißt es E, F, G, H.
      - F kommt **vor** H. Die Aussage stimmt.
    altRoute:
      format: clozeSelect
      prompt: Welcher Buchstabe fehlt im Abc?
      text: D E _ G
      gaps: [[F, H]]
      help: [Beginne bei A und halte nach E an.]
      solution: [Nach E kommt F. Das H folgt erst nach G.]
  - id: abc-weiter-tippen
    difficulty: 1
    format: sequenceRhythm
    prompt: Wie geht das Abc weiter? Tippe die nächsten vier Buchstaben.
    figure: { type: wordCards, words: [K, L, M, "N"] }
    pads: [R, O, Q, P]
    answer: [O, P, Q, R]
    help:
      - Lies die Karten laut und sprich gleich weiter.
      - Mit den nächsten zwei Buchstaben beginnt das Wort „Opa“.
    solution:
      - Direkt nach N kommt O.
      - Es geht weiter mit **O, P, Q, R**.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe kommt direkt nach N?
      correct: O
      wrong: [R]
      help: [Sprich ab L weiter.]
      solution: ["Es heißt L, M, N, O."]
  - id: hoeren-fehlt-g
    difficulty: 1
    format: listenAndChoose
    prompt: Die Eule sagt das Abc auf. Welchen Buchstaben überspringt sie?
    figure: (Eule) @owl
    listen: A, B, C, D, E, F, H, I, J
    correct: G
    wrong: [D, H]
    help:
      - Sprich leise mit. Wo stolperst du?
      - Achte darauf, was die Eule nach F sagt.
    solution:
      - Die Eule springt von F zu H.
      - Dazwischen fehlt **G**.
    altRoute:
      format: clozeSelect
      prompt: Hier siehst du die Lücke. Was gehört hinein?
      text: E F _ H
      gaps: [[G, D]]
      help: [Mit diesem Buchstaben beginnt „Gabel“.]
      solution: [Zwischen F und H steht G.]
  - id: obst-zuerst
    difficulty: 1
    format: singleChoice
    prompt: Eine Wörterliste ist nach dem Abc geordnet. Welches Obst steht zuerst?
    correct: Birne @pear
    wrong: [Kirschen @cherries, Melone @watermelon]
    help:
      - Schau bei jeder Frucht nur auf den ersten Buchstaben.
      - Welcher Anfangsbuchstabe steht am nächsten beim A?
    solution:
      - B kommt im Abc vor K und M.
      - Darum steht **Birne** zuerst.
    altRoute:
      format: singleChoice
      prompt: Welcher dieser Buchstaben kommt im Abc zuerst?
      correct: B
      wrong: [K, M]
      help: [Er folgt gleich auf das A.]
      solution: [B ist schon der zweite Buchstabe.]

  - id: nachbarn-von-s
    difficulty: 2
    format: clozeSelect
    prompt: Welche Nachbarn hat das S im Abc?
    figure: { type: text, text: S wie Sonne, picture: sun }
    text: _ S _
    gaps: [[R, Q, T], [T, U, R]]
    help:
      - Links steht der Vorgänger, rechts der Nachfolger.
      - Sprich langsam ab O. Was sagst du direkt vor und nach S?
    solution:
      - Im Abc heißt es Q, R, S, T, U.
      - Vor S steht **R**. Nach S steht **T**.
    altRoute:
      format: clozeSelect
      prompt: Finde erst den Vorgänger von S.
      text: O P Q _ S
      gaps: [[R, T]]
      help: [Mit diesem Buchstaben beginnt „Regen“.]
      solution: [Zwischen Q und S steht R.]
  - id: nachfolger-paare
    difficulty: 2
    format: matchPairs
    prompt: Verbinde jeden Buchstaben mit seinem Nachfolger im Abc.
    pairs: [[C, D], [H, I], [M, "N"], [U, V]]
    help:
      - Der Nachfolger kommt direkt danach.
      - Sprich das Abc und halte bei C, H, M und U kurz an.
    solution:
      - Auf C folgt **D** und auf H folgt **I**.
      - Auf M folgt **N** und auf U folgt **V**.
    altRoute:
      format: tapImage
      prompt: Tippe den Nachfolger von H an.
      figure: { type: wordCards, words: [F, G, H, I, J] }
      answer: [I]
      help: [Er steht rechts neben dem H.]
      solution: [Der Nachfolger von H ist I.]
  - id: klassenliste
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Namen für die Klassenliste nach dem Abc.
    order: [Emil @boy-light, Jana @girl-medium-dark, Omar @boy-medium, Tilda @girl-medium-light]
    help:
      - Bei jedem Namen zählt der große Buchstabe am Anfang.
      - Sprich das Abc. Welchen der vier Buchstaben sagst du zuerst?
    solution:
      - E kommt vor J, J vor O und O vor T.
      - Die Liste heißt **Emil, Jana, Omar, Tilda**.
    altRoute:
      format: dragOrder
      prompt: Ordne nur die Anfangsbuchstaben der Namen nach dem Abc.
      order: [E, J, O, T]
      help: [Einer dieser Buchstaben kommt gleich nach D.]
      solution: ["Die Reihenfolge ist E, J, O, T."]
  - id: vorn-oder-hinten
    difficulty: 2
    format: sorting
    prompt: In welcher Hälfte des Abc steht der Anfangsbuchstabe?
    groups:
      - { category: A bis M, items: [Drache @dragon, Gurke @cucumber, Kerze @candle] }
      - { category: N bis Z, items: [Pizza @pizza, Rakete @rocket, Wolke @cloud] }
    help:
      - Sprich das Abc nur bis M.
      - Kam der Anfangsbuchstabe noch nicht vor? Dann steht er in der zweiten Hälfte.
    solution:
      - "D, G und K stehen vor M: **Drache, Gurke, Kerze**."
      - "P, R und W stehen nach N: **Pizza, Rakete, Wolke**."
    altRoute:
      format: trueFalse
      prompt: K wie Kerze kommt im Abc vor M.
      figure: { type: wordCards, words: [J, K, L, M, "N"] }
      answer: true
      help: [Lies die Karten von links nach rechts.]
      solution: [K steht vor M. Es gehört zur ersten Hälfte.]
  - id: stelle-von-h
    difficulty: 2
    format: numberInput
    prompt: An welcher Stelle im Abc steht der Anfangsbuchstabe von „Hase“?
    figure: { type: text, text: "**H**ase", picture: rabbit }
    answer: 8
    help:
      - A steht an Stelle 1, B an Stelle 2.
      - Strecke für jeden Buchstaben einen Finger aus, bis du H sagst.
    solution:
      - Du zählst A, B, C, D, E, F, G, H.
      - H steht an Stelle **8**.
    altRoute:
      format: numberInput
      prompt: Zähle erst bis E. Wie viele Buchstaben sind das?
      figure: { type: wordCards, words: [A, B, C, D, E] }
      answer: 5
      help: [Zeige beim Zählen auf jede Karte.]
      solution: [E steht an Stelle 5. Zähle von hier weiter.]
  - id: eingeschlichen
    difficulty: 2
    format: tapImage
    prompt: Ein Buchstabe gehört nicht in dieses Stück vom Abc. Tippe ihn an.
    figure: { type: wordCards, words: [R, S, T, U, F, V, W] }
    answer: [F]
    help:
      - Sprich ab R und zeige dabei auf die Karten.
      - Was sagst du nach U? Was liegt dort?
    solution:
      - Im Abc heißt es R, S, T, U, V, W.
      - Das **F** gehört viel weiter nach vorn.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe folgt im Abc auf U?
      correct: V
      wrong: [F]
      help: [Er steht direkt vor W.]
      solution: ["Es heißt U, V, W."]
  - id: tiger-vor-pinguin
    difficulty: 2
    format: trueFalse
    prompt: Im Tierlexikon von A bis Z steht „Tiger“ vor „Pinguin“.
    figure: { type: scene, backdrop: shelf, rows: [[Tiger @tiger, Pinguin @penguin]] }
    answer: false
    help:
      - Vergleiche die Anfangsbuchstaben T und P.
      - Sprich das Abc ab M. Welcher von beiden kommt früher?
    solution:
      - Im Abc heißt es P, Q, R, S, T.
      - Der Tiger steht also **nach** dem Pinguin.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe steht weiter vorn?
      figure: { type: wordCards, words: [P, Q, R, S, T] }
      correct: P
      wrong: [T]
      help: [Vorn ist bei diesen Karten links.]
      solution: [P steht vor T.]
  - id: nach-maus
    difficulty: 2
    format: multipleChoice
    prompt: Ordne im Kopf nach dem Abc. Welche Wörter kommen nach „Maus“?
    correct: [Nase @nose, Uhr @mantelpiece-clock]
    wrong: [Löffel @spoon, Feder @feather]
    help:
      - Maus beginnt mit M. Sprich das Abc von dort weiter.
      - Welche Anfangsbuchstaben der Karten hörst du noch?
    solution:
      - F und L kommen vor M. N und U kommen danach.
      - Nach „Maus“ stehen **Nase** und **Uhr**.
    altRoute:
      format: dragOrder
      prompt: Ordne das M und seine Nachbarn nach dem Abc.
      order: [L, M, "N"]
      help: [Nimm bei J und K Anlauf.]
      solution: [L steht vor M. N steht nach M.]

  - id: zweiter-buchstabe-b
    difficulty: 3
    format: dragOrder
    prompt: Alle Wörter beginnen mit B. Ordne sie nach dem Abc.
    order: [Ball @soccer-ball, Besen @broom, Birne @pear, Buch @closed-book]
    help:
      - Ist der erste Buchstabe gleich, entscheidet der zweite.
      - Decke bei jedem Wort das B mit dem Finger zu.
    solution:
      - Die zweiten Buchstaben stehen in der Reihenfolge a, e, i, u.
      - Also ordnest du **Ball, Besen, Birne, Buch**.
    altRoute:
      format: dragOrder
      prompt: Ordne nur die zweiten Buchstaben nach dem Abc.
      order: [a, e, i, u]
      help: [Kleine Buchstaben haben dieselbe Reihenfolge wie große.]
      solution: ["Die Reihenfolge ist a, e, i, u."]
  - id: dritter-buchstabe-ka
    difficulty: 3
    format: singleChoice
    prompt: Welches Wort steht im Wörterbuch zuerst?
    correct: Kaktus @cactus
    wrong: [Kamel @two-hump-camel, Katze @cat]
    help:
      - Die ersten beiden Buchstaben sind überall gleich.
      - Vergleiche die dritten Buchstaben. Welcher kommt im Abc zuerst?
    solution:
      - Die dritten Buchstaben sind k, m und t.
      - Das k kommt zuerst. Darum steht **Kaktus** vorn.
    altRoute:
      format: dragOrder
      prompt: Ordne die dritten Buchstaben nach dem Abc.
      order: [k, m, t]
      help: [Sprich das Abc ab H.]
      solution: ["Die Reihenfolge ist k, m, t."]
  - id: geheimschrift-hut
    difficulty: 3
    format: sequenceRhythm
    prompt: Knacke die Geheimschrift! Tippe für jeden Buchstaben seinen Nachfolger im Abc.
    figure: { type: wordCards, words: [G, T, S], picture: old-key }
    pads: [F, T, H, R, U]
    answer: [H, U, T]
    help:
      - Gehe bei jeder Karte im Abc einen Schritt weiter.
      - Das geheime Ding trägt man auf dem Kopf.
    solution:
      - Nach G kommt H. Nach T kommt U. Nach S kommt T.
      - Das geheime Wort heißt **Hut**.
    altRoute:
      format: singleChoice
      prompt: Beginne mit der ersten Karte. Was kommt direkt nach G?
      correct: H
      wrong: [F]
      help: [Gehe vorwärts und nicht zurück.]
      solution: [Nach G kommt H. So beginnt das geheime Wort.]
  - id: zwischen-hase-hose
    difficulty: 3
    format: singleChoice
    prompt: Welches Wort steht im Wörterbuch zwischen „Hase“ und „Hose“?
    correct: Herz @red-heart
    wrong: [Hund @dog, Igel @hedgehog]
    help:
      - Das gesuchte Wort muss auch mit H beginnen.
      - Sein zweiter Buchstabe liegt zwischen a und o.
    solution:
      - Das e liegt zwischen a und o. Das u kommt erst später.
      - Die Reihenfolge ist Hase, **Herz**, Hose.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe liegt im Abc zwischen a und o?
      correct: e
      wrong: [u]
      help: [Sprich von A bis O und höre dann auf.]
      solution: [Das e kommt nach a und vor o.]
  - id: einkaufszettel
    difficulty: 3
    format: tapImage
    prompt: Der Einkaufszettel ist nach dem Abc geordnet. Welches Wort ist verrutscht?
    figure: { type: wordCards, words: [Apfel, Butter, Salat, Eis, Käse, Milch], picture: memo }
    answer: [Salat]
    help:
      - Lies nur die großen Buchstaben auf dem Zettel vor.
      - Einer davon kommt viel zu früh.
    solution:
      - A, B, E, K und M stehen in der richtigen Reihenfolge.
      - S kommt erst nach M. **Salat** gehört ans Ende.
    altRoute:
      format: tapImage
      prompt: Welcher dieser Buchstaben kommt im Abc zuletzt?
      figure: { type: wordCards, words: [B, S, E, K] }
      answer: [S]
      help: [Er steht in der zweiten Hälfte des Abc.]
      solution: [Das S kommt von allen zuletzt.]
  - id: zwischen-m-und-r
    difficulty: 3
    format: numberInput
    prompt: Wie viele Buchstaben liegen im Abc zwischen M und R?
    figure: { type: text, text: M … R }
    answer: 4
    help:
      - M und R selbst zählst du nicht mit.
      - Zähle ab N mit den Fingern. Höre vor R auf.
    solution:
      - Zwischen M und R liegen N, O, P und Q.
      - Das sind **4** Buchstaben.
    altRoute:
      format: clozeSelect
      prompt: Ergänze das Stück von M bis R.
      text: M N O P _ R
      gaps: [[Q, S]]
      help: [Mit diesem Buchstaben beginnt „Quatsch“.]
      solution: [Auch das Q liegt zwischen M und R.]
  - id: kurz-vor-lang
    difficulty: 3
    format: trueFalse
    prompt: Im Wörterbuch steht „Elefant“ vor „Esel“.
    figure: { type: scene, backdrop: plain, rows: [[Esel @donkey, Elefant @elephant]] }
    answer: true
    help:
      - Im Wörterbuch vergleichst du Buchstabe für Buchstabe.
      - Beide Tiere beginnen mit E. Vergleiche also l und s.
    solution:
      - Der zweite Buchstabe entscheidet. Das l kommt vor dem s.
      - Darum steht **Elefant vor Esel**, obwohl das Wort länger ist.
    altRoute:
      format: tapImage
      prompt: Tippe den zweiten Buchstaben von „Esel“ an.
      figure: { type: wordCards, words: [E, s, e, l], picture: donkey }
      answer: ["#2"]
      help: [Er steht gleich nach dem großen Buchstaben.]
      solution: [Das s vergleichst du mit dem l in Elefant.]
  - id: blaettern-wolke
    difficulty: 3
    format: singleChoice
    prompt: Du suchst „Rakete“. Das Wörterbuch ist bei „Sonne“ aufgeschlagen. Was tust du?
    figure: (Wörterbuch) @open-book
    correct: zum Anfang hin blättern
    wrong: [zum Ende hin blättern, bei „Sonne“ weiterlesen]
    help:
      - Du bist beim S und suchst ein Wort mit R.
      - Kommt R im Abc vor oder nach S?
    solution:
      - R kommt vor S. „Rakete“ steht also vor „Sonne“.
      - Du musst **zum Anfang hin blättern**.
    altRoute:
      format: trueFalse
      prompt: R kommt im Abc nach S.
      figure: { type: wordCards, words: [Q, R, S, T] }
      answer: false
      help: [Steht das R links oder rechts vom S?]
      solution: [R steht links vom S. Es kommt also vorher.]
