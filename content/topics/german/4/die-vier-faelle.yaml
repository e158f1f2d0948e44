title: Die vier Fälle
order: 4
picture: detective-medium
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-4-satzglieder]
exercises:
  - id: fragen-und-formen
    difficulty: 1
    format: matchPairs
    prompt: Ein Nomen (Substantiv) kann in vier Fällen stehen. Welche Form antwortet auf die Frage?
    figure: (Hund) @dog
    pairs: [[Wer bellt?, der Hund], [Wessen Napf ist das?, des Hundes], [Wem gibst du Futter?, dem Hund], [Wen streichelst du?, den Hund]]
    help:
      - Beantworte jede Frage mit einem ganzen Satz.
      - Bei drei Paaren enden Fragewort und Artikel mit demselben Buchstaben.
    solution:
      - Wer? **Der Hund.** Wessen Napf? Der Napf **des Hundes**.
      - Wem? **Dem Hund.** Wen? **Den Hund.**
    altRoute:
      format: matchPairs
      prompt: Was reimt sich?
      pairs: [[wer, der], [wem, dem], [wen, den]]
      help: [Höre auf den letzten Laut.]
      solution: [Das Fragewort verrät hier den Artikel.]
  - id: nominativ-einsetzen
    difficulty: 1
    format: clozeSelect
    prompt: Wer schläft? Setze den Nominativ (1. Fall, Wer-Fall) ein.
    figure: (Löwe) @lion
    text: Im Schatten schläft _ Löwe.
    gaps: [[der, den, dem]]
    help:
      - Der Löwe ist hier das Subjekt.
      - Nimm den Artikel, der auch im Wörterbuch steht.
    solution:
      - Wer schläft im Schatten? **Der** Löwe.
      - Das Subjekt steht immer im Nominativ.
    altRoute:
      format: singleChoice
      prompt: Was steht auf dem Schild am Gehege?
      correct: Der Löwe
      wrong: [Dem Löwen]
      help: [So nennst du das Tier ohne Satz.]
      solution: [„Der Löwe“ ist der Nominativ.]
  - id: dativ-einsetzen
    difficulty: 1
    format: clozeSelect
    prompt: Wem gibt Lea den Apfel? Setze den Dativ (3. Fall, Wem-Fall) ein.
    figure: (Pferd) @horse
    text: Lea gibt _ Pferd einen Apfel.
    gaps: [[dem, das, den]]
    help:
      - Das Pferd bekommt etwas. Dabei ändert sich sein Artikel.
      - Der gesuchte Artikel reimt sich auf das Fragewort.
    solution:
      - Wem gibt Lea einen Apfel? **Dem** Pferd.
      - Im Dativ wird „das“ zu „dem“.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Buchstaben endet „wem“?
      correct: m
      wrong: ["n"]
      help: [Deine Lippen schließen sich dabei.]
      solution: [„Wem“ endet auf m. Dazu passt „dem“.]
  - id: akkusativ-einsetzen
    difficulty: 1
    format: clozeSelect
    prompt: Wen oder was fängt Can? Setze den Akkusativ (4. Fall, Wen-Fall) ein.
    figure: (Ball) @basketball
    text: Can fängt _ Ball.
    gaps: [[den, dem, der]]
    help:
      - Der Ball tut nichts. Mit ihm wird etwas getan.
      - Achte auf das Ende von „wen“.
    solution:
      - Wen oder was fängt Can? **Den** Ball.
      - Im Akkusativ wird „der“ zu „den“.
    altRoute:
      format: singleChoice
      prompt: Welcher Artikel reimt sich auf „wen“?
      correct: den
      wrong: [dem]
      help: [Tausche nur das w gegen ein d.]
      solution: [Zu „wen“ passt „den“.]
  - id: genitiv-antippen
    difficulty: 1
    format: tapImage
    prompt: Wessen Krone glänzt? Tippe den Genitiv (2. Fall, Wessen-Fall) an.
    figure: { type: wordCards, words: [Die Krone, des Königs, glänzt.], picture: crown }
    answer: ["#2"]
    help:
      - Der Genitiv zeigt oft, zu wem etwas gehört.
      - Suche den Besitzer.
    solution:
      - Wessen Krone glänzt? Die Krone **des Königs**.
      - Artikel und Nomen enden hier auf s.
    altRoute:
      format: tapImage
      prompt: Wessen Zepter ist das? Tippe den Besitzer an.
      figure: { type: wordCards, words: [das Zepter, des Kaisers] }
      answer: ["#2"]
      help: ["Eine Karte nennt ein Ding, die andere eine Person."]
      solution: [„Des Kaisers“ nennt den Besitzer. Das ist der Genitiv.]
  - id: frage-waehlen
    difficulty: 1
    format: singleChoice
    prompt: Wie fragst du nach den fett gedruckten Wörtern?
    figure: { type: text, text: Der Honig schmeckt **dem Bären**., picture: honey-pot }
    correct: Wem schmeckt der Honig?
    wrong: [Was schmeckt dem Bären?, Wessen Honig schmeckt?]
    help:
      - Die fett gedruckten Wörter dürfen in der Frage nicht vorkommen.
      - Sie müssen genau als Antwort passen.
    solution:
      - "**Wem schmeckt der Honig?** Dem Bären."
      - Das ist der Dativ (Wem-Fall).
    altRoute:
      format: singleChoice
      prompt: Was schmeckt dem Bären?
      correct: der Honig
      wrong: [dem Bären]
      help: [Es ist süß und klebrig.]
      solution: [Diese Frage führt zum Honig. Für den Bären brauchst du eine andere.]
  - id: artikel-aendert-sich
    difficulty: 1
    format: trueFalse
    prompt: Der Artikel eines Nomens bleibt in jedem Satz gleich.
    figure: { type: text, text: "Der Igel schnauft.\nIch sehe den Igel.", picture: hedgehog }
    answer: false
    help:
      - Suche in beiden Zeilen das Wort vor „Igel“.
      - Vergleiche die letzten Buchstaben.
    solution:
      - Aus „der Igel“ wird „den Igel“.
      - Der Artikel **ändert sich mit dem Fall**.
    altRoute:
      format: clozeSelect
      prompt: Was klingt richtig?
      text: Ich sehe _ Igel im Laub.
      gaps: [[den, der]]
      help: [Wen siehst du?]
      solution: [Hier heißt es „den Igel“.]
  - id: wem-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Wem wird geholfen?
    listen: Die Maus hilft dem Löwen.
    correct: dem Löwen @lion
    wrong: [der Maus @mouse]
    help:
      - Ein Tier hilft, das andere ist in Not.
      - Achte auf die Wörter nach „hilft“.
    solution:
      - Wem hilft die Maus? **Dem Löwen.**
      - Nach „helfen“ steht der Dativ (Wem-Fall).
    altRoute:
      format: singleChoice
      prompt: Die Maus hilft dem Löwen. Wer hilft?
      correct: die Maus @mouse
      wrong: [der Löwe @lion]
      help: [Das Subjekt steht hier vorn.]
      solution: [Die Maus hilft. Der Löwe bekommt die Hilfe.]
  - id: faelle-benennen
    difficulty: 2
    format: matchPairs
    prompt: In welchem Fall steht „Vogel“?
    figure: (Vogel) @bird
    pairs: [[Der Vogel singt., Nominativ (Wer?)], [das Nest des Vogels, Genitiv (Wessen?)], [Ich lausche dem Vogel., Dativ (Wem?)], [Ich male den Vogel., Akkusativ (Wen?)]]
    help:
      - Frage auf jeder Karte nach dem Tier.
      - Bei männlichen Nomen hat jeder Fall seinen eigenen Artikel.
    solution:
      - „Der“ zeigt hier den **Nominativ**, „des“ den **Genitiv**.
      - „Dem“ zeigt den **Dativ**, „den“ hier den **Akkusativ**.
    altRoute:
      format: clozeSelect
      prompt: Ich male den Vogel. Frage danach.
      text: _ male ich?
      gaps: [[Wen, Wem]]
      help: [Schau auf den Artikel im Satz.]
      solution: [Du fragst „Wen?“. Das ist der Akkusativ.]
  - id: dativ-oder-akkusativ
    difficulty: 2
    format: sorting
    prompt: Dativ (Wem-Fall) oder Akkusativ (Wen-Fall)? Frage nach den markierten Wörtern.
    groups:
      - { category: Dativ, items: [Ich danke **dem Arzt**., Er winkt **einem Kind**.] }
      - { category: Akkusativ, items: [Ich frage **den Arzt**., Er tröstet **ein Kind**.] }
    help:
      - Bilde die Frage mit dem Verb des Satzes.
      - Ein m am Ende des Artikels ist ein sicherer Hinweis.
    solution:
      - Wem danke ich? Wem winkt er? Das ist der **Dativ**.
      - Wen frage ich? Wen tröstet er? Das ist der **Akkusativ**.
    altRoute:
      format: singleChoice
      prompt: Welche Frage klingt richtig?
      correct: Wen tröstet er?
      wrong: [Wem tröstet er?]
      help: [Er tröstet den Freund.]
      solution: [Nach „trösten“ steht der Akkusativ.]
  - id: genitiv-bilden
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt „der Hut vom Zauberer“ mit Genitiv (Wessen-Fall)?
    figure: (Zylinder) @top-hat
    correct: der Hut des Zauberers
    wrong: [der Hut des Zauberer, der Hut dem Zauberer]
    help:
      - Im Genitiv verändert sich hier nicht nur der Artikel.
      - Vergleiche mit „die Tasche des Lehrers“.
    solution:
      - Aus „der“ wird „des“, und das Nomen bekommt ein s.
      - Es heißt **der Hut des Zauberers**.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe kommt im Genitiv an das Nomen?
      figure: { type: text, text: "der Vater\ndes Vaters" }
      correct: s
      wrong: [m]
      help: [Vergleiche die Wortenden.]
      solution: [Das Nomen bekommt ein s.]
  - id: einen-einem
    difficulty: 2
    format: clozeSelect
    prompt: Beim Sprechen verschluckt man oft die Endung. Setze genau ein.
    figure: (Brief) @envelope
    text: Ich schreibe _ Freund _ Brief.
    gaps: [[einem, einen, ein], [einen, ein, einem]]
    help:
      - Wem schreibe ich? Wen oder was schreibe ich?
      - Probiere erst „dem“ und „den“. Übernimm dann deren Endung.
    solution:
      - Wem? **Einem** Freund. Das ist der Dativ.
      - Wen oder was? **Einen** Brief. Das ist der Akkusativ.
    altRoute:
      format: matchPairs
      prompt: Welche Formen stehen im selben Fall?
      pairs: [[dem Freund, einem Freund], [den Freund, einen Freund]]
      help: [Vergleiche m und n.]
      solution: [Die Endung des Artikels bleibt gleich.]
  - id: mir-mich
    difficulty: 2
    format: clozeSelect
    prompt: Auch Pronomen stehen in Fällen. Setze ein.
    figure: (Telefon) @telephone
    text: Hörst du _? Dann antworte _ bitte!
    gaps: [[mich, mir], [mir, mich]]
    help:
      - Frage mit beiden Verben. Passt „wen“ oder „wem“?
      - Auf „Wem?“ antworten „dir“ und sein Reimwort.
    solution:
      - Wen hörst du? **Mich.** Das ist der Akkusativ.
      - Wem sollst du antworten? **Mir.** Das ist der Dativ.
    altRoute:
      format: matchPairs
      prompt: Antworte für dich selbst.
      pairs: [[Wem gehört das?, mir], [Wen meinst du?, mich]]
      help: [Sprich „Das gehört …“ zu Ende.]
      solution: [„Mir“ antwortet auf „Wem?“ und „mich“ auf „Wen?“.]
  - id: reihe-tiger
    difficulty: 2
    format: dragOrder
    prompt: "Ordne vom 1. bis zum 4. Fall: Wer? Wessen? Wem? Wen?"
    figure: (Tiger) @tiger
    order: [ein Tiger, eines Tigers, einem Tiger, einen Tiger]
    help:
      - Beginne mit der Form ohne Endung.
      - In „wessen“ hörst du ein s. Suche es auf einer Karte.
    solution:
      - Wer? **Ein Tiger.** Wessen? **Eines Tigers.**
      - Wem? **Einem Tiger.** Wen? **Einen Tiger.**
    altRoute:
      format: clozeSelect
      prompt: Wessen Fell ist gestreift?
      text: das Fell _
      gaps: [[eines Tigers, einen Tiger]]
      help: [Denke an „des Tigers“.]
      solution: [„Eines Tigers“ ist der 2. Fall.]
  - id: akkusativ-antippen
    difficulty: 2
    format: tapImage
    prompt: Tippe die Wortgruppe im Akkusativ (Wen-Fall) an.
    figure: { type: wordCards, words: [Den Ballon, schenkt, der Clown, dem Mädchen.], picture: clown-face }
    answer: ["#1"]
    help:
      - Der Platz im Satz verrät den Fall nicht.
      - Wen oder was verschenkt er?
    solution:
      - „Der Clown“ ist Nominativ, „dem Mädchen“ ist Dativ.
      - Im Akkusativ steht **den Ballon**.
    altRoute:
      format: singleChoice
      prompt: Der Clown schenkt dem Mädchen den Ballon. Was ist das Geschenk?
      correct: Ballon @balloon
      wrong: [Clown @clown-face]
      help: [Es hängt an einer Schnur.]
      solution: [Er schenkt den Ballon. Das ist der Akkusativ.]
  - id: name-im-genitiv
    difficulty: 2
    format: trueFalse
    prompt: Der Name steht hier im Genitiv (Wessen-Fall).
    figure: { type: text, text: "**Emmas** Roller ist neu.", picture: kick-scooter }
    answer: true
    help:
      - Mit welchem Fragewort fragst du nach der Besitzerin des Rollers?
      - Dem Namen wurde ein Buchstabe angehängt.
    solution:
      - Wessen Roller ist neu? Emmas Roller.
      - Namen bekommen im **Genitiv** meist ein s.
    altRoute:
      format: clozeSelect
      prompt: Du findest einen Roller. Was fragst du?
      text: _ Roller ist das?
      gaps: [[Wessen, Wen]]
      help: [Du suchst den Besitzer.]
      solution: [„Wessen?“ fragt nach dem Genitiv.]
  - id: der-ist-nicht-nominativ
    difficulty: 3
    format: sorting
    prompt: Der Artikel „der“ kommt in drei Fällen vor. Sortiere mit der Frageprobe.
    groups:
      - { category: Wer-Fall, items: [Dort steht **der Bus**.] }
      - { category: Wessen-Fall, items: [das Fell **der Katze**, die Brille **der Oma**] }
      - { category: Wem-Fall, items: [Ich helfe **der Oma**., Er folgt **der Katze**.] }
    help:
      - Ersetze „Oma“ durch „Opa“ und „Katze“ durch „Kater“.
      - Wird aus dem Artikel dann „des“ oder „dem“?
    solution:
      - Wer steht dort? Der Bus steht im **Nominativ**.
      - Wessen Fell, wessen Brille? Das ist der **Genitiv**.
      - Wem helfe ich, wem folgt er? Das ist der **Dativ**.
    altRoute:
      format: clozeSelect
      prompt: Ich helfe der Oma. Mache die Ersatzprobe.
      text: Ich helfe _ Opa.
      gaps: [[dem, der]]
      help: [Wem hilfst du?]
      solution: [„Dem Opa“ ist Dativ. Also ist „der Oma“ hier auch Dativ.]
  - id: faelle-im-satz
    difficulty: 3
    format: sequenceRhythm
    prompt: Der Satz hat vier Nomen. Tippe ihre Fälle von vorn nach hinten.
    figure: { type: text, text: Dem Gast bringt der Sohn des Wirts einen Tee. }
    pads: [Wer-Fall, Wessen-Fall, Wem-Fall, Wen-Fall]
    answer: [Wem-Fall, Wer-Fall, Wessen-Fall, Wen-Fall]
    help:
      - Die Nomen heißen Gast, Sohn, Wirt und Tee.
      - Alle sind männlich. Ihre Artikel zeigen dir den Fall.
    solution:
      - „Dem Gast“ steht im **Wem-Fall**, „der Sohn“ im **Wer-Fall**.
      - „Des Wirts“ steht im **Wessen-Fall**, „einen Tee“ im **Wen-Fall**.
    altRoute:
      format: singleChoice
      prompt: Dem Gast bringt er Tee. Wie fragst du nach dem Gast?
      correct: Wem bringt er Tee?
      wrong: [Wer bringt Tee?]
      help: [Der Gast sitzt und wartet.]
      solution: [Der Satz beginnt mit dem Wem-Fall.]
  - id: wo-wohin
    difficulty: 3
    format: clozeSelect
    prompt: Auf „Wohin?“ folgt hier der Akkusativ, auf „Wo?“ der Dativ. Setze ein.
    figure: (Katze) @cat
    text: Die Katze legt sich auf _ Stuhl. Nun schläft sie auf _ Stuhl.
    gaps: [[den, dem], [dem, den]]
    help:
      - In welchem Satz bewegt sich die Katze zu einem Ziel?
      - Akkusativ ist der Wen-Fall, Dativ der Wem-Fall.
    solution:
      - Wohin legt sie sich? Auf **den** Stuhl.
      - Wo schläft sie? Auf **dem** Stuhl.
    altRoute:
      format: matchPairs
      prompt: Welches Fragewort passt?
      pairs: [[Wohin, legt sie sich?], [Wo, schläft sie?]]
      help: [Beim Schlafen bleibt sie am Ort.]
      solution: [Hinlegen hat ein Ziel. Schlafen hat einen Ort.]
  - id: fallfehler-finden
    difficulty: 3
    format: tapImage
    prompt: Eine Wortgruppe steht nicht im richtigen Fall. Tippe sie an.
    figure: { type: wordCards, words: [Mein Bruder, leiht, seinen Freund, den Helm.], picture: bicycle-helmet }
    answer: ["#3"]
    help:
      - Wer leiht wem was?
      - Prüfe die Endung bei der Person, die etwas bekommt.
    solution:
      - Wem leiht er den Helm? Hier muss der Dativ stehen.
      - Richtig ist **seinem Freund**.
    altRoute:
      format: clozeSelect
      prompt: Wem leiht er den Helm?
      text: Er leiht ihn _ Freund.
      gaps: [[dem, den]]
      help: [Übernimm das Ende des Frageworts.]
      solution: [Es heißt „dem Freund“ und darum auch „seinem Freund“.]
  - id: dativ-mehrzahl
    difficulty: 3
    format: singleChoice
    prompt: In welchem Fall stehen die fett gedruckten Wörter?
    figure: { type: text, text: Die Bäuerin bringt **den Schafen** Wasser., picture: ewe }
    correct: Dativ (Wem-Fall)
    wrong: [Akkusativ (Wen-Fall), Genitiv (Wessen-Fall)]
    help:
      - Vorsicht, das Nomen steht in der Mehrzahl.
      - Wie heißt der Satz mit nur einem Schaf?
    solution:
      - Wem bringt sie Wasser? Dem Schaf oder den Schafen.
      - In der Mehrzahl zeigt „den“ den **Dativ** an.
    altRoute:
      format: clozeSelect
      prompt: Jetzt ist es nur ein Tier.
      text: Sie bringt _ Schaf Wasser.
      gaps: [[dem, das]]
      help: [Das Schaf bekommt etwas.]
      solution: [„Dem Schaf“ ist Dativ.]
  - id: verben-mit-dativ
    difficulty: 3
    format: multipleChoice
    prompt: Das Verb bestimmt den Fall. Welche Verben passen in die Lücke?
    figure: { type: text, text: Wir _ dem Nachbarn. }
    correct: [helfen, vertrauen, begegnen]
    wrong: [besuchen, kennen]
    help:
      - „Dem Nachbarn“ steht im Dativ.
      - Teste jedes Verb mit „dir“ und mit „dich“.
    solution:
      - Wir **helfen**, **vertrauen** und **begegnen** dem Nachbarn.
      - Aber wir besuchen und kennen den Nachbarn.
    altRoute:
      format: matchPairs
      prompt: Was gehört zusammen?
      pairs: [[Ich helfe, dir.], [Ich besuche, dich.]]
      help: [Sprich die Sätze zu einem Freund.]
      solution: [„Helfen“ braucht den Dativ. „Besuchen“ braucht den Akkusativ.]
  - id: gleiche-form
    difficulty: 3
    format: numberInput
    prompt: "Im wievielten Fall steht „das Küken“? Zähle so: Wer? Wessen? Wem? Wen?"
    figure: { type: text, text: "**Das Küken** beobachtet der Kater.", picture: baby-chick }
    answer: 4
    help:
      - Der Artikel „das“ passt zu zwei Fällen. Bestimme darum erst „der Kater“.
      - Ersetze das Küken durch einen Hahn. Heißt es „der“ oder „den“?
    solution:
      - Der Kater ist das Subjekt. Wen beobachtet er? Das Küken.
      - Das ist der Akkusativ, also Fall **4**.
    altRoute:
      format: clozeSelect
      prompt: Mache die Ersatzprobe.
      text: Der Kater beobachtet _ Hahn.
      gaps: [[den, der]]
      help: [Wen hat der Kater im Blick?]
      solution: [Das beobachtete Tier steht im Wen-Fall.]
  - id: genitiv-drei-formen
    difficulty: 3
    format: clozeSelect
    prompt: Nicht jedes Nomen bekommt im Genitiv (Wessen-Fall) ein s. Setze ein.
    figure: { type: scene, backdrop: plain, rows: [[(Giraffe) @giraffe, (Löwe) @lion]] }
    text: Ich bestaune den Hals _ Giraffe und die Mähne des _.
    gaps: [[der, des, die], [Löwen, Löwe]]
    help:
      - Das erste Tier ist weiblich. Denke an „die Tasche … Lehrerin“.
      - Das zweite geht wie „das Ohr des Hasen“.
    solution:
      - "Bei weiblichen Nomen ändert sich nur der Artikel: **der** Giraffe."
      - "Manche männlichen Nomen bekommen ein n: des **Löwen**."
    altRoute:
      format: matchPairs
      prompt: Wessen Stimme hörst du? Verbinde.
      pairs: [[die Stimme des, Vaters], [die Stimme der, Mutter]]
      help: [Ein Artikel und ein Nomen enden auf s.]
      solution: [Weibliche Nomen haben im Genitiv „der“.]
