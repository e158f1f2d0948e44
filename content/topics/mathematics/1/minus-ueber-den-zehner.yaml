title: Minus über den Zehner
order: 10
picture: crab
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-minus-bis-10, mathematics-1-plus-ueber-den-zehner]
generators:
  - name: calculateResult
    difficulty: 1
    count: 5
    parameters:
      ranges: &nearTen { operator: −, left: [11, 13], right: [2, 6], result: [5, 9] }
  - { name: splitAtTen, difficulty: 1, count: 4, parameters: { ranges: *nearTen } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *nearTen } }
  - { name: tapJumpTargets, difficulty: 1, count: 3, parameters: { ranges: *nearTen } }
  - name: chooseTermForPictures
    difficulty: 1
    parameters: { operator: − }
    rows: [{ plural: Äpfel, picture: green-apple, left: 11, right: 3 }, { plural: Sterne, picture: star, left: 12, right: 4 }]

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &farFromTen { operator: −, left: [14, 17], right: [5, 9], result: [5, 9] }
  - { name: splitAtTen, difficulty: 2, count: 3, parameters: { ranges: *farFromTen } }
  - name: chooseInverseEquation
    difficulty: 2
    count: 3
    parameters:
      ranges: &all { operator: −, left: [11, 17], right: [4, 9], result: [3, 9] }
  - { name: matchResults, difficulty: 2, count: 2, parameters: { ranges: *all } }
  - { name: hearCalculation, difficulty: 2, count: 2, parameters: { ranges: *nearTen } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 10, ranges: { operator: −, left: [13, 18], right: [3, 8], result: [7, 13] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 0, rightStep: 1, ranges: { operator: −, left: [13, 16], right: [2, 5], result: [11, 11] } } }

  - { name: calculateResult, difficulty: 3, count: 4, parameters: { hasFigure: false, ranges: *all } }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: findStartNumber, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: completeNumberWall, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { hasFigure: false, ranges: *all } }
  - { name: findIncorrectEquation, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: selectTermsWithResult, difficulty: 3, parameters: { ranges: *all, maxDeviation: 1 }, rows: [{ target: 6 }, { target: 8 }] }
exercises:
  - id: zurueck-zur-zehn
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Plättchen müssen weg, damit 10 bleiben?
    figure: { type: tenFrame, size: 20, counts: [14] }
    correct: 4
    wrong: [6, 5]
    help: [Die volle obere Reihe bleibt liegen., Zähle die Plättchen in der unteren Reihe.]
    solution: [Die 14 besteht aus 10 und 4., 14 − **4** = 10]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen liegen in der oberen Reihe?', figure: { type: tenFrame, size: 20, counts: [10, 4] }, answer: 10, help: [Es sind zwei Fünfer.], solution: [Oben liegen **10** Plättchen.] }
  - id: zwei-ballons-platzen
    difficulty: 1
    format: numberInput
    prompt: Von 11 Luftballons platzen 2. Wie viele bleiben?
    figure: { type: pictureGroups, label: Luftballons, groups: [{ picture: balloon, count: 11, crossedOutCount: 2 }] }
    answer: 9
    help: [Lass die Luftballons nacheinander platzen., Nach dem ersten Knall sind es noch 10.]
    solution: [11 − 1 = 10, 10 − 1 = **9**]
    altRoute: { format: numberInput, prompt: 'Von 11 Luftballons platzt einer. Wie viele bleiben?', figure: { type: pictureGroups, label: Luftballons, groups: [{ picture: balloon, count: 11, crossedOutCount: 1 }] }, answer: 10, help: [Zähle eine Zahl zurück.], solution: [11 − 1 = **10**] }
  - id: pferd-frisst
    difficulty: 2
    format: numberInput
    prompt: Wie viele Möhren bleiben übrig?
    figure: { type: text, picture: horse, isSpoken: true, text: Im Eimer sind 13 Möhren. Das Pferd frisst 5 davon. }
    answer: 8
    help: [Es werden weniger Möhren. Rechne 13 − 5., { text: Nimm zuerst die untere Reihe weg., figure: { type: tenFrame, size: 20, counts: [13], crossedOutCount: 5 } }]
    solution: [13 − 3 = 10, 10 − 2 = 8, Es bleiben **8** Möhren.]
    altRoute: { format: numberInput, prompt: 'Das Pferd frisst zuerst 3 Möhren. Wie viele bleiben?', figure: { type: pictureGroups, label: Möhren, groups: [{ picture: carrot, count: 13, crossedOutCount: 3 }] }, answer: 10, help: [Zähle die Möhren ohne Strich.], solution: [13 − 3 = **10**] }
  - id: aufzug-abwaerts
    difficulty: 2
    format: clozeSelect
    prompt: Wo hält der Aufzug? Ergänze die Rechnung.
    figure: { type: text, picture: office-building, isSpoken: true, text: Der Aufzug steht im 15. Stock. Er fährt 6 Stockwerke nach unten. }
    text: 15 _ 6 = _
    gaps: [[−, +], [9, 11, 8]]
    help: ['Werden die Nummern nach unten größer oder kleiner?', Fahre zuerst bis zum 10. Stock.]
    solution: [15 − 5 = 10, 10 − 1 = 9, 15 **−** 6 = **9**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stockwerke sind es von 15 bis 10?', equation: 15 − _ = 10, answer: 5, help: [Schau auf die Einer der 15.], solution: [15 − **5** = 10] }
  - id: altersunterschied
    difficulty: 3
    format: numberInput
    prompt: Wie viele Jahre ist Deniz älter als Lotta?
    figure: { type: text, picture: birthday-cake, isSpoken: true, text: Deniz ist 12 Jahre alt. Lotta ist 7. }
    answer: 5
    help: [Gesucht ist der Unterschied zwischen 7 und 12., Ergänze von 7 bis 10 und dann bis 12.]
    solution: [7 + 3 = 10, 10 + 2 = 12, 'Beide Sprünge: 3 + 2 = 5', Deniz ist **5** Jahre älter.]
    altRoute: { format: numberInput, prompt: 'Lotta ist 7. In wie vielen Jahren ist sie 10?', figure: { type: tenFrame, size: 10, counts: [7] }, answer: 3, help: [Zähle die leeren Felder.], solution: [7 + **3** = 10] }
  - id: trick-minus-neun
    difficulty: 3
    format: singleChoice
    prompt: 15 − 10 = 5. Wie rechnest du damit 15 − 9?
    figure: { type: numberLine, min: 5, max: 15, labeledValues: [5, 15], jumps: [{ from: 15, to: 5, label: − 10 }] }
    correct: 5 + 1
    wrong: [5 − 1, 5 + 9]
    help: ['Wurde im Bild zu viel oder zu wenig weggenommen?', 'Was zu viel weg ist, legst du zurück.']
    solution: [Bei minus 10 nimmst du eins zu viel weg., '**5 + 1** = 6', 15 − 9 = 6]
    altRoute: { format: trueFalse, prompt: 'Wenn du weniger wegnimmst, bleibt mehr übrig.', figure: { type: tenFrame, size: 20, counts: [15], crossedOutCount: 9 }, answer: true, help: [Denke an Kekse auf einem Teller.], solution: [Bei minus 9 bleibt eins **mehr** als bei minus 10.] }
  - id: unterschied-drei
    difficulty: 3
    format: tapImage
    prompt: Zwei Zahlen haben den Unterschied 3. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[4, 9, 12, 16]] }
    answer: [9, 12]
    help: [Rechne zu jeder Zahl 3 dazu., 'Bei welcher Zahl landest du genau auf einer anderen Zahl im Bild?']
    solution: [9 + 3 = 12, '**12 − 9** = 3']
    altRoute: { format: numberInput, prompt: Gehe von der 12 drei Schritte zurück., equation: 12 − 3 = _, figure: { type: tenFrame, size: 20, counts: [12], crossedOutCount: 3 }, answer: 9, help: [Zähle die Plättchen ohne Strich.], solution: [12 − 3 = **9**] }
