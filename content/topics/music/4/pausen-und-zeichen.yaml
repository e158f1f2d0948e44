title: Pausen und Zeichen
order: 3
picture: musical-score
competenceArea: Musik machen und gestalten
prerequisites: [music-3-notenwerte, music-3-takt]
acceptedWords: [Klatscher]
exercises:
  - id: pause-antippen
    difficulty: 1
    format: tapImage
    prompt: In diesem Takt ist es einen Schlag lang still. Tippe die Viertelpause an.
    figure: { type: staff, timeSignature: 4/4, notes: G4 A4 r G4 | }
    listen: { instrument: flute, notes: G4 A4 r G4, tempo: 80 }
    answer: ["#3"]
    help:
      - Zähle bis vier mit. Bei welcher Zahl schweigt die Flöte?
      - Ein Pausenzeichen hat keinen Notenkopf.
    solution:
      - Das **gezackte Zeichen** an dritter Stelle ist die Viertelpause.
      - Sie dauert so lange wie eine Viertelnote.
    altRoute: note-oder-pause
  - id: forte
    difficulty: 1
    format: singleChoice
    prompt: Hör zu und lies mit. Was bedeutet das f unter den Noten?
    figure: { type: staff, notes: G4!p G4 | G4!f G4 | }
    listen: { instrument: trumpet, notes: G4!p G4 G4!ff G4, tempo: 80 }
    correct: laut
    wrong: [leise, schnell]
    help:
      - Was ändert sich ab dem dritten Ton?
      - Das f steht für das italienische Wort „forte“. Es heißt eigentlich „stark“.
    solution:
      - Ab dem f spielt die Trompete kräftig.
      - Forte bedeutet in der Musik **laut**.
    altRoute: zweiter-lauter
  - id: piano
    difficulty: 1
    format: clozeSelect
    prompt: Hör zu und lies mit. Wofür steht das p?
    figure: { type: staff, notes: A4!f F4 | A4!p F4 | }
    listen: { instrument: clarinet, notes: A4!ff F4 A4!p F4, tempo: 80 }
    text: Das p heißt piano und bedeutet _.
    gaps: [[leise, langsam, Pause]]
    help:
      - Das Zeichen gilt hier für den zweiten Takt.
      - Dieser Takt klingt wie ein Echo.
    solution:
      - Tempo und Töne bleiben gleich. Nur die Lautstärke ändert sich.
      - Piano bedeutet **leise**.
    altRoute: zweiter-leiser
  - id: wiederholungszeichen
    difficulty: 1
    format: singleChoice
    prompt: Am Ende stehen zwei Punkte vor einem Doppelstrich. Hör zu. Was bedeuten sie?
    figure: { type: staff, notes: G4 A4 B4 G4, hasRepeatSign: true }
    listen: { instrument: piano, notes: G4 A4 B4 G4 G4 A4 B4 G4 }
    correct: noch einmal spielen
    wrong: [rückwärts spielen, zwei Schläge warten]
    help:
      - Zeige beim Hören auf die Noten.
      - Wohin muss dein Finger nach der vierten Note?
    solution:
      - Das ist das Wiederholungszeichen.
      - Du sollst den Abschnitt **noch einmal spielen**.
    altRoute: zweimal-hoeren
  - id: pausen-zaehlen
    difficulty: 1
    format: numberInput
    prompt: So beginnt „Kuckuck, Kuckuck“. Wie viele Pausen siehst du?
    figure: { type: staff, timeSignature: 3/4, notes: G4 E4 r | G4 E4 r | D4 C4 D4 | C4/2 r | }
    answer: 3
    help:
      - Suche Takt für Takt nach Zeichen ohne runden Kopf.
      - Schau auch hinter der letzten Note nach.
    solution:
      - Nach jedem „Kuckuck“ und am Ende steht eine Viertelpause.
      - Das sind **3** Pausen.
    altRoute: note-oder-pause
  - id: pause-mitzaehlen
    difficulty: 1
    format: trueFalse
    prompt: In einer Pause zählst du die Schläge still weiter.
    figure: { type: staff, timeSignature: 4/4, notes: x r x x |, captions: ["1", "2", "3", "4"] }
    answer: true
    help:
      - Schau, ob unter dem Pausenzeichen eine Zahl steht.
      - Woher weißt du sonst, wann du wieder dran bist?
    solution:
      - Jede Pause hat eine genaue Länge.
      - Der Satz stimmt. Du **zählst weiter** und setzt pünktlich ein.
    altRoute: viertelpause-dauer
  - id: mit-pause-spielen
    difficulty: 1
    format: sequenceRhythm
    prompt: Spiele den Takt. Tippe auch für jede Pause auf ein Feld.
    figure: { type: staff, timeSignature: 4/4, notes: x r r x | }
    pads:
      - { text: Klatscher, picture: clapping-hands-medium-dark, listen: { instrument: clap, notes: x } }
      - { text: Pause, picture: shushing-face, listen: { instrument: clap, notes: r } }
    answer: [Klatscher, Pause, Pause, Klatscher]
    help:
      - Jedes der vier Zeichen dauert einen Schlag.
      - Geklatscht wird nur dort, wo ein Notenkopf steht.
    solution:
      - Zwischen zwei Viertelnoten stehen zwei Viertelpausen.
      - Du spielst **Klatscher, Pause, Pause, Klatscher**.
    altRoute: note-oder-pause
  - id: crescendo-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Dieses Zeichen heißt ((Crescendo|Kreschendo)). Hör zu. Was bedeutet es?
    figure: { type: drawing, label: Zwei Linien öffnen sich nach rechts, width: 300, height: 70, svg: '<path d="M260 12L40 35L260 58" fill="none" stroke="#212121" stroke-width="3"/>' }
    listen: { instrument: piano, notes: G4!pp G4!p G4!mf G4!f G4!ff, tempo: 80 }
    correct: lauter werden
    wrong: [leiser werden, höher werden]
    help:
      - Das Zeichen öffnet sich wie ein Mund.
      - Vergleiche, wie kräftig der erste und der letzte Ton sind.
    solution:
      - Je weiter die Linien auseinandergehen, desto kräftiger spielst du.
      - Das Zeichen bedeutet **lauter werden**.
    altRoute: zweiter-lauter
  - id: pausen-benennen
    difficulty: 2
    format: matchPairs
    prompt: Wie heißen die drei Pausen in dieser Zeile?
    figure: { type: staff, timeSignature: 4/4, notes: r/2 G4 r | r/1 |, captions: [A, "", B, C] }
    pairs: [[Zeichen A, halbe Pause], [Zeichen B, Viertelpause], [Zeichen C, ganze Pause]]
    help:
      - Eine der Pausen füllt allein einen ganzen Takt.
      - Das liegende Kästchen dauert doppelt so lange wie das gezackte Zeichen.
    solution:
      - A liegt auf der Linie und ist die **halbe Pause**. B ist die **Viertelpause**.
      - C hängt unter der Linie. Das ist die **ganze Pause**.
    altRoute: liegt-oder-haengt
  - id: halbe-pause-dauer
    difficulty: 2
    format: numberInput
    prompt: Dieser Takt ist voll. Wie viele Schläge dauert die Pause?
    figure: { type: staff, timeSignature: 4/4, notes: E4 G4 r/2 | }
    answer: 2
    help:
      - Die obere Zahl am Anfang nennt die Schläge im Takt.
      - Was die beiden Viertelnoten übrig lassen, gehört der Pause.
    solution:
      - Die Viertelnoten füllen zwei der vier Schläge.
      - Die halbe Pause dauert die übrigen **2** Schläge.
    altRoute:
      format: numberInput
      prompt: In diesen Takt passen vier Schläge. Wie viele sind nach den beiden Viertelnoten noch frei?
      figure: { type: staff, timeSignature: 4/4, notes: E4 G4, captions: [eins, zwei] }
      answer: 2
      help: [Zähle an den Fingern bis vier weiter.]
      solution: [Es sind noch 2 Schläge frei. Die muss die Pause füllen.]
  - id: pause-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Welchen Takt spielt die Trommel?
    listen: { instrument: drum, notes: x r x x, tempo: 90 }
    correct: { label: Pause auf dem zweiten Schlag, figure: { type: staff, notes: x r x x } }
    wrong:
      - { label: Pause auf dem dritten Schlag, figure: { type: staff, notes: x x r x } }
      - { label: Pause auf dem vierten Schlag, figure: { type: staff, notes: x x x r } }
    help:
      - Alle drei Takte haben drei Noten. Nur die Lücke wandert.
      - Wie viele Schläge hörst du vor der Stille?
    solution:
      - Nach einem Schlag ist es still. Dann folgen zwei Schläge.
      - Die Pause steht **auf dem zweiten Schlag**.
    altRoute:
      format: numberInput
      prompt: Das Bild zeigt die Trommelschläge. Wie viele kommen vor der Lücke?
      figure: { type: toneShapes, notes: x r x x }
      listen: { instrument: drum, notes: x r x x, tempo: 90 }
      answer: 1
      help: [Zähle nur links von der freien Stelle.]
      solution: [Vor der Pause kommt nur ein Schlag.]
  - id: lautstaerken-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Lautstärken von leise nach laut.
    order: [pianissimo (pp), piano (p), forte (f), fortissimo (ff)]
    help:
      - Bilde zuerst ein leises und ein lautes Paar.
      - Ein doppelter Buchstabe bedeutet „sehr“.
    solution:
      - Sehr leise heißt **pianissimo**, leise heißt **piano**.
      - Laut heißt **forte**, sehr laut heißt **fortissimo**.
    altRoute: p-antippen
  - id: achtelpause-finden
    difficulty: 2
    format: tapImage
    prompt: Tippe die Achtelpause an.
    figure: { type: staff, notes: r r/8 G4/8 r/2 }
    answer: ["#2"]
    help:
      - Das Kästchen und das gezackte Zeichen sind längere Pausen.
      - Wie die Achtelnote trägt auch ihre Pause ein kleines Fähnchen.
    solution:
      - Die Achtelpause sieht fast aus wie eine kleine 7.
      - Sie ist hier das **zweite Zeichen** und dauert einen halben Schlag.
    altRoute:
      format: tapImage
      prompt: Die Viertelpause ist gezackt wie ein Blitz. Tippe die andere Pause an.
      figure: { type: staff, notes: r/8 r }
      answer: ["#1"]
      help: [Suche einen schrägen Strich mit einem Häkchen.]
      solution: [Das linke Zeichen ist die Achtelpause.]
  - id: zeichen-fuer-szenen
    difficulty: 2
    format: sorting
    prompt: Du schreibst Musik für ein Theaterstück. Welche Lautstärke passt zur Szene?
    groups:
      - { category: piano, items: [Schnee fällt. @snowflake, Eine Katze schleicht. @cat] }
      - { category: forte, items: [Ein Löwe brüllt. @lion, Ein Vulkan bricht aus. @volcano] }
    help:
      - Bei welchen Szenen könntest du weiterschlafen?
      - Das italienische Wort „forte“ heißt auch „kräftig“.
    solution:
      - Schnee und Katze sind leise. Dazu schreibst du **piano**.
      - Löwe und Vulkan sind laut. Dazu schreibst du **forte**.
    altRoute: p-antippen
  - id: decrescendo-karte
    difficulty: 2
    format: singleChoice
    prompt: Auf welcher Karte wird dieses Zeichen gespielt?
    figure: { type: drawing, label: Zwei Linien laufen nach rechts zusammen, width: 300, height: 70, svg: '<path d="M40 12L260 35L40 58" fill="none" stroke="#212121" stroke-width="3"/>' }
    correct: { label: wird leiser, listen: { instrument: drum, notes: x!ff x!f x!mf x!p x!pp } }
    wrong:
      - { label: wird lauter, listen: { instrument: drum, notes: x!pp x!p x!mf x!f x!ff } }
      - { label: bleibt gleich, listen: { instrument: drum, notes: x x x x x } }
    help:
      - Lies das Zeichen von links nach rechts.
      - Der Abstand der Linien zeigt, wie viel Klang da ist.
    solution:
      - Die Linien laufen zusammen. Die Musik **wird leiser**.
      - Das Zeichen heißt ((Decrescendo|Dekreschendo)).
    altRoute: zweiter-leiser
  - id: ganze-oder-halbe
    difficulty: 2
    format: trueFalse
    prompt: Im zweiten Takt steht eine halbe Pause.
    figure: { type: staff, timeSignature: 4/4, notes: G4/1 | r/1 | }
    answer: false
    help:
      - Die halbe Pause liegt wie ein Hut auf der Linie.
      - Könnte sie allein einen Takt mit vier Schlägen füllen?
    solution:
      - Dieses Kästchen hängt unter der Linie wie eine Lampe an der Decke.
      - Der Satz stimmt nicht. Es ist eine **ganze Pause**.
    altRoute: liegt-oder-haengt
  - id: pause-ergaenzen
    difficulty: 3
    format: singleChoice
    prompt: Welche Pause macht diesen Takt genau voll?
    figure: { type: staff, timeSignature: 3/4, notes: G4 A4/8 G4/8 }
    correct: Viertelpause
    wrong: [halbe Pause, Achtelpause]
    help:
      - Achte auf die Taktart. Hier zählst du nicht bis vier.
      - Die zwei Achtel füllen zusammen nur einen Schlag.
    solution:
      - Die Noten dauern zwei Schläge. Der Takt braucht drei.
      - Den letzten Schlag füllt eine **Viertelpause**.
    solutionFigure: { type: staff, timeSignature: 3/4, notes: G4 A4/8 G4/8 r | }
    altRoute: viertelpause-dauer
  - id: toene-mit-wiederholung
    difficulty: 3
    format: numberInput
    prompt: Du spielst diese Zeile und beachtest alle Zeichen. Wie viele Töne erklingen insgesamt?
    figure: { type: staff, timeSignature: 4/4, notes: C4 E4 G4 r | G4/2 C4 r, hasRepeatSign: true }
    answer: 10
    help:
      - Pausen erklingen nicht.
      - Übersieh die beiden Punkte am Ende der Zeile nicht.
    solution:
      - In der Zeile stehen fünf Noten.
      - Mit der Wiederholung erklingen **10** Töne.
    altRoute: zweimal-hoeren
  - id: wiederholung-spielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Spiele die Zeile genau so, wie sie dasteht. Beachte alle Zeichen.
    figure: { type: staff, timeSignature: 3/4, notes: x!f x!p r, hasRepeatSign: true }
    pads:
      - { text: leise, listen: { instrument: drum, notes: x!p } }
      - { text: Pause, listen: { instrument: drum, notes: r } }
      - { text: laut, listen: { instrument: drum, notes: x!ff } }
    answer: [laut, leise, Pause, laut, leise, Pause]
    help:
      - Die Buchstaben stehen für forte und piano.
      - Du siehst drei Zeichen, hast aber sechs Plätze. Das Ende der Zeile verrät, warum.
    solution:
      - Der Takt heißt **laut, leise, Pause**.
      - Wegen des Wiederholungszeichens spielst du ihn zweimal.
    altRoute: p-antippen
  - id: zeichen-zum-klang
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Noten zeigen genau das, was du hörst?
    listen: { instrument: tambourine, notes: x!p x x!ff x, tempo: 80 }
    correct: { label: erst piano und dann forte, figure: { type: staff, notes: x!p x x!f x } }
    wrong:
      - { label: erst forte und dann piano, figure: { type: staff, notes: x!f x x!p x } }
      - { label: piano und forte mit Pause, figure: { type: staff, notes: x!p r x!f x } }
    help:
      - Zähle zuerst die Schläge. Gibt es eine Lücke?
      - Mit welcher Lautstärke geht es los? Suche den Buchstaben dafür.
    solution:
      - Du hörst zwei leise und zwei laute Schläge ohne Pause.
      - Das ist **erst piano und dann forte**.
    altRoute: zweiter-lauter
  - id: gleich-lange-pausen
    difficulty: 3
    format: multipleChoice
    prompt: Was dauert genau zwei Viertelschläge?
    correct: [eine halbe Pause, zwei Viertelpausen, vier Achtelpausen]
    wrong: [zwei halbe Pausen, zwei Achtelpausen]
    help:
      - Jede Pause dauert so lange wie die Note mit demselben Namen.
      - Für einen einzigen Schlag brauchst du schon ein Paar Achtel.
    solution:
      - Zwei Schläge dauern **eine halbe Pause**, **zwei Viertelpausen** oder **vier Achtelpausen**.
      - Zwei halbe Pausen dauern vier Schläge, zwei Achtelpausen nur einen.
    altRoute:
      format: numberInput
      prompt: Beide Takte dauern gleich lang. Wie viele Achtelpausen ersetzen die Viertelpause?
      figure: { type: staff, timeSignature: 2/4, notes: G4 r | G4 r/8 r/8 | }
      answer: 2
      help: [Zähle die kleinen Zeichen hinter der zweiten Note.]
      solution: [Es sind 2 Achtelpausen. Zusammen dauern sie einen Schlag.]
  - id: zeichen-gilt-weiter
    difficulty: 3
    format: tapImage
    prompt: Tippe alle Noten an, die leise gespielt werden.
    figure: { type: staff, notes: G4!f E4!p F4 G4!f }
    answer: ["#2", "#3"]
    help:
      - Suche zuerst das Zeichen für piano.
      - Eine Lautstärke gilt so lange, bis ein neues Zeichen kommt.
    solution:
      - Das p steht unter der **zweiten Note** und gilt auch für die **dritte**.
      - Erst beim nächsten f wird es wieder laut.
    altRoute: p-antippen
  - id: was-vergessen
    difficulty: 3
    format: listenAndChoose
    prompt: Lies mit, während Noah spielt. Welches Zeichen hat er übersehen?
    figure: { type: staff, timeSignature: 4/4, notes: C4!f E4 r G4 | E4/2!p C4/2, hasRepeatSign: true }
    listen: { instrument: clarinet, notes: C4!ff E4 r G4 E4/2!p C4/2 }
    correct: die Wiederholung
    wrong: [die Viertelpause, das Zeichen p]
    help:
      - Prüfe nacheinander, ob du die Stille und die leisen Töne hörst.
      - Was müsste nach der letzten Note passieren?
    solution:
      - Noah hält die Pause ein und wird im zweiten Takt leise.
      - Er spielt die Zeile aber nur einmal. Es fehlt **die Wiederholung**.
    altRoute: zweimal-hoeren
  - id: punkt-hinter-note
    difficulty: 3
    format: trueFalse
    prompt: Ein Punkt verlängert eine Note um die Hälfte ihrer Dauer. Diese Note dauert also drei Viertelschläge.
    figure: { type: staff, notes: A4/2. }
    answer: true
    help:
      - Wie lange dauert die Note ohne den Punkt?
      - Nimm davon die Hälfte und zähle sie dazu.
    solution:
      - Die halbe Note dauert zwei Schläge. Der Punkt gibt einen dazu.
      - Der Satz stimmt. Die punktierte halbe Note dauert **drei Schläge**.
    altRoute:
      format: numberInput
      prompt: Wie viele Viertelschläge dauert diese halbe Note ohne Punkt?
      figure: { type: staff, notes: A4/2 }
      answer: 2
      help: [Eine ganze Note dauert vier Schläge.]
      solution: [Die halbe Note dauert 2 Schläge.]
altRoutes:
  - id: note-oder-pause
    format: tapImage
    prompt: Du siehst eine Note und eine Pause. Tippe die Pause an.
    figure: { type: staff, notes: x r }
    answer: ["#2"]
    help: [Eine Note erkennst du an ihrem runden Kopf.]
    solution: [Das gezackte Zeichen ist die Pause. Dort bleibt es still.]
  - id: zweiter-lauter
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Wie ist der zweite?
    listen: { instrument: piano, notes: C5/2!p C5/2!ff }
    correct: lauter
    wrong: [leiser]
    help: [Welcher Ton hat mehr Kraft?]
    solution: [Der zweite Ton ist lauter. Laut heißt in der Musik forte.]
  - id: zweiter-leiser
    format: listenAndChoose
    prompt: Vergleiche die zwei Töne. Wie ist der zweite?
    listen: { instrument: piano, notes: C5/2!ff C5/2!p }
    correct: leiser
    wrong: [lauter]
    help: [Welcher Ton klingt wie aus der Ferne?]
    solution: [Der zweite Ton ist leiser. Leise heißt in der Musik piano.]
  - id: zweimal-hoeren
    format: numberInput
    prompt: Hinter diesen zwei Noten steht ein Wiederholungszeichen. Wie viele Töne hörst du?
    figure: { type: staff, notes: G4 E4, hasRepeatSign: true }
    listen: { instrument: piano, notes: G4 E4 G4 E4, tempo: 80 }
    answer: 4
    help: [Zähle mit den Ohren und nicht mit den Augen.]
    solution: [Du hörst 4 Töne. Die zwei Noten werden zweimal gespielt.]
  - id: viertelpause-dauer
    format: numberInput
    prompt: Unter dem Takt stehen die Schläge. Wie viele davon gehören der Pause?
    figure: { type: staff, timeSignature: 3/4, notes: x x r |, captions: [eins, zwei, drei] }
    answer: 1
    help: [Wie viele Wörter stehen unter dem gezackten Zeichen?]
    solution: [Die Viertelpause dauert einen Schlag. Sie wird mitgezählt.]
  - id: liegt-oder-haengt
    format: tapImage
    prompt: Die halbe Pause liegt oben auf der Linie. Tippe sie an.
    figure: { type: staff, notes: r/2 r/1 }
    answer: ["#1"]
    help: [Sie sieht aus wie ein Hut mit Krempe.]
    solution: [Links liegt die halbe Pause. Rechts hängt die ganze Pause.]
  - id: p-antippen
    format: tapImage
    prompt: Das f heißt forte, das p heißt piano. Hör zu und tippe die leise Note an.
    figure: { type: staff, notes: G4/2!f G4/2!p }
    listen: { instrument: piano, notes: G4/2!ff G4/2!p }
    answer: ["#2"]
    help: [Ist der erste oder der zweite Ton zarter?]
    solution: [Die Note mit dem p ist leise. Die Note mit dem f ist laut.]
