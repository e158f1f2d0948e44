title: Clothes
order: 5
picture: t-shirt
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-colours, english-2-my-body]
exercises:
  - id: socks
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Kleidungsstück hörst du?
    listen: <<Socks. These are my socks.>>
    correct: (Socken) @socks
    wrong: [(Kleid) @dress, (Hut) @womans-hat]
    help: [Das deutsche Wort klingt fast genauso., Du trägst sie in den Schuhen.]
    solution: [<<These are my>> heißt „das sind meine“., <<Socks>> sind **Socken**.]
    altRoute: word-socks
  - id: shoe
    difficulty: 1
    format: tapImage
    prompt: Was sucht Milan? Tippe darauf.
    listen: <<Where is my shoe?>>
    figure: { type: scene, backdrop: room, rows: [[(Hose) @jeans, (Schuh) @running-shoe, (Mantel) @coat]] }
    answer: [Schuh]
    help: [Sprich das letzte Wort nach. Du kennst es schon., Milan muss daran eine Schleife binden.]
    solution: [<<Shoe>> klingt wie auf Deutsch., Milan sucht seinen **Schuh**.]
    altRoute: word-shoes
  - id: hat
    difficulty: 1
    format: listenAndChoose
    prompt: Was zeigt dir Oma?
    listen: <<Look at my new hat.>>
    correct: (Hut) @womans-hat
    wrong: [(Schal) @scarf, (Socken) @socks]
    help: [Im deutschen Wort ist nur der mittlere Laut anders., Oma setzt ihn bei Sonne auf.]
    solution: [<<New>> heißt neu., „<<Hat>>“ ist hier der **Hut**.]
    altRoute: word-hat
  - id: dress-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is a dress.>>
    figure: (Kleid) @dress
    answer: true
    help: [Ein <<dress>> ist Oberteil und Rock in einem., Beim Drehen schwingt ein <<dress>> um die Beine.]
    solution: [<<Dress>> heißt **Kleid**., Genau das siehst du im Bild.]
    altRoute: word-dress
  - id: trousers-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is a T-shirt.>>
    figure: (Hose) @jeans
    answer: false
    help: [Das englische Wort benutzt du auch auf Deutsch., Hat das Kleidungsstück im Bild kurze Ärmel?]
    solution: [Du hörst <<T-shirt>>., Das Bild zeigt eine **Hose**. Sie heißt <<trousers>>.]
    altRoute: word-trousers
  - id: scarf
    difficulty: 1
    format: listenAndChoose
    prompt: Was hält Ida warm?
    listen: <<My scarf is warm.>>
    correct: (Schal) @scarf
    wrong: [(Hose) @jeans, (Handschuhe) @gloves]
    help: [Ein <<scarf>> ist lang und weich., Ida wickelt ihn um den Hals.]
    solution: [„<<Warm>>“ bedeutet dasselbe wie bei uns., <<Scarf>> heißt **Schal**.]
    altRoute: word-scarf
  - id: three-clothes
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Finde die Kleidung.
    pairs:
      - [{ label: <<hat>>, listen: <<hat>> }, (Hut) @womans-hat]
      - [{ label: <<socks>>, listen: <<socks>> }, (Socken) @socks]
      - [{ label: <<dress>>, listen: <<dress>> }, (Kleid) @dress]
    help: [Zwei Wörter erinnern an die deutschen Namen., Für <<dress>> bleibt dann nur ein Bild.]
    solution: [„<<Hat>>“ ist der **Hut** und <<socks>> sind **Socken**., <<Dress>> ist das **Kleid**.]
    altRoute: word-dress
  - id: coat
    difficulty: 1
    format: tapImage
    prompt: Was sollst du anziehen? Tippe darauf.
    listen: <<Put on your coat.>>
    figure: { type: scene, backdrop: room, rows: [[(Socken) @socks, (Schuh) @running-shoe, (Mantel) @coat]] }
    answer: [Mantel]
    help: [Du hörst weder <<socks>> noch <<shoe>>., Ein <<coat>> hat lange Ärmel.]
    solution: [<<Put on>> heißt „zieh an“., <<Coat>> ist der **Mantel**. Auch eine warme Jacke heißt so.]
    altRoute: word-coat
  - id: wearing
    difficulty: 2
    format: multipleChoice
    prompt: Was trägt Zoe heute? Wähle alles aus.
    listen: <<I am wearing trousers and a scarf.>>
    correct: [(Hose) @jeans, (Schal) @scarf]
    wrong: [(Kleid) @dress, (Hut) @womans-hat]
    help: [<<I am wearing>> heißt „ich trage“., Ein Teil wärmt die Beine und eines den Hals.]
    solution: [<<Trousers>> ist die **Hose**., <<A scarf>> ist ein **Schal**.]
    altRoute: word-trousers
  - id: getting-dressed
    difficulty: 2
    format: dragOrder
    prompt: Was zieht Teddy zuerst an? Ordne der Reihe nach.
    listen: <<Put on your socks. Put on your trousers. Put on your coat.>>
    order: [(Socken) @socks, (Hose) @jeans, (Mantel) @coat]
    help: [Jeder Satz endet mit einem Kleidungsstück., Teddy zieht sich von unten nach oben an.]
    solution: [Zuerst kommen <<socks>>. Das sind die **Socken**., Dann folgen <<trousers>> und <<coat>>. Das sind **Hose** und **Mantel**.]
    altRoute: word-coat
  - id: take-off
    difficulty: 2
    format: clozeSelect
    prompt: Was ruft Papa? Ergänze auf Deutsch.
    listen: <<Take off your shoes, please.>>
    text: Zieh bitte deine _ _.
    gaps: [[Schuhe, Socken], [aus, an]]
    help: [<<Take off>> ist das Gegenteil von <<put on>>., Papa möchte keinen Matsch von den Sohlen im Flur.]
    solution: [<<Shoes>> sind **Schuhe**., <<Take off>> heißt „zieh **aus**“.]
    altRoute:
      format: listenAndChoose
      prompt: Du kommst ins warme Zimmer. Was sollst du mit dem Mantel tun?
      listen: <<Take off your coat.>>
      figure: (Mantel) @coat
      correct: ausziehen
      wrong: [anziehen]
      help: [Danach hängt er am Haken.]
      solution: [<<Take off>> heißt „zieh aus“.]
  - id: yellow-dress
    difficulty: 2
    format: listenAndChoose
    prompt: Mit welcher Farbe sollst du das Kleid anmalen?
    listen: <<Colour the dress yellow.>>
    correct: (Gelb) @#FDD835
    wrong: [(Grün) @#43A047, (Rot) @#E53935]
    help: [Die Farbe kommt hier ganz am Ende., So sieht eine reife Zitrone aus.]
    solution: [<<Colour the dress>> heißt „Male das Kleid an“., <<Yellow>> ist **Gelb**.]
    altRoute:
      format: singleChoice
      prompt: Eine Banane ist „<<yellow>>“. Was hat dieselbe Farbe?
      listen: <<Yellow.>>
      correct: (Zitrone) @lemon
      wrong: [(Erdbeere) @strawberry]
      help: [Denk an die Schale der Banane.]
      solution: [Banane und Zitrone sind gelb. Das heißt <<yellow>>.]
  - id: count-hats
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Laden.
    listen: <<How many hats can you see?>>
    figure: { type: scene, backdrop: shelf, rows: [[(Hut) @womans-hat, (Kleid) @dress, (Schal) @scarf], [(Kleid) @dress, (Hut) @womans-hat, (Kleid) @dress]] }
    answer: 2
    help: [Nach <<how many>> kommt das Ding zum Zählen., „<<Hats>>“ setzt man auf den Kopf.]
    solution: [„<<Hats>>“ sind hier die Hüte., Im Regal liegen **2** Hüte.]
    altRoute: word-hat
  - id: say-gloves
    difficulty: 2
    format: singleChoice
    prompt: Wie heißen Handschuhe auf Englisch? Höre die Karten.
    figure: (Handschuhe) @gloves
    correct: { label: <<gloves>>, listen: <<gloves>> }
    wrong: [{ label: <<shoes>>, listen: <<shoes>> }, { label: <<socks>>, listen: <<socks>> }]
    help: [Im englischen Wort steckt kein Schuh., Zwei Karten nennen etwas für die Füße.]
    solution: [<<Shoes>> und <<socks>> sind Schuhe und Socken., Handschuhe heißen **<<gloves>>**.]
    altRoute: word-gloves
  - id: blue-trousers
    difficulty: 2
    format: trueFalse
    prompt: Kleidungsstück und Farbe passen zum Bild.
    listen: <<My trousers are blue.>>
    figure: (blaue Hose) @jeans
    answer: true
    help: [<<Trousers>> haben zwei Beine., <<Blue>> ist die Farbe des Himmels.]
    solution: [Der Satz heißt „Meine Hose ist blau“., Beides **passt** zum Bild.]
    altRoute: word-trousers
  - id: new-coat
    difficulty: 2
    format: trueFalse
    prompt: Luis freut sich über neue Socken.
    listen: <<I like my new coat.>>
    figure: (Luis) @boy-medium-light
    answer: false
    help: [Das Kleidungsstück hörst du nach <<new>>., Socken heißen <<socks>>. Kommt das vor?]
    solution: [Luis sagt <<coat>>., Er freut sich über seinen neuen **Mantel**.]
    altRoute: word-coat
  - id: cold-hands
    difficulty: 3
    format: listenAndChoose
    prompt: Was braucht das Kind jetzt?
    listen: <<My hands are very cold.>>
    correct: (Handschuhe) @gloves
    wrong: [(Socken) @socks, (Schal) @scarf]
    help: [<<Cold>> heißt kalt., Welchen Körperteil nennt das Kind?]
    solution: [Das Kind hat sehr kalte Hände., Es braucht **Handschuhe**. Sie heißen <<gloves>>.]
    altRoute: word-gloves
  - id: head-or-feet
    difficulty: 3
    format: sorting
    prompt: Wo trägst du das? Höre und sortiere.
    groups:
      - category: Kopf @child-medium
        items: [{ label: <<hat>>, listen: <<hat>> }, { label: <<cap>>, listen: <<cap>> }]
      - category: Füße @foot-medium
        items: [{ label: <<shoes>>, listen: <<shoes>> }, { label: <<socks>>, listen: <<socks>> }, { label: <<boots>>, listen: <<boots>> }]
    help: [<<Cap>> klingt ähnlich wie „Kappe“., Für die Füße brauchst du immer zwei. Hörst du ein s am Ende?]
    solution: [„<<Hat>>“ und <<cap>> sind Hut und Kappe für den **Kopf**., "An die **Füße** kommen Schuhe, Socken und Stiefel. Stiefel heißen <<boots>>."]
    altRoute: word-shoes
  - id: snow-day
    difficulty: 3
    format: multipleChoice
    prompt: Es schneit. Was hält dich draußen warm? Wähle alles.
    figure: (Schneemann) @snowman
    correct: [{ label: <<a coat>>, listen: <<a coat>> }, { label: <<a scarf>>, listen: <<a scarf>> }]
    wrong: [{ label: <<shorts>>, listen: <<shorts>> }, { label: <<sandals>>, listen: <<sandals>> }]
    help: [Zwei Karten nennen Sommersachen. Sie klingen fast deutsch., Mit nackten Knien oder Zehen frierst du.]
    solution: [<<Shorts>> und <<sandals>> sind kurze Hosen und Sandalen., Warm halten **Mantel** und **Schal**. Das sind <<coat>> und <<scarf>>.]
    altRoute: word-scarf
  - id: clown-colours
    difficulty: 3
    format: matchPairs
    prompt: Der Clown beschreibt seine Kleidung. Verbinde mit den Farben.
    listen: <<My hat is green. My coat is red. My shoes are blue.>>
    figure: (Clown) @clown-face
    pairs: [[Hut, (Grün) @#43A047], [Mantel, (Rot) @#E53935], [Schuhe, (Blau) @#1E66E0]]
    help: [Jeder Satz nennt ein Kleidungsstück und eine Farbe., Der Clown beschreibt sich von oben nach unten.]
    solution: [<<My hat is green>> heißt „Mein Hut ist **grün**“., Der Mantel ist **rot** und die Schuhe sind **blau**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den ersten Satz. Welche Farbe hat der Hut?
      listen: <<My hat is green.>>
      correct: (Grün) @#43A047
      wrong: [(Rot) @#E53935]
      help: [Es ist die Farbe einer Wiese.]
      solution: [„<<Hat>>“ heißt Hut und <<green>> heißt grün.]
  - id: washing-line
    difficulty: 3
    format: sequenceRhythm
    prompt: Was hängt an der Wäscheleine? Tippe der Reihe nach.
    listen: <<A dress, socks, a scarf, socks and trousers.>>
    pads: [(Hose) @jeans, (Schal) @scarf, (Kleid) @dress, (Socken) @socks]
    answer: [Kleid, Socken, Schal, Socken, Hose]
    help: [Merke dir erst die ersten drei Teile., <<Socks>> hörst du vor und nach <<scarf>>.]
    solution: [Die Leine beginnt mit <<dress>> und endet mit <<trousers>>., "Du tippst **Kleid, Socken, Schal, Socken, Hose**."]
    altRoute: word-dress
  - id: suitcase
    difficulty: 3
    format: listenAndChoose
    prompt: Hana packt für die Reise. Was fehlt noch im Bild?
    listen: <<I need my trousers, my hat and my socks.>>
    figure: { type: scene, backdrop: room, rows: [[(Koffer) @luggage, (Socken) @socks, (Hose) @jeans]] }
    correct: (Hut) @womans-hat
    wrong: [(Schal) @scarf, (Mantel) @coat]
    help: [<<I need>> heißt „ich brauche“. Es folgen drei Dinge., Das erste und das letzte liegen schon bereit.]
    solution: [Hose und Socken sind schon da., Es fehlt <<my hat>>. Das ist der **Hut**.]
    altRoute: word-hat
  - id: too-warm
    difficulty: 3
    format: singleChoice
    prompt: Deinem Freund ist zu warm. Was rätst du ihm?
    figure: (schwitzendes Gesicht) @hot-face
    correct: { label: <<Take off your scarf.>>, listen: <<Take off your scarf.>> }
    wrong:
      - { label: <<Put on your scarf.>>, listen: <<Put on your scarf.>> }
      - { label: <<Put on your gloves.>>, listen: <<Put on your gloves.>> }
    help: [Braucht er mehr oder weniger Kleidung?, <<Put on>> bedeutet anziehen. Suche das Gegenteil.]
    solution: [Er sollte etwas ausziehen. Das heißt <<take off>>., Du sagst **<<Take off your scarf.>>**]
    altRoute:
      format: singleChoice
      prompt: Vor dem Baden heißt es „<<take off your socks>>“. Was tust du?
      listen: <<Take off your socks.>>
      figure: (Badewanne) @bathtub
      correct: Socken ausziehen
      wrong: [Socken anziehen]
      help: [Badest du mit Socken?]
      solution: [<<Take off>> heißt ausziehen.]
  - id: silly-teddy
    difficulty: 3
    format: tapImage
    prompt: Ein Kind macht Quatsch. Wohin zieht es die Handschuhe?
    listen: <<I put my gloves on my feet and my socks on my head.>>
    figure: { type: diagram, picture: body, regions: [Kopf, Hand, Bauch, Füße] }
    answer: [Füße]
    help: [Handschuhe heißen <<gloves>>. Welcher Körperteil folgt darauf?, <<Feet>> ist die Mehrzahl von <<foot>>.]
    solution: [Die Socken landen auf dem Kopf., Die Handschuhe kommen <<on my feet>>. Das heißt an die **Füße**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur diesen Teil. Welche Körperteile kommen vor?
      listen: <<On my feet.>>
      correct: (Füße) @foot-medium
      wrong: [(Hände) @open-hands-medium]
      help: [An deinen <<feet>> sind die Zehen.]
      solution: [<<Feet>> sind die Füße.]
altRoutes:
  - id: word-socks
    format: singleChoice
    prompt: „<<Socks>>“ wärmen deine Zehen. Was ist das?
    listen: <<Socks.>>
    correct: (Socken) @socks
    wrong: [(Schal) @scarf]
    help: [Was hat die Form eines Fußes?]
    solution: [<<Socks>> sind Socken.]
  - id: word-shoes
    format: singleChoice
    prompt: Ein „<<shoe>>“ hat eine feste Sohle. Was ist das?
    listen: <<Shoe.>>
    correct: (Schuh) @running-shoe
    wrong: [(Hut) @womans-hat]
    help: [Damit läufst du draußen.]
    solution: [<<Shoe>> heißt Schuh. Zwei davon sind <<shoes>>.]
  - id: word-hat
    format: singleChoice
    prompt: Ein „<<hat>>“ gehört auf den Kopf. Was ist das?
    listen: <<Hat.>>
    correct: (Hut) @womans-hat
    wrong: [(Hose) @jeans]
    help: [Er macht Schatten für dein Gesicht.]
    solution: [„<<Hat>>“ heißt Hut. Auch eine Mütze heißt so.]
  - id: word-dress
    format: singleChoice
    prompt: Ein „<<dress>>“ reicht von den Schultern bis zu den Beinen. Was ist das?
    listen: <<Dress.>>
    correct: (Kleid) @dress
    wrong: [(Socken) @socks]
    help: [Suche das längere Kleidungsstück.]
    solution: [<<Dress>> heißt Kleid.]
  - id: word-trousers
    format: singleChoice
    prompt: In „<<trousers>>“ steckst du beide Beine. Was ist das?
    listen: <<Trousers.>>
    correct: (Hose) @jeans
    wrong: [(T-Shirt) @t-shirt]
    help: [Oft gehört ein Gürtel dazu.]
    solution: [<<Trousers>> heißt Hose.]
  - id: word-scarf
    format: singleChoice
    prompt: Ein „<<scarf>>“ wärmt deinen Hals. Was ist das?
    listen: <<Scarf.>>
    correct: (Schal) @scarf
    wrong: [(Schuh) @running-shoe]
    help: [Auch Schneemänner tragen oft einen.]
    solution: [<<Scarf>> heißt Schal.]
  - id: word-coat
    format: singleChoice
    prompt: Einen „<<coat>>“ ziehst du über den Pullover. Was ist das?
    listen: <<Coat.>>
    correct: (Mantel) @coat
    wrong: [(Socken) @socks]
    help: [Er hängt an der Garderobe.]
    solution: [<<Coat>> heißt Mantel.]
  - id: word-gloves
    format: singleChoice
    prompt: „<<Gloves>>“ wärmen deine „<<hands>>“. Was wird warm?
    listen: <<Gloves.>>
    correct: (Hände) @open-hands-medium
    wrong: [(Ohren) @ear-medium]
    help: [<<Hands>> klingt fast wie das deutsche Wort.]
    solution: [<<Hands>> sind Hände und <<gloves>> sind Handschuhe.]
