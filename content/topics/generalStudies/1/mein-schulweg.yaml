title: Mein Schulweg
order: 1
picture: sign-crosswalk
competenceArea: Geographische Perspektive
prerequisites: []
exercises:
  - id: ampel-gehen
    difficulty: 1
    format: singleChoice
    prompt: Bei welcher Ampel darfst du gehen?
    correct: (grüne Ampel) @sign-pedestrian-light-green
    wrong: [(rote Ampel) @sign-pedestrian-light-red]
    help:
      - Schau, welches Männchen leuchtet.
      - Mach es wie das Männchen. Welches macht einen Schritt?
    solution:
      - Bei der **grünen Ampel** darfst du gehen.
      - Schau trotzdem, ob alle Autos halten.
    altRoute:
      format: singleChoice
      prompt: Was macht das rote Männchen?
      figure: (rote Ampel) @sign-pedestrian-light-red
      correct: stehen @pose-stand
      wrong: [gehen @pose-walk]
      help: [Schau auf seine Beine.]
      solution: [Das rote Männchen **steht**. Bei Rot stehst du auch.]
  - id: zebrastreifen-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Zebrastreifen.
    figure: { type: diagram, picture: street-crossing }
    answer: [Zebrastreifen]
    help:
      - Er hat seinen Namen von einem Tier.
      - Suche dicke weiße Balken auf der Straße.
    solution:
      - Der **Zebrastreifen** hat breite weiße Streifen.
      - Hier müssen Autos für dich anhalten. Warte, bis sie stehen.
    altRoute:
      format: singleChoice
      prompt: Welches Muster hat ein Zebra?
      figure: (Zebra) @zebra
      correct: Streifen
      wrong: [Punkte]
      help: [Schau auf sein Fell.]
      solution: [Ein Zebra hat **Streifen**. So sieht auch der Überweg aus.]
  - id: gehweg-schild
    difficulty: 1
    format: singleChoice
    prompt: Welches Schild zeigt den Gehweg?
    correct: (Schild mit Frau und Kind) @sign-footpath
    wrong: [(Schild mit Fahrrad) @sign-bike-path, (Schild mit H) @sign-bus-stop]
    help:
      - Auf dem Gehweg bist du zu Fuß unterwegs.
      - Suche Menschen auf dem Schild.
    solution:
      - Das blaue **Schild mit Frau und Kind** zeigt den Gehweg.
      - Dieser Weg ist für Menschen zu Fuß.
    altRoute:
      format: singleChoice
      prompt: Für wen ist der Gehweg da?
      correct: Fußgänger @pose-walk
      wrong: [Autos @automobile]
      help: [Im Wort Gehweg steckt „gehen“.]
      solution: [Der Gehweg ist für **Fußgänger** da.]
  - id: bordstein-halt
    difficulty: 1
    format: trueFalse
    prompt: Am Bordstein soll ich erst einmal stehen bleiben.
    figure: { type: scene, backdrop: plain, rows: [[(Kind) @child-medium, (Auto) @automobile]] }
    answer: true
    help:
      - Der Bordstein ist die Kante am Rand des Gehwegs.
      - Wer fährt gleich hinter dieser Kante?
    solution:
      - Der Satz stimmt. Hinter dem Bordstein fahren die Autos.
      - Darum **bleibst du stehen** und schaust.
    altRoute:
      format: tapImage
      prompt: Wo fahren die Autos? Tippe darauf.
      figure: { type: diagram, picture: street-crossing, regions: [Fahrbahn, Gehweg] }
      answer: [Fahrbahn]
      help: [Suche den dunklen Asphalt.]
      solution: [Autos fahren auf der **Fahrbahn**. Davor hältst du an.]
  - id: warnweste
    difficulty: 1
    format: singleChoice
    prompt: Womit sieht man dich im Dunkeln am besten?
    correct: Warnweste @safety-vest
    wrong: [Jeans @jeans, Schal @scarf]
    help:
      - Manche Streifen leuchten, wenn Licht darauf fällt.
      - Was tragen die Leute von der Müllabfuhr?
    solution:
      - Die **Warnweste** wirft das Licht der Autos zurück.
      - So sieht man dich schon von Weitem.
    altRoute:
      format: singleChoice
      prompt: Welche Farbe fällt am Abend mehr auf?
      correct: Orange @#FF8A1F
      wrong: [Dunkelblau @#1B2550]
      help: [Welche Farbe ist heller?]
      solution: ['**Orange** fällt auf. Dunkle Farben sieht man abends kaum.']
  - id: fahrzeug-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Womit kommt Ali zur Schule?
    listen: Ali wartet an der Haltestelle. Dann steigt er mit vielen Kindern ein.
    correct: Bus @bus
    wrong: [Roller @kick-scooter, Fahrrad @bicycle]
    help:
      - Achte darauf, wo Ali wartet.
      - Wo passen viele Kinder hinein?
    solution:
      - Ali wartet an der Haltestelle.
      - Dort hält der **Bus**.
    altRoute:
      format: singleChoice
      prompt: Was hält an diesem Schild?
      figure: (Haltestelle) @sign-bus-stop
      correct: Bus @bus
      wrong: [Traktor @tractor]
      help: [Das H steht für Haltestelle.]
      solution: [An der Haltestelle hält der **Bus**.]
  - id: maennchen-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Männchen hat diese Fußgängerampel?
    figure: (Fußgängerampel) @sign-pedestrian-light-green
    answer: 2
    help:
      - Schau oben und unten.
      - Zähle auch das Männchen mit, das gerade nicht leuchtet.
    solution:
      - Oben ist das Männchen für Rot, unten das für Grün.
      - Das sind **2** Männchen.
    altRoute:
      format: multipleChoice
      prompt: Welche Farben haben die Ampelmännchen?
      correct: [Rot @#E53935, Grün @#2E9B4F]
      wrong: [Blau @#1E63D6]
      help: [Eine Farbe heißt Stehen. Eine heißt Gehen.]
      solution: [Ein Männchen ist **rot**. Das andere ist **grün**.]
  - id: wer-gehoert-wohin
    difficulty: 1
    format: sorting
    prompt: Gehweg oder Fahrbahn? Sortiere.
    groups:
      - { category: Gehweg, items: [(Kind zu Fuß) @pose-walk, (Mensch im Rollstuhl) @person-in-manual-wheelchair-medium] }
      - { category: Fahrbahn, items: [(Auto) @automobile, (Bus) @bus, (Motorrad) @motorcycle] }
    help:
      - Wer ist schnell und hat einen Motor?
      - Wer langsam ist, braucht einen geschützten Weg.
    solution:
      - Zu Fuß und im Rollstuhl bist du auf dem **Gehweg**.
      - Auto, Bus und Motorrad fahren auf der **Fahrbahn**.
    altRoute:
      format: trueFalse
      prompt: Ein Motorrad darf auf dem Gehweg fahren.
      figure: (Motorrad) @motorcycle
      answer: false
      help: [Wäre das für Kinder sicher?]
      solution: [Der Satz stimmt nicht. Ein Motorrad gehört auf die Fahrbahn.]
  - id: links-rechts-links
    difficulty: 2
    format: sequenceRhythm
    prompt: Du willst über die Straße. Wohin schaust du nacheinander?
    pads: [links @left-arrow, rechts @right-arrow]
    answer: [links, rechts, links]
    help:
      - Du schaust dreimal und wechselst jedes Mal die Seite.
      - Beginne dort, woher die Autos auf deiner Straßenseite kommen.
    solution: ['Du schaust nach **links**, nach **rechts** und wieder nach **links**.', Denn die Autos auf deiner Straßenseite kommen von links., 'Du gehst erst los, wenn alles frei ist.']
    altRoute:
      format: singleChoice
      prompt: Welcher Pfeil zeigt nach links?
      correct: { label: Pfeil nach links, figure: (Pfeil nach links) @left-arrow }
      wrong: [{ label: Pfeil nach rechts, figure: (Pfeil nach rechts) @right-arrow }]
      help: [Links fängst du beim Schreiben an.]
      solution: [Dieser Pfeil zeigt nach **links**. Dorthin schaust du zuerst und zuletzt.]
      solutionFigure: (Pfeil nach links) @left-arrow
  - id: ampel-ueberqueren
    difficulty: 2
    format: dragOrder
    prompt: Die Ampel ist rot. Ordne, was du nacheinander tust.
    order: [warten @sign-pedestrian-light-red, bei Grün umschauen @eyes, losgehen @pose-walk]
    help:
      - Was verlangt das rote Männchen?
      - Die Augen sind vor den Füßen dran.
    solution:
      - Bei Rot **wartest** du.
      - Bei Grün **schaust** du, ob alle halten. Dann **gehst du los**.
    altRoute:
      format: trueFalse
      prompt: Auch bei Grün soll ich nach den Autos schauen.
      figure: (grüne Ampel) @sign-pedestrian-light-green
      answer: true
      help: [Auch Erwachsene übersehen manchmal eine Ampel.]
      solution: [Der Satz stimmt. Erst schaust du. Dann gehst du.]
  - id: schild-und-nutzer
    difficulty: 2
    format: matchPairs
    prompt: Was gehört zu welchem Schild? Verbinde.
    pairs:
      - [(Schild mit H) @sign-bus-stop, (Bus) @bus]
      - [(eckiges blaues Schild) @sign-crosswalk, (Zebrastreifen) @zebra-crossing]
      - [(rundes blaues Schild) @sign-bike-path, (Fahrrad) @bicycle]
    help:
      - Zwei Schilder zeigen, was zu ihnen gehört.
      - Beim H warten Menschen auf ein Fahrzeug.
    solution:
      - Beim H hält der **Bus**. Das runde blaue Schild ist für das **Fahrrad**.
      - Das eckige Schild steht am **Zebrastreifen**.
    altRoute:
      format: singleChoice
      prompt: Worüber geht der Mensch auf dem Schild?
      figure: (eckiges blaues Schild) @sign-crosswalk
      correct: Zebrastreifen @zebra-crossing
      wrong: [Schienen @railway-track]
      help: [Schau unter seine Füße.]
      solution: [Er geht über einen **Zebrastreifen**.]
  - id: sichere-stellen
    difficulty: 2
    format: tapImage
    prompt: Was hilft dir sicher hinüber? Tippe auf zwei Dinge.
    figure: { type: diagram, picture: street-crossing, regions: [Ampel, Zebrastreifen, parkende Autos, Haltestelle] }
    answer: [Ampel, Zebrastreifen]
    help:
      - Wo müssen die Autos für dich anhalten?
      - Suche weiße Balken und ein Männchen, das leuchtet.
    solution:
      - An der **Ampel** gehst du bei Grün.
      - Am **Zebrastreifen** gehst du, wenn die Autos stehen.
    altRoute:
      format: singleChoice
      prompt: Was zeigt dir, wann du hinübergehen darfst?
      correct: Ampel @sign-pedestrian-light-green
      wrong: [Haltestelle @sign-bus-stop]
      help: [Was wechselt seine Farbe?]
      solution: [Die **Ampel** hilft dir hinüber.]
  - id: innen-gehen
    difficulty: 2
    format: clozeSelect
    prompt: Wo gehst du auf dem Gehweg am sichersten?
    figure: { type: scene, backdrop: plain, rows: [[(Haus) @house, (Kind) @pose-stand, (Auto) @oncoming-automobile]] }
    text: Ich gehe nah an _.
    gaps: [[den Häusern, der Fahrbahn]]
    help:
      - Stell dir vor, du stolperst.
      - Wo bist du weit weg von den Autos?
    solution:
      - Du gehst nah an **den Häusern**.
      - So hast du viel Abstand zu den Autos. Achte auf Einfahrten.
    altRoute:
      format: singleChoice
      prompt: Wovon hältst du auf dem Schulweg viel Abstand?
      correct: Autos @automobile
      wrong: [Häuser @house]
      help: [Was davon bewegt sich schnell?]
      solution: [Du hältst Abstand zu den **Autos**.]
  - id: rot-ohne-auto
    difficulty: 2
    format: trueFalse
    prompt: Kommt kein Auto, darf ich bei Rot gehen.
    figure: (rote Ampel) @sign-pedestrian-light-red
    answer: false
    help:
      - Ein Auto kann plötzlich um die Ecke kommen.
      - Rechnet die Fahrerin dann mit dir?
    solution:
      - Der Satz stimmt nicht. **Bei Rot wartest du immer am Bordstein.**
      - Das gilt auch, wenn andere losgehen.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet Rot an der Ampel?
      figure: (rote Ampel) @sign-pedestrian-light-red
      correct: warten @pose-stand
      wrong: [rennen @pose-run]
      help: [Das Männchen macht es dir vor.]
      solution: [Rot bedeutet **warten**.]
  - id: helle-farben
    difficulty: 2
    format: multipleChoice
    prompt: Morgens ist es dunkel. Welche Farben sieht man gut?
    correct: [Gelb @#FFE01F, Weiß @#FFFFFF]
    wrong: [Schwarz @#1A1A1A, Dunkelblau @#1B2550]
    help:
      - Welche Farben sehen aus wie die Nacht?
      - Wähle die Farben, die sich davon abheben.
    solution:
      - '**Gelb** und **Weiß** sind hell. Solche Jacken sieht man früher.'
      - Noch besser sieht man dich mit Reflektoren.
    altRoute:
      format: singleChoice
      prompt: Welches Tier siehst du nachts besser?
      correct: weißer Hase @rabbit
      wrong: [dunkle Katze @black-cat]
      help: [Welches Fell ist hell?]
      solution: [Den **weißen Hasen** siehst du besser. Helles fällt im Dunkeln auf.]
  - id: martinshorn
    difficulty: 2
    format: listenAndChoose
    prompt: Hör die Töne. Welches Fahrzeug warnt so ähnlich?
    listen: { instrument: trumpet, notes: A4 D5 A4 D5 A4 D5 A4 D5, tempo: 100 }
    correct: Feuerwehr @fire-engine
    wrong: [Fahrrad @bicycle, Traktor @tractor]
    help:
      - Zwei Töne wechseln sich ab. Sing sie mit.
      - Wer hat es sehr eilig und fährt mit Blaulicht?
    solution:
      - So ähnlich klingt das Martinshorn der **Feuerwehr**.
      - Hörst du es, wartest du am Bordstein, sogar bei Grün.
    altRoute:
      format: singleChoice
      prompt: Womit warnt ein Fahrrad?
      figure: (Fahrrad) @bicycle
      correct: mit der Klingel
      wrong: [mit der Sirene]
      help: [Was sitzt am Lenker?]
      solution: [Ein Fahrrad warnt **mit der Klingel**. Eine Sirene hat es nicht.]
  - id: ball-rollt
    difficulty: 3
    format: singleChoice
    prompt: Dein Ball rollt auf die Straße. Was ist sicher?
    figure: { type: scene, backdrop: street, rows: [[(Ball) @soccer-ball, null, (Auto) @automobile]] }
    correct: stehen bleiben @pose-stand
    wrong: [schnell hinlaufen @pose-run, langsam hingehen @pose-walk]
    help:
      - Schau, was auf der Straße kommt.
      - Einen Ball kann man ersetzen.
    solution:
      - Ein Auto kann nicht sofort anhalten. Du **bleibst stehen**.
      - Bitte einen Erwachsenen, den Ball zu holen.
    altRoute:
      format: trueFalse
      prompt: Ein schnelles Auto kann sofort stehen bleiben.
      figure: (Auto) @automobile
      answer: false
      help: [Kannst du mitten im Rennen sofort stoppen?]
      solution: [Der Satz stimmt nicht. Ein Auto rollt beim Bremsen noch weit.]
  - id: parkende-autos
    difficulty: 3
    format: singleChoice
    prompt: Warum ist es zwischen parkenden Autos gefährlich?
    figure: { type: scene, backdrop: street, rows: [[(Lieferwagen) @delivery-truck, (Kind) @pose-stand, (Auto) @sport-utility-vehicle]] }
    correct: Man sieht mich kaum.
    wrong: [Dort ist es zu laut., Dort ist es zu glatt.]
    help:
      - Kannst du über ein Auto schauen?
      - Denk an die Fahrer, die auf der Straße kommen.
    solution:
      - Die Autos verdecken dich. **Man sieht dich kaum.**
      - Geh lieber zu einer Stelle mit freier Sicht.
    altRoute:
      format: singleChoice
      prompt: Was kann dich ganz verdecken?
      correct: Lieferwagen @delivery-truck
      wrong: [Roller @kick-scooter]
      help: [Was ist größer als du?]
      solution: [Hinter dem **Lieferwagen** kann dich niemand sehen.]
  - id: zebrastreifen-schritte
    difficulty: 3
    format: dragOrder
    prompt: Du kommst zum Zebrastreifen. Was passiert nacheinander?
    figure: (Zebrastreifen) @zebra-crossing
    order: [Ich warte und schaue. @eyes, Die Autos halten. @automobile, Ich gehe hinüber. @pose-walk]
    help:
      - Zuerst musst du wissen, ob etwas kommt.
      - Solange Räder rollen, bleibst du am Bordstein.
    solution:
      - Du **wartest und schaust**. Zeige, dass du hinübergehen willst.
      - Die **Autos halten** auf beiden Seiten. Erst dann **gehst** du.
    altRoute:
      format: singleChoice
      prompt: Wann gehst du am Zebrastreifen los?
      correct: wenn alle Autos stehen
      wrong: [wenn ein Auto bremst]
      help: [Auch von der anderen Seite kann ein Auto kommen.]
      solution: ['Du gehst erst, **wenn alle Autos stehen**.']
  - id: nach-dem-aussteigen
    difficulty: 3
    format: clozeSelect
    prompt: Du steigst aus. Wann gehst du über die Straße?
    figure: { type: scene, backdrop: plain, rows: [[(Haltestelle) @sign-bus-stop, (Bus) @bus]] }
    text: Ich warte, bis der Bus _.
    gaps: [[weg ist, still steht, blinkt]]
    help:
      - Der Bus ist groß. Was kann dahinter versteckt sein?
      - Du brauchst freie Sicht nach beiden Seiten.
    solution:
      - Der Bus verdeckt andere Fahrzeuge.
      - Warte, bis er **weg ist**. Schau dann nach beiden Seiten.
    altRoute:
      format: trueFalse
      prompt: Hinter einem Bus kann ein Auto versteckt sein.
      figure: (Bus) @bus
      answer: true
      help: [Vergleiche die Größe von Bus und Auto.]
      solution: [Der Satz stimmt. Der Bus nimmt dir die Sicht.]
  - id: ablenkung
    difficulty: 3
    format: multipleChoice
    prompt: Was lenkt auf dem Schulweg vom Verkehr ab?
    correct: [Kopfhörer @headphone, Handy @mobile-phone]
    wrong: [Warnweste @safety-vest, Rucksack @backpack]
    help:
      - Im Verkehr brauchst du Augen und Ohren.
      - Was spielt Musik? Worauf schaust du lange?
    solution:
      - Mit dem **Kopfhörer** hörst du die Autos nicht.
      - Mit dem Blick aufs **Handy** siehst du sie nicht.
    altRoute:
      format: singleChoice
      prompt: Hinter dir klingelt ein Fahrrad. Womit merkst du das?
      correct: Ohren @ear-medium
      wrong: [Nase @nose-medium]
      help: [Klingeln ist ein Geräusch.]
      solution: [Deine **Ohren** warnen dich. Darum bleiben sie frei.]
  - id: nicht-einsteigen
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Was soll Emma tun?
    figure: (Auto) @automobile
    listen: Ein Auto hält neben Emma. Jemand will sie nach Hause fahren. Ihre Eltern wissen nichts davon.
    correct: Nein sagen und weggehen
    wrong: [Danke sagen und einsteigen, näher ans Auto gehen]
    help:
      - Ist die Fahrt mit den Eltern abgesprochen?
      - Auch bei netten Leuten hält Emma Abstand zum Auto.
    solution:
      - Emma **sagt Nein und geht weg**, am besten zu anderen Leuten.
      - Sie erzählt es gleich zu Hause oder in der Schule.
    altRoute:
      format: singleChoice
      prompt: Wer bestimmt, bei wem Emma mitfahren darf?
      correct: ihre Eltern
      wrong: [die Person im Auto]
      help: [Wer sorgt für Emma?]
      solution: [Das bestimmen **ihre Eltern**. Ohne ihr Ja steigt Emma nicht ein.]
  - id: kurz-oder-sicher
    difficulty: 3
    format: trueFalse
    prompt: Der kürzeste Schulweg ist immer der sicherste.
    figure: { type: scene, backdrop: plain, rows: [[(Haus) @house, (Kind) @pose-walk, (Schule) @school]] }
    answer: false
    help:
      - Eine Abkürzung kann über eine große Straße führen.
      - Die nächste Ampel ist manchmal ein Stück entfernt.
    solution:
      - Der Satz stimmt nicht. Ein **Umweg** zur Ampel kann sicherer sein.
      - Geh den Weg, den du mit Erwachsenen geübt hast.
    altRoute:
      format: singleChoice
      prompt: Viele Autos fahren vorbei. Welcher Weg ist sicherer?
      correct: der Umweg zur Ampel
      wrong: [schräg über die Straße]
      help: [Wo halten die Autos an?]
      solution: [Der **Umweg zur Ampel** ist sicherer.]
  - id: verbot-fuer-fussgaenger
    difficulty: 3
    format: singleChoice
    prompt: Bei welchem Schild darfst du nicht weitergehen?
    correct: (Mensch im roten Kreis) @sign-no-pedestrians
    wrong: [(Menschen im blauen Kreis) @sign-footpath, (Fahrrad im roten Kreis) @sign-no-bicycles]
    help:
      - Ein runder roter Rand bedeutet „verboten“.
      - Das Bild in der Mitte zeigt, für wen das gilt.
    solution:
      - Der **Mensch im roten Kreis** bedeutet „Verbot für Fußgänger“.
      - Hier musst du einen anderen Weg nehmen.
    altRoute:
      format: singleChoice
      prompt: Welche Farbe sagt im Verkehr „Halt“?
      correct: Rot @#E53935
      wrong: [Blau @#1E63D6]
      help: [Denk an die Ampel.]
      solution: ['**Rot** sagt „Halt“. Auch Verbotsschilder haben einen roten Rand.']
  - id: rot-auf-der-strasse
    difficulty: 3
    format: singleChoice
    prompt: Beim Hinübergehen wird die Ampel rot. Was tust du?
    figure: (rote Ampel) @sign-pedestrian-light-red
    correct: zügig weitergehen @pose-walk
    wrong: [stehen bleiben @pose-stand, schnell zurückrennen @pose-run]
    help:
      - Du bist bei Grün losgegangen und schon mitten auf der Straße.
      - Auf der Fahrbahn darfst du nicht bleiben. Mit Umkehren rechnet niemand.
    solution:
      - Du **gehst zügig weiter** bis zur anderen Seite.
      - Die Ampel lässt dir dafür noch Zeit.
    altRoute:
      format: singleChoice
      prompt: Wo stehst du sicher?
      figure: { type: diagram, picture: street-crossing }
      correct: auf dem Gehweg
      wrong: [auf der Fahrbahn]
      help: [Wo fahren gleich wieder Autos?]
      solution: [Sicher stehst du nur **auf dem Gehweg**. Geh also bis dorthin weiter.]
