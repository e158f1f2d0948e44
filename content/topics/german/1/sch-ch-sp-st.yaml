title: sch, ch, sp, st
order: 9
picture: star
competenceArea: Schreiben
prerequisites: [german-1-laute-im-wort, german-1-woerter-lesen]
acceptedWords: [Schtern, Sdern]
exercises:
  - id: wie-schere
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier beginnt wie **Schere**?
    figure: { type: text, text: "**Sch**ere", picture: scissors }
    correct: (Schaf) @ewe
    wrong: [(Ziege) @goat, (Hase) @rabbit]
    help:
      - Der Anfang von „Schere“ rauscht wie eine Dampflok.
      - Bei welchem Tier schiebst du gleich die Lippen nach vorn?
    solution:
      - Schere und **Schaf** beginnen gleich.
      - Für diesen einen Laut schreibst du ((Sch|S, C, H)).
    altRoute:
      format: trueFalse
      prompt: „Schere“ und „Schule“ rauschen am Anfang gleich.
      answer: true
      help: [Halte den ersten Laut lange an.]
      solution: [Beide rauschen gleich. Suche diesen Laut bei den Tieren.]
  - id: wie-stern
    difficulty: 1
    format: singleChoice
    prompt: Was beginnt genau wie **Stern**?
    figure: { type: text, text: "**St**ern", picture: star }
    correct: (Stuhl) @chair
    wrong: [(Schuh) @running-shoe, (Tür) @door]
    help:
      - Bei „Stern“ rauscht es erst. Dann tickt ein T.
      - Suche ein Bild, bei dem du beides nacheinander hörst.
    solution:
      - Stern und **Stuhl** beginnen gleich.
      - Du schreibst dafür ((St|S, T)).
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du ein T?
      correct: (Stuhl) @chair
      wrong: [(Schuh) @running-shoe]
      help: [Es kommt gleich nach dem Rauschen.]
      solution: [In Stuhl hörst du ein t.]
  - id: wie-spiel
    difficulty: 1
    format: tapImage
    prompt: Welches Tier beginnt wie **Spiel**?((| Schnecke, Spinne oder Biene?))
    figure: { type: scene, backdrop: meadow, rows: [[(Schnecke) @snail, (Spinne) @spider, (Biene) @honeybee]] }
    answer: [Spinne]
    help:
      - Bei „Spiel“ folgt auf das Rauschen ein P.
      - Bei welchem Tier gehen die Lippen nach dem Rauschen kurz zu?
    solution:
      - Spiel und **Spinne** beginnen gleich.
      - Du schreibst dafür ((Sp|S, P)).
    altRoute:
      format: singleChoice
      prompt: In welchem Tiernamen hörst du ein P?
      correct: (Spinne) @spider
      wrong: [(Schnecke) @snail]
      help: [Fühle mit dem Finger an deinen Lippen.]
      solution: [In Spinne hörst du ein p.]
  - id: sch-buchstaben
    difficulty: 1
    format: tapImage
    prompt: Welche drei Buchstaben rauschen am Ende von „Fisch“?
    figure: { type: wordCards, words: [F, i, s, c, h], picture: fish }
    answer: ["#3", "#4", "#5"]
    help:
      - Du hörst nur einen Laut. Er braucht aber drei Karten.
      - Das Rauschen beginnt nach dem Selbstlaut.
    solution:
      - Nach F und i kommen **s, c** und **h**.
      - Die drei Buchstaben sind zusammen ein Laut.
    altRoute:
      format: tapImage
      prompt: Jede Karte ist ein Laut. Tippe den letzten an.
      figure: { type: wordCards, words: [F, i, sch], picture: fish }
      answer: ["#3"]
      help: [Er steht ganz rechts.]
      solution: [Der letzte Laut hat drei Buchstaben.]
  - id: buch-dach
    difficulty: 1
    format: trueFalse
    prompt: ((Dieses Wort|Buch)) endet mit demselben Laut wie „Dach“.
    figure: (Buch) @closed-book
    answer: true
    help:
      - Am Ende von „Dach“ kratzt es hinten im Hals.
      - Spürst du das auch bei ((diesem Wort|Buch))?
    solution:
      - Bu**ch** und Da**ch** enden gleich.
      - Für diesen Laut schreibst du ((ch|C, H)).
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Tuch**?
      correct: (Buch) @closed-book
      wrong: [(Bus) @bus]
      help: [Das Ende faucht und zischt nicht.]
      solution: [Tuch und Buch enden mit demselben Laut.]
  - id: schal-salat
    difficulty: 1
    format: trueFalse
    prompt: ((Beide Wörter|Schal und Salat)) beginnen mit demselben Laut.
    figure: { type: scene, backdrop: plain, rows: [[(Schal) @scarf, (Salat) @green-salad]] }
    answer: false
    help:
      - Beobachte deine Lippen bei beiden Wörtern.
      - Sind sie beide Male nach vorn geschoben?
    solution:
      - Schal beginnt mit ((Sch|S, C, H)). Salat beginnt nur mit S.
      - Die Laute sind **verschieden**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie **Sonne**?
      correct: (Salat) @green-salad
      wrong: [(Schal) @scarf]
      help: [Deine Lippen bleiben dabei breit.]
      solution: [Nur Salat beginnt wie Sonne.]
  - id: anfang-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Welche Wörter beginnen gleich? Verbinde.
    pairs: [["**Sch**ule", (Schiff) @ship], ["**Sp**ort", (Spiegel) @mirror], ["**St**all", (Stein) @rock]]
    help:
      - Alle Wörter rauschen am Anfang. Höre auf den Laut danach.
      - Folgt ein P, ein T oder gleich ein Selbstlaut?
    solution:
      - Es passen **Schule und Schiff** sowie **Sport und Spiegel**.
      - Auch **Stall und Stein** beginnen gleich.
    altRoute:
      format: singleChoice
      prompt: Wo folgt auf das Rauschen ein P?
      correct: (Spiegel) @mirror
      wrong: [(Stein) @rock]
      help: [Deine Lippen schließen sich kurz.]
      solution: [Spiegel beginnt wie Sport.]
  - id: hoeren-tasche
    difficulty: 1
    format: listenAndChoose
    prompt: Höre auf die Mitte des Wortes. Welches Bild passt?
    listen: Tasche
    correct: (Tasche) @handbag
    wrong: [(Tasse) @empty-mug]
    help:
      - Zischt es wie eine Schlange oder rauscht es wie eine Dusche?
      - Sprich beide Wörter und höre dann noch einmal zu.
    solution:
      - In der Mitte hat es gerauscht.
      - Das Wort heißt **Tasche**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Flasche**?
      correct: (Tasche) @handbag
      wrong: [(Tasse) @empty-mug]
      help: [Deine Lippen gehen in der Mitte nach vorn.]
      solution: [Flasche und Tasche rauschen in der Mitte.]

  - id: drei-anfaenge
    difficulty: 2
    format: sorting
    prompt: Wie schreibst du den Anfang? Sortiere.
    groups:
      - { category: ((Sch|wie Schule)), items: [(Schlange) @snake, (Schuh) @running-shoe] }
      - { category: ((Sp|wie Spiel)), items: [(Spinne) @spider, (Spritze) @syringe] }
      - { category: ((St|wie Stein)), items: [(Stern) @star, (Stuhl) @chair] }
    help:
      - Sprich jedes Wort in Zeitlupe. Was kommt nach dem Rauschen?
      - Hörst du dort kein P und kein T, brauchst du drei Buchstaben.
    solution:
      - "**Schlange** und **Schuh** beginnen wie Schule."
      - "**Spinne** und **Spritze** beginnen wie Spiel."
      - "**Stern** und **Stuhl** beginnen wie Stein."
    altRoute:
      format: matchPairs
      prompt: Welchen Laut hörst du direkt nach dem Rauschen?
      pairs: [[(Spinne) @spider, p], [(Stuhl) @chair, t]]
      help: [Für einen Laut brauchst du beide Lippen.]
      solution: [Bei Spinne folgt ein p. Bei Stuhl folgt ein t.]
  - id: luecke-stein
    difficulty: 2
    format: clozeSelect
    prompt: Was fehlt am Anfang((| von Stein))?
    figure: (Stein) @rock
    isReadingTask: true
    text: _ein
    gaps: [[St, Sch, Sp]]
    help:
      - Lies das Wort mit jedem Anfang laut vor.
      - Vor dem „ein“ tippt deine Zunge an die Zähne.
    solution:
      - Nach dem Rauschen hörst du ein t.
      - Du schreibst **Stein** mit ((St|S, T)).
    altRoute:
      format: singleChoice
      prompt: Was beginnt genau wie ((dieses Bild|Stein))?
      figure: (Stein) @rock
      correct: Stern @star
      wrong: [Schiff @ship]
      help: [Achte auf das T.]
      solution: [Stein und Stern beginnen gleich.]
  - id: luecke-drache
    difficulty: 2
    format: clozeSelect
    prompt: Was fehlt in der Mitte((| von Drache))?
    figure: (Drache) @dragon
    isReadingTask: true
    text: Dra_e
    gaps: [[ch, sch, r]]
    help:
      - Entsteht der Laut vorn an den Lippen oder hinten im Hals?
      - Du hörst ihn auch in „lachen“. Er hat zwei Buchstaben.
    solution:
      - In der Mitte faucht es wie in „lachen“.
      - Du schreibst **Drache** mit ((ch|C, H)).
    altRoute:
      format: singleChoice
      prompt: Wo faucht es wie in ((diesem Wort|Drache))?
      figure: (Drache) @dragon
      correct: Buch @closed-book
      wrong: [Fisch @fish]
      help: [Höre auf das Ende der Wörter.]
      solution: [Drache und Buch haben denselben Laut.]
  - id: sch-irgendwo
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Wörtern hörst du ((sch|ein Rauschen)) wie in **Schaf**?
    correct: [(Frosch) @frog, (Dusche) @shower]
    wrong: [(Haus) @house, (Buch) @closed-book]
    help:
      - Das Rauschen kann in der Mitte oder am Ende stehen.
      - Ein Zischen zählt nicht. Ein Fauchen im Hals auch nicht.
    solution:
      - In **Frosch** rauscht es am Ende.
      - In **Dusche** rauscht es in der Mitte.
    altRoute:
      format: singleChoice
      prompt: Was endet wie **Tisch**?
      correct: (Frosch) @frog
      wrong: [(Haus) @house]
      help: [Halte den letzten Laut lange.]
      solution: [Tisch und Frosch rauschen am Ende.]
  - id: schwan-bauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Baue ((das Wort|das Wort Schwan)) Laut für Laut.
    figure: (Schwan) @swan
    isReadingTask: true
    pads: [a, St, "n", Sch, w]
    answer: [Sch, w, a, "n"]
    help:
      - Hörst du am Anfang ein T? Wähle danach die erste Taste.
      - Vor dem a kitzelt noch ein Laut an deiner Lippe.
    solution:
      - Auf das Rauschen folgen w, a und n.
      - So schreibst du **Schwan**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt genau wie ((dieses Tier|Schwan))?
      figure: (Schwan) @swan
      correct: Schwein @pig
      wrong: [Stein @rock]
      help: [Nach dem Rauschen kommt ein W.]
      solution: [Schwan und Schwein beginnen gleich.]
  - id: lesen-stuhl-schuh
    difficulty: 2
    format: matchPairs
    prompt: Lies die Wörter und verbinde sie mit den Bildern.
    isReadingTask: true
    pairs: [[Stuhl, (Stuhl) @chair], [Schuh, (Schuh) @running-shoe], [Buch, (Buch) @closed-book]]
    help:
      - In allen drei Wörtern steht ein u. Schau auf den Anfang.
      - Auch ((St|S, T)) liest du vorn mit einem Rauschen.
    solution:
      - "**Stuhl** beginnt wie Stern und **Schuh** wie Schere."
      - "**Buch** endet mit ((ch|C, H))."
    altRoute:
      format: singleChoice
      prompt: Welches Bild beginnt mit diesen Buchstaben?
      figure: { type: text, text: Sch }
      correct: (Schuh) @running-shoe
      wrong: [(Buch) @closed-book]
      help: [Die drei Buchstaben rauschen zusammen.]
      solution: [So beginnt Schuh.]
  - id: ch-oder-sch
    difficulty: 2
    format: sorting
    prompt: Hörst du ((ch|ein Fauchen)) wie in **Dach** oder ((sch|ein Rauschen wie in Tisch))?
    groups:
      - { category: ((ch|wie Dach)), items: [(Drache) @dragon, (Knochen) @bone] }
      - { category: ((sch|wie Tisch)), items: [(Tasche) @handbag, (Dusche) @shower] }
    help:
      - Halte bei jedem Bild den Laut in der Mitte fest.
      - Spürst du ihn hinten im Hals oder vorn an den Zähnen?
    solution:
      - In **Drache** und **Knochen** faucht es wie in Dach.
      - In **Tasche** und **Dusche** rauscht es wie in Tisch.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Sache**?
      correct: (Drache) @dragon
      wrong: [(Tasche) @handbag]
      help: [In der Mitte faucht es.]
      solution: [Drache hat denselben Laut wie Sache und Dach.]
  - id: wo-rauscht-es
    difficulty: 2
    format: singleChoice
    prompt: Wo hörst du das ((sch|Rauschen in Kirschen))?
    figure: (Kirschen) @cherries
    correct: in der Mitte
    wrong: [am Anfang, am Ende]
    help:
      - Fahre beim Sprechen mit dem Finger von links nach rechts.
      - Wann schieben sich deine Lippen vor? Kommt danach noch etwas?
    solution:
      - „Kir**sch**en“ beginnt mit K. Nach dem Rauschen geht das Wort noch weiter.
      - Du hörst es **in der Mitte**.
    altRoute:
      format: trueFalse
      prompt: ((Dieses Wort|Das Wort Kirschen)) beginnt wie „Schaf“.
      figure: (Kirschen) @cherries
      answer: false
      help: [Knackt es zuerst oder rauscht es?]
      solution: [„Kirschen“ beginnt mit K. Das Rauschen kommt später.]

  - id: stern-schreiben
    difficulty: 3
    format: singleChoice
    prompt: Wie schreibst du ((dieses Wort|das Wort Stern))?
    figure: (Stern) @star
    isReadingTask: true
    correct: Stern
    wrong: [Schtern, Sdern]
    help:
      - Diesen Anfang schreibst du anders, als du ihn sprichst.
      - Vor einem t genügt für das Rauschen ein einziger Buchstabe.
    solution:
      - Du hörst ein Rauschen und ein t. Du schreibst nur ((St|S, T)).
      - Richtig ist **Stern**.
    altRoute:
      format: numberInput
      prompt: Wie viele Buchstaben stehen in „Stift“ vor dem ersten t?
      figure: { type: wordCards, words: [S, t, i, f, t], picture: pencil }
      answer: 1
      help: [Zähle von links bis zum t.]
      solution: [Vor dem t steht nur das S.]
  - id: fehler-spinne
    difficulty: 3
    format: tapImage
    prompt: Zwei Buchstaben sind((| im Wort Spinne)) zu viel. Tippe sie an.
    figure: { type: wordCards, words: [S, c, h, p, i, "n", "n", e], picture: spider }
    answer: ["#2", "#3"]
    help:
      - Das Ende des Wortes stimmt. Prüfe den Anfang.
      - Vergleiche mit „Spiel“ und „Sport“.
    solution:
      - Vor dem p schreibst du nur ein S.
      - Ohne **c** und **h** steht dort „Spinne“.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe steht in „Spiel“ direkt nach dem S?
      figure: { type: wordCards, words: [S, p, i, e, l] }
      correct: p
      wrong: [c]
      help: [Schau auf die zweite Karte.]
      solution: [Auf das S folgt sofort das p.]
  - id: laute-zaehlen-schaf
    difficulty: 3
    format: numberInput
    prompt: „Schaf“ hat fünf Buchstaben. Wie viele Laute hörst du?
    figure: { type: text, text: Schaf, picture: ewe }
    answer: 3
    help:
      - Schließe die Augen und zähle nur, was du hörst.
      - Das Rauschen am Anfang ist ein einziger Laut.
    solution:
      - Du hörst das Rauschen, dann a und dann f.
      - Das sind **3** Laute.
    solutionFigure: { type: wordCards, words: [Sch, a, f] }
    altRoute:
      format: dragOrder
      prompt: Lege „Schaf“. Jede Karte ist ein Laut.
      isReadingTask: true
      order: [Sch, a, f]
      help: [Zuletzt pustest du.]
      solution: [Du brauchst nur drei Karten.]
  - id: satz-sp-st
    difficulty: 3
    format: clozeSelect
    prompt: Lies den Satz. Setze die Anfänge ein.
    figure: { type: scene, backdrop: plain, rows: [[(Stift) @pencil, (Schere) @scissors]] }
    isReadingTask: true
    text: _ift und _ere sind _itz.
    gaps: [[St, Sp, Sch], [Sch, St, Sp], [sp, st, sch]]
    help:
      - Die ersten beiden Wörter siehst du im Bild.
      - Das letzte Wort ist das Gegenteil von „stumpf“.
    solution:
      - Der Satz heißt „**St**ift und **Sch**ere sind **sp**itz“.
      - Vor t und p schreibst du für das Rauschen nur ein s.
    altRoute:
      format: matchPairs
      prompt: Finde erst die Anfänge der beiden Bilder.
      pairs: [[(Stift) @pencil, ((St|wie Stern))], [(Schere) @scissors, ((Sch|wie Schaf))]]
      help: [Nur in einem Wort hörst du ein T.]
      solution: [Stift beginnt wie Stern. Schere beginnt wie Schaf.]
  - id: schal-wird-wal
    difficulty: 3
    format: singleChoice
    prompt: Nimm von **Schal** das Rauschen weg. Setze W davor.
    figure: { type: wordCards, words: [Sch, a, l], picture: scarf }
    correct: (Wal) @spouting-whale
    wrong: [(Schwan) @swan, (Wolf) @wolf]
    help:
      - Die ganze erste Karte fällt weg.
      - Lies das W mit den beiden übrigen Karten zusammen.
    solution:
      - Von „Schal“ bleiben a und l.
      - Mit W davor heißt es **Wal**.
    altRoute:
      format: tapImage
      prompt: Welche Karte rauscht? Sie fällt weg.
      figure: { type: wordCards, words: [Sch, a, l] }
      answer: ["#1"]
      help: [Auf ihr stehen drei Buchstaben.]
      solution: [Ohne die erste Karte bleiben a und l.]
  - id: ch-zwei-klaenge
    difficulty: 3
    format: trueFalse
    prompt: Das ((ch|C H)) klingt in beiden Wörtern genau gleich.
    figure: { type: scene, backdrop: plain, rows: [[Milch @glass-of-milk, Buch @closed-book]] }
    answer: false
    help:
      - Lies beide Wörter und halte den letzten Laut lange.
      - Wo im Mund spürst du jedes Mal die Luft?
    solution:
      - In „Milch“ klingt es hell wie in „ich“. In „Buch“ klingt es rau wie in „ach“.
      - Dieselben Buchstaben haben **zwei Klänge**.
    altRoute:
      format: matchPairs
      prompt: Was klingt am Ende gleich?
      pairs: [[ich, Milch @glass-of-milk], [ach, Buch @closed-book]]
      help: [Bei „ach“ kratzt es hinten im Hals.]
      solution: [Milch endet wie „ich“. Buch endet wie „ach“.]
  - id: tasche-lesen
    difficulty: 3
    format: clozeSelect
    prompt: Lies bis zum Ende. Welches Wort passt?
    figure: (Tasche) @handbag
    isReadingTask: true
    text: Das Buch ist in der _.
    gaps: [[Tasche, Tasse, Taste]]
    help:
      - Alle Wörter beginnen gleich. Lies, was nach dem ersten s kommt.
      - Im Wort zum Bild rauscht es. Dafür brauchst du drei Buchstaben.
    solution:
      - Nur in einem Wort steht ((sch|S, C, H)).
      - Das Buch ist in der **Tasche**.
    altRoute:
      format: singleChoice
      prompt: Welche Buchstaben rauschen wie am Ende von „Fisch“?
      isReadingTask: true
      correct: sch
      wrong: [ss]
      help: [Schau dir das Wort „Fisch“ an.]
      solution: ["Das Rauschen schreibst du mit s, c und h."]
  - id: strauss-legen
    difficulty: 3
    format: dragOrder
    prompt: Viele Blumen sind zusammengebunden. Lege ((das Wort dafür|das Wort Strauß)).
    figure: (Strauß) @bouquet
    isReadingTask: true
    order: [St, r, au, ß]
    help:
      - Das Wort reimt sich auf „Haus“. Sprich es ganz langsam.
      - Vor dem Zwielaut knurrt noch ein Laut. Am Ende zischt es.
    solution:
      - Auf ((St|S, T)) folgen r, au und ((ß|Eszett)).
      - So entsteht **Strauß**.
    altRoute:
      format: singleChoice
      prompt: Was hörst du in „Strauß“ direkt vor dem au?
      figure: (Strauß) @bouquet
      correct: r
      wrong: [s]
      help: [Das Wort reimt sich auf „raus“.]
      solution: [Vor dem au steht ein r.]
