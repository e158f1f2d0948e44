title: Großschreibung
order: 3
picture: input-latin-uppercase
competenceArea: Schreiben
prerequisites: [german-3-wortarten-und-pronomen, german-3-vor-und-nachsilben]
acceptedWords: [heit, keit, banane, geduld, erfolg, abend] # suffixes and deliberate misspellings
exercises:
  - id: nomen-im-satz
    difficulty: 1
    format: tapImage
    prompt: Ein Nomen (Substantiv) ist kleingeschrieben. Tippe es an.
    figure: { type: wordCards, words: [Der, Affe, frisst, eine, reife, banane.], picture: monkey }
    answer: ["#6"]
    help:
      - Welches kleingeschriebene Wort nennt etwas zum Anfassen?
      - Der Artikel „eine“ gehört dazu, auch wenn ein Adjektiv dazwischen steht.
    solution:
      - Es heißt „die Banane“ und „viele Bananen“.
      - Als Nomen schreibst du **Banane** groß.
    altRoute:
      format: singleChoice
      prompt: Welches Wort nennt ein Ding?
      correct: BANANE
      wrong: [FRISST]
      help: [Du kannst es kaufen.]
      solution: [„Banane“ ist ein Nomen.]
  - id: satzanfang
    difficulty: 1
    format: tapImage
    prompt: Welches Wort muss noch großgeschrieben werden?
    figure: { type: wordCards, words: [Es, regnet., schnell, holen, wir, den, Schirm.], picture: umbrella-with-rain-drops }
    answer: ["#3"]
    help:
      - Hier stehen zwei Sätze.
      - Schau hinter den ersten Punkt.
    solution:
      - Nach dem Punkt beginnt ein neuer Satz.
      - Am Satzanfang schreibst du auch **Schnell** groß.
    altRoute:
      format: numberInput
      prompt: Wie viele Sätze sind das?
      figure: { type: text, text: Es regnet. Wir rennen. }
      answer: 2
      help: [Zähle die Punkte.]
      solution: [Es sind 2 Sätze. Jeder beginnt groß.]
  - id: gross-oder-klein
    difficulty: 1
    format: sorting
    prompt: Schreibst du das Wort mitten im Satz groß oder klein?
    figure: (Zelt) @tent
    groups:
      - { category: groß, items: [ZELT, FEUER, RUCKSACK] }
      - { category: klein, items: [WANDERT, MÜDE, OBEN] }
    help:
      - Mitten im Satz beginnt das Wort nur groß, wenn es ein Nomen ist.
      - Passt „der“, „die“ oder „das“ davor?
    solution:
      - Das **Zelt**, das **Feuer** und der **Rucksack** sind Nomen.
      - Die Wörter **wandert**, **müde** und **oben** bleiben klein.
    altRoute:
      format: clozeSelect
      prompt: Was passt hinter den Artikel?
      text: Dort steht ein _.
      gaps: [[ZELT, MÜDE]]
      help: [Man kann darin schlafen.]
      solution: [„Zelt“ ist ein Nomen und beginnt groß.]
  - id: angst-gross
    difficulty: 1
    format: clozeSelect
    prompt: Groß oder klein?
    figure: (ängstliches Gesicht) @fearful-face
    isReadingTask: true
    text: Vor Gewittern hat Timo große _.
    gaps: [[Angst, angst]]
    help:
      - Auch Wörter für Gefühle können Nomen sein.
      - Prüfe, ob „die“ davor passt.
    solution:
      - Es heißt „die große Angst“.
      - Das Gefühl **Angst** ist ein Nomen.
    altRoute:
      format: trueFalse
      prompt: „Die Wut“ und „die Freude“ sind Nomen.
      answer: true
      help: [Achte auf ihre Begleiter.]
      solution: [Namen für Gefühle sind Nomen.]
  - id: gruende-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Warum ist das Wort großgeschrieben?
    figure: { type: text, text: Oft spielt Elif auf ihrer Geige., picture: violin }
    pairs: [[Oft, Satzanfang], [Elif, Vorname], [Geige, Nomen für ein Ding]]
    help:
      - Eines der Wörter wäre an einer anderen Stelle klein.
      - Wer spielt, und worauf?
    solution:
      - „Oft“ ist nur groß, weil es am **Satzanfang** steht.
      - Der **Vorname** „Elif“ und das **Nomen** „Geige“ sind immer groß.
    altRoute:
      format: singleChoice
      prompt: Der Satz ist umgestellt. Welches Wort ist jetzt klein?
      figure: { type: text, text: Elif spielt oft auf ihrer Geige. }
      correct: oft
      wrong: [Geige]
      help: [Schau auf die Anfangsbuchstaben.]
      solution: [„Oft“ ist nur am Satzanfang groß.]
  - id: endungen-nomen
    difficulty: 1
    format: multipleChoice
    prompt: Viele Nomen enden auf „ung“, „heit“ oder „keit“. Welche Wörter schreibst du groß?
    figure: (Lupe) @magnifying-glass-tilted-right
    correct: [ORDNUNG, GESUNDHEIT, SAUBERKEIT]
    wrong: [ORDENTLICH, GESUND]
    help:
      - Lies nur die letzte Silbe jedes Wortes.
      - Zwei Wörter sagen, wie jemand ist. Sie bleiben klein.
    solution:
      - Die Nachsilben machen **Ordnung**, **Gesundheit** und **Sauberkeit** zu Nomen.
      - „Ordentlich“ und „gesund“ sind Adjektive.
    altRoute:
      format: tapImage
      prompt: Welcher Baustein macht aus „gesund“ ein Nomen?
      figure: { type: wordCards, words: [Gesund, heit] }
      answer: ["#2"]
      help: [Er ist neu dazugekommen.]
      solution: [Die Nachsilbe „heit“ bildet Nomen.]
  - id: tiername-adjektiv
    difficulty: 1
    format: trueFalse
    prompt: In diesem Satz stimmt die Großschreibung.
    figure: { type: text, text: Der Bunte Papagei spricht., picture: parrot }
    answer: false
    help:
      - Zu welchem Wort gehört der Artikel „der“?
      - Ein großgeschriebenes Wort sagt nur, wie der Vogel aussieht.
    solution:
      - Das Adjektiv zwischen Artikel und Nomen bleibt klein.
      - Richtig ist „Der **bunte** Papagei spricht“.
    altRoute:
      format: singleChoice
      prompt: Welche Wortart ist „bunt“?
      correct: Adjektiv
      wrong: [Nomen]
      help: [Du kannst es steigern.]
      solution: [„Bunt“ ist ein Adjektiv und bleibt klein.]
  - id: nomen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches dieser Wörter schreibst du darin groß?
    figure: (Kleeblatt) @four-leaf-clover
    listen: Wir hatten gestern wirklich Glück.
    correct: GLÜCK
    wrong: [GESTERN, WIRKLICH]
    help:
      - Was hatten wir?
      - Vor eines der Wörter passt „großes“.
    solution:
      - Man sagt „das Glück“ und „großes Glück“.
      - "**Glück** ist ein Nomen."
    altRoute:
      format: clozeSelect
      prompt: Was kannst du jemandem wünschen?
      text: Viel _!
      gaps: [[GLÜCK, WIRKLICH]]
      help: [Ein Kleeblatt soll es bringen.]
      solution: [„Viel Glück!“ enthält ein Nomen.]
  - id: beim-schwimmen
    difficulty: 2
    format: clozeSelect
    prompt: Ein Verb kann zum Nomen werden. Setze ein.
    figure: (Schwimmer) @man-swimming-medium-dark
    isReadingTask: true
    text: Wir _ gern. Beim _ trage ich eine Badekappe.
    gaps: [[schwimmen, Schwimmen], [Schwimmen, schwimmen]]
    help:
      - Schau auf das Wort vor jeder Lücke.
      - In „beim“ versteckt sich der Artikel „dem“.
    solution:
      - Nach „wir“ steht das Verb **schwimmen**.
      - „Beim“ heißt „bei dem“. Der Artikel macht **Schwimmen** zum Nomen.
    altRoute:
      format: singleChoice
      prompt: Aus welchen Wörtern besteht „beim“?
      correct: bei dem
      wrong: [bei mir]
      help: [Sage „beim Bäcker“ ganz ausführlich.]
      solution: [In „beim“ steckt ein Artikel. Er kündigt ein Nomen an.]
  - id: versteckte-artikel
    difficulty: 2
    format: matchPairs
    prompt: Versteckte Artikel kündigen ein Nomen an. Was steckt in diesen Wörtern?
    pairs: [[im, in dem], [ins, in das], [zum, zu dem], [zur, zu der]]
    help:
      - Vom Artikel ist nur der letzte Buchstabe übrig.
      - Sprich „ins Haus“ und „zur Schule“ in der langen Form.
    solution:
      - „Im“ heißt **in dem**, „ins“ heißt **in das**.
      - „Zum“ heißt **zu dem**, „zur“ heißt **zu der**.
    altRoute:
      format: clozeSelect
      prompt: Sage „ins Wasser“ ausführlich.
      text: Ich springe in _ Wasser.
      gaps: [[das, der]]
      help: [Der Artikel endet auf s.]
      solution: [„Ins“ bedeutet „in das“.]
  - id: abstrakte-nomen
    difficulty: 2
    format: tapImage
    prompt: Zwei Nomen sind kleingeschrieben. Tippe sie an.
    figure: { type: wordCards, words: [Mit, viel, geduld, hat, der, Angler, endlich, erfolg.], picture: fishing-pole }
    answer: ["#3", "#8"]
    help:
      - Beide Nomen kann man nicht anfassen, aber haben.
      - Vor welche Wörter passt „große“ oder „großen“?
    solution:
      - Man sagt „die große Geduld“ und „der große Erfolg“.
      - Darum schreibst du **Geduld** und **Erfolg** groß.
    altRoute:
      format: singleChoice
      prompt: Was kann man haben?
      correct: GEDULD
      wrong: [ENDLICH]
      help: [Du brauchst es beim Warten.]
      solution: [Die Geduld ist ein Nomen.]
  - id: wortgruppe-bauen
    difficulty: 2
    format: dragOrder
    prompt: Baue den Satz. Beginne mit dem Artikel. Das Nomen steht am Ende seiner Wortgruppe.
    figure: (Löwe) @lion
    order: [Das, laute, Brüllen, weckt, alle.]
    help:
      - Das Wort „Brüllen“ ist hier ein Nomen.
      - Zwischen Artikel und Nomen passt ein Adjektiv.
    solution:
      - Der Artikel gehört zu „Brüllen“. Das Adjektiv dazwischen bleibt klein.
      - "**Das laute Brüllen weckt alle.**"
    altRoute:
      format: dragOrder
      prompt: "Ordne: Artikel, Adjektiv, Nomen."
      order: [der, laute, Löwe]
      help: [Das Tier kommt zuletzt.]
      solution: [Genauso baust du „das laute Brüllen“.]
  - id: grosse-woerter-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Wörter dieses Satzes beginnen in normaler Schrift groß?
    figure: { type: text, text: IM WINTER FÄHRT LUKAS GERN NACH BERLIN., picture: high-speed-train }
    answer: 4
    help:
      - Denke an Satzanfang, Nomen und Namen.
      - Auch Städte haben einen Namen.
    solution:
      - Im Winter fährt Lukas gern nach Berlin.
      - "Groß sind **4** Wörter: Im, Winter, Lukas, Berlin."
    altRoute:
      format: multipleChoice
      prompt: Welche Wörter sind Namen?
      correct: [LUKAS, BERLIN]
      wrong: [GERN]
      help: [Suche einen Jungen und eine Stadt.]
      solution: [Beide Namen sind groß. Dazu kommen Satzanfang und Jahreszeit.]
  - id: anrede-im-brief
    difficulty: 2
    format: clozeSelect
    prompt: Du schreibst an die Försterin. Setze die höfliche Anrede ein.
    figure: (Brief) @envelope
    isReadingTask: true
    text: Liebe Frau Roth, wir danken _ für die Führung. Besuchen _ uns bald?
    gaps: [[Ihnen, ihnen], [Sie, sie]]
    help:
      - Beide Pronomen sprechen Frau Roth direkt an.
      - Kleingeschrieben wären irgendwelche anderen Leute gemeint.
    solution:
      - Die höfliche Anrede schreibst du immer groß.
      - Das gilt für **Ihnen** und **Sie**.
    altRoute:
      format: singleChoice
      prompt: In welchem Satz sprichst du Frau Roth selbst an?
      isReadingTask: true
      correct: Haben Sie Zeit?
      wrong: [Hat sie Zeit?]
      help: [Frau Roth steht vor dir. Wie fragst du?]
      solution: [In der höflichen Anrede ist „Sie“ groß.]
  - id: zusammengesetzt-adjektiv
    difficulty: 2
    format: sorting
    prompt: Bei zusammengesetzten Wörtern entscheidet der letzte Teil. Groß oder klein?
    groups:
      - { category: groß, items: [HOCHHAUS, KÜHLSCHRANK, BUNTSTIFT] }
      - { category: klein, items: [HAUSHOCH, EISKALT, STEINHART] }
    help:
      - Zerlege jedes Wort in zwei Wörter.
      - Steht hinten ein Ding oder eine Eigenschaft?
    solution:
      - "**Hochhaus**, **Kühlschrank** und **Buntstift** enden mit einem Nomen."
      - Die Wörter **haushoch**, **eiskalt** und **steinhart** enden mit einem Adjektiv.
    altRoute:
      format: clozeSelect
      prompt: Wie sind die Wellen?
      figure: (Welle) @water-wave
      text: Die Wellen sind _.
      gaps: [[haushoch, Hochhaus]]
      help: [Sie sind so hoch wie ein Haus.]
      solution: [„Haushoch“ ist ein Adjektiv.]
  - id: das-lesen
    difficulty: 2
    format: trueFalse
    prompt: „Lesen“ ist hier zu Recht großgeschrieben.
    figure: { type: text, text: Mir macht das Lesen Spaß., picture: open-book }
    answer: true
    help:
      - Welches Wort steht direkt davor?
      - Könntest du „das Spiel“ an dieselbe Stelle setzen?
    solution:
      - Der Artikel „das“ gehört zu „Lesen“.
      - Das Verb ist hier zum **Nomen** geworden.
    altRoute:
      format: tapImage
      prompt: Tippe den Artikel an.
      figure: { type: wordCards, words: [Mir, macht, das, Lesen, Spaß.] }
      answer: ["#3"]
      help: [Er steht auch vor „Buch“.]
      solution: [Der Artikel „das“ kündigt ein Nomen an.]
  - id: etwas-schoenes
    difficulty: 3
    format: clozeSelect
    prompt: Auch ein Adjektiv kann zum Nomen werden. Setze ein.
    figure: (Geschenk) @wrapped-gift
    isReadingTask: true
    text: Ich schenke dir etwas _. Es ist ein _ Buch.
    gaps: [[Schönes, schönes], [schönes, Schönes]]
    help:
      - Folgt hinter der Lücke noch ein Nomen?
      - Wörter wie „etwas“, „nichts“ und „viel“ können ein Nomen ankündigen.
    solution:
      - In „etwas **Schönes**“ ist das Adjektiv selbst das Nomen.
      - In „ein **schönes** Buch“ beschreibt es das Buch und bleibt klein.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist in „ein schönes Buch“ das Nomen?
      correct: Buch
      wrong: [schönes]
      help: [Es steht am Ende der Wortgruppe.]
      solution: [Das Nomen ist „Buch“. Das Adjektiv davor bleibt klein.]
  - id: abends-am-abend
    difficulty: 3
    format: clozeSelect
    prompt: Tageszeiten sind nicht immer Nomen. Setze ein.
    figure: (Zahnbürste) @toothbrush
    isReadingTask: true
    text: Ich putze _ und am _ meine Zähne.
    gaps: [[morgens, Morgens], [Abend, abend]]
    help:
      - Vor welcher Lücke steht ein versteckter Artikel?
      - Die Form mit s am Ende verhält sich wie „immer“ oder „oft“.
    solution:
      - Das Wort **morgens** hat keinen Artikel und ist kein Nomen.
      - „Am“ heißt „an dem“. Darum ist **Abend** groß.
    altRoute:
      format: singleChoice
      prompt: Vor welches Wort passt „der“?
      correct: ABEND
      wrong: [ABENDS]
      help: [Sprich beides mit Artikel.]
      solution: [Nur „der Abend“ ist ein Nomen.]
  - id: gross-klein-tippen
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe für jedes Wort, ob es groß oder klein beginnt.
    figure: { type: text, text: ZUM MALEN BRAUCHE ICH RUHE. }
    pads: [groß, klein]
    answer: [groß, groß, klein, klein, groß]
    help:
      - Im ersten Wort steckt ein Artikel. Was bedeutet das für das zweite?
      - Das letzte Wort nennt etwas, das man haben kann.
    solution:
      - Groß sind der Satzanfang und die Nomen „Malen“ und „Ruhe“.
      - "**Zum Malen brauche ich Ruhe.**"
    altRoute:
      format: clozeSelect
      prompt: „Zum“ heißt „zu dem“. Wie schreibst du weiter?
      isReadingTask: true
      text: Stifte zum _
      gaps: [[Malen, malen]]
      help: [Zu einem Artikel gehört ein Nomen.]
      solution: [Es heißt „zum Malen“.]
  - id: zu-oder-zum
    difficulty: 3
    format: multipleChoice
    prompt: Welche Sätze sind richtig geschrieben?
    isReadingTask: true
    correct: [Ich gehe zum Turnen., Wir wollen heute turnen.]
    wrong: [Er darf nicht Turnen., Vom turnen bin ich müde.]
    help:
      - Suche in jedem Satz nach einem versteckten Artikel.
      - Nach „wollen“ und „darf“ bleibt ein Verb ein Verb.
    solution:
      - Richtig sind **zum Turnen** und **wollen turnen**.
      - Die anderen müssen „darf nicht turnen“ und „vom Turnen“ heißen.
    altRoute:
      format: multipleChoice
      prompt: In welchen Wörtern steckt „dem“?
      correct: [zum, vom]
      wrong: [gut]
      help: [Achte auf den letzten Buchstaben.]
      solution: [Nach „zum“ und „vom“ wird „Turnen“ zum Nomen.]
  - id: fehler-beide-richtungen
    difficulty: 3
    format: tapImage
    prompt: Ein Wort muss noch großgeschrieben werden, ein anderes klein. Tippe beide an.
    figure: { type: wordCards, words: [Das, Leise, summen, der, Bienen, macht, mich, müde.], picture: honeybee }
    answer: ["#2", "#3"]
    help:
      - Wer oder was macht mich müde?
      - Nicht immer ist das Wort direkt hinter dem Artikel das Nomen.
    solution:
      - Der Artikel gehört zu **Summen**. Das ist hier das Nomen.
      - Das Adjektiv **leise** beschreibt es nur.
    altRoute:
      format: singleChoice
      prompt: Welches Wort kannst du weglassen?
      figure: { type: text, text: DAS LEISE SUMMEN DER BIENEN }
      correct: LEISE
      wrong: [SUMMEN]
      help: [Das Geräusch selbst muss bleiben.]
      solution: [„Leise“ ist nur ein Adjektiv. Das Nomen ist „Summen“.]
  - id: begruendung-gute
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibt man „Gute“ hier groß?
    figure: { type: text, text: Ich wünsche dir alles Gute!, picture: birthday-cake }
    correct: Es wird als Nomen gebraucht.
    wrong: [Es steht am Ende des Satzes., Es ist eine höfliche Anrede.]
    help:
      - Ersetze „alles Gute“ durch „viel Glück“.
      - Welche Wortart steht dann an dieser Stelle?
    solution:
      - Nach „alles“ steht das Adjektiv ohne ein weiteres Nomen.
      - "**Es wird als Nomen gebraucht**, so wie in „das Gute“."
    altRoute:
      format: singleChoice
      prompt: Welche Wortart ist „Glück“ in „viel Glück“?
      correct: Nomen
      wrong: [Verb]
      help: [Mache die Artikelprobe.]
      solution: [Es ist ein Nomen. „Gute“ hat dieselbe Aufgabe.]
  - id: sinn-durch-grossschreibung
    difficulty: 3
    format: matchPairs
    prompt: Ein großer Buchstabe ändert den Sinn. Was bedeutet das Wort?
    isReadingTask: true
    pairs: [[Arm, ein Körperteil], [arm, ohne Geld], [Fest, eine Feier], [fest, nicht locker]]
    help:
      - Die großgeschriebenen Wörter sind Nomen. Sprich sie mit Artikel.
      - Die kleingeschriebenen Wörter sagen, wie jemand oder etwas ist.
    solution:
      - Der **Arm** ist ein Körperteil, das **Fest** eine Feier.
      - Die Adjektive **arm** und **fest** nennen Eigenschaften.
    altRoute:
      format: clozeSelect
      prompt: Wie sitzt der Knoten?
      figure: (Knoten) @knot
      isReadingTask: true
      text: Der Knoten ist sehr _.
      gaps: [[fest, Fest]]
      help: [Hier wird nicht gefeiert.]
      solution: [Als Adjektiv ist „fest“ klein.]
  - id: morgen-zweimal
    difficulty: 3
    format: singleChoice
    prompt: In welchem Satz schreibst du das fett gedruckte Wort groß?
    figure: (Sonnenaufgang) @sunrise
    correct: Das war ein kalter **MORGEN**.
    wrong: [Wir sehen uns **MORGEN**., Hast du **MORGEN** Zeit?]
    help:
      - Einmal ist die Tageszeit gemeint, zweimal der nächste Tag.
      - Wo gehören ein Artikel und ein Adjektiv zu dem Wort?
    solution:
      - In **ein kalter Morgen** ist das Wort ein Nomen.
      - Bedeutet es „am nächsten Tag“, schreibst du „morgen“ klein.
    altRoute:
      format: tapImage
      prompt: Tippe den Artikel an.
      figure: { type: wordCards, words: [ein, kalter, MORGEN] }
      answer: ["#1"]
      help: [Es ist das kürzeste Wort.]
      solution: [„Ein“ zeigt dir das Nomen „Morgen“ an.]
