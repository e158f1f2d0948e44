title: In der Turnhalle
order: 2
picture: gym-wall-bars
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-1-so-bewege-ich-mich]
exercises:
  - id: richtige-schuhe
    difficulty: 1
    format: singleChoice
    prompt: Welcher Schuh passt in die Turnhalle?
    correct: (Turnschuh) @running-shoe
    wrong: [(Wanderstiefel) @hiking-boot, (Badeschuh) @thong-sandal]
    help: [Du willst darin rennen., Der Schuh soll leicht sein und fest sitzen.]
    solution: [Der **Turnschuh** gibt deinem Fuß Halt., Für die Halle muss er sauber sein.]
    altRoute:
      format: trueFalse
      prompt: Dieser Schuh bleibt beim Rennen fest am Fuß.
      figure: (Badeschuh) @thong-sandal
      answer: false
      help: [Hinten ist er offen.]
      solution: [Dieser Schuh rutscht leicht vom Fuß.]
  - id: matte-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Matte.
    figure: { type: scene, backdrop: gym, rows: [[(Bank) @gym-bench, (Kasten) @gym-box, (Matte) @gym-mat]] }
    answer: [Matte]
    help: [Sie liegt flach am Boden., Sie ist nicht aus Holz.]
    solution: [Die **Matte** ist hier blau., Auf ihr landest du weich.]
    altRoute:
      format: singleChoice
      prompt: Was ist weich wie eine Matte?
      correct: (Bett) @bed
      wrong: [(Stein) @rock]
      help: [Worauf liegst du gern?]
      solution: [Eine Matte ist flach und weich wie eine Matratze.]
  - id: turnbeutel
    difficulty: 1
    format: multipleChoice
    prompt: Was ziehst du in der Turnhalle an?
    correct: [(T-Shirt) @t-shirt, (Sporthose) @shorts]
    wrong: [(Schal) @scarf, (Mantel) @coat]
    help: [Beim Sport wird dir warm., Wintersachen bleiben in der Umkleide.]
    solution: [Du ziehst **T-Shirt** und **Sporthose** an., Darin kannst du dich gut bewegen.]
    altRoute:
      format: trueFalse
      prompt: Im dicken Mantel kannst du gut turnen.
      figure: (Mantel) @coat
      answer: false
      help: [Er ist lang und schwer.]
      solution: [Ein Mantel stört beim Turnen.]
  - id: geraet-holen
    difficulty: 1
    format: listenAndChoose
    prompt: Höre zu. Was sollst du holen?
    listen: Bitte hole einen Reifen.
    correct: (Reifen) @gym-hoop
    wrong: [(Seil) @gym-rope, (Hütchen) @gym-cone]
    help: [Achte auf das letzte Wort., Das Gerät ist ganz rund.]
    solution: [Du sollst einen **Reifen** holen., Forme mit deinen Armen auch einen Kreis!]
    altRoute:
      format: singleChoice
      prompt: Welche Form hat ein Reifen?
      correct: (Kreis) @hollow-red-circle
      wrong: [(Dreieck) @red-triangle]
      help: [Ein Reifen kann rollen.]
      solution: [Ein Reifen ist ein Kreis.]
  - id: huetchen-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Hütchen stehen in der Halle?
    figure: { type: scene, backdrop: gym, rows: [[(Hütchen) @gym-cone, (Reifen) @gym-hoop, (Hütchen) @gym-cone], [(Seil) @gym-rope, (Hütchen) @gym-cone, (Ball) @basketball]] }
    answer: 3
    help: [Sie sehen aus wie spitze Hüte., Suche in beiden Reihen.]
    solution: [Es sind **3** Hütchen., Hütchen zeigen dir Wege und Grenzen.]
    altRoute:
      format: singleChoice
      prompt: Was sieht aus wie ein spitzer Hut?
      correct: (Hütchen) @gym-cone
      wrong: [(Reifen) @gym-hoop]
      help: [Es ist unten breit und oben schmal.]
      solution: [Das ist das Hütchen.]
  - id: sprossenwand
    difficulty: 1
    format: trueFalse
    prompt: Dieses Gerät heißt Sprossenwand.
    figure: (Gerät aus Holz) @gym-wall-bars
    answer: true
    help: [Sprossen kennst du von der Leiter., Siehst du viele Stangen übereinander?]
    solution: [Der Satz **stimmt**., Die Sprossenwand ist wie eine breite Leiter an der Wand.]
    altRoute:
      format: singleChoice
      prompt: Was hat Sprossen zum Hochsteigen?
      correct: (Leiter) @ladder
      wrong: [(Tür) @door]
      help: [Die Feuerwehr braucht so etwas.]
      solution: [Die Stangen einer Leiter heißen Sprossen.]
  - id: bank-benennen
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißt dieses Gerät?
    figure: (Langes Gerät aus Holz) @gym-bench
    text: Das ist eine _.
    gaps: [[Bank, Matte, Leiter]]
    help: [Darauf sitzen viele Kinder nebeneinander., So etwas steht auch im Park.]
    solution: [Das ist eine **Bank**., Auf ihr kannst du sitzen und balancieren.]
    altRoute:
      format: trueFalse
      prompt: Auf diesem Gerät kannst du sitzen.
      figure: (Langes Gerät aus Holz) @gym-bench
      answer: true
      help: [Oben ist ein breites Brett.]
      solution: [Der Satz stimmt. Es ist eine Bank.]
  - id: draengeln
    difficulty: 1
    format: trueFalse
    prompt: Beim Anstellen darfst du drängeln.
    figure: { type: scene, backdrop: gym, rows: [[(Kind) @pose-walk, (Kind) @pose-stand, (Kasten) @gym-box]] }
    answer: false
    help: [Die anderen warten schon länger., Beim Schubsen kann jemand hinfallen.]
    solution: [Der Satz **stimmt nicht**., Du stellst dich hinten an. So kommen alle dran.]
    altRoute:
      format: singleChoice
      prompt: Du kommst neu zur Schlange. Wo ist dein Platz?
      correct: hinten
      wrong: [vorn]
      help: [Denke an die Kasse im Laden.]
      solution: [Du stellst dich hinten an.]
  - id: geraet-bewegung
    difficulty: 2
    format: matchPairs
    prompt: Was machst du womit? Verbinde.
    pairs: [[(Tau) @gym-climbing-rope, klettern @pose-climb], [(Matte) @gym-mat, Purzelbaum @pose-roll], [(Ball) @basketball, werfen @pose-throw]]
    help: [Was kann durch die Luft fliegen?, Das dicke Seil hängt an der Decke.]
    solution: [Am Tau **kletterst** du. Den Ball **wirfst** du., Für den **Purzelbaum** brauchst du die Matte.]
    altRoute:
      format: singleChoice
      prompt: Was kannst du werfen?
      correct: (Ball) @basketball
      wrong: [(Matte) @gym-mat]
      help: [Es passt in deine Hände.]
      solution: [Du wirfst den Ball.]
  - id: ablegen
    difficulty: 2
    format: multipleChoice
    prompt: Was legst du vor dem Sport ab?
    correct: [(Uhr) @watch, (Ring) @ring]
    wrong: [(Sporthose) @shorts, (Sporthemd) @running-shirt]
    help: [Was ist hart und kann kratzen?, Mit Schmuck kannst du hängen bleiben.]
    solution: ["**Uhr** und **Ring** legst du ab.", So verletzt du dich und andere nicht.]
    altRoute:
      format: singleChoice
      prompt: Was ist hart?
      correct: (Uhr) @watch
      wrong: [(T-Shirt) @t-shirt]
      help: [Stoff ist weich.]
      solution: [Die Uhr ist hart. Sie kann wehtun.]
  - id: pfiff-signal
    difficulty: 2
    format: listenAndChoose
    prompt: "Ein Schlag: stehen. Zwei Schläge: sitzen. Was tust du?"
    listen: { instrument: drum, notes: x x, tempo: 70 }
    correct: sitzen @pose-sit
    wrong: [stehen @pose-stand]
    help: [Zähle die Schläge der Trommel., Welche Bewegung gehört im Spiel zu dieser Zahl?]
    solution: [Die Trommel schlägt zweimal., Das heißt in diesem Spiel **sitzen**.]
    altRoute:
      format: numberInput
      prompt: Wie oft schlägt die Trommel?
      listen: { instrument: drum, notes: x x, tempo: 50 }
      answer: 2
      help: [Klatsche mit.]
      solution: [Sie schlägt zweimal.]
  - id: aufraeumen
    difficulty: 2
    format: sorting
    prompt: Räume auf. In den Ballwagen oder an den Haken?
    groups:
      - { category: Ballwagen @volleyball, items: [(Fußball) @soccer-ball, (Basketball) @basketball, (Medizinball) @medicine-ball] }
      - { category: Haken @hook, items: [(Seil) @gym-rope, (Reifen) @gym-hoop] }
    help: [Suche alle Kugeln., Was kannst du aufhängen?]
    solution: [Alle Bälle kommen in den **Ballwagen**., Seil und Reifen hängen am **Haken**. So stolpert niemand.]
    altRoute:
      format: singleChoice
      prompt: Was kann an einem Haken hängen?
      correct: (Reifen) @gym-hoop
      wrong: [(Fußball) @soccer-ball]
      help: [Es braucht ein Loch.]
      solution: [Der Reifen kann am Haken hängen.]
  - id: stunde-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Die Sportstunde beginnt. Was kommt nacheinander?
    order: [Sportzeug anziehen @running-shirt, Ball holen @soccer-ball, Ball schießen @pose-kick]
    help: [Zuerst bist du in der Umkleide., Ohne Ball kannst du nicht spielen.]
    solution: [Du **ziehst dein Sportzeug an**., Dann **holst** du den Ball und **schießt** ihn.]
    altRoute:
      format: singleChoice
      prompt: Was tust du in der Umkleide?
      correct: umziehen @running-shirt
      wrong: [schießen @pose-kick]
      help: [Dort sind Haken für die Kleidung.]
      solution: [Dort ziehst du dich um.]
  - id: bonbon
    difficulty: 2
    format: trueFalse
    prompt: Ein Bonbon im Mund ist beim Turnen gefährlich.
    figure: (Bonbon) @candy
    answer: true
    help: [Beim Toben atmest du kräftig ein., Wohin könnte das Bonbon rutschen?]
    solution: [Der Satz **stimmt**. Du kannst dich verschlucken., Beim Sport bleibt der Mund leer.]
    altRoute:
      format: singleChoice
      prompt: Wobei kannst du sicher essen?
      correct: sitzen @pose-sit
      wrong: [springen @pose-jump]
      help: [Zum Kauen brauchst du Ruhe.]
      solution: [Im Sitzen verschluckst du dich nicht so leicht.]
  - id: weg-durch-die-halle
    difficulty: 2
    format: sequenceRhythm
    prompt: "Tippe deinen Weg: Bank, Reifen, Bank, Matte."
    pads: [(Matte) @gym-mat, (Bank) @gym-bench, (Hütchen) @gym-cone, (Reifen) @gym-hoop]
    answer: [Bank, Reifen, Bank, Matte]
    help: [Du startest am Gerät aus Holz., Ein Gerät brauchst du gar nicht.]
    solution: ["Dein Weg ist: **Bank, Reifen, Bank, Matte**.", Über die Bank gehst du zweimal.]
    altRoute:
      format: tapImage
      prompt: Dein Weg beginnt an der Bank. Tippe darauf.
      figure: { type: scene, backdrop: gym, rows: [[(Reifen) @gym-hoop, (Bank) @gym-bench]] }
      answer: [Bank]
      help: [Sie hat Füße.]
      solution: [Die Bank steht rechts.]
  - id: zuhoeren
    difficulty: 2
    format: singleChoice
    prompt: Die Lehrerin erklärt ein Spiel. Was tust du?
    correct: zuhören @ear-medium
    wrong: [prellen @pose-bounce, klettern @pose-climb]
    help: [Gleich brauchst du die Regeln., In der Halle ist jedes Geräusch sehr laut.]
    solution: [Jetzt heißt es **zuhören**. Der Ball bleibt ruhig., Dann könnt ihr schneller anfangen.]
    altRoute:
      format: singleChoice
      prompt: Wann verstehst du die Lehrerin besser?
      correct: bei Ruhe @shushing-face
      wrong: [bei Lärm @loudspeaker]
      help: [Denke an viele prellende Bälle.]
      solution: [Bei Ruhe verstehst du jedes Wort.]
  - id: allein-oder-zusammen
    difficulty: 3
    format: sorting
    prompt: Was trägst du allein? Was tragt ihr zusammen?
    groups:
      - { category: allein @bust-in-silhouette, items: [(Seil) @gym-rope, (Hütchen) @gym-cone, (Reifen) @gym-hoop] }
      - { category: zusammen @busts-in-silhouette, items: [(Bank) @gym-bench, (dicke Matte) @gym-mat] }
    help: [Was hebst du mit einer Hand?, Was ist groß und schwer?]
    solution: ["Seil, Hütchen und Reifen trägst du **allein**.", Bank und dicke Matte sind schwer. Ihr tragt sie **zusammen**.]
    altRoute:
      format: singleChoice
      prompt: Was ist schwerer?
      correct: (Bank) @gym-bench
      wrong: [(Seil) @gym-rope]
      help: [Dickes Holz wiegt viel.]
      solution: [Die Bank ist schwerer.]
  - id: stolperfalle
    difficulty: 3
    format: tapImage
    prompt: Das Kind rennt geradeaus. Was muss aus dem Weg?
    figure: { type: scene, backdrop: plain, rows: [[(Hütchen) @gym-cone, null, null, (Ball) @basketball], [(Reifen) @gym-hoop, (Kind) @pose-run, null, (Seil) @gym-rope]] }
    answer: [Seil]
    help: [Wohin schaut das Kind?, Fahre seinen Weg mit dem Finger nach.]
    solution: [Das **Seil** liegt vor dem Kind., Räume es weg. Dann stolpert niemand.]
    altRoute:
      format: singleChoice
      prompt: In welche Richtung rennt das Kind?
      figure: (Rennendes Kind) @pose-run
      correct: (nach rechts) @right-arrow
      wrong: [(nach links) @left-arrow]
      help: [Seine Nase zeigt den Weg.]
      solution: [Es rennt nach rechts.]
  - id: schnuersenkel
    difficulty: 3
    format: clozeSelect
    prompt: Dein Schuh ist offen. Wo machst du ihn zu?
    figure: (Turnschuh) @running-shoe
    text: Ich mache ihn _ zu.
    gaps: [[am Rand, im Spielfeld, vor dem Tor]]
    help: [Dafür musst du dich bücken., Wo rennt gerade niemand?]
    solution: [Du machst den Schuh **am Rand** zu., Dort fällt niemand über dich.]
    altRoute:
      format: trueFalse
      prompt: Über ein hockendes Kind kann man stolpern.
      figure: (Hockendes Kind) @pose-squat
      answer: true
      help: [Beim Rennen sieht man es spät.]
      solution: [Der Satz stimmt. Suche dir einen ruhigen Platz.]
  - id: toilette
    difficulty: 3
    format: singleChoice
    prompt: Du musst zur Toilette. Wem sagst du Bescheid?
    correct: der Lehrerin @woman-teacher-medium-dark
    wrong: [nur dem Freund @boy-light, niemandem @shushing-face]
    help: [Wer passt auf die ganze Klasse auf?, Diese Person würde dich sonst suchen.]
    solution: [Du sagst **der Lehrerin** Bescheid., "Sie muss wissen, wo du bist."]
    altRoute:
      format: trueFalse
      prompt: Du darfst die Halle heimlich verlassen.
      figure: (Tür) @door
      answer: false
      help: [Die Erwachsenen machen sich dann Sorgen.]
      solution: [Sage immer vorher Bescheid.]
  - id: socken
    difficulty: 3
    format: singleChoice
    prompt: Womit rutschst du auf dem Hallenboden am leichtesten aus?
    correct: dünne Socken @socks
    wrong: [Turnschuhe @running-shoe, nackte Füße @foot-medium]
    help: [Gummi und Haut bremsen gut., Womit kannst du zu Hause über den Boden schlittern?]
    solution: ["**Dünne Socken** sind glatt. Sie finden keinen Halt.", Darum rennst du damit nicht durch die Halle.]
    altRoute:
      format: trueFalse
      prompt: Eine Sohle aus Gummi hilft beim Bremsen.
      figure: (Turnschuh) @running-shoe
      answer: true
      help: [Beim Stoppen quietscht sie.]
      solution: [Der Satz stimmt. Gummi haftet am Boden.]
  - id: geraeteraum
    difficulty: 3
    format: trueFalse
    prompt: Der Geräteraum ist ein sicherer Platz zum Verstecken.
    figure: { type: scene, backdrop: plain, rows: [[(Kasten) @gym-box, (Barren) @gym-parallel-bars, (Bock) @gym-buck]] }
    answer: false
    help: [Dort stehen schwere Dinge eng zusammen., Sieht dich dort ein Erwachsener?]
    solution: [Der Satz **stimmt nicht**. Geräte können kippen oder dich einklemmen., Gehe nur mit Erlaubnis hinein.]
    altRoute:
      format: singleChoice
      prompt: Was tut weh, wenn es auf deinen Fuß kippt?
      correct: (Kasten) @gym-box
      wrong: [(Luftballon) @balloon]
      help: [Vergleiche das Gewicht.]
      solution: [Der Kasten ist schwer. Er steht im Geräteraum.]
  - id: notausgang
    difficulty: 3
    format: singleChoice
    prompt: Feueralarm in der Halle! Welches Schild zeigt den Ausgang?
    correct: (Schild mit Tür) @sign-emergency-exit
    wrong: [(Schild mit Kreuz) @sign-first-aid, (Schild mit H) @sign-bus-stop]
    help: [Alle müssen nach draußen., Suche einen laufenden Menschen.]
    solution: [Das grüne **Schild mit der Tür** zeigt den Notausgang., Gehe ruhig mit deiner Klasse hinaus.]
    altRoute:
      format: singleChoice
      prompt: Wodurch gehst du nach draußen?
      correct: (Tür) @door
      wrong: [(Sprossenwand) @gym-wall-bars]
      help: [Es hat eine Klinke.]
      solution: [Du gehst durch die Tür. Suche sie auf dem Schild.]
  - id: raetsel-tau
    difficulty: 3
    format: listenAndChoose
    prompt: Höre das Rätsel. Welches Gerät ist es?
    listen: Ich bin lang und dick. Ich hänge von der Decke. Mit mir kannst du schwingen.
    correct: (Tau) @gym-climbing-rope
    wrong: [(Springseil) @gym-rope, (Sprossenwand) @gym-wall-bars]
    help: [Wo ist das Gerät befestigt?, Unten hat es oft einen Knoten.]
    solution: [Es ist das **Tau**., Ein Tau ist ein dickes Seil zum Klettern und Schwingen.]
    altRoute:
      format: trueFalse
      prompt: Ein Springseil hältst du an zwei Griffen.
      figure: (Springseil) @gym-rope
      answer: true
      help: [Schau auf die Enden.]
      solution: [Der Satz stimmt. Es hängt also nicht von der Decke.]
