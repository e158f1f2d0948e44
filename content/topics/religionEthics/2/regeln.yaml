title: Regeln
order: 2
picture: clipboard
competenceArea: Zusammenleben
prerequisites: [religionEthics-1-teilen-und-helfen]
exercises:
  - id: bild-melden
    difficulty: 1
    format: tapImage
    prompt: Welches Bild gehört zur Regel „Ich melde mich“?
    figure: { type: scene, backdrop: plain, rows: [[(Finger vor dem Mund) @shushing-face, (Besen) @broom], [(Arm in der Luft) @person-raising-hand-medium-dark, (Handschlag) @handshake]] }
    answer: [Arm in der Luft]
    help:
      - Wie zeigst du in der Klasse, dass du etwas sagen möchtest?
      - Die Lehrerin muss dein Zeichen von Weitem sehen.
    solution:
      - Wer sich meldet, hat den **Arm in der Luft**.
      - So reden nicht alle durcheinander.
    altRoute: durcheinander
  - id: regelbilder
    difficulty: 1
    format: matchPairs
    prompt: Die Klasse malt ein Regelplakat. Welches Bild passt zu welcher Regel?
    pairs:
      - [(Wecker) @alarm-clock, Wir sind pünktlich.]
      - [(Besen) @broom, Wir halten Ordnung.]
      - [(Ohr) @ear-medium-light, Wir hören zu.]
    help:
      - Überlege bei jedem Bild, wozu man das braucht.
      - Pünktlich heißt, zur richtigen Zeit da zu sein.
    solution:
      - Der Wecker erinnert daran, **pünktlich** zu sein.
      - Der Besen steht für **Ordnung** und das Ohr fürs **Zuhören**.
    altRoute: bild-erinnert
  - id: buecherei
    difficulty: 1
    format: singleChoice
    prompt: Dieses Bild hängt in der Bücherei. Worum bittet es?
    figure: (Finger vor dem Mund) @shushing-face
    correct: Sei leise.
    wrong: [Iss hier nichts., Geh langsam.]
    help:
      - Mach das Zeichen nach. Welches Geräusch gehört dazu?
      - Wer liest, braucht Ruhe.
    solution:
      - Der Finger vor dem Mund bedeutet **„Sei leise“**.
      - So können alle ungestört lesen.
    altRoute: bild-erinnert
  - id: regeln-fuer-erwachsene
    difficulty: 1
    format: trueFalse
    prompt: Regeln gelten nur für Kinder.
    figure: { type: scene, backdrop: street, rows: [[(Ampel) @vertical-traffic-light, (Auto) @automobile]] }
    answer: false
    help:
      - Wer sitzt im Auto am Steuer?
      - Darf eine Autofahrerin bei Rot weiterfahren?
    solution:
      - Der Satz stimmt nicht. Auch Erwachsene müssen bei Rot halten.
      - Regeln gibt es für Große und für Kleine.
    altRoute: ampel-fuer-alle
  - id: schutzregeln
    difficulty: 1
    format: multipleChoice
    prompt: Welche Regeln schützen vor Verletzungen?
    correct: [Helm tragen @bicycle-helmet, bei Rot warten @sign-pedestrian-light-red]
    wrong: [freundlich grüßen @waving-hand-medium, sauber schreiben @writing-hand-light]
    help:
      - Denk an Orte, an denen ein Unfall passieren kann.
      - Welche Regeln brauchst du auf der Straße?
    solution:
      - Der **Helm** schützt den Kopf bei einem Sturz.
      - Wer **bei Rot wartet**, läuft nicht vor ein Auto.
    altRoute: wozu-helm
  - id: klangzeichen
    difficulty: 1
    format: listenAndChoose
    prompt: Hör das Zeichen. Was soll die Klasse jetzt tun?
    figure: { type: text, text: "Ein Schlag heißt zuhören.\nZwei Schläge heißen aufräumen.\nDrei Schläge heißen frühstücken.", isSpoken: true }
    listen: { instrument: triangle, notes: x/2 x/2 }
    correct: aufräumen @broom
    wrong: [zuhören @ear, frühstücken @sandwich]
    help:
      - Zähle die Schläge mit den Fingern mit.
      - Suche deine Zahl dann in der Abmachung.
    solution:
      - Die Triangel erklingt zweimal. Das heißt **aufräumen**.
      - Ein Zeichen klappt, wenn alle die Abmachung kennen.
    altRoute:
      format: numberInput
      prompt: Wie viele Schläge hörst du?
      listen: { instrument: triangle, notes: x/2 x/2, tempo: 60 }
      answer: 2
      help: [Strecke bei jedem Klang einen Finger aus.]
      solution: [Es sind **2** Schläge.]
  - id: hoefliche-woerter
    difficulty: 1
    format: clozeSelect
    prompt: Samira leiht sich eine Schere. Welche höflichen Wörter passen?
    figure: (Schere) @scissors
    text: "Sie fragt: „Gibst du mir _ die Schere?“ Danach sagt sie _."
    gaps: [[bitte, sofort], [danke, endlich]]
    help:
      - Höflich heißt, freundlich und ohne Drängeln zu sprechen.
      - Sprich den Satz mit jedem Wort. Wann klingt er wie ein Befehl?
    solution:
      - Wer etwas möchte, sagt **bitte**.
      - Wer etwas bekommen hat, sagt **danke**.
    altRoute: hoeflich
  - id: spielregeln-fuer-alle
    difficulty: 1
    format: trueFalse
    prompt: Wer heimlich den Würfel auf die Sechs dreht, bricht eine Spielregel.
    figure: { type: dice, values: [6] }
    answer: true
    help:
      - Wie kommen die anderen Kinder zu ihrer Zahl?
      - Beim Würfeln soll der Zufall entscheiden.
    solution:
      - Der Satz stimmt. Es zählt die Zahl, die wirklich gefallen ist.
      - Heimlich gegen die Regel zu spielen heißt **schummeln**.
    altRoute:
      format: singleChoice
      prompt: Welche Zahl gilt beim Würfeln?
      figure: (Würfel) @game-die
      correct: die gewürfelte Zahl
      wrong: [die gewünschte Zahl]
      help: [Wozu lässt man den Würfel rollen?]
      solution: [Es gilt **die gewürfelte Zahl**. So heißt die Spielregel.]
  - id: erlaubt-im-park
    difficulty: 2
    format: sorting
    prompt: Was sagt das Schild am Park? Sortiere.
    figure: { type: text, title: Im Stadtpark, text: "Spielen und Essen sind erlaubt. Bitte füttert keine Tiere und macht kein Feuer.", isSpoken: true }
    groups:
      - { category: erlaubt, items: [Ball werfen @volleyball, picknicken @sandwich] }
      - { category: verboten, items: [Enten Brot geben @duck, Holz anzünden @fire] }
    help:
      - Der erste Satz sagt, was man darf.
      - Zählt die Karte zum Spielen, Essen, Füttern oder Feuermachen?
    solution:
      - Ball werfen ist Spielen, picknicken ist Essen. Beides ist **erlaubt**.
      - Enten Brot geben und Holz anzünden sind hier **verboten**.
    altRoute: verbot-bedeutet
  - id: regel-und-grund
    difficulty: 2
    format: matchPairs
    prompt: Jede Regel hat einen Grund. Finde die Paare.
    pairs:
      - [Hände waschen @soap, Keime verschwinden.]
      - [Ranzen wegstellen @backpack, Niemand stolpert.]
      - [Licht ausmachen @light-bulb, Das spart Strom.]
    help:
      - Stell dir vor, niemand hält sich an die Regel.
      - Was passiert, wenn Taschen mitten im Weg liegen?
    solution:
      - Waschen entfernt Keime. Freie Wege schützen vor dem Stolpern.
      - Eine ausgeschaltete Lampe braucht keinen Strom.
    altRoute:
      format: singleChoice
      prompt: Ein Ranzen liegt mitten im Weg. Was kann passieren?
      figure: (Ranzen) @backpack
      correct: Jemand stolpert.
      wrong: [Das Licht geht aus.]
      help: [Viele Kinder laufen dort entlang.]
      solution: [Jemand kann **stolpern**. Davor schützt die Regel.]
  - id: melden-ablauf
    difficulty: 2
    format: sequenceRhythm
    prompt: Du weißt im Unterricht eine Antwort. Tippe die Schritte der Melderegel.
    pads: [sprechen @speaking-head, melden @person-raising-hand-light, warten @hourglass-not-done]
    answer: [melden, warten, sprechen]
    help:
      - Woran merkt der Lehrer, dass du etwas weißt?
      - Bis dein Name fällt, kann es etwas dauern.
    solution:
      - Die Schritte sind **melden, warten, sprechen**.
      - So kommen auch leise Kinder zu Wort.
    altRoute:
      format: singleChoice
      prompt: Du möchtest im Unterricht etwas sagen. Was kommt zuerst?
      correct: melden @person-raising-hand-light
      wrong: [sprechen @speaking-head]
      help: [Noch hat dich niemand aufgerufen.]
      solution: [Zuerst kommt das **Melden**.]
  - id: erzaehlstein
    difficulty: 2
    format: singleChoice
    prompt: Wer darf nach der Regel jetzt sprechen?
    figure: { type: text, picture: rock, text: "Im Kreis spricht, wer den Stein hat. Luis gibt den Stein an Ayla. Ayla gibt ihn an Mats. Luis meldet sich.", isSpoken: true }
    correct: Mats
    wrong: [Luis, Ayla]
    help:
      - Verfolge den Weg des Steins.
      - Wer hat ihn zuletzt bekommen?
    solution:
      - Der Stein ist jetzt bei **Mats**. Er darf sprechen.
      - Luis wartet, bis er den Stein wieder bekommt.
    altRoute:
      format: singleChoice
      prompt: Luis gibt den Stein an Ayla. Wer hat ihn jetzt?
      figure: (Stein) @rock
      correct: Ayla
      wrong: [Luis]
      help: ["Wer etwas weitergibt, hat es nicht mehr."]
      solution: [Jetzt hat **Ayla** den Stein. In der Geschichte wandert er noch weiter.]
  - id: regel-vergessen
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. An welche Regel hat Paul nicht gedacht?
    listen: Zoe erzählt von ihrem Hund. Mitten in ihrem Satz ruft Paul, dass er eine Katze hat.
    correct: Wir lassen andere ausreden.
    wrong: [Wir lachen niemanden aus., Wir sagen keine Schimpfwörter.]
    help:
      - Achte darauf, wann Paul zu sprechen beginnt.
      - War Zoe da schon fertig?
    solution:
      - Paul ruft mitten in Zoes Satz.
      - Dazu passt die Regel **„Wir lassen andere ausreden“**.
    altRoute: durcheinander
  - id: regeln-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele dieser Sätze sind Regeln?
    figure: { type: text, picture: clipboard, text: "Frag, bevor du etwas ausleihst.\nHeute ist Montag.\nWirf Müll in den Eimer.\nUnsere Tafel ist grün.\nGeh auf der Treppe langsam.", isSpoken: true }
    answer: 3
    help:
      - Eine Regel sagt, was man tun soll.
      - Lass die Sätze weg, die nur erzählen, wie etwas ist.
    solution:
      - Die Sätze über den Montag und die Tafel beschreiben nur etwas.
      - Fragen, Müll wegwerfen und langsam gehen sind **3** Regeln.
    altRoute: was-ist-regel
  - id: regel-ort
    difficulty: 2
    format: singleChoice
    prompt: „Dusche vorher und renne nicht am Beckenrand.“ Wo gilt diese Regel?
    correct: Schwimmbad @person-swimming-medium
    wrong: [Spielplatz @playground-slide, Fußballplatz @goal-net, Bahnhof @station]
    help:
      - Wo gibt es ein großes Becken?
      - Dort ist der Boden nass und rutschig.
    solution:
      - Die Regel gilt im **Schwimmbad**.
      - Duschen hält das Wasser sauber. Wer geht, rutscht nicht so leicht aus.
    altRoute:
      format: singleChoice
      prompt: Auf welchem Boden rutscht man leichter aus?
      correct: auf nassen Fliesen
      wrong: [auf trockenem Teppich]
      help: [Denk an das Badezimmer nach dem Duschen.]
      solution: [Man rutscht **auf nassen Fliesen**. Darum soll dort niemand rennen.]
  - id: anstellen
    difficulty: 2
    format: trueFalse
    prompt: Kim hält sich an die Regel „Wer neu kommt, stellt sich hinten an“.
    figure: { type: text, picture: playground-slide, text: "Fünf Kinder warten an der Rutsche. Kim kommt dazu. Sie stellt sich zu ihrer Freundin, die als Zweite dran ist.", isSpoken: true }
    answer: false
    help:
      - Wo ist das Ende der Schlange?
      - Stehen jetzt Kinder hinter Kim, die vor ihr da waren?
    solution:
      - Der Satz stimmt nicht. Kim steht vor Kindern, die schon länger warten.
      - Die Regel sorgt dafür, dass alle der Reihe nach drankommen.
    altRoute:
      format: singleChoice
      prompt: Fünf Kinder warten in einer Schlange. Wo ist hinten?
      figure: (Rutsche) @playground-slide
      correct: nach dem fünften Kind
      wrong: [neben dem zweiten Kind]
      help: ["Wer hinten steht, ist zuletzt dran."]
      solution: [Hinten ist **nach dem fünften Kind**.]
  - id: regel-entsteht
    difficulty: 3
    format: dragOrder
    prompt: Wie entsteht eine neue Klassenregel? Ordne vom Anfang bis zum Ende.
    order: [ein Problem bemerken @eyes, Vorschläge sammeln @light-bulb, darüber abstimmen @raised-hand-medium-dark, fertige Regel aufhängen @pushpin]
    help:
      - Eine Regel braucht zuerst einen Anlass.
      - Worüber soll die Klasse entscheiden, wenn es noch keine Ideen gibt?
    solution:
      - Die Klasse bemerkt ein Problem und sammelt Vorschläge.
      - Dann stimmt sie ab und hängt die fertige Regel auf.
    altRoute:
      format: singleChoice
      prompt: Was braucht die Klasse, bevor sie abstimmen kann?
      correct: Vorschläge @light-bulb
      wrong: [ein fertiges Plakat @pushpin]
      help: [Beim Abstimmen wählt man etwas aus.]
      solution: [Zuerst braucht sie **Vorschläge**.]
  - id: abstimmung-lesen
    difficulty: 3
    format: tapImage
    prompt: Die Klasse stimmt über den Pausenball ab. Welcher Vorschlag hat die Mehrheit?
    figure: { type: tallyChart, rows: [{ label: auslosen, value: 6 }, { label: abwechseln, value: 13 }, { label: würfeln, value: 4 }] }
    answer: [abwechseln]
    help:
      - Jeder Strich ist die Stimme eines Kindes.
      - Im Wort Mehrheit steckt „mehr“.
    solution:
      - Für **abwechseln** sind 13 Kinder. Das ist die Mehrheit.
      - Die Regel gilt nun für alle in der Klasse.
    altRoute: abstimmen
  - id: ausnahme-notfall
    difficulty: 3
    format: singleChoice
    prompt: Im Notfall darfst du rufen, ohne dich zu melden. Was ist ein Notfall?
    correct: Ein Kind bekommt keine Luft.
    wrong: [Ein Kind findet sein Heft nicht., Ein Kind weiß die Lösung zuerst.]
    help:
      - Bei einem Notfall ist jemand in Gefahr.
      - Was kann keine Minute warten?
    solution:
      - Wenn ein Kind **keine Luft** bekommt, braucht es sofort Hilfe.
      - Hilfe zu holen ist dann wichtiger als die Melderegel.
    altRoute:
      format: singleChoice
      prompt: Wer darf im Einsatz auch bei Rot fahren?
      correct: Rettungswagen @ambulance
      wrong: [Lieferwagen @delivery-truck]
      help: [Wer muss schnell zu einem verletzten Menschen?]
      solution: [Für den **Rettungswagen** gilt im Notfall eine Ausnahme.]
  - id: regeln-aendern
    difficulty: 3
    format: trueFalse
    prompt: Eine Klasse kann ihre eigenen Regeln gemeinsam ändern.
    figure: (Zettel mit Stift) @memo
    answer: true
    help:
      - Wer hat die Klassenregeln gemacht?
      - Stell dir vor, eine Regel klappt gar nicht gut.
    solution:
      - Der Satz stimmt. Klassenregeln sind Abmachungen.
      - Passt eine nicht mehr, kann der Klassenrat eine neue beschließen.
    altRoute:
      format: singleChoice
      prompt: Die Klasse hat eine Regel beschlossen. Sie klappt nicht. Was hilft?
      correct: eine bessere beschließen
      wrong: [sie heimlich brechen]
      help: [Was gilt danach wieder für alle?]
      solution: [Die Klasse kann **eine bessere beschließen**.]
  - id: gebot-und-verbot
    difficulty: 3
    format: sorting
    prompt: Ein Gebot sagt, was man tun soll. Ein Verbot untersagt etwas. Sortiere.
    groups:
      - { category: Gebot @check-mark-button, items: [Tür schließen!, Hunde anleinen!] }
      - { category: Verbot @prohibited, items: [Kein Zutritt!, Nicht berühren!] }
    help:
      - Sollst du etwas machen oder etwas bleiben lassen?
      - Achte auf kleine Wörter, die Nein bedeuten.
    solution:
      - Schließen und anleinen soll man. Das sind **Gebote**.
      - Die Wörter „kein“ und „nicht“ zeigen ein **Verbot**.
    altRoute: verbot-bedeutet
  - id: faire-regeln
    difficulty: 3
    format: multipleChoice
    prompt: Welche Regeln behandeln alle Kinder gleich?
    figure: (Fußball) @soccer-ball
    correct: [Jedes Kind schießt dreimal., Ins Tor geht es reihum.]
    wrong: [Die Großen fangen immer an., Neue Kinder schauen nur zu.]
    help:
      - Stell dir vor, du bist klein oder neu in der Gruppe.
      - Bei welchen Regeln hättest du keinen Nachteil?
    solution:
      - Bei **dreimal schießen** und **reihum ins Tor** gilt für alle dasselbe.
      - Die anderen Regeln benachteiligen kleine oder neue Kinder.
    altRoute: gleiche-regel
  - id: gesetz
    difficulty: 3
    format: clozeSelect
    prompt: Wie heißt das? Setze ein.
    figure: (Richterin) @woman-judge-medium
    text: Eine Regel, an die sich alle im Land halten müssen, ist ein _.
    gaps: [[Gesetz, Brauch, Ratschlag]]
    help:
      - Polizei und Gerichte achten auf solche Regeln.
      - Zwei der Wörter meinen etwas Freiwilliges.
    solution:
      - Einem Brauch oder Ratschlag folgt man freiwillig.
      - Ein **Gesetz** gilt für alle. Zum Beispiel darf niemand stehlen.
    altRoute: ampel-fuer-alle
  - id: passende-regel
    difficulty: 3
    format: singleChoice
    prompt: Welche Regel löst genau dieses Problem?
    figure: { type: text, picture: puzzle-piece, text: "In der Spielecke fehlen oft Puzzleteile. Sie bleiben am Boden liegen und werden abends weggefegt.", isSpoken: true }
    correct: Nach dem Spielen räumen wir ein.
    wrong: [Beim Spielen sprechen wir leise., Vor dem Spielen waschen wir die Hände.]
    help:
      - Warum gehen die Teile verloren?
      - Bei welcher Regel liegt abends nichts mehr herum?
    solution:
      - Die Teile verschwinden, weil sie liegen bleiben.
      - Dagegen hilft **„Nach dem Spielen räumen wir ein“**.
    altRoute:
      format: singleChoice
      prompt: Wo geht ein Puzzleteil nicht verloren?
      figure: (Puzzleteil) @puzzle-piece
      correct: in der Schachtel
      wrong: [auf dem Fußboden]
      help: [Wohin kommt der Besen nicht?]
      solution: [Sicher liegt es **in der Schachtel**.]
altRoutes:
  - id: durcheinander
    format: singleChoice
    prompt: Wann versteht man im Gespräch jedes Kind?
    figure: (Kind meldet sich) @person-raising-hand-medium
    correct: Alle reden nacheinander.
    wrong: [Alle reden zur selben Zeit.]
    help: [Wie vielen Stimmen kannst du auf einmal folgen?]
    solution: [Alle reden **nacheinander**. Dabei hilft das Melden oder ein Erzählstein.]
  - id: bild-erinnert
    format: singleChoice
    prompt: Bilder erinnern an Regeln. Welches Bild sagt „Sei still und hör zu“?
    correct: (Finger vor dem Mund) @shushing-face
    wrong: [(Besen) @broom]
    help: [Womit sprichst du?]
    solution: [Der **Finger vor dem Mund** bittet um Ruhe. Der Besen erinnert ans Aufräumen.]
  - id: ampel-fuer-alle
    format: singleChoice
    prompt: Wer muss an dieser Ampel warten?
    figure: (rote Fußgängerampel) @sign-pedestrian-light-red
    correct: alle Fußgänger
    wrong: [nur die Schulkinder]
    help: [Autos sind für Große und Kleine gefährlich.]
    solution: [Bei Rot warten **alle Fußgänger**. So verlangt es das Gesetz.]
  - id: wozu-helm
    format: singleChoice
    prompt: Welchen Grund hat die Regel „Trag beim Radfahren einen Helm“?
    figure: (Fahrradhelm) @bicycle-helmet
    correct: Er schützt den Kopf.
    wrong: [Er macht dich schneller.]
    help: [Denk an einen Sturz.]
    solution: [Der Helm **schützt den Kopf**. Regeln sollen Schaden verhindern.]
  - id: hoeflich
    format: singleChoice
    prompt: Welcher Satz ist eine Bitte?
    correct: Hilfst du mir bitte?
    wrong: [Komm sofort hierher!]
    help: [Bei welchem Satz wird gefragt?]
    solution: [Die Frage **„Hilfst du mir bitte?“** ist höflich.]
  - id: gleiche-regel
    format: trueFalse
    prompt: Alle würfeln einmal, nur Tim dreimal. So gilt für alle dasselbe.
    figure: (Würfel) @game-die
    answer: false
    help: [Vergleiche Tim mit den anderen.]
    solution: [Der Satz stimmt nicht. Tim hat einen Vorteil.]
  - id: verbot-bedeutet
    format: singleChoice
    prompt: Auf dem Schild steht „Nicht füttern“. Was bedeutet das?
    figure: (Ente) @duck
    correct: Füttern ist verboten.
    wrong: [Füttern ist erwünscht.]
    help: [Achte auf das erste Wort auf dem Schild.]
    solution: [Füttern ist **verboten**. Von Brot können Enten krank werden.]
  - id: was-ist-regel
    format: singleChoice
    prompt: Welcher Satz sagt, was du tun sollst?
    correct: Hänge die Jacke auf.
    wrong: [Die Jacke ist warm.]
    help: [Nach welchem Satz gehst du los?]
    solution: [Der Satz **„Hänge die Jacke auf“** kann eine Regel sein.]
  - id: abstimmen
    format: singleChoice
    prompt: Die Klasse stimmt über eine neue Regel ab. Welcher Vorschlag gewinnt?
    figure: (erhobene Hand) @raised-hand-medium
    correct: der mit den meisten Stimmen
    wrong: [der mit den lautesten Rufen]
    help: [Beim Abstimmen werden Hände gezählt.]
    solution: [Es gewinnt der Vorschlag **mit den meisten Stimmen**.]
