title: Hobbies
order: 6
picture: guitar
competenceArea: Kommunikative Kompetenz
prerequisites: [english-3-about-me, english-3-numbers-and-days]
exercises:
  - id: hear-football
    difficulty: 1
    format: listenAndChoose
    prompt: Was spielt Leyla?
    listen: <<I play football.>>
    correct: (Fußball) @soccer-ball
    wrong: [(Basketball) @basketball, (Tischtennis) @ping-pong]
    help: [Das Wort beginnt mit einem Körperteil., Leyla schießt dabei Tore.]
    solution: [<<I play>> heißt „ich spiele“., <<Football>> ist in England **Fußball**.]
    altRoute:
      format: singleChoice
      prompt: Beim „<<football>>“ schießt du mit dem „<<foot>>“. Was ist das?
      correct: (Fuß) @foot-medium
      wrong: [(Hand) @raised-hand-medium]
      help: [Er steckt dabei in einem Schuh.]
      solution: [<<Foot>> heißt Fuß. <<Football>> ist also Fußball.]
  - id: hear-reading
    difficulty: 1
    format: listenAndChoose
    prompt: Was macht Henry gern?
    listen: <<I like reading books.>>
    correct: lesen @open-book
    wrong: [reiten @horse-racing-medium, malen @artist-palette]
    help: [Das letzte Wort verrät am meisten., Henry geht oft in die Bücherei.]
    solution: [<<Books>> sind Bücher., <<Reading>> heißt **lesen**.]
    altRoute: word-reading
  - id: tap-guitar
    difficulty: 1
    format: tapImage
    prompt: Welches Instrument spielt Nina? Tippe darauf.
    listen: <<I play the guitar.>>
    figure: { type: scene, backdrop: stage, rows: [[(Trommel) @drum, (Gitarre) @guitar, (Trompete) @trumpet]] }
    answer: [Gitarre]
    help: [Das Instrument klingt fast wie auf Deutsch., Nina zupft an Saiten.]
    solution: [<<Guitar>> ist die **Gitarre**., Vor Instrumenten steht meist <<the>>.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<guitar>>“ hat meist sechs Saiten. Welches Instrument ist das?
      correct: (Gitarre) @guitar
      wrong: [(Trompete) @trumpet]
      help: [In das andere Instrument bläst man hinein.]
      solution: [<<Guitar>> heißt Gitarre.]
  - id: hobby-words
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Hobbys mit den Bildern.
    pairs: [[<<swimming>>, (schwimmen) @person-swimming-dark], [<<dancing>>, (tanzen) @man-dancing-medium], [<<cooking>>, (kochen) @cook-light]]
    help: [Decke bei jedem Wort die letzten drei Buchstaben ab., Der Rest erinnert an ein deutsches Verb.]
    solution: [<<Swimming>> heißt **schwimmen** und <<dancing>> heißt **tanzen**., <<Cooking>> heißt **kochen**.]
    altRoute: word-swimming
  - id: painting
    difficulty: 1
    format: singleChoice
    prompt: Zu welchem Hobby gehört das?
    figure: (Farbpalette) @artist-palette
    correct: <<painting>>
    wrong: [<<singing>>, <<running>>]
    help: [Zwei Wörter ähneln „singen“ und „rennen“., Das gesuchte Hobby beginnt wie „Pinsel“.]
    solution: [Die Farben brauchst du zum Malen., Malen heißt **<<painting>>**.]
    altRoute: word-painting
  - id: riding-bike
    difficulty: 1
    format: trueFalse
    prompt: Zum Bild passt „<<I like riding my bike.>>“
    figure: (Kind auf einem Pferd) @horse-racing-medium
    answer: false
    help: [Womit ist das Kind im Bild unterwegs?, Ein <<bike>> hat Räder und Pedale.]
    solution: [<<Riding my bike>> heißt **Fahrrad fahren**., Das Kind im Bild reitet aber. Dazu passt <<riding my horse>>.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<bike>>“ hat eine Klingel. Was ist das?
      correct: (Fahrrad) @bicycle
      wrong: [(Pferd) @horse]
      help: [Es hat auch einen Lenker.]
      solution: [<<Bike>> heißt Fahrrad.]
  - id: hear-singing
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<I like singing songs.>>
    figure: (Person mit Mikrofon) @singer-medium
    answer: true
    help: [Was hält die Person in der Hand?, <<Songs>> hörst du im Radio.]
    solution: [Du hörst „Ich **singe** gern Lieder“., Die Person im Bild singt in ein Mikrofon. Der Satz passt.]
    altRoute:
      format: singleChoice
      prompt: Beim „<<singing>>“ klingt deine Stimme. Was passt dazu?
      correct: (Musik) @musical-notes
      wrong: [(Fußball) @soccer-ball]
      help: [Ein Chor macht das gemeinsam.]
      solution: [<<Singing>> heißt singen.]
  - id: hear-table-tennis
    difficulty: 1
    format: listenAndChoose
    prompt: Was möchte Emre mit dir spielen?
    listen: <<Let's play table tennis!>>
    correct: (Tischtennis) @ping-pong
    wrong: [(Federball) @badminton, (Basketball) @basketball]
    help: [Der Name besteht aus zwei Wörtern., <<Table>> ist ein Möbelstück mit Platte.]
    solution: [<<Table>> heißt Tisch., <<Table tennis>> ist **Tischtennis**.]
    altRoute:
      format: singleChoice
      prompt: Zum Essen sitzen alle am „<<table>>“. Was ist das?
      correct: ein Tisch
      wrong: [ein Korb]
      help: [Darauf stehen die Teller.]
      solution: [<<Table>> heißt Tisch.]
  - id: sport-or-music
    difficulty: 2
    format: sorting
    prompt: Gehört das Hobby zum Sport oder zur Musik?
    groups:
      - { category: <<sport>> @running-shoe, items: [<<running>>, <<swimming>>, <<playing hockey>>] }
      - { category: <<music>> @musical-notes, items: [<<singing>>, <<playing the piano>>, <<playing the drums>>] }
    help: [<<Playing>> passt zu beidem. Schau auf das Wort dahinter., <<Drums>> sind Trommeln.]
    solution: ["Laufen, Schwimmen und Hockey sind **Sport**.", "Singen, Klavier und Schlagzeug gehören zur **Musik**."]
    altRoute:
      format: matchPairs
      prompt: Was wird hier gespielt? Verbinde.
      pairs: [[<<piano>>, Klavier @musical-keyboard], [<<drums>>, Trommeln @drum], [<<hockey>>, Hockey @field-hockey]]
      help: [Ein <<piano>> hat Tasten.]
      solution: [<<Piano>> und <<drums>> sind Instrumente. <<Hockey>> ist ein Sport.]
  - id: verbs
    difficulty: 2
    format: clozeSelect
    prompt: Welche Verben passen? Setze ein.
    figure: { type: scene, backdrop: meadow, rows: [[(Tennis) @tennis, (Pferd) @horse]] }
    text: <<I _ tennis and I _ a horse.>>
    gaps: [[<<play>>, <<ride>>, <<sing>>], [<<ride>>, <<read>>, <<swim>>]]
    help: [Sage den Satz zuerst auf Deutsch., Das zweite Verb klingt am Anfang wie „reiten“.]
    solution: [Tennis spielen heißt <<**play** tennis>>., Ein Pferd reiten heißt <<**ride** a horse>>.]
    altRoute: word-riding
  - id: build-hobby
    difficulty: 2
    format: dragOrder
    prompt: Frage ein Kind nach seinem Hobby. Lege die Frage.
    order: [<<What>>, <<is>>, <<your>>, <<hobby?>>]
    help: [Auf Deutsch fragst du „Was ist dein Hobby?“, <<Your>> heißt „dein“.]
    solution: [Das Fragewort <<what>> steht vorne., Die Frage lautet **<<What is your hobby?>>**]
    altRoute:
      format: singleChoice
      prompt: Du kennst die Frage „<<What is your name?>>“ Welches Wort bedeutet „was“?
      correct: <<what>>
      wrong: [<<your>>]
      help: [Beide Fragewörter beginnen mit W.]
      solution: [<<What>> heißt „was“ und steht am Anfang.]
  - id: two-hobbies
    difficulty: 2
    format: multipleChoice
    prompt: Welche Hobbys hat Jakob? Wähle alle aus.
    listen: <<My hobbies are painting and climbing.>>
    correct: [malen @man-artist-light, klettern @man-climbing-light]
    wrong: [kochen @man-cook-light, tanzen @man-dancing-light]
    help: [Jakob nennt zwei Hobbys., Für eines braucht er Farben und für das andere ein Seil.]
    solution: [<<Painting>> heißt **malen**., <<Climbing>> heißt **klettern**.]
    altRoute: word-painting
  - id: can-you
    difficulty: 2
    format: listenAndChoose
    prompt: Sara schwimmt sehr gut. Was antwortet sie auf diese Frage?
    listen: <<Can you swim?>>
    correct: <<Yes, I can.>>
    wrong: ["<<No, I can't.>>", "<<Yes, I am.>>"]
    help: [Sara bejaht die Frage., Das erste Wort der Frage kehrt in der Antwort wieder.]
    solution: [Die Frage heißt „Kannst du schwimmen?“, "Sara sagt **<<Yes, I can.>>**"]
    altRoute:
      format: singleChoice
      prompt: "Jemand fragt: „<<Can you swim?>>“ Was möchte er wissen?"
      correct: Kannst du schwimmen?
      wrong: [Gehst du schwimmen?]
      help: [Das erste Wort klingt fast wie auf Deutsch.]
      solution: [<<Can>> heißt „können“. Es steht auch in der Antwort.]
  - id: team-size
    difficulty: 2
    format: numberInput
    prompt: In Emmas Mannschaft sind weniger als 20 Kinder. Wie viele genau?
    listen: <<I am nine. There are thirteen children in my football team.>>
    figure: (Tor) @goal-net
    answer: 13
    help: [Die erste Zahl ist Emmas Alter., Die zweite Zahl kommt beim Zählen nach <<twelve>>.]
    solution: [Emma sagt <<thirteen children>>., Das sind **13** Kinder.]
    altRoute:
      format: numberInput
      prompt: Hier liegen „<<thirteen>>“ Plättchen. Wie viele sind das?
      figure: { type: tenFrame, size: 20, counts: [10, 3] }
      answer: 13
      help: [Zähle von zehn aus weiter.]
      solution: [<<Thirteen>> ist die 13.]
  - id: cannot-play
    difficulty: 2
    format: trueFalse
    prompt: Mit „<<I can't play the piano>>“ sagt Ole, dass er Klavier spielen kann.
    figure: (Klaviertasten) @musical-keyboard
    answer: false
    help: [Schau auf das Ende von <<can't>>., Das t ist ein Rest des Wortes „<<not>>“.]
    solution: [<<I can't>> heißt „ich kann nicht“., Ole kann also **nicht** Klavier spielen.]
    altRoute: can-cannot
  - id: training-day
    difficulty: 2
    format: listenAndChoose
    prompt: Was macht Mila am Freitag?
    listen: <<On Monday I go swimming. On Friday I ride my horse.>>
    correct: reiten @horse-racing-light
    wrong: [schwimmen @woman-swimming-light, lesen @open-book]
    help: [Warte auf <<Friday>>., In diesem Satz kommt ein Tier vor.]
    solution: [Am Montag geht Mila schwimmen., <<Horse>> heißt Pferd. Am Freitag geht sie **reiten**.]
    altRoute:
      format: singleChoice
      prompt: "Mila sagt: „<<On Friday I ride my horse.>>“ Worauf sitzt sie dann?"
      correct: (Pferd) @horse
      wrong: [(Fahrrad) @bicycle]
      help: [Ein <<horse>> frisst Heu.]
      solution: [Am Freitag reitet Mila auf ihrem Pferd.]
  - id: hobby-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Welches Hobby wird beschrieben?
    listen: <<I don't need a ball. I don't need shoes. I need a lot of water.>>
    correct: <<swimming>>
    wrong: [<<playing tennis>>, <<playing football>>]
    help: [<<I don't need>> heißt „ich brauche nicht“., Nur das Ding im letzten Satz ist nötig.]
    solution: [Das Kind braucht keinen Ball und keine Schuhe. Es braucht viel Wasser., Sein Hobby ist **<<swimming>>**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den letzten Satz. Was braucht das Kind?
      listen: <<I need a lot of water.>>
      correct: (Wasser) @droplet
      wrong: [(Ball) @soccer-ball]
      help: [Dabei wird es nass.]
      solution: [<<A lot of water>> heißt „viel Wasser“.]
  - id: present
    difficulty: 3
    format: singleChoice
    prompt: Welches Geschenk passt am besten zu Oliver?
    figure: { type: text, text: "<<I don't like sport. I can't play the guitar. But I love reading.>>", isSpoken: true }
    correct: (Bücher) @books
    wrong: [(Fußball) @soccer-ball, (Gitarre) @guitar]
    help: [Zwei Sätze sind verneint., Olivers Hobby steht hinter <<I love>>.]
    solution: [Oliver mag keinen Sport und spielt nicht Gitarre., Er liest sehr gern. Zu ihm passen **Bücher**.]
    altRoute: word-reading
  - id: make-a-date
    difficulty: 3
    format: dragOrder
    prompt: Zwei Kinder verabreden sich. Ordne das Gespräch. Beginne mit dem Vorschlag.
    order: [<<Let's play tennis!>>, <<Good idea! When?>>, <<On Saturday.>>, <<Great. See you then!>>]
    help: [<<When>> heißt „wann“. Was folgt auf diese Frage?, Zum Schluss verabschiedet sich ein Kind.]
    solution: [Auf den **Vorschlag** folgt die Frage nach dem **Tag**., Dann kommen die **Antwort** und der **Abschied**.]
    altRoute:
      format: singleChoice
      prompt: "Jemand fragt: „<<When?>>“ Das heißt „Wann?“ Welche Antwort passt?"
      correct: <<On Monday.>>
      wrong: [<<Football.>>]
      help: [Gesucht ist eine Zeit.]
      solution: [<<On Monday>> heißt „am Montag“.]
  - id: what-you-need
    difficulty: 3
    format: matchPairs
    prompt: Was brauchst du für welches Hobby? Verbinde.
    pairs: [[<<reading>>, <<a book>>], [<<riding>>, <<a horse>>], [<<dancing>>, <<music>>], [<<baking>>, <<an oven>>]]
    help: [<<Reading>> sprichst du mit langem „i“ und <<riding>> mit „ei“., Bei <<baking>> entsteht ein Kuchen.]
    solution: [Zum Lesen gehört ein **Buch** und zum Reiten ein **Pferd**., Zum Tanzen gehört **Musik** und zum Backen ein **Ofen**.]
    altRoute: word-reading
  - id: club-poster
    difficulty: 3
    format: multipleChoice
    prompt: Was steht auf dem Plakat? Wähle alles aus, was stimmt.
    figure: { type: text, text: <<Come to our painting club! We meet on Wednesday. Please bring an old T-shirt.>>, isSpoken: true }
    correct: [Hier wird gemalt., Du brauchst ein altes T-Shirt.]
    wrong: [Das Treffen ist am Montag., Du brauchst Turnschuhe.]
    help: [Das Plakat nennt das Hobby und den Tag., Hinter <<please bring>> steht etwas zum Mitbringen.]
    solution: [Im <<painting club>> wird **gemalt**. Er trifft sich am Mittwoch., Du sollst **ein altes T-Shirt** mitbringen.]
    altRoute: word-painting
  - id: who-does-what
    difficulty: 3
    format: sorting
    prompt: Ben beantwortet vier Fragen. Was kann er, was noch nicht?
    listen: <<Can you swim? Yes, I can. Can you dance? No, I can't. Can you cook? Yes, I can. Can you ride a horse? No, I can't.>>
    groups:
      - { category: kann er, items: [schwimmen @man-swimming-medium, kochen @man-cook-medium] }
      - { category: kann er nicht, items: [reiten @horse-racing-medium, tanzen @man-dancing-medium] }
    help: [Warte beim Hören auf die Tätigkeit von deiner Karte., Folgt danach <<yes>> oder <<no>>?]
    solution: [Bei **schwimmen** und **kochen** antwortet Ben mit <<yes>>., "Bei **tanzen** und **reiten** sagt er <<No, I can't.>>"]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur eine Frage. Kann Ben tanzen?
      listen: <<Can you dance? No, I can't.>>
      correct: Nein @thumbs-down-medium
      wrong: [Ja @thumbs-up-medium]
      help: [Das erste Wort seiner Antwort entscheidet.]
      solution: ["<<No, I can't>> heißt „Nein, das kann ich nicht“."]
  - id: same-hobby
    difficulty: 3
    format: trueFalse
    prompt: Beide Kinder tanzen gern.
    listen: <<I like dancing. What about you, Sam? I like dancing, too.>>
    answer: true
    help: [<<What about you?>> heißt „Und du?“, <<Too>> klingt wie die Zahl <<two>>. Es bedeutet aber „auch“.]
    solution: [Das erste Kind sagt „Ich tanze gern“., Sam antwortet „Ich tanze **auch** gern“. Die Aussage stimmt.]
    altRoute:
      format: singleChoice
      prompt: "Beide Kinder mögen Pizza. Das zweite sagt: „<<I like pizza, too.>>“ Was heißt „<<too>>“?"
      figure: (Pizza) @pizza
      correct: auch
      wrong: [nicht]
      help: [Die beiden sind sich einig.]
      solution: [<<Too>> heißt am Satzende „auch“.]
  - id: cricket
    difficulty: 3
    format: singleChoice
    prompt: Harry erzählt von einem Sport, der in England beliebt ist. Was erfährst du darüber?
    figure: { type: text, picture: cricket-game, text: <<My hobby is cricket. We play it in summer. There are two teams. The ball is small and hard.>>, isSpoken: true }
    correct: Der Ball ist klein und hart.
    wrong: [Harry spielt es im Winter., Es spielen drei Mannschaften.]
    help: [Du musst nicht jedes Wort kennen. Suche bekannte Wörter., Prüfe die Jahreszeit und die Zahl vor <<teams>>.]
    solution: [Harry spielt im Sommer. Es gibt zwei Mannschaften., <<Small and hard>> heißt **klein und hart**.]
    altRoute:
      format: singleChoice
      prompt: „<<A mouse is small. An elephant is big.>>“ Was heißt „<<small>>“?
      figure: (Maus) @mouse
      correct: klein
      wrong: [groß]
      help: [Vergleiche die beiden Tiere.]
      solution: [<<Small>> heißt klein.]
altRoutes:
  - id: word-reading
    format: singleChoice
    prompt: Beim „<<reading>>“ blätterst du Seiten um. Was brauchst du dafür?
    correct: (Buch) @open-book
    wrong: [(Pferd) @horse]
    help: [Darin stehen Geschichten.]
    solution: [<<Reading>> heißt lesen.]
  - id: word-swimming
    format: singleChoice
    prompt: Welches Tier ist sehr gut im „<<swimming>>“?
    correct: (Delfin) @dolphin
    wrong: [(Schmetterling) @butterfly]
    help: [Das Wort klingt fast wie „schwimmen“.]
    solution: [<<Swimming>> heißt schwimmen. Das kann der Delfin.]
  - id: word-painting
    format: singleChoice
    prompt: Beim „<<painting>>“ entsteht ein buntes Bild. Was brauchst du dafür?
    correct: (Pinsel) @paintbrush
    wrong: [(Trommel) @drum]
    help: [Du tauchst es in Farbe.]
    solution: [<<Painting>> heißt malen.]
  - id: word-riding
    format: multipleChoice
    prompt: Beim „<<riding>>“ sitzt du auf einem Sattel. Welche zwei Bilder passen?
    correct: [(Pferd) @horse, (Fahrrad) @bicycle]
    wrong: [(Buch) @open-book]
    help: [Mit beiden kommst du vorwärts.]
    solution: [<<Ride>> heißt reiten. Mit <<bike>> heißt es Rad fahren.]
  - id: can-cannot
    format: singleChoice
    prompt: "Ein Pinguin sagt: „<<I can swim. I can't fly.>>“ Was heißt „<<I can't>>“?"
    figure: (Pinguin) @penguin
    correct: ich kann nicht
    wrong: [ich kann gut]
    help: [<<Fly>> heißt fliegen. Schafft ein Pinguin das?]
    solution: [<<I can>> heißt „ich kann“. <<I can't>> heißt „ich kann nicht“.]
