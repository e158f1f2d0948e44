title: Links, rechts, oben, unten
order: 6
picture: compass
competenceArea: Raum und Form
prerequisites: [mathematics-1-zahlen-bis-10]
generators:
  - name: tapShelfNeighbor
    difficulty: 1
    parameters:
      shelf: &fruit
        - [[der, Apfel, red-apple], [die, Banane, banana]]
        - [[die, Birne, pear], [die, Erdbeere, strawberry]]
    rows: [{ noun: Birne, direction: up }, { noun: Banane, direction: down }, { noun: Apfel, direction: right }, { noun: Erdbeere, direction: left }]
  - name: checkShelfPosition
    difficulty: 1
    parameters:
      shelf: &clothes
        - [[der, Hut, top-hat], [der, Schal, scarf]]
        - [[der, Schuh, running-shoe], [die, Hose, jeans]]
    rows:
      - { noun: Schuh, direction: up, claim: up }
      - { noun: Schal, direction: down, claim: up }
      - { noun: Hut, direction: right, claim: right }
      - { noun: Hose, direction: left, claim: right }
  - { name: tapShelfNeighbor, difficulty: 1, parameters: { shelf: *clothes }, rows: [{ noun: Hut, direction: down }, { noun: Schal, direction: left }] }
  - { name: chooseDirection, difficulty: 1, parameters: { shelf: *fruit }, rows: [{ noun: Apfel, direction: down }, { noun: Erdbeere, direction: up }] }

  - name: tapShelfNeighbor
    difficulty: 2
    parameters:
      shelf: &toys
        - [[der, Drachen, kite], [das, Buch, closed-book], [die, Trommel, drum]]
        - [[das, Auto, automobile], [der, Ball, soccer-ball], [der, Würfel, game-die]]
        - [[die, Rakete, rocket], [das, Boot, sailboat], [die, Gitarre, guitar]]
    rows: [{ noun: Ball, direction: left }, { noun: Boot, direction: right }, { noun: Würfel, direction: up }, { noun: Auto, direction: down }]
  - name: checkShelfPosition
    difficulty: 2
    parameters:
      shelf: &kitchen
        - [[die, Zitrone, lemon], [das, Brot, bread], [die, Tomate, tomato]]
        - [[der, Käse, cheese-wedge], [das, Ei, egg], [der, Löffel, spoon]]
        - [[die, Brezel, pretzel], [der, Keks, cookie], [die, Gurke, cucumber]]
    rows:
      - { noun: Ei, direction: right, claim: left }
      - { noun: Brot, direction: left, claim: left }
      - { noun: Käse, direction: up, claim: down }
      - { noun: Keks, direction: right, claim: right }
  - name: chooseDirection
    difficulty: 2
    rows:
      - { shelf: *toys, noun: Buch, direction: right }
      - { shelf: *toys, noun: Boot, direction: left }
      - { shelf: *kitchen, noun: Ei, direction: left }
      - { shelf: *kitchen, noun: Löffel, direction: down }
  - name: tapPathArrows
    difficulty: 2
    rows: [{ shelf: *fruit, noun: Apfel, path: [right, down] }, { shelf: *clothes, noun: Hose, path: [left, up] }]

  - name: followShelfPath
    difficulty: 3
    rows:
      - { shelf: *toys, noun: Ball, path: [up, left] }
      - { shelf: *toys, noun: Auto, path: [down, right] }
      - { shelf: *toys, noun: Buch, path: [right, down] }
      - { shelf: *kitchen, noun: Ei, path: [left, down] }
      - { shelf: *kitchen, noun: Keks, path: [right, up] }
      - { shelf: *kitchen, noun: Löffel, path: [up, left] }
  - name: tapPathArrows
    difficulty: 3
    rows:
      - { shelf: *toys, noun: Rakete, path: [up, right, up] }
      - { shelf: *toys, noun: Trommel, path: [left, down, left] }
      - { shelf: *kitchen, noun: Zitrone, path: [down, right, right] }
      - { shelf: *kitchen, noun: Gurke, path: [up, left, down] }
      - { shelf: *kitchen, noun: Brezel, path: [right, up, left] }
exercises:
  - id: pfeil-nach-oben
    difficulty: 1
    format: singleChoice
    prompt: Welcher Pfeil zeigt nach oben?
    isReadingTask: true
    correct: (Pfeil B) @up-arrow
    wrong: [(Pfeil A) @down-arrow, (Pfeil C) @right-arrow]
    help: [Schau auf die Spitze von jedem Pfeil., Oben ist der Himmel.]
    solution: [Die Spitze zeigt die Richtung., Dieser Pfeil zeigt **nach oben**.]
    solutionFigure: (Pfeil nach oben) @up-arrow
    altRoute: sonne-oben
  - id: pfeil-nach-links-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welcher Pfeil passt?
    listen: Gehe nach links.
    isReadingTask: true
    correct: (Pfeil A) @left-arrow
    wrong: [(Pfeil B) @right-arrow, (Pfeil C) @down-arrow]
    help: [Der Pfeil soll zur Seite zeigen., 'Er zeigt dorthin, wo du beim Schreiben anfängst.']
    solution: [Beim Schreiben fängst du links an., Dieser Pfeil zeigt **nach links**.]
    solutionFigure: (Pfeil nach links) @left-arrow
    altRoute: eins-links
  - id: in-der-mitte
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das Tier in der Mitte.
    figure: { type: scene, backdrop: meadow, rows: [[(Schnecke) @snail, (Igel) @hedgehog, (Ente) @duck]] }
    answer: [Igel]
    help: [Zwei Tiere sind außen am Rand., Das gesuchte Tier hat auf beiden Seiten einen Nachbarn.]
    solution: [Schnecke und Ente sind außen., In der Mitte ist der **Igel**.]
    altRoute: zahl-in-der-mitte
  - id: ganz-unten
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das Tier ganz unten.
    figure: { type: scene, backdrop: water, rows: [[(Delfin) @dolphin, null, null], [null, null, (Fisch) @tropical-fish], [null, (Krebs) @crab, null]] }
    answer: [Krebs]
    help: [Unten ist der Meeresboden., 'Welches Tier ist am tiefsten im Wasser?']
    solution: [Der Delfin ist oben. Der Fisch ist tiefer., Ganz unten ist der **Krebs**.]
    altRoute: sonne-oben
  - id: ganz-links
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das Fahrzeug ganz links.
    figure: { type: scene, backdrop: street, rows: [[(Bus) @bus, (Fahrrad) @bicycle, (Traktor) @tractor]] }
    answer: [Bus]
    help: [Links beginnst du beim Lesen., { text: Gehe in diese Richtung bis zum Rand., figure: (Pfeil nach links) @left-arrow }]
    solution: [Der Traktor ist rechts. Das Fahrrad ist in der Mitte., Ganz links ist der **Bus**.]
    altRoute: eins-links
  - id: ganz-rechts
    difficulty: 1
    format: singleChoice
    prompt: Was ist im Bild ganz rechts?
    figure: { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Haus) @house, (Zelt) @tent]] }
    correct: (Zelt) @tent
    wrong: [(Baum) @deciduous-tree, (Haus) @house]
    help: [Rechts endet beim Lesen die Zeile., { text: Folge dem Pfeil bis zum letzten Bild., figure: (Pfeil nach rechts) @right-arrow }]
    solution: [Der Baum ist links. Das Haus ist in der Mitte., Ganz rechts ist das **Zelt**.]
    altRoute: drei-rechts
  - id: oben-oder-unten
    difficulty: 1
    format: sorting
    prompt: Was ist im Bild oben, was ist unten?
    figure: { type: scene, backdrop: meadow, rows: [[(Biene) @honeybee, (Luftballon) @balloon], [(Pilz) @mushroom, (Maus) @mouse]] }
    groups: [{ category: oben @up-arrow, items: [(Biene) @honeybee, (Luftballon) @balloon] }, { category: unten @down-arrow, items: [(Pilz) @mushroom, (Maus) @mouse] }]
    help: [Suche jede Karte im Bild., 'Ist sie in der Luft oder am Boden?']
    solution: [Biene und Luftballon sind **oben**., Pilz und Maus sind **unten**.]
    altRoute: sonne-oben
  - id: alles-im-oberen-fach
    difficulty: 1
    format: multipleChoice
    prompt: Was liegt im oberen Fach?
    figure: { type: scene, backdrop: shelf, rows: [[(Schere) @scissors, (Stift) @pencil], [(Rucksack) @backpack, (Buch) @closed-book]] }
    correct: [(Schere) @scissors, (Stift) @pencil]
    wrong: [(Rucksack) @backpack, (Buch) @closed-book]
    help: [Das Regal hat zwei Fächer., Decke das untere Fach mit der Hand ab.]
    solution: [Rucksack und Buch sind unten., Oben liegen **Schere** und **Stift**.]
    altRoute: sonne-oben
  - id: zwischen-zwei-tieren
    difficulty: 2
    format: singleChoice
    prompt: Wer steht zwischen dem Schwein und dem Pferd?
    figure: { type: scene, backdrop: meadow, rows: [[(Kuh) @cow, (Schwein) @pig, (Ziege) @goat, (Pferd) @horse, (Ente) @duck]] }
    correct: (Ziege) @goat
    wrong: [(Kuh) @cow, (Ente) @duck]
    help: [Lege einen Finger auf das Schwein und einen auf das Pferd., 'Welches Tier ist in der Lücke?']
    solution: [Ein Tier hat Schwein und Pferd als Nachbarn., Es ist die **Ziege**.]
    altRoute: zahl-in-der-mitte
  - id: oben-rechts
    difficulty: 2
    format: tapImage
    prompt: Tippe auf das Kästchen oben rechts.
    figure: { type: grid, label: Feld mit neun Kästchen, rows: [..., ..., ...] }
    answer: [C1]
    help: [Suche zuerst die oberste Reihe., { text: Gehe in dieser Reihe bis zum Rand., figure: (Pfeil nach rechts) @right-arrow }]
    solution: [Gehe ganz nach oben und dann ganz nach rechts., Das Kästchen liegt in der Ecke **oben rechts**.]
    solutionFigure: { type: grid, label: Kästchen oben rechts, rows: [..b, ..., ...] }
    altRoute: drei-rechts
  - id: unten-links
    difficulty: 2
    format: numberInput
    prompt: Welche Zahl steht unten links?
    figure: { type: grid, label: Feld mit neun Zahlen, rows: ['294', '753', '618'] }
    answer: 6
    help: [Suche zuerst die unterste Reihe., Nimm dort die Zahl am Anfang der Reihe.]
    solution: ['Unten stehen 6, 1 und 8.', Ganz links steht die **6**.]
    altRoute: eins-links
  - id: haende-und-richtungen
    difficulty: 2
    format: matchPairs
    prompt: Wohin zeigt die Hand? Verbinde.
    pairs: [[(Hand A) @backhand-index-pointing-left-medium, nach links], [(Hand B) @backhand-index-pointing-up-medium, nach oben], [(Hand C) @backhand-index-pointing-down-medium, nach unten], [(Hand D) @backhand-index-pointing-right-medium, nach rechts]]
    help: [Schau auf den ausgestreckten Finger., Zeige selbst in dieselbe Richtung. Beim Lesen wandert dein Finger von links nach rechts.]
    solution: [Zum Himmel geht es **nach oben** und zum Boden **nach unten**., Zum Anfang einer Zeile geht es **nach links** und zu ihrem Ende **nach rechts**.]
    altRoute: eins-links
  - id: von-oben-nach-unten
    difficulty: 2
    format: dragOrder
    prompt: Ordne wie im Bild. Beginne ganz oben.
    figure: { type: scene, backdrop: meadow, rows: [[null, (Luftballon) @balloon, null], [null, null, (Drachen) @kite], [(Schmetterling) @butterfly, null, null]] }
    order: [(Luftballon) @balloon, (Drachen) @kite, (Schmetterling) @butterfly]
    help: ['Was fliegt am höchsten?', Wandere mit dem Finger langsam zum Boden.]
    solution: [Ganz oben ist der **Luftballon**., Dann kommt der **Drachen**. Unten ist der **Schmetterling**.]
    altRoute: { format: tapImage, prompt: 'Was ist höher? Tippe es an.', figure: { type: scene, backdrop: meadow, rows: [[null, (Drachen) @kite], [(Schmetterling) @butterfly, null]] }, answer: [Drachen], help: ['Was ist weiter vom Boden entfernt?'], solution: [Der **Drachen** ist höher.] }
  - id: zweites-von-rechts
    difficulty: 2
    format: tapImage
    prompt: Tippe auf das zweite Bild von rechts.
    figure: { type: scene, backdrop: meadow, rows: [[(Tulpe) @tulip, (Pilz) @mushroom, (Sonnenblume) @sunflower, (Kaktus) @cactus]] }
    answer: [Sonnenblume]
    help: [Beginne diesmal am rechten Rand zu zählen., Der Kaktus ist das erste Bild von rechts.]
    solution: [Ganz rechts steht der Kaktus., Das zweite Bild von rechts ist die **Sonnenblume**.]
    altRoute: drei-rechts
  - id: alle-links-vom-baum
    difficulty: 3
    format: multipleChoice
    prompt: Welche Tiere sind links vom Baum?
    figure: { type: scene, backdrop: meadow, rows: [[(Igel) @hedgehog, (Maus) @mouse, (Baum) @deciduous-tree, (Schnecke) @snail, (Ente) @duck]] }
    correct: [(Igel) @hedgehog, (Maus) @mouse]
    wrong: [(Schnecke) @snail, (Ente) @duck]
    help: [Lege deinen Finger auf den Baum., { text: Suche alle Tiere auf dieser Seite., figure: (Pfeil nach links) @left-arrow }]
    solution: [Schnecke und Ente sind rechts vom Baum., Links vom Baum sind **Igel** und **Maus**.]
    altRoute: links-vom-baum
  - id: rechts-vom-haus-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Tulpen stehen rechts vom Haus?
    figure: { type: scene, backdrop: meadow, rows: [[(Tulpe) @tulip, (Tulpe) @tulip, (Haus) @house, (Tulpe) @tulip, (Pilz) @mushroom, (Tulpe) @tulip, (Tulpe) @tulip]] }
    answer: 3
    help: [{ text: Starte beim Haus und gehe in diese Richtung., figure: (Pfeil nach rechts) @right-arrow }, Der Pilz zählt nicht mit.]
    solution: [Die 2 Tulpen links zählen nicht., Rechts vom Haus stehen **3** Tulpen.]
    altRoute: drei-rechts
  - id: zwei-hinweise
    difficulty: 3
    format: numberInput
    prompt: Hör zu. Welche Zahl sucht die Eule?
    listen: Meine Zahl steht direkt unter der 9 und links neben der 3.
    figure: &numberGrid { type: grid, label: Feld mit neun Zahlen, rows: ['492', '753', '186'] }
    answer: 5
    help: [Suche die 9 und gehe ein Kästchen nach unten., 'Prüfe dann: Steht rechts daneben die 3?']
    solution: [Unter der 9 steht die **5**., Sie steht auch links neben der 3.]
    altRoute: { format: tapImage, prompt: Die Suche beginnt bei der 9. Tippe sie an., figure: *numberGrid, answer: [B1], help: [Schau in die oberste Reihe.], solution: [Die 9 steht **oben in der Mitte**.] }
  - id: reihe-aus-hinweisen
    difficulty: 3
    format: singleChoice
    prompt: Was liegt in der Mitte?
    figure: { type: text, isSpoken: true, text: Der Apfel liegt links neben der Birne. Die Banane liegt rechts neben der Birne. }
    correct: (Birne) @pear
    wrong: [(Apfel) @red-apple, (Banane) @banana]
    help: [Lege die drei Früchte in Gedanken vor dich hin., 'Welche Frucht hat links und rechts einen Nachbarn?']
    solution: [Links liegt der Apfel. Rechts liegt die Banane., In der Mitte liegt die **Birne**.]
    solutionFigure: { type: scene, backdrop: plain, rows: [[(Apfel) @red-apple, (Birne) @pear, (Banane) @banana]] }
    altRoute: zahl-in-der-mitte
  - id: umgekehrt-gesagt
    difficulty: 3
    format: clozeSelect
    prompt: Der Ball liegt links vom Baum. Wo steht der Baum?
    text: Der Baum steht _ vom Ball.
    gaps: [[rechts, links]]
    help: [Stell dir beide Dinge nebeneinander vor., { text: 'Starte beim Ball. Wohin gehst du zum Baum?', figure: &ballAndTree { type: scene, backdrop: meadow, rows: [[(Ball) @soccer-ball, (Baum) @deciduous-tree]] } }]
    solution: [Vom Baum zum Ball geht es nach links., Zurück geht es andersherum. Der Baum steht **rechts** vom Ball.]
    solutionFigure: *ballAndTree
    altRoute: links-vom-baum
  - id: weg-im-gitter
    difficulty: 3
    format: tapImage
    prompt: Gehe vom blauen Kästchen 3 nach rechts. Tippe dorthin.
    figure: &startGrid { type: grid, label: Feld mit einem blauen Kästchen, rows: [....., b...., .....] }
    answer: [D2]
    help: [Du bleibst in derselben Reihe., Das blaue Kästchen zählst du nicht mit.]
    solution: [Der erste Schritt führt zum Kästchen daneben., Nach 3 Schritten bist du im **vorletzten Kästchen** der Reihe.]
    solutionFigure: { type: grid, label: Drei Schritte nach rechts, rows: [....., b123., .....] }
    altRoute: { format: tapImage, prompt: Gehe vom blauen Kästchen eins nach rechts. Tippe dorthin., figure: *startGrid, answer: [B2], help: [Das Kästchen liegt direkt daneben.], solution: [Du landest **rechts neben** dem blauen Kästchen.] }
  - id: maus-zum-kaese
    difficulty: 3
    format: sequenceRhythm
    prompt: Führe die Maus um den Stein zum Käse.
    figure: { type: scene, backdrop: plain, rows: [[(Maus) @mouse, (Stein) @rock, (Käse) @cheese-wedge], [(Spur) @paw-prints, (Spur) @paw-prints, (Spur) @paw-prints]] }
    pads: [(nach links) @left-arrow, (nach rechts) @right-arrow, (nach oben) @up-arrow, (nach unten) @down-arrow]
    answer: [nach unten, nach rechts, nach rechts, nach oben]
    help: [Folge den Spuren von Bild zu Bild., Für jeden Schritt tippst du einen Pfeil. Ein Pfeil kommt zweimal vor.]
    solution: [Die Maus geht **nach unten** und **zweimal nach rechts**., Dann geht sie **nach oben** zum Käse.]
    altRoute: { format: singleChoice, prompt: 'Wohin geht die Maus zur ersten Spur?', figure: { type: scene, backdrop: plain, rows: [[(Maus) @mouse, (Stein) @rock], [(Spur) @paw-prints, null]] }, correct: (nach unten) @down-arrow, wrong: [(nach rechts) @right-arrow], help: [Der Stein versperrt einen Weg.], solution: [Die Maus geht **nach unten**.] }
  - id: plaetze-tauschen
    difficulty: 3
    format: singleChoice
    prompt: Auto und Bus tauschen Plätze. Was steht dann ganz links?
    figure: &vehicles { type: scene, backdrop: street, rows: [[(Auto) @automobile, (Traktor) @tractor, (Bus) @bus]] }
    correct: (Bus) @bus
    wrong: [(Auto) @automobile, (Traktor) @tractor]
    help: ['Was steht jetzt ganz links?', 'Wer fährt beim Tauschen auf diesen Platz?']
    solution: [Jetzt steht das Auto links., Nach dem Tauschen steht dort der **Bus**.]
    solutionFigure: { type: scene, backdrop: street, rows: [[(Bus) @bus, (Traktor) @tractor, (Auto) @automobile]] }
    altRoute: { format: tapImage, prompt: 'Was steht vor dem Tauschen ganz links?', figure: *vehicles, answer: [Auto], help: [Schau an den Anfang der Reihe.], solution: [Ganz links steht das **Auto**.] }
  - id: turm-aus-hinweisen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Dinge im Regal. Beginne ganz oben.
    figure: { type: text, isSpoken: true, text: Der Ball liegt unter dem Buch. Der Hut liegt über dem Buch. }
    order: [(Hut) @top-hat, (Buch) @closed-book, (Ball) @soccer-ball]
    help: [Ein Ding kommt in beiden Sätzen vor. Es liegt in der Mitte., '„Über“ heißt höher. „Unter“ heißt tiefer.']
    solution: [Über dem Buch liegt der **Hut**., Dann kommt das **Buch** und darunter der **Ball**.]
    solutionFigure: { type: scene, backdrop: shelf, rows: [[(Hut) @top-hat], [(Buch) @closed-book], [(Ball) @soccer-ball]] }
    altRoute: { format: singleChoice, prompt: 'Der Hut liegt über dem Buch. Was ist höher?', correct: (Hut) @top-hat, wrong: [(Buch) @closed-book], help: [Halte eine Hand über die andere.], solution: [Der **Hut** liegt höher.] }
altRoutes:
  - { id: sonne-oben, format: tapImage, prompt: 'Was ist oben? Tippe es an.', figure: { type: scene, backdrop: meadow, rows: [[(Sonne) @sun], [(Tulpe) @tulip]] }, answer: [Sonne], help: [Schau an den Himmel.], solution: [Die **Sonne** ist oben. Die Tulpe ist unten.] }
  - { id: eins-links, format: tapImage, prompt: Die Zahlenreihe beginnt links. Tippe auf die Zahl ganz links., figure: &numberRow { type: scene, backdrop: plain, rows: [[1, 2, 3]] }, answer: [1], help: [Mit dieser Zahl fängst du zu zählen an.], solution: [Die **1** steht links.] }
  - { id: drei-rechts, format: tapImage, prompt: Die Zahlenreihe endet rechts. Tippe auf die Zahl ganz rechts., figure: *numberRow, answer: [3], help: [Diese Zahl sagst du zuletzt.], solution: [Die **3** steht rechts.] }
  - { id: zahl-in-der-mitte, format: tapImage, prompt: 'Welche Zahl steht zwischen 1 und 3? Tippe sie an.', figure: *numberRow, answer: [2], help: [Sie steht nicht am Rand.], solution: [Die **2** steht in der Mitte.] }
  - { id: links-vom-baum, format: tapImage, prompt: 'Was ist links vom Baum? Tippe es an.', figure: { type: scene, backdrop: meadow, rows: [[(Ball) @soccer-ball, (Baum) @deciduous-tree, (Pilz) @mushroom]] }, answer: [Ball], help: [Links ist am Anfang der Reihe.], solution: [Links vom Baum liegt der **Ball**.] }
