title: Die Uhr
order: 8
picture: alarm-clock
competenceArea: Größen und Messen
prerequisites: [mathematics-2-zahlen-bis-100]
generators:
  - { name: readClock, difficulty: 1, count: 6, parameters: &fullHours { hours: [2, 11], minutes: [0, 0] } }
  - { name: checkClock, difficulty: 1, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: *fullHours }
  - { name: hearTime, difficulty: 1, count: 3, parameters: *fullHours }
  - name: findEndTime
    difficulty: 1
    rows:
      - { event: Der Ausflug, hour: 8, minute: 0, durationMinutes: 180 }
      - { event: Das Sportfest, hour: 9, minute: 0, durationMinutes: 120 }
      - { event: Die Zugfahrt, hour: 6, minute: 0, durationMinutes: 240 }

  - { name: readClock, difficulty: 2, count: 4, parameters: &quarterHours { hours: [2, 11], minutes: [15, 45, 15] } }
  - { name: readClock, difficulty: 2, count: 3, parameters: { hours: [15, 21], minutes: [0, 0] } }
  - { name: checkClock, difficulty: 2, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }], parameters: *quarterHours }
  - { name: hearTime, difficulty: 2, count: 3, parameters: *quarterHours }
  - name: findEndTime
    difficulty: 2
    rows:
      - { event: Die Pause, hour: 9, minute: 30, durationMinutes: 15 }
      - { event: Das Frühstück, hour: 7, minute: 0, durationMinutes: 30 }
      - { event: Die Feier, hour: 15, minute: 0, durationMinutes: 180 }

  - { name: readClock, difficulty: 3, count: 4, parameters: { hours: [15, 20], minutes: [5, 55, 10] } }
  - { name: checkClock, difficulty: 3, rows: [{ isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: { hours: [1, 11], minutes: [40, 50, 10] } }
  - { name: countMinutesToFullHour, difficulty: 3, count: 4, parameters: { hours: [6, 11], minutes: [10, 50, 5] } }
  - name: findEndTime
    difficulty: 3
    rows:
      - { event: Die Busfahrt, hour: 7, minute: 45, durationMinutes: 30 }
      - { event: Das Training, hour: 16, minute: 30, durationMinutes: 45 }
      - { event: Das Hörspiel, hour: 18, minute: 50, durationMinutes: 20 }
      - { event: Der Film, hour: 14, minute: 30, durationMinutes: 120 }
exercises:
  - id: zwei-zeiger
    difficulty: 1
    format: clozeSelect
    prompt: Es ist 4 Uhr. Was zeigen die beiden Zeiger?
    figure: { type: clock, hour: 4, minute: 0 }
    text: Der kurze Zeiger zeigt die _. Der lange zeigt die _.
    gaps: [[Stunden, Minuten], [Minuten, Stunden]]
    help: ['Welcher Zeiger zeigt um 4 Uhr auf die 4?', Der lange Zeiger wandert schneller. Er zählt die kürzere Zeit.]
    solution: [Der kurze Zeiger steht auf der 4. Er zeigt die **Stunden**., Der lange Zeiger zeigt die **Minuten**.]
    altRoute: { format: singleChoice, prompt: 'Welcher Zeiger zeigt auf die 4?', figure: { type: clock, hour: 4, minute: 0 }, correct: der kurze, wrong: [der lange], help: [Suche die 4 und gehe von dort zur Mitte.], solution: [Auf die 4 zeigt **der kurze** Zeiger.] }
  - id: minuten-einer-stunde
    difficulty: 1
    format: singleChoice
    prompt: Der lange Zeiger wandert einmal ganz herum. Wie viele Minuten vergehen?
    figure: { type: clock, hour: 1, minute: 0 }
    correct: 60
    wrong: [12, 100]
    help: [Von einer Zahl zur nächsten braucht er 5 Minuten., Zähle in Fünferschritten einmal um die ganze Uhr.]
    solution: [Bis zur 6 sind es 30 Minuten. Zurück nach oben sind es noch einmal 30., 30 + 30 = 60, Eine Stunde hat **60** Minuten.]
    altRoute: halbe-runde
  - id: zeiteinheiten-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ordne nach der Dauer. Beginne mit der kürzesten Zeit.
    figure: (Sanduhr) @hourglass-not-done
    order: [eine Minute, eine Stunde, ein Tag, eine Woche]
    help: ['Was davon dauert ungefähr so lange wie das Anziehen deiner Schuhe?', 'Überlege bei zwei Karten: Welche Zeit steckt mehrmals in der anderen?']
    solution: [60 Minuten sind eine Stunde. 24 Stunden sind ein Tag. 7 Tage sind eine Woche., 'Die Reihenfolge: **Minute, Stunde, Tag, Woche**']
    altRoute: { format: singleChoice, prompt: 'Du ziehst deine Schuhe an. Wie lange dauert das ungefähr?', figure: (Schuh) @running-shoe, correct: eine Minute, wrong: [eine Stunde], help: [Es geht viel schneller als die große Pause.], solution: [Das dauert ungefähr **eine Minute**.] }
  - id: vor-einer-stunde
    difficulty: 1
    format: numberInput
    prompt: Es ist Vormittag. Wie spät war es vor einer Stunde?
    equation: _ Uhr
    figure: { type: clock, hour: 10, minute: 0 }
    answer: 9
    help: ['Lies zuerst ab, wie spät es jetzt ist.', Drehe den kurzen Zeiger in Gedanken um eine Zahl zurück.]
    solution: [Jetzt ist es 10 Uhr., Eine Stunde früher war es **9 Uhr**.]
    solutionFigure: { type: clock, hour: 9, minute: 0 }
    altRoute: { format: singleChoice, prompt: 'Wie spät ist es jetzt?', figure: { type: clock, hour: 10, minute: 0 }, correct: 10 Uhr, wrong: [12 Uhr], help: [Die Stunde liest du am kurzen Zeiger ab.], solution: [Der kurze Zeiger zeigt auf die 10. Es ist **10 Uhr**.] }
  - id: halb-acht
    difficulty: 2
    format: singleChoice
    prompt: Wie sagt man zu dieser Uhrzeit?
    figure: { type: clock, hour: 7, minute: 30 }
    correct: halb acht
    wrong: [halb sieben, halb sechs]
    help: ['Zwischen welchen Zahlen steht der kurze Zeiger?', 'Bei „halb“ nennst du die Stunde, die als Nächstes kommt.']
    solution: ['Es ist 7:30 Uhr.', Der kurze Zeiger ist auf halbem Weg zur 8. Man sagt **halb acht**.]
    altRoute: { format: numberInput, prompt: 'Welche Zahl erreicht der kurze Zeiger als Nächstes?', figure: { type: clock, hour: 7, minute: 30 }, answer: 8, help: [Er wandert zur größeren Zahl.], solution: [Er ist an der 7 vorbei und wandert zur **8**.] }
  - id: halb-vier-finden
    difficulty: 2
    format: singleChoice
    prompt: Welche Uhr zeigt halb vier?
    correct: { label: Uhr B, figure: { type: clock, hour: 3, minute: 30 } }
    wrong: [{ label: Uhr A, figure: { type: clock, hour: 4, minute: 30 } }, { label: Uhr C, figure: { type: clock, hour: 6, minute: 20 } }]
    help: [Bei „halb“ zeigt der lange Zeiger nach unten., Der kurze Zeiger ist noch auf dem Weg zur 4.]
    solution: [Um halb vier fehlt noch eine halbe Stunde bis 4 Uhr., 'Es ist **3:30 Uhr**. Der kurze Zeiger steht zwischen der 3 und der 4.']
    solutionFigure: { type: clock, hour: 3, minute: 30 }
    altRoute: { format: singleChoice, prompt: 'Diese Uhr zeigt halb zwei. Ist das vor oder nach 2 Uhr?', figure: { type: clock, hour: 1, minute: 30 }, correct: vor 2 Uhr, wrong: [nach 2 Uhr], help: ['Ist der kurze Zeiger schon bei der 2 angekommen?'], solution: [Der kurze Zeiger ist noch auf dem Weg zur 2. Halb zwei ist **vor 2 Uhr**.] }
  - id: halb-zehn-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Wann beginnt die Pause?
    listen: Die große Pause beginnt um halb zehn.
    figure: (Schule) @school
    correct: '9:30 Uhr'
    wrong: ['10:30 Uhr', '9:50 Uhr']
    help: [Bei „halb“ ist die genannte Stunde noch nicht voll., { text: Drehe diese Uhr um eine halbe Stunde zurück., figure: { type: clock, hour: 10, minute: 0 } }]
    solution: [Um halb zehn fehlen noch 30 Minuten bis 10 Uhr., 'Die Pause beginnt um **9:30 Uhr**.']
    solutionFigure: { type: clock, hour: 9, minute: 30 }
    altRoute: halbe-runde
  - id: viertel-vor-fuenf
    difficulty: 3
    format: singleChoice
    prompt: Welche Uhrzeit meinen beide Kinder?
    figure: { type: text, picture: alarm-clock, isSpoken: true, text: Mats sagt „Viertel vor fünf“. Ela sagt dazu „drei viertel fünf“. }
    correct: '4:45 Uhr'
    wrong: ['5:45 Uhr', '5:15 Uhr', '4:15 Uhr']
    help: [Es ist noch nicht 5 Uhr. Eine Viertelstunde fehlt., { text: Drehe den langen Zeiger um 15 Minuten zurück., figure: { type: clock, hour: 5, minute: 0 } }]
    solution: [Seit 4 Uhr sind drei Viertelstunden vergangen. Eine fehlt noch bis 5 Uhr., 15 + 15 + 15 = 45, 'Beide meinen **4:45 Uhr**.']
    solutionFigure: { type: clock, hour: 4, minute: 45 }
    altRoute: { format: numberInput, prompt: 'Seit 4 Uhr ist eine Viertelstunde vergangen. Wie viele Minuten sind das?', figure: { type: clock, hour: 4, minute: 15 }, answer: 15, help: [Gehe von der 12 bis zur 3. Jeder Schritt dauert 5 Minuten.], solution: [5 + 5 + 5 = **15**] }
  - id: teile-einer-stunde
    difficulty: 2
    format: matchPairs
    prompt: Verbinde, was gleich lange dauert.
    figure: { type: clock, hour: 12, minute: 15 }
    pairs: [[Viertelstunde, 15 Minuten], [halbe Stunde, 30 Minuten], [ganze Stunde, 60 Minuten]]
    help: [In einer ganzen Stunde läuft der lange Zeiger einmal herum., Nach einer Viertelstunde steht er auf der 3. Nach einer halben Stunde steht er auf der 6.]
    solution: [Eine ganze Stunde hat **60 Minuten**., Die Hälfte davon sind **30 Minuten**., Noch einmal halbiert sind es **15 Minuten**. Das ist eine Viertelstunde.]
    altRoute: halbe-runde
  - id: vormittag-oder-nachmittag
    difficulty: 2
    format: sorting
    prompt: Ist die Uhrzeit am Vormittag oder am Nachmittag? Sortiere.
    groups: [{ category: Vormittag, items: ['9:30 Uhr', '10:15 Uhr', '11:00 Uhr'] }, { category: Nachmittag, items: ['15:00 Uhr', '16:30 Uhr'] }]
    help: [Um 12 Uhr ist Mittag., 'Ist die Stunde vor dem Doppelpunkt kleiner oder größer als 12?']
    solution: ['Die Stunden 9, 10 und 11 kommen vor dem Mittag, also am **Vormittag**.', 'Die Stunden 15 und 16 kommen nach dem Mittag, also am **Nachmittag**.']
    altRoute: { format: trueFalse, prompt: 15 Uhr ist später als 12 Uhr., figure: { type: numberLine, min: 8, max: 18, tickStep: 1, labeledValues: [9, 12, 15, 18] }, answer: true, help: [Weiter rechts ist es später.], solution: [15 Uhr ist 3 Stunden **später** als 12 Uhr.] }
  - id: zwei-uhrzeiten
    difficulty: 2
    format: multipleChoice
    prompt: So stehen die Zeiger zweimal am Tag. Welche Uhrzeiten passen?
    figure: { type: clock, hour: 5, minute: 0 }
    correct: [5 Uhr, 17 Uhr]
    wrong: [15 Uhr, 12 Uhr]
    help: [Lies zuerst die Uhrzeit am frühen Morgen ab., Zwölf Stunden später stehen die Zeiger wieder genauso.]
    solution: [Am Morgen ist es **5 Uhr**., 5 + 12 = 17, Am Nachmittag ist es **17 Uhr**.]
    altRoute: { format: numberInput, prompt: 'Es ist 12 Uhr mittags. Wie spät ist es 5 Stunden später?', equation: 12 + 5 = _, answer: 17, help: [Zähle nach der 12 weiter.], solution: [12 + 5 = **17**] }
  - id: dauer-im-schwimmbad
    difficulty: 3
    format: numberInput
    prompt: Wie viele Stunden hat das Schwimmbad am Samstag geöffnet?
    equation: _ Stunden
    figure: { type: table, rows: [[Tag, von, bis], [Freitag, 14 Uhr, 20 Uhr], [Samstag, 9 Uhr, 17 Uhr], [Sonntag, 9 Uhr, 13 Uhr]] }
    answer: 8
    help: [Suche die Zeile für den Samstag., Zähle die Stunden bis 12 Uhr und dann die Stunden danach.]
    solution: [Von 9 Uhr bis 12 Uhr sind es 3 Stunden., Von 12 Uhr bis 17 Uhr sind es 5 Stunden., 3 + 5 = **8**]
    altRoute: { format: numberInput, prompt: 'Wie viele Stunden sind es von 9 Uhr bis 12 Uhr?', figure: { type: clock, hour: 9, minute: 0 }, answer: 3, help: [Zähle die Schritte des kurzen Zeigers bis nach oben.], solution: [9 + **3** = 12] }
  - id: rechtzeitig-losgehen
    difficulty: 3
    format: singleChoice
    prompt: Wann muss Luca spätestens losgehen?
    figure: { type: text, picture: school, isSpoken: true, text: 'Luca will um 8:00 Uhr in der Schule sein. Der Weg dauert 20 Minuten.' }
    correct: '7:40 Uhr'
    wrong: ['8:20 Uhr', '7:20 Uhr', '7:50 Uhr']
    help: [Luca muss vor 8 Uhr starten. Du rechnest also zurück., { text: Drehe den langen Zeiger um 4 Zahlen zurück., figure: { type: clock, hour: 8, minute: 0 } }]
    solution: [Von 7 Uhr bis 8 Uhr sind es 60 Minuten., 60 − 20 = 40, 'Luca muss spätestens um **7:40 Uhr** losgehen.']
    solutionFigure: { type: clock, hour: 7, minute: 40 }
    altRoute: { format: numberInput, prompt: 'Nimm von einer Stunde 20 Minuten weg. Wie viele Minuten bleiben?', equation: 60 − 20 = _, answer: 40, help: [Rechne 6 Zehner minus 2 Zehner.], solution: [60 − 20 = **40**] }
  - id: dauern-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Zeitspannen. Beginne mit der kürzesten.
    order: [eine Viertelstunde, 20 Minuten, eine halbe Stunde, 50 Minuten, eine Stunde]
    help: [Rechne alle Karten in Minuten um., Halbiere die 60 Minuten einer Stunde. Halbiere dann noch einmal.]
    solution: ['Eine Viertelstunde hat 15 Minuten, eine halbe Stunde 30 und eine Stunde 60.', '**15 < 20 < 30 < 50 < 60**']
    altRoute: halbe-runde
  - id: naechster-bus
    difficulty: 3
    format: singleChoice
    prompt: Du wartest am Vormittag an der Haltestelle. Welcher dieser Busse fährt als Nächstes?
    figure: { type: clock, hour: 10, minute: 25 }
    correct: '10:35 Uhr'
    wrong: ['10:15 Uhr', '10:55 Uhr', '11:15 Uhr']
    help: [Lies die Uhr ab. Ein Bus ist schon weg., Suche von den übrigen Zeiten die früheste.]
    solution: ['Es ist 10:25 Uhr. Der Bus um 10:15 Uhr ist schon weg.', 'Der nächste fährt in 10 Minuten, um **10:35 Uhr**.']
    altRoute: { format: numberInput, prompt: 'Wie viele Minuten nach 10 Uhr ist es?', figure: { type: clock, hour: 10, minute: 25 }, answer: 25, help: [Zähle in Fünferschritten bis zum langen Zeiger.], solution: [Der lange Zeiger zeigt auf die 5. Das sind **25** Minuten.] }
  - id: kuchen-im-ofen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Minuten ist der Kuchen im Ofen?
    equation: _ Minuten
    figure: { type: text, picture: pie, isSpoken: true, text: 'Opa schiebt den Kuchen um 14:45 Uhr in den Ofen. Um 15:20 Uhr holt er ihn heraus.' }
    answer: 35
    help: [{ text: Rechne zuerst bis zur vollen Stunde., figure: { type: clock, hour: 14, minute: 45 } }, Nach 15 Uhr kommen noch 20 Minuten dazu.]
    solution: [Bis 15 Uhr sind es 15 Minuten. Danach sind es noch 20 Minuten., 15 + 20 = **35**]
    altRoute: { format: numberInput, prompt: 'Es ist 14:45 Uhr. Wie viele Minuten fehlen zur vollen Stunde?', figure: { type: clock, hour: 14, minute: 45 }, answer: 15, help: [Ergänze von 45 bis 60.], solution: [45 + **15** = 60] }
altRoutes:
  - id: halbe-runde
    format: numberInput
    prompt: Der lange Zeiger wandert von der 12 zur 6. Wie viele Minuten vergehen?
    figure: { type: clock, hour: 12, minute: 30 }
    answer: 30
    help: [Rechne bei jeder Zahl 5 Minuten dazu.]
    solution: ['Zähle 5, 10, 15, 20, 25, **30**. Das ist eine halbe Stunde.']
