title: Verdoppeln und halbieren
order: 8
picture: lady-beetle
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-plus-bis-10, mathematics-1-zahlen-bis-20]
generators:
  - { name: doubleNumber, difficulty: 1, count: 4, parameters: { numbers: [2, 5] } }
  - { name: halveNumber, difficulty: 1, count: 4, parameters: { halves: [2, 5] } }
  - { name: matchDoubles, difficulty: 1, count: 2, parameters: { numbers: [1, 5] } }
  - name: checkParity
    difficulty: 1
    parameters: { claim: gerade }
    rows: [{ number: 4 }, { number: 5 }, { number: 8 }, { number: 7 }]
  - { name: countBeats, difficulty: 1, rows: [{ beatCounts: [3, 3] }, { beatCounts: [4, 4] }] }

  - { name: doubleNumber, difficulty: 2, count: 5, parameters: { numbers: [6, 10] } }
  - { name: halveNumber, difficulty: 2, count: 2, parameters: { halves: [6, 10, 4] } }
  - { name: matchDoubles, difficulty: 2, count: 2, parameters: { numbers: [6, 10] } }
  - name: checkParity
    difficulty: 2
    rows: [{ number: 11, claim: ungerade }, { number: 14, claim: ungerade }, { number: 16, claim: gerade }, { number: 19, claim: gerade }]
  - { name: sortByParity, difficulty: 2, count: 3, parameters: { halves: [2, 5] } }

  - { name: halveNumber, difficulty: 3, count: 3, parameters: { halves: [7, 9] } }
  - { name: sortByParity, difficulty: 3, count: 3, parameters: { halves: [6, 10] } }
  - name: deriveFromNeighborEquation
    difficulty: 3
    rows:
      - { ranges: { operator: +, left: [4, 4], right: [4, 4], result: [8, 8] } }
      - { ranges: { operator: +, left: [6, 6], right: [6, 6], result: [12, 12] } }
      - { ranges: { operator: +, left: [7, 7], right: [7, 7], result: [14, 14] } }
      - { ranges: { operator: +, left: [8, 8], right: [8, 8], result: [16, 16] } }
  - name: continueEquationSeries
    difficulty: 3
    rows:
      - { leftStep: 1, rightStep: 1, ranges: { operator: +, left: [5, 5], right: [5, 5], result: [10, 10] } }
      - { leftStep: -1, rightStep: -1, ranges: { operator: +, left: [9, 9], right: [9, 9], result: [18, 18] } }
exercises:
  - id: pasch-wuerfeln
    difficulty: 1
    format: clozeSelect
    prompt: Beide Würfel zeigen gleich viel. Ergänze die Aufgabe.
    figure: { type: dice, values: [3, 3] }
    text: 3 + _ = _
    gaps: [[3, 2], [6, 7, 4]]
    help: [Die erste Lücke gehört zum zweiten Würfel., Hinter das Gleichheitszeichen kommen alle Punkte zusammen.]
    solution: [Die 3 ist zweimal da. Sie ist verdoppelt., 3 + **3** = **6**]
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte zeigt ein Würfel?', figure: { type: dice, values: [3] }, answer: 3, help: [Zähle schräg von oben nach unten.], solution: [Er zeigt **3** Punkte.] }
  - id: spiegel-verdoppelt
    difficulty: 1
    format: numberInput
    prompt: Der Spiegel verdoppelt. Wie viele blaue Kästchen siehst du insgesamt?
    figure: &mirror { type: grid, label: Kästchen und ihr Spiegelbild, rows: [.bbbb., .bbbb.], axis: vertical }
    answer: 8
    help: [Zähle die Kästchen links von der Linie., Rechts sind noch einmal genauso viele.]
    solution: [Auf jeder Seite sind 4 Kästchen., 4 + 4 = **8**]
    altRoute: { format: numberInput, prompt: 'Wie viele blaue Kästchen sind links von der Linie?', figure: *mirror, answer: 4, help: [Decke die rechte Seite ab.], solution: [Links sind **4** Kästchen.] }
  - id: gerecht-halbiert
    difficulty: 1
    format: trueFalse
    prompt: In jeder Gruppe liegt genau die Hälfte der Bonbons.
    figure: &sweets { type: pictureGroups, label: Bonbons, groups: [{ picture: candy, count: 4 }, { picture: candy, count: 2 }] }
    answer: false
    help: [Zähle die Bonbons in jeder Gruppe., Zwei Hälften sind immer gleich groß.]
    solution: [Es sind 4 und 2 Bonbons. Das ist **nicht gleich**., Zwei Hälften wären 3 und 3.]
    altRoute: { format: numberInput, prompt: 'Wie viele Bonbons sind in der ersten Gruppe?', figure: *sweets, answer: 4, help: [Decke die andere Gruppe ab.], solution: [Dort sind **4** Bonbons.] }
  - id: verdoppelte-wuerfel-finden
    difficulty: 1
    format: singleChoice
    prompt: Welches Würfelbild zeigt eine verdoppelte Zahl?
    correct: { label: Würfelbild B, figure: { type: dice, values: [5, 5] } }
    wrong: [{ label: Würfelbild A, figure: { type: dice, values: [5, 4] } }, { label: Würfelbild C, figure: { type: dice, values: [2, 5] } }]
    help: [Verdoppeln heißt noch einmal gleich viel., Suche zwei Würfel mit demselben Punktebild.]
    solution: [Nur ein Bild zeigt zweimal dieselbe Zahl., '**5 + 5** = 10']
    altRoute: { format: trueFalse, prompt: Diese Würfel zeigen gleich viele Punkte., figure: { type: dice, values: [5, 4] }, answer: false, help: [Schau in die Mitte der Würfel.], solution: [Sie zeigen 5 und 4. Das ist **nicht gleich**.] }
  - id: schuhe-fuer-sechs-kinder
    difficulty: 2
    format: numberInput
    prompt: Wie viele Schuhe stehen vor der Tür?
    figure: { type: text, picture: running-shoe, isSpoken: true, text: 6 Kinder stellen je 2 Schuhe vor die Tür. }
    answer: 12
    help: [Es sind 6 linke und 6 rechte Schuhe., { text: Jedes Plättchen ist ein Schuh., figure: { type: tenFrame, size: 20, counts: [6, 6], isStacked: true } }]
    solution: [6 + 6 = 12, Es sind **12** Schuhe.]
    altRoute: { format: numberInput, prompt: 'Wie viele Schuhe haben 5 Kinder an?', figure: { type: tenFrame, size: 20, counts: [5, 5], isStacked: true }, answer: 10, help: [Oben liegen die linken Schuhe und unten die rechten.], solution: [5 + 5 = **10**] }
  - id: erdbeeren-teilen
    difficulty: 2
    format: singleChoice
    prompt: Zwei Kinder teilen gerecht. Wie viele Erdbeeren bekommt jedes?
    figure: &berries { type: pictureGroups, label: Erdbeeren, groups: [{ picture: strawberry, count: 8 }] }
    correct: 4
    wrong: [3, 5, 6]
    help: [Gib in Gedanken abwechselnd jedem Kind eine Erdbeere., 'Welche Zahl ergibt verdoppelt 8?']
    solution: [4 + 4 = 8, Jedes Kind bekommt **4** Erdbeeren.]
    altRoute: { format: numberInput, prompt: 'Wie viele Erdbeeren gibt es zu verteilen?', figure: *berries, answer: 8, help: [Zähle alle Erdbeeren.], solution: [Es sind **8** Erdbeeren.] }
  - id: verdopplungsaufgaben-finden
    difficulty: 2
    format: multipleChoice
    prompt: Bei welchen Aufgaben wird eine Zahl verdoppelt?
    correct: [7 + 7, 9 + 9]
    wrong: [7 + 2, 9 − 9]
    help: [Beim Verdoppeln kommt etwas dazu., Vor und hinter dem Plus steht dieselbe Zahl.]
    solution: [Beim Verdoppeln kommt dieselbe Zahl noch einmal dazu., '**7 + 7** = 14', '**9 + 9** = 18']
    altRoute: { format: singleChoice, prompt: 'Die 7 ist verdoppelt. Welche Aufgabe passt?', figure: { type: tenFrame, size: 20, counts: [7, 7], isStacked: true }, correct: 7 + 7, wrong: [7 + 2], help: [Zähle die untere Reihe.], solution: [Oben und unten liegen gleich viele. Es passt **7 + 7**.] }
  - id: gerade-zahlen-tippen
    difficulty: 2
    format: tapImage
    prompt: Tippe alle geraden Zahlen an.
    figure: { type: scene, backdrop: plain, rows: [[1, 2, 3, 4], [5, 6, 7, 8]] }
    answer: [2, 4, 6, 8]
    help: [Gerade Zahlen können zwei Kinder ohne Rest teilen., Ungerade und gerade Zahlen wechseln sich ab.]
    solution: [Jede zweite Zahl ist gerade., 'Es sind **2, 4, 6 und 8**.']
    altRoute: { format: trueFalse, prompt: Zwei Kinder können 3 Luftballons gerecht teilen., figure: { type: pictureGroups, label: Luftballons, groups: [{ picture: balloon, count: 3 }] }, answer: false, help: [Gib jedem Kind einen Luftballon.], solution: [Einer bleibt übrig. Die 3 ist **ungerade**.] }
  - id: immer-verdoppeln
    difficulty: 3
    format: sequenceRhythm
    prompt: Verdopple immer weiter. Tippe die nächsten drei Zahlen.
    figure: { type: scene, backdrop: plain, rows: [[1, 2, '?', '?', '?']] }
    pads: [3, 4, 6, 8, 12, 16]
    answer: [4, 8, 16]
    help: [Beginne mit dem Doppelten von 2., Verdopple danach jedes Ergebnis wieder.]
    solution: [2 + 2 = **4**, 4 + 4 = **8**, 8 + 8 = **16**]
    altRoute: { format: numberInput, prompt: Verdopple zuerst die 2., figure: { type: dice, values: [2, 2] }, answer: 4, help: [Zähle beide Würfel zusammen.], solution: [2 + 2 = **4**] }
  - id: die-haelfte-ist-weg
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Kekse waren es am Anfang?
    figure: { type: text, picture: cookie, isSpoken: true, text: Die Hälfte der Kekse ist aufgegessen. 6 Kekse sind noch da. }
    correct: 12
    wrong: [3, 8]
    help: [Die 6 Kekse sind die andere Hälfte., Lege beide Hälften wieder zusammen.]
    solution: [Auch die gegessene Hälfte hatte 6 Kekse., 6 + 6 = **12**]
    altRoute: { format: numberInput, prompt: 'Das ist eine Hälfte. Wie viele Kekse hat die andere?', figure: { type: pictureGroups, label: Kekse, groups: [{ picture: cookie, count: 6 }] }, answer: 6, help: [Beide Hälften sind gleich groß.], solution: [Die andere Hälfte hat auch **6** Kekse.] }
  - id: doppelt-so-alt
    difficulty: 3
    format: numberInput
    prompt: Wie alt ist Janas Bruder?
    figure: { type: text, picture: birthday-cake, isSpoken: true, text: Jana ist 7 Jahre alt. Ihr Bruder ist doppelt so alt. }
    answer: 14
    help: [Nimm Janas Alter zweimal., { text: Zwei Fünfer sind 10. Zähle den Rest dazu., figure: { type: tenFrame, size: 20, counts: [7, 7], isStacked: true } }]
    solution: [7 + 7 = 14, Ihr Bruder ist **14** Jahre alt.]
    altRoute: { format: singleChoice, prompt: 'Welche Aufgabe passt zum Doppelten von 7?', correct: 7 + 7, wrong: [7 + 2], help: [Dieselbe Zahl kommt noch einmal dazu.], solution: [Es passt **7 + 7**.] }
  - id: verdoppeln-dann-halbieren
    difficulty: 3
    format: trueFalse
    prompt: Verdopple 5 und halbiere das Ergebnis. Du erhältst wieder 5.
    figure: { type: tenFrame, size: 20, counts: [5] }
    answer: true
    help: [Lege in Gedanken eine zweite Reihe darunter., Nimm dann eine der beiden Reihen weg.]
    solution: [5 + 5 = 10, Die Hälfte von 10 ist wieder **5**.]
    altRoute: { format: numberInput, prompt: 'Zwei Hände zeigen 10 Finger. Wie viele zeigt eine?', figure: (Hand) @hand-with-fingers-splayed-dark, answer: 5, help: [Zähle vom Daumen aus.], solution: [Die Hälfte von 10 ist **5**.] }
  - id: zahl-und-doppeltes-tippen
    difficulty: 3
    format: tapImage
    prompt: Finde eine Zahl und ihr Doppeltes. Tippe beide an.
    figure: { type: scene, backdrop: plain, rows: [[7, 18, 9, 16]] }
    answer: [9, 18]
    help: [Verdopple die beiden kleinen Zahlen., 'Welches Ergebnis findest du im Bild?']
    solution: [7 + 7 = 14. Die 14 ist nicht dabei., 9 + 9 = 18. Es passen **9** und **18**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen sind es zusammen?', figure: { type: tenFrame, size: 20, counts: [9, 9], isStacked: true }, answer: 18, help: [Bis zur 20 fehlen nur zwei.], solution: [9 + 9 = **18**] }
  - id: doppelt-oder-haelfte
    difficulty: 3
    format: clozeSelect
    prompt: Denke an die 8. Ergänze beide Sätze.
    figure: { type: tenFrame, size: 20, counts: [8] }
    text: Die Hälfte ist _. Das Doppelte ist _.
    gaps: [[4, 16, 6], [16, 4, 10]]
    help: [Beim Halbieren wird die Zahl kleiner., Beim Verdoppeln kommt noch einmal 8 dazu.]
    solution: [4 + 4 = 8. Die Hälfte ist **4**., 8 + 8 = 16. Das Doppelte ist **16**.]
    altRoute: { format: trueFalse, prompt: Die Hälfte ist weniger als das Ganze., figure: { type: fraction, shape: circle, partCount: 2, filledCount: 1 }, answer: true, help: [Denke an eine halbe Pizza.], solution: [Erst zwei Hälften ergeben das Ganze.] }
  - id: paare-bilden
    difficulty: 3
    format: trueFalse
    prompt: 13 Kinder gehen immer zu zweit. Niemand bleibt übrig.
    figure: { type: tenFrame, size: 20, counts: [13] }
    answer: false
    help: [Zähle in Zweierschritten., 'Triffst du dabei genau die 13?']
    solution: [6 Paare sind 12 Kinder., Ein Kind **bleibt übrig**. Die 13 ist ungerade.]
    altRoute: { format: numberInput, prompt: 'Wie viele Plättchen haben keinen Partner?', figure: { type: tenFrame, size: 20, counts: [7, 6], isStacked: true }, answer: 1, help: [Schau ans Ende der oberen Reihe.], solution: ['**Ein** Plättchen bleibt allein.'] }
  - id: doppelt-und-eins-dazu
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl denkt sich die Eule?
    figure: { type: text, picture: owl, isSpoken: true, text: Ich verdopple meine Zahl und lege eins dazu. Dann habe ich 11. }
    answer: 5
    help: [Nimm von der 11 zuerst eins weg., Halbiere dann dein Ergebnis.]
    solution: [11 − 1 = 10, Die Hälfte von 10 ist **5**.]
    altRoute: { format: numberInput, prompt: 'Nimm von 11 eins weg. Wie viele bleiben?', figure: { type: tenFrame, size: 20, counts: [11], crossedOutCount: 1 }, answer: 10, help: [Die obere Reihe bleibt voll.], solution: [11 − 1 = **10**] }
