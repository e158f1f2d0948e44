title: Puls und Pause
order: 5
picture: beating-heart
competenceArea: Körper und Gesundheit
prerequisites: [physicalEducation-1-mein-koerper-beim-sport, physicalEducation-2-aufwaermen]
exercises:
  - id: woher-der-puls
    difficulty: 1
    format: singleChoice
    prompt: Am Handgelenk spürst du ein Pochen, den Puls. Welches Organ erzeugt ihn?
    correct: Herz @anatomical-heart
    wrong: [Lunge @lungs, Gehirn @brain]
    help: [Das Pochen kommt vom Blut in den Adern., Welches Organ arbeitet als Pumpe?]
    solution: [Das **Herz** drückt mit jedem Schlag Blut in die Adern., Diese Welle spürst du als Puls.]
    altRoute:
      format: singleChoice
      prompt: Was klopft nach dem Rennen in deiner Brust?
      correct: das Herz
      wrong: [der Magen]
      help: [Die Ärztin hört es ab.]
      solution: [Das Herz klopft. Im selben Takt pocht der Puls.]
  - id: puls-fuehlen
    difficulty: 1
    format: multipleChoice
    prompt: Wo kannst du deinen Puls gut fühlen?
    figure: { type: diagram, picture: body }
    correct: [am Handgelenk, seitlich am Hals]
    wrong: [an den Haaren, auf der Kniescheibe]
    help: [Dort muss eine Ader dicht unter der Haut liegen., Taste immer nur eine Stelle und drücke nicht fest.]
    solution: [Du fühlst ihn **am Handgelenk** und **seitlich am Hals**., Lege zwei Finger sanft innen ans Handgelenk unter den Daumen.]
    altRoute:
      format: trueFalse
      prompt: Durch deine Haare fließt Blut.
      answer: false
      help: [Denke an das Haareschneiden.]
      solution: [Haare haben keine Adern und darum keinen Puls.]
  - id: puls-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: So klingt Annas Puls. Was tut sie wohl gerade?
    listen: { instrument: drum, notes: x x x x x x, tempo: 72 }
    correct: ausruhen @pose-lie
    wrong: [sprinten @pose-run, Seil springen @pose-skip-rope]
    help: [Klopfe den Takt auf dem Tisch mit., Klingt das nach viel oder wenig Arbeit für das Herz?]
    solution: [Der Puls ist langsam und ruhig., Das passt zum **Ausruhen**.]
    altRoute: puls-beim-rennen
  - id: puls-steigt
    difficulty: 1
    format: clozeSelect
    prompt: Was macht dein Puls? Setze ein.
    figure: { type: scene, backdrop: plain, rows: [[(Rennen) @pose-run, (Pause) @pose-sit]] }
    text: Beim Rennen _ er. In der Pause _ er.
    gaps: [[steigt, sinkt], [sinkt, steigt, stoppt]]
    help: [Denke an dein Herzklopfen beim Fangen., Wie fühlt es sich fünf Minuten später an?]
    solution: [Beim Rennen **steigt** der Puls. In der Pause **sinkt** er., Mache zehn Kniebeugen und fühle vorher und nachher.]
    altRoute: puls-beim-rennen
  - id: pausengetraenk
    difficulty: 1
    format: singleChoice
    prompt: Was ist das beste Getränk für die Pause im Sportunterricht?
    correct: Wasser @drinking-water
    wrong: [Limonade @cup-with-straw, Kakao @hot-beverage]
    help: [Was verliert dein Körper beim Schwitzen?, Zucker löscht keinen Durst.]
    solution: [Schweiß besteht fast nur aus Wasser., Darum füllst du am besten **Wasser** nach.]
    altRoute:
      format: singleChoice
      prompt: Woraus besteht Schweiß vor allem?
      figure: (Tropfen) @sweat-droplets
      correct: aus Wasser
      wrong: [aus Zucker]
      help: [Dein Hemd wird davon nass.]
      solution: [Er besteht vor allem aus Wasser.]
  - id: pause-erlaubt
    difficulty: 1
    format: trueFalse
    prompt: Auch Profis machen beim Training Pausen.
    figure: (Sportlerin) @woman-bouncing-ball-dark
    answer: true
    help: [Denke an die Halbzeit beim Fußball., Wird jeder Muskel irgendwann müde?]
    solution: [Der Satz **stimmt**., In der Pause sammelt jeder Körper neue Kraft.]
    altRoute:
      format: singleChoice
      prompt: Was hilft müden Beinen?
      correct: ausruhen @pose-sit
      wrong: [sprinten @pose-run]
      help: [Sie brauchen neue Kraft.]
      solution: [Ausruhen hilft. Das gilt für alle Menschen.]
  - id: lunge-finden
    difficulty: 1
    format: tapImage
    prompt: Welches Organ füllt sich beim Einatmen mit Luft? Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[Gehirn @brain, Herz @anatomical-heart, Lunge @lungs]] }
    answer: [Lunge]
    help: [Eine Röhre führt vom Hals dorthin., Das Organ hat zwei Flügel.]
    solution: [Die **Lunge** füllt sich mit Luft., Lege die Hände an die Rippen und atme tief ein.]
    altRoute:
      format: singleChoice
      prompt: Was pumpt das Herz?
      correct: Blut
      wrong: [Luft]
      help: [Es fließt durch die Adern.]
      solution: [Das Herz pumpt Blut. Für die Luft ist ein anderes Organ da.]
  - id: puls-im-schlaf
    difficulty: 1
    format: trueFalse
    prompt: Im Schlaf hast du keinen Puls.
    figure: (Schlafendes Gesicht) @sleeping-face
    answer: false
    help: [Jeder Herzschlag macht einen Pulsschlag., Braucht dein Körper auch nachts Blut?]
    solution: [Der Satz **stimmt nicht**. Dein Herz schlägt immer., Im Schlaf ist der Puls nur besonders langsam.]
    altRoute:
      format: trueFalse
      prompt: Dein Herz arbeitet auch nachts.
      answer: true
      help: [Du atmest ja auch im Schlaf.]
      solution: [Der Satz stimmt. Es schlägt Tag und Nacht.]
  - id: schlaege-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Übe das Pulszählen. Wie viele Schläge hörst du?
    figure: (Herz) @beating-heart
    listen: { instrument: drum, notes: x x x x x x x x x, tempo: 90 }
    answer: 9
    help: [Schließe die Augen und zähle leise., Prüfe dein Ergebnis mit einem zweiten Durchgang.]
    solution: [Es sind **9** Schläge., So schnell schlägt ein Kinderherz oft in Ruhe. Vergleiche mit deinem Puls!]
    altRoute:
      format: numberInput
      prompt: Zähle erst ein kurzes Stück. Wie viele Schläge sind es?
      listen: { instrument: drum, notes: x x x x, tempo: 80 }
      answer: 4
      help: [Tippe jeden Schlag mit.]
      solution: [Es sind 4 Schläge.]
  - id: messen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Du willst deinen Puls messen. Ordne die Schritte.
    figure: (Stoppuhr) @stopwatch
    order: [das Pochen suchen, die Uhr starten, eine Minute lang zählen, die Zahl aufschreiben]
    help: [Ohne die richtige Stelle kannst du nichts zählen., Das Ergebnis kennst du erst ganz zuletzt.]
    solution: [Du **suchst das Pochen** und **startest die Uhr**., Du **zählst eine Minute** und **schreibst die Zahl auf**.]
    altRoute:
      format: trueFalse
      prompt: Die Uhr soll schon laufen, während du noch den Puls suchst.
      answer: false
      help: [In dieser Zeit verpasst du Schläge.]
      solution: [Suche erst den Puls. Starte dann die Uhr.]
  - id: puls-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Tarek hat dreimal seine Pulsschläge in einer Minute gezählt. Was gehört zusammen?
    pairs: [[liegen @pose-lie, 80 Schläge], [gehen @pose-walk, 110 Schläge], [rennen @pose-run, 180 Schläge]]
    help: [Ordne die Bilder im Kopf nach der Anstrengung., Die größte Zahl gehört zur größten Anstrengung.]
    solution: [Im Liegen sind es **80** Schläge und beim Gehen **110**., Beim Rennen muss das Herz am meisten pumpen. Es sind **180**.]
    altRoute: puls-beim-rennen
  - id: warnzeichen
    difficulty: 2
    format: sorting
    prompt: Was ist beim Sport normal? Wann hörst du sofort auf und sagst Bescheid?
    groups:
      - { category: normal, items: [Ich schwitze., Ich atme schneller., Mir wird warm.] }
      - { category: aufhören, items: [Mir wird schwindelig., Meine Brust tut weh., Mir wird übel.] }
    help: [Was erlebst du bei fast jedem Fangspiel?, Was fühlt sich eher nach Kranksein an?]
    solution: ["Schweiß, Wärme und schneller Atem sind **normal**.", "Bei Schwindel, Schmerz oder Übelkeit musst du **aufhören** und Hilfe holen."]
    altRoute:
      format: trueFalse
      prompt: Schmerz ist ein Warnzeichen deines Körpers.
      figure: (Warnschild) @warning
      answer: true
      help: [Denke an eine heiße Herdplatte.]
      solution: [Der Satz stimmt. Bei Schmerz hörst du auf.]
  - id: ruhepuls
    difficulty: 2
    format: singleChoice
    prompt: Wann misst du deinen Ruhepuls am besten?
    correct: morgens noch im Bett
    wrong: [gleich nach der Hofpause, oben nach dem Treppensteigen]
    help: [Schau auf den ersten Teil des Wortes., Wann hast du dich lange nicht angestrengt?]
    solution: [Du misst ihn **morgens noch im Bett**., Bei Schulkindern sind es oft 70 bis 110 Schläge in der Minute.]
    altRoute:
      format: trueFalse
      prompt: Treppensteigen lässt das Herz schneller schlagen.
      answer: true
      help: [Wie atmest du im vierten Stock?]
      solution: [Der Satz stimmt. Danach ist der Puls nicht in Ruhe.]
  - id: seitenstechen
    difficulty: 2
    format: singleChoice
    prompt: Beim Dauerlauf bekommst du Seitenstechen. Was hilft meistens?
    correct: gehen und ruhig atmen
    wrong: [sprinten und hecheln, die Luft lange anhalten]
    help: [Dein Körper bittet um weniger Anstrengung., Er braucht dabei gleichmäßig Luft.]
    solution: ["**Gehen und ruhig atmen** lässt das Stechen meist verschwinden.", "Bleibt der Schmerz, sagst du Bescheid."]
    altRoute:
      format: singleChoice
      prompt: Wobei erholt sich dein Körper?
      correct: gehen @pose-walk
      wrong: [sprinten @pose-run]
      help: [Was kostet weniger Kraft?]
      solution: [Beim Gehen erholt er sich.]
  - id: entspannen
    difficulty: 2
    format: multipleChoice
    prompt: Was bringt dich am Ende der Sportstunde zur Ruhe?
    figure: (Entspannter Mensch) @person-in-lotus-position-medium
    correct: [langsam ausatmen, still einer Geschichte lauschen]
    wrong: [ein letztes Wettrennen, ein wildes Fangspiel]
    help: [Dein Puls soll nun sinken., Was würde auch vor dem Einschlafen passen?]
    solution: ["**Langsames Ausatmen** und eine **ruhige Geschichte** entspannen dich.", Puste einmal ganz langsam eine gedachte Suppe kühl.]
    altRoute: puls-beim-rennen
  - id: atemuebung
    difficulty: 2
    format: sequenceRhythm
    prompt: Atme zwei Zählzeiten ein und doppelt so lange aus. Tippe jede Zählzeit.
    pads: [ein @nose-medium, aus @face-exhaling]
    answer: [ein, ein, aus, aus, aus, aus]
    help: [Du beginnst mit dem Luftholen., Verdopple die Zwei für den zweiten Teil.]
    solution: ["Es heißt **ein, ein, aus, aus, aus, aus**.", Langes Ausatmen beruhigt den Puls. Probiere es dreimal.]
    altRoute:
      format: singleChoice
      prompt: Du atmest doppelt so lange aus wie ein. Was dauert länger?
      correct: das Ausatmen
      wrong: [das Einatmen]
      help: [Doppelt heißt zweimal so viel.]
      solution: [Das Ausatmen dauert länger. Es bekommt vier Zählzeiten.]
  - id: warum-schneller
    difficulty: 3
    format: singleChoice
    prompt: Warum schlägt dein Herz beim Rennen schneller?
    correct: Die Muskeln brauchen mehr Sauerstoff.
    wrong: [Die Schritte schütteln das Herz durch., Der Körper hat dann weniger Blut.]
    help: [Das Blut ist wie ein Lieferdienst., Wer arbeitet beim Rennen und braucht Nachschub?]
    solution: [Arbeitende **Muskeln brauchen mehr Sauerstoff**., Das Blut bringt ihn. Darum pumpt das Herz schneller.]
    altRoute:
      format: singleChoice
      prompt: Was holt sich dein Körper aus der Atemluft?
      correct: Sauerstoff
      wrong: [Vitamine]
      help: [Das andere steckt im Obst.]
      solution: [Er holt sich Sauerstoff. Den brauchen die Muskeln.]
  - id: weg-des-sauerstoffs
    difficulty: 3
    format: dragOrder
    prompt: Wie kommt der Sauerstoff aus der Luft ins Bein? Ordne seinen Weg.
    order: [Nase @nose-medium-dark, Lunge @lungs, Blut @drop-of-blood, Beinmuskel @leg-medium-dark]
    help: [Beginne beim Einatmen., Für die weite Reise durch den Körper braucht er ein Transportmittel.]
    solution: [Die Luft strömt durch die **Nase** in die **Lunge**., Dort nimmt das **Blut** den Sauerstoff auf und bringt ihn zum **Muskel**.]
    altRoute:
      format: singleChoice
      prompt: Was fließt durch deinen ganzen Körper?
      correct: das Blut
      wrong: [die Spucke]
      help: [Du siehst es bei einem Kratzer.]
      solution: [Das Blut fließt von der Lunge über das Herz bis zu den Muskeln.]
  - id: pulskurve
    difficulty: 3
    format: singleChoice
    prompt: Lea hat viermal ihren Puls gemessen. Welche Messung war direkt nach dem Wettlauf?
    figure: { type: barChart, title: Schläge pro Minute, axisStep: 30, bars: [{ label: A, value: 90 }, { label: B, value: 120 }, { label: C, value: 180 }, { label: D, value: 120 }] }
    correct: Messung C
    wrong: [Messung A, Messung B, Messung D]
    help: [Ein Wettlauf ist sehr anstrengend., Eine hohe Säule bedeutet viele Herzschläge.]
    solution: [Bei **Messung C** ist der Puls mit 180 am höchsten., Danach erholt sich Lea und der Puls sinkt.]
    altRoute:
      format: singleChoice
      prompt: Welcher Puls passt zu großer Anstrengung?
      correct: 180 Schläge
      wrong: [90 Schläge]
      help: [Das Herz muss dann viel pumpen.]
      solution: [180 Schläge passen zu großer Anstrengung.]
  - id: halbe-minute
    difficulty: 3
    format: numberInput
    prompt: Den Puls gibt man für eine ganze Minute an. Ole zählt in 30 Sekunden 45 Schläge. Wie hoch ist sein Puls?
    equation: _ Schläge
    answer: 90
    help: [Ole hat nur einen Teil der Minute gezählt., In der zweiten Hälfte schlägt sein Herz genauso oft.]
    solution: [30 Sekunden sind eine halbe Minute., 45 + 45 = 90. Oles Puls ist **90**.]
    altRoute:
      format: singleChoice
      prompt: Welcher Teil einer Minute sind 30 Sekunden?
      figure: (Stoppuhr) @stopwatch
      correct: die Hälfte
      wrong: [ein Viertel]
      help: [Eine Minute hat 60 Sekunden.]
      solution: [Es ist die Hälfte. Du musst die Schläge verdoppeln.]
  - id: gleicher-puls
    difficulty: 3
    format: trueFalse
    prompt: Mia hat in Ruhe Puls 82, Jan hat 94. Also muss eines der Kinder krank sein.
    answer: false
    help: [Sind alle gesunden Kinder gleich groß?, Auch beim Puls gibt es einen breiten normalen Bereich.]
    solution: [Der Satz **stimmt nicht**. Beide Werte sind für Kinder normal., Jedes Herz hat sein eigenes Tempo.]
    altRoute:
      format: trueFalse
      prompt: Gesunde Körper können verschieden sein.
      answer: true
      help: [Schau dich in deiner Klasse um.]
      solution: [Der Satz stimmt. Das gilt auch für den Puls.]
  - id: aufregung
    difficulty: 3
    format: trueFalse
    prompt: Dein Puls kann schon vor dem Start steigen, obwohl du noch still stehst.
    figure: (Zielflagge) @chequered-flag
    answer: true
    help: [Denke an den Moment vor einem Auftritt., Was spürst du dann in der Brust?]
    solution: [Der Satz **stimmt**. Auch Aufregung treibt das Herz an., So macht sich dein Körper bereit.]
    altRoute:
      format: singleChoice
      prompt: Du erschrickst. Wie schlägt dein Herz?
      figure: (Erschrockenes Gesicht) @fearful-face
      correct: schneller
      wrong: [langsamer]
      help: [Man sagt dazu Herzklopfen.]
      solution: [Es schlägt schneller. Dafür musst du nicht rennen.]
  - id: zu-spaet-gemessen
    difficulty: 3
    format: singleChoice
    prompt: Kim sprintet, ruht zehn Minuten und misst dann. Der Puls ist fast wie vorher. Warum?
    correct: Das Herz hat sich schon beruhigt.
    wrong: [Ein Sprint ändert den Puls nie., Der Puls steigt erst am Abend.]
    help: [Was lag zwischen dem Sprint und der Messung?, Wozu ist eine Pause gut?]
    solution: [In der Pause **hat sich das Herz schon beruhigt**., Für den Puls bei Anstrengung muss Kim sofort messen.]
    altRoute:
      format: trueFalse
      prompt: Zehn Minuten nach einem kurzen Sprint keuchst du noch genauso wie im Ziel.
      answer: false
      help: [Denke an die Stunde nach der Hofpause.]
      solution: [Der Atem beruhigt sich bald. Der Puls tut das auch.]
  - id: versuch-planen
    difficulty: 3
    format: multipleChoice
    prompt: Treibt Hüpfen oder Gehen deinen Puls höher? Was gehört zu einem fairen Versuch?
    correct: [beides gleich lange machen, dazwischen gut ausruhen]
    wrong: [nur nach dem Hüpfen messen, einmal bei einem Freund messen]
    help: [Nur die Bewegung darf sich unterscheiden., Der zweite Versuch soll mit ruhigem Herzen beginnen.]
    solution: [Du machst **beides gleich lange** und **ruhst dazwischen aus**., Miss beide Male bei dir selbst. Dann kannst du vergleichen.]
    altRoute:
      format: trueFalse
      prompt: Für einen Vergleich brauchst du zwei Messungen.
      answer: true
      help: [Eine Zahl allein ist weder höher noch niedriger.]
      solution: [Der Satz stimmt. Du misst nach beiden Bewegungen.]
altRoutes:
  - id: puls-beim-rennen
    format: singleChoice
    prompt: Wobei schlägt dein Herz schneller?
    correct: beim Rennen @pose-run
    wrong: [beim Sitzen @pose-sit]
    help: [Wann spürst du es bis zum Hals?]
    solution: [Beim Rennen schlägt es schnell. In Ruhe schlägt es langsam.]
