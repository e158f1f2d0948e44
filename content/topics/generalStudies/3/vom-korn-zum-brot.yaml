title: Vom Korn zum Brot
order: 6
picture: bread
competenceArea: Technische Perspektive
prerequisites: [generalStudies-2-vom-samen-zur-pflanze]
acceptedWords: [Grannen, aufgepustet, abgesiebt, Kaya, Streu]
exercises:
  - id: aus-getreide
    difficulty: 1
    format: multipleChoice
    prompt: Was wird aus Getreide gemacht?
    correct: [Brezel @pretzel, Nudeln @spaghetti, Popcorn @popcorn]
    wrong: [Pommes @french-fries, Käse @cheese-wedge]
    help:
      - Zum Getreide gehören zum Beispiel Weizen und Mais.
      - Eines der Lebensmittel ist aus Milch, eines aus Knollen.
    solution:
      - Für **Brezeln** und **Nudeln** wird Weizen gemahlen. **Popcorn** ist geplatzter Mais.
      - Pommes sind aus Kartoffeln, Käse ist aus Milch.
    altRoute:
      format: singleChoice
      prompt: Woraus wird Popcorn gemacht?
      correct: Mais @ear-of-corn
      wrong: [Kartoffel @potato]
      help: [Unten in der Tüte liegen oft harte gelbe Körner.]
      solution: [Popcorn ist aus **Mais**. Mais ist ein Getreide.]
  - id: korn-bis-brot
    difficulty: 1
    format: dragOrder
    prompt: Was wird woraus? Ordne. Beginne auf dem Feld.
    order: [Weizen @grain-wheat, Mehl @flour-sack, Teig @dough-bowl, Brot @bread]
    help:
      - Nach dem Feld kommt die Mühle, dann die Backstube.
      - Geknetet wird, bevor der Ofen an der Reihe ist.
    solution:
      - Die Mühle mahlt **Weizen** zu **Mehl**.
      - Mit Wasser wird daraus **Teig** und im Ofen **Brot**.
    altRoute:
      format: singleChoice
      prompt: Was entsteht, wenn man Körner fein zerreibt?
      correct: Mehl @flour-sack
      wrong: [Teig @dough-bowl]
      help: [Es ist trocken und staubt.]
      solution: [Aus Körnern wird zuerst **Mehl**.]
  - id: erntemaschine
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt diese Maschine für die Getreideernte?
    figure: (große Erntemaschine) @combine-harvester
    correct: Mähdrescher
    wrong: [Sämaschine, Ballenpresse]
    help:
      - Vorn schneidet sie die Halme ab. Innen schlägt sie die Körner heraus.
      - Beide Arbeiten stecken in ihrem Namen.
    solution:
      - Halme abschneiden heißt mähen. Körner herausschlagen heißt dreschen.
      - Der **Mähdrescher** erledigt beides in einer Fahrt.
    altRoute:
      format: singleChoice
      prompt: Wie nennt man es, wenn Halme abgeschnitten werden?
      correct: mähen
      wrong: [säen]
      help: [Das macht man auch mit dem Rasen.]
      solution: [Abschneiden heißt **mähen**.]
  - id: hafer-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Beim Hafer hängen die Körner locker an dünnen Stielen. Welche Pflanze ist Hafer?
    correct: (verzweigte Pflanze) @grain-oat
    wrong: [(dicke Ähre) @grain-wheat, (Ähre mit langen Borsten) @grain-barley]
    help:
      - Bei zwei Pflanzen sitzen die Körner dicht wie in einem Zopf.
      - Suche Körner, die wie Glöckchen baumeln.
    solution:
      - Der Hafer ist die **verzweigte Pflanze**. Diese Form heißt Rispe.
      - Weizen und Gerste haben dichte Ähren.
    altRoute:
      format: trueFalse
      prompt: Bei diesem Weizen sitzen die Körner dicht beieinander.
      figure: (Weizen) @grain-wheat
      answer: true
      help: [Siehst du große Lücken zwischen ihnen?]
      solution: [Sie sitzen **dicht** in einer Ähre. Hafer sieht anders aus.]
  - id: berufe-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Wer kümmert sich darum? Verbinde.
    pairs:
      - [ernten @combine-harvester, Landwirtin]
      - [mahlen @flour-sack, Müller]
      - [kneten @dough-bowl, Bäckerin]
    help:
      - Überlege, an welchem Ort jede Arbeit geschieht.
      - Wer arbeitet auf dem Feld, wer in der Mühle?
    solution:
      - Die **Landwirtin** erntet das Korn. Der **Müller** mahlt es.
      - Die **Bäckerin** knetet den Teig.
    altRoute:
      format: singleChoice
      prompt: Was geschieht in dieser Mühle mit dem Korn?
      figure: (Windmühle) @windmill
      correct: Es wird gemahlen.
      wrong: [Es wird gebacken.]
      help: [Innen drehen sich schwere Steine.]
      solution: [Das Korn wird **gemahlen**. Das macht der Müller.]
  - id: aehre-tippen
    difficulty: 1
    format: tapImage
    prompt: Wo wachsen bei der Weizenpflanze die Körner? Tippe darauf.
    figure: { type: diagram, picture: wheat-plant }
    answer: [Ähre]
    help:
      - Die Körner reifen in der Sonne.
      - Suche viele kleine Ovale dicht nebeneinander.
    solution:
      - Die Körner sitzen oben in der **Ähre**.
      - Der Halm trägt sie und leitet Wasser aus der Wurzel hinauf.
    altRoute:
      format: trueFalse
      prompt: Weizenkörner gräbt man wie Kartoffeln aus der Erde.
      figure: (Mähdrescher) @combine-harvester
      answer: false
      help: [Der Mähdrescher schneidet die Pflanzen über dem Boden ab.]
      solution: [Die Körner wachsen **oben** an der Pflanze.]
  - id: reifes-feld
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe hat ein Weizenfeld, das reif für die Ernte ist?
    correct: Goldgelb @#E6B84A
    wrong: [Hellgrün @#9CCC65, Dunkelgrün @#2E7D32]
    help:
      - Beim Reifen trocknet die ganze Pflanze.
      - Denk an die Farbe von Stroh.
    solution:
      - Junger Weizen ist grün wie Gras.
      - Reifer Weizen ist trocken und **goldgelb**. Seine Körner sind hart.
    altRoute:
      format: singleChoice
      prompt: Diese Pflanze ist saftig und grün. Was gilt für sie?
      figure: (junge Pflanze) @seedling
      correct: Sie wächst noch.
      wrong: [Sie hat reife Körner.]
      help: [Zähle ihre Blätter.]
      solution: [Sie **wächst noch**. Auch grüner Weizen ist noch nicht reif.]
  - id: korn-ist-samen
    difficulty: 1
    format: trueFalse
    prompt: Aus einem Weizenkorn kann eine neue Weizenpflanze wachsen.
    figure: (Weizenähre) @grain-wheat
    answer: true
    help:
      - Was kommt bei der Aussaat in die Erde?
      - Vergleiche das Korn mit einer Bohne.
    solution:
      - Der Satz stimmt. In jedem Korn steckt ein winziger **Keimling**.
      - Mit Wasser und Wärme beginnt er zu wachsen.
    altRoute:
      format: singleChoice
      prompt: Was sät ein Landwirt, damit Weizen wächst?
      correct: Körner
      wrong: [Mehl]
      help: [Ein Samen muss ganz bleiben.]
      solution: [Er sät **Körner**.]
  - id: getreidearten
    difficulty: 2
    format: matchPairs
    prompt: Die Borsten an einer Ähre heißen Grannen. Verbinde jedes Getreide mit seinem Namen.
    pairs:
      - [(Ähre ohne lange Grannen) @grain-wheat, Weizen]
      - [(Ähre mit sehr langen Grannen) @grain-barley, Gerste]
      - [(lockere Rispe) @grain-oat, Hafer]
      - [(Kolben) @ear-of-corn, Mais]
    help:
      - Zwei der Pflanzen haben gar keine Ähre. Beginne mit ihnen.
      - Das Getreide mit den ganz großen Grannen beginnt mit G.
    solution:
      - Der **Mais** hat Kolben, der **Hafer** Rispen.
      - Die **Gerste** hat sehr lange Grannen. Dieser **Weizen** hat keine langen Grannen.
    altRoute:
      format: singleChoice
      prompt: Gerste hat sehr lange Grannen. Welche Ähre ist es?
      correct: (Ähre mit Borsten) @grain-barley
      wrong: [(Ähre ohne Borsten) @grain-wheat]
      help: [Grannen sehen aus wie Haare.]
      solution: [Die **Ähre mit Borsten** ist die Gerste.]
  - id: feldarbeit
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Arbeiten. Beginne mit dem leeren Acker.
    figure: (Traktor) @tractor
    order: [Boden lockern, säen, mähen, dreschen, mahlen]
    help:
      - Samen keimen am besten in krümeliger Erde.
      - Die Körner müssen aus den Ähren heraus, bevor sie in die Mühle kommen.
    solution:
      - Erst wird der **Boden gelockert**, dann wird **gesät**.
      - Reifes Getreide wird **gemäht** und **gedroschen**. Die Körner werden **gemahlen**.
    altRoute:
      format: singleChoice
      prompt: Der Mähdrescher mäht und drischt. Was bedeutet dreschen?
      figure: (Mähdrescher) @combine-harvester
      correct: Körner herausschlagen
      wrong: [Körner in die Erde legen]
      help: [Die Maschine fährt bei der Ernte.]
      solution: [Nach dem Mähen werden die **Körner herausgeschlagen**.]
  - id: zutaten
    difficulty: 2
    format: matchPairs
    prompt: Was bewirkt jede Zutat im Brotteig? Verbinde.
    figure: (Teig) @dough-bowl
    pairs:
      - [Hefe, lässt ihn aufgehen]
      - [Wasser, macht ihn knetbar]
      - [Salz, würzt ihn]
    help:
      - Stell dir vor, eine Zutat fehlt. Was wäre anders?
      - Ohne die eine bleibt alles staubig, ohne die andere schmeckt es fade.
    solution:
      - Mit **Wasser** wird Mehl knetbar. **Salz** gibt Geschmack.
      - Die **Hefe** bildet Bläschen. So geht der Teig auf.
    altRoute:
      format: singleChoice
      prompt: Was macht aus trockenem Mehl eine weiche Masse?
      correct: Wasser @droplet
      wrong: [Salz @salt]
      help: [Denk an Sand für eine Sandburg.]
      solution: [Erst mit **Wasser** klebt das Mehl zusammen.]
  - id: stroh
    difficulty: 2
    format: clozeSelect
    prompt: Heu und Stroh werden oft verwechselt. Ergänze.
    text: Leere, trockene Getreidehalme heißen _. Getrocknetes Gras von der Wiese heißt _.
    gaps: [[Stroh, Heu, Schrot], [Heu, Stroh, Kleie]]
    help:
      - Das eine ist gelb und hart, das andere grünlich und duftet.
      - Getreidehalme sind hohl. Früher hat man damit getrunken.
    solution:
      - Nach dem Dreschen bleibt **Stroh** übrig. Tiere liegen darauf.
      - Von der Wiese kommt das **Heu**. Es ist Futter.
    altRoute:
      format: singleChoice
      prompt: Wie nennt man ein Röhrchen zum Trinken?
      correct: Strohhalm
      wrong: [Heuhalm]
      help: [Sprich beide Wörter aus. Welches kennst du?]
      solution: [Der **Strohhalm** war früher ein echter Getreidehalm.]
  - id: mehl-aus-halmen
    difficulty: 2
    format: trueFalse
    prompt: Für Vollkornmehl werden auch die Halme gemahlen.
    figure: (Mehl) @flour-sack
    answer: false
    help:
      - Zerlege das Wort in „voll“ und „Korn“.
      - Wovon wird also alles verwendet?
    solution:
      - Der Satz stimmt nicht. Gemahlen wird das **ganze Korn** mit Schale und Keimling.
      - Die Halme kommen gar nicht in die Mühle.
    altRoute:
      format: tapImage
      prompt: Mehl wird aus Körnern gemacht. Aus welchem Teil kommen sie?
      figure: { type: diagram, picture: wheat-plant }
      answer: [Ähre]
      help: [Schau an die Spitze der Pflanze.]
      solution: [Nur die Körner aus der **Ähre** werden zu Mehl.]
  - id: raetsel-reis
    difficulty: 2
    format: listenAndChoose
    prompt: Hör das Rätsel. Welches Getreide stellt sich vor?
    listen: Ich mag es warm. In Asien wachse ich auf Feldern, die unter Wasser stehen. Meine Körner kochst du im Topf.
    correct: Reis
    wrong: [Roggen, Hafer, Mais]
    help:
      - Achte darauf, wie die Felder aussehen.
      - Viele Menschen essen diese Körner mit Stäbchen.
    solution:
      - Der **Reis** wächst gut auf überschwemmten Feldern.
      - Roggen, Hafer und Mais würden dort verfaulen.
    altRoute:
      format: singleChoice
      prompt: Welche gekochten Körner liegen in der Schale?
      figure: (Schale mit weißen Körnern) @cooked-rice
      correct: Reis
      wrong: [Mais]
      help: [Achte auf die Farbe.]
      solution: [Das ist **Reis**. Auch er ist ein Getreide.]
  - id: grob-bis-fein
    difficulty: 2
    format: dragOrder
    prompt: Die Mühle zerkleinert Weizen immer weiter. Ordne von grob nach fein.
    figure: (Windmühle) @windmill
    order: [ganzes Korn, Schrot, Grieß, Mehl]
    help:
      - Schrot nennt man zerbrochene Körner.
      - Was rieselt wie Sand, und was staubt wie Puder?
    solution:
      - Das **Korn** wird zuerst zu **Schrot** zerbrochen.
      - Daraus wird sandiger **Grieß** und zuletzt feines **Mehl**.
    altRoute:
      format: singleChoice
      prompt: Was ist so fein, dass du keine Körnchen mehr siehst?
      correct: Mehl
      wrong: [Grieß]
      help: [Im Grießbrei spürst du noch Körnchen.]
      solution: [Am feinsten ist **Mehl**.]
  - id: werkzeuge-frueher
    difficulty: 2
    format: matchPairs
    prompt: Früher war das alles Handarbeit. Verbinde Gerät und Arbeit.
    pairs:
      - [Sense, Halme schneiden]
      - [Dreschflegel, Körner ausschlagen]
      - [Mahlstein, Körner zerreiben]
    help:
      - Zwei Geräte verraten ihre Arbeit schon im Namen.
      - Das dritte hat eine lange, scharfe Klinge.
    solution:
      - Mit der **Sense** schnitt man die Halme.
      - Der **Dreschflegel** schlug die Körner heraus. Der **Mahlstein** zerrieb sie.
    altRoute:
      format: singleChoice
      prompt: Eine Sense ist wie ein langes Messer am Stiel. Was kann sie?
      correct: schneiden
      wrong: [zerreiben]
      help: [Wozu nimmst du ein Messer?]
      solution: [Die Sense kann Halme **schneiden**.]
  - id: arbeitsorte
    difficulty: 2
    format: sorting
    prompt: Was geschieht wo? Sortiere.
    groups:
      - { category: Feld, items: [düngen, Stroh pressen] }
      - { category: Mühle, items: [Körner zerkleinern, Mehl in Säcke füllen] }
      - { category: Backstube, items: [Laibe formen, Ofen heizen] }
    help:
      - Geh den Weg vom Korn zum Brot in Gedanken mit.
      - Ein Laib ist ein ganzes Brot.
    solution:
      - Auf dem **Feld** wird gedüngt und Stroh gepresst.
      - Die **Mühle** zerkleinert Körner und füllt Mehl ab.
      - In der **Backstube** kommen die Laibe in den heißen Ofen.
    altRoute:
      format: singleChoice
      prompt: Dünger hilft Pflanzen beim Wachsen. Wo braucht man ihn?
      correct: auf dem Feld
      wrong: [in der Mühle]
      help: [Wo hat das Getreide seine Wurzeln?]
      solution: [Gedüngt wird **auf dem Feld**.]
  - id: hefeversuch
    difficulty: 3
    format: singleChoice
    prompt: Drei gleich große Hefeteige standen eine Stunde an verschiedenen Orten. Was zeigt der Versuch?
    figure:
      type: table
      rows: [[Temperatur, Höhe danach], [5 Grad, 4 cm], [18 Grad, 6 cm], [30 Grad, 9 cm]]
    correct: Wärme lässt Teig schneller gehen.
    wrong: [Kälte lässt Teig schneller gehen., Zucker lässt Teig schneller gehen.]
    help:
      - Welcher Teig ist am höchsten geworden?
      - Ein Versuch sagt nur etwas über das, was verschieden war.
    solution:
      - Bei 30 Grad wurde der Teig am höchsten. **Wärme** lässt ihn schneller gehen.
      - Über Zucker verrät dieser Versuch nichts.
    altRoute:
      format: singleChoice
      prompt: Wo ist der Teig höher geworden?
      figure: { type: table, rows: [[Ort, Höhe], [Kühlschrank, 4 cm], [warme Küche, 9 cm]] }
      correct: warme Küche
      wrong: [Kühlschrank]
      help: [Suche die größere Zahl.]
      solution: [In der **warmen Küche** ging er stärker auf.]
  - id: loecher-im-brot
    difficulty: 3
    format: clozeSelect
    prompt: Wie kommen die kleinen Löcher ins Brot? Ergänze.
    figure: (Brot) @bread
    text: Die _ bildet im Teig ein _.
    gaps: [[Hefe, Kruste, Butter], [Gas, Öl, Pulver]]
    help:
      - Eine Zutat besteht aus winzigen, lebenden Pilzen.
      - Was steckt in den Bläschen von Sprudelwasser?
    solution:
      - Die **Hefe** ernährt sich vom Zucker im Teig und gibt ein **Gas** ab.
      - Die Bläschen bleiben im Teig stecken. Beim Backen werden sie zu Löchern.
    altRoute:
      format: singleChoice
      prompt: In einer Flasche sind Hefe und Zuckerwasser. Der Ballon darauf bläht sich auf. Was füllt ihn?
      figure: (Luftballon) @balloon
      correct: ein Gas
      wrong: [ein Pulver]
      help: [Er fühlt sich an wie aufgepustet.]
      solution: [Die Hefe hat **ein Gas** gebildet.]
  - id: korn-innen
    difficulty: 3
    format: tapImage
    prompt: Welche zwei Teile des Korns stecken im Vollkornmehl, fehlen aber im hellen Mehl? Tippe auf beide.
    figure:
      type: drawing
      label: Ein aufgeschnittenes Korn mit brauner Schale, weißem Mehlkörper und gelbem Keimling
      width: 300
      height: 190
      svg: '<ellipse cx="150" cy="115" rx="138" ry="68" fill="#A9702F"/><ellipse cx="150" cy="115" rx="126" ry="56" fill="#FFFBF0"/><ellipse cx="66" cy="120" rx="39" ry="24" fill="#F2C14E"/><path d="M150 30v22" stroke="#1B2A3D" stroke-width="2"/><g font-size="16" fill="#1B2A3D" text-anchor="middle"><text x="150" y="24">Schale</text><text x="66" y="125">Keimling</text><text x="186" y="121">Mehlkörper</text></g>'
      regions:
        - { label: Schale, box: [100, 4, 100, 56] }
        - { label: Keimling, box: [24, 92, 84, 56] }
        - { label: Mehlkörper, box: [118, 76, 136, 78] }
    answer: [Schale, Keimling]
    help:
      - Vergleiche die Farben im Korn mit hellem Mehl.
      - Für helles Mehl wird alles abgesiebt, was dunkler ist.
    solution:
      - Helles Mehl kommt aus dem weißen Mehlkörper.
      - Im Vollkornmehl sind auch **Schale und Keimling**. Sie liefern viele Ballaststoffe und Vitamine.
    altRoute:
      format: singleChoice
      prompt: Die Schale eines Korns ist braun. Wie wird das Mehl, wenn sie darin bleibt?
      figure: (Mehl) @flour-sack
      correct: dunkler
      wrong: [heller]
      help: [Was macht ein Löffel Kakao mit weißer Milch?]
      solution: [Das Mehl wird **dunkler**. Im hellen Mehl fehlt die Schale also.]
  - id: vollkorn-vergleich
    difficulty: 3
    format: trueFalse
    prompt: Ein dunkles Brot aus diesen Zutaten ist ein Vollkornbrot.
    figure: { type: text, title: Zutaten, text: "helles Weizenmehl, Wasser, dunkler Sirup, Sonnenblumenkerne, Hefe, Salz", isSpoken: true }
    answer: false
    help:
      - Lies nach, welches Mehl verwendet wurde.
      - Welche Zutat könnte das Brot gefärbt haben?
    solution:
      - Der Satz stimmt nicht. Das Brot ist aus **hellem Mehl**. Der Sirup färbt es dunkel.
      - Vollkorn erkennst du an den Zutaten, nicht an der Farbe.
    altRoute:
      format: singleChoice
      prompt: Welche Zutat macht ein Brot zum Vollkornbrot?
      correct: Vollkornmehl
      wrong: [dunkler Sirup]
      help: [Es kommt auf das gemahlene Korn an.]
      solution: [Entscheidend ist das **Vollkornmehl**.]
  - id: erntetag
    difficulty: 3
    format: singleChoice
    prompt: Der Weizen ist reif und soll lange lagern. Wann erntet Frau Kaya am besten?
    figure:
      type: table
      rows: [[Tag, Wetter], [Montag, Dauerregen], [Dienstag, Nebel], [Mittwoch, Sonne], [Donnerstag, Sonne]]
    correct: am Donnerstagnachmittag
    wrong: [am Dienstagnachmittag, am frühen Mittwochmorgen]
    help:
      - Feuchte Körner schimmeln im Lager.
      - Nach Regen und Tau brauchen die Ähren Zeit zum Trocknen.
    solution:
      - Nur trockenes Korn lässt sich lange lagern.
      - Am **Donnerstagnachmittag** hat die Sonne die Ähren am längsten getrocknet.
    altRoute:
      format: singleChoice
      prompt: Was schimmelt schneller?
      correct: feuchtes Brot
      wrong: [trockener Zwieback]
      help: [Schimmel braucht Wasser.]
      solution: [Schneller schimmelt **feuchtes Brot**. Bei Körnern ist es ebenso.]
  - id: spreu-vom-weizen
    difficulty: 3
    format: singleChoice
    prompt: Früher warf man Körner und ihre leeren Hüllen im Wind hoch. Nur die Körner fielen zurück in den Korb. Warum?
    figure: (Blatt im Wind) @leaf-fluttering-in-wind
    correct: Die Hüllen sind leichter.
    wrong: [Die Hüllen sind schwerer., Die Körner sind klebrig.]
    help:
      - Was trägt der Wind gut davon?
      - Vergleiche eine Feder mit einem Kieselstein.
    solution:
      - Die leeren Hüllen heißen Spreu. Sie sind **leichter**, und der Wind weht sie fort.
      - So trennte man „die Spreu vom Weizen“.
    altRoute:
      format: singleChoice
      prompt: Du pustest über den Tisch. Was fliegt weg?
      correct: Feder @feather
      wrong: [Stein @rock]
      help: [Was wiegt fast nichts?]
      solution: [Die leichte **Feder** fliegt weg.]
  - id: saatgut
    difficulty: 3
    format: singleChoice
    prompt: Selbst in Hungerzeiten aßen Bauernfamilien früher nicht alle Körner auf. Wofür brauchten sie den Rest am dringendsten?
    correct: für die nächste Aussaat
    wrong: [als Dünger für den Acker, als Streu für den Stall]
    help:
      - Denk ein Jahr weiter. Woher soll dann das Brot kommen?
      - Ein Korn ist Nahrung und zugleich noch etwas anderes.
    solution:
      - Jedes Korn kann zu einer Pflanze mit vielen neuen Körnern werden.
      - Ohne Vorrat **für die nächste Aussaat** hätte es keine Ernte mehr gegeben.
    altRoute:
      format: trueFalse
      prompt: Ein Weizenfeld wächst jedes Jahr von selbst nach wie eine Wiese.
      figure: (Weizen) @grain-wheat
      answer: false
      help: [Nach der Reife stirbt die Weizenpflanze ab.]
      solution: [Weizen muss jedes Jahr **neu gesät** werden.]
  - id: maschinen-folgen
    difficulty: 3
    format: multipleChoice
    prompt: Früher erntete man mit der Sense, heute mit dem Mähdrescher. Was hat sich dadurch verändert?
    figure: (Mähdrescher) @combine-harvester
    correct: [Die Ernte geht schneller., Man braucht weniger Helfer., Man braucht Treibstoff.]
    wrong: [Regen stört nicht mehr., Niemand muss mehr säen.]
    help:
      - Welche Arbeit übernimmt die Maschine, und was braucht sie dafür?
      - An der Pflanze und am Wetter ändert sie nichts.
    solution:
      - Der Mähdrescher ist **schneller** und **ersetzt viele Helfer**. Dafür braucht er **Treibstoff**.
      - Gesät werden muss weiterhin, und zur Ernte muss es trocken sein.
    altRoute:
      format: numberInput
      prompt: Wie viele Menschen braucht man, um einen Mähdrescher zu lenken?
      answer: 1
      help: [Es ist wie bei einem Traktor.]
      solution: [Es reicht ((1|ein)) Mensch. Früher half das halbe Dorf.]
