title: Mit Geld rechnen
order: 4
picture: euro-banknote
competenceArea: Größen und Messen
prerequisites: [mathematics-1-euro-und-cent, mathematics-2-plus-bis-100]
generators:
  - { name: countMoney, difficulty: 1, count: 4, parameters: { purse: { denominations: [5, 10, 20, 50], pieceCount: 3, maxCents: 99 } } }
  - { name: countMoney, difficulty: 1, count: 3, parameters: { purse: { denominations: [500, 1000, 2000, 5000], pieceCount: 3, maxCents: 10000 } } }
  - { name: matchMoneyTotals, difficulty: 1, count: 3, parameters: { purse: { denominations: [500, 1000, 2000, 5000], pieceCount: 2, maxCents: 10000 } } }
  - name: payExactAmount
    difficulty: 1
    rows:
      - { product: Das Brötchen, payment: [50, 10], extraPieces: [20, 5] }
      - { product: Der Sticker, payment: [20, 5], extraPieces: [50, 10] }
      - { product: Der Helm, payment: [2000, 1000], extraPieces: [5000, 500] }
      - { product: Der Roller, payment: [5000, 2000], extraPieces: [1000, 500] }
  - name: checkBudget
    difficulty: 1
    rows:
      - { product: einen Apfel, priceCents: 60, cents: [50, 20] }
      - { product: ein Heft, priceCents: 50, cents: [20, 20] }
      - { product: einen Rucksack, priceCents: 4000, cents: [2000, 1000, 500] }
      - { product: ein Spiel, priceCents: 2000, cents: [1000, 1000, 500] }

  - { name: countMoney, difficulty: 2, count: 3, parameters: { purse: { denominations: [1, 2, 5, 10, 20, 50], pieceCount: 6, maxCents: 99 } } }
  - name: countMixedMoney
    difficulty: 2
    count: 4
    parameters:
      euroPurse: { denominations: [100, 200, 500, 1000], pieceCount: 2, maxCents: 2000 }
      centPurse: { denominations: [5, 10, 20, 50], pieceCount: 2, maxCents: 70 }
  - name: payExactAmount
    difficulty: 2
    rows:
      - { product: Der Bleistift, payment: [50, 20, 5, 2], extraPieces: [10, 1] }
      - { product: Die Banane, payment: [20, 20, 2, 1], extraPieces: [50, 5] }
      - { product: Das Zelt, payment: [5000, 1000, 200, 200], extraPieces: [2000, 500] }
      - { product: Die Jacke, payment: [2000, 1000, 500, 100], extraPieces: [2000, 200] }
  - name: calculateChange
    difficulty: 2
    rows:
      - { product: Fußball, picture: soccer-ball, priceCents: 1300, paidCents: 2000 }
      - { product: Skateboard, picture: skateboard, priceCents: 4400, paidCents: 5000 }
      - { product: Birne, picture: pear, priceCents: 35, paidCents: 50 }
      - { product: Gitarre, picture: guitar, priceCents: 7500, paidCents: 10000 }
  - name: checkBudget
    difficulty: 2
    rows:
      - { product: eine Brezel, priceCents: 85, cents: [50, 20, 5, 5, 2] }
      - { product: eine Trommel, priceCents: 4600, cents: [2000, 2000, 500, 200] }

  - name: countMixedMoney
    difficulty: 3
    count: 5
    parameters:
      euroPurse: { denominations: [100, 200, 500, 1000, 2000, 5000], pieceCount: 4, maxCents: 7900 }
      centPurse: { denominations: [2, 5, 10, 20, 50], pieceCount: 3, maxCents: 79 }
  - name: calculateChange
    difficulty: 3
    rows:
      - { product: Teddy, picture: teddy-bear, priceCents: 1700, paidCents: 5000 }
      - { product: Roller, picture: kick-scooter, priceCents: 6300, paidCents: 10000 }
      - { product: Lutscher, picture: lollipop, priceCents: 28, paidCents: 50 }
      - { product: Schlitten, picture: sled, priceCents: 3900, paidCents: 10000 }
  - name: payExactAmount
    difficulty: 3
    rows:
      - { product: Das Eis, payment: [100, 50, 20, 10], extraPieces: [200, 5, 1] }
      - { product: Der Saft, payment: [200, 20, 20, 5], extraPieces: [100, 50, 2] }
      - { product: Der Malblock, payment: [500, 5, 2, 1], extraPieces: [200, 50, 20, 10] }
  - name: checkBudget
    difficulty: 3
    rows:
      - { product: eine Postkarte, priceCents: 100, cents: [50, 20, 10, 10, 5, 2, 2] }
      - { product: einen Radiergummi, priceCents: 95, cents: [100, 100] }
exercises:
  - id: geld-nach-wert-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ordne das Geld. Beginne mit dem kleinsten Wert.
    figure: { type: money, cents: [200, 50, 1000, 5] }
    order: [5 ct, 50 ct, 2 €, 10 €]
    help: [Achte auf die Einheit hinter der Zahl., Jede Münze mit Cent ist weniger wert als ein Euro.]
    solution: ['Zuerst kommen die Cent: **5 ct**, dann **50 ct**.', 'Danach kommen die Euro: **2 €**, dann **10 €**.']
    altRoute: cent-oder-euro
  - id: ein-euro-in-cent
    difficulty: 1
    format: clozeSelect
    prompt: Diese zwei Münzen sind zusammen einen Euro wert. Ergänze.
    figure: { type: money, cents: [50, 50] }
    text: Ein Euro hat _ Cent.
    gaps: [[100, 10, 50]]
    help: [Lies die Zahl auf jeder Münze., Rechne 5 Zehner und 5 Zehner zusammen.]
    solution: [50 ct + 50 ct = 100 ct, Ein Euro hat **100** Cent.]
    altRoute: { format: numberInput, prompt: 'Jedes Plättchen ist ein Zehner. Wie viele Zehner sind es?', figure: { type: tenFrame, size: 10, counts: [5, 5] }, answer: 10, help: [Denke an die Finger deiner beiden Hände.], solution: [5 + 5 = **10**, 10 Zehner sind 100.] }
  - id: mehr-oder-weniger-als-ein-euro
    difficulty: 2
    format: sorting
    prompt: Ist es weniger oder mehr als ein Euro? Sortiere.
    figure: { type: money, cents: [100] }
    groups: [{ category: weniger, items: [99 ct, 50 ct + 20 ct] }, { category: mehr, items: [1 € 5 ct, 90 ct + 20 ct] }]
    help: [Ein Euro ist so viel wie 100 Cent., 'Rechne die Plusaufgaben aus. Kommst du über 100 Cent?']
    solution: [99 ct und 70 ct sind **weniger** als 100 ct., Zu 90 ct fehlen nur 10 ct bis zum Euro. Mit 20 ct ist es **mehr**., 1 € 5 ct sind 5 ct **mehr** als ein Euro.]
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt von 90 Cent bis 100 Cent?', equation: _ ct, figure: { type: money, cents: [50, 20, 20] }, answer: 10, help: [Gehe von 90 zum nächsten Zehner.], solution: [90 ct + **10 ct** = 100 ct] }
  - id: preise-schaetzen
    difficulty: 2
    format: matchPairs
    prompt: Was kostet ungefähr wie viel? Verbinde.
    pairs: [[Apfel @red-apple, 50 ct], [Kinderbuch @closed-book, 10 €], [Roller @kick-scooter, 80 €]]
    help: ['Was davon kannst du mit einer einzigen Münze bezahlen?', 'Wofür müsstest du am längsten sparen?']
    solution: [Ein Apfel kostet am wenigsten. Zu ihm passen **50 ct**., Ein Roller kostet am meisten. Zu ihm passen **80 €**., Für das Kinderbuch bleiben **10 €**.]
    altRoute: cent-oder-euro
  - id: fuenfzig-euro-wechseln
    difficulty: 2
    format: multipleChoice
    prompt: Du wechselst diesen Schein. Was ist genauso viel wert?
    figure: { type: money, cents: [5000] }
    correct: [20 € + 20 € + 10 €, 20 € + 20 € + 5 € + 5 €]
    wrong: [20 € + 10 € + 10 €, 20 € + 20 € + 10 € + 5 €]
    help: [Beim Wechseln bleibt der Wert gleich. Du brauchst genau 50 €., Rechne jede Karte von links nach rechts zusammen.]
    solution: ['**20 € + 20 € + 10 €** = 50 €', '**20 € + 20 € + 5 € + 5 €** = 50 €', Die anderen Karten ergeben 40 € und 55 €.]
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt hier noch bis 50 €?', equation: _ €, figure: { type: money, cents: [2000, 2000] }, answer: 10, help: [Zähle erst beide Scheine zusammen.], solution: [40 € + **10 €** = 50 €] }
  - id: moeglichst-wenige-muenzen
    difficulty: 3
    format: numberInput
    prompt: Lege 80 Cent mit möglichst wenigen Münzen. Wie viele Münzen brauchst du?
    figure: { type: money, cents: [50, 20, 20, 20, 20, 10, 10, 5] }
    answer: 3
    help: ['Nimm immer die wertvollste Münze, die noch passt.', 'Nach der Münze zu 50 Cent fehlen noch 30 Cent.']
    solution: [50 ct + 20 ct + 10 ct = 80 ct, Das sind **3** Münzen. Mit zwei Münzen geht es nicht.]
    solutionFigure: { type: money, cents: [50, 20, 10] }
    altRoute: { format: tapImage, prompt: Tippe genau 30 Cent an., figure: { type: money, cents: [50, 20, 10, 5] }, answer: [20 ct, 10 ct], help: [Du brauchst zwei Münzen.], solution: ['**20 ct + 10 ct** = 30 ct'] }
  - id: zwei-dinge-fuer-40-euro
    difficulty: 3
    format: tapImage
    prompt: Samira kauft zwei Dinge für genau 40 €. Tippe beide an.
    figure: { type: scene, backdrop: shelf, rows: [[18 € @teddy-bear, 25 € @soccer-ball], [12 € @kite, 22 € @drum]] }
    answer: [18 €, 22 €]
    help: [Die Einer der beiden Preise müssen zusammen 10 ergeben., Zwei Paare haben passende Einer. Prüfe bei beiden die Zehner.]
    solution: ['Teddy und Drachen: 18 € + 12 € = 30 €', 'Teddy und Trommel: **18 € + 22 €** = 40 €']
    altRoute: { format: numberInput, prompt: 'Der Teddy kostet 18 €. Wie viel fehlt bis 40 €?', equation: _ €, figure: (Teddy) @teddy-bear, answer: 22, help: [Ergänze erst bis 20 und dann bis 40.], solution: [18 € + **22 €** = 40 €] }
  - id: sparen-fuer-rollschuhe
    difficulty: 3
    format: numberInput
    prompt: Wie viele Wochen muss Tim noch sparen?
    figure: { type: text, picture: roller-skate, isSpoken: true, text: Die Rollschuhe kosten 45 €. Tim hat schon 25 €. Jede Woche spart er 5 €. }
    answer: 4
    help: ['Wie viel Geld fehlt Tim noch?', Zähle von 25 in Fünferschritten bis 45. Jeder Schritt ist eine Woche.]
    solution: [45 € − 25 € = 20 €, 5 € + 5 € + 5 € + 5 € = 20 €, Tim muss noch **4** Wochen sparen.]
    altRoute: { format: numberInput, prompt: 'So viel hat Tim. Wie viel fehlt bis 45 €?', equation: _ €, figure: { type: money, cents: [2000, 500] }, answer: 20, help: [Die Einer stimmen schon. Es fehlen nur Zehner.], solution: [25 € + **20 €** = 45 €] }
  - id: betraege-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Preise. Beginne mit dem kleinsten.
    order: [95 ct, 1 € 5 ct, 1 € 50 ct, 5 €]
    help: [Vergleiche zuerst nur die ganzen Euro., Bei gleich vielen Euro entscheiden die Cent.]
    solution: ['**95 ct** sind weniger als ein Euro.', Dann kommen **1 € 5 ct** und **1 € 50 ct**., Am meisten sind **5 €**.]
    altRoute: cent-oder-euro
  - id: mehr-muenzen-mehr-geld
    difficulty: 3
    format: singleChoice
    prompt: Ben hat diese Münzen. Lina hat einen Euro. Wer hat mehr Geld?
    figure: { type: money, cents: [20, 20, 20, 10, 10, 5] }
    correct: Lina
    wrong: [Ben, beide gleich]
    help: [Es kommt auf den Wert an und nicht auf die Anzahl der Münzen., Zähle die Cent zusammen und vergleiche mit 100 Cent.]
    solution: [20 ct + 20 ct + 20 ct + 10 ct + 10 ct + 5 ct = 85 ct, Ein Euro hat 100 Cent. **Lina** hat mehr Geld.]
    altRoute: { format: numberInput, prompt: 'Wie viel Cent hat Ben?', equation: _ ct, figure: { type: money, cents: [20, 20, 20, 10, 10, 5] }, answer: 85, help: [Zähle erst die gleichen Münzen zusammen.], solution: [60 ct + 20 ct + 5 ct = **85 ct**] }
  - id: rueckgeld-fuer-zwei-dinge
    difficulty: 3
    format: singleChoice
    prompt: Wie viel Geld bekommt Oma zurück?
    figure: { type: text, picture: books, isSpoken: true, text: Oma kauft ein Buch für 14 € und ein Spiel für 23 €. Sie bezahlt mit 50 €. }
    correct: 13 €
    wrong: [37 €, 27 €, 36 €]
    help: ['Wie viel kosten Buch und Spiel zusammen?', Ergänze von diesem Preis bis 50 €.]
    solution: [14 € + 23 € = 37 €, 37 € + 13 € = 50 €, Oma bekommt **13 €** zurück.]
    altRoute: { format: numberInput, prompt: 'Was kosten Buch und Spiel zusammen?', equation: 14 € + 23 € = _ €, answer: 37, help: [Rechne erst 20 € dazu und dann 3 €.], solution: [14 € + 23 € = **37 €**] }
altRoutes:
  - id: cent-oder-euro
    format: singleChoice
    prompt: Welche Münze ist mehr wert?
    figure: { type: money, cents: [50, 100] }
    correct: 1 €
    wrong: [50 ct]
    help: [Erst 100 Cent ergeben einen Euro.]
    solution: ['**1 €** ist so viel wie 100 ct. Das ist mehr als 50 ct.']
