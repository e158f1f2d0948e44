title: Subjekt und Prädikat
order: 8
picture: magnifying-glass-tilted-left
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-3-wortarten-und-pronomen]
exercises:
  - id: subjekt-hahn
    difficulty: 1
    format: tapImage
    prompt: Wer oder was kräht? Tippe das Subjekt (Satzgegenstand) an.
    figure: { type: wordCards, words: [Der Hahn, kräht, am Morgen.], picture: rooster }
    answer: ["#1"]
    help:
      - Das Subjekt sagt, wer etwas tut.
      - Das Bild zeigt dir, wer hier Lärm macht.
    solution:
      - Wer oder was kräht am Morgen?
      - Die Antwort **der Hahn** ist das Subjekt.
    altRoute:
      format: singleChoice
      prompt: Wer kräht?
      correct: der Hahn @rooster
      wrong: [die Kuh @cow]
      help: [Das Tier hat Federn.]
      solution: [Der Hahn kräht. Er ist im Satz das Subjekt.]
  - id: praedikat-affe
    difficulty: 1
    format: tapImage
    prompt: Was tut der Affe? Tippe das Prädikat (Satzaussage) an.
    figure: { type: wordCards, words: [Der Affe, schält, eine Banane.], picture: monkey }
    answer: ["#2"]
    help:
      - Das Prädikat ist immer ein Verb.
      - Welche Karte kannst du mit den Händen vormachen?
    solution:
      - Was tut der Affe? Er schält.
      - Das Prädikat heißt **schält**. Man nennt es auch Satzkern.
    altRoute:
      format: singleChoice
      prompt: Welches Wort nennt eine Tätigkeit?
      correct: schälen
      wrong: [Banane]
      help: [Setze „ich kann“ davor.]
      solution: [„Schälen“ ist ein Verb. Im Satz ist es das Prädikat.]
  - id: wer-tut-was
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Subjekt (Satzgegenstand) mit seinem Prädikat (Satzaussage).
    pairs: [[Der Wecker @alarm-clock, klingelt.], [Die Kerze @candle, brennt.], [Die Tulpe @tulip, blüht.], [Der Ball @soccer-ball, rollt.]]
    help:
      - Frage bei jedem Ding, was es tut.
      - Aus zwei Karten wird ein ganzer Satz.
    solution:
      - Der Wecker **klingelt**. Die Kerze **brennt**. Die Tulpe **blüht**. Der Ball **rollt**.
      - Subjekt und Prädikat reichen hier schon für einen Satz.
    altRoute:
      format: singleChoice
      prompt: Wer oder was klingelt?
      correct: der Wecker @alarm-clock
      wrong: [die Tulpe @tulip]
      help: [Du hörst es morgens am Bett.]
      solution: [Der Wecker klingelt.]
  - id: subjektfrage
    difficulty: 1
    format: singleChoice
    prompt: Mit welcher Frage findest du das Subjekt (Satzgegenstand)?
    figure: { type: text, text: "**Die Eule** jagt nachts im Wald.", picture: owl }
    correct: Wer oder was jagt?
    wrong: [Wann jagt die Eule?, Wo jagt die Eule?]
    help:
      - Das Subjekt ist fett gedruckt.
      - Beantworte alle drei Fragen. Wann kommen die fett gedruckten Wörter heraus?
    solution:
      - „Wann?“ führt zu „nachts“ und „Wo?“ zu „im Wald“.
      - Zum Subjekt führt die Frage **Wer oder was jagt?**
    altRoute:
      format: matchPairs
      prompt: Welche Antwort passt zur Frage?
      pairs: [[Wer?, die Eule], [Wo?, im Wald]]
      help: [Eine Antwort ist ein Ort.]
      solution: [Auf „Wer?“ antwortet das Subjekt „die Eule“.]
  - id: praedikat-einsetzen
    difficulty: 1
    format: clozeSelect
    prompt: Dem Satz fehlt das Prädikat (Satzaussage). Setze es ein.
    figure: (Pinguin) @penguin
    text: Der Pinguin _ über das Eis.
    gaps: [[watschelt, langsam, heute]]
    help:
      - Ohne Verb ist der Satz nicht vollständig.
      - Was tut der Pinguin?
    solution:
      - „Langsam“ und „heute“ sind keine Verben.
      - Nur **watschelt** kann das Prädikat sein.
    altRoute:
      format: singleChoice
      prompt: Was ist ein ganzer Satz?
      correct: Er watschelt.
      wrong: [Er langsam.]
      help: [Wo erfährst du eine Tätigkeit?]
      solution: [„Er watschelt“ hat ein Prädikat.]
  - id: ding-als-subjekt
    difficulty: 1
    format: trueFalse
    prompt: In diesem Satz ist „die Rakete“ das Subjekt (Satzgegenstand).
    figure: { type: text, text: Die Rakete startet., picture: rocket }
    answer: true
    help:
      - Stelle die Frage „Wer oder was startet?“.
      - Auch Dinge können in einem Satz etwas tun.
    solution:
      - Wer oder was startet? Die Rakete.
      - Also ist **die Rakete** das Subjekt.
    altRoute:
      format: singleChoice
      prompt: Wer oder was startet ins All?
      correct: die Rakete @rocket
      wrong: [der Mond @crescent-moon]
      help: [Es hebt von der Erde ab.]
      solution: [Die Antwort auf „Wer oder was?“ ist das Subjekt.]
  - id: subjekt-oder-praedikat
    difficulty: 1
    format: sorting
    prompt: Subjekt (Satzgegenstand) oder Prädikat (Satzaussage)? Sortiere.
    figure: { type: text, text: "Oma liest.\nDer Kater schnurrt.\nDas Feuer knistert.", picture: cat }
    groups:
      - { category: Subjekt, items: [Oma, der Kater, das Feuer] }
      - { category: Prädikat, items: [liest, schnurrt, knistert] }
    help:
      - Jeder der drei Sätze hat genau zwei Satzglieder.
      - Sagt die Karte, wer etwas tut? Oder sagt sie, was getan wird?
    solution:
      - "**Oma**, **der Kater** und **das Feuer** tun etwas. Sie sind Subjekte."
      - Die Prädikate **liest**, **schnurrt** und **knistert** sagen, was sie tun.
    altRoute:
      format: matchPairs
      prompt: Oma liest. Beantworte die Fragen.
      pairs: [[Wer?, Oma], [Was tut sie?, liest]]
      help: [Auf „Wer?“ antwortet eine Person.]
      solution: [„Oma“ ist das Subjekt und „liest“ das Prädikat.]
  - id: subjekt-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Wer tut etwas? Das ist das Subjekt.
    listen: Die Ziege schubst den Hund.
    correct: die Ziege @goat
    wrong: [der Hund @dog]
    help:
      - Ein Tier handelt, dem anderen passiert etwas.
      - Wer schubst?
    solution:
      - Wer oder was schubst den Hund?
      - "**Die Ziege** tut es. Sie ist das Subjekt."
    altRoute:
      format: trueFalse
      prompt: Die Ziege schubst den Hund. Der Hund wird also geschubst.
      answer: true
      help: [Spiele den Satz mit zwei Fingern nach.]
      solution: [Der Hund tut selbst nichts. Die Ziege handelt.]
  - id: subjekt-hinten
    difficulty: 2
    format: tapImage
    prompt: Tippe das Subjekt an.
    figure: { type: wordCards, words: [Im Herbst, sammelt, das Eichhörnchen, Nüsse.], picture: red-squirrel }
    answer: ["#3"]
    help:
      - Das Subjekt steht nicht immer am Anfang.
      - Frage mit „Wer oder was sammelt?“.
    solution:
      - „Im Herbst“ sagt nur, wann es geschieht.
      - Wer sammelt Nüsse? **Das Eichhörnchen** ist das Subjekt.
    altRoute:
      format: tapImage
      prompt: Der Satz ist jetzt umgestellt. Wer sammelt?
      figure: { type: wordCards, words: [Das Eichhörnchen, sammelt, Nüsse.] }
      answer: ["#1"]
      help: [Suche das Tier.]
      solution: [Das Eichhörnchen bleibt auf jedem Platz das Subjekt.]
  - id: ganzes-subjekt
    difficulty: 2
    format: tapImage
    prompt: Tippe alle Wörter an, die zum Subjekt gehören.
    figure: { type: wordCards, words: [Mein, kleiner, Bruder, spielt, gern, Gitarre.], picture: guitar }
    answer: ["#1", "#2", "#3"]
    help:
      - Ein Subjekt kann aus mehreren Wörtern bestehen.
      - Beginne den Satz mit „Gern spielt …“. Welche Wörter wandern zusammen?
    solution:
      - Wer spielt gern Gitarre? **Mein kleiner Bruder.**
      - Diese drei Wörter bleiben beim Umstellen zusammen.
    altRoute:
      format: singleChoice
      prompt: Welche Umstellung ergibt einen Satz?
      correct: Gern spielt mein kleiner Bruder Gitarre.
      wrong: [Bruder spielt mein kleiner gern Gitarre.]
      help: [Lies beide laut.]
      solution: [„Mein kleiner Bruder“ darf man nicht trennen.]
  - id: praedikat-passt-zum-subjekt
    difficulty: 2
    format: clozeSelect
    prompt: Das Prädikat richtet sich nach dem Subjekt. Setze ein.
    figure: (Bus) @bus
    text: An der Haltestelle _ die Kinder. Endlich _ der Bus.
    gaps: [[warten, wartet], [kommt, kommen]]
    help:
      - Das Subjekt steht hier jeweils hinter der Lücke.
      - Steht es in der Einzahl oder in der Mehrzahl?
    solution:
      - "„Die Kinder“ sind mehrere: Sie **warten**."
      - "„Der Bus“ ist einer: Er **kommt**."
    altRoute:
      format: matchPairs
      prompt: Eines oder mehrere? Verbinde.
      pairs: [[das Kind, wartet], [die Kinder, warten]]
      help: [Ersetze die Subjekte durch „es“ und „sie“.]
      solution: [In der Mehrzahl endet das Verb hier auf „en“.]
  - id: umstellen-frage
    difficulty: 2
    format: dragOrder
    prompt: Stelle den Satz zu einer Frage um. Beginne mit dem Prädikat.
    figure: { type: text, text: Du fütterst die bunten Fische., picture: tropical-fish }
    order: [Fütterst, du, die, bunten, Fische?]
    help:
      - Auf die Frage soll man mit Ja oder Nein antworten.
      - Das Subjekt folgt gleich auf das Verb.
    solution:
      - Prädikat und Subjekt tauschen die Plätze.
      - "**Fütterst du die bunten Fische?**"
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist in „Du fütterst die Fische“ das Prädikat?
      correct: fütterst
      wrong: [Du]
      help: [Was tust du?]
      solution: [Mit „fütterst“ beginnt die Frage.]
  - id: pronomen-als-subjekt
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt das Subjekt?
    figure: { type: text, text: Am Sonntag backen wir Waffeln., picture: waffle }
    correct: wir
    wrong: [Am Sonntag, Waffeln]
    help:
      - Ein Subjekt muss kein Nomen sein.
      - Wer steht in der Küche?
    solution:
      - Wer oder was backt Waffeln?
      - Das Pronomen **wir** ist das Subjekt.
    altRoute:
      format: trueFalse
      prompt: In „Wir backen Waffeln“ tun die Waffeln selbst etwas.
      answer: false
      help: [Wer rührt den Teig?]
      solution: [Die Waffeln werden gebacken. Wir tun etwas.]
  - id: immer-vorn
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz ist „Im Teich“ das Subjekt.
    figure: { type: text, text: Im Teich quakt ein Frosch., picture: frog }
    answer: false
    help:
      - Auf welche Frage antwortet „im Teich“?
      - Prüfe, wer oder was quakt.
    solution:
      - „Im Teich“ antwortet auf die Frage „Wo?“.
      - Das Subjekt ist **ein Frosch**.
    altRoute:
      format: singleChoice
      prompt: Wer oder was quakt?
      correct: ein Frosch
      wrong: [im Teich]
      help: [Nur ein Tier kann quaken.]
      solution: [Ein Frosch quakt. Das ist das Subjekt.]
  - id: praedikat-platz
    difficulty: 2
    format: numberInput
    prompt: Jede Karte ist ein Satzglied. An welcher Stelle steht das Prädikat?
    figure: { type: wordCards, words: [Nach der Schule, repariert, Samira, ihr Fahrrad.], picture: bicycle }
    answer: 2
    help:
      - Was tut Samira?
      - Zähle die Karten bis zum Verb, nicht die einzelnen Wörter.
    solution:
      - „Nach der Schule“ ist ein einziges Satzglied.
      - Das Prädikat „repariert“ steht auf Platz **2**. So ist es im Aussagesatz.
    altRoute:
      format: singleChoice
      prompt: Auf welcher Karte steht ein Verb?
      correct: repariert
      wrong: [ihr Fahrrad]
      help: [Dafür braucht man Werkzeug.]
      solution: [„Repariert“ ist das Prädikat.]
  - id: praedikate-sammeln
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter sind in diesen Sätzen Prädikate?
    figure: { type: text, text: Plötzlich kracht der Donner. Alle rennen schnell ins Haus., picture: cloud-with-lightning }
    correct: [kracht, rennen]
    wrong: [Plötzlich, Donner, schnell]
    help:
      - Jeder der beiden Sätze hat genau ein Prädikat.
      - Welche Wörter ändern sich, wenn du von gestern erzählst?
    solution:
      - Was tut der Donner? Er **kracht**.
      - Was tun alle? Sie **rennen**.
    altRoute:
      format: tapImage
      prompt: Tippe im kurzen Satz das Verb an.
      figure: { type: wordCards, words: [Der Donner, kracht.] }
      answer: ["#2"]
      help: [Es klingt wie ein Geräusch.]
      solution: [„Kracht“ ist das Prädikat.]
  - id: zweiteilig-aufraeumen
    difficulty: 3
    format: tapImage
    prompt: Dieses Prädikat hat zwei Teile. Tippe beide an.
    figure: { type: wordCards, words: [Leo, räumt, heute, sein Zimmer, auf.], picture: broom }
    answer: ["#2", "#5"]
    help:
      - Was muss Leo tun? Nenne das Verb in der Grundform.
      - Der vordere Baustein des Verbs ist ans Satzende gerutscht.
    solution:
      - Die Grundform heißt „aufräumen“.
      - Im Satz zerfällt sie in **räumt** und **auf**.
    altRoute:
      format: singleChoice
      prompt: Leo räumt auf. Wie heißt die Grundform?
      correct: aufräumen
      wrong: [einräumen]
      help: [Setze das letzte Wort nach vorn.]
      solution: [Beide Teile gehören zu „aufräumen“.]
  - id: wer-beisst-wen
    difficulty: 3
    format: singleChoice
    prompt: Wer ist hier das Subjekt?
    figure: { type: text, text: Den Fuchs verfolgt der Hund. }
    correct: Hund @dog-face
    wrong: [Fuchs @fox]
    help:
      - Lass dich nicht von der Reihenfolge täuschen. Schau auf die Artikel.
      - Auf „Wer?“ antwortest du mit „der …“, nicht mit „den …“.
    solution:
      - "Umgestellt heißt der Satz: Der Hund verfolgt den Fuchs."
      - Das Subjekt ist **der Hund**.
    altRoute:
      format: clozeSelect
      prompt: Welche Antwort passt auf „Wer läuft?“?
      text: _ läuft.
      gaps: [[Der Hund, Den Fuchs]]
      help: [Nur ein Satz klingt richtig.]
      solution: [„Der Hund“ kann Subjekt sein. „Den Fuchs“ kann es nicht.]
  - id: zwei-personen
    difficulty: 3
    format: singleChoice
    prompt: Wie heißt das vollständige Subjekt?
    figure: { type: text, text: Im Garten bauen Nele und ihr Opa ein Zelt auf., picture: tent }
    correct: Nele und ihr Opa
    wrong: [Nele, ihr Opa ein Zelt]
    help:
      - Das Verb „bauen“ steht in der Mehrzahl.
      - Nenne alle, die mithelfen.
    solution:
      - Wer baut das Zelt auf? **Nele und ihr Opa.**
      - Beide zusammen bilden ein Subjekt.
    altRoute:
      format: numberInput
      prompt: Nele und ihr Opa bauen ein Zelt auf. Wie viele Personen bauen?
      answer: 2
      help: [Das Wort „und“ verbindet sie.]
      solution: [Es sind 2 Personen. Beide gehören zum Subjekt.]
  - id: bauplan-tippen
    difficulty: 3
    format: sequenceRhythm
    prompt: Subjekt, Prädikat, Ort oder Zeit? Bestimme die Karten der Reihe nach.
    figure: { type: wordCards, words: [Am Abend, leuchtet, der Mond, über dem See.] }
    pads: [Subjekt, Prädikat, Ort, Zeit]
    answer: [Zeit, Prädikat, Subjekt, Ort]
    help:
      - Suche zuerst das Verb und frage damit „Wer oder was?“.
      - Zwei Karten antworten auf „Wann?“ und „Wo?“.
    solution:
      - An zweiter Stelle steht das **Prädikat** „leuchtet“, an dritter das **Subjekt** „der Mond“.
      - Die erste Karte nennt die **Zeit**, die letzte den **Ort**.
    altRoute:
      format: singleChoice
      prompt: Wer oder was leuchtet?
      correct: der Mond
      wrong: [am Abend]
      help: [Du siehst es am Himmel.]
      solution: [„Der Mond“ ist das Subjekt.]
  - id: perfekt-praedikat
    difficulty: 3
    format: singleChoice
    prompt: Wie heißt das vollständige Prädikat?
    figure: { type: text, text: Unsere Klasse hat den Pokal gewonnen., picture: trophy }
    correct: hat gewonnen
    wrong: [hat den Pokal, gewonnen]
    help:
      - Der Satz steht im Perfekt (2. Vergangenheit).
      - Zum Prädikat gehören alle Verbteile, aber kein Nomen.
    solution:
      - Das Hilfsverb steht an zweiter Stelle, der andere Verbteil am Ende.
      - Zusammen heißt das Prädikat **hat gewonnen**.
    altRoute:
      format: trueFalse
      prompt: „Unsere Klasse den Pokal gewonnen“ ist ein vollständiger Satz.
      answer: false
      help: [Fehlt hinter „Klasse“ etwas?]
      solution: [Es fehlt „hat“. Das Wort gehört zum Prädikat.]
  - id: was-fehlt
    difficulty: 3
    format: sorting
    prompt: Diese Sätze sind unvollständig. Welches Satzglied fehlt?
    groups:
      - { category: Subjekt, items: [Heute bellt laut., Im Nest piepst.] }
      - { category: Prädikat, items: [Der Bäcker Brot., Wir ins Kino.] }
    help:
      - Prüfe zuerst, ob ein Verb dasteht.
      - Wenn ja, erfährst du auch, wer es tut?
    solution:
      - Wer bellt? Wer piepst? Dort fehlt das **Subjekt**.
      - Was tut der Bäcker? Was tun wir? Dort fehlt das **Prädikat**.
    altRoute:
      format: clozeSelect
      prompt: Repariere den Satz.
      text: Der Bäcker _ Brot.
      gaps: [[backt, frisches]]
      help: [Was tut er?]
      solution: [Es fehlte das Prädikat „backt“.]
  - id: subjekt-woerter-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Mache die Umstellprobe. Wie viele Wörter gehören zum Subjekt?
    figure: { type: text, text: Jeden Tag schläft unser dicker grauer Kater auf dem Sofa., picture: couch-and-lamp }
    answer: 4
    help:
      - Frage „Wer oder was schläft?“ und antworte ausführlich.
      - Schiebe die ganze Antwort vor das Verb und zähle ihre Wörter.
    solution:
      - Unser dicker grauer Kater schläft jeden Tag auf dem Sofa.
      - Vor dem Prädikat steht jetzt das Subjekt. Es hat **4** Wörter.
    altRoute:
      format: singleChoice
      prompt: Welche Wörter kannst du zusammen durch „er“ ersetzen?
      correct: unser dicker grauer Kater
      wrong: [jeden Tag auf dem Sofa]
      help: [Gemeint ist ein Tier.]
      solution: [Alle diese Wörter bilden das Subjekt.]
  - id: ersatzprobe
    difficulty: 3
    format: matchPairs
    prompt: Durch welches Pronomen kannst du das Subjekt ersetzen?
    pairs: [[Dort parkt ein Auto., es], [Oma schmeckt der Tee., er], [Tim und ich turnen., wir], [Den Ball holt Eva., sie]]
    help:
      - Bestimme zuerst in jedem Satz das Subjekt.
      - Vorsicht beim Tee! Wer oder was schmeckt?
    solution:
      - Für „ein Auto“ steht **es**, für „der Tee“ steht **er**.
      - Für „Tim und ich“ steht **wir**, für „Eva“ steht **sie**.
    altRoute:
      format: singleChoice
      prompt: Der Tee schmeckt Oma. Wer oder was schmeckt gut?
      correct: der Tee @teacup-without-handle
      wrong: [die Oma @old-woman-light]
      help: [Was wird getrunken?]
      solution: [„Der Tee“ ist das Subjekt. Dafür steht „er“.]
