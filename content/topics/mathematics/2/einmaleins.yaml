title: Einmaleins
order: 6
picture: chocolate-bar
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-malnehmen-verstehen]
acceptedWords: [Siebenerreihe]
generators:
  - name: calculateResult
    difficulty: 1
    count: 5
    parameters:
      ranges: &coreFacts { operator: ·, left: [5, 10, 5], right: [3, 9], result: [15, 90] }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: &twos { operator: ·, left: [3, 9], right: [2, 2], result: [6, 18] } } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: *twos } }
  - { name: hearCalculation, difficulty: 1, count: 2, parameters: { ranges: *coreFacts } }
  - { name: continueCounting, difficulty: 1, rows: [{ starts: [5, 5], step: 5 }, { starts: [25, 25], step: 5 }, { starts: [10, 10], step: 2 }] }
  - name: tapMultiples
    difficulty: 1
    rows: [{ factor: 2, tableName: Zweierreihe }, { factor: 5, tableName: Fünferreihe }, { factor: 10, tableName: Zehnerreihe }]

  - name: calculateResult
    difficulty: 2
    count: 5
    parameters:
      ranges: &derived { operator: ·, left: [6, 9], right: [3, 5], result: [18, 45] }
  - { name: completeSwappedEquation, difficulty: 2, count: 3, parameters: { ranges: *derived } }
  - { name: matchResults, difficulty: 2, count: 2, parameters: { ranges: *derived } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { ranges: *derived, threshold: 30 } }
  - { name: checkEquation, difficulty: 2, rows: [{ isTrue: false }, { isTrue: true }], parameters: { ranges: *derived } }
  - { name: continueCounting, difficulty: 2, rows: [{ starts: [3, 3], step: 3 }, { starts: [8, 8], step: 4 }] }
  - { name: tapMultiples, difficulty: 2, rows: [{ factor: 3, tableName: Dreierreihe }, { factor: 4, tableName: Viererreihe }] }

  - name: calculateResult
    difficulty: 3
    count: 8
    parameters:
      hasFigure: false
      ranges: &large { operator: ·, left: [6, 9], right: [6, 9], result: [36, 81] }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { hasFigure: false, ranges: *large } }
  - { name: findIncorrectEquation, difficulty: 3, count: 2, parameters: { ranges: *large } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: { operator: ·, left: [3, 9], right: [3, 9], result: [24, 42] } } }
  - name: tapMultiples
    difficulty: 3
    rows: [{ factor: 6, tableName: Sechserreihe }, { factor: 7, tableName: Siebenerreihe }, { factor: 8, tableName: Achterreihe }, { factor: 9, tableName: Neunerreihe }]
  - name: selectTermsWithResult
    difficulty: 3
    parameters: { maxDeviation: 5, ranges: { operator: ·, left: [3, 6], right: [4, 10], result: [12, 60] } }
    rows: [{ target: 24 }, { target: 36 }]
exercises:
  - id: raeder-an-fahrraedern
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Räder haben diese 6 Fahrräder zusammen?
    figure: { type: pictureGroups, label: Fahrräder, groups: [{ picture: bicycle, count: 6 }] }
    correct: 12
    wrong: [8, 10, 14]
    help: [Jedes Fahrrad hat 2 Räder., Zeige auf jedes Fahrrad und zähle in Zweierschritten.]
    solution: [Es sind 6 Fahrräder mit je 2 Rädern., 6 · 2 = **12**]
    altRoute: { format: numberInput, prompt: 'Wie viele Räder haben 5 Fahrräder?', figure: { type: pictureGroups, label: Fahrräder, groups: [{ picture: bicycle, count: 5 }] }, answer: 10, help: [Es sind 5 Vorderräder und 5 Hinterräder.], solution: [5 · 2 = **10**] }
  - id: quadrataufgabe
    difficulty: 2
    format: clozeSelect
    prompt: Die Punkte bilden ein Quadrat. Ergänze die Quadrataufgabe.
    figure: { type: dotArray, rowCount: 6, columnCount: 6, splitAfterRow: 5 }
    text: 6 · _ = _
    gaps: [[6, 5, 7], [36, 30, 12]]
    help: [Bei einem Quadrat gibt es so viele Reihen wie Punkte in einer Reihe., Rechne erst die oberen 5 Reihen. Nimm dann die letzte Reihe dazu.]
    solution: [5 · 6 = 30, 30 + 6 = 36, 6 · **6** = **36**]
    altRoute: { format: numberInput, prompt: Rechne zuerst die oberen Reihen., equation: 5 · 6 = _, figure: { type: dotArray, rowCount: 5, columnCount: 6 }, answer: 30, help: [Gehe 6 Fünferschritte.], solution: [5 · 6 = **30**] }
  - id: tage-in-drei-wochen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Tage muss Zoe noch warten?
    figure: { type: text, picture: birthday-cake, isSpoken: true, text: In genau 3 Wochen hat Zoe Geburtstag. Eine Woche hat 7 Tage. }
    answer: 21
    help: [Zoe wartet dreimal 7 Tage., Rechne erst zwei Wochen aus. Nimm dann noch eine Woche dazu.]
    solution: [2 · 7 = 14, 14 + 7 = 21, Zoe muss noch **21** Tage warten.]
    altRoute: { format: numberInput, prompt: 'Wie viele Tage haben 2 Wochen?', figure: { type: dotArray, rowCount: 2, columnCount: 7 }, answer: 14, help: [Verdopple die 7.], solution: [7 + 7 = **14**] }
  - id: kernaufgabe-fuer-neun
    difficulty: 3
    format: singleChoice
    prompt: 'Du weißt: 10 · 7 = 70. Wie rechnest du damit 9 · 7?'
    figure: { type: dotArray, rowCount: 10, columnCount: 7, splitAfterRow: 9 }
    correct: 70 − 7
    wrong: [70 − 1, 70 − 9, 70 + 7]
    help: [Aus 10 Reihen sollen 9 Reihen werden., 'Wie viele Punkte hat die Reihe, die wegfällt?']
    solution: [Eine ganze Reihe mit 7 Punkten fällt weg., '**70 − 7** = 63', 9 · 7 = 63]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte hat die unterste Reihe?', figure: { type: dotArray, rowCount: 10, columnCount: 7, splitAfterRow: 9 }, answer: 7, help: [Sie hat eine andere Farbe.], solution: [Die unterste Reihe hat **7** Punkte.] }
  - id: zahl-in-zwei-reihen
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl sucht die Eule?
    figure: { type: text, picture: owl, isSpoken: true, text: Meine Zahl liegt zwischen 10 und 30. Sie gehört zur Viererreihe und zur Fünferreihe. }
    answer: 20
    help: ['Welche Zahlen der Fünferreihe liegen zwischen 10 und 30?', Sage die Viererreihe auf. Eine dieser Zahlen kommt darin vor.]
    solution: ['Aus der Fünferreihe passen 15, 20 und 25.', 'Nur eine davon gehört zur Viererreihe: 5 · 4 = **20**']
    altRoute: { format: multipleChoice, prompt: 'Welche Zahlen gehören zur Fünferreihe?', correct: [15, 20, 25], wrong: [16, 24], help: [Schau auf die letzte Ziffer.], solution: ['**15, 20 und 25** enden auf 5 oder 0.'] }
  - id: maltabelle
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl fehlt in der Maltabelle?
    figure: &products { type: table, rows: [[·, 2, 4, 8], ['**3**', 6, 12, 24], ['**7**', 14, 28, '?']] }
    answer: 56
    help: [Nimm die Zahl ganz links mit der Zahl ganz oben mal., Von Spalte zu Spalte verdoppelt sich das Ergebnis.]
    solution: [7 · 8 ist das Doppelte von 7 · 4., 28 + 28 = 56, 7 · 8 = **56**]
    altRoute: { format: singleChoice, prompt: 'Welche Aufgabe gehört zum Fragezeichen?', figure: *products, correct: 7 · 8, wrong: [3 · 8, 7 · 4], help: [Gehe vom Fragezeichen ganz nach links und ganz nach oben.], solution: [Links steht die 7 und oben die 8. Die Aufgabe heißt **7 · 8**.] }
  - id: quadratzahlen-finden
    difficulty: 3
    format: multipleChoice
    prompt: Aus 9 Punkten entsteht ein volles Quadrat. Mit welchen Anzahlen geht das auch?
    figure: { type: dotArray, rowCount: 3, columnCount: 3 }
    correct: [16, 25]
    wrong: [12, 20]
    help: [Ein Quadrat ist so hoch wie breit. Du nimmst eine Zahl mit sich selbst mal., Probiere 4 Reihen und 5 Reihen aus.]
    solution: [4 · 4 = **16**, 5 · 5 = **25**, Solche Zahlen heißen Quadratzahlen.]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte hat dieses Quadrat?', figure: { type: dotArray, rowCount: 4, columnCount: 4, splitAfterRow: 2 }, answer: 16, help: [Zähle eine Hälfte und verdopple.], solution: [8 + 8 = **16**] }
