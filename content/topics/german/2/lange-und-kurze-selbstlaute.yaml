title: Lange und kurze Selbstlaute
order: 7
picture: ear
competenceArea: Schreiben
prerequisites: [german-1-selbstlaute, german-1-silben]
acceptedWords: [fell]
exercises:
  - id: wal-lang
    difficulty: 1
    format: singleChoice
    prompt: Wie klingt der Selbstlaut (Vokal) in „Wal“?
    figure: (Wal) @spouting-whale
    correct: lang
    wrong: [kurz]
    help:
      - Ziehe das a wie ein Gummiband. Klingt das Wort noch richtig?
      - Klingt das a wie in „Schal“ oder wie in „Ball“?
    solution:
      - Das a in „Wal“ kannst du dehnen wie in „Schal“.
      - Es klingt **lang**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich genau auf „Wal“?
      correct: (Schal) @scarf
      wrong: [(Ball) @soccer-ball]
      help: [Sprich „Wal“ vor jedem Bild.]
      solution: [Wal und Schal haben beide ein langes a.]
  - id: bett-kurz
    difficulty: 1
    format: trueFalse
    prompt: Der Selbstlaut (Vokal) in „Bett“ klingt kurz.
    figure: (Bett) @bed
    answer: true
    help:
      - Tippe beim Sprechen einmal schnell auf den Tisch.
      - Vergleiche „Bett“ mit „Beet“.
    solution:
      - Wenn du das e dehnst, wird daraus ein Beet.
      - In „Bett“ klingt das e **kurz**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort dauert das e länger?
      correct: Beet
      wrong: [Bett]
      help: [Es klingt wie das e in „Schnee“.]
      solution: [In „Beet“ ist das e lang. In „Bett“ ist es kurz.]
  - id: o-sortieren
    difficulty: 1
    format: sorting
    prompt: Klingt das o lang oder kurz? Sortiere.
    groups:
      - { category: langes o, items: [(Hose) @jeans, (Brot) @bread] }
      - { category: kurzes o, items: [(Sonne) @sun, (Frosch) @frog] }
    help:
      - In „Ofen“ klingt das o lang. In „offen“ klingt es kurz.
      - Sprich jedes Wort einmal gedehnt und einmal ganz knapp.
    solution:
      - In **Hose** und **Brot** kannst du das o dehnen.
      - In **Sonne** und **Frosch** ist es gleich vorbei.
    altRoute:
      format: singleChoice
      prompt: Wo klingt das o wie in „Rose“?
      correct: (Hose) @jeans
      wrong: [(Sonne) @sun]
      help: [Das Wort reimt sich sogar darauf.]
      solution: [Rose und Hose haben ein langes o.]
  - id: langes-u
    difficulty: 1
    format: singleChoice
    prompt: In welchem Wort klingt das u lang?
    correct: (Hut) @top-hat
    wrong: [(Hund) @dog, (Bus) @bus]
    help:
      - Ein langes u hörst du in „Blume“.
      - Ziehe beim Sprechen die Hände auseinander. Wo passt das?
    solution:
      - In „Hund“ und „Bus“ klingt das u kurz.
      - In **Hut** klingt es lang.
    altRoute:
      format: trueFalse
      prompt: In „Hut“ und „gut“ klingt das u gleich lang.
      figure: (Hut) @top-hat
      answer: true
      help: [Sprich „Der Hut ist gut“.]
      solution: [Beide Wörter haben ein langes u.]
  - id: kurzes-a-tippen
    difficulty: 1
    format: tapImage
    prompt: Tippe die beiden Tiere mit kurzem a an.
    figure: { type: scene, backdrop: meadow, rows: [[Affe @monkey, Hase @rabbit], [Schaf @ewe, Katze @cat]] }
    answer: [Affe, Katze]
    help:
      - Ein kurzes a hörst du in „Tasse“.
      - Dehne bei jedem Tier das a. Wo klingt das seltsam?
    solution:
      - In „Hase“ und „Schaf“ klingt das a lang.
      - In **Affe** und **Katze** klingt es kurz.
    altRoute:
      format: singleChoice
      prompt: Wo klingt das a wie in „Tatze“?
      correct: Katze @cat
      wrong: [Hase @rabbit]
      help: [Suche das Reimwort.]
      solution: [Tatze und Katze haben ein kurzes a.]
  - id: selbstlaut-in-schiff
    difficulty: 1
    format: tapImage
    prompt: Tippe den kurzen Selbstlaut (Vokal) in „Schiff“ an.
    figure: { type: wordCards, words: [Sch, i, f, f], picture: ship }
    answer: ["#2"]
    help:
      - Ein Selbstlaut klingt ganz allein. Du kannst ihn singen.
      - Denselben Laut hörst du mitten in „Kind“.
    solution:
      - Der Selbstlaut in „Schiff“ ist das **i**.
      - Er klingt kurz. Danach folgen zwei f.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe ist ein Selbstlaut?
      correct: i
      wrong: [f]
      help: [Mit ihm beginnt „Insel“.]
      solution: [Das i ist ein Selbstlaut. Das f ist ein Mitlaut.]
  - id: hoeren-suppe
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort. Wie klingt sein erster Selbstlaut (Vokal)?
    listen: Suppe
    figure: (Suppe) @pot-of-food
    correct: kurz
    wrong: [lang]
    help:
      - Sprich das Wort nach und achte auf das u.
      - Klingt das u wie in „Puppe“ oder wie in „Lupe“?
    solution:
      - „Suppe“ klingt wie „Puppe“.
      - Das u ist gleich vorbei. Es klingt **kurz**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich genau auf „Suppe“?
      correct: Puppe
      wrong: [Lupe]
      help: [Das u muss genau gleich klingen.]
      solution: [Suppe und Puppe haben ein kurzes u.]
  - id: nase-kurz
    difficulty: 1
    format: trueFalse
    prompt: Das a in „Nase“ klingt kurz.
    figure: (Nase) @nose-medium
    answer: false
    help:
      - Schwinge das Wort und höre auf die erste Silbe.
      - Vergleiche „Nase“ mit „nass“.
    solution:
      - In „nass“ ist das a kurz.
      - In „Nase“ kannst du es dehnen. Es klingt **lang**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort ist das a schneller vorbei?
      correct: nass
      wrong: [Nase]
      help: [Sprich beide Wörter direkt nacheinander.]
      solution: [In „nass“ ist das a kurz.]

  - id: sonne-nn
    difficulty: 2
    format: clozeSelect
    prompt: Schwinge das Wort. Steht der Mitlaut (Konsonant) einmal oder doppelt?
    figure: (Sonne) @sun
    isReadingTask: true
    text: die So_e
    gaps: [[nn, "n"]]
    help:
      - Klingt das o lang oder kurz?
      - Hörst du nach einem kurzen Selbstlaut nur einen Mitlaut, wird er meist verdoppelt.
    solution:
      - Das o klingt kurz. Beim Schwingen sprichst du das n zweimal.
      - Du schreibst **Sonne** mit zwei n.
    solutionFigure: { type: syllableArcs, syllables: [Son, ne], picture: sun }
    altRoute:
      format: singleChoice
      prompt: Sprich das Wort zum Bild. Wie klingt das o?
      figure: (Sonne) @sun
      correct: kurz
      wrong: [lang]
      help: [Vergleiche mit dem gedehnten o in „Sohn“.]
      solution: [Das o klingt kurz.]
  - id: blume-m
    difficulty: 2
    format: clozeSelect
    prompt: Höre auf das u. Was gehört in die Lücke?
    figure: (Blume) @blossom
    isReadingTask: true
    text: die Blu_e
    gaps: [[m, mm]]
    help:
      - Schwinge das Wort. Womit endet die erste Silbe?
      - Nach einem langen Selbstlaut wird kein Mitlaut verdoppelt.
    solution:
      - Die erste Silbe endet mit dem u. Es klingt lang.
      - Du schreibst **Blume** mit einem m.
    solutionFigure: { type: syllableArcs, syllables: [Blu, me], picture: blossom }
    altRoute:
      format: singleChoice
      prompt: In welchem Wort kannst du das u dehnen?
      correct: (Blume) @blossom
      wrong: [(Butter) @butter]
      help: [Es klingt wie das u in „Kuh“.]
      solution: [In „Blume“ klingt das u lang.]
  - id: silben-loeffel
    difficulty: 2
    format: sequenceRhythm
    prompt: Schwinge das Wort zum Bild. Tippe seine beiden Silben.
    figure: (Löffel) @spoon
    isReadingTask: true
    pads: [Lö, fel, Löf, fell]
    answer: [Löf, fel]
    help:
      - Klingt das ö wie in „Löwe“ oder kürzer?
      - Nach einem kurzen Selbstlaut endet die erste Silbe mit einem Mitlaut.
    solution:
      - Das ö klingt kurz. Das f gehört zu beiden Silben.
      - Du schreibst **Löffel**.
    solutionFigure: { type: syllableArcs, syllables: [Löf, fel], picture: spoon }
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das ö kurz?
      correct: (Löffel) @spoon
      wrong: [(Löwe) @lion]
      help: [Es klingt wie das ö in „können“.]
      solution: [In „Löffel“ klingt das ö kurz.]
  - id: biene-ie
    difficulty: 2
    format: clozeSelect
    prompt: Klingt das i lang oder kurz? Setze passend ein.
    figure: (Biene) @honeybee
    isReadingTask: true
    text: die B_ne
    gaps: [[ie, i]]
    help:
      - Vergleiche den Namen des Tieres mit „Spinne“.
      - Ein langer i-Laut wird meistens mit zwei Buchstaben geschrieben.
    solution:
      - Am Ende der ersten Silbe hörst du ein langes i.
      - Darum schreibst du **Biene** mit ((ie|I E)).
    solutionFigure: { type: syllableArcs, syllables: [Bie, ne], picture: honeybee }
    altRoute:
      format: singleChoice
      prompt: Bei welchem Tier klingt das i lang?
      correct: (Biene) @honeybee
      wrong: [(Spinne) @spider]
      help: [Es klingt wie in „Wiese“.]
      solution: [In „Biene“ klingt das i lang.]
  - id: i-oder-ie
    difficulty: 2
    format: sorting
    prompt: Schreibst du das Wort mit i oder mit ((ie|I E))?
    groups:
      - { category: mit i, items: [(Fisch) @fish, (Ring) @ring, (Brille) @glasses] }
      - { category: mit ((ie|I E)), items: [(Ziege) @goat, (Fliege) @fly, (Zwiebel) @onion] }
    help:
      - Sprich jedes Wort. Kannst du das i dehnen?
      - Klingt es wie in „Kind“ oder wie in „Wiese“?
    solution:
      - In **Fisch**, **Ring** und **Brille** klingt das i kurz.
      - In **Ziege**, **Fliege** und **Zwiebel** klingt es lang. Du schreibst ((ie|I E)).
    altRoute:
      format: matchPairs
      prompt: Wie klingt das i in diesen beiden Wörtern?
      pairs: [[(Fisch) @fish, kurz], [(Ziege) @goat, lang]]
      help: [Rufe beide Tiernamen wie aus weiter Ferne.]
      solution: [In „Fisch“ ist das i kurz. In „Ziege“ ist es lang.]
  - id: doppelter-mitlaut-bilder
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter schreibst du mit doppeltem Mitlaut (Konsonanten)?
    correct: [(Hammer) @hammer, (Brille) @glasses]
    wrong: [(Besen) @broom, (Krone) @crown]
    help:
      - Höre bei jedem Bild auf den ersten Selbstlaut.
      - Nur nach einem kurzen Selbstlaut wird verdoppelt.
    solution:
      - In „Besen“ und „Krone“ ist der erste Selbstlaut lang.
      - In **Hammer** und **Brille** ist er kurz. Danach steht der Mitlaut doppelt.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat vorn einen kurzen Selbstlaut?
      correct: (Hammer) @hammer
      wrong: [(Besen) @broom]
      help: [Er ist so schnell vorbei wie ein Klopfen.]
      solution: [Das a in „Hammer“ klingt kurz.]
  - id: silben-verbinden
    difficulty: 2
    format: matchPairs
    prompt: Verbinde die Silben zu Wörtern mit doppeltem Mitlaut.
    isReadingTask: true
    pairs: [[Tel, ler], [Pup, pe], [Was, ser], [Him, mel]]
    help:
      - Schau auf den letzten Buchstaben der ersten Silbe.
      - Mit demselben Buchstaben beginnt die zweite Silbe.
    solution:
      - Der doppelte Mitlaut verteilt sich auf beide Silben.
      - Die Wörter heißen **Teller, Puppe, Wasser** und **Himmel**.
    altRoute:
      format: singleChoice
      prompt: Welcher Mitlaut steht hier in beiden Silben?
      figure: { type: syllableArcs, syllables: [Was, ser], picture: droplet }
      correct: s
      wrong: [r, w]
      help: [Schau auf die Stelle zwischen den Bögen.]
      solution: [Das s beendet die erste Silbe und beginnt die zweite.]
  - id: kurze-zaehlen
    difficulty: 2
    format: numberInput
    prompt: In wie vielen Wörtern klingt der erste Selbstlaut kurz?
    figure: { type: wordCards, words: [Tasse, Gabel, Messer, Dose, Teller], picture: fork-and-knife-with-plate }
    answer: 3
    help:
      - Sprich jedes Wort vom Esstisch und tippe bei kurzem Selbstlaut auf den Tisch.
      - Ein doppelter Mitlaut zeigt dir, dass der Selbstlaut davor kurz ist.
    solution:
      - Kurz klingt der erste Selbstlaut in Tasse, Messer und Teller.
      - Das sind **3** Wörter.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das a kurz?
      correct: Tasse
      wrong: [Gabel]
      help: [Suche zwei gleiche Buchstaben nebeneinander.]
      solution: [Vor den zwei s in „Tasse“ klingt das a kurz.]

  - id: huete-huette
    difficulty: 3
    format: clozeSelect
    prompt: Ein Buchstabe verändert den Sinn. Setze die Wörter ein.
    figure: (kleines Haus) @hut
    isReadingTask: true
    text: In der _ hängen zwei _ am Haken.
    gaps: [[Hütte, Hüte], [Hüte, Hütte]]
    help:
      - Vor zwei t liest du das ü kurz. Vor einem t liest du es lang.
      - Eines ist ein kleines Haus. Das andere setzt man auf den Kopf.
    solution:
      - "Das kleine Haus hat ein kurzes ü und zwei t: **Hütte**."
      - "Die Mehrzahl von Hut hat ein langes ü: **Hüte**."
    altRoute:
      format: singleChoice
      prompt: Ein Hut, viele … Welches Wort ist die Mehrzahl?
      figure: (Hut) @top-hat
      correct: Hüte
      wrong: [Hütte]
      help: [In „Hut“ steht nur ein t.]
      solution: [Die Mehrzahl heißt „Hüte“. Das ü bleibt lang.]
  - id: ofen-offen
    difficulty: 3
    format: tapImage
    prompt: In einem Wort fehlt der doppelte Mitlaut. Tippe es an.
    figure: { type: wordCards, words: [Die, große, Tür, steht, weit, ofen.], picture: door }
    answer: ["#6"]
    help:
      - Lies jedes Wort genau so vor, wie es dasteht.
      - Ein Wort klingt jetzt wie etwas zum Backen.
    solution:
      - Mit einem f liest du das o lang, wie im Backofen.
      - Gemeint ist **offen** mit kurzem o und zwei f.
    altRoute:
      format: matchPairs
      prompt: Wie klingt das o am Anfang?
      pairs: [[Ofen, lang], [offen, kurz]]
      help: [Zähle die f hinter dem o.]
      solution: [Vor einem f klingt das o hier lang. Vor zwei f klingt es kurz.]
  - id: warum-mm
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibst du „Trommel“ mit zwei m?
    figure: { type: syllableArcs, syllables: [Trom, mel], picture: drum }
    correct: Das o klingt kurz.
    wrong: [Das o klingt lang., Es ist ein Nomen.]
    help:
      - Auch „Name“ ist ein Nomen und hat nur ein m.
      - Vergleiche den ersten Selbstlaut in „Trommel“ und in „Oma“.
    solution:
      - "**Das o klingt kurz.** Danach hörst du nur einen Mitlaut."
      - Darum wird das m verdoppelt.
    altRoute:
      format: trueFalse
      prompt: In „Trommel“ klingt das o so lang wie in „Oma“.
      answer: false
      help: [Dehne das o in beiden Wörtern.]
      solution: [In „Trommel“ lässt sich das o nicht dehnen.]
  - id: zwei-verschiedene-mitlaute
    difficulty: 3
    format: tapImage
    prompt: Das o ist kurz. Tippe die zwei Mitlaute an, die darauf folgen.
    figure: { type: wordCards, words: [W, o, l, k, e], picture: cloud }
    answer: ["#3", "#4"]
    help:
      - Nach einem kurzen Selbstlaut können auch zwei verschiedene Mitlaute stehen.
      - Schwinge „Wolke“. Was hörst du zwischen o und e?
    solution:
      - Auf das o folgen **l** und **k**.
      - Das sind schon zwei Mitlaute. Darum wird nichts verdoppelt.
    solutionFigure: { type: syllableArcs, syllables: [Wol, ke], picture: cloud }
    altRoute:
      format: multipleChoice
      prompt: Welche Buchstaben sind Mitlaute?
      correct: [l, k]
      wrong: [o, e]
      help: [Lass die Selbstlaute weg.]
      solution: [Das l und das k sind Mitlaute.]
  - id: immer-doppelt
    difficulty: 3
    format: trueFalse
    prompt: Nach jedem kurzen Selbstlaut steht ein doppelter Mitlaut.
    figure: { type: scene, backdrop: plain, rows: [[Affe @monkey, Ente @duck]] }
    answer: false
    help:
      - Beide Tiere beginnen mit einem kurzen Selbstlaut.
      - Haben auch beide zwei gleiche Mitlaute?
    solution:
      - In „Ente“ folgen n und t, also zwei verschiedene Mitlaute.
      - Dann wird **nicht verdoppelt**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat keinen doppelten Mitlaut?
      correct: Ente @duck
      wrong: [Affe @monkey]
      help: [Schau auf die beiden Buchstaben in der Mitte.]
      solution: [In „Ente“ stehen zwei verschiedene Mitlaute.]
  - id: verben-doppelt
    difficulty: 3
    format: clozeSelect
    prompt: Schwinge die Verben und fülle die Lücken.
    figure: (Schwimmerin) @woman-swimming-medium-dark
    isReadingTask: true
    text: Erst schwi_en wir im See, dann ma_en wir ein Bild.
    gaps: [[mm, m], [l, ll]]
    help:
      - Prüfe in jedem Verb den Selbstlaut vor der Lücke.
      - Einer klingt kurz, der andere lang. Verdopple nur nach dem kurzen.
    solution:
      - "Das i klingt kurz: **schwimmen** mit zwei m."
      - "Das a klingt lang: **malen** mit einem l."
    altRoute:
      format: singleChoice
      prompt: Beginne mit dem zweiten Verb. Wie klingt sein a?
      figure: { type: text, text: Wir ma_en ein Bild., picture: artist-palette }
      correct: lang wie in „Wal“
      wrong: [kurz wie in „Ball“]
      help: [Kannst du die erste Silbe lange singen?]
      solution: [Das a klingt lang. Danach wird nicht verdoppelt.]
  - id: merkwort-tiger
    difficulty: 3
    format: multipleChoice
    prompt: Langes i, aber kein ((ie|I E))! Welche Wörter musst du dir deshalb merken?
    correct: [Tiger @tiger, Biber @beaver]
    wrong: [Spinne @spider, Fliege @fly]
    help:
      - Lass zuerst das Tier mit kurzem i weg.
      - Schau bei den anderen, ob direkt nach dem i ein e steht.
    solution:
      - „Spinne“ hat ein kurzes i. „Fliege“ folgt der Regel.
      - "**Tiger** und **Biber** klingen lang und haben nur ein i. Es sind Merkwörter."
    altRoute:
      format: trueFalse
      prompt: In „Tiger“ klingt das i so lang wie in „Ziege“.
      figure: (Tiger) @tiger
      answer: true
      help: [Höre nur auf die erste Silbe.]
      solution: [Beide klingen lang. Trotzdem steht in „Tiger“ nur ein i.]
  - id: hoeren-schall
    difficulty: 3
    format: listenAndChoose
    prompt: Höre auf den Selbstlaut. Welches Wort wird gesprochen?
    listen: Schall
    isReadingTask: true
    correct: Schall
    wrong: [Schal]
    help:
      - Klingt das gehörte a wie in „Wal“ oder wie in „Stall“?
      - Zwei gleiche Mitlaute zeigen einen kurzen Selbstlaut an.
    solution:
      - Du hast ein kurzes a gehört.
      - Das Wort heißt **Schall** und hat zwei l.
    altRoute:
      format: matchPairs
      prompt: Welche Wörter reimen sich genau?
      pairs: [[Schall, Ball], [Schal, Wal]]
      help: [Vergleiche die Enden der Wörter.]
      solution: [Schall und Ball klingen kurz. Schal und Wal klingen lang.]
