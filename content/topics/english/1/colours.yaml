title: Colours
order: 2
picture: artist-palette
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-hello]
exercises:
  - id: red
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Farbe hörst du?
    listen: <<Red. This is red.>>
    correct: (Rot) @#E53935
    wrong: [(Blau) @#1E66E0, (Gelb) @#FDD835]
    help: [Das deutsche Wort ist genauso kurz., Eine reife Erdbeere ist <<red>>.]
    solution: [Erdbeeren und Kirschen sind <<red>>., <<Red>> ist **Rot**.]
    altRoute: word-red
  - id: blue
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Farbe mag Noah?
    listen: <<I like blue.>>
    correct: (Blau) @#1E66E0
    wrong: [(Grün) @#43A047, (Gelb) @#FDD835]
    help: [Welche Farbe beginnt wie <<blue>>?, So sieht der Himmel ohne Wolken aus.]
    solution: [<<I like>> heißt „ich mag“., <<Blue>> ist **Blau**.]
    altRoute: word-blue
  - id: green
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das Herz in dieser Farbe.
    listen: <<Green. Touch green.>>
    figure: { type: scene, backdrop: plain, rows: [[(Gelb) @yellow-heart, (Blau) @blue-heart, (Grün) @green-heart]] }
    answer: [Grün]
    help: [Sprich <<green>> einmal mit runden Lippen., Eine Wiese hat diese Farbe.]
    solution: [<<Touch>> heißt „berühre“., <<Green>> ist **Grün**.]
    altRoute: word-green
  - id: yellow-banana
    difficulty: 1
    format: trueFalse
    prompt: Die Farbe passt zur Banane.
    listen: <<It is yellow.>>
    figure: (Banane) @banana
    answer: true
    help: [Auch Zitronen sind <<yellow>>., Vergleiche die Banane in Gedanken mit einer Zitrone.]
    solution: [<<Yellow>> heißt **gelb**., Die Banane ist gelb. Das passt.]
    altRoute: word-yellow
  - id: blue-strawberry
    difficulty: 1
    format: trueFalse
    prompt: Die Farbe passt zur Erdbeere.
    listen: <<It is blue.>>
    figure: (Erdbeere) @strawberry
    answer: false
    help: [Das Meer malst du <<blue>>., Nimmst du für Erdbeeren denselben Stift?]
    solution: [<<Blue>> heißt blau., Die Erdbeere ist aber **rot**. Das heißt <<red>>.]
    altRoute: word-blue
  - id: brown
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Farbe hat Minas Tasche?
    listen: <<My bag is brown.>>
    correct: (Braun) @#795548
    wrong: [(Blau) @#1E66E0, (Rosa) @#F48FB1]
    help: [Das letzte Wort klingt fast deutsch., Kakao hat dieselbe Farbe.]
    solution: [Minas letztes Wort ist <<brown>>., Ihre Tasche ist also **braun**.]
    altRoute: word-brown
  - id: three-colours
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde die Farben.
    pairs:
      - [{ label: <<red>>, listen: <<red>> }, (Rot) @#E53935]
      - [{ label: <<blue>>, listen: <<blue>> }, (Blau) @#1E66E0]
      - [{ label: <<yellow>>, listen: <<yellow>> }, (Gelb) @#FDD835]
    help: [<<Red>> und <<blue>> beginnen wie die deutschen Farben., Mit dem längsten Wort malst du die Sonne.]
    solution: [<<Red>> ist **Rot** und <<blue>> ist **Blau**., <<Yellow>> ist **Gelb**.]
    altRoute: word-yellow
  - id: black
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Farbe hat Juris Fahrrad?
    listen: <<It is black.>>
    correct: (Schwarz) @#212121
    wrong: [(Gelb) @#FDD835, (Rot) @#E53935]
    help: [<<Black>> ist die dunkelste Farbe., Auch ein Rabe sieht so aus.]
    solution: [Raben und Kohle sind <<black>>., Juris Fahrrad ist **schwarz**.]
    altRoute: word-black
  - id: something-yellow
    difficulty: 2
    format: tapImage
    prompt: Ich sehe was! Tippe auf das passende Bild.
    listen: <<I can see something yellow.>>
    figure: { type: scene, backdrop: plain, rows: [[(Kleeblatt) @four-leaf-clover, (Tomate) @tomato], [(Zitrone) @lemon, (Hose) @jeans]] }
    answer: [Zitrone]
    help: [Die Farbe ist das letzte Wort., Ein Küken ist auch <<yellow>>.]
    solution: [Der Satz heißt „Ich sehe etwas Gelbes“., Gelb ist die **Zitrone**.]
    altRoute: word-yellow
  - id: all-green
    difficulty: 2
    format: multipleChoice
    prompt: Was hat diese Farbe? Wähle alles aus.
    listen: <<What is green?>>
    correct: [(Gurke) @cucumber, (Kleeblatt) @four-leaf-clover]
    wrong: [(Schwein) @pig, (Käse) @cheese-wedge]
    help: [Frisches Gras ist <<green>>., Zwei Bilder haben die Farbe von Gras.]
    solution: [Die Frage heißt „Was ist grün?“, Grün sind **Gurke** und **Kleeblatt**.]
    altRoute: word-green
  - id: say-pink
    difficulty: 2
    format: singleChoice
    prompt: Welche Farbe hat das Schwein? Höre die Karten.
    figure: (Schwein) @pig
    correct: { label: <<pink>>, listen: <<pink>> }
    wrong: [{ label: <<green>>, listen: <<green>> }, { label: <<blue>>, listen: <<blue>> }]
    help: [Zwei Karten nennen die Farben von Gras und Himmel., Das gesuchte Wort sagen wir auch zu kräftigem Rosa.]
    solution: [Das Schwein ist rosa., Jedes Rosa heißt auf Englisch **<<pink>>**.]
    altRoute:
      format: singleChoice
      prompt: Der Flamingo ist „<<pink>>“. Welche Farbe ist das?
      listen: <<Pink.>>
      figure: (Flamingo) @flamingo
      correct: (Rosa) @#F48FB1
      wrong: [(Grün) @#43A047]
      help: [Schau auf seine Federn.]
      solution: [<<Pink>> heißt rosa.]
  - id: paint-order
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Farben so, wie du sie hörst.
    listen: <<Blue. Brown. Red.>>
    order: [(Blau) @#1E66E0, (Braun) @#795548, (Rot) @#E53935]
    help: [Zeige bei jedem Wort auf einen Klecks., Die Farbe der Schokolade kommt in die Mitte.]
    solution: [Zuerst kommt <<blue>>. Das ist **Blau**., Dann folgen **Braun** und **Rot**.]
    altRoute: word-brown
  - id: white-ball
    difficulty: 2
    format: clozeSelect
    prompt: Welche Farbe hat Alis Ball? Ergänze.
    listen: <<My ball is white.>>
    figure: (Ali) @boy-medium
    text: Der Ball ist _.
    gaps: [[weiß, schwarz, gelb]]
    help: [Die Farbe beginnt ähnlich wie auf Deutsch., Milch ist auch <<white>>.]
    solution: [Ali sagt <<white>>., Sein Ball ist **weiß**.]
    altRoute: word-white
  - id: count-red
    difficulty: 2
    format: numberInput
    prompt: Wie viele Herzen haben die genannte Farbe?
    listen: <<Count the red hearts.>>
    figure: { type: scene, backdrop: plain, rows: [[(Rot) @red-heart, (Blau) @blue-heart, (Rot) @red-heart], [(Gelb) @yellow-heart, (Rot) @red-heart, (Blau) @blue-heart]] }
    answer: 3
    help: [Die Farbe im Satz ist <<red>>., Zähle nur die Herzen in der Farbe von Tomaten.]
    solution: [<<Red hearts>> sind rote Herzen., Davon gibt es **3**.]
    altRoute: word-red
  - id: purple
    difficulty: 2
    format: listenAndChoose
    prompt: Was ist Elifs Lieblingsfarbe?
    listen: <<My favourite colour is purple.>>
    correct: (Lila) @#8E24AA
    wrong: [(Gelb) @#FDD835, (Grün) @#43A047, (Rot) @#E53935]
    help: [Drei Farben kennst du schon. Elif nennt eine andere., <<Purple>> ist die Farbe von Veilchen.]
    solution: [<<Favourite colour>> heißt Lieblingsfarbe., <<Purple>> ist **Lila**.]
    altRoute: word-purple
  - id: tree
    difficulty: 2
    format: trueFalse
    prompt: Beide Farben passen zum Baum.
    listen: <<The tree is green and brown.>>
    figure: (Baum) @deciduous-tree
    answer: true
    help: [<<And>> heißt „und“. Es verbindet zwei Farben., Du hörst die Farben von Gurke und Kastanie.]
    solution: [<<Green and brown>> heißt **grün und braun**., Die Blätter sind grün und der Stamm ist braun.]
    altRoute: word-brown
  - id: bead-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Fädle die Perlen auf. Tippe der Reihe nach.
    listen: <<Green, yellow, green, yellow, blue.>>
    pads: [(Rot) @red-circle, (Gelb) @yellow-circle, (Blau) @blue-circle, (Grün) @green-circle]
    answer: [Grün, Gelb, Grün, Gelb, Blau]
    help: [Zuerst wechseln sich zwei Farben ab., Nur die letzte Perle ist <<blue>>.]
    solution: [<<Green>> und <<yellow>> kommen je zweimal., "Du tippst **Grün, Gelb, Grün, Gelb, Blau**."]
    altRoute: word-green
  - id: colour-baskets
    difficulty: 3
    format: sorting
    prompt: Höre die Körbe an. Sortiere nach der Farbe.
    groups:
      - category: { label: <<red>>, listen: <<red>> }
        items: [(Tomate) @tomato, (Erdbeere) @strawberry]
      - category: { label: <<yellow>>, listen: <<yellow>> }
        items: [(Banane) @banana, (Stern) @star]
      - category: { label: <<blue>>, listen: <<blue>> }
        items: [(Hose) @jeans, (Tropfen) @droplet]
    help: [Tippe zuerst auf die Lautsprecher unter den Körben., Sage zu jedem Bild die Farbe auf Englisch.]
    solution: [Tomate und Erdbeere sind **<<red>>**., Banane und Stern sind **<<yellow>>**., Hose und Tropfen sind **<<blue>>**.]
    altRoute: word-red
  - id: mix
    difficulty: 3
    format: listenAndChoose
    prompt: Du mischst diese zwei Farben. Was entsteht?
    listen: <<Mix red and white.>>
    correct: (Rosa) @#F48FB1
    wrong: [(Grau) @#9E9E9E, (Hellblau) @#90CAF9]
    help: [<<White>> macht jede Farbe heller., Suche ein ganz helles <<red>>.]
    solution: [Du mischst Rot und Weiß., Daraus wird **Rosa**. Das heißt <<pink>>.]
    altRoute: word-white
  - id: not-this
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Welche Farbe ist es?
    listen: <<It is not blue. It is not green.>>
    correct: (Orange) @#FB8C00
    wrong: [(Blau) @#1E66E0, (Grün) @#43A047]
    help: [„<<Not>>“ heißt „nicht“., Halte die beiden genannten Farben zu.]
    solution: [Es ist nicht Blau und nicht Grün., Übrig bleibt **Orange**. Auf Englisch sagst du <<orange>>.]
    altRoute:
      format: trueFalse
      prompt: „<<Not>>“ heißt „nicht“. Diese Banane ist „<<not blue>>“.
      listen: <<Not blue.>>
      figure: (Banane) @banana
      answer: true
      help: [Ist die Banane blau?]
      solution: [Sie ist nicht blau. Sie ist also <<not blue>>.]
  - id: ladybird
    difficulty: 3
    format: listenAndChoose
    prompt: Welches Tier beschreibt seine Farben?
    listen: <<I am red and black.>>
    correct: (Marienkäfer) @lady-beetle
    wrong: [(Biene) @honeybee, (Zebra) @zebra]
    help: [Das Tier nennt zwei Farben., Die erste Farbe entscheidet. Kirschen haben sie auch.]
    solution: [Das Tier ist rot und schwarz., Es ist der **Marienkäfer**.]
    altRoute: word-red
  - id: missing-colour
    difficulty: 3
    format: tapImage
    prompt: Eine Farbe wird nicht genannt. Tippe darauf.
    listen: <<I have got purple, black and brown.>>
    figure: { type: scene, backdrop: plain, rows: [[(Braun) @brown-circle, (Blau) @blue-circle], [(Lila) @purple-circle, (Schwarz) @black-circle]] }
    answer: [Blau]
    help: [Zeige beim Hören auf jede genannte Farbe., <<Black>> und <<blue>> beginnen gleich. Welches hörst du?]
    solution: ["Du hörst Lila, Schwarz und Braun.", Es fehlt <<blue>>. Das ist **Blau**.]
    altRoute: word-black
  - id: traffic-light
    difficulty: 3
    format: singleChoice
    prompt: Bei welcher Ampelfarbe darfst du gehen? Höre die Karten.
    figure: (gehendes Kind) @pose-walk
    correct: { label: <<It is green.>>, listen: <<It is green.>> }
    wrong: [{ label: <<It is red.>>, listen: <<It is red.>> }, { label: <<It is blue.>>, listen: <<It is blue.>> }]
    help: [Sage die Farbe zuerst auf Deutsch., Sie heißt auf Englisch wie die Farbe des Frosches.]
    solution: [Bei Grün schaust du dich um und gehst los., Dazu passt **<<It is green.>>**]
    altRoute: word-green
  - id: guess-bike
    difficulty: 3
    format: trueFalse
    prompt: Die Kinder raten eine Farbe. Gesucht war Gelb.
    listen: <<Is it yellow? No. Is it purple? Yes!>>
    figure: (Farbpalette) @artist-palette
    answer: false
    help: [Du hörst zwei Fragen und zwei Antworten., Nach welcher Farbe kommt <<yes>>?]
    solution: [Bei <<yellow>> ist die Antwort Nein., Gesucht war <<purple>>. Das ist **Lila**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Ist es Gelb?
      listen: <<Is it yellow? No.>>
      correct: Nein @thumbs-down-medium
      wrong: [Ja @thumbs-up-medium]
      help: [Beim letzten Wort schüttelt das Kind den Kopf.]
      solution: [<<No>> heißt Nein. Gelb ist es also nicht.]
altRoutes:
  - id: word-red
    format: singleChoice
    prompt: Die Tomate ist „<<red>>“. Welche Farbe ist das?
    listen: <<Red.>>
    figure: (Tomate) @tomato
    correct: (Rot) @#E53935
    wrong: [(Blau) @#1E66E0]
    help: [Welcher Klecks sieht aus wie die Tomate?]
    solution: [<<Red>> heißt rot.]
  - id: word-blue
    format: singleChoice
    prompt: Die Hose ist „<<blue>>“. Welche Farbe ist das?
    listen: <<Blue.>>
    figure: (Hose) @jeans
    correct: (Blau) @#1E66E0
    wrong: [(Rot) @#E53935]
    help: [Schau auf den Stoff.]
    solution: [<<Blue>> heißt blau.]
  - id: word-green
    format: singleChoice
    prompt: Der Klee ist „<<green>>“. Welche Farbe ist das?
    listen: <<Green.>>
    figure: (Kleeblatt) @four-leaf-clover
    correct: (Grün) @#43A047
    wrong: [(Lila) @#8E24AA]
    help: [Im Gras ist er gut versteckt.]
    solution: [<<Green>> heißt grün.]
  - id: word-yellow
    format: singleChoice
    prompt: Das Küken ist „<<yellow>>“. Welche Farbe ist das?
    listen: <<Yellow.>>
    figure: (Küken) @front-facing-baby-chick
    correct: (Gelb) @#FDD835
    wrong: [(Blau) @#1E66E0]
    help: [Schau auf seinen weichen Flaum.]
    solution: [<<Yellow>> heißt gelb.]
  - id: word-brown
    format: singleChoice
    prompt: Die Kastanie ist „<<brown>>“. Welche Farbe ist das?
    listen: <<Brown.>>
    figure: (Kastanie) @chestnut
    correct: (Braun) @#795548
    wrong: [(Blau) @#1E66E0]
    help: [Schau auf die Schale.]
    solution: [<<Brown>> heißt braun.]
  - id: word-black
    format: singleChoice
    prompt: Der Reifen ist „<<black>>“. Welche Farbe ist das?
    listen: <<Black.>>
    figure: (Reifen) @car-tire
    correct: (Schwarz) @#212121
    wrong: [(Gelb) @#FDD835]
    help: [Der Gummi ist ganz dunkel.]
    solution: [<<Black>> heißt schwarz.]
  - id: word-white
    format: singleChoice
    prompt: Schnee ist „<<white>>“. Was hat dieselbe Farbe?
    listen: <<White.>>
    correct: (Milch) @glass-of-milk
    wrong: [(Schokolade) @chocolate-bar]
    help: [Suche das hellere Bild.]
    solution: [Schnee und Milch sind weiß. Das heißt <<white>>.]
  - id: word-purple
    format: singleChoice
    prompt: Dieses Herz ist „<<purple>>“. Welche Farbe ist das?
    listen: <<Purple.>>
    figure: (Herz) @purple-heart
    correct: (Lila) @#8E24AA
    wrong: [(Gelb) @#FDD835]
    help: [Vergleiche das Herz mit den Klecksen.]
    solution: [<<Purple>> heißt lila.]
