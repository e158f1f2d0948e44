title: Gemeinde
order: 8
picture: town-hall
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-2-berufe]
acceptedWords: [Nowak]
exercises:
  - id: rathaus
    difficulty: 1
    format: singleChoice
    prompt: In welchem Gebäude hat die Bürgermeisterin einer Stadt ihr Büro?
    correct: Rathaus @town-hall
    wrong: [Kirche @church, Kaufhaus @department-store]
    help:
      - In diesem Haus wird die Stadt verwaltet.
      - Dort wird viel beraten. Das hörst du im Namen.
    solution:
      - Die Bürgermeisterin arbeitet im **Rathaus**.
      - Dort wird über die Stadt beraten und entschieden.
    altRoute:
      format: matchPairs
      prompt: Was tun Menschen dort? Verbinde.
      pairs: [[Kirche @church, beten], [Rathaus @town-hall, die Stadt verwalten]]
      help: [Beginne mit dem Haus mit dem Kreuz.]
      solution: [Die Stadt wird im **Rathaus** verwaltet.]
  - id: oeffentlich-privat
    difficulty: 1
    format: sorting
    prompt: Ist das für alle da, oder ist es privat? Sortiere.
    groups:
      - { category: für alle, items: [Stadtbücherei @books, Stadtpark @deciduous-tree, Feuerwehr @fire-engine] }
      - { category: privat, items: [Omas Haus @house-with-garden, Papas Auto @automobile] }
    help:
      - Privat heißt, dass es bestimmten Menschen gehört.
      - Wo müsstest du erst den Besitzer fragen?
    solution:
      - Bücherei, Park und Feuerwehr sind **für alle** da. Man sagt „öffentlich“.
      - Omas Haus und Papas Auto sind **privat**.
    altRoute:
      format: trueFalse
      prompt: Jeder darf ohne zu fragen in einem fremden Garten spielen.
      figure: (Haus mit Garten) @house-with-garden
      answer: false
      help: [Wozu haben Gärten einen Zaun?]
      solution: [Ein fremder Garten ist **privat**.]
  - id: einrichtungen
    difficulty: 1
    format: matchPairs
    prompt: Wohin gehst du dafür? Verbinde.
    pairs:
      - [Bücher leihen @books, Bücherei]
      - [schwimmen @person-swimming-medium-dark, Hallenbad]
      - [altes Sofa abgeben @couch-and-lamp, Wertstoffhof]
    help:
      - Beginne mit dem Ort, an dem du schon warst.
      - Wertstoffe sind Abfälle, aus denen Neues werden kann.
    solution:
      - Bücher gibt es in der **Bücherei**, Schwimmbecken im **Hallenbad**.
      - Große Abfälle nimmt der **Wertstoffhof** an. Er heißt auch Recyclinghof.
    altRoute:
      format: trueFalse
      prompt: Ein altes Sofa passt in die Mülltonne.
      figure: (Sofa) @couch-and-lamp
      answer: false
      help: [Vergleiche die Größen.]
      solution: [Es ist **zu groß**. Dafür gibt es einen eigenen Hof.]
  - id: stimmzettel
    difficulty: 1
    format: singleChoice
    prompt: Bei einer Wahl kommen alle Stimmzettel in diesen Kasten. Wie heißt er?
    figure: (Kasten mit Schlitz) @ballot-box-with-ballot
    correct: Wahlurne
    wrong: [Wahlkabine, Wahllokal]
    help:
      - In zwei der drei Dinge kann man hineingehen.
      - Gesucht ist ein altes Wort für ein Gefäß.
    solution:
      - Im Wahllokal macht man in der Kabine sein Kreuz.
      - Danach kommt der gefaltete Zettel in die **Wahlurne**.
    altRoute:
      format: singleChoice
      prompt: Was ist eine Kabine?
      correct: ein kleiner Raum
      wrong: [ein Kasten für Zettel]
      help: [Denk an das Umziehen im Schwimmbad.]
      solution: [Sie ist **ein kleiner Raum**. Der Kasten heißt anders.]
  - id: fundbuero
    difficulty: 1
    format: singleChoice
    prompt: Auf dem Marktplatz liegt eine fremde Uhr. Wo gibst du sie ab?
    figure: (Armbanduhr) @watch
    correct: im Fundbüro
    wrong: [im Bauamt, im Standesamt]
    help:
      - Wo würde der Besitzer nach ihr fragen?
      - Der Name der Stelle ist mit „finden“ verwandt.
    solution:
      - Die Uhr gehört weiter dem, der sie verloren hat.
      - Im **Fundbüro** wird sie aufbewahrt, damit er sie abholen kann.
    altRoute:
      format: singleChoice
      prompt: Wie nennt man etwas, das jemand gefunden hat?
      correct: einen Fund
      wrong: [einen Bau]
      help: [Sprich langsam „gefunden“.]
      solution: [Es ist ein **Fund**. Dafür gibt es ein eigenes Büro.]
  - id: kinder-einwohner
    difficulty: 1
    format: trueFalse
    prompt: Auch Babys und Kinder zählen zu den Einwohnern einer Gemeinde.
    figure:
      type: scene
      backdrop: plain
      rows: [[(Baby) @baby-medium-light, (Kind) @girl-dark, (Mann) @man-medium, (alte Frau) @old-woman-light]]
    answer: true
    help:
      - Welches Verb steckt in „Einwohner“?
      - Muss man dafür ein bestimmtes Alter haben?
    solution:
      - Der Satz stimmt. Einwohner sind **alle, die dort wohnen**.
      - Du zählst also auch dazu.
    altRoute:
      format: singleChoice
      prompt: Was tun alle Einwohner in ihrem Ort?
      figure: (Häuser) @houses
      correct: wohnen
      wrong: [arbeiten]
      help: [Hör auf die Mitte des Wortes.]
      solution: [Sie **wohnen** dort. Das tun auch Kinder.]
  - id: schulhaus
    difficulty: 1
    format: singleChoice
    prompt: Diese Schule ist ein öffentliches Gebäude der Stadt. Woher kommt das Geld für ein neues Dach?
    figure: (Schule) @school
    correct: aus der Stadtkasse
    wrong: [aus den Klassenkassen, vom Lohn der Lehrkräfte]
    help:
      - Wer ein Haus besitzt, muss es auch reparieren lassen.
      - Lies im ersten Satz nach, wem das Schulhaus gehört.
    solution:
      - Das Schulhaus gehört der Stadt. Darum bezahlt sie das Dach **aus der Stadtkasse**.
      - In diese Kasse fließen Steuern von Einwohnern und Firmen.
    altRoute:
      format: singleChoice
      prompt: Dieses Haus gehört Frau Berg. Wer bezahlt, wenn es ein neues Dach braucht?
      figure: (Haus) @house
      correct: Frau Berg
      wrong: [ihre Gäste]
      help: [Gäste sind nur zu Besuch.]
      solution: [Die Besitzerin **Frau Berg** bezahlt. Auch eine Stadt kann Häuser besitzen.]
  - id: dorf-bis-grossstadt
    difficulty: 1
    format: dragOrder
    prompt: Wo wohnen wie viele Menschen? Ordne von wenigen zu vielen.
    order: [Einfamilienhaus @house, Dorf @houses, Großstadt @cityscape]
    help:
      - Wo ist Platz für nur eine Familie?
      - In Hochhäusern wohnen viele Familien übereinander.
    solution:
      - In einem **Haus** leben wenige Menschen, in einem **Dorf** schon viele Familien.
      - Eine **Großstadt** hat mindestens 100 000 Einwohner.
    altRoute:
      format: singleChoice
      prompt: Wo gibt es mehr Wohnungen?
      correct: Großstadt @cityscape
      wrong: [Dorf @houses]
      help: [Vergleiche die Zahl der Fenster.]
      solution: [Die **Großstadt** hat viel mehr Wohnungen.]
  - id: aemter
    difficulty: 2
    format: matchPairs
    prompt: Welche Stelle hilft weiter? Verbinde.
    figure: (Rathaus) @town-hall
    pairs:
      - [Wir heiraten., Standesamt]
      - [Wir sind umgezogen., Meldeamt]
      - [Wir planen ein Haus., Bauamt]
      - [Mein Schirm ist weg., Fundbüro]
    help:
      - Der Anfang jedes Namens verrät etwas über die Aufgabe.
      - Wer eine neue Adresse hat, muss sich anmelden.
    solution:
      - Das **Bauamt** prüft Baupläne. Das **Fundbüro** sammelt Verlorenes.
      - Geheiratet wird im **Standesamt**. Die neue Adresse nimmt das **Meldeamt** auf, auch Bürgeramt genannt.
    altRoute:
      format: singleChoice
      prompt: Wo meldet eine Familie ihre neue Adresse?
      correct: Meldeamt
      wrong: [Bauamt]
      help: [Achte auf das Verb in der Frage.]
      solution: [Sie geht zum **Meldeamt**.]
  - id: aufgaben-der-gemeinde
    difficulty: 2
    format: multipleChoice
    prompt: Worum kümmert sich eine Gemeinde?
    correct: [Spielplätze @playground-slide, Feuerwehr @fire-engine, Trinkwasser @drinking-water]
    wrong: [Geld drucken @euro-banknote, Autobahnen bauen @motorway]
    help:
      - Die Gemeinde sorgt für das, was die Menschen direkt im Ort brauchen.
      - Was für ganz Deutschland oder Europa gilt, regeln andere.
    solution:
      - Die Gemeinde sorgt für **Spielplätze, Feuerwehr und Trinkwasser**.
      - Autobahnen führen durchs ganze Land, und der Euro gilt in vielen Staaten. Darüber entscheidet sie nicht.
    altRoute:
      format: trueFalse
      prompt: Jedes Dorf hat seine eigenen Geldscheine.
      figure: { type: money, cents: [500, 1000] }
      answer: false
      help: [Womit bezahlt ihr im Nachbarort?]
      solution: [Überall in Deutschland gilt der **Euro**. Ihn macht nicht die Gemeinde.]
  - id: gemeinderat
    difficulty: 2
    format: clozeSelect
    prompt: Der Gemeinderat heißt in manchen Orten Stadtrat oder Gemeindevertretung. Ergänze.
    text: Seine Mitglieder werden von den _ des Ortes _.
    gaps: [[Bürgern, Firmen, Vereinen], [gewählt, ausgelost, eingestellt]]
    help:
      - Der Rat soll für alle Menschen im Ort sprechen.
      - Wie kommt eure Klasse zu ihren Klassensprechern?
    solution:
      - Der Rat wird von den Bürgerinnen und **Bürgern gewählt**.
      - Er entscheidet dann für einige Jahre in ihrem Auftrag.
    altRoute:
      format: singleChoice
      prompt: Alle kreuzen einen Namen an, dann wird gezählt. Was ist das?
      figure: (Stimmzettel) @ballot-box-with-ballot
      correct: eine Wahl
      wrong: [eine Verlosung]
      help: [Entscheidet hier der Zufall?]
      solution: [Das ist **eine Wahl**.]
  - id: abstimmung-lesen
    difficulty: 2
    format: tapImage
    prompt: Der Rat hat abgestimmt, was gebaut wird. Tippe auf den Vorschlag mit der Mehrheit.
    figure:
      type: tallyChart
      rows: [{ label: Parkplatz, value: 4 }, { label: Radweg, value: 11 }, { label: Brunnen, value: 6 }]
    answer: [Radweg]
    help:
      - Jeder Strich ist eine Stimme.
      - Vergleiche zuerst die vollen Fünferbündel.
    solution:
      - Der **Radweg** hat 11 von 21 Stimmen.
      - Das ist mehr als die Hälfte. Er hat die Mehrheit und wird gebaut.
    altRoute:
      format: singleChoice
      prompt: Fünf Kinder wollen malen, zwei wollen singen. Was will die Mehrheit?
      correct: malen
      wrong: [singen]
      help: [In „Mehrheit“ steckt „mehr“.]
      solution: [Mehr Kinder wollen **malen**.]
  - id: steuern
    difficulty: 2
    format: singleChoice
    prompt: Menschen und Firmen müssen Geld abgeben, damit Schulen und Straßen bezahlt werden. Wie heißt dieses Geld?
    correct: Steuern
    wrong: [Spenden, Zinsen, Löhne]
    help:
      - Dieses Geld gibt man nicht freiwillig. Ein Gesetz schreibt es vor.
      - Der Name klingt wie ein anderes Wort für „lenken“.
    solution:
      - Dieses Geld heißt **Steuern**.
      - Viele zahlen etwas ein. So lässt sich bezahlen, was alle brauchen.
    altRoute:
      format: trueFalse
      prompt: Eine Spende gibt man freiwillig.
      answer: true
      help: [Musst du etwas in eine Sammeldose werfen?]
      solution: [Spenden sind **freiwillig**. Steuern sind Pflicht.]
  - id: buergermeister-allein
    difficulty: 2
    format: trueFalse
    prompt: Ein Bürgermeister darf ganz allein beschließen, dass die Stadt ein neues Schwimmbad baut.
    answer: false
    help:
      - Ein Schwimmbad kostet sehr viel Geld, das allen gehört.
      - Wozu wählen die Menschen einen ganzen Rat?
    solution:
      - Der Satz stimmt nicht. Über so große Vorhaben **stimmen gewählte Vertreter ab**.
      - In einer Demokratie hat niemand die ganze Macht.
    altRoute:
      format: singleChoice
      prompt: Eure Klassenkasse gehört allen. Wie entscheidet ihr fair über das Geld?
      correct: Wir stimmen ab.
      wrong: [Ein Kind bestimmt.]
      help: [Alle haben etwas eingezahlt.]
      solution: [Ihr **stimmt ab**. So macht es auch der Rat.]
  - id: bauhof-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Herr Nowak arbeitet für die Gemeinde. Hör zu. Wo ist er angestellt?
    listen: Im Winter räume ich ganz früh den Schnee von den Straßen. Im Sommer schneide ich Hecken. Heute repariere ich eine Bank im Park.
    correct: beim Bauhof
    wrong: [beim Standesamt, beim Wasserwerk]
    help:
      - Achte darauf, ob er drinnen oder draußen arbeitet.
      - Wo stehen Werkzeug und Räumfahrzeuge bereit?
    solution:
      - Herr Nowak pflegt Straßen, Wege und Parks.
      - Das erledigen die Leute **beim Bauhof**.
    altRoute:
      format: singleChoice
      prompt: Worum kümmert sich das Wasserwerk?
      correct: Trinkwasser @drinking-water
      wrong: [Hecken @hedge]
      help: [Denk an den Wasserhahn.]
      solution: [Es liefert **Trinkwasser**. Hecken pflegt jemand anders.]
  - id: ehrenamt
    difficulty: 2
    format: sorting
    prompt: Im Ehrenamt helfen Menschen freiwillig und ohne Lohn. Sortiere.
    groups:
      - { category: Ehrenamt, items: [Freiwillige Feuerwehr, in der Freizeit vorlesen] }
      - { category: Beruf, items: [Linienbus fahren, als Zahnärztin arbeiten, Pakete zustellen] }
    help:
      - Womit verdient jemand Geld zum Leben?
      - Was tun Menschen nach Feierabend für andere?
    solution:
      - Freiwillige Feuerwehr und Vorlesen in der Freizeit sind **Ehrenämter**.
      - Busfahrer, Zahnärztin und Paketbotin verdienen im **Beruf** ihr Geld.
    altRoute:
      format: trueFalse
      prompt: Eine Zahnärztin verdient mit ihrer Arbeit Geld.
      figure: (Zahn) @tooth
      answer: true
      help: [Wovon bezahlt sie Essen und Wohnung?]
      solution: [Sie wird bezahlt. Es ist ihr **Beruf**.]
  - id: weg-zum-spielplatz
    difficulty: 3
    format: dragOrder
    prompt: Kinder wünschen sich einen Spielplatz. Ordne den Weg von der Idee bis zum Spielen.
    figure: (Rutsche) @playground-slide
    order: [Kinder schreiben dem Rat., Der Rat berät darüber., Der Rat stimmt ab., Eine Firma baut., Der Platz wird eröffnet.]
    help:
      - Der Rat muss erst von dem Wunsch erfahren.
      - Gebaut werden darf nur, was besprochen und beschlossen ist.
    solution:
      - Die Kinder **schreiben**. Der Rat **berät** und **stimmt ab**.
      - Ist die Mehrheit dafür, wird **gebaut** und **eröffnet**.
    altRoute:
      format: singleChoice
      prompt: Was tut ihr im Klassenrat zuerst?
      correct: Gründe anhören
      wrong: [Stimmen zählen]
      help: [Du willst dir eine Meinung bilden.]
      solution: [Erst hört ihr die **Gründe** an. Dann wird abgestimmt.]
  - id: interessen
    difficulty: 3
    format: matchPairs
    prompt: Auf einer Wiese soll ein Bolzplatz entstehen. Wer sagt wohl was? Verbinde.
    pairs:
      - [Fußballkind, Endlich Platz für Tore!]
      - [Nachbar, Bei mir wird es laut!]
      - [Naturschützerin, Dort leben Wildbienen!]
      - [Chef der Stadtkasse, Das kostet zu viel!]
    help:
      - Versetze dich in jede Person. Was ist ihr wichtig?
      - Einer denkt ans Spielen, einer an Ruhe, eine an Tiere, einer ans Geld.
    solution:
      - Das Kind denkt an **Tore**, der Nachbar an **Lärm**, die Naturschützerin an **Bienen** und die Kasse an **Kosten**.
      - Alle haben gute Gründe. Der Rat muss sie abwägen.
    altRoute:
      format: singleChoice
      prompt: Worum sorgt sich eine Naturschützerin besonders?
      correct: Bienen @honeybee
      wrong: [Tore @goal-net]
      help: [Was davon lebt?]
      solution: [Sie sorgt sich um die **Bienen**.]
  - id: kompromiss
    difficulty: 3
    format: singleChoice
    prompt: Jugendliche wollen bis 22 Uhr skaten. Die Nachbarn wollen ab 18 Uhr Ruhe. Was ist ein Kompromiss?
    figure: (Skateboard) @skateboard
    correct: Skaten bis 20 Uhr
    wrong: [Skaten bis 22 Uhr, Skaten bis 18 Uhr, Skaten ganz verbieten]
    help:
      - Bei einem Kompromiss setzt sich keine Seite ganz durch.
      - Wo geben beide ein Stück nach?
    solution:
      - Beim **Skaten bis 20 Uhr** verzichten beide Seiten auf zwei Stunden.
      - So bekommt jede Seite einen Teil von dem, was sie will.
    altRoute:
      format: singleChoice
      prompt: Zwei Kinder wollen auf dieselbe Schaukel. Wobei geben beide etwas nach?
      correct: Sie wechseln sich ab.
      wrong: [Nur das ältere schaukelt.]
      help: [Beide sollen etwas davon haben.]
      solution: [Das **Abwechseln** ist ein Kompromiss.]
  - id: pflicht-oder-freiwillig
    difficulty: 3
    format: sorting
    prompt: Das Geld ist knapp. Wofür muss die Gemeinde trotzdem sorgen, und was ist freiwillig?
    groups:
      - { category: Pflicht, items: [Feuerwehr, Abwasser reinigen, Trinkwasser] }
      - { category: freiwillig, items: [Stadtfest, Springbrunnen, Blumenbeete] }
    help:
      - Stell dir vor, es fällt ein Jahr lang weg.
      - Wäre das nur schade, oder ginge es um Sicherheit und Gesundheit?
    solution:
      - Feuerwehr, Abwasser und Trinkwasser sind **Pflicht**. Ohne sie geht es nicht.
      - Fest, Brunnen und Beete machen den Ort schöner. Sie sind **freiwillig**.
    altRoute:
      format: singleChoice
      prompt: Worauf kann ein Ort eher verzichten?
      correct: Springbrunnen @fountain
      wrong: [Feuerwehr @fire-engine]
      help: [Was davon rettet Leben?]
      solution: [Ohne **Springbrunnen** kommt niemand in Gefahr.]
  - id: kinder-mischen-mit
    difficulty: 3
    format: multipleChoice
    prompt: Du bist neun und findest eine Kreuzung gefährlich. Was kannst du schon jetzt tun?
    correct: [ans Rathaus schreiben, Unterschriften sammeln, der Zeitung berichten]
    wrong: [den Gemeinderat wählen, ein Stoppschild aufstellen]
    help:
      - Seine Meinung sagen darf man in jedem Alter.
      - Für eine Sache bist du noch zu jung, eine andere darf nur ein Amt.
    solution:
      - Du darfst **schreiben, Unterschriften sammeln und der Zeitung berichten**.
      - Den Rat wählst du erst später. Verkehrszeichen ordnet eine Behörde an.
    altRoute:
      format: trueFalse
      prompt: Auch Kinder dürfen der Bürgermeisterin einen Brief schreiben.
      figure: (Brief) @envelope
      answer: true
      help: [Sie ist für alle Einwohner da.]
      solution: [Bitten und Vorschläge darf **jeder** schicken.]
  - id: starkes-argument
    difficulty: 3
    format: singleChoice
    prompt: Eure Klasse bittet um einen Zebrastreifen. Welcher Grund zeigt am besten, dass er nötig ist?
    figure: (Zebrastreifen) @zebra-crossing
    correct: Hier müssen 120 Kinder hinüber.
    wrong: [Wir finden die Streifen schön., Der Nachbarort hat auch einen.]
    help:
      - Wozu ist ein Zebrastreifen da?
      - Ein starker Grund hat mit genau dieser Stelle zu tun und lässt sich prüfen.
    solution:
      - Dass hier **120 Kinder** über die Straße müssen, kann man nachzählen.
      - Es zeigt, dass der Zebrastreifen viele schützen würde.
    altRoute:
      format: singleChoice
      prompt: Wozu gibt es Zebrastreifen?
      correct: zum Schutz
      wrong: [als Schmuck]
      help: [Was müssen Autos dort tun?]
      solution: [Sie sind **zum Schutz** der Fußgänger da.]
  - id: haushalt
    difficulty: 3
    format: singleChoice
    prompt: Die Gemeinde hat noch 900 €. Das Schuldach muss geflickt werden. Wofür reicht das Geld danach noch?
    figure:
      type: table
      rows: [[Vorhaben, Kosten], [Schuldach, 600 €], [Schaukel, 800 €], [Parkbank, 300 €], [Sommerfest, 500 €]]
    correct: Parkbank
    wrong: [Schaukel, Sommerfest]
    help:
      - Zuerst wird bezahlt, was sein muss.
      - Vergleiche den Rest mit den Kosten der Wünsche.
    solution:
      - Nach dem Schuldach bleiben 300 €. Das reicht für die **Parkbank**.
      - Auch eine Gemeinde kann jeden Euro nur einmal ausgeben.
    altRoute:
      format: numberInput
      prompt: Von 900 € gehen 600 € für das Dach weg. Wie viel bleibt für Wünsche?
      equation: _ €
      answer: 300
      help: [Rechne mit Hundertern.]
      solution: [Für Wünsche bleiben **300 €**.]
  - id: beschluss-gilt
    difficulty: 3
    format: trueFalse
    prompt: Frau Roth hat im Rat eine Abstimmung verloren. Sie darf trotzdem weiter für ihre Idee werben.
    answer: true
    help:
      - Eine Abstimmung legt fest, was getan wird.
      - Legt sie auch fest, was jemand denken und sagen darf?
    solution:
      - Der Satz stimmt. Der Beschluss gilt, aber die **Meinung bleibt frei**.
      - Vielleicht überzeugt Frau Roth beim nächsten Mal die Mehrheit.
    altRoute:
      format: trueFalse
      prompt: Die Klasse stimmt für den Zoo. Du darfst fürs nächste Mal wieder das Museum vorschlagen.
      answer: true
      help: [Ihr habt nur über diesen Ausflug abgestimmt.]
      solution: [Du darfst deine Idee **wieder vorschlagen**.]
