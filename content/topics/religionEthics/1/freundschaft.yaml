title: Freundschaft
order: 3
picture: people-hugging
competenceArea: Zusammenleben
prerequisites: [religionEthics-1-gefuehle]
acceptedWords: [Dinos]
exercises:
  - id: zeichen-gern-haben
    difficulty: 1
    format: singleChoice
    prompt: Welches Zeichen bedeutet „Ich mag dich“?
    correct: (Herz) @red-heart
    wrong: [(Blitz) @high-voltage, (Fragezeichen) @red-question-mark]
    help:
      - Was malen viele auf eine Karte für liebe Menschen?
      - Es heißt wie etwas, das in deiner Brust klopft.
    solution:
      - Das **Herz** steht für Liebe und Freundschaft.
      - Du kannst es malen oder mit den Händen formen.
    altRoute:
      format: trueFalse
      prompt: Diese Hände formen ein Herz.
      figure: (zwei Hände) @heart-hands-medium
      answer: true
      help: [Schau auf die Lücke zwischen den Händen.]
      solution: [Der Satz stimmt. Sie zeigen „Ich mag dich“.]
  - id: begruessen
    difficulty: 1
    format: tapImage
    prompt: Nele begrüßt ihren Freund. Welche Hand sagt Hallo?
    figure: { type: scene, backdrop: plain, rows: [[(Daumen runter) @thumbs-down-light, (winken) @waving-hand-light, (nach unten zeigen) @backhand-index-pointing-down-light]] }
    answer: [winken]
    help:
      - Was machst du, wenn du von Weitem jemanden entdeckst?
      - Die Hand bewegt sich dabei hin und her.
    solution:
      - Mit **Winken** sagt Nele Hallo.
      - Ein Gruß zeigt „Schön, dass du da bist“.
    altRoute:
      format: trueFalse
      prompt: Wer winkt, bewegt die offene Hand hin und her.
      figure: (winkende Hand) @waving-hand-medium
      answer: true
      help: [Winke selbst einmal.]
      solution: [Der Satz stimmt. So grüßt man schon von Weitem.]
  - id: zu-zweit
    difficulty: 1
    format: multipleChoice
    prompt: Wofür braucht man ein zweites Kind?
    correct: [Hand geben @handshake, einander umarmen @people-hugging]
    wrong: [lesen @open-book, malen @crayon]
    help:
      - Probiere jede Sache im Kopf allein aus.
      - Auf welchen Bildern machen zwei mit?
    solution:
      - Lesen und malen kannst du auch allein.
      - Die **Hand geben** und **einander umarmen** geht nur zu zweit.
    altRoute:
      format: trueFalse
      prompt: Ein Kind kann ganz allein ein Bild malen.
      figure: (Wachsstift) @crayon
      answer: true
      help: [Wie viele Kinder halten den Stift?]
      solution: [Der Satz stimmt. Zum Malen braucht es kein zweites Kind.]
  - id: freunde-gleich
    difficulty: 1
    format: trueFalse
    prompt: Freunde müssen gleich aussehen.
    figure: { type: scene, backdrop: meadow, rows: [[(Junge) @boy-dark, (Herz) @red-heart, (Kind) @child-light]] }
    answer: false
    help:
      - Diese beiden sind befreundet. Schau sie dir an.
      - Braucht man zum Spielen dieselbe Frisur?
    solution:
      - Der Satz stimmt nicht. Freunde können ganz verschieden sein.
      - Wichtig ist, dass sie sich mögen.
    altRoute: wer-befreundet
  - id: wer-ist-allein
    difficulty: 1
    format: tapImage
    prompt: Ein Kind steht allein und ist traurig. Tippe es an.
    figure: { type: scene, backdrop: meadow, rows: [[(lachendes Kind) @grinning-face, (lächelndes Kind) @smiling-face-with-smiling-eyes, null, (betrübtes Kind) @disappointed-face]] }
    answer: [betrübtes Kind]
    help:
      - Wer hat niemanden neben sich?
      - Suche einen Mund, der nach unten hängt.
    solution:
      - Das **betrübte Kind** steht am Rand.
      - Die Frage „Spielst du mit?“ kann eine Freundschaft beginnen.
    altRoute:
      format: singleChoice
      prompt: Welches Gesicht sieht traurig aus?
      correct: (betrübtes Gesicht) @disappointed-face
      wrong: [(lächelndes Gesicht) @smiling-face-with-smiling-eyes]
      help: [Achte auf die Mundwinkel.]
      solution: [Beim **betrübten Gesicht** hängen die Mundwinkel.]
  - id: geschenk-fuer-ole
    difficulty: 1
    format: singleChoice
    prompt: Ole liebt Dinos. Welches Bild malt ihm seine Freundin?
    correct: (Saurier) @sauropod
    wrong: [(Rakete) @rocket, (Pferd) @horse]
    help:
      - Die Freundin denkt daran, was Ole mag.
      - Diese Tiere lebten vor sehr langer Zeit.
    solution:
      - Sie malt den **Saurier**.
      - Freunde merken sich, was der andere gern hat.
    altRoute: freude-machen
  - id: maedchen-und-jungen
    difficulty: 1
    format: trueFalse
    prompt: Mädchen und Jungen können Freunde sein.
    figure: { type: scene, backdrop: meadow, rows: [[(Mädchen) @girl-medium, (Drachen) @kite, (Junge) @boy-medium-light]] }
    answer: true
    help:
      - Was machen die beiden auf der Wiese?
      - Können sie zusammen lachen und einander helfen?
    solution:
      - Der Satz stimmt. Alle Kinder können Freunde sein.
      - Du suchst dir deine Freunde selbst aus.
    altRoute: wer-befreundet
  - id: verabredung
    difficulty: 1
    format: listenAndChoose
    prompt: Freunde hören einander zu. Wo will Can dich treffen?
    listen: Heute mag ich nicht zum Fußballtor. Kommst du mit zur Rutsche?
    correct: (Rutsche) @playground-slide
    wrong: [(Fußballtor) @goal-net, (Baum) @deciduous-tree]
    help:
      - Can nennt zwei Orte. Zu einem will er nicht.
      - Achte auf seine Frage am Schluss.
    solution:
      - Can möchte zur **Rutsche**.
      - Wer bis zum Ende zuhört, versteht den anderen.
    altRoute:
      format: listenAndChoose
      prompt: Hör nur die Frage. Welchen Ort nennt Can?
      listen: Kommst du mit zur Rutsche?
      correct: (Rutsche) @playground-slide
      wrong: [(Baum) @deciduous-tree]
      help: [Achte auf das letzte Wort.]
      solution: [Can nennt die **Rutsche**.]
  - id: freunde-helfen
    difficulty: 2
    format: matchPairs
    prompt: Freunde helfen sich. Was bringst du deinem Freund?
    pairs:
      - [Regen @cloud-with-rain, Schirm @umbrella]
      - [Wunde @face-with-head-bandage, Pflaster @adhesive-bandage]
      - [Durst @hot-face, Getränk @cup-with-straw]
    help:
      - Überlege, was deinem Freund gerade fehlt.
      - Womit bleibt er trocken?
    solution:
      - Bei Regen hilft der **Schirm**, bei einer Wunde das **Pflaster**.
      - Bei Durst hilft ein **Getränk**. Freunde achten aufeinander.
    altRoute:
      format: singleChoice
      prompt: Dein Freund steht im Regen. Was hilft ihm?
      figure: (Regen) @cloud-with-rain
      correct: Schirm @umbrella
      wrong: [Pflaster @adhesive-bandage]
      help: [Er möchte nicht nass werden.]
      solution: [Unter dem **Schirm** bleibt er trocken.]
  - id: tut-gut
    difficulty: 2
    format: sorting
    prompt: Was ist freundlich? Was tut anderen weh? Sortiere.
    groups:
      - { category: freundlich @red-heart, items: [zuhören @ear, trösten @people-hugging, loben @thumbs-up] }
      - { category: tut weh @broken-heart, items: [auslachen @rolling-on-the-floor-laughing, anlügen @lying-face] }
    help:
      - Stell dir vor, jemand macht das mit einem Kind.
      - Miteinander lachen ist anders als über jemanden lachen.
    solution:
      - Zuhören, trösten und loben sind **freundlich**.
      - Auslachen und Anlügen **tun weh**.
    altRoute:
      format: singleChoice
      prompt: Ben ist hingefallen. Was ist jetzt freundlich?
      correct: trösten @people-hugging
      wrong: [auslachen @rolling-on-the-floor-laughing]
      help: [Was würdest du dir wünschen?]
      solution: ["**Trösten** ist freundlich. Auslachen verletzt."]
  - id: freund-finden
    difficulty: 2
    format: dragOrder
    prompt: Zwei Kinder lernen sich kennen. Was kommt zuerst?
    order: [Hallo sagen @waving-hand-medium, zusammen spielen @soccer-ball, Freunde sein @people-hugging]
    help:
      - Am Anfang sind sich die beiden noch fremd.
      - Freundschaft wächst, wenn man etwas miteinander erlebt.
    solution:
      - Sie **sagen Hallo** und **spielen zusammen**.
      - Mit der Zeit werden sie **Freunde**.
    altRoute: erstes-wort
  - id: beide-moegen
    difficulty: 2
    format: singleChoice
    prompt: Welches Spielzeug mögen beide Freundinnen?
    figure: { type: scene, backdrop: plain, rows: [[Lea @girl-light, (Ball) @soccer-ball, (Puzzle) @puzzle-piece], [Ayla @girl-medium, (Puzzle) @puzzle-piece, (Drachen) @kite]] }
    correct: Puzzle @puzzle-piece
    wrong: [Ball @soccer-ball, Drachen @kite]
    help:
      - Neben jedem Kind liegt, was es gern hat.
      - Was findest du oben und auch unten?
    solution:
      - Beide mögen das **Puzzle**.
      - Damit haben sie zusammen Spaß.
    altRoute:
      format: trueFalse
      prompt: Bei beiden Kindern liegt ein Ball.
      figure: { type: scene, backdrop: plain, rows: [[Lea @girl-light, (Ball) @soccer-ball], [Ayla @girl-medium, (Drachen) @kite]] }
      answer: false
      help: [Suche den Ball in Aylas Reihe.]
      solution: [Der Satz stimmt nicht. Der Ball liegt nur bei Lea.]
  - id: ferner-freund
    difficulty: 2
    format: multipleChoice
    prompt: Tims Freund wohnt weit weg. Was geht aus der Ferne?
    correct: [anrufen @telephone-receiver, schreiben @envelope]
    wrong: [umarmen @people-hugging, Ball zuwerfen @volleyball]
    help:
      - Die beiden können sich nicht berühren.
      - Wie kommen Worte in eine andere Stadt?
    solution:
      - Tim kann **anrufen** oder **schreiben**.
      - So bleiben die beiden Freunde.
    altRoute:
      format: singleChoice
      prompt: Was bringt die Post zu einem Freund?
      correct: Brief @envelope
      wrong: [Handschlag @handshake]
      help: [Was passt in den Briefkasten?]
      solution: [Ein **Brief** kann weit reisen.]
  - id: klatschspiel
    difficulty: 2
    format: sequenceRhythm
    prompt: Das ist der Gruß zweier Freunde. Tippe ihn nach.
    figure: { type: text, text: "Erst winken sie. Dann klatschen sie zweimal. Zuletzt geben sie sich die Hand.", isSpoken: true }
    pads: [Hand geben @handshake, winken @waving-hand, klatschen @clapping-hands]
    answer: [winken, klatschen, klatschen, Hand geben]
    help:
      - Mach den Gruß mit deinen Händen mit.
      - Ein Bild brauchst du doppelt.
    solution:
      - Der Gruß geht **winken, klatschen, klatschen, Hand geben**.
      - Erfinde doch mit jemandem einen eigenen Gruß.
    altRoute:
      format: singleChoice
      prompt: Womit beginnt dieser Gruß?
      figure: { type: text, text: "Erst winken sie. Dann klatschen sie.", isSpoken: true }
      correct: winken @waving-hand
      wrong: [klatschen @clapping-hands]
      help: [Achte auf das Wort „erst“.]
      solution: [Der Gruß beginnt mit dem **Winken**.]
  - id: nur-ein-freund
    difficulty: 2
    format: trueFalse
    prompt: Man kann mit mehreren Kindern befreundet sein.
    figure: { type: scene, backdrop: meadow, rows: [[(Junge) @boy-light, (Mädchen) @girl-dark, (Kind) @child-medium]] }
    answer: true
    help:
      - Zoe turnt gern mit Ben und malt gern mit Sam.
      - Kann sie beide gern haben?
    solution:
      - Der Satz stimmt. Ein neuer Freund nimmt keinem den Platz weg.
      - Ob einer oder viele, beides ist gut.
    altRoute:
      format: numberInput
      prompt: Zoe mag Ben und Sam. Wie viele Freunde sind das?
      figure: { type: scene, backdrop: meadow, rows: [[Ben @boy-light, Sam @child-medium]] }
      answer: 2
      help: [Zähle die Kinder im Bild.]
      solution: [Zoe hat **2** Freunde. Sie mag beide.]
  - id: kompliment
    difficulty: 2
    format: clozeSelect
    prompt: Emma lobt das Bild ihres Freundes. Was sagt sie?
    figure: (Bild) @framed-picture
    text: Dein Bild ist _!
    gaps: [[toll, schief, nass]]
    help:
      - Beim Loben sagt man, was einem gefällt.
      - Über welches Wort freut sich der Maler?
    solution:
      - "Emma sagt: „Dein Bild ist **toll**.“"
      - Ein ehrliches Lob ist wie ein kleines Geschenk.
    altRoute:
      format: singleChoice
      prompt: Welche Hand sagt „Gut gemacht“?
      correct: (Daumen hoch) @thumbs-up-medium
      wrong: [(Daumen runter) @thumbs-down-medium]
      help: [Achte auf die Richtung.]
      solution: [Der **Daumen hoch** ist ein Lob.]
  - id: loewe-und-maus
    difficulty: 3
    format: singleChoice
    prompt: Wer ist in dieser Geschichte der Helfer?
    figure: { type: text, text: "Der Löwe hängt in einem Netz. Der Affe schaut nur zu. Die Maus nagt das Netz durch.", isSpoken: true }
    correct: Maus @mouse
    wrong: [Löwe @lion, Affe @monkey]
    help:
      - Ein Tier ist in Not, eines tut nichts.
      - Wer hat kleine, scharfe Zähne?
    solution:
      - Die **Maus** befreit den Löwen.
      - Auch Kleine können für Große gute Freunde sein.
    altRoute: freund-friert
  - id: freundschaft-kaufen
    difficulty: 3
    format: sorting
    prompt: Was gibt es im Laden? Was kann man nicht kaufen?
    groups:
      - { category: im Laden @shopping-cart, items: [Ball @soccer-ball, Eis @soft-ice-cream, Teddy @teddy-bear] }
      - { category: nicht kaufbar @red-heart, items: [Freunde @people-hugging, Vertrauen @handshake] }
    help:
      - Was kann in einem Regal liegen?
      - Manches wächst nur zwischen Menschen.
    solution:
      - Ball, Eis und Teddy gibt es im Laden.
      - "**Freunde** und **Vertrauen** kann niemand kaufen."
    altRoute:
      format: trueFalse
      prompt: Im Supermarkt gibt es ein Regal mit Freunden.
      figure: (Einkaufswagen) @shopping-cart
      answer: false
      help: [Wie lernt man andere Kinder kennen?]
      solution: [Der Satz stimmt nicht. Freunde findet man beim Spielen und Reden.]
  - id: nein-zum-freund
    difficulty: 3
    format: trueFalse
    prompt: Als Freund muss man alles mitmachen.
    figure: { type: text, picture: deciduous-tree, text: "Max will ganz hoch klettern. Seinem Freund Juri ist das zu gefährlich.", isSpoken: true }
    answer: false
    help:
      - Wer entscheidet, wie hoch Juri klettert?
      - Kann Juri unten bleiben und Max trotzdem mögen?
    solution:
      - Der Satz stimmt nicht. Juri darf Nein sagen.
      - Eine Freundschaft hält das aus.
    altRoute: verschieden-wollen
  - id: versprechen
    difficulty: 3
    format: singleChoice
    prompt: Mia will ihr Versprechen halten. Was packt sie ein?
    figure: { type: text, text: "Mia spielt am liebsten Ball. Sie hat Ben versprochen: „Morgen bringe ich dir etwas zum Lesen mit.“", isSpoken: true }
    correct: Buch @closed-book
    wrong: [Ball @soccer-ball, Keks @cookie]
    help:
      - Was hat Mia zu Ben gesagt?
      - Ben wartet auf etwas mit vielen Seiten.
    solution:
      - Mia packt das **Buch** ein.
      - So kann Ben sich auf sie verlassen.
    altRoute:
      format: trueFalse
      prompt: Ein Versprechen halten heißt, es wirklich zu tun.
      figure: (Handschlag) @handshake
      answer: true
      help: [Der andere wartet darauf.]
      solution: [Der Satz stimmt. Gesagt ist dann auch getan.]
  - id: streit-vorbei
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Geschichte. Was passiert zuerst?
    figure: { type: text, text: "Ida und Ali spielen wieder. Vorher haben sie sich vertragen. Denn ganz am Anfang gab es Streit.", isSpoken: true }
    order: [streiten @angry-face, vertragen @handshake, wieder spielen @game-die]
    help:
      - Die Geschichte wird rückwärts erzählt.
      - Womit fing alles an?
    solution:
      - Sie **streiten**, **vertragen** sich und **spielen wieder**.
      - Ein Streit muss keine Freundschaft beenden.
    altRoute:
      format: singleChoice
      prompt: Zwei Kinder vertragen sich. Was war davor?
      figure: (Handschlag) @handshake
      correct: ein Streit @angry-face
      wrong: [ein Lob @thumbs-up]
      help: [Beim Vertragen wird etwas wieder gut.]
      solution: [Vor dem Vertragen gab es **einen Streit**.]
  - id: mitfreuen
    difficulty: 3
    format: singleChoice
    prompt: Zoe gewinnt. Wie zeigt Leo, dass er sich mitfreut?
    figure: (Medaille) @sports-medal
    correct: klatschen @clapping-hands-medium
    wrong: [gähnen @yawning-face, schmollen @person-pouting-medium]
    help:
      - Leo gönnt Zoe den Sieg.
      - Was tun Zuschauer, wenn sie begeistert sind?
    solution:
      - Leo **klatscht** für Zoe.
      - Freude kann man teilen. Dann wird sie größer.
    altRoute:
      format: trueFalse
      prompt: Mit Beifall zeigt man „Toll gemacht“.
      figure: (klatschende Hände) @clapping-hands-medium
      answer: true
      help: [Denk an das Ende einer Aufführung.]
      solution: ["Der Satz stimmt. Wer Beifall gibt, freut sich mit."]
  - id: allein-spielen
    difficulty: 3
    format: trueFalse
    prompt: Sam mag seine Freundin immer noch.
    figure: { type: text, picture: child-medium-dark, text: "Sam sagt zu ihr: „Heute möchte ich allein malen. Morgen spiele ich gern wieder mit dir!“", isSpoken: true }
    answer: true
    help:
      - Hör auf Sams zweiten Satz.
      - Will Sam sie wiedersehen?
    solution:
      - Der Satz stimmt. Sam möchte morgen wieder mit ihr spielen.
      - Auch Freunde brauchen manchmal Zeit für sich.
    altRoute:
      format: singleChoice
      prompt: Was möchte Sam morgen tun?
      figure: { type: text, text: "Sam sagt: „Morgen spiele ich gern wieder mit dir!“", isSpoken: true }
      correct: zusammen spielen @game-die
      wrong: [allein malen @crayon]
      help: [Achte auf die Wörter „mit dir“.]
      solution: [Morgen möchte Sam **zusammen spielen**.]
  - id: zusammen-stark
    difficulty: 3
    format: matchPairs
    prompt: Drei Freunde suchen einen Schatz. Wer sucht wo am besten?
    pairs:
      - [Vogel @bird, Baumspitze @evergreen-tree]
      - [Fisch @fish, Wasser @water-wave]
      - [Maus @mouse, Erdloch @hole]
    help:
      - Jedes Tier kann etwas besonders gut.
      - Wer fliegt, wer taucht, wer kriecht?
    solution:
      - Der Vogel sucht oben, der Fisch im Wasser, die Maus im Loch.
      - Zusammen schaffen Freunde mehr als allein.
    altRoute:
      format: singleChoice
      prompt: Welcher Freund kann hoch oben suchen?
      figure: (Baum) @evergreen-tree
      correct: Vogel @bird
      wrong: [Fisch @fish]
      help: [Wer hat Flügel?]
      solution: [Der **Vogel** fliegt bis zur Baumspitze.]
altRoutes:
  - id: wer-befreundet
    format: singleChoice
    prompt: Was braucht man, um Freunde zu sein?
    correct: sich mögen @red-heart
    wrong: [gleiche Kleidung @t-shirt]
    help: [Was bleibt auch nach dem Umziehen?]
    solution: [Freunde **mögen sich**. Darauf kommt es an.]
  - id: freude-machen
    format: singleChoice
    prompt: "Deine Freundin sagt: „Ich mag Blumen.“ Was freut sie?"
    correct: (Tulpe) @tulip
    wrong: [(Auto) @automobile]
    help: [Was davon blüht?]
    solution: [Die **Tulpe**. Du hast gut zugehört.]
  - id: freund-friert
    format: singleChoice
    prompt: Ben friert. Ida leiht ihm ihren Schal. Wer hilft?
    correct: Ida @girl-light
    wrong: [Ben @boy-medium]
    help: [Wer gibt etwas her?]
    solution: [Hier hilft **Ida**. Sie merkt Bens Not.]
  - id: erstes-wort
    format: singleChoice
    prompt: Du triffst ein Kind. Was tust du zuerst?
    correct: grüßen @waving-hand-medium
    wrong: [heimgehen @house]
    help: [Ihr seht euch gerade erst.]
    solution: [Zuerst **grüßt** du. Du kannst dabei winken.]
  - id: verschieden-wollen
    format: trueFalse
    prompt: Freunde wollen immer genau dasselbe.
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-medium, (will Ball spielen) @soccer-ball], [(Junge) @boy-light, (will malen) @crayon]] }
    answer: false
    help: [Schau neben die beiden Kinder.]
    solution: [Der Satz stimmt nicht. Sie bleiben trotzdem Freunde.]
