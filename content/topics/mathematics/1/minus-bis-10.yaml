title: Minus bis 10
order: 4
picture: minus
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-plus-bis-10]
generators:
  - name: calculateResult
    difficulty: 1
    count: 6
    parameters:
      ranges: &small { operator: −, left: [3, 7], right: [1, 3], result: [1, 6] }
  - name: chooseTermForPictures
    difficulty: 1
    parameters: { operator: − }
    rows:
      - { plural: Luftballons, picture: balloon, left: 5, right: 2 }
      - { plural: Kekse, picture: cookie, left: 6, right: 2 }
      - { plural: Bananen, picture: banana, left: 4, right: 3 }
      - { plural: Kerzen, picture: candle, left: 7, right: 3 }
      - { plural: Möhren, picture: carrot, left: 8, right: 5 }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: { ranges: *small } }
  - { name: hearCalculation, difficulty: 1, count: 1, parameters: { ranges: *small } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: { operator: −, left: [3, 10], right: [1, 1], result: [2, 9] } } }

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &large { operator: −, left: [8, 10], right: [2, 7], result: [1, 8] }
  - name: chooseInverseEquation
    difficulty: 2
    count: 4
    parameters:
      ranges: &all { operator: −, left: [6, 10], right: [2, 6], result: [2, 7] }
  - { name: checkEquation, difficulty: 2, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: { ranges: *large } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 0, rightStep: 1, ranges: { operator: −, left: [7, 10], right: [1, 2], result: [5, 9] } } }
  - { name: matchResults, difficulty: 2, count: 2, parameters: { ranges: *all } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 5, ranges: *large } }

  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: findStartNumber, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: completeNumberWall, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { hasFigure: false, ranges: *all } }
  - { name: findIncorrectEquation, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: selectTermsWithResult, difficulty: 3, parameters: { ranges: *all, maxDeviation: 1 }, rows: [{ target: 3 }, { target: 4 }] }
exercises:
  - id: eine-erdbeere-essen
    difficulty: 1
    format: singleChoice
    prompt: Du isst eine Erdbeere. Wie viele bleiben übrig?
    figure: &strawberries { type: pictureGroups, label: Erdbeeren, groups: [{ picture: strawberry, count: 5 }] }
    correct: 4
    wrong: [5, 6]
    help: [Decke eine Erdbeere mit dem Finger ab., Zähle die anderen Erdbeeren.]
    solution: [Von 5 Erdbeeren kommt eine weg., 5 − 1 = **4**]
    altRoute: { format: numberInput, prompt: 'Wie viele Erdbeeren sind es am Anfang?', figure: *strawberries, answer: 5, help: [Zeige auf jede Erdbeere.], solution: [Am Anfang sind es **5** Erdbeeren.] }
  - id: zeichen-fuer-wegnehmen
    difficulty: 1
    format: clozeSelect
    prompt: Zwei Schneemänner schmelzen. Welches Zeichen passt?
    figure: &snowmen { type: pictureGroups, label: Schneemänner, groups: [{ picture: snowman, count: 6, crossedOutCount: 2 }] }
    text: 6 _ 2 = 4
    gaps: [[−, +]]
    help: ['Werden es mehr oder weniger Schneemänner?', Suche das Zeichen für das Wegnehmen.]
    solution: [Es werden weniger. Dazu passt minus., 6 **−** 2 = 4]
    altRoute: { format: trueFalse, prompt: Nach dem Schmelzen sind es weniger Schneemänner., figure: *snowmen, answer: true, help: [Die durchgestrichenen Schneemänner sind weg.], solution: [Aus 6 werden 4. Das sind **weniger**.] }
  - id: voegel-fliegen-weg
    difficulty: 2
    format: numberInput
    prompt: Wie viele Vögel sitzen noch im Baum?
    figure: { type: text, picture: deciduous-tree, isSpoken: true, text: Im Baum sitzen 9 Vögel. 4 Vögel fliegen weg. }
    answer: 5
    help: [Zeige 9 Finger., Klappe 4 Finger für die fliegenden Vögel ein.]
    solution: [9 − 4 = 5, Es sitzen noch **5** Vögel im Baum.]
    altRoute: { format: singleChoice, prompt: 'Von 9 Vögeln fliegen 4 weg. Welche Aufgabe passt?', correct: 9 − 4, wrong: [9 + 4], help: [Im Baum werden es weniger.], solution: [Von den 9 Vögeln sind 4 weg. Es passt **9 − 4**.] }
  - id: alle-weg
    difficulty: 2
    format: numberInput
    prompt: Alle Brezeln werden gegessen. Wie viele bleiben?
    equation: 7 − 7 = _
    figure: { type: pictureGroups, label: Brezeln, groups: [{ picture: pretzel, count: 7, crossedOutCount: 7 }] }
    answer: 0
    help: ['Findest du eine Brezel ohne Strich?', 'Welche Zahl schreibst du, wenn nichts übrig ist?']
    solution: [Keine Brezel bleibt übrig., 7 − 7 = **0**]
    altRoute: { format: numberInput, prompt: 'Erst werden 6 Brezeln gegessen. Wie viele bleiben?', figure: { type: pictureGroups, label: Brezeln, groups: [{ picture: pretzel, count: 7, crossedOutCount: 6 }] }, answer: 1, help: [Suche die Brezeln ohne Strich.], solution: [7 − 6 = **1**] }
  - id: rueckwaerts-springen
    difficulty: 2
    format: sequenceRhythm
    prompt: Starte bei 9. Rechne immer minus 2. Tippe die Ergebnisse.
    figure: { type: numberLine, min: 0, max: 10, tickStep: 1, labeledValues: [0, 9], jumps: [{ from: 9, to: 7, label: − 2 }, { from: 7, to: 5, label: − 2 }, { from: 5, to: 3, label: − 2 }] }
    pads: [3, 4, 5, 6, 7, 8]
    answer: [7, 5, 3]
    help: [Bei minus springst du nach links., Zähle rückwärts. Lass dabei immer eine Zahl aus.]
    solution: [9 − 2 = **7**, 7 − 2 = **5**, 5 − 2 = **3**]
    altRoute: { format: numberInput, prompt: Rechne nur den ersten Sprung., equation: 9 − 2 = _, figure: { type: tenFrame, size: 10, counts: [9], crossedOutCount: 2 }, answer: 7, help: [Zähle die Plättchen ohne Strich.], solution: [9 − 2 = **7**] }
  - id: unterschied-hunde-knochen
    difficulty: 3
    format: singleChoice
    prompt: Jeder Hund möchte einen Knochen. Wie viele Knochen fehlen?
    figure: { type: pictureGroups, label: Hunde und Knochen, groups: [{ picture: dog, count: 8 }, { picture: bone, count: 5 }] }
    correct: 3
    wrong: [5, 8, 2]
    help: [Zähle die Hunde und die Knochen., 'Gib in Gedanken jeden Knochen einem Hund. Wie viele Hunde warten noch?']
    solution: [Es sind 8 Hunde und 5 Knochen., 8 − 5 = **3**]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen oben haben unten keinen Partner?', figure: { type: tenFrame, size: 20, counts: [8, 5], isStacked: true }, answer: 3, help: [Schau auf das Ende der oberen Reihe.], solution: [Es bleiben **3** ohne Partner.] }
  - id: zweimal-verschenken
    difficulty: 3
    format: numberInput
    prompt: Wie viele Blumen behält Emil?
    figure: { type: text, picture: tulip, isSpoken: true, text: Emil hat 10 Blumen. Er schenkt Oma 3 und Papa auch 3. }
    answer: 4
    help: [Emil gibt zweimal Blumen weg., Rechne erst 10 − 3. Nimm davon noch einmal 3 weg.]
    solution: [10 − 3 = 7, 7 − 3 = 4, Emil behält **4** Blumen.]
    altRoute: { format: numberInput, prompt: 'Oma bekommt 3 Blumen. Wie viele bleiben?', figure: { type: pictureGroups, label: Blumen, groups: [{ picture: tulip, count: 10, crossedOutCount: 3 }] }, answer: 7, help: [Zähle die Blumen ohne Strich.], solution: [10 − 3 = **7**] }
  - id: aufgabenfamilie
    difficulty: 3
    format: multipleChoice
    prompt: Welche Minusaufgaben passen zu dieser Zahlenmauer?
    figure: { type: numberWall, rows: [[9], [6, 3]] }
    correct: [9 − 3 = 6, 9 − 6 = 3]
    wrong: [6 − 3 = 3, 9 − 4 = 5]
    help: [Jede Zahl der Mauer muss einmal vorkommen., Die Minusaufgaben beginnen mit dem oberen Stein.]
    solution: [Von der 9 nimmst du einen unteren Stein weg. Der andere bleibt., '**9 − 3 = 6**', '**9 − 6 = 3**']
    altRoute: { format: numberInput, prompt: 'Nimm die zweite Farbe weg. Wie viele Plättchen bleiben?', equation: 9 − 3 = _, figure: { type: tenFrame, size: 10, counts: [6, 3] }, answer: 6, help: [Zähle nur die blauen Plättchen.], solution: [9 − 3 = **6**] }
