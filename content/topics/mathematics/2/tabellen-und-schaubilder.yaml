title: Tabellen und Schaubilder
order: 11
picture: bar-chart
competenceArea: Daten und Zufall
prerequisites: [mathematics-1-strichlisten-und-rechengeschichten, mathematics-2-zahlen-bis-100]
generators:
  - name: readChartValue
    difficulty: 1
    rows:
      - label: Katzen
        chart: &pets
          title: Unsere Haustiere
          display: barChart
          entries: [{ label: Hunde, picture: dog-face, value: 5 }, { label: Katzen, picture: cat-face, value: 7 }, { label: Kaninchen, picture: rabbit-face, value: 3 }]
      - label: Birnen
        chart: &fruit
          title: Im Obstkorb
          display: barChart
          entries: [{ label: Äpfel, picture: red-apple, value: 8 }, { label: Birnen, picture: pear, value: 4 }, { label: Bananen, picture: banana, value: 6 }, { label: Orangen, picture: tangerine, value: 2 }]
      - label: Fahrräder
        chart: &traffic
          title: Vor der Schule
          display: tallyChart
          entries: [{ label: Autos, picture: automobile, value: 17 }, { label: Busse, picture: bus, value: 4 }, { label: Fahrräder, picture: bicycle, value: 12 }]
      - label: Scheren
        chart: &crafts
          title: Im Schrank
          display: table
          entries: [{ label: Pinsel, picture: paintbrush, value: 24 }, { label: Scheren, picture: scissors, value: 18 }, { label: Stifte, picture: pencil, value: 42 }, { label: Lineale, picture: straight-ruler, value: 21 }]
      - label: Schals
        chart: &lostAndFound
          title: In der Fundkiste
          display: barChart
          entries: [{ label: Kappen, picture: billed-cap, value: 4 }, { label: Schirme, picture: umbrella, value: 2 }, { label: Schals, picture: scarf, value: 6 }]
      - { chart: *traffic, label: Autos }
  - name: tapChartExtreme
    difficulty: 1
    rows: [{ chart: *pets, extreme: max }, { chart: *fruit, extreme: min }, { chart: *traffic, extreme: max }, { chart: *lostAndFound, extreme: min }]
  - name: checkChartClaim
    difficulty: 1
    rows:
      - { chart: *pets, labels: [Hunde, Kaninchen], relation: mehr }
      - { chart: *fruit, labels: [Birnen, Bananen], relation: mehr }
      - { chart: *traffic, labels: [Busse, Fahrräder], relation: weniger }
      - { chart: *lostAndFound, labels: [Schals, Kappen], relation: weniger }
  - { name: matchChartValues, difficulty: 1, rows: [{ chart: *pets }, { chart: *traffic }, { chart: *lostAndFound }] }
  - { name: orderChartEntries, difficulty: 1, rows: [{ chart: *fruit }] }

  - name: readChartValue
    difficulty: 2
    rows:
      - label: Ziegen
        chart: &farm
          title: Auf dem Bauernhof
          display: barChart
          axisStep: 2
          entries: [{ label: Kühe, picture: cow, value: 14 }, { label: Ziegen, picture: goat, value: 8 }, { label: Pferde, picture: horse, value: 4 }, { label: Schweine, picture: pig, value: 10 }]
      - label: Brezeln
        chart: &bakery
          title: Beim Schulfest verkauft
          display: barChart
          axisStep: 10
          entries: [{ label: Waffeln, picture: waffle, value: 50 }, { label: Brezeln, picture: pretzel, value: 40 }, { label: Äpfel, picture: red-apple, value: 20 }, { label: Kekse, picture: cookie, value: 70 }]
      - label: Rosen
        chart: &garden
          title: Im Schulgarten
          display: barChart
          axisStep: 5
          entries: [{ label: Tulpen, picture: tulip, value: 35 }, { label: Sonnenblumen, picture: sunflower, value: 10 }, { label: Rosen, picture: rose, value: 15 }]
  - name: combineChartValues
    difficulty: 2
    rows:
      - { chart: *pets, labels: [Hunde, Katzen], operator: + }
      - { chart: *bakery, labels: [Waffeln, Brezeln], operator: + }
      - { chart: *crafts, labels: [Pinsel, Lineale], operator: + }
      - { chart: *fruit, labels: [Äpfel, Bananen], operator: − }
  - { name: orderChartEntries, difficulty: 2, rows: [{ chart: *farm }, { chart: *crafts }] }
  - { name: matchChartValues, difficulty: 2, rows: [{ chart: *farm }, { chart: *bakery }, { chart: *garden }] }
  - name: checkChartClaim
    difficulty: 2
    rows:
      - { chart: *crafts, labels: [Pinsel, Stifte], relation: mehr }
      - { chart: *farm, labels: [Ziegen, Schweine], relation: weniger }

  - name: readChartValue
    difficulty: 3
    rows:
      - label: Bienen
        chart: &meadow
          title: Auf der Wiese
          display: barChart
          axisStep: 2
          entries: [{ label: Bienen, picture: honeybee, value: 11 }, { label: Schnecken, picture: snail, value: 4 }, { label: Ameisen, picture: ant, value: 14 }, { label: Marienkäfer, picture: lady-beetle, value: 5 }]
      - label: Frösche
        chart: &pond
          title: Am Teich
          display: barChart
          axisStep: 2
          entries: [{ label: Enten, picture: duck, value: 9 }, { label: Frösche, picture: frog, value: 7 }, { label: Fische, picture: fish, value: 12 }, { label: Schwäne, picture: swan, value: 3 }]
  - name: combineChartValues
    difficulty: 3
    rows:
      - { chart: *farm, labels: [Kühe, Ziegen], operator: − }
      - { chart: *garden, labels: [Tulpen, Rosen], operator: − }
      - { chart: *crafts, labels: [Stifte, Scheren], operator: − }
      - { chart: *traffic, labels: [Autos, Fahrräder], operator: − }
      - { chart: *meadow, labels: [Bienen, Ameisen], operator: + }
      - { chart: *pond, labels: [Enten, Schwäne], operator: + }
  - { name: matchChartValues, difficulty: 3, rows: [{ chart: *meadow }, { chart: *pond }] }
exercises:
  - id: sonnentage-zaehlen
    difficulty: 1
    format: singleChoice
    prompt: Jedes Bild steht für einen Tag. An wie vielen Tagen schien die Sonne?
    figure: { type: pictureGroups, label: Wetterbilder, groups: [{ picture: sun, count: 6 }, { picture: cloud-with-rain, count: 4 }] }
    correct: 6
    wrong: [4, 10]
    help: [Die Regenwolken brauchst du nicht., Zähle jede Sonne einmal.]
    solution: [Im Schaubild sind 6 Sonnen., Die Sonne schien an **6** Tagen.]
    altRoute: { format: singleChoice, prompt: 'Welches Bild steht für einen Sonnentag?', correct: (Sonne) @sun, wrong: [(Regenwolke) @cloud-with-rain], help: [Suche das Bild mit den Strahlen.], solution: [Für jeden Sonnentag steht eine **Sonne**.] }
  - id: stundenplan-lesen
    difficulty: 1
    format: singleChoice
    prompt: Welches Fach hat die Klasse am Dienstag in der zweiten Stunde?
    figure: &timetable { type: table, rows: [[Stunde, Montag, Dienstag], [1, Deutsch, Mathe], [2, Sport, Musik], [3, Mathe, Kunst]] }
    correct: Musik
    wrong: [Sport, Mathe, Kunst]
    help: [Suche oben die Spalte für den Dienstag., Fahre nach unten bis zur Zeile mit der 2.]
    solution: [Die Spalte Dienstag und die Zeile 2 treffen sich in einem Feld., Dort steht **Musik**.]
    altRoute: { format: singleChoice, prompt: 'Welches Fach steht direkt unter dem Wort Dienstag?', figure: *timetable, correct: Mathe, wrong: [Deutsch], help: [Dienstag steht oben rechts.], solution: [Der Dienstag beginnt mit **Mathe**.] }
  - id: schulweg-tabelle
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder der Igelklasse kommen mit dem Bus?
    figure: &schoolRoutes { type: table, rows: [[Klasse, zu Fuß, Bus, Auto], [Füchse, 12, 5, 6], [Igel, 9, 8, 4]] }
    answer: 8
    help: [Lege einen Finger auf die Zeile der Igel., Fahre nach rechts bis unter das Wort Bus.]
    solution: [Die Zeile Igel und die Spalte Bus treffen sich bei der 8., Es sind **8** Kinder.]
    altRoute: igel-zu-fuss
  - id: saeule-zur-zahl
    difficulty: 2
    format: tapImage
    prompt: Für welchen Ausflug stimmen genau 6 Kinder? Tippe auf die Säule.
    figure: &trips { type: barChart, title: Unser Ausflug, axisStep: 2, bars: [{ label: Zoo, value: 10 }, { label: Wald, value: 6 }, { label: Burg, value: 4 }, { label: See, value: 8 }] }
    answer: [Wald]
    help: [Suche am Rand die Zahl 6., 'Fahre von dort nach rechts. Welche Säule endet genau auf dieser Höhe?']
    solution: [Nur eine Säule endet auf der Höhe der 6., 6 Kinder stimmen für den **Wald**.]
    altRoute: stimmen-fuer-die-burg
  - id: mehr-als-sechs-stimmen
    difficulty: 2
    format: multipleChoice
    prompt: Welche Ausflugsziele haben mehr als 6 Stimmen?
    figure: *trips
    correct: [Zoo, See]
    wrong: [Wald, Burg]
    help: [Denke dir eine Linie auf der Höhe der 6., Die Säule muss über diese Linie hinausragen.]
    solution: [Der **Zoo** hat 10 Stimmen und der **See** hat 8., Der Wald hat genau 6. Das ist nicht mehr als 6.]
    altRoute: stimmen-fuer-die-burg
  - id: gluecksrad-unmoeglich
    difficulty: 2
    format: clozeSelect
    prompt: Du drehst das Glücksrad einmal. Was passt?
    figure: { type: spinner, sectors: [blue, yellow, blue, yellow] }
    text: Blau ist _. Rot ist _.
    gaps: [[möglich, sicher, unmöglich], [unmöglich, möglich, sicher]]
    help: ['Welche Farben gibt es auf dem Rad?', 'Kommt die Farbe jedes Mal, nur manchmal oder nie?']
    solution: [Das Rad kann bei Blau oder bei Gelb halten. Blau ist **möglich**., Es gibt kein rotes Feld. Rot ist **unmöglich**.]
    altRoute: { format: trueFalse, prompt: Dieses Glücksrad hat ein rotes Feld., figure: { type: spinner, sectors: [blue, yellow, blue, yellow] }, answer: false, help: [Nenne die Farbe von jedem Feld.], solution: [Es gibt nur blaue und gelbe Felder.] }
  - id: strichliste-zur-tabelle
    difficulty: 2
    format: trueFalse
    prompt: Zusammen wurden genau 20 Bälle gezählt.
    figure: { type: tallyChart, rows: [{ label: Fußbälle, picture: soccer-ball, value: 13 }, { label: Basketbälle, picture: basketball, value: 7 }] }
    answer: true
    help: [Zähle zuerst alle Bündel in Fünferschritten., Zähle dann die einzelnen Striche beider Zeilen dazu.]
    solution: [Es sind 13 Fußbälle und 7 Basketbälle., 13 + 7 = **20**]
    altRoute: { format: numberInput, prompt: 'Wie viele Fußbälle sind es?', figure: { type: tallyChart, rows: [{ label: Fußbälle, picture: soccer-ball, value: 13 }] }, answer: 13, help: [Zwei Bündel sind zusammen 10.], solution: [5 + 5 + 3 = **13**] }
  - id: gelesene-seiten
    difficulty: 2
    format: sorting
    prompt: Hat Aylin an dem Tag weniger oder mehr als 15 Seiten gelesen?
    figure: &pages { type: table, rows: [[Tag, Seiten], [Montag, 12], [Dienstag, 21], [Mittwoch, 9], [Donnerstag, 18]] }
    groups: [{ category: weniger, items: [Montag, Mittwoch] }, { category: mehr, items: [Dienstag, Donnerstag] }]
    help: [Suche jeden Tag in der Tabelle., Vergleiche die Zahl daneben mit 15.]
    solution: [Am Montag sind es 12 und am Mittwoch 9 Seiten. Das ist **weniger**., Am Dienstag sind es 21 und am Donnerstag 18 Seiten. Das ist **mehr**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Seiten hat Aylin am Montag gelesen?', figure: *pages, answer: 12, help: [Bleibe in der Zeile für den Montag.], solution: [Neben Montag steht die **12**.] }
  - id: alle-kinder-der-igelklasse
    difficulty: 3
    format: numberInput
    prompt: Jedes Kind wurde einmal gezählt. Wie viele Kinder hat die Igelklasse?
    figure: *schoolRoutes
    answer: 21
    help: [Du brauchst die ganze Zeile der Igel., Rechne alle drei Zahlen dieser Zeile zusammen.]
    solution: [9 + 8 + 4 = 21, Die Igelklasse hat **21** Kinder.]
    altRoute: igel-zu-fuss
  - id: was-verraet-die-tabelle
    difficulty: 3
    format: singleChoice
    prompt: Die Tabelle zeigt Schulwege. Welche Frage kannst du damit beantworten?
    figure: *schoolRoutes
    correct: Wie viele Kinder gehen zu Fuß?
    wrong: ['Wie lange fährt der Bus?', 'Wie viele Kinder kommen zu spät?']
    help: [Lies die Wörter in der obersten Zeile., 'Zu welcher Frage findest du passende Zahlen?']
    solution: [Über Zeiten steht nichts in der Tabelle., 'Die Kinder, die **zu Fuß** gehen, kannst du ausrechnen: 12 + 9 = 21']
    altRoute: igel-zu-fuss
  - id: doppelt-so-viele-stimmen
    difficulty: 3
    format: tapImage
    prompt: Welches Ziel hat doppelt so viele Stimmen wie die Burg? Tippe an.
    figure: *trips
    answer: [See]
    help: [Lies zuerst die Stimmen für die Burg ab., Verdopple diese Zahl und suche die passende Säule.]
    solution: [Die Burg hat 4 Stimmen., 4 + 4 = 8, Der **See** hat 8 Stimmen.]
    altRoute: stimmen-fuer-die-burg
  - id: zwei-kinder-wechseln
    difficulty: 3
    format: trueFalse
    prompt: 2 Kinder wechseln vom Zoo zum See. Dann hat der See die meisten Stimmen.
    figure: *trips
    answer: true
    help: [Eine Säule wird kleiner und eine andere größer., Rechne beide neuen Zahlen aus und vergleiche.]
    solution: ['Zoo: 10 − 2 = 8', 'See: 8 + 2 = 10', Dann hat der **See** die meisten Stimmen.]
    altRoute: { format: numberInput, prompt: 'Der See bekommt 2 Stimmen dazu. Wie viele hat er dann?', figure: *trips, answer: 10, help: [Lies ab und rechne plus 2.], solution: [8 + 2 = **10**] }
  - id: ein-bild-fuer-fuenf
    difficulty: 3
    format: singleChoice
    prompt: Jedes Bild steht für 5 Bücher. Wie viele Bücher zeigt das Schaubild?
    figure: { type: pictureGroups, label: Buchbilder, groups: [{ picture: blue-book, count: 6 }] }
    correct: 30
    wrong: [6, 11, 35]
    help: [Ein Bild zählt hier mehr als ein Buch., Gehe von Bild zu Bild in Fünferschritten.]
    solution: [Es sind 6 Bilder für je 5 Bücher., 6 · 5 = **30**]
    altRoute: { format: numberInput, prompt: 'Jedes Bild steht für 5 Bücher. Wie viele Bücher sind das?', figure: { type: pictureGroups, label: Buchbilder, groups: [{ picture: blue-book, count: 2 }] }, answer: 10, help: [Nimm zweimal die 5.], solution: [5 + 5 = **10**] }
  - id: fehlende-zahl-in-der-tabelle
    difficulty: 3
    format: numberInput
    prompt: 25 Kinder wählen je ein Getränk. Wie viele wählen Tee?
    figure: &drinks { type: table, rows: [[Getränk, Kinder], [Wasser, 11], [Milch, 8], [Tee, '?']] }
    answer: 6
    help: [Rechne Wasser und Milch zusammen., Alle übrigen Kinder bis 25 wählen Tee.]
    solution: [11 + 8 = 19, 19 + **6** = 25]
    altRoute: { format: numberInput, prompt: 'Wie viele Kinder sind es bei Wasser und Milch zusammen?', figure: *drinks, answer: 19, help: [Rechne die beiden Zahlen zusammen.], solution: [11 + 8 = **19**] }
  - id: fehler-im-schaubild
    difficulty: 3
    format: tapImage
    prompt: Gezählt wurden 6 Zebras, 3 Löwen und 5 Affen. Welche Säule passt nicht?
    figure: &zoo { type: barChart, title: Im Zoo, axisStep: 1, bars: [{ label: Löwen, picture: lion, value: 3 }, { label: Affen, picture: monkey, value: 4 }, { label: Zebras, picture: zebra, value: 6 }] }
    answer: [Affen]
    help: [Die Säulen stehen in einer anderen Reihenfolge als im Text., Lies jede Säule ab und vergleiche mit der gezählten Anzahl.]
    solution: [Die Säulen für Löwen und Zebras stimmen., Die Säule für die **Affen** zeigt 4. Sie müsste bis zur 5 reichen.]
    altRoute: { format: numberInput, prompt: 'Bis zu welcher Zahl reicht die mittlere Säule?', figure: *zoo, answer: 4, help: [Fahre von ihrem oberen Ende nach links.], solution: [Sie reicht bis zur **4**.] }
  - id: bestes-gluecksrad
    difficulty: 3
    format: singleChoice
    prompt: Welche Farbe hat bei diesem Glücksrad die größte Chance?
    figure: &spinner { type: spinner, sectors: [blue, yellow, red, yellow, blue, yellow, yellow, yellow] }
    correct: 'Gelb @#FDD835'
    wrong: ['Blau @#1E88E5', 'Rot @#E53935']
    help: [Alle Felder sind gleich groß., Zähle die Felder jeder Farbe.]
    solution: ['Gelb hat 5 Felder, Blau hat 2 und Rot hat eins.', '**Gelb** hat die größte Chance. Sicher ist es trotzdem nicht.']
    altRoute: { format: numberInput, prompt: 'Wie viele Felder sind gelb?', figure: *spinner, answer: 5, help: [Beginne oben und gehe einmal im Kreis.], solution: [Es sind **5** gelbe Felder.] }
  - id: wuerfeln-sicher-moeglich
    difficulty: 3
    format: matchPairs
    prompt: Du würfelst einmal mit einem normalen Würfel. Was passt zusammen?
    figure: (Spielwürfel) @game-die
    pairs: [[eine 4, möglich], [eine 8, unmöglich], [weniger als 7, sicher]]
    help: [Auf dem Würfel gibt es die Zahlen von 1 bis 6., 'Was passiert bei jedem Wurf, was manchmal und was nie?']
    solution: [Eine 4 kann kommen. Das ist **möglich**., Eine 8 gibt es nicht. Das ist **unmöglich**., Jede Würfelzahl ist kleiner als 7. Das ist **sicher**.]
    altRoute: { format: numberInput, prompt: 'Was ist die größte Zahl auf einem Spielwürfel?', figure: { type: dice, values: [4, 5, 6] }, answer: 6, help: [Zähle die Punkte auf der vollsten Seite.], solution: [Mehr als **6** Punkte gibt es nicht.] }
  - id: bohne-waechst
    difficulty: 3
    format: clozeSelect
    prompt: Die Tabelle zeigt die Höhe einer Bohnenpflanze. Ergänze den Satz.
    figure: &bean { type: table, rows: [[Woche, Höhe], [1, 4 cm], [2, 11 cm], [3, 23 cm], [4, 30 cm]] }
    text: Von Woche 2 bis Woche 3 ist sie um _ gewachsen.
    gaps: [[12 cm, 23 cm, 7 cm, 34 cm]]
    help: [Suche die Höhen für Woche 2 und Woche 3., Gefragt ist der Unterschied zwischen beiden Höhen.]
    solution: [Die Pflanze wächst von 11 cm auf 23 cm., 23 cm − 11 cm = **12 cm**]
    altRoute: { format: numberInput, prompt: 'Wie hoch ist die Pflanze in Woche 2?', equation: _ cm, figure: *bean, answer: 11, help: [Suche links die 2.], solution: [In Woche 2 ist sie **11 cm** hoch.] }
altRoutes:
  - id: igel-zu-fuss
    format: singleChoice
    prompt: Wie viele Kinder der Igelklasse gehen zu Fuß?
    figure: { type: table, rows: [[Klasse, zu Fuß, Bus, Auto], [Igel, 9, 8, 4]] }
    correct: 9
    wrong: [8, 4]
    help: [Schau direkt unter die Wörter „zu Fuß“.]
    solution: [Unter „zu Fuß“ steht die **9**.]
  - id: stimmen-fuer-die-burg
    format: numberInput
    prompt: Wie viele Kinder stimmen für die Burg?
    figure: *trips
    answer: 4
    help: [Fahre vom Ende der niedrigsten Säule zu den Zahlen.]
    solution: [Die Säule für die Burg reicht bis zur **4**.]
