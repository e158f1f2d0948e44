title: Jahreszeiten
order: 3
picture: apple-tree-autumn
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: []
exercises:
  - id: baum-im-winter
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Apfelbaum im Winter.
    figure: &appleTrees { type: scene, backdrop: plain, rows: [[(Baum mit Blüten) @apple-tree-spring, (grüner Baum) @apple-tree-summer], [(kahler Baum) @apple-tree-winter, (Baum mit roten Äpfeln) @apple-tree-autumn]] }
    answer: [kahler Baum]
    help:
      - Im Winter ist es kalt, und der Baum ruht.
      - Seine Blätter sind längst abgefallen.
    solution:
      - Im Winter hat der Apfelbaum keine Blätter.
      - Es ist der **kahle Baum** im Schnee.
    altRoute:
      format: singleChoice
      prompt: Was gehört zum Winter?
      correct: Schnee @snowflake
      wrong: [Kirschblüte @cherry-blossom]
      help: [Was gibt es nur bei Kälte?]
      solution: [Zum Winter gehört der **Schnee**.]
  - id: bunte-blaetter
    difficulty: 1
    format: singleChoice
    prompt: Wann werden die Blätter bunt und fallen ab?
    figure: (bunte Blätter) @fallen-leaf
    correct: im Herbst
    wrong: [im Frühling, im Sommer]
    help:
      - Zu dieser Zeit sammelst du auch Kastanien.
      - Es wird kühler, und bald kommt der Winter.
    solution:
      - Die Blätter fallen **im Herbst**.
      - So bereitet sich der Baum auf den Winter vor.
    altRoute:
      format: singleChoice
      prompt: Welcher Baum verliert gerade seine Blätter?
      correct: Herbst @apple-tree-autumn
      wrong: [Sommer @apple-tree-summer]
      help: [Schau unter die Baumkrone.]
      solution: [Der Baum im **Herbst** verliert seine Blätter.]
  - id: jahreszeiten-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Jahreszeiten gibt es bei uns?
    figure: *appleTrees
    answer: 4
    help:
      - Jeder Baum zeigt eine Jahreszeit.
      - Zähle oben und unten.
    solution:
      - Es gibt Frühling, Sommer, Herbst und Winter.
      - Das sind **4** Jahreszeiten.
    altRoute:
      format: multipleChoice
      prompt: Welche Wörter sind Jahreszeiten?
      correct: [Frühling, Sommer, Herbst, Winter]
      wrong: [Montag]
      help: [Ein Wort ist ein Wochentag.]
      solution: ['Die Jahreszeiten heißen **Frühling, Sommer, Herbst und Winter**.']
  - id: winterkleidung
    difficulty: 1
    format: multipleChoice
    prompt: Es schneit. Was ziehst du draußen an?
    correct: [Schal @scarf, Handschuhe @gloves]
    wrong: [kurze Hose @shorts, Badeschuhe @thong-sandal]
    help:
      - Bei Schnee ist es sehr kalt.
      - Was wärmt Hals und Finger?
    solution:
      - '**Schal** und **Handschuhe** halten dich warm.'
      - Kurze Hose und Badeschuhe sind für den Sommer.
    altRoute:
      format: singleChoice
      prompt: Wie fühlt sich Schnee an?
      figure: (Schneemann) @snowman
      correct: kalt @cold-face
      wrong: [heiß @hot-face]
      help: [Schnee ist gefrorenes Wasser.]
      solution: [Schnee ist **kalt**. Du brauchst warme Kleidung.]
  - id: tulpen
    difficulty: 1
    format: trueFalse
    prompt: Im Frühling blühen im Garten die Tulpen.
    figure: (Tulpe) @tulip
    answer: true
    help:
      - Nach dem Winter wärmt die Sonne den Boden.
      - Welche Blumen siehst du um Ostern herum?
    solution:
      - Der Satz stimmt. Tulpen blühen im **Frühling**.
      - Ihre Kraft steckt in einer Zwiebel in der Erde.
    altRoute:
      format: singleChoice
      prompt: Was passiert im Frühling?
      correct: Pflanzen sprießen. @seedling
      wrong: [Blätter fallen. @fallen-leaf]
      help: [Die Natur wacht auf.]
      solution: [Im Frühling **sprießen die Pflanzen**.]
  - id: sommer-oder-winter
    difficulty: 1
    format: sorting
    prompt: Sommer oder Winter? Sortiere.
    groups:
      - { category: Sommer @apple-tree-summer, items: [(Sonnenblume) @sunflower, (Sonnenschirm) @umbrella-on-ground] }
      - { category: Winter @apple-tree-winter, items: [(Schlitten) @sled, (Schneemann) @snowman-without-snow] }
    help:
      - Wofür brauchst du Schnee?
      - Was gehört zu heißen Tagen?
    solution:
      - Sonnenblume und Sonnenschirm gehören zum warmen **Sommer**.
      - Schlitten und Schneemann brauchen den kalten **Winter**.
    altRoute:
      format: trueFalse
      prompt: Ein Schneemann schmilzt, wenn es warm wird.
      figure: (Schneemann) @snowman-without-snow
      answer: true
      help: [Was macht Schnee in deiner Hand?]
      solution: [Der Satz stimmt. Darum gibt es im Sommer keine Schneemänner.]
  - id: sommer-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Jahreszeit ist es?
    listen: Es ist heiß. Wir haben lange Ferien und gehen ins Freibad.
    correct: Sommer @apple-tree-summer
    wrong: [Herbst @apple-tree-autumn, Winter @apple-tree-winter]
    help:
      - Achte darauf, wie warm es ist.
      - Wann kannst du draußen baden?
    solution:
      - Hitze und Freibad gehören zum **Sommer**.
      - Er ist die wärmste Jahreszeit.
    altRoute:
      format: singleChoice
      prompt: Welches Wetter passt zum Freibad?
      correct: Sonne @sun
      wrong: [Schnee @cloud-with-snow]
      help: [In Badesachen willst du nicht frieren.]
      solution: [Zum Freibad passt die warme **Sonne** im Sommer.]
  - id: kaelteste-jahreszeit
    difficulty: 1
    format: clozeSelect
    prompt: Welche Jahreszeit ist am kältesten?
    figure: (frierendes Gesicht) @cold-face
    text: Am kältesten ist es im _.
    gaps: [[Winter, Sommer, Herbst]]
    help:
      - Wann sind die Pfützen oft gefroren?
      - Wann trägst du deine dickste Jacke?
    solution:
      - Am kältesten ist es im **Winter**.
      - Dann steht die Sonne tief und scheint nur kurz.
    altRoute:
      format: singleChoice
      prompt: Auf welchem Bild ist es kälter?
      correct: Winter @apple-tree-winter
      wrong: [Herbst @apple-tree-autumn]
      help: [Suche die weißen Flocken.]
      solution: [Im **Winter** ist es kälter. Dort liegt Schnee.]
  - id: baum-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Bäume. Beginne mit dem Frühling.
    order: [(Baum mit Blüten) @apple-tree-spring, (grüner Baum) @apple-tree-summer, (Baum mit roten Äpfeln) @apple-tree-autumn, (kahler Baum) @apple-tree-winter]
    help:
      - Zuerst blüht der Baum.
      - Diese Äpfel sind erst klein und grün, später groß und rot.
    solution:
      - Im Frühling **blüht** der Baum. Im Sommer ist er **grün**.
      - Im Herbst sind die **Äpfel reif**. Im Winter ist er **kahl**.
    altRoute:
      format: singleChoice
      prompt: Was ist zuerst am Baum?
      correct: Blüte @cherry-blossom
      wrong: [Apfel @red-apple]
      help: [Was besuchen die Bienen im Frühling?]
      solution: [Zuerst kommt die **Blüte**. Aus ihr wächst der Apfel.]
  - id: zeichen-der-jahreszeiten
    difficulty: 2
    format: matchPairs
    prompt: Was passt zu welcher Jahreszeit? Verbinde.
    pairs:
      - [Frühling, (Tulpe) @tulip]
      - [Sommer, (Badestrand) @beach-with-umbrella]
      - [Herbst, (Kastanie) @fruit-chestnut]
      - [Winter, (Schlitten) @sled]
    help:
      - Beginne mit der heißesten und der kältesten Zeit.
      - Erst blüht etwas, viel später fallen Früchte herab.
    solution:
      - Die Tulpe blüht im **Frühling**. Gebadet wird im **Sommer**.
      - Kastanien fallen im **Herbst**. Schlitten fährst du im **Winter**.
    altRoute:
      format: singleChoice
      prompt: Was findest du zwischen buntem Herbstlaub?
      correct: Kastanie @fruit-chestnut
      wrong: [Tulpe @tulip]
      help: [Es fällt auch vom Baum.]
      solution: [Im Herbst findest du **Kastanien**.]
  - id: herbstfruechte
    difficulty: 2
    format: multipleChoice
    prompt: Was wird bei uns im Herbst reif?
    correct: [Eicheln @fruit-oak, Haselnüsse @fruit-hazel]
    wrong: [Kirschen @cherries, Bananen @banana]
    help:
      - Eine Frucht pflückst du schon im Sommer.
      - Eine andere wächst nur in warmen Ländern.
    solution:
      - '**Eicheln** und **Haselnüsse** reifen im Herbst.'
      - Kirschen gibt es im Sommer. Bananen kommen von weit her.
    altRoute:
      format: singleChoice
      prompt: Was sammelt das Eichhörnchen im Herbst?
      figure: (Eichhörnchen) @red-squirrel
      correct: Haselnüsse @fruit-hazel
      wrong: [Bananen @banana]
      help: [Was wächst bei uns am Waldrand?]
      solution: [Es sammelt **Haselnüsse**. Sie sind im Herbst reif.]
  - id: nach-dem-winter
    difficulty: 2
    format: clozeSelect
    prompt: Der letzte Schnee taut. Welche Jahreszeit beginnt?
    figure: { type: scene, backdrop: plain, rows: [[(Schneemann) @snowman-without-snow, (Sonne) @sun, (junge Pflanze) @seedling]] }
    text: Nach dem Winter kommt der _.
    gaps: [[Frühling, Herbst, Sommer]]
    help:
      - Es wird wärmer, aber noch nicht heiß.
      - Die ersten Blumen kommen aus der Erde.
    solution:
      - Nach dem Winter kommt der **Frühling**.
      - Die Sonne wärmt, und alles beginnt zu wachsen.
    altRoute:
      format: singleChoice
      prompt: Der kahle Baum wacht auf. Wie sieht er aus?
      correct: Frühling @apple-tree-spring
      wrong: [Herbst @apple-tree-autumn]
      help: [Seine Knospen gehen auf.]
      solution: [Er blüht. Jetzt ist **Frühling**.]
  - id: tanne-im-winter
    difficulty: 2
    format: trueFalse
    prompt: Im Winter sind alle Bäume kahl.
    figure: (Schneeflocke) @snowflake
    answer: false
    help:
      - Manche Bäume haben Nadeln.
      - Welche Farbe hat ein Weihnachtsbaum?
    solution:
      - Der Satz stimmt nicht. **Tanne und Fichte** bleiben grün.
      - Ihre Nadeln halten den Frost aus.
    altRoute:
      format: singleChoice
      prompt: Was ist auch im Winter grün am Baum?
      correct: Fichtenzweig @twig-spruce
      wrong: [Ahornblatt @leaf-maple]
      help: [Woraus bindet man einen Adventskranz?]
      solution: [Der **Fichtenzweig** bleibt im Winter grün.]
  - id: passt-nicht-zum-winter
    difficulty: 2
    format: tapImage
    prompt: Was passt nicht in den Winter? Tippe darauf.
    figure: { type: scene, backdrop: snow, rows: [[(Tanne) @evergreen-tree, (Schneemann) @snowman-without-snow], [(Sonnenblume) @sunflower, (Schlitten) @sled]] }
    answer: [Sonnenblume]
    help:
      - Was würde bei Frost erfrieren?
      - Suche etwas, das viel Wärme zum Blühen braucht.
    solution:
      - Die **Sonnenblume** blüht im Sommer.
      - Den Winter überstehen nur ihre Kerne.
    altRoute:
      format: singleChoice
      prompt: Was braucht die Sonnenblume zum Blühen?
      figure: (Sonnenblume) @sunflower
      correct: Wärme @sun
      wrong: [Frost @snowflake]
      help: [Ihr Name verrät es.]
      solution: [Sie braucht **Wärme** und viel Licht.]
  - id: voegel-brueten
    difficulty: 2
    format: singleChoice
    prompt: Wann legen Amseln die ersten Eier im Jahr?
    figure: { type: scene, backdrop: plain, rows: [[(Amsel) @common-blackbird, (Nest) @nest-with-eggs]] }
    correct: Frühling @apple-tree-spring
    wrong: [Herbst @apple-tree-autumn, Sommer @apple-tree-summer]
    help:
      - Die Küken sollen viele warme Monate vor sich haben.
      - Die Amseln fangen an, sobald die Kälte vorbei ist.
    solution:
      - Amseln legen die ersten Eier im **Frühling**.
      - Dann finden sie viele Würmer für ihre Küken.
    altRoute:
      format: singleChoice
      prompt: Amselküken brauchen Raupen. Wann schlüpfen die ersten Raupen?
      figure: (Raupe) @bug
      correct: im Frühling
      wrong: [im Herbst]
      help: [Raupen fressen die ersten zarten Blätter.]
      solution: [Sie schlüpfen **im Frühling**. Dann gibt es Futter für die Küken.]
  - id: sonnenschutz
    difficulty: 2
    format: singleChoice
    prompt: Was schützt deine Haut im Sommer vor Sonnenbrand?
    correct: Sonnencreme @sunscreen-tube
    wrong: [Seife @soap, Wasser @droplet]
    help:
      - Auch beim Baden kann die Haut verbrennen.
      - Womit reibst du dich vor dem Spielen ein?
    solution:
      - '**Sonnencreme** hält einen Teil der Strahlen ab.'
      - Auch Schatten, Hut und T-Shirt schützen dich.
    altRoute:
      format: singleChoice
      prompt: Wovon bekommt die Haut einen Sonnenbrand?
      correct: Sonne @sun
      wrong: [Regen @cloud-with-rain]
      help: [Hör auf den Anfang des Wortes.]
      solution: [Die Strahlen der **Sonne** verbrennen die Haut. Eine Creme kann sie schützen.]
  - id: jahreskreis
    difficulty: 3
    format: sequenceRhythm
    prompt: Jetzt ist Herbst. Tippe die nächsten vier Jahreszeiten.
    pads: [Frühling @apple-tree-spring, Sommer @apple-tree-summer, Herbst @apple-tree-autumn, Winter @apple-tree-winter]
    answer: [Winter, Frühling, Sommer, Herbst]
    help:
      - Was kommt, wenn alle Blätter gefallen sind?
      - Die Jahreszeiten laufen im Kreis. Am Ende bist du wieder am Start.
    solution:
      - Es folgen **Winter**, **Frühling**, **Sommer** und wieder **Herbst**.
      - Dann ist ein ganzes Jahr vergangen.
    altRoute:
      format: singleChoice
      prompt: Was kommt direkt nach dem Herbst?
      correct: Winter @apple-tree-winter
      wrong: [Sommer @apple-tree-summer]
      help: [Es wird immer kälter.]
      solution: [Nach dem Herbst kommt der **Winter**.]
  - id: lange-hell
    difficulty: 3
    format: singleChoice
    prompt: Wann ist es spät am Abend noch hell?
    figure: (Bett) @bed
    correct: im Sommer
    wrong: [im Winter, im Herbst]
    help:
      - Wann musst du zum Schlafen das Zimmer abdunkeln?
      - Die längsten Tage gehören zur warmen Zeit.
    solution:
      - '**Im Sommer** geht die Sonne sehr spät unter.'
      - Im Winter wird es schon am Nachmittag dunkel.
    altRoute:
      format: trueFalse
      prompt: Beim Laternenumzug im Herbst ist es früh dunkel.
      figure: (Laterne) @stick-lantern
      answer: true
      help: [Wann sieht man Laternen schön leuchten?]
      solution: [Der Satz stimmt. Im Herbst und Winter sind die Tage kurz.]
  - id: geburtstag-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Wann hat Jana Geburtstag?
    listen: An meinem Geburtstag ist der Sommer gerade vorbei. Der Winter hat noch nicht begonnen.
    correct: Herbst @apple-tree-autumn
    wrong: [Frühling @apple-tree-spring, Sommer @apple-tree-summer, Winter @apple-tree-winter]
    help:
      - Jana nennt zwei Jahreszeiten. Beide sind es nicht.
      - Sage die Reihe auf. Was liegt dazwischen?
    solution:
      - Nach dem Sommer und vor dem Winter liegt der **Herbst**.
      - Dann hat Jana Geburtstag.
    altRoute:
      format: dragOrder
      prompt: Es wird immer kälter. Beginne mit dem Sommer.
      order: [Sommer @sun, Herbst @fallen-leaf, Winter @snowflake]
      help: [Der Schnee kommt ganz zuletzt.]
      solution: [Auf den **Sommer** folgen **Herbst** und **Winter**.]
  - id: kahler-baum-lebt
    difficulty: 3
    format: trueFalse
    prompt: Der kahle Apfelbaum lebt auch im Winter.
    figure: (kahler Baum) @apple-tree-winter
    answer: true
    help:
      - Muss man jedes Jahr einen neuen Apfelbaum pflanzen?
      - An den Zweigen sitzen schon winzige Knospen.
    solution:
      - Der Satz stimmt. Der Baum **ruht** nur.
      - In seinen Knospen warten schon die neuen Blätter.
    altRoute:
      format: singleChoice
      prompt: Was macht ein kahler Apfelbaum im nächsten Frühling?
      correct: Er blüht. @apple-tree-spring
      wrong: [Er bleibt kahl. @apple-tree-winter]
      help: [Denk an die Bäume in deiner Straße.]
      solution: [Er **blüht** wieder. Das kann nur ein lebender Baum.]
  - id: igel-im-jahr
    difficulty: 3
    format: matchPairs
    prompt: Was macht der Igel wann? Verbinde.
    figure: (Igel) @hedgehog
    pairs:
      - [Herbst @apple-tree-autumn, Laub sammeln]
      - [Winter @apple-tree-winter, tief schlafen]
      - [Frühling @apple-tree-spring, hungrig aufwachen]
    help:
      - Wann liegen viele Blätter am Boden?
      - Die kälteste Zeit verbringt er in seinem Nest.
    solution:
      - Im Herbst **sammelt** der Igel Laub für sein Nest.
      - Im Winter **schläft** er. Im Frühling **wacht** er hungrig auf.
    altRoute:
      format: singleChoice
      prompt: Wann hält der Igel Winterschlaf?
      correct: bei Kälte @snowflake
      wrong: [bei Hitze @sun]
      help: [Hör auf den Anfang des Wortes Winterschlaf.]
      solution: [Er schläft **bei Kälte**. Vorher baut er sein Nest.]
  - id: fruehling-oder-herbst
    difficulty: 3
    format: sorting
    prompt: Passiert das im Frühling oder im Herbst? Sortiere.
    groups:
      - { category: Frühling, items: [Schwalben kommen @barn-swallow, Kirschbaum blüht @cherry-blossom] }
      - { category: Herbst, items: [Eicheln fallen @fruit-oak, Laub wird bunt @fallen-leaf] }
    help:
      - In einer Jahreszeit fängt alles neu an.
      - In der anderen macht sich die Natur bereit für die Kälte.
    solution:
      - Im **Frühling** blüht der Kirschbaum, und die Schwalben kommen zurück.
      - Im **Herbst** fallen die Eicheln, und das Laub wird bunt.
    altRoute:
      format: singleChoice
      prompt: Wann kommen die Schwalben zu uns zurück?
      figure: (Schwalbe) @barn-swallow
      correct: wenn es wärmer wird
      wrong: [wenn es kälter wird]
      help: [Sie brauchen Mücken als Futter.]
      solution: ['Sie kommen, **wenn es wärmer wird**. Das ist im Frühling.']
  - id: in-einem-jahr
    difficulty: 3
    format: singleChoice
    prompt: Es ist Frühling. Was ist genau ein Jahr später?
    correct: Frühling @apple-tree-spring
    wrong: [Sommer @apple-tree-summer, Winter @apple-tree-winter]
    help:
      - In einem Jahr kommt jede Jahreszeit einmal dran.
      - Denk an deinen Geburtstag. Wechselt er die Jahreszeit?
    solution:
      - Nach einem Jahr ist der Kreis einmal herum.
      - Dann ist wieder **Frühling**.
    altRoute:
      format: trueFalse
      prompt: Silvester ist bei uns jedes Jahr im Winter.
      figure: (Feuerwerk) @fireworks
      answer: true
      help: [Was tragen die Leute draußen beim Feuerwerk?]
      solution: [Der Satz stimmt. Nach einem Jahr ist wieder dieselbe Jahreszeit.]
  - id: voegel-fuettern
    difficulty: 3
    format: singleChoice
    prompt: Warum kommen im Winter viele Vögel ans Futterhaus?
    figure: { type: scene, backdrop: snow, rows: [[(Meise) @great-tit, (Amsel) @common-blackbird]] }
    correct: Sie finden sonst wenig.
    wrong: [Sie legen dort Eier., Sie halten dort Winterschlaf.]
    help:
      - Der Boden ist hart gefroren.
      - Wo sind jetzt Würmer, Raupen und Samen?
    solution:
      - Im Winter gibt es kaum Insekten. Schnee deckt die Samen zu.
      - Die Vögel **finden sonst wenig** zu fressen.
    altRoute:
      format: trueFalse
      prompt: Auf dem Schnee kriechen viele Raupen.
      figure: (Raupe) @bug
      answer: false
      help: [Raupen brauchen Wärme und grüne Blätter.]
      solution: [Der Satz stimmt nicht. Im Winter fehlt den Vögeln dieses Futter.]
