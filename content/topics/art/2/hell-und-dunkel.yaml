title: Hell und dunkel
order: 3
picture: art-night
competenceArea: Wahrnehmen
prerequisites: [art-2-farben-mischen]
exercises:
  - id: hellstes-blau
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das hellste Blau.
    figure: { type: swatches, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Hellblau, hex: '#A7C3E6' }, { label: Dunkelblau, hex: '#153F73' }] }
    answer: [Hellblau]
    help: [Denke an den Himmel am Morgen., Welcher Klecks ist dem Weiß am ähnlichsten?]
    solution: [In einer hellen Farbe steckt oft viel Weiß., Am hellsten ist das **Hellblau** in der Mitte.]
    altRoute: schwarz-weiss
  - id: dunkelstes-gruen
    difficulty: 1
    format: singleChoice
    prompt: Welches Grün ist am dunkelsten?
    correct: (Tannengrün) @#0F5A2D
    wrong: [(Grasgrün) @#1B9E4F, (Zartgrün) @#A4D8B9]
    help: [Denke an einen dichten Wald am Abend., Welcher Klecks ist dem Schwarz am ähnlichsten?]
    solution: [Dunkle Farben liegen nah am Schwarz., Das **Tannengrün** ist am dunkelsten.]
    altRoute: schwarz-weiss
  - id: aufhellen
    difficulty: 1
    format: singleChoice
    prompt: Dein Rot soll heller werden. Was mischst du dazu?
    figure: (Rot) @#E02127
    correct: Weiß @#FFFFFF
    wrong: [Schwarz @#23272B, Blau @#2369C0]
    help: [Die zweite Farbe muss heller sein als das Rot., Im Farbkasten steckt sie in einer Tube.]
    solution: [Schwarz und Blau machen das Rot dunkler., Mit **Weiß** hellst du es auf.]
    altRoute: was-kam-dazu
  - id: schwarz-dunkelt
    difficulty: 1
    format: trueFalse
    prompt: Ein Tupfer Schwarz macht Blau dunkler.
    figure: { type: swatches, isMixture: true, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Schwarz, hex: '#23272B' }, { label: Mischfarbe }] }
    answer: true
    help: [Vergleiche die beiden Kleckse., Die Mischung liegt zwischen beiden Farben.]
    solution: [Der Satz stimmt. Schwarz ist die dunkelste Farbe., Aus Blau wird **Dunkelblau**.]
    altRoute: dunkelrot
  - id: hell-dunkel-sortieren
    difficulty: 1
    format: sorting
    prompt: Hell oder dunkel? Sortiere die Farben.
    groups:
      - { category: hell, items: [(Gelb) @#FDE021, (Rosa) @#F7A1C4] }
      - { category: dunkel, items: [(Nachtblau) @#153F73, (Weinrot) @#861417] }
    help: [Kneife die Augen ein wenig zusammen., Manche Kleckse sehen dann fast schwarz aus.]
    solution: [Gelb und Rosa sind **hell**., Nachtblau und Weinrot sind **dunkel**.]
    altRoute: schwarz-weiss
  - id: dunkelstes-bild
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Bilder von hell nach dunkel.
    order: [(Haus am Mittag) @art-day, (Haus am Abend) @art-dusk, (Haus in der Nacht) @art-night]
    help: [Vergleiche den Himmel in den drei Bildern., Wo steht die Sonne am höchsten?]
    solution: [Am **Mittag** sind die Farben hell., Am **Abend** werden sie dunkler. In der **Nacht** sind sie am dunkelsten.]
    altRoute: tag-oder-nacht
  - id: nachtbild-hell
    difficulty: 1
    format: trueFalse
    prompt: In diesem Bild sind die meisten Farben hell.
    figure: (Haus mit Mond) @art-night
    answer: false
    help: [Schau auf die großen Flächen., Wie sehen Himmel und Wiese aus?]
    solution: ['Der Satz stimmt nicht. Hell sind nur Mond, Sterne und Fenster.', Die großen Flächen sind **dunkel**.]
    altRoute: tag-oder-nacht
  - id: hellste-im-kreis
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die hellste Farbe im Farbkreis.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: [Gelb]
    help: [Welches Feld strahlt am meisten?, Mit dieser Farbe malst du Licht.]
    solution: [Auch reine Farben sind verschieden hell., '**Gelb** ist die hellste von ihnen.']
    altRoute:
      format: singleChoice
      prompt: Welche dieser Farben ist heller?
      correct: Gelb @#FDE021
      wrong: [Violett @#74389B]
      help: [Welche siehst du auf weißem Papier kaum?]
      solution: ['**Gelb** ist viel heller. Vergleiche es nun mit den anderen Feldern.']
  - id: graustufen
    difficulty: 2
    format: dragOrder
    prompt: Baue eine Farbtreppe. Beginne mit dem hellsten Klecks.
    order: [(Weiß) @#FFFFFF, (Hellgrau) @#CDD0D3, (Grau) @#9AA0A6, (Dunkelgrau) @#5A6068, (Schwarz) @#23272B]
    help: [Suche zuerst den Anfang und das Ende., Auf jeder Stufe kommt etwas mehr Schwarz dazu.]
    solution: [Die Treppe beginnt mit **Weiß** und endet mit **Schwarz**., 'Dazwischen liegen **Hellgrau, Grau und Dunkelgrau**.']
    altRoute:
      format: singleChoice
      prompt: Welches Grau liegt näher am Weiß?
      correct: (Hellgrau) @#CDD0D3
      wrong: [(Dunkelgrau) @#5A6068]
      help: [Denke an eine zarte Wolke.]
      solution: [Das **Hellgrau** kommt in der Farbtreppe direkt nach Weiß.]
  - id: aufgehellte-paare
    difficulty: 2
    format: matchPairs
    prompt: Jede Farbe wurde mit Weiß gemischt. Was gehört zusammen?
    pairs: [[(Rot) @#E02127, (Rosa) @#F7A1C4], [(Blau) @#2369C0, (Hellblau) @#A7C3E6], [(Grün) @#1B9E4F, (Hellgrün) @#A4D8B9], [(Schwarz) @#23272B, (Grau) @#9AA0A6]]
    help: [Die alte Farbe schimmert in der hellen noch durch., Ein Paar ist gar nicht bunt.]
    solution: [Aus Rot wird **Rosa** und aus Schwarz **Grau**., Aus Blau wird **Hellblau** und aus Grün **Hellgrün**.]
    altRoute: was-kam-dazu
  - id: mit-schwarz-gemischt
    difficulty: 2
    format: multipleChoice
    prompt: In welche Farben wurde Schwarz gemischt?
    correct: [(Weinrot) @#861417, (Tannengrün) @#0F5A2D]
    wrong: [(Rosa) @#F7A1C4, (Gelb) @#FDE021]
    help: [Schwarz nimmt einer Farbe das Leuchten., Suche zwei Kleckse für ein Nachtbild.]
    solution: [Schwarz macht Farben dunkler., So entstehen **Weinrot** und **Tannengrün**.]
    altRoute: dunkelrot
  - id: kugel-licht
    difficulty: 2
    format: tapImage
    prompt: Wo trifft das Sonnenlicht auf die Kugel? Tippe dorthin.
    figure: { type: diagram, picture: art-lit-ball }
    answer: [Kugel oben links]
    help: [Ziehe in Gedanken einen Strahl von der Sonne zur Kugel., Im Licht ist das Rot fast weiß.]
    solution: [Die Sonne steht links oben., Darum ist die Kugel **oben links** am hellsten.]
    altRoute: licht-durch
  - id: viel-wasser
    difficulty: 2
    format: clozeSelect
    prompt: Du malst mit Wasserfarbe auf weißem Papier. Ergänze.
    figure: (Wasserbecher) @art-water-cup
    text: Mit viel Wasser wird die Farbe _.
    gaps: [[heller, dunkler, kräftiger]]
    help: [Wasser verdünnt die Farbe., Durch dünne Farbe scheint das Papier hindurch.]
    solution: [Das weiße Papier schimmert durch die dünne Farbe., Darum wirkt sie **heller**.]
    altRoute:
      format: trueFalse
      prompt: Roter Saft wird blasser, wenn du viel Wasser dazugießt.
      answer: true
      help: [Vergleiche Saft mit Schorle.]
      solution: [Der Satz stimmt. Wasser verdünnt die Farbe.]
  - id: sterne-malen
    difficulty: 2
    format: singleChoice
    prompt: Welche Farbe siehst du auf diesem Nachthimmel am besten?
    figure: (Nachtblau) @#153F73
    correct: Gelb @#FDE021
    wrong: [Violett @#74389B, Schwarz @#23272B]
    help: [Der Himmel ist sehr dunkel., Suche den größten Unterschied dazu.]
    solution: [Dunkle Farben verschwinden auf dunklem Grund., Das helle **Gelb** leuchtet darauf.]
    altRoute: kreide
  - id: bleistift-druck
    difficulty: 2
    format: trueFalse
    prompt: Drückst du mit dem Bleistift fester auf, wird der Strich heller.
    figure: (Bleistift) @pencil
    answer: false
    help: [Beim Zeichnen reibt sich die graue Mine ab., Wann bleibt mehr Grau auf dem Papier?]
    solution: [Der Satz stimmt nicht. Mit Druck reibt sich mehr Mine ab., Der Strich wird **dunkler**.]
    altRoute: mehr-schwarz
  - id: aufgehellt-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Der erste Klecks ist reines Rot. Wie viele Kleckse sind heller?
    figure: { type: swatches, swatches: [{ label: Rot, hex: '#E02127' }, { label: Rosa, hex: '#F3A6A9' }, { label: Weinrot, hex: '#861417' }, { label: Zartrosa, hex: '#FBDCDD' }, { label: Schwarzrot, hex: '#4D0C0E' }] }
    answer: 2
    help: [Vergleiche jeden Klecks mit dem ersten., Zähle nur die Mischungen mit Weiß.]
    solution: [Der zweite und der vierte Klecks sind mit Weiß gemischt., Also sind **2** Kleckse heller.]
    altRoute: was-kam-dazu
  - id: schatten-seite
    difficulty: 3
    format: singleChoice
    prompt: Du malst die Sonne links vom Baum. Wohin fällt sein Schatten?
    figure: { type: scene, backdrop: meadow, rows: [[(Sonne) @sun, null, null], [null, (Baum) @deciduous-tree, null]] }
    correct: nach rechts
    wrong: [nach links, nach oben]
    help: [Der Baum hält das Licht auf., Auf welche Seite kommen die Strahlen nicht?]
    solution: [Ein Schatten zeigt immer vom Licht weg., Er fällt hier **nach rechts**.]
    altRoute: licht-durch
  - id: hellgrau-mischen
    difficulty: 3
    format: clozeSelect
    prompt: Du brauchst dieses helle Grau für Nebel. Wie mischst du?
    figure: (Hellgrau) @#CDD0D3
    text: Ich nehme viel _ und einen Tupfer _.
    gaps: [[Weiß, Schwarz], [Schwarz, Weiß, Gelb]]
    help: [Liegt der Klecks näher am Schnee oder an der Kohle?, Die dunkle Farbe ist beim Mischen sehr stark.]
    solution: [Das Grau ist sehr hell. Du brauchst viel **Weiß**., Ein Tupfer **Schwarz** genügt.]
    altRoute:
      format: singleChoice
      prompt: Welcher Farbe sieht dieses Grau ähnlicher?
      figure: (Hellgrau) @#CDD0D3
      correct: Weiß @#FFFFFF
      wrong: [Schwarz @#23272B]
      help: [Ist der Klecks eher hell oder eher dunkel?]
      solution: [Es ähnelt dem **Weiß**. Davon steckt also am meisten darin.]
  - id: kreis-wird-kugel
    difficulty: 3
    format: singleChoice
    prompt: Warum sieht dieser gemalte Kreis wie eine Kugel aus?
    figure: { type: diagram, picture: art-lit-ball }
    correct: Er hat Licht und Schatten.
    wrong: [Er hat eine warme Farbe., Er ist besonders groß.]
    help: [Ist das Rot überall gleich?, Stell dir den Kreis in einem einzigen Rot vor.]
    solution: [Ein einfarbiger Kreis wirkt flach., Erst **Licht und Schatten** lassen ihn rund wie eine Kugel wirken.]
    altRoute: licht-durch
  - id: schild-lesbar
    difficulty: 3
    format: multipleChoice
    prompt: Dein Schild soll von Weitem lesbar sein. Welche Farben eignen sich?
    correct: [Schwarz auf Gelb, Weiß auf Dunkelblau]
    wrong: [Gelb auf Weiß, Schwarz auf Dunkelblau]
    help: [Prüfe bei jedem Paar beide Farben., Schrift und Grund müssen verschieden hell sein.]
    solution: [Hell neben Dunkel erkennt das Auge am besten., Gut lesbar sind **Schwarz auf Gelb** und **Weiß auf Dunkelblau**.]
    altRoute: kreide
  - id: scherenschnitt
    difficulty: 3
    format: trueFalse
    prompt: In diesem Schattenbild erkennst du den Baum an seinem Umriss.
    figure: (Schattenbild) @art-silhouette
    answer: true
    help: [Der Umriss ist der äußere Rand einer Form., Siehst du grüne Nadeln oder nur eine Form?]
    solution: [Der Satz stimmt. Der Baum ist ganz schwarz., Vor dem hellen Grund siehst du seinen **Umriss** deutlich.]
    altRoute:
      format: singleChoice
      prompt: Fahre außen um die große schwarze Form links. Was ist es?
      figure: (Schattenbild) @art-silhouette
      correct: Tanne @evergreen-tree
      wrong: [Tulpe @tulip]
      help: [Die Form hat Zacken und einen Stamm.]
      solution: [Es ist eine **Tanne**. Dein Finger ist an ihrem Umriss entlanggefahren.]
  - id: lichtschein
    difficulty: 3
    format: sequenceRhythm
    prompt: Kerzenlicht wird nach außen dunkler. Tippe die Farben von innen nach außen.
    figure: (Kerze) @candle
    pads: [Orange @#F78B1F, Schwarz @#23272B, Gelb @#FDE021, Braun @#8D5A34]
    answer: [Gelb, Orange, Braun, Schwarz]
    help: [Direkt an der Flamme ist es am hellsten., Wähle dann immer die hellste übrige Farbe.]
    solution: [Das Licht wird mit dem Abstand schwächer., 'Du malst **Gelb, Orange, Braun, Schwarz**.']
    altRoute:
      format: singleChoice
      prompt: Welche dieser beiden Farben ist heller?
      correct: Orange @#F78B1F
      wrong: [Braun @#8D5A34]
      help: [Vergleiche eine Mandarine mit Schokolade.]
      solution: ['**Orange** ist heller. Es gehört näher an die Flamme.']
  - id: nebel
    difficulty: 3
    format: singleChoice
    prompt: Warum erkennst du die Bäume in diesem Bild so schwer?
    figure: (Bäume im Nebel) @art-fog
    correct: Alles ist ähnlich hell.
    wrong: [Alles ist viel zu dunkel., Die Bäume sind zu klein.]
    help: [Vergleiche das Grau der Bäume mit dem Himmel., Wären schwarze Bäume besser zu sehen?]
    solution: [Bäume und Himmel sind **ähnlich hell**., So verschwimmen die Formen. Auf diese Weise malst du Nebel.]
    altRoute: kreide
  - id: striche-dicht
    difficulty: 3
    format: singleChoice
    prompt: Du hast nur einen schwarzen Stift. Wie wird eine Fläche dunkel?
    correct: mit vielen engen Strichen
    wrong: [mit wenigen dünnen Strichen, mit einzelnen kleinen Punkten]
    help: [Zwischen den Strichen bleibt weißes Papier., Wann bleibt am wenigsten Weiß übrig?]
    solution: [Wenig sichtbares Papier lässt eine Fläche dunkel wirken., Das gelingt **mit vielen engen Strichen**.]
    altRoute: mehr-schwarz
altRoutes:
  - id: schwarz-weiss
    format: matchPairs
    prompt: Was ist hell und was ist dunkel? Verbinde.
    pairs: [[(Weiß) @#FFFFFF, hell], [(Schwarz) @#23272B, dunkel]]
    help: [Denke an Schnee und an die Nacht.]
    solution: [Helle Farben ähneln dem **Weiß**. Dunkle Farben ähneln dem **Schwarz**.]
  - id: was-kam-dazu
    format: singleChoice
    prompt: Aus Grün wurde Hellgrün. Was kam dazu?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Grün, hex: '#1B9E4F' }, { label: gesuchte Farbe }, { label: Hellgrün, hex: '#A4D8B9' }] }
    correct: Weiß @#FFFFFF
    wrong: [Schwarz @#23272B]
    help: [Das neue Grün sieht milchig aus.]
    solution: ['**Weiß** macht eine Farbe heller.']
  - id: dunkelrot
    format: singleChoice
    prompt: Aus Rot wurde Dunkelrot. Was kam dazu?
    figure: { type: swatches, isMixture: true, swatches: [{ label: Rot, hex: '#E02127' }, { label: gesuchte Farbe }, { label: Dunkelrot, hex: '#861417' }] }
    correct: Schwarz @#23272B
    wrong: [Weiß @#FFFFFF]
    help: [Das neue Rot sieht aus wie im Schatten.]
    solution: ['**Schwarz** macht eine Farbe dunkler.']
  - id: tag-oder-nacht
    format: singleChoice
    prompt: In welchem Bild gibt es mehr Licht?
    correct: (Haus mit Sonne) @art-day
    wrong: [(Haus mit Mond) @art-night]
    help: [Wo brauchst du keine Taschenlampe?]
    solution: [Im Bild mit der **Sonne**. Viel Licht malst du mit hellen Farben.]
  - id: licht-durch
    format: singleChoice
    prompt: Du leuchtest einen Ball an. Welche Seite wird hell?
    figure: (Taschenlampe) @flashlight
    correct: die Seite zur Lampe
    wrong: [die Rückseite]
    help: [Licht kommt nicht durch den Ball hindurch.]
    solution: [Die **Seite zur Lampe** wird hell. Dahinter liegt der Schatten.]
  - id: kreide
    format: singleChoice
    prompt: In welchem Bild siehst du den Baum deutlicher?
    correct: (Schwarz auf Weiß) @art-silhouette
    wrong: [(Grau auf Grau) @art-fog]
    help: [Halte das Bild etwas weiter weg.]
    solution: [Bei **Schwarz auf Weiß**. Hell und Dunkel heben sich stark voneinander ab.]
  - id: mehr-schwarz
    format: singleChoice
    prompt: Welche Fläche wirkt dunkler?
    correct: { label: viele schwarze Felder, figure: { type: grid, label: Viele schwarze Felder, rows: [kkk., k.kk, kkkk, .kkk] } }
    wrong: [{ label: wenige schwarze Felder, figure: { type: grid, label: Wenige schwarze Felder, rows: ['...k', '.k..', '....', 'k...'] } }]
    help: [Wo siehst du weniger Papier?]
    solution: [Die Fläche mit **vielen schwarzen Feldern** wirkt dunkler.]
