# The English voice mispronounces "live", so ((shown|spoken)) respells it.
title: Countries and festivals
order: 5
picture: globe-showing-europe-africa
competenceArea: Interkulturelle Kompetenz
prerequisites: [english-3-about-me, english-3-weather-and-seasons]
acceptedWords: [Harrys]
exercises:
  - id: hear-christmas
    difficulty: 1
    format: listenAndChoose
    prompt: Zu welchem Fest gehört dieser Wunsch?
    listen: <<Merry Christmas!>>
    correct: Weihnachten @christmas-tree
    wrong: [Ostern @easter-eggs, Geburtstag @birthday-cake]
    help: [Das Fest beginnt wie das Wort „Christkind“., Viele Menschen feiern es im Dezember.]
    solution: [<<Merry>> heißt fröhlich., <<Christmas>> ist **Weihnachten**.]
    altRoute: word-christmas
  - id: tap-pumpkin
    difficulty: 1
    format: tapImage
    prompt: Was braucht das Kind für sein Fest? Tippe darauf.
    listen: <<It is Halloween. I need a big orange pumpkin.>>
    figure: { type: scene, backdrop: shelf, rows: [[(Ostereier) @easter-eggs, (Kürbis) @jack-o-lantern, (Tannenbaum) @christmas-tree]] }
    answer: [Kürbis]
    help: [Das Kind nennt ein Fest und eine Farbe., In einen <<pumpkin>> schnitzt man ein Gesicht.]
    solution: [<<Pumpkin>> ist der **Kürbis**., An <<Halloween>> leuchtet er vor vielen Häusern.]
    altRoute: word-halloween
  - id: hear-germany
    difficulty: 1
    format: listenAndChoose
    prompt: Aus welchem Land kommt das Kind?
    listen: <<I am from Germany.>>
    figure: (Erdkugel) @globe-showing-europe-africa
    correct: Deutschland
    wrong: [Griechenland, Dänemark]
    help: [Der Name erinnert an die Germanen., Die Hauptstadt von <<Germany>> ist Berlin.]
    solution: [<<I am from>> heißt „ich komme aus“., <<Germany>> ist **Deutschland**.]
    altRoute: word-germany
  - id: wishes
    difficulty: 1
    format: matchPairs
    prompt: Welcher Wunsch passt zu welchem Bild?
    pairs: [[<<Happy Easter!>>, (Ostereier) @easter-eggs], [<<Happy New Year!>>, (Feuerwerk) @fireworks], [<<Happy birthday!>>, (Torte) @birthday-cake]]
    help: [<<New>> heißt neu und <<year>> heißt Jahr., <<Easter>> ist ein Fest im Frühling.]
    solution: [<<Easter>> ist **Ostern** und <<New Year>> ist **Neujahr**., <<Birthday>> ist der **Geburtstag**.]
    altRoute: word-easter
  - id: present
    difficulty: 1
    format: singleChoice
    prompt: Das gibt es bei vielen Festen. Wie heißt es auf Englisch?
    figure: (Geschenk) @wrapped-gift
    correct: <<a present>>
    wrong: [<<a pumpkin>>, <<a candle>>]
    help: [Gesucht ist weder ein Kürbis noch eine Kerze., Ein vornehmes Wort für Geschenk ist „Präsent“.]
    solution: [Das Bild zeigt ein Geschenk., Es heißt **<<a present>>**.]
    altRoute: word-present
  - id: english-flag
    difficulty: 1
    format: trueFalse
    prompt: Die Beschreibung passt zu dieser Flagge.
    listen: <<The flag of England is white with a red cross.>>
    figure: { type: drawing, label: Eine weiße Flagge mit rotem Kreuz, width: 300, height: 130, svg: '<rect x="50" y="5" width="200" height="120" fill="#FFFFFF" stroke="#9B9B9B"/><path d="M138 5h24v120h-24zM50 53h200v24H50z" fill="#CE1124"/>' }
    answer: true
    help: [Du hörst zwei Farben., Ein <<cross>> sieht aus wie ein Pluszeichen.]
    solution: [Die Flagge Englands ist **weiß mit einem roten Kreuz**., Dieses Kreuz steckt auch in der britischen Flagge.]
    altRoute: flag-colours
  - id: hear-easter
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<Look at my Easter eggs!>>
    figure: (Ostereier) @easter-eggs
    answer: true
    help: [<<Eggs>> kommen vom Huhn., An <<Easter>> werden sie bemalt und versteckt.]
    solution: [<<Easter>> heißt Ostern und <<eggs>> sind Eier., Das Bild zeigt **Ostereier**. Der Satz passt.]
    altRoute: word-easter
  - id: hear-australia
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Tier lebt wild in der Heimat dieses Kindes?
    listen: <<Hello! I ((live|liv)) in Australia.>>
    correct: (Känguru) @kangaroo
    wrong: [(Eisbär) @polar-bear, (Giraffe) @giraffe]
    help: [Das Land klingt fast wie auf Deutsch., Dort tragen viele Tiere ihre Jungen im Beutel.]
    solution: [Das Kind lebt in Australien. Dort spricht man Englisch., In Australien lebt das **Känguru**.]
    altRoute: word-australia
  - id: irish-flag
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Flagge gehört zu Irland?
    listen: <<The flag of Ireland is green, white and orange.>>
    correct: { label: "Grün, Weiß, Orange", figure: { type: drawing, label: "Grün, Weiß, Orange", width: 120, height: 80, svg: '<rect y="10" width="120" height="60" fill="#FFFFFF" stroke="#9B9B9B"/><path d="M0 10h40v60H0z" fill="#169B62"/><path d="M80 10h40v60H80z" fill="#FF883E"/>' } }
    wrong:
      - { label: "Blau, Weiß, Rot", figure: { type: drawing, label: "Blau, Weiß, Rot", width: 120, height: 80, svg: '<rect x="15" y="10" width="90" height="60" fill="#FFFFFF" stroke="#9B9B9B"/><path d="M15 10h30v60H15z" fill="#0055A4"/><path d="M75 10h30v60H75z" fill="#EF4135"/>' } }
      - { label: "Grün, Weiß, Grün", figure: { type: drawing, label: "Grün, Weiß, Grün", width: 120, height: 80, svg: '<rect y="10" width="120" height="60" fill="#FFFFFF" stroke="#9B9B9B"/><path d="M0 10h40v60H0zM80 10h40v60H80z" fill="#008751"/>' } }
    help: [Du hörst die Farben von links nach rechts., Zwei Flaggen beginnen gleich. Die letzte Farbe entscheidet.]
    solution: ["Irlands Flagge ist **grün, weiß und orange**.", Die anderen Flaggen gehören zu Frankreich und Nigeria.]
    altRoute:
      format: dragOrder
      prompt: Höre nur die Farben. Lege sie in diese Reihenfolge.
      listen: <<Green, white and orange.>>
      order: [Grün, Weiß, Orange]
      help: [Die Farbe von Schnee kommt in die Mitte.]
      solution: ["Du hörst Grün, Weiß und Orange."]
  - id: country-names
    difficulty: 2
    format: matchPairs
    prompt: Wie heißen diese Länder auf Deutsch?
    pairs: [[<<France>>, Frankreich], [<<Poland>>, Polen], [<<Austria>>, Österreich], [<<Australia>>, Australien]]
    help: [Zwei englische Namen sehen sich sehr ähnlich., Nur das Land der Kängurus hat in beiden Sprachen „al“ im Namen.]
    solution: [<<France>> ist **Frankreich** und <<Poland>> ist **Polen**., <<Austria>> ist **Österreich** und <<Australia>> ist **Australien**.]
    altRoute: word-australia
  - id: country-language
    difficulty: 2
    format: clozeSelect
    prompt: Land oder Sprache? Setze ein.
    text: <<I ((live|liv)) in _. I speak _.>>
    gaps: [[<<Germany>>, <<German>>], [<<German>>, <<Germany>>]]
    help: [<<((Live|Liv))>> heißt wohnen und <<speak>> heißt sprechen., Der Name des Landes ist um einen Buchstaben länger.]
    solution: [Das Land heißt **<<Germany>>**., Die Sprache heißt **<<German>>**.]
    altRoute: word-germany
  - id: festival-things
    difficulty: 2
    format: sorting
    prompt: Was gehört zu welchem Fest?
    groups:
      - { category: <<Halloween>> @jack-o-lantern, items: [<<ghost>>, <<vampire>>, <<skeleton>>] }
      - { category: <<Christmas>> @christmas-tree, items: [<<angel>>, <<reindeer>>, <<Santa Claus>>] }
    help: [Drei Wörter nennen gruselige Verkleidungen., Ein <<reindeer>> zieht in Geschichten einen Schlitten.]
    solution: ["Gespenst, Vampir und Skelett gehören zu **<<Halloween>>**.", "Engel, Rentier und Weihnachtsmann gehören zu **<<Christmas>>**."]
    altRoute: word-halloween
  - id: trick-or-treat
    difficulty: 2
    format: singleChoice
    prompt: Verkleidete Kinder klingeln an der Tür und rufen „Süßes oder Saures!“ Was rufen sie auf Englisch?
    figure: (Bonbon) @candy
    correct: <<Trick or treat!>>
    wrong: [<<Fish and chips!>>, <<Hide and seek!>>]
    help: [Die Kinder lassen den Leuten eine Wahl., Suche das englische Wort für „oder“.]
    solution: [Sie rufen **<<Trick or treat!>>**, Wörtlich heißt das „Streich oder Leckerei“.]
    altRoute:
      format: singleChoice
      prompt: Du darfst wählen. „<<Tea or milk?>>“ Was heißt „<<or>>“?
      correct: oder
      wrong: [und]
      help: [Du bekommst nur eines von beiden.]
      solution: [<<Or>> heißt „oder“.]
  - id: english-speaking
    difficulty: 2
    format: multipleChoice
    prompt: Englisch spricht man in vielen Ländern. Welche werden hier genannt?
    listen: <<People speak English in Canada, in Ireland and in Australia.>>
    figure: (Weltkarte) @world-map
    correct: [Kanada, Irland, Australien]
    wrong: [Italien, Österreich]
    help: [Nach jedem „<<in>>“ kommt ein Land., Das zweite Land ist eine grüne Insel neben Großbritannien.]
    solution: [<<Canada>> ist **Kanada** und <<Ireland>> ist **Irland**., <<Australia>> ist **Australien**.]
    altRoute: word-australia
  - id: pancake-day
    difficulty: 2
    format: numberInput
    prompt: In England gibt es einen Tag der Pfannkuchen (Eierkuchen). Wie viele backt Harrys Papa?
    listen: <<Today is Pancake Day. My dad makes twelve pancakes.>>
    equation: _ Stück
    answer: 12
    help: [Die Zahl steht vor dem letzten Wort., Sie folgt beim Zählen auf <<eleven>>.]
    solution: [<<Twelve pancakes>> sind **12** Stück., Der <<Pancake Day>> ist der Dienstag vor Aschermittwoch.]
    altRoute:
      format: numberInput
      prompt: Hier liegen „<<twelve>>“ Plättchen. Wie viele sind das?
      figure: { type: tenFrame, size: 20, counts: [10, 2] }
      answer: 12
      help: [Zähle von zehn aus weiter.]
      solution: [<<Twelve>> ist die 12.]
  - id: capital
    difficulty: 2
    format: trueFalse
    prompt: <<London is a city in Germany.>>
    figure: (Wache vor dem Palast) @guard-medium
    answer: false
    help: [<<City>> heißt Großstadt., In welchem Land steht der Palast des britischen Königshauses?]
    solution: [Der Satz stimmt nicht. <<Germany>> ist Deutschland., London liegt in **England**.]
    altRoute: word-germany
  - id: stockings
    difficulty: 3
    format: singleChoice
    prompt: Wann packt Ella aus England ihre Weihnachtsgeschenke aus?
    figure: { type: text, picture: christmas-tree, text: <<In the evening I hang up my stocking and go to bed. The next morning I open my presents.>>, isSpoken: true }
    correct: am nächsten Morgen
    wrong: [gleich am Abend, am nächsten Nachmittag]
    help: [Suche den Satz mit <<presents>>., Die Zeit steht am Anfang dieses Satzes.]
    solution: [Abends hängt Ella nur ihren Strumpf auf., Die Geschenke öffnet sie **am nächsten Morgen**. Das ist der 25. Dezember.]
    altRoute:
      format: matchPairs
      prompt: Im Text stehen zwei Tageszeiten. Verbinde.
      pairs: [[<<evening>>, Abend], [<<morning>>, Morgen]]
      help: [Denk an den Gruß <<Good morning>>.]
      solution: [<<Evening>> heißt Abend und <<morning>> heißt Morgen. Wo stehen die <<presents>>?]
  - id: thanksgiving
    difficulty: 3
    format: multipleChoice
    prompt: Was erzählt Sam aus den USA über sein Fest? Wähle alles aus, was stimmt.
    figure: { type: text, text: <<Thanksgiving is in November. My family has a big dinner. We say thank you for all good things.>>, isSpoken: true }
    correct: [Die Familie isst zusammen., Es geht ums Danken.]
    wrong: [Das Fest ist im Frühling., Alle verkleiden sich.]
    help: [Zu welcher Jahreszeit gehört der genannte Monat?, Der Name des Festes beginnt wie <<thank you>>.]
    solution: [An <<Thanksgiving>> **isst die Familie zusammen** und **dankt** für alles Gute., Das Fest liegt im Herbst. Von Kostümen steht nichts im Text.]
    altRoute:
      format: singleChoice
      prompt: Was heißt „<<We say thank you>>“?
      correct: Wir sagen Danke.
      wrong: [Wir sagen Hallo.]
      help: [Das sagst du auch nach einem Geschenk.]
      solution: [<<Thank you>> heißt Danke.]
  - id: festival-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Höre das Rätsel. Welchen Wunsch rufen gleich alle?
    listen: <<It is the last night in December. It is twelve o'clock. We can see fireworks.>>
    correct: <<Happy New Year!>>
    wrong: [<<Merry Christmas!>>, <<Happy Easter!>>]
    help: [<<The last night>> ist die letzte Nacht., Was beginnt direkt nach dem Dezember?]
    solution: [Es ist Mitternacht an Silvester. Man sieht Feuerwerk., Alle rufen **<<Happy New Year!>>**]
    altRoute:
      format: singleChoice
      prompt: „<<Fire>>“ heißt Feuer. Welches Bild zeigt „<<fireworks>>“?
      correct: (Feuerwerk) @fireworks
      wrong: [(Ostereier) @easter-eggs]
      help: [Es leuchtet am Nachthimmel.]
      solution: [<<Fireworks>> heißt Feuerwerk. Das gibt es oft zu Neujahr.]
  - id: year-order
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Feste nach dem Kalender. Beginne im Januar.
    order: [<<New Year's Day>>, <<Easter>>, <<Halloween>>, <<Christmas>>]
    help: [Mit welchem Tag fängt das Jahr an?, Eier sucht man im Frühling. Kürbisse sind im Herbst reif.]
    solution: [Auf **Neujahr** folgt im Frühling **Ostern**., Ende Oktober ist **<<Halloween>>** und im Dezember **Weihnachten**.]
    altRoute: word-christmas
  - id: diwali
    difficulty: 3
    format: listenAndChoose
    prompt: Mira aus London erzählt von einem Fest ihrer Familie. Welches Bild passt dazu?
    listen: <<My grandma is from India. We celebrate Diwali. It is a festival of lights. We have lots of little lamps.>>
    correct: (Öllämpchen) @diya-lamp
    wrong: [(Ostereier) @easter-eggs, (Schultüte) @school-cone]
    help: [Den Namen des Festes musst du nicht kennen., Achte auf die Wörter <<lights>> und <<lamps>>.]
    solution: [<<Diwali>> ist ein Lichterfest aus Indien. Auch in England feiern es viele Familien., Dabei leuchten viele **Öllämpchen**.]
    altRoute:
      format: singleChoice
      prompt: Was tun „<<little lamps>>“?
      correct: Sie leuchten.
      wrong: [Sie klingeln.]
      help: [Hänge an <<lamp>> ein e an.]
      solution: [<<Little lamps>> sind kleine Lampen.]
  - id: united-kingdom
    difficulty: 3
    format: numberInput
    prompt: Aus wie vielen Landesteilen besteht das Vereinigte Königreich?
    figure: { type: text, text: "<<England, Scotland, Wales and Northern Ireland are the parts of the United Kingdom. The capital is London.>>", isSpoken: true }
    answer: 4
    help: [Die Landesteile stehen vor <<are the parts>>., <<Northern Ireland>> ist ein einziger Name.]
    solution: ["Es sind England, Schottland, Wales und Nordirland.", Das sind **4** Landesteile. London ist die Hauptstadt.]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „<<Northern Ireland>>“?
      correct: Nordirland
      wrong: [Norwegen und Irland]
      help: [<<North>> ist eine Himmelsrichtung.]
      solution: [Die beiden Wörter meinen zusammen Nordirland.]
  - id: big-ben
    difficulty: 3
    format: trueFalse
    prompt: „<<Big Ben>>“ ist eigentlich der Name einer Glocke.
    figure: { type: text, text: <<There is a famous clock tower in London. Big Ben is not the tower. It is the big bell in the tower.>>, isSpoken: true }
    answer: true
    help: [<<Tower>> heißt Turm. Achte im zweiten Satz auf „<<not>>“., Eine <<bell>> kann läuten.]
    solution: [Der Satz **stimmt**., <<Big Ben>> ist die große Glocke im Uhrturm.]
    altRoute:
      format: singleChoice
      prompt: Eine „<<bell>>“ läutet im Turm. Was ist das?
      correct: (Glocke) @bell
      wrong: [(Ball) @soccer-ball]
      help: [Sie ist aus Metall.]
      solution: [<<Bell>> heißt Glocke.]
  - id: patricks-day
    difficulty: 3
    format: clozeSelect
    prompt: Ein Junge erzählt von einem Feiertag. Berichte auf Deutsch.
    listen: <<I am from Ireland. In March we celebrate Saint Patrick's Day. Many people wear green clothes.>>
    text: Das Fest ist im _. Viele Leute tragen _ Kleidung.
    gaps: [[März, Mai, Juni], [grüne, graue, rote]]
    help: [Der zweite Satz beginnt mit dem Monat., Die Farbe hörst du vor <<clothes>>. Auch Klee sieht so aus.]
    solution: [<<March>> ist der **März**., Am <<Saint Patrick's Day>> tragen viele Leute **grüne** Kleidung.]
    altRoute: flag-colours
altRoutes:
  - id: word-christmas
    format: singleChoice
    prompt: Das ist ein „<<Christmas tree>>“. In welchem Monat wird er meist geschmückt?
    figure: (geschmückter Baum) @christmas-tree
    correct: Dezember
    wrong: [April]
    help: [Draußen ist es dann kalt.]
    solution: [<<Christmas>> heißt Weihnachten. Das Fest ist im Dezember.]
  - id: word-halloween
    format: singleChoice
    prompt: An „<<Halloween>>“ wird es gruselig. Was passt dazu?
    correct: (Kürbis) @jack-o-lantern
    wrong: [(Ostereier) @easter-eggs]
    help: [Suche ein schauriges Gesicht.]
    solution: [Zu <<Halloween>> gehört der Kürbis. Er heißt <<pumpkin>>.]
  - id: word-germany
    format: singleChoice
    prompt: „<<Berlin and Hamburg are in Germany.>>“ Welches Land ist das?
    correct: Deutschland
    wrong: [Frankreich]
    help: [Wo liegen die beiden Städte?]
    solution: [<<Germany>> ist das Land Deutschland.]
  - id: word-easter
    format: singleChoice
    prompt: An „<<Easter>>“ suchen viele Kinder bunte Eier. Welches Fest ist das?
    correct: Ostern
    wrong: [Neujahr]
    help: [Oft gibt es auch Hasen aus Schokolade.]
    solution: [<<Easter>> heißt Ostern.]
  - id: word-present
    format: singleChoice
    prompt: Ein „<<present>>“ packst du aus. Was ist das?
    correct: (Geschenk) @wrapped-gift
    wrong: [(Bett) @bed]
    help: [Suche die Schleife.]
    solution: [<<Present>> heißt Geschenk.]
  - id: flag-colours
    format: matchPairs
    prompt: Verbinde zuerst die Farbwörter.
    pairs: [[<<red>>, (Rot) @#E53935], [<<green>>, (Grün) @#43A047]]
    help: [Beide beginnen wie die deutschen Farben.]
    solution: [<<Red>> heißt rot und <<green>> heißt grün.]
  - id: word-australia
    format: singleChoice
    prompt: „<<Australia>>“ liegt auf der anderen Seite der Erde. Welches Land ist das?
    figure: (Erdkugel) @globe-showing-asia-australia
    correct: Australien
    wrong: [Österreich]
    help: [Es ist kein Nachbarland von Deutschland.]
    solution: [<<Australia>> ist Australien.]
