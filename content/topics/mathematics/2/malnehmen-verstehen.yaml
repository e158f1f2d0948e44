title: Malnehmen verstehen
order: 5
picture: cherries
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-plus-bis-100, mathematics-1-verdoppeln-und-halbieren]
generators:
  - name: chooseProductForGroups
    difficulty: 1
    rows:
      - { plural: Äpfel, picture: red-apple, groupCount: 3, groupSize: 4 }
      - { plural: Luftballons, picture: balloon, groupCount: 2, groupSize: 5 }
      - { plural: Fische, picture: fish, groupCount: 4, groupSize: 3 }
      - { plural: Kekse, picture: cookie, groupCount: 5, groupSize: 2 }
      - { plural: Tulpen, picture: tulip, groupCount: 3, groupSize: 5 }
      - { plural: Eier, picture: egg, groupCount: 2, groupSize: 6 }
  - name: shortenRepeatedSum
    difficulty: 1
    count: 5
    parameters:
      ranges: &small { operator: ·, left: [3, 4], right: [2, 6], result: [6, 24] }
  - { name: calculateResult, difficulty: 1, count: 4, parameters: { ranges: *small } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: { ranges: *small } }

  - { name: matchSumsToProducts, difficulty: 2, count: 4, parameters: { ranges: { operator: ·, left: [2, 4], right: [3, 6], result: [6, 24] } } }
  - name: completeSwappedEquation
    difficulty: 2
    count: 4
    parameters:
      ranges: &medium { operator: ·, left: [3, 5], right: [7, 10], result: [21, 50] }
  - { name: calculateResult, difficulty: 2, count: 4, parameters: { ranges: *medium } }
  - { name: shortenRepeatedSum, difficulty: 2, count: 3, parameters: { ranges: *medium } }
  - { name: hearCalculation, difficulty: 2, count: 2, parameters: { ranges: *small } }

  - { name: compareTermWithNumber, difficulty: 3, count: 4, parameters: { ranges: *medium } }
  - { name: findIncorrectEquation, difficulty: 3, count: 4, parameters: { ranges: { operator: ·, left: [3, 5], right: [3, 8], result: [9, 40] } } }
  - { name: continueEquationSeries, difficulty: 3, count: 4, parameters: { leftStep: 1, rightStep: 0, ranges: { operator: ·, left: [2, 3], right: [3, 8], result: [6, 24] } } }
  - name: selectTermsWithResult
    difficulty: 3
    parameters: { maxDeviation: 4, ranges: { operator: ·, left: [2, 6], right: [2, 9], result: [4, 54] } }
    rows: [{ target: 12 }, { target: 18 }]
exercises:
  - id: drei-haende
    difficulty: 1
    format: numberInput
    prompt: Jede Hand zeigt 5 Finger. Wie viele Finger sind es zusammen?
    equation: 3 · 5 = _
    figure: { type: pictureGroups, label: Hände, groups: [{ picture: hand-with-fingers-splayed-medium, count: 3 }] }
    answer: 15
    help: [Du siehst dreimal 5 Finger., Zähle von Hand zu Hand in Fünferschritten.]
    solution: [5 + 5 + 5 = 15, 3 · 5 = **15**]
    altRoute: { format: numberInput, prompt: 'Wie viele Finger zeigen diese zwei Hände?', figure: { type: pictureGroups, label: Hände, groups: [{ picture: hand-with-fingers-splayed-medium, count: 2 }] }, answer: 10, help: [Verdopple die 5.], solution: [5 + 5 = **10**] }
  - id: trommel-dreimal-zwei
    difficulty: 1
    format: listenAndChoose
    prompt: Hör der Trommel zu. Welche Malaufgabe passt zu den Schlägen?
    listen: { instrument: drum, notes: x/8 x/8 r/2 x/8 x/8 r/2 x/8 x/8, tempo: 80 }
    figure: (Trommel) @drum
    correct: 3 · 2
    wrong: [2 · 2, 3 · 3]
    help: ['Wie viele Schläge hörst du bis zur ersten Pause?', 'Strecke für jede Gruppe von Schlägen einen Finger aus.']
    solution: [Die Trommel spielt dreimal 2 Schläge., '**3 · 2** = 6']
    altRoute: { format: listenAndChoose, prompt: 'Wie viele Schläge hörst du?', listen: { instrument: drum, notes: x/8 x/8, tempo: 80 }, correct: 2, wrong: [3], help: [Klopfe leise mit.], solution: [Eine Gruppe hat **2** Schläge.] }
  - id: viermal-buecher-holen
    difficulty: 2
    format: singleChoice
    prompt: Wie viele Bücher holt Yusuf? Wähle die passende Aufgabe.
    figure: { type: text, picture: books, isSpoken: true, text: Yusuf geht viermal zum Regal. Jedes Mal holt er 3 Bücher. }
    correct: 4 · 3
    wrong: [4 + 3, 4 − 3]
    help: [Spiele die Geschichte in Gedanken nach., 'Yusuf holt immer wieder gleich viele Bücher. Welches Rechenzeichen passt dazu?']
    solution: [3 + 3 + 3 + 3 = 12, '**4 · 3** = 12']
    altRoute: { format: numberInput, prompt: 'Yusuf war erst zweimal am Regal. Wie viele Bücher hat er?', figure: { type: pictureGroups, label: Bücher, groups: [{ picture: closed-book, count: 3 }, { picture: closed-book, count: 3 }] }, answer: 6, help: [Rechne beide Stapel zusammen.], solution: [3 + 3 = **6**] }
  - id: raeder-an-autos
    difficulty: 2
    format: numberInput
    prompt: Jedes Auto hat 4 Räder. Wie viele Räder haben alle Autos zusammen?
    figure: { type: pictureGroups, label: Autos, groups: [{ picture: automobile, count: 5 }] }
    answer: 20
    help: [Zähle die Autos. Auch die verdeckten Räder zählen mit., Rechne für jedes Auto 4 dazu.]
    solution: [Es sind 5 Autos mit je 4 Rädern., 5 · 4 = **20**]
    altRoute: { format: numberInput, prompt: 'Wie viele Räder haben zwei Autos?', figure: { type: pictureGroups, label: Autos, groups: [{ picture: automobile, count: 2 }] }, answer: 8, help: [Ein Auto hat 4 Räder.], solution: [4 + 4 = **8**] }
  - id: karten-zur-malaufgabe
    difficulty: 2
    format: sorting
    prompt: Zu welcher Malaufgabe passt die Karte? Sortiere.
    groups: [{ category: 2 · 5, items: [5 + 5, zweimal 5] }, { category: 3 · 5, items: [5 + 5 + 5, dreimal 5] }, { category: 4 · 5, items: [5 + 5 + 5 + 5, viermal 5] }]
    help: ['Wie oft kommt die 5 auf der Karte vor?', Diese Anzahl steht in der Malaufgabe vorn.]
    solution: ['Zweimal 5 ist 5 + 5, also **2 · 5**.', 'Dreimal 5 ist 5 + 5 + 5, also **3 · 5**.', 'Viermal 5 ist 5 + 5 + 5 + 5, also **4 · 5**.']
    altRoute: { format: numberInput, prompt: 'Wie oft wurde die 5 gewürfelt?', figure: { type: dice, values: [5, 5, 5] }, answer: 3, help: [Zähle die Würfel.], solution: [Es sind **3** Würfel mit einer 5.] }
  - id: leere-teller
    difficulty: 3
    format: numberInput
    prompt: Auf jedem Teller liegen 0 Kekse. Wie viele Kekse sind es zusammen?
    equation: 4 · 0 = _
    figure: { type: pictureGroups, label: Teller, groups: [{ picture: fork-and-knife-with-plate, count: 4 }] }
    answer: 0
    help: [Gefragt ist nach den Keksen und nicht nach den Tellern., 'Sammle in Gedanken alles von den Tellern ein. Was hast du dann?']
    solution: [0 + 0 + 0 + 0 = 0, 'Viermal nichts bleibt nichts: 4 · 0 = **0**']
    altRoute: { format: singleChoice, prompt: 'Welche Plusaufgabe passt zu 4 · 0?', correct: 0 + 0 + 0 + 0, wrong: [4 + 4 + 4 + 4], help: [Du nimmst viermal die hintere Zahl.], solution: [Viermal die Null ist **0 + 0 + 0 + 0**.] }
  - id: eine-reihe-mehr
    difficulty: 3
    format: singleChoice
    prompt: Unten kommt noch eine Reihe dazu. Welche Malaufgabe passt dann?
    figure: { type: dotArray, rowCount: 3, columnCount: 6 }
    correct: 4 · 6
    wrong: [3 · 7, 4 · 7, 3 · 6]
    help: ['Wie viele Reihen sind es danach?', Jede Reihe bleibt gleich lang.]
    solution: [Aus 3 Reihen werden 4 Reihen mit je 6 Punkten., '**4 · 6** = 24']
    solutionFigure: { type: dotArray, rowCount: 4, columnCount: 6, splitAfterRow: 3 }
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte liegen in einer Reihe nebeneinander?', figure: { type: dotArray, rowCount: 3, columnCount: 6 }, answer: 6, help: [Zähle oben von links nach rechts.], solution: [Jede Reihe hat **6** Punkte.] }
  - id: punktefeld-zerlegen
    difficulty: 3
    format: clozeSelect
    prompt: Das Punktefeld hat zwei Teile. Ergänze die Rechnung.
    figure: { type: dotArray, rowCount: 7, columnCount: 4, splitAfterRow: 5 }
    text: 7 · 4 = 5 · 4 + _ · 4
    gaps: [[2, 3, 7]]
    help: [Die oberen 5 Reihen stehen schon in der Rechnung., 'Wie viele Reihen haben die andere Farbe?']
    solution: [7 Reihen sind 5 Reihen und noch **2** Reihen., 20 + 8 = 28, 7 · 4 = 28]
    altRoute: { format: numberInput, prompt: 'Wie viele Reihen fehlen von 5 bis 7?', equation: 5 + _ = 7, answer: 2, help: [Zähle von 5 aus weiter.], solution: [5 + **2** = 7] }
  - id: ungleiche-wuerfel
    difficulty: 3
    format: trueFalse
    prompt: Zu diesen Würfeln passt die Malaufgabe 4 · 3.
    figure: { type: dice, values: [3, 3, 4, 3] }
    answer: false
    help: [Bei einer Malaufgabe sind alle Gruppen gleich groß., Zähle die Punkte auf jedem einzelnen Würfel.]
    solution: [Ein Würfel zeigt eine 4., 3 + 3 + 4 + 3 = 13, 4 · 3 = 12. Die Malaufgabe **passt nicht**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte zeigt der dritte Würfel von links?', figure: { type: dice, values: [3, 3, 4, 3] }, answer: 4, help: [Zeige beim Zählen auf jeden Punkt.], solution: [Er zeigt **4** Punkte. Die anderen zeigen 3.] }
  - id: tueten-tauschen
    difficulty: 3
    format: trueFalse
    prompt: Ida und Can haben gleich viele Nüsse.
    figure: { type: text, picture: peanuts, isSpoken: true, text: Ida hat 3 Tüten mit je 6 Nüssen. Can hat 6 Tüten mit je 3 Nüssen. }
    answer: true
    help: [Finde für jedes Kind die Malaufgabe., { text: Suche im Punktefeld erst die Sechser nebeneinander und dann die Dreier untereinander., figure: { type: dotArray, rowCount: 3, columnCount: 6 } }]
    solution: ['Ida: 3 · 6 = 18', 'Can: 6 · 3 = 18', Das sind Tauschaufgaben. Beide haben **gleich viele** Nüsse.]
    altRoute: { format: numberInput, prompt: 'Wie viele Nüsse hat Ida?', equation: 6 + 6 + 6 = _, figure: { type: dotArray, rowCount: 3, columnCount: 6 }, answer: 18, help: [Verdopple die 6 und rechne noch 6 dazu.], solution: [12 + 6 = **18**] }
  - id: beine-auf-dem-hof
    difficulty: 3
    format: numberInput
    prompt: Wie viele Beine haben 3 Schweine und 2 Enten zusammen?
    figure: { type: pictureGroups, label: Tiere, groups: [{ picture: pig, count: 3 }, { picture: duck, count: 2 }] }
    answer: 16
    help: [Ein Schwein hat 4 Beine. Eine Ente hat 2 Beine., Rechne für jede Tierart eine Malaufgabe. Zähle die Ergebnisse zusammen.]
    solution: ['Schweine: 3 · 4 = 12', 'Enten: 2 · 2 = 4', 'Zusammen: 12 + 4 = **16**']
    altRoute: { format: numberInput, prompt: 'Wie viele Beine haben 3 Schweine?', figure: { type: pictureGroups, label: Schweine, groups: [{ picture: pig, count: 3 }] }, answer: 12, help: [Rechne 4 + 4 + 4.], solution: [3 · 4 = **12**] }
