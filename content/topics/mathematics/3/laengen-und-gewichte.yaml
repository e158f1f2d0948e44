title: Längen und Gewichte
order: 8
picture: balance-scale
competenceArea: Größen und Messen
prerequisites: [mathematics-2-meter-und-zentimeter, mathematics-3-zahlen-bis-1000]
generators:
  - { name: measureMillimeters, difficulty: 1, count: 5, parameters: { lengthsMm: [32, 58] } }
  - { name: convertToSmallUnit, difficulty: 1, count: 2, parameters: { unit: m, amounts: [200, 900, 100], notation: mixed } }
  - { name: convertToSmallUnit, difficulty: 1, count: 2, parameters: { unit: cm, amounts: [30, 90, 10], notation: mixed } }
  - { name: matchMeasures, difficulty: 1, count: 3, parameters: { unit: m, amounts: [110, 490, 10], notation: mixed } }
  - { name: splitIntoUnits, difficulty: 1, count: 3, parameters: { unit: cm, amounts: [23, 98] } }

  - { name: convertToSmallUnit, difficulty: 2, count: 3, parameters: { unit: m, amounts: [105, 895, 10], notation: decimal } }
  - { name: completeWholeUnit, difficulty: 2, count: 3, parameters: { unit: kg, amounts: [150, 880, 10], notation: small } }
  - { name: completeWholeUnit, difficulty: 2, count: 2, parameters: { unit: km, amounts: [150, 880, 10], notation: small } }
  - { name: compareMeasures, difficulty: 2, count: 4, parameters: { unit: m, amounts: [105, 495, 5], notation: mixed } }
  - { name: orderMeasures, difficulty: 2, count: 3, parameters: { unit: cm, amounts: [25, 120, 5], notation: mixed } }

  - { name: measureMillimeters, difficulty: 3, count: 3, parameters: { lengthsMm: [22, 48], startCm: 2 } }
  - { name: convertToDecimal, difficulty: 3, parameters: { unit: m, notation: small }, rows: [{ amounts: [4, 9] }, { amounts: [41, 89] }, { amounts: [302, 309] }, { amounts: [121, 189] }] }
  - { name: orderMeasures, difficulty: 3, count: 3, parameters: { unit: m, amounts: [85, 215], notation: decimal } }
  - { name: completeWholeUnit, difficulty: 3, count: 3, parameters: { unit: kg, amounts: [125, 875, 10], notation: small } }
  - { name: compareMeasures, difficulty: 3, count: 2, parameters: { unit: m, amounts: [10, 90, 10], notation: decimal } }
exercises:
  - id: laengen-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Wie lang ist das ungefähr? Verbinde.
    pairs: [[Ameise @ant, 5 mm], [Bleistift @pencil, 17 cm], [Auto @automobile, 4 m], [Wanderung @hiking-boot, 8 km]]
    help: [Ordne die Dinge im Kopf von kurz nach lang., Ein Millimeter ist winzig. Für einen Kilometer gehst du etwa eine Viertelstunde.]
    solution: [Die Ameise misst etwa **5 mm** und der Bleistift **17 cm**., Das Auto ist etwa **4 m** lang und die Wanderung **8 km**.]
    altRoute: { format: dragOrder, prompt: Ordne die Längen. Beginne mit der kürzesten., order: [1 mm, 1 cm, 1 m], help: [Denke an eine Bleistiftspitze und an einen großen Schritt.], solution: ['**1 mm < 1 cm < 1 m**'] }
  - id: gramm-oder-kilogramm
    difficulty: 1
    format: sorting
    prompt: Ist das leichter oder schwerer als 1 kg? Sortiere.
    groups: [{ category: leichter, items: [Brief @envelope, Erdbeere @strawberry, Ei @egg] }, { category: schwerer, items: [Fahrrad @bicycle, Schaf @ewe] }]
    help: [Eine Packung Mehl wiegt 1 kg., Stell dir das Mehl in der einen Hand vor und das Ding in der anderen.]
    solution: ['Brief, Erdbeere und Ei wiegen weniger als 100 g. Sie sind **leichter**.', Fahrrad und Schaf wiegen viele Kilogramm. Sie sind **schwerer**.]
    altRoute: { format: trueFalse, prompt: Eine Erdbeere ist schwerer als eine Packung Mehl., figure: (Erdbeere) @strawberry, answer: false, help: [Eine Erdbeere hältst du mit zwei Fingern.], solution: [Die Erdbeere ist viel **leichter**.] }
  - id: tafel-schokolade
    difficulty: 1
    format: singleChoice
    prompt: Wie viel wiegt eine Tafel Schokolade ungefähr?
    figure: (Schokolade) @chocolate-bar
    correct: 100 g
    wrong: [1 g, 10 kg]
    help: [Eine Büroklammer wiegt etwa ein Gramm., Ein voller Eimer Wasser wiegt etwa zehn Kilogramm.]
    solution: [Die Tafel ist schwerer als eine Büroklammer und leichter als ein Eimer Wasser., Sie wiegt etwa **100 g**.]
    altRoute: { format: singleChoice, prompt: 'Was ist schwerer?', correct: Tafel Schokolade @chocolate-bar, wrong: [Büroklammer @paperclip], help: ['Was spürst du kaum auf der Hand?'], solution: [Die **Tafel Schokolade** ist schwerer.] }
  - id: gewichtsstuecke-apfel
    difficulty: 1
    format: numberInput
    prompt: Der Apfel ist genauso schwer wie die drei Gewichtsstücke zusammen. Wie viel wiegt er?
    equation: _ g
    figure: { type: scene, backdrop: plain, rows: [[(Apfel) @red-apple, 100 g, 50 g, 20 g]] }
    answer: 170
    help: [Beginne mit dem schwersten Gewichtsstück., Rechne zu 100 g erst 50 g und dann 20 g dazu.]
    solution: [100 g + 50 g + 20 g = 170 g, Der Apfel wiegt **170 g**.]
    altRoute: { format: numberInput, prompt: Nimm zuerst zwei Gewichtsstücke., equation: 100 g + 50 g = _ g, answer: 150, help: [Das sind ein Hunderter und 5 Zehner.], solution: [100 g + 50 g = **150 g**] }
  - id: tiere-nach-gewicht
    difficulty: 1
    format: dragOrder
    prompt: Ordne nach dem Gewicht. Beginne mit dem leichtesten Tier.
    order: [Maus 25 g @mouse, Igel 900 g @hedgehog, Katze 4 kg @cat, Pferd 500 kg @horse]
    help: [Achte auf die Einheit hinter jeder Zahl., Erst 1000 g sind ein Kilogramm.]
    solution: [Maus und Igel wiegen hier weniger als 1 kg., '**25 g < 900 g < 4 kg < 500 kg**']
    altRoute: { format: singleChoice, prompt: 'Was ist schwerer?', correct: 1 kg, wrong: [900 g], help: [Wandle das Kilogramm in Gramm um.], solution: ['**1 kg** = 1000 g. Das ist mehr als 900 g.'] }
  - id: weitsprung
    difficulty: 2
    format: numberInput
    prompt: Um wie viele Zentimeter ist Hanna weiter gesprungen als Deniz?
    equation: _ cm
    figure: { type: table, rows: [[Kind, Weite], [Hanna, '3,10 m'], [Deniz, '2,85 m']] }
    answer: 25
    help: [Schreibe beide Weiten in Zentimetern., Ergänze von 285 cm über 300 cm bis zu Hannas Weite.]
    solution: ['3,10 m = 310 cm', 310 cm − 285 cm = **25 cm**]
    altRoute: { format: numberInput, prompt: Wandle Hannas Weite um., equation: '3,10 m = _ cm', answer: 310, help: [Vor dem Komma stehen 3 ganze Meter.], solution: [300 cm + 10 cm = **310 cm**] }
  - id: teig-wiegen
    difficulty: 2
    format: numberInput
    prompt: Wie schwer wird der Teig aus diesen Zutaten?
    equation: _ g
    figure: { type: table, rows: [[Zutat, Gewicht], [Mehl, 300 g], [Butter, 150 g], [Zucker, 80 g]] }
    answer: 530
    help: [Alle Zutaten kommen in dieselbe Schüssel., Addiere Mehl und Butter. Nimm dann den Zucker dazu.]
    solution: [300 g + 150 g = 450 g, 450 g + 80 g = **530 g**]
    altRoute: { format: numberInput, prompt: Wiege zuerst Mehl und Butter., equation: 300 g + 150 g = _ g, answer: 450, help: [Rechne erst 100 g dazu.], solution: [300 g + 150 g = **450 g**] }
  - id: einheiten-einsetzen
    difficulty: 2
    format: clozeSelect
    prompt: Mats ist 9 Jahre alt. Welche Einheiten passen?
    figure: (Mats) @boy-medium-light
    text: Mats ist 135 _ groß und wiegt 30 _. Sein Schulweg ist 800 _ lang.
    gaps: [[cm, ((mm|Millimeter)), ((m|Meter))], [kg, ((g|Gramm))], [((m|Meter)), km, ((mm|Millimeter))]]
    help: [Ein Schulkind ist etwas größer als ein Meter., Probiere jede Einheit aus. Stell dir die Größe dann vor.]
    solution: ['**135 cm** sind etwas mehr als ein Meter.', '**30 kg** sind so schwer wie 30 Packungen Mehl.', '**800 m** kann Mats gut zu Fuß gehen.']
    altRoute: { format: singleChoice, prompt: 'Wie hoch ist eine Tür ungefähr?', figure: (Tür) @door, correct: 200 cm, wrong: [200 mm, 200 m], help: [Eine Tür ist etwa zwei Meter hoch.], solution: [2 m = **200 cm**] }
  - id: gewichtsstuecke-waehlen
    difficulty: 2
    format: tapImage
    prompt: Du willst genau 270 g abwiegen. Tippe die passenden Gewichtsstücke an.
    figure: { type: scene, backdrop: plain, rows: [[500 g, 200 g, 100 g], [50 g, 20 g, 5 g]] }
    answer: [200 g, 50 g, 20 g]
    help: ['Nimm das schwerste Stück, das nicht zu schwer ist.', Für die restlichen 70 g brauchst du zwei Stücke.]
    solution: [Zerlege 270 g in 200 g und 70 g., '**200 g + 50 g + 20 g** = 270 g']
    altRoute: { format: numberInput, prompt: 'Welches Stück fehlt?', equation: 50 g + _ g = 70 g, answer: 20, help: [Zähle in Zehnerschritten weiter.], solution: [50 g + **20 g** = 70 g] }
  - id: federn-und-steine
    difficulty: 2
    format: trueFalse
    prompt: 1 kg Steine ist schwerer als 1000 g Federn.
    figure: { type: scene, backdrop: plain, rows: [[(Stein) @rock, (Feder) @feather]] }
    answer: false
    help: [Achte nur auf die beiden Gewichtsangaben., Schreibe beide Angaben in Gramm auf.]
    solution: [1 kg = 1000 g, Der Satz stimmt nicht. Beides ist **gleich schwer**. Die Federn brauchen nur mehr Platz.]
    altRoute: { format: numberInput, prompt: 'Wie viele Gramm hat ein Kilogramm?', equation: _ g, answer: 1000, help: [Ein halbes Kilogramm hat 500 g.], solution: [1 kg = **1000 g**] }
  - id: meerschweinchen-wiegen
    difficulty: 3
    format: numberInput
    prompt: Wie schwer ist das Meerschweinchen?
    equation: _ g
    figure: { type: text, picture: guinea-pig, isSpoken: true, text: Lotte wiegt ihr Meerschweinchen in einer Schachtel. Die Waage zeigt genau 1 kg. Die leere Schachtel wiegt 160 g. }
    answer: 840
    help: [Die Waage zeigt Tier und Schachtel zusammen., Wandle 1 kg in Gramm um und ziehe die Schachtel ab.]
    solution: [1 kg = 1000 g, 1000 g − 160 g = **840 g**]
    altRoute: { format: numberInput, prompt: Ziehe zuerst nur 100 g ab., equation: 1 kg − 100 g = _ g, answer: 900, help: [Ein Kilogramm hat zehnmal 100 g.], solution: [1000 g − 100 g = **900 g**] }
  - id: band-zerschneiden
    difficulty: 3
    format: numberInput
    prompt: Ein Geschenkband ist 2,40 m lang. Wie viele Stücke zu 30 cm kannst du daraus schneiden?
    figure: (Schleife) @ribbon
    answer: 8
    help: [Rechne die Länge des Bandes in Zentimeter um., 'Wie oft passen 30 cm hinein?']
    solution: ['2,40 m = 240 cm', '240 : 30 = **8**']
    altRoute: { format: numberInput, prompt: Wandle die Länge um., equation: '2,40 m = _ cm', answer: 240, help: [Das Komma trennt Meter und Zentimeter.], solution: [200 cm + 40 cm = **240 cm**] }
  - id: drei-birnen
    difficulty: 3
    format: numberInput
    prompt: 3 gleich schwere Birnen und ein Gewichtsstück von 50 g wiegen zusammen 500 g. Wie schwer ist eine Birne?
    equation: _ g
    figure: { type: scene, backdrop: plain, rows: [[(Birne) @pear, (Birne) @pear, (Birne) @pear, 50 g]] }
    answer: 150
    help: [Nimm in Gedanken das Gewichtsstück von der Waage., Verteile das übrige Gewicht auf die 3 Birnen.]
    solution: [500 g − 50 g = 450 g, '450 g : 3 = **150 g**']
    altRoute: { format: numberInput, prompt: 'Wie schwer sind die Birnen ohne das Gewichtsstück?', equation: 500 g − 50 g = _ g, answer: 450, help: [Nimm 5 Zehner weg.], solution: [500 g − 50 g = **450 g**] }
  - id: runden-laufen
    difficulty: 3
    format: trueFalse
    prompt: Eine Runde um den Schulhof ist 260 m lang. Nach 4 Runden bist du mehr als 1 km gelaufen.
    figure: (Läufer) @person-running-medium-dark
    answer: true
    help: [Rechne 4 · 200 m und 4 · 60 m., Vergleiche die ganze Strecke mit 1000 m.]
    solution: [4 · 260 m = 1040 m, Der Satz stimmt. Das sind **40 m mehr** als 1 km.]
    altRoute: { format: numberInput, prompt: 'Eine Runde ist 260 m lang. Wie lang sind 2 Runden?', equation: _ m, answer: 520, help: [Verdopple Hunderter und Zehner.], solution: [2 · 260 m = **520 m**] }
  - id: gleiche-laengen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Längen sind genauso lang wie 1,05 m?
    correct: [105 cm, 1 m 5 cm]
    wrong: [150 cm, 1 m 50 cm, 105 mm]
    help: [Die beiden Stellen nach dem Komma sind die Zentimeter., 'Achte darauf, an welcher Stelle die 0 steht.']
    solution: [Hinter dem Komma stehen 0 Zehner und 5 Einer. Das sind 5 cm., '1,05 m = **1 m 5 cm** = **105 cm**']
    altRoute: { format: singleChoice, prompt: 'Wie lang sind 0,05 m?', figure: { type: table, rows: [[1 m, 10 cm, 1 cm], [0, 0, 5]] }, correct: 5 cm, wrong: [50 cm], help: ['In welcher Spalte steht die 5?'], solution: ['0,05 m = **5 cm**'] }
