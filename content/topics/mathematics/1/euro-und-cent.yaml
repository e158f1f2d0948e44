title: Euro und Cent
order: 11
picture: purse
competenceArea: Größen und Messen
prerequisites: [mathematics-1-zahlen-bis-20, mathematics-1-plus-bis-10]
generators:
  - { name: countMoney, difficulty: 1, count: 3, parameters: { purse: { denominations: [1, 2, 5], pieceCount: 2, maxCents: 10 } } }
  - { name: countMoney, difficulty: 1, count: 3, parameters: { purse: &smallEuros { denominations: [100, 200, 500], pieceCount: 2, maxCents: 1000 } } }
  - { name: matchMoneyTotals, difficulty: 1, count: 1, parameters: { purse: *smallEuros } }
  - name: payExactAmount
    difficulty: 1
    rows:
      - { product: Das Eis, payment: [200, 100], extraPieces: [500] }
      - { product: Der Ball, payment: [500, 100], extraPieces: [200] }
      - { product: Das Bonbon, payment: [5, 2], extraPieces: [1, 10] }
      - { product: Die Perle, payment: [2, 2], extraPieces: [5, 1] }
  - name: checkBudget
    difficulty: 1
    rows:
      - { product: einen Saft, priceCents: 200, cents: [200, 100] }
      - { product: ein Buch, priceCents: 600, cents: [200, 200] }
      - { product: einen Pinsel, priceCents: 400, cents: [500, 100] }
      - { product: eine Murmel, priceCents: 10, cents: [5, 2] }

  - { name: countMoney, difficulty: 2, count: 3, parameters: { purse: { denominations: [1, 2, 5, 10], pieceCount: 4, maxCents: 20 } } }
  - { name: countMoney, difficulty: 2, count: 3, parameters: { purse: { denominations: [100, 200, 500, 1000], pieceCount: 3, maxCents: 2000 } } }
  - { name: matchMoneyTotals, difficulty: 2, count: 2, parameters: { purse: { denominations: [1, 2, 5, 10], pieceCount: 3, maxCents: 20 } } }
  - name: payExactAmount
    difficulty: 2
    rows:
      - { product: Das Puzzle, payment: [500, 200, 100], extraPieces: [1000, 200] }
      - { product: Der Teddy, payment: [1000, 200, 200], extraPieces: [500, 100] }
      - { product: Der Sticker, payment: [10, 5, 1], extraPieces: [2, 2] }
      - { product: Der Luftballon, payment: [10, 2, 1], extraPieces: [5, 20] }
  - name: calculateChange
    difficulty: 2
    rows:
      - { product: Eis, picture: soft-ice-cream, priceCents: 200, paidCents: 500 }
      - { product: Buch, picture: closed-book, priceCents: 800, paidCents: 1000 }
      - { product: Ball, picture: soccer-ball, priceCents: 600, paidCents: 1000 }
  - name: checkBudget
    difficulty: 2
    rows:
      - { product: eine Mütze, priceCents: 1200, cents: [500, 500, 100] }
      - { product: einen Drachen, priceCents: 1500, cents: [1000, 500, 200] }

  - { name: countMoney, difficulty: 3, count: 3, parameters: { purse: { denominations: [100, 200, 500], pieceCount: 6, maxCents: 2000 } } }
  - name: payExactAmount
    difficulty: 3
    rows:
      - { product: Das Spiel, payment: [1000, 500, 200, 200], extraPieces: [2000, 100, 2] }
      - { product: Die Tasche, payment: [500, 500, 200, 100], extraPieces: [10, 2, 1] }
      - { product: Der Lutscher, payment: [10, 5, 2, 1], extraPieces: [100, 200, 20] }
  - name: calculateChange
    difficulty: 3
    rows:
      - { product: Teddy, picture: teddy-bear, priceCents: 1300, paidCents: 2000 }
      - { product: Drachen, picture: kite, priceCents: 900, paidCents: 2000 }
      - { product: Bonbon, picture: candy, priceCents: 14, paidCents: 20 }
      - { product: Schirm, picture: umbrella, priceCents: 1100, paidCents: 1500 }
  - name: checkBudget
    difficulty: 3
    rows:
      - { product: ein Heft, priceCents: 200, cents: [10, 5, 2] }
      - { product: einen Keks, priceCents: 20, cents: [200, 100] }
exercises:
  - id: zwei-euro-finden
    difficulty: 1
    format: singleChoice
    prompt: Wie viel ist diese Münze wert?
    figure: { type: money, cents: [200] }
    correct: 2 €
    wrong: [2 ct, 1 €]
    help: [Lies die Zahl auf der Münze., 'Steht bei der Zahl das Wort Cent oder das Zeichen für Euro?']
    solution: [Auf der Münze stehen eine 2 und das Zeichen für Euro., Sie ist **2 €** wert.]
    altRoute: euromuenze-finden
  - id: fuenf-cent-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Geld ist gemeint?
    listen: Ich suche fünf Cent.
    correct: { label: Geld B, figure: { type: money, cents: [5] } }
    wrong: [{ label: Geld A, figure: { type: money, cents: [500] } }, { label: Geld C, figure: { type: money, cents: [2] } }]
    help: [Achte auf die Zahl und auf das Wort danach., Cent gibt es nur als Münzen.]
    solution: [Der Schein mit der 5 ist 5 Euro wert., Die Münze mit der 5 ist **5 Cent** wert.]
    altRoute: schein-finden
  - id: muenzen-und-scheine
    difficulty: 1
    format: sorting
    prompt: Münze oder Schein? Sortiere das Geld aus dem Bild.
    figure: { type: money, cents: [1000, 100, 500, 200] }
    groups: [{ category: Münze, items: [1 €, 2 €] }, { category: Schein, items: [5 €, 10 €] }]
    help: [Suche jede Zahl im Bild., Münzen sind rund. Scheine sind eckig.]
    solution: [1 € und 2 € sind **Münzen**., 5 € und 10 € sind **Scheine**.]
    altRoute: schein-finden
  - id: centmuenzen-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Münzen. Beginne mit dem kleinsten Wert.
    figure: { type: money, cents: [5, 1, 10, 2] }
    order: [1 ct, 2 ct, 5 ct, 10 ct]
    help: [Achte auf die Zahl. Die Größe der Münze ist egal., Ordne die Zahlen wie beim Zählen.]
    solution: [Alle Münzen sind Centmünzen., 'Die Reihenfolge: **1 ct, 2 ct, 5 ct, 10 ct**']
    altRoute: { format: singleChoice, prompt: 'Welche Münze ist weniger wert?', figure: { type: money, cents: [10, 5] }, correct: 5 ct, wrong: [10 ct], help: [Vergleiche die Zahlen.], solution: ['**5 ct** sind weniger als 10 ct.'] }
  - id: wertvollster-schein
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Schein mit dem größten Wert.
    figure: { type: money, cents: [500, 2000, 1000] }
    answer: ['#2']
    help: [Auf jedem Schein steht sein Wert., 'Welche Zahl kommt beim Zählen zuletzt?']
    solution: [20 ist größer als 10 und größer als 5., Der Schein zu **20 €** ist am meisten wert.]
    altRoute: { format: singleChoice, prompt: 'Welcher Schein ist mehr wert?', figure: { type: money, cents: [500, 1000] }, correct: 10 €, wrong: [5 €], help: [Suche die größere Zahl.], solution: ['**10 €** sind mehr als 5 €.'] }
  - id: euro-oder-cent-mehr
    difficulty: 2
    format: singleChoice
    prompt: Welche Münze ist am meisten wert?
    figure: { type: money, cents: [20, 100, 10] }
    correct: 1 €
    wrong: [20 ct, 10 ct]
    help: [Schau nicht nur auf die Zahl., 'Steht Cent oder Euro dabei? Was davon ist mehr wert?']
    solution: [Erst 100 Cent sind so viel wie ein Euro., Darum ist **1 €** am meisten wert.]
    altRoute: euromuenze-finden
  - id: zwei-dinge-kaufen
    difficulty: 2
    format: numberInput
    prompt: Du kaufst beides. Wie viel bezahlst du?
    equation: _ €
    figure: { type: scene, backdrop: shelf, rows: [[6 € @sailboat, 3 € @yo-yo]] }
    answer: 9
    help: [Lies beide Preise., Rechne die Preise mit plus zusammen.]
    solution: [6 € + 3 € = 9 €, Du bezahlst **9 €**.]
    altRoute: { format: singleChoice, prompt: 'Du zahlst 6 € und 3 €. Welche Aufgabe passt?', correct: 6 + 3, wrong: [6 − 3], help: [Zwei Dinge kosten mehr als eins.], solution: [Es passt **6 + 3**.] }
  - id: fuenf-euro-wechseln
    difficulty: 2
    format: clozeSelect
    prompt: Du wechselst den Schein in Münzen. Welche Münze fehlt?
    figure: { type: money, cents: [500] }
    text: 5 € = 2 € + 2 € + _
    gaps: [[1 €, 2 €, 1 ct]]
    help: [Die Münzen müssen zusammen 5 € ergeben., 'Rechne die ersten beiden Münzen zusammen. Was fehlt noch?']
    solution: [2 € + 2 € = 4 €, 4 € + **1 €** = 5 €]
    altRoute: { format: numberInput, prompt: 'Wie viel hast du schon?', equation: _ €, figure: { type: money, cents: [200, 200] }, answer: 4, help: [Verdopple die 2.], solution: [2 € + 2 € = **4 €**] }
  - id: genau-zwei-muenzen
    difficulty: 3
    format: multipleChoice
    prompt: Was kannst du mit genau zwei dieser Münzen legen?
    figure: { type: money, cents: [10, 5, 2] }
    correct: [7 ct, 12 ct]
    wrong: [8 ct, 17 ct]
    help: [Decke immer eine Münze ab., Rechne die beiden anderen zusammen.]
    solution: [5 ct + 2 ct = **7 ct**, 10 ct + 2 ct = **12 ct**, Für 17 ct brauchst du alle drei Münzen.]
    altRoute: { format: numberInput, prompt: 'Wie viel sind diese zwei Münzen wert?', equation: _ ct, figure: { type: money, cents: [10, 2] }, answer: 12, help: [Zähle nach der 10 weiter.], solution: [10 ct + 2 ct = **12 ct**] }
  - id: genau-zehn-euro
    difficulty: 3
    format: tapImage
    prompt: Zwei Dinge kosten zusammen 10 €. Tippe beide an.
    figure: { type: scene, backdrop: shelf, rows: [[7 € @teddy-bear, 5 € @soccer-ball], [4 € @kite, 3 € @yo-yo]] }
    answer: [7 €, 3 €]
    help: [Beginne mit dem teuersten Ding., 'Wie viel fehlt von seinem Preis bis 10 €?']
    solution: [Teddy und Jo-Jo passen zusammen., '**7 € + 3 €** = 10 €']
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt hier bis 10 €?', equation: _ €, figure: { type: money, cents: [500, 200] }, answer: 3, help: [Im Bild liegen 7 €.], solution: [7 € + **3 €** = 10 €] }
  - id: noch-sparen
    difficulty: 3
    format: numberInput
    prompt: Ein Spiel kostet 15 €. Wie viel Geld fehlt noch?
    equation: _ €
    figure: &savings { type: money, cents: [500, 200, 200] }
    answer: 6
    help: [Zähle zuerst das Geld im Bild., Ergänze bis 10 € und dann bis 15 €.]
    solution: [5 € + 2 € + 2 € = 9 €, 9 € + **6 €** = 15 €]
    altRoute: { format: numberInput, prompt: 'Wie viel Geld ist schon gespart?', equation: _ €, figure: *savings, answer: 9, help: [Beginne mit dem Schein.], solution: [5 € + 2 € + 2 € = **9 €**] }
  - id: wenige-muenzen
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Münzen brauchst du mindestens für genau 9 Cent?
    figure: { type: money, cents: [5, 2, 2, 2, 1, 1, 1] }
    correct: 3
    wrong: [2, 4, 5]
    help: [Nimm zuerst die Münze mit dem größten Wert., Lege den Rest mit möglichst großen Werten.]
    solution: [5 ct + 2 ct + 2 ct = 9 ct, Du brauchst **3** Münzen.]
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt hier bis 9 Cent?', equation: _ ct, figure: { type: money, cents: [5] }, answer: 4, help: [Zähle von 5 aus weiter.], solution: [5 ct + **4 ct** = 9 ct] }
  - id: viele-muenzen-wenig-wert
    difficulty: 3
    format: trueFalse
    prompt: Diese Münzen sind zusammen mehr wert als 5 €.
    figure: { type: money, cents: [10, 200, 5, 100, 2] }
    answer: false
    help: [Viele Münzen sind nicht immer viel Geld., Zähle Euro und Cent getrennt. Vergleiche dann die Euro mit 5.]
    solution: [2 € + 1 € = 3 €, Die Centmünzen ergeben 17 ct. Das ist noch kein Euro., Zusammen ist es **weniger** als 5 €.]
    altRoute: { format: numberInput, prompt: 'Die Cent sind weggeräumt. Wie viele Euro liegen hier?', equation: _ €, figure: { type: money, cents: [200, 100] }, answer: 3, help: [Lies die Zahl auf jeder Münze.], solution: [2 € + 1 € = **3 €**] }
  - id: preise-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne das Geld. Beginne mit dem kleinsten Wert.
    figure: { type: money, cents: [500, 20, 200, 5] }
    order: [5 ct, 20 ct, 2 €, 5 €]
    help: [Trenne zuerst Cent und Euro., Jede Centmünze ist weniger wert als ein Euro.]
    solution: [Weniger als ein Euro sind **5 ct** und **20 ct**., Dann kommen **2 €** und **5 €**.]
    altRoute: euromuenze-finden
  - id: geld-gerecht-teilen
    difficulty: 3
    format: singleChoice
    prompt: Zwei Kinder teilen das Geld gerecht. Wie viel bekommt jedes?
    figure: { type: money, cents: [500, 500, 200, 200] }
    correct: 7 €
    wrong: [5 €, 10 €, 14 €]
    help: [Verteile zuerst die Scheine., Verteile dann die Münzen. Zähle das Geld von einem Kind.]
    solution: [Jedes Kind bekommt einen Schein und eine Münze., 5 € + 2 € = **7 €**]
    altRoute: { format: numberInput, prompt: 'Zwei Kinder teilen diese Scheine. Wie viel bekommt jedes?', equation: _ €, figure: { type: money, cents: [500, 500] }, answer: 5, help: [Jedes Kind nimmt einen Schein.], solution: [Jedes bekommt **5 €**.] }
  - id: kugeln-eis-kaufen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kugeln Eis kann Romy kaufen?
    figure: { type: text, picture: purse, isSpoken: true, text: Eine Kugel Eis kostet 2 €. Romy hat 6 €. }
    answer: 3
    help: [Bezahle in Gedanken eine Kugel nach der anderen., 'Wie oft kannst du 2 € wegnehmen?']
    solution: [2 € + 2 € + 2 € = 6 €, Romy kann **3** Kugeln kaufen.]
    altRoute: { format: numberInput, prompt: 'Eine Kugel kostet 2 €. Was kosten zwei Kugeln?', equation: _ €, figure: { type: money, cents: [200, 200] }, answer: 4, help: [Für jede Kugel liegt hier eine Münze.], solution: [2 € + 2 € = **4 €**] }
altRoutes:
  - { id: euromuenze-finden, format: tapImage, prompt: 'Welche Münze ist mehr wert? Tippe sie an.', figure: { type: money, cents: [1, 100] }, answer: ['#2'], help: [Für einen einzigen Euro brauchst du sehr viele Cent.], solution: [Die Münze mit zwei Farben ist **ein Euro**. Sie ist mehr wert als jede Centmünze.] }
  - { id: schein-finden, format: tapImage, prompt: Tippe auf den Geldschein., figure: { type: money, cents: [500, 5] }, answer: ['#1'], help: [Er hat vier Ecken.], solution: [Der **Schein** ist eckig. Die Münze ist rund.] }
