title: Körperinstrumente
order: 4
picture: clapping-hands-medium
competenceArea: Musik machen und gestalten
prerequisites: [music-1-laut-und-leise, music-1-schnell-und-langsam]
acceptedWords: [Klatscher, schnipp, gepatscht, plitsch, bumm]
exercises:
  - id: klatschen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Was hörst du?
    listen: { instrument: clap, notes: x x x, tempo: 80 }
    correct: klatschen @clapping-hands-medium
    wrong: [stampfen @foot-medium]
    help:
      - Probiere beide Bilder selbst aus.
      - Der Klang ist hell, wie beim Applaus.
    solution:
      - Zwei Hände schlagen zusammen.
      - Du hörst jemanden **klatschen**.
    altRoute: heller-klang
  - id: stampfen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Welcher Körperklang ist das?
    listen: { instrument: stomp, notes: x!f x x, tempo: 70 }
    correct: stampfen @foot-dark
    wrong: [schnipsen @hand-with-index-finger-and-thumb-crossed-dark]
    help:
      - Ist der Klang fein und hell oder schwer und dumpf?
      - So klingt auch ein Riese auf der Treppe.
    solution:
      - Ein Fuß tritt fest auf den Boden.
      - Das dumpfe Geräusch ist **Stampfen**.
    altRoute: dumpfer-klang
  - id: womit-stampfen
    difficulty: 1
    format: tapImage
    prompt: Womit stampfst du? Tippe darauf.
    figure: { type: diagram, picture: body, regions: [Kopf, Bauch, Hand, Füße] }
    answer: [Füße]
    help:
      - Stampfe einmal wie ein Elefant.
      - Was berührt dabei den Boden?
    solution:
      - Beim Stampfen trittst du fest auf.
      - Dazu brauchst du die **Füße**.
    altRoute: schuhe
  - id: patschen-kennen
    difficulty: 1
    format: singleChoice
    prompt: Die Hände schlagen auf die Oberschenkel. Wie heißt das?
    figure: (Kind mit den Händen auf den Oberschenkeln) @pose-pat-thighs
    listen: { instrument: pat, notes: x!f x x }
    correct: patschen
    wrong: [schnipsen, stampfen]
    help:
      - Mache es im Sitzen nach.
      - Das Wort klingt so ähnlich wie das Geräusch.
    solution:
      - Auf den Beinen machen die Hände „patsch“.
      - Darum heißt es **patschen**.
    altRoute: womit-patschen
  - id: klatscher-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie oft klatscht das Kind?
    figure: (klatschende Hände) @clapping-hands-light
    listen: { instrument: clap, notes: x x x x, tempo: 70 }
    answer: 4
    help:
      - Zähle bei jedem Klatscher laut weiter.
      - Deine letzte Zahl ist die Antwort.
    solution:
      - Du zählst eins, zwei, drei, vier.
      - Es sind **4** Klatscher.
    altRoute: zwei-klatscher
  - id: koerperteile-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Womit machst du das?
    pairs: [[klatschen, (Hände) @open-hands-medium], [stampfen, (Fuß) @foot-medium], [pfeifen, (Mund) @mouth]]
    help:
      - Versuche jedes Geräusch einmal.
      - Was bewegt sich dabei an dir?
    solution:
      - Du klatschst mit den **Händen** und stampfst mit dem **Fuß**.
      - Zum Pfeifen spitzt du den **Mund**.
    altRoute: schuhe
  - id: schnipsen-finger
    difficulty: 1
    format: trueFalse
    prompt: Zum Schnipsen braucht man die Finger.
    figure: (schnipsende Hand) @hand-with-index-finger-and-thumb-crossed-medium
    listen: { instrument: snap, notes: x!f x x }
    answer: true
    help:
      - Schau, was sich auf dem Bild berührt.
      - Der Daumen hilft beim Schnipsen mit.
    solution:
      - Ein Finger rutscht schnell vom Daumen ab.
      - Der Satz stimmt. Man schnipst mit den **Fingern**.
    altRoute:
      format: singleChoice
      prompt: Wo ist dein Daumen?
      correct: an der Hand @raised-hand-medium
      wrong: [am Fuß @foot-medium]
      help: [Zeige einmal „Daumen hoch“.]
      solution: [Der Daumen ist ein Finger an deiner Hand.]
  - id: bilder-nachspielen
    difficulty: 1
    format: sequenceRhythm
    prompt: Spiele die Bilder der Reihe nach.
    figure: { type: scene, backdrop: plain, rows: [[(klatschen) @clapping-hands-medium, (klatschen) @clapping-hands-medium, (stampfen) @foot-medium]] }
    pads:
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x } }
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
    answer: [klatschen, klatschen, stampfen]
    help:
      - Fange links an.
      - Tippe für jedes Bild einmal auf das gleiche Feld.
    solution:
      - Du siehst zweimal Hände und dann einen Fuß.
      - Das heißt **klatschen, klatschen, stampfen**.
    altRoute: erstes-bild
  - id: drei-klaenge-nachspielen
    difficulty: 2
    format: sequenceRhythm
    prompt: Hör zu. Spiele die drei Klänge nach.
    listen: [{ instrument: stomp, notes: x, tempo: 70 }, { instrument: clap, notes: x, tempo: 70 }, { instrument: stomp, notes: x, tempo: 70 }]
    pads:
      - { text: klatschen, picture: clapping-hands-dark, listen: { instrument: clap, notes: x } }
      - { text: stampfen, picture: foot-dark, listen: { instrument: stomp, notes: x } }
    answer: [stampfen, klatschen, stampfen]
    help:
      - Mache erst mit deinem Körper mit.
      - Der helle Klang kommt nur einmal. Wann?
    solution:
      - Du hörst dumpf, hell, dumpf.
      - Das ist **stampfen, klatschen, stampfen**.
    altRoute: dumpfer-klang
  - id: haende-oder-mund
    difficulty: 2
    format: sorting
    prompt: Machst du das mit den Händen oder dem Mund?
    groups:
      - { category: Hände @open-hands-medium-light, items: [klatschen, patschen, schnipsen] }
      - { category: Mund @mouth, items: [zischen, pusten] }
    help:
      - Verstecke deine Hände hinter dem Rücken und halte sie still.
      - Welche Geräusche gehen jetzt noch?
    solution:
      - Die **Hände** klatschen, patschen und schnipsen.
      - Der **Mund** zischt und pustet.
    altRoute: womit-patschen
  - id: letzter-klang
    difficulty: 2
    format: listenAndChoose
    prompt: Was hörst du ganz am Ende?
    listen: [{ instrument: stomp, notes: x x x, tempo: 80 }, { instrument: snap, notes: x!f, tempo: 80 }]
    correct: schnipsen @hand-with-index-finger-and-thumb-crossed-light
    wrong: [stampfen @foot-light]
    help:
      - Drei Klänge sind gleich. Dann kommt ein neuer.
      - Ist der neue Klang spitz oder dumpf?
    solution:
      - Zuerst stampft jemand dreimal.
      - Das helle Knacken am Ende ist **Schnipsen**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur der letzte Klang. Was macht ihn?
      listen: { instrument: snap, notes: x!f }
      correct: Finger @hand-with-index-finger-and-thumb-crossed-light
      wrong: [Fuß @foot-light]
      help: [Ein Fuß klingt dumpf. Klingt das hier dumpf?]
      solution: [Das helle Knacken machen die Finger.]
  - id: muster-weiter
    difficulty: 2
    format: singleChoice
    prompt: Wie geht das Muster weiter?
    figure: { type: scene, backdrop: plain, rows: [[(patschen) @pose-pat-thighs, (klatschen) @clapping-hands-medium, (patschen) @pose-pat-thighs, (klatschen) @clapping-hands-medium, "?"]] }
    correct: patschen @pose-pat-thighs
    wrong: [klatschen @clapping-hands-medium, stampfen @foot-medium]
    help:
      - Spiele die Bilder und höre nicht auf.
      - Zwei Bewegungen wechseln sich ab.
    solution:
      - Nach dem Klatschen geht es von vorn los.
      - Jetzt musst du wieder **patschen**.
    altRoute:
      format: singleChoice
      prompt: Was kommt hier gleich nach dem Klatschen?
      figure: { type: scene, backdrop: plain, rows: [[(patschen) @pose-pat-thighs, (klatschen) @clapping-hands-medium, (patschen) @pose-pat-thighs]] }
      correct: patschen @pose-pat-thighs
      wrong: [stampfen @foot-medium]
      help: [Zeige auf die Hände. Gehe ein Bild weiter.]
      solution: [Nach dem Klatschen wird gepatscht.]
  - id: stampfer-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Du spielst diese Reihe. Wie oft stampfst du?
    figure: { type: scene, backdrop: plain, rows: [[(stampfen) @foot-medium, (klatschen) @clapping-hands-medium, (stampfen) @foot-medium, (stampfen) @foot-medium, (klatschen) @clapping-hands-medium]] }
    answer: 3
    help:
      - Jedes Bild steht für einen Klang.
      - Die Hände zählst du nicht mit.
    solution:
      - Jeder Fuß heißt einmal stampfen.
      - In der Reihe sind **3** Füße.
    altRoute:
      format: tapImage
      prompt: Welches Bild heißt „stampfen“? Tippe es an.
      figure: { type: scene, backdrop: plain, rows: [[(stampfen) @foot-medium, (klatschen) @clapping-hands-medium]] }
      answer: ["#1"]
      help: [Womit trittst du auf den Boden?]
      solution: [Der Fuß heißt „stampfen“. Zähle also die Füße.]
  - id: nur-klatschen
    difficulty: 2
    format: trueFalse
    prompt: Du hörst nur Klatschen.
    figure: (Ohr) @ear-medium-dark
    listen: [{ instrument: clap, notes: x x, tempo: 80 }, { instrument: stomp, notes: x!f, tempo: 80 }, { instrument: clap, notes: x, tempo: 80 }]
    answer: false
    help:
      - Achte darauf, ob alle vier Klänge gleich sind.
      - Hat sich ein dumpfer Klang versteckt?
    solution:
      - Der dritte Klang kommt vom Fuß.
      - Der Satz stimmt nicht. Einmal wird **gestampft**.
    altRoute: dumpfer-klang
  - id: leise-koerperklaenge
    difficulty: 2
    format: multipleChoice
    prompt: Welche Klänge sind ganz leise?
    correct: [zart tippen @index-pointing-up-medium, sanft pusten @face-exhaling]
    wrong: [fest stampfen @foot-medium, fest klatschen @clapping-hands-medium]
    help:
      - Teste alle vier Klänge nacheinander.
      - Bei welchen würde eine Katze weiterschlafen?
    solution:
      - Festes Stampfen und Klatschen hört die ganze Klasse.
      - Ganz leise ist es, wenn du **zart tippst** oder **sanft pustest**.
    altRoute: wenig-kraft
  - id: banane-klatschen
    difficulty: 2
    format: listenAndChoose
    prompt: Jede Silbe ist ein Klatscher. Welches Wort passt?
    listen: { instrument: clap, notes: x x x }
    correct: Banane @banana
    wrong: [Apfel @red-apple, Brot @bread]
    help:
      - Zähle zuerst die Klatscher.
      - Sprich und klatsche dann jedes Wort.
    solution:
      - Du hörst drei Klatscher.
      - Das Wort **Banane** hat drei Silben.
    altRoute:
      format: numberInput
      prompt: Zähle zuerst nur die Klatscher.
      figure: { type: toneShapes, notes: x/8 r x/8 r x/8 }
      listen: { instrument: clap, notes: x x x, tempo: 60 }
      answer: 3
      help: [Zeige bei jedem Klatscher auf einen Tupfen.]
      solution: [Es sind 3 Klatscher. Das Wort hat also drei Silben.]
  - id: fuenf-klaenge-nachspielen
    difficulty: 3
    format: sequenceRhythm
    prompt: Merke dir die fünf Klänge. Spiele sie nach.
    listen: [{ instrument: pat, notes: x!f x, tempo: 75 }, { instrument: snap, notes: x!f, tempo: 75 }, { instrument: pat, notes: x!f, tempo: 75 }, { instrument: snap, notes: x!f, tempo: 75 }]
    pads:
      - { text: schnipsen, picture: hand-with-index-finger-and-thumb-crossed-medium, listen: { instrument: snap, notes: x!f } }
      - { text: patschen, picture: pose-pat-thighs, listen: { instrument: pat, notes: x!f } }
    answer: [patschen, patschen, schnipsen, patschen, schnipsen]
    help:
      - Sprich leise „patsch“ oder „schnipp“ mit.
      - Merke dir erst drei Klänge und dann den Rest.
    solution:
      - Der dritte und der letzte Klang sind hell.
      - Du spielst **patschen, patschen, schnipsen, patschen, schnipsen**.
    altRoute:
      format: listenAndChoose
      prompt: So fängt es an. Was hörst du?
      listen: { instrument: pat, notes: x!f x, tempo: 75 }
      correct: patschen @pose-pat-thighs
      wrong: [schnipsen @hand-with-index-finger-and-thumb-crossed-medium]
      help: [Finger klingen spitz. Beine klingen weich.]
      solution: [Am Anfang wird zweimal gepatscht.]
  - id: donner-machen
    difficulty: 3
    format: singleChoice
    prompt: Ihr spielt ein Gewitter. Was klingt wie grollender Donner?
    figure: (Gewitterwolke) @cloud-with-lightning
    correct: stampfen @foot-medium-dark
    wrong: [schnipsen @hand-with-index-finger-and-thumb-crossed-medium-dark, pusten @face-exhaling]
    help:
      - Donner ist laut und tief.
      - Womit bringt ihr den Boden zum Beben?
    solution:
      - Schnipsen klingt wie Tropfen. Pusten klingt wie Wind.
      - Wenn alle **stampfen**, grollt es wie Donner.
    altRoute: dumpfer-klang
  - id: wetter-zuordnen
    difficulty: 3
    format: matchPairs
    prompt: Welcher Körperklang passt am besten zum Bild?
    pairs:
      - [Wind @leaf-fluttering-in-wind, pusten @face-exhaling]
      - [Tropfen @droplet, schnipsen @hand-with-index-finger-and-thumb-crossed-medium]
      - [Elefant @elephant, stampfen @foot-medium]
    help:
      - Was rauscht lange, und was macht nur kurz „plitsch“?
      - Das Schwerste bekommt den dumpfen Klang.
    solution:
      - Zum Wind **pustest** du. Zu den Tropfen **schnipst** du.
      - Für die Schritte des Elefanten **stampfst** du.
    altRoute:
      format: singleChoice
      prompt: Womit machst du selbst ein wenig Wind?
      correct: pusten @face-exhaling
      wrong: [stampfen @foot-medium]
      help: [So löschst du Kerzen auf dem Kuchen.]
      solution: [Pusten rauscht wie der Wind.]
  - id: klatscher-heraushoeren
    difficulty: 3
    format: numberInput
    prompt: Es wird gestampft und geklatscht. Zähle nur die Klatscher.
    figure: (klatschende Hände) @clapping-hands-medium-dark
    listen: [{ instrument: stomp, notes: x x, tempo: 80 }, { instrument: clap, notes: x, tempo: 80 }, { instrument: stomp, notes: x x, tempo: 80 }, { instrument: clap, notes: x, tempo: 80 }]
    answer: 2
    help:
      - Hebe nur bei einem hellen Klang einen Finger.
      - Bei dumpfen Klängen wartest du ab.
    solution:
      - Nach zwei Stampfern kommt immer ein Klatscher.
      - Zusammen sind es **2** Klatscher.
    altRoute: heller-klang
  - id: reihenfolge-hoeren
    difficulty: 3
    format: dragOrder
    prompt: Was hörst du zuerst, was danach? Ordne.
    listen: [{ instrument: clap, notes: x x r }, { instrument: stomp, notes: x x r }, { instrument: snap, notes: x x }]
    order:
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x x } }
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x x } }
      - { text: schnipsen, picture: hand-with-index-finger-and-thumb-crossed-medium, listen: { instrument: snap, notes: x x } }
    help:
      - Jeder Klang kommt zweimal. Dann ist eine Pause.
      - Wann kommt der dumpfe Klang? Was hörst du davor?
    solution:
      - Zuerst hörst du **Klatschen**, dann dumpfes **Stampfen**.
      - Das feine **Schnipsen** kommt zuletzt.
    altRoute:
      format: listenAndChoose
      prompt: Das sind die ersten zwei Klänge. Was hörst du?
      listen: { instrument: clap, notes: x x }
      correct: klatschen @clapping-hands-medium
      wrong: [stampfen @foot-medium]
      help: [Klingt das nach Applaus oder nach Schritten?]
      solution: [Zuerst wird geklatscht.]
  - id: anderes-bild
    difficulty: 3
    format: tapImage
    prompt: Hör zu. Welches Bild passt nicht zu seinem Klang?
    figure: { type: scene, backdrop: plain, rows: [[(klatschen) @clapping-hands-medium, (klatschen) @clapping-hands-medium, (klatschen) @clapping-hands-medium, (stampfen) @foot-medium]] }
    listen: [{ instrument: clap, notes: x, tempo: 60 }, { instrument: stomp, notes: x, tempo: 60 }, { instrument: clap, notes: x, tempo: 60 }, { instrument: stomp, notes: x, tempo: 60 }]
    answer: ["#2"]
    help:
      - Schau bei jedem Klang ein Bild weiter.
      - Wo siehst du Hände, hörst aber einen Fuß?
    solution:
      - Du hörst klatschen, stampfen, klatschen, stampfen.
      - Beim **zweiten Bild** wird gestampft statt geklatscht.
    altRoute:
      format: trueFalse
      prompt: Dieser Klang passt zum Bild.
      figure: (klatschende Hände) @clapping-hands-medium
      listen: { instrument: stomp, notes: x!f }
      answer: false
      help: [Klatsche selbst. Klingt das auch so dumpf?]
      solution: ["Du siehst Hände, aber du hörst einen Fuß stampfen."]
  - id: leiser-klatschen
    difficulty: 3
    format: clozeSelect
    prompt: Du möchtest ganz leise klatschen. Was hilft?
    figure: (flüsterndes Gesicht) @shushing-face
    text: Ich klatsche mit _.
    gaps: [[zwei Fingern, viel Schwung, ganzer Kraft]]
    help:
      - Probiere alle drei Arten aus.
      - Je weniger zusammenstößt, desto zarter klingt es.
    solution:
      - Schwung und Kraft machen das Klatschen laut.
      - Mit **zwei Fingern** klingt es wie feiner Regen.
    altRoute: wenig-kraft
  - id: echo-klatschen
    difficulty: 3
    format: trueFalse
    prompt: Es wird genauso oft geklatscht wie gestampft.
    figure: { type: scene, backdrop: plain, rows: [[(stampfen) @foot-light, (klatschen) @clapping-hands-light]] }
    listen: [{ instrument: stomp, notes: x x x r, tempo: 85 }, { instrument: clap, notes: x x x, tempo: 85 }]
    answer: true
    help:
      - Zähle die Füße mit der einen Hand.
      - Nimm für die Klatscher die andere Hand und vergleiche.
    solution:
      - Dreimal wird gestampft und dreimal geklatscht.
      - Der Satz stimmt. Es sind **gleich viele**.
    altRoute:
      format: numberInput
      prompt: Zähle zuerst nur die Stampfer.
      figure: (stampfender Fuß) @foot-light
      listen: { instrument: stomp, notes: x!f x x, tempo: 70 }
      answer: 3
      help: [Stampfe mit und zähle laut.]
      solution: [Es sind 3 Stampfer. Zähle danach die Klatscher.]
altRoutes:
  - id: heller-klang
    format: singleChoice
    prompt: Hör beide an. Was klingt heller?
    correct: { text: Hände, picture: clapping-hands-medium, listen: { instrument: clap, notes: x x } }
    wrong: [{ text: Fuß, picture: foot-medium, listen: { instrument: stomp, notes: x x } }]
    help: [Was macht nicht „bumm“?]
    solution: [Die Hände klingen hell. Der Fuß klingt dumpf.]
  - id: dumpfer-klang
    format: singleChoice
    prompt: Hör beide an. Was macht dumpf „bumm“?
    correct: { text: Fuß, picture: foot-medium, listen: { instrument: stomp, notes: x x } }
    wrong: [{ text: Hände, picture: clapping-hands-medium, listen: { instrument: clap, notes: x x } }]
    help: [Was klingt wie eine große Trommel?]
    solution: [Der Fuß klingt beim Stampfen dumpf.]
  - id: schuhe
    format: singleChoice
    prompt: Stampfen ist wie festes Gehen. Womit gehst du?
    correct: Fuß @foot-medium-light
    wrong: [Hand @raised-hand-medium-light]
    help: [Daran trägst du einen Schuh.]
    solution: [Mit dem Fuß gehst und stampfst du.]
  - id: womit-patschen
    format: singleChoice
    prompt: Womit macht das Kind „patsch“?
    figure: (Kind auf einem Hocker) @pose-pat-thighs
    correct: Hand @raised-hand-medium
    wrong: [Mund @mouth]
    help: [Was liegt auf dem Bein?]
    solution: [Das Kind patscht mit der Hand auf sein Bein.]
  - id: zwei-klatscher
    format: numberInput
    prompt: Zähle diese langsamen Klatscher.
    figure: { type: toneShapes, notes: x/8 r x/8 }
    listen: { instrument: clap, notes: x x, tempo: 50 }
    answer: 2
    help: [Jeder Tupfen ist ein Klatscher.]
    solution: [Es sind 2 Klatscher.]
  - id: erstes-bild
    format: tapImage
    prompt: Eine Reihe beginnt links. Tippe den ersten Klang an.
    figure: { type: scene, backdrop: plain, rows: [[(klatschen) @clapping-hands-medium, (stampfen) @foot-medium]] }
    answer: ["#1"]
    help: [Dort beginnst du auch beim Schreiben.]
    solution: [Das linke Bild spielst du zuerst. Dann geht es nach rechts weiter.]
  - id: wenig-kraft
    format: listenAndChoose
    prompt: Erst mit viel Kraft, dann sanft. Was ist leiser?
    listen: { instrument: clap, notes: x/2!ff x/2!p }
    correct: sanft @feather
    wrong: [kräftig @flexed-biceps-medium]
    help: [Klatsche selbst auf beide Arten.]
    solution: [Sanfte Bewegungen klingen leise.]
