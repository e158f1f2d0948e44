title: Einzahl und Mehrzahl
order: 5
picture: cherries
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-nomen-und-artikel]
exercises:
  - id: drei-fische
    difficulty: 1
    format: clozeSelect
    prompt: Setze die Mehrzahl (den Plural) ein.
    figure: { type: scene, backdrop: water, rows: [[(Fisch) @fish, (Fisch) @fish, (Fisch) @fish]] }
    text: ein Fisch, drei _
    gaps: [[Fische, Fischer, Fisch]]
    help:
      - Es sind mehrere Tiere. Das Wort wird länger.
      - "Es geht wie bei Tisch: ein Tisch, drei Tische."
    solution:
      - In der Mehrzahl bekommt „Fisch“ ein e am Ende.
      - Es heißt „drei **Fische**“.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz klingt richtig?
      correct: Viele Fische schwimmen.
      wrong: [Viele Fisch schwimmen.]
      help: [Nach „viele“ brauchst du die Mehrzahl.]
      solution: [Es heißt „viele Fische“.]
  - id: eine-blume
    difficulty: 1
    format: singleChoice
    prompt: Welches Wort steht in der Einzahl (im Singular)?
    figure: (Tulpe) @tulip
    correct: Blume
    wrong: [Blumen, Tulpen]
    help:
      - Einzahl bedeutet, dass es nur ein Ding ist.
      - Vor welches Wort passt „eine“?
    solution:
      - Du sagst „viele Blumen“ und „viele Tulpen“.
      - Nur „eine **Blume**“ steht in der Einzahl.
    altRoute:
      format: numberInput
      prompt: Wie viele Dinge meint die Einzahl?
      figure: (Tulpe) @tulip
      answer: 1
      help: [Der Anfang des Wortes „Einzahl“ verrät es.]
      solution: [Die Einzahl meint genau ein Ding.]
  - id: katzen-mehrzahl
    difficulty: 1
    format: trueFalse
    prompt: Das Wort „Katzen“ steht in der Mehrzahl (im Plural).
    figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Katze) @black-cat]] }
    answer: true
    help:
      - Sagst du „eine Katzen“ oder „zwei Katzen“?
      - Die Mehrzahl beginnt schon bei zwei.
    solution:
      - Es heißt „eine Katze“, aber „zwei Katzen“.
      - „Katzen“ steht in der **Mehrzahl**.
    altRoute:
      format: numberInput
      prompt: Wie viele Katzen siehst du?
      figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Katze) @black-cat]] }
      answer: 2
      help: [Zeige auf jedes Tier.]
      solution: [Es sind zwei Katzen. Das ist mehr als eine.]
  - id: sterne-sortieren
    difficulty: 1
    format: sorting
    prompt: Einzahl (Singular) oder Mehrzahl (Plural)? Sortiere.
    figure: (Stern) @star
    groups:
      - { category: Einzahl, items: [Stern, Wolke] }
      - { category: Mehrzahl, items: [Sterne, Wolken] }
    help:
      - Setze „viele“ vor jedes Wort. Wo passt es?
      - Passt „ein“ oder „eine“ davor? Dann ist nur ein Ding gemeint.
    solution:
      - Ein **Stern** und eine **Wolke** stehen in der Einzahl.
      - Viele **Sterne** und viele **Wolken** stehen in der Mehrzahl.
    altRoute:
      format: matchPairs
      prompt: Was passt zusammen?
      pairs: [[ein, Stern], [viele, Sterne]]
      help: ["Sprich weiter: Am Himmel leuchten viele …"]
      solution: [Es heißt „ein Stern“ und „viele Sterne“.]
  - id: autos-endung
    difficulty: 1
    format: clozeSelect
    prompt: Welche Endung bekommt das Nomen in der Mehrzahl?
    figure: { type: scene, backdrop: street, rows: [[(Auto) @automobile, (Auto) @automobile]] }
    isReadingTask: true
    text: ein Auto, zwei Auto_
    gaps: [[s, "n", e]]
    help:
      - "Sprich weiter: Auf der Straße fahren viele …"
      - Es ist dieselbe Endung wie bei „Omas“ und „Opas“.
    solution:
      - Du sagst „zwei Autos“.
      - Die Endung ist **s**.
    altRoute:
      format: tapImage
      prompt: Ein Kino, zwei Kinos. Welcher Buchstabe kommt dazu?
      figure: { type: wordCards, words: [K, i, "n", o, s] }
      answer: [s]
      help: [Schau ans Ende des Wortes.]
      solution: [Das s kommt dazu. So ist es bei vielen Nomen mit o am Ende.]
  - id: artikel-mehrzahl
    difficulty: 1
    format: singleChoice
    prompt: Welcher Artikel fehlt vor der Mehrzahl?
    figure: { type: text, text: "Das Pferd läuft.\n… Pferde laufen.", picture: horse }
    correct: Die
    wrong: [Das, Der]
    help:
      - Lies den zweiten Satz mit jedem Artikel.
      - Pferde haben denselben Artikel wie Kühe und Schafe.
    solution:
      - In der Mehrzahl wird aus „das“ der Artikel „die“.
      - Es heißt „**Die** Pferde laufen“.
    altRoute:
      format: trueFalse
      prompt: Der Satz „Das Pferde laufen“ klingt richtig.
      answer: false
      help: [Passt „das“ zu mehreren Tieren?]
      solution: [„Das“ passt nur zu einem Pferd.]
  - id: mehrzahl-tippen
    difficulty: 1
    format: tapImage
    prompt: Tippe alle Nomen an, die in der Mehrzahl stehen.
    figure: { type: scene, backdrop: plain, rows: [[Bücher @books, Birne @pear], [Ball @soccer-ball, Kirschen @cherries]] }
    answer: [Bücher, Kirschen]
    help:
      - Zähle die Dinge auf jedem Bild.
      - Wo siehst du mehr als ein Stück?
    solution:
      - Es gibt nur eine Birne und einen Ball.
      - "**Bücher** und **Kirschen** gibt es mehrere. Das ist die Mehrzahl."
    altRoute:
      format: singleChoice
      prompt: Was passt zum Bild?
      figure: (Obst am Stiel) @cherries
      correct: zwei Kirschen
      wrong: [eine Kirsche]
      help: [Zähle die roten Früchte.]
      solution: [Es sind zwei Kirschen.]
  - id: hoeren-schafe
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Von welchem Tier gibt es mehrere?
    listen: Auf der Wiese stehen die Kuh, die Schafe und die Ziege.
    correct: (Schaf) @ewe
    wrong: [(Kuh) @cow, (Ziege) @goat]
    help:
      - Vor allen Tieren steht „die“. Höre auf das Ende der Nomen.
      - Hast du „Kühe“ gehört? Hast du „Ziegen“ gehört?
    solution:
      - „Kuh“ und „Ziege“ stehen in der Einzahl.
      - „Schafe“ ist die Mehrzahl von **Schaf**.
    altRoute:
      format: singleChoice
      prompt: Vor welches Wort passt „viele“?
      correct: Schafe
      wrong: [Ziege]
      help: [Probiere beide Wörter laut aus.]
      solution: [Es heißt „viele Schafe“.]

  - id: baeume
    difficulty: 2
    format: singleChoice
    prompt: Ein Baum, viele … Was verändert sich in der Mehrzahl?
    figure: { type: scene, backdrop: meadow, rows: [[(Baum) @deciduous-tree, (Baum) @deciduous-tree, (Baum) @deciduous-tree]] }
    correct: die Mitte und das Ende
    wrong: [nur das Ende des Wortes, nur die Mitte des Wortes]
    help:
      - Sprich Einzahl und Mehrzahl langsam nacheinander.
      - Vergleiche „Baum“ und „Bäume“ Buchstabe für Buchstabe.
    solution:
      - In „Bäume“ bekommt das a zwei Punkte. Hinten kommt ein e dazu.
      - Es verändern sich **die Mitte und das Ende**.
    altRoute:
      format: tapImage
      prompt: Welche zwei Buchstaben stehen nicht im Wort „Baum“?
      figure: { type: wordCards, words: [B, ä, u, m, e] }
      answer: [ä, e]
      help: [Buchstabiere „Baum“ und zeige dabei auf die Karten.]
      solution: [Neu sind das ä und das e.]
  - id: endungen-sortieren
    difficulty: 2
    format: sorting
    prompt: Bilde die Mehrzahl. Welche Endung kommt dazu?
    groups:
      - { category: e, items: [Hund @dog, Schiff @ship] }
      - { category: er, items: [Kleid @dress, Ei @egg] }
      - { category: "n", items: [Biene @honeybee, Kerze @candle] }
    help:
      - Sage zu jeder Karte „viele …“.
      - Sprich das Ende ganz deutlich. Was hörst du neu?
    solution:
      - "**Hunde** und **Schiffe** bekommen ein e."
      - "**Kleider** und **Eier** bekommen die Endung er."
      - "**Bienen** und **Kerzen** bekommen ein n."
    altRoute:
      format: singleChoice
      prompt: Ein Kleid, viele Kleider. Welche Endung kommt dazu?
      figure: (Kleid) @dress
      correct: er
      wrong: ["n"]
      help: [Decke „Kleid“ mit dem Finger zu.]
      solution: [Übrig bleibt die Endung er.]
  - id: umlaut-finden
    difficulty: 2
    format: multipleChoice
    prompt: Welche Nomen bekommen in der Mehrzahl ein ä, ö oder ü?
    correct: [Zahn @tooth, Frosch @frog, Kuh @cow]
    wrong: [Schaf @ewe, Schuh @running-shoe]
    help:
      - Sprich jedes Wort mit „zwei“ davor.
      - Klingt der Selbstlaut danach anders als vorher?
    solution:
      - Bei „Schafe“ und „Schuhe“ bleibt der Selbstlaut gleich.
      - Aus Zahn, Frosch und Kuh werden **Zähne, Frösche** und **Kühe**.
    altRoute:
      format: clozeSelect
      prompt: Welcher Buchstabe fehlt in der Mehrzahl?
      figure: (Zahn) @tooth
      isReadingTask: true
      text: Ich putze meine Z_hne.
      gaps: [[ä, a]]
      help: [Sprich den Satz so wie abends im Bad.]
      solution: [In „Zähne“ wird aus a ein ä.]
  - id: einzahl-buecher
    difficulty: 2
    format: sequenceRhythm
    prompt: Baue die Einzahl von „Bücher“.
    figure: (Bücher) @books
    isReadingTask: true
    pads: [ü, ch, B, er, u]
    answer: [B, u, ch]
    help:
      - "Sprich weiter: Ich lese nur ein …"
      - Die Endung fällt weg. Höre auch auf den Selbstlaut.
    solution:
      - Aus ü wird wieder u. Die Endung fällt weg.
      - Die Einzahl heißt **Buch**.
    altRoute:
      format: singleChoice
      prompt: Was siehst du hier?
      figure: (etwas zum Lesen) @closed-book
      correct: ein Buch
      wrong: [ein Bücher]
      help: [Es reimt sich auf „ein Tuch“.]
      solution: [Es heißt „ein Buch“.]
  - id: mehrzahl-im-satz
    difficulty: 2
    format: tapImage
    prompt: Tippe das Nomen an, das in der Mehrzahl steht.
    figure: { type: wordCards, words: [Die, Maus, trägt, Nüsse, in, die, Höhle.], picture: mouse }
    answer: [Nüsse]
    help:
      - Der Satz hat drei Nomen. Setze „eine“ vor jedes.
      - Wo „eine“ nicht passt, sind mehrere gemeint.
    solution:
      - Eine Maus und eine Höhle stehen in der Einzahl.
      - "**Nüsse** ist die Mehrzahl von Nuss."
    altRoute:
      format: matchPairs
      prompt: Welches Wort passt vor welches Nomen?
      pairs: [[eine, Höhle], [viele, Nüsse]]
      help: [Beginne mit der Höhle.]
      solution: [Es heißt „eine Höhle“ und „viele Nüsse“.]
  - id: koerper-mehrzahl
    difficulty: 2
    format: clozeSelect
    prompt: Einzahl oder Mehrzahl? Setze ein.
    figure: (Teddy) @teddy-bear
    text: Mein Teddy hat zwei _ und eine _.
    gaps: [[Ohren, Ohr], [Nase, Nasen]]
    help:
      - Schau auf das Wort direkt vor jeder Lücke.
      - Nach „zwei“ steht die Mehrzahl. Was steht nach „eine“?
    solution:
      - Zu „zwei“ gehört die Mehrzahl **Ohren**.
      - Zu „eine“ gehört die Einzahl **Nase**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort meint mehrere?
      correct: Ohren
      wrong: [Ohr]
      help: [Suche das Wort mit einer Endung.]
      solution: [„Ohren“ ist die Mehrzahl von Ohr.]
  - id: einkauf-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Nomen auf dem Zettel stehen in der Mehrzahl?
    figure: { type: wordCards, words: [Eier, Gurke, Äpfel, Brot, Nudeln, Tomaten], picture: memo }
    answer: 4
    help:
      - "Sprich zu jedem Wort: Ich kaufe viele …"
      - Auch zwei Punkte auf einem Buchstaben können die Mehrzahl zeigen.
    solution:
      - In der Mehrzahl stehen Eier, Äpfel, Nudeln und Tomaten.
      - Das sind **4** Nomen.
    altRoute:
      format: matchPairs
      prompt: Achte auf den ersten Buchstaben. Was passt zusammen?
      figure: (Apfel) @red-apple
      pairs: [[ein, Apfel], [viele, Äpfel]]
      help: [Sprich beide Wörter und höre auf den Anfang.]
      solution: [Es heißt „ein Apfel“ und „viele Äpfel“.]
  - id: die-immer-mehrzahl
    difficulty: 2
    format: trueFalse
    prompt: Steht „die“ vor einem Nomen, sind immer mehrere gemeint.
    figure: { type: text, text: die Eule, picture: owl }
    answer: false
    help:
      - Wie viele Tiere meint „die Eule“?
      - Vergleiche „die Eule“ mit „die Eulen“.
    solution:
      - „Die Eule“ meint nur ein Tier.
      - Der Artikel „die“ steht also **auch in der Einzahl**.
    altRoute:
      format: singleChoice
      prompt: Die Eule ruft. Wie viele Eulen rufen?
      correct: nur eine
      wrong: [mehrere]
      help: [Bei vielen hieße es „Die Eulen rufen“.]
      solution: [Es ruft nur eine Eule.]

  - id: bleibt-gleich
    difficulty: 3
    format: multipleChoice
    prompt: Welche Nomen sehen in Einzahl und Mehrzahl gleich aus?
    correct: [Löffel @spoon, Fenster @window]
    wrong: [Feder @feather, Vogel @bird]
    help:
      - Zähle jedes Ding laut von eins bis drei.
      - Achte auf eine neue Endung und auf den Selbstlaut.
    solution:
      - Aus Feder wird „Federn“. Aus Vogel wird „Vögel“.
      - Bei „drei **Löffel**“ und „drei **Fenster**“ ändert sich nichts.
    altRoute:
      format: trueFalse
      prompt: In „ein Fenster“ und „zwei Fenster“ sieht das Nomen gleich aus.
      answer: true
      help: [Vergleiche die Buchstaben der beiden Nomen.]
      solution: [„Fenster“ bleibt in der Mehrzahl gleich.]
  - id: igel-im-satz
    difficulty: 3
    format: singleChoice
    prompt: In welchem Satz sind mehrere Igel gemeint?
    figure: (Laub) @fallen-leaf
    correct: Die Igel schlafen.
    wrong: [Der Igel schläft lange., Ein Igel frisst viel.]
    help:
      - Das Wort „Igel“ bleibt immer gleich.
      - Schau auf den Artikel und auf das Verb.
    solution:
      - „Der Igel“ und „ein Igel“ meinen ein Tier.
      - "Artikel und Verb zeigen die Mehrzahl: **Die Igel schlafen.**"
    altRoute:
      format: matchPairs
      prompt: Was ist gemeint?
      pairs: [[der Igel, ein Tier], [die Igel, mehrere Tiere]]
      help: [Denke an „der Hund“ und „die Hunde“.]
      solution: [Aus „der“ wird in der Mehrzahl „die“.]
  - id: satz-in-mehrzahl
    difficulty: 3
    format: clozeSelect
    prompt: Setze den ganzen Satz in die Mehrzahl.
    figure: { type: text, text: Der Wolf heult., picture: wolf }
    text: _ _ _.
    gaps: [[Die, Der], [Wölfe, Wolf], [heulen, heult]]
    help:
      - Stell dir ein ganzes Rudel vor.
      - Artikel, Nomen und Verb müssen zusammenpassen.
    solution:
      - Aus „der Wolf“ wird „die Wölfe“. Auch das Verb ändert sich.
      - Der Satz heißt **Die Wölfe heulen.**
    altRoute:
      format: singleChoice
      prompt: Beginne mit dem Nomen. Ein Wolf, viele …
      correct: Wölfe
      wrong: [Wolf]
      help: [Es geht wie bei Kopf und Köpfe.]
      solution: [Die Mehrzahl heißt „Wölfe“.]
  - id: nicht-zaehlbar
    difficulty: 3
    format: singleChoice
    prompt: Zu welchem Nomen bildet man keine Mehrzahl?
    correct: Schnee
    wrong: [Schlitten, Schal]
    figure: (Schneemann) @snowman
    help:
      - Was kannst du nicht Stück für Stück zählen?
      - "Probiere jedes Wort: Ich sehe drei …"
    solution:
      - Du kannst drei Schlitten und drei Schals zählen.
      - Bei **Schnee** geht das nicht. Du sagst „viel Schnee“.
    altRoute:
      format: singleChoice
      prompt: Was kannst du sagen?
      figure: (Schlitten) @sled
      correct: drei Schlitten
      wrong: [drei Schnee]
      help: [Was kannst du nebeneinander aufstellen?]
      solution: [Schlitten kannst du zählen.]
  - id: fehler-mehrzahl
    difficulty: 3
    format: tapImage
    prompt: Ein Nomen muss in die Mehrzahl gesetzt werden. Tippe es an.
    figure: { type: wordCards, words: [Im, Stall, sitzen, ein, Hahn, und, fünf, Huhn.], picture: rooster }
    answer: ["#8"]
    help:
      - Lies den Satz laut. Wo klingt er seltsam?
      - Welche Zahl steht vor welchem Tier?
    solution:
      - Nach „fünf“ brauchst du die Mehrzahl.
      - Aus **Huhn** muss „Hühner“ werden.
    altRoute:
      format: clozeSelect
      prompt: Was passt nach der Zahl?
      text: fünf _
      gaps: [[Hühner, Huhn]]
      help: [Fünf sind mehr als eins.]
      solution: [Es heißt „fünf Hühner“.]
  - id: gleiche-bildung
    difficulty: 3
    format: matchPairs
    prompt: Welche Nomen bekommen in der Mehrzahl dieselbe Endung? Verbinde.
    pairs: [[Zebra @zebra, Auto @automobile], [Kind @child-medium, Bild @framed-picture], [Bett @bed, Ohr @ear]]
    help:
      - Bilde erst die Mehrzahl von Zebra, Kind und Bett.
      - Suche dann ein Wort, dessen Mehrzahl am Ende genauso klingt.
    solution:
      - "**Zebras** und **Autos** enden gleich."
      - Auch **Kinder** und **Bilder** enden gleich, ebenso **Betten** und **Ohren**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort endet wie „Kinder“?
      correct: Bilder
      wrong: [Ohren, Autos]
      help: [Vergleiche die letzten beiden Buchstaben.]
      solution: [Kinder und Bilder haben dieselbe Endung.]
  - id: haeuser-bauen
    difficulty: 3
    format: sequenceRhythm
    prompt: Baue die Mehrzahl von „Haus“.
    figure: { type: scene, backdrop: street, rows: [[(Haus) @house, (Haus) @house]] }
    isReadingTask: true
    pads: [s, au, H, e, äu, er]
    answer: [H, äu, s, er]
    help:
      - "Sprich weiter: In der Stadt stehen viele …"
      - Die Mitte klingt wie in „Mäuse“, das Ende wie in „Kinder“.
    solution:
      - Das a bekommt zwei Punkte. Dazu kommt die Endung er.
      - Die Mehrzahl heißt **Häuser**.
    altRoute:
      format: singleChoice
      prompt: Ein Haus, zwei …
      correct: Häuser
      wrong: [Hause]
      help: [Die Mitte des Wortes verändert sich.]
      solution: [Es heißt „zwei Häuser“.]
  - id: nur-umlaut
    difficulty: 3
    format: trueFalse
    prompt: Bei „Mantel“ ändert sich in der Mehrzahl nur ein Buchstabe.
    figure: (Mantel) @coat
    answer: true
    help:
      - "Sprich weiter: An der Garderobe hängen viele …"
      - Prüfe erst die Mitte und dann das Ende des Wortes.
    solution:
      - Die Mehrzahl heißt **Mäntel**.
      - Aus a wird ä. Eine Endung kommt nicht dazu.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe ist anders als in „Mantel“?
      figure: { type: wordCards, words: [M, ä, "n", t, e, l] }
      answer: [ä]
      help: [Suche zwei kleine Punkte.]
      solution: [Nur das ä ist anders.]
