title: Daten und Zufall
order: 11
picture: game-die
competenceArea: Daten und Zufall
prerequisites: [mathematics-2-tabellen-und-schaubilder]
generators:
  - name: readChartValue
    difficulty: 1
    rows: [{ label: Fahrräder }, { label: Busse }, { label: Autos }]
    parameters:
      chart: &traffic
        title: Verkehr vor der Schule
        display: barChart
        axisStep: 10
        entries: [{ label: Autos, picture: automobile, value: 70 }, { label: Busse, picture: bus, value: 20 }, { label: Fahrräder, picture: bicycle, value: 50 }, { label: Roller, picture: kick-scooter, value: 30 }]
  - name: readChartValue
    difficulty: 1
    rows: [{ label: Bienen }, { label: Schnecken }]
    parameters:
      chart: &garden
        title: Tiere im Schulgarten
        display: tallyChart
        entries: [{ label: Schnecken, picture: snail, value: 14 }, { label: Bienen, picture: honeybee, value: 23 }, { label: Marienkäfer, picture: lady-beetle, value: 17 }]
  - { name: orderChartEntries, difficulty: 1, rows: [{ chart: *traffic }, { chart: *garden }] }
  - name: checkChartClaim
    difficulty: 1
    rows:
      - { chart: *traffic, labels: [Roller, Fahrräder], relation: mehr }
      - { chart: *garden, labels: [Schnecken, Marienkäfer], relation: weniger }
  - name: judgeSpinnerEvent
    difficulty: 1
    rows:
      - { sectors: [red, blue, red, blue], colors: [red] }
      - { sectors: [green, green, green, green], colors: [green] }
      - { sectors: [red, yellow, red, yellow], colors: [blue] }
      - { sectors: [blue, blue, blue, yellow], colors: [yellow] }
  - { name: chooseBestSpinner, difficulty: 1, rows: [{ spinners: [[1, 4], [3, 4]] }, { spinners: [[2, 6], [5, 6]] }] }

  - name: combineChartValues
    difficulty: 2
    rows: [{ labels: [Äpfel, Birnen], operator: − }, { labels: [Bananen, Kiwis], operator: + }, { labels: [Bananen, Birnen], operator: − }, { labels: [Äpfel, Bananen], operator: + }]
    parameters:
      chart: &fruit
        title: Schulobst am Montag
        display: barChart
        axisStep: 5
        entries: [{ label: Äpfel, picture: red-apple, value: 40 }, { label: Birnen, picture: pear, value: 15 }, { label: Bananen, picture: banana, value: 35 }, { label: Kiwis, picture: kiwi-fruit, value: 10 }]
  - { name: matchChartValues, difficulty: 2, rows: [{ chart: *fruit }, { chart: *garden }] }
  - name: judgeSpinnerEvent
    difficulty: 2
    rows:
      - { sectors: [red, blue, blue, red, blue, red], colors: [red, blue] }
      - { sectors: [red, blue, yellow, red, blue, blue], colors: [red, blue] }
      - { sectors: [yellow, blue, yellow, yellow, blue, yellow], colors: [green, red] }
  - { name: orderColorsByChance, difficulty: 2, rows: [{ sectorCounts: [3, 2, 1] }, { sectorCounts: [4, 3, 1] }, { sectorCounts: [5, 2, 1] }] }
  - { name: chooseBestSpinner, difficulty: 2, rows: [{ spinners: [[3, 8], [5, 8], [4, 8]] }, { spinners: [[4, 10], [3, 10], [6, 10]] }] }

  - name: combineChartValues
    difficulty: 3
    rows: [{ labels: [Waffeln, Brezeln], operator: − }, { labels: [Muffins, Brezeln], operator: + }, { labels: [Waffeln, Muffins], operator: − }]
    parameters:
      chart:
        title: Verkauft
        display: table
        axisStep: 100
        entries: [{ label: Waffeln, picture: waffle, value: 312 }, { label: Brezeln, picture: pretzel, value: 148 }, { label: Muffins, picture: cupcake, value: 205 }]
  - name: combineChartValues
    difficulty: 3
    rows: [{ labels: [Tulpen, Rosen], operator: − }, { labels: [Rosen, Sonnenblumen], operator: + }]
    parameters:
      chart: &flowers
        title: Blumen im Park
        display: barChart
        axisStep: 100
        entries: [{ label: Tulpen, picture: tulip, value: 450 }, { label: Rosen, picture: garden-rose, value: 250 }, { label: Sonnenblumen, picture: sunflower, value: 300 }]
  - { name: readChartValue, difficulty: 3, rows: [{ label: Tulpen }, { label: Rosen }], parameters: { chart: *flowers } }
  - { name: orderColorsByChance, difficulty: 3, rows: [{ sectorCounts: [4, 3, 2, 1] }, { sectorCounts: [5, 4, 2, 1] }, { sectorCounts: [5, 4, 3] }] }
  - { name: chooseBestSpinner, difficulty: 3, rows: [{ spinners: [[2, 4], [3, 8]] }, { spinners: [[3, 4], [4, 8], [2, 6]] }, { spinners: [[2, 3], [3, 6], [4, 10]] }] }
exercises:
  - id: wuerfel-sieben
    difficulty: 1
    format: trueFalse
    prompt: Mit einem gewöhnlichen Spielwürfel kannst du in einem Wurf eine 7 würfeln.
    figure: (Spielwürfel) @game-die
    answer: false
    help: [Denke an alle Seiten eines Spielwürfels., 'Wie viele Punkte hat die Seite mit den meisten Punkten?']
    solution: [Der Würfel zeigt nur die Zahlen von 1 bis 6., Der Satz stimmt nicht. Eine 7 ist **unmöglich**.]
    altRoute: { format: numberInput, prompt: 'Das ist die höchste Zahl auf dem Würfel. Wie heißt sie?', figure: { type: dice, values: [6] }, answer: 6, help: [Zähle beide Punktreihen.], solution: [3 + 3 = **6**] }
  - id: kugeln-im-beutel
    difficulty: 1
    format: singleChoice
    prompt: Diese Kugeln kommen in einen Beutel. Du ziehst eine, ohne hinzusehen. Welche Farbe ist wahrscheinlicher?
    figure: &marbles { type: pictureGroups, label: Blaue und gelbe Kugeln, groups: [{ picture: blue-circle, count: 7 }, { picture: yellow-circle, count: 2 }] }
    correct: Blau
    wrong: [Gelb, beide gleich]
    help: [Jede einzelne Kugel hat dieselbe Chance., 'Von welcher Farbe gibt es mehr Kugeln?']
    solution: [Es gibt 7 blaue und nur 2 gelbe Kugeln., Darum ist **Blau** wahrscheinlicher.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kugeln sind gelb?', figure: *marbles, answer: 2, help: [Zähle nur die kleine Gruppe.], solution: [Nur **2** Kugeln sind gelb.] }
  - id: tabelle-schulweg
    difficulty: 1
    format: numberInput
    prompt: Wie viele Kinder der Klasse 3b kommen mit dem Bus?
    figure: &commutes { type: table, rows: [[Schulweg, 3a, 3b], [zu Fuß, 12, 9], [Bus, 5, 8], [Roller, 7, 6]] }
    answer: 8
    help: [Suche die Zeile für den Bus., Gehe nach rechts bis unter die Überschrift 3b.]
    solution: [Die Zeile Bus und die Spalte 3b treffen sich in einem Feld., Es sind **8** Kinder.]
    altRoute: { format: singleChoice, prompt: 'Welche Zahlen stehen in der Zeile Bus?', figure: *commutes, correct: 5 und 8, wrong: [12 und 9], help: [Eine Zeile liest du von links nach rechts.], solution: [Neben dem Wort Bus stehen **5 und 8**.] }
  - id: bilddiagramm-buecher
    difficulty: 1
    format: numberInput
    prompt: Jedes Bild steht für 10 ausgeliehene Bücher. Wie viele Bücher wurden ausgeliehen?
    figure: { type: pictureGroups, label: Bücher, groups: [{ picture: blue-book, count: 6 }] }
    answer: 60
    help: [Zähle zuerst die Bilder., Mache für jedes Bild einen Zehnerschritt.]
    solution: [Es sind 6 Bilder., 6 · 10 = **60**]
    altRoute: { format: numberInput, prompt: 'Ein Bild steht für 10 Bücher. Für wie viele stehen 2 Bilder?', answer: 20, help: [Verdopple die 10.], solution: [2 · 10 = **20**] }
  - id: muenzwurf
    difficulty: 1
    format: trueFalse
    prompt: Du wirfst eine Münze. Beide Seiten haben dieselbe Chance, oben zu liegen.
    figure: { type: money, cents: [100] }
    answer: true
    help: ['Ist eine Seite der Münze größer als die andere?', Vor einem Fußballspiel wird mit einer Münze ausgelost.]
    solution: [Keine Seite hat einen Vorteil., Der Satz stimmt. Die Chancen sind **gleich**.]
    altRoute: { format: trueFalse, prompt: Rot und Blau haben auf diesem Rad gleich viel Platz., figure: { type: spinner, sectors: [red, blue] }, answer: true, help: [Vergleiche die beiden Felder.], solution: [Jede Farbe hat genau die **Hälfte**.] }
  - id: kleidung-kombinieren
    difficulty: 2
    format: numberInput
    prompt: Juri verkleidet sich. Er wählt eine der 3 Kopfbedeckungen und dazu Turnschuhe oder Wanderschuhe. Wie viele Möglichkeiten hat er?
    figure: { type: scene, backdrop: shelf, rows: [[(Kappe) @billed-cap, (Zylinder) @top-hat, (Krone) @crown], [(Turnschuh) @running-shoe, (Wanderschuh) @hiking-boot, null]] }
    answer: 6
    help: [Beginne mit der Kappe und probiere alle Schuhe dazu., Mache das auch mit dem Zylinder und der Krone.]
    solution: [Zu jeder der 3 Kopfbedeckungen passen 2 Paar Schuhe., 3 · 2 = **6**]
    altRoute: { format: numberInput, prompt: 'Juri trägt die Kappe. Dazu wählt er Turnschuhe oder Wanderschuhe. Wie viele Möglichkeiten sind das?', answer: 2, help: [Nur die Schuhe wechseln.], solution: [Mit der Kappe gibt es **2** Möglichkeiten.] }
  - id: klassengroesse
    difficulty: 2
    format: numberInput
    prompt: Jedes Kind hat genau einen Schulweg genannt. Wie viele Kinder hat die Klasse 3a?
    figure: *commutes
    answer: 24
    help: [Du brauchst nur die Spalte 3a., Addiere die drei Zahlen von oben nach unten.]
    solution: [12 + 5 + 7 = 24, Die Klasse hat **24** Kinder.]
    altRoute: { format: numberInput, prompt: 'Wie viele Kinder der 3a gehen zu Fuß?', figure: *commutes, answer: 12, help: [Schau direkt unter die Überschrift 3a.], solution: [Es sind **12** Kinder.] }
  - id: wuerfelregel-waehlen
    difficulty: 2
    format: singleChoice
    prompt: Du würfelst einmal. Mit welcher Regel hast du die größte Gewinnchance?
    figure: (Spielwürfel) @game-die
    correct: Gerade Zahlen gewinnen.
    wrong: [Nur die 6 gewinnt., Zahlen unter 3 gewinnen.]
    help: [Schreibe die Zahlen von 1 bis 6 auf., Zähle für jede Regel die Gewinnzahlen.]
    solution: [Unter 3 liegen zwei Zahlen. Die 6 ist nur eine Zahl., '**Gerade Zahlen** gibt es drei: 2, 4 und 6.']
    altRoute: { format: multipleChoice, prompt: 'Welche Würfelzahlen sind gerade?', correct: [2, 4, 6], wrong: [1, 3, 5], help: [Gerade Zahlen kannst du ohne Rest halbieren.], solution: ['Gerade sind **2, 4 und 6**.'] }
  - id: zwei-kugeln-ziehen
    difficulty: 2
    format: sorting
    prompt: Du ziehst zwei dieser Kugeln auf einmal aus einem Beutel. Was kann passieren?
    figure: &fewMarbles { type: pictureGroups, label: Rote und blaue Kugeln, groups: [{ picture: red-circle, count: 3 }, { picture: blue-circle, count: 1 }] }
    groups: [{ category: möglich, items: [zwei rote, rot und blau] }, { category: unmöglich, items: [zwei blaue, rot und gelb] }]
    help: [Suche zu jeder Karte zwei passende Kugeln im Bild., Jede Kugel kannst du dabei nur einmal nehmen.]
    solution: [Zwei rote Kugeln sind **möglich**. Rot und Blau geht auch., Eine zweite blaue oder eine gelbe Kugel gibt es nicht. Das ist **unmöglich**.]
    altRoute: { format: numberInput, prompt: 'Wie viele blaue Kugeln gibt es?', figure: *fewMarbles, answer: 1, help: [Lass die roten Kugeln weg.], solution: [Es gibt nur **eine** blaue Kugel.] }
  - id: umfrage-planen
    difficulty: 2
    format: dragOrder
    prompt: Deine Klasse macht eine Umfrage. Ordne die Schritte. Womit beginnt ihr?
    order: [Frage überlegen, Kinder befragen, Antworten auszählen, Diagramm zeichnen]
    help: ['Was müsst ihr wissen, bevor ihr jemanden ansprecht?', Für die Säulen braucht ihr fertige Zahlen.]
    solution: [Zuerst **überlegt** ihr die Frage und **befragt** die Kinder., Dann **zählt** ihr aus und **zeichnet** das Diagramm.]
    altRoute: { format: trueFalse, prompt: 'Du kannst die Säulen zeichnen, bevor jemand geantwortet hat.', answer: false, help: [Die Höhe einer Säule zeigt eine Anzahl.], solution: [Zuerst brauchst du die **Antworten**.] }
  - id: doppelt-so-viele-stimmen
    difficulty: 2
    format: tapImage
    prompt: Welches Ziel hat doppelt so viele Stimmen wie die Burg? Tippe auf die Säule.
    figure: &trip { type: barChart, title: Unser Ausflug, axisStep: 2, bars: [{ label: Burg, value: 4 }, { label: Zoo, value: 10 }, { label: Wald, value: 6 }, { label: See, value: 8 }] }
    answer: [See]
    help: [Lies zuerst die Stimmen für die Burg ab., Verdopple diese Zahl und suche sie am linken Rand.]
    solution: [Die Burg hat 4 Stimmen., 2 · 4 = 8. So viele Stimmen hat der **See**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Stimmen hat die Burg?', figure: *trip, answer: 4, help: [Gehe vom Ende der ersten Säule nach links.], solution: [Die Burg hat **4** Stimmen.] }
  - id: wuerfel-ohne-gedaechtnis
    difficulty: 3
    format: singleChoice
    prompt: Mira hat zehnmal keine 6 gewürfelt. Wie ist ihre Chance auf eine 6 beim nächsten Wurf?
    figure: (Spielwürfel) @game-die
    correct: so groß wie immer
    wrong: [größer als vorher, kleiner als vorher]
    help: ['Hat sich der Würfel durch das Werfen verändert?', Ein Würfel kann sich nichts merken.]
    solution: [Der Würfel hat weiter 6 gleiche Seiten. Auf einer steht die 6., Die Chance ist **so groß wie immer**.]
    altRoute: { format: trueFalse, prompt: Auch nach zehn Würfen steht die 6 auf genau einer Seite des Würfels., answer: true, help: [Die Punkte sind fest aufgemalt.], solution: [Der Würfel bleibt **gleich**.] }
  - id: sicher-eine-rote
    difficulty: 3
    format: numberInput
    prompt: Du ziehst Kugeln, ohne hinzusehen, und legst keine zurück. Wie viele musst du mindestens ziehen, damit sicher eine rote dabei ist?
    figure: &mixedMarbles { type: pictureGroups, label: Blaue und rote Kugeln, groups: [{ picture: blue-circle, count: 4 }, { picture: red-circle, count: 3 }] }
    answer: 5
    help: ['Stell dir vor, du hast so viel Pech wie möglich.', 'Wie oft kannst du höchstens Blau ziehen? Was kommt danach?']
    solution: [Mit viel Pech ziehst du zuerst alle 4 blauen Kugeln., 'Die nächste ist sicher rot: 4 + 1 = **5**']
    altRoute: { format: trueFalse, prompt: 'Wenn du 4 Kugeln ziehst, können alle blau sein.', figure: *mixedMarbles, answer: true, help: [Zähle die blauen Kugeln.], solution: [Es gibt 4 blaue Kugeln. Das ist also **möglich**.] }
  - id: zahlen-aus-drei-ziffern
    difficulty: 3
    format: numberInput
    prompt: Wie viele verschiedene dreistellige Zahlen kannst du mit diesen drei Karten legen?
    figure: { type: scene, backdrop: plain, rows: [[2, 5, 7]] }
    answer: 6
    help: [Lege zuerst die 2 nach vorne und tausche die anderen Karten., Danach darf jede andere Karte einmal vorne liegen.]
    solution: ['Es gibt 257, 275, 527, 572, 725 und 752.', 3 · 2 = **6**]
    altRoute: { format: numberInput, prompt: 'Die 2 liegt vorne. Dahinter kommen die Karten 5 und 7. Wie viele dreistellige Zahlen kannst du so legen?', answer: 2, help: [Die hinteren Karten können die Plätze tauschen.], solution: [Es sind **2** Zahlen. Sie heißen 257 und 275.] }
  - id: jeder-gegen-jeden
    difficulty: 3
    format: singleChoice
    prompt: 4 Kinder spielen Tischtennis. Jedes spielt einmal gegen jedes andere. Wie viele Spiele gibt es?
    figure: { type: scene, backdrop: gym, rows: [[Ada @girl-dark, Ben @boy-light, Can @boy-medium, Dora @girl-medium-light]] }
    correct: 6
    wrong: [4, 12, 16]
    help: [Schreibe zuerst alle Spiele von Ada auf., Ada gegen Ben ist dasselbe Spiel wie Ben gegen Ada.]
    solution: [Ada hat 3 Spiele. Für Ben kommen 2 neue dazu und für Can noch eines., 3 + 2 + 1 = **6**]
    altRoute: { format: numberInput, prompt: 'Ada, Ben, Can und Dora spielen. Gegen wie viele Kinder spielt Ada?', answer: 3, help: [Gegen sich selbst spielt sie nicht.], solution: [Ada spielt gegen **3** Kinder.] }
  - id: was-das-diagramm-verraet
    difficulty: 3
    format: multipleChoice
    prompt: Die Klasse hat abgestimmt. Welche Fragen kannst du mit dem Diagramm beantworten?
    figure: *trip
    correct: ['Welches Ziel gewinnt?', 'Wie viele Stimmen gab es?']
    wrong: ['Wofür hat Lea gestimmt?', 'Welches Ziel ist am nächsten?']
    help: [Die Säulen zeigen nur Anzahlen., Suche für jede Frage die nötigen Angaben im Bild.]
    solution: [Der Zoo **gewinnt**. Es gab 4 + 10 + 6 + 8 = 28 **Stimmen**., Namen und Entfernungen stehen nicht im Diagramm.]
    altRoute: { format: trueFalse, prompt: Im Diagramm stehen die Namen der Kinder., figure: *trip, answer: false, help: [Lies die Wörter unter den Säulen.], solution: [Dort stehen nur die **Ziele**.] }
  - id: augensummen
    difficulty: 3
    format: multipleChoice
    prompt: Du würfelst mit zwei Würfeln und addierst die Augen. Welche Summen sind unmöglich?
    figure: { type: dice, values: [3, 5] }
    correct: [1, 13]
    wrong: [2, 7, 12]
    help: [Suche die kleinste Summe. Beide Würfel zeigen dann ihre kleinste Zahl., Suche genauso die größte Summe.]
    solution: ['Die kleinste Summe: 1 + 1 = 2', 'Die größte Summe: 6 + 6 = 12', Darum sind **1 und 13** unmöglich.]
    altRoute: { format: numberInput, prompt: 'Beide Würfel zeigen ihre größte Zahl. Wie groß ist die Summe?', figure: { type: dice, values: [6, 6] }, answer: 12, help: [Verdopple die 6.], solution: [6 + 6 = **12**] }
  - id: faires-spiel
    difficulty: 3
    format: numberInput
    prompt: Rot und Blau sollen dieselbe Chance haben. Wie viele rote Felder musst du blau färben?
    figure: { type: spinner, sectors: [red, red, red, blue, red, red, red, red] }
    answer: 3
    help: [Jede Farbe braucht die Hälfte aller Felder., Ein Feld ist schon blau.]
    solution: ['Jede Farbe braucht 8 : 2 = 4 Felder.', 4 − 1 = **3**]
    altRoute: { format: numberInput, prompt: 'Zwei Farben teilen sich 8 Felder gerecht. Wie viele bekommt jede?', answer: 4, help: [Halbiere die 8.], solution: ['8 : 2 = **4**'] }
