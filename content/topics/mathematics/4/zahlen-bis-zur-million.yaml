title: Zahlen bis zur Million
order: 1
picture: rocket
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-zahlen-bis-1000]
generators:
  - { name: readLargeNumber, difficulty: 1, count: 4, parameters: { display: counters, numbers: [1120, 6545] } }
  - { name: composeNumber, difficulty: 1, count: 3, parameters: { numbers: [2111, 9899] } }
  - { name: locateOnNumberLine, difficulty: 1, count: 3, parameters: { starts: [0, 0], tickStep: 1000 } }
  - { name: compareLargeNumbers, difficulty: 1, count: 3, parameters: { numbers: [1234, 9876] } }
  - { name: continueCounting, difficulty: 1, count: 2, parameters: { starts: [1200, 4800, 100], step: 1000 } }
  - { name: hearLargeNumber, difficulty: 1, count: 2, parameters: { numbers: [1200, 9800, 50] } }

  - { name: readLargeNumber, difficulty: 2, count: 3, parameters: { display: counters, numbers: [102030, 654540, 10] } }
  - { name: findNeighborMultiples, difficulty: 2, count: 3, parameters: { numbers: [12345, 98765], exponent: 3 } }
  - { name: orderLargeNumbers, difficulty: 2, count: 3, parameters: { numbers: [12300, 98700, 100] } }
  - { name: locateOnNumberLine, difficulty: 2, count: 3, parameters: { starts: [200000, 800000, 100000], tickStep: 10000 } }
  - { name: compareLargeNumbers, difficulty: 2, count: 3, parameters: { numbers: [123400, 987600, 100] } }
  - { name: hearLargeNumber, difficulty: 2, count: 2, parameters: { numbers: [21000, 98900, 100] } }

  - { name: composeNumber, difficulty: 3, count: 3, parameters: { numbers: [102030, 908070, 10], isShuffled: true } }
  - { name: moveCounter, difficulty: 3, count: 3, parameters: { numbers: [212120, 654540, 10] } }
  - { name: readLargeNumber, difficulty: 3, count: 3, parameters: { display: counters, numbers: [30120, 34540, 10], isUnbundled: true } }
  - { name: findMissingChange, difficulty: 3, count: 3, parameters: { ranges: { operator: +, left: [415000, 885000, 10000], right: [115000, 585000, 10000], result: [1000000, 1000000] } } }
  - { name: continueCounting, difficulty: 3, rows: [{ starts: [99650, 99650], step: 100 }, { starts: [403200, 403800, 100], step: -1000 }] }
  - name: arrangeDigitCards
    difficulty: 3
    rows: [{ digits: [3, 8, 1, 6, 4], extreme: größte }, { digits: [7, 0, 4, 9, 2], extreme: kleinste }, { digits: [5, 2, 0, 8, 3, 7], extreme: größte }]
exercises:
  - id: tausenderwuerfel
    difficulty: 1
    format: numberInput
    prompt: Wie viele Hunderterplatten brauchst du für einen Tausenderwürfel?
    figure: { type: baseTenBlocks, thousands: 1, hundreds: 1, tens: 0, ones: 0 }
    answer: 10
    help: [Jede Platte hat 100 kleine Würfel., Zähle in Hunderterschritten bis 1000.]
    solution: [10 · 100 = 1000, Du brauchst **10** Platten.]
    altRoute: { format: numberInput, prompt: 'Welche Zahl zeigen diese Platten?', figure: { type: baseTenBlocks, hundreds: 5, tens: 0, ones: 0 }, answer: 500, help: [Zähle für jede Platte 100 weiter.], solution: [5 · 100 = **500**] }
  - id: stufenzahlen
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Zahlwort mit seiner Zahl.
    isReadingTask: true
    pairs: [[tausend, 1000], [zehntausend, 10000], [hunderttausend, 100000], [eine Million, 1000000]]
    help: [Das Wort „tausend“ steht für die letzten drei Nullen., 'Lies, was vor diesen drei Nullen steht.']
    solution: ['**Tausend** hat drei Nullen und **zehntausend** hat vier.', '**Hunderttausend** hat fünf Nullen und **eine Million** hat sechs.']
    altRoute: { format: numberInput, prompt: 'Wie viele Tausender sind es?', equation: 10 000 = _ · 1000, answer: 10, help: [Decke die letzten drei Nullen ab.], solution: [10 000 = **10** · 1000] }
  - id: wert-einer-ziffer
    difficulty: 1
    format: singleChoice
    prompt: Wofür steht die 7 in der Zahl 4725?
    figure: &fourDigits { type: placeValueTable, display: digits, values: [4, 7, 2, 5] }
    correct: 700
    wrong: [70, 7000]
    help: [Der Wert einer Ziffer hängt von ihrer Stelle ab., Lies den Buchstaben über der 7.]
    solution: [Die 7 steht an der Hunderterstelle., 7 · 100 = **700**]
    altRoute: { format: singleChoice, prompt: 'Was bedeutet das H in der Tafel?', figure: *fourDigits, correct: Hunderter, wrong: [Tausender], help: [Es ist der erste Buchstabe des Wortes.], solution: [H steht für **Hunderter**.] }
  - id: gaeste-im-zoo
    difficulty: 2
    format: singleChoice
    prompt: In welchem Monat kamen die meisten Gäste in den Zoo?
    figure: { type: table, rows: [[Monat, Gäste], [Mai, 98750], [Juni, 120480], [Juli, 124080], [August, 120840]] }
    correct: Juli
    wrong: [Mai, Juni, August]
    help: [Eine sechsstellige Zahl ist größer als jede fünfstellige., Drei Zahlen beginnen gleich. Vergleiche ihre Tausenderstelle.]
    solution: [98 750 < 120 480 < 120 840 < 124 080, Die meisten Gäste kamen im **Juli**.]
    altRoute: { format: singleChoice, prompt: 'Welche Zahl ist größer?', correct: 124000, wrong: [120000], help: [Vergleiche 124 mit 120.], solution: ['**124 000** > 120 000'] }
  - id: kilometerzaehler
    difficulty: 2
    format: numberInput
    prompt: Der Kilometerzähler eines Autos zeigt 49 999. Was zeigt er einen Kilometer später?
    figure: { type: placeValueTable, display: digits, values: [4, 9, 9, 9, 9] }
    answer: 50000
    help: [Aus 10 Einern wird ein Zehner. Dann sind auch die Zehner voll., Das Bündeln geht bis zur Stelle ganz links weiter.]
    solution: [Alle Neunen werden zu Nullen. Die 4 wird zur 5., 49 999 + 1 = **50 000**]
    altRoute: { format: numberInput, prompt: Probiere es mit einer kleineren Zahl., equation: 499 + 1 = _, answer: 500, help: [Nach 99 ist der nächste Hunderter voll.], solution: [499 + 1 = **500**] }
  - id: halbe-million
    difficulty: 2
    format: trueFalse
    prompt: Eine halbe Million ist 50 000.
    answer: false
    help: [Zwei Hälften ergeben zusammen das Ganze., 'Verdopple 50 000. Hat dein Ergebnis sechs Nullen?']
    solution: [2 · 50 000 = 100 000, Der Satz stimmt nicht. Eine halbe Million ist **500 000**.]
    altRoute: { format: numberInput, prompt: 'Eine Million sind 1000 Tausender. Wie viele Tausender sind die Hälfte?', answer: 500, help: [Halbiere 10 Hunderter.], solution: ['1000 : 2 = **500**'] }
  - id: scheine-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele 100-Euro-Scheine ergeben 30 000 €?
    figure: { type: money, cents: [10000] }
    answer: 300
    help: ['Wie viele Scheine brauchst du für 1000 €?', Für 30 000 € brauchst du 30-mal so viele.]
    solution: [10 Scheine ergeben 1000 €., 30 · 10 = **300**]
    altRoute: { format: numberInput, prompt: 'Wie viele 100-Euro-Scheine ergeben 1000 €?', answer: 10, help: [5 Scheine sind 500 €.], solution: ['**10** · 100 € = 1000 €'] }
  - id: mitte-grosser-zahlen
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl liegt genau in der Mitte zwischen 200 000 und 500 000?
    figure: { type: numberLine, min: 200000, max: 500000, tickStep: 100000, labeledValues: [200000, 500000], markers: [{ value: 350000, label: '?' }] }
    answer: 350000
    help: [Bestimme den Abstand der beiden Zahlen., Addiere die Hälfte des Abstands zur kleineren Zahl.]
    solution: ['300 000 : 2 = 150 000', 200 000 + 150 000 = **350 000**]
    altRoute: { format: numberInput, prompt: 'Welche Zahl liegt in der Mitte zwischen 200 und 500?', answer: 350, help: [Gehe von beiden Seiten gleich weit nach innen.], solution: [200 + 150 = **350**] }
  - id: zahl-mit-bedingungen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Zahlen sind größer als 300 000 und haben eine 5 an der Zehntausenderstelle?
    correct: [352000, 750400]
    wrong: [259000, 305800, 534000]
    help: [Die Zehntausender stehen an der fünften Stelle von rechts., Prüfe bei den passenden Zahlen noch die erste Ziffer.]
    solution: [Bei 305 800 und 534 000 steht die 5 an einer anderen Stelle. 259 000 ist zu klein., Es passen **352 000 und 750 400**.]
    altRoute: { format: numberInput, prompt: 'Welche Ziffer steht an der Zehntausenderstelle?', figure: { type: placeValueTable, display: digits, values: [3, 5, 2, 0, 0, 0] }, answer: 5, help: [Suche die Spalte ZT.], solution: [Dort steht die **5**.] }
