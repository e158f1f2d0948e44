title: Märchen und Geschichten
order: 12
picture: castle
competenceArea: Sich mit Texten und anderen Medien auseinandersetzen
prerequisites: [german-2-kurze-texte-verstehen, german-2-erzaehlen-und-gespraeche]
exercises:
  - id: maerchenanfang
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz klingt wie der Anfang eines Märchens?
    figure: (Schloss) @castle
    correct: Es war einmal ein armer Müller.
    wrong: [Gestern war ich beim Zahnarzt., Der Wolf ist ein Raubtier.]
    help:
      - Märchen spielen irgendwann vor langer Zeit.
      - Viele beginnen mit denselben drei Wörtern.
    solution:
      - Ein Märchen nennt keinen genauen Tag.
      - Es beginnt oft mit **Es war einmal**.
    altRoute:
      format: singleChoice
      prompt: Wann spielen Märchen?
      correct: vor langer Zeit
      wrong: [gestern Mittag]
      help: [Dort gibt es Kutschen statt Autos.]
      solution: [Märchen spielen vor langer Zeit.]
  - id: maerchenfiguren
    difficulty: 1
    format: multipleChoice
    prompt: Welche Figuren sind typisch für alte Märchen?
    correct: [Fee @woman-fairy-medium-dark, Prinz @prince-medium, Drache @dragon]
    wrong: [Astronautin @woman-astronaut-light, Roboter @robot]
    help:
      - Märchen wurden schon vor Hunderten von Jahren erzählt.
      - Moderne Technik kannte damals niemand.
    solution:
      - In Märchen gibt es Königskinder und Zauberwesen.
      - Dazu gehören **Fee**, **Prinz** und **Drache**.
    altRoute:
      format: singleChoice
      prompt: Was gehört in ein altes Märchen?
      correct: Zauberstab @magic-wand
      wrong: [Rakete @rocket]
      help: [Damit werden Wünsche erfüllt.]
      solution: [Zauberei gehört zum Märchen.]
  - id: maerchendinge
    difficulty: 1
    format: matchPairs
    prompt: Lies nach. Was gehört zu welcher Märchenfigur?
    figure: { type: text, text: Aschenputtel verliert beim Fest etwas vom Fuß. Schneewittchen beißt in eine giftige Frucht. Um Dornröschen wachsen Blumen mit Stacheln. }
    pairs: [[Aschenputtel, (Schuh) @high-heeled-shoe], [Schneewittchen, (Apfel) @red-apple], [Dornröschen, (Rose) @rose]]
    help:
      - Jeder Satz ist ein kleines Rätsel.
      - Was trägt man am Fuß? Was ist eine Frucht?
    solution:
      - Aschenputtel verliert einen **Schuh**. Schneewittchen beißt in einen **Apfel**.
      - Um Dornröschens Schloss wachsen **Rosen**.
    altRoute:
      format: singleChoice
      prompt: Was steckt im Namen „Dornröschen“?
      correct: Rose @rose
      wrong: [Apfel @red-apple]
      help: [Ein Röschen ist eine kleine Blume.]
      solution: [Im Namen steckt die Rose.]
  - id: stadtmusikanten
    difficulty: 1
    format: dragOrder
    prompt: In welcher Reihenfolge kommen die Tiere dazu? Beginne mit dem, das allein loszieht.
    figure: { type: text, title: Die Bremer Stadtmusikanten, text: Ein alter Esel zog nach Bremen. Bald traf er einen Hund. Später kam eine Katze mit und zuletzt ein Hahn. }
    order: [Esel @donkey, Hund @dog, Katze @cat, Hahn @rooster]
    help:
      - Zeige beim Lesen auf jedes Tier.
      - Die Wörter „bald“, „später“ und „zuletzt“ helfen dir.
    solution:
      - Der **Esel** zieht los und trifft den **Hund**.
      - Dann kommen die **Katze** und der **Hahn** dazu.
    altRoute:
      format: singleChoice
      prompt: Später kam eine Katze mit und zuletzt ein Hahn. Wer ist der Letzte?
      correct: Hahn @rooster
      wrong: [Katze @cat]
      help: [Lies hinter „zuletzt“ weiter.]
      solution: [Der Hahn gehört ans Ende.]
  - id: maerchenschluss
    difficulty: 1
    format: clozeSelect
    prompt: So enden viele Märchen. Ergänze.
    figure: (Krone) @crown
    text: Und wenn sie nicht gestorben sind, dann _ sie noch heute.
    gaps: [[leben, schlafen, suchen]]
    help:
      - Das Märchen geht gut aus.
      - Gesucht ist das Gegenteil von „tot sein“.
    solution:
      - Märchen haben oft einen festen Schlusssatz.
      - Wer nicht gestorben ist, kann noch heute **leben**.
    altRoute:
      format: singleChoice
      prompt: Was ist das Gegenteil von „sterben“?
      correct: leben
      wrong: [suchen]
      help: [Das Wort steckt in „lebendig“.]
      solution: [Das Gegenteil heißt „leben“.]
  - id: sprechende-tiere
    difficulty: 1
    format: trueFalse
    prompt: In diesem Text geschieht etwas, das es in Wirklichkeit nicht gibt.
    figure: { type: text, text: "Die goldene Kugel fiel in den Brunnen. Da tauchte ein Frosch auf und fragte: „Warum weinst du?“", picture: frog }
    answer: true
    help:
      - Prüfe alles, was der Frosch tut.
      - Könnte das auch ein Frosch im Gartenteich?
    solution:
      - Echte Frösche können nichts fragen.
      - "**Sprechende Tiere** sind ein Merkmal von Märchen."
    altRoute:
      format: singleChoice
      prompt: Was kann ein echter Frosch?
      correct: quaken
      wrong: [sprechen]
      help: [Was hörst du am Teich?]
      solution: [Er quakt. Sprechen kann er nur im Märchen.]
  - id: maerchenzahl
    difficulty: 1
    format: numberInput
    prompt: In Märchen kommen manche Zahlen oft vor. Welche Märchenzahl steckt in diesem Text?
    figure: { type: text, text: Schneewittchen fand ein Häuschen. Auf dem Tisch standen sieben Teller. An der Wand standen sieben Betten., picture: bed }
    answer: 7
    help:
      - Ein Zahlwort steht zweimal da.
      - So viele Zwerge wohnen in dem Häuschen.
    solution:
      - Es sind sieben Teller und sieben Betten.
      - Die **7** ist eine Märchenzahl, genau wie die 3 und die 12.
    altRoute:
      format: tapImage
      prompt: Welche Karte nennt eine Anzahl?
      figure: { type: wordCards, words: [Dort, standen, sieben, Teller.] }
      answer: ["#3"]
      help: [Frage nach der Menge der Teller.]
      solution: [Die Zahl heißt sieben.]
  - id: brei-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre zu. Welches Ding hat Zauberkraft?
    listen: Ein armes Mädchen ging mit seinem Korb in den Wald. Dort schenkte ihm eine alte Frau einen Topf. Der kochte ganz von allein süßen Brei. Schnell holte das Mädchen einen Löffel.
    correct: Topf @pot-of-food
    wrong: [Korb @basket, Löffel @spoon]
    help:
      - Achte auf das Geschenk der alten Frau.
      - Welches Ding tut etwas von allein?
    solution:
      - Korb und Löffel sind gewöhnliche Dinge.
      - Der **Topf** kocht von allein. Er ist das Zauberding.
    altRoute:
      format: singleChoice
      prompt: Worin wird Brei gekocht?
      correct: Topf @pot-of-food
      wrong: [Korb @basket]
      help: [Es darf nichts herauslaufen.]
      solution: [Der Brei kocht im Topf.]
  - id: gegensaetze-holle
    difficulty: 2
    format: sorting
    prompt: In Märchen gibt es Gegensätze. Was passt zu wem?
    figure: { type: text, title: Frau Holle, text: Die erste Schwester half überall und schüttelte jeden Tag die Betten. Dafür regnete Gold auf sie. Die zweite blieb lieber liegen. Sie wurde mit Pech übergossen. }
    isReadingTask: true
    groups:
      - { category: die erste, items: [fleißig, hilfsbereit, wird belohnt] }
      - { category: die zweite, items: [faul, wird bestraft] }
    help:
      - Die Eigenschaften stehen nicht im Text. Du erkennst sie an den Taten.
      - Über Gold freut man sich, über klebriges Pech nicht.
    solution:
      - Die erste ist **fleißig** und **hilfsbereit**. Sie **wird belohnt**.
      - Die zweite ist **faul** und **wird bestraft**.
    altRoute:
      format: singleChoice
      prompt: Jemand bleibt liegen, statt zu arbeiten. Wie nennt ihn das Märchen?
      figure: (Bett) @bed
      correct: faul
      wrong: [fleißig]
      help: [Er hat keine Lust auf Arbeit.]
      solution: [Das Märchen nennt ihn faul.]
  - id: hauptfigur
    difficulty: 2
    format: singleChoice
    prompt: Wer ist die Hauptfigur dieser Geschichte?
    figure: { type: text, text: Herr Berg verteilte die Rollen. Yara sollte den Drachen spielen. Tagelang übte sie das Fauchen. Vor dem Auftritt zitterten ihre Knie. Tom nickte ihr zu. Da trat sie auf die Bühne., picture: performing-arts }
    isReadingTask: true
    correct: Yara
    wrong: [Herr Berg, Tom]
    help:
      - Die Hauptfigur wird nicht immer zuerst genannt.
      - Zähle auch die Sätze mit „sie“ und „ihre“ mit.
    solution:
      - Herr Berg und Tom kommen nur kurz vor.
      - Fast alle Sätze erzählen von **Yara**.
    altRoute:
      format: singleChoice
      prompt: Yara sollte den Drachen spielen. Tagelang übte sie. Wer übte?
      correct: Yara
      wrong: [Tom]
      help: [Für wen steht „sie“?]
      solution: [Mit „sie“ ist Yara gemeint.]
  - id: geschichte-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Geschichte. Beginne mit der Einleitung.
    figure: (Drachen) @kite
    isReadingTask: true
    order: [Emil ließ einen Drachen steigen., Plötzlich riss die Schnur., Der Drachen landete im Baum., Eine Nachbarin holte ihn herunter.]
    help:
      - Am Anfang erfährst du, wer etwas tut.
      - Dann passiert ein Unglück, und am Schluss kommt die Rettung.
    solution:
      - "Einleitung: Emil lässt den Drachen **steigen**."
      - "Hauptteil: Die Schnur **reißt**, und er landet **im Baum**."
      - "Schluss: Die Nachbarin **holt ihn herunter**."
    altRoute:
      format: singleChoice
      prompt: Was muss zuerst passieren?
      correct: Der Drachen landet im Baum.
      wrong: [Jemand holt ihn vom Baum.]
      help: [Herunterholen geht nur von oben.]
      solution: [Erst landet er im Baum.]
  - id: einleitung-w-fragen
    difficulty: 2
    format: matchPairs
    prompt: Eine Einleitung beantwortet W-Fragen. Verbinde.
    figure: { type: text, text: In den Ferien zeltete Malik am See., picture: tent }
    isReadingTask: true
    pairs: [[Wer?, Malik], [Wann?, in den Ferien], [Wo?, am See], [Was tat er?, Er zeltete.]]
    help:
      - Suche eine Person, eine Zeit und einen Ort.
      - Stelle die ganze Frage, etwa „Wann zeltete er?“.
    solution:
      - Die Person ist **Malik**. Er **zeltete**.
      - Die Zeit ist **in den Ferien**, der Ort **am See**.
    altRoute:
      format: singleChoice
      prompt: Was ist ein Ort?
      correct: am See
      wrong: [in den Ferien]
      help: [Orte findest du auf einer Karte.]
      solution: [„Am See“ antwortet auf „Wo?“.]
  - id: spannung-wort
    difficulty: 2
    format: clozeSelect
    prompt: Jetzt soll etwas Unerwartetes geschehen. Welcher Satzanfang zeigt das?
    figure: (Taschenlampe) @flashlight
    text: Im Keller war es ganz still. _ polterte etwas hinter der Tür.
    gaps: [[Plötzlich, Wie immer, Meistens]]
    help:
      - Die Leser sollen zusammenzucken.
      - Was oft passiert, überrascht niemanden.
    solution:
      - „Wie immer“ und „meistens“ klingen nach Alltag.
      - "**Plötzlich** kündigt eine Überraschung an und macht es spannend."
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „auf einmal“?
      correct: plötzlich
      wrong: [meistens]
      help: [Auf einmal platzt ein Ballon.]
      solution: [„Auf einmal“ bedeutet „plötzlich“.]
  - id: gefuehl-belegen
    difficulty: 2
    format: tapImage
    prompt: Welcher Satz zeigt, dass Nils Angst hat?
    figure: { type: wordCards, words: [Nils stieg auf den Dachboden., Sein Herz klopfte bis zum Hals., In der Ecke stand eine Truhe., Der Deckel war staubig.] }
    isReadingTask: true
    answer: ["#2"]
    help:
      - Geschichten zeigen Gefühle oft, ohne sie zu nennen.
      - Suche den Satz über den Körper von Nils.
    solution:
      - Bei Angst schlägt das Herz schnell und stark.
      - "Das zeigt der Satz: **Sein Herz klopfte bis zum Hals.**"
    altRoute:
      format: singleChoice
      prompt: Was geschieht oft im Körper, wenn jemand Angst hat?
      correct: Das Herz schlägt schnell.
      wrong: [Der Atem wird ganz ruhig.]
      help: [Denke an einen großen Schreck.]
      solution: [Bei Angst schlägt das Herz schnell. Suche das im Text.]
  - id: sterntaler-behaelt
    difficulty: 2
    format: trueFalse
    prompt: Das Mädchen verschenkt seine Sachen erst, nachdem es reich geworden ist.
    figure: { type: text, title: Die Sterntaler, text: Ein armes Mädchen gab sein letztes Brot her. Auch Mütze und Kleid schenkte es frierenden Kindern. Da fielen die Sterne als Taler vom Himmel., picture: glowing-star }
    answer: false
    help:
      - Wie wird das Mädchen im ersten Satz beschrieben?
      - An welcher Stelle kommen die Taler vor?
    solution:
      - Das Mädchen teilt, als es selbst noch **arm** ist.
      - Erst danach wird es belohnt. Der Satz stimmt nicht.
    altRoute:
      format: singleChoice
      prompt: Das Mädchen gab sein letztes Brot her. Wie viel Brot hatte es danach?
      correct: gar keines
      wrong: [noch viel]
      help: [Achte auf das Wort „letztes“.]
      solution: [Es hatte nichts mehr. Es war also arm.]
  - id: rumpelstilzchen-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Höre zu. Wie erfährt die Königin den Namen?
    figure: (Feuer) @fire
    listen: Drei Tage lang sollte die Königin den Namen des Männchens erraten. Ihr Bote sah es nachts um ein Feuer tanzen. Dabei sang es laut seinen Namen. Der Bote eilte zum Schloss und erzählte alles.
    correct: Ihr Bote hat ihn gehört.
    wrong: [Sie hat ihn nachts geträumt., Sie war selbst am Feuer.]
    help:
      - Wer sieht das Männchen tanzen?
      - Achte darauf, was im letzten Satz geschieht.
    solution:
      - Das Männchen singt seinen Namen, und der **Bote** hört heimlich zu.
      - Er berichtet es der Königin.
    altRoute:
      format: singleChoice
      prompt: Was tut ein Bote?
      correct: Er bringt Nachrichten.
      wrong: [Er baut Boote.]
      help: [Denke an den Postboten.]
      solution: [Ein Bote bringt Nachrichten.]
  - id: list-kater
    difficulty: 3
    format: singleChoice
    prompt: Warum fragt der Kater nach der Maus?
    figure: { type: text, title: Der gestiefelte Kater, text: "Der Zauberer verwandelte sich stolz in einen Löwen. Der Kater fragte: „Schaffst du auch eine winzige Maus?“ Schon huschte eine Maus über den Boden. Da sprang der Kater los.", picture: cat }
    isReadingTask: true
    correct: Er will den Zauberer fangen.
    wrong: [Er will selbst zaubern lernen., Er sucht jemanden zum Spielen.]
    help:
      - Wer steckt in der Maus?
      - Überlege, gegen welches Tier ein Kater gewinnen kann.
    solution:
      - Gegen einen Löwen ist der Kater machtlos, gegen eine Maus nicht.
      - "Die Frage ist eine List: **Er will den Zauberer fangen.**"
    altRoute:
      format: singleChoice
      prompt: Wen kann ein Kater fangen?
      correct: Maus @mouse
      wrong: [Löwe @lion]
      help: [Das Tier muss kleiner sein als er.]
      solution: [Er kann nur die Maus fangen.]
  - id: wer-erzaehlt
    difficulty: 3
    format: singleChoice
    prompt: Hier erzählt eine Figur aus „Rotkäppchen“ selbst. Wer ist es?
    figure: { type: text, text: Ich setzte die Haube der Großmutter auf und versteckte meine Pfoten unter der Decke. Dann wartete ich auf das Mädchen. }
    isReadingTask: true
    correct: der Wolf
    wrong: [die Großmutter, der Jäger]
    help:
      - Was erfährst du über den Körper der Figur?
      - Menschen haben Hände und Füße.
    solution:
      - Die Figur hat Pfoten und verkleidet sich als Großmutter.
      - Der Ich-Erzähler ist **der Wolf**.
    altRoute:
      format: singleChoice
      prompt: Wer hat Pfoten?
      correct: Wolf @wolf
      wrong: [Großmutter @old-woman-medium-light]
      help: [Auch Hunde haben welche.]
      solution: [Der Wolf hat Pfoten.]
  - id: merkmale-finden
    difficulty: 3
    format: multipleChoice
    prompt: Welche Märchenmerkmale kommen in diesem Text vor?
    figure: { type: text, text: "Eine Hirtin musste drei Rätsel lösen. Sie drehte ihren Ring und sprach: „Ringlein klein, was mag es sein?“ Sofort wusste sie jede Antwort.", picture: ring }
    isReadingTask: true
    correct: [eine Märchenzahl, ein Zauberding, ein Spruch]
    wrong: [ein sprechendes Tier, eine böse Hexe]
    help:
      - Wähle nur, was du im Text zeigen kannst.
      - Wie viele Rätsel sind es? Was dreht die Hirtin? Was reimt sich?
    solution:
      - Die Drei ist eine **Märchenzahl**, der Ring ein **Zauberding**.
      - Die Hirtin sagt einen **Spruch**. Tiere und Hexen kommen nicht vor.
    altRoute:
      format: trueFalse
      prompt: Ein Ring, der Antworten verrät, ist ein Zauberding.
      answer: true
      help: [Kann das ein Ring aus dem Laden?]
      solution: [Das kann nur ein Zauberring.]
  - id: passender-schluss
    difficulty: 3
    format: singleChoice
    prompt: Welcher Schluss löst das Rätsel dieser Geschichte?
    figure: { type: text, text: Jeden Morgen fehlte eine Socke. Eines Nachts legte sich Romy auf die Lauer. Da hörte sie leise Pfoten und ein Schnurren., picture: socks }
    isReadingTask: true
    correct: Alle Socken lagen im Katzenkorb.
    wrong: [Alle Socken lagen in der Hundehütte., Am nächsten Tag ging Romy schwimmen.]
    help:
      - Ein guter Schluss passt zu den Hinweisen davor.
      - Welches Tier macht das Geräusch im letzten Satz?
    solution:
      - Pfoten und Schnurren verraten eine Katze.
      - "Dazu passt: **Alle Socken lagen im Katzenkorb.**"
    altRoute:
      format: singleChoice
      prompt: Wer schnurrt?
      correct: Katze @cat
      wrong: [Hund @dog]
      help: [Das Tier miaut auch.]
      solution: [Die Katze schnurrt.]
  - id: textsorten
    difficulty: 3
    format: sorting
    prompt: Aus welcher Art von Text stammt der Satz?
    isReadingTask: true
    groups:
      - { category: Märchen, items: [Der Rabe wurde zum Prinzen., Die Fee erfüllte drei Wünsche.] }
      - { category: Sachtext, items: [Raben sind Allesfresser.] }
      - { category: Erlebnis, items: [Gestern sah ich einen Raben., Ich erschrak im Park.] }
    help:
      - Wo wird gezaubert?
      - Von einem Erlebnis erzählt man in der Ich-Form.
    solution:
      - Verwandlung und Fee gehören ins **Märchen**. Die Tatsache gehört in den **Sachtext**.
      - Die Sätze mit „ich“ erzählen ein **Erlebnis**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz könnte im Tierlexikon stehen?
      correct: Raben sind Allesfresser.
      wrong: [Der Rabe wurde zum Prinzen.]
      help: [Im Lexikon steht nur Wahres.]
      solution: [Die Tatsache gehört in einen Sachtext.]
  - id: fischer-lehre
    difficulty: 3
    format: singleChoice
    prompt: Was zeigt dieses Märchen?
    figure: { type: text, title: Vom Fischer und seiner Frau, text: "Ein Zauberfisch schenkte den beiden ein Haus. Bald sollte es ein Schloss sein, dann ein Königreich. Nie war es genug. Am Ende saßen sie wieder in ihrer alten Hütte.", picture: fish }
    isReadingTask: true
    correct: Wer zu viel will, verliert alles.
    wrong: ["Wer oft fragt, bekommt alles.", "Wer fleißig ist, wird reich."]
    help:
      - Vergleiche die Wünsche mit dem letzten Satz.
      - Was bleibt den beiden von allen Geschenken?
    solution:
      - Die Wünsche werden immer größer, und am Ende ist alles weg.
      - "Das Märchen zeigt: **Wer zu viel will, verliert alles.**"
    altRoute:
      format: trueFalse
      prompt: Wer wieder in seiner alten Hütte sitzt, hat das Schloss behalten.
      answer: false
      help: [Achte auf das Wort „wieder“.]
      solution: [Das Schloss ist verloren.]
  - id: roter-faden
    difficulty: 3
    format: tapImage
    prompt: Ein Satz hat mit der Handlung nichts zu tun. Tippe ihn an.
    figure: { type: wordCards, words: [Das Boot trieb vom Ufer weg., Ada griff nach dem Seil., Ihr Onkel mag Erbsensuppe., Sie zog das Boot zurück.], picture: canoe }
    isReadingTask: true
    answer: ["#3"]
    help:
      - Worum geht es in der Geschichte?
      - Lass jeden Satz einmal weg. Wann fehlt nichts?
    solution:
      - Drei Sätze erzählen, wie Ada das Boot rettet.
      - "**Ihr Onkel mag Erbsensuppe** gehört nicht zum roten Faden."
    altRoute:
      format: singleChoice
      prompt: Was hilft Ada, das Boot zu retten?
      correct: ein Seil
      wrong: [eine Suppe]
      help: [Sie muss daran ziehen.]
      solution: [Nur das Seil ist für die Geschichte wichtig.]
  - id: figur-veraendert-sich
    difficulty: 3
    format: clozeSelect
    prompt: Wie verändert sich der Riese?
    figure: { type: text, text: Ein Riese gab nie einen Apfel ab. Dann wurde er krank. Die Kinder aus dem Dorf brachten ihm Tee. Seitdem stellt er ihnen jeden Herbst volle Körbe vor das Tor., picture: red-apple }
    isReadingTask: true
    text: Am Anfang ist er _. Am Ende ist er _.
    gaps: [[geizig, ängstlich, großzügig], [großzügig, neidisch, geizig]]
    help:
      - Vergleiche den ersten mit dem letzten Satz.
      - Was macht er jeweils mit seinen Äpfeln?
    solution:
      - Zuerst behält er alles für sich. Er ist **geizig**.
      - Nach der Hilfe der Kinder teilt er gern. Er ist **großzügig**.
    altRoute:
      format: matchPairs
      prompt: Was bedeuten die Wörter?
      pairs: [[geizig, gibt nichts ab], [großzügig, schenkt gern]]
      help: [Ein Geizhals hütet sein Geld.]
      solution: [„Geizig“ und „großzügig“ sind Gegensätze.]
