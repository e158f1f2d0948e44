title: Weather and seasons
order: 4
picture: sun-behind-rain-cloud
competenceArea: Wortschatz und Redemittel
prerequisites: [english-3-numbers-and-days]
exercises:
  - id: hear-sunny
    difficulty: 1
    format: listenAndChoose
    prompt: Wie ist das Wetter heute?
    listen: <<It is sunny today.>>
    correct: (Sonne) @sun
    wrong: [(Regen) @cloud-with-rain, (Schnee) @cloud-with-snow]
    help: [Das Wetterwort ist <<sunny>>., Bei diesem Wetter siehst du deinen Schatten.]
    solution: [<<Sun>> ist die **Sonne**., <<Sunny>> heißt sonnig.]
    altRoute: word-sun
  - id: hear-raining
    difficulty: 1
    format: listenAndChoose
    prompt: Was sieht Oma vor dem Fenster?
    listen: <<Oh no, it is raining!>>
    correct: (Regen) @cloud-with-rain
    wrong: [(Sonne) @sun, (Schnee) @snowflake]
    help: [Das deutsche Wort beginnt mit demselben Buchstaben., Bald gibt es Pfützen.]
    solution: [<<Rain>> ist der **Regen**., <<It is raining>> heißt „Es regnet“.]
    altRoute: word-rain
  - id: tap-cloud
    difficulty: 1
    format: tapImage
    prompt: Was entdeckt das Kind am Himmel? Tippe darauf.
    listen: <<Look, a big white cloud!>>
    figure: { type: scene, backdrop: plain, rows: [[(Regenbogen) @rainbow, (Sonne) @sun, (Wolke) @cloud]] }
    answer: [Wolke]
    help: [Das Kind nennt auch die Farbe., Eine <<cloud>> sieht aus wie Watte.]
    solution: [<<Big>> heißt groß und <<white>> heißt weiß., <<Cloud>> ist die **Wolke**.]
    altRoute: word-cloud
  - id: weather-words
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Wetterwörter mit den Bildern.
    pairs: [[<<wind>>, (Wind) @wind-face], [<<snow>>, (Schnee) @snowflake], [<<rainbow>>, (Regenbogen) @rainbow]]
    help: [Ein Wort schreibt man wie im Deutschen., Worauf fährt ein <<snowboard>>?]
    solution: [<<Wind>> ist der **Wind** und <<snow>> der **Schnee**., <<Rainbow>> ist der **Regenbogen**.]
    altRoute: word-snow
  - id: cold
    difficulty: 1
    format: singleChoice
    prompt: Was sagt dieses Gesicht?
    figure: (frierendes Gesicht) @cold-face
    correct: <<It is cold.>>
    wrong: [<<It is hot.>>, <<It is warm.>>]
    help: [Das Gesicht klappert mit den Zähnen., Suche ein Wort mit dem Klang von „kalt“.]
    solution: [Das Gesicht friert., „Es ist kalt“ heißt **<<It is cold.>>**]
    altRoute: hot-cold
  - id: snowman
    difficulty: 1
    format: trueFalse
    prompt: Zu diesem Bild passt das Wort „<<snowman>>“.
    figure: (Schneemann) @snowman
    answer: true
    help: [Zerlege das Wort in <<snow>> und „<<man>>“., Woraus ist die Figur gebaut?]
    solution: [<<Snow>> heißt Schnee und „<<man>>“ heißt Mann., Das Bild zeigt einen **Schneemann**. Das Wort passt.]
    altRoute: word-snow
  - id: hear-summer
    difficulty: 1
    format: listenAndChoose
    prompt: Welche Jahreszeit mag Kemal am liebsten?
    listen: <<My favourite season is summer.>>
    correct: Sommer @apple-tree-summer
    wrong: [Winter @apple-tree-winter, Frühling @apple-tree-spring]
    help: [Die Jahreszeit ist das letzte Wort., Dann sind die Freibäder voll.]
    solution: [<<Season>> heißt Jahreszeit., <<Summer>> ist der **Sommer**.]
    altRoute: summer-winter
  - id: hear-hot
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<It is hot and sunny.>>
    figure: (Schneewolke) @cloud-with-snow
    answer: false
    help: [Was fällt im Bild vom Himmel?, Bei <<hot>> kommst du ins Schwitzen.]
    solution: [Du hörst „Es ist heiß und sonnig“., Im Bild **schneit** es. Das heißt <<It is snowing.>>]
    altRoute: hot-cold
  - id: season-order
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Jahreszeiten. Beginne mit dem Frühling.
    order: [<<spring>>, <<summer>>, <<autumn>>, <<winter>>]
    help: [Im Frühling springen die Knospen auf. Das hilft beim ersten Wort., Zwei Wörter sehen fast deutsch aus. Dazwischen liegt der Herbst.]
    solution: [Der Frühling heißt <<spring>> und der Herbst <<autumn>>., "Die Reihe ist **<<spring, summer, autumn, winter>>**."]
    altRoute: word-spring
  - id: autumn-leaves
    difficulty: 2
    format: clozeSelect
    prompt: Wann werden die Blätter bunt? Setze die Jahreszeit ein.
    figure: (bunte Blätter) @fallen-leaf
    text: <<The leaves are red and brown in _.>>
    gaps: [[<<autumn>>, <<spring>>, <<summer>>]]
    help: [<<Leaves>> sind Blätter., Die Jahreszeit vor dem Winter klingt gar nicht deutsch.]
    solution: [Die Blätter färben sich im Herbst., Der Herbst heißt **<<autumn>>**.]
    altRoute:
      format: singleChoice
      prompt: Im „<<autumn>>“ fallen Kastanien von den Bäumen. Welche Jahreszeit ist das?
      figure: (Kastanie) @chestnut
      correct: Herbst
      wrong: [Frühling]
      help: [Sie kommt nach dem Sommer.]
      solution: [<<Autumn>> heißt Herbst.]
  - id: ask-weather
    difficulty: 2
    format: singleChoice
    prompt: Du telefonierst nach London und fragst nach dem Wetter. Was sagst du?
    figure: (Telefon) @telephone
    correct: <<What's the weather like?>>
    wrong: [<<What's the water like?>>, <<What food do you like?>>]
    help: [Suche das englische Wort für Wetter., Es beginnt wie das deutsche Wort mit „we“.]
    solution: [<<Weather>> heißt Wetter. <<Water>> heißt Wasser., Du fragst **<<What's the weather like?>>**]
    altRoute:
      format: singleChoice
      prompt: Sonne, Regen und Wind gehören zum „<<weather>>“. Was heißt das Wort?
      figure: (Sonne und Regen) @sun-behind-rain-cloud
      correct: Wetter
      wrong: [Woche]
      help: [Darüber berichten die Nachrichten jeden Abend.]
      solution: [<<Weather>> heißt Wetter.]
  - id: degrees
    difficulty: 2
    format: numberInput
    prompt: Höre den Wetterbericht. Wie warm ist es in London?
    listen: <<It is cloudy in London. It is twelve degrees.>>
    figure: (Thermometer) @thermometer
    equation: _ Grad
    answer: 12
    help: [<<Degrees>> heißt Grad. Die Zahl steht davor., Sie kommt beim Zählen gleich nach <<eleven>>.]
    solution: [<<Twelve>> heißt zwölf., In London sind es **12** Grad.]
    altRoute:
      format: numberInput
      prompt: Hier liegen „<<twelve>>“ Plättchen. Wie viele sind das?
      figure: { type: tenFrame, size: 20, counts: [10, 2] }
      answer: 12
      help: [Zähle von zehn aus weiter.]
      solution: [<<Twelve>> ist die 12.]
  - id: mixed-weather
    difficulty: 2
    format: multipleChoice
    prompt: Welches Wetter wird angesagt? Wähle alles aus.
    listen: <<Today it is windy and rainy.>>
    correct: [(Wind) @wind-face, (Regen) @cloud-with-rain]
    wrong: [(Sonne) @sun, (Schnee) @snowflake]
    help: [Du hörst zwei Wetterwörter., Lass bei beiden den letzten Laut weg.]
    solution: [<<Windy>> heißt windig. Es gibt **Wind**., <<Rainy>> heißt regnerisch. Es gibt **Regen**.]
    altRoute: word-rain
  - id: summer-or-winter
    difficulty: 2
    format: sorting
    prompt: Was ist bei uns typisch für den Sommer, was für den Winter?
    groups:
      - { category: <<summer>> @sun, items: [<<hot days>>, <<sandals>>, <<sunflowers>>] }
      - { category: <<winter>> @snowflake, items: [<<cold days>>, <<snowballs>>, <<frost>>] }
    help: [Suche in den langen Wörtern <<sun>> und <<snow>>., Schwitzt oder frierst du dabei eher?]
    solution: ["Zum **Sommer** gehören heiße Tage, Sandalen und Sonnenblumen.", "Zum **Winter** gehören kalte Tage, Schneebälle und Frost."]
    altRoute: summer-winter
  - id: foggy
    difficulty: 2
    format: singleChoice
    prompt: Draußen ist dichter Nebel. Was sagst du?
    figure: (Stadt im Nebel) @foggy
    correct: <<It is foggy.>>
    wrong: [<<It is windy.>>, <<It is sunny.>>]
    help: [Decke bei jedem Wetterwort das y ab., Wind und Sonne passen nicht zum Bild.]
    solution: [Nebel heißt <<fog>>., Du sagst **<<It is foggy.>>**]
    altRoute:
      format: singleChoice
      prompt: Bei „<<fog>>“ ist alles grau und du siehst nicht weit. Was ist das?
      correct: Nebel
      wrong: [Wind]
      help: [Es ist wie eine Wolke am Boden.]
      solution: [<<Fog>> heißt Nebel und <<foggy>> heißt neblig.]
  - id: cloudy-sky
    difficulty: 2
    format: trueFalse
    prompt: „<<It is cloudy>>“ bedeutet, dass der Himmel ganz blau ist.
    answer: false
    help: [In <<cloudy>> steckt <<cloud>>., Eine <<cloud>> kann die Sonne verdecken.]
    solution: [Der Satz stimmt nicht. <<Cloud>> heißt Wolke., <<It is cloudy>> heißt „Es ist **bewölkt**“.]
    altRoute: word-cloud
  - id: what-to-take
    difficulty: 3
    format: matchPairs
    prompt: Was passt zu diesem Wetter am besten? Verbinde.
    pairs: [[<<It is raining.>>, (Regenschirm) @umbrella], [<<It is snowing.>>, (Schlitten) @sled], [<<It is windy.>>, (Drachen) @kite], [<<It is sunny.>>, (Sonnenbrille) @sunglasses]]
    help: [Für welches Wetter ist jedes Ding gemacht?, In <<raining>> steckt <<rain>> und in <<snowing>> steckt <<snow>>.]
    solution: [Bei Regen hilft der **Schirm** und im Schnee fährt der **Schlitten**., Der **Drachen** braucht Wind. Die **Sonnenbrille** schützt bei Sonne.]
    altRoute: word-snow
  - id: season-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Jahreszeit wird beschrieben?
    listen: <<Winter is over. The birds sing. I can see the first flowers.>>
    correct: <<spring>>
    wrong: [<<winter>>, <<autumn>>]
    help: [<<Over>> heißt hier „vorbei“., <<The first flowers>> sind die ersten Blumen.]
    solution: [Der Winter ist vorbei. Vögel singen und die ersten Blumen blühen., Das ist der Frühling. Er heißt **<<spring>>**.]
    altRoute: word-spring
  - id: picnic-day
    difficulty: 3
    format: singleChoice
    prompt: Du planst ein Picknick. An welchem Tag ist es warm und trocken?
    figure: { type: text, text: <<Friday is warm and rainy. Saturday is cold and sunny. Sunday is warm and sunny.>>, isSpoken: true }
    correct: Sonntag
    wrong: [Freitag, Samstag]
    help: [An zwei Tagen ist es <<warm>>., An einem der beiden wird die Decke nass.]
    solution: [Am Freitag regnet es und am Samstag ist es kalt., Warm und sonnig ist der **Sonntag**.]
    altRoute: word-rain
  - id: forecast-order
    difficulty: 3
    format: sequenceRhythm
    prompt: Höre die Vorhersage. Tippe das Wetter von Montag bis Donnerstag.
    listen: <<Monday is cloudy. Tuesday is sunny. Wednesday is sunny, too. Thursday is windy.>>
    pads: [(Sonne) @sun, (Wind) @wind-face, (Schnee) @snowflake, (Wolken) @cloud]
    answer: [Wolken, Sonne, Sonne, Wind]
    help: [Merke dir nur das Wetterwort aus jedem Satz., <<Too>> heißt „auch“. Zwei Tage sind gleich.]
    solution: [Die Woche beginnt <<cloudy>>. Das heißt bewölkt., "Du tippst **Wolken, Sonne, Sonne, Wind**."]
    altRoute: word-cloud
  - id: months
    difficulty: 3
    format: sorting
    prompt: Zu welcher Jahreszeit gehören diese Monate bei uns?
    groups:
      - { category: <<spring>>, items: [<<April>>, <<May>>] }
      - { category: <<summer>>, items: [<<July>>, <<August>>] }
      - { category: <<autumn>>, items: [<<October>>, <<November>>] }
    help: [Die Monate heißen fast wie auf Deutsch., Wann blühen die Obstbäume? Wann fallen die Blätter?]
    solution: [April und Mai gehören zu **<<spring>>**. Juli und August gehören zu **<<summer>>**., Oktober und November gehören zu **<<autumn>>**.]
    altRoute:
      format: matchPairs
      prompt: Übersetze zuerst die Namen der Körbe.
      pairs: [[<<spring>>, Frühling @apple-tree-spring], [<<summer>>, Sommer @apple-tree-summer], [<<autumn>>, Herbst @apple-tree-autumn]]
      help: [Im <<spring>> springen die Knospen auf.]
      solution: ["<<Spring>> ist der Frühling, <<summer>> der Sommer und <<autumn>> der Herbst."]
  - id: postcard
    difficulty: 3
    format: trueFalse
    prompt: Bei Ella ist es im Dezember heiß.
    figure: { type: text, picture: kangaroo, text: <<Hello from Australia! It is December and it is summer here. It is very hot. Ella>>, isSpoken: true }
    answer: true
    help: [Welche Jahreszeit nennt Ella?, Schau auf das Wort nach <<very>>.]
    solution: [Der Satz **stimmt**. <<Very hot>> heißt sehr heiß., In Australien ist im Dezember Sommer.]
    altRoute: hot-cold
  - id: rainbow-recipe
    difficulty: 3
    format: multipleChoice
    prompt: Wähle zwei Antworten. „<<What do you need for a rainbow?>>“
    figure: (Regenbogen) @rainbow
    correct: [<<sun>>, <<rain>>]
    wrong: [<<wind>>, <<snow>>]
    help: [Die Frage heißt „Was braucht man für einen Regenbogen?“, Licht muss auf viele Tropfen treffen.]
    solution: [Ein Regenbogen entsteht durch Sonnenlicht in Regentropfen., Du brauchst **<<sun>>** und **<<rain>>**.]
    altRoute: word-sun
  - id: weather-advice
    difficulty: 3
    format: listenAndChoose
    prompt: Höre, wie das Wetter ist. Welcher Rat passt?
    listen: <<It is not warm today. It is very cold.>>
    correct: <<Put on your winter boots.>>
    wrong: [<<Put on your sandals.>>, <<Put on your summer shorts.>>]
    help: [Vor <<warm>> steht „<<not>>“., <<Put on>> heißt „zieh an“. Was schützt vor dem Frieren?]
    solution: [Es ist nicht warm. Es ist sehr kalt., Da helfen Winterstiefel. Der Rat ist **<<Put on your winter boots.>>**]
    altRoute: hot-cold
altRoutes:
  - id: word-sun
    format: singleChoice
    prompt: Die „<<sun>>“ scheint und wärmt dich. Was ist das?
    correct: (Sonne) @sun
    wrong: [(Wolke) @cloud]
    help: [Sie geht jeden Morgen auf.]
    solution: [<<Sun>> heißt Sonne und <<sunny>> heißt sonnig.]
  - id: word-rain
    format: singleChoice
    prompt: Bei „<<rain>>“ wirst du nass. Was nimmst du mit?
    correct: (Regenschirm) @umbrella
    wrong: [(Sonnenbrille) @sunglasses]
    help: [Was hält Tropfen ab?]
    solution: [<<Rain>> heißt Regen und <<rainy>> heißt regnerisch.]
  - id: word-cloud
    format: singleChoice
    prompt: Aus einer grauen „<<cloud>>“ fällt Regen. Was ist das?
    correct: (Wolke) @cloud
    wrong: [(Stern) @star]
    help: [Der Wind schiebt sie über den Himmel.]
    solution: [<<Cloud>> heißt Wolke.]
  - id: word-snow
    format: singleChoice
    prompt: „<<Snow>>“ ist weiß und kalt. Was ist das?
    correct: (Schnee) @snowflake
    wrong: [(Regenbogen) @rainbow]
    help: [Er fällt in Flocken.]
    solution: [<<Snow>> heißt Schnee.]
  - id: hot-cold
    format: matchPairs
    prompt: Was ist „<<hot>>“ und was ist „<<cold>>“? Verbinde.
    pairs: [[<<hot>>, (Feuer) @fire], [<<cold>>, (Eiswürfel) @ice]]
    help: [Die Wörter beginnen wie „heiß“ und „kalt“.]
    solution: [<<Hot>> heißt heiß und <<cold>> heißt kalt.]
  - id: summer-winter
    format: singleChoice
    prompt: Im „<<summer>>“ ist es oft heiß. Was passt dazu?
    correct: (Strand) @beach-with-umbrella
    wrong: [(Schneemann) @snowman]
    help: [Was würde in der Hitze schmelzen?]
    solution: [<<Summer>> heißt Sommer. Dazu passt der Strand.]
  - id: word-spring
    format: singleChoice
    prompt: So sieht der Apfelbaum im „<<spring>>“ aus. Welche Jahreszeit ist das?
    figure: (blühender Apfelbaum) @apple-tree-spring
    correct: Frühling
    wrong: [Herbst]
    help: [Der Baum ist voller Blüten.]
    solution: [<<Spring>> heißt Frühling. Der Herbst heißt <<autumn>>.]
