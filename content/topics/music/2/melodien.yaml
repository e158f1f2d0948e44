title: Melodien
order: 3
picture: musical-notes
competenceArea: Musik hören und verstehen
prerequisites: [music-1-hoch-und-tief, music-2-lange-und-kurze-toene]
exercises:
  - id: melodie-steigt
    difficulty: 1
    format: listenAndChoose
    prompt: Wohin geht diese Melodie?
    listen: { instrument: piano, notes: C4 E4 G4 C5 E5 G5/2, tempo: 120 }
    correct: aufwärts @up-right-arrow
    wrong: [abwärts @down-right-arrow]
    help:
      - Lass deine Hand mit den Tönen wandern.
      - Klingt der letzte Ton heller oder dunkler als der erste?
    solution:
      - Jeder Ton ist höher als der Ton davor.
      - Die Melodie geht **aufwärts**.
    altRoute: zweiter-hoeher
  - id: treppe-hinab
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Bild passt zum Glockenspiel?
    listen: { instrument: glockenspiel, notes: C6 G5 E5 C5, tempo: 80 }
    correct: { label: fallende Töne, figure: { type: toneShapes, notes: C5 G4 E4 C4 } }
    wrong: [{ label: steigende Töne, figure: { type: toneShapes, notes: C4 E4 G4 C5 } }]
    help:
      - Hohe Töne sind oben gemalt, tiefe unten.
      - Beginnt das Glockenspiel mit seinem hellsten Ton?
    solution:
      - Das Glockenspiel beginnt hoch und wird immer tiefer.
      - Im Bild führen die Töne **von links oben nach rechts unten**.
    altRoute: zweiter-tiefer
  - id: gipfel-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe den höchsten Ton der Melodie an.
    figure: { type: toneShapes, notes: C4 G4 C5 E4 }
    listen: { instrument: piano, notes: C4 G4 C5 E4, tempo: 80 }
    answer: ["#3"]
    help:
      - Die Melodie sieht aus wie ein Berg.
      - Wo ist der Gipfel?
    solution:
      - Je weiter oben ein Strich liegt, desto höher klingt er.
      - Der **dritte Ton** ist der höchste.
    altRoute: oben-ist-hoch
  - id: bleibt-gleich
    difficulty: 1
    format: trueFalse
    prompt: Die Flöte bleibt immer auf demselben Ton.
    figure: (Querflöte) @instrument-flute
    listen: { instrument: flute, notes: G5 G5 G5 G5 G5 }
    answer: true
    help:
      - Summe mit der Flöte mit.
      - Muss deine Stimme dabei hinauf oder hinunter?
    solution:
      - Alle fünf Töne sind gleich hoch.
      - Der Satz stimmt. Das nennt man **Tonwiederholung**.
    altRoute: zwei-gleiche
  - id: melodie-instrument
    difficulty: 1
    format: singleChoice
    prompt: Auf welchem Instrument kannst du eine Melodie spielen?
    correct: Glockenspiel @instrument-glockenspiel
    wrong: [Rassel @maracas, Klanghölzer @instrument-claves]
    help:
      - Für eine Melodie brauchst du hohe und tiefe Töne.
      - Welches Instrument hat für jeden Ton einen eigenen Stab?
    solution:
      - Rassel und Klanghölzer spielen nur den Rhythmus.
      - Das **Glockenspiel** hat viele verschieden hohe Töne.
    altRoute: melodie-oder-rhythmus
  - id: entchen-erkennen
    difficulty: 1
    format: clozeSelect
    prompt: So beginnt „Alle meine Entchen“. Was macht die Melodie?
    figure: { type: toneShapes, notes: C4 D4 E4 F4 G4/2 }
    listen: { instrument: flute, notes: C5 D5 E5 F5 G5/2, tempo: 120 }
    text: Die Melodie _.
    gaps: [[steigt, fällt, bleibt gleich]]
    help:
      - Stell dir die Striche als Treppe vor.
      - Die Ente startet links. Wohin watschelt sie?
    solution:
      - Mit jeder Silbe geht es eine Stufe höher.
      - Die Melodie **steigt**.
    altRoute: zweiter-hoeher
  - id: pfeile-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Welcher Pfeil passt zu welcher Melodie?
    pairs:
      - [{ label: steigende Töne, figure: { type: toneShapes, notes: C4 G4 C5 } }, aufwärts @up-right-arrow]
      - [{ label: fallende Töne, figure: { type: toneShapes, notes: C5 G4 C4 } }, abwärts @down-right-arrow]
      - [{ label: gleiche Töne, figure: { type: toneShapes, notes: G4 G4 G4 } }, gleich hoch @right-arrow]
    help:
      - Verbinde die Striche in Gedanken zu einer Linie.
      - Deine Linie beginnt immer links.
    solution:
      - Endet die Linie oben, geht es **aufwärts**. Endet sie unten, geht es **abwärts**.
      - Auf einer flachen Linie sind alle Töne **gleich hoch**.
    altRoute: oben-ist-hoch
  - id: kuckuck-spielen
    difficulty: 1
    format: sequenceRhythm
    prompt: Der Kuckuck ruft zweimal. Spiele seine vier Töne nach.
    figure: { type: toneShapes, notes: G5 E5 r G5 E5 }
    listen: { instrument: flute, notes: G5 E5 r G5 E5 }
    pads:
      - { text: hoch, listen: { instrument: flute, notes: G5 } }
      - { text: tief, listen: { instrument: flute, notes: E5 } }
    answer: [hoch, tief, hoch, tief]
    help:
      - Rufe selbst „Kuckuck“ und zeige die Töne mit der Hand.
      - Beide Rufe klingen gleich. Schau, wo der erste Strich liegt.
    solution:
      - Der Ruf beginnt oben und fällt dann.
      - Du spielst **hoch, tief, hoch, tief**.
    altRoute: zweiter-tiefer
  - id: berg-oder-tal
    difficulty: 2
    format: listenAndChoose
    prompt: Welchen Weg nimmt die Melodie?
    listen: { instrument: clarinet, notes: G5 C5 E4 C5 G5, tempo: 90 }
    correct: { label: Tal, figure: { type: toneShapes, notes: C5 G4 C4 G4 C5 } }
    wrong:
      - { label: Berg, figure: { type: toneShapes, notes: C4 G4 C5 G4 C4 } }
      - { label: Rutsche, figure: { type: toneShapes, notes: C5 A4 G4 E4 C4 } }
    help:
      - In welche Richtung gehen die ersten drei Töne?
      - Hör, ob die Melodie danach umkehrt.
    solution:
      - Die Melodie fällt zuerst und steigt dann wieder.
      - Ihr Bild sieht aus wie ein **Tal**.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die ersten drei Töne. Wohin gehen sie?
      listen: { instrument: clarinet, notes: G5 C5 E4, tempo: 90 }
      correct: abwärts @down-right-arrow
      wrong: [aufwärts @up-right-arrow]
      help: [Wird die Klarinette heller oder dunkler?]
      solution: ["Zuerst geht es abwärts. Hör dann, wie es weitergeht."]
  - id: richtungen-sortieren
    difficulty: 2
    format: sorting
    prompt: Hör dir die Melodien an. Steigen oder fallen sie?
    groups:
      - category: steigt @up-right-arrow
        items:
          - { label: steigende Flöte, listen: { instrument: flute, notes: C5 E5 G5 C6, tempo: 130 } }
          - { label: steigende Gitarre, listen: { instrument: guitar, notes: G3 B3 D4 G4, tempo: 130 } }
      - category: fällt @down-right-arrow
        items:
          - { label: fallende Flöte, listen: { instrument: flute, notes: C6 G5 E5 C5, tempo: 130 } }
          - { label: fallende Gitarre, listen: { instrument: guitar, notes: G4 D4 B3 G3, tempo: 130 } }
    help:
      - Das Instrument verrät dir die Richtung nicht.
      - Vergleiche auf jeder Karte den Anfang mit dem Schluss.
    solution:
      - Ist der Schluss höher als der Anfang, **steigt** die Melodie.
      - Ist er tiefer, **fällt** sie. Flöte und Gitarre spielen beides einmal.
    altRoute: zweiter-hoeher
  - id: drei-toene-nachspielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele die Melodie nach dem Bild.
    figure: { type: toneShapes, notes: C4 E4 G4 E4 C4 }
    pads:
      - { text: tief, listen: { instrument: xylophone, notes: C5 } }
      - { text: mittel, listen: { instrument: xylophone, notes: E5 } }
      - { text: hoch, listen: { instrument: xylophone, notes: G5 } }
    answer: [tief, mittel, hoch, mittel, tief]
    help:
      - Die Striche wohnen in drei Stockwerken.
      - Zu jedem Stockwerk gehört ein Feld.
    solution:
      - Die Melodie steigt auf einen Berg und kommt zurück.
      - Du spielst **tief, mittel, hoch, mittel, tief**.
    altRoute: oben-ist-hoch
  - id: wiederholung-antippen
    difficulty: 2
    format: tapImage
    prompt: Ein Ton wird wiederholt. Tippe die zwei gleich hohen Töne an.
    figure: { type: toneShapes, notes: C4 G4 G4 E4 }
    listen: { instrument: piano, notes: C4 G4 G4 E4, tempo: 80 }
    answer: ["#2", "#3"]
    help:
      - Lege in Gedanken ein Lineal quer über das Bild.
      - Zwischen welchen Strichen gibt es keine Stufe?
    solution:
      - Gleich hohe Töne liegen auf einer Höhe.
      - Das sind der **zweite** und der **dritte** Ton.
    altRoute: zwei-gleiche
  - id: melodie-springt
    difficulty: 2
    format: singleChoice
    prompt: Welche Melodie macht große Sprünge wie ein Känguru?
    figure: (Känguru) @kangaroo
    correct: { label: Melodie mit Sprüngen, listen: { instrument: piano, notes: C4 C5 E4 E5 C4 } }
    wrong: [{ label: Melodie mit Schritten, listen: { instrument: piano, notes: C4 D4 E4 D4 C4 } }]
    help:
      - Zeige beide Melodien mit dem Arm.
      - Bei einem Sprung saust dein Arm weit nach oben oder unten.
    solution:
      - Eine Melodie geht immer nur zum Nachbarton.
      - Bei der **Melodie mit Sprüngen** liegen die Töne weit auseinander.
    altRoute: sprung-sehen
  - id: stufen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Die Melodie steigt eine Treppe hinauf. Wie viele Töne hörst du?
    figure: (Xylofon) @instrument-xylophone
    listen: { instrument: xylophone, notes: C5 D5 E5 F5 G5 A5, tempo: 90 }
    answer: 6
    help:
      - Zähle schon den allerersten Ton mit.
      - Die Finger einer Hand reichen nicht ganz.
    solution:
      - Jeder Ton liegt eine Stufe höher.
      - Die Treppe hat **6** Töne.
    solutionFigure: { type: toneShapes, notes: C4 D4 E4 F4 G4 A4 }
    altRoute:
      format: numberInput
      prompt: Das ist die halbe Treppe. Wie viele Töne sind es?
      figure: { type: toneShapes, notes: C4 D4 E4 }
      listen: { instrument: xylophone, notes: C5 D5 E5, tempo: 70 }
      answer: 3
      help: [Jeder Strich ist ein Ton.]
      solution: [Die halbe Treppe hat 3 Töne.]
  - id: anderer-schluss
    difficulty: 2
    format: trueFalse
    prompt: Das Klavier spielt zweimal genau dieselbe Melodie.
    figure: (Klaviertasten) @musical-keyboard
    listen: { instrument: piano, notes: C5 E5 G5 C6 r/2 C5 E5 G5 E4, tempo: 120 }
    answer: false
    help:
      - Hör beide Teile ganz bis zum Ende an.
      - Singe jeweils den letzten Ton nach.
    solution:
      - Die erste Melodie endet hoch, die zweite tief.
      - Der Satz stimmt nicht. Der **Schluss ist anders**.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die beiden Schlusstöne. Wie klingen sie?
      listen: { instrument: piano, notes: C6/2 r E4/2 }
      correct: verschieden hoch
      wrong: [gleich hoch]
      help: [Summe erst den einen und dann den anderen.]
      solution: [Der zweite Ton ist viel tiefer als der erste.]
  - id: instrumente-fuer-lied
    difficulty: 2
    format: multipleChoice
    prompt: Nuri möchte eine Liedmelodie spielen. Welche Instrumente eignen sich?
    correct: [Blockflöte @instrument-recorder, Xylofon @instrument-xylophone, Geige @violin]
    wrong: [Triangel @instrument-triangle, Becken @instrument-cymbals]
    help:
      - Nuri muss zwischen vielen Tonhöhen wechseln können.
      - Suche nach Löchern, Saiten oder verschieden langen Stäben.
    solution:
      - Auf Triangel und Becken kannst du keine Tonhöhe wählen.
      - Mit **Blockflöte**, **Xylofon** und **Geige** geht das.
    altRoute: melodie-oder-rhythmus
  - id: nach-gehoer-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Spiele die Melodie nur nach dem Gehör nach.
    listen: { instrument: glockenspiel, notes: C6 G5 G5 C5, tempo: 70 }
    pads:
      - { text: tief, listen: { instrument: glockenspiel, notes: C5, tempo: 70 } }
      - { text: mittel, listen: { instrument: glockenspiel, notes: G5, tempo: 70 } }
      - { text: hoch, listen: { instrument: glockenspiel, notes: C6, tempo: 70 } }
    answer: [hoch, mittel, mittel, tief]
    help:
      - Probiere aus, welches Feld wie der erste Ton klingt.
      - Ein Ton kommt zweimal hintereinander.
    solution:
      - Die Melodie fällt und bleibt in der Mitte kurz stehen.
      - Du spielst **hoch, mittel, mittel, tief**.
    solutionFigure: { type: toneShapes, notes: C5 G4 G4 C4 }
    altRoute: zweiter-tiefer
  - id: haenschen-bild
    difficulty: 3
    format: listenAndChoose
    prompt: So beginnt „Hänschen klein“. Welches Bild zeigt Höhe und Länge der Töne?
    listen: { instrument: flute, notes: G5 E5 E5/2, tempo: 90 }
    correct: { label: fällt und endet lang, figure: { type: toneShapes, notes: G4 E4 E4/2 } }
    wrong:
      - { label: steigt und endet lang, figure: { type: toneShapes, notes: E4 G4 G4/2 } }
      - { label: beginnt lang und fällt, figure: { type: toneShapes, notes: G4/2 E4 E4 } }
    help:
      - Prüfe zuerst, ob das Lied oben oder unten beginnt.
      - Welche Silbe hältst du beim Singen aus?
    solution:
      - Der erste Ton ist hoch. Dann folgen zwei tiefere.
      - Das Wort „klein“ wird ausgehalten. Die Melodie **fällt und endet lang**.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die zwei Töne von „Hänschen“. Wohin gehen sie?
      listen: { instrument: flute, notes: G5 E5, tempo: 60 }
      correct: abwärts @down-right-arrow
      wrong: [aufwärts @up-right-arrow]
      help: [Es klingt wie der Ruf des Kuckucks.]
      solution: [Das Lied beginnt oben und geht abwärts.]
  - id: melodie-im-bild-pruefen
    difficulty: 3
    format: tapImage
    prompt: Das Klavier spielt einen Ton anders als gemalt. Tippe ihn an.
    figure: { type: toneShapes, notes: C5 E5 G5 C6 }
    listen: { instrument: piano, notes: C5 E5 G5 E4, tempo: 70 }
    answer: ["#4"]
    help:
      - Im Bild geht es immer nur hinauf.
      - Zähle mit, bei welchem Ton das Klavier hinunterspringt.
    solution:
      - Drei Töne steigen wie im Bild.
      - Der **vierte Ton** klingt tief, ist aber hoch gemalt.
    solutionFigure: { type: toneShapes, notes: C5 E5 G5 E4 }
    altRoute:
      format: listenAndChoose
      prompt: Das sind die letzten zwei Töne. Wohin gehen sie?
      listen: { instrument: piano, notes: G5 E4, tempo: 70 }
      correct: abwärts @down-right-arrow
      wrong: [aufwärts @up-right-arrow]
      help: [Endet das Klavier hell oder dunkel?]
      solution: [Am Ende geht es abwärts. Vergleiche das mit dem Bild.]
  - id: melodie-neues-instrument
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst „Bruder Jakob“ zweimal. Was ist beim zweiten Mal anders?
    listen: [{ instrument: piano, notes: G4 A4 B4 G4 r }, { instrument: trumpet, notes: G4 A4 B4 G4 }]
    correct: das Instrument
    wrong: [die Melodie, das Tempo]
    help:
      - Kannst du beide Male genau gleich mitsingen?
      - Achte darauf, wer da spielt.
    solution:
      - Die Töne und das Tempo bleiben gleich.
      - Nur **das Instrument** wechselt, vom Klavier zur Trompete.
    altRoute:
      format: trueFalse
      prompt: Beide Töne kommen vom selben Instrument.
      listen: [{ instrument: piano, notes: G4/2 r }, { instrument: trumpet, notes: G4/2 }]
      answer: false
      help: [Klingt ein Ton angeschlagen und der andere geblasen?]
      solution: [Erst spielt ein Klavier und dann eine Trompete.]
  - id: schritte-dann-sprung
    difficulty: 3
    format: clozeSelect
    prompt: Beschreibe den Weg dieser Melodie.
    figure: { type: toneShapes, notes: C4 D4 E4 F4 G4 C4/2 }
    listen: { instrument: clarinet, notes: C4 D4 E4 F4 G4 C4/2 }
    text: Sie steigt in _. Dann springt sie nach _.
    gaps: [[Schritten, Sprüngen], [unten, oben]]
    help:
      - Wie groß sind die Stufen zwischen den ersten fünf Tönen?
      - Schau dann, wo der lange Strich landet.
    solution:
      - Zuerst geht es in kleinen **Schritten** zum Nachbarton.
      - Am Ende springt die Melodie weit nach **unten**.
    altRoute: sprung-sehen
  - id: rutsche-geschichte
    difficulty: 3
    format: dragOrder
    prompt: Mila klettert hinauf, wartet oben und rutscht hinunter. Ordne die Melodien so.
    figure: (Rutsche) @playground-slide
    order:
      - { label: steigende Melodie, listen: { instrument: xylophone, notes: C5 E5 G5 C6 } }
      - { label: gleiche Töne, listen: { instrument: xylophone, notes: C6 C6 C6 C6 } }
      - { label: fallende Melodie, listen: { instrument: xylophone, notes: C6/8 B5/8 A5/8 G5/8 F5/8 E5/8 D5/8 C5, tempo: 160 } }
    help:
      - Die Töne bewegen sich genau wie Mila.
      - Beim Warten ändert sich die Höhe nicht.
    solution:
      - Zum Klettern **steigt** die Melodie. Oben **bleibt** sie auf einem Ton.
      - Zum Rutschen **fällt** sie.
    altRoute:
      format: singleChoice
      prompt: Zuerst klettert Mila hinauf. Welche Melodie klettert mit?
      correct: { label: steigende Melodie, listen: { instrument: xylophone, notes: C5 E5 G5 C6 } }
      wrong: [{ label: gleiche Töne, listen: { instrument: xylophone, notes: C6 C6 C6 C6 } }]
      help: [Mit jeder Sprosse soll der Ton heller werden.]
      solution: [Die steigende Melodie klettert mit. Sie kommt zuerst.]
  - id: verschiedene-toene
    difficulty: 3
    format: numberInput
    prompt: Jede Tonhöhe braucht einen Klangstab. Wie viele Stäbe brauchst du für diese Melodie?
    figure: { type: toneShapes, notes: G4 E4 G4 E4 C4 C4 }
    listen: { instrument: xylophone, notes: G5 E5 G5 E5 C5 C5 }
    answer: 3
    help:
      - Gleich hohe Töne spielst du auf demselben Stab.
      - Auf wie vielen verschiedenen Höhen liegen die Striche?
    solution:
      - Es gibt einen hohen, einen mittleren und einen tiefen Ton.
      - Jeder kommt zweimal vor. Du brauchst **3** Stäbe.
    altRoute:
      format: numberInput
      prompt: Das ist der Anfang. Auf wie vielen Höhen liegen die Striche?
      figure: { type: toneShapes, notes: G4 E4 G4 E4 }
      listen: { instrument: xylophone, notes: G5 E5 G5 E5 }
      answer: 2
      help: [Striche im selben Stockwerk zählen nur einmal.]
      solution: [Es sind 2 Höhen. Dafür reichen zwei Stäbe.]
  - id: tiefer-gleiche-melodie
    difficulty: 3
    format: trueFalse
    prompt: Die Tuba spielt dieselbe Melodie wie die Flöte, nur tiefer.
    figure: { type: scene, backdrop: stage, rows: [[(Querflöte) @instrument-flute, (Tuba) @instrument-tuba]] }
    listen: [{ instrument: flute, notes: C5/8 D5/8 E5/8 F5/8 G5 G5 r, tempo: 80 }, { instrument: tuba, notes: C3/8 D3/8 E3/8 F3/8 G3 G3, tempo: 80 }]
    answer: true
    help:
      - Die Flöte spielt den Anfang von „Alle meine Entchen“.
      - Erkennst du das Lied auch beim Brummen wieder?
    solution:
      - Beide steigen in den gleichen Schritten nach oben.
      - Der Satz stimmt. Eine Melodie bleibt **dieselbe**, auch wenn sie tiefer beginnt.
    altRoute:
      format: listenAndChoose
      prompt: Die Melodie der Flöte steigt. Was macht die Melodie der Tuba?
      listen: { instrument: tuba, notes: C3 D3 E3 F3 G3/2 }
      correct: Sie steigt. @up-right-arrow
      wrong: [Sie fällt. @down-right-arrow]
      help: [Wird das Brummen heller oder dunkler?]
      solution: [Auch die Tuba steigt Ton für Ton.]
altRoutes:
  - id: zweiter-hoeher
    format: listenAndChoose
    prompt: Du hörst nur zwei Töne. Wie ist der zweite?
    listen: { instrument: piano, notes: C4/2 G5/2 }
    correct: höher @up-arrow
    wrong: [tiefer @down-arrow]
    help: [Hohe Töne klingen hell. Tiefe klingen dunkel.]
    solution: [Der zweite Ton ist höher. Die Melodie steigt.]
  - id: zweiter-tiefer
    format: listenAndChoose
    prompt: Hör auf diese zwei Töne. Wie ist der zweite?
    listen: { instrument: glockenspiel, notes: C6/2 C5/2 }
    correct: tiefer @down-arrow
    wrong: [höher @up-arrow]
    help: [Wird der Klang heller oder dunkler?]
    solution: [Der zweite Ton ist tiefer. Die Melodie fällt.]
  - id: oben-ist-hoch
    format: tapImage
    prompt: Welcher der beiden Striche zeigt den hohen Ton?
    figure: { type: toneShapes, notes: C4/2 C5/2 }
    listen: { instrument: piano, notes: C4/2 C5/2 }
    answer: ["#2"]
    help: [Hohe Töne fliegen wie Vögel am Himmel.]
    solution: [Der obere Strich zeigt den hohen Ton.]
  - id: zwei-gleiche
    format: trueFalse
    prompt: Diese zwei Töne sind gleich hoch.
    figure: { type: toneShapes, notes: G4 G4 }
    listen: { instrument: piano, notes: G4/2 G4/2 }
    answer: true
    help: [Liegt ein Strich weiter oben als der andere?]
    solution: [Beide Striche liegen auf einer Höhe. Es ist zweimal derselbe Ton.]
  - id: melodie-oder-rhythmus
    format: singleChoice
    prompt: Hör dir beide an. Wo gibt es hohe und tiefe Töne?
    correct: { text: Xylofon, picture: instrument-xylophone, listen: { instrument: xylophone, notes: C5 E5 G5 C6 } }
    wrong: [{ text: Rassel, picture: maracas, listen: { instrument: shaker, notes: x x x x } }]
    help: [Was kannst du nachsingen?]
    solution: [Das Xylofon spielt verschieden hohe Töne. So entsteht eine Melodie.]
  - id: sprung-sehen
    format: tapImage
    prompt: Zu welchem Ton führt ein großer Sprung?
    figure: { type: toneShapes, notes: C4 D4 D5 }
    listen: { instrument: piano, notes: C4 D4 D5, tempo: 70 }
    answer: ["#3"]
    help: [Suche die größte Stufe im Bild.]
    solution: [Zum zweiten Ton ist es ein kleiner Schritt. Zum dritten ist es ein Sprung.]
