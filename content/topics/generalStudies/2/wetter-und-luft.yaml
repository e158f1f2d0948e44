title: Wetter und Luft
order: 6
picture: sun-behind-rain-cloud
competenceArea: Geographische Perspektive
prerequisites: [generalStudies-1-jahreszeiten]
exercises:
  - id: wetterzeichen
    difficulty: 1
    format: matchPairs
    prompt: Was bedeuten die Wetterzeichen? Verbinde.
    pairs:
      - [(Sonne) @sun, wolkenlos]
      - [(Wolke) @cloud, bedeckt]
      - [(Wolke mit Blitz) @cloud-with-lightning, Gewitter]
      - [(Wolke mit Flocken) @cloud-with-snow, Schneefall]
    help:
      - Schau, ob etwas aus der Wolke kommt.
      - „Bedeckt“ heißt, dass die Sonne nicht zu sehen ist.
    solution:
      - Nur Sonne heißt **wolkenlos**. Nur Wolke heißt **bedeckt**.
      - Der Blitz steht für **Gewitter**, die Flocken stehen für **Schneefall**.
    altRoute:
      format: singleChoice
      prompt: Am Himmel ist keine einzige Wolke. Welches Zeichen passt?
      correct: (Sonne) @sun
      wrong: [(Wolke) @cloud]
      help: [Was siehst du dann am blauen Himmel?]
      solution: [Die **Sonne** passt. Der Himmel ist wolkenlos.]
  - id: temperatur-messen
    difficulty: 1
    format: singleChoice
    prompt: Womit misst du, wie warm es draußen ist?
    correct: Thermometer @thermometer
    wrong: [Kompass @compass, Stoppuhr @stopwatch]
    help:
      - Ein ähnliches Gerät brauchst du bei Fieber.
      - In seinem Röhrchen steigt eine farbige Flüssigkeit.
    solution:
      - Das **Thermometer** misst die Temperatur.
      - Du liest sie in Grad Celsius ab.
    altRoute:
      format: trueFalse
      prompt: Eine Stoppuhr zeigt, wie warm es ist.
      figure: (Stoppuhr) @stopwatch
      answer: false
      help: [Wozu braucht man sie beim Wettlauf?]
      solution: [Der Satz stimmt nicht. Eine Stoppuhr misst die Zeit.]
  - id: wind-treibt-an
    difficulty: 1
    format: multipleChoice
    prompt: Was wird vom Wind angetrieben?
    correct: [Drachen @kite, Segelboot @sailboat]
    wrong: [Traktor @tractor, Roller @kick-scooter]
    help:
      - Der Wind braucht eine große Fläche zum Schieben.
      - Suche Dinge mit gespanntem Stoff.
    solution:
      - Wind ist Luft, die sich bewegt.
      - Er drückt gegen den **Drachen** und schiebt das **Segelboot**.
    altRoute:
      format: singleChoice
      prompt: Was brauchst du, damit dein Drachen steigt?
      figure: (Drachen) @kite
      correct: Wind @wind-face
      wrong: [Regen @cloud-with-rain]
      help: [Was zieht an der Schnur?]
      solution: [Der **Wind** trägt den Drachen nach oben.]
  - id: luft-im-ballon
    difficulty: 1
    format: trueFalse
    prompt: Luft kann man einsperren.
    figure: (Luftballon) @balloon
    answer: true
    help:
      - Was pustest du in einen Ballon?
      - Wozu machst du danach einen Knoten?
    solution:
      - Der Satz stimmt. Im Ballon ist **Luft eingesperrt**.
      - Auch in Bällen und Fahrradreifen steckt Luft.
    altRoute:
      format: singleChoice
      prompt: Ein Ball hat ein Loch, und es zischt. Was strömt heraus?
      figure: (Ball) @soccer-ball
      correct: Luft
      wrong: [Sand]
      help: [Womit hat die Pumpe ihn gefüllt?]
      solution: [Es strömt **Luft** heraus. Vorher war sie im Ball gefangen.]
  - id: niederschlag
    difficulty: 1
    format: tapImage
    prompt: Niederschlag fällt aus Wolken. Tippe auf beide Zeichen mit Niederschlag.
    figure: { type: scene, backdrop: plain, rows: [[(Regen) @cloud-with-rain, (Sonne mit Wolke) @sun-behind-cloud], [(Wind) @wind-face, (Schnee) @cloud-with-snow]] }
    answer: [Regen, Schnee]
    help:
      - Niederschlag ist Wasser, flüssig oder gefroren.
      - Schau unter jede Wolke.
    solution:
      - '**Regen** und **Schnee** fallen aus Wolken auf die Erde.'
      - Beides ist Niederschlag. Auch Hagel gehört dazu.
    altRoute:
      format: singleChoice
      prompt: Was fällt vom Himmel und bleibt am Boden liegen?
      correct: Schnee @snowflake
      wrong: [Wind @wind-face]
      help: [Du kannst es anfassen und formen.]
      solution: ['**Schnee** fällt vom Himmel. Er ist ein Niederschlag.']
  - id: wetterbericht-regen
    difficulty: 1
    format: listenAndChoose
    prompt: Hör den Wetterbericht. Was nimmst du heute mit?
    listen: Heute bleibt der Himmel grau. Es ist mild, und es regnet bis zum Abend.
    correct: Schirm @umbrella
    wrong: [Sonnenbrille @sunglasses, Schlitten @sled]
    help:
      - Achte darauf, was heute vom Himmel fällt.
      - Womit bleibst du trocken?
    solution:
      - Der Wetterbericht sagt Regen voraus.
      - Darum brauchst du den **Schirm**.
    altRoute:
      format: matchPairs
      prompt: Was passt zu welchem Wetter? Verbinde.
      pairs: [[Regen @cloud-with-rain, Schirm @umbrella], [Schnee @cloud-with-snow, Schlitten @sled]]
      help: [Worauf gleiten Kufen?]
      solution: [Der **Schirm** passt zum Regen. Der **Schlitten** passt zum Schnee.]
  - id: regenbogen
    difficulty: 1
    format: singleChoice
    prompt: Bei welchem Wetter kannst du einen Regenbogen sehen?
    figure: (Regenbogen) @rainbow
    correct: Sonne und Regen @sun-behind-rain-cloud
    wrong: [Wolken und Schnee @cloud-with-snow, Regen ohne Sonne @cloud-with-rain]
    help:
      - Für einen Regenbogen müssen zwei Dinge zusammenkommen.
      - Die Farben entstehen, wenn helles Licht auf Tropfen trifft.
    solution:
      - Regentropfen zerlegen das Sonnenlicht in viele Farben.
      - Darum braucht ein Regenbogen **Sonne und Regen** zugleich.
    altRoute:
      format: singleChoice
      prompt: Wann glitzern Wassertropfen bunt?
      figure: (Tropfen) @droplet
      correct: im Sonnenlicht
      wrong: [im Dunkeln]
      help: [Ohne Licht siehst du keine Farben.]
      solution: [Tropfen glitzern **im Sonnenlicht** bunt.]
  - id: thermometer-zwanzig
    difficulty: 1
    format: numberInput
    prompt: Wie viel Grad zeigt das Thermometer?
    figure: &thermometer
      type: drawing
      label: Thermometer mit roter Säule
      width: 300
      height: 200
      svg: '<rect x="105" y="2" width="100" height="196" rx="14" fill="#F3E6CF"/><rect x="126" y="12" width="14" height="160" rx="7" fill="#FFFFFF" stroke="#98A3AE"/><path d="M128 66h10v108h-10z" fill="#E5402F"/><circle cx="133" cy="178" r="13" fill="#E5402F"/><path d="M140 26h18M140 66h18M140 106h18M140 146h18" stroke="#1B2A3D" stroke-width="2"/><g font-size="18" fill="#1B2A3D"><text x="164" y="32">30</text><text x="164" y="72">20</text><text x="164" y="112">10</text><text x="164" y="152">0</text><text x="164" y="186">°C</text></g>'
    equation: _ °C
    answer: 20
    help:
      - Suche das obere Ende der roten Säule.
      - Lies die Zahl am Strich daneben.
    solution:
      - Die rote Säule endet am Strich mit der 20.
      - Es sind **20 °C**, etwa so warm wie im Zimmer.
    altRoute:
      format: singleChoice
      prompt: Wo liest du die Temperatur ab?
      figure: *thermometer
      correct: oben an der roten Säule
      wrong: [unten an der roten Kugel]
      help: [Welche Stelle wandert bei Wärme?]
      solution: [Du liest **oben an der roten Säule** ab.]
  - id: wettertabelle
    difficulty: 2
    format: singleChoice
    prompt: Die Klasse hat das Wetter notiert. Wann war es am wärmsten?
    figure: { type: table, rows: [[Tag, Himmel, Grad], [Montag, sonnig, 9], [Dienstag, bedeckt, 14], [Mittwoch, Regen, 11]] }
    correct: am Dienstag
    wrong: [am Montag, am Mittwoch]
    help:
      - Auch ein sonniger Tag kann kühl sein.
      - Vergleiche die Zahlen in der letzten Spalte.
    solution:
      - 14 Grad sind mehr als 11 Grad oder 9 Grad.
      - Es war **am Dienstag** am wärmsten, sogar ohne Sonnenschein.
    altRoute:
      format: singleChoice
      prompt: Wann ist es wärmer?
      figure: (Thermometer) @thermometer
      correct: bei 14 Grad
      wrong: [bei 9 Grad]
      help: [Bei Wärme steigt die Säule zu größeren Zahlen.]
      solution: [Es ist **bei 14 Grad** wärmer als bei 9 Grad.]
  - id: windstaerken
    difficulty: 2
    format: dragOrder
    prompt: Wie stark weht der Wind? Ordne von schwach nach stark.
    figure: (Wind) @wind-face
    order: [Kein Blatt bewegt sich., Blätter rascheln., Dicke Äste schwanken., Bäume stürzen um.]
    help:
      - Beginne mit der Windstille.
      - Je schwerer etwas ist, desto mehr Kraft braucht der Wind.
    solution:
      - Bei Windstille bewegt sich **kein Blatt**. Leichter Wind lässt **Blätter rascheln**.
      - Starker Wind bewegt **dicke Äste**. Ein schwerer Sturm wirft **Bäume** um.
    altRoute:
      format: singleChoice
      prompt: Was kann schon ein ganz leichter Wind bewegen?
      correct: ein Blatt @leaf-birch
      wrong: [einen Stamm @wood]
      help: [Was davon könntest du wegpusten?]
      solution: [Für **ein Blatt** reicht ein Hauch.]
  - id: gewitter-schutz
    difficulty: 2
    format: sorting
    prompt: Es blitzt und donnert. Wo bist du geschützt? Sortiere.
    groups:
      - { category: geschützt, items: [im Haus @house, im Auto @automobile] }
      - { category: in Gefahr, items: [unter dem Baum @deciduous-tree, im See @person-swimming-medium] }
    help:
      - Blitze schlagen oft in hohe Dinge ein. Wasser leitet sie weiter.
      - Schutz hast du, wo du rundum fest umschlossen bist.
    solution:
      - '**Im Haus** und im geschlossenen **Auto** bist du geschützt.'
      - Bleib bei Gewitter weg von Bäumen und geh sofort aus dem Wasser.
    altRoute:
      format: trueFalse
      prompt: Blitze schlagen oft in hohe Bäume ein.
      figure: (Gewitterwolke) @cloud-with-lightning
      answer: true
      help: [Was ragt auf einer Wiese am weitesten zum Himmel?]
      solution: [Der Satz stimmt. Darum ist es unter Bäumen bei Gewitter gefährlich.]
  - id: leere-flasche
    difficulty: 2
    format: trueFalse
    prompt: In einer leeren Flasche ist gar nichts, auch keine Luft.
    figure: (leere Flasche) @glass-bottle
    answer: false
    help:
      - Tauche die offene Flasche in Gedanken unter Wasser.
      - Es blubbert. Woher kommen die Blasen?
    solution:
      - Der Satz stimmt nicht. Die Flasche ist voller **Luft**.
      - Unter Wasser siehst du die Luft als Blasen aufsteigen.
    altRoute:
      format: singleChoice
      prompt: Du pustest mit einem Halm ins Wasser. Was ist in den Blasen?
      figure: (Blasen) @bubbles
      correct: Luft
      wrong: [gar nichts]
      help: [Was kommt beim Pusten aus deinem Mund?]
      solution: [In den Blasen ist **Luft**. Im Wasser kannst du sie sehen.]
  - id: wolken-bestehen-aus
    difficulty: 2
    format: clozeSelect
    prompt: Was weißt du über Wolken? Ergänze.
    figure: (Wolke) @cloud
    text: Wolken bestehen aus _. Eine Wolke am Boden heißt _.
    gaps: [[Wasser, Rauch, Watte], [Nebel, Hagel, Frost]]
    help:
      - Was fällt aus dunklen Wolken heraus?
      - An manchen Herbsttagen ist alles grau, und du siehst nicht weit.
    solution:
      - Wolken bestehen aus **Wasser**, als winzige Tropfen oder Eis.
      - Schweben die Tröpfchen am Boden, nennen wir das **Nebel**.
    altRoute:
      format: singleChoice
      prompt: Du läufst lange durch dichten Nebel. Wie werden deine Haare?
      correct: feucht
      wrong: [staubig]
      help: [Auch an Spinnennetzen hängen dann kleine Perlen.]
      solution: [Sie werden **feucht**. Nebel besteht wie Wolken aus Tröpfchen.]
  - id: thermometer-fuenfzehn
    difficulty: 2
    format: numberInput
    prompt: Die Säule endet an einem kleinen Strich. Wie viel Grad sind es?
    figure:
      type: drawing
      label: Thermometer mit großen und kleinen Strichen
      width: 300
      height: 200
      svg: '<rect x="105" y="2" width="100" height="196" rx="14" fill="#F3E6CF"/><rect x="126" y="12" width="14" height="160" rx="7" fill="#FFFFFF" stroke="#98A3AE"/><path d="M128 86h10v88h-10z" fill="#E5402F"/><circle cx="133" cy="178" r="13" fill="#E5402F"/><path d="M140 26h18M140 46h10M140 66h18M140 86h10M140 106h18M140 126h10M140 146h18" stroke="#1B2A3D" stroke-width="2"/><g font-size="18" fill="#1B2A3D"><text x="164" y="32">30</text><text x="164" y="72">20</text><text x="164" y="112">10</text><text x="164" y="152">0</text><text x="164" y="186">°C</text></g>'
    equation: _ °C
    answer: 15
    help:
      - Zwischen welchen beiden Zahlen endet die Säule?
      - Der kleine Strich liegt genau in ihrer Mitte.
    solution:
      - Die Säule endet in der Mitte zwischen 10 und 20.
      - Es sind **15 °C**.
    altRoute:
      format: numberInput
      prompt: Welche Zahl liegt genau zwischen 10 und 20?
      figure: { type: numberLine, min: 10, max: 20, tickStep: 1, labeledValues: [10, 20], markers: [{ value: 15, label: '?' }] }
      answer: 15
      help: [Zähle von der 10 bis zum Fragezeichen.]
      solution: [In der Mitte liegt die **15**.]
  - id: messgeraete
    difficulty: 2
    format: matchPairs
    prompt: Welches Gerät beantwortet welche Frage? Verbinde.
    pairs: [[Thermometer, Wie kalt ist es?], [Wetterfahne, Woher weht der Wind?], [Regenmesser, Wie viel Wasser fiel?]]
    help:
      - Eines der Geräte ist ein Becher mit Strichen.
      - Eines dreht sich auf dem Dach, oft als Hahn.
    solution:
      - Das **Thermometer** zeigt Kälte und Wärme. Der **Regenmesser** sammelt Wasser.
      - Die **Wetterfahne** dreht sich im Wind und zeigt seine Richtung.
    altRoute:
      format: singleChoice
      prompt: Was lässt eine Fahne flattern?
      figure: (Fahne) @triangular-flag
      correct: der Wind
      wrong: [die Kälte]
      help: [Wann hängt sie schlaff herunter?]
      solution: [Der **Wind** bewegt sie. An ihr siehst du seine Richtung.]
  - id: hitze-schutz
    difficulty: 2
    format: multipleChoice
    prompt: Es sind 32 Grad, die Sonne brennt. Was schützt dich?
    figure: (Sonne) @sun
    correct: [im Schatten spielen, viel Wasser trinken, einen Hut tragen]
    wrong: [mittags um die Wette rennen, lange in der Sonne liegen]
    help:
      - Dein Körper soll nicht zu heiß werden.
      - Denk an deinen Kopf, deine Haut und deinen Durst.
    solution:
      - '**Schatten** und **Hut** halten die Sonnenstrahlen ab.'
      - Du schwitzt viel. Darum musst du **viel Wasser trinken**.
    altRoute:
      format: singleChoice
      prompt: Wo ist es an einem heißen Tag kühler?
      correct: unter einem Baum
      wrong: [auf dem Sportplatz]
      help: [Wohin kommen weniger Sonnenstrahlen?]
      solution: [Es ist **unter einem Baum** kühler. Er spendet Schatten.]
  - id: taucherglocke
    difficulty: 3
    format: singleChoice
    prompt: Du drückst das Glas senkrecht unter Wasser. Was passiert mit dem gelben Papier?
    figure:
      type: drawing
      label: Ein umgedrehtes Glas über Wasser. Oben im Glas klemmt Papier.
      width: 300
      height: 190
      svg: '<path d="M52 100h196v82H52z" fill="#9AD6F7"/><path d="M50 78v106h200V78" fill="none" stroke="#66788C" stroke-width="4" stroke-linejoin="round"/><path d="M118 80l8-70h48l8 70" fill="#F4FAFE" stroke="#66788C" stroke-width="4" stroke-linejoin="round"/><path d="M129 14h42l1 16-12 8-10-6-12 6-10-8z" fill="#FFD84A"/><path d="M205 22v44m-10-12l10 12 10-12" fill="none" stroke="#1B2A3D" stroke-width="4" stroke-linecap="round"/>'
    correct: Es bleibt trocken.
    wrong: [Es wird ganz nass., Es schwimmt davon.]
    help:
      - Außer dem Papier ist noch etwas Unsichtbares im Glas.
      - Kann es nach oben entweichen und dem Wasser Platz machen?
    solution:
      - Die Luft im Glas kann nicht hinaus. Wo Luft ist, hat das Wasser keinen Platz.
      - Das Papier **bleibt trocken**. Probiere es im Waschbecken aus!
    altRoute:
      format: trueFalse
      prompt: Luft braucht Platz.
      figure: (Luftballon) @balloon
      answer: true
      help: [Warum wird ein Ballon beim Aufblasen größer?]
      solution: [Der Satz stimmt. Luft füllt einen Ballon und auch ein leeres Glas.]
  - id: luft-bremst
    difficulty: 3
    format: singleChoice
    prompt: Zwei gleiche Blätter Papier fallen, eines flach, eines zerknüllt. Welches landet zuerst?
    figure:
      type: drawing
      label: Ein flaches Blatt und eine Papierkugel in gleicher Höhe
      width: 300
      height: 130
      svg: '<path d="M50 22h100l-22 24H28zM214 20l16-6 14 10 2 16-14 12-18-4-6-14zM214 20l14 12 16-8M228 32l4 20" fill="#FFFFFF" stroke="#66788C" stroke-width="2.5" stroke-linejoin="round"/><path d="M88 64v34m-8-10l8 10 8-10M228 64v34m-8-10l8 10 8-10" fill="none" stroke="#1B2A3D" stroke-width="3" stroke-linecap="round"/><rect x="10" y="116" width="280" height="8" rx="4" fill="#C9975B"/>'
    correct: das zerknüllte Blatt
    wrong: [das flache Blatt, beide genau gleichzeitig]
    help:
      - Beim Fallen muss das Papier die Luft wegschieben.
      - Welches ist einem Fallschirm ähnlicher?
    solution:
      - Die Luft bremst eine große Fläche stärker als eine kleine.
      - Darum landet **das zerknüllte Blatt** zuerst.
    altRoute:
      format: singleChoice
      prompt: Warum ist ein Fallschirm so groß?
      figure: (Fallschirm) @parachute
      correct: So sinkt er langsam.
      wrong: [So sinkt er schnell.]
      help: [Die Landung soll sanft sein.]
      solution: [Viel Luft bremst den großen Schirm. **So sinkt er langsam.**]
  - id: frostnacht
    difficulty: 3
    format: listenAndChoose
    prompt: Hör den Wetterbericht. Womit musst du morgen früh rechnen?
    listen: Am Abend regnet es. In der Nacht wird der Himmel klar. Es kühlt ab auf fünf Grad unter null.
    correct: mit glatten Wegen
    wrong: [mit warmem Regen, mit weichem Matsch]
    help:
      - Achte auf die Temperatur in der Nacht.
      - Was wird bei solcher Kälte aus den Pfützen?
    solution:
      - Unter null Grad gefriert Wasser zu Eis.
      - Nach dem Regen musst du also **mit glatten Wegen** rechnen.
    altRoute:
      format: singleChoice
      prompt: Im Gefrierfach ist es kälter als null Grad. Was wird dort aus Wasser?
      correct: Eis
      wrong: [Dampf]
      help: [Denk an die kalten Würfel im Getränk.]
      solution: [Unter null Grad wird Wasser zu **Eis**.]
  - id: warme-luft-steigt
    difficulty: 3
    format: clozeSelect
    prompt: Über Kerzen dreht sich ein Flügelrad. Warum? Ergänze.
    figure: (Kerze) @candle
    text: Die Flammen machen die Luft _. Diese Luft _ und dreht das Rad.
    gaps: [[warm, kalt], [steigt auf, sinkt ab, steht still]]
    help:
      - Das Rad sitzt ein Stück über den Flammen.
      - Denk an den Brenner in einem Heißluftballon.
    solution:
      - Die Flammen machen die Luft **warm**.
      - Warme Luft **steigt auf** und schiebt die Flügel an.
    altRoute:
      format: singleChoice
      prompt: Im Heißluftballon wird die Luft erhitzt. Wohin bewegt er sich dann?
      correct: nach oben @up-arrow
      wrong: [nach unten @down-arrow]
      help: [Vor dem Start faucht die Flamme besonders lange.]
      solution: [Heiße Luft trägt den Ballon **nach oben**.]
  - id: windrichtung
    difficulty: 3
    format: singleChoice
    prompt: Schau auf Fahne und Rauch. Woher kommt der Wind?
    figure:
      type: drawing
      label: Fahne und Rauch wehen nach rechts.
      width: 300
      height: 160
      svg: '<rect width="300" height="160" rx="14" fill="#E3F3FB"/><rect y="138" width="300" height="22" rx="11" fill="#8CC85F"/><path d="M50 140V28" stroke="#7A4A24" stroke-width="5" stroke-linecap="round"/><path d="M52 30q18-6 32 2t32 2v32q-18 6-32-2t-32-2z" fill="#E5402F"/><path d="M160 100h70v40h-70z" fill="#FFD98A"/><path d="M172 64h12v28h-12zM152 102l43-32 43 32z" fill="#B8501E"/><g fill="#AEB8C2"><circle cx="182" cy="54" r="7"/><circle cx="200" cy="46" r="10"/><circle cx="224" cy="41" r="13"/><circle cx="255" cy="38" r="16"/></g>'
    correct: von links
    wrong: [von rechts, von oben]
    help:
      - Zu welcher Seite wird der Rauch geweht?
      - Der Wind kommt von der anderen Seite.
    solution:
      - Fahne und Rauch werden nach rechts geschoben.
      - Der Wind kommt also **von links**.
    altRoute:
      format: singleChoice
      prompt: Hier pustet jemand von links. Wohin fliegt die Feder?
      figure: { type: scene, backdrop: plain, rows: [[(pustendes Gesicht) @wind-face, (Feder) @feather]] }
      correct: nach rechts @right-arrow
      wrong: [nach links @left-arrow]
      help: [Die Feder fliegt vom Mund weg.]
      solution: [Luft von links schiebt die Feder **nach rechts**.]
  - id: sonne-und-frost
    difficulty: 3
    format: trueFalse
    prompt: Auch bei Sonnenschein kann es kälter als null Grad sein.
    figure: (Sonne) @sun
    answer: true
    help:
      - Denk an einen Wintertag mit blauem Himmel.
      - Taut dann immer gleich der ganze Schnee?
    solution:
      - Der Satz stimmt. Im Winter steht die Sonne tief und wärmt nur wenig.
      - Klare Wintertage sind oft sogar **besonders kalt**.
    altRoute:
      format: singleChoice
      prompt: Die Sonne scheint, aber der Schneemann taut nicht. Wie ist die Luft?
      figure: { type: scene, backdrop: snow, rows: [[(Sonne) @sun, null], [null, (Schneemann) @snowman-without-snow]] }
      correct: eiskalt
      wrong: [schön warm]
      help: [Was würde Wärme mit ihm machen?]
      solution: [Die Luft ist **eiskalt**. Daran ändert die Wintersonne wenig.]
  - id: ballonrakete
    difficulty: 3
    format: singleChoice
    prompt: Die Luft zischt links aus dem Ballon. Wohin saust er?
    figure:
      type: drawing
      label: Ein Ballon hängt an einer Schnur. Seine Öffnung zeigt nach links.
      width: 300
      height: 130
      svg: '<path d="M4 28h292" stroke="#66788C" stroke-width="2"/><rect x="146" y="23" width="56" height="10" rx="3" fill="#FFC81F"/><path d="M104 68C130 14 222 18 222 68s-92 54-118 0l-14 9V59z" fill="#E5402F"/><path d="M78 68H40M78 58L48 48M78 78L48 88" stroke="#6DB5EA" stroke-width="4" stroke-linecap="round"/>'
    correct: nach rechts @right-arrow
    wrong: [nach links @left-arrow, nach unten @down-arrow]
    help:
      - Der Ballon bewegt sich wie eine Rakete.
      - Seine Öffnung ist beim Flug hinten.
    solution:
      - Die Luft strömt nach links und drückt den Ballon zur anderen Seite.
      - Er saust **nach rechts**. Das nennt man Rückstoß.
    altRoute:
      format: singleChoice
      prompt: Beim Start schießt Feuer nach unten. Wohin fliegt die Rakete?
      figure: (Rakete) @rocket
      correct: nach oben
      wrong: [nach unten]
      help: [Sie will ins Weltall.]
      solution: [Sie fliegt **nach oben**. Rakete und Feuer bewegen sich entgegengesetzt.]
  - id: was-luft-kann
    difficulty: 3
    format: matchPairs
    prompt: Was macht die Luft hier? Verbinde.
    pairs:
      - [Fallschirm @parachute, Sie bremst den Fall.]
      - [Segelboot @sailboat, Sie schiebt vorwärts.]
      - [Reifen @car-tire, Sie federt Stöße ab.]
      - [Flöte @instrument-recorder, Sie macht Töne.]
    help:
      - Stell dir jedes Ding ohne Luft vor. Was ginge dann nicht?
      - Mit einem Platten spürst du jeden Stein.
    solution:
      - Luft **bremst** den Fallschirm und **schiebt** das Segelboot.
      - Im Reifen **federt** sie. In der Flöte schwingt sie und macht **Töne**.
    altRoute:
      format: singleChoice
      prompt: Auf welcher Luftmatratze liegst du weicher?
      correct: auf der aufgepumpten
      wrong: [auf der ganz platten]
      help: [Wo spürst du den harten Boden nicht?]
      solution: [Du liegst **auf der aufgepumpten** weicher. Eingesperrte Luft federt.]
