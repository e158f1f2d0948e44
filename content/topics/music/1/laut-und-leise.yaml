title: Laut und leise
order: 1
picture: speaker-high-volume
competenceArea: Musik hören und verstehen
prerequisites: []
acceptedWords: [bumm, tack, Klatscher]
exercises:
  - id: was-ist-laut
    difficulty: 1
    format: singleChoice
    prompt: Was ist richtig laut?
    correct: Donner @cloud-with-lightning
    wrong: [Schneeflocke @snowflake, Feder @feather]
    help:
      - Stell dir zu jedem Bild das Geräusch vor.
      - Was hörst du sogar bei geschlossenem Fenster?
    solution:
      - Eine Feder und eine Flocke fallen ganz still.
      - Der **Donner** kracht laut.
    altRoute:
      format: trueFalse
      prompt: Eine Feder fällt ganz leise zu Boden.
      figure: (Feder) @feather
      answer: true
      help: [Kann dich eine fallende Feder wecken?]
      solution: [Eine Feder hörst du kaum. Laut ist etwas anderes.]
  - id: leises-tier
    difficulty: 1
    format: tapImage
    prompt: Tippe das leiseste Tier an.
    figure: { type: scene, backdrop: meadow, rows: [[(Hahn) @rooster, (Schnecke) @snail, (Hund) @dog]] }
    answer: [Schnecke]
    help:
      - Mache jedes Tier einmal nach.
      - Welches Tier kann dich morgens nicht wecken?
    solution:
      - Der Hahn kräht und der Hund bellt.
      - Die **Schnecke** hörst du fast gar nicht.
    altRoute:
      format: singleChoice
      prompt: Welches Tier macht keinen Lärm?
      correct: Schnecke @snail
      wrong: [Hund @dog]
      help: [Eines der Tiere kann bellen.]
      solution: [Der Hund bellt laut. Die Schnecke kriecht ganz leise.]
  - id: zweiter-schlag-laut
    difficulty: 1
    format: listenAndChoose
    prompt: Du hörst zwei Schläge. Wie ist der zweite?
    listen: { instrument: drum, notes: x/2!p x/2!ff }
    correct: lauter @lion
    wrong: [leiser @mouse]
    help:
      - Klopfe beide Schläge auf deinem Bein nach.
      - Brauchst du beim zweiten mehr oder weniger Kraft?
    solution:
      - Der erste Schlag ist ganz sanft.
      - Der zweite ist kräftig. Er ist **lauter**.
    altRoute:
      format: tapImage
      prompt: Dick heißt laut. Tippe den lauten Schlag an.
      figure: { type: toneShapes, notes: x/2!p x/2!ff }
      listen: { instrument: drum, notes: x/2!p x/2!ff }
      answer: ["#2"]
      help: [Bei welchem Strich knallt die Trommel?]
      solution: [Der zweite Schlag ist laut.]
  - id: leise-floete
    difficulty: 1
    format: singleChoice
    prompt: Hör beide Karten an. Wo spielt die Flöte leise?
    figure: (Querflöte) @instrument-flute
    correct: { label: leise Flöte, listen: { instrument: flute, notes: G5!p E5 G5 } }
    wrong: [{ label: laute Flöte, listen: { instrument: flute, notes: G5!ff E5 G5 } }]
    help:
      - Die Töne sind auf beiden Karten dieselben.
      - Bei welcher Karte musst du die Ohren spitzen?
    solution:
      - Einmal klingt die Flöte kräftig und ganz nah.
      - Die **leise Flöte** klingt zart, wie von weit weg.
    altRoute: zweiter-leiser
  - id: dicker-strich
    difficulty: 1
    format: tapImage
    prompt: Laute Töne malen wir dick. Tippe den lauten an.
    figure: { type: toneShapes, notes: x!p x x!ff }
    listen: { instrument: piano, notes: G4!p G4 G4!ff, tempo: 70 }
    answer: ["#3"]
    help:
      - Jeder Strich zeigt einen Ton.
      - Welcher Strich sieht anders aus als die anderen?
    solution:
      - Die zwei dünnen Striche sind leise Töne.
      - Der **letzte Strich** ist dick. Das ist der laute Ton.
    altRoute: dick-ist-laut
  - id: fluestern-ist-leise
    difficulty: 1
    format: trueFalse
    prompt: Flüstern ist leiser als Rufen.
    figure: (flüsterndes Gesicht) @shushing-face
    answer: true
    help:
      - Flüstere deinen Namen. Rufe ihn dann.
      - Was hört man noch im Zimmer nebenan?
    solution:
      - Flüstern hört man nur ganz nah am Ohr.
      - Der Satz stimmt. Flüstern ist **leiser**.
    altRoute: geheimnis
  - id: dinge-sortieren
    difficulty: 1
    format: sorting
    prompt: Was ist laut? Was ist leise?
    groups:
      - { category: laut @speaker-high-volume, items: [Feuerwehr @fire-engine, Flugzeug @airplane] }
      - { category: leise @shushing-face, items: [Seifenblasen @bubbles, Raupe @bug] }
    help:
      - Denke dir, du stehst direkt daneben.
      - Wo möchtest du dir die Ohren zuhalten?
    solution:
      - Feuerwehr und Flugzeug hörst du von Weitem. Sie sind **laut**.
      - Seifenblasen und Raupen sind **leise**.
    altRoute: loewe-oder-maus
  - id: trompete-wird-leise
    difficulty: 1
    format: listenAndChoose
    prompt: Die Trompete spielt zweimal. Wie klingt das zweite Mal?
    figure: (Trompete) @trumpet
    listen: { instrument: trumpet, notes: C4!ff G4 r C4!p G4 }
    correct: leiser @mouse
    wrong: [lauter @lion]
    help:
      - Nach der kleinen Pause beginnt das zweite Mal.
      - Klingt die Trompete dann näher oder weiter weg?
    solution:
      - Zuerst schmettert die Trompete.
      - Dann spielt sie **leiser**, wie ein Echo.
    altRoute: gleich-laut
  - id: drei-schlaege-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele die drei Schläge nach.
    listen: { instrument: drum, notes: x!ff x!p x!ff, tempo: 60 }
    pads:
      - { text: laut, picture: lion, listen: { instrument: drum, notes: x!ff, tempo: 60 } }
      - { text: leise, picture: mouse, listen: { instrument: drum, notes: x!p, tempo: 60 } }
    answer: [laut, leise, laut]
    help:
      - Sprich die Schläge mit „bumm“ nach.
      - Ein Schlag ist sanfter. An welcher Stelle kommt er?
    solution:
      - Der sanfte Schlag steht in der Mitte.
      - Du spielst **laut, leise, laut**.
    altRoute: zweiter-leiser
  - id: bild-zu-schlaegen
    difficulty: 2
    format: listenAndChoose
    prompt: Dick heißt laut. Welches Bild passt zur Musik?
    listen: { instrument: piano, notes: E4!ff E4 E4!p E4, tempo: 80 }
    correct: { label: erst laut und dann leise, figure: { type: toneShapes, notes: x!ff x x!p x } }
    wrong: [{ label: erst leise und dann laut, figure: { type: toneShapes, notes: x!p x x!ff x } }]
    help:
      - Achte darauf, wie die Musik anfängt.
      - Der Anfang steht im Bild links.
    solution:
      - Das Klavier spielt **erst laut und dann leise**.
      - Darum sind die Striche erst dick und dann dünn.
    altRoute: dick-ist-laut
  - id: tiere-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Tiere. Beginne mit dem leisesten.
    order: [Schmetterling @butterfly, Katze @cat, Löwe @lion]
    help:
      - Welches Tier hörst du fast nie?
      - Was ist lauter, Miauen oder Brüllen?
    solution:
      - Der **Schmetterling** fliegt fast lautlos. Die **Katze** miaut.
      - Der **Löwe** brüllt am lautesten.
    altRoute:
      format: singleChoice
      prompt: Vergleiche erst zwei Tiere. Welches ist leiser?
      correct: Schmetterling @butterfly
      wrong: [Katze @cat]
      help: ["Was hörst du schlechter, Flattern oder Miauen?"]
      solution: [Der Schmetterling ist leiser. Er kommt vor der Katze.]
  - id: laute-schlaege-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Zähle nur die lauten Schläge. Wie viele sind es?
    figure: { type: toneShapes, notes: x!p x!ff x!p x x!ff }
    listen: { instrument: drum, notes: x!p x!ff x!p x x!ff, tempo: 70 }
    answer: 2
    help:
      - Zeige beim Hören auf die Striche.
      - Die dünnen Striche lässt du beim Zählen weg.
    solution:
      - Der zweite und der letzte Schlag sind dick gemalt.
      - Das sind **2** laute Schläge.
    altRoute: dick-ist-laut
  - id: wo-leise-sein
    difficulty: 2
    format: multipleChoice
    prompt: Wo solltest du leise sein?
    correct: [Bücherei @books, Krankenhaus @hospital]
    wrong: [Spielplatz @playground-slide, Fußballplatz @goal-net]
    help:
      - Was tun die Menschen an jedem Ort?
      - Wer liest oder gesund werden will, braucht Ruhe.
    solution:
      - Draußen beim Spielen darfst du rufen.
      - In der **Bücherei** und im **Krankenhaus** stört Lärm.
    altRoute: baby-schlaeft
  - id: stimme-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Wer macht welches Geräusch?
    pairs: [[Löwe @lion, laut brüllen], [Uhr @watch, leise ticken], [Küken @baby-chick, leise piepsen], [Auto @automobile, laut hupen]]
    help:
      - Suche zuerst die Stimmen der beiden Tiere.
      - Was macht „tick, tack“, und was macht „tut, tut“?
    solution:
      - Der Löwe **brüllt** und das Auto **hupt**. Das ist laut.
      - Die Uhr **tickt** und das Küken **piepst**. Das ist leise.
    altRoute:
      format: singleChoice
      prompt: Wer brüllt laut?
      correct: Löwe @lion
      wrong: [Küken @baby-chick]
      help: [Das Tier hat ein großes Maul.]
      solution: [Der Löwe brüllt.]
  - id: schlaflied
    difficulty: 2
    format: clozeSelect
    prompt: Das Baby soll einschlafen. Wie singst du?
    figure: (Baby) @baby-medium-dark
    text: Ich singe _.
    gaps: [[leise, laut]]
    help:
      - Dem Baby fallen schon die Augen zu.
      - Dein Lied soll es nicht erschrecken.
    solution:
      - Laute Töne machen wach.
      - Ein Schlaflied singst du **leise**.
    altRoute: baby-schlaeft
  - id: alle-gleich-laut
    difficulty: 2
    format: trueFalse
    prompt: Alle vier Töne sind gleich laut.
    figure: (Xylofon) @instrument-xylophone
    listen: { instrument: xylophone, notes: G5!p G5 G5!ff G5!p, tempo: 80 }
    answer: false
    help:
      - Hör bis zum letzten Ton zu.
      - Sticht ein Ton heraus?
    solution:
      - Drei Töne sind leise.
      - Der Satz stimmt nicht. Der **dritte Ton ist laut**.
    altRoute: gleich-laut
  - id: wird-lauter
    difficulty: 3
    format: listenAndChoose
    prompt: Was macht die Trommel?
    figure: (Trommel) @drum
    listen: { instrument: drum, notes: x!pp x!p x x!mf x!f x!ff }
    correct: Sie wird lauter.
    wrong: [Sie wird leiser., Sie bleibt gleich.]
    help:
      - Zeige mit den Armen, wie groß jeder Schlag klingt.
      - Vergleiche den ersten Schlag mit dem letzten.
    solution:
      - Die Trommel beginnt zart und endet kräftig.
      - Sie wird immer **lauter**.
    solutionFigure: { type: toneShapes, notes: x!pp x!p x x!mf x!f x!ff }
    altRoute: anfang-und-ende
  - id: pferd-reitet-weg
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst Hufe. Was macht das Pferd?
    figure: (Pferd) @horse
    listen: { instrument: claves, notes: x!ff x x!mf x x!p x x!pp x, tempo: 130 }
    correct: Es läuft weg.
    wrong: [Es kommt näher.]
    help:
      - Hörst du die Hufe am Ende besser oder schlechter?
      - Was ganz nah ist, klingt laut.
    solution:
      - Die Hufe werden immer leiser.
      - Das Pferd **läuft weg**.
    altRoute: zweiter-leiser
  - id: schlaege-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Hör die Karten an. Ordne von leise nach laut.
    order:
      - { label: sehr leise Töne, listen: { instrument: piano, notes: C5!pp C5 C5 } }
      - { label: mittellaute Töne, listen: { instrument: piano, notes: C5!mf C5 C5 } }
      - { label: sehr laute Töne, listen: { instrument: piano, notes: C5!ff C5 C5 } }
    help:
      - Suche zuerst die Karte, die du kaum hörst.
      - Hör die anderen beiden direkt nacheinander an.
    solution:
      - Von Karte zu Karte spielt das Klavier kräftiger.
      - Die Reihe heißt **sehr leise, mittellaut, sehr laut**.
    altRoute: anfang-und-ende
  - id: vier-klatscher
    difficulty: 3
    format: sequenceRhythm
    prompt: Merke dir die vier Klatscher. Spiele sie nach.
    listen: { instrument: clap, notes: x!p x x!ff x!p, tempo: 70 }
    pads:
      - { text: laut, picture: lion, listen: { instrument: clap, notes: x!ff, tempo: 70 } }
      - { text: leise, picture: mouse, listen: { instrument: clap, notes: x!p, tempo: 70 } }
    answer: [leise, leise, laut, leise]
    help:
      - Zähle beim Hören bis vier.
      - Bei welcher Zahl knallt es richtig?
    solution:
      - Nur der dritte Klatscher ist kräftig.
      - Du spielst **leise, leise, laut, leise**.
    altRoute:
      format: tapImage
      prompt: So sehen die Klatscher aus. Tippe den lauten an.
      figure: { type: toneShapes, notes: x!p x x!ff x!p }
      listen: { instrument: clap, notes: x!p x x!ff x!p, tempo: 70 }
      answer: ["#3"]
      help: [Er ist dick gemalt.]
      solution: [Der dritte Klatscher ist laut.]
  - id: trommel-leise-spielen
    difficulty: 3
    format: singleChoice
    prompt: Wie spielst du die Trommel ganz leise?
    figure: (Handtrommel) @instrument-hand-drum
    correct: sanft tippen @index-pointing-up-medium
    wrong: [fest schlagen @raised-hand-medium, weit ausholen @flexed-biceps-medium]
    help:
      - Probiere alles auf einem Kissen aus.
      - Viel Kraft macht viel Klang.
    solution:
      - Mit wenig Kraft schwingt die Trommel nur wenig.
      - Wenn du **sanft tippst**, klingt sie leise.
    altRoute:
      format: trueFalse
      prompt: Ein kräftiger Schlag klingt laut.
      figure: (Handtrommel) @instrument-hand-drum
      listen: { instrument: drum, notes: x/2!ff }
      answer: true
      help: [Klatsche einmal mit viel Kraft.]
      solution: [Viel Kraft klingt laut. Wenig Kraft klingt leise.]
  - id: ohren-schuetzen
    difficulty: 3
    format: multipleChoice
    prompt: Die Musik ist viel zu laut. Was schützt dich?
    correct: [Ohren zuhalten @hear-no-evil-monkey, weggehen @pose-walk]
    wrong: [Augen zuhalten @see-no-evil-monkey, Mund zuhalten @speak-no-evil-monkey]
    help:
      - Womit hörst du den Lärm?
      - Aus der Ferne ist jede Musik leiser.
    solution:
      - Sehr laute Musik kann den Ohren schaden.
      - Du kannst die **Ohren zuhalten** und **weggehen**.
    altRoute:
      format: singleChoice
      prompt: Womit hörst du?
      correct: Ohr @ear-medium-light
      wrong: [Auge @eye]
      help: [Du hörst auch im Dunkeln.]
      solution: [Du hörst mit den Ohren. Sie brauchen Schutz.]
  - id: echo-finden
    difficulty: 3
    format: singleChoice
    prompt: Ein Echo antwortet leiser. Wo hörst du ein Echo?
    figure: (Berg) @mountain
    correct: { label: erst laut und dann leise, listen: { instrument: clarinet, notes: G4!ff E4 r G4!p E4 } }
    wrong:
      - { label: erst leise und dann laut, listen: { instrument: clarinet, notes: G4!p E4 r G4!ff E4 } }
      - { label: zweimal laut, listen: { instrument: clarinet, notes: G4!ff E4 r G4 E4 } }
    help:
      - Auf jeder Karte sind ein Ruf und eine Antwort.
      - Die Antwort soll klingen, als käme sie vom fernen Berg.
    solution:
      - Das Echo ist schwächer als der Ruf.
      - Es klingt **erst laut und dann leise**.
    altRoute: zweiter-leiser
  - id: trommel-oder-floete
    difficulty: 3
    format: trueFalse
    prompt: Die Trommel spielt hier lauter als die Flöte.
    figure: { type: scene, backdrop: stage, rows: [[(Trommel) @drum, (Querflöte) @instrument-flute]] }
    listen: [{ instrument: drum, notes: x!p x x r }, { instrument: flute, notes: G5!ff G5 G5 }]
    answer: false
    help:
      - Zuerst spielt die Trommel, danach die Flöte.
      - Jedes Instrument kann zart oder kräftig spielen. Vertraue deinen Ohren.
    solution:
      - Die Trommel wird nur sanft getippt.
      - Der Satz stimmt nicht. Hier ist die **Flöte lauter**.
    altRoute: anfang-und-ende
altRoutes:
  - id: loewe-oder-maus
    format: singleChoice
    prompt: Lautes hörst du von Weitem. Wer ist laut?
    correct: Elefant @elephant
    wrong: [Marienkäfer @lady-beetle]
    help: [Eines der Tiere kann trompeten.]
    solution: [Der Elefant ist laut. Den Käfer hörst du kaum.]
  - id: gleich-laut
    format: trueFalse
    prompt: Diese zwei Töne sind gleich laut.
    figure: { type: toneShapes, notes: x/2!ff x/2!p }
    listen: { instrument: piano, notes: G4/2!ff G4/2!p }
    answer: false
    help: [Sind beide Striche gleich dick?]
    solution: [Ein Ton ist laut. Der andere ist leise.]
  - id: zweiter-leiser
    format: listenAndChoose
    prompt: Der erste Ton ist laut. Wie ist der zweite?
    listen: { instrument: piano, notes: C5/2!ff C5/2!p }
    correct: leise @mouse
    wrong: [laut @lion]
    help: [Klingt er kräftig oder zart?]
    solution: [Der zweite Ton ist zart. Er ist leise.]
  - id: dick-ist-laut
    format: tapImage
    prompt: Tippe den dicken Strich an.
    figure: { type: toneShapes, notes: x/2!ff x/2!p }
    answer: ["#1"]
    help: [Für welchen Strich brauchst du mehr Farbe?]
    solution: [Der erste Strich ist dick. Er zeigt einen lauten Ton.]
  - id: geheimnis
    format: singleChoice
    prompt: Niemand sonst soll dich hören. Was tust du?
    correct: flüstern @shushing-face
    wrong: [rufen @megaphone]
    help: [So verrätst du ein Geheimnis.]
    solution: [Du flüsterst. Das ist ganz leise.]
  - id: baby-schlaeft
    format: trueFalse
    prompt: Lärm stört beim Schlafen.
    figure: (schlafendes Gesicht) @sleeping-face
    answer: true
    help: [Denke an einen klingelnden Wecker.]
    solution: [Lärm macht wach. Zum Ausruhen muss es leise sein.]
  - id: anfang-und-ende
    format: listenAndChoose
    prompt: Du hörst nur zwei Töne. Welcher ist lauter?
    listen: { instrument: piano, notes: C5/2!p C5/2!ff }
    correct: der zweite
    wrong: [der erste]
    help: [Welcher Ton hat mehr Kraft?]
    solution: [Der zweite Ton ist lauter.]
