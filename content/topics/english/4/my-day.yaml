# The English voice mispronounces "read", so ((shown|spoken)) respells it.
title: My day
order: 1
picture: alarm-clock
competenceArea: Kommunikative Kompetenz
prerequisites: [english-3-numbers-and-days]
acceptedWords: [Harrys, Zara]
exercises:
  - id: hear-teeth
    difficulty: 1
    format: listenAndChoose
    prompt: Was braucht das Kind gerade?
    listen: <<I brush my teeth.>>
    correct: (Zahnbürste) @toothbrush
    wrong: [(Teekanne) @teapot, (Schultasche) @backpack]
    help: [<<Brush>> heißt bürsten oder putzen., Deine <<teeth>> sind weiß und sitzen im Mund.]
    solution: [Der Satz heißt „Ich putze meine Zähne“., Dafür braucht das Kind die **Zahnbürste**.]
    altRoute: word-teeth
  - id: hear-seven
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Uhr zeigt die gehörte Zeit?
    listen: <<It is seven o'clock.>>
    correct: { label: 7 Uhr, figure: { type: clock, hour: 7, minute: 0 } }
    wrong: [{ label: 11 Uhr, figure: { type: clock, hour: 11, minute: 0 } }, { label: 6 Uhr, figure: { type: clock, hour: 6, minute: 0 } }]
    help: [<<O'clock>> heißt „Uhr“. Davor steht die Stunde., Der kurze Zeiger muss auf <<seven>> zeigen.]
    solution: [<<Seven>> heißt sieben., Es ist **7 Uhr**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur die Stunde. Welche Zahl ist das?
      listen: <<Seven.>>
      correct: 7
      wrong: [6]
      help: [Auch das deutsche Zahlwort hat zwei Silben.]
      solution: [<<Seven>> ist die 7. Dorthin zeigt der kurze Zeiger.]
  - id: tap-school
    difficulty: 1
    format: tapImage
    prompt: Wohin geht das Kind? Tippe darauf.
    listen: <<I go to school.>>
    figure: { type: scene, backdrop: plain, rows: [[(Bett) @bed, (Dusche) @shower, (Schule) @school]] }
    answer: [Schule]
    help: [Das Ziel folgt auf <<go to>>., Dort wartet schon die Lehrerin.]
    solution: [<<I go>> heißt „ich gehe“., <<School>> ist die **Schule**.]
    altRoute: word-school
  - id: three-routines
    difficulty: 1
    format: matchPairs
    prompt: Welcher Satz passt zu welchem Bild?
    pairs: [[<<I go to bed.>>, (Bett) @bed], [<<I wash my hands.>>, (Seife) @soap], [<<I have breakfast.>>, (Müslischale) @bowl-with-spoon]]
    help: [<<Bed>> und <<wash>> ähneln deutschen Wörtern., <<Breakfast>> gibt es morgens am Küchentisch.]
    solution: [<<Go to bed>> heißt **ins Bett gehen**. <<Wash my hands>> heißt **Hände waschen**., <<Have breakfast>> heißt **frühstücken**.]
    altRoute: word-breakfast
  - id: read-clock
    difficulty: 1
    format: singleChoice
    prompt: Wie spät ist es?
    figure: { type: clock, hour: 3, minute: 0 }
    correct: <<It is three o'clock.>>
    wrong: [<<It is twelve o'clock.>>, <<It is nine o'clock.>>]
    help: [Die Stunde liest du am kurzen Zeiger ab., Zähle ab der 1 auf Englisch bis dorthin.]
    solution: [Der kurze Zeiger steht auf der 3., Du sagst **<<It is three o'clock.>>**]
    altRoute:
      format: singleChoice
      prompt: Der kurze Zeiger steht auf der 3. Wie heißt diese Zahl auf Englisch?
      correct: <<three>>
      wrong: [<<twelve>>]
      help: ["Zähle <<one, two>> und noch eins weiter."]
      solution: [Die 3 heißt <<three>>. Die Stunde steht vor <<o'clock>>.]
  - id: at-night
    difficulty: 1
    format: trueFalse
    prompt: Zu diesem Bild passt „<<at night>>“.
    figure: (Sonne) @sun
    answer: false
    help: [Was leuchtet im Bild am Himmel?, Denk an den Gruß <<Good night>>.]
    solution: [<<At night>> heißt **in der Nacht**., Dann scheint die Sonne bei uns nicht. Das passt nicht zum Bild.]
    altRoute: morning-night
  - id: get-up
    difficulty: 1
    format: singleChoice
    prompt: Der Wecker klingelt und du stehst auf. Was sagst du?
    figure: (Wecker) @alarm-clock
    correct: <<I get up.>>
    wrong: [<<I sit down.>>, <<I go to bed.>>]
    help: [Beim Aufstehen bewegst du dich nach oben., Suche das kleine Wort für „hinauf“.]
    solution: [<<Up>> heißt hinauf., „Ich stehe auf“ heißt morgens **<<I get up.>>**]
    altRoute: phrase-get-up
  - id: get-dressed
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz passt zu diesen Sachen?
    figure: { type: scene, backdrop: room, rows: [[(T-Shirt) @t-shirt, (Hose) @jeans, (Socken) @socks]] }
    correct: <<I get dressed.>>
    wrong: [<<I have breakfast.>>, <<I ((read|reed)) a book.>>]
    help: [Was machst du morgens mit diesen Sachen?, In einem Satz steckt das englische Wort für Kleid.]
    solution: [Die Kleidung liegt zum Anziehen bereit., „Ich ziehe mich an“ heißt **<<I get dressed.>>**]
    altRoute:
      format: singleChoice
      prompt: "Du bist noch im Schlafanzug. Mama ruft: „<<Get dressed!>>“ Was holst du?"
      correct: (Hose) @jeans
      wrong: [(Buch) @closed-book]
      help: [So kannst du noch nicht aus dem Haus.]
      solution: [<<Get dressed>> heißt „Zieh dich an“.]
  - id: day-order
    difficulty: 2
    format: dragOrder
    prompt: Ordne den Schultag vom Morgen bis zum Abend.
    order: [<<I get up.>>, <<I go to school.>>, <<I have lunch.>>, <<I go to bed.>>]
    help: [Lege zuerst den Anfang und das Ende des Tages., <<Lunch>> gibt es mittags.]
    solution: [Du **stehst auf** und **gehst zur Schule**., Dann **isst du zu Mittag**. Zuletzt **gehst du ins Bett**.]
    altRoute: phrase-get-up
  - id: morning-verbs
    difficulty: 2
    format: clozeSelect
    prompt: Was macht Lina vor der Schule? Setze die Verben ein.
    figure: (Lina) @girl-medium-dark
    text: <<I _ my teeth. Then I _ my shoes.>>
    gaps: [[<<brush>>, <<eat>>, <<read>>], [<<put on>>, <<get up>>, <<go to>>]]
    help: [Die Sätze handeln von Zähnen und von Schuhen., Gesucht sind „putzen“ und „anziehen“.]
    solution: [Zähne putzen heißt <<**brush** my teeth>>., Schuhe anziehen heißt <<**put on** my shoes>>.]
    altRoute: word-teeth
  - id: meals
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter sind Mahlzeiten? Wähle alle drei.
    figure: (Teller) @fork-and-knife-with-plate
    correct: [<<breakfast>>, <<lunch>>, <<dinner>>]
    wrong: [<<homework>>, <<bedtime>>]
    help: ["Gesucht ist das Essen am Morgen, am Mittag und am Abend.", In zwei Wörtern stecken Arbeit und Bett.]
    solution: [Frühstück heißt **<<breakfast>>** und Mittagessen **<<lunch>>**., Die Hauptmahlzeit am Abend heißt **<<dinner>>**.]
    altRoute:
      format: matchPairs
      prompt: Du isst erst „<<breakfast>>“, dann „<<lunch>>“ und zuletzt „<<dinner>>“. Verbinde.
      pairs: [[<<breakfast>>, Frühstück], [<<lunch>>, Mittagessen], [<<dinner>>, Abendessen]]
      help: [Gehe den Tag vom Morgen an durch.]
      solution: ["<<Breakfast>> gibt es morgens, <<lunch>> mittags und <<dinner>> abends."]
  - id: hear-school-start
    difficulty: 2
    format: numberInput
    prompt: Um wie viel Uhr beginnt Harrys Schule in England?
    listen: <<My school starts at nine o'clock.>>
    figure: (Schule) @school
    equation: um _ Uhr
    answer: 9
    help: [<<At>> heißt bei Uhrzeiten „um“., Die Zahl klingt wie das deutsche „nein“.]
    solution: [<<At nine o'clock>> heißt „um **9** Uhr“., Viele Schulen in England beginnen später als bei uns.]
    altRoute:
      format: numberInput
      prompt: Diese Uhr zeigt „<<nine o'clock>>“. Wie spät ist es?
      figure: { type: clock, hour: 9, minute: 0 }
      equation: _ Uhr morgens
      answer: 9
      help: [Wohin zeigt der kurze Zeiger?]
      solution: [<<Nine o'clock>> ist 9 Uhr.]
  - id: ask-time
    difficulty: 2
    format: sequenceRhythm
    prompt: Frage nach der Uhrzeit. Tippe die vier Wörter der Reihe nach.
    figure: (Armbanduhr) @watch
    pads: [<<is>>, <<time>>, <<it?>>, <<What>>]
    answer: [<<What>>, <<time>>, <<is>>, <<it?>>]
    help: [Wörtlich fragst du „Welche Zeit ist es?“, Das Wort für Zeit folgt direkt auf das Fragewort.]
    solution: [<<Time>> heißt Zeit., Du fragst **<<What time is it?>>**]
    altRoute:
      format: singleChoice
      prompt: Die Uhr zeigt dir die „<<time>>“. Was heißt das Wort?
      figure: (Armbanduhr) @watch
      correct: Zeit
      wrong: [Mannschaft]
      help: [Was liest du an den Zeigern ab?]
      solution: [<<Time>> heißt Zeit. Die Frage beginnt mit <<What time>>.]
  - id: hear-transport
    difficulty: 2
    format: listenAndChoose
    prompt: Wie kommt Zara zur Schule?
    listen: <<I walk to school with my friend.>>
    correct: zu Fuß @person-walking-medium
    wrong: [mit dem Bus @bus, mit dem Rad @bicycle]
    help: [Hörst du ein Fahrzeug?, Für <<walk>> brauchst du nur deine Beine.]
    solution: [<<Walk>> heißt gehen., Zara kommt **zu Fuß**.]
    altRoute:
      format: singleChoice
      prompt: "Dieses Kind sagt: „<<I walk.>>“ Was tut es?"
      figure: (Kind) @pose-walk
      correct: Es geht.
      wrong: [Es fährt.]
      help: [Schau auf seine Füße.]
      solution: [<<Walk>> heißt zu Fuß gehen.]
  - id: afternoon
    difficulty: 2
    format: trueFalse
    prompt: „<<In the afternoon>>“ heißt „am frühen Morgen“.
    answer: false
    help: [Zerlege das lange Wort in <<after>> und <<noon>>., <<Noon>> ist der Mittag.]
    solution: [Der Satz stimmt nicht. <<After>> heißt „nach“., <<In the afternoon>> heißt **am Nachmittag**.]
    altRoute: word-after
  - id: hear-after-school
    difficulty: 2
    format: multipleChoice
    prompt: Was macht Tarek nach der Schule? Wähle alles aus.
    listen: <<After school I do my homework and I feed the cat.>>
    correct: [Hausaufgaben @memo, Katze füttern @cat]
    wrong: [fernsehen @television, Fußball spielen @soccer-ball]
    help: [Tarek nennt zwei Tätigkeiten., Erst arbeitet er am Schreibtisch. Dann füllt er einen Napf.]
    solution: [<<Homework>> sind die **Hausaufgaben**., <<Feed the cat>> heißt die **Katze füttern**.]
    altRoute: word-homework
  - id: half-past
    difficulty: 3
    format: singleChoice
    prompt: Welche Uhr zeigt „<<half past seven>>“?
    correct: { label: "7:30 Uhr", figure: { type: clock, hour: 7, minute: 30 } }
    wrong: [{ label: "6:30 Uhr", figure: { type: clock, hour: 6, minute: 30 } }, { label: "7:00 Uhr", figure: { type: clock, hour: 7, minute: 0 } }]
    help: [<<Past>> heißt bei Uhrzeiten „nach“., Seit sieben Uhr ist eine halbe Stunde vergangen.]
    solution: [<<Half past seven>> ist eine halbe Stunde nach sieben., "Das ist **7:30 Uhr**. Auf Deutsch sagst du „halb acht“."]
    altRoute: phrase-half-past
  - id: say-half-past
    difficulty: 3
    format: clozeSelect
    prompt: Es ist halb fünf. Wie sagst du das auf Englisch?
    figure: { type: clock, hour: 4, minute: 30 }
    text: <<It is half past _.>>
    gaps: [[<<four>>, <<five>>, <<six>>]]
    help: [Auf Englisch nennst du die vergangene volle Stunde., An welcher Zahl ist der kurze Zeiger gerade vorbei?]
    solution: [Halb fünf ist eine halbe Stunde nach vier., Du sagst <<It is half past **four**.>>]
    altRoute: phrase-half-past
  - id: before-after
    difficulty: 3
    format: sorting
    prompt: Was macht Noah vor der Schule, was danach?
    figure: { type: text, text: <<Before school I have a shower and feed my rabbit. After school I ((read|reed)) comics and play football.>>, isSpoken: true }
    groups:
      - { category: vorher, items: [duschen @shower, füttern @rabbit] }
      - { category: nachher, items: [lesen @open-book, Fußball @soccer-ball] }
    help: [Das erste Wort jedes Satzes verrät die Zeit., <<Before>> klingt ähnlich wie „bevor“.]
    solution: [Noah duscht und füttert sein Kaninchen **vor** der Schule., Er liest Comics und spielt Fußball **nach** der Schule.]
    altRoute: word-after
  - id: saturday-time
    difficulty: 3
    format: numberInput
    prompt: Um wie viel Uhr steht Mia am Samstag auf?
    figure: { type: text, text: <<On school days I get up at six. At the weekend I get up at eight and have breakfast at nine.>>, isSpoken: true }
    equation: um _ Uhr
    answer: 8
    help: [Der Samstag steht nicht im Text. Zu welchem Teil der Woche gehört er?, Suche im zweiten Satz die Zahl nach <<get up>>.]
    solution: [Der Samstag gehört zum <<weekend>>., Da steht Mia <<at eight>> auf. Das ist um **8** Uhr.]
    altRoute:
      format: singleChoice
      prompt: Welche Zeitangabe gilt für den Samstag?
      correct: <<at the weekend>>
      wrong: [<<on school days>>]
      help: [Gehst du samstags zur Schule?]
      solution: [<<At the weekend>> heißt „am Wochenende“. Lies dort weiter.]
  - id: too-late
    difficulty: 3
    format: trueFalse
    prompt: Sam kommt zu spät zur Schule.
    figure: { type: text, text: <<School starts at eight o'clock. Sam comes to school at half past eight.>>, isSpoken: true }
    answer: true
    help: [Stelle dir beide Zeiten auf einer Uhr vor., Liegt <<half past eight>> vor oder nach acht Uhr?]
    solution: [Der Satz **stimmt**. Die Schule beginnt um 8 Uhr., "Sam kommt erst um 8:30 Uhr."]
    altRoute: phrase-half-past
  - id: hear-evening
    difficulty: 3
    format: dragOrder
    prompt: Ella erzählt von ihrem Abend. Was macht sie zuerst? Ordne.
    listen: <<First I have dinner. Then I watch television. After that I brush my teeth. Then I ((read|reed)) a book.>>
    order: [essen @fork-and-knife-with-plate, fernsehen @television, Zähne putzen @toothbrush, lesen @open-book]
    help: [<<First>> heißt „zuerst“ und <<after that>> heißt „danach“., Ellas Abend beginnt am Esstisch.]
    solution: [Ella **isst** und **sieht** dann **fern**., Danach **putzt** sie die **Zähne** und **liest**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den ersten Satz. Womit beginnt der Abend?
      listen: <<First I have dinner.>>
      correct: essen @fork-and-knife-with-plate
      wrong: [lesen @open-book]
      help: [Für <<dinner>> deckt Ella den Tisch.]
      solution: [<<Dinner>> ist das Abendessen. Es kommt zuerst.]
  - id: when-question
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Frage. Welche Antwort passt?
    listen: <<When do you have breakfast?>>
    correct: <<At seven o'clock.>>
    wrong: [<<In the kitchen.>>, <<Toast and honey.>>]
    help: [Alle Antworten passen zum Frühstück. Das Fragewort entscheidet., <<When>> fragt nach einer Zeit.]
    solution: [Die Frage heißt „Wann frühstückst du?“, Eine Zeit nennt nur **<<At seven o'clock.>>**]
    altRoute:
      format: singleChoice
      prompt: „<<When is your party? On Sunday.>>“ Was heißt „<<when>>“?
      correct: wann
      wrong: [wo]
      help: [Die Antwort nennt einen Tag.]
      solution: [<<When>> heißt „wann“.]
  - id: no-school
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Geschichte. Warum ist niemand in der Schule?
    listen: <<Tom gets up and runs to school. But where are the children? Oh no! It is Sunday!>>
    correct: Es ist Sonntag.
    wrong: [Es ist zu früh., Es sind Sommerferien.]
    help: [Die Erklärung kommt nach <<oh no>>., Nennt der letzte Satz eine Uhrzeit oder einen Tag?]
    solution: [Tom rennt zur Schule und findet keine Kinder., Am Ende hörst du <<Sunday>>. **Es ist Sonntag.**]
    altRoute:
      format: singleChoice
      prompt: An welchem Tag hast du schulfrei?
      correct: <<Sunday>>
      wrong: [<<Monday>>]
      help: [In seinem Namen steckt die Sonne.]
      solution: [<<Sunday>> ist der Sonntag.]
altRoutes:
  - id: word-teeth
    format: singleChoice
    prompt: Mit deinen „<<teeth>>“ kaust du. Welches Bild passt?
    correct: (Zahn) @tooth
    wrong: [(Ohr) @ear-medium]
    help: [Du hast viele davon im Mund.]
    solution: [<<Teeth>> sind Zähne. <<Brush my teeth>> heißt Zähne putzen.]
  - id: word-school
    format: singleChoice
    prompt: In der „<<school>>“ lernst du. Was nimmst du mit?
    correct: (Schultasche) @backpack
    wrong: [(Badewanne) @bathtub]
    help: [Darin sind deine Hefte.]
    solution: [<<School>> heißt Schule.]
  - id: word-breakfast
    format: singleChoice
    prompt: „<<Breakfast>>“ ist die erste Mahlzeit des Tages. Wie heißt sie bei uns?
    correct: Frühstück
    wrong: [Abendessen]
    help: [Was isst du nach dem Aufstehen?]
    solution: [<<Breakfast>> heißt Frühstück.]
  - id: morning-night
    format: matchPairs
    prompt: Verbinde die Tageszeiten.
    pairs: [[<<morning>>, Morgen], [<<night>>, Nacht]]
    help: [Vergleiche die Anfangsbuchstaben.]
    solution: [<<Morning>> heißt Morgen und <<night>> heißt Nacht.]
  - id: phrase-get-up
    format: singleChoice
    prompt: Papa weckt dich mit „<<Get up!>>“ Was sollst du tun?
    figure: (Kind im Bett) @person-in-bed
    correct: aufstehen
    wrong: [einschlafen]
    help: [Der Tag beginnt.]
    solution: [<<Get up>> heißt aufstehen.]
  - id: word-homework
    format: singleChoice
    prompt: „<<Home>>“ heißt Zuhause und „<<work>>“ heißt Arbeit. Was ist „<<homework>>“?
    correct: Hausaufgaben @memo
    wrong: [Mittagessen @spaghetti]
    help: [Diese Arbeit gibt dir die Schule mit.]
    solution: [<<Homework>> sind die Hausaufgaben.]
  - id: word-after
    format: singleChoice
    prompt: „<<Tuesday comes after Monday.>>“ Was heißt „<<after>>“?
    correct: nach
    wrong: [vor]
    help: [Denk an die Reihenfolge von Montag und Dienstag.]
    solution: [<<After>> heißt „nach“.]
  - id: phrase-half-past
    format: singleChoice
    prompt: Diese Uhr zeigt „<<half past two>>“. Ist es vor oder nach zwei Uhr?
    figure: { type: clock, hour: 2, minute: 30 }
    correct: nach zwei Uhr
    wrong: [vor zwei Uhr]
    help: [Der kurze Zeiger steht zwischen 2 und 3.]
    solution: [<<Half past two>> ist eine halbe Stunde nach zwei.]
