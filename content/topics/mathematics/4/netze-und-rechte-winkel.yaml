title: Netze und rechte Winkel
order: 9
picture: triangular-ruler
competenceArea: Raum und Form
prerequisites: [mathematics-3-symmetrie-und-wuerfelgebaeude]
generators:
  - { name: checkCubeNet, difficulty: 1, rows: [{ rows: [.A.., BCDE, .F..] }, { rows: [A..., BCDE, F...] }, { rows: [ABCDEF] }, { rows: [A..B, CDEF] }] }
  - { name: findOppositeFace, difficulty: 1, rows: [{ rows: [.A.., BCDE, .F..], letter: C }, { rows: [ABC, .D., .E., .F.], letter: A }, { rows: [.A., BCD, .E., .F.], letter: B }] }
  - { name: classifyAngle, difficulty: 1, rows: [{ degrees: 90 }, { degrees: 40 }, { degrees: 140 }, { degrees: 90, rotationDegrees: 180 }, { degrees: 55, rotationDegrees: 125 }] }

  - { name: checkCubeNet, difficulty: 2, rows: [{ rows: [A..., BCDE, ...F] }, { rows: [.A.., BCDE, ..F.] }, { rows: [..A.., BCDEF] }, { rows: [A.B, CDE, .F.] }] }
  - { name: findOppositeFace, difficulty: 2, rows: [{ rows: [A..., BCDE, ..F.], letter: A }, { rows: [..A., BCDE, F...], letter: E }, { rows: [AB., .C., .D., .EF], letter: F }, { rows: [AB.., .CDE, .F..], letter: B }] }
  - { name: classifyAngle, difficulty: 2, rows: [{ degrees: 90, rotationDegrees: 45 }, { degrees: 60, rotationDegrees: 200 }, { degrees: 120, rotationDegrees: 30 }, { degrees: 90, rotationDegrees: 300 }] }

  - { name: checkCubeNet, difficulty: 3, rows: [{ rows: [AB.., .CD., ..EF] }, { rows: [ABC.., ..DEF] }, { rows: [AB..., .CDEF] }, { rows: [A..., BCD., ..EF] }, { rows: [A..., BC.., .DEF] }] }
  - { name: findOppositeFace, difficulty: 3, rows: [{ rows: [AB.., .CD., ..EF], letter: A }, { rows: [ABC.., ..DEF], letter: B }, { rows: [AB.., .CDE, ...F], letter: F }, { rows: [AB.., .CDE, ..F.], letter: D }] }
  - { name: classifyAngle, difficulty: 3, rows: [{ degrees: 76, rotationDegrees: 25 }, { degrees: 104, rotationDegrees: 160 }, { degrees: 90, rotationDegrees: 112 }] }
exercises:
  - id: flaechen-im-wuerfelnetz
    difficulty: 1
    format: numberInput
    prompt: Du schneidest einen Würfel aus Pappe an den Kanten auf und legst ihn flach hin. Aus wie vielen Quadraten besteht sein Netz?
    figure: &cube { type: shapes, shapes: [{ shape: cube, color: blue }] }
    answer: 6
    help: [Jede Fläche des Würfels wird zu einem Quadrat im Netz., 'Zähle Boden, Deckel und die Wände.']
    solution: ['Der Würfel hat einen Boden, einen Deckel und 4 Wände.', 1 + 1 + 4 = **6**]
    solutionFigure: { type: grid, label: Würfelnetz, rows: [.b.., bbbb, .b..] }
    altRoute: { format: numberInput, prompt: 'Wie viele Flächen des Würfels sind im Bild nicht verdeckt?', figure: *cube, answer: 3, help: [Jede Fläche ist anders hell.], solution: [Du siehst **3** Flächen. Genauso viele sind verdeckt.] }
  - id: rechte-winkel-im-rechteck
    difficulty: 1
    format: numberInput
    prompt: Wie viele rechte Winkel hat ein Rechteck?
    figure: &rectangle { type: shapes, shapes: [{ shape: rectangle, color: green }] }
    answer: 4
    help: [Ein rechter Winkel sieht aus wie die Ecke eines Blattes., Prüfe jede Ecke der Figur.]
    solution: [In jede Ecke passt genau eine Blattecke., Ein Rechteck hat **4** rechte Winkel.]
    altRoute: { format: trueFalse, prompt: Die Ecke unten links sieht aus wie die Ecke eines Blattes., figure: *rectangle, answer: true, help: [Halte ein Blatt daran.], solution: [Dort ist ein **rechter Winkel**.] }
  - id: formen-mit-rechtem-winkel
    difficulty: 1
    format: tapImage
    prompt: Tippe alle Formen an, die mindestens einen rechten Winkel haben.
    figure: { type: shapes, columnCount: 2, shapes: [{ shape: hexagon, color: blue }, { shape: square, color: blue }, { shape: rightTriangle, color: blue }, { shape: circle, color: blue }] }
    answer: ['#2', '#3']
    help: [Ohne Ecken gibt es keine Winkel., Suche eine waagerechte und eine senkrechte Seite an derselben Ecke.]
    solution: [Das **Quadrat** hat vier rechte Winkel und dieses **Dreieck** einen., Die Winkel im Sechseck sind größer.]
    altRoute: { format: trueFalse, prompt: In eine Ecke dieses Dreiecks passt genau die Ecke eines Blattes., figure: { type: shapes, shapes: [{ shape: rightTriangle, color: blue }] }, answer: true, help: [Prüfe die Ecke gegenüber der schrägen Seite.], solution: [Dort ist ein **rechter Winkel**.] }
  - id: uhrzeiger-winkel
    difficulty: 1
    format: singleChoice
    prompt: Auf welcher Uhr bilden die Zeiger einen rechten Winkel?
    correct: { label: 3 Uhr, figure: &threeOClock { type: clock, hour: 3, minute: 0 } }
    wrong:
      - { label: 1 Uhr, figure: { type: clock, hour: 1, minute: 0 } }
      - { label: 5 Uhr, figure: { type: clock, hour: 5, minute: 0 } }
    help: [Die Zeiger sollen wie ein großes L aussehen., Zwischen ihnen liegt dann genau ein Viertel der Uhr.]
    solution: [Ein Zeiger weist genau nach oben und einer genau nach rechts., Um **3 Uhr** bilden sie einen rechten Winkel.]
    altRoute: { format: trueFalse, prompt: Diese Zeiger sehen aus wie ein großes L., figure: *threeOClock, answer: true, help: [Fahre beide Zeiger nach.], solution: [Sie stehen wie ein **L**.] }
  - id: parallele-linien
    difficulty: 1
    format: singleChoice
    prompt: Welche beiden Linien sind parallel zueinander?
    correct: { label: Beide Linien steigen, figure: &parallel { type: drawing, label: 'Zwei Linien, dazwischen links zwei Fingerbreit Platz und rechts zwei', width: 140, height: 100, svg: '<path d="M10 50L130 15M10 85L130 50" stroke="#2F5D9E" stroke-width="4" stroke-linecap="round"/>' } }
    wrong:
      - { label: Eine Linie steigt und eine fällt, figure: &converging { type: drawing, label: 'Zwei Linien, dazwischen links vier Fingerbreit Platz und rechts einer', width: 140, height: 100, svg: '<path d="M10 15L130 42M10 85L130 60" stroke="#2F5D9E" stroke-width="4" stroke-linecap="round"/>' } }
      - { label: Linien kreuzen sich, figure: &perpendicular { type: drawing, label: 'Zwei Linien, auf einer Uhr gedacht: eine von Minute 12 zu Minute 42, die andere von Minute 27 zu Minute 57', width: 140, height: 100, svg: '<path d="M16 68L124 32M56 8L84 92" stroke="#2F5D9E" stroke-width="4" stroke-linecap="round"/>' } }
    help: [Denke an die beiden Schienen einer geraden Bahnstrecke., Verlängere die Linien in Gedanken. Sie dürfen sich nie treffen.]
    solution: [Parallele Linien haben überall **denselben Abstand**., Darum schneiden sie sich nie.]
    solutionFigure: *parallel
    altRoute: { format: trueFalse, prompt: 'Diese Linien treffen sich, wenn du sie verlängerst.', figure: *converging, answer: true, help: [Vergleiche den Abstand links und rechts.], solution: [Sie treffen sich rechts. Sie sind **nicht parallel**.] }
  - id: netz-einer-dose
    difficulty: 1
    format: singleChoice
    prompt: Welcher Körper entsteht aus diesem Netz?
    figure: { type: drawing, label: Ein Rechteck mit je einem Kreis oben und unten, width: 300, height: 180, svg: '<g fill="#DCEBFA" stroke="#2F5D9E" stroke-width="3"><rect x="68" y="58" width="164" height="64"/><circle cx="150" cy="32" r="26"/><circle cx="150" cy="148" r="26"/></g>' }
    correct: Zylinder
    wrong: [Kegel, Kugel, Quader]
    help: [Die Kreise werden zu Boden und Deckel., Rolle das Rechteck in Gedanken zu einer Röhre.]
    solution: [Das Rechteck wickelt sich um beide Kreise., Es entsteht ein **Zylinder** wie bei einer Dose.]
    solutionFigure: { type: shapes, shapes: [{ shape: cylinder, color: blue }] }
    altRoute: { format: singleChoice, prompt: 'Was hat einen runden Boden und einen runden Deckel?', correct: Dose @canned-food, wrong: [Paket @package], help: [Stell dir beide Dinge von oben vor.], solution: [Die **Dose** hat zwei Kreisflächen.] }
  - id: buchstaben-mit-rechtem-winkel
    difficulty: 1
    format: sorting
    prompt: Hat der Buchstabe einen rechten Winkel? Sortiere.
    groups: [{ category: ja, items: [L, T, E] }, { category: nein, items: [V, Z, O] }]
    help: [Suche Stellen mit zwei geraden Strichen., 'Trifft dort ein senkrechter auf einen waagerechten Strich?']
    solution: ['Bei **L, T und E** treffen sich Striche im rechten Winkel.', V und Z haben kleinere Winkel. Das O hat gar keinen.]
    altRoute: { format: trueFalse, prompt: In dieses L passt genau die Ecke eines Blattes., figure: { type: grid, label: Buchstabe L, rows: [b.., b.., b.., bbb] }, answer: true, help: [Der weiße Teil sieht aus wie ein Blatt.], solution: [Das L hat einen **rechten Winkel**.] }
  - id: werkzeug-fuer-winkel
    difficulty: 1
    format: singleChoice
    prompt: Womit kannst du einen rechten Winkel prüfen?
    correct: Geodreieck @triangular-ruler
    wrong: [Münze @coin, Bleistift @pencil]
    help: [Das Werkzeug braucht selbst einen rechten Winkel., Suche zwei gerade Kanten mit einer Ecke dazwischen.]
    solution: [Die kurzen Seiten am **Geodreieck** bilden einen rechten Winkel., Du legst diese Ecke in den Winkel und vergleichst.]
    altRoute: { format: singleChoice, prompt: 'Welche Ecke sieht aus wie die Ecke eines Blattes?', figure: (Geodreieck) @triangular-ruler, correct: unten links, wrong: [oben links, unten rechts], help: [Zwei der Ecken sind viel spitzer als bei einem Blatt.], solution: ['**Unten links** ist ein rechter Winkel.'] }
  - id: netz-einer-pyramide
    difficulty: 2
    format: singleChoice
    prompt: Zu welchem Körper gehört dieses Netz?
    figure: &pyramidNet { type: drawing, label: Ein Quadrat mit einem Dreieck an jeder Seite, width: 300, height: 190, svg: '<g fill="#FCE8B2" stroke="#8D5A2B" stroke-width="3" stroke-linejoin="round"><path d="M120 65L150 5L180 65L240 95L180 125L150 185L120 125L60 95Z"/><rect x="120" y="65" width="60" height="60"/></g>' }
    correct: Pyramide
    wrong: [Kegel, Würfel, Quader]
    help: [Lass das Quadrat als Boden liegen., 'Klappe die Dreiecke hoch. Wo treffen sie sich?']
    solution: [Die vier Dreiecke treffen sich in einer Spitze., Es entsteht eine **Pyramide**.]
    solutionFigure: { type: shapes, shapes: [{ shape: pyramid, color: yellow }] }
    altRoute: { format: singleChoice, prompt: 'Du klappst die Dreiecke hoch, bis sie sich berühren. Was entsteht oben?', figure: *pyramidNet, correct: eine Spitze, wrong: [ein flacher Deckel], help: [Jedes Dreieck wird nach oben immer schmaler.], solution: [Die Dreiecke treffen sich in **einer Spitze**.] }
  - id: quader-steckbrief
    difficulty: 2
    format: matchPairs
    prompt: Wie viele Flächen, Ecken und Kanten hat ein Quader? Verbinde.
    figure: &cuboid { type: shapes, shapes: [{ shape: cuboid, color: orange }] }
    pairs: [[Flächen, 6], [Ecken, 8], [Kanten, 12]]
    help: [Denke an einen Schuhkarton mit seinen verdeckten Teilen., 'Zähle immer erst oben, dann unten, dann dazwischen.']
    solution: ['Flächen: 1 + 1 + 4 = **6**', 'Ecken: 4 + 4 = **8**', 'Kanten: 4 + 4 + 4 = **12**']
    altRoute: { format: numberInput, prompt: 'Wie viele Ecken hat der Deckel des Quaders?', figure: *cuboid, answer: 4, help: [Der Deckel ist ein Rechteck.], solution: [Der Deckel hat **4** Ecken.] }
  - id: senkrecht-auch-schraeg
    difficulty: 2
    format: trueFalse
    prompt: Diese beiden Linien sind senkrecht zueinander.
    figure: *perpendicular
    answer: true
    help: [Es kommt nur auf den Winkel zwischen den Linien an., Drehe das Bild etwas und halte eine Blattecke an die Kreuzung.]
    solution: [Die Linien schneiden sich im rechten Winkel., Der Satz stimmt. Auch schräge Linien können **senkrecht zueinander** sein.]
    altRoute: { format: trueFalse, prompt: 'Ein Quadrat behält seine rechten Winkel, wenn du es drehst.', figure: { type: shapes, shapes: [{ shape: square, color: blue }, { shape: square, color: blue, rotationDegrees: 20 }] }, answer: true, help: [Beim Drehen verbiegt sich nichts.], solution: [Die Winkel bleiben **gleich**.] }
  - id: winkel-im-haus
    difficulty: 2
    format: numberInput
    prompt: Wie viele rechte Winkel hat dieses Fünfeck?
    figure: &house { type: drawing, label: Hausform mit senkrechten Wänden und flach geneigtem Spitzdach, width: 300, height: 160, svg: '<path d="M60 150V55L150 12L240 55V150Z" fill="#FBDDD5" stroke="#B23B27" stroke-width="3"/>' }
    answer: 2
    help: [Prüfe alle fünf Ecken mit einem Blatt., 'Bleibt neben dem Blatt eine Lücke, ist der Winkel größer.']
    solution: [Die drei Winkel am Dach sind größer als ein rechter Winkel., Nur unten gibt es **2** rechte Winkel.]
    altRoute: { format: trueFalse, prompt: An der Spitze des Daches ist ein rechter Winkel., figure: *house, answer: false, help: [Das Dach ist ziemlich flach.], solution: [Dieser Winkel ist **größer** als ein rechter Winkel.] }
  - id: parallele-strassen
    difficulty: 2
    format: clozeSelect
    prompt: Die Linien sind Straßen auf einem Plan. Wie liegen sie zu Straße A?
    figure: &streets { type: drawing, label: 'Straßen A und C laufen von links nach rechts, D von oben nach unten und B schräg', width: 300, height: 180, svg: '<path d="M35 65H285M35 135H285M225 30V172M75 30L160 172" stroke="#667085" stroke-width="6" stroke-linecap="round"/><g font-size="21" text-anchor="middle" fill="#222"><text x="17" y="72">A</text><text x="68" y="21">B</text><text x="17" y="142">C</text><text x="225" y="21">D</text></g>' }
    text: Parallel zu A ist Straße _. Senkrecht zu A ist Straße _.
    gaps: [[C, B, D], [D, B, C]]
    help: ['Welche Straße kreuzt A nie?', Prüfe an den beiden Kreuzungen von A den Winkel.]
    solution: [Straße **C** hat überall denselben Abstand zu A., Straße **D** kreuzt A im rechten Winkel.]
    altRoute: { format: trueFalse, prompt: Straße B kreuzt Straße A im rechten Winkel., figure: *streets, answer: false, help: [Halte eine Blattecke an diese Kreuzung.], solution: [B kreuzt A **schräg**.] }
  - id: deckel-ergaenzen
    difficulty: 2
    format: trueFalse
    prompt: Aus dieser Figur entsteht ein geschlossener Würfel.
    figure: &openBox { type: grid, label: Kreuz aus Quadraten, rows: [.g., ggg, .g.] }
    answer: false
    help: [Klappe die äußeren Quadrate als Wände hoch., 'Bleibt ein Quadrat für den Deckel übrig?']
    solution: [Die Figur hat nur 5 Quadrate., Der Satz stimmt nicht. Es entsteht eine **offene Schachtel**.]
    altRoute: { format: numberInput, prompt: 'Aus wie vielen grünen Quadraten besteht die Figur?', figure: *openBox, answer: 5, help: [Die Mitte zählt mit.], solution: [4 + 1 = **5**] }
  - id: koerper-und-flaechen
    difficulty: 2
    format: matchPairs
    prompt: Aus welchen Flächen besteht das Netz? Verbinde.
    pairs:
      - [{ label: Würfel, figure: *cube }, 6 Quadrate]
      - [{ label: Pyramide, figure: { type: shapes, shapes: [{ shape: pyramid, color: blue }] } }, 'Quadrat, 4 Dreiecke']
      - [{ label: Zylinder, figure: &cylinder { type: shapes, shapes: [{ shape: cylinder, color: blue }] } }, 'Rechteck, 2 Kreise']
    help: [Drücke jeden Körper in Gedanken in den Sand., 'Welcher hinterlässt runde Abdrücke? Welcher dreieckige?']
    solution: [Der **Würfel** hat nur Quadrate., Die **Pyramide** hat Dreiecke als Seiten., Der **Zylinder** hat Kreise als Boden und Deckel.]
    altRoute: { format: singleChoice, prompt: 'Welche Form hat der Deckel dieses Körpers?', figure: *cylinder, correct: Kreis, wrong: [Dreieck], help: [Denke an eine Dose.], solution: [Der Deckel ist ein **Kreis**.] }
  - id: vierteldrehungen
    difficulty: 2
    format: singleChoice
    prompt: Du schaust nach Norden und drehst dich um einen rechten Winkel nach rechts. Wohin schaust du dann?
    figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 0 }
    correct: nach Osten
    wrong: [nach Süden, nach Westen]
    help: [Ein rechter Winkel ist eine Vierteldrehung., Drehe den Pfeil wie einen Uhrzeiger von der 12 zur 3.]
    solution: [Nach einer Vierteldrehung zeigt der Pfeil nach rechts., Du schaust **nach Osten**.]
    altRoute: { format: singleChoice, prompt: 'Der Pfeil hat sich gedreht. Auf welchen Buchstaben zeigt er?', figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 90 }, correct: O, wrong: [W], help: [Folge der Pfeilspitze.], solution: [Er zeigt auf **O** wie Osten.] }
  - id: spielwuerfel-netz
    difficulty: 3
    format: numberInput
    prompt: Beim Spielwürfel ergeben gegenüberliegende Zahlen zusammen 7. Welche Zahl gehört auf die Fläche A?
    figure: &dieNet { type: grid, label: Netz eines Spielwürfels, rows: ['.3..', '12BA', '.C..'] }
    answer: 5
    help: ['Suche die Zahl, die nach dem Falten gegenüber von A liegt.', Überspringe in der langen Reihe ein Quadrat. Ergänze dann bis 7.]
    solution: [Gegenüber von A liegt die 2., 2 + **5** = 7]
    altRoute: { format: singleChoice, prompt: 'Welche Zahl liegt nach dem Falten gegenüber von A?', figure: *dieNet, correct: 2, wrong: [1, 3], help: [Zwischen beiden liegt genau ein Quadrat.], solution: [Gegenüber von A liegt die **2**.] }
  - id: kantenmodell
    difficulty: 3
    format: numberInput
    prompt: Du baust alle Kanten eines Würfels aus Draht. Jede Kante ist 8 cm lang. Wie viel Draht brauchst du?
    equation: _ cm
    figure: *cube
    answer: 96
    help: [Zähle auch die verdeckten Kanten., Multipliziere die Anzahl mit 8 cm.]
    solution: [Ein Würfel hat 12 Kanten., 12 · 8 cm = **96 cm**]
    altRoute: { format: numberInput, prompt: 'Wie viele Kanten hat ein Würfel?', figure: *cube, answer: 12, help: ['Oben, unten und dazwischen sind es jeweils gleich viele.'], solution: [3 · 4 = **12**] }
  - id: quadrat-ist-rechteck
    difficulty: 3
    format: trueFalse
    prompt: Ein Viereck mit vier rechten Winkeln heißt Rechteck. Also ist jedes Quadrat auch ein Rechteck.
    figure: { type: shapes, shapes: [{ shape: rectangle, color: green }, { shape: square, color: green }] }
    answer: true
    help: [Der erste Satz verlangt keine bestimmten Seitenlängen., Prüfe beim Quadrat nur die Winkel.]
    solution: [Jedes Quadrat hat vier rechte Winkel., Der Satz stimmt. Ein Quadrat ist ein **besonderes Rechteck** mit gleich langen Seiten.]
    altRoute: { format: numberInput, prompt: 'Wie viele rechte Winkel hat ein Quadrat?', figure: { type: shapes, shapes: [{ shape: square, color: green }] }, answer: 4, help: [Alle seine Ecken sehen gleich aus.], solution: [Es hat **4** rechte Winkel.] }
  - id: zweimal-senkrecht
    difficulty: 3
    format: singleChoice
    prompt: Du zeichnest zwei Linien auf ein Blatt. Beide sind senkrecht zum unteren Rand. Wie liegen sie zueinander?
    correct: parallel
    wrong: [senkrecht, schräg]
    help: [Denke an zwei gerade Zaunpfähle auf ebenem Boden., 'Kommen sich die Pfähle nach oben hin näher?']
    solution: [Beide Linien laufen in dieselbe Richtung., Ihr Abstand bleibt gleich. Sie sind **parallel**.]
    solutionFigure: &posts { type: drawing, label: Zwei blaue Linien stehen senkrecht auf einer grauen Linie, width: 300, height: 130, svg: '<path d="M30 120H270" stroke="#667085" stroke-width="4"/><path d="M110 120V10M190 120V10" stroke="#2F5D9E" stroke-width="4"/>' }
    altRoute: { format: trueFalse, prompt: Die blauen Linien haben überall denselben Abstand., figure: *posts, answer: true, help: [Vergleiche oben und unten.], solution: [Der Abstand bleibt **gleich**.] }
  - id: quadernetz-farben
    difficulty: 3
    format: singleChoice
    prompt: Du faltest dieses Netz zu einem Quader. Welche Fläche liegt gegenüber von B?
    figure: &cuboidNet { type: drawing, label: 'Quadernetz: in einer Reihe B schmal, C breit, D schmal, E breit; A über C und F unter C', width: 300, height: 150, svg: '<g fill="#DCEBFA" stroke="#2F5D9E" stroke-width="2.5"><rect x="20" y="45" width="36" height="60"/><rect x="56" y="45" width="94" height="60"/><rect x="150" y="45" width="36" height="60"/><rect x="186" y="45" width="94" height="60"/><rect x="56" y="9" width="94" height="36"/><rect x="56" y="105" width="94" height="36"/></g><g font-size="21" text-anchor="middle" fill="#222"><text x="103" y="35">A</text><text x="38" y="83">B</text><text x="103" y="83">C</text><text x="168" y="83">D</text><text x="233" y="83">E</text><text x="103" y="131">F</text></g>' }
    correct: D
    wrong: [A, E, F]
    help: [Gegenüberliegende Flächen eines Quaders sind genau gleich., Suche ein Rechteck mit denselben Seitenlängen wie B.]
    solution: ['Liegt C unten, werden B und D zur linken und rechten Wand.', Gegenüber von B liegt **D**.]
    altRoute: { format: trueFalse, prompt: Die Flächen B und E sind gleich groß., figure: *cuboidNet, answer: false, help: [Vergleiche ihre Breite.], solution: [E ist **breiter** als B.] }
  - id: viereck-steckbrief
    difficulty: 3
    format: tapImage
    prompt: Gesucht ist ein Viereck ohne rechten Winkel. Jede Seite ist parallel zur Seite gegenüber. Tippe es an.
    figure: { type: shapes, columnCount: 2, shapes: [{ shape: trapezoid, color: violet }, { shape: rectangle, color: violet }, { shape: square, color: violet, rotationDegrees: 30 }, { shape: parallelogram, color: violet }] }
    answer: ['#4']
    help: [Streiche zuerst alle Formen mit rechten Winkeln. Auch gedrehte zählen., Verlängere bei den übrigen die schrägen Seiten in Gedanken.]
    solution: [Rechteck und Quadrat haben rechte Winkel. Oben links laufen zwei Seiten aufeinander zu., Übrig bleibt das Viereck **unten rechts**. Es heißt Parallelogramm.]
    altRoute: { format: trueFalse, prompt: Die beiden schrägen Seiten sind parallel., figure: { type: shapes, shapes: [{ shape: trapezoid, color: violet }] }, answer: false, help: [Vergleiche ihren Abstand oben und unten.], solution: [Sie laufen aufeinander zu. Sie sind **nicht parallel**.] }
  - id: ein-quadrat-zu-viel
    difficulty: 3
    format: tapImage
    prompt: Diese Figur hat ein Quadrat zu viel. Welches musst du abschneiden, damit ein zusammenhängendes Würfelnetz bleibt?
    figure: { type: grid, label: Figur aus sieben Quadraten, rows: [o...., ooooo, o....] }
    answer: [E2]
    help: ['Wie viele Quadrate passen als Ring um einen Würfel?', Die Figur darf beim Abschneiden nicht zerfallen.]
    solution: [In einer Reihe dürfen höchstens 4 Quadrate liegen., Ohne das Quadrat **ganz rechts** bleibt ein Würfelnetz.]
    altRoute: { format: numberInput, prompt: 'Wie viele Wände hat ein Würfel ohne Boden und Deckel?', figure: *cube, answer: 4, help: [Gehe einmal um ihn herum.], solution: [6 − 2 = **4**] }
  - id: winkel-im-fenster
    difficulty: 3
    format: numberInput
    prompt: Wie viele rechte Winkel haben alle Scheiben dieses Fensters zusammen?
    figure: { type: grid, label: Fenster aus quadratischen Scheiben, rows: [bbb, bbb] }
    answer: 24
    help: [Zähle die rechten Winkel einer einzigen Scheibe., Alle Scheiben sind gleich. Eine Malaufgabe hilft.]
    solution: [Jede der 6 Scheiben hat 4 rechte Winkel., 6 · 4 = **24**]
    altRoute: { format: numberInput, prompt: 'Wie viele rechte Winkel haben diese zwei Scheiben zusammen?', figure: { type: grid, label: Zwei Scheiben, rows: [bb] }, answer: 8, help: [Zähle jede Ecke jeder Scheibe.], solution: [2 · 4 = **8**] }
