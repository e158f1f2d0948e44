title: Vom Samen zur Pflanze
order: 5
picture: seedling
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-obst-und-gemuese]
acceptedWords: [Schirmchen]
exercises:
  - id: wurzel-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Wurzel.
    figure: { type: diagram, picture: plant }
    answer: [Wurzel]
    help:
      - Diesen Teil siehst du im Garten nicht.
      - Er hält die Pflanze im Boden fest.
    solution:
      - Die **Wurzel** wächst unten in der Erde.
      - Sie gibt Halt und nimmt Wasser auf.
    altRoute:
      format: singleChoice
      prompt: Wo wachsen die Wurzeln einer Blume?
      correct: in der Erde
      wrong: [an der Blüte]
      help: [Du siehst sie erst beim Umtopfen.]
      solution: [Die Wurzeln wachsen **in der Erde**.]
  - id: staengel-benennen
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt der markierte Teil der Pflanze?
    figure: { type: diagram, picture: plant, markedRegions: [Stängel] }
    correct: Stängel
    wrong: [Knospe, Wurzel, Blatt]
    help:
      - Der Teil ist lang und dünn und trägt die Blüte.
      - An ihm hältst du eine gepflückte Blume fest.
    solution:
      - Das ist der **Stängel**. Er trägt Blätter und Blüten.
      - In ihm steigt das Wasser nach oben.
    altRoute:
      format: tapImage
      prompt: Der Stängel heißt auch Stiel. Tippe darauf.
      figure: { type: diagram, picture: plant, regions: [Blüte, Stängel] }
      answer: [Stängel]
      help: [Er ist grün und gerade.]
      solution: [Der **Stängel** führt vom Boden bis zur Blüte.]
  - id: pflanze-braucht
    difficulty: 1
    format: multipleChoice
    prompt: Was braucht eine Pflanze zum Wachsen?
    correct: [Wasser @droplet, Licht @sun]
    wrong: [Milch @glass-of-milk, Eis @ice]
    help:
      - Was ist in der Gießkanne?
      - Warum stehen Blumentöpfe oft am Fenster?
    solution:
      - Die Wurzeln nehmen **Wasser** auf. Die Blätter fangen **Licht** ein.
      - Außerdem braucht die Pflanze Luft, Wärme und Nährstoffe.
    altRoute:
      format: singleChoice
      prompt: Die Erde ist staubtrocken. Was fehlt dieser Blume?
      figure: (welke Blume) @wilted-flower
      correct: Wasser @droplet
      wrong: [Milch @glass-of-milk]
      help: [Was bekommt sie draußen vom Regen?]
      solution: [Ihr fehlt **Wasser**. Darum lässt sie den Kopf hängen.]
  - id: bohne-waechst
    difficulty: 1
    format: dragOrder
    prompt: Wie wächst die Bohne? Beginne mit dem Samen.
    order: [Samen @bean-seed, Wurzel @bean-root, Keimling @bean-sprout, junge Pflanze @bean-plant]
    help:
      - Von Bild zu Bild kommt etwas dazu.
      - Die Bohne wächst erst nach unten und dann nach oben.
    solution:
      - Aus dem **Samen** kommt zuerst die **Wurzel**.
      - Dann schiebt sich der **Keimling** ans Licht und wird zur **jungen Pflanze**.
    altRoute:
      format: singleChoice
      prompt: Welche Bohne wächst schon länger?
      correct: (Bohne mit Blättern) @bean-plant
      wrong: [(Bohne mit kleiner Wurzel) @bean-root]
      help: [Vergleiche die Größe.]
      solution: [Die **Bohne mit Blättern** ist größer. Sie wächst schon länger.]
  - id: apfelkerne
    difficulty: 1
    format: trueFalse
    prompt: Aus einem Apfelkern kann ein Apfelbaum wachsen.
    figure: (Apfelrest mit Kernen) @apple-core
    answer: true
    help:
      - Wozu hat ein Apfel wohl Kerne?
      - Auch große Bäume fangen winzig an.
    solution:
      - Der Satz stimmt. Die Kerne sind die **Samen** des Apfelbaums.
      - In feuchter Erde kann daraus ein neuer Baum wachsen.
    altRoute:
      format: singleChoice
      prompt: Welcher Teil des Apfels ist ein Samen?
      correct: der Kern
      wrong: [die Schale]
      help: [Samen liegen gut geschützt ganz innen.]
      solution: [Der **Kern** ist ein Samen. Aus Samen wachsen neue Pflanzen.]
  - id: samen-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Du legst alles in feuchte Erde. Was kann keimen?
    correct: Bohnen @beans
    wrong: [Steine @rock, Bonbons @candy]
    help:
      - Keimen heißt, dass eine kleine Pflanze herauskommt.
      - Was davon ist selbst an einer Pflanze gewachsen?
    solution:
      - '**Bohnen** sind Samen.'
      - In jedem Samen wartet eine winzige Pflanze.
    altRoute:
      format: trueFalse
      prompt: Ein Stein wächst, wenn du ihn gießt.
      figure: (Stein) @rock
      answer: false
      help: [Werden Kiesel nach dem Regen größer?]
      solution: [Der Satz stimmt nicht. Ein Stein lebt nicht. Nur ein Samen kann keimen.]
  - id: aussaat
    difficulty: 1
    format: dragOrder
    prompt: Du möchtest Kresse anbauen. Dein Topf ist noch leer. Ordne die Schritte.
    figure: (junge Pflanze) @seedling
    order: [Erde einfüllen, säen und gießen, ernten]
    help:
      - Die Samen brauchen etwas, worauf sie liegen.
      - Abschneiden kannst du erst, was gewachsen ist.
    solution:
      - Zuerst musst du **Erde einfüllen**, dann **säen und gießen**.
      - Nach etwa einer Woche kannst du die Kresse **ernten**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet säen?
      correct: Samen ausstreuen
      wrong: [Pflanzen abschneiden]
      help: [Damit fängt im Frühling alles an.]
      solution: [Säen heißt **Samen ausstreuen**. Geerntet wird viel später.]
  - id: knospe-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Knospe.
    figure: { type: diagram, picture: plant }
    answer: [Knospe]
    help:
      - Eine Knospe öffnet sich erst in ein paar Tagen.
      - Suche etwas Geschlossenes, aus dem schon Farbe schaut.
    solution:
      - Die **Knospe** sitzt rechts am kleinen Stiel.
      - In ihr steckt eine zusammengefaltete Blüte.
    altRoute:
      format: singleChoice
      prompt: Aus einer Knospe wird später eine Blüte. Wie sieht die Knospe aus?
      correct: noch geschlossen
      wrong: [schon weit offen]
      help: [Die Blüte ist darin noch eingepackt.]
      solution: [Eine Knospe ist **noch geschlossen**.]
  - id: aufgaben-der-teile
    difficulty: 2
    format: matchPairs
    prompt: Welche Aufgabe hat jeder Teil? Verbinde.
    figure: (Sonnenblume) @sunflower
    pairs: [[Wurzel, holt Wasser aus der Erde], [Stängel, trägt die Blüte], [Blatt, fängt Licht ein], [Blüte, lockt Insekten an]]
    help:
      - Überlege bei jedem Teil, wo er sitzt.
      - Was flach und grün ist, bekommt viel Sonne ab.
    solution:
      - Die **Wurzel** holt Wasser. Der **Stängel** trägt die Blüte.
      - Das **Blatt** fängt Licht ein. Die **Blüte** lockt mit Farbe und Duft.
    altRoute:
      format: tapImage
      prompt: Du gießt die Erde. Welcher Teil saugt das Wasser auf? Tippe darauf.
      figure: { type: diagram, picture: plant, regions: [Blüte, Blatt, Wurzel] }
      answer: [Wurzel]
      help: [Das Wasser versickert im Boden.]
      solution: [Die **Wurzel** saugt das Wasser auf.]
  - id: zuerst-aus-dem-samen
    difficulty: 2
    format: singleChoice
    prompt: Eine Bohne keimt. Was kommt zuerst aus dem Samen?
    figure: (Bohne in der Erde) @bean-seed
    correct: die Wurzel
    wrong: [die Blüte, die Blätter]
    help:
      - Die kleine Pflanze braucht als Erstes Wasser und Halt.
      - Der erste Teil wächst nach unten.
    solution:
      - Zuerst kommt **die Wurzel** heraus.
      - Sie holt das Wasser, mit dem Stängel und Blätter wachsen.
    solutionFigure: (Bohne mit Wurzel) @bean-root
    altRoute:
      format: singleChoice
      prompt: Diese Bohne keimt gerade. Wohin wächst ihr erster Teil?
      figure: (keimende Bohne) @bean-root
      correct: nach unten
      wrong: [nach oben]
      help: [Folge dem weißen Faden.]
      solution: [Er wächst **nach unten** in die feuchte Erde.]
  - id: bohne-quillt
    difficulty: 2
    format: clozeSelect
    prompt: Eine trockene Bohne liegt über Nacht im Wasser. Ergänze.
    figure: { type: scene, backdrop: plain, rows: [[(Bohnen) @beans, (Glas Wasser) @drinking-water]] }
    text: Am Morgen ist sie _. Ihre Schale ist _.
    gaps: [[größer, kleiner], [weicher, härter]]
    help:
      - Die Bohne saugt sich voll wie ein Schwamm.
      - Bald muss die zarte Wurzel durch die Schale kommen.
    solution: [Die Bohne nimmt Wasser auf und wird **größer**. Das heißt Quellen., Die Schale wird **weicher** und platzt später auf., Iss die Bohne nicht. Rohe Bohnen sind giftig.]
    altRoute:
      format: singleChoice
      prompt: Du legst einen harten, trockenen Schwamm ins Wasser. Was passiert?
      figure: (Schwamm) @sponge
      correct: Er wird dick und weich.
      wrong: [Er wird klein und hart.]
      help: [Denk an den Schwamm für die Tafel.]
      solution: [Er wird **dick und weich**. So geht es auch einem Samen.]
  - id: kresse-auf-watte
    difficulty: 2
    format: trueFalse
    prompt: Kressesamen keimen auch auf ganz trockener Watte.
    figure: (Keimling) @seedling
    answer: false
    help:
      - In der Samentüte keimen sie monatelang nicht.
      - Was fehlt ihnen in der Tüte?
    solution:
      - Der Satz stimmt nicht. Erst **Wasser** weckt den Samen.
      - Auf feuchter Watte keimt Kresse schon nach wenigen Tagen.
    altRoute:
      format: singleChoice
      prompt: Was tust du gleich nach dem Säen?
      correct: die Samen gießen
      wrong: [die Samen föhnen]
      help: [Samen müssen zuerst quellen.]
      solution: [Du musst **die Samen gießen**. Trocken keimen sie nicht.]
  - id: samen-im-baum
    difficulty: 2
    format: tapImage
    prompt: Wo stecken die Samen dieses Baumes? Tippe auf den Teil.
    figure: { type: diagram, picture: tree, regions: [Frucht, Stamm, Wurzel] }
    answer: [Frucht]
    help:
      - Die Samen sind klein, braun und glatt.
      - Du hast sie schon beim Essen entdeckt.
    solution:
      - Die Samen des Apfelbaums sind die Kerne.
      - Sie stecken im Apfel, also in der **Frucht**.
    altRoute:
      format: singleChoice
      prompt: Was findest du mitten im Apfel?
      figure: (Apfelrest) @apple-core
      correct: Kerne
      wrong: [Blätter]
      help: [Schau auf die braunen Punkte.]
      solution: [Im Apfel liegen **Kerne**. Das sind seine Samen.]
  - id: ein-samen-oder-viele
    difficulty: 2
    format: sorting
    prompt: Steckt in einer Frucht ein großer Stein oder viele Kerne? Sortiere.
    groups:
      - { category: ein Stein, items: [Kirsche @cherries, Pflaume @plum, Pfirsich @peach] }
      - { category: viele Kerne, items: [Tomate @tomato, Melone @watermelon, Kiwi @kiwi-fruit] }
    help:
      - Schneide jede Frucht in Gedanken auf.
      - Bei welchen stößt das Messer in der Mitte auf etwas Hartes?
    solution:
      - Kirsche, Pflaume und Pfirsich haben **einen Stein**. Darin liegt der Samen.
      - Tomate, Melone und Kiwi haben **viele Kerne**. Jeder ist ein Samen.
    altRoute:
      format: singleChoice
      prompt: Was sind die vielen schwarzen Punkte in der Kiwi?
      figure: (Kiwi) @kiwi-fruit
      correct: kleine Kerne
      wrong: [kleine Löcher]
      help: [Beim Kauen knacken sie leise.]
      solution: [Es sind **kleine Kerne**. Die Kiwi hat sehr viele davon.]
  - id: wachstum-ablesen
    difficulty: 2
    format: numberInput
    prompt: Sofia misst ihre Bohne. Wie hoch war sie in Woche 3?
    figure: &growth { type: barChart, title: Höhe in cm, axisStep: 2, bars: [{ label: Woche 1, value: 2 }, { label: Woche 2, value: 6 }, { label: Woche 3, value: 12 }] }
    equation: _ cm
    answer: 12
    help:
      - Jede Säule zeigt die Höhe in einer Woche.
      - Lies ab, bei welcher Zahl die letzte Säule endet.
    solution:
      - Die Säule von Woche 3 endet bei 12.
      - Die Bohne war **12 cm** hoch. Durch Messen siehst du, wie schnell sie wächst.
    altRoute:
      format: tapImage
      prompt: In welcher Woche war die Bohne am größten? Tippe auf die Säule.
      figure: *growth
      answer: [Woche 3]
      help: [Die Säulen wachsen wie die Pflanze.]
      solution: [Die Säule von **Woche 3** ist am höchsten.]
  - id: raetsel-eichel
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Wer erzählt hier?
    listen: Ich trage einen kleinen Hut. Im Herbst falle ich herunter. Aus mir kann ein riesiger Baum werden.
    correct: Eichel @fruit-oak
    wrong: [Bohne @beans, Erbse @pea-pod]
    help:
      - Achte darauf, was aus dem Samen wird.
      - Zwei davon wachsen im Gemüsebeet und werden nie ein Baum.
    solution:
      - Die **Eichel** sitzt in einem Becher, der wie ein Hut aussieht.
      - Aus ihr wächst eine Eiche. Die kann viele hundert Jahre alt werden.
    altRoute:
      format: singleChoice
      prompt: Was wächst aus einer Eichel?
      figure: (Eichel) @fruit-oak
      correct: ein Baum @deciduous-tree
      wrong: [eine Tulpe @tulip]
      help: [Im Wort Eichel steckt der Name der Pflanze.]
      solution: [Aus der Eichel wächst **ein Baum**. Er heißt Eiche.]
  - id: versuch-auswerten
    difficulty: 3
    format: singleChoice
    prompt: Drei Schalen mit Kresse stehen im Warmen. Wo wird sie kräftig grün?
    figure: &trial { type: table, rows: [[Schale, Wasser, Licht], [A, ja, nein], [B, nein, ja], [C, ja, ja]] }
    correct: Schale C
    wrong: [Schale A, Schale B]
    help:
      - Prüfe Zeile für Zeile, ob der Kresse etwas fehlt.
      - Zum Keimen braucht sie das eine, zum Grünwerden das andere.
    solution:
      - In A bleibt die Kresse ohne Licht gelb. In B keimt sie ohne Wasser nicht.
      - Nur **Schale C** hat Wasser und Licht.
    altRoute:
      format: singleChoice
      prompt: Was fehlt der Kresse in Schale B?
      figure: *trial
      correct: Wasser @droplet
      wrong: [Licht @sun]
      help: [Suche in der Zeile B das Wort „nein“.]
      solution: [In Schale B fehlt **Wasser**. Dort keimt nichts.]
  - id: keimen-im-dunkeln
    difficulty: 3
    format: trueFalse
    prompt: Eine Bohne kann auch im Dunkeln keimen.
    figure: (Bohne in der Erde) @bean-seed
    answer: true
    help:
      - Wo liegt die Bohne, nachdem du sie gesät hast?
      - Überlege, ob dort Sonne hinkommt.
    solution:
      - Der Satz stimmt. Die Bohne keimt in der dunklen Erde.
      - Sie lebt zuerst vom **Vorrat im Samen**. Licht brauchen erst ihre Blätter.
    altRoute:
      format: singleChoice
      prompt: Diese Bohne keimt unter der Erde. Wie ist es dort?
      figure: (keimende Bohne) @bean-root
      correct: dunkel und feucht
      wrong: [hell und trocken]
      help: [Kannst du durch Erde hindurchsehen?]
      solution: [Dort ist es **dunkel und feucht**. Trotzdem wächst die Wurzel.]
  - id: fairer-versuch
    difficulty: 3
    format: singleChoice
    prompt: Brauchen Pflanzen Licht? Tarek testet zwei Töpfe. Was darf verschieden sein?
    figure: { type: scene, backdrop: room, rows: [[Topf 1 @potted-plant, Topf 2 @potted-plant]] }
    correct: nur das Licht
    wrong: [nur das Wasser, Licht und Wasser]
    help:
      - Was genau will Tarek herausfinden?
      - Ändert er zwei Dinge, kennt er am Ende den Grund nicht.
    solution:
      - Tarek gießt beide Töpfe gleich. Einen stellt er ins Dunkle.
      - So ist **nur das Licht** verschieden. Jeder Unterschied muss daran liegen.
    altRoute:
      format: singleChoice
      prompt: Eine Blume hat kein Wasser und kein Licht. Sie welkt. Woran liegt es?
      figure: (welke Blume) @wilted-flower
      correct: Beides ist möglich.
      wrong: [Sicher nur am Licht.]
      help: [Wie viele Dinge haben der Blume gefehlt?]
      solution: ['**Beides ist möglich.** Ändere im Versuch darum immer nur eine Sache.']
  - id: samen-reisen
    difficulty: 3
    format: sorting
    prompt: Wer bringt diese Samen an neue Orte? Sortiere.
    groups:
      - { category: Wind, items: [Löwenzahn @dandelion-clock, Ahorn @fruit-maple] }
      - { category: Tiere, items: [Kirsche @cherries, Haselnuss @fruit-hazel, Hagebutte @fruit-rose-hip] }
    help:
      - Suche nach Flügeln und Schirmchen.
      - Was schwer ist und gut schmeckt, wird weggetragen.
    solution:
      - Löwenzahn hat Schirmchen, Ahorn hat Flügel. Sie fliegen mit dem **Wind**.
      - Kirschen, Nüsse und Hagebutten werden von **Tieren** gefressen oder versteckt.
    altRoute:
      format: singleChoice
      prompt: Du pustest kräftig. Was fliegt davon?
      correct: Schirmchen @dandelion-clock
      wrong: [Haselnüsse @fruit-hazel]
      help: [Was ist federleicht?]
      solution: [Die **Schirmchen** fliegen. Nüsse sind für den Wind zu schwer.]
  - id: von-knospe-zu-frucht
    difficulty: 3
    format: dragOrder
    prompt: Wie entstehen neue Bohnen? Beginne mit der Knospe.
    figure: (Bohnenpflanze) @bean-plant
    order: [Eine Knospe wächst., Die Blüte öffnet sich., Die Blüte verwelkt., Eine Hülse wird lang., Die Samen sind reif.]
    help:
      - Die Hülse ist die Frucht der Bohne.
      - Eine Frucht wächst dort, wo vorher eine Blüte war.
    solution:
      - Aus der **Knospe** wird die **Blüte**. Nach einigen Tagen **verwelkt** sie.
      - An ihrer Stelle wächst die **Hülse**. Darin reifen neue **Samen**.
    altRoute:
      format: singleChoice
      prompt: Was siehst du im Jahr zuerst am Kirschbaum?
      correct: Blüten @cherry-blossom
      wrong: [Kirschen @cherries]
      help: [Wie sieht der Baum im Frühling aus?]
      solution: [Erst kommen die **Blüten**. Aus ihnen werden Früchte. So ist es auch bei der Bohne.]
  - id: zum-licht
    difficulty: 3
    format: singleChoice
    prompt: Der Keimling steht einige Tage neben dem Fenster. Wohin neigt er sich?
    figure: { type: scene, backdrop: plain, rows: [[(Fenster) @window, (Keimling) @seedling, (Tür) @door]] }
    correct: zum Fenster
    wrong: [zur Zimmertür, zum Fußboden]
    help:
      - Was wollen die Blätter einfangen?
      - Von welcher Seite kommt am meisten davon?
    solution:
      - Pflanzen wachsen zum Licht.
      - Darum neigt sich der Keimling **zum Fenster**. Probiere es mit Kresse aus!
    altRoute:
      format: singleChoice
      prompt: Wo kommt am Tag das Licht ins Zimmer?
      correct: Fenster @window
      wrong: [Holztür @door]
      help: [Wo kannst du hindurchsehen?]
      solution: [Das Licht kommt durch das **Fenster**. Pflanzen brauchen es.]
  - id: samen-essen
    difficulty: 3
    format: multipleChoice
    prompt: Bei welchen Lebensmitteln isst du die Samen der Pflanze?
    correct: [Erbsen @pea-pod, Mais @ear-of-corn]
    wrong: [Karotte @carrot, Salat @leafy-green]
    help:
      - Samen sind klein, und eine Pflanze bildet viele davon.
      - Eines ist eine Wurzel, eines besteht aus Blättern.
    solution:
      - '**Erbsen** und die Körner vom **Mais** sind Samen. Ausgereift kann man sie säen.'
      - Von der Karotte isst du die Wurzel, vom Salat die Blätter.
    altRoute:
      format: singleChoice
      prompt: Was liegt in dieser Hülse?
      figure: (Erbsenhülse) @pea-pod
      correct: runde Samen
      wrong: [lange Wurzeln]
      help: [Schau auf die Form der Erbsen.]
      solution: [In der Hülse liegen **runde Samen**. Das sind die Erbsen.]
  - id: tinte-in-der-vase
    difficulty: 3
    format: clozeSelect
    prompt: Eine weiße Blume steht in blauem Tintenwasser. Was passiert? Ergänze.
    figure: (weiße Blume) @daisy
    text: Das Wasser steigt durch _ nach oben. Die Blüte wird _.
    gaps: [[den Stängel, die Luft], [bläulich, rötlich, grünlich]]
    help:
      - Welcher Teil der Blume steckt in der Vase?
      - Die Farbe wandert mit dem Wasser mit.
    solution:
      - Das Wasser steigt in feinen Röhren durch **den Stängel**.
      - Es nimmt die Tinte mit. Darum wird die Blüte **bläulich**.
    altRoute:
      format: tapImage
      prompt: Welcher Teil leitet Wasser wie ein Trinkhalm zur Blüte? Tippe darauf.
      figure: { type: diagram, picture: plant, regions: [Knospe, Blatt, Stängel] }
      answer: [Stängel]
      help: [Er hat auch die Form eines Trinkhalms.]
      solution: [Der **Stängel** leitet das Wasser bis in die Blüte.]
