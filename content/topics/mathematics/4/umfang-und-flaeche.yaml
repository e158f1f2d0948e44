title: Umfang und Fläche
order: 8
picture: framed-picture
competenceArea: Raum und Form
prerequisites: [mathematics-3-laengen-und-gewichte, mathematics-3-symmetrie-und-wuerfelgebaeude]
generators:
  - { name: countGridArea, difficulty: 1, rows: [{ rows: [gggg, gggg, gggg] }, { rows: [bb.., bb.., bbbb] }, { rows: [..o.., .ooo., ooooo] }, { rows: [vvvvv, .vvv., .vvv.] }, { rows: [rr.rr, rrrrr, .rrr., ..r..] }] }
  - { name: countGridPerimeter, difficulty: 1, rows: [{ rows: [bbb, bbb] }, { rows: [ggg, ggg, ggg] }, { rows: [ooooo, ooooo] }, { rows: [vv, vv] }, { rows: [rrrrr, rrrrr, rrrrr] }] }
  - { name: calculateRectanglePerimeter, difficulty: 1, count: 4, parameters: { lengths: [5, 9], widths: [2, 4], unit: cm } }

  - { name: countGridArea, difficulty: 2, rows: [{ rows: [bbbbbb, bb..bb, bb..bb, bbbbbb] }, { rows: [..ooo.., ..ooo.., ooooooo, ooooooo, .o...o.] }] }
  - { name: countGridPerimeter, difficulty: 2, rows: [{ rows: [g.., g.., ggg] }, { rows: [bbbb, .bb., .bb.] }, { rows: [o..., oo.., ooo., oooo] }, { rows: [..v.., vvvvv, ..v.., ..v..] }] }
  - { name: calculateRectanglePerimeter, difficulty: 2, count: 3, parameters: { lengths: [25, 60, 5], widths: [12, 24], unit: m } }
  - { name: calculateRectangleArea, difficulty: 2, count: 4, parameters: { lengths: [6, 9], widths: [3, 5], unit: cm } }

  - { name: countGridPerimeter, difficulty: 3, rows: [{ rows: [b..b, b..b, bbbb] }, { rows: [g.g, ggg, g.g] }, { rows: [o.o.o, ooooo, ooooo] }] }
  - { name: findRectangleSide, difficulty: 3, count: 5, parameters: { lengths: [12, 25], widths: [5, 11], unit: m } }
  - { name: calculateRectangleArea, difficulty: 3, count: 3, parameters: { lengths: [11, 12], widths: [6, 9], unit: m } }
exercises:
  - id: rand-oder-flaeche
    difficulty: 1
    format: sorting
    prompt: Geht es um den Umfang oder um die Fläche? Sortiere.
    groups: [{ category: Umfang, items: [Garten einzäunen, Bild einrahmen] }, { category: Fläche, items: [Wand streichen, Rasen säen, Boden fliesen] }]
    help: ['Arbeitest du nur am Rand entlang oder auch in der Mitte?', Im Wort Umfang steckt „um“ wie in „außen herum“.]
    solution: [Zaun und Rahmen laufen außen herum. Das ist der **Umfang**., 'Farbe, Rasen und Fliesen bedecken die ganze **Fläche**.']
    altRoute: { format: trueFalse, prompt: Ein Zaun steht am Rand eines Gartens., answer: true, help: [Der Zaun trennt den Garten von der Straße.], solution: [Der Zaun läuft **außen herum**.] }
  - id: groesste-flaeche
    difficulty: 1
    format: singleChoice
    prompt: Welche Figur hat den größten Flächeninhalt?
    figure: &threeShapes { type: grid, label: Drei Figuren, rows: [r......y.., r......y.., r.bbb..y.., r.bbb..yy.] }
    correct: die blaue
    wrong: [die rote, die gelbe]
    help: [Die höchste Figur muss nicht die größte sein., Zähle die Kästchen jeder Farbe.]
    solution: [Rot bedeckt 4 Kästchen und Gelb 5., Die **blaue** Figur bedeckt 6 Kästchen.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen bedeckt die gelbe Figur?', figure: *threeShapes, answer: 5, help: [Vergiss das Kästchen rechts unten nicht.], solution: [4 + 1 = **5**] }
  - id: dreieck-umfang
    difficulty: 1
    format: numberInput
    prompt: Eine Ameise läuft einmal um das Dreieck herum. Wie lang ist ihr Weg?
    equation: _ cm
    figure: { type: drawing, label: 'Dreieck mit den Seiten 3 cm, 4 cm und 5 cm', width: 300, height: 170, svg: '<path d="M80 15V135H240Z" fill="#DFF2DC" stroke="#2E7D32" stroke-width="3" stroke-linejoin="round"/><g font-size="20" text-anchor="middle" fill="#222"><text x="48" y="82">3 cm</text><text x="160" y="161">4 cm</text><text x="190" y="66">5 cm</text></g>' }
    answer: 12
    help: [Die Ameise läuft an jeder Seite genau einmal entlang., Addiere die drei Längen.]
    solution: [3 cm + 4 cm + 5 cm = 12 cm, Der Umfang beträgt **12 cm**.]
    altRoute: { format: numberInput, prompt: 'Wie lang sind die ersten beiden Seiten zusammen?', equation: 3 cm + 4 cm = _ cm, answer: 7, help: [Lege beide Strecken hintereinander.], solution: [3 cm + 4 cm = **7 cm**] }
  - id: sandkasten
    difficulty: 1
    format: numberInput
    prompt: Ein quadratischer Sandkasten bekommt rundherum einen Rand aus Holz. Wie lang ist der Rand?
    equation: _ m
    figure: { type: drawing, label: Quadrat mit einer Seite von 3 m, width: 300, height: 160, svg: '<rect x="90" y="8" width="120" height="120" fill="#FCE8B2" stroke="#8D5A2B" stroke-width="5"/><text x="150" y="154" font-size="20" text-anchor="middle" fill="#222">3 m</text>' }
    answer: 12
    help: [Beim Quadrat sind alle Seiten gleich lang., Nimm 3 m für jede Seite.]
    solution: [Der Sandkasten hat 4 gleiche Seiten., 4 · 3 m = **12 m**]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten hat ein Quadrat?', figure: { type: shapes, shapes: [{ shape: square, color: yellow }] }, answer: 4, help: [Fahre den Rand mit dem Finger nach.], solution: [Es hat **4** Seiten.] }
  - id: gleich-grosse-figuren
    difficulty: 1
    format: trueFalse
    prompt: Beide Figuren haben denselben Flächeninhalt.
    figure: &equalAreas { type: grid, label: Zwei Figuren, rows: [gg..o.., gg..oo., gg..ooo] }
    answer: true
    help: [Die Form ist für den Flächeninhalt egal., Vergleiche nur die Anzahl der Kästchen.]
    solution: [Jede Figur bedeckt 6 Kästchen., Der Satz stimmt. Die Flächen sind **gleich groß**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen hat die Treppe?', figure: *equalAreas, answer: 6, help: [Zähle Stufe für Stufe.], solution: [1 + 2 + 3 = **6**] }
  - id: fehlende-fliesen
    difficulty: 1
    format: clozeSelect
    prompt: Die blauen Fliesen liegen schon. Der ganze Boden soll bedeckt werden.
    figure: &tiles { type: grid, label: Boden mit Fliesen, rows: [bbbbb, bbbb., bb...] }
    text: Es fehlen noch _ Fliesen. Der ganze Boden hat dann _ Fliesen.
    gaps: [[4, 3, 5], [15, 11, 16]]
    help: [Auf jedes weiße Kästchen kommt eine Fliese., Der ganze Boden hat 3 gleich lange Reihen.]
    solution: [Es sind noch **4** Kästchen weiß., 3 · 5 = **15**]
    altRoute: { format: numberInput, prompt: 'Wie viele Fliesen hat die oberste Reihe?', figure: *tiles, answer: 5, help: [Zähle oben von links nach rechts.], solution: [Eine volle Reihe hat **5** Fliesen.] }
  - id: halbe-kaestchen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kästchen groß ist die grüne Fläche? Rechne auch die halben mit.
    figure: &halfSquares { type: drawing, label: 'Grüne Kästchen. Obere Reihe: halb, ganz, ganz, halb. Untere Reihe: ganz, ganz, ganz, ganz', width: 300, height: 120, svg: '<path d="M50 110V60L100 10H200L250 60V110Z" fill="#A5D6A7" stroke="#2E7D32" stroke-width="3"/><path d="M50 10H250M50 60H250M50 110H250M50 10V110M100 10V110M150 10V110M200 10V110M250 10V110" fill="none" stroke="#667" stroke-width="1"/>' }
    answer: 7
    help: [Zähle zuerst die ganz gefärbten Kästchen., Zwei Dreiecke ergeben zusammen ein Kästchen.]
    solution: [Es sind 6 ganze und 2 halbe Kästchen., 6 + 1 = **7**]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen sind nur halb gefärbt?', figure: *halfSquares, answer: 2, help: [Suche die schrägen Linien.], solution: [Oben sind **2** Kästchen halb gefärbt.] }
  - id: runden-um-den-sportplatz
    difficulty: 2
    format: numberInput
    prompt: Ein rechteckiger Sportplatz ist 90 m lang und 60 m breit. Esra läuft zweimal außen herum. Wie weit läuft sie?
    equation: _ m
    figure: (Läuferin) @woman-running-medium
    answer: 600
    help: [Zu einer Runde gehören zwei lange und zwei kurze Seiten., Verdopple am Ende die Länge einer Runde.]
    solution: [90 m + 60 m + 90 m + 60 m = 300 m, 2 · 300 m = **600 m**]
    altRoute: { format: numberInput, prompt: 'Wie lang ist eine Runde?', equation: 90 + 60 + 90 + 60 = _, answer: 300, help: [Rechne 90 + 60 und verdopple.], solution: [2 · 150 = **300**] }
  - id: rechnung-zum-umfang
    difficulty: 2
    format: multipleChoice
    prompt: Mit welchen Rechnungen findest du den Umfang dieses Rechtecks?
    figure: &sevenByFour { type: grid, label: Rechteck, rows: [vvvvvvv, vvvvvvv, vvvvvvv, vvvvvvv] }
    correct: [7 + 4 + 7 + 4, 2 · 7 + 2 · 4]
    wrong: [7 · 4, 7 + 4]
    help: [Gehe einmal um das Rechteck und nenne jede Seitenlänge., Jede Länge muss zweimal in der Rechnung stecken.]
    solution: ['**7 + 4 + 7 + 4** = 22', '**2 · 7 + 2 · 4** = 22', Mit 7 · 4 berechnest du den Flächeninhalt.]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten des Rechtecks sind 7 Kästchen lang?', figure: *sevenByFour, answer: 2, help: [Schau oben und unten.], solution: [Es gibt **2** lange Seiten.] }
  - id: quadrat-aus-schnur
    difficulty: 2
    format: numberInput
    prompt: Du legst aus einer 36 cm langen Schnur ein Quadrat. Wie lang ist eine Seite?
    equation: _ cm
    figure: (Wolle) @yarn
    answer: 9
    help: [Die ganze Schnur ist der Umfang., Verteile die Länge auf vier gleiche Seiten.]
    solution: ['36 cm : 4 = **9 cm**', 'Die Probe: 4 · 9 cm = 36 cm']
    altRoute: { format: numberInput, prompt: 'Ein Quadrat hat 8 cm Umfang. Wie lang ist eine Seite?', equation: _ cm, answer: 2, help: ['Welche Zahl ergibt viermal genommen 8?'], solution: ['8 cm : 4 = **2 cm**'] }
  - id: flaechen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Figuren nach ihrem Flächeninhalt. Beginne mit der kleinsten.
    figure: &flowerBeds { type: grid, label: Drei Figuren, rows: [rrr.b...ggg, r.r.bb..ggg, rrr.bbb.ggg] }
    order: [Blau, Rot, Grün]
    help: [Alle Figuren sind gleich hoch und gleich breit. Zähle also genau., Ein Loch gehört nicht zur Fläche.]
    solution: ['Blau hat 6 Kästchen, Rot 8 und Grün 9.', 'Die Reihenfolge: **Blau, Rot, Grün**']
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen sind rot?', figure: *flowerBeds, answer: 8, help: [Vom vollen Quadrat fehlt nur die Mitte.], solution: [9 − 1 = **8**] }
  - id: meterquadrat-schaetzen
    difficulty: 2
    format: singleChoice
    prompt: Ein Meterquadrat ist 1 m lang und 1 m breit. Was ist ungefähr 2 Meterquadrate groß?
    correct: Zimmertür @door
    wrong: [Schulheft @notebook, Stadion @stadium]
    help: [Lege in Gedanken zwei Meterquadrate aneinander., Das Rechteck ist etwas länger als ein Erwachsener.]
    solution: [Zwei Meterquadrate sind zusammen 2 m lang und 1 m breit., So groß ist ungefähr eine **Zimmertür**.]
    altRoute: { format: trueFalse, prompt: Ein Schulheft ist ungefähr 1 m breit., answer: false, help: [Ein Meter ist ein sehr großer Schritt.], solution: [Ein Heft ist nur etwa **20 cm** breit.] }
  - id: sechseck-umfang
    difficulty: 2
    format: numberInput
    prompt: Jede Seite dieser Fliese ist 15 cm lang. Wie groß ist ihr Umfang?
    equation: _ cm
    figure: &hexagon { type: shapes, shapes: [{ shape: hexagon, color: orange }] }
    answer: 90
    help: [Zähle zuerst die Seiten der Fliese., Bei gleich langen Seiten hilft eine Malaufgabe.]
    solution: [Die Fliese hat 6 Seiten., 6 · 15 cm = **90 cm**]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten hat die Fliese?', figure: *hexagon, answer: 6, help: [Halte einen Finger an die erste Seite.], solution: [Sie hat **6** Seiten.] }
  - id: gleiche-flaeche-gleicher-umfang
    difficulty: 3
    format: trueFalse
    prompt: Figuren mit demselben Flächeninhalt haben immer auch denselben Umfang.
    figure: &fourSquares { type: grid, label: Quadrat und Streifen, rows: [bb....., bb.oooo] }
    answer: false
    help: [Beide Figuren im Bild bestehen aus 4 Kästchen., Zähle bei beiden die Kästchenseiten am Rand.]
    solution: [Das Quadrat hat 8 Kästchenseiten am Rand. Der Streifen hat 10., Der Satz stimmt nicht. Der Umfang kann **verschieden** sein.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchenseiten hat der Rand des langen Streifens?', figure: *fourSquares, answer: 10, help: [Denke auch an die beiden Enden.], solution: [4 + 1 + 4 + 1 = **10**] }
  - id: groesstes-gehege
    difficulty: 3
    format: singleChoice
    prompt: Mit 16 m Zaun baust du ein rechteckiges Gehege. Bei welchen Seitenlängen haben die Kaninchen am meisten Platz?
    figure: (Kaninchen) @rabbit
    correct: 4 m und 4 m
    wrong: [5 m und 3 m, 6 m und 2 m, 7 m und 1 m]
    help: [Der Zaun ist immer gleich lang. Der Platz darin nicht., Multipliziere bei jedem Gehege Länge und Breite.]
    solution: ['Die länglichen Gehege haben 7, 12 und 15 Meterquadrate.', 'Bei **4 m und 4 m** sind es die meisten: 4 · 4 = 16']
    altRoute: { format: numberInput, prompt: 'Dieses Gehege ist 6 m lang und 2 m breit. Wie viele Meterquadrate hat es?', figure: { type: grid, label: Gehege, rows: [gggggg, gggggg] }, answer: 12, help: [Jedes Kästchen ist ein Meterquadrat.], solution: [2 · 6 = **12**] }
  - id: seiten-verdoppeln
    difficulty: 3
    format: clozeSelect
    prompt: Beim großen Quadrat ist jede Seite doppelt so lang wie beim kleinen.
    figure: &twoSquares { type: grid, label: Zwei Quadrate, rows: [...gggg, ...gggg, bb.gggg, bb.gggg] }
    text: Der Umfang ist _ so groß. Der Flächeninhalt ist _ so groß.
    gaps: [[doppelt, viermal], [viermal, doppelt, achtmal]]
    help: [Bestimme beide Umfänge und vergleiche sie., 'Wie oft passt das kleine Quadrat in das große?']
    solution: [Der Umfang wächst von 8 auf 16 Kästchenseiten. Er ist **doppelt** so groß., Die Fläche wächst von 4 auf 16 Kästchen. Sie ist **viermal** so groß.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen hat das große Quadrat?', figure: *twoSquares, answer: 16, help: [Es hat 4 gleiche Reihen.], solution: [4 · 4 = **16**] }
  - id: zaun-mit-tor
    difficulty: 3
    format: numberInput
    prompt: Wie viel kostet der Zaun?
    equation: _ €
    figure: { type: text, picture: seedling, isSpoken: true, text: Ein rechteckiger Garten ist 12 m lang und 9 m breit. Er wird eingezäunt. Für den Eingang bleiben 2 m frei. Ein Meter Zaun kostet 20 €. }
    answer: 800
    help: [Berechne den Umfang und ziehe den Eingang ab., Nimm die übrigen Meter mal den Preis.]
    solution: [12 m + 9 m + 12 m + 9 m = 42 m, 42 m − 2 m = 40 m, 40 · 20 € = **800 €**]
    altRoute: { format: numberInput, prompt: 'Ein Rechteck ist 12 m lang und 9 m breit. Wie groß ist sein Umfang?', equation: _ m, answer: 42, help: [Verdopple 12 + 9.], solution: [2 · 21 m = **42 m**] }
  - id: zimmer-mit-ecke
    difficulty: 3
    format: numberInput
    prompt: Wie viele Meterquadrate bedecken den Boden dieses Zimmers?
    figure: { type: drawing, label: 'Zimmer aus zwei Rechtecken: links 3 m breit und 5 m lang, rechts 4 m breit und 2 m lang', width: 300, height: 180, svg: '<path d="M60 28H135V103H235V153H60Z" fill="#FCE8B2" stroke="#8D5A2B" stroke-width="3"/><path d="M135 103V153" stroke="#8D5A2B" stroke-width="2" stroke-dasharray="6 4"/><g font-size="19" text-anchor="middle" fill="#222"><text x="97" y="20">3 m</text><text x="34" y="97">5 m</text><text x="187" y="95">4 m</text><text x="261" y="135">2 m</text></g>' }
    answer: 23
    help: [Die gestrichelte Linie zerlegt das Zimmer in zwei Rechtecke., Berechne beide Flächen einzeln und addiere sie.]
    solution: ['Links: 3 · 5 = 15', 'Rechts: 4 · 2 = 8', 15 + 8 = **23**]
    solutionFigure: &room { type: grid, label: Zimmer mit Meterquadraten, rows: [ooo...., ooo...., ooo...., ooobbbb, ooobbbb] }
    altRoute: { format: numberInput, prompt: 'Wie viele Meterquadrate hat der blaue Teil?', figure: *room, answer: 8, help: [Er hat 2 Reihen.], solution: [2 · 4 = **8**] }
  - id: ecke-wegnehmen
    difficulty: 3
    format: singleChoice
    prompt: Du schneidest das gelbe Kästchen vom großen Quadrat ab. Was passiert mit dem Umfang?
    figure: &corner { type: grid, label: Quadrat mit gelber Ecke, rows: [bby, bbb, bbb] }
    correct: Er bleibt gleich.
    wrong: [Er wird kleiner., Er wird größer.]
    help: ['Wie viele Kästchenseiten verschwinden vom Rand?', 'Wie viele blaue Seiten liegen danach neu am Rand?']
    solution: [2 Seiten fallen weg und 2 neue kommen dazu., Der Umfang **bleibt gleich**. Nur die Fläche wird kleiner.]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten des gelben Kästchens liegen außen am Rand?', figure: *corner, answer: 2, help: [Dort berührt es kein blaues Kästchen.], solution: [Oben und rechts liegen **2** Seiten am Rand.] }
  - id: terrasse-platten
    difficulty: 3
    format: numberInput
    prompt: Eine rechteckige Terrasse ist 3 m lang und 2 m breit. Wie viele quadratische Platten mit 50 cm Seitenlänge brauchst du dafür?
    answer: 24
    help: [{ text: Auf einen Meter passen 2 Platten nebeneinander., figure: { type: grid, label: Ein Meterquadrat aus Platten, rows: [oo, oo] } }, Bestimme die Platten einer Reihe und die Zahl der Reihen.]
    solution: [In die Länge passen 6 Platten und in die Breite 4., 4 · 6 = **24**]
    altRoute: { format: numberInput, prompt: 'Wie viele Platten zu 50 cm ergeben eine 3 m lange Reihe?', answer: 6, help: [Zähle in Schritten von 50 cm bis 300 cm.], solution: ['**6** · 50 cm = 3 m'] }
  - id: von-der-flaeche-zum-umfang
    difficulty: 3
    format: numberInput
    prompt: Ein Quadrat besteht aus 49 Zentimeterquadraten. Wie groß ist sein Umfang?
    equation: _ cm
    answer: 28
    help: ['Welche Zahl ergibt mit sich selbst malgenommen 49?', So lang ist jede der vier Seiten.]
    solution: [7 · 7 = 49, 4 · 7 cm = **28 cm**]
    altRoute: { format: singleChoice, prompt: 'Welche Aufgabe ergibt 49?', correct: 7 · 7, wrong: [6 · 6, 8 · 8], help: [Das Ergebnis ist ungerade.], solution: ['**7 · 7** = 49'] }
  - id: rechtecke-aus-24
    difficulty: 3
    format: multipleChoice
    prompt: Welche Rechtecke kannst du aus genau 24 Zentimeterquadraten legen? Wähle die Seitenlängen.
    correct: [6 cm und 4 cm, 8 cm und 3 cm, 12 cm und 2 cm]
    wrong: [7 cm und 5 cm, 20 cm und 4 cm]
    help: [Hier geht es um den Flächeninhalt., Prüfe jedes Paar mit einer Malaufgabe.]
    solution: ['**6 · 4** = 24', '**8 · 3** = 24', '**12 · 2** = 24']
    altRoute: { format: numberInput, prompt: 'Aus wie vielen Quadraten besteht dieses Rechteck?', figure: { type: grid, label: Rechteck, rows: [gggggggg, gggggggg, gggggggg] }, answer: 24, help: [Nimm eine Reihe mal 3.], solution: [3 · 8 = **24**] }
