title: Strichlisten und Rechengeschichten
order: 12
picture: clipboard
competenceArea: Daten und Zufall
prerequisites: [mathematics-1-zahlen-bis-20, mathematics-1-minus-ueber-den-zehner]
generators:
  - name: readChartValue
    difficulty: 1
    rows:
      - label: Hunde
        chart: &park
          title: Im Park
          display: tallyChart
          entries: [{ label: Hunde, picture: dog, value: 4 }, { label: Enten, picture: duck, value: 7 }, { label: Schwäne, picture: swan, value: 2 }]
      - label: Bananen
        chart: &breakfast
          title: Beim Frühstück
          display: tallyChart
          entries: [{ label: Äpfel, picture: red-apple, value: 8 }, { label: Birnen, picture: pear, value: 3 }, { label: Bananen, picture: banana, value: 5 }]
      - label: Bälle
        chart: &toys
          title: In der Spielkiste
          display: tallyChart
          entries: [{ label: Teddys, picture: teddy-bear, value: 3 }, { label: Bälle, picture: soccer-ball, value: 6 }, { label: Autos, picture: automobile, value: 9 }]
  - { name: tapChartExtreme, difficulty: 1, rows: [{ chart: *park, extreme: max }, { chart: *breakfast, extreme: max }, { chart: *toys, extreme: min }] }
  - { name: matchChartValues, difficulty: 1, rows: [{ chart: *park }, { chart: *breakfast }, { chart: *toys }] }
  - name: checkChartClaim
    difficulty: 1
    rows:
      - { chart: *park, labels: [Hunde, Schwäne], relation: mehr }
      - { chart: *breakfast, labels: [Birnen, Bananen], relation: mehr }
      - { chart: *toys, labels: [Autos, Bälle], relation: mehr }

  - name: readChartValue
    difficulty: 2
    rows:
      - label: Roller
        chart: &schoolyard
          title: Auf dem Schulhof
          display: tallyChart
          entries: [{ label: Fahrräder, picture: bicycle, value: 9 }, { label: Roller, picture: kick-scooter, value: 13 }, { label: Skateboards, picture: skateboard, value: 2 }]
      - label: Pinguine
        chart: &zoo
          title: Im Zoo
          display: tallyChart
          entries: [{ label: Zebras, picture: zebra, value: 7 }, { label: Elefanten, picture: elephant, value: 4 }, { label: Pinguine, picture: penguin, value: 16 }, { label: Affen, picture: monkey, value: 12 }]
      - label: Tomaten
        chart: &harvest
          title: Unsere Ernte
          display: tallyChart
          entries: [{ label: Tomaten, picture: tomato, value: 15 }, { label: Gurken, picture: cucumber, value: 6 }, { label: Möhren, picture: carrot, value: 11 }]
  - { name: orderChartEntries, difficulty: 2, rows: [{ chart: *schoolyard }, { chart: *zoo }, { chart: *harvest }] }
  - name: checkChartClaim
    difficulty: 2
    rows:
      - { chart: *schoolyard, labels: [Roller, Fahrräder], relation: weniger }
      - { chart: *zoo, labels: [Zebras, Affen], relation: weniger }
      - { chart: *harvest, labels: [Möhren, Tomaten], relation: mehr }
  - name: combineChartValues
    difficulty: 2
    parameters: { operator: + }
    rows: [{ chart: *park, labels: [Enten, Schwäne] }, { chart: *toys, labels: [Bälle, Teddys] }]
  - { name: matchChartValues, difficulty: 2, rows: [{ chart: *zoo }] }

  - name: combineChartValues
    difficulty: 3
    rows:
      - { chart: *schoolyard, labels: [Roller, Fahrräder], operator: − }
      - { chart: *zoo, labels: [Affen, Zebras], operator: − }
      - { chart: *breakfast, labels: [Äpfel, Bananen], operator: − }
      - { chart: *harvest, labels: [Möhren, Gurken], operator: + }
      - { chart: *zoo, labels: [Zebras, Elefanten], operator: + }
  - name: matchChartValues
    difficulty: 3
    rows:
      - chart: &forest
          title: Im Wald
          display: barChart
          entries: [{ label: Igel, picture: hedgehog, value: 3 }, { label: Schnecken, picture: snail, value: 6 }, { label: Eulen, picture: owl, value: 2 }, { label: Mäuse, picture: mouse, value: 5 }]
  - { name: orderChartEntries, difficulty: 3, rows: [{ chart: *forest }] }
  - { name: tapChartExtreme, difficulty: 3, rows: [{ chart: *forest, extreme: min }] }
  - { name: checkChartClaim, difficulty: 3, rows: [{ chart: *forest, labels: [Mäuse, Schnecken], relation: mehr }] }
exercises:
  - id: ein-buendel
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Striche hat ein Bündel?
    figure: { type: tallyChart, rows: [{ label: Sterne, picture: star, value: 5 }] }
    correct: 5
    wrong: [4, 6]
    help: [Zähle zuerst die stehenden Striche., Der schräge Strich zählt auch mit.]
    solution: [Es sind 4 stehende Striche und ein Querstrich., Ein Bündel hat **5** Striche.]
    altRoute: vier-striche
  - id: strichliste-zum-bild
    difficulty: 1
    format: clozeSelect
    prompt: Du machst für jede Schnecke einen Strich.
    figure: { type: pictureGroups, label: Schnecken, groups: [{ picture: snail, count: 6 }] }
    text: Du machst _ Striche.
    gaps: [[6, 5, 7]]
    help: [Es werden genauso viele Striche wie Schnecken., Zeige auf jede Schnecke und zähle mit.]
    solution: [Es sind 6 Schnecken., Du machst **6** Striche. Das ist ein Bündel und ein Strich.]
    solutionFigure: { type: tallyChart, rows: [{ label: Schnecken, picture: snail, value: 6 }] }
    altRoute: vier-striche
  - id: katzen-kommen-dazu
    difficulty: 1
    format: numberInput
    prompt: 4 Katzen spielen. 2 kommen dazu. Wie viele sind es?
    figure: { type: pictureGroups, label: Katzen, groups: [{ picture: cat, count: 4 }, { picture: black-cat, count: 2 }] }
    answer: 6
    help: [Es werden mehr Katzen., Zähle nach der 4 in der zweiten Gruppe weiter.]
    solution: [4 + 2 = 6, Jetzt sind es **6** Katzen.]
    altRoute: dazukommen
  - id: affe-frisst-bananen
    difficulty: 1
    format: numberInput
    prompt: Der Affe frisst 3 von 7 Bananen. Wie viele bleiben?
    figure: { type: pictureGroups, label: Bananen, groups: [{ picture: banana, count: 7, crossedOutCount: 3 }] }
    answer: 4
    help: [Die gefressenen Bananen sind durchgestrichen., Zähle die Bananen ohne Strich.]
    solution: [7 − 3 = 4, Es bleiben **4** Bananen.]
    altRoute: wegnehmen
  - id: bienen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir die Geschichte an. Welche Aufgabe passt?
    figure: (Biene) @honeybee
    listen: Auf der Blume sitzen 5 Bienen. 2 Bienen fliegen weg.
    correct: 5 − 2
    wrong: [5 + 2, 5 − 3]
    help: ['Kommen Bienen dazu oder fliegen sie fort?', Achte auf beide Zahlen in der Geschichte.]
    solution: [Von 5 Bienen fliegen 2 weg., '**5 − 2** = 3']
    altRoute: wegnehmen
  - id: kerzen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Wie viele Kerzen sind es am Ende?
    figure: (Kerze) @candle
    listen: Im Kuchen stecken 6 Kerzen. Papa steckt noch eine Kerze dazu.
    correct: 7
    wrong: [5, 6]
    help: [Zeige die ersten Kerzen mit deinen Fingern., Nimm für Papas Kerze einen Finger dazu.]
    solution: [6 + 1 = 7, Am Ende sind es **7** Kerzen.]
    altRoute: dazukommen
  - id: blumen-im-strauss
    difficulty: 1
    format: singleChoice
    prompt: Alle Blumen kommen in einen Strauß. Wie viele sind es?
    figure: { type: pictureGroups, label: Blumen, groups: [{ picture: tulip, count: 5 }, { picture: sunflower, count: 3 }] }
    correct: 8
    wrong: [2, 7]
    help: [Beide Sorten zählen mit., Beginne mit den 5 Tulpen und zähle weiter.]
    solution: [5 + 3 = 8, Der Strauß hat **8** Blumen.]
    altRoute: dazukommen
  - id: boote-fahren-weg
    difficulty: 1
    format: trueFalse
    prompt: 2 dieser Boote fahren weg. Dann bleiben 3 Boote.
    figure: { type: pictureGroups, label: Boote, groups: [{ picture: sailboat, count: 4 }] }
    answer: false
    help: [Decke zwei Boote mit den Fingern ab., 'Wie viele Boote siehst du noch?']
    solution: [4 − 2 = 2, Es bleiben nur **2** Boote.]
    altRoute: wegnehmen
  - id: kinder-im-bus
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder sind jetzt im Bus?
    figure: { type: text, picture: bus, isSpoken: true, text: Im Bus sitzen 12 Kinder. 4 Kinder steigen ein. }
    answer: 16
    help: [Beim Einsteigen werden es mehr., Die kleine Aufgabe 2 + 4 hilft dir.]
    solution: [12 + 4 = 16, Jetzt sind **16** Kinder im Bus.]
    altRoute: { format: singleChoice, prompt: 'Zu 12 Kindern kommen 4 dazu. Welche Aufgabe passt?', correct: 12 + 4, wrong: [12 − 4], help: [Der Bus wird voller.], solution: [Es passt **12 + 4**.] }
  - id: stifte-verliehen
    difficulty: 2
    format: clozeSelect
    prompt: Wie viele Stifte bleiben im Mäppchen? Ergänze die Rechnung.
    figure: { type: text, picture: pencil, isSpoken: true, text: Im Mäppchen sind 15 Stifte. Anton nimmt 3 heraus. }
    text: 15 _ 3 = _
    gaps: [[−, +], [12, 13, 11]]
    help: ['Wird das Mäppchen voller oder leerer?', Rechne zuerst nur mit den 5 Einern.]
    solution: [Im Mäppchen werden es weniger Stifte. Darum rechnest du minus., 15 **−** 3 = **12**]
    altRoute: { format: numberInput, prompt: 'Von 5 Stiften kommen 3 weg. Wie viele bleiben?', figure: { type: pictureGroups, label: Stifte, groups: [{ picture: pencil, count: 5, crossedOutCount: 3 }] }, answer: 2, help: [Zähle die übrigen Stifte.], solution: [5 − 3 = **2**] }
  - id: mehr-oder-weniger-murmeln
    difficulty: 2
    format: sorting
    prompt: Hast du danach mehr oder weniger Kastanien? Sortiere.
    figure: (Kastanie) @chestnut
    groups: [{ category: mehr @plus, items: [Du findest 2., Du bekommst 3.] }, { category: weniger @minus, items: [Du verlierst 2., Du verschenkst 3.] }]
    help: [Stell dir Kastanien in deiner Tasche vor., 'Kommt etwas in die Tasche hinein oder heraus?']
    solution: [Beim Finden und Bekommen werden es **mehr**., Beim Verlieren und Verschenken werden es **weniger**.]
    altRoute: { format: trueFalse, prompt: Du verschenkst eine Kastanie. Dann hast du weniger., figure: { type: pictureGroups, label: Kastanien, groups: [{ picture: chestnut, count: 3, crossedOutCount: 1 }] }, answer: true, help: [Die Kastanie hat jetzt ein anderes Kind.], solution: [Aus 3 werden 2. Das ist **weniger**.] }
  - id: passende-frage
    difficulty: 2
    format: singleChoice
    prompt: Was kannst du hier ausrechnen?
    figure: { type: text, picture: tropical-fish, isSpoken: true, text: Im Aquarium schwimmen 6 blaue und 4 gelbe Fische. }
    correct: die Anzahl der Fische
    wrong: [das Alter der Fische, den Preis aller Fische]
    help: ['Was verraten dir die beiden Zahlen?', 'Kommen Jahre oder Euro in der Geschichte vor?']
    solution: [Über Alter und Preis erfährst du nichts., 'Die **Anzahl** kannst du ausrechnen: 6 + 4 = 10']
    altRoute: { format: trueFalse, prompt: Die Geschichte nennt einen Preis., figure: { type: text, isSpoken: true, text: Im Aquarium schwimmen 6 blaue und 4 gelbe Fische. }, answer: false, help: [Achte auf die Wörter Euro und Cent.], solution: [Es geht nur um die Zahl der Fische.] }
  - id: ein-strich-mehr
    difficulty: 2
    format: numberInput
    prompt: Noch 2 Autos fahren vorbei. Wie viele sind es dann?
    figure: &cars { type: tallyChart, rows: [{ label: Autos, picture: automobile, value: 8 }] }
    answer: 10
    help: [Lies zuerst die Strichliste ab., Zähle für die neuen Autos zwei Striche weiter.]
    solution: [In der Liste stehen 8 Striche., 8 + 2 = **10**]
    solutionFigure: { type: tallyChart, rows: [{ label: Autos, picture: automobile, value: 10 }] }
    altRoute: { format: numberInput, prompt: 'Wie viele Autos stehen schon in der Liste?', figure: *cars, answer: 8, help: [Das Bündel zählt 5.], solution: [5 + 3 = **8**] }
  - id: zeile-mit-zehn
    difficulty: 2
    format: tapImage
    prompt: Was wurde genau zehnmal gezählt? Tippe auf die Zeile.
    figure: { type: tallyChart, rows: [{ label: Bienen, picture: honeybee, value: 9 }, { label: Ameisen, picture: ant, value: 11 }, { label: Marienkäfer, picture: lady-beetle, value: 10 }] }
    answer: [Marienkäfer]
    help: ['Wie viele Bündel brauchst du für 10?', In der gesuchten Zeile steht kein einzelner Strich.]
    solution: [5 + 5 = 10, Genau zwei Bündel stehen bei den **Marienkäfern**.]
    altRoute: zwei-buendel
  - id: dosen-werfen
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Wie viele Dosen stehen noch?
    figure: (Dose) @canned-food
    listen: Auf dem Tisch stehen 10 Dosen. Leni wirft 7 Dosen um.
    correct: 3
    wrong: [17, 4, 7]
    help: [Zeige alle Dosen mit deinen Fingern., Klappe für jede umgeworfene Dose einen Finger ein.]
    solution: [10 − 7 = 3, Es stehen noch **3** Dosen.]
    altRoute: wegnehmen
  - id: geschichten-verbinden
    difficulty: 2
    format: matchPairs
    prompt: 8 Enten schwimmen im Teich. Welche Aufgabe passt wozu?
    figure: { type: pictureGroups, label: Enten, groups: [{ picture: duck, count: 8 }] }
    pairs: [[2 kommen dazu., 8 + 2], [2 fliegen weg., 8 − 2], [Alle fliegen weg., 8 − 8]]
    help: [Nur einmal werden es mehr Enten., 'Wie viele Enten sind mit „alle“ gemeint?']
    solution: ['Zwei kommen dazu: **8 + 2** = 10', 'Zwei fliegen weg: **8 − 2** = 6', 'Alle fliegen weg: **8 − 8** = 0']
    altRoute: dazukommen
  - id: wie-viele-am-anfang
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kirschen hatte Ayla am Anfang?
    figure: { type: text, picture: cherries, isSpoken: true, text: Ayla hat 4 Kirschen gegessen. Jetzt hat sie noch 7. }
    answer: 11
    help: [Am Anfang hatte Ayla mehr Kirschen als jetzt., Lege die gegessenen Kirschen in Gedanken zurück.]
    solution: [7 + 4 = 11, Am Anfang hatte Ayla **11** Kirschen.]
    altRoute: { format: trueFalse, prompt: Vor dem Essen hatte Ayla mehr Kirschen als danach., figure: (Kirschen) @cherries, answer: true, help: [Denke an die Schüssel vorher und nachher.], solution: [Vorher waren es 4 Kirschen **mehr**.] }
  - id: wie-viele-kamen-dazu
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Küken sind in der Nacht geschlüpft?
    figure: { type: text, picture: hatching-chick, isSpoken: true, text: Am Abend sind es 8 Küken. Am Morgen sind es 12. }
    correct: 4
    wrong: [20, 12, 5]
    help: [Die 8 Küken vom Abend sind morgens auch noch da., Ergänze von 8 bis 12.]
    solution: [8 + 4 = 12, Es sind **4** Küken geschlüpft.]
    altRoute: { format: numberInput, prompt: Die zweite Farbe zeigt die neuen Küken. Zähle sie., figure: { type: tenFrame, size: 20, counts: [8, 4] }, answer: 4, help: [Schau in beide Reihen.], solution: [2 + 2 = **4**] }
  - id: aussteigen-und-einsteigen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Kinder fahren jetzt mit?
    figure: { type: text, picture: locomotive, isSpoken: true, text: In der Bahn sitzen 9 Kinder. 3 steigen aus. 5 steigen ein. }
    answer: 11
    help: [Lass zuerst die Kinder aussteigen., Rechne danach die neuen Kinder dazu.]
    solution: [9 − 3 = 6, 6 + 5 = 11, Jetzt fahren **11** Kinder mit.]
    altRoute: { format: numberInput, prompt: 'Von 9 Kindern steigen 3 aus. Wie viele bleiben?', figure: { type: tenFrame, size: 10, counts: [9], crossedOutCount: 3 }, answer: 6, help: [Jedes Plättchen ohne Strich bleibt sitzen.], solution: [9 − 3 = **6**] }
  - id: wichtige-zahlen
    difficulty: 3
    format: multipleChoice
    prompt: Du willst alle Tiere zusammenrechnen. Welche Zahlen brauchst du?
    figure: { type: text, picture: rabbit, isSpoken: true, text: Ben ist 7 Jahre alt. Er hat 2 Kaninchen und 9 Fische. }
    correct: [2, 9]
    wrong: [7]
    help: [Achte auf das Wort nach jeder Zahl., Eine Zahl hat nichts mit Tieren zu tun.]
    solution: [Bens Alter brauchst du nicht., '**2** + **9** = 11']
    altRoute: { format: singleChoice, prompt: 'Ben ist 7 Jahre alt. Was zählt die 7?', correct: Jahre @birthday-cake, wrong: [Tiere @rabbit], help: [Diese Zahl ändert sich an jedem Geburtstag.], solution: [Die 7 zählt Bens **Jahre**.] }
  - id: beine-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Beine haben Pferd, Hahn und Kuh zusammen?
    figure: { type: scene, backdrop: meadow, rows: [[(Pferd) @horse, (Hahn) @rooster, (Kuh) @cow]] }
    answer: 10
    help: [Überlege für jedes Tier einzeln. Denke auch an verdeckte Beine., Der Hahn hat weniger Beine als die anderen.]
    solution: [Pferd und Kuh haben je 4 Beine. Der Hahn hat 2., 4 + 4 + 2 = **10**]
    altRoute: { format: numberInput, prompt: 'Wie viele Beine hat ein Pferd?', figure: (Pferd) @horse, answer: 4, help: [Zähle vorn und hinten.], solution: [Ein Pferd hat **4** Beine.] }
  - id: alle-stimmen
    difficulty: 3
    format: singleChoice
    prompt: Jedes Kind wählt ein Essen. Wie viele Kinder sind es?
    figure: &meals { type: tallyChart, rows: [{ label: Pizza, picture: pizza, value: 7 }, { label: Nudeln, picture: spaghetti, value: 8 }, { label: Salat, picture: green-salad, value: 3 }] }
    correct: 18
    wrong: [15, 8, 16]
    help: [Jeder Strich in der Liste ist ein Kind., Pizza und Salat ergeben zusammen einen Zehner.]
    solution: [7 + 3 = 10, 10 + 8 = **18**]
    altRoute: { format: numberInput, prompt: 'Wie viele Striche haben Pizza und Salat zusammen?', figure: { type: tallyChart, rows: [{ label: Pizza, picture: pizza, value: 7 }, { label: Salat, picture: green-salad, value: 3 }] }, answer: 10, help: [Die einzelnen Striche ergeben zusammen ein zweites Bündel.], solution: [7 + 3 = **10**] }
  - id: pizza-holt-auf
    difficulty: 3
    format: trueFalse
    prompt: Pizza bekommt noch 2 Striche. Dann hat sie die meisten.
    figure: *meals
    answer: true
    help: [Denke dir bei der Pizza zwei Striche dazu., Vergleiche dann mit den Nudeln.]
    solution: [7 + 2 = 9, Die Nudeln haben nur 8. **Pizza** hat dann die meisten Striche.]
    altRoute: { format: numberInput, prompt: 'Wie viele Striche siehst du bei der Pizza?', figure: *meals, answer: 7, help: [Schau in die oberste Zeile.], solution: [5 + 2 = **7**] }
  - id: stuehle-reichen
    difficulty: 3
    format: trueFalse
    prompt: Jeder bekommt einen eigenen Stuhl.
    figure: { type: text, picture: chair, isSpoken: true, text: Zum Fest kommen 8 Kinder und 5 Erwachsene. Es gibt 12 Stühle. }
    answer: false
    help: [Rechne Kinder und Erwachsene zusammen., Vergleiche dein Ergebnis mit den 12 Stühlen.]
    solution: [8 + 5 = 13, Es gibt nur 12 Stühle. Ein Stuhl **fehlt**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Gäste kommen?', equation: 8 + 5 = _, figure: { type: tenFrame, size: 20, counts: [8, 5] }, answer: 13, help: [Die obere Reihe ist voll.], solution: [10 + 3 = **13**] }
  - id: drei-mehr-als-tom
    difficulty: 3
    format: singleChoice
    prompt: Wie viele Sticker hat Tom?
    figure: { type: text, picture: star, isSpoken: true, text: Lia hat 11 Sticker. Sie hat 3 mehr als Tom. }
    correct: 8
    wrong: [14, 3, 9]
    help: ['Wer von beiden hat weniger Sticker?', Gehe von Lias Zahl 3 zurück.]
    solution: [Lia hat 3 mehr. Also hat Tom 3 weniger., 11 − 3 = **8**]
    altRoute: { format: trueFalse, prompt: Lia hat mehr als Tom. Also hat Tom weniger., answer: true, help: [Stell dir zwei Stapel nebeneinander vor.], solution: [Toms Stapel ist kleiner. Er hat **weniger**.] }
  - id: buendel-fuer-17
    difficulty: 3
    format: clozeSelect
    prompt: Du zählst 17 Fahrräder. Wie sieht deine Strichliste aus?
    figure: (Fahrrad) @bicycle
    text: _ Bündel und _ einzelne Striche
    gaps: [[3, 1, 4], [2, 7, 1]]
    help: [Zähle in Fünferschritten bis kurz vor die 17., Für den Rest machst du einzelne Striche.]
    solution: [5 + 5 + 5 + 2 = 17, Es sind **3** Bündel und **2** einzelne Striche.]
    solutionFigure: { type: tallyChart, rows: [{ label: Fahrräder, picture: bicycle, value: 17 }] }
    altRoute: zwei-buendel
  - id: doppelt-so-viele-striche
    difficulty: 3
    format: tapImage
    prompt: Wovon gibt es doppelt so viele wie Zitronen? Tippe an.
    figure: &basket { type: tallyChart, rows: [{ label: Zitronen, picture: lemon, value: 6 }, { label: Birnen, picture: pear, value: 3 }, { label: Erdbeeren, picture: strawberry, value: 12 }, { label: Äpfel, picture: red-apple, value: 8 }] }
    answer: [Erdbeeren]
    help: [Lies die Anzahl der Zitronen ab., Verdopple diese Zahl und suche die passende Zeile.]
    solution: [6 + 6 = 12, Es gibt 12 **Erdbeeren**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Zitronen sind es?', figure: *basket, answer: 6, help: [Es ist ein Bündel und ein Strich.], solution: [5 + 1 = **6**] }
altRoutes:
  - { id: vier-striche, format: numberInput, prompt: 'Wie viele Striche siehst du hier?', figure: { type: tallyChart, rows: [{ label: Sterne, picture: star, value: 4 }] }, answer: 4, help: [Tippe jeden Strich einmal an.], solution: [Es sind **4** Striche. Der nächste Strich geht quer darüber.] }
  - { id: zwei-buendel, format: numberInput, prompt: 'Wie viele Striche haben zwei Bündel zusammen?', figure: { type: tallyChart, rows: [{ label: Sterne, picture: star, value: 10 }] }, answer: 10, help: [Jedes Bündel hat 5 Striche.], solution: [5 + 5 = **10**] }
  - { id: dazukommen, format: singleChoice, prompt: 'Es kommt etwas dazu. Wie rechnest du?', correct: plus @plus, wrong: [minus @minus], help: [Danach ist es mehr als vorher.], solution: [Beim Dazukommen rechnest du **plus**.] }
  - { id: wegnehmen, format: singleChoice, prompt: 'Es geht etwas weg. Wie rechnest du?', correct: minus @minus, wrong: [plus @plus], help: [Danach ist es weniger als vorher.], solution: [Wird es weniger? Dann rechnest du **minus**.] }
