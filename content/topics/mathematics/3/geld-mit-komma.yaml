title: Geld mit Komma
order: 7
picture: euro-banknote
competenceArea: Größen und Messen
prerequisites: [mathematics-2-mit-geld-rechnen, mathematics-3-zahlen-bis-1000]
acceptedWords: [Törtchen]
generators:
  - { name: countDecimalMoney, difficulty: 1, count: 5, parameters: { denominations: [10, 20, 50, 100, 200, 500], pieceCount: 4, maxCents: 990 } }
  - { name: convertToDecimal, difficulty: 1, count: 3, parameters: { unit: €, amounts: [115, 995, 20], notation: mixed } }
  - { name: matchMeasures, difficulty: 1, count: 3, parameters: { unit: €, amounts: [110, 890, 10], notation: decimal } }
  - { name: splitIntoUnits, difficulty: 1, count: 3, parameters: { unit: €, amounts: [115, 995, 20] } }
  - name: addPrices
    difficulty: 1
    rows:
      - { products: [[Brezel, pretzel, 120], [Saft, beverage-box, 150]] }
      - { products: [[Heft, notebook, 210], [Lineal, straight-ruler, 130]] }
      - { products: [[Brot, bread, 340], [Käse, cheese-wedge, 250]] }

  - { name: convertToSmallUnit, difficulty: 2, count: 3, parameters: { unit: €, amounts: [102, 909, 101], notation: decimal } }
  - { name: orderMeasures, difficulty: 2, count: 3, parameters: { unit: €, amounts: [45, 320, 5], notation: decimal } }
  - { name: compareMeasures, difficulty: 2, count: 3, parameters: { unit: €, amounts: [105, 895, 5], notation: decimal } }
  - name: addPrices
    difficulty: 2
    rows:
      - { products: [[Eis, ice-cream, 180], [Waffel, waffle, 250]] }
      - { products: [[Schere, scissors, 360], [Pinsel, paintbrush, 175]] }
      - { products: [[Melone, watermelon, 290], [Ananas, pineapple, 345]] }
  - name: calculateDecimalChange
    difficulty: 2
    rows:
      - { product: Das Croissant, picture: croissant, priceCents: 140, paidEuros: 5 }
      - { product: Das Popcorn, picture: popcorn, priceCents: 370, paidEuros: 5 }
      - { product: Der Ball, picture: soccer-ball, priceCents: 780, paidEuros: 10 }
      - { product: Die Sonnenblume, picture: sunflower, priceCents: 225, paidEuros: 10 }

  - { name: convertToDecimal, difficulty: 3, parameters: { unit: €, notation: small }, rows: [{ amounts: [3, 9] }, { amounts: [41, 89] }, { amounts: [602, 609] }] }
  - { name: completeWholeUnit, difficulty: 3, count: 3, parameters: { unit: €, amounts: [212, 879], notation: decimal } }
  - { name: countDecimalMoney, difficulty: 3, count: 2, parameters: { denominations: [1, 2, 200, 500, 1000, 2000], pieceCount: 6, maxCents: 5000 } }
  - name: addPrices
    difficulty: 3
    rows:
      - { products: [[Buch, green-book, 1295], [Stift, pen, 238]] }
      - { products: [[Drachen, kite, 1449], [Ball, soccer-ball, 856]] }
      - { products: [[Rucksack, backpack, 2475], [Taschenlampe, flashlight, 689]] }
  - name: calculateDecimalChange
    difficulty: 3
    rows:
      - { product: Der Teddy, picture: teddy-bear, priceCents: 1349, paidEuros: 20 }
      - { product: Das Puzzle, picture: puzzle-piece, priceCents: 895, paidEuros: 20 }
      - { product: Das Skateboard, picture: skateboard, priceCents: 3708, paidEuros: 50 }
      - { product: Der Schirm, picture: umbrella, priceCents: 1163, paidEuros: 50 }
exercises:
  - id: komma-trennt
    difficulty: 1
    format: clozeSelect
    prompt: Lies das Preisschild. Was bedeuten die Zahlen?
    figure: 2,35 € @cupcake
    text: Das Törtchen kostet 2 _ und 35 _.
    gaps: [[Euro, Cent], [Cent, Euro]]
    help: [Das Komma trennt zwei Einheiten., Links vom Komma steht die größere Einheit.]
    solution: [Vor dem Komma stehen die **Euro** und dahinter die **Cent**., '2,35 € = 2 € 35 ct']
    altRoute: { format: singleChoice, prompt: 'Was ist mehr wert?', figure: { type: money, cents: [100, 1] }, correct: ein Euro, wrong: [ein Cent], help: ['Von welcher Münze brauchst du 100, um die andere zu bekommen?'], solution: [1 € = 100 ct. **Ein Euro** ist mehr wert.] }
  - id: brezel-passend-zahlen
    difficulty: 1
    format: tapImage
    prompt: Eine Brezel kostet 1,20 €. Tippe das passende Geld an.
    figure: { type: money, cents: [200, 100, 50, 20, 2] }
    answer: ['#2', '#4']
    help: [Suche zuerst die Münze für die Zahl vor dem Komma., Hinter dem Komma stehen die Cent. Dafür reicht eine Münze.]
    solution: ['1,20 € = 1 € 20 ct', Du nimmst **1 € und 20 ct**.]
    altRoute: { format: singleChoice, prompt: 'Was bedeutet ((0,20 €|null Komma zwei null Euro))?', correct: 20 ct, wrong: [2 ct], help: [Lies beide Ziffern hinter dem Komma zusammen.], solution: ['0,20 € = **20 ct**'] }
  - id: preise-schaetzen
    difficulty: 1
    format: matchPairs
    prompt: Welcher Preis passt ungefähr? Verbinde.
    pairs: [[Apfel @red-apple, '0,60 €'], [Buch @green-book, '9,90 €'], [Fahrrad @bicycle, '299,00 €']]
    help: [Schau bei jedem Preis auf die Zahl vor dem Komma., 'Was ist am billigsten? Wofür musst du lange sparen?']
    solution: ['Ein Apfel kostet wenig: **0,60 €**.', 'Zum Buch passen **9,90 €** und zum Fahrrad **299,00 €**.']
    altRoute: { format: trueFalse, prompt: '0,60 € ist weniger als ein Euro.', answer: true, help: [Vor dem Komma steht eine 0.], solution: ['0,60 € = 60 ct. Das ist **weniger** als ein Euro.'] }
  - id: null-nach-dem-komma
    difficulty: 2
    format: singleChoice
    prompt: Wie schreibst du diesen Betrag mit Komma?
    figure: { type: money, cents: [200, 100, 5] }
    isReadingTask: true
    correct: 3,05 €
    wrong: ['3,50 €', '0,35 €']
    help: [Zähle Euro und Cent getrennt., Die erste Stelle nach dem Komma ist für Zehn-Cent-Stücke.]
    solution: [Es sind 3 € und nur 5 ct. Darum folgt auf das Komma eine 0., '3 € 5 ct = **3,05 €**']
    altRoute: { format: singleChoice, prompt: 'Wie viele Cent sind ((0,50 €|null Komma fünf null Euro))?', correct: 50 ct, wrong: [5 ct], help: [Das ist ein halber Euro.], solution: ['0,50 € = **50 ct**', 'Für 5 ct schreibst du ((0,05 €|null Komma null fünf Euro)).'] }
  - id: reichen-fuenf-euro
    difficulty: 2
    format: trueFalse
    prompt: 5 € reichen für Pommes und Saft zusammen.
    figure: { type: scene, backdrop: shelf, rows: [['3,40 € @french-fries', '1,80 € @beverage-box']] }
    answer: false
    help: [Die ganzen Euro ergeben zusammen 4 €., 'Ergeben 40 ct und 80 ct mehr oder weniger als einen Euro?']
    solution: ['3,40 € + 1,80 € = 5,20 €', Der Satz stimmt nicht. Es fehlen **20 ct**.]
    altRoute: { format: numberInput, prompt: Addiere nur die Cent., equation: 40 ct + 80 ct = _ ct, answer: 120, help: [Denke an 4 + 8.], solution: [40 ct + 80 ct = **120 ct**] }
  - id: drei-kugeln-eis
    difficulty: 2
    format: numberInput
    prompt: Eine Kugel Eis kostet 1,60 €. Wie viel kosten 3 Kugeln?
    equation: _ €
    figure: (Eis) @ice-cream
    answer: 4.8
    help: [Nimm Euro und Cent getrennt mal 3., Tausche danach 100 ct in einen Euro.]
    solution: [3 · 1 € = 3 €, 3 · 60 ct = 180 ct, '3 € + 1,80 € = **4,80 €**']
    altRoute: { format: numberInput, prompt: Rechne nur mit den Cent., equation: 3 · 60 ct = _ ct, answer: 180, help: [Denke an 3 · 6.], solution: [3 · 60 ct = **180 ct**] }
  - id: mehr-als-zwei-euro
    difficulty: 2
    format: sorting
    prompt: Ist der Betrag kleiner oder größer als 2 €? Sortiere.
    groups: [{ category: unter 2 €, items: ['1,99 €', '0,25 €', 98 ct] }, { category: über 2 €, items: ['2,05 €', 210 ct] }]
    help: [2 € sind 200 ct., Bei Kommazahlen siehst du die ganzen Euro vor dem Komma.]
    solution: ['199 ct, 25 ct und 98 ct liegen **unter** 200 ct.', 205 ct und 210 ct liegen **über** 200 ct.]
    altRoute: { format: numberInput, prompt: Wandle in Cent um., equation: '1,99 € = _ ct', answer: 199, help: [Ein Euro hat 100 ct.], solution: [100 ct + 99 ct = **199 ct**] }
  - id: kassenzettel
    difficulty: 3
    format: numberInput
    prompt: Auf dem Kassenzettel fehlt ein Preis. Wie viel hat der Käse gekostet?
    equation: _ €
    figure: { type: table, rows: [[Ware, Preis], [Milch, '1,25 €'], [Brot, '3,50 €'], [Käse, '?'], [Summe, '7,40 €']] }
    answer: 2.65
    help: [Addiere zuerst Milch und Brot., Ergänze von dort bis zur Summe.]
    solution: ['1,25 € + 3,50 € = 4,75 €', '7,40 € − 4,75 € = **2,65 €**']
    altRoute: { format: numberInput, prompt: 'Was kosten Milch und Brot zusammen?', equation: '1,25 € + 3,50 € = _ €', answer: 4.75, help: [Rechne 1 € + 3 € und 25 ct + 50 ct.], solution: ['4 € + 75 ct = **4,75 €**'] }
  - id: einkauf-ueberschlagen
    difficulty: 3
    format: singleChoice
    prompt: Wie viel kostet alles zusammen ungefähr?
    figure: { type: scene, backdrop: shelf, rows: [['2,95 € @grapes', '4,99 € @honey-pot', '1,89 € @baguette-bread']] }
    correct: etwa 10 €
    wrong: [etwa 7 €, etwa 13 €]
    help: [Jeder Preis liegt knapp unter einem vollen Eurobetrag., Addiere diese drei vollen Beträge.]
    solution: [3 € + 5 € + 2 € = 10 €, 'Es sind **etwa 10 €**, genau 9,83 €.']
    altRoute: { format: singleChoice, prompt: 'Welcher Betrag liegt näher bei 2,95 €?', correct: 3 €, wrong: [2 €], help: [95 ct sind fast ein ganzer Euro.], solution: [Bis **3 €** fehlen nur 5 ct.] }
  - id: flohmarkt-teilen
    difficulty: 3
    format: numberInput
    prompt: Aylin und Noah nehmen auf dem Flohmarkt 15,40 € ein. Sie teilen gerecht. Wie viel bekommt jedes Kind?
    equation: _ €
    figure: { type: money, cents: [1000, 200, 200, 100, 20, 20] }
    answer: 7.7
    help: [Verteile zuerst 14 €., Wechsle den Rest in Cent und halbiere ihn.]
    solution: ['14 € : 2 = 7 €', '140 ct : 2 = 70 ct', 'Jedes Kind bekommt **7,70 €**.']
    altRoute: { format: numberInput, prompt: 'Wie viele Cent sind die Hälfte von 1,40 €?', equation: _ ct, answer: 70, help: [Das sind 14 Zehn-Cent-Stücke.], solution: ['140 ct : 2 = **70 ct**'] }
  - id: sparpackung
    difficulty: 3
    format: singleChoice
    prompt: Du brauchst 4 Hefte. Wie viel sparst du mit dem Viererpack?
    figure: { type: table, rows: [[Angebot, Preis], [ein Heft, '0,80 €'], [Viererpack, '2,90 €']] }
    correct: 0,30 €
    wrong: ['2,10 €', '0,70 €']
    help: ['Was kosten 4 einzelne Hefte?', Vergleiche diesen Betrag mit dem Preis der Packung.]
    solution: ['4 · 0,80 € = 3,20 €', '3,20 € − 2,90 € = **0,30 €**']
    altRoute: { format: numberInput, prompt: 'Ein Heft kostet 80 ct. Was kosten 4 Hefte?', equation: _ ct, answer: 320, help: [Denke an 4 · 8.], solution: [4 · 80 ct = **320 ct**] }
  - id: genau-zehn-euro
    difficulty: 3
    format: tapImage
    prompt: Milan kauft zwei Dinge und zahlt genau 10 €. Tippe beide an.
    figure: { type: scene, backdrop: shelf, rows: [['6,40 € @kite', '4,60 € @yo-yo'], ['3,60 € @game-die', '5,60 € @soccer-ball']] }
    answer: ['#1', '#3']
    help: [Die Cent müssen zusammen einen vollen Euro ergeben., Die Zahlen vor dem Komma ergeben dann nur noch 9.]
    solution: [40 ct + 60 ct = 1 €, '**6,40 €** + **3,60 €** = 10 €']
    altRoute: { format: numberInput, prompt: Ergänze bis zum vollen Euro., equation: '6,40 € + _ ct = 7 €', answer: 60, help: [Gehe von 40 ct bis 100 ct.], solution: [40 ct + **60 ct** = 100 ct] }
