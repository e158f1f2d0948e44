title: Farben mischen
order: 1
picture: artist-palette
competenceArea: Gestalten
prerequisites: [art-1-grundfarben]
exercises:
  - id: gelb-und-blau
    difficulty: 1
    format: singleChoice
    prompt: Du mischst Gelb und Blau. Welche Farbe entsteht?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Blau, hex: '#2369C0' }, { label: Mischfarbe }] }
    correct: Grün @#1B9E4F
    wrong: [Orange @#F78B1F, Violett @#74389B]
    help: [In dieser Mischung steckt kein Rot., Mit der neuen Farbe kannst du Gras malen.]
    solution: [Für Orange und Violett brauchst du Rot., Gelb und Blau ergeben **Grün**.]
    altRoute: zwischen-gelb-blau
  - id: gelb-und-rot
    difficulty: 1
    format: singleChoice
    prompt: Du mischst Gelb und Rot. Welche Farbe entsteht?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Rot, hex: '#E02127' }, { label: Mischfarbe }] }
    correct: Orange @#F78B1F
    wrong: [Grün @#1B9E4F, Rosa @#F7A1C4]
    help: [Die neue Farbe sieht beiden ein wenig ähnlich., Mit ihr kannst du eine Möhre malen.]
    solution: [Das Rot färbt das Gelb rötlich., So entsteht **Orange**.]
    altRoute: zwischen-gelb-rot
  - id: rot-und-blau
    difficulty: 1
    format: tapImage
    prompt: Welche Farbe entsteht aus Rot und Blau? Tippe sie an.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: [Violett]
    help: [Suche zuerst Rot und Blau im Kreis., Die Mischfarbe liegt genau zwischen den beiden.]
    solution: [Zwischen Rot und Blau liegt ihre Mischfarbe., Sie heißt **Violett** oder Lila.]
    altRoute: violett-nachbarn
  - id: rosa-schwein
    difficulty: 1
    format: trueFalse
    prompt: Aus Rot und Weiß mischst du Rosa.
    figure: (Schwein) @pig
    answer: true
    help: [Weiß macht jede Farbe heller., Denke an Erdbeeren in weißem Joghurt.]
    solution: [Der Satz stimmt., Weiß hellt das Rot auf. So entsteht **Rosa**.]
    altRoute: weiss-hellt-auf
  - id: grund-oder-misch
    difficulty: 1
    format: sorting
    prompt: Grundfarbe oder Mischfarbe? Sortiere.
    groups:
      - { category: Grundfarbe, items: [Gelb @#FDE021, Rot @#E02127, Blau @#2369C0] }
      - { category: Mischfarbe, items: [Orange @#F78B1F, Grün @#1B9E4F, Violett @#74389B] }
    help: [Drei Farben kannst du nicht selbst mischen., Jede Mischfarbe entsteht aus zwei anderen Farben.]
    solution: ['**Gelb, Rot und Blau** sind die Grundfarben.', 'Aus ihnen mischst du **Orange, Grün und Violett**.']
    altRoute: grundfarben
  - id: schwarz-und-weiss
    difficulty: 1
    format: singleChoice
    prompt: Du mischst Schwarz und Weiß. Welche Farbe entsteht?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Schwarz, hex: '#23272B' }, { label: Weiß, hex: '#FFFFFF' }, { label: Mischfarbe }] }
    correct: Grau @#9AA0A6
    wrong: [Braun @#8D5A34, Hellblau @#A7C3E6]
    help: [Hier ist keine bunte Farbe dabei., Die neue Farbe passt zu einem Elefanten.]
    solution: [Das Weiß hellt das Schwarz auf., So entsteht **Grau**.]
    altRoute: weiss-hellt-auf
  - id: blau-mischen
    difficulty: 1
    format: trueFalse
    prompt: Blau kannst du aus Gelb und Grün mischen.
    figure: (Blau) @#2369C0
    answer: false
    help: [Ist Blau eine Grundfarbe oder eine Mischfarbe?, Stell dir gelbe Farbe in einem grünen Klecks vor.]
    solution: [Der Satz stimmt nicht. Gelb und Grün ergeben Gelbgrün., Blau ist eine **Grundfarbe**.]
    altRoute: grundfarben
  - id: hoeren-blau-weiss
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Farbe bekommt Emil?
    listen: Emil nimmt Blau und rührt viel Weiß hinein.
    correct: Hellblau @#A7C3E6
    wrong: [Dunkelblau @#153F73, Rosa @#F7A1C4]
    help: [Mit welcher Farbe fängt Emil an?, Macht seine zweite Farbe heller oder dunkler?]
    solution: [Emil mischt Blau mit Weiß., Weiß hellt auf. Er bekommt **Hellblau**.]
    altRoute: weiss-hellt-auf
  - id: frosch
    difficulty: 2
    format: multipleChoice
    prompt: Dein Grün ist aufgebraucht. Welche zwei Farben mischst du für den Frosch?
    figure: (Frosch) @frog
    correct: [Gelb @#FDE021, Blau @#2369C0]
    wrong: [Rot @#E02127, Weiß @#FFFFFF]
    help: [Für den Frosch brauchst du zwei Grundfarben., Denke an die Sonne und an das Meer.]
    solution: [Grün ist eine Mischfarbe., Du mischst es aus **Gelb und Blau**.]
    altRoute: zwischen-gelb-blau
  - id: rezepte
    difficulty: 2
    format: matchPairs
    prompt: Welche Mischung ergibt welche Farbe? Verbinde.
    pairs: [[Gelb und Rot, (Orange) @#F78B1F], [Rot und Blau, (Violett) @#74389B], [Blau und Gelb, (Grün) @#1B9E4F], [Rot und Weiß, (Rosa) @#F7A1C4]]
    help: [Beginne mit der Mischung mit Weiß. Sie wird zart und hell., Die dunkelste Farbe entsteht ganz ohne Gelb.]
    solution: [Gelb wird mit Rot zu **Orange** und mit Blau zu **Grün**., Rot wird mit Blau zu **Violett** und mit Weiß zu **Rosa**.]
    altRoute: zwischen-gelb-rot
  - id: moehre
    difficulty: 2
    format: clozeSelect
    prompt: Du malst eine Möhre. Welche Farbe fehlt in der Mischung?
    figure: (Möhre) @carrot
    text: Rot und _ ergeben Orange.
    gaps: [[Gelb, Blau, Weiß]]
    help: [Gesucht ist eine zweite Grundfarbe., Sie ist heller als Rot und leuchtet.]
    solution: [Mit Blau entsteht Violett und mit Weiß Rosa., Orange mischst du aus Rot und **Gelb**.]
    altRoute: zwischen-gelb-rot
  - id: violett-fehlt
    difficulty: 2
    format: singleChoice
    prompt: Aus Blau soll Violett werden. Was mischst du dazu?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Blau, hex: '#2369C0' }, { label: gesuchte Farbe }, { label: Violett, hex: '#74389B' }] }
    correct: Rot @#E02127
    wrong: [Gelb @#FDE021, Schwarz @#23272B]
    help: [Violett besteht aus zwei Grundfarben., Die fehlende Farbe kennst du von Kirschen.]
    solution: [Gelb macht das Blau grün. Schwarz macht es nur dunkler., Violett entsteht mit **Rot**.]
    altRoute: violett-nachbarn
  - id: mischfarben-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele dieser Kleckse zeigen eine Mischfarbe?
    figure: { type: swatches, swatches: [{ label: Rot, hex: '#E02127' }, { label: Grün, hex: '#1B9E4F' }, { label: Gelb, hex: '#FDE021' }, { label: Violett, hex: '#74389B' }, { label: Blau, hex: '#2369C0' }] }
    answer: 2
    help: [Suche zuerst die Grundfarben., Zähle nur die übrigen Kleckse.]
    solution: ['Rot, Gelb und Blau sind Grundfarben.', Grün und Violett bleiben übrig. Das sind **2** Mischfarben.]
    altRoute: grundfarben
  - id: mischen-schritte
    difficulty: 2
    format: dragOrder
    prompt: Du mischst Grün und beginnst mit Gelb. Ordne die Schritte.
    figure: (Farbkasten) @art-paint-box
    order: [Gelb ins Mischfeld geben, Pinsel auswaschen, Etwas Blau holen, Beide Farben verrühren]
    help: [Das blaue Näpfchen soll sauber bleiben., Verrühren kannst du erst ganz am Ende.]
    solution: [Du gibst Gelb ins Mischfeld und wäschst den Pinsel aus., Mit dem sauberen Pinsel holst du Blau. Dann verrührst du beides.]
    altRoute:
      format: singleChoice
      prompt: Dein Pinsel ist gelb. Du willst Blau holen. Was tust du vorher?
      correct: auswaschen @art-water-cup
      wrong: [mehr Gelb holen @yellow-circle]
      help: [Im blauen Näpfchen soll kein Grün entstehen.]
      solution: [Du musst den Pinsel **auswaschen**. Dann holst du das Blau.]
  - id: im-naepfchen
    difficulty: 2
    format: trueFalse
    prompt: Farben mischst du am besten direkt im gelben Näpfchen.
    figure: (Farbkasten) @art-paint-box
    answer: false
    help: [Wie sieht das Näpfchen danach aus?, Morgen willst du vielleicht eine Sonne malen.]
    solution: [Der Satz stimmt nicht. Das Gelb wäre danach schmutzig., Zum Mischen gibt es die **Felder im Deckel**.]
    altRoute: pinsel-schmutzig
  - id: hoeren-was-malt-sie
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Was kann Samira mit ihrer Mischfarbe ausmalen?
    listen: Samira verrührt Rot und Blau auf ihrer Palette.
    correct: Trauben @grapes
    wrong: [Gurke @cucumber, Banane @banana]
    help: [Merke dir Samiras zwei Farben., Mische sie im Kopf und vergleiche mit den Bildern.]
    solution: [Rot und Blau ergeben Violett., Das passt zu den **Trauben**.]
    altRoute: violett-nachbarn
  - id: alle-drei
    difficulty: 3
    format: singleChoice
    prompt: Du verrührst Gelb, Rot und etwas Blau. Was entsteht?
    correct: Braun @#8D5A34
    wrong: [Weiß @#FFFFFF, Rosa @#F7A1C4, Violett @#74389B]
    help: [Mische im Kopf zuerst Gelb und Rot., Die dritte Grundfarbe macht die Mischung trüb und dunkel.]
    solution: [Gelb und Rot ergeben Orange., Mit etwas Blau wird daraus **Braun**.]
    altRoute: zwischen-gelb-rot
  - id: immer-mehr-blau
    difficulty: 3
    format: dragOrder
    prompt: In Gelb kommt immer mehr Blau. Ordne. Beginne mit Gelb.
    order: [(Gelb) @#FDE021, (Gelbgrün) @#96C62B, (Grün) @#1B9E4F, (Blaugrün) @#0C97A6]
    help: [Ein Tropfen Blau verändert das Gelb nur etwas., Am Ende sieht die Mischung fast blau aus.]
    solution: [Mit jedem Tropfen wird die Farbe blauer., 'So entstehen nach **Gelb** erst **Gelbgrün**, dann **Grün** und **Blaugrün**.']
    altRoute: mehr-gelb
  - id: viel-rot
    difficulty: 3
    format: tapImage
    prompt: In welcher Mischung steckt am meisten Rot? Tippe sie an.
    figure: { type: swatches, swatches: [{ label: Orange, hex: '#F78B1F' }, { label: Gelborange, hex: '#FDB913' }, { label: Rotorange, hex: '#EF5B24' }] }
    answer: [Rotorange]
    help: [Alle drei sind aus Gelb und Rot gemischt., Welcher Klecks ähnelt einer Tomate am meisten?]
    solution: [Viel Rot macht die Mischung dunkler und röter., Am meisten Rot steckt im **Rotorange** ganz rechts.]
    altRoute:
      format: singleChoice
      prompt: Welcher Klecks sieht diesem Rot ähnlicher?
      figure: (Rot) @#E02127
      correct: (Rotorange) @#EF5B24
      wrong: [(Gelborange) @#FDB913]
      help: [Einer der Kleckse ist fast gelb.]
      solution: [Das **Rotorange** ist ähnlicher. In ihm steckt mehr Rot.]
  - id: blau-steckt-drin
    difficulty: 3
    format: multipleChoice
    prompt: Für welche Farben brauchst du beim Mischen Blau?
    correct: [Grün @#1B9E4F, Violett @#74389B]
    wrong: [Orange @#F78B1F, Rosa @#F7A1C4]
    help: [Überlege für jeden Klecks das Rezept., Was wird aus Blau mit Gelb? Und was mit Rot?]
    solution: [Blau und Gelb ergeben **Grün**., Blau und Rot ergeben **Violett**.]
    altRoute: zwischen-gelb-blau
  - id: mischfolge
    difficulty: 3
    format: sequenceRhythm
    prompt: Mische jede Zeile im Kopf. Tippe die Ergebnisse von oben nach unten.
    figure: { type: text, text: "Rot + Blau\nGelb + Rot\nBlau + Gelb" }
    pads: [Orange @#F78B1F, Grün @#1B9E4F, Violett @#74389B]
    answer: [Violett, Orange, Grün]
    help: [Jede Zeile ergibt eine andere Mischfarbe., 'Die Ergebnisse passen zu Pflaume, Kürbis und Gras.']
    solution: [Rot und Blau ergeben **Violett**., Gelb und Rot ergeben **Orange**., Blau und Gelb ergeben **Grün**.]
    altRoute: violett-nachbarn
  - id: hell-zuerst
    difficulty: 3
    format: clozeSelect
    prompt: Du willst dieses Gelbgrün mischen. Wie geht das?
    figure: (Gelbgrün) @#96C62B
    text: Ich nehme viel _ und wenig _.
    gaps: [[Gelb, Blau, Rot], [Blau, Gelb, Rot]]
    help: [Welcher Grundfarbe sieht der Klecks ähnlicher?, Von einer dunklen Farbe genügt schon ein Tupfer.]
    solution: [Dunkle Farben setzen sich beim Mischen schnell durch., Darum nimmst du viel **Gelb** und wenig **Blau**.]
    altRoute: mehr-gelb
  - id: sonne-wird-gruen
    difficulty: 3
    format: singleChoice
    prompt: Noahs gelbe Sonne wird beim Malen grünlich. Woran liegt das?
    figure: (Sonne) @sun
    correct: Im Pinsel war noch Blau.
    wrong: [Im Pinsel war noch Rot., Im Pinsel war noch Weiß.]
    help: [Ein Farbrest hat sich mit dem Gelb gemischt., Vorher hat Noah den Himmel gemalt.]
    solution: [Gelb wird mit Blau zu Grün., Also war **noch Blau im Pinsel**.]
    altRoute: pinsel-schmutzig
  - id: transparentpapier
    difficulty: 3
    format: trueFalse
    prompt: Gelbes Transparentpapier über hellblauem sieht am Fenster grün aus.
    figure: (Fenster) @window
    answer: true
    help: [Durch Transparentpapier scheint das Licht hindurch., Du siehst beide Farben zugleich wie beim Mischen.]
    solution: [Der Satz stimmt. Das Licht scheint durch beide Papiere., Gelb und Blau übereinander wirken **grün**.]
    altRoute: zwischen-gelb-blau
altRoutes:
  - id: zwischen-gelb-blau
    format: tapImage
    prompt: Ein Feld berührt Gelb und Blau. Tippe es an.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Gelb, Blau] }
    answer: [Grün]
    help: [Suche links zwischen den markierten Feldern.]
    solution: [Zwischen Gelb und Blau liegt ihre Mischfarbe **Grün**.]
  - id: zwischen-gelb-rot
    format: tapImage
    prompt: Ein Feld berührt Gelb und Rot. Tippe es an.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Gelb, Rot] }
    answer: [Orange]
    help: [Suche rechts zwischen den markierten Feldern.]
    solution: [Zwischen Gelb und Rot liegt ihre Mischfarbe **Orange**.]
  - id: violett-nachbarn
    format: tapImage
    prompt: Violett ist markiert. Tippe seine beiden Nachbarn an.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Violett] }
    answer: [Rot, Blau]
    help: [Nachbarn berühren das markierte Feld.]
    solution: [Die Nachbarn sind **Rot und Blau**. Aus ihnen mischst du Violett.]
  - id: weiss-hellt-auf
    format: singleChoice
    prompt: Du gießt weiße Milch in dunklen Kakao. Wie wird er?
    figure: (Milch) @glass-of-milk
    correct: heller
    wrong: [dunkler]
    help: [Der Kakao wird der Milch ähnlicher.]
    solution: [Er wird **heller**. Genauso wirkt weiße Farbe.]
  - id: grundfarben
    format: singleChoice
    prompt: Gelb und Rot sind Grundfarben. Welche ist die dritte?
    correct: Blau @#2369C0
    wrong: [Orange @#F78B1F]
    help: [In ihr steckt weder Gelb noch Rot.]
    solution: [Die dritte Grundfarbe ist **Blau**.]
  - id: pinsel-schmutzig
    format: trueFalse
    prompt: Ein Farbrest im Pinsel mischt sich mit der nächsten Farbe.
    figure: (Pinsel) @paintbrush
    answer: true
    help: [Nasse Farben laufen ineinander.]
    solution: [Der Satz stimmt. Schon ein kleiner Rest verändert die Farbe.]
  - id: mehr-gelb
    format: singleChoice
    prompt: In welchem Klecks steckt mehr Gelb?
    correct: (Gelbgrün) @#96C62B
    wrong: [(Blaugrün) @#0C97A6]
    help: [Viel Gelb macht eine Mischung hell.]
    solution: [Im **Gelbgrün** steckt mehr Gelb. Darum sieht es dem Gelb ähnlich.]
