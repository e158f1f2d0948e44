title: Große Zahlen teilen
order: 5
picture: shortcake
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-halbschriftlich-mal-und-geteilt, mathematics-4-schriftlich-multiplizieren]
generators:
  - name: calculateResult
    difficulty: 1
    count: 4
    parameters:
      ranges: &hundreds { operator: ':', left: [1200, 8100, 100], right: [3, 9], result: [200, 900, 100] }
  - { name: matchResults, difficulty: 1, count: 3, parameters: { ranges: *hundreds } }
  - { name: completePartialCalculations, difficulty: 1, count: 5, parameters: { ranges: { operator: ':', left: [126, 495], right: [3, 5], result: [42, 99] } } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: { operator: ':', left: [12000, 72000, 1000], right: [3, 9], result: [3000, 9000, 1000] } } }
  - { name: completeRuleTable, difficulty: 1, parameters: { operator: ':' }, rows: [{ operand: 10, inputs: [80, 350, 4200, 6700] }, { operand: 100, inputs: [300, 900, 2500, 48000] }, { operand: 2, inputs: [60, 400, 5000, 8600] }] }

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &quotients { operator: ':', left: [639, 4950], right: [3, 7], result: [213, 789, 2] }
  - { name: completePartialCalculations, difficulty: 2, count: 3, parameters: { ranges: { operator: ':', left: [1260, 7920, 10], right: [3, 8], result: [320, 980, 10] } } }
  - { name: chooseResultByEstimate, difficulty: 2, count: 3, parameters: { ranges: *quotients } }
  - { name: checkByInverse, difficulty: 2, count: 3, parameters: { ranges: *quotients } }
  - { name: sortByRemainder, difficulty: 2, count: 2, parameters: { divisors: [4, 5], quotients: [52, 130] } }
  - { name: calculateResult, difficulty: 2, count: 2, parameters: { hasFigure: false, ranges: { operator: ':', left: [120, 720, 10], right: [30, 90, 10], result: [3, 9] } } }

  - { name: calculateResult, difficulty: 3, count: 3, parameters: { ranges: { operator: ':', left: [12000, 64000, 10], right: [4, 9], result: [2110, 7990, 20] } } }
  - { name: divideWithRemainder, difficulty: 3, count: 4, parameters: { divisors: [4, 9], quotients: [212, 689] } }
  - { name: findDividend, difficulty: 3, count: 3, parameters: { divisors: [4, 9], quotients: [212, 489] } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: { operator: ':', left: [1260, 7920, 10], right: [4, 9], result: [220, 880, 10] } } }
  - { name: findStartNumber, difficulty: 3, count: 3, parameters: { ranges: { operator: ·, left: [213, 789], right: [3, 8], result: [639, 6312] } } }
exercises:
  - id: gewinn-teilen
    difficulty: 1
    format: numberInput
    prompt: 3 Klassen gewinnen zusammen 1200 € und teilen gerecht. Wie viel bekommt jede Klasse?
    equation: _ €
    figure: { type: money, cents: [20000, 20000, 20000, 20000, 20000, 20000] }
    answer: 400
    help: [Verteile die Scheine reihum an die drei Klassen., Addiere die Scheine einer Klasse.]
    solution: [Jede Klasse bekommt 2 Scheine., '1200 € : 3 = **400 €**']
    altRoute: { format: numberInput, prompt: '3 Klassen teilen 6 Scheine. Wie viele bekommt jede?', answer: 2, help: ['Wie oft passt die 3 in die 6?'], solution: ['6 : 3 = **2**'] }
  - id: teilbar-durch-fuenf
    difficulty: 1
    format: tapImage
    prompt: Tippe alle Zahlen an, die du ohne Rest durch 5 teilen kannst.
    figure: { type: scene, backdrop: plain, rows: [[340, 552, 1205], [5008, 975, 2551]] }
    answer: [340, 1205, 975]
    help: [Sage die Fünferreihe auf und achte auf die Einer., Auch bei großen Zahlen entscheidet nur die letzte Ziffer.]
    solution: [Zahlen mit 0 oder 5 am Ende sind durch 5 teilbar., 'Das sind **340, 1205 und 975**.']
    altRoute: { format: multipleChoice, prompt: 'Welche Zahlen gehören zur Fünferreihe?', correct: [35, 40], wrong: [52], help: [Zähle von 30 in Fünferschritten.], solution: [7 · 5 = **35**, 8 · 5 = **40**] }
  - id: storchenflug
    difficulty: 2
    format: numberInput
    prompt: Ein Storch fliegt in 7 Tagen 1750 km, jeden Tag gleich weit. Wie weit fliegt er an einem Tag?
    equation: _ km
    figure: (Storch) @white-stork
    answer: 250
    help: [Verteile die Strecke auf 7 Tage., Zerlege 1750 in 1400 und 350.]
    solution: ['1400 : 7 = 200', '350 : 7 = 50', 200 km + 50 km = **250 km**]
    altRoute: { format: numberInput, prompt: Teile zuerst den großen Teil., equation: '1400 : 7 = _', answer: 200, help: ['Denke an 14 : 7.'], solution: ['1400 : 7 = **200**'] }
  - id: geschickt-zerlegen
    difficulty: 2
    format: singleChoice
    prompt: 'Du rechnest 2580 : 6. Bei welcher Zerlegung gehen beide Teile ohne Rest auf?'
    correct: 2400 und 180
    wrong: [2000 und 580, 2500 und 80]
    help: [Suche in jedem Teil eine Zahl der Sechserreihe., Decke dazu die Nullen am Ende ab.]
    solution: ['**2400** : 6 = 400', '**180** : 6 = 30', '2580 : 6 = 430']
    altRoute: { format: singleChoice, prompt: 'Welche Zahl gehört zur Sechserreihe?', correct: 24, wrong: [20, 25], help: [Gehe von 18 einen Schritt weiter.], solution: [4 · 6 = **24**] }
  - id: stellen-im-ergebnis
    difficulty: 2
    format: trueFalse
    prompt: 'Das Ergebnis von 3552 : 8 ist größer als 1000.'
    answer: false
    help: [Du musst nicht genau teilen., 'Wie groß müsste die erste Zahl sein, damit 1000 herauskommt?']
    solution: [8 · 1000 = 8000. Das ist viel mehr als 3552., 'Der Satz stimmt nicht. 3552 : 8 = **444**']
    altRoute: { format: numberInput, prompt: Rechne einen Überschlag., equation: '3200 : 8 = _', answer: 400, help: ['Denke an 32 : 8.'], solution: ['3200 : 8 = **400**'] }
  - id: gondeln-fuer-alle
    difficulty: 3
    format: numberInput
    prompt: 1250 Menschen wollen auf den Berg. In eine Gondel passen 8. Wie viele Gondelfahrten sind mindestens nötig?
    figure: (Gondel) @mountain-cableway
    answer: 157
    help: ['Zerlege 1250 in 800, 400 und 50.', 'Überlege am Ende, was mit den übrigen Menschen passiert.']
    solution: ['1250 : 8 = 156 Rest 2', Für die letzten 2 Menschen fährt noch eine Gondel. Es sind **157** Fahrten.]
    altRoute: { format: numberInput, prompt: 'In eine Gondel passen 8 Menschen. Wie viele Gondeln brauchen 50 Menschen?', answer: 7, help: [In 6 Gondeln haben erst 48 Platz.], solution: ['50 : 8 = 6 Rest 2', Sie brauchen **7** Gondeln.] }
  - id: null-im-ergebnis
    difficulty: 3
    format: singleChoice
    prompt: Mara teilt 2135 durch 7 und erhält 35. Ihr Überschlag zeigt, dass das nicht stimmt. Wie heißt das Ergebnis?
    correct: 305
    wrong: [350, 3005, 335]
    help: [Zerlege 2135 in 2100 und 35., Teile beide Zahlen und addiere die Ergebnisse.]
    solution: ['2100 : 7 = 300', '35 : 7 = 5', 'Mara hat die 0 vergessen: 300 + 5 = **305**']
    altRoute: { format: numberInput, prompt: Rechne den Überschlag., equation: '2100 : 7 = _', answer: 300, help: ['Denke an 21 : 7.'], solution: ['2100 : 7 = **300**'] }
  - id: klavier-in-raten
    difficulty: 3
    format: numberInput
    prompt: Wie viel zahlt die Musikschule in jedem Monat?
    equation: _ €
    figure: { type: text, picture: musical-keyboard, isSpoken: true, text: Ein Klavier kostet 4380 €. Die Musikschule zahlt 1500 € sofort. Den Rest verteilt sie gleichmäßig auf 9 Monate. }
    answer: 320
    help: [Ziehe zuerst das schon bezahlte Geld ab., Teile den Rest durch 9. Beginne mit 2700.]
    solution: [4380 € − 1500 € = 2880 €, '2880 € : 9 = **320 €**']
    altRoute: { format: numberInput, prompt: 'Wie viel ist noch zu zahlen?', equation: 4380 − 1500 = _, answer: 2880, help: [Nimm erst 1000 und dann 500 weg.], solution: [4380 − 1500 = **2880**] }
  - id: doppelter-teiler
    difficulty: 3
    format: numberInput
    prompt: 'Du weißt: 7200 : 6 = 1200. Nutze das für die neue Aufgabe.'
    equation: '7200 : 12 = _'
    answer: 600
    help: [Dieselbe Menge wird an doppelt so viele verteilt., 'Wie verändert sich dadurch jeder Anteil?']
    solution: [Bei doppelt so vielen Teilen ist jeder Teil halb so groß., '1200 : 2 = **600**']
    altRoute: { format: numberInput, prompt: 'Du weißt: 24 : 6 = 4. Rechne weiter.', equation: '24 : 12 = _', answer: 2, help: ['Wie oft passt die 12 in die 24?'], solution: ['24 : 12 = **2**'] }
