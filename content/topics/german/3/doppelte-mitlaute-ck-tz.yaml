title: Doppelte Mitlaute, ck, tz
order: 3
picture: cat
competenceArea: Schreiben
prerequisites: [german-2-lange-und-kurze-selbstlaute]
acceptedWords: [Teler, Schauckel, schwartze, Zuker, Kartofeln] # deliberate misspellings
exercises:
  - id: loeffel
    difficulty: 1
    format: clozeSelect
    prompt: Ein Mitlaut (Konsonant) oder zwei? Setze ein.
    figure: (Löffel) @spoon
    isReadingTask: true
    text: der Lö_el
    gaps: [[ff, f]]
    help:
      - Sprich das Wort. Klingt das ö lang oder kurz?
      - Nach einem kurzen betonten Selbstlaut folgen meist zwei Mitlaute.
    solution:
      - Das ö klingt kurz. Danach hörst du nur einen einzigen Mitlaut.
      - "Darum wird er verdoppelt: **Löffel**."
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das ö kurz?
      correct: (Löffel) @spoon
      wrong: [(Löwe) @lion]
      help: [Ziehe das ö in beiden Wörtern lang. Wo klingt das seltsam?]
      solution: [In „Löffel“ ist das ö kurz.]
  - id: blume
    difficulty: 1
    format: clozeSelect
    prompt: Höre auf den Selbstlaut (Vokal). Was fehlt?
    figure: (Rose) @rose
    isReadingTask: true
    text: Die Rose ist eine Blu_e.
    gaps: [[m, mm]]
    help:
      - Kannst du das u in die Länge ziehen?
      - Nach einem langen Selbstlaut wird nichts verdoppelt.
    solution:
      - Das u klingt lang.
      - "Darum genügt ein m: **Blume**."
    altRoute:
      format: listenAndChoose
      prompt: Wie klingt das u in diesem Wort?
      listen: Blume
      correct: lang
      wrong: [kurz]
      help: [Vergleiche mit dem u in „Hummel“.]
      solution: [In „Blume“ klingt das u lang.]
  - id: kurz-oder-lang
    difficulty: 1
    format: sorting
    prompt: Klingt der erste Selbstlaut (Vokal) kurz oder lang?
    groups:
      - { category: kurz, items: [(Affe) @monkey, (Sonne) @sun, (Hammer) @hammer] }
      - { category: lang, items: [(Nase) @nose, (Hose) @jeans, (Besen) @broom] }
    help:
      - Tippe bei einem kurzen Laut auf den Tisch. Bei einem langen streichst du darüber.
      - Ziehe den Selbstlaut in die Länge. Klingt das Wort dann noch richtig?
    solution:
      - Kurz klingen **Affe**, **Sonne** und **Hammer**. Der Mitlaut danach ist doppelt.
      - Lang klingen **Nase**, **Hose** und **Besen**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort kannst du das a lang ziehen?
      correct: (Nase) @nose
      wrong: [(Affe) @monkey]
      help: [Sprich beide Wörter in Zeitlupe.]
      solution: [In „Nase“ klingt das a lang.]
  - id: ck-oder-tz
    difficulty: 1
    format: sorting
    prompt: Schreibst du das Wort mit ck oder mit tz?
    groups:
      - { category: ck, items: [(Schnecke) @snail, (Socken) @socks, (Glocke) @bell] }
      - { category: tz, items: [(Katze) @cat, (Blitz) @high-voltage, (Spritze) @syringe] }
    help:
      - Hörst du nach dem kurzen Selbstlaut ein k oder ein z?
      - Statt kk schreibt man ck, statt zz schreibt man tz.
    solution:
      - Ein k hörst du in **Schnecke**, **Socken** und **Glocke**.
      - Ein z hörst du in **Katze**, **Blitz** und **Spritze**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort zischt es in der Mitte wie am Anfang von „Zug“?
      correct: (Katze) @cat
      wrong: [(Glocke) @bell]
      help: [Sprich beide Wörter in Silben.]
      solution: [In „Katze“ hörst du ein z. Du schreibst tz.]
  - id: reimpaare
    difficulty: 1
    format: matchPairs
    prompt: Diese Reimwörter haben denselben doppelten Mitlaut. Verbinde.
    pairs: [[Schlüssel @key, Schüssel], [Butter @butter, Mutter], [Wanne @bathtub, Kanne], [Brille @glasses, Grille]]
    help:
      - Reimwörter klingen am Ende gleich.
      - Suche zu ss, tt, nn und ll jeweils den Partner.
    solution:
      - Es reimen sich **Schlüssel – Schüssel** und **Butter – Mutter**.
      - Auch **Wanne – Kanne** und **Brille – Grille** haben einen kurzen Selbstlaut.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf „Butter“?
      correct: Mutter
      wrong: [Kanne]
      help: [Tausche nur den ersten Buchstaben.]
      solution: [Butter und Mutter reimen sich. Beide haben tt.]
  - id: kurzer-selbstlaut-koffer
    difficulty: 1
    format: tapImage
    prompt: Welcher Selbstlaut ist in „Koffer“ kurz und betont? Tippe ihn an.
    figure: { type: wordCards, words: [K, o, ff, e, r], picture: luggage }
    answer: ["#2"]
    help:
      - Selbstlaute sind a, e, i, o und u.
      - Der gesuchte steht in der ersten Silbe.
    solution:
      - In „Koffer“ ist das **o** kurz und betont.
      - Darum wird der Mitlaut dahinter verdoppelt.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe ist ein Selbstlaut?
      correct: o
      wrong: [K]
      help: [Ein Selbstlaut klingt ganz allein.]
      solution: [Das o ist ein Selbstlaut.]
  - id: wecker-regel
    difficulty: 1
    format: trueFalse
    prompt: In „Wecker“ klingt das e vor dem ck kurz.
    figure: (Wecker) @alarm-clock
    answer: true
    help:
      - Vergleiche mit dem ersten e in „Feder“.
      - Klingt das Wort noch richtig, wenn du das e dehnst?
    solution:
      - Das e in „Wecker“ klingt **kurz**.
      - Nach einem kurzen Selbstlaut schreibst du ck.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat vorn ein langes e?
      correct: (Feder) @feather
      wrong: [(Wecker) @alarm-clock]
      help: [Es klingt wie das e in „Esel“.]
      solution: [In „Feder“ ist das e lang. In „Wecker“ ist es kurz.]
  - id: huette-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Wie schreibst du das letzte Wort?
    listen: Im Wald steht eine Hütte.
    isReadingTask: true
    correct: Hütte
    wrong: [Hüte]
    help:
      - Achte auf das ü im letzten Wort.
      - Mit langem ü wäre es etwas für den Kopf.
    solution:
      - Das kleine Haus hat ein kurzes ü.
      - Darum schreibst du **Hütte** mit tt.
    altRoute:
      format: matchPairs
      prompt: Lang oder kurz? Verbinde.
      pairs: [[Hut @top-hat, langer Selbstlaut], [Hütte @hut, kurzer Selbstlaut]]
      help: [Welches Wort kannst du gut dehnen?]
      solution: [„Hut“ klingt lang. „Hütte“ klingt kurz.]
  - id: schwimmt-verlaengern
    difficulty: 2
    format: clozeSelect
    prompt: Bilde im Kopf die Wir-Form. Setze dann ein.
    figure: (Ente) @duck
    isReadingTask: true
    text: Die Ente schwi_t und qua_t.
    gaps: [[mm, m], [k, ck]]
    help:
      - Sprich beide Verben mit „wir“ und schwinge die Silben.
      - Eines hat einen kurzen Selbstlaut, das andere einen langen.
    solution:
      - "In „schwimmen“ ist das i kurz: Sie **schwimmt**."
      - "In „quaken“ ist das a lang: Sie **quakt**."
    altRoute:
      format: singleChoice
      prompt: Wie klingt das a in „quaken“?
      correct: lang
      wrong: [kurz]
      help: [Vergleiche mit „backen“.]
      solution: [Das a klingt lang. Danach steht kein ck.]
  - id: sitzen-und-kerze
    difficulty: 2
    format: clozeSelect
    prompt: Fehlt z oder tz?
    figure: (Kerze) @candle
    isReadingTask: true
    text: Wir si_en um die Ker_e.
    gaps: [[tz, z], [z, tz]]
    help:
      - Schau auf den Buchstaben direkt vor der Lücke.
      - Nach l, n, r, das merke ja, steht nie tz und nie ck.
    solution:
      - In **sitzen** folgt tz direkt auf das kurze i.
      - In **Kerze** steht schon ein r davor. Darum genügt z.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe ist ein Mitlaut?
      correct: r
      wrong: [i]
      help: ["Selbstlaute sind a, e, i, o, u."]
      solution: [Das r ist ein Mitlaut. Danach steht nur z.]
  - id: woerter-mit-ck
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter schreibst du mit ck?
    correct: [(Rucksack) @backpack, (Schnecke) @snail]
    wrong: [(Wolke) @cloud, (Gurke) @cucumber, (Anker) @anchor]
    help:
      - Ein ck steht nur direkt nach einem kurzen Selbstlaut.
      - Hörst du vor dem k noch ein l, n oder r?
    solution:
      - In Wolke, Gurke und Anker steht ein Mitlaut vor dem k.
      - Nur **Rucksack** und **Schnecke** haben ck.
    altRoute:
      format: singleChoice
      prompt: Was steht in „Wolke“ direkt vor dem k?
      figure: (Wolke) @cloud
      correct: ein l
      wrong: [ein o]
      help: [Sprich nur die erste Silbe.]
      solution: [Vor dem k steht ein l. Deshalb braucht das Wort kein ck.]
  - id: trennen-spinne
    difficulty: 2
    format: singleChoice
    prompt: Wie trennst du „Spinne“ am Zeilenende?
    figure: (Spinne) @spider
    isReadingTask: true
    correct: Spin-ne
    wrong: [Spi-nne, Spinn-e]
    help:
      - Klatsche das Wort und sprich wie ein Roboter.
      - Jede Silbe bekommt etwas vom doppelten Mitlaut ab.
    solution:
      - Doppelte Mitlaute trennst du in der Mitte.
      - So entsteht **Spin-ne**.
    altRoute:
      format: trueFalse
      prompt: Bei „Sonne“ hat jede Silbe ein n.
      figure: { type: syllableArcs, syllables: [Son, ne], picture: sun }
      answer: true
      help: [Schau über jeden Bogen.]
      solution: [Getrennt wird zwischen den beiden n.]
  - id: buchstabieren-netz
    difficulty: 2
    format: sequenceRhythm
    prompt: Was hat die Spinne gebaut? Tippe das Wort Buchstabe für Buchstabe.
    figure: (Spinnennetz) @spider-web
    isReadingTask: true
    pads: [t, N, s, z, e]
    answer: [N, e, t, z]
    help:
      - Auch Fischer werfen so etwas aus.
      - Das e klingt kurz. Wie schreibst du dann den Zischlaut am Ende?
    solution:
      - Nach dem kurzen e steht tz.
      - Du schreibst **Netz**.
    altRoute:
      format: clozeSelect
      prompt: Das Wort endet wie „Blitz“. Was fehlt?
      isReadingTask: true
      text: das Ne_
      gaps: [[tz, ts]]
      help: [Schau auf die letzten zwei Buchstaben von „Blitz“.]
      solution: [„Netz“ endet auf tz.]
  - id: fehler-teller
    difficulty: 2
    format: tapImage
    prompt: In einem Wort fehlt ein Buchstabe. Tippe es an.
    figure: { type: wordCards, words: [Auf, dem, Teler, liegen, lange, Nudeln.], picture: spaghetti }
    isReadingTask: true
    answer: ["#3"]
    help:
      - Lies jedes Wort genau so, wie es dasteht.
      - Wo müsste ein Selbstlaut kurz klingen, hat aber nur einen Mitlaut hinter sich?
    solution:
      - Das erste e in **Teller** klingt kurz.
      - Darum braucht das Wort ein ll.
    altRoute:
      format: clozeSelect
      prompt: Das Wort reimt sich auf „Keller“. Was fehlt?
      isReadingTask: true
      text: der Te_er
      gaps: [[ll, l]]
      help: [Schau in die Mitte von „Keller“.]
      solution: [Keller und Teller haben beide ll.]
  - id: schaukel-ck
    difficulty: 2
    format: trueFalse
    prompt: Dieses Wort ist richtig geschrieben.
    figure: { type: text, text: die Schauckel }
    isReadingTask: true
    answer: false
    help:
      - Was steht direkt vor dem ck?
      - Die Zwielaute au, ei und eu zählen wie lange Selbstlaute.
    solution:
      - Nach dem Zwielaut au steht nur k.
      - Richtig ist **Schaukel**.
    altRoute:
      format: singleChoice
      prompt: Was steht in „Pauke“ nach dem au?
      figure: (Pauke) @instrument-timpani
      correct: k
      wrong: [ck]
      help: [Suche im Wort nach einem c.]
      solution: [Nach au steht nur k.]
  - id: silben-sonnenbrille
    difficulty: 2
    format: dragOrder
    prompt: Baue das Wort aus Silben. Beginne mit der ersten.
    figure: (Sonnenbrille) @sunglasses
    isReadingTask: true
    order: [Son, nen, bril, le]
    help:
      - Was setzt du auf, wenn das Licht blendet?
      - An zwei Stellen treffen gleiche Mitlaute aufeinander.
    solution:
      - Das nn und das ll verteilen sich auf je zwei Silben.
      - Zusammen heißt es **Sonnenbrille**.
    altRoute:
      format: matchPairs
      prompt: Welche Silben ergeben ein Wort?
      isReadingTask: true
      pairs: [[Son, ne], [Bril, le]]
      help: [Die zweite Silbe beginnt mit dem letzten Buchstaben der ersten.]
      solution: [Es entstehen „Sonne“ und „Brille“.]
  - id: ofen-offen
    difficulty: 3
    format: clozeSelect
    prompt: Ein Buchstabe ändert die Bedeutung. Setze ein.
    isReadingTask: true
    text: Die Tür vom O_en steht o_en.
    gaps: [[f, ff], [ff, f]]
    help:
      - Sprich den Satz so, dass er Sinn ergibt.
      - Einmal klingt das o lang, einmal kurz.
    solution:
      - Der **Ofen** hat ein langes O und ein f.
      - In **offen** ist das o kurz. Darum steht dort ff.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt der erste Laut lang wie in „Oma“?
      correct: Ofen
      wrong: [offen]
      help: [Ziehe den Anfang beider Wörter in die Länge.]
      solution: [In „Ofen“ klingt das O lang. Danach steht nur ein f.]
  - id: begruendung-salz
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibt man „Salz“ ohne tz?
    figure: (Salz) @salt
    correct: Vor dem z steht ein Mitlaut.
    wrong: [Das a in dem Wort klingt lang., Das Wort hat nur eine Silbe.]
    help:
      - Vergleiche „Salz“ mit „Satz“.
      - In beiden Wörtern klingt das a kurz. Was folgt jeweils auf das a?
    solution:
      - Auf das kurze a folgen schon zwei Mitlaute, l und z.
      - "**Vor dem z steht ein Mitlaut.** Darum braucht es kein t."
    altRoute:
      format: tapImage
      prompt: Tippe den Buchstaben direkt vor dem z an.
      figure: { type: wordCards, words: [S, a, l, z] }
      answer: ["#3"]
      help: [Es ist der vorletzte.]
      solution: [Vor dem z steht der Mitlaut l.]
  - id: trennen-zucker
    difficulty: 3
    format: multipleChoice
    prompt: Welche Wörter sind am Zeilenende richtig getrennt?
    isReadingTask: true
    correct: [Zu-cker, Müt-ze]
    wrong: [Jac-ke, Pfü-tze]
    help:
      - Für ck und tz gelten verschiedene Regeln.
      - Das ck verhält sich wie ch in „la-chen“, das tz wie ein doppelter Mitlaut.
    solution:
      - "Das ck bleibt zusammen: **Zu-cker** und Ja-cke."
      - "Das tz wird getrennt: **Müt-ze** und Pfüt-ze."
    altRoute:
      format: singleChoice
      prompt: Beide Wörter sind richtig getrennt. Was bleibt zusammen?
      figure: { type: text, text: "De-cke\nKat-ze" }
      correct: ck
      wrong: [tz]
      help: [Schau auf die Trennstriche.]
      solution: [Das ck rutscht ganz in die neue Zeile.]
  - id: zwei-fehler-bruecke
    difficulty: 3
    format: tapImage
    prompt: Zwei Wörter sind nicht richtig geschrieben. Tippe sie an.
    figure: { type: wordCards, words: [Die, schwartze, Katze, rent, über, die, Brücke.], picture: black-cat }
    isReadingTask: true
    answer: ["#2", "#4"]
    help:
      - Einmal ist ein Buchstabe zu viel, einmal fehlt einer.
      - Prüfe jedes tz und bilde die Grundform des Verbs.
    solution:
      - "Nach r steht kein tz: **schwarze**."
      - "Die Grundform „rennen“ hat nn: Sie **rennt**."
    altRoute:
      format: clozeSelect
      prompt: Der Wortstamm bleibt gleich. Was fehlt?
      isReadingTask: true
      text: wir rennen, sie re_t
      gaps: [[nn, n]]
      help: [Schau auf die Wir-Form.]
      solution: [Das nn bleibt in „rennt“ erhalten.]
  - id: drei-gleiche
    difficulty: 3
    format: numberInput
    prompt: Setze „Schiff“ und „Fahrt“ zusammen. Wie viele f stehen dann nebeneinander?
    figure: (Schiff) @ship
    answer: 3
    help:
      - Beim Zusammensetzen geht kein Buchstabe verloren.
      - Zähle die f am Ende des ersten und am Anfang des zweiten Wortes.
    solution:
      - „Schiff“ endet auf ff, und „Fahrt“ bringt noch ein f mit.
      - In „Schifffahrt“ stehen **3** f nebeneinander.
    altRoute:
      format: numberInput
      prompt: Wie viele f hat das Wort „Schiff“?
      answer: 2
      help: [Schau hinter das kurze i.]
      solution: [„Schiff“ hat 2 f. Beide bleiben erhalten.]
  - id: kommen-kam
    difficulty: 3
    format: clozeSelect
    prompt: Der Selbstlaut verändert sich. Was fehlt?
    figure: (Zug) @train
    isReadingTask: true
    text: Heute ko_t der Zug pünktlich. Gestern ka_ er zu spät.
    gaps: [[mm, m], [m, mm]]
    help:
      - Prüfe jede Verbform für sich.
      - Wie klingt das o im ersten Satz, wie das a im zweiten?
    solution:
      - In **kommt** ist das o kurz, also steht mm.
      - In **kam** ist das a lang, also steht nur ein m.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat ein langes a?
      correct: er kam
      wrong: [der Kamm]
      help: [Es reimt sich auf „er nahm“.]
      solution: [In „kam“ ist das a lang.]
  - id: pizza-ausnahme
    difficulty: 3
    format: singleChoice
    prompt: Zwei dieser Wörter schreibst du mit tz. Welches ist ein Merkwort mit zz?
    correct: (Pizza) @pizza
    wrong: [(Spritze) @syringe, (Katze) @cat]
    help:
      - Wörter aus anderen Sprachen behalten oft ihre Schreibung.
      - Was davon findest du auf einer Speisekarte?
    solution:
      - Spritze und Katze folgen der Regel mit tz.
      - "**Pizza** ist ein Merkwort mit zz."
    altRoute:
      format: clozeSelect
      prompt: Dieses Wort folgt der Regel. Was fehlt?
      figure: (Katze) @cat
      isReadingTask: true
      text: die Ka_e
      gaps: [[tz, zz]]
      help: [Es reimt sich auf „Tatze“.]
      solution: [„Katze“ hat tz und scheidet aus.]
  - id: fehler-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Wörter auf dem Zettel sind nicht richtig geschrieben?
    figure: { type: text, title: Einkaufszettel, text: "Butter\nZuker\nGurke\nKartofeln\nPilze", picture: shopping-cart }
    isReadingTask: true
    answer: 2
    help:
      - Suche in jedem Wort den kurzen betonten Selbstlaut.
      - Folgen danach überall zwei Mitlaute?
    solution:
      - Butter, Gurke und Pilze stimmen.
      - "**2** Wörter musst du verbessern: Zucker und Kartoffeln."
    altRoute:
      format: clozeSelect
      prompt: Das o klingt kurz. Was fehlt?
      figure: (Kartoffel) @potato
      isReadingTask: true
      text: die Karto_el
      gaps: [[ff, f]]
      help: [Denke an „Koffer“.]
      solution: [„Kartoffel“ schreibst du mit ff.]
