title: Zahlen zerlegen
order: 2
picture: house
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-zahlen-bis-10]
generators:
  - { name: completeDecomposition, difficulty: 1, count: 7, parameters: { totals: [3, 7] } }
  - { name: completeNumberHouse, difficulty: 1, count: 4, parameters: { totals: [4, 6] } }
  - name: findHiddenPart
    difficulty: 1
    rows:
      - { plural: Igel, picture: hedgehog, total: 3, visibleCount: 2 }
      - { plural: Katzen, picture: cat, total: 4, visibleCount: 3 }
      - { plural: Mäuse, picture: mouse, total: 5, visibleCount: 3 }
  - { name: matchNumberPartners, difficulty: 1, rows: [{ total: 5 }, { total: 6 }] }
  - { name: countBeats, difficulty: 1, rows: [{ beatCounts: [2, 2] }, { beatCounts: [3, 2] }] }

  - { name: completeDecomposition, difficulty: 2, count: 4, parameters: { totals: [8, 10], hasColoredParts: false } }
  - { name: completeNumberHouse, difficulty: 2, count: 4, parameters: { totals: [7, 8] } }
  - name: findHiddenPart
    difficulty: 2
    rows:
      - { plural: Eier, picture: egg, total: 6, visibleCount: 4 }
      - { plural: Schnecken, picture: snail, total: 7, visibleCount: 4 }
      - { plural: Fische, picture: tropical-fish, total: 8, visibleCount: 5 }
      - { plural: Kastanien, picture: chestnut, total: 10, visibleCount: 8 }
  - { name: matchNumberPartners, difficulty: 2, rows: [{ total: 7 }, { total: 8 }] }
  - { name: tapNumberPair, difficulty: 2, count: 3, parameters: { totals: [6, 7] } }

  - { name: completeNumberHouse, difficulty: 3, count: 4, parameters: { totals: [9, 10] } }
  - name: findHiddenPart
    difficulty: 3
    rows:
      - { plural: Kaninchen, picture: rabbit, total: 9, visibleCount: 3 }
      - { plural: Marienkäfer, picture: lady-beetle, total: 10, visibleCount: 3 }
      - { plural: Eulen, picture: owl, total: 8, visibleCount: 2 }
  - { name: matchNumberPartners, difficulty: 3, rows: [{ total: 9 }, { total: 10 }] }
  - { name: tapNumberPair, difficulty: 3, count: 5, parameters: { totals: [8, 10] } }
exercises:
  - id: fuenf-in-drei-und-zwei
    difficulty: 1
    format: trueFalse
    prompt: Die 5 Äpfel sind in 3 und 2 zerlegt.
    figure: &apples { type: pictureGroups, label: Äpfel, groups: [{ picture: red-apple, count: 3 }, { picture: green-apple, count: 2 }] }
    answer: true
    help: [Zähle die Äpfel in der ersten Gruppe., Zähle danach die zweite Gruppe und vergleiche mit dem Satz.]
    solution: [Es sind 3 rote und 2 grüne Äpfel., 3 + 2 = 5. Der Satz **stimmt**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Äpfel sind in der ersten Gruppe?', figure: *apples, answer: 3, help: [Es sind die roten Äpfel.], solution: [In der ersten Gruppe sind **3** Äpfel.] }
  - id: wuerfel-zusammen-vier
    difficulty: 1
    format: trueFalse
    prompt: Beide Würfel zeigen zusammen 4 Punkte.
    figure: { type: dice, values: [4, 1] }
    answer: false
    help: [Die Punkte auf beiden Würfeln zählen mit., Zähle nach dem ersten Würfel noch weiter.]
    solution: [Schon der erste Würfel zeigt 4 Punkte., 4 + 1 = **5**. Der Satz stimmt nicht.]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte zeigt dieser Würfel allein?', figure: { type: dice, values: [4] }, answer: 4, help: [In jeder Ecke ist ein Punkt.], solution: [Er zeigt **4** Punkte.] }
  - id: zerlegungen-der-sechs
    difficulty: 2
    format: multipleChoice
    prompt: Wie kannst du die 6 zerlegen?
    figure: { type: tenFrame, size: 10, counts: [6] }
    correct: [5 + 1, 3 + 3]
    wrong: [4 + 3, 2 + 2]
    help: [Lege in Gedanken einen Stift zwischen die Plättchen., 'Links liegt die erste Zahl der Karte. Passt die zweite zum Rest?']
    solution: ['**5 + 1** = 6', '**3 + 3** = 6', Die anderen Karten ergeben 7 und 4.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen haben die zweite Farbe?', equation: 6 = 5 + _, figure: { type: tenFrame, size: 10, counts: [5, 1] }, answer: 1, help: [Schau hinter den vollen Fünfer.], solution: [6 = 5 + **1**] }
  - id: fuenf-oder-sieben
    difficulty: 2
    format: sorting
    prompt: Gehört die Zerlegung zur 5 oder zur 7?
    groups: [{ category: 5 @house, items: [4 + 1, 2 + 3] }, { category: 7 @house, items: [6 + 1, 5 + 2] }]
    help: [Zeige beide Zahlen einer Karte mit den Fingern., 'Wie viele Finger sind es zusammen?']
    solution: [4 + 1 und 2 + 3 ergeben **5**., 6 + 1 und 5 + 2 ergeben **7**.]
    altRoute: { format: numberInput, prompt: 'Welche Zahl ist hier in 5 und 2 zerlegt?', figure: { type: tenFrame, size: 10, counts: [5, 2] }, answer: 7, help: [Zähle nach der 5 weiter.], solution: [5 + 2 = **7**] }
  - id: dachzahl-finden
    difficulty: 2
    format: numberInput
    prompt: Welche Zahl gehört ins Dach?
    figure: { type: numberHouse, roof: '?', rows: [[7, 1], [6, 2], [5, 3]] }
    answer: 8
    help: [Jedes Stockwerk ergibt zusammen die Zahl im Dach., Im obersten Stockwerk kommt zur 7 nur eins dazu.]
    solution: [7 + 1 = 8, Auch die anderen Stockwerke ergeben **8**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen sind es zusammen?', figure: { type: tenFrame, size: 10, counts: [5, 3] }, answer: 8, help: [Beginne mit dem vollen Fünfer.], solution: [5 + 3 = **8**] }
  - id: stockwerk-passt-nicht
    difficulty: 3
    format: singleChoice
    prompt: Welches Stockwerk passt nicht ins Zahlenhaus?
    figure: { type: numberHouse, roof: 9, rows: [[8, 1], [6, 4], [5, 4]] }
    correct: 6 + 4
    wrong: [8 + 1, 5 + 4]
    help: [Jedes Stockwerk muss zusammen 9 ergeben., Zwei Stockwerke haben eine 4. Nur eines davon kann stimmen.]
    solution: [8 + 1 und 5 + 4 ergeben 9., '**6 + 4** = 10. Das ist eins zu viel.']
    altRoute: { format: numberInput, prompt: 'Welche Zahl gehört neben die 6?', equation: 9 = 6 + _, figure: { type: tenFrame, size: 10, counts: [6, 3] }, answer: 3, help: [Zähle die zweite Farbe.], solution: [9 = 6 + **3**] }
  - id: drei-teile
    difficulty: 3
    format: numberInput
    prompt: Die 10 hat hier drei Teile. Welcher Teil fehlt?
    equation: 10 = 5 + 2 + _
    figure: { type: tenFrame, size: 10, counts: [5, 2] }
    answer: 3
    help: [Zwei Teile liegen schon im Zehnerfeld., Der letzte Teil füllt die leeren Felder.]
    solution: [5 + 2 = 7, 7 + **3** = 10]
    solutionFigure: { type: tenFrame, size: 10, counts: [5, 2, 3] }
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen liegen schon da?', figure: { type: tenFrame, size: 10, counts: [5, 2] }, answer: 7, help: [Nimm beide Farben zusammen.], solution: [5 + 2 = **7**] }
  - id: naechstes-stockwerk
    difficulty: 3
    format: sequenceRhythm
    prompt: Setze das Muster fort. Beginne mit der linken Zahl.
    figure: { type: numberHouse, roof: 7, rows: [[0, 7], [1, 6], [2, 5], ['?', '?']] }
    pads: [2, 3, 4, 5]
    answer: [3, 4]
    help: [Links wird die Zahl immer um eins größer., Rechts wird die Zahl immer um eins kleiner.]
    solution: [Links kommt nach der 2 die **3**., Rechts kommt nach der 5 die **4**., 3 + 4 = 7]
    altRoute: { format: numberInput, prompt: 'Wie geht die rechte Seite weiter?', equation: '7, 6, 5, _', answer: 4, help: [Zähle rückwärts.], solution: [Vor der 5 kommt die **4**.] }
  - id: ente-wechselt
    difficulty: 3
    format: trueFalse
    prompt: Eine Ente wechselt die Gruppe. Zusammen bleiben es 8 Enten.
    figure: { type: pictureGroups, label: Enten, groups: [{ picture: duck, count: 5 }, { picture: duck, count: 3 }] }
    answer: true
    help: [Eine Gruppe wird kleiner und die andere größer., 'Kommt dabei eine neue Ente dazu? Fliegt eine weg?']
    solution: ['Vorher: 5 + 3 = 8', 'Nachher zum Beispiel: 4 + 4 = 8', Es bleiben **8** Enten.]
    altRoute: { format: numberInput, prompt: 'Eine Ente hat gewechselt. Wie viele sind es zusammen?', figure: { type: pictureGroups, label: Enten, groups: [{ picture: duck, count: 4 }, { picture: duck, count: 4 }] }, answer: 8, help: [Zähle beide Gruppen.], solution: [4 + 4 = **8**] }
  - id: zerlegen-mit-null
    difficulty: 3
    format: multipleChoice
    prompt: Welche Karten zeigen eine Zerlegung der 10?
    figure: { type: tenFrame, size: 10, counts: [10] }
    correct: [10 + 0, 3 + 7]
    wrong: [4 + 5, 8 + 1]
    help: ['Zeige jede Karte an den Plättchen. Brauchst du genau alle 10?', Ein Teil darf auch leer sein.]
    solution: ['**10 + 0** = 10', '**3 + 7** = 10', Die anderen Karten ergeben nur 9.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen fehlen bis zur 10?', figure: { type: tenFrame, size: 10, counts: [3] }, answer: 7, help: [Zähle die leeren Felder.], solution: [3 + **7** = 10] }
  - id: zwei-mehr-in-einer-hand
    difficulty: 3
    format: singleChoice
    prompt: Wie sind die Nüsse verteilt?
    figure: { type: text, picture: peanuts, isSpoken: true, text: Mia verteilt 8 Nüsse auf ihre Hände. In einer Hand sind 2 mehr als in der anderen. }
    correct: 5 und 3
    wrong: [6 und 2, 4 und 4]
    help: [Alle Karten ergeben zusammen 8., 'Bei welcher Karte ist eine Zahl genau um 2 größer?']
    solution: [5 + 3 = 8, 5 ist um 2 größer als 3. Es sind **5 und 3** Nüsse.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen liegen oben mehr als unten?', figure: { type: tenFrame, size: 20, counts: [5, 3], isStacked: true }, answer: 2, help: [Zähle die Plättchen ohne Partner.], solution: [Oben liegen **2** mehr.] }
