title: In der Schule
order: 4
picture: school
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-1-mein-schulweg]
exercises:
  - id: ins-maeppchen
    difficulty: 1
    format: multipleChoice
    prompt: Was gehört ins Federmäppchen?
    correct: [Bleistift @pencil, Radiergummi @rubber-eraser]
    wrong: [Zahnbürste @toothbrush, Löffel @spoon]
    help:
      - Das Mäppchen brauchst du beim Schreiben.
      - Zwei Dinge gehören ins Bad und in die Küche.
    solution:
      - Mit dem **Bleistift** schreibst du.
      - Mit dem **Radiergummi** verbesserst du. Beide gehören ins Mäppchen.
    altRoute:
      format: singleChoice
      prompt: Womit schreibst du deinen Namen?
      correct: Bleistift @pencil
      wrong: [Löffel @spoon]
      help: [Es hat eine Spitze.]
      solution: [Du schreibst mit dem **Bleistift**.]
  - id: melden
    difficulty: 1
    format: singleChoice
    prompt: Du willst im Unterricht etwas sagen. Welche Regel gilt?
    correct: melden @person-raising-hand-medium
    wrong: [laut rufen @speaking-head, klatschen @clapping-hands-medium]
    help:
      - Die anderen sollen nicht gestört werden.
      - Welches Zeichen macht kein Geräusch?
    solution:
      - Du **meldest** dich und wartest.
      - So kommt jedes Kind dran, und alle hören es.
    altRoute:
      format: trueFalse
      prompt: Wenn alle gleichzeitig rufen, versteht man jeden gut.
      answer: false
      help: [Denk an den Lärm in der Pause.]
      solution: [Der Satz stimmt nicht. Darum spricht immer nur ein Kind.]
  - id: gerade-linie
    difficulty: 1
    format: tapImage
    prompt: Was hilft dir bei geraden Linien? Tippe darauf.
    figure: { type: scene, backdrop: shelf, rows: [[(Schere) @scissors, (Lineal) @straight-ruler], [(Spitzer) @pencil-sharpener, (Schwamm) @sponge]] }
    answer: [Lineal]
    help:
      - Dein Stift fährt an einer Kante entlang.
      - Suche etwas Langes mit kleinen Strichen.
    solution:
      - Das **Lineal** hat eine lange, gerade Kante.
      - Halte es fest und zieh den Stift daran entlang.
    altRoute:
      format: singleChoice
      prompt: Was ist lang und ganz gerade?
      correct: Lineal @straight-ruler
      wrong: [Schwamm @sponge]
      help: [Schau dir die Ränder an.]
      solution: [Das **Lineal** ist ganz gerade.]
  - id: dinge-und-taetigkeiten
    difficulty: 1
    format: matchPairs
    prompt: Was machst du womit? Verbinde.
    pairs:
      - [(Schere) @scissors, schneiden]
      - [(Pinsel) @paintbrush, malen]
      - [(Buch) @open-book, lesen]
    help:
      - Mach die Bewegung mit der Hand vor.
      - Eines tauchst du in Farbe, in einem blätterst du.
    solution:
      - Mit der Schere **schneidest** du. Mit dem Pinsel **malst** du.
      - Im Buch **liest** du.
    altRoute:
      format: singleChoice
      prompt: Was gehört zu den Farben?
      figure: (Farben) @artist-palette
      correct: Pinsel @paintbrush
      wrong: [Schere @scissors]
      help: [Es hat vorn weiche Haare.]
      solution: [Der **Pinsel** gehört zu den Farben.]
  - id: fragen-erlaubt
    difficulty: 1
    format: trueFalse
    prompt: Ich darf fragen, wenn ich etwas nicht verstehe.
    figure: (Lehrer) @man-teacher-medium-dark
    answer: true
    help:
      - Wozu gehst du in die Schule?
      - Niemand weiß schon alles.
    solution:
      - Der Satz stimmt. **Fragen** gehört zum Lernen.
      - Oft hilft die Antwort auch anderen Kindern.
    altRoute:
      format: singleChoice
      prompt: Was ist die Aufgabe einer Lehrerin?
      figure: (Lehrerin) @woman-teacher-light
      correct: Dinge erklären
      wrong: [Dinge verkaufen]
      help: [Was macht sie an der Tafel?]
      solution: [Sie **erklärt** dir Dinge. Das tut sie auch ein zweites Mal.]
  - id: turnhalle-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Fach hat die Klasse?
    listen: Wir ziehen uns um. Dann rennen und klettern wir in der Halle.
    correct: Sport @running-shoe
    wrong: [Musik @musical-notes, Mathe @abacus]
    help:
      - Achte darauf, was die Kinder tun.
      - Für welches Fach ziehst du dich um?
    solution:
      - Die Kinder rennen und klettern in der Turnhalle.
      - Sie haben **Sport**.
    altRoute:
      format: singleChoice
      prompt: Wo steht dieses Gerät?
      figure: (Sprossenwand) @gym-wall-bars
      correct: in der Turnhalle
      wrong: [im Musikraum]
      help: [Daran kannst du klettern.]
      solution: [Es steht **in der Turnhalle**. Dort habt ihr Sport.]
  - id: ranzen-oder-turnbeutel
    difficulty: 1
    format: sorting
    prompt: Was kommt wohin? Sortiere.
    groups:
      - { category: Schultasche, items: [(Buch) @green-book, (Stift) @pencil] }
      - { category: Turnbeutel, items: [(Turnschuh) @running-shoe, (kurze Hose) @shorts, (T-Shirt) @t-shirt] }
    help:
      - Was ziehst du zum Sport an?
      - Was brauchst du an deinem Tisch?
    solution:
      - Buch und Stift kommen in die **Schultasche**.
      - Die Sachen für den Sport kommen in den **Turnbeutel**.
    altRoute:
      format: singleChoice
      prompt: Was brauchst du beim Turnen?
      correct: Turnschuh @running-shoe
      wrong: [Buch @green-book]
      help: [Du willst beim Rennen nicht rutschen.]
      solution: [Du brauchst **Turnschuhe**. Sie stecken im Turnbeutel.]
  - id: stift-stumpf
    difficulty: 1
    format: singleChoice
    prompt: Dein Bleistift ist stumpf. Was brauchst du?
    correct: Spitzer @pencil-sharpener
    wrong: [Radiergummi @rubber-eraser, Lineal @straight-ruler]
    help:
      - Der Stift soll wieder fein schreiben.
      - Suche das Ding mit einem Loch für den Stift.
    solution:
      - Du drehst den Stift im **Spitzer**.
      - Die Klinge darin macht ihn wieder spitz.
    altRoute:
      format: singleChoice
      prompt: Was macht ein Radiergummi?
      figure: (Radiergummi) @rubber-eraser
      correct: Striche entfernen
      wrong: [Stifte anspitzen]
      help: [Du reibst damit über das Papier.]
      solution: [Er kann **Striche entfernen**. Spitz macht er den Stift nicht.]
  - id: hausmeisterin
    difficulty: 2
    format: singleChoice
    prompt: Die Tür im Klassenzimmer klemmt. Wer repariert sie?
    figure: (Tür) @door
    correct: die Hausmeisterin
    wrong: [der Sekretär, die Schulleiterin]
    help:
      - Zum Reparieren braucht man Werkzeug.
      - Wer kümmert sich um das ganze Gebäude?
    solution:
      - '**Die Hausmeisterin** oder der Hausmeister repariert die Tür.'
      - Sie sorgen dafür, dass im Schulhaus alles funktioniert.
    altRoute:
      format: singleChoice
      prompt: Was braucht eine Hausmeisterin bei der Arbeit?
      correct: Werkzeug @hammer-and-wrench
      wrong: [Lesebuch @open-book]
      help: [Sie schraubt und hämmert.]
      solution: [Sie braucht **Werkzeug** zum Reparieren.]
  - id: schultag-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne den Schultag. Beginne am Morgen.
    order: [ankommen @school, erste Stunde @open-book, große Pause @playground-slide, heimgehen @house]
    help:
      - Was tust du, bevor der Unterricht beginnt?
      - Vor der Pause wird schon gelernt.
    solution:
      - Du **kommst an** und hast die **erste Stunde**.
      - Später ist **große Pause**. Am Ende **gehst du heim**.
    altRoute:
      format: singleChoice
      prompt: Was ist früher am Tag?
      correct: erste Stunde @open-book
      wrong: [große Pause @playground-slide]
      help: [In der Pause erholst du dich vom Lernen.]
      solution: [Die **erste Stunde** ist früher.]
  - id: treppe-schubsen
    difficulty: 2
    format: trueFalse
    prompt: Wer es eilig hat, darf auf der Treppe drängeln.
    figure: (Schule) @school
    answer: false
    help:
      - Stufen sind hart und haben Kanten.
      - Was passiert, wenn dort ein Kind stolpert?
    solution:
      - Der Satz stimmt nicht. Auf der Treppe kann man tief stürzen.
      - Darum gehen alle **ruhig und ohne Drängeln**.
    altRoute:
      format: singleChoice
      prompt: Wie kommst du sicher die Treppe hinunter?
      correct: gehen @pose-walk
      wrong: [springen @pose-jump]
      help: [Wie triffst du jede Stufe?]
      solution: [Ruhig **gehen** ist sicher. Ein Stoß bringt dich dort leicht zu Fall.]
  - id: notausgang
    difficulty: 2
    format: singleChoice
    prompt: Welches Schild zeigt bei Feuer den Weg hinaus?
    correct: (Mensch läuft zur Tür) @sign-emergency-exit
    wrong: [(weißes Kreuz) @sign-first-aid, (Frau mit Kind) @sign-footpath]
    help:
      - Das Schild muss dir eine Richtung zeigen.
      - Suche einen Pfeil.
    solution:
      - Auf dem grünen Schild **läuft ein Mensch zur Tür**.
      - Es zeigt den Notausgang. Suche es in deiner Schule!
    altRoute:
      format: singleChoice
      prompt: Wodurch verlässt du das Schulhaus?
      correct: Tür @door
      wrong: [Mauer @brick]
      help: [Was kannst du öffnen?]
      solution: [Du gehst durch die **Tür**. Sie ist auch auf dem Schild.]
  - id: sitzplan
    difficulty: 2
    format: tapImage
    prompt: Wer sitzt direkt neben dem Fenster? Tippe darauf.
    figure: &seatingPlan { type: scene, backdrop: plain, rows: [[(Fenster) @window, Ali @boy-medium, Mia @girl-light, null], [null, Ida @girl-dark, Tom @boy-medium-light, (Tür) @door]] }
    answer: [Ali]
    help:
      - Suche zuerst die blauen Scheiben.
      - Geh in derselben Reihe einen Platz weiter.
    solution:
      - Das Fenster ist oben links.
      - Direkt daneben sitzt **Ali**. Das zeigt dir der Sitzplan.
    altRoute:
      format: tapImage
      prompt: Wo ist das Fenster? Tippe darauf.
      figure: *seatingPlan
      answer: [Fenster]
      help: [Es hat vier Scheiben.]
      solution: [Das **Fenster** ist oben links.]
  - id: stift-leihen
    difficulty: 2
    format: clozeSelect
    prompt: Du leihst dir einen Stift. Was sagst du?
    figure: (Stift) @crayon
    text: Beim Fragen sage ich _. Bekomme ich ihn, sage ich _.
    gaps: [[Bitte, Danke], [Danke, Bitte]]
    help:
      - Ein Wort passt, wenn du dir etwas wünschst.
      - Das andere zeigt, dass du dich freust.
    solution:
      - Mit **Bitte** fragst du freundlich.
      - Mit **Danke** zeigst du, dass du dich über die Hilfe freust.
    altRoute:
      format: singleChoice
      prompt: Du bekommst ein Geschenk. Was sagst du?
      figure: (Geschenk) @wrapped-gift
      correct: Danke!
      wrong: [Gib her!]
      help: [Worüber freut sich der andere?]
      solution: ['Du sagst **Danke**, wenn du etwas bekommst.']
  - id: klassendienste
    difficulty: 2
    format: matchPairs
    prompt: Was braucht welcher Klassendienst? Verbinde.
    pairs:
      - [Tafel wischen, (Schwamm) @sponge]
      - [Boden fegen, (Besen) @broom]
      - [Datum einstellen, (Kalender) @tear-off-calendar]
    help:
      - Womit geht Kreide wieder ab?
      - Wo liest du, welcher Tag heute ist?
    solution:
      - Der **Schwamm** ist für die Tafel, der **Besen** für den Boden.
      - Das Datum steht im **Kalender**. Mit Diensten helfen alle mit.
    altRoute:
      format: singleChoice
      prompt: Am Boden liegen Schnipsel. Was holst du?
      correct: Besen @broom
      wrong: [Kalender @tear-off-calendar]
      help: [Es hat einen langen Stiel.]
      solution: [Mit dem **Besen** fegst du den Boden.]
  - id: stimmen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Die Klasse stimmt ab. Wie viele wollen Fußball spielen?
    figure: { type: tallyChart, rows: [{ label: Fußball, picture: soccer-ball, value: 6 }, { label: Seilspringen, picture: gym-rope, value: 8 }] }
    answer: 6
    help:
      - Jeder Strich ist die Stimme von einem Kind.
      - Zähle nur neben dem Ball. Der schräge Strich zählt mit.
    solution:
      - Beim Ball stehen ein Bündel mit 5 Strichen und noch einer.
      - '**6** Kinder wollen Fußball spielen.'
    altRoute:
      format: numberInput
      prompt: Wie viele Stimmen zeigt dieses Bündel?
      figure: { type: tallyChart, rows: [{ label: Fußball, picture: soccer-ball, value: 5 }] }
      answer: 5
      help: [Zähle die geraden Striche und dann den schrägen.]
      solution: [Ein Bündel zeigt **5** Stimmen.]
  - id: mehrheit
    difficulty: 3
    format: tapImage
    prompt: Welches Ausflugsziel gewinnt die Abstimmung? Tippe darauf.
    figure: { type: tallyChart, rows: [{ label: Wald, picture: evergreen-tree, value: 4 }, { label: Spielplatz, picture: playground-slide, value: 9 }, { label: Zoo, picture: elephant, value: 7 }] }
    answer: [Spielplatz]
    help:
      - Es gewinnt, was die meisten Kinder wollen.
      - Suche die Zeile mit den meisten Strichen.
    solution:
      - Der **Spielplatz** hat 9 Stimmen. Das sind die meisten.
      - Beim Abstimmen zählt jede Stimme gleich viel.
    altRoute:
      format: singleChoice
      prompt: Was gewinnt bei einer Abstimmung?
      correct: die meisten Stimmen
      wrong: [die lauteste Stimme]
      help: [Beim Abstimmen wird gezählt.]
      solution: [Es gewinnen **die meisten Stimmen**.]
  - id: feueralarm
    difficulty: 3
    format: sequenceRhythm
    prompt: Feueralarm! Tippe der Reihe nach, was die Klasse tut.
    pads: [draußen sammeln @sign-assembly-point, an der Tür aufstellen @door, ruhig hinausgehen @sign-emergency-exit]
    answer: [an der Tür aufstellen, ruhig hinausgehen, draußen sammeln]
    help:
      - Am Anfang sitzt ihr noch an den Tischen.
      - Zum Schluss zählt die Lehrerin alle Kinder.
    solution: [Jacken und Taschen bleiben liegen. Ihr **stellt euch auf** und **geht ruhig hinaus**., Dann **sammelt ihr euch draußen** am Sammelplatz. Verstecke dich nie.]
    altRoute:
      format: singleChoice
      prompt: Wo ist der Sammelplatz bei Feueralarm?
      figure: (Sammelplatz) @sign-assembly-point
      correct: draußen im Freien
      wrong: [unter dem Tisch]
      help: [Er muss weit weg vom Rauch sein.]
      solution: [Der Sammelplatz ist **draußen im Freien**.]
  - id: schule-frueher
    difficulty: 3
    format: sorting
    prompt: Gab es das schon vor 100 Jahren? Sortiere.
    groups:
      - { category: schon damals, items: [Schiefertafel @slate-board, Schreibfeder @black-nib] }
      - { category: erst später, items: [Laptop @laptop, Handy @mobile-phone] }
    help:
      - Vor 100 Jahren gab es in der Schule keine Bildschirme.
      - Was funktioniert ganz ohne Strom?
    solution:
      - '**Schon damals** schrieben Kinder auf Schiefertafeln oder mit Feder und Tinte.'
      - Laptop und Handy wurden **erst später** erfunden.
    altRoute:
      format: singleChoice
      prompt: Worauf konnten Kinder ohne Strom schreiben?
      correct: Schiefertafel @slate-board
      wrong: [Laptop @laptop]
      help: [Was muss man nie aufladen?]
      solution: [Sie schrieben auf der **Schiefertafel** und wischten sie wieder sauber.]
  - id: stopp-regel
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Was muss Ben jetzt tun?
    figure: { type: scene, backdrop: meadow, rows: [[Ben @boy-light, Aylin @girl-medium]] }
    listen: Ben und Aylin toben in der Pause. Ben hält sie fest. Da ruft Aylin laut. Stopp! Ich will das nicht!
    correct: sofort loslassen
    wrong: [noch kurz festhalten, sie lieber kitzeln]
    help:
      - Achte darauf, was Aylin ruft.
      - Ein Spiel ist nur schön, wenn beide es wollen.
    solution:
      - Aylin hat Stopp gesagt. Ben muss **sofort loslassen**.
      - Jedes Kind bestimmt über seinen Körper.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „Stopp“?
      figure: (erhobene Hand) @raised-hand-medium
      correct: Hör auf!
      wrong: [Mach weiter!]
      help: [Was tut ein Auto am Stoppschild?]
      solution: [Stopp bedeutet „**Hör auf**“.]
  - id: hilfe-holen
    difficulty: 3
    format: trueFalse
    prompt: Wer für ein verletztes Kind Hilfe holt, petzt.
    figure: (Pflaster) @adhesive-bandage
    answer: false
    help:
      - Wer petzt, will, dass jemand Ärger bekommt.
      - Was willst du für das verletzte Kind erreichen?
    solution:
      - Der Satz stimmt nicht. **Hilfe holen** ist immer erlaubt.
      - Sag in der Pause gleich der Aufsicht Bescheid.
    altRoute:
      format: singleChoice
      prompt: Ein Kind blutet am Knie. Was braucht es?
      correct: Hilfe und Trost
      wrong: [viele Zuschauer]
      help: [Was wünschst du dir nach einem Sturz?]
      solution: [Es braucht **Hilfe und Trost**. Erwachsene können die Wunde versorgen.]
  - id: wozu-regeln
    difficulty: 3
    format: matchPairs
    prompt: Wozu ist die Regel gut? Verbinde.
    pairs:
      - [leise sein @shushing-face, Alle können nachdenken.]
      - [aufräumen @books, Wir finden alles wieder.]
      - [Hände waschen @soap, Wir bleiben gesund.]
    help:
      - Stell dir vor, niemand hält sich an die Regel.
      - Was stört beim Rechnen? Was macht krank?
    solution:
      - Ist es leise, können alle **nachdenken**. Wer aufräumt, **findet alles wieder**.
      - Händewaschen hilft, **gesund** zu bleiben.
    altRoute:
      format: singleChoice
      prompt: Wann findest du deine Schere schneller?
      figure: (Schere) @scissors
      correct: Sie liegt am Platz.
      wrong: [Sie liegt irgendwo.]
      help: [Wann musst du nicht suchen?]
      solution: ['Liegt sie **am Platz**, findest du sie sofort.']
  - id: stundenplan-packen
    difficulty: 3
    format: multipleChoice
    prompt: Morgen hast du Kunst und Turnen. Was brauchst du?
    correct: [Pinsel @paintbrush, Sportschuhe @running-shoe]
    wrong: [Flöte @instrument-recorder, Badeanzug @one-piece-swimsuit]
    help:
      - Überlege, was du in jeder der beiden Stunden tust.
      - Suche zu jedem Fach genau ein Bild.
    solution:
      - Für Kunst brauchst du den **Pinsel**.
      - Zum Turnen brauchst du **Sportschuhe**. Musik und Schwimmen hast du nicht.
    altRoute:
      format: singleChoice
      prompt: Dieses Bild steht für Kunst. Was macht ihr da?
      figure: (Farbpalette) @artist-palette
      correct: malen
      wrong: [singen]
      help: [Schau auf die bunten Kleckse.]
      solution: [Ihr **malt**. Dafür packst du Farben und Pinsel ein.]
  - id: gefundener-schal
    difficulty: 3
    format: singleChoice
    prompt: Du findest im Flur einen Schal. Wohin damit?
    figure: (Schal) @scarf
    correct: zu den Fundsachen
    wrong: [in meine Schultasche, in den Mülleimer]
    help:
      - Ein anderes Kind vermisst ihn bestimmt.
      - Wo würde es danach suchen?
    solution:
      - Du bringst den Schal **zu den Fundsachen**.
      - Dort kann das Kind ihn wiederfinden.
    altRoute:
      format: trueFalse
      prompt: Meine verlorene Kappe gehört immer noch mir.
      figure: (Kappe) @billed-cap
      answer: true
      help: [Hast du sie verschenkt?]
      solution: [Der Satz stimmt. Darum gibt man Gefundenes ab.]
