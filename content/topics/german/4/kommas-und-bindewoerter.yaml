title: Kommas und Bindewörter
order: 6
picture: link
competenceArea: Schreiben
prerequisites: [german-2-satzzeichen, german-3-subjekt-und-praedikat]
exercises:
  - id: aufzaehlung-obst
    difficulty: 1
    format: tapImage
    prompt: In der Aufzählung fehlt ein Komma. Hinter welches Wort gehört es?
    figure: { type: wordCards, words: [Wir, kaufen, Äpfel, Birnen, und, Kirschen.], picture: cherries }
    answer: ["#3"]
    help:
      - Drei Obstsorten werden aufgezählt.
      - Wo stoßen zwei davon ohne „und“ aneinander?
    solution:
      - Das Komma trennt die Teile einer Aufzählung. Vor „und“ steht hier keines.
      - Wir kaufen **Äpfel,** Birnen und Kirschen.
    altRoute:
      format: singleChoice
      prompt: Was steht im Beispiel zwischen den ersten beiden Farben?
      figure: { type: text, text: "rot, gelb und blau" }
      correct: ein Komma
      wrong: [das Wort „und“]
      help: [Schau hinter „rot“.]
      solution: [Zwischen den ersten beiden Teilen steht ein Komma.]
  - id: weil-schirm
    difficulty: 1
    format: clozeSelect
    prompt: Welches Bindewort (Konjunktion) nennt den Grund?
    figure: (Regenschirm) @umbrella-with-rain-drops
    text: Ich nehme den Schirm, _ es regnet.
    gaps: [[weil, damit, oder]]
    help:
      - Warum nimmst du den Schirm?
      - Mit welchem Wort beginnst du die Antwort auf eine Warum-Frage?
    solution:
      - Der Regen ist der Grund für den Schirm.
      - Einen Grund leitest du mit **weil** ein.
    altRoute:
      format: singleChoice
      prompt: Warum bist du nass?
      correct: Weil es regnet.
      wrong: [Damit es regnet.]
      help: [Du kannst den Regen nicht herbeiholen.]
      solution: [„Weil“ nennt den Grund.]
  - id: bindewort-antippen
    difficulty: 1
    format: tapImage
    prompt: Ein Bindewort (Konjunktion) verbindet zwei Sätze. Tippe es an.
    figure: { type: wordCards, words: [Der, Hund, "bellt,", wenn, es, klingelt.], picture: dog }
    answer: ["#4"]
    help:
      - Die Sätze heißen „Der Hund bellt“ und „Es klingelt“.
      - Welches Wort ist dazugekommen?
    solution:
      - Das Bindewort **wenn** steht zwischen den beiden Sätzen.
      - Davor steht ein Komma.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort verbindet die Sätze?
      text: Der Hund bellt, _ es klingelt.
      gaps: [[wenn, laut]]
      help: [Wann bellt er?]
      solution: [„Wenn“ ist ein Bindewort.]
  - id: und-oder
    difficulty: 1
    format: clozeSelect
    prompt: Du darfst nur eines von beiden wählen. Welches Bindewort zeigt das?
    figure: { type: scene, backdrop: plain, rows: [[(Eis) @ice-cream, (Kuchen) @shortcake]] }
    text: Möchtest du Eis _ Kuchen?
    gaps: [[oder, und, denn]]
    help:
      - Du musst dich entscheiden.
      - Denke an die Frage „Ja … nein?“.
    solution:
      - Mit „und“ bekämst du beides.
      - Das Bindewort **oder** stellt dich vor die Wahl.
    altRoute:
      format: numberInput
      prompt: Du bekommst Eis und Kuchen. Wie viele Nachspeisen sind das?
      answer: 2
      help: [„Und“ fügt etwas hinzu.]
      solution: [Das sind 2. Für eine Wahl brauchst du ein anderes Wort.]
  - id: gruende-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Welcher Grund passt? Verbinde die Teilsätze.
    pairs: [["Ich trinke, @cup-with-straw", weil ich Durst habe.], ["Ich gähne, @yawning-face", weil ich müde bin.], ["Ich friere, @cold-face", weil es kalt ist.]]
    help:
      - Frage bei jedem Bild „Warum?“.
      - Lies beide Karten als einen Satz und mache beim Komma eine Pause.
    solution:
      - Ich trinke, **weil ich Durst habe**. Ich gähne, **weil ich müde bin**.
      - Ich friere, **weil es kalt ist**. Vor „weil“ steht jedes Mal ein Komma.
    altRoute:
      format: singleChoice
      prompt: Warum gähnt jemand?
      figure: (gähnendes Gesicht) @yawning-face
      correct: Er ist müde.
      wrong: [Er hat Durst.]
      help: [Es passiert oft am Abend.]
      solution: ["Er gähnt, weil er müde ist."]
  - id: komma-vor-und
    difficulty: 1
    format: trueFalse
    prompt: In dieser Aufzählung fehlt vor „und“ ein Komma.
    figure: { type: text, text: "Im Zoo leben Affen, Zebras und Löwen.", picture: zebra }
    answer: false
    help:
      - Zwischen zwei Tieren steht entweder ein Komma oder ein Bindewort.
      - Sind Zebras und Löwen schon verbunden?
    solution:
      - Das Wort „und“ ersetzt in einer Aufzählung das Komma.
      - Hier **fehlt kein Komma**.
    altRoute:
      format: singleChoice
      prompt: Wie schreibt man den Märchentitel?
      isReadingTask: true
      correct: Hänsel und Gretel
      wrong: ["Hänsel, und Gretel"]
      help: [Das Bindewort reicht aus.]
      solution: [Vor „und“ steht hier kein Komma.]
  - id: bindewoerter-erkennen
    difficulty: 1
    format: multipleChoice
    prompt: Welche Wörter sind hier Bindewörter?
    figure: { type: text, text: "Ich weiß, dass Eulen nachts jagen. Sie finden Mäuse, obwohl es dunkel ist.", picture: owl }
    correct: [dass, obwohl]
    wrong: [nachts, dunkel]
    help:
      - Suche die beiden Kommas.
      - Dahinter beginnt jeweils ein neuer Teilsatz.
    solution:
      - Die Wörter **dass** und **obwohl** hängen einen Satz an.
      - Beide stehen direkt hinter dem Komma.
    altRoute:
      format: tapImage
      prompt: Tippe das Wort direkt hinter dem Komma an.
      figure: { type: wordCards, words: [Ich, "weiß,", dass, Eulen, jagen.] }
      answer: ["#3"]
      help: [Das Komma hängt an der zweiten Karte.]
      solution: [„Dass“ ist ein Bindewort.]
  - id: aber-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches Bindewort kommt vor?
    figure: (Zitrone) @lemon
    listen: Die Zitrone ist sauer, aber sie schmeckt mir.
    correct: aber
    wrong: [denn, oder]
    help:
      - Das Bindewort folgt auf die kleine Pause.
      - Es kündigt einen Gegensatz an.
    solution:
      - Die Zitrone ist sauer, **aber** sie schmeckt mir.
      - An der Pause vor „aber“ steht ein Komma.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort zeigt einen Gegensatz?
      text: Die Ameise ist klein, _ stark.
      gaps: [[aber, denn]]
      help: [Die Stärke überrascht dich.]
      solution: [„Aber“ verbindet Gegensätze.]
  - id: komma-vor-dass
    difficulty: 2
    format: tapImage
    prompt: Hinter welchem Wort fehlt das Komma?
    figure: { type: wordCards, words: [Malte, hofft, seit, Tagen, dass, es, bald, schneit.], picture: sled }
    answer: ["#4"]
    help:
      - Suche zuerst das Bindewort.
      - Das Komma steht davor, also am Ende der Karte links daneben.
    solution:
      - Mit „dass“ beginnt ein Nebensatz. Er wird mit Komma abgetrennt.
      - Malte hofft seit **Tagen,** dass es bald schneit.
    altRoute:
      format: singleChoice
      prompt: Wo steht im Beispiel das Komma?
      figure: { type: text, text: "Ich glaube, dass es klappt." }
      correct: vor „dass“
      wrong: [hinter „dass“]
      help: [Suche den kleinen Strich.]
      solution: [Das Komma steht vor dem Bindewort.]
  - id: kommas-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kommas fehlen?
    figure: { type: text, text: Ich packe ein Handtuch eine Badehose einen Ball ein Buch und einen Apfel ein., picture: backpack }
    answer: 3
    help:
      - Zähle die Dinge und dann die Lücken zwischen ihnen.
      - In einer Lücke steht schon „und“.
    solution:
      - Ich packe ein Handtuch, eine Badehose, einen Ball, ein Buch und einen Apfel ein.
      - Es fehlen **3** Kommas.
    altRoute:
      format: numberInput
      prompt: Wie viele Kommas hat diese Aufzählung von drei Dingen?
      figure: { type: text, text: "ein Ball, ein Buch und ein Apfel" }
      answer: 1
      help: [Schau hinter jedes Nomen.]
      solution: [Sie hat ein Komma. Für jedes weitere Ding kommt eines dazu.]
  - id: weil-satz-bauen
    difficulty: 2
    format: dragOrder
    prompt: Verbinde die Sätze mit „weil“. Beginne mit „Ronja“.
    figure: { type: text, text: "Ronja bleibt im Bett.\nSie hat Fieber.", picture: face-with-thermometer }
    order: [Ronja bleibt, "im Bett,", weil, sie, Fieber, hat.]
    help:
      - Auf das Komma folgt das Bindewort.
      - Im Weil-Satz wandert das Verb nach hinten.
    solution:
      - Aus „Sie hat Fieber“ wird „weil sie Fieber hat“.
      - "**Ronja bleibt im Bett, weil sie Fieber hat.**"
    altRoute:
      format: singleChoice
      prompt: Wo steht das Verb am Ende?
      correct: weil sie Fieber hat
      wrong: [weil sie hat Fieber]
      help: [Das Verb ist eine Form von „haben“.]
      solution: [Man schreibt „weil sie Fieber hat“.]
  - id: damit-pflanze
    difficulty: 2
    format: clozeSelect
    prompt: Welches Bindewort passt zum Sinn?
    figure: (Topfpflanze) @potted-plant
    text: Ich gieße die Pflanze, _ sie nicht vertrocknet.
    gaps: [[damit, ob, als]]
    help:
      - Wozu gießt du sie?
      - Gesucht ist ein Wort, das ein Ziel ankündigt.
    solution:
      - Die Pflanze soll nicht vertrocknen. Das ist dein Ziel.
      - Ein Ziel leitest du mit **damit** ein.
    altRoute:
      format: singleChoice
      prompt: Wozu trägst du eine Mütze?
      correct: Damit ich nicht friere.
      wrong: [Ob ich nicht friere.]
      help: [Eine Antwort klingt wie eine Frage.]
      solution: [„Damit“ antwortet auf „Wozu?“.]
  - id: richtiges-komma
    difficulty: 2
    format: singleChoice
    prompt: Wo steht das Komma richtig?
    figure: (Drachen) @kite
    isReadingTask: true
    correct: Der Drachen steigt, wenn Wind weht.
    wrong: ["Der Drachen steigt wenn, Wind weht.", "Der Drachen, steigt wenn Wind weht."]
    help:
      - Welcher Teil könnte allein als Satz stehen?
      - Das Bindewort gehört schon zum zweiten Teil.
    solution:
      - Der Hauptsatz heißt „Der Drachen steigt“. Danach kommt das Komma.
      - "**Der Drachen steigt, wenn Wind weht.**"
    altRoute:
      format: singleChoice
      prompt: Was ist ein fertiger Satz?
      correct: Der Drachen steigt.
      wrong: [Der Drachen steigt wenn.]
      help: [Bei einem wartest du auf mehr.]
      solution: [Nach „steigt“ endet der erste Teil.]
  - id: denn-oder-weil
    difficulty: 2
    format: sorting
    prompt: „Ich freue mich, …“ Geht es im Aufsatz mit „denn“ oder mit „weil“ weiter?
    groups:
      - { category: denn, items: [ich habe Ferien., Oma kommt heute.] }
      - { category: weil, items: [ich Ferien habe., Oma heute kommt.] }
    help:
      - Beide Wörter nennen einen Grund. Achte auf den Platz des Verbs.
      - Eines der Bindewörter schickt das Verb ans Satzende.
    solution:
      - Nach **denn** bleibt das Verb an zweiter Stelle.
      - Nach **weil** steht das Verb am Ende.
    altRoute:
      format: tapImage
      prompt: Tippe das Verb im Weil-Satz an.
      figure: { type: wordCards, words: [weil, ich, Ferien, habe] }
      answer: ["#4"]
      help: [Es passt zu „ich“.]
      solution: [Nach „weil“ steht das Verb hinten.]
  - id: bevor-reihenfolge
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz wäscht sich Amir zuerst die Hände.
    figure: { type: text, text: "Bevor Amir isst, wäscht er sich die Hände.", picture: soap }
    answer: true
    help:
      - Was vorn im Satz steht, muss nicht zuerst geschehen.
      - „Bevor er isst“ bedeutet „vor dem Essen“.
    solution:
      - Das Bindewort „bevor“ ordnet die Zeit.
      - Amir **wäscht zuerst** die Hände und isst danach.
    altRoute:
      format: singleChoice
      prompt: Welches kleine Wort steckt in „bevor“?
      correct: vor
      wrong: [nach]
      help: [Lass die erste Silbe weg.]
      solution: [Er wäscht sich vor dem Essen.]
  - id: wortgruppen-aufzaehlen
    difficulty: 2
    format: tapImage
    prompt: Hier werden Tätigkeiten aufgezählt. Hinter welchem Wort fehlt das Komma?
    figure: { type: wordCards, words: [Alle, Kinder, sammeln, trockenes, Holz, machen, Feuer, und, singen, Lieder.], picture: camping }
    answer: ["#5"]
    help:
      - Zu jedem der drei Verben gehört ein Nomen.
      - Wo endet die erste Tätigkeit?
    solution:
      - Die Teile heißen „sammeln trockenes Holz“, „machen Feuer“ und „singen Lieder“.
      - Alle Kinder sammeln trockenes **Holz,** machen Feuer und singen Lieder.
    altRoute:
      format: matchPairs
      prompt: Was gehört am Lagerfeuer zusammen?
      pairs: [[sammeln, Holz], [singen, Lieder]]
      help: [Was liegt im Wald herum?]
      solution: [Verb und Nomen bleiben zusammen. Erst danach kommt ein Komma.]
  - id: nebensatz-vorn
    difficulty: 3
    format: tapImage
    prompt: Das Bindewort steht ganz vorn. Hinter welchem Wort fehlt das Komma?
    figure: { type: wordCards, words: [Wenn, die, Sonne, scheint, gehen, wir, baden.], picture: sun }
    answer: ["#4"]
    help:
      - Jeder der beiden Teilsätze hat sein eigenes Verb.
      - Der Wenn-Satz endet mit seinem Verb.
    solution:
      - Das Komma steht dort, wo die beiden Verben zusammentreffen.
      - Wenn die Sonne **scheint,** gehen wir baden.
    altRoute:
      format: singleChoice
      prompt: Wir gehen baden, wenn die Sonne scheint. Mit welchem Wort endet der Wenn-Satz?
      correct: scheint
      wrong: [Sonne]
      help: [Lies ab „wenn“ bis zum Punkt.]
      solution: [Er endet mit „scheint“. Das bleibt auch vorn so.]
  - id: das-dass
    difficulty: 3
    format: clozeSelect
    prompt: Schreibst du „das“ oder „dass“?
    figure: (Pferd) @horse
    isReadingTask: true
    text: Ich glaube, _ _ Pferd Durst hat.
    gaps: [[dass, das], [das, dass]]
    help:
      - Setze zur Probe in jede Lücke „dieses“ ein.
      - Wo die Probe klappt, genügt ein s.
    solution:
      - Das Bindewort **dass** lässt sich nicht ersetzen.
      - "Vor „Pferd“ passt „dieses“. Dort steht der Artikel **das**."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz klingt richtig?
      correct: Ich glaube, dass dieses Pferd trinkt.
      wrong: ["Ich glaube, dieses das Pferd trinkt."]
      help: [Lies beide halblaut.]
      solution: [Nur der Artikel lässt sich durch „dieses“ ersetzen.]
  - id: obwohl-sinn
    difficulty: 3
    format: singleChoice
    prompt: Wie geht der Satz sinnvoll weiter?
    figure: { type: text, text: "Kian spielt draußen, obwohl …" }
    correct: es in Strömen regnet.
    wrong: [das Wetter herrlich ist., er gern draußen ist.]
    help:
      - Nach „obwohl“ folgt etwas, das eigentlich dagegen spricht.
      - Wann würden die meisten im Haus bleiben?
    solution:
      - Schönes Wetter und Lust wären Gründe. Dazu passt „weil“.
      - Ein Hindernis ist nur, dass **es in Strömen regnet**.
    altRoute:
      format: clozeSelect
      prompt: Sage es mit „trotzdem“.
      text: _ Trotzdem spielt Kian draußen.
      gaps: [[Es regnet., Die Sonne lacht.]]
      help: [Kian lässt sich nicht abhalten.]
      solution: [„Obwohl“ und „trotzdem“ gehören zu einem Hindernis.]
  - id: komma-aendert-sinn
    difficulty: 3
    format: numberInput
    prompt: Achte genau auf die Kommas. Wie viele Kinder kommen zum Fest?
    figure: { type: text, text: "Zum Fest kommen Anna Lena, Paul, Jan Ole und Samira.", picture: party-popper }
    answer: 4
    help:
      - Manche Kinder haben zwei Vornamen.
      - Ein neues Kind beginnt erst nach einem Komma oder nach „und“.
    solution:
      - Anna Lena ist ein Kind, Jan Ole auch.
      - Mit Paul und Samira sind es **4** Kinder.
    altRoute:
      format: singleChoice
      prompt: Wo sind zwei Kinder gemeint?
      isReadingTask: true
      correct: Anna, Lena
      wrong: [Anna Lena]
      help: [Ein Zeichen trennt die Namen.]
      solution: [Erst das Komma macht daraus zwei Kinder.]
  - id: zwei-kommas
    difficulty: 3
    format: tapImage
    prompt: Zwei Kommas fehlen. Tippe die Wörter an, hinter die sie gehören.
    figure: { type: wordCards, words: [Papa, holt, Mehl, Eier, und, Milch, weil, wir, backen.], picture: pancakes }
    answer: ["#3", "#6"]
    help:
      - Du brauchst hier zwei verschiedene Kommaregeln.
      - Prüfe erst die Zutaten und suche dann die Begründung.
    solution:
      - Ein Komma gehört in die Aufzählung, eines vor „weil“.
      - Papa holt **Mehl,** Eier und **Milch,** weil wir backen.
    altRoute:
      format: tapImage
      prompt: Hinter welchem Wort fehlt im kurzen Satz das Komma?
      figure: { type: wordCards, words: [Papa, holt, Milch, weil, wir, backen.] }
      answer: ["#3"]
      help: [Es steht vor dem Bindewort.]
      solution: [Das Komma steht hinter „Milch“.]
  - id: wo-fehlt-komma
    difficulty: 3
    format: multipleChoice
    prompt: In welchen Sätzen fehlt ein Komma?
    isReadingTask: true
    correct: [Ich lachte als der Clown kam., Frag doch ob sie mitspielt.]
    wrong: [Ich bin größer als mein Bruder., Nach dem Essen spielen wir.]
    help:
      - Zähle in jedem Satz die Verben.
      - Nur wenn das Bindewort einen Teil mit eigenem Verb anhängt, brauchst du hier ein Komma.
    solution:
      - Richtig ist **Ich lachte, als der Clown kam** und **Frag doch, ob sie mitspielt**.
      - Die anderen Sätze haben nur ein Verb und keinen Nebensatz.
    altRoute:
      format: singleChoice
      prompt: In welchem Teil steckt ein Verb?
      correct: als der Clown kam
      wrong: [als mein Bruder]
      help: [Wo tut jemand etwas?]
      solution: [Dieser Teil ist ein Nebensatz und braucht ein Komma.]
  - id: aufgabe-der-bindewoerter
    difficulty: 3
    format: matchPairs
    prompt: „Ich übe Flöte, …“ Was drückt der zweite Teilsatz aus?
    figure: (Blockflöte) @instrument-recorder
    pairs: [[weil es Spaß macht, Grund], [damit ich besser werde, Ziel], [bevor ich esse, Zeit], [obwohl ich müde bin, Gegensatz]]
    help:
      - Frage mit „Warum?“, „Wozu?“ und „Wann?“.
      - Ein Teilsatz spricht eigentlich gegen das Üben.
    solution:
      - „Weil“ nennt den **Grund**, „damit“ das **Ziel**.
      - „Bevor“ nennt die **Zeit**, „obwohl“ einen **Gegensatz**.
    altRoute:
      format: singleChoice
      prompt: Was möchtest du durch das Üben erst noch erreichen?
      correct: besser werden
      wrong: [müde sein]
      help: [Darauf wärst du stolz.]
      solution: [Das ist dein Ziel. Dazu gehört „damit“.]
  - id: satz-umdrehen
    difficulty: 3
    format: dragOrder
    prompt: Stelle den Satz um. Beginne mit dem Bindewort.
    figure: { type: text, text: "Wir jubelten, als das Tor fiel.", picture: goal-net }
    order: [Als, das Tor, "fiel,", jubelten, wir.]
    help:
      - Der Nebensatz wandert als Ganzes nach vorn.
      - Hinter dem Komma geht es sofort mit dem anderen Verb weiter.
    solution:
      - Das Komma steht jetzt zwischen den beiden Verben.
      - "**Als das Tor fiel, jubelten wir.**"
    altRoute:
      format: clozeSelect
      prompt: Wie geht es weiter?
      text: Als das Tor fiel, _.
      gaps: [[jubelten wir, wir jubelten]]
      help: [Vergleiche mit „Danach feierten wir“.]
      solution: [Nach dem Komma folgt zuerst das Verb.]
