title: Berufe
order: 8
picture: woman-firefighter-medium
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-1-material-und-werkzeug, generalStudies-1-in-der-schule]
acceptedWords: [Kaya]
exercises:
  - id: braende-loeschen
    difficulty: 1
    format: singleChoice
    prompt: Wer löscht Brände und rettet Menschen?
    correct: Feuerwehrfrau @woman-firefighter-medium
    wrong: [Bauarbeiter @man-construction-worker-light, Mechanikerin @woman-mechanic-dark]
    help:
      - Diese Person kommt mit Blaulicht.
      - Sie arbeitet mit Schlauch und Leiter.
    solution:
      - Die **Feuerwehrfrau** löscht Brände und hilft bei Unfällen.
      - Du erreichst die Feuerwehr mit dem Notruf ((112|eins eins zwei)).
    altRoute:
      format: singleChoice
      prompt: Welches Fahrzeug kommt, wenn es brennt?
      correct: (Feuerwehrauto) @fire-engine
      wrong: [(Traktor) @tractor]
      help: [Es hat Wasser und Schläuche dabei.]
      solution: [Es kommt das **Feuerwehrauto** mit den Feuerwehrleuten.]
  - id: arbeitsgeraete
    difficulty: 1
    format: matchPairs
    prompt: Wer arbeitet womit? Verbinde.
    pairs:
      - [Friseur, Schere @scissors]
      - [Tischlerin, Säge @carpentry-saw]
      - [Koch, Pfanne @cooking]
      - [Landwirtin, Traktor @tractor]
    help:
      - Eine Tischlerin heißt auch Schreinerin. Sie arbeitet mit Holz.
      - Eine Landwirtin arbeitet auf dem Feld.
    solution:
      - Der Friseur schneidet mit der **Schere**, die Tischlerin mit der **Säge**.
      - Der Koch brät in der **Pfanne**. Die Landwirtin pflügt mit dem **Traktor**.
    altRoute:
      format: singleChoice
      prompt: Womit schneidet der Friseur die Haare?
      correct: Schere @scissors
      wrong: [Säge @carpentry-saw]
      help: [Ein ähnliches Werkzeug hast du zum Basteln.]
      solution: [Er nimmt die **Schere**. Die Säge ist für Holz.]
  - id: aus-der-backstube
    difficulty: 1
    format: multipleChoice
    prompt: Was stellt eine Bäckerin her?
    correct: [Brot @bread, Brezel @pretzel]
    wrong: [Käse @cheese-wedge, Honig @honey-pot]
    help:
      - Sie knetet Teig aus Mehl.
      - Was davon kommt aus dem Ofen?
    solution:
      - '**Brot** und **Brezel** werden aus Teig gebacken.'
      - Damit morgens alles frisch ist, beginnt die Arbeit oft schon nachts.
    altRoute:
      format: singleChoice
      prompt: Was wird aus Teig geformt?
      correct: Brezel @pretzel
      wrong: [Honig @honey-pot]
      help: [Teig kann man rollen und schlingen.]
      solution: [Die **Brezel** wird aus Teig geformt und gebacken.]
  - id: tieraerztin
    difficulty: 1
    format: trueFalse
    prompt: Eine Tierärztin hilft kranken Hunden und Kühen.
    figure: (Tierärztin) @woman-health-worker-medium-dark
    answer: true
    help:
      - Der Name des Berufs besteht aus zwei Wörtern.
      - Das erste Wort verrät, wen sie behandelt.
    solution:
      - Der Satz stimmt. Die **Tierärztin** behandelt kleine und große Tiere.
      - Zu einer Kuh kommt sie in den Stall.
    altRoute:
      format: singleChoice
      prompt: Die Katze ist krank. Wohin bringst du sie?
      figure: (Katze) @cat
      correct: zur Tierärztin
      wrong: [zum Kinderarzt]
      help: [Wer kennt sich mit Pfoten und Fell aus?]
      solution: [Du bringst sie **zur Tierärztin**.]
  - id: arbeitsort-pfleger
    difficulty: 1
    format: tapImage
    prompt: Ein Pfleger versorgt Menschen nach einer Operation. Tippe auf seinen Arbeitsort.
    figure: { type: diagram, picture: town-map }
    answer: [Krankenhaus]
    help:
      - Dort stehen viele Betten.
      - Suche das Gebäude mit dem roten Kreuz.
    solution:
      - Operiert wird im **Krankenhaus**.
      - Dort wechselt der Pfleger Verbände und bringt Medizin.
    altRoute:
      format: singleChoice
      prompt: Wohin bringt der Rettungswagen verletzte Menschen?
      figure: (Rettungswagen) @ambulance
      correct: Krankenhaus @hospital
      wrong: [Schule @school]
      help: [Wo arbeiten viele Ärztinnen und Ärzte?]
      solution: [Er bringt sie ins **Krankenhaus**. Dort werden sie gepflegt.]
  - id: raetsel-pilotin
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Wer erzählt von der Arbeit?
    listen: Vor dem Start prüfe ich das Wetter. Dann bringe ich viele Menschen hoch über die Wolken.
    correct: Pilotin @woman-pilot-medium-light
    wrong: [Polizistin @woman-police-officer-medium-dark, Lehrerin @woman-teacher-medium]
    help:
      - Achte darauf, wohin sie die Menschen bringt.
      - Mit welchem Fahrzeug kommt man dorthin?
    solution:
      - Über die Wolken kommt man mit dem Flugzeug.
      - Die **Pilotin** steuert es.
    altRoute:
      format: singleChoice
      prompt: Was steuert eine Pilotin?
      correct: Flugzeug @airplane
      wrong: [Bus @bus]
      help: [Ihr Fahrzeug startet und landet.]
      solution: [Eine Pilotin steuert ein **Flugzeug**.]
  - id: koch-oder-mechanikerin
    difficulty: 1
    format: sorting
    prompt: Wer braucht das bei der Arbeit? Sortiere.
    groups:
      - { category: Koch, items: [Zwiebel @onion, Salz @salt] }
      - { category: Mechanikerin, items: [Reifen @car-tire, Schraube @nut-and-bolt] }
    help:
      - Die Mechanikerin repariert Autos.
      - Was davon kommt in eine Suppe?
    solution:
      - Der **Koch** würzt mit Zwiebel und Salz.
      - Die **Mechanikerin** wechselt Reifen und zieht Schrauben fest.
    altRoute:
      format: singleChoice
      prompt: Wo arbeitet eine Mechanikerin?
      figure: (Mechanikerin) @woman-mechanic-dark
      correct: in der Werkstatt
      wrong: [in der Küche]
      help: [Schau auf das Ding in ihrer Hand.]
      solution: [Sie arbeitet **in der Werkstatt** an Fahrzeugen und Maschinen.]
  - id: maurer
    difficulty: 1
    format: clozeSelect
    prompt: Wer macht diese Arbeit? Ergänze.
    figure: (Wand aus Ziegeln) @brick
    text: Der _ baut Wände aus Steinen.
    gaps: [[Maurer, Maler, Glaser]]
    help:
      - Wie nennt man eine Wand aus Steinen noch?
      - Der Beruf klingt fast wie dieses Wort.
    solution:
      - Eine Wand aus Steinen heißt Mauer.
      - Der **Maurer** setzt die Steine mit Mörtel aufeinander.
    altRoute:
      format: singleChoice
      prompt: Was siehst du auf dem Bild?
      figure: (gestapelte Ziegel) @brick
      correct: eine Mauer
      wrong: [einen Zaun]
      help: [Sind das Steine oder Latten?]
      solution: [Das ist **eine Mauer**. Nach ihr ist ein Beruf benannt.]
  - id: wen-rufen
    difficulty: 2
    format: matchPairs
    prompt: Wer hilft bei welchem Problem? Verbinde.
    pairs:
      - [Kabel kaputt @electric-plug, Elektrikerin]
      - [Brille verbogen @glasses, Optiker]
      - [Hose zu lang @jeans, Schneider]
      - [Fenster kaputt @window, Glaserin]
    help:
      - Manche Namen verraten das Material oder die Tätigkeit.
      - Geräte mit Strom nennt man elektrisch.
    solution:
      - Die **Elektrikerin** kennt sich mit Strom aus, der **Optiker** mit Brillen.
      - Der **Schneider** kürzt Kleidung. Die **Glaserin** setzt Scheiben ein.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Material arbeitet eine Glaserin?
      correct: mit Glas
      wrong: [mit Stoff]
      help: [Hör auf den Anfang ihres Berufs.]
      solution: [Sie arbeitet **mit Glas**. Daraus sind Fensterscheiben.]
  - id: weg-des-briefes
    difficulty: 2
    format: dragOrder
    prompt: Was tut die Post mit deinem Brief? Beginne mit dem ersten Schritt.
    figure: (Brief) @envelope
    order: [am Briefkasten abholen, nach Städten sortieren, in die Zielstadt fahren, zum Haus bringen]
    help:
      - Du hast den Brief gerade eingeworfen.
      - Vor der langen Fahrt muss er in den passenden Lastwagen.
    solution:
      - Erst wird der Brief **abgeholt**. Dann werden alle Briefe **sortiert**.
      - Ein Lastwagen fährt **in die Zielstadt**. Die Briefträgerin bringt den Brief **zum Haus**.
    altRoute:
      format: singleChoice
      prompt: Du schreibst an Opa. Wo endet die Reise des Briefes?
      correct: an Opas Haus @house
      wrong: [im Lastwagen @delivery-truck]
      help: [Welche Adresse steht auf dem Umschlag?]
      solution: [Die Reise endet **an Opas Haus**.]
  - id: beruf-fuer-alle
    difficulty: 2
    format: trueFalse
    prompt: Nur Männer dürfen auf einer Baustelle arbeiten.
    figure: (Baustelle) @building-construction
    answer: false
    help:
      - Was muss jemand können, um einen Kran zu steuern?
      - Überlege, wer das lernen kann.
    solution:
      - Der Satz stimmt nicht. Auch Frauen mauern, planen und steuern Kräne.
      - '**Alle dürfen ihren Beruf frei wählen.**'
    altRoute:
      format: singleChoice
      prompt: Frau Kaya trägt Helm und Warnweste. Wo arbeitet sie wohl?
      figure: (Frau mit Helm) @woman-construction-worker-medium
      correct: auf der Baustelle
      wrong: [in der Bücherei]
      help: [Wo kann etwas Schweres herunterfallen?]
      solution: [Frau Kaya arbeitet **auf der Baustelle**.]
  - id: notruf-feuerwehr
    difficulty: 2
    format: numberInput
    prompt: Mit welcher Nummer rufst du Feuerwehr und Rettungsdienst?
    figure: { type: scene, backdrop: street, rows: [[(Feuerwehrauto) @fire-engine, (Rettungswagen) @ambulance]] }
    answer: 112
    help:
      - Die Nummer hat drei Ziffern.
      - Zähle nacheinander deinen Mund, deine Nase und deine Augen.
    solution:
      - Ein Mund, eine Nase, zwei Augen. So merkst du dir die **((112|eins eins zwei))**.
      - Im Notfall ist dort Tag und Nacht jemand für dich da.
    altRoute:
      format: sequenceRhythm
      prompt: Ein Mund, eine Nase, zwei Augen. Tippe diese Zahlen der Reihe nach.
      figure: { type: scene, backdrop: plain, rows: [[(Mund) @mouth, (Nase) @nose-medium, (Augen) @eyes]] }
      pads: [0, 1, 2]
      answer: [1, 1, 2]
      help: [Eine Zahl brauchst du zweimal.]
      solution: ['**Eins, eins, zwei**: Das ist der Notruf.']
  - id: schutzkleidung
    difficulty: 2
    format: singleChoice
    prompt: Beim Sägen fliegen Späne. Was schützt die Augen des Tischlers?
    correct: (Schutzbrille) @goggles
    wrong: [(Warnweste) @safety-vest, (Handschuhe) @gloves]
    help:
      - Überlege, wo am Körper man jedes Ding trägt.
      - Er muss hindurchsehen können.
    solution:
      - Die **Schutzbrille** hält Späne und Staub von den Augen fern.
      - Viele Berufe haben ihre eigene Schutzkleidung.
    altRoute:
      format: singleChoice
      prompt: Was schützen Handschuhe?
      figure: (Handschuhe) @gloves
      correct: die Finger @raised-hand-medium
      wrong: [die Augen @eyes]
      help: [Was steckst du hinein?]
      solution: [Sie schützen **die Finger**. Für die Augen braucht man etwas anderes.]
  - id: nachtarbeit
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Berufen muss auch nachts jemand im Dienst sein?
    correct: [Polizistin @woman-police-officer-medium-dark, Pfleger @man-health-worker-light]
    wrong: [Lehrer @man-teacher-medium, Künstlerin @woman-artist-medium-light]
    help:
      - Manche Hilfe kann nicht bis zum Morgen warten.
      - Wer wird nach einem Unfall gebraucht?
    solution:
      - Notfälle gibt es zu jeder Uhrzeit.
      - Darum arbeiten **Polizistin** und **Pfleger** auch nachts. Sie wechseln sich mit anderen ab.
    altRoute:
      format: singleChoice
      prompt: Was ist auch mitten in der Nacht geöffnet?
      correct: Krankenhaus @hospital
      wrong: [Schule @school]
      help: [Wo liegen Menschen in Betten und brauchen Hilfe?]
      solution: [Das **Krankenhaus** ist immer geöffnet. Dort arbeitet immer jemand.]
  - id: arbeitsort-foersterin
    difficulty: 2
    format: tapImage
    prompt: Wo arbeitet eine Försterin? Tippe im Plan darauf.
    figure: { type: diagram, picture: town-map }
    answer: [Wald]
    help:
      - Sie ist dort, wo Rehe und Wildschweine leben.
      - Suche auf dem Plan viele Tannen.
    solution:
      - Die Försterin arbeitet im **Wald**.
      - Sie entscheidet, wo Bäume gefällt und neue gepflanzt werden.
    altRoute:
      format: singleChoice
      prompt: Das ist ein Forst. Wie sagt man noch dazu?
      figure: { type: pictureGroups, label: Bäume, groups: [{ picture: evergreen-tree, count: 6 }] }
      correct: Wald
      wrong: [Markt]
      help: [Dort wachsen auch Moos und Pilze.]
      solution: [Ein Forst ist ein **Wald**. Daher kommt das Wort Försterin.]
  - id: ausbildung-und-lohn
    difficulty: 2
    format: clozeSelect
    prompt: Deniz möchte Koch werden. Ergänze.
    figure: (Koch) @man-cook-medium
    text: Er lernt den Beruf in einer _. Für seine Arbeit bekommt er _.
    gaps: [[Ausbildung, Ausstellung, Aufführung], [Lohn, Pfand, Miete]]
    help:
      - Wer einen Beruf lernt, wird ausgebildet.
      - Eines der Wörter gehört zu Flaschen, eines zu Wohnungen.
    solution:
      - In der **Ausbildung** lernt Deniz in der Küche und in der Berufsschule.
      - Das Geld für Arbeit heißt **Lohn** oder Gehalt.
    altRoute:
      format: trueFalse
      prompt: Auch Erwachsene müssen einen Beruf erst lernen.
      answer: true
      help: [Kann jeder sofort für hundert Gäste kochen?]
      solution: [Der Satz stimmt. Diese Lernzeit heißt Ausbildung.]
  - id: hausbau
    difficulty: 3
    format: dragOrder
    prompt: Ein Haus entsteht. Wer arbeitet zuerst, wer zuletzt? Ordne.
    figure: (Haus) @house
    order: [Architektin, Maurer, Dachdeckerin, Maler]
    help:
      - Bevor gebaut wird, zeichnet jemand einen Plan.
      - Gestrichen wird erst, wenn kein Regen mehr ins Haus kommt.
    solution:
      - Die **Architektin** plant. Der **Maurer** baut die Wände.
      - Die **Dachdeckerin** deckt das Dach. Zuletzt streicht der **Maler**.
    altRoute:
      format: dragOrder
      prompt: Was entsteht beim Hausbau nacheinander? Beginne auf dem Papier.
      order: [der Plan, die Wände, das Dach]
      help: [Gebaut wird von unten nach oben.]
      solution: [Erst kommt der **Plan**. Dann folgen **Wände** und **Dach**.]
  - id: herstellen-oder-dienst
    difficulty: 3
    format: sorting
    prompt: Wer stellt Waren her, wer leistet einen Dienst für andere? Sortiere.
    groups:
      - { category: Waren, items: [Bäcker, Tischlerin, Töpfer] }
      - { category: Dienst, items: [Busfahrerin, Erzieher, Ärztin] }
    help:
      - Eine Ware kannst du anfassen und mitnehmen.
      - Wer fährt, betreut oder heilt, baut dabei kein Ding.
    solution:
      - Brot, Tische und Tassen sind **Waren**. Bäcker, Tischlerin und Töpfer stellen sie her.
      - Fahren, Betreuen und Heilen sind **Dienste** für andere Menschen.
    altRoute:
      format: singleChoice
      prompt: Wer hat am Abend etwas Neues gebaut?
      correct: die Tischlerin
      wrong: [die Busfahrerin]
      help: [Wer arbeitet mit Brettern und Leim?]
      solution: [Die **Tischlerin** hat ein Möbelstück gebaut. Das ist eine Ware.]
  - id: hausarbeit
    difficulty: 3
    format: trueFalse
    prompt: Es gibt wichtige Arbeit, für die man kein Geld bekommt.
    figure: { type: scene, backdrop: room, rows: [[(Besen) @broom, (Vater füttert Baby) @man-feeding-baby-medium, (Pfanne) @cooking]] }
    answer: true
    help:
      - Wer kocht, wäscht und putzt bei dir zu Hause?
      - Gibt es dafür am Ende des Monats einen Lohn?
    solution:
      - Der Satz stimmt. **Hausarbeit** in der eigenen Familie wird nicht bezahlt.
      - Sie kostet trotzdem Zeit und Kraft, und alle brauchen sie.
    altRoute:
      format: singleChoice
      prompt: Wer bekommt für das Kochen einen Lohn?
      correct: der Koch im Gasthaus
      wrong: [Papa in unserer Küche]
      help: [Wo bezahlen die Leute für ihr Essen?]
      solution: [Nur **der Koch im Gasthaus** bekommt Lohn. Arbeit haben aber beide.]
  - id: ehrenamt
    difficulty: 3
    format: listenAndChoose
    prompt: Ein Ehrenamt ist freiwillige Hilfe ohne Lohn. Hör zu. Welches hat Frau Berg?
    listen: Frau Berg verdient ihr Geld als Busfahrerin. Am Abend spielt sie gern Gitarre. Am Samstag trainiert sie Kinder im Fußballverein.
    correct: Kinder trainieren @soccer-ball
    wrong: [Bus fahren @bus, Gitarre spielen @guitar]
    help:
      - Für eine Tätigkeit wird sie bezahlt. Das ist ihr Beruf.
      - Bei welcher der anderen hilft sie jemandem?
    solution:
      - Busfahren ist ihr Beruf, die Gitarre ist ihr Hobby.
      - '**Kinder trainieren** ist ihr Ehrenamt. Damit hilft sie anderen.'
    altRoute:
      format: singleChoice
      prompt: Wann tut Opa in seiner Freizeit etwas für andere?
      correct: Er liest Kindern vor.
      wrong: [Er löst allein Rätsel.]
      help: [Wo freut sich noch jemand außer Opa?]
      solution: ['**Er liest Kindern vor.** Er schenkt ihnen seine Zeit.']
  - id: vom-feld-zum-laden
    difficulty: 3
    format: dragOrder
    prompt: Wer arbeitet nacheinander für dein Brot? Beginne auf dem Feld.
    figure: { type: scene, backdrop: plain, rows: [[(Getreide) @grain-wheat, (Pfeil) @right-arrow, (Brot) @bread]] }
    order: [Landwirtin, Müller, Bäckerin, Verkäufer]
    help:
      - Jeder braucht das, was vorher jemand gemacht hat.
      - Aus Korn wird Mehl, aus Mehl wird Teig.
    solution:
      - Die **Landwirtin** erntet das Korn. Der **Müller** mahlt es.
      - Die **Bäckerin** backt das Brot. Der **Verkäufer** reicht es dir.
    altRoute:
      format: singleChoice
      prompt: Was liefert der Müller aus seiner Mühle an die Bäckerei?
      correct: Mehl
      wrong: [Milch]
      help: [In der Mühle wird Korn gemahlen.]
      solution: [Er liefert **Mehl**. Erst dann kann gebacken werden.]
  - id: arbeit-frueher
    difficulty: 3
    format: matchPairs
    prompt: Arbeit verändert sich. Verbinde das Hilfsmittel von früher mit dem von heute.
    pairs:
      - [Zugpferd @horse, Traktor @tractor]
      - [Schreibfeder @feather, Computer @laptop]
      - [Wassereimer @bucket, Löschfahrzeug @fire-engine]
    help:
      - Frage dich, welche Arbeit man damit erledigt hat.
      - Es geht ums Pflügen, ums Schreiben und um Brände.
    solution:
      - Den Pflug zieht heute der **Traktor**. Geschrieben wird am **Computer**.
      - Statt vieler Eimer bringt das **Löschfahrzeug** das Wasser. Maschinen sparen Zeit und Kraft.
    altRoute:
      format: singleChoice
      prompt: Wer zog den Pflug, als es noch keine Motoren gab?
      correct: Pferd @horse
      wrong: [Traktor @tractor]
      help: [Was davon braucht keinen Treibstoff?]
      solution: [Früher zog ein **Pferd** oder ein Ochse den Pflug.]
  - id: ohne-lastwagen
    difficulty: 3
    format: singleChoice
    prompt: Alle Lastwagenfahrer bleiben zwei Wochen zu Hause. Was passiert?
    figure: (Lastwagen) @articulated-lorry
    correct: Viele Regale werden leer.
    wrong: [Die Läden haben mehr Obst., Pakete kommen früher an.]
    help:
      - Was haben Lastwagen geladen?
      - Überlege, wie Milch und Nudeln in den Supermarkt kommen.
    solution:
      - Lastwagen bringen die Waren in die Läden.
      - Ohne sie **werden viele Regale leer**. Berufe brauchen einander.
    altRoute:
      format: singleChoice
      prompt: Ein Lastwagen hält morgens am Supermarkt. Was bringt er?
      figure: (Lastwagen) @delivery-truck
      correct: neue Waren
      wrong: [neue Kunden]
      help: [Hinten ist er voller Kisten.]
      solution: [Er bringt **neue Waren** für die Regale.]
  - id: was-man-koennen-muss
    difficulty: 3
    format: multipleChoice
    prompt: Was ist für eine Dachdeckerin bei der Arbeit besonders wichtig?
    figure: { type: scene, backdrop: plain, rows: [[(Leiter) @ladder, (Haus) @house]] }
    correct: [schwindelfrei sein, genau messen können]
    wrong: [schön singen können, gut schwimmen können]
    help:
      - Stell dir ihren Arbeitsplatz vor.
      - Die Ziegel müssen ohne Lücke passen.
    solution:
      - Sie arbeitet hoch oben. Darum muss sie **schwindelfrei sein**.
      - Damit das Dach dicht wird, muss sie **genau messen können**.
    altRoute:
      format: singleChoice
      prompt: Wo arbeitet eine Dachdeckerin?
      correct: hoch oben
      wrong: [im Wasser]
      help: [Wozu braucht sie eine lange Leiter?]
      solution: [Sie arbeitet **hoch oben**. Dort darf ihr nicht schwindlig werden.]
