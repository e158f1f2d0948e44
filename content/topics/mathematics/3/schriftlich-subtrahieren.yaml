title: Schriftlich subtrahieren
order: 5
picture: minus
competenceArea: Zahl und Operation
prerequisites: [mathematics-3-schriftlich-addieren]
acceptedWords: [Entbündle, entbündeln]
generators:
  - name: calculateInColumns
    difficulty: 1
    count: 5
    parameters:
      carryCount: 0
      ranges: &differences { operator: −, left: [421, 989], right: [112, 586], result: [112, 850] }
  - { name: tapResultDigits, difficulty: 1, count: 4, parameters: { carryCount: 0, ranges: *differences } }
  - { name: chooseColumnAlignment, difficulty: 1, count: 3, parameters: { ranges: { operator: −, left: [546, 989], right: [21, 54], result: [492, 968] } } }
  - { name: selectCarryColumns, difficulty: 1, count: 4, parameters: { carryCount: 1, ranges: *differences } }
  - { name: findHiddenDigit, difficulty: 1, count: 2, parameters: { carryCount: 0, ranges: *differences } }

  - { name: calculateInColumns, difficulty: 2, count: 6, parameters: { carryCount: 1, ranges: *differences } }
  - { name: tapResultDigits, difficulty: 2, count: 4, parameters: { carryCount: 1, ranges: *differences } }
  - { name: chooseEstimate, difficulty: 2, count: 3, parameters: { ranges: { operator: −, left: [560, 940], right: [112, 386], result: [280, 800] } } }
  - { name: checkByInverse, difficulty: 2, count: 4, parameters: { ranges: *differences } }

  - { name: calculateInColumns, difficulty: 3, count: 3, parameters: { carryCount: 2, ranges: *differences } }
  - { name: calculateInColumns, difficulty: 3, count: 3, parameters: { carryCount: 2, ranges: { operator: −, left: [400, 905, 101], right: [124, 589], result: [112, 780] } } }
  - { name: findHiddenDigit, difficulty: 3, count: 4, parameters: { carryCount: 2, ranges: *differences } }
  - { name: findColumnError, difficulty: 3, count: 4, parameters: { carryCount: 2, ranges: *differences } }
  - { name: completeTallNumberWall, difficulty: 3, count: 2, parameters: { baseStones: [116, 289], maxTop: 999, missingStone: base } }
exercises:
  - id: seiten-uebrig
    difficulty: 1
    format: numberInput
    prompt: Ein Buch hat 286 Seiten. Karim hat 154 gelesen. Wie viele Seiten fehlen noch?
    figure: (Buch) @open-book
    answer: 132
    help: [Schreibe 286 nach oben und 154 darunter., Bestimme in jeder Spalte den Unterschied. Beginne rechts.]
    solution: ['Einer: 6 − 4 = 2', 'Zehner: 8 − 5 = 3', 'Hunderter: 2 − 1 = 1', Es fehlen noch **132** Seiten.]
    altRoute: { format: singleChoice, prompt: 'Von 286 Seiten sind 154 gelesen. Welche Aufgabe zeigt den Rest?', correct: 286 − 154, wrong: [286 + 154], help: [Der Rest ist kleiner als das ganze Buch.], solution: [Du rechnest **286 − 154**.] }
  - id: zwei-wege
    difficulty: 1
    format: trueFalse
    prompt: Lina rechnet bei den Einern „8 minus 3“. Paul rechnet „von 3 bis 8“. Beide schreiben dieselbe Ziffer auf.
    figure: { type: columnArithmetic, rows: [{ text: '678' }, { text: − 243, hasRuleBelow: true }, { text: '?' }] }
    answer: true
    help: [Nimm wie Lina von 8 Plättchen 3 weg., Zähle dann wie Paul die Schritte von 3 bis 8.]
    solution: ['Lina zieht ab: 8 − 3 = 5', 'Paul ergänzt: 3 + 5 = 8', Der Satz stimmt. Beide schreiben eine **5**.]
    altRoute: { format: numberInput, prompt: Ergänze wie Paul., equation: 3 + _ = 8, figure: { type: tenFrame, size: 10, counts: [3, 5] }, answer: 5, help: [Zähle die Plättchen in der zweiten Farbe.], solution: [3 + **5** = 8] }
  - id: zehner-tauschen
    difficulty: 2
    format: clozeSelect
    prompt: Hier liegt die Zahl 352. Du tauschst eine Zehnerstange in Einerwürfel.
    figure: { type: baseTenBlocks, hundreds: 3, tens: 5, ones: 2 }
    text: Dann hast du 3 Hunderter, _ Zehner und _ Einer.
    gaps: [[4, 5, 6], [12, 3, 10]]
    help: [Eine Stange verschwindet beim Tauschen., Dafür kommen 10 Würfel zu den 2 Würfeln dazu.]
    solution: ['Zehner: 5 − 1 = **4**', 'Einer: 2 + 10 = **12**', 'Die Zahl bleibt gleich: 300 + 40 + 12 = 352']
    solutionFigure: { type: baseTenBlocks, hundreds: 3, tens: 4, ones: 12 }
    altRoute: { format: numberInput, prompt: 'Wie viele Einerwürfel bekommst du für eine Stange?', figure: { type: baseTenBlocks, tens: 1, ones: 0 }, answer: 10, help: [Zähle die Würfel in der Stange.], solution: [Ein Zehner hat **10** Einer.] }
  - id: tuerme-vergleichen
    difficulty: 2
    format: numberInput
    prompt: Um wie viele Meter ist der Berliner Fernsehturm höher als der Kölner Dom?
    equation: _ m
    figure: { type: table, rows: [[Bauwerk, Höhe], [Fernsehturm, 368 m], [Kölner Dom, 157 m]] }
    answer: 211
    help: [Gesucht ist der Unterschied der beiden Höhen., Schreibe die größere Zahl nach oben und subtrahiere.]
    solution: [368 m − 157 m = 211 m, Der Fernsehturm ist **211 m** höher.]
    altRoute: { format: numberInput, prompt: Vergleiche zuerst ohne die Hunderter., equation: 68 − 57 = _, answer: 11, help: [Ergänze von 57 bis 68.], solution: [68 − 57 = **11**] }
  - id: freie-plaetze
    difficulty: 2
    format: numberInput
    prompt: Ein Theater hat 640 Plätze. 427 Karten sind verkauft. Wie viele Plätze sind noch frei?
    figure: (Theater) @performing-arts
    answer: 213
    help: [Rechne 640 − 427. Bei den Einern reicht die 0 nicht., Entbündle einen Zehner. Oder ergänze von 7 bis 10 und schreibe einen Übertrag.]
    solution: [Von allen Plätzen ziehst du die verkauften ab., 640 − 427 = **213**, 'Die Probe: 213 + 427 = 640']
    altRoute: { format: numberInput, prompt: Rechne zuerst ohne die Hunderter., equation: 40 − 27 = _, answer: 13, help: [Nimm erst 20 und dann 7 weg.], solution: [40 − 27 = **13**] }
  - id: ziffern-vertauscht
    difficulty: 3
    format: singleChoice
    prompt: In Jules Rechnung steckt ein Fehler. Was hat sie gemacht?
    figure: { type: columnArithmetic, rows: [{ text: '652' }, { text: − 328, hasRuleBelow: true }, { text: '336' }] }
    correct: Sie hat 8 − 2 gerechnet.
    wrong: [Sie hat 8 + 2 gerechnet., Sie hat 6 + 3 gerechnet.]
    help: [Rechne jede Antwort aus., Suche dein Ergebnis unter dem Strich in der passenden Spalte.]
    solution: ['Jule hat die Einer vertauscht und **8 − 2** gerechnet.', Sie hätte entbündeln oder mit Übertrag ergänzen müssen., 652 − 328 = 324]
    altRoute: { format: trueFalse, prompt: Bei 652 − 328 reichen die oberen Einer aus., answer: false, help: [Vergleiche die 2 mit der 8.], solution: [2 ist kleiner als 8. Die Einer reichen **nicht**.] }
  - id: ziffernkarten-differenz
    difficulty: 3
    format: numberInput
    prompt: Lege aus diesen Karten die größte und die kleinste dreistellige Zahl. Wie groß ist ihr Unterschied?
    figure: { type: scene, backdrop: plain, rows: [[3, 8, 5]] }
    answer: 495
    help: [Bei der größten Zahl steht die 8 vorne. Bei der kleinsten steht sie hinten., Subtrahiere schriftlich die kleinste Zahl von 853.]
    solution: [Die größte Zahl ist 853 und die kleinste 358., 853 − 358 = **495**]
    altRoute: { format: singleChoice, prompt: 'Welche ist die kleinste Zahl aus den Ziffern 3, 8 und 5?', correct: 358, wrong: [385, 538], help: [Ordne die Ziffern von klein nach groß.], solution: [Die kleinste Zahl ist **358**.] }
  - id: gleicher-unterschied
    difficulty: 3
    format: trueFalse
    prompt: 700 − 348 hat dasselbe Ergebnis wie 699 − 347.
    answer: true
    help: ['Wie verändert sich die erste Zahl? Wie die zweite?', Stell dir beide Zahlen am Zahlenstrahl vor. Achte auf ihren Abstand.]
    solution: [Der Satz stimmt. Beide Zahlen sind um 1 kleiner. Der Unterschied bleibt **gleich**., 700 − 348 = 699 − 347 = 352]
    altRoute: { format: trueFalse, prompt: 10 − 4 hat dasselbe Ergebnis wie 9 − 3., answer: true, help: [Rechne beide Aufgaben im Kopf.], solution: [10 − 4 = 9 − 3 = **6**] }
  - id: spielgeraete-kaufen
    difficulty: 3
    format: numberInput
    prompt: Wie viel Geld bleibt übrig?
    equation: _ €
    figure: { type: text, picture: goal-net, isSpoken: true, text: Beim Schulfest wurden 905 € eingenommen. Die Schule kauft ein Tor für 379 € und Bälle für 148 €. }
    answer: 378
    help: ['Rechne zuerst aus, was Tor und Bälle zusammen kosten.', Subtrahiere diese Summe von 905 €.]
    solution: [379 € + 148 € = 527 €, 905 € − 527 € = **378 €**]
    altRoute: { format: numberInput, prompt: 'Was kosten Tor und Bälle zusammen?', equation: 379 € + 148 € = _ €, answer: 527, help: [Addiere schriftlich mit zwei Überträgen.], solution: [379 € + 148 € = **527 €**] }
