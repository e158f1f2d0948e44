title: Wortfamilien
order: 2
picture: deciduous-tree
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-ae-und-aeu-ableiten, german-2-zusammengesetzte-nomen]
acceptedWords: [Farkarte] # deliberate misspelling
exercises:
  - id: familie-spielen
    difficulty: 1
    format: multipleChoice
    prompt: Verwandte Wörter haben denselben Wortstamm. Welche gehören zu „spielen“?
    figure: (Würfel) @game-die
    correct: [Spielplatz, Mitspieler, verspielt]
    wrong: [Spiegel, spülen]
    help:
      - Der Wortstamm heißt „spiel“.
      - Er kann vorn oder mitten im Wort stehen. Vergleiche jeden Buchstaben.
    solution:
      - Der Stamm steckt in **Spielplatz**, **Mitspieler** und **verspielt**.
      - „Spiegel“ und „spülen“ sehen nur ähnlich aus.
    altRoute:
      format: tapImage
      prompt: Welcher Baustein steckt auch in „spielen“?
      figure: { type: wordCards, words: [Mit, spiel, er] }
      answer: ["#2"]
      help: [Decke bei „spielen“ die letzten zwei Buchstaben zu.]
      solution: [Der Baustein „spiel“ ist der Wortstamm.]
  - id: stamm-verkaufen
    difficulty: 1
    format: tapImage
    prompt: Das Wort „verkaufen“ hat drei Bausteine. Tippe den Wortstamm an.
    figure: { type: wordCards, words: [ver, kauf, en], picture: shopping-cart }
    answer: ["#2"]
    help:
      - Der Wortstamm trägt die Bedeutung.
      - Er steckt auch in „Einkauf“ und „Kaufhaus“.
    solution:
      - Vorn steht eine Vorsilbe, hinten eine Endung.
      - Dazwischen steht der Wortstamm **kauf**.
    altRoute:
      format: singleChoice
      prompt: Welcher Teil ist in beiden Wörtern gleich?
      figure: { type: text, text: "Einkauf\nKaufhaus" }
      correct: kauf
      wrong: [haus]
      help: [Vergleiche das Ende oben mit dem Anfang unten.]
      solution: [In beiden Wörtern steckt „kauf“.]
  - id: sonne-oder-regen
    difficulty: 1
    format: sorting
    prompt: Zu welcher Wortfamilie gehört das Wort?
    groups:
      - { category: Sonne @sun, items: [sonnig, Sonnenhut, sich sonnen] }
      - { category: Regen @cloud-with-rain, items: [regnen, verregnet, Regenwurm] }
    help:
      - Suche in jedem Wort das Wetter.
      - Bei einem Wort musst du erst die Vorsilbe „ver“ zudecken.
    solution:
      - Zur Sonne gehören **sonnig**, **Sonnenhut** und **sich sonnen**.
      - Vom Regen kommen **regnen**, **verregnet** und **Regenwurm**.
    altRoute:
      format: singleChoice
      prompt: Der Tag ist verregnet. Welches Wetter steckt in diesem Wort?
      correct: Regen @cloud-with-rain
      wrong: [Sonne @sun]
      help: [An so einem Tag brauchst du Gummistiefel.]
      solution: [„Verregnet“ kommt von „Regen“.]
  - id: nomen-und-adjektiv
    difficulty: 1
    format: matchPairs
    prompt: Finde die verwandten Wörter.
    pairs: [[Salz @salt, versalzen], [Wolke @cloud, bewölkt], [Stein @rock, steinig], [Kamm @hair-pick, kämmen]]
    help:
      - Verwandte Wörter haben fast dieselben Buchstaben im Stamm.
      - Aus o kann ö werden und aus a ein ä.
    solution:
      - Der Stamm bleibt gleich bei **Salz – versalzen** und **Stein – steinig**.
      - Einen Umlaut bekommt er bei **Wolke – bewölkt** und **Kamm – kämmen**.
    altRoute:
      format: singleChoice
      prompt: Der Himmel ist bewölkt. Was siehst du dort?
      correct: Wolke @cloud
      wrong: [Stein @rock]
      help: [Sprich „bewölkt“ einmal mit o.]
      solution: [In „bewölkt“ steckt die Wolke.]
  - id: hund-und-katze
    difficulty: 1
    format: trueFalse
    prompt: „Hund“ und „Katze“ gehören zur selben Wortfamilie.
    figure: { type: scene, backdrop: plain, rows: [[Hund @dog, Katze @cat]] }
    answer: false
    help:
      - Es geht um die Wörter, nicht um die Tiere.
      - Findest du einen gemeinsamen Wortstamm?
    solution:
      - Beide sind Haustiere, aber ihre Wortstämme sind verschieden.
      - Die Wörter sind **nicht verwandt**. Zu „Hund“ gehört zum Beispiel „Hündin“.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort steckt „Hund“?
      correct: Hundeleine
      wrong: [Katzenkorb]
      help: [Schau auf die ersten vier Buchstaben.]
      solution: [Nur „Hundeleine“ hat den Stamm von „Hund“.]
  - id: baecker-backt
    difficulty: 1
    format: clozeSelect
    prompt: Setze das Wort aus der Wortfamilie „backen“ ein.
    figure: (Brezel) @pretzel
    text: Wir kaufen Brezeln in der _.
    gaps: [[Bäckerei, Markthalle, Bahnhofstraße]]
    help:
      - Alle drei Orte passen in den Satz. Nur einer hat den Stamm „back“.
      - Das a im Stamm kann zwei Punkte bekommen.
    solution:
      - Aus „backen“ wird mit Umlaut der „Bäcker“.
      - Er arbeitet in der **Bäckerei**.
    altRoute:
      format: singleChoice
      prompt: Wie heißt jemand, der von Beruf Brot backt?
      correct: Bäcker
      wrong: [Bauer]
      help: [Der Beruf hat ein ck wie das Verb.]
      solution: [Der Bäcker backt. Die Wörter sind verwandt.]
  - id: schlaf-verwandt
    difficulty: 1
    format: trueFalse
    prompt: „Schlafsack“ und „einschlafen“ haben denselben Wortstamm.
    figure: (schlafendes Gesicht) @sleeping-face
    answer: true
    help:
      - Zerlege beide Wörter in Bausteine.
      - Lass „sack“ weg. Findest du den Rest im zweiten Wort?
    solution:
      - In beiden Wörtern steckt der Stamm **schlaf**.
      - Sie gehören also zu einer Wortfamilie.
    altRoute:
      format: tapImage
      prompt: Welcher Baustein steckt auch in „Schlafsack“?
      figure: { type: wordCards, words: [ein, schlaf, en] }
      answer: ["#2"]
      help: [Er beginnt mit sch.]
      solution: [Der gemeinsame Baustein heißt „schlaf“.]
  - id: stamm-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre drei verwandte Wörter. Zu welchem Verb gehören sie?
    listen: Fahrrad. Abfahrt. Busfahrer.
    correct: fahren
    wrong: [fallen, fangen]
    help:
      - Ein Baustein kommt dreimal vor.
      - Das erste Wort beginnt mit diesem Baustein.
    solution:
      - In Fahrrad, Abfahrt und Busfahrer hörst du „fahr“.
      - Das ist der Stamm von **fahren**.
    altRoute:
      format: singleChoice
      prompt: Was tut ein Busfahrer bei der Arbeit?
      figure: (Bus) @bus
      correct: fahren
      wrong: [fangen]
      help: [Er sitzt dabei am Lenkrad.]
      solution: [Im Wort „Busfahrer“ steckt „fahren“.]
  - id: wort-bauen-verpackung
    difficulty: 2
    format: dragOrder
    prompt: "Baue ein Wort: erst die Vorsilbe, dann der Wortstamm, dann die Nachsilbe."
    figure: (Paket) @package
    order: [Ver, pack, ung]
    help:
      - Gesucht ist die Hülle um eine Ware.
      - Der Stamm von „packen“ gehört in die Mitte.
    solution:
      - Vor dem Stamm „pack“ steht „Ver“, dahinter „ung“.
      - So entsteht die **Verpackung**.
    altRoute:
      format: singleChoice
      prompt: Wie heißt der Wortstamm von „packen“?
      correct: pack
      wrong: [en]
      help: ["Was bleibt gleich: ich packe, du packst?"]
      solution: [Der Stamm heißt „pack“.]
  - id: kuckucksei-wohnen
    difficulty: 2
    format: singleChoice
    prompt: Welches Wort gehört nicht zur Wortfamilie „wohnen“?
    figure: (Haus) @house
    correct: Zuhause
    wrong: [Wohnung, Einwohner, unbewohnt]
    help:
      - Eine ähnliche Bedeutung reicht für eine Wortfamilie nicht.
      - Suche in jedem Wort die Buchstaben „wohn“.
    solution:
      - Wohnung, Einwohner und unbewohnt haben den Stamm „wohn“.
      - Das Wort **Zuhause** gehört zur Familie von „Haus“.
    altRoute:
      format: trueFalse
      prompt: In „Einwohner“ steckt der Stamm „wohn“.
      answer: true
      help: [Decke die ersten drei Buchstaben zu.]
      solution: [Der Stamm steht in der Mitte. „Einwohner“ gehört also zur Familie.]
  - id: zahl-oder-zahn
    difficulty: 2
    format: sorting
    prompt: Diese Stämme sehen sich ähnlich. Sortiere nach Wortfamilien.
    groups:
      - { category: Zahl @input-numbers, items: [zählen, Anzahl, unzählig] }
      - { category: Zahn @tooth, items: [Zähne, zahnlos, Milchzahn] }
    help:
      - Die Stämme unterscheiden sich nur im letzten Buchstaben.
      - Steht hinter dem h ein l oder ein n?
    solution:
      - Ein l haben **zählen**, **Anzahl** und **unzählig**. Sie gehören zu „Zahl“.
      - Ein n haben **Zähne**, **zahnlos** und **Milchzahn**. Sie gehören zu „Zahn“.
    altRoute:
      format: singleChoice
      prompt: Ein Baby ist noch zahnlos. Was fehlt ihm?
      correct: Zähne
      wrong: [Zahlen]
      help: [Decke „los“ zu.]
      solution: [In „zahnlos“ steckt der Zahn.]
  - id: verwandte-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Wörter gehören zur Wortfamilie „Koch“?
    figure: { type: text, text: Die Köchin kocht Suppe. Sie rührt mit dem Kochlöffel im Topf., picture: woman-cook-medium-dark }
    answer: 3
    help:
      - Gehe Wort für Wort durch und suche den Stamm.
      - Zähle auch das Wort mit Umlaut mit.
    solution:
      - Verwandt sind Köchin, kocht und Kochlöffel.
      - Das sind **3** Wörter. „Suppe“ und „Topf“ haben andere Stämme.
    altRoute:
      format: trueFalse
      prompt: „Topf“ hat denselben Wortstamm wie „Koch“.
      answer: false
      help: [Vergleiche die Buchstaben der beiden Wörter.]
      solution: [Nur das o ist gleich. „Topf“ zählt nicht mit.]
  - id: fliegen-im-satz
    difficulty: 2
    format: tapImage
    prompt: Tippe alle drei Wörter der Wortfamilie „fliegen“ an.
    figure: { type: wordCards, words: [Das, Flugzeug, fliegt, über, den, Fluss, zum, Flughafen.], picture: airplane }
    answer: ["#2", "#3", "#8"]
    help:
      - Der Selbstlaut im Stamm kann sich ändern.
      - Eine Reise durch die Luft heißt „Flug“. Suche auch diesen Baustein.
    solution:
      - "**Flugzeug**, **fliegt** und **Flughafen** haben mit dem Fliegen zu tun."
      - Der Fluss gehört dagegen zu „fließen“.
    altRoute:
      format: matchPairs
      prompt: Welches Nomen kommt von welchem Verb?
      pairs: [[fliegen, Flug], [fließen, Fluss]]
      help: [Was tut das Wasser?]
      solution: [Der Fluss fließt. Der Flug kommt von „fliegen“.]
  - id: stamm-bleibt-h
    difficulty: 2
    format: clozeSelect
    prompt: Der Stamm wird in der Familie gleich geschrieben. Denke an „fühlen“.
    figure: (Schnecke) @snail
    isReadingTask: true
    text: Die Schnecke streckt ihre F_ler aus.
    gaps: [[üh, ü]]
    help:
      - Womit fühlt die Schnecke?
      - Schau, was im Verb zwischen f und l steht.
    solution:
      - Der Stamm „fühl“ hat ein h, das du nicht hörst.
      - Es bleibt auch in **Fühler** stehen.
    altRoute:
      format: tapImage
      prompt: Welchen Buchstaben hörst du in „fühlen“ nicht?
      figure: { type: wordCards, words: [f, ü, h, l, e, n] }
      answer: ["#3"]
      help: [Er steht hinter dem langen ü.]
      solution: [Das h ist stumm. Es gehört trotzdem zum Stamm.]
  - id: bausteine-vorlesen
    difficulty: 2
    format: sequenceRhythm
    prompt: Oma liest laut für alle Kinder. Baue das Verb dafür aus drei Bausteinen.
    figure: (Buch) @open-book
    pads: [les, nach, en, vor]
    answer: [vor, les, en]
    help:
      - "Ergänze: Oma will uns eine Geschichte …"
      - Tippe Vorsilbe, Stamm und Endung. Ein Baustein bleibt übrig.
    solution:
      - Der Stamm „les“ bekommt die Vorsilbe „vor“ und die Endung „en“.
      - Das Verb heißt **vorlesen**.
    altRoute:
      format: clozeSelect
      prompt: Welches Verb passt?
      text: Kannst du mir ein Märchen _?
      gaps: [[vorlesen, verlaufen]]
      help: [Du möchtest zuhören.]
      solution: [Das Verb heißt „vorlesen“. Es beginnt mit „vor“.]
  - id: beweiswort-raeuber
    difficulty: 2
    format: singleChoice
    prompt: Welches verwandte Wort erklärt das äu in „Läufer“?
    figure: (Läufer) @man-running-medium-dark
    correct: laufen
    wrong: [Laub, rennen]
    help:
      - Du brauchst ein Wort mit au.
      - Es muss auch in der Bedeutung zum Läufer passen.
    solution:
      - „Läufer“ kommt von **laufen**.
      - Aus dem au im Stamm wird äu.
    altRoute:
      format: trueFalse
      prompt: Ein Läufer heißt so, weil er Laub sammelt.
      answer: false
      help: [Was tut ein Läufer auf dem Sportplatz?]
      solution: [Ein Läufer läuft. Mit Laub hat das Wort nichts zu tun.]
  - id: stamm-aendert-sich
    difficulty: 3
    format: matchPairs
    prompt: Hier hat sich der Stamm stark verändert. Was ist verwandt?
    pairs: [[ziehen, Zug], [schließen, Schloss], [schießen, Schuss], [schneiden, Schnitt]]
    help:
      - Überlege, was die Nomen bedeuten.
      - "Die Vergangenheit hilft: er zog, er schloss, er schnitt."
    solution:
      - Die Lok **zieht** den **Zug**. Ein **Schloss** kannst du **schließen**.
      - Wer **schießt**, macht einen **Schuss**. Wer **schneidet**, macht einen **Schnitt**.
    altRoute:
      format: singleChoice
      prompt: Was machst du mit diesem Schloss?
      figure: (Vorhängeschloss) @locked-with-key
      correct: abschließen
      wrong: [abschneiden]
      help: [Du drehst den Schlüssel um.]
      solution: [„Schloss“ und „schließen“ sind verwandt.]
  - id: falscher-freund-reis
    difficulty: 3
    format: singleChoice
    prompt: Ein Wort sieht nur so aus, als wäre es mit „reisen“ verwandt. Welches?
    figure: (Koffer) @luggage
    correct: Milchreis
    wrong: [Abreise, Reisebus, verreist]
    help:
      - Gleiche Buchstaben genügen nicht. Auch die Bedeutung muss passen.
      - Bei welchem Wort ist niemand unterwegs?
    solution:
      - Abreise, Reisebus und verreist haben mit dem Reisen zu tun.
      - Im **Milchreis** steckt der Reis, den man isst.
    altRoute:
      format: singleChoice
      prompt: Was gehört in den Milchreis?
      correct: Reis @cooked-rice
      wrong: [Koffer @luggage]
      help: [Man kocht es in Milch.]
      solution: [Milchreis kommt von „Reis“ und nicht von „reisen“.]
  - id: gebaeude-ableiten
    difficulty: 3
    format: clozeSelect
    prompt: Suche im Kopf verwandte Wörter. Setze dann ein.
    figure: (Hotel) @hotel
    isReadingTask: true
    text: Wir tragen das Gep_ck in das Geb_de.
    gaps: [[ä, e], [äu, eu]]
    help:
      - Was tust du vor der Reise mit dem Koffer?
      - Und was tun Maurer, damit ein Haus entsteht?
    solution:
      - "**Gepäck** kommt von „packen“. Aus a wird ä."
      - "**Gebäude** kommt von „bauen“. Aus au wird äu."
    altRoute:
      format: matchPairs
      prompt: Welches Verb passt?
      pairs: [[Koffer @luggage, packen], [Haus @house, bauen]]
      help: [Wofür brauchst du Steine?]
      solution: [Du packst den Koffer und baust das Haus. Achte auf a und au.]
  - id: mahlen-oder-malen
    difficulty: 3
    format: sorting
    prompt: „Malen“ und „mahlen“ klingen gleich. Zu welcher Familie gehören die Wörter?
    groups:
      - { category: malen @artist-palette, items: [Gemälde, Malerin, Malkasten] }
      - { category: mahlen @grain-wheat, items: [Mühle, Mehl, Mahlstein] }
    help:
      - Geht es um Farben oder um Körner?
      - In einer der Familien steht hier überall ein stummes h.
    solution:
      - Mit Farbe zu tun haben **Gemälde**, **Malerin** und **Malkasten**.
      - Der **Mahlstein** in der **Mühle** macht **Mehl**. Alle drei haben ein h.
    altRoute:
      format: singleChoice
      prompt: Was wird in einer Mühle gemahlen?
      correct: Getreide @grain-wheat
      wrong: [ein Bild @framed-picture]
      help: [Daraus backt man später Brot.]
      solution: [Die Mühle mahlt Getreide zu Mehl.]
  - id: fehler-in-familie
    difficulty: 3
    format: tapImage
    prompt: In einem Wort ist der Stamm nicht richtig geschrieben. Tippe es an.
    figure: { type: wordCards, words: [Der, Fahrer, prüft, vor, der, Abfahrt, jede, Farkarte.], picture: bus }
    isReadingTask: true
    answer: ["#8"]
    help:
      - Drei Wörter gehören zur Familie „fahren“.
      - Vergleiche ihre Stämme. Wo fehlt ein Buchstabe?
    solution:
      - Der Stamm „fahr“ behält immer sein h.
      - Richtig heißt es **Fahrkarte**.
    altRoute:
      format: numberInput
      prompt: Wie viele Buchstaben hat der fett gedruckte Wortstamm?
      figure: { type: text, text: "**fahr**en" }
      answer: 4
      help: [Zähle auch den stummen Buchstaben.]
      solution: [Es sind 4 Buchstaben. Das h gehört immer dazu.]
  - id: langes-wort-stamm
    difficulty: 3
    format: singleChoice
    prompt: Zerlege „unverkäuflich“ in alle seine Bausteine. Wie heißt der Wortstamm?
    correct: kauf
    wrong: [lauf, verkauf, käuflich]
    help:
      - Streiche vorn zwei Vorsilben und hinten eine Nachsilbe.
      - Mache dann aus dem äu wieder ein au.
    solution:
      - Die Bausteine „un“, „ver“ und „lich“ gehören nicht zum Stamm.
      - Ohne Umlaut bleibt **kauf** übrig.
    altRoute:
      format: multipleChoice
      prompt: Welche zwei Vorsilben hat „unverkäuflich“?
      correct: [un, ver]
      wrong: [lich]
      help: [Vorsilben stehen am Anfang.]
      solution: [Nach „un“ und „ver“ beginnt der Stamm.]
  - id: bausteine-unzerbrechlich
    difficulty: 3
    format: sequenceRhythm
    prompt: Ein Becher geht beim Herunterfallen nie in Stücke. Wie ist er? Baue das Adjektiv aus vier Bausteinen.
    pads: [lich, zer, ung, brech, un]
    answer: [un, zer, brech, lich]
    help:
      - Wie nennt man etwas, das leicht zerbricht?
      - Eine Vorsilbe ganz vorn macht daraus das Gegenteil.
    solution:
      - Was leicht zerbricht, ist zerbrechlich.
      - Mit „un“ davor wird daraus **unzerbrechlich**.
    altRoute:
      format: dragOrder
      prompt: Ein Ei zerbricht leicht. Wie ist es? Baue das Wort von vorn.
      figure: (Ei) @egg
      order: [zer, brech, lich]
      help: [Es beginnt wie „zerbrechen“.]
      solution: [Ein Ei ist zerbrechlich.]
  - id: familie-wortarten
    difficulty: 3
    format: multipleChoice
    prompt: Welche Wörter sind Adjektive und gehören zur Wortfamilie „Schreck“?
    figure: (erschrockenes Gesicht) @fearful-face
    correct: [schrecklich, schreckhaft]
    wrong: [erschrecken, ängstlich, schräg]
    help:
      - Prüfe zuerst, wo der Stamm vorkommt.
      - Frage bei diesen Wörtern, ob sie sagen, wie etwas ist.
    solution:
      - „Ängstlich“ und „schräg“ haben andere Stämme. „Erschrecken“ ist ein Verb.
      - Übrig bleiben **schrecklich** und **schreckhaft**.
    altRoute:
      format: singleChoice
      prompt: Welche Wortart ist „erschrecken“?
      correct: Verb
      wrong: [Adjektiv]
      help: [Passt „wir“ vor das Wort?]
      solution: [Wir erschrecken. Das ist ein Verb und scheidet aus.]
