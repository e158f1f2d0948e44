title: Maßstab und Pläne
order: 10
picture: world-map
competenceArea: Raum und Form
prerequisites: [mathematics-4-groessen-umrechnen, mathematics-4-umfang-und-flaeche]
generators:
  - { name: tapPlanSquare, difficulty: 1, count: 3 }
  - { name: enlargeRectangle, difficulty: 1, parameters: { factor: 2 }, rows: [{ columnCount: 3, rowCount: 2 }, { columnCount: 4, rowCount: 3 }, { columnCount: 5, rowCount: 3 }] }
  - { name: measurePlanRoute, difficulty: 1, rows: [{ rows: [Syyy., ...y., ...Z.], stepMeters: 10 }, { rows: [..yyZ, ..y.., Syy..], stepMeters: 100 }, { rows: [S...., y...., yyZ..], stepMeters: 100 }] }
  - name: applyScale
    difficulty: 1
    parameters: { unknown: real }
    rows:
      - { object: Das Vogelhaus, scale: 2, planCm: 9 }
      - { object: Das Holzboot, scale: 3, planCm: 7 }
      - { object: Das Skateboard, scale: 10, planCm: 8 }
      - { object: Der Tisch, scale: 10, planCm: 12 }

  - { name: enlargeRectangle, difficulty: 2, rows: [{ columnCount: 6, rowCount: 4, factor: 3 }, { columnCount: 7, rowCount: 3, factor: 4 }] }
  - { name: measurePlanRoute, difficulty: 2, rows: [{ rows: [Syy..Z, ..y..y, ..yyyy], stepMeters: 50 }, { rows: [yyyy.., y..y.., S..yyy, .....Z], stepMeters: 200 }] }
  - name: applyScale
    difficulty: 2
    rows:
      - { object: Das Bett, scale: 50, planCm: 4, unknown: real }
      - { object: Das Sofa, scale: 20, planCm: 9, unknown: real }
      - { object: Das Klassenzimmer, scale: 100, planCm: 9, unknown: plan }
      - { object: Das Regal, scale: 10, planCm: 14, unknown: plan }
      - { object: Der Teppich, scale: 50, planCm: 6, unknown: plan }
  - name: chooseScale
    difficulty: 2
    rows:
      - { object: Der Bus, picture: bus, modelCm: 12, scale: 100 }
      - { object: Das Auto, picture: automobile, modelCm: 40, scale: 10 }
      - { object: Das Segelboot, picture: sailboat, modelCm: 8, scale: 100 }

  - { name: measurePlanRoute, difficulty: 3, rows: [{ rows: [S.yyy.Z, y.y.y.y, yyy.yyy], stepMeters: 250 }, { rows: [Syyyy.., ....y.., .yyyy.., .y....., .yyZ...], stepMeters: 150 }] }
  - name: applyScale
    difficulty: 3
    rows:
      - { object: Die Turnhalle, scale: 500, planCm: 6, unknown: plan }
      - { object: Der Schulflur, scale: 200, planCm: 7, unknown: plan }
      - { object: Das Schwimmbecken, scale: 1000, planCm: 5, unknown: plan }
      - { object: Die Garage, scale: 50, planCm: 13, unknown: real }
      - { object: Der Balkon, scale: 25, planCm: 14, unknown: real }
  - name: chooseScale
    difficulty: 3
    rows:
      - { object: Das Flugzeug, picture: airplane, modelCm: 20, scale: 200 }
      - { object: Das Feuerwehrauto, picture: fire-engine, modelCm: 40, scale: 20 }
      - { object: Der Traktor, picture: tractor, modelCm: 8, scale: 50 }
      - { object: Die Fähre, picture: ferry, modelCm: 9, scale: 500 }
exercises:
  - id: planquadrat-ablesen
    difficulty: 1
    format: singleChoice
    prompt: Das blaue Feld ist ein Teich. In welchem Planquadrat liegt er?
    figure: &park { type: grid, label: Plan eines Parks, hasCoordinates: true, rows: [gg..., ...b., .r..., ....g] }
    correct: D2
    wrong: [B4, D3, C2]
    help: [Der Buchstabe steht über der Spalte., Die Zahl steht links neben der Zeile.]
    solution: [Der Teich liegt in Spalte D und in Zeile 2., Das Planquadrat heißt **D2**.]
    altRoute: { format: singleChoice, prompt: 'Welcher Buchstabe steht über dem blauen Feld?', figure: *park, correct: D, wrong: [B], help: [Fahre vom Teich gerade nach oben.], solution: [Der Teich liegt in Spalte **D**.] }
  - id: schatz-finden
    difficulty: 1
    format: tapImage
    prompt: Der Schatz liegt im Planquadrat B3. Tippe es an.
    figure: { type: grid, label: Schatzkarte, hasCoordinates: true, rows: [bbyb, byyy, yyyb, bybb] }
    answer: [B3]
    help: [Setze den Finger oben auf das B., Fahre nach unten bis in die Zeile 3.]
    solution: [B ist die zweite Spalte von links., Ihr drittes Feld von oben heißt **B3**.]
    altRoute: { format: tapImage, prompt: Tippe auf das Feld in Spalte B., figure: { type: grid, label: Oberste Zeile der Karte, hasCoordinates: true, rows: [bbyb] }, answer: [B1], help: [Lies die Buchstaben am oberen Rand.], solution: [Das zweite Feld liegt in Spalte **B**.] }
  - id: massstab-lesen
    difficulty: 1
    format: clozeSelect
    prompt: 'Ein Plan hat den Maßstab ((1 : 100|eins zu hundert)). Was bedeutet das?'
    figure: { type: table, rows: [[Plan, Wirklichkeit], [1 cm, '?']] }
    text: 1 cm im Plan sind _ in Wirklichkeit. Der Plan zeigt alles _.
    gaps: [[100 cm, 100 m, 10 cm], [verkleinert, vergrößert]]
    help: [Beide Zahlen im Maßstab haben dieselbe Einheit., Die erste Zahl gehört zum Plan. Vergleiche sie mit der zweiten.]
    solution: [1 cm im Plan steht für **100 cm**. Das ist ein Meter., So passt ein ganzes Zimmer **verkleinert** auf ein Blatt.]
    altRoute: { format: singleChoice, prompt: 'Was ist größer?', correct: das echte Zimmer, wrong: [das Zimmer im Plan], help: [Den Plan kannst du in die Tasche stecken.], solution: [Das **echte Zimmer** ist größer.] }
  - id: vergroessern-oder-verkleinern
    difficulty: 1
    format: sorting
    prompt: Deine Zeichnung soll eine Heftseite füllen. Musst du vergrößern oder verkleinern?
    groups: [{ category: vergrößern, items: [Ameise @ant, Marienkäfer @lady-beetle] }, { category: verkleinern, items: [Haus @house, Elefant @elephant, Bus @bus] }]
    help: [Stell dir alles in seiner echten Größe vor., 'Wäre auf der Seite noch viel Platz oder würde es gar nicht passen?']
    solution: [Winzige Tiere musst du **vergrößern**., 'Haus, Elefant und Bus musst du **verkleinern**.']
    altRoute: { format: trueFalse, prompt: Eine echte Ameise ist kleiner als eine Heftseite., figure: (Ameise) @ant, answer: true, help: [Sie passt auf deinen Fingernagel.], solution: [Die Ameise ist viel **kleiner**.] }
  - id: tonne-von-oben
    difficulty: 1
    format: singleChoice
    prompt: Ein Plan zeigt alles genau von oben. Wie sieht diese runde Regentonne im Plan aus?
    figure: { type: shapes, shapes: [{ shape: cylinder, color: green }] }
    correct: { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: green }] } }
    wrong:
      - { label: Rechteck, figure: { type: shapes, shapes: [{ shape: rectangle, color: green }] } }
      - { label: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: green }] } }
    help: [Schau wie ein Vogel auf die Tonne hinunter., Du siehst dann nur ihren Deckel.]
    solution: [Von oben siehst du die Wand der Tonne nicht., Im Plan ist sie ein **Kreis**.]
    altRoute: { format: trueFalse, prompt: Der Deckel dieser Tonne hat Ecken., figure: { type: shapes, shapes: [{ shape: cylinder, color: green }] }, answer: false, help: [Fahre den oberen Rand mit dem Finger nach.], solution: [Der Deckel ist **rund** und hat keine Ecken.] }
  - id: nur-breiter-gezeichnet
    difficulty: 1
    format: trueFalse
    prompt: Bei der blauen Figur ist jede Seite doppelt so lang wie bei der roten.
    figure: &stretched { type: grid, label: Zwei Figuren, rows: [rr.bbbb, rr.bbbb] }
    answer: false
    help: [Vergleiche zuerst die Breite., Vergleiche dann auch die Höhe.]
    solution: [Der Satz stimmt nicht. **Nur die Breite** ist verdoppelt., Beim Vergrößern im Maßstab müssen alle Seiten mitwachsen.]
    solutionFigure: { type: grid, label: Figur und ihre Vergrößerung, rows: [...bbbb, ...bbbb, rr.bbbb, rr.bbbb] }
    altRoute: { format: trueFalse, prompt: Beide Figuren sind gleich hoch., figure: *stretched, answer: true, help: [Zähle die Kästchen von unten nach oben.], solution: [Beide sind **2 Kästchen** hoch.] }
  - id: massstabsleiste
    difficulty: 1
    format: numberInput
    prompt: Jedes Stück der Leiste steht für 100 m. Wie weit ist es von A bis B?
    equation: _ m
    figure: &scaleBar { type: drawing, label: 'Leiste von A bis B aus gleich langen Stücken: schwarz, weiß, schwarz, weiß', width: 300, height: 90, svg: '<rect x="30" y="38" width="240" height="16" fill="#FFFFFF" stroke="#222" stroke-width="2"/><path d="M30 38h60v16h-60zM150 38h60v16h-60z" fill="#222"/><g font-size="19" text-anchor="middle" fill="#222"><text x="30" y="27">A</text><text x="270" y="27">B</text><text x="30" y="78">0</text><text x="90" y="78">100 m</text></g>' }
    answer: 400
    help: [Schwarze und weiße Stücke sind gleich lang., Zähle bei jedem Stück 100 m weiter.]
    solution: [Von A bis B sind es 4 Stücke., 4 · 100 m = **400 m**]
    altRoute: { format: numberInput, prompt: 'Aus wie vielen Stücken besteht die Leiste?', figure: *scaleBar, answer: 4, help: [Die weißen zählen mit.], solution: [Es sind **4** Stücke.] }
  - id: figur-verkleinern
    difficulty: 2
    format: singleChoice
    prompt: 'Du verkleinerst diese Figur im Maßstab ((1 : 2|eins zu zwei)). Was entsteht?'
    figure: &largeCorner { type: grid, label: Figur, rows: [oo...., oo...., oooooo, oooooo] }
    correct: { label: 3 breit und 2 hoch, figure: { type: grid, label: Figur, rows: ['....', '....', o..., ooo.] } }
    wrong:
      - { label: 4 breit und 2 hoch, figure: { type: grid, label: Figur, rows: ['....', '....', o..., oooo] } }
      - { label: 3 breit und 4 hoch, figure: { type: grid, label: Figur, rows: [o..., o..., ooo., ooo.] } }
    help: [Aus 2 Kästchenlängen wird immer eine., Halbiere die Breite und auch die Höhe.]
    solution: ['Die Breite: 6 : 2 = **3**', 'Die Höhe: 4 : 2 = **2**']
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen ist die Figur unten breit?', figure: *largeCorner, answer: 6, help: [Zähle die unterste Reihe.], solution: [Sie ist **6** Kästchen breit.] }
  - id: kaefer-im-buch
    difficulty: 2
    format: numberInput
    prompt: 'Ein Buch zeigt einen Marienkäfer vergrößert im Maßstab ((5 : 1|fünf zu eins)). Im Buch ist er 35 mm lang. Wie lang ist er in Wirklichkeit?'
    equation: _ mm
    figure: (Marienkäfer) @lady-beetle
    answer: 7
    help: [Das Bild ist fünfmal so lang wie der echte Käfer., Mache die Vergrößerung durch Teilen rückgängig.]
    solution: ['35 mm : 5 = 7 mm', Der echte Käfer ist **7 mm** lang.]
    altRoute: { format: singleChoice, prompt: 'Das Bild ist vergrößert und 35 mm lang. Wie lang ist der echte Käfer?', correct: kürzer als 35 mm, wrong: [länger als 35 mm], help: [Denke an eine Lupe.], solution: [Der echte Käfer ist **kürzer**.] }
  - id: zimmerplan-bett
    difficulty: 2
    format: clozeSelect
    prompt: Im Zimmerplan steht jede Kästchenseite für 50 cm. Das Bett ist blau.
    figure: &bedroom { type: grid, label: Zimmerplan, rows: [bbbb...o, bbbb...o, .......o, ........, gg......] }
    text: Das Bett ist _ lang und _ breit.
    gaps: [[2 m, 4 m, '2,50 m'], [1 m, 2 m, 50 cm]]
    help: [Zähle die Kästchen an der langen und an der kurzen Seite., Zwei Kästchenseiten sind zusammen ein Meter.]
    solution: [4 · 50 cm = **2 m**, 2 · 50 cm = **1 m**]
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen ist das blaue Bett lang?', figure: *bedroom, answer: 4, help: [Zähle an der oberen Wand entlang.], solution: [Es ist **4** Kästchen lang.] }
  - id: passender-massstab
    difficulty: 2
    format: matchPairs
    prompt: Wofür steht 1 cm im Plan? Verbinde.
    pairs: [['((1 : 10|eins zu zehn))', 10 cm], ['((1 : 100|eins zu hundert))', 1 m], ['((1 : 1000|eins zu tausend))', 10 m]]
    help: [Die zweite Zahl nennt die echte Länge in Zentimetern., Tausche immer 100 cm in einen Meter.]
    solution: ['Zur 10 gehören **10 cm**.', 100 cm = **1 m**, 1000 cm = **10 m**]
    altRoute: { format: numberInput, prompt: Wandle in Meter um., equation: 1000 cm = _ m, answer: 10, help: ['Wie viele Hunderter stecken in 1000?'], solution: [1000 cm = **10 m**] }
  - id: originalgroesse
    difficulty: 2
    format: trueFalse
    prompt: 'Im Maßstab ((1 : 1|eins zu eins)) ist ein gezeichneter Schlüssel genauso groß wie der echte.'
    figure: (Schlüssel) @key
    answer: true
    help: [Setze hinter beide Zahlen die Einheit Zentimeter., 'Wie lang zeichnest du dann einen 6 cm langen Schlüssel?']
    solution: [1 cm im Bild ist auch 1 cm in Wirklichkeit., Der Satz stimmt. Das nennt man **Originalgröße**.]
    altRoute: { format: numberInput, prompt: '1 cm im Bild steht für 1 cm. Wie lang zeichnest du einen 6 cm langen Schlüssel?', equation: _ cm, answer: 6, help: [Du kannst den Schlüssel auf das Blatt legen und umfahren.], solution: [Es bleiben **6 cm**.] }
  - id: weg-beschreiben
    difficulty: 2
    format: sequenceRhythm
    prompt: Norden ist oben. Gehe den gelben Weg vom Start S zum Ziel Z. Tippe für jeden Schritt die Richtung an.
    figure: &route { type: grid, label: Plan mit einem Weg, rows: [.yyy, Sy.Z] }
    pads: [Norden, Osten, Süden, Westen]
    answer: [Osten, Norden, Osten, Osten, Süden]
    help: [{ text: Die Windrose zeigt dir die Richtungen., figure: &compass { type: compass, labeledPoints: [N, O, S, W] } }, Ziehe Feld für Feld. Der erste Schritt geht nach rechts.]
    solution: ['Du gehst nach rechts, nach oben, zweimal nach rechts und nach unten.', '**Osten, Norden, Osten, Osten, Süden**']
    solutionFigure: *route
    altRoute: { format: singleChoice, prompt: 'Welche Himmelsrichtung ist auf dem Plan rechts?', figure: *compass, correct: Osten, wrong: [Westen], help: [Lies den Buchstaben an der rechten Spitze.], solution: [Rechts ist **Osten**.] }
  - id: wanderkarte
    difficulty: 2
    format: numberInput
    prompt: Auf einer Wanderkarte steht 1 cm für 500 m. Der Weg zur Hütte misst auf der Karte 6 cm. Wie viele Kilometer sind das?
    equation: _ km
    figure: (Wanderschuh) @hiking-boot
    answer: 3
    help: [Rechne den Weg zuerst in Metern aus., Je 1000 m ergeben einen Kilometer.]
    solution: [6 · 500 m = 3000 m, 3000 m = **3 km**]
    altRoute: { format: numberInput, prompt: '1 cm steht für 500 m. Wofür stehen 2 cm?', equation: _ m, answer: 1000, help: [Verdopple 500 m.], solution: [2 · 500 m = **1000 m**] }
  - id: fluss-im-plan
    difficulty: 2
    format: multipleChoice
    prompt: Durch welche dieser Planquadrate fließt der blaue Fluss?
    figure: &river { type: grid, label: Plan mit Fluss, hasCoordinates: true, rows: [.b..., .bb.g, ..bbb, g....] }
    correct: [B1, C2, E3]
    wrong: [A2, B3, D4]
    help: [Folge dem Fluss von oben bis zum rechten Rand., Nenne bei jedem blauen Feld Buchstabe und Zahl.]
    solution: ['Der Fluss fließt durch B1, B2, C2, C3, D3 und E3.', 'Von den Antworten passen **B1, C2 und E3**.']
    altRoute: { format: singleChoice, prompt: 'In welchem Planquadrat berührt der Fluss den oberen Rand?', figure: *river, correct: B1, wrong: [A2], help: [Schau nur in die erste Zeile.], solution: [Das blaue Feld oben heißt **B1**.] }
  - id: strassenkarte
    difficulty: 3
    format: singleChoice
    prompt: 'Eine Karte hat den Maßstab ((1 : 100 000|eins zu hunderttausend)). Zwei Dörfer liegen darauf 4 cm auseinander. Wie weit ist das in Wirklichkeit?'
    figure: (Häuser) @houses
    correct: 4 km
    wrong: [400 m, 40 km, 400 km]
    help: [Ein Zentimeter steht für 100 000 cm., Wandle erst in Meter und dann in Kilometer um.]
    solution: [100 000 cm = 1000 m = 1 km, 4 · 1 km = **4 km**]
    altRoute: { format: numberInput, prompt: Wandle zuerst in Meter um., equation: 100 000 cm = _ m, answer: 1000, help: [Teile durch 100.], solution: [100 000 cm = **1000 m**] }
  - id: modelle-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Von derselben Lok gibt es drei Modelle. Ordne die Maßstäbe. Beginne mit dem kleinsten Modell.
    figure: (Lok) @locomotive
    order: ['((1 : 200|eins zu 200))', '((1 : 50|eins zu 50))', '((1 : 10|eins zu 10))']
    help: [Die echte Länge wird durch die zweite Zahl geteilt., Probiere es mit einer 1000 cm langen Lok aus.]
    solution: ['Aus 1000 cm werden 5 cm, 20 cm und 100 cm.', 'Je **größer** die zweite Zahl ist, desto **kleiner** ist das Modell.']
    altRoute: { format: singleChoice, prompt: 'Welches Ergebnis ist kleiner?', correct: '1000 : 200', wrong: ['1000 : 10'], help: [Bei mehr Teilen wird jeder Teil kleiner.], solution: ['**1000 : 200** = 5', '1000 : 10 = 100'] }
  - id: passt-der-schrank
    difficulty: 3
    format: trueFalse
    prompt: Jede Kästchenseite steht für 50 cm. Ein Schrank ist 1,80 m breit. Er passt an der oberen Wand in die Lücke zwischen den Möbeln.
    figure: *bedroom
    answer: false
    help: [Zähle die freien Kästchen in der obersten Reihe., Rechne die Lücke in Zentimeter um und vergleiche mit 180 cm.]
    solution: [3 · 50 cm = 150 cm, Der Satz stimmt nicht. Die Lücke ist **30 cm zu schmal**.]
    altRoute: { format: numberInput, prompt: 'Die Lücke hat 3 Kästchen zu je 50 cm. Wie breit ist sie?', equation: _ cm, answer: 150, help: [Denke an 3 · 5.], solution: [3 · 50 cm = **150 cm**] }
  - id: schulhof-aufs-blatt
    difficulty: 3
    format: singleChoice
    prompt: Der Schulhof ist 50 m lang. Dein Blatt ist 30 cm lang. In welchem Maßstab passt diese Länge auf das Blatt?
    figure: (Schule) @school
    correct: '((1 : 200|eins zu 200))'
    wrong: ['((1 : 100|eins zu 100))', '((1 : 50|eins zu 50))']
    help: [Der Hof ist 5000 cm lang., Teile diese Länge durch die zweite Zahl jedes Maßstabs.]
    solution: ['5000 cm : 100 = 50 cm. Das ist noch zu lang.', '5000 cm : 200 = 25 cm', 'Es passt im Maßstab **((1 : 200|eins zu 200))**.']
    altRoute: { format: trueFalse, prompt: 'Du zeichnest für jeden Meter einen Zentimeter. Dann passen 50 m auf ein 30 cm langes Blatt.', answer: false, help: ['Wie viele Zentimeter müsstest du zeichnen?'], solution: [50 cm sind **zu lang** für das Blatt.] }
  - id: massstab-aus-zwei-figuren
    difficulty: 3
    format: singleChoice
    prompt: Die rote Figur ist das Original. In welchem Maßstab ist die blaue gezeichnet?
    figure: &tripled { type: grid, label: Original und Zeichnung, rows: [...bbbbbb, ...bbbbbb, rr.bbbbbb] }
    correct: '((3 : 1|drei zu eins))'
    wrong: ['((1 : 3|eins zu drei))', '((9 : 1|neun zu eins))']
    help: [Vergleiche die Seitenlängen und nicht die Flächen., Die Zahl für die Zeichnung steht im Maßstab vorne.]
    solution: [Jede blaue Seite ist dreimal so lang wie die rote., 'Das ist eine Vergrößerung im Maßstab **((3 : 1|drei zu eins))**.']
    altRoute: { format: numberInput, prompt: 'Wie oft passt die rote Breite in die blaue Breite?', figure: *tripled, answer: 3, help: [Schau nur auf die unterste Reihe.], solution: ['6 : 2 = **3**'] }
  - id: zaun-aus-dem-plan
    difficulty: 3
    format: numberInput
    prompt: 'Der Plan einer Weide hat den Maßstab ((1 : 1000|eins zu tausend)). Wie lang ist der Zaun um die echte Weide?'
    equation: _ m
    figure: &pasture { type: drawing, label: Rechteck mit den Seiten 5 cm und 3 cm, width: 300, height: 150, svg: '<rect x="45" y="10" width="175" height="105" fill="#DFF2DC" stroke="#2E7D32" stroke-width="3"/><g font-size="20" text-anchor="middle" fill="#222"><text x="132" y="141">5 cm</text><text x="254" y="70">3 cm</text></g>' }
    answer: 160
    help: [Berechne zuerst den Umfang im Plan., Jeder Zentimeter davon steht für 10 m.]
    solution: [5 cm + 3 cm + 5 cm + 3 cm = 16 cm, 1000 cm = 10 m, 16 · 10 m = **160 m**]
    altRoute: { format: numberInput, prompt: 'Wie groß ist der Umfang im Plan?', equation: _ cm, figure: *pasture, answer: 16, help: [Addiere alle vier Seiten.], solution: [2 · 8 cm = **16 cm**] }
  - id: puppenhaus
    difficulty: 3
    format: numberInput
    prompt: Im Puppenhaus ist alles im selben Maßstab verkleinert. Wie hoch ist dort der Tisch?
    equation: _ cm
    figure: { type: table, rows: [[Höhe, echt, Modell], [Tür, 200 cm, 20 cm], [Tisch, 70 cm, '?']] }
    answer: 7
    help: ['Durch welche Zahl wurde die Höhe der Tür geteilt?', Teile die Höhe des Tisches durch dieselbe Zahl.]
    solution: ['200 cm : 10 = 20 cm', '70 cm : 10 = **7 cm**']
    altRoute: { format: numberInput, prompt: 'Wie wurde die Tür verkleinert?', equation: '200 : _ = 20', answer: 10, help: ['Wie oft passt 20 in 200?'], solution: ['200 : **10** = 20'] }
  - id: luftlinie
    difficulty: 3
    format: singleChoice
    prompt: Auf einer Karte steht 1 cm für 500 m. Die gestrichelte Luftlinie misst dort 4 cm. Wie lang ist der blaue Weg in Wirklichkeit?
    figure: { type: drawing, label: Eine gerade Linie und ein kurviger Weg von A nach B, width: 300, height: 130, svg: '<path d="M40 65C80 -25 130 15 150 65S220 155 260 65" fill="none" stroke="#2F5D9E" stroke-width="5"/><path d="M40 65H260" stroke="#222" stroke-width="2" stroke-dasharray="7 5"/><g font-size="21" text-anchor="middle" fill="#222"><circle cx="40" cy="65" r="6"/><circle cx="260" cy="65" r="6"/><text x="18" y="72">A</text><text x="282" y="72">B</text></g>' }
    correct: Er ist länger als 2 km.
    wrong: [Er ist kürzer als 2 km., Er ist genau 2 km lang.]
    help: [Rechne zuerst die echte Länge der Luftlinie aus., 'Lege in Gedanken einen Faden auf den blauen Weg und ziehe ihn gerade. Wo endet er dann?']
    solution: ['Die Luftlinie: 4 · 500 m = 2 km', Sie ist die kürzeste Verbindung. Der Weg mit Kurven ist **länger als 2 km**.]
    altRoute: { format: numberInput, prompt: '1 cm steht für 500 m. Wofür stehen 4 cm?', equation: _ m, answer: 2000, help: [Verdopple 500 m zweimal.], solution: [4 · 500 m = **2000 m**] }
  - id: radtour-planen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Stunden dauert die Fahrt ohne Pausen?
    equation: _ h
    figure: { type: text, picture: bicycle, isSpoken: true, text: Auf der Karte ist der Radweg 18 cm lang. 1 cm steht für 2 km. Die Familie schafft 12 km in einer Stunde. }
    answer: 3
    help: [Bestimme zuerst die echte Länge des Radwegs., Teile sie in Stücke zu 12 km.]
    solution: [18 · 2 km = 36 km, '36 : 12 = **3**']
    altRoute: { format: numberInput, prompt: '1 cm steht für 2 km. Wofür stehen 18 cm?', equation: _ km, answer: 36, help: [Verdopple die 18.], solution: [18 · 2 km = **36 km**] }
