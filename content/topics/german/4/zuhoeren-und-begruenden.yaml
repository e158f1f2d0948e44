title: Zuhören und begründen
order: 12
picture: ear-medium
competenceArea: Sprechen und Zuhören
prerequisites: [german-2-erzaehlen-und-gespraeche, german-4-kommas-und-bindewoerter]
exercises:
  - id: durchsage-mitbringen
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Lehrerin. Was sollen die Kinder mitbringen?
    listen: Morgen besuchen wir eine Höhle. Einen Schirm braucht ihr nicht. Bringt aber bitte eine Taschenlampe mit. Der Ball bleibt zu Hause.
    correct: Taschenlampe @flashlight
    wrong: [Schirm @umbrella, Ball @soccer-ball]
    help:
      - Alle drei Dinge werden genannt, aber nur eines wird gebraucht.
      - Achte auf den Satz mit „bitte“.
    solution:
      - Schirm und Ball sollen nicht mit.
      - Für die Höhle brauchen alle eine **Taschenlampe**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Satz. Soll der Schirm mit?
      listen: Einen Schirm braucht ihr nicht.
      correct: Er bleibt zu Hause.
      wrong: [Er soll mit.]
      help: [Das letzte Wort entscheidet.]
      solution: [Der Schirm wird nicht gebraucht.]
  - id: gleis-hoeren
    difficulty: 1
    format: numberInput
    prompt: Höre die Durchsage. Zu welchem Gleis musst du gehen?
    figure: (Zug) @high-speed-train
    listen: Der Zug nach Hamburg fährt in zehn Minuten von Gleis sieben ab.
    equation: Gleis _
    answer: 7
    help:
      - Du hörst zwei Zahlen. Eine gehört zur Wartezeit.
      - Merke dir die Zahl direkt nach dem Wort „Gleis“.
    solution:
      - Die Zehn nennt die Minuten.
      - Der Zug fährt von Gleis **7**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das Ende. Welche Zahl kommt vor?
      listen: von Gleis sieben
      correct: 7
      wrong: [10]
      help: [Sprich die drei Wörter nach.]
      solution: [Es ist Gleis 7.]
  - id: begruendung-antippen
    difficulty: 1
    format: tapImage
    prompt: Samira sagt ihre Meinung und begründet sie. Tippe die Begründung an.
    figure: { type: wordCards, words: ["Ich finde,", "wir brauchen einen Schulgarten,", weil wir dort viel lernen.], picture: sunflower }
    answer: ["#3"]
    help:
      - Eine Begründung antwortet auf „Warum?“.
      - Suche ein Bindewort, das einen Grund ankündigt.
    solution:
      - Samira wünscht sich einen Schulgarten. Das ist ihre Meinung.
      - Ihr Grund lautet „**weil wir dort viel lernen**“.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Wort beginnt oft eine Begründung?
      correct: weil
      wrong: [oder]
      help: [Antworte auf „Warum lachst du?“.]
      solution: [Nach „weil“ folgt der Grund.]
  - id: gruende-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Welcher Grund passt zu welchem Rat?
    pairs: [[Trag einen Helm! @bicycle-helmet, Er schützt den Kopf.], [Nimm den Schirm! @umbrella, Er hält dich trocken.], [Iss einen Apfel! @red-apple, Er hat Vitamine.]]
    help:
      - Hänge an jeden Rat ein „denn“ an.
      - Wofür ist jedes der drei Dinge gut?
    solution:
      - Der Helm **schützt den Kopf**, der Schirm **hält dich trocken**, der Apfel **hat Vitamine**.
      - Mit einem Grund überzeugt ein Rat besser.
    altRoute:
      format: singleChoice
      prompt: Was hilft bei einem Sturz vom Rad?
      correct: Helm @bicycle-helmet
      wrong: [Schirm @umbrella]
      help: [Es hat eine harte Schale.]
      solution: [Der Helm schützt den Kopf.]
  - id: gut-zuhoeren
    difficulty: 1
    format: multipleChoice
    prompt: Ein Kind erzählt dir etwas. Woran merkt es, dass du zuhörst?
    figure: (Ohr) @ear-medium-dark
    correct: [Ich lasse es ausreden., Ich frage nach.]
    wrong: [Ich wechsle das Thema., Ich rede dazwischen.]
    help:
      - Was wünschst du dir, wenn du selbst erzählst?
      - Zwei Antworten stoppen die Geschichte des Kindes.
    solution:
      - Wer zuhört, **lässt andere ausreden**.
      - Wer **nachfragt**, zeigt Interesse.
    altRoute:
      format: singleChoice
      prompt: "Mia sagt: „Ich habe jetzt einen Hund.“ Welche Antwort geht darauf ein?"
      correct: Wie heißt er denn?
      wrong: [Ich habe Hunger.]
      help: [Bleibe bei ihrem Thema.]
      solution: [Die Nachfrage zeigt dein Interesse.]
  - id: weil-darum
    difficulty: 1
    format: trueFalse
    prompt: Finn nennt einen Grund für seinen Wunsch.
    figure: { type: text, text: "Finn sagt: „Ich will in den Zoo. Ich will das eben!“", picture: giraffe, isSpoken: true }
    answer: false
    help:
      - Erfährst du, was ihm am Zoo gefällt?
      - Sagt der zweite Satz etwas Neues?
    solution:
      - Finn **wiederholt nur** seinen Wunsch.
      - Ein Grund wäre „weil wir dort Giraffen beobachten können“.
    altRoute:
      format: singleChoice
      prompt: Welche Antwort erklärt, warum jemand in den Zoo will?
      correct: Dort gibt es Giraffen.
      wrong: [Das ist eben so.]
      help: [Du sollst etwas über den Zoo erfahren.]
      solution: [Nur dieser Satz nennt einen Grund.]
  - id: reihenfolge-hoeren
    difficulty: 1
    format: sequenceRhythm
    prompt: Höre den Auftrag. Tippe die Dinge in der Reihenfolge, in der du sie brauchst.
    listen: Zeichne zuerst mit dem Bleistift einen Stern. Schneide ihn dann mit der Schere aus. Male ihn zum Schluss mit dem Pinsel an.
    pads: [Schere @scissors, Pinsel @paintbrush, Lineal @straight-ruler, Bleistift @pencil]
    answer: [Bleistift, Schere, Pinsel]
    help:
      - Stell dir beim Hören vor, wie du bastelst.
      - Achte auf „zuerst“, „dann“ und „zum Schluss“. Ein Ding bleibt übrig.
    solution:
      - Du zeichnest, schneidest und malst.
      - Dafür brauchst du **Bleistift**, **Schere** und **Pinsel**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Was brauchst du zuerst?
      listen: Zeichne zuerst mit dem Bleistift einen Stern.
      correct: Bleistift @pencil
      wrong: [Schere @scissors]
      help: [Womit wird gezeichnet?]
      solution: [Du beginnst mit dem Bleistift.]
  - id: nachfragen
    difficulty: 1
    format: singleChoice
    prompt: Im Vortrag hörst du das Wort „Lava“ und kennst es nicht. Welche Nachfrage hilft dir?
    figure: (Vulkan) @volcano
    correct: Was bedeutet denn „Lava“?
    wrong: [Kannst du lauter sprechen?, Wo hast du das Bild her?]
    help:
      - Gehört hast du das Wort gut. Du möchtest es auch verstehen.
      - Überlege zu jeder Frage, was das Kind antworten würde.
    solution:
      - Eine gute Nachfrage nennt genau das, was unklar ist.
      - Auf **Was bedeutet denn „Lava“?** bekommst du eine Erklärung.
    altRoute:
      format: singleChoice
      prompt: Was hilft dir bei einem unbekannten Wort?
      correct: eine Erklärung
      wrong: [eine Wiederholung]
      help: [Danach weißt du mehr.]
      solution: [Du bittest um eine Erklärung.]
  - id: nachricht-treffpunkt
    difficulty: 2
    format: listenAndChoose
    prompt: Höre die Sprachnachricht. Was hat sich geändert?
    figure: (Handy) @mobile-phone
    listen: Hallo, hier ist Paula. Wir treffen uns wie geplant am Freitag um drei Uhr. Weil es regnen soll, gehen wir aber nicht in den Park. Komm bitte zur Turnhalle.
    correct: der Ort
    wrong: [der Tag, die Uhrzeit]
    help:
      - Was „wie geplant“ ist, bleibt gleich.
      - Das Wort „aber“ kündigt die Änderung an.
    solution:
      - Es bleibt bei Freitag um drei Uhr.
      - Neu ist **der Ort**. Ihr trefft euch an der Turnhalle.
    altRoute:
      format: singleChoice
      prompt: Turnhalle statt Park. Auf welche Frage antworten beide Wörter?
      correct: Wo?
      wrong: [Wann?]
      help: [Zu beiden kannst du hingehen.]
      solution: [Beides sind Orte.]
  - id: notizen-vortrag
    difficulty: 2
    format: multipleChoice
    prompt: Höre den kurzen Vortrag. Welche Notizen passen dazu?
    figure: (Fledermaus) @bat
    listen: Fledermäuse sind keine Vögel, sondern Säugetiere. Am Tag schlafen sie mit dem Kopf nach unten. Nachts jagen unsere Fledermäuse Insekten.
    correct: [sind Säugetiere, jagen Insekten]
    wrong: [sind Vögel, schlafen nachts]
    help:
      - Lies erst die Notizen und höre dann noch einmal.
      - Achte auf „keine“ und auf die Tageszeiten.
    solution:
      - Fledermäuse **sind Säugetiere** und schlafen am Tag.
      - Nachts **jagen** sie **Insekten**.
    altRoute:
      format: listenAndChoose
      prompt: Höre den ersten Satz. Was sind Fledermäuse?
      listen: Fledermäuse sind keine Vögel, sondern Säugetiere.
      correct: Säugetiere
      wrong: [Vögel]
      help: [Das Richtige folgt auf „sondern“.]
      solution: [Sie sind Säugetiere.]
  - id: pro-und-kontra
    difficulty: 2
    format: sorting
    prompt: Soll die Klasse ein Aquarium bekommen? Sortiere die Argumente (Gründe).
    figure: (Fisch) @tropical-fish
    groups:
      - { category: dafür, items: [Wir lernen viel über Fische., Zuschauen macht ruhig.] }
      - { category: dagegen, items: [Es kostet viel Geld., In den Ferien füttert niemand.] }
    help:
      - Deine eigene Meinung ist hier noch nicht gefragt.
      - Nennt der Satz einen Vorteil oder ein Problem?
    solution:
      - Lernen und Ruhe sprechen **dafür**.
      - Die Kosten und die Ferien sprechen **dagegen**.
    altRoute:
      format: singleChoice
      prompt: In den Ferien füttert niemand die Fische. Was ist das?
      correct: ein Problem
      wrong: [ein Vorteil]
      help: [Denke an die Fische.]
      solution: [Dieses Argument spricht dagegen.]
  - id: passendes-argument
    difficulty: 2
    format: singleChoice
    prompt: Ihr wünscht euch mehr Fahrradständer. Welcher Satz begründet genau das?
    figure: (Fahrrad) @bicycle
    correct: Viele Räder finden keinen Platz.
    wrong: [Mein Fahrrad hat sieben Gänge., Wir wollen sie unbedingt haben.]
    help:
      - Ein Argument muss zum Wunsch passen.
      - Welches Problem würden neue Ständer lösen?
    solution:
      - Die Gänge haben mit den Ständern nichts zu tun, und Wollen ist kein Grund.
      - "Das Argument heißt: **Viele Räder finden keinen Platz.**"
    altRoute:
      format: singleChoice
      prompt: Wozu dient ein Fahrradständer?
      correct: zum Abstellen
      wrong: [zum Schalten]
      help: [Du brauchst ihn vor dem Unterricht.]
      solution: [Dein Grund muss mit dem Abstellen zu tun haben.]
  - id: vortrag-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Sätze eines Vortrags. Beginne mit dem Thema.
    figure: (Wal) @spouting-whale
    order: [Heute spreche ich über Wale., Zuerst geht es um ihren Körper., Danach erkläre ich ihre Nahrung., Danke! Habt ihr noch Fragen?]
    help:
      - Ein Vortrag hat Einleitung, Hauptteil und Schluss.
      - Die Satzanfänge führen dein Publikum durch den Hauptteil.
    solution:
      - Du nennst das **Thema**. Mit **zuerst** und **danach** gliederst du den Hauptteil.
      - Am Schluss ist Zeit für **Fragen**.
    altRoute:
      format: singleChoice
      prompt: Wann bedankst du dich fürs Zuhören?
      correct: am Schluss
      wrong: [am Anfang]
      help: [Die anderen müssen schon zugehört haben.]
      solution: [Der Dank kommt zuletzt.]
  - id: gespraechsbeitraege
    difficulty: 2
    format: matchPairs
    prompt: Was tun die Kinder im Klassenrat mit diesen Sätzen?
    pairs: [[Das sehe ich auch so., zustimmen], [Das sehe ich anders., widersprechen], [Wie meinst du das?, nachfragen], [Wir könnten losen., vorschlagen]]
    help:
      - Zwei Sätze beginnen gleich. Ihr Ende macht den Unterschied.
      - Wer bringt eine neue Idee ein?
    solution:
      - Mit „auch so“ kannst du **zustimmen**, mit „anders“ **widersprechen**.
      - Mit „Wie meinst du das?“ kannst du **nachfragen**, mit „Wir könnten“ etwas **vorschlagen**.
    altRoute:
      format: singleChoice
      prompt: "Jemand nickt und sagt: „Das sehe ich auch so.“ Was meint er?"
      correct: Ja, genau.
      wrong: ["Nein, gar nicht."]
      help: [Achte auf das Nicken.]
      solution: [Er stimmt zu.]
  - id: grund-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Höre Emre zu. Welchen Grund nennt er?
    figure: (Baum) @evergreen-tree
    listen: Viele von euch wollen am Wandertag ins Kino. Ich bin für den Wald, denn dort müssen wir keinen Eintritt bezahlen. So können alle mitkommen.
    correct: Der Wald kostet nichts.
    wrong: [Im Wald ist gute Luft., Das Kino ist zu weit weg.]
    help:
      - Alle drei Gründe wären möglich. Emre sagt aber nur einen.
      - Höre auf die Wörter nach „denn“.
    solution:
      - Emre sagt, dass man keinen Eintritt bezahlen muss.
      - "Mit anderen Worten: **Der Wald kostet nichts.**"
    altRoute:
      format: singleChoice
      prompt: Worum geht es beim Wort „Eintritt“ an der Kasse?
      correct: um Geld
      wrong: [um Luft]
      help: [Du bekommst dafür eine Karte.]
      solution: [Emres Grund hat mit Geld zu tun.]
  - id: hoeflich-widersprechen
    difficulty: 2
    format: trueFalse
    prompt: Lina widerspricht, ohne Tom zu beleidigen.
    figure: { type: text, text: "Lina sagt: „Ich verstehe dich, Tom. Trotzdem bin ich dagegen, weil der Weg sehr weit ist.“", isSpoken: true }
    answer: true
    help:
      - Sagt Lina etwas Gemeines über Tom?
      - Prüfe, ob ihr Grund von der Sache handelt.
    solution:
      - Lina zeigt Verständnis und nennt einen Grund.
      - So widerspricht man **sachlich**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz handelt von der Sache?
      correct: Der Weg ist sehr weit.
      wrong: [Du hast keine Ahnung.]
      help: [Der andere greift eine Person an.]
      solution: [Lina spricht nur über den Weg.]
  - id: kompromiss-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Höre zu. Welcher Vorschlag ist ein Kompromiss, bei dem beide etwas bekommen?
    listen: Jana möchte in der Pause auf dem kleinen Platz Fußball spielen. Ali möchte dort Federball spielen. Für beides zugleich ist der Platz zu klein.
    correct: Sie wechseln sich täglich ab.
    wrong: [Jana bekommt den Platz für immer., Der Platz wird für alle gesperrt.]
    help:
      - Merke dir beide Wünsche.
      - Prüfe bei jedem Vorschlag, ob jemand leer ausgeht.
    solution:
      - Bei einem Kompromiss geben beide etwas nach.
      - "**Sie wechseln sich täglich ab.** So kommen Jana und Ali an die Reihe."
    altRoute:
      format: trueFalse
      prompt: Wenn Jana den Platz für immer bekommt, geht Ali leer aus.
      answer: true
      help: [Wann könnte Ali dort spielen?]
      solution: [Ali bekäme nichts. Das wäre kein Kompromiss.]
  - id: zwischen-den-zeilen
    difficulty: 3
    format: listenAndChoose
    prompt: Opa sagt nicht direkt, was er möchte. Was meint er?
    figure: (Opa) @old-man-medium-dark
    listen: Diese Einkaufstaschen sind heute wirklich schwer. Und die Treppe ist so lang. Du hast doch gerade beide Hände frei.
    correct: Hilf mir bitte beim Tragen.
    wrong: [Wasch dir bitte die Hände., Geh bitte für mich einkaufen.]
    help:
      - Welches Problem hat Opa gerade?
      - Warum erwähnt er deine freien Hände?
    solution:
      - Die Taschen sind schwer, und du könntest eine nehmen.
      - "Seine versteckte Bitte heißt: **Hilf mir bitte beim Tragen.**"
    altRoute:
      format: singleChoice
      prompt: Opa steht mit vollen Taschen an der Treppe. Was hat er schon erledigt?
      figure: (Einkaufstaschen) @shopping-bags
      correct: das Einkaufen
      wrong: [das Hochtragen]
      help: [Die Taschen sind gefüllt.]
      solution: [Nur beim Tragen braucht er noch Hilfe.]
  - id: argument-aufbau
    difficulty: 3
    format: dragOrder
    prompt: "Baue den Redebeitrag auf: Meinung, Grund, Beispiel, Bitte."
    figure: (Bücher) @books
    order: [Ich bin für eine Leseecke., Denn in Ruhe liest man besser., Erst gestern war es mir zu laut., Stimmt deshalb bitte dafür!]
    help:
      - Sage zuerst, wofür du bist.
      - Ein Grund gilt allgemein. Ein Beispiel erzählt von einem einzelnen Fall.
    solution:
      - Auf die Meinung **Ich bin für …** folgt der Grund mit **Denn**.
      - Das Beispiel von **gestern** stützt ihn. Am Ende steht die **Bitte**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz erzählt ein einzelnes Erlebnis?
      correct: Gestern war es mir zu laut.
      wrong: [In Ruhe liest man besser.]
      help: [Suche eine Zeitangabe.]
      solution: [Das Erlebnis ist das Beispiel.]
  - id: ich-botschaft
    difficulty: 3
    format: singleChoice
    prompt: Eine Ich-Botschaft nennt dein Gefühl und den Anlass, ohne anzugreifen. Welcher Satz ist eine?
    correct: Ich ärgere mich, wenn mein Stift fehlt.
    wrong: ["Ich finde, du bist ein gemeiner Dieb.", Immer nimmst du mir alle Sachen weg.]
    help:
      - Nicht jeder Satz mit „Ich“ am Anfang ist eine Ich-Botschaft.
      - Wo erfährst du, wie es dem Kind geht?
    solution:
      - Zwei Sätze sind Vorwürfe.
      - "Gefühl und Anlass nennt nur: **Ich ärgere mich, wenn mein Stift fehlt.**"
    altRoute:
      format: singleChoice
      prompt: Welches Wort nennt ein Gefühl?
      correct: Ärger
      wrong: [Dieb]
      help: [Du spürst es im Bauch.]
      solution: [Eine Ich-Botschaft spricht vom eigenen Ärger.]
  - id: scheinargumente
    difficulty: 3
    format: sorting
    prompt: Es geht um eine längere Pause. Ist das ein sachlicher Grund oder nur Druck?
    groups:
      - { category: Grund, items: [Bewegung hilft beim Lernen., Wir brauchen Zeit zum Essen.] }
      - { category: Druck, items: [Sonst lade ich dich nicht ein., Nur Babys sind dagegen.] }
    help:
      - Ein Grund erklärt, was an der Pause gut wäre.
      - Welche Sätze drohen oder machen andere klein?
    solution:
      - Bewegung und Essen sind sachliche **Gründe**.
      - Drohen und Auslachen machen nur **Druck**. Sie erklären nichts.
    altRoute:
      format: trueFalse
      prompt: „Sonst lade ich dich nicht ein“ erklärt, warum Pausen gut sind.
      answer: false
      help: [Kommt die Pause in dem Satz vor?]
      solution: [Das ist eine Drohung und kein Argument.]
  - id: einig-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Höre zwei Meinungen. Worin sind sich die Kinder einig?
    listen: Nele möchte beim Schulfest Kuchen verkaufen und das Geld dem Tierheim geben. Ben findet einen Flohmarkt besser. Aber auch er möchte mit den Einnahmen den Tieren helfen.
    correct: wofür das Geld sein soll
    wrong: [was sie verkaufen wollen, welcher Kuchen gut schmeckt]
    help:
      - Merke dir zu jedem Kind die Idee und das Ziel.
      - Die Wörter „auch er“ zeigen die Gemeinsamkeit.
    solution:
      - Nele will Kuchen verkaufen, Ben will einen Flohmarkt.
      - Beide wollen den Tieren helfen. Sie sind sich einig, **wofür das Geld sein soll**.
    altRoute:
      format: trueFalse
      prompt: Nele will einen Kuchenstand, Ben einen Flohmarkt. Das ist dieselbe Idee.
      answer: false
      help: [Was läge jeweils auf dem Tisch?]
      solution: [Die Ideen sind verschieden. Gleich ist nur das Ziel.]
  - id: hilfreiche-rueckmeldung
    difficulty: 3
    format: multipleChoice
    prompt: Nach einem Vortrag gibt es Rückmeldungen. Welche sind so genau, dass sie weiterhelfen?
    figure: (Sprechblase) @speech-balloon
    correct: [Auf dem Foto sah man das Nest gut., Sprich am Ende etwas langsamer.]
    wrong: [Das war irgendwie ganz nett., Mach es nächstes Mal besser.]
    help:
      - Ein Lob und ein Tipp können beide nützlich sein.
      - Weiß das Kind danach, was es beibehalten oder ändern soll?
    solution:
      - Das Lob für das **Foto** und der Tipp zum **langsamen Sprechen** sind genau.
      - Bei „nett“ und „besser“ bleibt offen, was gemeint ist.
    altRoute:
      format: singleChoice
      prompt: Welchen Tipp kannst du sofort ausprobieren?
      correct: Sprich langsamer.
      wrong: [Mach es besser.]
      help: [Beim anderen müsstest du „Wie denn?“ fragen.]
      solution: [Ein guter Tipp ist genau.]
  - id: auftrag-umgestellt
    difficulty: 3
    format: dragOrder
    prompt: Papa nennt die Aufgaben durcheinander. Höre zu und ordne. Was kommt zuerst?
    listen: Bevor du Fußball spielst, füttere bitte die Katze. Aber als Allererstes machst du deine Hausaufgaben. Ganz zum Schluss gehst du in die Badewanne.
    order: [Hausaufgaben @pencil, Katze füttern @cat, Fußball @soccer-ball, Baden @bathtub]
    help:
      - Lege zuerst den Anfang und das Ende fest.
      - Höre dann noch einmal auf den Satz mit „bevor“.
    solution:
      - Als Allererstes kommen die **Hausaufgaben**, zum Schluss das **Baden**.
      - Dazwischen kommt die **Katze** vor dem **Fußball**.
    altRoute:
      format: singleChoice
      prompt: Bevor du Fußball spielst, füttere die Katze. Was tust du früher?
      correct: Katze füttern @cat
      wrong: [Fußball spielen @soccer-ball]
      help: [Der Ball muss noch warten.]
      solution: [Erst bekommt die Katze ihr Futter.]
