title: Mein Körper und Erste Hilfe
order: 4
picture: adhesive-bandage
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-2-gesund-essen]
exercises:
  - id: schaedel
    difficulty: 1
    format: tapImage
    prompt: Welcher Teil des Skeletts schützt dein Gehirn? Tippe darauf.
    figure: { type: diagram, picture: skeleton }
    answer: [Schädel]
    help:
      - Mit dem Gehirn denkst du. Wo sitzt es?
      - Ein Fahrradhelm schützt dieselbe Stelle.
    solution:
      - Das Gehirn liegt im Kopf und ist sehr weich.
      - Der **Schädel** umgibt es wie eine harte Schale.
    altRoute:
      format: tapImage
      prompt: Wo liegt das Gehirn? Tippe auf die Stelle.
      figure: { type: diagram, picture: body }
      answer: [Kopf]
      help: [Es liegt hinter der Stirn.]
      solution: [Das Gehirn liegt im **Kopf**.]
  - id: notrufnummer
    difficulty: 1
    format: numberInput
    prompt: Jemand ist schwer verletzt. Mit welcher Nummer rufst du den Rettungsdienst?
    figure: (Rettungswagen) @ambulance
    answer: 112
    help:
      - Es ist dieselbe Nummer wie bei der Feuerwehr.
      - Zähle in deinem Gesicht erst den Mund, dann die Nase, dann die Augen.
    solution:
      - Ein Mund, eine Nase, zwei Augen. So merkst du dir die **((112|eins eins zwei))**.
      - Der Notruf ist kostenlos und Tag und Nacht erreichbar.
    altRoute:
      format: singleChoice
      prompt: Die ((110|eins eins null)) gehört der Polizei. Welche Nummer hat der Rettungsdienst?
      correct: ((112|eins eins zwei))
      wrong: [((123|eins zwei drei))]
      help: [Beide Notrufe beginnen mit denselben zwei Ziffern.]
      solution: [Der Rettungsdienst hat die **((112|eins eins zwei))**.]
  - id: organe-aufgaben
    difficulty: 1
    format: matchPairs
    prompt: Welches Organ hat welche Aufgabe? Verbinde.
    pairs:
      - [Herz @anatomical-heart, pumpt Blut]
      - [Lunge @lungs, nimmt Sauerstoff auf]
      - [Gehirn @brain, denkt und steuert]
    help:
      - Lege eine Hand auf die Brust. Was klopft dort?
      - Sauerstoff ist ein Teil der Luft, die du einatmest.
    solution:
      - Die **Lunge** holt Sauerstoff aus der Luft. Das **Herz** pumpt ihn mit dem Blut weiter.
      - Das **Gehirn** denkt und steuert deine Bewegungen.
    altRoute:
      format: singleChoice
      prompt: Atme tief ein. Was füllt sich mit Luft?
      correct: Lunge @lungs
      wrong: [Gehirn @brain]
      help: [Spüre nach. Wo wird dein Körper weiter?]
      solution: [Die **Lunge** füllt sich mit Luft.]
  - id: erste-hilfe-zeichen
    difficulty: 1
    format: singleChoice
    prompt: Du brauchst einen Verband. Welches Schild führt dich zum Verbandskasten?
    correct: (weißes Kreuz auf Grün) @sign-first-aid
    wrong: [(laufende Person an einer Tür) @sign-emergency-exit, (Pfeile um eine Gruppe) @sign-assembly-point]
    help:
      - Zwei Schilder brauchst du, wenn alle das Haus verlassen müssen.
      - Auf dem gesuchten Schild sind keine Menschen.
    solution:
      - Das **weiße Kreuz auf Grün** bedeutet Erste Hilfe.
      - Die anderen Schilder zeigen Notausgang und Sammelstelle.
    altRoute:
      format: singleChoice
      prompt: Wohin führt dieses Schild?
      figure: (laufende Person an einer Tür) @sign-emergency-exit
      correct: zum Notausgang
      wrong: [zum Verbandskasten]
      help: [Wohin läuft die Person?]
      solution: [Es führt **zum Notausgang**. Erste Hilfe hat ein anderes Zeichen.]
  - id: becken
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt der markierte Teil des Skeletts?
    figure: { type: diagram, picture: skeleton, markedRegions: [Becken] }
    correct: Becken
    wrong: [Brustkorb, Schulterblatt]
    help:
      - Du fühlst diese Knochen, wenn du die Hände in die Hüften stemmst.
      - Sie sind geformt wie eine Schüssel und heißen auch ähnlich.
    solution:
      - Das **Becken** trägt die Organe im Bauch wie eine Schüssel.
      - Es verbindet die Wirbelsäule mit den Beinen.
    altRoute:
      format: singleChoice
      prompt: Wo an deinem Körper kannst du die markierten Knochen fühlen?
      figure: { type: diagram, picture: skeleton, markedRegions: [Becken] }
      correct: an der Hüfte
      wrong: [an der Schulter, an der Brust]
      help: [Gleich darunter beginnen die Beine.]
      solution: [Du fühlst sie **an der Hüfte**. Brustkorb und Schulterblatt liegen weiter oben.]
  - id: beule
    difficulty: 1
    format: singleChoice
    prompt: Ole hat sich das Schienbein gestoßen. Es blutet nicht, wird aber dick. Was hilft?
    figure: (Bein) @leg-light
    correct: kühlen
    wrong: [wärmen, Pflaster aufkleben]
    help:
      - Die Haut ist heil. Die Schwellung entsteht darunter.
      - Was holt die Lehrerin bei einer Beule?
    solution:
      - Das **Kühlen** lindert den Schmerz. Ole hält das Bein dabei ruhig.
      - Wickle ein Kühlkissen immer in ein Tuch. So schadet die Kälte der Haut nicht.
    altRoute:
      format: singleChoice
      prompt: Wofür ist ein Pflaster da?
      figure: (Pflaster) @adhesive-bandage
      correct: für offene Wunden
      wrong: [für blaue Flecken]
      help: [Es hält Schmutz fern.]
      solution: [Es ist **für offene Wunden** da. Ole braucht etwas anderes.]
  - id: herz-im-schlaf
    difficulty: 1
    format: trueFalse
    prompt: Dein Herz schlägt auch, während du schläfst.
    figure: (Herz) @anatomical-heart
    answer: true
    help:
      - Braucht dein Körper auch nachts Sauerstoff?
      - Musst du am Tag daran denken, dass dein Herz schlägt?
    solution:
      - Der Satz stimmt. Das Herz ist ein Muskel, der **Tag und Nacht** arbeitet.
      - Im Schlaf schlägt es nur etwas langsamer.
    altRoute:
      format: trueFalse
      prompt: Im Schlaf atmest du weiter.
      figure: (Mensch im Bett) @person-in-bed
      answer: true
      help: [Manche Menschen schnarchen sogar.]
      solution: [Du **atmest weiter**. Das Blut muss den Sauerstoff auch nachts verteilen.]
  - id: darm-finden
    difficulty: 1
    format: tapImage
    prompt: Wo liegt der Darm? Tippe auf die Stelle.
    figure: { type: diagram, picture: body }
    answer: [Bauch]
    help:
      - Der Darm verdaut dein Essen.
      - Wo gluckert es manchmal nach einer Mahlzeit?
    solution:
      - Der Darm liegt in vielen Schlingen im **Bauch**.
      - Er ist mehrere Meter lang und holt die Nährstoffe aus dem Essen.
    altRoute:
      format: singleChoice
      prompt: Was drückt, wenn du zu viel gegessen hast?
      correct: der Bauch
      wrong: [die Schulter]
      help: [Die Hose wird dann eng.]
      solution: [Es drückt **der Bauch**. Dort wird verdaut.]
  - id: brustkorb
    difficulty: 2
    format: tapImage
    prompt: Welche Knochen umgeben Herz und Lunge wie ein Käfig? Tippe darauf.
    figure: { type: diagram, picture: skeleton }
    answer: [Brustkorb]
    help:
      - Diese Knochen heben sich, wenn du tief einatmest.
      - Suche viele gebogene Stäbe.
    solution:
      - Die Rippen bilden den **Brustkorb**.
      - Er schützt Herz und Lunge und bewegt sich beim Atmen mit.
    altRoute:
      format: tapImage
      prompt: Wo schlägt das Herz? Tippe auf die Stelle.
      figure: { type: diagram, picture: body }
      answer: [Brust]
      help: [Dort hört die Ärztin dich ab.]
      solution: [Das Herz liegt in der **Brust**.]
  - id: weg-der-nahrung
    difficulty: 2
    format: dragOrder
    prompt: Du isst einen Apfel. Ordne seinen Weg durch den Körper von Anfang an.
    figure: (Apfel) @red-apple
    order: [Mund, Speiseröhre, Magen, Dünndarm, Dickdarm]
    help:
      - Nach dem Schlucken rutscht der Bissen durch einen Schlauch.
      - Der lange, schmale Darm kommt vor dem kurzen, breiten.
    solution:
      - Vom **Mund** rutscht der Bissen durch die **Speiseröhre** in den **Magen**.
      - Der **Dünndarm** nimmt Nährstoffe auf. Der **Dickdarm** entzieht dem Rest Wasser.
    altRoute:
      format: singleChoice
      prompt: Wodurch rutscht das Essen vom Mund in den Magen?
      correct: Speiseröhre
      wrong: [Luftröhre]
      help: [Suche ein anderes Wort für Essen.]
      solution: [Die **Speiseröhre** verbindet Mund und Magen.]
  - id: nasenbluten
    difficulty: 2
    format: clozeSelect
    prompt: Samira hat Nasenbluten. Was hilft? Ergänze.
    figure: (Nase) @nose-medium
    text: Sie beugt den Kopf nach _. In den Nacken kommt ein _ Tuch.
    gaps: [[vorn, hinten], [kaltes, warmes]]
    help:
      - Das Blut soll heraustropfen und nicht in den Hals laufen.
      - Wärme macht die Adern weit. Hier sollen sie eng werden.
    solution:
      - Samira beugt den Kopf nach **vorn**. So schluckt sie kein Blut.
      - Ein **kaltes** Tuch kommt in den Nacken. Sie drückt die Nasenflügel zu, und du holst einen Erwachsenen.
    altRoute:
      format: singleChoice
      prompt: Von geschlucktem Blut wird einem übel. Wohin soll es also laufen?
      correct: aus der Nase
      wrong: [in den Rachen]
      help: [Ein Taschentuch kann es auffangen.]
      solution: [Es soll **aus der Nase** tropfen. Dafür schaut man nach unten.]
  - id: gelenke
    difficulty: 2
    format: sorting
    prompt: Gelenk oder Knochen? Sortiere.
    groups:
      - { category: Gelenk, items: [Knie, Ellenbogen] }
      - { category: Knochen, items: [Schienbein, Rippe, Schlüsselbein] }
    help:
      - An einem Gelenk sind Knochen beweglich verbunden.
      - Probiere aus, was du beugen und strecken kannst.
    solution:
      - Knie und Ellenbogen kannst du beugen. Sie sind **Gelenke**.
      - Schienbein, Rippe und Schlüsselbein sind feste **Knochen**.
    altRoute:
      format: singleChoice
      prompt: Wo kannst du dein Bein beugen?
      figure: (Bein) @leg-medium-dark
      correct: am Knie
      wrong: [am Schienbein]
      help: [Geh einmal in die Hocke.]
      solution: [Du beugst es **am Knie**. Dort sitzt ein Gelenk.]
  - id: notruf-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör den Notruf. Welche wichtige Angabe fehlt noch?
    listen: Hallo, hier ist Mila Berger. Mein Opa ist von der Leiter gefallen. Er kann nicht aufstehen. Sonst ist niemand verletzt.
    correct: Wo ist es passiert?
    wrong: [Was ist geschehen?, Wer ruft gerade an?]
    help:
      - Prüfe beim Hören jede Frage. Gibt Mila die Antwort?
      - Könnte der Rettungswagen jetzt schon losfahren?
    solution:
      - Mila nennt ihren Namen und erzählt vom Sturz.
      - Es fehlt, **wo** es passiert ist. Ohne den Ort findet niemand zu ihr.
    altRoute:
      format: singleChoice
      prompt: Was braucht die Fahrerin, um zum Unfall zu finden?
      figure: (Rettungswagen) @ambulance
      correct: die Adresse
      wrong: [den Vornamen]
      help: [Was tippt man in ein Navigationsgerät?]
      solution: [Sie braucht **die Adresse**.]
  - id: verbrennung
    difficulty: 2
    format: singleChoice
    prompt: Ben hat sich einen Finger leicht am Topf verbrannt. Was lindert den Schmerz und schont die Haut?
    correct: kühles Leitungswasser
    wrong: [Eis aus dem Gefrierfach, Butter oder Mehl]
    help:
      - Die Haut soll sanft abkühlen und sauber bleiben.
      - Starke Kälte schadet verletzter Haut.
    solution:
      - Ben hält den Finger wenige Minuten unter **kühles Leitungswasser**. Es soll nicht eiskalt sein.
      - Eis, Butter und Mehl schaden der Wunde. Er zeigt den Finger einem Erwachsenen.
      - So kühlt man nur kleine Stellen. Bei einer großen Verbrennung rufst du sofort die ((112|eins eins zwei)).
    altRoute:
      format: trueFalse
      prompt: Eis direkt auf der Haut kann ihr schaden.
      figure: (Eiswürfel) @ice
      answer: true
      help: [Wie fühlen sich Hände nach langem Spielen im Schnee an?]
      solution: [Eis ist **zu kalt**. Verbrannte Haut wird nur sanft gekühlt.]
  - id: notruf-auflegen
    difficulty: 2
    format: trueFalse
    prompt: Beim Notruf legst du sofort auf, wenn du alles erzählt hast.
    figure: (Telefonhörer) @telephone-receiver
    answer: false
    help:
      - In der Aufregung vergisst man leicht etwas.
      - Die Leitstelle kann dir auch sagen, wie du hilfst.
    solution:
      - Der Satz stimmt nicht. Du **wartest auf Rückfragen**.
      - Die Leitstelle beendet das Gespräch, wenn sie alles weiß.
    altRoute:
      format: singleChoice
      prompt: Die Leitstelle hat die Hausnummer nicht verstanden. Wann kann sie gleich nachfragen?
      correct: wenn ich dranbleibe
      wrong: [wenn ich aufgelegt habe]
      help: [Du musst die Frage hören können.]
      solution: [Das geht nur beim **Dranbleiben**.]
  - id: schuerfwunde
    difficulty: 2
    format: multipleChoice
    prompt: Ein Kind hat sich auf dem Schulhof das Knie aufgeschürft. Wie hilfst du?
    correct: [das Kind trösten, die Aufsicht rufen, ein Pflaster holen]
    wrong: [in die Wunde fassen, mit Spucke abwischen]
    help:
      - In eine Wunde sollen keine Keime kommen.
      - An Fingern und im Mund leben viele Keime.
    solution:
      - Du kannst **trösten, die Aufsicht rufen und ein Pflaster holen**.
      - Die Wunde berührst du nicht. Wer sie versorgt, trägt Einmalhandschuhe.
    altRoute:
      format: trueFalse
      prompt: Auch an Händen, die sauber aussehen, sitzen Keime.
      figure: (Keim) @microbe
      answer: true
      help: [Keime sieht man nur im Mikroskop.]
      solution: [Keime sind **unsichtbar**. Darum fasst du Wunden nicht an.]
  - id: puls-diagramm
    difficulty: 3
    format: tapImage
    prompt: "Yara hat dreimal ihren Puls gezählt: nach dem Liegen, Gehen und Rennen. Tippe auf die Messung nach dem Rennen."
    figure:
      type: barChart
      title: Herzschläge pro Minute
      axisStep: 20
      bars: [{ label: A, value: 100 }, { label: B, value: 160 }, { label: C, value: 80 }]
    answer: [B]
    help:
      - Wann brauchen die Muskeln am meisten Sauerstoff?
      - Das Blut bringt ihn. Was muss das Herz dafür tun?
    solution:
      - Beim Rennen brauchen die Muskeln viel Sauerstoff. Das Herz pumpt schneller.
      - Dazu passt Messung **B** mit 160 Schlägen.
    altRoute:
      format: singleChoice
      prompt: Wann klopft dein Herz schneller?
      correct: beim Rennen @pose-run
      wrong: [beim Liegen @pose-lie]
      help: [Denk an das Fangenspielen.]
      solution: [Der Puls steigt **beim Rennen**.]
  - id: muskelpaar
    difficulty: 3
    format: clozeSelect
    prompt: Beuge deinen Arm und fühle vorn am Oberarm. Ergänze.
    figure: (gebeugter Arm) @flexed-biceps-medium
    text: Der vordere Muskel wird _. Dabei _ er am Unterarm.
    gaps: [[kurz und dick, lang und dünn], [zieht, schiebt]]
    help:
      - Was spürst du unter deiner Hand, wenn der Arm sich beugt?
      - Muskel und Sehne arbeiten wie ein Seil am Knochen.
    solution:
      - Der Muskel spannt sich an und wird **kurz und dick**. So **zieht** er den Unterarm hoch.
      - Schieben kann er nicht. Zum Strecken zieht ein zweiter Muskel auf der Rückseite.
    altRoute:
      format: singleChoice
      prompt: Wie kannst du einen Schlitten mit einem Seil bewegen?
      figure: (Schlitten) @sled
      correct: ziehen
      wrong: [schieben]
      help: [Das Seil muss straff sein.]
      solution: [Ein Seil kann nur **ziehen**. Ein Muskel auch.]
  - id: gelenk-modelle
    difficulty: 3
    format: matchPairs
    prompt: Was arbeitet ähnlich? Verbinde Körper und Technik.
    pairs:
      - [Ellenbogen, Scharnier einer Tür]
      - [Herz, Pumpe]
      - [Adern, Schläuche]
      - [Schädel, Helm]
    help:
      - Frage bei jedem Körperteil, was er tut.
      - Einer klappt auf und zu, einer treibt an, einer leitet, einer schützt.
    solution:
      - Das Herz drückt wie eine **Pumpe** Blut durch die Adern. Sie sind wie **Schläuche**.
      - Der Ellenbogen klappt wie ein **Scharnier**. Der Schädel schützt wie ein **Helm**.
    altRoute:
      format: singleChoice
      prompt: Worin fließt das Blut durch den Körper?
      figure: (Blutstropfen) @drop-of-blood
      correct: in den Adern
      wrong: [in den Sehnen]
      help: [Am Handgelenk schimmern sie oft durch die Haut.]
      solution: [Es fließt **in den Adern** wie Wasser im Schlauch.]
  - id: eigenschutz
    difficulty: 3
    format: singleChoice
    prompt: Ein Radfahrer liegt verletzt auf einer Straße mit schnellen Autos. Was tust du?
    correct: vom Gehweg aus Hilfe rufen
    wrong: [sofort zu ihm auf die Straße laufen, mich vor die Autos stellen]
    help:
      - Beim Helfen darfst du nicht selbst in Gefahr kommen.
      - Bei welcher Antwort kann dich kein Auto erfassen?
    solution:
      - Deine eigene Sicherheit kommt zuerst.
      - Du **rufst vom Gehweg aus Hilfe**. Sprich Erwachsene an oder wähle die ((112|eins eins zwei)).
    altRoute:
      format: tapImage
      prompt: Wo stehst du sicher? Tippe darauf.
      figure: { type: diagram, picture: street-crossing, regions: [Gehweg, Fahrbahn] }
      answer: [Gehweg]
      help: [Dort fahren keine Autos.]
      solution: [Auf dem **Gehweg** bist du sicher. Auch von dort kannst du helfen.]
  - id: notfall-oder-nicht
    difficulty: 3
    format: sorting
    prompt: Jemandem geht es nicht gut. Wann muss sofort der Rettungsdienst kommen? Sortiere.
    groups:
      - { category: Notruf, items: [bekommt kaum Luft, ist nicht zu wecken, blutet sehr stark] }
      - { category: kein Notruf, items: [hat einen Kratzer, hat Schluckauf, hat Muskelkater] }
    help:
      - Frage dich jedes Mal, ob das Leben in Gefahr sein kann.
      - Was geht von allein wieder weg?
    solution:
      - Atemnot, Bewusstlosigkeit und starke Blutungen sind lebensgefährlich. Wähle den **Notruf**.
      - Kratzer, Schluckauf und Muskelkater vergehen von allein.
      - Bist du unsicher, ob es ein Notfall ist, darfst du immer anrufen.
    altRoute:
      format: singleChoice
      prompt: Worauf kann ein Mensch nur ganz kurz verzichten?
      correct: auf das Atmen
      wrong: [auf das Essen]
      help: [Denk an das Tauchen.]
      solution: [Ohne **Atmen** geht es nur ganz kurz. Atemnot ist ein Notfall.]
  - id: seitenlage
    difficulty: 3
    format: singleChoice
    prompt: Ein Mann ist bewusstlos und atmet normal. Helfer wählen den Notruf und drehen ihn in die stabile Seitenlage. Wozu?
    correct: Die Atemwege bleiben frei.
    wrong: [Er wacht davon schneller auf., Er friert auf der Seite nicht.]
    help:
      - Bei Bewusstlosen werden alle Muskeln schlaff, auch die Zunge.
      - Wohin läuft Spucke, wenn jemand auf dem Rücken liegt?
    solution:
      - Auf dem Rücken können Zunge oder Erbrochenes den Hals versperren.
      - In der Seitenlage fließt alles aus dem Mund. **Die Atemwege bleiben frei.**
    altRoute:
      format: singleChoice
      prompt: Wann läuft Wasser aus einer offenen Flasche heraus?
      figure: (Flasche) @glass-bottle
      correct: wenn sie auf der Seite liegt
      wrong: [wenn sie aufrecht steht]
      help: [Stell dir eine umgekippte Flasche vor.]
      solution: [Es läuft **zur Seite** heraus. So bleibt auch der Mund frei zum Atmen.]
  - id: wirbelsaeule
    difficulty: 3
    format: trueFalse
    prompt: Die Wirbelsäule ist ein einziger langer Knochen.
    figure: { type: diagram, picture: skeleton, markedRegions: [Wirbelsäule] }
    answer: false
    help:
      - Mach einen runden Katzenbuckel.
      - Ginge das mit einem Besenstiel im Rücken?
    solution:
      - Der Satz stimmt nicht. Sie besteht aus **vielen Wirbeln**.
      - Dazwischen liegen Bandscheiben als Polster. Darum kannst du dich biegen.
    altRoute:
      format: singleChoice
      prompt: Was lässt sich rund biegen wie dein Rücken?
      correct: eine Kette @chains
      wrong: [ein Knochen @bone]
      help: [Was hat viele bewegliche Teile?]
      solution: [Eine **Kette** biegt sich. Sie hat viele Glieder.]
  - id: weg-des-sauerstoffs
    difficulty: 3
    format: dragOrder
    prompt: Wie kommt Sauerstoff aus der Luft bis in dein Bein? Ordne den Weg von außen nach innen.
    order: [Nase, Luftröhre, Lunge, Blut, Beinmuskel]
    help:
      - Verfolge zuerst einen Atemzug bis in die Brust.
      - Von dort braucht der Sauerstoff etwas, das ihn weiterträgt.
    solution:
      - Die Luft strömt durch **Nase** und **Luftröhre** in die **Lunge**.
      - Dort geht Sauerstoff ins **Blut** über. Es bringt ihn zum **Beinmuskel**.
    altRoute:
      format: singleChoice
      prompt: Was fließt von der Brust bis in die Zehen?
      correct: das Blut
      wrong: [die Atemluft]
      help: [Das Herz treibt es an.]
      solution: [Überallhin fließt **das Blut**. Es holt den Sauerstoff in der Lunge ab.]
