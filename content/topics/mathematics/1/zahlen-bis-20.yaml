title: Zahlen bis 20
order: 7
picture: abacus
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-zahlen-bis-10, mathematics-1-minus-bis-10]
generators:
  - { name: countCounters, difficulty: 1, count: 5, parameters: { counts: [11, 19] } }
  - { name: checkCounterCount, difficulty: 1, rows: [{ count: 12, claim: 12 }, { count: 16, claim: 15 }, { count: 20, claim: 20 }, { count: 13, claim: 14 }] }
  - { name: hearNumber, difficulty: 1, count: 3, parameters: { numbers: [13, 20] } }
  - { name: continueCounting, difficulty: 1, count: 3, parameters: { starts: [8, 15], step: 1 } }
  - { name: locateOnNumberLine, difficulty: 1, count: 4, parameters: { starts: [10, 10], tickStep: 1 } }

  - { name: readPlaceValues, difficulty: 2, count: 3, parameters: { tens: [1, 1], ones: [2, 9], display: blocks } }
  - { name: findNeighborNumbers, difficulty: 2, count: 4, parameters: { numbers: [10, 18] } }
  - { name: compareNumbers, difficulty: 2, count: 3, parameters: { numbers: [11, 20] } }
  - { name: orderNumbers, difficulty: 2, count: 2, parameters: { numbers: [8, 20], cardCount: 4 } }
  - name: calculateResult
    difficulty: 2
    count: 3
    parameters:
      ranges: &sums { operator: +, left: [11, 16], right: [2, 6], result: [13, 18] }
  - { name: continueCounting, difficulty: 2, count: 3, parameters: { starts: [13, 20], step: -1 } }

  - name: calculateResult
    difficulty: 3
    count: 3
    parameters:
      hasFigure: false
      ranges: &differences { operator: −, left: [15, 20], right: [2, 7], result: [11, 17] }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { ranges: *differences } }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: { operator: +, left: [12, 18], right: [2, 8], result: [20, 20] } } }
  - { name: matchResults, difficulty: 3, count: 1, parameters: { ranges: *sums } }
  - { name: locateOnNumberLine, difficulty: 3, count: 2, parameters: { starts: [10, 10], tickStep: 1, hasCenterLabel: false } }
  - { name: orderNumbers, difficulty: 3, count: 2, parameters: { numbers: [7, 20], cardCount: 5, isDescending: true } }
  - { name: continueCounting, difficulty: 3, rows: [{ starts: [8, 8], step: 2 }, { starts: [9, 9], step: 2 }, { starts: [20, 20], step: -2 }] }
exercises:
  - id: zehn-eier-und-zwei
    difficulty: 1
    format: singleChoice
    prompt: 10 Eier und noch 2. Wie viele sind es?
    figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 10 }, { picture: egg, count: 2 }] }
    correct: 12
    wrong: [11, 20]
    help: [Die große Gruppe musst du nicht zählen., Zähle nach der 10 noch zwei Zahlen weiter.]
    solution: [Nach der 10 kommen 11 und 12., 10 + 2 = **12**]
    altRoute: { format: numberInput, prompt: 'Welche Zahl kommt nach der 10?', figure: { type: tenFrame, size: 20, counts: [10, 1] }, answer: 11, help: [Es ist ein Zehner und ein Einer.], solution: [Nach der 10 kommt die **11**.] }
  - id: zehner-und-einer
    difficulty: 2
    format: clozeSelect
    prompt: Zerlege die 17 in Zehner und Einer.
    figure: { type: baseTenBlocks, tens: 1, ones: 7 }
    text: _ Zehner und _ Einer
    gaps: [[1, 7, 10], [7, 1, 17]]
    help: [Zähle für die Zehner nur die Stangen., Die einzelnen Würfel sind die Einer.]
    solution: [Du siehst eine Stange und 7 Würfel., Die 17 hat **1** Zehner und **7** Einer.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen kommen zur 10 dazu?', equation: 17 = 10 + _, figure: { type: tenFrame, size: 20, counts: [10, 7] }, answer: 7, help: [Zähle die untere Reihe.], solution: [17 = 10 + **7**] }
  - id: kleiner-oder-groesser-als-15
    difficulty: 2
    format: sorting
    prompt: Ist die Zahl kleiner oder größer als 15? Sortiere.
    figure: { type: numberLine, min: 10, max: 20, tickStep: 1, labeledValues: [10, 15, 20] }
    groups: [{ category: kleiner als 15, items: [11, 12, 14] }, { category: größer als 15, items: [16, 19, 20] }]
    help: [Suche jede Zahl am Zahlenstrahl., Links von der 15 liegen die kleineren Zahlen.]
    solution: ['**11, 12 und 14** kommen vor der 15.', '**16, 19 und 20** kommen nach der 15.']
    altRoute: { format: trueFalse, prompt: Die 12 kommt beim Zählen vor der 15., figure: { type: numberLine, min: 10, max: 20, tickStep: 1, labeledValues: [10, 12, 15, 20] }, answer: true, help: [Zähle von 10 aus weiter.], solution: [Die 12 kommt zuerst. Sie ist **kleiner**.] }
  - id: zwischen-12-und-17
    difficulty: 3
    format: multipleChoice
    prompt: Welche Zahlen liegen zwischen 12 und 17?
    figure: { type: numberLine, min: 10, max: 20, tickStep: 1, labeledValues: [12, 17] }
    correct: [13, 16]
    wrong: [11, 18]
    help: [Zähle von 12 bis 17., 'Welche Karten nennst du unterwegs?']
    solution: ['Dazwischen liegen 13, 14, 15 und 16.', Also passen **13** und **16**.]
    altRoute: { format: sequenceRhythm, prompt: Zähle von der 12 aus vier Zahlen weiter., pads: [15, 13, 16, 14], answer: [13, 14, 15, 16], help: [Die Einer werden immer um eins größer.], solution: ['Du zählst **13, 14, 15, 16**.'] }
  - id: nachfolger-ist-20
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl denkt sich die Eule?
    figure: { type: text, picture: owl, isSpoken: true, text: Der Nachfolger meiner Zahl ist 20. }
    answer: 19
    help: [Die 20 kommt direkt nach der gesuchten Zahl., Gehe von der 20 einen Schritt zurück.]
    solution: [20 − 1 = 19, Der Nachfolger von **19** ist 20.]
    altRoute: { format: numberInput, prompt: 'Welche Zahl kommt direkt vor der 10?', equation: '_, 10', answer: 9, help: [Zähle von 10 aus rückwärts.], solution: [Vor der 10 kommt die **9**.] }
  - id: hausnummern
    difficulty: 3
    format: singleChoice
    prompt: Die Hausnummern folgen einer Regel. Welche Nummer fehlt?
    figure: { type: scene, backdrop: street, rows: [[11 @house, 13 @house, 15 @house, '? @house', 19 @house]] }
    correct: 17
    wrong: [16, 18]
    help: ['Wie weit ist es von 11 bis 13?', Gehe von der 15 genauso weit.]
    solution: [Die Nummer wird immer um 2 größer., 15 + 2 = **17**]
    altRoute: { format: numberInput, prompt: 'Wie groß ist der Sprung von Haus zu Haus?', equation: 11 + _ = 13, answer: 2, help: [Zähle von 11 aus weiter.], solution: [11 + **2** = 13] }
