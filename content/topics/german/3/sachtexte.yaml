title: Sachtexte
order: 11
picture: beaver
competenceArea: Lesen
prerequisites: [german-2-kurze-texte-verstehen]
acceptedWords: [Kobel]
exercises:
  - id: koala-futter
    difficulty: 1
    format: singleChoice
    prompt: Lies den Text. Was frisst der Koala?
    figure: { type: text, title: Der Koala, text: Der Koala lebt in Australien. Er sitzt fast immer auf Bäumen. Dort frisst er Blätter und schläft sehr viel., picture: koala }
    isReadingTask: true
    correct: Blätter
    wrong: [Früchte, Käfer]
    help:
      - Suche das Wort „frisst“ im Text.
      - Lies von dort zwei Wörter weiter.
    solution:
      - Das Wort „frisst“ führt dich zum dritten Satz.
      - Dort steht, dass er **Blätter** frisst.
    altRoute:
      format: tapImage
      prompt: Tippe in diesem Satz das Futter an.
      figure: { type: wordCards, words: [Dort, frisst, er, Blätter.] }
      answer: ["#4"]
      help: [Es wächst am Baum.]
      solution: [Der Koala frisst Blätter.]
  - id: krake-herzen
    difficulty: 1
    format: numberInput
    prompt: Lies den Text. Wie viele Herzen hat ein Krake?
    figure: { type: text, title: Der Krake, text: Ein Krake hat acht Arme und zwei Augen. In seinem Körper schlagen drei Herzen. Knochen hat er nicht., picture: octopus }
    answer: 3
    help:
      - Die Zahlen sind hier als Wörter geschrieben.
      - Welches Zahlwort steht direkt vor „Herzen“?
    solution:
      - Acht gehört zu den Armen, zwei zu den Augen.
      - Ein Krake hat **3** Herzen.
    altRoute:
      format: tapImage
      prompt: Tippe das Zahlwort an.
      figure: { type: wordCards, words: [In seinem Körper, schlagen, drei, Herzen.] }
      answer: ["#3"]
      help: [Es antwortet auf „Wie viele?“.]
      solution: [Das Zahlwort heißt „drei“.]
  - id: pinguin-fliegt
    difficulty: 1
    format: trueFalse
    prompt: Im Text steht, dass Pinguine fliegen können.
    figure: { type: text, title: Pinguine, text: Pinguine sind Vögel. Fliegen können sie aber nicht. Ihre Flügel benutzen sie beim Tauchen wie Flossen., picture: penguin }
    answer: false
    help:
      - Lies den zweiten Satz bis zum Punkt.
      - Ein kleines Wort am Ende dreht seine Bedeutung um.
    solution:
      - "Im Text steht: Fliegen können sie aber **nicht**."
      - Pinguine brauchen ihre Flügel zum Tauchen.
    altRoute:
      format: singleChoice
      prompt: Wozu brauchen Pinguine ihre Flügel?
      figure: { type: text, text: Ihre Flügel benutzen sie beim Tauchen. }
      isReadingTask: true
      correct: zum Tauchen
      wrong: [zum Fliegen]
      help: [Lies das letzte Wort.]
      solution: [Sie tauchen damit.]
  - id: steckbrief-fuchs
    difficulty: 1
    format: matchPairs
    prompt: Lies den Text und fülle den Steckbrief aus.
    figure: { type: text, title: Der Fuchs, text: Der Fuchs hat ein rotbraunes Fell. Er jagt vor allem Mäuse. Seine Jungen heißen Welpen., picture: fox }
    isReadingTask: true
    pairs: [[Farbe, rotbraun], [Nahrung, Mäuse], [Nachwuchs, Welpen]]
    help:
      - Jeder Satz gehört zu einer Zeile im Steckbrief.
      - Nachwuchs ist ein anderes Wort für Tierkinder.
    solution:
      - Das Fell ist **rotbraun**, und seine Nahrung sind **Mäuse**.
      - Sein Nachwuchs sind die **Welpen**.
    altRoute:
      format: singleChoice
      prompt: Was steht im Steckbrief bei „Nahrung“?
      correct: was das Tier frisst
      wrong: [wie das Tier aussieht]
      help: [Das Wort ist mit „ernähren“ verwandt.]
      solution: [Dort steht das Futter.]
  - id: kamel-hoecker
    difficulty: 1
    format: clozeSelect
    prompt: Lies den Text und ergänze den Satz.
    figure: { type: text, title: Kamele, text: Kamele kommen lange ohne Futter und Wasser aus. In ihren Höckern speichern sie Fett. Davon leben sie in Notzeiten., picture: two-hump-camel }
    isReadingTask: true
    text: In den Höckern steckt _.
    gaps: [[Fett, Wasser, Sand]]
    help:
      - Verlass dich auf den Text, auch wenn du etwas anderes vermutest.
      - Suche den Satz mit dem Wort „Höckern“.
    solution:
      - Der zweite Satz erklärt, was Kamele speichern.
      - In den Höckern steckt **Fett**.
    altRoute:
      format: tapImage
      prompt: Was speichern Kamele? Tippe es an.
      figure: { type: wordCards, words: [In ihren Höckern, speichern, sie, Fett.] }
      answer: ["#4"]
      help: [Es steckt auch in Butter.]
      solution: [Sie speichern Fett.]
  - id: inhaltsverzeichnis
    difficulty: 1
    format: numberInput
    prompt: Du willst wissen, was Pferde fressen. Auf welcher Seite beginnt das passende Kapitel?
    figure: { type: table, rows: [[Kapitel, Seite], [Körperbau, 4], [Futter, 10], [Fohlen, 16], [Reiten, 22]] }
    answer: 10
    help:
      - Das Wort „fressen“ steht nicht im Inhaltsverzeichnis.
      - In welchem Kapitel geht es wohl um Heu und Hafer?
    solution:
      - Was Tiere fressen, heißt Futter.
      - Dieses Kapitel beginnt auf Seite **10**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort passt zu „fressen“?
      figure: (Pferd) @horse
      correct: Futter
      wrong: [Reiten]
      help: [Es liegt im Trog.]
      solution: [Du brauchst das Kapitel „Futter“.]
  - id: igel-speiseplan
    difficulty: 1
    format: multipleChoice
    prompt: Was frisst der Igel laut Text?
    figure: { type: text, title: Der Igel, text: Nachts sucht der Igel Futter. Er frisst Käfer und Würmer. Äpfel und Nüsse lässt er liegen. }
    isReadingTask: true
    correct: [Käfer @beetle, Würmer @worm]
    wrong: [Äpfel @red-apple, Nüsse @fruit-hazel]
    help:
      - Alle vier Wörter stehen im Text, aber in verschiedenen Sätzen.
      - Was er liegen lässt, frisst er nicht.
    solution:
      - Der zweite Satz nennt sein Futter.
      - Er frisst **Käfer** und **Würmer**.
    altRoute:
      format: trueFalse
      prompt: In diesem Satz frisst der Igel die Äpfel.
      figure: { type: text, text: Äpfel lässt er liegen. }
      answer: false
      help: [Sind die Äpfel danach noch da?]
      solution: [Er rührt die Äpfel nicht an.]
  - id: thema-mond
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild gehört zu diesem Text aus dem Lexikon?
    figure: { type: text, text: Er kreist um die Erde. Er leuchtet nicht selbst. Die Sonne strahlt ihn an. Mal sehen wir ihn rund und mal als Sichel. }
    isReadingTask: true
    correct: Mond @crescent-moon
    wrong: [Sonne @sun, Erde @globe-showing-europe-africa]
    help:
      - Der Name wird nicht genannt. Wer ist mit „er“ gemeint?
      - Was am Himmel sieht manchmal wie eine Sichel aus?
    solution:
      - Sonne und Erde kommen nur nebenbei vor.
      - Alle vier Sätze beschreiben den **Mond**.
    altRoute:
      format: singleChoice
      prompt: Wo siehst du die Form einer Sichel?
      correct: (Mond) @crescent-moon
      wrong: [(Sonne) @sun]
      help: [Eine Sichel ist gebogen wie eine Banane.]
      solution: [Der Mond kann wie eine Sichel aussehen.]
  - id: biber-ueberschrift
    difficulty: 2
    format: singleChoice
    prompt: Welche Überschrift passt zum ganzen Text?
    figure: { type: text, text: Mit seinen scharfen Zähnen fällt der Biber Bäume. Aus Ästen und Schlamm errichtet er eine Burg. Außerdem legt er Dämme an und staut so das Wasser., picture: beaver }
    isReadingTask: true
    correct: Der Biber als Baumeister
    wrong: [Die Zähne des Bibers, Die Feinde des Bibers]
    help:
      - Eine gute Überschrift passt zu allen Sätzen.
      - Was haben Burg und Dämme gemeinsam?
    solution:
      - Um die Zähne geht es nur am Anfang. Feinde kommen gar nicht vor.
      - "Alle Sätze handeln vom Bauen: **Der Biber als Baumeister**."
    altRoute:
      format: singleChoice
      prompt: Der Biber errichtet eine Burg. Was bedeutet „errichten“?
      correct: bauen
      wrong: [fressen]
      help: [Maurer errichten ein Haus.]
      solution: [Errichten heißt bauen.]
  - id: kakao-reihenfolge
    difficulty: 2
    format: dragOrder
    prompt: Was geschieht mit den Kakaobohnen? Beginne mit dem ersten Schritt.
    figure: { type: text, title: Kakao, text: Nach der Ernte trocknen die Kakaobohnen in der Sonne. Schiffe bringen sie dann nach Europa. In der Fabrik werden sie geröstet und zuletzt gemahlen., picture: chocolate-bar }
    isReadingTask: true
    order: [ernten, trocknen, verschiffen, rösten, mahlen]
    help:
      - Die Wörter „nach“, „dann“ und „zuletzt“ zeigen die Reihenfolge.
      - Zwei Schritte passieren vor der Reise und zwei in der Fabrik.
    solution:
      - Vor der Reise muss man die Bohnen **ernten** und **trocknen**.
      - Dann folgen **verschiffen**, **rösten** und **mahlen**.
    altRoute:
      format: singleChoice
      prompt: Nach der Ernte trocknen die Bohnen. Was geschieht zuerst?
      correct: ernten
      wrong: [trocknen]
      help: [Erst müssen die Früchte vom Baum.]
      solution: [Zuerst wird geerntet.]
  - id: fachwort-kobel
    difficulty: 2
    format: singleChoice
    prompt: Was ist ein Kobel? Der Text verrät es.
    figure: { type: text, text: Hoch im Baum baut das Eichhörnchen seinen **Kobel**. Er ist rund und besteht aus Zweigen. Innen liegt weiches Moos. Dort schläft das Tier., picture: red-squirrel }
    isReadingTask: true
    correct: ein Nest
    wrong: [ein Futtervorrat, eine Erdhöhle]
    help:
      - Lies bei einem fremden Wort weiter. Oft folgt die Erklärung.
      - Wo ist der Kobel, und wozu dient er?
    solution:
      - Der Kobel ist im Baum, besteht aus Zweigen und dient zum Schlafen.
      - Er ist also **ein Nest**.
    altRoute:
      format: trueFalse
      prompt: Eine Erdhöhle liegt hoch im Baum.
      answer: false
      help: [Achte auf den ersten Teil von „Erdhöhle“.]
      solution: [Sie liegt im Boden. Der Kobel ist also keine Erdhöhle.]
  - id: hase-kaninchen
    difficulty: 2
    format: sorting
    prompt: Was gehört zu welchem Tier?
    figure: { type: text, text: Der Feldhase hat sehr lange Ohren. Er lebt meist allein und ruht in einer Mulde. Das Wildkaninchen hat kürzere Ohren. Es lebt in Gruppen und gräbt Höhlen. }
    isReadingTask: true
    groups:
      - { category: Feldhase, items: [längere Ohren, meist allein, Mulde] }
      - { category: Kaninchen, items: [kürzere Ohren, in Gruppen, Höhlen] }
    help:
      - Finde die Stelle, an der das zweite Tier beginnt.
      - „Er“ und „es“ meinen immer das Tier aus dem Satz davor.
    solution:
      - Der Feldhase hat **längere Ohren**, lebt **meist allein** und ruht in einer **Mulde**.
      - Das Kaninchen hat **kürzere Ohren**, lebt **in Gruppen** und gräbt **Höhlen**.
    altRoute:
      format: singleChoice
      prompt: Wer gräbt Höhlen?
      figure: { type: text, text: Das Wildkaninchen hat kürzere Ohren. Es gräbt Höhlen. }
      isReadingTask: true
      correct: das Kaninchen
      wrong: [der Feldhase]
      help: [Für wen steht „es“?]
      solution: [„Es“ steht für das Kaninchen.]
  - id: belegsatz-flamingo
    difficulty: 2
    format: tapImage
    prompt: Welcher Satz erklärt, warum Flamingos rosa sind? Tippe ihn an.
    figure: { type: wordCards, words: [Flamingos leben an flachen Seen., Oft stehen sie auf einem Bein., Ihre Federn fallen sofort auf., Die Farbe kommt vom Futter.], picture: flamingo }
    isReadingTask: true
    answer: ["#4"]
    help:
      - Das Wort „rosa“ kommt nicht vor. Suche einen Oberbegriff dafür.
      - Der Satz muss einen Grund nennen.
    solution:
      - Rosa ist eine Farbe.
      - "Den Grund nennt der Satz: **Die Farbe kommt vom Futter.**"
    altRoute:
      format: clozeSelect
      prompt: Finde den Oberbegriff.
      text: Rosa ist eine _.
      gaps: [[Farbe, Feder]]
      help: [Blau und Grün gehören auch dazu.]
      solution: [Suche im Text nach dem Wort „Farbe“.]
  - id: wal-luft
    difficulty: 2
    format: trueFalse
    prompt: Laut Text müssen Wale zum Atmen auftauchen.
    figure: { type: text, title: Wale, text: "Wale sehen aus wie Fische, sind aber Säugetiere. Sie haben eine Lunge. Um Luft zu holen, schwimmen sie an die Oberfläche.", picture: spouting-whale }
    answer: true
    help:
      - Ein Text kann dasselbe mit anderen Wörtern sagen.
      - Vergleiche „atmen“ und „auftauchen“ mit dem letzten Satz.
    solution:
      - „Luft holen“ bedeutet **atmen**.
      - „An die Oberfläche schwimmen“ bedeutet **auftauchen**. Der Satz stimmt.
    altRoute:
      format: matchPairs
      prompt: Was bedeutet dasselbe?
      pairs: [[atmen, Luft holen], [auftauchen, nach oben schwimmen]]
      help: [Wofür brauchst du deine Nase?]
      solution: [Der Text benutzt nur andere Wörter.]
  - id: stichwoerter-storch
    difficulty: 2
    format: multipleChoice
    prompt: Du machst Notizen zur Frage „Wann und wohin ziehen Störche?“. Welche zwei brauchst du?
    figure: { type: text, text: Störche haben rote Beine. Sie nisten gern auf Dächern. Im Spätsommer fliegen viele von ihnen nach Afrika., picture: white-stork }
    isReadingTask: true
    correct: [im Spätsommer, nach Afrika]
    wrong: [auf Dächern, rote Beine]
    help:
      - Nur ein Satz handelt von der Reise.
      - Notiere daraus eine Zeit und ein Ziel.
    solution:
      - Wann ziehen sie? **Im Spätsommer.**
      - Wohin ziehen sie? **Nach Afrika.**
    altRoute:
      format: singleChoice
      prompt: Was antwortet auf „Wann?“?
      correct: im Spätsommer
      wrong: [auf Dächern]
      help: [Gesucht ist eine Zeit im Jahr.]
      solution: [„Im Spätsommer“ nennt die Zeit.]
  - id: fuetterungszeiten
    difficulty: 2
    format: singleChoice
    prompt: Du kommst um 13 Uhr in den Zoo und gehst um 15 Uhr. Welche Fütterung kannst du sehen?
    figure: { type: table, rows: [[Fütterung, Uhrzeit], [Affen, 11 Uhr], [Robben, 14 Uhr], [Löwen, 16 Uhr]] }
    correct: Robben @seal
    wrong: [Affen @monkey, Löwen @lion]
    help:
      - Lies zuerst die rechte Spalte.
      - Welche Uhrzeit liegt zwischen deiner Ankunft und dem Heimweg?
    solution:
      - Um 11 Uhr bist du noch nicht da, um 16 Uhr schon weg.
      - Um 14 Uhr siehst du die **Robben**.
    altRoute:
      format: numberInput
      prompt: Welche volle Stunde liegt zwischen 13 Uhr und 15 Uhr?
      equation: _ Uhr
      answer: 14
      help: [Zähle von 13 eins weiter.]
      solution: [Suche in der Tabelle 14 Uhr.]
  - id: schluss-schwalben
    difficulty: 3
    format: singleChoice
    prompt: Warum ziehen Schwalben fort? Verbinde die Sätze im Kopf.
    figure: { type: text, title: Schwalben, text: Schwalben fangen Mücken und Fliegen in der Luft. Im Winter fliegen bei uns kaum Insekten. Schon im Herbst ziehen die Schwalben nach Afrika., picture: barn-swallow }
    isReadingTask: true
    correct: Im Winter fehlt ihnen Futter.
    wrong: [Im Winter sind ihre Nester kaputt., Sie fliehen vor den Mücken.]
    help:
      - Der Grund steht nicht in einem einzigen Satz.
      - Was bedeutet der zweite Satz für einen Vogel, der Mücken fängt?
    solution:
      - Schwalben fressen Insekten, und die gibt es im Winter kaum.
      - "Daraus folgt: **Im Winter fehlt ihnen Futter.**"
    altRoute:
      format: singleChoice
      prompt: Wozu fangen Schwalben Mücken?
      correct: zum Fressen
      wrong: [zum Nestbau]
      help: [Auch ihre Jungen sperren dafür den Schnabel auf.]
      solution: [Insekten sind ihr Futter.]
  - id: steht-nicht-drin
    difficulty: 3
    format: singleChoice
    prompt: Welche Frage beantwortet der Text nicht?
    figure: { type: text, title: Das Faultier, text: Faultiere leben im Regenwald. Mit langen Krallen hängen sie an Ästen. Sie fressen vor allem Blätter und bewegen sich sehr langsam., picture: sloth }
    isReadingTask: true
    correct: Wie alt werden Faultiere?
    wrong: [Wo sind Faultiere zu Hause?, Womit halten sie sich fest?]
    help:
      - Versuche, jede Antwort im Text zu zeigen.
      - Zu einer Frage findest du keine Stelle.
    solution:
      - Der Text nennt den Regenwald und die Krallen.
      - "Offen bleibt: **Wie alt werden Faultiere?**"
    altRoute:
      format: matchPairs
      prompt: Welche Textstelle beantwortet die Frage?
      pairs: [[Wo leben sie?, im Regenwald], [Womit hängen sie?, mit Krallen]]
      help: [„Wo?“ fragt nach einem Ort.]
      solution: [Diese beiden Fragen beantwortet der Text.]
  - id: satz-passt-nicht
    difficulty: 3
    format: tapImage
    prompt: Ein Sachtext nennt Tatsachen. Welcher Satz gehört nicht hinein?
    figure: { type: wordCards, words: [Spinnen haben acht Beine., Ich finde sie wunderschön., Viele bauen Netze., Sie fressen Insekten.], picture: spider }
    isReadingTask: true
    answer: ["#2"]
    help:
      - Tatsachen kann man nachprüfen.
      - Bei welchem Satz könnte jemand ganz anders denken?
    solution:
      - Beine, Netze und Futter kann man beobachten.
      - "**Ich finde sie wunderschön** ist eine Meinung."
    altRoute:
      format: singleChoice
      prompt: Was kannst du durch Zählen prüfen?
      correct: Spinnen haben acht Beine.
      wrong: [Spinnen sind wunderschön.]
      help: [Suche eine Zahl.]
      solution: [Die Zahl der Beine ist eine Tatsache.]
  - id: frosch-umgestellt
    difficulty: 3
    format: dragOrder
    prompt: Der Text erzählt nicht der Reihe nach. Ordne und beginne mit dem, was zuerst geschieht.
    figure: { type: text, text: "Bevor ein junger Frosch an Land lebt, ist er eine Kaulquappe. Sie schlüpft aus einem Ei. Ihre Vorderbeine zeigen sich erst nach den Hinterbeinen.", picture: frog }
    isReadingTask: true
    order: [aus dem Ei schlüpfen, Hinterbeine zeigen sich, Vorderbeine zeigen sich, an Land leben]
    help:
      - Achte auf „bevor“ und „erst nach“.
      - Was der Text am Anfang nennt, geschieht in Wirklichkeit zuletzt.
    solution:
      - Die Kaulquappe **schlüpft**. Dann kommen die **Hinterbeine** und danach die **Vorderbeine**.
      - Zuletzt lebt der Frosch **an Land**.
    altRoute:
      format: singleChoice
      prompt: Die Vorderbeine zeigen sich erst nach den Hinterbeinen. Was sieht man früher?
      correct: Hinterbeine
      wrong: [Vorderbeine]
      help: [„Erst nach“ bedeutet später.]
      solution: [Die Hinterbeine sind früher da.]
  - id: zusammenfassung-wurm
    difficulty: 3
    format: singleChoice
    prompt: Welcher Satz fasst den ganzen Text zusammen?
    figure: { type: text, text: Regenwürmer graben Gänge. So kommen Luft und Wasser in die Erde. Sie fressen welke Blätter. Ihr Kot düngt die Pflanzen., picture: worm }
    isReadingTask: true
    correct: Regenwürmer sind gut für den Boden.
    wrong: [Regenwürmer fressen welke Blätter., Regenwürmer schaden den Pflanzen.]
    help:
      - Eine Zusammenfassung ist mehr als eine Einzelheit.
      - Was bewirken die Gänge und der Kot gemeinsam?
    solution:
      - Die Würmer bringen Luft, Wasser und Dünger in die Erde.
      - "Kurz gesagt: **Regenwürmer sind gut für den Boden.**"
    altRoute:
      format: trueFalse
      prompt: Wasser und Dünger helfen Pflanzen beim Wachsen.
      figure: (Keimling) @seedling
      answer: true
      help: [Was tut ein Gärtner für sein Beet?]
      solution: [Beides hilft. Regenwürmer sorgen dafür.]
  - id: alle-oder-manche
    difficulty: 3
    format: trueFalse
    prompt: Laut Text jagen alle Haie große Tiere.
    figure: { type: text, title: Haie, text: Manche Haie jagen Robben und große Fische. Der riesige Walhai dagegen siebt winzige Lebewesen aus dem Wasser., picture: shark }
    answer: false
    help:
      - Vergleiche das Wort „alle“ mit dem ersten Wort im Text.
      - Ein einziges Gegenbeispiel genügt.
    solution:
      - Im Text steht nur **manche** Haie.
      - Der Walhai frisst winzige Lebewesen. Der Satz stimmt also nicht.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „manche“?
      correct: einige
      wrong: [alle]
      help: [Manche Kinder tragen eine Brille.]
      solution: [„Manche“ meint nur einen Teil.]
  - id: zwischenueberschriften
    difficulty: 3
    format: matchPairs
    prompt: Welche Zwischenüberschrift passt zu welchem Abschnitt?
    figure: { type: text, title: Der Fischotter, text: "**A** Sein Fell ist braun und dicht.\n**B** Er braucht saubere Flüsse und Seen.\n**C** Auf Straßen wird er oft überfahren.\n**D** Er fängt Fische und Krebse.", picture: otter }
    isReadingTask: true
    pairs: [[A, Aussehen], [B, Lebensraum], [C, Gefahren], [D, Nahrung]]
    help:
      - Suche in jedem Abschnitt das wichtigste Wort.
      - Der Lebensraum ist der Ort, an dem ein Tier wohnt.
    solution:
      - Das Fell gehört zum **Aussehen**, die Flüsse sind sein **Lebensraum**.
      - Straßen bringen **Gefahren**, Fische sind seine **Nahrung**.
    altRoute:
      format: singleChoice
      prompt: Welche Überschrift passt zu „braunes Fell“?
      correct: Aussehen
      wrong: [Nahrung]
      help: [Du erkennst es mit den Augen.]
      solution: [Das Fell gehört zum Aussehen.]
  - id: fichte-oder-tanne
    difficulty: 3
    format: clozeSelect
    prompt: Nutze das Wissen aus dem Text.
    figure: { type: text, title: Fichte oder Tanne?, text: Die Nadeln der Fichte sind spitz. Ihre Zapfen hängen nach unten. Die Tanne hat stumpfe Nadeln. Ihre Zapfen stehen aufrecht. }
    isReadingTask: true
    text: Jule sticht sich an einem Zweig. Der Baum ist eine _. Seine Zapfen _.
    gaps: [[Fichte, Tanne], [hängen, stehen]]
    help:
      - Wie müssen Nadeln sein, damit sie stechen?
      - Lies bei diesem Baum auch den nächsten Satz.
    solution:
      - Nur spitze Nadeln stechen. Es ist eine **Fichte**.
      - Ihre Zapfen **hängen** nach unten.
    altRoute:
      format: singleChoice
      prompt: Woran kannst du dich stechen?
      correct: an spitzen Nadeln
      wrong: [an stumpfen Nadeln]
      help: [Denke an einen Kaktus.]
      solution: [Spitze Nadeln stechen.]
