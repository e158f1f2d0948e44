title: Verkehr und Wege
order: 10
picture: sign-bike-path
competenceArea: Geographische Perspektive
prerequisites: [generalStudies-1-mein-schulweg]
exercises:
  - id: schilder-benennen
    difficulty: 1
    format: matchPairs
    prompt: Was bedeuten die Schilder? Verbinde.
    pairs:
      - [(blaues Schild mit Fahrrad) @sign-bike-path, Radweg]
      - [(blaues Schild mit Frau und Kind) @sign-footpath, Gehweg]
      - [(Dreieck mit Schaufel) @sign-roadworks, Baustelle]
      - [(grünes H auf Gelb) @sign-bus-stop, Haltestelle]
    help:
      - Schau, wer oder was auf jedem Schild zu sehen ist.
      - Ein Schild zeigt nur den Anfangsbuchstaben.
    solution:
      - Das Fahrrad zeigt den **Radweg**, Frau und Kind zeigen den **Gehweg**.
      - Die Schaufel warnt vor einer **Baustelle**. Das H steht für **Haltestelle**.
    altRoute:
      format: singleChoice
      prompt: Was tut die Person auf diesem Schild?
      figure: (dreieckiges Schild) @sign-roadworks
      correct: Sie schaufelt.
      wrong: [Sie fährt Rad.]
      help: [Neben ihr liegt ein Haufen Sand.]
      solution: ['**Sie schaufelt.** Hier wird also gebaut.']
  - id: strasse-schiene-wasser
    difficulty: 1
    format: sorting
    prompt: Wo sind diese Fahrzeuge unterwegs? Sortiere.
    groups:
      - { category: Straße, items: [Bus @bus, Lastwagen @articulated-lorry] }
      - { category: Schiene, items: [Schnellzug @high-speed-train, Dampflok @locomotive] }
      - { category: Wasser, items: [Fähre @ferry, Kanu @canoe] }
    help:
      - Welche Fahrzeuge haben gar keine Räder?
      - Gummireifen rollen auf Asphalt, Räder aus Stahl auf Gleisen.
    solution:
      - Bus und Lastwagen fahren auf der **Straße**, die Züge auf der **Schiene**.
      - Fähre und Kanu schwimmen auf dem **Wasser**.
    altRoute:
      format: singleChoice
      prompt: Welches Fahrzeug braucht diesen Weg?
      figure: (Gleis) @railway-track
      correct: Dampflok @locomotive
      wrong: [Bus @bus]
      help: [Der Weg führt zum Bahnsteig.]
      solution: [Die **Dampflok** fährt auf Schienen.]
  - id: bahnhof-im-plan
    difficulty: 1
    format: tapImage
    prompt: Wo kannst du in einen Zug steigen? Tippe im Plan darauf.
    figure: &townMap { type: diagram, picture: town-map }
    answer: [Bahnhof]
    help:
      - Jedes kleine Bild steht für einen Ort.
      - Suche die Gleise.
    solution:
      - Züge halten am **Bahnhof**.
      - Er liegt im Plan oben in der Mitte.
    altRoute:
      format: singleChoice
      prompt: Welches Bild passt im Plan zu einem Bahnhof?
      correct: (Zug) @high-speed-train
      wrong: [(Segelboot) @sailboat]
      help: [Was hält am Bahnsteig?]
      solution: [Ein **Zug** zeigt im Plan den Bahnhof.]
  - id: helm
    difficulty: 1
    format: singleChoice
    prompt: Was schützt deinen Kopf beim Radfahren?
    correct: (Fahrradhelm) @bicycle-helmet
    wrong: [(Kappe) @billed-cap, (Kopfhörer) @headphone]
    help:
      - Bei einem Sturz hilft dünner Stoff nicht.
      - Suche eine feste Schale mit Riemen.
    solution:
      - Der **Fahrradhelm** fängt bei einem Sturz den Stoß ab.
      - Er muss gerade sitzen, und der Riemen muss zu sein.
    altRoute:
      format: trueFalse
      prompt: Eine Kappe aus Stoff fängt einen harten Stoß ab.
      figure: (Kappe) @billed-cap
      answer: false
      help: [Du kannst sie mit einer Hand zerknüllen.]
      solution: [Der Satz stimmt nicht. Dafür braucht dein Kopf eine feste Schale mit Polster.]
  - id: anschnallen
    difficulty: 1
    format: trueFalse
    prompt: Auch auf kurzen Autofahrten musst du angeschnallt sein.
    figure: (Auto) @automobile
    answer: true
    help:
      - Kann ein Auto auch kurz vor der Schule scharf bremsen?
      - Was hält dich dann auf dem Sitz?
    solution:
      - Der Satz stimmt. Ein Unfall kann auf jeder Strecke passieren.
      - '**Gurt und Kindersitz** halten dich sicher fest.'
    altRoute:
      format: singleChoice
      prompt: Das Auto bremst plötzlich. Was hält dich fest?
      correct: der Gurt
      wrong: [die Jacke]
      help: [Es klickt beim Schließen.]
      solution: [Der **Gurt** hält dich fest.]
  - id: ohne-abgase
    difficulty: 1
    format: multipleChoice
    prompt: Womit kommst du nur mit deiner Muskelkraft voran?
    correct: [Fahrrad @bicycle, Tretroller @kick-scooter]
    wrong: [Motorrad @motorcycle, Auto @automobile]
    help:
      - Wobei müssen deine Beine arbeiten?
      - Lass alles weg, was tanken oder laden muss.
    solution:
      - '**Fahrrad** und **Tretroller** treibst du selbst an.'
      - Das hält dich fit und macht keine Abgase.
    altRoute:
      format: singleChoice
      prompt: Was treibt ein Auto an?
      figure: (Auto) @automobile
      correct: ein Motor
      wrong: [deine Beine]
      help: [Musst du auf dem Rücksitz strampeln?]
      solution: [Ein **Motor** treibt das Auto an. Muskelkraft braucht es nicht.]
  - id: stoppschild-ecken
    difficulty: 1
    format: numberInput
    prompt: Das Stoppschild erkennt man schon an der Form. Wie viele Ecken hat es?
    figure: (Stoppschild) @sign-stop
    answer: 8
    help:
      - Beginne oben links und zähle rundherum.
      - Lass einen Finger auf der ersten Ecke liegen.
    solution:
      - Das Stoppschild hat **8** Ecken.
      - So erkennt man es sogar unter Schnee. Hier muss jedes Fahrzeug anhalten.
    altRoute:
      format: numberInput
      prompt: Übe an diesem Schild. Wie viele Ecken hat es?
      figure: (Vorfahrt gewähren) @sign-yield
      answer: 3
      help: [An einer Ecke treffen sich zwei Seiten.]
      solution: [Es hat **3** Ecken. Genauso zählst du beim Stoppschild.]
  - id: schild-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Schild wird beschrieben?
    listen: Das Schild ist rund und hat einen roten Rand. In der Mitte siehst du ein Fahrrad.
    correct: (Verbot für Radverkehr) @sign-no-bicycles
    wrong: [(Radweg) @sign-bike-path, (Verbot für Fußgänger) @sign-no-pedestrians]
    help:
      - Merke dir die Farbe und das Bild in der Mitte.
      - Nur bei einem Schild passt beides.
    solution:
      - Roter Rand und Fahrrad bedeuten **Verbot für Radverkehr**.
      - Hier darfst du dein Rad nur schieben.
    altRoute:
      format: singleChoice
      prompt: Welches Schild hat einen roten Rand?
      correct: (Verbot für Radverkehr) @sign-no-bicycles
      wrong: [(Radweg) @sign-bike-path]
      help: [Schau nur auf den äußeren Ring.]
      solution: [Das **Verbot für Radverkehr** hat einen roten Rand.]
  - id: zwischen-im-plan
    difficulty: 2
    format: tapImage
    prompt: Was liegt zwischen Schule und Kirche? Tippe darauf.
    figure: *townMap
    answer: [Marktplatz]
    help:
      - Die Schule hat eine Tafel mit Buchstaben, die Kirche einen Turm.
      - Zeige auf beide und schau in die Lücke.
    solution:
      - Die Schule liegt links, die Kirche rechts.
      - Dazwischen liegt der **Marktplatz** mit seinen Ständen.
    altRoute:
      format: tapImage
      prompt: Finde zuerst die Schule. Tippe darauf.
      figure: *townMap
      answer: [Schule]
      help: [Dort lernst du das Abc.]
      solution: [Die **Schule** liegt links in der mittleren Reihe.]
  - id: warnen-oder-verbieten
    difficulty: 2
    format: sorting
    prompt: Warnt das Schild, oder verbietet es etwas? Sortiere.
    groups:
      - { category: warnt, items: [(Dreieck mit Kindern) @sign-children, (Dreieck mit Ausrufezeichen) @sign-danger] }
      - { category: verbietet, items: [(Kreis mit Fußgänger) @sign-no-pedestrians, (Kreis mit Fahrrad) @sign-no-bicycles] }
    help:
      - Die Form verrät dir die Aufgabe eines Schildes.
      - Nach einer Panne stellt man ein Warndreieck auf.
    solution:
      - Diese Dreiecke **warnen** vor einer Gefahr.
      - Ein runder, roter Rand **verbietet** etwas.
    altRoute:
      format: singleChoice
      prompt: Dieses Schild warnt vor einer Baustelle. Welche Form hat es?
      figure: (Baustelle) @sign-roadworks
      correct: Dreieck
      wrong: [Kreis]
      help: [Hat es Ecken?]
      solution: [Es ist ein **Dreieck**. So sehen Warnschilder aus.]
  - id: busfahrt
    difficulty: 2
    format: dragOrder
    prompt: Du fährst mit dem Bus. Ordne die Schritte. Beginne an der Haltestelle.
    figure: { type: scene, backdrop: plain, rows: [[(Haltestelle) @sign-bus-stop, (Bus) @bus]] }
    order: [auf den Bus warten, andere aussteigen lassen, ohne Drängeln einsteigen, im Bus hinsetzen]
    help:
      - Am Anfang ist der Bus noch gar nicht da.
      - Die Tür muss frei sein, bevor du hindurchgehst.
    solution:
      - Du **wartest** mit Abstand zur Straße und lässt andere **aussteigen**.
      - Dann **steigst du ein**. Im Bus **setzt du dich** oder hältst dich fest.
    altRoute:
      format: singleChoice
      prompt: Die Bustür geht auf. Wer ist zuerst dran?
      correct: wer aussteigen will
      wrong: [wer einsteigen will]
      help: [Wie wird im vollen Bus Platz frei?]
      solution: ['Zuerst ist dran, **wer aussteigen will**.']
  - id: fahrplan
    difficulty: 2
    format: singleChoice
    prompt: Lies den Fahrplan. Wo hält der Bus direkt nach dem Markt?
    figure: &timetable { type: table, rows: [[Haltestelle, Abfahrt], [Bahnhof, '7:30 Uhr'], [Markt, '7:35 Uhr'], [Kirche, '7:40 Uhr'], [Schule, '7:45 Uhr']] }
    correct: Kirche
    wrong: [Bahnhof, Schule]
    help:
      - Der Bus fährt die Liste von oben nach unten ab.
      - Suche den Markt und rutsche eine Zeile tiefer.
    solution:
      - Am Markt fährt der Bus um 7:35 Uhr ab.
      - Der nächste Halt ist die **Kirche** um 7:40 Uhr.
    altRoute:
      format: singleChoice
      prompt: Wo beginnt der Bus seine Fahrt?
      figure: *timetable
      correct: Bahnhof
      wrong: [Schule]
      help: [Suche die früheste Uhrzeit.]
      solution: [Er beginnt am **Bahnhof**. Von dort liest du nach unten.]
  - id: rad-ueber-die-strasse
    difficulty: 2
    format: clozeSelect
    prompt: Tom ist sieben und fährt Rad. Es gibt keinen Radweg. Ergänze.
    figure: (Fahrrad) @bicycle
    text: Tom fährt auf _. Beim Überqueren der Straße muss er _.
    gaps: [[dem Gehweg, der Fahrbahn], [schieben, langsam fahren, schnell fahren]]
    help:
      - Junge Kinder sollen nicht zwischen Autos fahren.
      - Am Bordstein wird Tom zum Fußgänger.
    solution:
      - Bis zum achten Geburtstag muss Tom hier auf **dem Gehweg** fahren.
      - An jeder Straße steigt er ab und muss sein Rad **schieben**.
    altRoute:
      format: tapImage
      prompt: Wo gehen die Menschen zu Fuß an der Straße entlang? Tippe darauf.
      figure: { type: diagram, picture: street-crossing, regions: [Fahrbahn, Gehweg] }
      answer: [Gehweg]
      help: [Suche die Frau mit dem Kind.]
      solution: [Das ist der **Gehweg**. Dort fahren auch junge Kinder mit dem Rad.]
  - id: andreaskreuz
    difficulty: 2
    format: singleChoice
    prompt: Wer darf bei diesem Schild immer zuerst fahren?
    figure: (rot-weißes Kreuz) @sign-railway-crossing
    correct: der Zug @high-speed-train
    wrong: [das Auto @automobile, das Fahrrad @bicycle]
    help: [Das Schild steht oft neben einer Schranke., Wer kann nicht ausweichen und braucht zum Bremsen sehr lange?]
    solution: [Das Andreaskreuz steht am Bahnübergang. Hier hat **der Zug** Vorrang., 'Du wartest vor dem Kreuz, wenn ein Zug kommt, ein Licht leuchtet oder die Schranke sich senkt.']
    altRoute:
      format: trueFalse
      prompt: Ein Zug kann einem Hindernis zur Seite ausweichen.
      figure: (Gleis) @railway-track
      answer: false
      help: [Worauf rollen seine Räder?]
      solution: [Der Satz stimmt nicht. Er bleibt auf den Schienen. Darum warten alle anderen.]
  - id: verkehrsberuhigt
    difficulty: 2
    format: trueFalse
    prompt: Wo dieses Schild steht, dürfen keine Autos fahren.
    figure: (verkehrsberuhigter Bereich) @sign-play-street
    answer: false
    help:
      - Schau dir alle kleinen Bilder auf dem Schild an.
      - Alle, die dort zu sehen sind, teilen sich die Straße.
    solution:
      - Der Satz stimmt nicht. Autos dürfen hier **im Schritttempo** fahren.
      - Du darfst hier spielen, musst sie aber vorbeilassen.
    altRoute:
      format: multipleChoice
      prompt: Was entdeckst du auf dem Schild?
      figure: (blaues Schild) @sign-play-street
      correct: [Auto @automobile, Haus @house]
      wrong: [Zug @high-speed-train]
      help: [Schau in die obere Hälfte.]
      solution: [Neben dem **Haus** ist auch ein **Auto** zu sehen.]
  - id: von-oben
    difficulty: 2
    format: singleChoice
    prompt: Ein Plan zeigt alles von oben. Wie sieht diese Dose von oben aus?
    figure: (stehende Dose) @canned-food
    correct: { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: gray }] } }
    wrong:
      - { label: Rechteck, figure: { type: shapes, shapes: [{ shape: rectangle, color: gray }] } }
      - { label: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: gray }] } }
    help:
      - Stell dir vor, du fliegst wie ein Vogel darüber.
      - Von dort siehst du nur den Deckel.
    solution:
      - Von oben siehst du nur den runden Deckel.
      - Im Plan ist die Dose ein **Kreis**, genau wie ein runder Turm.
    altRoute:
      format: singleChoice
      prompt: Du schaust genau von oben auf ein Haus. Was siehst du?
      figure: (Haus) @house
      correct: das Dach
      wrong: [die Haustür]
      help: [Was ist dem Himmel am nächsten?]
      solution: [Du siehst **das Dach**. Von oben sieht man nur die Oberseite.]
  - id: weg-verfolgen
    difficulty: 3
    format: tapImage
    prompt: Starte am See. Geh zwei Felder nach rechts, eines nach oben. Tippe dorthin.
    figure: *townMap
    answer: [Kirche]
    help:
      - Zeige zuerst auf das Wasser mit dem Boot.
      - Das Startfeld zählt nicht als Schritt.
    solution:
      - Nach rechts kommst du zum Spielplatz und dann zum Sportplatz.
      - Ein Feld darüber liegt die **Kirche**.
    altRoute:
      format: tapImage
      prompt: Starte am See. Geh zwei Felder nach rechts. Tippe dorthin.
      figure: *townMap
      answer: [Sportplatz]
      help: [Bleib in der untersten Reihe.]
      solution: [Du kommst am Spielplatz vorbei zum **Sportplatz**.]
  - id: weg-beschreiben
    difficulty: 3
    format: sequenceRhythm
    prompt: Geh vom Wald über Bahnhof, Marktplatz und Spielplatz zum See. Tippe die Pfeile.
    figure: *townMap
    pads: [(links) @left-arrow, (oben) @up-arrow, (unten) @down-arrow, (rechts) @right-arrow]
    answer: [rechts, unten, unten, links]
    help:
      - Fahre den Weg zuerst mit dem Finger ab.
      - Für jeden Schritt ins nächste Feld brauchst du einen Pfeil.
    solution:
      - Zum Bahnhof geht es nach **rechts**.
      - Dann geht es **zweimal nach unten** bis zum Spielplatz und nach **links** zum See.
    altRoute:
      format: singleChoice
      prompt: Welcher Pfeil führt vom Wald zum Bahnhof?
      figure: *townMap
      correct: (rechts) @right-arrow
      wrong: [(unten) @down-arrow]
      help: [Beide liegen in der obersten Reihe.]
      solution: [Der Bahnhof liegt **rechts** vom Wald.]
  - id: rueckweg
    difficulty: 3
    format: dragOrder
    prompt: Das ist Mias Hinweg. Ordne ihren Rückweg. Beginne an der Schule.
    figure: { type: text, title: Hinweg, text: 'Mia geht zu Hause los, am Brunnen vorbei, dann an der Kirche vorbei zur Schule.', isSpoken: true }
    order: [Schule @school, Kirche @church, Brunnen @fountain, Zuhause @house]
    help:
      - Zurück geht Mia dieselbe Strecke in die andere Richtung.
      - Woran sie morgens zuletzt vorbeikam, sieht sie mittags zuerst.
    solution:
      - Auf dem Rückweg dreht sich die Reihenfolge um.
      - Von der **Schule** geht es über **Kirche** und **Brunnen** nach **Hause**.
    altRoute:
      format: singleChoice
      prompt: Mia geht von der Schule heim. Woran kommt sie zuerst vorbei?
      figure: { type: scene, backdrop: plain, rows: [[(Zuhause) @house, (Brunnen) @fountain, (Kirche) @church, Schule @school]] }
      correct: Kirche
      wrong: [Brunnen]
      help: [Beginne ganz rechts im Bild.]
      solution: [Gleich neben der Schule steht die **Kirche**.]
  - id: toter-winkel
    difficulty: 3
    format: singleChoice
    prompt: Du hast Grün. Neben dir will ein Lastwagen abbiegen. Was ist sicher?
    figure: { type: scene, backdrop: plain, rows: [[(Lastwagen) @articulated-lorry, (grüne Fußgängerampel) @sign-pedestrian-light-green]] }
    correct: mit Abstand warten
    wrong: [schnell vor ihm loslaufen, dicht neben ihm stehen]
    help:
      - Der Fahrer sitzt hoch oben. Sieht er alles neben sich?
      - Die Hinterräder kommen in der Kurve nah an den Bordstein.
    solution:
      - Neben dem Lastwagen kann der Fahrer dich übersehen. Das heißt toter Winkel.
      - Du **wartest mit Abstand**, bis er vorbei ist oder hält und dich ansieht.
    altRoute:
      format: trueFalse
      prompt: Ein Fahrer kann ein Kind dicht neben seinem Lastwagen übersehen.
      figure: (Lastwagen) @articulated-lorry
      answer: true
      help: [Schon die Räder sind fast so groß wie du.]
      solution: [Der Satz stimmt. Darum hältst du viel Abstand.]
  - id: bremsweg
    difficulty: 3
    format: multipleChoice
    prompt: Wann braucht ein Auto einen besonders langen Weg zum Anhalten?
    figure: (Auto) @automobile
    correct: [bei Glatteis, bei hohem Tempo, auf nassem Laub]
    wrong: [im Schritttempo, beim Einparken]
    help:
      - Wo rutschst du selbst leicht aus?
      - Kannst du aus dem Rennen so schnell stoppen wie aus dem Gehen?
    solution:
      - Auf **Glatteis** und **nassem Laub** rutschen die Reifen.
      - Auch **bei hohem Tempo** dauert das Bremsen länger. Warte darum, bis ein Auto steht.
    altRoute:
      format: singleChoice
      prompt: Jemand ruft „Stopp“. Wann brauchst du mehr Schritte zum Anhalten?
      correct: beim Rennen @pose-run
      wrong: [beim Gehen @pose-walk]
      help: [Wann hast du mehr Schwung?]
      solution: [Du brauchst **beim Rennen** mehr Schritte. Schnellen Autos geht es genauso.]
  - id: wegbeschreibung-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu und schau auf den Plan. Wo wartet Luca?
    figure: *townMap
    listen: Mein Ort grenzt an den Marktplatz. Er liegt auch direkt neben dem See. Aber ich bin nicht in der Schule.
    correct: Spielplatz
    wrong: [Sportplatz, Bahnhof, Wald]
    help:
      - Suche zuerst die beiden Nachbarfelder vom See.
      - Eines davon schließt Luca am Ende aus.
    solution:
      - An See und Marktplatz grenzen die Schule und der Spielplatz.
      - In der Schule ist Luca nicht. Also wartet er am **Spielplatz**.
    altRoute:
      format: tapImage
      prompt: Was liegt direkt rechts neben dem See? Tippe darauf.
      figure: *townMap
      answer: [Spielplatz]
      help: [Das Wasser findest du unten links.]
      solution: [Rechts neben dem See liegt der **Spielplatz**.]
  - id: bus-statt-autos
    difficulty: 3
    format: trueFalse
    prompt: 30 Menschen brauchen in einem Bus weniger Platz als in 30 Autos.
    figure: { type: scene, backdrop: street, rows: [[(Bus) @bus, (rotes Auto) @automobile, (Taxi) @taxi, (blaues Auto) @sport-utility-vehicle]] }
    answer: true
    help:
      - Ein echter Bus ist ungefähr so lang wie drei Autos.
      - Stell dir daneben eine Schlange aus 30 Autos vor.
    solution:
      - Der Satz stimmt. Alle 30 passen in **einen einzigen Bus**.
      - So gibt es weniger Stau und weniger Abgase.
    altRoute:
      format: singleChoice
      prompt: Wo passen mehr Menschen hinein?
      correct: Bus @bus
      wrong: [Auto @automobile]
      help: [Womit fährt eine ganze Klasse zum Ausflug?]
      solution: [In den **Bus** passen viel mehr Menschen.]
  - id: passendes-verkehrsmittel
    difficulty: 3
    format: matchPairs
    prompt: Was passt am besten zu welchem Weg? Verbinde.
    pairs:
      - [zum Haus nebenan, zu Fuß @pose-walk]
      - [zum Freibad am Ortsrand, Fahrrad @bicycle]
      - [in eine ferne Stadt, Zug @high-speed-train]
      - [übers Meer zur Insel, Fähre @ferry]
    help:
      - Überlege, wie weit jeder Weg ist.
      - Bei einem Weg liegt Wasser dazwischen.
    solution:
      - Nach nebenan gehst du **zu Fuß**. Im Ort passt das **Fahrrad**.
      - Weite Strecken schafft der **Zug**. Übers Meer fährt die **Fähre**.
    altRoute:
      format: dragOrder
      prompt: Ordne die Wege. Beginne mit dem kürzesten.
      order: [zum Haus nebenan, zum Ortsrand, in eine ferne Stadt]
      help: [Wo bist du schon nach einer Minute?]
      solution: [Das **Haus nebenan** ist ganz nah. Der **Ortsrand** ist weiter weg. Am weitesten ist die **ferne Stadt**.]
