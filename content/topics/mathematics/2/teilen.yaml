title: Teilen
order: 7
picture: pizza
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-einmaleins]
generators:
  - name: dividePictures
    difficulty: 1
    rows:
      - { model: sharing, plural: Kekse, picture: cookie, total: 8, divisor: 2 }
      - { model: sharing, plural: Erdbeeren, picture: strawberry, total: 12, divisor: 3 }
      - { model: sharing, plural: Luftballons, picture: balloon, total: 10, divisor: 5 }
      - { model: sharing, plural: Bonbons, picture: candy, total: 12, divisor: 4 }
      - { model: grouping, plural: Äpfel, picture: red-apple, total: 15, divisor: 5 }
      - { model: grouping, plural: Brezeln, picture: pretzel, total: 10, divisor: 2 }
      - { model: grouping, plural: Birnen, picture: pear, total: 6, divisor: 3 }
      - { model: grouping, plural: Tomaten, picture: tomato, total: 20, divisor: 5 }
  - name: calculateResult
    difficulty: 1
    count: 5
    parameters:
      ranges: &small { operator: ':', left: [6, 30], right: [2, 5, 3], result: [2, 7] }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: { ranges: *small } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: { operator: ':', left: [20, 90, 10], right: [10, 10], result: [2, 9] } } }

  - name: calculateResult
    difficulty: 2
    count: 4
    parameters:
      ranges: &medium { operator: ':', left: [15, 40], right: [3, 4], result: [5, 10] }
  - { name: chooseInverseEquation, difficulty: 2, count: 4, parameters: { ranges: *medium } }
  - { name: compareTermWithNumber, difficulty: 2, count: 3, parameters: { ranges: *medium } }
  - { name: hearCalculation, difficulty: 2, count: 2, parameters: { ranges: *small } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 5, ranges: { operator: ':', left: [6, 45], right: [2, 5], result: [2, 9] } } }
  - name: continueEquationSeries
    difficulty: 2
    rows:
      - { leftStep: 5, rightStep: 0, ranges: { operator: ':', left: [30, 30], right: [5, 5], result: [6, 6] } }
      - { leftStep: 8, rightStep: 0, ranges: { operator: ':', left: [8, 8], right: [4, 4], result: [2, 2] } }

  - name: calculateResult
    difficulty: 3
    count: 3
    parameters:
      hasFigure: false
      ranges: &large { operator: ':', left: [18, 63], right: [6, 9], result: [3, 7] }
  - { name: findStartNumber, difficulty: 3, count: 3, parameters: { ranges: *medium } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *large } }
  - { name: orderByResult, difficulty: 3, count: 2, parameters: { ranges: { operator: ':', left: [12, 45], right: [2, 9], result: [2, 9] } } }
  - { name: chooseInverseEquation, difficulty: 3, count: 2, parameters: { ranges: { operator: ·, left: [4, 9], right: [6, 9], result: [24, 72] } } }
  - name: selectTermsWithResult
    difficulty: 3
    parameters: { ranges: { operator: ':', left: [8, 60], right: [2, 10], result: [2, 10] } }
    rows: [{ target: 4 }, { target: 6 }]
exercises:
  - id: gerecht-verteilt
    difficulty: 1
    format: trueFalse
    prompt: Die Möhren sind gleichmäßig auf drei Gruppen verteilt.
    figure: { type: pictureGroups, label: Möhren, groups: [{ picture: carrot, count: 3 }, { picture: carrot, count: 4 }, { picture: carrot, count: 2 }] }
    answer: false
    help: [Gleichmäßig heißt hier gleich viele in jeder Gruppe., Zähle die Möhren in jeder Gruppe und vergleiche.]
    solution: ['In den Gruppen liegen 3, 4 und 2 Möhren. Das ist **nicht gleichmäßig**.', 'Gleichmäßig wäre es so: 9 : 3 = 3']
    altRoute: { format: singleChoice, prompt: 'Wo liegen mehr Möhren?', figure: { type: pictureGroups, label: Möhren, groups: [{ picture: carrot, count: 4 }, { picture: carrot, count: 2 }] }, correct: links, wrong: [rechts], help: [Zähle beide Gruppen.], solution: ['**Links** liegen 4 Möhren, rechts nur 2.'] }
  - id: mannschaften-bilden
    difficulty: 2
    format: singleChoice
    prompt: Wie viele Mannschaften gibt es? Wähle die passende Aufgabe.
    figure: { type: text, picture: basketball, isSpoken: true, text: In der Turnhalle sind 24 Kinder. Immer 6 Kinder bilden eine Mannschaft. }
    correct: '24 : 6'
    wrong: [24 − 6, 24 + 6]
    help: [Alle Kinder stellen sich in gleich großen Gruppen auf., 'Welche Aufgabe fragt, wie oft die 6 in die 24 passt?']
    solution: [Die Kinder werden in Gruppen aufgeteilt., '**24 : 6** = 4', Es gibt 4 Mannschaften.]
    altRoute: { format: numberInput, prompt: 'Jede Reihe ist eine Mannschaft. Wie viele Mannschaften siehst du?', figure: { type: dotArray, rowCount: 4, columnCount: 6 }, answer: 4, help: [Zähle von oben nach unten.], solution: [Es sind **4** Reihen mit je 6 Kindern.] }
  - id: tulpen-verteilen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Tulpen kommen in jede Vase?
    figure: { type: text, picture: tulip, isSpoken: true, text: Papa hat 35 Tulpen. Er verteilt sie gleichmäßig auf 5 Vasen. }
    answer: 7
    help: ['In jede Vase kommen gleich viele. Rechne 35 : 5.', Zähle in Fünferschritten bis 35. Merke dir die Anzahl der Schritte.]
    solution: ['35 : 5 = 7', 'Die Probe: 5 · 7 = 35', In jede Vase kommen **7** Tulpen.]
    altRoute: { format: numberInput, prompt: 'Verteile erst 10 Tulpen auf 5 Vasen. Wie viele kommen in jede?', figure: { type: pictureGroups, label: Tulpen, groups: [{ picture: tulip, count: 10 }] }, answer: 2, help: [Stelle reihum in jede Vase eine Tulpe.], solution: ['10 : 5 = **2**'] }
  - id: frosch-springt-zurueck
    difficulty: 2
    format: clozeSelect
    prompt: Wie viele Dreiersprünge sind es von 12 bis 0? Ergänze die Geteiltaufgabe.
    figure: { type: numberLine, min: 0, max: 12, tickStep: 1, labeledValues: [0, 12], jumps: [{ from: 12, to: 9, label: − 3 }, { from: 9, to: 6, label: − 3 }, { from: 6, to: 3, label: − 3 }, { from: 3, to: 0, label: − 3 }] }
    text: '12 : 3 = _'
    gaps: [[4, 9, 5]]
    help: [Jeder Bogen ist ein Dreiersprung., Zähle die Bögen bis zur Null.]
    solution: [12 − 3 − 3 − 3 − 3 = 0, 'Die 3 passt viermal in die 12, also 12 : 3 = **4**.']
    altRoute: { format: sequenceRhythm, prompt: 'Starte bei 12. Springe immer 3 zurück. Tippe, wo du landest.', pads: [0, 3, 6, 8, 9], answer: [9, 6, 3, 0], help: [Sage die Dreierreihe rückwärts auf.], solution: ['Du landest bei **9, 6, 3 und 0**.'] }
  - id: kekse-mit-rest
    difficulty: 3
    format: numberInput
    prompt: Packe 14 Kekse in Tüten, immer 4 zusammen. Wie viele Kekse bleiben übrig?
    figure: { type: pictureGroups, label: Kekse, groups: [{ picture: cookie, count: 14 }] }
    answer: 2
    help: ['Fülle Tüten, solange noch 4 Kekse da sind.', Suche die größte Zahl der Viererreihe unter 14.]
    solution: ['Drei Tüten werden voll: 3 · 4 = 12', 14 − 12 = 2, Es bleiben **2** Kekse übrig.]
    altRoute: { format: numberInput, prompt: 'In 3 Tüten sind je 4 Kekse. Wie viele Kekse sind das?', figure: { type: dotArray, rowCount: 3, columnCount: 4 }, answer: 12, help: [Zähle in Viererschritten.], solution: [3 · 4 = **12**] }
  - id: boote-fuer-alle
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Boote braucht die Gruppe mindestens?
    figure: { type: text, picture: canoe, isSpoken: true, text: 17 Personen wollen zugleich Boot fahren. In jedes Boot passen 5 Personen. }
    correct: 4
    wrong: [3, 5, 12]
    help: [Fülle in Gedanken ein Boot nach dem anderen., 'Niemand soll am Ufer bleiben. Das letzte Boot muss nicht voll sein.']
    solution: ['Drei volle Boote: 3 · 5 = 15', Für die letzten 2 Personen fehlt noch ein Boot., Die Gruppe braucht **4** Boote.]
    altRoute: { format: trueFalse, prompt: 3 Boote mit je 5 Plätzen reichen für 17 Personen., figure: { type: dotArray, rowCount: 3, columnCount: 5 }, answer: false, help: [Jeder Punkt ist ein Platz.], solution: [3 · 5 = 15. Es fehlen noch 2 Plätze.] }
  - id: gruppen-ohne-rest
    difficulty: 3
    format: multipleChoice
    prompt: 18 Kinder bilden gleich große Gruppen. Bei welcher Gruppengröße bleibt niemand übrig?
    figure: { type: tenFrame, size: 20, counts: [18] }
    correct: [immer 3, immer 6]
    wrong: [immer 4, immer 5]
    help: [Sage zu jeder Karte die passende Reihe auf., 'In welchen Reihen triffst du genau die 18?']
    solution: ['18 : **3** = 6', '18 : **6** = 3', In der Viererreihe und der Fünferreihe kommt die 18 nicht vor.]
    altRoute: { format: trueFalse, prompt: Die 18 gehört zur Dreierreihe., figure: { type: dotArray, rowCount: 6, columnCount: 3 }, answer: true, help: [Zähle die Punkte Reihe für Reihe.], solution: [6 · 3 = **18**] }
  - id: aufgabenfamilie
    difficulty: 3
    format: tapImage
    prompt: Aus drei dieser Zahlen kannst du eine Geteiltaufgabe bilden. Tippe sie an.
    figure: { type: scene, backdrop: plain, rows: [[4, 28, 6, 7]] }
    answer: [4, 28, 7]
    help: [Eine Geteiltaufgabe beginnt mit ihrer größten Zahl., 'Welche zwei kleinen Zahlen ergeben malgenommen die größte?']
    solution: [4 · 7 = 28, 'Die Umkehraufgabe: **28 : 7 = 4**']
    altRoute: { format: singleChoice, prompt: 'Welche Malaufgabe hat das Ergebnis 28?', correct: 4 · 7, wrong: [4 · 6], help: [Verdopple die hintere Zahl zweimal.], solution: ['**4 · 7** = 28'] }
  - id: mehr-kinder-weniger-erdbeeren
    difficulty: 3
    format: clozeSelect
    prompt: Erst teilen 2 Kinder 20 Erdbeeren. Was ändert sich bei 4 Kindern?
    figure: { type: pictureGroups, label: Erdbeeren, groups: [{ picture: strawberry, count: 10 }, { picture: strawberry, count: 10 }] }
    text: Jedes Kind bekommt dann _ viele.
    gaps: [[halb so, doppelt so, genauso]]
    help: [Es bleiben 20 Erdbeeren. Nur die Zahl der Kinder ändert sich., 'Rechne 20 : 2 und 20 : 4. Vergleiche die Ergebnisse.']
    solution: ['20 : 2 = 10', '20 : 4 = 5', Bei doppelt so vielen Kindern bekommt jedes **halb so** viele.]
    altRoute: { format: numberInput, prompt: '4 Kinder teilen 20 Erdbeeren. Wie viele bekommt jedes?', figure: { type: dotArray, rowCount: 4, columnCount: 5 }, answer: 5, help: [Jedes Kind bekommt eine Reihe.], solution: ['20 : 4 = **5**'] }
