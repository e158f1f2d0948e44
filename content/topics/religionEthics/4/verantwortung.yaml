title: Verantwortung
order: 3
picture: potted-plant
competenceArea: Verantwortung für die Welt
prerequisites: [religionEthics-2-natur-achten, religionEthics-3-wahrheit-und-vertrauen]
exercises:
  - id: wort-bedeutung
    difficulty: 1
    format: singleChoice
    prompt: Ela hat die Verantwortung für die Klassenpflanze. Was bedeutet das?
    figure: (Topfpflanze) @potted-plant
    correct: Sie sorgt für die Pflanze.
    wrong: [Ihr gehört nun die Pflanze., Sie hat die Pflanze bezahlt.]
    help:
      - Was erwartet die Klasse jetzt von Ela?
      - Wen fragt man, wenn die Erde trocken ist?
    solution:
      - Verantwortung heißt, sich um etwas zu kümmern und dafür einzustehen.
      - Ela **sorgt für die Pflanze**.
    altRoute: kuemmern
  - id: berufe
    difficulty: 1
    format: matchPairs
    prompt: Wer trägt im Beruf für wen Verantwortung?
    pairs:
      - [Pilotin @woman-pilot-medium-dark, Fluggäste]
      - [Arzt @man-health-worker-light, Kranke]
      - [Bäuerin @woman-farmer-medium-light, Tiere im Stall]
      - [Lehrer @man-teacher-medium, Schulklasse]
    help:
      - Wo arbeitet jeder dieser Menschen?
      - Wer verlässt sich dort auf ihn?
    solution:
      - Die Pilotin sorgt für die Fluggäste, der Arzt für die Kranken.
      - Die Bäuerin sorgt für ihre Tiere, der Lehrer für seine Klasse.
    altRoute:
      format: singleChoice
      prompt: Wer verlässt sich auf eine Pilotin?
      figure: (Flugzeug) @airplane
      correct: die Fluggäste
      wrong: [die Tiere im Stall]
      help: [Wer sitzt hinter ihr?]
      solution: [Sie trägt Verantwortung für **die Fluggäste**.]
  - id: hund-taeglich
    difficulty: 1
    format: multipleChoice
    prompt: Wer einen Hund hat, ist für ihn verantwortlich. Was braucht der Hund jeden Tag?
    figure: (Hund) @dog
    correct: [frisches Wasser, Auslauf, Zuwendung]
    wrong: [ein Schaumbad, neues Spielzeug]
    help:
      - Ohne was würde der Hund krank oder einsam?
      - Nicht alles, was Menschen gefällt, braucht ein Tier.
    solution:
      - Ein Hund braucht täglich **Wasser, Auslauf und Zuwendung**, dazu sein Futter.
      - Das gilt auch bei Regen und in den Ferien.
    altRoute:
      format: singleChoice
      prompt: Worauf kann ein Hund keinen Tag verzichten?
      correct: Wasser @droplet
      wrong: [Seife @soap]
      help: [Was braucht jedes Lebewesen?]
      solution: [Ohne **Wasser** wird er krank.]
  - id: fuer-mich-sorgen
    difficulty: 1
    format: tapImage
    prompt: Auch für dich selbst trägst du Verantwortung. Welche zwei Dinge schützen deinen Körper?
    figure: { type: scene, backdrop: shelf, rows: [[(Lutscher) @lollipop, (Fahrradhelm) @bicycle-helmet], [(Zahnbürste) @toothbrush, (Spielkonsole) @video-game]] }
    answer: [Fahrradhelm, Zahnbürste]
    help:
      - Manches macht Spaß, schützt aber nicht.
      - Was verhindert Verletzungen oder Löcher?
    solution:
      - Der **Fahrradhelm** schützt den Kopf, die **Zahnbürste** die Zähne.
      - Je älter du wirst, desto mehr denkst du selbst daran.
    altRoute: fuer-wen
  - id: nur-erwachsene
    difficulty: 1
    format: trueFalse
    prompt: Verantwortung können nur Erwachsene übernehmen.
    figure: { type: scene, backdrop: room, rows: [[(Junge) @boy-medium-dark, (Möhre) @carrot, (Kaninchen) @rabbit]] }
    answer: false
    help:
      - Was tut der Junge im Bild?
      - Denk auch an die Dienste in deiner Klasse.
    solution:
      - Die Aussage stimmt nicht. Auch Kinder übernehmen Aufgaben, die zu ihrem Alter passen.
      - Für die großen Dinge bleiben die Erwachsenen zuständig.
    altRoute: kuemmern
  - id: zuverlaessig
    difficulty: 1
    format: clozeSelect
    prompt: Samir erledigt seinen Dienst jeden Tag, ohne dass ihn jemand erinnert. Setze ein.
    figure: (Besen) @broom
    text: Samir ist _.
    gaps: [[zuverlässig, nachlässig, zurückhaltend]]
    help:
      - Muss die Klasse nachsehen, ob der Dienst gemacht ist?
      - Im gesuchten Wort steckt „sich verlassen“.
    solution:
      - Auf Samir kann man sich verlassen. Er ist **zuverlässig**.
      - Das Gegenteil wäre nachlässig.
    altRoute: kuemmern
  - id: dafuer-einstehen
    difficulty: 1
    format: listenAndChoose
    prompt: Drei Kinder haben das Fenster offen gelassen. Wer steht für seinen Anteil ein?
    figure: (Fenster) @window
    listen: Mia sagt, der Regen ist schuld. Ben sagt, ich habe es vergessen und wische auf. Lea sagt, mich hat ja keiner erinnert.
    correct: Ben
    wrong: [Mia, Lea]
    help:
      - Zwei Kinder suchen den Grund woanders.
      - Wer spricht von dem, was er selbst getan hat?
    solution:
      - "**Ben** gibt sein Versehen zu und kümmert sich um den Schaden."
      - Beides gehört zur Verantwortung.
    altRoute: ausrede
  - id: reparieren
    difficulty: 1
    format: trueFalse
    prompt: Wer eine Hose flickt, statt eine neue zu kaufen, spart Rohstoffe.
    figure: { type: scene, backdrop: plain, rows: [[(Hose) @jeans, (Nadel) @sewing-needle, (Faden) @thread]] }
    answer: true
    help:
      - Für neuen Stoff braucht man Baumwolle und viel Wasser.
      - Vergleiche einen Flicken mit einer ganzen Hose.
    solution:
      - Die Aussage stimmt. Ein Flicken braucht viel weniger Material.
      - Dinge lange zu nutzen ist Verantwortung für die Umwelt.
    altRoute:
      format: singleChoice
      prompt: Wofür braucht man mehr Stoff?
      figure: (Hose) @jeans
      correct: für eine neue Hose
      wrong: [für einen Flicken]
      help: [Ein Flicken bedeckt nur das Loch.]
      solution: [Mehr Stoff braucht man **für eine neue Hose**. Stoff wird aus Rohstoffen gemacht.]
  - id: bereiche
    difficulty: 2
    format: sorting
    prompt: Wofür übernimmt Nuri hier vor allem Verantwortung?
    groups:
      - { category: für sich, items: [rechtzeitig schlafen, den Ranzen packen] }
      - { category: für andere, items: [Erstklässler begleiten, Opa beim Tragen helfen] }
      - { category: für die Natur, items: [Müll am Bach sammeln, Wildblumen säen] }
    help:
      - Frage bei jeder Karte, wem die Tat zuerst nützt.
      - Kommt ein zweiter Mensch vor, oder geht es um Tiere und Pflanzen?
    solution:
      - Schlaf und Ranzen betreffen Nuri **selbst**. Begleiten und Tragen helfen **anderen**.
      - Ein sauberer Bach und Wildblumen nützen der **Natur**.
    altRoute: fuer-wen
  - id: folgenkette
    difficulty: 2
    format: dragOrder
    prompt: Kleine Taten können weit wirken. Ordne von der Ursache bis zur letzten Folge.
    order: [Eine Tüte bleibt liegen., Wind weht sie in den Fluss., Sie treibt ins Meer., Ein Wal verschluckt sie.]
    figure: (Wal) @whale
    help:
      - Am Anfang steht etwas, das ein Mensch tut oder lässt.
      - Folge dem Weg des Wassers.
    solution:
      - Die Tüte bleibt liegen, weht in den Fluss, treibt ins Meer und wird verschluckt.
      - Verantwortung heißt auch, an ferne Folgen zu denken.
    altRoute: folge
  - id: vertretung
    difficulty: 2
    format: singleChoice
    prompt: Zoe verreist eine Woche. Wie sind ihre Kaninchen sicher jeden Tag versorgt?
    figure: (Kaninchen) @rabbit
    correct: Sie spricht es mit der Nachbarin ab.
    wrong: [Sie füllt den Napf einmal ganz voll., "Sie hofft, dass jemand nachsieht."]
    help:
      - Was passiert, wenn am zweiten Tag das Wasser umkippt?
      - Wobei weiß ein Mensch genau, dass er zuständig ist?
    solution:
      - Zoe **spricht es mit der Nachbarin ab**. Dann schaut täglich jemand nach den Tieren.
      - Wer eine Aufgabe nicht selbst erfüllen kann, sorgt für Vertretung.
    altRoute: tier-angewiesen
  - id: rechte-pflichten
    difficulty: 2
    format: matchPairs
    prompt: Wer etwas darf, übernimmt oft auch eine Pflicht. Was gehört zusammen?
    pairs:
      - [Bücher ausleihen, pünktlich zurückbringen]
      - [allein Rad fahren, Verkehrsregeln beachten]
      - [die Küche benutzen, danach abspülen]
      - [im Klassenrat reden, auch anderen zuhören]
    help:
      - Stell dir vor, wo das jeweils stattfindet.
      - Was brauchen die anderen dort von dir?
    solution:
      - Zum Ausleihen gehört das Zurückbringen, zum Radfahren gehören die Regeln.
      - Wer kocht, spült ab. Wer redet, hört auch zu.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz nennt eine Pflicht?
      correct: Ich muss das Buch zurückgeben.
      wrong: [Ich darf mir ein Buch aussuchen.]
      help: [Vergleiche „muss“ und „darf“.]
      solution: [Das **Zurückgeben** ist die Pflicht. Sie gehört zum Ausleihen.]
  - id: ausreden
    difficulty: 2
    format: multipleChoice
    prompt: Mit welchen Sätzen schiebt jemand die Verantwortung von sich weg?
    correct: [Die anderen machen das auch., Du hättest mich erinnern müssen.]
    wrong: [Das war mein eigener Fehler., Ich bringe das wieder in Ordnung.]
    help:
      - Auf wen zeigt der Satz?
      - Wer einen Fehler bei sich selbst sieht, schiebt nichts weg.
    solution:
      - "**„Die anderen“** und **„Du hättest“** zeigen von der eigenen Tat weg."
      - In den beiden übrigen Sätzen steht jemand für sich ein.
    altRoute: ausrede
  - id: nachhaltig
    difficulty: 2
    format: clozeSelect
    prompt: Eine Försterin fällt nur so viele Bäume, wie nachwachsen. Setze ein.
    figure: { type: scene, backdrop: forest, rows: [[(Baum) @evergreen-tree, (Holz) @wood, (junger Baum) @seedling]] }
    text: Sie handelt _.
    gaps: [[nachhaltig, nachträglich, nachgiebig]]
    help:
      - Der Wald soll auch in hundert Jahren noch stehen.
      - Im gesuchten Wort steckt, dass etwas lange hält.
    solution:
      - Wer nicht mehr verbraucht, als nachwächst, handelt **nachhaltig**.
      - So bleibt genug für die Menschen nach uns.
    altRoute: nachwachsen
  - id: klassenchat
    difficulty: 2
    format: trueFalse
    prompt: Auch wer ein gemeines Foto nur weiterleitet, trägt zu seiner Verbreitung bei.
    figure: (Handy) @mobile-phone
    answer: true
    help:
      - Wie viele sehen das Bild vorher, wie viele danach?
      - Was wäre, wenn niemand auf „Senden“ tippt?
    solution:
      - Die Aussage stimmt. Jeder ist für sein eigenes Weiterleiten verantwortlich.
      - Du kannst die Kette stoppen und einem Erwachsenen Bescheid sagen.
    altRoute:
      format: singleChoice
      prompt: Ein Kind schickt ein Foto an fünf andere weiter. Wie viele Menschen kennen es danach?
      figure: (Handy) @mobile-phone
      correct: mehr als vorher
      wrong: [genauso viele wie vorher]
      help: [Die fünf sehen es zum ersten Mal.]
      solution: [Nun kennen es **mehr als vorher**. Das Foto hat sich verbreitet.]
  - id: kleine-hilfe
    difficulty: 2
    format: singleChoice
    prompt: Was will das Mädchen mit seiner Antwort sagen?
    figure: { type: text, picture: frog, text: "Ein Mädchen trägt mit seiner Mutter Frösche über die Straße. Ein Mann meint: „Alle rettet ihr nie.“ Das Mädchen setzt einen ins Gras und sagt: „Aber diesen hier schon.“", isSpoken: true }
    correct: Auch eine kleine Hilfe zählt.
    wrong: ["Hilfe lohnt nur, wenn sie allen nützt.", Die anderen Frösche sind egal.]
    help:
      - Was hat sich für das eine Tier geändert?
      - Stimmt das Mädchen dem Mann zu, dass es sich nicht lohnt?
    solution:
      - Für diesen Frosch geht es um sein ganzes Leben. **Auch eine kleine Hilfe zählt.**
      - Niemand muss allein die ganze Welt retten.
    altRoute:
      format: trueFalse
      prompt: Wenn eine von zehn durstigen Pflanzen Wasser bekommt, ist dieser einen geholfen.
      figure: (Keimling) @seedling
      answer: true
      help: [Schau nur auf die gegossene Pflanze.]
      solution: [Die Aussage stimmt. Für sie macht es einen Unterschied.]
  - id: grenzen
    difficulty: 3
    format: sorting
    prompt: Kinder sind nicht für alles zuständig. Was kann ein Kind übernehmen, was ist Sache der Erwachsenen?
    groups:
      - { category: Kind, items: [an den Turnbeutel denken, den Tisch decken] }
      - { category: Erwachsene, items: [die Miete bezahlen, Streit der Eltern lösen, über Medizin entscheiden] }
    help:
      - Verantwortlich kann man nur für etwas sein, das man auch schaffen kann.
      - Welche Aufgaben wären für ein Kind eine zu schwere Last?
    solution:
      - Turnbeutel und Tisch kann ein **Kind** übernehmen.
      - Geld, Medizin und ihr eigener Streit sind Sache der **Erwachsenen**. Am Streit der Eltern ist ein Kind nie schuld.
    altRoute:
      format: trueFalse
      prompt: Ein Kind muss dafür sorgen, dass die Familie genug Geld hat.
      answer: false
      help: [Wer darf arbeiten gehen und Verträge schließen?]
      solution: [Die Aussage stimmt nicht. Darum kümmern sich Erwachsene.]
  - id: fischteich
    difficulty: 3
    format: numberInput
    prompt: Das Dorf will nachhaltig fischen. Wie viele Fische darf es im Jahr höchstens fangen, damit es nicht weniger werden?
    figure: { type: text, picture: fish, text: "Im Teich leben 100 Fische. Jedes Jahr werden es 20 mehr. Auf dem Markt könnte das Dorf 50 verkaufen.", isSpoken: true }
    answer: 20
    help:
      - Es kommt nicht darauf an, wie viel sich verkaufen lässt.
      - Welche Zahl sagt, was die Natur ersetzt?
    solution:
      - Das Dorf darf höchstens **20** Fische fangen, denn so viele wachsen nach.
      - Bei 50 im Jahr wäre der Teich bald leer.
    altRoute: nachwachsen
  - id: alle-schauen-zu
    difficulty: 3
    format: singleChoice
    prompt: Warum bekommt das Kind so lange keine Hilfe?
    figure: { type: text, text: "Auf dem vollen Schulhof stürzt ein Kind und weint. Zwanzig Kinder sehen es und haben Mitleid. Jedes denkt: „Hier sind ja genug Leute.“", isSpoken: true }
    correct: Jeder verlässt sich auf die anderen.
    wrong: [Niemand hat den Sturz bemerkt., Allen ist das Kind völlig gleichgültig.]
    help:
      - Prüfe jede Antwort am Text.
      - Was erwartet jedes Kind, wenn es an die vielen Leute denkt?
    solution:
      - "**Jeder verlässt sich auf die anderen.** So fühlt sich niemand zuständig."
      - Sobald einer anfängt, helfen meist weitere mit.
    altRoute:
      format: singleChoice
      prompt: "Mia denkt: „Ben gießt die Blume.“ Ben denkt: „Mia gießt sie.“ Wer gießt?"
      figure: (welke Blume) @wilted-flower
      correct: niemand
      wrong: [alle beide]
      help: [Greift einer selbst zur Kanne?]
      solution: [Es gießt **niemand**. Beide warten auf den anderen.]
  - id: ohne-absicht
    difficulty: 3
    format: trueFalse
    prompt: Verantwortung übernehmen kann man nur für etwas, das man mit Absicht getan hat.
    figure: { type: text, picture: soccer-ball, text: "Finns Ball knickt aus Versehen die Tulpen der Nachbarin. Er klingelt bei ihr und bietet an, neue zu pflanzen.", isSpoken: true }
    answer: false
    help:
      - Wollte Finn die Blumen treffen?
      - Kümmert er sich trotzdem um die Folgen?
    solution:
      - Die Aussage stimmt nicht. Finn hatte keine böse Absicht.
      - Er übernimmt trotzdem Verantwortung, indem er den Schaden wiedergutmacht.
    altRoute: ausrede
  - id: gewissen
    difficulty: 3
    format: clozeSelect
    prompt: "Niemand hat gesehen, dass Pia geschummelt hat. Trotzdem sagt eine innere Stimme: „Das war nicht in Ordnung.“ Setze ein."
    figure: (nachdenkliches Gesicht) @pensive-face
    text: Diese innere Stimme nennt man _.
    gaps: [[Gewissen, Gedächtnis, Gewohnheit]]
    help:
      - Die Stimme erinnert nicht nur. Sie beurteilt die Tat.
      - Man sagt, es kann gut, schlecht oder rein sein.
    solution:
      - Das **Gewissen** prüft das eigene Tun.
      - Es meldet sich auch dann, wenn niemand zuschaut.
    altRoute:
      format: singleChoice
      prompt: "Tom sagt: „Ich habe ein schlechtes Gewissen.“ Was meint er?"
      correct: Eine Tat tut ihm leid.
      wrong: [Er kann sich nichts merken.]
      help: [Das sagt man oft vor einer Entschuldigung.]
      solution: [Ihm **tut eine Tat leid**.]
  - id: zwickmuehle
    difficulty: 3
    format: multipleChoice
    prompt: Ayla steckt in einer Zwickmühle. Welche zwei Pflichten stehen gegeneinander?
    figure: { type: text, text: "Ayla hat versprochen, um vier Uhr bei der Probe zu sein. Unterwegs trifft sie ein kleines Kind, das sich verlaufen hat. Wenn sie Hilfe holt, kommt sie zu spät.", isSpoken: true }
    correct: [ein Versprechen halten, in der Not helfen]
    wrong: [die Wahrheit sagen, gerecht teilen]
    help:
      - Wer braucht Ayla gerade, und wer wartet auf sie?
      - Muss sie irgendwo lügen oder etwas verteilen?
    solution:
      - Ayla kann nicht zugleich **ihr Versprechen halten** und **in der Not helfen**.
      - Sie muss abwägen, wo der größere Schaden droht. Das Zuspätkommen kann sie erklären.
    altRoute:
      format: trueFalse
      prompt: Ayla kann zur selben Zeit bei der Probe und bei dem verirrten Kind sein.
      answer: false
      help: [Es sind zwei verschiedene Orte.]
      solution: [Die Aussage stimmt nicht. Sie muss sich zwischen zwei Pflichten entscheiden.]
  - id: gruende-fuer-schutz
    difficulty: 3
    format: singleChoice
    prompt: Vergleiche die drei Kinder. Was stellst du fest?
    figure: { type: text, text: "Levi: „Ich schütze die Erde, weil sie Gottes Schöpfung ist.“\nAmina: „Ich schütze sie, weil Allah sie uns anvertraut hat.“\nJan: „Ich schütze sie, weil nach uns noch Menschen leben.“", isSpoken: true }
    correct: gleiches Ziel, verschiedene Gründe
    wrong: ["gleicher Grund, verschiedene Ziele", "gleiches Ziel, gleiche Religion"]
    help:
      - Vor dem Komma steht, was die Kinder wollen.
      - Nach dem Wort „weil“ steht, warum sie es wollen.
    solution:
      - Alle wollen die Erde schützen. Sie haben das **gleiche Ziel**, aber **verschiedene Gründe**.
      - Darum können sie gut zusammenarbeiten.
    altRoute:
      format: singleChoice
      prompt: „Ich spare Wasser, weil es kostbar ist.“ Welcher Teil nennt den Grund?
      correct: weil es kostbar ist
      wrong: [Ich spare Wasser]
      help: [Ein Grund antwortet auf die Frage „Warum?“.]
      solution: [Der Grund beginnt mit **weil**.]
  - id: entscheiden
    difficulty: 3
    format: dragOrder
    prompt: Eine Familie denkt über ein Haustier nach und will verantwortlich entscheiden. Ordne die Schritte von Anfang an.
    figure: (Katze) @cat
    order: ["erfahren, was es braucht", "prüfen, ob man das schafft", sich dafür entscheiden, es täglich versorgen]
    help:
      - Nachdenken kommt vor dem Handeln.
      - Prüfen kann man erst, was man schon weiß.
    solution:
      - Die Familie informiert sich und prüft dann Zeit, Platz und Geld.
      - Erst danach entscheidet sie sich. Das Versorgen dauert ein Tierleben lang.
    altRoute:
      format: singleChoice
      prompt: Wann sollte eine Familie herausfinden, was eine Katze braucht?
      figure: (Katze) @cat
      correct: vor der Entscheidung
      wrong: [nach dem Einzug der Katze]
      help: [Vielleicht reicht die Zeit gar nicht für ein Tier.]
      solution: [Sie informiert sich **vor der Entscheidung**.]
altRoutes:
  - id: kuemmern
    format: singleChoice
    prompt: Leo ist acht und für die Fische verantwortlich. Worauf verlassen sich alle?
    figure: (Fisch) @tropical-fish
    correct: dass er sie füttert
    wrong: [dass er sie gern malt]
    help: [Was brauchen die Tiere von ihm?]
    solution: [Er **füttert** sie. Verantwortung heißt sich kümmern.]
  - id: tier-angewiesen
    format: trueFalse
    prompt: Ein Haustier ist jeden Tag auf Menschen angewiesen.
    figure: (Kaninchen) @rabbit
    answer: true
    help: [Kann es seinen Napf selbst füllen?]
    solution: [Die Aussage stimmt. Auch in den Ferien muss täglich jemand nach ihm sehen.]
  - id: fuer-wen
    format: singleChoice
    prompt: Ida putzt sich die Zähne. Für wen sorgt sie damit?
    figure: (Zahnbürste) @toothbrush
    correct: für sich selbst
    wrong: [für ihre Klasse]
    help: [Wessen Zähne bleiben gesund?]
    solution: [Ida sorgt **für sich selbst**.]
  - id: ausrede
    format: singleChoice
    prompt: Tom stößt aus Versehen ein Glas um. Mit welchem Satz steht er dafür ein?
    figure: (Glas) @pouring-liquid
    correct: Ich wische das auf.
    wrong: [Das Glas stand im Weg.]
    help: [Wo kümmert er sich um die Folgen?]
    solution: [Mit **„Ich wische das auf“** übernimmt er Verantwortung.]
  - id: nachwachsen
    format: singleChoice
    prompt: Jedes Jahr werden mehr Bäume gefällt, als nachwachsen. Was geschieht mit dem Wald?
    figure: (Baum) @evergreen-tree
    correct: Er wird kleiner.
    wrong: [Er bleibt gleich.]
    help: ["Es geht mehr weg, als dazukommt."]
    solution: ["Er **wird kleiner**. Nachhaltig ist es, nur so viel zu nehmen, wie nachwächst."]
  - id: folge
    format: singleChoice
    prompt: Jemand lässt Scherben liegen. Später verletzt sich ein Hund. Was ist die Ursache?
    correct: das Liegenlassen
    wrong: [die verletzte Pfote]
    help: [Die Ursache kommt zuerst.]
    solution: [Ursache ist **das Liegenlassen**. Auch kleine Taten haben Folgen.]
