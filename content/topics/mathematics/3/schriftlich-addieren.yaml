title: Schriftlich addieren
order: 4
picture: plus
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-halbschriftlich-plus-und-minus]
generators:
  - name: calculateInColumns
    difficulty: 1
    count: 5
    parameters:
      carryCount: 0
      ranges: &sums { operator: +, left: [213, 689], right: [112, 486], result: [325, 999] }
  - { name: tapResultDigits, difficulty: 1, count: 4, parameters: { carryCount: 0, ranges: *sums } }
  - name: chooseColumnAlignment
    difficulty: 1
    count: 3
    parameters:
      ranges: &shortSummand { operator: +, left: [213, 879], right: [21, 89], result: [234, 968] }
  - { name: selectCarryColumns, difficulty: 1, count: 4, parameters: { carryCount: 1, ranges: *sums } }
  - { name: findHiddenDigit, difficulty: 1, count: 2, parameters: { carryCount: 0, ranges: *sums } }

  - { name: calculateInColumns, difficulty: 2, count: 5, parameters: { carryCount: 1, ranges: *sums } }
  - { name: calculateInColumns, difficulty: 2, count: 2, parameters: { carryCount: 2, ranges: *shortSummand } }
  - { name: tapResultDigits, difficulty: 2, count: 4, parameters: { carryCount: 1, ranges: *sums } }
  - { name: chooseEstimate, difficulty: 2, count: 4, parameters: { ranges: { operator: +, left: [213, 489], right: [113, 387, 2], result: [325, 800] } } }
  - { name: selectCarryColumns, difficulty: 2, count: 2, parameters: { carryCount: 2, ranges: *sums } }

  - { name: calculateInColumns, difficulty: 3, count: 4, parameters: { carryCount: 2, ranges: *sums } }
  - { name: findHiddenDigit, difficulty: 3, count: 5, parameters: { carryCount: 2, ranges: *sums } }
  - { name: findColumnError, difficulty: 3, count: 4, parameters: { carryCount: 2, ranges: *sums } }
  - { name: completeTallNumberWall, difficulty: 3, count: 3, parameters: { baseStones: [116, 289], maxTop: 999, missingStone: top } }
exercises:
  - id: reihenfolge-der-stellen
    difficulty: 1
    format: dragOrder
    prompt: Du addierst schriftlich. Ordne die Schritte. Womit beginnst du?
    figure: { type: columnArithmetic, rows: [{ text: '524' }, { text: + 163, hasRuleBelow: true }, { text: '' }] }
    order: [4 + 3, 2 + 6, 5 + 1]
    help: [Beim schriftlichen Addieren beginnst du mit der kleinsten Stelle., Wandere von rechts nach links durch die Spalten.]
    solution: ['Zuerst die Einer: **4 + 3** = 7', 'Dann die Zehner: **2 + 6** = 8', 'Zuletzt die Hunderter: **5 + 1** = 6']
    altRoute: { format: numberInput, prompt: 'Welche Ziffer steht bei 524 an der Einerstelle?', figure: { type: placeValueTable, display: digits, values: [5, 2, 4] }, answer: 4, help: [Suche die Spalte E.], solution: [Ganz rechts steht die **4**.] }
  - id: zirkusgaeste
    difficulty: 1
    format: numberInput
    prompt: Wie viele Gäste kamen an beiden Tagen zusammen in den Zirkus?
    figure: { type: table, rows: [[Tag, Gäste], [Samstag, 342], [Sonntag, 425]] }
    answer: 767
    help: [Schreibe 342 und 425 genau untereinander., 'Addiere erst die Einer, dann die Zehner, dann die Hunderter.']
    solution: ['Einer: 2 + 5 = 7', 'Zehner: 4 + 2 = 6', 'Hunderter: 3 + 4 = 7', Es kamen **767** Gäste.]
    altRoute: { format: singleChoice, prompt: 'Erst kommen 342 Gäste, dann 425. Welche Aufgabe zeigt alle zusammen?', correct: 342 + 425, wrong: [425 − 342], help: [Zusammen sind es mehr als an einem Tag.], solution: [Du rechnest **342 + 425**.] }
  - id: wert-des-uebertrags
    difficulty: 2
    format: singleChoice
    prompt: Wofür steht die kleine 1 in dieser Rechnung?
    figure: { type: columnArithmetic, rows: [{ text: '347' }, { text: + 226 }, { text: '1 ', isCarry: true, hasRuleBelow: true }, { text: '573' }] }
    correct: für einen Zehner
    wrong: [für einen Einer, für einen Hunderter]
    help: [Rechne die rechte Spalte aus. Nur die 3 steht unter dem Strich., 'Was ist mit dem Rest von 13 passiert?']
    solution: [7 + 6 = 13, 10 Einer werden gebündelt. Die kleine 1 steht **für einen Zehner**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Zehnerstangen kannst du aus 13 Einern bauen?', figure: { type: baseTenBlocks, tens: 0, ones: 13 }, answer: 1, help: [Für eine Stange brauchst du 10 Würfel.], solution: [13 = 10 + 3. Das reicht für **eine** Stange.] }
  - id: fahrrad-und-helm
    difficulty: 2
    format: numberInput
    prompt: Wie viel kosten Fahrrad und Helm zusammen? Rechne schriftlich.
    equation: _ €
    figure: { type: scene, backdrop: shelf, rows: [[329 € @bicycle, 46 € @bicycle-helmet]] }
    answer: 375
    help: [Schreibe die 46 unter die 329. Die 6 steht unter der 9., Bei 9 + 6 entsteht ein Übertrag.]
    solution: ['Einer: 9 + 6 = 15', 'Zehner mit Übertrag: 2 + 4 + 1 = 7', 329 € + 46 € = **375 €**]
    altRoute: { format: numberInput, prompt: Rechne zuerst ohne die Hunderter., equation: 29 + 46 = _, answer: 75, help: [Rechne 30 + 46 und nimm 1 weg.], solution: [29 + 46 = **75**] }
  - id: fahrt-zur-oma
    difficulty: 2
    format: numberInput
    prompt: Bis zu Majas Oma sind es 263 km. Wie weit ist die Fahrt hin und zurück?
    equation: _ km
    figure: (Auto) @automobile
    answer: 526
    help: [Der Rückweg ist so lang wie der Hinweg., Schreibe 263 zweimal untereinander. Achte bei den Zehnern auf den Übertrag.]
    solution: [Die Strecke wird zweimal gefahren., 263 km + 263 km = **526 km**]
    altRoute: { format: numberInput, prompt: 'Ein Weg ist 60 km lang. Wie weit ist es hin und zurück?', equation: _ km, answer: 120, help: [Verdopple 6 Zehner.], solution: [60 km + 60 km = **120 km**] }
  - id: drei-summanden
    difficulty: 3
    format: numberInput
    prompt: Addiere alle drei Zahlen schriftlich.
    figure: { type: columnArithmetic, rows: [{ text: '268' }, { text: + 147 }, { text: + 359 }, { text: '', isCarry: true, hasRuleBelow: true }, { text: '' }] }
    answer: 774
    help: [Addiere zuerst alle drei Einer., Bei drei Zahlen kann der Übertrag auch 2 sein.]
    solution: ['Einer: 8 + 7 + 9 = 24. Schreibe 4, übertrage 2.', 'Zehner: 6 + 4 + 5 + 2 = 17. Schreibe 7, übertrage 1.', 'Hunderter: 2 + 1 + 3 + 1 = 7', 268 + 147 + 359 = **774**]
    altRoute: { format: numberInput, prompt: Rechne nur die Einer., equation: 8 + 7 + 9 = _, answer: 24, help: [Beginne mit 8 + 7.], solution: [15 + 9 = **24**] }
  - id: verrutschte-zahl
    difficulty: 3
    format: singleChoice
    prompt: Emil wollte 435 + 52 rechnen. Was ist passiert?
    figure: { type: columnArithmetic, rows: [{ text: '435' }, { text: '+ 52 ', hasRuleBelow: true }, { text: '955' }] }
    correct: Die 52 ist verrutscht.
    wrong: [Ein Übertrag fehlt., Er hat minus gerechnet.]
    help: ['Überschlage: Kann 435 + 52 fast 1000 ergeben?', 'Welche Ziffer steht unter den Einern von 435?']
    solution: ['**Die 52 ist verrutscht.** So hat Emil 520 addiert.', 'Einer gehören unter Einer: 435 + 52 = 487']
    altRoute: { format: singleChoice, prompt: 'Du rechnest 435 + 52. Unter welche Ziffer gehört die 2?', correct: unter die 5, wrong: [unter die 3], help: [Die 2 steht an der Einerstelle.], solution: [Einer stehen unter Einern. Die 2 gehört **unter die 5**.] }
  - id: summe-tausend
    difficulty: 3
    format: tapImage
    prompt: Zwei Zahlen ergeben zusammen genau 1000. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[463, 547, 537, 643]] }
    answer: [463, 537]
    help: [Die Einer müssen zusammen 10 ergeben., Wegen der Überträge dürfen Zehner und Hunderter nur je 9 ergeben.]
    solution: ['Einer: 3 + 7 = 10', 'Zehner: 6 + 3 + 1 = 10', '**463** + **537** = 1000']
    altRoute: { format: numberInput, prompt: Ergänze zuerst bis 100., equation: 63 + _ = 100, answer: 37, help: [Mache bei 70 einen Halt.], solution: [63 + **37** = 100] }
  - id: aufzug-traglast
    difficulty: 3
    format: trueFalse
    prompt: Ein Aufzug trägt höchstens 600 kg. Alle drei Kisten dürfen zusammen hinein.
    figure: { type: scene, backdrop: room, rows: [[186 kg @package, 248 kg @package, 175 kg @package]] }
    answer: false
    help: [Ein Überschlag ist hier zu knapp. Rechne genau., Addiere die drei Gewichte und vergleiche mit 600 kg.]
    solution: [186 kg + 248 kg + 175 kg = 609 kg, Der Satz stimmt nicht. Die Kisten sind **9 kg zu schwer**.]
    altRoute: { format: numberInput, prompt: Wiege zuerst zwei Kisten zusammen., equation: 186 kg + 248 kg = _ kg, answer: 434, help: [Es gibt zwei Überträge.], solution: [186 kg + 248 kg = **434 kg**] }
