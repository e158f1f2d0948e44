title: Plus über den Zehner
order: 9
picture: kangaroo
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-zahlen-zerlegen, mathematics-1-zahlen-bis-20]
generators:
  - name: calculateResult
    difficulty: 1
    count: 5
    parameters:
      ranges: &nearTen { operator: +, left: [8, 9], right: [2, 6], result: [11, 15] }
  - { name: splitAtTen, difficulty: 1, count: 4, parameters: { ranges: *nearTen } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *nearTen } }
  - { name: tapJumpTargets, difficulty: 1, count: 3, parameters: { ranges: *nearTen } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: { operator: +, left: [10, 10], right: [2, 9], result: [12, 19] } } }

  - name: calculateResult
    difficulty: 2
    count: 3
    parameters:
      ranges: &farFromTen { operator: +, left: [5, 7], right: [4, 9], result: [11, 16] }
  - { name: splitAtTen, difficulty: 2, count: 3, parameters: { ranges: *farFromTen } }
  - name: completeNumberWall
    difficulty: 2
    count: 3
    parameters:
      ranges: &all { operator: +, left: [5, 9], right: [4, 9], result: [11, 17] }
  - { name: completeSwappedEquation, difficulty: 2, count: 3, parameters: { ranges: { operator: +, left: [2, 4], right: [7, 9], result: [11, 13] } } }
  - { name: hearCalculation, difficulty: 2, count: 2, parameters: { ranges: *all } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 10, ranges: { operator: +, left: [4, 8], right: [2, 6], result: [8, 13] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 0, rightStep: 1, ranges: { operator: +, left: [6, 8], right: [2, 4], result: [10, 10] } } }

  - { name: calculateResult, difficulty: 3, count: 4, parameters: { hasFigure: false, ranges: *all } }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { hasFigure: false, ranges: *all } }
  - { name: completeTallNumberWall, difficulty: 3, count: 3, parameters: { baseStones: [3, 5], maxTop: 19, missingStone: top } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *all } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: selectTermsWithResult, difficulty: 3, parameters: { ranges: *all, maxDeviation: 1 }, rows: [{ target: 12 }, { target: 13 }, { target: 15 }] }
exercises:
  - id: eierkarton-fuellen
    difficulty: 1
    format: singleChoice
    prompt: Packe 10 dieser Eier ein. Wie viele bleiben übrig?
    figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 9 }, { picture: egg, count: 4 }] }
    correct: 3
    wrong: [4, 1]
    help: [In der großen Gruppe liegen 9 Eier., 'Fülle sie aus der kleinen Gruppe bis 10 auf. Was bleibt dort?']
    solution: [9 + 1 = 10. Ein Ei aus der kleinen Gruppe wird mit eingepackt., 4 − 1 = **3**]
    altRoute: { format: numberInput, prompt: 'Wie viele Plätze sind im Zehnerfeld noch frei?', figure: { type: tenFrame, size: 10, counts: [9] }, answer: 1, help: [Suche die leeren Felder.], solution: [9 + **1** = 10] }
  - id: sechs-und-fuenf-wuerfeln
    difficulty: 1
    format: numberInput
    prompt: Wie viele Punkte zeigen beide Würfel zusammen?
    figure: { type: dice, values: [5, 6] }
    answer: 11
    help: [Die 6 ist eins mehr als 5., Rechne 5 + 5 und dann noch eins dazu.]
    solution: [5 + 5 = 10, 10 + 1 = **11**]
    altRoute: { format: numberInput, prompt: Rechne zuerst diese Würfel zusammen., figure: { type: dice, values: [5, 5] }, answer: 10, help: [Denke an beide Hände.], solution: [5 + 5 = **10**] }
  - id: enten-am-teich
    difficulty: 2
    format: numberInput
    prompt: Wie viele Enten sind es zusammen?
    figure: { type: text, picture: duck, isSpoken: true, text: 7 Enten schwimmen im Teich. 5 Enten sitzen am Ufer. }
    answer: 12
    help: [Die Enten am Ufer zählen auch mit. Rechne 7 + 5., { text: Fülle zuerst den Zehner auf., figure: { type: tenFrame, size: 20, counts: [7, 5] } }]
    solution: [7 + 3 = 10, 10 + 2 = 12, Es sind **12** Enten.]
    altRoute: { format: numberInput, prompt: 'Wie viele Enten fehlen im Teich bis 10?', figure: { type: pictureGroups, label: Enten, groups: [{ picture: duck, count: 7 }] }, answer: 3, help: [Zähle von 7 aus weiter.], solution: [7 + **3** = 10] }
  - id: tore-im-spiel
    difficulty: 2
    format: trueFalse
    prompt: Nuri hat mehr als 10 Tore geschossen.
    figure: { type: text, picture: soccer-ball, isSpoken: true, text: Nuri schießt erst 6 Tore und dann noch 7. }
    answer: true
    help: ['Wie viele Tore fehlen von 6 bis 10?', 'Kommt Nuri mit den 7 neuen Toren über die 10?']
    solution: [6 + 7 = 13, 13 ist **mehr** als 10.]
    altRoute: { format: numberInput, prompt: 'Jedes Plättchen ist ein Tor. Wie viele sind es?', figure: { type: tenFrame, size: 20, counts: [6, 7] }, answer: 13, help: [Die obere Reihe hat 10 Plättchen.], solution: [10 + 3 = **13**] }
  - id: trick-mit-der-neun
    difficulty: 3
    format: singleChoice
    prompt: 6 + 10 = 16. Wie rechnest du damit 6 + 9?
    figure: { type: numberLine, min: 6, max: 16, labeledValues: [6, 16], jumps: [{ from: 6, to: 16, label: + 10 }] }
    correct: 16 − 1
    wrong: [16 + 1, 16 − 9]
    help: [Vergleiche die 9 mit der 10., Der Sprung im Bild ist ein bisschen zu weit.]
    solution: [9 ist eins weniger als 10., '**16 − 1** = 15', 6 + 9 = 15]
    altRoute: { format: numberInput, prompt: 'Um wie viel ist 9 kleiner als 10?', figure: { type: tenFrame, size: 10, counts: [9] }, answer: 1, help: [Zähle die leeren Felder.], solution: [10 − **1** = 9] }
  - id: drei-zahlen-geschickt
    difficulty: 3
    format: numberInput
    prompt: Rechne geschickt. Wie viele Punkte sind es zusammen?
    figure: { type: dice, values: [6, 5, 4] }
    answer: 15
    help: [Zwei Würfel ergeben zusammen genau 10., Rechne danach den übrigen Würfel dazu.]
    solution: [6 + 4 = 10, 10 + 5 = **15**]
    altRoute: { format: singleChoice, prompt: 'Welche zwei Würfel ergeben zusammen 10?', figure: { type: dice, values: [6, 5, 4] }, correct: 6 und 4, wrong: [5 und 4], help: [Ergänze den größeren Würfel bis 10.], solution: ['**6 + 4** = 10'] }
  - id: zwei-zahlen-ergeben-14
    difficulty: 3
    format: tapImage
    prompt: Zwei Zahlen ergeben zusammen 14. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[9, 6, 7, 8]] }
    answer: [6, 8]
    help: [Wähle eine Zahl und ergänze bis 14., Zur 9 fehlt die 5. Die gibt es hier nicht.]
    solution: [8 + 2 = 10, 10 + 4 = 14, '**8 + 6** = 14']
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen kommen zur 8 dazu?', equation: 8 + _ = 14, figure: { type: tenFrame, size: 20, counts: [8, 6] }, answer: 6, help: [Zähle die zweite Farbe in beiden Reihen.], solution: [8 + **6** = 14] }
