title: Halbschriftlich mal und geteilt
order: 6
picture: chocolate-bar
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-einmaleins-und-teilen-mit-rest, mathematics-3-zahlen-bis-1000]
acceptedWords: [Siebenerreihe, Siebenerschritten]
generators:
  - name: calculateResult
    difficulty: 1
    count: 4
    parameters:
      ranges: &timesTens { operator: ·, left: [3, 9], right: [20, 90, 10], result: [120, 810] }
  - name: calculateResult
    difficulty: 1
    count: 3
    parameters:
      ranges: &tensByOnes { operator: ':', left: [120, 720, 10], right: [3, 9], result: [20, 90, 10] }
  - { name: completeMultiplicationGrid, difficulty: 1, count: 4, parameters: { ranges: { operator: ·, left: [3, 7], right: [12, 19], result: [36, 133] } } }
  - { name: matchResults, difficulty: 1, count: 3, parameters: { ranges: *timesTens } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }], parameters: { ranges: *tensByOnes } }
  - { name: continueEquationSeries, difficulty: 1, count: 2, parameters: { leftStep: 1, rightStep: 0, ranges: { operator: ·, left: [2, 5], right: [30, 80, 10], result: [60, 400] } } }

  - name: completeMultiplicationGrid
    difficulty: 2
    count: 4
    parameters:
      ranges: &products { operator: ·, left: [3, 9], right: [23, 89], result: [102, 801] }
  - { name: completePartialCalculations, difficulty: 2, count: 3, parameters: { ranges: *products } }
  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &quotients { operator: ':', left: [42, 171], right: [3, 9], result: [12, 19] }
  - { name: completePartialCalculations, difficulty: 2, count: 3, parameters: { ranges: *quotients } }
  - { name: compareTermWithNumber, difficulty: 2, count: 3, parameters: { ranges: *products, hasFigure: false } }

  - name: completePartialCalculations
    difficulty: 3
    count: 3
    parameters:
      ranges: &largeQuotients { operator: ':', left: [132, 792], right: [3, 8], result: [32, 98] }
  - { name: completeMultiplicationGrid, difficulty: 3, count: 3, parameters: { ranges: { operator: ·, left: [3, 6], right: [123, 289], result: [369, 999] } } }
  - { name: divideWithRemainder, difficulty: 3, count: 3, parameters: { divisors: [3, 8], quotients: [12, 19] } }
  - { name: checkByInverse, difficulty: 3, count: 3, parameters: { ranges: *largeQuotients } }
  - { name: findIncorrectEquation, difficulty: 3, count: 2, parameters: { ranges: *products } }
  - { name: findStartNumber, difficulty: 3, count: 2, parameters: { ranges: *quotients } }
exercises:
  - id: zwanzig-euro-scheine
    difficulty: 1
    format: numberInput
    prompt: Wie viel Geld ist das? Rechne eine Malaufgabe.
    equation: _ €
    figure: { type: money, cents: [2000, 2000, 2000, 2000, 2000, 2000] }
    answer: 120
    help: [Zähle die Scheine. Jeder ist 20 € wert., Die kleine Aufgabe 6 · 2 hilft dir.]
    solution: [6 · 2 = 12, 6 · 20 € = **120 €**]
    altRoute: { format: numberInput, prompt: 'Wie viel Geld ist das?', equation: _ €, figure: { type: money, cents: [200, 200, 200, 200, 200, 200] }, answer: 12, help: [Zähle in Zweierschritten.], solution: [6 · 2 € = **12 €**] }
  - id: mal-zehn
    difficulty: 1
    format: clozeSelect
    prompt: Du nimmst die Zahl 34 mal 10. Was passiert mit den Stellen?
    figure: { type: placeValueTable, display: digits, values: ['', 3, 4] }
    text: Aus 4 Einern werden 4 _. Aus 3 Zehnern werden 3 _.
    gaps: [[Zehner, Hunderter], [Hunderter, Einer]]
    help: [Rechne 10 · 4 und 10 · 30., Jede Ziffer rückt in der Tafel eine Spalte nach links.]
    solution: [10 · 4 = 40. Das sind 4 **Zehner**., 10 · 30 = 300. Das sind 3 **Hunderter**., 10 · 34 = 340]
    altRoute: { format: numberInput, prompt: Nimm zuerst nur die Einer mal 10., equation: 10 · 4 = _, figure: { type: dotArray, rowCount: 4, columnCount: 10 }, answer: 40, help: [Zähle die Reihen in Zehnerschritten.], solution: [10 · 4 = **40**] }
  - id: bahnen-schwimmen
    difficulty: 2
    format: numberInput
    prompt: Eine Bahn im Schwimmbad ist 25 m lang. Zoe schwimmt 7 Bahnen. Wie weit ist das?
    equation: _ m
    figure: (Schwimmerin) @woman-swimming-medium
    answer: 175
    help: [Zoe schwimmt siebenmal dieselbe Strecke., Zerlege die 25 in 20 und 5.]
    solution: [7 · 20 = 140, 7 · 5 = 35, 140 m + 35 m = **175 m**]
    altRoute: { format: numberInput, prompt: Rechne zuerst mit den Zehnern., equation: 7 · 20 = _, answer: 140, help: [Denke an 7 · 2.], solution: [7 · 20 = **140**] }
  - id: tulpen-im-schulgarten
    difficulty: 2
    format: numberInput
    prompt: Die Klasse pflanzt 96 Tulpen in 6 Beete, in jedes gleich viele. Wie viele kommen in ein Beet?
    figure: (Tulpe) @tulip
    answer: 16
    help: [Pflanze in Gedanken erst 10 Tulpen in jedes Beet., Verteile danach die übrigen 36 Tulpen.]
    solution: ['60 : 6 = 10', '36 : 6 = 6', 10 + 6 = **16**]
    altRoute: { format: numberInput, prompt: 'Von 96 Tulpen sind 60 gepflanzt. Wie viele sind übrig?', answer: 36, help: [Nimm 6 Zehner weg.], solution: [96 − 60 = **36**] }
  - id: gute-zerlegung
    difficulty: 2
    format: singleChoice
    prompt: 'Du rechnest 91 : 7. Bei welcher Zerlegung kannst du beide Teile ohne Rest durch 7 teilen?'
    correct: 70 und 21
    wrong: [90 und 1, 80 und 11]
    help: [Beide Teile müssen zur Siebenerreihe gehören., Beginne mit dem Zehnfachen von 7.]
    solution: ['70 : 7 = 10', '21 : 7 = 3', 'Mit **70 und 21** findest du 91 : 7 = 13.']
    altRoute: { format: singleChoice, prompt: 'Welche Zahl gehört zur Siebenerreihe?', correct: 21, wrong: [11], help: [Zähle in Siebenerschritten.], solution: [3 · 7 = **21**] }
  - id: mal-neunundneunzig
    difficulty: 3
    format: singleChoice
    prompt: Mit welchem Weg kannst du 6 · 99 geschickt ausrechnen?
    correct: 600 − 6
    wrong: [600 − 1, 600 − 99]
    help: [Die Nachbaraufgabe heißt 6 · 100., 'Bei jeder 100 rechnest du 1 zu viel. Wie oft passiert das?']
    solution: [6 · 100 = 600. Das ist sechsmal 1 zu viel., '**600 − 6** = 594']
    altRoute: { format: numberInput, prompt: 'Um wie viel ist 6 · 10 größer als 6 · 9?', figure: { type: dotArray, rowCount: 6, columnCount: 10, splitAfterColumn: 9 }, answer: 6, help: [Zähle die Punkte in der letzten Spalte.], solution: [60 − 54 = **6**] }
  - id: einer-nicht-malgenommen
    difficulty: 3
    format: singleChoice
    prompt: Finn rechnet 4 · 36 und erhält 126. Was hat er vergessen?
    figure: { type: text, text: "4 · 30 = 120\n120 + 6 = 126" }
    correct: die 6 mal 4 zu nehmen
    wrong: [die 30 mal 4 zu nehmen, die 4 zu addieren]
    help: [Finn hat die 36 in zwei Teile zerlegt., 'Welchen der beiden Teile hat er nur einmal genommen?']
    solution: ['Finn hat vergessen, **die 6 mal 4 zu nehmen**.', 4 · 6 = 24, 120 + 24 = 144]
    altRoute: { format: numberInput, prompt: 'Welche Zahl fehlt im Malkreuz?', figure: { type: table, rows: [[·, 30, 6], [4, 120, '?']] }, answer: 24, help: [Nimm die Zahl links mal die Zahl oben.], solution: [4 · 6 = **24**] }
  - id: flaschen-umpacken
    difficulty: 3
    format: numberInput
    prompt: Wie viele Flaschen bekommt jede Klasse?
    figure: { type: text, picture: glass-bottle, isSpoken: true, text: Für das Sportfest werden 9 Kisten mit je 12 Flaschen geliefert. 4 Klassen teilen sie gerecht. }
    answer: 27
    help: ['Rechne zuerst aus, wie viele Flaschen es insgesamt sind.', Teile diese Zahl durch 4. Beginne mit 80 Flaschen.]
    solution: [9 · 12 = 108, '108 : 4 = **27**']
    altRoute: { format: numberInput, prompt: 'Wie viele Flaschen sind in 9 Kisten mit je 12 Flaschen?', answer: 108, help: [Rechne 9 · 10 und 9 · 2.], solution: [90 + 18 = **108**] }
  - id: verdoppeln-und-halbieren
    difficulty: 3
    format: trueFalse
    prompt: 5 · 48 hat dasselbe Ergebnis wie 10 · 24.
    answer: true
    help: [Vergleiche die 5 mit der 10 und die 48 mit der 24., 'Stell dir 5 lange Reihen vor, die du alle in der Mitte teilst.']
    solution: [Der Satz stimmt. Die 5 wird **verdoppelt** und die 48 **halbiert**. Das gleicht sich aus., 5 · 48 = 10 · 24 = 240]
    altRoute: { format: trueFalse, prompt: 5 · 8 hat dasselbe Ergebnis wie 10 · 4., answer: true, help: [Rechne beide Kernaufgaben aus.], solution: [5 · 8 = 10 · 4 = **40**] }
