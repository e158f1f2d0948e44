title: Steinzeit bis Mittelalter
order: 9
picture: castle
competenceArea: Historische Perspektive
prerequisites: [generalStudies-3-frueher-und-heute]
exercises:
  - id: epochen
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Zeiten. Beginne mit der ältesten.
    order: [Steinzeit @hand-axe, Römerzeit @classical-building, Mittelalter @knight-helmet, heute @mobile-phone]
    help:
      - Am Anfang kannten die Menschen noch kein Metall.
      - Als die Ritter lebten, waren die römischen Tempel schon Ruinen.
    solution:
      - Am ältesten ist die **Steinzeit**. Die **Römer** kamen vor etwa 2000 Jahren an den Rhein.
      - Danach folgte das **Mittelalter**. Es endete rund 500 Jahre vor **heute**.
    altRoute:
      format: singleChoice
      prompt: Was konnten Menschen zuerst herstellen?
      correct: Werkzeug aus Stein @hand-axe
      wrong: [Helm aus Eisen @knight-helmet]
      help: [Welches Material liegt fertig am Boden?]
      solution: [Das **Werkzeug aus Stein** ist viel älter.]
  - id: faustkeil
    difficulty: 1
    format: singleChoice
    prompt: Mit diesem Werkzeug aus Stein haben Menschen geschnitten und geschabt. Wie heißt es?
    figure: (spitz zugeschlagener Stein) @hand-axe
    correct: Faustkeil
    wrong: [Mahlstein, Steinschleuder]
    help:
      - Es hatte keinen Griff. Wie hielt man es wohl?
      - Der Name nennt die geschlossene Hand.
    solution:
      - Den **Faustkeil** hielt man direkt in der Hand.
      - Nach solchen Werkzeugen ist die Steinzeit benannt.
    altRoute:
      format: singleChoice
      prompt: So hielt man den Stein fest. Wie nennt man die geschlossene Hand?
      figure: (geschlossene Hand) @raised-fist-medium-dark
      correct: Faust
      wrong: [Elle]
      help: [Du ballst sie.]
      solution: [Man hielt den Stein in der **Faust**.]
  - id: eiszeit-tiere
    difficulty: 1
    format: multipleChoice
    prompt: Auf welche Tiere machten die Menschen der Steinzeit Jagd?
    correct: [Mammut @mammoth, Hirsch @deer, Wildpferd @horse]
    wrong: [Dinosaurier @t-rex]
    help:
      - Jagen kann man nur Tiere, die zur selben Zeit leben.
      - Eines der Tiere starb vor 66 Millionen Jahren aus.
    solution:
      - Die Menschen jagten **Mammuts, Hirsche und Wildpferde**.
      - Die großen Dinosaurier waren längst ausgestorben, als es die ersten Menschen gab.
    altRoute:
      format: trueFalse
      prompt: Steinzeitmenschen haben Mammuts an Höhlenwände gemalt. Also kannten sie diese Tiere.
      figure: (Mammut) @mammoth
      answer: true
      help: [Bücher zum Abmalen gab es nicht.]
      solution: [Menschen und Mammuts lebten **zur selben Zeit**.]
  - id: ritter-ausruestung
    difficulty: 1
    format: tapImage
    prompt: Womit schützte sich ein Ritter im Kampf? Tippe auf beide Dinge.
    figure:
      type: scene
      backdrop: plain
      rows: [[(Helm) @knight-helmet, (Krone) @crown], [(Schriftrolle) @scroll, (Schild) @shield]]
    answer: [Helm, Schild]
    help:
      - Was hält einen Schlag ab?
      - Eines trug er auf dem Kopf, eines am Arm.
    solution:
      - Der **Helm** aus Eisen schützte Kopf und Gesicht.
      - Mit dem **Schild** wehrte der Ritter Schläge und Pfeile ab.
    altRoute:
      format: singleChoice
      prompt: Was bedeckt auch das Gesicht?
      correct: Helm @knight-helmet
      wrong: [Krone @crown]
      help: [Suche die Sehschlitze.]
      solution: [Der **Helm** schützt. Die Krone ist nur ein Zeichen der Macht.]
  - id: archaeologie
    difficulty: 1
    format: singleChoice
    prompt: Wer gräbt alte Dinge aus und erforscht, wie Menschen früher lebten?
    figure: { type: scene, backdrop: plain, rows: [[(Tonkrug) @amphora, (Knochen) @bone, (Faustkeil) @hand-axe]] }
    correct: Archäologin
    wrong: [Architektin, Apothekerin]
    help:
      - Streiche die Berufe, die du aus dem Alltag kennst.
      - Eine der drei plant Häuser, eine verkauft Medizin.
    solution:
      - Die **Archäologin** legt Funde vorsichtig mit Kelle und Pinsel frei.
      - Scherben und Knochen verraten ihr, wie Menschen lebten.
    altRoute:
      format: matchPairs
      prompt: Wer kümmert sich worum? Verbinde.
      pairs: [[Apothekerin, Medizin @pill], [Architektin, neue Häuser @house]]
      help: [Wo löst ihr ein Rezept ein?]
      solution: [Beide graben **nichts** aus.]
  - id: roemer-sprache
    difficulty: 1
    format: singleChoice
    prompt: Welche Sprache sprachen die alten Römer?
    figure: (römischer Tempel) @classical-building
    correct: Latein
    wrong: [Italienisch, Englisch]
    help:
      - Heute wächst kein Volk mehr mit dieser Sprache auf.
      - An manchen Schulen kann man sie noch lernen.
    solution:
      - Die Römer sprachen **Latein**. Italienisch ist erst später daraus entstanden.
      - Auch unsere Wörter „Fenster“ und „Mauer“ kommen aus dem Lateinischen.
    altRoute:
      format: singleChoice
      prompt: Unsere Buchstaben stammen von den Römern und heißen lateinische Schrift. Nach welcher Sprache?
      correct: Latein
      wrong: [Deutsch]
      help: [Lass die Endung „isch“ weg.]
      solution: [Sie heißen nach der Sprache **Latein**.]
  - id: buecher-von-hand
    difficulty: 1
    format: trueFalse
    prompt: In Klöstern des Mittelalters schrieben Mönche und Nonnen Bücher mit der Hand ab.
    figure: { type: scene, backdrop: plain, rows: [[(Feder) @feather, (Buch) @open-book]] }
    answer: true
    help:
      - Wozu konnte man eine Gänsefeder benutzen?
      - Die Druckerpresse kam erst ganz am Ende des Mittelalters.
    solution:
      - Der Satz stimmt. Sie schrieben **mit Feder und Tinte**.
      - Die Arbeit an einem Buch dauerte viele Monate. Darum war es sehr kostbar.
    altRoute:
      format: singleChoice
      prompt: Was gab es vor 1000 Jahren schon?
      correct: Schreibfeder @feather
      wrong: [Drucker @printer]
      help: [Steckdosen hatte niemand.]
      solution: [Man hatte die **Schreibfeder**.]
  - id: sammeln
    difficulty: 1
    format: sorting
    prompt: Die Menschen der Altsteinzeit waren Jäger und Sammler. Was konnten sie essen? Sortiere.
    groups:
      - { category: gab es, items: [Beeren @blueberries, Fisch @fish, Haselnüsse @fruit-hazel] }
      - { category: gab es nicht, items: [Käse @cheese-wedge, Schokolade @chocolate-bar] }
    help:
      - Sie hatten weder Ställe noch Läden.
      - Was findet oder fängt man in der Natur?
    solution:
      - Beeren, Nüsse und Fische **gab es** in der Natur.
      - Käse und Schokolade **gab es nicht**. Niemand hielt Kühe oder Ziegen.
    altRoute:
      format: singleChoice
      prompt: Was braucht man, um Käse zu machen?
      figure: (Käse) @cheese-wedge
      correct: Milch von Tieren
      wrong: [Mehl aus Körnern]
      help: [Käse steht im Laden neben Joghurt und Butter.]
      solution: [Man braucht **Milch**. Jäger und Sammler hatten aber keine Tiere zum Melken.]
  - id: alt-und-jungsteinzeit
    difficulty: 2
    format: sorting
    prompt: Was konnten Menschen bei uns schon in der Altsteinzeit, und was kam erst in der Jungsteinzeit dazu?
    groups:
      - { category: Altsteinzeit, items: [Feuer nutzen @fire, Wild jagen @deer] }
      - { category: Jungsteinzeit, items: [Getreide anbauen @grain-wheat, Schafe halten @ewe, Kühe melken @cow] }
    help:
      - In der Altsteinzeit zogen die Menschen den Herden nach.
      - In der Jungsteinzeit wurden sie Bauern.
    solution:
      - Feuer und Jagd gab es schon in der **Altsteinzeit**.
      - Ackerbau und Viehzucht begannen in der **Jungsteinzeit**.
    altRoute:
      format: singleChoice
      prompt: Was ist die Arbeit von Bauern?
      correct: Getreide anbauen @grain-wheat
      wrong: [Mammuts jagen @mammoth]
      help: [Bauern haben Felder.]
      solution: [Bauern **bauen Getreide an**. Das begann in der Jungsteinzeit.]
  - id: burg-teile
    difficulty: 2
    format: matchPairs
    prompt: Wozu dienten die Teile einer Burg? Verbinde.
    figure: (Burg) @castle
    pairs:
      - [Bergfried, Ausschau halten]
      - [Zugbrücke, Eingang sperren]
      - [Brunnen, Wasser holen]
      - [Verlies, Gefangene einsperren]
    help:
      - Der Bergfried war der höchste Turm.
      - Was ließ sich an Ketten hochziehen?
    solution:
      - Vom **Bergfried** sah man weit. Die hochgezogene **Zugbrücke** sperrte das Tor.
      - Der **Brunnen** lieferte Wasser. Das **Verlies** war das Gefängnis.
    altRoute:
      format: singleChoice
      prompt: Von wo sieht ein Wächter Feinde zuerst?
      correct: vom hohen Turm
      wrong: [vom tiefen Keller]
      help: [Er muss über die Mauer schauen.]
      solution: [Der **hohe Turm** heißt Bergfried.]
  - id: ritter-werden
    difficulty: 2
    format: dragOrder
    prompt: So wurde ein adliger Junge zum Ritter. Ordne von Anfang an.
    figure: (Ritterhelm) @knight-helmet
    order: [Page lernt Benehmen, Knappe übt mit Waffen, Ritter erhält sein Schwert]
    help:
      - Die Ausbildung begann mit etwa sieben Jahren.
      - Für schwere Lanzen musste der Junge erst kräftig werden.
    solution:
      - Mit etwa 7 Jahren wurde er **Page**, mit etwa 14 **Knappe**.
      - Mit etwa 21 Jahren konnte er **Ritter** werden.
    altRoute:
      format: singleChoice
      prompt: Was konnte schon ein Siebenjähriger?
      correct: bei Tisch bedienen
      wrong: [in Rüstung kämpfen]
      help: [Eine Rüstung wog so viel wie er selbst.]
      solution: [Als Page musste er **bei Tisch bedienen**.]
  - id: limes
    difficulty: 2
    format: clozeSelect
    prompt: Quer durch das heutige Deutschland bauten die Römer Wälle, Zäune und Wachtürme. Ergänze.
    text: Diese Grenze heißt _. Auf der anderen Seite lebten die _.
    gaps: [[Limes, Forum, Äquator], [Germanen, Ägypter, Griechen]]
    help:
      - Eines der Wörter meint den römischen Marktplatz, eines kennst du vom Globus.
      - Wie heißt Deutschland auf Englisch? Das klingt wie das gesuchte Volk.
    solution:
      - Der **Limes** war die Grenze des Römischen Reichs.
      - Dahinter lebten die **Germanen**. An den Durchgängen wurde auch gehandelt.
    altRoute:
      format: singleChoice
      prompt: Die Römer nannten das Land östlich des Rheins Germanien. Wer lebte dort?
      correct: Germanen
      wrong: [Griechen]
      help: [Volk und Land klingen ähnlich.]
      solution: [Dort lebten die **Germanen**.]
  - id: roemische-zahl
    difficulty: 2
    format: numberInput
    prompt: Auf einem römischen Stein steht diese Zahl. X bedeutet 10, V bedeutet 5 und I bedeutet 1. Welche Zahl ist es?
    figure: { type: text, text: XVI }
    answer: 16
    help:
      - Übersetze jedes Zeichen einzeln.
      - Hier steht das größte Zeichen vorn. Dann zählst du alle zusammen.
    solution:
      - Die Römer schrieben Zahlen mit Buchstaben.
      - Hier steht 10 + 5 + 1 = **16**.
    altRoute:
      format: numberInput
      prompt: V bedeutet 5 und I bedeutet 1. Welche Zahl ist das?
      figure: { type: text, text: VI }
      answer: 6
      help: [Denk an eine Hand und einen Finger.]
      solution: [5 + 1 = **6**.]
  - id: wer-erzaehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Mensch aus dem Mittelalter erzählt. Wer ist es?
    listen: Ich stehe mit der Sonne auf und versorge das Vieh. Das Land gehört nicht mir. Einen Teil der Ernte muss ich meinem Herrn abgeben.
    correct: ein Bauer
    wrong: [ein Ritter, ein Kaufmann, ein König]
    help:
      - Achte darauf, welche Arbeit er macht.
      - Bekommt er Abgaben, oder muss er sie leisten?
    solution:
      - Es erzählt **ein Bauer**. Er musste seinem Grundherrn Abgaben bringen.
      - So lebten im Mittelalter die allermeisten Menschen.
    altRoute:
      format: singleChoice
      prompt: Wer erntete das Getreide?
      figure: (Getreide) @grain-rye
      correct: die Bauern
      wrong: [die Könige]
      help: [Es war harte Arbeit auf dem Feld.]
      solution: [Das taten **die Bauern**.]
  - id: roemer-brachten
    difficulty: 2
    format: multipleChoice
    prompt: Was gab es in römischen Städten wie Trier und Köln schon?
    figure: (römisches Gebäude) @classical-building
    correct: [Wasserleitungen, beheizte Bäder, gepflasterte Straßen]
    wrong: [elektrische Lampen, Züge mit Dampflok]
    help:
      - Die Römer waren Meister im Bauen mit Stein.
      - Was funktioniert allein mit Gefälle, Feuer und Muskelkraft?
    solution:
      - Die Römer bauten **Wasserleitungen, Straßen und Bäder**. Geheizt wurde mit Holzfeuer.
      - Dampfloks und elektrisches Licht kamen erst nach dem Jahr 1800.
    altRoute:
      format: trueFalse
      prompt: In einer schrägen Rinne aus Stein fließt Wasser auch ohne Motor.
      answer: true
      help: [Denk an eine Dachrinne.]
      solution: [Es fließt **bergab**. So bauten die Römer ihre Leitungen.]
  - id: alle-auf-burgen
    difficulty: 2
    format: trueFalse
    prompt: Im Mittelalter lebten die meisten Menschen auf einer Burg.
    figure: (Burg) @castle
    answer: false
    help:
      - Eine Burg zu bauen war sehr teuer.
      - Ohne Maschinen brauchte man sehr viele Hände auf den Feldern.
    solution:
      - Der Satz stimmt nicht. Die meisten lebten als **Bauern in Dörfern**.
      - Auf Burgen wohnten nur wenige Adlige mit ihren Dienern.
    altRoute:
      format: singleChoice
      prompt: Etwa neun von zehn Menschen waren Bauern. Wo wohnten sie?
      correct: im Dorf
      wrong: [im Burgturm]
      help: [Sie lebten nah bei ihren Feldern.]
      solution: [Sie wohnten **im Dorf**.]
  - id: schichten
    difficulty: 3
    format: tapImage
    prompt: Hier wurde nie umgegraben. In jeder Erdschicht liegt eine Scherbe. Tippe auf die älteste.
    figure:
      type: drawing
      label: Drei Erdschichten mit je einer Tonscherbe
      width: 300
      height: 190
      svg: '<path d="M0 4h300v14H0z" fill="#8CCB6B"/><path d="M0 18h300v56H0z" fill="#A98258"/><path d="M0 74h300v56H0z" fill="#E2C79B"/><path d="M0 130h300v56H0z" fill="#C2B2A0"/><path d="M190 36l34-4 8 20-26 10zM56 92l38-4-6 28-24-4zM140 148l26-6 18 18-34 14z" fill="#C4552D" stroke="#6B2E17" stroke-width="2" stroke-linejoin="round"/>'
      regions:
        - { label: obere Scherbe, box: [176, 20, 70, 52] }
        - { label: mittlere Scherbe, box: [40, 76, 70, 52] }
        - { label: untere Scherbe, box: [126, 132, 70, 52] }
    answer: [untere Scherbe]
    help:
      - Im Lauf der Zeit lagert sich immer neue Erde ab.
      - Welche Schicht war zuerst da?
    solution:
      - Neue Schichten legen sich über die alten.
      - Darum ist die **untere Scherbe** am ältesten.
    altRoute:
      format: singleChoice
      prompt: Du legst jeden Tag ein Buch auf den Stapel. Wo liegt das vom ersten Tag?
      correct: ganz unten
      wrong: [ganz oben]
      help: [Wohin kommt jedes neue Buch?]
      solution: [Das erste liegt **ganz unten**.]
  - id: funde-deuten
    difficulty: 3
    format: matchPairs
    prompt: Was verrät jeder Fund über die Menschen? Verbinde.
    pairs:
      - [Nadel aus Knochen, Sie nähten Kleidung.]
      - [Flöte aus Knochen, Sie machten Musik.]
      - [Mahlstein, Sie aßen Getreide.]
      - [Bernstein von weit her, Sie tauschten Waren.]
    help:
      - Frage dich, wozu man den Gegenstand gebraucht hat.
      - Wie kommt etwas von der Ostsee bis in die Alpen?
    solution:
      - Die Nadel verrät **Kleidung**, die Flöte **Musik** und der Mahlstein **Getreide**.
      - Dinge aus fernen Gegenden zeigen, dass Menschen **tauschten**.
    altRoute:
      format: singleChoice
      prompt: Was zerreibt man auf einem Mahlstein?
      correct: Körner @grain-wheat
      wrong: [Wolle @yarn]
      help: [Es soll Mehl entstehen.]
      solution: [Man zerreibt **Körner**.]
  - id: sesshaft
    difficulty: 3
    format: singleChoice
    prompt: In der Jungsteinzeit bauten Menschen feste Häuser und blieben an einem Ort. Was war ein wichtiger Grund?
    figure: (Hütte) @hut
    correct: Sie versorgten ihre Felder.
    wrong: [Sie folgten den Wildherden., Ihre Kinder mussten zur Schule.]
    help:
      - Wovon ernährten sich die Menschen jetzt?
      - Zwischen Aussaat und Ernte liegen viele Monate.
    solution:
      - Ein Acker lässt sich nicht mitnehmen. Die Menschen **versorgten ihre Felder** und lagerten Vorräte.
      - Man sagt, sie wurden sesshaft.
    altRoute:
      format: singleChoice
      prompt: Was kann man beim Weiterziehen mitnehmen?
      correct: ein Zelt
      wrong: [einen Acker]
      help: [Was lässt sich einpacken?]
      solution: [Nur das **Zelt** kommt mit. Beim Acker muss man bleiben.]
  - id: was-bleibt
    difficulty: 3
    format: clozeSelect
    prompt: Von einem Beil aus der Steinzeit wird nur die Klinge gefunden. Ergänze.
    text: Der Griff war wohl aus _. Er ist im Boden _.
    gaps: [[Holz, Eisen, Plastik], [verrottet, verrostet, geschmolzen]]
    help:
      - Welche Materialien kannten die Menschen damals?
      - Denk an einen Ast, der viele Jahre im Wald liegt.
    solution:
      - Der Griff war aus **Holz** und ist **verrottet**.
      - Stein bleibt erhalten. Funde zeigen darum nur einen Teil des Lebens.
    altRoute:
      format: singleChoice
      prompt: Was zersetzen Pilze und Würmer?
      correct: Holz @wood
      wrong: [Stein @rock]
      help: [Was wird morsch?]
      solution: [Das **Holz** verschwindet mit der Zeit.]
  - id: zeitleiste
    difficulty: 3
    format: tapImage
    prompt: Das Mittelalter dauerte etwa vom Jahr 500 bis zum Jahr 1500. Tippe auf beide Punkte, die im Mittelalter liegen.
    figure:
      type: numberLine
      min: 0
      max: 2000
      tickStep: 250
      labeledValues: [0, 1000, 2000]
      markers: [{ value: 250, label: A }, { value: 750, label: B }, { value: 1250, label: C }, { value: 1750, label: D }]
    answer: [B, C]
    help:
      - Suche zuerst 500. Es liegt mitten zwischen 0 und 1000.
      - Suche dann ((1500|fünfzehnhundert)). Was liegt zwischen deinen beiden Stellen?
    solution:
      - Punkt **B** steht beim Jahr 750, Punkt **C** beim Jahr 1250.
      - A liegt noch in der Römerzeit, D schon in der Neuzeit.
    altRoute:
      format: singleChoice
      prompt: Welches Jahr liegt zwischen 500 und ((1500|fünfzehnhundert))?
      correct: "750"
      wrong: ["250", "((1750|siebzehnhundertfünfzig))"]
      help: [Es darf weder zu klein noch zu groß sein.]
      solution: [Das Jahr **750** gehört zum Mittelalter.]
  - id: mittelaltermarkt
    difficulty: 3
    format: tapImage
    prompt: Pflanzen aus Amerika kamen erst nach ((1492|vierzehnhundertzweiundneunzig)) zu uns. Welche zwei passen nicht auf einen Markt im Jahr 1300? Tippe darauf.
    figure:
      type: scene
      backdrop: shelf
      rows:
        - [(Apfel) @red-apple, (Kartoffel) @potato, (Zwiebel) @onion]
        - [(Tomate) @tomato, (Roggen) @grain-rye, (Birne) @pear]
    answer: [Kartoffel, Tomate]
    help:
      - Brot, Zwiebeln und Obst von Bäumen aßen schon die Römer.
      - Kein Ritter hat je Pommes mit Ketchup gegessen.
    solution:
      - Die **Kartoffel** und die **Tomate** stammen aus Amerika.
      - Im Mittelalter aß man bei uns vor allem Brot und Getreidebrei.
    altRoute:
      format: matchPairs
      prompt: Beides gab es im Mittelalter nicht. Woraus macht man es? Verbinde.
      pairs: [[Pommes, Kartoffel @potato], [Ketchup, Tomate @tomato]]
      help: [Achte auf die Farben.]
      solution: [Beide Pflanzen kamen erst später **aus Amerika**.]
  - id: buchdruck
    difficulty: 3
    format: multipleChoice
    prompt: Um ((1450|vierzehnhundertfünfzig)) druckte Johannes Gutenberg Bücher mit beweglichen Buchstaben aus Metall. Welche Folgen hatte das?
    figure: (Bücher) @books
    correct: [Bücher wurden billiger., Wissen verbreitete sich schneller.]
    wrong: [Bücher wurden seltener., Weniger Menschen lernten lesen.]
    help:
      - Vorher musste man jedes Buch einzeln abschreiben.
      - Eine gesetzte Seite ließ sich Hunderte Male drucken.
    solution:
      - In kurzer Zeit entstanden viele Bücher. Sie wurden **billiger**.
      - So **verbreitete sich Wissen schneller**, und mehr Menschen lernten lesen.
    altRoute:
      format: singleChoice
      prompt: Du brauchst 100 gleiche Einladungen. Was geht schneller?
      correct: stempeln
      wrong: [abschreiben]
      help: [Wobei entsteht alles mit einem Druck?]
      solution: [Das **Stempeln** geht schneller. So ähnlich ist das Drucken.]
  - id: zunftzeichen
    difficulty: 3
    format: singleChoice
    prompt: Handwerker hängten früher solche Zeichen über ihre Tür. Warum waren Bilder nützlicher als Wörter?
    figure: { type: scene, backdrop: plain, rows: [[(Brezel) @pretzel, (Schere) @scissors, (Schlüssel) @old-key]] }
    correct: Viele konnten nicht lesen.
    wrong: [Es gab noch keine Schrift., Schreiben war verboten.]
    help:
      - Schon die Römer hatten Buchstaben.
      - Im Mittelalter gingen nur wenige Kinder zur Schule.
    solution:
      - Ohne Schule **konnten viele nicht lesen**.
      - Brezel, Schere und Schlüssel verstand jeder. Hier arbeiteten Bäcker, Schneider und Schlosser.
    altRoute:
      format: singleChoice
      prompt: Woran erkennt ein Kindergartenkind seinen Kleiderhaken am leichtesten?
      correct: an einem Bild
      wrong: [an einem Satz]
      help: [Es war noch nicht in der Schule.]
      solution: [Ein **Bild** versteht man auch ohne Lesen.]
