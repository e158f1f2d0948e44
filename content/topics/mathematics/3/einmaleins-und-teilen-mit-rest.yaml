title: Einmaleins und Teilen mit Rest
order: 2
picture: cookie
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-einmaleins, mathematics-2-teilen]
acceptedWords: [Siebenerreihe]
generators:
  - name: calculateResult
    difficulty: 1
    count: 4
    parameters:
      ranges: &products { operator: ·, left: [4, 9], right: [3, 6], result: [12, 54] }
  - name: chooseInverseEquation
    difficulty: 1
    count: 3
    parameters:
      ranges: &quotients { operator: ':', left: [12, 48], right: [3, 6], result: [3, 8] }
  - { name: divideWithRemainder, difficulty: 1, count: 5, parameters: { divisors: [3, 6], quotients: [2, 5], hasFigure: true } }
  - { name: tapMultiples, difficulty: 1, rows: [{ factor: 4, tableName: Viererreihe }, { factor: 6, tableName: Sechserreihe }] }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }], parameters: { ranges: *quotients } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: *products } }

  - name: calculateResult
    difficulty: 2
    count: 3
    parameters:
      hasFigure: false
      ranges: &largeProducts { operator: ·, left: [6, 9], right: [6, 9], result: [36, 81] }
  - { name: divideWithRemainder, difficulty: 2, count: 5, parameters: { divisors: [3, 6], quotients: [5, 9] } }
  - { name: sortByRemainder, difficulty: 2, count: 3, parameters: { divisors: [3, 8], quotients: [3, 9] } }
  - { name: tapMultiples, difficulty: 2, rows: [{ factor: 7, tableName: Siebenerreihe }, { factor: 8, tableName: Achterreihe }] }
  - { name: hearCalculation, difficulty: 2, count: 2, parameters: { ranges: { operator: ':', left: [24, 81], right: [6, 9], result: [4, 9] } } }
  - name: selectTermsWithResult
    difficulty: 2
    parameters: { maxDeviation: 6, ranges: { operator: ·, left: [3, 9], right: [3, 9], result: [12, 81] } }
    rows: [{ target: 24 }, { target: 36 }]

  - { name: divideWithRemainder, difficulty: 3, count: 4, parameters: { divisors: [7, 9], quotients: [5, 9] } }
  - { name: findDividend, difficulty: 3, count: 5, parameters: { divisors: [4, 9], quotients: [4, 9] } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *largeProducts } }
  - { name: findStartNumber, difficulty: 3, count: 2, parameters: { ranges: *largeProducts } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *largeProducts, termCount: 4 } }
exercises:
  - id: spinnenbeine
    difficulty: 1
    format: numberInput
    prompt: Eine Spinne hat 8 Beine. Wie viele Beine haben 4 Spinnen?
    figure: { type: pictureGroups, label: Spinnen, groups: [{ picture: spider, count: 4 }] }
    answer: 32
    help: [Für jede Spinne rechnest du 8 Beine., Rechne erst für 2 Spinnen und verdopple dann.]
    solution: [4 · 8 = 32, 4 Spinnen haben **32** Beine.]
    altRoute: { format: numberInput, prompt: 'Eine Spinne hat 8 Beine. Wie viele Beine haben 2 Spinnen?', answer: 16, help: [Verdopple die 8.], solution: [2 · 8 = **16**] }
  - id: kekse-uebrig
    difficulty: 1
    format: numberInput
    prompt: 3 Kinder teilen 14 Kekse gerecht. Jedes bekommt so viele ganze Kekse wie möglich. Wie viele bleiben übrig?
    figure: { type: pictureGroups, label: Kekse, groups: [{ picture: cookie, count: 14 }] }
    answer: 2
    help: [In jeder Runde verteilst du 3 Kekse., Zähle in Dreierschritten so nah wie möglich an die 14 heran.]
    solution: ['14 : 3 = 4 Rest 2', Jedes Kind bekommt 4 Kekse. **2** Kekse bleiben übrig.]
    altRoute: { format: numberInput, prompt: '3 Kinder bekommen je 4 Kekse. Wie viele Kekse sind verteilt?', figure: { type: dotArray, rowCount: 3, columnCount: 4 }, answer: 12, help: [Jede Reihe gehört einem Kind.], solution: [3 · 4 = **12**] }
  - id: volle-eierkartons
    difficulty: 2
    format: clozeSelect
    prompt: Ein Bauer hat 40 Eier. In jeden Karton passen 6 Eier.
    figure: (Ei) @egg
    text: Er kann _ Kartons ganz füllen. Dann bleiben _ Eier übrig.
    gaps: [[6, 7, 5], [4, 2, 3]]
    help: ['Wie oft passt die 6 in die 40?', Suche in der Sechserreihe die letzte Zahl vor der 40.]
    solution: [6 · 6 = 36, '40 : 6 = **6 Rest 4**']
    altRoute: { format: singleChoice, prompt: 'Welche Zahl gehört zur Sechserreihe?', correct: 36, wrong: [38], help: [Gehe von 30 einen Sechserschritt weiter.], solution: [6 · 6 = **36**] }
  - id: tage-bis-zu-den-ferien
    difficulty: 2
    format: singleChoice
    prompt: In 31 Tagen beginnen die Ferien. Wie lange ist das?
    figure: (Kalender) @spiral-calendar
    correct: 4 Wochen und 3 Tage
    wrong: [3 Wochen und 4 Tage, 4 Wochen und 5 Tage]
    help: [Eine Woche hat 7 Tage., Teile 31 durch 7. Der Rest sind die einzelnen Tage.]
    solution: ['31 : 7 = 4 Rest 3', Das sind **4 Wochen und 3 Tage**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Tage haben 4 Wochen?', figure: { type: dotArray, rowCount: 4, columnCount: 7 }, answer: 28, help: [Jede Reihe ist eine Woche.], solution: [4 · 7 = **28**] }
  - id: stuhlreihen
    difficulty: 2
    format: singleChoice
    prompt: Für das Theater werden 56 Stühle in 7 gleich lange Reihen gestellt. Wie viele stehen in einer Reihe? Wähle die passende Aufgabe.
    figure: (Stuhl) @chair
    correct: '56 : 7'
    wrong: [56 − 7, 56 · 7]
    help: [Alle Stühle werden gleichmäßig auf die Reihen verteilt., 'Welches Rechenzeichen gehört zum Verteilen?']
    solution: [Gleichmäßig verteilen heißt teilen., '**56 : 7** = 8']
    altRoute: { format: numberInput, prompt: '14 Stühle stehen in 7 gleich langen Reihen. Wie viele stehen in einer Reihe?', figure: { type: dotArray, rowCount: 7, columnCount: 2 }, answer: 2, help: [Schau auf die oberste Reihe.], solution: ['14 : 7 = **2**'] }
  - id: boote-fuer-alle
    difficulty: 3
    format: numberInput
    prompt: 26 Kinder wollen Boot fahren. In ein Boot passen 4 Kinder. Wie viele Boote brauchen sie mindestens?
    figure: (Boot) @canoe
    answer: 7
    help: [Teile 26 durch 4. Es bleibt ein Rest., Auch die übrigen Kinder wollen mitfahren.]
    solution: ['26 : 4 = 6 Rest 2', Die 2 übrigen Kinder brauchen noch ein Boot. Es sind **7** Boote.]
    altRoute: { format: numberInput, prompt: 'Es sind 26 Kinder. In 6 Booten sitzen schon je 4 von ihnen. Wie viele warten noch?', answer: 2, help: [Rechne 6 · 4 und ergänze bis 26.], solution: [26 − 24 = **2**] }
  - id: moegliche-reste
    difficulty: 3
    format: multipleChoice
    prompt: Du teilst eine Zahl durch 5. Welche Reste können dabei bleiben?
    correct: [1, 3, 4]
    wrong: [5, 7]
    help: ['Stell dir vor, du legst Plättchen in Fünfergruppen.', 'Aus welchen Resten könntest du noch eine ganze Gruppe legen?']
    solution: [Aus 5 oder 7 Plättchen lässt sich noch eine Fünfergruppe legen., 'Der Rest ist immer kleiner als 5. Es passen **1, 3 und 4**.']
    altRoute: { format: trueFalse, prompt: Aus 7 Plättchen kannst du noch eine Fünfergruppe legen., figure: { type: tenFrame, size: 10, counts: [7] }, answer: true, help: [Zähle 5 Plättchen ab.], solution: [7 = 5 + 2. Eine **Fünfergruppe** passt noch.] }
  - id: rest-zu-gross
    difficulty: 3
    format: singleChoice
    prompt: Tom teilt 38 durch 6 und erhält 5 Rest 8. Was sagst du ihm?
    correct: Die 6 passt noch einmal hinein.
    wrong: [Die 6 passt nur viermal hinein., Die Rechnung ist so fertig.]
    help: [Vergleiche Toms Rest mit der 6., 'Lässt sich aus 8 Plättchen eine Sechsergruppe legen?']
    solution: [Der Rest 8 ist größer als 6. **Die 6 passt noch einmal hinein.**, '38 : 6 = 6 Rest 2']
    altRoute: { format: trueFalse, prompt: 6 · 6 ist kleiner als 38., figure: { type: dotArray, rowCount: 6, columnCount: 6 }, answer: true, help: [Rechne zu 5 · 6 noch 6 dazu.], solution: [6 · 6 = 36. Das ist **kleiner** als 38.] }
  - id: murmelraetsel
    difficulty: 3
    format: numberInput
    prompt: Wie viele Murmeln hat Nele?
    figure: { type: text, isSpoken: true, text: 'Nele hat mehr als 20 und weniger als 30 Murmeln. Legt sie Fünfergruppen, bleiben 3 übrig. Legt sie Vierergruppen, bleibt keine übrig.' }
    answer: 28
    help: ['Welche Zahlen der Viererreihe liegen zwischen 20 und 30?', Teile diese Zahlen durch 5 und schau auf den Rest.]
    solution: [Zur Viererreihe gehören 24 und 28., '24 : 5 = 4 Rest 4', '28 : 5 = 5 Rest 3', Nele hat **28** Murmeln.]
    altRoute: { format: multipleChoice, prompt: 'Welche Zahlen gehören zur Viererreihe?', correct: [24, 28], wrong: [22, 26], help: [Zähle von 20 in Viererschritten weiter.], solution: [6 · 4 = **24**, 7 · 4 = **28**] }
