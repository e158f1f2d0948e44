title: Wiese und Hecke
order: 4
picture: dandelion
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-jahreszeiten]
acceptedWords: [Schirmchen]
exercises:
  - id: loewenzahn-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Welche Blume ist der Löwenzahn?
    correct: (gelbe Blume) @dandelion
    wrong: [(rote Blume) @corn-poppy, (weiße Blume) @daisy]
    help:
      - Seine Blätter haben Zacken wie spitze Zähne.
      - Seine Blüte leuchtet wie eine kleine Sonne.
    solution:
      - Der Löwenzahn ist die **gelbe Blume**.
      - Seinen Namen hat er von den gezackten Blättern.
    altRoute:
      format: singleChoice
      prompt: Schau dir die Blätter an. Wie ist ihr Rand?
      figure: Löwenzahn @dandelion
      correct: gezackt
      wrong: [glatt]
      help: [Fahre den Rand mit dem Finger nach.]
      solution: [Der Rand ist **gezackt** wie das Gebiss eines Löwen.]
  - id: wiesentiere
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tiere findest du bei uns auf der Wiese?
    correct: [Grashüpfer @cricket, Biene @honeybee, Schnecke @snail]
    wrong: [Krabbe @crab, Robbe @seal]
    help:
      - Stell dir vor, du liegst im Gras. Was hüpft, summt oder kriecht?
      - Zwei der Tiere brauchen das Meer.
    solution:
      - '**Grashüpfer**, **Biene** und **Schnecke** finden auf der Wiese ihr Futter.'
      - Krabbe und Robbe leben am Meer.
    altRoute:
      format: singleChoice
      prompt: Welches Tier frisst Gras und versteckt sich darin?
      correct: Grashüpfer @cricket
      wrong: [Robbe @seal]
      help: [Es ist so grün wie sein Versteck.]
      solution: [Der **Grashüpfer** findet im Gras Futter und Schutz.]
  - id: nektar-sammeln
    difficulty: 1
    format: tapImage
    prompt: Wer sammelt Nektar und macht daraus Honig? Tippe das Tier an.
    figure: { type: scene, backdrop: meadow, rows: [[(Schmetterling) @butterfly, (Biene) @honeybee], [(Marienkäfer) @lady-beetle, (Fliege) @fly]] }
    answer: [Biene]
    help:
      - Das Tier lebt mit vielen anderen in einem Stock.
      - Es summt und hat einen Stachel.
    solution:
      - Nektar ist der süße Saft der Blüten.
      - Die **Biene** trägt ihn in den Stock. Dort wird er zu Honig.
    altRoute:
      format: singleChoice
      prompt: Ein Imker erntet Honig. Welche Tiere hält er?
      figure: (Honig) @honey-pot
      correct: Bienen @honeybee
      wrong: [Fliegen @fly]
      help: [Er trägt einen Schleier gegen Stiche.]
      solution: [Ein Imker hält **Bienen**.]
  - id: hecke-aus-straeuchern
    difficulty: 1
    format: trueFalse
    prompt: Eine Hecke besteht aus vielen Sträuchern, die dicht zusammen wachsen.
    figure: (Hecke) @hedge
    answer: true
    help:
      - Schau unten, wo die Pflanzen aus dem Boden kommen.
      - Ein Strauch ist ein Busch mit Zweigen aus Holz.
    solution:
      - Der Satz stimmt. In einer **Hecke** stehen Sträucher dicht in einer Reihe.
      - Darin können sich viele Tiere verstecken.
    altRoute:
      format: singleChoice
      prompt: Welches Bild zeigt mehrere Büsche nebeneinander?
      correct: (Hecke) @hedge
      wrong: [(Baum) @deciduous-tree]
      help: [Suche das Bild mit mehreren dünnen Stämmen.]
      solution: [Mehrere Büsche nebeneinander bilden eine **Hecke**.]
  - id: blumen-benennen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen die Blumen? Verbinde.
    pairs:
      - [(weiße Blüte mit gelber Mitte) @daisy, Gänseblümchen]
      - [(große rote Blüte) @corn-poppy, Mohn]
      - [(runde lila Blüte) @red-clover, Klee]
    help:
      - Eine Blume ist so weiß wie eine Gans.
      - Beim Klee sitzen drei Blättchen zusammen.
    solution:
      - Das **Gänseblümchen** ist weiß mit gelber Mitte. Der **Mohn** leuchtet rot.
      - Den **Klee** erkennst du an seinen dreiteiligen Blättern.
    altRoute:
      format: numberInput
      prompt: Aus wie vielen Blättchen besteht hier ein Kleeblatt?
      figure: Klee @red-clover
      answer: 3
      help: [Zähle nur auf einer Seite des Stängels.]
      solution: [Ein Kleeblatt hat **3** Blättchen. Daran erkennst du den Klee.]
  - id: raetsel-regenwurm
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir das Rätsel an. Welches Tier ist gemeint?
    listen: Ich habe keine Beine und kein Haus. Ich grabe Gänge und mache die Erde locker.
    correct: Regenwurm @worm
    wrong: [Schnecke @snail, Ameise @ant]
    help:
      - Das Rätsel nennt zwei Dinge, die das Tier nicht hat.
      - Prüfe jedes Bild auf Beine und Haus.
    solution:
      - Die Ameise hat Beine, diese Schnecke hat ein Haus.
      - Es ist der **Regenwurm**. Durch seine Gänge kommen Luft und Wasser in den Boden.
    altRoute:
      format: multipleChoice
      prompt: Welche Tiere haben keine Beine?
      correct: [Regenwurm @worm, Schnecke @snail]
      wrong: [Ameise @ant]
      help: [Wer kriecht auf dem Bauch?]
      solution: ['**Regenwurm** und **Schnecke** kriechen ohne Beine.']
  - id: kaeferbeine
    difficulty: 1
    format: numberInput
    prompt: Wie viele Beine hat ein Käfer?
    figure: (Käfer) @beetle
    answer: 6
    help:
      - Die beiden Fühler am Kopf zählen nicht mit.
      - Zähle erst die linke Seite, dann die rechte.
    solution:
      - Der Käfer hat auf jeder Seite 3 Beine.
      - Das sind **6** Beine, wie bei jedem Insekt.
    altRoute:
      format: numberInput
      prompt: Wie viele Beine hat der Käfer auf einer Seite?
      figure: (Käfer) @beetle
      answer: 3
      help: [Decke eine Hälfte mit dem Finger ab.]
      solution: [Auf einer Seite sind **3** Beine. Auf der anderen sind es genauso viele.]
  - id: hagebutte-erkennen
    difficulty: 1
    format: singleChoice
    prompt: An der Heckenrose wachsen Hagebutten. Welches Bild zeigt sie?
    correct: (rote, längliche Früchte) @fruit-rose-hip
    wrong: [(braune Nüsse) @fruit-hazel, (blaue Beeren) @blueberries]
    help:
      - Hagebutten haben keine harte Schale.
      - Im Herbst leuchten sie schon von Weitem.
    solution:
      - Hagebutten sind die **roten, länglichen Früchte**.
      - Sie hängen bis in den Winter am Strauch. Viele Vögel fressen sie.
    altRoute:
      format: singleChoice
      prompt: Hagebutten haben die Farbe reifer Tomaten. Welche Farbe ist das?
      correct: Rot @#E53935
      wrong: [Blau @#1E63D6]
      help: [Denk an Tomatensoße.]
      solution: [Reife Hagebutten sind **rot**.]
  - id: schmetterling-entwicklung
    difficulty: 2
    format: dragOrder
    prompt: Wie entsteht ein Schmetterling? Beginne mit den Eiern.
    order: [Eier @butterfly-eggs, Raupe @bug, Puppe @chrysalis, Schmetterling @butterfly]
    help:
      - Wer aus dem Ei schlüpft, muss erst viel fressen.
      - Die Flügel wachsen in einer festen Hülle.
    solution:
      - Aus dem **Ei** schlüpft die **Raupe**. Sie frisst und wächst.
      - Dann wird sie zur **Puppe**. Daraus schlüpft der **Schmetterling**.
    altRoute:
      format: singleChoice
      prompt: Wer schlüpft aus dem winzigen Ei und frisst Blätter?
      figure: (Eier auf einem Blatt) @butterfly-eggs
      correct: Raupe @bug
      wrong: [Schmetterling @butterfly]
      help: [Das Tier hat noch keine Flügel.]
      solution: [Aus dem Ei schlüpft eine **Raupe**.]
  - id: stockwerk-falter
    difficulty: 2
    format: tapImage
    prompt: In welchem Stockwerk der Wiese findet der Schmetterling Nektar? Tippe darauf.
    figure: { type: diagram, picture: meadow-layers }
    answer: [Blütenschicht]
    help:
      - Nektar ist ein süßer Saft.
      - Bunte Farben locken den Schmetterling dorthin.
    solution:
      - Nektar steckt in den Blüten.
      - Darum fliegt der Schmetterling ganz oben in der **Blütenschicht**.
    altRoute:
      format: tapImage
      prompt: Welcher Teil der Pflanze duftet und lockt Insekten an? Tippe darauf.
      figure: { type: diagram, picture: plant, regions: [Blüte, Blatt, Wurzel] }
      answer: [Blüte]
      help: [Suche den buntesten Teil.]
      solution: [Die **Blüte** lockt Insekten an. In ihr ist der Nektar.]
  - id: loewenzahn-schirmchen
    difficulty: 2
    format: clozeSelect
    prompt: Wie kommt der Löwenzahn an neue Orte? Ergänze.
    figure: (Pusteblume) @dandelion-clock
    text: An jedem Schirmchen hängt ein _. Der _ trägt es fort.
    gaps: [[Samen, Blatt, Tropfen], [Wind, Maulwurf, Schatten]]
    help:
      - Was passiert, wenn du kräftig pustest?
      - Wo ein Schirmchen landet, kann eine neue Pflanze keimen.
    solution:
      - Jedes Schirmchen trägt einen **Samen**.
      - Der **Wind** weht es weit weg. Dort wächst ein neuer Löwenzahn.
    altRoute:
      format: singleChoice
      prompt: Was können die Schirmchen der Pusteblume besonders gut?
      figure: (Fallschirm) @parachute
      correct: schweben
      wrong: [graben]
      help: [Sie sehen aus wie winzige Fallschirme.]
      solution: [Sie **schweben** durch die Luft und nehmen die Samen mit.]
  - id: futter-der-wiesentiere
    difficulty: 2
    format: matchPairs
    prompt: Wer frisst was? Verbinde.
    pairs:
      - [Marienkäfer @lady-beetle, Blattläuse]
      - [Raupe @bug, Blätter]
      - [Schmetterling @butterfly, Nektar]
      - [Storch @white-stork, Mäuse]
    help:
      - Das größte Tier fängt die größte Beute.
      - Mit einem Rüssel kann man nur trinken. Der Käfer ist ein Jäger.
    solution:
      - Die Raupe nagt an **Blättern**. Der Schmetterling saugt **Nektar**.
      - Der Marienkäfer jagt **Blattläuse**. Der Storch fängt **Mäuse**.
    altRoute:
      format: singleChoice
      prompt: Der Rüssel des Schmetterlings ist wie ein Trinkhalm. Was passt hindurch?
      figure: (Schmetterling) @butterfly
      correct: süßer Saft
      wrong: [ein festes Blatt]
      help: [Was kannst du mit einem Halm aufsaugen?]
      solution: [Nur **süßer Saft** passt hindurch. Er heißt Nektar.]
  - id: punkte-alter
    difficulty: 2
    format: trueFalse
    prompt: Die Punkte zeigen, wie viele Jahre ein Marienkäfer alt ist.
    figure: (Marienkäfer) @lady-beetle
    answer: false
    help:
      - Ein Marienkäfer lebt nur etwa ein Jahr.
      - Es gibt Marienkäfer mit 2, mit 7 und mit 22 Punkten.
    solution:
      - Der Satz stimmt nicht. Mit dem Alter kommt kein Punkt dazu.
      - Verschiedene **Arten** von Marienkäfern haben verschieden viele Punkte.
    altRoute:
      format: singleChoice
      prompt: Ein Käfer ist eine Woche alt und hat sieben Punkte. Was stimmt?
      correct: Er ist noch ganz jung.
      wrong: [Er ist sieben Jahre alt.]
      help: [Sein Alter steht in der Aufgabe.]
      solution: [Er ist **noch ganz jung** und hat schon alle Punkte.]
  - id: hecke-bietet
    difficulty: 2
    format: multipleChoice
    prompt: Was findet die Amsel in einer Hecke?
    figure: { type: scene, backdrop: meadow, rows: [[(Hecke) @hedge, (Amsel) @common-blackbird]] }
    correct: [Beeren zum Fressen, einen Platz fürs Nest, ein Versteck]
    wrong: [Fische zum Fressen, ein Bett für den Winterschlaf]
    help:
      - Was wächst an den Zweigen, und was passt dazwischen?
      - Amseln siehst du das ganze Jahr, auch im Schnee.
    solution:
      - An den Sträuchern wachsen **Beeren**.
      - Die dichten Zweige sind ein gutes **Versteck** und tragen das **Nest**.
    altRoute:
      format: singleChoice
      prompt: Wo sind die Eier besser versteckt?
      figure: (Nest mit Eiern) @nest-with-eggs
      correct: in dichten Zweigen
      wrong: [auf kurzem Rasen]
      help: [Wo würdest du dich beim Spielen verstecken?]
      solution: [Das Nest ist **in dichten Zweigen** kaum zu sehen.]
  - id: kraut-oder-strauch
    difficulty: 2
    format: sorting
    prompt: Wiesenblume oder Strauch aus der Hecke? Sortiere.
    groups:
      - { category: Wiesenblume, items: [Klee @red-clover, Löwenzahn @dandelion, Gänseblümchen @daisy] }
      - { category: Strauch, items: [Hasel @fruit-hazel, Heckenrose @fruit-rose-hip] }
    help:
      - Sträucher haben Zweige aus Holz und werden größer als du.
      - Wiesenblumen haben weiche Stängel.
    solution:
      - Klee, Löwenzahn und Gänseblümchen sind niedrige **Wiesenblumen**.
      - Hasel und Heckenrose sind **Sträucher**. Sie tragen Nüsse und Hagebutten.
    altRoute:
      format: singleChoice
      prompt: Wo wachsen Haselnüsse?
      figure: (Haselnüsse) @fruit-hazel
      correct: an Zweigen
      wrong: [an Grashalmen]
      help: [Was ist stark genug für viele Nüsse?]
      solution: [Sie wachsen **an Zweigen**. Die Hasel ist ein Strauch.]
  - id: unbekannte-beeren
    difficulty: 2
    format: singleChoice
    prompt: Ein Vogel frisst Beeren, die du nicht kennst. Was tust du?
    figure: (Hecke mit Beeren) @hedge
    correct: Ich lasse sie hängen.
    wrong: [Ich probiere nur eine., Ich wasche und esse sie.]
    help:
      - Vögel vertragen manches, was Menschen krank macht.
      - Gift steckt in der Beere. Man sieht es nicht.
    solution:
      - Manche Beeren sind für Vögel gut und für uns giftig.
      - Unbekannte Beeren **lässt du hängen**. Auch Waschen hilft nicht.
    altRoute:
      format: trueFalse
      prompt: Auch eine schöne, rote Beere kann giftig sein.
      answer: true
      help: [Denk an den Fliegenpilz. Auch er sieht hübsch aus.]
      solution: [Der Satz stimmt. Gift kannst du nicht an der Farbe erkennen.]
  - id: kein-insekt
    difficulty: 3
    format: singleChoice
    prompt: Welches Tier ist kein Insekt?
    correct: Spinne @spider
    wrong: [Käfer @beetle, Fliege @fly]
    help:
      - Insekten erkennst du an der Zahl ihrer Beine.
      - Suche das Tier mit mehr als 6 Beinen.
    solution:
      - Käfer und Fliege haben 6 Beine. Sie sind Insekten.
      - Die **Spinne** hat 8 Beine. Sie ist kein Insekt.
    altRoute:
      format: numberInput
      prompt: Insekten haben 6 Beine. Wie viele Beine hat die Spinne?
      figure: (Spinne) @spider
      answer: 8
      help: [Zähle die langen Beine links und verdopple.]
      solution: [Die Spinne hat **8** Beine. Das sind mehr als bei einem Insekt.]
  - id: nahrungskette
    difficulty: 3
    format: dragOrder
    prompt: Wer wird von wem gefressen? Beginne mit der Pflanze.
    order: [Klee @red-clover, Raupe @bug, Amsel @common-blackbird, Fuchs @fox]
    help:
      - Nach der Pflanze kommt ein Tier, das Blätter frisst.
      - Am Ende steht der größte Jäger.
    solution:
      - Den **Klee** frisst die **Raupe**. Die Raupe wird von der **Amsel** gefressen.
      - Die Amsel kann der **Fuchs** fangen. Das nennt man Nahrungskette.
    altRoute:
      format: singleChoice
      prompt: Was bringt die Amsel ihren Jungen als Futter?
      figure: (Amsel) @common-blackbird
      correct: Raupe @bug
      wrong: [Klee @red-clover]
      help: [Die Jungen brauchen weiche kleine Tiere.]
      solution: [Sie bringt eine **Raupe**. Die hat vorher Blätter gefressen.]
  - id: stockwerk-maulwurf
    difficulty: 3
    format: tapImage
    prompt: Ein Tier ist fast blind und hat Schaufelhände. Tippe auf sein Stockwerk.
    figure: { type: diagram, picture: meadow-layers }
    answer: [Wurzelschicht]
    help:
      - Wo ist es so dunkel, dass gute Augen nichts nützen?
      - Mit Schaufeln kann man Gänge graben.
    solution:
      - Das Tier ist der Maulwurf. Sein Körper passt zum Leben unter der Erde.
      - Er jagt in der **Wurzelschicht** nach Würmern.
    altRoute:
      format: singleChoice
      prompt: Wozu sind Hände wie Schaufeln gut?
      correct: zum Graben
      wrong: [zum Fliegen]
      help: [Was machst du im Sandkasten mit einer Schaufel?]
      solution: [Sie sind gut **zum Graben** in der Erde.]
  - id: rasen-oder-wiese
    difficulty: 3
    format: singleChoice
    prompt: Auf kurz gemähtem Rasen sind kaum Bienen. Warum?
    figure: (Biene) @honeybee
    correct: Dort fehlen Blüten.
    wrong: [Dort fehlen Würmer., Dort ist es zu sonnig.]
    help:
      - Was sucht eine Biene, wenn sie ausfliegt?
      - Überlege, was der Rasenmäher alles abschneidet.
    solution:
      - Wird oft gemäht, kommen die Blumen nicht zum Blühen.
      - Wo **Blüten fehlen**, finden Bienen keinen Nektar und keinen Pollen.
    altRoute:
      format: singleChoice
      prompt: Wo findet die Biene Futter?
      correct: an der Kleeblüte @red-clover
      wrong: [beim Regenwurm @worm]
      help: [Sie sucht süßen Nektar.]
      solution: [Sie findet Nektar **an der Kleeblüte**.]
  - id: tarnung
    difficulty: 3
    format: singleChoice
    prompt: Wo entdeckt ein Vogel diesen Grashüpfer am schwersten?
    figure: (grüner Grashüpfer) @cricket
    correct: im frischen Gras
    wrong: [auf dunkler Erde, auf einer Mohnblüte]
    help:
      - Schau dir die Farbe des Grashüpfers an.
      - Wer aussieht wie seine Umgebung, fällt kaum auf.
    solution:
      - Der Grashüpfer ist so grün wie die Halme.
      - Darum ist er **im frischen Gras** kaum zu sehen. Das heißt Tarnung.
    altRoute:
      format: singleChoice
      prompt: Auf welchem Papier siehst du einen grünen Punkt am schlechtesten?
      correct: Grün @#6FBF3C
      wrong: [Rot @#E53935]
      help: [Wo hebt sich der Punkt nicht ab?]
      solution: [Grün auf **Grün** fällt kaum auf.]
  - id: bestaeubung
    difficulty: 3
    format: clozeSelect
    prompt: Biene und Heckenrose helfen einander. Ergänze.
    figure: { type: scene, backdrop: meadow, rows: [[(rosa Blüte) @cherry-blossom, (Biene) @honeybee]] }
    text: Die Biene trägt _ von Blüte zu Blüte. So können _ wachsen.
    gaps: [[Blütenstaub, Honig, Erde], [Früchte, Wurzeln, Stacheln]]
    help:
      - Im Pelz der Biene bleibt ein gelbes Pulver hängen.
      - Was hängt im Herbst dort, wo im Sommer die Blüte war?
    solution:
      - Die Biene bringt **Blütenstaub** zur nächsten Blüte. Das heißt Bestäubung.
      - Aus bestäubten Blüten wachsen **Früchte**, hier die Hagebutten.
    altRoute:
      format: singleChoice
      prompt: Was wird aus einer Apfelblüte, die eine Biene besucht hat?
      figure: (blühender Apfelbaum) @apple-tree-spring
      correct: ein Apfel
      wrong: [eine Wurzel]
      help: [Was erntest du später an diesem Zweig?]
      solution: [Aus der Blüte wird **ein Apfel**. Er ist die Frucht.]
  - id: hecke-bremst-wind
    difficulty: 3
    format: trueFalse
    prompt: Hinter einer Hecke weht der Wind weniger Erde vom Feld.
    figure: { type: scene, backdrop: meadow, rows: [[(Wind) @wind-face, (Hecke) @hedge, (junge Pflanze) @seedling]] }
    answer: true
    help:
      - Wohin stellst du dich, wenn es stark zieht?
      - Der Wind muss erst durch viele dichte Zweige.
    solution:
      - Der Satz stimmt. Die Hecke **bremst den Wind**.
      - So bleibt die gute Erde auf dem Feld.
    altRoute:
      format: singleChoice
      prompt: Wo spürst du weniger Wind?
      correct: hinter dichten Büschen
      wrong: [mitten auf dem Feld]
      help: [Wo steht dem Wind etwas im Weg?]
      solution: [Es ist **hinter dichten Büschen** ruhiger. Sie halten den Wind auf.]
  - id: tiere-beobachten
    difficulty: 3
    format: multipleChoice
    prompt: Du beobachtest einen Käfer in der Becherlupe. Was ist gut für ihn?
    figure: { type: scene, backdrop: meadow, rows: [[(Lupe) @magnifying-glass-tilted-right, (Käfer) @beetle]] }
    correct: [nur kurz anschauen, am Fundort freilassen]
    wrong: [in die pralle Sonne stellen, über Nacht behalten]
    help:
      - Im Becher gibt es kein Futter, und es wird schnell heiß.
      - Wo hat der Käfer alles, was er zum Leben braucht?
    solution:
      - Im Becher geht es ihm nicht lange gut. Darum **schaust du nur kurz**.
      - Dann lässt du ihn **am Fundort frei**. Dort hat er Futter und Verstecke.
    altRoute:
      format: singleChoice
      prompt: Wo findet ein Käfer Futter und Schatten?
      correct: in seiner Wiese
      wrong: [im leeren Becher]
      help: [Wo hast du ihn entdeckt?]
      solution: [Er findet beides **in seiner Wiese**. Dorthin soll er bald zurück.]
