title: Ich bin ich
order: 2
picture: mirror
competenceArea: Ich und mein Leben
prerequisites: [religionEthics-1-gefuehle]
exercises:
  - id: spiegel
    difficulty: 1
    format: singleChoice
    prompt: Du willst dich selbst malen. Worin siehst du dein Gesicht?
    correct: Spiegel @mirror
    wrong: [Lupe @magnifying-glass-tilted-left, Fernrohr @telescope]
    help:
      - So etwas hängt oft im Bad.
      - Wenn du hineinlachst, lacht jemand zurück.
    solution:
      - Im **Spiegel** siehst du dich selbst.
      - Schau einmal nach. Welche Farbe haben deine Augen?
    altRoute:
      format: singleChoice
      prompt: Wer winkt zurück, wenn ein Kind in den Spiegel winkt?
      correct: das Kind @child-medium
      wrong: [sein Opa @old-man-medium]
      help: [Wer steht vor dem Spiegel?]
      solution: [Das **Kind** sieht sich selbst.]
  - id: groesser-werden
    difficulty: 1
    format: dragOrder
    prompt: Samira wird älter. Ordne die Bilder. Beginne ganz jung.
    order: [Baby @baby-medium, Kind @girl-medium, Frau @woman-medium, alte Frau @old-woman-medium]
    help:
      - Wie sah Samira kurz nach der Geburt aus?
      - Graue Haare kommen erst spät im Leben.
    solution:
      - Samira ist erst **Baby**, dann **Kind**, dann **Frau**, dann eine **alte Frau**.
      - Sie verändert sich und bleibt doch Samira.
    altRoute: wer-ist-juenger
  - id: einmalig
    difficulty: 1
    format: trueFalse
    prompt: Jeden Menschen gibt es nur einmal.
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-dark, (Junge) @boy-light, (Kind) @child-medium]] }
    answer: true
    help:
      - Denk an deine Stimme, dein Lachen und deine Ideen.
      - Kennst du jemanden, bei dem alles genauso ist?
    solution:
      - Der Satz stimmt. Niemand ist ganz genau wie du.
      - Du bist **einmalig**.
    altRoute: zwei-kinder
  - id: lieblingsdinge
    difficulty: 1
    format: tapImage
    prompt: "Noah sagt: „Ich mag Musik.“ Tippe seine zwei Sachen an."
    figure: { type: scene, backdrop: shelf, rows: [[(Gitarre) @guitar, (Ball) @basketball], [(Pinsel) @paintbrush, (Trommel) @drum]] }
    answer: [Gitarre, Trommel]
    help:
      - Noah spielt gern Lieder.
      - Suche die Instrumente.
    solution:
      - Zu Noah passen **Gitarre** und **Trommel**.
      - Was du gern magst, gehört zu dir.
    altRoute: hobby
  - id: name-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Lina stellt sich vor. Welches Tier mag sie am liebsten?
    listen: Ich heiße Lina. Mein Bruder mag Hunde. Ich mag am liebsten Pferde.
    correct: (Pferd) @horse
    wrong: [(Hund) @dog, (Katze) @cat]
    help:
      - Lina nennt zwei Tiere.
      - Bei welchem spricht sie von sich selbst?
    solution:
      - Lina mag am liebsten das **Pferd**.
      - Ihr Bruder mag etwas anderes. Das ist in Ordnung.
    altRoute:
      format: listenAndChoose
      prompt: Hör nur Linas letzten Satz. Welches Tier nennt sie?
      listen: Ich mag am liebsten Pferde.
      correct: (Pferd) @horse
      wrong: [(Katze) @cat]
      help: [Das Tier kommt ganz am Schluss.]
      solution: [Lina nennt das **Pferd**.]
  - id: alter-kerzen
    difficulty: 1
    format: numberInput
    prompt: Jede Kerze steht für ein Lebensjahr. Wie alt ist Emil?
    figure: { type: pictureGroups, label: Kerzen, groups: [{ picture: candle, count: 7 }] }
    answer: 7
    help:
      - An jedem Geburtstag kam ein Licht dazu.
      - Tippe beim Zählen auf jede Flamme.
    solution:
      - Emil ist **7** Jahre alt.
      - So lange ist er schon auf der Welt.
    altRoute:
      format: numberInput
      prompt: Emils Schwester hat so viele Geburtstagskerzen. Wie alt ist sie?
      figure: { type: pictureGroups, label: Kerzen, groups: [{ picture: candle, count: 2 }] }
      answer: 2
      help: [Eine Kerze bedeutet ein Jahr.]
      solution: [Sie ist **2** Jahre alt.]
  - id: alles-koennen
    difficulty: 1
    format: trueFalse
    prompt: Alle Kinder können alles gleich gut.
    figure: { type: scene, backdrop: plain, rows: [[(turnen) @person-cartwheeling-medium-dark, (schwimmen) @person-swimming-light, (jonglieren) @person-juggling-medium]] }
    answer: false
    help:
      - Denk an deine Klasse beim Turnen und beim Malen.
      - Fällt jedem dasselbe leicht?
    solution:
      - Der Satz stimmt nicht. Jedes Kind hat eigene **Stärken**.
      - Niemand muss alles können.
    altRoute:
      format: singleChoice
      prompt: Was kann Ben besonders gut?
      figure: { type: text, text: "Mia schwimmt besonders gut. Ben turnt besonders gut.", isSpoken: true }
      correct: turnen @person-cartwheeling-medium-dark
      wrong: [schwimmen @person-swimming-light]
      help: [Um Ben geht es im zweiten Satz.]
      solution: [Ben kann gut **turnen**. Mia kann etwas anderes gut.]
  - id: das-kann-ich
    difficulty: 1
    format: matchPairs
    prompt: Ayla kann schon viel. Was braucht sie wofür?
    pairs:
      - [singen @musical-notes, Mund @mouth]
      - [basteln @scissors, Hand @raised-hand-medium]
      - [kicken @soccer-ball, Fuß @foot-medium]
    help:
      - Mach nach, was Ayla tut.
      - Was bewegt sich dabei am meisten?
    solution:
      - Ayla singt mit dem **Mund** und bastelt mit der **Hand**.
      - Sie kickt mit dem **Fuß**. Was kannst du schon?
    altRoute:
      format: singleChoice
      prompt: Womit singst du?
      figure: (Noten) @musical-notes
      correct: Mund @mouth
      wrong: [Fuß @foot-medium]
      help: [Sing leise „la la la“.]
      solution: [Du singst mit dem **Mund**.]
  - id: gelernt
    difficulty: 2
    format: sorting
    prompt: Was kann schon ein Baby? Was lernt man erst später?
    groups:
      - { category: als Baby @baby-light, items: [schlafen @sleeping-face, trinken @baby-bottle, weinen @loudly-crying-face] }
      - { category: erst später @child-light, items: [lesen @open-book, Rad fahren @bicycle] }
    help:
      - Stell dir ein ganz kleines Baby vor.
      - Wofür muss man lange üben?
    solution:
      - Schon ein Baby schläft, trinkt und weint.
      - Lesen und Radfahren lernt man später. Auch du hast schon viel gelernt.
    altRoute:
      format: singleChoice
      prompt: Was kann ein Baby schon am ersten Tag?
      figure: (Baby) @baby-light
      correct: schlafen @sleeping-face
      wrong: [Rad fahren @bicycle]
      help: [Das Baby kann noch nicht einmal sitzen.]
      solution: [Ein Baby kann **schlafen**. Das muss es nicht üben.]
  - id: name-klatschen
    difficulty: 2
    format: sequenceRhythm
    prompt: Jedes Kind hat einen Namen. Tippe „Amina“ in Silben.
    figure: (Amina) @girl-medium-dark
    pads: [mi, na, A]
    answer: [A, mi, na]
    help:
      - Sprich den Namen langsam und klatsche dazu.
      - Ein Name beginnt mit einem großen Buchstaben.
    solution:
      - Die Silben sind **A, mi, na**.
      - Wer einen Namen richtig sagt, zeigt „Du bist mir wichtig“.
    altRoute:
      format: numberInput
      prompt: Klatsche den Namen Amina. Wie oft klatschst du?
      figure: (klatschende Hände) @clapping-hands-medium-dark
      answer: 3
      help: [Sprich wie ein Roboter.]
      solution: [Du klatschst **3** Silben.]
  - id: fingerabdruck
    difficulty: 2
    format: singleChoice
    prompt: Was ist bei jedem Menschen anders?
    correct: Fingerabdruck @fingerprint-lines
    wrong: [Schuhgröße @running-shoe, Geburtstag @birthday-cake]
    help:
      - Was können zwei Kinder gleich haben? Das fällt weg.
      - Auf deiner Haut gibt es winzige Linien.
    solution:
      - Viele haben dieselbe Schuhgröße oder denselben Geburtstag.
      - Deinen **Fingerabdruck** hast nur du.
    altRoute:
      format: trueFalse
      prompt: Zwei Kindern können dieselben Schuhe passen.
      figure: (Schuh) @running-shoe
      answer: true
      help: [Denk an die vielen gleichen Schuhe im Laden.]
      solution: [Der Satz stimmt. Die Schuhgröße ist nicht einmalig.]
  - id: steckbrief
    difficulty: 2
    format: multipleChoice
    prompt: Was kann Mats schon?
    figure: { type: text, text: "Mats sagt: „Ich kann klettern und Rad fahren. Schwimmen lerne ich noch.“", isSpoken: true }
    correct: [klettern @person-climbing-light, Rad fahren @person-biking-light]
    wrong: [schwimmen @person-swimming-light]
    help:
      - Was kommt nach „Ich kann“?
      - Eine Sache übt Mats gerade erst.
    solution:
      - Mats kann **klettern** und **Rad fahren**.
      - Schwimmen kann er noch nicht. Das darf er ruhig sagen.
    altRoute:
      format: trueFalse
      prompt: Mats kann schon schwimmen.
      figure: { type: text, text: "Mats sagt: „Schwimmen lerne ich noch.“", isSpoken: true }
      answer: false
      help: [Achte auf die Wörter „lerne ich noch“.]
      solution: [Der Satz stimmt nicht. Das Schwimmen übt Mats noch.]
  - id: koerper-meldet
    difficulty: 2
    format: matchPairs
    prompt: Dein Körper sagt, was du brauchst. Was hilft wann?
    pairs:
      - [müde @yawning-face, Bett @bed]
      - [kalt @cold-face, Schal @scarf]
      - [verletzt @face-with-head-bandage, Pflaster @adhesive-bandage]
    help:
      - Was fehlt jedem Gesicht?
      - Wer friert, braucht etwas Warmes.
    solution:
      - Bei Müdigkeit hilft das **Bett**, bei Kälte der **Schal**.
      - Auf die Wunde kommt ein **Pflaster**. So sorgst du gut für dich.
    altRoute:
      format: singleChoice
      prompt: Dein Bauch knurrt vor Hunger. Was brauchst du?
      correct: Brot @bread
      wrong: [Schal @scarf]
      help: [Was macht satt?]
      solution: [Du brauchst **Brot**. Dein Körper hat es dir gesagt.]
  - id: verkleidet
    difficulty: 2
    format: trueFalse
    prompt: Leo verkleidet sich. Er ist trotzdem noch Leo.
    figure: { type: scene, backdrop: stage, rows: [[(Leo) @boy-medium-light, (wird zu) @right-arrow, (Clown) @clown-face]] }
    answer: true
    help:
      - Wer steckt unter der Schminke?
      - Wer kommt nach dem Waschen zum Vorschein?
    solution:
      - Der Satz stimmt. Nur sein Aussehen ist anders.
      - Du bleibst du, egal was du anziehst.
    altRoute: neue-muetze
  - id: staerke-erkennen
    difficulty: 2
    format: singleChoice
    prompt: Welche Stärke zeigt Juna hier?
    figure: { type: text, text: "Ein Kind weint. Juna setzt sich dazu und hört zu. Bald geht es ihm besser.", isSpoken: true }
    correct: trösten @people-hugging
    wrong: [rechnen @abacus, turnen @person-cartwheeling]
    help:
      - Was tut Juna für das Kind?
      - Danach ist der Kummer kleiner.
    solution:
      - Juna kann gut **trösten**.
      - Auch das ist eine Stärke.
    altRoute:
      format: singleChoice
      prompt: Wer braucht gerade Trost?
      correct: (weinendes Kind) @crying-face
      wrong: [(lachendes Kind) @grinning-face]
      help: [Trost hilft bei Kummer.]
      solution: [Das **weinende Kind** braucht Trost.]
  - id: anderer-geschmack
    difficulty: 2
    format: tapImage
    prompt: Was ist Elifs eigene Lieblingsfarbe? Hör zu und tippe.
    listen: Meine Freundinnen mögen alle Rot. Mein Papa mag Grün. Ich mag Blau.
    figure: { type: swatches, swatches: [{ label: Rot, hex: "#E53935" }, { label: Grün, hex: "#43A047" }, { label: Blau, hex: "#1E88E5" }] }
    answer: [Blau]
    help:
      - Elif erzählt erst von den anderen.
      - Achte auf den Satz mit „Ich“.
    solution:
      - Elif mag **Blau**.
      - Sie muss nicht dasselbe mögen wie die anderen.
    altRoute:
      format: listenAndChoose
      prompt: Hör zu. Wer mag Grün?
      listen: Mein Papa mag Grün.
      correct: Elifs Papa @man-medium
      wrong: [Elif selbst @girl-medium]
      help: [Sagt Elif hier „ich“?]
      solution: ["**Elifs Papa** mag Grün. Ihre eigene Farbe nennt sie danach."]
  - id: innen-und-aussen
    difficulty: 3
    format: sorting
    prompt: Was können andere an dir sehen, was nicht?
    groups:
      - { category: sichtbar @eyes, items: [Nase @nose-medium-light, Kleidung @t-shirt, Haare @person-curly-hair-medium-light] }
      - { category: unsichtbar @dotted-line-face, items: [Gedanken @thought-balloon, Träume @sleeping-face] }
    help:
      - Was wäre auf einem Foto von dir?
      - Manches erfahren andere nur, wenn du es erzählst.
    solution:
      - Nase, Kleidung und Haare sind **sichtbar**.
      - Gedanken und Träume sind **unsichtbar**. Auch sie gehören zu dir.
    altRoute: foto
  - id: ueben
    difficulty: 3
    format: dragOrder
    prompt: Pia lernt Radfahren. Was kommt zuerst, was danach?
    order: [erster Versuch @bicycle, weiter üben @flexed-biceps-light, geschafft @partying-face]
    help:
      - Am Anfang wackelt das Rad noch sehr.
      - Jubeln kann Pia erst am Ende.
    solution:
      - Nach dem **ersten Versuch** muss Pia **weiter üben**.
      - Dann hat sie es **geschafft**. Lernen braucht Zeit.
    altRoute: noch-nicht
  - id: was-bleibt
    difficulty: 3
    format: singleChoice
    prompt: Du wächst. Was bleibt dein Leben lang gleich?
    correct: Geburtstag @birthday-cake
    wrong: [Schuhgröße @running-shoe, Milchzähne @tooth]
    help:
      - Was wird größer? Was fällt aus?
      - Eine Sache steht fest im Kalender.
    solution:
      - Füße wachsen, und Milchzähne fallen aus.
      - Dein **Geburtstag** bleibt. An diesem Tag kamst du zur Welt.
    altRoute:
      format: trueFalse
      prompt: Babysocken passen ein Leben lang.
      figure: (Socken) @socks
      answer: false
      help: [Schau auf deine Füße.]
      solution: [Der Satz stimmt nicht. Dein Körper verändert sich.]
  - id: mut-wort
    difficulty: 3
    format: clozeSelect
    prompt: Finn macht sich selbst Mut. Welches Wort passt?
    figure: (Buch) @open-book
    text: Ich übe. Dann kann ich _ lesen.
    gaps: [[bald, nie, kaum]]
    help:
      - Sprich den Satz mit jedem Wort.
      - Bei welchem glaubt Finn an sich?
    solution:
      - Mit **bald** sagt Finn, dass er es schaffen wird.
      - Du darfst freundlich mit dir selbst sprechen.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz macht Mut?
      correct: Das lerne ich noch.
      wrong: [Das schaffe ich nie.]
      help: [Nach welchem Satz übt man gern weiter?]
      solution: ["**„Das lerne ich noch“** macht Mut."]
  - id: zwillinge-denken
    difficulty: 3
    format: trueFalse
    prompt: Wer gleich aussieht, mag auch immer dasselbe.
    figure: { type: scene, backdrop: plain, rows: [[(Zwilling Jan) @boy-dark, (mag) @red-heart, (Fußball) @soccer-ball], [(Zwilling Tim) @boy-dark, (mag) @red-heart, (Geige) @violin]] }
    answer: false
    help:
      - Die beiden Jungen sind Zwillinge.
      - Vergleiche die Bilder neben den Herzen.
    solution:
      - Der Satz stimmt nicht. Einer mag Fußball, der andere die Geige.
      - Auch Zwillinge sind zwei eigene Menschen.
    altRoute:
      format: singleChoice
      prompt: Was mag dieser Zwilling?
      figure: { type: scene, backdrop: plain, rows: [[(Zwilling Tim) @boy-dark, (mag) @red-heart, (Geige) @violin]] }
      correct: Geige @violin
      wrong: [Fußball @soccer-ball]
      help: [Schau neben das Herz.]
      solution: [Er mag die **Geige**. Sein Bruder mag Fußball.]
  - id: mein-koerper
    difficulty: 3
    format: singleChoice
    prompt: Wer bestimmt, ob jemand Mila küssen darf?
    correct: Mila selbst @girl-light
    wrong: [ihre Tante @woman-light, ihr Opa @old-man-light]
    help:
      - Um wessen Wange geht es?
      - Jeder Mensch entscheidet beim Kuscheln für sich.
    solution:
      - Das bestimmt **Mila selbst**. Ihr Körper gehört ihr.
      - Auch du darfst Nein sagen, sogar zu lieben Menschen.
    altRoute:
      format: trueFalse
      prompt: "Ein Kind darf sagen: „Ich mag jetzt nicht kuscheln.“"
      figure: (Stopp-Hand) @raised-hand-light
      answer: true
      help: [Kuscheln sollen beide wollen.]
      solution: [Der Satz stimmt. Dein Körper gehört dir.]
  - id: wer-bin-ich
    difficulty: 3
    format: singleChoice
    prompt: „Ich mag Katzen und Äpfel.“ Wer sagt das?
    figure: { type: scene, backdrop: plain, rows: [[Ida @girl-light, (Katze) @cat, (Banane) @banana], [Ali @boy-medium, (Katze) @cat, (Apfel) @red-apple], [Zoe @girl-dark, (Pferd) @horse, (Apfel) @red-apple]] }
    correct: Ali @boy-medium
    wrong: [Ida @girl-light, Zoe @girl-dark]
    help:
      - Suche zuerst alle Reihen mit einer Katze.
      - In welcher davon liegt auch das passende Obst?
    solution:
      - Nur **Ali** mag Katzen und Äpfel.
      - Manches teilen wir mit anderen. Die Mischung macht uns besonders.
    altRoute: verschieden-moegen
  - id: foto-verraet
    difficulty: 3
    format: multipleChoice
    prompt: Was verrät dir dieses Bild über Sam?
    figure: (Sam) @child-medium-dark
    correct: [Haarfarbe, Frisur]
    wrong: [Lieblingslied, größter Wunsch]
    help:
      - Worauf kannst du mit dem Finger zeigen?
      - Für zwei Dinge müsstest du Sam fragen.
    solution:
      - Du siehst nur die **Haarfarbe** und die **Frisur**.
      - In jedem Menschen steckt viel mehr, als man sieht.
    altRoute: foto
altRoutes:
  - id: wer-ist-juenger
    format: singleChoice
    prompt: Wer ist gerade erst auf die Welt gekommen?
    correct: Baby @baby-medium-dark
    wrong: [Schulkind @boy-medium-dark]
    help: [Wer kann noch nicht sprechen?]
    solution: [Das **Baby**. Es wird noch viel lernen.]
  - id: zwei-kinder
    format: trueFalse
    prompt: Diese zwei Kinder sind ganz gleich.
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-medium, (Junge) @boy-light]] }
    answer: false
    help: [Vergleiche die Haare.]
    solution: [Der Satz stimmt nicht. Jedes Kind ist anders.]
  - id: hobby
    format: singleChoice
    prompt: Ein Kind macht gern Musik. Was braucht es dafür?
    correct: Geige @violin
    wrong: [Schere @scissors]
    help: [Was macht schöne Töne?]
    solution: [Es braucht ein Instrument wie die **Geige**.]
  - id: verschieden-moegen
    format: singleChoice
    prompt: Ida mag Bananen. Ali mag Äpfel. Was mag Ali?
    correct: (Apfel) @red-apple
    wrong: [(Banane) @banana]
    help: [Hör auf den zweiten Satz.]
    solution: [Ali mag den **Apfel**. Jeder hat seinen eigenen Geschmack.]
  - id: noch-nicht
    format: trueFalse
    prompt: Durch Üben kann man Neues lernen.
    figure: (Fahrrad) @bicycle
    answer: true
    help: [Wie hast du sprechen gelernt?]
    solution: [Der Satz stimmt. Vieles klappt nach einer Weile.]
  - id: neue-muetze
    format: trueFalse
    prompt: Mit einer neuen Kappe bist du ein anderes Kind.
    figure: (Kappe) @billed-cap
    answer: false
    help: [Erkennen dich deine Freunde noch?]
    solution: [Der Satz stimmt nicht. Du bleibst du.]
  - id: foto
    format: singleChoice
    prompt: Was kann man fotografieren?
    correct: Nase @nose-medium
    wrong: [Gedanken @thought-balloon]
    help: [Was siehst du im Spiegel?]
    solution: [Die **Nase** sieht man. Gedanken sieht man nicht.]
