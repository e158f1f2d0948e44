title: Liter und Alltagsbrüche
order: 7
picture: glass-of-milk
competenceArea: Größen und Messen
prerequisites: [mathematics-4-groessen-umrechnen]
generators:
  - name: nameFraction
    difficulty: 1
    rows:
      - { shape: circle, partCount: 4, filledCount: 1 }
      - { shape: circle, partCount: 4, filledCount: 3 }
      - { shape: circle, partCount: 8, filledCount: 1 }
      - { shape: bar, partCount: 3, filledCount: 1 }
  - { name: readMeasuringJug, difficulty: 1, count: 4, parameters: { capacityMl: 1000, tickStepMl: 100, labelStepMl: 200 } }
  - { name: convertToSmallUnit, difficulty: 1, count: 3, parameters: { unit: l, amounts: [2000, 9000, 1000], notation: mixed } }
  - { name: calculateFractionOfAmount, difficulty: 1, count: 3, parameters: { fraction: half, amounts: [200, 800, 200], unit: ml } }
  - { name: matchMeasures, difficulty: 1, count: 1, parameters: { unit: l, amounts: [250, 750, 250], notation: fraction } }

  - { name: readMeasuringJug, difficulty: 2, count: 3, parameters: { capacityMl: 1000, tickStepMl: 50, labelStepMl: 250 } }
  - { name: nameFraction, difficulty: 2, rows: [{ shape: bar, partCount: 8, filledCount: 3 }, { shape: circle, partCount: 3, filledCount: 2 }] }
  - name: convertToSmallUnit
    difficulty: 2
    parameters: { notation: fraction }
    rows: [{ unit: l, amounts: [750, 750] }, { unit: kg, amounts: [250, 250] }, { unit: m, amounts: [50, 50] }, { unit: h, amounts: [45, 45] }]
  - { name: calculateFractionOfAmount, difficulty: 2, parameters: { fraction: quarter }, rows: [{ amounts: [24, 36, 4], unit: € }, { amounts: [200, 360, 40], unit: g }, { amounts: [600, 800, 200], unit: ml }] }
  - { name: completeWholeUnit, difficulty: 2, count: 3, parameters: { unit: l, amounts: [120, 880, 10], notation: small } }

  - { name: calculateFractionOfAmount, difficulty: 3, parameters: { fraction: threeQuarters }, rows: [{ amounts: [48, 96, 4], unit: € }, { amounts: [200, 360, 40], unit: g }, { amounts: [1200, 3600, 400], unit: m }] }
  - { name: orderMeasures, difficulty: 3, count: 3, parameters: { unit: l, amounts: [250, 2750, 500], notation: fraction } }
  - { name: compareMeasures, difficulty: 3, parameters: { notation: fraction }, rows: [{ unit: l, amounts: [1250, 1750, 250] }, { unit: kg, amounts: [2250, 2750, 250] }, { unit: h, amounts: [75, 105, 15] }] }
  - { name: convertToSmallUnit, difficulty: 3, parameters: { unit: l, notation: shortDecimal }, rows: [{ amounts: [330, 330] }, { amounts: [200, 400, 100] }, { amounts: [1500, 1500] }] }
  - { name: convertToDecimal, difficulty: 3, count: 2, parameters: { unit: l, amounts: [25, 875, 50], notation: small } }
exercises:
  - id: gefaesse-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Wie viel Wasser passt ungefähr hinein? Verbinde.
    pairs: [[Teelöffel @spoon, 5 ml], [Glas @glass-of-milk, 200 ml], [Eimer @bucket, 10 l], [Badewanne @bathtub, 150 l]]
    help: [Eine große Milchpackung enthält einen Liter., Für kleine Mengen nimmst du Milliliter. 1000 davon sind ein Liter.]
    solution: [Ein Teelöffel fasst etwa **5 ml** und ein Glas **200 ml**., Ein Eimer fasst etwa **10 l** und eine Badewanne **150 l**.]
    altRoute: { format: singleChoice, prompt: 'Was ist mehr?', correct: 10 l, wrong: [200 ml], help: [Schon ein Liter hat 1000 ml.], solution: ['**10 l** = 10 000 ml'] }
  - id: haelfte-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Bei welchem Kreis ist genau die Hälfte gefärbt?
    correct: { label: 2 von 4 Teilen, figure: &twoQuarters { type: fraction, shape: circle, partCount: 4, filledCount: 2 } }
    wrong:
      - { label: 2 von 3 Teilen, figure: { type: fraction, shape: circle, partCount: 3, filledCount: 2 } }
      - { label: 2 von 8 Teilen, figure: { type: fraction, shape: circle, partCount: 8, filledCount: 2 } }
    help: [Zwei Hälften sind immer gleich groß., Vergleiche bei jedem Kreis die gefärbten mit den weißen Teilen.]
    solution: [Bei **2 von 4 Teilen** bleiben genauso viele Teile weiß., Zwei Viertel sind ein Halbes.]
    altRoute: { format: numberInput, prompt: 'Wie viele Teile sind weiß?', figure: *twoQuarters, answer: 2, help: [Zähle nur die Teile ohne Farbe.], solution: [4 − 2 = **2**] }
  - id: brueche-lesen
    difficulty: 1
    format: matchPairs
    prompt: Wie liest du diese Angaben? Verbinde.
    isReadingTask: true
    pairs: [[½ l, ein halber Liter], [¼ l, ein Viertelliter], [¾ l, drei Viertelliter]]
    help: ['Die untere Zahl sagt, in wie viele Teile der Liter geteilt wird.', 'Die obere Zahl sagt, wie viele Teile du nimmst.']
    solution: [Einer von 2 Teilen ist **ein halber Liter**., Einer von 4 Teilen ist **ein Viertelliter**. Drei davon sind **drei Viertelliter**.]
    altRoute: { format: singleChoice, prompt: 'Wie heißt einer von 4 gleichen Teilen?', figure: { type: fraction, shape: bar, partCount: 4, filledCount: 1 }, correct: ein Viertel, wrong: [ein Halbes], help: [Im Namen steckt die Zahl der Teile.], solution: [Er heißt **ein Viertel**.] }
  - id: zwei-halbe-liter
    difficulty: 1
    format: trueFalse
    prompt: Zwei Flaschen mit je 500 ml ergeben zusammen genau einen Liter.
    figure: { type: scene, backdrop: shelf, rows: [[500 ml @glass-bottle, 500 ml @glass-bottle]] }
    answer: true
    help: [Addiere den Inhalt beider Flaschen., 'Wie viele Milliliter hat ein ganzer Liter?']
    solution: [500 ml + 500 ml = 1000 ml = 1 l, Der Satz stimmt. Jede Flasche enthält **einen halben Liter**.]
    altRoute: { format: numberInput, prompt: 'Hier ist genau ein Liter eingefüllt. Wie viele Milliliter sind das?', figure: { type: measuringJug, capacityMl: 1000, tickStepMl: 250, labelStepMl: 500, filledMl: 1000 }, answer: 1000, help: [Lies die oberste Zahl ab.], solution: [1 l = **1000 ml**] }
  - id: mehr-als-ein-liter
    difficulty: 1
    format: sorting
    prompt: Passt weniger oder mehr als ein Liter hinein? Sortiere.
    groups: [{ category: weniger, items: [Tasse @hot-beverage, Löffel @spoon, Babyflasche @baby-bottle] }, { category: mehr, items: [Putzeimer @bucket, Badewanne @bathtub] }]
    help: [Gieße in Gedanken eine große Packung Saft hinein., 'Läuft das Gefäß über oder bleibt noch Platz?']
    solution: ['Tasse, Löffel und Babyflasche laufen über. Sie fassen **weniger**.', In Eimer und Wanne bleibt viel Platz. Sie fassen **mehr**.]
    altRoute: { format: trueFalse, prompt: Eine Tasse mit 200 ml fasst weniger als einen Liter., answer: true, help: [Vergleiche mit 1000 ml.], solution: [200 ml **<** 1000 ml] }
  - id: glaeser-fuellen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Gläser zu 200 ml kannst du mit 1 l Milch füllen?
    figure: 200 ml @glass-of-milk
    answer: 5
    help: [Schreibe den Liter in Millilitern., Zähle Glas für Glas in Schritten von 200 ml.]
    solution: [1 l = 1000 ml, '**5** · 200 ml = 1000 ml']
    altRoute: { format: numberInput, prompt: 'Wie viel Milch ist in 3 Gläsern zu 200 ml?', equation: _ ml, answer: 600, help: [Denke an 3 · 2.], solution: [3 · 200 ml = **600 ml**] }
  - id: pfannkuchen-milch
    difficulty: 2
    format: numberInput
    prompt: Für Pfannkuchen brauchst du ½ l Milch. Wie viel musst du noch in den Messbecher gießen?
    equation: _ ml
    figure: &milkJug { type: measuringJug, capacityMl: 1000, tickStepMl: 100, labelStepMl: 200, filledMl: 300 }
    answer: 200
    help: ['Lies ab, wie viel schon im Becher ist.', Ergänze bis zur Hälfte von 1000 ml.]
    solution: [½ l = 500 ml, 300 ml + **200 ml** = 500 ml]
    altRoute: { format: numberInput, prompt: 'Wie viel ist schon im Messbecher?', equation: _ ml, figure: *milkJug, answer: 300, help: [Jeder Strich steht für 100 ml mehr.], solution: [Es sind **300 ml**.] }
  - id: viertel-oder-achtel
    difficulty: 2
    format: trueFalse
    prompt: Ein Achtel einer Pizza ist größer als ein Viertel derselben Pizza.
    figure: (Pizza) @pizza
    answer: false
    help: [Einmal teilen 8 Kinder die Pizza und einmal 4 Kinder., { text: 'Hier ist ein Viertel gefärbt. Wie viele Achtel stecken darin?', figure: &twoEighths { type: fraction, shape: circle, partCount: 8, filledCount: 2 } }]
    solution: ['Je mehr Stücke du schneidest, desto kleiner wird jedes.', Der Satz stimmt nicht. Ein Achtel ist nur **halb so groß** wie ein Viertel.]
    altRoute: { format: numberInput, prompt: 'Ein Viertel ist gefärbt. Aus wie vielen Achteln besteht es?', figure: *twoEighths, answer: 2, help: [Jedes kleine Stück ist ein Achtel.], solution: [Ein Viertel sind **2** Achtel.] }
  - id: schorle-mischen
    difficulty: 2
    format: singleChoice
    prompt: Du mischst ½ l Wasser mit ¼ l Apfelsaft. Wie viel Schorle erhältst du?
    figure: (Becher) @cup-with-straw
    correct: ¾ l
    wrong: [1 l, 1¼ l]
    help: ['Wie viele Viertel stecken in einem halben Liter?', Zähle das Viertel Saft dazu.]
    solution: [500 ml + 250 ml = 750 ml, 750 ml = **¾ l**]
    altRoute: { format: numberInput, prompt: 'Die Hälfte ist gefärbt. Wie viele Viertel sind das?', figure: *twoQuarters, answer: 2, help: [Jedes Stück ist ein Viertel.], solution: [Ein Halbes sind **2** Viertel.] }
  - id: aquarium-fuellen
    difficulty: 2
    format: numberInput
    prompt: In ein Aquarium passen 120 l. Es ist halb voll. Wie viele Eimer zu 10 l fehlen noch?
    figure: (Fisch) @tropical-fish
    answer: 6
    help: [Bestimme zuerst die fehlenden Liter., Teile diese Menge auf die Eimer auf.]
    solution: ['120 l : 2 = 60 l', '60 : 10 = **6**']
    altRoute: { format: numberInput, prompt: 'Was ist die Hälfte von 120 l?', equation: _ l, answer: 60, help: [Halbiere 12 Zehner.], solution: ['120 l : 2 = **60 l**'] }
  - id: kinderpunsch
    difficulty: 3
    format: trueFalse
    prompt: Dieser Punsch passt in einen Topf für 2 l.
    figure: { type: table, rows: [[Zutat, Menge], [Tee, ¾ l], [Apfelsaft, '0,7 l'], [Kirschsaft, 500 ml]] }
    answer: true
    help: [Wandle alle drei Mengen in Milliliter um., Vergleiche ihre Summe mit 2000 ml.]
    solution: [750 ml + 700 ml + 500 ml = 1950 ml, Der Satz stimmt. Es bleibt noch Platz für **50 ml**.]
    altRoute: { format: singleChoice, prompt: 'Wie viele Milliliter sind 0,7 l?', correct: 700 ml, wrong: [70 ml], help: [Fülle auf drei Stellen nach dem Komma auf.], solution: ['0,700 l = **700 ml**'] }
  - id: saft-fuer-die-klasse
    difficulty: 3
    format: numberInput
    prompt: 24 Kinder bekommen je ¼ l Saft. Wie viele Flaschen zu 1½ l braucht die Klasse?
    figure: 1½ l @glass-bottle
    answer: 4
    help: ['Wie viele Viertelliter sind in einer Flasche?', Für so viele Kinder reicht eine Flasche. Teile die Klasse in solche Gruppen.]
    solution: [Eine Flasche enthält 6 Viertelliter., '24 : 6 = **4**']
    altRoute: { format: numberInput, prompt: 'Wie viele Viertelliter sind 1½ l?', answer: 6, help: [Zähle erst die Viertel im ganzen und dann im halben Liter.], solution: [4 + 2 = **6**] }
  - id: tropfender-hahn
    difficulty: 3
    format: numberInput
    prompt: Aus einem Wasserhahn tropfen in jeder Stunde 500 ml. Wie viele Liter sind das an einem ganzen Tag?
    equation: _ l
    figure: (Tropfen) @droplet
    answer: 12
    help: ['Nach wie vielen Stunden ist ein Liter voll?', 'Wie oft passt diese Zeit in 24 Stunden?']
    solution: [24 · 500 ml = 12 000 ml, 12 000 ml = **12 l**]
    altRoute: { format: numberInput, prompt: 'In jeder Stunde tropfen 500 ml. Nach wie vielen Stunden ist ein Liter voll?', answer: 2, help: [500 ml sind ein halber Liter.], solution: ['**2** · 500 ml = 1 l'] }
  - id: vom-teil-zum-ganzen
    difficulty: 3
    format: numberInput
    prompt: Eine Regentonne ist zu drei Vierteln gefüllt. Es sind 150 l darin. Wie viel passt in die ganze Tonne?
    equation: _ l
    figure: { type: fraction, shape: bar, partCount: 4, filledCount: 3 }
    answer: 200
    help: [Die drei gefärbten Teile sind zusammen 150 l., Rechne zuerst einen Teil aus und dann alle vier.]
    solution: ['150 l : 3 = 50 l', 4 · 50 l = **200 l**]
    altRoute: { format: numberInput, prompt: 'Drei gleiche Teile sind 150 l. Wie viel ist ein Teil?', equation: _ l, answer: 50, help: ['Denke an 15 : 3.'], solution: ['150 l : 3 = **50 l**'] }
  - id: achtelliter-sahne
    difficulty: 3
    format: singleChoice
    prompt: Im Rezept steht „ein Achtelliter Sahne“. Wie viel misst du ab?
    figure: { type: fraction, shape: bar, partCount: 8, filledCount: 1 }
    correct: 125 ml
    wrong: [80 ml, 800 ml, 180 ml]
    help: [Ein Achtel ist die Hälfte von einem Viertel., Halbiere 1000 ml dreimal nacheinander.]
    solution: [Ein halber Liter hat 500 ml und ein Viertelliter 250 ml., '250 ml : 2 = **125 ml**']
    altRoute: { format: numberInput, prompt: 'Wie viele Milliliter hat ein Viertelliter?', answer: 250, help: [Halbiere 500 ml.], solution: [¼ l = **250 ml**] }
  - id: viertelliter-schreibweisen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Angaben sind genauso viel wie ¼ l?
    correct: [250 ml, '0,25 l']
    wrong: ['1,4 l', '0,4 l', 25 ml]
    help: [Teile 1000 ml in vier gleiche Teile., Schreibe auch die Kommazahlen in Millilitern und vergleiche.]
    solution: ['1000 ml : 4 = **250 ml**', '250 ml = 0,250 l = **0,25 l**']
    altRoute: { format: trueFalse, prompt: '0,5 l ist ein halber Liter.', answer: true, help: ['0,5 l sind 500 ml.'], solution: ['0,5 l = 500 ml = **½ l**'] }
