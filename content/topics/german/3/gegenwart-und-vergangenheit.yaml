title: Gegenwart und Vergangenheit
order: 6
picture: hourglass-not-done
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-verben, german-3-wortarten-und-pronomen]
acceptedWords: [schwimmte, fliegte, getrinkt, denkte, bringte, brang] # typical incorrect verb forms
exercises:
  - id: jetzt-oder-frueher
    difficulty: 1
    format: sorting
    prompt: Passiert es jetzt (Gegenwart) oder ist es vorbei (Vergangenheit)?
    groups:
      - { category: Gegenwart, items: [ich lache, er malt, wir spielen] }
      - { category: Vergangenheit, items: [ich lachte, er malte, wir spielten] }
    help:
      - Sprich die Karte einmal mit „gerade“ und einmal mit „damals“ dahinter.
      - Die Endungen „te“ und „ten“ zeigen hier, dass etwas vorbei ist.
    solution:
      - "Jetzt heißt es: **ich lache, er malt, wir spielen**."
      - "Von früher erzählen: **ich lachte, er malte, wir spielten**."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz erzählt von früher?
      correct: Damals malte er.
      wrong: [Jetzt malt er.]
      help: [Das erste Wort hilft dir.]
      solution: [„Malte“ ist die Vergangenheit von „malt“.]
  - id: ritter-wohnten
    difficulty: 1
    format: clozeSelect
    prompt: Setze das Verb im Präteritum (1. Vergangenheit) ein.
    figure: (Burg) @castle
    text: Vor langer Zeit _ hier ein Ritter.
    gaps: [[wohnte, wohnt, wohnen]]
    help:
      - Den Ritter gibt es schon lange nicht mehr.
      - "Mache es wie hier: er lebt – er lebte."
    solution:
      - An den Stamm „wohn“ kommt die Endung „te“.
      - Vor langer Zeit **wohnte** hier ein Ritter.
    altRoute:
      format: singleChoice
      prompt: Wovon erzählen die Wörter „vor langer Zeit“?
      correct: von früher
      wrong: [von heute]
      help: [So beginnen viele Märchen.]
      solution: [Sie erzählen von früher. Das Verb muss dazu passen.]
  - id: praesens-regnet
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz steht im Präsens (Gegenwart)?
    figure: (Regenwolke) @cloud-with-rain
    correct: Es regnet.
    wrong: [Es regnete., Es hat geregnet.]
    help:
      - Stell dir vor, du schaust gerade aus dem Fenster.
      - Bei welchem Satz brauchst du jetzt einen Schirm?
    solution:
      - Das Präsens sagt, was gerade geschieht.
      - "Die Tropfen fallen jetzt: **Es regnet.**"
    altRoute:
      format: clozeSelect
      prompt: Was sagst du in diesem Augenblick?
      text: Schau mal, es _ gerade!
      gaps: [[regnet, regnete]]
      help: [Es ist noch nicht vorbei.]
      solution: [„Es regnet“ ist die Gegenwart.]
  - id: formen-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Verbinde Präsens (Gegenwart) und Präteritum (1. Vergangenheit).
    pairs: [[sie singt @woman-singer-medium, sie sang], [sie läuft @woman-running-dark, sie lief], [sie schläft @sleeping-face, sie schlief], [sie schreibt @writing-hand-light, sie schrieb]]
    help:
      - Bei diesen Verben ändert sich der Selbstlaut.
      - Die Mitlaute am Anfang bleiben gleich.
    solution:
      - Aus „singt“ wird **sang**, aus „läuft“ wird **lief**.
      - Aus „schläft“ wird **schlief**, aus „schreibt“ wird **schrieb**.
    altRoute:
      format: clozeSelect
      prompt: Was tat Dornröschen?
      text: Sie _ hundert Jahre lang.
      gaps: [[schlief, schrieb]]
      help: [Ihre Augen waren zu.]
      solution: [„Schlief“ gehört zu „schlafen“.]
  - id: verb-bellte
    difficulty: 1
    format: tapImage
    prompt: An welchem Wort erkennst du die Vergangenheit? Tippe es an.
    figure: { type: wordCards, words: [Der, Hund, bellte, laut.], picture: dog }
    answer: ["#3"]
    help:
      - Die Zeit steckt immer im Verb.
      - Was tat der Hund?
    solution:
      - In der Gegenwart heißt es „er bellt“.
      - Die Form **bellte** zeigt, dass es vorbei ist.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Verb?
      correct: bellte
      wrong: [laut]
      help: [Vor welches Wort passt „er“?]
      solution: [„Bellte“ ist das Verb.]
  - id: dinos-lebten
    difficulty: 1
    format: trueFalse
    prompt: Dieser Satz steht in der Vergangenheit.
    figure: { type: text, text: Dinosaurier legten Eier., picture: sauropod }
    answer: true
    help:
      - Suche das Verb im Satz.
      - Steht dort „legen“ oder ist ein t dazugekommen?
    solution:
      - In der Gegenwart heißt es „sie legen“.
      - Die Form **legten** steht im Präteritum (1. Vergangenheit).
    altRoute:
      format: matchPairs
      prompt: Was passt zusammen?
      pairs: [[heute, sie legen], [früher, sie legten]]
      help: [Die längere Form erzählt von damals.]
      solution: [„Sie legten“ erzählt von früher.]
  - id: kocht-vergangenheit
    difficulty: 1
    format: trueFalse
    prompt: Das Verb in diesem Satz steht in der Vergangenheit.
    figure: { type: text, text: Papa kocht Nudeln., picture: spaghetti }
    answer: false
    help:
      - Steht Papa noch am Herd?
      - Probiere, ob „gerade“ oder „gestern“ in den Satz passt.
    solution:
      - Die Form „kocht“ steht in der **Gegenwart**.
      - "In der Vergangenheit heißt es: Papa kochte Nudeln."
    altRoute:
      format: clozeSelect
      prompt: Welches Wort passt zum Verb?
      text: Papa kocht _ Nudeln.
      gaps: [[gerade, gestern]]
      help: [Das Wasser sprudelt noch.]
      solution: [Er kocht gerade. Das ist die Gegenwart.]
  - id: signalwoerter
    difficulty: 1
    format: multipleChoice
    prompt: Welche Wörter zeigen, dass etwas schon vorbei ist?
    figure: (Sanduhr) @hourglass-done
    correct: [gestern, damals, früher]
    wrong: [jetzt, morgen]
    help:
      - Mit welchen Wörtern kannst du von einem Erlebnis erzählen?
      - Setze jedes Wort vor „war ich im Zoo“.
    solution:
      - „Jetzt“ ist in diesem Augenblick, „morgen“ kommt erst noch.
      - Zur Vergangenheit gehören **gestern**, **damals** und **früher**.
    altRoute:
      format: dragOrder
      prompt: Ordne die Tage. Beginne mit dem, der schon vorbei ist.
      order: [gestern, heute, morgen]
      help: [Der jetzige Tag gehört in die Mitte.]
      solution: [Gestern ist schon vorbei.]
  - id: schwamm
    difficulty: 2
    format: clozeSelect
    prompt: Setze „schwimmen“ ins Präteritum (1. Vergangenheit).
    figure: (Schwimmerin) @woman-swimming-medium
    text: Gestern _ Aylin bis zur Insel.
    gaps: [[schwamm, schwimmte, geschwommen]]
    help:
      - Dieses Verb bekommt kein „te“. Sein Selbstlaut ändert sich.
      - "Es geht wie bei: beginnen – sie begann."
    solution:
      - Aus dem i im Stamm wird ein a.
      - Gestern **schwamm** Aylin bis zur Insel.
    altRoute:
      format: singleChoice
      prompt: Was wird bei diesen Verben aus dem i?
      figure: { type: text, text: "singen – sang\ntrinken – trank" }
      correct: ein a
      wrong: [ein o]
      help: [Schau auf die rechten Wörter.]
      solution: [Aus i wird a. So ist es auch bei „schwimmen“.]
  - id: grundform-ass
    difficulty: 2
    format: matchPairs
    prompt: Wie heißt die Grundform?
    pairs: [[er aß, essen], [er saß, sitzen], [er sah, sehen], [er ging, gehen]]
    help:
      - Bilde kurze Sätze wie „Er aß ein Brot“.
      - Sage dann, was er heute tun will.
    solution:
      - „Aß“ kommt von **essen** und „saß“ von **sitzen**.
      - „Sah“ kommt von **sehen** und „ging“ von **gehen**.
    altRoute:
      format: singleChoice
      prompt: Er saß auf dem Stuhl. Was kann man auf einem Stuhl tun?
      figure: (Stuhl) @chair
      correct: sitzen
      wrong: [gehen]
      help: [Dabei ruhen sich die Beine aus.]
      solution: [„Saß“ gehört zu „sitzen“.]
  - id: perfekt-zwei-teile
    difficulty: 2
    format: tapImage
    prompt: Das Perfekt (2. Vergangenheit) hat zwei Teile. Tippe beide an.
    figure: { type: wordCards, words: [Wir, haben, einen, Schneemann, gebaut.], picture: snowman }
    answer: ["#2", "#5"]
    help:
      - Ein Teil ist ein Hilfsverb. Es steht gleich hinter „Wir“.
      - Der andere Teil beginnt mit „ge“.
    solution:
      - Das Hilfsverb heißt **haben**.
      - Zusammen mit **gebaut** bildet es das Perfekt von „bauen“.
    altRoute:
      format: clozeSelect
      prompt: Du erzählst von gestern. Was fehlt?
      text: Wir haben etwas _.
      gaps: [[gebaut, bauen]]
      help: [Vergleiche mit „Wir haben gespielt“.]
      solution: [„Haben“ und „gebaut“ gehören zusammen.]
  - id: haben-oder-sein
    difficulty: 2
    format: clozeSelect
    prompt: Emil erzählt im Perfekt (2. Vergangenheit). Setze ein.
    figure: (Giraffe) @giraffe
    text: Ich _ in den Zoo gegangen. Dort _ ich eine Giraffe gesehen.
    gaps: [[bin, habe], [habe, bin]]
    help:
      - Bei welchem Verb kommt Emil an einen anderen Ort?
      - Verben der Fortbewegung brauchen eine Form von „sein“.
    solution:
      - "Gehen ist eine Fortbewegung: Ich **bin** gegangen."
      - "Sehen ist keine: Ich **habe** gesehen."
    altRoute:
      format: singleChoice
      prompt: Wobei kommst du an einen anderen Ort?
      correct: gehen @person-walking-medium
      wrong: [sehen @eyes]
      help: [Du brauchst die Beine dafür.]
      solution: [Beim Gehen. Darum heißt es „ich bin gegangen“.]
  - id: zeit-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Höre den Satz. Wie heißt sein Verb in der Gegenwart?
    figure: (Schlüssel) @old-key
    listen: Der Junge fand einen alten Schlüssel.
    correct: er findet
    wrong: [er fängt, er fällt]
    help:
      - Was geschah mit dem Schlüssel?
      - Vorher hatte ihn jemand verloren.
    solution:
      - Du hörst „fand“. Die Grundform ist „finden“.
      - In der Gegenwart heißt es **er findet**.
    altRoute:
      format: matchPairs
      prompt: Welche Formen gehören zusammen?
      pairs: [[finden, fand], [fangen, fing]]
      help: [Achte auf nd und ng.]
      solution: [„Fand“ gehört zu „finden“.]
  - id: stamm-bleibt-oder-nicht
    difficulty: 2
    format: sorting
    prompt: Bilde das Präteritum (1. Vergangenheit). Bleibt der Selbstlaut im Stamm gleich?
    groups:
      - { category: bleibt gleich, items: [kaufen, sagen, holen] }
      - { category: ändert sich, items: [laufen, tragen, rufen] }
    help:
      - Beginne jedes Mal mit „Gestern … ich“.
      - Kannst du „te“ anhängen, oder klingt das Verb ganz anders?
    solution:
      - Gleich bleibt er in **kaufte**, **sagte** und **holte**.
      - Er ändert sich in **lief**, **trug** und **rief**.
    altRoute:
      format: trueFalse
      prompt: „Laufen“ und „lief“ haben denselben Laut in der Mitte.
      answer: false
      help: [Was steht jeweils zwischen l und f?]
      solution: [Aus au wird ie. Der Stamm ändert sich.]
  - id: perfekt-satz-bauen
    difficulty: 2
    format: dragOrder
    prompt: Baue den Satz im Perfekt (2. Vergangenheit). Beginne mit dem Namen.
    figure: (Apfel) @red-apple
    order: [Noah, hat, einen, Apfel, gegessen.]
    help:
      - Das Hilfsverb steht an zweiter Stelle.
      - Die beiden Verbteile umklammern, was Noah verspeist hat.
    solution:
      - Vorn steht „hat“, ganz hinten „gegessen“.
      - "**Noah hat einen Apfel gegessen.**"
    altRoute:
      format: dragOrder
      prompt: Baue erst den kurzen Satz. Beginne mit dem Namen.
      order: [Noah, hat, gegessen.]
      help: [Der Punkt zeigt das Ende.]
      solution: [Noah hat gegessen.]
  - id: getrunken
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt „sie trinkt“ im Perfekt (2. Vergangenheit)?
    figure: (Glas Milch) @glass-of-milk
    correct: sie hat getrunken
    wrong: [sie hat getrinkt, sie ist getrunken]
    help:
      - Prüfe das Hilfsverb und den Selbstlaut.
      - "Es geht wie bei: sie singt – sie hat gesungen."
    solution:
      - Die Formen heißen trinken, trank, getrunken.
      - "Dazu kommt das Hilfsverb „haben“: **sie hat getrunken**."
    altRoute:
      format: clozeSelect
      prompt: Das Glas ist leer. Was fragst du?
      text: Wer hat meine Milch _?
      gaps: [[getrunken, getrinkt]]
      help: [Das Wort reimt sich auf „gesunken“.]
      solution: [Es heißt „hat getrunken“.]
  - id: zeitsprung-finden
    difficulty: 3
    format: tapImage
    prompt: Die Geschichte soll im Präteritum (1. Vergangenheit) stehen. Welcher Satz passt nicht?
    figure: { type: wordCards, words: [Lina öffnete die Tür., Es war dunkel., Eine Katze springt heraus., Lina lachte.] }
    answer: ["#3"]
    help:
      - Suche in jedem Satz das Verb.
      - Welches klingt, als würde es gerade jetzt passieren?
    solution:
      - Das Verb **springt** steht in der Gegenwart.
      - "Passend ist: Eine Katze sprang heraus."
    altRoute:
      format: singleChoice
      prompt: Welche Form steht in der Gegenwart?
      correct: sie springt
      wrong: [sie lachte]
      help: [Hänge „gerade jetzt“ an.]
      solution: [„Sie springt“ ist Gegenwart.]
  - id: dachte-brachte
    difficulty: 3
    format: clozeSelect
    prompt: Setze „denken“ und „bringen“ ins Präteritum (1. Vergangenheit).
    figure: (Blumenstrauß) @bouquet
    text: Ben _ an Omas Geburtstag und _ ihr Blumen.
    gaps: [[dachte, denkte, dankte], [brachte, bringte, brang]]
    help:
      - Beide Verben ändern ihren Stamm und bekommen trotzdem „te“.
      - Die gesuchten Formen reimen sich auf „lachte“.
    solution:
      - Aus „denken“ wird **dachte**.
      - Aus „bringen“ wird **brachte**. Diese Formen musst du dir merken.
    altRoute:
      format: matchPairs
      prompt: Welche Formen gehören zusammen?
      pairs: [[denken, hat gedacht], [bringen, hat gebracht]]
      help: [Suche das d und das br wieder.]
      solution: [In der Vergangenheit haben beide Verben „ach“ im Stamm.]
  - id: drei-zeitformen
    difficulty: 3
    format: sorting
    prompt: Präsens (Gegenwart), Präteritum (1. Vergangenheit) oder Perfekt (2. Vergangenheit)?
    groups:
      - { category: Präsens, items: [er reitet, sie hat Zeit] }
      - { category: Präteritum, items: [er ritt, sie hatte Zeit] }
      - { category: Perfekt, items: [er ist geritten, sie hat gelacht] }
    help:
      - Zähle zuerst, ob auf der Karte ein Verbteil steht oder zwei.
      - Das Wort „hat“ allein macht noch keine Vergangenheit.
    solution:
      - Präsens sind **reitet** und **hat**, Präteritum sind **ritt** und **hatte**.
      - "Das Perfekt hat zwei Teile: **ist geritten**, **hat gelacht**."
    altRoute:
      format: singleChoice
      prompt: Wo findest du zwei Verbteile?
      correct: sie hat gelacht
      wrong: [sie hat Zeit]
      help: [Ein Nomen ist kein Verbteil.]
      solution: [„Hat gelacht“ hat zwei Teile. Das ist das Perfekt.]
  - id: arbeiten-falle
    difficulty: 3
    format: multipleChoice
    prompt: Alle Verben enden auf „ten“. Welche stehen wirklich in der Vergangenheit?
    correct: [wir tanzten, wir warteten]
    wrong: [wir arbeiten, wir antworten]
    help:
      - Bilde zu jedem Verb die Grundform.
      - In der Gegenwart sieht die Wir-Form genauso aus wie die Grundform.
    solution:
      - Bei „arbeiten“ und „antworten“ gehört das t zum Stamm.
      - Nur **tanzten** und **warteten** haben die Endung der Vergangenheit.
    altRoute:
      format: matchPairs
      prompt: Welche Form passt zu welcher Zeit?
      pairs: [[jetzt, wir arbeiten], [gestern, wir arbeiteten]]
      help: [Die Vergangenheit hat eine Silbe mehr.]
      solution: [„Wir arbeiten“ ist Gegenwart.]
  - id: erzaehlen-aufschreiben
    difficulty: 3
    format: singleChoice
    prompt: Sami erzählt. Wie schreibt er den Satz im Präteritum (1. Vergangenheit) auf?
    figure: { type: text, text: Mein Drachen ist hoch geflogen., picture: kite }
    correct: Mein Drachen flog hoch.
    wrong: [Mein Drachen fliegt hoch., Mein Drachen fliegte hoch.]
    help:
      - Aus den zwei Verbteilen wird ein einziges Wort.
      - Es hat denselben Selbstlaut wie die Mitte von „geflogen“.
    solution:
      - Die Formen heißen fliegen, flog, geflogen.
      - "Sami schreibt: **Mein Drachen flog hoch.**"
    altRoute:
      format: clozeSelect
      prompt: Die Verben verändern sich gleich. Ergänze.
      text: biegen – er bog, fliegen – er _
      gaps: [[flog, fliegt]]
      help: [Die Formen reimen sich.]
      solution: [Es heißt „er flog“.]
  - id: vergangenheit-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Verben stehen in der Vergangenheit?
    figure: { type: text, text: "Uroma erzählt gern von der Schule. Sie schrieb auf eine Tafel. Ihr Lehrer war streng. Ein Ofen wärmte den Raum. Heute lacht sie darüber.", picture: slate-board }
    answer: 3
    help:
      - Jeder der fünf Sätze hat ein Verb.
      - Auch eine Form von „sein“ ist dabei.
    solution:
      - „Erzählt“ und „lacht“ stehen in der Gegenwart.
      - "In der Vergangenheit stehen **3** Verben: schrieb, war, wärmte."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz steht in der Vergangenheit?
      correct: Er war streng.
      wrong: [Sie erzählt gern.]
      help: [Vor welchen Satz passt „damals“?]
      solution: [„War“ ist die Vergangenheit von „ist“.]
  - id: frueher-heute
    difficulty: 3
    format: clozeSelect
    prompt: Setze die passenden Formen von „sein“ ein.
    figure: (Frosch) @frog
    text: Vor drei Monaten _ die Tiere noch Kaulquappen. Jetzt _ sie Frösche und hüpfen an Land.
    gaps: [[waren, sind, war], [sind, waren, ist]]
    help:
      - Die Satzanfänge nennen dir die Zeit.
      - Es geht um mehrere Tiere. Das Verb muss dazu passen.
    solution:
      - "„Vor drei Monaten“ ist vorbei: Sie **waren** Kaulquappen."
      - "„Jetzt“ ist Gegenwart: Sie **sind** Frösche."
    altRoute:
      format: matchPairs
      prompt: Verbinde Gegenwart und Vergangenheit.
      pairs: [[er ist, er war], [sie sind, sie waren]]
      help: [Das Pronomen bleibt gleich.]
      solution: [Aus „sie sind“ wird „sie waren“.]
  - id: zeiten-tippen
    difficulty: 3
    format: sequenceRhythm
    prompt: Jetzt (Gegenwart) oder vorbei (Vergangenheit)? Tippe für jeden Satz. Beginne oben.
    figure: { type: text, text: "Mein Knie tut weh.\nIch bin gestürzt.\nPapa holte ein Pflaster.\nEs klebt gut." }
    pads: [jetzt, vorbei]
    answer: [jetzt, vorbei, vorbei, jetzt]
    help:
      - Frage bei jedem Satz, ob es noch so ist oder schon geschah.
      - Im zweiten Satz gehören zwei Verbteile zusammen.
    solution:
      - Der erste und der letzte Satz stehen mit „tut“ und „klebt“ in der **Gegenwart**.
      - Dazwischen stehen „bin gestürzt“ und „holte“ in der **Vergangenheit**.
    altRoute:
      format: trueFalse
      prompt: Wer „Ich bin gestürzt“ sagt, hat den Sturz schon hinter sich.
      answer: true
      help: [Sagst du das während des Fallens oder danach?]
      solution: [Der Sturz ist vorbei. Der Satz steht im Perfekt.]
