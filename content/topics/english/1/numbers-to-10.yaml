title: Numbers to 10
order: 3
picture: input-numbers
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-hello]
exercises:
  - id: one
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Zahl hörst du?
    listen: <<One. Number one.>>
    correct: (1) @keycap-1
    wrong: [(4) @keycap-4, (7) @keycap-7]
    help: [Mit <<one>> beginnst du zu zählen., So viele Nasen hast du.]
    solution: [<<Number>> heißt Zahl oder Nummer., <<One>> ist die **1**.]
    altRoute: count-to-three
  - id: two
    difficulty: 1
    format: listenAndChoose
    prompt: Welcher Würfel passt zur Zahl?
    listen: <<Two.>>
    correct: { label: zwei Punkte, figure: { type: dice, values: [2] } }
    wrong: [{ label: fünf Punkte, figure: { type: dice, values: [5] } }, { label: sechs Punkte, figure: { type: dice, values: [6] } }]
    help: [<<Two>> kommt gleich nach <<one>>., So viele Ohren hast du.]
    solution: [<<Two>> heißt zwei., Dazu passt der Würfel mit **zwei Punkten**.]
    altRoute: word-two
  - id: three-balloons
    difficulty: 1
    format: trueFalse
    prompt: Die Zahl passt zum Bild.
    listen: <<Three balloons.>>
    figure: { type: scene, backdrop: plain, rows: [[(Ballon) @balloon, (Ballon) @balloon, (Ballon) @balloon]] }
    answer: true
    help: [Zeige nacheinander auf jeden Ballon., "Zähle dabei <<one, two>> und weiter."]
    solution: [<<Three>> heißt **drei**., Es sind drei Ballons. Das passt.]
    altRoute: count-to-three
  - id: six
    difficulty: 1
    format: tapImage
    prompt: Drücke im Aufzug die genannte Zahl.
    listen: <<Number six, please.>>
    figure: { type: scene, backdrop: plain, rows: [[(2) @keycap-2, (4) @keycap-4], [(6) @keycap-6, (8) @keycap-8]] }
    answer: [6]
    help: [<<Six>> klingt fast wie die deutsche Zahl., Mehr Punkte hat keine Würfelseite.]
    solution: [<<Six>> und „sechs“ enden gleich., Du drückst die **6**.]
    altRoute: word-six
  - id: four
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Nummer hat gewonnen?
    listen: <<Number four!>>
    correct: (4) @keycap-4
    wrong: [(2) @keycap-2, (9) @keycap-9]
    help: [Die deutsche Zahl beginnt mit demselben Laut., So viele Beine hat ein Hund.]
    solution: ["Du zählst <<one, two, three, four>>.", <<Four>> ist die **4**.]
    altRoute: word-four
  - id: five
    difficulty: 1
    format: numberInput
    prompt: Welche Zahl hörst du? Tippe sie ein.
    listen: <<Five. Number five.>>
    answer: 5
    help: [Beim Abklatschen sagt man <<give me five>>., { text: Diese Hand zeigt <<five>>. Zähle die Finger., figure: (Hand) @hand-with-fingers-splayed-medium-dark }]
    solution: [Eine Hand hat <<five fingers>>., <<Five>> ist die **5**.]
    altRoute: word-five
  - id: ten-stars
    difficulty: 1
    format: trueFalse
    prompt: Die Zahl passt zum Bild.
    listen: <<Ten stars.>>
    figure: { type: scene, backdrop: night, rows: [[(Stern) @star, (Stern) @star]] }
    answer: false
    help: [Für <<ten>> brauchst du die Finger beider Hände., Siehst du so viele Sterne?]
    solution: [<<Ten>> heißt zehn., Es sind nur **zwei** Sterne. Das heißt <<two stars>>.]
    altRoute: word-ten
  - id: three-numbers
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde die Zahlen.
    pairs:
      - [{ label: <<one>>, listen: <<one>> }, (1) @keycap-1]
      - [{ label: <<seven>>, listen: <<seven>> }, (7) @keycap-7]
      - [{ label: <<nine>>, listen: <<nine>> }, (9) @keycap-9]
    help: [Eine Zahl hat in beiden Sprachen zwei Silben., <<Nine>> beginnt und endet wie die deutsche Zahl.]
    solution: [<<One>> ist die **1** und <<seven>> die **7**., <<Nine>> klingt wie „nein“ und ist die **9**.]
    altRoute: word-seven
  - id: age
    difficulty: 2
    format: numberInput
    prompt: Wie alt ist Mila?
    listen: <<I am seven years old.>>
    figure: (Mila) @girl-medium-light
    equation: _ Jahre
    answer: 7
    help: [Die Zahl folgt auf <<I am>>., Beim Zählen kommt sie nach <<six>>.]
    solution: [<<Years old>> heißt „Jahre alt“., <<Seven>> ist die **7**.]
    altRoute: word-seven
  - id: say-four
    difficulty: 2
    format: singleChoice
    prompt: Wie viele Fische sind es? Höre die Karten.
    figure: { type: scene, backdrop: water, rows: [[(Fisch) @tropical-fish, (Fisch) @tropical-fish], [(Fisch) @tropical-fish, (Fisch) @tropical-fish]] }
    correct: { label: <<four>>, listen: <<four>> }
    wrong: [{ label: <<five>>, listen: <<five>> }, { label: <<three>>, listen: <<three>> }]
    help: [Zähle die Fische laut auf Englisch., Dein letztes Zahlwort suchst du auf den Karten.]
    solution: [Es sind vier Fische., Vier heißt **<<four>>**.]
    altRoute: word-four
  - id: eight
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Monster spricht. Wie viele Beine hat es?
    listen: <<I have got eight legs.>>
    correct: (8) @keycap-8
    wrong: [(6) @keycap-6, (10) @keycap-10]
    help: [Das Zahlwort endet in beiden Sprachen auf t., Es liegt zwischen <<seven>> und <<nine>>.]
    solution: [<<Eight>> heißt acht., Das Monster hat **8** Beine wie eine Spinne.]
    altRoute: count-to-ten
  - id: lock-code
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Zahlen so, wie du sie hörst.
    listen: <<Five. Two. Eight.>>
    order: [(5) @keycap-5, (2) @keycap-2, (8) @keycap-8]
    help: [Zeige jede gehörte Zahl mit den Fingern., Die kleinste Zahl gehört in die Mitte.]
    solution: [Zuerst kommt <<five>>. Das ist die **5**., Dann folgen die **2** und die **8**.]
    altRoute: word-five
  - id: bingo
    difficulty: 2
    format: multipleChoice
    prompt: Welche Zahlen werden gerufen? Wähle alle.
    listen: <<Number three and number ten!>>
    correct: [(3) @keycap-3, (10) @keycap-10]
    wrong: [(2) @keycap-2, (7) @keycap-7]
    help: [Nach jedem <<number>> kommt eine Zahl., Denk an ein Dreirad und an alle Finger.]
    solution: [<<Three>> ist die **3**., <<Ten>> ist die **10**.]
    altRoute: word-ten
  - id: dice-six
    difficulty: 2
    format: trueFalse
    prompt: Jan nennt die gewürfelte Zahl.
    listen: <<I have got a six!>>
    figure: { type: dice, values: [5] }
    answer: false
    help: [Zähle die Würfelpunkte auf Englisch., Kommst du dabei bis <<six>>?]
    solution: [Jan sagt <<six>>. Das heißt sechs., Der Würfel zeigt aber **fünf** Punkte. Das heißt <<five>>.]
    altRoute: word-six
  - id: dice-pairs
    difficulty: 2
    format: matchPairs
    prompt: Welcher Würfel gehört zu welcher Karte?
    pairs:
      - [{ label: <<three>>, listen: <<three>> }, { label: drei Punkte, figure: { type: dice, values: [3] } }]
      - [{ label: <<four>>, listen: <<four>> }, { label: vier Punkte, figure: { type: dice, values: [4] } }]
      - [{ label: <<five>>, listen: <<five>> }, { label: fünf Punkte, figure: { type: dice, values: [5] } }]
    help: [<<Four>> und <<five>> beginnen gleich. Höre bis zum Ende., <<Five>> ist hier die größte Zahl.]
    solution: [<<Three>> sind **drei** Punkte., <<Four>> sind **vier** und <<five>> sind **fünf**.]
    altRoute: word-four
  - id: bus-number
    difficulty: 2
    format: numberInput
    prompt: Welche Nummer hat der Bus?
    listen: <<Here comes bus number nine.>>
    figure: (Bus) @bus
    answer: 9
    help: [Das letzte Wort klingt wie „nein“. Es ist eine Zahl., Sie kommt direkt vor <<ten>>.]
    solution: [<<Nine>> heißt neun., Der Bus hat die Nummer **9**.]
    altRoute: count-to-ten
  - id: next-number
    difficulty: 3
    format: listenAndChoose
    prompt: Zähle weiter. Welche Karte kommt als Nächstes?
    listen: <<Three, four, five.>>
    figure: (Eule) @owl
    correct: { label: <<six>>, listen: <<six>> }
    wrong: [{ label: <<seven>>, listen: <<seven>> }, { label: <<two>>, listen: <<two>> }]
    help: [Bei <<five>> ist eine Hand voll., Nimm noch einen Finger dazu.]
    solution: [Nach der Fünf kommt die Sechs., Sie heißt **<<six>>**.]
    altRoute: word-six
  - id: missing-number
    difficulty: 3
    format: numberInput
    prompt: Der Papagei vergisst eine Zahl. Welche?
    listen: <<One, two, four, five.>>
    figure: (Papagei) @parrot
    answer: 3
    help: [Zähle selbst auf Englisch bis <<five>>., Die Lücke ist hinter <<two>>.]
    solution: [Zwischen <<two>> und <<four>> fehlt <<three>>., Das ist die **3**.]
    altRoute: count-to-three
  - id: phone-number
    difficulty: 3
    format: sequenceRhythm
    prompt: Rufe Teddy an. Tippe seine Nummer.
    listen: <<Eight, one, eight, two.>>
    figure: (Telefon) @telephone
    pads: [1, 2, 3, 8]
    answer: [8, 1, 8, 2]
    help: [Sprich die Nummer zuerst auf Englisch nach., <<Eight>> ist die größte Zahl auf den Tasten.]
    solution: [<<Eight>> kommt zweimal vor., "Du tippst **8, 1, 8, 2**."]
    altRoute: count-to-ten
  - id: countdown
    difficulty: 3
    format: trueFalse
    prompt: Hier zählt jemand rückwärts.
    listen: <<Ten, nine, eight, seven.>>
    figure: (Roboter) @robot
    answer: true
    help: [Mit welcher Zahl geht es los?, Zeige mit den Fingern mit. Werden es mehr oder weniger?]
    solution: ["Du hörst 10, 9, 8, 7.", Die Zahlen werden kleiner. Das ist **rückwärts**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Welche Zahl kommt zuerst?
      listen: <<Ten, nine.>>
      correct: (10) @keycap-10
      wrong: [(9) @keycap-9]
      help: [Für die erste Zahl brauchst du alle Finger.]
      solution: [Erst kommt die 10 und dann die 9.]
  - id: how-old
    difficulty: 3
    format: listenAndChoose
    prompt: Leo ist sechs. Was antwortet er auf diese Frage?
    listen: <<How old are you?>>
    figure: (Leo) @boy-dark
    correct: { label: <<I am six.>>, listen: <<I am six.>> }
    wrong: [{ label: <<I am seven.>>, listen: <<I am seven.>> }, { label: <<I am Leo.>>, listen: <<I am Leo.>> }]
    help: [<<Old>> heißt „alt“., Leos Zahl hat nur eine Silbe.]
    solution: [Die Frage heißt „Wie alt bist du?“, Leo sagt **<<I am six.>>**]
    altRoute: word-six
  - id: one-hand
    difficulty: 3
    format: sorting
    prompt: Zeige die Zahl mit Fingern. Wie viele Hände brauchst du?
    groups:
      - category: eine Hand @raised-hand-medium
        items: [{ label: <<two>>, listen: <<two>> }, { label: <<four>>, listen: <<four>> }]
      - category: zwei Hände @open-hands-medium
        items: [{ label: <<seven>>, listen: <<seven>> }, { label: <<ten>>, listen: <<ten>> }]
    help: [Eine Hand reicht bis <<five>>., Kommt die Zahl beim Zählen davor oder danach?]
    solution: [<<Two>> und <<four>> sind 2 und 4. Dafür reicht **eine Hand**., Für <<seven>> und <<ten>> brauchst du **zwei Hände**.]
    altRoute: word-seven
  - id: who-has-more
    difficulty: 3
    format: listenAndChoose
    prompt: Die Kinder zählen ihre Murmeln. Wer hat die meisten?
    listen: <<Tom has got four. Ben has got two. Anna has got nine.>>
    correct: Anna @girl-light
    wrong: [Tom @boy-medium-dark, Ben @boy-medium]
    help: [Zu jedem Namen gehört eine Zahl., Welches Zahlwort kommt beim Zählen zuletzt?]
    solution: [Tom hat 4 Murmeln und Ben hat 2., <<Nine>> ist die 9. Die meisten hat also **Anna**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Satz. Wie viele Murmeln hat Anna?
      listen: <<Anna has got nine.>>
      correct: (9) @keycap-9
      wrong: [(2) @keycap-2]
      help: [Die Zahl beginnt wie das Wort „Nase“.]
      solution: [<<Nine>> ist die 9. Hat jemand noch mehr?]
  - id: not-called
    difficulty: 3
    format: tapImage
    prompt: Eine Zahl wird nicht genannt. Tippe darauf.
    listen: <<Ten, three, eight.>>
    figure: { type: scene, backdrop: plain, rows: [[(8) @keycap-8, (2) @keycap-2], [(10) @keycap-10, (3) @keycap-3]] }
    answer: [2]
    help: [Suche jede gehörte Zahl im Bild., <<Ten>> und <<two>> beginnen gleich. Nur eines kommt vor.]
    solution: ["Du hörst 10, 3 und 8.", Es fehlt <<two>>. Das ist die **2**.]
    altRoute: word-two
altRoutes:
  - id: count-to-three
    format: dragOrder
    prompt: Zähle mit. Lege die Zahlen der Reihe nach.
    listen: <<One, two, three.>>
    order: [1, 2, 3]
    help: [Beginne mit der kleinsten Zahl.]
    solution: ["<<One, two, three>> heißt eins, zwei, drei."]
  - id: count-to-ten
    format: dragOrder
    prompt: Nach der Sieben geht es so weiter. Ordne.
    listen: <<Eight, nine, ten.>>
    order: [8, 9, 10]
    help: [Zähle auf Deutsch von sieben aus weiter.]
    solution: ["<<Eight, nine, ten>> heißt acht, neun, zehn."]
  - id: word-two
    format: numberInput
    prompt: Das Fahrrad hat „<<two>>“ Räder. Wie viele sind das?
    listen: <<Two.>>
    figure: (Fahrrad) @bicycle
    answer: 2
    help: [Zähle vorne und hinten.]
    solution: [<<Two>> ist die 2.]
  - id: word-four
    format: numberInput
    prompt: Der Klee hat „<<four>>“ Blätter. Wie viele sind das?
    listen: <<Four.>>
    figure: (Kleeblatt) @four-leaf-clover
    answer: 4
    help: [Zähle einmal im Kreis herum.]
    solution: [<<Four>> ist die 4.]
  - id: word-five
    format: numberInput
    prompt: Der Stern hat „<<five>>“ Zacken. Wie viele sind das?
    listen: <<Five.>>
    figure: (Stern) @star
    answer: 5
    help: [Beginne oben an der Spitze.]
    solution: [<<Five>> ist die 5.]
  - id: word-six
    format: numberInput
    prompt: Der Würfel zeigt „<<six>>“. Wie viele Punkte sind das?
    listen: <<Six.>>
    figure: { type: dice, values: [6] }
    answer: 6
    help: [Zähle beide Reihen.]
    solution: [<<Six>> ist die 6.]
  - id: word-seven
    format: singleChoice
    prompt: Schneewittchen trifft „<<seven>>“ Zwerge. Wie viele sind das?
    listen: <<Seven.>>
    correct: (7) @keycap-7
    wrong: [(2) @keycap-2]
    help: [Welche Zahl klingt ähnlich wie <<seven>>?]
    solution: [<<Seven>> ist die 7.]
  - id: word-ten
    format: numberInput
    prompt: Das sind „<<ten fingers>>“. Wie viele Finger sind das?
    listen: <<Ten fingers.>>
    figure: { type: scene, backdrop: plain, rows: [[(Hand) @hand-with-fingers-splayed-light, (Hand) @hand-with-fingers-splayed-light]] }
    answer: 10
    help: [Zähle an der zweiten Hand weiter.]
    solution: [<<Ten>> ist die 10.]
