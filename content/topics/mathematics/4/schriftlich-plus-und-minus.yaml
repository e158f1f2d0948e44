title: Schriftlich plus und minus
order: 3
picture: memo
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-schriftlich-subtrahieren, mathematics-4-zahlen-bis-zur-million]
acceptedWords: [Entbündle]
generators:
  - name: calculateInColumns
    difficulty: 1
    count: 3
    parameters:
      carryCount: 1
      ranges: &smallSums { operator: +, left: [2134, 6879], right: [1123, 3868], result: [3257, 9999] }
  - name: calculateInColumns
    difficulty: 1
    count: 3
    parameters:
      carryCount: 1
      ranges: &smallDifferences { operator: −, left: [4213, 9879], right: [1123, 5868], result: [1100, 8756] }
  - { name: tapResultDigits, difficulty: 1, count: 2, parameters: { carryCount: 1, ranges: *smallSums } }
  - { name: tapResultDigits, difficulty: 1, count: 2, parameters: { carryCount: 0, ranges: *smallDifferences } }
  - { name: selectCarryColumns, difficulty: 1, count: 2, parameters: { carryCount: 2, ranges: *smallSums } }
  - { name: selectCarryColumns, difficulty: 1, count: 2, parameters: { carryCount: 2, ranges: *smallDifferences } }
  - { name: chooseColumnAlignment, difficulty: 1, count: 2, parameters: { ranges: { operator: +, left: [2134, 8679], right: [123, 968], result: [2257, 9647] } } }
  - { name: matchResults, difficulty: 1, count: 2, parameters: { ranges: { operator: +, left: [24000, 48000, 1000], right: [3000, 9000, 1000], result: [27000, 57000] } } }

  - name: calculateInColumns
    difficulty: 2
    count: 3
    parameters:
      carryCount: 3
      ranges: &sums { operator: +, left: [21345, 68799], right: [11234, 38688], result: [32579, 99999] }
  - name: calculateInColumns
    difficulty: 2
    count: 3
    parameters:
      carryCount: 2
      ranges: &differences { operator: −, left: [42135, 98799], right: [11234, 58688], result: [11000, 87565] }
  - { name: tapResultDigits, difficulty: 2, count: 3, parameters: { carryCount: 2, ranges: *differences } }
  - { name: checkByInverse, difficulty: 2, count: 3, parameters: { ranges: { operator: −, left: [4213, 9879], right: [234, 968], result: [3245, 9645] } } }
  - { name: chooseResultByEstimate, difficulty: 2, count: 2, parameters: { ranges: *sums } }
  - { name: findColumnError, difficulty: 2, count: 3, parameters: { carryCount: 2, ranges: *smallSums } }

  - { name: calculateInColumns, difficulty: 3, count: 2, parameters: { carryCount: 4, ranges: { operator: +, left: [213456, 687999], right: [41234, 98688], result: [254690, 786687] } } }
  - { name: calculateInColumns, difficulty: 3, count: 3, parameters: { carryCount: 4, ranges: { operator: −, left: [40000, 90005, 10001], right: [12345, 38688], result: [11000, 77660] } } }
  - { name: findHiddenDigit, difficulty: 3, count: 3, parameters: { carryCount: 3, ranges: *sums } }
  - { name: findHiddenDigit, difficulty: 3, count: 3, parameters: { carryCount: 3, ranges: *differences } }
  - { name: findColumnError, difficulty: 3, count: 3, parameters: { carryCount: 3, ranges: *differences } }
  - { name: completeTallNumberWall, difficulty: 3, count: 2, parameters: { baseStones: [1160, 2890, 10], maxTop: 9999, missingStone: base } }
exercises:
  - id: fachwoerter
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißen die Ergebnisse? Setze die Fachwörter ein.
    figure: { type: table, rows: [[Aufgabe, Ergebnis], [5000 + 2000, 7000], [5000 − 2000, 3000]] }
    text: 7000 ist hier die _. 3000 ist hier die _.
    gaps: [[Summe, Differenz], [Differenz, Summe]]
    help: ['Welches Wort steht auf dem Kassenzettel, wenn alles addiert ist?', Das andere Wort bedeutet Unterschied.]
    solution: [Das Ergebnis einer Plusaufgabe heißt **Summe**., Das Ergebnis einer Minusaufgabe heißt **Differenz**.]
    altRoute: { format: singleChoice, prompt: 'Wie entsteht die Summe auf diesem Zettel?', figure: { type: table, rows: [[Ware, Preis], [Brot, 4 €], [Käse, 3 €], [Summe, 7 €]] }, correct: mit plus, wrong: [mit minus], help: [Probiere beide Rechenzeichen aus.], solution: [4 € **+** 3 € = 7 €] }
  - id: schritte-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Schritte ist Jonas an diesem Tag insgesamt gegangen?
    figure: { type: table, rows: [[Zeit, Schritte], [vormittags, 3425], [nachmittags, 5162]] }
    answer: 8587
    help: [Schreibe beide Zahlen Stelle unter Stelle., Addiere von rechts nach links. Es gibt keinen Übertrag.]
    solution: ['Vormittag und Nachmittag zusammen: 3425 + 5162 = 8587', Jonas ist **8587** Schritte gegangen.]
    altRoute: { format: numberInput, prompt: Rechne zuerst ohne die Tausender., equation: 425 + 162 = _, answer: 587, help: [Beginne mit 5 + 2.], solution: [425 + 162 = **587**] }
  - id: berge-vergleichen
    difficulty: 2
    format: numberInput
    prompt: Um wie viele Meter ist die Zugspitze höher als der Feldberg im Schwarzwald?
    equation: _ m
    figure: { type: table, rows: [[Berg, Höhe], [Zugspitze, 2962 m], [Feldberg, 1493 m], [Brocken, 1141 m]] }
    answer: 1469
    help: [Du brauchst nur zwei der drei Höhen., Subtrahiere 1493 von 2962. Achte auf Einer und Zehner.]
    solution: [2962 m − 1493 m = **1469 m**, 'Die Probe: 1469 + 1493 = 2962']
    altRoute: { format: numberInput, prompt: Überschlage zuerst., equation: 3000 − 1500 = _, answer: 1500, help: [Denke an 30 − 15.], solution: [3000 − 1500 = **1500**] }
  - id: urlaubsfahrt
    difficulty: 2
    format: numberInput
    prompt: Die Tabelle zeigt den Kilometerstand eines Autos. Wie weit ist die Familie im Urlaub gefahren?
    equation: _ km
    figure: { type: table, rows: [[Zeitpunkt, Stand], [vor dem Urlaub, 46 728 km], [danach, 48 153 km]] }
    answer: 1425
    help: [Gesucht ist der Unterschied der beiden Stände., Schreibe den neuen Stand nach oben und den alten darunter.]
    solution: [48 153 km − 46 728 km = **1425 km**, 'Die Probe: 46 728 + 1425 = 48 153']
    altRoute: { format: numberInput, prompt: 'Ein Zähler steigt von 700 km auf 950 km. Wie weit war die Fahrt?', equation: _ km, answer: 250, help: [Ergänze vom alten zum neuen Stand.], solution: [950 km − 700 km = **250 km**] }
  - id: im-kopf-schneller
    difficulty: 2
    format: singleChoice
    prompt: 34 567 + 9999 geht im Kopf schneller als schriftlich. Welcher Weg stimmt?
    correct: erst + 10 000, dann − 1
    wrong: ['erst + 10 000, dann + 1', 'erst + 1000, dann − 1']
    help: ['Welche glatte Zahl folgt direkt auf 9999?', Mit der glatten Zahl addierst du etwas zu viel.]
    solution: [34 567 **+ 10 000** = 44 567, 44 567 **− 1** = 44 566]
    altRoute: { format: numberInput, prompt: Rechne geschickt mit der 100., equation: 67 + 99 = _, answer: 166, help: [99 ist 1 weniger als 100.], solution: [167 − 1 = **166**] }
  - id: drei-heimspiele
    difficulty: 3
    format: numberInput
    prompt: Wie viele Karten wurden für die drei Spiele zusammen verkauft?
    figure: { type: table, rows: [[Spiel, Karten], [im März, 24865], [im April, 9478], [im Mai, 31709]] }
    answer: 66052
    help: [Eine Zahl ist kürzer. Schreibe trotzdem Einer unter Einer., Die drei Einer ergeben mehr als 20. Der Übertrag ist dann 2.]
    solution: ['Der Überschlag: 25 000 + 9000 + 32 000 = 66 000', 24 865 + 9478 + 31 709 = **66 052**]
    solutionFigure: { type: columnArithmetic, rows: [{ text: '24865' }, { text: '+  9478' }, { text: '+ 31709' }, { text: '1212 ', isCarry: true, hasRuleBelow: true }, { text: '66052' }] }
    altRoute: { format: numberInput, prompt: Addiere nur die Einer., equation: 5 + 8 + 9 = _, answer: 22, help: [Rechne zuerst 5 + 8.], solution: [13 + 9 = **22**] }
  - id: spielplatz-spenden
    difficulty: 3
    format: numberInput
    prompt: Wie viel Geld fehlt noch?
    equation: _ €
    figure: { type: text, picture: playground-slide, isSpoken: true, text: Ein neuer Spielplatz kostet 60 000 €. Die Stadt zahlt 38 500 €. Ein Spendenlauf bringt 7840 €. }
    answer: 13660
    help: [Addiere zuerst das Geld von Stadt und Spendenlauf., Bestimme dann den Unterschied zum Preis.]
    solution: [38 500 € + 7840 € = 46 340 €, 60 000 € − 46 340 € = **13 660 €**]
    altRoute: { format: numberInput, prompt: 'Wie viel Geld ist schon da?', equation: 38 500 + 7840 = _, answer: 46340, help: [Die 7 gehört unter die 8.], solution: [38 500 + 7840 = **46 340**] }
  - id: differenz-veraendern
    difficulty: 3
    format: singleChoice
    prompt: Bei einer Minusaufgabe machst du nur die zweite Zahl um 1000 größer. Was passiert mit dem Ergebnis?
    correct: Es wird um 1000 kleiner.
    wrong: [Es wird um 1000 größer., Es bleibt genau gleich.]
    help: ['Die zweite Zahl sagt, wie viel du wegnimmst.', Probiere es mit 9000 − 2000 und 9000 − 3000.]
    solution: [Du nimmst 1000 mehr weg. Das Ergebnis wird **um 1000 kleiner**., 9000 − 2000 = 7000, 9000 − 3000 = 6000]
    altRoute: { format: clozeSelect, prompt: Vergleiche die kleinen Aufgaben., text: 9 − 3 _ 9 − 2, gaps: [['<', '>']], help: [Rechne beide Seiten aus.], solution: [6 **<** 7] }
  - id: groesste-minus-kleinste
    difficulty: 3
    format: numberInput
    prompt: Subtrahiere die kleinste vierstellige Zahl von der größten fünfstelligen Zahl.
    answer: 98999
    help: [Die größte fünfstellige Zahl kommt direkt vor 100 000., Die kleinste vierstellige Zahl kommt direkt nach 999.]
    solution: [Die beiden Zahlen heißen 99 999 und 1000., 99 999 − 1000 = **98 999**]
    altRoute: { format: numberInput, prompt: 'Wie heißt die größte fünfstellige Zahl?', answer: 99999, help: [Nimm für jede Stelle die größte Ziffer.], solution: [Sie heißt **99 999**.] }
