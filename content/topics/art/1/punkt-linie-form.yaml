title: Punkt, Linie, Form
order: 2
picture: art-line-spiral
competenceArea: Gestalten
prerequisites: []
acceptedWords: [kringeln]
exercises:
  - id: punkte-finden
    difficulty: 1
    format: singleChoice
    prompt: Auf welchem Blatt siehst du Punkte?
    correct: { label: Punkte, figure: (Punkte) @art-line-dotted }
    wrong: [{ label: Strich, figure: (Strich) @art-line-straight }, { label: Welle, figure: (Welle) @art-line-wavy }]
    help: [Dafür tupfst du nur kurz mit dem Stift., Suche kleine runde Flecken.]
    solution: [Beim Ziehen entsteht eine Linie., Beim Tupfen entstehen kleine runde **Punkte**.]
    solutionFigure: (Punkte) @art-line-dotted
    altRoute: kaefer
  - id: welle-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Wellenlinie.
    figure: { type: diagram, picture: art-line-picture }
    answer: [Wasser]
    help: [Sie geht in weichen Bögen auf und ab., Sie hat keine Spitzen.]
    solution: [Die **blaue Linie** unten schwingt auf und ab., Mit so einer Wellenlinie zeichnest du Wasser.]
    altRoute: rund-oder-spitz
  - id: zickzack
    difficulty: 1
    format: trueFalse
    prompt: Das ist eine Zickzacklinie.
    figure: (Linie) @art-line-zigzag
    answer: true
    help: [Fahre die Linie mit dem Finger nach., Zacken sind spitz wie bei einer Säge.]
    solution: [Der Satz stimmt. Die Linie hat viele Spitzen., Sie heißt **Zickzacklinie**.]
    altRoute: rund-oder-spitz
  - id: kreis-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe im Bild auf den Kreis.
    figure: { type: diagram, picture: art-shape-house }
    answer: [Sonne]
    help: [Ein Kreis hat keine Ecken., Schau oben am Himmel nach.]
    solution: [Nur eine Form ist ganz rund., Die **Sonne** ist der Kreis.]
    altRoute: ball-rund
  - id: punkte-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Aus wie vielen Punkten besteht diese Spur?
    figure: (Punktspur) @art-line-dotted
    answer: 6
    help: [Beginne beim ersten Punkt links., Tupfe beim Zählen auf jeden Punkt.]
    solution: [Die Spur hat **6** Punkte., Viele Punkte hintereinander wirken wie eine Linie.]
    altRoute:
      format: numberInput
      prompt: Wie viele Punkte hat der Würfel?
      figure: { type: dice, values: [3] }
      answer: 3
      help: [Zeige auf jeden Punkt genau einmal.]
      solution: [Es sind **3** Punkte.]
  - id: gerade-linie
    difficulty: 1
    format: trueFalse
    prompt: Diese Linie ist gerade.
    figure: (Linie) @art-line-loops
    answer: false
    help: [Eine gerade Linie passt an ein Lineal., Macht dein Finger beim Nachfahren Kurven?]
    solution: [Der Satz stimmt nicht., Die Linie ist gebogen. Sie macht **Schleifen**.]
    altRoute: lineal
  - id: spirale-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Linie zeichnet Ali?
    listen: Ali beginnt in der Mitte. Sein Stift fährt immer größere Runden.
    correct: (Spirale) @art-line-spiral
    wrong: [(Zickzack) @art-line-zigzag, (Strich) @art-line-straight]
    help: [Zeichne beim Hören in der Luft mit., Alis Linie sieht aus wie ein Schneckenhaus.]
    solution: [Die Runden werden immer größer., So entsteht eine **Spirale**.]
    altRoute: schneckenhaus
  - id: rund-eckig
    difficulty: 1
    format: sorting
    prompt: Rund oder eckig? Sortiere die Dinge.
    groups:
      - { category: rund, items: [(Ball) @soccer-ball, (Keks) @cookie] }
      - { category: eckig, items: [(Tür) @door, (Brief) @envelope] }
    help: [Fahre außen um jedes Ding herum., Stößt dein Finger an eine Ecke?]
    solution: [Ball und Keks sind **rund**., Tür und Brief sind **eckig**.]
    altRoute: ball-rund
  - id: linien-und-dinge
    difficulty: 2
    format: matchPairs
    prompt: Mit welcher Linie zeichnest du das? Verbinde.
    pairs: [[(Schneckenhaus) @art-clay-snail, (Spirale) @art-line-spiral], [(Zacken der Krone) @crown, (Zickzack) @art-line-zigzag], [(Lineal) @straight-ruler, (gerade Linie) @art-line-straight]]
    help: [Suche zuerst das Ding mit den Spitzen., Welches Ding ist eingerollt?]
    solution: [Das Schneckenhaus ist eine **Spirale**., Die Krone hat oben einen **Zickzack**. Das Lineal ist **gerade**.]
    altRoute: schneckenhaus
  - id: formen-und-dinge
    difficulty: 2
    format: matchPairs
    prompt: Mit welcher Form beginnst du die Zeichnung? Verbinde.
    pairs:
      - [(Pizzastück) @pizza, { label: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle }] } }]
      - [(Ball) @basketball, { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle }] } }]
      - [(Brief) @envelope, { label: Rechteck, figure: { type: shapes, shapes: [{ shape: rectangle }] } }]
    help: [Achte nur auf den äußeren Rand., Zähle bei jedem Ding die Ecken.]
    solution: [Der Ball ist ein **Kreis**., Das Pizzastück ähnelt einem **Dreieck** und der Brief einem **Rechteck**.]
    altRoute: ecken
  - id: dach-form
    difficulty: 2
    format: clozeSelect
    prompt: Welche Form hat das rote Dach?
    figure: { type: diagram, picture: art-shape-house }
    text: Das Dach ist ein _.
    gaps: [[Dreieck, Viereck, Kreis]]
    help: [Zähle die Ecken der roten Form., Die Zahl steckt im Namen der Form.]
    solution: [Das Dach hat drei Ecken., Es ist ein **Dreieck**.]
    altRoute: ecken
  - id: gebogene-linien
    difficulty: 2
    format: multipleChoice
    prompt: Welche Linien haben runde Bögen?
    correct: [(Welle) @art-line-wavy, (Schleifen) @art-line-loops]
    wrong: [(Zickzack) @art-line-zigzag, (Strich) @art-line-straight]
    help: [Bei einem Bogen schwingt deine Hand., Spitzen und gerade Stücke zählen nicht.]
    solution: [Zickzack und Strich haben nur gerade Stücke., '**Welle und Schleifen** haben runde Bögen.']
    altRoute: rund-oder-spitz
  - id: duenn-nach-dick
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Linien. Beginne mit der dünnsten.
    order:
      - { label: dünne Linie, figure: { type: drawing, label: Dünne Linie, width: 100, height: 60, svg: '<path d="M14 30h72" stroke="#2369C0" stroke-width="2" stroke-linecap="round"/>' } }
      - { label: mittlere Linie, figure: { type: drawing, label: Mittlere Linie, width: 100, height: 60, svg: '<path d="M16 30h68" stroke="#2369C0" stroke-width="9" stroke-linecap="round"/>' } }
      - { label: dicke Linie, figure: { type: drawing, label: Dicke Linie, width: 100, height: 60, svg: '<path d="M23 30h54" stroke="#2369C0" stroke-width="24" stroke-linecap="round"/>' } }
    help: [Welche Linie ist fein wie ein Haar?, Die breiteste Linie kommt ans Ende.]
    solution: [Die **dünne** Linie kommt zuerst., Dann folgen die **mittlere** und die **dicke** Linie.]
    altRoute:
      format: singleChoice
      prompt: Welches A hat dünne Linien?
      correct: { label: feines A, figure: (feines A) @art-letter-thin }
      wrong: [{ label: breites A, figure: (breites A) @art-letter-bold }]
      help: [Dünne Linien brauchen wenig Farbe.]
      solution: [Das **feine A** hat Linien wie ein Faden.]
  - id: linien-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: Fahre die Spur von links nach. Tippe ihre Teile.
    figure: { type: drawing, label: Eine Spur aus drei Teilen, width: 300, height: 80, svg: '<path d="M14 40l8-20 15 40 15-40 15 40 15-40 15 40 8-20h85q12-36 24 0t24 0 24 0 24 0" fill="none" stroke="#74389B" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/><circle cx="14" cy="40" r="7" fill="#74389B"/>' }
    pads: [(Welle) @art-line-wavy, (Zickzack) @art-line-zigzag, (Strich) @art-line-straight]
    answer: [Zickzack, Strich, Welle]
    help: [Beginne beim dicken Punkt., Die Spur ist erst spitz und am Ende rund.]
    solution: [Die Spur beginnt mit einem **Zickzack**., Dann kommen ein gerader **Strich** und eine **Welle**.]
    altRoute: rund-oder-spitz
  - id: igel
    difficulty: 2
    format: singleChoice
    prompt: Womit wurden die Stacheln gezeichnet?
    figure: { type: drawing, label: Ein gezeichneter Igel, width: 300, height: 130, svg: '<path d="M70 112C66 34 190 30 206 88l34 18-32 8z" fill="#E2B77A"/><circle cx="240" cy="105" r="6" fill="#23272B"/><circle cx="206" cy="97" r="3" fill="#23272B"/><path d="M78 100l-30-8M82 82L56 64M96 68L78 42M116 60l-8-30M138 58V26M160 60l8-28M180 70l16-24M104 102L86 86M122 90l-12-22M144 90l-4-24M168 94l2-24M134 108l-12-12M160 110l-8-14" stroke="#4A2C1A" stroke-width="3" stroke-linecap="round"/>' }
    correct: Striche @art-line-dashed
    wrong: [Punkte @art-line-dotted, Schleifen @art-line-loops]
    help: [Schau dir einen einzelnen Stachel an., Ist er rund oder lang und gerade?]
    solution: [Jeder Stachel ist kurz und gerade., Du zeichnest sie als **Striche**.]
    altRoute:
      format: singleChoice
      prompt: Welche Linie sieht aus wie ein Stachel?
      correct: (gerade Linie) @art-line-straight
      wrong: [(Schleifen) @art-line-loops]
      help: [Ein Stachel ähnelt einer Nadel.]
      solution: [Ein Stachel ist eine **gerade Linie**. Der Igel hat viele kurze davon.]
  - id: boot-dreiecke
    difficulty: 2
    format: numberInput
    prompt: Aus wie vielen Dreiecken ist dieses Boot gebaut?
    figure: { type: drawing, label: Ein Boot aus Formen, width: 300, height: 170, svg: '<circle cx="48" cy="38" r="22" fill="#FDE021"/><path d="M154 12v108h76z" fill="#E02127"/><path d="M146 42v78H90z" fill="#F78B1F"/><path d="M70 126h170l-30 34H100z" fill="#2369C0"/>' }
    answer: 2
    help: [Prüfe die Ecken jeder Form., Die blaue Form hat vier Ecken.]
    solution: [Jedes Segel hat drei Ecken. Der Rumpf ist ein Viereck., Das Boot hat **2** Dreiecke.]
    altRoute: ecken
  - id: punktebild
    difficulty: 3
    format: trueFalse
    prompt: Aus lauter Punkten kann ein ganzes Bild entstehen.
    figure: (Baum) @art-dotted-tree
    answer: true
    help: [Schau den Baum ganz aus der Nähe an., Findest du darin einen Strich?]
    solution: [Der Satz stimmt. Dieser Baum ist nur getupft., Viele **Punkte** dicht zusammen ergeben eine Fläche.]
    altRoute:
      format: singleChoice
      prompt: Was erkennst du in den vielen Punkten?
      figure: (Ein getupftes Bild) @art-dotted-tree
      correct: (Baum) @deciduous-tree
      wrong: [(Haus) @house]
      help: [Halte das Bild weiter weg.]
      solution: [Die grünen und braunen Punkte ergeben einen **Baum**.]
  - id: geschlossene-linie
    difficulty: 3
    format: singleChoice
    prompt: Welche Linie ist ganz geschlossen?
    correct: { label: Ring, figure: { type: drawing, label: Ring, width: 100, height: 100, svg: '<path d="M50 16C90 8 96 60 72 78S12 90 14 54 30 20 50 16z" fill="none" stroke="#23272B" stroke-width="4"/>' } }
    wrong:
      - { label: Bogen, figure: { type: drawing, label: Bogen, width: 100, height: 100, svg: '<path d="M78 30A34 34 0 1 0 78 70" fill="none" stroke="#23272B" stroke-width="4" stroke-linecap="round"/>' } }
      - { label: Becher, figure: { type: drawing, label: Becher, width: 100, height: 100, svg: '<path d="M34 20H20v60h60V20H66" fill="none" stroke="#23272B" stroke-width="4" stroke-linecap="round"/>' } }
    help: [Stell dir jede Linie als Zaun vor., Wo kann kein Schaf hinauslaufen?]
    solution: [Zwei Linien haben eine Lücke., Nur der **Ring** ist geschlossen. So wird aus einer Linie eine Form.]
    altRoute:
      format: trueFalse
      prompt: Beim Kreis kommt dein Stift wieder am Anfang an.
      figure: { type: shapes, shapes: [{ shape: circle }] }
      answer: true
      help: [Fahre einmal um den Rand herum.]
      solution: [Der Satz stimmt. Die Linie ist **geschlossen**.]
  - id: locken
    difficulty: 3
    format: singleChoice
    prompt: Du zeichnest lockige Haare. Welche Linie passt?
    correct: (Schleifen) @art-line-loops
    wrong: [(gerade Linie) @art-line-straight, (kurze Striche) @art-line-dashed]
    help: [Locken kringeln sich., Bei welcher Linie dreht sich dein Stift?]
    solution: [Gerade Striche sehen aus wie glatte Haare., Für Locken zeichnest du **Schleifen**.]
    altRoute:
      format: trueFalse
      prompt: Eine Locke ist so gerade wie diese Linie.
      figure: (Linie) @art-line-straight
      answer: false
      help: [Wickle in Gedanken ein Haar um deinen Finger.]
      solution: [Der Satz stimmt nicht. Eine Locke ist **rund gedreht**.]
  - id: form-fehlt
    difficulty: 3
    format: singleChoice
    prompt: Welche Linie kommt im Bild nicht vor?
    figure: { type: diagram, picture: art-line-picture }
    correct: (Schleifen) @art-line-loops
    wrong: [(Spirale) @art-line-spiral, (Zickzack) @art-line-zigzag]
    help: [Suche jede Linie im großen Bild., Schau auf die Sonne und auf die Berge.]
    solution: [Die Sonne ist eine Spirale. Die Berge sind ein Zickzack., '**Schleifen** gibt es im Bild nicht.']
    altRoute:
      format: tapImage
      prompt: Tippe im Bild auf die Spirale.
      figure: { type: diagram, picture: art-line-picture }
      answer: [Sonne]
      help: [Sie ist eingerollt.]
      solution: [Die **Sonne** ist eine Spirale. Diese Linie kommt also vor.]
  - id: vogel-formen
    difficulty: 3
    format: multipleChoice
    prompt: Aus welchen Formen ist dieser Vogel gebaut?
    figure: { type: drawing, label: Ein Vogel aus Formen, width: 300, height: 150, svg: '<path d="M104 96L48 52v68z" fill="#E02127"/><circle cx="140" cy="94" r="46" fill="#2369C0"/><path d="M208 34l34 12-34 12z" fill="#F78B1F"/><circle cx="186" cy="46" r="28" fill="#74A9EC"/><circle cx="194" cy="40" r="4" fill="#23272B"/><path d="M160 84h-46l16 36z" fill="#FDE021"/>' }
    correct: [{ text: Kreis, figure: { type: shapes, shapes: [{ shape: circle }] } }, { text: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle }] } }]
    wrong: [{ text: Quadrat, figure: { type: shapes, shapes: [{ shape: square }] } }, { text: Stern, figure: { type: shapes, shapes: [{ shape: star }] } }]
    help: [Schau zuerst auf Kopf und Bauch., Wie viele Ecken hat der Flügel?]
    solution: ['Kopf, Auge und Bauch sind **Kreise**.', 'Schnabel, Flügel und Schwanz sind **Dreiecke**.']
    altRoute: ball-rund
  - id: ohne-absetzen
    difficulty: 3
    format: sorting
    prompt: Musst du den Stift zwischendurch anheben? Sortiere.
    groups:
      - { category: anheben, items: [(Punkte) @art-line-dotted, (Striche) @art-line-dashed] }
      - { category: in einem Zug, items: [(Spirale) @art-line-spiral, (Zickzack) @art-line-zigzag] }
    help: [Suche nach Lücken., Über eine Lücke muss der Stift hüpfen.]
    solution: [Bei Punkten und Strichen musst du den Stift **anheben**., Spirale und Zickzack zeichnest du **in einem Zug**.]
    altRoute:
      format: singleChoice
      prompt: Welche Spur hat Lücken?
      correct: (Striche) @art-line-dashed
      wrong: [(Welle) @art-line-wavy]
      help: [Wo hört das Schwarz immer wieder auf?]
      solution: [Zwischen den **Strichen** sind Lücken. Dort hebst du den Stift an.]
  - id: kreis-mit-lineal
    difficulty: 3
    format: trueFalse
    prompt: Aus drei geraden Strichen kannst du einen Kreis zeichnen.
    figure: (Lineal) @straight-ruler
    answer: false
    help: [Lege in Gedanken drei Stifte zu einer Form., Hat diese Form Ecken?]
    solution: [Der Satz stimmt nicht. Drei gerade Striche ergeben ein Dreieck., Ein Kreis braucht eine **gebogene** Linie.]
    altRoute:
      format: singleChoice
      prompt: Diese Form hat drei gerade Striche. Wie heißt sie?
      figure: { type: shapes, shapes: [{ shape: triangle, color: green }] }
      correct: Dreieck
      wrong: [Kreis]
      help: [Zähle ihre Ecken.]
      solution: [Drei gerade Striche ergeben ein **Dreieck**. Rund wird es nicht.]
  - id: striche-haus
    difficulty: 3
    format: numberInput
    prompt: Wie viele gerade Striche brauchst du für dieses Haus?
    figure: { type: drawing, label: Der Umriss eines Hauses, width: 300, height: 150, svg: '<path d="M100 136V66l50-52 50 52v70z" fill="#FFF8E8" stroke="#23272B" stroke-width="4" stroke-linejoin="round"/>' }
    answer: 5
    help: [An jeder Ecke beginnt ein neuer Strich., Vergiss den Boden nicht.]
    solution: ['Du zeichnest den Boden, zwei Wände und zwei Dachseiten.', Das sind **5** Striche.]
    altRoute:
      format: numberInput
      prompt: Wie viele gerade Striche hat dieses Dach?
      figure: { type: drawing, label: Ein Dach, width: 300, height: 80, svg: '<path d="M100 66l50-52 50 52" fill="none" stroke="#23272B" stroke-width="4" stroke-linejoin="round"/>' }
      answer: 2
      help: [An der Spitze beginnt ein neuer Strich.]
      solution: [Das Dach hat **2** Striche. Wände und Boden kommen noch dazu.]
altRoutes:
  - id: kaefer
    format: singleChoice
    prompt: Welches Tier hat einzelne Punkte?
    correct: (Marienkäfer) @lady-beetle
    wrong: [(Zebra) @zebra]
    help: [Punkte sind klein und rund.]
    solution: [Der **Marienkäfer** hat Punkte. Du tupfst jeden einzeln.]
  - id: rund-oder-spitz
    format: singleChoice
    prompt: Welche Linie hat Spitzen?
    correct: (Zickzack) @art-line-zigzag
    wrong: [(Welle) @art-line-wavy]
    help: [An Spitzen könntest du dich stechen.]
    solution: [Der **Zickzack** hat Spitzen. Die Welle hat runde Bögen.]
  - id: ball-rund
    format: tapImage
    prompt: Tippe auf die Form ohne Ecken.
    figure: { type: shapes, shapes: [{ shape: triangle, color: red }, { shape: circle, color: blue }] }
    answer: [circle]
    help: [Diese Form könnte rollen.]
    solution: [Der **Kreis** ist rund. Das Dreieck hat Ecken.]
  - id: lineal
    format: singleChoice
    prompt: Welche Linie ziehst du mit dem Lineal?
    figure: (Lineal) @straight-ruler
    correct: (Strich) @art-line-straight
    wrong: [(Schleifen) @art-line-loops]
    help: [Schau auf die Kante des Lineals.]
    solution: [Der **Strich** ist gerade. Schleifen kringeln sich.]
  - id: schneckenhaus
    format: trueFalse
    prompt: Diese Linie ist eingerollt wie ein Schneckenhaus.
    figure: (Linie) @art-line-spiral
    answer: true
    help: [Fahre von der Mitte nach außen.]
    solution: [Der Satz stimmt. So eine Linie heißt **Spirale**.]
  - id: ecken
    format: numberInput
    prompt: Wie viele Ecken hat diese Form?
    figure: { type: shapes, shapes: [{ shape: triangle, color: red }] }
    answer: 3
    help: [Tippe auf jede Spitze.]
    solution: [Ein Dreieck hat **3** Ecken und drei gerade Seiten.]
