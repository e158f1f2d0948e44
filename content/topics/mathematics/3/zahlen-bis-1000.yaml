title: Zahlen bis 1000
order: 1
picture: abacus
competenceArea: Zahl und Operation
prerequisites: [mathematics-2-zahlen-bis-100]
acceptedWords: [Nachbarhunderter]
generators:
  - { name: readLargeNumber, difficulty: 1, count: 5, parameters: { display: blocks, numbers: [112, 569] } }
  - { name: composeNumber, difficulty: 1, count: 3, parameters: { numbers: [121, 989] } }
  - { name: locateOnNumberLine, difficulty: 1, count: 3, parameters: { starts: [0, 0], tickStep: 100 } }
  - { name: findNeighborMultiples, difficulty: 1, count: 3, parameters: { numbers: [210, 790, 10], exponent: 2 } }
  - { name: continueCounting, difficulty: 1, count: 2, parameters: { starts: [120, 480, 10], step: 100 } }
  - { name: hearLargeNumber, difficulty: 1, count: 2, parameters: { numbers: [120, 980, 10] } }

  - { name: readLargeNumber, difficulty: 2, count: 3, parameters: { display: counters, numbers: [203, 876] } }
  - { name: compareLargeNumbers, difficulty: 2, count: 4, parameters: { numbers: [123, 987] } }
  - { name: locateOnNumberLine, difficulty: 2, count: 3, parameters: { starts: [200, 900, 100], tickStep: 10 } }
  - { name: findNeighborMultiples, difficulty: 2, count: 3, parameters: { numbers: [191, 909], exponent: 1 } }
  - { name: orderLargeNumbers, difficulty: 2, count: 3, parameters: { numbers: [123, 987] } }
  - { name: hearLargeNumber, difficulty: 2, count: 2, parameters: { numbers: [123, 987] } }

  - { name: readLargeNumber, difficulty: 3, count: 3, parameters: { display: blocks, numbers: [312, 449], isUnbundled: true } }
  - { name: composeNumber, difficulty: 3, count: 3, parameters: { numbers: [102, 980], isShuffled: true } }
  - { name: moveCounter, difficulty: 3, count: 4, parameters: { numbers: [213, 765] } }
  - { name: locateOnNumberLine, difficulty: 3, count: 2, parameters: { starts: [200, 800, 200], tickStep: 20, hasCenterLabel: false } }
  - { name: continueCounting, difficulty: 3, rows: [{ starts: [631, 639], step: -10 }, { starts: [325, 725, 100], step: 25 }] }
  - name: arrangeDigitCards
    difficulty: 3
    rows: [{ digits: [4, 9, 2], extreme: größte }, { digits: [7, 3, 8], extreme: kleinste }, { digits: [6, 0, 5], extreme: kleinste }]
exercises:
  - id: zehn-stangen
    difficulty: 1
    format: trueFalse
    prompt: 10 Zehnerstangen kannst du gegen eine Hunderterplatte tauschen.
    figure: { type: baseTenBlocks, tens: 10, ones: 0 }
    answer: true
    help: [Zähle die Stangen in Zehnerschritten., Eine Hunderterplatte besteht aus 100 kleinen Würfeln. Vergleiche.]
    solution: [10 · 10 = 100, Der Satz stimmt. 10 Zehner sind **ein Hunderter**.]
    altRoute: { format: numberInput, prompt: 'Wie viele kleine Würfel haben 5 Zehnerstangen?', figure: { type: baseTenBlocks, tens: 5, ones: 0 }, answer: 50, help: [Jede Stange hat 10 Würfel.], solution: [5 · 10 = **50**] }
  - id: hundert-euro-scheine
    difficulty: 1
    format: singleChoice
    prompt: Wie viel Geld liegt in der Klassenkasse?
    figure: { type: money, cents: [10000, 10000, 1000, 1000, 1000, 100] }
    correct: 231 €
    wrong: [213 €, 321 €]
    help: [Die 100-Euro-Scheine sind die Hunderter., Die 10-Euro-Scheine sind die Zehner. Die Münze ist ein Einer.]
    solution: ['Es sind 2 Hunderter, 3 Zehner und ein Einer.', 200 € + 30 € + 1 € = **231 €**]
    altRoute: { format: numberInput, prompt: Zähle nur die großen Scheine., equation: _ €, figure: { type: money, cents: [10000, 10000] }, answer: 200, help: [Zähle in Hunderterschritten.], solution: [100 € + 100 € = **200 €**] }
  - id: zerlegungen-mit-null
    difficulty: 2
    format: matchPairs
    prompt: Verbinde jede Zerlegung mit ihrer Zahl.
    pairs: [[400 + 70, 470], [400 + 7, 407], [700 + 40, 740], [700 + 4, 704]]
    help: [Die Hunderterzahl verrät dir die erste Ziffer., 'Kommen Zehner oder Einer dazu? An der anderen Stelle steht eine 0.']
    solution: ['Ohne Einer steht die 0 hinten: 400 + 70 = **470** und 700 + 40 = **740**', 'Ohne Zehner steht die 0 in der Mitte: 400 + 7 = **407** und 700 + 4 = **704**']
    altRoute: { format: numberInput, prompt: 'Welche Zahl ist hier gelegt?', figure: { type: baseTenBlocks, hundreds: 4, tens: 0, ones: 7 }, answer: 407, help: [Es liegt keine Zehnerstange da.], solution: [400 + 7 = **407**] }
  - id: losnummern
    difficulty: 2
    format: multipleChoice
    prompt: Beim Schulfest gewinnen alle Lose zwischen 580 und 620. Welche Lose gewinnen?
    figure: (Lose) @admission-tickets
    correct: [589, 602]
    wrong: [568, 621, 508]
    help: [Ein Gewinnlos ist größer als 580 und zugleich kleiner als 620., Bei gleichen Hundertern vergleichst du die Zehner und dann die Einer.]
    solution: [580 < **589** < **602** < 620, 508 und 568 sind zu klein. 621 ist zu groß.]
    altRoute: { format: trueFalse, prompt: Die 589 ist größer als 580., figure: { type: numberLine, min: 580, max: 590, tickStep: 1, labeledValues: [580, 589] }, answer: true, help: [Nach rechts werden die Zahlen größer.], solution: [Die 589 liegt rechts von der 580. Sie ist **größer**.] }
  - id: zahlensteckbrief
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl ist gesucht?
    figure: { type: text, picture: magnifying-glass-tilted-left, isSpoken: true, text: Meine Zahl hat drei Stellen. Sie hat 3 Hunderter. Die Zehnerziffer ist doppelt so groß wie die Hunderterziffer. Die Einerziffer ist um 2 kleiner als die Zehnerziffer. }
    answer: 364
    help: [{ text: Fülle die Tafel von links nach rechts., figure: { type: placeValueTable, display: digits, values: [3, '', ''] } }, Verdopple die 3. Damit findest du danach die Einerziffer.]
    solution: ['Zehner: 2 · 3 = 6', 'Einer: 6 − 2 = 4', Die Zahl heißt **364**.]
    altRoute: { format: numberInput, prompt: 'Die Zehnerziffer ist doppelt so groß wie 3. Wie heißt sie?', answer: 6, help: [Rechne 3 + 3.], solution: [3 + 3 = **6**] }
  - id: mitte-finden
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl liegt genau in der Mitte zwischen 300 und 800?
    figure: { type: numberLine, min: 300, max: 800, tickStep: 100, labeledValues: [300, 800], markers: [{ value: 550, label: '?' }] }
    answer: 550
    help: ['Wie weit ist es von 300 bis 800?', Gehe von 300 aus nur die Hälfte dieses Weges.]
    solution: ['Der ganze Weg: 800 − 300 = 500', 'Die Hälfte: 500 : 2 = 250', 300 + 250 = **550**]
    altRoute: { format: numberInput, prompt: 'Was ist die Hälfte von 500?', answer: 250, help: [Halbiere erst 400 und dann 100.], solution: [200 + 50 = **250**] }
  - id: vorgaenger-von-700
    difficulty: 3
    format: singleChoice
    prompt: Ein dickes Buch ist auf Seite 700 aufgeschlagen. Welche Seite kommt direkt davor?
    figure: (Buch) @open-book
    correct: 699
    wrong: [690, 799, 609]
    help: [Der Vorgänger ist um 1 kleiner., Denke an den Vorgänger von 100. Die Hunderterziffer ändert sich auch.]
    solution: [700 = 600 + 100, Der Vorgänger von 100 ist 99., 600 + 99 = **699**]
    altRoute: { format: numberInput, prompt: 'Welche Zahl kommt direkt vor 100?', answer: 99, help: [Zähle von 97 an weiter.], solution: [100 − 1 = **99**] }
