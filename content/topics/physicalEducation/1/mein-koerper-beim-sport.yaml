title: Mein Körper beim Sport
order: 3
picture: flexed-biceps-medium
competenceArea: Körper und Gesundheit
prerequisites: [physicalEducation-1-so-bewege-ich-mich]
exercises:
  - id: womit-stampfen
    difficulty: 1
    format: tapImage
    prompt: Womit stampfst du auf den Boden? Tippe darauf.
    figure: { type: diagram, picture: body, regions: [Kopf, Bauch, Hand, Füße] }
    answer: [Füße]
    help: [Spiele einen Riesen., Daran trägst du deine Schuhe.]
    solution: [Du stampfst mit den **Füßen**., Stampfe einmal laut und einmal leise.]
    altRoute:
      format: singleChoice
      prompt: Was berührt beim Stehen den Boden?
      correct: (Fuß) @foot-medium
      wrong: [(Hand) @raised-hand-medium]
      help: [Schau an dir herunter.]
      solution: [Du stehst auf den Füßen.]
  - id: durst
    difficulty: 1
    format: singleChoice
    prompt: Was hilft nach dem Sport gegen Durst?
    correct: (Wasser) @drinking-water
    wrong: [(Brezel) @pretzel, (Schokolade) @chocolate-bar]
    help: [Dein Mund ist ganz trocken., Was kannst du trinken?]
    solution: ["**Wasser** löscht den Durst.", Dein Körper braucht es nach dem Schwitzen.]
    altRoute:
      format: singleChoice
      prompt: Was möchtest du bei Durst?
      correct: trinken @cup-with-straw
      wrong: [essen @fork-and-knife-with-plate]
      help: [Das andere hilft bei Hunger.]
      solution: [Bei Durst möchtest du trinken.]
  - id: schwitzen
    difficulty: 1
    format: trueFalse
    prompt: Schwitzen beim Sport ist ganz normal.
    figure: (Schwitzendes Gesicht) @grinning-face-with-sweat
    answer: true
    help: [Denke an deine Stirn nach dem Toben., Haben auch Profis nasse Haare?]
    solution: [Der Satz **stimmt**., Der Schweiß kühlt deinen Körper.]
    altRoute: warm-vom-rennen
  - id: herz-finden
    difficulty: 1
    format: tapImage
    prompt: Wo schlägt dein Herz? Tippe darauf.
    figure: { type: diagram, picture: body, regions: [Kopf, Brust, Bauch, Beine] }
    answer: [Brust]
    help: [Suche das Klopfen mit deiner Hand., Es liegt ein Stück unter dem Hals.]
    solution: [Dein Herz schlägt in der **Brust**., Laufe kurz auf der Stelle und fühle dort nach!]
    altRoute:
      format: singleChoice
      prompt: Wo hört die Ärztin dein Herz ab?
      figure: (Stethoskop) @stethoscope
      correct: an der Brust
      wrong: [am Knie]
      help: [Dafür hebst du dein Hemd hoch.]
      solution: [Sie hört es an der Brust.]
  - id: koerperteile-aufgaben
    difficulty: 1
    format: matchPairs
    prompt: Was brauchst du wofür? Verbinde.
    pairs: [[(Hand) @raised-hand-medium-dark, werfen @pose-throw], [(Fuß) @foot-medium-dark, schießen @pose-kick], [(Ohr) @ear-medium-dark, Pfiff hören @referee-whistle]]
    help: [Was berührt auf den Bildern den Ball?, Eine Pfeife macht einen Ton.]
    solution: [Die **Hand** wirft. Der **Fuß** schießt., Das **Ohr** hört den Pfiff.]
    altRoute:
      format: singleChoice
      prompt: Womit greifst du einen Ball?
      correct: (Hand) @raised-hand-medium-dark
      wrong: [(Ohr) @ear-medium-dark]
      help: [Du brauchst Finger.]
      solution: [Du greifst und wirfst mit der Hand.]
  - id: ausruhen
    difficulty: 1
    format: singleChoice
    prompt: Welches Kind ruht sich aus?
    correct: (liegen) @pose-lie
    wrong: [(klettern) @pose-climb, (hängen) @pose-hang]
    help: [Festhalten kostet Kraft., Wer könnte so einschlafen?]
    solution: [Beim **Liegen** ruhen die Muskeln., Lass deine Arme einmal ganz locker hängen.]
    altRoute:
      format: singleChoice
      prompt: Wo ruhst du dich aus?
      correct: (Bett) @bed
      wrong: [(Reck) @gym-bar]
      help: [Dort ist es gemütlich.]
      solution: [Im Bett liegst du und ruhst.]
  - id: knie-am-arm
    difficulty: 1
    format: trueFalse
    prompt: Das Knie gehört zum Arm.
    figure: (Kind in der Hocke) @pose-squat
    answer: false
    help: [Lege deine Hand auf dein Knie., Ist es unter dem Ärmel oder unter der Hose?]
    solution: [Der Satz **stimmt nicht**. Das Knie gehört zum Bein., Am Arm ist der Ellbogen. Bringe beide zusammen!]
    altRoute:
      format: singleChoice
      prompt: Was beugst du für die Hocke?
      correct: (Bein) @leg-light
      wrong: [(Arm) @flexed-biceps-light]
      help: [Gehe einmal tief.]
      solution: [Du beugst die Beine an den Knien.]
  - id: atmen-womit
    difficulty: 1
    format: multipleChoice
    prompt: Womit holst du beim Laufen Luft?
    correct: [(Nase) @nose-medium-light, (Mund) @mouth]
    wrong: [(Ohr) @ear-medium-light, (Auge) @eye]
    help: [Atme kräftig ein und aus., Wo spürst du den Wind an deiner Hand?]
    solution: [Du atmest durch **Nase** und **Mund**., Beim Laufen brauchst du besonders viel Luft.]
    altRoute:
      format: singleChoice
      prompt: Womit pustest du?
      correct: (Mund) @mouth
      wrong: [(Auge) @eye]
      help: [Denke an Seifenblasen.]
      solution: [Durch den Mund strömt Luft.]
  - id: anstrengend-oder-ruhig
    difficulty: 2
    format: sorting
    prompt: Was strengt an? Wobei ruhst du?
    groups:
      - { category: anstrengend @hot-face, items: [(rennen) @pose-run, (Seilspringen) @pose-skip-rope, (klettern) @pose-climb] }
      - { category: ruhig @relieved-face, items: [(liegen) @pose-lie, (sitzen) @pose-sit] }
    help: [Wobei kommst du aus der Puste?, Wobei könntest du ein Buch anschauen?]
    solution: ["Rennen, Seilspringen und Klettern sind **anstrengend**.", Liegen und Sitzen sind **ruhig**. Dein Körper braucht beides.]
    altRoute: warm-vom-rennen
  - id: herz-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: So klopft Leos Herz. Was hat er gerade gemacht?
    listen: { instrument: drum, notes: x x x x x x x x x x x x, tempo: 180 }
    correct: Er ist gerannt. @pose-run
    wrong: [Er hat geschlafen. @person-in-bed]
    help: [Klopfe mit. Geht das gemütlich?, Bei Anstrengung muss sich das Herz beeilen.]
    solution: [Das Herz klopft sehr schnell., Leo ist **gerannt**.]
    altRoute:
      format: listenAndChoose
      prompt: Wie klopft es?
      listen: { instrument: drum, notes: x x x x x x x x, tempo: 180 }
      correct: schnell @racing-car
      wrong: [langsam @snail]
      help: [Gibt es lange Pausen?]
      solution: [Es klopft schnell.]
  - id: atem-nach-dem-rennen
    difficulty: 2
    format: clozeSelect
    prompt: Du bist weit gerannt. Wie atmest du?
    figure: (Rennendes Kind) @pose-run
    text: Ich atme _ als vorher.
    gaps: [[schneller, langsamer]]
    help: [Deine Muskeln brauchen viel Luft., Denke an einen Hund nach dem Toben.]
    solution: [Du atmest **schneller**., So kommt mehr frische Luft in deinen Körper.]
    altRoute:
      format: singleChoice
      prompt: Wer kommt aus der Puste?
      correct: (rennendes Kind) @pose-run
      wrong: [(sitzendes Kind) @pose-sit]
      help: [Wer strengt sich an?]
      solution: [Beim Rennen kommst du aus der Puste.]
  - id: starke-arme
    difficulty: 2
    format: multipleChoice
    prompt: Wobei müssen die Arme das Kind tragen?
    correct: [hängen @pose-hang, Handstand @pose-handstand]
    wrong: [gehen @pose-walk, hocken @pose-squat]
    help: [Suche die Füße auf jedem Bild., Wo stehen sie nicht am Boden?]
    solution: [Beim **Hängen** und im **Handstand** tragen die Arme alles., Drücke deine Hände fest zusammen. Spürst du die Armmuskeln?]
    altRoute:
      format: singleChoice
      prompt: Worauf steht dieses Kind?
      figure: (Kind kopfüber) @pose-handstand
      correct: Hände @open-hands-medium
      wrong: [Füße @footprints]
      help: [Was berührt die Matte?]
      solution: [Es steht auf den Händen.]
  - id: nach-dem-sport-waschen
    difficulty: 2
    format: singleChoice
    prompt: Du bist verschwitzt. Was macht deine Haut wieder frisch?
    correct: (Dusche) @shower
    wrong: [(Zahnbürste) @toothbrush, (Schal) @scarf]
    help: [Der Schweiß klebt auf der Haut., Wasser spült ihn weg.]
    solution: [Die **Dusche** wäscht den Schweiß ab., Danach ziehst du frische Sachen an.]
    altRoute:
      format: singleChoice
      prompt: Was brauchst du zum Waschen?
      correct: (Wasser) @droplet
      wrong: [(Ball) @soccer-ball]
      help: [Es kommt aus dem Hahn.]
      solution: [Du wäschst dich mit Wasser.]
  - id: muskel-fuehlen
    difficulty: 2
    format: trueFalse
    prompt: Ein angespannter Muskel fühlt sich fester an.
    figure: (Gebeugter Arm) @flexed-biceps-dark
    answer: true
    help: [Lege eine Hand auf deinen Oberarm., Beuge den Arm nun mit aller Kraft.]
    solution: [Der Satz **stimmt**. Der Muskel zieht sich zusammen., Schüttle den Arm aus. Nun ist er wieder weich.]
    altRoute: fest-oder-locker
  - id: koerper-reihe
    difficulty: 2
    format: sequenceRhythm
    prompt: Klatschen, klatschen, stampfen, klatschen. Tippe, was du dafür brauchst.
    pads:
      - { label: Hand, picture: raised-hand-medium, listen: { instrument: clap, notes: x } }
      - { label: Fuß, picture: foot-medium, listen: { instrument: stomp, notes: x } }
    answer: [Hand, Hand, Fuß, Hand]
    help: [Mache die Reihe zuerst selbst., Nur die dritte Bewegung ist anders.]
    solution: ["Du brauchst **Hand, Hand, Fuß, Hand**.", Schaffst du die Reihe zweimal?]
    altRoute:
      format: singleChoice
      prompt: Womit klatschst du?
      correct: (Hände) @open-hands-medium
      wrong: [(Füße) @footprints]
      help: [Denke an Applaus.]
      solution: [Du klatschst mit den Händen.]
  - id: von-oben-nach-unten
    difficulty: 2
    format: dragOrder
    prompt: Klopfe dich wach. Beginne am Körper ganz oben. Ordne.
    order: [Kopf @child-medium, Arm @flexed-biceps-medium, Knie @leg-medium, Fuß @foot-medium]
    help: [Stelle dir ein stehendes Kind vor., Beginne bei den Haaren.]
    solution: ["Die Reihe ist: **Kopf, Arm, Knie, Fuß**.", Klopfe dich ganz sanft so ab.]
    altRoute:
      format: tapImage
      prompt: Was ist ganz oben? Tippe darauf.
      figure: { type: diagram, picture: body, regions: [Kopf, Füße] }
      answer: [Kopf]
      help: [Dort sitzt die Mütze.]
      solution: [Der Kopf ist ganz oben.]
  - id: fuss-tut-weh
    difficulty: 3
    format: singleChoice
    prompt: Dein Fuß tut beim Laufen weh. Was tust du?
    correct: Bescheid sagen @person-raising-hand-medium
    wrong: [schneller rennen @pose-run, kräftig hüpfen @pose-jump]
    help: [Schmerz heißt Stopp., Die Lehrkraft kann deinen Schmerz nicht sehen.]
    solution: [Du hörst auf und **sagst Bescheid**., Dann bekommst du Hilfe.]
    altRoute:
      format: trueFalse
      prompt: Ein verletzter Fuß braucht eine Pause.
      figure: (Fuß) @foot-medium-light
      answer: true
      help: [Jeder Schritt tut ihm weh.]
      solution: [Der Satz stimmt. Ruhe hilft ihm.]
  - id: fieber
    difficulty: 3
    format: trueFalse
    prompt: Bei Fieber tut Sport deinem Körper gut.
    figure: (Gesicht mit Thermometer) @face-with-thermometer
    answer: false
    help: [Mit Fieber bist du krank., Wofür braucht dein Körper dann seine Kraft?]
    solution: [Der Satz **stimmt nicht**., Bei Fieber brauchst du Ruhe zum Gesundwerden.]
    altRoute:
      format: singleChoice
      prompt: Wo ist ein krankes Kind gut aufgehoben?
      correct: im Bett @bed
      wrong: [im Tor @goal-net]
      help: [Es fühlt sich schlapp.]
      solution: [Im Bett kann es sich erholen.]
  - id: sport-in-der-sonne
    difficulty: 3
    format: multipleChoice
    prompt: Sportfest an einem heißen Tag! Was brauchst du?
    correct: [(Kappe) @billed-cap, (Wasser) @drinking-water, (Sonnencreme) @sunscreen-tube]
    wrong: [(Schal) @scarf, (Handschuhe) @gloves]
    help: [Kopf und Haut brauchen Schutz., Du wirst auch viel Durst haben.]
    solution: ["**Kappe** und **Sonnencreme** schützen vor der Sonne.", Das **Wasser** ersetzt deinen Schweiß.]
    altRoute:
      format: singleChoice
      prompt: Wann trägst du Schal und Handschuhe?
      correct: bei Kälte @snowflake
      wrong: [bei Hitze @sun]
      help: [Beide wärmen dich.]
      solution: [Du brauchst sie nur bei Kälte.]
  - id: wozu-schweiss
    difficulty: 3
    format: singleChoice
    prompt: Was macht der Schweiß mit deinem Körper?
    figure: (Tropfen) @sweat-droplets
    correct: kühlen @snowflake
    wrong: [wärmen @fire]
    help: [Wann schwitzt du? Was brauchst du dann?, Denke an Wind auf nasser Haut.]
    solution: [Schweiß trocknet auf der Haut. Das **kühlt** dich., So wird dir beim Sport nicht zu heiß.]
    altRoute:
      format: singleChoice
      prompt: Du stehst nass im Wind. Wie wird dir?
      correct: kalt @cold-face
      wrong: [heiß @hot-face]
      help: [Denke an das Freibad.]
      solution: [Nasse Haut wird kühl.]
  - id: herz-in-der-pause
    difficulty: 3
    format: trueFalse
    prompt: In der Pause hört dein Herz auf zu schlagen.
    figure: (Herz) @beating-heart
    answer: false
    help: [Sitze still und fühle an deiner Brust., Dein Blut muss immer fließen.]
    solution: [Der Satz **stimmt nicht**. Das Herz schlägt Tag und Nacht., In der Pause schlägt es nur ruhiger.]
    altRoute:
      format: trueFalse
      prompt: Die Ärztin hört dein Herz auch im Sitzen.
      figure: (Stethoskop) @stethoscope
      answer: true
      help: [Musst du beim Abhören rennen?]
      solution: [Der Satz stimmt. Es schlägt auch in Ruhe.]
  - id: locker-werden
    difficulty: 3
    format: singleChoice
    prompt: Deine Muskeln sollen ganz locker sein. Was spielst du?
    correct: gekochte Nudel @spaghetti
    wrong: [alter Roboter @robot, großer Felsen @rock]
    help: [Lockere Arme baumeln., Was ist weich und biegsam?]
    solution: [Eine **gekochte Nudel** ist weich und locker., Sei erst ein Roboter und dann eine Nudel!]
    altRoute: fest-oder-locker
  - id: herz-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Wie schlägt dein Herz? Ordne von langsam bis schnell.
    order: [schlafen @person-in-bed, gehen @pose-walk, rennen @pose-run]
    help: [Wobei bewegst du dich am wenigsten?, Mehr Bewegung macht dem Herzen mehr Arbeit.]
    solution: [Beim **Schlafen** schlägt es langsam. Beim **Gehen** wird es schneller., Beim **Rennen** schlägt es am schnellsten.]
    altRoute:
      format: singleChoice
      prompt: Wann klopft dein Herz ganz wild?
      correct: beim Rennen @pose-run
      wrong: [beim Liegen @pose-lie]
      help: [Denke an ein Fangspiel.]
      solution: [Beim Rennen klopft es schnell.]
  - id: neue-kraft
    difficulty: 3
    format: multipleChoice
    prompt: Was gibt dir nach viel Sport neue Kraft?
    correct: [schlafen @sleeping-face, essen @sandwich]
    wrong: [lange aufbleiben @night-with-stars, weiter rennen @pose-run]
    help: [Du bist müde und hungrig., Was hilft gegen das eine? Was hilft gegen das andere?]
    solution: ["**Essen** gibt dir neue Energie.", Beim **Schlafen** erholen sich deine Muskeln.]
    altRoute:
      format: singleChoice
      prompt: Du gähnst. Was braucht dein Körper?
      figure: (Gähnendes Gesicht) @yawning-face
      correct: Schlaf @bed
      wrong: [Wettlauf @chequered-flag]
      help: [Die Augen fallen dir zu.]
      solution: [Er braucht Schlaf.]
altRoutes:
  - id: warm-vom-rennen
    format: singleChoice
    prompt: Wie wird dir beim langen Rennen?
    correct: warm @hot-face
    wrong: [kalt @cold-face]
    help: [Denke an deine Wangen.]
    solution: [Rennen strengt an. Dir wird warm und du schwitzt.]
  - id: fest-oder-locker
    format: singleChoice
    prompt: Welche Hand ist fest angespannt?
    correct: Faust @raised-fist-medium
    wrong: [offene Hand @palm-up-hand-medium]
    help: [Mache beides nach.]
    solution: [Die Faust ist fest wie ein Stein. Die offene Hand ist locker und weich.]
