title: Fahrrad
order: 1
picture: bicycle
competenceArea: Technische Perspektive
prerequisites: [generalStudies-2-verkehr-und-wege]
exercises:
  - id: scheinwerfer
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Scheinwerfer.
    figure: { type: diagram, picture: safe-bicycle }
    answer: [Scheinwerfer]
    help:
      - Er macht den Weg vor dir hell.
      - Suche nahe am Lenker ein Teil, das selbst leuchtet.
    solution:
      - Der **Scheinwerfer** sitzt vorn und leuchtet weiß.
      - So siehst du den Weg, und andere sehen dich.
    altRoute:
      format: singleChoice
      prompt: Wo hat ein Auto seine Scheinwerfer?
      figure: (Auto) @oncoming-automobile
      correct: vorn
      wrong: [hinten]
      help: [Wohin schaut die Fahrerin?]
      solution: [Sie sind **vorn**. Beim Fahrrad ist es genauso.]
  - id: farben-am-rad
    difficulty: 1
    format: matchPairs
    prompt: Welche Farbe haben die Reflektoren? Verbinde.
    figure: { type: diagram, picture: safe-bicycle }
    pairs: [[vorn, weiß], [hinten, rot], [an den Pedalen, gelb]]
    help:
      - Reflektoren sind die kleinen Platten, die Licht zurückwerfen.
      - Vorn und hinten gelten dieselben Farben wie bei Autolichtern.
    solution:
      - Der Reflektor vorn ist **weiß**, der hinten ist **rot**. Die Reflektoren an den Pedalen sind **gelb**.
      - So erkennen andere im Dunkeln, wohin du fährst.
    altRoute:
      format: singleChoice
      prompt: Welche Farbe hat der markierte Reflektor?
      figure: { type: diagram, picture: safe-bicycle, markedRegions: [Rückstrahler] }
      correct: rot
      wrong: [weiß]
      help: [Er hat dieselbe Farbe wie das Rücklicht.]
      solution: [Hinten ist der Reflektor **rot**.]
  - id: zwei-bremsen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Bremsen muss ein verkehrssicheres Fahrrad mindestens haben?
    figure: (Fahrrad) @bicycle
    answer: 2
    help:
      - Du musst auch anhalten können, wenn eine Bremse versagt.
      - Vorderrad und Hinterrad werden getrennt gebremst.
    solution:
      - Vorgeschrieben sind **2** Bremsen, die unabhängig voneinander wirken.
      - Fällt eine aus, hast du noch die andere.
    altRoute:
      format: singleChoice
      prompt: Das Seil der Vorderbremse reißt. Womit kannst du jetzt noch sicher anhalten?
      correct: mit der Bremse am Hinterrad
      wrong: [mit den Schuhen am Boden]
      help: [Es muss auch bergab und bei hohem Tempo klappen.]
      solution: [Dafür hat das **Hinterrad** eine eigene Bremse.]
  - id: radweg-schild
    difficulty: 1
    format: singleChoice
    prompt: Welches Schild zeigt einen Radweg an?
    correct: (Fahrrad auf Blau) @sign-bike-path
    wrong: [(Fahrrad im roten Ring) @sign-no-bicycles, (Fußgänger auf Blau) @sign-footpath]
    help:
      - Achte auf das Bild und auf die Farbe.
      - Ein roter Ring verbietet etwas.
    solution:
      - Runde blaue Schilder schreiben etwas vor.
      - Das **Fahrrad auf Blau** bedeutet Radweg. Wo es steht, darfst du nicht auf der Fahrbahn radeln.
      - Ein Fahrrad im roten Ring bedeutet, dass Radfahren verboten ist.
    altRoute:
      format: singleChoice
      prompt: Was sagt der rote Ring?
      figure: (Fahrrad im roten Ring) @sign-no-bicycles
      correct: Radfahren verboten
      wrong: [Radfahren erlaubt]
      help: [Denk an Rot bei der Ampel.]
      solution: [Hier ist **Radfahren verboten**.]
  - id: vorfahrt-schilder
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen diese Verkehrszeichen? Verbinde.
    pairs:
      - [(Dreieck auf der Spitze) @sign-yield, Vorfahrt gewähren]
      - [(gelbe Raute) @sign-priority-road, Vorfahrtstraße]
      - [(drei gebogene Pfeile) @sign-roundabout, Kreisverkehr]
    help:
      - Ein Schild zeigt genau den Weg, den du fährst.
      - „Gewähren“ heißt, andere vorzulassen. Davor warnt ein roter Rand.
    solution:
      - Das Dreieck auf der Spitze heißt **Vorfahrt gewähren**.
      - Die gelbe Raute zeigt die **Vorfahrtstraße**. Die Pfeile zeigen den **Kreisverkehr**.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Schild musst du andere vorlassen?
      correct: (Dreieck auf der Spitze) @sign-yield
      wrong: [(gelbe Raute) @sign-priority-road]
      help: [Welche Farbe warnt dich?]
      solution: [Beim **Dreieck auf der Spitze** lässt du andere vor.]
  - id: stoppschild
    difficulty: 1
    format: trueFalse
    prompt: An diesem Schild musst du anhalten, auch wenn die Straße frei ist.
    figure: (Stoppschild) @sign-stop
    answer: true
    help:
      - Was bedeutet das Wort auf dem Schild?
      - Es steht an Stellen, an denen man leicht jemanden übersieht.
    solution:
      - Der Satz stimmt. Am Stoppschild hältst du **immer** an.
      - Stelle einen Fuß auf den Boden, schau dich um und gewähre Vorfahrt.
    altRoute:
      format: singleChoice
      prompt: Beim Spielen ruft jemand „Stopp“. Was tust du?
      correct: stehen bleiben
      wrong: [langsam weitergehen]
      help: [Denk an den Stopptanz.]
      solution: [Stopp heißt **stehen bleiben**.]
  - id: helm-sitzt
    difficulty: 1
    format: multipleChoice
    prompt: Woran erkennst du, dass dein Helm gut sitzt?
    figure: (Fahrradhelm) @bicycle-helmet
    correct: [Er schützt die Stirn., Der Kinngurt ist zu.]
    wrong: [Er sitzt im Nacken., Er wackelt beim Nicken.]
    help:
      - Stell dir einen Sturz nach vorn vor.
      - Der Helm darf dabei nicht verrutschen oder wegfliegen.
    solution:
      - Der Helm sitzt gerade und **schützt die Stirn**.
      - Der **Kinngurt ist zu**. Darunter passen noch ein bis zwei Finger.
    altRoute:
      format: trueFalse
      prompt: Ein offener Helm kann bei einem Sturz vom Kopf fallen.
      answer: true
      help: [Was hält ihn sonst fest?]
      solution: [Ohne **Kinngurt** fliegt er weg.]
  - id: ampel-folge
    difficulty: 1
    format: dragOrder
    prompt: Du wartest bei Rot. In welcher Reihenfolge schaltet die Ampel? Beginne mit Rot.
    order: [Rot @sign-light-red, Rot und Gelb @sign-light-red-yellow, Grün @sign-light-green, Gelb @sign-light-yellow]
    help:
      - Zwei Lichter zugleich bedeuten „Mach dich bereit“.
      - Ein einzelnes Licht warnt, dass gleich wieder Rot kommt.
    solution:
      - Nach **Rot** kommt **Rot und Gelb**. Erst bei **Grün** fährst du.
      - Danach zeigt die Ampel **Gelb**. Dann wartest du vor der Kreuzung.
    altRoute:
      format: singleChoice
      prompt: Zu Rot kommt Gelb dazu. Was folgt gleich?
      figure: (Ampel mit Rot und Gelb) @sign-light-red-yellow
      correct: Grün
      wrong: [Rot]
      help: [Alle machen sich zum Losfahren bereit.]
      solution: [Gleich kommt **Grün**.]
  - id: rechts-vor-links
    difficulty: 2
    format: tapImage
    prompt: An dieser Kreuzung gibt es keine Schilder und keine Ampel. Wer darf zuerst fahren? Tippe darauf.
    figure: { type: diagram, picture: crossing-car-from-right }
    answer: [Auto]
    help:
      - Ohne Schilder gilt „rechts vor links“.
      - Setze dich in Gedanken auf den Sattel. Kommt jemand von rechts?
    solution:
      - Vom Fahrrad aus gesehen kommt das Auto von rechts.
      - Darum fährt das **Auto** zuerst.
    altRoute:
      format: singleChoice
      prompt: Du sitzt auf dem Fahrrad. Von welcher Seite kommt das Auto?
      figure: { type: diagram, picture: crossing-car-from-right }
      correct: von rechts
      wrong: [von links]
      help: [Du fährst im Bild nach oben.]
      solution: [Es kommt **von rechts**.]
  - id: pflichtteile
    difficulty: 2
    format: sorting
    prompt: Was ist am Fahrrad vorgeschrieben, und was ist nur praktisch? Sortiere.
    groups:
      - { category: Pflicht, items: [Klingel, Bremsen, Pedalreflektoren] }
      - { category: nur praktisch, items: [Gepäckträger, Gangschaltung, Ständer] }
    help:
      - Vorgeschrieben ist, was Unfälle verhindert.
      - Du musst anhalten, warnen und gesehen werden können.
    solution:
      - Klingel, Bremsen und Reflektoren sind **Pflicht**. Sie schützen dich und andere.
      - Gepäckträger, Gangschaltung und Ständer sind **nur praktisch**.
    altRoute:
      format: tapImage
      prompt: Womit warnst du Fußgänger? Tippe darauf.
      figure: { type: diagram, picture: safe-bicycle }
      answer: [Klingel]
      help: [Das Teil macht einen hellen Ton.]
      solution: [Die **Klingel** warnt. Darum ist sie Pflicht.]
  - id: anfahren
    difficulty: 2
    format: sequenceRhythm
    prompt: Dein Rad steht am rechten Fahrbahnrand, du stehst daneben. Tippe die vier Schritte beim Anfahren der Reihe nach.
    pads: [Handzeichen, losfahren, aufsteigen, umschauen]
    answer: [aufsteigen, umschauen, Handzeichen, losfahren]
    help:
      - Mach dich zuerst startklar. Dann prüfst du den Verkehr.
      - Den Arm streckst du erst aus, wenn du weißt, dass frei ist.
    solution:
      - Du **steigst auf** und **schaust** über die linke Schulter.
      - Ist frei, gibst du **Handzeichen**. Mit beiden Händen am Lenker **fährst du los**.
    altRoute:
      format: singleChoice
      prompt: Wie erfährst du, ob von hinten ein Auto kommt?
      correct: über die Schulter schauen
      wrong: [den linken Arm ausstrecken]
      help: [Manche Autos sind kaum zu hören.]
      solution: [Du musst dich **umschauen**. Das kommt vor dem Handzeichen.]
  - id: wer-wartet
    difficulty: 2
    format: sorting
    prompt: Dieses Schild steht an deiner Straße. Hast du Vorfahrt? Sortiere.
    groups:
      - { category: ich zuerst, items: [(gelbe Raute) @sign-priority-road, (Dreieck mit dickem Pfeil) @sign-priority-next] }
      - { category: andere zuerst, items: [(Dreieck auf der Spitze) @sign-yield, (rotes Achteck) @sign-stop, (rot-weißes Kreuz) @sign-railway-crossing] }
    help:
      - Der dicke schwarze Pfeil steht für deine Straße, der dünne Strich für die andere.
      - Das rot-weiße Kreuz findest du an Bahngleisen.
    solution:
      - Bei der gelben Raute und beim dicken Pfeil hast **du** Vorfahrt.
      - Bei Stopp und beim Dreieck auf der Spitze fahren **andere zuerst**. Am Andreaskreuz hat der Zug Vorrang.
    altRoute:
      format: singleChoice
      prompt: Wer hat an diesem Andreaskreuz Vorrang?
      figure: (Andreaskreuz) @sign-railway-crossing
      correct: der Zug
      wrong: [das Fahrrad]
      help: [Wer kann nicht schnell bremsen?]
      solution: [Hier hat **der Zug** Vorrang.]
  - id: gehweg-alter
    difficulty: 2
    format: clozeSelect
    prompt: Welche Regeln gelten für Kinder auf dem Gehweg? Ergänze.
    figure: (Schild Gehweg) @sign-footpath
    text: Bis zum _ Geburtstag darfst du hier Rad fahren. Willst du eine Fahrbahn überqueren, musst du _.
    gaps: [[zehnten, zwölften, vierzehnten], [absteigen, klingeln, winken]]
    help:
      - Diesen Geburtstag feiern viele Kinder in der vierten Klasse.
      - Vom Gehweg aus überquerst du die Straße wie ein Fußgänger.
    solution:
      - Bis zum **zehnten** Geburtstag darfst du auf dem Gehweg fahren. Nimm dort Rücksicht auf Fußgänger.
      - Zum Überqueren der Fahrbahn musst du **absteigen** und schieben.
    altRoute:
      format: singleChoice
      prompt: Du kommst vom Gehweg. Wann hat ein Autofahrer mehr Zeit, dich zu sehen?
      correct: wenn ich schiebe
      wrong: [wenn ich fahre]
      help: [Wann bist du langsamer?]
      solution: [Beim **Schieben** tauchst du nicht so plötzlich auf.]
  - id: radcheck-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Eine Polizistin prüft Maliks Rad. Hör zu. Was muss repariert werden?
    listen: Beide Bremsen greifen gut. Die weiße Lampe leuchtet hell. Die rote Lampe bleibt dunkel. Alle Reflektoren sind da.
    correct: das Rücklicht
    wrong: [der Scheinwerfer, der Rückstrahler]
    help:
      - Welche Farbe hat das Teil, das nicht geht?
      - Unterscheide Lampen von Teilen, die Licht nur zurückwerfen.
    solution:
      - Die rote Lampe ist **das Rücklicht**.
      - Der Rückstrahler ist auch rot. Er ist aber ein Reflektor und keine Lampe.
    altRoute:
      format: tapImage
      prompt: Tippe auf die rote Lampe, die selbst leuchtet.
      figure: { type: diagram, picture: safe-bicycle, regions: [Rücklicht, Rückstrahler, Scheinwerfer] }
      answer: [Rücklicht]
      help: [Suche hinten die Strahlen.]
      solution: [Das ist das **Rücklicht**.]
  - id: reflektor-reicht
    difficulty: 2
    format: trueFalse
    prompt: Mit vielen Reflektoren darfst du im Dunkeln ohne Licht fahren.
    answer: false
    help:
      - Woher hat ein Reflektor sein Licht?
      - Ein Fußgänger hat keine Scheinwerfer. Würde er dich sehen?
    solution:
      - Der Satz stimmt nicht. Reflektoren sieht man im Dunkeln nur, wenn sie angestrahlt werden.
      - Schon in der Dämmerung brauchst du **Scheinwerfer und Rücklicht**.
    altRoute:
      format: singleChoice
      prompt: Was ist auch ohne fremdes Licht zu sehen?
      correct: leuchtende Lampe @flashlight
      wrong: [blanker Spiegel @mirror]
      help: [Was macht selbst Licht?]
      solution: [Nur die **Lampe** ist zu sehen. Ein Reflektor ist wie ein Spiegel.]
  - id: hier-nicht-fahren
    difficulty: 2
    format: multipleChoice
    prompt: An welchen Schildern darfst du nicht in die Straße hineinradeln? Es gibt keine Zusatzschilder.
    correct: [(weißer Balken auf Rot) @sign-no-entry, (leerer roter Ring) @sign-no-vehicles]
    wrong: [(Straße mit rotem Ende) @sign-dead-end, (spielende Menschen auf Blau) @sign-play-street]
    help:
      - Verbote erkennst du an Form und Farbe.
      - Auch ein Fahrrad ist ein Fahrzeug.
    solution:
      - Der **weiße Balken** verbietet die Einfahrt. Der **leere rote Ring** sperrt für Fahrzeuge aller Art.
      - In die Sackgasse darfst du fahren. Im verkehrsberuhigten Bereich fährst du im Schritttempo.
    altRoute:
      format: singleChoice
      prompt: Das ist ein Verbotsschild. Wie sieht es aus?
      figure: (Verbot für Fußgänger) @sign-no-pedestrians
      correct: rund mit Rot
      wrong: [eckig mit Blau]
      help: [Sieh dir den Rand an.]
      solution: [Verbotsschilder sind **rund mit Rot**.]
  - id: drei-an-der-kreuzung
    difficulty: 3
    format: dragOrder
    prompt: Es gibt keine Schilder und keine Ampel. Alle wollen geradeaus. In welcher Reihenfolge fahren sie?
    figure: { type: diagram, picture: crossing-three-vehicles }
    order: [Auto, Fahrrad, Lastwagen]
    help:
      - Prüfe für jedes Fahrzeug, ob rechts von ihm jemand wartet.
      - Wer rechts frei hat, beginnt. Danach hat ein anderer rechts frei.
    solution:
      - Rechts vom **Auto** kommt niemand. Es fährt zuerst.
      - Dann hat das **Fahrrad** rechts frei. Der **Lastwagen** wartet bis zuletzt.
      - Auch mit Vorfahrt fährst du erst, wenn die anderen wirklich warten.
    altRoute:
      format: tapImage
      prompt: Hier gilt „rechts vor links“. Wer hat rechts frei und darf zuerst fahren? Tippe darauf.
      figure: { type: diagram, picture: crossing-car-from-left }
      answer: [Fahrrad]
      help: [Die Größe spielt keine Rolle.]
      solution: [Das **Fahrrad** kommt für das Auto von rechts. Es fährt zuerst.]
  - id: schild-vor-regel
    difficulty: 3
    format: trueFalse
    prompt: Hier darf das Fahrrad zuerst fahren, weil das Auto von links kommt.
    figure: { type: diagram, picture: crossing-yield-sign }
    answer: false
    help:
      - Welches Schild steht rechts neben dem Fahrrad?
      - Überlege, wann „rechts vor links“ überhaupt gilt.
    solution:
      - Der Satz stimmt nicht. Schilder gehen vor „rechts vor links“.
      - Das Fahrrad muss **Vorfahrt gewähren**. Das Auto ist auf der Vorfahrtstraße.
    altRoute:
      format: singleChoice
      prompt: Wen musst du bei diesem Schild vorlassen?
      figure: (Vorfahrt gewähren) @sign-yield
      correct: Verkehr von beiden Seiten
      wrong: [nur den Verkehr von rechts]
      help: [Die ganze Querstraße hat Vorfahrt.]
      solution: [Du wartest auf den Verkehr **von beiden Seiten**.]
  - id: links-abbiegen
    difficulty: 3
    format: dragOrder
    prompt: Du willst links abbiegen und hast dich gerade umgeschaut. Ordne die nächsten Schritte.
    order: [Handzeichen links geben, zur Mitte einordnen, Vorfahrt und Gegenverkehr beachten, noch einmal umschauen, im großen Bogen abbiegen]
    help:
      - Zeige erst an, was du vorhast. Dann verlässt du den rechten Rand.
      - Der zweite Blick nach hinten kommt im letzten Moment vor der Kurve.
    solution:
      - Du gibst **Handzeichen** und **ordnest dich ein**.
      - Du beachtest **Vorfahrt und Gegenverkehr** und **schaust dich noch einmal um**.
      - Dann **biegst du ab** und achtest dabei auf Fußgänger. Bei viel Verkehr steigst du besser rechts ab und schiebst hinüber.
    altRoute:
      format: singleChoice
      prompt: Wann sollen die Autos hinter dir erfahren, dass du zur Mitte fährst?
      correct: vorher
      wrong: [hinterher]
      help: [Sie brauchen Zeit zum Bremsen.]
      solution: [Das Handzeichen kommt **vorher**.]
  - id: gegenverkehr
    difficulty: 3
    format: tapImage
    prompt: Das Fahrrad biegt links ab, das Auto fährt geradeaus. Wer muss warten? Tippe darauf.
    figure: { type: diagram, picture: crossing-left-turn }
    answer: [Fahrrad]
    help:
      - Hier kommt niemand von rechts. Die beiden fahren aufeinander zu.
      - Wer verlässt seine Spur und kreuzt den Weg des anderen?
    solution:
      - Wer links abbiegt, muss den Gegenverkehr durchlassen.
      - Darum wartet das **Fahrrad**.
    altRoute:
      format: tapImage
      prompt: Wer bleibt auf seiner Spur? Tippe darauf.
      figure: { type: diagram, picture: crossing-left-turn }
      answer: [Auto]
      help: [Suche den geraden Pfeil.]
      solution: [Das **Auto** bleibt auf seiner Spur. Es hat Vorrang.]
  - id: toter-winkel
    difficulty: 3
    format: singleChoice
    prompt: Vor dir wartet ein Lastwagen an der Ampel und blinkt rechts. Wo wartest du am sichersten?
    figure: (Lastwagen) @articulated-lorry
    correct: mit Abstand hinter ihm
    wrong: [rechts neben seiner Tür, dicht vor seiner Stoßstange]
    help:
      - Der Fahrer sitzt hoch. Manche Stellen nah am Wagen sieht er nicht.
      - Wo kann dich der Wagen beim Anfahren und Abbiegen nicht treffen?
    solution:
      - Neben und dicht vor dem Lastwagen kann der Fahrer dich übersehen. Das ist der tote Winkel.
      - Warte **mit Abstand hinter ihm** und lass ihn abbiegen.
    altRoute:
      format: trueFalse
      prompt: Wenn du einen Lastwagen siehst, sieht dich sein Fahrer auch immer.
      answer: false
      help: [Seine Spiegel zeigen nicht alles.]
      solution: [Er kann dich **übersehen**. Bleib darum aus seinem Weg.]
  - id: hindernis
    difficulty: 3
    format: clozeSelect
    prompt: Auf deiner Seite ist eine Baustelle. Ein Auto kommt dir entgegen, und es ist zu eng für beide. Ergänze.
    figure: (Schild Baustelle) @sign-roadworks
    text: Du _. Vor dem Ausweichen schaust du über die _ Schulter.
    gaps: [[lässt das Auto durch, fährst schnell zuerst], [linke, rechte]]
    help:
      - Wer von euch muss auf die Seite des anderen?
      - Auf welcher Seite könnte dich gerade jemand überholen?
    solution:
      - Das Hindernis ist auf deiner Seite. Darum **lässt du das Auto durch**.
      - Dann schaust du über die **linke** Schulter, gibst Handzeichen und fährst mit Abstand vorbei.
    altRoute:
      format: singleChoice
      prompt: Du fährst am rechten Rand. Wohin musst du vor einer Baustelle ausweichen?
      correct: nach links
      wrong: [nach rechts]
      help: [Neben dir ist der Bordstein.]
      solution: [Du musst **nach links**. Dort fährt aber der Gegenverkehr.]
  - id: zebrastreifen
    difficulty: 3
    format: singleChoice
    prompt: Du willst mit dem Rad über den Zebrastreifen auf die andere Seite. Wann hast du Vorrang vor den Autos?
    figure: (Schild Fußgängerüberweg) @sign-crosswalk
    correct: wenn ich schiebe
    wrong: [wenn ich langsam fahre, wenn ich klingelnd fahre]
    help:
      - Wen siehst du auf dem Schild?
      - Überlege, wie du selbst zu so jemandem wirst.
    solution:
      - Der Zebrastreifen gibt Menschen zu Fuß und im Rollstuhl Vorrang.
      - Wenn du **schiebst**, bist du Fußgänger. Geh erst los, wenn die Autos stehen.
    altRoute:
      format: singleChoice
      prompt: Für wen ist ein Fußgängerüberweg gedacht?
      correct: gehendes Kind @pose-walk
      wrong: [radelndes Kind @person-biking-medium-light]
      help: [Hör auf den Anfang des Wortes.]
      solution: [Er ist für Menschen **zu Fuß** gedacht.]
  - id: bremsweg
    difficulty: 3
    format: multipleChoice
    prompt: Die Klasse hat Bremswege mit dem Rad gemessen. Was zeigt die Tabelle?
    figure: { type: table, rows: [[Tempo, trocken, nass], [langsam, 1 m, 2 m], [schnell, 4 m, 7 m]] }
    correct: [Nässe verlängert den Bremsweg., Mehr Tempo verlängert den Bremsweg.]
    wrong: [Nässe verkürzt den Bremsweg., Das Tempo ist für den Bremsweg egal.]
    help:
      - Vergleiche erst die Zahlen nebeneinander.
      - Vergleiche dann die Zahlen untereinander.
    solution:
      - Bei **Nässe** werden aus 4 m schon 7 m. Mit mehr **Tempo** werden aus 1 m schon 4 m.
      - Fahre bei Regen darum langsamer und halte mehr Abstand.
    altRoute:
      format: singleChoice
      prompt: Auf trockener Straße steht Mia nach 4 m, auf nasser nach 7 m. Wo rollt sie weiter?
      correct: auf nasser Straße
      wrong: [auf trockener Straße]
      help: [Welche Strecke ist länger?]
      solution: [Der Bremsweg ist **auf nasser Straße** länger.]
