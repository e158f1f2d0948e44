title: Größen umrechnen
order: 6
picture: balance-scale
competenceArea: Größen und Messen
prerequisites: [mathematics-3-laengen-und-gewichte, mathematics-3-zeitspannen]
generators:
  - { name: convertToSmallUnit, difficulty: 1, parameters: { amounts: [2000, 9000, 1000], notation: mixed }, rows: [{ unit: km }, { unit: kg }, { unit: t }, { unit: m, amounts: [1200, 2500, 100] }] }
  - { name: matchMeasures, difficulty: 1, parameters: { amounts: [1100, 4900, 100], notation: mixed }, rows: [{ unit: km }, { unit: kg }, { unit: t }, { unit: cm, amounts: [31, 99] }] }
  - { name: splitIntoUnits, difficulty: 1, parameters: { amounts: [1150, 8950, 100] }, rows: [{ unit: km }, { unit: kg }, { unit: t }, { unit: m, amounts: [125, 985, 10] }] }
  - { name: completeWholeUnit, difficulty: 1, parameters: { amounts: [150, 850, 100], notation: small }, rows: [{ unit: km }, { unit: kg }, { unit: t }] }

  - { name: convertToSmallUnit, difficulty: 2, parameters: { amounts: [1025, 8975, 50], notation: decimal }, rows: [{ unit: km }, { unit: kg }, { unit: h, amounts: [135, 345, 10], notation: mixed }] }
  - { name: convertToDecimal, difficulty: 2, parameters: { amounts: [1125, 8975, 50], notation: small }, rows: [{ unit: km }, { unit: kg }, { unit: t }, { unit: cm, amounts: [23, 98] }] }
  - { name: compareMeasures, difficulty: 2, parameters: { amounts: [2010, 2090, 10], notation: mixed }, rows: [{ unit: km }, { unit: kg, amounts: [4005, 4095, 10] }, { unit: t, amounts: [1200, 6800, 100] }, { unit: min, amounts: [130, 290, 20] }] }
  - { name: orderMeasures, difficulty: 2, parameters: { amounts: [850, 2450, 50], notation: mixed }, rows: [{ unit: km }, { unit: kg }, { unit: t }, { unit: h, amounts: [70, 200, 10] }] }

  - { name: convertToSmallUnit, difficulty: 3, parameters: { amounts: [1100, 9900, 200], notation: shortDecimal }, rows: [{ unit: km }, { unit: t }, { unit: kg, amounts: [150, 950, 100] }] }
  - { name: convertToDecimal, difficulty: 3, parameters: { notation: mixed }, rows: [{ unit: km, amounts: [3002, 3009] }, { unit: kg, amounts: [15, 95, 10] }, { unit: t, amounts: [6015, 6095, 10] }] }
  - { name: orderMeasures, difficulty: 3, parameters: { amounts: [950, 2150, 50], notation: shortDecimal }, rows: [{ unit: km }, { unit: kg }, { unit: t }] }
  - { name: completeWholeUnit, difficulty: 3, parameters: { amounts: [1150, 6850, 100], notation: shortDecimal }, rows: [{ unit: km }, { unit: kg }, { unit: t }] }
  - { name: splitIntoUnits, difficulty: 3, parameters: { amounts: [205, 595, 10] }, rows: [{ unit: h }, { unit: min }, { unit: h }] }
exercises:
  - id: gewichte-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Wie schwer ist das ungefähr? Verbinde.
    pairs: [[Brief @envelope, 20 g], [Fahrrad @bicycle, 12 kg], [Kuh @cow, 700 kg], [Elefant @elephant, 5 t]]
    help: [Ordne zuerst die Bilder von leicht nach schwer., Eine Tonne hat 1000 kg. So viel wiegt ein kleines Auto.]
    solution: [Ein Brief wiegt etwa **20 g** und ein Fahrrad **12 kg**., Eine Kuh wiegt etwa **700 kg** und ein Elefant **5 t**.]
    altRoute: { format: singleChoice, prompt: 'Was ist schwerer?', correct: 5 t, wrong: [700 kg], help: [Wandle die Tonnen in Kilogramm um.], solution: ['**5 t** = 5000 kg'] }
  - id: einheiten-sortieren
    difficulty: 1
    format: sorting
    prompt: Was misst du mit dieser Einheit? Sortiere.
    groups: [{ category: Länge @straight-ruler, items: [Kilometer, Millimeter] }, { category: Gewicht @balance-scale, items: [Tonne, Gramm] }, { category: Zeit @stopwatch, items: [Sekunde, Stunde] }]
    help: ['Brauchst du ein Maßband, eine Waage oder eine Uhr?', Bilde mit jeder Einheit einen Satz aus deinem Alltag.]
    solution: [Kilometer und Millimeter messen **Längen**., Tonne und Gramm messen **Gewichte**., Sekunde und Stunde messen die **Zeit**.]
    altRoute: { format: singleChoice, prompt: 'Ein Lastwagen wiegt 12 Tonnen. Womit wurde das gemessen?', correct: mit einer Waage, wrong: [mit einer Uhr], help: [Achte auf das Wort „wiegt“.], solution: [Gewichte misst man **mit einer Waage**.] }
  - id: kilo-heisst-tausend
    difficulty: 1
    format: singleChoice
    prompt: Was bedeutet „Kilo“ in Kilometer und Kilogramm?
    correct: tausend
    wrong: [hundert, zehn]
    help: ['Wie viele Meter hat ein Kilometer?', Vergleiche mit der Zahl der Gramm in einem Kilogramm.]
    solution: [1 km = 1000 m und 1 kg = 1000 g, Kilo bedeutet **tausend**.]
    altRoute: { format: numberInput, prompt: 'Ein halber Kilometer hat 500 m. Wie viele Meter hat ein ganzer?', equation: 500 m + 500 m = _ m, answer: 1000, help: [Verdopple 5 Hunderter.], solution: [1 km = **1000 m**] }
  - id: wegweiser
    difficulty: 1
    format: singleChoice
    prompt: Welches Ziel auf dem Wegweiser ist am nächsten?
    figure: { type: table, rows: [[Ziel, Entfernung], [Burg, 2 km], [See, 900 m], [Hütte, 1500 m]] }
    correct: See
    wrong: [Burg, Hütte]
    help: [Die kleinste Zahl ist nicht immer die kürzeste Strecke., Schreibe alle Entfernungen in Metern.]
    solution: [2 km = 2000 m, Mit 900 m ist der **See** am nächsten.]
    altRoute: { format: numberInput, prompt: 'Zur Burg sind es 2 km. Wie viele Meter sind das?', equation: 2 km = _ m, answer: 2000, help: [Jeder Kilometer hat 1000 m.], solution: [2 km = **2000 m**] }
  - id: zwei-tage
    difficulty: 1
    format: trueFalse
    prompt: 2 ganze Tage haben 48 Stunden.
    figure: { type: scene, backdrop: plain, rows: [[(Sonne) @sun, (Mond) @crescent-moon, (Sonne) @sun, (Mond) @crescent-moon]] }
    answer: true
    help: [Zu einem ganzen Tag gehört auch die Nacht., Verdopple die Stunden von Mitternacht bis Mitternacht.]
    solution: [Ein Tag hat 24 Stunden., Der Satz stimmt. 2 · 24 h = **48 h**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stunden hat ein ganzer Tag?', answer: 24, help: [Der Stundenzeiger läuft zweimal über alle 12 Zahlen.], solution: [2 · 12 = **24**] }
  - id: stadionrunden
    difficulty: 2
    format: numberInput
    prompt: Eine Runde im Stadion ist 400 m lang. Wie viele Runden sind 2 km?
    figure: (Stadion) @stadium
    answer: 5
    help: [Wandle die Kilometer in Meter um., Zähle in Schritten von 400 m bis dorthin.]
    solution: [2 km = 2000 m, '2000 : 400 = **5**']
    altRoute: { format: numberInput, prompt: 'Wie lang sind 2 Runden zu 400 m?', equation: _ m, answer: 800, help: [Verdopple 4 Hunderter.], solution: [2 · 400 m = **800 m**] }
  - id: schulranzen
    difficulty: 2
    format: numberInput
    prompt: Wie schwer ist die gepackte Schultasche? Gib das Gewicht in Kilogramm an.
    equation: _ kg
    figure: { type: table, rows: [[Teil, Gewicht], [leere Tasche, '1,2 kg'], [Bücher, 1800 g], [Flasche, 500 g]] }
    answer: 3.5
    help: [Rechne zuerst alles in Gramm zusammen., Setze am Ende das Komma hinter die ganzen Kilogramm.]
    solution: [1200 g + 1800 g + 500 g = 3500 g, '3500 g = **3,5 kg**']
    altRoute: { format: numberInput, prompt: Wandle das Gewicht der Tasche um., equation: '1,2 kg = _ g', answer: 1200, help: ['Du kannst auch 1,200 kg schreiben.'], solution: ['1,2 kg = **1200 g**'] }
  - id: bruecke-traglast
    difficulty: 2
    format: multipleChoice
    prompt: Über eine Brücke dürfen nur Fahrzeuge bis 3,5 t fahren. Welche dürfen hinüber?
    correct: [1400 kg @automobile, 2900 kg @minibus]
    wrong: [5300 kg @tractor, 12 000 kg @bus]
    help: [Schreibe die Grenze in Kilogramm auf., Eine halbe Tonne sind 500 kg.]
    solution: ['3,5 t = 3500 kg', Nur **1400 kg** und **2900 kg** liegen darunter.]
    altRoute: { format: singleChoice, prompt: 'Wie viele Kilogramm sind 3,5 t?', correct: 3500 kg, wrong: [350 kg], help: [Schon 3 t sind 3000 kg.], solution: ['3,5 t = **3500 kg**'] }
  - id: baby-nimmt-zu
    difficulty: 2
    format: numberInput
    prompt: Ein Baby wog bei der Geburt 3400 g. Jetzt wiegt es 5 kg. Wie viel hat es zugenommen?
    equation: _ g
    figure: (Baby) @baby-medium
    answer: 1600
    help: [Beide Gewichte brauchen dieselbe Einheit., Ergänze von 3400 g über 4000 g zum neuen Gewicht.]
    solution: [5 kg = 5000 g, 5000 g − 3400 g = **1600 g**]
    altRoute: { format: numberInput, prompt: Wandle das neue Gewicht um., equation: 5 kg = _ g, answer: 5000, help: [Jedes Kilogramm hat 1000 g.], solution: [5 kg = **5000 g**] }
  - id: komma-fuenf
    difficulty: 2
    format: trueFalse
    prompt: 2,5 km sind dasselbe wie 2 km 5 m.
    figure: &kilometerTable { type: table, rows: [[1 km, 100 m, 10 m, 1 m], [2, 5, '', '']] }
    answer: false
    help: ['In welcher Spalte steht die 5?', Fülle die leeren Spalten mit Nullen.]
    solution: ['2,5 km = 2,500 km', Der Satz stimmt nicht. Es sind **2 km 500 m**.]
    altRoute: { format: numberInput, prompt: 'Für wie viele Meter steht die 5?', figure: *kilometerTable, answer: 500, help: [Lies die Überschrift ihrer Spalte.], solution: [5 · 100 m = **500 m**] }
  - id: lieferwagen-beladen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kisten darf der Lieferwagen höchstens laden?
    figure: { type: text, picture: delivery-truck, isSpoken: true, text: 'Ein Lieferwagen wiegt mit Fahrerin 2,3 t. Beladen darf er 3,5 t wiegen. Jede Kiste wiegt 200 kg.' }
    answer: 6
    help: ['Wie viele Kilogramm dürfen noch dazukommen?', Teile diese Ladung in Kisten zu 200 kg auf.]
    solution: [3500 kg − 2300 kg = 1200 kg, '1200 : 200 = **6**']
    altRoute: { format: numberInput, prompt: 'Wie schwer darf die Ladung sein?', equation: 2300 kg + _ kg = 3500 kg, answer: 1200, help: [Ergänze von 23 bis 35 Hunderter.], solution: [2300 kg + **1200 kg** = 3500 kg] }
  - id: schulweg-in-einer-woche
    difficulty: 3
    format: numberInput
    prompt: Omar geht an 5 Tagen zur Schule und wieder zurück. Ein Weg ist 850 m lang. Wie viele Kilometer geht er insgesamt?
    equation: _ km
    figure: (Schule) @school
    answer: 8.5
    help: [Zähle alle Hinwege und Rückwege., Rechne in Metern und wandle erst am Schluss um.]
    solution: [5 · 2 = 10, 10 · 850 m = 8500 m, '8500 m = **8,5 km**']
    altRoute: { format: numberInput, prompt: 'Omar geht an 5 Tagen hin und zurück. Wie viele Wege sind das?', answer: 10, help: [An jedem Tag sind es 2 Wege.], solution: [5 · 2 = **10**] }
  - id: sekunden-einer-stunde
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Sekunden hat eine Stunde?
    figure: (Stoppuhr) @stopwatch
    correct: 3600
    wrong: [360, 6000, 120]
    help: [Wandle zuerst in Minuten um., Jede dieser Minuten hat 60 Sekunden.]
    solution: [1 h = 60 min, 60 · 60 s = **3600 s**]
    altRoute: { format: numberInput, prompt: 'Wie viele Sekunden haben 10 Minuten?', answer: 600, help: [Nimm 60 mal 10.], solution: [10 · 60 s = **600 s**] }
  - id: gleich-schwer
    difficulty: 3
    format: multipleChoice
    prompt: Welche Angaben sind genauso schwer wie 2,05 kg?
    correct: [2050 g, 2 kg 50 g]
    wrong: [205 g, 2 kg 5 g, 2500 g]
    help: [Zu den Gramm gehören drei Stellen nach dem Komma., Hänge hinten eine 0 an und lies noch einmal.]
    solution: ['2,05 kg = 2,050 kg', '2,050 kg = **2 kg 50 g** = **2050 g**']
    altRoute: { format: numberInput, prompt: 'Für wie viel Gramm steht die 5?', figure: { type: table, rows: [[1 kg, 100 g, 10 g, 1 g], [2, 0, 5, '']] }, answer: 50, help: [Schau über die 5.], solution: [5 · 10 g = **50 g**] }
  - id: stau-schaetzen
    difficulty: 3
    format: singleChoice
    prompt: Ein Stau auf einer Spur ist 3 km lang. Jedes Auto braucht mit der Lücke zum nächsten etwa 6 m. Wie viele Autos stehen im Stau?
    figure: { type: scene, backdrop: street, rows: [[(Auto) @automobile, (Taxi) @taxi, (Auto) @automobile, (Auto) @sport-utility-vehicle]] }
    correct: etwa 500
    wrong: [etwa 18, etwa 50, etwa 5000]
    help: [Gib die Länge des Staus in Metern an., 'Wie oft passen 6 m in diese Strecke?']
    solution: [3 km = 3000 m, '3000 : 6 = **500**']
    altRoute: { format: numberInput, prompt: 'Jedes Auto braucht 6 m. Wie viele stehen auf 30 m?', answer: 5, help: [Zähle in Sechserschritten.], solution: ['30 : 6 = **5**'] }
