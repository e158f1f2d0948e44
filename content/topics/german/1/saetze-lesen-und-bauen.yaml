title: Sätze lesen und bauen
order: 11
picture: pencil
competenceArea: Lesen
prerequisites: [german-1-woerter-lesen, german-1-der-die-das]
acceptedWords: [OpaistimBus]
exercises:
  - id: oma-malt
    difficulty: 1
    format: singleChoice
    prompt: Lies den Satz. Was malt Oma?
    figure: { type: text, text: Oma malt eine Rose. }
    correct: (Rose) @garden-rose
    wrong: [(Hose) @jeans, (Rakete) @rocket]
    help:
      - Das Ding steht am Ende des Satzes.
      - Lies das letzte Wort in zwei Silben.
    solution:
      - Der Satz heißt „Oma malt eine Rose“.
      - Dazu passt die **Rose**.
    altRoute:
      format: singleChoice
      prompt: Lies nur das letzte Wort.
      figure: { type: syllableArcs, syllables: [Ro, se] }
      correct: (Rose) @garden-rose
      wrong: [(Hose) @jeans]
      help: [Es beginnt wie „rot“.]
      solution: [Das Wort heißt Rose.]
  - id: satz-zum-bild
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz passt zum Bild?
    figure: (rotes Auto) @automobile
    isReadingTask: true
    correct: Das Auto ist rot.
    wrong: [Das Auto ist gelb., Das Sofa ist rot.]
    help:
      - Schau zuerst auf das zweite Wort in jedem Satz.
      - Das letzte Wort nennt die Farbe. Vergleiche mit dem Bild.
    solution:
      - Das Ding und die Farbe müssen stimmen.
      - Es passt **Das Auto ist rot.**
    altRoute:
      format: singleChoice
      prompt: Welches Wort nennt die Farbe des Autos?
      figure: (rotes Auto) @automobile
      isReadingTask: true
      correct: rot
      wrong: [gelb]
      help: [In der Farbe hörst du ein O.]
      solution: [Das Auto ist rot.]
  - id: drei-woerter-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Baue den Satz. Der Punkt kommt ans Ende.
    figure: (Hund) @dog
    isReadingTask: true
    order: [Der, Hund, bellt.]
    help:
      - Lege zuerst die Karte mit dem Punkt nach hinten.
      - Der Begleiter steht vor dem Tier.
    solution:
      - Erst kommt das Tier mit seinem Begleiter. Dann folgt, was es tut.
      - Der Satz heißt **Der Hund bellt.**
    altRoute:
      format: singleChoice
      prompt: Auf welcher Karte steht der Punkt?
      isReadingTask: true
      correct: bellt.
      wrong: [Hund]
      help: [Er sitzt unten hinter dem letzten Buchstaben.]
      solution: [Mit „bellt“ und dem Punkt endet der Satz.]
  - id: woerter-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Wörter hat der Satz?
    figure: { type: text, text: Ali mag Eis., picture: soft-ice-cream }
    answer: 3
    help:
      - Zwischen zwei Wörtern ist immer eine Lücke.
      - Tippe beim Lesen auf jedes Wort und zähle mit.
    solution:
      - Die Wörter heißen „Ali“, „mag“ und „Eis“.
      - Das sind **3** Wörter.
    altRoute:
      format: numberInput
      prompt: Jedes Wort liegt auf einer Karte. Zähle die Karten.
      figure: { type: wordCards, words: [Ali, mag, Eis.] }
      answer: 3
      help: [Beginne links.]
      solution: [Es sind 3 Karten.]
  - id: banane-gelb
    difficulty: 1
    format: trueFalse
    prompt: Der Satz passt zum Bild.
    figure: { type: text, text: Die Banane ist gelb., picture: banana }
    answer: true
    help:
      - Lies Wort für Wort. Um welches Obst geht es?
      - Am Ende steht eine Farbe. Siehst du sie im Bild?
    solution:
      - Dort steht „Die Banane ist gelb“.
      - Das **passt** zum Bild.
    altRoute:
      format: singleChoice
      prompt: Lies die Farbe. Welcher Klecks passt?
      figure: { type: text, text: gelb }
      correct: "(Gelb) @#FDD835"
      wrong: ["(Blau) @#1E6FD9"]
      help: [Das Wort beginnt wie „Geld“.]
      solution: [Dort steht „gelb“.]
  - id: fisch-beine
    difficulty: 1
    format: trueFalse
    prompt: Was auf der Karte steht, ist wahr.
    figure: { type: text, text: Der Fisch hat Beine., picture: fish }
    answer: false
    help:
      - Lies, was der Fisch haben soll.
      - Suche das im Bild. Findest du es?
    solution:
      - Dort steht „Der Fisch hat Beine“.
      - Ein Fisch hat aber **Flossen**.
    altRoute:
      format: singleChoice
      prompt: Lies das letzte Wort. Wozu brauchst du das?
      figure: { type: syllableArcs, syllables: [Bei, ne] }
      correct: (zum Laufen) @person-running-medium
      wrong: [(zum Hören) @ear-medium]
      help: [Lies e und i zusammen.]
      solution: [Dort steht „Beine“. Damit läufst du.]
  - id: luecke-buch
    difficulty: 1
    format: clozeSelect
    prompt: Lies den Satz. Welches Bild passt in die Lücke?
    isReadingTask: true
    text: Papa liest ein _.
    gaps: [[Buch @closed-book, Brot @bread, Bett @bed]]
    help:
      - Das zweite Wort sagt, was Papa tut.
      - Du tust gerade dasselbe. Was braucht man dafür?
    solution:
      - Im Satz steht, dass Papa liest.
      - Er liest ein **Buch**.
    altRoute:
      format: singleChoice
      prompt: Lies die zwei Wörter. Was tut Papa?
      figure: { type: text, text: Papa liest. }
      correct: (lesen) @open-book
      wrong: [(schlafen) @sleeping-face]
      help: [Das zweite Wort beginnt wie „Lied“.]
      solution: [Papa liest.]
  - id: auftrag-ente
    difficulty: 1
    format: tapImage
    prompt: "Lies den Auftrag: **((Tippe auf die Ente.|))**"
    figure: { type: scene, backdrop: meadow, rows: [[(Esel) @donkey, (Eule) @owl, (Ente) @duck]] }
    answer: [Ente]
    help:
      - Alle drei Tiere fangen mit demselben Buchstaben an.
      - Lies im letzten Wort auch den zweiten und dritten Buchstaben.
    solution:
      - Der Auftrag heißt „Tippe auf die Ente“.
      - Die **Ente** steht ganz rechts.
    altRoute:
      format: singleChoice
      prompt: Lies nur das Tier.
      figure: { type: syllableArcs, syllables: [En, te] }
      correct: (Ente) @duck
      wrong: [(Eule) @owl]
      help: [Der zweite Bogen beginnt mit t.]
      solution: [Das Tier heißt Ente.]

  - id: vier-woerter-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Wörter zu einem Satz.
    figure: (Maus) @mouse
    isReadingTask: true
    order: [Die, Maus, ist, klein.]
    help:
      - Von wem erzählt der Satz? Beginne mit dem Begleiter.
      - Das Wort mit dem Punkt sagt, wie das Tier ist.
    solution:
      - Ein Satz beginnt groß und endet mit dem Punkt.
      - Er heißt **Die Maus ist klein.**
    altRoute:
      format: singleChoice
      prompt: Wie kann der Satz anfangen?
      correct: Die Maus
      wrong: [Maus die]
      help: [Der Begleiter geht voran.]
      solution: [Der Satz beginnt mit „Die Maus“.]
  - id: satzhaelften
    difficulty: 2
    format: matchPairs
    prompt: Wie geht der Satz weiter? Verbinde.
    isReadingTask: true
    pairs: [[Die Kuh @cow, gibt Milch.], [Das Huhn @chicken, legt Eier.], [Der Hund @dog, bellt laut.]]
    help:
      - Lies erst alle drei Enden.
      - Frage dich bei jedem Ende, welches Tier das tut.
    solution:
      - Die Kuh **gibt Milch**. Das Huhn **legt Eier**.
      - Der Hund **bellt laut**.
    altRoute:
      format: singleChoice
      prompt: Lies das Ende. Wer tut das?
      figure: { type: text, text: legt Eier }
      correct: (Huhn) @chicken
      wrong: [(Kuh) @cow]
      help: [Das zweite Wort beginnt wie „Eis“.]
      solution: [Das Huhn legt Eier.]
  - id: stolperwort
    difficulty: 2
    format: tapImage
    prompt: Ein Wort ist zu viel. Tippe es an.
    figure: { type: wordCards, words: [Der, Wal, lebt, Hose, im, Meer.], picture: spouting-whale }
    answer: [Hose]
    help:
      - Lies den Satz laut. Wo stolperst du?
      - Ein Wort hat mit dem Tier gar nichts zu tun.
    solution:
      - Der Satz heißt „Der Wal lebt im Meer“.
      - Das Wort **Hose** ist zu viel.
    altRoute:
      format: singleChoice
      prompt: Welches Wort passt zu einem Wal?
      isReadingTask: true
      correct: Meer
      wrong: [Hose]
      help: [Dort schwimmt er.]
      solution: [Das Meer passt zum Wal. Die Hose nicht.]
  - id: verb-einsetzen
    difficulty: 2
    format: clozeSelect
    prompt: Lies alle Wörter. Welches passt in den Satz?
    figure: (Milch) @glass-of-milk
    isReadingTask: true
    text: Lena _ ein Glas Milch.
    gaps: [[trinkt, turnt, winkt]]
    help:
      - Lies erst über die Lücke hinweg bis zum Punkt.
      - Was tut man mit Milch, wenn man Durst hat?
    solution:
      - Milch kann man nicht turnen oder winken.
      - Lena **trinkt** ein Glas Milch.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ergibt einen Sinn?
      correct: Lena trinkt Milch.
      wrong: [Lena turnt Milch.]
      help: [Stell dir beides vor.]
      solution: [Lena trinkt Milch.]
  - id: was-stimmt-im-bild
    difficulty: 2
    format: multipleChoice
    prompt: Welche Sätze passen zum Bild?
    figure: { type: scene, backdrop: meadow, rows: [[(Hase) @rabbit, (Hase) @rabbit, (Igel) @hedgehog]] }
    isReadingTask: true
    correct: [Da sind zwei Hasen., Da ist ein Igel.]
    wrong: [Da sind drei Hasen., Da ist ein Esel.]
    help:
      - Prüfe jeden Satz einzeln am Bild.
      - Die Zahl und das Tier müssen beide stimmen.
    solution:
      - Du siehst **zwei Hasen** und **einen Igel**.
      - Ein Esel und ein dritter Hase sind nicht da.
    altRoute:
      format: singleChoice
      prompt: Wie viele Hasen sind es? Lies die Wörter.
      figure: { type: scene, backdrop: meadow, rows: [[(Hase) @rabbit, (Hase) @rabbit]] }
      isReadingTask: true
      correct: zwei
      wrong: [drei]
      help: [Die Zahl beginnt wie „Zwerg“.]
      solution: [Es sind zwei Hasen.]
  - id: satz-nachbauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Höre den Satz. Tippe seine Wörter der Reihe nach.
    figure: (Wal) @spouting-whale
    listen: Mia malt einen Wal.
    isReadingTask: true
    pads: [einen, Mama, Wal., Mia, malt]
    answer: [Mia, malt, einen, Wal.]
    help:
      - Sprich den Satz nach und mache nach jedem Wort eine Pause.
      - Drei Tasten beginnen gleich. Eine davon brauchst du nicht.
    solution:
      - Der Satz hat vier Wörter. „Mama“ kommt nicht vor.
      - Er heißt **Mia malt einen Wal.**
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das erste Wort. Wo steht es?
      listen: Mia
      isReadingTask: true
      correct: Mia
      wrong: [Mama]
      help: [Du hörst darin ein I.]
      solution: [Der Satz beginnt mit „Mia“.]
  - id: wer-hat-was
    difficulty: 2
    format: singleChoice
    prompt: Lies beide Sätze. Was hat Timo?
    figure: { type: text, text: "Tina hat einen Ball.\nTimo hat einen Hut." }
    correct: (Hut) @top-hat
    wrong: [(Ball) @soccer-ball, (Hund) @dog]
    help:
      - Die Namen sehen sich ähnlich. Timo endet mit o.
      - Lies seine Zeile bis zum Punkt.
    solution:
      - Den Ball hat Tina.
      - Timo hat einen **Hut**.
    altRoute:
      format: tapImage
      prompt: Tippe den Namen((| Timo)) mit o am Ende an.
      figure: { type: wordCards, words: [Tina, Timo] }
      answer: [Timo]
      help: [Suche einen kleinen Kreis.]
      solution: [In der Zeile mit „Timo“ steht die Antwort.]
  - id: satz-oder-quatsch
    difficulty: 2
    format: sorting
    prompt: Lies die Sätze. Wahr oder Quatsch?
    isReadingTask: true
    groups:
      - { category: wahr @thumbs-up, items: [Eis ist kalt., Gras ist grün.] }
      - { category: Quatsch @zany-face, items: [Tomaten lesen., Hasen bellen.] }
    help:
      - Stell dir zu jedem Satz ein Bild vor.
      - Hast du das schon einmal wirklich erlebt?
    solution:
      - "**Eis ist kalt** und **Gras ist grün**. Das ist wahr."
      - Tomaten können nicht lesen und Hasen nicht bellen.
    altRoute:
      format: singleChoice
      prompt: Lies das Wort. Wer kann das?
      figure: { type: syllableArcs, syllables: [le, sen] }
      correct: (Kind) @child-medium
      wrong: [(Tomate) @tomato]
      help: [Du tust es gerade.]
      solution: [Kinder können lesen. Tomaten nicht.]

  - id: richtig-geschrieben
    difficulty: 3
    format: singleChoice
    prompt: Welcher Satz ist ganz richtig geschrieben?
    figure: (Sonne) @sun
    isReadingTask: true
    correct: Es ist warm.
    wrong: [es ist warm., Es ist warm]
    help:
      - Die Wörter sind gleich. Schau auf Anfang und Ende.
      - Ein Satz braucht vorn etwas Großes und hinten ein Zeichen.
    solution:
      - Ein Satz beginnt groß. Am Ende steht ein Punkt.
      - Beides stimmt bei **Es ist warm.**
    altRoute:
      format: singleChoice
      prompt: Was fehlt bei diesem Satz?
      figure: { type: text, text: Es ist warm }
      correct: der Punkt
      wrong: [der große Anfang]
      help: [Schau hinter das letzte Wort.]
      solution: [Am Ende fehlt der Punkt.]
  - id: ohne-luecken
    difficulty: 3
    format: numberInput
    prompt: Hier fehlen die Lücken. Wie viele Wörter sind es?
    figure: { type: text, text: OpaistimBus., picture: bus }
    answer: 4
    help:
      - Lies langsam und stoppe nach jedem fertigen Wort.
      - Zwischen dem Menschen und dem Fahrzeug stehen kleine Wörter.
    solution:
      - Mit Lücken heißt es „Opa ist im Bus“.
      - Das sind **4** Wörter.
    solutionFigure: { type: wordCards, words: [Opa, ist, im, Bus.] }
    altRoute:
      format: dragOrder
      prompt: Lege den Satz „Opa ist im Bus“.
      order: [Opa, ist, im, Bus.]
      help: [Sprich bei jeder Karte mit.]
      solution: [Du brauchst vier Karten. Jede ist ein Wort.]
  - id: fuenf-woerter-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Baue den langen Satz.
    figure: (Nest) @nest-with-eggs
    isReadingTask: true
    order: [Im, Nest, liegen, blaue, Eier.]
    help:
      - Der Satz beginnt mit dem Ort.
      - Die Farbe steht direkt vor den Dingen, zu denen sie gehört.
    solution:
      - „Im“ ist großgeschrieben und steht vorn. Der Punkt zeigt das Ende.
      - Der Satz heißt **Im Nest liegen blaue Eier.**
    altRoute:
      format: dragOrder
      prompt: Baue den Satz aus größeren Teilen.
      order: [Im Nest, liegen, blaue Eier.]
      help: [Der Teil mit dem Punkt kommt zuletzt.]
      solution: [Im Nest liegen blaue Eier.]
  - id: leseraetsel
    difficulty: 3
    format: singleChoice
    prompt: Lies das Rätsel. Wer bin ich?
    figure: { type: text, text: "Ich bin grün.\nIch kann hüpfen." }
    correct: (Frosch) @frog
    wrong: [(Gurke) @cucumber, (Hase) @rabbit]
    help:
      - Der erste Satz nennt eine Farbe. Zwei Bilder haben sie.
      - Der zweite Satz entscheidet. Welches der beiden bewegt sich so?
    solution:
      - Die Gurke hüpft nicht. Der Hase ist nicht grün.
      - Beides passt nur zum **Frosch**.
    altRoute:
      format: multipleChoice
      prompt: Zu wem passt der erste Satz?
      figure: { type: text, text: Ich bin grün. }
      correct: [(Frosch) @frog, (Gurke) @cucumber]
      wrong: [(Hase) @rabbit]
      help: [Es ist die Farbe von Gras.]
      solution: [Frosch und Gurke sind grün.]
  - id: kleines-wort-kein
    difficulty: 3
    format: trueFalse
    prompt: Emil möchte ein Eis.
    figure: { type: text, text: Emil will kein Eis., picture: boy-light }
    answer: false
    help:
      - Auch die kleinen Wörter auf der Karte sind wichtig.
      - Mit welchem Buchstaben beginnt das dritte Wort?
    solution:
      - Dort steht **kein** und nicht „ein“.
      - Emil möchte also kein Eis.
    altRoute:
      format: matchPairs
      prompt: Wie viel Eis ist das? Verbinde.
      pairs: [[ein Eis, 1], [kein Eis, 0]]
      help: [Ein k am Anfang ändert alles.]
      solution: [„Kein Eis“ bedeutet null Eis.]
  - id: ueber-und-neben
    difficulty: 3
    format: clozeSelect
    prompt: Schau auf das Bild. Setze die Wörter ein.
    figure: { type: scene, backdrop: plain, rows: [[(Wolke) @cloud, null], [(Haus) @house, (Baum) @deciduous-tree]] }
    isReadingTask: true
    text: Die Wolke ist _ dem Haus. Der Baum ist _ dem Haus.
    gaps: [[über, unter], [neben, auf]]
    help:
      - Lege einen Finger auf das Haus.
      - Gehst du zur Wolke hoch oder hinunter? Und wohin zum Baum?
    solution:
      - Die Wolke ist oben, also **über** dem Haus.
      - Der Baum steht an der Seite, also **neben** dem Haus.
    altRoute:
      format: matchPairs
      prompt: Wohin zeigen diese Wörter?
      pairs: [[über, (nach oben) @up-arrow], [unter, (nach unten) @down-arrow]]
      help: [Der Himmel ist über dir.]
      solution: [„Über“ zeigt nach oben. „Unter“ zeigt nach unten.]
  - id: zwei-saetze-trennen
    difficulty: 3
    format: tapImage
    prompt: Das sind zwei Sätze. Nach welchem Wort fehlt der Punkt?
    figure: { type: wordCards, words: [Leo, ist, müde, Er, geht, ins, Bett.], picture: bed }
    answer: [müde]
    help:
      - Lies laut. Wo holst du Luft?
      - Der zweite Satz beginnt mit einem großen E.
    solution:
      - Der erste Satz endet nach **müde**.
      - Leo ist müde. Er geht ins Bett.
    altRoute:
      format: singleChoice
      prompt: Was ist schon ein ganzer Satz?
      correct: Leo ist müde
      wrong: [Er geht ins]
      help: [Bei einer Karte wartest du noch auf ein Wort.]
      solution: [„Leo ist müde“ ist fertig. Danach kommt ein Punkt.]
  - id: auftrag-reihenfolge
    difficulty: 3
    format: sequenceRhythm
    prompt: Lies den Auftrag und führe ihn aus.
    figure: { type: text, text: "Tippe zweimal auf den Mond.\nTippe dann auf die Sonne." }
    pads: [(Sonne) @sun, (Mund) @mouth, (Mond) @crescent-moon]
    answer: [Mond, Mond, Sonne]
    help:
      - Lies beide Zeilen, bevor du tippst.
      - Das zweite Wort sagt dir, wie oft du zuerst tippst.
    solution:
      - Die erste Zeile verlangt **zweimal den Mond**.
      - Danach kommt einmal die **Sonne**.
    altRoute:
      format: numberInput
      prompt: Lies das Wort. Wie oft sollst du tippen?
      figure: { type: syllableArcs, syllables: [zwei, mal] }
      answer: 2
      help: [Der erste Bogen ist eine Zahl.]
      solution: [Dort steht „zweimal“.]
