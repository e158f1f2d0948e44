title: Erste Noten
order: 4
picture: musical-score
competenceArea: Musik machen und gestalten
prerequisites: [music-2-melodien, music-3-notenwerte]
acceptedWords: [kringelt]
exercises:
  - id: linien-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Noten stehen in einer Notenzeile. Aus wie vielen Linien besteht sie?
    figure: { type: staff, notes: A4/1 }
    answer: 5
    help:
      - Zähle die langen, waagerechten Striche von unten nach oben.
      - Die Lücken dazwischen zählen nicht mit.
    solution:
      - Eine Notenzeile hat **5** Linien, so viele wie deine Hand Finger.
      - Man zählt sie immer von unten.
    altRoute:
      format: numberInput
      prompt: Die Note liegt auf der mittleren Linie. Wie viele Linien liegen darunter?
      figure: { type: staff, notes: B4/1 }
      answer: 2
      help: [Die Linie durch den Notenkopf zählt noch nicht mit.]
      solution: [Darunter liegen 2 Linien. Darüber liegen genauso viele.]
  - id: schluessel
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt das geschwungene Zeichen am Anfang der Zeile?
    figure: { type: staff, notes: G4/1 }
    correct: Notenschlüssel
    wrong: [Pausenzeichen, Notenfähnchen]
    help:
      - Das Zeichen wird nicht gespielt. Es legt fest, wie die Noten heißen.
      - Es schließt dir die Notenzeile auf wie eine Tür.
    solution:
      - Das ist ein **Notenschlüssel**, genauer der Violinschlüssel.
      - Er kringelt sich um die zweite Linie. Dort liegt der Ton g.
    altRoute:
      format: trueFalse
      prompt: Das große Zeichen ganz links ist eine Note.
      figure: { type: staff, notes: G4 A4 }
      answer: false
      help: [Vergleiche es mit den zwei Zeichen daneben.]
      solution: [Es ist keine Note. Es ist der Schlüssel für die Notennamen.]
  - id: hoechste-note
    difficulty: 1
    format: tapImage
    prompt: Welche Note klingt am höchsten? Tippe sie an.
    figure: { type: staff, notes: E4 C5 G4 D4 }
    listen: { instrument: piano, notes: E4 C5 G4 D4, tempo: 80 }
    answer: ["#2"]
    help:
      - Achte nur auf die Köpfe und nicht auf die Hälse.
      - Die Linien sind wie die Sprossen einer Leiter.
    solution:
      - Je weiter oben der Kopf sitzt, desto höher klingt der Ton.
      - Die **zweite Note** ist die höchste.
    altRoute: hoeher-von-zwei
  - id: linie-oder-zwischenraum
    difficulty: 1
    format: tapImage
    prompt: Tippe die beiden Noten an, die zwischen zwei Linien liegen.
    figure: { type: staff, notes: F4/1 G4/1 E4/1 A4/1 }
    answer: ["#1", "#4"]
    help:
      - Manche Noten sind aufgefädelt wie Perlen auf einer Schnur.
      - Du suchst die anderen, durch die keine Linie läuft.
    solution:
      - Die mittleren Noten liegen auf einer Linie.
      - Die **erste** und die **letzte** Note liegen in einem Zwischenraum.
    altRoute: auf-der-linie
  - id: g-linie
    difficulty: 1
    format: clozeSelect
    prompt: Das ist die Note g. Zähle die Linien von unten.
    figure: { type: staff, notes: G4/1, captions: [g] }
    text: Das g liegt auf der _ Linie.
    gaps: [[zweiten, ersten, vierten]]
    help:
      - Suche die Linie, die mitten durch den Kopf geht.
      - Wie viele Linien liegen noch darunter?
    solution:
      - Unter dem g liegt nur noch eine Linie.
      - Das g sitzt auf der **zweiten** Linie.
    altRoute: unterste-linie
  - id: naechster-name
    difficulty: 1
    format: singleChoice
    prompt: Die Noten steigen Schritt für Schritt. Wie heißt die letzte?
    figure: { type: staff, notes: C4 D4 E4 F4, captions: [c, d, e, "?"] }
    listen: { instrument: piano, notes: C4 D4 E4 F4 }
    correct: f
    wrong: [g, a]
    help:
      - Diese Noten heißen wie Buchstaben im Abc.
      - Sage das Abc auf und achte darauf, was nach dem e kommt.
    solution:
      - Ein Schritt nach oben ist hier ein Buchstabe weiter.
      - Nach c, d und e kommt **f**.
    altRoute: abc
  - id: noten-steigen
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Noten spielt das Klavier?
    listen: { instrument: piano, notes: C5 G4 E4, tempo: 70 }
    correct: { label: fallende Noten, figure: { type: staff, notes: C5 G4 E4 } }
    wrong: [{ label: steigende Noten, figure: { type: staff, notes: E4 G4 C5 } }]
    help:
      - Zeige die drei Töne mit der Hand.
      - Die Notenköpfe nehmen denselben Weg wie deine Hand.
    solution:
      - Die Töne werden immer tiefer.
      - Dazu passen die **fallenden Noten**.
    altRoute:
      format: listenAndChoose
      prompt: Hör zuerst ohne Noten zu. Wohin gehen die drei Töne?
      listen: { instrument: piano, notes: C5 G4 E4, tempo: 70 }
      correct: abwärts @down-right-arrow
      wrong: [aufwärts @up-right-arrow]
      help: [Klingt der letzte Ton heller oder dunkler als der erste?]
      solution: [Die Töne gehen abwärts. Das müssen auch die Notenköpfe tun.]
  - id: c-hilfslinie
    difficulty: 1
    format: trueFalse
    prompt: Das tiefe c hat eine eigene kleine Linie unter der Notenzeile.
    figure: { type: staff, notes: C4/1, captions: [c] }
    answer: true
    help:
      - Liegt die Note noch auf einer der langen Linien?
      - Schau, was durch ihren Kopf geht.
    solution:
      - Für das tiefe c reichen die fünf Linien nicht aus.
      - Der Satz stimmt. Der kurze Strich heißt **Hilfslinie**.
    altRoute:
      format: tapImage
      prompt: Welche Note liegt unterhalb der fünf langen Linien?
      figure: { type: staff, notes: G4/1 C4/1 }
      answer: ["#2"]
      help: [Eine Note wohnt im Keller der Notenzeile.]
      solution: [Die rechte Note ist das tiefe c. Durch ihren Kopf geht ein kurzer Strich.]
  - id: a-benennen
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt diese Note?
    figure: { type: staff, notes: A4/2 }
    correct: a
    wrong: [f, g, h]
    help:
      - Starte beim g auf der zweiten Linie.
      - Gehe einen Schritt hinauf. Nach g fängt das Abc von vorn an.
    solution:
      - Die Note liegt im zweiten Zwischenraum, direkt über dem g.
      - Sie heißt **a**.
    altRoute: g-finden
  - id: e-antippen
    difficulty: 2
    format: tapImage
    prompt: Tippe die Note e an.
    figure: { type: staff, notes: G4 C4 E4 A4 }
    answer: ["#3"]
    help:
      - Das c erkennst du an seiner Hilfslinie.
      - Von dort sind es zwei Schritte nach oben. Jeder Zwischenraum zählt mit.
    solution:
      - Das e liegt auf der untersten Linie.
      - Hier ist es die **dritte Note**.
    altRoute: unterste-linie
  - id: namen-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Welcher Name gehört zu welcher Note?
    pairs:
      - [{ label: Note auf der Hilfslinie, figure: { type: staff, notes: C4/1 } }, c]
      - [{ label: Note im ersten Zwischenraum, figure: { type: staff, notes: F4/1 } }, f]
      - [{ label: Note auf der zweiten Linie, figure: { type: staff, notes: G4/1 } }, g]
    help:
      - Bringe die Noten in Gedanken in eine Reihe von tief nach hoch.
      - Die Namen steigen in der Folge c, d, e, f, g.
    solution:
      - Das **c** liegt auf der Hilfslinie und das **f** im ersten Zwischenraum.
      - Das **g** liegt auf der zweiten Linie.
    altRoute: g-finden
  - id: haenschen-spielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiele diese Noten. Erkennst du das Lied?
    figure: { type: staff, notes: G4 E4 E4/2 | F4 D4 D4/2 |, captions: [g, "", "", f, "", ""] }
    pads:
      - { text: d, listen: { instrument: piano, notes: D4 } }
      - { text: e, listen: { instrument: piano, notes: E4 } }
      - { text: f, listen: { instrument: piano, notes: F4 } }
      - { text: g, listen: { instrument: piano, notes: G4 } }
    answer: [g, e, e, f, d, d]
    help:
      - In jedem Takt ist der erste Name schon verraten.
      - Danach geht es abwärts, und ein Ton wird dabei übersprungen.
    solution:
      - Die Noten heißen **g, e, e, f, d, d**.
      - So beginnt „Hänschen klein“.
    altRoute: namen-ablesen
  - id: namen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Namen so, wie die Noten von links nach rechts stehen.
    figure: { type: staff, notes: E4 G4 D4 C4 }
    order: [e, g, d, c]
    help:
      - Die ersten beiden Noten liegen auf der ersten und der zweiten Linie.
      - Die Note mit der Hilfslinie kommt ganz zum Schluss.
    solution:
      - Auf der ersten Linie liegt **e**, auf der zweiten **g**.
      - Unter der Zeile hängt **d**. Auf der Hilfslinie liegt **c**.
    altRoute: namen-ablesen
  - id: g-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie oft kommt die Note g in dieser Melodie vor?
    figure: { type: staff, notes: G4 G4 A4 A4 | G4/2 E4/2 | }
    listen: { instrument: flute, notes: G4 G4 A4 A4 G4/2 E4/2, tempo: 120 }
    answer: 3
    help:
      - Fahre mit dem Finger die zweite Linie von unten entlang.
      - Ob ein Kopf hohl oder ausgefüllt ist, ändert den Namen nicht.
    solution:
      - Zwei Viertelnoten und eine halbe Note liegen auf der zweiten Linie.
      - Das sind **3** Noten mit dem Namen g.
    altRoute: g-finden
  - id: f-oder-e
    difficulty: 2
    format: trueFalse
    prompt: Diese Note heißt e.
    figure: { type: staff, notes: F4/1 }
    answer: false
    help:
      - Durch das e läuft die unterste Linie.
      - Liegt diese Note auf einer Linie oder in einer Lücke?
    solution:
      - Die Note liegt im ersten Zwischenraum, einen Schritt über dem e.
      - Der Satz stimmt nicht. Sie heißt **f**.
    altRoute: auf-der-linie
  - id: h-auf-mittellinie
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißt die Note auf der mittleren Linie?
    figure: { type: staff, notes: G4 A4 B4, captions: [g, a, "?"] }
    text: Nach g und a kommt _.
    gaps: [[h, c, f]]
    help:
      - An dieser Stelle folgen die deutschen Notennamen nicht dem Abc.
      - Die Namen c, d, e, f, g und a sind schon vergeben. Die siebte Note bekommt einen neuen.
    solution:
      - Die Notennamen heißen c, d, e, f, g, a, h.
      - Auf der mittleren Linie liegt das **h**.
    altRoute:
      format: singleChoice
      prompt: Das sind die Stäbe eines Glockenspiels. Welcher liegt rechts neben dem a?
      figure: { type: wordCards, words: [f, g, a, h, c] }
      correct: h
      wrong: [g]
      help: [Suche das a und gehe eine Karte weiter.]
      solution: [Neben dem a liegt das h.]
  - id: notenwort-dach
    difficulty: 3
    format: singleChoice
    prompt: Die Notennamen ergeben ein Wort. Welches?
    figure: { type: staff, notes: D4 A4 C4 B4 }
    correct: Dach
    wrong: [Fach, Affe]
    help:
      - Bestimme jede Note einzeln und merke dir die Buchstaben.
      - Die erste Note hängt direkt unter der untersten Linie.
    solution:
      - Die Noten heißen d, a, c und h.
      - Zusammen ergibt das **Dach**.
    solutionFigure: { type: staff, notes: D4 A4 C4 B4, captions: [d, a, c, h] }
    altRoute: namen-ablesen
  - id: wort-in-noten
    difficulty: 3
    format: singleChoice
    prompt: Welche Noten ergeben das Wort „Fee“?
    figure: (Fee) @woman-fairy-medium-dark
    correct: { label: f – e – e, figure: { type: staff, notes: F4 E4 E4 } }
    wrong:
      - { label: a – g – g, figure: { type: staff, notes: A4 G4 G4 } }
      - { label: e – f – f, figure: { type: staff, notes: E4 F4 F4 } }
    help:
      - Geht es vom f zum e hinauf oder hinunter?
      - Die beiden gleichen Noten müssen auf der untersten Linie liegen.
    solution:
      - Das f liegt im ersten Zwischenraum, das e einen Schritt tiefer.
      - Die Noten heißen **f – e – e**.
    altRoute: unterste-linie
  - id: abc-lied-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Lies die Noten und spiele die Melodie.
    figure: { type: staff, notes: C4 C4 G4 G4 | A4 A4 G4/2 | }
    pads:
      - { text: c, listen: { instrument: piano, notes: C4 } }
      - { text: d, listen: { instrument: piano, notes: D4 } }
      - { text: e, listen: { instrument: piano, notes: E4 } }
      - { text: f, listen: { instrument: piano, notes: F4 } }
      - { text: g, listen: { instrument: piano, notes: G4 } }
      - { text: a, listen: { instrument: piano, notes: A4 } }
    answer: [c, c, g, g, a, a, g]
    help:
      - Du brauchst nur drei der sechs Felder.
      - Von der Hilfslinie springt die Melodie auf die Linie, um die sich der Schlüssel kringelt.
    solution:
      - Die Noten heißen **c, c, g, g, a, a, g**.
      - So beginnt das Abc-Lied.
    altRoute: g-finden
  - id: melodie-lesen-und-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Alle Melodien beginnen mit c. Welche hörst du?
    listen: { instrument: piano, notes: C4 D4 E4 C4, tempo: 80 }
    correct: { label: c – d – e – c, figure: { type: staff, notes: C4 D4 E4 C4 } }
    wrong:
      - { label: c – d – e – f, figure: { type: staff, notes: C4 D4 E4 F4 } }
      - { label: c – g – g – c, figure: { type: staff, notes: C4 G4 G4 C4 } }
    help:
      - Beginnt die Melodie mit kleinen Schritten oder mit einem Sprung?
      - Vergleiche dann den letzten Ton mit dem ersten.
    solution:
      - Die Melodie steigt zwei Schritte und kehrt zum Anfangston zurück.
      - Das ist **c – d – e – c**, der Anfang von „Bruder Jakob“.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die letzten zwei Töne der Melodie. Welche Noten passen?
      listen: { instrument: piano, notes: E4 C4, tempo: 60 }
      correct: { label: e – c, figure: { type: staff, notes: E4 C4 } }
      wrong: [{ label: e – f, figure: { type: staff, notes: E4 F4 } }]
      help: [Geht deine Stimme beim Nachsingen hinauf oder hinunter?]
      solution: [Am Ende fällt die Melodie vom e zum c.]
  - id: linientoene-sortieren
    difficulty: 3
    format: sorting
    prompt: Du siehst die Töne von e bis h. Welche liegen auf einer Linie, welche dazwischen?
    figure: { type: staff, notes: E4/1 F4/1 G4/1 A4/1 B4/1 }
    groups:
      - { category: Linie, items: [e, g, h] }
      - { category: Zwischenraum, items: [f, a] }
    help:
      - Gib den Noten von links nach rechts ihre Namen.
      - Linie und Zwischenraum wechseln sich bei jedem Schritt ab.
    solution:
      - Auf den ersten drei Linien liegen **e, g und h**.
      - In den Zwischenräumen liegen **f und a**.
    altRoute: auf-der-linie
  - id: falscher-name
    difficulty: 3
    format: tapImage
    prompt: Unter einer Note steht nicht ihr Name. Tippe diese Note an.
    figure: { type: staff, notes: D4 G4 E4 A4, captions: [d, g, e, f] }
    answer: ["#4"]
    help:
      - Prüfe zuerst die Noten auf den Linien und dann die übrigen.
      - Ein f müsste tiefer liegen als das g.
    solution:
      - Die **letzte Note** liegt im zweiten Zwischenraum.
      - Sie heißt a und nicht f.
    altRoute:
      format: singleChoice
      prompt: Hier stimmen alle Namen. Welche Note liegt einen Schritt über dem g?
      figure: { type: staff, notes: E4 F4 G4 A4, captions: [e, f, g, a] }
      correct: a
      wrong: [f]
      help: [Ihr Kopf sitzt etwas höher als der Kopf des g.]
      solution: [Über dem g liegt das a. Das f liegt darunter.]
  - id: gleicher-name
    difficulty: 3
    format: trueFalse
    prompt: Für diese drei Noten brauchst du drei verschiedene Klangstäbe.
    figure: { type: staff, notes: A4/1 A4/2 A4 }
    answer: false
    help:
      - Den Klangstab verrät dir der Platz des Kopfes.
      - Die Form der Note zeigt nur, wie lange sie klingt.
    solution:
      - Alle drei Köpfe liegen im zweiten Zwischenraum.
      - Der Satz stimmt nicht. Du brauchst **nur den Stab a**.
    altRoute:
      format: trueFalse
      prompt: Diese beiden Notenköpfe sitzen gleich hoch.
      figure: { type: staff, notes: A4/1 A4 }
      listen: { instrument: flute, notes: A4/1 A4 }
      answer: true
      help: [Liegen beide zwischen denselben Linien?]
      solution: [Beide sitzen gleich hoch. Es ist derselbe Ton.]
  - id: uebersprungener-ton
    difficulty: 3
    format: clozeSelect
    prompt: Die Melodie macht einen kleinen Sprung. Ergänze die Namen.
    figure: { type: staff, notes: F4/2 A4/2 }
    listen: { instrument: piano, notes: F4/2 A4/2 }
    text: Sie beginnt auf _ und überspringt den Ton _.
    gaps: [[f, d, e], [g, h, c]]
    help:
      - Beide Noten liegen in Zwischenräumen.
      - Welche Linie verläuft zwischen ihnen, und welcher Ton wohnt dort?
    solution:
      - Die Melodie springt von **f** nach a.
      - Dazwischen liegt auf der zweiten Linie das **g**.
    altRoute:
      format: singleChoice
      prompt: Jetzt fehlt kein Ton. Wie heißt die mittlere Note?
      figure: { type: staff, notes: F4 G4 A4, captions: [f, "?", a] }
      listen: { instrument: piano, notes: F4 G4 A4 }
      correct: g
      wrong: [e]
      help: [Welcher Buchstabe folgt im Abc auf das f?]
      solution: [Zwischen f und a liegt das g.]
altRoutes:
  - id: unterste-linie
    format: tapImage
    prompt: Die unterste Linie ist die erste. Tippe die Note an, die dort liegt.
    figure: { type: staff, notes: F5/1 E4/1 }
    answer: ["#2"]
    help: [Auch auf eine Leiter steigst du von unten.]
    solution: [Die rechte Note liegt auf der ersten Linie. Sie heißt e.]
  - id: hoeher-von-zwei
    format: tapImage
    prompt: Welcher Notenkopf sitzt weiter oben?
    figure: { type: staff, notes: E4/1 E5/1 }
    listen: { instrument: piano, notes: E4/2 E5/2 }
    answer: ["#2"]
    help: [Vergleiche den Abstand zur obersten Linie.]
    solution: [Der rechte Kopf sitzt weiter oben. Der Platz zeigt die Tonhöhe.]
  - id: auf-der-linie
    format: tapImage
    prompt: Durch welchen Notenkopf läuft eine Linie mitten hindurch?
    figure: { type: staff, notes: G4/1 C5/1 }
    answer: ["#1"]
    help: [Schau in das Loch der beiden Noten.]
    solution: [Die linke Note liegt auf einer Linie. Die rechte liegt im Zwischenraum.]
  - id: g-finden
    format: tapImage
    prompt: Das g liegt auf der zweiten Linie von unten. Tippe es an.
    figure: { type: staff, notes: C4/1 G4/1 }
    answer: ["#2"]
    help: [Der Notenschlüssel kringelt sich um diese Linie.]
    solution: [Die rechte Note ist das g. Von dort kannst du weiterzählen.]
  - id: abc
    format: dragOrder
    prompt: Diese Notennamen folgen dem Abc. Ordne sie und beginne mit e.
    order: [e, f, g]
    help: [Singe das Abc-Lied bis zum g.]
    solution: [Nach e kommt f und danach g.]
  - id: namen-ablesen
    format: singleChoice
    prompt: Lies ab. Wie heißt die Note direkt unter der untersten langen Linie?
    figure: { type: staff, notes: C4 D4 E4 F4 G4 A4, captions: [c, d, e, f, g, a] }
    correct: d
    wrong: [f]
    help: [Sie hängt wie ein Tropfen an der Notenzeile.]
    solution: [Das ist das d. Jeder Name hat seinen festen Platz.]
