title: Wald
order: 1
picture: evergreen-tree
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-2-wiese-und-hecke]
acceptedWords: [Kobel]
exercises:
  - id: baumkrone
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Krone des Baumes.
    figure: { type: diagram, picture: tree, regions: [Krone, Frucht, Stamm, Wurzel] }
    answer: [Krone]
    help:
      - Wo trägt eine Königin ihre Krone?
      - Suche den Teil mit den meisten Blättern.
    solution:
      - Äste, Zweige und Blätter bilden die **Krone**.
      - Sie sitzt oben, wo die Blätter viel Licht bekommen.
    altRoute:
      format: singleChoice
      prompt: Zur Krone gehören die Blätter. Wo wachsen sie?
      figure: (Laubbaum) @deciduous-tree
      correct: oben im Licht
      wrong: [unten in der Erde]
      help: [Suche im Bild das Grün.]
      solution: [Die Blätter wachsen **oben im Licht**. Dort ist die Krone.]
  - id: blaetter-bestimmen
    difficulty: 1
    format: matchPairs
    prompt: Von welchem Baum ist das Blatt? Verbinde.
    pairs:
      - [(Blatt mit runden Buchten) @leaf-oak, Eiche]
      - [(Blatt mit fünf Spitzen) @leaf-maple, Ahorn]
      - [(eiförmiges Blatt) @leaf-beech, Buche]
    help:
      - Fahre mit dem Finger am Rand jedes Blattes entlang.
      - Das Buchenblatt hat weder Buchten noch große Zacken.
    solution:
      - Die **Eiche** erkennst du an den runden Buchten.
      - Das Blatt vom **Ahorn** hat Spitzen wie eine Hand.
      - Das Blatt der **Buche** ist geformt wie ein Ei.
    altRoute:
      format: singleChoice
      prompt: Ein Eichenblatt hat runde Buchten. Welches ist es?
      correct: (Blatt mit Buchten) @leaf-oak
      wrong: [(eiförmiges Blatt) @leaf-beech]
      help: [Suche einen Rand wie eine Schlangenlinie.]
      solution: [Das **Blatt mit Buchten** ist von der Eiche.]
  - id: laub-oder-nadel
    difficulty: 1
    format: sorting
    prompt: Laubbaum oder Nadelbaum? Sortiere.
    groups:
      - { category: Laubbaum, items: [Birke @leaf-birch, Linde @leaf-linden, Buche @leaf-beech] }
      - { category: Nadelbaum, items: [Fichte @twig-spruce, Kiefer @twig-pine] }
    help:
      - Was auf den Bildern könnte dich piksen?
      - Laub ist flach und breit.
    solution:
      - Birke, Linde und Buche haben breite Blätter. Sie sind **Laubbäume**.
      - Fichte und Kiefer haben schmale Nadeln. Sie sind **Nadelbäume**.
    altRoute:
      format: singleChoice
      prompt: Was wächst an diesem Kiefernzweig?
      figure: (Kiefernzweig) @twig-pine
      correct: Nadeln
      wrong: [Laubblätter]
      help: [Das Grün ist lang und spitz.]
      solution: [Die Kiefer trägt **Nadeln**.]
  - id: waldtiere
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tiere leben wild in unseren Wäldern?
    correct: [Dachs @badger, Wildschwein @boar, Hirsch @deer]
    wrong: [Kuh @cow, Esel @donkey]
    help:
      - Wildtiere suchen sich Futter und Schlafplatz selbst.
      - Zwei der Tiere kennst du aus dem Stall.
    solution:
      - Kuh und Esel werden von Menschen gehalten.
      - Im Wald finden **Dachs, Wildschwein und Hirsch** Futter und Verstecke.
    altRoute:
      format: singleChoice
      prompt: Wer gräbt sich einen Bau im Waldboden?
      correct: Dachs @badger
      wrong: [Esel @donkey]
      help: [Zum Graben braucht man Krallen.]
      solution: [Der **Dachs** gräbt lange Gänge. Er ist ein Waldtier.]
  - id: frucht-der-buche
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt diese dreikantige Baumfrucht?
    figure: (kleine kantige Nuss) @fruit-beech
    correct: Buchecker
    wrong: [Haselnuss, Kastanie]
    help:
      - Welche der Früchte sind rund? Die kommen nicht infrage.
      - Im Namen steckt der Baum, an dem sie wächst.
    solution:
      - Haselnuss und Kastanie sind rundlich.
      - Drei Kanten hat die **Buchecker**. Sie wächst an der Buche.
    altRoute:
      format: trueFalse
      prompt: Eine Kastanie hat drei scharfe Kanten.
      figure: (Kastanie) @fruit-chestnut
      answer: false
      help: [Sieh dir die braune Kastanie in ihrer Hülle an.]
      solution: [Eine Kastanie ist **rund**. Die kantige Frucht heißt also anders.]
  - id: strauchschicht
    difficulty: 1
    format: tapImage
    prompt: Der Wald hat Stockwerke wie ein Haus. Tippe auf die Strauchschicht.
    figure: { type: diagram, picture: forest-layers }
    answer: [Strauchschicht]
    help:
      - Ein anderes Wort für Strauch ist Busch.
      - Suche Pflanzen, an denen Beeren hängen.
    solution:
      - Sträucher sind niedriger als Bäume und höher als Blumen.
      - Die **Strauchschicht** liegt darum direkt unter den Baumkronen.
    altRoute:
      format: dragOrder
      prompt: Ordne nach der Höhe. Beginne mit der niedrigsten Pflanze.
      order: [Blume @daisy, Sträucher @hedge, Baum @deciduous-tree]
      help: [Zu welcher Pflanze musst du dich bücken?]
      solution: [Die **Sträucher** liegen zwischen Blume und Baum.]
  - id: jahresringe
    difficulty: 1
    format: numberInput
    prompt: Jedes Jahr bildet der Stamm einen dunklen Ring. Wie viele Jahre zeigt diese Baumscheibe? Die graue Rinde zählt nicht.
    figure:
      type: drawing
      label: Eine Baumscheibe mit grauer Rinde und sechs dunklen Ringen
      width: 300
      height: 190
      svg: '<circle cx="150" cy="95" r="90" fill="#7D8087"/><g fill="#F3D9A4" stroke="#9A5B25" stroke-width="4"><circle cx="150" cy="95" r="79" stroke="none"/><circle cx="150" cy="95" r="74"/><circle cx="149" cy="95" r="61"/><circle cx="148" cy="96" r="51"/><circle cx="148" cy="96" r="36"/><circle cx="147" cy="96" r="24"/><circle cx="147" cy="96" r="11"/></g>'
    equation: _ Jahre
    answer: 6
    help:
      - Beginne mit dem kleinsten Kreis in der Mitte.
      - Wandere nach außen und zähle jede braune Linie.
    solution:
      - Im Frühling wächst helles Holz, später im Jahr dunkles.
      - Die sechs dunklen Ringe zeigen **6 Jahre**.
    altRoute:
      format: numberInput
      prompt: Wie viele braune Ringe hat dieser dünne Stamm?
      figure:
        type: drawing
        label: Eine Baumscheibe mit zwei dunklen Ringen
        width: 300
        height: 110
        svg: '<circle cx="150" cy="55" r="50" fill="#7D8087"/><g fill="#F3D9A4" stroke="#9A5B25" stroke-width="4"><circle cx="150" cy="55" r="41" stroke="none"/><circle cx="150" cy="55" r="35"/><circle cx="150" cy="55" r="16"/></g>'
      answer: 2
      help: [Lass den grauen Rand weg.]
      solution: [Es sind **2** Ringe. Jeder steht für ein Jahr.]
  - id: pilze-probieren
    difficulty: 1
    format: trueFalse
    prompt: Wenn eine Schnecke an einem Pilz frisst, können auch Menschen ihn essen.
    figure: { type: scene, backdrop: forest, rows: [[(Fliegenpilz) @mushroom, (Schnecke) @snail]] }
    answer: false
    help:
      - Kennst du den roten Pilz mit den hellen Flecken?
      - Der Körper einer Schnecke arbeitet anders als deiner.
    solution:
      - Der Satz stimmt nicht. Schnecken vertragen Pilze, die für uns **giftig** sind.
      - Schau Pilze im Wald nur an und probiere sie nie.
    altRoute:
      format: singleChoice
      prompt: Auch am Fliegenpilz fressen Schnecken. Wie ist er für Menschen?
      figure: (Fliegenpilz) @mushroom
      correct: giftig
      wrong: [essbar]
      help: [Hast du ihn schon einmal im Laden gesehen?]
      solution: [Für Menschen ist der Fliegenpilz **giftig**.]
  - id: stockwerke-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Stockwerke des Waldes. Beginne mit dem tiefsten.
    order: [Wurzelschicht, Moosschicht, Krautschicht, Strauchschicht, Baumschicht]
    help:
      - Der Keller des Waldes liegt unter der Erde.
      - Was reicht dir bis zum Knöchel, was bis zum Knie, was über den Kopf?
    solution:
      - In der Erde stecken die **Wurzeln**. Auf dem Boden wächst **Moos**.
      - Darüber folgen **Kräuter**, dann **Sträucher** und zuletzt die **Bäume**.
    solutionFigure: { type: diagram, picture: forest-layers }
    altRoute:
      format: tapImage
      prompt: Tippe auf das Stockwerk unter der Erde.
      figure: { type: diagram, picture: forest-layers }
      answer: [Wurzelschicht]
      help: [Dort wohnt der Regenwurm.]
      solution: [Die **Wurzelschicht** ist das tiefste Stockwerk.]
  - id: blatt-und-frucht
    difficulty: 2
    format: matchPairs
    prompt: Was wächst am selben Baum? Verbinde.
    pairs:
      - [(Blatt mit Buchten) @leaf-oak, (Nuss mit Hütchen) @fruit-oak]
      - [(Blatt mit fünf Spitzen) @leaf-maple, (Frucht mit Flügeln) @fruit-maple]
      - [(Blatt mit langen Fingern) @leaf-chestnut, (stachelige Kugel) @fruit-chestnut]
      - [(Zweig mit Nadeln) @twig-spruce, (Zapfen) @cone-spruce]
    help:
      - Überlege bei jedem Blatt zuerst, wie der Baum heißt.
      - Die Früchte des Ahorns drehen sich wie Propeller.
    solution:
      - Die Eiche trägt **Eicheln**, der Ahorn **Früchte mit Flügeln**.
      - Die Rosskastanie hat **stachelige Kugeln**, die Fichte **Zapfen**.
    altRoute:
      format: singleChoice
      prompt: Die Fichte ist ein Nadelbaum. Was wächst an ihr?
      figure: (Fichtenzweig) @twig-spruce
      correct: Zapfen @cone-spruce
      wrong: [Eichel @fruit-oak]
      help: [Ihre Samen stecken zwischen Schuppen.]
      solution: [An der Fichte hängen **Zapfen**.]
  - id: wasser-aufnehmen
    difficulty: 2
    format: tapImage
    prompt: Welcher Teil nimmt Wasser auf und hält den Baum bei Sturm fest? Tippe darauf.
    figure: { type: diagram, picture: tree }
    answer: [Wurzel]
    help:
      - Wohin sickert der Regen?
      - Diesen Teil siehst du beim Spazieren kaum.
    solution:
      - Die **Wurzel** verzweigt sich weit im Boden. So steht der Baum fest.
      - Ihre feinsten Enden nehmen Wasser und Mineralstoffe auf.
    altRoute:
      format: singleChoice
      prompt: Wohin gießt du das Wasser bei einer Topfpflanze?
      figure: (Topfpflanze) @potted-plant
      correct: auf die Erde
      wrong: [auf die Blätter]
      help: [Wo fühlst du vor dem Gießen mit dem Finger?]
      solution: [Du gießt **auf die Erde**. Auch Bäume holen ihr Wasser von dort.]
  - id: tierkinder
    difficulty: 2
    format: matchPairs
    prompt: Wie heißen die Jungen dieser Waldtiere? Verbinde.
    pairs:
      - [Wildschwein @boar, Frischling]
      - [Fuchs @fox, Welpe]
      - [Hirsch @deer, Kalb]
      - [Eule @owl, Küken]
    help:
      - Welches Tier schlüpft aus einem Ei?
      - Das Junge vom Hirsch heißt wie das Junge der Kuh.
    solution:
      - Junge Füchse heißen wie junge Hunde **Welpen**. Junge Eulen sind **Küken**.
      - Beim Hirsch sagt man **Kalb**. Das gestreifte junge Wildschwein ist ein **Frischling**.
    altRoute:
      format: singleChoice
      prompt: Der Fuchs ist mit dem Hund verwandt. Wie heißt ein junger Hund?
      figure: (Hund) @dog
      correct: Welpe
      wrong: [Küken]
      help: [Eines der Wörter passt nur zu Vögeln.]
      solution: [Bei Hund und Fuchs heißt das Junge **Welpe**.]
  - id: raetsel-kobel
    difficulty: 2
    format: listenAndChoose
    prompt: Hör das Rätsel. Welches Waldtier spricht?
    listen: Ich bin am Tag wach. Mein rundes Nest baue ich hoch im Baum. Es heißt Kobel. Im Herbst vergrabe ich Vorräte.
    correct: Eichhörnchen @red-squirrel
    wrong: [Eule @owl, Dachs @badger, Fledermaus @bat]
    help:
      - Achte darauf, wann das Tier wach ist.
      - Wer kann gut klettern und sammelt Nüsse?
    solution:
      - Eule, Dachs und Fledermaus sind nachts unterwegs.
      - Das **Eichhörnchen** ist am Tag wach und schläft in seinem Kobel.
    altRoute:
      format: singleChoice
      prompt: Wer versteckt Nüsse für den Winter?
      correct: Eichhörnchen @red-squirrel
      wrong: [Eule @owl]
      help: [Nüsse knackt man mit Nagezähnen.]
      solution: [Das **Eichhörnchen** vergräbt Nüsse als Vorrat.]
  - id: laerche
    difficulty: 2
    format: singleChoice
    prompt: Welcher Nadelbaum wird im Herbst gelb und wirft alle Nadeln ab?
    correct: Lärche
    wrong: [Fichte, Tanne, Kiefer]
    help:
      - Welche dieser Bäume kennst du als grünen Schmuck im Winter?
      - Der gesuchte Name klingt wie der eines Singvogels.
    solution:
      - Fichte, Tanne und Kiefer bleiben das ganze Jahr grün.
      - Die **Lärche** ist im Winter kahl. Im Frühling wachsen neue, weiche Nadeln.
    altRoute:
      format: trueFalse
      prompt: Tanne, Fichte und Kiefer sind auch im Winter grün.
      figure: (Nadelbaum) @evergreen-tree
      answer: true
      help: [Aus ihren Zweigen bindet man im Dezember Kränze.]
      solution: [Alle drei sind **immergrün**. Gesucht ist also ein anderer Baum.]
  - id: waldregeln
    difficulty: 2
    format: sorting
    prompt: Du bist Gast im Wald. Was ist in Ordnung, was schadet?
    groups:
      - { category: in Ordnung, items: [Spuren fotografieren, Müll wieder mitnehmen, Vögel beobachten] }
      - { category: schadet, items: [Rinde einritzen, Rehkitz streicheln, Giftpilze zertreten] }
    help:
      - Wird dabei ein Lebewesen verletzt oder erschreckt?
      - Wildtiere fürchten Menschen, auch wenn wir es gut meinen.
    solution:
      - Schauen, Fotografieren und Aufräumen sind **in Ordnung**.
      - Ritzen verletzt den Baum, und Anfassen macht dem Kitz Angst. Das **schadet**.
      - Auch Giftpilze bleiben stehen. Bäume und Tiere brauchen sie.
    altRoute:
      format: trueFalse
      prompt: Die Rinde schützt den Baum so, wie deine Haut dich schützt.
      figure: (Holz mit Rinde) @wood
      answer: true
      help: [Sie umhüllt den ganzen Stamm.]
      solution: [Die Rinde **schützt**. Ein Schnitt ist für den Baum eine Wunde.]
  - id: zecke
    difficulty: 2
    format: trueFalse
    prompt: Nach einem Waldtag suchst du deinen Körper nach Zecken ab, auch wenn nichts wehtut.
    answer: true
    help:
      - Zecken sind winzig. Würdest du sie sicher bemerken?
      - Beim Stechen betäubt die Zecke die Haut.
    solution:
      - Der Satz stimmt. Einen Zeckenstich **spürst du kaum**.
      - Zecken können Krankheiten übertragen. Ein Erwachsener zieht sie darum schnell heraus.
    altRoute:
      format: singleChoice
      prompt: Zecken warten im Gras und im Gebüsch. Was hält sie besser von der Haut fern?
      correct: lange Hose @jeans
      wrong: [kurze Hose @shorts]
      help: [Die Halme streifen deine Beine.]
      solution: [Eine **lange Hose** hilft. Manche Zecke findet trotzdem einen Weg.]
  - id: nahrungskette
    difficulty: 3
    format: dragOrder
    prompt: Wer wird von wem gefressen? Baue die Nahrungskette. Beginne mit der Pflanze.
    order: [Eichenblatt @leaf-oak, Raupe @bug, Meise @great-tit, Eule @owl]
    help:
      - Welches der Tiere knabbert an Blättern?
      - Am Ende steht ein Jäger mit scharfen Krallen.
    solution:
      - Das **Eichenblatt** ist Futter für die **Raupe**.
      - Die **Meise** frisst Raupen. Sie selbst kann zur Beute der **Eule** werden.
    altRoute:
      format: singleChoice
      prompt: Womit füttert die Meise ihre Jungen?
      figure: (Meise) @great-tit
      correct: mit Raupen @bug
      wrong: [mit Blättern @leaf-oak]
      help: [Mit ihrem spitzen Schnabel pickt sie kleine Tiere auf.]
      solution: [Sie füttert **mit Raupen**. In der Kette folgt sie also auf die Raupe.]
  - id: ohne-jaeger
    difficulty: 3
    format: clozeSelect
    prompt: Aus einem Wald verschwinden Füchse und Eulen. Was folgt daraus? Ergänze.
    figure: { type: scene, backdrop: forest, rows: [[(Eichel) @fruit-oak, (Maus) @mouse, (Fuchs) @fox]] }
    text: Es überleben _ Mäuse. Dann bleiben _ Eicheln übrig.
    gaps: [[mehr, weniger], [weniger, mehr]]
    help:
      - Wer frisst im Bild wen?
      - Ohne Feinde werden die Mäuse nicht gejagt. Und jede Maus hat Hunger.
    solution:
      - Ohne Füchse und Eulen überleben **mehr** Mäuse.
      - Sie fressen viele Samen. So bleiben **weniger** Eicheln für neue Bäume.
    altRoute:
      format: singleChoice
      prompt: Welches Tier jagen Fuchs und Eule?
      correct: Maus @mouse
      wrong: [Hirsch @deer]
      help: [Die Eule muss ihre Beute tragen können.]
      solution: [Beide jagen die **Maus**. So werden es nicht zu viele Mäuse.]
  - id: laub-verschwindet
    difficulty: 3
    format: singleChoice
    prompt: Jeden Herbst fällt neues Laub. Warum wird die Laubschicht im Wald nicht immer höher?
    figure: (Herbstlaub) @fallen-leaf
    correct: Bodentiere und Pilze zersetzen es.
    wrong: [Die Försterin lässt es abholen., Der Wind weht alles aus dem Wald hinaus.]
    help:
      - Stell dir vor, du hebst altes Laub hoch. Was findest du darunter?
      - Die unteren Blätter haben Löcher und zerfallen zu Krümeln.
    solution:
      - Asseln, Würmer, Pilze und Bakterien **zersetzen** das Laub.
      - So entsteht Humus. Aus dieser Erde holen die Bäume wieder Mineralstoffe.
    altRoute:
      format: singleChoice
      prompt: Was zieht der Regenwurm als Futter in seine Gänge?
      figure: (Regenwurm) @worm
      correct: welke Blätter @fallen-leaf
      wrong: [lebende Käfer @beetle]
      help: [Er hat keine Zähne und jagt nicht.]
      solution: [Er frisst **welke Blätter** und macht Erde daraus.]
  - id: fruehblueher
    difficulty: 3
    format: singleChoice
    prompt: Buschwindröschen blühen am Boden des Laubwaldes schon im März und April. Welchen Vorteil haben sie dann?
    correct: Sie bekommen viel Licht.
    wrong: [Es ist dann am wärmsten., Die Tage sind am längsten.]
    help:
      - Wie sehen die Laubbäume über ihnen im März aus?
      - Im Sommer bilden die Kronen ein dichtes Dach.
    solution:
      - Im frühen Frühling sind die Bäume noch kahl.
      - Darum kommt **viel Licht** bis zum Boden. Im Sommer ist es dort schattig.
    altRoute:
      format: singleChoice
      prompt: Unter welchem Baum ist es heller?
      correct: kahler Baum @apple-tree-winter
      wrong: [belaubter Baum @apple-tree-summer]
      help: [Blätter werfen Schatten.]
      solution: [Ein **kahler Baum** lässt die Sonne bis zum Boden durch.]
  - id: schmaler-ring
    difficulty: 3
    format: tapImage
    prompt: Eine Försterin hat vier Jahresringe gemessen. In einem Jahr fehlte dem Baum Wasser. Tippe auf dieses Jahr.
    figure:
      type: barChart
      title: Breite des Rings in mm
      axisStep: 1
      bars:
        - { label: Jahr 1, value: 4 }
        - { label: Jahr 2, value: 5 }
        - { label: Jahr 3, value: 1 }
        - { label: Jahr 4, value: 4 }
    answer: [Jahr 3]
    help:
      - Je breiter der Ring, desto mehr ist der Baum gewachsen.
      - Wächst ein durstiger Baum viel oder wenig?
    solution:
      - Ohne genug Wasser bildet ein Baum nur wenig Holz.
      - Der schmale Ring aus **Jahr 3** verrät das trockene Jahr.
    altRoute:
      format: trueFalse
      prompt: Eine Pflanze wächst besonders gut, wenn ihr Wasser fehlt.
      figure: (welke Blume) @wilted-flower
      answer: false
      help: [Diese Blume hat lange niemand gegossen.]
      solution: [Ohne Wasser wächst sie **kaum**. Bei Bäumen ist es genauso.]
  - id: leistungen-des-waldes
    difficulty: 3
    format: multipleChoice
    prompt: An einem steilen Hang wird der ganze Wald gefällt. Womit muss das Dorf darunter rechnen?
    correct: [Regen spült Erde herab., Wasser fließt schneller ins Tal.]
    wrong: [Der Hang wird schattiger., Lawinen werden seltener.]
    help:
      - Überlege, was Wurzeln und Stämme bisher festgehalten haben.
      - Waldboden saugt sich voll wie ein Schwamm. Kahler Boden kann das schlechter.
    solution:
      - Wald hält Boden und Schnee fest und speichert Regen.
      - Ohne ihn **spült Regen die Erde herab**, und das **Wasser fließt schneller** ins Tal.
    altRoute:
      format: tapImage
      prompt: Welcher Teil des Baumes hält die Erde fest wie ein Netz?
      figure: { type: diagram, picture: tree }
      answer: [Wurzel]
      help: [Schau unter das Gras.]
      solution: [Die **Wurzel** hält die Erde. Ohne Bäume fehlt dieser Halt.]
  - id: mischwald
    difficulty: 3
    format: trueFalse
    prompt: Manche Borkenkäfer befallen vor allem Fichten. In einem reinen Fichtenwald breiten sie sich leichter aus als in einem Mischwald.
    answer: true
    help:
      - Die jungen Käfer fliegen los und suchen die nächste Fichte.
      - In welchem Wald müssen sie nicht lange suchen?
    solution:
      - Der Satz stimmt. Im Fichtenwald ist **jeder Nachbarbaum** neues Futter.
      - Im Mischwald stehen Buchen und Eichen dazwischen. Sie bleiben verschont.
    altRoute:
      format: numberInput
      prompt: Der Käfer mag nur Nadelbäume. Wie viele Bäume kann er hier befallen?
      figure:
        type: scene
        backdrop: meadow
        rows: [[(Laubbaum) @deciduous-tree, (Fichte) @evergreen-tree, (Laubbaum) @deciduous-tree]]
      answer: 1
      help: [Suche spitze Kronen.]
      solution: [Nur ((1|ein)) Baum ist in Gefahr. Der übrige Mischwald bleibt stehen.]
  - id: spuren-lesen
    difficulty: 3
    format: matchPairs
    prompt: Wer war hier? Verbinde jede Spur mit dem Tier.
    pairs:
      - [abgenagter Zapfen, Eichhörnchen]
      - [aufgewühlter Boden, Wildschwein]
      - [Höhle im Stamm, Specht]
      - [Gänge unter der Rinde, Borkenkäfer]
    help:
      - Welches Werkzeug hat jedes Tier? Denk an Rüssel, Schnabel und Zähne.
      - Borke ist die äußere Schicht der Rinde.
    solution:
      - Das **Eichhörnchen** nagt Samen aus Zapfen. Das **Wildschwein** wühlt mit dem Rüssel.
      - Der **Specht** hackt Höhlen. Der **Borkenkäfer** frisst Gänge unter der Rinde.
    altRoute:
      format: singleChoice
      prompt: Wer pflügt mit dem Rüssel die Erde um?
      correct: Wildschwein @boar
      wrong: [Eichhörnchen @red-squirrel]
      help: [Vergleiche die Nasen.]
      solution: [Das **Wildschwein** sucht so nach Wurzeln und Larven.]
