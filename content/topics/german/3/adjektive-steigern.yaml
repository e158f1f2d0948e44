title: Adjektive steigern
order: 7
picture: giraffe
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-adjektive]
acceptedWords: [gutesten, hocher, höcher, vielsten, mehrsten] # typical incorrect comparison forms
exercises:
  - id: gross-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Steigere das Adjektiv. Beginne mit der Grundstufe (Grundform).
    figure: (Elefant) @elephant
    order: [groß, größer, am größten]
    help:
      - Die Grundstufe hat noch keine Endung.
      - Die Stufe mit „am“ kann niemand mehr übertreffen.
    solution:
      - Ein Pferd ist **groß**. Ein Elefant ist **größer**.
      - Ein Blauwal ist **am größten**.
    altRoute:
      format: dragOrder
      prompt: Ordne die Tiere. Beginne mit dem kleinsten.
      order: [Pferd @horse, Elefant @elephant, Blauwal @whale]
      help: [Das größte Tier lebt im Meer.]
      solution: [Das Pferd ist groß. Der Elefant ist größer. Der Blauwal ist am größten.]
  - id: schneller-als
    difficulty: 1
    format: clozeSelect
    prompt: Vergleiche die beiden Tiere.
    figure: { type: scene, backdrop: meadow, rows: [[(Pferd) @horse, (Schnecke) @snail]] }
    text: Das Pferd ist _ als die Schnecke.
    gaps: [[schneller, schnell, am schnellsten]]
    help:
      - Hinter der Lücke steht „als“.
      - Davor braucht das Adjektiv die Endung „er“.
    solution:
      - Zwei Tiere sind verschieden schnell.
      - Das Pferd ist **schneller** als die Schnecke.
    altRoute:
      format: singleChoice
      prompt: Wer ist schneller?
      correct: Pferd @horse
      wrong: [Schnecke @snail]
      help: [Wer gewinnt ein Wettrennen?]
      solution: [Das Pferd ist schneller als die Schnecke.]
  - id: am-leichtesten
    difficulty: 1
    format: singleChoice
    prompt: Leicht, leichter, am leichtesten. Zu welchem Ding passt hier „am leichtesten“?
    correct: Feder @feather
    wrong: [Apfel @red-apple, Buch @closed-book]
    help:
      - Stell dir alle drei auf deiner Hand vor.
      - Die Stufe mit „am“ übertrifft alle anderen.
    solution:
      - „Am leichtesten“ heißt leichter als alle anderen.
      - Das ist hier die **Feder**.
    altRoute:
      format: singleChoice
      prompt: Was ist leichter?
      correct: Feder @feather
      wrong: [Apfel @red-apple]
      help: [Was kannst du wegpusten?]
      solution: [Die Feder ist leichter als der Apfel.]
  - id: paare-umlaut
    difficulty: 1
    format: matchPairs
    prompt: Welche gesteigerte Form gehört dazu?
    pairs: [[kalt @snowflake, kälter], [warm @sun, wärmer], [stark @flexed-biceps-medium, stärker], [hart @rock, härter]]
    help:
      - Der Anfang des Wortes bleibt beim Steigern gleich.
      - Aus dem a wird hier immer ein ä.
    solution:
      - Es heißt kalt – **kälter** und warm – **wärmer**.
      - Genauso gehen stark – **stärker** und hart – **härter**.
    altRoute:
      format: clozeSelect
      prompt: Was passt zum Winter?
      text: Im Herbst ist es kalt. Im Winter ist es noch _.
      gaps: [[kälter, wärmer]]
      help: [Im Winter friert der See zu.]
      solution: [Aus „kalt“ wird „kälter“.]
  - id: gesteigert-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe das gesteigerte Adjektiv an.
    figure: { type: wordCards, words: [Eine, Maus, ist, kleiner, als, ein, Tiger.], picture: mouse }
    answer: ["#4"]
    help:
      - Wie ist die Maus im Vergleich zum Tiger?
      - Das Wort steht direkt vor „als“.
    solution:
      - Die Grundstufe heißt „klein“.
      - Mit der Endung „er“ wird daraus **kleiner**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Adjektiv?
      correct: klein
      wrong: [Tiger]
      help: [Es antwortet auf die Frage „Wie?“.]
      solution: [„Klein“ ist ein Adjektiv und lässt sich steigern.]
  - id: steigerbar
    difficulty: 1
    format: multipleChoice
    prompt: Welche Wörter kannst du steigern?
    figure: (Trommel) @drum
    correct: [laut, leise]
    wrong: [Trommel, schlagen]
    help:
      - Steigern kannst du Wörter, die sagen, wie etwas ist.
      - "Probiere: …, noch …er, am …sten."
    solution:
      - Es heißt **laut**, lauter, am lautesten und **leise**, leiser, am leisesten.
      - Nomen und Verben lassen sich nicht steigern.
    altRoute:
      format: clozeSelect
      prompt: Wie kann Musik sein?
      text: Die Musik ist _.
      gaps: [[laut, Trommel]]
      help: [Du hältst dir die Ohren zu.]
      solution: [Sie ist laut. Sie kann auch lauter werden.]
  - id: hoechststufe-am
    difficulty: 1
    format: trueFalse
    prompt: Dieses Adjektiv ist richtig gesteigert.
    figure: { type: text, text: "lang\nlänger\nam längsten", picture: snake }
    answer: true
    help:
      - Prüfe die Endungen „er“ und „sten“.
      - Bei vielen kurzen Adjektiven wird a zu ä.
    solution:
      - Beide Stufen haben ihre Endung und den Umlaut.
      - Es heißt **lang, länger, am längsten**.
    altRoute:
      format: clozeSelect
      prompt: Vergleiche Schlange und Wurm.
      text: Die Schlange ist _ als der Wurm.
      gaps: [[länger, lang]]
      help: [Sprich den Satz mit beiden Wörtern.]
      solution: [Nach „lang“ kommt „länger“.]
  - id: wer-ist-aelter
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Vergleich. Welches Tier ist älter?
    listen: Unser Hund ist alt. Aber unsere Katze ist noch älter.
    correct: Katze @cat
    wrong: [Hund @dog]
    help:
      - Einmal hörst du die Grundstufe, einmal die gesteigerte Form.
      - Achte auf das Tier im zweiten Satz.
    solution:
      - Der Hund ist alt. Das ist die Grundstufe.
      - Die **Katze** ist älter. Sie hat mehr Jahre.
    altRoute:
      format: singleChoice
      prompt: Welches Wort bedeutet „mehr Jahre“?
      correct: älter
      wrong: [jünger]
      help: [Vergleiche deine Oma mit dir.]
      solution: ["Wer älter ist, hat mehr Jahre."]
  - id: als-oder-wie
    difficulty: 2
    format: clozeSelect
    prompt: Setze „als“ oder „wie“ ein.
    figure: (Giraffe) @giraffe
    text: Die Giraffe ist größer _ das Zebra. Sie ist so hoch _ ein Baum.
    gaps: [[als, wie], [wie, als]]
    help:
      - In welchem Satz gibt es einen Unterschied, in welchem ist etwas gleich?
      - Denke an „so weiß … Schnee“.
    solution:
      - "Bei einem Unterschied steht „als“: größer **als** das Zebra."
      - "Ist etwas gleich, steht „wie“: so hoch **wie** ein Baum."
    altRoute:
      format: matchPairs
      prompt: Was bedeuten die Vergleiche?
      pairs: [[so groß wie, gleich], [größer als, verschieden]]
      help: [Wann überragt einer den anderen?]
      solution: [„Wie“ steht bei Gleichem. „Als“ steht bei einem Unterschied.]
  - id: gut-besser
    difficulty: 2
    format: clozeSelect
    prompt: Steigere das Adjektiv „gut“.
    figure: (Eis) @ice-cream
    text: Kekse schmecken mir gut. Kuchen schmeckt mir _. Eis schmeckt mir am _.
    gaps: [[besser, guter], [besten, gutesten]]
    help:
      - Dieses Adjektiv verwandelt sich beim Steigern ganz.
      - Was wünschst du Kranken? Gute …ung!
    solution:
      - „Gut“ wird unregelmäßig gesteigert.
      - Es heißt gut, **besser**, am **besten**.
    altRoute:
      format: singleChoice
      prompt: Du warst krank. Was sagst du am nächsten Tag?
      correct: Es geht mir besser.
      wrong: [Es geht mir guter.]
      help: [Welchen Satz hast du schon gehört?]
      solution: [Die Steigerung von „gut“ heißt „besser“.]
  - id: stufen-sortieren
    difficulty: 2
    format: sorting
    prompt: Grundstufe, Mehrstufe (1. Vergleichsstufe) oder Meiststufe (2. Vergleichsstufe)?
    groups:
      - { category: Grundstufe, items: [hell, mutig] }
      - { category: Mehrstufe, items: [tiefer, klüger] }
      - { category: Meiststufe, items: [am dünnsten, am engsten] }
    help:
      - Hinter welche Wörter passt „als“?
      - Die oberste Stufe erkennst du an einem kleinen Wort davor.
    solution:
      - Ohne Endung stehen **hell** und **mutig** in der Grundstufe.
      - Die Mehrstufen **tiefer** und **klüger** enden auf „er“.
      - Meiststufen sind **am dünnsten** und **am engsten**.
    altRoute:
      format: dragOrder
      prompt: Steigere „tief“. Beginne mit der Grundstufe.
      order: [tief, tiefer, am tiefsten]
      help: [Die Form wird jedes Mal länger.]
      solution: [Auf die Grundstufe folgen Mehrstufe und Meiststufe.]
  - id: hoch-hoeher
    difficulty: 2
    format: singleChoice
    prompt: Der Hügel ist hoch. Der Berg ist noch …
    figure: (Berg) @snow-capped-mountain
    correct: höher
    wrong: [hocher, höcher]
    help:
      - Bei diesem Adjektiv ändern sich zwei Stellen.
      - Denke an das Nomen „die Höhe“.
    solution:
      - Aus o wird ö, und das c fällt weg.
      - Es heißt hoch, **höher**, am höchsten.
    altRoute:
      format: trueFalse
      prompt: Im Wort „Höhe“ steht ein c.
      answer: false
      help: [Gehe die vier Buchstaben durch.]
      solution: [„Höhe“ hat kein c. „Höher“ hat auch keines.]
  - id: umlaut-oder-nicht
    difficulty: 2
    format: multipleChoice
    prompt: Welche Adjektive bekommen beim Steigern einen Umlaut?
    correct: [jung, kurz, scharf]
    wrong: [bunt, laut]
    help:
      - Umlaute sind ä, ö und ü.
      - Sprich jedes Wort mit „noch viel …er“.
    solution:
      - Es heißt **jünger**, **kürzer** und **schärfer**.
      - Bei „bunter“ und „lauter“ ändert sich der Stamm nicht.
    altRoute:
      format: clozeSelect
      prompt: Steigere „jung“.
      figure: (Baby) @baby-medium
      isReadingTask: true
      text: Das Baby ist j_nger als ich.
      gaps: [[ü, u]]
      help: [Sprich den Satz laut.]
      solution: [Aus „jung“ wird „jünger“.]
  - id: weitsprung-tabelle
    difficulty: 2
    format: matchPairs
    prompt: Drei Kinder sind gesprungen. Steigere passend zur Tabelle.
    figure: { type: table, rows: [[Kind, Sprung], [Ida, 280 cm], [Can, 310 cm], [Ole, 250 cm]] }
    pairs: [[Ole, weit], [Ida, weiter], [Can, am weitesten]]
    help:
      - Ordne zuerst die drei Zahlen.
      - Zur kleinsten Zahl gehört die Grundstufe.
    solution:
      - Ole springt **weit**, Ida springt **weiter**.
      - Can übertrifft beide. Er springt **am weitesten**.
    altRoute:
      format: singleChoice
      prompt: Welcher Sprung ist am weitesten?
      correct: 310 cm
      wrong: [280 cm, 250 cm]
      help: [Vergleiche die Hunderter.]
      solution: [310 cm ist der weiteste Sprung.]
  - id: groesser-wie
    difficulty: 2
    format: trueFalse
    prompt: So kannst du den Vergleich in einem Aufsatz schreiben.
    figure: { type: text, text: Eine Melone ist schwerer wie eine Kirsche., picture: watermelon }
    answer: false
    help:
      - Wiegen Melone und Kirsche gleich viel?
      - Prüfe das kleine Wort hinter „schwerer“.
    solution:
      - Bei einem Unterschied schreibt man „als“.
      - Eine Melone ist schwerer **als** eine Kirsche.
    altRoute:
      format: clozeSelect
      prompt: Was passt vor „wie“?
      text: Der Apfel ist _ wie die Birne.
      gaps: [[so schwer, schwerer]]
      help: [Beide wiegen gleich viel.]
      solution: [„Wie“ passt nur zu Gleichem.]
  - id: viel-mehr
    difficulty: 2
    format: sequenceRhythm
    prompt: Steigere „viel“. Tippe die drei Stufen der Reihe nach.
    pads: [am meisten, vieler, viel, am vielsten, mehr]
    answer: [viel, mehr, am meisten]
    help:
      - Zwei Felder gehören nicht zur Steigerung.
      - "Ergänze: Ich habe viel Saft, aber du hast noch …"
    solution:
      - Dieses Wort bekommt beim Steigern einen ganz neuen Stamm.
      - Es heißt **viel, mehr, am meisten**.
    altRoute:
      format: clozeSelect
      prompt: Vergleiche die Zahlen.
      text: Zehn ist _ als fünf.
      gaps: [[mehr, vieler]]
      help: [Suche das Gegenteil von „weniger“.]
      solution: [Auf „viel“ folgt „mehr“.]
  - id: logik-groesse
    difficulty: 3
    format: dragOrder
    prompt: Lies die Vergleiche. Ordne die Kinder und beginne mit dem kleinsten.
    figure: { type: text, text: "Tom ist größer als Lea.\nZoe ist kleiner als Lea.\nAli ist am größten." }
    order: [Zoe, Lea, Tom, Ali]
    help:
      - Der letzte Satz verrät dir einen Platz sofort.
      - Lea steht zwischen den beiden, mit denen sie verglichen wird.
    solution:
      - Zoe ist kleiner als Lea, Tom ist größer. Ali überragt alle.
      - Die Reihe heißt **Zoe, Lea, Tom, Ali**.
    altRoute:
      format: singleChoice
      prompt: Tom ist größer als Lea. Wer ist kleiner?
      correct: Lea
      wrong: [Tom]
      help: [Zeige beide Größen mit den Händen.]
      solution: [Lea ist kleiner und kommt vor Tom.]
  - id: nicht-steigerbar
    difficulty: 3
    format: multipleChoice
    prompt: Welche Adjektive kann man nicht sinnvoll steigern?
    correct: [dreieckig, tot]
    wrong: [spitz, müde, schmutzig]
    help:
      - Manches ist man entweder ganz oder gar nicht.
      - Probiere vor jedem Wort „ein bisschen“.
    solution:
      - Etwas kann spitzer, müder oder schmutziger sein.
      - Bei **dreieckig** und **tot** gibt es kein Mehr oder Weniger.
    altRoute:
      format: trueFalse
      prompt: Ein Dreieck kann mehr Ecken haben als ein anderes Dreieck.
      figure: (Dreieck) @shape-triangle
      answer: false
      help: [Zähle die Ecken.]
      solution: [Jedes Dreieck hat drei Ecken. „Dreieckig“ steigert man nicht.]
  - id: vergleich-umdrehen
    difficulty: 3
    format: singleChoice
    prompt: Welcher Satz bedeutet dasselbe?
    figure: { type: text, text: Der Bach ist schmaler als der Fluss. }
    correct: Der Fluss ist breiter als der Bach.
    wrong: [Der Fluss ist schmaler als der Bach., Der Bach ist so breit wie der Fluss.]
    help:
      - Über welches Gewässer kommst du leichter hinüber?
      - Tauschen die Nomen ihren Platz, brauchst du das Gegenteil des Adjektivs.
    solution:
      - Das Gegenteil von „schmaler“ ist „breiter“.
      - "Umgedreht heißt es: **Der Fluss ist breiter als der Bach.**"
    altRoute:
      format: singleChoice
      prompt: Was ist das Gegenteil von „schmal“?
      correct: breit
      wrong: [eng]
      help: [Denke an eine Autobahn mit vielen Spuren.]
      solution: [Das Gegenteil ist „breit“.]
  - id: er-falle
    difficulty: 3
    format: sorting
    prompt: Alle Adjektive enden auf „er“. Welche sind wirklich gesteigert?
    groups:
      - { category: Grundstufe, items: [lecker, sauber, bitter] }
      - { category: gesteigert, items: [dicker, süßer, netter] }
    help:
      - Nimm die letzten zwei Buchstaben weg.
      - Passt das Wort in „Das ist sehr …“? Dann ist es nicht gesteigert.
    solution:
      - Bei **lecker**, **sauber** und **bitter** gehört „er“ schon zur Grundstufe.
      - "**Dicker**, **süßer** und **netter** kommen von dick, süß und nett."
    altRoute:
      format: dragOrder
      prompt: Steigere. Beginne mit der Grundstufe.
      order: [sauber, sauberer, am saubersten]
      help: [Die kürzeste Form steht vorn.]
      solution: [„Sauber“ ist die Grundstufe.]
  - id: tabelle-aussagen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Vergleiche passen zur Tabelle?
    figure: { type: table, rows: [[Tier, Alter, Gewicht], [Hund, 4 Jahre, 20 kg], [Katze, 9 Jahre, 4 kg], [Ziege, 4 Jahre, 50 kg]] }
    correct: [Die Katze ist am ältesten., Der Hund ist so alt wie die Ziege.]
    wrong: [Der Hund ist am schwersten., Die Ziege ist leichter als die Katze.]
    help:
      - Für „alt“ brauchst du die mittlere Spalte, für „schwer“ und „leicht“ die rechte.
      - „So … wie“ stimmt nur bei gleichen Zahlen.
    solution:
      - Mit 9 Jahren ist die Katze **am ältesten**. Der Hund ist **so alt wie** die Ziege.
      - Am schwersten ist die Ziege. Darum stimmen die anderen Sätze nicht.
    altRoute:
      format: trueFalse
      prompt: Hund und Ziege sind beide 4 Jahre alt. Der Hund ist so alt wie die Ziege.
      answer: true
      help: [Vergleiche die Jahre.]
      solution: [Beide sind gleich alt.]
  - id: bildhafte-adjektive
    difficulty: 3
    format: matchPairs
    prompt: In manchen Adjektiven steckt ein Vergleich. Was gehört zusammen?
    pairs: [[Blitz @high-voltage, schnell], [Feder @feather, leicht], [Spiegel @mirror, glatt], [Honig @honey-pot, süß]]
    help:
      - Wofür ist jedes Ding bekannt?
      - "Mache es wie hier: so kalt wie Eis – eiskalt."
    solution:
      - So schnell wie der Blitz ist **blitzschnell**.
      - Genauso entstehen **federleicht**, **spiegelglatt** und **honigsüß**.
    altRoute:
      format: clozeSelect
      prompt: Ergänze den Vergleich.
      text: so leicht wie _
      gaps: [[eine Feder, ein Spiegel]]
      help: [Was schwebt in der Luft?]
      solution: [Daraus wird „federleicht“.]
  - id: fehler-im-vergleich
    difficulty: 3
    format: tapImage
    prompt: Beide Kinder sind gleich schnell. Ein Wort im Satz passt nicht. Tippe es an.
    figure: { type: wordCards, words: [Mara, rennt, genauso, schneller, wie, Finn.] }
    answer: ["#4"]
    help:
      - Gibt es zwischen den Kindern einen Unterschied?
      - Welche Stufe gehört zwischen „genauso“ und „wie“?
    solution:
      - Bei Gleichem steht die Grundstufe. Darum passt **schneller** nicht.
      - Mara rennt genauso schnell wie Finn.
    altRoute:
      format: clozeSelect
      prompt: Beide sind acht Jahre alt. Was passt?
      text: Mara ist genauso _ wie Finn.
      gaps: [[alt, älter]]
      help: [Niemand hat mehr Jahre.]
      solution: [Bei „genauso … wie“ wird nicht gesteigert.]
  - id: nah-naechsten
    difficulty: 3
    format: clozeSelect
    prompt: Steigere das Adjektiv „nah“.
    figure: (Schule) @school
    isReadingTask: true
    text: Jan wohnt _ an der Schule als ich. Von allen wohnt Elif am _.
    gaps: [[näher, naher, nah], [nächsten, nahen, näheren]]
    help:
      - In beiden Stufen wird a zu ä.
      - In der obersten Stufe wird das h zu ch, wie bei „am höchsten“.
    solution:
      - Vor „als“ steht **näher**.
      - Die oberste Stufe ist unregelmäßig und heißt am **nächsten**.
    altRoute:
      format: singleChoice
      prompt: Welche Haltestelle ist „die nächste“?
      figure: (Haltestelle) @sign-bus-stop
      correct: die mit dem kürzesten Weg
      wrong: [die mit dem längsten Weg]
      help: [Das Wort ist mit „Nähe“ verwandt.]
      solution: [Sie liegt am nächsten. Das kommt von „nah“.]
