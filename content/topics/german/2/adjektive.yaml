title: Adjektive
order: 4
picture: rainbow
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-nomen-und-artikel, german-2-verben]
acceptedWords: [lich]
exercises:
  - id: zitrone-sauer
    difficulty: 1
    format: singleChoice
    prompt: Adjektive (Wiewörter) sagen, wie etwas ist. Wie schmeckt die Zitrone?
    figure: (Zitrone) @lemon
    correct: sauer
    wrong: [salzig, scharf]
    help:
      - Stell dir vor, du beißt hinein.
      - Dein Mund zieht sich zusammen wie bei Essig.
    solution:
      - Wie schmeckt die Zitrone? Sie schmeckt **sauer**.
      - Das Wort „sauer“ sagt, wie etwas ist. Es ist ein Adjektiv.
    altRoute:
      format: matchPairs
      prompt: Wie schmeckt das?
      pairs: [[Salz @salt, salzig], [Chili @hot-pepper, scharf]]
      help: [Was brennt auf der Zunge?]
      solution: [Salz ist salzig und Chili ist scharf. Die Zitrone schmeckt anders.]
  - id: tiere-wie
    difficulty: 1
    format: matchPairs
    prompt: Welches Adjektiv (Wiewort) passt am besten zu welchem Tier?
    pairs: [[Igel @hedgehog, stachelig], [Schnecke @snail, schleimig], [Zebra @zebra, gestreift]]
    help:
      - Schau dir an, wie die Tiere aussehen.
      - Welches Tier pikst? Welches hinterlässt eine feuchte Spur?
    solution:
      - Der Igel ist **stachelig**, die Schnecke **schleimig** und das Zebra **gestreift**.
      - Mit Adjektiven beschreibst du Tiere genau.
    altRoute:
      format: singleChoice
      prompt: Welches Tier hat Streifen?
      correct: Zebra @zebra
      wrong: [Igel @hedgehog]
      help: [Sein Fell ist schwarz und weiß.]
      solution: [Das Zebra hat Streifen. Es ist gestreift.]
  - id: feder-leicht
    difficulty: 1
    format: tapImage
    prompt: Tippe das Adjektiv (Wiewort) an.
    figure: { type: wordCards, words: [Die, Feder, ist, leicht.], picture: feather }
    answer: ["#4"]
    help:
      - "Frage dich: Wie ist die Feder?"
      - Das Wort verrät etwas über ihr Gewicht.
    solution:
      - Wie ist die Feder? Sie ist leicht.
      - Das Adjektiv ist **leicht**.
    altRoute:
      format: singleChoice
      prompt: Wie ist eine Feder?
      correct: leicht
      wrong: [schwer]
      help: [Schon ein Lufthauch trägt sie fort.]
      solution: [Eine Feder ist leicht.]
  - id: heiss-oder-kalt
    difficulty: 1
    format: sorting
    prompt: Wie sind diese Dinge? Ordne sie den Adjektiven (Wiewörtern) zu.
    groups:
      - { category: heiß, items: [Feuer @fire, Sonne @sun] }
      - { category: kalt, items: [Schneemann @snowman-without-snow, Eiswürfel @ice] }
    help:
      - Wobei kommst du ins Schwitzen?
      - Was schmilzt in deiner Hand?
    solution:
      - Feuer und Sonne sind **heiß**. Schneemann und Eiswürfel sind **kalt**.
      - Die beiden Adjektive sind Gegenteile.
    altRoute:
      format: trueFalse
      prompt: Ein Eiswürfel fühlt sich heiß an.
      figure: (Eiswürfel) @ice
      answer: false
      help: [Er kommt aus dem Gefrierfach.]
      solution: [Ein Eiswürfel ist kalt.]
  - id: tomate-beschreiben
    difficulty: 1
    format: multipleChoice
    prompt: Welche Adjektive (Wiewörter) beschreiben diese Tomate?
    figure: (Tomate) @tomato
    correct: [rot, rund]
    wrong: [blau, eckig]
    help:
      - Schau auf die Farbe und auf die Form.
      - Könnte die Tomate vom Tisch rollen?
    solution:
      - Die Farbe der Tomate ist **rot**.
      - Ihre Form ist **rund**. Beide Wörter sind Adjektive.
    altRoute:
      format: trueFalse
      prompt: Diese Tomate hat eine Form wie ein Ball.
      figure: (Tomate) @tomato
      answer: true
      help: [Fahre den Rand mit dem Finger nach.]
      solution: [Die Tomate hat keine Ecken. Sie ist rund.]
  - id: elefant-maus
    difficulty: 1
    format: clozeSelect
    prompt: Setze das Gegenteil ein.
    figure: { type: scene, backdrop: meadow, rows: [[(Elefant) @elephant, (Maus) @mouse]] }
    text: Ein Elefant ist groß. Eine Maus ist _.
    gaps: [[klein, grau, riesig]]
    help:
      - Suche das Gegenteil von „groß“.
      - Eine echte Maus passt in deine Hand.
    solution:
      - Das Gegenteil von „groß“ ist **klein**.
      - „Grau“ ist eine Farbe und „riesig“ bedeutet sehr groß.
    altRoute:
      format: singleChoice
      prompt: Welches Wort sagt etwas über die Größe?
      correct: klein
      wrong: [grau]
      help: [Eines der Wörter findest du im Farbkasten. Nimm das andere.]
      solution: [„Klein“ beschreibt die Größe.]
  - id: weich-ist-adjektiv
    difficulty: 1
    format: trueFalse
    prompt: Das Wort „weich“ ist ein Adjektiv (Wiewort).
    figure: { type: text, text: Der Teddy ist **weich**., picture: teddy-bear }
    answer: true
    help:
      - Adjektive antworten auf die Frage „Wie?“.
      - Wie fühlt sich der Teddy an?
    solution:
      - Wie ist der Teddy? Er ist weich.
      - Also ist „weich“ ein **Adjektiv**.
    altRoute:
      format: singleChoice
      prompt: Auf welche Frage antwortest du mit „weich“?
      correct: Wie ist der Teddy?
      wrong: [Wo ist der Teddy?]
      help: [Stelle beide Fragen und antworte jedes Mal.]
      solution: [Wie ist der Teddy? Er ist weich.]
  - id: gesicht-muede
    difficulty: 1
    format: listenAndChoose
    prompt: Höre auf das Adjektiv (Wiewort). Welches Gesicht passt?
    listen: Nach dem Ausflug ist Lina müde.
    correct: (gähnendes Gesicht) @yawning-face
    wrong: [(weinendes Gesicht) @crying-face, (wütendes Gesicht) @angry-face]
    help:
      - Das letzte Wort sagt, wie Lina sich fühlt.
      - Was macht dein Mund, wenn du ins Bett möchtest?
    solution:
      - Das Adjektiv im Satz heißt „müde“.
      - Dazu passt das **gähnende Gesicht**.
    altRoute:
      format: singleChoice
      prompt: Was tut jemand, der müde ist?
      correct: gähnen
      wrong: [jubeln]
      help: [Man hält dabei die Hand vor den Mund.]
      solution: [Müde Menschen gähnen.]

  - id: gegenteile
    difficulty: 2
    format: matchPairs
    prompt: Verbinde die Gegenteile.
    pairs: [[hell, dunkel], [nass, trocken], [voll, leer], [laut, leise]]
    help:
      - Setze „nicht“ vor das Wort. Wie ist etwas, das nicht hell ist?
      - Denke an ein Handtuch, ein Glas und an Musik.
    solution:
      - Ein Zimmer ist **hell oder dunkel**, ein Handtuch **nass oder trocken**.
      - Ein Glas ist **voll oder leer**, Musik ist **laut oder leise**.
    altRoute:
      format: clozeSelect
      prompt: Wie ist es in der Nacht?
      figure: (Mond) @crescent-moon
      text: Am Tag ist es hell. Nachts ist es _.
      gaps: [[dunkel, leer]]
      help: [Nachts brauchst du eine Lampe.]
      solution: [Hell und dunkel sind Gegenteile.]
  - id: adjektive-im-satz
    difficulty: 2
    format: tapImage
    prompt: Tippe die beiden Adjektive an.
    figure: { type: wordCards, words: [Der, junge, Hund, findet, einen, dicken, Knochen.], picture: dog }
    answer: [junge, dicken]
    help:
      - Wie ist der Hund? Wie ist der Knochen?
      - Adjektive stehen oft zwischen Artikel und Nomen.
    solution:
      - Der Hund ist jung. Der Knochen ist dick.
      - Die Adjektive im Satz sind **junge** und **dicken**.
    altRoute:
      format: tapImage
      prompt: Welches Wort sagt, wie der Hund ist?
      figure: { type: wordCards, words: [der, junge, Hund] }
      answer: [junge]
      help: [Es verrät etwas über sein Alter.]
      solution: [Der Hund ist jung. Das Adjektiv heißt hier „junge“.]
  - id: die-suesse-erdbeere
    difficulty: 2
    format: clozeSelect
    prompt: Vor einem Nomen verändert sich das Adjektiv. Setze ein.
    figure: (Erdbeere) @strawberry
    text: Die Erdbeere ist süß. Ich esse die _ Erdbeere.
    gaps: [[süße, süßer, süßes]]
    help:
      - Sprich den zweiten Satz mit jeder Form.
      - Die Endung ist dieselbe wie bei „die rote Kirsche“.
    solution:
      - Zwischen „die“ und „Erdbeere“ bekommt das Adjektiv ein e.
      - Es heißt „die **süße** Erdbeere“.
    altRoute:
      format: singleChoice
      prompt: Was klingt richtig?
      correct: die rote Erdbeere
      wrong: [die rotes Erdbeere]
      help: [Denke an „die gelbe Banane“.]
      solution: [Es heißt „die rote Erdbeere“. Das Adjektiv endet auf e.]
  - id: drei-wortarten
    difficulty: 2
    format: sorting
    prompt: Sortiere die Wörter aus dem Zoo nach Wortarten.
    figure: (Löwe) @lion
    groups:
      - { category: Nomen, items: [Löwe, Zaun] }
      - { category: Verben, items: [brüllen, fressen] }
      - { category: Adjektive, items: [wild, hungrig] }
    help:
      - Prüfe bei jeder Karte zuerst, ob „der“ davor passt.
      - "Frage dann: Was tun die Tiere? Wie sind die Tiere?"
    solution:
      - Der **Löwe** und der **Zaun** sind Nomen.
      - Was tun Tiere? Sie **brüllen** und **fressen**. Das sind Verben.
      - Wie sind sie? Sie sind **wild** und **hungrig**. Das sind Adjektive.
    altRoute:
      format: matchPairs
      prompt: Welche Antwort passt zu welcher Frage?
      pairs: [["Was tun Löwen?", brüllen], ["Wie sind Löwen?", wild]]
      help: [Eines davon kannst du laut vormachen.]
      solution: [Das Verb ist „brüllen“. Das Adjektiv ist „wild“.]
  - id: kein-adjektiv
    difficulty: 2
    format: multipleChoice
    prompt: Alle Wörter passen zur Rakete. Welche sind Adjektive?
    figure: (Rakete) @rocket
    correct: [schnell, laut]
    wrong: [fliegt, startet]
    help:
      - "Probiere jedes Wort im Satz: Die Rakete ist …"
      - Zwei Wörter sagen, was die Rakete tut. Lass sie weg.
    solution:
      - Die Wörter „fliegt“ und „startet“ sind Verben.
      - Wie ist die Rakete? Sie ist **schnell** und **laut**.
    altRoute:
      format: clozeSelect
      prompt: Wie ist die Rakete?
      text: Die Rakete ist _.
      gaps: [[schnell, fliegt]]
      help: [Es ist das Gegenteil von langsam.]
      solution: [Die Rakete ist schnell.]
  - id: raetsel-banane
    difficulty: 2
    format: singleChoice
    prompt: Ich bin gelb, krumm und süß. Was bin ich?
    correct: Banane @banana
    wrong: [Zitrone @lemon, Gurke @cucumber, Erdbeere @strawberry]
    help:
      - Alle drei Adjektive müssen passen.
      - Zwei Früchte sind gelb. Vergleiche ihren Geschmack.
    solution:
      - Die Zitrone ist gelb, aber sauer. Gurke und Erdbeere sind nicht gelb.
      - Nur die **Banane** ist gelb, krumm und süß.
    altRoute:
      format: multipleChoice
      prompt: Beginne mit dem ersten Adjektiv. Was ist gelb?
      correct: [Banane @banana, Zitrone @lemon]
      wrong: [Gurke @cucumber]
      help: [Suche die Farbe der Sonne.]
      solution: [Banane und Zitrone sind gelb.]
  - id: kriecht-kein-adjektiv
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz steht ein Adjektiv.
    figure: { type: text, text: Die Schnecke kriecht über den Weg., picture: snail }
    answer: false
    help:
      - Erfährst du im Satz, wie die Schnecke ist?
      - Steht dort, wie der Weg aussieht?
    solution:
      - Der Satz sagt nur, was die Schnecke tut und wo.
      - Er hat **kein Adjektiv**. Du könntest „langsam“ einfügen.
    altRoute:
      format: singleChoice
      prompt: Was verrät das Wort „kriecht“?
      correct: was die Schnecke tut
      wrong: [wie die Schnecke ist]
      help: [Du kannst es auf dem Boden vormachen.]
      solution: [Das Wort „kriecht“ nennt eine Tätigkeit. Es ist ein Verb.]
  - id: adjektive-zaehlen-drache
    difficulty: 2
    format: numberInput
    prompt: Wie viele Adjektive stehen in diesem Satz?
    figure: { type: text, text: Der grüne Drache hat spitze Zähne und einen langen Schwanz., picture: dragon }
    answer: 3
    help:
      - Suche die Nomen und schau auf das Wort davor.
      - Wie ist der Drache? Wie sind die Zähne? Wie ist der Schwanz?
    solution:
      - Die Adjektive sind „grüne“, „spitze“ und „langen“.
      - Das sind **3** Adjektive.
    altRoute:
      format: tapImage
      prompt: Tippe in diesem kurzen Satz das Adjektiv an.
      figure: { type: wordCards, words: [Er, hat, spitze, Zähne.] }
      answer: [spitze]
      help: [Es beschreibt die Zähne.]
      solution: [Die Zähne sind spitz. Das Adjektiv heißt hier „spitze“.]

  - id: endungen-ein
    difficulty: 3
    format: clozeSelect
    prompt: Setze das Adjektiv mit der passenden Endung ein.
    figure: (Haus mit Baum) @house-with-garden
    text: Dort stehen ein _ Haus und ein _ Baum.
    gaps: [[altes, alter, alte], [hoher, hohes, hohe]]
    help:
      - Es heißt „das Haus“ und „der Baum“.
      - Nach „ein“ endet das Adjektiv hier mit demselben Buchstaben wie dieser Artikel.
    solution:
      - Aus „das Haus“ wird „ein **altes** Haus“.
      - Aus „der Baum“ wird „ein **hoher** Baum“.
    altRoute:
      format: matchPairs
      prompt: Was passt zusammen?
      pairs: [[ein kleines, Haus @house], [ein kleiner, Baum @deciduous-tree]]
      help: [Sprich beide Möglichkeiten laut.]
      solution: [Es heißt „ein kleines Haus“ und „ein kleiner Baum“.]
  - id: adjektiv-aus-nomen
    difficulty: 3
    format: sequenceRhythm
    prompt: Baue aus zwei Bausteinen das passende Adjektiv.
    figure: { type: text, text: Draußen weht der Wind. Es ist …, picture: wind-face }
    isReadingTask: true
    pads: [Wind, wind, lich, ig]
    answer: [wind, ig]
    help:
      - Schreibst du Adjektive groß oder klein?
      - Aus Sonne wird sonnig. Nimm denselben Baustein am Ende.
    solution:
      - Ein Baustein am Ende macht aus dem Nomen ein Adjektiv.
      - "Adjektive schreibst du klein: **windig**."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ist richtig geschrieben?
      figure: (Sonne) @sun
      correct: Es ist sonnig.
      wrong: [Es ist Sonnig.]
      help: [Das letzte Wort ist kein Nomen mehr.]
      solution: [Das Wort „sonnig“ ist ein Adjektiv. Es beginnt klein.]
  - id: suchzettel-katze
    difficulty: 3
    format: singleChoice
    prompt: Diese Katze wird gesucht. Welches Adjektiv hilft Fremden, sie zu erkennen?
    figure: (gesuchte Katze) @cat
    correct: gestreift
    wrong: [lieb, wunderbar]
    help:
      - Fremde kennen die Katze nicht. Sie sehen sie nur von Weitem.
      - Welches Wort beschreibt ihr Fell?
    solution:
      - Lieb und wunderbar sind viele Katzen. Man sieht es ihnen nicht an.
      - Das Adjektiv **gestreift** beschreibt ihr Aussehen.
    altRoute:
      format: singleChoice
      prompt: Was erkennst du sofort auf einem Foto?
      correct: das Muster im Fell
      wrong: [den Namen der Katze]
      help: [Was könntest du mit Buntstiften abmalen?]
      solution: [Das Muster im Fell sieht jeder sofort.]
  - id: aehnliche-bedeutung
    difficulty: 3
    format: matchPairs
    prompt: Welche Adjektive bedeuten fast dasselbe?
    pairs: [[schnell, flink], [klug, schlau], [mutig, tapfer], [schmutzig, dreckig]]
    help:
      - Bilde einen Satz und tausche das Adjektiv aus. Bleibt der Sinn gleich?
      - Denke an ein Wiesel, einen Fuchs, eine Ritterin und an Gummistiefel.
    solution:
      - Ein Wiesel ist **schnell** oder **flink**. Ein Fuchs gilt als **klug** oder **schlau**.
      - Eine Ritterin ist **mutig** oder **tapfer**. Stiefel sind **schmutzig** oder **dreckig**.
    altRoute:
      format: singleChoice
      prompt: Das Eichhörnchen saust flink den Baum hinauf. Wie klettert es?
      figure: (Eichhörnchen) @red-squirrel
      correct: schnell
      wrong: [langsam]
      help: [Achte auf das Wort „saust“.]
      solution: [„Flink“ bedeutet schnell.]
  - id: von-kalt-bis-heiss
    difficulty: 3
    format: dragOrder
    prompt: So kann Wasser sein. Ordne die Adjektive. Beginne mit dem kältesten.
    figure: (Thermometer) @thermometer
    order: [eisig, kühl, lauwarm, heiß]
    help:
      - In einem Adjektiv steckt gefrorenes Wasser.
      - Denke an einen Bach im Winter, einen Badesee, ein Planschbecken und frischen Tee.
    solution:
      - Eisig ist kälter als kühl. Lauwarm ist nur ein bisschen warm.
      - Die Reihe heißt **eisig, kühl, lauwarm, heiß**.
    altRoute:
      format: singleChoice
      prompt: Welches Wasser ist kälter?
      correct: eisiges Wasser
      wrong: [kühles Wasser]
      help: [Welches ist fast gefroren?]
      solution: [Eisiges Wasser ist kalt wie Eis.]
  - id: adjektiv-zu-gross
    difficulty: 3
    format: tapImage
    prompt: Ein Wort muss kleingeschrieben werden. Tippe es an.
    figure: { type: wordCards, words: [Am, Himmel, schwebt, ein, Roter, Ballon.], picture: balloon }
    answer: [Roter]
    help:
      - Prüfe alle großgeschriebenen Wörter. Sind sie Satzanfang oder Nomen?
      - Eines sagt nur, wie der Ballon aussieht.
    solution:
      - Himmel und Ballon sind Nomen. „Am“ steht am Satzanfang.
      - Das Wort **roter** ist ein Adjektiv. Du schreibst es klein.
    altRoute:
      format: singleChoice
      prompt: Der Ballon ist rot. Zu welcher Wortart gehört „rot“?
      correct: Adjektiv
      wrong: [Nomen]
      help: [Es antwortet auf die Frage „Wie ist der Ballon?“.]
      solution: [Das Wort „rot“ ist ein Adjektiv. Es beginnt klein.]
  - id: vergleich-schneller
    difficulty: 3
    format: clozeSelect
    prompt: Mit Adjektiven kannst du vergleichen. Was passt?
    figure: { type: scene, backdrop: meadow, rows: [[(Hase) @rabbit, (Schildkröte) @turtle]] }
    text: Der Hase ist _ als die Schildkröte.
    gaps: [[schneller, schnell, langsamer]]
    help:
      - Wer von beiden kommt mit großen Sprüngen voran?
      - Vor „als“ verändert sich das Adjektiv, wie in „kleiner als“.
    solution:
      - Ein Hase läuft schnell, eine Schildkröte langsam.
      - Beim Vergleichen sagst du „**schneller** als“.
    altRoute:
      format: singleChoice
      prompt: Welcher Vergleich klingt richtig?
      correct: größer als ich
      wrong: [groß als ich]
      help: ["Sprich weiter: Eine Giraffe ist …"]
      solution: [Es heißt „größer als ich“.]
  - id: scharf-zwei-bedeutungen
    difficulty: 3
    format: trueFalse
    prompt: Das Adjektiv „scharf“ bedeutet in beiden Sätzen dasselbe.
    figure: { type: text, text: "Das Messer ist scharf.\nDie Soße ist scharf." }
    answer: false
    help:
      - Woran merkst du es beim Messer? Woran bei der Soße?
      - Bilde zu beiden Sätzen das Gegenteil. Passt jedes Mal „stumpf“?
    solution:
      - Ein scharfes Messer schneidet gut. Eine scharfe Soße brennt im Mund.
      - Das Adjektiv hat hier **zwei Bedeutungen**.
    altRoute:
      format: matchPairs
      prompt: Was passt zusammen?
      pairs: [[scharfes Messer, schneidet gut], [scharfe Soße, brennt im Mund]]
      help: [Nur eines davon kannst du schmecken.]
      solution: [Das Messer schneidet gut. Die Soße brennt im Mund.]
