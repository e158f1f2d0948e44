title: Druck und Collage
order: 4
picture: art-potato-stamp
competenceArea: Gestalten
prerequisites: [art-1-malwerkzeug, art-1-muster]
acceptedWords: [durchgerieben, Frottage]
exercises:
  - id: stern-stempel
    difficulty: 1
    format: singleChoice
    prompt: Welchen Abdruck macht dieser Kartoffelstempel?
    figure: (Kartoffelstempel) @art-potato-stamp
    correct: (Stern) @art-print-star
    wrong: [(Kreise) @art-print-circles, (Blatt) @art-print-leaf]
    help: [Schau auf den Teil mit der Farbe., Ist diese Form rund oder hat sie Zacken?]
    solution: [Nur die hohe Form berührt das Papier., Der Stempel druckt einen **Stern**.]
    altRoute:
      format: trueFalse
      prompt: Die blaue Form auf diesem Stempel hat Zacken.
      figure: (Kartoffelstempel) @art-potato-stamp
      answer: true
      help: [Fahre um das Blau herum.]
      solution: [Der Satz stimmt. Dieselben Zacken hat auch der Abdruck.]
  - id: abdruecke
    difficulty: 1
    format: matchPairs
    prompt: Womit wurde gedruckt? Verbinde.
    pairs: [[Korken @art-cork, (runde Abdrücke) @art-print-circles], [Hand @raised-hand, (Abdruck mit Fingern) @art-print-hand], [Blatt @leaf-beech, (Abdruck mit Adern) @art-print-leaf]]
    help: [Ein Abdruck hat dieselbe Form wie das Ding., Stell dir den Korken von unten vor.]
    solution: [Der **Korken** druckt Kreise., Die **Hand** erkennst du an den Fingern und das **Blatt** an den Adern.]
    altRoute: spur
  - id: collage-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Eine Collage ist ein Klebebild. Welches Bild ist eine Collage?
    correct: (Fisch) @art-collage
    wrong: [(Hand) @art-print-hand, (Spirale) @art-line-spiral]
    help: [Suche ein Bild aus mehreren Teilen., Wo entdeckst du ein Stück Zeitung?]
    solution: [Der **Fisch** ist aus Papierstücken und einem Knopf geklebt., Die Hand ist gedruckt und die Spirale gezeichnet.]
    altRoute: kleben
  - id: collage-werkzeug
    difficulty: 1
    format: multipleChoice
    prompt: Was brauchst du für ein Klebebild aus Papier?
    correct: [Schere @scissors, Klebestift @art-glue-stick]
    wrong: [Nudelholz @art-rolling-pin, Spitzer @pencil-sharpener]
    help: [Zuerst teilst du das Papier in Stücke., Danach sollen die Stücke auf dem Blatt halten.]
    solution: [Mit der **Schere** schneidest du Teile aus., Mit dem **Klebestift** befestigst du sie.]
    altRoute: kleben
  - id: stempel-oft
    difficulty: 1
    format: trueFalse
    prompt: Mit einem Stempel kannst du dieselbe Form oft drucken.
    figure: (Kartoffelstempel) @art-potato-stamp
    answer: true
    help: [Verändert sich der Stempel beim Drucken?, Du kannst ihn wieder mit Farbe bestreichen.]
    solution: [Der Satz stimmt. Der Stempel behält seine Form., So entstehen **viele gleiche Abdrücke**.]
    altRoute:
      format: singleChoice
      prompt: Alle Abdrücke stammen von einem einzigen Korken. Wie sind ihre Formen?
      figure: (Korkendruck) @art-print-circles
      correct: alle rund
      wrong: [alle verschieden]
      help: [Findest du irgendwo eine Ecke?]
      solution: [Sie sind **alle rund**. Ein Stempel druckt seine Form immer wieder.]
  - id: gerissen
    difficulty: 1
    format: singleChoice
    prompt: Welches Papier wurde gerissen?
    correct: (Papier mit rauem Rand) @art-paper-torn
    wrong: [(Papier mit glattem Rand) @art-paper-cut]
    help: [Vergleiche die Ränder., Eine Schere hinterlässt gerade Kanten.]
    solution: [Beim Reißen franst das Papier aus., Gerissen ist das **Papier mit dem rauen Rand**.]
    altRoute: schere-rand
  - id: korken-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie oft wurde der Korken auf dieses Papier gedrückt?
    figure: (Korkendruck) @art-print-circles
    answer: 3
    help: [Jedes Aufdrücken hinterlässt einen Kreis., Tippe beim Zählen auf jeden Abdruck.]
    solution: [Du siehst drei Kreise., Der Korken wurde also **3** Mal aufgedrückt.]
    altRoute:
      format: singleChoice
      prompt: Du drückst diesen Korken einmal aufs Papier. Was entsteht?
      figure: (Korken) @art-cork
      correct: ein Kreis
      wrong: [zwei Kreise]
      help: [Nur seine Unterseite berührt das Blatt.]
      solution: [Es entsteht **ein Kreis**. Du kannst also die Kreise zählen.]
  - id: walze
    difficulty: 1
    format: singleChoice
    prompt: Womit rollst du Druckfarbe gleichmäßig aus?
    correct: Walze @art-roller
    wrong: [Pinsel @art-brush-round, Klebestift @art-glue-stick]
    help: [Das Werkzeug muss sich drehen können., Es hat eine Rolle aus Gummi.]
    solution: [Die **Walze** rollt über die Farbe., So verteilt sie eine dünne Schicht.]
    altRoute:
      format: singleChoice
      prompt: Womit rollst du Teig gleichmäßig aus?
      correct: Nudelholz @art-rolling-pin
      wrong: [Löffel @spoon]
      help: [Suche das Werkzeug mit der dicken Rolle.]
      solution: [Das **Nudelholz** rollt. Für Druckfarbe gibt es auch so eine Rolle.]
  - id: drucken-schritte
    difficulty: 2
    format: dragOrder
    prompt: Wie entsteht ein Kartoffeldruck? Beginne mit dem ersten Schritt.
    figure: (Kartoffel) @potato
    order: [Kartoffel halbieren lassen, Form ausstechen, Farbe auftragen, Auf das Papier drücken]
    help: [Zuerst brauchst du eine glatte Fläche., Die Farbe kommt erst auf den fertigen Stempel.]
    solution: [Die Kartoffel wird halbiert. Dann stichst du die Form aus., Du trägst Farbe auf und drückst den Stempel auf das Papier.]
    altRoute: farbe-noetig
  - id: techniken
    difficulty: 2
    format: matchPairs
    prompt: Wie sind die Bilder entstanden? Verbinde.
    pairs: [[(Fisch) @art-collage, geklebt], [(Stern) @art-print-star, gestempelt], [(graues Blatt) @art-rubbing, durchgerieben]]
    help: [Wo siehst du einzelne Papierstücke?, Beim Durchreiben bleiben viele Bleistiftstriche.]
    solution: [Der Fisch ist **geklebt** und der Stern **gestempelt**., Das Blatt lag unter dem Papier. Es wurde mit Bleistift **durchgerieben**.]
    altRoute: kleben
  - id: durchreiben
    difficulty: 2
    format: multipleChoice
    prompt: Du legst Papier darauf und reibst mit Wachsmalstift. Was ergibt ein Muster?
    correct: [Münze @coin, Baumrinde @wood]
    wrong: [Spiegel @mirror, Fensterglas @window]
    help: [Wie fühlen sich die Dinge an?, Der Stift färbt hohe Stellen stärker.]
    solution: ['**Münze und Baumrinde** haben hohe und tiefe Stellen.', Sie zeichnen sich beim Reiben ab. Das heißt Frottage.]
    altRoute: rau
  - id: klecksbild
    difficulty: 2
    format: singleChoice
    prompt: Wie wurden beide Hälften dieses Klecksbildes gleich?
    figure: (Klecksbild) @art-blot
    correct: durch Falten
    wrong: [durch Pusten, durch Reißen]
    help: [Schau auf die Linie in der Mitte., Die nasse Farbe hat die andere Seite berührt.]
    solution: [Das Blatt wurde mit nasser Farbe zusammengeklappt., '**Durch Falten** druckt eine Hälfte auf die andere.']
    altRoute: spiegel
  - id: erst-legen
    difficulty: 2
    format: trueFalse
    prompt: Bei einer Collage klebst du alles fest und probierst danach die Anordnung aus.
    figure: (Collage) @art-collage
    answer: false
    help: [Beim Ausprobieren schiebst du die Teile hin und her., Geht das noch mit trockenem Kleber darunter?]
    solution: [Der Satz stimmt nicht. Festgeklebte Teile lassen sich nicht mehr verschieben., 'Darum gilt: **erst legen, dann kleben**.']
    altRoute:
      format: singleChoice
      prompt: Welches Papierstück kannst du noch verschieben?
      correct: ein lose aufgelegtes
      wrong: [ein festgeklebtes]
      help: [Eines würde beim Ablösen zerreißen.]
      solution: [Nur ein **lose aufgelegtes** Stück lässt sich verschieben.]
  - id: material-sortieren
    difficulty: 2
    format: sorting
    prompt: Du sammelst für zwei Collagen. Sortiere das Material.
    groups:
      - { category: Naturcollage, items: [Feder @feather, Laub @fallen-leaf, Zweig @twig-spruce] }
      - { category: Papiercollage, items: [Zeitung @newspaper, Umschlag @envelope, Eintrittskarte @ticket] }
    help: [Was findest du auf dem Waldboden?, Was käme sonst ins Altpapier?]
    solution: ['Feder, Laub und Zweig stammen aus der **Natur**.', 'Zeitung, Umschlag und Eintrittskarte sind aus **Papier**.']
    altRoute:
      format: singleChoice
      prompt: Was ist an einem Baum gewachsen?
      correct: Laub @fallen-leaf
      wrong: [Zeitung @newspaper]
      help: [Im Herbst fällt es herunter.]
      solution: ['**Laub** ist ein Material aus der Natur.']
  - id: schablone
    difficulty: 2
    format: clozeSelect
    prompt: Du tupfst Farbe durch das Loch in dieser Pappe. Ergänze.
    figure: (Pappe mit Loch) @art-stencil
    text: So eine Pappe heißt _.
    gaps: [[Schablone, Palette, Collage]]
    help: [Die Pappe gibt eine Form vor., Auf einer Palette mischst du. Eine Collage klebst du.]
    solution: [Die Farbe kommt nur durch das Loch auf das Papier., Die Pappe ist eine **Schablone**.]
    altRoute: abgedeckt
  - id: stempelreihe
    difficulty: 2
    format: sequenceRhythm
    prompt: Drucke das Geschenkpapier weiter. Tippe die nächsten drei Stempel.
    figure: { type: scene, backdrop: plain, rows: [[(Stern) @art-print-star, (Blatt) @art-print-leaf, (Blatt) @art-print-leaf, (Stern) @art-print-star, (Blatt) @art-print-leaf, (Blatt) @art-print-leaf]] }
    pads: [(Stern) @art-print-star, (Blatt) @art-print-leaf]
    answer: [Stern, Blatt, Blatt]
    help: [Sprich die Abdrücke der Reihe nach mit., Nach drei Abdrücken beginnt alles von vorn.]
    solution: [Auf einen Stern folgen immer zwei Blätter., 'Es geht weiter mit **Stern, Blatt, Blatt**.']
    altRoute:
      format: singleChoice
      prompt: Stern, Blatt, Stern, Blatt. Welcher Stempel kommt jetzt?
      correct: (Stern) @art-print-star
      wrong: [(Blatt) @art-print-leaf]
      help: [Die Stempel wechseln sich ab.]
      solution: [Mit dem **Stern** beginnt das Muster von vorn.]
  - id: spiegelverkehrt
    difficulty: 3
    format: singleChoice
    prompt: Du schaust auf die Druckfläche deines Stempels. Wie sieht sein Abdruck aus?
    figure: { type: grid, label: Stempel mit einem L, rows: [b.., b.., b.., bbb] }
    correct: { label: Fuß nach links, figure: { type: grid, label: Fuß nach links, rows: [..b, ..b, ..b, bbb] } }
    wrong: [{ label: Fuß nach rechts, figure: { type: grid, label: Fuß nach rechts, rows: [b.., b.., b.., bbb] } }]
    help: [Zum Drucken drehst du den Stempel um., Dabei tauschen zwei Seiten ihre Plätze.]
    solution: [Ein Abdruck ist immer spiegelverkehrt., Der Fuß des L zeigt darum **nach links**.]
    altRoute: spiegel
  - id: blasser
    difficulty: 3
    format: dragOrder
    prompt: Du stempelst viermal ohne neue Farbe. Ordne vom ersten zum letzten Abdruck.
    order: [(kräftig) @#2369C0, (etwas blasser) @#6596D3, (blass) @#A7C3E6, (sehr blass) @#DEE9F6]
    help: [Jeder Abdruck nimmt Farbe vom Stempel., Wann ist noch am meisten Farbe da?]
    solution: [Der erste Abdruck ist **kräftig**., Danach wird jeder Abdruck **blasser**.]
    altRoute: farbe-noetig
  - id: hohe-stellen
    difficulty: 3
    format: clozeSelect
    prompt: Du ritzt Rillen in eine Platte und druckst blau auf weißes Papier.
    figure: (Walze) @art-roller
    text: Die Rillen sind im Abdruck _.
    gaps: [[weiß, blau, schwarz]]
    help: [Die Walze färbt nur die hohen Stellen., Berühren die tiefen Rillen das Papier?]
    solution: [In die Rillen kommt keine Farbe., Dort bleibt das Papier **weiß**.]
    altRoute:
      format: singleChoice
      prompt: Wo sitzt bei diesem Stempel die Farbe?
      figure: (Kartoffelstempel) @art-potato-stamp
      correct: auf dem hohen Stern
      wrong: [auf dem tiefen Rand]
      help: [Suche das Blau.]
      solution: [Nur **der hohe Stern** hat Farbe. Tiefe Stellen drucken nicht.]
  - id: blatt-unterseite
    difficulty: 3
    format: singleChoice
    prompt: Warum druckt die Unterseite eines Laubblatts die Adern besonders deutlich?
    figure: (Laubblatt) @leaf-beech
    correct: Dort stehen die Adern hervor.
    wrong: [Dort ist das Blatt heller., Dort ist das Blatt ganz glatt.]
    help: [Streiche in Gedanken über beide Seiten., Bei einem Stempel drucken die hohen Stellen.]
    solution: [Auf der Unterseite **stehen die Adern hervor**., Sie wirken wie die hohen Stellen eines Stempels.]
    altRoute:
      format: singleChoice
      prompt: Welche Stellen eines Stempels berühren das Papier?
      figure: (Kartoffelstempel) @art-potato-stamp
      correct: die hohen
      wrong: [die tiefen]
      help: [Der Stern ragt aus der Kartoffel heraus.]
      solution: [Es drucken **die hohen** Stellen. Das gilt auch für ein Laubblatt.]
  - id: collage-schichten
    difficulty: 3
    format: dragOrder
    prompt: Du klebst dieses Bild in Schichten. Beginne mit der untersten.
    figure: (Haus vor dem Himmel) @art-day
    order: [Himmel, Hauswand, Fenster]
    help: [Spätere Teile verdecken frühere., Das kleinste Teil liegt ganz oben.]
    solution: [Zuerst klebst du den **Himmel** als Hintergrund., Darauf kommt die **Hauswand** und auf sie das **Fenster**.]
    altRoute:
      format: singleChoice
      prompt: Der Knopf klebt auf dem Fisch. Was wurde zuerst aufgeklebt?
      figure: (Collage) @art-collage
      correct: der Fisch
      wrong: [der Knopf]
      help: [Das untere Teil war zuerst da.]
      solution: ['**Der Fisch** kam zuerst. Sonst würde er den Knopf verdecken.']
  - id: viel-farbe
    difficulty: 3
    format: trueFalse
    prompt: Mit sehr viel nasser Farbe werden feine Linien im Abdruck deutlicher.
    figure: (Blattdruck) @art-print-leaf
    answer: false
    help: [Wohin läuft die Farbe beim Aufdrücken?, Denke an die kleinen Rillen im Stempel.]
    solution: [Der Satz stimmt nicht. Zu viel Farbe läuft in die Rillen., Eine **dünne Schicht** druckt am deutlichsten.]
    altRoute:
      format: trueFalse
      prompt: Ein dicker Klecks Farbe läuft beim Drücken auseinander.
      figure: (Klecks) @#2369C0
      answer: true
      help: [Denke an viel Marmelade zwischen zwei Broten.]
      solution: [Der Satz stimmt. Die Farbe quillt in jede Lücke.]
  - id: wolke-reissen
    difficulty: 3
    format: sorting
    prompt: Weiches reißt du, Kantiges schneidest du. Sortiere die Teile deiner Collage.
    groups:
      - { category: reißen, items: [Wolke @cloud, Schaf @ewe] }
      - { category: schneiden, items: [Hochhaus @office-building, Tür @door] }
    help: [Welche Dinge haben gerade Ränder?, Ein ausgefranster Rand wirkt flauschig.]
    solution: [Wolke und Schaf wirken **gerissen** schön weich., Hochhaus und Tür brauchen gerade Kanten. Du **schneidest** sie.]
    altRoute: schere-rand
  - id: einladungen
    difficulty: 3
    format: trueFalse
    prompt: Für 20 gleiche Einladungen eignet sich ein Stempel besser als ein Klecksbild.
    figure: (Umschlag) @envelope
    answer: true
    help: [Alle Karten sollen gleich aussehen., Gelingt dir derselbe Klecks zweimal?]
    solution: [Der Satz stimmt. Jedes Klecksbild wird durch Zufall anders., Ein **Stempel** druckt immer dieselbe Form.]
    altRoute:
      format: trueFalse
      prompt: Diese drei Abdrücke vom selben Korken haben dieselbe Form.
      figure: (Korkendruck) @art-print-circles
      answer: true
      help: [Vergleiche die drei Umrisse.]
      solution: [Der Satz stimmt. Beim Stempeln bleibt die Form gleich.]
altRoutes:
  - id: spur
    format: singleChoice
    prompt: Was hat diesen Abdruck gemacht?
    figure: (Abdruck) @art-print-hand
    correct: Hand @raised-hand
    wrong: [Fuß @foot]
    help: [Siehst du lange Finger oder kurze Zehen?]
    solution: [Es war eine **Hand**. Bei jedem Aufdrücken hinterlässt sie ihre Form.]
  - id: kleben
    format: singleChoice
    prompt: Was hält die Papierstücke in diesem Bild fest?
    figure: (Fisch aus Papier) @art-collage
    correct: Kleber @art-glue-stick
    wrong: [Wasser @art-water-cup]
    help: [Die Teile sollen auch trocken noch halten.]
    solution: ['**Kleber** hält sie fest. Ein Klebebild heißt Collage.']
  - id: schere-rand
    format: trueFalse
    prompt: Mit der Schere bekommst du einen glatten Rand.
    figure: (Schere) @scissors
    answer: true
    help: [Denke an ein ausgeschnittenes Viereck.]
    solution: [Der Satz stimmt. Beim Reißen franst der Rand dagegen aus.]
  - id: farbe-noetig
    format: singleChoice
    prompt: Was muss auf den Stempel, damit er seine Form druckt?
    correct: Farbe @art-paint-box
    wrong: [Kleber @art-glue-stick]
    help: [Du willst den Abdruck sehen können.]
    solution: [Der Stempel braucht **Farbe**. Bei jedem Druck gibt er etwas davon ab.]
  - id: rau
    format: singleChoice
    prompt: Wo fühlst du hohe Stellen und Rillen?
    correct: Baumrinde @wood
    wrong: [Spiegel @mirror]
    help: [Eines der Dinge ist ganz glatt.]
    solution: [An der **Baumrinde**. Hohe Stellen und Rillen ergeben im Abdruck ein Muster.]
  - id: spiegel
    format: trueFalse
    prompt: Die rechte Hälfte ist das Spiegelbild der linken.
    figure: (Klecksbild) @art-blot
    answer: true
    help: [Vergleiche die gelben Flecken.]
    solution: [Der Satz stimmt. Ein Abdruck ist ein **Spiegelbild**.]
  - id: abgedeckt
    format: singleChoice
    prompt: Diese Pappe liegt auf Papier. Du tupfst darüber. Wo wird das Papier bunt?
    figure: (Pappe mit Loch) @art-stencil
    correct: im Loch
    wrong: [unter der Pappe]
    help: [Die Pappe deckt das Papier zu.]
    solution: [Nur **im Loch** berührt die Farbe das Papier. Den Rest verdeckt die Schablone.]
