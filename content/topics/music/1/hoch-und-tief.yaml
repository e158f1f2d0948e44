title: Hoch und tief
order: 2
picture: bird
competenceArea: Musik hören und verstehen
prerequisites: [music-1-laut-und-leise]
exercises:
  - id: vogel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Klingt das hoch wie Vögel oder tief wie Bären?
    listen: { instrument: flute, notes: E6/8 G6/8 E6/8 G6/8 E6 }
    correct: hoch @bird
    wrong: [tief @bear]
    help:
      - Mache die Töne mit deiner Stimme nach.
      - Musst du dazu piepsen oder brummen?
    solution:
      - Die Flöte zwitschert ganz hell.
      - Helle Töne nennen wir **hoch**.
    altRoute: wer-piepst
  - id: tuba-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Wie klingen diese Töne?
    listen: { instrument: tuba, notes: C3!f G2 C3/2, tempo: 80 }
    correct: tief @bear
    wrong: [hoch @bird]
    help:
      - Klingen die Töne hell oder dunkel?
      - Welches Tier hat so eine Stimme?
    solution:
      - Die Tuba brummt ganz dunkel.
      - Dunkle Töne nennen wir **tief**.
    altRoute: wer-brummt
  - id: hohe-stimme
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier hat die höchste Stimme?
    correct: Küken @baby-chick
    wrong: [Kuh @cow, Löwe @lion]
    help:
      - Mache die Stimmen der drei Tiere nach.
      - Kleine Tiere klingen oft heller als große.
    solution:
      - Kuh und Löwe haben tiefe Stimmen.
      - Das **Küken** piepst ganz hoch.
    altRoute:
      format: singleChoice
      prompt: Piepsen klingt hoch. Welches Tier piepst?
      correct: Küken @baby-chick
      wrong: [Kuh @cow]
      help: [Das andere Tier macht „muh“.]
      solution: [Das Küken piepst. Seine Stimme ist hoch.]
  - id: hohen-ton-antippen
    difficulty: 1
    format: tapImage
    prompt: Hohe Töne malen wir oben. Tippe den hohen an.
    figure: { type: toneShapes, notes: C4 C6 C4 }
    listen: { instrument: piano, notes: C4 C6 C4, tempo: 70 }
    answer: ["#2"]
    help:
      - Zu jedem Ton gehört ein Strich.
      - Welcher Strich fliegt wie ein Vogel über den anderen?
    solution:
      - Zwei Striche liegen unten. Sie klingen tief.
      - Der **Strich in der Mitte** liegt oben. Er klingt hoch.
    altRoute:
      format: tapImage
      prompt: Hier sind nur zwei Striche. Welcher liegt oben?
      figure: { type: toneShapes, notes: C4/2 C6/2 }
      listen: { instrument: piano, notes: C4/2 C6/2 }
      answer: ["#2"]
      help: [Welcher Strich ist näher am Himmel?]
      solution: [Der zweite Strich liegt oben. Er zeigt den hohen Ton.]
  - id: tiefe-karte
    difficulty: 1
    format: singleChoice
    prompt: Hör beide Karten an. Welche klingt tief?
    figure: (Bär) @bear
    correct: { label: tiefe Töne, listen: { instrument: piano, notes: C3 C3 C3 } }
    wrong: [{ label: hohe Töne, listen: { instrument: piano, notes: C6 C6 C6 } }]
    help:
      - Brumme einmal wie ein Bär.
      - Welche Karte klingt so ähnlich wie dein Brummen?
    solution:
      - Eine Karte klingt hell wie ein Glöckchen.
      - Die **tiefen Töne** klingen dunkel wie ein Bär.
    altRoute: wer-brummt
  - id: tierstimmen-sortieren
    difficulty: 1
    format: sorting
    prompt: Wer klingt hoch? Wer klingt tief?
    groups:
      - { category: hoch @up-arrow, items: [Maus @mouse, Mücke @mosquito] }
      - { category: tief @down-arrow, items: [Bär @bear, Kuh @cow] }
    help:
      - Wer piepst oder sirrt ganz fein?
      - Bei großen Tieren wird deine Stimme dunkel.
    solution:
      - Die Maus piepst und die Mücke sirrt. Das klingt **hoch**.
      - Der Bär brummt und die Kuh muht. Das klingt **tief**.
    altRoute: wer-brummt
  - id: glockenspiel-hoch
    difficulty: 1
    format: trueFalse
    prompt: Das Glockenspiel spielt hohe Töne.
    figure: (Glockenspiel) @instrument-glockenspiel
    listen: { instrument: glockenspiel, notes: E6 G6 E6/2 }
    answer: true
    help:
      - Schließe beim Hören die Augen.
      - Denkst du an funkelnde Sterne oder an einen Riesen?
    solution:
      - Das Glockenspiel klingt hell und fein.
      - Der Satz stimmt. Die Töne sind **hoch**.
    altRoute: wer-piepst
  - id: toene-zu-tieren
    difficulty: 1
    format: matchPairs
    prompt: Welche Töne passen zu welchem Tier?
    pairs:
      - [{ label: hohe Töne, listen: { instrument: violin, notes: E6/8 r/8 E6/8 r/8 E6/8 } }, Maus @mouse]
      - [{ label: tiefe Töne, listen: { instrument: cello, notes: D3 C3/2 } }, Kuh @cow]
    help:
      - Eine Karte klingt wie „piep, piep“.
      - Das große Tier hat die dunklere Stimme.
    solution:
      - Die **hohen Töne** piepsen wie eine Maus.
      - Die **tiefen Töne** muhen wie eine Kuh.
    altRoute:
      format: listenAndChoose
      prompt: Das ist eine der Karten. Wer klingt so?
      listen: { instrument: violin, notes: E6/8 r/8 E6/8 r/8 E6/8 }
      correct: Maus @mouse
      wrong: [Kuh @cow]
      help: [Hörst du ein Piepsen oder ein Muhen?]
      solution: [Die hohen Töne piepsen wie eine Maus.]
  - id: zweiter-ton-hoeher
    difficulty: 2
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Welches Bild passt?
    listen: { instrument: piano, notes: C4/2 G5/2 }
    correct: { label: erst tief und dann hoch, figure: { type: toneShapes, notes: C4 G5 } }
    wrong: [{ label: erst hoch und dann tief, figure: { type: toneShapes, notes: G5 C4 } }]
    help:
      - Zeige beide Töne mit der Hand in der Luft.
      - Wo startet deine Hand? Dort liegt der linke Strich.
    solution:
      - Das Klavier spielt **erst tief und dann hoch**.
      - Der erste Strich liegt unten, der zweite oben.
    altRoute: unten-ist-tief
  - id: drei-toene-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele die drei Töne nach.
    listen: { instrument: piano, notes: G3 G3 C6, tempo: 70 }
    pads:
      - { text: tief, picture: bear, listen: { instrument: piano, notes: G3, tempo: 70 } }
      - { text: hoch, picture: bird, listen: { instrument: piano, notes: C6, tempo: 70 } }
    answer: [tief, tief, hoch]
    help:
      - Wer fängt an, der Bär oder der Vogel?
      - Die ersten beiden Töne sind gleich.
    solution:
      - Zweimal brummt der Bär. Dann piepst der Vogel.
      - Du spielst **tief, tief, hoch**.
    altRoute: zweiter-hoch
  - id: tiefe-toene-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele tiefe Töne sind es?
    figure: { type: toneShapes, notes: C4 C6 C4 C4 C6 }
    listen: { instrument: piano, notes: C4 C6 C4 C4 C6, tempo: 70 }
    answer: 3
    help:
      - Die Striche liegen in zwei Reihen.
      - Zähle nur in der unteren Reihe.
    solution:
      - Tiefe Töne sind unten gemalt.
      - Dort liegen **3** Striche.
    altRoute: unten-ist-tief
  - id: grosses-instrument
    difficulty: 2
    format: singleChoice
    prompt: Hör die Instrumente an. Welches klingt am tiefsten?
    correct: { text: Tuba, picture: instrument-tuba, listen: { instrument: tuba, notes: C3 G2/2 } }
    wrong:
      - { text: Querflöte, picture: instrument-flute, listen: { instrument: flute, notes: C6 G5/2 } }
      - { text: Geige, picture: violin, listen: { instrument: violin, notes: A5 E5/2 } }
    help:
      - Suche den dunkelsten Klang.
      - Ein langes, dickes Rohr kann gut brummen.
    solution:
      - Querflöte und Geige sind klein und klingen hoch.
      - Die große **Tuba** klingt am tiefsten.
    altRoute: wer-brummt
  - id: gleich-hoch
    difficulty: 2
    format: trueFalse
    prompt: Beide Töne sind gleich hoch.
    figure: (Gitarre) @instrument-guitar
    listen: { instrument: guitar, notes: E5/2 G3/2 }
    answer: false
    help:
      - Singe beide Töne auf „la“ nach.
      - Bleibt deine Stimme an derselben Stelle?
    solution:
      - Die Gitarre springt nach unten.
      - Der Satz stimmt nicht. Der zweite Ton ist **tiefer**.
    altRoute:
      format: listenAndChoose
      prompt: Der erste Gitarrenton ist hoch. Wie ist der zweite?
      figure: { type: toneShapes, notes: E5/2 G3/2 }
      listen: { instrument: guitar, notes: E5/2 G3/2 }
      correct: tief @bear
      wrong: [hoch @bird]
      help: ["Schau, wo der zweite Strich liegt."]
      solution: [Der zweite Ton ist tief. Er klingt anders als der erste.]
  - id: drache-spricht
    difficulty: 2
    format: clozeSelect
    prompt: So klingt der Drache im Märchen. Was passt?
    figure: (Drache) @dragon
    listen: { instrument: cello, notes: G2!f A2 G2/2, tempo: 80 }
    text: Seine Stimme ist _.
    gaps: [[tief, hoch]]
    help:
      - Sprich mit der Stimme des Drachen „Guten Tag“.
      - Klingst du eher wie ein Bär oder wie eine Maus?
    solution:
      - Der Drache brummt dunkel.
      - Seine Stimme ist **tief**.
    altRoute:
      format: listenAndChoose
      prompt: Welches Tier klingt so ähnlich wie der Drache?
      listen: { instrument: cello, notes: G2/2!f, tempo: 80 }
      correct: Bär @bear
      wrong: [Vogel @bird]
      help: [Brummt der Drache oder zwitschert er?]
      solution: [Der Drache brummt wie ein Bär. Brummen klingt tief.]
  - id: hohe-karten
    difficulty: 2
    format: multipleChoice
    prompt: Finde die zwei Karten mit hohen Tönen.
    figure: (Vogel) @bird
    correct:
      - { label: hohe Flöte, listen: { instrument: flute, notes: E6 E6 } }
      - { label: hohes Klavier, listen: { instrument: piano, notes: G6 G6 } }
    wrong:
      - { label: tiefes Cello, listen: { instrument: cello, notes: C3 C3 } }
      - { label: tiefes Klavier, listen: { instrument: piano, notes: C3 C3 } }
    help:
      - Hör alle vier Karten in Ruhe an.
      - Welche könnten von einem kleinen Vogel sein?
    solution:
      - Zwei Karten brummen dunkel.
      - Die **Flöte** und das **helle Klavier** klingen hoch.
    altRoute:
      format: singleChoice
      prompt: Hör nur diese zwei Karten an. Welche klingt hoch?
      correct: { label: hohes Klavier, listen: { instrument: piano, notes: G6 G6 } }
      wrong: [{ label: tiefes Klavier, listen: { instrument: piano, notes: C3 C3 } }]
      help: [Welche Karte klingt hell wie ein Glöckchen?]
      solution: [Das helle Klavier klingt hoch.]
  - id: stimmen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Tierstimmen. Beginne mit der tiefsten.
    order: [Bär @bear, Katze @cat, Maus @mouse]
    help:
      - Brumme, miaue und piepse einmal.
      - Deine Stimme soll von Tier zu Tier heller werden.
    solution:
      - Der **Bär** brummt tief. Die **Katze** miaut höher.
      - Die **Maus** piepst am höchsten.
    altRoute:
      format: singleChoice
      prompt: Wer hat die tiefere Stimme?
      correct: Bär @bear
      wrong: [Katze @cat]
      help: [Das größere Tier klingt dunkler.]
      solution: [Der Bär brummt tief. Die Katze miaut höher.]
  - id: eichhoernchen-klettert
    difficulty: 3
    format: listenAndChoose
    prompt: Das Eichhörnchen klettert wie die Töne. Wohin?
    figure: (Eichhörnchen) @red-squirrel
    listen: { instrument: xylophone, notes: C5 E5 G5 C6 E6 G6, tempo: 130 }
    correct: nach oben @up-arrow
    wrong: [nach unten @down-arrow]
    help:
      - Klettere mit den Fingern in der Luft mit.
      - Werden die Töne immer heller oder immer dunkler?
    solution:
      - Jeder Ton ist höher als der davor.
      - Das Eichhörnchen klettert **nach oben**.
    altRoute: zweiter-hoch
  - id: langer-stab
    difficulty: 3
    format: tapImage
    prompt: Welcher Klangstab klingt am tiefsten? Tippe ihn an.
    figure: { type: diagram, picture: chime-bars }
    answer: [längster Stab]
    help:
      - Die Stäbe sind verschieden groß.
      - Denke an den großen Bären und die kleine Maus.
    solution:
      - Je länger ein Stab ist, desto tiefer klingt er.
      - Der **längste Stab** klingt am tiefsten.
    altRoute: gross-klingt-tief
  - id: drei-toene-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Hör die Karten an. Ordne von tief nach hoch.
    order:
      - { label: tiefer Ton, listen: { instrument: piano, notes: C3/2 } }
      - { label: mittlerer Ton, listen: { instrument: piano, notes: G4/2 } }
      - { label: hoher Ton, listen: { instrument: piano, notes: E6/2 } }
    help:
      - Der dunkelste Ton kommt an den Anfang.
      - Suche dann den hellsten Ton für das Ende.
    solution:
      - Die Töne steigen wie auf einer Leiter.
      - Die Reihe heißt **tief, mittel, hoch**.
    altRoute:
      format: singleChoice
      prompt: Vergleiche erst zwei Karten. Welche klingt tiefer?
      correct: { label: tiefer Ton, listen: { instrument: piano, notes: C3/2 } }
      wrong: [{ label: mittlerer Ton, listen: { instrument: piano, notes: G4/2 } }]
      help: [Bei welcher Karte musst du mehr brummen?]
      solution: [Der dunkle Ton ist tiefer. Mit ihm beginnt die Reihe.]
  - id: vier-toene-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Merke dir die vier Töne. Spiele sie nach.
    listen: { instrument: clarinet, notes: C6 G4 G4 C6, tempo: 70 }
    pads:
      - { text: tief, picture: down-arrow, listen: { instrument: clarinet, notes: G4, tempo: 70 } }
      - { text: hoch, picture: up-arrow, listen: { instrument: clarinet, notes: C6, tempo: 70 } }
    answer: [hoch, tief, tief, hoch]
    help:
      - Tippe bei hellen Tönen an den Kopf, bei dunklen ans Knie.
      - Der letzte Ton klingt wie der erste.
    solution:
      - Die zwei dunklen Töne sind in der Mitte.
      - Du spielst **hoch, tief, tief, hoch**.
    solutionFigure: { type: toneShapes, notes: C6 G4 G4 C6 }
    altRoute: zweiter-tief
  - id: hoch-und-leise
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Wie ist der zweite?
    listen: { instrument: piano, notes: C3/2!ff C6/2!p }
    correct: hoch und leise
    wrong: [hoch und laut, tief und leise]
    help:
      - Hör erst, ob er hell oder dunkel ist.
      - Hör noch einmal. Ist er kräftig oder zart?
    solution:
      - Der zweite Ton ist hell und zart.
      - Er ist **hoch und leise**. Hoch bedeutet also nicht laut.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur der zweite Ton. Wie klingt er?
      listen: { instrument: piano, notes: C6/2 }
      correct: hoch @bird
      wrong: [tief @bear]
      help: [Passt er zum Zwitschern oder zum Brummen?]
      solution: [Der Ton ist hoch.]
  - id: bild-mit-drei-toenen
    difficulty: 3
    format: listenAndChoose
    prompt: Welches Bild passt zu den drei Tönen?
    listen: { instrument: flute, notes: E6 C5 E6, tempo: 70 }
    correct: { label: hoch – tief – hoch, figure: { type: toneShapes, notes: C5 C4 C5 } }
    wrong:
      - { label: tief – hoch – tief, figure: { type: toneShapes, notes: C4 C5 C4 } }
      - { label: hoch – hoch – tief, figure: { type: toneShapes, notes: C5 C5 C4 } }
    help:
      - Ein Ton klingt anders als die anderen beiden.
      - Wann kommt er? Ist er heller oder dunkler?
    solution:
      - Der mittlere Ton ist dunkler und liegt unten.
      - Du hörst **hoch – tief – hoch**.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die ersten zwei Töne. Welches Bild passt?
      listen: { instrument: flute, notes: E6 C5, tempo: 70 }
      correct: { label: hoch – tief, figure: { type: toneShapes, notes: C5 C4 } }
      wrong: [{ label: tief – hoch, figure: { type: toneShapes, notes: C4 C5 } }]
      help: [Einen hellen Ton malen wir oben.]
      solution: [Die Flöte beginnt hoch. Dann springt sie nach unten.]
  - id: kurzer-stab-hoch
    difficulty: 3
    format: trueFalse
    prompt: Beim Glockenspiel klingen kurze Stäbe höher als lange.
    figure: (Glockenspiel) @instrument-glockenspiel
    answer: true
    help:
      - Denke an ein winziges Glöckchen und eine Kirchenglocke.
      - Klingt das Kleine heller oder dunkler?
    solution:
      - Ein kurzer Stab schwingt schneller als ein langer.
      - Der Satz stimmt. Kurze Stäbe klingen **höher**.
    altRoute: gross-klingt-tief
  - id: blatt-faellt
    difficulty: 3
    format: singleChoice
    prompt: Ein Blatt fällt herab. Welche Töne fallen mit?
    figure: (fallende Blätter) @fallen-leaf
    correct: { label: fallende Töne, listen: { instrument: harp, notes: C6 G5 E5 C5 G4 C4, tempo: 130 } }
    wrong:
      - { label: steigende Töne, listen: { instrument: harp, notes: C4 G4 C5 E5 G5 C6, tempo: 130 } }
      - { label: gleiche Töne, listen: { instrument: harp, notes: C5 C5 C5 C5 C5 C5, tempo: 130 } }
    help:
      - Das Blatt startet oben im Baum.
      - Suche Töne, die hell beginnen und dunkel enden.
    solution:
      - Das Blatt sinkt von oben nach unten.
      - Dazu passen Töne, die **immer tiefer** werden.
    altRoute: zweiter-tief
altRoutes:
  - id: wer-piepst
    format: listenAndChoose
    prompt: Das sind hohe Töne. Wer klingt so?
    listen: { instrument: flute, notes: G6/8 r/8 G6/8 r/8 G6/8 }
    correct: Vogel @bird
    wrong: [Bär @bear]
    help: [Die Töne machen „piep“.]
    solution: [Ein kleiner Vogel piepst hoch.]
  - id: wer-brummt
    format: listenAndChoose
    prompt: Das ist ein tiefer Ton. Wer klingt so?
    listen: { instrument: tuba, notes: G2/2.!f }
    correct: Bär @bear
    wrong: [Küken @baby-chick]
    help: [Der Ton macht „brumm“.]
    solution: [Ein großer Bär brummt tief.]
  - id: unten-ist-tief
    format: tapImage
    prompt: Tiefe Töne malen wir unten. Tippe den tiefen an.
    figure: { type: toneShapes, notes: C4/2 C6/2 }
    listen: { instrument: piano, notes: C4/2 C6/2 }
    answer: ["#1"]
    help: [Welcher Strich liegt am Boden?]
    solution: [Der erste Strich liegt unten. Er zeigt den tiefen Ton.]
  - id: zweiter-hoch
    format: listenAndChoose
    prompt: Der erste Ton ist tief. Wie ist der zweite?
    listen: { instrument: piano, notes: C3/2 C6/2 }
    correct: hoch @bird
    wrong: [tief @bear]
    help: [Brummt er auch oder klingt er hell?]
    solution: [Der zweite Ton klingt hell. Er ist hoch.]
  - id: zweiter-tief
    format: listenAndChoose
    prompt: Der erste Ton ist hoch. Wie ist der zweite?
    listen: { instrument: piano, notes: C6/2 C3/2 }
    correct: tief @bear
    wrong: [hoch @bird]
    help: [Piepst er auch oder klingt er dunkel?]
    solution: [Der zweite Ton klingt dunkel. Er ist tief.]
  - id: gross-klingt-tief
    format: singleChoice
    prompt: Hör beide an. Welches Instrument klingt tiefer?
    correct: { text: großes Cello, picture: instrument-cello, listen: { instrument: cello, notes: C3/2 } }
    wrong: [{ text: kleine Geige, picture: violin, listen: { instrument: violin, notes: E5/2 } }]
    help: [Welches von beiden brummt?]
    solution: [Das große Cello klingt tiefer. Kleines klingt meistens höher.]
