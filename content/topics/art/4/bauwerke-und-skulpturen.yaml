title: Bauwerke und Skulpturen
order: 4
picture: classical-building
competenceArea: Reflektieren
prerequisites: [art-2-ton-und-papier]
exercises:
  - id: saeulen
    difficulty: 1
    format: tapImage
    prompt: Das ist ein griechischer Tempel. Tippe auf die Säulen.
    figure: { type: diagram, picture: art-temple }
    answer: [Säulen]
    help: [Sie stehen in einer Reihe wie Baumstämme., Suche hohe und schlanke Bauteile.]
    solution: [Die **Säulen** stehen auf den Stufen., Sie tragen die Balken und das Dach.]
    altRoute: tischbeine
  - id: skulptur-finden
    difficulty: 1
    format: singleChoice
    prompt: Um eine Skulptur kannst du herumgehen. Welches Kunstwerk ist eine Skulptur?
    correct: (Kopf aus Stein) @art-bust
    wrong: [(Kind im Rahmen) @art-portrait, (Fisch aus Papier) @art-collage]
    help: [Zwei dieser Werke hängen flach an der Wand., Welches steht auf einem Sockel?]
    solution: [Der **Kopf aus Stein** hat eine Vorderseite und eine Rückseite., Eine Skulptur von Kopf und Schultern heißt Büste.]
    altRoute: flach-koerper
  - id: bauwerke-namen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen diese Bauwerke? Verbinde.
    pairs: [[(spitzer Bau) @art-pyramid, Pyramide], [(Bau mit Säulen) @classical-building, Tempel], [(Bau mit Balken) @art-half-timbered, Fachwerkhaus]]
    help: [Ein Bauwerk steht in der Wüste Ägyptens., Holzbalken teilen eine Wand in Fächer.]
    solution: [Die **Pyramide** hat dreieckige Seiten und der **Tempel** hat Säulen., Das **Fachwerkhaus** erkennst du an den Balken.]
    altRoute: balken
  - id: kuppel
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bauwerk hat eine Kuppel.
    figure: (Bauwerk) @art-dome
    answer: true
    help: [Schau auf die Form des Daches., Eine Kuppel sieht aus wie eine umgedrehte Schüssel.]
    solution: [Der Satz stimmt. Das Dach ist wie eine halbe Kugel gewölbt., So ein Dach heißt **Kuppel**.]
    altRoute: rund-spitz
  - id: saeulen-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Säulen hat die Vorderseite dieses Tempels?
    figure: { type: diagram, picture: art-temple }
    answer: 6
    help: [Die Säulen sind hell und haben feine Rillen., Die dunklen Streifen sind nur Zwischenräume.]
    solution: [Die Säulen stehen in gleichem Abstand., Es sind **6** Säulen. So viele hat auch die Vorderseite des Brandenburger Tors.]
    altRoute:
      format: numberInput
      prompt: Decke die rechte Hälfte des Tempels ab. Wie viele helle Säulen stehen links?
      figure: { type: diagram, picture: art-temple }
      answer: 3
      help: [Die Mitte liegt unter der Dachspitze.]
      solution: [Links stehen **3** Säulen. Rechts sind es genauso viele.]
  - id: zinnen
    difficulty: 1
    format: tapImage
    prompt: Hinter den Zinnen fanden die Wachen Schutz. Tippe auf die Zinnen.
    figure: { type: diagram, picture: art-castle }
    answer: [Zinnen]
    help: [Die Wachen standen oben auf der Mauer., Suche etwas wie eine Reihe Zähne mit Lücken.]
    solution: [Die **Zinnen** sind die Zacken auf der Mauer., Durch die Lücken konnten die Wachen hinausschauen.]
    altRoute:
      format: singleChoice
      prompt: Wie sieht der obere Rand dieser Burgmauer aus?
      figure: { type: diagram, picture: art-castle }
      correct: Er hat Zacken.
      wrong: [Er ist glatt.]
      help: [Fahre über dem Tor an der Mauer entlang.]
      solution: ['**Er hat Zacken.** Dahinter konnten sich die Wachen ducken.']
  - id: fachwerk-material
    difficulty: 1
    format: trueFalse
    prompt: Das dunkle Gerüst eines alten Fachwerkhauses besteht aus Beton.
    figure: (Fachwerkhaus) @art-half-timbered
    answer: false
    help: [Das Gerüst bauten Zimmerleute mit Säge und Axt., Ihr Material kam aus dem Wald.]
    solution: [Der Satz stimmt nicht. Das Gerüst besteht aus **Holz**., Die Fächer dazwischen füllte man mit Lehm oder Ziegeln.]
    altRoute: balken
  - id: bau-oder-skulptur
    difficulty: 1
    format: sorting
    prompt: Bauwerk oder Skulptur? Sortiere.
    groups:
      - { category: Bauwerk, items: [Schloss @castle, Moschee @mosque, Stadion @stadium] }
      - { category: Skulptur, items: [Büste @art-bust, Steinfigur @moai] }
    help: [Wo gibt es Eingänge und Räume?, Was stellt einen Menschen dar?]
    solution: ['Schloss, Moschee und Stadion sind **Bauwerke** mit Räumen.', Büste und Steinfigur sind **Skulpturen**.]
    altRoute:
      format: singleChoice
      prompt: Wo kannst du hineingehen?
      correct: Schloss @castle
      wrong: [Büste @art-bust]
      help: [Suche ein Tor.]
      solution: [Das **Schloss** hat Räume. Daran erkennst du ein Gebäude.]
  - id: gotik
    difficulty: 2
    format: singleChoice
    prompt: Der Kölner Dom ist im Stil der Gotik gebaut. Seine Bögen zeigen wie Pfeile zum Himmel. Was passt dazu?
    correct: { label: Spitzbogen, figure: (Spitzbogen) @art-arch-pointed }
    wrong: [{ label: Rundbogen, figure: (Rundbogen) @art-arch-round }, { label: Kuppel, figure: (Kuppel) @art-dome }]
    help: [Vergleiche die obersten Stellen der Bögen., Wo treffen sich zwei Seiten in einem Knick?]
    solution: [Zur Gotik gehört der **Spitzbogen**., Der Rundbogen ist typisch für die ältere Romanik.]
    altRoute: rund-spitz
  - id: berufe
    difficulty: 2
    format: matchPairs
    prompt: Wer macht was? Verbinde.
    pairs: [[Architektin, plant Gebäude], [Bildhauer, meißelt Figuren], [Töpferin, formt Gefäße], [Maurer, setzt Stein auf Stein]]
    help: [In drei Berufen steckt die Arbeit schon im Namen., Vor dem Bauen muss jemand zeichnen und rechnen.]
    solution: [Die Architektin **plant Gebäude** und der Maurer **setzt die Steine**., Der Bildhauer **meißelt Figuren** und die Töpferin **formt Gefäße**.]
    altRoute:
      format: singleChoice
      prompt: Im Wort „Bildhauer“ steckt „hauen“. Welches Werkzeug passt dazu?
      correct: Hammer @hammer
      wrong: [Lineal @straight-ruler]
      help: [Damit schlägt er auf den Meißel.]
      solution: [Mit **Hammer** und Meißel haut er Figuren aus Stein.]
  - id: material-technik
    difficulty: 2
    format: matchPairs
    prompt: Wie wird aus jedem Material eine Figur? Verbinde.
    pairs: [[Marmor, meißeln], [Lindenholz, schnitzen], [flüssige Bronze, gießen], [feuchter Ton, kneten]]
    help: [Marmor ist ein Stein und Bronze ein Metall., Für welches Material reichen deine Hände?]
    solution: [Marmor wird **gemeißelt** und Holz **geschnitzt**., Bronze wird in eine Form **gegossen** und Ton **geknetet**.]
    altRoute: stein-werkzeug
  - id: relief
    difficulty: 2
    format: clozeSelect
    prompt: Dieser Fisch ragt nur ein Stück aus einer Tonplatte heraus. Ergänze.
    figure: (Tonplatte mit Fisch) @art-relief
    text: So ein Werk heißt _.
    gaps: [[Relief, Mosaik, Mobile]]
    help: [Es ist halb Bild und halb Skulptur., Es besteht nicht aus Steinchen und hängt nicht an Fäden.]
    solution: [Die Figur bleibt mit dem Hintergrund verbunden., Das ist ein **Relief**. Auch jede Münze hat eines.]
    altRoute:
      format: singleChoice
      prompt: Wo kannst du das Bild mit dem Finger ertasten?
      correct: Münze @coin
      wrong: [Zeitung @newspaper]
      help: [Das Bild muss etwas hervorstehen.]
      solution: [Auf der **Münze** steht das Bild hervor. Das nennt man Relief.]
  - id: tempel-aufbau
    difficulty: 2
    format: dragOrder
    prompt: In welcher Reihenfolge wurde dieser Tempel gebaut? Beginne unten.
    figure: { type: diagram, picture: art-temple }
    order: [Stufen, Säulen, Querbalken, Giebel]
    help: [Jedes Teil braucht etwas zum Aufliegen., Der Giebel ist das Dreieck.]
    solution: [Auf den **Stufen** stehen die **Säulen**., Sie tragen den **Querbalken**. Darauf sitzt der **Giebel**.]
    altRoute:
      format: tapImage
      prompt: Tippe auf den Teil, auf dem der ganze Tempel steht.
      figure: { type: diagram, picture: art-temple }
      answer: [Stufen]
      help: [Er berührt den Erdboden.]
      solution: [Die **Stufen** tragen alles andere. Sie wurden zuerst gebaut.]
  - id: burg-schutz
    difficulty: 2
    format: multipleChoice
    prompt: Woran erkennst du, dass eine Burg Schutz bieten sollte?
    figure: { type: diagram, picture: art-castle }
    correct: [hohe Mauern, schmale Fenster, Wassergraben]
    wrong: [große Glaswände, viele Eingänge]
    help: [Was davon findest du im Bild?, Fremde sollten nur schwer hineinkommen.]
    solution: ['**Wassergraben und hohe Mauern** hielten Angreifer fern.', Durch **schmale Fenster** kam niemand hinein. Der Zweck bestimmt die Form.]
    altRoute: burg-zweck
  - id: mobile
    difficulty: 2
    format: singleChoice
    prompt: Welches Kunstwerk verändert sich schon durch einen Luftzug?
    correct: Mobile @art-mobile
    wrong: [Büste @art-bust, Relief @art-relief]
    help: [Stein und Ton sind schwer und starr., Suche leichte Teile an Fäden.]
    solution: [Die Teile eines **Mobiles** hängen im Gleichgewicht., Schon wenig Wind dreht sie.]
    altRoute:
      format: singleChoice
      prompt: Beides hängt an einem Faden. Was bewegt sich, wenn du leicht pustest?
      correct: Feder @feather
      wrong: [Stein @rock]
      help: [Vergleiche das Gewicht.]
      solution: [Die leichte **Feder** bewegt sich schon bei einem Hauch.]
  - id: ansichten
    difficulty: 2
    format: trueFalse
    prompt: Diese Büste sieht von der Seite anders aus als von vorne.
    figure: (Büste) @art-bust
    answer: true
    help: [Gehe in Gedanken um den Sockel herum., Wie viele Augen siehst du unterwegs?]
    solution: [Der Satz stimmt. Von der Seite siehst du das Profil., Eine Skulptur hat **viele Ansichten**.]
    altRoute: flach-koerper
  - id: abtragen-aufbauen
    difficulty: 3
    format: sorting
    prompt: Wird hier Material weggenommen oder hinzugefügt? Sortiere.
    groups:
      - { category: wegnehmen, items: [Stein meißeln, Seife schnitzen, Speckstein feilen] }
      - { category: hinzufügen, items: [Tonwülste stapeln, Kartons verkleben, Draht umwickeln] }
    help: [Wird das Werk bei der Arbeit größer oder kleiner?, Wo fallen Späne oder Staub herunter?]
    solution: ['Beim Meißeln, Schnitzen und Feilen **nimmst du weg**. So entsteht eine Skulptur.', 'Beim Stapeln, Kleben und Umwickeln **fügst du hinzu**. So ein Werk heißt Plastik.']
    altRoute: spitzen
  - id: grundriss
    difficulty: 3
    format: singleChoice
    prompt: Ein Grundriss zeigt die Fläche, auf der ein Bauwerk steht. Welchen Grundriss hat die große Pyramide in Ägypten?
    figure: (Pyramide) @art-pyramid
    correct: { text: Quadrat, figure: { type: shapes, shapes: [{ shape: square, color: yellow }] } }
    wrong: [{ text: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: yellow }] } }, { text: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: yellow }] } }]
    help: [Du siehst zwei Seiten. Zwei weitere liegen dahinter., Jede Seite steht auf einer gleich langen Kante.]
    solution: [Nur die Seiten der Pyramide sind Dreiecke., Ihre vier unteren Kanten bilden ein **Quadrat**.]
    altRoute:
      format: singleChoice
      prompt: Du drückst einen Becher in den Sand. Welche Form hat sein Abdruck?
      figure: (Becher) @art-water-cup
      correct: Kreis
      wrong: [Viereck]
      help: [Es kommt nur auf den Boden an.]
      solution: [Der Abdruck ist ein **Kreis**. Der Grundriss sieht anders aus als die Seite.]
  - id: brunnenfigur
    difficulty: 3
    format: multipleChoice
    prompt: Eine Figur soll 100 Jahre in einem Brunnen stehen. Welche Materialien eignen sich?
    figure: (Brunnen) @fountain
    correct: [Bronze, Granit]
    wrong: [Pappe, ungebrannter Ton]
    help: [Die Figur wird jeden Tag nass., Was weicht im Wasser auf?]
    solution: [Pappe und ungebrannter Ton zerfallen im Wasser., Das Metall **Bronze** und der Stein **Granit** halten dem Wetter stand.]
    altRoute:
      format: singleChoice
      prompt: Was übersteht eine Woche im Regen?
      correct: Stein @rock
      wrong: [Karton @package]
      help: [Eines saugt sich voll.]
      solution: [Der **Stein** bleibt fest.]
  - id: schlussstein
    difficulty: 3
    format: tapImage
    prompt: Ein Bogen wird von beiden Seiten über einem Holzgerüst gemauert. Tippe auf den Stein, der zuletzt eingesetzt wird.
    figure:
      type: drawing
      label: Ein Bogen aus fünf Steinen
      width: 300
      height: 160
      svg: '<g fill="#DCCFB8" stroke="#7A6848" stroke-width="2.5" stroke-linejoin="round"><path d="M15 150a135 135 0 0 1 26-79l48 35a75 75 0 0 0-14 44z"/><path d="M41 71a135 135 0 0 1 67-49l19 57a75 75 0 0 0-38 27z"/><path d="M108 22a135 135 0 0 1 84 0l-19 57a75 75 0 0 0-46 0z"/><path d="M192 22a135 135 0 0 1 67 49l-48 35a75 75 0 0 0-38-27z"/><path d="M259 71a135 135 0 0 1 26 79h-60a75 75 0 0 0-14-44z"/></g>'
      regions: [{ label: Stein unten links, box: [20, 96, 56, 56] }, { label: Stein schräg links, box: [60, 38, 56, 56] }, { label: Stein ganz oben, box: [122, 16, 56, 58] }, { label: Stein schräg rechts, box: [184, 38, 56, 56] }, { label: Stein unten rechts, box: [224, 96, 56, 56] }]
    answer: [Stein ganz oben]
    help: [Gemauert wird immer vom Boden aus., Wo treffen sich die beiden Seiten?]
    solution: [Der **Stein ganz oben** schließt die Lücke. Er heißt Schlussstein., Erst mit ihm hält der Bogen ohne Gerüst.]
    altRoute:
      format: singleChoice
      prompt: Wo beginnst du, wenn du eine Mauer baust?
      figure: (Mauer) @brick
      correct: unten
      wrong: [oben]
      help: [Kein Stein kann in der Luft schweben.]
      solution: [Du beginnst **unten**. Der höchste Stein kommt zuletzt.]
  - id: bildhauer-schritte
    difficulty: 3
    format: dragOrder
    prompt: Wie arbeitet eine Bildhauerin an einer Figur aus Marmor? Beginne mit dem ersten Schritt.
    order: [Entwurf zeichnen, Grobe Form herausschlagen, Einzelheiten meißeln, Oberfläche polieren]
    help: [Abgeschlagener Stein lässt sich nicht zurückholen., Die Werkzeuge werden mit jedem Schritt feiner.]
    solution: [Nach dem **Entwurf** schlägt sie die **grobe Form** heraus., Dann meißelt sie **Einzelheiten** und **poliert** zuletzt.]
    altRoute:
      format: singleChoice
      prompt: Aus einem Steinblock soll dieser Kopf werden. Was entsteht zuerst?
      figure: (Büste) @art-bust
      correct: die Form des Kopfes
      wrong: [die feinen Locken]
      help: [Am Anfang fallen große Stücke ab.]
      solution: [Zuerst entsteht **die Form des Kopfes**. Man arbeitet vom Groben zum Feinen.]
  - id: standfest
    difficulty: 3
    format: clozeSelect
    prompt: Deine hohe Figur aus Draht kippt immer um. Welchen Sockel braucht sie?
    text: Der Sockel muss _ und _ sein.
    gaps: [[breit, schmal], [schwer, leicht]]
    help: [Denke an den Fuß eines Sonnenschirms., Wie stellst du dich im wackelnden Bus hin?]
    solution: [Ein Sockel gibt Halt durch seine große Standfläche. Er muss **breit** sein., Außerdem muss er **schwer** sein. Dann liegt das meiste Gewicht unten.]
    altRoute:
      format: singleChoice
      prompt: Was kippt nicht so schnell um?
      correct: Pyramide @art-pyramid
      wrong: [Stift auf der Spitze @pencil]
      help: [Vergleiche die Flächen am Boden.]
      solution: [Die **Pyramide** ist unten breit und steht sicher.]
  - id: mobile-gleichgewicht
    difficulty: 3
    format: singleChoice
    prompt: Der Stab deines Mobiles hängt links tief herunter. Wie bringst du ihn ins Gleichgewicht?
    figure: (Mobile) @art-mobile
    correct: rechts etwas anhängen
    wrong: [links etwas anhängen, rechts etwas abnehmen]
    help: [Der Stab verhält sich wie eine Wippe., Welche Seite ist im Moment zu leicht?]
    solution: [Die tiefe linke Seite zieht stärker nach unten., Zum Ausgleich musst du **rechts etwas anhängen**.]
    altRoute: wippe
  - id: burg-symmetrie
    difficulty: 3
    format: trueFalse
    prompt: Die Vorderseite eines Bauwerks heißt Fassade. Die Fassade dieser Burg ist symmetrisch.
    figure: { type: diagram, picture: art-castle }
    answer: false
    help: [Falte das Bild in Gedanken in der Mitte., Hat jedes Bauteil einen Partner auf der anderen Seite?]
    solution: [Der Satz stimmt nicht. Nur links steht ein Turm., Bei einer **symmetrischen** Fassade sind beide Hälften Spiegelbilder.]
    altRoute:
      format: trueFalse
      prompt: Bei diesem Tempel sind die linke und die rechte Hälfte Spiegelbilder.
      figure: { type: diagram, picture: art-temple }
      answer: true
      help: [Zähle die Säulen auf jeder Seite der Mitte.]
      solution: [Der Satz stimmt. Der Tempel ist **symmetrisch**.]
altRoutes:
  - id: tischbeine
    format: singleChoice
    prompt: Säulen tragen ein Dach so wie Beine einen Stuhl. Wie stehen sie?
    figure: (Stuhl) @chair
    correct: senkrecht darunter
    wrong: [waagerecht darüber]
    help: [Schau auf die Stuhlbeine.]
    solution: [Säulen stehen **senkrecht** unter dem Dach.]
  - id: flach-koerper
    format: singleChoice
    prompt: Welches Tier kannst du auch von hinten betrachten?
    correct: geformte Schnecke @art-clay-snail
    wrong: [gemaltes Pferd @art-blue-horse]
    help: [Was siehst du auf der Rückseite eines Gemäldes?]
    solution: [Die **geformte Schnecke** ist ein Körper wie eine Skulptur.]
  - id: balken
    format: singleChoice
    prompt: Woraus sägt man Balken für ein Fachwerkhaus?
    correct: Baumstamm @wood
    wrong: [Felsen @rock]
    help: [Balken haben eine Maserung.]
    solution: [Balken sägt man aus einem **Baumstamm**. Am Fachwerkhaus sieht man sie von außen.]
  - id: rund-spitz
    format: matchPairs
    prompt: Wie enden diese Bögen oben? Verbinde.
    pairs: [[(breites Fenster) @art-arch-round, rund gewölbt], [(hohes Fenster) @art-arch-pointed, spitz]]
    help: [Fahre jeden Bogen mit dem Finger nach.]
    solution: [Der Rundbogen ist **gewölbt** wie eine Kuppel. Der Spitzbogen endet **spitz**.]
  - id: burg-zweck
    format: tapImage
    prompt: Die Mauer schützt die Burg. Tippe auf den einzigen Eingang.
    figure: { type: diagram, picture: art-castle }
    answer: [Tor]
    help: [Folge der Brücke.]
    solution: [Nur das **Tor** führt hinein. Von den Zinnen darüber wurde es bewacht.]
  - id: stein-werkzeug
    format: singleChoice
    prompt: Für welches Material braucht ein Bildhauer Hammer und Meißel?
    correct: Stein @rock
    wrong: [feuchter Ton @art-clay-lump]
    help: [Eines ist zu hart für die Finger.]
    solution: ['**Stein** wird gemeißelt. Ton formt man mit den Händen.']
  - id: wippe
    format: singleChoice
    prompt: Ein Mobile bewegt sich wie eine Waage. Welche Seite sinkt nach unten?
    figure: (Waage) @balance-scale
    correct: die schwerere
    wrong: [die leichtere]
    help: [Denke an einen Erwachsenen und ein Kind auf der Wippe.]
    solution: ['**Die schwerere** Seite sinkt.']
  - id: spitzen
    format: singleChoice
    prompt: Schnitzen ist wie Anspitzen. Was passiert dabei mit dem Holz?
    figure: (Spitzer) @pencil-sharpener
    correct: Es wird weniger.
    wrong: [Es wird mehr.]
    help: [Denke an die Späne.]
    solution: ['**Es wird weniger.** Darum muss ein Bildhauer vorher gut planen.']
