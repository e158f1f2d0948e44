title: Runden und überschlagen
order: 2
picture: bullseye
competenceArea: Zahl und Operation
prerequisites: [mathematics-4-zahlen-bis-zur-million]
generators:
  - { name: roundNumber, difficulty: 1, count: 3, parameters: { numbers: [123, 987], exponent: 1, hasFigure: true } }
  - { name: roundNumber, difficulty: 1, count: 3, parameters: { numbers: [1210, 8890, 10], exponent: 2, hasFigure: true } }
  - { name: findNeighborMultiples, difficulty: 1, count: 4, parameters: { numbers: [2110, 7890, 10], exponent: 3 } }
  - { name: sortByRoundingDirection, difficulty: 1, count: 3, parameters: { numbers: [121, 989], exponent: 1 } }
  - { name: chooseEstimate, difficulty: 1, count: 4, parameters: { ranges: { operator: +, left: [280, 820], right: [180, 620], result: [460, 1440] } } }

  - { name: roundNumber, difficulty: 2, count: 4, parameters: { numbers: [12345, 98765], exponent: 3 } }
  - { name: sortByRoundingDirection, difficulty: 2, count: 3, parameters: { numbers: [1234, 9876], exponent: 2 } }
  - { name: selectNumbersByRoundedValue, difficulty: 2, rows: [{ target: 600, exponent: 2 }, { target: 4000, exponent: 3 }, { target: 7300, exponent: 2 }] }
  - { name: chooseEstimate, difficulty: 2, count: 4, parameters: { ranges: { operator: −, left: [5600, 9400], right: [1100, 3900], result: [2800, 8300] } } }
  - { name: chooseResultByEstimate, difficulty: 2, count: 3, parameters: { ranges: { operator: +, left: [1800, 6200], right: [1100, 3900], result: [2900, 9900] } } }

  - { name: roundNumber, difficulty: 3, rows: [{ numbers: [39510, 39990], exponent: 3 }, { numbers: [695100, 699900], exponent: 4 }, { numbers: [245000, 249999], exponent: 5 }, { numbers: [80951, 80999], exponent: 2 }] }
  - { name: selectNumbersByRoundedValue, difficulty: 3, rows: [{ target: 50000, exponent: 3 }, { target: 300000, exponent: 4 }, { target: 800000, exponent: 5 }] }
  - { name: chooseEstimate, difficulty: 3, count: 4, parameters: { ranges: { operator: ·, left: [2100, 8900], right: [3, 9], result: [6300, 80100] } } }
  - { name: chooseResultByEstimate, difficulty: 3, count: 4, parameters: { ranges: { operator: −, left: [51000, 94000], right: [11000, 39000], result: [21000, 60000] } } }
exercises:
  - id: genau-oder-gerundet
    difficulty: 1
    format: sorting
    prompt: Welche Zahlen darfst du runden? Welche müssen genau bleiben?
    groups: [{ category: runden geht, items: [Einwohner einer Stadt, Gäste im Stadion] }, { category: nur genau, items: [Telefonnummer, Postleitzahl, Hausnummer] }]
    help: [Setze vor jede Zahl das Wort „ungefähr“., 'Würde ein Anruf oder ein Brief dann noch ankommen?']
    solution: [Bei großen Anzahlen reicht oft eine **gerundete** Zahl., Nummern müssen **genau** stimmen. Sonst landest du woanders.]
    altRoute: { format: trueFalse, prompt: Mit einer gerundeten Telefonnummer erreichst du dieselbe Person., figure: (Telefon) @telephone, answer: false, help: [Beim Runden ändern sich Ziffern.], solution: [Mit anderen Ziffern wählst du eine **andere Nummer**.] }
  - id: ziffern-zum-aufrunden
    difficulty: 1
    format: tapImage
    prompt: Du rundest auf Zehner. Tippe alle Zahlen an, die aufgerundet werden.
    figure: { type: scene, backdrop: plain, rows: [[61, 68, 64], [65, 62, 67]] }
    answer: [68, 65, 67]
    help: [Alle Zahlen liegen zwischen 60 und 70., Ab der Mitte zwischen den Zehnern rundest du auf.]
    solution: [Ab 5 Einern wird aufgerundet., 'Aus **65, 67 und 68** wird 70.']
    altRoute: { format: singleChoice, prompt: 'Welcher Zehner liegt näher bei 68?', figure: { type: numberLine, min: 60, max: 70, tickStep: 1, labeledValues: [60, 68, 70] }, correct: 70, wrong: [60], help: [Zähle die Schritte in beide Richtungen.], solution: [Bis **70** sind es nur 2 Schritte.] }
  - id: zugspitze
    difficulty: 1
    format: singleChoice
    prompt: Die Zugspitze ist 2962 m hoch. Wie hoch ist sie auf Tausender gerundet?
    figure: (Berg) @snow-capped-mountain
    correct: rund 3000 m
    wrong: [rund 2000 m, rund 2900 m]
    help: [Suche die beiden Nachbartausender., 'Liegt 2962 vor oder hinter der Mitte 2500?']
    solution: [An der Hunderterstelle steht eine 9. Du rundest auf., Die Zugspitze ist **rund 3000 m** hoch.]
    altRoute: { format: trueFalse, prompt: 2962 ist größer als 2500., answer: true, help: [Vergleiche die Hunderter.], solution: [2962 **>** 2500] }
  - id: reicht-das-geld
    difficulty: 2
    format: trueFalse
    prompt: 1000 € reichen für Bett, Sofa und Stuhl zusammen.
    figure: { type: scene, backdrop: room, rows: [[389 € @bed, 479 € @couch-and-lamp, 95 € @chair]] }
    answer: true
    help: [Runde jeden Preis auf den nächsten Hunderter auf., 'Ist die genaue Summe größer oder kleiner als dein Überschlag?']
    solution: [400 € + 500 € + 100 € = 1000 €, Der Satz stimmt. Alle Preise wurden aufgerundet. Also kostet es **weniger** als 1000 €.]
    altRoute: { format: numberInput, prompt: Runde 389 € auf Hunderter., equation: _ €, answer: 400, help: [Die 8 an der Zehnerstelle entscheidet.], solution: [389 € sind rund **400 €**.] }
  - id: eine-zahl-dreimal-runden
    difficulty: 2
    format: matchPairs
    prompt: Runde immer die Zahl 27 463. Verbinde.
    figure: &fiveDigits { type: placeValueTable, display: digits, values: [2, 7, 4, 6, 3] }
    pairs: [[auf Zehner, 27460], [auf Hunderter, 27500], [auf Tausender, 27000]]
    help: [Rechts von der gerundeten Stelle stehen nur noch Nullen., Zähle die Nullen am Ende jeder Zahl.]
    solution: ['Auf Zehner wegen der 3: **27 460**', 'Auf Hunderter wegen der 6: **27 500**', 'Auf Tausender wegen der 4: **27 000**']
    altRoute: { format: numberInput, prompt: 'Du rundest auf Zehner. Welche Ziffer entscheidet?', figure: *fiveDigits, answer: 3, help: [Sie steht rechts neben den Zehnern.], solution: [Die **3** an der Einerstelle entscheidet.] }
  - id: entfernung-zum-mond
    difficulty: 2
    format: numberInput
    prompt: Der Mond ist im Mittel 384 400 km von der Erde entfernt. Runde auf Zehntausender.
    equation: _ km
    figure: (Mond) @full-moon
    answer: 380000
    help: [Die 8 steht an der Zehntausenderstelle., Schau auf die Ziffer direkt rechts von der 8.]
    solution: [An der Tausenderstelle steht eine 4. Du rundest ab., Es sind rund **380 000 km**.]
    altRoute: { format: numberInput, prompt: Runde zuerst 384 auf Zehner., answer: 380, help: [Die 4 am Ende entscheidet.], solution: [384 wird abgerundet auf **380**.] }
  - id: kleinste-zahl-zur-rundung
    difficulty: 3
    format: numberInput
    prompt: Zum Konzert kamen rund 8000 Menschen. Die Zahl ist auf Tausender gerundet. Wie viele waren es mindestens?
    figure: (Mikrofon) @microphone
    answer: 7500
    help: [Die gesuchte Zahl wurde aufgerundet., 'Ab welcher Zahl zwischen 7000 und 8000 rundest du auf?']
    solution: [7499 wird noch auf 7000 abgerundet., Ab **7500** wird auf 8000 aufgerundet.]
    altRoute: { format: numberInput, prompt: 'Du rundest auf Zehner. Welche ist die kleinste Zahl, aus der 80 wird?', figure: { type: numberLine, min: 70, max: 80, tickStep: 1, labeledValues: [70, 80] }, answer: 75, help: [Suche die Mitte am Zahlenstrahl.], solution: [Ab **75** rundest du auf.] }
  - id: groesste-zahl-zur-rundung
    difficulty: 3
    format: singleChoice
    prompt: Du rundest auf Hunderter. Welche ist die größte Zahl, aus der 2400 wird?
    correct: 2449
    wrong: [2450, 2499, 2404]
    help: [Runde jede der vier Zahlen zur Probe., Wähle von den passenden Zahlen die größte.]
    solution: [Aus 2450 und 2499 wird schon 2500., Die größte Zahl zum Abrunden ist **2449**.]
    altRoute: { format: numberInput, prompt: Runde 2450 auf Hunderter., answer: 2500, help: [An der Zehnerstelle steht eine 5.], solution: [Bei einer 5 rundest du auf. Du erhältst **2500**.] }
  - id: zweimal-gerundet
    difficulty: 3
    format: trueFalse
    prompt: Auf Tausender gerundet wird aus 3460 die Zahl 4000.
    figure: { type: text, isSpoken: true, text: 'Nils sagt: „Ich runde 3460 erst auf 3500 und dann weiter auf 4000.“' }
    answer: false
    help: [Gerundet wird immer die ursprüngliche Zahl., 'Welche Ziffer steht bei 3460 an der Hunderterstelle?']
    solution: [Nur die 4 an der Hunderterstelle entscheidet., Der Satz stimmt nicht. Aus 3460 wird **3000**.]
    altRoute: { format: singleChoice, prompt: 'Welcher Tausender liegt näher bei 3460?', figure: { type: numberLine, min: 3000, max: 4000, tickStep: 100, labeledValues: [3000, 3500, 4000] }, correct: 3000, wrong: [4000], help: ['Liegt 3460 links oder rechts von der Mitte?'], solution: [3460 liegt vor der Mitte und damit näher bei **3000**.] }
  - id: ueberschlag-zu-gross
    difficulty: 3
    format: singleChoice
    prompt: Zeynep überschlägt 4870 + 2910 mit 5000 + 3000. Was weiß sie über das genaue Ergebnis?
    correct: Es ist kleiner als 8000.
    wrong: [Es ist größer als 8000., Es ist genau 8000.]
    help: ['Hat Zeynep die Zahlen aufgerundet oder abgerundet?', Mit zwei größeren Zahlen wird auch die Summe größer.]
    solution: [Beide Zahlen wurden aufgerundet. Das genaue Ergebnis ist also **kleiner als 8000**., 4870 + 2910 = 7780]
    altRoute: { format: clozeSelect, prompt: Vergleiche mit kleinen Zahlen., text: 48 + 29 _ 50 + 30, gaps: [['<', '>']], help: [Vergleiche 48 mit 50 und 29 mit 30.], solution: [48 + 29 **<** 50 + 30] }
  - id: herzschlaege
    difficulty: 3
    format: singleChoice
    prompt: Lenas Herz schlägt 88-mal in der Minute. Wie oft schlägt es ungefähr in einer Stunde?
    figure: (Herz) @beating-heart
    correct: etwa 5400-mal
    wrong: [etwa 540-mal, etwa 9000-mal]
    help: [Runde 88 auf Zehner., Nimm das Ergebnis mal die Minuten einer Stunde.]
    solution: [90 · 60 = 5400, Ihr Herz schlägt **etwa 5400-mal**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Minuten hat eine Stunde?', answer: 60, help: [Eine halbe Stunde hat 30 Minuten.], solution: [1 h = **60 min**] }
