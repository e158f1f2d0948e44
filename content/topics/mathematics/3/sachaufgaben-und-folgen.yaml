title: Sachaufgaben und Folgen
order: 12
picture: puzzle-piece
competenceArea: Muster, Strukturen und funktionaler Zusammenhang
prerequisites: [mathematics-2-sachaufgaben-und-zahlenmuster, mathematics-3-halbschriftlich-mal-und-geteilt]
generators:
  - { name: continueSequence, difficulty: 1, rows: [{ start: 150, steps: [50] }, { start: 320, steps: [20] }, { start: 870, steps: [-100] }] }
  - { name: chooseSequenceRule, difficulty: 1, rows: [{ start: 185, steps: [5] }, { start: 412, steps: [-4] }, { start: 294, steps: [3] }] }
  - { name: continueCounting, difficulty: 1, rows: [{ starts: [110, 410, 100], step: 30 }, { starts: [650, 950, 100], step: -50 }] }
  - name: completePriceTable
    difficulty: 1
    parameters: { givenCount: 1 }
    rows:
      - { singular: eine Kinokarte, plural: Kinokarten, unitPriceEuros: 7, askedCount: 4 }
      - { singular: ein Pinsel, plural: Pinsel, unitPriceEuros: 3, askedCount: 8 }
  - { name: completeRuleTable, difficulty: 1, rows: [{ operator: +, operand: 30, inputs: [20, 50, 110, 240] }, { operator: ·, operand: 2, inputs: [6, 20, 50, 300] }] }

  - { name: continueSequence, difficulty: 2, rows: [{ start: 125, steps: [75] }, { start: 200, steps: [50, -10] }, { start: 640, steps: [-35] }] }
  - { name: completeRuleTable, difficulty: 2, rows: [{ operator: ·, operand: 6, inputs: [3, 5, 8, 20] }, { operator: ':', operand: 4, inputs: [12, 20, 36, 80] }, { operator: −, operand: 45, inputs: [100, 145, 250, 500] }] }
  - { name: continueEquationSeries, difficulty: 2, count: 3, parameters: { leftStep: 20, rightStep: 10, ranges: { operator: −, left: [450, 850, 10], right: [110, 240, 10], result: [210, 740] } } }
  - name: solveNumberRiddle
    difficulty: 2
    rows:
      - { number: 7, operations: [[·, 5], [+, 20]] }
      - { number: 250, operations: [[+, 100], [−, 30]] }
      - { number: 48, operations: [[':', 6], [+, 50]] }

  - { name: continueSequence, difficulty: 3, rows: [{ start: 310, steps: [120, -45] }, { start: 900, steps: [-15, -60] }, { start: 98, steps: [9, 90] }] }
  - { name: chooseSequenceRule, difficulty: 3, rows: [{ start: 480, steps: [25, -8] }, { start: 705, steps: [-12, 30] }] }
  - name: completePriceTable
    difficulty: 3
    rows:
      - { singular: ein Ball, plural: Bälle, unitPriceEuros: 8, givenCount: 3, askedCount: 7 }
      - { singular: ein Springseil, plural: Springseile, unitPriceEuros: 4, givenCount: 5, askedCount: 12 }
      - { singular: eine Pizza, plural: Pizzas, unitPriceEuros: 9, givenCount: 4, askedCount: 6 }
  - name: solveNumberRiddle
    difficulty: 3
    rows:
      - { number: 60, operations: [[·, 7], [−, 150]] }
      - { number: 35, operations: [[+, 45], [·, 8]] }
      - { number: 540, operations: [[':', 9], [+, 275]] }
      - { number: 410, operations: [[−, 130], [':', 4]] }
exercises:
  - id: passende-frage
    difficulty: 1
    format: singleChoice
    prompt: Welche Frage kannst du durch Rechnen beantworten?
    figure: { type: text, picture: bus, isSpoken: true, text: Zum Ausflug fahren 3 Busse. In jedem Bus sitzen 40 Kinder. }
    correct: Wie viele Kinder fahren mit?
    wrong: ['Wie lange dauert die Fahrt?', 'Wie viel kostet der Ausflug?']
    help: ['Wovon erzählen die beiden Zahlen?', Für eine Dauer oder einen Preis brauchst du Minuten oder Euro.]
    solution: ['Der Text verrät, **wie viele Kinder** mitfahren.', 3 · 40 = 120]
    altRoute: { format: trueFalse, prompt: Der Satz „In jedem Bus sitzen 40 Kinder“ nennt einen Preis., answer: false, help: [Lies das Wort nach der Zahl.], solution: [Die 40 zählt **Kinder**.] }
  - id: rechenwoerter
    difficulty: 1
    format: matchPairs
    prompt: Du hast 60 Perlen. Verbinde jede Geschichte mit ihrer Aufgabe.
    pairs: [[3 kommen dazu, 60 + 3], [3 gehen verloren, 60 − 3], [3 Kinder teilen sie, '60 : 3'], [dreimal so viele, 60 · 3]]
    help: ['Bei welchen Geschichten hast du danach mehr Perlen?', 'Geht es nur um 3 einzelne Perlen oder um viel mehr?']
    solution: [Dazukommen heißt **plus** und Verlieren heißt **minus**., Beim Verteilen rechnest du **geteilt**. Dreimal so viele heißt **mal 3**.]
    altRoute: { format: singleChoice, prompt: 'Du verlierst Perlen. Wie rechnest du den Rest aus?', correct: minus, wrong: [plus], help: [Danach hast du weniger.], solution: [Wegnehmen heißt **minus**.] }
  - id: sparen-fuer-roller
    difficulty: 1
    format: numberInput
    prompt: Wie viel Geld fehlt Tarek noch?
    equation: _ €
    figure: { type: text, picture: kick-scooter, isSpoken: true, text: Ein Roller kostet 120 €. Tarek hat schon 90 € gespart. }
    answer: 30
    help: [Gesucht ist der Unterschied zwischen Preis und Erspartem., Ergänze von 90 über 100 bis 120.]
    solution: [90 € + 30 € = 120 €, Tarek fehlen noch **30 €**.]
    altRoute: { format: numberInput, prompt: 'Wie viel fehlt von 90 € bis 100 €?', equation: _ €, answer: 10, help: [Denke an den Weg von 9 Zehnern bis zum Hunderter.], solution: [90 € + **10 €** = 100 €] }
  - id: antwortsatz
    difficulty: 1
    format: singleChoice
    prompt: Welcher Antwortsatz passt zur Geschichte?
    figure: { type: text, picture: red-apple, isSpoken: true, text: 'Frau Weber packt 80 Äpfel in Tüten, immer 10 in eine. Sie rechnet 80 : 10 = 8.' }
    correct: Sie füllt 8 Tüten.
    wrong: [In jeder Tüte sind 8 Äpfel., Es bleiben 8 Äpfel übrig.]
    help: ['Wie viele Äpfel in eine Tüte kommen, weiß sie schon.', 'Die Rechnung zeigt, wie oft 10 Äpfel in 80 Äpfel passen.']
    solution: [Die 10 passt achtmal in die 80., '**Sie füllt 8 Tüten.**']
    altRoute: { format: numberInput, prompt: 'Immer 10 Äpfel kommen in eine Tüte. Wie viele Tüten brauchst du hier?', figure: { type: pictureGroups, label: Äpfel, groups: [{ picture: red-apple, count: 10 }, { picture: red-apple, count: 10 }] }, answer: 2, help: [Jede Gruppe füllt eine Tüte.], solution: ['20 : 10 = **2**'] }
  - id: wachsendes-muster
    difficulty: 1
    format: numberInput
    prompt: Das Muster wächst von links nach rechts. Wie viele Kästchen hat die nächste Figur?
    figure: &growingTowers { type: grid, label: Drei Figuren, rows: [......gg, ...gg.gg, gg.gg.gg] }
    answer: 8
    help: [Zähle die Kästchen jeder Figur., 'Wie viele kommen jedes Mal oben dazu?']
    solution: ['Die Figuren haben 2, 4 und 6 Kästchen.', 6 + 2 = **8**]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen hat die rechte Figur?', figure: *growingTowers, answer: 6, help: [Sie hat 3 Reihen.], solution: [3 · 2 = **6**] }
  - id: pinguine-fuettern
    difficulty: 1
    format: numberInput
    prompt: Wie viel Fisch fressen die Pinguine in einer Woche?
    equation: _ kg
    figure: { type: text, picture: penguin, isSpoken: true, text: Die Pinguine im Zoo fressen zusammen jeden Tag 20 kg Fisch. }
    answer: 140
    help: ['Für wie viele Tage muss das Futter reichen?', Nimm die Zahl der Tage mal 20.]
    solution: [Eine Woche hat 7 Tage., 7 · 20 kg = **140 kg**]
    altRoute: { format: numberInput, prompt: 'Wie viele Tage hat eine Woche?', answer: 7, help: [Zähle von Montag bis Sonntag.], solution: [Eine Woche hat **7** Tage.] }
  - id: fehler-in-der-folge
    difficulty: 1
    format: tapImage
    prompt: Die Regel heißt „immer + 100“. Eine Zahl passt nicht. Tippe sie an.
    figure: { type: scene, backdrop: plain, rows: [[230, 330, 403, 530]] }
    answer: [403]
    help: [Bei dieser Regel ändern sich nur die Hunderter., Vergleiche die letzten beiden Ziffern.]
    solution: [330 + 100 = 430, Die **403** passt nicht.]
    altRoute: { format: numberInput, prompt: Rechne einen Schritt nach., equation: 330 + 100 = _, answer: 430, help: [Lege einen Hunderter dazu.], solution: [330 + 100 = **430**] }
  - id: doppelt-so-weit
    difficulty: 1
    format: trueFalse
    prompt: Pias Schulweg ist 300 m lang. Alis Weg ist doppelt so lang. Also geht Ali 150 m.
    figure: (Schule) @school
    answer: false
    help: [Doppelt bedeutet zweimal so viel., Lege den Weg von Pia zweimal hintereinander.]
    solution: [2 · 300 m = 600 m, Der Satz stimmt nicht. Ali geht **600 m**.]
    altRoute: { format: numberInput, prompt: 'Was ist das Doppelte von 30?', answer: 60, help: [Rechne 30 + 30.], solution: [2 · 30 = **60**] }
  - id: unwichtige-zahl
    difficulty: 2
    format: multipleChoice
    prompt: Du willst wissen, wie viele Sticker Nora kauft. Welche Angaben brauchst du?
    figure: { type: text, isSpoken: true, text: Nora ist 9 Jahre alt. Um 15 Uhr kauft sie 6 Tüten mit Stickern. In jeder Tüte sind 12 Sticker. }
    correct: [6 Tüten, 12 Sticker]
    wrong: [9 Jahre, 15 Uhr]
    help: [Nicht jede Zahl im Text gehört zur Rechnung., 'Ändere eine Zahl in Gedanken. Hätte Nora dann mehr Sticker?']
    solution: [Alter und Uhrzeit ändern nichts an der Anzahl., 'Du brauchst **6 Tüten** und **12 Sticker**: 6 · 12 = 72']
    altRoute: { format: trueFalse, prompt: 'Wenn Nora eine Stunde später einkauft, sind mehr Sticker in den Tüten.', answer: false, help: [Die Tüten sind schon fertig gepackt.], solution: [Die Uhrzeit ist hier **unwichtig**.] }
  - id: eintritt-ins-museum
    difficulty: 2
    format: numberInput
    prompt: Oma und Opa gehen mit 3 Kindern ins Museum. Wie viel kostet der Eintritt für alle?
    equation: _ €
    figure: { type: table, rows: [[Eintritt, Preis], [Erwachsene, 12 €], [Kinder, 7 €]] }
    answer: 45
    help: [Rechne Erwachsene und Kinder getrennt., Du brauchst zweimal den oberen und dreimal den unteren Preis.]
    solution: [2 · 12 € = 24 €, 3 · 7 € = 21 €, 24 € + 21 € = **45 €**]
    altRoute: { format: numberInput, prompt: 'Eine Kinderkarte kostet 7 €. Was kosten 3 Karten?', equation: _ €, answer: 21, help: [Rechne 7 + 7 + 7.], solution: [3 · 7 € = **21 €**] }
  - id: kapitaensaufgabe
    difficulty: 2
    format: singleChoice
    prompt: Auf einer Weide stehen 24 Schafe und 13 Ziegen. Wie alt ist die Schäferin?
    figure: { type: scene, backdrop: meadow, rows: [[(Schaf) @ewe, (Ziege) @goat]] }
    correct: Das steht nicht im Text.
    wrong: [Sie ist 37 Jahre alt., Sie ist 24 Jahre alt.]
    help: ['Was wird im Text gezählt? Wonach wird gefragt?', 'Wird die Schäferin älter, wenn ein Schaf dazukommt?']
    solution: [Die Zahl der Tiere sagt nichts über das Alter., '**Das steht nicht im Text.** Manche Antworten kann man nicht ausrechnen.']
    altRoute: { format: singleChoice, prompt: 'Du addierst 24 Schafe und 13 Ziegen. Was erhältst du?', correct: 37 Tiere, wrong: [37 Jahre], help: [Suche ein Wort für Schafe und Ziegen.], solution: [Es sind **37 Tiere**.] }
  - id: quadratzahlen
    difficulty: 2
    format: numberInput
    prompt: Hier siehst du die ersten drei Quadrate eines Musters. Wie viele Kästchen hat das fünfte?
    figure: { type: grid, label: Drei Quadrate, rows: [.....bbb, ..bb.bbb, b.bb.bbb] }
    answer: 25
    help: [Jedes Quadrat ist ein Kästchen breiter und höher als das vorige., Zum dritten Quadrat passt 3 · 3.]
    solution: [Das fünfte Quadrat hat 5 Reihen mit je 5 Kästchen., 5 · 5 = **25**]
    altRoute: { format: numberInput, prompt: 'Das ist das vierte Quadrat. Wie viele Kästchen hat es?', figure: { type: grid, label: Quadrat, rows: [bbbb, bbbb, bbbb, bbbb] }, answer: 16, help: [Zähle in Viererschritten.], solution: [4 · 4 = **16**] }
  - id: lesetage
    difficulty: 2
    format: numberInput
    prompt: Wie viele Tage braucht Emma noch für das Buch?
    figure: { type: text, picture: open-book, isSpoken: true, text: Emmas Buch hat 150 Seiten. Sie hat schon 70 Seiten gelesen. Ab jetzt liest sie jeden Tag 20 Seiten. }
    answer: 4
    help: [Bestimme zuerst die ungelesenen Seiten., 'Wie oft passen 20 Seiten in diesen Rest?']
    solution: [150 − 70 = 80, '80 : 20 = **4**']
    altRoute: { format: numberInput, prompt: 'Von 150 Seiten sind 70 gelesen. Wie viele fehlen?', answer: 80, help: [Denke an 15 − 7.], solution: [150 − 70 = **80**] }
  - id: verdopplungsfolge
    difficulty: 2
    format: sequenceRhythm
    prompt: Die Zahlen werden immer verdoppelt. Tippe die nächsten drei an.
    figure: { type: scene, backdrop: plain, rows: [[15, 30, 60, '?', '?', '?']] }
    pads: [90, 120, 180, 240, 480]
    answer: [120, 240, 480]
    help: [Die Sprünge werden hier immer größer., Rechne 60 + 60. Verdopple dann dein Ergebnis.]
    solution: [2 · 60 = **120**, 2 · 120 = **240**, 2 · 240 = **480**]
    altRoute: { format: numberInput, prompt: Verdopple nur einmal., equation: 2 · 60 = _, answer: 120, help: [Denke an 2 · 6.], solution: [2 · 60 = **120**] }
  - id: perlenkette
    difficulty: 2
    format: singleChoice
    prompt: Das Muster geht immer so weiter. Welche Farbe hat die zwanzigste Perle?
    figure: &beads { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: yellow }, { shape: circle, color: blue }, { shape: circle, color: red }, { shape: circle, color: yellow }, { shape: circle, color: blue }] }
    correct: Gelb
    wrong: [Rot, Blau]
    help: [Nach jeweils 3 Perlen beginnt das Muster neu., Bei Perle 18 endet eine Gruppe. Zähle von dort weiter.]
    solution: ['20 : 3 = 6 Rest 2', Die zweite Perle jeder Gruppe hat die Farbe **Gelb**.]
    altRoute: { format: singleChoice, prompt: 'Welche Farbe hat die siebte Perle?', figure: *beads, correct: Rot, wrong: [Blau], help: [Mit ihr beginnt eine neue Gruppe.], solution: [Jede Gruppe beginnt mit **Rot**.] }
  - id: weniger-als
    difficulty: 2
    format: numberInput
    prompt: Wie viele Punkte hat Yara?
    figure: { type: text, picture: bullseye, isSpoken: true, text: Leo hat beim Spiel 340 Punkte. Das sind 50 Punkte weniger als bei Yara. }
    answer: 390
    help: ['Wer von beiden hat mehr Punkte?', Leo fehlen 50 Punkte bis zum Ergebnis von Yara.]
    solution: [Yara hat 50 Punkte mehr als Leo., 340 + 50 = **390**]
    altRoute: { format: singleChoice, prompt: 'Leo hat weniger Punkte als Yara. Wer liegt vorne?', correct: Yara, wrong: [Leo], help: [Vorne liegt das Kind mit mehr Punkten.], solution: ['**Yara** hat mehr Punkte.'] }
  - id: huehner-und-kaninchen
    difficulty: 3
    format: numberInput
    prompt: Auf der Wiese sind Hühner und Kaninchen. Zusammen haben sie 7 Köpfe und 20 Beine. Wie viele Kaninchen sind es?
    figure: { type: scene, backdrop: meadow, rows: [[(Huhn) @rooster, (Kaninchen) @rabbit]] }
    answer: 3
    help: [Zeichne 7 Kreise und gib jedem zuerst 2 Beine., Verteile die übrigen Beine. Ein Kaninchen braucht 2 Beine mehr.]
    solution: ['Jedes Tier bekommt 2 Beine: 7 · 2 = 14', 'Übrige Beine: 20 − 14 = 6', 'Je 2 davon gehören zu einem Kaninchen: 6 : 2 = **3**']
    altRoute: { format: numberInput, prompt: 'Wie viele Beine hätten 7 Hühner?', answer: 14, help: [Ein Huhn hat 2 Beine.], solution: [7 · 2 = **14**] }
  - id: baeume-am-weg
    difficulty: 3
    format: numberInput
    prompt: 6 Bäume stehen in einer Reihe, immer im Abstand von 15 m. Wie weit ist es vom ersten bis zum letzten Baum?
    equation: _ m
    figure: &trees { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree]] }
    answer: 75
    help: [Zähle die Lücken zwischen den Bäumen., Jede Lücke ist 15 m lang.]
    solution: [Zwischen 6 Bäumen liegen 5 Lücken., 5 · 15 m = **75 m**]
    altRoute: { format: numberInput, prompt: 'Wie viele Lücken sind zwischen den Bäumen?', figure: *trees, answer: 5, help: [Hüpfe mit dem Finger von Baum zu Baum.], solution: [Es sind **5** Lücken.] }
  - id: schnecke-an-der-mauer
    difficulty: 3
    format: singleChoice
    prompt: An welchem Tag kommt die Schnecke oben an?
    figure: { type: text, picture: snail, isSpoken: true, text: Eine Schnecke sitzt unten an einer 100 cm hohen Mauer. Tagsüber kriecht sie immer 40 cm hoch. Nachts rutscht sie 20 cm zurück. }
    correct: am vierten Tag
    wrong: [am dritten Tag, am fünften Tag]
    help: [Notiere die Höhe an jedem Abend und an jedem Morgen., 'Sobald die Schnecke oben ist, rutscht sie nicht mehr.']
    solution: ['An den ersten drei Abenden ist sie bei 40 cm, 60 cm und 80 cm.', 'Am **vierten Tag** startet sie bei 60 cm.', 60 cm + 40 cm = 100 cm]
    altRoute: { format: numberInput, prompt: 'Wie hoch ist die Schnecke am zweiten Abend?', equation: 40 cm − 20 cm + 40 cm = _ cm, answer: 60, help: [Rechne von links nach rechts.], solution: [20 cm + 40 cm = **60 cm**] }
  - id: ungleich-teilen
    difficulty: 3
    format: numberInput
    prompt: Mia und Kofi haben zusammen 100 Muscheln. Mia hat 20 mehr als Kofi. Wie viele hat Kofi?
    figure: (Muschel) @spiral-shell
    answer: 40
    help: [Lege die 20 zusätzlichen Muscheln von Mia zur Seite., Vom Rest haben beide gleich viele.]
    solution: [100 − 20 = 80, '80 : 2 = **40**', 'Die Probe: 40 + 60 = 100']
    altRoute: { format: numberInput, prompt: 'Du legst 20 von 100 Muscheln zur Seite. Wie viele bleiben?', answer: 80, help: [Nimm 2 Zehner weg.], solution: [100 − 20 = **80**] }
  - id: wachsende-spruenge
    difficulty: 3
    format: numberInput
    prompt: Hier verändern sich die Sprünge. Welche Zahl kommt als Nächstes?
    figure: { type: scene, backdrop: plain, rows: [[100, 110, 130, 160, 200, '?']] }
    answer: 250
    help: [Schreibe alle Sprünge der Reihe nach auf., Auch die Sprünge bilden eine Folge.]
    solution: ['Die Sprünge sind 10, 20, 30 und 40. Jetzt kommt 50.', 200 + 50 = **250**]
    altRoute: { format: numberInput, prompt: 'Das sind die Sprünge. Wie geht es weiter?', equation: '10, 20, 30, 40, _', answer: 50, help: [Zähle in Zehnerschritten.], solution: [40 + 10 = **50**] }
  - id: tische-in-einer-reihe
    difficulty: 3
    format: numberInput
    prompt: Tische werden zu einer langen Reihe zusammengeschoben. Wie viele Plätze gibt es an 10 Tischen?
    figure: &seats { type: table, rows: [[Tische, Plätze], [1, 4], [2, 6], [3, 8], [10, '?']] }
    answer: 22
    help: [{ text: 'Die Tische sind orange, die Plätze blau.', figure: { type: grid, label: Drei Tische mit Plätzen, rows: [.bbb., booob, .bbb.] } }, An jedem Tisch sitzen sich 2 Kinder gegenüber. Dazu kommen die Enden.]
    solution: ['An den langen Seiten: 10 · 2 = 20', 'Mit beiden Enden: 20 + 2 = **22**']
    altRoute: { format: numberInput, prompt: 'Wie viele Plätze kommen mit jedem neuen Tisch dazu?', figure: *seats, answer: 2, help: [Vergleiche die ersten beiden Zeilen.], solution: [6 − 4 = **2**] }
  - id: familienkarte
    difficulty: 3
    format: clozeSelect
    prompt: Ein Vater geht mit 2 Kindern ins Schwimmbad. Was ist günstiger?
    figure: { type: table, rows: [[Karte, Preis], [Erwachsene, 8 €], [Kinder, 4 €], [Familie, 19 €]] }
    text: Sie nehmen die _ und sparen _.
    gaps: [[Einzelkarten, Familienkarte], [3 €, 7 €, 5 €]]
    help: [Addiere die Preise für alle drei Personen., Vergleiche deine Summe mit 19 €.]
    solution: [8 € + 4 € + 4 € = 16 €, 'Die **Einzelkarten** sind günstiger: 19 € − 16 € = **3 €**']
    altRoute: { format: numberInput, prompt: 'Was kosten die drei Karten einzeln?', equation: 8 € + 4 € + 4 € = _ €, answer: 16, help: [Beginne mit den beiden Kinderkarten.], solution: [8 € + 8 € = **16 €**] }
  - id: summenfolge
    difficulty: 3
    format: sequenceRhythm
    prompt: Ab der 30 entsteht jede Zahl aus den beiden Zahlen davor. Tippe die nächsten zwei an.
    figure: { type: scene, backdrop: plain, rows: [[10, 20, 30, 50, 80]] }
    pads: [110, 130, 160, 210]
    answer: [130, 210]
    help: ['Wie entsteht die 50 aus 20 und 30?', Mache dasselbe mit den letzten beiden Zahlen.]
    solution: [Zwei Nachbarn werden addiert., 50 + 80 = **130**, 80 + 130 = **210**]
    altRoute: { format: clozeSelect, prompt: 'Welches Rechenzeichen passt?', text: 30 _ 50 = 80, gaps: [[+, −]], help: [Das Ergebnis ist größer als beide Zahlen.], solution: [30 **+** 50 = 80] }
