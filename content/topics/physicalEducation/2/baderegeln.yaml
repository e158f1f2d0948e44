title: Baderegeln
order: 5
picture: ring-buoy
competenceArea: Schwimmen, Rollen und Gleiten
prerequisites: [physicalEducation-1-mein-koerper-beim-sport]
acceptedWords: [Kaya, hinterherspringen]
exercises:
  - id: gewitter
    difficulty: 1
    format: singleChoice
    prompt: Bei welchem Wetter musst du sofort aus dem Wasser?
    correct: Gewitter @cloud-with-lightning-and-rain
    wrong: [Sonne @sun, Wolken @sun-behind-cloud]
    help: [Welches Wetter ist draußen gefährlich?, Achte auf Blitz und Donner.]
    solution: [Baden bei **Gewitter** ist lebensgefährlich. Wasser leitet den Blitz weiter., Gehe sofort in ein festes Gebäude.]
    altRoute: blitz
  - id: vorher-duschen
    difficulty: 1
    format: singleChoice
    prompt: Was tust du direkt vor dem Baden?
    correct: duschen @shower
    wrong: [viel essen @spaghetti, lange sonnen @sun]
    help: [Das Wasser im Becken ist kühler als du., Dein Körper soll sich daran gewöhnen.]
    solution: [Vor dem Baden sollst du **duschen**., So kühlst du dich ab. Und das Becken bleibt sauber.]
    altRoute: abkuehlen
  - id: nichtschwimmer-bereich
    difficulty: 1
    format: tapImage
    prompt: Ole kann noch nicht schwimmen. Wo darf er mit Papa ins Wasser?
    figure: { type: diagram, picture: pool-section }
    answer: [linker Teil]
    help: [Schau auf den Boden des Beckens., Ole muss sicher stehen können.]
    solution: ["**Links** ist das Wasser flach.", Nur dort kann Ole sicher stehen.]
    altRoute: stehen-koennen
  - id: rennen-am-becken
    difficulty: 1
    format: trueFalse
    prompt: Am Beckenrand darfst du rennen.
    figure: (Wassertropfen) @sweat-droplets
    answer: false
    help: [Wie ist der Boden im Schwimmbad?, Denke an nasse Füße auf glatten Fliesen.]
    solution: [Der Satz **stimmt nicht**., Auf nassen Fliesen rutschst du leicht aus. Gehe langsam.]
    altRoute:
      format: singleChoice
      prompt: Welcher Boden ist rutschiger?
      correct: nasse Fliesen
      wrong: [trockener Teppich]
      help: [Denke an das Bad nach dem Duschen.]
      solution: [Nasse Fliesen sind rutschig.]
  - id: rettungsring
    difficulty: 1
    format: tapImage
    prompt: Was ist zum Retten da? Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[(Ball) @volleyball, (Rettungsring) @ring-buoy, (Taucherbrille) @diving-mask]] }
    answer: [Rettungsring]
    help: [Es hängt oft am Ufer oder auf Schiffen., Seine Farbe sieht man von Weitem.]
    solution: [Am **Rettungsring** kann sich ein Mensch festhalten., Er ist kein Spielzeug und bleibt an seinem Platz.]
    altRoute: festhalten
  - id: bescheid-sagen
    difficulty: 1
    format: trueFalse
    prompt: Bevor du ins Wasser gehst, sagst du einem Erwachsenen Bescheid.
    figure: (Strand) @beach-with-umbrella
    answer: true
    help: [Wer passt beim Baden auf dich auf?, "Dieser Mensch muss wissen, wo du bist."]
    solution: [Der Satz **stimmt**., Dann kann der Erwachsene auf dich achten und schnell helfen.]
    altRoute: nie-allein
  - id: frieren
    difficulty: 1
    format: clozeSelect
    prompt: Du zitterst und hast blaue Lippen. Setze ein.
    figure: (Frierendes Gesicht) @cold-face
    text: Ich gehe jetzt _.
    gaps: [[aus dem Wasser, ins tiefe Wasser, auf die Rutsche]]
    help: [Zittern ist ein Zeichen für Kälte., Wo wird dir wieder warm?]
    solution: [Wasser kühlt deinen Körper schnell aus., Gehe **aus dem Wasser** und trockne dich ab.]
    altRoute:
      format: singleChoice
      prompt: Was wärmt dich?
      correct: ein trockenes Handtuch
      wrong: [das kühle Wasser]
      help: [Worin kuschelst du dich ein?]
      solution: [Das Handtuch wärmt. Es liegt an Land.]
  - id: ruecksicht
    difficulty: 1
    format: sorting
    prompt: Was ist im Schwimmbad in Ordnung, was ist verboten?
    groups:
      - { category: in Ordnung @thumbs-up-medium-light, items: [Abstand halten, an der Rutsche warten] }
      - { category: verboten @prohibited, items: [andere hineinschubsen, andere untertauchen] }
    help: [Wobei könnte ein Kind Angst bekommen?, Wobei könnte es Wasser einatmen?]
    solution: [Abstand und Warten sind **in Ordnung**. Sie schützen alle., Schubsen und Untertauchen sind **verboten**. Dabei kann jemand ertrinken.]
    altRoute:
      format: trueFalse
      prompt: Menschen können unter Wasser atmen.
      answer: false
      help: [Wir sind keine Fische.]
      solution: [Der Satz stimmt nicht. Darum drückst du niemanden unter Wasser.]
  - id: schwimmfluegel
    difficulty: 2
    format: trueFalse
    prompt: Mit Schwimmflügeln bist du im tiefen Wasser sicher.
    figure: (Schwimmflügel) @swim-armbands
    answer: false
    help: [Womit sind die Flügel gefüllt?, Sie können auch vom Arm rutschen.]
    solution: [Der Satz **stimmt nicht**., Schwimmflügel schützen nicht vor dem Ertrinken. Bleibe bei einem Erwachsenen.]
    altRoute: luft-entweicht
  - id: hilfe-rufen
    difficulty: 2
    format: singleChoice
    prompt: Wann rufst du im Wasser um Hilfe?
    figure: (Rufender Kopf) @speaking-head
    correct: wenn jemand in Not ist
    wrong: [wenn wir Fangen spielen, wenn mir langweilig ist]
    help: [Bei diesem Ruf rennen die Retter los., Sie können Spaß und Ernst nicht unterscheiden.]
    solution: ["Du rufst laut, **wenn jemand in Not ist**. Das gilt auch für dich selbst.", Rufe nie zum Spaß. Sonst fehlen die Retter woanders.]
    altRoute:
      format: singleChoice
      prompt: Was denkt die Badeaufsicht bei einem Hilferuf?
      correct: Jemand ist in Gefahr.
      wrong: [Jemand möchte ein Eis.]
      help: [Sie springt dafür sogar ins Wasser.]
      solution: [Ein Hilferuf bedeutet Gefahr.]
  - id: springen
    difficulty: 2
    format: multipleChoice
    prompt: Du kannst schwimmen und willst ins Wasser springen. Was muss stimmen?
    correct: [Das Wasser ist tief genug., Unter mir ist alles frei., Springen ist hier erlaubt.]
    wrong: [Meine Freunde schauen zu., Es spritzt besonders hoch.]
    help: [Woran könntest du dich stoßen?, Denke auch an Schilder und an andere Badegäste.]
    solution: [Springe nur an **erlaubten** Stellen., Das Wasser muss **tief** und **frei** sein. So verletzt sich niemand.]
    altRoute: sprung-flach
  - id: bis-zum-bauch
    difficulty: 2
    format: singleChoice
    prompt: Bis wohin dürfen Nichtschwimmer höchstens ins Wasser?
    figure: (Kind) @pose-stand
    correct: bis zum Bauch
    wrong: [bis zum Hals, bis zur Nase]
    help: [Schon eine kleine Welle hebt dich an., Dein Mund soll weit über dem Wasser bleiben.]
    solution: [Nichtschwimmer gehen nur **bis zum Bauch** hinein., So stehen sie fest auf dem Boden.]
    altRoute: stehen-koennen
  - id: rote-flagge
    difficulty: 2
    format: singleChoice
    prompt: Am Strand weht diese rote Flagge. Was bedeutet sie?
    figure: (Rote Flagge) @beach-flag-red
    correct: Baden ist verboten.
    wrong: [Das Wasser ist warm., Nur Kinder dürfen baden.]
    help: [Die Farbe kennst du aus dem Verkehr., Die Flagge weht zum Beispiel bei hohen Wellen.]
    solution: [Rot warnt vor Lebensgefahr., "**Baden ist verboten.** Das gilt auch für gute Schwimmer."]
    altRoute: ampel
  - id: badetag-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Du willst sauber ins Becken. Ordne deinen Besuch im Hallenbad.
    order: [Badesachen anziehen @one-piece-swimsuit, duschen @shower, schwimmen @person-swimming-medium, warm anziehen @coat]
    help: [Dein Weg beginnt in der Umkleide., Ins Becken gehst du schon nass.]
    solution: [Du **ziehst Badesachen an** und **duschst**. Dann **schwimmst** du., Danach trocknest du dich ab und **ziehst dich warm an**.]
    altRoute:
      format: singleChoice
      prompt: Das Becken soll sauber bleiben. Wann duschst du dafür?
      figure: (Dusche) @shower
      correct: vor dem Schwimmen
      wrong: [erst nach dem Schwimmen]
      help: [Schweiß und Schmutz sollen nicht ins Wasser.]
      solution: [Du duschst vor dem Schwimmen. Dabei kühlst du dich auch ab.]
  - id: essen
    difficulty: 2
    format: clozeSelect
    prompt: Kaya hat gerade sehr viel gegessen. Was sagt die Baderegel?
    figure: (Teller mit Nudeln) @spaghetti
    text: Kaya soll jetzt _.
    gaps: [[eine Pause machen, sofort schwimmen, tief tauchen]]
    help: [Ihr Bauch hat nun viel zu tun., Wie fühlt sich Toben direkt nach dem Essen an?]
    solution: [Kaya soll **eine Pause machen**. Sonst kann ihr übel werden., Bade nicht mit ganz vollem und nicht mit ganz leerem Magen.]
    altRoute: wohlfuehlen
  - id: notruf
    difficulty: 2
    format: numberInput
    prompt: Am See ist jemand in Not. Welche Nummer hat der Rettungsdienst?
    figure: (Rettungswagen) @ambulance
    answer: 112
    help: [Es ist dieselbe Nummer wie bei der Feuerwehr., "Merke sie am Gesicht: Zähle Mund, Nase und Augen."]
    solution: [Der Notruf hat die Nummer **((112|eins eins zwei))**., Sage den Ort und warte auf Fragen.]
    altRoute:
      format: singleChoice
      prompt: Ein Mund, eine Nase, zwei Augen. Welche Nummer passt dazu?
      correct: ((112|eins eins zwei))
      wrong: [((211|zwei eins eins))]
      help: [Sprich die Zahlen der Reihe nach.]
      solution: [So merkst du dir den Notruf ((112|eins eins zwei)).]
  - id: flaggen
    difficulty: 3
    format: matchPairs
    prompt: Was bedeuten die Flaggen am Strand? Verbinde.
    pairs: [[(Rot-gelbe Flagge) @beach-flag-red-yellow, Retter passen auf], [(Gelbe Flagge) @beach-flag-yellow, "Vorsicht, gefährlich"], [(Rote Flagge) @beach-flag-red, Badeverbot für alle]]
    help: [Die einfarbigen Flaggen ähneln einer Ampel., Rettungsschwimmer tragen oft zwei Farben.]
    solution: ["Rot-Gelb heißt: **Retter passen auf**. Rot heißt: **Badeverbot für alle**.", "Gelb heißt: **Vorsicht, gefährlich**. Kinder und Ungeübte bleiben dann draußen."]
    altRoute: ampel
  - id: luftmatratze
    difficulty: 3
    format: multipleChoice
    prompt: Warum ist eine Luftmatratze auf dem See gefährlich?
    figure: (Luftmatratze) @air-mattress
    correct: [Wind kann sie hinaustreiben., Sie kann Luft verlieren.]
    wrong: [Sie lockt große Fische an., Sie macht das Wasser kalt.]
    help: [Sie ist leicht und hat eine dünne Hülle., Kommst du mit ihr immer zum Ufer zurück?]
    solution: [Der **Wind** kann sie ins tiefe Wasser treiben., Sie kann auch **Luft verlieren**. Dann trägt sie dich nicht mehr.]
    altRoute: luft-entweicht
  - id: anderen-helfen
    difficulty: 3
    format: multipleChoice
    prompt: Ein Kind ist im tiefen Wasser in Not. Wie hilfst du sicher?
    figure: (Welle) @water-wave
    correct: [laut Erwachsene rufen, den Rettungsring zuwerfen]
    wrong: [selbst hinterherspringen, erst einmal abwarten]
    help: [Jede Sekunde zählt., Du selbst musst dabei an Land bleiben.]
    solution: ["**Rufe laut Erwachsene** und **wirf den Rettungsring** zu.", Springe nicht hinterher. Das Kind könnte dich unter Wasser ziehen.]
    altRoute: festhalten
  - id: trueber-see
    difficulty: 3
    format: singleChoice
    prompt: Warum springst du nie in einen unbekannten, trüben See?
    correct: Ich sehe Steine und Grund nicht.
    wrong: [Trübes Wasser trägt mich nicht., Trübes Wasser ist immer zu tief.]
    help: [Trüb heißt undurchsichtig., Was könnte dich beim Eintauchen verletzen?]
    solution: [Du **siehst Steine und Grund nicht**., Das Wasser kann viel flacher sein als gedacht.]
    altRoute: sprung-flach
  - id: donner-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Im Freibad donnert es. Höre zu. Wer hat recht?
    listen: "Paul sagt: Es regnet ja noch nicht. Nele sagt: Wir müssen sofort raus. Ida sagt: Wir tauchen unter."
    correct: Nele @girl-dark
    wrong: [Paul @boy-light, Ida @girl-medium]
    help: [Zu jedem Donner gehört ein Blitz., Bei welchem Vorschlag bleibt niemand im Becken?]
    solution: ["**Nele** hat recht. Alle müssen sofort aus dem Wasser.", Ein Blitz kann schon vor dem Regen einschlagen.]
    altRoute: blitz
  - id: gute-schwimmer
    difficulty: 3
    format: trueFalse
    prompt: Auch wer gut schwimmt, soll nur baden, wenn jemand helfen kann.
    figure: (Schwimmerin) @woman-swimming-medium-dark
    answer: true
    help: [Jeder kann einen Krampf bekommen., Wer holt dann die Retter?]
    solution: [Der Satz **stimmt**., Auch gute Schwimmer können in Not geraten. Bade darum nie allein.]
    altRoute: nie-allein
  - id: erhitzt
    difficulty: 3
    format: singleChoice
    prompt: Jona schwitzt vom Fußball und will im See baden. Was ist sicher?
    figure: (Erhitztes Gesicht) @hot-face
    correct: erst Arme und Beine nass machen
    wrong: [mit viel Anlauf hineinspringen, sofort ganz tief untertauchen]
    help: [Plötzliche Kälte belastet das Herz., Wie kann sich Jona nach und nach abkühlen?]
    solution: [Jona soll **erst Arme und Beine nass machen**., So gewöhnt sich der Körper langsam an die Kälte.]
    altRoute: abkuehlen
  - id: heute-baden
    difficulty: 3
    format: sorting
    prompt: Erwachsene passen auf. Wer darf ins Wasser, wer bleibt draußen?
    groups:
      - { category: darf baden @person-swimming-light, items: [Ava fühlt sich fit., Can ist ausgeruht.] }
      - { category: bleibt draußen @umbrella-on-ground, items: [Leo hat Fieber., Mia fühlt sich schwindelig., Jan ist erschöpft.] }
    help: [Im Wasser brauchst du deine ganze Kraft., Wem geht es gerade nicht gut?]
    solution: [Ava und Can geht es gut. Sie **dürfen baden**., "Mit Fieber, Schwindel oder ohne Kraft **bleibst du draußen**."]
    altRoute: wohlfuehlen
altRoutes:
  - id: blitz
    format: singleChoice
    prompt: Wo bist du vor Blitzen geschützt?
    correct: im Haus @house
    wrong: [im Wasser @water-wave]
    help: [Du brauchst Dach und Wände.]
    solution: [Im Haus bist du geschützt. Im Wasser bist du in Gefahr.]
  - id: abkuehlen
    format: singleChoice
    prompt: Wie gewöhnt sich dein Körper gut an kühles Wasser?
    correct: nach und nach
    wrong: [mit einem Schreck]
    help: [Gewöhnen braucht Zeit.]
    solution: [Kühle dich nach und nach ab. Das geht gut unter der Dusche.]
  - id: stehen-koennen
    format: singleChoice
    prompt: Wo kannst du sicher stehen?
    correct: im flachen Wasser
    wrong: [im tiefen Wasser]
    help: [Deine Füße müssen fest auf dem Boden sein.]
    solution: [Sicher stehst du nur im flachen Wasser.]
  - id: festhalten
    format: singleChoice
    prompt: Was braucht ein Mensch, der im Wasser keine Kraft mehr hat?
    correct: etwas zum Festhalten
    wrong: [etwas zum Spielen]
    help: [Er muss über Wasser bleiben.]
    solution: [Er braucht etwas zum Festhalten und schnelle Hilfe.]
  - id: nie-allein
    format: singleChoice
    prompt: Wer kann dir im Wasser schnell helfen?
    correct: jemand, der mich sieht
    wrong: ["jemand, der weit weg ist"]
    help: [Helfer müssen die Not bemerken.]
    solution: [Zum Helfen muss dich jemand sehen.]
  - id: luft-entweicht
    format: trueFalse
    prompt: Aufgeblasene Sachen können ein Loch bekommen.
    figure: (Luftballon) @balloon
    answer: true
    help: [Denke an einen Ballon am Dornbusch.]
    solution: [Der Satz stimmt. Ohne Luft tragen sie dich nicht.]
  - id: sprung-flach
    format: trueFalse
    prompt: Beim Sprung in flaches Wasser kannst du auf den Boden prallen.
    answer: true
    help: [Beim Springen tauchst du tief ein.]
    solution: [Der Satz stimmt. Darum musst du die Tiefe kennen.]
  - id: ampel
    format: singleChoice
    prompt: Was bedeutet Rot an der Ampel?
    figure: (Rote Ampel) @sign-light-red
    correct: Halt!
    wrong: [Los!]
    help: [Was tun die Autos dann?]
    solution: [Rot heißt Halt. Das gilt auch am Strand.]
  - id: wohlfuehlen
    format: trueFalse
    prompt: Wenn dir übel ist, kannst du sicher schwimmen.
    answer: false
    help: [Hast du dann viel Kraft?]
    solution: ["Der Satz stimmt nicht. Bade nur, wenn du dich gut fühlst."]
