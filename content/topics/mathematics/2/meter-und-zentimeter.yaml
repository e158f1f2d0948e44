title: Meter und Zentimeter
order: 9
picture: straight-ruler
competenceArea: Größen und Messen
prerequisites: [mathematics-2-zahlen-bis-100, mathematics-2-plus-bis-100]
generators:
  - { name: readRuler, difficulty: 1, count: 7, parameters: &fromZero { startsCm: [0, 0], lengthsCm: [3, 11] } }
  - { name: checkMeasurement, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: *fromZero }
  - { name: completeMeter, difficulty: 1, count: 3, parameters: { lengthsCm: [60, 80, 10] } }

  - { name: readRuler, difficulty: 2, count: 4, parameters: &offset { startsCm: [1, 2], lengthsCm: [4, 9] } }
  - { name: checkMeasurement, difficulty: 2, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: *offset }
  - { name: changeMeasuredLength, difficulty: 2, count: 4, parameters: { startsCm: [0, 0], lengthsCm: [8, 12], differencesCm: [2, 4] } }
  - { name: completeMeter, difficulty: 2, count: 3, parameters: { lengthsCm: [25, 85, 10] } }

  - { name: checkMeasurement, difficulty: 3, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { startsCm: [3, 6], lengthsCm: [4, 8] } }
  - { name: changeMeasuredLength, difficulty: 3, count: 4, parameters: { startsCm: [3, 5], lengthsCm: [6, 7], differencesCm: [2, 3] } }
  - { name: completeMeter, difficulty: 3, count: 4, parameters: { lengthsCm: [13, 78, 5] } }
exercises:
  - id: einheit-fuer-den-bus
    difficulty: 1
    format: clozeSelect
    prompt: Denke an einen echten Bus. Welche Einheit passt?
    figure: (Bus) @bus
    text: Ein Bus ist etwa 12 _ lang.
    gaps: [[Meter, Zentimeter]]
    help: ['Passt ein echter Bus auf dein Lineal?', Am Bus entlang machst du viele große Schritte.]
    solution: [12 Zentimeter sind nur so lang wie ein Stift., Ein Bus ist etwa 12 **Meter** lang.]
    altRoute: grosser-schritt
  - id: einheit-fuer-die-zahnbuerste
    difficulty: 1
    format: clozeSelect
    prompt: Denke an deine Zahnbürste. Welche Einheit passt?
    figure: (Zahnbürste) @toothbrush
    text: Eine Zahnbürste ist etwa 16 _ lang.
    gaps: [[Zentimeter, Meter]]
    help: [Die Zahnbürste kannst du in einer Hand halten., 'Misst du sie eher mit Fingerbreiten oder mit großen Schritten?']
    solution: [16 Meter wären länger als ein Klassenzimmer., Eine Zahnbürste ist etwa 16 **Zentimeter** lang.]
    altRoute: fingerbreite
  - id: ein-zentimeter-lang
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier ist in Wirklichkeit etwa einen Zentimeter lang?
    correct: Fliege @fly
    wrong: [Maus @mouse, Igel @hedgehog]
    help: [Ein Zentimeter ist ungefähr so breit wie dein Finger., 'Welches Tier hätte auf deinem Fingernagel Platz?']
    solution: [Maus und Igel sind viel länger als eine Fingerbreite., Eine **Fliege** ist etwa einen Zentimeter lang.]
    altRoute: fingerbreite
  - id: kuerzer-oder-laenger-als-ein-meter
    difficulty: 1
    format: sorting
    prompt: Ist es in Wirklichkeit kürzer oder länger als ein Meter?
    groups: [{ category: kürzer, items: [Löffel @spoon, Schlüssel @key, Banane @banana] }, { category: länger, items: [Auto @automobile, Bett @bed, Flugzeug @airplane] }]
    help: [Breite deine Arme aus. Das ist etwas mehr als ein Meter., 'Was davon passt zwischen deine Hände?']
    solution: ['Löffel, Schlüssel und Banane passen in eine Tasche. Sie sind **kürzer** als ein Meter.', 'In Auto, Bett und Flugzeug passt du selbst hinein. Sie sind **länger**.']
    altRoute: grosser-schritt
  - id: tiere-nach-laenge
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Tiere nach ihrer echten Länge. Beginne mit dem kürzesten.
    order: [Ameise @ant, Maus @mouse, Katze @cat, Pferd @horse]
    help: [Die Bilder sind gleich groß. Stell dir die echten Tiere vor., 'Welches Tier passt auf einen Finger, welches in eine Hand, welches auf den Schoß?']
    solution: [Die **Ameise** ist kaum 1 cm lang. Die **Maus** misst ohne Schwanz etwa 9 cm., Die **Katze** misst ohne Schwanz etwa 50 cm. Das **Pferd** ist über 2 m lang.]
    altRoute: { format: singleChoice, prompt: 'Welches Tier ist in Wirklichkeit kürzer?', correct: Ameise @ant, wrong: [Maus @mouse], help: ['Welches Tier kann auf einem Grashalm krabbeln?'], solution: [Die **Ameise** ist viel kürzer als die Maus.] }
  - id: lineal-anlegen
    difficulty: 1
    format: singleChoice
    prompt: Du misst einen Stift mit dem Lineal. Wo legst du ihn am besten an?
    figure: (Lineal) @straight-ruler
    correct: bei der 0
    wrong: [bei der 1, bei der 10]
    help: [Am Anfang des Stifts hast du noch nichts gemessen., 'Wo fängt der erste Zentimeter auf dem Lineal an?']
    solution: [Der erste Zentimeter reicht von 0 bis 1., Darum legst du den Stift **bei der 0** an.]
    solutionFigure: { type: ruler, lengthCm: 8, fromMm: 0, toMm: 60 }
    altRoute: { format: numberInput, prompt: 'Welche Zahl steht ganz links auf dem Lineal?', figure: { type: ruler, lengthCm: 8, fromMm: 0, toMm: 60 }, answer: 0, help: [Schau auf den allerersten Strich.], solution: [Das Lineal beginnt mit der **0**.] }
  - id: laengen-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Wie hoch ist das ungefähr? Verbinde.
    pairs: [[Tasse @hot-beverage, 10 cm], [Stuhl @chair, 80 cm], [Tür @door, 2 m], [Haus @house, 8 m]]
    help: [Ordne zuerst die Dinge von niedrig nach hoch., Achte auf die Einheit. Schon ein Meter ist höher als 80 Zentimeter.]
    solution: [Eine Tasse ist etwa **10 cm** hoch und ein Stuhl mit Lehne **80 cm**., Eine Tür ist etwa **2 m** hoch und ein Haus **8 m**.]
    altRoute: meter-gegen-zentimeter
  - id: meter-und-99-zentimeter
    difficulty: 2
    format: clozeSelect
    prompt: Vergleiche die Längen. Welches Zeichen passt?
    text: 1 m _ 99 cm
    gaps: [['>', '<', '=']]
    help: [Vergleichen kannst du erst bei gleicher Einheit., Schreibe den Meter als Zentimeter.]
    solution: [Ein Meter hat 100 Zentimeter., 100 cm sind mehr als 99 cm., 1 m **>** 99 cm]
    altRoute: zentimeter-im-meter
  - id: laengen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Längen. Beginne mit der kürzesten.
    order: [7 cm, 70 cm, 1 m, 7 m]
    help: [Trenne zuerst Zentimeter und Meter., Alles unter 100 Zentimetern ist kürzer als ein Meter.]
    solution: ['**7 cm** und **70 cm** sind kürzer als ein Meter.', Danach kommen **1 m** und **7 m**.]
    altRoute: meter-gegen-zentimeter
  - id: sonnenblume-waechst
    difficulty: 2
    format: numberInput
    prompt: Wie hoch ist die Sonnenblume jetzt?
    equation: _ cm
    figure: { type: text, picture: sunflower, isSpoken: true, text: Die Sonnenblume war 46 cm hoch. Seitdem ist sie 30 cm gewachsen. }
    answer: 76
    help: [Beim Wachsen kommt Länge dazu., Rechne zur 46 drei Zehner dazu.]
    solution: [46 cm + 30 cm = 76 cm, Die Sonnenblume ist jetzt **76 cm** hoch.]
    altRoute: { format: numberInput, prompt: 'Die Blume wächst zuerst nur 10 cm. Wie hoch ist sie dann?', equation: 46 cm + 10 cm = _ cm, answer: 56, help: [Nur die Zehner ändern sich.], solution: [46 cm + 10 cm = **56 cm**] }
  - id: weg-der-schnecke
    difficulty: 2
    format: numberInput
    prompt: Eine Schnecke kriecht diese Linie entlang. Wie lang ist ihr Weg?
    equation: _ cm
    figure: &snailPath
      type: drawing
      label: Linie aus drei Strecken mit 6, 3 und 4 Zentimetern
      width: 300
      height: 140
      svg: '<path d="M25 110H175V35H275" fill="none" stroke="#3B78CE" stroke-width="5" stroke-linejoin="round"/><g fill="#F59E2B"><circle cx="25" cy="110" r="7"/><circle cx="175" cy="110" r="7"/><circle cx="175" cy="35" r="7"/><circle cx="275" cy="35" r="7"/></g><g font-size="19" fill="#1B2A3D" text-anchor="middle"><text x="100" y="98">6 cm</text><text x="208" y="82">3 cm</text><text x="225" y="23">4 cm</text></g>'
    answer: 13
    help: [Der Weg besteht aus drei Strecken., Rechne alle zusammen. Zwei davon ergeben genau 10 cm.]
    solution: [6 cm + 4 cm = 10 cm, 10 cm + 3 cm = **13 cm**]
    altRoute: { format: numberInput, prompt: 'Wie lang sind die erste und die letzte Strecke zusammen?', equation: _ cm, figure: *snailPath, answer: 10, help: [Lass die Strecke in der Mitte weg.], solution: [6 cm + 4 cm = **10 cm**] }
  - id: in-metern-messen
    difficulty: 2
    format: multipleChoice
    prompt: Was ist in Wirklichkeit mehrere Meter lang?
    correct: [Lastwagen @delivery-truck, Wal @whale]
    wrong: [Schere @scissors, Schuh @running-shoe]
    help: [Mehrere Meter sind mehrere große Schritte., 'Was davon ist viel zu lang für deinen Tisch?']
    solution: [Schere und Schuh misst du in Zentimetern., '**Lastwagen** und **Wal** sind mehrere Meter lang.']
    altRoute: grosser-schritt
  - id: kinder-nach-groesse
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Kinder nach ihrer Größe. Beginne mit dem kleinsten.
    figure: { type: table, rows: [[Kind, Größe], [Emma, 1 m 30 cm], [Noah, 98 cm], [Leyla, 1 m 3 cm], [Paul, 1 m 23 cm]] }
    order: [Noah, Leyla, Paul, Emma]
    help: [Ein Kind ist noch keinen ganzen Meter groß., Die anderen sind alle größer als ein Meter. Vergleiche ihre Zentimeter.]
    solution: ['**Noah** ist mit 98 cm kleiner als ein Meter.', 'Über einem Meter liegen **Leyla** mit 3 cm, **Paul** mit 23 cm und **Emma** mit 30 cm.']
    altRoute: meter-gegen-zentimeter
  - id: band-abschneiden
    difficulty: 3
    format: numberInput
    prompt: Wie viel Band bleibt übrig?
    equation: _ cm
    figure: { type: text, picture: ribbon, isSpoken: true, text: Das Geschenkband ist einen Meter lang. Hanna schneidet zweimal 30 cm ab. }
    answer: 40
    help: [Rechne das ganze Band in Zentimeter um., 'Wie viel schneidet Hanna insgesamt ab? Ziehe das ab.']
    solution: [30 cm + 30 cm = 60 cm, 100 cm − 60 cm = 40 cm, Es bleiben **40 cm** übrig.]
    altRoute: zentimeter-im-meter
  - id: weitsprung-unterschied
    difficulty: 3
    format: singleChoice
    prompt: Wie viel weiter springt Malik als Finn?
    figure: { type: text, picture: running-shoe, isSpoken: true, text: Finn springt aus dem Stand 90 cm weit. Malik schafft 1 m 15 cm. }
    correct: 25 cm
    wrong: [15 cm, 75 cm, 10 cm]
    help: [Ergänze von 90 cm bis zu einem Meter., Malik springt noch über den Meter hinaus. Rechne dieses Stück dazu.]
    solution: [Von 90 cm bis zu einem Meter sind es 10 cm., 10 cm + 15 cm = **25 cm**]
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt Finn bis zu einem Meter?', equation: 90 cm + _ cm = 100 cm, answer: 10, help: [Gehe zum nächsten Zehner.], solution: [90 cm + **10 cm** = 100 cm] }
  - id: zwei-stuecke-ein-meter
    difficulty: 3
    format: tapImage
    prompt: Zwei Längen ergeben zusammen genau einen Meter. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[35 cm, 75 cm], [55 cm, 65 cm]] }
    answer: [35 cm, 65 cm]
    help: [Du brauchst zusammen 100 Zentimeter., Die Einer ergeben schon 10. Die Zehner müssen also 90 ergeben.]
    solution: [30 + 60 = 90, 5 + 5 = 10, '**35 cm + 65 cm** = 100 cm']
    altRoute: zentimeter-im-meter
  - id: schritte-sind-verschieden
    difficulty: 3
    format: singleChoice
    prompt: Wer macht die längeren Schritte?
    figure: { type: text, picture: footprints, isSpoken: true, text: Mila und Theo messen denselben Flur. Mila braucht 12 Schritte. Theo braucht 16 Schritte. }
    correct: Mila
    wrong: [Theo, beide gleich]
    help: [Der Flur ist für beide gleich lang., 'Brauchst du mit langen Schritten mehr oder weniger Schritte?']
    solution: ['**Mila** braucht weniger Schritte. Also ist jeder ihrer Schritte länger.', 'Schritte sind verschieden lang. Darum messen wir mit Metern.']
    altRoute: { format: trueFalse, prompt: Mit winzigen Schritten brauchst du für denselben Weg mehr Schritte., figure: (Fußspuren) @footprints, answer: true, help: [Probiere es bis zur Tür aus.], solution: [Ein winziger Schritt schafft nur wenig Weg. Du brauchst **mehr** davon.] }
  - id: leiste-zersaegen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Stücke entstehen?
    figure: { type: text, picture: carpentry-saw, isSpoken: true, text: Eine Holzleiste ist einen Meter lang. Mama sägt sie in Stücke von je 20 cm. }
    answer: 5
    help: ['Wie viele Zentimeter ist die Leiste lang?', Zähle in Zwanzigerschritten bis zum Ende der Leiste.]
    solution: [Die Leiste ist 100 cm lang., 20 + 20 + 20 + 20 + 20 = 100, Es entstehen **5** Stücke.]
    altRoute: zentimeter-im-meter
  - id: unmoegliche-laenge
    difficulty: 3
    format: singleChoice
    prompt: Bei welcher Länge wurde die Einheit verwechselt?
    correct: 'Gurke: 30 m @cucumber'
    wrong: ['Auto: 4 m @automobile', 'Stift: 15 cm @pencil', 'Bett: 2 m @bed']
    help: [Miss jedes Ding in Gedanken nach., 'Für jeden Meter gehst du einen großen Schritt. Wo wird das viel zu lang?']
    solution: [30 m sind länger als zwei Busse., Die **Gurke** ist 30 cm lang und nicht 30 m.]
    altRoute: grosser-schritt
  - id: zaun-um-das-beet
    difficulty: 3
    format: numberInput
    prompt: Ein Zaun führt ganz um das rechteckige Beet. Wie lang ist er?
    equation: _ m
    figure: &flowerBed
      type: drawing
      label: Rechteckiges Beet, 5 Meter lang und 2 Meter breit
      width: 300
      height: 130
      svg: '<rect x="30" y="35" width="200" height="80" fill="#CDEBB5" stroke="#8A5A36" stroke-width="5"/><g font-size="19" fill="#1B2A3D" text-anchor="middle"><text x="130" y="23">5 m</text><text x="260" y="82">2 m</text></g>'
    answer: 14
    help: [Fahre mit dem Finger um das Beet. Es hat vier Seiten., 'Seiten, die sich gegenüberliegen, sind gleich lang.']
    solution: [Zwei Seiten sind 5 m lang und zwei Seiten 2 m., 5 m + 2 m + 5 m + 2 m = **14 m**]
    altRoute: { format: numberInput, prompt: 'Wie lang ist die untere Seite des Beets?', equation: _ m, figure: *flowerBed, answer: 5, help: [Vergleiche sie mit der oberen Seite.], solution: ['Sie ist so lang wie die obere Seite, also **5 m**.'] }
altRoutes:
  - id: grosser-schritt
    format: singleChoice
    prompt: Wie lang ist ein ganz großer Schritt ungefähr?
    figure: (Fußspuren) @footprints
    correct: ein Meter
    wrong: [ein Zentimeter]
    help: [Er ist so lang wie das große Lineal an der Tafel.]
    solution: [Ein ganz großer Schritt ist ungefähr **ein Meter**.]
  - id: fingerbreite
    format: singleChoice
    prompt: Was passt zur Breite deines Fingers?
    figure: (Finger) @index-pointing-up-medium-dark
    correct: ein Zentimeter
    wrong: [ein Meter]
    help: [Dein Finger passt auf dem Lineal zwischen zwei Zahlen.]
    solution: [Eine Fingerbreite ist ungefähr **ein Zentimeter**.]
  - id: meter-gegen-zentimeter
    format: singleChoice
    prompt: Was ist länger?
    correct: 1 m
    wrong: [80 cm]
    help: [Ein Meter besteht aus 100 Zentimetern.]
    solution: [100 cm sind mehr als 80 cm. Also ist **1 m** länger.]
  - id: zentimeter-im-meter
    format: singleChoice
    prompt: Ein halber Meter hat 50 Zentimeter. Wie viele hat ein ganzer Meter?
    figure: { type: fraction, shape: bar, partCount: 2, filledCount: 1 }
    correct: 100 cm
    wrong: [60 cm, 10 cm]
    help: [Lege zwei Hälften aneinander.]
    solution: [50 cm + 50 cm = **100 cm**]
