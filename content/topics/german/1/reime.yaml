title: Reime
order: 3
picture: musical-notes
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-1-anlaute]
exercises:
  - id: haus-maus
    difficulty: 1
    format: singleChoice
    prompt: Was reimt sich auf **Haus**?
    figure: (Haus) @house
    correct: (Maus) @mouse
    wrong: [(Hund) @dog, (Tür) @door]
    help:
      - Reimwörter klingen am Ende gleich.
      - In welchem Bild hörst du hinten „aus“?
    solution:
      - Haus und **Maus** enden beide mit „aus“.
      - Darum reimen sie sich.
    altRoute:
      format: trueFalse
      prompt: Haus und Hund klingen am Ende gleich.
      answer: false
      help: [Sprich das Ende extra laut.]
      solution: [Nur der Anfang ist gleich. Das ist kein Reim.]
  - id: hose-rose
    difficulty: 1
    format: singleChoice
    prompt: Hose, Dose … Welches Bild reimt sich darauf?
    figure: { type: scene, backdrop: plain, rows: [[(Hose) @jeans, (Dose) @canned-food]] }
    correct: (Rose) @garden-rose
    wrong: [(Hase) @rabbit, (Hut) @top-hat]
    help:
      - Sprich „Hose, Dose“ und hänge jedes Bild einmal an.
      - Das Reimwort klingt am Ende genauso. Nur sein Anfang ist anders.
    solution:
      - Hose, Dose und **Rose** klingen fast gleich.
      - Nur der erste Laut ist anders.
    altRoute:
      format: singleChoice
      prompt: Wo hörst du ein O wie in **Hose**?
      correct: Rose @garden-rose
      wrong: [Hase @rabbit]
      help: [Deine Lippen werden dabei rund.]
      solution: [In Hose und Rose klingt ein langes O.]
  - id: hase-nase
    difficulty: 1
    format: trueFalse
    prompt: Hase und Nase reimen sich.
    figure: { type: scene, backdrop: plain, rows: [[(Hase) @rabbit, (Nase) @nose-medium]] }
    answer: true
    help:
      - Sprich beide Wörter dreimal im Wechsel.
      - Lass den ersten Laut weg. Klingt der Rest gleich?
    solution:
      - Bei Hase und Nase ist nur der Anfang anders.
      - Das ist ein **Reim**.
    altRoute:
      format: singleChoice
      prompt: Wo klingen Hase und Nase verschieden?
      figure: { type: text, text: "**H**ase\n**N**ase" }
      correct: am Anfang
      wrong: [am Ende]
      help: [Schau auf die dicken Buchstaben.]
      solution: [Nur der Anfang ist verschieden.]
  - id: hund-katze
    difficulty: 1
    format: trueFalse
    prompt: Hund und Katze reimen sich.
    figure: { type: scene, backdrop: room, rows: [[(Hund) @dog, (Katze) @cat]] }
    answer: false
    help:
      - Beim Reimen zählt nur der Klang.
      - Hund endet mit „und“. Endet Katze auch so?
    solution:
      - Beide sind Haustiere. Aber die Wörter klingen verschieden.
      - Das ist **kein Reim**.
    altRoute:
      format: singleChoice
      prompt: Was klingt fast wie **Hund**?
      correct: (Mund) @mouth
      wrong: [(Katze) @cat]
      help: [Nur ein Laut darf anders sein.]
      solution: [Hund und Mund reimen sich. So klingt ein Reim.]
  - id: kuh-schuh
    difficulty: 1
    format: tapImage
    prompt: Was reimt sich auf **Kuh**?((| Kleid, Schuh oder Schal?))
    figure: { type: scene, backdrop: shelf, rows: [[(Kleid) @dress, (Schuh) @running-shoe, (Schal) @scarf]] }
    answer: [Schuh]
    help:
      - Am Ende von „Kuh“ hörst du ein langes U.
      - Das Reimwort trägst du am Fuß.
    solution:
      - Kuh und **Schuh** enden mit einem langen U.
      - Kleid beginnt nur wie Kuh.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du ein U?
      correct: (Schuh) @running-shoe
      wrong: [(Schal) @scarf]
      help: [Deine Lippen werden dabei spitz.]
      solution: [In Schuh klingt ein U wie in Kuh.]
  - id: zwei-paare
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Reimwörter.
    pairs: [[(Wal) @spouting-whale, (Schal) @scarf], [(Ziege) @goat, (Fliege) @fly]]
    help:
      - Sage „Wal“ und danach jedes Bild auf der anderen Seite.
      - Hier passt kurz zu kurz und lang zu lang.
    solution:
      - "**Wal und Schal** klingen am Ende gleich."
      - Auch **Ziege und Fliege** reimen sich.
    altRoute:
      format: trueFalse
      prompt: „Der Wal trägt einen Schal“ reimt sich.
      answer: true
      help: [Betone das Tier und das letzte Wort.]
      solution: [Wal und Schal sind Reimwörter.]
  - id: hoeren-tisch
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort. Welches Tier reimt sich darauf?
    listen: Tisch
    correct: (Fisch) @fish
    wrong: [(Tiger) @tiger, (Ente) @duck]
    help:
      - Sprich das gehörte Wort vor jedem Tier.
      - Das Reimwort rauscht am Ende genauso.
    solution:
      - Du hast „Tisch“ gehört.
      - Darauf reimt sich **Fisch**.
    altRoute:
      format: singleChoice
      prompt: Was klingt bei Tisch und Tiger gleich?
      correct: der Anfang
      wrong: [das Ende]
      help: [Sprich beide Wörter in Zeitlupe.]
      solution: [Nur der Anfang ist gleich. Ein Reim braucht das gleiche Ende.]
  - id: tonne-sonne
    difficulty: 1
    format: singleChoice
    prompt: Was am Himmel reimt sich auf **Tonne**?
    correct: (Sonne) @sun
    wrong: [(Mond) @crescent-moon, (Stern) @star]
    help:
      - Klatsche „Tonne“. Das Reimwort hat hier genauso viele Silben.
      - Es wärmt dich am Tag.
    solution:
      - Tausche in „Tonne“ den ersten Laut aus.
      - So entsteht das Reimwort **Sonne**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat zwei Silben wie **Tonne**?
      correct: (Sonne) @sun
      wrong: [(Stern) @star]
      help: [Klatsche beide Wörter.]
      solution: [Sonne hat zwei Silben.]

  - id: drei-paare
    difficulty: 2
    format: matchPairs
    prompt: Finde die drei Reimpaare.
    pairs: [[(Hahn) @rooster, (Zahn) @tooth], [(Insel) @desert-island, (Pinsel) @paintbrush], [(Schwein) @pig, (Bein) @leg-medium]]
    help:
      - Sage zuerst zu jedem Bild das Wort.
      - Beginne mit der Insel. Sie steckt ganz in ihrem Reimwort.
    solution:
      - Es reimen sich **Hahn und Zahn** und **Insel und Pinsel**.
      - Auch **Schwein und Bein** klingen am Ende gleich.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Hahn**?
      correct: (Zahn) @tooth
      wrong: [(Bein) @leg-medium]
      help: [Suche ein langes A.]
      solution: [Hahn und Zahn reimen sich.]
  - id: vers-schnecke
    difficulty: 2
    format: clozeSelect
    prompt: Welches Tier macht den Reim fertig?
    text: Langsam um die Ecke kriecht die kleine _.
    gaps: [[Schnecke @snail, Raupe @bug, Schlange @snake]]
    help:
      - Alle drei Tiere kriechen. Es kommt auf den Klang an.
      - Das Tier muss sich auf „Ecke“ reimen.
    solution:
      - Auf Ecke reimt sich **Schnecke**.
      - Langsam um die Ecke kriecht die kleine Schnecke.
    altRoute:
      format: singleChoice
      prompt: Ecke, Decke, Hecke. Was passt dazu?
      correct: (Schnecke) @snail
      wrong: [(Raupe) @bug]
      help: [Sprich die Reihe im Takt weiter.]
      solution: [Schnecke klingt wie Ecke und Hecke.]
  - id: vers-zelt
    difficulty: 2
    format: clozeSelect
    prompt: Der Vers soll sich reimen. Welches Wort passt?
    text: Mitten auf dem Feld steht ein kleines _.
    gaps: [[Zelt @tent, Haus @house, Pferd @horse]]
    help:
      - Sprich den Vers mit jedem Bild zu Ende.
      - Das Wort soll klingen wie „Feld“ und „Geld“.
    solution:
      - Feld und **Zelt** klingen am Ende gleich.
      - Mitten auf dem Feld steht ein kleines Zelt.
    altRoute:
      format: singleChoice
      prompt: Feld, Geld, Welt. Was passt dazu?
      correct: (Zelt) @tent
      wrong: [(Haus) @house]
      help: [Suche ein Wort mit E in der Mitte.]
      solution: [Zelt reimt sich auf Feld.]
  - id: passt-nicht-stein
    difficulty: 2
    format: singleChoice
    prompt: Drei Wörter reimen sich. Welches passt nicht dazu?
    correct: (Stern) @star
    wrong: [(Stein) @rock, (Bein) @leg-dark, (Schwein) @pig]
    help:
      - Suche erst zwei Bilder, die sich reimen.
      - Drei Wörter enden wie „klein“.
    solution:
      - Stein, Bein und Schwein enden mit „ein“.
      - Der **Stern** passt nicht dazu.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Bein**?
      correct: (Stein) @rock
      wrong: [(Stern) @star]
      help: [Höre auf die Mitte der Wörter.]
      solution: [Bein und Stein reimen sich.]
  - id: reim-koerbe
    difficulty: 2
    format: sorting
    prompt: Lege jedes Bild zu seinem Reimwort.
    groups:
      - { category: Vase @amphora, items: [(Hase) @rabbit, (Nase) @nose-light] }
      - { category: Dose @canned-food, items: [(Hose) @jeans, (Rose) @garden-rose] }
    help:
      - Die letzte Silbe ist überall gleich. Höre auf die erste.
      - Klingt darin ein A oder ein O?
    solution:
      - "**Hase** und **Nase** reimen sich auf Vase."
      - "**Hose** und **Rose** reimen sich auf Dose."
    altRoute:
      format: singleChoice
      prompt: Wo hörst du ein A wie in **Vase**?
      correct: (Hase) @rabbit
      wrong: [(Hose) @jeans]
      help: [Dein Mund geht weit auf.]
      solution: [Hase hat ein A und reimt sich auf Vase.]
  - id: alle-auf-rund
    difficulty: 2
    format: multipleChoice
    prompt: Was reimt sich auf **rund**?
    correct: [(Hund) @dog, (Mund) @mouth]
    wrong: [(Mond) @crescent-moon, (Hand) @raised-hand-medium]
    help:
      - Alle vier klingen ähnlich. Achte auf die Mitte.
      - In den Reimwörtern steckt das Wort „und“.
    solution:
      - Mond hat ein O und Hand ein A.
      - Nur **Hund** und **Mund** klingen wie rund.
    altRoute:
      format: singleChoice
      prompt: Wo hörst du ein U wie in **rund**?
      correct: (Mund) @mouth
      wrong: [(Mond) @crescent-moon]
      help: [Sprich beide Wörter direkt nach „rund“.]
      solution: [In Mund klingt ein U.]
  - id: reime-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Bilder reimen sich auf **rot**?((| Brot, Rose, Boot, Bett.))
    figure: { type: scene, backdrop: plain, rows: [[Brot @bread, Rose @garden-rose, Boot @canoe, Bett @bed]] }
    answer: 2
    help:
      - Sage vor jedem Bild „rot“.
      - Ein gleicher Anfang zählt nicht. Die Farbe zählt auch nicht.
    solution:
      - Brot und Boot reimen sich auf rot.
      - Das sind **2** Bilder.
    altRoute:
      format: singleChoice
      prompt: Welches Wort endet wie **rot**?
      correct: (Brot) @bread
      wrong: [(Rose) @garden-rose]
      help: [Das ganze Wort „rot“ steckt darin.]
      solution: [Brot reimt sich auf rot.]
  - id: hoeren-reimpaar
    difficulty: 2
    format: listenAndChoose
    prompt: Höre den Vers. Was reimt sich auf das letzte Wort?
    listen: Die Eule sitzt im Baum und hat dort einen Traum.
    correct: (Baum) @deciduous-tree
    wrong: [(Eule) @owl, (Trauben) @grapes]
    help:
      - Sprich den Vers im Takt mit.
      - Das Reimwort sagt, wo der Vogel sitzt.
    solution:
      - Die Eule sitzt im **Baum**.
      - Baum und Traum klingen am Ende gleich.
    altRoute:
      format: singleChoice
      prompt: Traum, Raum, Schaum. Was passt dazu?
      correct: (Baum) @deciduous-tree
      wrong: [(Eule) @owl]
      help: [Am Ende schließen sich deine Lippen.]
      solution: [Baum reimt sich auf Traum.]

  - id: raetsel-wiege
    difficulty: 3
    format: singleChoice
    prompt: Was reimt sich auf **Wiege** und hat Flügel?
    correct: (Fliege) @fly
    wrong: [(Ziege) @goat, (Biene) @honeybee]
    help:
      - Das Rätsel hat zwei Hinweise. Beide müssen passen.
      - Zwei Tiere reimen sich auf Wiege. Welches davon hat Flügel?
    solution:
      - Die Ziege hat keine Flügel. Die Biene reimt sich nicht.
      - Es ist die **Fliege**.
    altRoute:
      format: multipleChoice
      prompt: Welche Tiere reimen sich auf **Wiege**?
      correct: [(Fliege) @fly, (Ziege) @goat]
      wrong: [(Biene) @honeybee]
      help: [Auch die zweite Silbe muss gleich klingen.]
      solution: [Fliege und Ziege reimen sich auf Wiege.]
  - id: reim-echo
    difficulty: 3
    format: sequenceRhythm
    prompt: Was reimt sich auf **Tuch, Stall, Tatze**? Tippe nacheinander.
    pads: [(Katze) @cat, (Buch) @closed-book, (Tasche) @handbag, (Ball) @soccer-ball]
    answer: [Buch, Ball, Katze]
    help:
      - Suche zuerst nur den Reim auf „Tuch“.
      - Dann kommt „Stall“ und zuletzt „Tatze“. Ein Bild bleibt übrig.
    solution:
      - Auf Tuch reimt sich **Buch** und auf Stall **Ball**.
      - Auf Tatze reimt sich **Katze**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf **Tuch**?
      correct: (Buch) @closed-book
      wrong: [(Tasche) @handbag]
      help: [Der Anfang darf anders sein.]
      solution: [Tuch und Buch reimen sich.]
  - id: reim-bauen-hand
    difficulty: 3
    format: clozeSelect
    prompt: Mache aus **Wand** das Reimwort zum Bild.
    figure: (Hand) @raised-hand-dark
    isReadingTask: true
    text: Wand und _and
    gaps: [[H, S, L]]
    help:
      - Mit allen Buchstaben entsteht ein Reim. Nur einer passt zum Bild.
      - Der Körperteil beginnt mit einem Hauch.
    solution:
      - Sand und Land reimen sich auch auf Wand.
      - Das Bild zeigt aber eine **Hand** mit H.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Bild|Hand))?
      figure: (Hand) @raised-hand-dark
      correct: Hammer @hammer
      wrong: [Salat @green-salad]
      help: [Sprich nur den ersten Laut.]
      solution: [Hand und Hammer beginnen mit H.]
  - id: vers-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Baue den Reim. Beginne mit „Die kleine Maus“.
    figure: (Maus) @mouse
    order: [Die kleine Maus, läuft schnell, nach Haus.]
    help:
      - Nach der Maus kommt, was sie tut.
      - Das Reimwort zu „Maus“ gehört ganz ans Ende.
    solution:
      - Maus reimt sich auf Haus.
      - Der Vers heißt **Die kleine Maus läuft schnell nach Haus.**
    altRoute:
      format: singleChoice
      prompt: Welche Karte reimt sich auf **Maus**?
      correct: nach Haus
      wrong: [läuft schnell]
      help: [Höre auf das letzte Wort der Karte.]
      solution: [Mit „nach Haus“ endet der Vers.]
  - id: fast-reim
    difficulty: 3
    format: trueFalse
    prompt: Hase und Hose reimen sich.
    figure: { type: scene, backdrop: plain, rows: [[(Hase) @rabbit, (Hose) @jeans]] }
    answer: false
    help:
      - Ähnlich klingen reicht für einen Reim nicht.
      - Dehne die erste Silbe. Klingt sie in beiden Wörtern gleich aus?
    solution:
      - In Hase klingt ein A, in Hose ein O.
      - Darum ist es **kein Reim**. Auf Hase reimt sich Nase.
    altRoute:
      format: matchPairs
      prompt: Was hörst du in der ersten Silbe?
      pairs: [[(Hase) @rabbit, A], [(Hose) @jeans, O]]
      help: [Ist dein Mund weit offen oder rund?]
      solution: [Hase hat ein A. Hose hat ein O.]
  - id: lang-und-kurz
    difficulty: 3
    format: trueFalse
    prompt: Papagei und Ei reimen sich.
    figure: { type: scene, backdrop: plain, rows: [[(Papagei) @parrot, (Ei) @egg]] }
    answer: true
    help:
      - Reimwörter dürfen verschieden lang sein.
      - Sprich nur die letzte Silbe von „Papagei“.
    solution:
      - Papagei endet mit „ei“.
      - Darum ist es ein **Reim**, obwohl ein Wort viel länger ist.
    altRoute:
      format: tapImage
      prompt: In welcher Silbe von „Papagei“ hörst du „ei“?
      figure: { type: wordCards, words: [Pa, pa, gei], picture: parrot }
      answer: ["#3"]
      help: [Tippe beim Sprechen auf jede Karte.]
      solution: [Du hörst es in der letzten Silbe.]
  - id: quatsch-reparieren
    difficulty: 3
    format: singleChoice
    prompt: Ein Wort ist vertauscht. Welches Reimwort ist gemeint?
    figure: { type: text, text: Der König trägt eine goldene **Bohne**., isSpoken: true }
    correct: (Krone) @crown
    wrong: [(Zitrone) @lemon, (Brille) @glasses]
    help:
      - Das Wort muss wie „Bohne“ klingen und zum König passen.
      - Er trägt es auf dem Kopf.
    solution:
      - Zitrone und Krone reimen sich auf Bohne.
      - Zum König passt die goldene **Krone**.
    altRoute:
      format: multipleChoice
      prompt: Was reimt sich auf **Bohne**?
      correct: [(Krone) @crown, (Zitrone) @lemon]
      wrong: [(Brille) @glasses]
      help: [Die Wörter klingen am Ende wie „ohne“.]
      solution: [Krone und Zitrone reimen sich auf Bohne.]
  - id: zwei-verse
    difficulty: 3
    format: clozeSelect
    prompt: Dichte mit! Was reimt sich auf **Floh** und **Hahn**?
    text: Der kleine Floh wohnt im _. Der bunte Hahn fährt gerne _.
    figure: (Hahn) @rooster
    gaps: [[Zoo, Wald], [Bahn, Bus]]
    help:
      - Jedes Satzende soll so klingen wie das Tier im Satz.
      - Im ersten Reimwort klingt ein langes O, im zweiten ein langes A.
    solution:
      - Auf Floh reimt sich **Zoo**.
      - Auf Hahn reimt sich **Bahn**.
    altRoute:
      format: singleChoice
      prompt: Floh, froh, so. Was passt dazu?
      correct: Zoo
      wrong: [Wald]
      help: [Alle enden mit einem langen O.]
      solution: [Zoo reimt sich auf Floh.]
