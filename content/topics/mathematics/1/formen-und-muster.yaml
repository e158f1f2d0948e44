title: Formen und Muster
order: 5
picture: large-orange-diamond
competenceArea: Muster, Strukturen und funktionaler Zusammenhang
prerequisites: [mathematics-1-zahlen-bis-10]
generators:
  # The target `rectangle` is asked for as "Viereck", so every quadrilateral is a match.
  - name: tapShapes
    difficulty: 1
    rows:
      - { target: circle, matches: [circle, circle], distractors: [triangle, square] }
      - { target: circle, matches: [circle, circle, circle], distractors: [triangle, square, rectangle] }
      - { target: triangle, matches: [triangle, triangle], distractors: [circle, square] }
      - { target: triangle, matches: [triangle, triangle, triangle], distractors: [circle, square, rectangle] }
      - { target: rectangle, matches: [rectangle, square], distractors: [circle, triangle] }
  - name: countShapes
    difficulty: 1
    rows:
      - { target: circle, matches: [circle, circle, circle, circle], distractors: [triangle, square] }
      - { target: triangle, matches: [triangle, triangle], distractors: [circle, circle, square, square] }
      - { target: rectangle, matches: [square, square, rectangle], distractors: [circle, circle, triangle] }
  - name: completePattern
    difficulty: 1
    rows:
      - unit: [&circle { label: Kreis, picture: yellow-circle }, &square { label: Quadrat, picture: shape-square }]
      - unit: [&star { label: Stern, picture: star }, &heart { label: Herz, picture: red-heart }]
      - unit: [&apple { label: Apfel, picture: red-apple }, &banana { label: Banane, picture: banana }]
        gapPosition: 7
      - unit: [&triangle { label: Dreieck, picture: shape-triangle }, *circle]
        gapPosition: 5
  - name: continuePattern
    difficulty: 1
    rows:
      - { unit: [*square, *triangle], visibleCount: 6 }
      - { unit: [*heart, *circle], visibleCount: 6 }
      - { unit: [&sun { label: Sonne, picture: sun }, &umbrella { label: Schirm, picture: umbrella }], visibleCount: 5 }

  - name: tapShapes
    difficulty: 2
    rows:
      - { target: triangle, matches: [triangle, rightTriangle, triangle], distractors: [square, circle, rectangle, trapezoid, square], isRotated: true }
      - { target: circle, matches: [circle, circle], distractors: [oval, oval, hexagon, heart] }
      - { target: square, matches: [square, square], distractors: [rectangle, rectangle, triangle, circle] }
  - name: countShapes
    difficulty: 2
    rows:
      - { target: triangle, matches: [triangle, rightTriangle, rightTriangle, triangle, triangle], distractors: [square, rectangle, circle], isRotated: true }
      - { target: square, matches: [square, square, square], distractors: [rectangle, rectangle, circle, triangle, triangle] }
  - name: completePattern
    difficulty: 2
    rows:
      - { unit: [*circle, *triangle, *square] }
      - { unit: [*star, *star, *heart] }
      - { unit: [*banana, *apple, &pear { label: Birne, picture: pear }], gapPosition: 7 }
      - { unit: [*square, *circle, *circle], gapPosition: 7 }
  - name: continuePattern
    difficulty: 2
    parameters: { visibleCount: 6 }
    rows: [{ unit: [*triangle, *square, *circle] }, { unit: [*apple, *apple, *pear] }, { unit: [*heart, *star, *star] }, { unit: [*square, *square, *triangle] }]

  - name: tapShapes
    difficulty: 3
    parameters: { isRotated: true }
    rows:
      - { target: rectangle, matches: [square, trapezoid, rhombus, rectangle], distractors: [triangle, pentagon, hexagon, rightTriangle] }
      - { target: square, matches: [square, square, square], distractors: [rectangle, trapezoid, triangle, pentagon, rectangle] }
  - name: countShapes
    difficulty: 3
    parameters: { isRotated: true }
    rows:
      - { target: rectangle, matches: [square, parallelogram, trapezoid, rectangle, rhombus], distractors: [triangle, pentagon, rightTriangle] }
      - { target: triangle, matches: [triangle, rightTriangle, rightTriangle, triangle], distractors: [trapezoid, rhombus, pentagon, star, square, trapezoid, oval, hexagon] }
  - name: completePattern
    difficulty: 3
    rows:
      - { unit: [*circle, *square, *circle, *triangle], gapPosition: 6 }
      - { unit: [*star, *heart, *square], gapPosition: 2 }
      - { unit: [*apple, *pear, *pear, *banana], gapPosition: 7 }
  - name: continuePattern
    difficulty: 3
    rows:
      - { unit: [*circle, *circle, *triangle], visibleCount: 7 }
      - { unit: [*star, *square, *heart], visibleCount: 8 }
      - { unit: [*triangle, *circle, *circle, *square], visibleCount: 8 }
      - { unit: [*sun, *umbrella, *umbrella], visibleCount: 8 }
exercises:
  - id: dreieck-benennen
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt diese Form?
    figure: { type: shapes, shapes: [{ shape: triangle, color: green }] }
    correct: Dreieck
    wrong: [Viereck, Kreis]
    help: [Zähle die Ecken der Form., Die Anzahl der Ecken steckt im Namen.]
    solution: [Die Form hat drei Ecken., Sie heißt **Dreieck**.]
    altRoute: ecken-des-dreiecks
  - id: kreis-benennen
    difficulty: 1
    format: singleChoice
    prompt: Welche Form hat der Rand dieser Uhr?
    figure: { type: clock, hour: 3, minute: 0 }
    correct: Kreis
    wrong: [Viereck, Dreieck]
    help: [Fahre mit dem Finger außen um die Uhr., 'Kommst du dabei an eine Ecke?']
    solution: [Der Rand ist rund und hat keine Ecken., Er ist ein **Kreis**.]
    altRoute: form-ohne-ecken
  - id: dinge-und-formen
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Ding mit seiner Form.
    pairs: [[(Keks) @cookie, (Kreis) @yellow-circle], [(Tür) @door, (Viereck) @shape-square], [(Schild) @sign-danger, (Dreieck) @shape-triangle]]
    help: [Schau nur auf den äußeren Rand., Beginne mit dem runden Ding. Zähle bei den anderen die Ecken.]
    solution: [Der Keks ist rund wie ein **Kreis**., Die Tür ist ein **Viereck**. Das Schild ist ein **Dreieck**.]
    altRoute: form-ohne-ecken
  - id: viereck-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Form ist gemeint?
    listen: Ich suche das Viereck.
    correct: { label: Form A, figure: { type: shapes, shapes: [{ shape: rectangle, color: orange }] } }
    wrong:
      - { label: Form B, figure: { type: shapes, shapes: [{ shape: triangle, color: orange }] } }
      - { label: Form C, figure: { type: shapes, shapes: [{ shape: circle, color: orange }] } }
    help: [Im Namen der Form hörst du eine Zahl., Suche die Form mit so vielen Ecken.]
    solution: [Gesucht ist das **Viereck**., Es hat vier Ecken und vier Seiten.]
    altRoute: ecken-des-vierecks
  - id: grosser-und-kleiner-kreis
    difficulty: 1
    format: trueFalse
    prompt: Beide Formen sind Kreise.
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: blue, isSmall: true }] }
    answer: true
    help: [Farbe und Größe ändern den Namen einer Form nicht., 'Sind beide Formen ganz rund?']
    solution: [Beide Formen sind rund und haben keine Ecken., Es sind ein großer und ein kleiner **Kreis**.]
    altRoute: form-ohne-ecken
  - id: schilder-sortieren
    difficulty: 2
    format: sorting
    prompt: Welche Form hat der Rand des Schildes? Sortiere.
    groups:
      - { category: Kreis @yellow-circle, items: [(Radweg) @sign-bike-path, (Gehweg) @sign-footpath] }
      - { category: Dreieck @shape-triangle, items: [(Baustelle) @sign-roadworks, (Vorfahrt gewähren) @sign-yield] }
      - { category: Viereck @shape-square, items: [(Sackgasse) @sign-dead-end, (Erste Hilfe) @sign-first-aid] }
    help: [Das Bild auf dem Schild ist egal., Zähle die Ecken. Ein Schild steht auf der Spitze.]
    solution: [Zwei Schilder haben keine Ecken. Sie sind **Kreise**., Die Schilder mit rotem Rand sind **Dreiecke**., Die beiden anderen sind **Vierecke**.]
    altRoute: gedrehtes-dreieck
  - id: dreieck-auf-der-spitze
    difficulty: 2
    format: trueFalse
    prompt: Diese Form ist ein Viereck.
    figure: { type: shapes, shapes: [{ shape: rightTriangle, color: violet, rotationDegrees: 180 }] }
    answer: false
    help: [Zeige auf jede Ecke und zähle mit., 'Kommst du beim Zählen bis vier?']
    solution: [Die Form hat nur drei Ecken., Sie ist ein **Dreieck**.]
    altRoute: gedrehtes-dreieck
  - id: form-passt-nicht
    difficulty: 2
    format: tapImage
    prompt: Tippe auf die Form mit den wenigsten Ecken.
    figure: { type: shapes, shapes: [{ shape: square, color: green }, { shape: rectangle, color: green }, { shape: triangle, color: green }, { shape: trapezoid, color: green }] }
    answer: [triangle]
    help: [Zähle bei jeder Form die Ecken., Bei fast allen Formen zählst du gleich weit.]
    solution: [Drei Formen haben vier Ecken., Das **Dreieck** hat nur drei Ecken.]
    altRoute: ecken-des-vierecks
  - id: seiten-des-rechtecks
    difficulty: 2
    format: clozeSelect
    prompt: Zähle die Seiten dieser Form.
    figure: { type: shapes, shapes: [{ shape: rectangle, color: yellow }] }
    text: Das Rechteck hat _ Seiten.
    gaps: [[4, 2, 3]]
    help: [Eine Seite ist der gerade Rand zwischen zwei Ecken., Zähle die langen und die kurzen Seiten.]
    solution: [Zwei Seiten sind lang und zwei sind kurz., Das Rechteck hat **4** Seiten.]
    altRoute: ecken-des-vierecks
  - id: formen-im-haus
    difficulty: 2
    format: multipleChoice
    prompt: Welche Formen findest du in diesem Haus?
    figure: { type: drawing, label: Haus aus Formen, width: 300, height: 160, svg: '<path d="M90 68L150 8L210 68Z" fill="#E5533D"/><rect x="105" y="68" width="90" height="86" fill="#FFD466"/><rect x="155" y="104" width="26" height="50" fill="#8A5A36"/><rect x="116" y="84" width="26" height="26" fill="#3B78CE"/>' }
    correct: [Dreieck @shape-triangle, Viereck @shape-square]
    wrong: [Kreis @yellow-circle, Stern @star]
    help: [Schau dir zuerst das Dach an., 'Welche Form haben Wand, Tür und Fenster?']
    solution: [Das Dach ist ein **Dreieck**., 'Wand, Tür und Fenster sind **Vierecke**.']
    altRoute: ecken-des-dreiecks
  - id: klatschmuster
    difficulty: 2
    format: sequenceRhythm
    prompt: Hör dir das Muster an. Spiele es nach.
    listen: [{ instrument: clap, notes: x x, tempo: 70 }, { instrument: drum, notes: x, tempo: 70 }, { instrument: clap, notes: x x, tempo: 70 }, { instrument: drum, notes: x, tempo: 70 }]
    pads: &soundPads
      - { label: Klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
      - { label: Trommel, picture: drum, listen: { instrument: drum, notes: x } }
    answer: [Klatschen, Klatschen, Trommel, Klatschen, Klatschen, Trommel]
    help: [Achte zuerst nur auf die ersten drei Klänge., Danach kommt dasselbe noch einmal.]
    solution: ['Du hörst **Klatschen, Klatschen, Trommel**.', Dieses Stück kommt zweimal.]
    altRoute: { format: sequenceRhythm, prompt: Spiele nur den Anfang nach., listen: [{ instrument: clap, notes: x x, tempo: 60 }, { instrument: drum, notes: x, tempo: 60 }], pads: *soundPads, answer: [Klatschen, Klatschen, Trommel], help: [Die ersten beiden Klänge sind gleich.], solution: ['Du hörst **Klatschen, Klatschen, Trommel**.'] }
  - id: gross-klein-muster
    difficulty: 2
    format: trueFalse
    prompt: Als Nächstes kommt ein großer Kreis.
    figure: { type: shapes, shapes: [&large { shape: circle, color: green }, &small { shape: circle, color: green, isSmall: true }, *small, *large, *small, *small, { shape: placeholder }] }
    answer: true
    help: [In diesem Muster ändert sich nur die Größe., 'Wie viele kleine Kreise kommen immer hintereinander?']
    solution: ['Das Muster geht so: groß, klein, klein.', Nach zwei kleinen Kreisen kommt wieder ein **großer**.]
    altRoute: { format: numberInput, prompt: 'Wie viele kleine Kreise liegen zwischen den großen?', figure: { type: shapes, shapes: [*large, *small, *small, *large] }, answer: 2, help: [Schau in die Mitte.], solution: [Dazwischen liegen **2** kleine Kreise.] }
  - id: nach-ecken-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Formen. Beginne mit den wenigsten Ecken.
    order:
      - { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: blue }] } }
      - { label: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: blue }] } }
      - { label: Quadrat, figure: { type: shapes, shapes: [{ shape: square, color: blue }] } }
      - { label: Sechseck, figure: { type: shapes, shapes: [{ shape: hexagon, color: blue }] } }
    help: [Eine Form hat gar keine Ecke. Sie kommt zuerst., Zähle bei den anderen die Ecken und vergleiche.]
    solution: ['Die Formen haben 0, 3, 4 und 6 Ecken.', 'Die Reihenfolge: **Kreis, Dreieck, Quadrat, Sechseck**']
    altRoute: ecken-des-dreiecks
  - id: quadrat-zerschneiden
    difficulty: 3
    format: singleChoice
    prompt: Du schneidest an der Linie. Welche Formen entstehen?
    figure: { type: drawing, label: Quadrat mit einer Linie von Ecke zu Ecke, width: 300, height: 140, svg: '<rect x="95" y="15" width="110" height="110" fill="#FFD466"/><path d="M87 7L213 133" stroke="#1B2A3D" stroke-width="3" stroke-dasharray="8 6"/>' }
    correct: 2 Dreiecke
    wrong: [2 Vierecke, 4 Dreiecke]
    help: [Decke eine Hälfte mit der Hand ab., 'Wie viele Ecken hat die andere Hälfte?']
    solution: [Ein Schnitt ergibt zwei Teile mit je drei Ecken., Es entstehen **2 Dreiecke**.]
    altRoute: gedrehtes-dreieck
  - id: gedrehtes-quadrat
    difficulty: 3
    format: trueFalse
    prompt: Das Quadrat wurde gedreht. Es ist immer noch ein Quadrat.
    figure: { type: shapes, shapes: [{ shape: square, color: orange }, { shape: square, color: orange, rotationDegrees: 45 }] }
    answer: true
    help: [Lege den Kopf schief und schau noch einmal., 'Haben sich die Seiten oder die Ecken verändert?']
    solution: [Beim Drehen bleiben Seiten und Ecken gleich., Auch auf der Spitze ist es ein **Quadrat**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Ecken hat die gedrehte Form?', figure: { type: shapes, shapes: [{ shape: square, color: orange, rotationDegrees: 45 }] }, answer: 4, help: [Beginne oben an der Spitze.], solution: [Sie hat immer noch **4** Ecken.] }
  - id: fehler-im-muster
    difficulty: 3
    format: tapImage
    prompt: Alle Reihen sollen gleich sein. Welche Form passt nicht?
    figure: { type: shapes, columnCount: 4, shapes: [&blueCircle { shape: circle, color: blue }, &blueTriangle { shape: triangle, color: blue }, &blueSquare { shape: square, color: blue }, *blueTriangle, *blueCircle, *blueTriangle, *blueSquare, *blueTriangle, *blueCircle, *blueSquare, *blueSquare, *blueTriangle] }
    answer: ['#10']
    help: ['Vergleiche die Formen, die untereinander liegen.', Der Fehler steckt in der untersten Reihe.]
    solution: [An der zweiten Stelle liegt sonst immer ein Dreieck., Unten liegt dort ein **Quadrat**.]
    altRoute: { format: tapImage, prompt: Eine Form ist anders. Tippe sie an., figure: { type: shapes, shapes: [*blueTriangle, *blueTriangle, *blueSquare] }, answer: [square], help: [Vergleiche die Ecken.], solution: [Das **Quadrat** passt nicht zu den Dreiecken.] }
  - id: staebchen-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Jede Seite ist ein Stäbchen. Wie viele sind es zusammen?
    figure: { type: shapes, shapes: [{ shape: triangle, color: red }, { shape: square, color: yellow }] }
    answer: 7
    help: [Zähle zuerst die Seiten des Dreiecks., Zähle beim Quadrat weiter.]
    solution: [Das Dreieck hat 3 Seiten. Das Quadrat hat 4., 3 + 4 = **7**]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten hat das Dreieck?', figure: { type: shapes, shapes: [{ shape: triangle, color: red }] }, answer: 3, help: [Fahre von Ecke zu Ecke.], solution: [Es hat **3** Seiten.] }
  - id: wachsende-tuerme
    difficulty: 3
    format: numberInput
    prompt: Die Türme wachsen. Wie viele Kästchen hat der nächste?
    figure: &towers { type: grid, label: Vier wachsende Türme, rows: [......b, ....b.b, ..b.b.b, b.b.b.b] }
    answer: 5
    help: [Zähle die Kästchen in jedem Turm., 'Wie viel kommt von Turm zu Turm dazu?']
    solution: ['Die Türme haben 1, 2, 3 und 4 Kästchen.', Der nächste Turm hat **5** Kästchen.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen hat der höchste Turm?', figure: *towers, answer: 4, help: [Er steht ganz rechts.], solution: [Er hat **4** Kästchen.] }
  - id: formenraetsel
    difficulty: 3
    format: tapImage
    prompt: Tippe auf die Form, die klein ist und Ecken hat.
    figure: { type: shapes, shapes: [{ shape: circle, color: red, isSmall: true }, { shape: square, color: red }, { shape: triangle, color: red, isSmall: true }, { shape: circle, color: red }] }
    answer: [triangle]
    help: [Suche zuerst die beiden kleinen Formen., 'Welche davon ist nicht rund?']
    solution: [Klein sind ein Kreis und das Dreieck., Nur das **Dreieck** hat auch Ecken.]
    altRoute: { format: tapImage, prompt: 'Welche Form hat Ecken? Tippe sie an.', figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: triangle, color: red }] }, answer: [triangle], help: [Ecken sind spitz.], solution: [Das **Dreieck** hat Ecken.] }
  - id: versteckte-quadrate
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Quadrate findest du? Zähle kleine und große.
    figure: &windowPane { type: drawing, label: Fenster mit einem Kreuz, width: 300, height: 140, svg: '<rect x="90" y="10" width="120" height="120" fill="#BBD5F7" stroke="#1B2A3D" stroke-width="4"/><path d="M150 10V130M90 70H210" stroke="#1B2A3D" stroke-width="4"/>' }
    correct: 5
    wrong: [4, 6]
    help: [Zähle zuerst die kleinen Quadrate., 'Fahre dann ganz außen herum. Welche Form ist das?']
    solution: [Es sind 4 kleine Quadrate und ein großes., 4 + 1 = **5**]
    altRoute: { format: numberInput, prompt: 'Wie viele kleine Quadrate siehst du?', figure: *windowPane, answer: 4, help: [Zähle oben und dann unten.], solution: [Es sind **4** kleine Quadrate.] }
  - id: quadrat-ergaenzen
    difficulty: 3
    format: tapImage
    prompt: Dem grünen Quadrat fehlen zwei Kästchen. Tippe sie an.
    figure: { type: grid, label: Unfertiges Quadrat, rows: [ggg.., gg..., g.g..] }
    answer: [C2, B3]
    help: [Die oberste Reihe ist schon fertig., Jede Reihe braucht genauso viele Kästchen wie die oberste.]
    solution: [Das Quadrat ist 3 Kästchen breit und 3 Kästchen hoch., In der Mitte und unten fehlt **je ein Kästchen**.]
    solutionFigure: { type: grid, label: Fertiges Quadrat, rows: [ggg.., ggo.., gog..] }
    altRoute: { format: tapImage, prompt: Beide Reihen sollen gleich sein. Tippe das fehlende Kästchen an., figure: { type: grid, label: Zwei Reihen, rows: [ggg., gg..] }, answer: [C2], help: [Schau unter das letzte Kästchen der oberen Reihe.], solution: [Unten fehlt das **dritte** Kästchen.] }
altRoutes:
  - { id: ecken-des-dreiecks, format: numberInput, prompt: 'Wie viele Ecken hat diese Form?', figure: { type: shapes, shapes: [{ shape: triangle, color: red }] }, answer: 3, help: [Zeige auf jede Spitze.], solution: [Sie hat **3** Ecken. Sie ist ein Dreieck.] }
  - { id: ecken-des-vierecks, format: numberInput, prompt: Zähle die Ecken dieser Form., figure: { type: shapes, shapes: [{ shape: rectangle, color: blue }] }, answer: 4, help: [Zähle erst oben und dann unten.], solution: [Sie hat **4** Ecken. Sie ist ein Viereck.] }
  - { id: form-ohne-ecken, format: tapImage, prompt: Tippe auf die runde Form., figure: { type: shapes, shapes: [{ shape: square, color: yellow }, { shape: circle, color: yellow }] }, answer: [circle], help: [Sie hat keine Spitze.], solution: [Die runde Form ist der **Kreis**.] }
  - { id: gedrehtes-dreieck, format: numberInput, prompt: 'Wie viele Ecken zählst du hier?', figure: { type: shapes, shapes: [{ shape: triangle, color: violet, rotationDegrees: 180 }] }, answer: 3, help: [Vergiss die Spitze unten nicht.], solution: [Es sind **3** Ecken. Auch gedreht ist es ein Dreieck.] }
