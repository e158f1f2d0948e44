title: Streiten und vertragen
order: 1
picture: handshake
competenceArea: Zusammenleben
prerequisites: [religionEthics-1-gefuehle, religionEthics-1-freundschaft]
exercises:
  - id: zeichen-vertragen
    difficulty: 1
    format: singleChoice
    prompt: Welches Zeichen bedeutet „Wir vertragen uns wieder“?
    correct: Hand geben @handshake
    wrong: [Beifall klatschen @clapping-hands, Finger heben @index-pointing-up]
    help:
      - Zum Vertragen gehören immer zwei.
      - Auf welchem Bild machen zwei Menschen mit?
    solution:
      - Klatschen und den Finger heben kann ein Kind allein.
      - Wenn sich zwei die **Hand geben**, zeigen beide, dass der Streit vorbei ist.
    altRoute: vertragen-bedeutet
  - id: wuetendes-gesicht
    difficulty: 1
    format: tapImage
    prompt: Nach dem Streit ist Ben wütend. Tippe auf sein Gesicht.
    figure: { type: scene, backdrop: plain, rows: [[(staunend) @astonished-face, (wütend) @angry-face], [(traurig) @crying-face, (müde) @yawning-face]] }
    answer: [wütend]
    help:
      - Schau dir die Augenbrauen an.
      - Bei Ärger ziehen sie sich zur Nase hin nach unten.
    solution:
      - Die Augenbrauen sind zusammengezogen. Die Mundwinkel zeigen nach unten.
      - So sieht ein Gesicht aus, das **wütend** ist.
    altRoute: zeichen-fuer-wut
  - id: friedenstaube
    difficulty: 1
    format: singleChoice
    prompt: Welcher Vogel ist ein Zeichen für den Frieden?
    correct: Taube @dove
    wrong: [Adler @eagle, Eule @owl, Schwan @swan]
    help:
      - Der Vogel ist oft auf Plakaten gegen den Krieg zu sehen.
      - Er wird weiß gemalt und trägt etwas im Schnabel.
    solution:
      - Die weiße **Taube** mit dem Zweig steht für den Frieden.
      - Menschen in vielen Ländern verstehen dieses Zeichen.
    altRoute:
      format: singleChoice
      prompt: Das ist ein Zeichen für Frieden. Was trägt der Vogel?
      figure: (weißer Vogel mit Zweig) @dove
      correct: einen Zweig
      wrong: [einen Wurm]
      help: [Schau auf das Grüne am Schnabel.]
      solution: [Der Vogel des Friedens trägt **einen Zweig**.]
  - id: entschuldigung-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör Mila zu. Was tut sie gerade?
    figure: (Mila) @girl-medium-light
    listen: Ich habe deinen Turm umgestoßen. Das tut mir leid.
    correct: Sie entschuldigt sich.
    wrong: [Sie beschwert sich., Sie verabschiedet sich.]
    help:
      - Achte auf Milas letzten Satz.
      - Wann sagt jemand „Das tut mir leid“?
    solution:
      - Mila sagt, was sie getan hat und dass es ihr leidtut.
      - Das heißt, **sie entschuldigt sich**.
    altRoute: tut-mir-leid
  - id: freunde-streiten
    difficulty: 1
    format: trueFalse
    prompt: Auch gute Freunde haben manchmal Streit.
    figure: { type: scene, backdrop: meadow, rows: [[(Mädchen) @girl-dark, (Ball) @soccer-ball, (Junge) @boy-light]] }
    answer: true
    help:
      - Wollen Freunde jeden Tag genau dasselbe?
      - Stell dir vor, beide möchten denselben Ball haben.
    solution:
      - Der Satz stimmt. Auch Freunde haben verschiedene Wünsche.
      - Sie können streiten, sich vertragen und Freunde bleiben.
    altRoute: grund-fuer-streit
  - id: wut-ampel
    difficulty: 1
    format: sequenceRhythm
    prompt: Tippe die drei Schritte der Wut-Ampel der Reihe nach.
    figure: { type: text, picture: vertical-traffic-light, text: "Bei Rot halte ich an. Bei Gelb überlege ich. Bei Grün spreche ich.", isSpoken: true }
    pads: [reden @speaking-head, stoppen @raised-hand, denken @thinking-face]
    answer: [stoppen, denken, reden]
    help:
      - Die Wut-Ampel beginnt mit Rot.
      - Welches Bild passt zum Anhalten, welches zum Überlegen?
    solution:
      - Die Reihenfolge ist **stoppen, denken, reden**.
      - So kann die Wut kleiner werden, bevor du etwas sagst.
    altRoute: stopp-zeichen
  - id: saetze-im-streit
    difficulty: 1
    format: matchPairs
    prompt: Das hilft im Streit. Welcher Satz passt zu welchem Bild?
    pairs:
      - [(erhobene Hand) @raised-hand, Stopp!]
      - [(Ohr) @ear, Ich höre dir zu.]
      - [(Glühbirne) @light-bulb, Ich habe eine Idee.]
    help:
      - Beginne mit dem Ohr. Wozu brauchst du es?
      - Wem etwas einfällt, dem geht ein Licht auf.
    solution:
      - Die Hand zeigt **Stopp**, das Ohr steht fürs **Zuhören**.
      - Die Glühbirne steht für eine **Idee**, die den Streit löst.
    altRoute: stopp-zeichen
  - id: worum-geht-es
    difficulty: 1
    format: singleChoice
    prompt: Worum streiten die beiden?
    figure: { type: text, text: "Ali legt den Ball weg und greift zum Roller. Nele lässt den Drachen fallen und ruft: „Damit wollte ich fahren!“", isSpoken: true }
    correct: Roller @kick-scooter
    wrong: [Ball @soccer-ball, Drachen @kite]
    help:
      - Welches Ding wollen beide zur selben Zeit?
      - Nele spricht vom Fahren.
    solution:
      - Ball und Drachen will gerade niemand haben.
      - Beide wollen den **Roller**. Wer den Grund kennt, kann eine Lösung suchen.
    altRoute: grund-fuer-streit
  - id: vorwurf-oder-vorschlag
    difficulty: 2
    format: sorting
    prompt: Ist der Satz ein Vorwurf oder ein Vorschlag? Sortiere.
    groups:
      - { category: Vorwurf @cloud-with-lightning, items: [Nie gibst du ab!, Du bist schuld!, Immer drängelst du!] }
      - { category: Vorschlag @light-bulb, items: [Lass uns tauschen!, Wir können losen., Du darfst anfangen.] }
    help:
      - Ein Vorwurf sagt, was am anderen stört.
      - Prüfe bei jedem Satz, ob eine Idee darin steckt.
    solution:
      - „Nie“, „immer“ und „schuld“ hört man oft in einem **Vorwurf**.
      - Tauschen, losen und anfangen lassen sind **Vorschläge**. Sie zeigen einen Ausweg.
    altRoute: vorschlag-erkennen
  - id: aus-versehen
    difficulty: 2
    format: clozeSelect
    prompt: Wie ist das passiert? Setze ein.
    figure: (Malfarben) @artist-palette
    text: Ida stolpert. Ihr Malwasser läuft über Toms Bild. Das geschah _.
    gaps: [[aus Versehen, mit Absicht, aus Eifersucht]]
    help:
      - Was ist Ida zuerst passiert?
      - Nimmt man sich vor zu stolpern?
    solution:
      - Ida ist gestolpert. Das wollte sie nicht.
      - Es geschah **aus Versehen**. Tom darf trotzdem traurig sein.
    altRoute: gewollt-oder-nicht
  - id: streit-geschichte
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Geschichte. Beginne mit dem Grund für den Streit.
    order: [Beide wollen den Ball. @soccer-ball, Darum streiten sie. @angry-face, Sie suchen eine Lösung. @thinking-face, Sie sind sich einig. @handshake]
    help:
      - Was muss passieren, bevor es Ärger gibt?
      - Erst wird gesucht, dann wird gefunden.
    solution:
      - Beide wollen den Ball. Darum streiten sie.
      - Dann suchen sie eine Lösung. Am Ende sind sie sich einig.
    altRoute: grund-fuer-streit
  - id: wiedergutmachen
    difficulty: 2
    format: matchPairs
    prompt: Wie lässt sich das wiedergutmachen? Finde die Paare.
    pairs:
      - [Seite zerrissen @open-book, kleben]
      - [Milch verschüttet @glass-of-milk, aufwischen]
      - [Teddy weggenommen @teddy-bear, zurückgeben]
      - [Stift abgebrochen @pencil, anspitzen]
    help:
      - Stell dir jeden Schaden genau vor.
      - Wofür brauchst du einen Lappen, wofür Klebeband?
    solution:
      - Die Seite wird geklebt und die Milch aufgewischt.
      - Der Teddy wird zurückgegeben und der Stift angespitzt. Das heißt **Wiedergutmachung**.
    altRoute: schaden-beheben
  - id: ruhiger-atem
    difficulty: 2
    format: sequenceRhythm
    prompt: Atme ein, aus, ein, aus. Tippe dazu die passenden Bilder.
    figure: { type: text, text: "Ein Trick bei Wut: Rieche an einer ausgedachten Blume. Puste dann langsam eine ausgedachte Kerze aus.", isSpoken: true }
    pads: [Kerze @candle, Blume @tulip]
    answer: [Blume, Kerze, Blume, Kerze]
    help:
      - Probiere es aus. Wohin strömt die Luft beim Riechen?
      - Beim Pusten strömt die Luft aus dir heraus.
    solution:
      - Riechen ist Einatmen. Pusten ist Ausatmen.
      - Mit **Blume, Kerze, Blume, Kerze** wird dein Atem ruhig.
    altRoute: ruhig-werden
  - id: stopp-gilt
    difficulty: 2
    format: trueFalse
    prompt: Jonas hält sich an die Stopp-Regel.
    figure: { type: text, picture: raised-hand, text: "Die Regel heißt: Bei „Stopp“ ist sofort Schluss. Lea ruft „Stopp!“. Jonas kitzelt sie zum Spaß noch kurz weiter.", isSpoken: true }
    answer: false
    help:
      - In der Regel steht das Wort „sofort“.
      - Was macht Jonas, nachdem Lea gerufen hat?
    solution:
      - Der Satz stimmt nicht, denn Jonas macht weiter.
      - Ein Stopp gilt sofort, auch wenn etwas lustig gemeint ist.
    altRoute: stopp-zeichen
  - id: trommel-streit
    difficulty: 2
    format: listenAndChoose
    prompt: Die Trommel spielt einen Streit. Laut heißt viel Wut. Was hörst du?
    figure: (Trommel) @drum
    listen: { instrument: drum, notes: x/8!ff x/8 x/8 x/8 x!f x x!mf x x/2!p x/2!pp }
    correct: Die Wut wird kleiner.
    wrong: [Die Wut wird größer., Die Wut bleibt gleich.]
    help:
      - Vergleiche den Anfang mit dem Ende.
      - Ist der letzte Schlag lauter oder leiser als der erste?
    solution:
      - Die Trommel beginnt laut und endet leise.
      - Sie erzählt also, **die Wut wird kleiner**. Wut geht auch wieder vorbei.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst zwei Schläge. Welcher ist leiser?
      listen: { instrument: drum, notes: x/2!ff x/2!pp }
      correct: der zweite
      wrong: [der erste]
      help: [Bei welchem Schlag musst du die Ohren spitzen?]
      solution: [Leiser ist **der zweite** Schlag.]
  - id: abwechseln
    difficulty: 2
    format: multipleChoice
    prompt: Zwei Kinder wollen den Roller. Bei welchen Lösungen dürfen beide fahren?
    figure: (Roller) @kick-scooter
    correct: [Sie wechseln sich ab., Sie leihen einen zweiten.]
    wrong: [Das ältere Kind behält ihn., Sie räumen ihn weg.]
    help:
      - Spiele jede Lösung im Kopf durch.
      - Zähle jedes Mal, wie viele Kinder zum Fahren kommen.
    solution:
      - Beim Behalten fährt nur ein Kind, beim Wegräumen keines.
      - Beide fahren, wenn sie **sich abwechseln** oder **einen zweiten leihen**.
    altRoute: beide-kommen-dran
  - id: kompromiss
    difficulty: 3
    format: singleChoice
    prompt: Beim Kompromiss bekommt jeder einen Teil seines Wunsches. Welche Lösung ist einer?
    figure: { type: scene, backdrop: room, rows: [[Emma will malen. @artist-palette, Can will puzzeln. @puzzle-piece]] }
    correct: erst malen, dann puzzeln
    wrong: [den ganzen Tag nur malen, den ganzen Tag nur puzzeln]
    help:
      - Emma hat einen Wunsch und Can hat einen anderen.
      - In welcher Antwort kommen beide Wünsche vor?
    solution:
      - Bei **erst malen, dann puzzeln** kommen beide Wünsche vor.
      - Beide geben ein Stück nach. Das ist ein Kompromiss.
    altRoute: beide-kommen-dran
  - id: ich-botschaft
    difficulty: 3
    format: singleChoice
    prompt: Eine Ich-Botschaft nennt das eigene Gefühl. Welcher Satz ist eine?
    figure: (Sprechblase) @speech-balloon
    correct: Ich bin traurig, wenn ich warten muss.
    wrong: ["Ich finde, du bist eine lahme Schnecke.", Du kommst wirklich jedes Mal zu spät.]
    help:
      - Das Wort „ich“ allein reicht noch nicht.
      - Suche ein Wort, das sagt, wie es dem Kind geht.
    solution:
      - Nur in **„Ich bin traurig, wenn ich warten muss“** steht ein Gefühl.
      - Der Satz greift niemanden an. So fällt das Zuhören leichter.
    altRoute: gefuehlswort
  - id: streitschlichter
    difficulty: 3
    format: multipleChoice
    prompt: Streitschlichter helfen und halten zu keiner Seite. Was passt dazu?
    correct: [beide Kinder anhören, nach Ideen fragen]
    wrong: [dem Freund recht geben, nur dem Jüngeren glauben]
    help:
      - Kein Kind soll einen Vorteil haben.
      - Prüfe jede Antwort. Wird dabei jemand bevorzugt?
    solution:
      - Streitschlichter **hören beide Kinder an** und **fragen nach Ideen**.
      - Sie bevorzugen niemanden. Die Lösung finden die Streitenden selbst.
    altRoute: zwei-seiten
  - id: vorschlaege-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Vier Kinder streiten, wer anfangen darf. Wie viele schlagen eine Lösung vor?
    figure: { type: text, picture: game-die, text: "Ole: „Wir können würfeln.“\nSara: „Du schummelst immer!“\nJuri: „Lasst uns abzählen.“\nPia: „Ihr seid gemein!“", isSpoken: true }
    answer: 2
    help:
      - Geh die Kinder einzeln durch.
      - Zähle nur Sätze, mit denen man bestimmen kann, wer anfängt.
    solution:
      - Sara und Pia machen Vorwürfe.
      - Ole und Juri haben eine Idee. Das sind **2** Kinder.
    altRoute: vorschlag-erkennen
  - id: friedenstreppe
    difficulty: 3
    format: dragOrder
    prompt: Zwei Kinder klären ihren Streit. Ordne die Schritte vom ersten zum letzten.
    order: ["erzählen, was war @speaking-head", Ideen sammeln @light-bulb, eine Idee auswählen @check-mark-button, sich daran halten @handshake]
    help:
      - Zuerst müssen beide wissen, worum es geht.
      - Aussuchen kann man erst, wenn es Vorschläge gibt.
    solution:
      - Erst erzählen beide, was war. Dann sammeln sie Ideen.
      - Sie wählen eine Idee aus und halten sich daran.
    altRoute: zwei-seiten
  - id: schuld-schieben
    difficulty: 3
    format: trueFalse
    prompt: Mit diesem Satz gibt Finn seinen eigenen Fehler zu.
    figure: { type: text, picture: boy-medium, text: "Finn hat Avas Heft vom Tisch geworfen. Er sagt: „Schade, dass du immer gleich beleidigt bist.“", isSpoken: true }
    answer: false
    help:
      - Spricht Finn über sich oder über Ava?
      - Kommt das Heft in seinem Satz vor?
    solution:
      - Der Satz stimmt nicht. Finn macht Ava einen Vorwurf.
      - Zugeben klingt wie „Ich habe dein Heft geworfen. Das tut mir leid.“
    altRoute: tut-mir-leid
  - id: verzeihen
    difficulty: 3
    format: clozeSelect
    prompt: Welches Wort passt? Setze ein.
    figure: (Herz mit Verband) @mending-heart
    text: "Noah sagt: „Ich bin dir nicht mehr böse.“ Er _ seiner Schwester."
    gaps: [[verzeiht, widerspricht, gratuliert]]
    help:
      - Ist der Streit für Noah vorbei oder geht er weiter?
      - Suche das Wort dafür, eine Entschuldigung anzunehmen.
    solution:
      - Noah ist nicht mehr böse. Er **verzeiht** ihr.
      - Verzeihen ist freiwillig und darf auch Zeit brauchen.
    altRoute: vertragen-bedeutet
  - id: streit-um-orange
    difficulty: 3
    format: trueFalse
    prompt: Beide Kinder können alles bekommen, was sie brauchen.
    figure: { type: text, picture: tangerine, text: "Lina und Max streiten um die letzte Orange. Lina braucht die Schale zum Basteln. Max möchte den Saft trinken.", isSpoken: true }
    answer: true
    help:
      - Wozu will jedes Kind die Orange haben?
      - Brauchen die beiden denselben Teil der Frucht?
    solution:
      - Der Satz stimmt. Lina bekommt die ganze Schale und Max den ganzen Saft.
      - Die Frage „Wozu brauchst du das?“ löst manchen Streit.
    altRoute:
      format: singleChoice
      prompt: Max presst eine Orange aus und trinkt. Was bleibt übrig?
      figure: (Orange) @tangerine
      correct: die Schale
      wrong: [der Saft]
      help: [Was kommt nicht ins Glas?]
      solution: [Übrig bleibt **die Schale**. Die kann ein anderes Kind haben.]
altRoutes:
  - id: vertragen-bedeutet
    format: singleChoice
    prompt: Zwei Kinder reichen sich nach dem Streit die Hand. Was zeigen sie?
    figure: (Handschlag) @handshake
    correct: Es ist wieder gut.
    wrong: [Wir sind noch böse.]
    help: [Die beiden gehen aufeinander zu.]
    solution: [Sie zeigen **„Es ist wieder gut“**. Sie verzeihen einander.]
  - id: zeichen-fuer-wut
    format: singleChoice
    prompt: Welches Gesicht zieht die Augenbrauen nach unten?
    correct: (finsteres Gesicht) @angry-face
    wrong: [(lachendes Gesicht) @grinning-face]
    help: [Die Augenbrauen sind die Striche über den Augen.]
    solution: [Das finstere Gesicht zieht die Brauen nach unten. Es zeigt Wut.]
  - id: tut-mir-leid
    format: singleChoice
    prompt: Mit welchen Worten bittet man um Entschuldigung?
    correct: Es tut mir leid.
    wrong: [Du bist selbst schuld.]
    help: ["Was möchte ein Kind hören, das angerempelt wurde?"]
    solution: [Mit **„Es tut mir leid“** steht man zu seinem Fehler.]
  - id: grund-fuer-streit
    format: singleChoice
    prompt: Zwei Freunde, ein Spielzeug. Wann kann Streit entstehen?
    figure: { type: scene, backdrop: room, rows: [[(Junge) @boy-medium-dark, (Teddy) @teddy-bear, (Mädchen) @girl-light]] }
    correct: Beide wollen es.
    wrong: [Nur einer will es.]
    help: [Wann reicht ein Spielzeug nicht?]
    solution: ["**Beide wollen es** zur selben Zeit. So beginnt oft ein Streit."]
  - id: stopp-zeichen
    format: singleChoice
    prompt: Welche Hand zeigt „Halt, hör auf“?
    correct: (flache Hand) @raised-hand
    wrong: [(Daumen hoch) @thumbs-up]
    help: [So hält auch die Polizei ein Auto an.]
    solution: [Die **flache Hand** heißt Stopp. Dann ist sofort Schluss.]
  - id: vorschlag-erkennen
    format: trueFalse
    prompt: Im Satz „Wir können uns abwechseln“ steckt eine Idee.
    figure: (Glühbirne) @light-bulb
    answer: true
    help: [Wissen die Kinder danach einen Weg?]
    solution: [Der Satz stimmt. So eine Idee nennt man **Vorschlag**.]
  - id: gewollt-oder-nicht
    format: singleChoice
    prompt: Was bedeutet „aus Versehen“?
    correct: Ich wollte das nicht.
    wrong: [Ich habe das geplant.]
    help: ["Denk an ein Glas, das dir aus der Hand rutscht."]
    solution: [Es bedeutet **„Ich wollte das nicht“**.]
  - id: schaden-beheben
    format: singleChoice
    prompt: Auf dem Tisch ist eine Pfütze aus Milch. Was hilft?
    correct: Schwamm @sponge
    wrong: [Schere @scissors]
    help: [Was saugt die Milch auf?]
    solution: [Mit dem **Schwamm** lässt sich die Milch aufwischen.]
  - id: ruhig-werden
    format: singleChoice
    prompt: Du riechst an einer Blume. Wie atmest du dabei?
    figure: (Blume) @tulip
    correct: ein
    wrong: [aus]
    help: [Der Duft muss in deine Nase kommen.]
    solution: [Beim Riechen atmest du **ein**.]
  - id: beide-kommen-dran
    format: trueFalse
    prompt: Erst sucht Mia ein Spiel aus, dann Leo. So kommen beide dran.
    figure: (Würfel) @game-die
    answer: true
    help: ["Zähle die Kinder, die aussuchen dürfen."]
    solution: [Der Satz stimmt. Beim Abwechseln geht niemand leer aus.]
  - id: gefuehlswort
    format: singleChoice
    prompt: Welches Wort nennt ein Gefühl?
    correct: traurig
    wrong: [langsam, spät]
    help: [Ein Gefühl spürst du in dir.]
    solution: [Das Wort **traurig** nennt ein Gefühl.]
  - id: zwei-seiten
    format: singleChoice
    prompt: Du willst einen Streit ganz verstehen. Wen lässt du erzählen?
    figure: (Ohr) @ear-medium
    correct: beide Kinder
    wrong: [das lautere Kind]
    help: [Jedes Kind hat den Streit anders erlebt.]
    solution: [Lass **beide Kinder** erzählen. Damit beginnt die Lösung.]
