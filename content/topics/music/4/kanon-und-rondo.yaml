title: Kanon und Rondo
order: 4
picture: repeat-button
competenceArea: Musik umsetzen und darstellen
prerequisites: [music-2-stimme-und-lied, music-3-takt]
acceptedWords: [dang, dong, Klatscher]
exercises:
  - id: kanon-erklaeren
    difficulty: 1
    format: clozeSelect
    prompt: Der Plan zeigt, wie zwei Gruppen einen Kanon singen. Ergänze.
    figure: { type: table, rows: [[Gruppe, zuerst, dann, danach], [Rot, Zeile 1, Zeile 2, Zeile 3], [Blau, wartet, Zeile 1, Zeile 2]] }
    text: Die Gruppen singen _ Melodie. Sie beginnen _.
    gaps: [[dieselbe, jede eine andere], [nacheinander, gleichzeitig]]
    help:
      - Vergleiche, mit welcher Zeile jede Gruppe anfängt.
      - Was tut Blau, während Rot schon singt?
    solution:
      - Im Kanon singen alle **dieselbe** Melodie.
      - Weil sie **nacheinander** beginnen, klingt das Lied mehrstimmig.
    altRoute: wer-beginnt
  - id: wiederkehrender-teil
    difficulty: 1
    format: singleChoice
    prompt: Jede Form steht für einen Teil eines Rondos. Welcher Teil kehrt immer wieder?
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: square, color: blue }, { shape: circle, color: red }, { shape: triangle, color: green }, { shape: circle, color: red }] }
    correct: der Kreis
    wrong: [das Quadrat, das Dreieck]
    help:
      - Zähle, wie oft jede Form vorkommt.
      - Mit dem gesuchten Teil beginnt und endet das Stück.
    solution:
      - Der **Kreis** kommt dreimal vor.
      - Im Rondo kehrt ein Hauptteil immer wieder. Man nennt ihn A.
    altRoute: gleiche-formen
  - id: a-teile-antippen
    difficulty: 1
    format: tapImage
    prompt: In diesem Rondo ist A der Hauptteil. Tippe die beiden Zwischenteile an.
    figure: { type: wordCards, words: [A, B, A, C, A] }
    answer: ["#2", "#4"]
    help:
      - Ein Zwischenteil steht zwischen zwei Hauptteilen.
      - Er bringt neue Musik und bekommt einen neuen Buchstaben.
    solution:
      - Die Zwischenteile heißen **B** und **C**.
      - Nach jedem von ihnen kehrt der Hauptteil zurück.
    altRoute: neuer-buchstabe
  - id: gleiche-teile-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Du hörst zwei Teile. Gleiche Teile bekommen dieselbe Form. Welches Bild passt?
    listen: { instrument: flute, notes: C5 E5 G5 r C5 E5 G5, tempo: 110 }
    correct: { label: zwei gleiche Teile, figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: red }] } }
    wrong: [{ label: zwei verschiedene Teile, figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: square, color: blue }] } }]
    help:
      - Summe den ersten Teil nach.
      - Hörst du nach der Pause etwas Neues?
    solution:
      - Die Flöte spielt zweimal dieselben drei Töne.
      - Es sind **zwei gleiche Teile**.
    altRoute:
      format: trueFalse
      prompt: So sehen die beiden Teile aus. Vor und nach der Lücke stehen dieselben Töne.
      figure: { type: toneShapes, notes: C5 E5 G5 r C5 E5 G5 }
      listen: { instrument: flute, notes: C5 E5 G5 r C5 E5 G5, tempo: 110 }
      answer: true
      help: [Vergleiche die linke Treppe mit der rechten.]
      solution: [Beide Teile steigen über dieselben drei Töne.]
  - id: einsaetze-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Jede Reihe zeigt eine Gruppe, jede Zahl eine Liedzeile. Wie viele Gruppen singen diesen Kanon?
    figure: { type: grid, label: Plan eines Kanons, rows: ["1234..", ".1234.", "..1234"] }
    answer: 3
    help:
      - Jede Gruppe fängt mit Zeile 1 an.
      - Zähle, wie oft die Eins im Plan steht.
    solution:
      - Der Plan hat drei Reihen, die versetzt beginnen.
      - Es singen **3** Gruppen. Der Kanon ist dreistimmig.
    altRoute:
      format: numberInput
      prompt: Jede Gruppe hat ihre eigene Reihe. Wie viele Gruppen singen in diesem kleinen Plan?
      figure: { type: grid, label: Plan eines Kanons, rows: ["123.", ".123"] }
      answer: 2
      help: [Fahre jede Reihe von links nach rechts ab.]
      solution: ["Der Plan hat zwei Reihen, also singen 2 Gruppen."]
  - id: jakob-wiederholt
    difficulty: 1
    format: trueFalse
    prompt: So beginnt der Kanon „Bruder Jakob“. Der zweite Takt wiederholt den ersten.
    figure: { type: staff, timeSignature: 4/4, notes: G4 A4 B4 G4 | G4 A4 B4 G4 | }
    listen: { instrument: piano, notes: G4 A4 B4 G4 G4 A4 B4 G4 }
    answer: true
    help:
      - Der Strich in der Mitte trennt die beiden Takte.
      - Vergleiche die Köpfe links und rechts Note für Note.
    solution:
      - In beiden Takten stehen g, a, h und g.
      - Der Satz stimmt. Es ist eine **Wiederholung**.
    altRoute: takte-vergleichen
  - id: rondo-mit-koerper
    difficulty: 1
    format: sequenceRhythm
    prompt: Spiele das Rondo. A heißt klatschen, B heißt stampfen, C heißt patschen.
    figure: { type: wordCards, words: [A, B, A, C, A] }
    pads:
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x/8 x/8 x } }
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x x } }
      - { text: patschen, picture: pose-pat-thighs, listen: { instrument: pat, notes: x/8 x/8 x/8 x/8 } }
    answer: [klatschen, stampfen, klatschen, patschen, klatschen]
    help:
      - Übersetze einen Buchstaben nach dem anderen.
      - Bei jedem A machst du dasselbe.
    solution:
      - Du spielst **klatschen, stampfen, klatschen, patschen, klatschen**.
      - Das Klatschen ist der Hauptteil deines Rondos.
    altRoute:
      format: singleChoice
      prompt: A heißt klatschen, B heißt stampfen. Was tust du bei der letzten Karte?
      figure: { type: wordCards, words: [A, B, A] }
      correct: klatschen @clapping-hands-medium
      wrong: [stampfen @foot-medium]
      help: [Die letzte Karte sieht aus wie die erste.]
      solution: [Bei jedem A klatschst du.]
  - id: hauptteil-wiedererkennen
    difficulty: 1
    format: listenAndChoose
    prompt: Das ist der Hauptteil eines Rondos. Auf welcher Karte kehrt er wieder?
    figure: { type: toneShapes, notes: C4/8 E4/8 G4/8 E4/8 C5/2 }
    listen: { instrument: piano, notes: C4/8 E4/8 G4/8 E4/8 C5/2 }
    correct: { label: flinke Töne mit hohem Schluss, listen: { instrument: piano, notes: C4/8 E4/8 G4/8 E4/8 C5/2 } }
    wrong: [{ label: ruhige fallende Töne, listen: { instrument: piano, notes: A4 F4 D4/2 } }]
    help:
      - Präge dir den Schlusston ein. Ist er hoch oder tief?
      - Auch der Rhythmus muss übereinstimmen.
    solution:
      - Der Hauptteil hat **flinke Töne und einen hohen Schluss**.
      - Die andere Karte könnte ein Zwischenteil sein.
    altRoute:
      format: listenAndChoose
      prompt: So endet der Hauptteil. Wohin geht die Melodie?
      listen: { instrument: piano, notes: E4 C5/2 }
      correct: aufwärts @up-right-arrow
      wrong: [abwärts @down-right-arrow]
      help: [Klingt der lange Ton heller oder dunkler?]
      solution: [Am Ende springt die Melodie aufwärts. Daran erkennst du den Hauptteil.]
  - id: rondo-form-waehlen
    difficulty: 2
    format: singleChoice
    prompt: Welcher Bauplan zeigt ein Rondo?
    correct: A – B – A – C – A
    wrong: [A – B – C – D – E, A – A – B – B – C]
    help:
      - Im Wort Rondo steckt „rund“. Die Musik kommt immer wieder am Anfang vorbei.
      - Prüfe, was nach jedem neuen Teil folgt.
    solution:
      - Im Rondo kehrt der Hauptteil nach jedem Zwischenteil zurück.
      - Das zeigt der Plan **A – B – A – C – A**.
    altRoute: gleiche-formen
  - id: aba-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Du hörst drei kurze Teile. Der erste heißt A. Welcher Bauplan passt?
    listen: { instrument: piano, notes: C5/8 E5/8 G5 r G3 G3 r C5/8 E5/8 G5, tempo: 90 }
    correct: A – B – A
    wrong: [A – A – B, A – B – C]
    help:
      - Entscheide nach jeder Pause, ob etwas Neues kommt.
      - Hast du den letzten Teil vorher schon gehört?
    solution:
      - Der mittlere Teil ist neu. Der letzte klingt wie der erste.
      - Der Bauplan heißt **A – B – A**.
    altRoute: verschieden-hoeren
  - id: jakob-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die vier Zeilen des Kanons so, wie du sie hörst. Jede erklingt hier nur einmal.
    listen: { instrument: flute, notes: G5 A5 B5 G5 B5 C6 D6/2 D6/8 E6/8 D6/8 C6/8 B5 G5 G5 D5 G5/2, tempo: 130 }
    order:
      - { text: Bruder Jakob, listen: { instrument: flute, notes: G5 A5 B5 G5, tempo: 130 } }
      - { text: "Schläfst du noch?", listen: { instrument: flute, notes: B5 C6 D6/2, tempo: 130 } }
      - { text: "Hörst du nicht die Glocken?", listen: { instrument: flute, notes: D6/8 E6/8 D6/8 C6/8 B5 G5, tempo: 130 } }
      - { text: "Ding, dang, dong!", listen: { instrument: flute, notes: G5 D5 G5/2, tempo: 130 } }
    help:
      - Zuerst wird der Langschläfer beim Namen gerufen.
      - Die Zeile mit den schnellen Tönen kommt kurz vor dem Läuten.
    solution:
      - Auf **Bruder Jakob** folgt **Schläfst du noch?**
      - Dann kommen **Hörst du nicht die Glocken?** und **Ding, dang, dong!**
    altRoute:
      format: listenAndChoose
      prompt: So beginnt der Kanon. Welcher Text passt zu den vier Tönen?
      listen: { instrument: flute, notes: G5 A5 B5 G5, tempo: 130 }
      correct: Bruder Jakob
      wrong: ["Schläfst du noch?"]
      help: [Jeder Ton trägt eine Silbe.]
      solution: [Der Kanon beginnt mit „Bruder Jakob“.]
  - id: merkmale-sortieren
    difficulty: 2
    format: sorting
    prompt: Was ist typisch für den Kanon, was für das Rondo?
    groups:
      - { category: Kanon, items: [versetzte Einsätze, Liedzeilen überlappen] }
      - { category: Rondo, items: [neue Zwischenteile, Plan A – B – A – C – A] }
    help:
      - Denke daran, wie ihr „Bruder Jakob“ in Gruppen singt.
      - Bei der anderen Form wechseln sich Bekanntes und Neues ab.
    solution:
      - Im **Kanon** setzen die Stimmen versetzt ein und singen verschiedene Zeilen zugleich.
      - Im **Rondo** stehen neue Zwischenteile zwischen den Hauptteilen.
    altRoute: wer-beginnt
  - id: gleichzeitige-zeile
    difficulty: 2
    format: numberInput
    prompt: Was untereinander steht, klingt gleichzeitig. Die oberste Gruppe singt Zeile 4. Welche Zeile singt die unterste?
    figure: { type: grid, label: Plan eines Kanons, rows: ["1234..", ".1234.", "..1234"] }
    equation: Zeile _
    answer: 2
    help:
      - Suche die 4 in der obersten Reihe.
      - Fahre von dort senkrecht bis ganz nach unten.
    solution:
      - Die unterste Gruppe hat zwei Zeilen später begonnen.
      - Sie singt gerade Zeile **2**.
    altRoute: plan-lesen
  - id: rondo-fortsetzen
    difficulty: 2
    format: singleChoice
    prompt: Ihr tanzt ein Rondo. Welche Bewegung kommt an die Stelle des Fragezeichens?
    figure: { type: scene, backdrop: plain, rows: [[(gehen) @pose-walk, (springen) @pose-jump, (gehen) @pose-walk, (hocken) @pose-squat, "?"]] }
    correct: gehen @pose-walk
    wrong: [springen @pose-jump, strecken @pose-stretch]
    help:
      - Welche Bewegung gehört zum Hauptteil?
      - Das Hocken war ein Zwischenteil. Was folgt im Rondo darauf?
    solution:
      - Nach jedem Zwischenteil kehrt der Hauptteil zurück.
      - Ihr müsst wieder **gehen**.
    altRoute: gleiche-formen
  - id: kanon-tempo
    difficulty: 2
    format: trueFalse
    prompt: Im Kanon soll die zweite Gruppe schneller singen, um die erste einzuholen.
    figure: { type: grid, label: Plan eines Kanons, rows: ["1234.", ".1234"] }
    answer: false
    help:
      - Schau im Plan, ob der Abstand der Gruppen kleiner wird.
      - Wäre es noch mehrstimmig, wenn beide an derselben Stelle sind?
    solution:
      - Die Zeilen passen nur zusammen, wenn der Abstand bleibt.
      - Der Satz stimmt nicht. Alle singen **im gleichen Tempo**.
    altRoute: plan-lesen
  - id: formen-und-buchstaben
    difficulty: 2
    format: matchPairs
    prompt: Welcher Bauplan gehört zu welchem Bild?
    pairs:
      - [{ label: Kreis – Quadrat – Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: square, color: blue }, { shape: circle, color: red }] } }, A – B – A]
      - [{ label: Kreis – Kreis – Quadrat, figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: red }, { shape: square, color: blue }] } }, A – A – B]
      - [{ label: Kreis – Quadrat – Dreieck, figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: square, color: blue }, { shape: triangle, color: green }] } }, A – B – C]
    help:
      - Die erste Form heißt immer A.
      - Nur eine neue Form bekommt einen neuen Buchstaben.
    solution:
      - Der Kreis ist **A**, das Quadrat **B** und das Dreieck **C**.
      - Gleiche Teile tragen immer denselben Buchstaben.
    altRoute: neuer-buchstabe
  - id: rondo-nach-gehoer
    difficulty: 3
    format: sequenceRhythm
    prompt: Du hörst fünf kurze Teile. Der erste heißt A. Lege den Bauplan.
    listen: { instrument: piano, notes: C5/8 E5/8 G5 r G3 G3 r C5/8 E5/8 G5 r C6/8 B5/8 A5/8 G5/8 r C5/8 E5/8 G5, tempo: 115 }
    pads:
      - { text: A, listen: { instrument: piano, notes: C5/8 E5/8 G5, tempo: 115 } }
      - { text: B, listen: { instrument: piano, notes: G3 G3, tempo: 115 } }
      - { text: C, listen: { instrument: piano, notes: C6/8 B5/8 A5/8 G5/8, tempo: 115 } }
    answer: [A, B, A, C, A]
    help:
      - Ein Teil steigt, einer klopft tief und einer läuft abwärts.
      - Hebe jedes Mal die Hand, wenn der Anfang wiederkommt.
    solution:
      - Die steigenden Töne hörst du am Anfang, in der Mitte und am Ende.
      - Der Plan heißt **A, B, A, C, A**. Das ist ein Rondo.
    altRoute: verschieden-hoeren
  - id: form-in-noten
    difficulty: 3
    format: singleChoice
    prompt: Jeder Takt ist hier ein eigener Teil. Welcher Bauplan passt zu den Noten?
    figure: { type: staff, timeSignature: 2/4, notes: G4 E4 | G4 E4 | F4 A4 | G4 E4 | }
    correct: A – A – B – A
    wrong: [A – B – A – B, A – A – B – C]
    help:
      - Der Rhythmus ist überall gleich. Vergleiche die Tonhöhen.
      - Welche Takte sehen genauso aus wie der erste?
    solution:
      - Nur der dritte Takt hat andere Töne.
      - Der Bauplan heißt **A – A – B – A**.
    altRoute: takte-vergleichen
  - id: kanon-zeile-denken
    difficulty: 3
    format: singleChoice
    prompt: Nach jeder Zeile setzt eine neue Gruppe ein. Was singt die erste Gruppe, wenn die dritte beginnt?
    figure: { type: table, rows: [[Zeile, Text], [1, Bruder Jakob], [2, "Schläfst du noch?"], [3, "Hörst du nicht die Glocken?"], [4, "Ding, dang, dong!"]] }
    correct: Zeile 3
    wrong: [Zeile 1, Zeile 2, Zeile 4]
    help:
      - Wo ist die erste Gruppe, wenn die zweite anfängt?
      - Bis zum nächsten Einsatz rücken alle um eine Zeile weiter.
    solution:
      - Beim Einsatz der dritten Gruppe hat die erste schon zwei Zeilen gesungen.
      - Sie singt jetzt **Zeile 3**.
    solutionFigure: { type: grid, label: Plan eines Kanons, rows: ["1234..", ".1234.", "..1234"] }
    altRoute: plan-lesen
  - id: hauptteile-berechnen
    difficulty: 3
    format: numberInput
    prompt: Euer Rondo beginnt mit A. Es hat die Zwischenteile B, C und D. Nach jedem kehrt A zurück. Wie oft spielt ihr A?
    answer: 4
    help:
      - Sage den ganzen Bauplan Buchstabe für Buchstabe auf.
      - Vergiss beim Zählen den allerersten Teil nicht.
    solution:
      - Der Plan heißt A – B – A – C – A – D – A.
      - Ihr spielt den Hauptteil **((4-mal|viermal))**.
    altRoute:
      format: numberInput
      prompt: Dieses Rondo hat nur zwei Zwischenteile. Wie oft kommt A vor?
      figure: { type: wordCards, words: [A, B, A, C, A] }
      answer: 3
      help: [Tippe in Gedanken auf jedes A.]
      solution: [A kommt dreimal vor. Das ist einmal mehr als die Zahl der Zwischenteile.]
  - id: ist-das-rondo
    difficulty: 3
    format: trueFalse
    prompt: In diesem Stück kehrt der Anfang wieder wie in einem Rondo.
    listen: [{ instrument: trumpet, notes: C4/8 E4/8 G4 r, tempo: 115 }, { instrument: flute, notes: A5 F5 r, tempo: 115 }, { instrument: xylophone, notes: G5/8 G5/8 G5/8 G5/8 r, tempo: 115 }, { instrument: cello, notes: C3/2, tempo: 115 }]
    answer: false
    help:
      - Merke dir Instrument und Melodie des ersten Teils.
      - Gib jedem neuen Teil einen neuen Buchstaben.
    solution:
      - Du hörst vier verschiedene Teile, also A – B – C – D.
      - Der Satz stimmt nicht. Der Anfang **kehrt nicht wieder**.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst nur den ersten und den letzten Teil. Sind sie gleich oder verschieden?
      listen: [{ instrument: trumpet, notes: C4/8 E4/8 G4 r, tempo: 115 }, { instrument: cello, notes: C3/2, tempo: 115 }]
      correct: verschieden
      wrong: [gleich]
      help: [Spielt am Schluss wieder die Trompete?]
      solution: [Sie sind verschieden. Ein Rondo würde mit seinem Hauptteil enden.]
  - id: kanon-ende
    difficulty: 3
    format: clozeSelect
    prompt: Drei Gruppen singen einen Kanon. Jede singt ihn genau einmal ganz durch.
    text: Zuletzt singt nur noch die _ Gruppe. Zum Ende hin hörst du immer _ Stimmen.
    gaps: [[dritte, erste, zweite], [weniger, mehr]]
    help:
      - Alle brauchen für das Lied gleich viel Zeit.
      - Wer früher anfängt, ist auch früher fertig.
    solution:
      - Die Gruppen hören nacheinander auf. Es werden immer **weniger** Stimmen.
      - Die **dritte** Gruppe hat zuletzt begonnen und endet zuletzt.
    solutionFigure: { type: grid, label: Plan eines Kanons, rows: ["1234..", ".1234.", "..1234"] }
    altRoute: wer-beginnt
  - id: rondos-im-alltag
    difficulty: 3
    format: multipleChoice
    prompt: Welche Muster sind wie ein Rondo gebaut?
    correct:
      - { label: Stern – Herz – Stern – Kreis – Stern, figure: { type: shapes, shapes: [{ shape: star, color: yellow }, { shape: heart, color: red }, { shape: star, color: yellow }, { shape: circle, color: green }, { shape: star, color: yellow }] } }
      - { label: Quadrat – Stern – Quadrat – Herz – Quadrat, figure: { type: shapes, shapes: [{ shape: square, color: blue }, { shape: star, color: yellow }, { shape: square, color: blue }, { shape: heart, color: red }, { shape: square, color: blue }] } }
    wrong:
      - { label: Herz – Herz – Herz – Stern – Kreis, figure: { type: shapes, shapes: [{ shape: heart, color: red }, { shape: heart, color: red }, { shape: heart, color: red }, { shape: star, color: yellow }, { shape: circle, color: green }] } }
      - { label: Kreis – Stern – Stern – Quadrat – Herz, figure: { type: shapes, shapes: [{ shape: circle, color: green }, { shape: star, color: yellow }, { shape: star, color: yellow }, { shape: square, color: blue }, { shape: heart, color: red }] } }
    help:
      - Nenne in jedem Muster die erste Form A.
      - Es reicht nicht, dass A oft vorkommt. Dazwischen muss etwas anderes stehen.
    solution:
      - Einmal kehrt der **Stern** nach jedem Zwischenteil zurück, einmal das **Quadrat**.
      - Beide Muster folgen dem Plan A – B – A – C – A.
    altRoute: gleiche-formen
  - id: hauptteil-veraendert
    difficulty: 3
    format: listenAndChoose
    prompt: Der Hauptteil kehrt verändert zurück. Was ist beim zweiten Mal anders?
    listen: { instrument: clarinet, notes: C4 E4 G4 C5 r/2 C4/8 C4/8 E4/8 E4/8 G4/8 G4/8 C5 }
    correct: der Rhythmus
    wrong: [das Instrument, die Richtung]
    help:
      - Zeige beide Male mit der Hand, wohin die Melodie geht.
      - Klatsche danach jeden Ton mit. Was fällt dir auf?
    solution:
      - Die Klarinette steigt beide Male über dieselben Töne hinauf.
      - Aus Vierteln werden aber Achtel. Anders ist **der Rhythmus**.
    altRoute:
      format: trueFalse
      prompt: Beide Teile werden genau gleich geklatscht.
      listen: { instrument: clap, notes: x x x x r/2 x/8 x/8 x/8 x/8 x/8 x/8 x }
      answer: false
      help: [Wann haben die Hände mehr zu tun?]
      solution: [Im zweiten Teil sind die Klatscher kürzer und dichter.]
altRoutes:
  - id: wer-beginnt
    format: singleChoice
    prompt: Im Plan dieses Kanons läuft die Zeit von links nach rechts. Welche Gruppe setzt später ein?
    figure: { type: grid, label: Plan eines Kanons, rows: ["123.", ".123"] }
    correct: die untere
    wrong: [die obere]
    help: [Ein leeres Feld bedeutet Schweigen.]
    solution: [Die untere Gruppe setzt später ein und hört auch später auf.]
  - id: plan-lesen
    format: numberInput
    prompt: Zwei Gruppen singen. Die untere beginnt gerade mit Zeile 1. Welche Zeile steht genau darüber?
    figure: { type: grid, label: Plan eines Kanons, rows: ["123.", ".123"] }
    answer: 2
    help: [Suche die Eins in der unteren Reihe.]
    solution: [Die obere Gruppe singt schon Zeile 2. Sie bleibt immer eine Zeile voraus.]
  - id: gleiche-formen
    format: tapImage
    prompt: Der Hauptteil steht am Anfang und kehrt wieder. Tippe ihn beide Male an.
    figure: { type: shapes, shapes: [{ shape: star, color: yellow }, { shape: square, color: blue }, { shape: star, color: yellow }] }
    answer: ["#1", "#3"]
    help: [Suche zwei Formen mit gleichem Aussehen.]
    solution: [Der Stern ist der Hauptteil. Nach dem Zwischenteil kehrt er zurück.]
  - id: neuer-buchstabe
    format: singleChoice
    prompt: Der erste Teil heißt A. Dann kommt ganz andere Musik. Wie heißt sie?
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: square, color: blue }] }
    correct: Teil B
    wrong: [Teil A]
    help: [Nur gleiche Musik trägt den gleichen Buchstaben.]
    solution: [Der neue Teil heißt B.]
  - id: verschieden-hoeren
    format: listenAndChoose
    prompt: Du hörst nur zwei Teile. Sind sie gleich oder verschieden?
    listen: { instrument: piano, notes: C5/8 E5/8 G5 r G3 G3, tempo: 90 }
    correct: verschieden
    wrong: [gleich]
    help: [Achte auf die Höhe der Töne.]
    solution: [Die Teile sind verschieden. Sie heißen A und B.]
  - id: takte-vergleichen
    format: trueFalse
    prompt: In beiden Takten stehen dieselben Noten.
    figure: { type: staff, notes: G4 E4 | G4 E4 | }
    answer: true
    help: [Auf welchen Linien liegen die Köpfe?]
    solution: [Beide Takte bestehen aus g und e.]
