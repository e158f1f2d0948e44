title: Farm animals
order: 4
picture: cow
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-pets]
exercises:
  - id: cow
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Tier zeigt dir die Bäuerin?
    listen: <<Look! This is my cow.>>
    correct: (Kuh) @cow
    wrong: [(Schwein) @pig, (Ente) @duck]
    help: [Das deutsche Wort beginnt mit demselben Laut., Dieses Tier ruft „muh“.]
    solution: [<<Cow>> und das deutsche Wort sind verwandt., Es ist die **Kuh**.]
    altRoute: word-cow
  - id: pig
    difficulty: 1
    format: listenAndChoose
    prompt: Wer stellt sich hier vor?
    listen: <<Hello! I am a pink pig.>>
    correct: (Schwein) @pig
    wrong: [(Pferd) @horse, (Schaf) @ewe]
    help: [Das Tier verrät dir seine Farbe., Es grunzt und hat einen Ringelschwanz.]
    solution: [<<Pink>> heißt rosa., <<Pig>> ist das **Schwein**.]
    altRoute: word-pig
  - id: horse
    difficulty: 1
    format: tapImage
    prompt: Welches Tier wird gesucht? Tippe darauf.
    listen: <<Where is the horse?>>
    figure: { type: scene, backdrop: plain, rows: [[(Ente) @duck, (Schaf) @ewe], [(Pferd) @horse, (Schwein) @pig]] }
    answer: [Pferd]
    help: [Ein <<horse>> hat eine Mähne., Es wiehert und kann galoppieren.]
    solution: [<<Where is>> heißt „wo ist“., <<Horse>> heißt **Pferd**.]
    altRoute: word-horse
  - id: sheep-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is a sheep.>>
    figure: (Schaf) @ewe
    answer: true
    help: [Benenne das Tier auf Deutsch. Vergleiche den Anfang., Ein <<sheep>> ruft „mäh“.]
    solution: [<<Sheep>> heißt **Schaf**., Der Satz passt also zum Bild.]
    altRoute: word-sheep
  - id: duck-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<It is a duck.>>
    figure: (Kuh) @cow
    answer: false
    help: [Eine <<duck>> watschelt und schnattert., Hat das Tier im Bild einen Schnabel?]
    solution: [<<Duck>> heißt **Ente**., Das Bild zeigt eine Kuh. Sie heißt <<cow>>.]
    altRoute: word-duck
  - id: hen
    difficulty: 1
    format: listenAndChoose
    prompt: Wen begrüßt der Bauer?
    listen: <<Good morning, little hen!>>
    correct: (Huhn) @chicken
    wrong: [(Ziege) @goat, (Schwein) @pig]
    help: [Hänge an <<hen>> noch ein e an., Das Tier gackert und pickt Körner.]
    solution: [<<Hen>> klingt wie „Henne“., Eine Henne ist ein weibliches **Huhn**.]
    altRoute: word-hen
  - id: three-animals
    difficulty: 1
    format: matchPairs
    prompt: Höre die Tiernamen. Finde die Bilder.
    pairs:
      - [{ label: <<sheep>>, listen: <<sheep>> }, (Schaf) @ewe]
      - [{ label: <<cow>>, listen: <<cow>> }, (Kuh) @cow]
      - [{ label: <<duck>>, listen: <<duck>> }, (Ente) @duck]
    help: [Zwei Namen beginnen wie im Deutschen., Übrig bleibt der Vogel vom Teich.]
    solution: [<<Sheep>> ist das **Schaf** und <<cow>> die **Kuh**., <<Duck>> ist die **Ente**.]
    altRoute: word-duck
  - id: goat
    difficulty: 1
    format: tapImage
    prompt: Wen sollst du füttern? Tippe darauf.
    listen: <<Feed the goat, please.>>
    figure: { type: scene, backdrop: meadow, rows: [[(Ziege) @goat, (Hund) @dog, (Katze) @black-cat]] }
    answer: [Ziege]
    help: [<<Dog>> und <<cat>> kennst du schon. Hörst du eines davon?, Eine <<goat>> meckert und klettert gern.]
    solution: [<<Feed>> heißt „füttere“., <<Goat>> ist die **Ziege**.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<goat>>“ hat Hörner. Welches Tier ist das?
      listen: <<Goat.>>
      correct: (Ziege) @goat
      wrong: [(Katze) @cat]
      help: [Schau den Tieren auf den Kopf.]
      solution: [<<Goat>> heißt Ziege.]
  - id: on-my-farm
    difficulty: 2
    format: multipleChoice
    prompt: Welche Tiere leben auf diesem Hof? Wähle alle.
    listen: <<On my farm I have got a horse, a duck and a pig.>>
    correct: [(Pferd) @horse, (Ente) @duck, (Schwein) @pig]
    wrong: [(Kuh) @cow, (Schaf) @ewe]
    help: [<<Farm>> heißt Bauernhof. Danach kommen drei Tiere., Eines wiehert. Eines schnattert. Eines grunzt.]
    solution: [<<Horse>> ist das **Pferd**., <<Duck>> und <<pig>> sind **Ente** und **Schwein**.]
    altRoute: word-horse
  - id: count-ducks
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Bild.
    listen: <<How many ducks can you see?>>
    figure: { type: scene, backdrop: plain, rows: [[(Ente) @duck, (Schaf) @ewe, (Ente) @duck, (Schwein) @pig], [(Schaf) @ewe, (Ente) @duck, null, (Ente) @duck]] }
    answer: 4
    help: [Nach <<how many>> hörst du die gesuchten Tiere., Zähle nur die Tiere mit Federn.]
    solution: [<<Ducks>> sind Enten., Im Bild sind **4** Enten.]
    altRoute: word-duck
  - id: into-the-barn
    difficulty: 2
    format: dragOrder
    prompt: Wer kommt zuerst in den Stall? Ordne die Tiere.
    listen: <<Here comes the sheep. Here comes the pig. Here comes the cow.>>
    order: [(Schaf) @ewe, (Schwein) @pig, (Kuh) @cow]
    help: [<<Here comes>> heißt „hier kommt“., Das Tier mit der Wolle geht voran.]
    solution: [Zuerst hörst du <<sheep>>. Das ist das **Schaf**., Es folgen <<pig>> und <<cow>>. Das sind **Schwein** und **Kuh**.]
    altRoute: word-sheep
  - id: say-horse
    difficulty: 2
    format: singleChoice
    prompt: Welcher Satz passt zum Bild? Höre alle an.
    figure: (Pferd) @horse
    correct: { label: <<It is a horse.>>, listen: <<It is a horse.>> }
    wrong:
      - { label: <<It is a hen.>>, listen: <<It is a hen.>> }
      - { label: <<It is a mouse.>>, listen: <<It is a mouse.>> }
    help: [Zwei Tiernamen klingen fast deutsch. Passen sie zum Bild?, Henne und Maus sind viel kleiner.]
    solution: [Das Bild zeigt ein Pferd., Dazu passt **<<It is a horse.>>**]
    altRoute: word-horse
  - id: black-sheep
    difficulty: 2
    format: clozeSelect
    prompt: Was hörst du? Ergänze auf Deutsch.
    listen: <<The sheep is black.>>
    figure: (Bäuerin) @woman-farmer-medium
    text: Das _ ist _.
    gaps: [[Schaf, Schwein, Pferd], [schwarz, blau, weiß]]
    help: [Erst kommt das Tier und dann seine Farbe., Seine Wolle ist dunkel wie die Nacht.]
    solution: [<<Sheep>> heißt **Schaf**., <<Black>> heißt **schwarz**.]
    altRoute: word-sheep
  - id: two-pigs
    difficulty: 2
    format: trueFalse
    prompt: Das Kind beschreibt dieses Bild richtig.
    listen: <<I can see two pigs and one cow.>>
    figure: { type: scene, backdrop: meadow, rows: [[(Schwein) @pig, (Kuh) @cow, (Schwein) @pig]] }
    answer: true
    help: [Zähle zuerst die Tiere im Bild., Vergleiche mit <<two pigs>> und mit <<one cow>>.]
    solution: [Das Kind sieht zwei Schweine und eine Kuh., Genau so **zeigt es das Bild**.]
    altRoute: word-pig
  - id: favourite-animal
    difficulty: 2
    format: listenAndChoose
    prompt: Was ist Yusufs Lieblingstier?
    listen: <<I like pigs. But my favourite animal is the cow.>>
    correct: (Kuh) @cow
    wrong: [(Schwein) @pig, (Ziege) @goat]
    help: [<<Favourite animal>> heißt Lieblingstier., Yusuf nennt es erst im zweiten Satz.]
    solution: [Yusuf mag auch Schweine., Sein Lieblingstier ist aber <<the cow>>. Das ist die **Kuh**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den zweiten Satz. Welches Tier kommt vor?
      listen: <<My favourite animal is the cow.>>
      correct: (Kuh) @cow
      wrong: [(Schwein) @pig]
      help: [Eine <<cow>> wird gemolken.]
      solution: [Der Satz heißt „Mein Lieblingstier ist die Kuh“.]
  - id: tractor
    difficulty: 2
    format: tapImage
    prompt: Wo hat sich die Henne versteckt? Tippe auf den Platz.
    listen: <<The hen is on the tractor.>>
    figure: { type: scene, backdrop: plain, rows: [[(Baum) @deciduous-tree, (Haus) @house], [(Kuh) @cow, (Traktor) @tractor]] }
    answer: [Traktor]
    help: [<<On>> heißt „auf“. Danach kommt der Platz., Damit fährt die Bäuerin aufs Feld.]
    solution: [<<Tractor>> klingt fast wie auf Deutsch., Die Henne sitzt auf dem **Traktor**.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<tractor>>“ hat große Räder. Was ist das?
      listen: <<Tractor.>>
      correct: (Traktor) @tractor
      wrong: [(Baum) @deciduous-tree]
      help: [Was davon kann fahren?]
      solution: [<<Tractor>> heißt Traktor.]
  - id: milk-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Wer spricht?
    listen: <<I am big. I eat grass. I give you milk.>>
    correct: (Kuh) @cow
    wrong: [(Huhn) @chicken, (Schwein) @pig, (Ente) @duck]
    help: [<<Grass>> und <<milk>> klingen fast deutsch., Von diesem Tier kommt ein weißes Getränk.]
    solution: [Das Tier ist groß. Es frisst Gras und gibt Milch., Das ist die **Kuh**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den letzten Hinweis. Was gibt dir das Tier?
      listen: <<I give you milk.>>
      correct: (Milch) @glass-of-milk
      wrong: [(Ei) @egg]
      help: [Du kannst es trinken.]
      solution: [<<Milk>> heißt Milch.]
  - id: swim-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Zu welchem Tier passen beide Hinweise?
    listen: <<I have got two legs. I can swim very well.>>
    correct: (Ente) @duck
    wrong: [(Hahn) @rooster, (Fisch) @fish, (Hund) @dog]
    help: [<<Two legs>> sind zwei Beine. Wer fällt damit weg?, <<Swim>> tust du im Wasser.]
    solution: [Zwei Beine haben nur Hahn und Ente., Sehr gut schwimmen kann von beiden nur die **Ente**.]
    altRoute: two-legs
  - id: legs-sorting
    difficulty: 3
    format: sorting
    prompt: Wie viele Beine hat das Tier? Höre und sortiere.
    groups:
      - category: zwei Beine
        items: [{ label: <<hen>>, listen: <<hen>> }, { label: <<duck>>, listen: <<duck>> }]
      - category: vier Beine
        items: [{ label: <<horse>>, listen: <<horse>> }, { label: <<pig>>, listen: <<pig>> }, { label: <<goat>>, listen: <<goat>> }]
    help: [Stell dir jedes Tier beim Laufen vor., Zwei der Tiere sind Vögel.]
    solution: [<<Hen>> und <<duck>> sind Huhn und Ente. Sie haben **zwei Beine**., "Pferd, Schwein und Ziege haben **vier Beine**."]
    altRoute: word-hen
  - id: farm-products
    difficulty: 3
    format: matchPairs
    prompt: Was bekommen wir von welchem Tier? Höre und verbinde.
    pairs:
      - [{ label: <<a hen>>, listen: <<a hen>> }, Ei @egg]
      - [{ label: <<a sheep>>, listen: <<a sheep>> }, Wolle @yarn]
      - [{ label: <<a cow>>, listen: <<a cow>> }, Milch @glass-of-milk]
    help: [Sage jeden Tiernamen erst auf Deutsch., Wer sitzt im Nest? Wer wird geschoren?]
    solution: [<<A hen>> legt **Eier** und <<a sheep>> gibt **Wolle**., Für <<a cow>> bleibt die **Milch**.]
    altRoute: word-hen
  - id: farm-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Bauernhofvers nach.
    listen: <<Duck, duck, horse. Pig, pig, sheep.>>
    pads: [(Schwein) @pig, (Pferd) @horse, (Schaf) @ewe, (Ente) @duck]
    answer: [Ente, Ente, Pferd, Schwein, Schwein, Schaf]
    help: [Der Vers hat zwei Teile mit je drei Wörtern., Jeder Teil beginnt mit einem doppelten Tier.]
    solution: ["Der erste Teil ist **Ente, Ente, Pferd**.", "Der zweite ist **Schwein, Schwein, Schaf**."]
    altRoute: word-pig
  - id: how-many-sheep
    difficulty: 3
    format: numberInput
    prompt: Wie viele Schafe hat der Bauer?
    listen: <<I have got nine sheep, two horses and six pigs.>>
    figure: (Bauer) @man-farmer-dark
    answer: 9
    help: [Auch mehrere Schafe heißen <<sheep>>., Die Zahl davor kommt beim Zählen kurz vor <<ten>>.]
    solution: [<<Nine sheep>> sind **9** Schafe., <<Sheep>> bekommt in der Mehrzahl kein s.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur diesen Teil. Welche Zahl kommt vor?
      listen: <<Nine sheep.>>
      figure: (Schaf) @ewe
      correct: 9
      wrong: [2]
      help: [Die deutsche Zahl beginnt mit demselben Laut.]
      solution: [<<Nine>> ist die 9.]
  - id: hungry-pig
    difficulty: 3
    format: trueFalse
    prompt: In der Geschichte frisst das Pferd den Apfel.
    listen: <<The horse sees an apple. But here comes the pig. The pig eats the apple!>>
    figure: (Apfel) @red-apple
    answer: false
    help: [<<Sees>> heißt „sieht“ und <<eats>> heißt „frisst“., Welches Tier hörst du direkt vor <<eats>>?]
    solution: [Das Pferd sieht den Apfel nur., <<The pig eats the apple>> heißt „Das **Schwein** frisst den Apfel“.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Wer frisst den Apfel?
      listen: <<The pig eats the apple!>>
      correct: (Schwein) @pig
      wrong: [(Pferd) @horse]
      help: [Das Tier schmatzt und grunzt dabei.]
      solution: [<<Pig>> ist das Schwein. Es frisst den Apfel.]
  - id: not-on-the-farm
    difficulty: 3
    format: singleChoice
    prompt: Welches Tier ist kein Bauernhoftier? Höre die Karten.
    figure: (Traktor) @tractor
    correct: { label: <<an elephant>>, listen: <<an elephant>> }
    wrong: [{ label: <<a goat>>, listen: <<a goat>> }, { label: <<a cow>>, listen: <<a cow>> }, { label: <<a hen>>, listen: <<a hen>> }]
    help: [Drei Tiere kennst du vom Hof. Ein Wort ist neu., Das neue Wort klingt wie ein Tier mit Stoßzähnen.]
    solution: ["Ziege, Kuh und Huhn leben auf dem Bauernhof.", Der Elefant gehört nicht dazu. Er heißt **<<elephant>>**.]
    altRoute:
      format: listenAndChoose
      prompt: Dieser Name klingt fast deutsch. Welches Tier ist es?
      listen: <<An elephant.>>
      correct: (Elefant) @elephant
      wrong: [(Ziege) @goat]
      help: [Das Tier hat einen langen Rüssel.]
      solution: [<<Elephant>> heißt Elefant. Bei uns lebt er im Zoo.]
altRoutes:
  - id: word-cow
    format: singleChoice
    prompt: Eine „<<cow>>“ steht im Stall und muht. Wer ist das?
    listen: <<Cow.>>
    correct: (Kuh) @cow
    wrong: [(Ente) @duck]
    help: [Ihr Junges heißt Kalb.]
    solution: [<<Cow>> heißt Kuh.]
  - id: word-pig
    format: singleChoice
    prompt: Ein „<<pig>>“ grunzt im Schlamm. Wer ist das?
    listen: <<Pig.>>
    correct: (Schwein) @pig
    wrong: [(Huhn) @chicken]
    help: [Seine Jungen heißen Ferkel.]
    solution: [<<Pig>> heißt Schwein.]
  - id: word-horse
    format: singleChoice
    prompt: Auf einem „<<horse>>“ kannst du reiten. Wer ist das?
    listen: <<Horse.>>
    correct: (Pferd) @horse
    wrong: [(Ente) @duck]
    help: [Wem passt ein Sattel?]
    solution: [<<Horse>> heißt Pferd.]
  - id: word-sheep
    format: singleChoice
    prompt: Ein „<<sheep>>“ hat dicke Wolle. Wer ist das?
    listen: <<Sheep.>>
    correct: (Schaf) @ewe
    wrong: [(Schwein) @pig]
    help: [Sein Junges heißt Lamm.]
    solution: [<<Sheep>> heißt Schaf.]
  - id: word-duck
    format: singleChoice
    prompt: Eine „<<duck>>“ schnattert auf dem Teich. Wer ist das?
    listen: <<Duck.>>
    correct: (Ente) @duck
    wrong: [(Hund) @dog]
    help: [Suche den breiten Schnabel.]
    solution: [<<Duck>> heißt Ente.]
  - id: word-hen
    format: singleChoice
    prompt: Eine „<<hen>>“ gackert. Wer ist das?
    listen: <<Hen.>>
    correct: (Huhn) @chicken
    wrong: [(Pferd) @horse]
    help: [Ihre Jungen heißen Küken.]
    solution: [<<Hen>> heißt Henne oder Huhn.]
  - id: two-legs
    format: listenAndChoose
    prompt: Ein Tier zählt seine Beine. Welches ist es?
    listen: <<One, two. I have got two legs.>>
    correct: (Ente) @duck
    wrong: [(Hund) @dog]
    help: [Wie viele Zahlen hörst du am Anfang?]
    solution: [<<Two legs>> sind zwei Beine. So viele hat die Ente.]
