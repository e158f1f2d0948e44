title: Schwimmen
order: 2
picture: person-swimming-medium
competenceArea: Schwimmen, Rollen und Gleiten
prerequisites: [physicalEducation-2-baderegeln]
acceptedWords: [schultertiefem]
exercises:
  - id: schwimmtasche
    difficulty: 1
    format: multipleChoice
    prompt: Worin kannst du im Unterricht gut schwimmen?
    correct: [Badeanzug @one-piece-swimsuit, Badehose @briefs]
    wrong: [Jeans @jeans, T-Shirt aus Baumwolle @t-shirt]
    help: [Manche Stoffe saugen sich voll., Schwere Kleidung bremst dich im Wasser.]
    solution: ["**Badeanzug** und **Badehose** bleiben im Wasser leicht.", Das gilt auch für lange Badekleidung aus demselben Stoff.]
    altRoute:
      format: singleChoice
      prompt: Wie wird eine Jeans im Wasser?
      figure: (Jeans) @jeans
      correct: schwerer
      wrong: [leichter]
      help: [Denke an nasse Wäsche.]
      solution: [Sie saugt sich voll und wird schwerer.]
  - id: frosch-beine
    difficulty: 1
    format: singleChoice
    prompt: An welches Tier erinnern die Beine beim Brustschwimmen?
    correct: Frosch @frog
    wrong: [Delfin @dolphin, Hund @dog]
    help: [Beide Beine werden gleichzeitig angezogen., Dann schwingen sie im Bogen nach hinten.]
    solution: [Der Beinschlag erinnert an einen **Frosch**., Du ziehst die Fersen an und drückst das Wasser nach hinten.]
    altRoute:
      format: trueFalse
      prompt: Ein Frosch stößt sich mit beiden Hinterbeinen zugleich ab.
      figure: (Frosch) @frog
      answer: true
      help: [Denke an seinen Sprung.]
      solution: [Der Satz stimmt. So schwimmt er auch.]
  - id: schwimmbrett
    difficulty: 1
    format: tapImage
    prompt: Was hältst du vor dir, um den Beinschlag zu üben? Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[(Schwimmbrett) @swim-kickboard, (Taucherbrille) @diving-mask, (Badeschuh) @thong-sandal]] }
    answer: [Schwimmbrett]
    help: [Es soll deine Arme tragen., Es ist flach und geht nicht unter.]
    solution: [Das **Schwimmbrett** trägt deine Arme., So kannst du ganz auf deine Beine achten.]
    altRoute:
      format: singleChoice
      prompt: Wozu ist eine Taucherbrille da?
      figure: (Taucherbrille) @diving-mask
      correct: zum Sehen unter Wasser
      wrong: [zum Festhalten beim Üben]
      help: [Du trägst sie im Gesicht.]
      solution: [Sie hilft beim Sehen. Zum Festhalten brauchst du etwas anderes.]
  - id: atmen
    difficulty: 1
    format: clozeSelect
    prompt: Wie atmest du beim Brustschwimmen am besten?
    figure: (Luftblasen) @bubbles
    text: Über Wasser atme ich _. Unter Wasser atme ich _.
    gaps: [[ein, aus], [aus, ein]]
    help: [Wo gibt es frische Luft?, Wie entstehen die Blasen im Bild?]
    solution: [Über Wasser atmest du **ein**. Ins Wasser atmest du **aus**., "Übe es im Trockenen: kurz einatmen und lange pusten."]
    altRoute:
      format: singleChoice
      prompt: Du blubberst mit einem Strohhalm im Glas. Was tust du?
      correct: Ich puste Luft hinaus.
      wrong: [Ich hole Luft.]
      help: [Die Blasen kommen aus deinem Mund.]
      solution: [Beim Blubbern atmest du aus.]
  - id: sprungbereich
    difficulty: 1
    format: tapImage
    prompt: Die Lehrerin erlaubt Sprünge ins Wasser. Welcher Teil des Beckens ist dafür gebaut?
    figure: { type: diagram, picture: pool-section }
    answer: [rechter Teil]
    help: [Nach einem Sprung tauchst du weit ein., Vergleiche den Abstand zum Boden.]
    solution: ["**Rechts** ist das Becken am tiefsten.", Dort stößt du nicht auf den Boden. Das Wasser muss frei sein.]
    altRoute:
      format: singleChoice
      prompt: Wie muss das Wasser für einen Sprung sein?
      correct: tief
      wrong: [flach]
      help: [Es muss dich vor dem Boden abbremsen.]
      solution: [Es muss tief sein.]
  - id: rueckenlage
    difficulty: 1
    format: trueFalse
    prompt: Beim Rückenschwimmen zeigt dein Gesicht zum Boden des Beckens.
    figure: (Welle) @water-wave
    answer: false
    help: [Der Name verrät deine Lage., Wohin schaust du im Bett in dieser Lage?]
    solution: [Der Satz **stimmt nicht**. Du schaust nach oben., Mund und Nase bleiben dabei über Wasser.]
    altRoute:
      format: singleChoice
      prompt: Das Kind liegt auf dem Rücken. Wohin schaut es?
      figure: (Kind in Rückenlage) @pose-lie
      correct: nach oben
      wrong: [nach unten]
      help: [Suche seine Nase.]
      solution: [Es schaut nach oben.]
  - id: erstes-abzeichen
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Abzeichen beim Schwimmen. Beginne mit dem für Anfänger.
    figure: (Schwimmer) @man-swimming-medium-dark
    order: [Seepferdchen, Bronze, Silber, Gold]
    help: [Das erste Abzeichen zeigt ein Tier., Danach geht es wie bei Medaillen vom dritten zum ersten Platz.]
    solution: [Am Anfang steht das **Seepferdchen**., "Es folgen **Bronze**, **Silber** und **Gold**."]
    altRoute:
      format: singleChoice
      prompt: Welche Medaille ist am schwersten zu gewinnen?
      correct: Gold @1st-place-medal
      wrong: [Bronze @3rd-place-medal]
      help: [Schau auf die Zahl.]
      solution: [Gold ist am schwersten. Es kommt zuletzt.]
  - id: wasser-traegt
    difficulty: 1
    format: trueFalse
    prompt: Im Wasser fühlt sich dein Körper leichter an als an Land.
    figure: (Schwimmerin) @woman-swimming-light
    answer: true
    help: [Denke an deine Arme in der Badewanne., Sinken sie schwer nach unten oder schweben sie fast?]
    solution: [Der Satz **stimmt**. Das Wasser drückt dich nach oben., Diese Kraft heißt Auftrieb.]
    altRoute: ball-unter-wasser
  - id: seepferdchen-strecke
    difficulty: 2
    format: singleChoice
    prompt: Wie weit schwimmt man für das Seepferdchen?
    correct: 25 m
    wrong: [5 m, 200 m]
    help: [Es ist ein Abzeichen für Anfänger. Bloßes Abstoßen reicht aber nicht., In vielen Hallenbädern ist es genau eine Bahn.]
    solution: [Man springt vom Rand und schwimmt **25 m**., Außerdem holt man etwas aus schultertiefem Wasser und kennt die Baderegeln.]
    altRoute:
      format: singleChoice
      prompt: Ein Auto ist fast 5 m lang. Wie lang ist eine Bahn im Hallenbad ungefähr?
      correct: wie fünf Autos
      wrong: [wie ein Auto]
      help: [Du brauchst dafür viele Schwimmzüge.]
      solution: [Eine Bahn ist oft 25 m lang. Das sind etwa fünf Autos.]
  - id: schwimmarten
    difficulty: 2
    format: matchPairs
    prompt: Was passt zusammen?
    pairs: [[Brustschwimmen, Arme ziehen gleichzeitig], [Kraulen, Arme ziehen abwechselnd], [Gleiten, Arme bleiben gestreckt]]
    help: [Bei einer Art nutzt du nur den Schwung vom Abstoßen., Eine andere erinnert an eine Windmühle.]
    solution: [Beim Brustschwimmen ziehen die Arme **gleichzeitig** und beim Kraulen **abwechselnd**., Beim Gleiten bleiben sie **gestreckt**. Probiere alle drei langsam mit leeren Händen.]
    altRoute: kraul-arme
  - id: gleiten
    difficulty: 2
    format: singleChoice
    prompt: Du stößt dich vom Beckenrand ab. Mit welcher Körperform gleitest du am weitesten?
    correct: lang und schmal @pose-stretch
    wrong: [breit wie ein Stern @pose-jumping-jack, klein gehockt @pose-squat]
    help: [Das Wasser soll leicht an dir vorbeiströmen., Welche Form haben schnelle Fische?]
    solution: ["**Lang und schmal** bremst dich das Wasser am wenigsten.", Strecke im Stehen die Arme hoch und lege die Hände aufeinander.]
    altRoute: hand-im-wasser
  - id: brust-rhythmus
    difficulty: 2
    format: sequenceRhythm
    prompt: Beim Brustschwimmen folgt auf den Armzug der Beinschlag. Danach gleitest du. Tippe zwei ganze Züge.
    pads: [Beine @leg-medium, Gleiten @right-arrow, Arme @flexed-biceps-medium]
    answer: [Arme, Beine, Gleiten, Arme, Beine, Gleiten]
    help: [Ein Zug hat drei Teile., Die kurze Ruhe kommt immer am Ende eines Zuges.]
    solution: ["Zweimal heißt es **Arme, Beine, Gleiten**.", Das Gleiten nutzt den Schwung und spart Kraft.]
    altRoute:
      format: singleChoice
      prompt: Auf den Armzug folgt der Beinschlag. Was kommt also zuerst?
      correct: der Armzug
      wrong: [der Beinschlag]
      help: ["Was folgt, kommt später."]
      solution: [Zuerst ziehen die Arme.]
  - id: bahn-regeln
    difficulty: 2
    format: sorting
    prompt: Viele Kinder üben auf einer Bahn. Was ist sicher, was ist gefährlich?
    groups:
      - { category: sicher, items: [Abstand halten, auf das Zeichen warten, am Rand Pause machen] }
      - { category: gefährlich, items: [andere am Fuß ziehen, zwischen Kinder springen] }
    help: [Wobei kann jemand unter Wasser geraten?, Eine Pause am Rand ist immer erlaubt.]
    solution: ["Abstand, Warten und Pausen sind **sicher**.", Ziehen und Hineinspringen sind **gefährlich**. Andere können Wasser einatmen.]
    altRoute:
      format: trueFalse
      prompt: Wer am Fuß festgehalten wird, kann ungestört weiterschwimmen.
      answer: false
      help: [Wozu brauchst du im Wasser die Beine?]
      solution: [Ohne Beinschlag kann das Kind untergehen.]
  - id: seepferdchen-sicher
    difficulty: 2
    format: trueFalse
    prompt: Mit dem Seepferdchen kannst du schon sicher und ohne Aufsicht schwimmen.
    answer: false
    help: [Dafür schwimmt man nur eine kurze Strecke., Reicht das bei Wellen oder weit weg vom Rand?]
    solution: [Der Satz **stimmt nicht**. Das Seepferdchen ist ein Anfang., Als sicher gilt man ab Bronze. Auch dann badest du nie allein.]
    altRoute:
      format: singleChoice
      prompt: Für wen ist das Seepferdchen gedacht?
      correct: für Anfänger
      wrong: [für Rettungsschwimmer]
      help: [Es ist das allererste Abzeichen.]
      solution: [Es ist für Anfänger. Danach übt man weiter.]
  - id: tauchen-augen
    difficulty: 2
    format: multipleChoice
    prompt: Du sollst im Unterricht einen Ring vom Boden holen. Was hilft dir?
    correct: [die Augen öffnen, vorher ruhig einatmen]
    wrong: [das Schwimmbrett festhalten, vorher lange hecheln]
    help: [Du musst den Ring finden und nach unten kommen., Von sehr schnellem Atmen wird dir schwindelig.]
    solution: [Du **atmest ruhig ein** und tauchst mit **offenen Augen**., Hecheln vor dem Tauchen ist gefährlich. Man kann ohnmächtig werden.]
    altRoute:
      format: singleChoice
      prompt: Du drückst ein Schwimmbrett unter Wasser. Wohin drängt es?
      figure: (Schwimmbrett) @swim-kickboard
      correct: nach oben
      wrong: [nach unten]
      help: [Es geht nie unter.]
      solution: [Es drängt nach oben. Beim Tauchen stört es.]
  - id: kraul-beine
    difficulty: 2
    format: clozeSelect
    prompt: Wie bewegen sich die Beine beim Kraulen?
    figure: (Kraulendes Kind) @person-swimming-medium-light
    text: Sie schlagen _ auf und ab. Die Füße sind _.
    gaps: [[abwechselnd, gleichzeitig], [gestreckt, angezogen]]
    help: [Die Beine machen es so wie die Arme., Die Füße arbeiten wie lange Flossen.]
    solution: [Die Beine schlagen **abwechselnd**. Die Füße sind locker **gestreckt**., Setze dich auf den Boden und paddle so in der Luft.]
    altRoute: kraul-arme
  - id: wasser-nach-hinten
    difficulty: 3
    format: singleChoice
    prompt: Du willst vorwärts schwimmen. Wohin drücken deine Hände das Wasser?
    correct: nach hinten
    wrong: [nach vorn, nach unten]
    help: [Denke an ein Paddel im Boot., Du bewegst dich immer entgegen deinem Druck.]
    solution: [Du drückst das Wasser **nach hinten**., Dadurch schiebst du dich selbst nach vorn.]
    altRoute:
      format: singleChoice
      prompt: Du fährst mit dem Roller vorwärts. Wohin drückt dein Fuß?
      figure: (Roller) @kick-scooter
      correct: nach hinten
      wrong: [nach vorn]
      help: [Wo ist dein Fuß nach dem Abstoßen?]
      solution: [Er drückt nach hinten. Im Wasser tun das die Hände.]
  - id: seestern
    difficulty: 3
    format: singleChoice
    prompt: Aylin liegt still auf dem Wasser. Sie atmet ganz aus und sinkt etwas. Warum?
    figure: (Lunge) @lungs
    correct: Die Luft in der Lunge fehlt.
    wrong: [Das Wasser ist kälter geworden., Ihre Haut saugt sich voll.]
    help: [Was hat sich durch das Ausatmen verändert?, Vergleiche einen vollen mit einem leeren Wasserball.]
    solution: [Eine gefüllte Lunge wirkt wie ein Luftkissen., Nach dem Ausatmen **fehlt diese Luft**. Das Wasser trägt Aylin weniger.]
    altRoute: ball-unter-wasser
  - id: kopf-hoch
    difficulty: 3
    format: clozeSelect
    prompt: Ben hebt beim Schwimmen den Kopf weit aus dem Wasser. Was passiert?
    figure: (Wippe) @seesaw
    text: Seine Beine _. Dadurch wird er _.
    gaps: [[sinken ab, steigen auf], [langsamer, schneller]]
    help: [Der Körper liegt im Wasser wie eine Wippe., Ein schräger Körper schiebt viel Wasser vor sich her.]
    solution: ["Geht der Kopf hoch, **sinken** die Beine **ab**.", Das Wasser bremst nun stärker. Ben wird **langsamer**.]
    altRoute: hand-im-wasser
  - id: muede-im-wasser
    difficulty: 3
    format: multipleChoice
    prompt: Mitten im tiefen Becken geht dir die Kraft aus. Was hilft?
    correct: [auf den Rücken drehen, laut um Hilfe rufen]
    wrong: [wild strampeln, zum Boden abtauchen]
    help: [Du musst Kraft sparen und gut Luft bekommen., Die Aufsicht soll dich schnell bemerken.]
    solution: ["**Auf dem Rücken** trägt dich das Wasser und du kannst atmen.", "**Rufe laut um Hilfe.** Dafür ist die Aufsicht da."]
    altRoute:
      format: singleChoice
      prompt: In welcher Lage bleibt dein Mund ohne Mühe über Wasser?
      correct: auf dem Rücken
      wrong: [auf dem Bauch]
      help: [Wann zeigt dein Gesicht zur Decke?]
      solution: [Auf dem Rücken kannst du frei atmen.]
  - id: bronze-pruefung
    difficulty: 3
    format: singleChoice
    prompt: Für Bronze schwimmt man 15 Minuten ohne Pause und dabei mindestens 200 m. Wer hat diesen Teil geschafft?
    figure: { type: table, rows: [[Kind, Minuten, Meter], [Ida, 15, 175], [Can, 15, 225], [Lou, 10, 200]] }
    correct: Can
    wrong: [Ida, Lou]
    help: [Zeit und Strecke müssen beide stimmen., Mindestens heißt so viel oder mehr.]
    solution: [Nur **Can** schwamm lange genug und weit genug., Sicher schwimmen heißt auch lange durchhalten.]
    altRoute:
      format: trueFalse
      prompt: Wer nach 10 Minuten aufhört, hat 15 Minuten durchgehalten.
      answer: false
      help: [Vergleiche die beiden Zeiten.]
      solution: [Es fehlen noch 5 Minuten.]
  - id: see-und-becken
    difficulty: 3
    format: multipleChoice
    prompt: Warum ist Schwimmen im Meer schwieriger als im Hallenbad?
    figure: (Welle) @water-wave
    correct: [Strömung kann dich abtreiben., Es gibt keinen Beckenrand.]
    wrong: [Salzwasser trägt dich nicht., Das Meer ist überall gleich tief.]
    help: [Im Hallenbad steht das Wasser still., Wo hältst du dich dort für eine Pause fest?]
    solution: [Im Meer gibt es **Strömung** und **keinen Beckenrand**., Bleibe mit Erwachsenen nah am bewachten Strand.]
    altRoute:
      format: trueFalse
      prompt: Ein Ball im Meer kann von allein weit wegtreiben.
      answer: true
      help: [Das Wasser ist dort immer in Bewegung.]
      solution: [Der Satz stimmt. Die Strömung nimmt auch Menschen mit.]
  - id: auskuehlen
    difficulty: 3
    format: trueFalse
    prompt: In 22 Grad warmem Wasser kühlst du schneller aus als in 22 Grad warmer Luft.
    figure: (Thermometer) @thermometer
    answer: true
    help: [So warm ist es oft im Wohnzimmer., Im Freibad zitterst du bei derselben Temperatur bald.]
    solution: [Der Satz **stimmt**. Wasser nimmt deine Wärme viel schneller auf als Luft., Mache darum Pausen an Land und trockne dich ab.]
    altRoute:
      format: singleChoice
      prompt: Wo kühlt ein gekochtes Ei schneller ab?
      figure: (Ei) @egg
      correct: in kühlem Wasser
      wrong: [auf dem Tisch]
      help: [Was macht man mit Eiern nach dem Kochen?]
      solution: [Wasser kühlt schneller als Luft.]
  - id: technik-tipps
    difficulty: 3
    format: matchPairs
    prompt: Welcher Tipp passt zu welchem Problem?
    pairs: [[Ich gleite nur kurz., Stoß dich kräftig ab.], [Ich finde den Ring nicht., Öffne die Augen.], [Ich bin schnell müde., Schwimme ruhiger.]]
    help: [Was fehlt dem Kind jeweils?, "Einmal fehlt Schwung, einmal Sicht und einmal Puste."]
    solution: [Ein **kräftiger Abstoß** gibt Schwung. **Offene Augen** finden den Ring., "**Ruhige Züge** sparen Kraft."]
    altRoute:
      format: singleChoice
      prompt: Woher kommt der Schwung beim Gleiten?
      correct: vom Abstoß an der Wand
      wrong: [vom Öffnen der Augen]
      help: [Deine Beine drücken gegen etwas Festes.]
      solution: [Der Abstoß gibt den Schwung.]
altRoutes:
  - id: ball-unter-wasser
    format: singleChoice
    prompt: Du drückst einen Ball voll Luft unter Wasser und lässt los. Was tut er?
    correct: Er steigt auf.
    wrong: [Er sinkt ab.]
    help: [Du spürst seinen Druck gegen deine Hände.]
    solution: [Das Wasser drückt ihn hoch. Mit viel Luft darin geht das besonders gut.]
  - id: kraul-arme
    format: numberInput
    prompt: Dieses Kind krault. Wie viele Arme sind gerade über dem Wasser?
    figure: (Kraulendes Kind) @person-swimming-medium
    answer: 1
    help: [Schau über den Kopf.]
    solution: [Nur ein Arm ist oben. Beim Kraulen wechseln sich links und rechts ab.]
  - id: hand-im-wasser
    format: singleChoice
    prompt: Wie lässt sich deine Hand leichter durch Wasser schieben?
    correct: mit den Fingerspitzen voran
    wrong: [mit der Handfläche voran]
    help: [Wann muss weniger Wasser ausweichen?]
    solution: [Mit den Spitzen voran geht es leichter. Eine große Fläche bremst.]
