title: Gesund essen
order: 3
picture: green-salad
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-obst-und-gemuese, generalStudies-1-zaehne]
acceptedWords: [Schokomüsli]
exercises:
  - id: durstloescher
    difficulty: 1
    format: singleChoice
    prompt: Welches Getränk ist der beste Durstlöscher?
    correct: Wasser @drinking-water
    wrong: [Limonade @cup-with-straw, Apfelsaft @beverage-box]
    help:
      - Gegen Durst braucht dein Körper keinen Zucker.
      - Welches Getränk schmeckt gar nicht süß?
    solution:
      - In Limonade und Saft steckt viel Zucker.
      - '**Wasser** hat keinen Zucker. Du kannst es den ganzen Tag trinken.'
    altRoute:
      format: singleChoice
      prompt: In welchem Getränk steckt Zucker?
      correct: Limonade @cup-with-straw
      wrong: [Wasser @drinking-water]
      help: [Welches klebt nach dem Verschütten?]
      solution: [In **Limonade** steckt Zucker. Gegen Durst ist sie darum nicht so gut.]
  - id: pausenbrot
    difficulty: 1
    format: multipleChoice
    prompt: Was passt in eine gesunde Brotdose?
    correct: [Karotte @carrot, Apfel @red-apple]
    wrong: [Lutscher @lollipop, Schokolade @chocolate-bar]
    help:
      - Dein Körper braucht Vitamine.
      - Suche, was frisch im Garten wächst.
    solution:
      - '**Karotte** und **Apfel** haben viele Vitamine.'
      - Süßes ist etwas zum Naschen, aber kein Frühstück.
    altRoute:
      format: singleChoice
      prompt: Was davon ist eine Süßigkeit?
      correct: Lutscher @lollipop
      wrong: [Karotte @carrot]
      help: [Süßigkeiten wachsen nicht im Beet.]
      solution: [Der **Lutscher** ist fast nur Zucker. Er macht nicht satt.]
  - id: aus-milch
    difficulty: 1
    format: tapImage
    prompt: Was wird aus Milch gemacht? Tippe zwei Dinge an.
    figure: { type: scene, backdrop: shelf, rows: [[Käse @cheese-wedge, Ei @egg], [Kartoffel @potato, Joghurt @yogurt-cup]] }
    answer: [Käse, Joghurt]
    help:
      - Eines der Dinge wächst in der Erde. Eines legt ein Huhn.
      - Die anderen beiden kommen aus der Molkerei.
    solution:
      - '**Käse** und **Joghurt** sind Milchprodukte.'
      - In ihnen steckt Kalzium. Das macht Knochen und Zähne fest.
    altRoute:
      format: trueFalse
      prompt: Eier werden aus Milch gemacht.
      figure: { type: scene, backdrop: meadow, rows: [[(Huhn) @chicken, (Ei) @egg]] }
      answer: false
      help: [Welches Tier siehst du neben dem Ei?]
      solution: [Der Satz stimmt nicht. Das Huhn legt die Eier.]
  - id: haende-waschen
    difficulty: 1
    format: trueFalse
    prompt: Händewaschen vor dem Essen schützt vor Krankheiten.
    figure: (Seife) @soap
    answer: true
    help:
      - Was hast du heute schon alles angefasst?
      - Keime sind so klein, dass du sie nicht siehst.
    solution:
      - Der Satz stimmt. An den Händen sitzen winzige Keime.
      - '**Wasser und Seife** spülen sie weg. So kommen sie nicht in den Mund.'
    altRoute:
      format: singleChoice
      prompt: Du isst Brot mit schmutzigen Fingern. Was passiert mit dem Schmutz?
      correct: Er kommt in den Mund.
      wrong: [Er verschwindet von selbst.]
      help: [Der Schmutz bleibt am Brot kleben.]
      solution: [Der Schmutz kommt **mit in den Mund**. Das kann krank machen.]
  - id: aus-getreide
    difficulty: 1
    format: singleChoice
    prompt: Was wird aus Getreide gemacht?
    figure: (Weizen) @grain-wheat
    correct: Brot @bread
    wrong: [Butter @butter, Pommes @french-fries]
    help:
      - Getreide wird in der Mühle zu Mehl.
      - Was backt man aus Mehl?
    solution:
      - Aus Getreide wird Mehl, aus Mehl wird **Brot**.
      - Butter macht man aus Milch und Pommes aus Kartoffeln.
    altRoute:
      format: singleChoice
      prompt: Was entsteht, wenn man Getreidekörner mahlt?
      correct: Mehl
      wrong: [Salz]
      help: [Du brauchst viel davon für einen Teig.]
      solution: [Gemahlene Körner sind **Mehl**. Damit kann man backen.]
  - id: oft-oder-selten
    difficulty: 1
    format: sorting
    prompt: Wovon darfst du viel essen, wovon besser wenig? Sortiere.
    groups:
      - { category: viel, items: [Gurke @cucumber, Brokkoli @broccoli, Paprika @bell-pepper] }
      - { category: wenig, items: [Bonbon @candy, Torte @shortcake, Pommes @french-fries] }
    help:
      - Suche zuerst das frische Gemüse.
      - Von sehr süßen und sehr fettigen Dingen reicht ein bisschen.
    solution:
      - Gurke, Brokkoli und Paprika sind Gemüse. Davon darfst du **viel** essen.
      - Bonbons, Torte und Pommes haben viel Zucker oder Fett. Davon reicht **wenig**.
    altRoute:
      format: singleChoice
      prompt: Was davon ist Gemüse?
      correct: Brokkoli @broccoli
      wrong: [Torte @shortcake]
      help: [Gemüse wächst auf dem Feld.]
      solution: ['**Brokkoli** ist Gemüse. Gemüse tut dir jeden Tag gut.']
  - id: raetsel-kartoffel
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir das Rätsel an. Welches Lebensmittel ist es?
    listen: Ich wachse unter der Erde. Du musst mich kochen. Dann mache ich dich lange satt.
    correct: Kartoffel @potato
    wrong: [Nudeln @spaghetti, Banane @banana]
    help:
      - Achte darauf, wo das Lebensmittel wächst.
      - Bei der Ernte gräbt man es aus.
    solution:
      - Die **Kartoffel** wächst als Knolle in der Erde.
      - Roh isst man sie nicht. Gekocht gibt sie dir viel Kraft.
    altRoute:
      format: singleChoice
      prompt: Woran klebt nach der Ernte oft noch Erde?
      correct: Kartoffel @potato
      wrong: [Banane @banana]
      help: [Eines davon wächst hoch oben an einer Staude.]
      solution: [An der **Kartoffel** klebt Erde. Sie wächst im Boden.]
  - id: obstsalat
    difficulty: 1
    format: sequenceRhythm
    prompt: Du machst dir Apfelstücke. Tippe die Schritte der Reihe nach.
    pads: [schneiden @kitchen-knife, essen @face-savoring-food, waschen @potable-water]
    answer: [waschen, schneiden, essen]
    help:
      - Auf der Schale kann noch Schmutz sein.
      - Das Messer kommt erst an den sauberen Apfel.
    solution:
      - Erst **waschen**, damit kein Schmutz an die Stücke kommt.
      - Dann **schneiden** und zum Schluss **essen**. Lass dir beim Schneiden helfen.
    altRoute:
      format: trueFalse
      prompt: Einen Apfel aus dem Laden haben vielleicht schon viele angefasst.
      figure: (Apfel) @red-apple
      answer: true
      help: [Denk an seinen Weg vom Baum bis ins Regal.]
      solution: [Der Satz stimmt. Darum wäschst du ihn zuerst.]
  - id: tier-oder-pflanze
    difficulty: 2
    format: sorting
    prompt: Kommt das von einem Tier oder von einer Pflanze? Sortiere.
    groups:
      - { category: Tier, items: [Ei @egg, Butter @butter, Käse @cheese-wedge] }
      - { category: Pflanze, items: [Reis @cooked-rice, Erdnüsse @peanuts, Bohnen @beans] }
    help:
      - Was davon wird auf einem Feld geerntet?
      - Überlege bei Butter und Käse, woraus sie gemacht sind.
    solution:
      - Das Huhn legt Eier. Butter und Käse sind aus Milch. Sie kommen vom **Tier**.
      - Reis, Erdnüsse und Bohnen sind Samen von **Pflanzen**.
    altRoute:
      format: singleChoice
      prompt: Woher kommt die Milch für Butter und Käse?
      correct: von der Kuh @cow
      wrong: [vom Weizen @grain-wheat]
      help: [Milch wird gemolken.]
      solution: [Die Milch kommt **von der Kuh**. Sie ist also vom Tier.]
  - id: lebensmittelgruppen
    difficulty: 2
    format: matchPairs
    prompt: Zu welcher Gruppe gehört das Lebensmittel? Verbinde.
    pairs:
      - [Nudeln @spaghetti, Getreide]
      - [Joghurt @yogurt-cup, Milchprodukte]
      - [Birne @pear, Obst]
      - [Brokkoli @broccoli, Gemüse]
    help:
      - Beginne mit dem, was am Baum wächst.
      - Nudelteig knetet man aus Mehl oder Grieß.
    solution:
      - Die Birne ist **Obst**, Brokkoli ist **Gemüse**.
      - Nudeln sind aus **Getreide**. Joghurt gehört zu den **Milchprodukten**.
    altRoute:
      format: singleChoice
      prompt: Woraus mahlt man das Mehl für Nudeln?
      correct: Weizen @grain-wheat
      wrong: [Birnen @pear]
      help: [Zum Mahlen braucht man trockene Körner.]
      solution: [Das Mehl kommt vom **Weizen**. Weizen ist ein Getreide.]
  - id: pyramide-spitze
    difficulty: 2
    format: singleChoice
    prompt: Was gehört in die Spitze der Ernährungspyramide?
    figure: &pyramid
      type: drawing
      label: Ernährungspyramide mit leerer Spitze
      width: 300
      height: 210
      svg: '<rect x="125" y="4" width="50" height="31" rx="6" fill="#F6A9A0"/><rect x="100" y="38" width="100" height="31" rx="6" fill="#FFE08A"/><rect x="76" y="72" width="148" height="31" rx="6" fill="#FFE08A"/><g fill="#B5E09A"><rect x="52" y="106" width="196" height="31" rx="6"/><rect x="28" y="140" width="244" height="31" rx="6"/><rect x="4" y="174" width="292" height="31" rx="6"/></g><g font-size="16" fill="#1B2A3D" text-anchor="middle"><text x="150" y="26">?</text><text x="150" y="59">Öl, Butter</text><text x="150" y="93">Milch, Ei, Fisch</text><text x="150" y="127">Brot, Getreide</text><text x="150" y="161">Gemüse, Obst</text><text x="150" y="195">Wasser</text></g>'
    correct: Schokolade @chocolate-bar
    wrong: [Karotten @carrot, Kartoffeln @potato]
    help:
      - Die Spitze ist das kleinste Feld.
      - Wovon braucht dein Körper am wenigsten?
    solution:
      - Je kleiner das Feld, desto weniger brauchst du davon.
      - In die Spitze gehört Süßes wie **Schokolade**. Eine kleine Portion am Tag genügt.
    altRoute:
      format: singleChoice
      prompt: Wasser hat das breiteste Feld. Was bedeutet ein breites Feld?
      figure: *pyramid
      correct: Davon brauche ich viel.
      wrong: [Davon brauche ich wenig.]
      help: [Wie oft am Tag trinkst du etwas?]
      solution: [Breit bedeutet **viel**. Ein schmales Feld bedeutet wenig.]
  - id: zuckerwuerfel
    difficulty: 2
    format: numberInput
    prompt: Wie viele Zuckerwürfel stecken in einem Glas Limonade? Lies ab.
    figure: &sugar { type: barChart, title: Zuckerwürfel in einem Glas, axisStep: 1, bars: [{ label: Wasser, value: 0 }, { label: Schorle, value: 3 }, { label: Limonade, value: 7 }] }
    answer: 7
    help:
      - Suche die Säule der Limonade.
      - Fahre von ihrem Ende hinüber zu den Zahlen.
    solution:
      - Die Säule der Limonade reicht bis zur **7**.
      - So viel Zucker steckt in einem Glas. Du siehst ihn nicht, weil er aufgelöst ist.
    altRoute:
      format: tapImage
      prompt: Tippe auf das Getränk mit dem meisten Zucker.
      figure: *sugar
      answer: [Limonade]
      help: [Mehr Zucker bedeutet eine längere Säule.]
      solution: [Die **Limonade** hat die längste Säule.]
  - id: vollkorn
    difficulty: 2
    format: clozeSelect
    prompt: Was ist das Besondere an Vollkornbrot? Ergänze.
    figure: (Getreide) @grain-rye
    text: Das Korn wird _ Schale gemahlen. Darum macht das Brot _ satt.
    gaps: [[mit, ohne], [lange, nur kurz]]
    help:
      - „Voll“ bedeutet hier so viel wie „ganz“.
      - Mit der Schale hat dein Bauch viel zu tun.
    solution:
      - Für Vollkornmehl wird das ganze Korn **mit** Schale gemahlen.
      - Dein Bauch verdaut es langsam. Darum bleibst du **lange** satt.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet das Wort Vollkorn?
      correct: das ganze Korn
      wrong: [das halbe Korn]
      help: [Eine volle Stunde ist keine halbe Stunde.]
      solution: [Vollkorn bedeutet **das ganze Korn**. Auch die Schale ist dabei.]
  - id: saft-ohne-zucker
    difficulty: 2
    format: trueFalse
    prompt: In reinem Apfelsaft steckt gar kein Zucker.
    figure: (Apfelsaft) @beverage-box
    answer: false
    help:
      - Wie schmeckt Apfelsaft?
      - Für ein Glas presst man mehrere süße Äpfel aus.
    solution:
      - Der Satz stimmt nicht. Der **Zucker aus den Äpfeln** steckt auch im Saft.
      - Mische Saft darum mit viel Wasser.
    altRoute:
      format: singleChoice
      prompt: Was macht einen reifen Apfel süß?
      figure: (Apfel) @red-apple
      correct: sein Fruchtzucker
      wrong: [seine rote Farbe]
      help: [Auch gelbe Äpfel können süß sein.]
      solution: [Im Apfel steckt von Natur aus **Fruchtzucker**.]
  - id: portion-messen
    difficulty: 2
    format: singleChoice
    prompt: Fünf Portionen Gemüse und Obst am Tag sind gut. Was ist eine Portion?
    correct: eine Hand voll @palm-up-hand-medium
    wrong: [ein Löffel voll @spoon, ein Eimer voll @bucket]
    help:
      - Ein Apfel ist ungefähr eine Portion.
      - Das Maß hast du immer dabei, und es wächst mit dir.
    solution:
      - Eine Portion ist **eine Hand voll**.
      - Kleine Menschen haben kleine Hände und brauchen kleinere Portionen.
    altRoute:
      format: singleChoice
      prompt: Wo passt ein Apfel gerade gut hinein?
      figure: (Apfel) @green-apple
      correct: in die Hand
      wrong: [in den Teelöffel]
      help: [Wie hältst du ihn beim Abbeißen?]
      solution: [Ein Apfel passt **in die Hand**. Das ist eine Portion.]
  - id: woraus-gemacht
    difficulty: 2
    format: matchPairs
    prompt: Was wird woraus gemacht? Verbinde.
    pairs:
      - [Rosinen, Trauben @grapes]
      - [Popcorn, Mais @ear-of-corn]
      - [Ketchup, Tomaten @tomato]
      - [Quark, Milch @glass-of-milk]
    help:
      - Bei Ketchup und Quark hilft dir die Farbe.
      - Rosinen sind getrocknete, runde Früchte.
    solution:
      - Ketchup kocht man aus **Tomaten**. Quark entsteht aus **Milch**.
      - Rosinen sind getrocknete **Trauben**. Popcorn ist aufgeplatzter **Mais**.
    altRoute:
      format: singleChoice
      prompt: Für Popcorn erhitzt man harte, gelbe Körner. Woher kommen sie?
      figure: (Popcorn) @popcorn
      correct: Mais @ear-of-corn
      wrong: [Trauben @grapes]
      help: [Die Körner sitzen an einem Kolben.]
      solution: [Die Körner kommen vom **Mais**.]
  - id: was-fehlt-im-fruehstueck
    difficulty: 3
    format: singleChoice
    prompt: Das ist Amirs Frühstück. Welche Gruppe fehlt noch?
    figure: { type: scene, backdrop: plain, rows: [[Brot @bread, Käse @cheese-wedge, Wasser @drinking-water]] }
    correct: Gemüse und Obst
    wrong: [Milchprodukte, Getreideprodukte]
    help:
      - Nenne zu jedem Ding auf dem Tisch seine Gruppe.
      - Streiche im Kopf die Gruppen, die schon da sind.
    solution:
      - Brot ist aus Getreide, Käse ist aus Milch.
      - Es fehlen **Gemüse und Obst**, zum Beispiel ein paar Gurkenscheiben.
    altRoute:
      format: matchPairs
      prompt: Woraus sind Brot und Käse gemacht? Verbinde.
      pairs: [[Brot @bread, Getreide @grain-wheat], [Käse @cheese-wedge, Milch @glass-of-milk]]
      help: [Für Teig braucht man gemahlene Körner.]
      solution: [Brot ist aus **Getreide**. Käse ist aus **Milch**.]
  - id: versteckter-zucker
    difficulty: 3
    format: multipleChoice
    prompt: Worin versteckt sich viel Zucker?
    figure: (Lupe) @magnifying-glass-tilted-left
    correct: [Ketchup, Marmelade, Schokomüsli]
    wrong: [Salatgurke, Spiegelei]
    help:
      - Zucker kannst du oft nicht sehen, aber schmecken.
      - Denk auch an die rote Soße. Schmeckt sie süßer als eine Tomate?
    solution:
      - In **Marmelade** und **Schokomüsli** wird viel Zucker gemischt.
      - Auch in einem Esslöffel **Ketchup** steckt etwa ein Zuckerwürfel.
    altRoute:
      format: trueFalse
      prompt: In diesem Ketchup steckt Zucker.
      figure: { type: text, title: Zutaten, text: 'Tomaten, Zucker, Essig, Salz' }
      answer: true
      help: [Lies die Zutaten Wort für Wort.]
      solution: [Der Satz stimmt. Zucker steht schon an zweiter Stelle.]
  - id: nur-aepfel
    difficulty: 3
    format: trueFalse
    prompt: Wer nur Äpfel isst, bekommt alles, was der Körper braucht.
    figure: { type: pictureGroups, label: Äpfel, groups: [{ picture: red-apple, count: 5 }] }
    answer: false
    help:
      - Die Ernährungspyramide hat mehrere Stufen.
      - Muskeln und Knochen brauchen mehr als Vitamine.
    solution:
      - Der Satz stimmt nicht. Äpfel haben zum Beispiel kaum Eiweiß für die Muskeln.
      - Gesund essen heißt **abwechslungsreich** essen.
    altRoute:
      format: singleChoice
      prompt: Was zeigt die Ernährungspyramide?
      figure: *pyramid
      correct: Wir brauchen Verschiedenes.
      wrong: [Wir brauchen nichts als Obst.]
      help: [Steht in jedem Feld dasselbe?]
      solution: [Wir brauchen **Verschiedenes**. Obst ist nur ein Teil davon.]
  - id: zutatenliste
    difficulty: 3
    format: singleChoice
    prompt: Zutaten sind nach der Menge geordnet. Wovon steckt am meisten darin?
    figure: { type: text, title: Nusscreme, text: 'Zutaten: Zucker, Öl, Haselnüsse, Kakao, eine Prise Salz' }
    correct: Zucker
    wrong: [Haselnüsse, Kakao, Öl]
    help:
      - Der Name der Creme verrät es nicht.
      - Die kleinste Menge steht ganz hinten. Wo steht dann die größte?
    solution:
      - Wovon am meisten darin ist, das steht ganz vorn.
      - In dieser Creme steckt mehr **Zucker** als Nuss.
    altRoute:
      format: tapImage
      prompt: Die größte Menge steht vorn. Tippe auf die Hauptzutat von diesem Brot.
      figure: { type: wordCards, words: [Mehl, Wasser, Hefe, Salz], picture: bread }
      answer: [Mehl]
      help: [Welche Karte liest du als erste?]
      solution: [Vorn steht **Mehl**. Davon steckt am meisten im Brot.]
  - id: pyramide-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Wovon brauchst du am Tag die meisten Portionen? Ordne von viel nach wenig.
    order: [Wasser @drinking-water, Gemüse und Obst @carrot, Milchprodukte @cheese-wedge, Süßigkeiten @candy]
    help:
      - Stell dir die Ernährungspyramide von unten nach oben vor.
      - Getränke bilden den Boden. Pflanzen stehen unter dem, was vom Tier kommt.
    solution:
      - Am meisten brauchst du **Wasser**, dann **Gemüse und Obst**.
      - Von **Milchprodukten** reicht weniger. **Süßigkeiten** sind nur ein Extra.
    altRoute:
      format: singleChoice
      prompt: Welches Feld ist breiter?
      figure: *pyramid
      correct: Gemüse, Obst
      wrong: ['Milch, Ei, Fisch']
      help: [Nach unten werden die Felder größer.]
      solution: [Das Feld für **Gemüse und Obst** ist breiter. Davon brauchst du mehr.]
  - id: durst-nach-sport
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Was braucht Jonas jetzt am dringendsten?
    listen: Jonas hat lange in der Sonne Fußball gespielt. Er hat stark geschwitzt. Sein Mund ist ganz trocken.
    correct: Wasser @drinking-water
    wrong: [Brezel @pretzel, Schokolade @chocolate-bar]
    help:
      - Achte darauf, wie sich sein Mund anfühlt.
      - Was verliert der Körper beim Schwitzen?
    solution:
      - Beim Schwitzen verliert der Körper Flüssigkeit. Ein trockener Mund zeigt Durst.
      - Jonas braucht **Wasser** und eine Pause im Schatten.
    altRoute:
      format: singleChoice
      prompt: Woraus besteht Schweiß vor allem?
      figure: (Tropfen) @sweat-droplets
      correct: aus Wasser
      wrong: [aus Zucker]
      help: [Wie fühlt sich ein verschwitztes Hemd an?]
      solution: [Schweiß besteht fast nur **aus Wasser**. Das musst du wieder auffüllen.]
  - id: wofuer-gut
    difficulty: 3
    format: matchPairs
    prompt: Was steckt vor allem worin? Verbinde.
    pairs:
      - [Milch @glass-of-milk, Kalzium für die Knochen]
      - [Paprika @bell-pepper, Vitamin C für die Abwehr]
      - [Nudeln @spaghetti, Stärke als Sattmacher]
    help:
      - Frisches Gemüse hilft deinem Körper gegen Krankheiten.
      - Was trinken Babys, deren Knochen schnell wachsen?
    solution:
      - Milch liefert **Kalzium**. Paprika hat sehr viel **Vitamin C**.
      - Nudeln enthalten **Stärke**. Sie macht satt und gibt Kraft.
    altRoute:
      format: singleChoice
      prompt: Worin steckt mehr Vitamin C?
      correct: Paprika @bell-pepper
      wrong: [Nudeln @spaghetti]
      help: [Dieses Vitamin steckt in frischem Obst und Gemüse.]
      solution: ['**Paprika** hat sogar mehr Vitamin C als eine Zitrone.']
  - id: vegetarisch
    difficulty: 3
    format: tapImage
    prompt: Nele isst vegetarisch. Tippe auf die zwei Dinge, die sie nicht isst.
    figure: { type: scene, backdrop: shelf, rows: [[Bohnen @beans, Hähnchen @poultry-leg, Joghurt @yogurt-cup], [Fisch @fish, Reis @cooked-rice, Brot @bread]] }
    answer: [Hähnchen, Fisch]
    help:
      - Wer vegetarisch isst, isst keine Tiere.
      - Denk auch an Tiere, die im Wasser leben.
    solution:
      - Nele isst kein Fleisch wie **Hähnchen** und keinen **Fisch**.
      - Eiweiß zum Wachsen bekommt sie aus Bohnen und Joghurt.
    altRoute:
      format: singleChoice
      prompt: Vegetarisch heißt ohne Fleisch und Fisch. Welches Essen ist vegetarisch?
      correct: Reis mit Bohnen
      wrong: [Reis mit Lachs]
      help: [Ein Lachs schwimmt im Fluss und im Meer.]
      solution: ['**Reis mit Bohnen** ist vegetarisch. Beides kommt von Pflanzen.']
