title: Material und Werkzeug
order: 10
picture: hammer-and-wrench
competenceArea: Technische Perspektive
prerequisites: [generalStudies-1-meine-sinne]
exercises:
  - id: nagel-einschlagen
    difficulty: 1
    format: singleChoice
    prompt: Womit schlägst du einen Nagel ins Holz?
    figure: (Nagel) @iron-nail
    correct: Hammer @hammer
    wrong: [Säge @carpentry-saw, Zange @pliers]
    help:
      - Du musst auf den Nagel klopfen.
      - Suche das Werkzeug mit dem schweren Kopf.
    solution:
      - Der **Hammer** hat einen schweren Kopf aus Metall.
      - Jeder Schlag treibt den Nagel tiefer ins Holz.
    altRoute:
      format: singleChoice
      prompt: Was macht man mit diesem Werkzeug?
      figure: Hammer @hammer
      correct: klopfen
      wrong: [schneiden]
      help: [Es hat keine scharfe Klinge.]
      solution: [Mit dem Hammer kann man **klopfen**.]
  - id: zange-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Zange.
    figure: { type: scene, backdrop: shelf, rows: [[(Schere) @scissors, (Säge) @carpentry-saw], [(Schraubendreher) @screwdriver, (Zange) @pliers]] }
    answer: [Zange]
    help:
      - Sie kann zupacken wie ein Schnabel.
      - Sie hat zwei Griffe, aber keine Löcher für die Finger.
    solution:
      - Die **Zange** hat zwei Griffe und zwei starke Backen.
      - Damit hältst du Dinge fest oder biegst Draht.
    altRoute:
      format: singleChoice
      prompt: Welches Werkzeug hat zwei Griffe?
      correct: Zange @pliers
      wrong: [Säge @carpentry-saw]
      help: [Man drückt die Griffe zusammen.]
      solution: [Die **Zange** hat zwei Griffe.]
  - id: werkzeug-und-material
    difficulty: 1
    format: matchPairs
    prompt: Was gehört zusammen? Verbinde.
    pairs:
      - [(Säge) @carpentry-saw, (Holz) @wood]
      - [(Schere) @scissors, (Papier) @page-facing-up]
      - [(Schraubendreher) @screwdriver, (Schraube) @wood-screw]
    help:
      - Was benutzt du beim Basteln zusammen?
      - Für dickes, hartes Material braucht man Zacken.
    solution:
      - Die Säge trennt **Holz**. Die Schere schneidet **Papier**.
      - Der Schraubendreher dreht die **Schraube**.
    altRoute:
      format: trueFalse
      prompt: Mit der Bastelschere kann man einen Baumstamm durchschneiden.
      figure: { type: scene, backdrop: plain, rows: [[(Schere) @scissors, (Baumstamm) @wood]] }
      answer: false
      help: [Passt der Stamm zwischen die Klingen?]
      solution: [Der Satz stimmt nicht. Für Holz braucht man eine Säge.]
  - id: papier-oder-metall
    difficulty: 1
    format: sorting
    prompt: Papier oder Metall? Sortiere.
    groups:
      - { category: Papier, items: [(Zeitung) @newspaper, (Umschlag) @envelope] }
      - { category: Metall, items: [(Schlüssel) @key, (Nagel) @iron-nail, (Münze) @coin] }
    help:
      - Was kannst du zerknüllen?
      - Was ist hart und klimpert?
    solution:
      - Zeitung und Umschlag lassen sich falten. Sie sind aus **Papier**.
      - Schlüssel, Nagel und Münze sind hart und glänzen. Sie sind aus **Metall**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du mit den Händen zerreißen?
      correct: Zeitung @newspaper
      wrong: [Schlüssel @key]
      help: [Es ist dünn und raschelt.]
      solution: [Die **Zeitung** reißt leicht. Sie ist aus Papier.]
  - id: holz-vom-baum
    difficulty: 1
    format: trueFalse
    prompt: Holz kommt von Bäumen.
    figure: (Holz) @wood
    answer: true
    help:
      - Schau dir die Rinde an.
      - Wo hast du so etwas im Wald gesehen?
    solution:
      - Der Satz stimmt. Stamm und Äste sind aus **Holz**.
      - Im Sägewerk werden daraus Bretter.
    altRoute:
      format: tapImage
      prompt: Woraus kann man Bretter sägen? Tippe darauf.
      figure: { type: diagram, picture: tree, regions: [Frucht, Stamm] }
      answer: [Stamm]
      help: [Suche den dicken braunen Teil.]
      solution: [Bretter sägt man aus dem **Stamm**.]
  - id: aus-stoff
    difficulty: 1
    format: multipleChoice
    prompt: Was ist aus Stoff?
    correct: [T-Shirt @t-shirt, Hose @jeans]
    wrong: [Löffel @spoon, Flasche @glass-bottle]
    help:
      - Stoff ist weich und besteht aus Fäden.
      - Was kommt in die Waschmaschine?
    solution:
      - '**T-Shirt** und **Hose** sind aus Stoff genäht.'
      - Stoff ist weich und macht jede Bewegung mit.
    altRoute:
      format: singleChoice
      prompt: Was wurde mit Nadel und Faden genäht?
      figure: (Nadel und Faden) @sewing-needle
      correct: Hose @jeans
      wrong: [Löffel @spoon]
      help: [Wo kommt die Nadel hindurch?]
      solution: [Die **Hose** ist genäht. Sie ist aus Stoff.]
  - id: raetsel-saege
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Werkzeug spricht?
    listen: Ich habe viele spitze Zähne. Du schiebst mich hin und her.
    correct: Säge @carpentry-saw
    wrong: [Hammer @hammer, Pinsel @paintbrush]
    help:
      - Achte darauf, was das Werkzeug hat.
      - Suche im Bild einen Rand mit Zacken.
    solution:
      - Die Zacken der **Säge** heißen Zähne.
      - Jeder Zahn nimmt ein bisschen Holz weg.
    altRoute:
      format: singleChoice
      prompt: Wie sieht die untere Kante der Säge aus?
      figure: (Säge) @carpentry-saw
      correct: gezackt
      wrong: [glatt]
      help: [Schau auf das graue Blatt.]
      solution: [Sie ist **gezackt**. Die Zacken sehen aus wie Zähne.]
  - id: fensterscheibe
    difficulty: 1
    format: clozeSelect
    prompt: Woraus ist eine Fensterscheibe?
    figure: (Fenster) @window
    text: Die Scheibe ist aus _.
    gaps: [[Glas, Holz, Stein]]
    help:
      - Du willst nach draußen schauen.
      - Welches Material lässt Licht hindurch?
    solution:
      - Die Scheibe ist aus **Glas**.
      - Glas ist durchsichtig und hält Wind und Regen ab.
    altRoute:
      format: singleChoice
      prompt: Wo kannst du hindurchsehen?
      correct: Glas @drinking-water
      wrong: [Holz @wood]
      help: [Halte beides in Gedanken vor dein Auge.]
      solution: [Durch **Glas** kannst du hindurchsehen.]
  - id: schwimmt-oder-sinkt
    difficulty: 2
    format: sorting
    prompt: Was schwimmt im Wasser, was sinkt? Sortiere.
    groups:
      - { category: schwimmt, items: [trockenes Holz @wood, Feder @feather] }
      - { category: sinkt, items: [Kieselstein @rock, Nagel @iron-nail, Schlüssel @key] }
    help:
      - Was hast du schon auf einem Bach treiben sehen?
      - Auch kleine Dinge aus Metall gehen unter.
    solution:
      - Das Holz und die Feder **schwimmen**.
      - Kieselstein, Nagel und Schlüssel **sinken**. Probiere es in einer Schüssel aus!
    altRoute:
      format: singleChoice
      prompt: Woraus baust du ein Floß?
      correct: Holz @wood
      wrong: [Steine @rock]
      help: [Das Floß soll oben bleiben.]
      solution: [Du baust es aus **Holz**. Die Steine würden sinken.]
  - id: woher-material
    difficulty: 2
    format: matchPairs
    prompt: Woher kommt das Material? Verbinde.
    pairs:
      - [Wolle @yarn, Schaf @ewe]
      - [Holz @wood, Baum @deciduous-tree]
      - [Feder @feather, Gans @goose]
    help:
      - Eines der Tiere wird im Frühling geschoren.
      - Das andere Tier ist ein Vogel.
    solution:
      - Wolle kommt vom **Schaf**. Federn kommen von der **Gans**.
      - Holz kommt vom **Baum**. Alle drei stammen aus der Natur.
    altRoute:
      format: singleChoice
      prompt: Wer hat ein dickes, lockiges Fell?
      correct: Schaf @ewe
      wrong: [Gans @goose]
      help: [Das Tier läuft auf vier Beinen.]
      solution: [Das **Schaf** hat so ein Fell. Daraus spinnt man Wolle.]
  - id: zerbrechlich
    difficulty: 2
    format: multipleChoice
    prompt: Was kann beim Fallen in Scherben zerbrechen?
    correct: [Glasflasche @glass-bottle, Spiegel @mirror]
    wrong: [Socken @socks, Radiergummi @rubber-eraser]
    help:
      - Weiche Dinge geben beim Aufprall nach.
      - Suche Dinge, die hart und glatt sind.
    solution:
      - '**Glasflasche** und **Spiegel** sind aus Glas. Glas zerbricht.'
      - Scherben sind scharf. Fass sie nicht an und hol einen Erwachsenen.
    altRoute:
      format: singleChoice
      prompt: Ein Radiergummi fällt vom Tisch. Was passiert?
      figure: (Radiergummi) @rubber-eraser
      correct: Er hüpft.
      wrong: [Er zersplittert.]
      help: [Er ist aus Gummi wie ein Ball.]
      solution: [Er **hüpft** und bleibt heil.]
  - id: schere-reichen
    difficulty: 2
    format: singleChoice
    prompt: Wie gibst du eine Schere sicher weiter?
    figure: (Schere) @scissors
    correct: mit dem Griff voran
    wrong: [mit der Spitze voran, mit einem Wurf]
    help:
      - An welchem Ende kann man sich verletzen?
      - Wo soll das andere Kind anfassen?
    solution:
      - Du schließt die Schere und reichst sie **mit dem Griff voran**.
      - So kann sich niemand stechen.
    altRoute:
      format: singleChoice
      prompt: Welcher Teil der Schere kann stechen?
      correct: die Spitze
      wrong: [der Griff]
      help: [Ein Teil ist rund und aus Plastik.]
      solution: [Die **Spitze** kann stechen. Sie zeigt nie auf andere.]
  - id: taetigkeiten
    difficulty: 2
    format: matchPairs
    prompt: Was macht man mit dem Werkzeug? Verbinde.
    pairs:
      - [(Zange) @pliers, greifen]
      - [(Lineal) @straight-ruler, messen]
      - [(Nadel) @sewing-needle, nähen]
      - [(Pinsel) @paintbrush, anmalen]
    help:
      - Die Form verrät die Aufgabe.
      - Was hat Striche, was hat einen Faden, was hat Haare?
    solution:
      - Die Zange **greift**. Mit dem Lineal **misst** du.
      - Mit der Nadel **nähst** du. Mit dem Pinsel **malst** du etwas an.
    altRoute:
      format: singleChoice
      prompt: Wie lang ist das Brett? Was hilft dir?
      correct: Lineal @straight-ruler
      wrong: [Zange @pliers]
      help: [Du musst etwas ablesen.]
      solution: [Mit dem **Lineal** misst du die Länge.]
  - id: klang-metall
    difficulty: 2
    format: listenAndChoose
    prompt: Hör hin. Welches Material klingt so?
    listen: { instrument: triangle, notes: x/2 x/1 }
    correct: Metall @nut-and-bolt
    wrong: [Holz @wood, Wolle @yarn]
    help:
      - Ist der Klang kurz und dumpf oder hell und lang?
      - Woraus ist eine Fahrradklingel?
    solution:
      - Du hörst eine Triangel aus **Metall**.
      - Metall kann hell und lange klingen.
    altRoute:
      format: listenAndChoose
      prompt: So klingt Holz. Wie ist der Klang?
      listen: { instrument: claves, notes: x/2 x/2 }
      correct: ganz kurz
      wrong: [sehr lang]
      help: [Hörst du nach dem Schlag noch etwas?]
      solution: [Holz klingt **ganz kurz**. Metall klingt länger nach.]
  - id: schraube-drehen
    difficulty: 2
    format: trueFalse
    prompt: Eine Schraube schlägt man mit dem Hammer ein.
    figure: (Schraube) @wood-screw
    answer: false
    help:
      - Schau auf den Schlitz oben im Kopf.
      - Die Rillen laufen rundherum wie eine Wendeltreppe.
    solution:
      - Der Satz stimmt nicht. Eine Schraube **dreht** man hinein.
      - Dafür nimmst du den Schraubendreher.
    altRoute:
      format: singleChoice
      prompt: Was passt in den Schlitz der Schraube?
      correct: (Schraubendreher) @screwdriver
      wrong: [(Hammer) @hammer]
      help: [Es muss vorn ganz schmal sein.]
      solution: [Der **Schraubendreher** passt hinein.]
  - id: werkzeuge-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Bilder zeigen ein Werkzeug?
    figure: { type: scene, backdrop: shelf, rows: [[(Hammer) @hammer, (Holz) @wood, (Zange) @pliers], [(Wolle) @yarn, (Säge) @carpentry-saw, (Schraubendreher) @screwdriver]] }
    answer: 4
    help:
      - Mit einem Werkzeug arbeitest du.
      - Aus einem Material machst du etwas. Es zählt nicht mit.
    solution:
      - Holz und Wolle sind Material.
      - Hammer, Zange, Säge und Schraubendreher sind **4** Werkzeuge.
    altRoute:
      format: singleChoice
      prompt: Du baust ein Vogelhaus. Was ist das Material?
      correct: Holz @wood
      wrong: [Säge @carpentry-saw]
      help: [Woraus besteht das fertige Haus?]
      solution: [Das **Holz** ist das Material. Die Säge ist das Werkzeug.]
  - id: regenstiefel
    difficulty: 3
    format: singleChoice
    prompt: Welches Material hält die Füße in Pfützen trocken?
    figure: (Regen) @cloud-with-rain
    correct: Gummi
    wrong: [Wolle, Pappe]
    help:
      - Manche Materialien saugen Wasser auf.
      - Woran perlen Tropfen ab?
    solution:
      - Wolle und Pappe saugen sich voll.
      - '**Gummi** ist wasserdicht. Darum macht man Regenstiefel daraus.'
    altRoute:
      format: trueFalse
      prompt: Wollsocken bleiben in einer Pfütze trocken.
      figure: (Socken) @socks
      answer: false
      help: [Bist du schon mit Socken ins nasse Bad gelaufen?]
      solution: [Der Satz stimmt nicht. Wolle lässt Wasser durch.]
  - id: brett-bearbeiten
    difficulty: 3
    format: dragOrder
    prompt: Du kürzt ein Brett. Beginne mit dem Messen.
    order: [messen @straight-ruler, Strich ziehen @pencil, am Strich sägen @carpentry-saw, neue Kante anmalen @paintbrush]
    help:
      - Woher weißt du beim Sägen die Stelle?
      - Die neue Kante entsteht erst durch die Säge.
    solution:
      - Du **misst** und **ziehst einen Strich**.
      - Dort **sägst** du mit einem Erwachsenen. Zuletzt **malst** du die Kante an.
    altRoute:
      format: singleChoice
      prompt: Du bastelst einen Stern mit Vorlage. Was kommt zuerst?
      correct: vorzeichnen @pencil
      wrong: [ausschneiden @scissors]
      help: [Die Schere braucht eine Linie.]
      solution: [Zuerst musst du **vorzeichnen**. Beim Sägen ist es genauso.]
  - id: stabile-mauer
    difficulty: 3
    format: tapImage
    prompt: Welche Mauer hält besser zusammen? Tippe darauf.
    figure:
      type: drawing
      label: Zwei Mauern aus Bausteinen
      width: 300
      height: 120
      svg: '<g fill="#E5764A" stroke="#6E3218" stroke-width="2.5"><path d="M12 14h120v92H12zM168 14h120v92H168z"/><path d="M12 37h120M12 60h120M12 83h120M52 14v92M92 14v92M168 37h120M168 60h120M168 83h120M208 83v23M248 83v23M188 60v23M228 60v23M268 60v23M208 37v23M248 37v23M188 14v23M228 14v23M268 14v23" fill="none"/></g>'
      regions:
        - { label: Steine genau übereinander, box: [6, 8, 132, 104] }
        - { label: Steine versetzt, box: [162, 8, 132, 104] }
    answer: [Steine versetzt]
    help:
      - Folge den Ritzen von oben nach unten.
      - Eine Mauer besteht nur aus einzelnen Türmen.
    solution:
      - Rechts liegen die **Steine versetzt**.
      - Ein Stein hält dort zwei andere zusammen. So baut man auch Häuser.
    altRoute:
      format: singleChoice
      prompt: Wie liegen die Steine in dieser Hauswand?
      figure: (Wand aus Ziegeln) @brick
      correct: versetzt
      wrong: [genau übereinander]
      help: [Liegt über einer Ritze wieder eine Ritze?]
      solution: [Sie liegen **versetzt**. Über jeder Ritze liegt ein Stein.]
  - id: standfester-turm
    difficulty: 3
    format: tapImage
    prompt: Welcher Turm steht am sichersten? Tippe darauf.
    figure:
      type: drawing
      label: Drei Türme aus Bauklötzen
      width: 300
      height: 140
      svg: '<g stroke="#FFFFFF" stroke-width="2"><path d="M40 92h22v34H40zM108 92h84v34h-84zM214 92h36v34h-36z" fill="#3F7FD0"/><path d="M25 58h52v34H25zM124 58h52v34h-52zM224 58h36v34h-36z" fill="#E5604F"/><path d="M9 24h84v34H9zM139 24h22v34h-22zM238 24h36v34h-36z" fill="#F5B81F"/></g><rect x="4" y="126" width="292" height="8" rx="4" fill="#C9975B"/>'
      regions:
        - { label: Turm mit schmalem Fuß, box: [4, 16, 94, 116] }
        - { label: Turm mit breitem Fuß, box: [103, 16, 94, 116] }
        - { label: schiefer Turm, box: [202, 16, 94, 116] }
    answer: [Turm mit breitem Fuß]
    help:
      - Stell dir vor, jemand wackelt am Tisch.
      - Schau bei jedem Turm auf den untersten Klotz.
    solution:
      - Der **Turm mit dem breiten Fuß** kippt nicht so leicht.
      - Große, schwere Klötze gehören nach unten.
    altRoute:
      format: singleChoice
      prompt: Wie stehst du sicherer?
      correct: breitbeinig @pose-jumping-jack
      wrong: [auf einem Bein @pose-one-leg]
      help: [Wobei kommst du nicht ins Wackeln?]
      solution: [Du stehst **breitbeinig** sicherer. Bei Türmen ist es genauso.]
  - id: zwei-materialien
    difficulty: 3
    format: trueFalse
    prompt: Ein Werkzeug kann aus zwei Materialien bestehen.
    figure: (Hammer) @hammer
    answer: true
    help:
      - Schau dir Kopf und Stiel einzeln an.
      - Würden sich beide gleich anfühlen?
    solution:
      - Der Satz stimmt. Der Kopf ist aus hartem **Metall**.
      - Der Stiel ist aus leichtem **Holz**. So liegt er gut in der Hand.
    altRoute:
      format: singleChoice
      prompt: Woraus ist der graue Kopf des Hammers?
      figure: (Hammer) @hammer
      correct: Metall
      wrong: [Holz]
      help: [Er muss härter sein als ein Nagel.]
      solution: [Der Kopf ist aus **Metall**. Der braune Stiel ist es nicht.]
  - id: kochtopf
    difficulty: 3
    format: clozeSelect
    prompt: Warum gibt es keine Kochtöpfe aus Holz?
    figure: (Kochtopf) @pot-of-food
    text: Auf dem heißen Herd würde Holz _.
    gaps: [[verbrennen, rosten, schmelzen]]
    help:
      - Eine Herdplatte wird sehr heiß.
      - Was passiert mit Ästen im Lagerfeuer?
    solution:
      - Holz würde **verbrennen**.
      - Metall hält die Hitze aus. Darum macht man Töpfe daraus.
    altRoute:
      format: singleChoice
      prompt: Was brennt in einem Lagerfeuer?
      figure: (Feuer) @fire
      correct: Holz @wood
      wrong: [Steine @rock]
      help: [Was ist am Ende nur noch Asche?]
      solution: [Das **Holz** brennt.]
  - id: sicher-werken
    difficulty: 3
    format: multipleChoice
    prompt: Du sägst mit einem Erwachsenen. Was ist wichtig?
    figure: (Säge) @carpentry-saw
    correct: [Holz gut festklemmen, Finger weg vom Sägeblatt]
    wrong: [Holz aufs Knie legen, beim Sägen wegschauen]
    help:
      - Die Säge kann abrutschen.
      - Was schützt deine Hände und Beine?
    solution:
      - '**Festgeklemmtes Holz** kann nicht verrutschen.'
      - Die **Finger bleiben weg vom Sägeblatt**, und du schaust immer hin.
    altRoute:
      format: singleChoice
      prompt: Was hält das Brett beim Sägen fest?
      correct: Zwinge @clamp
      wrong: [Pinsel @paintbrush]
      help: [Man schraubt es am Tisch fest.]
      solution: [Die **Zwinge** klemmt das Brett an den Tisch.]
  - id: materialraetsel
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Welches Material braucht Zoe?
    listen: Zoe baut einen Flieger. Das Material soll leicht sein. Und es soll nach dem Falten seine Form behalten.
    correct: Papier @page-facing-up
    wrong: [Wolle @yarn, Stein @rock, Holz @wood]
    help:
      - Zoe hat zwei Wünsche. Beide müssen passen.
      - Worin bleibt ein Knick?
    solution:
      - Holz und Stein lassen sich nicht falten. Wolle hält keinen Knick.
      - '**Papier** ist leicht und bleibt gefaltet.'
    altRoute:
      format: singleChoice
      prompt: Was kannst du in der Mitte falten?
      correct: Papier @page-facing-up
      wrong: [Stein @rock]
      help: [Es muss dünn und biegsam sein.]
      solution: ['**Papier** kannst du falten.']
