title: Ausdauer und Kraft
order: 2
picture: person-climbing-medium
competenceArea: Körper und Gesundheit
prerequisites: [physicalEducation-3-puls-und-pause, physicalEducation-3-laufen-und-springen]
acceptedWords: [Sina, Sinas]
exercises:
  - id: ausdauer-begriff
    difficulty: 1
    format: clozeSelect
    prompt: Was bedeutet Ausdauer?
    figure: (Läufer) @man-running-medium-dark
    text: Mit Ausdauer kannst du dich besonders _ bewegen.
    gaps: [[lange, leise, genau]]
    help: [Im Wort steckt „Dauer“., Du brauchst sie bei einer großen Wanderung.]
    solution: [Mit Ausdauer hältst du **lange** durch., Herz und Lunge versorgen dabei ständig deine Muskeln.]
    altRoute:
      format: singleChoice
      prompt: Womit misst du eine Dauer?
      correct: Uhr @stopwatch
      wrong: [Waage @balance-scale]
      help: [Eine Pause dauert zum Beispiel 20 Minuten.]
      solution: [Bei der Ausdauer geht es um Zeit.]
  - id: ausdauersport
    difficulty: 1
    format: multipleChoice
    prompt: Womit trainierst du vor allem die Ausdauer?
    correct: [Radtour @person-biking-medium, Bahnen schwimmen @person-swimming-dark]
    wrong: [Pfeile werfen @bullseye, Kegeln @bowling]
    help: [Wobei bist du viele Minuten ohne Pause in Bewegung?, Bei zwei Spielen stehst du meistens und wartest.]
    solution: [Bei der **Radtour** und beim **Schwimmen** bewegst du dich lange., Das stärkt dein Herz.]
    altRoute:
      format: singleChoice
      prompt: Wobei atmest du längere Zeit schneller?
      correct: Rad fahren @bicycle
      wrong: [Pfeile werfen @bullseye]
      help: [Wo arbeiten die Beine ständig?]
      solution: [Beim Radfahren arbeitet dein Körper ohne Pause.]
  - id: kraft-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Wofür brauchst du die meiste Kraft in den Armen?
    correct: klettern @pose-climb
    wrong: [balancieren @pose-balance, gehen @pose-walk]
    help: [Schau auf die Hände der Kinder., Wo halten die Arme einen Teil des Körpergewichts?]
    solution: [Beim **Klettern** halten und ziehen dich die Arme., Hake die Finger ineinander und ziehe. Spürst du die Muskeln?]
    altRoute:
      format: trueFalse
      prompt: Beim Gehen tragen deine Arme dein Gewicht.
      figure: (Gehendes Kind) @pose-walk
      answer: false
      help: [Was berührt den Boden?]
      solution: [Beim Gehen tragen dich die Beine.]
  - id: wandsitz
    difficulty: 1
    format: tapImage
    prompt: Du lehnst an der Wand und sitzt auf einem unsichtbaren Stuhl. Wo arbeiten die Muskeln am stärksten?
    figure: { type: diagram, picture: body, regions: [Kopf, Brust, Arm, Beine] }
    answer: [Beine]
    help: [Die Übung ähnelt einer angehaltenen Kniebeuge., Was verhindert das Hinunterrutschen?]
    solution: [Die **Beine** halten dein Gewicht. Am meisten arbeiten die Oberschenkel., Probiere es zehn Sekunden auf rutschfestem Boden.]
    altRoute:
      format: singleChoice
      prompt: Was drückt dich aus der Kniebeuge hoch?
      figure: (Kniebeuge) @pose-squat
      correct: die Oberschenkel
      wrong: [die Oberarme]
      help: [Die Hände berühren nichts.]
      solution: [Die Oberschenkel drücken dich hoch.]
  - id: herz-muskel
    difficulty: 1
    format: trueFalse
    prompt: Das Herz ist ein Muskel, den du trainieren kannst.
    figure: (Herz) @anatomical-heart
    answer: true
    help: [Es zieht sich bei jedem Schlag zusammen., Was im Körper kann sich sonst noch zusammenziehen?]
    solution: [Der Satz **stimmt**., Ein trainiertes Herz pumpt mit jedem Schlag mehr Blut.]
    altRoute:
      format: singleChoice
      prompt: Was kann sich anspannen und wieder lockern?
      correct: Muskel @flexed-biceps-medium
      wrong: [Knochen @bone]
      help: [Eines davon bleibt immer hart.]
      solution: [Das kann ein Muskel. Das Herz tut es bei jedem Schlag.]
  - id: gleichmaessig-laufen
    difficulty: 1
    format: listenAndChoose
    prompt: Du hörst Sinas Schritte beim Dauerlauf. Wie läuft sie?
    listen: { instrument: stomp, notes: x x x x x x x x x x x x, tempo: 150 }
    correct: gleichmäßig
    wrong: [immer schneller, mit vielen Stopps]
    help: [Klopfe auf dem Tisch mit., Musst du dein Klopfen unterwegs ändern?]
    solution: [Sina läuft **gleichmäßig**., Das spart auf langen Strecken Kraft. Laufe auf der Stelle mit!]
    altRoute:
      format: listenAndChoose
      prompt: So läuft ein anderes Kind. Bleibt es zwischendurch stehen?
      listen: { instrument: stomp, notes: x x x r/1 x x x r/1 x x, tempo: 150 }
      correct: Ja, es stoppt.
      wrong: ["Nein, es läuft durch."]
      help: [Achte auf Stille.]
      solution: [Dieses Kind stoppt. Vergleiche es mit Sina.]
  - id: einmal-reicht
    difficulty: 1
    format: trueFalse
    prompt: Ein einziges Training macht dich für das ganze Jahr fit.
    figure: (Kalender) @calendar
    answer: false
    help: [Vergleiche es mit dem Üben eines Instruments., Was passiert mit lange nicht benutzten Muskeln?]
    solution: [Der Satz **stimmt nicht**., Kraft und Ausdauer bleiben nur mit regelmäßiger Bewegung.]
    altRoute: regelmaessig
  - id: energie-liefern
    difficulty: 1
    format: singleChoice
    prompt: Auf einer langen Wanderung bekommst du Hunger. Was liefert deinen Muskeln neue Energie?
    correct: Banane @banana
    wrong: [Wasser @drinking-water, Salz @salt]
    help: [Energie steckt zum Beispiel in Stärke und Fruchtzucker., Was davon macht satt?]
    solution: [Die **Banane** liefert Energie., Wasser brauchst du auch. Es löscht den Durst. Energie liefert es aber nicht.]
    altRoute:
      format: singleChoice
      prompt: Wogegen hilft Wasser?
      correct: gegen Durst
      wrong: [gegen Hunger]
      help: [Wann greifst du zur Flasche?]
      solution: [Wasser hilft gegen Durst. Energie kommt aus dem Essen.]
  - id: kraft-oder-ausdauer
    difficulty: 2
    format: sorting
    prompt: Brauchst du dafür vor allem Kraft oder Ausdauer?
    groups:
      - { category: Kraft @flexed-biceps-medium, items: [ein Klimmzug, eine Kiste anheben, Medizinball stoßen] }
      - { category: Ausdauer @lungs, items: [20 Minuten laufen, eine lange Wanderung, eine Stunde tanzen] }
    help: [Wie viel Zeit braucht die Aufgabe?, Ist sie kurz und schwer oder leicht und lang?]
    solution: ["Ziehen, Heben und Stoßen brauchen kurz viel **Kraft**.", "Langes Laufen, Wandern und Tanzen brauchen **Ausdauer**."]
    altRoute:
      format: singleChoice
      prompt: Du willst eine schwere Tür aufdrücken. Was brauchst du?
      figure: (Tür) @door
      correct: Kraft
      wrong: [Ausdauer]
      help: [Es dauert nur einen Moment.]
      solution: [Für kurze schwere Aufgaben brauchst du Kraft.]
  - id: sprechtest
    difficulty: 2
    format: singleChoice
    prompt: Woran merkst du, dass dein Tempo für einen Dauerlauf passt?
    correct: Ich kann dabei noch reden.
    wrong: [Ich bekomme kaum noch Luft., Ich überhole alle anderen.]
    help: [Das passende Tempo ist bei jedem Kind anders., Dein Atem soll eine Reserve haben.]
    solution: ["Das Tempo passt, wenn du **dabei noch reden** kannst.", Laufe auf der Stelle und sage dabei die Monate auf.]
    altRoute:
      format: trueFalse
      prompt: Wer schon nach einer Minute keucht, hält dieses Tempo lange durch.
      answer: false
      help: [Keuchen zeigt sehr große Anstrengung.]
      solution: [Das Tempo ist zu hoch für einen Dauerlauf.]
  - id: faehigkeiten
    difficulty: 2
    format: matchPairs
    prompt: Was zeigt sich bei dieser Aufgabe vor allem?
    pairs: [[30 m sprinten, Schnelligkeit], [15 Minuten laufen, Ausdauer], [am Tau hochziehen, Kraft], [im Spagat sitzen, Beweglichkeit]]
    help: [Zwei Aufgaben sind Läufe. Vergleiche ihre Länge., Bei einer Aufgabe werden die Muskeln weit gedehnt.]
    solution: [Der Sprint zeigt **Schnelligkeit** und der lange Lauf **Ausdauer**., Das Tau braucht **Kraft** und der Spagat **Beweglichkeit**. Jeder Mensch hat andere Stärken.]
    altRoute:
      format: singleChoice
      prompt: Worauf kommt es beim Sprint an?
      figure: (Sprint) @pose-run
      correct: schnell sein
      wrong: [lange durchhalten]
      help: [Er dauert nur Sekunden.]
      solution: [Beim Sprint zählt die Schnelligkeit.]
  - id: laufen-und-gehen
    difficulty: 2
    format: sequenceRhythm
    prompt: "Dein Plan: zwei Minuten laufen, eine Minute gehen, dann alles noch einmal. Tippe jede Minute."
    pads: [gehen @pose-walk, laufen @pose-run]
    answer: [laufen, laufen, gehen, laufen, laufen, gehen]
    help: [Jedes Feld steht für eine Minute., Ein Durchgang füllt drei Felder.]
    solution: ["Zweimal heißt es **laufen, laufen, gehen**.", Mit Gehpausen baust du Ausdauer auf.]
    altRoute:
      format: numberInput
      prompt: Du läufst zwei Minuten und gehst eine. Wie lange dauert dieser Durchgang?
      equation: _ Minuten
      answer: 3
      help: [Die Gehpause zählt mit.]
      solution: [Ein Durchgang dauert 3 Minuten.]
  - id: seilspruenge
    difficulty: 2
    format: numberInput
    prompt: Im Zirkeltraining zählst du für deinen Partner. Wie viele Seilsprünge hörst du?
    figure: (Seilspringen) @pose-skip-rope
    listen: { instrument: stomp, notes: x x x x x x r/2 x x x x, tempo: 108 }
    answer: 10
    help: [Jede Landung ist ein Sprung., Zähle nach der kurzen Pause weiter.]
    solution: [Erst sind es sechs Sprünge und dann vier. Zusammen sind es **10**., Hast du Platz und freie Hände? Dann probiere es ohne Seil.]
    altRoute:
      format: numberInput
      prompt: Wie viele Sprünge sind es vor der Pause?
      listen: { instrument: stomp, notes: x x x x x x, tempo: 84 }
      answer: 6
      help: [Sprich die Zahlen mit.]
      solution: [Vor der Pause sind es 6.]
  - id: weiteratmen
    difficulty: 2
    format: trueFalse
    prompt: Bei Kraftübungen sollst du gleichmäßig weiteratmen.
    figure: (Kniebeuge) @pose-squat
    answer: true
    help: [Was brauchen Muskeln und Gehirn ständig?, Denke an einen roten Kopf vom Pressen.]
    solution: [Der Satz **stimmt**. Mit angehaltener Luft kann dir schwindelig werden., Mache drei Kniebeugen und atme beim Aufstehen aus.]
    altRoute:
      format: singleChoice
      prompt: Wie kommt neuer Sauerstoff in deinen Körper?
      correct: durch Atmen
      wrong: [durch Schwitzen]
      help: [Er steckt in der Luft.]
      solution: [Du bekommst ihn durch Atmen.]
  - id: muskelkater
    difficulty: 2
    format: singleChoice
    prompt: Am Tag nach einer ungewohnten Bergtour ziehen beide Oberschenkel. Was ist das wahrscheinlich?
    figure: (Berg) @mountain
    correct: Muskelkater
    wrong: [Seitenstechen, Schluckauf]
    help: [Wo im Körper spürt man die drei Dinge?, Nur eines kommt erst viele Stunden später.]
    solution: [Das ist **Muskelkater**. Er vergeht nach ein paar Tagen., Bewege dich so lange nur locker. Starke Schmerzen zeigst du Erwachsenen.]
    altRoute:
      format: singleChoice
      prompt: Wo spürt man Seitenstechen?
      correct: unter den Rippen
      wrong: [im Oberschenkel]
      help: [Wohin drücken Läufer dann ihre Hand?]
      solution: [Es sticht unter den Rippen. In den Beinen ist es etwas anderes.]
  - id: training-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne ein kleines Zirkeltraining von Anfang bis Ende.
    order: [aufwärmen, erste Station, Pause und Wechsel, letzte Station, entspannen]
    help: [Kalte Muskeln sollen nicht schwer arbeiten., Zwischen zwei Übungen brauchst du Erholung.]
    solution: [Nach dem **Aufwärmen** kommt die **erste Station**., Nach **Pause und Wechsel** folgt die **letzte Station**. Dann **entspannst** du.]
    altRoute:
      format: singleChoice
      prompt: Womit beginnt ein Training?
      correct: aufwärmen @pose-jumping-jack
      wrong: [entspannen @pose-lie]
      help: [Dein Körper soll in Schwung kommen.]
      solution: [Es beginnt mit dem Aufwärmen.]
  - id: rundenzeiten
    difficulty: 3
    format: singleChoice
    prompt: Die Tabelle zeigt die Sekunden für jede Runde. Wer hat sich die Kraft am gleichmäßigsten eingeteilt?
    figure: { type: table, rows: [[Runde, Mia, Jan, Ali], [1, 50, 72, 90], [2, 70, 73, 60], [3, 95, 72, 80]] }
    correct: Jan
    wrong: [Mia, Ali]
    help: [Lies jede Spalte von oben nach unten., Gesucht sind drei fast gleiche Zeiten.]
    solution: ["**Jan** braucht für jede Runde fast gleich lange.", Mia startet sehr schnell und wird dann immer langsamer.]
    altRoute:
      format: singleChoice
      prompt: Welche Rundenzeiten zeigen ein gleichmäßiges Tempo?
      correct: 72 und 73 Sekunden
      wrong: [50 und 95 Sekunden]
      help: [Vergleiche die Unterschiede.]
      solution: [72 und 73 sind fast gleich.]
  - id: trainingsplan
    difficulty: 3
    format: singleChoice
    prompt: In sechs Wochen ist Spendenlauf. Welcher Plan baut die Ausdauer am besten auf?
    correct: dreimal pro Woche locker laufen
    wrong: [am Vortag drei Stunden laufen, täglich bis zur Erschöpfung rennen]
    help: [Dein Körper passt sich nur langsam an., Er braucht Übung und auch Erholung.]
    solution: ["**Dreimal pro Woche locker laufen** bringt am meisten.", An den Tagen dazwischen erholt sich dein Körper und wird stärker.]
    altRoute: regelmaessig
  - id: beuger-strecker
    difficulty: 3
    format: clozeSelect
    prompt: Muskeln können nur ziehen. Was passiert im Oberarm, wenn du eine Tasche anhebst und den Arm beugst?
    figure: (Gebeugter Arm) @flexed-biceps-medium-dark
    text: Der vordere Muskel wird _. Der hintere wird _.
    gaps: [[kürzer, länger], [gedehnt, verkürzt]]
    help: [Umfasse deinen Oberarm und beuge ihn., Ein Muskel zieht den Unterarm heran. Sein Gegenspieler muss nachgeben.]
    solution: [Der vordere Muskel zieht sich zusammen und wird **kürzer**., Der hintere wird **gedehnt**. Beim Strecken ist es umgekehrt.]
    altRoute:
      format: singleChoice
      prompt: Ein Regenwurm zieht sich zusammen. Wie wird er?
      figure: (Wurm) @worm
      correct: kurz und dick
      wrong: [lang und dünn]
      help: [Seine Enden kommen sich näher.]
      solution: [Er wird kurz und dick. So ist es auch beim Muskel.]
  - id: fortschritt
    difficulty: 3
    format: singleChoice
    prompt: So viele Minuten laufen die Kinder ohne Pause. Wer hat sich am meisten gesteigert?
    figure: { type: table, rows: [[Kind, März, Mai], [Ole, 15, 17], [Zoe, 4, 11], [Can, 9, 13]] }
    correct: Zoe
    wrong: [Ole, Can]
    help: [Vergleiche jedes Kind nur mit sich selbst., Wie viele Minuten sind jeweils dazugekommen?]
    solution: ["**Zoe** schafft 7 Minuten mehr als im März.", Deinen Fortschritt siehst du im Vergleich mit dir selbst.]
    altRoute:
      format: numberInput
      prompt: Ole lief erst 15 Minuten, jetzt 17. Um wie viel hat er sich gesteigert?
      equation: _ Minuten
      answer: 2
      help: [Suche den Unterschied.]
      solution: [Er schafft 2 Minuten mehr.]
  - id: stationen-wechseln
    difficulty: 3
    format: singleChoice
    prompt: Nach vielen Kniebeugen sollen sich deine Beine erholen. Welche Station planst du als nächste?
    correct: hängen @pose-hang
    wrong: [Seil springen @pose-skip-rope, sprinten @pose-run]
    help: [Welche Muskeln arbeiten an jeder Station?, Suche eine Übung für den Oberkörper.]
    solution: [Beim **Hängen** arbeiten Hände und Arme., Ein guter Zirkel wechselt die Muskeln ab.]
    altRoute:
      format: trueFalse
      prompt: Beim Seilspringen ruhen sich die Beine aus.
      answer: false
      help: [Womit springst du ab?]
      solution: [Beim Seilspringen arbeiten die Beine kräftig.]
  - id: liegestuetz-steigern
    difficulty: 3
    format: dragOrder
    prompt: Beim Liegestütz bleiben die Füße am Boden. Ordne von leicht nach schwer.
    order: [Hände an der Wand, Hände auf der Bank, Hände auf dem Boden]
    help: [Wie schräg ist dein Körper jeweils?, "Je flacher du liegst, desto mehr tragen die Arme."]
    solution: [An der **Wand** tragen die Füße fast alles. An der **Bank** wird es schwerer., Am **Boden** tragen die Arme am meisten. Stehst du rutschfest? Dann probiere fünf an der Wand.]
    altRoute:
      format: singleChoice
      prompt: Du stehst fast aufrecht und stützt dich an die Wand. Was trägt das meiste Gewicht?
      correct: die Beine
      wrong: [die Arme]
      help: [Könntest du eine Hand leicht wegnehmen?]
      solution: [Die Beine tragen fast alles. Für die Arme ist es leicht.]
  - id: aussehen
    difficulty: 3
    format: trueFalse
    prompt: Am Aussehen eines Menschen erkennst du sicher, wie viel Ausdauer er hat.
    answer: false
    help: [Welche Organe sorgen für Ausdauer?, Kannst du sie von außen sehen?]
    solution: [Der Satz **stimmt nicht**. Herz und Lunge arbeiten im Inneren., Menschen mit ganz verschiedenen Körpern können fit sein.]
    altRoute:
      format: singleChoice
      prompt: Was ist für einen langen Lauf wichtig?
      correct: ein geübtes Herz
      wrong: [ein teures Trikot]
      help: [Die Muskeln brauchen viel Blut.]
      solution: [Wichtig ist das Herz. Man sieht es von außen nicht.]
  - id: zeichen-fuer-ausdauer
    difficulty: 3
    format: multipleChoice
    prompt: Emma läuft seit Wochen dieselbe Runde im selben Tempo. Was zeigt, dass ihre Ausdauer gewachsen ist?
    correct: [Sie ist weniger außer Atem., Ihr Puls beruhigt sich früher.]
    wrong: [Ihr Puls steigt viel höher., Sie ist danach länger müde.]
    help: [Die Aufgabe ist gleich geblieben., Fällt sie einem trainierten Körper leichter oder schwerer?]
    solution: [Emma ist **weniger außer Atem** und ihr **Puls beruhigt sich früher**., Ihr Körper schafft dieselbe Arbeit nun mit weniger Mühe.]
    altRoute:
      format: singleChoice
      prompt: Was zeigt ein sehr hoher Puls beim Laufen?
      correct: große Anstrengung
      wrong: [gute Erholung]
      help: [Das Herz muss dann viel pumpen.]
      solution: [Er zeigt große Anstrengung. Mit Training wird sie kleiner.]
altRoutes:
  - id: regelmaessig
    format: singleChoice
    prompt: Training wirkt wie Gießen. Wie wächst eine Pflanze gut?
    figure: (Pflanze) @potted-plant
    correct: regelmäßig etwas Wasser
    wrong: [einmal zehn Eimer Wasser]
    help: [Wachsen braucht viele Wochen.]
    solution: [Regelmäßig etwas hilft am meisten. Das gilt auch für deinen Körper.]
