title: Tonleiter
order: 1
picture: musical-keyboard
competenceArea: Musik machen und gestalten
prerequisites: [music-3-erste-noten]
exercises:
  - id: toene-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Das ist die C-Dur-Tonleiter. Wie viele Noten sind es, wenn du beide c mitzählst?
    figure: { type: staff, notes: C4 D4 E4 F4 G4 A4 B4 C5, captions: [c, d, e, f, g, a, h, c] }
    listen: { instrument: piano, notes: C4 D4 E4 F4 G4 A4 B4 C5 }
    answer: 8
    help:
      - Jede Note ist eine Sprosse der Leiter.
      - Bis zum f hast du genau die Hälfte der Noten gezählt.
    solution:
      - Es gibt sieben Namen. Am Ende kommt das c noch einmal.
      - Zusammen sind es **8** Noten.
    altRoute:
      format: numberInput
      prompt: Das ist die untere Hälfte der Tonleiter. Wie viele Noten siehst du?
      figure: { type: staff, notes: C4 D4 E4 F4, captions: [c, d, e, f] }
      answer: 4
      help: [Tippe auf jeden Notenkopf.]
      solution: [Die untere Hälfte hat 4 Noten.]
  - id: abwaerts-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: In welche Richtung läuft diese Tonleiter?
    listen: { instrument: flute, notes: C6 B5 A5 G5 F5 E5 D5 C5, tempo: 130 }
    correct: abwärts @down-right-arrow
    wrong: [aufwärts @up-right-arrow]
    help:
      - Singe den ersten und den letzten Ton nach.
      - Welcher von beiden klingt heller?
    solution:
      - Die Flöte beginnt beim hohen c und endet beim tiefen c.
      - Die Tonleiter läuft **abwärts**.
    altRoute: zwei-c-hoeren
  - id: luecken-fuellen
    difficulty: 1
    format: clozeSelect
    prompt: Zwei Namen der C-Dur-Tonleiter fehlen. Ergänze sie.
    figure: { type: staff, notes: C4 D4 E4 F4 G4 A4 B4 C5, captions: [c, d, "?", f, "?", a, h, c] }
    text: Nach d kommt _. Nach f kommt _.
    gaps: [[e, g, h], [g, e, c]]
    help:
      - Die ersten fünf Namen folgen dem Abc.
      - Sage das Abc ab dem c auf und zeige dabei auf die Noten.
    solution:
      - Die Tonleiter beginnt mit c, d, e, f, g.
      - Es fehlen **e** und **g**.
    altRoute: drei-namen
  - id: grundton-antippen
    difficulty: 1
    format: tapImage
    prompt: Die C-Dur-Tonleiter beginnt mit ihrem Grundton c. Tippe ihn an.
    figure: { type: staff, notes: G4 E4 C4 A4 }
    answer: ["#3"]
    help:
      - Der Grundton ist hier der tiefste Ton.
      - Er braucht eine kleine Hilfslinie.
    solution:
      - Das tiefe c liegt auf einer Hilfslinie unter der Notenzeile.
      - Hier ist es die **dritte Note**.
    altRoute:
      format: tapImage
      prompt: Welche Note liegt auf einer kurzen Hilfslinie unter der Zeile?
      figure: { type: staff, notes: C4/1 A4/1 }
      answer: ["#1"]
      help: [Sie sieht aus wie ein Planet mit Ring.]
      solution: [Die linke Note hat eine Hilfslinie. Das ist das tiefe c.]
  - id: fuenf-toene-spielen
    difficulty: 1
    format: sequenceRhythm
    prompt: Spiele die ersten fünf Töne der Tonleiter aufwärts.
    figure: { type: staff, notes: C4 D4 E4 F4 G4, captions: [c, "", "", "", ""] }
    pads:
      - { text: c, listen: { instrument: piano, notes: C4 } }
      - { text: d, listen: { instrument: piano, notes: D4 } }
      - { text: e, listen: { instrument: piano, notes: E4 } }
      - { text: f, listen: { instrument: piano, notes: F4 } }
      - { text: g, listen: { instrument: piano, notes: G4 } }
      - { text: a, listen: { instrument: piano, notes: A4 } }
    answer: [c, d, e, f, g]
    help:
      - Auf einer Tonleiter lässt du keine Stufe aus.
      - Jeder neue Ton klingt nur ein wenig höher. Ein Feld bleibt übrig.
    solution:
      - Die Töne heißen **c, d, e, f, g**.
      - Genau so beginnt auch „Alle meine Entchen“.
    altRoute: drei-namen
  - id: tonleiter-karte
    difficulty: 1
    format: singleChoice
    prompt: Eine Tonleiter geht Stufe für Stufe. Auf welcher Karte hörst du sie?
    figure: (Leiter) @ladder
    correct: { label: Töne in Schritten, listen: { instrument: xylophone, notes: C5 D5 E5 F5 G5 A5 B5 C6, tempo: 150 } }
    wrong: [{ label: Töne in Sprüngen, listen: { instrument: xylophone, notes: C5 G5 D5 B5 E5 C6 F5 A5, tempo: 150 } }]
    help:
      - Lass zwei Finger mit den Tönen klettern.
      - Auf einer Karte müssen sie ständig die Richtung wechseln.
    solution:
      - Eine Melodie springt im Zickzack.
      - Die Tonleiter steigt **in kleinen Schritten** immer weiter.
    altRoute:
      format: singleChoice
      prompt: Du hörst nur drei Töne. Auf welcher Karte steigen sie Stufe für Stufe?
      figure: { type: toneShapes, notes: C5 D5 E5 }
      correct: { label: kleine Schritte, listen: { instrument: xylophone, notes: C5 D5 E5, tempo: 80 } }
      wrong: [{ label: hinauf und hinunter, listen: { instrument: xylophone, notes: C5 G5 D5, tempo: 80 } }]
      help: [So beginnt auch „Alle meine Entchen“.]
      solution: [Eine Tonleiter beginnt mit kleinen Schritten nach oben.]
  - id: anfang-und-ende
    difficulty: 1
    format: trueFalse
    prompt: Der erste und der letzte Ton dieser Tonleiter haben denselben Namen.
    figure: { type: staff, notes: C4 D4 E4 F4 G4 A4 B4 C5, captions: [c, d, e, f, g, a, h, "?"] }
    answer: true
    help:
      - Für die Töne dieser Leiter gibt es nur sieben Buchstaben.
      - Es ist wie bei den Wochentagen. Was passiert nach dem siebten?
    solution:
      - Nach dem h beginnen die Namen von vorn.
      - Der Satz stimmt. Die Tonleiter führt vom **tiefen c** zum **hohen c**.
    altRoute: nach-h
  - id: taste-f
    difficulty: 1
    format: tapImage
    prompt: Die C-Dur-Tonleiter liegt auf den weißen Tasten. Tippe das f an.
    figure: { type: diagram, picture: piano-keys, captionedRegions: [c] }
    answer: [f]
    help:
      - Nach rechts werden die Töne höher.
      - Sage bei jeder weißen Taste den nächsten Buchstaben.
    solution:
      - Von links heißen die Tasten c, d, e, f.
      - Das f ist die **vierte weiße Taste**.
    altRoute: drei-namen
  - id: obere-haelfte-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Die Tonleiter beginnt mit c und d. Ordne die nächsten Töne aufwärts.
    order: [e, f, g, a, h]
    help:
      - Zuerst geht es wie im Abc weiter.
      - Zwischen g und h schiebt sich ein Buchstabe, der im Abc woanders steht.
    solution:
      - Es geht weiter mit **e, f, g, a, h**.
      - Danach folgt das hohe c.
    solutionFigure: { type: staff, notes: C4 D4 E4 F4 G4 A4 B4 C5, captions: [c, d, e, f, g, a, h, c] }
    altRoute:
      format: singleChoice
      prompt: Nach dem g fängt das Abc in der Tonleiter von vorn an. Wie heißt die letzte Note?
      figure: { type: staff, notes: E4 F4 G4 A4, captions: [e, f, g, "?"] }
      correct: a
      wrong: [h]
      help: [Mit welchem Buchstaben beginnt das Abc?]
      solution: [Auf das g folgt das a. Erst danach kommt das h.]
  - id: hohes-c-lesen
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt diese Note?
    figure: { type: staff, notes: C5/2 }
    correct: c
    wrong: [a, h, d]
    help:
      - Auf der mittleren Linie liegt das h.
      - Diese Note liegt einen Schritt darüber, am oberen Ende der Tonleiter.
    solution:
      - Die Note liegt im dritten Zwischenraum.
      - Das ist das hohe **c**.
    altRoute: nach-h
  - id: obere-noten-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Ordne jeder Note ihren Namen zu.
    pairs:
      - [{ label: Note unter der ersten Linie, figure: { type: staff, notes: D4/1 } }, d]
      - [{ label: Note im zweiten Zwischenraum, figure: { type: staff, notes: A4/1 } }, a]
      - [{ label: Note auf der dritten Linie, figure: { type: staff, notes: B4/1 } }, h]
    help:
      - Welcher der drei Namen kommt in der Tonleiter zuerst?
      - Je später ein Name kommt, desto höher sitzt sein Kopf.
    solution:
      - Das **d** hängt unter der ersten Linie.
      - Das **a** liegt im zweiten Zwischenraum, das **h** auf der Linie darüber.
    altRoute: name-ablesen
  - id: nachbarn-von-g
    difficulty: 2
    format: multipleChoice
    prompt: Welche zwei Töne sind in der C-Dur-Tonleiter die direkten Nachbarn von g?
    figure: { type: staff, notes: G4/1, captions: [g] }
    correct: [f, a]
    wrong: [h, e]
    help:
      - Ein Nachbar wohnt eine Stufe tiefer, der andere eine Stufe höher.
      - Sage die Tonleiter auf. Das Abc führt dich hier in die Irre.
    solution:
      - Die Tonleiter heißt c, d, e, f, g, a, h, c.
      - Unter dem g liegt **f**, darüber liegt **a**.
    altRoute:
      format: tapImage
      prompt: Tippe die Note an, die eine Stufe höher liegt als das g.
      figure: { type: staff, notes: F4 G4 A4 B4, captions: [f, g, a, h] }
      answer: ["#3"]
      help: [Gehe vom g nur eine Note nach rechts.]
      solution: [Der obere Nachbar heißt a. Der andere Nachbar liegt eine Stufe tiefer.]
  - id: schritt-oder-sprung
    difficulty: 2
    format: sorting
    prompt: Ein Schritt führt zum Nachbarton. Ein Sprung lässt Töne aus. Sortiere.
    groups:
      - { category: Schritt, items: [von c zu d, von g zu a, von f zu e] }
      - { category: Sprung, items: [von c zu g, von g zu h, von f zu d] }
    help:
      - Suche beide Töne in der Reihe c, d, e, f, g, a, h.
      - Steht noch ein Name zwischen ihnen? Die Richtung ist egal.
    solution:
      - Zwischen c und d, g und a sowie f und e liegt je ein **Schritt**.
      - Bei den anderen wird mindestens ein Ton ausgelassen. Das ist ein **Sprung**.
    altRoute: schritt-sehen
  - id: abwaerts-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Beginne beim a und spiele vier Töne der Tonleiter abwärts.
    pads:
      - { text: d, listen: { instrument: piano, notes: D4 } }
      - { text: e, listen: { instrument: piano, notes: E4 } }
      - { text: f, listen: { instrument: piano, notes: F4 } }
      - { text: g, listen: { instrument: piano, notes: G4 } }
      - { text: a, listen: { instrument: piano, notes: A4 } }
      - { text: h, listen: { instrument: piano, notes: B4 } }
    answer: [a, g, f, e]
    help:
      - Der Startton zählt schon als erster Ton.
      - Abwärts sagst du die Tonleiter rückwärts auf.
    solution:
      - Jeder Ton liegt eine Stufe tiefer als der vorige.
      - Du spielst **a, g, f, e**.
    solutionFigure: { type: staff, notes: A4 G4 F4 E4, captions: [a, g, f, e] }
    altRoute: eine-stufe-tiefer
  - id: stufe-von-a
    difficulty: 2
    format: numberInput
    prompt: Das tiefe c steht auf Stufe 1 der Tonleiter. Auf welcher Stufe steht diese Note?
    figure: { type: staff, notes: A4/1 }
    equation: Stufe _
    answer: 6
    help:
      - Beginne auf der Hilfslinie unter der Zeile zu zählen.
      - Jede Linie und jeder Platz dazwischen ist eine Stufe.
    solution:
      - Die Note heißt a. Du zählst c, d, e, f, g, a.
      - Sie steht auf Stufe **6**.
    altRoute: stufe-drei
  - id: vollstaendig-hoeren
    difficulty: 2
    format: trueFalse
    prompt: Das Klavier spielt eine ganze Tonleiter bis zum hohen c.
    listen: { instrument: piano, notes: C4 D4 E4 F4 G4 A4 B4/2 }
    answer: false
    help:
      - Zähle die Töne an den Fingern mit.
      - Klingt der Schluss fertig, oder möchtest du weitersingen?
    solution:
      - Das Klavier spielt nur sieben Töne und bleibt auf dem h stehen.
      - Der Satz stimmt nicht. Das **hohe c fehlt**.
    altRoute:
      format: numberInput
      prompt: So klingt die ganze Tonleiter. Wie viele Töne hörst du?
      figure: { type: toneShapes, notes: C4 D4 E4 F4 G4 A4 B4 C5 }
      listen: { instrument: piano, notes: C4 D4 E4 F4 G4 A4 B4 C5 }
      answer: 8
      help: [Zeige bei jedem Ton auf einen Strich.]
      solution: [Bis zum hohen c sind es 8 Töne.]
  - id: fehlender-ton
    difficulty: 3
    format: singleChoice
    prompt: In dieser C-Dur-Tonleiter fehlt ein Ton. Welcher?
    figure: { type: staff, notes: C4 D4 E4 G4 A4 B4 C5 }
    listen: { instrument: piano, notes: C4 D4 E4 G4 A4 B4 C5 }
    correct: f
    wrong: [e, g, a]
    help:
      - In einer Tonleiter wechseln sich Linie und Zwischenraum ab.
      - Wo liegen zwei Nachbarn beide auf einer Linie?
    solution:
      - Nach dem e auf der ersten Linie kommt gleich das g auf der zweiten.
      - Im Zwischenraum fehlt das **f**.
    altRoute: schritt-sehen
  - id: halbton-tasten
    difficulty: 3
    format: tapImage
    prompt: Bei einem Halbtonschritt liegt keine Taste dazwischen. Tippe die zwei weißen Tasten an, für die das gilt.
    figure: { type: diagram, picture: piano-keys, captionedRegions: [c, d, e, f, g, a] }
    answer: [e, f]
    help:
      - Auch die schwarzen Tasten zählen mit.
      - Wo berühren sich zwei weiße Tasten auf ihrer ganzen Länge?
    solution:
      - Zwischen **e und f** liegt keine schwarze Taste.
      - Das ist ein Halbtonschritt. Einen zweiten gibt es zwischen h und c.
    altRoute: schwarze-taste
  - id: oktave
    difficulty: 3
    format: listenAndChoose
    prompt: Der Sprung vom tiefen zum hohen c heißt Oktave. Auf welcher Karte hörst du genau diesen Sprung?
    figure: { type: staff, notes: C4/2 C5/2, captions: [c, c] }
    listen: { instrument: piano, notes: C4/2 C5/2 }
    correct: { label: großer Sprung aufwärts, listen: { instrument: clarinet, notes: C4/2 C5/2 } }
    wrong:
      - { label: kleiner Sprung aufwärts, listen: { instrument: clarinet, notes: C4/2 E4/2 } }
      - { label: zweimal derselbe Ton, listen: { instrument: clarinet, notes: C4/2 C4/2 } }
    help:
      - Alle Karten beginnen gleich. Vergleiche den zweiten Ton.
      - Deine Stimme muss über die ganze Leiter hüpfen.
    solution:
      - Eine Oktave reicht von der ersten bis zur achten Stufe.
      - Du hörst einen **großen Sprung aufwärts**.
    altRoute:
      format: singleChoice
      prompt: Auf welcher Karte ist der Sprung größer?
      correct: { label: großer Sprung, listen: { instrument: clarinet, notes: C4/2 C5/2 } }
      wrong: [{ label: kleiner Sprung, listen: { instrument: clarinet, notes: C4/2 E4/2 } }]
      help: [Wo klingt der zweite Ton heller?]
      solution: [Der große Sprung reicht über die ganze Tonleiter.]
  - id: dreiklang-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Die Stufen 1, 3 und 5 der C-Dur-Tonleiter bilden einen Dreiklang. Spiele ihn aufwärts.
    pads:
      - { text: c, listen: { instrument: piano, notes: C4 } }
      - { text: d, listen: { instrument: piano, notes: D4 } }
      - { text: e, listen: { instrument: piano, notes: E4 } }
      - { text: f, listen: { instrument: piano, notes: F4 } }
      - { text: g, listen: { instrument: piano, notes: G4 } }
      - { text: a, listen: { instrument: piano, notes: A4 } }
    answer: [c, e, g]
    help:
      - Auf der ersten Stufe steht der Ton, nach dem die Tonleiter heißt.
      - Lass danach immer einen Ton aus.
    solution:
      - Du überspringst das d und das f.
      - Der Dreiklang heißt **c, e, g**.
    solutionFigure: { type: staff, notes: C4 E4 G4, captions: [c, e, g] }
    altRoute: stufe-drei
  - id: zielton-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Die Tonleiter startet beim tiefen c und bricht ab. Wie heißt der letzte Ton?
    listen: { instrument: guitar, notes: C4 D4 E4 F4 G4/2, tempo: 80 }
    correct: g
    wrong: [f, a, h]
    help:
      - Die Gitarre lässt keine Stufe aus.
      - Singe zu jedem Ton seinen Namen mit.
    solution:
      - Du hörst fünf Töne.
      - Der fünfte Ton der C-Dur-Tonleiter ist **g**.
    altRoute:
      format: numberInput
      prompt: Zähle zuerst nur. Wie viele Töne spielt die Gitarre?
      figure: { type: toneShapes, notes: C4 D4 E4 F4 G4/2 }
      listen: { instrument: guitar, notes: C4 D4 E4 F4 G4/2, tempo: 80 }
      answer: 5
      help: [Der lange Ton am Ende zählt mit.]
      solution: [Es sind 5 Töne. Gesucht ist also der fünfte Name.]
  - id: tonleiter-im-lied
    difficulty: 3
    format: singleChoice
    prompt: Welche Melodie ist ein lückenloses Stück aus der Tonleiter?
    correct: { label: a – g – f – e, figure: { type: staff, notes: A4 G4 F4 E4 } }
    wrong:
      - { label: c – e – g – c, figure: { type: staff, notes: C4 E4 G4 C5 } }
      - { label: h – g – e – d, figure: { type: staff, notes: B4 G4 E4 D4 } }
    help:
      - Ein Stück der Tonleiter darf überall beginnen und auch fallen.
      - Auf eine Linie muss immer der Zwischenraum direkt daneben folgen.
    solution:
      - In zwei Melodien werden Töne übersprungen.
      - Nur **a – g – f – e** geht Schritt für Schritt.
    altRoute: schritt-sehen
  - id: ton-raetsel
    difficulty: 3
    format: clozeSelect
    prompt: Ein Frosch sitzt in der C-Dur-Tonleiter auf dem e. Wo landet er?
    figure: (Frosch) @frog
    text: Er hüpft drei Stufen hinauf zum _. Von dort geht er eine Stufe hinab zum _.
    gaps: [[a, g, h], [g, f, h]]
    help:
      - Die Stufe, auf der er sitzt, zählst du nicht mit.
      - Eine Stufe über seinem Startplatz liegt das f.
    solution:
      - Vom e aus zählst du f, g, a. Er landet auf dem **a**.
      - Eine Stufe tiefer liegt das **g**.
    altRoute: eine-stufe-tiefer
  - id: weisse-tasten
    difficulty: 3
    format: trueFalse
    prompt: Der Schritt von c zu d ist größer als der Schritt von e zu f.
    figure: { type: diagram, picture: piano-keys, captionedRegions: [c, d, e, f, g, a] }
    listen: { instrument: piano, notes: C4 D4 r E4 F4, tempo: 70 }
    answer: true
    help:
      - Jede schwarze Taste ist ein eigener Ton.
      - Bei welchem Paar passt noch ein Ton dazwischen?
    solution:
      - Zwischen c und d liegt eine schwarze Taste. Das ist ein **Ganztonschritt**.
      - Der Satz stimmt. Von e zu f ist es nur ein **Halbtonschritt**.
    altRoute: schwarze-taste
altRoutes:
  - id: drei-namen
    format: singleChoice
    prompt: Die Tonleiter beginnt wie ein Stück aus dem Abc. Wie heißt der zweite Ton?
    figure: { type: staff, notes: C4 D4 E4, captions: [c, "?", e] }
    correct: d
    wrong: [f]
    help: [Welcher Buchstabe steht im Abc zwischen c und e?]
    solution: [Der zweite Ton heißt d. Bis zum g geht es wie im Abc weiter.]
  - id: zwei-c-hoeren
    format: listenAndChoose
    prompt: Du hörst das hohe und das tiefe c. Welches kommt zuerst?
    listen: { instrument: flute, notes: C6/2 C5/2 }
    correct: das hohe c
    wrong: [das tiefe c]
    help: [Ist der erste Ton der hellere oder der dunklere?]
    solution: [Das hohe c kommt zuerst. Dann geht es weit hinab.]
  - id: name-ablesen
    format: singleChoice
    prompt: Lies in der Tonleiter ab. Welcher Ton liegt auf der mittleren Linie?
    figure: { type: staff, notes: C4 D4 E4 F4 G4 A4 B4 C5, captions: [c, d, e, f, g, a, h, c] }
    correct: h
    wrong: [e]
    help: [Über und unter der mittleren Linie liegen je zwei Linien.]
    solution: [Dort liegt das h. So findest du auch den Platz der anderen Töne.]
  - id: schritt-sehen
    format: singleChoice
    prompt: Wo sind die zwei Noten direkte Nachbarn?
    correct: { label: e und f, figure: { type: staff, notes: E4 F4 } }
    wrong: [{ label: e und hohes c, figure: { type: staff, notes: E4 C5 } }]
    help: [Zwischen Nachbarn ist in der Notenzeile kein Platz frei.]
    solution: [Die Töne e und f sind Nachbarn. Das ist ein Schritt.]
  - id: nach-h
    format: singleChoice
    prompt: Das sind Stäbe eines großen Xylofons. Welcher Ton folgt auf das h?
    figure: { type: wordCards, words: [g, a, h, c, d] }
    correct: c
    wrong: [a]
    help: [Gehe vom h eine Karte nach rechts.]
    solution: [Auf das h folgt wieder ein c.]
  - id: eine-stufe-tiefer
    format: singleChoice
    prompt: Welcher Ton liegt eine Stufe unter dem a?
    figure: { type: staff, notes: E4 F4 G4 A4 B4, captions: [e, f, g, a, h] }
    correct: g
    wrong: [h]
    help: [Sein Kopf sitzt ein wenig tiefer.]
    solution: [Unter dem a liegt das g.]
  - id: stufe-drei
    format: singleChoice
    prompt: Stufe 1 heißt c, Stufe 2 heißt d. Wie heißt Stufe 3?
    figure: { type: staff, notes: C4 D4 E4, captions: ["1", "2", "3"] }
    correct: e
    wrong: [g]
    help: [Gehe im Abc einen Buchstaben weiter.]
    solution: [Auf der dritten Stufe steht das e.]
  - id: schwarze-taste
    format: trueFalse
    prompt: Zwischen c und d liegt eine schwarze Taste.
    figure: { type: diagram, picture: piano-keys, captionedRegions: [c, d] }
    answer: true
    help: [Schau über den beiden Buchstaben nach.]
    solution: [Dort liegt eine schwarze Taste. Darum ist es ein Ganztonschritt.]
