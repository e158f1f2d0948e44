title: Pets
order: 4
picture: dog
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-colours, english-1-numbers-to-10]
exercises:
  - id: cat
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Haustier hörst du?
    listen: <<Cat. This is my cat.>>
    correct: (Katze) @cat
    wrong: [(Hund) @dog, (Fisch) @fish]
    help: [Das deutsche Wort beginnt mit demselben Laut., Dieses Tier schnurrt.]
    solution: [<<This is my>> heißt „das ist meine“., <<Cat>> ist die **Katze**.]
    altRoute: word-cat
  - id: dog
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Tier hat Amir?
    listen: <<I have got a dog.>>
    correct: (Hund) @dog
    wrong: [(Maus) @mouse, (Vogel) @bird]
    help: [Amir führt sein Tier an der Leine., Es wedelt mit dem Schwanz.]
    solution: [<<I have got>> heißt „ich habe“., <<Dog>> ist der **Hund**.]
    altRoute: word-dog
  - id: fish
    difficulty: 1
    format: tapImage
    prompt: Welches Tier wird gesucht? Tippe darauf.
    listen: <<Where is the fish?>>
    figure: { type: scene, backdrop: plain, rows: [[(Fisch) @fish, (Kaninchen) @rabbit, (Katze) @cat]] }
    answer: [Fisch]
    help: [Das letzte Wort klingt wie auf Deutsch., Das Tier hat Flossen.]
    solution: [<<Where is>> heißt „wo ist“., <<Fish>> ist der **Fisch**.]
    altRoute: word-fish
  - id: mouse-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a mouse.>>
    figure: (Maus) @mouse
    answer: true
    help: [Sage den Namen des Tieres auf Deutsch., Hörst du ihn auch im englischen Satz?]
    solution: [<<Mouse>> klingt wie **Maus** und bedeutet das auch., Der Satz passt zum Bild.]
    altRoute: word-mouse
  - id: bird-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a bird.>>
    figure: (Hund) @dog
    answer: false
    help: [Bei <<bird>> flatterst du mit den Armen., Hat das Tier im Bild Federn?]
    solution: [<<Bird>> heißt **Vogel**., Das Bild zeigt einen Hund. Er heißt <<dog>>.]
    altRoute: word-bird
  - id: rabbit
    difficulty: 1
    format: listenAndChoose
    prompt: Wen begrüßt Lina?
    listen: <<Hello, little rabbit!>>
    correct: (Kaninchen) @rabbit
    wrong: [(Fisch) @fish, (Katze) @cat]
    help: [Bei <<rabbit>> zeigst du zwei lange Ohren., Dieses Tier hoppelt.]
    solution: [<<Little>> heißt klein., <<Rabbit>> ist das **Kaninchen**.]
    altRoute: word-rabbit
  - id: three-pets
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde die Tiere.
    pairs:
      - [{ label: <<hamster>>, listen: <<hamster>> }, (Hamster) @hamster]
      - [{ label: <<fish>>, listen: <<fish>> }, (Fisch) @fish]
      - [{ label: <<dog>>, listen: <<dog>> }, (Hund) @dog]
    help: [Zwei Tiere heißen fast wie bei uns., Das dritte Tier kann bellen.]
    solution: [<<Hamster>> und <<fish>> sind **Hamster** und **Fisch**., <<Dog>> ist der **Hund**.]
    altRoute: word-fish
  - id: bird
    difficulty: 1
    format: tapImage
    prompt: Wen sollst du anschauen? Tippe darauf.
    listen: <<Look at the bird!>>
    figure: { type: scene, backdrop: meadow, rows: [[(Maus) @mouse, (Katze) @cat, (Vogel) @bird]] }
    answer: [Vogel]
    help: [Ein <<bird>> zwitschert., Suche ein Tier mit Schnabel.]
    solution: [<<Look>> heißt „schau“., <<Bird>> ist der **Vogel**.]
    altRoute: word-bird
  - id: two-pets
    difficulty: 2
    format: multipleChoice
    prompt: Welche Tiere hat Sofia? Wähle alle.
    listen: <<I have got a rabbit and a cat.>>
    correct: [(Kaninchen) @rabbit, (Katze) @cat]
    wrong: [(Hund) @dog, (Vogel) @bird]
    help: [Vor und nach <<and>> hörst du ein Tier., Eines hoppelt und eines miaut.]
    solution: [<<Rabbit>> ist das **Kaninchen**., <<Cat>> ist die **Katze**.]
    altRoute: word-rabbit
  - id: count-dogs
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Bild.
    listen: <<How many dogs?>>
    figure: { type: scene, backdrop: plain, rows: [[(Hund) @dog, (Katze) @black-cat, (Hund) @dog], [(Katze) @black-cat, (Hund) @dog, (Kaninchen) @rabbit]] }
    answer: 3
    help: [<<How many>> heißt „wie viele“., Zähle nur die bellenden Tiere.]
    solution: [<<Dogs>> sind Hunde., Im Bild sind **3** Hunde.]
    altRoute: word-dog
  - id: vet-order
    difficulty: 2
    format: dragOrder
    prompt: Die Tierärztin ruft auf. Ordne der Reihe nach.
    listen: <<The bird, please. The mouse, please. The dog, please.>>
    order: [(Vogel) @bird, (Maus) @mouse, (Hund) @dog]
    help: [Vor jedem <<please>> hörst du ein Tier., Das Tier mit Federn ist zuerst dran.]
    solution: [Zuerst kommt <<bird>>. Das ist der **Vogel**., Dann folgen **Maus** und **Hund**.]
    altRoute: word-mouse
  - id: say-rabbit
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt dieses Tier? Höre die Karten.
    figure: (Kaninchen) @rabbit
    correct: { label: <<rabbit>>, listen: <<rabbit>> }
    wrong: [{ label: <<hamster>>, listen: <<hamster>> }, { label: <<cat>>, listen: <<cat>> }]
    help: [Der Name klingt ganz anders als auf Deutsch., Lass die Karten für Hamster und Katze weg.]
    solution: [Das Bild zeigt ein Kaninchen., Es heißt **<<rabbit>>**.]
    altRoute: word-rabbit
  - id: cat-colour
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Farbe hat Opas Katze?
    listen: <<My cat is black.>>
    correct: (Schwarz) @#212121
    wrong: [(Braun) @#9C6B4E, (Orange) @#FB8C00]
    help: [Die Farbe kommt am Ende des Satzes., Im Dunkeln siehst du diese Katze kaum.]
    solution: [Opa sagt <<black>>., Seine Katze ist **schwarz**.]
    altRoute:
      format: singleChoice
      prompt: „<<Black>>“ ist ganz dunkel. Was ist „<<black>>“?
      listen: <<Black.>>
      correct: (Reifen) @car-tire
      wrong: [(Karotte) @carrot]
      help: [Suche die Farbe von Kohle.]
      solution: [<<Black>> heißt schwarz.]
  - id: guinea-pig
    difficulty: 2
    format: listenAndChoose
    prompt: Ein neues Tier zieht ein. Welches ist es?
    listen: <<This is my guinea pig.>>
    correct: (Meerschweinchen) @guinea-pig
    wrong: [(Fisch) @fish, (Hund) @dog, (Vogel) @bird]
    help: [Drei Tiere kennst du schon auf Englisch. Hörst du sie?, <<Pig>> heißt Schwein. In welchem Tiernamen steckt das?]
    solution: [<<Guinea pig>> ist das **Meerschweinchen**., In beiden Sprachen steckt ein Schwein im Namen.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<guinea pig>>“ hat Fell und quiekt. Finde es.
      listen: <<Guinea pig.>>
      correct: (Meerschweinchen) @guinea-pig
      wrong: [(Fisch) @fish]
      help: [Wer hat keine Schuppen?]
      solution: [<<Guinea pig>> heißt Meerschweinchen.]
  - id: two-cats
    difficulty: 2
    format: trueFalse
    prompt: Zahl und Tier passen zum Bild.
    listen: <<I can see two cats.>>
    figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Katze) @cat]] }
    answer: true
    help: [Das s in <<cats>> zeigt mehrere Tiere an., Zähle auf Englisch. Endest du bei <<two>>?]
    solution: [<<Two cats>> sind **zwei Katzen**., Genau die siehst du im Bild.]
    altRoute: word-cat
  - id: feed-fish
    difficulty: 2
    format: clozeSelect
    prompt: Wer bekommt Futter? Ergänze auf Deutsch.
    listen: <<I feed my fish.>>
    figure: (Kind) @child-medium-dark
    text: Ich füttere meinen _.
    gaps: [[Fisch, Vogel, Hund]]
    help: [<<Feed>> heißt füttern. Das Tier kommt danach., Das Futter wird ins Aquarium gestreut.]
    solution: [Das Kind sagt <<my fish>>., Es füttert seinen **Fisch**.]
    altRoute: word-fish
  - id: carrot-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Wer spricht?
    listen: <<I am white. I like grass and carrots.>>
    correct: (Kaninchen) @rabbit
    wrong: [(Katze) @cat, (Fisch) @fish]
    help: [Das Tier nennt seine Farbe und sein Futter., <<Grass>> und <<carrots>> klingen fast deutsch.]
    solution: [Das Tier ist weiß. Es mag Gras und Karotten., Das ist das **Kaninchen**.]
    altRoute:
      format: listenAndChoose
      prompt: Welches Futter klingt auf Deutsch ähnlich?
      listen: <<Carrot.>>
      correct: (Karotte) @carrot
      wrong: [(Wurm) @worm]
      help: [Es ist ein Gemüse.]
      solution: [<<Carrot>> heißt Karotte oder Möhre. Wer knabbert sie gern?]
  - id: pet-food
    difficulty: 3
    format: matchPairs
    prompt: Was gehört zu welchem Tier? Höre und verbinde.
    pairs:
      - [{ label: <<a dog>>, listen: <<a dog>> }, (Knochen) @bone]
      - [{ label: <<a bird>>, listen: <<a bird>> }, (Feder) @feather]
      - [{ label: <<a rabbit>>, listen: <<a rabbit>> }, (Karotte) @carrot]
    help: [Sage jedes Tier zuerst auf Deutsch., Wer fliegt? Wer knabbert Gemüse?]
    solution: [Zum Hund gehört der **Knochen** und zum Vogel die **Feder**., <<A rabbit>> knabbert die **Karotte**.]
    altRoute: word-rabbit
  - id: fur-or-not
    difficulty: 3
    format: sorting
    prompt: Hat das Tier ein Fell? Höre und sortiere.
    groups:
      - category: Fell @guinea-pig
        items: [{ label: <<cat>>, listen: <<cat>> }, { label: <<mouse>>, listen: <<mouse>> }, { label: <<dog>>, listen: <<dog>> }]
      - category: kein Fell @frog
        items: [{ label: <<fish>>, listen: <<fish>> }, { label: <<bird>>, listen: <<bird>> }]
    help: [Stell dir jedes Tier ganz aus der Nähe vor., Ein Tier hat Schuppen und eines hat Federn.]
    solution: ["Katze, Maus und Hund haben ein **Fell**.", <<Fish>> und <<bird>> sind Fisch und Vogel. Sie haben **kein Fell**.]
    altRoute: word-bird
  - id: pet-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Tiervers nach.
    listen: <<Cat and mouse. Cat and mouse. Dog!>>
    pads: [(Hund) @dog, (Maus) @mouse, (Vogel) @bird, (Katze) @cat]
    answer: [Katze, Maus, Katze, Maus, Hund]
    help: [Die ersten beiden Tiere wiederholen sich., Ganz am Schluss bellt jemand.]
    solution: [<<Cat and mouse>> hörst du zweimal., "Du tippst **Katze, Maus, Katze, Maus, Hund**."]
    altRoute: word-mouse
  - id: guessing-game
    difficulty: 3
    format: listenAndChoose
    prompt: Die Kinder raten. Welches Tier hat sich versteckt?
    listen: <<Is it a cat? No. Is it a dog? No. Is it a bird? Yes!>>
    correct: (Vogel) @bird
    wrong: [(Katze) @cat, (Hund) @dog]
    help: [Zweimal ist die Antwort <<no>>., Welches Tier hörst du direkt vor <<yes>>?]
    solution: [Katze und Hund sind es nicht., Bei <<bird>> heißt es Ja. Es ist der **Vogel**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Welches Tier ist es?
      listen: <<Is it a bird? Yes!>>
      correct: (Vogel) @bird
      wrong: [(Katze) @cat]
      help: [Ein <<bird>> baut ein Nest.]
      solution: [<<Bird>> heißt Vogel und <<yes>> heißt Ja.]
  - id: have-you-got
    difficulty: 3
    format: trueFalse
    prompt: Tim hat einen Hund.
    listen: <<Tim, have you got a dog? No, I have got a hamster.>>
    figure: (Tim) @boy-medium-light
    answer: false
    help: [<<Dog>> kommt nur in der Frage vor., Welches Tier nennt Tim in seiner Antwort?]
    solution: [Tim antwortet mit <<no>>., Er hat einen **Hamster**.]
    altRoute:
      format: listenAndChoose
      prompt: Welches Tier nennt Tim hier?
      listen: <<I have got a hamster.>>
      correct: (Hamster) @hamster
      wrong: [(Hund) @dog]
      help: [Es stopft sich Futter in die Backen.]
      solution: [Tim nennt einen Hamster.]
  - id: dogs-name
    difficulty: 3
    format: tapImage
    prompt: Welches Tier heißt Max? Tippe darauf.
    listen: <<My dog is Max. My cat is Lily. My rabbit is Bob.>>
    figure: { type: scene, backdrop: room, rows: [[(Kaninchen) @rabbit, (Katze) @black-cat, (Hund) @dog]] }
    answer: [Hund]
    help: [Jeder Satz nennt ein Tier und seinen Namen., Max kommt im ersten Satz vor.]
    solution: [Du hörst <<My dog is Max>>., Max ist der **Hund**.]
    altRoute: word-dog
  - id: how-many-fish
    difficulty: 3
    format: numberInput
    prompt: Wie viele Fische hat Yara?
    listen: <<I have got two rabbits, six fish and one cat.>>
    figure: (Yara) @girl-medium
    answer: 6
    help: [Yara nennt drei Zahlen., Du brauchst die Zahl direkt vor <<fish>>.]
    solution: [Yara sagt <<six fish>>., Sie hat **6** Fische.]
    altRoute:
      format: listenAndChoose
      prompt: Welche Zahl hörst du vor dem Tier?
      listen: <<Six fish.>>
      correct: 6
      wrong: [2]
      help: [Sie klingt fast wie auf Deutsch.]
      solution: [<<Six>> ist die 6.]
altRoutes:
  - id: word-cat
    format: singleChoice
    prompt: Eine „<<cat>>“ miaut. Wer ist das?
    listen: <<Cat.>>
    correct: (Katze) @cat
    wrong: [(Vogel) @bird]
    help: [Sie hat Schnurrhaare.]
    solution: [<<Cat>> heißt Katze.]
  - id: word-dog
    format: singleChoice
    prompt: Ein „<<dog>>“ bellt. Wer ist das?
    listen: <<Dog.>>
    correct: (Hund) @dog
    wrong: [(Fisch) @fish]
    help: [Er holt gern Stöckchen.]
    solution: [<<Dog>> heißt Hund.]
  - id: word-fish
    format: singleChoice
    prompt: Ein „<<fish>>“ lebt im Wasser. Wer ist das?
    listen: <<Fish.>>
    correct: (Fisch) @fish
    wrong: [(Maus) @mouse]
    help: [Er hat keine Beine.]
    solution: [<<Fish>> heißt Fisch.]
  - id: word-mouse
    format: singleChoice
    prompt: Eine „<<mouse>>“ ist winzig und piepst. Wer ist das?
    listen: <<Mouse.>>
    correct: (Maus) @mouse
    wrong: [(Hund) @dog]
    help: [Sie passt in ein kleines Loch.]
    solution: [<<Mouse>> heißt Maus.]
  - id: word-bird
    format: singleChoice
    prompt: Ein „<<bird>>“ fliegt zum Nest. Wer ist das?
    listen: <<Bird.>>
    correct: (Vogel) @bird
    wrong: [(Kaninchen) @rabbit]
    help: [Er ist aus einem Ei geschlüpft.]
    solution: [<<Bird>> heißt Vogel.]
  - id: word-rabbit
    format: singleChoice
    prompt: Ein „<<rabbit>>“ hat lange Ohren. Wer ist das?
    listen: <<Rabbit.>>
    correct: (Kaninchen) @rabbit
    wrong: [(Vogel) @bird]
    help: [Schau den Tieren auf den Kopf.]
    solution: [<<Rabbit>> heißt Kaninchen.]
