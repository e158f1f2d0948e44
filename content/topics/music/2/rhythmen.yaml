title: Rhythmen
order: 2
picture: instrument-hand-drum
competenceArea: Musik machen und gestalten
prerequisites: [music-2-lange-und-kurze-toene, music-1-koerperinstrumente]
acceptedWords: [Klatscher, tack]
exercises:
  - id: tier-trommeln
    difficulty: 1
    format: listenAndChoose
    prompt: Die Trommel spielt einen Schlag für jede Silbe. Welches Tier ist gemeint?
    listen: { instrument: drum, notes: x/8 x/8 x, tempo: 70 }
    correct: Elefant @elephant
    wrong: [Hase @rabbit, Maus @mouse]
    help:
      - Zähle die Schläge der Trommel.
      - Klatsche dann jeden Tiernamen und vergleiche.
    solution:
      - Die Trommel spielt drei Schläge.
      - Nur **Elefant** hat drei Silben.
    altRoute: hase-klatschen
  - id: schokolade-klatschen
    difficulty: 1
    format: numberInput
    prompt: Klatsche zu jeder Silbe von „Schokolade“. Wie oft klatschst du?
    figure: (Schokolade) @chocolate-bar
    answer: 4
    help:
      - Sprich das Wort langsam wie ein Roboter.
      - In jeder Silbe klingt ein o, ein a oder ein e.
    solution:
      - Jede Silbe bekommt einen Klatscher. So entsteht ein Rhythmus.
      - Bei „Schokolade“ sind es **4** Klatscher.
    solutionFigure: { type: syllableArcs, syllables: [Scho, ko, la, de] }
    altRoute: hase-klatschen
  - id: echo-gleich
    difficulty: 1
    format: trueFalse
    prompt: Die Klanghölzer spielen denselben Rhythmus wie die Trommel.
    figure: { type: scene, backdrop: stage, rows: [[(Trommel) @instrument-hand-drum, (Klanghölzer) @instrument-claves]] }
    listen: [{ instrument: drum, notes: x/8 x/8 x r/2, tempo: 80 }, { instrument: claves, notes: x/8 x/8 x, tempo: 80 }]
    answer: true
    help:
      - Sprich zur Trommel das Wort „Schmetterling“.
      - Passt das Wort auch zu den Klanghölzern?
    solution:
      - Beide spielen kurz, kurz, lang.
      - Der Satz stimmt. Der Klang ist anders, aber der **Rhythmus ist gleich**.
    altRoute: gleich-oder-anders
  - id: ta-und-titi-lesen
    difficulty: 1
    format: sequenceRhythm
    prompt: Eine einzelne Note heißt „ta“, ein Paar „ti-ti“. Spiele den Rhythmus.
    figure: { type: staff, notes: x x/8 x/8 x, captions: [ta, ti, ti, ta] }
    pads:
      - { text: ta, listen: { instrument: claves, notes: x, tempo: 80 } }
      - { text: ti-ti, listen: { instrument: claves, notes: x/8 x/8, tempo: 80 } }
    answer: [ta, ti-ti, ta]
    help:
      - Sprich die Silben unter den Noten.
      - Für die zwei verbundenen Noten tippst du nur einmal.
    solution:
      - Außen stehen einzelne Noten, in der Mitte steht ein Paar.
      - Du spielst **ta, ti-ti, ta**.
    altRoute: paar-erkennen
  - id: schnelle-noten-antippen
    difficulty: 1
    format: tapImage
    prompt: Zwei kurze Noten sind mit einem Balken verbunden. Tippe beide an.
    figure: { type: staff, notes: x x x/8 x/8 }
    answer: ["#3", "#4"]
    help:
      - Ein Balken ist ein dicker Querstrich.
      - Welche Noten sehen aus, als hielten sie sich an den Händen?
    solution:
      - Der Balken verbindet die **beiden letzten Noten**.
      - Du sprichst sie schnell hintereinander als „ti-ti“.
    altRoute: paar-erkennen
  - id: gleichmaessig-wie-uhr
    difficulty: 1
    format: singleChoice
    prompt: Welche Schläge sind so gleichmäßig wie das Ticken einer Uhr?
    figure: (Uhr) @mantelpiece-clock
    correct: { label: gleichmäßige Schläge, listen: { instrument: claves, notes: x x x x x x } }
    wrong: [{ label: wechselnde Schläge, listen: { instrument: claves, notes: x/16 x/16 x/2 x/8 x/4. x/16 x } }]
    help:
      - Sage zu jeder Karte „tick, tack, tick, tack“.
      - Bei einer Karte kommst du dabei ins Stolpern.
    solution:
      - Bei den **gleichmäßigen Schlägen** ist der Abstand immer gleich.
      - So einen Puls nennt man in der Musik Grundschlag.
    altRoute: puls-hoeren
  - id: stampf-stampf-klatsch
    difficulty: 1
    format: sequenceRhythm
    prompt: Hör zu und spiele den Rhythmus mit Füßen und Händen nach.
    listen: [{ instrument: stomp, notes: x, tempo: 80 }, { instrument: clap, notes: x x, tempo: 80 }, { instrument: stomp, notes: x, tempo: 80 }]
    pads:
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x } }
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
    answer: [stampfen, klatschen, klatschen, stampfen]
    help:
      - Der Fuß klingt dumpf. Die Hände klingen hell.
      - Der Rhythmus endet so, wie er beginnt.
    solution:
      - Du hörst dumpf, hell, hell, dumpf.
      - Das ist **stampfen, klatschen, klatschen, stampfen**.
    altRoute:
      format: listenAndChoose
      prompt: So beginnt der Rhythmus. Was hörst du?
      listen: { instrument: stomp, notes: x }
      correct: stampfen @foot-medium
      wrong: [klatschen @clapping-hands-medium]
      help: [Probiere beides selbst aus.]
      solution: [Der dumpfe Klang ist das Stampfen.]
  - id: luecke-ist-pause
    difficulty: 1
    format: clozeSelect
    prompt: Schau auf die Lücke und hör zu. Wie heißt die stille Stelle?
    figure: { type: toneShapes, notes: x x r x }
    listen: { instrument: drum, notes: x x r x, tempo: 80 }
    text: Die stille Stelle heißt _.
    gaps: [[Pause, Note, Strophe]]
    help:
      - An dieser Stelle ruht sich die Trommel aus.
      - So heißt auch die freie Zeit zwischen zwei Schulstunden.
    solution:
      - Beim dritten Schlag bleibt die Trommel still.
      - Das ist eine **Pause**. Sie gehört zum Rhythmus dazu.
    altRoute: stille-hoeren
  - id: vier-bausteine-hoeren
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele nach. Ein Schlag ist „ta“, zwei schnelle sind „ti-ti“.
    listen: { instrument: claves, notes: x x x/8 x/8 x, tempo: 80 }
    pads:
      - { text: ta, listen: { instrument: claves, notes: x, tempo: 80 } }
      - { text: ti-ti, listen: { instrument: claves, notes: x/8 x/8, tempo: 80 } }
    answer: [ta, ta, ti-ti, ta]
    help:
      - Klatsche den Rhythmus erst einmal mit.
      - Er klingt wie „Eis, Eis, Erdbeereis“.
    solution:
      - Die zwei schnellen Schläge kommen an dritter Stelle.
      - Du spielst **ta, ta, ti-ti, ta**.
    solutionFigure: { type: staff, notes: x x x/8 x/8 x, captions: [ta, ta, ti, ti, ta] }
    altRoute: schnelle-am-ende
  - id: noten-zum-klatschen
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Noten passen zum Klatschen?
    listen: { instrument: clap, notes: x/8 x/8 x x x, tempo: 80 }
    correct: { label: ti-ti ta ta ta, figure: { type: staff, notes: x/8 x/8 x x x } }
    wrong: [{ label: ta ta ti-ti ta, figure: { type: staff, notes: x x x/8 x/8 x } }]
    help:
      - Noten mit Balken werden schneller geklatscht.
      - Hörst du die schnellen Klatscher sofort oder erst später?
    solution:
      - Die zwei schnellen Klatscher kommen gleich am Anfang.
      - Der Balken steht also vorn, bei **ti-ti ta ta ta**.
    altRoute: schnelle-am-anfang
  - id: obst-und-noten
    difficulty: 2
    format: matchPairs
    prompt: Jede Silbe bekommt eine Note. Was gehört zusammen?
    pairs:
      - [Eis @soft-ice-cream, { label: eine Note, figure: { type: staff, notes: x } }]
      - [Apfel @red-apple, { label: zwei Noten, figure: { type: staff, notes: x x } }]
      - [Ananas @pineapple, { label: drei Noten, figure: { type: staff, notes: x/8 x/8 x } }]
    help:
      - Klatsche die Wörter nacheinander.
      - Zähle auf jeder Karte die runden Notenköpfe.
    solution:
      - Zu „Eis“ gehört **eine** Note, zu „Apfel“ gehören **zwei**.
      - Das Wort „Ananas“ hat drei Silben und bekommt **drei** Noten.
    altRoute: hase-klatschen
  - id: klatscher-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Du klatschst bei jeder Note einmal. Wie oft klatschst du?
    figure: { type: staff, notes: x/8 x/8 x x/8 x/8 x }
    answer: 6
    help:
      - Jeder schwarze Kopf ist eine eigene Note.
      - An einem Balken hängen hier immer zwei Klatscher.
    solution:
      - Du sprichst ti-ti, ta, ti-ti, ta.
      - Das sind **6** Klatscher.
    altRoute: paar-zaehlen
  - id: wie-schmetterling
    difficulty: 2
    format: multipleChoice
    prompt: So klingt „Schmetterling“. Welche Wörter passen auch zu diesem Rhythmus?
    listen: { instrument: claves, notes: x/8 x/8 x, tempo: 80 }
    correct: [Krokodil @crocodile, Papagei @parrot]
    wrong: [Igel @hedgehog, Frosch @frog]
    help:
      - Sprich jedes Tier zu den Klanghölzern.
      - Es darf kein Schlag übrig bleiben.
    solution:
      - Der Rhythmus hat drei Schläge, nämlich kurz, kurz, lang.
      - Dazu passen **Krokodil** und **Papagei**.
    altRoute:
      format: numberInput
      prompt: Wie viele Schläge gehören zu „Schmetterling“?
      figure: { type: syllableArcs, syllables: [Schmet, ter, ling], picture: butterfly }
      listen: { instrument: claves, notes: x/8 x/8 x, tempo: 60 }
      answer: 3
      help: [Fahre bei jedem Schlag einen Bogen nach.]
      solution: [Es sind 3 Schläge. Suche Wörter mit drei Silben.]
  - id: echo-anders
    difficulty: 2
    format: trueFalse
    prompt: Das Kind klatscht genau den Rhythmus der Trommel nach.
    figure: { type: scene, backdrop: room, rows: [[(Trommel) @instrument-hand-drum, (Hände) @clapping-hands-dark]] }
    listen: [{ instrument: drum, notes: x x x r/2, tempo: 90 }, { instrument: clap, notes: x/8 x/8 x/8 x/8 x, tempo: 90 }]
    answer: false
    help:
      - Tippe beide Teile auf deinem Knie mit.
      - Muss dein Finger in einem Teil öfter tippen?
    solution:
      - Die Trommel spielt ta, ta, ta. Das Kind klatscht ti-ti, ti-ti, ta.
      - Der Satz stimmt nicht. Die Rhythmen sind **verschieden**.
    altRoute:
      format: numberInput
      prompt: Die Trommel spielte drei Schläge. Wie oft klatscht das Kind?
      figure: { type: toneShapes, notes: x/8 x/8 x/8 x/8 x }
      listen: { instrument: clap, notes: x/8 x/8 x/8 x/8 x, tempo: 60 }
      answer: 5
      help: [Jeder Strich ist ein Klatscher.]
      solution: [Es sind 5 Klatscher. Das sind mehr als bei der Trommel.]
  - id: pausenzeichen-finden
    difficulty: 2
    format: tapImage
    prompt: Hör zu und lies mit. Bei welchem Zeichen bleibt es still?
    figure: { type: staff, notes: x r x x }
    listen: { instrument: tambourine, notes: x r x x, tempo: 80 }
    answer: ["#2"]
    help:
      - Bei jedem runden Kopf klingt ein Schlag.
      - Ein Zeichen sieht ganz anders aus als die übrigen.
    solution:
      - Nach dem ersten Schlag ist es kurz still.
      - Das **gezackte Zeichen** an zweiter Stelle ist eine Pause.
    altRoute:
      format: tapImage
      prompt: Eine Pause hat keinen runden Kopf. Tippe sie an.
      figure: { type: staff, notes: x r }
      answer: ["#2"]
      help: [Welches Zeichen ist gezackt wie ein Blitz?]
      solution: [Das gezackte Zeichen ist die Pause. Dort bleibt es still.]
  - id: mit-und-ohne-schnelle
    difficulty: 2
    format: sorting
    prompt: Sind die Schläge gleichmäßig? Oder sind langsame und schnelle gemischt?
    groups:
      - category: gleichmäßig
        items:
          - { label: gleichmäßige Trommel, listen: { instrument: drum, notes: x x x x x } }
          - { label: gleichmäßiges Klatschen, listen: { instrument: clap, notes: x x x x x } }
      - category: gemischt
        items:
          - { label: gemischte Trommel, listen: { instrument: drum, notes: x x/8 x/8 x x/8 x/8 x } }
          - { label: gemischtes Klatschen, listen: { instrument: clap, notes: x/8 x/8 x x/8 x/8 x x } }
    help:
      - Mache zu jedem Schlag einen Schritt auf der Stelle.
      - Musst du zwischendurch trippeln?
    solution:
      - Zwei Karten spielen nur ta, ta, ta. Das ist **gleichmäßig**.
      - Bei den anderen sind ta und ti-ti **gemischt**.
    altRoute: puls-hoeren
  - id: ohne-silben-lesen
    difficulty: 3
    format: sequenceRhythm
    prompt: Lies die Noten und spiele den Rhythmus.
    figure: { type: staff, notes: x/8 x/8 x r x }
    pads:
      - { text: ta, listen: { instrument: claves, notes: x, tempo: 80 } }
      - { text: ti-ti, listen: { instrument: claves, notes: x/8 x/8, tempo: 80 } }
      - { text: Pause, listen: { instrument: claves, notes: r, tempo: 80 } }
    answer: [ti-ti, ta, Pause, ta]
    help:
      - Eine einzelne Note heißt „ta“, ein Paar mit Balken „ti-ti“.
      - Auch das gezackte Zeichen bekommt ein eigenes Feld.
    solution:
      - Du siehst ein Paar, eine Note, ein Pausenzeichen und eine Note.
      - Das ist **ti-ti, ta, Pause, ta**.
    altRoute: paar-erkennen
  - id: lied-am-rhythmus
    difficulty: 3
    format: listenAndChoose
    prompt: Die Trommel spielt einen Liedanfang. Welche Wörter passen genau dazu?
    listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x x, tempo: 70 }
    correct: Alle meine Entchen @duck
    wrong: [Hänschen klein @boy-medium-light, Bruder Jakob @bell]
    help:
      - Sprich jeden Liedanfang zur Trommel.
      - Zuerst kommen vier schnelle Silben, dann zwei langsame.
    solution:
      - Die Trommel spielt ti-ti, ti-ti, ta, ta.
      - Diese sechs Schläge passen zu **Alle meine Entchen**.
    altRoute: schnelle-am-anfang
  - id: bausteine-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Die Trommel spielt drei Tiernamen. Ordne sie so, wie du sie hörst.
    listen: { instrument: drum, notes: x x r/2 x/8 x/8 x/8 x/8 r/2 x, tempo: 90 }
    order: [Tiger @tiger, Klapperschlange @snake, Bär @bear]
    help:
      - Nach jedem Tier macht die Trommel eine Pause.
      - Jeder Schlag steht für eine Silbe im Namen.
    solution:
      - Du hörst erst zwei Schläge, dann vier und zuletzt einen.
      - Das passt zu **Tiger, Klapperschlange, Bär**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist das erste Tier. Welcher Name passt zu den Schlägen?
      listen: { instrument: drum, notes: x x, tempo: 90 }
      correct: Tiger @tiger
      wrong: [Bär @bear]
      help: [Klatsche beide Namen.]
      solution: [Zwei Schläge passen zu den zwei Silben von „Tiger“.]
  - id: muster-fortsetzen
    difficulty: 3
    format: singleChoice
    prompt: Das Muster wiederholt sich immer. Welcher Baustein kommt als Nächstes?
    figure: { type: staff, notes: x x/8 x/8 x x/8 x/8 x }
    correct: { label: ti-ti, figure: { type: staff, notes: x/8 x/8 } }
    wrong:
      - { label: ta, figure: { type: staff, notes: x } }
      - { label: Pause, figure: { type: staff, notes: r } }
    help:
      - Sprich die Zeile und mache am Ende weiter.
      - Was folgt bisher auf jede einzelne Note?
    solution:
      - Eine einzelne Note und ein Paar wechseln sich ab.
      - Nach dem letzten „ta“ kommt wieder **ti-ti**.
    altRoute:
      format: singleChoice
      prompt: So beginnt das Muster. Was folgt auf die einzelne Note?
      figure: { type: staff, notes: x x/8 x/8 }
      correct: { label: ti-ti, figure: { type: staff, notes: x/8 x/8 } }
      wrong: [{ label: ta, figure: { type: staff, notes: x } }]
      help: [Decke die erste Note mit dem Finger zu.]
      solution: [Auf die einzelne Note folgt ein Paar.]
  - id: grundschlag-und-rhythmus
    difficulty: 3
    format: clozeSelect
    prompt: Erst hörst du Füße, dann Hände. Wer spielt was?
    listen: [{ instrument: stomp, notes: x x x x r }, { instrument: clap, notes: x x/8 x/8 x/8 x/8 x }]
    text: Die _ spielen den gleichmäßigen Grundschlag. Die _ mischen lang und kurz.
    gaps: [[Füße, Hände], [Hände, Füße]]
    help:
      - Der Grundschlag läuft ruhig wie dein Herz.
      - In welchem Teil werden die Schläge zwischendurch schneller?
    solution:
      - Die **Füße** stampfen immer im gleichen Abstand.
      - Die **Hände** klatschen ta, ti-ti, ti-ti, ta.
    altRoute: puls-hoeren
  - id: titi-dauert-wie-ta
    difficulty: 3
    format: numberInput
    prompt: Ein „ta“ dauert einen Schritt, ein „ti-ti“ auch. Wie viele Schritte dauert alles?
    figure: { type: staff, notes: x/8 x/8 x/8 x/8 x/8 x/8 x }
    answer: 4
    help:
      - Zähle diesmal nicht die Köpfe, sondern die Bausteine.
      - Zwei Noten an einem Balken teilen sich einen Schritt.
    solution:
      - Du siehst dreimal „ti-ti“ und einmal „ta“.
      - Zusammen dauert das **4** Schritte.
    altRoute:
      format: numberInput
      prompt: Jedes „ti-ti“ ist ein Schritt. Wie viele Schritte sind das hier?
      figure: { type: staff, notes: x/8 x/8 x/8 x/8, captions: [ti, ti, ti, ti] }
      answer: 2
      help: [Zähle die Balken.]
      solution: [Zwei Paare dauern 2 Schritte.]
  - id: gleicher-rhythmus-andere-toene
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Melodie hat denselben Rhythmus wie die Trommel?
    figure: (Trommel) @instrument-hand-drum
    listen: { instrument: drum, notes: x/8 x/8 x x/8 x/8 x, tempo: 80 }
    correct: { label: Hänschen klein, listen: { instrument: piano, notes: G4/8 E4/8 E4 F4/8 D4/8 D4, tempo: 80 } }
    wrong:
      - { label: Alle meine Entchen, listen: { instrument: piano, notes: C4/8 D4/8 E4/8 F4/8 G4 G4, tempo: 80 } }
      - { label: Bruder Jakob, listen: { instrument: piano, notes: C4 D4 E4 C4, tempo: 80 } }
    help:
      - Hoch und tief sind hier egal. Klatsche jede Melodie mit.
      - Die Trommel spielt zweimal kurz, kurz, lang.
    solution:
      - Der Rhythmus heißt ti-ti, ta, ti-ti, ta.
      - Genau so beginnt die Melodie von **Hänschen klein**.
    altRoute:
      format: listenAndChoose
      prompt: Die Trommel spielt nur den Anfang. Welche Karte passt?
      listen: { instrument: drum, notes: x/8 x/8 x, tempo: 80 }
      correct: { label: kurz – kurz – lang, listen: { instrument: piano, notes: G4/8 E4/8 E4, tempo: 80 } }
      wrong: [{ label: drei gleich lange Töne, listen: { instrument: piano, notes: C4 D4 E4, tempo: 80 } }]
      help: [Die ersten zwei Schläge folgen schnell aufeinander.]
      solution: ["Die gesuchte Melodie beginnt mit kurz, kurz, lang."]
  - id: noten-pruefen
    difficulty: 3
    format: trueFalse
    prompt: Die Trommel spielt genau diese Noten.
    figure: { type: staff, notes: x x/8 x/8 x/8 x/8 x }
    listen: { instrument: drum, notes: x x/8 x/8 x/8 x/8 x, tempo: 80 }
    answer: true
    help:
      - Sprich die Noten zuerst ohne Trommel mit „ta“ und „ti-ti“.
      - Starte dann die Trommel und sprich gleichzeitig.
    solution:
      - In den Noten steht ta, ti-ti, ti-ti, ta.
      - Der Satz stimmt. Die Trommel spielt **genau diesen Rhythmus**.
    altRoute: schnelle-am-ende
altRoutes:
  - id: hase-klatschen
    format: numberInput
    prompt: So klatschst du „Hase“. Wie viele Klatscher sind das?
    figure: { type: syllableArcs, syllables: [Ha, se], picture: rabbit }
    listen: { instrument: clap, notes: x x, tempo: 80 }
    answer: 2
    help: [Zu jedem Bogen gehört ein Klatscher.]
    solution: [Zwei Silben ergeben 2 Klatscher. So geht es mit jedem Wort.]
  - id: gleich-oder-anders
    format: listenAndChoose
    prompt: Die Trommel spielt zweimal. Klingen beide Teile gleich oder verschieden?
    listen: { instrument: drum, notes: x/8 x/8 x r/2 x/8 x/8 x, tempo: 80 }
    correct: gleich
    wrong: [verschieden]
    help: [Sprich zu beiden Teilen „Elefant“.]
    solution: [Das Wort passt beide Male. Der Rhythmus ist gleich.]
  - id: paar-erkennen
    format: singleChoice
    prompt: Zu „ti-ti“ gehören zwei schnelle Töne. Welches Bild zeigt sie?
    correct: { label: zwei Noten mit Balken, figure: { type: staff, notes: x/8 x/8 } }
    wrong: [{ label: eine einzelne Note, figure: { type: staff, notes: x } }]
    help: [Jeder Ton braucht einen eigenen Notenkopf.]
    solution: [Zwei Noten mit Balken heißen „ti-ti“. Die einzelne Note heißt „ta“.]
  - id: paar-zaehlen
    format: numberInput
    prompt: Das ist ein Baustein. Aus wie vielen Noten besteht er?
    figure: { type: staff, notes: x/8 x/8, captions: [ti, ti] }
    answer: 2
    help: [Tippe auf jeden Notenkopf.]
    solution: [Ein „ti-ti“ besteht aus 2 Noten.]
  - id: puls-hoeren
    format: trueFalse
    prompt: Diese Schläge kommen immer im gleichen Abstand.
    figure: { type: toneShapes, notes: x x x x }
    listen: { instrument: drum, notes: x x x x, tempo: 80 }
    answer: true
    help: [Kannst du ruhig dazu nicken?]
    solution: [Kein Schlag kommt früher oder später. Das ist gleichmäßig.]
  - id: stille-hoeren
    format: singleChoice
    prompt: Was macht die Trommel in einer Pause?
    correct: Sie ist still. @shushing-face
    wrong: [Sie spielt laut. @speaker-high-volume]
    help: [In einer Pause ruhen sich die Hände aus.]
    solution: [In einer Pause ist kein Ton zu hören.]
  - id: schnelle-am-ende
    format: listenAndChoose
    prompt: Womit beginnt dieser kurze Rhythmus?
    listen: { instrument: claves, notes: x x/8 x/8 x, tempo: 60 }
    correct: mit „ta“
    wrong: [mit „ti-ti“]
    help: [Folgt der zweite Schlag sofort oder lässt er sich Zeit?]
    solution: [Zuerst kommt ein ruhiges „ta“. Das schnelle „ti-ti“ folgt danach.]
  - id: schnelle-am-anfang
    format: listenAndChoose
    prompt: Wo hörst du die schnellen Schläge?
    listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x x x, tempo: 70 }
    correct: am Anfang
    wrong: [am Ende]
    help: [Laufe mit zwei Fingern auf dem Tisch mit.]
    solution: [Am Anfang trippeln die Schläge. Danach gehen sie ruhig.]
