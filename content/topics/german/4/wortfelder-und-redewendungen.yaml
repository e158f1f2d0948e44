title: Wortfelder und Redewendungen
order: 7
picture: light-bulb
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-3-wortfamilien]
exercises:
  - id: gehen-oder-sagen
    difficulty: 1
    format: sorting
    prompt: Wörter mit ähnlicher Bedeutung bilden ein Wortfeld. Sortiere.
    groups:
      - { category: gehen @footprints, items: [wandern, schleichen, humpeln] }
      - { category: sagen @speech-balloon, items: [flüstern, rufen, erzählen] }
    help:
      - Spiele jedes Verb kurz vor.
      - Brauchst du dafür die Beine oder den Mund?
    solution:
      - "**Wandern**, **schleichen** und **humpeln** sind Arten zu gehen."
      - "**Flüstern**, **rufen** und **erzählen** gehören zu „sagen“."
    altRoute:
      format: singleChoice
      prompt: Was brauchst du zum Schleichen?
      correct: Fuß @foot-medium
      wrong: [Mund @mouth]
      help: [Du tust es auf Zehenspitzen.]
      solution: [Schleichen gehört zum Wortfeld „gehen“.]
  - id: tiere-bewegen
    difficulty: 1
    format: matchPairs
    prompt: Welches Verb beschreibt die Bewegung am genauesten?
    pairs: [[Ente @duck, watscheln], [Pferd @horse, galoppieren], [Hase @rabbit, hoppeln], [Schnecke @snail, kriechen]]
    help:
      - Stell dir vor, wie jedes Tier über eine Wiese kommt.
      - Wer wackelt hin und her? Wer macht kleine Sprünge?
    solution:
      - Die Ente **watschelt**, das Pferd **galoppiert**.
      - Der Hase **hoppelt**, die Schnecke **kriecht**.
    altRoute:
      format: singleChoice
      prompt: Wer kriecht?
      correct: Schnecke @snail
      wrong: [Pferd @horse]
      help: [Das Tier hat keine Beine.]
      solution: [Die Schnecke kriecht.]
  - id: wortfeld-sehen
    difficulty: 1
    format: multipleChoice
    prompt: Welche Verben gehören zum Wortfeld „sehen“?
    figure: (Augen) @eyes
    correct: [beobachten, betrachten, starren]
    wrong: [lauschen, schnuppern]
    help:
      - Welches Sinnesorgan arbeitet jeweils?
      - Zwei Verben klappen auch mit geschlossenen Augen.
    solution:
      - Zum Lauschen brauchst du die Ohren, zum Schnuppern die Nase.
      - Mit den Augen kannst du **beobachten**, **betrachten** und **starren**.
    altRoute:
      format: singleChoice
      prompt: Womit betrachtest du ein Bild?
      correct: Augen @eyes
      wrong: [Ohr @ear]
      help: [Im Dunkeln geht es nicht.]
      solution: [„Betrachten“ gehört zu „sehen“.]
  - id: schwein-gehabt
    difficulty: 1
    format: singleChoice
    prompt: Eine Redewendung meint etwas anderes, als sie sagt. Was bedeutet diese?
    figure: { type: text, text: "Die Tasse fiel herunter und blieb heil. Da hat Ben **Schwein gehabt**!", picture: pig }
    correct: Er hatte Glück.
    wrong: [Er hatte ein Haustier., Er hatte Hunger.]
    help:
      - In der Geschichte kommt kein echtes Tier vor.
      - Was hätte mit der Tasse passieren können?
    solution:
      - Die Tasse hätte zerbrechen können, aber es ging gut aus.
      - "„Schwein haben“ heißt **Glück haben**."
    altRoute:
      format: singleChoice
      prompt: Eine Tasse fällt und bleibt heil. Was ist das?
      correct: Glück
      wrong: [Pech]
      help: [Du atmest erleichtert auf.]
      solution: [Das ist Glück.]
  - id: daumen-druecken
    difficulty: 1
    format: clozeSelect
    prompt: Du wünschst jemandem Erfolg. Ergänze die Redewendung.
    text: Ich drücke dir die _.
    gaps: [[Daumen @thumbs-up-medium, Nase @nose-medium, Augen @eyes]]
    help:
      - Man macht dazu zwei Fäuste.
      - Welche Finger stecken dann innen?
    solution:
      - Man sagt „Ich drücke dir die **Daumen**“.
      - Das bedeutet „Ich hoffe, dass es dir gelingt“.
    altRoute:
      format: singleChoice
      prompt: Was gehört zur Hand?
      correct: Daumen
      wrong: [Nase]
      help: [Es ist der dickste Finger.]
      solution: [Den Daumen kannst du in der Faust drücken.]
  - id: tomaten-woertlich
    difficulty: 1
    format: trueFalse
    prompt: Mama meint, dass auf Leos Gesicht echtes Gemüse liegt.
    figure: { type: text, text: "Leo sucht sein Heft. Es liegt direkt vor ihm. Mama lacht: „Du hast Tomaten auf den Augen!“", picture: tomato }
    answer: false
    help:
      - Was ist Leo mit dem Heft passiert?
      - Wie gut könnte man mit Tomaten vor den Augen sehen?
    solution:
      - Mama spricht in einem Bild.
      - Sie meint, dass Leo etwas **übersieht**.
    altRoute:
      format: singleChoice
      prompt: Leo sucht ein Heft, das direkt vor ihm liegt. Was ist los?
      correct: Er übersieht es.
      wrong: [Er isst gerade.]
      help: [Er bemerkt das Heft nicht.]
      solution: [Genau das meint die Redewendung.]
  - id: riesig-gross
    difficulty: 1
    format: trueFalse
    prompt: „Riesig“ und „gewaltig“ gehören zum Wortfeld „groß“.
    figure: (Wal) @whale
    answer: true
    help:
      - Beschreibe den Wal mit allen drei Wörtern.
      - In einem Wortfeld zählt die Bedeutung, nicht der Wortstamm.
    solution:
      - Ein riesiger oder gewaltiger Wal ist sehr groß.
      - Die Wörter haben eine **ähnliche Bedeutung**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier ist riesig?
      correct: Wal @whale
      wrong: [Ameise @ant]
      help: [Denke an einen Riesen.]
      solution: [„Riesig“ bedeutet „sehr groß“.]
  - id: verb-hoeren-essen
    difficulty: 1
    format: listenAndChoose
    prompt: Höre drei Verben. Zu welchem Wortfeld gehören sie?
    listen: Knabbern. Naschen. Verschlingen.
    correct: essen @fork-and-knife-with-plate
    wrong: [trinken @cup-with-straw, schlafen @bed]
    help:
      - Was macht eine Maus mit dem Käse?
      - Bei allen drei Verben wird der Teller leer.
    solution:
      - Man knabbert Nüsse, nascht Süßes und verschlingt eine Pizza.
      - Das Wortfeld heißt **essen**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du knabbern?
      correct: Keks @cookie
      wrong: [Milch @glass-of-milk]
      help: [Du brauchst die Zähne dafür.]
      solution: [Knabbern ist eine Art zu essen.]
  - id: treffendes-verb
    difficulty: 2
    format: clozeSelect
    prompt: Ersetze „geht“ durch ein treffendes Verb.
    figure: (Katze) @cat
    text: Lautlos _ die Katze zum Mauseloch.
    gaps: [[schleicht, stampft, poltert]]
    help:
      - Das erste Wort im Satz ist dein Hinweis.
      - Die Maus darf nichts hören.
    solution:
      - Stampfen und Poltern machen Lärm.
      - Wer lautlos geht, der **schleicht**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „lautlos“?
      correct: ohne Geräusch
      wrong: [sehr laut]
      help: [Achte auf die Nachsilbe.]
      solution: [Du brauchst ein Verb für leises Gehen.]
  - id: tempo-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne nach dem Tempo. Beginne mit dem langsamsten Verb.
    figure: (Laufschuh) @running-shoe
    order: [schlendern, marschieren, joggen, sprinten]
    help:
      - Zwei Verben sind Arten zu gehen, zwei sind Arten zu rennen.
      - Was tust du vor Schaufenstern, was kurz vor der Ziellinie?
    solution:
      - "**Schlendern** ist gemütliches Gehen, **marschieren** ist zügiges Gehen."
      - "**Joggen** ist lockeres Rennen, **sprinten** ist am schnellsten."
    altRoute:
      format: singleChoice
      prompt: Du hast viel Zeit und schaust dich um. Was tust du?
      correct: schlendern
      wrong: [sprinten]
      help: [Du kommst nicht außer Atem.]
      solution: [Schlendern ist ganz langsam.]
  - id: machen-ersetzen
    difficulty: 2
    format: matchPairs
    prompt: Welches Verb ist genauer als „machen“?
    pairs: [[Suppe machen @pot-of-food, kochen], [Kuchen machen @shortcake, backen], [ein Bild machen @framed-picture, malen], [einen Schal machen @scarf, stricken]]
    help:
      - Überlege, welches Werkzeug du jeweils brauchst.
      - Topf, Ofen, Pinsel und Nadeln führen dich zum Verb.
    solution:
      - Du kannst Suppe **kochen** und Kuchen **backen**.
      - Du kannst ein Bild **malen** und einen Schal **stricken**.
    altRoute:
      format: singleChoice
      prompt: Was tust du mit Wolle?
      figure: (Wolle) @yarn
      correct: stricken
      wrong: [backen]
      help: [Dabei klappern zwei Nadeln.]
      solution: [Einen Schal strickt man.]
  - id: redewendungen-bedeutung
    difficulty: 2
    format: matchPairs
    prompt: Was bedeuten die Redewendungen?
    pairs: [[die Ohren spitzen, genau zuhören], [die Nase voll haben, genug haben], [sich den Kopf zerbrechen, lange nachdenken], [unter die Arme greifen, helfen]]
    help:
      - Wozu brauchst du den genannten Körperteil?
      - Stell dir vor, du stützt jemanden beim Aufstehen.
    solution:
      - Wer die Ohren spitzt, will **genau zuhören**. Die Nase voll haben heißt **genug haben**.
      - Sich den Kopf zerbrechen heißt **lange nachdenken**. Unter die Arme greifen heißt **helfen**.
    altRoute:
      format: singleChoice
      prompt: Ein Hund stellt die Ohren spitz auf. Was tut er?
      figure: (Hund) @dog
      correct: Er horcht.
      wrong: [Er schläft.]
      help: [Es hat gerade geraschelt.]
      solution: [„Die Ohren spitzen“ heißt genau zuhören.]
  - id: passt-nicht-ins-feld
    difficulty: 2
    format: tapImage
    prompt: Welches Wort gehört nicht zum Wortfeld „lachen“?
    figure: { type: wordCards, words: [schluchzen, kichern, schmunzeln, grinsen] }
    answer: ["#1"]
    help:
      - Mache zu jedem Verb das passende Gesicht.
      - Einmal zeigen die Mundwinkel nach unten.
    solution:
      - Kichern, schmunzeln und grinsen sind fröhlich.
      - "**Schluchzen** gehört zum Wortfeld „weinen“."
    altRoute:
      format: singleChoice
      prompt: Wer schluchzt?
      correct: (weinendes Gesicht) @loudly-crying-face
      wrong: [(lachendes Gesicht) @grinning-face]
      help: [Dabei braucht man Trost.]
      solution: [Schluchzen ist heftiges Weinen.]
  - id: muecke-elefant
    difficulty: 2
    format: singleChoice
    prompt: Jemand übertreibt sehr. Er macht aus einer Mücke einen …
    figure: (Mücke) @mosquito
    correct: Elefanten @elephant
    wrong: [Käfer @beetle, Frosch @frog]
    help:
      - Wer übertreibt, macht eine Kleinigkeit riesengroß.
      - Suche den größten Unterschied zur Mücke.
    solution:
      - Man sagt „aus einer Mücke einen **Elefanten** machen“.
      - Etwas Winziges wird dabei als riesig dargestellt.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ist übertrieben?
      correct: Ich warte seit hundert Jahren!
      wrong: [Ich warte seit fünf Minuten.]
      help: [Was kann nicht stimmen?]
      solution: [Beim Übertreiben macht man etwas viel größer.]
  - id: schoen-ersetzen
    difficulty: 2
    format: clozeSelect
    prompt: Hier stand dreimal „gut“. Finde genauere Adjektive.
    figure: (Filmklappe) @clapper-board
    text: Der Film war _. Das Popcorn war _. Die Sessel waren _.
    gaps: [[spannend, knusprig, bequem], [knusprig, bequem, spannend], [bequem, spannend, knusprig]]
    help:
      - Was erlebst du beim Zuschauen, beim Kauen und beim Sitzen?
      - Jedes Adjektiv passt nur zu einem der drei Nomen.
    solution:
      - Der Film war **spannend**, das Popcorn **knusprig**, die Sessel waren **bequem**.
      - Genaue Adjektive sagen mehr als „gut“.
    altRoute:
      format: singleChoice
      prompt: Was kann knusprig sein?
      correct: Popcorn @popcorn
      wrong: [Sofa @couch-and-lamp]
      help: [Es kracht beim Hineinbeißen.]
      solution: [Popcorn ist knusprig.]
  - id: redewendung-bauen
    difficulty: 2
    format: dragOrder
    prompt: Du bist sehr erleichtert. Baue die Redewendung. Beginne mit „Mir“.
    figure: (Stein) @rock
    order: [Mir, fällt, ein Stein, vom, Herzen.]
    help:
      - Eine Sorge drückt wie etwas Schweres auf der Brust.
      - Nach dem Verb nennst du, was herunterfällt.
    solution:
      - "**Mir fällt ein Stein vom Herzen.**"
      - Der Stein ist ein Bild für die Sorge, die nun weg ist.
    altRoute:
      format: singleChoice
      prompt: Was ist so schwer wie eine große Sorge?
      correct: Stein @rock
      wrong: [Feder @feather]
      help: [Du kannst es kaum tragen.]
      solution: [Der Stein steht für die Sorge.]
  - id: feld-oder-familie
    difficulty: 3
    format: sorting
    prompt: Hat das Wort den Stamm von „sprechen“ (Wortfamilie) oder nur eine ähnliche Bedeutung (Wortfeld)?
    groups:
      - { category: Wortfamilie, items: [Sprache, Gespräch, Spruch] }
      - { category: nur Wortfeld, items: [reden, plaudern, murmeln] }
    help:
      - In einer Familie darf sich der Selbstlaut im Stamm ändern.
      - Suche nach „spr“ und „ch“.
    solution:
      - "**Sprache**, **Gespräch** und **Spruch** sind mit „sprechen“ verwandt."
      - "**Reden**, **plaudern** und **murmeln** bedeuten nur etwas Ähnliches."
    altRoute:
      format: singleChoice
      prompt: Welches Wort sieht „sprechen“ ähnlich?
      correct: Sprache
      wrong: [reden]
      help: [Vergleiche die ersten drei Buchstaben.]
      solution: [„Sprache“ gehört zur Wortfamilie.]
  - id: situation-zwei-fliegen
    difficulty: 3
    format: singleChoice
    prompt: Welche Redewendung passt zu Nuri?
    figure: { type: text, text: Nuri soll den Hund ausführen und einen Brief einwerfen. Sie geht mit dem Hund zum Briefkasten., picture: dog }
    correct: zwei Fliegen mit einer Klappe schlagen
    wrong: [die Katze aus dem Sack lassen, wie ein Elefant im Porzellanladen sein]
    help:
      - Wie viele Aufgaben hat Nuri, und wie viele Wege macht sie?
      - Suche dieselben Zahlen in einer Redewendung.
    solution:
      - Nuri erledigt zwei Dinge auf einmal.
      - Das nennt man **zwei Fliegen mit einer Klappe schlagen**.
    altRoute:
      format: numberInput
      prompt: Nuri führt den Hund aus und wirft einen Brief ein. Wie viele Aufgaben erledigt sie?
      answer: 2
      help: [Zähle die Tätigkeiten.]
      solution: [Sie schafft 2 Aufgaben auf einem Weg.]
  - id: sprichwort-uebung
    difficulty: 3
    format: singleChoice
    prompt: Welches Sprichwort macht Juri Mut?
    figure: { type: text, text: Juri jongliert heute zum ersten Mal. Dauernd fallen die Bälle herunter., picture: man-juggling-medium-light }
    correct: Übung macht den Meister.
    wrong: [Lügen haben kurze Beine., Viele Köche verderben den Brei.]
    help:
      - Was muss Juri tun, damit es besser klappt?
      - Er ist allein, und er schwindelt nicht.
    solution:
      - Niemand kann etwas Schweres gleich beim ersten Mal.
      - "Dazu sagt man: **Übung macht den Meister.**"
    altRoute:
      format: singleChoice
      prompt: Wie lernt man jonglieren?
      correct: oft üben
      wrong: [nur zuschauen]
      help: [So hast du auch lesen gelernt.]
      solution: [Man lernt es durch Übung.]
  - id: woertlich-oder-bild
    difficulty: 3
    format: sorting
    prompt: Ist der Satz wörtlich gemeint oder ist er eine Redewendung?
    groups:
      - { category: wörtlich, items: [Ich habe einen Frosch im Teich., Ich suche den Bahnhof.] }
      - { category: Redewendung, items: [Ich habe einen Frosch im Hals., Ich verstehe nur Bahnhof.] }
    help:
      - Stell dir jeden Satz als Foto vor.
      - Wo geht es gar nicht um ein Tier oder um Züge?
    solution:
      - Der Frosch im Teich und die Suche nach dem Bahnhof sind **wörtlich** gemeint.
      - Die **Redewendungen** bedeuten „Ich bin heiser“ und „Ich verstehe nichts“.
    altRoute:
      format: singleChoice
      prompt: Wo sitzt ein echter Frosch?
      figure: (Frosch) @frog
      correct: im Teich
      wrong: [im Hals]
      help: [Er braucht Wasser und Seerosen.]
      solution: [Der Frosch im Hals ist nur ein Bild.]
  - id: verdrehte-redewendung
    difficulty: 3
    format: tapImage
    prompt: Mia weiß im Vortrag nicht mehr weiter. In ihrer Redewendung ist ein Wort vertauscht. Tippe es an.
    figure: { type: wordCards, words: [Jetzt, habe, ich, den, Knopf, verloren.] }
    answer: ["#5"]
    help:
      - Gedanken hängen aneinander wie Perlen auf einer Schnur.
      - Das richtige Nomen ist lang und dünn und gehört zur Nadel.
    solution:
      - Das Wort **Knopf** passt nicht.
      - Wer nicht mehr weiterweiß, hat „den Faden verloren“.
    altRoute:
      format: singleChoice
      prompt: Was zieht sich durch eine gute Geschichte?
      correct: ein roter Faden
      wrong: [ein roter Knopf]
      help: [Es reicht vom Anfang bis zum Ende.]
      solution: [Diesen Faden kann man beim Reden verlieren.]
  - id: wirkung-von-woertern
    difficulty: 3
    format: sorting
    prompt: Ähnliche Wörter können verschieden wirken. Klingt das Wort lobend oder abwertend?
    groups:
      - { category: lobend, items: [duften, sparsam, mutig] }
      - { category: abwertend, items: [stinken, geizig, leichtsinnig] }
    help:
      - Bilde mit dem Wort einen Satz über einen Menschen oder ein Essen.
      - Wäre dein Satz ein Kompliment oder ein Vorwurf?
    solution:
      - "**Duften**, **sparsam** und **mutig** bewerten etwas als gut."
      - "**Stinken**, **geizig** und **leichtsinnig** drücken einen Tadel aus."
    altRoute:
      format: clozeSelect
      prompt: Du möchtest den Koch loben.
      figure: (Suppe) @pot-of-food
      text: Deine Suppe _!
      gaps: [[duftet, stinkt]]
      help: [Dasselbe sagt man von Rosen.]
      solution: [„Duften“ ist ein Lob.]
  - id: gleiche-bedeutung
    difficulty: 3
    format: multipleChoice
    prompt: Welche zwei Redewendungen bedeuten „sich beeilen“?
    figure: (Stoppuhr) @stopwatch
    correct: [die Beine in die Hand nehmen, einen Zahn zulegen]
    wrong: [auf der faulen Haut liegen, ein Auge zudrücken]
    help:
      - Ergänze den Satz „Der Bus kommt gleich, wir müssen …“.
      - Eine Wendung heißt „nichts tun“, eine andere „nachsichtig sein“.
    solution:
      - Wer **die Beine in die Hand nimmt**, rennt los.
      - Wer **einen Zahn zulegt**, wird schneller.
    altRoute:
      format: trueFalse
      prompt: Wer auf der faulen Haut liegt, hat es eilig.
      answer: false
      help: [Kommt man im Liegen voran?]
      solution: [Er ruht sich aus. Diese Wendung scheidet aus.]
  - id: gehen-mehrdeutig
    difficulty: 3
    format: matchPairs
    prompt: Das Verb „laufen“ hat viele Bedeutungen. Wodurch kannst du es ersetzen?
    pairs: [[Das Wasser läuft., fließt], [Das Kind läuft., rennt], [Der Motor läuft., ist in Betrieb], [Der Film läuft., wird gezeigt]]
    help:
      - Nur eines der vier hat wirklich Beine.
      - Denke an Wasserhahn, Auto und Kino.
    solution:
      - Das Wasser **fließt**, das Kind **rennt**.
      - Der Motor **ist in Betrieb**, der Film **wird gezeigt**. Erst der Satz klärt die Bedeutung.
    altRoute:
      format: singleChoice
      prompt: Im Kino läuft ein Film. Was geschieht?
      correct: Er wird gezeigt.
      wrong: [Er rennt weg.]
      help: [Alle schauen auf die Leinwand.]
      solution: [Der Film wird gezeigt. Auch das kann „laufen“ heißen.]
