title: Kontraste
order: 1
picture: art-contrast
competenceArea: Wahrnehmen
prerequisites: [art-3-farbkreis, art-2-hell-und-dunkel]
acceptedWords: [Graurot]
exercises:
  - id: wort-kontrast
    difficulty: 1
    format: clozeSelect
    prompt: Schwarz und Weiß bilden hier einen starken Kontrast. Was bedeutet das Wort?
    figure: (Schattenbild) @art-silhouette
    text: Ein Kontrast ist ein _.
    gaps: [[Gegensatz, Übergang, Rahmen]]
    help: [Sind sich die beiden Farben ähnlich?, Auch laut und leise bilden einen Kontrast.]
    solution: [Schwarz und Weiß sind so verschieden wie möglich., Kontrast bedeutet **Gegensatz**.]
    altRoute: gegenteil
  - id: hell-dunkel-bild
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild hat den stärksten Hell-Dunkel-Kontrast?
    correct: (Tanne und Haus) @art-silhouette
    wrong: [(zwei Tannen) @art-fog, (Teich) @art-pond]
    help: [Suche in jedem Bild die hellste und die dunkelste Stelle., Wo ist der Unterschied am größten?]
    solution: [Bei **Tanne und Haus** trifft Schwarz auf Weiß., Einen stärkeren Hell-Dunkel-Kontrast gibt es nicht.]
    altRoute: hellster
  - id: gegenfarbe-blau
    difficulty: 1
    format: tapImage
    prompt: Komplementärfarben liegen sich im Farbkreis gegenüber. Tippe auf die Komplementärfarbe von Blau.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Blau] }
    answer: [Orange]
    help: [Starte beim markierten Feld., Denke dir eine gerade Linie durch den Mittelpunkt.]
    solution: [Gegenüber von Blau liegt **Orange**., Nebeneinander bilden die beiden einen Komplementärkontrast.]
    altRoute: gegenueber
  - id: gegensaetze
    difficulty: 1
    format: matchPairs
    prompt: Welche Wörter bilden zusammen einen Kontrast? Verbinde.
    pairs: [[hell, dunkel], [warm, kalt], [leuchtend, trüb], [rund, eckig]]
    help: [Suche zu jedem Wort das Gegenteil., Ein Paar beschreibt Formen und drei beschreiben Farben.]
    solution: ['Farben sind **hell oder dunkel**, **warm oder kalt**, **leuchtend oder trüb**.', Formen sind **rund oder eckig**.]
    altRoute: gegenteil
  - id: fisch-kalt-warm
    difficulty: 1
    format: trueFalse
    prompt: In diesem Bild trifft eine warme Farbe auf eine kalte.
    figure: (Fische) @art-contrast
    answer: true
    help: [Vergleiche den großen Fisch mit dem Wasser., Erinnert eine der Farben an Feuer?]
    solution: [Der Satz stimmt. Orange wirkt warm und Blau kalt., Das ist ein **Kalt-Warm-Kontrast**.]
    altRoute: warm-finden
  - id: nebel-stark
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild hat starke Kontraste.
    figure: (Tannen) @art-fog
    answer: false
    help: [Heben sich die Tannen deutlich ab?, Suche eine richtig dunkle oder bunte Stelle.]
    solution: [Der Satz stimmt nicht. Alle Grautöne sind sich ähnlich., Das Bild hat nur **schwache Kontraste**.]
    altRoute: eisbaer
  - id: formkontrast
    difficulty: 1
    format: tapImage
    prompt: Auch Formen bilden Kontraste. Tippe auf die Form, die sich von allen anderen abhebt.
    figure: { type: shapes, columnCount: 3, shapes: [{ shape: circle, color: blue }, { shape: oval, color: blue }, { shape: circle, color: blue }, { shape: oval, color: blue }, { shape: circle, color: blue }, { shape: star, color: blue }] }
    answer: [star]
    help: [Die Farbe ist überall gleich., Fahre die Umrisse nach. Wo wird es spitz?]
    solution: [Fünf Formen sind rund., Der spitze **Stern** bildet dazu einen Formkontrast.]
    altRoute: gegenteil
  - id: hoeren-bild
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir die Führung im Museum an. Welches Bild ist gemeint?
    listen: Hier leuchtet ein winziger roter Fleck in einer großen Fläche seiner Gegenfarbe.
    correct: (Blume) @art-poppy
    wrong: [(Herbstbäume) @art-autumn, (Fische) @art-underwater]
    help: [Welche Farbe wird genannt?, Was liegt ihr im Farbkreis gegenüber?]
    solution: [Die Gegenfarbe von Rot ist Grün., Die kleine rote **Blume** leuchtet auf der grünen Wiese.]
    altRoute: gegenueber
  - id: komplementaerpaare
    difficulty: 2
    format: multipleChoice
    prompt: Welche Farbpaare bilden einen Komplementärkontrast?
    figure: { type: colorWheel, segmentCount: 6 }
    correct: [Gelb und Violett, Rot und Grün]
    wrong: [Blau und Grün, Rot und Orange]
    help: [Suche jedes Paar im Farbkreis., Nachbarn scheiden aus.]
    solution: [Komplementärfarben liegen sich genau gegenüber., Das gilt für **Gelb und Violett** und für **Rot und Grün**.]
    altRoute: gegenueber
  - id: kontraste-benennen
    difficulty: 2
    format: matchPairs
    prompt: Welchen Kontrast zeigt jedes Paar? Verbinde.
    pairs:
      - [{ label: zwei Grautöne, figure: { type: swatches, swatches: [{ label: Hellgrau, hex: '#E4E6E8' }, { label: Schwarz, hex: '#23272B' }] } }, hell und dunkel]
      - [{ label: zwei bunte Farben, figure: { type: swatches, swatches: [{ label: Blaugrün, hex: '#0C97A6' }, { label: Rotorange, hex: '#EF5B24' }] } }, kalt und warm]
      - [{ label: zwei Kreise, figure: { type: shapes, shapes: [{ shape: circle, color: green }, { shape: circle, color: green, isSmall: true }] } }, groß und klein]
    help: [Bei einem Paar ist die Farbe gleich., Welches Paar erinnert an Eis und Feuer?]
    solution: [Hellgrau und Schwarz sind **hell und dunkel**. Blaugrün und Rotorange wirken **kalt und warm**., Die grünen Kreise sind **groß und klein**.]
    altRoute: warm-finden
  - id: gegenfarben-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: Jeder Stern soll seine Komplementärfarbe als Hintergrund bekommen. Tippe die Farben von links nach rechts.
    figure: { type: shapes, shapes: [{ shape: star, color: yellow }, { shape: star, color: blue }, { shape: star, color: red }] }
    pads: [Grün @#1B9E4F, Violett @#74389B, Orange @#F78B1F]
    answer: [Violett, Orange, Grün]
    help: [Mische jeweils die beiden anderen Grundfarben., { text: Suche die Farbe jedes Sterns und schau gegenüber., figure: { type: colorWheel, segmentCount: 6 } }]
    solution: [Zu Gelb gehört **Violett** und zu Blau **Orange**., Zu Rot gehört **Grün**.]
    altRoute: uebrige-mischen
  - id: leuchtend-trueb
    difficulty: 2
    format: sorting
    prompt: Reine Farben leuchten. Mit Grau gemischt werden sie trüb. Sortiere.
    groups:
      - { category: leuchtend, items: [(Rot) @#E02127, (Gelb) @#FDE021, (Blau) @#2369C0] }
      - { category: trüb, items: [(Graurot) @#9C7475, (Graugelb) @#B3AC80, (Graublau) @#7A8799] }
    help: [Findest du diesen Klecks genau so im Farbkreis?, Eine Farbe mit Grau wirkt wie verstaubt.]
    solution: ['Rot, Gelb und Blau aus dem Farbkreis sind **leuchtend**.', Ihre Mischungen mit Grau sind **trüb**.]
    altRoute: grau-dazu
  - id: trueber-werden
    difficulty: 2
    format: dragOrder
    prompt: In Orange wird immer mehr Grau gemischt. Ordne von leuchtend nach trüb.
    order: [(reines Orange) @#F78B1F, (mattes Orange) @#D39353, (Graubraun) @#B49A80, (Grau) @#9AA0A6]
    help: [Beginne mit der Farbe einer Warnweste., Am Ende ist von der bunten Farbe nichts mehr übrig.]
    solution: [Das **reine Orange** leuchtet am stärksten., Mit jedem Schritt verliert es Leuchtkraft. Zuletzt bleibt **Grau**.]
    altRoute: grau-dazu
  - id: paare-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Paare aus Komplementärfarben gibt es in diesem Farbkreis?
    figure: { type: colorWheel, segmentCount: 6 }
    answer: 3
    help: [Verbinde in Gedanken gegenüberliegende Felder., Jede Farbe gehört zu genau einem Paar.]
    solution: ['Die Paare sind Gelb und Violett, Rot und Grün, Blau und Orange.', Das sind **3** Paare.]
    altRoute: gegenueber
  - id: mengenkontrast
    difficulty: 2
    format: singleChoice
    prompt: Beim Mengenkontrast trifft sehr viel von einer Farbe auf sehr wenig von einer anderen. Wo siehst du ihn?
    correct: { label: Punkt, figure: { type: grid, label: Punkt, rows: [vvvv, vvyv, vvvv, vvvv] } }
    wrong: [{ label: Hälften, figure: { type: grid, label: Hälften, rows: [vvyy, vvyy, vvyy, vvyy] } }, { label: Karos, figure: { type: grid, label: Karos, rows: [vyvy, yvyv, vyvy, yvyv] } }]
    help: [Vergleiche in jedem Bild die Zahl der gelben und violetten Felder., Zweimal sind beide Farben gleich oft da.]
    solution: [Der gelbe **Punkt** steht allein gegen 15 violette Felder., Die kleine Menge fällt dadurch besonders auf.]
    altRoute: wenig-rot
  - id: nur-farben
    difficulty: 2
    format: trueFalse
    prompt: Auch mit einer einzigen bunten Farbe und ihren Abstufungen kannst du einen Kontrast malen.
    figure: { type: swatches, swatches: [{ label: Zartblau, hex: '#CFDFF2' }, { label: Nachtblau, hex: '#153F73' }] }
    answer: true
    help: [Beide Kleckse sind blau., Worin unterscheiden sie sich trotzdem?]
    solution: [Der Satz stimmt. Ein Blau ist sehr hell und eines sehr dunkel., Das ist ein **Hell-Dunkel-Kontrast**.]
    altRoute:
      format: matchPairs
      prompt: Beide Kleckse sind blau. Welches Wort passt? Verbinde.
      pairs: [[(Zartblau) @#CFDFF2, hell], [(Nachtblau) @#153F73, dunkel]]
      help: [In einem Klecks steckt viel Weiß.]
      solution: ['**Hell und dunkel** sind Gegensätze. Ein Gegensatz heißt auch Kontrast.']
  - id: rettungsboot
    difficulty: 3
    format: singleChoice
    prompt: Ein Rettungsboot soll auf dem blauen Meer sofort auffallen. Welche Farbe eignet sich am besten?
    figure: (Meer) @water-wave
    correct: Orange @#F78B1F
    wrong: [Blaugrün @#0C97A6, Violett @#74389B, Grau @#9AA0A6]
    help: [Ähnliche und trübe Farben verschwinden zwischen den Wellen., Welche Farbe liegt im Farbkreis am weitesten von Blau entfernt?]
    solution: ['**Orange** ist die Komplementärfarbe von Blau und wirkt dazu noch warm.', Darum sind viele Rettungsboote orange.]
    altRoute: uebrige-mischen
  - id: tarnung
    difficulty: 3
    format: clozeSelect
    prompt: Du malst einen grünen Frosch, der sich gut verstecken soll. Ergänze.
    figure: (Frosch) @frog
    text: Der Kontrast muss _ sein. Ich male den Hintergrund _.
    gaps: [[schwach, stark], [grün, rot, weiß]]
    help: [Der Storch soll den Frosch übersehen., Wo sitzt ein echter Frosch am sichersten?]
    solution: [Zur Tarnung muss der Kontrast **schwach** sein., Du malst den Hintergrund auch **grün**. So hebt sich der Frosch kaum ab.]
    altRoute: eisbaer
  - id: schwarzweiss-kopie
    difficulty: 3
    format: singleChoice
    prompt: Dein Plakat wird in Schwarz-Weiß kopiert. Welches Farbpaar bleibt am besten lesbar?
    figure: { type: colorWheel, segmentCount: 6 }
    correct: Gelb auf Violett
    wrong: [Rot auf Grün, Blau auf Violett]
    help: [In der Kopie wird aus jeder Farbe ein Grau., Bei welchem Paar ist eine Farbe viel heller als die andere?]
    solution: [In der Kopie bleibt nur der Hell-Dunkel-Kontrast übrig., '**Gelb auf Violett** wird zu hellem auf dunklem Grau.']
    altRoute:
      format: singleChoice
      prompt: Welche Farbe wird in einer schwarz-weißen Kopie zum helleren Grau?
      correct: Gelb @#FDE021
      wrong: [Blau @#2369C0]
      help: [Helle Farben bleiben auch in der Kopie hell.]
      solution: ['**Gelb** wird fast weiß. Blau und Violett werden beide dunkelgrau.']
  - id: mehrere-kontraste
    difficulty: 3
    format: multipleChoice
    prompt: Die rote Blüte fällt aus zwei Gründen auf. Aus welchen?
    figure: (Blume auf der Wiese) @art-poppy
    correct: [Gegenfarben treffen sich., Wenig Rot trifft viel Grün.]
    wrong: [Nachbarfarben treffen sich., Das Rot ist mit Grau getrübt.]
    help: [Wo liegen die Farben von Blüte und Wiese im Farbkreis?, Vergleiche auch die Größe beider Flächen.]
    solution: [Rot und Grün sind **Gegenfarben**., Außerdem trifft **wenig Rot auf viel Grün**. Ein Bild kann mehrere Kontraste haben.]
    altRoute: wenig-rot
  - id: mischen-statt-nebeneinander
    difficulty: 3
    format: trueFalse
    prompt: Komplementärfarben leuchten am stärksten, wenn du sie miteinander verrührst.
    figure: { type: swatches, isMixture: true, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Orange, hex: '#F78B1F' }, { label: Mischfarbe }] }
    answer: false
    help: [Zähle die Grundfarben in dieser Mischung., Wie sieht dein Pinselwasser nach vielen Farben aus?]
    solution: [Der Satz stimmt nicht. Verrührt ergeben sie ein trübes Graubraun., Sie leuchten nur **nebeneinander** besonders stark.]
    altRoute:
      format: singleChoice
      prompt: In Blau und Orange stecken zusammen alle drei Grundfarben. Was entsteht, wenn du Gelb, Rot und Blau verrührst?
      correct: trübes Braun @#6F5A3C
      wrong: [klares Grün @#1B9E4F]
      help: [Was wird aus vielen bunten Resten von Knete?]
      solution: [Es entsteht ein **trübes Braun**. Das Leuchten geht verloren.]
  - id: kontrast-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du schreibst auf schwarzes Papier. Ordne die Stifte vom stärksten zum schwächsten Hell-Dunkel-Kontrast.
    order: [Weiß @#FFFFFF, Orange @#F78B1F, Dunkelblau @#153F73]
    help: [Vergleiche jeden Stift mit dem Papier., Der Stift am Ende ist auf Schwarz kaum zu sehen.]
    solution: [Auf Schwarz ist der hellste Stift am deutlichsten., 'Die Reihe heißt **Weiß, Orange, Dunkelblau**.']
    altRoute:
      format: singleChoice
      prompt: Welchen Stift siehst du auf diesem Schwarz besser?
      figure: (Schwarz) @#23272B
      correct: Weiß @#FFFFFF
      wrong: [Dunkelblau @#153F73]
      help: [Denke an Kreide auf der Tafel.]
      solution: ['**Weiß** hebt sich am stärksten ab. Dunkelblau ist fast so dunkel wie das Papier.']
  - id: gleiches-grau
    difficulty: 3
    format: singleChoice
    prompt: Beide Kreise haben genau dasselbe Grau. Für die meisten Menschen wirkt der linke heller. Woran liegt das?
    figure: { type: drawing, label: Zwei graue Kreise auf Schwarz und Hellgrau, width: 300, height: 130, svg: '<path d="M0 0h150v130H0z" fill="#111315"/><path d="M150 0h150v130H150z" fill="#ECEEF0"/><circle cx="75" cy="65" r="22" fill="#878C92"/><circle cx="225" cy="65" r="22" fill="#878C92"/>' }
    correct: an seiner Umgebung
    wrong: [an seiner Größe, an seiner Form]
    help: [Die Kreise selbst unterscheiden sich in nichts., Was ist links anders als rechts?]
    solution: [Unser Auge vergleicht jede Farbe mit ihren Nachbarn., Es liegt **an seiner Umgebung**. Neben Schwarz wirkt das Grau heller.]
    altRoute:
      format: singleChoice
      prompt: Wann wirkt dieselbe Kerzenflamme heller?
      figure: (Kerze) @candle
      correct: im dunklen Zimmer
      wrong: [in der Mittagssonne]
      help: [Wann zündet man Laternen an?]
      solution: ['**Im dunklen Zimmer** wirkt sie heller. Die Umgebung verändert den Eindruck.']
  - id: blickfang
    difficulty: 3
    format: singleChoice
    prompt: In deinem Regenbild soll ein gelber Schirm der Blickfang sein. Wie malst du die Stadt ringsum?
    correct: in trüben Grautönen
    wrong: [in hellen Gelbtönen, in allen Leuchtfarben]
    help: [Ein Blickfang unterscheidet sich von allem anderen., Was ist das Gegenteil einer leuchtenden Farbe?]
    solution: [Zwischen vielen Leuchtfarben ginge der Schirm unter., Eine Stadt **in trüben Grautönen** lässt ihn strahlen.]
    altRoute: grau-dazu
altRoutes:
  - id: gegenteil
    format: singleChoice
    prompt: Welche Form unterscheidet sich stärker von diesem Kreis?
    figure: { type: shapes, shapes: [{ shape: circle, color: yellow }] }
    correct: { label: schwarzes Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: black }] } }
    wrong: [{ label: gelbes Oval, figure: { type: shapes, shapes: [{ shape: oval, color: yellow }] } }]
    help: [Der Kreis ist hell und rund.]
    solution: [Das **schwarze Dreieck** ist dunkel und eckig. Solche Gegensätze heißen Kontraste.]
  - id: hellster
    format: tapImage
    prompt: Tippe auf den hellsten und auf den dunkelsten Klecks.
    figure: { type: swatches, swatches: [{ label: Gelb, hex: '#FDE021' }, { label: Grau, hex: '#9AA0A6' }, { label: Schwarz, hex: '#23272B' }] }
    answer: [Gelb, Schwarz]
    help: [Blinzle und vergleiche die drei Kleckse.]
    solution: ['**Gelb und Schwarz** bilden hier den stärksten Hell-Dunkel-Kontrast.']
  - id: gegenueber
    format: trueFalse
    prompt: Die beiden markierten Farben liegen sich genau gegenüber.
    figure: { type: colorWheel, segmentCount: 6, markedSegments: [Rot, Grün] }
    answer: true
    help: [Geht eine Linie zwischen ihnen durch die Mitte?]
    solution: [Der Satz stimmt. Rot und Grün sind Gegenfarben oder **Komplementärfarben**.]
  - id: warm-finden
    format: singleChoice
    prompt: Welche dieser beiden Farben wirkt warm?
    correct: Rotorange @#EF5B24
    wrong: [Blau @#2369C0]
    help: [Denke an Glut.]
    solution: ['**Rotorange** wirkt warm. Blau wirkt kalt.']
  - id: uebrige-mischen
    format: singleChoice
    prompt: Du lässt Blau weg und mischst die beiden übrigen Grundfarben. Was entsteht?
    correct: Orange @#F78B1F
    wrong: [Grün @#1B9E4F]
    help: [Übrig sind Gelb und Rot.]
    solution: [Es entsteht **Orange**. Das ist die Komplementärfarbe von Blau.]
  - id: grau-dazu
    format: singleChoice
    prompt: Welches Grün leuchtet stärker?
    correct: (reines Grün) @#1B9E4F
    wrong: [(Graugrün) @#7F9486]
    help: [Eines sieht aus wie frisches Gras.]
    solution: [Das **reine Grün** leuchtet. Grau macht eine Farbe trüb.]
  - id: wenig-rot
    format: singleChoice
    prompt: Von welcher Farbe gibt es in diesem Bild nur wenig?
    figure: (Fische) @art-contrast
    correct: Orange @#F78B1F
    wrong: [Blau @#2369C0]
    help: [Wofür bräuchtest du nur einen Pinsel voll?]
    solution: [Es gibt wenig **Orange** in viel Blau. Das ist ein Mengenkontrast.]
  - id: eisbaer
    format: singleChoice
    prompt: Vor welchem Hintergrund ist ein Eisbär schwer zu sehen?
    figure: (Eisbär) @polar-bear
    correct: Weiß @#FFFFFF
    wrong: [Schwarz @#23272B]
    help: [Vergleiche die Kleckse mit seinem Fell.]
    solution: [Vor **Weiß** fällt er kaum auf. Ähnliche Farben haben wenig Kontrast.]
