title: Sachaufgaben und Zahlenmuster
order: 12
picture: puzzle-piece
competenceArea: Muster, Strukturen und funktionaler Zusammenhang
prerequisites: [mathematics-2-minus-bis-100, mathematics-2-teilen]
generators:
  - name: continueSequence
    difficulty: 1
    rows: [{ start: 22, steps: [2] }, { start: 45, steps: [5] }, { start: 13, steps: [10] }, { start: 90, steps: [-10] }]
  - name: chooseSequenceRule
    difficulty: 1
    rows: [{ start: 31, steps: [2] }, { start: 60, steps: [-5] }, { start: 10, steps: [3] }]
  - { name: continueCounting, difficulty: 1, rows: [{ starts: [52, 52], step: 2 }, { starts: [70, 70], step: 5 }, { starts: [40, 40], step: -2 }] }
  - { name: continueEquationSeries, difficulty: 1, count: 3, parameters: { leftStep: 0, rightStep: 1, ranges: { operator: +, left: [31, 83], right: [2, 3], result: [33, 86], crossesTen: false } } }

  - name: continueSequence
    difficulty: 2
    rows: [{ start: 17, steps: [4] }, { start: 71, steps: [-3] }, { start: 12, steps: [11] }]
  - name: chooseSequenceRule
    difficulty: 2
    rows: [{ start: 25, steps: [6] }, { start: 83, steps: [-4] }, { start: 8, steps: [9] }]
  - { name: continueCounting, difficulty: 2, rows: [{ starts: [41, 41], step: 3 }, { starts: [93, 93], step: -5 }, { starts: [26, 26], step: 4 }] }
  - { name: continueEquationSeries, difficulty: 2, count: 3, parameters: { leftStep: 10, rightStep: 1, ranges: { operator: +, left: [12, 45], right: [2, 5], result: [14, 50], crossesTen: false } } }

  - name: continueSequence
    difficulty: 3
    rows: [{ start: 10, steps: [5, -2] }, { start: 3, steps: [10, 1] }, { start: 80, steps: [-10, 3] }]
  - name: chooseSequenceRule
    difficulty: 3
    rows: [{ start: 20, steps: [4, -1] }, { start: 50, steps: [-6, 2] }, { start: 11, steps: [2, 5] }]
  - { name: continueEquationSeries, difficulty: 3, count: 2, parameters: { leftStep: -2, rightStep: 3, ranges: { operator: −, left: [68, 99], right: [11, 15], result: [53, 88], crossesTen: false } } }
exercises:
  - id: muscheln-am-strand
    difficulty: 1
    format: numberInput
    prompt: Wie viele Muscheln findet Jule insgesamt?
    figure: { type: text, picture: spiral-shell, isSpoken: true, text: Jule findet am Morgen 30 Muscheln. Am Abend findet sie noch 7. }
    answer: 37
    help: [Am Abend kommen Muscheln dazu., { text: Lege zu den 3 Zehnern noch 7 Einer., figure: { type: baseTenBlocks, tens: 3, ones: 7 } }]
    solution: [30 + 7 = 37, Jule hat **37** Muscheln.]
    altRoute: { format: singleChoice, prompt: 'Zu 30 Muscheln kommen 7 dazu. Welche Aufgabe passt?', correct: 30 + 7, wrong: [30 − 7], help: [Es werden mehr Muscheln.], solution: [Die 7 Muscheln kommen dazu. Es passt **30 + 7**.] }
  - id: pinguine-springen
    difficulty: 1
    format: clozeSelect
    prompt: Wie viele Pinguine bleiben auf dem Eis? Ergänze die Rechnung.
    figure: { type: text, picture: penguin, isSpoken: true, text: Auf dem Eis stehen 28 Pinguine. 5 springen ins Wasser. }
    text: 28 _ 5 = _
    gaps: [[−, +], [23, 33, 22]]
    help: ['Stehen danach mehr oder weniger Pinguine auf dem Eis?', Die Zehner bleiben gleich. Rechne nur mit den Einern.]
    solution: [Pinguine gehen weg. Darum rechnest du minus., 28 **−** 5 = **23**]
    altRoute: { format: numberInput, prompt: 'Von 8 Pinguinen springen 5 ins Wasser. Wie viele bleiben?', figure: { type: pictureGroups, label: Pinguine, groups: [{ picture: penguin, count: 8, crossedOutCount: 5 }] }, answer: 3, help: [Zähle die Pinguine ohne Strich.], solution: [8 − 5 = **3**] }
  - id: netze-mit-zitronen
    difficulty: 1
    format: singleChoice
    prompt: Papa kauft 4 Netze mit je 5 Zitronen. Welche Antwort passt?
    figure: { type: pictureGroups, label: Zitronen, groups: [{ picture: lemon, count: 5 }, { picture: lemon, count: 5 }, { picture: lemon, count: 5 }, { picture: lemon, count: 5 }] }
    correct: Es sind 20 Zitronen.
    wrong: [Es sind 9 Zitronen., Es sind 20 Netze.]
    help: [Zähle von Netz zu Netz in Fünferschritten., 'Was hast du dabei gezählt: Früchte oder Netze?']
    solution: [4 · 5 = 20, Es sind **20 Zitronen**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Zitronen sind in 2 Netzen?', figure: { type: pictureGroups, label: Zitronen, groups: [{ picture: lemon, count: 5 }, { picture: lemon, count: 5 }] }, answer: 10, help: [Verdopple die 5.], solution: [5 + 5 = **10**] }
  - id: plus-oder-minus-im-bus
    difficulty: 1
    format: sorting
    prompt: Du zählst die Leute im Bus. Rechnest du plus oder minus?
    figure: (Bus) @bus
    groups: [{ category: plus, items: [6 steigen ein, 3 kommen dazu] }, { category: minus, items: [4 steigen aus, 2 gehen hinaus] }]
    help: [Stell dir die Tür des Busses vor., 'Wird der Bus voller oder leerer?']
    solution: [Beim Einsteigen und Dazukommen werden es mehr. Du rechnest **plus**., Beim Aussteigen und Hinausgehen werden es weniger. Du rechnest **minus**.]
    altRoute: { format: trueFalse, prompt: 'Wenn Leute aussteigen, wird der Bus voller.', figure: (Bus) @bus, answer: false, help: ['Wer aussteigt, steht danach auf dem Gehweg.'], solution: [Der Bus wird **leerer**.] }
  - id: passende-frage-finden
    difficulty: 1
    format: singleChoice
    prompt: Welche Frage kannst du durch Rechnen beantworten?
    figure: { type: text, picture: ewe, isSpoken: true, text: Auf der Weide stehen 20 weiße und 6 schwarze Schafe. }
    correct: Wie viele Schafe sind es?
    wrong: ['Wie alt ist der Schäfer?', 'Wie lang ist der Weidezaun?']
    help: ['Was wird in der Geschichte gezählt?', 'Bei welcher Frage helfen dir die 20 und die 6?']
    solution: [Über den Schäfer und den Zaun steht nichts im Text., 'Die Zahl der **Schafe** kannst du ausrechnen: 20 + 6 = 26']
    altRoute: { format: singleChoice, prompt: 'Wofür steht die 20 in der Geschichte?', figure: { type: text, isSpoken: true, text: Auf der Weide stehen 20 weiße Schafe. }, correct: für Tiere, wrong: [für Jahre], help: [Lies die Wörter nach der Zahl.], solution: ['Die 20 steht **für Tiere**, nämlich für Schafe.'] }
  - id: preistabelle-eis
    difficulty: 1
    format: numberInput
    prompt: Jede Kugel Eis kostet gleich viel. Was kosten 4 Kugeln?
    equation: _ €
    figure: &iceCream { type: table, rows: [[Kugeln, 1, 2, 3, 4], [Preis, 2 €, 4 €, 6 €, '?']] }
    answer: 8
    help: [Lies die Preise von links nach rechts., Mit jeder Kugel kommen 2 € dazu.]
    solution: [3 Kugeln kosten 6 €., 6 € + 2 € = **8 €**]
    altRoute: { format: numberInput, prompt: 'Was kostet eine Kugel?', equation: _ €, figure: *iceCream, answer: 2, help: [Schau unter die 1.], solution: [Eine Kugel kostet **2 €**.] }
  - id: geschichte-vom-parkplatz
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir die Geschichte an. Wie viele Autos bleiben?
    figure: (Auto) @automobile
    listen: Auf dem Parkplatz stehen 60 Autos. 10 Autos fahren weg.
    correct: 50
    wrong: [70, 59]
    help: ['Wie viele Autos sind es am Anfang? Was passiert dann?', Von 6 Zehnern fährt ein Zehner weg.]
    solution: [60 − 10 = 50, Es bleiben **50** Autos.]
    altRoute: { format: singleChoice, prompt: 'Von 60 Autos fahren 10 weg. Welche Aufgabe passt?', correct: 60 − 10, wrong: [60 + 10], help: [Der Parkplatz wird leerer.], solution: [Es werden 10 Autos weniger. Es passt **60 − 10**.] }
  - id: freie-plaetze-im-zirkus
    difficulty: 2
    format: numberInput
    prompt: Wie viele Plätze sind noch frei?
    figure: { type: text, picture: circus-tent, isSpoken: true, text: Im Zirkuszelt gibt es 80 Plätze. 56 Plätze sind schon besetzt. }
    answer: 24
    help: [Besetzte und freie Plätze ergeben zusammen 80., Ergänze von 56 erst bis 60 und dann bis 80.]
    solution: [56 + 4 = 60, 60 + 20 = 80, 4 + 20 = 24, Es sind noch **24** Plätze frei.]
    altRoute: { format: numberInput, prompt: 'Wie viele Gäste fehlen bis 60?', equation: 56 + _ = 60, answer: 4, help: [Denke an den Weg von 6 bis 10.], solution: [56 + **4** = 60] }
  - id: unwichtige-zahl
    difficulty: 2
    format: multipleChoice
    prompt: Du willst ausrechnen, wie viele Fische Kian jetzt hat. Welche Zahlen brauchst du?
    figure: { type: text, picture: tropical-fish, isSpoken: true, text: Kian ist 8 Jahre alt. Er hat 14 Fische. Um 16 Uhr bekommt er 5 neue Fische. }
    correct: [14, 5]
    wrong: [8, 16]
    help: [In der Frage geht es nur um Fische., Lies bei jeder Zahl das Wort dahinter.]
    solution: [Das Alter und die Uhrzeit ändern nichts an den Fischen., '**14** + **5** = 19']
    altRoute: { format: trueFalse, prompt: 'Um Kians Fische zu zählen, musst du sein Alter kennen.', figure: (Fisch) @tropical-fish, answer: false, help: [Stell dich in Gedanken vor das Aquarium.], solution: [Das Alter ist dafür **nicht wichtig**.] }
  - id: geschichten-und-rechnungen
    difficulty: 2
    format: matchPairs
    prompt: Du hast 12 Nüsse. Welche Rechnung passt zu welcher Karte?
    figure: (Nüsse) @peanuts
    pairs: [[Du isst 3 davon., 12 − 3], [Du findest noch 3., 12 + 3], [3 Kinder teilen sie., '12 : 3']]
    help: [Spiele jede Karte in Gedanken nach., 'Kommt etwas dazu, geht etwas weg oder entstehen gleiche Teile?']
    solution: ['Essen: **12 − 3** = 9', 'Finden: **12 + 3** = 15', 'Teilen: **12 : 3** = 4']
    altRoute: { format: singleChoice, prompt: 'Du isst Nüsse auf. Was passiert mit deinem Vorrat?', correct: Er wird kleiner., wrong: [Er wird größer.], help: [Schau danach in die Tüte.], solution: [Der Vorrat wird **kleiner**. Dazu passt minus.] }
  - id: tante-ist-aelter
    difficulty: 2
    format: numberInput
    prompt: Wie alt ist Sofias Tante?
    equation: _ Jahre
    figure: { type: text, picture: birthday-cake, isSpoken: true, text: Sofia ist 8 Jahre alt. Ihre Tante ist 26 Jahre älter. }
    answer: 34
    help: [Zu Sofias Alter kommen noch 26 Jahre dazu., Die Tauschaufgabe 26 + 8 ist leichter. Rechne zuerst bis zur 30.]
    solution: [26 + 4 = 30, 30 + 4 = 34, Die Tante ist **34** Jahre alt.]
    altRoute: { format: singleChoice, prompt: 'Sofia ist 8. Ihre Tante ist 26 Jahre älter. Welche Aufgabe passt?', correct: 8 + 26, wrong: [26 − 8], help: [Bei Sofias Geburt war die Tante schon 26.], solution: [Zu Sofias 8 Jahren kommen 26 dazu. Es passt **8 + 26**.] }
  - id: treppe-waechst
    difficulty: 2
    format: singleChoice
    prompt: Die Treppen wachsen. Wie viele Kästchen hat die nächste Treppe?
    figure: &stairs { type: grid, label: 'Drei Treppen aus 1, 3 und 6 Kästchen', rows: [.......b, ...b..bb, b.bb.bbb] }
    correct: 10
    wrong: [7, 9, 12]
    help: [Zähle die Kästchen jeder Treppe., 'Jedes Mal kommt rechts eine Säule dazu. Wie hoch ist die nächste?']
    solution: ['Die Treppen haben 1, 3 und 6 Kästchen.', Jetzt kommt eine Säule mit 4 Kästchen dazu., 6 + 4 = **10**]
    solutionFigure: { type: grid, label: Die vierte Treppe, rows: [...o, ..bo, .bbo, bbbo] }
    altRoute: { format: numberInput, prompt: 'Wie viele Kästchen hat die größte Treppe im Bild?', figure: *stairs, answer: 6, help: [Zähle rechts Säule für Säule.], solution: [1 + 2 + 3 = **6**] }
  - id: stoerzahl-in-der-folge
    difficulty: 2
    format: tapImage
    prompt: Die Regel heißt „immer + 5“. Welche Zahl passt nicht? Tippe sie an.
    figure: { type: wordCards, words: ['12', '17', '22', '28', '32', '37'] }
    answer: ['28']
    help: [Starte vorn und rechne jeden Sprung nach., Schau auf die Einer. Zwei Ziffern wechseln sich ab.]
    solution: [22 + 5 = 27, Statt der **28** muss dort die 27 stehen.]
    altRoute: { format: numberInput, prompt: Rechne den dritten Sprung nach., equation: 22 + 5 = _, answer: 27, help: [Die kleine Aufgabe heißt 2 + 5.], solution: [22 + 5 = **27**] }
  - id: eier-fuer-kuchen
    difficulty: 2
    format: trueFalse
    prompt: Die Eier reichen für 3 Kuchen.
    figure: { type: text, picture: egg, isSpoken: true, text: Für einen Kuchen braucht Opa 4 Eier. Er hat 10 Eier. }
    answer: false
    help: ['Wie viele Eier braucht Opa für alle Kuchen?', Rechne 3 · 4 und vergleiche mit 10.]
    solution: [3 · 4 = 12, Opa hat nur 10 Eier. Sie **reichen nicht**.]
    altRoute: { format: numberInput, prompt: 'Jede Gruppe ist für einen Kuchen. Wie viele Eier sind das?', figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 4 }, { picture: egg, count: 4 }, { picture: egg, count: 4 }] }, answer: 12, help: [Zähle in Viererschritten.], solution: [4 + 4 + 4 = **12**] }
  - id: zelte-im-ferienlager
    difficulty: 2
    format: clozeSelect
    prompt: Rechne und ergänze den Antwortsatz.
    figure: { type: text, picture: tent, isSpoken: true, text: 30 Kinder fahren ins Zeltlager. In jedem Zelt schlafen 5 Kinder. }
    text: Sie brauchen _ _.
    gaps: [[6, 25, 35], [Zelte, Kinder]]
    help: [Die Kinder werden in Fünfergruppen aufgeteilt., 'Wie oft passt die 5 in die 30? Was braucht jede Gruppe?']
    solution: ['30 : 5 = 6', Sie brauchen **6 Zelte**.]
    altRoute: { format: numberInput, prompt: 'Immer 5 Kinder teilen ein Zelt. Wie viele Zelte brauchen 10 Kinder?', figure: { type: dotArray, rowCount: 2, columnCount: 5 }, answer: 2, help: [Jede Reihe bekommt ein Zelt.], solution: ['10 : 5 = **2**'] }
  - id: einsteigen-und-aussteigen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Leute sind jetzt in der Straßenbahn?
    figure: { type: text, picture: tram-car, isSpoken: true, text: In der Straßenbahn sind 42 Leute. Am Bahnhof steigen 20 aus und 9 ein. }
    answer: 31
    help: [Es passieren zwei Dinge. Rechne sie nacheinander., Ziehe zuerst 20 ab. Rechne dann 9 dazu.]
    solution: [42 − 20 = 22, 22 + 9 = 31, Jetzt sind **31** Leute in der Straßenbahn.]
    altRoute: { format: numberInput, prompt: 'Von 42 Leuten steigen 20 aus. Wie viele bleiben?', figure: { type: baseTenBlocks, tens: 4, ones: 2 }, answer: 22, help: [Nimm 2 Zehner weg.], solution: [42 − 20 = **22**] }
  - id: eintritt-im-zoo
    difficulty: 3
    format: singleChoice
    prompt: 2 Erwachsene und 3 Kinder gehen in den Zoo. Was kostet der Eintritt?
    figure: &admission { type: table, rows: [[Eintritt, Preis], [Erwachsene, 10 €], [Kinder, 4 €]] }
    correct: 32 €
    wrong: [14 €, 24 €, 38 €]
    help: [Jeder Preis gilt für eine Person., Rechne Erwachsene und Kinder getrennt aus. Zähle dann zusammen.]
    solution: ['Erwachsene: 2 · 10 € = 20 €', 'Kinder: 3 · 4 € = 12 €', 20 € + 12 € = **32 €**]
    altRoute: { format: numberInput, prompt: 'Was kostet der Eintritt für 3 Kinder?', equation: _ €, figure: *admission, answer: 12, help: [Nimm den Kinderpreis dreimal.], solution: [3 · 4 € = **12 €**] }
  - id: rueckwaerts-denken
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl hat sich die Eule gedacht?
    figure: { type: text, picture: owl, isSpoken: true, text: Ich verdopple meine Zahl. Dann rechne ich 10 dazu. Jetzt habe ich 50. }
    answer: 20
    help: [Beginne bei der 50 und gehe rückwärts., Aus plus 10 wird minus 10. Aus Verdoppeln wird Halbieren.]
    solution: [50 − 10 = 40, Die Hälfte von 40 ist **20**., 'Die Probe: 20 + 20 + 10 = 50']
    altRoute: { format: numberInput, prompt: 'Welche Zahl hatte die Eule vor dem letzten Schritt?', equation: _ + 10 = 50, answer: 40, help: [Gehe einen Zehner zurück.], solution: ['**40** + 10 = 50'] }
  - id: alter-der-kapitaenin
    difficulty: 3
    format: trueFalse
    prompt: Aus der Geschichte kannst du das Alter der Kapitänin ausrechnen.
    figure: { type: text, picture: ship, isSpoken: true, text: Eine Kapitänin hat 26 Schafe und 10 Ziegen auf ihrem Schiff. }
    answer: false
    help: ['Wofür stehen die beiden Zahlen?', 'Wird die Kapitänin älter, wenn noch eine Ziege an Bord kommt?']
    solution: [26 + 10 = 36. Das ist nur die Zahl der Tiere., Über das Alter steht nichts im Text. Du kannst es **nicht ausrechnen**.]
    altRoute: { format: clozeSelect, prompt: 'Du rechnest 26 Schafe und 10 Ziegen zusammen. Was erhältst du?', text: Es sind 36 _., gaps: [[Tiere, Jahre]], help: ['Was hast du gezählt?'], solution: [Schafe und Ziegen sind **Tiere**.] }
  - id: obst-und-getraenk
    difficulty: 3
    format: singleChoice
    prompt: Du wählst eine Frucht und ein Getränk. Wie viele Möglichkeiten gibt es?
    figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @red-apple, (Banane) @banana, (Birne) @pear], [(Milch) @glass-of-milk, null, (Saft) @beverage-box]] }
    correct: 6
    wrong: [5, 3, 9]
    help: ['Nimm zuerst die Milch. Welche Früchte kannst du dazu wählen?', Zum Saft gibt es noch einmal genauso viele Möglichkeiten.]
    solution: [Zur Milch passen 3 Obstsorten. Zum Saft passen auch 3., 3 + 3 = **6**]
    altRoute: { format: numberInput, prompt: 'Du nimmst Milch und eine Frucht. Wie viele Möglichkeiten hast du?', figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @red-apple, (Banane) @banana, (Birne) @pear], [null, (Milch) @glass-of-milk, null]] }, answer: 3, help: [Verbinde die Milch mit jeder Frucht.], solution: ['Milch mit Apfel, Banane oder Birne sind **3** Möglichkeiten.'] }
  - id: verdoppelnde-folge
    difficulty: 3
    format: sequenceRhythm
    prompt: Die Folge wächst immer schneller. Tippe die nächsten zwei Zahlen.
    figure: { type: scene, backdrop: plain, rows: [[2, 4, 8, 16, '?', '?']] }
    pads: [18, 24, 32, 48, 64]
    answer: [32, 64]
    help: ['Wie oft passt jede Zahl in die nächste?', Rechne die letzte Zahl plus sich selbst.]
    solution: [Jede Zahl wird verdoppelt., 16 + 16 = **32**, 32 + 32 = **64**]
    altRoute: { format: singleChoice, prompt: 'Aus 4 wird 8 und aus 8 wird 16. Welche Regel passt?', correct: verdoppeln, wrong: [immer + 4], help: [Prüfe die Regel an beiden Sprüngen.], solution: [4 + 4 = 8 und 8 + 8 = 16. Die Regel heißt **verdoppeln**.] }
  - id: wachsende-spruenge
    difficulty: 3
    format: numberInput
    prompt: Die Sprünge verändern sich. Welche Zahl kommt als Nächstes?
    figure: { type: scene, backdrop: plain, rows: [[20, 21, 23, 26, 30, '?']] }
    answer: 35
    help: [Bestimme jeden Sprung einzeln., Jeder Sprung ist um eins größer als der davor.]
    solution: ['Die Sprünge sind 1, 2, 3 und 4. Jetzt kommt 5.', 30 + 5 = **35**]
    altRoute: { format: numberInput, prompt: 'Wie groß ist der Sprung von 26 zu 30?', equation: 26 + _ = 30, answer: 4, help: [Ergänze bis zum Zehner.], solution: [26 + **4** = 30] }
  - id: warum-bleibt-die-summe
    difficulty: 3
    format: clozeSelect
    prompt: Warum bleibt das Ergebnis gleich? Ergänze die Erklärung.
    figure: { type: table, rows: [[Aufgabe, Ergebnis], [40 + 20, 60], [42 + 18, 60], [44 + 16, 60]] }
    text: Die erste Zahl wird um 2 _. Die zweite wird um 2 _.
    gaps: [[größer, kleiner], [kleiner, größer]]
    help: [Lies nur die vorderen Zahlen von oben nach unten., Lies danach nur die Zahlen hinter dem Pluszeichen.]
    solution: [Die erste Zahl wird um 2 **größer** und die zweite um 2 **kleiner**., 'Was vorn dazukommt, fällt hinten weg. Darum bleibt das Ergebnis gleich.']
    altRoute: { format: numberInput, prompt: 'Wie geht die zweite Zahl weiter?', equation: '20, 18, 16, _', answer: 14, help: [Zähle in Zweierschritten rückwärts.], solution: [16 − 2 = **14**] }
  - id: gleich-viele-sticker
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Sticker muss Ali an Greta abgeben?
    figure: { type: text, picture: star, isSpoken: true, text: Ali hat 18 Sticker und Greta hat 10. Beide sollen gleich viele haben. }
    correct: 4
    wrong: [8, 9, 2]
    help: ['Wie viele Sticker hat Ali mehr als Greta?', Diesen Vorsprung teilen sich beide gerecht.]
    solution: [18 − 10 = 8, Ali gibt die Hälfte davon ab. Das sind **4** Sticker., Dann haben beide 14 Sticker.]
    altRoute: { format: numberInput, prompt: 'Ali hat 18 Sticker, Greta hat 10. Wie viele hat Ali mehr?', figure: { type: tenFrame, size: 20, counts: [10, 8] }, answer: 8, help: [Schau auf die zweite Reihe.], solution: [18 − 10 = **8**] }
  - id: huehner-und-kaninchen
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Hühner und wie viele Kaninchen sind es?
    figure: { type: text, picture: rabbit, isSpoken: true, text: Im Stall sind Hühner und Kaninchen. Es sind 5 Köpfe und 14 Beine. }
    correct: 3 Hühner und 2 Kaninchen
    wrong: [2 Hühner und 3 Kaninchen, 4 Hühner und 1 Kaninchen]
    help: [Ein Huhn hat 2 Beine. Ein Kaninchen hat 4., Rechne bei jeder Antwort die Beine aus.]
    solution: ['Hühner: 3 · 2 = 6', 'Kaninchen: 2 · 4 = 8', 6 + 8 = 14, Es sind **3 Hühner und 2 Kaninchen**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Beine haben 2 Kaninchen?', figure: { type: pictureGroups, label: Kaninchen, groups: [{ picture: rabbit, count: 2 }] }, answer: 8, help: [Jedes hat 4 Beine.], solution: [4 + 4 = **8**] }
  - id: baeume-am-weg
    difficulty: 3
    format: singleChoice
    prompt: Von Baum zu Baum sind es 10 m. Wie lang ist die Baumreihe?
    figure: &trees { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree]] }
    correct: 40 m
    wrong: [50 m, 15 m, 30 m]
    help: [Gehe mit dem Finger vom ersten bis zum letzten Baum., Zähle die Lücken und nicht die Bäume.]
    solution: [Zwischen 5 Bäumen liegen 4 Lücken., 4 · 10 m = **40 m**]
    altRoute: { format: numberInput, prompt: 'Wie viele Lücken liegen zwischen den Bäumen?', figure: *trees, answer: 4, help: [Zeige immer zwischen zwei Nachbarn.], solution: [Es sind **4** Lücken.] }
  - id: wer-wirft-am-weitesten
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Kinder. Beginne mit dem weitesten Wurf.
    figure: { type: text, picture: softball, isSpoken: true, text: Nele wirft 15 m weit. Omar wirft 4 m weiter als Nele. Pia wirft 6 m kürzer als Omar. }
    order: [Omar, Nele, Pia]
    help: [Rechne für jedes Kind die Weite aus., Für Pias Weite brauchst du zuerst Omars Weite.]
    solution: ['Omar: 15 m + 4 m = 19 m', 'Pia: 19 m − 6 m = 13 m', 'Die Reihenfolge: **Omar, Nele, Pia**']
    altRoute: { format: numberInput, prompt: 'Nele wirft 15 m. Omar wirft 4 m weiter. Wie weit wirft er?', equation: _ m, answer: 19, help: [Omars Ball fliegt über Neles Weite hinaus.], solution: [15 m + 4 m = **19 m**] }
