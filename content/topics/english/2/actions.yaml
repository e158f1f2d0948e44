title: Actions
order: 6
picture: pose-jump
competenceArea: Kommunikative Kompetenz
prerequisites: [english-2-my-body]
exercises:
  - id: swim
    difficulty: 1
    format: listenAndChoose
    prompt: Was kann das Kind?
    listen: <<I can swim.>>
    correct: schwimmen @person-swimming-medium
    wrong: [rennen @person-running-medium, klettern @person-climbing-medium]
    help: [Das deutsche Wort klingt ähnlich., Dabei wirst du ganz nass.]
    solution: [<<I can>> heißt „ich kann“., <<Swim>> heißt **schwimmen**.]
    altRoute: word-swim
  - id: dance
    difficulty: 1
    format: listenAndChoose
    prompt: Wozu lädt dich Lola ein?
    listen: <<Come on, let's dance!>>
    correct: tanzen @woman-dancing-medium-dark
    wrong: [schlafen @person-in-bed, Rad fahren @person-biking-medium-dark]
    help: [Sprich <<dance>> einmal mit t am Anfang., Dazu braucht ihr Musik.]
    solution: [<<Let's>> heißt „lass uns“., <<Dance>> heißt **tanzen**.]
    altRoute: word-dance
  - id: jump
    difficulty: 1
    format: tapImage
    prompt: Welches Kind macht, was du hörst?
    listen: <<Jump! Jump up high!>>
    figure: { type: scene, backdrop: gym, rows: [[sitzen @pose-sit, krabbeln @pose-crawl, springen @pose-jump]] }
    answer: [springen]
    help: [<<Up high>> heißt „hoch hinauf“., Beide Füße sind dabei in der Luft.]
    solution: [<<Jump>> heißt **springen**., Probiere es aus und rufe dabei <<jump>>.]
    altRoute: word-jump
  - id: run-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<I can run.>>
    figure: (rennendes Kind) @pose-run
    answer: true
    help: [Welches deutsche Wort beginnt wie <<run>>?, Bei <<run>> sind deine Beine ganz schnell.]
    solution: [<<Run>> heißt **rennen**., Genau das tut das Kind im Bild.]
    altRoute: word-run
  - id: sit-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<I sit down.>>
    figure: (stehendes Kind) @pose-stand
    answer: false
    help: [<<Down>> heißt „nach unten“., Hänge an <<sit>> ein z an.]
    solution: [<<I sit down>> heißt „Ich setze mich hin“., Das Kind im Bild **steht** aber noch.]
    altRoute: word-sit
  - id: clap
    difficulty: 1
    format: listenAndChoose
    prompt: Was sollst du mit den Händen tun?
    listen: <<Clap your hands!>>
    correct: klatschen @clapping-hands-medium
    wrong: [winken @waving-hand-medium, schreiben @writing-hand-medium]
    help: [<<Clap>> klingt wie das Geräusch dabei., Das tun alle nach einer tollen Vorführung.]
    solution: [<<Your hands>> sind deine Hände., <<Clap>> heißt **klatschen**.]
    altRoute: word-clap
  - id: three-actions
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Was passt dazu?
    pairs:
      - [{ label: <<sing>>, listen: <<sing>> }, singen @singer-medium]
      - [{ label: <<run>>, listen: <<run>> }, rennen @person-running-light]
      - [{ label: <<swim>>, listen: <<swim>> }, schwimmen @person-swimming-dark]
    help: [Alle drei Wörter sind mit den deutschen verwandt., Hänge an jedes englische Wort „en“ an.]
    solution: [<<Sing>> heißt **singen** und <<run>> heißt **rennen**., <<Swim>> heißt **schwimmen**.]
    altRoute: word-run
  - id: climb
    difficulty: 1
    format: listenAndChoose
    prompt: Was kann Samuel gut?
    listen: <<I can climb a tree.>>
    correct: klettern @pose-climb
    wrong: [werfen @pose-throw, liegen @pose-lie]
    help: [<<A tree>> ist ein Baum., Das deutsche Wort beginnt wie <<climb>>.]
    solution: [Samuel kommt auf einen Baum hinauf., <<Climb>> heißt **klettern**.]
    altRoute: word-climb
  - id: warm-up
    difficulty: 2
    format: dragOrder
    prompt: Was kommt beim Aufwärmen zuerst? Ordne der Reihe nach.
    listen: <<First run. Then jump. Then sit down.>>
    order: [rennen @pose-run, springen @pose-jump, hinsetzen @pose-sit]
    help: [<<First>> heißt „zuerst“. Mach die Bewegungen mit., Am Schluss darfst du dich ausruhen.]
    solution: [<<Run>> und <<jump>> heißen **rennen** und **springen**., Zuletzt kommt <<sit down>>. Das heißt **hinsetzen**.]
    altRoute: word-jump
  - id: talents
    difficulty: 2
    format: multipleChoice
    prompt: Was kann Kofi? Wähle alles aus, was er nennt.
    listen: <<I can sing and I can dance.>>
    correct: [singen @man-singer-dark, tanzen @man-dancing-dark]
    wrong: [schwimmen @man-swimming-dark, klettern @man-climbing-dark]
    help: [Kofi sagt zweimal <<I can>>., Beides hat mit Musik zu tun.]
    solution: [<<Sing>> heißt **singen**., <<Dance>> heißt **tanzen**.]
    altRoute: word-dance
  - id: jump-times
    difficulty: 2
    format: numberInput
    prompt: Wie oft sollst du springen?
    listen: <<Jump eight times!>>
    figure: (springendes Kind) @pose-jump
    answer: 8
    help: [<<Times>> heißt „mal“. Die Zahl steht davor., Sie kommt beim Zählen nach <<seven>>.]
    solution: [<<Eight times>> heißt achtmal., Du machst **8** Sprünge. Zähle auf Englisch mit.]
    altRoute:
      format: numberInput
      prompt: Zähle mit den Fingern mit. Bei welcher Zahl endest du?
      listen: <<One, two, three, four, five, six, seven, eight.>>
      answer: 8
      help: [Strecke für jedes Wort einen Finger aus.]
      solution: [<<Eight>> ist die 8.]
  - id: say-stand-up
    difficulty: 2
    format: singleChoice
    prompt: Alle sollen aufstehen. Was sagst du?
    figure: (sitzendes Kind) @pose-sit
    correct: { label: <<Stand up!>>, listen: <<Stand up!>> }
    wrong: [{ label: <<Sit down!>>, listen: <<Sit down!>> }, { label: <<Turn around!>>, listen: <<Turn around!>> }]
    help: [Beim Aufstehen geht es nach oben., Ein Wort erinnert an „Handstand“.]
    solution: [„<<Stand>>“ heißt stehen und <<up>> heißt hinauf., Du sagst **<<Stand up!>>**]
    altRoute:
      format: listenAndChoose
      prompt: Du sitzt und sollst nach oben. Welches Bild passt danach?
      listen: <<Stand up!>>
      correct: stehen @pose-stand
      wrong: [liegen @pose-lie]
      help: [<<Up>> heißt „hinauf“.]
      solution: [<<Stand up>> heißt „Steh auf“.]
  - id: ride-a-bike
    difficulty: 2
    format: clozeSelect
    prompt: Was erzählt Mara? Ergänze auf Deutsch.
    listen: <<I can ride my bike.>>
    figure: (Mara) @girl-medium
    text: Ich kann _.
    gaps: [[Rad fahren, Pony reiten, Ball spielen]]
    help: [Das letzte Wort entscheidet., Ein <<bike>> hat Pedale und eine Klingel.]
    solution: [<<Bike>> heißt Fahrrad., <<Ride my bike>> heißt darum **Rad fahren**.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<bike>>“ hat zwei Reifen. Was ist das?
      listen: <<Bike.>>
      correct: (Fahrrad) @bicycle
      wrong: [(Pferd) @horse]
      help: [Vielleicht kennst du ein <<mountain bike>>.]
      solution: [<<Bike>> heißt Fahrrad.]
  - id: clap-and-stamp
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Bewegungen der Reihe nach.
    listen: <<Clap, clap, stamp, clap.>>
    pads:
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x } }
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
    answer: [klatschen, klatschen, stampfen, klatschen]
    help: [Mach den Vers mit Händen und Füßen mit., Nur einmal sind die Füße dran.]
    solution: [<<Clap>> heißt klatschen und <<stamp>> stampfen., "Du tippst **klatschen, klatschen, stampfen, klatschen**."]
    altRoute: word-clap
  - id: who-can-fly
    difficulty: 2
    format: tapImage
    prompt: Höre die Frage. Tippe auf das passende Tier.
    listen: <<Who can fly?>>
    figure: { type: scene, backdrop: plain, rows: [[(Schwein) @pig, (Vogel) @bird], [(Schnecke) @snail, (Hund) @dog]] }
    answer: [Vogel]
    help: [<<Who can>> heißt „wer kann“., Für <<fly>> braucht man Flügel.]
    solution: [<<Fly>> heißt fliegen., Das kann hier nur der **Vogel**.]
    altRoute: word-fly
  - id: can-you-swim
    difficulty: 2
    format: trueFalse
    prompt: Ella kann schwimmen.
    listen: <<Ella, can you swim? Yes, I can.>>
    figure: (Ella) @girl-light
    answer: true
    help: [Wonach wird Ella gefragt?, Nickt sie bei <<yes>> oder schüttelt sie den Kopf?]
    solution: [Die Frage heißt „Kannst du schwimmen?“, Ella antwortet mit **Ja**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur Ellas Antwort. Was bedeutet sie?
      listen: <<Yes, I can.>>
      correct: Ja @thumbs-up-light
      wrong: [Nein @thumbs-down-light]
      help: [Ella nickt bei ihrem ersten Wort.]
      solution: ["Ella sagt „Ja, das kann ich“."]
  - id: cannot
    difficulty: 3
    format: listenAndChoose
    prompt: Der Roboter beantwortet drei Fragen. Was kann er nicht?
    listen: <<Can you run? Yes, I can. Can you dance? Yes, I can. Can you swim? No, I can't.>>
    figure: (Roboter) @robot
    correct: schwimmen @person-swimming
    wrong: [rennen @person-running, tanzen @man-dancing]
    help: [Zweimal antwortet er mit <<yes>> und einmal mit <<no>>., Welche Tätigkeit hörst du direkt vor <<no>>?]
    solution: [Rennen und tanzen kann der Roboter., "Bei <<swim>> sagt er <<No, I can't.>> Er kann nicht **schwimmen**."]
    altRoute: word-cannot
  - id: frog-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Welches Tier spricht?
    listen: <<I can swim. I can jump. I have got four legs.>>
    correct: (Frosch) @frog
    wrong: [(Ente) @duck, (Fisch) @fish, (Biene) @honeybee]
    help: [<<Swim>> und <<jump>> heißen schwimmen und springen., Im letzten Satz nennt das Tier die Zahl seiner Beine.]
    solution: [Das Tier schwimmt und springt. Es hat vier Beine., Das passt nur zum **Frosch**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den letzten Hinweis. Wie viele Beine hat das Tier?
      listen: <<I have got four legs.>>
      correct: 4
      wrong: [2]
      help: [Auch ein Hund hat <<four legs>>.]
      solution: [<<Four legs>> sind 4 Beine.]
  - id: who-says-it
    difficulty: 3
    format: sorting
    prompt: Wer könnte das sagen? Höre und sortiere.
    groups:
      - category: Vogel @bird
        items: [{ label: <<I can fly.>>, listen: <<I can fly.>> }, { label: <<I can sing.>>, listen: <<I can sing.>> }]
      - category: Fisch @fish
        items: [{ label: <<I swim all day.>>, listen: <<I swim all day.>> }, { label: <<I have got no legs.>>, listen: <<I have got no legs.>> }]
    help: [Sage den Satz auf Deutsch. Zu welchem Tier passt er?, <<No legs>> heißt „keine Beine“.]
    solution: [Der **Vogel** kann fliegen und singen., Der **Fisch** schwimmt den ganzen Tag und hat keine Beine.]
    altRoute: word-fly
  - id: simon-says
    difficulty: 3
    format: multipleChoice
    prompt: Es gilt nur, was Simon sagt. Was machst du alles?
    listen: <<Simon says, jump! Sit down! Simon says, run!>>
    correct: [springen @pose-jump, rennen @pose-run]
    wrong: [hinsetzen @pose-sit, klettern @pose-climb]
    help: [Ein Befehl zählt nur nach <<Simon says>>., Der Befehl in der Mitte ist eine Falle.]
    solution: [Vor <<sit down>> fehlt <<Simon says>>., Du sollst nur **springen** und **rennen**.]
    altRoute:
      format: listenAndChoose
      prompt: Dieser Befehl kommt von Simon. Was sollst du tun?
      listen: <<Simon says, jump!>>
      correct: springen @pose-jump
      wrong: [hinsetzen @pose-sit]
      help: [Mach es wie ein Känguru.]
      solution: [Du sollst springen. Nur Befehle nach <<Simon says>> gelten.]
  - id: pool-rule
    difficulty: 3
    format: trueFalse
    prompt: Die Bademeisterin erlaubt dir zu rennen.
    listen: <<Stop! Don't run! Walk, please.>>
    figure: (Rettungsring) @ring-buoy
    answer: false
    help: [Vor <<run>> steht ein kleines wichtiges Wort., <<Don't>> bedeutet „tu das nicht“.]
    solution: [<<Don't run>> heißt „Renne **nicht**“., Du sollst gehen. Am Becken ist es rutschig.]
    altRoute:
      format: singleChoice
      prompt: "Die Ärztin warnt: „<<Don't jump.>>“ Was meint sie?"
      listen: <<Don't jump.>>
      figure: (Ärztin) @woman-health-worker-medium
      correct: Spring nicht!
      wrong: [Spring höher!]
      help: [Sie schüttelt dabei den Kopf.]
      solution: [Mit <<don't>> beginnt ein Verbot.]
  - id: body-actions
    difficulty: 3
    format: matchPairs
    prompt: Womit machst du das? Höre und verbinde.
    pairs:
      - [{ label: <<Let's clap!>>, listen: <<Let's clap!>> }, (Hände) @open-hands-dark]
      - [{ label: <<Let's sing!>>, listen: <<Let's sing!>> }, (Mund) @mouth]
      - [{ label: <<Let's walk!>>, listen: <<Let's walk!>> }, (Bein) @leg-dark]
      - [{ label: <<Let's look!>>, listen: <<Let's look!>> }, (Augen) @eyes]
    help: [Folge jeder Karte. Was an dir ist beschäftigt?, <<Look>> kennst du aus <<Look at me>>.]
    solution: [Du klatschst mit den **Händen** und singst mit dem **Mund**., <<Walk>> heißt gehen und <<look>> schauen. Dazu gehören **Beine** und **Augen**.]
    altRoute: word-clap
  - id: counted-moves
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe jede Bewegung so oft, wie du sie machen sollst.
    listen: <<Jump three times. Clap two times. Then sit down.>>
    pads: [klatschen @clapping-hands-light, hinsetzen @pose-sit, springen @pose-jump]
    answer: [springen, springen, springen, klatschen, klatschen, hinsetzen]
    help: [Zu den ersten beiden Bewegungen gehört eine Zahl., <<Three times>> heißt dreimal.]
    solution: [Du sollst **dreimal springen** und **zweimal klatschen**., Danach sollst du dich **hinsetzen**.]
    altRoute:
      format: numberInput
      prompt: Höre nur den ersten Auftrag. Wie oft springst du?
      listen: <<Jump three times.>>
      answer: 3
      help: ["Zähle mit den Fingern <<one, two, three>>."]
      solution: [<<Three>> ist die 3. Du springst zuerst dreimal.]
  - id: cat-story
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Geschichte. Wo ist die Katze am Ende?
    listen: <<The cat sits on a chair. Here comes a dog! The cat runs and climbs a tree.>>
    correct: (Baum) @deciduous-tree
    wrong: [(Stuhl) @chair, (Bett) @bed]
    help: [Ein Hund kommt. Bleibt die Katze sitzen?, Im letzten Satz hörst du <<runs>> und <<climbs>>.]
    solution: [Zuerst sitzt die Katze auf einem Stuhl., Dann rennt sie los und klettert auf einen **Baum**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Wohin klettert die Katze?
      listen: <<The cat climbs a tree.>>
      correct: (Baum) @deciduous-tree
      wrong: [(Stuhl) @chair]
      help: [Ein <<tree>> hat Äste und Blätter.]
      solution: [<<Tree>> heißt Baum.]
altRoutes:
  - id: word-swim
    format: singleChoice
    prompt: "Ein Fisch sagt: „<<I can swim.>>“ Was kann er?"
    listen: <<I can swim.>>
    figure: (Fisch) @fish
    correct: schwimmen
    wrong: [klettern]
    help: [Wozu hat er Flossen?]
    solution: [<<Swim>> heißt schwimmen.]
  - id: word-dance
    format: singleChoice
    prompt: "Die Frau ruft: „<<I can dance.>>“ Was tut sie?"
    listen: <<I can dance.>>
    figure: (Frau im roten Kleid) @woman-dancing-medium
    correct: tanzen
    wrong: [lesen]
    help: [Sie dreht sich zur Musik.]
    solution: [<<Dance>> heißt tanzen.]
  - id: word-jump
    format: singleChoice
    prompt: "Ein Känguru sagt: „<<I can jump.>>“ Was kann es?"
    listen: <<I can jump.>>
    figure: (Känguru) @kangaroo
    correct: springen
    wrong: [singen]
    help: [Wie kommt ein Känguru vorwärts?]
    solution: [<<Jump>> heißt springen.]
  - id: word-run
    format: singleChoice
    prompt: Beim Wettlauf rufen alle „<<run>>“. Was sollst du tun?
    listen: <<Run.>>
    correct: rennen @pose-run
    wrong: [liegen @pose-lie]
    help: [Du möchtest schnell ins Ziel.]
    solution: [<<Run>> heißt rennen.]
  - id: word-sit
    format: singleChoice
    prompt: Jemand bringt dir einen Stuhl und sagt „<<sit down>>“. Was tust du?
    listen: <<Sit down.>>
    figure: (Stuhl) @chair
    correct: hinsetzen
    wrong: [weglaufen]
    help: [Wozu ist ein Stuhl da?]
    solution: [<<Sit down>> heißt „Setz dich hin“.]
  - id: word-clap
    format: listenAndChoose
    prompt: So klingt „<<clap>>“. Was hörst du?
    listen: { instrument: clap, notes: x x x }
    correct: klatschen @clapping-hands-medium
    wrong: [singen @singer-medium]
    help: [Das Geräusch kommt von zwei Händen.]
    solution: [<<Clap>> heißt klatschen.]
  - id: word-climb
    format: singleChoice
    prompt: "Die Frau ruft: „<<I can climb.>>“ Was tut sie?"
    listen: <<I can climb.>>
    figure: (Frau am Felsen) @woman-climbing-medium
    correct: klettern
    wrong: [schlafen]
    help: [Sie zieht sich am Felsen hoch.]
    solution: [<<Climb>> heißt klettern.]
  - id: word-fly
    format: singleChoice
    prompt: "Ein Schmetterling sagt: „<<I can fly.>>“ Was kann er?"
    listen: <<I can fly.>>
    figure: (Schmetterling) @butterfly
    correct: fliegen
    wrong: [tauchen]
    help: [Wie kommt er von Blüte zu Blüte?]
    solution: [<<Fly>> heißt fliegen.]
  - id: word-cannot
    format: listenAndChoose
    prompt: Das Schwein wird gefragt, ob es fliegen kann. Was antwortet es?
    listen: <<No, I can't.>>
    figure: (Schwein) @pig
    correct: Nein, das kann ich nicht.
    wrong: ["Ja, das kann ich gut."]
    help: [Hat ein Schwein Flügel?]
    solution: ["<<No, I can't>> heißt „Nein, das kann ich nicht“."]
