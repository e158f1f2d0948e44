title: Grundfarben
order: 1
picture: art-overlap
competenceArea: Wahrnehmen
prerequisites: []
exercises:
  - id: rot-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den roten Klecks.
    figure: { type: swatches, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }] }
    answer: [Rot]
    help: [Denke an eine reife Erdbeere., { text: Das Feuerwehrauto hat dieselbe Farbe., figure: (Feuerwehrauto) @fire-engine }]
    solution: [Der letzte Klecks hat die Farbe einer Erdbeere., Das ist **Rot**. Rot ist eine Grundfarbe.]
    altRoute: wie-tomate
  - id: banane
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe hat die Banane?
    figure: (Banane) @banana
    correct: Gelb @#FDE021
    wrong: [Rot @#E02127, Blau @#2369C0]
    help: [Vergleiche jeden Klecks mit der Schale., Mit dieser Farbe malst du auch die Sonne.]
    solution: [Die Schale ist hell wie die Sonne., Sie hat die Grundfarbe **Gelb**.]
    altRoute: wie-zitrone
  - id: blau-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Farbe nimmt Lina?
    listen: Lina taucht ihren Pinsel in die blaue Farbe.
    correct: (Blau) @#2369C0
    wrong: [(Gelb) @#FDE021, (Rot) @#E02127]
    help: [Achte auf das Farbwort im Satz., Mit Linas Farbe kannst du das Meer malen.]
    solution: [Lina nimmt die Farbe des Meeres., Das ist die Grundfarbe **Blau**.]
    altRoute: wie-meer
  - id: dinge-und-farben
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Bild mit seiner Farbe.
    pairs: [[(Zitrone) @lemon, Gelb @#FDE021], [(Tomate) @tomato, Rot @#E02127], [(Hose) @jeans, Blau @#2369C0]]
    help: [Beginne mit dem hellsten Bild., Achte nur auf die größte Fläche jedes Bildes.]
    solution: [Die Zitrone ist **gelb** und die Tomate **rot**., Die Hose ist **blau**.]
    altRoute: wie-zitrone
  - id: herz-blau
    difficulty: 1
    format: trueFalse
    prompt: Dieses Herz ist blau.
    figure: { type: shapes, shapes: [{ shape: heart, color: yellow }] }
    answer: false
    help: [Blau ist die Farbe des Meeres., Sieht das Herz wie Meer oder wie Sonne aus?]
    solution: [Der Satz stimmt nicht., Das Herz ist **gelb** wie die Sonne.]
    altRoute: wie-meer
  - id: rot-gelb-sortieren
    difficulty: 1
    format: sorting
    prompt: Sortiere nach der Farbe.
    groups:
      - { category: Rot @#E02127, items: [(Erdbeere) @strawberry, (Apfel) @red-apple] }
      - { category: Gelb @#FDE021, items: [(Stern) @star, (Banane) @banana] }
    help: [Halte jedes Bild neben die beiden Kleckse., Passt die Farbe zur Sonne oder zur Feuerwehr?]
    solution: [Erdbeere und Apfel sind **rot**., Stern und Banane sind **gelb**.]
    altRoute: wie-tomate
  - id: drei-grundfarben
    difficulty: 1
    format: numberInput
    prompt: Das sind alle Grundfarben. Wie viele sind es?
    figure: { type: swatches, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }, { label: Blau, hex: '#2369C0' }] }
    answer: 3
    help: [Nenne jede Farbe laut., Strecke für jede Farbe einen Finger aus.]
    solution: ['Die Grundfarben heißen Gelb, Rot und Blau.', Es sind **3** Farben.]
    altRoute:
      format: numberInput
      prompt: Gelb und Rot sind Grundfarben. Wie viele Kleckse siehst du?
      figure: { type: swatches, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }] }
      answer: 2
      help: [Zeige auf jeden Klecks einmal.]
      solution: [Das sind **2** Grundfarben. Blau kommt noch dazu.]
  - id: dach-rot
    difficulty: 1
    format: trueFalse
    prompt: Das Dach in diesem Bild ist rot.
    figure: { type: diagram, picture: art-shape-house }
    answer: true
    help: [Das Dach ist das Dreieck oben auf dem Haus., Hat es die Farbe einer Tomate?]
    solution: [Der Satz stimmt., Das Dach ist **rot**. Die Wand darunter ist blau.]
    altRoute: wie-tomate
  - id: grundfarben-waehlen
    difficulty: 2
    format: multipleChoice
    prompt: Welche drei Farben sind die Grundfarben?
    correct: [Gelb @#FDE021, Rot @#E02127, Blau @#2369C0]
    wrong: [Grün @#1B9E4F, Orange @#F78B1F]
    help: [Zwei dieser Farben sind aus anderen gemischt., 'Denke an Zitrone, Tomate und Meer.']
    solution: [Grün und Orange sind Mischfarben., 'Die Grundfarben sind **Gelb, Rot und Blau**.']
    altRoute: im-bild-gruen
  - id: welche-fehlt
    difficulty: 2
    format: singleChoice
    prompt: Welche Grundfarbe fehlt hier?
    figure: { type: swatches, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }, { label: gesuchte Farbe }] }
    correct: Blau @#2369C0
    wrong: [Grün @#1B9E4F, Braun @#8D5A34]
    help: [Sage die drei Grundfarben auf., Mit der fehlenden Farbe malst du den Himmel.]
    solution: [Gelb und Rot sind schon da., Die dritte Grundfarbe ist **Blau**.]
    altRoute: im-bild-blau
  - id: keine-grundfarbe
    difficulty: 2
    format: tapImage
    prompt: Ein Klecks ist keine Grundfarbe. Tippe ihn an.
    figure: { type: swatches, swatches: [{ label: Rot, hex: '#E02127' }, { label: Grün, hex: '#1B9E4F' }, { label: Blau, hex: '#2369C0' }, { label: Gelb, hex: '#FDE021' }] }
    answer: [Grün]
    help: [Suche zuerst die drei Grundfarben., Übrig bleibt die Farbe der Wiese.]
    solution: ['Rot, Blau und Gelb sind Grundfarben.', '**Grün** ist eine Mischfarbe.']
    altRoute: im-bild-gruen
  - id: blaue-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Formen sind blau?
    figure: { type: shapes, columnCount: 4, shapes: [{ shape: star, color: blue }, { shape: circle, color: red }, { shape: heart, color: blue }, { shape: square, color: yellow }, { shape: triangle, color: red }, { shape: circle, color: blue }, { shape: star, color: yellow }, { shape: square, color: blue }] }
    answer: 4
    help: [Achte nur auf die Farbe., Zähle erst oben und dann unten weiter.]
    solution: [Oben sind Stern und Herz blau. Unten sind es Kreis und Quadrat., Das sind **4** blaue Formen.]
    altRoute:
      format: tapImage
      prompt: Tippe auf beide blauen Formen.
      figure: { type: shapes, shapes: [{ shape: star, color: blue }, { shape: circle, color: red }, { shape: heart, color: blue }, { shape: square, color: yellow }] }
      answer: [star, heart]
      help: [Sie haben die Farbe von tiefem Wasser.]
      solution: ['**Stern und Herz** sind blau. Prüfe so auch die zweite Reihe.']
  - id: haus-farben
    difficulty: 2
    format: sequenceRhythm
    prompt: 'Tippe die Farben von Sonne, Dach und Hauswand.'
    figure: { type: diagram, picture: art-shape-house }
    pads: [Blau @#2369C0, Gelb @#FDE021, Rot @#E02127]
    answer: [Gelb, Rot, Blau]
    help: [Beginne mit der Farbe der runden Sonne., Danach kommt das Haus von oben nach unten.]
    solution: [Die Sonne ist **gelb**., Das Dach ist **rot** und die Wand **blau**.]
    altRoute:
      format: singleChoice
      prompt: Welche Farbe hat die Sonne in diesem Bild?
      figure: { type: diagram, picture: art-shape-house }
      correct: Gelb @#FDE021
      wrong: [Rot @#E02127]
      help: [Die Sonne ist der Kreis oben.]
      solution: [Die Sonne ist **gelb**. Mit dieser Farbe beginnst du.]
  - id: orange-grundfarbe
    difficulty: 2
    format: trueFalse
    prompt: Orange ist eine Grundfarbe.
    figure: (Orange) @#F78B1F
    answer: false
    help: [Es gibt nur drei Grundfarben., Ist die Farbe der Möhre dabei?]
    solution: [Der Satz stimmt nicht., Orange ist aus Gelb und Rot **gemischt**.]
    altRoute:
      format: trueFalse
      prompt: Hier entsteht Orange aus zwei anderen Farben.
      figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }, { label: Orange, hex: '#F78B1F' }] }
      answer: true
      help: [Die ersten beiden Kleckse werden verrührt.]
      solution: [Der Satz stimmt. Orange ist eine **Mischfarbe**.]
  - id: ampel
    difficulty: 2
    format: clozeSelect
    prompt: Welche Grundfarbe sagt an der Ampel „Halt“?
    figure: (Ampel) @sign-pedestrian-light-red
    text: Bei _ bleibe ich stehen.
    gaps: [[Rot, Blau, Grün]]
    help: [Schau auf das leuchtende Männchen., Diese Farbe hat auch ein Stoppschild.]
    solution: [Die Farbe oben an der Ampel fällt stark auf., Bei **Rot** bleibst du stehen.]
    altRoute:
      format: singleChoice
      prompt: In welcher Farbe leuchtet das stehende Männchen?
      figure: (Ampel) @sign-pedestrian-light-red
      correct: Rot @#E02127
      wrong: [Grün @#1B9E4F]
      help: [Vergleiche die Kleckse mit dem oberen Licht.]
      solution: [Das stehende Männchen leuchtet **rot**.]
  - id: obst-grundfarben
    difficulty: 2
    format: multipleChoice
    prompt: Welche Dinge haben eine Grundfarbe?
    correct: [(Zitrone) @lemon, (Kirschen) @cherries]
    wrong: [(Gurke) @cucumber, (Kartoffel) @potato]
    help: [Nenne die Farbe von jedem Ding., Grün und Braun sind gemischte Farben.]
    solution: [Die **Zitrone** ist gelb. Die **Kirschen** sind rot., Gelb und Rot sind Grundfarben.]
    altRoute:
      format: singleChoice
      prompt: Welche Grundfarbe haben die Kirschen?
      figure: (Kirschen) @cherries
      correct: Rot @#E02127
      wrong: [Gelb @#FDE021, Blau @#2369C0]
      help: [Stiel und Blatt zählen nicht.]
      solution: [Die Kirschen sind **rot**. Auch Gelb und Blau sind Grundfarben.]
  - id: fehlt-im-bild
    difficulty: 3
    format: singleChoice
    prompt: Welche Grundfarbe kommt in diesem Bild nicht vor?
    figure: (Herbstbäume) @art-autumn
    correct: Blau @#2369C0
    wrong: [Gelb @#FDE021, Rot @#E02127]
    help: [Suche jede der drei Farben im Bild., Der Himmel sieht hier anders aus als sonst.]
    solution: [Der Himmel ist gelb und ein Baum ist rot., '**Blau** fehlt in diesem Bild.']
    altRoute:
      format: singleChoice
      prompt: Welche Farbe hat der Himmel in diesem Bild?
      figure: (Herbstbäume) @art-autumn
      correct: Gelb @#FDE021
      wrong: [Blau @#2369C0]
      help: [Schau über die beiden Bäume.]
      solution: [Der Himmel ist **gelb**. Diese Grundfarbe kommt also vor.]
  - id: nur-grundfarben
    difficulty: 3
    format: singleChoice
    prompt: In welchem Bild findest du alle drei Grundfarben?
    correct: (Vierecke) @art-rectangles
    wrong: [(Wüste) @art-desert, (Fische) @art-underwater]
    help: [Suche zuerst alle Bilder mit Rot., Welches davon hat auch Blau?]
    solution: [Der Wüste fehlt Blau. Den Fischen fehlen Rot und Gelb., 'Die **Vierecke** zeigen Gelb, Rot und Blau.']
    altRoute:
      format: trueFalse
      prompt: In diesem Bild gibt es Blau.
      figure: (Wüste) @art-desert
      answer: false
      help: [Prüfe den Himmel und den Sand.]
      solution: [Hier **fehlt Blau**. Das Bild hat also nicht alle Grundfarben.]
  - id: blau-familie
    difficulty: 3
    format: tapImage
    prompt: Blau kann verschieden aussehen. Tippe alle blauen Kleckse an.
    figure: { type: swatches, columnCount: 3, swatches: [{ label: Hellblau, hex: '#A7C3E6' }, { label: Rot, hex: '#E02127' }, { label: Dunkelblau, hex: '#153F73' }, { label: Gelb, hex: '#FDE021' }, { label: Blau, hex: '#2369C0' }, { label: Grün, hex: '#1B9E4F' }] }
    answer: [Hellblau, Dunkelblau, Blau]
    help: [Denke an den Himmel am Tag und am Abend., Du suchst drei Kleckse.]
    solution: [Eine Farbe kann hell oder dunkel sein., '**Hellblau, Blau und Dunkelblau** gehören zusammen.']
    altRoute: hellblau
  - id: rot-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die roten Kleckse. Beginne mit dem hellsten.
    order: [(Hellrot) @#F28B8E, (Rot) @#E02127, (Dunkelrot) @#861417]
    help: [Welcher Klecks sieht fast rosa aus?, Der letzte Klecks ähnelt einer dunklen Kirsche.]
    solution: [Zuerst kommt das **Hellrot**., Dann folgen **Rot** und **Dunkelrot**.]
    altRoute:
      format: singleChoice
      prompt: Welcher Klecks ist heller?
      correct: (Rosa) @#F7A1C4
      wrong: [(Weinrot) @#861417]
      help: [Helle Farben sind dem Weiß ähnlich.]
      solution: [Das **Rosa** ist heller.]
  - id: warum-grundfarben
    difficulty: 3
    format: trueFalse
    prompt: Aus den Grundfarben kannst du neue Farben mischen.
    figure: (Grundfarben) @art-overlap
    answer: true
    help: [Stell dir nasses Gelb und nasses Blau vor., Was passiert beim Verrühren?]
    solution: [Der Satz stimmt. Aus Gelb und Blau wird zum Beispiel Grün., Darum heißen sie **Grundfarben**.]
    altRoute: neue-farbe
  - id: muss-mischen
    difficulty: 3
    format: singleChoice
    prompt: Du hast nur Grundfarben. Für welches Bild musst du mischen?
    correct: (Frosch) @frog
    wrong: [(Herz) @red-heart, (Stern) @star]
    help: [Welche Farbe braucht jedes Bild?, Eine davon hast du nicht fertig im Kasten.]
    solution: [Rot für das Herz und Gelb für den Stern hast du., Das Grün für den **Frosch** musst du mischen.]
    altRoute: neue-farbe
  - id: meiste-farbe
    difficulty: 3
    format: singleChoice
    prompt: Von welcher Farbe brauchst du hier am meisten?
    figure: { type: grid, label: Eine Blume aus Kästchen, rows: [bbbbb, bbrbb, bryrb, bbrbb, bbbbb] }
    correct: Blau @#2369C0
    wrong: [Rot @#E02127, Gelb @#FDE021]
    help: [Auch der Rand muss angemalt werden., Welche Farbe füllt die meisten Kästchen?]
    solution: [Ein Kästchen ist gelb und vier sind rot., Für alle anderen brauchst du **Blau**.]
    altRoute:
      format: singleChoice
      prompt: Welche Farbe hat mehr Kästchen?
      figure: { type: grid, label: Vier Kästchen, rows: [rryr] }
      correct: Rot @#E02127
      wrong: [Gelb @#FDE021]
      help: [Eine Farbe kommt nur einmal vor.]
      solution: ['**Rot** hat drei Kästchen und Gelb nur eines.']
  - id: grundfarben-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele verschiedene Grundfarben siehst du?
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: green }, { shape: circle, color: yellow }, { shape: circle, color: red }, { shape: circle, color: brown }] }
    answer: 2
    help: [Zähle jede Farbe nur einmal., 'Suche nacheinander Gelb, Rot und Blau.']
    solution: [Du findest Rot und Gelb. Blau fehlt., Das sind **2** verschiedene Grundfarben.]
    altRoute: zwei-farben
altRoutes:
  - id: wie-tomate
    format: singleChoice
    prompt: Die Tomate ist rot. Was ist auch rot?
    figure: (Tomate) @tomato
    correct: (Apfel) @red-apple
    wrong: [(Banane) @banana]
    help: [Suche dieselbe Farbe wie bei der Tomate.]
    solution: [Der **Apfel** ist rot wie die Tomate.]
  - id: wie-zitrone
    format: singleChoice
    prompt: Die Zitrone ist gelb. Was ist auch gelb?
    figure: (Zitrone) @lemon
    correct: (Stern) @star
    wrong: [(Hose) @jeans]
    help: [Gelb ist hell und leuchtet.]
    solution: [Der **Stern** ist gelb wie die Zitrone.]
  - id: wie-meer
    format: singleChoice
    prompt: Die Welle ist blau. Was ist auch blau?
    figure: (Welle) @water-wave
    correct: (Hose) @jeans
    wrong: [(Erdbeere) @strawberry]
    help: [Suche die Farbe des Wassers.]
    solution: [Die **Hose** ist blau wie die Welle.]
  - id: zwei-farben
    format: numberInput
    prompt: Wie viele verschiedene Farben haben die Herzen?
    figure: { type: shapes, shapes: [{ shape: heart, color: blue }, { shape: heart, color: blue }, { shape: heart, color: yellow }] }
    answer: 2
    help: [Zwei Herzen haben dieselbe Farbe.]
    solution: [Du siehst Blau und Gelb. Das sind **2** Farben.]
  - id: im-bild-gruen
    format: singleChoice
    prompt: Das Bild zeigt die Grundfarben. Welche ist dabei?
    figure: (Drei Kreise) @art-overlap
    correct: Gelb @#FDE021
    wrong: [Grün @#1B9E4F]
    help: [Schau auf den Kreis in der Mitte.]
    solution: ['**Gelb** ist eine Grundfarbe. Grün ist nicht dabei.']
  - id: im-bild-blau
    format: tapImage
    prompt: Das sind die drei Grundfarben. Tippe auf Blau.
    figure: { type: swatches, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Blau, hex: '#2369C0' }, { label: Rot, hex: '#E02127' }] }
    answer: [Blau]
    help: [Denke an tiefes Wasser.]
    solution: ['**Blau** liegt in der Mitte. Daneben siehst du Gelb und Rot.']
  - id: hellblau
    format: singleChoice
    prompt: Welcher Klecks sieht diesem ähnlich?
    figure: (Blau) @#2369C0
    correct: (Hellblau) @#A7C3E6
    wrong: [(Orange) @#F78B1F]
    help: [Mit beiden kannst du Wasser malen.]
    solution: [Auch **Hellblau** ist ein Blau.]
  - id: neue-farbe
    format: singleChoice
    prompt: Hier wird gemischt. Welche Farbe ist neu?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Blau, hex: '#2369C0' }, { label: Grün, hex: '#1B9E4F' }] }
    correct: Grün @#1B9E4F
    wrong: [Gelb @#FDE021]
    help: [Schau auf den letzten Klecks.]
    solution: ['**Grün** ist neu. Es entsteht aus zwei Grundfarben.']
