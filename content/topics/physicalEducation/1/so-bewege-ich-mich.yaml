title: So bewege ich mich
order: 1
picture: pose-run
competenceArea: Laufen, Springen, Werfen
prerequisites: []
acceptedWords: [vieren]
exercises:
  - id: wer-rennt
    difficulty: 1
    format: singleChoice
    prompt: Welches Kind rennt?
    correct: (Kind im gelben Hemd) @pose-run
    wrong: [(Kind im grünen Hemd) @pose-walk, (Kind im blauen Hemd) @pose-sit]
    help: [Schau auf die Beine., Suche das Kind mit dem größten Tempo.]
    solution: [Das Kind **in Gelb** rennt. Es macht schnelle Schritte., Renne einmal auf der Stelle!]
    altRoute:
      format: singleChoice
      prompt: Wie bist du beim Rennen?
      correct: schnell @racing-car
      wrong: [langsam @snail]
      help: [Denke an ein Wettrennen.]
      solution: [Beim Rennen bist du schnell.]
  - id: wer-krabbelt
    difficulty: 1
    format: tapImage
    prompt: Welches Kind krabbelt? Tippe es an.
    figure: { type: scene, backdrop: gym, rows: [[(Springen) @pose-jump, (Krabbeln) @pose-crawl, (Liegen) @pose-lie]] }
    answer: [Krabbeln]
    help: [So kommen viele Babys vorwärts., Suche Knie auf der Matte.]
    solution: [Das Kind **in der Mitte** krabbelt., Es ist auf Händen und Knien unterwegs.]
    altRoute: haende-am-boden
  - id: springen-luft
    difficulty: 1
    format: trueFalse
    prompt: Beim Springen sind beide Füße kurz in der Luft.
    figure: (Springendes Kind) @pose-jump
    answer: true
    help: [Schau auf die roten Schuhe., Berührt ein Schuh den Boden?]
    solution: [Der Satz **stimmt**. Beim Springen fliegst du kurz., Hast du Platz? Dann hüpfe einmal und lande leise.]
    altRoute:
      format: trueFalse
      prompt: Die Füße dieses Kindes stehen auf dem Boden.
      figure: (Springendes Kind) @pose-jump
      answer: false
      help: [Schau unter die Schuhe.]
      solution: [Der Satz stimmt nicht. Unter beiden Füßen ist Luft.]
  - id: wie-die-tiere
    difficulty: 1
    format: matchPairs
    prompt: Wie bewegen sich die Tiere? Verbinde.
    pairs: [[(Frosch) @frog, springen @pose-jump], [(Fisch) @fish, schwimmen @person-swimming-medium], [(Käfer) @lady-beetle, krabbeln @pose-crawl]]
    help: [Beginne mit dem Tier ohne Beine., Ein Tier hat lange Hinterbeine.]
    solution: [Der Frosch **springt**. Der Fisch **schwimmt**. Der Käfer **krabbelt**., Spiele eines der Tiere nach!]
    altRoute:
      format: singleChoice
      prompt: Welches Tier macht große Sprünge?
      correct: (Frosch) @frog
      wrong: [(Schnecke) @snail]
      help: [Dafür braucht es starke Beine.]
      solution: [Der Frosch springt.]
  - id: klettern-benennen
    difficulty: 1
    format: clozeSelect
    prompt: Was tut das Kind?
    figure: (Kind an der Sprossenwand) @pose-climb
    text: Das Kind _.
    gaps: [[klettert, rollt, rennt]]
    help: [Es hält sich an den Sprossen fest., So kommst du auch auf einen Baum.]
    solution: [Das Kind **klettert** mit Händen und Füßen., Klettere im Stehen eine unsichtbare Leiter hoch!]
    altRoute:
      format: singleChoice
      prompt: Woran kannst du hochsteigen?
      correct: (Leiter) @ladder
      wrong: [(Matte) @gym-mat]
      help: [Du brauchst Sprossen.]
      solution: [An einer Leiter kletterst du hoch.]
  - id: schritte-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Schritte. Was tut das Kind?
    listen: { instrument: stomp, notes: x x x x x, tempo: 60 }
    correct: gehen @pose-walk
    wrong: [rennen @pose-run]
    help: [Stampfe mit., Musst du dich dabei beeilen?]
    solution: [Die Schritte sind langsam., Das Kind **geht**. Gehe im selben Tempo mit!]
    altRoute: tempo-vergleichen
  - id: gross-machen
    difficulty: 1
    format: singleChoice
    prompt: Welches Kind macht sich ganz groß?
    correct: (strecken) @pose-stretch
    wrong: [(hocken) @pose-squat, (sitzen) @pose-sit]
    help: [Schau auf die Hände., Wer käme an ein hohes Regal?]
    solution: [Beim **Strecken** zeigen die Arme weit nach oben., Pflücke einen Apfel aus der Luft!]
    altRoute:
      format: trueFalse
      prompt: In der Hocke bist du besonders groß.
      figure: (Hocke) @pose-squat
      answer: false
      help: [Der Po ist fast am Boden.]
      solution: [In der Hocke bist du klein.]
  - id: sitzt-nicht-huepft
    difficulty: 1
    format: trueFalse
    prompt: Dieses Kind hüpft.
    figure: (Kind mit gekreuzten Beinen) @pose-sit
    answer: false
    help: [Wo ist der Po des Kindes?, Beim Hüpfen hebst du vom Boden ab.]
    solution: [Der Satz **stimmt nicht**. Das Kind sitzt., Das heißt Schneidersitz. Probiere ihn aus!]
    altRoute:
      format: singleChoice
      prompt: Welches Kind ist in der Luft?
      correct: (Kind in Lila) @pose-jump
      wrong: [(Kind in Blau) @pose-sit]
      help: [Suche Platz unter den Füßen.]
      solution: [Das Kind in Lila hüpft.]
  - id: am-platz-oder-weiter
    difficulty: 2
    format: sorting
    prompt: Bleibst du am Platz oder kommst du vorwärts?
    groups:
      - { category: am Platz, items: [(sitzen) @pose-sit, (stehen) @pose-stand] }
      - { category: vorwärts, items: [(gehen) @pose-walk, (rennen) @pose-run, (krabbeln) @pose-crawl] }
    help: [Du möchtest zur Tür., Womit kommst du dort an?]
    solution: [Beim Sitzen und Stehen bleibst du **am Platz**., "Gehen, Rennen und Krabbeln bringen dich **vorwärts**."]
    altRoute:
      format: trueFalse
      prompt: Wer still steht, bleibt an seinem Platz.
      figure: (Stehendes Kind) @pose-stand
      answer: true
      help: [Machen die Füße einen Schritt?]
      solution: [Der Satz stimmt. Die Füße bleiben stehen.]
  - id: immer-groesser
    difficulty: 2
    format: dragOrder
    prompt: Wachse wie eine Blume. Beginne ganz klein.
    order: [(hocken) @pose-squat, (stehen) @pose-stand, (strecken) @pose-stretch]
    help: [Am Anfang bist du nah am Boden., Am Ende reichen die Hände zur Sonne.]
    solution: [Du **hockst**. Dann **stehst** du. Dann **streckst** du dich., Wachse selbst ganz langsam!]
    altRoute:
      format: singleChoice
      prompt: Wobei bist du kleiner?
      correct: (hocken) @pose-squat
      wrong: [(stehen) @pose-stand]
      help: [Wie versteckst du dich hinter einem Busch?]
      solution: [Beim Hocken bist du kleiner.]
  - id: huepfer-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Mia hüpft. Wie viele Landungen hörst du?
    figure: (Hüpfendes Kind) @pose-jump
    listen: { instrument: stomp, notes: x x x x, tempo: 66 }
    answer: 4
    help: [Jede Landung macht ein Geräusch., Zähle mit den Fingern mit.]
    solution: [Du hörst **4** Landungen., Stampfe genauso oft!]
    altRoute:
      format: numberInput
      prompt: So fängt Mia an. Wie oft landet sie?
      listen: { instrument: stomp, notes: x x, tempo: 56 }
      answer: 2
      help: [Zähle laut.]
      solution: [Sie landet zweimal.]
  - id: folge-nachmachen
    difficulty: 2
    format: sequenceRhythm
    prompt: "Tippe der Reihe nach: gehen, springen, springen, sitzen."
    pads: [(springen) @pose-jump, (sitzen) @pose-sit, (gehen) @pose-walk]
    answer: [gehen, springen, springen, sitzen]
    help: [Sprich die Wörter langsam mit., Ein Bild brauchst du zweimal.]
    solution: ["Die Reihe heißt: **gehen, springen, springen, sitzen**.", Suche dir einen freien Platz und mache sie nach!]
    altRoute:
      format: sequenceRhythm
      prompt: "Tippe nur den Anfang: gehen, springen."
      pads: [(springen) @pose-jump, (gehen) @pose-walk]
      answer: [gehen, springen]
      help: [Das erste Kind macht einen Schritt.]
      solution: [Erst gehst du. Dann springst du.]
  - id: haende-noetig
    difficulty: 2
    format: multipleChoice
    prompt: Wobei musst du dich festhalten?
    correct: [klettern @pose-climb, hängen @pose-hang]
    wrong: [rennen @pose-run, liegen @pose-lie]
    help: [Was tun die Hände auf jedem Bild?, Suche Stangen und Sprossen.]
    solution: [Beim **Klettern** und **Hängen** greifst du fest zu., Mache zwei feste Fäuste und öffne sie wieder.]
    altRoute:
      format: trueFalse
      prompt: Dieses Kind hält sich an einer Stange fest.
      figure: (Kind am Reck) @pose-hang
      answer: true
      help: [Schau ganz nach oben.]
      solution: [Der Satz stimmt. Beide Hände greifen die Stange.]
  - id: leise-schleichen
    difficulty: 2
    format: singleChoice
    prompt: Du sollst leise schleichen. Welches Tier spielst du?
    correct: (Katze) @cat
    wrong: [(Pferd) @horse, (Kuh) @cow]
    help: [Harte Hufe klappern., Welches Tier hat weiche Pfoten?]
    solution: [Die **Katze** setzt ihre Pfoten ganz sanft auf., Schleiche drei Schritte auf Zehenspitzen.]
    altRoute:
      format: singleChoice
      prompt: Wie klingt Schleichen?
      correct: leise @shushing-face
      wrong: [laut @loudspeaker]
      help: [Niemand soll dich bemerken.]
      solution: [Schleichen ist leise.]
  - id: wer-dreht-sich
    difficulty: 2
    format: tapImage
    prompt: Wer macht einen Purzelbaum? Tippe auf das Kind.
    figure: { type: scene, backdrop: gym, rows: [[(Rolle) @pose-roll, (Liegen) @pose-lie, (Hocke) @pose-squat]] }
    answer: [Rolle]
    help: [Dabei machst du dich rund wie eine Kugel., Ein Pfeil zeigt die Drehung.]
    solution: [Das Kind **links** macht einen Purzelbaum., Im Sport heißt er Rolle. Übe ihn nur mit Erwachsenen.]
    altRoute:
      format: singleChoice
      prompt: Was kullert wie ein Kind beim Purzelbaum?
      correct: (Ball) @soccer-ball
      wrong: [(Paket) @package]
      help: [Ecken bremsen.]
      solution: [Der Ball ist rund und dreht sich.]
  - id: krabbeln-haende
    difficulty: 2
    format: trueFalse
    prompt: Beim Krabbeln bleiben die Hände immer in der Luft.
    figure: (Baby) @baby-medium
    answer: false
    help: [Krabbeln heißt auch „auf allen vieren“., Was stützt dich vorn?]
    solution: [Der Satz **stimmt nicht**., Beim Krabbeln stützen dich Hände und Knie.]
    altRoute: haende-am-boden
  - id: pfuetze
    difficulty: 3
    format: singleChoice
    prompt: Wie kommst du trocken über eine kleine Pfütze?
    correct: springen @pose-jump
    wrong: [krabbeln @pose-crawl, rollen @pose-roll]
    help: [Das Wasser ist am Boden., Wobei fliegst du ein Stück?]
    solution: [Beim **Springen** berührst du das Wasser nicht., Ist der Boden frei? Dann hüpfe über eine ausgedachte Pfütze!]
    altRoute:
      format: singleChoice
      prompt: Welches Kind berührt den Boden gerade nicht?
      correct: (Kind in Lila) @pose-jump
      wrong: [(Kind in Blau) @pose-crawl]
      help: ["Schau auf Hände, Knie und Füße."]
      solution: [Das Kind in Lila ist in der Luft. Dort wird es nicht nass.]
  - id: muster-fortsetzen
    difficulty: 3
    format: sequenceRhythm
    prompt: Wie geht das Muster weiter? Tippe drei Bewegungen.
    figure: { type: scene, backdrop: plain, rows: [[(hocken) @pose-squat, (strecken) @pose-stretch, (hocken) @pose-squat, (strecken) @pose-stretch]] }
    pads: [(strecken) @pose-stretch, (hocken) @pose-squat, (rennen) @pose-run]
    answer: [hocken, strecken, hocken]
    help: [Turne die Bilder nach., Klein und groß wechseln sich ab.]
    solution: ["Weiter geht es mit **hocken, strecken, hocken**.", Nach groß kommt immer wieder klein.]
    altRoute:
      format: singleChoice
      prompt: Klein, groß, klein, groß. Was kommt jetzt?
      correct: klein @pose-squat
      wrong: [groß @pose-stretch]
      help: [Es geht wieder von vorn los.]
      solution: [Jetzt machst du dich klein.]
  - id: schritte-wechseln
    difficulty: 3
    format: listenAndChoose
    prompt: Die Schritte ändern sich. Was tut Ben am Ende?
    listen: { instrument: stomp, notes: x x x x x/16 x/16 x/16 x/16 x/16 x/16 x/16 x/16, tempo: 66 }
    correct: rennen @pose-run
    wrong: [gehen @pose-walk]
    help: [Höre bis ganz zum Schluss., Werden die Schritte schneller oder langsamer?]
    solution: [Erst sind die Schritte langsam. Dann sind sie schnell., Am Ende **rennt** Ben.]
    altRoute: tempo-vergleichen
  - id: blick-beim-rennen
    difficulty: 3
    format: clozeSelect
    prompt: Viele Kinder rennen. Wie stößt du mit niemandem zusammen?
    figure: (Rennendes Kind) @pose-run
    text: Ich schaue nach _.
    gaps: [[vorn, unten, oben]]
    help: [Du musst die anderen früh sehen., Wohin tragen dich deine Füße?]
    solution: [Du schaust nach **vorn**., So kannst du rechtzeitig ausweichen.]
    altRoute:
      format: trueFalse
      prompt: Wer nur auf seine Schuhe schaut, sieht alle Kinder.
      figure: (Schuh) @running-shoe
      answer: false
      help: [Schau kurz auf deine Füße. Was siehst du noch?]
      solution: [So siehst du fast nur den Boden.]
  - id: arme-beim-rennen
    difficulty: 3
    format: trueFalse
    prompt: Beim Rennen helfen auch die Arme mit.
    figure: (Rennendes Kind) @pose-run
    answer: true
    help: [Laufe schnell auf der Stelle., Was machen deine Ellbogen von ganz allein?]
    solution: [Der Satz **stimmt**., Die Arme schwingen vor und zurück. Das gibt Schwung.]
    altRoute:
      format: singleChoice
      prompt: Bei welchem Kind schwingen die Arme?
      correct: (rennen) @pose-run
      wrong: [(stehen) @pose-stand]
      help: [Ein Arm ist vorn und einer hinten.]
      solution: [Beim Rennen schwingen die Arme.]
  - id: sprung-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du springst mit Anlauf. Was kommt nacheinander?
    order: [anlaufen @pose-run, fliegen @pose-jump, landen @pose-squat]
    help: [Zuerst brauchst du Schwung., Am Schluss bist du wieder am Boden.]
    solution: [Du **läufst an** und **fliegst** durch die Luft., Dann **landest** du mit gebeugten Knien.]
    altRoute:
      format: singleChoice
      prompt: Womit holst du Schwung für einen Sprung?
      correct: anlaufen @pose-run
      wrong: [sitzen @pose-sit]
      help: [Du brauchst Tempo.]
      solution: [Der Anlauf gibt dir Schwung.]
  - id: geschichte-hoeren
    difficulty: 3
    format: sequenceRhythm
    prompt: Höre die Geschichte. Tippe die Bewegungen der Reihe nach.
    listen: Der Affe rennt zum Baum. Er klettert hinauf. Oben legt er sich hin.
    pads: [(liegen) @pose-lie, (rennen) @pose-run, (springen) @pose-jump, (klettern) @pose-climb]
    answer: [rennen, klettern, liegen]
    help: [In jedem Satz steckt eine Bewegung., Ein Bild bleibt übrig.]
    solution: [Der Affe **rennt** und **klettert**. Dann **liegt** er., Spiele die Geschichte mit zwei Fingern nach!]
    altRoute:
      format: listenAndChoose
      prompt: Was tut der Affe zuerst?
      listen: Der Affe rennt zum Baum.
      correct: (rennen) @pose-run
      wrong: [(liegen) @pose-lie]
      help: [Wie kommt er zum Baum?]
      solution: [Zuerst rennt er.]
  - id: fuesse-heben-ab
    difficulty: 3
    format: multipleChoice
    prompt: Wobei heben beide Füße vom Boden ab?
    correct: [Seilspringen @pose-skip-rope, Hampelmann @pose-jumping-jack]
    wrong: [Schneidersitz @pose-sit, Spaziergang @pose-walk]
    help: [Stelle dir jede Bewegung vor., Wobei musst du hüpfen?]
    solution: [Beim **Seilspringen** und beim **Hampelmann** hüpfst du., Hast du Platz und freie Hände? Dann probiere einen Hampelmann!]
    altRoute:
      format: trueFalse
      prompt: Das Seil muss unter beiden Füßen hindurch.
      figure: (Kind mit Seil) @pose-skip-rope
      answer: true
      help: [Das Seil kreist um das ganze Kind.]
      solution: [Der Satz stimmt. Dafür hüpft das Kind hoch.]
altRoutes:
  - id: haende-am-boden
    format: singleChoice
    prompt: Wer hat Hände und Knie am Boden?
    correct: (krabbeln) @pose-crawl
    wrong: [(gehen) @pose-walk]
    help: [Das Kind sieht aus wie ein Tier mit vier Beinen.]
    solution: [Beim Krabbeln sind Hände und Knie am Boden.]
  - id: tempo-vergleichen
    format: singleChoice
    prompt: Wobei sind die Schritte schneller?
    correct: rennen @pose-run
    wrong: [gehen @pose-walk]
    help: [Wer hat es eilig?]
    solution: [Rennen klingt schnell. Gehen klingt langsam.]
