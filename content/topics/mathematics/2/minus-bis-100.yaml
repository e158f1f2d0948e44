title: Minus bis 100
order: 3
picture: minus
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-zahlen-bis-100, mathematics-1-minus-ueber-den-zehner]
generators:
  - name: calculateResult
    difficulty: 1
    count: 4
    parameters:
      ranges: &ones { operator: −, left: [24, 99], right: [2, 7], result: [21, 97], crossesTen: false }
  - name: changeBlockNumber
    difficulty: 1
    count: 3
    parameters:
      ranges: &tens { operator: −, left: [41, 89], right: [10, 40, 10], result: [11, 89] }
  - { name: changeBlockNumber, difficulty: 1, count: 2, parameters: { ranges: *ones } }
  - { name: tapResultInChart, difficulty: 1, count: 4, parameters: { ranges: *tens } }
  - name: checkEquation
    difficulty: 1
    rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }]
    parameters:
      ranges: &wholeTens { operator: −, left: [50, 100, 10], right: [20, 60, 10], result: [30, 80] }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: *wholeTens } }
  - { name: hearCalculation, difficulty: 1, count: 1, parameters: { ranges: *wholeTens } }

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &acrossTen { operator: −, left: [31, 96], right: [4, 9], result: [22, 89], crossesTen: true }
  - { name: splitAtTen, difficulty: 2, count: 3, parameters: { ranges: *acrossTen } }
  - { name: chooseInverseEquation, difficulty: 2, count: 3, parameters: { ranges: *acrossTen } }
  - name: tapJumpTargets
    difficulty: 2
    count: 3
    parameters:
      ranges: &twoDigits { operator: −, left: [45, 99], right: [12, 46], result: [11, 87], crossesTen: false }
  - { name: completeNumberWall, difficulty: 2, count: 2, parameters: { ranges: *twoDigits } }
  - { name: compareTermWithNumber, difficulty: 2, count: 2, parameters: { ranges: *twoDigits } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 60, ranges: { operator: −, left: [62, 72], right: [3, 9], result: [54, 65] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 1, parameters: { leftStep: 0, rightStep: 2, ranges: { operator: −, left: [41, 85], right: [2, 3], result: [38, 83] } } }

  - name: calculateResult
    difficulty: 3
    count: 2
    parameters:
      hasFigure: false
      ranges: &regrouping { operator: −, left: [51, 96], right: [14, 48], result: [13, 79], crossesTen: true }
  - { name: findMissingChange, difficulty: 3, count: 2, parameters: { ranges: *regrouping } }
  - { name: findStartNumber, difficulty: 3, count: 2, parameters: { ranges: *regrouping } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *regrouping } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *regrouping } }
  - { name: checkEquation, difficulty: 3, rows: [{ isTrue: false }, { isTrue: true }], parameters: { ranges: *regrouping } }
  - { name: completeTallNumberWall, difficulty: 3, count: 2, parameters: { baseStones: [6, 28], maxTop: 100, missingStone: base } }
  - { name: deriveFromNeighborEquation, difficulty: 3, count: 2, parameters: { ranges: { operator: −, left: [53, 97], right: [20, 40, 10], result: [13, 77] } } }
  - { name: selectTermsWithResult, difficulty: 3, parameters: { maxDeviation: 10, ranges: *regrouping }, rows: [{ target: 36 }] }
exercises:
  - id: brezeln-verkauft
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Brezeln bleiben übrig? Wähle die passende Aufgabe.
    figure: { type: text, picture: pretzel, isSpoken: true, text: Die Bäckerin hat 50 Brezeln. Sie verkauft 30 davon. }
    correct: 50 − 30
    wrong: [50 + 30, 50 − 3]
    help: ['Liegen nach dem Verkauf mehr oder weniger Brezeln im Korb?', Suche die Aufgabe mit beiden Zahlen aus der Geschichte.]
    solution: [Die verkauften Brezeln sind weg. Darum rechnest du minus., '**50 − 30** = 20']
    altRoute: { format: trueFalse, prompt: Nach dem Verkauf hat die Bäckerin mehr Brezeln als vorher., figure: (Brezel) @pretzel, answer: false, help: [Die Leute nehmen ihre Brezeln mit nach Hause.], solution: [Es gehen Brezeln weg. Also werden es **weniger**.] }
  - id: luftballons-platzen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Luftballons sind noch ganz?
    figure: { type: text, picture: balloon, isSpoken: true, text: Beim Schulfest hängen 43 Luftballons am Zaun. 6 davon platzen. }
    answer: 37
    help: [Es werden weniger Luftballons. Rechne 43 − 6., Gehe zuerst zurück bis zur 40 und dann weiter.]
    solution: [43 − 3 = 40, 40 − 3 = 37, Es sind noch **37** Luftballons ganz.]
    altRoute: { format: numberInput, prompt: 'Von 43 Luftballons platzen zuerst 3. Wie viele bleiben?', figure: { type: baseTenBlocks, tens: 4, ones: 3 }, answer: 40, help: [Nimm alle Einer weg.], solution: [43 − 3 = **40**] }
  - id: seiten-bis-zum-ende
    difficulty: 3
    format: numberInput
    prompt: Wie viele Seiten muss Milan noch lesen?
    figure: { type: text, picture: open-book, isSpoken: true, text: Das Buch hat 64 Seiten. Milan liest am Montag 20 Seiten und am Dienstag 15 Seiten. }
    answer: 29
    help: [Ziehe zuerst die Seiten vom Montag ab., 'Ziehe danach die Seiten vom Dienstag ab: erst 10, dann 5.']
    solution: ['Nach dem Montag: 64 − 20 = 44', 'Nach dem Dienstag: 44 − 15 = 29', Milan muss noch **29** Seiten lesen.]
    altRoute: { format: numberInput, prompt: 'Von 64 Seiten sind 20 gelesen. Wie viele fehlen noch?', figure: { type: baseTenBlocks, tens: 6, ones: 4 }, answer: 44, help: [Decke zwei Zehnerstangen ab.], solution: [64 − 20 = **44**] }
  - id: rechentrick-minus-29
    difficulty: 3
    format: singleChoice
    prompt: Nora rechnet 75 − 29. Sie springt 30 zurück. Wie geht es weiter?
    figure: { type: numberLine, min: 45, max: 75, labeledValues: [45, 75], jumps: [{ from: 75, to: 45, label: − 30 }] }
    correct: 45 + 1
    wrong: [45 − 1, 45 − 9]
    help: ['Hat Nora zu viel oder zu wenig weggenommen?', 'Was sie zu viel weggenommen hat, muss sie zurückgeben.']
    solution: [Nora hat 30 statt 29 weggenommen. Das ist eins zu viel., '**45 + 1** = 46', 75 − 29 = 46]
    altRoute: { format: numberInput, prompt: 'Um wie viel ist 30 größer als 29?', equation: 29 + _ = 30, answer: 1, help: [Zähle von 29 aus weiter.], solution: [29 + **1** = 30] }
