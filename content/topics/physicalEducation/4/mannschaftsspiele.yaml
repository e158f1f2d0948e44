title: Mannschaftsspiele
order: 1
picture: basketball
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-2-fair-spielen, physicalEducation-2-werfen-und-fangen]
acceptedWords: [Nico, Seitenaus]
exercises:
  - id: spielziele
    difficulty: 1
    format: matchPairs
    prompt: Wohin soll der Ball? Verbinde.
    pairs: [[Fußball @soccer-ball, ins Tor], [Basketball @basketball, in den Korb], [Volleyball @volleyball, über das Netz]]
    help: [Stelle dir zu jedem Ball das Spielfeld vor., Bei einem Spiel stehen die Teams getrennt auf zwei Seiten.]
    solution: [Der Fußball soll **ins Tor** und der Basketball **in den Korb**., Der Volleyball soll **über das Netz** auf den Boden der Gegner.]
    altRoute:
      format: singleChoice
      prompt: Zu welchem Spiel gehört dieses Ziel?
      figure: (Korb am Brett) @basketball-hoop
      correct: Basketball
      wrong: [Volleyball]
      help: [Korb heißt auf Englisch <<basket>>.]
      solution: [Der Korb gehört zum Basketball.]
  - id: handball-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Zwei Teams prellen, passen und werfen auf Tore. Welches Spiel ist das?
    figure: (Spielerin beim Sprungwurf) @woman-playing-handball-medium-dark
    correct: Handball
    wrong: [Volleyball, Hockey]
    help: [Siehst du einen Schläger?, Eines der Spiele hat gar keine Tore.]
    solution: [Beim **Handball** wirft man auf ein Tor., Hockey braucht Schläger. Volleyball spielt man über ein Netz.]
    altRoute:
      format: trueFalse
      prompt: Beim Hockey wirft man den Ball mit der Hand ins Tor.
      figure: (Hockey) @field-hockey
      answer: false
      help: [Schau auf das Gerät neben dem Ball.]
      solution: [Beim Hockey spielt man mit dem Schläger.]
  - id: pass-begriff
    difficulty: 1
    format: clozeSelect
    prompt: Du spielst den Ball zu einem Kind aus deinem Team. Wie heißt das?
    figure: { type: scene, backdrop: gym, rows: [[(Werfendes Kind) @pose-throw, null, (Wartendes Kind) @pose-stretch]] }
    text: Das ist ein _.
    gaps: [[Pass, Foul, Treffer]]
    help: [Es ist erlaubt und bringt noch keinen Punkt., Man sagt auch Zuspiel dazu.]
    solution: [Ein Zuspiel heißt **Pass**., Mit Pässen kommt das ganze Team ins Spiel.]
    altRoute:
      format: singleChoice
      prompt: Was ist ein Foul?
      correct: ein Verstoß gegen die Regeln
      wrong: [ein Zuspiel im eigenen Team]
      help: [Danach wird gepfiffen.]
      solution: [Ein Foul ist ein Verstoß. Ein Zuspiel heißt anders.]
  - id: torwart-bereich
    difficulty: 1
    format: tapImage
    prompt: In welchem Bereich darf eine Torhüterin beim Fußball den Ball fangen? Tippe darauf.
    figure: { type: diagram, picture: sports-field, regions: [Strafraum, Mittelkreis, Ecke] }
    answer: [Strafraum]
    help: [Wo hält sie sich die meiste Zeit auf?, Der Bereich ist ein großes Rechteck.]
    solution: [Sie darf die Hände nur im eigenen **Strafraum** benutzen., Außerhalb spielt sie wie alle anderen.]
    altRoute:
      format: singleChoice
      prompt: Was bewacht eine Torhüterin?
      correct: das Tor @goal-net
      wrong: [die Eckfahne @triangular-flag]
      help: [Dorthin zielen die Gegner.]
      solution: [Sie bewacht das Tor. Ihr Bereich liegt direkt davor.]
  - id: elf-spieler
    difficulty: 1
    format: numberInput
    prompt: Wie viele Spieler eines Teams stehen bei den Fußballprofis zu Beginn auf dem Platz?
    figure: { type: scene, backdrop: meadow, rows: [[null, (Spieler) @t-shirt, (Spieler) @t-shirt, null], [(Spieler) @t-shirt, (Spieler) @t-shirt, (Spieler) @t-shirt, (Spieler) @t-shirt], [(Spieler) @t-shirt, (Spieler) @t-shirt, (Spieler) @t-shirt, (Spieler) @t-shirt], [null, (Torwart) @gloves, null, null]] }
    answer: 11
    help: [Jedes Trikot steht für einen Feldspieler., Die Handschuhe stehen für den Torwart. Zähle ihn mit.]
    solution: [Zehn Feldspieler und ein Torwart sind **11**., Kinder spielen in kleineren Teams. So sind alle öfter am Ball.]
    altRoute:
      format: trueFalse
      prompt: Der Torwart gehört zum Team.
      answer: true
      help: [Er trägt nur ein anderes Trikot.]
      solution: [Der Satz stimmt. Er kommt zu den zehn Feldspielern dazu.]
  - id: basketball-fuss
    difficulty: 1
    format: trueFalse
    prompt: Beim Basketball darfst du den Ball mit dem Fuß zuspielen.
    figure: (Basketballspieler) @man-bouncing-ball-medium
    answer: false
    help: [Womit führt der Spieler im Bild den Ball?, Hast du dort schon einmal einen Schuss gesehen?]
    solution: [Der Satz **stimmt nicht**., Basketball spielt man mit den Händen. Absichtliches Treten wird abgepfiffen.]
    altRoute:
      format: singleChoice
      prompt: Wie kommt der Ball in den Korb?
      correct: werfen @pose-throw
      wrong: [schießen @pose-kick]
      help: [Der Korb hängt hoch über dir.]
      solution: [Der Ball wird geworfen.]
  - id: leibchen
    difficulty: 1
    format: singleChoice
    prompt: Warum trägt ein Team im Sportunterricht farbige Leibchen oder Bänder?
    figure: (Leibchen) @running-shirt
    correct: So erkennt man die Teams.
    wrong: [So bleibt man schön warm., So ist man gut gepolstert.]
    help: [Der Stoff ist sehr dünn., Was musst du vor einem Zuspiel blitzschnell wissen?]
    solution: [An der Farbe **erkennt man die Teams**., So landet dein Pass beim richtigen Kind.]
    altRoute:
      format: singleChoice
      prompt: Dein Team trägt Blau. Zu wem spielst du?
      correct: zu Blau @#1F6FD0
      wrong: [zu Gelb @#FFD21F]
      help: [Der Ball soll in deinem Team bleiben.]
      solution: [Die Farbe zeigt dir deine Mitspieler.]
  - id: reporterin
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Reporterin. Von welchem Spiel berichtet sie?
    listen: Eine Flanke von rechts. Die Stürmerin steigt zum Kopfball hoch. Tor!
    correct: Fußball @soccer-ball
    wrong: [Basketball @basketball, Volleyball @volleyball]
    help: [Womit wird der Ball getroffen?, Achte auf den Ruf ganz am Ende.]
    solution: [Kopfball und Tor gehören zum **Fußball**., Die beiden anderen Spiele haben keine Tore.]
    altRoute:
      format: trueFalse
      prompt: Beim Volleyball schießt man Tore.
      figure: (Hohes Netz) @volleyball-net
      answer: false
      help: [Das Bild zeigt den ganzen Aufbau.]
      solution: [Beim Volleyball gibt es nur ein Netz.]
  - id: angriff-abwehr
    difficulty: 2
    format: sorting
    prompt: Gehört das zum Angriff oder zur Abwehr?
    groups:
      - { category: Angriff, items: [aufs Tor werfen, sich freilaufen, einen Pass spielen] }
      - { category: Abwehr, items: [einen Wurf blocken, einen Gegner decken, einen Pass abfangen] }
    help: [Hat dein Team dabei den Ball?, Willst du ein Tor erzielen oder eines verhindern?]
    solution: ["Im **Angriff** läufst du dich frei, passt und wirfst.", "In der **Abwehr** deckst du, blockst und fängst Pässe ab."]
    altRoute:
      format: singleChoice
      prompt: Welches Team greift gerade an?
      correct: das Team mit Ball
      wrong: [das Team ohne Ball]
      help: [Was braucht man für ein Tor?]
      solution: [Das Team mit Ball greift an.]
  - id: dribbeln
    difficulty: 2
    format: singleChoice
    prompt: Du willst beim Basketball mit dem Ball über das Feld laufen. Was musst du tun?
    figure: (Basketball) @basketball
    correct: ihn mit einer Hand prellen
    wrong: [ihn unter dem Arm tragen, ihn mit zwei Händen zugleich prellen]
    help: [Die Gegner sollen eine Chance auf den Ball haben., Ein Arm bleibt dabei frei.]
    solution: [Du musst **ihn mit einer Hand prellen**. Das heißt Dribbeln., Übe die Bewegung ohne Ball mit links und mit rechts.]
    altRoute:
      format: numberInput
      prompt: Mit wie vielen Händen prellt das Kind?
      figure: (Kind prellt) @pose-bounce
      answer: 1
      help: [Schau über den Ball.]
      solution: [Es prellt mit einer Hand.]
  - id: volleyball-kontakte
    difficulty: 2
    format: listenAndChoose
    prompt: Beim Volleyball darf ein Team den Ball höchstens dreimal hintereinander spielen. Du hörst jede Berührung. War das erlaubt?
    listen: { instrument: pat, notes: x x x x, tempo: 56 }
    correct: Nein, es war eine zu viel.
    wrong: ["Ja, es waren genau drei.", "Ja, es waren nur zwei."]
    help: [Zähle die Geräusche an den Fingern ab., Vergleiche deine Zahl mit der Regel.]
    solution: [Du hörst vier Berührungen. Das ist **eine zu viel**., Spätestens mit der dritten muss der Ball über das Netz.]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „höchstens dreimal“?
      correct: dreimal oder weniger
      wrong: [dreimal oder öfter]
      help: [Drei ist die obere Grenze.]
      solution: [Mehr als drei Berührungen sind nicht erlaubt.]
  - id: passfolge
    difficulty: 2
    format: sequenceRhythm
    prompt: Ela passt zu Tim und bekommt den Ball zurück. Dann passt sie zu Nuri. Tippe, wer den Ball nacheinander hat.
    pads: [Nuri @boy-medium-dark, Ela @girl-medium, Tim @boy-light]
    answer: [Ela, Tim, Ela, Nuri]
    help: [Beginne mit dem Kind vor dem ersten Pass., Ein Kind hat den Ball zweimal.]
    solution: ["Der Ball wandert so: **Ela, Tim, Ela, Nuri**.", Das schnelle Hin und Zurück heißt Doppelpass.]
    altRoute:
      format: singleChoice
      prompt: Ela passt zu Tim. Tim spielt zurück. Wer hat jetzt den Ball?
      correct: Ela @girl-medium
      wrong: [Tim @boy-light]
      help: [Woher kam der Ball?]
      solution: [Ela hat ihn wieder.]
  - id: brennball
    difficulty: 2
    format: multipleChoice
    prompt: "Eure Regel beim Brennball: Wer beim Ruf „Verbrannt!“ auf keiner Matte steht, muss zurück. Wen trifft das?"
    figure: (Matte) @gym-mat
    correct: [Ben rennt zwischen zwei Matten., Lia steht kurz vor einer Matte.]
    wrong: [Ayla wartet auf der ersten Matte., Tom steht auf der letzten Matte.]
    help: [Nur der Ort im Moment des Rufes zählt., Achte auf die kleinen Wörter vor den Matten.]
    solution: ["**Ben** und **Lia** stehen auf keiner Matte.", Beobachte beim Laufen den Ball und stoppe rechtzeitig.]
    altRoute:
      format: trueFalse
      prompt: Kurz vor der Matte ist dasselbe wie auf der Matte.
      answer: false
      help: [Was berühren die Füße?]
      solution: [Vor der Matte bist du noch nicht sicher.]
  - id: eigentor
    difficulty: 2
    format: trueFalse
    prompt: Lenkst du beim Fußball einen Schuss ins eigene Tor, zählt der Treffer für die Gegner.
    figure: (Tor) @goal-net
    answer: true
    help: [Dafür gibt es ein eigenes Wort., Kommt es auf den Schützen an oder auf das getroffene Tor?]
    solution: [Der Satz **stimmt**. Das ist ein Eigentor., Es passiert auch Profis. Ein gutes Team tröstet dann.]
    altRoute:
      format: singleChoice
      prompt: Warum bewacht dein Team sein Tor?
      correct: Treffer dort zählen für die anderen.
      wrong: [Treffer dort zählen für uns selbst.]
      help: [Sonst könntet ihr es ja leer lassen.]
      solution: [Ein Treffer in euer Tor zählt für die Gegner.]
  - id: spielablauf
    difficulty: 2
    format: dragOrder
    prompt: Ordne ein Fußballspiel von Anfang bis Ende.
    figure: (Pfeife) @referee-whistle
    order: [Münzwurf, erste Halbzeit, Seitenwechsel, zweite Halbzeit, Schlusspfiff]
    help: [Vor dem Spiel wird ausgelost., Jedes Team soll gleich lange auf jedes Tor spielen.]
    solution: [Nach dem **Münzwurf** beginnt die **erste Halbzeit**., Auf den **Seitenwechsel** folgen die **zweite Halbzeit** und der **Schlusspfiff**.]
    altRoute:
      format: singleChoice
      prompt: Auf einer Seite blendet die Sonne. Wann ist ein Seitenwechsel gerecht?
      correct: nach der Hälfte der Zeit
      wrong: [nach dem Ende des Spiels]
      help: [Beide Teams sollen gleich lange geblendet sein.]
      solution: [Gewechselt wird zwischen den Halbzeiten.]
  - id: fachwoerter
    difficulty: 2
    format: matchPairs
    prompt: Zu welchem Spiel gehört das Wort?
    pairs: [[Elfmeter, Fußball], [Korbleger, Basketball], [Siebenmeterwurf, Handball], [Baggern, Volleyball]]
    help: [Beginne mit den bekannten Wörtern., Beim Baggern springt der Ball von den Unterarmen hoch.]
    solution: [Den Elfmeter gibt es im **Fußball** und den Siebenmeterwurf im **Handball**., Der Korbleger gehört zum **Basketball**., Gebaggert wird im **Volleyball**. Lege dafür einmal die gestreckten Arme zusammen.]
    altRoute:
      format: singleChoice
      prompt: Bei welchem Spiel gibt es einen Strafwurf auf das Tor?
      correct: Handball @person-playing-handball-light
      wrong: [Fußball @pose-kick]
      help: [Beim anderen Spiel wird geschossen.]
      solution: [Beim Handball wirft man aus sieben Metern.]
  - id: schrittregel
    difficulty: 3
    format: multipleChoice
    prompt: Beim Handball darfst du den Ball höchstens drei Schritte tragen. Du hast ihn gefangen und drei Schritte gemacht. Was ist jetzt erlaubt?
    correct: [abspielen, prellen, aufs Tor werfen]
    wrong: [ihn zwei Schritte weiter tragen, ihn mit dem Fuß schießen]
    help: [Der Ball muss nun deine Hand verlassen., Denke dabei auch an den Namen des Spiels.]
    solution: ["Du darfst **abspielen**, **prellen** oder **aufs Tor werfen**.", Weitertragen und Spielen mit dem Fuß werden abgepfiffen.]
    altRoute:
      format: trueFalse
      prompt: Drei Schritte sind die Grenze. Dann ist ein vierter mit dem Ball in der Hand erlaubt.
      answer: false
      help: [Vier ist mehr als drei.]
      solution: [Der vierte Schritt wäre ein Schrittfehler.]
  - id: turniertabelle
    difficulty: 3
    format: singleChoice
    prompt: Im Turnier bringt ein Sieg 3 Punkte, ein Unentschieden 1 Punkt. Die eigenen Tore stehen vorn. Wer führt?
    figure: { type: table, rows: [[Team, Spiel 1, Spiel 2], [Füchse, 6 zu 0, 0 zu 1], [Eulen, 1 zu 0, 2 zu 2], [Dachse, 3 zu 3, 4 zu 4]] }
    correct: Eulen
    wrong: [Füchse, Dachse]
    help: [Es zählen die Punkte und nicht die Tore., Eine Niederlage bringt nichts. Prüfe jedes Spiel einzeln.]
    solution: [Die Füchse haben 3 Punkte und die Dachse 2., Die **Eulen** führen mit einem Sieg und einem Unentschieden. Das sind 4 Punkte.]
    altRoute:
      format: singleChoice
      prompt: Ein Spiel endet 2 zu 2. Was ist das?
      correct: ein Unentschieden
      wrong: [eine Niederlage]
      help: [Kein Team hat mehr Tore.]
      solution: [Es ist ein Unentschieden. Dafür gibt es einen Punkt.]
  - id: ausscheiden-aendern
    difficulty: 3
    format: singleChoice
    prompt: Bei eurem Abwurfspiel sitzen getroffene Kinder lange auf der Bank. Welche Regel bringt allen mehr Bewegung?
    figure: (Bank) @gym-bench
    correct: Nach einer Laufrunde darf man zurück.
    wrong: [Wir spielen mit einem Ball mehr., Das Spiel dauert doppelt so lange.]
    help: [Wer bewegt sich bisher am wenigsten?, Was ändert jede Regel für genau diese Kinder?]
    solution: ["**Nach einer Laufrunde** spielen die Getroffenen wieder mit.", So üben alle weiter und niemand wartet lange.]
    altRoute:
      format: trueFalse
      prompt: Wer auf der Bank sitzt, übt dabei Werfen und Ausweichen.
      answer: false
      help: [Üben heißt selbst machen.]
      solution: [Zum Üben muss das Kind zurück ins Spiel.]
  - id: kleine-teams
    difficulty: 3
    format: trueFalse
    prompt: Bei 3 gegen 3 kommt jedes Kind meist öfter an den Ball als bei 10 gegen 10.
    answer: true
    help: [In beiden Spielen gibt es nur einen Ball., Wie viele Kinder teilen ihn sich jeweils?]
    solution: [Der Satz **stimmt**., Sechs Kinder teilen sich den Ball statt zwanzig. So lernt jedes mehr.]
    altRoute:
      format: singleChoice
      prompt: Es gibt eine Schaukel. Wann bist du öfter dran?
      correct: mit 6 Kindern
      wrong: [mit 20 Kindern]
      help: [Wo ist die Schlange kürzer?]
      solution: [Mit weniger Kindern bist du öfter dran.]
  - id: zehnerball
    difficulty: 3
    format: clozeSelect
    prompt: Beim Zehnerball bringen zehn Pässe ohne Ballverlust einen Punkt. Wie schafft ihr das am sichersten?
    text: Wir spielen _ Pässe zu _ Kindern.
    gaps: [[kurze, sehr weite], [freien, gedeckten]]
    help: [Jeder Pass zählt gleich viel., Wann kommt ein Gegner am schlechtesten dazwischen?]
    solution: ["**Kurze** Pässe sind genau und nicht lange unterwegs.", Bei **freien** Kindern stört kein Gegner das Fangen.]
    altRoute:
      format: singleChoice
      prompt: Welchen Ball können Gegner leichter abfangen?
      correct: einen, der lange fliegt
      wrong: ["einen, der nur kurz fliegt"]
      help: [Sie brauchen Zeit zum Hinlaufen.]
      solution: [Ein langer Flug gibt den Gegnern Zeit.]
  - id: wer-hat-einwurf
    difficulty: 3
    format: singleChoice
    prompt: Einwurf hat das Team, das den Ball nicht zuletzt berührt hat. Rot schießt, und der Ball prallt von Blau ins Seitenaus. Wer wirft ein?
    correct: Team Rot @#E5312B
    wrong: [Team Blau @#1F6FD0]
    help: [Auch ein Abprallen ist eine Berührung., Wer war ganz zuletzt am Ball? Das andere Team bekommt ihn.]
    solution: [Blau hat den Ball zuletzt berührt., Darum wirft **Team Rot** ein.]
    altRoute:
      format: singleChoice
      prompt: Rot schießt und trifft das Bein von Blau. Wer berührt den Ball zuletzt?
      correct: Blau @#1F6FD0
      wrong: [Rot @#E5312B]
      help: [Erst kommt der Schuss und dann das Bein.]
      solution: [Blau berührt ihn zuletzt.]
  - id: alleingang
    difficulty: 3
    format: singleChoice
    prompt: Nico dribbelt sehr gut, spielt aber nie ab. Warum ist das für die Gegner leicht?
    correct: Sie müssen nur ein Kind stoppen.
    wrong: [Sie dürfen Nico dann festhalten., Sie bekommen dafür einen Punkt.]
    help: [An den Regeln ändert sich nichts., Um wen brauchen sich die Gegner gar nicht zu kümmern?]
    solution: [Die Gegner **müssen nur ein Kind stoppen**., Mit Pässen wird das ganze Team gefährlich.]
    altRoute:
      format: singleChoice
      prompt: Was ist schwerer im Blick zu behalten?
      correct: fünf Angreifer
      wrong: [ein Angreifer]
      help: [Du kannst nur in eine Richtung schauen.]
      solution: [Fünf Angreifer sind schwerer zu bewachen.]
  - id: schiedsrichter-irrt
    difficulty: 3
    format: trueFalse
    prompt: Hältst du einen Pfiff für einen Irrtum, darfst du weiterspielen.
    figure: (Pfeife) @referee-whistle
    answer: false
    help: [Die anderen bleiben beim Pfiff stehen., Was wäre bei zwanzig eigenen Meinungen auf dem Feld los?]
    solution: [Der Satz **stimmt nicht**. Der Pfiff gilt für alle., Du kannst später ruhig nachfragen.]
    altRoute:
      format: singleChoice
      prompt: Wer entscheidet in einem Spiel mit Schiedsrichterin über ein Foul?
      correct: die Schiedsrichterin
      wrong: [der lauteste Spieler]
      help: [Die Person darf zu keinem Team gehören.]
      solution: [Die Schiedsrichterin entscheidet.]
