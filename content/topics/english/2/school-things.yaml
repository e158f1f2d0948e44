# The English voice mispronounces "read", so ((shown|spoken)) respells it.
title: School things
order: 3
picture: backpack
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-colours, english-1-numbers-to-10]
acceptedWords: [Amys, schnipp, schnapp]
exercises:
  - id: book
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Schulsache hörst du?
    listen: <<Book. This is my book.>>
    correct: (Buch) @closed-book
    wrong: [(Schere) @scissors, (Lineal) @straight-ruler]
    help: [Das deutsche Wort klingt sehr ähnlich., Darin kannst du blättern.]
    solution: [In einem <<book>> kannst du lesen., <<Book>> heißt **Buch**.]
    altRoute: word-book
  - id: pencil
    difficulty: 1
    format: listenAndChoose
    prompt: Was hat Nele in der Hand?
    listen: <<I have got a pencil.>>
    correct: (Bleistift) @pencil
    wrong: [(Buch) @blue-book, (Schultasche) @backpack]
    help: [Das Wort klingt wie „Pinsel“. Es bedeutet aber etwas anderes., Du kannst damit schreiben.]
    solution: [Einen <<pencil>> musst du manchmal spitzen., Es ist der **Bleistift**.]
    altRoute: word-pencil
  - id: school-bag
    difficulty: 1
    format: tapImage
    prompt: Was sucht Emre? Tippe darauf.
    listen: <<Where is my school bag?>>
    figure: { type: scene, backdrop: room, rows: [[(Stuhl) @chair, (Buch) @green-book, (Schultasche) @backpack]] }
    answer: [Schultasche]
    help: [<<School>> heißt Schule., Emre trägt es morgens auf dem Rücken.]
    solution: [<<Bag>> heißt Tasche., <<School bag>> ist die **Schultasche**.]
    altRoute: word-bag
  - id: ruler-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is a ruler.>>
    figure: (Lineal) @straight-ruler
    answer: true
    help: [Auf einem <<ruler>> stehen Striche und Zahlen., Mit einem <<ruler>> kannst du messen.]
    solution: [<<Ruler>> heißt **Lineal**., Genau das zeigt das Bild.]
    altRoute: word-ruler
  - id: scissors-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is a rubber.>>
    figure: (Schere) @scissors
    answer: false
    help: [<<Rubber>> klingt ein wenig wie „rubbeln“., Womit rubbelst du einen Strich weg?]
    solution: [<<Rubber>> heißt in England der **Radiergummi**., Das Bild zeigt eine Schere. Sie heißt <<scissors>>.]
    altRoute: word-rubber
  - id: scissors
    difficulty: 1
    format: listenAndChoose
    prompt: Was sollst du in die Hand nehmen?
    listen: <<Take your scissors.>>
    correct: (Schere) @scissors
    wrong: [(Bleistift) @pencil, (Radiergummi) @rubber-eraser]
    help: [Bei <<scissors>> klappst du zwei Finger auf und zu., Es macht schnipp und schnapp.]
    solution: [<<Take>> heißt „nimm“., <<Scissors>> ist die **Schere**.]
    altRoute: word-scissors
  - id: three-things
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde die Bilder.
    pairs:
      - [{ label: <<book>>, listen: <<book>> }, (Buch) @open-book]
      - [{ label: <<school bag>>, listen: <<school bag>> }, (Schultasche) @backpack]
      - [{ label: <<pencil>>, listen: <<pencil>> }, (Bleistift) @pencil]
    help: [Beginne mit <<book>>. Es klingt fast deutsch., In eine <<bag>> kannst du etwas hineinpacken.]
    solution: [<<Book>> ist das **Buch** und <<school bag>> die **Schultasche**., <<Pencil>> ist der **Bleistift**.]
    altRoute: word-bag
  - id: chair
    difficulty: 1
    format: tapImage
    prompt: Was im Klassenzimmer ist gemeint? Tippe darauf.
    listen: <<Sit on your chair.>>
    figure: { type: scene, backdrop: room, rows: [[(Tür) @door, (Stuhl) @chair, (Fenster) @window]] }
    answer: [Stuhl]
    help: [<<Sit>> beginnt wie „sitzen“., Das Möbelstück hat vier Beine und eine Lehne.]
    solution: [<<Sit on>> heißt „setz dich auf“., <<Chair>> ist der **Stuhl**.]
    altRoute: word-chair
  - id: green-book
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Buch möchte die Lehrerin haben?
    listen: <<Give me the green book, please.>>
    correct: (grünes Buch) @green-book
    wrong: [(blaues Buch) @blue-book, (oranges Buch) @orange-book]
    help: [Die Farbe steht direkt vor <<book>>., Es ist die Farbe von Gras.]
    solution: [<<Give me>> heißt „gib mir“., <<The green book>> ist das **grüne Buch**.]
    altRoute:
      format: singleChoice
      prompt: Eine Gurke ist „<<green>>“. Welche Farbe ist das?
      listen: <<Green.>>
      figure: (Gurke) @cucumber
      correct: (Grün) @#43A047
      wrong: [(Rot) @#E53935]
      help: [Schau auf die Schale der Gurke.]
      solution: [<<Green>> heißt grün.]
  - id: take-out
    difficulty: 2
    format: multipleChoice
    prompt: Was sollst du herausholen? Wähle alles aus.
    listen: <<Take out your ruler and your rubber.>>
    correct: [(Lineal) @straight-ruler, (Radiergummi) @rubber-eraser]
    wrong: [(Schere) @scissors, (Buch) @closed-book]
    help: [Du hörst zwei Dinge. Beide beginnen auf Englisch mit R., Eines hilft bei geraden Strichen. Das andere entfernt sie.]
    solution: [<<Ruler>> ist das **Lineal**., <<Rubber>> ist der **Radiergummi**.]
    altRoute: word-rubber
  - id: count-pencils
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Bild.
    listen: <<How many pencils can you see?>>
    figure: { type: scene, backdrop: plain, rows: [[(Bleistift) @pencil, (Pinsel) @paintbrush, (Bleistift) @pencil], [(Pinsel) @paintbrush, (Bleistift) @pencil, (Schere) @scissors]] }
    answer: 3
    help: [<<How many>> heißt „wie viele“., <<Pencils>> haben eine Mine und keine Haare.]
    solution: [<<Pencils>> sind Bleistifte. Die Pinsel zählen nicht mit., Es sind **3** Bleistifte.]
    altRoute: word-pencil
  - id: open-book
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Bild zeigt, was du tun sollst?
    listen: <<Open your book, please.>>
    correct: Buch öffnen @open-book
    wrong: [Buch schließen @closed-book, Tasche öffnen @backpack]
    help: [<<Open>> klingt ähnlich wie „offen“., Danach kannst du die Seiten sehen.]
    solution: [<<Open>> heißt „öffne“ und <<book>> heißt Buch., Du sollst das **Buch öffnen**.]
    altRoute:
      format: listenAndChoose
      prompt: Gleich sollst du lesen. Wie liegt das Buch dann vor dir?
      listen: <<The book is open.>>
      correct: (offenes Buch) @open-book
      wrong: [(geschlossenes Buch) @closed-book]
      help: [Zum Lesen musst du hineinschauen.]
      solution: [<<Open>> heißt „offen“ oder „öffne“.]
  - id: pack-bag
    difficulty: 2
    format: dragOrder
    prompt: Was packt Jule zuerst ein? Ordne der Reihe nach.
    listen: <<First my ruler. Then my book. Then my scissors.>>
    order: [(Lineal) @straight-ruler, (Buch) @blue-book, (Schere) @scissors]
    help: [<<First>> heißt „zuerst“ und <<then>> heißt „dann“., Zuletzt packt Jule etwas zum Schneiden ein.]
    solution: [Zuerst kommt <<ruler>>. Das ist das **Lineal**., Dann folgen das **Buch** und die **Schere**.]
    altRoute: word-scissors
  - id: say-sharpener
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt der Spitzer auf Englisch? Höre die Karten.
    figure: (Spitzer) @pencil-sharpener
    correct: { label: <<sharpener>>, listen: <<sharpener>> }
    wrong: [{ label: <<scissors>>, listen: <<scissors>> }, { label: <<school bag>>, listen: <<school bag>> }]
    help: [Zwei Karten nennen die Schere und die Schultasche., <<Sharp>> heißt scharf oder spitz.]
    solution: [Der Spitzer macht Stifte <<sharp>>., Darum heißt er **<<sharpener>>**.]
    altRoute:
      format: listenAndChoose
      prompt: Damit wird dein stumpfer Stift wie neu. Was ist es?
      listen: <<A sharpener.>>
      correct: (Spitzer) @pencil-sharpener
      wrong: [(Schultasche) @backpack]
      help: [Du drehst den Stift darin.]
      solution: [<<Sharpener>> heißt Spitzer.]
  - id: close-door
    difficulty: 2
    format: clozeSelect
    prompt: Worum bittet der Lehrer? Ergänze auf Deutsch.
    listen: <<Close the door, please.>>
    figure: (Lehrer) @man-teacher-medium
    text: Schließe bitte _.
    gaps: [[die Tür, das Fenster, die Tasche]]
    help: [Das wichtige Wort ist <<door>>., Dort kommst du ins Klassenzimmer hinein.]
    solution: [<<Close>> heißt „schließe“., <<The door>> ist **die Tür**.]
    altRoute: word-door
  - id: six-books
    difficulty: 2
    format: trueFalse
    prompt: In der Tasche sind sechs Lineale.
    listen: <<There are six books in my bag.>>
    figure: (Schultasche) @backpack
    answer: false
    help: [Prüfe die Zahl und auch den Gegenstand., Hörst du nach <<six>> das Wort <<rulers>>?]
    solution: [<<Six books>> sind sechs **Bücher**., Lineale heißen <<rulers>>. Davon ist nicht die Rede.]
    altRoute: word-book
  - id: borrow-rubber
    difficulty: 3
    format: singleChoice
    prompt: Du möchtest einen Strich wegradieren. Was fragst du?
    figure: (Blatt mit Stift) @memo
    correct: { label: <<Can I have a rubber?>>, listen: "<<Can I have a rubber, please?>>" }
    wrong:
      - { label: <<Can I have a ruler?>>, listen: "<<Can I have a ruler, please?>>" }
      - { label: <<Can I have a pencil?>>, listen: "<<Can I have a pencil, please?>>" }
    help: [Welche Schulsache brauchst du dafür?, <<Rub>> heißt reiben. In welcher Frage steckt das?]
    solution: [Du brauchst einen Radiergummi., "Du fragst **<<Can I have a rubber, please?>>**"]
    altRoute: word-rubber
  - id: long-with-numbers
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Was ist es?
    listen: <<It is long. It has got numbers on it.>>
    correct: (Lineal) @straight-ruler
    wrong: [(Pinsel) @paintbrush, (Schere) @scissors]
    help: [<<Long>> heißt lang., <<Numbers>> klingt wie „Nummern“. Worauf stehen viele davon?]
    solution: [Das Ding ist lang und hat Zahlen., Es ist das **Lineal**. Auf Englisch heißt es <<ruler>>.]
    altRoute:
      format: listenAndChoose
      prompt: Höre zu. Wovon ist die Rede?
      listen: <<One, two and three are numbers.>>
      correct: (Zahlen) @input-numbers
      wrong: [(Buchstaben) @input-latin-letters]
      help: [Damit kannst du rechnen.]
      solution: [<<Numbers>> sind Zahlen. Auf welcher Schulsache stehen sie?]
  - id: forgotten
    difficulty: 3
    format: tapImage
    prompt: Was hat Paul vergessen? Tippe darauf.
    listen: <<I have got my book. I have got my pencil. Oh no, where is my ruler?>>
    figure: { type: scene, backdrop: shelf, rows: [[(Lineal) @straight-ruler, (Bleistift) @pencil, (Buch) @closed-book]] }
    answer: [Lineal]
    help: [<<I have got>> heißt „ich habe“. Das sagt Paul zweimal., Welches Ding nennt Paul nach <<oh no>>?]
    solution: [Buch und Bleistift hat Paul dabei., Ihm fehlt <<my ruler>>. Das ist das **Lineal**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Was sucht Paul?
      listen: <<Where is my ruler?>>
      correct: (Lineal) @straight-ruler
      wrong: [(Buch) @closed-book]
      help: [Er möchte damit einen Strich messen.]
      solution: [Paul fragt „Wo ist mein Lineal?“]
  - id: bag-or-chair
    difficulty: 3
    format: sorting
    prompt: Wo sind die Sachen? Höre und sortiere.
    listen: <<The book and the rubber are in the bag. The pencil and the scissors are on the chair.>>
    groups:
      - { category: Tasche @backpack, items: [(Buch) @blue-book, (Radiergummi) @rubber-eraser] }
      - { category: Stuhl @chair, items: [(Bleistift) @pencil, (Schere) @scissors] }
    help: [Jeder Satz nennt zwei Dinge und dann den Ort., Sortiere zuerst alles aus dem Satz mit <<bag>>.]
    solution: [Buch und Radiergummi sind in der **Tasche**., Bleistift und Schere liegen <<on the chair>>. Das heißt auf dem **Stuhl**.]
    altRoute:
      format: listenAndChoose
      prompt: Beginne mit einer Sache. Wo ist das Buch?
      listen: <<The book is in the bag.>>
      correct: Tasche @backpack
      wrong: [Stuhl @chair]
      help: [Du kennst das letzte Wort aus <<school bag>>.]
      solution: [<<In the bag>> heißt „in der Tasche“.]
  - id: school-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Schulvers nach.
    listen: <<Pencil, ruler, pencil, rubber, book!>>
    pads: [(Buch) @closed-book, (Radiergummi) @rubber-eraser, (Bleistift) @pencil, (Lineal) @straight-ruler]
    answer: [Bleistift, Lineal, Bleistift, Radiergummi, Buch]
    help: [Sprich den Vers erst zweimal mit., In <<ruler>> hörst du ein langes u. In <<rubber>> nicht.]
    solution: [<<Pencil>> kommt an erster und dritter Stelle., "Du tippst **Bleistift, Lineal, Bleistift, Radiergummi, Buch**."]
    altRoute: word-ruler
  - id: what-for
    difficulty: 3
    format: matchPairs
    prompt: Was brauchst du für diese Aufträge? Verbinde.
    pairs:
      - [{ label: <<Read a story.>>, listen: <<Read a story.>> }, (Buch) @open-book]
      - [{ label: <<Cut the paper.>>, listen: <<Cut the paper.>> }, (Schere) @scissors]
      - [{ label: <<Write your name.>>, listen: <<Write your name.>> }, (Bleistift) @pencil]
    help: [Achte bei jeder Karte auf das letzte Wort., Was tust du mit einer Geschichte? Was mit deinem Namen?]
    solution: [<<Read>> heißt lesen. Dazu passt das **Buch**., <<Cut>> heißt schneiden und <<write>> schreiben. Dazu passen **Schere** und **Bleistift**.]
    altRoute:
      format: listenAndChoose
      prompt: Was macht das Kind mit dem Buch?
      listen: <<I ((read|reed)) a book.>>
      figure: (Buch) @open-book
      correct: lesen
      wrong: [schneiden]
      help: [Wozu ist ein Buch da?]
      solution: [<<Read>> heißt lesen.]
  - id: school-uniform
    difficulty: 3
    format: listenAndChoose
    prompt: Viele Kinder in England tragen Schuluniform. Welche Farbe hat Amys Uniform?
    listen: <<My school bag is red. My school uniform is blue. My pencil is yellow.>>
    correct: (Blau) @#1E66E0
    wrong: [(Rot) @#E53935, (Gelb) @#FDD835]
    help: [Amy nennt drei Dinge mit drei Farben., Du brauchst die Farbe nach <<school uniform>>.]
    solution: [Die Tasche ist rot und der Bleistift gelb., Die Uniform ist <<blue>>. Das heißt **blau**.]
    altRoute:
      format: listenAndChoose
      prompt: Wovon spricht Amy in diesem Satz?
      listen: <<This is my school uniform.>>
      correct: Schuluniform
      wrong: [Schultasche]
      help: [Das letzte Wort endet wie „Form“.]
      solution: [<<School uniform>> ist die Schuluniform.]
  - id: window-then-door
    difficulty: 3
    format: trueFalse
    prompt: Nach diesen Aufträgen ist die Tür zu.
    listen: <<Open the window and close the door.>>
    figure: (Lehrerin) @woman-teacher-dark
    answer: true
    help: [Es gibt zwei Aufträge. Einer gilt für das Fenster., Hörst du vor <<the door>> das Wort <<open>> oder <<close>>?]
    solution: [Das Fenster sollst du öffnen., <<Close the door>> heißt „Schließe die Tür“. Sie ist dann **zu**.]
    altRoute:
      format: singleChoice
      prompt: Die Lesezeit ist vorbei. Was passt zu „<<Close your book>>“?
      listen: <<Close your book.>>
      correct: (geschlossenes Buch) @closed-book
      wrong: [(offenes Buch) @open-book]
      help: [Gleich packst du das Buch ein.]
      solution: [<<Close>> heißt „schließe“.]
altRoutes:
  - id: word-book
    format: singleChoice
    prompt: Oma liest dir aus einem „<<book>>“ vor. Woraus?
    listen: <<Book.>>
    correct: (Buch) @open-book
    wrong: [(Schere) @scissors]
    help: [Wo stehen Geschichten?]
    solution: [<<Book>> heißt Buch.]
  - id: word-pencil
    format: singleChoice
    prompt: Du spitzt deinen „<<pencil>>“. Was ist das?
    listen: <<Pencil.>>
    correct: (Bleistift) @pencil
    wrong: [(Pinsel) @paintbrush]
    help: [Was gehört in einen Spitzer?]
    solution: [<<Pencil>> heißt Bleistift.]
  - id: word-bag
    format: singleChoice
    prompt: Du packst deine Hefte in die „<<school bag>>“. Wohin?
    listen: <<School bag.>>
    correct: (Schultasche) @backpack
    wrong: [(Spitzer) @pencil-sharpener]
    help: [Wo haben Hefte genug Platz?]
    solution: [<<School bag>> heißt Schultasche.]
  - id: word-ruler
    format: singleChoice
    prompt: Du misst einen Strich mit dem „<<ruler>>“. Womit?
    listen: <<Ruler.>>
    correct: (Lineal) @straight-ruler
    wrong: [(Radiergummi) @rubber-eraser]
    help: [Wo kannst du Zentimeter ablesen?]
    solution: [<<Ruler>> heißt Lineal.]
  - id: word-rubber
    format: singleChoice
    prompt: Ein „<<rubber>>“ lässt Striche verschwinden. Was ist das?
    listen: <<Rubber.>>
    correct: (Radiergummi) @rubber-eraser
    wrong: [(Lineal) @straight-ruler]
    help: [Du reibst damit über das Papier.]
    solution: [<<Rubber>> heißt Radiergummi.]
  - id: word-scissors
    format: singleChoice
    prompt: Mit „<<scissors>>“ schneidest du einen Stern aus. Womit?
    listen: <<Scissors.>>
    correct: (Schere) @scissors
    wrong: [(Buch) @green-book]
    help: [Das Werkzeug hat zwei Klingen.]
    solution: [<<Scissors>> heißt Schere.]
  - id: word-chair
    format: singleChoice
    prompt: Am Tisch sitzt du auf einem „<<chair>>“. Worauf?
    listen: <<Chair.>>
    correct: (Stuhl) @chair
    wrong: [(Schultasche) @backpack]
    help: [Daran kannst du dich anlehnen.]
    solution: [<<Chair>> heißt Stuhl.]
  - id: word-door
    format: singleChoice
    prompt: Jemand klopft an die „<<door>>“ und kommt herein. Wo?
    listen: <<Door.>>
    correct: (Tür) @door
    wrong: [(Stuhl) @chair]
    help: [Daran ist eine Klinke.]
    solution: [<<Door>> heißt Tür.]
