title: Schriftlich multiplizieren
order: 4
picture: pencil
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-halbschriftlich-mal-und-geteilt, mathematics-4-schriftlich-plus-und-minus]
generators:
  - { name: calculateInColumns, difficulty: 1, count: 4, parameters: { carryCount: 0, ranges: { operator: ·, left: [112, 434], right: [2, 4], result: [224, 999] } } }
  - name: tapResultDigits
    difficulty: 1
    count: 4
    parameters:
      carryCount: 1
      ranges: &smallProducts { operator: ·, left: [113, 329], right: [3, 6], result: [339, 999] }
  - { name: completeMultiplicationGrid, difficulty: 1, count: 4, parameters: { ranges: *smallProducts } }
  - name: matchResults
    difficulty: 1
    count: 3
    parameters:
      ranges: &timesHundreds { operator: ·, left: [200, 900, 100], right: [3, 9], result: [1200, 8100] }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *timesHundreds } }

  - name: calculateInColumns
    difficulty: 2
    count: 4
    parameters:
      carryCount: 3
      ranges: &products { operator: ·, left: [1234, 8976], right: [3, 9], result: [3702, 80784] }
  - { name: tapResultDigits, difficulty: 2, count: 3, parameters: { carryCount: 3, ranges: { operator: ·, left: [234, 897], right: [4, 9], result: [1000, 8073] } } }
  - { name: chooseEstimate, difficulty: 2, count: 3, parameters: { ranges: { operator: ·, left: [280, 920], right: [3, 9], result: [840, 8280] } } }
  - { name: findColumnError, difficulty: 2, count: 3, parameters: { carryCount: 2, ranges: { operator: ·, left: [1213, 2897], right: [3, 6], result: [3639, 9999] } } }
  - { name: multiplyByTwoDigits, difficulty: 2, count: 4, parameters: { hasFirstRow: true, ranges: { operator: ·, left: [123, 434], right: [22, 45], result: [2706, 19530] } } }

  - name: multiplyByTwoDigits
    difficulty: 3
    count: 5
    parameters:
      ranges: &largeProducts { operator: ·, left: [346, 2897], right: [24, 89], result: [10000, 257833] }
  - { name: findHiddenDigit, difficulty: 3, count: 4, parameters: { carryCount: 3, ranges: { operator: ·, left: [1234, 8976], right: [3, 7, 4], result: [3702, 62832] } } }
  - { name: chooseResultByEstimate, difficulty: 3, count: 4, parameters: { ranges: *largeProducts } }
  - { name: completeMultiplicationGrid, difficulty: 3, count: 3, parameters: { ranges: { operator: ·, left: [34, 89], right: [23, 68], result: [782, 6052] } } }
exercises:
  - id: plus-wird-mal
    difficulty: 1
    format: singleChoice
    prompt: Welche Malaufgabe ersetzt diese lange Plusaufgabe?
    figure: &repeatedSum { type: columnArithmetic, rows: [{ text: '312' }, { text: + 312 }, { text: + 312, hasRuleBelow: true }, { text: '' }] }
    correct: 312 · 3
    wrong: [312 · 2, 312 · 312]
    help: [In jeder Zeile steht dieselbe Zahl., Zähle die Zahlen und nicht die Pluszeichen.]
    solution: [Die 312 steht dreimal da., '**312 · 3** = 936']
    altRoute: { format: numberInput, prompt: 'Wie oft steht die 312 da?', figure: *repeatedSum, answer: 3, help: [Die oberste Zeile zählt mit.], solution: [Sie steht **dreimal** da.] }
  - id: vier-zelte
    difficulty: 1
    format: numberInput
    prompt: Ein Verein kauft 4 solche Zelte. Wie viel kosten sie zusammen?
    equation: _ €
    figure: 212 € @tent
    answer: 848
    help: [Rechne 212 · 4., Nimm jede Ziffer mal 4. Beginne rechts.]
    solution: [200 · 4 = 800 und 12 · 4 = 48, Die Zelte kosten **848 €**.]
    altRoute: { format: numberInput, prompt: Rechne zuerst ohne die Hunderter., equation: 12 · 4 = _, answer: 48, help: [Rechne 10 · 4 und 2 · 4.], solution: [40 + 8 = **48**] }
  - id: heu-fuer-ein-jahr
    difficulty: 2
    format: numberInput
    prompt: Ein Pferd frisst jeden Tag 8 kg Heu. Wie viel frisst es in 365 Tagen?
    equation: _ kg
    figure: (Pferd) @horse
    answer: 2920
    help: [Multipliziere 365 schriftlich mit 8., Bei 8 · 5 schreibst du eine 0 und merkst dir die Zehner.]
    solution: ['Hunderter, Zehner und Einer mal 8: 2400 + 480 + 40 = 2920', 365 · 8 kg = **2920 kg**]
    altRoute: { format: numberInput, prompt: 'Das Pferd frisst täglich 8 kg. Wie viel frisst es in 300 Tagen?', equation: _ kg, answer: 2400, help: [Denke an 3 · 8.], solution: [300 · 8 kg = **2400 kg**] }
  - id: null-uebersprungen
    difficulty: 2
    format: singleChoice
    prompt: Bens Ergebnis ist viel zu klein. Was ist passiert?
    figure: { type: columnArithmetic, rows: [{ text: 2031·3, hasRuleBelow: true }, { text: '693' }] }
    correct: Er hat die 0 ausgelassen.
    wrong: [Er hat die 2 ausgelassen., Er hat plus 3 gerechnet.]
    help: [Nimm selbst alle vier Ziffern mal 3., 'Welches deiner vier Teilergebnisse fehlt bei Ben?']
    solution: ['**Er hat die 0 ausgelassen.** Auch 3 · 0 = 0 braucht eine Stelle.', 2031 · 3 = 6093]
    altRoute: { format: numberInput, prompt: Überschlage die Aufgabe., equation: 2000 · 3 = _, answer: 6000, help: [Rechne mit 2 Tausendern.], solution: [2000 · 3 = **6000**] }
  - id: endziffer
    difficulty: 2
    format: singleChoice
    prompt: Nur ein Ergebnis passt zu 1387 · 6. Finde es an der letzten Ziffer.
    correct: 8322
    wrong: [8324, 8327, 8326]
    help: [Die letzte Ziffer entsteht schon im ersten Rechenschritt., Multipliziere nur die Einer mit 6.]
    solution: [6 · 7 = 42. Das Ergebnis endet also auf 2., 1387 · 6 = **8322**]
    altRoute: { format: numberInput, prompt: Rechne nur die Einer., equation: 6 · 7 = _, figure: { type: dotArray, rowCount: 6, columnCount: 7, splitAfterRow: 5 }, answer: 42, help: [Die Kernaufgabe heißt 5 · 7.], solution: [35 + 7 = **42**] }
  - id: klassenfahrt
    difficulty: 3
    format: numberInput
    prompt: Wie viel kostet die Klassenfahrt insgesamt?
    equation: _ €
    figure: { type: text, picture: bus, isSpoken: true, text: 24 Kinder fahren auf Klassenfahrt. Die Herberge kostet 135 € für jedes Kind. Der Bus kostet 680 € für alle zusammen. }
    answer: 3920
    help: [Nur einen der beiden Preise musst du mal 24 nehmen., Addiere den Bus erst ganz am Ende.]
    solution: [135 € · 24 = 3240 €, 3240 € + 680 € = **3920 €**]
    altRoute: { format: numberInput, prompt: 'Was kostet die Herberge für 20 Kinder?', equation: 135 € · 20 = _ €, answer: 2700, help: [Verdopple 135 und nimm das mal 10.], solution: [135 € · 20 = **2700 €**] }
  - id: zeile-verrutscht
    difficulty: 3
    format: clozeSelect
    prompt: In dieser Rechnung stimmt die Zeile mit 642 nicht. Verbessere sie.
    figure: { type: columnArithmetic, rows: [{ text: 321·23, hasRuleBelow: true }, { text: '642' }, { text: '+  963', hasRuleBelow: true }, { text: '1605' }] }
    text: Statt 642 muss dort _ stehen. Das Ergebnis ist dann _.
    gaps: [[6420, 64200, 6042], [7383, 10272, 65163]]
    help: ['Wofür steht die 2 in der Zahl 23?', Rechne 321 · 20 und addiere die zweite Zeile.]
    solution: [321 · 20 = **6420**, 6420 + 963 = **7383**]
    altRoute: { format: numberInput, prompt: Zerlege die zweite Zahl., equation: 23 = _ + 3, answer: 20, help: [Die 2 steht an der Zehnerstelle.], solution: [23 = **20** + 3] }
  - id: stunden-im-jahr
    difficulty: 3
    format: numberInput
    prompt: Wie viele Stunden hat ein Jahr mit 365 Tagen?
    figure: (Kalender) @spiral-calendar
    answer: 8760
    help: [Jeder Tag hat 24 Stunden., Multipliziere 365 erst mit 20 und dann mit 4.]
    solution: [365 · 20 = 7300, 365 · 4 = 1460, 7300 + 1460 = **8760**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stunden haben 10 Tage?', answer: 240, help: [Nimm die Stunden eines Tages mal 10.], solution: [10 · 24 = **240**] }
  - id: groesstes-produkt
    difficulty: 3
    format: singleChoice
    prompt: Alle Aufgaben bestehen aus den Ziffern 2, 3, 4 und 5. Welche hat das größte Ergebnis?
    correct: 432 · 5
    wrong: [532 · 4, 543 · 2, 542 · 3]
    help: [Ein Überschlag lässt nur zwei Aufgaben übrig., Bei beiden ergeben die Hunderter 2000. Vergleiche den Rest.]
    solution: [543 · 2 = 1086, 542 · 3 = 1626, 532 · 4 = 2128, '**432 · 5** = 2160']
    altRoute: { format: singleChoice, prompt: 'Welches Ergebnis ist größer?', correct: 32 · 5, wrong: [32 · 4], help: ['Wo nimmst du die 32 öfter?'], solution: ['**32 · 5** = 160', 32 · 4 = 128] }
