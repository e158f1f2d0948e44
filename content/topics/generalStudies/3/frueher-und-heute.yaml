title: Früher und heute
order: 7
picture: hourglass-done
competenceArea: Historische Perspektive
prerequisites: [generalStudies-2-kalender]
acceptedWords: [Hasan]
exercises:
  - id: nachfolger
    difficulty: 1
    format: matchPairs
    prompt: Was nehmen wir heute dafür? Verbinde.
    pairs:
      - [Waschbrett @washboard, Waschmaschine @washing-machine]
      - [Schreibmaschine @typewriter, Computer @laptop]
      - [Schiefertafel @slate-board, Heft @exercise-book]
    help:
      - Überlege, wozu man das alte Ding benutzt hat.
      - Zwei Geräte haben Tasten mit Buchstaben.
    solution:
      - Die **Waschmaschine** ersetzt das Waschbrett, der **Computer** die Schreibmaschine.
      - Statt auf die Schiefertafel schreibst du ins **Heft**.
    altRoute:
      format: singleChoice
      prompt: Was hat man mit diesem Gerät gemacht?
      figure: (Gerät mit Tasten und Papier) @typewriter
      correct: Briefe getippt
      wrong: [Wäsche gebügelt]
      help: [Oben steckt ein Blatt Papier.]
      solution: [Man hat **Briefe getippt**. Heute geht das am Computer.]
  - id: vor-hundert-jahren
    difficulty: 1
    format: sorting
    prompt: Was gab es schon um das Jahr 1900? Sortiere.
    groups:
      - { category: gab es schon, items: [Buch @open-book, Dampflok @locomotive, Kerze @candle] }
      - { category: gab es nicht, items: [Smartphone @mobile-phone, Spielkonsole @video-game] }
    help:
      - Das Jahr 1900 ist mehr als 120 Jahre her.
      - Computer gab es damals noch nicht. Worin steckt einer?
    solution:
      - Bücher, Dampfloks und Kerzen **gab es schon**.
      - Smartphones und Spielkonsolen wurden **viel später** erfunden.
    altRoute:
      format: singleChoice
      prompt: Was funktioniert ganz ohne Strom?
      correct: Buch @open-book
      wrong: [Smartphone @mobile-phone]
      help: [Was musst du nie aufladen?]
      solution: [Das **Buch** braucht keinen Strom. Es ist eine alte Erfindung.]
  - id: generationen
    difficulty: 1
    format: dragOrder
    prompt: In Idas Familie leben vier Generationen. Ordne. Beginne mit der Person, die zuerst geboren wurde.
    order: [Urgroßmutter @old-woman-medium, Großvater @old-man-medium, Mutter @woman-medium, Ida @girl-medium]
    help:
      - Eltern kommen immer vor ihren Kindern auf die Welt.
      - Die Vorsilbe „Ur“ kennst du aus „uralt“.
    solution:
      - Die **Urgroßmutter** ist hier die Mutter von Idas **Großvater**. Sie wurde zuerst geboren.
      - Seine Tochter ist Idas **Mutter**. **Ida** gehört zur jüngsten Generation.
    altRoute:
      format: singleChoice
      prompt: Wie nennt Ida die Mutter ihres Großvaters?
      correct: Urgroßmutter
      wrong: [Tante]
      help: [Eine Tante ist die Schwester von Mama oder Papa.]
      solution: [Sie ist Idas **Urgroßmutter** und älter als der Großvater.]
  - id: schiefertafel
    difficulty: 1
    format: singleChoice
    prompt: Womit schrieben Schulkinder früher auf die Schiefertafel?
    figure: (Schiefertafel) @slate-board
    correct: mit dem Griffel
    wrong: [mit dem Filzstift, mit dem Füller]
    help:
      - Auf der dunklen Tafel musste die Schrift hell sein.
      - Diesen Stift hast du heute wohl nicht im Mäppchen.
    solution:
      - Der **Griffel** war ein dünner Stift aus Stein. Er schrieb hell.
      - Mit einem Schwamm wischten die Kinder alles wieder weg.
    altRoute:
      format: trueFalse
      prompt: Dunkle Tinte ist auf einer schwarzen Tafel gut zu lesen.
      answer: false
      help: [Welche Farbe hat Tafelkreide?]
      solution: [Dunkel auf Dunkel sieht man **kaum**. Man brauchte einen besonderen Stift.]
  - id: licht-ohne-strom
    difficulty: 1
    format: singleChoice
    prompt: Womit machte eine Familie vor 200 Jahren am Abend Licht?
    correct: Kerze @candle
    wrong: [Glühlampe @light-bulb, Taschenlampe @flashlight]
    help:
      - Damals hatte kein Haus einen Stromanschluss.
      - Was leuchtet ohne Steckdose und ohne Batterie?
    solution:
      - Elektrische Lampen gab es in Wohnungen noch nicht.
      - Licht kam von einer Flamme, zum Beispiel von einer **Kerze**.
    altRoute:
      format: trueFalse
      prompt: Eine Glühlampe braucht Strom.
      figure: (Glühlampe) @light-bulb
      answer: true
      help: [Was passiert bei einem Stromausfall?]
      solution: [Ohne **Strom** bleibt sie dunkel.]
  - id: museum
    difficulty: 1
    format: singleChoice
    prompt: Wo werden alte Dinge gesammelt, erforscht und für alle ausgestellt?
    figure: { type: scene, backdrop: shelf, rows: [[(alter Krug) @amphora, (alter Schlüssel) @old-key, (Schreibmaschine) @typewriter]] }
    correct: im Museum
    wrong: [im Fundbüro, auf dem Flohmarkt]
    help:
      - Dort kann man die Dinge weder kaufen noch abholen.
      - Sie liegen hinter Glas, und Schilder erklären sie.
    solution:
      - Ein **Museum** bewahrt alte Dinge auf.
      - So können alle sehen, wie Menschen früher gelebt haben.
    altRoute:
      format: singleChoice
      prompt: Was geschieht mit alten Dingen auf dem Flohmarkt?
      correct: Man verkauft sie.
      wrong: [Man erforscht sie.]
      help: [Dort kleben Preise an den Sachen.]
      solution: [Dort werden sie **verkauft**. Erforscht werden sie woanders.]
  - id: spiele-frueher
    difficulty: 1
    format: trueFalse
    prompt: Schon vor 100 Jahren sind Kinder Seil gesprungen.
    figure: (Kind springt Seil) @pose-skip-rope
    answer: true
    help:
      - Was braucht man für dieses Spiel?
      - Überlege, ob es das auch auf alten Bauernhöfen und Schiffen gab.
    solution:
      - Der Satz stimmt. Seilspringen ist ein **sehr altes Spiel**.
      - Vieles hat sich verändert, aber manches ist gleich geblieben.
    altRoute:
      format: trueFalse
      prompt: Alte Segelschiffe hatten schon Seile.
      figure: (Segelboot) @sailboat
      answer: true
      help: [Womit zog man die Segel hoch?]
      solution: [Es gibt **Seile** seit Tausenden von Jahren.]
  - id: jahrhundert
    difficulty: 1
    format: numberInput
    prompt: Diese Schreibmaschine ist ein Jahrhundert alt. Wie viele Jahre sind das?
    figure: (Schreibmaschine) @typewriter
    equation: _ Jahre
    answer: 100
    help:
      - Zerlege das lange Wort in zwei Wörter.
      - Hinter „Jahr“ versteckt sich eine Zahl.
    solution:
      - In „Jahrhundert“ steckt das Wort „hundert“.
      - Ein Jahrhundert dauert **100 Jahre**.
    altRoute:
      format: numberInput
      prompt: Wie viele Jahre hat ein Jahrzehnt?
      answer: 10
      help: [Hör auf das Ende des Wortes.]
      solution: [Ein Jahrzehnt hat **10** Jahre.]
  - id: zeitleiste-tippen
    difficulty: 2
    format: tapImage
    prompt: Opa Hasan kam ((1970|neunzehnhundertsiebzig)) in die Schule. Tippe auf die Stelle der Zeitleiste.
    figure:
      type: numberLine
      min: 1900
      max: 2000
      tickStep: 10
      labeledValues: [1900, 1950, 2000]
      markers: [{ value: 1910, label: A }, { value: 1940, label: B }, { value: 1970, label: C }, { value: 1990, label: D }]
    answer: [C]
    help:
      - Von Strich zu Strich vergehen zehn Jahre.
      - Starte bei ((1950|neunzehnhundertfünfzig)) und zähle in Zehnerschritten weiter.
    solution:
      - Nach ((1950|neunzehnhundertfünfzig)) kommen die Striche für ((1960|neunzehnhundertsechzig)) und ((1970|neunzehnhundertsiebzig)).
      - Zwei Striche rechts von ((1950|neunzehnhundertfünfzig)) steht **C**.
    altRoute:
      format: singleChoice
      prompt: War das Jahr 1970 vor oder nach ((1950|neunzehnhundertfünfzig))?
      correct: danach
      wrong: [davor]
      help: [Spätere Jahre haben größere Zahlen.]
      solution: [Es war **danach**. Auf der Zeitleiste liegt es weiter rechts.]
  - id: quellenarten
    difficulty: 2
    format: sorting
    prompt: Alles, was uns von früher erzählt, heißt Quelle. Sortiere die Quellen.
    groups:
      - { category: Textquelle, items: [Tagebuch, Brief] }
      - { category: Bildquelle, items: [Foto, Gemälde] }
      - { category: Sachquelle, items: [Bügeleisen, Holzschuh] }
    help:
      - Was davon liest du, und was betrachtest du?
      - Übrig bleiben Gegenstände aus dem Alltag.
    solution:
      - Tagebuch und Brief sind **Textquellen**. Foto und Gemälde sind **Bildquellen**.
      - Gegenstände wie Bügeleisen und Holzschuh sind **Sachquellen**.
    altRoute:
      format: singleChoice
      prompt: Wie erzählt dir ein alter Brief von früher?
      figure: (Brief) @envelope
      correct: durch seinen Text
      wrong: [durch seine Töne]
      help: [Was tust du mit einem Brief?]
      solution: [Du liest seinen **Text**.]
  - id: nachrichten-ordnen
    difficulty: 2
    format: dragOrder
    prompt: So schicken Menschen Nachrichten. Ordne. Beginne mit der ältesten Erfindung.
    order: [Brief @envelope, Festnetztelefon @telephone, Smartphone @mobile-phone]
    help:
      - Was konnte schon ein Bote zu Pferd überbringen?
      - Das neueste Gerät kann am meisten.
    solution:
      - Den **Brief** gibt es seit Tausenden von Jahren.
      - Das **Telefon** ist über 150 Jahre alt. Das **Smartphone** kam zuletzt.
    altRoute:
      format: singleChoice
      prompt: Welches Telefon gab es zuerst?
      correct: mit Hörer @telephone
      wrong: [mit Bildschirm @mobile-phone]
      help: [Welches siehst du in alten Filmen?]
      solution: [Das Telefon **mit Hörer** ist älter.]
  - id: zeitzeugin-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Frau Lenz erzählt aus ihrer Kindheit. Was fehlte in ihrer Wohnung?
    listen: Am Samstag stellte Mutter eine Wanne aus Blech in die Küche. Das Wasser machte sie auf dem Herd warm. Wir Kinder stiegen nacheinander hinein. Danach hörten wir Radio.
    correct: ein Badezimmer
    wrong: [ein Küchenherd, ein Radiogerät]
    help:
      - Was in der Erzählung vorkommt, hatte die Familie.
      - Achte darauf, in welchem Raum die Wanne stand.
    solution:
      - Frau Lenz erzählt von Herd und Radio.
      - Gebadet wurde in der Küche, denn es fehlte **ein Badezimmer**.
    altRoute:
      format: singleChoice
      prompt: In welchen Raum baut man heute die Wanne ein?
      figure: (Badewanne) @bathtub
      correct: ins Bad
      wrong: [in die Küche]
      help: [Dort putzt du auch die Zähne.]
      solution: [Sie kommt **ins Bad**. Früher hatten viele Wohnungen keines.]
  - id: schule-um-1900
    difficulty: 2
    format: multipleChoice
    prompt: Lies den Text. Was war in Annas Schule anders als in deiner?
    figure:
      type: text
      isSpoken: true
      title: Eine Dorfschule um ((1900|neunzehnhundert))
      text: Anna sitzt mit 60 Kindern in einem Raum. Sie lernt lesen und rechnen. Wer schwatzt, bekommt Schläge mit dem Stock.
    correct: [60 Kinder in einer Klasse, Schläge waren erlaubt]
    wrong: [Kinder lernten lesen, Kinder lernten rechnen]
    help:
      - Vergleiche jeden Satz mit deinem Schultag.
      - Was du heute auch lernst, hat sich nicht verändert.
    solution:
      - Damals saßen bei Anna **60 Kinder** im Raum, und **Schläge waren erlaubt**.
      - Heute sind Klassen kleiner. Niemand darf ein Kind schlagen.
    altRoute:
      format: trueFalse
      prompt: Auch heute lernen Kinder in der Schule lesen und rechnen.
      figure: (Schule) @school
      answer: true
      help: [Denk an deinen Stundenplan.]
      solution: [Das ist **gleich geblieben**.]
  - id: schwarzweiss
    difficulty: 2
    format: trueFalse
    prompt: Alte Fotos sind schwarz-weiß, weil es damals keine bunte Kleidung gab.
    figure: (Fotoapparat) @camera
    answer: false
    help:
      - Auf diesen Fotos sind auch Gras und Blumen grau.
      - Liegt das an den Dingen oder an der Technik?
    solution:
      - Der Satz stimmt nicht. Die Welt war auch damals **bunt**.
      - Die Filme in den Kameras hielten nur Hell und Dunkel fest.
    altRoute:
      format: singleChoice
      prompt: Welche Farbe hatte frisches Gras vor 100 Jahren?
      correct: Grün @#43A047
      wrong: [Grau @#8A929B]
      help: [Pflanzen waren damals wie heute.]
      solution: [Es war **grün**. Nur auf dem Foto sieht es grau aus.]
  - id: waschtag
    difficulty: 2
    format: dragOrder
    prompt: Waschtag ohne Maschine. Ordne die Arbeit von Anfang an.
    figure: (Waschbrett) @washboard
    order: [Wasser holen, mit Seife rubbeln, Seife ausspülen, zum Trocknen aufhängen]
    help:
      - Viele Häuser hatten keinen Wasserhahn, nur einen Brunnen.
      - An die Leine kommt die Wäsche erst ohne Schaum.
    solution:
      - Erst musste man **Wasser holen** und die Wäsche **rubbeln**.
      - Dann wurde sie **gespült** und **aufgehängt**. Das dauerte viele Stunden.
    altRoute:
      format: singleChoice
      prompt: Was kommt beim Haarewaschen gleich nach dem Einschäumen?
      correct: ausspülen
      wrong: [trocknen]
      help: [Der Schaum muss wieder weg.]
      solution: [Du musst **ausspülen**. Bei Wäsche ist es genauso.]
  - id: zeitraeume
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Zeiträume. Beginne mit dem kürzesten.
    order: [Jahr, Jahrzehnt, halbes Jahrhundert, Jahrhundert, Jahrtausend]
    help:
      - In den Wörtern stecken Zahlen.
      - Wie viel ist die Hälfte von hundert?
    solution:
      - Nach dem **Jahr** kommen das **Jahrzehnt** mit 10 und das **halbe Jahrhundert** mit 50 Jahren.
      - Ein **Jahrhundert** hat 100 Jahre, ein **Jahrtausend** 1000.
    altRoute:
      format: matchPairs
      prompt: Wie viele Jahre sind das? Verbinde.
      pairs: [[Jahrzehnt, 10], [Jahrtausend, 1000]]
      help: [Sprich die Zahlen laut.]
      solution: [Das Jahrzehnt hat **10** Jahre. Das Jahrtausend hat **1000**.]
  - id: passende-quelle
    difficulty: 3
    format: matchPairs
    prompt: Du erforschst deinen Ort. Welche Quelle verrät dir was? Verbinde.
    pairs:
      - [alter Stadtplan, Verlauf der Straßen]
      - [altes Klassenfoto, Kleidung der Kinder]
      - [altes Zeugnis, Fächer in der Schule]
      - [alte Rechnung, Preise im Laden]
    help:
      - Stell dir jede Quelle vor. Was ist darauf zu sehen?
      - Was steht in deinem eigenen Zeugnis?
    solution:
      - Der Plan zeigt **Straßen**, das Foto **Kleidung**.
      - Das Zeugnis nennt **Fächer**, die Rechnung **Preise**. Keine Quelle verrät alles.
    altRoute:
      format: singleChoice
      prompt: Was erfährst du aus einem Kassenzettel?
      figure: (Kassenzettel) @receipt
      correct: was etwas kostete
      wrong: [wie etwas schmeckte]
      help: [Darauf stehen viele Zahlen.]
      solution: [Er nennt die **Preise**.]
  - id: zeitzeugen-grenze
    difficulty: 3
    format: singleChoice
    prompt: Zeitzeugen haben etwas selbst erlebt. Wozu kannst du keine Zeitzeugen mehr befragen?
    correct: zur Eisenbahn von ((1835|achtzehnhundertfünfunddreißig))
    wrong: [zur Mondlandung von ((1969|neunzehnhundertneunundsechzig)), zum Mauerfall von ((1989|neunzehnhundertneunundachtzig))]
    help:
      - Nur wenige Menschen werden älter als 100 Jahre.
      - Welches Ereignis ist viel länger her?
    solution:
      - Die **Eisenbahn von ((1835|achtzehnhundertfünfunddreißig))** fuhr vor mehr als 190 Jahren. So alt wird kein Mensch.
      - Von ihr wissen wir aus Zeitungen, Briefen und Bildern.
    altRoute:
      format: singleChoice
      prompt: Welches Jahr ist länger her?
      correct: das Jahr 1835
      wrong: [das Jahr 1969]
      help: [Vergleiche die Hunderter.]
      solution: [Das **Jahr 1835** hat die kleinere Zahl. Es ist länger her.]
  - id: foto-grenzen
    difficulty: 3
    format: sorting
    prompt: Du findest ein Klassenfoto in Schwarz-Weiß. Was kannst du darauf erkennen? Sortiere.
    groups:
      - { category: zu sehen, items: [die Frisuren, die Zahl der Kinder] }
      - { category: nicht zu sehen, items: [die Farben der Kleider, die Gedanken der Kinder, die Lieblingsspiele] }
    help:
      - Worauf könntest du mit dem Finger zeigen?
      - Denk daran, dass dieses Foto nur Hell und Dunkel kennt.
    solution:
      - Frisuren und die Zahl der Kinder sind **zu sehen**.
      - Farben, Gedanken und Lieblingsspiele sind **nicht zu sehen**. Dafür brauchst du andere Quellen.
    altRoute:
      format: trueFalse
      prompt: Auf einem Foto von dir sieht man, woran du gerade denkst.
      answer: false
      help: [Die Kamera sieht dich nur von außen.]
      solution: [Ein Foto zeigt **keine Gedanken**.]
  - id: fehler-im-film
    difficulty: 3
    format: tapImage
    prompt: Ein Film spielt im Jahr 1910. Zwei Dinge im Zimmer passen nicht in diese Zeit. Tippe auf beide.
    figure:
      type: scene
      backdrop: shelf
      rows:
        - [(Schiefertafel) @slate-board, (Laptop) @laptop, (Kerze) @candle]
        - [(Smartphone) @mobile-phone, (Waschbrett) @washboard, (Schreibmaschine) @typewriter]
    answer: [Laptop, Smartphone]
    help:
      - Prüfe bei jedem Ding, ob es ohne Strom funktioniert.
      - Einen Bildschirm hatte damals noch niemand zu Hause.
    solution:
      - Der **Laptop** und das **Smartphone** wurden erst viele Jahrzehnte später erfunden.
      - Tafel, Kerze, Waschbrett und Schreibmaschine kannte man ((1910|neunzehnhundertzehn)).
    altRoute:
      format: singleChoice
      prompt: Worauf tippte man im Jahr 1910 einen Brief?
      correct: Schreibmaschine @typewriter
      wrong: [Laptop @laptop]
      help: [Computer hatte noch niemand.]
      solution: [Man tippte auf der **Schreibmaschine**.]
  - id: zwei-erinnerungen
    difficulty: 3
    format: singleChoice
    prompt: Oma meint, das Hochwasser war ((1993|neunzehnhundertdreiundneunzig)). Opa meint, es war ((1995|neunzehnhundertfünfundneunzig)). Wie findest du es am sichersten heraus?
    correct: in alten Zeitungen nachlesen
    wrong: [dem Älteren von beiden glauben, das Jahr in der Mitte nehmen]
    help:
      - Erinnerungen können sich mit den Jahren verändern.
      - Suche etwas, das gleich damals festgehalten wurde.
    solution:
      - Jeder Mensch kann sich irren. Darum vergleicht man Quellen.
      - Du kannst **in alten Zeitungen nachlesen**. Ein Archiv bewahrt sie auf.
    altRoute:
      format: trueFalse
      prompt: Auf einer Tageszeitung steht das Datum.
      figure: (Zeitung) @newspaper
      answer: true
      help: [Woran erkennst du die Zeitung von heute?]
      solution: [Das **Datum** steht oben. Es ist auch nach Jahren noch zu lesen.]
  - id: chronik-lesen
    difficulty: 3
    format: singleChoice
    prompt: Eine Postkarte zeigt den Bahnhof und die Mühle, die noch steht. Aus welchem Jahr kann das Bild sein?
    figure:
      type: table
      rows: [[Jahr, Ereignis im Ort], ["1850", Mühle gebaut], ["1900", Bahnhof gebaut], ["1940", Mühle abgerissen]]
    correct: "((1920|neunzehnhundertzwanzig))"
    wrong: ["((1880|achtzehnhundertachtzig))", "((1960|neunzehnhundertsechzig))"]
    help:
      - Ab wann gab es den Bahnhof? Bis wann gab es die Mühle?
      - Gesucht ist ein Jahr, in dem beide standen.
    solution:
      - Beide Gebäude gab es nur zwischen ((1900|neunzehnhundert)) und ((1940|neunzehnhundertvierzig)).
      - In diese Zeit passt **((1920|neunzehnhundertzwanzig))**.
    altRoute:
      format: trueFalse
      prompt: Der Bahnhof wurde ((1900|neunzehnhundert)) gebaut. Ein Foto von ((1880|achtzehnhundertachtzig)) kann ihn zeigen.
      answer: false
      help: [Welches Jahr war zuerst?]
      solution: [Im Jahr 1880 gab es ihn **noch nicht**.]
  - id: ohne-kuehlschrank
    difficulty: 3
    format: multipleChoice
    prompt: Eine Familie hatte keinen Kühlschrank. Wie machte sie Pflaumen bis zum Winter haltbar?
    figure: (Pflaume) @plum
    correct: [im Ofen trocknen, in Gläsern einkochen]
    wrong: [in feuchte Tücher wickeln, in Wasser liegen lassen]
    help:
      - Schimmel mag es feucht. Große Hitze verträgt er nicht.
      - Welches Obst steht im Laden monatelang ungekühlt im Regal?
    solution:
      - Beim **Trocknen** verschwindet das Wasser, das der Schimmel braucht.
      - Das **Einkochen** tötet Keime. Ins dichte Glas kommen keine neuen.
    altRoute:
      format: singleChoice
      prompt: Was hält sich im Schrank länger?
      correct: Rosinen
      wrong: [frische Trauben]
      help: [Eines davon ist getrocknet.]
      solution: [Die trockenen **Rosinen** halten monatelang.]
  - id: berufe-wandel
    difficulty: 3
    format: matchPairs
    prompt: Diese Berufe sind selten geworden. Welche Erfindung ist der Grund? Verbinde.
    pairs:
      - [Kutscher, Auto]
      - [Laternenanzünder, elektrisches Licht]
      - [Wasserträgerin, Wasserleitung]
      - [Eisblock-Lieferant, Kühlschrank]
    help:
      - Überlege, was diese Menschen für andere erledigt haben.
      - Mit Eisblöcken hielt man früher Milch und Fleisch frisch.
    solution:
      - Das **Auto** ersetzte die Kutsche. **Elektrisches Licht** muss niemand anzünden.
      - Dank **Wasserleitung** und **Kühlschrank** schleppt bei uns niemand mehr Wasser und Eis ins Haus.
    altRoute:
      format: singleChoice
      prompt: Ein Kutscher fuhr Fahrgäste durch die Stadt. Was übernimmt das heute?
      correct: Taxi @taxi
      wrong: [Traktor @tractor]
      help: [Was wartet am Bahnhof auf Reisende?]
      solution: [Heute fährt ein **Taxi**. Es braucht keine Pferde.]
