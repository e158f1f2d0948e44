title: Brücken, Räder, Hebel
order: 9
picture: gear
competenceArea: Technische Perspektive
prerequisites: [generalStudies-1-material-und-werkzeug]
exercises:
  - id: brueckenarten
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen diese Brücken? Verbinde.
    pairs:
      - [(gerade Brücke auf Stützen) @bridge-beam, Balkenbrücke]
      - [(rund gemauerte Brücke) @bridge-arch, Bogenbrücke]
      - [(Brücke mit Seilen) @bridge-suspension, Hängebrücke]
    help:
      - Schau nach, was die Fahrbahn trägt.
      - Der Name beschreibt die Form. Was ist gerade, was ist gebogen?
    solution:
      - Die **Balkenbrücke** liegt gerade auf Stützen. Die **Bogenbrücke** ist rund gemauert.
      - Bei der **Hängebrücke** hängt die Fahrbahn an Seilen.
    altRoute:
      format: singleChoice
      prompt: Bei welcher Brücke hängt die Fahrbahn?
      correct: (Brücke mit Seilen) @bridge-suspension
      wrong: [(Brücke aus Stein) @bridge-arch]
      help: [Denk an eine Schaukel.]
      solution: [An der **Brücke mit Seilen** hängt die Fahrbahn.]
  - id: pfeiler
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Pfeiler der Brücke.
    figure: { type: diagram, picture: beam-bridge }
    answer: [Pfeiler]
    help:
      - Dieser Teil stützt die Brücke wie ein Bein den Tisch.
      - Er steht mitten im Wasser.
    solution:
      - Der **Pfeiler** steht senkrecht unter der Fahrbahn.
      - Er leitet das Gewicht in den Boden.
    altRoute:
      format: singleChoice
      prompt: Was stützt die Sitzfläche von unten?
      figure: (Stuhl) @chair
      correct: die Beine
      wrong: [die Lehne]
      help: [Was berührt den Boden?]
      solution: [Die **Beine** stützen. Bei Brücken heißen sie Pfeiler.]
  - id: fachwerk-form
    difficulty: 1
    format: singleChoice
    prompt: Welche Form bilden die grünen Stäbe dieser Brücke immer wieder?
    figure: (Fachwerkbrücke) @bridge-truss
    correct: Dreiecke
    wrong: [Quadrate, Kreise]
    help:
      - Fahre eine Lücke zwischen den Stäben mit dem Finger nach.
      - Zähle dabei die Ecken.
    solution:
      - Die Stäbe bilden **Dreiecke**.
      - Ein Dreieck aus Stäben behält seine Form. Das macht die Brücke stabil.
    altRoute:
      format: numberInput
      prompt: So sieht eine Lücke der Brücke aus. Wie viele Ecken hat sie?
      figure: (spitze Form) @shape-triangle
      answer: 3
      help: [Beginne oben an der Spitze.]
      solution: [Sie hat **3** Ecken.]
  - id: was-rollt
    difficulty: 1
    format: sorting
    prompt: Rollt es, oder gleitet es? Sortiere.
    groups:
      - { category: rollt, items: [Skateboard @skateboard, Schubkarre @wheelbarrow, Fahrrad @bicycle] }
      - { category: gleitet, items: [Schlitten @sled, Schlittschuh @ice-skate] }
    help:
      - Sieh dir an, was den Boden berührt.
      - Dreht sich dort etwas?
    solution:
      - Skateboard, Schubkarre und Fahrrad **rollen** auf Rädern.
      - Schlitten und Schlittschuh **gleiten** auf Kufen.
    altRoute:
      format: trueFalse
      prompt: Dieser Schlitten hat Räder.
      figure: (Schlitten) @sled
      answer: false
      help: [Schau unter den Sitz.]
      solution: [Er hat **Kufen**. Damit gleitet er.]
  - id: drehpunkt
    difficulty: 1
    format: tapImage
    prompt: Eine Wippe ist ein Hebel. Tippe auf ihren Drehpunkt.
    figure:
      type: drawing
      label: Eine schräg stehende Wippe
      width: 300
      height: 130
      svg: '<rect x="6" y="116" width="288" height="8" rx="4" fill="#8CCB6B"/><path d="M150 62l24 54h-48z" fill="#4F9BD9"/><g transform="rotate(-12 150 64)"><rect x="16" y="58" width="268" height="12" rx="5" fill="#E5533D"/><path d="M66 58V36m-8 0h16M234 58V36m-8 0h16" stroke="#55606C" stroke-width="5" stroke-linecap="round"/></g><circle cx="150" cy="64" r="5" fill="#F2C14E"/>'
      regions:
        - { label: linker Sitz, box: [10, 50, 76, 62] }
        - { label: Drehpunkt, box: [120, 38, 60, 62] }
        - { label: rechter Sitz, box: [214, 8, 76, 62] }
    answer: [Drehpunkt]
    help:
      - Stell dir vor, wie die Wippe sich bewegt.
      - Eine Stelle des Bretts geht weder hoch noch runter.
    solution:
      - Der **Drehpunkt** liegt in der Mitte auf dem Ständer.
      - Links und rechts davon sind die beiden Hebelarme.
    altRoute:
      format: singleChoice
      prompt: Wo ist das Brett der Wippe befestigt?
      figure: (Wippe) @seesaw
      correct: in der Mitte
      wrong: [an den Enden]
      help: [Suche den blauen Ständer.]
      solution: [Es ist **in der Mitte** befestigt und dreht sich dort.]
  - id: sand-transport
    difficulty: 1
    format: singleChoice
    prompt: Womit bringst du einen schweren Sandsack mit der wenigsten Kraft über den Hof?
    correct: Schubkarre @wheelbarrow
    wrong: [Korb @basket, Rucksack @backpack]
    help:
      - Wobei musst du das ganze Gewicht selbst tragen?
      - Ein Rad kann dir einen Teil der Last abnehmen.
    solution:
      - Bei der **Schubkarre** trägt das Rad einen großen Teil der Last.
      - Die langen Griffe sind Hebel. Sie erleichtern das Anheben.
    altRoute:
      format: singleChoice
      prompt: Wie bewegst du einen schweren Koffer leichter?
      figure: (Koffer) @luggage
      correct: rollen
      wrong: [tragen]
      help: [Was tun Reisende am Bahnhof?]
      solution: [Das **Rollen** spart Kraft.]
  - id: zahnrad
    difficulty: 1
    format: trueFalse
    prompt: Ein Zahnrad kann ein anderes antreiben, wenn ihre Zähne ineinandergreifen.
    figure: { type: diagram, picture: gear-pair }
    answer: true
    help:
      - Sieh dir die Stelle an, an der sich die Räder berühren.
      - Was macht ein Zahn mit dem Zahn, der ihm im Weg steht?
    solution:
      - Der Satz stimmt. Jeder Zahn **schiebt** einen Zahn des anderen Rades weiter.
      - So wird die Drehung weitergegeben, zum Beispiel in einer Uhr.
    altRoute:
      format: singleChoice
      prompt: Wie heißen die Zacken an diesem Rad?
      figure: (Zahnrad) @gear
      correct: Zähne
      wrong: [Speichen]
      help: [Sie geben dem Zahnrad seinen Namen.]
      solution: [Die **Zähne** passen in die Lücken eines anderen Rades.]
  - id: wippe-schwer
    difficulty: 1
    format: singleChoice
    prompt: Die Kisten stehen gleich weit von der Mitte. Welche ist schwerer?
    figure:
      type: drawing
      label: Eine Wippe. Die kleine Kiste A ist unten, die große Kiste B ist oben.
      width: 300
      height: 150
      svg: '<rect x="6" y="138" width="288" height="8" rx="4" fill="#8CCB6B"/><path d="M150 100l20 38h-40z" fill="#55606C"/><g transform="rotate(-12 150 100)"><rect x="20" y="94" width="260" height="10" rx="4" fill="#C99A68"/><rect x="36" y="62" width="32" height="32" rx="3" fill="#2F78B7"/><rect x="220" y="38" width="56" height="56" rx="3" fill="#B5482F"/><g font-size="20" fill="#FFFFFF" text-anchor="middle"><text x="52" y="85">A</text><text x="248" y="73">B</text></g></g>'
    correct: Kiste A
    wrong: [Kiste B, beide gleich]
    help:
      - Die Größe verrät nicht, was in einer Kiste steckt.
      - Achte darauf, welche Seite nach unten gedrückt wird.
    solution:
      - Bei gleichem Abstand sinkt die schwerere Seite.
      - Also ist **Kiste A** schwerer, obwohl sie kleiner ist.
    altRoute:
      format: singleChoice
      prompt: Ein Vater und ein kleines Kind sitzen an den Enden der Wippe. Wer ist unten?
      figure: (Wippe) @seesaw
      correct: der Vater
      wrong: [das Kind]
      help: [Wer wiegt mehr?]
      solution: [Der schwerere **Vater** ist unten.]
  - id: papierbruecke
    difficulty: 2
    format: singleChoice
    prompt: Du legst ein Blatt Papier als Brücke über zwei Bücher. Wie trägt es am meisten?
    correct: der Länge nach im Zickzack gefaltet
    wrong: [ganz glatt und flach hingelegt, mit Wasser ein wenig angefeuchtet]
    help:
      - Das Papier darf sich nicht leicht durchbiegen.
      - Sieh dir in Gedanken an, wie ein Paketkarton von innen aussieht.
    solution:
      - Papier, das **im Zickzack gefaltet** ist, hat viele aufrechte Kanten.
      - Sie biegen sich kaum. Darum ist auch Wellpappe so stabil.
    altRoute:
      format: singleChoice
      prompt: Was bleibt beim Wedeln steifer?
      correct: gefalteter Fächer @folding-hand-fan
      wrong: [glattes Blatt @page-facing-up]
      help: [Was knickt sofort um?]
      solution: [Die Falten machen den **Fächer** steif.]
  - id: rahmen-versteifen
    difficulty: 2
    format: tapImage
    prompt: Die Leisten sind an den Punkten drehbar verbunden. Tippe auf den Rahmen, der sich nicht schief drücken lässt.
    figure:
      type: drawing
      label: Drei Rahmen aus Leisten
      width: 300
      height: 100
      svg: '<path d="M14 16h70v70H14zM115 16h70v70h-70zM115 51h70M216 16h70v70h-70zM216 86l70-70" fill="none" stroke="#C99A68" stroke-width="9" stroke-linejoin="round"/><path d="M14 16h.1M84 16h.1M14 86h.1M84 86h.1M115 16h.1M185 16h.1M115 51h.1M185 51h.1M115 86h.1M185 86h.1M216 16h.1M286 16h.1M216 86h.1M286 86h.1" stroke="#333B44" stroke-width="6" stroke-linecap="round"/>'
      regions:
        - { label: leerer Rahmen, box: [4, 6, 90, 90] }
        - { label: Rahmen mit Querleiste, box: [105, 6, 90, 90] }
        - { label: Rahmen mit schräger Leiste, box: [206, 6, 90, 90] }
    answer: [Rahmen mit schräger Leiste]
    help:
      - Vierecke klappen zur Seite weg wie ein Karton ohne Boden.
      - In welchem Rahmen entstehen andere Formen als Vierecke?
    solution:
      - Die **schräge Leiste** teilt das Viereck in zwei Dreiecke.
      - Dreiecke behalten ihre Form. Du findest sie an Kränen und Gerüsten.
    altRoute:
      format: singleChoice
      prompt: Welche Form macht diese Brücke stabil?
      figure: (Fachwerkbrücke) @bridge-truss
      correct: Dreieck @shape-triangle
      wrong: [Quadrat @shape-square]
      help: [Sieh dir die Lücken zwischen den Stäben an.]
      solution: [Das **Dreieck** macht sie stabil.]
  - id: hebel-im-alltag
    difficulty: 2
    format: multipleChoice
    prompt: Welche Dinge haben Hebel, die sich um einen Drehpunkt bewegen?
    correct: [Schere @scissors, Zange @pliers, Wippe @seesaw]
    wrong: [Schwamm @sponge, Magnet @magnet]
    help:
      - Ein Hebel ist eine feste Stange, die kippen kann.
      - Suche nach einer Schraube oder Achse, die Teile beweglich verbindet.
    solution:
      - Bei **Schere** und **Zange** drehen sich zwei Hebel um ein Gelenk.
      - Die **Wippe** dreht sich um ihre Mitte. Schwamm und Magnet haben keinen Drehpunkt.
    altRoute:
      format: trueFalse
      prompt: Die zwei Hälften einer Schere drehen sich um eine Schraube.
      figure: (Schere) @scissors
      answer: true
      help: [Wo kreuzen sich die Hälften?]
      solution: [Die Schraube ist der **Drehpunkt**.]
  - id: drehrichtung
    difficulty: 2
    format: singleChoice
    prompt: Das blaue Zahnrad dreht sich im Uhrzeigersinn. Was macht das andere?
    figure: { type: diagram, picture: gear-pair }
    correct: Es dreht sich andersherum.
    wrong: [Es dreht sich genauso herum., Es bleibt ganz still stehen.]
    help:
      - Wo sich die Räder berühren, wandern die blauen Zähne nach unten.
      - Kreise mit dem Finger um das zweite Rad. Beginne links und fahre abwärts.
    solution:
      - Das blaue Rad schiebt die linke Seite des Nachbarn nach unten.
      - Darum dreht er sich **andersherum**, gegen den Uhrzeigersinn.
    altRoute:
      format: singleChoice
      prompt: Der große Zeiger steht rechts auf der 3. Wohin wandert seine Spitze jetzt?
      figure: { type: clock, hour: 12, minute: 15 }
      correct: nach unten
      wrong: [nach oben]
      help: [Als Nächstes kommt die 4.]
      solution: [Rechts geht es **nach unten**. Dorthin schiebt das Rad die Zähne des Nachbarn.]
  - id: rad-und-achse
    difficulty: 2
    format: clozeSelect
    prompt: Du baust ein Auto aus einer Schachtel. Es soll ruhig rollen. Ergänze.
    figure: (Rad) @wheel
    text: Der Stab zwischen zwei Rädern heißt _. Das Loch dafür gehört _ des Rades.
    gaps: [[Achse, Speiche, Felge], [in die Mitte, an den Rand]]
    help:
      - Auch die Erde dreht sich um eine gedachte Stange mit diesem Namen.
      - Der Stab soll beim Rollen immer gleich hoch über dem Boden bleiben.
    solution:
      - Die **Achse** verbindet die Räder.
      - Sie gehört **in die Mitte**. Sonst hoppelt das Auto auf und ab.
    altRoute:
      format: singleChoice
      prompt: Wo sind die Räder am Fahrrad befestigt?
      figure: { type: diagram, picture: safe-bicycle }
      correct: in ihrer Mitte
      wrong: [an ihrem Rand]
      help: [Wo treffen sich die Speichen?]
      solution: [Sie sind **in ihrer Mitte** befestigt. Dort sitzt die Achse.]
  - id: rampe
    difficulty: 2
    format: trueFalse
    prompt: Auf einer kurzen, steilen Rampe braucht man zum Schieben weniger Kraft als auf einer langen, flachen.
    figure:
      type: drawing
      label: Eine steile und eine flache Rampe führen auf dieselbe Höhe
      width: 300
      height: 90
      svg: '<path d="M10 78l44-54v54zM94 24l196 54H94z" fill="#C99A68"/><path d="M54 24h40v54H54z" fill="#98A3AE"/><rect x="4" y="78" width="292" height="7" rx="3" fill="#8CCB6B"/>'
    answer: false
    help:
      - Denk daran, wie du ein Fahrrad bergauf schiebst.
      - Wie sehen Rampen für Rollstühle aus?
    solution:
      - Der Satz stimmt nicht. Auf der **flachen** Rampe brauchst du weniger Kraft.
      - Dafür ist der Weg länger.
    altRoute:
      format: singleChoice
      prompt: Wo musst du kräftiger in die Pedale treten?
      figure: (Radfahrerin) @woman-biking-medium
      correct: am steilen Hang
      wrong: [am flachen Hang]
      help: [Wo kommst du schneller außer Atem?]
      solution: [Mehr Kraft brauchst du **am steilen Hang**.]
  - id: bruecke-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Welche Brücke wird beschrieben?
    listen: Schon die Römer haben mich gebaut. Meine Steine stützen sich gegenseitig. Ganz oben in der Rundung sitzt der Schlussstein.
    correct: Bogenbrücke @bridge-arch
    wrong: [Hängebrücke @bridge-suspension, Fachwerkbrücke @bridge-truss]
    help:
      - Achte beim Hören auf das Baumaterial.
      - Welche Brücke kommt ohne Seile und Stäbe aus?
    solution:
      - In der **Bogenbrücke** drücken die Steine gegeneinander.
      - So leiten sie die Last zu beiden Ufern.
    altRoute:
      format: singleChoice
      prompt: Welche Brücke ist gemauert?
      correct: (braune Brücke) @bridge-arch
      wrong: [(grüne Brücke) @bridge-truss]
      help: [Suche einzelne Steine.]
      solution: [Die **braune Brücke** hat einen Bogen aus Steinen.]
  - id: rollversuch
    difficulty: 2
    format: dragOrder
    prompt: Ein Spielzeugauto rollt von derselben Rampe auf drei Böden. Ordne von der kürzesten zur weitesten Fahrt.
    figure: (Auto) @racing-car
    order: [lockerer Sand, dünner Teppich, glatter Holzboden]
    help:
      - Wo sinken die Räder ein?
      - Je härter und glatter der Boden, desto weniger bremst er.
    solution:
      - Im **Sand** bleibt das Auto gleich stecken. Der **Teppich** bremst weniger.
      - Auf dem **Holzboden** ist die Reibung am kleinsten. Dort rollt es am weitesten.
    altRoute:
      format: singleChoice
      prompt: Wo rollt dein Roller besser?
      figure: (Roller) @kick-scooter
      correct: auf Asphalt
      wrong: [im Sandkasten]
      help: [Wo kommst du mit einem Schwung weit?]
      solution: [Er rollt **auf Asphalt** besser. Sand bremst stark.]
  - id: stein-heben
    difficulty: 3
    format: tapImage
    prompt: Du willst den Stein mit möglichst wenig Kraft anheben. Wo drückst du auf die Stange?
    figure:
      type: drawing
      label: Eine Stange unter einem Stein. A liegt nah am Drehpunkt, B in der Mitte, C am Ende.
      width: 300
      height: 150
      svg: '<rect x="4" y="136" width="292" height="8" rx="4" fill="#8CCB6B"/><path d="M86 112l15 24H71z" fill="#55606C"/><path d="M26 131L284 36" stroke="#C99A68" stroke-width="8" stroke-linecap="round"/><path d="M8 134L6 104l20-20 26 6 10 24-36 14z" fill="#8A929B"/><g fill="#2F78B7"><circle cx="136" cy="90" r="15"/><circle cx="202" cy="66" r="15"/><circle cx="268" cy="42" r="15"/></g><g font-size="18" fill="#FFFFFF" text-anchor="middle"><text x="136" y="96">A</text><text x="202" y="72">B</text><text x="268" y="48">C</text></g>'
      regions:
        - { label: A, box: [108, 62, 56, 56] }
        - { label: B, box: [174, 38, 56, 56] }
        - { label: C, box: [240, 14, 56, 56] }
    answer: [C]
    help:
      - Der Drehpunkt ist die Spitze des kleinen Dreiecks.
      - Ein langer Hebelarm spart Kraft.
    solution:
      - Bei **C** ist der Abstand zum Drehpunkt am größten.
      - Dort brauchst du am wenigsten Kraft. Dafür drückst du einen längeren Weg.
    altRoute:
      format: singleChoice
      prompt: Wo lässt sich eine schwere Tür leichter aufdrücken?
      figure: (Tür) @door
      correct: weit weg vom Scharnier
      wrong: [ganz nah am Scharnier]
      help: [Wo ist der Griff angebracht?]
      solution: [Es geht **weit weg** vom Drehpunkt leichter.]
  - id: wippe-ausgleichen
    difficulty: 3
    format: singleChoice
    prompt: Mama ist schwerer als Tilda. Beide sitzen ganz außen auf der Wippe. Wie kommen sie ins Gleichgewicht?
    figure: (Wippe) @seesaw
    correct: Mama rückt näher zur Mitte.
    wrong: [Tilda rückt näher zur Mitte., Sie tauschen die Seiten.]
    help:
      - Weit außen wirkt ein Gewicht stärker.
      - Wessen Gewicht soll hier schwächer wirken?
    solution:
      - Wenn **Mama näher zur Mitte rückt**, wird ihr Hebelarm kürzer.
      - Viel Gewicht am kurzen Arm gleicht wenig Gewicht am langen Arm aus.
    altRoute:
      format: trueFalse
      prompt: Wer genau über dem Drehpunkt sitzt, drückt keine Seite der Wippe hinunter.
      answer: true
      help: [Dort trägt der Ständer das ganze Gewicht.]
      solution: ["Je näher an der **Mitte** du sitzt, desto weniger kippt die Wippe."]
  - id: hebelwaage
    difficulty: 3
    format: numberInput
    prompt: Du hältst die Wippe fest. Links liegen zwei Klötze auf Platz 2. Auf welchem Platz rechts bringt ein einziger Klotz sie ins Gleichgewicht?
    figure:
      type: drawing
      label: Eine Wippe mit den Plätzen 1 bis 5 auf jeder Seite. Links liegen zwei Klötze auf Platz 2.
      width: 300
      height: 120
      svg: '<path d="M150 80l18 32h-36z" fill="#55606C"/><rect x="6" y="56" width="288" height="24" rx="4" fill="#F3D9A4"/><path d="M87 33h22v22H87zM87 9h22v22H87z" fill="#2F78B7"/><circle cx="150" cy="68" r="4" fill="#55606C"/><g font-size="16" fill="#1B2A3D" text-anchor="middle"><text x="20" y="74">5</text><text x="46" y="74">4</text><text x="72" y="74">3</text><text x="98" y="74">2</text><text x="124" y="74">1</text><text x="176" y="74">1</text><text x="202" y="74">2</text><text x="228" y="74">3</text><text x="254" y="74">4</text><text x="280" y="74">5</text></g>'
    equation: Platz _
    answer: 4
    help:
      - Ein Klotz ist nur halb so schwer wie zwei.
      - Das halbe Gewicht braucht den doppelten Abstand.
    solution:
      - Der einzelne Klotz muss doppelt so weit außen liegen.
      - Das Doppelte von 2 ist 4. Er gehört auf **Platz 4**.
    altRoute:
      format: singleChoice
      prompt: Ein leichtes und ein schweres Kind wippen im Gleichgewicht. Wo sitzt das leichte?
      correct: weiter außen
      wrong: [weiter innen]
      help: [Es braucht den längeren Hebelarm.]
      solution: [Das leichte Kind sitzt **weiter außen**.]
  - id: drei-zahnraeder
    difficulty: 3
    format: trueFalse
    prompt: Drei Zahnräder greifen in einer Reihe ineinander. Das erste und das dritte drehen sich in dieselbe Richtung.
    figure:
      type: drawing
      label: Drei Zahnräder in einer Reihe
      width: 300
      height: 116
      svg: '<polygon points="95,51 109,54 109,62 95,65 92,75 102,84 96,91 84,85 76,92 78,105 69,108 63,96 53,96 47,108 38,105 40,92 32,85 20,91 14,84 24,75 21,65 7,62 7,54 21,51 24,41 14,32 20,25 32,31 40,24 38,11 47,8 53,20 63,20 69,8 78,11 76,24 84,31 96,25 102,32 92,41" fill="#2F78B7"/><polygon points="188,63 200,69 197,78 184,76 177,84 183,96 176,102 167,92 157,95 154,109 146,109 143,95 133,92 124,102 117,96 123,84 116,76 103,78 100,69 112,63 112,53 100,47 103,38 116,40 123,32 117,20 124,14 133,24 143,21 146,7 154,7 157,21 167,24 176,14 183,20 177,32 184,40 197,38 200,47 188,53" fill="#B5482F"/><polygon points="279,51 293,54 293,62 279,65 276,75 286,84 280,91 268,85 260,92 262,105 253,108 247,96 237,96 231,108 222,105 224,92 216,85 204,91 198,84 208,75 205,65 191,62 191,54 205,51 208,41 198,32 204,25 216,31 224,24 222,11 231,8 237,20 247,20 253,8 262,11 260,24 268,31 280,25 286,32 276,41" fill="#3F7F35"/><g font-size="24" fill="#FFFFFF" text-anchor="middle"><text x="58" y="66">1</text><text x="150" y="66">2</text><text x="242" y="66">3</text></g>'
    answer: true
    help:
      - Von Nachbar zu Nachbar wechselt die Richtung.
      - Kreise mit dem Finger um jedes Rad. Beginne beim ersten rechtsherum.
    solution:
      - Der Satz stimmt. Die Räder drehen sich rechtsherum, linksherum, rechtsherum.
      - Nach zwei Wechseln ist die Richtung **wieder dieselbe**.
    altRoute:
      format: singleChoice
      prompt: Das blaue Rad dreht sich rechtsherum. Wie dreht sich sein Nachbar?
      figure: { type: diagram, picture: gear-pair }
      correct: linksherum
      wrong: [rechtsherum]
      help: [Zwei Nachbarn drehen sich gegeneinander.]
      solution: [Er dreht sich **linksherum**. Beim nächsten Rad wechselt es wieder.]
  - id: uebersetzung
    difficulty: 3
    format: numberInput
    prompt: Das große Rad hat 16 Zähne, das kleine 8. Das große dreht sich einmal. Wie viele Umdrehungen macht dabei das kleine?
    figure: { type: diagram, picture: gear-pair }
    answer: 2
    help:
      - Jeder Zahn des großen Rades schiebt genau einen Zahn weiter.
      - Nach 8 Zähnen ist das kleine Rad schon einmal herum.
    solution:
      - Das große Rad schiebt 16 Zähne weiter. Das sind zweimal 8 Zähne.
      - Das kleine Rad macht **2** Umdrehungen. Es dreht sich schneller.
    altRoute:
      format: tapImage
      prompt: Welches Rad ist nach 8 Zähnen schon ganz herum? Tippe darauf.
      figure: { type: diagram, picture: gear-pair }
      answer: [kleines Zahnrad]
      help: [Zähle die Zähne.]
      solution: [Das **kleine Zahnrad** ist herum. Das große hat erst die Hälfte geschafft.]
  - id: bruecke-verbessern
    difficulty: 3
    format: multipleChoice
    prompt: Eure Brücke aus Pappe biegt sich in der Mitte durch. Was hilft?
    correct: [einen Pfeiler darunterstellen, die Seitenränder hochfalten, die Stützen zusammenrücken]
    wrong: [die Stützen auseinanderrücken, dünnere Pappe nehmen]
    help:
      - Je länger das Stück ohne Stütze, desto mehr hängt es durch.
      - Auch aufrechte Kanten machen Pappe steif.
    solution:
      - Ein **Pfeiler** oder **engere Stützen** verkürzen das freie Stück, die Spannweite.
      - Auch **hochgefaltete Ränder** helfen. Sie biegen sich kaum.
    altRoute:
      format: tapImage
      prompt: Was verhindert hier, dass die Mitte durchhängt? Tippe darauf.
      figure: { type: diagram, picture: beam-bridge }
      answer: [Pfeiler]
      help: [Schau unter die Fahrbahn.]
      solution: [Der **Pfeiler** teilt die lange Strecke in zwei kurze.]
  - id: bruecke-waehlen
    difficulty: 3
    format: singleChoice
    prompt: Ein Meeresarm ist 1000 Meter breit. Im Wasser darf keine Stütze stehen. Welche Brücke schafft das?
    correct: Hängebrücke aus Stahl
    wrong: [Balkenbrücke aus Beton, Bogenbrücke aus Stein]
    help:
      - Eine so lange Brücke darf selbst nicht zu schwer sein.
      - Wenn von unten nichts stützt, muss etwas von oben halten.
    solution:
      - Balken und Steinbögen würden unter ihrem eigenen Gewicht brechen.
      - Bei der **Hängebrücke** tragen Stahlseile die Fahrbahn. Sie schafft die größten Weiten.
    solutionFigure: (Hängebrücke) @bridge-suspension
    altRoute:
      format: singleChoice
      prompt: Welche Fahrbahn wird von oben gehalten?
      correct: Hängebrücke @bridge-suspension
      wrong: [Balkenbrücke @bridge-beam]
      help: [Wo ist etwas über der Straße?]
      solution: [Die **Hängebrücke** braucht in der Mitte keinen Pfeiler.]
  - id: astschere
    difficulty: 3
    format: clozeSelect
    prompt: Du schneidest einen dicken Zweig mit der Astschere. Wie geht es am leichtesten? Ergänze.
    text: Ich wähle _ Griffe. Den Zweig lege ich _.
    gaps: [[lange, kurze], [nah ans Gelenk, vorn an die Spitze]]
    help:
      - Deine Hände sollen weit vom Drehpunkt entfernt sein.
      - Für den Zweig gilt genau das Gegenteil.
    solution:
      - Mit **langen** Griffen hast du einen langen Hebelarm.
      - Den Zweig legst du **nah ans Gelenk**. Dort drückt die Schere am stärksten.
    altRoute:
      format: singleChoice
      prompt: Eine Zange kneift sehr kräftig. Was ist an ihr länger?
      figure: (Zange) @pliers
      correct: die Griffe
      wrong: [das Maul]
      help: [Miss vom Gelenk aus.]
      solution: [Die **Griffe** sind lang. Das kurze Maul drückt darum stark.]
