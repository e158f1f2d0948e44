title: Plus bis 100
order: 2
picture: plus
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-zahlen-bis-100, mathematics-1-plus-ueber-den-zehner]
generators:
  - name: calculateResult
    difficulty: 1
    count: 4
    parameters:
      ranges: &ones { operator: +, left: [21, 96], right: [2, 7], result: [23, 100], crossesTen: false }
  - name: changeBlockNumber
    difficulty: 1
    count: 4
    parameters:
      ranges: &tens { operator: +, left: [21, 69], right: [10, 40, 10], result: [31, 100] }
  - { name: tapResultInChart, difficulty: 1, count: 3, parameters: { ranges: *tens } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *ones } }
  - name: completeNumberWall
    difficulty: 1
    count: 3
    parameters:
      ranges: &wholeTens { operator: +, left: [20, 70, 10], right: [20, 50, 10], result: [40, 90] }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: *wholeTens } }
  - { name: hearCalculation, difficulty: 1, count: 1, parameters: { ranges: *wholeTens } }

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &acrossTen { operator: +, left: [24, 89], right: [4, 9], result: [31, 99], crossesTen: true }
  - { name: splitAtTen, difficulty: 2, count: 3, parameters: { ranges: *acrossTen } }
  - name: tapJumpTargets
    difficulty: 2
    count: 3
    parameters:
      ranges: &twoDigits { operator: +, left: [21, 67], right: [12, 46], result: [35, 99], crossesTen: false }
  - { name: completeNumberWall, difficulty: 2, count: 2, parameters: { ranges: *twoDigits } }
  - { name: compareTermWithNumber, difficulty: 2, count: 2, parameters: { ranges: *twoDigits } }
  - { name: completeSwappedEquation, difficulty: 2, count: 2, parameters: { ranges: { operator: +, left: [3, 8], right: [34, 88], result: [40, 99] } } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 50, ranges: { operator: +, left: [38, 48], right: [3, 9], result: [45, 56] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 10, rightStep: 0, ranges: { operator: +, left: [15, 49], right: [5, 9], result: [21, 60], crossesTen: true } } }

  - name: calculateResult
    difficulty: 3
    count: 2
    parameters:
      hasFigure: false
      ranges: &regrouping { operator: +, left: [24, 69], right: [14, 48], result: [41, 99], crossesTen: true }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: *regrouping } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *regrouping } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *regrouping } }
  - { name: completeTallNumberWall, difficulty: 3, count: 3, parameters: { baseStones: [6, 28], maxTop: 100, missingStone: top } }
  - { name: deriveFromNeighborEquation, difficulty: 3, count: 2, parameters: { ranges: { operator: +, left: [23, 58], right: [20, 40, 10], result: [43, 98] } } }
  - name: selectTermsWithResult
    difficulty: 3
    parameters: { maxDeviation: 10, ranges: { operator: +, left: [21, 69], right: [12, 48], result: [33, 100] } }
    rows: [{ target: 64 }, { target: 72 }, { target: 90 }]
exercises:
  - id: sticker-geschenkt
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Sticker hat Elif jetzt? Wähle die passende Aufgabe.
    figure: { type: text, picture: glowing-star, isSpoken: true, text: Elif hat 40 Sticker. Ihr Opa schenkt ihr noch 20 Sticker. }
    correct: 40 + 20
    wrong: [40 − 20, 40 + 2]
    help: ['Hat Elif nach dem Geschenk mehr oder weniger Sticker?', Suche die Aufgabe mit beiden Zahlen aus der Geschichte.]
    solution: [Elif bekommt Sticker dazu. Darum rechnest du plus., '**40 + 20** = 60']
    altRoute: { format: trueFalse, prompt: 'Wenn Elif Sticker geschenkt bekommt, hat sie mehr als vorher.', answer: true, help: ['Stell dir vor, du klebst neue Sticker in dein Heft.'], solution: [Es kommen Sticker dazu. Also werden es **mehr**.] }
  - id: kinder-im-bus
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder sind jetzt im Bus?
    figure: { type: text, picture: bus, isSpoken: true, text: Im Schulbus sitzen 27 Kinder. Am Markt steigen noch 8 Kinder ein. }
    answer: 35
    help: [Es kommen Kinder dazu. Rechne 27 + 8., Rechne zuerst bis zur 30 und dann weiter.]
    solution: [27 + 3 = 30, 30 + 5 = 35, Jetzt sind **35** Kinder im Bus.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kinder fehlen von 27 bis 30?', equation: 27 + _ = 30, answer: 3, help: [Denke an die kleine Aufgabe von 7 bis 10.], solution: [27 + **3** = 30] }
  - id: kastanien-zusammen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kastanien haben beide zusammen?
    figure: { type: text, picture: chestnut, isSpoken: true, text: Jonas sammelt 24 Kastanien. Amira sammelt 10 Kastanien mehr als Jonas. }
    answer: 58
    help: ['Finde zuerst heraus, wie viele Kastanien Amira hat.', Rechne dann die Kastanien von Jonas und Amira zusammen.]
    solution: ['Amira: 24 + 10 = 34', 'Beide: 24 + 34 = 58', Zusammen haben sie **58** Kastanien.]
    altRoute: { format: numberInput, prompt: 'Jonas hat 24 Kastanien, Amira hat 10 mehr. Wie viele hat Amira?', figure: (Kastanie) @chestnut, answer: 34, help: [Lege zur 24 einen Zehner dazu.], solution: [24 + 10 = **34**] }
  - id: geschickt-rechnen
    difficulty: 3
    format: tapImage
    prompt: Zwei Zahlen ergeben zusammen eine Zehnerzahl. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[26, 19, 14, 35]] }
    answer: [26, 14]
    help: [Schau nur auf die Einer., 'Welche Einer ergeben zusammen 10?']
    solution: ['Die Einer passen zusammen: 6 + 4 = 10', '**26** + **14** = 40']
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt von 6 bis 10?', equation: 6 + _ = 10, figure: { type: tenFrame, size: 10, counts: [6] }, answer: 4, help: [Zähle die leeren Felder.], solution: [6 + **4** = 10] }
