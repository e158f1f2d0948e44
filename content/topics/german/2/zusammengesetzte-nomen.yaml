title: Zusammengesetzte Nomen
order: 10
picture: snowman-without-snow
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-nomen-und-artikel]
acceptedWords: [schuh, Oster, blume]
exercises:
  - id: fussball
    difficulty: 1
    format: singleChoice
    prompt: Aus zwei Nomen (Namenwörtern) wird ein neues. Welches?
    figure: { type: scene, backdrop: plain, rows: [[(Fuß) @foot-medium, +, (Ball) @soccer-ball]] }
    correct: Fußball
    wrong: [Handball, Fußboden]
    help:
      - Sage, was du links und was du rechts siehst.
      - Sprich beide Wörter ohne Pause nacheinander.
    solution:
      - Du siehst einen Fuß und einen Ball.
      - Zusammen ergibt das **Fußball**.
    altRoute:
      format: singleChoice
      prompt: Wie heißt das erste Bild?
      figure: (Körperteil mit Zehen) @foot-medium
      correct: Fuß
      wrong: [Hand]
      help: [Darüber ziehst du eine Socke.]
      solution: [Das lange Wort beginnt mit „Fuß“.]
  - id: handschuh-zerlegen
    difficulty: 1
    format: multipleChoice
    prompt: Welche zwei Nomen (Namenwörter) stecken in „Handschuh“?
    correct: [(Hand) @raised-hand-medium-dark, (Schuh) @running-shoe]
    wrong: [(Hund) @dog, (Schal) @scarf]
    help:
      - Mache mitten im langen Wort eine Pause.
      - Du suchst einen Körperteil und etwas zum Anziehen.
    solution:
      - Vorn hörst du **Hand**.
      - Hinten hörst du **Schuh**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild passt zum ersten Bogen?
      figure: { type: syllableArcs, syllables: [Hand, schuh] }
      correct: (Hand) @raised-hand-medium-dark
      wrong: [(Hund) @dog]
      help: [In der ersten Silbe steht ein a.]
      solution: [Der erste Teil heißt „Hand“.]
  - id: apfelbaum-tippen
    difficulty: 1
    format: sequenceRhythm
    prompt: Baue das Wort „Apfelbaum“ aus zwei Bildern.
    pads: [(Baum) @deciduous-tree, (Birne) @pear, (Apfel) @red-apple, (Haus) @house]
    answer: [Apfel, Baum]
    help:
      - Tippe zuerst, was du zuerst hörst.
      - Vorn steht eine Frucht. Dahinter kommt die Pflanze.
    solution:
      - Der erste Teil ist **Apfel**, der zweite **Baum**.
      - An einem Apfelbaum wachsen Äpfel.
    altRoute:
      format: singleChoice
      prompt: Was hörst du in „Apfelbaum“ zuerst?
      correct: Apfel @red-apple
      wrong: [Baum @deciduous-tree]
      help: [Das lange Wort beginnt mit A.]
      solution: [Zuerst hörst du „Apfel“.]
  - id: vogelnest
    difficulty: 1
    format: clozeSelect
    prompt: Ergänze den ersten Teil des Wortes.
    figure: (Nest mit Eiern) @nest-with-eggs
    text: Die Krähe baut ein _nest.
    gaps: [[Vogel, Oster, Wespen]]
    help:
      - Der erste Teil sagt, wem das Nest gehört.
      - Eine Krähe hat Federn und einen Schnabel. Was ist sie?
    solution:
      - Die Krähe ist ein Vogel.
      - Aus Vogel und Nest wird **Vogelnest**.
    altRoute:
      format: singleChoice
      prompt: Was für ein Tier ist die Krähe?
      figure: (Krähe) @blackbird
      correct: ein Vogel
      wrong: [ein Insekt]
      help: [Sie krächzt und hat schwarze Federn.]
      solution: [Die Krähe ist ein Vogel.]
  - id: schneemann-zwei
    difficulty: 1
    format: trueFalse
    prompt: Das Wort „Schneemann“ besteht aus zwei Nomen.
    figure: (Schneemann) @snowman-without-snow
    answer: true
    help:
      - Teile das Wort vor dem m.
      - Passt vor jeden Teil ein Artikel?
    solution:
      - Du findest den Schnee und den Mann.
      - Das sind **zwei Nomen**.
    altRoute:
      format: singleChoice
      prompt: Nimm von „Schneemann“ den Schnee weg. Was bleibt?
      correct: Mann @man-medium
      wrong: [Mond @crescent-moon]
      help: [Höre auf die zweite Silbe.]
      solution: [Das Nomen „Mann“ bleibt übrig.]
  - id: teile-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Welche zwei Nomen ergeben zusammen ein bekanntes Wort?
    pairs: [[Regen @cloud-with-rain, Schirm @umbrella], [Käse @cheese-wedge, Brot @bread], [Haus @house, Tür @door]]
    help:
      - Sprich ein linkes und ein rechtes Wort schnell nacheinander.
      - Was hält dich trocken? Was isst du? Was schließt du auf?
    solution:
      - Es entstehen **Regenschirm**, **Käsebrot** und **Haustür**.
      - Jedes neue Nomen schreibst du als ein Wort.
    altRoute:
      format: singleChoice
      prompt: Was kannst du in der Pause essen?
      correct: Käsebrot
      wrong: [Haustür]
      help: [Es passt in deine Brotdose.]
      solution: [Das Käsebrot besteht aus Käse und Brot.]
  - id: sonnenblume-rest
    difficulty: 1
    format: singleChoice
    prompt: Welches Nomen steckt vorn in „Sonnenblume“?
    figure: (Sonnenblume) @sunflower
    correct: Sonne @sun
    wrong: [Blume @tulip, Socken @socks]
    help:
      - Sprich nur die ersten beiden Silben.
      - Die gelbe Blüte sieht aus wie etwas am Himmel.
    solution:
      - Das Wort besteht aus Sonne und Blume.
      - Vorn steht **Sonne**.
    altRoute:
      format: tapImage
      prompt: Tippe den vorderen Teil des Wortes an.
      figure: { type: wordCards, words: [Sonnen, blume] }
      answer: ["#1"]
      help: [Er beginnt mit dem großen Buchstaben.]
      solution: [Im vorderen Teil steckt die Sonne.]
  - id: hoeren-autoschluessel
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das lange Wort. Welches Nomen steht hinten?
    listen: Autoschlüssel
    correct: (Schlüssel) @key
    wrong: [(Auto) @automobile, (Schlitten) @sled]
    help:
      - Sprich das gehörte Wort in zwei Teilen nach.
      - Mit dem zweiten Teil kannst du etwas öffnen.
    solution:
      - Du hörst erst „Auto“ und dann „Schlüssel“.
      - Hinten steht **Schlüssel**.
    altRoute:
      format: trueFalse
      prompt: In „Autoschlüssel“ steht „Auto“ vorn.
      answer: true
      help: [Lies die ersten vier Buchstaben.]
      solution: [„Auto“ steht vorn. Der Rest ist das hintere Nomen.]

  - id: grenze-finden
    difficulty: 2
    format: tapImage
    prompt: Mit welchem Buchstaben beginnt das zweite Nomen? Tippe ihn an.
    figure: { type: wordCards, words: [E, i, s, b, ä, r], picture: polar-bear }
    answer: ["#4"]
    help:
      - Lies von links, bis du ein ganzes Wort erkennst.
      - Das erste Nomen ist gefroren. Das zweite ist ein Tier.
    solution:
      - Das Wort besteht aus Eis und Bär.
      - Das zweite Nomen beginnt beim **b**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier steckt in „Eisbär“?
      correct: Bär @bear
      wrong: [Esel @donkey]
      help: [Höre auf das Ende des Wortes.]
      solution: [Hinten steht „Bär“.]
  - id: schreibweise-zahnbuerste
    difficulty: 2
    format: singleChoice
    prompt: Wie schreibst du das zusammengesetzte Nomen?
    figure: (Ding zum Putzen der Zähne) @toothbrush
    isReadingTask: true
    correct: Zahnbürste
    wrong: [Zahn Bürste, Zahn bürste]
    help:
      - Für ein Ding brauchst du hier nur ein Wort.
      - Schau, wie „Fußball“ und „Haustür“ geschrieben werden.
    solution:
      - Zusammengesetzte Nomen schreibst du ohne Lücke.
      - "Nur der erste Buchstabe ist groß: **Zahnbürste**."
    altRoute:
      format: trueFalse
      prompt: In diesem zusammengesetzten Nomen steht eine Lücke.
      figure: { type: text, text: Fußball, picture: soccer-ball }
      answer: false
      help: [Schau auf die Stelle zwischen „Fuß“ und „Ball“.]
      solution: [Beide Teile stehen ohne Lücke zusammen.]
  - id: zusammengesetzt-oder-nicht
    difficulty: 2
    format: sorting
    prompt: Besteht das Wort aus einem Nomen oder aus zwei Nomen?
    groups:
      - { category: ein Nomen, items: [Elefant @elephant, Banane @banana, Gitarre @guitar] }
      - { category: zwei Nomen, items: [Schildkröte @turtle, Regenbogen @rainbow, Handtasche @handbag] }
    help:
      - Nicht jedes lange Wort ist zusammengesetzt.
      - Versuche, es zu teilen. Jeder Teil muss allein etwas bedeuten.
    solution:
      - Du findest **Schild und Kröte**, **Regen und Bogen**, **Hand und Tasche**.
      - Elefant, Banane und Gitarre lassen sich nur in Silben teilen.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort steckt der Regen?
      correct: Regenbogen @rainbow
      wrong: [Elefant @elephant]
      help: [Vergleiche die Wortanfänge.]
      solution: [„Regenbogen“ besteht aus Regen und Bogen.]
  - id: passt-zu-saft
    difficulty: 2
    format: multipleChoice
    prompt: Welche Nomen ergeben mit „Saft“ ein Getränk?
    correct: [Apfel @red-apple, Trauben @grapes]
    wrong: [Messer @kitchen-knife, Brot @bread]
    help:
      - Hänge „Saft“ hinten an jedes Wort.
      - Der erste Teil sagt, woraus das Getränk gepresst wird.
    solution:
      - Saft wird aus Früchten gepresst.
      - Es entstehen **Apfelsaft** und **Traubensaft**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du auspressen?
      correct: Trauben @grapes
      wrong: [Brot @bread]
      help: [Es muss saftig sein.]
      solution: [Aus Trauben wird Traubensaft.]
  - id: gemeinsames-wort
    difficulty: 2
    format: singleChoice
    prompt: Welches Nomen passt hinter alle drei Wörter?
    figure: { type: scene, backdrop: plain, rows: [[Vogel @bird, Baum @deciduous-tree, Schnecken @snail]] }
    correct: Haus
    wrong: [Feder, Stamm]
    help:
      - Probiere jede Antwort mit allen drei Bildern.
      - In dem gesuchten Ding kann man wohnen.
    solution:
      - Feder passt nur zu Vogel. Stamm passt nur zu Baum.
      - "Überall passt **Haus**: Vogelhaus, Baumhaus, Schneckenhaus."
    altRoute:
      format: clozeSelect
      prompt: Was trägt die Schnecke auf dem Rücken?
      figure: (Schnecke) @snail
      text: Sie trägt ihr _.
      gaps: [[Haus, Nest]]
      help: [Bei Gefahr zieht sie sich dorthin zurück.]
      solution: [Sie trägt ihr Schneckenhaus.]
  - id: artikel-haustuer
    difficulty: 2
    format: clozeSelect
    prompt: Welchen Artikel hat das neue Nomen?
    figure: { type: scene, backdrop: plain, rows: [[das Haus @house, +, die Tür @door]] }
    text: Dort ist _ Haustür.
    gaps: [[die, das, der]]
    help:
      - Ist eine Haustür ein Haus oder eine Tür?
      - Das hintere Nomen bestimmt den Artikel.
    solution:
      - Hinten steht „die Tür“.
      - Darum heißt es **die** Haustür.
    altRoute:
      format: singleChoice
      prompt: Welches Nomen steht in „Haustür“ hinten?
      correct: die Tür @door
      wrong: [das Haus @house]
      help: [Höre auf die letzte Silbe.]
      solution: [Hinten steht „die Tür“.]
  - id: im-satz-finden
    difficulty: 2
    format: tapImage
    prompt: Tippe die beiden zusammengesetzten Nomen an.
    figure: { type: wordCards, words: [Meine, Schwester, isst, Obstsalat, am, Küchentisch.], picture: fork-and-knife-with-plate }
    answer: ["#4", "#6"]
    help:
      - Prüfe die drei Nomen im Satz.
      - In welchen entdeckst du zwei Dinge, die du malen könntest?
    solution:
      - "**Obstsalat** besteht aus Obst und Salat."
      - "**Küchentisch** besteht aus Küche und Tisch."
    altRoute:
      format: singleChoice
      prompt: In welchem Wort steckt ein Möbelstück?
      correct: Küchentisch
      wrong: [Schwester]
      help: [Du sitzt beim Essen daran.]
      solution: [In „Küchentisch“ steckt der Tisch.]
  - id: krokodil
    difficulty: 2
    format: trueFalse
    prompt: „Krokodil“ ist ein zusammengesetztes Nomen.
    figure: { type: syllableArcs, syllables: [Kro, ko, dil], picture: crocodile }
    answer: false
    help:
      - Silben sind nicht dasselbe wie Wörter.
      - Bedeutet einer der Bögen allein schon etwas?
    solution:
      - Die drei Silben sind keine eigenen Nomen.
      - „Krokodil“ ist **nicht zusammengesetzt**.
    altRoute:
      format: singleChoice
      prompt: Welcher Tiername besteht aus zwei ganzen Wörtern?
      correct: Goldfisch
      wrong: [Krokodil]
      help: [Ein Teil ist ein glänzendes Metall.]
      solution: [„Goldfisch“ besteht aus Gold und Fisch.]

  - id: artikel-sortieren
    difficulty: 3
    format: sorting
    prompt: Alle Wörter beginnen mit „Wasser“. Welchen Artikel haben sie?
    figure: (Wassertropfen) @droplet
    groups:
      - { category: der, items: [Wasserball, Wasserhahn] }
      - { category: die, items: [Wasserfarbe, Wasserflasche] }
      - { category: das, items: [Wasserglas, Wasserrad] }
    help:
      - Decke bei jeder Karte das Wort „Wasser“ zu.
      - Der Artikel des übrigen Nomens gilt für das ganze Wort.
    solution:
      - "Der Ball, der Hahn: **der** Wasserball, **der** Wasserhahn."
      - "Die Farbe, die Flasche: **die** Wasserfarbe, **die** Wasserflasche."
      - "Das Glas, das Rad: **das** Wasserglas, **das** Wasserrad."
    altRoute:
      format: matchPairs
      prompt: Finde erst die Artikel der hinteren Nomen.
      pairs: [[der, Ball], [die, Farbe], [das, Glas]]
      help: ["Frage jedes Mal: Wo ist …?"]
      solution: ["Es heißt der Ball, die Farbe und das Glas."]
  - id: reihenfolge-sinn
    difficulty: 3
    format: matchPairs
    prompt: Die Reihenfolge ändert den Sinn. Was ist was?
    pairs: [[Milchkuh, ein Tier], [Kuhmilch, ein Getränk], [Ringfinger, ein Körperteil], [Fingerring, ein Schmuckstück]]
    help:
      - Das hintere Nomen sagt, was es wirklich ist.
      - Lies von jedem Wort nur den zweiten Teil.
    solution:
      - Eine **Milchkuh** ist eine Kuh. **Kuhmilch** ist Milch.
      - Der **Ringfinger** ist ein Finger. Ein **Fingerring** ist ein Ring.
    altRoute:
      format: singleChoice
      prompt: Welches Bild zeigt das hintere Nomen von „Milchkuh“?
      correct: (Kuh) @cow
      wrong: [(Milch) @glass-of-milk]
      help: [Was sprichst du zuletzt?]
      solution: [Hinten steht „Kuh“. Eine Milchkuh ist also ein Tier.]
  - id: wortkette
    difficulty: 3
    format: dragOrder
    prompt: Lege eine Wortkette. Jedes Wort beginnt mit dem Ende des vorigen.
    figure: (Kette) @link
    order: [Apfelbaum, Baumhaus, Haustür, Türschloss]
    help:
      - Ein Wort beginnt mit einer Frucht. Kein anderes endet damit.
      - Nimm immer das hintere Nomen und suche es vorn auf einer Karte.
    solution:
      - Baum, Haus und Tür verbinden die Wörter.
      - Die Kette heißt **Apfelbaum, Baumhaus, Haustür, Türschloss**.
    altRoute:
      format: singleChoice
      prompt: „Apfelbaum“ endet mit „Baum“. Welches Wort beginnt damit?
      correct: Baumhaus
      wrong: [Haustür]
      help: [Suche ein großes B.]
      solution: [Auf Apfelbaum folgt Baumhaus.]
  - id: riesenwort
    difficulty: 3
    format: numberInput
    prompt: Aus wie vielen einzelnen Nomen ist dieses Riesenwort gebaut?
    figure: { type: text, text: Apfelkuchenrezeptbuch, picture: open-book }
    answer: 4
    help:
      - Lies langsam. Strecke nach jedem fertigen Nomen einen Finger aus.
      - Es beginnt mit einer Frucht und endet mit etwas zum Lesen.
    solution:
      - Die Nomen heißen Apfel, Kuchen, Rezept und Buch.
      - Es sind **4** Nomen.
    altRoute:
      format: numberInput
      prompt: Beginne mit dem Anfang. Aus wie vielen Nomen besteht „Apfelkuchen“?
      answer: 2
      help: [Teile das Wort vor dem k.]
      solution: [Apfel und Kuchen sind 2 Nomen.]
  - id: fugen-s
    difficulty: 3
    format: sequenceRhythm
    prompt: Welches Fest wird gefeiert? Baue das Wort. Ein Buchstabe verbindet die beiden Nomen.
    figure: (Torte mit Kerzen) @birthday-cake
    isReadingTask: true
    pads: [tag, "n", Geburt, s]
    answer: [Geburt, s, tag]
    help:
      - Dieses Fest feierst du, wenn du ein Jahr älter wirst.
      - Sprich es langsam. Was zischt zwischen den beiden Nomen?
    solution:
      - Zwischen Geburt und Tag steht ein s.
      - Das Wort heißt **Geburtstag**.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe verbindet hier „König“ und „Krone“?
      figure: { type: wordCards, words: [König, s, krone], picture: crown }
      answer: ["#2"]
      help: [Er gehört zu keinem der beiden Nomen.]
      solution: [Ein s verbindet die Nomen zu „Königskrone“.]
  - id: woraus-wofuer
    difficulty: 3
    format: singleChoice
    prompt: Bei welchem Wort sagt der erste Teil, woraus der Löffel gemacht ist?
    figure: (Löffel) @spoon
    correct: Silberlöffel
    wrong: [Suppenlöffel, Teelöffel]
    help:
      - "Probiere jedes Wort: ein Löffel aus …"
      - Bei zwei Wörtern passt nur „ein Löffel für …“.
    solution:
      - Suppenlöffel und Teelöffel sind für Suppe und Tee da.
      - Nur der **Silberlöffel** ist aus dem gemacht, was vorn steht.
    altRoute:
      format: singleChoice
      prompt: Woraus kann man Besteck herstellen?
      correct: aus Silber
      wrong: [aus Suppe]
      help: [Das Material muss hart sein.]
      solution: [Silber ist ein Metall. Daraus kann man Löffel machen.]
  - id: loewenzahn
    difficulty: 3
    format: singleChoice
    prompt: Setze die Bilder zu einem Wort zusammen. Was kann es bedeuten?
    figure: { type: scene, backdrop: plain, rows: [[(Löwe) @lion, +, (Zahn) @tooth]] }
    correct: eine Pflanze
    wrong: [eine Raubkatze, ein Werkzeug]
    help:
      - Verbinde die beiden Nomen mit einem n.
      - Manche Wörter bedeuten etwas ganz Neues. Dieses findest du auf der Wiese.
    solution:
      - Aus Löwe und Zahn wird „Löwenzahn“.
      - Das ist **eine Pflanze**. Ihre Blätter sind gezackt wie Zähne.
    altRoute:
      format: singleChoice
      prompt: Was wird aus einem verblühten Löwenzahn?
      correct: eine Pusteblume
      wrong: [ein Wackelzahn]
      help: [Der Wind trägt die Samen fort.]
      solution: [Aus dem Löwenzahn wird eine Pusteblume.]
  - id: mehrzahl-hinten
    difficulty: 3
    format: clozeSelect
    prompt: Bilde die Mehrzahl. Setze beide Teile des Wortes ein.
    figure: { type: scene, backdrop: meadow, rows: [[(Vogel) @bird, +, (Haus) @house]] }
    text: ein Vogelhaus, viele __
    gaps: [[Vogel, Vögel], [häuser, haus]]
    help:
      - "Sprich weiter: Im Park hängen viele …"
      - Vergleiche mit „ein Fußball, viele Fußbälle“.
    solution:
      - Nur das hintere Nomen kommt in die Mehrzahl.
      - Es heißt „viele **Vogelhäuser**“.
    altRoute:
      format: singleChoice
      prompt: Welcher Teil hat sich hier verändert?
      figure: { type: text, text: "ein Fußball\nviele Fußbälle" }
      correct: der hintere
      wrong: [der vordere]
      help: [Vergleiche erst „Fuß“ und dann „Ball“.]
      solution: [Nur aus „Ball“ wird „Bälle“.]
