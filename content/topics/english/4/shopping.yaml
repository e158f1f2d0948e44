title: Shopping
order: 2
picture: shopping-cart
competenceArea: Kommunikative Kompetenz
prerequisites: [english-3-food-and-drinks, english-3-numbers-and-days]
exercises:
  - id: hear-item
    difficulty: 1
    format: listenAndChoose
    prompt: Was möchte die Kundin kaufen?
    listen: <<I would like some strawberries, please.>>
    correct: (Erdbeeren) @strawberry
    wrong: [(Blaubeeren) @blueberries, (Kirschen) @cherries]
    help: [Du hörst <<berries>>. Das sind Beeren., Kommt im Wort die Farbe <<blue>> vor?]
    solution: [<<I would like>> heißt „ich möchte“., <<Strawberries>> sind **Erdbeeren**.]
    altRoute:
      format: singleChoice
      prompt: „<<Strawberries are red.>>“ Welche Beeren sind es?
      correct: (Erdbeeren) @strawberry
      wrong: [(Blaubeeren) @blueberries]
      help: [<<Red>> heißt rot.]
      solution: [<<Strawberries>> sind Erdbeeren.]
  - id: hear-price
    difficulty: 1
    format: numberInput
    prompt: In England zahlt man mit Pfund. Was kostet der Ball?
    listen: <<The ball is six pounds.>>
    figure: (Ball) @soccer-ball
    equation: _ Pfund
    answer: 6
    help: [Der Preis steht vor <<pounds>>., Die Zahl folgt beim Zählen auf <<five>>.]
    solution: [<<Pounds>> heißt Pfund., Der Ball kostet **6** Pfund.]
    altRoute: word-pounds
  - id: tap-cap
    difficulty: 1
    format: tapImage
    prompt: Was sucht der Kunde? Tippe darauf.
    listen: <<I am looking for a cap.>>
    figure: { type: scene, backdrop: shelf, rows: [[(Schal) @scarf, (Kappe) @billed-cap], [(Socken) @socks, (Kleid) @dress]] }
    answer: [Kappe]
    help: [Die Ware ist das letzte Wort., Eine <<cap>> hat vorne einen Schirm.]
    solution: [<<I am looking for>> heißt „ich suche“., <<Cap>> ist die **Kappe**.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<cap>>“ gehört auf den Kopf. Was ist das?
      correct: (Kappe) @billed-cap
      wrong: [(Socken) @socks]
      help: [Sie schützt vor der Sonne.]
      solution: [<<Cap>> heißt Kappe.]
  - id: shop-words
    difficulty: 1
    format: matchPairs
    prompt: Was kaufst du in welchem Geschäft?
    pairs: [[<<bookshop>>, (Bücher) @books], [<<shoe shop>>, (Schuh) @running-shoe], [<<toy shop>>, (Teddy) @teddy-bear], [<<bakery>>, (Brot) @baguette-bread]]
    help: [Vor <<shop>> steht jeweils die Ware., In <<bakery>> steckt das Wort für backen.]
    solution: [<<Bookshop>> ist der **Buchladen** und <<shoe shop>> der **Schuhladen**., <<Toy shop>> ist der **Spielzeugladen** und <<bakery>> die **Bäckerei**.]
    altRoute: word-bakery
  - id: basket
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt der Einkaufskorb auf Englisch?
    figure: (Korb) @basket
    correct: <<basket>>
    wrong: [<<bottle>>, <<market>>]
    help: [Bei einer Sportart wirft man den Ball in einen Korb., Nimm vom Namen dieser Sportart den Ball weg.]
    solution: [<<Basketball>> heißt wörtlich Korbball., Der Korb heißt **<<basket>>**.]
    altRoute:
      format: singleChoice
      prompt: Wohin wirfst du beim „<<basketball>>“ den Ball?
      figure: (Basketball) @basketball
      correct: in einen Korb
      wrong: [in ein Tor]
      help: [Das Ziel hängt hoch oben.]
      solution: [In einen Korb. Er heißt <<basket>>.]
  - id: short-list
    difficulty: 1
    format: multipleChoice
    prompt: Auf dem Einkaufszettel steht „<<milk and bananas>>“. Was nimmst du?
    correct: [(Milch) @glass-of-milk, (Bananen) @banana]
    wrong: [(Melone) @watermelon, (Brot) @bread]
    help: [<<And>> verbindet die beiden Waren., Beide Wörter sehen den deutschen sehr ähnlich.]
    solution: [<<Milk>> ist die **Milch**., <<Bananas>> sind **Bananen**.]
    altRoute: word-milk
  - id: money
    difficulty: 1
    format: trueFalse
    prompt: Zu diesem Bild passt das Wort „<<money>>“.
    figure: (Geldscheine) @pound-banknote
    answer: true
    help: [<<Money>> brauchst du an der Kasse., Manche sagen dazu im Spaß „Moneten“.]
    solution: [Der Satz **stimmt**. <<Money>> heißt Geld., Auf dem Schein siehst du das Zeichen für das britische Pfund.]
    altRoute:
      format: singleChoice
      prompt: Du bezahlst mit „<<money>>“. Was gibst du der Verkäuferin?
      correct: (Münze) @coin
      wrong: [(Honig) @honey-pot]
      help: [Es steckt im Geldbeutel.]
      solution: [<<Money>> heißt Geld.]
  - id: three-apples
    difficulty: 1
    format: singleChoice
    prompt: Du möchtest genau das kaufen. Was sagst du?
    figure: { type: scene, backdrop: shelf, rows: [[(Apfel) @red-apple, (Apfel) @red-apple, (Apfel) @red-apple]] }
    correct: <<Three apples, please.>>
    wrong: ["<<Two apples, please.>>", "<<Three lemons, please.>>"]
    help: [Zahl und Obst müssen beide passen., Zähle die Früchte auf Englisch ab.]
    solution: [Im Bild liegen drei Äpfel., "Du sagst **<<Three apples, please.>>**"]
    altRoute:
      format: singleChoice
      prompt: Welches Zahlwort passt zum Würfel?
      figure: { type: dice, values: [3] }
      correct: <<three>>
      wrong: [<<two>>]
      help: [Beginne beim ersten Punkt mit <<one>>.]
      solution: [Drei heißt <<three>>.]
  - id: ask-price
    difficulty: 2
    format: sequenceRhythm
    prompt: Frage nach dem Preis. Tippe „Wie viel kostet es?“ auf Englisch.
    pads: [<<is>>, <<much>>, <<old>>, <<it?>>, <<How>>]
    answer: [<<How>>, <<much>>, <<is>>, <<it?>>]
    help: [Wörtlich fragst du „Wie viel ist es?“, Das Wort für „alt“ bleibt übrig.]
    solution: [<<How much>> heißt „wie viel“., Du fragst **<<How much is it?>>**]
    altRoute: phrase-how-much
  - id: containers
    difficulty: 2
    format: clozeSelect
    prompt: Du möchtest eine Flasche Wasser und eine Tüte Kartoffeln. Setze ein.
    text: <<A _ of water and a _ of potatoes, please.>>
    gaps: [[<<bottle>>, <<box>>, <<cup>>], [<<bag>>, <<glass>>, <<bottle>>]]
    help: [<<Box>> ist eine Schachtel und <<cup>> eine Tasse., Tüte und Tasche heißen auf Englisch gleich. Denk an deine Schultasche.]
    solution: [Die Flasche heißt **<<bottle>>**., Die Tüte heißt **<<bag>>**.]
    altRoute:
      format: singleChoice
      prompt: Du schraubst eine „<<bottle>>“ auf und trinkst. Was ist das?
      correct: (Flasche) @glass-bottle
      wrong: [(Tüten) @shopping-bags]
      help: [Worin läuft Wasser nicht aus?]
      solution: [<<Bottle>> heißt Flasche.]
  - id: who-says
    difficulty: 2
    format: sorting
    prompt: Wer sagt das im Laden?
    groups:
      - { category: Verkäuferin, items: [<<Can I help you?>>, "<<Ten pounds, please.>>"] }
      - { category: Kunde, items: [<<How much is it?>>, <<I would like a pen.>>] }
    help: [Wer bietet Hilfe an und verlangt Geld?, Wer hat einen Wunsch und kennt den Preis noch nicht?]
    solution: [Die **Verkäuferin** bietet Hilfe an und nennt den Preis., Der **Kunde** möchte einen Stift und fragt nach dem Preis.]
    altRoute: phrase-help
  - id: hear-forty
    difficulty: 2
    format: listenAndChoose
    prompt: Was kostet das Skateboard?
    listen: <<The skateboard is forty pounds.>>
    figure: (Skateboard) @skateboard
    correct: 40 Pfund
    wrong: [4 Pfund, 20 Pfund]
    help: [Welche kleine Zahl hörst du am Anfang des Zahlworts?, Die Zehnerzahlen enden so wie <<sixty>>.]
    solution: [Aus <<four>> wird die Zehnerzahl <<forty>>., Das Skateboard kostet **40 Pfund**.]
    altRoute:
      format: singleChoice
      prompt: „<<Six>>“ ist 6 und „<<sixty>>“ ist 60. „<<Four>>“ ist 4. Was ist dann „<<forty>>“?
      correct: 40
      wrong: [14]
      help: [Die Endung macht aus der Zahl eine Zehnerzahl.]
      solution: [<<Forty>> ist 40.]
  - id: twenty-five
    difficulty: 2
    format: numberInput
    prompt: "Die Verkäuferin sagt: „<<The jeans are twenty-five pounds.>>“ Was kostet die Hose?"
    figure: (Hose) @jeans
    equation: _ Pfund
    answer: 25
    help: [Auf Englisch kommt zuerst der Zehner., Schreibe die Ziffern in der gesprochenen Reihenfolge.]
    solution: [<<Twenty>> ist 20 und <<five>> ist 5., Die Hose kostet **25** Pfund.]
    altRoute: tens-first
  - id: too-small
    difficulty: 2
    format: trueFalse
    prompt: Mit „<<These shoes are too small>>“ sagt Ida, dass die Schuhe zu groß sind.
    figure: (Schuh) @running-shoe
    answer: false
    help: [<<Too>> heißt hier „zu“., Die Kleidergröße S kommt von <<small>>.]
    solution: [Der Satz stimmt nicht. <<Too small>> heißt **zu klein**., „Zu groß“ heißt <<too big>>.]
    altRoute: small-big
  - id: hear-list
    difficulty: 2
    format: multipleChoice
    prompt: Papa ruft an. Was sollst du mitbringen?
    listen: <<Please buy some eggs, some carrots and some milk.>>
    correct: [(Eier) @egg, (Karotten) @carrot, (Milch) @glass-of-milk]
    wrong: [(Käse) @cheese-wedge, (Kartoffeln) @potato]
    help: [<<Buy>> heißt kaufen. Nach jedem <<some>> kommt eine Ware., "Die Waren kommen vom Huhn, vom Feld und von der Kuh."]
    solution: [<<Eggs>> sind **Eier** und <<carrots>> sind **Karotten**., Dazu kommt **Milch**.]
    altRoute: word-milk
  - id: hear-help
    difficulty: 2
    format: listenAndChoose
    prompt: Der Verkäufer spricht dich an. Welche Antwort passt?
    listen: <<Good morning. Can I help you?>>
    correct: <<Yes, I need a ruler.>>
    wrong: ["<<Yes, I am ten.>>", "<<Yes, it is Monday.>>"]
    help: [<<Help>> klingt wie „helfen“., Der Verkäufer wartet auf deinen Wunsch.]
    solution: [Er fragt „Kann ich dir helfen?“, "Du brauchst ein Lineal und sagst **<<Yes, I need a ruler.>>**"]
    altRoute: phrase-help
  - id: shop-dialogue
    difficulty: 3
    format: dragOrder
    prompt: Ordne das Gespräch im Laden. Die Verkäuferin beginnt.
    order: [<<Can I help you?>>, <<Yes. How much is this?>>, <<It is two pounds.>>, <<Here is the money.>>, <<Thank you. Goodbye!>>]
    help: [Vor dem Bezahlen musst du den Preis kennen., Auf <<how much>> folgt ein Satz mit <<pounds>>.]
    solution: [Die Verkäuferin bietet **Hilfe** an. Das Kind fragt nach dem **Preis** und erfährt ihn., Es **bezahlt**. Dann kommt der **Abschied**.]
    altRoute: phrase-how-much
  - id: can-afford
    difficulty: 3
    format: singleChoice
    prompt: Du hast 20 Pfund. Was kannst du dir kaufen?
    figure: { type: text, text: <<The robot is fifty pounds. The kite is fifteen pounds. The teddy is thirty pounds.>>, isSpoken: true }
    correct: (Drachen) @kite
    wrong: [(Roboter) @robot, (Teddy) @teddy-bear]
    help: [Vergleiche die Endungen der drei Zahlwörter., Zahlen auf <<teen>> sind kleiner als zwanzig.]
    solution: [Der Roboter kostet 50 Pfund und der Teddy 30., Dein Geld reicht für den **Drachen**. Er kostet 15 Pfund.]
    altRoute: tens-and-teens
  - id: number-pairs
    difficulty: 3
    format: matchPairs
    prompt: Die Preisschilder sind durcheinander. Verbinde.
    pairs: [[<<sixty-seven>>, 67], [<<seventy-six>>, 76], [<<seventeen>>, 17], [<<seventy>>, 70]]
    help: [Anders als im Deutschen steht der Zehner vor dem Bindestrich., Nur das Wort auf <<teen>> liegt unter zwanzig.]
    solution: [<<Sixty-seven>> ist **67** und <<seventy-six>> ist **76**., <<Seventeen>> ist **17** und <<seventy>> ist **70**.]
    altRoute: tens-first
  - id: is-or-are
    difficulty: 3
    format: clozeSelect
    prompt: Frage nach beiden Preisen. Setze ein.
    figure: { type: scene, backdrop: shelf, rows: [[(Hut) @womans-hat, (Socken) @socks]] }
    text: <<How much _ the hat? How much _ the socks?>>
    gaps: [[<<is>>, <<are>>, <<am>>], [<<are>>, <<is>>, <<am>>]]
    help: [Geht es um ein Ding oder um mehrere?, Auch auf Deutsch unterscheidest du „ist“ und „sind“.]
    solution: [Der Hut ist ein einzelnes Ding. Dazu gehört **<<is>>**., Die Socken stehen in der Mehrzahl. Dazu gehört **<<are>>**.]
    altRoute:
      format: singleChoice
      prompt: „<<The apple is red. The bananas are yellow.>>“ Welches Wort gehört zur Mehrzahl?
      correct: <<are>>
      wrong: [<<is>>]
      help: [Von welchem Obst gibt es mehrere Stücke?]
      solution: [Bei mehreren Dingen steht <<are>>.]
  - id: forgotten-item
    difficulty: 3
    format: singleChoice
    prompt: Auf dem Zettel steht „<<pears, cheese, grapes, bread>>“. Was fehlt noch in deinem Einkauf?
    figure: { type: scene, backdrop: plain, rows: [[(Brot) @bread, (Birne) @pear, (Käse) @cheese-wedge, (Birne) @pear]] }
    correct: <<grapes>>
    wrong: [<<pears>>, <<cheese>>, <<bread>>]
    help: [Hake den Zettel Wort für Wort ab., Es fehlt eine der beiden Obstsorten.]
    solution: ["Birnen, Käse und Brot hast du schon.", Es fehlen die Trauben. Sie heißen **<<grapes>>**.]
    altRoute:
      format: singleChoice
      prompt: „<<Pears>>“ sind oben schmal und unten rund. Welches Obst ist das?
      correct: (Birne) @pear
      wrong: [(Trauben) @grapes]
      help: [Es wächst am Baum.]
      solution: [<<Pears>> sind Birnen. Die hast du schon.]
  - id: which-shirt
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Farbe hat das T-Shirt, das Leo kauft?
    listen: <<The red T-shirt is too big. The blue one is too small. The green one is just right.>>
    correct: Grün @#43A047
    wrong: [Rot @#E53935, Blau @#1E66E0]
    help: [Zwei T-Shirts passen Leo nicht., <<Just right>> heißt „genau richtig“.]
    solution: [Das rote ist zu groß und das blaue zu klein., Leo nimmt das T-Shirt in **Grün**.]
    altRoute: small-big
  - id: special-offer
    difficulty: 3
    format: numberInput
    prompt: Höre die Durchsage. Was kostet die Schultasche heute?
    listen: <<Today this school bag is only twelve pounds! Tomorrow it is twenty pounds again.>>
    figure: (Schultasche) @backpack
    equation: _ Pfund
    answer: 12
    help: [Du hörst einen Preis für <<today>> und einen für <<tomorrow>>., <<Only>> heißt „nur“. Danach kommt das Angebot.]
    solution: [Morgen kostet die Tasche wieder 20 Pfund., Heute kostet sie <<twelve pounds>>. Das sind **12** Pfund.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den heutigen Preis. Wie hoch ist er?
      listen: <<Twelve pounds.>>
      correct: 12 Pfund
      wrong: [20 Pfund]
      help: [Die Zahl kommt nach <<eleven>>.]
      solution: [<<Twelve>> ist die 12.]
  - id: sold-out
    difficulty: 3
    format: trueFalse
    prompt: Das Kind bekommt Schokoladeneis.
    listen: <<A chocolate ice cream, please. Sorry, we have only got lemon. Oh, then lemon, please.>>
    figure: (Eis) @soft-ice-cream
    answer: false
    help: [Der Verkäufer antwortet mit <<sorry>>. Warum wohl?, Welche Sorte nennt das Kind zuletzt?]
    solution: [Der Satz stimmt nicht. Es gibt nur noch eine Sorte., Das Kind nimmt <<lemon>>. Das ist **Zitrone**.]
    altRoute:
      format: singleChoice
      prompt: "Der Verkäufer sagt: „<<We have only got lemon.>>“ Welche Sorte gibt es?"
      correct: (Zitrone) @lemon
      wrong: [(Schokolade) @chocolate-bar]
      help: [Die Sorte schmeckt sauer.]
      solution: [Es gibt nur Zitroneneis.]
altRoutes:
  - id: word-pounds
    format: singleChoice
    prompt: Welches Wort in „<<six pounds>>“ ist die Zahl?
    figure: { type: dice, values: [6] }
    correct: <<six>>
    wrong: [<<pounds>>]
    help: [Der Würfel zeigt sie dir.]
    solution: [<<Six>> ist die 6. <<Pounds>> ist das britische Geld.]
  - id: word-bakery
    format: singleChoice
    prompt: In der „<<bakery>>“ steht ein großer Backofen. Was gibt es dort?
    correct: (Brot) @bread
    wrong: [(Schuh) @running-shoe]
    help: [Was wird aus Teig gemacht?]
    solution: [<<Bakery>> heißt Bäckerei.]
  - id: word-milk
    format: singleChoice
    prompt: Du gießt „<<milk>>“ ins Müsli. Was ist das?
    correct: (Milch) @glass-of-milk
    wrong: [(Karotte) @carrot]
    help: [Was davon ist flüssig?]
    solution: [<<Milk>> heißt Milch.]
  - id: phrase-how-much
    format: singleChoice
    prompt: „<<How much is the pen? It is one pound.>>“ Wonach wird gefragt?
    correct: nach dem Preis
    wrong: [nach der Farbe]
    help: [Die Antwort nennt einen Geldbetrag.]
    solution: [Mit <<how much>> fragst du nach dem Preis.]
  - id: phrase-help
    format: singleChoice
    prompt: Was bedeutet „<<Can I help you?>>“
    correct: Kann ich dir helfen?
    wrong: [Kann ich jetzt zahlen?]
    help: [Welches Verb beginnt wie <<help>>?]
    solution: [So bietet man im Laden Hilfe an.]
  - id: tens-and-teens
    format: matchPairs
    prompt: Die Endung „<<teen>>“ bedeutet „zehn“. Verbinde.
    pairs: [[<<sixteen>>, 16], [<<sixty>>, 60]]
    help: [Welche deutsche Zahl endet auf „zehn“?]
    solution: [<<Sixteen>> ist 16 und <<sixty>> ist 60.]
  - id: tens-first
    format: singleChoice
    prompt: „<<Twenty>>“ ist 20. Welche Zahl ist „<<twenty-one>>“?
    correct: 21
    wrong: [12]
    help: [Zu zwanzig kommt eins dazu.]
    solution: [<<Twenty-one>> ist 21. Der Zehner kommt zuerst.]
  - id: small-big
    format: matchPairs
    prompt: „<<The mouse is small. The elephant is big.>>“ Verbinde.
    pairs: [[<<small>>, klein], [<<big>>, groß]]
    help: [Welches Wort gehört zur Maus?]
    solution: [<<Small>> heißt klein und <<big>> heißt groß.]
