title: Lange und kurze Töne
order: 1
picture: instrument-triangle
competenceArea: Musik hören und verstehen
prerequisites: [music-1-instrumente-der-klasse]
acceptedWords: [Abdämpfen]
exercises:
  - id: erst-lang-dann-kurz
    difficulty: 1
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Welches Bild passt?
    listen: { instrument: flute, notes: G5/2. r/8 G5/8 }
    correct: { label: lang – kurz, figure: { type: toneShapes, notes: x/2. x/8 } }
    wrong: [{ label: kurz – lang, figure: { type: toneShapes, notes: x/8 x/2. } }]
    help:
      - Male die Töne beim Hören mit dem Finger in die Luft.
      - Der erste Ton steht im Bild links.
    solution:
      - Den ersten Ton hält die Flöte aus. Der zweite ist gleich vorbei.
      - Dazu passt das Bild **lang – kurz**.
    altRoute: langer-strich
  - id: laengsten-ton-antippen
    difficulty: 1
    format: tapImage
    prompt: Jeder Strich ist ein Ton. Tippe den längsten Ton an.
    figure: { type: toneShapes, notes: x/8 x/8 x/2 x/8 }
    answer: ["#3"]
    help:
      - Fahre jeden Strich nach und summe dabei.
      - Bei welchem Strich brauchst du am meisten Luft?
    solution:
      - Je länger der Strich ist, desto länger klingt der Ton.
      - Der **dritte Ton** ist der längste.
    altRoute: langer-strich
  - id: langer-orgelton
    difficulty: 1
    format: singleChoice
    prompt: Hör dir beide Karten an. Welcher Orgelton ist lang?
    figure: (Orgel) @instrument-organ
    correct: { label: langer Ton, listen: { instrument: organ, notes: G4/1 } }
    wrong: [{ label: kurzer Ton, listen: { instrument: organ, notes: G4/8 } }]
    help:
      - Hebe die Hand, solange die Orgel klingt.
      - Bei welcher Karte bleibt deine Hand eine Weile oben?
    solution:
      - Ein Ton ist sofort wieder weg.
      - Beim **langen Ton** kannst du in Ruhe bis drei zählen.
    altRoute: ein-langer-ton
  - id: triangel-klingt-nach
    difficulty: 1
    format: singleChoice
    prompt: Du schlägst einmal an. Welches Instrument klingt lange nach?
    correct: Triangel @instrument-triangle
    wrong: [Klanghölzer @instrument-claves, Holzblock @instrument-woodblock]
    help:
      - Schau, woraus die drei Instrumente gemacht sind.
      - Metall schwingt nach dem Schlag noch weiter.
    solution:
      - Klanghölzer und Holzblock machen nur kurz „klack“.
      - Die **Triangel** ist aus Metall und klingt lange nach.
    altRoute: metall-hoeren
  - id: kurze-toene-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele kurze Töne spielen die Klanghölzer?
    figure: (Klanghölzer) @instrument-claves
    listen: { instrument: claves, notes: x x x x, tempo: 80 }
    answer: 4
    help:
      - Strecke bei jedem „Klack“ einen Finger aus.
      - Zähle deine Finger erst, wenn es still ist.
    solution:
      - Du hörst klack, klack, klack, klack.
      - Das sind **4** kurze Töne.
    altRoute: zwei-toene-zaehlen
  - id: trompete-nur-kurz
    difficulty: 1
    format: trueFalse
    prompt: Die Trompete spielt hier nur kurze Töne.
    figure: (Trompete) @trumpet
    listen: { instrument: trumpet, notes: G4/8 r/8 G4/8 r/8 G4/8 r/8 G4/8, tempo: 120 }
    answer: true
    help:
      - Sprich jeden Ton der Trompete mit.
      - Musst du dabei einen Ton aushalten?
    solution:
      - Kein Ton wird ausgehalten.
      - Der Satz stimmt. Alle vier Töne sind **kurz**.
    altRoute: ein-kurzer-ton
  - id: kurzes-geraeusch
    difficulty: 1
    format: singleChoice
    prompt: Welches Geräusch ist ganz kurz?
    correct: Ein Ballon platzt. @balloon
    wrong: [Ein Wolf heult. @wolf, Die Dusche rauscht. @shower]
    help:
      - Mache alle drei Geräusche mit dem Mund nach.
      - Welches ist vorbei, bevor du blinzeln kannst?
    solution:
      - Heulen und Rauschen dauern eine Weile.
      - Wenn ein **Ballon platzt**, knallt es nur kurz.
    altRoute: klatscher
  - id: strich-und-punkt
    difficulty: 1
    format: clozeSelect
    prompt: So hat Lina zwei Töne gemalt. Wie klingen sie?
    figure: { type: toneShapes, notes: x/8 x/1 }
    text: Der erste Ton ist _. Der zweite Ton ist _.
    gaps: [[kurz, lang], [lang, kurz]]
    help:
      - Lies Linas Bild von links nach rechts.
      - Ihr Stift war so lange auf dem Papier, wie der Ton klang.
    solution:
      - Links ist nur ein kleiner Tupfen. Dieser Ton ist **kurz**.
      - Rechts zieht sich der Strich hin. Dieser Ton ist **lang**.
    altRoute: langer-strich
  - id: kurz-kurz-lang-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Hör zu und spiele die drei Töne nach.
    listen: { instrument: clarinet, notes: G4/8 r/8 G4/8 r/8 G4/2. }
    pads:
      - { text: kurz, listen: { instrument: clarinet, notes: G4/8 r/8 } }
      - { text: lang, listen: { instrument: clarinet, notes: G4/2. } }
    answer: [kurz, kurz, lang]
    help:
      - Singe die drei Töne erst auf „du“ nach.
      - Kommt der ausgehaltene Ton am Anfang oder am Ende?
    solution:
      - Zwei Töne sind nur getupft. Der letzte wird ausgehalten.
      - Du spielst **kurz, kurz, lang**.
    solutionFigure: { type: toneShapes, notes: x/8 x/8 x/2. }
    altRoute: letzter-ton
  - id: bild-mit-drei-toenen
    difficulty: 2
    format: listenAndChoose
    prompt: Die Geige spielt drei Töne. Welches Bild passt?
    listen: { instrument: violin, notes: A4/8 r/8 A4/2. r/8 A4/8 }
    correct: { label: kurz – lang – kurz, figure: { type: toneShapes, notes: x/8 x/2. x/8 } }
    wrong:
      - { label: lang – kurz – kurz, figure: { type: toneShapes, notes: x/2. x/8 x/8 } }
      - { label: kurz – kurz – lang, figure: { type: toneShapes, notes: x/8 x/8 x/2. } }
    help:
      - Nur einen der drei Geigentöne hörst du lange.
      - Merke dir seine Stelle. Dort muss der große Strich sein.
    solution:
      - Die Geige hält den mittleren Ton aus.
      - Das Bild zeigt **kurz – lang – kurz**.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die ersten zwei Geigentöne. Welches Bild passt?
      listen: { instrument: violin, notes: A4/8 r/8 A4/2. }
      correct: { label: kurz – lang, figure: { type: toneShapes, notes: x/8 x/2. } }
      wrong: [{ label: lang – kurz, figure: { type: toneShapes, notes: x/2. x/8 } }]
      help: [Wird der erste Ton getupft oder ausgehalten?]
      solution: [Die Geige beginnt mit kurz – lang.]
  - id: nachklang-sortieren
    difficulty: 2
    format: sorting
    prompt: Wie klingen die Instrumente nach einem Schlag? Sortiere.
    groups:
      - { category: lang, items: [Becken @instrument-cymbals, Triangel @instrument-triangle, Glocke @bell] }
      - { category: kurz, items: [Klanghölzer @instrument-claves, Holzblock @instrument-woodblock] }
    help:
      - Schau bei jeder Karte, ob du Holz oder Metall siehst.
      - Holz hört nach dem Schlag schnell auf zu schwingen.
    solution:
      - Becken, Triangel und Glocke sind aus Metall. Sie klingen **lang**.
      - Klanghölzer und Holzblock klingen **kurz**.
    altRoute: metall-hoeren
  - id: nach-dauer-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Flötentöne nach ihrer Länge. Beginne mit dem kürzesten.
    order:
      - { label: kurzer Ton, listen: { instrument: flute, notes: E5/8 } }
      - { label: mittellanger Ton, listen: { instrument: flute, notes: E5/2 } }
      - { label: sehr langer Ton, listen: { instrument: flute, notes: E5/1, tempo: 70 } }
    help:
      - Zähle bei jeder Karte langsam mit.
      - Wo du am weitesten zählst, ist das Ende der Reihe.
    solution:
      - Zuerst kommt der Ton, der sofort vorbei ist.
      - Die Reihe heißt **kurz, mittellang, sehr lang**.
    altRoute: zwei-vergleichen
  - id: lange-toene-antippen
    difficulty: 2
    format: tapImage
    prompt: Die Triangel soll alle langen Töne spielen. Tippe sie an.
    figure: { type: toneShapes, notes: x/2 x/8 x/8 x/2 }
    answer: ["#1", "#4"]
    help:
      - Die Triangel ist mehr als einmal dran.
      - Lass die kleinen Tupfen für die Klanghölzer übrig.
    solution:
      - Lange Striche stehen für lange Töne.
      - Die Triangel spielt den **ersten** und den **letzten** Ton.
    altRoute: langer-strich
  - id: lange-geraeusche
    difficulty: 2
    format: multipleChoice
    prompt: Welche Geräusche dauern lange?
    correct: [Der Wind heult. @wind-face, Die Biene summt. @honeybee]
    wrong: [Ein Tropfen fällt. @droplet, Eine Tür knallt. @door]
    help:
      - Probiere jedes Geräusch mit deiner Stimme aus.
      - Für welche brauchst du einen ganzen Atemzug?
    solution:
      - Ein Tropfen und ein Knall sind sofort vorbei.
      - Der **Wind** und die **Biene** sind lange zu hören.
    altRoute: klatscher
  - id: entchen-ende
    difficulty: 2
    format: trueFalse
    prompt: Du hörst „Alle meine Entchen“. Alle sechs Töne sind gleich lang.
    figure: (Ente) @duck
    listen: { instrument: flute, notes: C5 D5 E5 F5 G5/2 G5/2, tempo: 130 }
    answer: false
    help:
      - Singe die drei Wörter mit.
      - Vergleiche „Al-le“ mit „Ent-chen“.
    solution:
      - Bei „Alle meine“ sind die Töne kurz.
      - Der Satz stimmt nicht. Bei „Entchen“ sind sie **länger**.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst den ersten und den letzten Ton. Welcher dauert länger?
      figure: { type: toneShapes, notes: C5 r G5/2 }
      listen: { instrument: flute, notes: C5 r G5/2, tempo: 130 }
      correct: der letzte
      wrong: [der erste]
      help: ["Vergleiche, wie lang die beiden Striche sind."]
      solution: [Der letzte Ton dauert länger als der erste.]
  - id: lange-toene-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Zähle nur die langen Töne. Wie viele hörst du?
    figure: (Trompete) @trumpet
    listen: { instrument: trumpet, notes: G4/2. r/8 G4/8 r/8 G4/8 r/8 G4/2., tempo: 120 }
    answer: 2
    help:
      - Ziehe bei jedem ausgehaltenen Ton die Hände auseinander.
      - Die schnellen Töne in der Mitte zählen nicht.
    solution:
      - Die Trompete spielt lang, kurz, kurz, lang.
      - Das sind **2** lange Töne.
    solutionFigure: { type: toneShapes, notes: x/2. x/8 x/8 x/2. }
    altRoute:
      format: numberInput
      prompt: Das sind die ersten zwei Töne. Wie viele davon sind lang?
      figure: { type: toneShapes, notes: x/2. x/8 }
      listen: { instrument: trumpet, notes: G4/2. r/8 G4/8, tempo: 120 }
      answer: 1
      help: [Den kleinen Tupfen zählst du nicht mit.]
      solution: [Nur der erste Ton ist lang. Zähle danach weiter.]
  - id: schiffssignal
    difficulty: 3
    format: sequenceRhythm
    prompt: Ein Schiff sendet fünf Töne. Antworte mit dem gleichen Signal.
    figure: (Schiff) @ship
    listen: { instrument: tuba, notes: G3/2. r/8 G3/8 r/8 G3/2. r/8 G3/8 r/8 G3/8, tempo: 120 }
    pads:
      - { text: kurz, listen: { instrument: tuba, notes: G3/8 r/8, tempo: 120 } }
      - { text: lang, listen: { instrument: tuba, notes: G3/2. r/8, tempo: 120 } }
    answer: [lang, kurz, lang, kurz, kurz]
    help:
      - Merke dir beim ersten Hören nur den Anfang.
      - Zuerst wechseln sich die Längen ab. Am Schluss sind zwei Töne gleich.
    solution:
      - Der erste und der dritte Ton werden ausgehalten.
      - Das Signal heißt **lang, kurz, lang, kurz, kurz**.
    altRoute:
      format: listenAndChoose
      prompt: So beginnt das Signal. Was hörst du?
      listen: { instrument: tuba, notes: G3/2. r/8 G3/8, tempo: 120 }
      correct: lang – kurz
      wrong: [kurz – lang]
      help: [Brumme die beiden Töne mit.]
      solution: [Das Signal beginnt mit lang – kurz.]
  - id: klaenge-und-bilder
    difficulty: 3
    format: matchPairs
    prompt: Hör dir die Karten an. Welches Bild gehört dazu?
    pairs:
      - - { label: langer Ton am Anfang, listen: { instrument: organ, notes: C5/2 C5/8 C5/8, tempo: 80 } }
        - { label: lang – kurz – kurz, figure: { type: toneShapes, notes: x/2 x/8 x/8 } }
      - - { label: langer Ton am Ende, listen: { instrument: organ, notes: C5/8 C5/8 C5/2, tempo: 80 } }
        - { label: kurz – kurz – lang, figure: { type: toneShapes, notes: x/8 x/8 x/2 } }
      - - { label: zwei lange Töne, listen: { instrument: organ, notes: C5/2 C5/8 C5/2, tempo: 80 } }
        - { label: lang – kurz – lang, figure: { type: toneShapes, notes: x/2 x/8 x/2 } }
    help:
      - Summe zuerst, was jedes Bild zeigt.
      - Achte bei jeder Karte auf den ersten und den letzten Ton.
    solution:
      - Jeder ausgehaltene Ton ist im Bild ein langer Strich.
      - Er steht einmal **vorn**, einmal **hinten** und einmal **vorn und hinten**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist eine der drei Karten. Welches Bild passt?
      listen: { instrument: organ, notes: C5/8 C5/8 C5/2, tempo: 80 }
      correct: { label: kurz – kurz – lang, figure: { type: toneShapes, notes: x/8 x/8 x/2 } }
      wrong: [{ label: lang – kurz – kurz, figure: { type: toneShapes, notes: x/2 x/8 x/8 } }]
      help: [Hält die Orgel den ersten oder den letzten Ton aus?]
      solution: [Der lange Ton kommt zuletzt. Der lange Strich steht hinten.]
  - id: triangel-stoppen
    difficulty: 3
    format: singleChoice
    prompt: Emre möchte einen kurzen Ton auf der Triangel. Was tut er?
    figure: (Triangel) @instrument-triangle
    correct: Er hält das Metall fest.
    wrong: [Er schlägt kräftiger an., Er hält sie höher.]
    help:
      - Die Triangel klingt, solange sie zittert.
      - Wie kann Emre das Zittern stoppen?
    solution:
      - Ein Ton endet, wenn nichts mehr schwingt.
      - Emre **hält das Metall fest**. Das nennt man Abdämpfen.
    altRoute: schwingen
  - id: atem-und-floete
    difficulty: 3
    format: clozeSelect
    prompt: Wie entsteht ein langer Ton auf der Blockflöte?
    figure: (Blockflöte) @instrument-recorder
    text: Der Ton klingt, solange du _.
    gaps: [[hineinbläst, die Löcher zuhältst, die Flöte festhältst]]
    help:
      - Was braucht die Flöte, damit sie überhaupt klingt?
      - Die Finger bestimmen nur, wie hoch der Ton ist.
    solution:
      - Dein Atem bringt die Luft in der Flöte zum Schwingen.
      - Der Ton klingt, solange du **hineinbläst**.
    altRoute:
      format: trueFalse
      prompt: Eine Blockflöte spielt Töne auch ohne deinen Atem.
      figure: (Blockflöte) @instrument-recorder
      answer: false
      help: [Warum nimmst du die Flöte an den Mund?]
      solution: [Ohne Atem bleibt die Flöte still.]
  - id: lang-und-leise
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Wie ist der zweite Ton?
    listen: { instrument: clarinet, notes: G4/8!ff r G4/1!p }
    correct: lang und leise
    wrong: [lang und laut, kurz und leise, kurz und laut]
    help:
      - Achte beim ersten Hören nur auf die Dauer.
      - Vergleiche danach, welcher Ton kräftiger ist.
    solution:
      - Der erste Ton ist kurz und laut.
      - Der zweite ist **lang und leise**. Auch leise Töne können lange dauern.
    altRoute:
      format: listenAndChoose
      prompt: Achte nur auf die Dauer. Wie ist der zweite Ton?
      listen: { instrument: clarinet, notes: G4/8 r G4/1 }
      correct: lang
      wrong: [kurz]
      help: ["Summe mit, bis der zweite Ton aufhört."]
      solution: [Der zweite Ton ist lang. Achte danach auf seine Lautstärke.]
  - id: hoher-ton-laenger
    difficulty: 3
    format: trueFalse
    prompt: Der hohe Ton dauert hier länger als der tiefe Ton.
    listen: { instrument: organ, notes: C4/1 r/8 C6/8 }
    answer: false
    help:
      - Welcher der beiden Töne klingt hell wie ein Vogel?
      - Prüfe, ob gerade dieser Ton ausgehalten wird.
    solution:
      - Zuerst kommt ein tiefer, langer Ton.
      - Der Satz stimmt nicht. Der hohe Ton ist **kürzer**.
    solutionFigure: { type: toneShapes, notes: C4/1 C6/8 }
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur der hohe Ton. Ist er lang oder kurz?
      listen: { instrument: organ, notes: C6/8 }
      correct: kurz
      wrong: [lang]
      help: [Kommst du beim Zählen bis zwei?]
      solution: [Der hohe Ton ist kurz.]
  - id: specht-vertonen
    difficulty: 3
    format: singleChoice
    prompt: Ein Specht klopft viele kurze Töne. Welches Instrument macht ihn am besten nach?
    correct: Holzblock @instrument-woodblock
    wrong: [Becken @instrument-cymbals, Triangel @instrument-triangle]
    help:
      - Jedes Klopfen soll einzeln zu hören sein.
      - Was lange nachklingt, verschwimmt bei schnellen Schlägen.
    solution:
      - Becken und Triangel klingen zu lange nach.
      - Der **Holzblock** klingt kurz und trocken wie ein Specht.
    altRoute: metall-hoeren
  - id: abweichung-finden
    difficulty: 3
    format: tapImage
    prompt: Ein Ton klingt anders, als er gemalt ist. Tippe ihn an.
    figure: { type: toneShapes, notes: x/2 x/8 x/8 x/8 }
    listen: { instrument: flute, notes: G5/2 r/8 G5/8 r/8 G5/8 r/8 G5/2, tempo: 90 }
    answer: ["#4"]
    help:
      - Wandere beim Hören mit den Augen von Strich zu Strich.
      - Wo hält die Flöte aus, obwohl nur ein Tupfen gemalt ist?
    solution:
      - Die Flöte spielt lang, kurz, kurz, lang.
      - Der **letzte Ton** ist aber kurz gemalt.
    solutionFigure: { type: toneShapes, notes: x/2 x/8 x/8 x/2 }
    altRoute:
      format: listenAndChoose
      prompt: Das ist der letzte Flötenton. Welches Zeichen passt dazu?
      listen: { instrument: flute, notes: G5/2, tempo: 90 }
      correct: { label: langer Strich, figure: { type: toneShapes, notes: x/2 r/2 } }
      wrong: [{ label: kleiner Tupfen, figure: { type: toneShapes, notes: x/8 r/8 r/2. } }]
      help: ["Male mit dem Finger, solange die Flöte klingt."]
      solution: [Der letzte Ton wird ausgehalten. Er braucht einen langen Strich.]
altRoutes:
  - id: langer-strich
    format: tapImage
    prompt: Du hörst einen langen Ton. Welcher Strich passt dazu?
    figure: { type: toneShapes, notes: x/1 x/8 }
    listen: { instrument: flute, notes: G5/1 }
    answer: ["#1"]
    help: [Dein Stift malt weiter und weiter. Was entsteht?]
    solution: [Zum langen Ton gehört der lange Strich.]
  - id: ein-langer-ton
    format: listenAndChoose
    prompt: Ist dieser eine Ton lang oder kurz?
    listen: { instrument: organ, notes: G4/1 }
    correct: lang
    wrong: [kurz]
    help: [Kannst du bei diesem Ton bis drei zählen?]
    solution: [Der Ton wird ausgehalten. Er ist lang.]
  - id: ein-kurzer-ton
    format: listenAndChoose
    prompt: Ist dieser Trompetenton lang oder kurz?
    listen: { instrument: trumpet, notes: G4/8, tempo: 120 }
    correct: kurz
    wrong: [lang]
    help: [Hast du Zeit zum Mitsummen?]
    solution: [Der Ton ist sofort vorbei. Er ist kurz.]
  - id: metall-hoeren
    format: listenAndChoose
    prompt: Erst klingt Holz, dann Metall. Was klingt länger?
    listen: [{ instrument: claves, notes: x/2 }, { instrument: triangle, notes: x/1!ff }]
    correct: Metall @instrument-triangle
    wrong: [Holz @instrument-claves]
    help: [Welcher Klang bleibt noch in der Luft?]
    solution: [Metall klingt nach. Holz ist gleich wieder still.]
  - id: zwei-toene-zaehlen
    format: numberInput
    prompt: Das ist nur der Anfang. Wie viele Töne hörst du?
    listen: { instrument: claves, notes: x x, tempo: 60 }
    answer: 2
    help: [Nicke bei jedem Schlag mit dem Kopf.]
    solution: [Klack und klack. Das sind 2 Töne.]
  - id: klatscher
    format: singleChoice
    prompt: Klatsche einmal. Heule dann wie ein Wolf. Was dauert länger?
    correct: heulen @wolf
    wrong: [klatschen @clapping-hands-medium]
    help: [Was kannst du richtig in die Länge ziehen?]
    solution: [Das Heulen dauert lange. Das Klatschen ist kurz.]
  - id: letzter-ton
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Welcher ist länger?
    listen: { instrument: clarinet, notes: G4/8 r/8 G4/2. }
    correct: der zweite
    wrong: [der erste]
    help: [Welchen Ton kannst du in Ruhe mitsingen?]
    solution: [Der zweite Ton wird ausgehalten.]
  - id: zwei-vergleichen
    format: singleChoice
    prompt: Vergleiche nur zwei Töne. Welcher dauert länger?
    correct: { label: langer Ton, listen: { instrument: flute, notes: E5/1, tempo: 70 } }
    wrong: [{ label: kurzer Ton, listen: { instrument: flute, notes: E5/8 } }]
    help: [Bei welcher Karte musst du auf das Ende warten?]
    solution: [Der lange Ton dauert etwa drei Sekunden.]
  - id: schwingen
    format: trueFalse
    prompt: Eine Triangel klingt, solange ihr Metall schwingt.
    figure: (Triangel) @instrument-triangle
    listen: { instrument: triangle, notes: x/1!ff }
    answer: true
    help: [Nach dem Schlag zittert das Metall ganz fein.]
    solution: [Das Schwingen macht den Ton. Ohne Schwingen ist es still.]
