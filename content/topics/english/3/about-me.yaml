title: About me
order: 1
picture: person-raising-hand-medium
competenceArea: Kommunikative Kompetenz
prerequisites: [english-1-hello]
acceptedWords: [Emily, Olivia, Lucy, Lucys]
exercises:
  - id: hear-name
    difficulty: 1
    format: listenAndChoose
    prompt: Ein Kind stellt sich vor. Was verrät es dir?
    listen: <<Hello! My name is Emily.>>
    correct: seinen Namen
    wrong: [sein Alter, seinen Wohnort]
    help: [Hörst du eine Zahl oder eine Stadt?, Das Wort nach <<my>> klingt fast wie auf Deutsch.]
    solution: [<<My name is Emily>> heißt „Ich heiße Emily“., Das Kind verrät **seinen Namen**.]
    altRoute: phrase-name
  - id: hear-pet
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Haustier hat Harry?
    listen: <<I have got a cat.>>
    correct: (Katze) @cat
    wrong: [(Hund) @dog, (Kaninchen) @rabbit]
    help: [Das Tier ist das letzte Wort., Auf Deutsch beginnt es mit demselben Laut.]
    solution: [<<I have got>> heißt „ich habe“., <<A cat>> ist eine **Katze**.]
    altRoute: word-cat
  - id: hear-feeling
    difficulty: 1
    format: tapImage
    prompt: Wie geht es dem Kind? Tippe auf das Gesicht.
    listen: <<How are you? I am sad today.>>
    figure: { type: scene, backdrop: plain, rows: [[(fröhlich) @grinning-face, (traurig) @crying-face, (müde) @yawning-face]] }
    answer: [traurig]
    help: [Das Gefühl folgt auf <<I am>>., <<Sad>> ist das Gegenteil von <<happy>>.]
    solution: [<<How are you?>> heißt „Wie geht es dir?“, Das Kind ist <<sad>>. Das heißt **traurig**.]
    altRoute:
      format: singleChoice
      prompt: Wer „<<sad>>“ ist, braucht Trost. Welches Gesicht passt?
      correct: (weinendes Gesicht) @crying-face
      wrong: [(lachendes Gesicht) @grinning-face]
      help: [Suche die Träne.]
      solution: [<<Sad>> heißt traurig.]
  - id: greet-teacher
    difficulty: 1
    format: singleChoice
    prompt: Die erste Stunde beginnt. Wie begrüßt du die Lehrerin?
    figure: (Lehrerin) @woman-teacher-medium-dark
    correct: <<Good morning!>>
    wrong: [<<Good night!>>, <<Goodbye!>>]
    help: [Zu welcher Tageszeit beginnt die Schule?, Ein englisches Wort beginnt wie „Morgen“.]
    solution: [<<Good night>> und <<goodbye>> sagst du zum Abschied., Morgens grüßt du mit **<<Good morning!>>**]
    altRoute: word-morning
  - id: feelings
    difficulty: 1
    format: matchPairs
    prompt: Welcher Satz passt zu welchem Gesicht?
    pairs: [[<<I am happy.>>, (fröhlich) @grinning-face], [<<I am tired.>>, (müde) @yawning-face], [<<I am angry.>>, (wütend) @angry-face]]
    help: [Ein Wort kennst du aus <<Happy birthday>>., Bei <<tired>> gähnst du. Bei <<angry>> stampfst du auf.]
    solution: [<<Happy>> heißt **fröhlich** und <<tired>> heißt **müde**., <<Angry>> heißt **wütend**.]
    altRoute: word-happy
  - id: favourite-colour
    difficulty: 1
    format: singleChoice
    prompt: "Mia sagt: „<<My favourite colour is green.>>“ Welche Farbe mag sie am liebsten?"
    correct: (Grün) @#43A047
    wrong: [(Grau) @#9E9E9E, (Gelb) @#FDD835]
    help: [Die Farbe steht hinter <<is>>., Gras und Gurken sind <<green>>.]
    solution: [<<Favourite colour>> heißt Lieblingsfarbe., <<Green>> ist **Grün**.]
    altRoute:
      format: singleChoice
      prompt: Der Frosch ist „<<green>>“. Welche Farbe ist das?
      figure: (Frosch) @frog
      correct: (Grün) @#43A047
      wrong: [(Grau) @#9E9E9E]
      help: [Vergleiche seinen Kopf mit den Klecksen.]
      solution: [<<Green>> heißt grün.]
  - id: age-eight
    difficulty: 1
    format: numberInput
    prompt: "Ali sagt: „<<I am eight years old.>>“ Wie alt ist er?"
    figure: (Ali) @boy-medium
    equation: _ Jahre
    answer: 8
    help: [Das Zahlwort steht vor <<years>>., Seine letzten zwei Buchstaben sind wie beim deutschen Zahlwort.]
    solution: [<<Years old>> heißt „Jahre alt“., <<Eight>> ist die **8**.]
    altRoute: count-up
  - id: like-football
    difficulty: 1
    format: trueFalse
    prompt: Mit „<<I like football>>“ sagt Lena, dass sie Fußball mag.
    figure: (Fußball) @soccer-ball
    answer: true
    help: [Zerlege <<football>> in zwei Wörter., Zu <<I like>> passt ein Daumen nach oben.]
    solution: [<<I like>> heißt „ich mag“ und <<football>> heißt Fußball., Lena **mag** also Fußball. Die Aussage stimmt.]
    altRoute: phrase-like
  - id: introduce
    difficulty: 2
    format: clozeSelect
    prompt: Ben stellt sich vor. Setze die Wörter ein.
    figure: (Ben) @boy-dark
    text: <<My _ is Ben. I am nine years _.>>
    gaps: [[<<name>>, <<colour>>], [<<old>>, <<big>>]]
    help: [Auf Deutsch beginnt Ben mit „Ich heiße“., Auf Deutsch endet der zweite Satz mit „Jahre alt“.]
    solution: [Ben nennt seinen Namen mit <<My **name** is Ben.>>, Sein Alter nennt er mit <<I am nine years **old**.>>]
    altRoute: phrase-name
  - id: build-from
    difficulty: 2
    format: dragOrder
    prompt: Lege den Satz „Ich komme aus Deutschland“ auf Englisch.
    order: [<<I>>, <<am>>, <<from>>, <<Germany.>>]
    help: [Auf Englisch sagst du wörtlich „Ich bin aus …“., Das Land steht am Ende. Davor steht das Wort für „aus“.]
    solution: [<<From>> heißt „aus“ und <<Germany>> heißt Deutschland., Der Satz lautet **<<I am from Germany.>>**]
    altRoute: phrase-from
  - id: ask-age
    difficulty: 2
    format: singleChoice
    prompt: Du möchtest wissen, wie alt ein Kind ist. Was fragst du?
    figure: (Geburtstagstorte) @birthday-cake
    correct: <<How old are you?>>
    wrong: [<<How are you?>>, <<What's your name?>>]
    help: [In deiner Frage muss das Wort für „alt“ stecken., Du kennst es aus <<eight years old>>.]
    solution: [<<How>> heißt „wie“ und <<old>> heißt „alt“., Du fragst **<<How old are you?>>**]
    altRoute: word-old
  - id: hello-or-bye
    difficulty: 2
    format: sorting
    prompt: Sagst du das zur Begrüßung oder zum Abschied?
    groups:
      - { category: Begrüßung, items: [<<Hello!>>, <<Hi!>>, <<Good morning!>>] }
      - { category: Abschied, items: [<<Goodbye!>>, <<See you!>>, <<Good night!>>] }
    help: [Passt der Gruß beim Kommen oder beim Gehen?, „<<See>>“ heißt sehen. Denk an „Auf Wiedersehen“.]
    solution: ["Zur **Begrüßung** passen <<hello>>, <<hi>> und <<good morning>>.", "Zum **Abschied** passen <<goodbye>>, <<see you>> und <<good night>>."]
    altRoute:
      format: matchPairs
      prompt: Beginne mit zwei Grüßen. Was heißen sie?
      pairs: [[<<Hello!>>, Hallo!], [<<Goodbye!>>, Auf Wiedersehen!]]
      help: [Ein Paar unterscheidet sich nur in einem Buchstaben.]
      solution: [<<Hello>> sagst du beim Kommen und <<goodbye>> beim Gehen.]
  - id: hear-likes
    difficulty: 2
    format: multipleChoice
    prompt: Was mag Olivia? Wähle alles aus, was sie nennt.
    listen: <<Hi, I am Olivia. I like books and music.>>
    correct: [(Bücher) @books, (Musik) @musical-notes]
    wrong: [(Fußball) @soccer-ball, (Pizza) @pizza]
    help: [Nach <<I like>> kommen zwei Dinge., Eines ist zum Lesen und eines zum Hören.]
    solution: [<<Books>> sind **Bücher**., <<Music>> ist **Musik**.]
    altRoute:
      format: matchPairs
      prompt: Diese Wörter sagt Olivia. Verbinde sie mit den Bildern.
      pairs: [[<<books>>, (Bücher) @books], [<<music>>, (Musik) @musical-notes]]
      help: [Beide beginnen wie die deutschen Wörter.]
      solution: [<<Books>> sind Bücher und <<music>> ist Musik.]
  - id: hear-question
    difficulty: 2
    format: listenAndChoose
    prompt: Höre die Frage. Welche Antwort passt?
    listen: <<Where are you from?>>
    correct: <<I am from Berlin.>>
    wrong: [<<I am nine.>>, <<I am very happy.>>]
    help: [<<Where>> fragt nach einem Ort., Das letzte Wort der Frage steckt auch in der Antwort.]
    solution: [Die Frage heißt „Woher kommst du?“, Dazu passt **<<I am from Berlin.>>**]
    altRoute: phrase-from
  - id: brother-or-sister
    difficulty: 2
    format: trueFalse
    prompt: Nora erzählt hier von ihrer Schwester.
    figure: { type: text, text: <<This is my brother. He is five.>>, isSpoken: true }
    answer: false
    help: [Die Person steht hinter <<my>>., Welches deutsche Wort beginnt wie <<brother>>?]
    solution: [Der Satz stimmt nicht. <<Brother>> heißt **Bruder**., Eine Schwester heißt <<sister>>.]
    altRoute: word-sister
  - id: build-pet
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe den Satz „Ich habe eine Katze“ Wort für Wort auf Englisch.
    figure: (Katze) @cat
    pads: [<<got>>, <<cat>>, <<I>>, <<dog>>, <<a>>, <<have>>]
    answer: [<<I>>, <<have>>, <<got>>, <<a>>, <<cat>>]
    help: [Für „habe“ brauchst du zwei Wörter. Das erste klingt fast deutsch., Direkt vor dem Tier steht „<<a>>“.]
    solution: [„Ich habe“ heißt <<I have got>>., Der Satz lautet **<<I have got a cat.>>**]
    altRoute:
      format: singleChoice
      prompt: "Tim zeigt sein Haustier und sagt: „<<I have got a dog.>>“ Welcher Teil heißt „ich habe“?"
      figure: (Hund) @dog
      correct: <<I have got>>
      wrong: [<<got a dog>>]
      help: [Auch der deutsche Satz beginnt damit.]
      solution: [Erst kommt <<I have got>> und dann das Tier.]
  - id: interview
    difficulty: 3
    format: matchPairs
    prompt: Welche Antwort gehört zu welcher Frage?
    pairs: [[<<What's your name?>>, <<I am Sam.>>], [<<How old are you?>>, <<I am ten.>>], [<<How are you?>>, <<I am fine.>>], [<<Where are you from?>>, <<I am from London.>>]]
    help: [Alle Antworten beginnen gleich. Vergleiche ihr Ende., Zu <<old>> gehört eine Zahl und zu <<where>> ein Ort.]
    solution: [<<Sam>> ist der **Name** und <<ten>> das **Alter**., <<Fine>> heißt hier „gut“. London ist der **Ort**.]
    altRoute: word-old
  - id: profile
    difficulty: 3
    format: multipleChoice
    prompt: Was erfährst du über Lucy? Wähle alles aus, was stimmt.
    figure: { type: text, text: <<I am Lucy. I am nine. I have got a sister. I like dogs. I don't like spiders.>>, isSpoken: true }
    correct: [Sie hat eine Schwester., Sie mag Hunde.]
    wrong: [Sie ist zehn Jahre alt., Sie mag Spinnen.]
    help: [Suche zu jeder Antwort den passenden Satz im Text., Achte auf das kleine Wort <<don't>>.]
    solution: [Lucy **hat eine Schwester** und **mag Hunde**., Sie ist neun und mag keine Spinnen.]
    altRoute:
      format: matchPairs
      prompt: Was bedeuten diese Satzanfänge aus Lucys Text?
      pairs: [[<<I like>>, ich mag], [<<I don't like>>, ich mag nicht], [<<I have got>>, ich habe]]
      help: [<<Don't>> verneint einen Satz.]
      solution: ["<<I have got>> heißt „ich habe“, <<I like>> „ich mag“ und <<I don't like>> „ich mag nicht“."]
  - id: first-meeting
    difficulty: 3
    format: dragOrder
    prompt: Zwei Kinder lernen sich kennen. Ordne das Gespräch von der Begrüßung an.
    order: [<<Hi! What's your name?>>, <<I am Tom. And you?>>, <<Anna. How old are you?>>, <<I am eight.>>]
    help: [Auf jede Frage folgt sofort ihre Antwort., <<And you?>> heißt „Und du?“ und gibt die Frage zurück.]
    solution: [Anna fragt nach dem **Namen**. Tom antwortet und fragt zurück., Anna nennt ihren Namen und fragt nach dem **Alter**. Tom ist acht.]
    altRoute:
      format: singleChoice
      prompt: Das Gespräch beginnt mit „<<Hi! What's your name?>>“ Welche Antwort folgt?
      correct: <<I am Tom.>>
      wrong: [<<I am eight.>>]
      help: [Das letzte Wort der Frage kennst du aus dem Deutschen.]
      solution: [Gefragt ist nach dem Namen. Darauf folgt <<I am Tom.>>]
  - id: friends-age
    difficulty: 3
    format: numberInput
    prompt: Wie alt ist das Kind, das hier spricht?
    listen: <<My sister is six. My friend is ten. And I am nine.>>
    equation: _ Jahre
    answer: 9
    help: [Das Kind spricht über drei Personen., Über sich selbst spricht es mit <<I am>>.]
    solution: [Die Schwester ist sechs und der Freund zehn., <<I am nine>> heißt „Ich bin **9**“.]
    altRoute:
      format: listenAndChoose
      prompt: Hier spricht das Kind nur über sich. Welche Zahl hörst du?
      listen: <<I am nine.>>
      correct: 9
      wrong: [6]
      help: [Die Zahl kommt beim Zählen vor <<ten>>.]
      solution: [<<I am>> heißt „ich bin“ und <<nine>> ist die 9.]
  - id: he-or-she
    difficulty: 3
    format: clozeSelect
    prompt: Du stellst deine Großeltern vor. Setze die Wörter ein.
    figure: { type: scene, backdrop: room, rows: [[(Oma) @old-woman-medium, (Opa) @old-man-medium]] }
    text: <<This is my grandma. _ is funny. This is my grandpa. _ likes music.>>
    gaps: [[<<She>>, <<He>>, <<I>>], [<<He>>, <<She>>, <<You>>]]
    help: [Auf Deutsch sagst du bei Oma „sie“ und bei Opa „er“., Das englische Wort für „sie“ beginnt auch mit S.]
    solution: [Über Oma sprichst du mit **<<she>>**. Das heißt „sie“., Über Opa sprichst du mit **<<he>>**. Das heißt „er“.]
    altRoute:
      format: singleChoice
      prompt: „<<This is Anna. She is nine.>>“ Was heißt „<<she>>“?
      figure: (Anna) @girl-light
      correct: sie
      wrong: [er]
      help: [Wie sprichst du auf Deutsch über Anna?]
      solution: [<<She>> heißt „sie“.]
  - id: find-question
    difficulty: 3
    format: singleChoice
    prompt: "Leo antwortet: „<<It's blue.>>“ Was wurde er gefragt?"
    correct: <<What's your favourite colour?>>
    wrong: [<<What's your favourite number?>>, <<What's your favourite sport?>>]
    help: [Was bedeutet <<blue>>?, Die Fragen unterscheiden sich nur im letzten Wort.]
    solution: [<<Blue>> heißt blau. Das ist eine Farbe., Die Frage war **<<What's your favourite colour?>>**]
    altRoute: word-colour
  - id: not-understood
    difficulty: 3
    format: singleChoice
    prompt: Du hast eine Frage nicht verstanden und möchtest sie noch einmal hören. Was sagst du?
    figure: (nachdenkliches Gesicht) @thinking-face
    correct: <<Can you say that again, please?>>
    wrong: ["<<Can you close the door, please?>>", "<<Can I have a pencil, please?>>"]
    help: [Zwei Bitten handeln von Dingen im Klassenzimmer., <<Again>> heißt „noch einmal“.]
    solution: [<<Say>> heißt sagen., "Mit **<<Can you say that again, please?>>** darfst du immer nachfragen."]
    altRoute:
      format: singleChoice
      prompt: "Mama flüstert: „<<Say hello to Grandma.>>“ Was heißt „<<say>>“?"
      correct: sagen
      wrong: [schließen]
      help: [Was machst du mit dem Wort „Hallo“?]
      solution: [<<Say>> heißt sagen.]
  - id: in-common
    difficulty: 3
    format: tapImage
    prompt: Was mögen beide Kinder? Tippe darauf.
    listen: <<Tom likes pizza and football. Anna likes books and pizza.>>
    figure: { type: scene, backdrop: plain, rows: [[(Fußball) @soccer-ball, (Bücher) @books, (Pizza) @pizza]] }
    answer: [Pizza]
    help: [Jedes Kind mag zwei Dinge., Welches Ding hörst du zweimal?]
    solution: [Fußball mag hier nur Tom und Bücher nur Anna., Beide mögen **Pizza**.]
    altRoute:
      format: multipleChoice
      prompt: Höre zuerst nur den Satz über Tom. Was mag er?
      listen: <<Tom likes pizza and football.>>
      correct: [(Pizza) @pizza, (Fußball) @soccer-ball]
      wrong: [(Bücher) @books]
      help: [Du hörst ein Essen und einen Sport.]
      solution: [Tom mag Pizza und Fußball. Eines davon mag auch Anna.]
altRoutes:
  - id: phrase-name
    format: singleChoice
    prompt: "Ein Junge sagt: „<<My name is Max.>>“ Was heißt das?"
    figure: (Junge) @boy-light
    correct: Ich heiße Max.
    wrong: [Ich suche Max.]
    help: [„<<Name>>“ schreibt man wie im Deutschen.]
    solution: [Wörtlich heißt es „Mein Name ist Max“.]
  - id: word-cat
    format: singleChoice
    prompt: Eine „<<cat>>“ schnurrt. Welches Tier ist das?
    correct: (Katze) @cat
    wrong: [(Hund) @dog]
    help: [Es miaut auch.]
    solution: [<<Cat>> heißt Katze.]
  - id: word-happy
    format: singleChoice
    prompt: Wer „<<happy>>“ ist, freut sich. Welches Gesicht passt?
    correct: (lachendes Gesicht) @grinning-face
    wrong: [(weinendes Gesicht) @crying-face]
    help: [Schau auf die Mundwinkel.]
    solution: [<<Happy>> heißt fröhlich. Das Gegenteil ist <<sad>>.]
  - id: word-morning
    format: singleChoice
    prompt: Am „<<morning>>“ klingelt der Wecker. Welche Tageszeit ist das?
    correct: Morgen @sunrise
    wrong: [Nacht @crescent-moon]
    help: [Danach gibt es Frühstück.]
    solution: [<<Morning>> heißt Morgen.]
  - id: word-colour
    format: singleChoice
    prompt: „<<Red, blue and green are colours.>>“ Was sind „<<colours>>“?
    correct: Farben @artist-palette
    wrong: [Zahlen @input-numbers]
    help: [Ein Regenbogen hat viele davon.]
    solution: ["Rot, Blau und Grün sind Farben."]
  - id: count-up
    format: dragOrder
    prompt: Zähle mit „<<seven, eight, nine>>“. Lege die Zahlen in dieser Reihenfolge.
    order: [7, 8, 9]
    help: [<<Seven>> klingt ähnlich wie „sieben“.]
    solution: [Nach <<seven>> kommen <<eight>> und <<nine>>. Das sind 8 und 9.]
  - id: phrase-like
    format: singleChoice
    prompt: "Tim strahlt und sagt: „<<I like pizza.>>“ Was meint er?"
    figure: (genießendes Gesicht) @face-savoring-food
    correct: Ich mag Pizza.
    wrong: [Ich backe Pizza.]
    help: [Sein Gesicht verrät es.]
    solution: [<<I like>> heißt „ich mag“.]
  - id: phrase-from
    format: singleChoice
    prompt: Was verrät dir der Satz „<<I am from England>>“?
    correct: woher jemand kommt
    wrong: [wie alt jemand ist]
    help: [England ist ein Land.]
    solution: [<<I am from>> heißt „ich komme aus“.]
  - id: word-old
    format: singleChoice
    prompt: „<<Grandpa is old.>>“ Was heißt „<<old>>“?
    figure: (Opa) @old-man-dark
    correct: alt
    wrong: [jung]
    help: [Opa hatte schon sehr oft Geburtstag.]
    solution: [<<Old>> heißt alt.]
  - id: word-sister
    format: matchPairs
    prompt: Verbinde die Wörter für Geschwister.
    pairs: [[<<brother>>, Bruder @boy-medium], [<<sister>>, Schwester @girl-medium]]
    help: [Vergleiche die ersten Buchstaben.]
    solution: [<<Brother>> heißt Bruder und <<sister>> heißt Schwester.]
