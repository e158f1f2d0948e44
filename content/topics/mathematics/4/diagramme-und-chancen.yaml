title: Diagramme und Chancen
order: 11
picture: bar-chart
competenceArea: Daten und Zufall
prerequisites: [mathematics-3-daten-und-zufall, mathematics-4-runden-und-ueberschlagen]
generators:
  - name: readChartValue
    difficulty: 1
    rows: [{ label: Enten }, { label: Schwäne }, { label: Frösche }]
    parameters:
      chart: &lake
        title: Tiere am See
        display: barChart
        axisStep: 100
        entries: [{ label: Enten, picture: duck, value: 700 }, { label: Schwäne, picture: swan, value: 200 }, { label: Frösche, picture: frog, value: 500 }]
  - name: orderChartEntries
    difficulty: 1
    rows:
      - { chart: *lake }
      - chart: &harvest
          title: Ernte
          display: table
          axisStep: 100
          entries: [{ label: Gurken, picture: cucumber, value: 4380 }, { label: Tomaten, picture: tomato, value: 12450 }, { label: Karotten, picture: carrot, value: 9875 }, { label: Zwiebeln, picture: onion, value: 4830 }]
  - name: checkChartClaim
    difficulty: 1
    parameters: { chart: *harvest }
    rows: [{ labels: [Gurken, Zwiebeln], relation: mehr }, { labels: [Karotten, Tomaten], relation: weniger }]
  - name: judgeSpinnerEvent
    difficulty: 1
    rows:
      - { sectors: [red, green, green, red, green, red, green, green], colors: [red, green] }
      - { sectors: [blue, blue, blue, blue, blue, blue, blue, yellow], colors: [blue] }
      - { sectors: [red, blue, yellow, red, blue, yellow, red, blue], colors: [green] }
  - { name: orderColorsByChance, difficulty: 1, rows: [{ sectorCounts: [5, 3, 2] }, { sectorCounts: [6, 3, 1] }] }

  - name: combineChartValues
    difficulty: 2
    rows: [{ labels: [Autos, Lastwagen], operator: − }, { labels: [Fahrräder, Motorräder], operator: + }, { labels: [Fahrräder, Motorräder], operator: − }]
    parameters:
      chart: &bridge
        title: Ein Tag auf der Brücke
        display: barChart
        axisStep: 500
        entries: [{ label: Autos, picture: automobile, value: 4000 }, { label: Lastwagen, picture: delivery-truck, value: 1500 }, { label: Fahrräder, picture: bicycle, value: 2500 }, { label: Motorräder, picture: motorcycle, value: 500 }]
  - { name: matchChartValues, difficulty: 2, rows: [{ chart: *bridge }, { chart: *lake }] }
  - { name: orderColorsByChance, difficulty: 2, rows: [{ sectorCounts: [6, 3, 2, 1] }, { sectorCounts: [5, 4, 2, 1] }, { sectorCounts: [4, 3, 2] }] }
  - { name: chooseBestSpinner, difficulty: 2, rows: [{ spinners: [[1, 2], [3, 8]] }, { spinners: [[3, 4], [5, 10]] }, { spinners: [[3, 6], [4, 12]] }] }

  - name: combineChartValues
    difficulty: 3
    parameters: { chart: *harvest }
    rows: [{ labels: [Tomaten, Karotten], operator: − }, { labels: [Karotten, Zwiebeln], operator: + }]
  - name: readChartValue
    difficulty: 3
    rows: [{ label: Pakete }, { label: Zeitungen }]
    parameters:
      chart: &mail
        title: Post in einer Woche
        display: barChart
        axisStep: 10000
        entries: [{ label: Briefe, picture: envelope, value: 60000 }, { label: Pakete, picture: package, value: 35000 }, { label: Zeitungen, picture: newspaper, value: 15000 }]
  - { name: combineChartValues, difficulty: 3, parameters: { chart: *mail }, rows: [{ labels: [Briefe, Pakete], operator: − }, { labels: [Pakete, Zeitungen], operator: + }] }
  - { name: chooseBestSpinner, difficulty: 3, rows: [{ spinners: [[3, 5], [4, 8], [5, 12]] }, { spinners: [[4, 6], [6, 12], [4, 9]] }, { spinners: [[2, 4], [4, 10], [5, 12]] }, { spinners: [[5, 8], [5, 10], [5, 12]] }] }
exercises:
  - id: kreisdiagramm-lesen
    difficulty: 1
    format: singleChoice
    prompt: Das Kreisdiagramm zeigt die Schulwege einer Klasse. Wie kommt die Hälfte der Kinder zur Schule?
    figure: &pie { type: drawing, label: 'Kreisdiagramm, als Uhr gedacht: Bus gelb von der 12 bis zur 3, Rad blau von der 3 bis zur 6, zu Fuß grün von der 6 bis zur 12', width: 300, height: 190, svg: '<g stroke="#FFFFFF" stroke-width="3"><path d="M150 5A90 90 0 0 0 150 185Z" fill="#A5D6A7"/><path d="M150 95V5A90 90 0 0 1 240 95Z" fill="#FFD966"/><path d="M150 95H240A90 90 0 0 1 150 185Z" fill="#A8CCF0"/></g><g font-size="20" text-anchor="middle" fill="#222"><text x="106" y="102">zu Fuß</text><text x="188" y="66">Bus</text><text x="188" y="138">Rad</text></g>' }
    correct: zu Fuß
    wrong: [mit dem Bus, mit dem Rad]
    help: [Der ganze Kreis steht für die ganze Klasse., Suche den Halbkreis.]
    solution: [Das grüne Stück ist ein halber Kreis., Die Hälfte der Kinder kommt **zu Fuß**.]
    altRoute: { format: singleChoice, prompt: 'Welche Farbe hat das größte Stück?', figure: *pie, correct: Grün, wrong: [Gelb], help: [Vergleiche links und rechts.], solution: [Das **grüne** Stück ist am größten.] }
  - id: bildzeichen-einwohner
    difficulty: 1
    format: numberInput
    prompt: Im Schaubild steht jedes Haus für 1000 Einwohner. Wie viele Einwohner hat der Ort?
    figure: { type: pictureGroups, label: Häuser, groups: [{ picture: house, count: 7 }] }
    answer: 7000
    help: [Zähle die Häuser., Mache für jedes Haus einen Tausenderschritt.]
    solution: [Es sind 7 Häuser., 7 · 1000 = **7000**]
    altRoute: { format: numberInput, prompt: 'Ein Haus steht für 1000 Einwohner. Für wie viele stehen 2 Häuser?', answer: 2000, help: [Verdopple 1000.], solution: [2 · 1000 = **2000**] }
  - id: starke-monate-im-freibad
    difficulty: 1
    format: tapImage
    prompt: In welchen Monaten kamen mehr als 4000 Gäste? Tippe diese Säulen an.
    figure: &pool { type: barChart, title: Gäste im Freibad, axisStep: 1000, bars: [{ label: Mai, value: 2000 }, { label: Juni, value: 3000 }, { label: Juli, value: 6000 }, { label: August, value: 5000 }] }
    answer: [Juli, August]
    help: [Suche am linken Rand die Linie für 4000., 'Welche Säulen ragen über diese Linie hinaus?']
    solution: [Im **Juli** kamen 6000 Gäste und im **August** 5000., Die anderen Säulen enden unter 4000.]
    altRoute: { format: numberInput, prompt: 'Wie viele Gäste kamen im August?', figure: *pool, answer: 5000, help: [Gehe vom Ende der letzten Säule nach links.], solution: [Es waren **5000** Gäste.] }
  - id: temperaturkurve-ablesen
    difficulty: 1
    format: numberInput
    prompt: Das Liniendiagramm zeigt die Temperatur an einem Tag. Wie warm war es um 12 Uhr?
    equation: _ °C
    figure: &temperatures { type: drawing, label: 'Liniendiagramm, unten die Uhrzeit, links die Temperatur. Über der 0 folgt alle 5 Grad eine Linie. Der Punkt liegt um 6 Uhr auf der ersten Linie, um 9 Uhr auf der zweiten, um 12 Uhr auf der vierten, um 15 Uhr auf der fünften und um 18 Uhr auf der dritten', width: 300, height: 200, svg: '<path d="M42 30H268M42 58H268M42 86H268M42 114H268M42 142H268M58 30V170M106 30V170M154 30V170M202 30V170M250 30V170" stroke="#D0D5DD"/><path d="M42 22V170H268" fill="none" stroke="#222" stroke-width="2"/><path d="M58 142L106 114L154 58L202 30L250 86" fill="none" stroke="#2F5D9E" stroke-width="3"/><g fill="#2F5D9E"><circle cx="58" cy="142" r="5"/><circle cx="106" cy="114" r="5"/><circle cx="154" cy="58" r="5"/><circle cx="202" cy="30" r="5"/><circle cx="250" cy="86" r="5"/></g><g font-size="16" text-anchor="middle" fill="#222"><text x="42" y="15">°C</text><text x="24" y="36">25</text><text x="24" y="64">20</text><text x="24" y="92">15</text><text x="24" y="120">10</text><text x="28" y="148">5</text><text x="28" y="175">0</text><text x="58" y="191">6</text><text x="106" y="191">9</text><text x="154" y="191">12</text><text x="202" y="191">15</text><text x="264" y="191">18 Uhr</text></g>' }
    answer: 20
    help: [Suche unten die 12 und gehe hinauf bis zum Punkt., Gehe vom Punkt gerade nach links zu den Zahlen.]
    solution: [Der Punkt über der 12 liegt auf der Linie 20., Es waren **20 °C**.]
    altRoute: { format: singleChoice, prompt: 'Wo stehen im Diagramm die Uhrzeiten?', figure: *temperatures, correct: am unteren Rand, wrong: [am linken Rand], help: [Suche das Wort Uhr.], solution: [Die Uhrzeiten stehen **unten**.] }
  - id: chancen-woerter
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Wörter. Beginne mit der kleinsten Chance.
    order: [unmöglich, unwahrscheinlich, wahrscheinlich, sicher]
    help: ['Was passiert nie? Was passiert immer?', Dazwischen liegen „selten“ und „oft“.]
    solution: ['**Unmöglich** heißt nie und **unwahrscheinlich** selten.', '**Wahrscheinlich** heißt oft und **sicher** immer.']
    altRoute: { format: trueFalse, prompt: 'Gelb ist hier unwahrscheinlich, kann aber vorkommen.', figure: { type: spinner, sectors: [blue, blue, blue, blue, blue, blue, blue, yellow] }, answer: true, help: [Suche ein gelbes Feld.], solution: [Ein Feld ist gelb. Gelb ist also **möglich**.] }
  - id: lose-im-eimer
    difficulty: 1
    format: trueFalse
    prompt: Du ziehst ein Los. Eine Niete ist wahrscheinlicher als ein Gewinn.
    figure: &lots { type: table, rows: [[Lose, Anzahl], [Gewinne, 50], [Nieten, 450]] }
    answer: true
    help: [Jedes einzelne Los hat dieselbe Chance., 'Von welcher Sorte gibt es mehr Lose?']
    solution: [450 > 50, Der Satz stimmt. Es gibt viel **mehr Nieten** als Gewinne.]
    altRoute: { format: numberInput, prompt: 'Wie viele Nieten gibt es?', figure: *lots, answer: 450, help: [Lies die unterste Zeile.], solution: [Es gibt **450** Nieten.] }
  - id: saeulenhoehe
    difficulty: 1
    format: numberInput
    prompt: Du zeichnest ein Säulendiagramm. Ein Kästchen steht für 10 Kinder. Wie viele Kästchen hoch wird die Säule für 80 Kinder?
    figure: (Diagramm) @bar-chart
    answer: 8
    help: [Für je 10 Kinder wächst die Säule um ein Kästchen., 'Wie viele Zehner stecken in 80?']
    solution: ['80 : 10 = 8', Die Säule wird **8** Kästchen hoch.]
    altRoute: { format: numberInput, prompt: 'Ein Kästchen steht für 10 Kinder. Für wie viele steht diese Säule?', figure: { type: grid, label: Säule, rows: [.b., .b., .b.] }, answer: 30, help: [Zähle in Zehnerschritten.], solution: [3 · 10 = **30**] }
  - id: gewinnzahlen-wuerfel
    difficulty: 1
    format: clozeSelect
    prompt: Du gewinnst, wenn der Würfel mehr als 4 zeigt.
    figure: (Spielwürfel) @game-die
    text: Bei _ Zahlen gewinnst du. Bei _ Zahlen gewinnst du nicht.
    gaps: [[2, 3, 4], [4, 3, 2]]
    help: [Gehe die Zahlen von 1 bis 6 durch., Die Vier selbst ist nicht mehr als vier.]
    solution: [Es gewinnen 5 und 6. Das sind **2** Zahlen., 6 − 2 = **4**]
    altRoute: { format: multipleChoice, prompt: 'Welche Zahlen sind größer als 4?', correct: [5, 6], wrong: [3, 4], help: [Zähle nach der 4 weiter.], solution: [Größer sind **5 und 6**.] }
  - id: kreisdiagramm-rechnen
    difficulty: 2
    format: numberInput
    prompt: Das Kreisdiagramm zeigt die Schulwege von 28 Kindern. Wie viele kommen mit dem Bus?
    figure: *pie
    answer: 7
    help: ['Wie oft passt das Stück für den Bus in den Kreis?', Teile die 28 Kinder in so viele gleiche Gruppen.]
    solution: [Zum Bus gehört ein Viertel des Kreises., '28 : 4 = **7**']
    altRoute: { format: singleChoice, prompt: 'Welcher Teil des Kreises gehört zum Bus?', figure: *pie, correct: ein Viertel, wrong: [die Hälfte], help: [Bus und Rad teilen sich einen Halbkreis.], solution: [Es ist **ein Viertel**.] }
  - id: staerkster-anstieg
    difficulty: 2
    format: singleChoice
    prompt: Wann ist die Temperatur am stärksten gestiegen?
    figure: *temperatures
    correct: von 9 bis 12 Uhr
    wrong: [von 6 bis 9 Uhr, von 12 bis 15 Uhr, von 15 bis 18 Uhr]
    help: [Gesucht ist eine Veränderung und nicht der höchste Punkt., 'Wo geht die Linie am steilsten nach oben?']
    solution: ['**Von 9 bis 12 Uhr** wird es um 10 Grad wärmer.', Davor und danach sind es nur 5 Grad. Ab 15 Uhr wird es kühler.]
    altRoute: { format: numberInput, prompt: 'Um wie viel Grad wird es von 6 bis 9 Uhr wärmer?', figure: *temperatures, answer: 5, help: [Lies die ersten beiden Punkte ab.], solution: [10 − 5 = **5**] }
  - id: tabelle-ergaenzen
    difficulty: 2
    format: numberInput
    prompt: Jedes Kind hat genau eine Sportart gewählt. Welche Zahl fehlt?
    figure: { type: table, rows: [[Sportart, Kinder], [Fußball, 85], [Tanzen, 60], [Turnen, '?'], [zusammen, 200]] }
    answer: 55
    help: [Addiere die Kinder für Fußball und Tanzen., Alle übrigen der 200 Kinder turnen.]
    solution: [85 + 60 = 145, 200 − 145 = **55**]
    altRoute: { format: numberInput, prompt: 'Wie viele Kinder wählen Fußball oder Tanzen?', equation: 85 + 60 = _, answer: 145, help: [Rechne erst 80 + 60.], solution: [85 + 60 = **145**] }
  - id: aussagen-zum-freibad
    difficulty: 2
    format: multipleChoice
    prompt: Welche Aussagen passen zum Diagramm?
    figure: *pool
    correct: [Im Mai kamen die wenigsten., Im Juli kamen doppelt so viele wie im Juni.]
    wrong: [Es wurden jeden Monat mehr., Im August kamen doppelt so viele wie im Mai.]
    help: [Notiere zuerst alle vier Zahlen., Prüfe jede Aussage einzeln mit deinen Zahlen.]
    solution: [Der **Mai** hat die niedrigste Säule., 'Im **Juli** sind es doppelt so viele wie im Juni: 2 · 3000 = 6000', Im August sinkt die Zahl auf 5000. Das ist nicht das Doppelte von 2000.]
    altRoute: { format: numberInput, prompt: 'Wie viele Gäste kamen im Juni?', figure: *pool, answer: 3000, help: [Lies die zweite Säule ab.], solution: [Es waren **3000** Gäste.] }
  - id: menue-zusammenstellen
    difficulty: 2
    format: numberInput
    prompt: Du wählst ein Hauptgericht und einen Nachtisch. Wie viele verschiedene Mittagessen sind möglich?
    figure: &menu { type: table, rows: [[Hauptgericht, Nachtisch], [Nudeln, Obst], [Suppe, Joghurt], [Pizza, Pudding], [Reis, '']] }
    answer: 12
    help: [Zu jedem Hauptgericht passt jeder Nachtisch., Zähle die Möglichkeiten mit Nudeln. Für die anderen Gerichte sind es genauso viele.]
    solution: [Es gibt 4 Hauptgerichte mit je 3 Möglichkeiten., 4 · 3 = **12**]
    altRoute: { format: numberInput, prompt: 'Du nimmst Nudeln. Wie viele Möglichkeiten hast du für den Nachtisch?', figure: *menu, answer: 3, help: [Du darfst aus der ganzen rechten Spalte wählen.], solution: [Du hast **3** Möglichkeiten.] }
  - id: faire-regel
    difficulty: 2
    format: sorting
    prompt: Du würfelst einmal und gewinnst nach dieser Regel. Sonst gewinnt dein Freund. Ist das fair?
    figure: (Spielwürfel) @game-die
    groups: [{ category: fair, items: [ungerade Zahl, größer als 3] }, { category: nicht fair, items: [kleiner als 3, keine 6] }]
    help: [Bei einem fairen Spiel haben beide gleich viele Gewinnzahlen., Schreibe zu jeder Karte die passenden Würfelzahlen auf.]
    solution: ['Zu „ungerade“ und „größer als 3“ passen je drei von sechs Zahlen. Das ist **fair**.', 'Zu „kleiner als 3“ passen zwei Zahlen und zu „keine 6“ fünf. Das ist **nicht fair**.']
    altRoute: { format: numberInput, prompt: 'Wie viele Würfelzahlen sind kleiner als 3?', answer: 2, help: [Die 3 zählt nicht mit.], solution: [Es sind nur **zwei**. Sie heißen 1 und 2.] }
  - id: schaubild-runden
    difficulty: 2
    format: numberInput
    prompt: Eine Stadt hat 58 700 Einwohner. Im Schaubild steht ein Haus für 10 000 Einwohner. Runde. Wie viele Häuser zeichnest du?
    figure: 10 000 @house
    answer: 6
    help: [Runde die Einwohnerzahl auf Zehntausender., Für jeden Zehntausender zeichnest du ein Haus.]
    solution: [58 700 wird aufgerundet auf 60 000., '60 000 : 10 000 = **6**']
    altRoute: { format: singleChoice, prompt: 'Welche Zahl liegt näher bei 58 700?', correct: 60000, wrong: [50000], help: [Die Mitte ist 55 000.], solution: [58 700 liegt näher bei **60 000**.] }
  - id: rad-zur-strichliste
    difficulty: 2
    format: singleChoice
    prompt: Ein Glücksrad wurde 24-mal gedreht. Welches Rad passt am besten zur Strichliste?
    figure: &spins { type: tallyChart, rows: [{ label: Rot, value: 19 }, { label: Blau, value: 5 }] }
    correct: { label: drei Viertel rot, figure: { type: spinner, sectors: [red, red, red, blue] } }
    wrong:
      - { label: zur Hälfte rot, figure: { type: spinner, sectors: [red, blue, red, blue] } }
      - { label: ein Viertel rot, figure: { type: spinner, sectors: [red, blue, blue, blue] } }
    help: [Vergleiche die Striche für beide Farben., Eine Farbe mit viel Platz kommt meistens öfter.]
    solution: [Rot kam viel öfter als Blau., Am besten passt das Rad mit **drei roten Feldern**. Ganz sicher ist das nicht.]
    altRoute: { format: singleChoice, prompt: 'Welche Farbe kam öfter?', figure: *spins, correct: Rot, wrong: [Blau], help: [Zähle die Bündel.], solution: ['**Rot** kam 19-mal.'] }
  - id: zwei-muenzen
    difficulty: 2
    format: numberInput
    prompt: Du wirfst beide Münzen. Jede zeigt Zahl oder Bild. Es zählt, welche Münze was zeigt. Wie viele verschiedene Ergebnisse gibt es?
    figure: { type: money, cents: [200, 50] }
    answer: 4
    help: ['Das Zwei-Euro-Stück zeigt Zahl. Was kann die andere Münze zeigen?', Überlege dasselbe noch einmal für Bild.]
    solution: ['Es gibt Zahl und Zahl, Zahl und Bild, Bild und Zahl, Bild und Bild.', 2 · 2 = **4**]
    altRoute: { format: numberInput, prompt: 'Wie viele Ergebnisse gibt es bei einer einzigen Münze?', answer: 2, help: [Denke an ihre Seiten.], solution: [Zahl oder Bild. Das sind **2** Ergebnisse.] }
  - id: haeufigste-augensumme
    difficulty: 3
    format: singleChoice
    prompt: Du wirfst zwei Würfel und addierst die Augen. Welche dieser Summen ist am wahrscheinlichsten?
    figure: { type: dice, values: [4, 5] }
    correct: 7
    wrong: [2, 4, 12]
    help: [Suche zu jeder Summe alle passenden Würfe., Erst 1 und dann 3 ist ein anderer Wurf als erst 3 und dann 1.]
    solution: [Für 2 und 12 gibt es nur je einen Wurf. Für 4 gibt es drei., 'Für **7** gibt es sechs: 1 + 6, 2 + 5, 3 + 4 und alle drei umgekehrt.']
    altRoute: { format: trueFalse, prompt: Die Summe 12 schaffst du mit zwei Würfeln nur auf eine Art., answer: true, help: ['Reicht es, wenn ein Würfel eine 5 zeigt?'], solution: [Es geht **nur** mit 6 + 6.] }
  - id: zahlenschloss
    difficulty: 3
    format: numberInput
    prompt: Ein Zahlenschloss hat 3 Ringe. Auf jedem stehen die Ziffern 1, 2, 3 und 4. Wie viele Einstellungen gibt es?
    figure: { type: scene, backdrop: plain, rows: [['?', '?', '?']] }
    answer: 64
    help: [Zu jeder Ziffer am ersten Ring passen 4 Ziffern am zweiten., Zu jedem solchen Paar passen wieder 4 Ziffern am dritten Ring.]
    solution: ['Zwei Ringe: 4 · 4 = 16', 'Drei Ringe: 16 · 4 = **64**']
    altRoute: { format: numberInput, prompt: 'Wie viele Einstellungen gibt es mit nur 2 Ringen? Jedes innere Feld ist eine.', figure: { type: table, rows: [['', 1, 2, 3, 4], [1, 11, 12, 13, 14], [2, 21, 22, '', ''], [3, '', '', '', ''], [4, '', '', '', '']] }, answer: 16, help: [In jede Zeile gehören 4 Einstellungen.], solution: [4 · 4 = **16**] }
  - id: sechshundert-wuerfe
    difficulty: 3
    format: singleChoice
    prompt: Die Klasse würfelt 600-mal. Wie viele Sechsen erwartest du?
    figure: (Spielwürfel) @game-die
    correct: ungefähr 100
    wrong: [ganz sicher genau 100, ungefähr 300, ungefähr 6]
    help: [Alle sechs Zahlen haben dieselbe Chance., 'Verteile die Würfe gerecht. Hält sich der Zufall genau daran?']
    solution: ['600 : 6 = 100', Es können ein paar mehr oder weniger sein. Du erwartest **ungefähr 100** Sechsen.]
    altRoute: { format: trueFalse, prompt: Bei 6 Würfen kommt sicher jede Zahl genau einmal., answer: false, help: ['Hast du schon einmal zweimal dieselbe Zahl gewürfelt?'], solution: [Zahlen können sich **wiederholen** oder ausbleiben.] }
  - id: abgeschnittene-achse
    difficulty: 3
    format: trueFalse
    prompt: Das Diagramm zeigt die Punkte zweier Klassen. Die 4b hat doppelt so viele Punkte wie die 4a.
    figure: &truncated { type: drawing, label: 'Säulendiagramm mit Linien bei 90, 100 und 110. Die Säule der 4a reicht von der unteren bis zur mittleren Linie, die der 4b bis zur oberen', width: 300, height: 170, svg: '<path d="M65 20H260M65 80H260" stroke="#D0D5DD"/><path d="M95 80h55v60h-55zM180 20h55v120h-55z" fill="#5B93D6"/><path d="M65 10V140H260" fill="none" stroke="#222" stroke-width="2"/><g font-size="18" text-anchor="middle" fill="#222"><text x="40" y="26">110</text><text x="40" y="86">100</text><text x="44" y="146">90</text><text x="122" y="163">4a</text><text x="207" y="163">4b</text></g>' }
    answer: false
    help: [Lies die Zahlen ab und traue nicht nur der Höhe., 'Bei welcher Zahl beginnen die Säulen?']
    solution: [Der Satz stimmt nicht. Die 4b hat 110 Punkte und damit nur **10 mehr**., 'Das Bild täuscht, weil die Säulen nicht bei 0 beginnen.']
    altRoute: { format: numberInput, prompt: 'Wie viele Punkte hat die 4a?', figure: *truncated, answer: 100, help: [Schau auf das obere Ende der linken Säule.], solution: [Die 4a hat **100** Punkte.] }
  - id: zwei-losbuden
    difficulty: 3
    format: singleChoice
    prompt: Du darfst ein Los ziehen. Bei welchem Topf ist deine Gewinnchance größer?
    figure: { type: table, rows: [[Topf, alle Lose, Gewinne], [A, 20, 10], [B, 100, 25]] }
    correct: bei Topf A
    wrong: [bei Topf B, bei beiden gleich]
    help: [Die Zahl der Gewinne allein entscheidet nicht., 'Wo gewinnt die Hälfte der Lose? Wo gewinnt weniger als die Hälfte?']
    solution: [In Topf A gewinnt die Hälfte der Lose und in Topf B nur ein Viertel., Die Chance ist **bei Topf A** größer.]
    altRoute: { format: trueFalse, prompt: 25 von 100 Losen sind weniger als die Hälfte., answer: true, help: [Halbiere die 100.], solution: [25 **<** 50] }
  - id: socken-im-dunkeln
    difficulty: 3
    format: numberInput
    prompt: In einer Kiste liegen viele rote, blaue und grüne Socken. Wie viele musst du im Dunkeln mindestens nehmen, um sicher zwei gleichfarbige zu haben?
    figure: (Socken) @socks
    answer: 4
    help: [Mit Pech hat zuerst jede Socke eine andere Farbe., 'Wann gibt es keine neue Farbe mehr?']
    solution: [Die ersten 3 Socken können alle verschieden sein., Die nächste passt sicher zu einer davon. Du brauchst **4** Socken.]
    altRoute: { format: trueFalse, prompt: Bei drei Farben können 3 Socken alle verschieden sein., answer: true, help: [Nimm von jeder Farbe eine.], solution: ['Rot, Blau und Grün ergeben noch **kein Paar**.'] }
  - id: siegertreppchen
    difficulty: 3
    format: numberInput
    prompt: 5 Kinder laufen um die Wette. Keine zwei sind gleich schnell. Auf wie viele Arten können Gold und Silber verteilt werden?
    figure: { type: scene, backdrop: plain, rows: [[(Gold) @1st-place-medal, (Silber) @2nd-place-medal]] }
    answer: 20
    help: [Jedes der Kinder kann Gold gewinnen., 'Wie viele Kinder kommen dann jeweils noch für Silber infrage?']
    solution: [Für Gold gibt es 5 Möglichkeiten und für Silber jeweils noch 4., 5 · 4 = **20**]
    altRoute: { format: numberInput, prompt: 'Eines von 5 Kindern hat Gold. Wie viele können noch Silber gewinnen?', answer: 4, help: [Niemand bekommt zwei Medaillen.], solution: [5 − 1 = **4**] }
  - id: wen-befragen
    difficulty: 3
    format: singleChoice
    prompt: Du willst den Lieblingssport der ganzen Schule herausfinden und kannst 40 Kinder fragen. Wen fragst du am besten?
    figure: (Klemmbrett) @clipboard
    correct: ausgeloste Kinder aller Klassen
    wrong: [Kinder beim Fußballtraining, nur Kinder der ersten Klassen]
    help: [Die Befragten sollen so gemischt sein wie die Schule., 'Bei welchen Gruppen kommen viele Kinder gar nicht vor?']
    solution: [Beim Fußballtraining würden fast alle Fußball nennen., '**Ausgeloste Kinder aller Klassen** zeigen die ganze Schule am besten.']
    altRoute: { format: trueFalse, prompt: Beim Fußballtraining triffst du besonders viele Fußballfans., answer: true, help: ['Warum gehen Kinder dorthin?'], solution: [Dort mögen **fast alle** Fußball.] }
  - id: gluecksrad-faerben
    difficulty: 3
    format: clozeSelect
    prompt: Du färbst alle 12 Felder eines Glücksrads rot oder blau. Rot soll die doppelte Chance von Blau haben.
    figure: { type: fraction, shape: circle, partCount: 12, filledCount: 0 }
    text: Du färbst _ Felder rot und _ Felder blau.
    gaps: [[8, 6, 7], [4, 6, 5]]
    help: [Zu jedem blauen Feld gehören zwei rote., 'Wie viele solche Dreiergruppen passen auf das Rad?']
    solution: ['Blau: 12 : 3 = **4**', 'Rot: 2 · 4 = **8**']
    altRoute: { format: trueFalse, prompt: Auf diesem Rad hat Rot doppelt so viele Felder wie Blau., figure: { type: spinner, sectors: [red, red, blue] }, answer: true, help: [Zähle beide Farben.], solution: [2 ist das **Doppelte** von 1.] }
  - id: saeulen-ausgleichen
    difficulty: 3
    format: numberInput
    prompt: Stell dir vor, alle diese Gäste hätten sich gleichmäßig auf die vier Monate verteilt. Wie viele wären es in jedem Monat?
    figure: *pool
    answer: 4000
    help: [Addiere zuerst alle vier Säulen., Teile die Summe durch die Zahl der Monate.]
    solution: [2000 + 3000 + 6000 + 5000 = 16 000, '16 000 : 4 = **4000**', Diese Zahl heißt Durchschnitt.]
    altRoute: { format: numberInput, prompt: 'Wie viele Tausender sind es zusammen?', equation: 2 + 3 + 6 + 5 = _, answer: 16, help: [Fasse erst 2 und 3 zusammen.], solution: [5 + 6 + 5 = **16**] }
