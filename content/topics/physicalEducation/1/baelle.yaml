title: Bälle
order: 4
picture: soccer-ball
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-1-so-bewege-ich-mich]
exercises:
  - id: fussball-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Fußball.
    figure: { type: scene, backdrop: shelf, rows: [[(Basketball) @basketball, (Fußball) @soccer-ball, (Volleyball) @volleyball]] }
    answer: [Fußball]
    help: [Mit ihm schießt man Tore., Er hat hier blaue Flecken.]
    solution: [Der **Fußball** ist hier blau und weiß., Du spielst ihn mit dem Fuß.]
    altRoute:
      format: trueFalse
      prompt: Dieses Kind spielt Fußball.
      figure: (Kind mit Ball) @pose-kick
      answer: true
      help: [Womit trifft es den Ball?]
      solution: [Der Satz stimmt. Sein Ball ist weiß mit Flecken.]
  - id: wer-prellt
    difficulty: 1
    format: tapImage
    prompt: Wer prellt den Ball auf den Boden? Tippe.
    figure: { type: scene, backdrop: gym, rows: [[(Prellen) @pose-bounce, (Werfen) @pose-throw, (Schießen) @pose-kick]] }
    answer: [Prellen]
    help: [Die Hand drückt den Ball nach unten., Suche den Pfeil mit zwei Spitzen.]
    solution: [Das Kind **links** prellt. Der Ball springt zur Hand zurück., Prelle einen unsichtbaren Ball!]
    altRoute: ball-springt
  - id: was-rollt
    difficulty: 1
    format: multipleChoice
    prompt: Was rollt gut über den Boden?
    correct: [(Basketball) @basketball, (Tennisball) @tennis-ball]
    wrong: [(Matte) @gym-mat, (Kasten) @gym-box]
    help: [Schau auf die Form., Ecken bremsen.]
    solution: ["**Basketball** und **Tennisball** sind Kugeln.", Kugeln rollen in jede Richtung.]
    altRoute: rund-rollt
  - id: schiessen-womit
    difficulty: 1
    format: singleChoice
    prompt: Womit spielt das Kind den Ball?
    figure: (Kind mit Ball) @pose-kick
    correct: (Fuß) @foot-light
    wrong: [(Hand) @raised-hand-light, (Kopf) @child-light]
    help: [Was ist dem Ball am nächsten?, Es steckt in einem roten Schuh.]
    solution: [Das Kind spielt mit dem **Fuß**., Das nennt man Schießen.]
    altRoute:
      format: singleChoice
      prompt: Wo ist der Ball?
      figure: (Kind mit Ball) @pose-kick
      correct: unten @down-arrow
      wrong: [oben @up-arrow]
      help: [Ist er näher am Boden oder am Kopf?]
      solution: [Der Ball ist unten beim Fuß.]
  - id: faengt
    difficulty: 1
    format: trueFalse
    prompt: Dieses Kind will den Ball mit den Händen fangen.
    figure: (Kind und blauer Ball) @pose-catch
    answer: true
    help: [Der Ball fliegt auf das Kind zu., Was streckt es ihm entgegen?]
    solution: [Der Satz **stimmt**. Beide Hände sind bereit., Strecke deine Hände auch so aus!]
    altRoute:
      format: singleChoice
      prompt: Womit fängst du einen Ball?
      correct: (Hände) @open-hands-light
      wrong: [(Füße) @footprints]
      help: [Du musst zugreifen.]
      solution: [Du fängst mit den Händen.]
  - id: in-den-korb
    difficulty: 1
    format: singleChoice
    prompt: Welcher Ball gehört zu diesem Korb?
    figure: (Korb am Brett) @basketball-hoop
    correct: (Basketball) @basketball
    wrong: [(Fußball) @soccer-ball, (Tennisball) @tennis-ball]
    help: [Man prellt ihn und wirft ihn hoch., Er hat die Farbe einer Orange.]
    solution: [Der **Basketball** gehört zum Korb., Sein Name bedeutet Korbball.]
    altRoute:
      format: singleChoice
      prompt: Wohin soll ein Fußball?
      correct: (Tor) @goal-net
      wrong: [(Korb) @basketball-hoop]
      help: [Was rufen alle bei einem Treffer?]
      solution: [Der Fußball soll ins Tor. Zum Korb gehört ein anderer Ball.]
  - id: alle-gleich-gross
    difficulty: 1
    format: trueFalse
    prompt: Alle Bälle sind gleich groß.
    figure: { type: scene, backdrop: shelf, rows: [[(Tennisball) @tennis-ball, (Basketball) @basketball]] }
    answer: false
    help: [Vergleiche die beiden Bälle., Passen beide in deine Jackentasche?]
    solution: [Der Satz **stimmt nicht**., Ein Tennisball ist viel kleiner als ein Basketball.]
    altRoute: kleiner-ball
  - id: wirft
    difficulty: 1
    format: clozeSelect
    prompt: Was macht das Kind mit dem Ball?
    figure: (Kind mit erhobenem Arm) @pose-throw
    text: Es _ den Ball.
    gaps: [[wirft, rollt, prellt]]
    help: [Folge dem Pfeil., Gleich fliegt der Ball aus der Hand.]
    solution: [Das Kind **wirft** den Ball., Sind deine Hände frei? Dann wirf einen unsichtbaren Ball!]
    altRoute:
      format: trueFalse
      prompt: Beim Rollen bleibt der Ball am Boden.
      figure: (Kugel und Kegel) @bowling
      answer: true
      help: [Denke an eine Murmel.]
      solution: [Der Satz stimmt. Beim Werfen fliegt er durch die Luft.]
  - id: ball-und-ziel
    difficulty: 2
    format: matchPairs
    prompt: Was gehört zusammen? Verbinde.
    pairs: [[(Fußball) @soccer-ball, (Tor) @goal-net], [(Basketball) @basketball, (Korb) @basketball-hoop], [(Volleyball) @volleyball, (hohes Netz) @volleyball-net]]
    help: [Beginne mit deinem liebsten Ball., Der weiße Ball fliegt über etwas hinweg.]
    solution: [Der Fußball soll ins **Tor**. Der Basketball soll in den **Korb**., Der Volleyball fliegt über das **Netz**.]
    altRoute:
      format: singleChoice
      prompt: Welchen Ball schießt du ins Tor?
      figure: (Tor) @goal-net
      correct: (Fußball) @soccer-ball
      wrong: [(Basketball) @basketball]
      help: [Du schießt mit dem Fuß.]
      solution: [Du schießt den Fußball ins Tor.]
  - id: mit-der-hand
    difficulty: 2
    format: multipleChoice
    prompt: Was machst du mit den Händen?
    correct: [werfen @pose-throw, fangen @pose-catch, prellen @pose-bounce]
    wrong: [kicken @pose-kick]
    help: [Prüfe ein Bild nach dem anderen., Ein Kind benutzt seinen Schuh.]
    solution: ["Mit den Händen kannst du **werfen, fangen und prellen**.", Zum Kicken nimmst du den Fuß.]
    altRoute:
      format: singleChoice
      prompt: Womit prellt das Kind?
      figure: (Kind prellt) @pose-bounce
      correct: (Hand) @raised-hand-medium
      wrong: [(Fuß) @foot-medium]
      help: [Was ist über dem Ball?]
      solution: [Es prellt mit der Hand.]
  - id: mit-schlaeger
    difficulty: 2
    format: sorting
    prompt: Spielt man mit oder ohne Schläger?
    groups:
      - { category: mit Schläger @badminton, items: [(Tennis) @tennis, (Tischtennis) @ping-pong, (Hockey) @field-hockey] }
      - { category: ohne Schläger @basketball, items: [(Fußball) @pose-kick, (Handball) @person-playing-handball-medium-dark] }
    help: [Ein Schläger hat einen Griff., Zwei Spiele heißen nach einem Körperteil.]
    solution: ["Tennis, Tischtennis und Hockey spielt man **mit Schläger**.", Fußball und Handball spielt man **ohne Schläger**.]
    altRoute:
      format: singleChoice
      prompt: Wo siehst du einen Schläger?
      correct: (Tennis) @tennis
      wrong: [(Fußball) @soccer-ball]
      help: [Man hält ihn in der Hand.]
      solution: [Beim Tennis gibt es einen Schläger.]
  - id: prellen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie oft prellt der Ball auf den Boden?
    figure: (Kind prellt) @pose-bounce
    listen: { instrument: drum, notes: x x x x x x, tempo: 76 }
    answer: 6
    help: [Jedes Aufprellen macht einen Ton., Zähle bei jedem Ton eins weiter.]
    solution: [Der Ball prellt **sechsmal**., Wippe mit deiner Hand im selben Takt.]
    altRoute:
      format: numberInput
      prompt: So fängt es an. Wie oft prellt der Ball?
      listen: { instrument: drum, notes: x x x, tempo: 60 }
      answer: 3
      help: [Nimm deine Finger zu Hilfe.]
      solution: [Er prellt dreimal.]
  - id: leicht-bis-schwer
    difficulty: 2
    format: dragOrder
    prompt: Ordne von leicht nach schwer.
    order: [(Luftballon) @balloon, (Fußball) @soccer-ball, (Medizinball) @medicine-ball]
    help: [Was kannst du sogar wegpusten?, Mit dem braunen Ball übt man Kraft.]
    solution: [Der **Luftballon** ist am leichtesten. Dann kommt der **Fußball**., Der **Medizinball** ist am schwersten.]
    altRoute:
      format: singleChoice
      prompt: Was ist leichter?
      correct: (Luftballon) @balloon
      wrong: [(Fußball) @soccer-ball]
      help: [Was trägt der Wind davon?]
      solution: [Der Luftballon ist leichter.]
  - id: ballfolge
    difficulty: 2
    format: sequenceRhythm
    prompt: Prelle zweimal. Wirf dann und fange. Tippe die Reihe.
    pads: [(werfen) @pose-throw, (fangen) @pose-catch, (prellen) @pose-bounce]
    answer: [prellen, prellen, werfen, fangen]
    help: [Am Anfang geht der Ball zum Boden., Das erste Bild tippst du doppelt.]
    solution: ["Die Reihe ist: **prellen, prellen, werfen, fangen**.", Spiele sie mit leeren Händen nach!]
    altRoute:
      format: singleChoice
      prompt: Welches Kind prellt?
      correct: (Kind in Lila) @pose-bounce
      wrong: [(Kind in Grün) @pose-catch]
      help: [Der Ball ist unter der Hand.]
      solution: [Das Kind in Lila prellt.]
  - id: luft-im-ball
    difficulty: 2
    format: singleChoice
    prompt: Was ist in einem Fußball?
    figure: (Fußball) @soccer-ball
    correct: Luft @wind-face
    wrong: [Wasser @droplet, Holz @wood]
    help: [Man füllt ihn mit einer Pumpe., Dasselbe ist im Fahrradreifen.]
    solution: [Im Fußball ist **Luft**., Darum ist er leicht und springt gut.]
    altRoute:
      format: trueFalse
      prompt: Eine Ballpumpe pumpt Wasser.
      answer: false
      help: [Was zischt vorn heraus?]
      solution: [Eine Ballpumpe pumpt Luft.]
  - id: guter-spielort
    difficulty: 2
    format: singleChoice
    prompt: Wo kannst du sicher Ball spielen?
    correct: Sportplatz @goal-net
    wrong: [Straße @motorway, Gleise @railway-track]
    help: [Dein Ball rollt auch mal weg., Wo fahren keine Autos und Züge?]
    solution: [Auf dem **Sportplatz** spielst du sicher., Auf Straßen und Gleisen ist es lebensgefährlich.]
    altRoute: autos-bremsen
  - id: ball-auf-strasse
    difficulty: 3
    format: singleChoice
    prompt: Dein Ball rollt auf die Straße. Was tust du?
    correct: stehen bleiben @pose-stand
    wrong: [schnell hinrennen @pose-run, gleich hingehen @pose-walk]
    help: [Dort kann ein Auto kommen., Du bist wichtiger als jeder Ball.]
    solution: [Du **bleibst stehen**., Bitte einen Erwachsenen um Hilfe.]
    altRoute: autos-bremsen
  - id: platter-ball
    difficulty: 3
    format: trueFalse
    prompt: Ein Basketball ohne Luft springt besonders hoch.
    figure: (Basketball) @basketball
    answer: false
    help: [Ohne Luft ist er platt und schlaff., Warum pumpt man Bälle auf?]
    solution: [Der Satz **stimmt nicht**., Die Luft im Ball wirkt wie eine Feder.]
    altRoute:
      format: singleChoice
      prompt: Dein Ball ist platt. Was braucht er?
      correct: Luft @wind-face
      wrong: [Seife @soap]
      help: [Du holst eine Pumpe.]
      solution: [Mit Luft springt er wieder.]
  - id: fester-prellen
    difficulty: 3
    format: clozeSelect
    prompt: Du prellst mit mehr Kraft. Was macht der Ball?
    figure: (Kind prellt) @pose-bounce
    text: Er springt _.
    gaps: [[höher, niedriger, gar nicht]]
    help: [Er saust nun schneller zum Boden., Den Schwung nimmt er mit zurück.]
    solution: [Mehr Kraft gibt mehr Schwung., Der Ball springt **höher**.]
    altRoute: ball-springt
  - id: eiert
    difficulty: 3
    format: tapImage
    prompt: Welcher Ball rollt krumm und wackelig? Tippe darauf.
    figure: { type: scene, backdrop: meadow, rows: [[(Volleyball) @volleyball, (Basketball) @basketball, (Rugbyball) @rugby-football]] }
    answer: [Rugbyball]
    help: [Fahre jeden Rand mit dem Finger nach., Einer ist keine Kugel.]
    solution: [Der **Rugbyball** ist geformt wie ein Ei., Darum eiert er über die Wiese.]
    altRoute: rund-rollt
  - id: richtung-zum-tor
    difficulty: 3
    format: singleChoice
    prompt: Nur ein Tor ist frei. Wohin schießt du?
    figure: { type: scene, backdrop: meadow, rows: [[(Tor) @goal-net, (Ball) @soccer-ball, (Torwart) @pose-jumping-jack, (Tor) @goal-net]] }
    correct: (nach links) @left-arrow
    wrong: [(nach rechts) @right-arrow, (nach oben) @up-arrow]
    help: [Lege den Finger auf den Ball., Auf welchem Weg kann ihn niemand aufhalten?]
    solution: [Rechts steht ein Kind im Weg. Darum schießt du **nach links**., Schau vor dem Schuss immer zum Ziel.]
    altRoute:
      format: trueFalse
      prompt: Das Kind kann den Ball vor dem Tor aufhalten.
      figure: { type: scene, backdrop: meadow, rows: [[(Ball) @soccer-ball, (Torwart) @pose-jumping-jack, (Tor) @goal-net]] }
      answer: true
      help: [Es steht zwischen Ball und Tor.]
      solution: [Der Satz stimmt. Dieses Tor ist nicht frei.]
  - id: ein-ball-zwei-kinder
    difficulty: 3
    format: multipleChoice
    prompt: Zwei Kinder wollen denselben Ball. Was ist fair?
    correct: [abwechseln @left-right-arrow, zusammen spielen @handshake]
    wrong: [wegschließen @locked, anschreien @angry-face]
    help: [Beide Kinder sollen Spaß haben., Wann kommen beide an den Ball?]
    solution: [Sie können sich **abwechseln** oder **zusammen spielen**., So haben beide etwas vom Ball.]
    altRoute:
      format: trueFalse
      prompt: Zwei Kinder können sich einen Ball zurollen.
      figure: (Ball) @volleyball
      answer: true
      help: [Der Ball rollt hin und her.]
      solution: [Der Satz stimmt. Ein Ball reicht für beide.]
  - id: ballraetsel
    difficulty: 3
    format: listenAndChoose
    prompt: Höre das Rätsel. Welcher Ball spricht?
    listen: Ich bin klein und außen flauschig. Ein Schläger schickt mich über das Netz.
    correct: (Tennisball) @tennis-ball
    wrong: [(Volleyball) @volleyball, (Medizinball) @medicine-ball]
    help: [Wie groß ist der Ball im Rätsel?, Er passt in eine Hand.]
    solution: [Es ist der **Tennisball**., Seine flauschige Hülle ist aus Filz.]
    altRoute: kleiner-ball
  - id: medizinball-rollen
    difficulty: 3
    format: trueFalse
    prompt: Ein Tritt gegen einen Medizinball kann wehtun.
    figure: (Medizinball) @medicine-ball
    answer: true
    help: [Er wiegt so viel wie mehrere Fußbälle., Denke an deine Zehen.]
    solution: [Der Satz **stimmt**. Er ist zum Schießen zu schwer., Rolle ihn lieber mit den Händen.]
    altRoute:
      format: singleChoice
      prompt: Wogegen tut ein Tritt weh?
      correct: (Stein) @rock
      wrong: [(Luftballon) @balloon]
      help: [Was fliegt nicht weg?]
      solution: [Ein Tritt gegen schwere Dinge tut weh.]
altRoutes:
  - id: ball-springt
    format: singleChoice
    prompt: Ein Ball prallt auf den Boden. Wohin springt er?
    correct: nach oben @up-arrow
    wrong: [nach unten @down-arrow]
    help: [Durch den Boden kommt er nicht.]
    solution: [Sein Schwung bringt ihn wieder nach oben.]
  - id: rund-rollt
    format: singleChoice
    prompt: Was ist rund wie eine Kugel?
    correct: (Fußball) @soccer-ball
    wrong: [(Ei) @egg]
    help: [Eine Kugel hat keine Spitze.]
    solution: [Der Fußball ist eine Kugel. Kugeln rollen gut geradeaus.]
  - id: kleiner-ball
    format: singleChoice
    prompt: Welcher Ball ist so klein wie ein Apfel?
    correct: (Tennisball) @tennis-ball
    wrong: [(Basketball) @basketball]
    help: [Der andere ist größer als dein Kopf.]
    solution: [Der Tennisball ist klein.]
  - id: autos-bremsen
    format: trueFalse
    prompt: Ein Auto kann immer sofort anhalten.
    figure: (Auto) @automobile
    answer: false
    help: [Es ist schwer und schnell.]
    solution: [Ein Auto rollt beim Bremsen noch ein Stück weiter.]
