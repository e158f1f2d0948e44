title: Numbers and days
order: 2
picture: spiral-calendar
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-numbers-to-10]
exercises:
  - id: hear-twelve
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Zahl hörst du?
    listen: <<Twelve. Number twelve.>>
    correct: 12
    wrong: [2, 20]
    help: [Das Wort endet ähnlich wie die deutsche Zahl., So viele Monate hat ein Jahr.]
    solution: [<<Two>> ist die 2 und <<twenty>> die 20., <<Twelve>> ist die **12**.]
    altRoute: after-ten
  - id: hear-monday
    difficulty: 1
    format: listenAndChoose
    prompt: Welcher Tag ist heute?
    listen: <<Today is Monday.>>
    figure: (Kalender) @spiral-calendar
    correct: Montag
    wrong: [Sonntag, Mittwoch]
    help: [<<Day>> heißt Tag. Achte auf die Silbe davor., Mit diesem Tag beginnt die Schulwoche.]
    solution: [<<Today>> heißt heute., <<Monday>> ist der **Montag**. Beide Namen kommen vom Mond.]
    altRoute: word-monday
  - id: hear-sixteen
    difficulty: 1
    format: numberInput
    prompt: Hier fahren die Busse 1 bis 20. Welcher kommt gerade?
    listen: <<This is bus number sixteen.>>
    figure: (Bus) @bus
    answer: 16
    help: [Im Zahlwort steckt vorne <<six>>., Die Endung <<teen>> bedeutet „zehn“.]
    solution: [<<Sixteen>> ist gebaut wie „sechzehn“., Der Bus hat die Nummer **16**.]
    altRoute: ending-teen
  - id: count-stars
    difficulty: 1
    format: singleChoice
    prompt: Wie viele Sterne siehst du? Wähle das Zahlwort.
    figure: { type: scene, backdrop: night, rows: [[(Stern) @star, (Stern) @star, (Stern) @star], [(Stern) @star, null, (Stern) @star]] }
    correct: <<five>>
    wrong: [<<four>>, <<nine>>]
    help: [Zähle die Sterne laut auf Englisch., Es sind so viele wie Finger an einer Hand.]
    solution: [Es sind fünf Sterne., Fünf heißt **<<five>>**.]
    altRoute: count-to-five
  - id: number-words
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Zahlwörter mit den Zahlen.
    pairs: [[<<three>>, (3) @keycap-3], [<<seven>>, (7) @keycap-7], [<<ten>>, (10) @keycap-10]]
    help: [Sprich die Wörter laut. Eines hat zwei Silben., <<Three>> kommt beim Zählen gleich nach <<two>>.]
    solution: [<<Three>> ist die **3** und <<seven>> die **7**., <<Ten>> ist die **10**.]
    altRoute: count-to-five
  - id: sunday
    difficulty: 1
    format: singleChoice
    prompt: Die Sonne heißt „<<sun>>“. Wie heißt wohl der Sonntag?
    figure: (Sonne) @sun
    correct: <<Sunday>>
    wrong: [<<Saturday>>, <<Monday>>]
    help: [Das deutsche Wort besteht aus „Sonne“ und „Tag“., Vergleiche die ersten drei Buchstaben der Antworten.]
    solution: [Aus <<sun>> und <<day>> wird **<<Sunday>>**., Wochentage schreibt man auch auf Englisch groß.]
    altRoute: word-day
  - id: friday
    difficulty: 1
    format: trueFalse
    prompt: „<<Friday>>“ ist der Freitag.
    figure: (Kalender) @spiral-calendar
    answer: true
    help: [Sprich die erste Silbe von <<Friday>> laut., Klingt sie wie der Anfang des deutschen Tages?]
    solution: [<<Friday>> beginnt wie „Freitag“ und <<day>> heißt Tag., Es ist wirklich der **Freitag**.]
    altRoute:
      format: singleChoice
      prompt: „<<Friday>>“ ist der letzte Schultag der Woche. Welcher Tag ist das?
      correct: Freitag
      wrong: [Montag]
      help: [Danach beginnt das Wochenende.]
      solution: [<<Friday>> ist der Freitag.]
  - id: tap-eight
    difficulty: 1
    format: tapImage
    prompt: "Im Aufzug sagt jemand: „<<Number eight, please.>>“ Welchen Knopf drückst du?"
    figure: { type: scene, backdrop: plain, rows: [[(1) @keycap-1, (3) @keycap-3], [(8) @keycap-8, (9) @keycap-9]] }
    answer: [8]
    help: [<<Eight>> endet mit denselben Buchstaben wie das deutsche Wort., Die Zahl liegt zwischen <<seven>> und <<nine>>.]
    solution: [<<Eight>> heißt acht., Du drückst die **8**.]
    altRoute:
      format: numberInput
      prompt: Hier liegen „<<eight>>“ Plättchen. Wie viele sind das?
      figure: { type: tenFrame, size: 10, counts: [8] }
      answer: 8
      help: [Zähle von fünf aus weiter.]
      solution: [<<Eight>> ist die 8.]
  - id: school-days
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Schultage. Beginne mit dem Montag.
    order: [<<Monday>>, <<Tuesday>>, <<Wednesday>>, <<Thursday>>, <<Friday>>]
    help: [Der erste und der letzte Schultag klingen fast deutsch., Das längste Wort steht in der Mitte. Danach kommt der Tag mit „Th“.]
    solution: [Die Woche beginnt mit **<<Monday>>** und **<<Tuesday>>**., "Dann folgen **<<Wednesday, Thursday, Friday>>**."]
    altRoute: first-three-days
  - id: count-on
    difficulty: 2
    format: clozeSelect
    prompt: Zähle weiter. Welche Zahlen fehlen?
    text: <<ten, _, twelve, _, fourteen>>
    gaps: [[<<eleven>>, <<seven>>, <<twenty>>], [<<thirteen>>, <<three>>, <<fifteen>>]]
    help: [Die Reihe geht von 10 bis 14., Die 11 beginnt wie „elf“. Die 13 endet auf <<teen>>.]
    solution: [Nach <<ten>> kommt **<<eleven>>**., Nach <<twelve>> kommt **<<thirteen>>**.]
    altRoute: after-ten
  - id: weekend
    difficulty: 2
    format: multipleChoice
    prompt: Welche Tage gehören zum Wochenende? Wähle beide.
    correct: [<<Saturday>>, <<Sunday>>]
    wrong: [<<Tuesday>>, <<Thursday>>]
    help: [Sage die beiden Tage zuerst auf Deutsch., Sie beginnen in beiden Sprachen mit demselben Buchstaben.]
    solution: [Der Samstag oder Sonnabend heißt **<<Saturday>>**., Der Sonntag heißt **<<Sunday>>**. Zusammen sind sie das <<weekend>>.]
    altRoute: word-sunday
  - id: lock-code
    difficulty: 2
    format: sequenceRhythm
    prompt: Die Geheimzahl für das Fahrradschloss ist „<<four, two, five, two>>“. Tippe sie ein.
    figure: (Schloss) @locked
    pads: [2, 3, 4, 5]
    answer: [4, 2, 5, 2]
    help: [Eine Zahl kommt zweimal vor., <<Four>> ist um eins kleiner als <<five>>.]
    solution: [<<Four>> ist die 4 und <<five>> die 5. <<Two>> ist die 2., "Die Geheimzahl ist **4, 2, 5, 2**."]
    altRoute: count-to-five
  - id: hear-swimming-day
    difficulty: 2
    format: listenAndChoose
    prompt: An welchem Tag geht Emma schwimmen?
    listen: <<I go swimming on Wednesday.>>
    figure: (Schwimmerin) @woman-swimming-medium
    correct: Mittwoch
    wrong: [Dienstag, Donnerstag]
    help: [Der Tag kommt nach <<on>>., Zähle ab <<Monday>> mit. Es ist der dritte Tag.]
    solution: [<<Wednesday>> liegt in der Mitte der Schulwoche., Emma schwimmt am **Mittwoch**.]
    altRoute: first-three-days
  - id: hear-twenty
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder sind in der Klasse?
    listen: <<There are twenty children in my class.>>
    figure: (Schule) @school
    answer: 20
    help: [Die Zahl steht vor <<children>>., Sie kommt gleich nach <<nineteen>>.]
    solution: [<<Children>> heißt Kinder., <<Twenty>> ist die **20**.]
    altRoute: word-twenty
  - id: fourteen-counters
    difficulty: 2
    format: trueFalse
    prompt: Zu diesem Bild passt das Zahlwort „<<fifteen>>“.
    figure: { type: tenFrame, size: 20, counts: [10, 4] }
    answer: false
    help: [Zähle die Plättchen beider Farben zusammen., <<Fifteen>> gehört zu <<five>>.]
    solution: [Der Satz stimmt nicht. <<Fifteen>> ist die 15., Hier liegen 14 Plättchen. Das heißt **<<fourteen>>**.]
    altRoute: ending-teen
  - id: tuesday-thursday
    difficulty: 2
    format: matchPairs
    prompt: Diese Tage werden oft verwechselt. Verbinde sie.
    pairs: [[<<Tuesday>>, Dienstag], [<<Thursday>>, Donnerstag], [<<Sunday>>, Sonntag], [<<Saturday>>, Samstag]]
    help: [Donner heißt <<thunder>>. Welcher Tag beginnt genauso?, In einem Tag steckt die Sonne. Sie heißt <<sun>>.]
    solution: [<<Tuesday>> ist der **Dienstag** und <<Thursday>> der **Donnerstag**., <<Saturday>> ist der **Samstag** oder Sonnabend. <<Sunday>> ist der **Sonntag**.]
    altRoute: first-three-days
  - id: tomorrow
    difficulty: 3
    format: clozeSelect
    prompt: „<<Tomorrow>>“ heißt „morgen“. Ergänze den Tag.
    text: <<Today is Thursday. Tomorrow is _.>>
    gaps: [[<<Friday>>, <<Wednesday>>, <<Saturday>>]]
    help: [Welcher Tag ist <<Thursday>> auf Deutsch?, Gesucht ist der letzte Schultag der Woche.]
    solution: [Heute ist Donnerstag. Morgen ist also Freitag., Das heißt **<<Friday>>**.]
    altRoute:
      format: singleChoice
      prompt: „<<Thursday>>“ ist nach dem Donnergott benannt. Welcher Tag ist das?
      figure: (Gewitter) @cloud-with-lightning
      correct: Donnerstag
      wrong: [Dienstag]
      help: [In welchem Namen hörst du das Gewitter?]
      solution: [<<Thursday>> ist der Donnerstag.]
  - id: days-in-week
    difficulty: 3
    format: singleChoice
    prompt: Beantworte die Frage. „<<How many days are there in a week?>>“
    correct: <<seven>>
    wrong: [<<eleven>>, <<seventeen>>]
    help: [<<How many>> heißt „wie viele“ und <<week>> heißt Woche., Zähle von <<Monday>> bis <<Sunday>> an den Fingern ab.]
    solution: [Gefragt ist nach den Tagen einer Woche., Es sind sieben. Das heißt **<<seven>>**.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<week>>“ dauert von „<<Monday>>“ bis „<<Sunday>>“. Was ist das?
      figure: (Kalender) @spiral-calendar
      correct: eine Woche
      wrong: [ein Monat]
      help: [Sie geht von Montag bis Sonntag.]
      solution: [<<Week>> heißt Woche. Zähle nun ihre Tage.]
  - id: more-than-twelve
    difficulty: 3
    format: sorting
    prompt: Ein Teenager ist 13 bis 19 Jahre alt. Sortiere die Altersangaben.
    groups:
      - { category: Teenager, items: [<<thirteen>>, <<fifteen>>, <<eighteen>>] }
      - { category: kein Teenager, items: [<<ten>>, <<twelve>>, <<twenty>>] }
    help: [Das Wort „Teenager“ kommt von den englischen Zahlen., Schau auf die letzten vier Buchstaben jedes Zahlworts.]
    solution: [Die Zahlen von 13 bis 19 enden auf <<teen>>. Daher kommt **Teenager**., "<<Ten, twelve>> und <<twenty>> sind 10, 12 und 20. Sie gehören nicht dazu."]
    altRoute: ending-teen
  - id: week-plan
    difficulty: 3
    format: singleChoice
    prompt: Was macht Jonas am Dienstag?
    figure: { type: text, text: <<On Thursday I play football. On Tuesday I play the piano. On Sunday I go swimming.>>, isSpoken: true }
    correct: (Klavier spielen) @musical-keyboard
    wrong: [(Fußball spielen) @soccer-ball, (schwimmen) @person-swimming-light]
    help: [Zwei Tage im Text beginnen mit T., Du brauchst den Tag direkt nach <<Monday>>.]
    solution: [Dienstag heißt <<Tuesday>>., <<Play the piano>> heißt **Klavier spielen**.]
    altRoute: first-three-days
  - id: missing-day
    difficulty: 3
    format: listenAndChoose
    prompt: Im Wochenvers fehlt ein Tag. Welcher?
    listen: <<Monday, Tuesday, Wednesday, Thursday, Friday, Sunday.>>
    correct: <<Saturday>>
    wrong: [<<Sunday>>, <<Thursday>>, <<Tuesday>>]
    help: [Sprich mit und zähle an den Fingern., Die Lücke kommt nach dem fünften Tag.]
    solution: [Nach <<Friday>> hörst du gleich <<Sunday>>., Dazwischen fehlt **<<Saturday>>**.]
    altRoute:
      format: singleChoice
      prompt: Die Woche endet mit „<<Friday, Saturday, Sunday>>“. Welcher Tag folgt direkt auf den Freitag?
      correct: <<Saturday>>
      wrong: [<<Sunday>>]
      help: [Er steht in der Mitte der drei Tage.]
      solution: [Auf <<Friday>> folgt <<Saturday>>. Hörst du ihn im Vers?]
  - id: house-number
    difficulty: 3
    format: numberInput
    prompt: Welche Hausnummer hat Sam?
    listen: <<My house number is eleven. I am nine years old. My bus is number fifteen.>>
    figure: (Haus) @house
    answer: 11
    help: [Warte auf die Wörter <<house number>>., Die Zahl danach liegt zwischen <<ten>> und <<twelve>>.]
    solution: [Sam ist neun und fährt mit dem Bus 15., Seine Hausnummer ist <<eleven>>. Das ist die **11**.]
    altRoute: after-ten
  - id: invitation
    difficulty: 3
    format: trueFalse
    prompt: Die Feier findet an einem Schultag statt.
    figure: { type: text, picture: party-popper, text: <<My birthday is on Monday. Please come to my party on Sunday!>>, isSpoken: true }
    answer: false
    help: [Geburtstag und Feier sind an verschiedenen Tagen., Welcher Tag steht im Satz mit <<party>>?]
    solution: [Der Satz stimmt nicht. Am Montag ist nur der Geburtstag., Gefeiert wird am **Sonntag**.]
    altRoute: word-sunday
  - id: small-to-big
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Zahlwörter. Beginne mit der kleinsten Zahl.
    order: [<<two>>, <<ten>>, <<twelve>>, <<thirteen>>, <<twenty>>]
    help: [Alle Wörter beginnen gleich. Sage jede Zahl auf Deutsch., <<Twelve>> ist kleiner als jede Zahl auf <<teen>>.]
    solution: ["Die Zahlen sind 2, 10, 12, 13 und 20.", "Die Reihe heißt **<<two, ten, twelve, thirteen, twenty>>**."]
    altRoute: word-twenty
altRoutes:
  - id: after-ten
    format: dragOrder
    prompt: Zähle mit „<<ten, eleven, twelve>>“. Lege die Zahlen in dieser Reihenfolge.
    order: [10, 11, 12]
    help: [Für <<ten>> reichen deine Finger genau.]
    solution: [<<Eleven>> ist die 11 und <<twelve>> die 12.]
  - id: word-monday
    format: singleChoice
    prompt: Welcher Tag beginnt mit denselben drei Buchstaben wie „Montag“?
    correct: <<Monday>>
    wrong: [<<Friday>>]
    help: [Suche das M.]
    solution: [<<Monday>> ist der Montag.]
  - id: ending-teen
    format: singleChoice
    prompt: „<<Seven>>“ ist die 7. Welche Zahl ist dann „<<seventeen>>“?
    figure: { type: tenFrame, size: 20, counts: [10, 7] }
    correct: 17
    wrong: [70]
    help: [Zähle die Plättchen im Bild.]
    solution: [<<Seventeen>> ist die 17. Die Endung <<teen>> bedeutet „zehn“.]
  - id: count-to-five
    format: dragOrder
    prompt: Zähle mit „<<one, two, three, four, five>>“. Lege die Zahlen dazu.
    order: [1, 2, 3, 4, 5]
    help: [Strecke bei jedem Wort einen Finger aus.]
    solution: ["<<Three>> ist die 3, <<four>> die 4 und <<five>> die 5."]
  - id: word-day
    format: singleChoice
    prompt: „<<Monday>>“ heißt Montag. Was bedeutet dann „<<day>>“?
    correct: Tag
    wrong: [Jahr]
    help: [Vergleiche das Ende beider Wörter.]
    solution: [<<Day>> heißt Tag.]
  - id: word-sunday
    format: singleChoice
    prompt: In „<<Sunday>>“ steckt „<<sun>>“, die Sonne. Welcher Tag ist das?
    figure: (Sonne) @sun
    correct: Sonntag
    wrong: [Freitag]
    help: [Auch im deutschen Namen scheint sie.]
    solution: [<<Sunday>> ist der Sonntag.]
  - id: first-three-days
    format: matchPairs
    prompt: Die Schulwoche beginnt mit „<<Monday, Tuesday, Wednesday>>“. Verbinde.
    pairs: [[<<Tuesday>>, Dienstag], [<<Wednesday>>, Mittwoch]]
    help: [Sage die ersten drei Tage auf Deutsch auf.]
    solution: [<<Tuesday>> ist der Dienstag und <<Wednesday>> der Mittwoch.]
  - id: word-twenty
    format: numberInput
    prompt: Im vollen Feld liegen „<<twenty>>“ Plättchen. Wie viele sind das?
    figure: { type: tenFrame, size: 20, counts: [20] }
    answer: 20
    help: [Es sind zwei volle Zehner.]
    solution: [<<Twenty>> ist die 20.]
