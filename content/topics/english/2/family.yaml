title: Family
order: 2
picture: old-woman-medium
competenceArea: Kommunikative Kompetenz
prerequisites: [english-1-hello]
acceptedWords: [Amys, Ruby]
exercises:
  - id: mum
    difficulty: 1
    format: listenAndChoose
    prompt: Wen stellt Leo vor?
    listen: <<This is my mum.>>
    correct: Mama @woman-medium
    wrong: [Papa @man-medium, Opa @old-man-medium]
    help: [Das letzte Wort verrät die Person., Das deutsche Wort beginnt mit demselben Summlaut.]
    solution: [<<This is my>> heißt „das ist meine“., Kinder in England sagen <<mum>> zu ihrer **Mama**.]
    altRoute: word-mum
  - id: dad
    difficulty: 1
    format: listenAndChoose
    prompt: Wen begrüßt Amy?
    listen: <<Good morning, Dad!>>
    correct: Papa @man-beard-dark
    wrong: [Oma @old-woman-dark, Schwester @girl-dark]
    help: [Amy sagt manchmal auch <<Daddy>>., Sie begrüßt einen Mann.]
    solution: [<<Good morning>> heißt „Guten Morgen“., <<Dad>> ist Amys **Papa**.]
    altRoute: word-dad
  - id: baby
    difficulty: 1
    format: tapImage
    prompt: Wer wird gesucht? Tippe darauf.
    listen: <<Where is the baby?>>
    figure: { type: scene, backdrop: room, rows: [[(Oma) @old-woman-light, (Baby) @baby-light, (Papa) @man-light]] }
    answer: [Baby]
    help: [Das letzte Wort benutzen wir auch auf Deutsch., Gesucht ist das jüngste Mitglied der Familie.]
    solution: [<<Where is>> heißt „wo ist“., Gesucht ist das **Baby**. Das Wort kommt aus dem Englischen.]
    altRoute:
      format: singleChoice
      prompt: Was passt zu einem „<<baby>>“?
      listen: <<Baby.>>
      correct: (Fläschchen) @baby-bottle
      wrong: [(Fahrrad) @bicycle]
      help: [Es kann noch nicht laufen.]
      solution: [Ein Baby trinkt aus dem Fläschchen.]
  - id: grandma-photo
    difficulty: 1
    format: trueFalse
    prompt: Der Satz passt zu diesem Foto.
    listen: <<This is my grandma.>>
    figure: (Oma) @old-woman-medium-dark
    answer: true
    help: [<<Grand>> steht hier für unser „Groß“., Das Wort endet auf „ma“. Welches deutsche Wort auch?]
    solution: [<<Grandma>> ist die Großmutter oder **Oma**., Das Foto zeigt eine ältere Frau. Das passt.]
    altRoute: word-grandma
  - id: sister-photo
    difficulty: 1
    format: trueFalse
    prompt: Noah spricht von diesem Mädchen.
    listen: <<This is my brother.>>
    figure: (Mädchen) @girl-light
    answer: false
    help: [Welches deutsche Wort beginnt wie <<brother>>?, Ist ein <<brother>> ein Junge oder ein Mädchen?]
    solution: [Noah spricht von seinem **Bruder**., Eine Schwester heißt <<sister>>.]
    altRoute: word-brother
  - id: three-relatives
    difficulty: 1
    format: matchPairs
    prompt: Höre die Wörter. Wer ist gemeint?
    pairs:
      - [{ label: <<mother>>, listen: <<mother>> }, Mutter @woman-with-headscarf-medium]
      - [{ label: <<father>>, listen: <<father>> }, Vater @man-medium]
      - [{ label: <<brother>>, listen: <<brother>> }, Bruder @boy-medium]
    help: [Die drei englischen Wörter enden gleich., Ihr Anfang klingt jeweils wie im Deutschen.]
    solution: [<<Mother>> ist die **Mutter** und <<father>> der **Vater**., <<Brother>> ist der **Bruder**.]
    altRoute: word-mum
  - id: sister
    difficulty: 1
    format: listenAndChoose
    prompt: Mit wem spielt Elif?
    listen: <<I play with my sister.>>
    correct: Schwester @girl-medium
    wrong: [Bruder @boy-medium, Opa @old-man-medium]
    help: [Das letzte Wort endet genau wie das deutsche Wort., Elif spielt mit einem Mädchen.]
    solution: [<<I play>> heißt „ich spiele“., <<Sister>> heißt **Schwester**.]
    altRoute: word-sister
  - id: grandpa
    difficulty: 1
    format: tapImage
    prompt: Von wem verabschiedet sich Finn? Tippe darauf.
    listen: <<Goodbye, Grandpa!>>
    figure: { type: scene, backdrop: meadow, rows: [[Mama @woman-light, Oma @old-woman-light, Opa @old-man-light]] }
    answer: [Opa]
    help: [Mit <<grand>> beginnen die Wörter für die Großeltern., Endet das Wort auf „ma“ oder auf „pa“?]
    solution: [<<Goodbye>> sagt man zum Abschied., <<Grandpa>> ist der **Opa**.]
    altRoute: word-grandpa
  - id: picnic
    difficulty: 2
    format: multipleChoice
    prompt: Wer ist im Garten? Wähle alle aus.
    listen: <<My dad and my sister are in the garden.>>
    correct: [Papa @man-medium-dark, Schwester @girl-medium-dark]
    wrong: [Mama @woman-medium-dark, Bruder @boy-medium-dark]
    help: [Nach jedem <<my>> hörst du eine Person., Es sind ein Mann und ein Mädchen.]
    solution: [<<My dad>> ist mein **Papa**., <<My sister>> ist meine **Schwester**.]
    altRoute: word-dad
  - id: three-brothers
    difficulty: 2
    format: numberInput
    prompt: Wie viele Brüder hat Ruby?
    listen: <<I have got three brothers.>>
    figure: (Ruby) @girl-dark
    answer: 3
    help: [Die Zahl kommt direkt vor <<brothers>>., Zähle mit den Fingern auf Englisch bis <<three>>.]
    solution: [<<I have got>> heißt „ich habe“., <<Three brothers>> sind **3** Brüder.]
    altRoute: count-three
  - id: love-grandma
    difficulty: 2
    format: clozeSelect
    prompt: Was sagt Ali? Ergänze auf Deutsch.
    listen: <<I love my grandma.>>
    figure: (Herz) @red-heart
    text: Ich habe meine _ lieb.
    gaps: [[Oma, Mama, Schwester]]
    help: [Das letzte Wort hat zwei Teile. Der erste ist <<grand>>., Ali meint die älteste dieser drei Personen.]
    solution: [<<I love>> heißt „ich habe lieb“., <<My grandma>> ist meine **Oma**.]
    altRoute: word-grandma
  - id: introduce-sister
    difficulty: 2
    format: singleChoice
    prompt: Tim stellt seine Schwester vor. Was sagt er?
    figure: (Schwester) @girl-medium-light
    correct: { label: <<This is my sister.>>, listen: <<This is my sister.>> }
    wrong:
      - { label: <<This is my mother.>>, listen: <<This is my mother.>> }
      - { label: <<This is my brother.>>, listen: <<This is my brother.>> }
    help: [Die Sätze unterscheiden sich nur im letzten Wort., Das gesuchte Wort endet ähnlich wie „Schwester“.]
    solution: [<<Mother>> und <<brother>> sind Mutter und Bruder., Tim sagt **<<This is my sister.>>**]
    altRoute: word-sister
  - id: good-night-order
    difficulty: 2
    format: dragOrder
    prompt: Wem sagt Mia zuerst Gute Nacht? Ordne der Reihe nach.
    listen: <<Good night, Grandpa. Good night, Mum. Good night, Grandma.>>
    order: [Opa @old-man-dark, Mama @woman-dark, Oma @old-woman-dark]
    help: [Auf jedes <<good night>> folgt eine Person., Die Großeltern kommen am Anfang und am Ende.]
    solution: [Zuerst hörst du <<Grandpa>>. Das ist **Opa**., Dann folgen <<Mum>> und <<Grandma>>. Das sind **Mama** und **Oma**.]
    altRoute: word-grandpa
  - id: brothers-name
    difficulty: 2
    format: listenAndChoose
    prompt: Wie heißt der Bruder des Kindes?
    listen: <<My name is Tom. My brother is Ben. My dad is Max.>>
    figure: (Kind) @boy-light
    correct: Ben
    wrong: [Tom, Max]
    help: [Zuerst sagt das Kind seinen eigenen Namen., Welcher Name folgt auf <<my brother>>?]
    solution: [Das Kind heißt Tom und sein Papa Max., <<My brother>> ist der Bruder. Er heißt **Ben**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Satz. Wer ist Ben?
      listen: <<My brother is Ben.>>
      correct: der Bruder @boy-light
      wrong: [der Papa @man-light]
      help: [<<Brother>> beginnt wie das deutsche Wort.]
      solution: [Der Satz heißt „Mein Bruder ist Ben“.]
  - id: two-mums
    difficulty: 2
    format: trueFalse
    prompt: Jona hat zwei Mamas.
    listen: <<I have got two mums and one sister.>>
    figure: (Jona) @child-medium
    answer: true
    help: [Zwei heißt <<two>>. Welches Wort kommt danach?, <<Mums>> ist die Mehrzahl von <<mum>>.]
    solution: [<<Two mums>> sind **zwei Mamas**. Der Satz stimmt., Jona hat auch eine Schwester.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Von wie vielen Mamas spricht Jona?
      listen: <<I have got two mums.>>
      correct: 2
      wrong: [1]
      help: [Die Zahl kommt beim Zählen nach <<one>>.]
      solution: [<<Two>> ist die 2.]
  - id: grandpas-pet
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Tier hat Opa?
    listen: <<Grandma has got a cat. Grandpa has got a dog.>>
    correct: (Hund) @dog
    wrong: [(Katze) @cat, (Fisch) @fish]
    help: [Ein Satz handelt von Oma und einer von Opa., Merke dir das Tier im Satz mit <<Grandpa>>.]
    solution: [Oma hat eine Katze., <<Grandpa has got a dog>> heißt „Opa hat einen **Hund**“.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Satz über Opa. Welches Tier kommt vor?
      listen: <<Grandpa has got a dog.>>
      correct: (Hund) @dog
      wrong: [(Fisch) @fish]
      help: [Ein <<dog>> bellt.]
      solution: [<<Grandpa>> heißt Opa und <<dog>> heißt Hund.]
  - id: family-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Familienvers nach.
    listen: <<Sister, brother, sister, mother, father.>>
    pads: [Mutter @woman-medium, Vater @man-light, Schwester @girl-medium-light, Bruder @boy-medium]
    answer: [Schwester, Bruder, Schwester, Mutter, Vater]
    help: [<<Brother>> und <<mother>> reimen sich. Achte auf den Anfang., Erst kommen dreimal Kinder und dann die Eltern.]
    solution: [<<Sister>> kommt zweimal vor., "Du tippst **Schwester, Bruder, Schwester, Mutter, Vater**."]
    altRoute: word-brother
  - id: generations
    difficulty: 3
    format: sorting
    prompt: Wer gehört wohin? Höre und sortiere.
    groups:
      - category: Eltern
        items: [{ label: <<mum>>, listen: <<mum>> }, { label: <<dad>>, listen: <<dad>> }]
      - category: Großeltern
        items: [{ label: <<grandma>>, listen: <<grandma>> }, { label: <<grandpa>>, listen: <<grandpa>> }]
      - category: Geschwister
        items: [{ label: <<sister>>, listen: <<sister>> }, { label: <<brother>>, listen: <<brother>> }]
    help: [Die Wörter mit <<grand>> gehören zusammen., Die kürzesten Wörter bedeuten Mama und Papa.]
    solution: [<<Mum>> und <<dad>> sind die **Eltern**., <<Grandma>> und <<grandpa>> sind die **Großeltern**., <<Sister>> und <<brother>> sind die **Geschwister**.]
    altRoute: word-dad
  - id: mums-mother
    difficulty: 3
    format: listenAndChoose
    prompt: Lea stellt ein Rätsel. Wen meint sie?
    listen: <<She is my mum's mother.>>
    correct: Leas Oma @old-woman-medium
    wrong: [Leas Mama @woman-medium, Leas Schwester @girl-medium]
    help: [Du hörst <<mum>> und <<mother>>. Es geht um zwei Mütter., Gesucht ist die Mutter von Leas Mutter.]
    solution: [<<My mum's mother>> ist die Mutter meiner Mama., Das ist **Leas Oma**. Lea nennt sie <<Grandma>>.]
    altRoute:
      format: listenAndChoose
      prompt: Du hörst „die Mutter meiner Mama“ auf Englisch. Wer ist das?
      listen: <<My mum's mother.>>
      correct: Oma @old-woman-medium
      wrong: [Schwester @girl-medium]
      help: [Sie ist älter als Mama.]
      solution: [Die Mutter von Mama ist die Oma.]
  - id: no-sisters
    difficulty: 3
    format: trueFalse
    prompt: Sam hat eine Schwester.
    listen: <<Sam, have you got a sister? No, I have got a brother.>>
    figure: (Sam) @boy-medium-dark
    answer: false
    help: [Du hörst erst eine Frage und dann Sams Antwort., Beginnt die Antwort mit <<yes>> oder mit <<no>>?]
    solution: [Auf die Frage nach einer Schwester sagt Sam <<no>>., Er hat **einen Bruder**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur Sams Antwort. Wen nennt er?
      listen: <<I have got a brother.>>
      correct: Bruder @boy-medium-dark
      wrong: [Schwester @girl-medium-dark]
      help: [Das letzte Wort beginnt wie „Brezel“.]
      solution: [Sam sagt „Ich habe einen Bruder“.]
  - id: who-is-this
    difficulty: 3
    format: listenAndChoose
    prompt: Ein Kind zeigt auf dein Foto. Welche Antwort passt?
    listen: <<Who is this?>>
    figure: (Mann) @man-curly-hair-medium
    correct: { label: <<This is my uncle.>>, listen: <<This is my uncle.>> }
    wrong:
      - { label: <<This is my mum.>>, listen: <<This is my mum.>> }
      - { label: <<This is my nose.>>, listen: <<This is my nose.>> }
    help: [<<Who>> heißt „wer“. Auf dem Foto ist ein Mann., Ein neues Wort klingt fast wie ein deutscher Verwandter.]
    solution: [<<Uncle>> heißt Onkel., Zum Foto passt **<<This is my uncle.>>**]
    altRoute:
      format: listenAndChoose
      prompt: Welches deutsche Wort klingt ähnlich?
      listen: <<uncle>>
      correct: Onkel
      wrong: [Tante]
      help: [In der Mitte hörst du ein k.]
      solution: [<<Uncle>> heißt Onkel.]
  - id: favourite-fruit
    difficulty: 3
    format: matchPairs
    prompt: Wer mag welches Obst? Höre und verbinde.
    listen: <<Mum likes bananas. Grandpa likes apples. Dad likes cherries.>>
    pairs: [[Mama @woman-light, (Banane) @banana], [Opa @old-man-light, (Apfel) @red-apple], [Papa @man-dark, (Kirschen) @cherries]]
    help: [<<Likes>> heißt „mag“. Davor steht die Person., Verbinde nach jedem Anhören nur ein Paar.]
    solution: [Mama mag **Bananen** und Opa mag **Äpfel**., <<Dad likes cherries>> heißt „Papa mag **Kirschen**“.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den ersten Satz. Was mag Mama?
      listen: <<Mum likes bananas.>>
      correct: (Banane) @banana
      wrong: [(Kirschen) @cherries]
      help: [Das Obst ist krumm und gelb.]
      solution: [Mama mag Bananen.]
  - id: sisters-age
    difficulty: 3
    format: numberInput
    prompt: Wie alt ist Omars Schwester?
    listen: <<I am seven. My brother is ten. My sister is four.>>
    figure: (Omar) @boy-medium
    equation: _ Jahre
    answer: 4
    help: [Omar nennt drei Zahlen. Du brauchst nur eine., Warte auf die Zahl nach <<my sister is>>.]
    solution: [Omar ist sieben und sein Bruder zehn., <<My sister is four>> heißt „Meine Schwester ist **4**“.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Satz über die Schwester. Welche Zahl kommt vor?
      listen: <<My sister is four.>>
      correct: 4
      wrong: [10]
      help: [Die Zahl kommt beim Zählen nach <<three>>.]
      solution: [<<Sister>> heißt Schwester und <<four>> ist die 4.]
  - id: who-is-missing
    difficulty: 3
    format: listenAndChoose
    prompt: Wer wird genannt, fehlt aber auf dem Foto?
    listen: <<This is my family. My mum, my grandma, my brother and the baby.>>
    figure: { type: scene, backdrop: room, rows: [[(Oma) @old-woman-medium, (Baby) @baby-medium, (Mama) @woman-medium]] }
    correct: Bruder @boy-medium
    wrong: [Schwester @girl-medium, Opa @old-man-medium]
    help: [Zeige beim Hören auf jede genannte Person., Bei der dritten Person findest du kein Bild.]
    solution: [Mama und Oma sind mit dem Baby auf dem Foto., Es fehlt <<my brother>>. Das ist der **Bruder**.]
    altRoute: word-brother
altRoutes:
  - id: word-mum
    format: listenAndChoose
    prompt: Beide Wörter meinen dieselbe Person. Welche?
    listen: <<Mum. Mother.>>
    correct: Mutter @woman-medium
    wrong: [Vater @man-medium]
    help: [Beide Wörter beginnen mit M.]
    solution: [<<Mother>> heißt Mutter und <<mum>> heißt Mama.]
  - id: word-dad
    format: singleChoice
    prompt: „<<Mum and Dad>>“ sind Amys Eltern. Wer ist „<<Dad>>“?
    listen: <<Mum and Dad.>>
    correct: Papa @man-dark
    wrong: [Baby @baby-dark]
    help: [Eltern sind schon erwachsen.]
    solution: [<<Dad>> heißt Papa.]
  - id: word-grandma
    format: listenAndChoose
    prompt: Welches deutsche Wort endet mit derselben Silbe?
    listen: <<Grandma.>>
    correct: Oma @old-woman-light
    wrong: [Opa @old-man-light]
    help: [Sprich nur die letzte Silbe nach.]
    solution: [Beide enden auf „ma“. <<Grandma>> heißt Oma.]
  - id: word-grandpa
    format: listenAndChoose
    prompt: Welches deutsche Wort hat dieselbe letzte Silbe?
    listen: <<Grandpa.>>
    correct: Opa @old-man-medium
    wrong: [Oma @old-woman-medium]
    help: [Hörst du ein p oder ein m?]
    solution: [Beide enden auf „pa“. <<Grandpa>> heißt Opa.]
  - id: word-brother
    format: listenAndChoose
    prompt: Welches deutsche Wort beginnt genauso?
    listen: <<Brother.>>
    correct: Bruder @boy-light
    wrong: [Mutter @woman-light]
    help: [Der Anfang klingt wie in „Brot“.]
    solution: [<<Brother>> heißt Bruder.]
  - id: word-sister
    format: singleChoice
    prompt: „<<Brother and sister>>“ sind Geschwister. Wer ist die „<<sister>>“?
    listen: <<Brother and sister.>>
    correct: Schwester @girl-medium
    wrong: [Oma @old-woman-medium]
    help: [Geschwister sind die Kinder einer Familie.]
    solution: [<<Sister>> heißt Schwester.]
  - id: count-three
    format: dragOrder
    prompt: Zähle mit und lege die Zahlen der Reihe nach.
    listen: <<One, two, three, four.>>
    order: [1, 2, 3, 4]
    help: [<<One>> ist die kleinste Zahl.]
    solution: [<<Three>> ist die 3 und <<four>> die 4.]
