title: Schnell und langsam
order: 3
picture: turtle
competenceArea: Musik umsetzen und darstellen
prerequisites: [music-1-laut-und-leise]
acceptedWords: [ding]
exercises:
  - id: schnelle-trommel
    difficulty: 1
    format: listenAndChoose
    prompt: Wie spielt die Trommel?
    listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x, tempo: 150 }
    correct: schnell @rabbit
    wrong: [langsam @snail]
    help:
      - Klopfe jeden Schlag mit dem Finger mit.
      - Muss sich dein Finger beeilen?
    solution:
      - Die Schläge kommen dicht hintereinander.
      - Die Trommel spielt **schnell**.
    altRoute: wer-flitzt
  - id: langsames-klavier
    difficulty: 1
    format: listenAndChoose
    prompt: Wie spielt das Klavier?
    listen: { instrument: piano, notes: C4 E4 G4 E4, tempo: 45 }
    correct: langsam @snail
    wrong: [schnell @rabbit]
    help:
      - Mache zu jedem Ton einen Schritt.
      - Musst du auf den nächsten Ton warten?
    solution:
      - Jeder Ton lässt sich viel Zeit.
      - Das Klavier spielt **langsam**.
    altRoute: wer-kriecht
  - id: tier-fuer-langsame-musik
    difficulty: 1
    format: tapImage
    prompt: Zu welchem Tier passt ganz langsame Musik?
    figure: { type: scene, backdrop: meadow, rows: [[(Pferd) @horse, (Hase) @rabbit, (Schildkröte) @turtle]] }
    answer: [Schildkröte]
    help:
      - Die drei Tiere machen ein Wettrennen.
      - Wer kommt als Letztes ins Ziel?
    solution:
      - Pferd und Hase können schnell rennen.
      - Die **Schildkröte** geht gemächlich. Zu ihr passt langsame Musik.
    altRoute: wer-kriecht
  - id: rennauto-musik
    difficulty: 1
    format: singleChoice
    prompt: Welche Musik saust wie ein Rennauto?
    figure: (Rennauto) @racing-car
    correct: { label: schnelle Musik, listen: { instrument: xylophone, notes: C5/8 D5/8 E5/8 F5/8 G5/8 F5/8 E5/8 D5/8 C5, tempo: 190 } }
    wrong: [{ label: langsame Musik, listen: { instrument: xylophone, notes: C5 D5 E5, tempo: 45 } }]
    help:
      - Hör dir beide Karten an.
      - Bei welcher haben es die Töne eilig?
    solution:
      - Ein Rennauto ist im Nu vorbei.
      - Dazu passt die **schnelle Musik**.
    altRoute: wer-flitzt
  - id: tempo-sortieren
    difficulty: 1
    format: sorting
    prompt: Wozu trommelst du schnell? Wozu langsam?
    groups:
      - { category: schnell, items: [Rakete @rocket, Rennauto @racing-car] }
      - { category: langsam, items: [Schnecke @snail, Faultier @sloth] }
    help:
      - Zeige jede Bewegung mit deiner Hand.
      - Was saust vorbei, und was kommt kaum voran?
    solution:
      - Rakete und Rennauto sausen. Du trommelst **schnell**.
      - Schnecke und Faultier lassen sich Zeit. Du trommelst **langsam**.
    altRoute:
      format: listenAndChoose
      prompt: Die Trommel spielt schnell. Wozu passt das?
      listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 150 }
      correct: Rakete @rocket
      wrong: [Faultier @sloth]
      help: [Was ist im Nu verschwunden?]
      solution: [Die Rakete saust. Zu ihr trommelst du schnell.]
  - id: geige-schnell
    difficulty: 1
    format: trueFalse
    prompt: Die Geige spielt schnell.
    figure: (Geige) @violin
    listen: { instrument: violin, notes: A4/2 G4/2 F4/2, tempo: 75 }
    answer: false
    help:
      - Bewege den Arm bei jedem Ton wie beim Geigen.
      - Flitzt dein Arm oder gleitet er ruhig?
    solution:
      - Die Geige hält jeden Ton lange aus.
      - Der Satz stimmt nicht. Sie spielt **langsam**.
    altRoute: wer-kriecht
  - id: gehen-und-rennen
    difficulty: 1
    format: matchPairs
    prompt: Welche Schläge passen zu welchem Kind?
    pairs:
      - [{ label: ruhige Schläge, listen: { instrument: claves, notes: x x x x, tempo: 70 } }, gehen @pose-walk]
      - [{ label: schnelle Schläge, listen: { instrument: claves, notes: x x x x x x x x x x, tempo: 240 } }, rennen @pose-run]
    help:
      - Jedes „Klack“ ist ein Schritt.
      - Bei welcher Karte kommst du außer Puste?
    solution:
      - Zu den ruhigen Schlägen kannst du **gehen**.
      - Zu den schnellen Schlägen musst du **rennen**.
    altRoute: wer-flitzt
  - id: uhr-schlaegt
    difficulty: 1
    format: numberInput
    prompt: Die Uhr schlägt langsam. Wie oft schlägt sie?
    figure: (Glocke) @bell
    listen: { instrument: glockenspiel, notes: C5 C5 C5, tempo: 45 }
    answer: 3
    help:
      - Zeige bei jedem Schlag einen Finger mehr.
      - Warte ab, ob noch ein Schlag kommt.
    solution:
      - Die Uhr macht ding, ding, ding.
      - Das sind **3** langsame Schläge.
    altRoute:
      format: numberInput
      prompt: Jeder Strich ist ein Schlag. Wie viele sind es?
      figure: { type: toneShapes, notes: x x }
      listen: { instrument: glockenspiel, notes: C5 C5, tempo: 45 }
      answer: 2
      help: [Zeige beim Hören mit.]
      solution: [Hier schlägt die Uhr zweimal.]
  - id: lied-zweimal
    difficulty: 2
    format: listenAndChoose
    prompt: Das Lied kommt zweimal. Wie ist das zweite Mal?
    figure: (Ente) @duck
    listen: [{ instrument: piano, notes: C4 D4 E4 F4 G4/2 G4/2 r, tempo: 110 }, { instrument: piano, notes: C4 D4 E4 F4 G4/2 G4/2, tempo: 240 }]
    correct: schneller @rabbit
    wrong: [langsamer @snail]
    help:
      - Singe beide Male „Alle meine Entchen“ mit.
      - Hast du nach der Pause mehr oder weniger Zeit?
    solution:
      - Die Töne sind beide Male dieselben.
      - Beim zweiten Mal ist das Lied früher fertig. Es ist **schneller**.
    altRoute: zweiter-teil-schnell
  - id: tiere-nach-tempo
    difficulty: 2
    format: dragOrder
    prompt: Du trommelst zu jedem Bild. Beginne mit dem langsamsten.
    order: [Schnecke @snail, Spaziergang @pose-walk, Pferderennen @horse-racing-medium]
    help:
      - Wer braucht für einen Weg am längsten?
      - Am Ende wirbeln deine Hände richtig.
    solution:
      - Die **Schnecke** ist am langsamsten. Dann kommt der **Spaziergang**.
      - Zum **Pferderennen** trommelst du am schnellsten.
    altRoute: wer-kriecht
  - id: wort-tempo
    difficulty: 2
    format: clozeSelect
    prompt: Du wiegst den Teddy in den Schlaf. Was passt?
    figure: (Teddy) @teddy-bear
    text: Mein Lied ist _.
    gaps: [[langsam, schnell]]
    help:
      - Wiege deine Arme sanft hin und her.
      - Das Lied soll so ruhig sein wie deine Arme.
    solution:
      - Schnelle Musik macht munter.
      - Ein Lied zum Einschlafen ist **langsam**.
    altRoute: ruhige-karte
  - id: schnelle-karten
    difficulty: 2
    format: multipleChoice
    prompt: Finde die zwei Karten mit schneller Musik.
    figure: (Hase) @rabbit
    correct:
      - { label: schnelle Flöte, listen: { instrument: flute, notes: C5/8 E5/8 G5/8 E5/8 C5/8 E5/8 G5/8 E5/8, tempo: 160 } }
      - { label: schnelle Rassel, listen: { instrument: shaker, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 } }
    wrong:
      - { label: langsame Flöte, listen: { instrument: flute, notes: C5 E5 G5, tempo: 50 } }
      - { label: langsame Rassel, listen: { instrument: shaker, notes: x x x, tempo: 50 } }
    help:
      - Jedes Instrument spielt einmal so und einmal so.
      - Wozu könnte ein Hase über die Wiese flitzen?
    solution:
      - Bei schneller Musik folgen die Töne dicht aufeinander.
      - So spielen einmal die **Flöte** und einmal die **Rassel**.
    altRoute:
      format: singleChoice
      prompt: Hör nur die Flöte. Wo spielt sie schnell?
      correct: { label: schnelle Flöte, listen: { instrument: flute, notes: C5/8 E5/8 G5/8 E5/8 C5/8 E5/8 G5/8 E5/8, tempo: 160 } }
      wrong: [{ label: langsame Flöte, listen: { instrument: flute, notes: C5 E5 G5, tempo: 50 } }]
      help: [Wo kommst du beim Mitsingen kaum nach?]
      solution: [Bei der schnellen Flöte folgen die Töne dicht aufeinander.]
  - id: gleiches-tempo
    difficulty: 2
    format: trueFalse
    prompt: Die Uhr tickt immer gleich schnell.
    figure: (Wecker) @alarm-clock
    listen: { instrument: claves, notes: x x x x x x x x, tempo: 110 }
    answer: true
    help:
      - Nicke bei jedem Ticken mit dem Kopf.
      - Musst du irgendwann bremsen oder hetzen?
    solution:
      - Die Abstände sind immer gleich.
      - Der Satz stimmt. Das **Tempo bleibt gleich**.
    altRoute:
      format: trueFalse
      prompt: Jeder Strich ist ein Ticken. Alle Striche sind gleich.
      figure: { type: toneShapes, notes: x x x x }
      listen: { instrument: claves, notes: x x x x, tempo: 110 }
      answer: true
      help: [Ist ein Strich länger als die anderen?]
      solution: [Alle Striche sind gleich. Jedes Ticken braucht gleich viel Zeit.]
  - id: schritte-im-bild
    difficulty: 2
    format: singleChoice
    prompt: Jeder Strich ist ein Schritt. Welches Bild zeigt Trippeln?
    correct: { label: viele kurze Striche, figure: { type: toneShapes, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 } }
    wrong: [{ label: zwei lange Striche, figure: { type: toneShapes, notes: x/2 x/2 } }]
    help:
      - Eine Maus trippelt mit schnellen Schritten.
      - Wo passen mehr Schritte in dieselbe Zeit?
    solution:
      - Beim Trippeln dauert jeder Schritt nur kurz.
      - Dazu passen **viele kurze Striche**.
    altRoute:
      format: listenAndChoose
      prompt: So klingt dieses Bild. Wie sind die Schritte?
      figure: { type: toneShapes, notes: x/2 x/2 }
      listen: { instrument: cello, notes: G3/2 G3/2, tempo: 80 }
      correct: langsam @snail
      wrong: [schnell @rabbit]
      help: [Gehe die beiden Schritte mit.]
      solution: [Lange Striche zeigen langsame Schritte.]
  - id: wer-spielt-schneller
    difficulty: 2
    format: listenAndChoose
    prompt: Zwei Instrumente spielen nacheinander. Welches ist schneller?
    listen: [{ instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 r/2, tempo: 150 }, { instrument: trumpet, notes: G4 G4 G4, tempo: 55 }]
    correct: Trommel @drum
    wrong: [Trompete @trumpet]
    help:
      - Patsche bei beiden auf deine Beine.
      - Wann haben deine Hände mehr zu tun, zuerst oder danach?
    solution:
      - Die Trompete lässt sich Zeit.
      - Die **Trommel** spielt viel schneller.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur die Trommel. Wie spielt sie?
      listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 150 }
      correct: schnell @rabbit
      wrong: [langsam @snail]
      help: [Könntest du dazu gemütlich gehen?]
      solution: [Die Trommel spielt schnell. Vergleiche sie mit der Trompete.]
  - id: schwan-gleitet
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Bewegung passt zu dieser Musik?
    listen: { instrument: cello, notes: G4 F#4 B3 E4 D4 G3, tempo: 62 }
    correct: ruhig gleiten @swan
    wrong: [wild galoppieren @horse, flink trippeln @mouse]
    help:
      - Bewege deine Arme zur Musik.
      - Hat die Musik es eilig oder hat sie viel Zeit?
    solution:
      - Das Cello spielt langsam und weich.
      - Dazu kannst du **ruhig gleiten** wie ein Schwan.
    altRoute: ruhige-karte
  - id: zug-faehrt-los
    difficulty: 3
    format: listenAndChoose
    prompt: Die Rassel spielt eine Lok. Was macht die Lok?
    figure: (Lok) @locomotive
    listen: [{ instrument: shaker, notes: x!f x, tempo: 55 }, { instrument: shaker, notes: x!f x x, tempo: 110 }, { instrument: shaker, notes: x!f x x x x x x x, tempo: 240 }]
    correct: Sie fährt los.
    wrong: [Sie hält an.]
    help:
      - Zische wie eine Dampflok mit.
      - Wie ist dein Zischen am Ende, eilig oder müde?
    solution:
      - Die Rassel wird immer schneller.
      - Die Lok **fährt los**.
    altRoute: zweiter-teil-schnell
  - id: karussell-bremst
    difficulty: 3
    format: clozeSelect
    prompt: Hör dem Karussell zu. Was passiert?
    figure: (Karussellpferd) @carousel-horse
    listen: [{ instrument: organ, notes: C5 E5 G5 C5 E5 G5, tempo: 240 }, { instrument: organ, notes: C5 E5 G5, tempo: 120 }, { instrument: organ, notes: C5 E5 G5, tempo: 60 }]
    text: Die Musik wird _.
    gaps: [[langsamer, schneller, lauter]]
    help:
      - Drehe einen Finger zur Musik im Kreis.
      - Fängt die Fahrt gerade an oder ist sie gleich vorbei?
    solution:
      - Die Töne brauchen immer mehr Zeit.
      - Die Musik wird **langsamer**. Gleich steht das Karussell.
    altRoute: tempo-wechselt
  - id: drei-tempi-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Hör die Karten an. Ordne von langsam nach schnell.
    order:
      - { label: langsame Schläge, listen: { instrument: drum, notes: x x x, tempo: 48 } }
      - { label: mittlere Schläge, listen: { instrument: drum, notes: x x x x x, tempo: 110 } }
      - { label: schnelle Schläge, listen: { instrument: drum, notes: x x x x x x x x x x, tempo: 240 } }
    help:
      - Eine Karte schleicht, eine geht und eine rennt.
      - Beginne dort, wo du am längsten warten musst.
    solution:
      - Die Schläge rücken von Karte zu Karte enger zusammen.
      - Die Reihe heißt **langsam, mittel, schnell**.
    altRoute: ruhige-karte
  - id: hase-und-schnecke
    difficulty: 3
    format: sequenceRhythm
    prompt: Du hörst drei Teile. Tippe sie der Reihe nach.
    listen: { instrument: xylophone, notes: G5/16 G5/16 G5/16 G5/16 G5/16 G5/16 r G5/2 G5/2 G5/16 G5/16 G5/16 G5/16 G5/16 G5/16 }
    pads:
      - { text: langsam, picture: snail, listen: { instrument: xylophone, notes: G5/2 G5/2 } }
      - { text: schnell, picture: rabbit, listen: { instrument: xylophone, notes: G5/16 G5/16 G5/16 G5/16 G5/16 G5/16 r } }
    answer: [schnell, langsam, schnell]
    help:
      - Hase und Schnecke wechseln sich ab.
      - Wer von beiden läuft zuerst los?
    solution:
      - Der Hase flitzt, die Schnecke kriecht, der Hase flitzt.
      - Das ist **schnell, langsam, schnell**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur der erste Teil. Wie ist er?
      listen: { instrument: xylophone, notes: G5/16 G5/16 G5/16 G5/16 G5/16 G5/16 }
      correct: schnell @rabbit
      wrong: [langsam @snail]
      help: [Flitzen die Töne oder kriechen sie?]
      solution: [Der erste Teil ist schnell.]
  - id: schnell-und-leise
    difficulty: 3
    format: singleChoice
    prompt: Die Maus huscht schnell und leise. Welche Karte passt?
    figure: (Maus) @mouse
    correct: { label: schnell und leise, listen: { instrument: claves, notes: x/8!p x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 } }
    wrong:
      - { label: schnell und laut, listen: { instrument: claves, notes: x/8!ff x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 } }
      - { label: langsam und leise, listen: { instrument: claves, notes: x!p x x, tempo: 55 } }
    help:
      - Suche erst die zwei eiligen Karten.
      - Bei welcher davon merkt die Katze nichts?
    solution:
      - Zwei Karten sind schnell, aber eine davon ist laut.
      - Zur Maus passt nur **schnell und leise**.
    altRoute:
      format: singleChoice
      prompt: Beide Karten sind schnell. Welche ist leise?
      correct: { label: schnell und leise, listen: { instrument: claves, notes: x/8!p x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 } }
      wrong: [{ label: schnell und laut, listen: { instrument: claves, notes: x/8!ff x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 } }]
      help: [Bei welcher Karte musst du die Ohren spitzen?]
      solution: [Die zarten Schläge sind schnell und leise.]
  - id: lauter-nicht-schneller
    difficulty: 3
    format: trueFalse
    prompt: Die Trommel wird immer schneller.
    figure: (Trommel) @drum
    listen: { instrument: drum, notes: x!p x x!mf x x!ff x, tempo: 80 }
    answer: false
    help:
      - Gehe zu den Schlägen auf der Stelle.
      - Werden deine Schritte eiliger oder nur fester?
    solution:
      - Die Abstände zwischen den Schlägen bleiben gleich.
      - Der Satz stimmt nicht. Die Trommel wird nur **lauter**.
    altRoute:
      format: trueFalse
      prompt: Diese Schläge bleiben gleich schnell.
      figure: { type: toneShapes, notes: x x x x }
      listen: { instrument: drum, notes: x x x x, tempo: 80 }
      answer: true
      help: [Kannst du ruhig dazu gehen?]
      solution: [Gleiche Abstände bedeuten gleiches Tempo.]
  - id: was-ist-tempo
    difficulty: 3
    format: singleChoice
    prompt: "Die Lehrerin ruft: „Mehr Tempo!“ Wie spielt ihr jetzt?"
    correct: schneller @rabbit
    wrong: [lauter @lion, höher @bird]
    help:
      - Das Wort kennst du vielleicht vom Wettrennen.
      - Was tut ein Auto, das mehr Tempo macht?
    solution:
      - Das Tempo sagt, wie schnell die Musik ist.
      - Mehr Tempo heißt **schneller** spielen.
    altRoute:
      format: singleChoice
      prompt: Wer fährt mit mehr Tempo?
      correct: Rennauto @racing-car
      wrong: [Traktor @tractor]
      help: [Wer ist zuerst am Ziel?]
      solution: [Das Rennauto hat mehr Tempo. Es ist schneller.]
  - id: tief-und-schnell
    difficulty: 3
    format: listenAndChoose
    prompt: Achte auf Tonhöhe und Tempo. Wer ist das?
    listen: { instrument: tuba, notes: C3/8!f G2/8 C3/8 G2/8 C3/8 G2/8 C3/8 G2/8 C3/8 G2/8 C3, tempo: 130 }
    correct: Ein Bär rennt. @bear
    wrong: [Ein Bär schleicht. @bear, Eine Maus rennt. @mouse]
    help:
      - Klingen die Töne nach einem großen oder kleinen Tier?
      - Hör dann, ob das Tier es eilig hat.
    solution:
      - Tiefe Töne passen zum Bären. Schnelle Töne passen zum Rennen.
      - Hier **rennt ein Bär**.
    altRoute:
      format: listenAndChoose
      prompt: Zu wem passt dieser Ton?
      listen: { instrument: tuba, notes: G2/2!f }
      correct: Bär @bear
      wrong: [Maus @mouse]
      help: [Hörst du Brummen oder Piepsen?]
      solution: [Der tiefe Ton passt zum Bären.]
altRoutes:
  - id: wer-flitzt
    format: listenAndChoose
    prompt: Das sind schnelle Schritte. Wer läuft so?
    listen: { instrument: claves, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 160 }
    correct: Hase @rabbit
    wrong: [Schildkröte @turtle]
    help: [Wer kann richtig flitzen?]
    solution: [Der Hase ist schnell. Zu ihm passen schnelle Töne.]
  - id: wer-kriecht
    format: listenAndChoose
    prompt: Das sind langsame Töne. Wer bewegt sich so?
    listen: { instrument: clarinet, notes: C4 D4 E4, tempo: 45 }
    correct: Schnecke @snail
    wrong: [Rennpferd @horse]
    help: [Wer lässt sich sehr viel Zeit?]
    solution: [Die Schnecke kriecht. Zu ihr passen langsame Töne.]
  - id: zweiter-teil-schnell
    format: listenAndChoose
    prompt: Die Schläge beginnen langsam. Wie enden sie?
    listen: { instrument: drum, notes: x/2 x/2 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 120 }
    correct: schnell @rabbit
    wrong: [langsam @snail]
    help: [Klatsche bis zum Schluss mit.]
    solution: [Am Ende kommen die Schläge dicht hintereinander. Das ist schnell.]
  - id: ruhige-karte
    format: singleChoice
    prompt: Welche der zwei Karten ist langsam?
    correct: { label: langsame Töne, listen: { instrument: harp, notes: G4 E4 C4, tempo: 50 } }
    wrong: [{ label: schnelle Töne, listen: { instrument: harp, notes: G4/8 E4/8 C4/8 G4/8 E4/8 C4/8, tempo: 170 } }]
    help: [Bei welcher kannst du in Ruhe gähnen?]
    solution: [Langsame Töne lassen sich Zeit. Sie wirken ruhig.]
  - id: tempo-wechselt
    format: trueFalse
    prompt: Diese Schläge bleiben immer gleich schnell.
    figure: { type: toneShapes, notes: x/8 x/8 x/8 x/8 x/2 x/2 }
    listen: { instrument: xylophone, notes: G5/8 G5/8 G5/8 G5/8 G5/2 G5/2 }
    answer: false
    help: [Vergleiche den Anfang mit dem Ende.]
    solution: [Die Schläge sind erst schnell und dann langsam.]
