title: Zahlen bis 10
order: 1
picture: game-die
competenceArea: Zahl und Operation
prerequisites: []
generators:
  - name: countPictures
    difficulty: 1
    rows:
      - { plural: Äpfel, picture: red-apple, count: 3 }
      - { plural: Enten, picture: duck, count: 4 }
      - { plural: Sterne, picture: star, count: 5 }
      - { plural: Autos, picture: automobile, count: 6 }
      - { plural: Marienkäfer, picture: lady-beetle, count: 7 }
      - { plural: Luftballons, picture: balloon, count: 8 }
  - { name: countCounters, difficulty: 1, count: 3, parameters: { counts: [3, 6] } }
  - { name: checkCounterCount, difficulty: 1, rows: [{ count: 5, claim: 5 }, { count: 4, claim: 3 }, { count: 6, claim: 6 }] }
  - { name: matchDiceToNumbers, difficulty: 1, count: 3, parameters: { numbers: [1, 6] } }
  - { name: countBeats, difficulty: 1, rows: [{ beatCounts: [3] }, { beatCounts: [4] }] }

  - { name: countCounters, difficulty: 2, count: 3, parameters: { counts: [7, 10] } }
  - { name: checkCounterCount, difficulty: 2, rows: [{ count: 8, claim: 7 }, { count: 9, claim: 9 }, { count: 7, claim: 8 }] }
  - { name: findNeighborNumbers, difficulty: 2, count: 3, parameters: { numbers: [2, 8] } }
  - { name: locateOnNumberLine, difficulty: 2, count: 3, parameters: { starts: [0, 0], tickStep: 1 } }
  - { name: orderNumbers, difficulty: 2, count: 2, parameters: { numbers: [1, 10], cardCount: 4 } }
  - { name: continueCounting, difficulty: 2, count: 2, parameters: { starts: [1, 5], step: 1 } }
  - { name: matchDiceToNumbers, difficulty: 2, count: 1, parameters: { numbers: [7, 10] } }
  - { name: countBeats, difficulty: 2, rows: [{ beatCounts: [7] }] }

  - { name: compareNumbers, difficulty: 3, count: 5, parameters: { numbers: [2, 10] } }
  - { name: locateOnNumberLine, difficulty: 3, count: 3, parameters: { starts: [0, 0], tickStep: 1, hasCenterLabel: false } }
  - { name: orderNumbers, difficulty: 3, count: 3, parameters: { numbers: [0, 10], cardCount: 5, isDescending: true } }
  - { name: continueCounting, difficulty: 3, count: 4, parameters: { starts: [5, 10], step: -1 } }
exercises:
  - id: wovon-gibt-es-mehr
    difficulty: 1
    format: singleChoice
    prompt: Wovon gibt es mehr?
    figure: &animals { type: pictureGroups, label: Tiere, groups: [{ picture: elephant, count: 2 }, { picture: mouse, count: 5 }] }
    correct: (Mäuse) @mouse
    wrong: [(Elefanten) @elephant]
    help: [Die Größe der Tiere ist egal., 'Zähle beide Gruppen. Bei welcher kommst du zur größeren Zahl?']
    solution: [Es sind 2 Elefanten und 5 Mäuse., 5 ist mehr als 2. Es gibt mehr **Mäuse**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Elefanten siehst du?', figure: *animals, answer: 2, help: [Zähle nur die Tiere mit Rüssel.], solution: [Es sind **2** Elefanten.] }
  - id: finger-einer-hand
    difficulty: 1
    format: numberInput
    prompt: Wie viele Finger zeigt diese Hand?
    figure: (Hand) @hand-with-fingers-splayed-medium
    answer: 5
    help: [Der Daumen zählt auch mit., Beginne beim Daumen und zähle bis zum kleinen Finger.]
    solution: [Du siehst den Daumen und noch 4 Finger., Zusammen sind es **5** Finger.]
    altRoute: { format: numberInput, prompt: 'Wie viele Finger zeigen hier nach oben?', figure: (Hand) @victory-hand-medium, answer: 2, help: [Zähle nur die ausgestreckten Finger.], solution: [Es sind **2** Finger.] }
  - id: ziffer-drei-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf jede Drei.
    figure: { type: scene, backdrop: plain, rows: [[3, 8, 5], [2, 3, 6]] }
    answer: [3]
    help: [Die gesuchte Ziffer hat zwei Bögen übereinander., Beide Bögen sind links offen. Du findest die Ziffer zweimal.]
    solution: ['Die Drei schreibst du so: **3**.', Sie steht oben links und unten in der Mitte.]
    altRoute: { format: tapImage, prompt: 'Eins, zwei, drei. Tippe auf die letzte Zahl.', figure: { type: scene, backdrop: plain, rows: [[1, 2, 3]] }, answer: [3], help: [Zeige von links nach rechts mit.], solution: [Die letzte Zahl ist die **3**.] }
  - id: leeres-nest
    difficulty: 2
    format: numberInput
    prompt: Wie viele Eier liegen im Nest?
    figure: (Nest) @empty-nest
    answer: 0
    help: ['Schau in das Nest. Findest du ein Ei?', Auch für nichts gibt es eine Zahl. Sie kommt vor der Eins.]
    solution: [Das Nest ist leer., Es sind **0** Eier.]
    altRoute: { format: trueFalse, prompt: Das Nest ist leer., figure: (Nest) @empty-nest, answer: true, help: [Schau in die Mitte.], solution: [Im Nest liegt **kein** Ei.] }
  - id: drittes-tier
    difficulty: 2
    format: tapImage
    prompt: Die Ente ist das erste Tier. Tippe das dritte an.
    figure: &queue { type: scene, backdrop: meadow, rows: [[(Ente) @duck, (Schwein) @pig, (Kuh) @cow, (Pferd) @horse]] }
    answer: [Kuh]
    help: [Beginne bei der Ente zu zählen., 'Zeige mit: erstes, zweites, drittes.']
    solution: [Das zweite Tier ist das Schwein., Das dritte Tier ist die **Kuh**.]
    altRoute: { format: tapImage, prompt: 'Welches Tier kommt direkt nach der Ente?', figure: *queue, answer: [Schwein], help: [Es steht neben der Ente.], solution: [Das **Schwein** ist das zweite Tier.] }
  - id: nur-die-bienen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Bienen sind auf der Wiese?
    figure: { type: scene, backdrop: meadow, rows: [[(Biene) @honeybee, (Schmetterling) @butterfly, (Biene) @honeybee, (Biene) @honeybee], [(Schmetterling) @butterfly, (Biene) @honeybee, null, (Marienkäfer) @lady-beetle], [(Biene) @honeybee, (Marienkäfer) @lady-beetle, (Schnecke) @snail, (Biene) @honeybee]] }
    answer: 6
    help: [Zähle nur die gestreiften Tiere., Gehe Reihe für Reihe von oben nach unten.]
    solution: ['Oben sind 3 Bienen, in der Mitte ist eine und unten sind 2.', Zusammen sind es **6** Bienen.]
    altRoute: { format: numberInput, prompt: 'Wie viele Bienen sind in dieser Reihe?', figure: { type: scene, backdrop: meadow, rows: [[(Biene) @honeybee, (Schmetterling) @butterfly, (Biene) @honeybee, (Biene) @honeybee]] }, answer: 3, help: [Lass den Schmetterling aus.], solution: [Hier sind **3** Bienen.] }
  - id: groesser-als-sechs
    difficulty: 3
    format: multipleChoice
    prompt: Welche Zahlen sind größer als 6?
    figure: { type: numberLine, min: 0, max: 10, tickStep: 1, labeledValues: [0, 6, 10] }
    correct: [7, 9]
    wrong: [4, 5, 6]
    help: [Zähle von der 6 aus weiter., Gleich groß ist nicht größer.]
    solution: ['**7** und **9** kommen beim Zählen nach der 6.', Darum sind sie größer als 6.]
    altRoute: { format: numberInput, prompt: 'Zu 6 Plättchen kommt eins dazu. Wie viele sind es?', figure: { type: tenFrame, size: 10, counts: [6, 1] }, answer: 7, help: [Sage die nächste Zahl.], solution: [Nach der 6 kommt die **7**.] }
  - id: weniger-oder-mehr-als-fuenf
    difficulty: 3
    format: sorting
    prompt: Ist die Zahl kleiner oder größer als 5? Sortiere.
    figure: (Hand mit 5 Fingern) @hand-with-fingers-splayed-medium-dark
    groups: [{ category: kleiner als 5, items: [0, 2, 4] }, { category: größer als 5, items: [6, 8, 10] }]
    help: [Zeige jede Zahl mit den Fingern., 'Reicht eine Hand oder brauchst du beide?']
    solution: ['**0, 2 und 4** kommen vor der 5. Sie sind kleiner.', '**6, 8 und 10** kommen nach der 5. Sie sind größer.']
    altRoute: { format: trueFalse, prompt: Hier liegen mehr als 5 Plättchen., figure: { type: tenFrame, size: 10, counts: [5, 1] }, answer: true, help: [Die erste Farbe hat genau 5 Plättchen.], solution: [Es sind 6 Plättchen. Das ist eins **mehr** als 5.] }
  - id: moehre-fuer-jedes-kaninchen
    difficulty: 3
    format: trueFalse
    prompt: Jedes Kaninchen kann eine ganze Möhre bekommen.
    figure: &rabbits { type: pictureGroups, label: Kaninchen und Möhren, groups: [{ picture: rabbit, count: 7 }, { picture: carrot, count: 6 }] }
    answer: false
    help: [Zähle die Kaninchen und dann die Möhren., 'Sind es genauso viele Möhren wie Kaninchen?']
    solution: [Es sind 7 Kaninchen und nur 6 Möhren., Eine Möhre **fehlt**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Möhren siehst du?', figure: *rabbits, answer: 6, help: [Decke die Kaninchen ab.], solution: [Es sind **6** Möhren.] }
  - id: gleich-viele-vergleichen
    difficulty: 3
    format: clozeSelect
    prompt: Vergleiche die Zahlen. Welches Zeichen passt?
    figure: { type: pictureGroups, label: Mäuse und Käse, groups: [{ picture: mouse, count: 4 }, { picture: cheese-wedge, count: 4 }] }
    text: 4 _ 4
    gaps: [['=', '<', '>']]
    help: ['Gib jeder Maus ein Stück Käse. Bleibt etwas übrig?', 'Eine Spitze zeigt immer zur kleineren Zahl. Gibt es hier eine kleinere?']
    solution: [Auf beiden Seiten sind es gleich viele., 4 **=** 4]
    altRoute: { format: trueFalse, prompt: In beiden Reihen liegen gleich viele Plättchen., figure: { type: tenFrame, size: 20, counts: [4, 4], isStacked: true }, answer: true, help: [Schau auf das Ende der Reihen.], solution: [Jedes Plättchen hat einen Partner. Es sind **gleich viele**.] }
  - id: zahl-zwischen
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl denkt sich die Eule?
    figure: { type: text, picture: owl, isSpoken: true, text: Meine Zahl ist größer als 7 und kleiner als 9. }
    answer: 8
    help: [Zähle langsam von 7 bis 9., { text: 'Welche Zahl liegt dazwischen?', figure: { type: numberLine, min: 5, max: 10, tickStep: 1, labeledValues: [5, 7, 9] } }]
    solution: ['Du zählst 7, 8, 9.', Dazwischen liegt nur die **8**.]
    altRoute: { format: multipleChoice, prompt: 'Welche Zahlen sind größer als 7?', correct: [8, 9], wrong: [5, 6], help: [Sie kommen beim Zählen nach der 7.], solution: [Nach der 7 kommen **8** und **9**.] }
