title: Verben
order: 3
picture: person-running-medium
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-2-nomen-und-artikel]
exercises:
  - id: was-tut-mia
    difficulty: 1
    format: singleChoice
    prompt: Verben (Tunwörter) sagen, was jemand tut. Was tut Mia?
    figure: (Mia an der Felswand) @woman-climbing-medium
    correct: klettern
    wrong: [tanzen, rudern]
    help:
      - Schau auf Mias Hände und Füße.
      - Sie möchte die Felswand hinauf.
    solution:
      - Mia zieht sich an der Wand nach oben.
      - Das Verb dafür heißt **klettern**. Zu Verben sagt man auch Tunwörter oder Tuwörter.
    altRoute:
      format: trueFalse
      prompt: Mia sitzt in einem Boot.
      figure: (Mia an der Felswand) @woman-climbing-medium
      answer: false
      help: [Siehst du Wasser oder einen Felsen?]
      solution: [Mia hängt an einer Felswand. Sie rudert also nicht.]
  - id: tierstimmen
    difficulty: 1
    format: matchPairs
    prompt: Welches Verb (Tunwort) passt zu welchem Tier?
    pairs: [[Hund @dog, bellt], [Frosch @frog, quakt], [Biene @honeybee, summt], [Hahn @rooster, kräht]]
    help:
      - Mache jedes Tier einmal nach.
      - Viele Verben klingen so ähnlich wie das Geräusch.
    solution:
      - Der Hund **bellt** und der Frosch **quakt**.
      - Die Biene **summt** und der Hahn **kräht**. Verben sagen, was die Tiere tun.
    altRoute:
      format: singleChoice
      prompt: Wer kräht am Morgen?
      correct: Hahn @rooster
      wrong: [Frosch @frog]
      help: [Das Tier ruft „Kikeriki“.]
      solution: [Der Hahn kräht.]
  - id: verb-schwimmen
    difficulty: 1
    format: tapImage
    prompt: Tippe das Verb (Tunwort) an.
    figure: { type: wordCards, words: [Der, Fisch, schwimmt.], picture: fish }
    answer: ["#3"]
    help:
      - "Frage dich: Was tut der Fisch?"
      - Das Gleiche kannst du im Hallenbad tun.
    solution:
      - Was tut der Fisch? Er schwimmt.
      - Das Verb ist **schwimmt**.
    altRoute:
      format: singleChoice
      prompt: Was tut ein Fisch im Wasser?
      correct: Er schwimmt.
      wrong: [Er läuft.]
      help: [Ein Fisch hat Flossen.]
      solution: [Der Fisch schwimmt. Dieses Wort ist das Verb.]
  - id: verben-schule
    difficulty: 1
    format: multipleChoice
    prompt: Was kannst du in der Schule tun? Finde die Verben (Tunwörter).
    figure: (Schule) @school
    correct: [lesen, rechnen, malen]
    wrong: [Tafel, Heft]
    help:
      - "Probiere jedes Wort im Satz: Ich kann …"
      - Dinge aus dem Klassenzimmer sind keine Verben.
    solution:
      - Tafel und Heft sind Dinge, also Nomen.
      - Du kannst **lesen**, **rechnen** und **malen**. Das sind Verben.
    altRoute:
      format: clozeSelect
      prompt: Was passt in den Satz?
      text: Ich kann schon _.
      gaps: [[lesen, Heft]]
      help: [Was machst du mit einem Buch?]
      solution: [Du kannst lesen. Das Wort „lesen“ ist ein Verb.]
  - id: schlafen-ist-verb
    difficulty: 1
    format: trueFalse
    prompt: Das Wort „schlafen“ ist ein Verb (Tunwort).
    figure: (schlafendes Gesicht) @sleeping-face
    answer: true
    help:
      - Bei einem Verb muss man sich nicht bewegen.
      - Kannst du „wir“ vor das Wort setzen?
    solution:
      - Was tun wir nachts? Wir schlafen.
      - Also ist „schlafen“ ein **Verb**.
    altRoute:
      format: singleChoice
      prompt: Was tust du nachts?
      figure: (Bett) @bed
      correct: schlafen
      wrong: [Kissen]
      help: [Deine Augen sind dabei zu.]
      solution: [Nachts schläfst du. Das Wort nennt eine Tätigkeit.]
  - id: nomen-oder-verb
    difficulty: 1
    format: sorting
    prompt: Nomen (Namenwort) oder Verb (Tunwort)? Sortiere.
    groups:
      - { category: Nomen, items: [Trommel @drum, Schuh @running-shoe] }
      - { category: Verben, items: [tanzen @woman-dancing-medium-dark, rennen @man-running-light] }
    help:
      - Was davon kannst du vormachen?
      - Nomen beginnen groß. Verben beginnen klein.
    solution:
      - "**Trommel** und **Schuh** sind Dinge, also Nomen."
      - Du kannst **tanzen** und **rennen**. Das sind Verben.
    altRoute:
      format: singleChoice
      prompt: Was kannst du zu Musik tun?
      correct: tanzen
      wrong: [Schuh]
      help: [Du drehst dich dabei im Takt.]
      solution: [Du kannst tanzen. Das Wort „tanzen“ ist ein Verb.]
  - id: schere-schneiden
    difficulty: 1
    format: clozeSelect
    prompt: Welches Verb (Tunwort) passt?
    figure: (Schere) @scissors
    text: Mit der Schere kann ich _.
    gaps: [[schneiden, schreiben, schneien]]
    help:
      - Die Wörter sehen sich ähnlich. Lies jedes bis zum Ende.
      - Aus einem Blatt werden dabei zwei Teile.
    solution:
      - Eine Schere teilt Papier.
      - Das Verb dafür heißt **schneiden**.
    altRoute:
      format: matchPairs
      prompt: Was gehört zusammen?
      pairs: [[(Stift) @pencil, schreiben], [(Schneeflocke) @snowflake, schneien]]
      help: [In einem der Verben steckt fast das Wort Schnee.]
      solution: [Schreiben gehört zum Stift und schneien zur Flocke. Zur Schere gehört ein anderes Verb.]
  - id: verb-hoeren-backt
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches Wort ist das Verb (Tunwort)?
    figure: (Suppe) @pot-of-food
    listen: Papa kocht heute Suppe.
    correct: kocht
    wrong: [heute, Suppe]
    help:
      - Höre noch einmal hin. Was tut Papa?
      - Er steht dabei am Herd.
    solution:
      - Was tut Papa? Er kocht.
      - Das Verb ist **kocht**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du in der Küche tun?
      correct: kochen
      wrong: [heute]
      help: [Du brauchst dazu einen Topf.]
      solution: [Du kannst kochen. Das Wort „kochen“ ist ein Verb.]

  - id: formen-malen
    difficulty: 2
    format: matchPairs
    prompt: Verben verändern sich. Was gehört zusammen?
    figure: (Farbpalette) @artist-palette
    pairs: [[ich, male], [du, malst], [er, malt], [wir, malen]]
    help:
      - Der Wortstamm bleibt gleich. Nur die Endung wechselt.
      - "Vergleiche: ich spiele, du spielst, er spielt, wir spielen."
    solution:
      - Die Endung richtet sich danach, wer etwas tut.
      - Es heißt **ich male, du malst, er malt, wir malen**.
    altRoute:
      format: clozeSelect
      prompt: Beginne mit „du“. Welche Form passt?
      text: Du _ ein Bild.
      gaps: [[malst, malen]]
      help: [Es endet wie „du lachst“.]
      solution: [Es heißt „du malst“.]
  - id: du-singst
    difficulty: 2
    format: clozeSelect
    prompt: Setze das Verb in der passenden Form ein.
    figure: (Mikrofon) @microphone
    text: Du _ ein Lied.
    gaps: [[singst, singt, singe]]
    help:
      - Wer tut hier etwas? Schau auf das erste Wort.
      - Die Endung ist dieselbe wie bei „du gehst“.
    solution:
      - Zu „du“ gehört hier die Endung ((st|S T)).
      - Es heißt „Du **singst** ein Lied“.
    altRoute:
      format: singleChoice
      prompt: Wie fragst du ein anderes Kind?
      correct: Singst du mit?
      wrong: [Singt du mit?]
      help: [Denke an die Frage „Kommst du mit?“.]
      solution: [Du fragst „Singst du mit?“.]
  - id: grundform-springt
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt die Grundform des Verbs?
    figure: { type: text, text: Das Känguru **springt**., picture: kangaroo }
    correct: springen
    wrong: [springst, Sprung]
    help:
      - Die Grundform findest du im Wörterbuch.
      - "Sie passt in diesen Satz: Ich kann weit …"
    solution:
      - Die Grundform endet meistens auf ((en|E N)).
      - Zu „springt“ gehört **springen**.
    altRoute:
      format: clozeSelect
      prompt: Die Form mit „wir“ klingt hier wie die Grundform. Setze sie ein.
      text: Wir _ hoch.
      gaps: [[springen, springst]]
      help: [Es endet wie „wir hüpfen“.]
      solution: [Es heißt „wir springen“.]
  - id: verb-im-satz-baut
    difficulty: 2
    format: tapImage
    prompt: Tippe das Verb an.
    figure: { type: wordCards, words: [Im, Garten, baut, Elif, einen, großen, Schneemann.], picture: snowman-without-snow }
    answer: [baut]
    help:
      - Was tut Elif mit dem Schnee?
      - Vor das Verb kannst du „sie“ setzen.
    solution:
      - Was tut Elif? Sie baut.
      - Das Verb ist **baut**. Die Grundform heißt „bauen“.
    altRoute:
      format: singleChoice
      prompt: Was ergibt einen kleinen Satz?
      correct: Elif baut.
      wrong: [Elif großen.]
      help: [Wo erfährst du etwas über Elifs Arbeit?]
      solution: [„Elif baut“ ist ein Satz. Er hat ein Verb.]
  - id: verben-zaehlen-ben
    difficulty: 2
    format: numberInput
    prompt: Wie viele Verben stehen in diesem Satz?
    figure: { type: text, text: "Der lustige Clown stolpert, lacht laut und winkt.", picture: clown-face }
    answer: 3
    help:
      - Spiele nach, was der Clown alles tut.
      - „Lustig“ und „laut“ sagen nur, wie etwas ist.
    solution:
      - Der Clown stolpert, lacht und winkt.
      - Das sind **3** Verben.
    altRoute:
      format: tapImage
      prompt: Tippe in diesem kurzen Satz das Verb an.
      figure: { type: wordCards, words: [Er, lacht, laut.] }
      answer: [lacht]
      help: [Was tut man nach einem guten Witz?]
      solution: [Das Verb ist „lacht“. Das Wort „laut“ ist keines.]
  - id: wir-spielt
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz hat das Verb die passende Endung.
    figure: { type: text, text: Wir spielt Fußball., picture: soccer-ball }
    answer: false
    help:
      - Sprich den Satz laut. Würdest du ihn so sagen?
      - Vergleiche mit „wir rennen“ und „wir rufen“.
    solution:
      - Die Endung passt nicht zu „wir“.
      - Richtig heißt es „Wir **spielen** Fußball“.
    altRoute:
      format: matchPairs
      prompt: Welche Form gehört zu wem?
      pairs: [[er, spielt], [wir, spielen]]
      help: [Denke an „er lacht“ und „wir lachen“.]
      solution: [Es heißt „er spielt“ und „wir spielen“.]
  - id: bausteine-trinkst
    difficulty: 2
    format: sequenceRhythm
    prompt: Baue das fehlende Verb. Tippe erst den Wortstamm, dann die Endung.
    figure: { type: text, text: Ich … ein Glas Milch., picture: glass-of-milk }
    isReadingTask: true
    pads: [wink, trink, st, e, en]
    answer: [trink, e]
    help:
      - Was tust du, wenn du Durst hast?
      - Schau auf die Endung in „ich hole“ und „ich kaufe“.
    solution:
      - Der Wortstamm heißt „trink“. Zu „ich“ gehört die Endung e.
      - Es heißt „Ich **trinke** ein Glas Milch“.
    altRoute:
      format: singleChoice
      prompt: Wie sagst du es von dir selbst?
      correct: ich trinke
      wrong: [ich trinkst]
      help: [Es endet wie „ich esse“.]
      solution: [Es heißt „ich trinke“.]
  - id: bewegen-oder-sprechen
    difficulty: 2
    format: sorting
    prompt: Tust du das mit den Beinen oder mit dem Mund?
    groups:
      - { category: Beine @leg, items: [hüpfen, schleichen, stampfen] }
      - { category: Mund @mouth, items: [flüstern, kauen, pusten] }
    help:
      - Mache jedes Verb kurz vor.
      - Bei welchen Verben kannst du still sitzen bleiben?
    solution:
      - Mit den Beinen kannst du **hüpfen**, **schleichen** und **stampfen**.
      - Mit dem Mund kannst du **flüstern**, **kauen** und **pusten**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „schleichen“?
      figure: (Katze) @cat
      correct: leise gehen
      wrong: [leise reden]
      help: [So nähert sich die Katze einer Maus.]
      solution: [Schleichen heißt leise gehen.]

  - id: grundformen-wechsel
    difficulty: 3
    format: multipleChoice
    prompt: Setze „er“ vor jedes Verb. Wo wird aus a ein ä?
    correct: [fahren, schlafen]
    wrong: [malen, lachen]
    help:
      - "So kann es klingen: wir fallen, er fällt."
      - Erzähle von Tom. Was tut er mit dem Rad, im Bett, mit dem Pinsel?
    solution:
      - Bei „er malt“ und „er lacht“ bleibt das a.
      - Aus **fahren** wird „er fährt“. Aus **schlafen** wird „er schläft“.
    altRoute:
      format: clozeSelect
      prompt: Welche Form passt?
      figure: (Fahrrad) @bicycle
      text: Er _ mit dem Rad.
      gaps: [[fährt, fahren]]
      help: [Hier ist nur einer unterwegs.]
      solution: [Es heißt „er fährt“. Aus a wird ä.]
  - id: einer-oder-viele
    difficulty: 3
    format: clozeSelect
    prompt: Setze die passenden Formen ein.
    figure: (Pferd) @horse
    text: Das Pony _ Heu. Die Pferde _ Hafer.
    gaps: [[frisst, fresst, fressen], [fressen, frisst, fresst]]
    help:
      - Geht es im Satz um ein Tier oder um mehrere?
      - "Das Verb verändert sich wie „essen“: es isst, sie essen."
    solution:
      - "Bei einem Tier wird aus e ein i: Das Pony **frisst**."
      - "Bei mehreren bleibt das e: Die Pferde **fressen**."
    altRoute:
      format: matchPairs
      prompt: Probiere es mit einem ähnlichen Verb.
      pairs: [[ein Kind, isst], [viele Kinder, essen]]
      help: [Denke an das Frühstück in der Pause.]
      solution: [Ein Kind isst. Viele Kinder essen.]
  - id: satz-reparieren-verb
    difficulty: 3
    format: tapImage
    prompt: Ein Verb hat nicht die passende Endung. Tippe es an.
    figure: { type: wordCards, words: [Ich, hole, den, Ball, und, du, steht, im, Tor.], picture: goal-net }
    answer: [steht]
    help:
      - Der Satz hat zwei Verben. Suche beide.
      - Passt das eine zu „ich“? Passt das andere zu „du“?
    solution:
      - „Ich hole“ passt. Aber **steht** passt nicht zu „du“.
      - Richtig heißt es „du stehst im Tor“.
    altRoute:
      format: singleChoice
      prompt: Welche Form gehört zu „du“?
      correct: du stehst
      wrong: [du steht]
      help: [Es reimt sich auf „du drehst“.]
      solution: [Es heißt „du stehst“.]
  - id: endung-en-falle
    difficulty: 3
    format: sorting
    prompt: Mache die Probe mit „wir“. Welche Wörter sind Verben, welche Nomen?
    groups:
      - { category: Verben, items: [SUCHEN, WARTEN, LESEN] }
      - { category: Nomen, items: [KUCHEN, GARTEN, BESEN] }
    help:
      - Die Endung allein verrät hier nichts. Setze „wir“ davor.
      - Klingt es mit „wir“ seltsam? Dann probiere „der“.
    solution:
      - Wir **suchen**, wir **warten**, wir **lesen**. Das sind Verben.
      - Der **Kuchen**, der **Garten** und der **Besen** sind Nomen.
    altRoute:
      format: singleChoice
      prompt: Wo klappt die Probe mit „wir“?
      correct: ((WIR|wir)) SUCHEN
      wrong: [((WIR|wir)) KUCHEN]
      help: [Was tun Kinder beim Verstecken?]
      solution: [„Wir suchen“ passt. Das Wort „suchen“ ist ein Verb.]
  - id: fliegen-zweimal
    difficulty: 3
    format: tapImage
    prompt: Zwei Wörter sehen gleich aus. Tippe das an, das ein Verb ist.
    figure: { type: wordCards, words: [DIE, FLIEGEN, FLIEGEN, ZUM, FENSTER.], picture: fly }
    answer: ["#3"]
    help:
      - "Tausche die Tiere aus: Die Bienen …"
      - Eines der gleichen Wörter gehört zum Artikel. Das andere nennt die Tätigkeit.
    solution:
      - Zuerst kommen die Tiere. „Die Fliegen“ ist ein Nomen mit Artikel.
      - Das **dritte Wort** sagt, was sie tun. Es ist das Verb.
    altRoute:
      format: tapImage
      prompt: Jetzt sind es Bienen. Tippe das Verb an.
      figure: { type: wordCards, words: [DIE, BIENEN, FLIEGEN.], picture: honeybee }
      answer: ["#3"]
      help: [Was tun die Bienen mit ihren Flügeln?]
      solution: [Die Bienen fliegen. Das Verb steht nach den Tieren.]
  - id: regnet-verb
    difficulty: 3
    format: trueFalse
    prompt: Auch dieser Satz hat ein Verb.
    figure: { type: text, text: Heute regnet es., picture: cloud-with-rain }
    answer: true
    help:
      - Verben sagen auch, was geschieht.
      - Kannst du zu einem der Wörter eine Grundform bilden?
    solution:
      - Was geschieht heute? Es regnet.
      - Das Wort **regnet** ist ein Verb. Die Grundform heißt „regnen“.
    altRoute:
      format: clozeSelect
      prompt: Was kann bei dunklen Wolken geschehen?
      text: Gleich wird es _.
      gaps: [[regnen, heute]]
      help: [Danach ist die Straße nass.]
      solution: [Es wird regnen. Das ist die Grundform eines Verbs.]
  - id: treffendes-verb
    difficulty: 3
    format: clozeSelect
    prompt: Welches Verb passt am besten?
    figure: (Baby) @baby-medium-dark
    text: Das Baby soll nicht aufwachen. Darum _ Noah aus dem Zimmer.
    gaps: [[schleicht, trampelt, stampft]]
    help:
      - Alle drei Verben sagen, wie jemand geht.
      - Bei welchem hört man die Schritte kaum?
    solution:
      - Trampeln und Stampfen sind laut. Das würde das Baby wecken.
      - Darum **schleicht** Noah.
    altRoute:
      format: singleChoice
      prompt: Ein Baby schläft. Wie sollten deine Schritte sein?
      correct: leise
      wrong: [laut]
      help: [Wovon wird ein Baby wach?]
      solution: [Leise Schritte wecken das Baby nicht.]
  - id: nachschlagen-liest
    difficulty: 3
    format: singleChoice
    prompt: Unter welcher Grundform findest du dieses Verb im Wörterbuch?
    figure: { type: text, text: Amir **liest** ein Buch., picture: open-book }
    correct: lesen
    wrong: [lassen, liegen]
    help:
      - In der Grundform kann ein anderer Selbstlaut stehen.
      - "Sprich weiter: Amir möchte ein Buch …"
    solution:
      - Es heißt „er liest“, aber „wir lesen“.
      - Die Grundform ist **lesen**.
    altRoute:
      format: clozeSelect
      prompt: Du tust dasselbe wie Amir. Was passt?
      text: Amir liest. Ich _ auch.
      gaps: [[lese, lasse]]
      help: [Du schaust dabei in ein Buch.]
      solution: [„Liest“ und „lese“ gehören zum selben Verb.]
