title: Muster
order: 4
picture: art-zigzags
competenceArea: Gestalten
prerequisites: [art-1-punkt-linie-form]
exercises:
  - id: gestreift
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den gestreiften Stoff.
    figure: { type: scene, backdrop: plain, rows: [[(Punkte) @art-dots, (Streifen) @art-stripes, (Karos) @art-checks]] }
    answer: [Streifen]
    help: [Denke an das Fell eines Zebras., Suche lange gerade Bahnen.]
    solution: [Auf dem roten Stoff liegen lange Bahnen nebeneinander., Das sind **Streifen**.]
    altRoute:
      format: singleChoice
      prompt: Das Zebra ist gestreift. Woraus besteht sein Muster?
      figure: (Zebra) @zebra
      correct: Linien @art-line-straight
      wrong: [Punkte @art-line-dotted]
      help: [Fahre mit dem Finger über sein Fell.]
      solution: [Streifen sind breite **Linien** nebeneinander.]
  - id: tiermuster
    difficulty: 1
    format: matchPairs
    prompt: Welches Muster trägt das Tier? Verbinde.
    pairs: [[(Zebra) @zebra, (Streifen) @art-stripes], [(Marienkäfer) @lady-beetle, (Punkte) @art-dots]]
    help: [Achte auf die Formen und nicht auf die Farben., Welches Tier hat runde Flecken?]
    solution: [Das Zebra hat **Streifen**., Der Marienkäfer hat **Punkte**.]
    altRoute: zebra
  - id: kariert
    difficulty: 1
    format: trueFalse
    prompt: Dieses Muster ist kariert.
    figure: (Muster) @art-checks
    answer: true
    help: [Karos sind kleine Vierecke., Denke an die Kästchen im Rechenheft.]
    solution: [Der Satz stimmt. Du siehst viele Vierecke., So ein Muster heißt **kariert**.]
    altRoute: karo-form
  - id: perlenkette
    difficulty: 1
    format: singleChoice
    prompt: Welche Farbe hat die nächste Perle?
    figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: blue }, { shape: circle, color: red }, { shape: circle, color: blue }, { shape: placeholder }] }
    correct: Rot @#E02127
    wrong: [Blau @#2369C0, Gelb @#FDE021]
    help: [Sprich die Farben der Perlen laut., Was kam nach der ersten blauen Perle?]
    solution: [Rot und Blau wechseln sich ab., Nach Blau kommt wieder **Rot**.]
    altRoute:
      format: singleChoice
      prompt: Welche Farbe kommt hier nach der blauen Perle?
      figure: { type: shapes, shapes: [{ shape: circle, color: red }, { shape: circle, color: blue }, { shape: circle, color: red }] }
      correct: Rot @#E02127
      wrong: [Gelb @#FDE021]
      help: [Schau auf die letzte Perle.]
      solution: [Nach Blau kommt **Rot**. So geht die Kette immer weiter.]
  - id: stern-herz
    difficulty: 1
    format: sequenceRhythm
    prompt: Tippe das Muster von links nach.
    figure: { type: scene, backdrop: plain, rows: [[(Stern) @star, (Herz) @red-heart, (Stern) @star, (Herz) @red-heart]] }
    pads: [(Herz) @red-heart, (Stern) @star]
    answer: [Stern, Herz, Stern, Herz]
    help: [Beginne mit der gelben Form., Die beiden Formen wechseln sich ab.]
    solution: [Auf jeden Stern folgt ein Herz., 'Du tippst **Stern, Herz, Stern, Herz**.']
    altRoute:
      format: singleChoice
      prompt: Mit welchem Bild beginnt dieses Band links?
      figure: { type: scene, backdrop: plain, rows: [[(Stern) @star, (Herz) @red-heart, (Stern) @star, (Herz) @red-heart]] }
      correct: (Stern) @star
      wrong: [(Herz) @red-heart]
      help: [Beginne wie beim Lesen.]
      solution: [Es beginnt mit dem **Stern**. Dann gehst du Bild für Bild weiter.]
  - id: wellenmuster
    difficulty: 1
    format: trueFalse
    prompt: Dieses Muster besteht aus Punkten.
    figure: (Muster) @art-waves
    answer: false
    help: [Punkte sind kleine runde Tupfen., Fahre eine Reihe mit dem Finger nach.]
    solution: [Der Satz stimmt nicht. Die Linien schwingen auf und ab., Das Muster besteht aus **Wellen**.]
    altRoute: zebra
  - id: farben-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele verschiedene Farben hat dieser Schal?
    figure: { type: grid, label: Ein gestreifter Schal, rows: [rybrybryb, rybrybryb] }
    answer: 3
    help: [Nenne die Farben von links., Höre bei der ersten Wiederholung auf.]
    solution: ['Rot, Gelb und Blau wiederholen sich.', Das sind **3** Farben.]
    altRoute:
      format: multipleChoice
      prompt: So beginnt der Schal. Welche Farben siehst du?
      figure: { type: grid, label: Der Anfang des Schals, rows: [ryb] }
      correct: [Rot @#E02127, Gelb @#FDE021, Blau @#2369C0]
      wrong: [Grün @#1B9E4F]
      help: [Suche zu jedem Kästchen einen Klecks.]
      solution: ['Du siehst **Rot, Gelb und Blau**. Danach kommt keine neue Farbe.']
  - id: zackenmuster
    difficulty: 1
    format: singleChoice
    prompt: Aus welcher Linie ist dieses Muster gemacht?
    figure: (Muster) @art-zigzags
    correct: (Zickzack) @art-line-zigzag
    wrong: [(Welle) @art-line-wavy, (Schleifen) @art-line-loops]
    help: [Schau nur auf die oberste Reihe., Ist sie rund oder spitz?]
    solution: [Jede Reihe hat Spitzen., Die Linie **Zickzack** wiederholt sich viermal.]
    altRoute: spitzen
  - id: dreier-muster
    difficulty: 2
    format: singleChoice
    prompt: Welche Farbe hat der nächste Streifen?
    figure: { type: grid, label: Ein Band, rows: ['gyrgyrg?'] }
    correct: Gelb @#FDE021
    wrong: [Rot @#E02127, Grün @#1B9E4F]
    help: [Drei Farben kehren immer wieder., Schau am Anfang nach. Was folgt auf Grün?]
    solution: ['Das Muster heißt Grün, Gelb, Rot.', Nach Grün kommt **Gelb**.]
    altRoute:
      format: singleChoice
      prompt: So beginnt das Band. Welche Farbe kommt direkt nach Grün?
      figure: { type: grid, label: Der Anfang des Bandes, rows: [gyr] }
      correct: Gelb @#FDE021
      wrong: [Rot @#E02127]
      help: [Gehe vom ersten Kästchen eins weiter.]
      solution: [Nach Grün kommt in diesem Muster immer **Gelb**.]
  - id: luecke
    difficulty: 2
    format: singleChoice
    prompt: Welche Form gehört in die Lücke?
    figure: { type: shapes, shapes: [{ shape: triangle, color: green }, { shape: circle, color: green }, { shape: triangle, color: green }, { shape: placeholder }, { shape: triangle, color: green }, { shape: circle, color: green }] }
    correct: { label: Kreis, figure: { type: shapes, shapes: [{ shape: circle, color: green }] } }
    wrong: [{ label: Dreieck, figure: { type: shapes, shapes: [{ shape: triangle, color: green }] } }, { label: Quadrat, figure: { type: shapes, shapes: [{ shape: square, color: green }] } }]
    help: [Schau auf die Form vor der Lücke., Was folgt sonst auf diese Form?]
    solution: [Dreieck und Kreis wechseln sich ab., In die Lücke gehört ein **Kreis**.]
    altRoute:
      format: tapImage
      prompt: Tippe auf die Form zwischen den beiden Dreiecken.
      figure: { type: shapes, shapes: [{ shape: triangle, color: green }, { shape: circle, color: green }, { shape: triangle, color: green }] }
      answer: [circle]
      help: [Sie steht in der Mitte.]
      solution: [Zwischen zwei Dreiecken steht hier immer ein **Kreis**.]
  - id: doppelt-weiter
    difficulty: 2
    format: sequenceRhythm
    prompt: Wie geht das Band weiter? Tippe drei Farben.
    figure: { type: grid, label: Ein Band, rows: ['bbybby???'] }
    pads: [Gelb @#FDE021, Blau @#2369C0]
    answer: [Blau, Blau, Gelb]
    help: [Eine Farbe kommt immer doppelt., Nach dem hellen Feld geht es von vorne los.]
    solution: [Auf zwei blaue Felder folgt ein gelbes., 'Weiter geht es mit **Blau, Blau, Gelb**.']
    altRoute: doppelt
  - id: muster-oder-nicht
    difficulty: 2
    format: singleChoice
    prompt: In welchem Band wiederholt sich ein Muster?
    correct: { label: Rot und Gelb, figure: { type: grid, label: Band aus Rot und Gelb, rows: [ryryry] } }
    wrong: [{ label: viele Farben, figure: { type: grid, label: Band aus vielen Farben, rows: [rbygvo] } }, { label: vier Farben, figure: { type: grid, label: Band aus vier Farben, rows: [gbbbyr] } }]
    help: [Sprich bei jedem Band die Farben mit., Wo klingt es immer wieder gleich?]
    solution: [In einem Muster kehrt etwas immer wieder., Das siehst du im Band aus **Rot und Gelb**.]
    altRoute:
      format: trueFalse
      prompt: Hier wechseln sich zwei Farben immer ab.
      figure: { type: grid, label: Ein Band, rows: [ryry] }
      answer: true
      help: [Sprich die vier Farben laut.]
      solution: [Der Satz stimmt. So eine Wiederholung ist ein **Muster**.]
  - id: rund-eckig-muster
    difficulty: 2
    format: sorting
    prompt: Ist das Muster rund oder eckig? Sortiere.
    groups:
      - { category: rund, items: [(Punkte) @art-dots, (Wellen) @art-waves] }
      - { category: eckig, items: [(Karos) @art-checks, (Zickzack) @art-zigzags] }
    help: [Schau auf die Formen im Muster., Findest du Ecken oder Spitzen?]
    solution: [Punkte und Wellen sind **rund**., Karos und Zickzack sind **eckig**.]
    altRoute: spitzen
  - id: gross-klein
    difficulty: 2
    format: trueFalse
    prompt: Als Nächstes kommt ein kleiner Stern.
    figure: { type: shapes, shapes: [{ shape: star, color: orange }, { shape: star, color: orange, isSmall: true }, { shape: star, color: orange }, { shape: star, color: orange, isSmall: true }, { shape: star, color: orange }, { shape: placeholder }] }
    answer: true
    help: [Hier ändert sich nur die Größe., Wie groß ist der letzte Stern?]
    solution: [Der Satz stimmt. Groß und klein wechseln sich ab., Auf den großen Stern folgt ein **kleiner**.]
    altRoute:
      format: singleChoice
      prompt: Der erste Stern ist groß. Wie ist der zweite?
      figure: { type: shapes, shapes: [{ shape: star, color: orange }, { shape: star, color: orange, isSmall: true }] }
      correct: kleiner
      wrong: [genauso groß]
      help: [Welcher Stern braucht weniger Platz?]
      solution: [Er ist **kleiner**. Dieses Paar wiederholt sich im Muster.]
  - id: blumenband
    difficulty: 2
    format: multipleChoice
    prompt: Welche Stempel brauchst du für dieses Band?
    figure: { type: scene, backdrop: plain, rows: [[(Tulpe) @tulip, (Käfer) @lady-beetle, (Tulpe) @tulip, (Käfer) @lady-beetle, (Tulpe) @tulip]] }
    correct: [(Tulpe) @tulip, (Käfer) @lady-beetle]
    wrong: [(Sonnenblume) @sunflower, (Biene) @honeybee]
    help: [Suche jeden Stempel oben im Band., Jeden Stempel darfst du oft benutzen.]
    solution: [Im Band wiederholen sich zwei Bilder., Du brauchst **Tulpe und Käfer**.]
    altRoute:
      format: singleChoice
      prompt: So beginnt das Band. Welches Tier wurde gestempelt?
      figure: { type: scene, backdrop: plain, rows: [[(Blume) @tulip, (Tier) @lady-beetle]] }
      correct: (Käfer) @lady-beetle
      wrong: [(Biene) @honeybee]
      help: [Hat es Punkte oder Streifen?]
      solution: [Du brauchst den Stempel mit dem **Käfer**. Suche nun die passende Blume.]
  - id: tischdecke
    difficulty: 2
    format: singleChoice
    prompt: Die Decke hat ein Loch. Welche Farbe fehlt?
    figure: { type: grid, label: Eine karierte Decke, rows: [ryry, yryr, 'ry?y', yryr] }
    correct: Rot @#E02127
    wrong: [Gelb @#FDE021, Blau @#2369C0]
    help: [Schau auf die Reihe mit dem Loch., Zwei gleiche Farben liegen nie Seite an Seite.]
    solution: [Neben dem Loch liegen gelbe Karos., Dazwischen gehört **Rot**.]
    altRoute:
      format: singleChoice
      prompt: Welche Farbe liegt zwischen den gelben Karos?
      figure: { type: grid, label: Ein Stück der Decke, rows: [yry] }
      correct: Rot @#E02127
      wrong: [Blau @#2369C0]
      help: [Schau auf das mittlere Karo.]
      solution: [Zwischen zwei gelben Karos liegt auf der Decke immer **Rot**.]
  - id: fehler-finden
    difficulty: 3
    format: tapImage
    prompt: Ein Kästchen stört das Muster. Tippe es an.
    figure: { type: grid, label: Ein Streifenmuster, rows: [bybyb, bybyb, bybbb, bybyb] }
    answer: [D3]
    help: [Fahre jeden Streifen von oben nach unten., Ein Streifen ist unterbrochen.]
    solution: [Jeder Streifen soll nur eine Farbe haben., Im zweiten gelben Streifen sitzt ein **blaues Kästchen**.]
    solutionFigure: { type: grid, label: Das Muster ohne Fehler, rows: [bybyb, bybyb, bybyb, bybyb] }
    altRoute:
      format: tapImage
      prompt: Der Streifen soll ganz gelb sein. Welches Kästchen stört?
      figure: { type: grid, label: Ein Streifen, rows: [yyby] }
      answer: [C1]
      help: [Ein Kästchen ist dunkler.]
      solution: [Das **blaue Kästchen** unterbricht den Streifen.]
  - id: wachsendes-muster
    difficulty: 3
    format: numberInput
    prompt: Wie viele bunte Kästchen bekommt die nächste Reihe?
    figure: { type: grid, label: Eine Treppe aus vier Reihen, rows: [r...., oo..., yyy.., gggg., .....] }
    answer: 5
    help: [Zähle die bunten Kästchen in jeder Reihe., Wie viele kommen jedes Mal dazu?]
    solution: [Jede Reihe hat ein Kästchen mehr., Nach vier Kästchen kommen **5**.]
    altRoute:
      format: numberInput
      prompt: Unten sind mehr bunte Kästchen als oben. Wie viele mehr?
      figure: { type: grid, label: Zwei Reihen, rows: [r., oo] }
      answer: 1
      help: [Vergleiche die rote mit der orangen Reihe.]
      solution: [Unten ist **1** buntes Kästchen mehr.]
  - id: baustein
    difficulty: 3
    format: singleChoice
    prompt: Welches Stück wiederholt sich in diesem Band?
    figure: { type: grid, label: Ein Band, rows: [rggrggrgg] }
    correct: { label: Rot Grün Grün, figure: { type: grid, label: Rot Grün Grün, rows: [rgg] } }
    wrong: [{ label: Rot Rot Grün, figure: { type: grid, label: Rot Rot Grün, rows: [rrg] } }, { label: Rot Grün Rot, figure: { type: grid, label: Rot Grün Rot, rows: [rgr] } }]
    help: [Decke alles bis auf drei Kästchen am Anfang ab., Welche Farbe kommt doppelt?]
    solution: [Auf ein rotes Kästchen folgen immer zwei grüne., 'Das Stück heißt **Rot, Grün, Grün**.']
    altRoute:
      format: singleChoice
      prompt: Welche Farbe kommt hier zweimal hintereinander?
      figure: { type: grid, label: Der Anfang des Bandes, rows: [rggr] }
      correct: Grün @#1B9E4F
      wrong: [Rot @#E02127]
      help: [Welche gleichen Kästchen berühren sich?]
      solution: ['**Grün** kommt doppelt. Das muss auch im gesuchten Stück so sein.']
  - id: form-und-farbe
    difficulty: 3
    format: singleChoice
    prompt: Achte auf Form und Farbe. Was kommt jetzt?
    figure: { type: shapes, shapes: [{ shape: heart, color: red }, { shape: star, color: blue }, { shape: heart, color: yellow }, { shape: heart, color: red }, { shape: star, color: blue }, { shape: placeholder }] }
    correct: { label: gelbes Herz, figure: { type: shapes, shapes: [{ shape: heart, color: yellow }] } }
    wrong: [{ label: rotes Herz, figure: { type: shapes, shapes: [{ shape: heart, color: red }] } }, { label: gelber Stern, figure: { type: shapes, shapes: [{ shape: star, color: yellow }] } }]
    help: [Suche den ersten blauen Stern., Was steht direkt hinter ihm?]
    solution: [Drei Teile wiederholen sich., Nach dem blauen Stern kommt ein **gelbes Herz**.]
    altRoute:
      format: tapImage
      prompt: Tippe auf die Form direkt nach dem Stern.
      figure: { type: shapes, shapes: [{ shape: heart, color: red }, { shape: star, color: blue }, { shape: heart, color: yellow }] }
      answer: ['#3']
      help: [Gehe vom Stern eins nach rechts.]
      solution: [Nach dem Stern kommt immer das **gelbe Herz**.]
  - id: gleiche-regel
    difficulty: 3
    format: trueFalse
    prompt: In beiden Bändern wechselt die Farbe nach jedem Kästchen.
    figure: { type: grid, label: Zwei Bänder, rows: [rbrbrbrb, ........, ggyyggyy] }
    answer: false
    help: [Sprich erst das obere Band und dann das untere., Sagst du irgendwo eine Farbe zweimal hintereinander?]
    solution: [Der Satz stimmt nicht., Unten wechselt die Farbe erst nach **zwei** Kästchen.]
    altRoute:
      format: numberInput
      prompt: Wie viele grüne Kästchen kommen hier hintereinander?
      figure: { type: grid, label: Der Anfang des unteren Bandes, rows: [ggyy] }
      answer: 2
      help: [Zähle bis zum ersten gelben Kästchen.]
      solution: [Es sind **2**. Erst danach wechselt die Farbe.]
  - id: naechste-reihe
    difficulty: 3
    format: sequenceRhythm
    prompt: Male die letzte Reihe. Tippe die Farben von links.
    figure: { type: grid, label: Ein Karomuster, rows: [gygy, ygyg, gygy, '????'] }
    pads: [Grün @#1B9E4F, Gelb @#FDE021]
    answer: [Gelb, Grün, Gelb, Grün]
    help: [Unter jedem Karo liegt die andere Farbe., Die zweite Reihe hilft dir.]
    solution: [Die vierte Reihe sieht aus wie die zweite., 'Sie heißt **Gelb, Grün, Gelb, Grün**.']
    altRoute: zwei-farben
  - id: gedrehte-dreiecke
    difficulty: 3
    format: clozeSelect
    prompt: Wohin zeigt die Spitze des nächsten Dreiecks?
    figure: { type: shapes, shapes: [{ shape: triangle, color: violet }, { shape: triangle, color: violet, rotationDegrees: 180 }, { shape: triangle, color: violet }, { shape: triangle, color: violet, rotationDegrees: 180 }, { shape: triangle, color: violet }, { shape: placeholder }] }
    text: Sie zeigt nach _.
    gaps: [[unten, oben]]
    help: [Zeige mit dem Daumen bei jedem Dreieck mit., Jedes zweite Dreieck steht auf dem Kopf.]
    solution: [Die Dreiecke zeigen abwechselnd hinauf und hinab., Das nächste zeigt nach **unten**.]
    altRoute:
      format: tapImage
      prompt: Tippe auf das Dreieck mit der Spitze nach unten.
      figure: { type: shapes, shapes: [{ shape: triangle, color: violet }, { shape: triangle, color: violet, rotationDegrees: 180 }] }
      answer: ['#2']
      help: [Es sieht aus wie eine Eistüte.]
      solution: [Das **zweite** Dreieck zeigt nach unten. Dieses Paar wiederholt sich.]
  - id: kette-fortsetzen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die nächsten drei Farben der Kette.
    figure: { type: grid, label: Eine Kette, rows: ['vogvogv???'] }
    order: [Orange @#F78B1F, Grün @#1B9E4F, Violett @#74389B]
    help: [Die Kette hört mitten im Muster auf., Suche ihre letzte Farbe am Anfang und lies dort weiter.]
    solution: [Die Kette endet mit Violett., 'Danach kommen **Orange, Grün, Violett**.']
    altRoute:
      format: singleChoice
      prompt: So beginnt die Kette. Welche Farbe kommt direkt nach Violett?
      figure: { type: grid, label: Der Anfang der Kette, rows: [vog] }
      correct: Orange @#F78B1F
      wrong: [Grün @#1B9E4F]
      help: [Violett ist das erste Kästchen.]
      solution: [Nach Violett kommt immer **Orange**.]
altRoutes:
  - id: zebra
    format: singleChoice
    prompt: Welches Muster besteht aus runden Tupfen?
    correct: (Punkte) @art-dots
    wrong: [(Streifen) @art-stripes]
    help: [Suche viele kleine Kreise.]
    solution: ['**Punkte** sind rund. Streifen sind lang und gerade.']
  - id: karo-form
    format: tapImage
    prompt: Ein Karo hat vier Ecken. Tippe es an.
    figure: { type: shapes, shapes: [{ shape: circle, color: green }, { shape: square, color: green }] }
    answer: [square]
    help: [Eine Form hat gar keine Ecken.]
    solution: [Das **Viereck** ist ein Karo.]
  - id: zwei-farben
    format: multipleChoice
    prompt: Welche Farben wechseln sich hier ab?
    figure: { type: grid, label: Ein Band, rows: [ygyg] }
    correct: [Gelb @#FDE021, Grün @#1B9E4F]
    wrong: [Rot @#E02127]
    help: [Schau auf die ersten zwei Kästchen.]
    solution: ['**Gelb und Grün** kehren immer wieder.']
  - id: spitzen
    format: singleChoice
    prompt: Welches Muster hat Spitzen?
    correct: (Zickzack) @art-zigzags
    wrong: [(Wellen) @art-waves]
    help: [Denke an die Zähne eines Krokodils.]
    solution: [Der **Zickzack** ist spitz. Wellen sind rund.]
  - id: doppelt
    format: singleChoice
    prompt: Welche Farbe kommt zweimal hintereinander?
    figure: { type: grid, label: Drei Kästchen, rows: [bby] }
    correct: Blau @#2369C0
    wrong: [Gelb @#FDE021]
    help: [Suche zwei gleiche Nachbarn.]
    solution: ['**Blau** kommt doppelt. Das gehört zum Muster dazu.']
