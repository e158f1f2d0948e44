title: Aufwärmen
order: 1
picture: pose-jumping-jack
competenceArea: Körper und Gesundheit
prerequisites: [physicalEducation-1-mein-koerper-beim-sport]
exercises:
  - id: warm-werden
    difficulty: 1
    format: singleChoice
    prompt: Wobei wird dein Körper warm?
    correct: laufen @pose-run
    wrong: [sitzen @pose-sit, liegen @pose-lie]
    help: [Denke an eine kalte Hofpause., Suche das Kind mit der meisten Bewegung.]
    solution: [Beim **Laufen** arbeiten viele Muskeln. Dabei entsteht Wärme., Laufe kurz auf der Stelle. Spürst du es?]
    altRoute: bewegung-waermt
  - id: hampelmann-erkennen
    difficulty: 1
    format: tapImage
    prompt: Welches Kind macht den Hampelmann? Tippe es an.
    figure: { type: scene, backdrop: gym, rows: [[(Hocke) @pose-squat, (Hampelmann) @pose-jumping-jack, (Krabbeln) @pose-crawl]] }
    answer: [Hampelmann]
    help: [Kennst du die Spielzeugfigur mit der Schnur?, Bei ihr fliegen Arme und Beine nach außen.]
    solution: [Das Kind **in der Mitte** öffnet im Sprung Arme und Beine., Hast du Platz und freie Hände? Dann probiere fünf Hampelmänner.]
    altRoute: hampelmann-beine
  - id: uebungen-benennen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen die Übungen zum Aufwärmen? Verbinde.
    pairs: [[(Kind mit Seil) @pose-skip-rope, Seilspringen], [(Kind tief unten) @pose-squat, Kniebeuge], [(Kind mit Armen oben) @pose-stretch, Strecken]]
    help: [Nur eine Übung braucht ein Gerät., Ein Kind macht sich lang. Ein anderes knickt die Beine ein.]
    solution: [Beim **Seilspringen** hüpfst du. Bei der **Kniebeuge** gehst du tief., Beim **Strecken** machst du dich lang. Greife einmal zur Decke!]
    altRoute:
      format: singleChoice
      prompt: Welches Kind beugt die Knie?
      correct: (Kind in der Hocke) @pose-squat
      wrong: [(Kind im Stand) @pose-stand]
      help: [Gebeugte Beine haben einen Knick.]
      solution: [Das Kind in der Hocke beugt die Knie.]
  - id: zeitpunkt
    difficulty: 1
    format: trueFalse
    prompt: Das Aufwärmen gehört an den Anfang der Sportstunde.
    figure: (Hampelmann) @pose-jumping-jack
    answer: true
    help: [Vor dem Sport hast du lange gesessen., Wann muss dein Körper bereit werden?]
    solution: [Der Satz **stimmt**., Das Aufwärmen bereitet dich auf das Rennen und Springen vor.]
    altRoute: vorbereiten
  - id: kniebeuge-koerperteil
    difficulty: 1
    format: tapImage
    prompt: Was wärmst du mit Kniebeugen vor allem auf? Tippe darauf.
    figure: { type: diagram, picture: body, regions: [Kopf, Arm, Hand, Beine] }
    answer: [Beine]
    help: [Gehe einmal tief und stehe wieder auf., Wo am Körper sind deine Knie?]
    solution: [Die **Beine** drücken dich wieder nach oben., Mache drei Kniebeugen und fühle deine Oberschenkel.]
    altRoute:
      format: singleChoice
      prompt: Wo ist dein Knie?
      correct: am Bein @leg-medium
      wrong: [am Arm @flexed-biceps-medium]
      help: [Eine lange Hose bedeckt es.]
      solution: [Das Knie ist in der Mitte des Beins.]
  - id: trommel-tempo
    difficulty: 1
    format: listenAndChoose
    prompt: Jeder Trommelschlag ist ein Schritt. Was passt?
    listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 120 }
    correct: schnell laufen @pose-run
    wrong: [langsam gehen @pose-walk, still stehen @pose-stand]
    help: [Tippe mit den Fingern mit., Wie viel Zeit bleibt zwischen zwei Schlägen?]
    solution: [Die Schläge folgen dicht aufeinander. Dazu kannst du **schnell laufen**., Laufe auf der Stelle mit!]
    altRoute:
      format: listenAndChoose
      prompt: Wie spielt die Trommel hier?
      listen: { instrument: drum, notes: x x x x, tempo: 50 }
      correct: langsam @snail
      wrong: [schnell @racing-car]
      help: [Musst du auf den nächsten Schlag warten?]
      solution: [Hier spielt sie langsam. Vergleiche das mit der Aufgabe.]
  - id: spruenge-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Bei jedem Klatschen springst du einmal. Wie oft springst du?
    figure: (Springendes Kind) @pose-jump
    listen: { instrument: clap, notes: x x x x x, tempo: 70 }
    answer: 5
    help: [Höre dir das Klatschen noch einmal an., Strecke bei jedem Klatschen einen Finger aus.]
    solution: [Es klatscht fünfmal. Das sind **5** Sprünge., Ist um dich herum Platz? Dann hüpfe ganz leise mit.]
    altRoute:
      format: numberInput
      prompt: Das ist der Anfang. Wie oft klatscht es?
      listen: { instrument: clap, notes: x x, tempo: 60 }
      answer: 2
      help: [Zähle laut mit.]
      solution: [Es klatscht zweimal.]
  - id: passende-uebungen
    difficulty: 1
    format: multipleChoice
    prompt: Womit kannst du dich für den Sport aufwärmen?
    correct: [Seilspringen @pose-skip-rope, Hüpfen @pose-jump]
    wrong: [Fernsehen @television, Lesen @open-book]
    help: [Wobei kommst du ein wenig aus der Puste?, Bei zwei Dingen sitzt du nur still.]
    solution: [Zum Aufwärmen müssen die Muskeln arbeiten., Das tun sie beim **Seilspringen** und beim **Hüpfen**.]
    altRoute: bewegung-waermt
  - id: tempo-steigern
    difficulty: 2
    format: dragOrder
    prompt: Beim Aufwärmen wirst du immer schneller. Ordne vom Anfang bis zum Ende.
    figure: (Turnschuh) @running-shoe
    order: [gehen, locker laufen, schnell rennen]
    help: [Beginne mit der ruhigsten Bewegung., Das Anstrengendste kommt zum Schluss.]
    solution: ["Erst **gehen**, dann **locker laufen**, zuletzt **schnell rennen**.", So kommen Herz und Muskeln nach und nach in Schwung.]
    altRoute: ruhig-beginnen
  - id: arme-oder-beine
    difficulty: 2
    format: sorting
    prompt: Was wärmt die Übung vor allem auf? Sortiere.
    groups:
      - { category: Arme @flexed-biceps-medium-dark, items: [in die Luft boxen, wie ein Vogel flattern] }
      - { category: Beine @leg-medium-dark, items: [Treppen steigen, wie ein Frosch hüpfen] }
    help: [Stelle dir jede Übung genau vor., Welche Übungen gehen auch im Sitzen?]
    solution: [Beim Boxen und Flattern arbeiten die **Arme**., Beim Steigen und Hüpfen arbeiten die **Beine**.]
    altRoute:
      format: singleChoice
      prompt: Du spielst einen Vogel. Was sind deine Flügel?
      figure: (Vogel) @dove
      correct: die Arme
      wrong: [die Beine]
      help: [Flügel sitzen an den Schultern.]
      solution: [Du flatterst mit den Armen.]
  - id: folge-hocke-sprung
    difficulty: 2
    format: sequenceRhythm
    prompt: "Die Übung heißt: Hocke, Sprung, Stand. Tippe sie zweimal hintereinander."
    pads: [Stand @pose-stand, Hocke @pose-squat, Sprung @pose-jump]
    answer: [Hocke, Sprung, Stand, Hocke, Sprung, Stand]
    help: [Sprich die drei Wörter beim Tippen mit., Nach dem dritten Bild geht es von vorn los.]
    solution: ["**Hocke, Sprung, Stand** und noch einmal **Hocke, Sprung, Stand**.", Aus der Hocke holst du Schwung. Probiere es an einer freien Stelle aus!]
    altRoute:
      format: singleChoice
      prompt: Hocke, Sprung, Stand. Womit beginnt die Übung?
      correct: Hocke @pose-squat
      wrong: [Sprung @pose-jump]
      help: [Achte auf das erste Wort.]
      solution: [Jede Runde beginnt mit der Hocke.]
  - id: muskeln-warm
    difficulty: 2
    format: clozeSelect
    prompt: Was passiert beim Aufwärmen? Setze ein.
    figure: (Seilspringen) @pose-skip-rope
    text: Das Herz schlägt _. Die Muskeln werden _.
    gaps: [[schneller, langsamer], [beweglicher, steifer]]
    help: [Denke an deine Brust nach dem Seilspringen., Mit eiskalten Fingern bindest du schlecht Schleifen. Und mit warmen?]
    solution: [Das Herz schlägt **schneller** und pumpt mehr Blut., Die Muskeln werden warm und **beweglicher**.]
    altRoute: kalte-finger
  - id: abstand-armkreisen
    difficulty: 2
    format: singleChoice
    prompt: Alle wollen die Arme kreisen. Worauf achtest du vorher?
    figure: (Kind mit Armen oben) @pose-stretch
    correct: auf genug Abstand
    wrong: [auf einen Platz ganz vorn, auf einen Platz an der Wand]
    help: [Deine Arme reichen weit nach allen Seiten., Was könnte deine Hand aus Versehen treffen?]
    solution: [Mit **genug Abstand** triffst du niemanden., Schau dich erst um. Strecke dann langsam die Arme aus.]
    altRoute:
      format: singleChoice
      prompt: Welches Kind braucht mehr Platz?
      correct: (Kind mit offenen Armen) @pose-jumping-jack
      wrong: [(Kind mit Armen am Körper) @pose-stand]
      help: [Vergleiche die Breite.]
      solution: [Mit offenen Armen brauchst du mehr Platz.]
  - id: sofort-vollgas
    difficulty: 2
    format: trueFalse
    prompt: Das Aufwärmen beginnt am besten mit einem Wettrennen.
    figure: (Zielflagge) @chequered-flag
    answer: false
    help: [Bei einem Wettrennen gibst du alles., Sind deine Muskeln dafür schon in der ersten Minute bereit?]
    solution: [Der Satz **stimmt nicht**. Kalte Muskeln verletzen sich leichter., Beginne locker. Das Wettrennen kommt später.]
    altRoute: ruhig-beginnen
  - id: gelenke-kreisen
    difficulty: 2
    format: multipleChoice
    prompt: Was kannst du beim Aufwärmen kreisen lassen?
    correct: [Arme @flexed-biceps-light, Füße @foot-light, Hände @raised-hand-light]
    wrong: [Ohren @ear-light, Zähne @tooth]
    help: [Probiere es im Sitzen aus., Zum Kreisen braucht ein Körperteil ein Gelenk.]
    solution: ["**Arme**, **Füße** und **Hände** drehen sich in Gelenken.", Male mit jedem Fuß drei Kreise in die Luft.]
    altRoute:
      format: trueFalse
      prompt: Am Handgelenk kannst du deine Hand bewegen.
      answer: true
      help: [Winke einmal.]
      solution: [Der Satz stimmt. Gelenke machen dich beweglich.]
  - id: signal-hoch-tief
    difficulty: 2
    format: listenAndChoose
    prompt: Trommel heißt Hocke. Triangel heißt Strecken. Was machst du?
    listen: { instrument: triangle, notes: x/2 x/1 }
    correct: Strecken @pose-stretch
    wrong: [Hocke @pose-squat]
    help: [Klingt es hell oder dumpf?, Metall klingt hell und lange nach.]
    solution: [Du hörst die helle Triangel. Das heißt **Strecken**., Mache dich so lang wie möglich!]
    altRoute:
      format: listenAndChoose
      prompt: Welches Instrument hörst du?
      listen: { instrument: triangle, notes: x/1 }
      correct: Triangel @instrument-triangle
      wrong: [Trommel @instrument-hand-drum]
      help: [Es klingt fast wie ein Glöckchen.]
      solution: [So hell klingt die Triangel.]
  - id: warum-aufwaermen
    difficulty: 3
    format: multipleChoice
    prompt: Warum wärmen sich auch Profis auf?
    figure: (Handballerin) @woman-playing-handball-medium
    correct: [Sie verletzen sich seltener., Sie werden wach und bereit.]
    wrong: [Sie müssen dann nichts trinken., Sie brauchen dann keine Pause.]
    help: [Was ändert sich in den Muskeln und im Kopf?, Auch Profis schwitzen und werden müde.]
    solution: [Aufgewärmt sind sie **wach und bereit** und **verletzen sich seltener**., Wasser und Pausen brauchen sie trotzdem.]
    altRoute: kalte-finger
  - id: sommer
    difficulty: 3
    format: trueFalse
    prompt: Im Sommer ersetzt die Sonne das Aufwärmen.
    figure: (Sonne) @sun
    answer: false
    help: [Die Sonne wärmt vor allem deine Haut., Kommen Muskeln und Gelenke im Liegestuhl in Schwung?]
    solution: [Der Satz **stimmt nicht**., Erst Bewegung macht Herz und Muskeln bereit für den Sport.]
    altRoute:
      format: singleChoice
      prompt: Wobei arbeiten deine Muskeln mehr?
      correct: beim Hüpfen @pose-jump
      wrong: [beim Sonnen @umbrella-on-ground]
      help: [Was strengt dich an?]
      solution: [Beim Hüpfen arbeiten die Muskeln. Beim Sonnen ruhen sie.]
  - id: passend-zur-sportart
    difficulty: 3
    format: matchPairs
    prompt: Welche Übung bereitet am besten worauf vor? Verbinde.
    pairs: [[Werfen @pose-throw, einen Arm kreisen], [Seilspringen @pose-skip-rope, auf der Stelle federn], [Schießen @pose-kick, ein Bein schwingen]]
    help: [Welcher Körperteil arbeitet auf jedem Bild?, Die Übung sieht der Bewegung auf dem Bild ähnlich.]
    solution: [Vor dem Werfen **kreist der Arm**. Vor dem Schießen **schwingt das Bein**., Das **Federn** macht die Füße bereit zum Seilspringen.]
    altRoute:
      format: singleChoice
      prompt: Was schwingt beim Schießen zum Ball?
      figure: (Kind schießt) @pose-kick
      correct: das Bein
      wrong: [der Arm]
      help: [Was ist dem Ball am nächsten?]
      solution: [Das Bein schwingt. Darum wärmst du es vorher auf.]
  - id: schmerz-beim-dehnen
    difficulty: 3
    format: singleChoice
    prompt: Beim Dehnen tut Emre plötzlich das Bein weh. Was soll er tun?
    figure: (Bein) @leg-medium
    correct: aufhören und Bescheid sagen
    wrong: [noch etwas kräftiger ziehen, die Luft anhalten und wippen]
    help: [Schmerz ist eine Nachricht vom Körper., Wird es mit mehr Kraft wohl besser oder schlimmer?]
    solution: [Dehnen darf leicht ziehen. Es darf aber nicht wehtun., Emre soll **aufhören und Bescheid sagen**.]
    altRoute:
      format: singleChoice
      prompt: Was sagt dir dein Körper mit Schmerz?
      correct: Stopp! @sign-pedestrian-light-red
      wrong: [Weiter! @sign-pedestrian-light-green]
      help: [Schmerz will dich schützen.]
      solution: [Schmerz heißt Stopp.]
  - id: sportstunde-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Sportstunde. Was kommt zuerst?
    order: [Sportzeug anziehen, aufwärmen, um die Wette laufen, zur Ruhe kommen]
    help: [Alles beginnt in der Umkleide., Vor der größten Anstrengung bereitest du dich vor.]
    solution: [Du **ziehst Sportzeug an** und **wärmst dich auf**., Dann kannst du **um die Wette laufen**. Am Ende **kommst du zur Ruhe**.]
    altRoute: vorbereiten
  - id: zu-spaet
    difficulty: 3
    format: singleChoice
    prompt: Lina kommt später. Die anderen üben schon Weitsprung. Was macht sie zuerst?
    figure: (Lina) @girl-medium-dark
    correct: Sie läuft sich locker warm.
    wrong: [Sie springt sofort mit., Sie ruht sich auf der Bank aus.]
    help: [Was haben die anderen vor dem Springen gemacht?, Linas Muskeln haben heute noch kaum gearbeitet.]
    solution: [Jeder Körper braucht sein eigenes Aufwärmen., Lina **läuft sich locker warm** und springt dann mit.]
    altRoute:
      format: singleChoice
      prompt: Lina hat lange gesessen. Wie sind ihre Muskeln?
      figure: (Sitzendes Kind) @pose-sit
      correct: noch nicht aufgewärmt
      wrong: [schon bereit zum Springen]
      help: [Muskeln werden durch Bewegung warm.]
      solution: [Ihre Muskeln sind noch nicht aufgewärmt. Sie brauchen erst lockere Bewegung.]
  - id: hampelmann-muster
    difficulty: 3
    format: sequenceRhythm
    prompt: Du stehst mit geschlossenen Beinen. Tippe die Sprünge für drei Hampelmänner.
    pads: [zu @pose-stand, auf @pose-jumping-jack]
    answer: [auf, zu, auf, zu, auf, zu]
    help: [Ein Hampelmann besteht aus zwei Sprüngen., Beim ersten Sprung öffnest du die Beine.]
    solution: [Jeder Hampelmann geht einmal auf und einmal zu., "Drei Hampelmänner gehen so: **auf, zu, auf, zu, auf, zu**."]
    altRoute: hampelmann-beine
  - id: genug-oder-zu-viel
    difficulty: 3
    format: sorting
    prompt: Gut aufgewärmt oder zu viel gemacht? Sortiere die Zeichen.
    groups:
      - { category: gut so @smiling-face-with-smiling-eyes, items: [Mir ist angenehm warm., Ich atme etwas schneller.] }
      - { category: zu viel @hot-face, items: [Mir ist schwindelig., Ich kann nicht mehr.] }
    help: [Nach dem Aufwärmen geht der Sport erst los., Bei welchen Zeichen hast du noch Kraft?]
    solution: [Wärme und etwas schnellerer Atem sind **gut so**., Schwindel und Erschöpfung heißen **zu viel**. Mache Pause und sage Bescheid.]
    altRoute:
      format: trueFalse
      prompt: Nach dem Aufwärmen soll deine ganze Kraft verbraucht sein.
      answer: false
      help: [Danach willst du noch spielen.]
      solution: [Der Satz stimmt nicht. Du sollst dich frisch fühlen.]
altRoutes:
  - id: bewegung-waermt
    format: singleChoice
    prompt: Du tobst lange herum. Wie wird dir?
    correct: warm @hot-face
    wrong: [kalt @cold-face]
    help: [Ziehst du danach die Jacke lieber an oder aus?]
    solution: [Bewegung macht warm.]
  - id: hampelmann-beine
    format: trueFalse
    prompt: Beim Hampelmann gehen die Beine auf und wieder zu.
    figure: (Hampelmann) @pose-jumping-jack
    answer: true
    help: [Schau auf die Beine im Bild.]
    solution: [Der Satz stimmt. Erst springst du auf und dann zu.]
  - id: vorbereiten
    format: singleChoice
    prompt: Aufwärmen ist eine Vorbereitung. Wann bereitest du dich vor?
    correct: vorher
    wrong: [hinterher]
    help: [Wann packst du für einen Ausflug?]
    solution: [Du bereitest dich vorher vor. Das gilt auch beim Sport.]
  - id: ruhig-beginnen
    format: singleChoice
    prompt: Kalte Muskeln mögen einen ruhigen Start. Was ist ruhiger?
    correct: gehen @pose-walk
    wrong: [rennen @pose-run]
    help: [Wobei kannst du gemütlich erzählen?]
    solution: [Gehen ist ruhiger. Damit kannst du beginnen.]
  - id: kalte-finger
    format: singleChoice
    prompt: Wann kannst du deine Finger besser bewegen?
    figure: (Handschuhe) @gloves
    correct: wenn sie warm sind
    wrong: [wenn sie eiskalt sind]
    help: [Denke an Spielen im Schnee ohne Handschuhe.]
    solution: [Warme Finger sind beweglicher. So ist es im ganzen Körper.]
