title: Instrumente der Klasse
order: 5
picture: instrument-xylophone
competenceArea: Musik machen und gestalten
prerequisites: [music-1-koerperinstrumente, music-1-hoch-und-tief]
acceptedWords: [bumm]
exercises:
  - id: triangel-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe die Triangel an.
    figure: { type: scene, backdrop: shelf, rows: [[(Trommel) @instrument-hand-drum, (Triangel) @instrument-triangle, (Rasseln) @maracas]] }
    answer: [Triangel]
    help:
      - Sie ist aus einem Metallstab gebogen.
      - Ihr Name bedeutet „Dreieck“.
    solution:
      - Trommel und Rasseln sind rund.
      - Die **Triangel** hat drei Ecken.
    altRoute:
      format: numberInput
      prompt: Das ist eine Triangel. Wie viele Seiten hat sie?
      figure: (Triangel) @instrument-triangle
      answer: 3
      help: [Fahre mit dem Finger einmal herum.]
      solution: [Die Triangel hat 3 Seiten wie ein Dreieck.]
  - id: trommel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Instrument hörst du?
    listen: { instrument: drum, notes: x x x/8 x/8 x }
    correct: Trommel @instrument-hand-drum
    wrong: [Triangel @instrument-triangle, Rasseln @maracas]
    help:
      - Macht es „kling“, „bumm“ oder raschelt es?
      - Hier schlägt jemand auf ein gespanntes Fell.
    solution:
      - Der Klang ist dumpf und rund.
      - So klingt die **Trommel**.
    altRoute: was-macht-bumm
  - id: triangel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Was klingt hier so hell?
    listen: { instrument: triangle, notes: x/2!ff x/1 }
    correct: Triangel @instrument-triangle
    wrong: [Trommel @instrument-hand-drum, Klanghölzer @instrument-claves]
    help:
      - Der Klang schwebt noch lange in der Luft.
      - Suche ein Instrument aus glänzendem Metall.
    solution:
      - Du hörst ein feines, langes „Kling“.
      - Das ist die **Triangel**.
    altRoute: was-macht-kling
  - id: was-schuetteln
    difficulty: 1
    format: singleChoice
    prompt: Welches Instrument schüttelst du?
    correct: Rasseln @maracas
    wrong: [Xylofon @instrument-xylophone, Triangel @instrument-triangle]
    help:
      - In dem Instrument stecken viele kleine Körner.
      - Suche etwas Hohles mit einem Griff.
    solution:
      - Beim Schütteln hüpfen die Körner hin und her.
      - So klingen die **Rasseln**.
    altRoute: was-raschelt
  - id: namen-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Welches Instrument macht welchen Klang?
    pairs:
      - [Trommel @instrument-hand-drum, bumm]
      - [Triangel @instrument-triangle, kling]
      - [Klanghölzer @instrument-claves, klack]
    help:
      - Sprich die drei Klänge laut.
      - Metall klingt hell, Holz klingt hart, ein Fell klingt dumpf.
    solution:
      - Die Trommel macht **bumm** und die Triangel **kling**.
      - Die Klanghölzer machen **klack**.
    altRoute: was-macht-bumm
  - id: klanghoelzer-zwei
    difficulty: 1
    format: trueFalse
    prompt: Klanghölzer schlägst du gegeneinander.
    figure: (Klanghölzer) @instrument-claves
    listen: { instrument: claves, notes: x x x }
    answer: true
    help:
      - Du hast in jeder Hand einen Stab.
      - Wie entsteht wohl das „Klack“?
    solution:
      - Ein Stab klopft auf den anderen.
      - Der Satz stimmt. Du schlägst sie **gegeneinander**.
    altRoute: was-macht-klack
  - id: triangel-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie oft wird die Triangel angeschlagen?
    figure: (Triangel) @instrument-triangle
    listen: { instrument: triangle, notes: x/2 x/2 x/2 x/2 }
    answer: 4
    help:
      - Zähle jedes neue „Kling“.
      - Das Nachklingen zählt nicht extra.
    solution:
      - Du hörst kling, kling, kling, kling.
      - Das sind **4** Schläge.
    altRoute:
      format: numberInput
      prompt: Hör nur den Anfang. Wie viele Schläge sind es?
      listen: { instrument: triangle, notes: x/2 x/2 }
      answer: 2
      help: [Hebe bei jedem Schlag einen Finger.]
      solution: [Am Anfang sind es 2 Schläge.]
  - id: rassel-karte
    difficulty: 1
    format: singleChoice
    prompt: Auf welcher Karte hörst du die Rasseln?
    figure: (Rasseln) @maracas
    correct: { label: raschelnder Klang, listen: { instrument: shaker, notes: x/8 x/8 x/8 x/8 x/8 x/8 x } }
    wrong: [{ label: klingende Töne, listen: { instrument: glockenspiel, notes: C6/8 E6/8 G6/8 E6/8 C6/2 } }]
    help:
      - Denke an Reis in einer Dose.
      - Mit Rasseln kannst du keine Melodie spielen.
    solution:
      - Auf einer Karte spielt ein Glockenspiel.
      - Der **raschelnde Klang** kommt von den Rasseln.
    altRoute: was-raschelt
  - id: holz-oder-metall
    difficulty: 2
    format: sorting
    prompt: Ist das Instrument aus Holz oder aus Metall?
    groups:
      - { category: Holz @wood, items: [Klanghölzer @instrument-claves, Xylofon @instrument-xylophone] }
      - { category: Metall @nut-and-bolt, items: [Triangel @instrument-triangle, Becken @instrument-cymbals] }
    help:
      - Was glänzt silbern oder golden?
      - Was ist braun wie ein Ast?
    solution:
      - Klanghölzer und die Stäbe des Xylofons sind aus **Holz**.
      - Triangel und Becken sind aus **Metall**.
    altRoute:
      format: singleChoice
      prompt: Becken glänzen wie Topfdeckel. Woraus sind sie?
      figure: (Becken) @instrument-cymbals
      listen: { instrument: cymbals, notes: x/1 }
      correct: Metall @nut-and-bolt
      wrong: [Holz @wood]
      help: [Kann ein Ast so scheppern?]
      solution: [Becken sind aus Metall. Metall glänzt.]
  - id: mit-klangstaeben
    difficulty: 2
    format: multipleChoice
    prompt: Welche Instrumente haben eine ganze Reihe Klangstäbe?
    correct: [Xylofon @instrument-xylophone, Glockenspiel @instrument-glockenspiel]
    wrong: [Becken @instrument-cymbals, Trommel @instrument-hand-drum]
    help:
      - Die Stäbe liegen nebeneinander, von lang bis kurz.
      - Runde Instrumente kannst du weglassen.
    solution:
      - Das **Xylofon** hat Stäbe aus Holz.
      - Das **Glockenspiel** hat Stäbe aus Metall.
    altRoute: viele-toene
  - id: klaenge-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Hör die Karten an. Welches Instrument spielt?
    pairs:
      - [{ label: lautes Scheppern, listen: { instrument: cymbals, notes: x/1 } }, Becken @instrument-cymbals]
      - [{ label: kurzes Klacken, listen: { instrument: claves, notes: x x x } }, Klanghölzer @instrument-claves]
      - [{ label: helle Melodie, listen: { instrument: glockenspiel, notes: C6 E6 G6/2 } }, Glockenspiel @instrument-glockenspiel]
    help:
      - Nur ein Instrument kann verschiedene Töne spielen.
      - Zwei große Metallteller zischen lange.
    solution:
      - Die **Becken** scheppern. Die **Klanghölzer** klacken.
      - Das **Glockenspiel** spielt die Melodie.
    altRoute: was-macht-klack
  - id: zwei-instrumente-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele die drei Klänge nach.
    listen: [{ instrument: drum, notes: x x, tempo: 70 }, { instrument: triangle, notes: x/2, tempo: 70 }]
    pads:
      - { text: Triangel, picture: instrument-triangle, listen: { instrument: triangle, notes: x/2 } }
      - { text: Trommel, picture: instrument-hand-drum, listen: { instrument: drum, notes: x } }
    answer: [Trommel, Trommel, Triangel]
    help:
      - Sprich mit „bumm“ und „kling“ mit.
      - Ein Instrument spielt zweimal hintereinander.
    solution:
      - Du hörst bumm, bumm, kling.
      - Das ist **Trommel, Trommel, Triangel**.
    altRoute: was-macht-bumm
  - id: schellen-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Instrument klirrt hier?
    listen: { instrument: tambourine, notes: x x/8 x/8 x x }
    correct: Tamburin @instrument-tambourine
    wrong: [Holzblock @instrument-woodblock, Xylofon @instrument-xylophone]
    help:
      - Holz kann nicht klirren.
      - Suche kleine Scheiben aus Metall.
    solution:
      - Die kleinen Metallscheiben heißen Schellen.
      - Sie klirren am Rand des **Tamburins**.
    altRoute:
      format: listenAndChoose
      prompt: Klingt das nach Holz oder nach Metall?
      listen: { instrument: tambourine, notes: x x }
      correct: Metall @nut-and-bolt
      wrong: [Holz @wood]
      help: [So ähnlich klingt ein Schlüsselbund.]
      solution: [Hier klirrt Metall.]
  - id: schlaegel
    difficulty: 2
    format: clozeSelect
    prompt: Womit spielst du auf dem Xylofon?
    figure: (Xylofon) @instrument-xylophone
    text: Ich nehme einen _.
    gaps: [[Schlägel, Bogen, Pinsel]]
    help:
      - Die Stäbe werden angeschlagen.
      - Du brauchst einen Stiel mit einer Kugel vorn.
    solution:
      - Der Stiel mit der Kugel heißt **Schlägel**.
      - Er federt locker vom Stab zurück.
    altRoute:
      format: singleChoice
      prompt: Wie bringst du die Stäbe zum Klingen?
      figure: (Xylofon) @instrument-xylophone
      correct: anschlagen
      wrong: [anpusten]
      help: [Holz klingt beim Klopfen.]
      solution: [Du schlägst die Stäbe an.]
  - id: becken-oder-hoelzer
    difficulty: 2
    format: trueFalse
    prompt: Hier spielen die Becken.
    figure: (Becken) @instrument-cymbals
    listen: { instrument: claves, notes: x x/8 x/8 x }
    answer: false
    help:
      - Becken scheppern wie zwei Topfdeckel.
      - Hörst du Metall oder Holz?
    solution:
      - Du hörst ein kurzes, trockenes Klacken.
      - Der Satz stimmt nicht. Es sind **Klanghölzer**.
    altRoute: was-macht-klack
  - id: instrument-mit-fell
    difficulty: 2
    format: tapImage
    prompt: Welches Instrument hat ein gespanntes Fell?
    figure: { type: scene, backdrop: shelf, rows: [[(Becken) @instrument-cymbals, (Holzblock) @instrument-woodblock, (Trommel) @instrument-hand-drum]] }
    answer: [Trommel]
    help:
      - Dieses Fell hat keine Haare. Es ist eine glatte Haut.
      - Es ist über einen runden Rahmen gezogen.
    solution:
      - Becken sind aus Metall. Der Holzblock ist aus Holz.
      - Die **Trommel** hat ein Fell. Es schwingt beim Schlagen.
    altRoute: was-macht-bumm
  - id: drei-instrumente-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Wer spielt zuerst, wer danach? Ordne.
    listen: [{ instrument: shaker, notes: x/8 x/8 x/8 x/8 r }, { instrument: triangle, notes: x/2 r }, { instrument: drum, notes: x x }]
    order: [Rasseln @maracas, Triangel @instrument-triangle, Trommel @instrument-hand-drum]
    help:
      - Merke dir beim ersten Hören nur den Anfang.
      - Achte beim nächsten Mal auf den Schluss.
    solution:
      - Es raschelt, dann macht es kling und zuletzt bumm.
      - Das sind **Rasseln, Triangel, Trommel**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur der Anfang. Wer spielt?
      listen: { instrument: shaker, notes: x/8 x/8 x/8 x/8 }
      correct: Rasseln @maracas
      wrong: [Trommel @instrument-hand-drum]
      help: [Hörst du Körner rascheln oder ein Fell dröhnen?]
      solution: [Die Rasseln spielen zuerst.]
  - id: wer-fehlt
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst zwei Instrumente. Welches hörst du **nicht**?
    listen: [{ instrument: claves, notes: x x x r }, { instrument: cymbals, notes: x/1 }]
    correct: Glockenspiel @instrument-glockenspiel
    wrong: [Klanghölzer @instrument-claves, Becken @instrument-cymbals]
    help:
      - Zeige auf jedes Instrument, das du erkennst.
      - Auf welches Bild hast du nicht gezeigt?
    solution:
      - Erst klacken die Klanghölzer. Dann scheppern die Becken.
      - Das **Glockenspiel** bleibt still.
    altRoute: was-macht-klack
  - id: xylofon-oder-glockenspiel
    difficulty: 3
    format: singleChoice
    prompt: Das Xylofon hat Holzstäbe. Auf welcher Karte spielt es?
    figure: (Xylofon) @instrument-xylophone
    correct: { label: kurze trockene Töne, listen: { instrument: xylophone, notes: C5 E5 G5/2, tempo: 70 } }
    wrong: [{ label: lange klingende Töne, listen: { instrument: glockenspiel, notes: C6 E6 G6/2, tempo: 70 } }]
    help:
      - Achte auf den letzten Ton jeder Karte.
      - Metall klingt lange nach. Holz tut das nicht.
    solution:
      - Das Glockenspiel klingt nach wie ein Glöckchen.
      - Die **kurzen, trockenen Töne** kommen vom Xylofon.
    altRoute: was-macht-kling
  - id: sterne-funkeln
    difficulty: 3
    format: singleChoice
    prompt: Sterne funkeln hell und zart. Welches Instrument passt dazu?
    figure: (funkelnder Stern) @glowing-star
    correct: Glockenspiel @instrument-glockenspiel
    wrong: [Pauke @instrument-timpani, Holzblock @instrument-woodblock]
    help:
      - Dumpfes Donnern und hartes Klopfen funkeln nicht.
      - Kleine Metallstäbe klingen besonders fein.
    solution:
      - Zum Funkeln passen hohe Töne, die nachklingen.
      - Die spielt das **Glockenspiel**.
    altRoute:
      format: singleChoice
      prompt: Hör beide an. Was klingt hell und zart?
      correct: { text: Glockenspiel, picture: instrument-glockenspiel, listen: { instrument: glockenspiel, notes: G6 E6 G6/2 } }
      wrong: [{ text: Trommel, picture: instrument-hand-drum, listen: { instrument: drum, notes: x x x } }]
      help: [Was klingt wie viele kleine Glöckchen?]
      solution: [Das Glockenspiel klingt hell und zart.]
  - id: triangel-halten
    difficulty: 3
    format: singleChoice
    prompt: Die Triangel soll lange klingen. Wie hältst du sie?
    figure: (Triangel) @instrument-triangle
    correct: an der Schlaufe
    wrong: [fest in der Faust, flach auf dem Bein]
    help:
      - Das Metall muss frei zittern können.
      - Alles, was fest am Metall liegt, bremst den Klang.
    solution:
      - Faust und Bein stoppen das Schwingen.
      - Halte sie **an der Schlaufe**. Dann klingt sie lange.
    altRoute:
      format: listenAndChoose
      prompt: Hier hält jemand das Metall fest. Wie klingt es?
      listen: { instrument: triangle, notes: x/16 r x/16 }
      correct: kurz
      wrong: [lang]
      help: [Bleibt der Klang in der Luft?]
      solution: [Festgehalten klingt die Triangel nur kurz.]
  - id: drei-instrumente-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Merke dir die vier Klänge. Spiele sie nach.
    listen: [{ instrument: claves, notes: x, tempo: 60 }, { instrument: drum, notes: x, tempo: 60 }, { instrument: claves, notes: x, tempo: 60 }, { instrument: cymbals, notes: x/2, tempo: 60 }]
    pads:
      - { text: Trommel, picture: instrument-hand-drum, listen: { instrument: drum, notes: x } }
      - { text: Becken, picture: instrument-cymbals, listen: { instrument: cymbals, notes: x/2 } }
      - { text: Hölzer, picture: instrument-claves, listen: { instrument: claves, notes: x } }
    answer: [Hölzer, Trommel, Hölzer, Becken]
    help:
      - Zeige beim Hören auf die passenden Bilder.
      - Der erste Klang kommt später noch einmal.
    solution:
      - Es macht klack, bumm, klack. Am Ende scheppert es.
      - Das ist **Hölzer, Trommel, Hölzer, Becken**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist der erste Klang. Wer spielt ihn?
      listen: { instrument: claves, notes: x }
      correct: Hölzer @instrument-claves
      wrong: [Becken @instrument-cymbals]
      help: [Der Klang ist sofort vorbei.]
      solution: [Die Klanghölzer fangen an.]
  - id: instrumente-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele verschiedene Instrumente hörst du?
    figure: (Ohr) @ear-medium
    listen: [{ instrument: drum, notes: x x }, { instrument: triangle, notes: x/2 }, { instrument: drum, notes: x x }, { instrument: triangle, notes: x/2 }]
    answer: 2
    help:
      - Nenne jedes Instrument, das du erkennst.
      - Spielt eines noch einmal, zählt es nicht neu.
    solution:
      - Trommel und Triangel wechseln sich ab.
      - Das sind **2** verschiedene Instrumente.
    altRoute:
      format: trueFalse
      prompt: Beide Klänge kommen vom selben Instrument.
      listen: [{ instrument: drum, notes: x/2 }, { instrument: triangle, notes: x/2 }]
      answer: false
      help: [Machen beide „bumm“?]
      solution: [Erst spielt die Trommel und dann die Triangel.]
  - id: lied-auf-xylofon
    difficulty: 3
    format: trueFalse
    prompt: Auf dem Xylofon klingen alle Stäbe gleich hoch.
    figure: (Xylofon) @instrument-xylophone
    answer: false
    help:
      - Schau, ob alle Stäbe gleich lang sind.
      - Warum kann man darauf wohl ein Lied spielen?
    solution:
      - Lange Stäbe klingen tief. Kurze Stäbe klingen hoch.
      - Der Satz stimmt nicht. Jeder Stab hat **seinen eigenen Ton**.
    altRoute: viele-toene
altRoutes:
  - id: was-macht-bumm
    format: singleChoice
    prompt: Hör beide an. Welches Instrument macht „bumm“?
    correct: { text: Trommel, picture: instrument-hand-drum, listen: { instrument: drum, notes: x x } }
    wrong: [{ text: Triangel, picture: instrument-triangle, listen: { instrument: triangle, notes: x/2 } }]
    help: [Suche den dumpfen Klang.]
    solution: [Das Fell der Trommel macht „bumm“.]
  - id: was-macht-kling
    format: singleChoice
    prompt: Hör beide an. Was klingt hell und lange nach?
    correct: { text: Metall, picture: instrument-triangle, listen: { instrument: triangle, notes: x/1!ff } }
    wrong: [{ text: Holz, picture: instrument-claves, listen: { instrument: claves, notes: x } }]
    help: [Was erinnert dich an ein Glöckchen?]
    solution: [Metall klingt hell und lange nach.]
  - id: was-raschelt
    format: singleChoice
    prompt: Hör beide an. Wo rascheln kleine Körner?
    correct: { text: Rasseln, picture: maracas, listen: { instrument: shaker, notes: x/8 x/8 x/8 x/8 } }
    wrong: [{ text: Trommel, picture: instrument-hand-drum, listen: { instrument: drum, notes: x x } }]
    help: [Es klingt wie rieselnder Sand.]
    solution: [In den Rasseln rascheln Körner.]
  - id: was-macht-klack
    format: singleChoice
    prompt: Hör beide an. Wo klopft Holz auf Holz?
    correct: { text: Klanghölzer, picture: instrument-claves, listen: { instrument: claves, notes: x x x } }
    wrong: [{ text: Becken, picture: instrument-cymbals, listen: { instrument: cymbals, notes: x/2 } }]
    help: [Es klingt wie ein Specht am Baum.]
    solution: [Die Klanghölzer machen kurz „klack“.]
  - id: viele-toene
    format: trueFalse
    prompt: Dieses Instrument hat viele Stäbe mit verschiedenen Tönen.
    figure: (Xylofon) @instrument-xylophone
    listen: { instrument: xylophone, notes: C5 E5 G5 C6 }
    answer: true
    help: [Singe die Töne nach.]
    solution: [Jeder Stab des Xylofons hat einen anderen Ton.]
