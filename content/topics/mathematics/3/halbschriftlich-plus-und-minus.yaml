title: Halbschriftlich plus und minus
order: 3
picture: kangaroo
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-zahlen-bis-1000, mathematics-2-minus-bis-100]
generators:
  - name: calculateResult
    difficulty: 1
    count: 3
    parameters:
      ranges: &plusTens { operator: +, left: [210, 840, 10], right: [20, 50, 10], result: [230, 890] }
  - name: calculateResult
    difficulty: 1
    count: 3
    parameters:
      ranges: &minusHundreds { operator: −, left: [421, 989], right: [200, 400, 100], result: [120, 789] }
  - { name: tapJumpTargets, difficulty: 1, count: 3, parameters: { ranges: { operator: +, left: [210, 540, 110], right: [120, 340, 110], result: [330, 990] } } }
  - { name: completeNumberWall, difficulty: 1, count: 3, parameters: { ranges: { operator: +, left: [210, 590, 10], right: [200, 400, 100], result: [410, 990] } } }
  - { name: checkEquation, difficulty: 1, rows: [{ isTrue: true, ranges: *plusTens }, { isTrue: false, ranges: *plusTens }, { isTrue: false, ranges: *minusHundreds }] }
  - { name: matchResults, difficulty: 1, count: 3, parameters: { ranges: { operator: −, left: [560, 590, 10], right: [20, 50, 10], result: [510, 570] } } }

  - name: calculateResult
    difficulty: 2
    count: 3
    parameters:
      ranges: &sums { operator: +, left: [215, 589], right: [123, 386], result: [350, 975] }
  - name: tapJumpTargets
    difficulty: 2
    count: 4
    parameters:
      ranges: &differences { operator: −, left: [452, 986], right: [123, 386], result: [130, 860] }
  - { name: findMissingChange, difficulty: 2, count: 3, parameters: { ranges: { operator: +, left: [310, 890, 20], right: [110, 690, 10], result: [1000, 1000] } } }
  - { name: sortByResult, difficulty: 2, count: 2, parameters: { threshold: 500, ranges: { operator: +, left: [410, 480, 10], right: [30, 90, 10], result: [460, 550] } } }
  - { name: compareTermWithNumber, difficulty: 2, count: 3, parameters: { ranges: { operator: −, left: [310, 930, 10], right: [50, 90, 10], result: [220, 880] } } }
  - { name: continueEquationSeries, difficulty: 2, count: 2, parameters: { leftStep: 10, rightStep: 10, ranges: { operator: +, left: [215, 455], right: [110, 240, 10], result: [325, 695] } } }

  - name: calculateResult
    difficulty: 3
    parameters: { hasFigure: false }
    rows:
      - { ranges: { operator: +, left: [234, 576], right: [199, 399, 100], result: [433, 975] } }
      - { ranges: { operator: +, left: [234, 576], right: [198, 398, 100], result: [432, 974] } }
      - { ranges: { operator: −, left: [523, 876], right: [199, 399, 100], result: [124, 677] } }
      - { ranges: { operator: −, left: [523, 876], right: [198, 398, 100], result: [125, 678] } }
  - { name: findStartNumber, difficulty: 3, count: 3, parameters: { ranges: *differences } }
  - { name: findIncorrectEquation, difficulty: 3, count: 3, parameters: { ranges: *sums } }
  - { name: completeTallNumberWall, difficulty: 3, count: 3, parameters: { baseStones: [60, 290, 10], maxTop: 1000, missingStone: base } }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: { operator: +, left: [341, 689, 2], right: [112, 380], result: [520, 950, 10] } } }
exercises:
  - id: buecherei-neue-buecher
    difficulty: 1
    format: numberInput
    prompt: In der Schulbücherei stehen 450 Bücher. Es kommen 30 neue dazu. Wie viele sind es jetzt?
    figure: (Bücher) @books
    answer: 480
    help: [Es werden mehr Bücher. Rechne plus., Die Hunderter bleiben gleich. Rechne 50 + 30.]
    solution: [450 + 30 = 480, Jetzt sind es **480** Bücher.]
    altRoute: { format: numberInput, prompt: Rechne zuerst ohne die Hunderter., equation: 50 + 30 = _, answer: 80, help: [Zu 5 Zehnern kommen 3 Zehner.], solution: [50 + 30 = **80**] }
  - id: puzzle-fehlende-teile
    difficulty: 1
    format: singleChoice
    prompt: Ein Puzzle hat 500 Teile. Samira hat schon 200 gelegt. Wie viele Teile fehlen noch? Wähle die passende Aufgabe.
    figure: (Puzzleteil) @puzzle-piece
    correct: 500 − 200
    wrong: [500 + 200, 500 − 20]
    help: ['Sind noch mehr oder weniger als 500 Teile übrig?', Die gelegten Teile nimmst du von allen Teilen weg.]
    solution: [Von allen Teilen ziehst du die gelegten ab., '**500 − 200** = 300']
    altRoute: { format: trueFalse, prompt: 'Wenn Samira Teile legt, bleiben weniger in der Schachtel.', answer: true, help: [Sie nimmt jedes Teil aus der Schachtel.], solution: [Es werden **weniger**. Dazu passt minus.] }
  - id: turmstufen
    difficulty: 2
    format: numberInput
    prompt: Ein Turm hat 533 Stufen. Luca ist schon 260 Stufen gestiegen. Wie viele fehlen noch?
    figure: { type: numberLine, min: 260, max: 533, labeledValues: [260, 533], jumps: [{ from: 260, to: 533, label: '?' }] }
    answer: 273
    help: [Ergänze von 260 zuerst bis 300., Springe dann bis 533 und addiere beide Sprünge.]
    solution: [260 + 40 = 300, 300 + 233 = 533, 40 + 233 = **273**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stufen sind es von Stufe 260 bis Stufe 300?', answer: 40, help: [Denke an den Weg von 60 bis 100.], solution: [260 + **40** = 300] }
  - id: stellenweise-addieren
    difficulty: 2
    format: clozeSelect
    prompt: Ida rechnet 356 + 238 Stelle für Stelle. Die Hunderter ergeben 500.
    text: Die Zehner ergeben _. Die Einer ergeben _. Zusammen sind es _.
    gaps: [[80, 70, 90], [14, 4, 12], [594, 584, 522]]
    help: [Die Zehner sind 50 und 30. Die Einer sind 6 und 8., Addiere am Ende alle drei Teilergebnisse.]
    solution: [50 + 30 = **80**, 6 + 8 = **14**, 500 + 80 + 14 = **594**]
    altRoute: { format: numberInput, prompt: Zerlege die erste Zahl., equation: 356 = 300 + _ + 6, figure: { type: baseTenBlocks, hundreds: 3, tens: 5, ones: 6 }, answer: 50, help: [Schau auf die Zehnerstangen.], solution: [356 = 300 + **50** + 6] }
  - id: zwei-schulen
    difficulty: 2
    format: numberInput
    prompt: Beide Schulen feiern zusammen ein Sportfest. Wie viele Kinder sind das?
    figure: { type: table, rows: [[Schule, Kinder], [Waldschule, 284], [Parkschule, 310]] }
    answer: 594
    help: [Addiere die beiden Zahlen aus der Tabelle., Rechne zu 284 erst 300 und dann 10 dazu.]
    solution: [284 + 300 = 584, 584 + 10 = **594**]
    altRoute: { format: numberInput, prompt: Rechne zuerst die Hunderter dazu., equation: 284 + 300 = _, answer: 584, help: [Nur die Hunderterziffer ändert sich.], solution: [284 + 300 = **584**] }
  - id: hilfsaufgabe-minus
    difficulty: 3
    format: singleChoice
    prompt: Ben will 645 − 299 rechnen. Er rechnet zuerst 645 − 300 = 345. Wie geht es weiter?
    correct: 345 + 1
    wrong: [345 − 1, 345 − 99]
    help: ['Hat Ben mehr oder weniger als 299 weggenommen?', 'Was er zu viel weggenommen hat, muss er zurückgeben.']
    solution: [Ben hat 1 zu viel weggenommen., '**345 + 1** = 346']
    altRoute: { format: singleChoice, prompt: 'Bei welcher Aufgabe bleibt mehr übrig?', correct: 45 − 9, wrong: [45 − 10], help: ['Wo nimmst du weniger weg?'], solution: ['**45 − 9** = 36', 45 − 10 = 35] }
  - id: nah-beieinander
    difficulty: 3
    format: numberInput
    prompt: Die beiden Zahlen liegen nah beieinander. Rechne geschickt.
    equation: 703 − 696 = _
    answer: 7
    help: [Hier geht Ergänzen schneller als Wegnehmen., Springe von 696 zum nächsten Hunderter und dann bis 703.]
    solution: [696 + 4 = 700, 700 + 3 = 703, 4 + 3 = **7**]
    altRoute: { format: numberInput, prompt: Ergänze bis zum Hunderter., equation: 696 + _ = 700, answer: 4, help: [Denke an den Weg von 96 bis 100.], solution: [696 + **4** = 700] }
  - id: gleiche-summe
    difficulty: 3
    format: multipleChoice
    prompt: Welche Aufgaben haben dasselbe Ergebnis wie 398 + 257?
    correct: [400 + 255, 395 + 260]
    wrong: [400 + 259, 390 + 260]
    help: ['Schau, um wie viel sich jede der beiden Zahlen verändert.', 'Was die eine Zahl bekommt, muss die andere abgeben.']
    solution: ['Vorne 2 mehr und hinten 2 weniger: **400 + 255** = 655', 'Vorne 3 weniger und hinten 3 mehr: **395 + 260** = 655']
    altRoute: { format: numberInput, prompt: Beide Seiten sollen gleich viel sein., equation: 8 + 7 = 10 + _, figure: { type: tenFrame, size: 20, counts: [8, 7] }, answer: 5, help: [Zähle die Plättchen in der zweiten Reihe.], solution: [8 + 7 = 10 + **5**] }
  - id: zug-steigt-um
    difficulty: 3
    format: numberInput
    prompt: Wie viele Menschen sind danach im Zug?
    figure: { type: text, picture: high-speed-train, isSpoken: true, text: In einem Zug sitzen 420 Menschen. In Kassel steigen 150 aus und 85 ein. }
    answer: 355
    help: [Rechne zuerst nur das Aussteigen., Zu diesem Ergebnis kommen die 85 neuen Fahrgäste.]
    solution: [420 − 150 = 270, 270 + 85 = **355**]
    altRoute: { format: numberInput, prompt: 'Von 420 Menschen steigen 150 aus. Wie viele bleiben im Zug?', answer: 270, help: [Nimm erst 100 und dann 50 weg.], solution: [420 − 150 = **270**] }
