title: Food and drinks
order: 3
picture: sandwich
competenceArea: Kommunikative Kompetenz
prerequisites: [english-3-about-me]
exercises:
  - id: hear-milk
    difficulty: 1
    format: listenAndChoose
    prompt: Was möchte das Kind trinken?
    listen: <<A glass of milk, please.>>
    correct: (Milch) @glass-of-milk
    wrong: [(Tee) @teapot, (Saft) @beverage-box]
    help: [Das Getränk beginnt wie das deutsche Wort., Es ist weiß und passt zu Müsli.]
    solution: [<<A glass of>> heißt „ein Glas“., <<Milk>> ist **Milch**.]
    altRoute: word-milk
  - id: hear-cheese
    difficulty: 1
    format: listenAndChoose
    prompt: Was mag Oskar?
    listen: <<I like cheese.>>
    correct: (Käse) @cheese-wedge
    wrong: [(Kirschen) @cherries, (Schokolade) @chocolate-bar]
    help: [Das Wort steckt in <<cheeseburger>>., Es ist oft gelb und hat manchmal Löcher.]
    solution: [<<I like>> heißt „ich mag“., <<Cheese>> ist **Käse**.]
    altRoute: word-cheese
  - id: tap-bread
    difficulty: 1
    format: tapImage
    prompt: Was sollst du herüberreichen? Tippe darauf.
    listen: <<Can I have the bread, please?>>
    figure: { type: scene, backdrop: shelf, rows: [[(Butter) @butter, (Ei) @egg], [(Brot) @bread, (Honig) @honey-pot]] }
    answer: [Brot]
    help: [Das wichtige Wort ist <<bread>>., Du kaufst es in der Bäckerei.]
    solution: [Mit <<Can I have>> bittest du um etwas., <<Bread>> ist das **Brot**.]
    altRoute: word-bread
  - id: vegetables
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Wörter mit den Bildern.
    pairs: [[<<tomato>>, (Tomate) @tomato], [<<carrot>>, (Karotte) @carrot], [<<potato>>, (Kartoffel) @potato]]
    help: [Zwei Wörter klingen fast wie auf Deutsch., Aus einer <<potato>> macht man Pommes.]
    solution: [<<Tomato>> ist die **Tomate** und <<carrot>> die **Karotte** oder Möhre., <<Potato>> ist die **Kartoffel**.]
    altRoute: word-potato
  - id: egg
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt das auf Englisch?
    figure: (Ei) @egg
    correct: <<an egg>>
    wrong: [<<an eye>>, <<an apple>>]
    help: [Ein Wort klingt wie „Ei“. Es bedeutet aber Auge., Das gesuchte Wort endet mit zwei gleichen Buchstaben.]
    solution: [<<Eye>> ist das Auge und <<apple>> der Apfel., Ein Ei heißt **<<an egg>>**.]
    altRoute: word-egg
  - id: ice-cream
    difficulty: 1
    format: trueFalse
    prompt: Zu diesem Bild passt das Wort „<<ice cream>>“.
    figure: (Reis) @cooked-rice
    answer: false
    help: [Sprich <<ice>> laut aus., <<Cream>> erinnert an „Creme“.]
    solution: [<<Ice cream>> heißt **Eis** oder Eiscreme., Das Bild zeigt aber Reis. Er heißt <<rice>>.]
    altRoute:
      format: singleChoice
      prompt: „<<Ice cream>>“ schmilzt in der Sonne. Wie fühlt es sich an?
      correct: kalt @snowflake
      wrong: [heiß @fire]
      help: [Es kommt aus dem Gefrierfach.]
      solution: [<<Ice cream>> ist kaltes Speiseeis.]
  - id: hear-cake
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<This is a strawberry cake.>>
    figure: (Kuchen) @shortcake
    answer: true
    help: [Eine <<strawberry>> ist eine rote Frucht. Siehst du eine?, Einen <<cake>> gibt es oft zum Geburtstag.]
    solution: [<<Strawberry>> heißt Erdbeere und <<cake>> heißt Kuchen., Das Bild zeigt ein Stück **Erdbeerkuchen**. Der Satz passt.]
    altRoute:
      format: singleChoice
      prompt: Papa backt einen „<<cake>>“. Was ist das?
      correct: (Kuchen) @shortcake
      wrong: [(Tee) @teapot]
      help: [Er rührt dafür einen Teig.]
      solution: [<<Cake>> heißt Kuchen.]
  - id: hear-juice
    difficulty: 1
    format: listenAndChoose
    prompt: Was hat Selin dabei?
    listen: <<I drink apple juice.>>
    correct: Apfelsaft @beverage-box
    wrong: [Apfelkuchen @pie, Apfel @red-apple]
    help: [<<Drink>> klingt wie ein deutsches Verb., <<Juice>> wird aus Obst gepresst.]
    solution: [<<I drink>> heißt „ich trinke“., <<Apple juice>> ist **Apfelsaft**.]
    altRoute: word-drink
  - id: eat-or-drink
    difficulty: 2
    format: sorting
    prompt: Isst du das oder trinkst du das?
    groups:
      - { category: <<food>> @fork-and-knife-with-plate, items: [<<bread>>, <<cheese>>, <<rice>>] }
      - { category: <<drinks>> @cup-with-straw, items: [<<water>>, <<tea>>, <<juice>>] }
    help: [<<Food>> ist alles zum Essen., Was davon kannst du in ein Glas gießen?]
    solution: ["Brot, Käse und Reis sind **<<food>>**.", "Wasser, Tee und Saft sind **<<drinks>>**."]
    altRoute: word-drink
  - id: breakfast
    difficulty: 2
    format: multipleChoice
    prompt: Was gibt es bei Harry zum Frühstück? Wähle alles aus.
    listen: <<For breakfast I have an egg, a tomato and tea.>>
    correct: [(Ei) @egg, (Tomate) @tomato, (Tee) @teapot]
    wrong: [(Käse) @cheese-wedge, (Milch) @glass-of-milk]
    help: [<<Breakfast>> heißt Frühstück. Danach folgen drei Dinge., Das erste kommt vom Huhn. Das letzte ist ein heißes Getränk.]
    solution: [<<An egg>> ist ein **Ei** und <<a tomato>> eine **Tomate**., Dazu trinkt Harry **Tee**.]
    altRoute: word-egg
  - id: polite-request
    difficulty: 2
    format: dragOrder
    prompt: Bitte höflich um Wasser. Lege die Frage.
    figure: (Wasser) @drinking-water
    order: [<<Can>>, <<I>>, <<have>>, "<<some water,>>", <<please?>>]
    help: [Die Frage beginnt wie „Kann ich …“., Anders als im Deutschen steht „haben“ vor dem Getränk.]
    solution: [Eine Bitte beginnt mit <<Can I have>>., "Die Frage lautet **<<Can I have some water, please?>>**"]
    altRoute: phrase-can-i-have
  - id: dont-like
    difficulty: 2
    format: clozeSelect
    prompt: Paul mag Reis, aber keinen Fisch. Was sagt er?
    text: <<I _ rice. I _ fish.>>
    gaps: [[<<like>>, <<don't like>>], [<<don't like>>, <<like>>]]
    help: [<<Rice>> ist der Reis., Das Wort <<don't>> macht aus „mag“ ein „mag nicht“.]
    solution: [Paul mag Reis und sagt <<I **like** rice.>>, Fisch mag er nicht. Er sagt <<I **don't like** fish.>>]
    altRoute: phrase-dont-like
  - id: thirsty
    difficulty: 2
    format: listenAndChoose
    prompt: Was braucht das Kind jetzt?
    listen: <<It is hot. I am so thirsty!>>
    correct: (Wasser) @drinking-water
    wrong: [(Brezel) @pretzel, (Käse) @cheese-wedge]
    help: [Sprich <<thirsty>> einmal mit D am Anfang., Das Kind hat einen ganz trockenen Mund.]
    solution: [<<Thirsty>> heißt durstig., Das Kind braucht **Wasser**.]
    altRoute: hungry-thirsty
  - id: order-eggs
    difficulty: 2
    format: numberInput
    prompt: Wie viele Eier brauchst du für den Kuchen?
    listen: <<For the cake you need two bananas and four eggs.>>
    answer: 4
    help: [Du hörst zwei Zutaten mit zwei Zahlen., Deine Zahl steht vor <<eggs>>.]
    solution: [Du brauchst zwei Bananen., <<Four eggs>> sind **4** Eier.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Teil mit den Eiern. Wie viele sind es?
      listen: <<Four eggs.>>
      correct: 4
      wrong: [2]
      help: [Die Zahl kommt beim Zählen nach <<three>>.]
      solution: [<<Four>> ist die 4 und <<eggs>> sind Eier.]
  - id: here-you-are
    difficulty: 2
    format: singleChoice
    prompt: Du reichst jemandem das Brot und sagst „Bitte schön“. Wie heißt das auf Englisch?
    figure: (Brot) @bread
    correct: <<Here you are.>>
    wrong: [<<How are you?>>, "<<Yes, please.>>"]
    help: [<<Please>> gehört zum Bitten und nicht zum Geben., Auf Deutsch könntest du auch „Hier für dich“ sagen.]
    solution: [Beim Geben sagt man auf Englisch nicht <<please>>., Du sagst **<<Here you are.>>**]
    altRoute:
      format: singleChoice
      prompt: „<<Here is your bread.>>“ Was heißt „<<here>>“?
      correct: hier
      wrong: [heute]
      help: [Sprich das Wort laut.]
      solution: [<<Here>> heißt hier.]
  - id: lunch-box
    difficulty: 2
    format: trueFalse
    prompt: In der Brotdose liegt ein Käsebrot.
    figure: { type: text, text: <<In my lunch box there is a cheese sandwich and an apple.>>, isSpoken: true }
    answer: true
    help: [Ein <<sandwich>> ist ein belegtes Brot., Der Belag steht direkt davor.]
    solution: [<<Lunch box>> ist die Brotdose und <<cheese>> heißt Käse., <<A cheese sandwich>> ist ein **Käsebrot**. Die Aussage stimmt.]
    altRoute: word-cheese
  - id: chips
    difficulty: 3
    format: singleChoice
    prompt: Du bestellst in England „<<fish and chips>>“. Was liegt neben dem Fisch?
    figure: (Teller) @fork-and-knife-with-plate
    correct: Pommes frites
    wrong: [Kartoffelchips, Kartoffelbrei]
    help: [<<Chips>> bedeutet in England etwas anderes als bei uns., Englische <<chips>> sind heiße längliche Stäbchen.]
    solution: [In England sind <<chips>> **Pommes frites**., Die dünnen Chips aus der Tüte heißen dort <<crisps>>.]
    altRoute:
      format: singleChoice
      prompt: Englische „<<chips>>“ werden in Streifen geschnitten und frittiert. Welches Bild passt?
      correct: (Pommes) @french-fries
      wrong: [(Keks) @cookie]
      help: [Suche die langen Streifen.]
      solution: [<<Chips>> sind in England Pommes.]
  - id: cafe-dialogue
    difficulty: 3
    format: dragOrder
    prompt: Ordne das Gespräch im Café. Die Kellnerin beginnt.
    order: [<<What would you like?>>, "<<Tea, please.>>", <<With milk?>>, "<<Yes, please.>>", <<Here you are.>>]
    help: [<<What would you like?>> heißt „Was möchtest du?“, Nach der Bestellung hat die Kellnerin noch eine Frage.]
    solution: [Die Kellnerin fragt nach dem Wunsch. Der Gast bestellt **Tee**., Sie fragt nach **Milch**. Er sagt Ja und bekommt den Tee., Viele Menschen in England trinken Tee mit Milch.]
    altRoute:
      format: singleChoice
      prompt: "Die Kellnerin fragt: „<<What would you like?>>“ Was antwortet der Gast?"
      correct: <<Tea, please.>>
      wrong: [<<Here you are.>>]
      help: [Sie fragt nach seinem Wunsch.]
      solution: [Auf diese Frage folgt die Bestellung. Der Gast möchte Tee.]
  - id: food-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Was ist gemeint?
    listen: <<It is a drink. It is white. It comes from a cow.>>
    correct: <<milk>>
    wrong: [<<water>>, <<cheese>>, <<juice>>]
    help: [Der erste Hinweis schließt eine Antwort aus., <<White>> heißt weiß und <<cow>> heißt Kuh.]
    solution: [Gesucht ist ein weißes Getränk von der Kuh., Das ist Milch. Sie heißt **<<milk>>**.]
    altRoute: word-milk
  - id: choose-for-friend
    difficulty: 3
    format: singleChoice
    prompt: Du bringst Mia ein Brot mit. Welches wird ihr schmecken?
    figure: { type: text, text: <<I like eggs and tomatoes. I don't like cheese or fish.>>, isSpoken: true }
    correct: <<egg and tomato>>
    wrong: [<<cheese and tomato>>, <<fish and egg>>]
    help: [Welche zwei Dinge stehen hinter <<don't like>>?, Keines davon darf auf dem Brot sein.]
    solution: [Mia mag weder Käse noch Fisch., Ei und Tomate mag sie. Du nimmst **<<egg and tomato>>**.]
    altRoute: phrase-dont-like
  - id: table-talk
    difficulty: 3
    format: matchPairs
    prompt: Was antwortest du am Tisch? Verbinde.
    pairs: [[<<I am hungry.>>, <<Have a sandwich.>>], [<<I am thirsty.>>, <<Have some water.>>], [<<Do you like soup?>>, "<<Yes, I do.>>"], [<<Thank you!>>, <<You're welcome.>>]]
    help: [<<Have>> heißt hier „nimm dir“., <<You're welcome>> heißt „gern geschehen“.]
    solution: [Gegen Hunger hilft ein **Brot** und gegen Durst **Wasser**., Auf die Frage antwortest du mit **Ja**. Auf den Dank folgt **Gern geschehen**.]
    altRoute: hungry-thirsty
  - id: wrong-order
    difficulty: 3
    format: tapImage
    prompt: Der Kellner bringt eine Sache zu viel. Was wurde nicht bestellt?
    listen: <<Can I have chicken, rice and a salad, please?>>
    figure: { type: scene, backdrop: plain, rows: [[(Salat) @green-salad, (Käse) @cheese-wedge], [(Hähnchen) @poultry-leg, (Reis) @cooked-rice]] }
    answer: [Käse]
    help: [Zeige beim Hören auf jede bestellte Speise., <<Chicken>> ist Fleisch vom Huhn.]
    solution: ["Bestellt sind Hähnchen, Reis und Salat.", Das Wort <<cheese>> kommt nicht vor. Der **Käse** ist zu viel.]
    altRoute:
      format: matchPairs
      prompt: Diese zwei Speisen wurden bestellt. Verbinde.
      pairs: [[<<rice>>, (Reis) @cooked-rice], [<<salad>>, (Salat) @green-salad]]
      help: [Beide klingen fast wie bei uns.]
      solution: [<<Rice>> ist Reis und <<salad>> ist Salat.]
  - id: soup-vegetables
    difficulty: 3
    format: multipleChoice
    prompt: Du kochst Gemüsesuppe. Welche Zutaten sind Gemüse?
    figure: (Suppentopf) @pot-of-food
    correct: [<<carrots>>, <<broccoli>>, <<beans>>]
    wrong: [<<bread>>, <<honey>>]
    help: [Sprich die Wörter laut und suche ähnliche deutsche Wörter., Eine Zutat kommt vom Bäcker und eine von Bienen.]
    solution: ["Gemüse sind **<<carrots, broccoli, beans>>**. Das sind Karotten, Brokkoli und Bohnen.", <<Bread>> ist Brot und <<honey>> ist Honig.]
    altRoute:
      format: matchPairs
      prompt: Übersetze zuerst drei Zutaten. Verbinde.
      pairs: [[<<beans>>, Bohnen], [<<bread>>, Brot], [<<honey>>, Honig]]
      help: [Welches Wort beginnt wie „Brot“ und welches wie „Honig“?]
      solution: [<<Beans>> sind Bohnen. Brot und Honig sind kein Gemüse.]
  - id: likes-potatoes
    difficulty: 3
    format: trueFalse
    prompt: Ella mag Kartoffeln.
    listen: <<Ella, do you like potatoes? No, I don't. But I love rice.>>
    answer: false
    help: [<<Potatoes>> kommt nur in der Frage vor., Wie beginnt Ellas Antwort?]
    solution: ["Auf die Frage nach Kartoffeln sagt Ella <<No, I don't.>>", Sie mag also **keine Kartoffeln**. Dafür liebt sie Reis.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Was antwortet Ella?
      listen: <<Do you like potatoes? No, I don't.>>
      figure: (Kartoffel) @potato
      correct: Nein @thumbs-down-light
      wrong: [Ja @thumbs-up-light]
      help: [Ella schüttelt dabei den Kopf.]
      solution: ["Ella sagt „Nein, die mag ich nicht“."]
altRoutes:
  - id: word-milk
    format: singleChoice
    prompt: Von welchem Tier bekommen wir „<<milk>>“?
    correct: (Kuh) @cow
    wrong: [(Huhn) @chicken]
    help: [Das Tier wird gemolken.]
    solution: [<<Milk>> heißt Milch. Sie kommt von der Kuh.]
  - id: word-cheese
    format: singleChoice
    prompt: „<<Cheese>>“ schmilzt auf der Pizza. Was ist das?
    correct: (Käse) @cheese-wedge
    wrong: [(Apfel) @red-apple]
    help: [Er zieht lange Fäden.]
    solution: [<<Cheese>> heißt Käse.]
  - id: word-bread
    format: singleChoice
    prompt: Du streichst Butter auf „<<bread>>“. Worauf?
    correct: (Brot) @bread
    wrong: [(Tomate) @tomato]
    help: [Es wird aus Mehl gebacken.]
    solution: [<<Bread>> heißt Brot.]
  - id: word-potato
    format: singleChoice
    prompt: Eine „<<potato>>“ wächst unter der Erde. Was ist das?
    correct: (Kartoffel) @potato
    wrong: [(Tomate) @tomato]
    help: [Ihre Schale ist braun.]
    solution: [<<Potato>> heißt Kartoffel.]
  - id: word-egg
    format: singleChoice
    prompt: Das Huhn legt ein „<<egg>>“. Was ist das?
    correct: (Ei) @egg
    wrong: [(Banane) @banana]
    help: [Es liegt danach im Nest.]
    solution: [<<Egg>> heißt Ei.]
  - id: word-drink
    format: singleChoice
    prompt: „<<I drink water.>>“ Was heißt „<<drink>>“?
    figure: (Wasser) @drinking-water
    correct: trinken
    wrong: [kauen]
    help: [Tausche das d gegen ein t.]
    solution: [<<Drink>> heißt trinken. <<Drinks>> sind Getränke.]
  - id: phrase-can-i-have
    format: singleChoice
    prompt: "Ein Gast sagt: „<<Can I have a salad, please?>>“ Was tut er?"
    correct: Er bittet um Salat.
    wrong: [Er verschenkt Salat.]
    help: [<<Please>> heißt „bitte“.]
    solution: [Mit <<Can I have>> beginnt eine Bitte.]
  - id: phrase-dont-like
    format: singleChoice
    prompt: "Tim schiebt den Teller weg und sagt: „<<I don't like fish.>>“ Was passt?"
    correct: mag er nicht @thumbs-down-medium
    wrong: [mag er gern @thumbs-up-medium]
    help: [Warum isst er wohl nichts?]
    solution: [<<I don't like>> heißt „ich mag nicht“.]
  - id: hungry-thirsty
    format: matchPairs
    prompt: Verbinde die verwandten Wörter.
    pairs: [[<<hungry>>, hungrig], [<<thirsty>>, durstig]]
    help: [Ein Paar beginnt mit denselben fünf Buchstaben.]
    solution: [<<Hungry>> heißt hungrig und <<thirsty>> heißt durstig.]
