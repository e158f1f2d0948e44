title: Teilen und helfen
order: 4
picture: palms-up-together-medium
competenceArea: Zusammenleben
prerequisites: [religionEthics-1-freundschaft]
exercises:
  - id: martin-teilt
    difficulty: 1
    format: singleChoice
    prompt: Was teilt Sankt Martin mit dem frierenden Mann?
    correct: Mantel @red-cloak
    wrong: [Brot @bread, Geld @coin]
    help:
      - Der Mann sitzt im Schnee und zittert.
      - Was kann er sich umlegen?
    solution:
      - Man erzählt, dass Martin seinen **Mantel** zerschnitt.
      - So hatten es beide warm.
    altRoute: was-waermt
  - id: wer-braucht-hilfe
    difficulty: 1
    format: tapImage
    prompt: Wer braucht gerade Hilfe? Tippe auf das Gesicht.
    figure: { type: scene, backdrop: plain, rows: [[(lacht) @grinning-face, (weint laut) @loudly-crying-face], [(ruht sich aus) @relieved-face, (zwinkert) @winking-face]] }
    answer: [weint laut]
    help:
      - Drei Kindern geht es gut.
      - Suche nach Tränen.
    solution:
      - Ein Kind **weint laut**.
      - Helfen beginnt damit, dass jemand hinschaut.
    altRoute: wem-geht-es-schlecht
  - id: stift-leihen
    difficulty: 1
    format: singleChoice
    prompt: Ali hat nichts zum Schreiben. Was hilft ihm?
    correct: Stift @pencil
    wrong: [Schere @scissors, Lineal @straight-ruler]
    help:
      - Ali möchte Buchstaben ins Heft malen.
      - Was hat eine Mine?
    solution:
      - Ali braucht einen **Stift**.
      - Wer zwei hat, kann einen verleihen.
    altRoute:
      format: singleChoice
      prompt: Womit schreibst du deinen Namen?
      figure: (schreibende Hand) @writing-hand-medium
      correct: Stift @pencil
      wrong: [Löffel @spoon]
      help: ["Schau, was die Hand hält."]
      solution: [Du schreibst mit einem **Stift**.]
  - id: kinder-helfen
    difficulty: 1
    format: trueFalse
    prompt: Auch Kinder können Erwachsenen helfen.
    figure: { type: scene, backdrop: room, rows: [[(Opa) @old-man-medium-dark, (Brille) @glasses, (Mädchen) @girl-medium-dark]] }
    answer: true
    help:
      - Opa sucht seine Brille.
      - Wer könnte sie für ihn finden?
    solution:
      - Der Satz stimmt. Kinder können suchen, tragen oder Freude machen.
      - Jeder kann etwas für andere tun.
    altRoute: tisch-decken
  - id: helfer-fahrzeuge
    difficulty: 1
    format: matchPairs
    prompt: Diese Menschen helfen im Beruf. Womit kommen sie?
    pairs:
      - [Feuerwehrfrau @woman-firefighter-medium, (Löschfahrzeug) @fire-engine]
      - [Notarzt @man-health-worker-dark, (Rettungswagen) @ambulance]
      - [Polizistin @woman-police-officer-light, (Streifenwagen) @police-car]
    help:
      - Schau auf die Kleidung der Helfer.
      - Wer braucht eine Leiter und einen Schlauch?
    solution:
      - Die Feuerwehr kommt im Löschfahrzeug, die Polizei im Streifenwagen.
      - Der Notarzt hilft im Rettungswagen.
    altRoute:
      format: singleChoice
      prompt: Es brennt. Wer hilft?
      figure: (Feuer) @fire
      correct: Feuerwehr @fire-engine
      wrong: [Taxi @taxi]
      help: [Wer hat Wasser dabei?]
      solution: [Die **Feuerwehr** löscht den Brand.]
  - id: gut-teilbar
    difficulty: 1
    format: multipleChoice
    prompt: Was kannst du zum Teilen in Stücke brechen?
    correct: [Schokolade @chocolate-bar, Brezel @pretzel]
    wrong: [Teddy @teddy-bear, Ball @soccer-ball]
    help:
      - Manches wäre in zwei Stücken kaputt.
      - Wovon ist auch die Hälfte noch gut?
    solution:
      - Von **Schokolade** und **Brezel** kannst du ein Stück abgeben.
      - Mit Teddy und Ball könnt ihr zusammen spielen.
    altRoute: halber-apfel
  - id: nie-hilfe
    difficulty: 1
    format: trueFalse
    prompt: Nur Babys brauchen Hilfe.
    figure: { type: scene, backdrop: plain, rows: [[(Baby) @baby-light, (Kind) @boy-medium, (Frau) @woman-with-headscarf-medium, (Opa) @old-man-light]] }
    answer: false
    help:
      - Denk an einen Erwachsenen, der krank ist.
      - Kann jemand ein Sofa ganz allein tragen?
    solution:
      - Der Satz stimmt nicht. Jeder Mensch braucht manchmal Hilfe.
      - Du darfst immer darum bitten.
    altRoute:
      format: trueFalse
      prompt: Einer kranken Mama kann Hilfe guttun.
      figure: (krankes Gesicht) @face-with-thermometer
      answer: true
      help: [Sie liegt mit Fieber im Bett.]
      solution: [Der Satz stimmt. Auch Erwachsene brauchen manchmal Hilfe.]
  - id: papa-bittet
    difficulty: 1
    format: listenAndChoose
    prompt: Papa bittet um Hilfe. Was braucht er?
    listen: Die Teller stehen schon da. Bringst du mir bitte noch einen Löffel?
    correct: (Löffel) @spoon
    wrong: [(Teller) @fork-and-knife-with-plate, (Kanne) @teapot]
    help:
      - Etwas ist schon auf dem Tisch.
      - Achte auf Papas letztes Wort.
    solution:
      - Papa braucht noch einen **Löffel**.
      - Wer zuhört, kann gut helfen.
    altRoute:
      format: listenAndChoose
      prompt: Hör nur Papas Frage. Was sollst du bringen?
      listen: Bringst du mir bitte einen Löffel?
      correct: (Löffel) @spoon
      wrong: [(Kanne) @teapot]
      help: [Damit isst man Suppe.]
      solution: [Du sollst einen **Löffel** bringen.]
  - id: zu-hause-helfen
    difficulty: 2
    format: matchPairs
    prompt: Nuri hilft zu Hause. Was braucht er wofür?
    pairs:
      - [welke Blume @wilted-flower, Wasser @droplet]
      - [Laub im Hof @fallen-leaf, Besen @broom]
      - [Kaninchen @rabbit, Möhre @carrot]
    help:
      - Nuri will gießen, fegen und füttern.
      - Fang mit dem hungrigen Tier an.
    solution:
      - Die Blume bekommt **Wasser**, das Kaninchen die **Möhre**.
      - Für das Laub nimmt Nuri den **Besen**.
    altRoute:
      format: singleChoice
      prompt: Das Kaninchen hat Hunger. Was bringt Nuri ihm?
      figure: (Kaninchen) @rabbit
      correct: Möhre @carrot
      wrong: [Besen @broom]
      help: [Was kann es fressen?]
      solution: [Nuri bringt ihm die **Möhre**.]
  - id: gleich-geteilt
    difficulty: 2
    format: trueFalse
    prompt: Hier bekommen beide Kinder gleich viel.
    figure: { type: scene, backdrop: plain, rows: [[Mia @girl-light, (Keks) @cookie, (Keks) @cookie, (Keks) @cookie], [Can @boy-medium, (Keks) @cookie, null, null]] }
    answer: false
    help:
      - Zähle die Kekse in jeder Reihe.
      - Ist eine Reihe länger?
    solution:
      - Der Satz stimmt nicht. Mia hat drei Kekse und Can einen.
      - Gibt Mia einen ab, haben beide gleich viel.
    altRoute:
      format: numberInput
      prompt: Wie viele Kekse hat Mia?
      figure: { type: pictureGroups, label: Kekse, groups: [{ picture: cookie, count: 3 }] }
      answer: 3
      help: [Zeige beim Zählen auf jeden Keks.]
      solution: [Mia hat **3** Kekse. Zähle nun bei Can.]
  - id: martin-geschichte
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Geschichte von Sankt Martin. Was kommt zuerst?
    order: [Martin reitet los. @horse, Er sieht einen Mann frieren. @cold-face, Er teilt den Mantel. @red-cloak, Der Mann dankt. @smiling-face-with-smiling-eyes]
    help:
      - Martin ist zuerst allein unterwegs.
      - Helfen kann er erst, wenn er die Not bemerkt.
    solution:
      - Martin reitet los und sieht den armen Mann.
      - Er teilt den Mantel. Der Mann dankt ihm.
    altRoute:
      format: singleChoice
      prompt: Was tut Martin zuerst?
      correct: die Not sehen @eyes
      wrong: [den Mantel teilen @red-cloak]
      help: ["Woher weiß er, dass jemand friert?"]
      solution: [Martin **sieht die Not**. Erst danach kann er helfen.]
  - id: abwechseln
    difficulty: 2
    format: sorting
    prompt: Wie teilen zwei Kinder das? Sortiere.
    groups:
      - { category: aufteilen @kitchen-knife, items: [Pizza @pizza, Apfel @red-apple, Kuchen @shortcake] }
      - { category: abwechseln @counterclockwise-arrows-button, items: [Roller @kick-scooter, Schlitten @sled] }
    help:
      - Was kann man durchschneiden?
      - Was heil bleiben muss, nutzt man nacheinander.
    solution:
      - Essen kann man **aufteilen**.
      - Bei Roller und Schlitten kann man sich **abwechseln**.
    altRoute: halber-apfel
  - id: um-hilfe-bitten
    difficulty: 2
    format: clozeSelect
    prompt: Ida fragt höflich nach Hilfe. Welches Wort passt?
    figure: (Schuh) @running-shoe
    text: Hilfst du mir _?
    gaps: [[bitte, endlich, sofort]]
    help:
      - Ida will nicht drängeln.
      - Manche nennen es das Zauberwort.
    solution:
      - "Ida fragt: „Hilfst du mir **bitte**?“"
      - Nach Hilfe zu fragen ist klug.
    altRoute:
      format: trueFalse
      prompt: „Bitte“ und „danke“ sind höfliche Wörter.
      figure: (Sprechblase) @speech-balloon
      answer: true
      help: [Klingen sie freundlich?]
      solution: [Der Satz stimmt. Mit „bitte“ fragst du nach etwas.]
  - id: brot-vergessen
    difficulty: 2
    format: tapImage
    prompt: Leo hat sein Frühstück vergessen. Was kann Zoe ihm abgeben?
    figure: { type: scene, backdrop: shelf, rows: [[(Heft) @exercise-book, (Trauben) @grapes], [(Pausenbrot) @sandwich, (Wachsstift) @crayon]] }
    answer: [Trauben, Pausenbrot]
    help:
      - Leos Bauch knurrt.
      - Zwei Dinge machen satt.
    solution:
      - Zoe kann ihre **Trauben** und ihr **Pausenbrot** teilen.
      - Dann muss keiner hungrig bleiben.
    altRoute: passende-hilfe
  - id: helfer-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder helfen Emma?
    figure: { type: text, picture: crayon, text: "Emmas Stifte fallen herunter. Ben hebt welche auf. Lina geht vorbei. Ali sammelt mit.", isSpoken: true }
    answer: 2
    help:
      - Strecke für jeden Helfer einen Finger aus.
      - Wer bückt sich nach den Stiften?
    solution:
      - Ben und Ali helfen. Das sind **2** Kinder.
      - Zusammen geht es schnell.
    altRoute:
      format: singleChoice
      prompt: Ben hebt Stifte auf. Lina geht vorbei. Wer hilft?
      correct: Ben @boy-medium
      wrong: [Lina @girl-light]
      help: [Wer tut etwas für Emma?]
      solution: ["**Ben** hilft. Lina zählst du nicht mit."]
  - id: nikolaus
    difficulty: 2
    format: singleChoice
    prompt: Womit hilft Bischof Nikolaus in dieser Geschichte?
    figure: { type: text, picture: sailboat, text: "Man erzählt: Eine Stadt hungert. Nikolaus bittet Seeleute um ihre Ladung. Nun können alle Brot backen.", isSpoken: true }
    correct: Korn @grain-wheat
    wrong: [Wolle @yarn, Spielzeug @teddy-bear]
    help:
      - Was fehlt den Menschen in der Stadt?
      - Woraus macht man Mehl?
    solution:
      - Nikolaus besorgt **Korn**. Daraus wird Brot.
      - Am Nikolaustag erinnern Christen an seine Hilfe.
    altRoute:
      format: singleChoice
      prompt: Woraus macht man Mehl für Brot?
      figure: (Brot) @bread
      correct: Korn @grain-wheat
      wrong: [Wolle @yarn]
      help: [Es wächst auf dem Feld.]
      solution: [Mehl macht man aus **Korn**.]
  - id: hilfe-holen
    difficulty: 3
    format: sorting
    prompt: Wo hilfst du selbst? Wo holst du Erwachsene?
    groups:
      - { category: selbst helfen @child-medium, items: [Stift fehlt @pencil, Schuh offen @running-shoe] }
      - { category: Große holen @woman-medium, items: [es brennt @fire, Kopf verletzt @face-with-head-bandage] }
    help:
      - Was davon ist gefährlich?
      - Bei Gefahr muss kein Kind allein helfen.
    solution:
      - Beim Stift und beim Schuh kannst du selbst helfen.
      - Bei Feuer und Verletzungen holst du Erwachsene. Auch das ist Helfen.
    altRoute:
      format: singleChoice
      prompt: Was ist gefährlich?
      correct: Feuer @fire
      wrong: [Socken @socks]
      help: [Woran kann man sich verbrennen?]
      solution: [Bei **Feuer** gehst du weg und rufst Erwachsene.]
  - id: erst-fragen
    difficulty: 3
    format: singleChoice
    prompt: Du weißt nicht, ob Jan Hilfe will. Was klärt das?
    figure: (Jan im Rollstuhl) @person-in-manual-wheelchair-medium-light
    correct: fragen @speech-balloon
    wrong: [losschieben @rightwards-pushing-hand, weitergehen @person-walking]
    help:
      - Jan kann vieles allein.
      - Wie erfährst du, was er möchte?
    solution:
      - Du kannst **fragen**, ob er Hilfe möchte.
      - Jan darf auch „Nein, danke“ sagen.
    altRoute: selbst-machen
  - id: teilen-macht-mehr
    difficulty: 3
    format: singleChoice
    prompt: Was wird nicht weniger, wenn du es teilst?
    correct: Kerzenlicht @candle
    wrong: [Schokolade @chocolate-bar, Taschengeld @coin]
    help:
      - Stell dir vor, du gibst etwas davon weiter.
      - Wovon hast du danach noch genauso viel?
    solution:
      - Eine Kerze zündet die nächste an und brennt weiter.
      - Das **Kerzenlicht** wird sogar mehr. Mit Freude ist es auch so.
    altRoute:
      format: trueFalse
      prompt: Eine Kerze zündet eine zweite an. Dann brennen beide.
      figure: { type: pictureGroups, label: Kerzen, groups: [{ picture: candle, count: 2 }] }
      answer: true
      help: [Zähle die Flammen.]
      solution: [Der Satz stimmt. Die erste Kerze verliert ihr Licht nicht.]
  - id: leihen
    difficulty: 3
    format: trueFalse
    prompt: Was man ausleiht, gibt man wieder zurück.
    figure: (Bücher) @books
    answer: true
    help:
      - Denk an die Bücherei.
      - Ist Leihen dasselbe wie Schenken?
    solution:
      - Der Satz stimmt. Geliehenes gehört weiter dem anderen.
      - Nur ein Geschenk darfst du behalten.
    altRoute:
      format: singleChoice
      prompt: Ida leiht Ben kurz ihren Stift. Wem gehört er?
      correct: Ida @girl-light
      wrong: [Ben @boy-medium]
      help: [Aus wessen Mäppchen kommt er?]
      solution: [Der Stift gehört weiter **Ida**.]
  - id: helfen-schritte
    difficulty: 3
    format: sequenceRhythm
    prompt: Wie hilft Ayla? Tippe ihre Schritte der Reihe nach.
    figure: { type: text, text: "Ayla bemerkt Omas volle Tasche. Sie sagt: „Darf ich?“ Dann trägt sie mit.", isSpoken: true }
    pads: [anpacken @flexed-biceps-medium, hinsehen @eyes, fragen @speech-balloon]
    answer: [hinsehen, fragen, anpacken]
    help:
      - Womit bemerkt Ayla die Tasche?
      - Sie spricht, bevor sie trägt.
    solution:
      - Aylas Schritte sind **hinsehen, fragen, anpacken**.
      - So weiß sie, dass Oma die Hilfe möchte.
    altRoute: selbst-machen
  - id: ohne-geld
    difficulty: 3
    format: multipleChoice
    prompt: Was kannst du ganz ohne Geld schenken?
    correct: [Lächeln @smiling-face-with-smiling-eyes, Zuhören @ear-medium]
    wrong: [Kinokarte @admission-tickets, Eis @soft-ice-cream]
    help:
      - Wofür muss jemand an die Kasse?
      - Manche Geschenke hast du immer bei dir.
    solution:
      - Ein **Lächeln** und **Zuhören** kosten nichts.
      - Trotzdem können sie viel Freude machen.
    altRoute:
      format: trueFalse
      prompt: Für ein Lächeln muss man bezahlen.
      figure: (Lächeln) @slightly-smiling-face
      answer: false
      help: [Lächle einmal. Hat es etwas gekostet?]
      solution: [Der Satz stimmt nicht. Lächeln kostet nichts.]
  - id: wer-braucht-mehr
    difficulty: 3
    format: singleChoice
    prompt: Eine Banane ist übrig. Wer hat noch gar nichts?
    figure: { type: scene, backdrop: plain, rows: [[Ole @boy-light, (Apfel) @red-apple, (Brezel) @pretzel], [Lina @girl-medium, null, null], [Sam @child-dark, (Brot) @sandwich, null]] }
    correct: Lina @girl-medium
    wrong: [Ole @boy-light, Sam @child-dark]
    help:
      - Schau, was neben jedem Kind liegt.
      - Suche die Reihe ohne Essen.
    solution:
      - Ole und Sam haben schon etwas. **Lina** bekommt die Banane.
      - Beim Teilen kann man schauen, wer es am meisten braucht.
    altRoute:
      format: trueFalse
      prompt: Ole hat schon etwas zu essen.
      figure: { type: scene, backdrop: plain, rows: [[Ole @boy-light, (Apfel) @red-apple, (Brezel) @pretzel]] }
      answer: true
      help: [Was liegt neben Ole?]
      solution: [Der Satz stimmt. Ole hat einen Apfel und eine Brezel.]
  - id: selbst-schaffen
    difficulty: 3
    format: singleChoice
    prompt: Welche Hilfe passt zu Tims Wunsch?
    figure: { type: text, text: "Der kleine Tim macht ein Puzzle. Er sagt: „Ich will das allein schaffen!“", isSpoken: true }
    correct: Zeit lassen @hourglass-not-done
    wrong: [Teile einsetzen @puzzle-piece, alles wegräumen @package]
    help:
      - Wer soll die Teile legen?
      - Tim braucht nur etwas länger.
    solution:
      - Du kannst Tim **Zeit lassen**.
      - Manchmal ist Geduld die beste Hilfe.
    altRoute:
      format: singleChoice
      prompt: Tim will es allein schaffen. Wer legt die Teile?
      figure: (Puzzleteil) @puzzle-piece
      correct: Tim selbst @boy-light
      wrong: [seine Schwester @girl-light]
      help: [Allein heißt ohne die anderen.]
      solution: ["**Tim selbst** legt sie. Die anderen warten."]
altRoutes:
  - id: was-waermt
    format: singleChoice
    prompt: Ein Mann friert. Was wärmt ihn?
    figure: (frierendes Gesicht) @cold-face
    correct: Mantel @red-cloak
    wrong: [Brille @glasses]
    help: [Was ziehst du im Winter an?]
    solution: [Der **Mantel** wärmt. Das wusste auch Martin.]
  - id: wem-geht-es-schlecht
    format: singleChoice
    prompt: Wem fehlt etwas?
    correct: (krankes Gesicht) @face-with-thermometer
    wrong: [(fröhliches Gesicht) @grinning-face]
    help: [Wer lacht nicht?]
    solution: [Das **kranke Gesicht** braucht Hilfe. Das kann jedem passieren.]
  - id: passende-hilfe
    format: singleChoice
    prompt: Jemand hat Hunger. Was hilft ihm?
    correct: Brot @bread
    wrong: [Pflaster @adhesive-bandage]
    help: [Was kann man essen?]
    solution: [Das **Brot** hilft. Gute Hilfe passt zur Not.]
  - id: tisch-decken
    format: trueFalse
    prompt: Mia deckt mit Papa den Tisch. Sie hilft ihm.
    figure: (Teller mit Besteck) @fork-and-knife-with-plate
    answer: true
    help: [Hat Papa nun weniger Arbeit?]
    solution: [Der Satz stimmt. Helfen heißt mit anpacken.]
  - id: halber-apfel
    format: singleChoice
    prompt: Wovon können zwei Kinder je eine Hälfte bekommen?
    correct: Apfel @red-apple
    wrong: [Fahrrad @bicycle]
    help: [Was lässt sich schneiden?]
    solution: [Vom **Apfel** bekommen beide gleich viel.]
  - id: selbst-machen
    format: singleChoice
    prompt: Wer weiß am besten, ob Oma Hilfe möchte?
    correct: Oma selbst @old-woman-medium
    wrong: [der Nachbar @man-light]
    help: [Um wen geht es?]
    solution: [Das weiß **Oma selbst**. Darum fragst du erst und hörst zu.]
