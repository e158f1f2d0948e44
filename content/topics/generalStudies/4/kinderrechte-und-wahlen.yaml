title: Kinderrechte und Wahlen
order: 5
picture: ballot-box-with-ballot
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-3-gemeinde]
exercises:
  - id: rechte-bilder
    difficulty: 1
    format: matchPairs
    prompt: Welches Kinderrecht passt zum Bild? Verbinde.
    pairs:
      - [Schule @school, Bildung]
      - [Ärztin @woman-health-worker-medium-dark, Gesundheit]
      - [Rutsche @playground-slide, Spiel und Freizeit]
    help:
      - Überlege, warum ein Kind dorthin geht.
      - Bildung ist ein anderes Wort für Lernen und Wissen.
    solution:
      - Die Schule sorgt für **Bildung**, die Ärztin für **Gesundheit**.
      - Auch **Spiel und Freizeit** sind ein Recht jedes Kindes.
    altRoute:
      format: singleChoice
      prompt: Bildung heißt Lernen. Was gehört dazu?
      correct: Bücher @books
      wrong: [Pflaster @adhesive-bandage]
      help: [Woraus erfährst du Neues?]
      solution: [Zur Bildung gehören **Bücher** und Schule.]
  - id: rechte-fuer-alle
    difficulty: 1
    format: trueFalse
    prompt: Kinderrechte muss man sich durch gutes Benehmen verdienen.
    figure:
      type: scene
      backdrop: meadow
      rows: [[(Mädchen) @girl-dark, (Kind im Rollstuhl) @person-in-manual-wheelchair-medium-light, (Junge) @boy-medium]]
    answer: false
    help:
      - Ist ein Recht dasselbe wie eine Belohnung?
      - Auch ein Baby hat schon Rechte. Was hat es dafür getan?
    solution:
      - Der Satz stimmt nicht. Jedes Kind hat seine Rechte **von Geburt an**.
      - Niemand darf sie ihm wegnehmen.
    altRoute:
      format: trueFalse
      prompt: Auch ein Kind, das Streit hatte, darf zum Arzt, wenn es krank ist.
      answer: true
      help: [Hat Gesundheit etwas mit dem Streit zu tun?]
      solution: [Das Recht auf Gesundheit gilt **immer**.]
  - id: recht-oder-wunsch
    difficulty: 1
    format: sorting
    prompt: Worauf hat jedes Kind ein Recht, und was ist ein Wunsch? Sortiere.
    groups:
      - { category: Recht, items: [sauberes Wasser @drinking-water, ein Name @identification-card, Unterricht @school] }
      - { category: Wunsch, items: [eigenes Handy @mobile-phone, ein Hund @dog] }
    help:
      - Rechte sichern, was alle Kinder zum Aufwachsen brauchen.
      - Ohne welche Dinge kann ein Kind trotzdem gut leben?
    solution:
      - Sauberes Wasser, ein Name und Unterricht sind **Rechte**.
      - Ein Handy oder ein Hund sind **Wünsche**.
    altRoute:
      format: singleChoice
      prompt: Was braucht ein Kind, um gesund zu bleiben?
      correct: sauberes Wasser @drinking-water
      wrong: [eigenes Handy @mobile-phone]
      help: [Was braucht der Körper jeden Tag?]
      solution: [Jedes Kind braucht **sauberes Wasser**.]
  - id: bis-achtzehn
    difficulty: 1
    format: numberInput
    prompt: Die Kinderrechte gelten, bis du volljährig bist. Wie alt bist du dann?
    figure: (Geburtstagstorte) @birthday-cake
    equation: _ Jahre
    answer: 18
    help:
      - Volljährig heißt, dass du vor dem Gesetz erwachsen bist.
      - Es ist zwei Jahre vor dem zwanzigsten Geburtstag so weit.
    solution:
      - Mit **18 Jahren** bist du volljährig.
      - Die Kinderrechte schützen also auch Jugendliche.
    altRoute:
      format: singleChoice
      prompt: Wer ist vor dem Gesetz schon erwachsen?
      correct: Sami mit 18 Jahren
      wrong: [Lara mit 14 Jahren]
      help: [Mit 14 ist man jugendlich.]
      solution: [Erwachsen ist man ab **18**.]
  - id: wahl-ablauf
    difficulty: 1
    format: dragOrder
    prompt: Ihr wählt eure Klassensprecher. Ordne die Schritte von Anfang an.
    order: [Kinder vorschlagen @person-raising-hand-medium, Zettel ausfüllen @memo, Zettel einwerfen @ballot-box-with-ballot, Stimmen zählen @bar-chart]
    help:
      - Zuerst müsst ihr wissen, wer zur Wahl steht.
      - Die Urne wird erst geöffnet, wenn alle Zettel darin sind.
    solution:
      - Ihr **schlagt Kinder vor**. Dann **füllt** jeder seinen Zettel **aus** und **wirft ihn ein**.
      - Zuletzt werden die **Stimmen gezählt**.
    altRoute:
      format: singleChoice
      prompt: Was musst du wissen, bevor du deinen Zettel ausfüllst?
      correct: wer zur Wahl steht
      wrong: [wer gewonnen hat]
      help: [Das Ergebnis gibt es erst am Schluss.]
      solution: [Du brauchst zuerst die **Vorschläge**.]
  - id: wahl-auszaehlen
    difficulty: 1
    format: tapImage
    prompt: Das Kind mit den zweitmeisten Stimmen wird Stellvertreter. Tippe auf seine Säule.
    figure:
      type: barChart
      title: Stimmen
      axisStep: 2
      bars: [{ label: Ayla, value: 10 }, { label: Ben, value: 4 }, { label: Minh, value: 8 }, { label: Pia, value: 2 }]
    answer: [Minh]
    help:
      - Die höchste Säule gehört dem Kind, das gewonnen hat.
      - Decke sie ab. Welche ist jetzt am höchsten?
    solution:
      - Ayla hat 10 Stimmen und wird Klassensprecherin.
      - Mit 8 Stimmen folgt **Minh** als Stellvertreter.
    altRoute:
      format: dragOrder
      prompt: Ordne die Ergebnisse. Beginne mit den meisten Stimmen.
      order: [10 Stimmen, 8 Stimmen, 4 Stimmen]
      help: [Suche die größte Zahl.]
      solution: [Auf Platz zwei liegen **8 Stimmen**.]
  - id: demokratie
    difficulty: 1
    format: singleChoice
    prompt: Deutschland ist eine Demokratie. Von wem geht die Macht aus?
    correct: vom Volk @busts-in-silhouette
    wrong: [von einem König @crown, von den Reichsten @money-bag]
    help:
      - Überlege, wozu es Wahlen gibt.
      - Wer macht dabei die Kreuze?
    solution:
      - Demokratie heißt „Herrschaft des Volkes“. Die Macht geht **vom Volk** aus.
      - Es wählt Menschen, die für eine bestimmte Zeit entscheiden.
    altRoute:
      format: singleChoice
      prompt: Wer bestimmt bei einer Wahl, wer Klassensprecher wird?
      correct: die ganze Klasse
      wrong: [das stärkste Kind]
      help: [Wer bekommt einen Stimmzettel?]
      solution: [Es bestimmt **die ganze Klasse**. Das ist demokratisch.]
  - id: grundgesetz
    difficulty: 1
    format: singleChoice
    prompt: Dieser Satz steht in unserer Verfassung. Sie enthält die wichtigsten Regeln für Deutschland. Wie heißt sie?
    figure: { type: text, text: Die Würde des Menschen ist unantastbar., picture: open-book, isSpoken: true }
    correct: Grundgesetz
    wrong: [Hausordnung, Wahlprogramm]
    help:
      - Diese Regeln gelten im ganzen Land, auch für die Regierung.
      - Alle anderen Gesetze bauen darauf auf wie ein Haus auf seinem Boden.
    solution:
      - Der Satz steht im **Grundgesetz**, gleich in Artikel ((1|eins)).
      - Er bedeutet, dass jeder Mensch wertvoll ist und geachtet werden muss.
    altRoute:
      format: singleChoice
      prompt: Was gilt für alle Menschen im Land?
      correct: ein Gesetz
      wrong: [eine Hausordnung]
      help: [Eines von beiden hängt nur im Treppenhaus.]
      solution: [Für alle gilt **ein Gesetz**.]
  - id: wahlgrundsaetze
    difficulty: 2
    format: matchPairs
    prompt: Wahlen sind frei, gleich und geheim. Was bedeutet das? Verbinde.
    figure: (Wahlurne) @ballot-box-with-ballot
    pairs:
      - [frei, Niemand zwingt mich.]
      - [gleich, Jede Stimme zählt einmal.]
      - [geheim, Niemand sieht mein Kreuz.]
    help:
      - Wofür gibt es die Wahlkabine?
      - Bei einem Wort geht es darum, wie viel eine Stimme wert ist.
    solution:
      - Du entscheidest ohne Zwang, also **frei**. Alle Stimmen zählen **gleich** viel.
      - Dein Kreuz bleibt **geheim**. So kann dich niemand dafür bestrafen.
    altRoute:
      format: singleChoice
      prompt: Warum faltest du deinen Stimmzettel?
      correct: damit er geheim bleibt
      wrong: [damit er doppelt zählt]
      help: [Was sieht man danach nicht mehr?]
      solution: [So bleibt deine Wahl **geheim**.]
  - id: gueltiger-zettel
    difficulty: 2
    format: tapImage
    prompt: Jedes Kind hat genau eine Stimme. Tippe auf den gültigen Stimmzettel.
    figure:
      type: drawing
      label: Drei Stimmzettel mit den Namen Ida, Cem und Ole
      width: 300
      height: 124
      svg: '<path d="M5 6h90v112H5zM105 6h90v112h-90zM205 6h90v112h-90z" fill="#FFFDF5" stroke="#98A3AE" stroke-width="2"/><path d="M64 18h20v20H64zM64 52h20v20H64zM64 86h20v20H64zM164 18h20v20h-20zM164 52h20v20h-20zM164 86h20v20h-20zM264 18h20v20h-20zM264 52h20v20h-20zM264 86h20v20h-20z" fill="none" stroke="#4A5561" stroke-width="1.5"/><path d="M66 20l16 16m0-16L66 36M66 88l16 16m0-16l-16 16M266 54l16 16m0-16l-16 16" stroke="#1F5FBF" stroke-width="3.5" stroke-linecap="round"/><g font-size="16" fill="#1B2A3D"><text x="15" y="34">Ida</text><text x="15" y="68">Cem</text><text x="15" y="102">Ole</text><text x="115" y="34">Ida</text><text x="115" y="68">Cem</text><text x="115" y="102">Ole</text><text x="215" y="34">Ida</text><text x="215" y="68">Cem</text><text x="215" y="102">Ole</text></g>'
      regions:
        - { label: Zettel mit zwei Kreuzen, box: [3, 4, 94, 116] }
        - { label: Zettel ohne Kreuz, box: [103, 4, 94, 116] }
        - { label: Zettel mit einem Kreuz, box: [203, 4, 94, 116] }
    answer: [Zettel mit einem Kreuz]
    help:
      - Gültig heißt, dass der Zettel mitgezählt wird.
      - Wo erkennst du eindeutig, wer die Stimme bekommt?
    solution:
      - Nur der **Zettel mit einem Kreuz** ist eindeutig. Die Stimme geht an Cem.
      - Zettel ohne Kreuz oder mit zu vielen Kreuzen sind ungültig.
    altRoute:
      format: numberInput
      prompt: Du hast eine Stimme. Wie viele Namen kreuzt du an?
      answer: 1
      help: [Jedes Kreuz ist eine Stimme.]
      solution: [Du kreuzt genau **einen** Namen an.]
  - id: bundestag
    difficulty: 2
    format: clozeSelect
    prompt: Wer beschließt Gesetze für ganz Deutschland? Ergänze.
    text: Das Volk wählt den _. Die gewählten Frauen und Männer heißen _.
    gaps: [[Bundestag, Stadtrat, Landtag], [Abgeordnete, Angeklagte, Angehörige]]
    help:
      - Unser Staat heißt Bundesrepublik. Welches Wort beginnt genauso?
      - Eines der drei langen Wörter gehört ins Gericht, eines zur Familie.
    solution:
      - Der **Bundestag** in Berlin ist das Parlament für ganz Deutschland.
      - Dort beraten **Abgeordnete** und stimmen über Gesetze ab.
    altRoute:
      format: matchPairs
      prompt: Wer entscheidet wofür? Verbinde.
      pairs: [[Stadtrat, eine Stadt], [Landtag, ein Bundesland], [Bundestag, ganz Deutschland]]
      help: [Beginne mit dem kleinsten Gebiet.]
      solution: [Für ganz Deutschland entscheidet der **Bundestag**.]
  - id: recht-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Um welches Kinderrecht geht es?
    listen: Merle schreibt jeden Abend in ihr Tagebuch. Ihr Bruder holt es heimlich aus der Schublade. Er liest es seinen Freunden vor.
    correct: Privatsphäre
    wrong: [Gesundheit, Schulbildung]
    help:
      - Achte darauf, was der Bruder ohne Erlaubnis tut.
      - Manche Dinge gehen nur dich etwas an.
    solution:
      - Tagebuch und Briefe sind privat.
      - Merle hat ein Recht auf **Privatsphäre**. Ihr Bruder muss sie fragen.
    altRoute:
      format: singleChoice
      prompt: An einer Tür steht „Privat“. Was heißt das?
      figure: (Tür) @door
      correct: nicht für jeden
      wrong: [offen für alle]
      help: [Darfst du ohne Fragen hinein?]
      solution: [Privates ist **nicht für jeden** bestimmt.]
  - id: ohne-gewalt
    difficulty: 2
    format: trueFalse
    prompt: In Deutschland dürfen auch Eltern ihr Kind nicht schlagen.
    answer: true
    help:
      - Eltern dürfen Regeln aufstellen. Dürfen sie dabei wehtun?
      - Überlege, ob Kinderrechte an der Wohnungstür enden.
    solution:
      - Der Satz stimmt. Kinder haben ein Recht auf **Erziehung ohne Gewalt**.
      - Wer geschlagen wird, ist nie schuld daran und darf sich Hilfe holen, etwa bei einer Lehrerin.
    altRoute:
      format: singleChoice
      prompt: Wo gilt das Recht auf Schutz vor Gewalt?
      figure: (Schutzschild) @shield
      correct: überall
      wrong: [nur in der Schule]
      help: [Deine Rechte hast du immer bei dir.]
      solution: [Es gilt **überall**. Dazu gehört auch dein Zuhause.]
  - id: klassensprecher-aufgaben
    difficulty: 2
    format: multipleChoice
    prompt: Was gehört zu den Aufgaben einer Klassensprecherin?
    correct: [Wünsche weitergeben, der Klasse berichten, allen Kindern zuhören]
    wrong: [Strafen verteilen, allein Regeln festlegen]
    help:
      - Im Namen des Amtes steckt „sprechen“. Für wen spricht sie?
      - Sie ist weder Lehrerin noch Chefin.
    solution:
      - Sie **hört zu, gibt Wünsche weiter und berichtet** der Klasse.
      - Sie vertritt auch die Kinder, die sie nicht gewählt haben.
    altRoute:
      format: singleChoice
      prompt: Was heißt „die Klasse vertreten“?
      figure: (sprechender Kopf) @speaking-head
      correct: für sie sprechen
      wrong: [über sie bestimmen]
      help: [Nicht alle passen ins Büro der Schulleitung.]
      solution: [Ein Kind **spricht für alle**.]
  - id: kummer-nummer
    difficulty: 2
    format: singleChoice
    prompt: Lies den Aushang. Noah hat Sorgen, aber kein Geld, und er will seinen Namen nicht sagen. Kann er anrufen?
    figure:
      type: text
      isSpoken: true
      title: Nummer gegen Kummer
      text: Das Kinder- und Jugendtelefon hat die Nummer ((116 111|eins eins sechs, eins eins eins)). Der Anruf ist kostenlos und anonym.
    correct: Ja, beides ist kein Problem.
    wrong:
      - Nein, er muss dafür bezahlen.
      - Nein, er muss den Namen sagen.
    help:
      - Im zweiten Satz stehen zwei wichtige Wörter.
      - Bei einem anonymen Brief weiß niemand, wer ihn geschrieben hat.
    solution:
      - Der Anruf kostet nichts, und anonym heißt „ohne Namen“. **Beides ist kein Problem.**
      - Jedes Kind darf sich Hilfe holen, bei großen und bei kleinen Sorgen.
    altRoute:
      format: singleChoice
      prompt: Bei einer anonymen Umfrage weiß niemand, wer geantwortet hat. Was heißt anonym?
      correct: ohne Namen
      wrong: [ohne Pause]
      help: [Was fehlt oben auf dem Blatt?]
      solution: [Anonym heißt **ohne Namen**.]
  - id: wahlwoerter
    difficulty: 2
    format: matchPairs
    prompt: Was bedeuten diese Wörter? Verbinde.
    pairs:
      - [Kandidatin, will gewählt werden]
      - [Wähler, gibt seine Stimme ab]
      - [Partei, Gruppe mit ähnlichen Zielen]
      - [Parlament, beschließt Gesetze]
    help:
      - Zwei Wörter meinen einzelne Menschen, zwei meinen viele.
      - Der Bundestag ist ein Parlament. Was tut er?
    solution:
      - Die **Kandidatin** stellt sich zur Wahl. Der **Wähler** gibt seine Stimme ab.
      - In einer **Partei** haben Menschen ähnliche Ziele. Das **Parlament** beschließt Gesetze.
    altRoute:
      format: singleChoice
      prompt: Auf einem Plakat steht „Wählt mich!“. Wer sagt das?
      correct: eine Kandidatin
      wrong: [eine Wahlhelferin]
      help: [Wahlhelfer zählen nur die Stimmen.]
      solution: [Die **Kandidatin** wirbt um Stimmen.]
  - id: verstoss-finden
    difficulty: 3
    format: matchPairs
    prompt: Bei diesen Wahlen läuft etwas schief. Was genau? Verbinde.
    pairs:
      - [Zettel mit Unterschrift, nicht geheim]
      - [Jungen zählen doppelt, nicht gleich]
      - [Jemand droht dir, nicht frei]
    help:
      - Wo kann man später sehen, wer wie gewählt hat?
      - Wo entscheidet die Angst mit?
    solution:
      - Mit der Unterschrift ist die Wahl **nicht geheim**. Doppelte Stimmen sind **nicht gleich**.
      - Wer bedroht wird, wählt **nicht frei**.
    altRoute:
      format: trueFalse
      prompt: Tom bekommt zwei Stimmzettel, Lia einen. Beide können gleich viel bewirken.
      answer: false
      help: [Zähle ihre Kreuze.]
      solution: [Tom hat mehr Einfluss. Das ist **nicht gleich**.]
  - id: stichwahl
    difficulty: 3
    format: singleChoice
    prompt: Die Klasse soll selbst entscheiden, wer das Amt bekommt. Wie geht es nach diesem Ergebnis weiter?
    figure: { type: tallyChart, rows: [{ label: Esra, value: 9 }, { label: Finn, value: 5 }, { label: Ravi, value: 9 }] }
    correct: Stichwahl mit Esra und Ravi
    wrong: [Stichwahl mit Esra und Finn, Die Lehrerin sucht jemanden aus]
    help:
      - Zähle die Striche. Liegt ein Kind allein vorn?
      - In einer zweiten Runde treten nur die Kinder mit den meisten Stimmen an.
    solution:
      - Esra und Ravi haben je 9 Stimmen.
      - In einer **Stichwahl mit Esra und Ravi** stimmen alle noch einmal ab.
    altRoute:
      format: tapImage
      prompt: Tippe auf die beiden Kinder mit gleich vielen Stimmen.
      figure: { type: tallyChart, rows: [{ label: Esra, value: 9 }, { label: Finn, value: 5 }, { label: Ravi, value: 9 }] }
      answer: [Esra, Ravi]
      help: [Welche Reihen sind gleich lang?]
      solution: [Zwischen **Esra und Ravi** steht es unentschieden.]
  - id: grenzen-der-mehrheit
    difficulty: 3
    format: sorting
    prompt: Worüber darf eine Klasse abstimmen? Sortiere.
    groups:
      - { category: erlaubt, items: [Ziel des Ausflugs, Buch zum Vorlesen, Spiel für das Fest] }
      - { category: nicht erlaubt, items: [wer ausgelacht wird, wessen Brief wir öffnen] }
    help:
      - Auch eine Mehrheit darf nicht alles.
      - Würde das Ergebnis die Rechte eines Kindes verletzen?
    solution:
      - Über Ausflug, Buch und Spiel **darf** die Klasse abstimmen.
      - Würde und Privatsphäre sind Rechte. Die **darf keine Mehrheit** wegnehmen.
    altRoute:
      format: trueFalse
      prompt: Ein Kind zu kränken ist erlaubt, wenn die meisten dafür sind.
      answer: false
      help: [Tut es dann weniger weh?]
      solution: [Die Rechte des Kindes gelten **trotzdem**.]
  - id: kinderarbeit
    difficulty: 3
    format: multipleChoice
    prompt: Lies den Text. Welche Rechte werden hier verletzt?
    figure:
      type: text
      isSpoken: true
      text: Ein Junge ist zehn und lebt bei seinen Eltern. Von früh bis spät schleppt er Steine. Sein Rücken schmerzt. Lesen hat er nie gelernt.
    correct: [Bildung, Gesundheit, Spiel und Freizeit]
    wrong: [Kontakt zu den Eltern, Religionsfreiheit]
    help:
      - Suche zu jedem Recht eine Stelle im Text.
      - Wofür bleibt dem Jungen keine Zeit, und was geschieht mit seinem Körper?
    solution:
      - Die Arbeit schadet seiner **Gesundheit**. Für **Bildung** und **Spiel** bleibt keine Zeit.
      - Darum verbieten die Kinderrechte solche Kinderarbeit.
    altRoute:
      format: singleChoice
      prompt: Ein Kind darf nicht lesen lernen. Welches Recht fehlt ihm?
      figure: (Buch) @open-book
      correct: Bildung
      wrong: [Gesundheit]
      help: [Wo lernt man lesen?]
      solution: [Ihm fehlt das Recht auf **Bildung**.]
  - id: mitreden
    difficulty: 3
    format: singleChoice
    prompt: Yunas Familie überlegt umzuziehen. Was bedeutet dabei Yunas Recht auf Beteiligung?
    figure: (Umzugskarton) @package
    correct: Ihre Meinung wird ernst genommen.
    wrong: [Sie entscheidet am Ende ganz allein., Sie erfährt es erst am Umzugstag.]
    help:
      - Wer beteiligt ist, ist ein Teil der Beratung.
      - Mitreden ist nicht dasselbe wie bestimmen.
    solution:
      - Yuna wird gefragt, und **ihre Meinung wird ernst genommen**.
      - Die Eltern entscheiden und müssen dabei an Yunas Wohl denken.
    altRoute:
      format: singleChoice
      prompt: Wann kann deine Meinung noch etwas ändern?
      correct: vor der Entscheidung
      wrong: [nach dem Umzug]
      help: [Es darf noch nicht alles feststehen.]
      solution: [Kinder sollen **vor der Entscheidung** gehört werden.]
  - id: macht-auf-zeit
    difficulty: 3
    format: singleChoice
    prompt: Warum wird ein Parlament nach einigen Jahren immer wieder neu gewählt?
    correct: damit man Mächtige abwählen kann
    wrong: [damit jeder Bürger einmal regiert, damit alle alten Gesetze enden]
    help:
      - Stell dir vor, die Gewählten halten ihre Versprechen nicht.
      - Was könnten die Menschen ohne neue Wahl dagegen tun?
    solution:
      - In einer Demokratie gibt es Macht nur auf Zeit.
      - Wer unzufrieden ist, kann **Mächtige abwählen**. Darum müssen sie auf das Volk hören.
    altRoute:
      format: singleChoice
      prompt: Euer Klassensprecher hört nie zu. Was könnt ihr bei der nächsten Wahl tun?
      correct: jemand anderen wählen
      wrong: [gar nichts daran ändern]
      help: [Ihr macht eure Kreuze neu.]
      solution: [Ihr könnt **jemand anderen wählen**.]
  - id: rampe-gerecht
    difficulty: 3
    format: singleChoice
    prompt: Kian fährt Rollstuhl. Zum Musikraum führt nur eine Treppe. Welche Lösung achtet seine Rechte?
    figure: (Kind im Rollstuhl) @person-in-manual-wheelchair-medium
    correct: Alle haben Musik im Erdgeschoss.
    wrong: [Kian hat in der Musikstunde frei., Kian übt in dieser Zeit allein Mathe.]
    help:
      - Kein Kind darf wegen einer Behinderung benachteiligt werden.
      - Bei welcher Lösung lernt Kian dasselbe wie seine Klasse?
    solution:
      - Kian hat das gleiche Recht auf Unterricht wie alle Kinder. Das Hindernis ist die Treppe.
      - Wenn **alle im Erdgeschoss** Musik haben, ist er dabei. Auch eine Rampe oder ein Aufzug würde helfen.
    altRoute:
      format: singleChoice
      prompt: Kian soll mit seiner Klasse singen können. Was braucht er dafür?
      correct: einen Weg ohne Stufen
      wrong: [eine freie Stunde]
      help: [Er muss in denselben Raum kommen wie die anderen.]
      solution: [Ein **Weg ohne Stufen** schließt niemanden aus.]
  - id: tisch-decken
    difficulty: 3
    format: trueFalse
    prompt: Wenn du zu Hause den Tisch decken sollst, ist das verbotene Kinderarbeit.
    figure: (Gedeck) @fork-and-knife-with-plate
    answer: false
    help:
      - Verboten ist Arbeit, die Kindern schadet.
      - Bleibt dir danach noch Zeit für Schule und Spielen?
    solution:
      - Der Satz stimmt nicht. Kleine Aufgaben im Haushalt sind **erlaubt**.
      - Verboten ist Arbeit, die gefährlich ist, krank macht oder vom Lernen abhält.
    altRoute:
      format: singleChoice
      prompt: Was hält ein Kind von der Schule ab?
      correct: ganze Tage in der Fabrik
      wrong: [fünf Minuten Tisch decken]
      help: [Vergleiche die Dauer.]
      solution: [Die Arbeit **in der Fabrik** schadet. Sie ist verboten.]
