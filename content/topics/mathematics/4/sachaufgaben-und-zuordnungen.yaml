title: Sachaufgaben und Zuordnungen
order: 12
picture: light-bulb
competenceArea: Muster, Strukturen und funktionaler Zusammenhang
prerequisites: [mathematics-3-sachaufgaben-und-folgen, mathematics-4-grosse-zahlen-teilen]
generators:
  - name: completePriceTable
    difficulty: 1
    parameters: { givenCount: 1 }
    rows:
      - { singular: ein Trikot, plural: Trikots, unitPriceEuros: 20, askedCount: 9 }
      - { singular: ein Buch, plural: Bücher, unitPriceEuros: 12, askedCount: 5 }
      - { singular: eine Fahrkarte, plural: Fahrkarten, unitPriceEuros: 3, askedCount: 25 }
  - { name: completeRuleTable, difficulty: 1, rows: [{ operator: +, operand: 500, inputs: [200, 1500, 3100, 4800] }, { operator: ·, operand: 10, inputs: [7, 25, 130, 460] }, { operator: −, operand: 1000, inputs: [4000, 6500, 12000, 30000] }] }
  - { name: continueCounting, difficulty: 1, rows: [{ starts: [1000, 4000, 1000], step: 250 }, { starts: [8600, 9600, 1000], step: -200 }, { starts: [1500, 3500, 1000], step: 500 }] }
  - name: solveNumberRiddle
    difficulty: 1
    rows:
      - { number: 400, operations: [[·, 2], [+, 100]] }
      - { number: 3000, operations: [[+, 2000], [−, 500]] }
      - { number: 600, operations: [[':', 3], [+, 50]] }

  - name: completePriceTable
    difficulty: 2
    rows:
      - { singular: ein Stuhl, plural: Stühle, unitPriceEuros: 40, givenCount: 3, askedCount: 8 }
      - { singular: ein Helm, plural: Helme, unitPriceEuros: 25, givenCount: 4, askedCount: 7 }
      - { singular: eine Theaterkarte, plural: Theaterkarten, unitPriceEuros: 9, givenCount: 5, askedCount: 24 }
  - { name: completeRuleTable, difficulty: 2, rows: [{ operator: ·, operand: 30, inputs: [4, 7, 20, 50] }, { operator: ':', operand: 8, inputs: [56, 240, 4000, 7200] }, { operator: −, operand: 250, inputs: [1000, 1750, 3100, 5000] }] }
  - { name: continueEquationSeries, difficulty: 2, count: 3, parameters: { leftStep: 50, rightStep: 0, ranges: { operator: ·, left: [150, 450, 100], right: [4, 8], result: [600, 3600] } } }
  - name: solveNumberRiddle
    difficulty: 2
    rows:
      - { number: 700, operations: [[·, 6], [+, 800]] }
      - { number: 4500, operations: [[':', 9], [−, 120]] }
      - { number: 650, operations: [[+, 150], [·, 4]] }

  - name: completePriceTable
    difficulty: 3
    rows:
      - { singular: eine Turnmatte, plural: Turnmatten, unitPriceEuros: 135, givenCount: 4, askedCount: 7 }
      - { singular: ein Mikroskop, plural: Mikroskope, unitPriceEuros: 86, givenCount: 6, askedCount: 15 }
      - { singular: ein Fahrrad, plural: Fahrräder, unitPriceEuros: 340, givenCount: 8, askedCount: 3 }
  - { name: continueSequence, difficulty: 3, rows: [{ start: 1200, steps: [750, -300] }, { start: 9000, steps: [-125, -1000] }] }
  - { name: chooseSequenceRule, difficulty: 3, rows: [{ start: 2985, steps: [35, -18] }, { start: 5012, steps: [-24, 60] }] }
  - name: solveNumberRiddle
    difficulty: 3
    rows:
      - { number: 1250, operations: [[·, 8], [−, 3600]] }
      - { number: 52000, operations: [[−, 17000], [':', 7]] }
      - { number: 3600, operations: [[':', 4], [·, 30]] }
exercises:
  - id: rezept-verdoppeln
    difficulty: 1
    format: clozeSelect
    prompt: Das Rezept reicht für 4 Personen. Du kochst für 8 Personen.
    figure: { type: table, rows: [[Zutat, Menge], [Mehl, 250 g], [Eier, 3]] }
    text: Du brauchst _ g Mehl und _ Eier.
    gaps: [[500, 254, 1000], [6, 7, 12]]
    help: ['Wie oft passen 4 Personen in 8 Personen?', Von jeder Zutat brauchst du das Doppelte.]
    solution: [2 · 250 g = **500 g**, 2 · 3 = **6**]
    altRoute: { format: singleChoice, prompt: 'Statt 4 Personen essen 8. Wie viel musst du kochen?', correct: doppelt so viel, wrong: [halb so viel], help: [Es sind mehr Personen.], solution: [2 · 4 = 8. Du kochst **doppelt so viel**.] }
  - id: zug-in-drei-stunden
    difficulty: 1
    format: numberInput
    prompt: Ein Zug fährt in jeder Stunde 150 km. Wie weit kommt er in 3 Stunden?
    equation: _ km
    figure: { type: table, rows: [[Zeit, Strecke], [1 h, 150 km], [2 h, ''], [3 h, '?']] }
    answer: 450
    help: [Fülle zuerst die leere Zeile., Mit jeder Stunde kommen 150 km dazu.]
    solution: [In dreimal so viel Zeit fährt der Zug dreimal so weit., 3 · 150 km = **450 km**]
    altRoute: { format: numberInput, prompt: 'Der Zug schafft 150 km in einer Stunde. Wie weit kommt er in 2 Stunden?', equation: _ km, answer: 300, help: [Verdopple 150.], solution: [2 · 150 km = **300 km**] }
  - id: rechnung-zur-geschichte
    difficulty: 1
    format: singleChoice
    prompt: Mit welcher Rechnung findest du die Zahl der Kartons?
    figure: { type: text, picture: egg, isSpoken: true, text: Ein Hof verpackt 1800 Eier. In jeden Karton kommen 6 Eier. }
    correct: '1800 : 6'
    wrong: [1800 · 6, 1800 − 6]
    help: ['Gibt es am Ende mehr Kartons oder mehr Eier?', Die Eier werden in gleich große Gruppen aufgeteilt.]
    solution: [Aufteilen heißt teilen., '**1800 : 6** = 300']
    altRoute: { format: numberInput, prompt: 'Wie viele Kartons zu 6 Eiern füllst du mit 18 Eiern?', figure: { type: dotArray, rowCount: 3, columnCount: 6 }, answer: 3, help: [Jede Reihe füllt einen Karton.], solution: ['18 : 6 = **3**'] }
  - id: fehlende-angabe
    difficulty: 1
    format: singleChoice
    prompt: Was musst du noch wissen, um den Preis für jedes Kind auszurechnen?
    figure: { type: text, picture: bus, isSpoken: true, text: Der Bus für den Ausflug kostet 300 €. Alle Kinder zahlen gleich viel. }
    correct: die Zahl der Kinder
    wrong: [die Dauer der Fahrt, die Zahl der Sitze]
    help: [Die 300 € werden gerecht verteilt., 'Durch welche Zahl müsstest du teilen?']
    solution: [Du teilst 300 € durch **die Zahl der Kinder**., 'Bei 25 Kindern wären es 300 € : 25 = 12 €.']
    altRoute: { format: trueFalse, prompt: 'Wenn mehr Kinder die 300 € teilen, zahlt jedes weniger.', answer: true, help: [Probiere es mit 10 und mit 30 Kindern.], solution: [Jedes zahlt dann **weniger**.] }
  - id: schritte-beim-sachrechnen
    difficulty: 1
    format: dragOrder
    prompt: Du löst eine Sachaufgabe. Ordne die Schritte. Womit beginnst du?
    order: [Text und Frage lesen, Rechnung aufschreiben, Ergebnis ausrechnen, Antwortsatz schreiben]
    help: ['Woher bekommst du die Zahlen für die Rechnung?', In der Antwort steht schon das Ergebnis.]
    solution: [Du **liest** und schreibst eine passende **Rechnung** auf., Dann **rechnest** du und **antwortest** in einem Satz.]
    altRoute: { format: trueFalse, prompt: 'Bevor du rechnest, musst du die Frage kennen.', answer: true, help: [Zu denselben Zahlen passen viele Rechnungen.], solution: ['Erst die **Frage** zeigt, was du rechnen musst.'] }
  - id: kaese-nach-gewicht
    difficulty: 1
    format: matchPairs
    prompt: 100 g Käse kosten 2 €. Verbinde jedes Gewicht mit seinem Preis.
    figure: (Käse) @cheese-wedge
    pairs: [[50 g, 1 €], [200 g, 4 €], [500 g, 10 €], [1 kg, 20 €]]
    help: [Halb so viel Käse kostet halb so viel., 'Wie oft stecken 100 g in den anderen Gewichten?']
    solution: [50 g kosten **1 €** und 200 g kosten **4 €**., 500 g kosten **10 €** und 1 kg kostet **20 €**.]
    altRoute: { format: numberInput, prompt: '100 g kosten 2 €. Was kosten 200 g?', equation: _ €, answer: 4, help: [Das ist zweimal so viel Käse.], solution: [2 · 2 € = **4 €**] }
  - id: taschengeld-im-jahr
    difficulty: 1
    format: numberInput
    prompt: Linh spart jeden Monat 15 €. Wie viel ist das nach einem Jahr?
    equation: _ €
    figure: { type: money, cents: [1000, 500] }
    answer: 180
    help: ['Wie viele Monate hat ein Jahr?', Rechne erst für 10 Monate und dann für den Rest.]
    solution: [Ein Jahr hat 12 Monate., 12 · 15 € = **180 €**]
    altRoute: { format: numberInput, prompt: 'Linh spart jeden Monat 15 €. Wie viel ist das nach 10 Monaten?', equation: _ €, answer: 150, help: [Nimm 15 mal 10.], solution: [10 · 15 € = **150 €**] }
  - id: doppelt-so-alt
    difficulty: 1
    format: trueFalse
    prompt: Mit 10 Jahren ist Sami 1,40 m groß. Also ist er mit 20 Jahren 2,80 m groß.
    figure: (Sami) @boy-medium-dark
    answer: false
    help: [Eine Zimmertür ist etwa 2 m hoch., 'Wachsen Menschen jedes Jahr gleich viel?']
    solution: [Menschen wachsen nicht gleichmäßig und hören irgendwann damit auf., Der Satz stimmt nicht. Doppelt so alt heißt **nicht doppelt so groß**.]
    altRoute: { format: trueFalse, prompt: Die meisten Erwachsenen passen aufrecht durch eine 2 m hohe Tür., figure: (Tür) @door, answer: true, help: [Denke an die Erwachsenen in deiner Schule.], solution: [Die meisten sind **kleiner als 2 m**.] }
  - id: boot-mit-grundpreis
    difficulty: 2
    format: numberInput
    prompt: Wie viel kostet das Boot für 4 Stunden?
    equation: _ €
    figure: { type: text, picture: canoe, isSpoken: true, text: Am Bootsverleih zahlst du einmal 5 € Grundpreis. Dazu kommen 8 € für jede Stunde. }
    answer: 37
    help: [Nur ein Teil des Preises hängt von der Zeit ab., Berechne die Stunden und addiere einmal den Grundpreis.]
    solution: [4 · 8 € = 32 €, 32 € + 5 € = **37 €**]
    altRoute: { format: numberInput, prompt: 'Was kosten 4 Stunden zu je 8 € ohne Grundpreis?', equation: _ €, answer: 32, help: [Verdopple 8 zweimal.], solution: [4 · 8 € = **32 €**] }
  - id: angebote-vergleichen
    difficulty: 2
    format: singleChoice
    prompt: In welcher Packung ist ein einzelner Stift am günstigsten?
    figure: { type: table, rows: [[Packung, Stifte, Preis], [klein, 4, '2,00 €'], [mittel, 6, '2,40 €'], [groß, 10, '4,50 €']] }
    correct: in der mittleren
    wrong: [in der kleinen, in der großen]
    help: [Schreibe alle Preise in Cent., Teile jeden Preis durch die Zahl der Stifte.]
    solution: ['Klein: 200 ct : 4 = 50 ct', 'Groß: 450 ct : 10 = 45 ct', '**Mittel**: 240 ct : 6 = 40 ct']
    altRoute: { format: numberInput, prompt: '4 Stifte kosten 200 ct. Was kostet einer?', equation: _ ct, answer: 50, help: [Halbiere zweimal.], solution: ['200 ct : 4 = **50 ct**'] }
  - id: wasser-beim-duschen
    difficulty: 2
    format: numberInput
    prompt: Wie viel Wasser spart Kira, wenn sie duscht, statt zu baden?
    equation: _ l
    figure: { type: text, picture: shower, isSpoken: true, text: Für ein Bad braucht Kira 140 l Wasser. Beim Duschen laufen in jeder Minute 12 l. Sie duscht 5 Minuten. }
    answer: 80
    help: [Berechne zuerst das Wasser für die ganze Dusche., Gesucht ist der Unterschied zum Bad.]
    solution: [5 · 12 l = 60 l, 140 l − 60 l = **80 l**]
    altRoute: { format: numberInput, prompt: 'In jeder Minute laufen 12 l. Wie viel ist das in 5 Minuten?', equation: _ l, answer: 60, help: [Rechne 5 · 10 und 5 · 2.], solution: [5 · 12 l = **60 l**] }
  - id: kerze-brennt-ab
    difficulty: 2
    format: numberInput
    prompt: Eine Kerze brennt gleichmäßig ab. Wie viele Stunden brennt sie insgesamt?
    equation: _ h
    figure: &candle { type: table, rows: [[Zeit, Höhe], [am Anfang, 24 cm], [nach 1 h, 21 cm], [nach 2 h, 18 cm]] }
    answer: 8
    help: ['Um wie viel wird die Kerze in jeder Stunde kürzer?', 'Wie oft passt dieses Stück in 24 cm?']
    solution: [In jeder Stunde verschwinden 3 cm., '24 : 3 = **8**']
    altRoute: { format: numberInput, prompt: 'Wie hoch ist die Kerze nach 3 Stunden?', equation: _ cm, figure: *candle, answer: 15, help: [Setze die rechte Spalte fort.], solution: [18 cm − 3 cm = **15 cm**] }
  - id: je-mehr-desto
    difficulty: 2
    format: sorting
    prompt: Zum Fest kommen mehr Kinder als geplant. Es bleibt bei einer Torte. Was wird größer, was wird kleiner?
    figure: (Torte) @birthday-cake
    groups: [{ category: wird größer, items: [Zahl der Teller, Zahl der Stühle] }, { category: wird kleiner, items: [jedes Tortenstück, freier Platz im Raum] }]
    help: ['Was braucht jedes Kind für sich?', 'Was müssen sich alle teilen?']
    solution: [Mehr Kinder brauchen **mehr** Teller und Stühle., Von der Torte und vom Platz bleibt für jedes **weniger**.]
    altRoute: { format: singleChoice, prompt: 'Wann ist dein Stück von der Torte größer?', correct: bei 4 Kindern, wrong: [bei 8 Kindern], help: [Vergleiche ein Viertel mit einem Achtel.], solution: ['**Bei 4 Kindern** bekommt jedes mehr.'] }
  - id: hoelzchen-quadrate
    difficulty: 2
    format: numberInput
    prompt: Für diese 3 Quadrate brauchst du 10 Hölzchen. Wie viele brauchst du für eine Reihe aus 6 Quadraten?
    figure: &sticks { type: drawing, label: Drei Quadrate aus Hölzchen in einer Reihe mit gemeinsamen Seiten, width: 300, height: 100, svg: '<path d="M52 15h56M122 15h56M192 15h56M52 85h56M122 85h56M192 85h56M45 22v56M115 22v56M185 22v56M255 22v56" stroke="#B9803F" stroke-width="6" stroke-linecap="round"/>' }
    answer: 19
    help: [Zwei Nachbarn teilen sich immer ein Hölzchen., 'Wie viele Hölzchen kommen für jedes neue Quadrat dazu?']
    solution: [Jedes weitere Quadrat braucht 3 Hölzchen., 10 + 3 + 3 + 3 = **19**]
    altRoute: { format: numberInput, prompt: 'Du legst rechts ein Quadrat an. Wie viele neue Hölzchen brauchst du?', figure: *sticks, answer: 3, help: [Seine linke Seite liegt schon da.], solution: [4 − 1 = **3**] }
  - id: dreifache-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: Finde die Regel. Tippe die nächsten zwei Zahlen an.
    figure: { type: scene, backdrop: plain, rows: [[10, 30, 90, 270]] }
    pads: [450, 540, 810, 1620, 2430]
    answer: [810, 2430]
    help: [Mit immer demselben Plus-Sprung klappt es hier nicht., 'Wie oft passt jede Zahl in die nächste?']
    solution: [Die Regel heißt „immer mal 3“., 270 · 3 = **810**, 810 · 3 = **2430**]
    altRoute: { format: numberInput, prompt: 'Wie kommst du von 30 zu 90?', equation: 30 · _ = 90, answer: 3, help: [Zähle in Dreißigerschritten.], solution: [30 · **3** = 90] }
  - id: tausend-tage
    difficulty: 2
    format: trueFalse
    prompt: Ein 10 Jahre altes Kind lebt schon länger als 3000 Tage.
    figure: (Torte) @birthday-cake
    answer: true
    help: [Ein Jahr hat mindestens 365 Tage., Nimm diese Zahl mal 10 und vergleiche.]
    solution: [10 · 365 = 3650, Der Satz stimmt. Es sind sogar **mehr als 3600 Tage**.]
    altRoute: { format: numberInput, prompt: Rechne zuerst mit nur 300 Tagen im Jahr., equation: 10 · 300 = _, answer: 3000, help: [Aus Hundertern werden Tausender.], solution: [10 · 300 = **3000**] }
  - id: futtervorrat
    difficulty: 3
    format: numberInput
    prompt: Für 4 Ponys reicht das Heu 30 Tage lang. Jedes Pony frisst gleich viel. Wie viele Tage reicht es für 8 Ponys?
    figure: (Pony) @horse
    answer: 15
    help: ['Reicht das Heu für mehr Ponys länger oder kürzer?', Doppelt so viele Ponys fressen jeden Tag doppelt so viel.]
    solution: [Für doppelt so viele Ponys reicht das Heu halb so lange., '30 : 2 = **15**']
    altRoute: { format: singleChoice, prompt: 'Es kommen mehr Ponys in den Stall. Wann ist das Heu aufgebraucht?', correct: früher, wrong: [später], help: [Jedes neue Pony frisst mit.], solution: [Das Heu ist **früher** aufgebraucht.] }
  - id: jahreskarte
    difficulty: 3
    format: numberInput
    prompt: Ab wie vielen Besuchen im Jahr ist die Jahreskarte günstiger als Tageskarten?
    figure: { type: table, rows: [[Zoo, Preis], [Tageskarte, 9 €], [Jahreskarte, 50 €]] }
    answer: 6
    help: [Lege eine Tabelle für mehrere Besuche an., 'Wann kosten die Tageskarten zum ersten Mal mehr als 50 €?']
    solution: [5 · 9 € = 45 €, 6 · 9 € = 54 €, Ab **6** Besuchen ist die Jahreskarte günstiger.]
    altRoute: { format: trueFalse, prompt: 5 Tageskarten zu 9 € kosten mehr als 50 €., answer: false, help: [Rechne 5 · 9.], solution: [Sie kosten erst **45 €**.] }
  - id: entgegenfahren
    difficulty: 3
    format: numberInput
    prompt: Nach wie vielen Stunden treffen sich die beiden?
    equation: _ h
    figure: { type: text, picture: bicycle, isSpoken: true, text: Ole und seine Tante wohnen 60 km voneinander entfernt. Sie radeln gleichzeitig los und fahren aufeinander zu. In jeder Stunde schafft Ole 12 km und seine Tante 18 km. }
    answer: 2
    help: [Zeichne die Strecke und beide Radler nach einer Stunde., Der Abstand schrumpft von beiden Seiten zugleich.]
    solution: ['In jeder Stunde: 12 km + 18 km = 30 km', '60 : 30 = **2**']
    altRoute: { format: numberInput, prompt: 'Wie viel schaffen beide zusammen in einer Stunde?', equation: 12 km + 18 km = _ km, answer: 30, help: [Addiere erst die Einer.], solution: [12 km + 18 km = **30 km**] }
  - id: rezept-fuer-sechs
    difficulty: 3
    format: numberInput
    prompt: Für 4 Personen brauchst du 500 g Nudeln. Wie viel brauchst du für 6 Personen?
    equation: _ g
    figure: (Nudeln) @spaghetti
    answer: 750
    help: [Rechne zuerst die Menge für 2 Personen aus., Setze 6 Personen aus 4 und 2 Personen zusammen.]
    solution: ['500 g : 2 = 250 g', 500 g + 250 g = **750 g**]
    altRoute: { format: numberInput, prompt: '4 Personen brauchen 500 g. Wie viel brauchen 2 Personen?', equation: _ g, answer: 250, help: [Das sind halb so viele Personen.], solution: ['500 g : 2 = **250 g**'] }
  - id: alter-raten
    difficulty: 3
    format: numberInput
    prompt: Opa ist siebenmal so alt wie Juna. Zusammen sind sie 72 Jahre alt. Wie alt ist Juna?
    figure: { type: scene, backdrop: room, rows: [[Opa @old-man-medium, Juna @girl-medium]] }
    answer: 9
    help: [{ text: Das gelbe Kästchen ist das Alter von Juna. Die blauen gehören zu Opa., figure: &ages { type: grid, label: Streifen für das Alter, rows: [ybbbbbbb] } }, Verteile die 72 Jahre gleichmäßig auf alle Kästchen.]
    solution: [Zusammen sind es 8 gleiche Teile., '72 : 8 = **9**', 'Die Probe: 9 + 63 = 72']
    altRoute: { format: numberInput, prompt: 'Junas Alter ist ein Kästchen lang, Opas Alter sieben. Wie viele Kästchen sind es zusammen?', figure: *ages, answer: 8, help: [Zähle beide Farben.], solution: [1 + 7 = **8**] }
  - id: zwei-einkaeufe
    difficulty: 3
    format: numberInput
    prompt: Zwei Familien kaufen Karten für denselben Zirkus. Was kostet eine Kinderkarte?
    equation: _ €
    figure: &tickets { type: table, rows: [[Erwachsene, Kinder, Preis], [2, 1, 47 €], [2, 3, 69 €]] }
    answer: 11
    help: ['Worin unterscheiden sich die beiden Zeilen?', Der Unterschied im Preis gehört zu den zusätzlichen Kindern.]
    solution: ['2 Kinder mehr kosten 69 € − 47 € = 22 €.', '22 € : 2 = **11 €**']
    altRoute: { format: numberInput, prompt: 'Wie viel zahlt die zweite Familie mehr?', equation: _ €, figure: *tickets, answer: 22, help: [Ergänze von 47 bis 69.], solution: [69 € − 47 € = **22 €**] }
  - id: seerosen
    difficulty: 3
    format: singleChoice
    prompt: Die Seerosen auf einem Teich verdoppeln jede Woche ihre Fläche. Nach 8 Wochen ist der Teich ganz bedeckt. Wann war er halb bedeckt?
    figure: (Seerose) @lotus
    correct: nach 7 Wochen
    wrong: [nach 4 Wochen, nach 6 Wochen]
    help: [Denke vom Ende her rückwärts., 'Wie oft musst du eine Hälfte verdoppeln, bis sie ein Ganzes ist?']
    solution: [Vom halben zum ganzen Teich ist es nur eine Verdopplung., Halb bedeckt war er also **nach 7 Wochen**.]
    altRoute: { format: singleChoice, prompt: 'Die gefärbte Fläche verdoppelt sich. Wie viel ist dann gefärbt?', figure: { type: fraction, shape: circle, partCount: 2, filledCount: 1 }, correct: alles, wrong: [drei Viertel], help: [Es kommt noch einmal genauso viel dazu.], solution: [Zwei Hälften sind **das Ganze**.] }
  - id: fehler-in-der-preistabelle
    difficulty: 3
    format: singleChoice
    prompt: Jedes Kilogramm Äpfel soll gleich viel kosten. Bei welchem Gewicht stimmt der Preis nicht?
    figure: { type: table, rows: [[Gewicht, Preis], [2 kg, 5 €], [4 kg, 10 €], [6 kg, 16 €], [10 kg, 25 €]] }
    correct: 6 kg
    wrong: [4 kg, 10 kg]
    help: [Packe die Äpfel in Gedanken in Tüten zu 2 kg., Jede Tüte kostet 5 €. Prüfe damit jede Zeile.]
    solution: [6 kg sind dreimal 2 kg., 'Bei **6 kg** müsste 3 · 5 € = 15 € stehen.']
    altRoute: { format: numberInput, prompt: 'Wie viele Tüten zu 2 kg sind 6 kg?', answer: 3, help: [Zähle in Zweierschritten.], solution: ['6 : 2 = **3**'] }
  - id: zwei-sparer
    difficulty: 3
    format: clozeSelect
    prompt: Wann haben beide gleich viel Geld?
    figure: { type: text, picture: purse, isSpoken: true, text: Mila hat 40 € und spart jeden Monat 5 € dazu. Ravi hat 10 € und spart jeden Monat 10 € dazu. }
    text: Nach _ Monaten hat jedes Kind _.
    gaps: [[6, 3, 4], [70 €, 55 €, 60 €]]
    help: ['Wie groß ist der Vorsprung von Mila am Anfang?', 'Wie viel holt Ravi in jedem Monat auf?']
    solution: ['Ravi holt von 30 € Vorsprung jeden Monat 5 € auf.', '30 : 5 = **6**', 40 € + 6 · 5 € = **70 €**]
    altRoute: { format: numberInput, prompt: 'Nach einem Monat hat Mila 45 € und Ravi 20 €. Wie groß ist der Vorsprung noch?', equation: _ €, answer: 25, help: [Ergänze von 20 bis 45.], solution: [45 € − 20 € = **25 €**] }
  - id: maschine-mit-zwei-schritten
    difficulty: 3
    format: singleChoice
    prompt: Welche Regel passt zu allen Zeilen?
    figure: { type: table, rows: [[hinein, heraus], [10, 40], [20, 70], [50, 160]] }
    correct: mal 3, dann plus 10
    wrong: ['mal 2, dann plus 20', 'mal 5, dann minus 10']
    help: [Zur ersten Zeile passen alle drei Regeln., Probiere jede Regel auch mit der 20 aus.]
    solution: [20 · 3 + 10 = 70, 50 · 3 + 10 = 160, 'Die Regel heißt **mal 3, dann plus 10**.']
    altRoute: { format: numberInput, prompt: 'Nimm 20 mal 3 und addiere 10. Was kommt heraus?', answer: 70, help: [Rechne zuerst die Malaufgabe.], solution: [60 + 10 = **70**] }
