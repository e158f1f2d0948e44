title: Plus bis 10
order: 3
picture: plus
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-zahlen-zerlegen]
generators:
  - name: calculateResult
    difficulty: 1
    count: 6
    parameters:
      ranges: &small { operator: +, left: [2, 5], right: [1, 3], result: [3, 8] }
  - name: chooseTermForPictures
    difficulty: 1
    parameters: { operator: + }
    rows:
      - { plural: Enten, picture: duck, left: 3, right: 2 }
      - { plural: Erdbeeren, picture: strawberry, left: 4, right: 3 }
      - { plural: Autos, picture: automobile, left: 2, right: 2 }
      - { plural: Tulpen, picture: tulip, left: 5, right: 4 }
      - { plural: Fische, picture: fish, left: 2, right: 4 }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *small } }
  - { name: hearCalculation, difficulty: 1, count: 1, parameters: { ranges: *small } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: { operator: +, left: [2, 9], right: [1, 1], result: [3, 10] } } }

  - name: completeNumberWall
    difficulty: 2
    count: 4
    parameters:
      ranges: &all { operator: +, left: [2, 8], right: [2, 6], result: [5, 10] }
  - { name: completeSwappedEquation, difficulty: 2, count: 4, parameters: { ranges: { operator: +, left: [1, 3], right: [4, 7], result: [5, 8] } } }
  - { name: calculateResult, difficulty: 2, count: 3, parameters: { ranges: { operator: +, left: [3, 8], right: [2, 6], result: [9, 10] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 0, rightStep: 1, ranges: { operator: +, left: [3, 6], right: [1, 1], result: [4, 7] } } }
  - { name: matchResults, difficulty: 2, count: 2, parameters: { ranges: *all } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 7, ranges: { operator: +, left: [2, 7], right: [2, 4], result: [4, 10] } } }

  - { name: findMissingChange, difficulty: 3, count: 4, parameters: { ranges: *all } }
  - { name: compareTermWithNumber, difficulty: 3, count: 3, parameters: { hasFigure: false, ranges: &toEight { operator: +, left: [2, 6], right: [2, 6], result: [5, 8] } } }
  - { name: completeTallNumberWall, difficulty: 3, count: 3, parameters: { baseStones: [1, 4], maxTop: 10, missingStone: top } }
  - { name: findIncorrectEquation, difficulty: 3, count: 2, parameters: { ranges: *toEight } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: *all } }
  - { name: selectTermsWithResult, difficulty: 3, parameters: { ranges: *all, maxDeviation: 1 }, rows: [{ target: 7 }, { target: 8 }, { target: 9 }] }
exercises:
  - id: zwei-wuerfel
    difficulty: 1
    format: numberInput
    prompt: Wie viele Punkte hast du zusammen gewürfelt?
    equation: 4 + 2 = _
    figure: { type: dice, values: [4, 2] }
    answer: 6
    help: [Der erste Würfel zeigt 4 Punkte., Zähle beim zweiten Würfel von dort aus weiter.]
    solution: [Nach der 4 kommen 5 und 6., 4 + 2 = **6**]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte sind es hier zusammen?', figure: { type: dice, values: [4, 1] }, answer: 5, help: [Es ist ein Punkt mehr als 4.], solution: [4 + 1 = **5**] }
  - id: noch-ein-pinguin
    difficulty: 1
    format: singleChoice
    prompt: Ein Pinguin kommt noch dazu. Wie viele sind es dann?
    figure: &penguins { type: pictureGroups, label: Pinguine, groups: [{ picture: penguin, count: 3 }] }
    correct: 4
    wrong: [2, 3]
    help: [Zähle die Pinguine im Bild., Für den neuen Pinguin zählst du eins weiter.]
    solution: [Zu 3 Pinguinen kommt einer dazu., 3 + 1 = **4**]
    altRoute: { format: numberInput, prompt: 'Wie viele Pinguine sind schon da?', figure: *penguins, answer: 3, help: [Zeige auf jeden Pinguin.], solution: [Es sind **3** Pinguine.] }
  - id: kinder-an-der-rutsche
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder sind jetzt an der Rutsche?
    figure: { type: text, picture: playground-slide, isSpoken: true, text: 5 Kinder sind an der Rutsche. 3 Kinder kommen dazu. }
    answer: 8
    help: [Zeige die ersten Kinder mit einer ganzen Hand., Strecke für jedes neue Kind noch einen Finger aus.]
    solution: [5 + 3 = 8, Jetzt sind es **8** Kinder.]
    altRoute: { format: singleChoice, prompt: 'Zu 5 Kindern kommen 3 dazu. Welche Aufgabe passt?', figure: { type: tenFrame, size: 10, counts: [5, 3] }, correct: 5 + 3, wrong: [5 + 5], help: [Jedes Plättchen ist ein Kind.], solution: [Es passt **5 + 3**.] }
  - id: plus-null
    difficulty: 2
    format: clozeSelect
    prompt: Es kommt kein Keks dazu. Wie heißt das Ergebnis?
    figure: &cookies { type: pictureGroups, label: Kekse, groups: [{ picture: cookie, count: 6 }] }
    text: 6 + 0 = _
    gaps: [[6, 0, 7]]
    help: [Zähle zuerst die Kekse im Bild., 'Ändert sich die Anzahl, wenn nichts dazukommt?']
    solution: [Bei plus 0 bleibt die Zahl gleich., 6 + 0 = **6**]
    altRoute: { format: trueFalse, prompt: 'Wenn kein Keks dazukommt, bleiben es gleich viele.', figure: *cookies, answer: true, help: [Stell dir eine leere Hand vor.], solution: [Es bleiben **gleich viele** Kekse.] }
  - id: spruenge-am-zahlenstrahl
    difficulty: 2
    format: tapImage
    prompt: Rechne 4 + 3. Bei welchem Buchstaben landest du?
    figure: { type: numberLine, min: 0, max: 10, tickStep: 1, labeledValues: [0, 4, 10], markers: [{ value: 1, label: A }, { value: 7, label: B }, { value: 9, label: C }] }
    answer: [B]
    help: [Starte bei der 4. Bei plus gehst du nach rechts., Gehe 3 Striche weiter.]
    solution: [4 + 3 = 7, Die 7 liegt bei **B**.]
    altRoute: { format: sequenceRhythm, prompt: Zähle von der 4 aus drei Zahlen weiter., pads: [3, 5, 6, 7], answer: [5, 6, 7], help: [Beginne mit der Zahl nach der 4.], solution: ['Du zählst **5, 6, 7**.'] }
  - id: drei-wuerfel
    difficulty: 3
    format: numberInput
    prompt: Wie viele Punkte zeigen alle drei Würfel zusammen?
    figure: { type: dice, values: [4, 3, 1] }
    answer: 8
    help: [Du darfst die Reihenfolge selbst wählen., Zwei Würfel ergeben zusammen 5. Beginne mit ihnen.]
    solution: [4 + 1 = 5, 5 + 3 = **8**]
    altRoute: { format: singleChoice, prompt: 'Welche zwei Würfel ergeben zusammen 5?', figure: { type: dice, values: [4, 3, 1] }, correct: 4 und 1, wrong: [3 und 1], help: [Zähle die Punkte von beiden zusammen.], solution: ['**4 + 1** = 5'] }
  - id: zwei-muscheln-mehr
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Muscheln haben beide zusammen?
    figure: { type: text, picture: spiral-shell, isSpoken: true, text: Ole hat 4 Muscheln. Sara hat eine mehr als Ole. }
    correct: 9
    wrong: [5, 8]
    help: ['Wie viele Muscheln hat Sara?', Rechne Saras Muscheln zu Oles Muscheln dazu.]
    solution: ['Sara: 4 + 1 = 5', 'Beide: 4 + 5 = **9**']
    altRoute: { format: numberInput, prompt: 'Sara hat eine mehr als im Bild. Wie viele?', figure: { type: pictureGroups, label: Muscheln, groups: [{ picture: spiral-shell, count: 4 }] }, answer: 5, help: [Zähle die Muscheln und dann eins weiter.], solution: [4 + 1 = **5**] }
  - id: dreierspruenge
    difficulty: 3
    format: sequenceRhythm
    prompt: Starte bei 1. Rechne immer plus 3. Tippe die Ergebnisse.
    figure: { type: numberLine, min: 0, max: 10, tickStep: 1, labeledValues: [1], jumps: [{ from: 1, to: 4, label: + 3 }, { from: 4, to: 7, label: + 3 }, { from: 7, to: 10, label: + 3 }] }
    pads: [3, 4, 6, 7, 9, 10]
    answer: [4, 7, 10]
    help: ['Wo endet der erste Bogen?', Mit jedem Ergebnis beginnt die nächste Aufgabe.]
    solution: [1 + 3 = **4**, 4 + 3 = **7**, 7 + 3 = **10**]
    altRoute: { format: numberInput, prompt: Rechne nur den ersten Sprung., equation: 1 + 3 = _, figure: { type: tenFrame, size: 10, counts: [1, 3] }, answer: 4, help: [Zähle alle Plättchen.], solution: [1 + 3 = **4**] }
