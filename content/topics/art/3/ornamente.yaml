title: Ornamente
order: 3
picture: art-rosette
competenceArea: Gestalten
prerequisites: [art-1-muster]
exercises:
  - id: ornament-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Ein Ornament ist ein Schmuckmuster. Welches Bild zeigt eines?
    correct: (Fliesen) @art-tiles
    wrong: [(Strand) @art-coast, (Kind) @art-portrait]
    help: [In einem Muster kehrt eine Form immer wieder., Wo siehst du dieselbe Form neunmal?]
    solution: [Auf den **Fliesen** wiederholt sich ein Stern., So ein geordnetes Schmuckmuster heißt Ornament.]
    altRoute: wiederholung
  - id: arten
    difficulty: 1
    format: matchPairs
    prompt: Wie sind diese Ornamente angeordnet? Verbinde.
    pairs: [[(Ranke) @art-vine, als Band], [(Rosette) @art-rosette, im Kreis], [(Fliesen) @art-tiles, in vielen Reihen]]
    help: [Achte auf die äußere Form jedes Ornaments., Eines ist lang und schmal.]
    solution: [Die Ranke läuft **als Band**. Die Rosette ist **im Kreis** angeordnet., Die Fliesen füllen **in vielen Reihen** eine Fläche.]
    altRoute: guertel
  - id: blaetter-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie oft wiederholt sich das gelbe Blütenblatt in dieser Rosette?
    figure: (Rosette) @art-rosette
    answer: 6
    help: [Beginne beim Blatt ganz oben., Zähle einmal im Kreis herum.]
    solution: [Die Blätter stehen in gleichem Abstand um die Mitte., Es sind **6** gleiche Blätter.]
    altRoute:
      format: numberInput
      prompt: Wie viele Blütenblätter hat diese kleine Rosette?
      figure: { type: drawing, label: Eine kleine Rosette, width: 300, height: 130, svg: '<circle cx="150" cy="65" r="60" fill="#153F73"/><path d="M150 65q-24-28 0-54 24 26 0 54q28-24 54 0-26 24-54 0q24 28 0 54-24-26 0-54q-28 24-54 0 26-24 54 0z" fill="#FDE021"/><circle cx="150" cy="65" r="10" fill="#E02127"/>' }
      answer: 4
      help: [Lass einen Finger auf dem ersten Blatt liegen.]
      solution: [Es sind **4** Blätter. Mit dem Finger am Start zählst du keines doppelt.]
  - id: ranke
    difficulty: 1
    format: trueFalse
    prompt: Dieses Ornament hat eine Pflanze zum Vorbild.
    figure: (Ornament) @art-vine
    answer: true
    help: [Schau auf die kleinen Formen an der Wellenlinie., Wo hast du so etwas draußen gesehen?]
    solution: [Der Satz stimmt. An einem Stängel sitzen Blätter., So ein Ornament heißt **Ranke**.]
    altRoute: natur
  - id: band-weiter
    difficulty: 1
    format: singleChoice
    prompt: Welche Form setzt dieses Schmuckband fort?
    figure: { type: shapes, shapes: [{ shape: rhombus, color: blue }, { shape: circle, color: orange }, { shape: star, color: red }, { shape: rhombus, color: blue }, { shape: circle, color: orange }, { shape: placeholder }] }
    correct: { label: Stern, figure: { type: shapes, shapes: [{ shape: star, color: red }] } }
    wrong: [{ label: Raute, figure: { type: shapes, shapes: [{ shape: rhombus, color: blue }] } }, { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: orange }] } }]
    help: [Drei Formen kehren immer wieder., Was folgt am Anfang auf die runde Form?]
    solution: ['Das Band wiederholt Raute, Kreis und Stern.', Nach dem Kreis kommt der **Stern**.]
    altRoute: motiv-laenge
  - id: zufall
    difficulty: 1
    format: trueFalse
    prompt: In diesem Ornament sind die Sterne ohne Ordnung verstreut.
    figure: (Fliesen) @art-tiles
    answer: false
    help: [Vergleiche die Abstände zwischen den Sternen., Kannst du gerade Reihen entdecken?]
    solution: [Der Satz stimmt nicht. Die Sterne stehen in Reihen mit gleichem Abstand., Ein Ornament folgt einer **Regel**.]
    altRoute: wiederholung
  - id: motiv-finden
    difficulty: 1
    format: clozeSelect
    prompt: Die Form, die sich in einem Ornament wiederholt, heißt Motiv. Ergänze.
    figure: (Ornament) @art-vine
    text: Das Motiv ist hier ein _.
    gaps: [[Blatt, Stern, Dreieck]]
    help: [Was hängt viermal an der Linie?, Die Form ist grün und läuft spitz zu.]
    solution: [An der Wellenlinie kehrt eine Form immer wieder., Das Motiv ist ein **Blatt**.]
    altRoute: natur
  - id: mosaik
    difficulty: 1
    format: singleChoice
    prompt: Ein Mosaik wird aus vielen kleinen Steinen gelegt. Welches Bild zeigt eines?
    correct: { label: Raute, figure: (Raute) @art-mosaic }
    wrong: [{ label: Blüte, figure: (Blüte) @art-rosette }, { label: Wellen, figure: (Wellen) @art-waves }]
    help: [Zwischen den Steinen bleiben schmale Fugen., Suche lauter kleine Vierecke.]
    solution: [Die bunte **Raute** besteht aus kleinen Steinen., Mit solchen Mosaiken schmückten schon die Römer ihre Böden.]
    altRoute:
      format: trueFalse
      prompt: Dieses Bild ist aus vielen kleinen Teilen zusammengesetzt.
      figure: (Raute) @art-mosaic
      answer: true
      help: [Schau auf die hellen Linien dazwischen.]
      solution: [Der Satz stimmt. Jedes Viereck ist ein Steinchen.]
  - id: maeander
    difficulty: 2
    format: singleChoice
    prompt: Der Mäander ist ein Band, das sich in rechten Winkeln windet. Welches Ornament ist ein Mäander?
    correct: { label: Hakenband, figure: (Hakenband) @art-meander }
    wrong: [{ label: Ranke, figure: (Ranke) @art-vine }, { label: Schleifenband, figure: (Schleifenband) @art-line-loops }]
    help: [Ein rechter Winkel sieht aus wie die Ecke eines Heftes., Suche ein Band ganz ohne Bögen.]
    solution: [Das **Hakenband** biegt immer eckig ab., Dieser Mäander schmückte viele Vasen im alten Griechenland.]
    altRoute: lineal
  - id: pflanzlich-geometrisch
    difficulty: 2
    format: sorting
    prompt: Stammt das Motiv von Pflanzen oder aus der Geometrie? Sortiere.
    groups:
      - { category: Pflanzen, items: [(Ranke) @art-vine, (Blatt) @art-print-leaf] }
      - { category: Geometrie, items: [(Mäander) @art-meander, (Karos) @art-checks, (Zickzack) @art-zigzags] }
    help: [Was könnte im Garten wachsen?, Was kannst du mit dem Lineal zeichnen?]
    solution: [Ranke und Blatt haben **Pflanzen** zum Vorbild., 'Mäander, Karos und Zickzack stammen aus der **Geometrie**.']
    altRoute: lineal
  - id: spiegeln
    difficulty: 2
    format: tapImage
    prompt: Beide Hälften sollen Spiegelbilder sein. Tippe auf das Kästchen, das noch Farbe braucht.
    figure: { type: grid, label: Ein Ornament mit Spiegelachse, axis: vertical, rows: [b..b, .rr., orr., b..b] }
    answer: [D3]
    help: [Vergleiche jede Reihe links und rechts der Linie., Ein Kästchen hat noch keinen Partner.]
    solution: [Das orange Kästchen liegt links außen in der dritten Reihe., Sein Spiegelbild gehört **rechts außen** in dieselbe Reihe.]
    solutionFigure: { type: grid, label: Das fertige Ornament, axis: vertical, rows: [b..b, .rr., orro, b..b] }
    altRoute: spiegel-farbe
  - id: borte
    difficulty: 2
    format: sequenceRhythm
    prompt: Setze die Borte fort. Tippe die nächsten vier Farben.
    figure: { type: grid, label: Eine Borte, rows: ['byrybyry????'] }
    pads: [Rot @#E02127, Gelb @#FDE021, Blau @#2369C0]
    answer: [Blau, Gelb, Rot, Gelb]
    help: [Wo beginnt das Muster neu?, Jedes zweite Kästchen hat dieselbe Farbe.]
    solution: [Vier Kästchen wiederholen sich., 'Es folgen wieder **Blau, Gelb, Rot, Gelb**.']
    altRoute: motiv-laenge
  - id: werkzeug
    difficulty: 2
    format: multipleChoice
    prompt: Dein Motiv soll zwanzigmal genau gleich aussehen. Welche Werkzeuge geben die Form vor?
    correct: [Stempel @art-potato-stamp, Schablone @art-stencil]
    wrong: [Pinsel @art-brush-round, Wachsmalstift @crayon]
    help: [Aus freier Hand wird jede Form etwas anders., In welchen Dingen ist das Motiv schon zu sehen?]
    solution: ['**Stempel und Schablone** geben die Form vor.', So wiederholst du ein Motiv ganz genau.]
    altRoute:
      format: singleChoice
      prompt: Du tupfst zweimal Farbe durch diese Pappe. Was entsteht beim zweiten Mal?
      figure: (Pappe mit Loch) @art-stencil
      correct: Stern @art-print-star
      wrong: [Blatt @art-print-leaf]
      help: [Das Loch verändert sich nicht.]
      solution: [Es entsteht jedes Mal derselbe **Stern**.]
  - id: teller
    difficulty: 2
    format: singleChoice
    prompt: Ein rundes Fenster soll von der Mitte aus geschmückt werden. Welches Ornament ist dafür gemacht?
    correct: Rosette @art-rosette
    wrong: [Mäander @art-meander, Ranke @art-vine]
    help: [Zwei der Ornamente laufen von links nach rechts., Welches hat einen Mittelpunkt?]
    solution: [Die **Rosette** wächst von der Mitte nach außen., Viele alte Kirchen haben solche runden Fenster.]
    altRoute: guertel
  - id: motiv-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Aus wie vielen Kästchen besteht das kürzeste Stück, das sich in diesem Band wiederholt?
    figure: { type: grid, label: Ein Band, rows: [vvogvvogvvog] }
    answer: 4
    help: [Sprich die Farben und achte auf den Neubeginn., Die doppelte Farbe zählt zweimal.]
    solution: ['Das Stück heißt Violett, Violett, Orange, Grün.', Es hat **4** Kästchen.]
    altRoute: motiv-laenge
  - id: symmetrisch
    difficulty: 2
    format: trueFalse
    prompt: Wenn du dieses Ornament an der Linie faltest, passen beide Hälften genau aufeinander.
    figure: { type: grid, label: Ein Ornament, axis: vertical, rows: [..gg.., .gyyg., gyrryg, .gyyg., ..gg..] }
    answer: true
    help: [Gehe von der Linie aus nach beiden Seiten., Triffst du links und rechts dieselben Farben?]
    solution: [Der Satz stimmt. Jedes Kästchen hat ein Spiegelbild., Das Ornament ist **symmetrisch**.]
    altRoute: spiegel-farbe
  - id: fehler-fliese
    difficulty: 3
    format: tapImage
    prompt: In diesem Mosaik wurde ein Stein vertauscht. Tippe ihn an.
    figure: { type: grid, label: Ein Mosaik, rows: [bbybb, byryb, yrgry, byrrb, bbybb] }
    answer: [D4]
    help: [Das Mosaik soll links und rechts gleich sein., Vergleiche auch die zweite Reihe mit der vierten.]
    solution: [Die gelben Steine sollen eine geschlossene Raute bilden., In der vierten Reihe liegt **rechts ein roter Stein** statt eines gelben.]
    solutionFigure: { type: grid, label: Das Mosaik ohne Fehler, rows: [bbybb, byryb, yrgry, byryb, bbybb] }
    altRoute:
      format: trueFalse
      prompt: Diese Reihe aus dem Mosaik sieht von links und von rechts gleich aus.
      figure: { type: grid, label: Eine Reihe des Mosaiks, rows: [byrrb] }
      answer: false
      help: [Vergleiche den zweiten Stein mit dem vorletzten.]
      solution: [Der Satz stimmt nicht. Links liegt **Gelb** und rechts an derselben Stelle **Rot**.]
  - id: drehung
    difficulty: 3
    format: singleChoice
    prompt: Das Herz wird immer gleich weit gedreht. Wie liegt das nächste?
    figure: { type: shapes, shapes: [{ shape: heart, color: red }, { shape: heart, color: red, rotationDegrees: 90 }, { shape: heart, color: red, rotationDegrees: 180 }, { shape: placeholder }] }
    correct: { label: Spitze rechts, figure: { type: shapes, shapes: [{ shape: heart, color: red, rotationDegrees: 270 }] } }
    wrong: [{ label: Spitze links, figure: { type: shapes, shapes: [{ shape: heart, color: red, rotationDegrees: 90 }] } }, { label: Spitze unten, figure: { type: shapes, shapes: [{ shape: heart, color: red }] } }]
    help: [Verfolge nur die Spitze des Herzens., Sie wandert wie ein Uhrzeiger.]
    solution: ['Die Spitze zeigt nach unten, nach links und nach oben.', Nach der nächsten Vierteldrehung ist die **Spitze rechts**.]
    altRoute: uhrzeiger
  - id: regeln
    difficulty: 3
    format: matchPairs
    prompt: Wie entsteht die zweite Fahne aus der ersten? Verbinde.
    pairs:
      - [{ label: zwei Fahnen nach rechts, figure: { type: drawing, label: Zwei Fahnen nach rechts, width: 100, height: 60, svg: '<path d="M14 54V6l28 13-24 11v24zM58 54V6l28 13-24 11v24z" fill="#2369C0"/>' } }, verschoben]
      - [{ label: Fahnen zueinander, figure: { type: drawing, label: Fahnen zueinander, width: 100, height: 60, svg: '<path d="M14 54V6l28 13-24 11v24zM86 54V6L58 19l24 11v24z" fill="#2369C0"/>' } }, gespiegelt]
      - [{ label: eine Fahne liegt, figure: { type: drawing, label: Eine Fahne liegt, width: 100, height: 60, svg: '<path d="M8 54V6l28 13-24 11v24zM46 18h48L81 46 70 22H46z" fill="#2369C0"/>' } }, gedreht]
    help: [Suche zuerst das Paar mit zwei genau gleichen Fahnen., Im Spiegel tauschen nur links und rechts.]
    solution: [Eine **verschobene** Fahne sieht aus wie die erste., Die **gespiegelte** zeigt zur anderen Seite. Die **gedrehte** liegt quer.]
    altRoute: uhrzeiger
  - id: spiegelband
    difficulty: 3
    format: sequenceRhythm
    prompt: Spiegle das Band an der Linie. Tippe die fehlenden Farben von links nach rechts.
    figure: { type: grid, label: Ein Band mit Spiegelachse, axis: vertical, rows: ['rbby????'] }
    pads: [Rot @#E02127, Blau @#2369C0, Gelb @#FDE021]
    answer: [Gelb, Blau, Blau, Rot]
    help: [An der Linie treffen sich zwei gleiche Farben., Lies die linke Hälfte rückwärts.]
    solution: [Beim Spiegeln kehrt sich die Reihenfolge um., 'Es folgen **Gelb, Blau, Blau, Rot**.']
    altRoute: spiegel-farbe
  - id: rosette-regel
    difficulty: 3
    format: clozeSelect
    prompt: Du hast eine Schablone für ein einziges Blütenblatt. Wie wird daraus diese Rosette?
    figure: (Rosette) @art-rosette
    text: Ich muss die Schablone immer wieder _.
    gaps: [[um die Mitte drehen, nach rechts schieben, nach unten schieben]]
    help: [Zeigen alle Blätter in dieselbe Richtung?, Denke an die Flügel einer Windmühle.]
    solution: [Durch Schieben entstünde ein gerades Band., Für die Rosette musst du die Schablone **um die Mitte drehen**.]
    altRoute: uhrzeiger
  - id: zehnte-form
    difficulty: 3
    format: singleChoice
    prompt: Dieses Band geht immer so weiter. Welche Form steht an der zehnten Stelle?
    figure: { type: shapes, shapes: [{ shape: star, color: yellow }, { shape: circle, color: blue }, { shape: heart, color: red }, { shape: star, color: yellow }, { shape: circle, color: blue }, { shape: heart, color: red }] }
    correct: Stern
    wrong: [Kreis, Herz]
    help: [Sechs Formen siehst du schon., Nach der neunten Form beginnt das Muster neu.]
    solution: [Die dritte Dreiergruppe endet an der neunten Stelle., An der zehnten steht wieder ein **Stern**.]
    altRoute:
      format: singleChoice
      prompt: Welche Form steht in diesem Band an der vierten Stelle?
      figure: { type: shapes, shapes: [{ shape: star, color: yellow }, { shape: circle, color: blue }, { shape: heart, color: red }, { shape: star, color: yellow }, { shape: circle, color: blue }, { shape: heart, color: red }] }
      correct: Stern
      wrong: [Herz]
      help: [Zähle von links bis vier.]
      solution: [Dort steht der **Stern**. Immer drei Stellen weiter kommt er wieder.]
  - id: band-planen
    difficulty: 3
    format: dragOrder
    prompt: Du gestaltest ein Schmuckband mit einer eigenen Schablone. Beginne mit dem ersten Schritt.
    figure: (Schablone) @art-stencil
    order: [Motiv auf Pappe zeichnen, Motiv ausschneiden, Schablone auflegen, Farbe hineintupfen, Schablone weiterrücken]
    help: [Zuerst musst du dein Werkzeug herstellen., Das zweite Motiv kommt erst nach dem ersten Abdruck.]
    solution: [Du zeichnest das Motiv und schneidest es aus., Dann legst du die Schablone auf und tupfst Farbe hinein. Danach rückst du sie weiter.]
    altRoute:
      format: singleChoice
      prompt: Was braucht eine Schablone, bevor du mit ihr drucken kannst?
      correct: ein Loch
      wrong: [einen Griff]
      help: [Die Farbe muss das Papier erreichen.]
      solution: [Sie braucht **ein Loch**. Darum schneidest du das Motiv zuerst aus.]
  - id: wiederholt-symmetrisch
    difficulty: 3
    format: trueFalse
    prompt: Die rechte Hälfte dieses Bandes ist das Spiegelbild der linken.
    figure: { type: grid, label: Ein Band aus zwei Treppen, axis: vertical, rows: [b..b.., bb.bb., bbbbbb] }
    answer: false
    help: [In welche Richtung steigen die beiden Treppen ab?, Im Spiegel müsste eine Treppe andersherum laufen.]
    solution: [Der Satz stimmt nicht. Beide Treppen zeigen in dieselbe Richtung., Das Motiv wurde **verschoben** und nicht gespiegelt.]
    altRoute:
      format: trueFalse
      prompt: Diese beiden Treppen steigen zur Linie hin ab.
      figure: { type: grid, label: Zwei Treppen, axis: vertical, rows: [b....b, bb..bb, bbbbbb] }
      answer: true
      help: [Gehe von jedem Rand zur Mitte.]
      solution: [Der Satz stimmt. So sehen **Spiegelbilder** aus.]
altRoutes:
  - id: wiederholung
    format: numberInput
    prompt: Wie oft kommt dieselbe Form in diesem Band vor?
    figure: { type: shapes, shapes: [{ shape: star, color: blue }, { shape: star, color: blue }, { shape: star, color: blue }, { shape: star, color: blue }] }
    answer: 4
    help: [Zähle die Sterne von links.]
    solution: [Der Stern steht **4** Mal in gleichem Abstand. So entsteht ein Ornament.]
  - id: guertel
    format: singleChoice
    prompt: Welches Ornament ist lang und schmal wie ein Gürtel?
    correct: Ranke @art-vine
    wrong: [Rosette @art-rosette]
    help: [Eines der beiden ist rund wie ein Teller.]
    solution: [Die **Ranke** ist ein Band. Die Rosette füllt einen Kreis.]
  - id: natur
    format: singleChoice
    prompt: Welchem Ding sieht dieses Ornament ähnlich?
    figure: (Ornament) @art-vine
    correct: Zweig @herb
    wrong: [Leiter @ladder]
    help: [Achte auf Farbe und Bögen.]
    solution: [Es ähnelt einem **Zweig** mit Blättern.]
  - id: motiv-laenge
    format: tapImage
    prompt: Das Band beginnt mit Blau. Tippe auf das Kästchen, bei dem es wieder von vorn beginnt.
    figure: { type: grid, label: Ein Band, rows: [byrby] }
    answer: [D1]
    help: [Suche das zweite blaue Kästchen.]
    solution: [Beim **vierten** Kästchen beginnt die Wiederholung. Das Stück davor kehrt immer wieder.]
  - id: lineal
    format: singleChoice
    prompt: Welches Band hat nur gerade Linien und Ecken?
    correct: Mäander @art-meander
    wrong: [Ranke @art-vine]
    help: [Fahre beide Linien mit dem Finger nach.]
    solution: [Der **Mäander** ist eckig. Die Ranke schwingt wie eine Pflanze.]
  - id: spiegel-farbe
    format: singleChoice
    prompt: Du faltest an der Linie. Welche Farbe landet auf dem Fragezeichen?
    figure: { type: grid, label: Vier Kästchen, axis: vertical, rows: ['ryy?'] }
    correct: Rot @#E02127
    wrong: [Gelb @#FDE021]
    help: [Außen trifft beim Falten auf außen.]
    solution: [Dort landet **Rot**. Spiegelbilder sind gleich weit von der Linie entfernt.]
  - id: uhrzeiger
    format: singleChoice
    prompt: Was wurde mit dem zweiten Herz gemacht?
    figure: { type: shapes, shapes: [{ shape: heart, color: red }, { shape: heart, color: red, rotationDegrees: 90 }] }
    correct: Es wurde gedreht.
    wrong: [Es wurde vergrößert.]
    help: [Wohin zeigen die beiden Spitzen?]
    solution: [Es wurde **gedreht**. Dabei ändert eine Form ihre Richtung.]
