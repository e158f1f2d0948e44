title: Zeitspannen
order: 9
picture: hourglass-not-done
competenceArea: Größen und Messen
prerequisites: [mathematics-2-die-uhr]
generators:
  - { name: countMinutesToFullHour, difficulty: 1, count: 4, parameters: { hours: [1, 11], minutes: [10, 55, 5] } }
  - name: calculateDuration
    difficulty: 1
    rows:
      - { event: Die Hofpause, hour: 9, minute: 30, durationMinutes: 20 }
      - { event: Das Frühstück, hour: 7, minute: 10, durationMinutes: 15 }
      - { event: Die Flötenstunde, hour: 15, minute: 15, durationMinutes: 30 }
      - { event: Das Hörspiel, hour: 18, minute: 20, durationMinutes: 35 }
  - name: findEndTime
    difficulty: 1
    rows:
      - { event: Der Morgenkreis, hour: 8, minute: 5, durationMinutes: 20 }
      - { event: Die Lesezeit, hour: 10, minute: 25, durationMinutes: 15 }
      - { event: Die Bootsfahrt, hour: 11, minute: 10, durationMinutes: 40 }
      - { event: Der Ausflug, hour: 8, minute: 30, durationMinutes: 180 }
  - { name: convertToSmallUnit, difficulty: 1, count: 2, parameters: { unit: h, amounts: [120, 300, 60], notation: mixed } }
  - { name: convertToSmallUnit, difficulty: 1, count: 2, parameters: { unit: min, amounts: [120, 360, 60], notation: mixed } }

  - name: calculateDuration
    difficulty: 2
    rows:
      - { event: Die Busfahrt, hour: 7, minute: 45, durationMinutes: 25 }
      - { event: Die Sportstunde, hour: 10, minute: 35, durationMinutes: 45 }
      - { event: Die Chorprobe, hour: 16, minute: 40, durationMinutes: 50 }
      - { event: Der Spaziergang, hour: 14, minute: 20, durationMinutes: 55 }
  - name: findTimeAcrossHour
    difficulty: 2
    parameters: { unknown: end }
    rows:
      - { event: Der Schwimmkurs, hour: 15, minute: 30, durationMinutes: 45 }
      - { event: Die Tiersendung, hour: 17, minute: 50, durationMinutes: 30 }
      - { event: Das Puppenspiel, hour: 10, minute: 45, durationMinutes: 50 }
      - { event: Die Radtour, hour: 9, minute: 25, durationMinutes: 55 }
  - { name: matchMeasures, difficulty: 2, count: 3, parameters: { unit: h, amounts: [65, 150, 5], notation: mixed } }
  - { name: convertToSmallUnit, difficulty: 2, count: 2, parameters: { unit: min, amounts: [75, 175, 10], notation: mixed } }
  - { name: compareMeasures, difficulty: 2, count: 2, parameters: { unit: h, amounts: [70, 140, 10], notation: mixed } }

  - name: calculateDuration
    difficulty: 3
    rows:
      - { event: Der Film, hour: 14, minute: 45, durationMinutes: 95 }
      - { event: Die Zugfahrt, hour: 8, minute: 52, durationMinutes: 84 }
      - { event: Die Wanderung, hour: 10, minute: 35, durationMinutes: 160 }
  - name: findTimeAcrossHour
    difficulty: 3
    parameters: { unknown: start }
    rows:
      - { event: Das Training, hour: 16, minute: 35, durationMinutes: 45 }
      - { event: Die Zaubershow, hour: 14, minute: 20, durationMinutes: 55 }
      - { event: Die Schifffahrt, hour: 10, minute: 48, durationMinutes: 37 }
      - { event: Das Konzert, hour: 17, minute: 40, durationMinutes: 90 }
  - { name: splitIntoUnits, difficulty: 3, count: 4, parameters: { unit: h, amounts: [105, 290, 5] } }
  - { name: orderMeasures, difficulty: 3, count: 4, parameters: { unit: min, amounts: [65, 160, 5], notation: mixed } }
exercises:
  - id: wie-lange-dauert-das
    difficulty: 1
    format: matchPairs
    prompt: Wie lange dauert das ungefähr? Verbinde.
    pairs: [[einmal niesen @sneezing-face, 1 Sekunde], [Zähne putzen @toothbrush, 3 Minuten], [nachts schlafen @bed, 10 Stunden]]
    help: ['Was ist sofort vorbei? Was dauert am längsten?', Sekunden sind kürzer als Minuten. Minuten sind kürzer als Stunden.]
    solution: [Niesen dauert etwa **eine Sekunde** und Zähneputzen **3 Minuten**., Ein Schulkind schläft etwa **10 Stunden**.]
    altRoute: { format: singleChoice, prompt: 'Was ist kürzer?', correct: eine Sekunde, wrong: [eine Minute], help: [In einer Minute kannst du langsam bis 60 zählen.], solution: [Eine **Sekunde** ist kürzer.] }
  - id: viertelstunde
    difficulty: 1
    format: numberInput
    prompt: Der ganze Kreis ist eine Stunde. Wie viele Minuten hat eine Viertelstunde?
    equation: _ min
    figure: { type: fraction, shape: circle, partCount: 4, filledCount: 1 }
    answer: 15
    help: [Die ganze Stunde hat 60 Minuten., Halbiere die Stunde und halbiere dann noch einmal.]
    solution: ['60 min : 2 = 30 min', '30 min : 2 = **15 min**']
    altRoute: { format: numberInput, prompt: 'Wie viele Minuten hat eine halbe Stunde?', figure: { type: fraction, shape: circle, partCount: 2, filledCount: 1 }, answer: 30, help: [Halbiere die 60.], solution: ['60 min : 2 = **30 min**'] }
  - id: zeitpunkt-oder-zeitspanne
    difficulty: 1
    format: sorting
    prompt: Zu welcher Frage passt die Angabe? Sortiere.
    groups: [{ category: 'Wann?', items: [um 8 Uhr, 'um 14:30 Uhr'] }, { category: 'Wie lange?', items: [45 Minuten, 2 Stunden, 30 Sekunden] }]
    help: [Einen Zeitpunkt liest du mit einem Blick von der Uhr ab., Eine Zeitspanne hat einen Anfang und ein Ende.]
    solution: [Uhrzeiten sind Zeitpunkte. Sie antworten auf **Wann?**, 'Stunden, Minuten und Sekunden geben Zeitspannen an. Sie antworten auf **Wie lange?**']
    altRoute: { format: singleChoice, prompt: 'Wie lange dauert die Pause? Welche Antwort passt?', correct: 20 Minuten, wrong: [um 10 Uhr], help: [Beginne den Satz mit „Die Pause dauert“.], solution: [Die Pause dauert **20 Minuten**.] }
  - id: hundert-sekunden
    difficulty: 1
    format: trueFalse
    prompt: Eine Minute hat 100 Sekunden.
    figure: (Stoppuhr) @stopwatch
    answer: false
    help: [In einer Minute läuft der Sekundenzeiger einmal im Kreis., Von Zahl zu Zahl braucht er 5 Sekunden. Die Uhr hat 12 Zahlen.]
    solution: [12 · 5 s = 60 s, Der Satz stimmt nicht. Eine Minute hat **60 Sekunden**.]
    altRoute: { format: numberInput, prompt: 'Eine halbe Minute hat 30 Sekunden. Wie viele hat eine ganze?', answer: 60, help: [Verdopple die 30.], solution: [30 s + 30 s = **60 s**] }
  - id: fahrplan-fahrzeit
    difficulty: 2
    format: numberInput
    prompt: Wie lange fährt Bus A vom Markt bis zum Zoo?
    equation: _ min
    figure: &timetable { type: table, rows: [[Halt, Bus A, Bus B], [Bahnhof, '9:12', '9:42'], [Markt, '9:20', '9:50'], [Park, '9:31', '10:01'], [Zoo, '9:44', '10:14']] }
    answer: 24
    help: [Bleibe in der Spalte von Bus A., Ergänze von der Uhrzeit am Markt bis zur Uhrzeit am Zoo.]
    solution: ['Der Bus ist um 9:20 Uhr am Markt und um 9:44 Uhr am Zoo.', 44 min − 20 min = **24 min**]
    altRoute: { format: singleChoice, prompt: 'Wann ist Bus A am Markt?', figure: *timetable, correct: '9:20 Uhr', wrong: ['9:50 Uhr'], help: [Gehe vom Wort Markt ein Feld nach rechts.], solution: ['Bus A ist um **9:20 Uhr** am Markt.'] }
  - id: oeffnungszeiten
    difficulty: 2
    format: singleChoice
    prompt: An welchem Tag ist die Bücherei die meisten Stunden geöffnet?
    figure: { type: table, rows: [[Tag, von, bis], [Montag, 14 Uhr, 18 Uhr], [Mittwoch, 9 Uhr, 14 Uhr], [Freitag, 16 Uhr, 19 Uhr]] }
    correct: Mittwoch
    wrong: [Montag, Freitag]
    help: [Die späteste Uhrzeit verrät noch nicht die Dauer., Zähle in jeder Zeile die Stunden vom Öffnen bis zum Schließen.]
    solution: [Am Montag sind es 4 Stunden und am Freitag 3 Stunden., Am **Mittwoch** sind es 5 Stunden.]
    altRoute: { format: numberInput, prompt: 'Wie viele Stunden sind es von 9 Uhr bis 14 Uhr?', answer: 5, help: [Mache um 12 Uhr einen Halt.], solution: [14 − 9 = **5**] }
  - id: wettlauf
    difficulty: 2
    format: dragOrder
    prompt: Alle laufen dieselbe Strecke. Ordne die Kinder. Beginne mit dem schnellsten.
    figure: { type: table, rows: [[Kind, Zeit], [Jan, 75 s], [Ela, 1 min 5 s], [Tim, 58 s]] }
    order: [Tim, Ela, Jan]
    help: [Wandle die Zeit von Ela in Sekunden um., 'Wer am schnellsten läuft, braucht die wenigsten Sekunden.']
    solution: [1 min 5 s = 65 s, 58 s < 65 s < 75 s, 'Die Reihenfolge: **Tim, Ela, Jan**']
    altRoute: { format: numberInput, prompt: Wandle in Sekunden um., equation: 1 min 5 s = _ s, answer: 65, help: [Die Minute hat 60 Sekunden.], solution: [60 s + 5 s = **65 s**] }
  - id: fussballspiel
    difficulty: 2
    format: numberInput
    prompt: Ein Spiel hat 2 Halbzeiten zu je 25 Minuten. Dazwischen sind 5 Minuten Pause. Wie lange dauert alles zusammen?
    equation: _ min
    figure: (Fußball) @soccer-ball
    answer: 55
    help: [Rechne zuerst beide Halbzeiten zusammen., Die Pause gibt es nur einmal.]
    solution: [2 · 25 min = 50 min, 50 min + 5 min = **55 min**]
    altRoute: { format: numberInput, prompt: 'Wie lange dauern die beiden Halbzeiten?', equation: 25 min + 25 min = _ min, answer: 50, help: [Verdopple 20 und 5.], solution: [25 min + 25 min = **50 min**] }
  - id: teile-einer-stunde
    difficulty: 2
    format: matchPairs
    prompt: Was dauert gleich lang? Verbinde.
    pairs: [[halbe Stunde, 30 min], [drei Viertelstunden, 45 min], [anderthalb Stunden, 90 min]]
    help: [Eine Viertelstunde hat 15 Minuten., Anderthalb bedeutet ein Ganzes und ein Halbes.]
    solution: ['Eine halbe Stunde: 2 · 15 min = **30 min**', 'Drei Viertelstunden: 3 · 15 min = **45 min**', 'Anderthalb Stunden: 60 min + 30 min = **90 min**']
    altRoute: { format: numberInput, prompt: 'Jedes Viertel hat 15 Minuten. Wie viele Minuten sind gefärbt?', figure: { type: fraction, shape: circle, partCount: 4, filledCount: 3 }, answer: 45, help: [Rechne dreimal 15.], solution: [3 · 15 = **45**] }
  - id: fahrplan-warten
    difficulty: 3
    format: numberInput
    prompt: Sofia kommt um 9:35 Uhr zur Haltestelle Park. Wie lange wartet sie auf den nächsten Bus?
    equation: _ min
    figure: *timetable
    answer: 26
    help: ['Welcher Bus ist am Park schon weg?', Rechne bis 10 Uhr und dann bis zur nächsten Abfahrt.]
    solution: ['Bus A ist weg. Bus B kommt um 10:01 Uhr.', 25 min + 1 min = **26 min**]
    altRoute: { format: singleChoice, prompt: 'Es ist 9:35 Uhr. Welcher Bus hält als nächster am Park?', figure: *timetable, correct: Bus B, wrong: [Bus A], help: [Suche in der Zeile Park eine spätere Uhrzeit.], solution: ['**Bus B** hält dort um 10:01 Uhr.'] }
  - id: schlaf-ueber-mitternacht
    difficulty: 3
    format: singleChoice
    prompt: Oskar schläft von 20:30 Uhr bis 6:45 Uhr. Wie lange ist das?
    figure: (Bett) @bed
    correct: 10 h 15 min
    wrong: [9 h 15 min, 13 h 45 min, 10 h 45 min]
    help: [Rechne zuerst bis Mitternacht. Dann ist es 24 Uhr., Nach Mitternacht zählen die Stunden wieder ab 0.]
    solution: [Bis Mitternacht sind es 3 h 30 min., 3 h 30 min + 6 h 45 min = **10 h 15 min**]
    altRoute: { format: singleChoice, prompt: 'Wie lange ist es von 20:30 Uhr bis 24 Uhr?', correct: 3 h 30 min, wrong: [4 h 30 min], help: [Gehe zuerst bis 21 Uhr.], solution: [30 min + 3 h = **3 h 30 min**] }
  - id: rechtzeitig-aufstehen
    difficulty: 3
    format: singleChoice
    prompt: Wann muss Amal spätestens aufstehen?
    figure: { type: text, picture: alarm-clock, isSpoken: true, text: 'Amal will um 7:50 Uhr in der Schule sein. Für Bad und Frühstück braucht sie 45 Minuten. Der Schulweg dauert 15 Minuten.' }
    correct: 6:50 Uhr
    wrong: ['7:05 Uhr', '7:35 Uhr', '6:30 Uhr']
    help: [Addiere die beiden Zeitspannen., Gehe diese Zeit von der Ankunft aus zurück.]
    solution: [45 min + 15 min = 1 h, 'Eine Stunde vor 7:50 Uhr ist es **6:50 Uhr**.']
    altRoute: { format: numberInput, prompt: 'Wie viel Zeit braucht Amal insgesamt?', equation: 45 min + 15 min = _ min, answer: 60, help: [Rechne erst 10 Minuten dazu.], solution: [45 min + 15 min = **60 min**] }
  - id: eier-kochen
    difficulty: 3
    format: trueFalse
    prompt: Ein Ei muss 6 Minuten kochen. Dann müssen 3 Eier zusammen im selben Topf 18 Minuten kochen.
    figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 3 }] }
    answer: false
    help: ['Kochen die Eier nacheinander oder gleichzeitig?', 'Wie lange lag jedes Ei nach 6 Minuten im heißen Wasser?']
    solution: [Alle Eier kochen gleichzeitig., Der Satz stimmt nicht. Es bleiben **6 Minuten**.]
    altRoute: { format: singleChoice, prompt: 'Ein Lied dauert 3 Minuten. Zwei Kinder singen es gemeinsam. Wie lange dauert das?', correct: 3 Minuten, wrong: [6 Minuten], help: [Beide beginnen im selben Moment.], solution: [Das Lied dauert weiter **3 Minuten**.] }
  - id: gitarre-ueben
    difficulty: 3
    format: clozeSelect
    prompt: Levi übt an 5 Tagen je 25 Minuten Gitarre.
    figure: (Gitarre) @guitar
    text: Zusammen übt er _ h und _ min.
    gaps: [[2, 1, 3], [5, 25, 15]]
    help: [Rechne zuerst alle Minuten aus., Bündle immer 60 Minuten zu einer Stunde.]
    solution: [5 · 25 min = 125 min, 125 min = **2 h 5 min**]
    altRoute: { format: numberInput, prompt: 'Wie viele Minuten sind es zusammen?', equation: 5 · 25 min = _ min, answer: 125, help: [Rechne 5 · 20 und 5 · 5.], solution: [100 + 25 = **125**] }
