title: Notenwerte
order: 1
picture: musical-note
competenceArea: Musik machen und gestalten
prerequisites: [music-2-rhythmen]
exercises:
  - id: ganze-note-finden
    difficulty: 1
    format: tapImage
    prompt: Die ganze Note hat keinen Hals. Tippe sie an.
    figure: { type: staff, notes: G4 G4/2 G4/1 G4/8 }
    answer: ["#3"]
    help:
      - Der Hals ist der senkrechte Strich am Notenkopf.
      - Gesucht ist eine Note, die wie ein liegendes Ei aussieht.
    solution:
      - Die **dritte Note** besteht nur aus einem hohlen Kopf.
      - Das ist die ganze Note. Sie dauert vier Schläge.
    altRoute: note-mit-hals
  - id: viertelnote-benennen
    difficulty: 1
    format: singleChoice
    prompt: Diese Note dauert einen Schlag. Wie heißt sie?
    figure: { type: staff, notes: A4 }
    correct: Viertelnote
    wrong: [halbe Note, ganze Note]
    help:
      - Schau, ob der Kopf hohl oder ausgefüllt ist.
      - Vier solche Noten dauern so lange wie eine ganze. Denke an eine Pizza in vier Stücken.
    solution:
      - Die Note hat einen ausgefüllten Kopf und einen Hals ohne Fähnchen.
      - Das ist eine **Viertelnote**.
    altRoute: kopf-ausgefuellt
  - id: halbe-note-beschreiben
    difficulty: 1
    format: clozeSelect
    prompt: Das ist eine halbe Note. Beschreibe sie.
    figure: { type: staff, notes: F4/2 }
    text: Ihr Kopf ist _. Sie hat _ Hals.
    gaps: [[hohl, ausgefüllt], [einen, keinen]]
    help:
      - Kannst du durch den runden Teil hindurchsehen?
      - Führt vom Kopf ein Strich nach oben?
    solution:
      - Die halbe Note ist **hohl** und hat **einen** Hals.
      - Sie dauert zwei Schläge.
    altRoute: note-mit-hals
  - id: achtel-erkennen
    difficulty: 1
    format: multipleChoice
    prompt: Achtelnoten haben ein Fähnchen oder einen Balken. Wo siehst du Achtelnoten?
    correct:
      - { label: Note mit Fähnchen, figure: { type: staff, notes: x/8 } }
      - { label: zwei Noten mit Balken, figure: { type: staff, notes: x/8 x/8 } }
    wrong:
      - { label: zwei ausgefüllte Noten, figure: { type: staff, notes: x x } }
      - { label: hohle Note mit Hals, figure: { type: staff, notes: x/2 } }
    help:
      - Schau auf das obere Ende der Notenhälse.
      - Dort hängt etwas herab, oder zwei Hälse sind verbunden.
    solution:
      - Eine einzelne Achtelnote trägt ein **Fähnchen**.
      - Zwei Achtelnoten teilen sich oft einen **Balken**.
    altRoute: faehnchen
  - id: zwei-halbe-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Noten spielt die Klarinette?
    listen: { instrument: clarinet, notes: G4/2 G4/2, tempo: 90 }
    correct: { label: zwei halbe Noten, figure: { type: staff, notes: x/2 x/2 } }
    wrong:
      - { label: eine ganze Note, figure: { type: staff, notes: x/1 } }
      - { label: vier Viertelnoten, figure: { type: staff, notes: x x x x } }
    help:
      - Wie oft setzt die Klarinette neu an?
      - Für jeden Ton brauchst du genau eine Note.
    solution:
      - Du hörst zwei gleich lange Töne.
      - Dazu passen die **zwei halben Noten**.
    altRoute:
      format: numberInput
      prompt: Wie viele Töne hörst du?
      listen: { instrument: clarinet, notes: G4/2 r/8 G4/2, tempo: 90 }
      answer: 2
      help: [Singe auf „du“ mit und zähle dabei.]
      solution: [Es sind 2 Töne.]
  - id: schlaege-der-halben
    difficulty: 1
    format: numberInput
    prompt: Die ganze Note dauert 4 Schläge. Wie lange dauert die halbe Note?
    figure: { type: staff, notes: x/1 x/2, captions: ["4", "?"] }
    equation: _ Schläge
    answer: 2
    help:
      - Der Name der Note verrät ihre Dauer.
      - Klopfe viermal und teile die Schläge gerecht auf beide Hände auf.
    solution:
      - Die halbe Note dauert halb so lange wie die ganze.
      - Die Hälfte von 4 Schlägen sind **2** Schläge.
    altRoute: welche-dauert-laenger
  - id: ganze-laenger-als-viertel
    difficulty: 1
    format: trueFalse
    prompt: Die erste Note klingt länger als die zweite.
    figure: { type: staff, notes: A4/1 A4 }
    listen: { instrument: flute, notes: A4/1 A4 }
    answer: true
    help:
      - Klopfe beim Hören gleichmäßig mit dem Fuß.
      - Bei welcher Note klopfst du öfter?
    solution:
      - Die ganze Note dauert vier Schläge, die Viertelnote nur einen.
      - Der Satz stimmt. Die **erste Note** klingt länger.
    altRoute: welche-dauert-laenger
  - id: viertel-und-halbe-lesen
    difficulty: 1
    format: sequenceRhythm
    prompt: Viertelnoten sind ausgefüllt, halbe Noten sind hohl. Spiele den Rhythmus.
    figure: { type: staff, notes: x x x/2 }
    pads:
      - { text: Halbe, listen: { instrument: clarinet, notes: G4/2 } }
      - { text: Viertel, listen: { instrument: clarinet, notes: G4 } }
    answer: [Viertel, Viertel, Halbe]
    help:
      - Gehe die drei Köpfe von links nach rechts durch.
      - Der Rhythmus klingt wie „Hänschen klein“.
    solution:
      - Auf zwei ausgefüllte Noten folgt eine hohle.
      - Du spielst **Viertel, Viertel, Halbe**.
    altRoute: kopf-ausgefuellt
  - id: namen-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Wie heißen die Noten?
    pairs:
      - [{ label: hohle Note ohne Hals, figure: { type: staff, notes: x/1 } }, ganze Note]
      - [{ label: hohle Note mit Hals, figure: { type: staff, notes: x/2 } }, halbe Note]
      - [{ label: ausgefüllte Note mit Hals, figure: { type: staff, notes: x } }, Viertelnote]
      - [{ label: Note mit Fähnchen, figure: { type: staff, notes: x/8 } }, Achtelnote]
    help:
      - Die beiden längsten Noten sind hohl.
      - Je mehr an einer Note dran ist, desto kürzer klingt sie.
    solution:
      - Die **ganze Note** ist hohl. Die **halbe Note** hat dazu einen Hals.
      - Die **Viertelnote** ist ausgefüllt. Die **Achtelnote** hat dazu ein Fähnchen.
    altRoute: faehnchen
  - id: nach-dauer-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Noten nach ihrer Dauer. Beginne mit der längsten.
    order: [ganze Note, halbe Note, Viertelnote, Achtelnote]
    help:
      - Stell dir einen Kuchen vor, den du immer weiter teilst.
      - Je mehr Stücke es werden, desto kleiner ist jedes.
    solution:
      - Jede Note in der Reihe dauert halb so lange wie die davor.
      - Die Reihe heißt **ganze Note, halbe Note, Viertelnote, Achtelnote**.
    solutionFigure: { type: staff, notes: x/1 x/2 x x/8 }
    altRoute: welche-dauert-laenger
  - id: halbe-am-anfang-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Welchen Rhythmus spielt die Trompete?
    listen: { instrument: trumpet, notes: G4/2 G4 G4, tempo: 80 }
    correct: { label: Halbe – Viertel – Viertel, figure: { type: staff, notes: x/2 x x } }
    wrong:
      - { label: Viertel – Viertel – Halbe, figure: { type: staff, notes: x x x/2 } }
      - { label: Viertel – Halbe – Viertel, figure: { type: staff, notes: x x/2 x } }
    help:
      - Ein Ton dauert doppelt so lange wie die anderen.
      - An seiner Stelle muss die hohle Note stehen.
    solution:
      - Die Trompete spielt lang, kurz, kurz.
      - In Noten ist das **Halbe – Viertel – Viertel**.
    altRoute: langer-ton-hohl
  - id: schlaege-addieren
    difficulty: 2
    format: numberInput
    prompt: Eine Viertelnote dauert einen Schlag. Wie lange dauern diese Noten zusammen?
    figure: { type: staff, notes: x/2 x x/2 }
    equation: _ Schläge
    answer: 5
    help:
      - Es reicht nicht, die Noten zu zählen.
      - Klopfe bei jeder hohlen Note mit Hals zweimal.
    solution:
      - Du siehst eine halbe Note, eine Viertelnote und noch eine halbe Note.
      - 2 + 1 + 2 = 5. Es sind **5** Schläge.
    altRoute: halbe-in-vierteln
  - id: halbe-im-lied
    difficulty: 2
    format: tapImage
    prompt: Tippe alle halben Noten an.
    figure: { type: staff, notes: E4/2 G4 C5/2 G4/1 }
    answer: ["#1", "#3"]
    help:
      - Prüfe bei jeder Note den Kopf und den Hals.
      - Ein Hals darf nach oben oder nach unten zeigen.
    solution:
      - Halbe Noten sind hohl und haben einen Hals.
      - Das sind die **erste** und die **dritte** Note.
    altRoute: note-mit-hals
  - id: achtel-laenger
    difficulty: 2
    format: trueFalse
    prompt: Eine Achtelnote dauert länger als eine Viertelnote.
    figure: { type: staff, notes: x/8 x, captions: [Achtel, Viertel] }
    answer: false
    help:
      - Acht ist mehr als vier. Aber hier wird eine ganze Note geteilt.
      - Bekommst du mehr Pizza, wenn ihr zu acht oder zu viert seid?
    solution:
      - In eine Viertelnote passen zwei Achtelnoten.
      - Der Satz stimmt nicht. Die Achtelnote ist **kürzer**.
    altRoute: achtel-pro-schlag
  - id: nach-gehoer-legen
    difficulty: 2
    format: sequenceRhythm
    prompt: Du hörst lange halbe Noten und kürzere Viertelnoten. Spiele sie nach.
    listen: { instrument: clarinet, notes: G4/2 G4 G4 G4/2, tempo: 90 }
    pads:
      - { text: Viertel, listen: { instrument: clarinet, notes: G4, tempo: 90 } }
      - { text: Halbe, listen: { instrument: clarinet, notes: G4/2, tempo: 90 } }
    answer: [Halbe, Viertel, Viertel, Halbe]
    help:
      - Sprich zu jedem Ton „lang“ oder „kurz“.
      - Die beiden kürzeren Töne stehen direkt nebeneinander.
    solution:
      - Du hörst lang, kurz, kurz, lang.
      - Das ist **Halbe, Viertel, Viertel, Halbe**.
    solutionFigure: { type: staff, notes: x/2 x x x/2 }
    altRoute: langer-ton-hohl
  - id: klang-zu-noten
    difficulty: 2
    format: singleChoice
    prompt: Auf welcher Karte hörst du diese Noten?
    figure: { type: staff, notes: x/8 x/8 x/8 x/8 x/2 }
    correct: { label: vier kurze Töne und ein langer, listen: { instrument: flute, notes: G5/8 G5/8 G5/8 G5/8 G5/2, tempo: 80 } }
    wrong:
      - { label: ein langer Ton und vier kurze, listen: { instrument: flute, notes: G5/2 G5/8 G5/8 G5/8 G5/8, tempo: 80 } }
      - { label: fünf gleich lange Töne, listen: { instrument: flute, notes: G5 G5 G5 G5 G5, tempo: 80 } }
    help:
      - Sprich die Noten, bevor du die Karten anhörst.
      - Noten mit Balken laufen flink. Die hohle Note wird ausgehalten.
    solution:
      - Du siehst vier Achtelnoten und eine halbe Note.
      - Das sind **vier kurze Töne und ein langer**.
    altRoute: langer-ton-hohl
  - id: zwei-oder-vier-schlaege
    difficulty: 3
    format: sorting
    prompt: Eine Viertelnote dauert einen Schlag. Wie lange dauern die Noten auf der Karte?
    groups:
      - { category: 2 Schläge, items: [zwei Viertel, vier Achtel, eine Halbe] }
      - { category: 4 Schläge, items: [zwei Halbe, eine Ganze, acht Achtel] }
    help:
      - Überlege zuerst, wie lange eine einzelne Note der Karte dauert.
      - Achtel kannst du zu Paaren bündeln. Jedes Paar füllt einen Schlag.
    solution:
      - Zwei Viertel, vier Achtel und eine Halbe dauern je **2 Schläge**.
      - Zwei Halbe, acht Achtel und eine Ganze dauern je **4 Schläge**.
    altRoute: achtel-pro-schlag
  - id: achtel-in-halber
    difficulty: 3
    format: numberInput
    prompt: Ole hält diese Note aus. Wie viele Achtelnoten kann Samira in derselben Zeit spielen?
    figure: { type: staff, notes: G4/2 }
    answer: 4
    help:
      - Wie viele Schläge dauert Oles Note?
      - Auf jeden Schlag passen zwei von Samiras Noten.
    solution:
      - Oles halbe Note dauert zwei Schläge.
      - Samira spielt pro Schlag zwei Achtelnoten, zusammen also **4**.
    altRoute: achtel-pro-schlag
  - id: gleich-lang-ersetzen
    difficulty: 3
    format: singleChoice
    prompt: Welche einzelne Note dauert so lange wie diese drei zusammen?
    figure: { type: staff, notes: x/8 x/8 x }
    correct: { label: halbe Note, figure: { type: staff, notes: x/2 } }
    wrong:
      - { label: ganze Note, figure: { type: staff, notes: x/1 } }
      - { label: Viertelnote, figure: { type: staff, notes: x } }
    help:
      - Fasse zuerst die beiden Noten am Balken zusammen.
      - Zähle dann die Schläge und suche eine Note mit dieser Dauer.
    solution:
      - Zwei Achtel dauern einen Schlag, die Viertelnote noch einen.
      - Zwei Schläge dauert auch die **halbe Note**.
    altRoute: achtel-pro-schlag
  - id: diktat-mit-achteln
    difficulty: 3
    format: sequenceRhythm
    prompt: Die Klanghölzer geben zwei Viertelschläge vor. Spiele nur den Rhythmus der Klarinette nach.
    listen: [{ instrument: claves, notes: x x, tempo: 80 }, { instrument: clarinet, notes: G4 G4/8 G4/8 G4/2, tempo: 80 }]
    pads:
      - { text: Halbe, listen: { instrument: clarinet, notes: G4/2, tempo: 80 } }
      - { text: Viertel, listen: { instrument: clarinet, notes: G4, tempo: 80 } }
      - { text: zwei Achtel, listen: { instrument: clarinet, notes: G4/8 G4/8, tempo: 80 } }
    answer: [Viertel, zwei Achtel, Halbe]
    help:
      - Klopfe im Tempo der Klanghölzer weiter.
      - Wo fallen zwei Töne auf einen Schlag? Wo dauert ein Ton zwei Schläge?
    solution:
      - Die Klarinette spielt ta, ti-ti und einen langen Ton.
      - Das ist **Viertel, zwei Achtel, Halbe**.
    solutionFigure: { type: staff, notes: x x/8 x/8 x/2 }
    altRoute:
      format: listenAndChoose
      prompt: So beginnt die Klarinette. Welche Noten passen?
      listen: { instrument: clarinet, notes: G4 G4/8 G4/8, tempo: 70 }
      correct: { label: Viertel und zwei Achtel, figure: { type: staff, notes: x x/8 x/8 } }
      wrong: [{ label: zwei Achtel und Viertel, figure: { type: staff, notes: x/8 x/8 x } }]
      help: [Kommen die zwei flinken Töne zuerst oder zuletzt?]
      solution: [Auf eine Viertelnote folgen zwei Achtel.]
  - id: fehlende-dauer
    difficulty: 3
    format: clozeSelect
    prompt: Diese Noten sollen zusammen so lange dauern wie eine ganze Note.
    figure: { type: staff, notes: x/2 x/8 x/8 }
    text: Es fehlt noch eine _.
    gaps: [[Viertelnote, halbe Note, Achtelnote]]
    help:
      - Eine ganze Note füllt vier Schläge.
      - Wie viele Schläge sind mit der hohlen Note und dem Paar schon gefüllt?
    solution:
      - Die halbe Note und die zwei Achtel dauern zusammen drei Schläge.
      - Ein Schlag fehlt, also eine **Viertelnote**.
    altRoute: halbe-in-vierteln
  - id: so-lang-wie-ganze
    difficulty: 3
    format: multipleChoice
    prompt: Welche Rhythmen dauern genau so lange wie eine ganze Note?
    correct:
      - { label: Viertel – Halbe – Viertel, figure: { type: staff, notes: x x/2 x } }
      - { label: vier Viertel, figure: { type: staff, notes: x x x x } }
    wrong:
      - { label: vier Achtel, figure: { type: staff, notes: x/8 x/8 x/8 x/8 } }
      - { label: Halbe – Viertel, figure: { type: staff, notes: x/2 x } }
    help:
      - Du suchst vier Schläge, nicht unbedingt vier Noten.
      - Zähle für eine Halbe zwei Schläge und für ein Achtelpaar einen.
    solution:
      - Vier Achtel dauern nur zwei Schläge, Halbe und Viertel nur drei.
      - Auf vier Schläge kommen **vier Viertel** und **Viertel – Halbe – Viertel**.
    altRoute: halbe-in-vierteln
  - id: hoehe-aendert-dauer
    difficulty: 3
    format: trueFalse
    prompt: Diese beiden Noten dauern gleich lang.
    figure: { type: staff, notes: E4 E5 }
    answer: true
    help:
      - Der Platz auf den Linien zeigt nur, wie hoch ein Ton ist.
      - Vergleiche die Köpfe. Hat eine der Noten ein Fähnchen?
    solution:
      - Beide sind Viertelnoten. Bei hohen Noten zeigt der Hals nur nach unten.
      - Der Satz stimmt. Sie dauern **gleich lang**.
    altRoute:
      format: singleChoice
      prompt: Bei dieser Note zeigt der Hals nach unten. Wie heißt sie?
      figure: { type: staff, notes: E5 }
      correct: Viertelnote
      wrong: [halbe Note]
      help: ["Es zählt nur, ob der Kopf hohl oder ausgefüllt ist."]
      solution: [Der Kopf ist ausgefüllt. Auch das ist eine Viertelnote.]
  - id: anders-gespielt
    difficulty: 3
    format: tapImage
    prompt: Die Orgel hält eine Note viel zu lange aus. Tippe diese Note an.
    figure: { type: staff, notes: C4 E4 G4 C5/2 }
    listen: { instrument: organ, notes: C4 E4/2. G4 C5/2, tempo: 90 }
    answer: ["#2"]
    help:
      - Die drei ausgefüllten Noten müssten gleich lang klingen.
      - Bei der hohlen Note darf die Orgel länger bleiben. Wo tut sie es noch?
    solution:
      - Die **zweite Note** ist eine Viertelnote und dauert nur einen Schlag.
      - Die Orgel hält sie drei Schläge lang aus.
    altRoute:
      format: trueFalse
      prompt: So müssten die drei Viertelnoten klingen. Alle drei dauern gleich lang.
      figure: { type: staff, notes: C4 E4 G4 }
      listen: { instrument: organ, notes: C4 E4 G4, tempo: 90 }
      answer: true
      help: [Kannst du zu den Tönen gleichmäßig nicken?]
      solution: [Jede Viertelnote dauert einen Schlag. Keine wird ausgehalten.]
altRoutes:
  - id: note-mit-hals
    format: tapImage
    prompt: Der Strich an einer Note heißt Hals. Welche Note hat einen Hals?
    figure: { type: staff, notes: x/1 x/2 }
    answer: ["#2"]
    help: [Der Strich zeigt vom Kopf nach oben.]
    solution: [Die zweite Note hat einen Hals. Die erste hat keinen.]
  - id: kopf-ausgefuellt
    format: tapImage
    prompt: Die Viertelnote hat einen ausgefüllten Kopf. Tippe sie an.
    figure: { type: staff, notes: x x/2 }
    answer: ["#1"]
    help: [Welcher Kopf ist ganz schwarz?]
    solution: [Die erste Note ist die Viertelnote. Die hohle ist eine halbe Note.]
  - id: faehnchen
    format: tapImage
    prompt: Welche Note trägt ein Fähnchen?
    figure: { type: staff, notes: x x/8 }
    answer: ["#2"]
    help: [Es hängt oben am Hals wie an einem Mast.]
    solution: [Die zweite Note trägt ein Fähnchen. Sie ist eine Achtelnote.]
  - id: welche-dauert-laenger
    format: tapImage
    prompt: Hör zu und lies mit. Welche Note dauert länger?
    figure: { type: staff, notes: x/1 x/2, captions: [Ganze, Halbe] }
    listen: { instrument: organ, notes: G4/1 r/8 G4/2 }
    answer: ["#1"]
    help: [Zähle bei jedem Ton gleichmäßig mit.]
    solution: [Die ganze Note dauert doppelt so lange wie die halbe.]
  - id: langer-ton-hohl
    format: tapImage
    prompt: Du hörst diese zwei Noten. Welche gehört zum längeren Ton?
    figure: { type: staff, notes: x x/2 }
    listen: { instrument: clarinet, notes: G4 G4/2, tempo: 70 }
    answer: ["#2"]
    help: [Wird der erste oder der zweite Ton ausgehalten?]
    solution: [Zum längeren Ton gehört die hohle halbe Note.]
  - id: halbe-in-vierteln
    format: numberInput
    prompt: Links und rechts vom Strich dauert es gleich lang. Wie viele Viertelnoten passen in eine halbe Note?
    figure: { type: staff, notes: x/2 | x x }
    answer: 2
    help: [Zähle die ausgefüllten Noten.]
    solution: [In eine halbe Note passen 2 Viertelnoten. Sie dauert zwei Schläge.]
  - id: achtel-pro-schlag
    format: numberInput
    prompt: Links und rechts vom Strich dauert es gleich lang. Wie viele Achtelnoten passen in eine Viertelnote?
    figure: { type: staff, notes: x | x/8 x/8, captions: [ta, ti, ti] }
    answer: 2
    help: [Zähle die Köpfe unter dem Balken.]
    solution: [In eine Viertelnote passen 2 Achtelnoten.]
