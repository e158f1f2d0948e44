title: Bilder betrachten
order: 5
picture: framed-picture
competenceArea: Reflektieren
prerequisites: [art-1-grundfarben, art-1-punkt-linie-form]
exercises:
  - id: tier-finden
    difficulty: 1
    format: tapImage
    prompt: Im Bild ist ein Tier. Tippe es an.
    figure: { type: diagram, picture: art-garden }
    answer: [Ente]
    help: [Wandere mit den Augen über das ganze Bild., Das Tier schwimmt gern.]
    solution: [Unten im Bild liegt ein Teich., Darauf schwimmt eine **Ente**.]
    altRoute:
      format: singleChoice
      prompt: Was davon ist ein Tier?
      correct: (Ente) @duck
      wrong: [(Baum) @deciduous-tree]
      help: [Suche einen Schnabel.]
      solution: [Die **Ente** ist ein Tier. Im Bild findest du sie auf dem Wasser.]
  - id: was-siehst-du
    difficulty: 1
    format: multipleChoice
    prompt: Was entdeckst du in diesem Bild?
    figure: { type: diagram, picture: art-harbor }
    correct: [(Boot) @sailboat, (Mond) @crescent-moon]
    wrong: [(Auto) @automobile, (Baum) @deciduous-tree]
    help: [Suche jedes kleine Bild im großen., Schau auf das Wasser und in den Himmel.]
    solution: [Auf dem Wasser fährt ein **Boot**., Am Himmel steht der **Mond**.]
    altRoute:
      format: singleChoice
      prompt: Schau nur auf das Wasser. Was fährt dort?
      figure: { type: diagram, picture: art-harbor }
      correct: (Boot) @sailboat
      wrong: [(Auto) @automobile]
      help: [Es hat weiße Segel.]
      solution: [Dort fährt ein **Boot**. Suche nun am Himmel weiter.]
  - id: blumen-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Blumen wurden hier gemalt?
    figure: { type: diagram, picture: art-garden }
    answer: 3
    help: [Schau unten auf die Wiese., Jede Blume hat eine gelbe Mitte.]
    solution: [Die Blumen stehen unten links., Es sind **3** violette Blumen.]
    altRoute: unten-finden
  - id: krug-farbe
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe hat der große Krug?
    figure: { type: diagram, picture: art-still-life }
    correct: Blau @#2369C0
    wrong: [Rot @#E02127, Grün @#1B9E4F]
    help: [Ein Krug hat einen Henkel., Er steht hinter dem Apfel.]
    solution: [Der Krug ist das große Gefäß in der Mitte., Er ist **blau**.]
    altRoute: krug-finden
  - id: mensch-im-bild
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild zeigt einen Menschen?
    correct: { label: Kind, figure: (Kind) @art-portrait }
    wrong: [{ label: Vase, figure: (Vase) @art-vase }, { label: Berge, figure: (Berge) @art-hills }]
    help: [Suche ein Gesicht., Aus einem Bild schauen dich zwei Augen an.]
    solution: ['In einem Bild siehst du Augen, Nase und Mund.', Es zeigt ein **Kind** im roten Pullover.]
    altRoute:
      format: tapImage
      prompt: Hier ist ein Mensch gemalt. Tippe auf die Augen.
      figure: { type: diagram, picture: art-portrait-study, regions: [Augen, Fenster, Kette] }
      answer: [Augen]
      help: [Sie liegen über der Nase.]
      solution: [An **Augen** und Mund erkennst du ein Gesicht.]
  - id: pferd-blau
    difficulty: 1
    format: trueFalse
    prompt: Das Pferd in diesem Bild ist blau.
    figure: (Pferd) @art-blue-horse
    answer: true
    help: [Schau nur auf das Tier., Es muss nicht wie ein echtes Pferd aussehen.]
    solution: [Der Satz stimmt. Das Pferd ist **blau**., Beim Malen darfst du Farben frei wählen.]
    altRoute:
      format: singleChoice
      prompt: Welcher Klecks passt zum Fell von diesem Pferd?
      figure: (Pferd) @art-blue-horse
      correct: Blau @#2369C0
      wrong: [Braun @#8D5A34]
      help: [Vergleiche jeden Klecks mit dem Bauch.]
      solution: [Dieses Fell ist mit **Blau** gemalt.]
  - id: regen
    difficulty: 1
    format: trueFalse
    prompt: In diesem Bild regnet es.
    figure: { type: diagram, picture: art-garden }
    answer: false
    help: [Schau unter die Wolke., Siehst du dort Tropfen?]
    solution: [Der Satz stimmt nicht. Es fallen keine Tropfen., Im Bild scheint die **Sonne**.]
    altRoute:
      format: tapImage
      prompt: Regen fällt aus Wolken. Tippe auf die Wolke.
      figure: { type: diagram, picture: art-garden, regions: [Sonne, Wolke, Ente] }
      answer: [Wolke]
      help: [Sie ist weiß wie Watte.]
      solution: [Das ist die **Wolke**. Unter ihr sind keine Tropfen gemalt.]
  - id: wer-malt
    difficulty: 1
    format: singleChoice
    prompt: Wer malt Bilder für eine Ausstellung?
    correct: (Künstlerin) @woman-artist-medium-dark
    wrong: [(Koch) @man-cook-light, (Ärztin) @woman-health-worker-medium]
    help: [Schau auf die Werkzeuge der Menschen., Wer hat Farben dabei?]
    solution: [Die **Künstlerin** malt Bilder., In einer Ausstellung können alle sie ansehen.]
    altRoute:
      format: singleChoice
      prompt: Was braucht man zum Malen?
      correct: (Farben) @artist-palette
      wrong: [(Pfanne) @cooking]
      help: [Das Bild soll bunt werden.]
      solution: [Zum Malen braucht man **Farben**.]
  - id: bildmitte
    difficulty: 2
    format: tapImage
    prompt: Was ist in der Mitte des Bildes? Tippe darauf.
    figure: { type: diagram, picture: art-harbor }
    answer: [Boot]
    help: [Die Mitte ist weit weg von jedem Rand., Suche zwischen dem Fisch und dem Turm.]
    solution: [In der Mitte fährt das **Boot**., Wichtiges wird oft in die Mitte gemalt.]
    altRoute: mitte
  - id: oben-unten
    difficulty: 2
    format: sorting
    prompt: Was ist oben im Bild, was unten? Sortiere.
    figure: { type: diagram, picture: art-garden }
    groups:
      - { category: oben, items: [(Sonne) @sun, (Wolke) @cloud] }
      - { category: unten, items: [(Ente) @duck, (Blume) @blossom] }
    help: [Suche jedes Ding im großen Bild., Ist es am Himmel oder auf dem Boden?]
    solution: [Sonne und Wolke sind **oben**., Ente und Blumen sind **unten**.]
    altRoute:
      format: singleChoice
      prompt: Wo ist in diesem Bild der Himmel?
      figure: { type: diagram, picture: art-garden }
      correct: oben @up-arrow
      wrong: [unten @down-arrow]
      help: [Suche die große hellblaue Fläche.]
      solution: [Der Himmel ist **oben**. Wiese und Teich sind unten.]
  - id: tageszeit
    difficulty: 2
    format: clozeSelect
    prompt: Welche Tageszeit zeigt das Bild?
    figure: { type: diagram, picture: art-harbor }
    text: Im Bild ist es _.
    gaps: [[Nacht, Mittag]]
    help: [Ist der Himmel hell oder dunkel?, Wann siehst du Sterne?]
    solution: [Am dunklen Himmel stehen Mond und Sterne., Es ist **Nacht**.]
    altRoute: am-himmel
  - id: obst-im-bild
    difficulty: 2
    format: singleChoice
    prompt: Welches Obst liegt nicht auf dem Tisch?
    figure: { type: diagram, picture: art-still-life }
    correct: (Banane) @banana
    wrong: [(Birne) @pear, (Trauben) @grapes]
    help: [Nenne alles Obst auf dem Tisch., Welches hast du nicht genannt?]
    solution: ['Auf dem Tisch liegen Apfel, Birne und Trauben.', Eine **Banane** ist nicht dabei.]
    altRoute: birne-finden
  - id: titel
    difficulty: 2
    format: matchPairs
    prompt: Bilder haben Namen. Welcher Name passt? Verbinde.
    pairs: [[{ label: Boot, figure: (Boot) @art-coast }, Am Meer], [{ label: Bäume, figure: (Bäume) @art-autumn }, Im Herbst], [{ label: Vase, figure: (Vase) @art-vase }, Der Strauß]]
    help: [Was ist in jedem Bild das Wichtigste?, Wann sind Bäume rot und orange?]
    solution: [Das Boot passt zu **Am Meer**. Die bunten Bäume passen zu **Im Herbst**., Die Blumen sind **Der Strauß**. Der Name eines Bildes heißt Titel.]
    altRoute:
      format: singleChoice
      prompt: Was ist in diesem Bild das Wichtigste?
      figure: (Ein Gemälde) @art-vase
      correct: (Blumen) @bouquet
      wrong: [(Boot) @sailboat]
      help: [Was steckt in der Vase?]
      solution: [Das Bild zeigt **Blumen**. Danach kannst du es benennen.]
  - id: museum
    difficulty: 2
    format: singleChoice
    prompt: Womit erkundest du ein altes Gemälde im Museum?
    figure: (Gemälde) @framed-picture
    correct: (mit den Augen) @eyes
    wrong: [(mit der Hand) @raised-hand, (mit dem Stift) @pencil]
    help: [Alte Farbe ist sehr empfindlich., Womit berührst du das Bild gar nicht?]
    solution: [Schon Finger können der Farbe schaden., Darum erkundest du Gemälde **mit den Augen**.]
    altRoute:
      format: trueFalse
      prompt: Finger können Spuren hinterlassen.
      figure: (Handabdruck) @art-print-hand
      answer: true
      help: [Denke an eine Fensterscheibe.]
      solution: [Der Satz stimmt. Solche Spuren schaden einem Gemälde.]
  - id: baum-hoeher
    difficulty: 2
    format: trueFalse
    prompt: Der Baum ist höher gemalt als das Haus.
    figure: { type: diagram, picture: art-garden }
    answer: true
    help: [Lege einen Finger auf die Dachspitze., Schiebe ihn gerade hinüber zum Baum.]
    solution: [Der Satz stimmt., Der **Baum** ragt über die Dachspitze hinaus.]
    altRoute:
      format: tapImage
      prompt: Tippe auf den Baum.
      figure: { type: diagram, picture: art-garden, regions: [Haus, Baum] }
      answer: [Baum]
      help: [Er trägt rote Äpfel.]
      solution: [Der **Baum** steht neben dem Haus. So kannst du beide vergleichen.]
  - id: bild-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Welches Bild beschreibt Mila?
    listen: Ich sehe ein Haus. Der Himmel ist dunkel. Im Fenster brennt Licht.
    correct: { label: Haus bei Nacht, figure: (Haus bei Nacht) @art-night }
    wrong: [{ label: Haus am Tag, figure: (Haus am Tag) @art-day }, { label: Sternenhimmel, figure: (Sternenhimmel) @art-swirls }]
    help: [Mila nennt drei Dinge. Alle müssen passen., Suche ein gelbes Fenster.]
    solution: [Zwei Bilder zeigen ein Haus., Nur beim **Haus bei Nacht** leuchtet das Fenster.]
    altRoute: am-himmel
  - id: koenigin
    difficulty: 3
    format: tapImage
    prompt: Woran erkennst du den König? Tippe darauf.
    figure: { type: diagram, picture: art-portrait-study, regions: [Krone, Mund, Fenster] }
    answer: [Krone]
    help: [Was haben andere Menschen nicht?, Es ist aus Gold und hat Zacken.]
    solution: [Dinge im Bild erzählen etwas über den Menschen., Die **Krone** zeigt einen König.]
    altRoute: gesicht
  - id: unterschied
    difficulty: 3
    format: singleChoice
    prompt: Was ist in beiden Bildern zu sehen?
    figure: { type: scene, backdrop: plain, rows: [[(erstes Bild) @art-day, (zweites Bild) @art-night]] }
    correct: (Haus) @house
    wrong: [(Sonne) @sun, (Mond) @crescent-moon]
    help: [Schau zwischen den Bildern hin und her., Der Himmel ändert sich. Was bleibt stehen?]
    solution: [Sonne und Mond gibt es nur in je einem Bild., Das **Haus** steht in beiden.]
    altRoute:
      format: trueFalse
      prompt: In diesem Bild scheint die Sonne.
      figure: (Ein Haus) @art-night
      answer: false
      help: [Ist der Himmel hell?]
      solution: [Hier scheint der **Mond**. Die Sonne ist also nicht in beiden Bildern.]
  - id: fantasie
    difficulty: 3
    format: sorting
    prompt: Gibt es das wirklich oder ist es ausgedacht?
    groups:
      - { category: wirklich, items: [(Boot am Strand) @art-coast, (Blumen in der Vase) @art-vase] }
      - { category: ausgedacht, items: [(blaues Pferd) @art-blue-horse, (Mensch aus Obst) @art-fruit-face] }
    help: [Könnte dir das draußen begegnen?, Achte auf seltsame Farben und Nasen.]
    solution: [Boote und Blumen gibt es **wirklich**., Blaue Pferde und Menschen aus Obst sind **ausgedacht**.]
    altRoute: echtes-pferd
  - id: obstnase
    difficulty: 3
    format: singleChoice
    prompt: Woraus besteht die Nase in diesem Bild?
    figure: (Gesicht aus Obst) @art-fruit-face
    correct: (Birne) @pear
    wrong: [(Apfel) @red-apple, (Trauben) @grapes]
    help: [Die Nase sitzt mitten im Gesicht., Sie ist oben schmal und unten dick.]
    solution: [Die Äpfel sind die Wangen und die Trauben die Haare., Die Nase ist eine grüne **Birne**.]
    altRoute:
      format: singleChoice
      prompt: Woraus bestehen die roten Wangen?
      figure: (Gesicht aus Obst) @art-fruit-face
      correct: (Apfel) @red-apple
      wrong: [(Trauben) @grapes]
      help: [Vergleiche die Farben.]
      solution: [Jede Wange ist ein **Apfel**. Dazwischen sitzt eine grüne Frucht.]
  - id: geschichte
    difficulty: 3
    format: dragOrder
    prompt: Die Sonne geht unter. Ordne. Beginne am Tag.
    order: [{ label: Sonne oben, figure: (Sonne oben) @art-day }, { label: Sonne unten, figure: (Sonne unten) @art-dusk }, { label: Mond, figure: (Mond) @art-night }]
    help: [Suche in jedem Bild die Sonne., Sie sinkt immer tiefer und verschwindet.]
    solution: [Erst steht die **Sonne oben** und dann **unten**., Zuletzt scheint der **Mond**.]
    altRoute:
      format: singleChoice
      prompt: In welchem Bild steht die Sonne höher?
      correct: (Mittag) @art-day
      wrong: [(Abend) @art-dusk]
      help: [Eine Sonne berührt schon die Wiese.]
      solution: [Am **Mittag** steht sie hoch. So beginnt die Geschichte.]
  - id: lichtquelle
    difficulty: 3
    format: tapImage
    prompt: Was macht in diesem Bild Licht? Tippe darauf.
    figure: { type: diagram, picture: art-still-life }
    answer: [Kerze]
    help: [Was könntest du auch im Dunkeln sehen?, Suche eine kleine Flamme.]
    solution: [Links brennt eine Flamme., Die **Kerze** macht Licht.]
    altRoute:
      format: singleChoice
      prompt: Was leuchtet von selbst?
      correct: (Feuer) @fire
      wrong: [(Apfel) @red-apple]
      help: [Es ist auch heiß.]
      solution: ['**Feuer** leuchtet von selbst.']
  - id: ausschnitt
    difficulty: 3
    format: singleChoice
    prompt: Aus welchem Bild stammt dieses Stück?
    figure: { type: drawing, label: Ein Ausschnitt, width: 300, height: 120, svg: '<path d="M95 5h110v110H95z" fill="#FDB913"/><path d="M95 84q55-30 110-4v35H95z" fill="#F78B1F"/><path d="M150 108V36M150 94h-26V66M150 78h26V48" fill="none" stroke="#861417" stroke-width="14" stroke-linecap="round" stroke-linejoin="round"/>' }
    correct: (Wüste) @art-desert
    wrong: [(Herbst) @art-autumn, (Stadt) @art-block-town]
    help: [Merke dir die dunkle Form., Suche eine Pflanze mit zwei Armen.]
    solution: [Das Stück zeigt einen Kaktus., Er steht im Bild mit der **Wüste**.]
    altRoute:
      format: singleChoice
      prompt: Welche Pflanze steht in diesem Bild?
      figure: (Wüste) @art-desert
      correct: (Kaktus) @cactus
      wrong: [(Tulpe) @tulip]
      help: [Achte nur auf die Form.]
      solution: [Die dunkle Form ist ein **Kaktus**.]
  - id: nur-formen
    difficulty: 3
    format: trueFalse
    prompt: Jedes Bild muss Menschen, Tiere oder Dinge zeigen.
    figure: (Ein Gemälde) @art-abstract
    answer: false
    help: [Was erkennst du in diesem Gemälde?, Es hängt trotzdem in einem Rahmen.]
    solution: [Der Satz stimmt nicht., 'Ein Bild kann auch nur **Farben, Linien und Formen** zeigen.']
    altRoute:
      format: singleChoice
      prompt: Was findest du in diesem Bild?
      figure: (Ein Gemälde) @art-abstract
      correct: (Kreis) @blue-circle
      wrong: [(Hund) @dog]
      help: [Schau unten links nach.]
      solution: [Du findest einen **Kreis**. Ein Tier ist nicht zu sehen.]
altRoutes:
  - id: am-himmel
    format: singleChoice
    prompt: Was steht hier am Himmel?
    figure: (Ein Haus) @art-night
    correct: (Mond) @crescent-moon
    wrong: [(Sonne) @sun]
    help: [Schau in die obere Ecke.]
    solution: [Am dunklen Himmel steht der **Mond**. Es ist Nacht.]
  - id: unten-finden
    format: tapImage
    prompt: Tippe auf die Blumen.
    figure: { type: diagram, picture: art-garden, regions: [Sonne, Blumen, Haus] }
    answer: [Blumen]
    help: [Sie wachsen im Gras.]
    solution: [Die **Blumen** sind unten links.]
  - id: krug-finden
    format: tapImage
    prompt: Woraus kannst du Wasser gießen? Tippe darauf.
    figure: { type: diagram, picture: art-still-life, regions: [Krug, Birne, Kerze] }
    answer: [Krug]
    help: [Es ist das größte Ding im Bild.]
    solution: [Das ist der **Krug**.]
  - id: birne-finden
    format: tapImage
    prompt: Tippe auf die grüne Birne.
    figure: { type: diagram, picture: art-still-life, regions: [Apfel, Birne, Trauben] }
    answer: [Birne]
    help: [Sie liegt zwischen dem anderen Obst.]
    solution: [Die **Birne** liegt zwischen Apfel und Trauben.]
  - id: gesicht
    format: trueFalse
    prompt: Dieser Mensch trägt etwas auf dem Kopf.
    figure: { type: diagram, picture: art-portrait-study }
    answer: true
    help: [Suche erst das Gesicht und schau dann darüber.]
    solution: [Der Satz stimmt. Über dem Gesicht sitzt eine Krone.]
  - id: echtes-pferd
    format: singleChoice
    prompt: Welche Farbe kann ein echtes Pferd haben?
    correct: Braun @#8D5A34
    wrong: [Blau @#2369C0]
    help: [Denke an Pferde auf der Weide.]
    solution: [Echte Pferde sind oft **braun**. Blaue gibt es nur in der Fantasie.]
  - id: mitte
    format: tapImage
    prompt: Tippe auf das Bild in der Mitte.
    figure: { type: scene, backdrop: water, rows: [[(Fisch) @fish, (Ente) @duck, (Wal) @whale]] }
    answer: [Ente]
    help: [Es hat auf jeder Seite einen Nachbarn.]
    solution: [Die **Ente** ist in der Mitte.]
