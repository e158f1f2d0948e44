title: Wortarten und Pronomen
order: 1
picture: puzzle-piece
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-verben, german-2-adjektive]
acceptedWords: [wasser] # deliberate misspelling
exercises:
  - id: drei-wortarten-tiere
    difficulty: 1
    format: sorting
    prompt: Nomen (Substantiv), Verb oder Adjektiv? Sortiere.
    groups:
      - { category: Nomen, items: [Tiger, Pfote] }
      - { category: Verb, items: [brüllen, klettern] }
      - { category: Adjektiv, items: [wild, hungrig] }
    help:
      - Vor ein Nomen passt der, die oder das.
      - Was kann ein Tiger tun? Und wie kann er sein?
    solution:
      - "**Tiger** und **Pfote** haben einen Artikel. Es sind Nomen."
      - Die Verben **brüllen** und **klettern** sagen, was er tut.
      - Die Adjektive **wild** und **hungrig** sagen, wie er ist.
    altRoute:
      format: singleChoice
      prompt: Welches Wort sagt, wie der Tiger ist?
      figure: (Tiger) @tiger
      correct: wild
      wrong: [klettern]
      help: ["Ergänze: Der Tiger ist …"]
      solution: [Der Tiger ist wild. Das Wort „wild“ ist ein Adjektiv.]
  - id: adjektiv-igel
    difficulty: 1
    format: tapImage
    prompt: Tippe das Adjektiv (Wiewort) an.
    figure: { type: wordCards, words: [Der, stachelige, Igel, sucht, Futter.], picture: hedgehog }
    answer: ["#2"]
    help:
      - "Frage: Wie ist der Igel?"
      - Das Adjektiv steht hier zwischen Artikel und Nomen.
    solution:
      - Wie ist der Igel? Er ist stachelig.
      - Das Adjektiv im Satz heißt **stachelige**.
    altRoute:
      format: singleChoice
      prompt: Wie fühlt sich ein Igel an?
      figure: (Igel) @hedgehog
      correct: stachelig
      wrong: [flauschig]
      help: [Schau auf seinen Rücken.]
      solution: [Er ist stachelig. Dieses Wort beschreibt ihn.]
  - id: verb-biber
    difficulty: 1
    format: tapImage
    prompt: Tippe das Verb (Tunwort) an.
    figure: { type: wordCards, words: [Am, Bach, baut, der, Biber, einen, Damm.], picture: beaver }
    answer: ["#3"]
    help:
      - Was tut der Biber?
      - Vor das gesuchte Wort kannst du „er“ setzen.
    solution:
      - "Das Wort lässt sich verändern: ich baue, du baust, er baut."
      - Also ist **baut** das Verb.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort sagt, was der Biber tut?
      text: Der Biber _.
      gaps: [[baut, Bach]]
      help: [Er schleppt dafür viele Äste heran.]
      solution: [Der Biber baut. Das ist eine Tätigkeit.]
  - id: er-sie-es
    difficulty: 1
    format: matchPairs
    prompt: Pronomen (Fürwörter) stehen für Nomen (Substantive). Was gehört zusammen?
    pairs: [[der Fuchs @fox, er], [die Eule @owl, sie], [das Pferd @horse, es]]
    help:
      - Der Artikel verrät dir das passende Pronomen.
      - "Sprich weiter: Der Fuchs ist müde. Darum schläft …"
    solution:
      - Für „der Fuchs“ steht **er**, für „die Eule“ steht **sie**.
      - Für „das Pferd“ steht **es**. Das Pronomen passt immer zum Artikel.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort steht für den Fuchs?
      figure: (Fuchs) @fox
      text: Der Fuchs gähnt. _ ist müde.
      gaps: [[Er, Sie]]
      help: [Das Wort versteckt sich in „der“.]
      solution: [Aus „der Fuchs“ wird „er“.]
  - id: pronomen-schnecke
    difficulty: 1
    format: clozeSelect
    prompt: Welches Pronomen (Fürwort) steht für die Schnecke?
    figure: (Schnecke) @snail
    text: Die Schnecke hat Hunger. _ frisst ein Blatt.
    gaps: [[Sie, Er, Es]]
    help:
      - Wer frisst das Blatt?
      - Nimm das gleiche Pronomen wie für „die Oma“.
    solution:
      - Es heißt „die Schnecke“.
      - "Zum Artikel „die“ passt **sie**: Sie frisst ein Blatt."
    altRoute:
      format: singleChoice
      prompt: Für wen kannst du „sie“ sagen?
      correct: die Oma @old-woman-medium
      wrong: [der Opa @old-man-medium]
      help: [Pronomen und Artikel reimen sich hier.]
      solution: [Zu „die“ passt „sie“. Das gilt auch für die Schnecke.]
  - id: pronomen-finden
    difficulty: 1
    format: multipleChoice
    prompt: Finde alle Pronomen (Fürwörter). Sie stehen für Personen.
    figure: (zwei Personen) @people-hugging
    correct: [ich, du, wir]
    wrong: [und, lieb]
    help:
      - Welche Wörter benutzt du statt eines Namens?
      - "Probiere aus: … lache, … lachst, … lachen."
    solution:
      - Ich lache, du lachst, wir lachen.
      - Die Pronomen **ich**, **du** und **wir** sagen, wer lacht.
    altRoute:
      format: clozeSelect
      prompt: Du sprichst von dir selbst. Was sagst du?
      text: Heute lache _.
      gaps: [[ich, und]]
      help: [Zeige beim Sprechen auf dich.]
      solution: [Das Pronomen „ich“ steht für deinen Namen.]
  - id: sauer-ist-verb
    difficulty: 1
    format: trueFalse
    prompt: Das Wort „sauer“ ist ein Verb.
    figure: (Zitrone) @lemon
    answer: false
    help:
      - Ein Verb sagt, was jemand tut.
      - Antwortet „sauer“ auf „Was tut die Zitrone?“ oder auf „Wie ist sie?“
    solution:
      - Wie ist die Zitrone? Sie ist sauer.
      - Das Wort ist also kein Verb, sondern ein **Adjektiv**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du mit einer Zitrone tun?
      correct: pressen
      wrong: [sauer]
      help: [Was davon kannst du vormachen?]
      solution: [Du kannst sie pressen. Nur dieses Wort ist ein Verb.]
  - id: pronomen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches Pronomen (Fürwort) kommt vor?
    figure: (Zelt) @tent
    listen: Heute schlafen wir im Zelt.
    correct: wir
    wrong: [ihr, sie]
    help:
      - Achte darauf, wer im Zelt schläft.
      - Das Pronomen kommt gleich nach „schlafen“.
    solution:
      - "Der Satz heißt: Heute schlafen wir im Zelt."
      - Das Pronomen **wir** steht für mich und die anderen.
    altRoute:
      format: listenAndChoose
      prompt: Mit welchem Wort beginnt dieser kurze Satz?
      listen: Wir schlafen.
      correct: Wir
      wrong: [Sie]
      help: [Sprich den Satz langsam nach.]
      solution: [Der Satz beginnt mit dem Pronomen „wir“.]
  - id: nomen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Nomen (Substantive) hat der Satz?
    figure: { type: text, text: Heute fährt der Bauer mit dem Traktor auf das Feld., picture: tractor }
    answer: 3
    help:
      - Am Satzanfang ist jedes Wort groß, auch wenn es kein Nomen ist.
      - Mache bei jedem großen Wort die Artikelprobe.
    solution:
      - Das Wort „Heute“ ist nur wegen des Satzanfangs groß.
      - "Es sind **3** Nomen: der Bauer, der Traktor, das Feld."
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Nomen?
      correct: Traktor
      wrong: [heute]
      help: [Was davon kannst du anfassen?]
      solution: [Der Traktor ist ein Ding. Das Wort „heute“ zählt nicht mit.]
  - id: bauplan-kleine-maeuse
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe für jedes Wort die Wortart. Beginne vorn.
    figure: { type: text, text: Die kleine Maus knabbert Käse. }
    pads: [Nomen, Verb, Adjektiv, Artikel]
    answer: [Artikel, Adjektiv, Nomen, Verb, Nomen]
    help:
      - Das erste Wort begleitet „Maus“.
      - Wie ist die Maus? Was tut sie? Eine Wortart brauchst du zweimal.
    solution:
      - „Die“ ist ein **Artikel**, „kleine“ ein **Adjektiv** und „Maus“ ein **Nomen**.
      - Dann folgen das **Verb** „knabbert“ und das **Nomen** „Käse“.
    altRoute:
      format: matchPairs
      prompt: Bestimme zuerst diese drei Wörter.
      pairs: [[Maus, Nomen], [knabbert, Verb], [klein, Adjektiv]]
      help: [Beginne mit dem Tier.]
      solution: [„Maus“ ist ein Nomen. „Knabbert“ ist ein Verb und „klein“ ein Adjektiv.]
  - id: pronomen-und-endung
    difficulty: 2
    format: matchPairs
    prompt: Welche Form von „lesen“ gehört zu welchem Pronomen?
    figure: (Buch) @open-book
    pairs: [[ich, lese], [du, liest], [wir, lesen], [ihr, lest]]
    help:
      - Sprich jedes Paar mit „ein Buch“ am Ende.
      - Bei „du“ ändert sich sogar der Selbstlaut im Verb.
    solution:
      - Das Verb richtet sich nach dem Pronomen.
      - "Es heißt: **ich lese, du liest, wir lesen, ihr lest**."
    altRoute:
      format: clozeSelect
      prompt: Du fragst einen Freund. Was passt?
      text: Was _ du gerade?
      gaps: [[liest, lesen]]
      help: [Bei „du“ endet das Verb auf st.]
      solution: [Es heißt „du liest“.]
  - id: jonas-und-ich
    difficulty: 2
    format: singleChoice
    prompt: Welches Pronomen kann die fett gedruckten Wörter ersetzen?
    figure: { type: text, text: "**Jonas und ich** bauen einen Schneemann.", picture: snowman }
    correct: Wir
    wrong: [Sie, Ihr]
    help:
      - Stell dir vor, du sagst den Satz selbst.
      - Du baust mit. Wie nennst du euch beide zusammen?
    solution:
      - Wer den Satz sagt, gehört selbst zur Gruppe.
      - "Darum heißt es: **Wir** bauen einen Schneemann."
    altRoute:
      format: trueFalse
      prompt: Wer „Jonas und ich“ sagt, ist selbst dabei.
      answer: true
      help: [Wen meinst du mit „ich“?]
      solution: [Mit „ich“ bist du selbst dabei. Zusammen heißt das „wir“.]
  - id: gefuehle-sind-nomen
    difficulty: 2
    format: trueFalse
    prompt: „Freude“ ist ein Nomen, obwohl man Freude nicht anfassen kann.
    answer: true
    help:
      - Passt ein Artikel vor das Wort?
      - Kannst du davon „große …“ haben?
    solution:
      - "Es heißt: die Freude, die große Freude."
      - Auch Wörter für Gefühle sind **Nomen**.
    altRoute:
      format: clozeSelect
      prompt: Welcher Artikel passt?
      text: _ Freude ist groß.
      gaps: [[Die, Das]]
      help: [Sprich beide Sätze leise.]
      solution: [Es heißt „die Freude“. Nomen haben einen Artikel.]
  - id: sein-und-ihr
    difficulty: 2
    format: clozeSelect
    prompt: Jedes Kind holt das eigene Fahrzeug. Setze die Pronomen ein.
    figure: { type: scene, backdrop: plain, rows: [[(Fahrrad) @bicycle, (Skateboard) @skateboard]] }
    text: Lena holt _ Fahrrad. Paul holt _ Skateboard.
    gaps: [[ihr, sein], [sein, ihr]]
    help:
      - Diese Pronomen zeigen, wem etwas gehört.
      - Schau auf das Kind, nicht auf das Fahrzeug.
    solution:
      - Das Fahrrad gehört Lena. Es ist **ihr** Fahrrad.
      - Das Skateboard gehört Paul. Es ist **sein** Skateboard.
    altRoute:
      format: matchPairs
      prompt: Wem gehört der Ball?
      pairs: [[ich, mein Ball], [er, sein Ball], [sie, ihr Ball]]
      help: [Beginne mit deinem eigenen Ball.]
      solution: [Zu „ich“ gehört „mein“. Zu „er“ gehört „sein“ und zu „sie“ gehört „ihr“.]
  - id: satz-nach-bauplan
    difficulty: 2
    format: dragOrder
    prompt: "Baue den Satz nach diesem Plan: Pronomen, Verb, Artikel, Adjektiv, Nomen."
    figure: (Kuchen) @birthday-cake
    order: [Er, backt, einen, süßen, Kuchen.]
    help:
      - Beginne mit dem Wort, das für eine Person steht.
      - Das Wort für den Geschmack kommt direkt vor das Nomen.
    solution:
      - Auf das Pronomen „Er“ folgt das Verb „backt“.
      - "Artikel, Adjektiv und Nomen bleiben zusammen: **Er backt einen süßen Kuchen.**"
    altRoute:
      format: dragOrder
      prompt: "Ordne erst das Ende: Artikel, Adjektiv, Nomen."
      order: [einen, süßen, Kuchen]
      help: [Das große Wort steht hinten.]
      solution: [Es heißt „einen süßen Kuchen“.]
  - id: kuckucksei-verben
    difficulty: 2
    format: singleChoice
    prompt: Drei Wörter sind Verben. Welches ist kein Verb?
    correct: trocken
    wrong: [trinken, treffen, trösten]
    help:
      - Alle enden gleich. Die Endung hilft hier also nicht.
      - Setze „wir“ vor jedes Wort.
    solution:
      - Wir trinken, wir treffen, wir trösten. Das sind Verben.
      - "Das Wort **trocken** ist ein Adjektiv: das trockene Handtuch."
    altRoute:
      format: clozeSelect
      prompt: Wie ist die Wüste?
      figure: (Wüste) @desert
      text: Die Wüste ist _.
      gaps: [[trocken, trinken]]
      help: [Dort regnet es fast nie.]
      solution: [Sie ist trocken. Das Wort nennt eine Eigenschaft.]
  - id: kleine-nomen-finden
    difficulty: 3
    format: tapImage
    prompt: Zwei Nomen sind aus Versehen kleingeschrieben. Tippe sie an.
    figure: { type: wordCards, words: [Mit, viel, mut, springt, Ela, ins, kalte, wasser.] }
    answer: ["#3", "#8"]
    help:
      - Eines der Nomen kann man weder sehen noch anfassen.
      - Was braucht Ela für den Sprung? Und wo landet sie?
    solution:
      - "Die Artikelprobe klappt zweimal: der Mut, das Wasser."
      - Darum schreibst du **Mut** und **Wasser** groß.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Nomen?
      correct: ((MUT|Mut))
      wrong: [((KALT|kalt))]
      help: [Was davon kann man haben?]
      solution: [Man kann Mut haben. Es heißt „der Mut“.]
  - id: bezug-ihn
    difficulty: 3
    format: singleChoice
    prompt: Wofür steht das Pronomen „ihn“?
    figure: { type: text, text: Der Hund findet im Garten einen Knochen. Er vergräbt **ihn** unter der Hecke., picture: dog }
    correct: für den Knochen
    wrong: [für den Hund, für den Garten]
    help:
      - Das passende Nomen steht im ersten Satz.
      - Was liegt am Ende unter der Hecke?
    solution:
      - "Setze die Nomen ein: Der Hund vergräbt den Knochen."
      - „Er“ steht für den Hund, „ihn“ steht **für den Knochen**.
    altRoute:
      format: singleChoice
      prompt: Was vergräbt ein Hund?
      correct: einen Knochen @bone
      wrong: [ein Haus @house]
      help: [Er muss es im Maul tragen können.]
      solution: ["Er vergräbt einen Knochen. Kurz gesagt: Er vergräbt ihn."]
  - id: fliegen-zweimal
    difficulty: 3
    format: tapImage
    prompt: Ein Wort steht zweimal da. Tippe es dort an, wo es ein Nomen ist.
    figure: { type: wordCards, words: [HEUTE, FLIEGEN, DIE, FLIEGEN, TIEF.], picture: fly }
    answer: ["#4"]
    help:
      - Einmal ist eine Tätigkeit gemeint, einmal sind es Tiere.
      - Suche den Artikel. Er steht vor dem Nomen.
    solution:
      - "So schreibt man den Satz: Heute fliegen die Fliegen tief."
      - Das Nomen **Fliegen** steht hinter dem Artikel „die“.
    altRoute:
      format: tapImage
      prompt: Jetzt sind es andere Tiere. Tippe das Nomen an.
      figure: { type: wordCards, words: [HEUTE, FLIEGEN, DIE, BIENEN, TIEF.], picture: honeybee }
      answer: ["#4"]
      help: [Wer ist in der Luft?]
      solution: [Das Nomen „Bienen“ steht hinter dem Artikel.]
  - id: wortart-verwandeln
    difficulty: 3
    format: sorting
    prompt: Hier hilft dir kein großer Anfangsbuchstabe. Sortiere nach Wortarten.
    groups:
      - { category: Nomen, items: [FURCHT, HUNGER] }
      - { category: Verb, items: [FÜRCHTET, HUNGERT] }
      - { category: Adjektiv, items: [FURCHTBAR, HUNGRIG] }
    help:
      - "Teste auf Adjektiv: Passt das Wort in „ein …er Drache“?"
      - Wenn nicht, probierst du einen Artikel oder „er“ davor.
    solution:
      - Nomen sind die **Furcht** und der **Hunger**.
      - "Verben passen zu „er“: Er **fürchtet** sich, und er **hungert**."
      - Die Adjektive **furchtbar** und **hungrig** erkennst du an ihren Endungen.
    altRoute:
      format: clozeSelect
      prompt: Welches Wort sagt, wie das Baby ist?
      figure: (Baby) @baby-medium-dark
      text: Das Baby ist _.
      gaps: [[HUNGRIG, HUNGER]]
      help: [Viele Adjektive enden wie „lustig“.]
      solution: [Das Baby ist hungrig. Das ist das Adjektiv.]
  - id: bauplan-ohne-gross
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe die Wortarten der Reihe nach.
    figure: { type: text, text: SIE HAT EINE GUTE IDEE. }
    pads: [Nomen, Verb, Adjektiv, Artikel, Pronomen]
    answer: [Pronomen, Verb, Artikel, Adjektiv, Nomen]
    help:
      - Das erste Wort steht für einen Namen.
      - Das zweite Wort kommt von „haben“. Die letzten drei gehören zusammen.
    solution:
      - „Sie“ ist ein **Pronomen** und „hat“ ein **Verb**.
      - In „eine gute Idee“ folgen **Artikel**, **Adjektiv** und **Nomen**.
    altRoute:
      format: singleChoice
      prompt: Ich habe, du hast, sie hat. Welche Wortart verändert sich so?
      correct: Verb
      wrong: [Nomen]
      help: ["Vergleiche: ich male, du malst, sie malt."]
      solution: [Nur Verben haben solche Personalformen.]
  - id: ihm-und-ihr
    difficulty: 3
    format: clozeSelect
    prompt: Ersetze „Opa“ und „die Blume“ durch Pronomen.
    figure: (Sonnenblume) @sunflower
    text: Opa hat Geburtstag. Ich schenke _ eine Blume. Er stellt _ in die Vase.
    gaps: [[ihm, ihn, ihr], [sie, ihn, es]]
    help:
      - "Frage zuerst: Wem schenke ich etwas?"
      - Aus „dem Opa“ wird ein Pronomen mit demselben letzten Buchstaben.
    solution:
      - Ich schenke dem Opa etwas. Ich schenke **ihm** etwas.
      - Er stellt die Blume in die Vase. Er stellt **sie** hinein.
    altRoute:
      format: matchPairs
      prompt: Welches Pronomen passt?
      pairs: [[dem Opa, ihm], [den Opa, ihn]]
      help: [Achte auf das Ende des Artikels.]
      solution: [Zu „dem“ gehört „ihm“. Zu „den“ gehört „ihn“.]
  - id: hoefliche-anrede
    difficulty: 3
    format: singleChoice
    prompt: Du schreibst dem Bürgermeister. Wo steht die höfliche Anrede für Erwachsene, richtig geschrieben?
    figure: (Brief) @envelope
    correct: Können Sie uns helfen?
    wrong: [Können sie uns helfen?, Kannst du uns helfen?]
    help:
      - Für fremde Erwachsene gibt es ein besonderes Anredepronomen.
      - Prüfe seinen Anfangsbuchstaben und die Form des Verbs.
    solution:
      - Das kleine „sie“ meint andere Leute. Die höfliche Anrede schreibst du groß.
      - "Richtig ist: **Können Sie uns helfen?**"
    altRoute:
      format: trueFalse
      prompt: In diesem Satz ist die höfliche Anrede großgeschrieben.
      figure: { type: text, text: "Frau Kaya, haben Sie Zeit?" }
      answer: true
      help: [Schau auf das Wort nach „haben“.]
      solution: [Die höfliche Anrede „Sie“ beginnt immer groß.]
  - id: pronomen-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Pronomen stehen in der Nachricht?
    figure: { type: text, text: Hallo Nuri! Ich gehe zum See. Kommst du mit? Dort können wir baden., picture: mobile-phone }
    answer: 3
    help:
      - Ein Name ist kein Pronomen.
      - Wer geht, wer kommt, wer badet? Zähle die Antworten.
    solution:
      - Die Wörter „ich“, „du“ und „wir“ stehen für Personen.
      - Das sind **3** Pronomen.
    altRoute:
      format: tapImage
      prompt: Tippe in diesem Satz das Pronomen an.
      figure: { type: wordCards, words: [Kommst, du, mit?] }
      answer: ["#2"]
      help: [Welches Wort steht für Nuri?]
      solution: [Das Pronomen ist „du“. Suche so auch in den anderen Sätzen.]
