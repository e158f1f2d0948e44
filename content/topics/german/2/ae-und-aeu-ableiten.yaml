title: ä und äu ableiten
order: 9
picture: mouse
competenceArea: Schreiben
prerequisites: [german-2-einzahl-und-mehrzahl, german-1-au-ei-eu]
acceptedWords: [Reuber, Kreuter, Schleuche]
exercises:
  - id: baelle
    difficulty: 1
    format: clozeSelect
    prompt: Leite von der Einzahl ab. Welcher Buchstabe fehlt?
    figure: { type: scene, backdrop: plain, rows: [[(Ball) @soccer-ball, (Ball) @basketball]] }
    isReadingTask: true
    text: ein Ball, zwei B_lle
    gaps: [[ä, e]]
    help:
      - Beide Buchstaben klingen hier gleich. Schau auf „Ball“.
      - Steht im verwandten Wort ein a, bekommt es nur zwei Punkte.
    solution:
      - „Ball“ schreibst du mit a.
      - Darum schreibst du **Bälle** mit ä.
    altRoute:
      format: tapImage
      prompt: Tippe den Selbstlaut in „Ball“ an.
      figure: { type: wordCards, words: [B, a, l, l], picture: soccer-ball }
      answer: ["#2"]
      help: [Dabei öffnest du den Mund weit.]
      solution: [In „Ball“ steht ein a. Daraus wird in der Mehrzahl ä.]
  - id: maeuse
    difficulty: 1
    format: clozeSelect
    prompt: Schau auf die Einzahl. Was gehört in die Lücke?
    figure: { type: scene, backdrop: plain, rows: [[(Maus) @mouse, (Maus) @mouse, (Maus) @mouse]] }
    isReadingTask: true
    text: eine Maus, drei M_se
    gaps: [[äu, eu]]
    help:
      - Welche zwei Buchstaben stehen mitten in „Maus“?
      - Sie bleiben in der Mehrzahl stehen. Es kommen nur Punkte dazu.
    solution:
      - „Maus“ schreibst du mit au.
      - Darum schreibst du **Mäuse** mit ((äu|Ä U)).
    altRoute:
      format: singleChoice
      prompt: Was hörst du in der Mitte von „Maus“?
      correct: au
      wrong: [ei]
      help: [Es klingt wie in „Haus“.]
      solution: [In „Maus“ steht au. Daraus wird ((äu|Ä U)).]
  - id: verwandte-paare
    difficulty: 1
    format: matchPairs
    prompt: Von welchem Wort mit a kommt das ä? Verbinde.
    isReadingTask: true
    pairs: [[Hände, (Hand) @raised-hand-medium], [Hähne, (Hahn) @rooster], [Zähne, (Zahn) @tooth]]
    help:
      - Die Wörter sehen sich ähnlich. Lies jedes bis zum Ende.
      - Bilde die Einzahl. Aus ä wird dabei a.
    solution:
      - Hände kommt von **Hand**, Hähne von **Hahn** und Zähne von **Zahn**.
      - Ein verwandtes Wort suchen heißt **ableiten**.
    altRoute:
      format: clozeSelect
      prompt: Wie heißt die Einzahl?
      text: zwei Hähne, ein _
      gaps: [[Hahn, Huhn]]
      help: [Lass die Punkte über dem ä weg.]
      solution: [Die Einzahl heißt „Hahn“.]
  - id: baeume-von-baum
    difficulty: 1
    format: singleChoice
    prompt: Welches Wort ist mit „Bäume“ verwandt?
    correct: Baum @deciduous-tree
    wrong: [Bär @bear, Blume @blossom]
    help:
      - Verwandte Wörter haben denselben Wortstamm.
      - Suche ein Wort mit au.
    solution:
      - „Bäume“ ist die Mehrzahl von **Baum**.
      - Aus au wird ((äu|Ä U)).
    altRoute:
      format: singleChoice
      prompt: Denke dir die zwei Punkte weg. Was wird aus den dicken Buchstaben?
      figure: { type: text, text: B**äu**me }
      correct: au
      wrong: [ei]
      help: [Aus dem ä wird wieder ein a.]
      solution: [Ohne Punkte bleibt au. Das steht auch im verwandten Wort.]
  - id: gaense-von-gans
    difficulty: 1
    format: trueFalse
    prompt: „Gänse“ schreibst du mit ä, weil es von „Gans“ kommt.
    figure: (Gans) @white-goose
    answer: true
    help:
      - Meinen beide Wörter dieselbe Tierart?
      - Welcher Selbstlaut steht in „Gans“?
    solution:
      - „Gans“ ist die Einzahl und hat ein a.
      - Darum schreibst du **Gänse** mit ä.
    altRoute:
      format: singleChoice
      prompt: Viele Gänse, eine …
      correct: Gans @white-goose
      wrong: [Ente @duck]
      help: [Der erste Buchstabe bleibt gleich.]
      solution: [Die Einzahl heißt „Gans“.]
  - id: ae-oder-aeu
    difficulty: 1
    format: sorting
    prompt: Bilde die Mehrzahl. Schreibst du sie mit ä oder ((äu|Ä U))?
    groups:
      - { category: ä, items: [Apfel @red-apple, Schwan @swan] }
      - { category: ((äu|Ä U)), items: [Haus @house, Strauß @bouquet] }
    help:
      - Steht auf der Karte nur a oder steht dort au?
      - Ein u bleibt auch in der Mehrzahl stehen.
    solution:
      - "Aus a wird ä: **Äpfel** und **Schwäne**."
      - "Aus au wird ((äu|Ä U)): **Häuser** und **Sträuße**."
    altRoute:
      format: singleChoice
      prompt: In welchem Wort steht au?
      correct: Haus @house
      wrong: [Apfel @red-apple]
      help: [Suche ein u direkt hinter dem a.]
      solution: [In „Haus“ steht au.]
  - id: blatt-tippen
    difficulty: 1
    format: tapImage
    prompt: Aus „Blatt“ wird „Blätter“. Welcher Buchstabe bekommt zwei Punkte?
    figure: { type: wordCards, words: [B, l, a, t, t], picture: maple-leaf }
    answer: ["#3"]
    help:
      - Nur Selbstlaute können zu Umlauten werden.
      - Vergleiche beide Wörter Buchstabe für Buchstabe.
    solution:
      - Das **a** bekommt zwei Punkte.
      - So siehst du, dass „Blätter“ zu „Blatt“ gehört.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe sieht aus wie ä ohne Punkte?
      figure: { type: text, text: ä }
      correct: a
      wrong: [e, o]
      help: [Decke die Punkte mit dem Finger zu.]
      solution: [Ohne Punkte bleibt ein a.]
  - id: zelte-ohne-ae
    difficulty: 1
    format: trueFalse
    prompt: Die Mehrzahl von „Zelt“ schreibst du mit ä.
    figure: (Zelt) @tent
    answer: false
    help:
      - Steht in „Zelt“ ein a?
      - Nur aus einem a kann beim Ableiten ein ä werden.
    solution:
      - In „Zelt“ steht ein e und kein a.
      - Darum bleibt das e auch in **Zelte**.
    altRoute:
      format: singleChoice
      prompt: Welcher Selbstlaut steht in „Zelt“?
      correct: e
      wrong: [a]
      help: [Schau auf den zweiten Buchstaben.]
      solution: [In „Zelt“ steht ein e.]

  - id: nester-daecher
    difficulty: 2
    format: clozeSelect
    prompt: Leite ab und setze e oder ä ein.
    figure: (Nest) @nest-with-eggs
    isReadingTask: true
    text: Störche bauen ihre N_ster oft auf D_chern.
    gaps: [[e, ä], [ä, e]]
    help:
      - Bilde von beiden Lückenwörtern die Einzahl.
      - Nur in einem der beiden hörst du dann ein a.
    solution:
      - "Das Nest hat ein e: **Nester**."
      - "Das Dach hat ein a: auf **Dächern**."
    altRoute:
      format: singleChoice
      prompt: In welchem Wort steht ein a?
      correct: Dach
      wrong: [Nest]
      help: [Es reimt sich auf „Bach“.]
      solution: [„Dach“ hat ein a. Daraus wird ä.]
  - id: freundin-traeumt
    difficulty: 2
    format: clozeSelect
    prompt: Suche verwandte Wörter. Setze ((eu|E U)) oder ((äu|Ä U)) ein.
    figure: (Eule) @owl
    isReadingTask: true
    text: Meine Fr_ndin tr_mt von einer Eule.
    gaps: [[eu, äu], [äu, eu]]
    help:
      - Sprich beide Wörter zur Probe mit au.
      - Was erlebst du nachts im Schlaf? Einen …
    solution:
      - Zu **Freundin** gibt es kein verwandtes Wort mit au.
      - Aber **träumt** kommt von „Traum“.
    altRoute:
      format: singleChoice
      prompt: Welches Nomen gehört zu „träumen“?
      figure: (schlafendes Gesicht) @sleeping-face
      correct: Traum
      wrong: [Traube]
      help: [Es hat mit dem Schlafen zu tun.]
      solution: [„Träumen“ kommt von „Traum“.]
  - id: e-oder-ae-sortieren
    difficulty: 2
    format: sorting
    prompt: Fehlt e oder ä? Bilde die Einzahl und sortiere.
    isReadingTask: true
    groups:
      - { category: ä, items: [die M_nner, die Schr_nke, die K_mme] }
      - { category: e, items: [die H_fte, die B_tten, die St_rne] }
    help:
      - Sprich jede Karte mit „ein“ statt mit „die“.
      - Hörst du dann ein a, braucht die Mehrzahl den Umlaut.
    solution:
      - "Mann, Schrank und Kamm haben ein a: **Männer, Schränke, Kämme**."
      - "Heft, Bett und Stern haben ein e: **Hefte, Betten, Sterne**."
    altRoute:
      format: multipleChoice
      prompt: Hier steht die Einzahl. Welche Wörter haben ein a?
      correct: [Mann, Schrank]
      wrong: [Heft, Bett]
      help: [Suche in jedem Wort den Selbstlaut.]
      solution: [Mann und Schrank haben ein a.]
  - id: kaetzchen-bauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Wie heißt eine kleine Katze? Baue das Wort.
    figure: (Katze) @cat
    isReadingTask: true
    pads: [chen, e, K, tz, ä]
    answer: [K, ä, tz, chen]
    help:
      - Es geht wie bei Hase und Häschen.
      - Das a aus „Katze“ wird zum Umlaut.
    solution:
      - Das Wort kommt von „Katze“ mit a.
      - Darum schreibst du **Kätzchen** mit ä.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe in „Katze“ kann zum Umlaut werden?
      figure: { type: wordCards, words: [K, a, t, z, e] }
      answer: ["#2"]
      help: [Er kann zwei Punkte tragen.]
      solution: [Aus dem a wird ein ä.]
  - id: baecker
    difficulty: 2
    format: singleChoice
    prompt: Welches Wort erklärt das ä in „Bäcker“?
    figure: (Brezel) @pretzel
    correct: backen
    wrong: [packen, baden]
    help:
      - Ein a allein genügt nicht. Die Wörter müssen verwandt sein.
      - Was macht ein Bäcker mit dem Teig im Ofen?
    solution:
      - Bäcker und **backen** gehören zu einer Wortfamilie.
      - Aus dem a in „backen“ wird das ä.
    altRoute:
      format: clozeSelect
      prompt: Was hat der Bäcker vor?
      figure: (Brot) @bread
      text: Er will ein Brot _.
      gaps: [[backen, baden]]
      help: [Dafür heizt er den Ofen an.]
      solution: [Er will ein Brot backen. In diesem Verb steht ein a.]
  - id: mehrzahl-mit-aeu
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Wörtern fehlt ((äu|Ä U))?
    isReadingTask: true
    correct: [die Z_ne im Garten, die dicken B_che]
    wrong: [die netten L_te, die roten Kr_ze]
    help:
      - Zu welchen Wörtern findest du eine Einzahl mit au?
      - Eines steht rund um den Garten. Eines knurrt bei Hunger.
    solution:
      - "**Zäune** kommt von Zaun und **Bäuche** von Bauch."
      - Leute und Kreuze haben kein verwandtes Wort mit au.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat in der Einzahl au?
      correct: Zaun
      wrong: [Kreuz]
      help: [Es reimt sich auf „braun“.]
      solution: [Aus „Zaun“ wird „Zäune“.]
  - id: verben-ableiten
    difficulty: 2
    format: singleChoice
    prompt: Welche Grundform erklärt das ä in diesem Verb?
    figure: { type: text, text: Das Blatt **fällt** vom Baum., picture: fallen-leaf }
    correct: fallen
    wrong: [falten, fangen]
    help:
      - "Sprich weiter: Im Herbst … viele Blätter vom Baum."
      - Im verwandten Wort stehen auch zwei l.
    solution:
      - „Es fällt“ kommt von **fallen**.
      - Aus dem a der Grundform wird ä.
    altRoute:
      format: clozeSelect
      prompt: Jetzt sind es viele Blätter. Was passt?
      text: Die Blätter _ vom Baum.
      gaps: [[fallen, fangen]]
      help: [Sie segeln nach unten.]
      solution: [Die Blätter fallen. Hier hörst du das a.]
  - id: hoeren-laeuft
    difficulty: 2
    format: listenAndChoose
    prompt: Höre den Satz. Was fehlt im Verb?
    figure: { type: text, text: Nele l_ft., picture: woman-running-medium-light }
    listen: Nele läuft.
    isReadingTask: true
    correct: äu
    wrong: [eu]
    help:
      - Hören allein genügt hier nicht. Bilde die Form mit „wir“.
      - Steht in „wir laufen“ ein au?
    solution:
      - Die Grundform „laufen“ hat ein au.
      - Darum schreibst du **läuft** mit ((äu|Ä U)).
    altRoute:
      format: clozeSelect
      prompt: Alle machen mit. Wie heißt das Verb jetzt?
      text: Wir _ um die Wette.
      gaps: [[laufen, läuten]]
      help: [Dazu brauchst du die Beine.]
      solution: [Wir laufen. In diesem Wort steht au.]

  - id: fehler-kelter
    difficulty: 3
    format: tapImage
    prompt: In einem Wort muss ä statt e stehen. Tippe es an.
    figure: { type: wordCards, words: [Gestern, war, das, Wetter, viel, kelter.], picture: cold-face }
    answer: ["#6"]
    help:
      - Suche zu jedem Wort mit e ein verwandtes Wort mit a.
      - Wie heißt das Gegenteil von warm?
    solution:
      - Das letzte Wort kommt von „kalt“.
      - Darum schreibst du **kälter** mit ä.
    altRoute:
      format: singleChoice
      prompt: Welches Wort gehört zur Familie von „kalt“?
      correct: Kälte
      wrong: [Keller]
      help: [Du spürst sie im Winter.]
      solution: [„Kälte“ kommt von „kalt“. Aus a wird ä.]
  - id: merkwoerter-ae
    difficulty: 3
    format: sorting
    prompt: Kannst du das ä ableiten, oder musst du es dir merken?
    groups:
      - { category: ableiten, items: [Räder, Gläser, Nächte] }
      - { category: merken, items: [Käse, Käfer, Bär] }
    help:
      - Suche zu jeder Karte ein verwandtes Wort mit a.
      - Findest du keines, ist es ein Merkwort.
    solution:
      - "**Räder, Gläser** und **Nächte** kommen von Rad, Glas und Nacht."
      - "**Käse, Käfer** und **Bär** haben keinen Verwandten mit a. Du merkst sie dir."
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat in der Einzahl ein a?
      correct: die Räder @wheel
      wrong: [die Käfer @beetle]
      help: [Sprich beide mit „ein“ davor.]
      solution: [Es heißt „ein Rad“. Bei „ein Käfer“ bleibt das ä.]
  - id: warum-feuer
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibst du „Feuer“ mit ((eu|E U))?
    figure: (Feuer) @fire
    correct: Kein verwandtes Wort hat au.
    wrong: [Das kann ich ganz genau hören., Es steht in der Einzahl.]
    help:
      - „Feuer“ und „Häuschen“ klingen in der ersten Silbe gleich. Beide stehen in der Einzahl.
      - "Schau dir die Wortfamilie an: feurig, Feuerwehr, anfeuern."
    solution:
      - Den Unterschied kannst du nicht hören. Du prüfst die Wortfamilie.
      - "**Kein verwandtes Wort hat au.** Darum schreibst du ((eu|E U))."
    altRoute:
      format: trueFalse
      prompt: In einem dieser Wörter steht au.
      figure: { type: wordCards, words: [Feuer, feurig, Feuerwehr] }
      answer: false
      help: [Suche auf jeder Karte nach einem a.]
      solution: [In dieser Wortfamilie gibt es kein au.]
  - id: wortfamilie-kaufen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Wörter erklären das ((äu|Ä U)) in „Verkäuferin“?
    figure: (Einkaufswagen) @shopping-cart
    correct: [kaufen, Einkauf]
    wrong: [kauen, verlaufen]
    help:
      - Alle haben au. Aber welche haben mit einem Laden zu tun?
      - Der Wortstamm beginnt mit k und endet mit f.
    solution:
      - Kauen und verlaufen klingen nur ähnlich.
      - Verwandt sind **kaufen** und **Einkauf**. Sie haben denselben Wortstamm.
    altRoute:
      format: clozeSelect
      prompt: Was tut eine Verkäuferin?
      text: Sie möchte etwas _.
      gaps: [[verkaufen, verlaufen]]
      help: [Sie bekommt Geld dafür.]
      solution: [Sie möchte etwas verkaufen. Darin steckt „kaufen“.]
  - id: held-haelt
    difficulty: 3
    format: clozeSelect
    prompt: Beide Wörter klingen gleich. Setze sie passend ein.
    figure: (Superheld) @man-superhero-medium-dark
    isReadingTask: true
    text: DER _ _ DAS SEIL FEST.
    gaps: [[HELD, HÄLT], [HÄLT, HELD]]
    help:
      - Nach dem Artikel kommt die Person, danach das Verb.
      - Das Verb kannst du von „halten“ ableiten.
    solution:
      - Der **Held** hat keinen Verwandten mit a.
      - Das Verb **hält** kommt von „halten“.
    altRoute:
      format: matchPairs
      prompt: Welche Wörter sind verwandt?
      pairs: [[HÄLT, halten], [HELD, Heldin]]
      help: [Zum ä gehört ein Wort mit a.]
      solution: [„Hält“ gehört zu halten. „Held“ gehört zu Heldin.]
  - id: fehler-zaehlen-aeu
    difficulty: 3
    format: numberInput
    prompt: In wie vielen Wörtern muss ((äu|Ä U)) statt ((eu|E U)) stehen?
    figure: { type: wordCards, words: [Reuber, heute, Kreuter, neun, Schleuche], picture: magnifying-glass-tilted-left }
    answer: 3
    help:
      - Suche zu jeder Karte ein Wort mit au, das auch vom Sinn her passt.
      - Wozu gehören „rauben“, „Kraut“ und „Schlauch“?
    solution:
      - Räuber kommt von rauben, Kräuter von Kraut und Schläuche von Schlauch.
      - Das sind **3** Wörter. „Heute“ und „neun“ sind richtig.
    altRoute:
      format: clozeSelect
      prompt: Das verwandte Wort steht schon da. Was fehlt?
      isReadingTask: true
      text: ein Kraut, viele Kr_ter
      gaps: [[äu, eu]]
      help: [Schau in die Mitte von „Kraut“.]
      solution: [Aus „Kraut“ wird „Kräuter“.]
  - id: gaertner-waescht
    difficulty: 3
    format: clozeSelect
    prompt: Prüfe jedes Lückenwort mit einem Verwandten. Setze e oder ä ein.
    figure: (Gärtnerin) @woman-farmer-medium
    isReadingTask: true
    text: Die G_rtnerin w_scht ihr H_md.
    gaps: [[ä, e], [ä, e], [e, ä]]
    help:
      - Wo arbeitet diese Frau? Wie heißt die Grundform des Verbs?
      - Nur zu zwei der drei Wörter gibt es einen Verwandten mit a.
    solution:
      - "**Gärtnerin** kommt von Garten und **wäscht** von waschen."
      - "**Hemd** hat keinen Verwandten mit a."
    altRoute:
      format: singleChoice
      prompt: Welches Wort steckt in „Gärtnerin“?
      correct: Garten
      wrong: [Gurke]
      help: [Dort pflanzt sie Blumen.]
      solution: [Darin steckt „Garten“ mit a.]
  - id: laeuten-laut
    difficulty: 3
    format: trueFalse
    prompt: Das Verb „läuten“ kannst du von „laut“ ableiten.
    figure: { type: text, text: Die Glocken **läuten**., picture: bell }
    answer: true
    help:
      - Lass in „läuten“ die Punkte und die Endung weg.
      - Passt das übrige Wort zum Klang von Glocken?
    solution:
      - Wenn Glocken läuten, sind sie laut. Die Wörter sind verwandt.
      - Darum schreibst du **läuten** mit ((äu|Ä U)).
    altRoute:
      format: singleChoice
      prompt: Wie klingen große Glocken aus der Nähe?
      correct: laut
      wrong: [leise]
      help: [Man hört sie im ganzen Ort.]
      solution: [Glocken klingen laut. In diesem Wort steht au.]
