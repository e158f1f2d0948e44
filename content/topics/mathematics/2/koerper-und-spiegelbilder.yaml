title: Körper und Spiegelbilder
order: 10
picture: butterfly
competenceArea: Raum und Form
prerequisites: [mathematics-1-formen-und-muster, mathematics-1-links-rechts-oben-unten]
generators:
  # A cube is also a cuboid, so cubes are never distractors for cuboids.
  - name: tapShapes
    difficulty: 1
    rows:
      - { target: sphere, matches: [sphere, sphere], distractors: [cube, cylinder, cuboid, cone] }
      - { target: cube, matches: [cube, cube], distractors: [sphere, cylinder, cuboid, pyramid] }
      - { target: cylinder, matches: [cylinder, cylinder], distractors: [sphere, cube, cuboid, cone] }
      - { target: cuboid, matches: [cuboid, cuboid, cuboid], distractors: [sphere, cylinder, pyramid] }
  - name: countCubes
    difficulty: 1
    rows: [{ heights: [[2, 1, 1]] }, { heights: [[1, 3, 1]] }, { heights: [[3, 2, 1]] }, { heights: [[3, 2, 2]] }]
  - name: checkMirrorImage
    difficulty: 1
    rows:
      - { leftHalf: [.g, gg, .g] }
      - { leftHalf: [r., rr, r.] }
      - { leftHalf: [.b, bb, bb], copiedRowNumber: 1 }
      - { leftHalf: [oo, .o, .o], copiedRowNumber: 3 }
  - name: tapMirrorImage
    difficulty: 1
    rows: [{ leftHalf: [.b, .b] }, { leftHalf: [.r, rr] }, { leftHalf: [g., gg] }]

  - name: countShapes
    difficulty: 2
    rows:
      - { target: cube, matches: [cube, cube, cube], distractors: [cuboid, cuboid, pyramid, cylinder, sphere] }
      - { target: cylinder, matches: [cylinder, cylinder, cylinder, cylinder], distractors: [cone, cone, sphere, cuboid] }
  - name: countCubes
    difficulty: 2
    rows: [{ heights: [[2, 1], [1, 1]] }, { heights: [[3, 2], [1, 1]] }, { heights: [[3, 2, 1], [1, 1, 0]] }]
  - name: checkMirrorImage
    difficulty: 2
    rows:
      - { leftHalf: [..g, .gg, ggg, ..o] }
      - { leftHalf: [vv., vvv, ..v, .vv] }
      - { leftHalf: [..r, .rr, rrr, .bb], copiedRowNumber: 4 }
      - { leftHalf: [b.., bb., bbb, b..], copiedRowNumber: 2 }
  - name: tapMirrorImage
    difficulty: 2
    rows: [{ leftHalf: [b., .b, b.] }, { leftHalf: [.o, oo, o.] }, { leftHalf: [v., v., .v] }, { leftHalf: [.g, g., gg] }]

  - name: countCubes
    difficulty: 3
    rows:
      - { heights: [[3, 2, 1], [2, 1, 0], [1, 0, 0]] }
      - { heights: [[4, 3, 2], [2, 1, 1]] }
      - { heights: [[3, 2, 2], [2, 2, 1], [1, 1, 1]] }
  - name: checkMirrorImage
    difficulty: 3
    rows:
      - { leftHalf: [b..y, .byy, ..by, .b.y, b...] }
      - { leftHalf: [.o.b, oo.b, .bbb, o..b, oo..] }
      - { leftHalf: [...b, y.bb, .ybb, y..b, ..bb], copiedRowNumber: 4 }
      - { leftHalf: [vv.., vyyv, .v.v, vyyv, vv..], copiedRowNumber: 3 }
  - name: tapMirrorImage
    difficulty: 3
    rows: [{ leftHalf: [r., .r, rr, r.] }, { leftHalf: [.b, b., .., bb] }, { leftHalf: [.v, vv, v., .v] }, { leftHalf: [g., .g, g., .g] }]
exercises:
  - id: dinge-und-koerper
    difficulty: 1
    format: matchPairs
    prompt: Welche Form haben die Dinge? Verbinde.
    pairs: [[Ball @basketball, Kugel], [Dose @tin-can, Zylinder], [Saftpackung @beverage-box, Quader]]
    help: ['Beginne mit dem Ding, das überall rund ist.', { text: 'Von links nach rechts siehst du Quader, Kugel und Zylinder.', figure: { type: shapes, shapes: [{ shape: cuboid }, { shape: sphere }, { shape: cylinder }] } }]
    solution: [Der Ball ist überall rund wie eine **Kugel**., Die Dose hat zwei Kreise wie ein **Zylinder**., Die Saftpackung hat Rechtecke als Flächen wie ein **Quader**.]
    altRoute: ueberall-rund
  - id: zylinder-benennen
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt dieser runde Körper?
    figure: { type: shapes, shapes: [{ shape: cylinder, color: green }] }
    correct: Zylinder
    wrong: [Kugel, Quader]
    help: [Der Körper hat keine Ecken., Er ist nicht überall rund. Oben und unten ist er flach.]
    solution: [Der Körper hat oben und unten einen Kreis., Er heißt **Zylinder**.]
    altRoute: ueberall-rund
  - id: wuerfel-benennen
    difficulty: 1
    format: singleChoice
    prompt: Alle Kanten sind gleich lang. Wie heißt dieser Körper?
    figure: { type: shapes, shapes: [{ shape: cube, color: red }] }
    correct: Würfel
    wrong: [Quadrat, Zylinder]
    help: [Einen Körper kannst du in die Hand nehmen. Er ist nicht flach., Du kennst ihn von Brettspielen. Dort hat er Punkte.]
    solution: [Ein Quadrat ist nur eine flache Form., Der Körper aus sechs Quadraten heißt **Würfel**.]
    altRoute: { format: singleChoice, prompt: 'Welches Ding hat dieselbe Form?', figure: { type: shapes, shapes: [{ shape: cube, color: red }] }, correct: (Spielwürfel) @game-die, wrong: [(Dose) @tin-can], help: [Achte auf die Ecken.], solution: [Der **Spielwürfel** hat dieselbe Form.] }
  - id: kugeln-im-alltag
    difficulty: 1
    format: multipleChoice
    prompt: Welche Dinge haben ungefähr die Form einer Kugel?
    correct: [Fußball @soccer-ball, Orange @tangerine]
    wrong: [Paket @package, Trommel @drum]
    help: [Eine Kugel hat keine Ecken und keine Kanten., 'Was kann in jede Richtung rollen?']
    solution: [Paket und Trommel haben flache Seiten., '**Fußball** und **Orange** sind überall rund wie eine Kugel.']
    altRoute: ueberall-rund
  - id: zwei-gleiche-haelften
    difficulty: 1
    format: singleChoice
    prompt: Bei welchem Bild ist die rechte Hälfte das Spiegelbild der linken?
    correct: (Schmetterling) @butterfly
    wrong: [(Schnecke) @snail, (Ente) @duck]
    help: [Denke dir eine Linie von oben nach unten durch die Mitte., 'Falte das Bild in Gedanken. Wo passt alles genau aufeinander?']
    solution: [Bei Schnecke und Ente ist der Kopf nur auf einer Seite., Beim **Schmetterling** passen beide Flügel genau aufeinander.]
    altRoute: herz-falten
  - id: rollen-oder-kippen
    difficulty: 2
    format: tapImage
    prompt: Welche Körper können rollen? Tippe alle an.
    figure: { type: shapes, shapes: [{ shape: cube, color: blue }, { shape: cylinder, color: yellow }, { shape: cuboid, color: green }, { shape: sphere, color: red }] }
    answer: [cylinder, sphere]
    help: [Zum Rollen braucht ein Körper eine gewölbte Fläche., Du darfst die Körper in Gedanken auch auf die Seite legen.]
    solution: [Würfel und Quader haben nur ebene Flächen. Sie kippen., Die **Kugel** rollt immer. Der **Zylinder** rollt im Liegen.]
    altRoute: { format: trueFalse, prompt: Eine liegende Dose kann über den Tisch rollen., figure: (Dose) @tin-can, answer: true, help: [Fühle in Gedanken über die Seite der Dose.], solution: [Ihre Seite ist gewölbt. Darum **rollt** sie.] }
  - id: ecken-des-wuerfels
    difficulty: 2
    format: numberInput
    prompt: Wie viele Ecken hat ein Würfel?
    figure: { type: shapes, shapes: [{ shape: cube, color: blue }] }
    answer: 8
    help: [Zähle zuerst die Ecken der oberen Fläche., Unten sind genauso viele. Eine davon liegt hinten an den gestrichelten Linien.]
    solution: [Oben sind 4 Ecken und unten auch., 4 + 4 = **8**]
    altRoute: ecken-des-quadrats
  - id: flaechen-des-quaders
    difficulty: 2
    format: singleChoice
    prompt: Du beklebst jede Fläche des Quaders mit einem Sticker. Wie viele brauchst du?
    figure: { type: shapes, shapes: [{ shape: cuboid, color: orange }] }
    correct: 6
    wrong: [3, 4, 8]
    help: [Denke auch an die Flächen hinten und unten., Jeder Fläche liegt eine andere gegenüber. Zähle immer zwei zusammen.]
    solution: ['Die Flächen liegen oben und unten, vorn und hinten, links und rechts.', 2 + 2 + 2 = **6**]
    altRoute: { format: numberInput, prompt: 'Wie viele Flächen dieses Pakets kannst du sehen?', figure: (Paket) @package, answer: 3, help: [Das Klebeband zählt nicht als Fläche.], solution: [Du siehst **3** Flächen. Die anderen sind verdeckt.] }
  - id: abdruck-im-sand
    difficulty: 2
    format: clozeSelect
    prompt: Du stellst den Zylinder so in den Sand. Welcher Abdruck entsteht?
    figure: { type: shapes, shapes: [{ shape: cylinder, color: blue }] }
    text: Der Abdruck ist ein _.
    gaps: [[Kreis, Quadrat, Dreieck]]
    help: [Nur die untere Fläche berührt den Sand., Denke an den Boden einer Dose.]
    solution: [Die untere Fläche ist rund und hat keine Ecken., Der Abdruck ist ein **Kreis**.]
    altRoute: { format: trueFalse, prompt: Der Deckel dieser Dose hat Ecken., figure: (Dose) @tin-can, answer: false, help: [Fahre mit dem Finger am Rand entlang.], solution: [Der Deckel ist rund. Er hat **keine Ecken**.] }
  - id: flach-oder-koerper
    difficulty: 2
    format: sorting
    prompt: Ist es eine flache Form oder ein Körper? Sortiere.
    groups: [{ category: flache Form, items: [Kreis, Quadrat, Rechteck] }, { category: Körper, items: [Kugel, Würfel, Quader] }]
    help: [Eine flache Form kannst du aus Papier ausschneiden., { text: Oben siehst du flache Formen. Unten siehst du Körper., figure: { type: shapes, columnCount: 3, shapes: [{ shape: circle }, { shape: square }, { shape: rectangle }, { shape: sphere }, { shape: cube }, { shape: cuboid }] } }]
    solution: ['Kreis, Quadrat und Rechteck sind **flache Formen**.', 'Kugel, Würfel und Quader brauchen Platz im Raum. Sie sind **Körper**.']
    altRoute: { format: singleChoice, prompt: 'Welche Form hat ein echter Ball?', figure: (Ball) @basketball, correct: Kugel, wrong: [Kreis], help: [Ein Ball ist nicht flach wie Papier.], solution: [Ein Ball ist eine **Kugel**.] }
  - id: koerper-raetsel-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör dir das Rätsel an. Welcher Körper ist gemeint?
    listen: Ich habe keine Ecke und keine Kante. Ich rolle in jede Richtung.
    correct: { text: Kugel, figure: { type: shapes, shapes: [{ shape: sphere, color: blue }] } }
    wrong:
      - { text: Zylinder, figure: { type: shapes, shapes: [{ shape: cylinder, color: blue }] } }
      - { text: Würfel, figure: { type: shapes, shapes: [{ shape: cube, color: blue }] } }
    help: [An einer Kante stoßen zwei Flächen zusammen., Auch der runde Rand einer Dose ist eine Kante.]
    solution: [Der Würfel hat Ecken. Der Zylinder hat zwei runde Kanten., Nur die **Kugel** hat weder Ecken noch Kanten.]
    altRoute: ueberall-rund
  - id: symmetrische-buchstaben
    difficulty: 2
    format: tapImage
    prompt: Welche Buchstaben haben eine Spiegelachse? Tippe alle an.
    figure: { type: wordCards, words: [A, F, M, P, T] }
    answer: [A, M, T]
    help: [Lege in Gedanken einen Stift senkrecht auf jeden Buchstaben., Bei drei Buchstaben ist die rechte Hälfte das Spiegelbild der linken.]
    solution: [Bei F und P steht der lange Strich nur links., '**A, M und T** haben eine Spiegelachse in der Mitte.']
    altRoute: herz-falten
  - id: kantenmodell
    difficulty: 3
    format: numberInput
    prompt: Du baust einen Würfel. Jede Kante ist ein Stäbchen. Wie viele Stäbchen brauchst du?
    figure: { type: shapes, shapes: [{ shape: cube, color: yellow }] }
    answer: 12
    help: [Baue in Gedanken erst das Quadrat unten und dann das Quadrat oben., An jeder Ecke verbindet noch ein Stäbchen unten und oben.]
    solution: ['Unten liegen 4 Stäbchen, oben auch. Dazwischen stehen noch 4.', 4 + 4 + 4 = **12**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stäbchen brauchst du für ein Quadrat?', figure: { type: shapes, shapes: [{ shape: square, color: yellow }] }, answer: 4, help: [Jede Seite ist ein Stäbchen.], solution: [Ein Quadrat hat **4** Seiten.] }
  - id: grossen-wuerfel-ergaenzen
    difficulty: 3
    format: singleChoice
    prompt: Jeder der vier Türme soll 2 Würfel hoch werden. Wie viele Würfel fehlen?
    figure: { type: cubeBuilding, heights: [[2, 1], [1, 1]] }
    correct: 3
    wrong: [2, 4, 5]
    help: [Die untere Schicht ist schon voll., 'Auf wie vielen Türmen ist oben noch Platz?']
    solution: [Der fertige Bau hat 8 Würfel. 5 sind schon da., 5 + **3** = 8]
    solutionFigure: { type: cubeBuilding, heights: [[2, 2], [2, 2]] }
    altRoute: { format: numberInput, prompt: 'Wie viele Würfel hat eine volle Schicht?', figure: { type: cubeBuilding, heights: [[1, 1], [1, 1]] }, answer: 4, help: [Zähle die Quadrate auf der Oberseite.], solution: [Eine Schicht hat **4** Würfel.] }
  - id: wuerfel-und-quader-gemeinsam
    difficulty: 3
    format: multipleChoice
    prompt: Was gilt für beide Körper?
    figure: { type: shapes, shapes: [{ shape: cube, color: red }, { shape: cuboid, color: green }] }
    correct: [Sie haben 8 Ecken., Sie haben 6 Flächen.]
    wrong: [Sie können rollen., Sie haben 8 Kanten.]
    help: ['Stell dir vor, du ziehst den Würfel in die Länge.', 'Zähle oben, unten und an den Seiten. Denke an die verdeckten Teile.']
    solution: [Würfel und Quader haben beide **8 Ecken** und **6 Flächen**., Beide haben 12 Kanten. Rollen können sie nicht.]
    altRoute: ecken-des-quadrats
  - id: achsen-des-quadrats
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Spiegelachsen hat ein Quadrat?
    figure: { type: shapes, shapes: [{ shape: square, color: blue }] }
    correct: 4
    wrong: [1, 2, 8]
    help: ['Falte ein quadratisches Blatt so, dass beide Hälften genau aufeinanderliegen.', Probiere es auch schräg von Ecke zu Ecke.]
    solution: [Du kannst senkrecht und waagerecht falten., Dazu kommen zwei schräge Achsen. Zusammen sind es **4**.]
    solutionFigure: { type: drawing, label: Quadrat mit vier Spiegelachsen, width: 300, height: 150, svg: '<rect x="95" y="20" width="110" height="110" fill="#BBD5F7" stroke="#3B78CE" stroke-width="3"/><path d="M150 5V145M80 75H220M85 10L215 140M215 10L85 140" stroke="#C62828" stroke-width="2.5" stroke-dasharray="7 5"/>' }
    altRoute: { format: trueFalse, prompt: Beim Falten an der schrägen Linie passen beide Hälften aufeinander., figure: { type: grid, label: Quadrat mit schräger Linie, rows: [bbb, bbb, bbb], axis: diagonal }, answer: true, help: [Vergleiche die beiden Dreiecke.], solution: [Ecke trifft auf Ecke. Die schräge Linie ist eine **Spiegelachse**.] }
  - id: schraege-linie-im-rechteck
    difficulty: 3
    format: trueFalse
    prompt: Die gestrichelte Linie ist eine Spiegelachse des Rechtecks.
    figure: { type: drawing, label: Langes Rechteck mit einer Linie von Ecke zu Ecke, width: 300, height: 130, svg: '<rect x="50" y="25" width="200" height="80" fill="#FFE2A8" stroke="#D98A12" stroke-width="3"/><path d="M30 17L270 113" stroke="#C62828" stroke-width="3" stroke-dasharray="8 6"/>' }
    answer: false
    help: [Falte ein Blatt Papier schräg von Ecke zu Ecke., 'Liegen die beiden anderen Ecken danach genau aufeinander?']
    solution: [Die Hälften sind gleich groß. Beim Falten stehen aber zwei Ecken über., Die Linie ist **keine Spiegelachse**.]
    altRoute: herz-falten
  - id: spiegelung-im-see
    difficulty: 3
    format: tapImage
    prompt: Spiegle nach unten. Tippe alle Kästchen an, die farbig werden.
    figure: { type: grid, label: Kästchenbild mit waagerechter Spiegelachse, rows: [.b.., .bbb, ...., ....], axis: horizontal }
    answer: [B3, C3, D3, B4]
    help: [Die Achse liegt hier waagerecht wie das Ufer an einem See., 'Was direkt über der Achse liegt, kommt direkt darunter.']
    solution: [Die drei Kästchen an der Achse spiegeln sich direkt darunter., Das Kästchen ganz oben landet in derselben Spalte **ganz unten**.]
    solutionFigure: { type: grid, label: Fertiges Spiegelbild, rows: [.b.., .bbb, .bbb, .b..], axis: horizontal }
    altRoute: { format: tapImage, prompt: Spiegle dieses eine Kästchen nach unten., figure: { type: grid, label: Ein Kästchen über der Spiegelachse, rows: [.b.., ....], axis: horizontal }, answer: [B2], help: [Es bleibt in seiner Spalte.], solution: [Das Spiegelbild liegt **direkt darunter**.] }
  - id: bauplan-lesen
    difficulty: 3
    format: singleChoice
    prompt: Ein Bauplan nennt die Höhe jedes Turms. Welcher Plan passt?
    figure: { type: cubeBuilding, heights: [[2, 3, 1]] }
    correct: { label: 'Plan 2, 3, 1', figure: { type: grid, label: Bauplan, rows: ['231'] } }
    wrong:
      - { label: 'Plan 3, 2, 1', figure: { type: grid, label: Bauplan, rows: ['321'] } }
      - { label: 'Plan 2, 3, 2', figure: { type: grid, label: Bauplan, rows: ['232'] } }
    help: [Gehe die Türme von links nach rechts durch., 'Wo steht der höchste Turm und wo der niedrigste?']
    solution: ['Links stehen 2 Würfel, in der Mitte 3 und rechts steht einer.', 'Der Bauplan heißt **2, 3, 1**.']
    altRoute: { format: numberInput, prompt: 'Wie viele Würfel hat der Turm in der Mitte?', figure: { type: cubeBuilding, heights: [[2, 3, 1]] }, answer: 3, help: [Zähle von unten nach oben.], solution: [In der Mitte stehen **3** Würfel übereinander.] }
  - id: koerper-nach-flaechen
    difficulty: 3
    format: dragOrder
    prompt: Ordne nach der Anzahl der Flächen. Beginne mit den wenigsten.
    figure: { type: shapes, shapes: [{ shape: cylinder, color: green }, { shape: cube, color: red }, { shape: sphere, color: blue }] }
    order: [Kugel, Zylinder, Würfel]
    help: [Auch eine gewölbte Fläche zählt mit., Hinter jeder Kante beginnt eine neue Fläche.]
    solution: [Die **Kugel** hat eine einzige Fläche., Der **Zylinder** hat 3 Flächen. Der **Würfel** hat 6 Flächen.]
    altRoute: { format: numberInput, prompt: 'Wie viele Flächen hat eine geschlossene Dose?', figure: (Dose) @tin-can, answer: 3, help: ['Denke an oben, unten und ringsherum.'], solution: ['Deckel, Boden und die gewölbte Seite sind **3** Flächen.'] }
  - id: zwei-wuerfel-zusammen
    difficulty: 3
    format: clozeSelect
    prompt: Zwei Würfel werden zusammengeklebt. Welcher Körper entsteht?
    figure: { type: cubeBuilding, heights: [[1, 1]] }
    text: Es entsteht ein _.
    gaps: [[Quader, Würfel, Zylinder]]
    help: ['Sind beim neuen Körper noch alle Kanten gleich lang?', Er sieht aus wie ein Schuhkarton.]
    solution: [Der neue Körper ist doppelt so lang wie hoch. Er ist also kein Würfel., Seine Flächen sind Rechtecke. Es ist ein **Quader**.]
    altRoute: { format: trueFalse, prompt: Zwei Quadrate nebeneinander ergeben wieder ein Quadrat., figure: { type: grid, label: Zwei Quadrate nebeneinander, rows: [...., .bb., ....] }, answer: false, help: [Vergleiche Länge und Höhe.], solution: [Die Form ist länger als hoch. Sie ist ein **Rechteck** und kein Quadrat.] }
altRoutes:
  - id: ueberall-rund
    format: tapImage
    prompt: Eine Kugel ist überall rund. Tippe sie an.
    figure: { type: shapes, shapes: [{ shape: cylinder, color: orange }, { shape: sphere, color: orange }] }
    answer: [sphere]
    help: [Suche den Körper ohne flache Stelle.]
    solution: [Rechts liegt die **Kugel**. Links steht ein Zylinder.]
  - id: ecken-des-quadrats
    format: numberInput
    prompt: So sieht ein Würfel von oben aus. Wie viele Ecken siehst du?
    figure: { type: shapes, shapes: [{ shape: square, color: blue }] }
    answer: 4
    help: [Zeige auf jede Spitze einmal.]
    solution: [Die obere Fläche hat **4** Ecken.]
  - id: herz-falten
    format: trueFalse
    prompt: Faltest du das Herz senkrecht in der Mitte, passen beide Hälften aufeinander.
    figure: { type: shapes, shapes: [{ shape: heart, color: red }] }
    answer: true
    help: [Vergleiche den linken Bogen mit dem rechten.]
    solution: [Nichts steht über. Die Faltlinie ist eine **Spiegelachse**.]
