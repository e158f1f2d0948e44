title: Takt
order: 3
picture: drum
competenceArea: Musik machen und gestalten
prerequisites: [music-3-notenwerte]
exercises:
  - id: takte-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Taktstriche teilen die Notenzeile in Takte. Wie viele Takte siehst du?
    figure: { type: staff, timeSignature: 2/4, notes: G4 E4 | G4 E4 | C4/2 | }
    answer: 3
    help:
      - Ein Takt ist wie ein Zimmer zwischen zwei Wänden.
      - Auch eine einzelne lange Note kann ein Zimmer füllen.
    solution:
      - Jeder Takt endet an einem Taktstrich.
      - Hier sind es **3** Takte.
    altRoute:
      format: numberInput
      prompt: Jeder Takt beginnt mit „eins“. Wie viele Takte sind das?
      figure: { type: staff, timeSignature: 2/4, notes: G4 E4 | G4 E4 |, captions: [eins, zwei, eins, zwei] }
      answer: 2
      help: [Wie oft fängst du neu zu zählen an?]
      solution: [Es sind 2 Takte. Jeder endet an einem Taktstrich.]
  - id: taktstrich-benennen
    difficulty: 1
    format: clozeSelect
    prompt: Nach drei Noten geht ein Strich durch alle fünf Linien. Wie heißt er?
    figure: { type: staff, timeSignature: 3/4, notes: F4 A4 A4 | F4 A4 A4 | }
    text: Das ist ein _.
    gaps: [[Taktstrich, Notenhals, Balken]]
    help:
      - Dieser Strich hängt an keiner Note.
      - Er heißt nach dem Abschnitt, den er beendet.
    solution:
      - Hals und Balken gehören immer zu Noten.
      - Der **Taktstrich** steht allein und trennt zwei Takte.
    altRoute: noten-im-takt
  - id: betonte-eins
    difficulty: 1
    format: tapImage
    prompt: Hör zu. Welcher Schlag im Takt wird betont? Tippe ihn an.
    figure: { type: staff, timeSignature: 4/4, notes: x x x x | }
    listen: { instrument: drum, notes: x!ff x!p x x, tempo: 80 }
    answer: ["#1"]
    help:
      - Betont heißt kräftiger als die anderen.
      - Zähle bis vier mit. Bei welcher Zahl ist die Trommel am lautesten?
    solution:
      - Der **erste Schlag** ist betont.
      - Daran hörst du, wo ein Takt beginnt.
    altRoute: betonung-sehen
  - id: bis-drei-zaehlen
    difficulty: 1
    format: listenAndChoose
    prompt: Beginne bei jedem lauten Schlag wieder mit „eins“. Wie weit zählst du?
    figure: { type: toneShapes, notes: x!ff x!p x x!ff x!p x }
    listen: { instrument: drum, notes: x!ff x!p x x!ff x!p x, tempo: 90 }
    correct: bis drei
    wrong: [bis zwei, bis vier]
    help:
      - Die dicken Striche zeigen die lauten Schläge.
      - Zähle einen dicken Strich und die dünnen dahinter.
    solution:
      - Auf einen lauten Schlag folgen zwei leise.
      - Du zählst immer **bis drei**.
    altRoute: betonung-sehen
  - id: taktart-lesen
    difficulty: 1
    format: singleChoice
    prompt: Die Zahlen am Anfang nennen die Taktart. Wie heißt sie hier?
    figure: { type: staff, timeSignature: 4/4, notes: G4 A4 B4 G4 | }
    correct: Viervierteltakt
    wrong: [Dreivierteltakt, Zweivierteltakt]
    help:
      - Lies zuerst die obere Zahl.
      - Die untere 4 sprichst du als „Viertel“.
    solution:
      - Oben steht eine 4. In jeden Takt passen vier Viertelnoten.
      - Das ist der **Viervierteltakt**.
    altRoute:
      format: numberInput
      prompt: Wie viele Viertelnoten stehen in diesem Takt?
      figure: { type: staff, timeSignature: 4/4, notes: x x x x | }
      answer: 4
      help: [Jeder ausgefüllte Kopf ist eine Viertelnote.]
      solution: [Es sind 4 Viertelnoten. Danach ist die Taktart benannt.]
  - id: dreiertakt-spielen
    difficulty: 1
    format: sequenceRhythm
    prompt: Stampfe auf die Eins und klatsche die anderen Schläge. Spiele beide Takte.
    figure: { type: staff, timeSignature: 3/4, notes: x x x | x x x |, captions: ["1", "2", "3", "1", "2", "3"] }
    pads:
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x!ff } }
    answer: [stampfen, klatschen, klatschen, stampfen, klatschen, klatschen]
    help:
      - Die Zahlen unter den Noten zeigen, wie du zählst.
      - Nach dem Taktstrich ist wieder der Fuß dran.
    solution:
      - Jeder Takt hat einen schweren und zwei leichte Schläge.
      - Du spielst zweimal **stampfen, klatschen, klatschen**.
    altRoute: betonung-sehen
  - id: zweier-hat-zwei
    difficulty: 1
    format: trueFalse
    prompt: In jeden dieser Takte passen zwei Viertelnoten.
    figure: { type: staff, timeSignature: 2/4, notes: x x | x x | }
    answer: true
    help:
      - Zähle nur bis zum ersten Taktstrich.
      - Vergleiche mit der oberen Zahl am Anfang.
    solution:
      - Die obere Zahl ist eine 2.
      - Der Satz stimmt. Das ist ein **Zweivierteltakt**.
    altRoute: noten-im-takt
  - id: zaehlweisen
    difficulty: 1
    format: matchPairs
    prompt: Wie zählst du in diesen Takten?
    pairs:
      - [{ label: Zweivierteltakt, figure: { type: staff, timeSignature: 2/4, notes: x x | } }, bis zwei]
      - [{ label: Dreivierteltakt, figure: { type: staff, timeSignature: 3/4, notes: x x x | } }, bis drei]
      - [{ label: Viervierteltakt, figure: { type: staff, timeSignature: 4/4, notes: x x x x | } }, bis vier]
    help:
      - Unten steht überall dieselbe Zahl. Schau nach oben.
      - Jede Viertelnote bekommt beim Zählen eine Zahl.
    solution:
      - Die obere Zahl sagt, wie viele Schläge ein Takt hat.
      - Du zählst **bis zwei**, **bis drei** oder **bis vier** und beginnst dann neu.
    altRoute: obere-zahl
  - id: walzer-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Jeder Takt beginnt mit einem tiefen Ton. Welche Taktart hörst du?
    listen: { instrument: piano, notes: C3!ff E5!mf E5 G3!ff E5!mf E5 C3!ff E5!mf E5 G3!ff E5!mf E5, tempo: 130 }
    correct: Dreivierteltakt
    wrong: [Zweivierteltakt, Viervierteltakt]
    help:
      - Sage bei jedem tiefen Ton „eins“ und zähle weiter.
      - Wie viele helle Töne folgen, bis es wieder brummt?
    solution:
      - Du hörst immer tief, hoch, hoch.
      - Das sind drei Schläge, also ein **Dreivierteltakt** wie beim Walzer.
    altRoute:
      format: numberInput
      prompt: Das Klavier spielt nur den ersten Takt. Wie viele Töne hörst du?
      listen: { instrument: piano, notes: C3!ff E5!mf E5, tempo: 80 }
      answer: 3
      help: [Beginne schon beim tiefen Ton zu zählen.]
      solution: [Der Takt hat 3 Schläge.]
  - id: taktart-bestimmen
    difficulty: 2
    format: singleChoice
    prompt: Hier fehlen die Zahlen am Anfang. Welche Taktart passt?
    figure: { type: staff, notes: G4/2 E4 | F4/2 D4 | }
    correct: Dreivierteltakt
    wrong: [Zweivierteltakt, Viervierteltakt]
    help:
      - Zähle im ersten Takt die Schläge und nicht die Noten.
      - Die hohle Note dauert doppelt so lange wie die ausgefüllte.
    solution:
      - Eine halbe Note und eine Viertelnote dauern zusammen drei Schläge.
      - Es ist ein **Dreivierteltakt**.
    altRoute: halbe-dauer
  - id: takt-auffuellen
    difficulty: 2
    format: singleChoice
    prompt: Welche Note macht diesen Viervierteltakt genau voll?
    figure: { type: staff, timeSignature: 4/4, notes: x x }
    correct: { label: halbe Note, figure: { type: staff, notes: x/2 } }
    wrong:
      - { label: Viertelnote, figure: { type: staff, notes: x } }
      - { label: ganze Note, figure: { type: staff, notes: x/1 } }
    help:
      - Wie viele der vier Schläge sind schon besetzt?
      - Eine einzige Note muss den ganzen Rest ausfüllen.
    solution:
      - Zwei Schläge sind da, zwei fehlen noch.
      - Zwei Schläge dauert die **halbe Note**.
    altRoute: halbe-dauer
  - id: woerter-im-takt
    difficulty: 2
    format: sorting
    prompt: Sprich jedes Wort immer wieder, jede Silbe auf einen Schlag. Welcher Takt entsteht?
    groups:
      - { category: Zweiertakt, items: [Apfel @red-apple, Birne @pear, Kirschen @cherries] }
      - { category: Dreiertakt, items: [Ananas @pineapple, Erdbeere @strawberry, Brokkoli @broccoli] }
    help:
      - Alle Wörter sind auf der ersten Silbe betont.
      - Patsche die erste Silbe und klatsche die übrigen.
    solution:
      - Apfel, Birne und Kirschen haben zwei Silben und ergeben einen **Zweiertakt**.
      - Ananas, Erdbeere und Brokkoli haben drei Silben und ergeben einen **Dreiertakt**.
    altRoute:
      format: numberInput
      prompt: Wie viele Schläge braucht das Wort „Ananas“?
      figure: { type: syllableArcs, syllables: [A, na, nas], picture: pineapple }
      answer: 3
      help: [Jeder Bogen ist ein Schlag.]
      solution: [Das Wort braucht 3 Schläge.]
  - id: takt-zu-voll
    difficulty: 2
    format: trueFalse
    prompt: Diese Noten füllen genau einen Dreivierteltakt.
    figure: { type: staff, notes: x/2 x x }
    answer: false
    help:
      - Drei Noten sind nicht immer drei Schläge.
      - Schreibe in Gedanken unter jede Note ihre Dauer.
    solution:
      - 2 + 1 + 1 = 4. Die Noten dauern vier Schläge.
      - Der Satz stimmt nicht. Es ist **ein Schlag zu viel**.
    altRoute: halbe-dauer
  - id: takte-hoeren
    difficulty: 2
    format: numberInput
    prompt: Jeder Takt beginnt mit einem lauten Schlag. Wie viele Takte hörst du?
    figure: (Trommel) @drum
    listen: { instrument: drum, notes: x!ff x!p x!ff x!p x!ff x!p x!ff x!p, tempo: 90 }
    answer: 4
    help:
      - Hebe nur bei den kräftigen Schlägen einen Finger.
      - Der leise Schlag danach gehört noch zum selben Takt.
    solution:
      - Du hörst viermal das Paar laut, leise.
      - Das sind **4** Takte mit je zwei Schlägen.
    altRoute: betonung-sehen
  - id: zahlen-erklaeren
    difficulty: 2
    format: clozeSelect
    prompt: Was bedeuten die beiden Zahlen am Anfang?
    figure: { type: staff, timeSignature: 3/4, notes: E4 G4/2 | }
    text: Jeder Takt dauert so lange wie _ _.
    gaps: [[drei, vier, sieben], [Viertelnoten, halbe Noten, Achtelnoten]]
    help:
      - Die obere Zahl beantwortet die Frage „Wie viele?“.
      - Die untere Zahl steckt im Namen der Note, mit der du zählst.
    solution:
      - Die 3 oben bedeutet **drei** Schläge.
      - Die 4 unten bedeutet, dass du in **Viertelnoten** zählst.
    altRoute: obere-zahl
  - id: vierer-karte
    difficulty: 2
    format: singleChoice
    prompt: Auf welcher Karte hörst du einen Viervierteltakt?
    correct: { label: ein lauter und drei leise Schläge, listen: { instrument: claves, notes: x!ff x!p x x x!ff x!p x x, tempo: 110 } }
    wrong: [{ label: ein lauter und zwei leise Schläge, listen: { instrument: claves, notes: x!ff x!p x x!ff x!p x x!ff x!p x, tempo: 110 } }]
    help:
      - Zähle bei beiden Karten immer wieder bis vier.
      - Deine Eins muss jedes Mal auf den lauten Schlag treffen.
    solution:
      - Ein Viervierteltakt hat vier Schläge.
      - Du hörst **einen lauten und drei leise**.
    altRoute:
      format: numberInput
      prompt: Das ist ein Viervierteltakt. Wie viele leise Schläge folgen auf den lauten?
      figure: { type: toneShapes, notes: x!ff x!p x x }
      listen: { instrument: claves, notes: x!ff x!p x x, tempo: 70 }
      answer: 3
      help: [Zähle die dünnen Striche.]
      solution: [Auf den lauten Schlag folgen 3 leise.]
  - id: taktstrich-setzen
    difficulty: 3
    format: tapImage
    prompt: Der Taktstrich fehlt. Tippe die Note an, mit der der zweite Takt beginnt.
    figure: { type: staff, timeSignature: 3/4, notes: E4 G4/2 A4/2 G4 }
    answer: ["#3"]
    help:
      - Lies am Anfang ab, wie viele Schläge in einen Takt passen.
      - Zähle von links, bis der erste Takt voll ist. Gesucht ist die Note danach.
    solution:
      - Viertelnote und halbe Note füllen den ersten Takt mit drei Schlägen.
      - Mit der **dritten Note** beginnt der zweite Takt.
    solutionFigure: { type: staff, timeSignature: 3/4, notes: E4 G4/2 | A4/2 G4 | }
    altRoute: viertel-plus-halbe
  - id: volle-dreiertakte
    difficulty: 3
    format: multipleChoice
    prompt: Welche Rhythmen füllen genau einen Dreivierteltakt?
    correct:
      - { label: Halbe und zwei Achtel, figure: { type: staff, notes: x/2 x/8 x/8 } }
      - { label: Viertel und Halbe, figure: { type: staff, notes: x x/2 } }
    wrong:
      - { label: zwei Achtel und Viertel, figure: { type: staff, notes: x/8 x/8 x } }
      - { label: zwei Halbe, figure: { type: staff, notes: x/2 x/2 } }
    help:
      - Klopfe drei Schläge und sprich jede Karte dazu.
      - Die Noten an einem Balken brauchen zusammen nur einen Schlag.
    solution:
      - Zwei Achtel und ein Viertel sind zu kurz. Zwei Halbe sind zu lang.
      - Drei Schläge dauern **Halbe und zwei Achtel** sowie **Viertel und Halbe**.
    altRoute: viertel-plus-halbe
  - id: fehlende-schlaege
    difficulty: 3
    format: numberInput
    prompt: Wie viele Achtelnoten fehlen, bis dieser Takt voll ist?
    figure: { type: staff, timeSignature: 4/4, notes: x x/8 x/8 }
    answer: 4
    help:
      - Finde zuerst heraus, wie viele Schläge noch frei sind.
      - Für jeden freien Schlag brauchst du ein ganzes Achtelpaar.
    solution:
      - Die Viertelnote und das Achtelpaar füllen zwei Schläge. Zwei sind noch frei.
      - In zwei Schläge passen **4** Achtelnoten.
    altRoute: achtelpaar
  - id: falscher-takt
    difficulty: 3
    format: singleChoice
    prompt: In einem Takt stimmt die Zahl der Schläge nicht. In welchem?
    figure: { type: staff, timeSignature: 2/4, notes: x/8 x/8 x | x/2 | x x/2 | }
    correct: im dritten Takt
    wrong: [im ersten Takt, im zweiten Takt]
    help:
      - Jeder Takt muss hier genau zwei Schläge dauern.
      - Prüfe besonders, ob neben einer halben Note noch Platz ist.
    solution:
      - Der erste und der zweite Takt dauern je zwei Schläge.
      - Im **dritten Takt** stehen drei Schläge.
    altRoute: halbe-dauer
  - id: kuckuck-takt
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst „Kuckuck, Kuckuck, ((ruft’s|rufts)) aus dem Wald“. Welche Begleitung passt zum Takt?
    listen: { instrument: flute, notes: G5!ff E5!mf r G5!ff E5!mf r D5!ff C5!mf D5 C5/2!ff, tempo: 140 }
    correct: { label: Begleitung im Dreiertakt, listen: { instrument: drum, notes: x!ff x!p x x!ff x!p x x!ff x!p x x!ff x!p x, tempo: 140 } }
    wrong: [{ label: Begleitung im Vierertakt, listen: { instrument: drum, notes: x!ff x!p x x x!ff x!p x x x!ff x!p x x, tempo: 140 } }]
    help:
      - Die Wörter „((ruft’s|rufts)) aus dem“ füllen genau einen Takt.
      - Singe zu beiden Karten. Jeder Ruf soll auf einem lauten Schlag beginnen.
    solution:
      - Das Lied hat drei Schläge in jedem Takt.
      - Dazu passt die **Begleitung im Dreiertakt** mit laut, leise, leise.
    solutionFigure: { type: staff, timeSignature: 3/4, notes: G4 E4 r | G4 E4 r | D4 C4 D4 | C4/2 r | }
    altRoute:
      format: numberInput
      prompt: Die Wörter „((ruft’s|rufts)) aus dem“ füllen einen Takt. Wie viele Schläge sind das?
      listen: { instrument: flute, notes: D5!ff C5!mf D5, tempo: 90 }
      answer: 3
      help: [Klatsche zu jedem Wort einmal.]
      solution: [Es sind 3 Schläge. Genauso weit musst du bei der Begleitung zählen.]
  - id: taktarten-hoeren
    difficulty: 3
    format: matchPairs
    prompt: Der tiefe Ton ist immer die Eins. Welche Taktart hörst du?
    pairs:
      - [{ label: tief und einmal hoch, listen: { instrument: guitar, notes: C3!ff G4!mf C3!ff G4!mf C3!ff G4!mf, tempo: 120 } }, Zweiertakt]
      - [{ label: tief und zweimal hoch, listen: { instrument: guitar, notes: C3!ff G4!mf G4 C3!ff G4!mf G4, tempo: 120 } }, Dreiertakt]
      - [{ label: tief und dreimal hoch, listen: { instrument: guitar, notes: C3!ff G4!mf G4 G4 C3!ff G4!mf G4 G4, tempo: 120 } }, Vierertakt]
    help:
      - Zähle von einem tiefen Ton bis kurz vor den nächsten.
      - Der tiefe Ton selbst zählt als Schlag mit.
    solution:
      - Tief, hoch ist ein **Zweiertakt**. Tief, hoch, hoch ist ein **Dreiertakt**.
      - Mit drei hohen Tönen ist es ein **Vierertakt**.
    altRoute: einen-takt-hoeren
  - id: gleich-lange-takte
    difficulty: 3
    format: trueFalse
    prompt: Beide Takte dauern gleich lang.
    figure: { type: staff, timeSignature: 4/4, notes: x/8 x/8 x x x | x/1 | }
    answer: true
    help:
      - Lass dich nicht davon täuschen, wie breit ein Takt gedruckt ist.
      - Zähle die Schläge links und rechts vom mittleren Taktstrich.
    solution:
      - Ein Achtelpaar und drei Viertel dauern vier Schläge, die ganze Note auch.
      - Der Satz stimmt. Die Takte dauern **gleich lang**.
    altRoute: achtelpaar
  - id: zaehlzeit-finden
    difficulty: 3
    format: tapImage
    prompt: Du zählst „eins, zwei, drei, vier“. Welche Note beginnt genau auf „drei“?
    figure: { type: staff, timeSignature: 4/4, notes: x/2 x x/8 x/8 | }
    answer: ["#2"]
    help:
      - Eine lange Note verbraucht mehr als eine Zahl.
      - Welche Zahlen sprichst du, während die hohle Note klingt?
    solution:
      - Die halbe Note klingt auf „eins“ und „zwei“.
      - Auf „drei“ beginnt die **Viertelnote** an zweiter Stelle.
    altRoute:
      format: singleChoice
      prompt: Die halbe Note beginnt auf „eins“. Wie zählst du, solange sie klingt?
      figure: { type: staff, notes: x/2 }
      correct: eins, zwei
      wrong: ["eins, zwei, drei"]
      help: [Eine ganze Note reicht bis „vier“. Diese dauert halb so lange.]
      solution: [Sie klingt auf „eins“ und „zwei“. Auf „drei“ kommt die nächste Note.]
altRoutes:
  - id: noten-im-takt
    format: numberInput
    prompt: Das ist ein einziger Takt. Rechts endet er am Taktstrich. Wie viele Noten stehen darin?
    figure: { type: staff, timeSignature: 2/4, notes: G4 E4 | }
    answer: 2
    help: [Zähle die runden Köpfe.]
    solution: [In diesem Takt stehen 2 Noten. Danach kommt der Taktstrich.]
  - id: betonung-sehen
    format: tapImage
    prompt: Ein Takt beginnt mit einem kräftigen Schlag. Tippe ihn an.
    figure: { type: toneShapes, notes: x!ff x!p x }
    listen: { instrument: drum, notes: x!ff x!p x, tempo: 70 }
    answer: ["#1"]
    help: [Kräftige Schläge sind dick gemalt.]
    solution: [Der erste Schlag ist betont. Dort zählst du „eins“.]
  - id: obere-zahl
    format: numberInput
    prompt: Am Anfang stehen zwei Zahlen übereinander. Welche steht oben?
    figure: { type: staff, timeSignature: 3/4, notes: x x x | }
    answer: 3
    help: [Schau ganz links über die Linie.]
    solution: [Oben steht eine 3. So viele Schläge hat dieser Takt.]
  - id: einen-takt-hoeren
    format: numberInput
    prompt: Du hörst nur einen Takt. Wie viele Schläge hat er?
    listen: { instrument: drum, notes: x!ff x!mf x, tempo: 70 }
    answer: 3
    help: [Zähle den lauten Schlag und die leiseren.]
    solution: [Dieser Takt hat 3 Schläge. Er ist ein Dreiertakt.]
  - id: halbe-dauer
    format: numberInput
    prompt: Die Viertelnote dauert einen Schlag. Wie viele Schläge dauert die halbe Note?
    figure: { type: staff, notes: x x/2, captions: ["1", "?"] }
    answer: 2
    help: [Sie klingt doppelt so lange.]
    solution: [Die halbe Note dauert 2 Schläge.]
  - id: viertel-plus-halbe
    format: numberInput
    prompt: Unter den Noten steht ihre Dauer. Wie viele Schläge sind es zusammen?
    figure: { type: staff, notes: x x/2, captions: ["1", "2"] }
    answer: 3
    help: [Klopfe erst einmal und dann zweimal.]
    solution: [Viertelnote und halbe Note dauern zusammen 3 Schläge.]
  - id: achtelpaar
    format: trueFalse
    prompt: Zwei Achtelnoten dauern zusammen so lange wie eine Viertelnote.
    figure: { type: staff, notes: x/8 x/8 | x, captions: [ti, ti, ta] }
    answer: true
    help: [Mache einen Schritt zu „ti-ti“ und einen zu „ta“.]
    solution: [Ein Achtelpaar füllt genau einen Schlag.]
