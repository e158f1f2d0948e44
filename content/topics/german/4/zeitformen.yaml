title: Zeitformen
order: 1
picture: mantelpiece-clock
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-3-gegenwart-und-vergangenheit]
acceptedWords: [grabte, gefriert] # typical incorrect verb forms
exercises:
  - id: zeitstrahl-schnee
    difficulty: 1
    format: dragOrder
    prompt: "Ordne die Sätze: Vergangenheit, Gegenwart, Zukunft."
    figure: (Schneewolke) @cloud-with-snow
    order: [Es schneite., Es schneit., Es wird schneien.]
    help:
      - Welcher Satz passt zu „gestern“, welcher zu „jetzt“, welcher zu „morgen“?
      - Die Endung „te“ zeigt, dass etwas vorbei ist.
    solution:
      - Gestern **schneite** es. Jetzt **schneit** es.
      - Morgen **wird** es **schneien**.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Satz kommt der Schnee erst noch?
      correct: Es wird schneien.
      wrong: [Es schneite.]
      help: [So klingt eine Wettervorhersage.]
      solution: [„Es wird schneien“ ist die Zukunft.]
  - id: futur-rakete
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz steht im Futur (Zukunft)?
    figure: (Rakete) @rocket
    correct: Die Rakete wird starten.
    wrong: [Die Rakete ist gestartet., Die Rakete startete.]
    help:
      - In welchem Satz steht die Rakete noch am Boden?
      - Das Futur bildest du mit einer Form von „werden“.
    solution:
      - Das Futur besteht aus „werden“ und der Grundform.
      - "**Die Rakete wird starten.**"
    altRoute:
      format: trueFalse
      prompt: „Die Rakete ist gestartet“ bedeutet, dass der Start noch kommt.
      answer: false
      help: [Wo ist die Rakete nach diesem Satz?]
      solution: [Sie fliegt schon. Der Start ist Vergangenheit.]
  - id: namen-der-zeiten
    difficulty: 1
    format: matchPairs
    prompt: Jede Zeitform hat zwei Namen. Verbinde. Die Beispiele helfen dir.
    figure: { type: table, rows: [[Zeitform, Beispiel], [Futur, ich werde malen], [Präsens, ich male], [Präteritum, ich malte]] }
    pairs: [[Präsens, Gegenwart], [Präteritum, 1. Vergangenheit], [Futur, Zukunft]]
    help:
      - Bei welchem Beispiel hältst du den Pinsel gerade in der Hand?
      - Wo ist das Bild schon fertig, und wo ist das Blatt noch leer?
    solution:
      - Präsens heißt **Gegenwart**, Futur heißt **Zukunft**.
      - Das Präteritum nennt man auch **1. Vergangenheit**.
    altRoute:
      format: singleChoice
      prompt: „Ich male gerade“ steht im Präsens. Welche Zeit ist das?
      correct: Gegenwart
      wrong: [Vergangenheit]
      help: [Es geschieht in diesem Augenblick.]
      solution: [Präsens bedeutet Gegenwart.]
  - id: futur-teile
    difficulty: 1
    format: tapImage
    prompt: Das Futur (Zukunft) hat zwei Teile. Tippe beide an.
    figure: { type: wordCards, words: [Wir, werden, am, See, zelten.], picture: tent }
    answer: ["#2", "#5"]
    help:
      - Suche alle Verben im Satz.
      - Das Hilfsverb steht an zweiter Stelle, die Grundform am Ende.
    solution:
      - Das Hilfsverb heißt **werden**.
      - Dazu gehört die Grundform **zelten**.
    altRoute:
      format: clozeSelect
      prompt: Ihr habt einen Plan für die Ferien. Ergänze.
      text: Wir _ zelten.
      gaps: [[werden, haben]]
      help: [Nur ein Wort passt zur Grundform.]
      solution: [„Werden zelten“ ist das Futur.]
  - id: praeteritum-mammut
    difficulty: 1
    format: clozeSelect
    prompt: Setze das Verb im Präteritum (1. Vergangenheit) ein.
    figure: (Mammut) @mammoth
    text: In der Eiszeit _ die Menschen Mammuts.
    gaps: [[jagten, jagen, gejagt]]
    help:
      - Das Präteritum kommt ohne Hilfsverb und ohne „ge“ aus.
      - "Mache es wie hier: sie sammeln – sie sammelten."
    solution:
      - An den Stamm „jag“ kommt die Endung „ten“.
      - Die Menschen **jagten** Mammuts.
    altRoute:
      format: matchPairs
      prompt: Welche Form passt zu welcher Zeit?
      pairs: [[heute, sie jagen], [damals, sie jagten]]
      help: [Achte auf das zusätzliche t.]
      solution: [Damals jagten sie.]
  - id: perfekt-pizza
    difficulty: 1
    format: trueFalse
    prompt: Dieser Satz im Perfekt (2. Vergangenheit) erzählt von etwas, das vorbei ist.
    figure: { type: text, text: Wir haben Pizza gegessen., picture: pizza }
    answer: true
    help:
      - Liegt die Pizza noch auf dem Teller?
      - Lies „haben“ zusammen mit dem letzten Wort.
    solution:
      - Die zwei Teile **haben gegessen** bilden das Perfekt.
      - Damit erzählst du von Vergangenem, vor allem beim Sprechen.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort passt?
      text: Wir haben _ Pizza gegessen.
      gaps: [[gestern, übermorgen]]
      help: [Du erinnerst dich noch an den Geschmack.]
      solution: [Der Satz erzählt von gestern.]
  - id: drei-koerbe
    difficulty: 1
    format: sorting
    prompt: Sortiere die Verbformen nach ihrer Zeit.
    groups:
      - { category: Vergangenheit, items: [ich lernte, er hat geübt] }
      - { category: Gegenwart, items: [ich lerne, er übt] }
      - { category: Zukunft, items: [ich werde lernen, er wird üben] }
    help:
      - Steht „werde“ oder „wird“ auf der Karte, hat es noch nicht angefangen.
      - Vergangenes erkennst du hier an „te“ oder an „ge“.
    solution:
      - Vorbei sind **lernte** und **hat geübt**. Jetzt geschehen **lerne** und **übt**.
      - In der Zukunft liegen **werde lernen** und **wird üben**.
    altRoute:
      format: singleChoice
      prompt: Wer ist mit dem Üben schon fertig?
      correct: Er hat geübt.
      wrong: [Er wird üben.]
      help: [Einer hat es sich erst vorgenommen.]
      solution: [„Hat geübt“ ist Vergangenheit.]
  - id: kueken-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Von welcher Zeit spricht er?
    figure: (Ei) @egg
    listen: Das Küken wird bald schlüpfen.
    correct: Zukunft
    wrong: [Gegenwart, Vergangenheit]
    help:
      - Hat das Küken das Ei in dem Satz schon verlassen?
      - Achte auf die zwei Wörter nach „Küken“.
    solution:
      - Du hörst „wird schlüpfen“.
      - Das ist das Futur, also die **Zukunft**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „bald“?
      correct: Es kommt noch.
      wrong: [Es ist vorbei.]
      help: [Bald hast du Geburtstag.]
      solution: [„Bald“ weist in die Zukunft.]
  - id: vier-zeitformen
    difficulty: 2
    format: matchPairs
    prompt: Bestimme die Zeitformen. Präteritum ist die 1. Vergangenheit, Perfekt die 2. Vergangenheit.
    figure: (Fahrrad) @bicycle
    pairs: [[sie fährt, Präsens], [sie fuhr, Präteritum], [sie ist gefahren, Perfekt], [sie wird fahren, Futur]]
    help:
      - Perfekt und Futur brauchen ein Hilfsverb.
      - Bei den kurzen Formen hilft die Probe mit „jetzt“ und „damals“.
    solution:
      - „Fährt“ ist **Präsens**, „fuhr“ ist **Präteritum**.
      - „Ist gefahren“ ist **Perfekt**, „wird fahren“ ist **Futur**.
    altRoute:
      format: singleChoice
      prompt: Das Perfekt hat zwei Verbteile. Welche Form ist es?
      correct: sie ist gefahren
      wrong: [sie fuhr]
      help: [Zähle die Wörter hinter „sie“.]
      solution: [„Ist gefahren“ ist das Perfekt.]
  - id: werden-formen
    difficulty: 2
    format: clozeSelect
    prompt: Bilde das Futur (Zukunft).
    figure: (Pokal) @trophy
    text: Du _ staunen! Ihr _ das Spiel gewinnen.
    gaps: [[wirst, wird, werde], [werdet, werden, wird]]
    help:
      - Das Hilfsverb richtet sich nach der Person.
      - Vergleiche die Endungen mit „du gibst“ und „ihr redet“.
    solution:
      - Es heißt du **wirst** und ihr **werdet**.
      - Die Grundform am Satzende bleibt immer gleich.
    altRoute:
      format: singleChoice
      prompt: Du lachst, du gehst, du staunst. Welche Endung gehört zu „du“?
      correct: st
      wrong: [en]
      help: [Vergleiche die letzten Buchstaben.]
      solution: [Zu „du“ gehört st. Darum heißt es „du wirst“.]
  - id: hilfsverb-sortieren
    difficulty: 2
    format: sorting
    prompt: Bildest du das Perfekt (2. Vergangenheit) mit „haben“ oder mit „sein“?
    groups:
      - { category: ich habe, items: [gelesen, gelacht, geholfen] }
      - { category: ich bin, items: [gekommen, gegangen, gerannt] }
    help:
      - Sprich jede Karte mit beiden Anfängen.
      - Wer dabei den Ort wechselt, braucht „sein“.
    solution:
      - Ich habe **gelesen**, **gelacht** und **geholfen**.
      - Ich bin **gekommen**, **gegangen** und **gerannt**. Dabei ändert sich der Ort.
    altRoute:
      format: clozeSelect
      prompt: Du bist außer Atem. Was sagst du?
      text: Ich _ zum Bus gerannt.
      gaps: [[bin, habe]]
      help: [Du hast dich fortbewegt.]
      solution: [Es heißt „ich bin gerannt“.]
  - id: futur-satz-bauen
    difficulty: 2
    format: dragOrder
    prompt: Baue den Satz im Futur (Zukunft). Beginne mit der Zeitangabe.
    figure: (Roboter) @robot
    order: [Später, werde, ich, Roboter, bauen.]
    help:
      - Platz zwei gehört dem Hilfsverb, danach kommt die Person.
      - Die Grundform schließt den Satz ab.
    solution:
      - „Werde“ und „bauen“ bilden eine Klammer.
      - "**Später werde ich Roboter bauen.**"
    altRoute:
      format: dragOrder
      prompt: Baue den kurzen Satz. Beginne mit der Person.
      order: [Ich, werde, bauen.]
      help: [Die Karte mit dem Punkt liegt hinten.]
      solution: [Ich werde bauen.]
  - id: grub
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt der Satz im Präteritum (1. Vergangenheit)?
    figure: { type: text, text: Der Dachs gräbt., picture: badger }
    correct: Der Dachs grub.
    wrong: [Der Dachs grabte., Der Dachs hat gegraben.]
    help:
      - Du brauchst eine Form aus nur einem Wort.
      - "Es geht wie bei: er trägt – er trug."
    solution:
      - „Graben“ ändert im Präteritum den Selbstlaut.
      - "**Der Dachs grub.** „Hat gegraben“ ist das Perfekt."
    altRoute:
      format: singleChoice
      prompt: Welchen Selbstlaut bekommen diese Verben im Präteritum?
      figure: { type: text, text: "fahren – fuhr\nschlagen – schlug" }
      correct: u
      wrong: [a]
      help: [Lies die Wörter hinter dem Strich.]
      solution: [Aus a wird u. So ist es auch bei „graben“.]
  - id: zeitform-bestimmen-schiff
    difficulty: 2
    format: singleChoice
    prompt: In welcher Zeitform steht der Satz?
    figure: { type: text, text: Das Schiff ist im Hafen angekommen., picture: ship }
    correct: Perfekt (2. Vergangenheit)
    wrong: [Präteritum (1. Vergangenheit), Präsens (Gegenwart)]
    help:
      - Lies bis zum Satzende. Dort steht noch ein Verbteil.
      - Welche der drei Zeitformen braucht ein Hilfsverb?
    solution:
      - Das Prädikat heißt „ist angekommen“.
      - Hilfsverb und Form mit „ge“ ergeben das **Perfekt**.
    altRoute:
      format: numberInput
      prompt: Wie viele Verbteile hat „Es ist angekommen“?
      answer: 2
      help: [Auch „ist“ gehört zu einem Verb.]
      solution: [Es sind 2. Präsens und Präteritum brauchen kein Hilfsverb.]
  - id: praeteritum-sammeln
    difficulty: 2
    format: multipleChoice
    prompt: Welche Formen stehen im Präteritum (1. Vergangenheit)?
    correct: [er nahm, wir wussten, sie bat]
    wrong: [er nimmt, wir bitten]
    help:
      - Nicht jede Form auf „ten“ ist vergangen.
      - Welche Formen passen in ein Märchen hinter „Eines Tages“?
    solution:
      - Die Formen **nahm**, **wussten** und **bat** kommen von nehmen, wissen und bitten.
      - „Er nimmt“ und „wir bitten“ stehen im Präsens.
    altRoute:
      format: clozeSelect
      prompt: Erzähle von früher.
      text: Der König _ damals um Hilfe.
      gaps: [[bat, bittet]]
      help: [Der Selbstlaut von „bitten“ ändert sich.]
      solution: [„Bat“ ist das Präteritum von „bitten“.]
  - id: stammformen-tippen
    difficulty: 2
    format: sequenceRhythm
    prompt: "Tippe der Reihe nach: Präsens, Präteritum (1. Vergangenheit), Perfekt (2. Vergangenheit), Futur."
    figure: (Ball) @volleyball
    pads: [hat geworfen, wirft, wird werfen, warf]
    answer: [wirft, warf, hat geworfen, wird werfen]
    help:
      - Sprich vor jedem Feld ein „er“.
      - Zuerst kommen die beiden Formen ohne Hilfsverb.
    solution:
      - Jetzt **wirft** er. Damals **warf** er.
      - Gestern **hat** er **geworfen**. Morgen **wird** er **werfen**.
    altRoute:
      format: singleChoice
      prompt: Was tut er in diesem Augenblick?
      correct: Er wirft.
      wrong: [Er warf.]
      help: [Der Ball verlässt gerade seine Hand.]
      solution: [„Wirft“ ist das Präsens. Damit beginnst du.]
  - id: wird-ohne-futur
    difficulty: 3
    format: singleChoice
    prompt: In jedem Satz steht „wird“. Welcher steht wirklich im Futur?
    correct: Sie wird uns helfen.
    wrong: [Sie wird gerade rot., Sie wird langsam müde.]
    help:
      - Das Wort „wird“ allein reicht für das Futur nicht.
      - Wo steht am Ende ein zweites Verb?
    solution:
      - „Rot“ und „müde“ sind Adjektive. Diese Sätze stehen im Präsens.
      - Nur **wird helfen** besteht aus Hilfsverb und Grundform.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist die Grundform eines Verbs?
      correct: helfen
      wrong: [müde]
      help: [Man kann es tun.]
      solution: [Mit „helfen“ lässt sich das Futur bilden.]
  - id: zeitfehler-aufsatz
    difficulty: 3
    format: tapImage
    prompt: Dieser Aufsatz soll im Präteritum stehen. Tippe die zwei Sätze an, die du ändern musst.
    figure: { type: wordCards, words: [Wir stiegen auf den Berg., Oben hat es geregnet., Alle liefen zur Hütte., Dort trinken wir Tee.], picture: mountain }
    answer: ["#2", "#4"]
    help:
      - Bestimme für jedes Prädikat die Zeitform.
      - Ein Satz steht im Perfekt, einer im Präsens.
    solution:
      - Aus **hat geregnet** wird „regnete“.
      - Aus **trinken** wird „tranken“.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz steht im Präteritum?
      correct: Es regnete.
      wrong: [Es hat geregnet.]
      help: [Das Verb darf nur einen Teil haben.]
      solution: [„Regnete“ ist Präteritum. „Hat geregnet“ ist Perfekt.]
  - id: frieren-und-schmelzen
    difficulty: 3
    format: clozeSelect
    prompt: Setze „frieren“ ins Perfekt und „schmelzen“ ins Futur.
    figure: (Schneemann) @snowman
    text: Beim Bauen habe ich _. Im Frühling wird mein Schneemann _.
    gaps: [[gefroren, gefriert, fror], [schmelzen, schmolz, schmilzt]]
    help:
      - "Das erste Verb geht wie: verlieren – ich habe verloren."
      - Hinter „wird“ steht das Verb so wie im Wörterbuch.
    solution:
      - Das Perfekt heißt „habe **gefroren**“.
      - Das Futur heißt „wird **schmelzen**“.
    altRoute:
      format: matchPairs
      prompt: Welche Teile passen zusammen?
      pairs: [[ich habe, gefroren], [ich werde, frieren]]
      help: [Die Form mit „ge“ erzählt von gestern.]
      solution: [Zu „habe“ gehört „gefroren“. Zu „werde“ gehört die Grundform.]
  - id: zeitformen-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele verschiedene Zeitformen kommen auf der Postkarte vor?
    figure: { type: text, text: Wir sind am Meer. Die Sonne scheint. Ich habe Muscheln gesammelt. Ich werde dir eine mitbringen., picture: spiral-shell }
    answer: 3
    help:
      - Benenne in jedem der vier Sätze die Zeitform.
      - Was doppelt vorkommt, zählst du nur einmal.
    solution:
      - „Sind“ und „scheint“ sind Präsens, „habe gesammelt“ ist Perfekt, „werde mitbringen“ ist Futur.
      - Das sind **3** Zeitformen.
    altRoute:
      format: trueFalse
      prompt: „Wir sind am Meer“ und „Die Sonne scheint“ stehen in derselben Zeitform.
      answer: true
      help: [Passt zu beiden das Wort „jetzt“?]
      solution: [Beide stehen im Präsens.]
  - id: praesens-fuer-zukunft
    difficulty: 3
    format: trueFalse
    prompt: Das Verb in diesem Satz steht im Futur.
    figure: { type: text, text: Morgen besuche ich meine Tante. }
    answer: false
    help:
      - Decke das Wort „Morgen“ zu und schau nur auf das Verb.
      - Findest du eine Form von „werden“?
    solution:
      - „Besuche“ steht im **Präsens**. Nur das Wort „morgen“ zeigt die Zukunft.
      - "Im Futur heißt es: Morgen werde ich meine Tante besuchen."
    altRoute:
      format: singleChoice
      prompt: Welche Form ist das Futur?
      correct: ich werde besuchen
      wrong: [ich besuche]
      help: [Es braucht ein Hilfsverb.]
      solution: [Ohne „werde“ ist es kein Futur.]
  - id: textsorte-zeitform
    difficulty: 3
    format: matchPairs
    prompt: Die Zeitform passt zum Anlass. Woher stammt welcher Satz?
    pairs: [[Ein Wolf sprach zur Geiß., Märchen], [Wölfe leben im Rudel., Lexikon], [Es wird stürmen., Vorhersage], [Ich habe verschlafen!, Gespräch]]
    help:
      - Was immer gilt, steht im Präsens.
      - Aufgeschriebene Geschichten nutzen das Präteritum, beim Reden nimmt man oft das Perfekt.
    solution:
      - Das **Märchen** steht im Präteritum, das **Lexikon** im Präsens.
      - Die **Vorhersage** nutzt das Futur, das **Gespräch** das Perfekt.
    altRoute:
      format: singleChoice
      prompt: Wovon handelt eine Vorhersage?
      correct: von der Zukunft
      wrong: [von der Vergangenheit]
      help: [Sie sagt etwas vorher.]
      solution: [Sie handelt von der Zukunft. Dazu passt das Futur.]
  - id: umformen-einladen
    difficulty: 3
    format: singleChoice
    prompt: Setze den Satz ins Perfekt (2. Vergangenheit).
    figure: { type: text, text: Mert schlief sofort ein., picture: sleeping-face }
    correct: Mert ist sofort eingeschlafen.
    wrong: [Mert hat sofort eingeschlafen., Mert wird sofort einschlafen.]
    help:
      - Die Grundform heißt „einschlafen“. Das „ge“ rutscht in die Mitte.
      - Das Hilfsverb ist dasselbe wie bei „aufgewacht“.
    solution:
      - Ändert sich ein Zustand, bildest du das Perfekt mit „sein“.
      - "**Mert ist sofort eingeschlafen.**"
    altRoute:
      format: clozeSelect
      prompt: Was erzählt Mert beim Frühstück?
      text: Ich _ früh aufgewacht.
      gaps: [[bin, habe]]
      help: [Sprich beide Sätze laut.]
      solution: [„Aufwachen“ und „einschlafen“ brauchen „sein“.]
  - id: zeitformen-im-text
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe zu jedem Satz die Zeitform. Beginne oben.
    figure: { type: text, text: "Ich habe einen Kern gesät.\nEr war winzig.\nDie Pflanze wird blühen.\nSie hat eine Knospe." }
    pads: [Präsens, Präteritum, Perfekt, Futur]
    answer: [Perfekt, Präteritum, Futur, Präsens]
    help:
      - Zähle in jeder Zeile zuerst die Verbteile.
      - Im letzten Satz ist „hat“ kein Hilfsverb.
    solution:
      - „Habe gesät“ ist **Perfekt**, „war“ ist **Präteritum**.
      - „Wird blühen“ ist **Futur**, „hat“ ist **Präsens**.
    altRoute:
      format: singleChoice
      prompt: Die Pflanze hat eine Knospe. Wann ist das so?
      correct: jetzt
      wrong: [früher]
      help: [Von früher hieße es „hatte“.]
      solution: [Es ist jetzt so. Der Satz steht im Präsens.]
