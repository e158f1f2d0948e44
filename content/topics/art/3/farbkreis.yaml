title: Farbkreis
order: 1
picture: art-color-wheel
competenceArea: Wahrnehmen
prerequisites: [art-2-farben-mischen, art-2-warm-und-kalt]
acceptedWords: [Cyan]
exercises:
  - id: grundfarben-tippen
    difficulty: 1
    format: tapImage
    prompt: Tippe im Farbkreis auf die drei Grundfarben.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: [Gelb, Rot, Blau]
    help: [Aus diesen drei Farben mischst du alle anderen im Kreis., Beginne ganz oben und überspringe immer ein Feld.]
    solution: ['Die Grundfarben sind **Gelb, Rot und Blau**.', Zwischen ihnen liegt jeweils eine Mischfarbe., In vielen Farbkästen heißen das Rot und das Blau zum Mischen Magenta und Cyan.]
    altRoute:
      format: singleChoice
      prompt: Eine Grundfarbe kannst du nicht aus anderen Farben mischen. Welche ist eine?
      correct: Gelb @#FDE021
      wrong: [Orange @#F78B1F]
      help: [In einer der beiden Farben steckt etwas Rot.]
      solution: ['**Gelb** ist eine Grundfarbe. Im Kreis wechseln sich Grundfarben und Mischfarben ab.']
  - id: luecke-orange
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe fehlt in diesem Farbkreis?
    figure: { type: colorWheel, segmentCount: 6, hiddenSegments: [Orange] }
    correct: Orange @#F78B1F
    wrong: [Braun @#8D5A34, Rosa @#F7A1C4]
    help: [Schau auf die beiden Nachbarn der Lücke., Mische diese Nachbarn in Gedanken.]
    solution: [Die Lücke liegt zwischen Gelb und Rot., Dorthin gehört ihre Mischfarbe **Orange**.]
    altRoute: gelb-plus-rot
  - id: felder-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Farben hat dieser große Farbkreis?
    figure: { type: colorWheel, segmentCount: 12 }
    answer: 12
    help: [Beginne oben beim Gelb und zähle im Kreis herum., Auch ähnliche Nachbarn zählen einzeln.]
    solution: ['Der Kreis hat 3 Grundfarben, 3 Mischfarben und 6 Zwischenfarben.', Zusammen sind das **12** Farben.]
    altRoute:
      format: numberInput
      prompt: Wie viele Farben hat der kleine Farbkreis?
      figure: { type: colorWheel, segmentCount: 6 }
      answer: 6
      help: [Lass einen Finger auf dem Startfeld liegen.]
      solution: [Er hat **6** Farben. Im großen Kreis liegt dazwischen je eine weitere.]
  - id: schwarz-im-kreis
    difficulty: 1
    format: trueFalse
    prompt: Schwarz und Weiß haben eigene Felder im Farbkreis.
    figure: { type: colorWheel, segmentCount: 12 }
    answer: false
    help: [Gehe alle Felder des Rings durch., Wie heißt das hellste Feld und wie das dunkelste?]
    solution: [Der Satz stimmt nicht. Im Farbkreis stehen nur bunte Farben., 'Schwarz, Weiß und Grau heißen **unbunte** Farben.']
    altRoute: bunt-unbunt
  - id: nachbarn-gruen
    difficulty: 1
    format: multipleChoice
    prompt: Welche Farben sind in diesem Kreis die Nachbarn von Grün?
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Grün] }
    correct: [Gelb @#FDE021, Blau @#2369C0]
    wrong: [Rot @#E02127, Orange @#F78B1F]
    help: [Das grüne Feld ist markiert., Gehe von dort einen Schritt in jede Richtung.]
    solution: [Grün berührt **Gelb und Blau**., Aus diesen beiden Nachbarn wird es gemischt.]
    altRoute: gruen-gemischt
  - id: violett-liegt
    difficulty: 1
    format: trueFalse
    prompt: Violett liegt im Farbkreis zwischen Rot und Blau.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: true
    help: [Violett findest du ganz unten., Welche Felder berührt es?]
    solution: [Der Satz stimmt., Jede Mischfarbe liegt **zwischen ihren beiden Grundfarben**.]
    altRoute: rot-plus-blau
  - id: raetsel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir das Farbrätsel an. Welche Farbe spricht?
    figure: { type: colorWheel, segmentCount: 6 }
    listen: Ich bin eine Grundfarbe. Meine Nachbarn heißen Orange und Violett.
    correct: Rot @#E02127
    wrong: [Gelb @#FDE021, Blau @#2369C0]
    help: [Suche die beiden genannten Farben im Kreis., Welches Feld berührt beide?]
    solution: [Zwischen Orange und Violett liegt nur ein Feld., Es ist **Rot**. Rot steckt in beiden Nachbarn.]
    altRoute:
      format: tapImage
      prompt: Orange und Violett sind markiert. Tippe auf das Feld, das beide berührt.
      figure: { type: colorWheel, segmentCount: 6, markedSegments: [Orange, Violett] }
      answer: [Rot]
      help: [Suche auf der rechten Seite des Kreises.]
      solution: ['**Rot** ist der Nachbar von beiden.']
  - id: gegenueber-rot
    difficulty: 1
    format: tapImage
    prompt: Welche Farbe liegt dem markierten Rot genau gegenüber? Tippe sie an.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Rot] }
    answer: [Grün]
    help: [Lege den Finger auf das markierte Feld., Fahre gerade durch die Mitte auf die andere Seite.]
    solution: [Gegenüber von Rot liegt **Grün**., Solche Paare heißen Gegenfarben oder Komplementärfarben.]
    altRoute: gegenueber-gelb
  - id: gegenfarben
    difficulty: 2
    format: matchPairs
    prompt: Gegenfarben liegen sich im Farbkreis gegenüber. Verbinde sie.
    figure: { type: colorWheel, segmentCount: 6 }
    pairs: [[Gelb, Violett], [Rot, Grün], [Blau, Orange]]
    help: [Denke dir von jeder Grundfarbe eine Linie durch die Mitte., Jede Linie endet bei einer Mischfarbe.]
    solution: [Jeder Grundfarbe liegt eine Mischfarbe gegenüber., 'Die Paare sind **Gelb und Violett**, **Rot und Grün**, **Blau und Orange**.']
    altRoute: gegenueber-gelb
  - id: zwischenfarbe-name
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißt die markierte Zwischenfarbe?
    figure: { type: colorWheel, segmentCount: 12, markedSegments: [Blaugrün] }
    text: Die Farbe heißt _.
    gaps: [[Blaugrün, Gelbgrün, Blauviolett]]
    help: [Benenne die beiden Nachbarn des Feldes., Der Name setzt sich aus beiden zusammen.]
    solution: [Das Feld liegt zwischen Blau und Grün., Darum heißt es **Blaugrün**.]
    altRoute: name-bauen
  - id: gelb-bis-rot
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Farben wie im Farbkreis. Beginne mit Gelb.
    order: [(Gelb) @#FDE021, (Gelborange) @#FDB913, (Orange) @#F78B1F, (Rotorange) @#EF5B24, (Rot) @#E02127]
    help: [Nachbarn im Kreis sehen sich sehr ähnlich., Von Feld zu Feld kommt etwas mehr Rot dazu.]
    solution: [Die Farben werden Schritt für Schritt röter., 'Die Reihe heißt **Gelb, Gelborange, Orange, Rotorange, Rot**.']
    altRoute:
      format: singleChoice
      prompt: Welcher Klecks ist dem Gelb ähnlicher?
      figure: (Gelb) @#FDE021
      correct: (Gelborange) @#FDB913
      wrong: [(Rotorange) @#EF5B24]
      help: [Suche den helleren Klecks.]
      solution: [Das **Gelborange** ist ähnlicher. Es kommt direkt nach Gelb.]
  - id: ordnungen
    difficulty: 2
    format: sorting
    prompt: Sortiere die Farben in die drei Gruppen.
    groups:
      - { category: Grundfarbe, items: [Blau @#2369C0, Gelb @#FDE021] }
      - { category: Mischfarbe, items: [Violett @#74389B, Orange @#F78B1F] }
      - { category: unbunt, items: [Schwarz @#23272B, Weiß @#FFFFFF] }
    help: [Zwei dieser Farben stehen gar nicht im Farbkreis., Welche der übrigen kannst du selbst anrühren?]
    solution: [Blau und Gelb sind **Grundfarben**. Violett und Orange sind **Mischfarben**., Schwarz und Weiß sind **unbunt**.]
    altRoute: bunt-unbunt
  - id: einmal-herum
    difficulty: 2
    format: sequenceRhythm
    prompt: Fülle die Lücken im Uhrzeigersinn. Beginne rechts neben Gelb.
    figure: { type: colorWheel, segmentCount: 6, hiddenSegments: [Orange, Violett, Grün] }
    pads: [Grün @#1B9E4F, Orange @#F78B1F, Violett @#74389B]
    answer: [Orange, Violett, Grün]
    help: [In jede Lücke gehört die Mischung ihrer Nachbarn., Die erste Lücke liegt zwischen Gelb und Rot.]
    solution: [Gelb und Rot ergeben **Orange**. Rot und Blau ergeben **Violett**., Blau und Gelb ergeben **Grün**.]
    altRoute: gelb-plus-rot
  - id: luecke-rotviolett
    difficulty: 2
    format: singleChoice
    prompt: Welcher Klecks gehört in die Lücke?
    figure: { type: colorWheel, segmentCount: 12, hiddenSegments: [Rotviolett] }
    correct: Rotviolett @#B51F78
    wrong: [Blauviolett @#4A479F, Rotorange @#EF5B24]
    help: [Welche zwei Farben grenzen an die Lücke?, Der gesuchte Klecks ähnelt beiden.]
    solution: [Die Lücke liegt zwischen Rot und Violett., Gemischt ergeben sie **Rotviolett**.]
    altRoute:
      format: multipleChoice
      prompt: Welche beiden Farben berühren die Lücke?
      figure: { type: colorWheel, segmentCount: 12, hiddenSegments: [Rotviolett] }
      correct: [Rot @#E02127, Violett @#74389B]
      wrong: [Orange @#F78B1F, Blau @#2369C0]
      help: [Gehe vom Fragezeichen ein Feld in jede Richtung.]
      solution: [Es sind **Rot und Violett**. In die Lücke gehört ihre Mischung.]
  - id: gelbgruen-mischen
    difficulty: 2
    format: multipleChoice
    prompt: Aus welchen beiden Farben mischst du diese Zwischenfarbe?
    figure: (Zwischenfarbe) @#96C62B
    correct: [Gelb @#FDE021, Grün @#1B9E4F]
    wrong: [Violett @#74389B, Rot @#E02127]
    help: [Die Farbe erinnert an junge Blätter im Frühling., Suche die zwei ähnlichsten Kleckse.]
    solution: [Der Klecks zeigt Gelbgrün., Es entsteht aus seinen Nachbarn **Gelb und Grün**.]
    altRoute:
      format: singleChoice
      prompt: Wie heißt diese Zwischenfarbe?
      figure: (Zwischenfarbe) @#96C62B
      correct: Gelbgrün
      wrong: [Rotviolett]
      help: [Erinnert sie eher an Gras oder an Beeren?]
      solution: [Sie heißt **Gelbgrün**. Der Name verrät die beiden Farben darin.]
  - id: regenbogen
    difficulty: 2
    format: trueFalse
    prompt: Im Regenbogen liegt Orange zwischen Rot und Gelb, genau wie im Farbkreis.
    figure: { type: drawing, label: Ein Regenbogen, width: 300, height: 140, svg: '<g fill="none" stroke-width="12"><path d="M30 134a120 120 0 0 1 240 0" stroke="#E02127"/><path d="M41 134a109 109 0 0 1 218 0" stroke="#F78B1F"/><path d="M52 134a98 98 0 0 1 196 0" stroke="#FDE021"/><path d="M63 134a87 87 0 0 1 174 0" stroke="#1B9E4F"/><path d="M74 134a76 76 0 0 1 152 0" stroke="#2369C0"/><path d="M85 134a65 65 0 0 1 130 0" stroke="#74389B"/></g>' }
    answer: true
    help: [Lies die Streifen von außen nach innen., Vergleiche die ersten drei mit dem Farbkreis.]
    solution: ['Der Satz stimmt. Von außen siehst du Rot, Orange und Gelb.', Der Farbkreis hat **dieselbe Reihenfolge** wie der Regenbogen.]
    altRoute:
      format: tapImage
      prompt: Orange ist markiert. Tippe auf seine beiden Nachbarn.
      figure: { type: colorWheel, segmentCount: 6, markedSegments: [Orange] }
      answer: [Gelb, Rot]
      help: [Ein Nachbar liegt darüber und einer darunter.]
      solution: [Im Farbkreis liegt Orange zwischen **Gelb und Rot**.]
  - id: gegenfarbe-zwischen
    difficulty: 3
    format: singleChoice
    prompt: Gelbgrün ist markiert. Wie heißt seine Gegenfarbe?
    figure: { type: colorWheel, segmentCount: 12, markedSegments: [Gelbgrün] }
    correct: Rotviolett @#B51F78
    wrong: [Blauviolett @#4A479F, Rotorange @#EF5B24, Blaugrün @#0C97A6]
    help: [Die Gegenfarbe liegt sechs Felder weiter., Suche die Gegenfarben von Gelb und von Grün. Sie liegt dazwischen.]
    solution: [Gegenüber von Gelb liegt Violett und gegenüber von Grün liegt Rot., Die Gegenfarbe von Gelbgrün ist darum **Rotviolett**.]
    altRoute:
      format: matchPairs
      prompt: In Gelbgrün stecken Gelb und Grün. Verbinde beide mit ihrer Gegenfarbe.
      figure: { type: colorWheel, segmentCount: 6 }
      pairs: [[Gelb, Violett], [Grün, Rot]]
      help: [Fahre von jeder Farbe durch die Mitte.]
      solution: [Gegenüber liegen **Violett und Rot**. Die gesuchte Farbe liegt zwischen ihnen.]
  - id: gegenfarben-mischen
    difficulty: 3
    format: singleChoice
    prompt: Du verrührst die Gegenfarben Rot und Grün. Was entsteht?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Rot, hex: '#E02127' }, { label: Grün, hex: '#1B9E4F' }, { label: Mischfarbe }] }
    correct: trübes Braun @#6F5A3C
    wrong: [klares Violett @#74389B, helles Orange @#F78B1F]
    help: [Welche Grundfarben stecken schon im Grün?, Hier treffen alle drei Grundfarben zusammen.]
    solution: [Grün enthält Gelb und Blau. Dazu kommt Rot., Alle drei Grundfarben zusammen ergeben ein **trübes Braun**.]
    altRoute: gruen-gemischt
  - id: gegenfarbe-ohne-kreis
    difficulty: 3
    format: clozeSelect
    prompt: So findest du eine Gegenfarbe auch ohne Farbkreis. Ergänze.
    text: Für die Gegenfarbe von Blau mische ich Gelb und _. Das ergibt _.
    gaps: [[Rot, Blau, Weiß], [Orange, Grün, Violett]]
    help: [Eine Grundfarbe steckt nie in ihrer eigenen Gegenfarbe., Mische die beiden übrigen Grundfarben.]
    solution: [Ohne Blau bleiben die Grundfarben Gelb und **Rot**., Sie ergeben **Orange**. Das ist die Gegenfarbe von Blau.]
    altRoute:
      format: singleChoice
      prompt: Blau und Gelb sind Grundfarben. Welche ist die dritte?
      correct: Rot @#E02127
      wrong: [Grün @#1B9E4F]
      help: [Eine der beiden lässt sich aus Blau und Gelb mischen.]
      solution: [Die dritte ist **Rot**. Ohne Blau bleiben also Gelb und Rot übrig.]
  - id: gelb-steckt-drin
    difficulty: 3
    format: numberInput
    prompt: In wie vielen Feldern dieses Farbkreises steckt Gelb? Zähle das reine Gelb mit.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: 3
    help: [Überlege bei jeder Mischfarbe das Rezept., Eine Grundfarbe steckt auch in ihren Nachbarn.]
    solution: [Gelb steckt in Orange und in Grün., Mit dem reinen Gelb sind es **3** Felder.]
    altRoute: gruen-gemischt
  - id: farbfamilie
    difficulty: 3
    format: tapImage
    prompt: Drei dieser Farben liegen im großen Farbkreis nebeneinander. Tippe auf die Farbe, die nicht dazugehört.
    figure: { type: swatches, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Violett, hex: '#74389B' }, { label: Gelbgrün, hex: '#96C62B' }, { label: Blauviolett, hex: '#4A479F' }] }
    answer: [Gelbgrün]
    help: [Nachbarfarben gehen sanft ineinander über., Welcher Klecks springt aus der Reihe heraus?]
    solution: ['Blau, Blauviolett und Violett liegen nebeneinander.', '**Gelbgrün** liegt weit von ihnen entfernt.']
    altRoute: aehnlich
  - id: rotorange-rezept
    difficulty: 3
    format: singleChoice
    prompt: Du hast nur die drei Grundfarben. Wie mischst du Rotorange?
    figure: (Rotorange) @#EF5B24
    correct: viel Rot und wenig Gelb
    wrong: [viel Gelb und wenig Rot, viel Rot und wenig Blau]
    help: [Aus welchen Grundfarben besteht Orange?, Der Anfang des Namens verrät die stärkere Farbe.]
    solution: [Rotorange liegt näher am Rot als am Gelb., Du brauchst **viel Rot und wenig Gelb**.]
    altRoute:
      format: singleChoice
      prompt: Welcher Grundfarbe sieht dieser Klecks ähnlicher?
      figure: (Rotorange) @#EF5B24
      correct: Rot @#E02127
      wrong: [Gelb @#FDE021]
      help: [Passt er eher zur Tomate oder zur Zitrone?]
      solution: [Er ähnelt dem **Rot**. Davon brauchst du beim Mischen mehr.]
  - id: grundfarben-gegenueber
    difficulty: 3
    format: trueFalse
    prompt: Zwei Grundfarben können sich im Farbkreis genau gegenüberliegen.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: false
    help: [Prüfe jede der drei Grundfarben., Was für eine Farbe findest du jeweils auf der anderen Seite?]
    solution: [Der Satz stimmt nicht. Die Grundfarben bilden ein Dreieck., Jeder Grundfarbe liegt eine **Mischfarbe** gegenüber.]
    altRoute: gegenueber-gelb
  - id: sanfter-uebergang
    difficulty: 3
    format: dragOrder
    prompt: Dein Abendhimmel soll ohne Sprung von Blau zu Rot übergehen. Ordne die Farben. Beginne mit Blau.
    order: [Blau, Blauviolett, Violett, Rotviolett, Rot]
    help: [Gehe im Farbkreis von Nachbar zu Nachbar., In der Mitte steht die Mischfarbe aus beiden.]
    solution: [Nachbarfarben ergeben einen sanften Übergang., 'Du malst **Blau, Blauviolett, Violett, Rotviolett, Rot**.']
    solutionFigure: { type: colorWheel, segmentCount: 12, markedSegments: [Blau, Blauviolett, Violett, Rotviolett, Rot] }
    altRoute: aehnlich
altRoutes:
  - id: gruen-gemischt
    format: singleChoice
    prompt: Welche Grundfarbe fehlt in dieser Mischung?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: gesuchte Farbe }, { label: Grün, hex: '#1B9E4F' }] }
    correct: Blau @#2369C0
    wrong: [Rot @#E02127]
    help: [Mit der anderen Farbe entstünde Orange.]
    solution: [Grün besteht aus den Grundfarben Gelb und **Blau**.]
  - id: gelb-plus-rot
    format: singleChoice
    prompt: Welche Farbe entsteht aus Gelb und Rot?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }, { label: Mischfarbe }] }
    correct: Orange @#F78B1F
    wrong: [Grün @#1B9E4F]
    help: [Denke an einen Kürbis.]
    solution: [Es entsteht **Orange**. Im Farbkreis liegt es zwischen beiden.]
  - id: rot-plus-blau
    format: singleChoice
    prompt: Welche Mischfarbe entsteht aus Rot und Blau?
    correct: Violett @#74389B
    wrong: [Orange @#F78B1F]
    help: [Denke an eine Pflaume.]
    solution: [Es entsteht **Violett**. Im Kreis liegt es zwischen beiden und gegenüber von Gelb.]
  - id: bunt-unbunt
    format: singleChoice
    prompt: Welche Farbe kommt im Regenbogen vor?
    correct: Grün @#1B9E4F
    wrong: [Schwarz @#23272B]
    help: [Ein Regenbogen hat nur bunte Streifen.]
    solution: ['**Grün** ist eine bunte Farbe. Schwarz und Weiß sind unbunt.']
  - id: gegenueber-gelb
    format: tapImage
    prompt: Gelb liegt ganz oben. Tippe auf das Feld ganz unten.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Gelb] }
    answer: [Violett]
    help: [Fahre senkrecht durch die Mitte.]
    solution: [Unten liegt die Gegenfarbe **Violett**. Sie besteht aus den beiden anderen Grundfarben.]
  - id: name-bauen
    format: singleChoice
    prompt: Du mischst Gelb und Orange. Wie heißt die neue Farbe?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Orange, hex: '#F78B1F' }, { label: Zwischenfarbe, hex: '#FDB913' }] }
    correct: Gelborange
    wrong: [Gelbgrün]
    help: [Hänge die beiden Namen aneinander.]
    solution: [Sie heißt **Gelborange**. Der Name nennt beide Nachbarn.]
  - id: aehnlich
    format: singleChoice
    prompt: Welche Farbe ist diesem Blau am ähnlichsten?
    figure: (Blau) @#2369C0
    correct: Blauviolett @#4A479F
    wrong: [Rotorange @#EF5B24]
    help: [In welchem Klecks steckt Blau?]
    solution: ['**Blauviolett** ähnelt dem Blau. Beide sind Nachbarn im Farbkreis.']
