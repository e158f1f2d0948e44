title: Warm und kalt
order: 2
picture: art-desert
competenceArea: Wahrnehmen
prerequisites: [art-1-grundfarben]
exercises:
  - id: warme-farbe
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe wirkt warm?
    correct: Orange @#F78B1F
    wrong: [Blau @#2369C0, Blaugrün @#0C97A6]
    help: [Denke an ein Lagerfeuer., Welchen Klecks findest du in den Flammen wieder?]
    solution: [Warme Farben erinnern an Feuer und Sonne., Dazu gehört **Orange**.]
    altRoute: feuer
  - id: kalte-farbe
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die kalte Farbe.
    figure: { type: swatches, swatches: [{ label: Rot, hex: '#E02127' }, { label: Gelb, hex: '#FDE021' }, { label: Blau, hex: '#2369C0' }, { label: Orange, hex: '#F78B1F' }] }
    answer: [Blau]
    help: [Denke an einen Sprung ins Schwimmbecken., Drei Kleckse passen zum Feuer und einer zum Wasser.]
    solution: [Kalte Farben erinnern an Wasser und Eis., Hier ist es das **Blau**.]
    altRoute: eis
  - id: wuestenbild
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild ist mit warmen Farben gemalt.
    figure: (Wüste) @art-desert
    answer: true
    help: [Benenne die Farben von Himmel und Sand., Erinnern sie dich an Feuer oder an Eis?]
    solution: ['Der Satz stimmt. Du siehst Gelb, Orange und Rot.', Das sind **warme** Farben.]
    altRoute: feuer
  - id: kaltes-bild
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild ist mit kalten Farben gemalt?
    correct: (Fische) @art-underwater
    wrong: [(Bäume) @art-autumn, (Wüste) @art-desert]
    help: [Achte auf die größte Farbfläche in jedem Bild., Suche ein Bild ohne Rot und Orange.]
    solution: [Blau und Blaugrün sind kalte Farben., Du siehst sie im Bild mit den **Fischen**.]
    altRoute: eis
  - id: dinge-sortieren
    difficulty: 1
    format: sorting
    prompt: Haben diese Dinge eine warme oder eine kalte Farbe?
    groups:
      - { category: warme Farbe, items: [Feuer @fire, Sonne @sun] }
      - { category: kalte Farbe, items: [Tropfen @droplet, Eiswürfel @ice] }
    help: [Welche Dinge sind bläulich?, Gelb und Orange gehören in denselben Korb.]
    solution: [Feuer und Sonne leuchten in **warmem** Gelb und Orange., Tropfen und Eiswürfel zeigen **kaltes** Blau.]
    altRoute: feuer
  - id: rot-ist-kalt
    difficulty: 1
    format: trueFalse
    prompt: Dieses Rot gehört zu den kalten Farben.
    figure: (Rot) @#E02127
    answer: false
    help: [Denke an glühende Kohle im Grill., Wie fühlt sich die Luft über der Glut an?]
    solution: [Der Satz stimmt nicht. Rot erinnert an Glut., Es ist eine **warme** Farbe.]
    altRoute: feuer
  - id: eisberg
    difficulty: 1
    format: clozeSelect
    prompt: Schau das Bild an. Ergänze den Satz.
    figure: (Eisberg) @art-ice
    text: Die Farben wirken _.
    gaps: [[kalt, warm]]
    help: [Welche Farbe kommt am meisten vor?, Bräuchtest du dort eine Mütze oder eine Badehose?]
    solution: [Das Bild zeigt viele Blautöne., Sie wirken **kalt**.]
    altRoute: eis
  - id: hoeren-kamin
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Farbe passt zu diesem Ort?
    listen: Im Kamin knistert das Holz. Die Flammen wärmen das ganze Zimmer.
    correct: (Rotorange) @#EF5B24
    wrong: [(Hellblau) @#A7C3E6, (Blaugrün) @#0C97A6]
    help: [Friert man an diesem Ort?, Stell dir das Licht in dem Zimmer vor.]
    solution: [Im Kamin brennt ein Feuer., Dazu passt das warme **Rotorange**.]
    altRoute: wort-warm
  - id: kleckse-sortieren
    difficulty: 2
    format: sorting
    prompt: Sortiere die Farben nach ihrer Wirkung.
    groups:
      - { category: warm, items: [(Gelborange) @#FDB913, (Rotorange) @#EF5B24, (Rot) @#E02127] }
      - { category: kalt, items: [(Blau) @#2369C0, (Blaugrün) @#0C97A6, (Hellblau) @#A7C3E6] }
    help: [Passt der Klecks zu einem Vulkan oder zum Eismeer?, Alle bläulichen Kleckse kommen in denselben Korb.]
    solution: ['**Warm** wirken Gelborange, Rotorange und Rot.', '**Kalt** wirken Blau, Blaugrün und Hellblau.']
    altRoute: zwei-kleckse
  - id: warme-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kreise haben eine warme Farbe?
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: blue }, { shape: circle, color: orange }, { shape: circle, color: red }, { shape: circle, color: blue }, { shape: circle, color: yellow }] }
    answer: 4
    help: [Gehe die Kreise von links nach rechts durch., Lass die Farbe des Wassers beim Zählen aus.]
    solution: [Die blauen Kreise wirken kalt., 'Warm sind Rot, Orange, Rot und Gelb. Das sind **4** Kreise.']
    altRoute: zwei-kleckse
  - id: vulkan
    difficulty: 2
    format: multipleChoice
    prompt: Deine Lava soll glühend heiß aussehen. Welche Farben nimmst du?
    correct: [Rot @#E02127, Orange @#F78B1F]
    wrong: [Hellblau @#A7C3E6, Blaugrün @#0C97A6]
    help: [Lava leuchtet wie Feuer., Zwei Kleckse würden sie wie Wasser aussehen lassen.]
    solution: [Hitze zeigst du mit warmen Farben., Du nimmst **Rot und Orange**.]
    altRoute: wort-warm
  - id: eispalast
    difficulty: 2
    format: multipleChoice
    prompt: Dein Eispalast soll frostig wirken. Welche Farben nimmst du?
    correct: [Hellblau @#A7C3E6, Blaugrün @#0C97A6, Blau @#2369C0]
    wrong: [Gelborange @#FDB913, Rot @#E02127]
    help: [Denke an einen zugefrorenen See., Lass alle Farben des Feuers weg.]
    solution: [Frost zeigst du mit kalten Farben., 'Dazu gehören **Hellblau, Blaugrün und Blau**.']
    altRoute: eis
  - id: passt-nicht
    difficulty: 2
    format: tapImage
    prompt: Eine Farbe wirkt wärmer als alle anderen. Tippe sie an.
    figure: { type: swatches, columnCount: 3, swatches: [{ label: Blau, hex: '#2369C0' }, { label: Blaugrün, hex: '#0C97A6' }, { label: Hellblau, hex: '#A7C3E6' }, { label: Rotbraun, hex: '#A5432B' }, { label: Blauviolett, hex: '#4A479F' }, { label: Dunkelblau, hex: '#153F73' }] }
    answer: [Rotbraun]
    help: [In fünf Klecksen steckt viel Blau., Suche die Farbe von Ziegeln in der Sonne.]
    solution: [Alle bläulichen Kleckse wirken kalt., Im **Rotbraun** steckt viel Rot. Es wirkt warm.]
    altRoute: zwei-kleckse
  - id: wasserhahn
    difficulty: 2
    format: matchPairs
    prompt: Am Wasserhahn sind zwei farbige Punkte. Was bedeuten sie?
    pairs: [[(Rot) @#E02127, heißes Wasser], [(Blau) @#2369C0, kaltes Wasser]]
    help: [Die Punkte versteht man auch ohne Lesen., Eine Farbe warnt vor Hitze.]
    solution: [Rot erinnert an Feuer und steht für **heißes Wasser**., Blau erinnert an Eis und steht für **kaltes Wasser**.]
    altRoute: wort-warm
  - id: warm-kalt-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: 'Tippe die Farben so: warm, kalt, kalt, warm.'
    pads: [Orange @#F78B1F, Blaugrün @#0C97A6]
    answer: [Orange, Blaugrün, Blaugrün, Orange]
    help: [Welche der beiden Tasten hat die Feuerfarbe?, Mit ihr beginnt und endet die Reihe.]
    solution: [Orange wirkt warm und Blaugrün kalt., 'Die Reihe heißt **Orange, Blaugrün, Blaugrün, Orange**.']
    altRoute: zwei-kleckse
  - id: herbstbild
    difficulty: 2
    format: trueFalse
    prompt: In diesem Herbstbild gibt es mehr kalte als warme Farben.
    figure: (Herbstbäume) @art-autumn
    answer: false
    help: [Es geht um die Farben und nicht um das Wetter., Findest du irgendwo Blau?]
    solution: ['Der Satz stimmt nicht. Das Bild zeigt Gelb, Orange und Rot.', Diese Farben wirken **warm**.]
    altRoute: wort-warm
  - id: kreis-warme-seite
    difficulty: 3
    format: tapImage
    prompt: Die drei warmen Farben liegen nebeneinander. Tippe sie an.
    figure: { type: colorWheel, segmentCount: 6 }
    answer: [Gelb, Orange, Rot]
    help: [Beginne bei der Farbe der Sonne., In keiner der drei Farben steckt Blau.]
    solution: [Der Farbkreis hat eine warme und eine kalte Seite., 'Warm sind **Gelb, Orange und Rot**.']
    altRoute: orange-rezept
  - id: gruen-kuehlen
    difficulty: 3
    format: singleChoice
    prompt: Dein Grün soll kälter wirken. Was mischst du dazu?
    figure: (Grün) @#1B9E4F
    correct: Blau @#2369C0
    wrong: [Gelb @#FDE021, Orange @#F78B1F]
    help: [Die neue Farbe gibt ihre Wirkung an das Grün weiter., Welcher Klecks wirkt selbst kalt?]
    solution: [Gelb und Orange machen das Grün wärmer., Mit **Blau** entsteht ein kaltes Blaugrün.]
    altRoute: zwei-gruen
  - id: warm-plus-warm
    difficulty: 3
    format: trueFalse
    prompt: Wenn du Gelb und Rot mischst, entsteht wieder eine warme Farbe.
    figure: (Palette) @artist-palette
    answer: true
    help: [Wie heißt die Mischfarbe?, Kommt diese Mischfarbe im Feuer vor?]
    solution: [Der Satz stimmt. Gelb und Rot ergeben Orange., Auch Orange wirkt **warm**.]
    altRoute: orange-rezept
  - id: fisch-faellt-auf
    difficulty: 3
    format: singleChoice
    prompt: Warum fällt der Fisch in der Mitte so stark auf?
    figure: (Fische im Wasser) @art-contrast
    correct: Warme Farbe liegt auf kalter.
    wrong: [Kalte Farbe liegt auf warmer., Kalte Farbe liegt auf kalter.]
    help: [Bestimme zuerst die Farbe des großen Fisches., Wie wirkt dagegen das Wasser um ihn herum?]
    solution: [Der Fisch ist orange und das Wasser blau., '**Warme Farbe auf kalter** fällt stark auf.']
    altRoute: punkt-faellt-auf
  - id: gruen-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne von warm nach kalt.
    order: [(Orange) @#F78B1F, (Gelbgrün) @#96C62B, (Blaugrün) @#0C97A6]
    help: [Beginne mit dem Klecks ganz ohne Blau., Mehr Blau macht eine Farbe kälter.]
    solution: ['**Orange** enthält kein Blau und wirkt am wärmsten.', Im **Gelbgrün** steckt wenig Blau und im **Blaugrün** viel.]
    altRoute: zwei-gruen
  - id: fenster-im-winter
    difficulty: 3
    format: singleChoice
    prompt: Dein Winterbild ist blau. Welche Fensterfarbe zeigt, dass drinnen geheizt ist?
    correct: Gelborange @#FDB913
    wrong: [Hellblau @#A7C3E6, Grau @#9AA0A6]
    help: [Drinnen soll es anders wirken als draußen., Denke an das Licht einer Kerze.]
    solution: [Wärme zeigst du mit einer warmen Farbe., Fenster in **Gelborange** leuchten im kalten Blau.]
    altRoute: punkt-faellt-auf
  - id: blaue-knete
    difficulty: 3
    format: trueFalse
    prompt: Blaue Knete fühlt sich kälter an als rote aus derselben Schachtel.
    answer: false
    help: [Könntest du die Farbe mit geschlossenen Augen ertasten?, Mit welchem Sinn bemerkst du Farben?]
    solution: [Der Satz stimmt nicht. Beide Stücke sind gleich warm., Blau **wirkt** nur kalt. Es erinnert uns an Wasser und Eis.]
    altRoute:
      format: singleChoice
      prompt: Womit erkennst du eine Farbe?
      correct: Augen @eyes
      wrong: [Hand @raised-hand]
      help: [Im Dunkeln erkennst du keine Farben.]
      solution: [Farben erkennst du mit den **Augen**. Fühlen kannst du sie nicht.]
  - id: violett-waermen
    difficulty: 3
    format: clozeSelect
    prompt: Violett kann wärmer oder kälter wirken. Ergänze.
    figure: { type: swatches, swatches: [{ label: Rotviolett, hex: '#B51F78' }, { label: Violett, hex: '#74389B' }, { label: Blauviolett, hex: '#4A479F' }] }
    text: Mit mehr _ wirkt es wärmer. Mit mehr _ wirkt es kälter.
    gaps: [[Rot, Blau], [Blau, Rot]]
    help: [Im Violett stecken eine warme und eine kalte Farbe., Welche der beiden erinnert an Glut?]
    solution: [Mehr **Rot** ergibt ein wärmeres Rotviolett., Mehr **Blau** ergibt ein kälteres Blauviolett.]
    altRoute:
      format: matchPairs
      prompt: Violett besteht aus diesen zwei Farben. Wie wirken sie?
      pairs: [[Rot @#E02127, warm], [Blau @#2369C0, kalt]]
      help: [Eine passt zum Ofen und eine zum Gletscher.]
      solution: [Rot bringt **Wärme** in die Mischung und Blau **Kälte**.]
altRoutes:
  - id: feuer
    format: singleChoice
    prompt: Welche Farbe passt zu dieser Flamme?
    figure: (Flamme) @fire
    correct: Rotorange @#EF5B24
    wrong: [Blaugrün @#0C97A6]
    help: [Vergleiche jeden Klecks mit dem Rand der Flamme.]
    solution: [Zur Flamme passt **Rotorange**. Feuerfarben nennen wir warm.]
  - id: eis
    format: singleChoice
    prompt: Welche Farbe passt zu diesem Eiswürfel?
    figure: (Eiswürfel) @ice
    correct: Hellblau @#A7C3E6
    wrong: [Orange @#F78B1F]
    help: [Halte jeden Klecks in Gedanken neben das Eis.]
    solution: [Zum Eis passt **Hellblau**. Blautöne nennen wir kalt.]
  - id: wort-warm
    format: singleChoice
    prompt: Woran erinnern Gelb, Orange und Rot?
    correct: Feuer @fire
    wrong: [Schnee @snowflake]
    help: [Suche die Farben in den beiden Bildern.]
    solution: [Sie erinnern an **Feuer**. Darum heißen sie warme Farben.]
  - id: zwei-kleckse
    format: matchPairs
    prompt: Welche Farbe gehört zu welchem Bild?
    pairs: [[heiße Wüste @art-desert, (Orange) @#F78B1F], [kaltes Meer @art-ice, (Blau) @#2369C0]]
    help: [Schau auf den Sand und auf das Wasser.]
    solution: [Orange wirkt **warm** wie die Wüste. Blau wirkt **kalt** wie das Eismeer.]
  - id: orange-rezept
    format: singleChoice
    prompt: Was ergeben die Feuerfarben Gelb und Rot zusammen?
    correct: Orange @#F78B1F
    wrong: [Blau @#2369C0]
    help: [Denke an eine Mandarine.]
    solution: [Sie ergeben **Orange**. Auch das ist eine Feuerfarbe.]
  - id: zwei-gruen
    format: singleChoice
    prompt: Welches Grün erinnert an einen eiskalten Bergsee?
    correct: (Blaugrün) @#0C97A6
    wrong: [(Gelbgrün) @#96C62B]
    help: [Suche den Klecks mit mehr Blau.]
    solution: [Es ist das **Blaugrün**. Blau macht eine Mischung kälter.]
  - id: punkt-faellt-auf
    format: tapImage
    prompt: Tippe auf das warme Feld zwischen den kalten.
    figure: { type: grid, label: Farbige Felder, rows: [bbbb, bbob, bbbb] }
    answer: [C2]
    help: [Ein Feld leuchtet wie eine kleine Flamme.]
    solution: [Das warme **Orange** fällt im kalten Blau sofort auf.]
