title: Symmetrie und Würfelgebäude
order: 10
picture: butterfly
competenceArea: Raum und Form
prerequisites: [mathematics-2-koerper-und-spiegelbilder]
generators:
  - name: checkMirrorImage
    difficulty: 1
    rows:
      - { leftHalf: [..g, .gg, ggg, ..o] }
      - { leftHalf: [v.., vvb, .vb, v.b], copiedRowNumber: 3 }
      - { leftHalf: [.r., rrr, .rr, ..r] }
      - { leftHalf: [y.y, yyy, .bb, b..], copiedRowNumber: 4 }
  - { name: tapMirrorImage, difficulty: 1, rows: [{ leftHalf: [.g, gg, .g, g.] }, { leftHalf: [o., .o, .o, oo] }, { leftHalf: [v., vv, v., .v] }] }
  - { name: countCubes, difficulty: 1, rows: [{ heights: [[3, 1, 2, 2]] }, { heights: [[3, 2], [1, 1]] }, { heights: [[2, 2, 1], [1, 0, 0]] }, { heights: [[2, 3, 2], [0, 1, 1]] }] }
  - { name: chooseBuildingPlan, difficulty: 1, rows: [{ heights: [[2, 1], [1, 1]] }, { heights: [[2, 3], [1, 1]] }, { heights: [[3, 1], [2, 1]] }] }

  - { name: tapMirrorImageBelow, difficulty: 2, rows: [{ topHalf: [b..., bb..] }, { topHalf: [.r.., r.r.] }, { topHalf: [g..g, ..gg] }, { topHalf: [..o., oo.o] }] }
  - { name: countCubes, difficulty: 2, rows: [{ heights: [[3, 3, 2], [2, 1, 1]] }, { heights: [[4, 3, 2], [3, 2, 1]] }, { heights: [[3, 2, 1], [2, 1, 0], [1, 0, 0]] }] }
  - { name: chooseBuildingPlan, difficulty: 2, rows: [{ heights: [[3, 2, 2], [2, 1, 1]] }, { heights: [[2, 3, 4], [1, 1, 1]] }, { heights: [[3, 3, 1], [2, 1, 0]] }] }
  - { name: completeCuboid, difficulty: 2, rows: [{ heights: [[2, 2], [1, 0]] }, { heights: [[2, 2, 1], [1, 1, 1]] }, { heights: [[3, 2], [1, 1]] }] }

  - { name: tapMirrorImageBelow, difficulty: 3, rows: [{ topHalf: [v.vv., .v..v] }, { topHalf: [.b.bb, bb.b.] }, { topHalf: [r..r., .rr.r] }] }
  - { name: countCubes, difficulty: 3, rows: [{ heights: [[4, 4, 3], [3, 2, 2], [2, 1, 1]] }, { heights: [[3, 3, 3, 3], [2, 2, 2, 2], [1, 1, 1, 1]] }, { heights: [[4, 3, 2, 1], [3, 2, 1, 0], [2, 1, 0, 0]] }] }
  - { name: chooseBuildingPlan, difficulty: 3, rows: [{ heights: [[4, 3, 3], [3, 2, 1], [1, 1, 0]] }, { heights: [[3, 3, 4], [2, 2, 2], [2, 1, 1]] }, { heights: [[4, 4, 2], [2, 2, 1], [1, 0, 0]] }] }
  - { name: completeCuboid, difficulty: 3, rows: [{ heights: [[3, 3, 3], [3, 2, 2], [2, 1, 1]] }, { heights: [[3, 3, 2], [2, 2, 1], [1, 1, 0]] }, { heights: [[4, 4, 3], [3, 1, 1]] }, { heights: [[3, 3, 3, 2], [2, 1, 1, 0]] }] }
exercises:
  - id: herz-falten
    difficulty: 1
    format: singleChoice
    prompt: Du faltest das Herz so, dass beide Hälften genau aufeinanderliegen. Wie läuft die Faltlinie?
    figure: &heart { type: shapes, shapes: [{ shape: heart, color: red }] }
    correct: von oben nach unten
    wrong: [von links nach rechts, schräg durch einen Bogen]
    help: [Die beiden Bögen sollen aufeinanderliegen., Die Faltlinie muss durch die Spitze gehen.]
    solution: [Die Linie läuft **von oben nach unten** durch die Spitze., So eine Linie heißt Symmetrieachse oder Spiegelachse.]
    altRoute: { format: trueFalse, prompt: Das Herz sieht oben genauso aus wie unten., figure: *heart, answer: false, help: [Suche die Bögen und die Spitze.], solution: [Oben sind **Bögen**. Unten ist eine **Spitze**.] }
  - id: symmetrische-figur
    difficulty: 1
    format: singleChoice
    prompt: Welche Figur hat eine Symmetrieachse (Spiegelachse)?
    correct: { label: Figur wie ein T, figure: { type: grid, label: Figur, rows: [bbb, .b., .b.] } }
    wrong:
      - { label: Figur wie ein Z, figure: { type: grid, label: Figur, rows: [bb., .b., .bb] } }
      - { label: Figur wie ein L, figure: { type: grid, label: Figur, rows: [b.., b.., bb.] } }
    help: [Falte jede Figur in Gedanken in der Mitte., Kein farbiges Kästchen darf dabei überstehen.]
    solution: [Bei der **Figur wie ein T** ist links und rechts alles gleich., Ihre Achse läuft mitten durch den Stamm.]
    solutionFigure: &letterT { type: grid, label: Figur mit Linie, rows: [bbb, .b., .b.], axis: vertical }
    altRoute: { format: trueFalse, prompt: Beim Falten an der Linie passen beide Hälften aufeinander., figure: *letterT, answer: true, help: [Vergleiche die linke und die rechte Spalte.], solution: [Beide Seiten sind **Spiegelbilder**.] }
  - id: zahl-im-bauplan
    difficulty: 1
    format: singleChoice
    prompt: Das ist der Bauplan eines Würfelgebäudes. Was bedeutet die 3?
    figure: { type: grid, label: Bauplan, rows: ['31', '21'] }
    correct: 3 Würfel übereinander
    wrong: [3 Würfel nebeneinander, 3 Würfel insgesamt]
    help: [Ein Bauplan zeigt das Gebäude von oben., Auf jedem Feld ist nur Platz für einen Turm.]
    solution: [Jede Zahl nennt die Höhe eines Turms., Auf diesem Feld stehen **3 Würfel übereinander**.]
    solutionFigure: &smallBuilding { type: cubeBuilding, heights: [[3, 1], [2, 1]] }
    altRoute: { format: numberInput, prompt: 'So sieht das Gebäude aus. Wie viele Würfel hat der höchste Turm?', figure: *smallBuilding, answer: 3, help: [Er ist einen Würfel höher als der Turm davor.], solution: [Der höchste Turm hat **3** Würfel.] }
  - id: wuerfel-aus-bauplan
    difficulty: 1
    format: numberInput
    prompt: Wie viele Würfel brauchst du für diesen Bauplan?
    figure: { type: grid, label: Bauplan, rows: ['232', '11.'] }
    answer: 9
    help: [Jede Zahl steht für die Würfel eines Turms., Addiere erst die obere und dann die untere Zeile.]
    solution: [2 + 3 + 2 + 1 + 1 = 9, Du brauchst **9** Würfel.]
    solutionFigure: { type: cubeBuilding, heights: [[2, 3, 2], [1, 1, 0]] }
    altRoute: { format: numberInput, prompt: 'Das ist die hintere Reihe. Wie viele Würfel hat sie?', figure: { type: cubeBuilding, heights: [[2, 3, 2]] }, answer: 7, help: [Zähle die drei Türme nacheinander.], solution: [2 + 3 + 2 = **7**] }
  - id: berg-im-see
    difficulty: 1
    format: trueFalse
    prompt: Unter der Achse siehst du das Spiegelbild des Berges.
    figure: { type: grid, label: Berg über und Bild unter der Achse, rows: [..g.., .ggg., ..g.., .ggg.], axis: horizontal }
    answer: false
    help: [Die breite Reihe des Berges berührt die Achse., 'Welche Reihe berührt die Achse von unten?']
    solution: [Der Satz stimmt nicht. Der Berg wurde nur **verschoben**., Im Spiegelbild zeigt seine Spitze nach unten.]
    solutionFigure: { type: grid, label: Berg und Spiegelbild, rows: [..g.., .ggg., .ggg., ..g..], axis: horizontal }
    altRoute: { format: trueFalse, prompt: Über und unter der Achse sind gleich viele Kästchen grün., figure: { type: grid, label: Zwei Reihen, rows: [.ggg., ..g..], axis: horizontal }, answer: false, help: [Zähle beide Reihen.], solution: [Oben sind es **drei**. Unten ist es **eines**.] }
  - id: halbe-figur-verdoppeln
    difficulty: 1
    format: numberInput
    prompt: Du ergänzt das Spiegelbild. Wie viele farbige Kästchen hat dann die ganze Figur?
    figure: &halfPyramid { type: grid, label: Halbe Figur, rows: [..o..., .oo..., ooo...], axis: vertical }
    answer: 12
    help: [Zähle die Kästchen links von der Achse., Jedes Kästchen bekommt rechts einen Partner.]
    solution: [Links sind 6 Kästchen farbig., 2 · 6 = **12**]
    solutionFigure: { type: grid, label: Ganze Figur, rows: [..oo.., .oooo., oooooo], axis: vertical }
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen sind jetzt farbig?', figure: *halfPyramid, answer: 6, help: [Zähle von oben nach unten.], solution: [1 + 2 + 3 = **6**] }
  - id: achsen-im-rechteck
    difficulty: 2
    format: numberInput
    prompt: Wie viele Symmetrieachsen hat dieses Rechteck?
    figure: { type: grid, label: Rechteck, rows: [bbbbbb, bbbbbb] }
    answer: 2
    help: ['Stell dir ein Blatt vor. Falte es längs, quer und von Ecke zu Ecke.', 'Es zählen nur Faltlinien, bei denen nichts übersteht.']
    solution: [Längs und quer passen die Hälften aufeinander. Schräg stehen Ecken über., Das Rechteck hat **2** Symmetrieachsen.]
    altRoute: { format: trueFalse, prompt: Die gestrichelte Linie ist eine Symmetrieachse., figure: { type: grid, label: Rechteck, rows: [bbbbbb, bbbbbb], axis: horizontal }, answer: true, help: [Klappe die obere Reihe nach unten.], solution: [Beide Reihen passen **genau aufeinander**.] }
  - id: buchstaben-sortieren
    difficulty: 2
    format: sorting
    prompt: Hat der Buchstabe eine Symmetrieachse? Sortiere.
    groups: [{ category: mit Achse, items: [A, M, T] }, { category: ohne Achse, items: [F, P, R] }]
    help: [Stell in Gedanken einen Spiegel mitten auf den Buchstaben., 'Siehst du mit dem Spiegelbild wieder denselben Buchstaben?']
    solution: ['Bei **A, M und T** sind links und rechts Spiegelbilder.', 'Bei **F, P und R** passt keine Faltlinie.']
    altRoute: { format: trueFalse, prompt: Beim F sind beide Seiten der Linie Spiegelbilder., figure: { type: grid, label: Buchstabe F, rows: [vvv, v.., vv., v..], axis: vertical }, answer: false, help: [Suche den langen Strich auf beiden Seiten.], solution: [Der lange Strich ist **nur links**.] }
  - id: ansicht-von-vorne
    difficulty: 2
    format: singleChoice
    prompt: Du schaust genau von vorne auf das Gebäude. Was siehst du?
    figure: &steps { type: cubeBuilding, heights: [[3, 2, 1], [1, 1, 1]] }
    correct: { label: links hoch, figure: { type: grid, label: Ansicht, rows: [o.., oo., ooo] } }
    wrong:
      - { label: rechts hoch, figure: { type: grid, label: Ansicht, rows: [..o, .oo, ooo] } }
      - { label: überall flach, figure: { type: grid, label: Ansicht, rows: ['...', '...', ooo] } }
    help: [Hohe Türme ragen hinter den niedrigen hervor., 'Suche links, in der Mitte und rechts den höchsten Turm.']
    solution: [Von vorne siehst du in jeder Spalte den höchsten Turm., 'Von links sind das **3, 2 und 1**.']
    altRoute: { format: singleChoice, prompt: 'Auf welcher Seite steht der höchste Turm?', figure: *steps, correct: links, wrong: [rechts], help: [Suche den obersten Würfel.], solution: [Der höchste Turm steht **links**.] }
  - id: ansicht-von-oben
    difficulty: 2
    format: numberInput
    prompt: Du schaust genau von oben auf das Gebäude. Wie viele Würfelflächen siehst du?
    figure: { type: cubeBuilding, heights: [[3, 2, 2], [1, 1, 0]] }
    answer: 5
    help: [Von oben erkennst du die Höhe der Türme nicht., Von jedem Turm siehst du nur das Dach.]
    solution: [Hinten stehen 3 Türme und vorne 2., Du siehst **5** Quadrate.]
    solutionFigure: { type: grid, label: Ansicht von oben, rows: [ooo, oo.] }
    altRoute: { format: numberInput, prompt: 'Wie viele Quadrate siehst du bei diesem Turm genau von oben?', figure: { type: cubeBuilding, heights: [[3]] }, answer: 1, help: [Der oberste Würfel verdeckt die anderen.], solution: [Du siehst nur **ein** Quadrat.] }
  - id: ein-kaestchen-fehlt
    difficulty: 2
    format: tapImage
    prompt: Die Figur soll symmetrisch werden. Tippe auf das Kästchen, das du noch färben musst.
    figure: { type: grid, label: Figur mit Achse, rows: [g..g, gggg, .g.., g..g], axis: vertical }
    answer: [C3]
    help: [Prüfe die Reihen einzeln von oben nach unten., Suche das Kästchen ohne Partner auf der anderen Seite.]
    solution: [In der dritten Reihe liegt links ein Kästchen direkt an der Achse., Sein Partner gehört **rechts direkt an die Achse**.]
    altRoute: { format: tapImage, prompt: Tippe auf das Spiegelbild dieses Kästchens., figure: { type: grid, label: Eine Reihe, rows: [.g..], axis: vertical }, answer: [C1], help: [Das grüne Kästchen berührt die Achse.], solution: [Sein Spiegelbild berührt die Achse **von rechts**.] }
  - id: gleich-viele-wuerfel
    difficulty: 2
    format: multipleChoice
    prompt: Welche Gebäude bestehen aus genau 6 Würfeln?
    correct:
      - { label: Treppe, figure: { type: cubeBuilding, heights: [[3, 2, 1]] } }
      - { label: Sofa, figure: &sofa { type: cubeBuilding, heights: [[2, 2], [1, 1]] } }
    wrong:
      - { label: Burg, figure: { type: cubeBuilding, heights: [[2, 1, 2]] } }
      - { label: Block, figure: { type: cubeBuilding, heights: [[2, 2], [2, 2]] } }
    help: [Zähle bei jedem Gebäude Turm für Turm., Unter jedem oberen Würfel steht noch einer. Manchmal ist er verdeckt.]
    solution: ['Die Treppe mit drei Stufen: 3 + 2 + 1 = **6**', 'Die breite Treppe mit zwei Stufen: 2 + 2 + 1 + 1 = **6**', Die anderen Gebäude haben 5 und 8 Würfel.]
    altRoute: { format: numberInput, prompt: 'Wie viele Würfel stehen in der hinteren Reihe?', figure: *sofa, answer: 4, help: [Hinten stehen zwei gleich hohe Türme.], solution: [2 + 2 = **4**] }
  - id: abstand-zur-achse
    difficulty: 2
    format: clozeSelect
    prompt: Ein Punkt liegt 3 cm links von der Spiegelachse. Wo liegt sein Spiegelpunkt?
    text: Er liegt _ von der Achse. Sein Abstand zur Achse ist _.
    gaps: [[rechts, links], [3 cm, 6 cm, 1 cm]]
    help: [Beim Spiegeln wechselt ein Punkt die Seite., Beim Falten müssen beide Punkte genau aufeinandertreffen.]
    solution: [Der Abstand zur Achse bleibt gleich., Der Spiegelpunkt liegt **3 cm rechts** von der Achse.]
    altRoute: { format: trueFalse, prompt: Beide roten Kästchen sind gleich weit von der Achse entfernt., figure: { type: grid, label: Zwei Kästchen, rows: [r....r], axis: vertical }, answer: true, help: [Zähle die leeren Kästchen bis zur Linie.], solution: [Auf beiden Seiten liegen **2** leere Kästchen dazwischen.] }
  - id: achsen-im-quadrat
    difficulty: 3
    format: numberInput
    prompt: Wie viele Symmetrieachsen hat ein Quadrat?
    figure: { type: shapes, shapes: [{ shape: square, color: green }] }
    answer: 4
    help: [Falte zuerst Kante auf Kante. Das geht in mehreren Richtungen., Probiere dann Ecke auf Ecke.]
    solution: [2 Achsen laufen durch die Mitten der Seiten und 2 durch die Ecken., 2 + 2 = **4**]
    altRoute: { format: trueFalse, prompt: Diese schräge Linie ist eine Symmetrieachse., figure: { type: grid, label: Quadrat, rows: [ggg, ggg, ggg], axis: diagonal }, answer: true, help: [Denke an eine zum Dreieck gefaltete Serviette.], solution: [Beide Dreiecke liegen **genau aufeinander**.] }
  - id: diagonale-im-rechteck
    difficulty: 3
    format: trueFalse
    prompt: Die gestrichelte Linie ist eine Symmetrieachse des Rechtecks.
    figure: { type: drawing, label: Langes Rechteck mit einer Linie von Ecke zu Ecke, width: 300, height: 130, svg: '<rect x="40" y="20" width="220" height="90" fill="#DCEBFA" stroke="#2F5D9E" stroke-width="3"/><path d="M40 20L260 110" stroke="#222" stroke-width="3" stroke-dasharray="8 5"/>' }
    answer: false
    help: [Gleich große Hälften reichen für eine Symmetrieachse nicht., Falte ein Blatt Papier genau so. Achte auf die freien Ecken.]
    solution: [Beim Falten an dieser Linie stehen zwei Ecken über., Der Satz stimmt nicht. Die Linie ist **keine Symmetrieachse**.]
    altRoute: { format: trueFalse, prompt: Eine kurze Seite des Rechtecks kann eine lange Seite ganz bedecken., figure: { type: shapes, shapes: [{ shape: rectangle, color: blue }] }, answer: false, help: [Lege beide Seiten in Gedanken aufeinander.], solution: [Von der langen Seite **steht ein Stück über**.] }
  - id: schraeg-spiegeln
    difficulty: 3
    format: tapImage
    prompt: Spiegle die beiden Kästchen an der schrägen Achse. Tippe ihre Spiegelbilder an.
    figure: { type: grid, label: Kästchen mit schräger Achse, rows: [..rr, ...., ...., ....], axis: diagonal }
    answer: [A3, A4]
    help: [Beim Falten landet der obere Rand auf dem linken Rand., Zähle von der Ecke oben links bis zu den Kästchen. Zähle dann genauso weit nach unten.]
    solution: [Die Kästchen sind das dritte und vierte am oberen Rand., Ihre Spiegelbilder sind das **dritte und vierte am linken Rand**.]
    solutionFigure: { type: grid, label: Kästchen und Spiegelbilder, rows: [..rr, ...., r..., r...], axis: diagonal }
    altRoute: { format: tapImage, prompt: 'Du faltest an der schrägen Linie. Wo landet das rote Kästchen?', figure: { type: grid, label: Vier Kästchen, rows: [.r, ..], axis: diagonal }, answer: [A2], help: [Ecke trifft auf Ecke.], solution: [Es landet **unten links**.] }
  - id: achsen-zuordnen
    difficulty: 3
    format: matchPairs
    prompt: Wie viele Symmetrieachsen hat die Figur? Verbinde.
    pairs:
      - [{ label: Figur wie ein Z, figure: { type: grid, label: Figur, rows: [vv., .v., .vv] } }, keine]
      - [{ label: Figur wie ein U, figure: { type: grid, label: Figur, rows: [v.v, v.v, vvv] } }, eine]
      - [{ label: Figur wie ein H, figure: { type: grid, label: Figur, rows: [v.v, vvv, v.v] } }, zwei]
      - [{ label: Kreuz, figure: { type: grid, label: Figur, rows: [.v., vvv, .v.] } }, vier]
    help: ['Prüfe bei jeder Figur: Ist links wie rechts? Ist oben wie unten?', Bei einer Figur passen auch die schrägen Faltlinien.]
    solution: [Das Z hat **keine** Achse und das U **eine**., Das H hat **zwei** Achsen. Das Kreuz hat mit den schrägen **vier**.]
    altRoute: { format: trueFalse, prompt: Diese Linie ist eine Symmetrieachse., figure: { type: grid, label: Figur wie ein U, rows: [v.v, v.v, vvv], axis: horizontal }, answer: false, help: [Vergleiche die oberste mit der untersten Reihe.], solution: [Oben ist eine **Lücke**. Unten ist keine.] }
  - id: treppe-weiterbauen
    difficulty: 3
    format: numberInput
    prompt: Diese Treppe hat 3 Stufen. Wie viele Würfel hat eine solche Treppe mit 5 Stufen insgesamt?
    figure: { type: cubeBuilding, heights: [[3, 2, 1]] }
    answer: 15
    help: [Jeder neue Turm ist einen Würfel höher als der letzte., Addiere die Höhen aller fünf Türme.]
    solution: [Es kommen Türme mit 4 und 5 Würfeln dazu., 1 + 2 + 3 + 4 + 5 = **15**]
    altRoute: { format: numberInput, prompt: 'Wie viele Würfel hat die Treppe mit 4 Stufen?', figure: { type: cubeBuilding, heights: [[4, 3, 2, 1]] }, answer: 10, help: [Beginne beim kleinsten Turm.], solution: [1 + 2 + 3 + 4 = **10**] }
  - id: angemalter-wuerfel
    difficulty: 3
    format: singleChoice
    prompt: Der große Würfel aus 27 kleinen Würfeln wird auf allen 6 Seiten angemalt. Wie viele kleine Würfel bekommen gar keine Farbe ab?
    figure: { type: cubeBuilding, heights: [[3, 3, 3], [3, 3, 3], [3, 3, 3]] }
    correct: 1
    wrong: [0, 3, 9]
    help: [In der oberen und der unteren Schicht bekommt jeder Würfel Farbe ab., 'Welche Würfel der mittleren Schicht berühren keinen Rand?']
    solution: [In der mittleren Schicht liegen 8 von 9 Würfeln am Rand., Nur **ein** Würfel steckt ganz innen.]
    altRoute: { format: tapImage, prompt: 'Das ist die mittlere Schicht von oben. Welcher Würfel liegt nicht am Rand?', figure: { type: grid, label: Mittlere Schicht, rows: [ooo, ooo, ooo] }, answer: [B2], help: [Er hat auf allen Seiten Nachbarn.], solution: [Nur der Würfel **in der Mitte** berührt keinen Rand.] }
  - id: wuerfel-umlegen
    difficulty: 3
    format: numberInput
    prompt: Du baust um, bis alle vier Türme gleich hoch sind. Kein Würfel bleibt übrig. Wie viele Würfel hat dann jeder Turm?
    figure: &unevenTowers { type: cubeBuilding, heights: [[4, 4, 2, 2]] }
    answer: 3
    help: [Zähle zuerst alle Würfel., Verteile sie gerecht auf die Türme.]
    solution: [4 + 4 + 2 + 2 = 12, '12 : 4 = **3**']
    altRoute: { format: numberInput, prompt: 'Wie viele Würfel sind es zusammen?', figure: *unevenTowers, answer: 12, help: [Die beiden hohen Türme sind gleich.], solution: [4 + 4 + 2 + 2 = **12**] }
