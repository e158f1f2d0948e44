title: Kurze Texte verstehen
order: 11
picture: open-book
competenceArea: Lesen
prerequisites: [german-1-saetze-lesen-und-bauen]
exercises:
  - id: linas-haustier
    difficulty: 1
    format: singleChoice
    prompt: Lies den Text. Welches Tier hat Lina?
    figure: { type: text, text: Lina wünscht sich einen Hund. Doch die Wohnung ist zu klein. Nun hat sie einen Hamster. }
    correct: (Hamster) @hamster
    wrong: [(Hund) @dog, (Katze) @cat]
    help:
      - Im Text stehen zwei Tiere. Eines ist nur ein Wunsch.
      - Lies den Satz, der mit „Nun“ beginnt.
    solution:
      - Den Hund wünscht Lina sich nur.
      - Im letzten Satz steht, dass sie einen **Hamster** hat.
    altRoute:
      format: tapImage
      prompt: Tippe das Tier im letzten Satz an.
      figure: { type: wordCards, words: [Nun, hat, sie, einen, Hamster.] }
      answer: ["#5"]
      help: [Wörter für Tiere beginnen groß.]
      solution: [Das Tier ist der Hamster.]
  - id: einkaufszettel
    difficulty: 1
    format: tapImage
    prompt: "Lies und tippe an: ((Kaufe Brot und Käse, aber keine Bananen.|))"
    figure: { type: scene, backdrop: shelf, rows: [[(Banane) @banana, (Brot) @bread], [(Käse) @cheese-wedge, (Birne) @pear]] }
    answer: [Brot, Käse]
    help:
      - Lies den Auftrag bis zum Punkt.
      - Vor einem Lebensmittel steht „keine“. Es bleibt im Regal.
    solution:
      - Bananen sollst du nicht kaufen. Birnen kommen gar nicht vor.
      - Du brauchst **Brot** und **Käse**.
    altRoute:
      format: trueFalse
      prompt: Laut Zettel sollst du Bananen kaufen.
      figure: { type: text, text: Kaufe keine Bananen. }
      answer: false
      help: [Lies das mittlere Wort.]
      solution: [Dort steht „keine Bananen“.]
  - id: ball-im-teich
    difficulty: 1
    format: trueFalse
    prompt: Der Ball landet im Wasser.
    figure: { type: text, text: Emre spielt im Park. Er schießt den Ball weit. Platsch! Der Ball liegt im Teich., picture: soccer-ball }
    answer: true
    help:
      - Suche die Stelle nach dem Wort „Platsch“.
      - Wo liegt der Ball am Ende? Ist es dort nass?
    solution:
      - Im Text steht „Der Ball liegt im Teich“.
      - Ein Teich ist voller **Wasser**. Die Aussage stimmt.
    altRoute:
      format: singleChoice
      prompt: Wo liegt der Ball?
      figure: { type: text, text: Der Ball liegt im Teich. }
      correct: im Teich
      wrong: [im Tor]
      help: [Lies das letzte Wort bis zum Ende.]
      solution: [Der Ball liegt im Teich.]
  - id: geburtstag-alter
    difficulty: 1
    format: numberInput
    prompt: Wie alt wird Samira?
    figure: { type: text, text: Samira hat Geburtstag. Sie wird acht Jahre alt. Fünf Kinder feiern mit., picture: party-popper }
    answer: 8
    help:
      - Im Text stehen zwei Zahlen als Wörter.
      - Suche die Zahl direkt vor „Jahre“.
    solution:
      - Fünf ist die Zahl der Gäste.
      - Samira wird **8** Jahre alt.
    altRoute:
      format: tapImage
      prompt: Tippe das Zahlwort an.
      figure: { type: wordCards, words: [Sie, wird, acht, Jahre, alt.] }
      answer: [acht]
      help: [Es reimt sich auf „Nacht“.]
      solution: [Das Zahlwort heißt „acht“.]
  - id: raetsel-schnecke
    difficulty: 1
    format: singleChoice
    prompt: Lies das Rätsel. Wer ist gemeint?
    figure: { type: text, text: Ich bin langsam. Ich habe keine Beine. Mein Haus trage ich immer mit. }
    correct: (Schnecke) @snail
    wrong: [(Schildkröte) @turtle, (Schlange) @snake]
    help:
      - Alle drei Sätze müssen zum Tier passen.
      - Streiche in Gedanken das Tier mit Beinen. Lies dann weiter.
    solution:
      - Die Schildkröte hat Beine. Die Schlange trägt kein Haus.
      - Gemeint ist die **Schnecke**.
    altRoute:
      format: singleChoice
      prompt: Zu wem passt dieser Satz?
      figure: { type: text, text: Ich habe keine Beine. }
      correct: (Schnecke) @snail
      wrong: [(Schildkröte) @turtle]
      help: [Schau bei beiden Tieren nach unten.]
      solution: [Die Schnecke hat keine Beine.]
  - id: wer-isst-was
    difficulty: 1
    format: matchPairs
    prompt: Wer isst was? Lies und verbinde.
    figure: { type: text, title: In der Pause, text: Ole isst einen Apfel. Mira hat eine Brezel. Ali schält seine Banane. }
    pairs: [[Ole, (Apfel) @red-apple], [Mira, (Brezel) @pretzel], [Ali, (Banane) @banana]]
    help:
      - Jedes Kind hat seinen eigenen Satz.
      - Suche einen Namen und lies von dort bis zum Punkt.
    solution:
      - Das Essen steht jeweils am Ende des Satzes.
      - Ole hat den **Apfel**, Mira die **Brezel** und Ali die **Banane**.
    altRoute:
      format: singleChoice
      prompt: Lies nur den ersten Satz. Was isst Ole?
      figure: { type: text, text: Ole isst einen Apfel. }
      correct: (Apfel) @red-apple
      wrong: [(Brezel) @pretzel]
      help: [Das Wort beginnt mit A.]
      solution: [Ole isst einen Apfel.]
  - id: stiefel-farbe
    difficulty: 1
    format: clozeSelect
    prompt: Ergänze den Satz so, dass er zum Text passt.
    figure: { type: text, text: Es regnet. Paul zieht die gelbe Jacke an. Dann schlüpft er in seine roten Stiefel., picture: cloud-with-rain }
    isReadingTask: true
    text: Pauls Stiefel sind _.
    gaps: [[rot, gelb, grün]]
    help:
      - Suche im Text das Wort „Stiefel“.
      - Ihre Farbe steht direkt davor.
    solution:
      - Gelb ist die Jacke.
      - Die Stiefel sind **rot**. Das steht im letzten Satz.
    altRoute:
      format: tapImage
      prompt: Welches Wort nennt eine Farbe?
      figure: { type: wordCards, words: [seine, roten, Stiefel] }
      answer: [roten]
      help: [So sehen reife Erdbeeren aus.]
      solution: [Das Wort „roten“ nennt die Farbe.]
  - id: oma-zug
    difficulty: 1
    format: trueFalse
    prompt: Oma kommt mit dem Auto.
    figure: { type: text, text: Heute kommt Oma zu Besuch. Ihr Auto ist kaputt. Darum fährt sie mit dem Zug., picture: old-woman-medium-dark }
    answer: false
    help:
      - Das Wort „Auto“ steht im Text. Was erfährst du darüber?
      - Lies auch den Satz, der mit „Darum“ beginnt.
    solution:
      - Omas Auto ist kaputt.
      - Sie kommt **mit dem Zug**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild passt zum Satz?
      figure: { type: text, text: Sie fährt mit dem Zug. }
      correct: (Zug) @high-speed-train
      wrong: [(Auto) @automobile]
      help: [Das Fahrzeug steht am Satzende.]
      solution: [Oma fährt mit dem Zug.]

  - id: einladung-mitbringen
    difficulty: 2
    format: multipleChoice
    prompt: Was soll Ben mitbringen?
    figure: { type: text, title: Einladung, text: "Lieber Ben,\nkomm am Freitag zu meinem Fest! Bring einen Ball und eine Taschenlampe mit. Pizza gibt es bei uns.\nDeine Nora" }
    correct: [(Ball) @soccer-ball, (Taschenlampe) @flashlight]
    wrong: [(Pizza) @pizza, (Tasche) @handbag]
    help:
      - Suche den Satz, der mit „Bring“ beginnt.
      - Lies das lange Wort darin ganz bis zum Ende.
    solution:
      - Die Pizza gibt es schon bei Nora.
      - Ben soll einen **Ball** und eine **Taschenlampe** mitbringen.
    altRoute:
      format: tapImage
      prompt: Tippe die beiden Dinge in Noras Bitte an.
      figure: { type: wordCards, words: [Bring, einen, Ball, und, eine, Taschenlampe, mit.] }
      answer: [Ball, Taschenlampe]
      help: [Suche die Nomen.]
      solution: [Nora bittet um Ball und Taschenlampe.]
  - id: kresse-anleitung
    difficulty: 2
    format: dragOrder
    prompt: Lies die Anleitung. Ordne die Schritte vom ersten bis zum letzten.
    figure: { type: text, title: Kresse säen, text: Lege Watte auf einen Teller. Mache sie nass. Streue Samen darauf. Stelle den Teller ans Fenster., picture: seedling }
    isReadingTask: true
    order: [Watte hinlegen, Wasser dazugeben, Samen streuen, ans Licht stellen]
    help:
      - Zu jedem Satz der Anleitung gehört eine Karte.
      - Manche Karten sagen es anders. Womit machst du etwas nass?
    solution:
      - Erst kommt die **Watte**, dann das **Wasser**.
      - Danach streust du die **Samen** und stellst alles **ans Licht**.
    altRoute:
      format: singleChoice
      prompt: Was sollst du hier tun?
      figure: { type: text, text: Mache die Watte nass. }
      correct: Wasser dazugeben
      wrong: [ans Licht stellen]
      help: [Achte auf das letzte Wort.]
      solution: [Mit Wasser wird die Watte nass.]
  - id: igel-sachtext
    difficulty: 2
    format: singleChoice
    prompt: Wann sucht der Igel sein Futter?
    figure: { type: text, title: Der Igel, text: Am Tag schläft der Igel unter einer Hecke. Erst im Dunkeln wacht er auf. Dann jagt er Käfer und Würmer., picture: hedgehog }
    isReadingTask: true
    correct: in der Nacht
    wrong: [am Mittag, am Vormittag]
    help:
      - Der Text sagt „jagen“ statt „Futter suchen“.
      - Lies den Satz davor. Ist es dann hell oder dunkel?
    solution:
      - Der Igel wacht im Dunkeln auf und jagt dann.
      - Er sucht sein Futter also **in der Nacht**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild passt zu diesem Satz?
      figure: { type: text, text: Erst im Dunkeln wacht er auf. }
      correct: (Nacht) @night-with-stars
      wrong: [(Sonnenschein) @sun]
      help: [Lies das dritte Wort.]
      solution: [Dunkel ist es in der Nacht.]
  - id: stolperwort
    difficulty: 2
    format: tapImage
    prompt: Ein Wort gehört nicht in den Text. Tippe es an.
    figure: { type: wordCards, words: [Jonas, ist, müde., Er, legt, sich, Gabel, ins, Bett.], picture: bed }
    answer: [Gabel]
    help:
      - Lies halblaut. Wo stolperst du?
      - Lass dieses Wort weg. Klingt der Satz dann gut?
    solution:
      - Der Satz heißt „Er legt sich ins Bett“.
      - Das Wort **Gabel** ist zu viel.
    altRoute:
      format: singleChoice
      prompt: Was hat nichts mit dem Schlafen zu tun?
      correct: Gabel
      wrong: [Bett, müde]
      help: [Es gehört in die Küche.]
      solution: [Eine Gabel brauchst du zum Essen.]
  - id: buecherei-schild
    difficulty: 2
    format: numberInput
    prompt: Um wie viel Uhr öffnet die Bücherei am Mittwoch?
    figure: { type: text, title: Bücherei, text: "Montag: 9 bis 12 Uhr\nMittwoch: 10 bis 14 Uhr\nFreitag: 8 bis 11 Uhr", picture: books }
    equation: um _ Uhr
    answer: 10
    help:
      - Suche zuerst die Zeile mit dem richtigen Tag.
      - Die erste Zahl sagt, wann die Tür aufgeht.
    solution:
      - Beim Mittwoch steht „10 bis 14 Uhr“.
      - Die Bücherei öffnet um **10** Uhr.
    altRoute:
      format: tapImage
      prompt: Tippe die Uhrzeit an, zu der es losgeht.
      figure: { type: wordCards, words: [von, "10", bis, "14", Uhr] }
      answer: ["#2"]
      help: [Nach „bis“ steht das Ende.]
      solution: [Um 10 Uhr geht es los.]
  - id: nachricht-von-papa
    difficulty: 2
    format: clozeSelect
    prompt: Lies Papas Nachricht. Fülle die Lücken.
    figure: { type: text, text: "Hallo Juna, ich bin kurz im Keller. Dein Essen steht in der Küche. Danach gehen wir in den Garten.\nPapa", picture: memo }
    isReadingTask: true
    text: Papa ist jetzt im _. Später sind beide im _.
    gaps: [[Keller, Garten], [Garten, Keller]]
    help:
      - Mit „ich“ meint Papa sich selbst.
      - Das Wort „Danach“ zeigt dir, was später passiert.
    solution:
      - Papa schreibt „ich bin kurz im **Keller**“.
      - Danach gehen beide in den **Garten**.
    altRoute:
      format: singleChoice
      prompt: Wer ist im Keller?
      figure: { type: text, text: "Ich bin kurz im Keller.\nPapa" }
      correct: Papa
      wrong: [Juna]
      help: [Wer hat unterschrieben?]
      solution: [Papa hat die Nachricht geschrieben. Er ist im Keller.]
  - id: wal-sachtext
    difficulty: 2
    format: trueFalse
    prompt: Im Text steht, dass Wale zum Atmen auftauchen.
    figure: { type: text, title: Wale, text: Wale leben im Meer. Sie sind aber keine Fische. Zum Luftholen schwimmen sie nach oben., picture: spouting-whale }
    answer: true
    help:
      - Ein Text kann dasselbe mit anderen Wörtern sagen.
      - Vergleiche „atmen“ mit „Luft holen“.
    solution:
      - Luft holen heißt atmen. Nach oben schwimmen heißt auftauchen.
      - Das steht **im letzten Satz**.
    altRoute:
      format: matchPairs
      prompt: Was bedeutet dasselbe?
      pairs: [[atmen, Luft holen], [auftauchen, nach oben schwimmen]]
      help: [Was machst du mit Nase und Mund?]
      solution: [Atmen ist Luft holen. Auftauchen ist nach oben schwimmen.]
  - id: schatzsuche
    difficulty: 2
    format: sequenceRhythm
    prompt: Lies die Schatzkarte. Tippe die Orte in der Reihenfolge des Weges.
    figure: { type: text, text: Starte am Zelt. Gehe zur Palme. Laufe weiter zum Vulkan. Der Schatz liegt unter dem Stein. }
    pads: [(Vulkan) @volcano, (Zelt) @tent, (Stein) @rock, (Palme) @palm-tree]
    answer: [Zelt, Palme, Vulkan, Stein]
    help:
      - Lies einen Satz und tippe sofort das passende Bild.
      - Der Ort ist immer das letzte Wort vor dem Punkt.
    solution:
      - Der Weg führt vom **Zelt** zur **Palme**.
      - Dann geht es zum **Vulkan** und zuletzt zum **Stein**.
    altRoute:
      format: singleChoice
      prompt: Wo beginnt der Weg?
      figure: { type: text, text: Starte am Zelt. }
      correct: (Zelt) @tent
      wrong: [(Stein) @rock]
      help: [Der Ort beginnt mit Z.]
      solution: [Der Weg beginnt am Zelt.]

  - id: wo-ist-yusuf
    difficulty: 3
    format: singleChoice
    prompt: Der Ort steht nicht im Text. Wo ist Yusuf?
    figure: { type: text, text: Yusuf zeigt seine Karte und sucht seinen Platz. Das Licht geht aus. Auf der großen Leinwand beginnt der Film. }
    isReadingTask: true
    correct: im Kino
    wrong: [im Zug, im Zirkus]
    help:
      - Eine Karte und einen Platz brauchst du an allen drei Orten.
      - Die wichtigste Spur findest du im letzten Satz.
    solution:
      - Eine Leinwand und ein Film verraten den Ort.
      - Yusuf ist **im Kino**.
    altRoute:
      format: singleChoice
      prompt: Was schaut sich Yusuf an?
      figure: { type: text, text: Auf der Leinwand beginnt der Film. }
      correct: einen Film
      wrong: [einen Clown]
      help: [Lies bis zum Punkt.]
      solution: [Er sieht einen Film auf einer Leinwand.]
  - id: wer-war-es
    difficulty: 3
    format: singleChoice
    prompt: Wer hat wohl den Kuchen genommen?
    figure: { type: text, text: Der Kuchen ist weg! Papa ist seit dem Morgen fort. Nur der Hund und der Papagei waren da. Auf dem Tisch sind Spuren von Pfoten. }
    correct: der Hund @dog
    wrong: [der Papagei @parrot, der Papa @man-medium-dark]
    help:
      - Suche wie ein Detektiv nach Spuren im Text.
      - Was ist auf dem Tisch zu sehen? Zu wessen Füßen passt das?
    solution:
      - Papa war nicht da. Ein Papagei hat keine Pfoten.
      - Es war wohl **der Hund**.
    altRoute:
      format: singleChoice
      prompt: Wer hat Pfoten?
      correct: (Hund) @dog
      wrong: [(Papagei) @parrot]
      help: [Vögel haben Krallen und Flügel.]
      solution: [Der Hund hat Pfoten.]
  - id: ueberschrift
    difficulty: 3
    format: singleChoice
    prompt: Welche Überschrift passt zum ganzen Text?
    figure: { type: text, text: Seit Tagen wackelt Tildas Zahn. In der Pause beißt sie in einen Apfel. Da fällt der Zahn heraus. Stolz zeigt sie allen die Lücke., picture: girl-medium-light }
    isReadingTask: true
    correct: Der Wackelzahn
    wrong: [Die Apfelernte, Streit in der Pause]
    help:
      - Eine Überschrift nennt das Wichtigste.
      - Worum geht es am Anfang, in der Mitte und am Ende?
    solution:
      - Niemand erntet und niemand streitet. Fast jeder Satz handelt vom Zahn.
      - Darum passt **Der Wackelzahn**.
    altRoute:
      format: singleChoice
      prompt: Worum geht es in beiden Sätzen?
      figure: { type: text, text: Tildas Zahn wackelt. Dann fällt er heraus. }
      correct: (Zahn) @tooth
      wrong: [(Apfel) @red-apple]
      help: [Was wackelt hier?]
      solution: [Beide Sätze handeln vom Zahn.]
  - id: wer-ist-sie
    difficulty: 3
    format: tapImage
    prompt: Wer ist mit „Sie“ gemeint? Tippe das Nomen an.
    figure: { type: wordCards, words: [Opa, sieht, eine, Katze, im, Baum., Sie, miaut, laut.] }
    answer: [Katze]
    help:
      - Das kleine Wort steht für jemanden aus dem ersten Satz.
      - Setze jedes Nomen zur Probe vor „miaut laut“.
    solution:
      - Weder Opa noch der Baum miaut.
      - „Sie“ steht für die **Katze**.
    altRoute:
      format: singleChoice
      prompt: Wer miaut?
      correct: (Katze) @cat
      wrong: [(Opa) @old-man-light]
      help: [Dieses Wesen kann auch schnurren.]
      solution: [Die Katze miaut.]
  - id: vorher-nachher
    difficulty: 3
    format: dragOrder
    prompt: Was tut Malik wirklich zuerst? Ordne von früh nach spät.
    figure: { type: text, text: Malik spielt am Nachmittag Fußball. Vorher hat er Suppe gegessen. Am Abend liest er ein Buch. }
    order: [(Suppe essen) @pot-of-food, (Fußball spielen) @soccer-ball, (Buch lesen) @open-book]
    help:
      - Der Text erzählt nicht alles der Reihe nach.
      - Achte auf das Wort „Vorher“.
    solution:
      - „Vorher“ zeigt, dass Malik vor dem Spiel gegessen hat.
      - Die Reihenfolge ist **Suppe, Fußball, Buch**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „vorher“?
      correct: früher
      wrong: [später]
      help: [Du ziehst Schuhe an. Vorher ziehst du Socken an.]
      solution: [„Vorher“ heißt früher.]
  - id: gefuehl-erkennen
    difficulty: 3
    format: clozeSelect
    prompt: Wie fühlt sich Ronja? Lies und ergänze.
    figure: { type: text, text: Ronja findet ihren Teddy nicht. Ihr laufen Tränen über die Wangen. Da entdeckt sie ihn hinter dem Sofa. Sie strahlt., picture: teddy-bear }
    isReadingTask: true
    text: Erst ist sie _, dann ist sie _.
    gaps: [[traurig, stolz, müde], [froh, wütend, ängstlich]]
    help:
      - Die Gefühle stehen nicht da. Ronjas Gesicht verrät sie.
      - Wann laufen dir Tränen? Wann strahlst du?
    solution:
      - Die Tränen zeigen, dass Ronja **traurig** ist.
      - Am Ende strahlt sie. Sie ist **froh**.
    altRoute:
      format: matchPairs
      prompt: Welches Gesicht passt?
      pairs: [[Tränen laufen., (weinen) @crying-face], [Sie strahlt., (lachen) @beaming-face-with-smiling-eyes]]
      help: [Suche zuerst die Träne.]
      solution: [Tränen gehören zum Weinen. Strahlen heißt breit lächeln.]
  - id: steht-im-text
    difficulty: 3
    format: multipleChoice
    prompt: Welche Fragen beantwortet der Text?
    figure: { type: text, title: Der Biber, text: Biber leben an Flüssen und Seen. Sie fressen Rinde und Blätter. Ihr Schwanz ist breit und flach., picture: beaver }
    isReadingTask: true
    correct: ["Wo leben Biber?", "Was fressen Biber?"]
    wrong: ["Wie alt werden Biber?", "Wann schlafen Biber?"]
    help:
      - Zeige zu jeder Frage mit dem Finger auf die Antwort im Text.
      - Findest du keine Stelle, lass die Frage weg.
    solution:
      - Der Text sagt, **wo Biber leben** und **was sie fressen**.
      - Über ihr Alter und ihren Schlaf steht dort nichts.
    altRoute:
      format: singleChoice
      prompt: Auf welche Frage antwortet dieser Satz?
      figure: { type: text, text: Biber leben an Flüssen und Seen. }
      correct: "Wo leben Biber?"
      wrong: ["Wann schlafen Biber?"]
      help: [Flüsse und Seen sind Orte.]
      solution: [Der Satz nennt den Wohnort der Biber.]
  - id: jahreszeit
    difficulty: 3
    format: trueFalse
    prompt: Diese Geschichte spielt im Frühling.
    figure: { type: text, text: Der Wind weht bunte Blätter von den Bäumen. Finn sammelt Kastanien. Es wird schon früh dunkel., picture: boy-medium-light }
    answer: false
    help:
      - Die Jahreszeit wird nicht genannt. Sammle Hinweise.
      - Wann werden Blätter bunt? Wann sind Kastanien reif?
    solution:
      - Bunte Blätter und reife Kastanien gibt es nicht im Frühling.
      - Die Geschichte spielt im **Herbst**.
    altRoute:
      format: singleChoice
      prompt: Wann fallen bunte Blätter von den Bäumen?
      figure: (Laub) @fallen-leaf
      correct: im Herbst
      wrong: [im Frühling]
      help: [Danach kommt der Winter.]
      solution: [Die Blätter fallen im Herbst.]
