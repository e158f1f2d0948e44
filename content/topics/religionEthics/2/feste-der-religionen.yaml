title: Feste der Religionen
order: 4
picture: candle
competenceArea: Religionen und Kulturen
prerequisites: [religionEthics-1-wir-feiern]
acceptedWords: [Diwali, Dreidel, Mazze, Priyas]
exercises:
  - id: geburt-jesu
    difficulty: 1
    format: singleChoice
    prompt: An welchem Fest feiern Christen die Geburt von Jesus?
    figure: (Kind in der Krippe) @manger
    correct: Weihnachten
    wrong: [Ostern, Pfingsten, Himmelfahrt]
    help:
      - Wann stellen viele Familien eine Krippe auf?
      - Das Fest liegt bei uns im Winter.
    solution:
      - Die Bibel erzählt, dass Jesus in Bethlehem geboren wurde.
      - Daran erinnern sich Christen an **Weihnachten**.
    altRoute: kind-in-krippe
  - id: chanukka-leuchter
    difficulty: 1
    format: tapImage
    prompt: Chanukka ist ein jüdisches Lichterfest. Tippe an, was dazu gehört.
    figure: { type: scene, backdrop: shelf, rows: [[(Kranz mit Kerzen) @advent-wreath, (Leuchter) @hanukkiah], [(Laterne) @stick-lantern, (Torte mit Kerzen) @birthday-cake]] }
    answer: [Leuchter]
    help:
      - Drei Bilder kennst du vielleicht von anderen Festen.
      - Gesucht ist etwas mit vielen Armen.
    solution:
      - Zu Chanukka gehört der **Leuchter**.
      - Jeden Abend wird daran ein Licht mehr angezündet.
    altRoute: chanukka-licht
  - id: fastenmonat
    difficulty: 1
    format: clozeSelect
    prompt: Viele Muslime fasten einen Monat lang. Wie heißt er?
    figure: (Mondsichel) @crescent-moon
    text: Der Fastenmonat heißt _.
    gaps: [[Ramadan, Advent, Schabbat]]
    help:
      - Eines der Wörter meint die Zeit vor Weihnachten.
      - Ein anderes meint den jüdischen Ruhetag. Was bleibt übrig?
    solution:
      - Der Fastenmonat im Islam heißt **Ramadan**.
      - Er beginnt mit der neuen Mondsichel.
    altRoute: fasten-heisst
  - id: osterei
    difficulty: 1
    format: singleChoice
    prompt: Wofür ist das Ei an Ostern ein Zeichen?
    figure: (schlüpfendes Küken) @hatching-chick
    correct: für neues Leben
    wrong: [für großen Reichtum, für die Ernte]
    help:
      - Von außen sieht ein Ei aus wie ein Stein.
      - Schau, was aus der Schale kommt.
    solution:
      - Aus dem Ei schlüpft ein Küken. Es steht **für neues Leben**.
      - Christen glauben, dass Jesus an Ostern auferstanden ist.
    altRoute: ostern-freude
  - id: alle-feiern-gleich
    difficulty: 1
    format: trueFalse
    prompt: Alle Familien in Deutschland feiern dieselben Feste.
    figure: { type: scene, backdrop: plain, rows: [[(Weihnachtsbaum) @christmas-tree, (Leuchter) @hanukkiah, (Mondsichel) @crescent-moon, (Öllampe) @diya-lamp]] }
    answer: false
    help:
      - Jedes Bild gehört zu einer anderen Religion.
      - Glauben alle Menschen bei uns dasselbe?
    solution:
      - Der Satz stimmt nicht. Jede Religion hat eigene Feste.
      - Viele Familien gehören keiner Religion an und feiern auf ihre Weise.
    altRoute: wer-feiert-was
  - id: datteln
    difficulty: 1
    format: singleChoice
    prompt: Im Ramadan beginnt das Abendessen oft mit Datteln. Welches Bild zeigt sie?
    correct: (braune Früchte) @date-fruits
    wrong: [(rote Früchte) @cherries, (blaue Früchte) @blueberries]
    help:
      - Datteln wachsen an Palmen und werden oft getrocknet.
      - Sie sind länglich und etwas runzlig.
    solution:
      - Datteln sind süße **braune Früchte**.
      - Muslime erzählen, dass schon der Prophet Mohammed so sein Fasten beendete.
    altRoute:
      format: singleChoice
      prompt: Datteln werden getrocknet wie Rosinen. Wie sehen sie dann aus?
      correct: braun und runzlig
      wrong: [knallrot und glatt]
      help: [Denk an die Rosinen im Müsli.]
      solution: [Getrocknete Datteln sind **braun und runzlig**.]
  - id: diwali
    difficulty: 1
    format: trueFalse
    prompt: Diwali ist ein Lichterfest.
    figure: { type: text, picture: diya-lamp, text: "Priyas Familie gehört zum Hinduismus. An Diwali stellt sie viele kleine Öllampen vor die Tür.", isSpoken: true }
    answer: true
    help:
      - Was stellt die Familie auf?
      - Stell dir das Haus am dunklen Abend vor.
    solution:
      - Der Satz stimmt. An Diwali leuchten überall Lampen.
      - Viele Hindus feiern damit den Sieg des Guten über das Böse.
    altRoute: chanukka-licht
  - id: fest-und-zeichen
    difficulty: 1
    format: matchPairs
    prompt: Welches Bild gehört zu welchem Fest?
    pairs:
      - [(bunte Eier) @easter-eggs, Ostern]
      - [(Krippe) @manger, Weihnachten]
      - [(Leuchter) @hanukkiah, Chanukka]
    help:
      - Beginne mit dem Fest, das du am besten kennst.
      - Das jüdische Fest erkennst du an den vielen Lichtern.
    solution:
      - Eier gehören zu **Ostern**, die Krippe zu **Weihnachten**.
      - Der Leuchter gehört zu **Chanukka**.
    altRoute: kind-in-krippe
  - id: feste-sortieren
    difficulty: 2
    format: sorting
    prompt: Zu welcher Religion gehört das Fest?
    groups:
      - { category: Judentum @star-of-david, items: [Chanukka, Pessach] }
      - { category: Christentum @latin-cross, items: [Ostern, Weihnachten] }
      - { category: Islam @star-and-crescent, items: [Ramadanfest] }
    help:
      - Bei welchen Festen geht es um Jesus?
      - Muslime feiern das Ende ihres Fastenmonats.
    solution:
      - Juden feiern Chanukka und Pessach. Christen feiern Ostern und Weihnachten.
      - Muslime feiern das Ramadanfest. Manche nennen es Zuckerfest.
    altRoute: wer-feiert-was
  - id: chanukka-tage
    difficulty: 2
    format: numberInput
    prompt: Wie viele Tage dauert Chanukka? Die mittlere Kerze dient nur zum Anzünden.
    figure: (Leuchter mit neun Kerzen) @hanukkiah
    answer: 8
    help:
      - Für jeden Festtag gibt es ein Licht.
      - Zähle links und rechts, aber lass die hohe Kerze aus.
    solution:
      - Links und rechts stehen je vier Kerzen. Chanukka dauert **8** Tage.
      - So lange soll einst ein kleiner Rest Öl im Tempel gebrannt haben.
    altRoute:
      format: numberInput
      prompt: Wie viele Kerzen stehen links neben der hohen Kerze?
      figure: (Leuchter mit neun Kerzen) @hanukkiah
      answer: 4
      help: [Zähle vom Rand bis vor die Mitte.]
      solution: [Links stehen **4** Kerzen. Rechts sind es genauso viele.]
  - id: wann-essen
    difficulty: 2
    format: singleChoice
    prompt: Yusufs Eltern fasten im Ramadan. Wann essen sie wieder?
    correct: nach Sonnenuntergang @night-with-stars
    wrong: [genau am Mittag @sun, nach Sonnenaufgang @sunrise-over-mountains]
    help:
      - Gefastet wird den ganzen hellen Tag.
      - Woran merkt man, dass der Tag zu Ende ist?
    solution:
      - Sie essen **nach Sonnenuntergang** und noch einmal vor der Morgendämmerung.
      - Jüngere Kinder und Kranke müssen nicht fasten.
    altRoute:
      format: singleChoice
      prompt: Gefastet wird, bis der Tag endet. Wann ist das?
      correct: wenn die Sonne untergeht
      wrong: [wenn die Sonne aufgeht]
      help: [Danach wird es dunkel.]
      solution: ["Der Tag endet, **wenn die Sonne untergeht**."]
  - id: elif-erzaehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Hör Elif zu. Von welchem Fest erzählt sie?
    figure: (Elif) @girl-medium-light
    listen: Der Fastenmonat ist vorbei. Morgens beten wir in der Moschee. Dann besuchen wir Oma und es gibt Süßes.
    correct: Ramadanfest
    wrong: [Erntedankfest, Osterfest]
    help:
      - Was ist bei Elif gerade zu Ende gegangen?
      - Das Fest heißt wie der Fastenmonat der Muslime.
    solution:
      - Nach dem Fastenmonat feiern Muslime das **Ramadanfest**.
      - Es heißt auch Fest des Fastenbrechens oder Zuckerfest.
    altRoute: fasten-heisst
  - id: auferstehung
    difficulty: 2
    format: clozeSelect
    prompt: Was feiern Christen an Ostern? Setze ein.
    figure: (Sonnenaufgang) @sunrise-over-mountains
    text: Sie feiern, dass Jesus nach ihrem Glauben _ ist.
    gaps: [[auferstanden, geboren worden, getauft worden]]
    help:
      - Kurz vor Ostern denken Christen an den Tod von Jesus.
      - Die Bibel erzählt, dass sein Grab am Sonntag leer war.
    solution:
      - Christen glauben, dass Jesus **auferstanden** ist und lebt.
      - Darum ist Ostern ihr wichtigstes Fest.
    altRoute: ostern-freude
  - id: schabbat-jede-woche
    difficulty: 2
    format: trueFalse
    prompt: Den Schabbat feiern Juden nur einmal im Jahr.
    figure: { type: text, picture: shabbat-table, text: "Jeden Freitagabend zündet Davids Mutter zwei Kerzen an. Dann beginnt der Schabbat, der jüdische Ruhetag.", isSpoken: true }
    answer: false
    help:
      - An welchem Abend brennen die Kerzen?
      - Wie oft kommt dieser Wochentag?
    solution:
      - Der Satz stimmt nicht. Schabbat ist **jede Woche**.
      - Er dauert von Freitagabend bis Samstagabend.
    altRoute:
      format: singleChoice
      prompt: Wie oft ist Freitag?
      figure: (Kalender) @spiral-calendar
      correct: jede Woche
      wrong: [einmal im Jahr]
      help: [Sag die Wochentage auf.]
      solution: [Freitag ist **jede Woche**.]
  - id: dreidel
    difficulty: 2
    format: singleChoice
    prompt: An Chanukka spielen Kinder mit dem Dreidel. Was ist das?
    figure: (Dreidel) @dreidel
    correct: ein Kreisel
    wrong: [eine Rassel, ein Stempel]
    help:
      - Oben hat er einen Griff und unten eine Spitze.
      - Sein Name kommt vom Wort „drehen“.
    solution:
      - Der Dreidel ist **ein Kreisel** mit vier Seiten.
      - Auf jeder Seite steht ein hebräischer Buchstabe.
    altRoute:
      format: singleChoice
      prompt: Was kann man mit diesem Spielzeug auf dem Tisch tun?
      figure: (Dreidel) @dreidel
      correct: es drehen
      wrong: [es aufblasen]
      help: [Es tanzt auf seiner Spitze.]
      solution: [Man kann **es drehen**.]
  - id: advent-warten
    difficulty: 2
    format: trueFalse
    prompt: Im Advent bereiten sich Christen auf Weihnachten vor.
    figure: (Adventskranz) @advent-wreath
    answer: true
    help:
      - Jeden Sonntag brennt eine Kerze mehr.
      - Welches Fest ist nah, wenn alle vier brennen?
    solution:
      - Der Satz stimmt. Advent bedeutet **Ankunft**.
      - Christen warten auf das Fest der Geburt von Jesus.
    altRoute: kind-in-krippe
  - id: osterwoche
    difficulty: 3
    format: dragOrder
    prompt: Daran denken Christen rund um Ostern. Ordne, wie die Bibel es erzählt.
    figure: (Bibel) @bible
    order: [Jesus reitet in die Stadt., Er feiert das letzte Mahl., Er stirbt am Kreuz., Sein Grab ist leer.]
    help:
      - Zuerst muss Jesus in Jerusalem ankommen.
      - Die frohe Nachricht steht ganz am Schluss.
    solution:
      - An Palmsonntag geht es um den Einzug, an Gründonnerstag um das Mahl.
      - Karfreitag erinnert an den Tod, Ostern an das leere Grab.
    altRoute: ostern-freude
  - id: mazze
    difficulty: 3
    format: singleChoice
    prompt: Warum essen Juden an Pessach ganz flaches Brot?
    figure: { type: text, picture: matzah, text: "Die Tora erzählt: Das Volk Israel zog aus Ägypten in die Freiheit. Es blieb keine Zeit, den Brotteig aufgehen zu lassen.", isSpoken: true }
    correct: Es erinnert an die Eile.
    wrong: [Es erinnert an die Hitze., Es erinnert an die Ernte.]
    help:
      - Teig muss lange ruhen, damit Brot hoch und locker wird.
      - Was fehlte den Menschen beim Aufbruch?
    solution:
      - Beim Aufbruch musste alles schnell gehen. Das Brot **erinnert an die Eile**.
      - Es heißt Mazze.
    altRoute:
      format: singleChoice
      prompt: Ein Teig hat keine Zeit zum Aufgehen. Wie wird das Brot?
      correct: flach @matzah
      wrong: [locker @bread]
      help: [Beim Aufgehen wächst der Teig in die Höhe.]
      solution: [Ohne Zeit bleibt das Brot **flach**.]
  - id: gemeinsamkeiten
    difficulty: 3
    format: multipleChoice
    prompt: Was kommt bei beiden Kindern vor?
    figure: { type: text, text: "Anna: „An Weihnachten singen wir am Tannenbaum. Die Kerzen brennen.“\nLevi: „An Chanukka zünden wir Lichter an, singen und drehen den Kreisel.“", isSpoken: true }
    correct: [Lichter @candle, Lieder @musical-notes]
    wrong: [Tannenbaum @christmas-tree, Kreisel @dreidel]
    help:
      - Suche jedes Bild erst bei Anna, dann bei Levi.
      - Manchmal benutzen sie verschiedene Wörter für dieselbe Sache.
    solution:
      - Bei beiden gibt es **Lichter** und **Lieder**.
      - Die Feste erinnern an Verschiedenes und haben doch ähnliche Bräuche.
    altRoute:
      format: trueFalse
      prompt: Beide Kinder erzählen von Licht.
      figure: { type: text, text: "Anna sagt: „Die Kerzen brennen.“ Levi sagt: „Wir zünden Lichter an.“", isSpoken: true }
      answer: true
      help: [Was macht eine brennende Kerze?]
      solution: [Der Satz stimmt. Kerzen sind **Lichter**.]
  - id: opferfest
    difficulty: 3
    format: singleChoice
    prompt: Was ist Amiras Familie beim Opferfest wichtig?
    figure: { type: text, picture: pot-of-food, text: "Amira ist Muslimin. Ein Teil vom Festessen ist für ihre Familie. Einen Teil bekommen die Nachbarn und einen Teil arme Menschen.", isSpoken: true }
    correct: anderen etwas abgeben
    wrong: [einen Vorrat anlegen, den ganzen Tag fasten]
    help:
      - Wer bekommt alles etwas vom Essen?
      - Wie viel behält die Familie für sich?
    solution:
      - Die Familie will **anderen etwas abgeben**. So können alle feiern.
      - Das Opferfest ist das höchste Fest im Islam.
    altRoute:
      format: trueFalse
      prompt: Wer den Nachbarn Essen bringt, teilt mit ihnen.
      figure: (Topf mit Essen) @pot-of-food
      answer: true
      help: [Haben danach mehr Menschen etwas davon?]
      solution: [Der Satz stimmt. Teilen heißt abgeben.]
  - id: fest-und-grund
    difficulty: 3
    format: matchPairs
    prompt: Was wird bei diesem Fest gefeiert? Finde die Paare.
    pairs:
      - [Pessach, Auszug aus Ägypten]
      - [Ramadanfest, Ende des Fastenmonats]
      - [Weihnachten, Geburt von Jesus]
      - [Chanukka, Lichtwunder im Tempel]
    help:
      - Denk an Krippe, Leuchter, Datteln und flaches Brot.
      - Das flache Brot erinnert an einen schnellen Aufbruch.
    solution:
      - Pessach erinnert an den Auszug aus Ägypten, Chanukka an die Erzählung vom Lichtwunder.
      - Das Ramadanfest beendet den Fastenmonat. An Weihnachten feiern Christen die Geburt von Jesus.
    altRoute:
      format: singleChoice
      prompt: Woran erinnert Pessach?
      figure: { type: text, text: "An Pessach essen Juden flaches Brot. Sie erzählen, wie ihr Volk eilig Ägypten verließ.", isSpoken: true }
      correct: an den Auszug aus Ägypten
      wrong: [an die Geburt von Jesus]
      help: [Ausziehen heißt einen Ort verlassen.]
      solution: [Pessach erinnert **an den Auszug aus Ägypten**.]
  - id: gast-beim-fest
    difficulty: 3
    format: trueFalse
    prompt: Man kann bei einem Fest Gast sein, ohne zu der Religion zu gehören.
    figure: { type: text, picture: date-fruits, text: "Toms Familie gehört keiner Religion an. Die Nachbarn laden sie im Ramadan zum Abendessen ein. Alle essen zusammen.", isSpoken: true }
    answer: true
    help:
      - Gehört Tom zum Islam?
      - Sitzt er trotzdem mit am Tisch?
    solution:
      - Der Satz stimmt. Bei vielen Festen sind Gäste willkommen.
      - Ein Gast muss nicht mitbeten und nicht dasselbe glauben.
    altRoute:
      format: singleChoice
      prompt: Wer ist ein Gast?
      correct: wer eingeladen ist
      wrong: [wer andere einlädt]
      help: [Denk an den Besuch bei einem Geburtstag.]
      solution: [Ein Gast ist **eingeladen**. Mehr braucht es nicht.]
  - id: pfingsten
    difficulty: 3
    format: clozeSelect
    prompt: Wie nennen Christen das Pfingstfest auch?
    figure: { type: text, text: "Die Bibel erzählt: An Pfingsten machte Gottes Geist den Freunden von Jesus Mut. An diesem Tag entstand die erste Gemeinde.", isSpoken: true }
    text: Pfingsten gilt als _ der Kirche.
    gaps: [[Geburtstag, Ruhetag, Abschiedstag]]
    help:
      - Hört in der Geschichte etwas auf oder fängt etwas an?
      - Wie heißt der Tag, an dem du auf die Welt kamst?
    solution:
      - Mit der ersten Gemeinde fing die Kirche an.
      - Darum heißt Pfingsten auch **Geburtstag** der Kirche.
    altRoute:
      format: singleChoice
      prompt: Woran erinnert ein Geburtstag?
      figure: (Torte) @birthday-cake
      correct: an einen Anfang
      wrong: [an einen Abschied]
      help: [An diesem Tag kam jemand auf die Welt.]
      solution: [Ein Geburtstag erinnert **an einen Anfang**.]
  - id: kirchenjahr
    difficulty: 3
    format: dragOrder
    prompt: Ordne die christlichen Festzeiten. Das Kirchenjahr beginnt mit dem Advent.
    order: [Advent @advent-wreath, Weihnachten @manger, Ostern @easter-eggs, Erntedank @red-apple]
    help:
      - Überlege zu jedem Fest die Jahreszeit.
      - Nach dem Winter kommt der Frühling. Äpfel sind im Herbst reif.
    solution:
      - Auf den **Advent** folgt **Weihnachten**.
      - Im Frühling ist **Ostern**, im Herbst **Erntedank**.
    altRoute:
      format: singleChoice
      prompt: In welcher Jahreszeit ist bei uns Ostern?
      correct: Frühling @tulip
      wrong: [Herbst @fallen-leaf]
      help: [An Ostern blühen die ersten Blumen.]
      solution: [Ostern ist im **Frühling**.]
altRoutes:
  - id: kind-in-krippe
    format: singleChoice
    prompt: Wer liegt in der Weihnachtsgeschichte in der Krippe?
    figure: (Kind in der Krippe) @manger
    correct: Jesus
    wrong: [Nikolaus]
    help: [Es ist das Kind von Maria.]
    solution: [In der Krippe liegt **Jesus**. Auf sein Fest warten Christen im Advent.]
  - id: chanukka-licht
    format: singleChoice
    prompt: Was braucht man für ein Lichterfest?
    correct: Kerzen oder Lampen @candle
    wrong: [Trommeln oder Pauken @drum]
    help: [Es soll im Dunkeln hell werden.]
    solution: [Man braucht **Kerzen oder Lampen**. An Chanukka stehen sie in einem Leuchter.]
  - id: fasten-heisst
    format: singleChoice
    prompt: Im Ramadan fasten viele Muslime tagsüber. Was heißt fasten?
    correct: auf Essen verzichten
    wrong: [besonders schnell essen]
    help: [Der Teller bleibt bis zum Abend leer.]
    solution: [Fasten heißt **auf Essen verzichten**. Im Ramadan gilt das auch fürs Trinken.]
  - id: ostern-freude
    format: singleChoice
    prompt: Wie endet die Ostergeschichte der Bibel?
    figure: { type: text, text: "Die Bibel erzählt: Jesus ist gestorben. Am Sonntag finden Frauen sein Grab leer. Ein Engel sagt ihnen: „Jesus lebt.“", isSpoken: true }
    correct: mit neuem Leben
    wrong: [mit einem Streit]
    help: [Achte auf die Worte des Engels.]
    solution: [Sie endet **mit neuem Leben**. Christen nennen das Auferstehung.]
  - id: wer-feiert-was
    format: singleChoice
    prompt: Wer feiert Pessach?
    figure: { type: text, text: "Levi ist Jude und feiert Pessach. Anna ist Christin und feiert Ostern. Elif ist Muslimin und feiert das Ramadanfest.", isSpoken: true }
    correct: Levi
    wrong: [Anna, Elif]
    help: [Suche das Wort Pessach im Text.]
    solution: [Pessach feiert **Levi**. Es ist ein jüdisches Fest.]
