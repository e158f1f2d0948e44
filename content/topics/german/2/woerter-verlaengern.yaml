title: Wörter verlängern
order: 8
picture: dog
competenceArea: Schreiben
prerequisites: [german-2-einzahl-und-mehrzahl]
acceptedWords: [Strant, Hemt, Freunt]
exercises:
  - id: hund
    difficulty: 1
    format: clozeSelect
    prompt: Verlängere das Wort. Schreibst du d oder t?
    figure: (Hund) @dog
    isReadingTask: true
    text: Der Hun_ bellt.
    gaps: [[d, t]]
    help:
      - Am Wortende klingen beide Buchstaben gleich.
      - "Bilde die Mehrzahl: ein ((…|Hund)), viele …"
    solution:
      - In „Hunde“ hörst du ein d.
      - Darum schreibst du **Hund** mit d.
    altRoute:
      format: singleChoice
      prompt: Schwinge „Hunde“. Womit beginnt die zweite Silbe?
      figure: { type: syllableArcs, syllables: [Hun, de], picture: dog }
      correct: d
      wrong: [t]
      help: [Sie beginnt wie „Dose“.]
      solution: [In „Hunde“ hörst du ein d.]
  - id: brot
    difficulty: 1
    format: clozeSelect
    prompt: Bilde die Mehrzahl. Welcher Buchstabe fehlt?
    figure: (Brot) @bread
    isReadingTask: true
    text: Das Bro_ ist frisch.
    gaps: [[t, d]]
    help:
      - "Sprich weiter: In der Bäckerei liegen viele …"
      - Halte die Hand vor den Mund. Spürst du bei der zweiten Silbe einen Luftstoß?
    solution:
      - In „Brote“ hörst du ein t.
      - Darum schreibst du **Brot** mit t.
    altRoute:
      format: singleChoice
      prompt: Schwinge „Brote“. Welchen Laut hörst du nach dem o?
      figure: { type: syllableArcs, syllables: [Bro, te], picture: bread }
      correct: t
      wrong: [d]
      help: [Mit diesem Laut beginnt „Tasse“.]
      solution: [In „Brote“ hörst du ein t.]
  - id: berg-hilfswort
    difficulty: 1
    format: singleChoice
    prompt: In welchem Wort hörst du das g von „Berg“ deutlich?
    figure: (Berg) @mountain
    correct: Berge
    wrong: [Eisberg, Bergsee]
    help:
      - Am Ende einer Silbe klingt das g nicht deutlich.
      - Suche das Wort, in dem ein Selbstlaut auf das g folgt.
    solution:
      - In **Berge** beginnt die zweite Silbe mit dem g.
      - So kannst du es hören. Das nennt man Verlängern.
    solutionFigure: { type: syllableArcs, syllables: [Ber, ge], picture: mountain }
    altRoute:
      format: clozeSelect
      prompt: Wie heißt die Mehrzahl?
      text: ein Berg, viele _
      gaps: [[Berge, Burgen]]
      help: [Es reimt sich auf „Zwerge“.]
      solution: [Die Mehrzahl heißt „Berge“.]
  - id: verlaengerung-paare
    difficulty: 1
    format: matchPairs
    prompt: Verlängere die Wörter. Mit welchem Buchstaben endet jedes?
    pairs: [[(Korb) @basket, b], [(Kleid) @dress, d], [(Flugzeug) @airplane, g]]
    help:
      - Sage zu jedem Bild die Mehrzahl.
      - Höre auf den Anfang der letzten Silbe in Körbe, Kleider und Flugzeuge.
    solution:
      - In „Körbe“ hörst du b, in „Kleider“ d und in „Flugzeuge“ g.
      - Du schreibst **Korb**, **Kleid** und **Flugzeug**.
    altRoute:
      format: matchPairs
      prompt: Welche Verlängerung gehört zu welchem Bild?
      pairs: [[(Korb) @basket, Körbe], [(Kleid) @dress, Kleider]]
      help: [Vergleiche den Anfang der Wörter.]
      solution: [Zu Korb gehört „Körbe“. Zu Kleid gehört „Kleider“.]
  - id: pferd-mit-d
    difficulty: 1
    format: trueFalse
    prompt: In „Pferde“ hörst du d. Darum endet auch die Einzahl mit d.
    figure: (Pferd) @horse
    answer: true
    help:
      - Einzahl und Mehrzahl gehören zur selben Wortfamilie.
      - Decke in „Pferde“ das letzte e zu. Was bleibt stehen?
    solution:
      - Der Buchstabe aus der Verlängerung bleibt erhalten.
      - Du schreibst **Pferd** mit d, obwohl es wie t klingt.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe fällt weg, wenn es nur ein Tier ist?
      figure: { type: wordCards, words: [P, f, e, r, d, e] }
      answer: ["#6"]
      help: [Die Endung der Mehrzahl steht ganz hinten.]
      solution: [Nur das letzte e fällt weg. Das d bleibt.]
  - id: aufpassstelle-hand
    difficulty: 1
    format: tapImage
    prompt: Sprich „Hand“. Welcher Buchstabe klingt wie ein t?
    figure: { type: wordCards, words: [H, a, "n", d], picture: raised-hand-medium-dark }
    answer: ["#4"]
    help:
      - Zeige beim langsamen Sprechen auf jede Karte.
      - Hörst du das t am Anfang oder am Ende?
    solution:
      - Das **d** am Ende klingt wie t.
      - Erst in „Hände“ hörst du, dass es ein d ist.
    altRoute:
      format: singleChoice
      prompt: Wo hörst du in „Hand“ einen Laut wie t?
      correct: am Ende
      wrong: [am Anfang]
      help: [Das Wort beginnt wie „Hase“.]
      solution: [Der letzte Laut klingt wie t.]
  - id: hoeren-zelte
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Verlängerung. Mit welchem Buchstaben endet das kurze Wort?
    figure: (Zelt) @tent
    listen: ein Zelt, viele Zelte
    correct: t
    wrong: [d]
    help:
      - Achte auf das letzte Wort, das du hörst.
      - Beginnt seine zweite Silbe wie „Tisch“ oder wie „Dach“?
    solution:
      - In „Zelte“ hörst du ein t.
      - Darum endet **Zelt** mit t.
    altRoute:
      format: trueFalse
      prompt: Die zweite Silbe von „Zelte“ beginnt wie „Dach“.
      figure: { type: syllableArcs, syllables: [Zel, te], picture: tent }
      answer: false
      help: [Schau auf den zweiten Bogen.]
      solution: [Sie beginnt mit t wie „Tisch“.]
  - id: burg
    difficulty: 1
    format: singleChoice
    prompt: Verlängere das Wort. Welcher Buchstabe fehlt am Ende?
    figure: { type: text, text: die Bur_, picture: castle }
    correct: g
    wrong: [k]
    help:
      - "Sprich weiter: Ritter wohnten auf vielen …"
      - Beginnt die zweite Silbe wie „Gabel“ oder wie „Kabel“?
    solution:
      - In „Burgen“ hörst du ein g.
      - Darum schreibst du **Burg** mit g.
    altRoute:
      format: singleChoice
      prompt: Schwinge „Burgen“. Welches Bild beginnt wie die zweite Silbe?
      figure: { type: syllableArcs, syllables: [Bur, gen] }
      correct: (Gurke) @cucumber
      wrong: [(Kerze) @candle]
      help: [Der Laut klingt weich.]
      solution: [Die zweite Silbe beginnt mit g wie „Gurke“.]

  - id: d-oder-t-sortieren
    difficulty: 2
    format: sorting
    prompt: Endet das Wort mit d oder mit t? Verlängere und sortiere.
    groups:
      - { category: d am Ende, items: [(Bild) @framed-picture, (Mond) @crescent-moon, (Fahrrad) @bicycle] }
      - { category: t am Ende, items: [(Hut) @top-hat, (Elefant) @elephant, (Nest) @nest-with-eggs] }
    help:
      - Sprich zu jeder Karte „viele …“.
      - Klingt der Laut in der Mehrzahl weich oder hart?
    solution:
      - "Bilder, Monde, Fahrräder: Du schreibst **Bild, Mond, Fahrrad**."
      - "Hüte, Elefanten, Nester: Du schreibst **Hut, Elefant, Nest**."
    altRoute:
      format: sorting
      prompt: Diese Wörter sind schon verlängert. Hörst du d oder t?
      groups:
        - { category: d, items: [Bilder, Monde] }
        - { category: t, items: [Hüte, Nester] }
      help: [Höre auf den Anfang der letzten Silbe.]
      solution: [Bilder und Monde haben ein d. Hüte und Nester haben ein t.]
  - id: zug-geschenk
    difficulty: 2
    format: clozeSelect
    prompt: Setze g oder k ein.
    figure: (Geschenk) @wrapped-gift
    isReadingTask: true
    text: Mein Geschen_ ist ein Zu_ aus Holz.
    gaps: [[k, g], [g, k]]
    help:
      - Verlängere jedes der beiden Nomen für sich.
      - "Sprich weiter: Ich bekomme viele … Am Bahnhof halten viele …"
    solution:
      - "In „Geschenke“ hörst du k: **Geschenk**."
      - "In „Züge“ hörst du g: **Zug**."
    altRoute:
      format: matchPairs
      prompt: Mit welchem Buchstaben beginnt die letzte Silbe?
      pairs: [[Geschenke, k], [Züge, g]]
      help: [Schwinge beide Wörter bis zum letzten Bogen.]
      solution: [Bei „Geschenke“ ist es k. Bei „Züge“ ist es g.]
  - id: gelb
    difficulty: 2
    format: clozeSelect
    prompt: Auch Adjektive kannst du verlängern. Setze b oder p ein.
    figure: (Banane) @banana
    isReadingTask: true
    text: Die Banane ist gel_.
    gaps: [[b, p]]
    help:
      - Stelle das Adjektiv vor das Nomen.
      - "Sprich mit der Farbe: die … Banane."
    solution:
      - In „die gelbe Banane“ hörst du ein b.
      - Darum schreibst du **gelb** mit b.
    altRoute:
      format: singleChoice
      prompt: Schwinge „gelbe“. Welches Bild beginnt wie die zweite Silbe?
      figure: { type: syllableArcs, syllables: [gel, be] }
      correct: (Besen) @broom
      wrong: [(Pinsel) @paintbrush]
      help: [Die Lippen öffnen sich ganz sanft.]
      solution: [Die Silbe beginnt mit b wie „Besen“.]
  - id: kind-bauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Viele Kinder, ein … Baue das Wort in der Einzahl.
    figure: (Kind) @child-medium-dark
    pads: ["n", t, K, d, i]
    answer: [K, i, "n", d]
    help:
      - Ein Buchstabe bleibt übrig.
      - Den letzten Buchstaben verrät dir das Wort „Kinder“.
    solution:
      - In „Kinder“ hörst du nach dem n ein d.
      - Du schreibst **Kind**.
    altRoute:
      format: singleChoice
      prompt: Schwinge „Kinder“. Welcher Laut folgt auf das n?
      figure: { type: syllableArcs, syllables: [Kin, der] }
      correct: d
      wrong: [t]
      help: [Er steht vorn im zweiten Bogen.]
      solution: [Auf das n folgt ein d.]
  - id: endet-mit-g
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Wörtern fehlt am Ende ein g?
    isReadingTask: true
    correct: [der Zwer_, der Zwei_]
    wrong: [der Schran_, die Ban_]
    help:
      - Bilde von allen vier Nomen die Mehrzahl.
      - Bei zwei Wörtern hörst du dann ein k. Lass sie weg.
    solution:
      - In „Schränke“ und „Bänke“ hörst du k.
      - "In „Zwerge“ und „Zweige“ hörst du g: **Zwerg** und **Zweig**."
    altRoute:
      format: singleChoice
      prompt: In welchem verlängerten Wort hörst du ein g?
      correct: Zwerge
      wrong: [Schränke]
      help: [Das Wort endet wie „Berge“.]
      solution: [In „Zwerge“ hörst du ein g.]
  - id: mund-pruefen
    difficulty: 2
    format: trueFalse
    prompt: Das fett gedruckte Wort ist richtig geschrieben.
    figure: { type: text, text: Der Fuchs lebt im **Walt**., picture: fox }
    answer: false
    help:
      - Prüfe den letzten Buchstaben mit der Mehrzahl.
      - Die Mehrzahl reimt sich auf „Felder“.
    solution:
      - In „Wälder“ hörst du ein d.
      - Richtig ist **Wald** mit d.
    altRoute:
      format: trueFalse
      prompt: In „Wälder“ hörst du ein d.
      figure: { type: syllableArcs, syllables: [Wäl, der], picture: evergreen-tree }
      answer: true
      help: [Mache zwischen den Silben eine Pause.]
      solution: [Die zweite Silbe beginnt mit d.]
  - id: rund-bunt
    difficulty: 2
    format: clozeSelect
    prompt: Die Adjektive reimen sich. Prüfe trotzdem jedes für sich.
    figure: (Lutscher) @lollipop
    isReadingTask: true
    text: Der Lutscher ist run_ und bun_.
    gaps: [[d, t], [t, d]]
    help:
      - Hänge an beide Adjektive ein e an.
      - "Sprich zweimal langsam: der … Lutscher."
    solution:
      - "In „der runde Lutscher“ hörst du d: **rund**."
      - "In „der bunte Lutscher“ hörst du t: **bunt**."
    altRoute:
      format: matchPairs
      prompt: Welchen Laut hörst du im verlängerten Wort?
      pairs: [[runde, d], [bunte, t]]
      help: [Achte auf den Laut nach dem n.]
      solution: [In „runde“ hörst du d. In „bunte“ hörst du t.]
  - id: schritte-verlaengern
    difficulty: 2
    format: dragOrder
    prompt: Wie findest du den letzten Buchstaben? Ordne die Schritte.
    figure: { type: text, text: das Hef_, picture: notebook }
    order: ["Ich frage mich: d oder t?", "Ich verlängere: Hefte.", Jetzt höre ich das t., "Also schreibe ich: Heft."]
    help:
      - Am Anfang bist du noch unsicher.
      - Erst probierst du etwas aus. Zum Stift greifst du zuletzt.
    solution:
      - Zuerst **fragst** du dich, dann **verlängerst** du.
      - Nun **hörst** du den Laut und **schreibst** das Wort.
    altRoute:
      format: singleChoice
      prompt: Du bist beim Wortende unsicher. Was tust du zuerst?
      correct: das Wort verlängern
      wrong: [das Wort aufschreiben]
      help: [Die Probe soll dich vor einem Fehler schützen.]
      solution: [Du verlängerst vor dem Schreiben.]

  - id: fliegt
    difficulty: 3
    format: clozeSelect
    prompt: Bei Verben hilft die Form mit „wir“. Was fehlt?
    figure: (Eule) @owl
    isReadingTask: true
    text: Die Eule flie_t und der Igel trin_t.
    gaps: [[g, k], [k, g]]
    help:
      - Vor dem t klingen beide Buchstaben gleich.
      - "Sprich zu jedem Verb: wir …"
    solution:
      - "In „wir fliegen“ hörst du g: Sie **fliegt**."
      - "In „wir trinken“ hörst du k: Er **trinkt**."
    altRoute:
      format: matchPairs
      prompt: Welchen Laut hörst du in der Mitte?
      pairs: [[wir fliegen, g], [wir trinken, k]]
      help: [Schwinge beide Verben in zwei Silben.]
      solution: [In „fliegen“ hörst du g. In „trinken“ hörst du k.]
  - id: fehler-sand
    difficulty: 3
    format: tapImage
    prompt: Ein Wort hat am Ende einen Fehler. Tippe es an.
    figure: { type: wordCards, words: [Das, Boot, liegt, am, Strant, und, ist, rot.], picture: sailboat }
    answer: ["#5"]
    help:
      - Verlängere die beiden Nomen und das Adjektiv.
      - In „Boote“ und „rote“ hörst du t. Was ist mit dem anderen Nomen?
    solution:
      - In „Strände“ hörst du ein d.
      - Richtig ist **Strand**.
    altRoute:
      format: singleChoice
      prompt: In welcher Mehrzahl hörst du ein d?
      correct: Strände
      wrong: [Boote]
      help: [Sie reimt sich auf „Hände“.]
      solution: [In „Strände“ hörst du ein d.]
  - id: begruendung-dieb
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibst du „Dieb“ am Ende mit b?
    correct: Es heißt „die Diebe“.
    wrong: [Es ist ein Nomen., Es hat nur eine Silbe.]
    help:
      - Auch „Typ“ ist ein Nomen mit einer Silbe, endet aber anders.
      - Bei welcher Antwort wird das b hörbar?
    solution:
      - In „Dieb“ klingt das b wie p.
      - Erst in **die Diebe** hörst du das b. Das ist der Beweis.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du das b deutlich?
      correct: Diebe
      wrong: [Dieb]
      help: [Nach dem b muss ein Selbstlaut kommen.]
      solution: [In „Diebe“ beginnt die zweite Silbe mit b.]
  - id: rad-rat
    difficulty: 3
    format: clozeSelect
    prompt: Am Ende klingen beide Wörter gleich. Welches gehört wohin?
    figure: (Fahrrad) @bicycle
    isReadingTask: true
    text: Mein _ ist kaputt. Opa gibt mir einen guten _.
    gaps: [[Rad, Rat], [Rat, Rad]]
    help:
      - Überlege zuerst, was in jedem Satz gemeint ist.
      - Ein Wort gehört zu „Räder“, das andere zu „raten“.
    solution:
      - "Zu „Räder“ gehört das **Rad** mit d."
      - "Zu „raten“ gehört der **Rat** mit t."
    altRoute:
      format: singleChoice
      prompt: Zwei Räder, ein … Wie schreibst du die Einzahl?
      figure: (Rad) @wheel
      correct: Rad
      wrong: [Rat]
      help: [Der Mitlaut aus der Mehrzahl bleibt.]
      solution: [In „Räder“ steht d. Also schreibst du „Rad“.]
  - id: b-oder-p-verben
    difficulty: 3
    format: sorting
    prompt: Fehlt im Verb ein b oder ein p?
    isReadingTask: true
    groups:
      - { category: b, items: [sie schrei_t, er kle_t, sie schie_t] }
      - { category: p, items: [das Auto hu_t, er pum_t] }
    help:
      - Bilde zu jedem Verb die Grundform.
      - Beginnt die zweite Silbe dann wie „Ball“ oder wie „Post“?
    solution:
      - "Schreiben, kleben, schieben: **schreibt, klebt, schiebt**."
      - "Hupen und pumpen: **hupt** und **pumpt**."
    altRoute:
      format: sorting
      prompt: Hier stehen die Grundformen. Hörst du b oder p?
      groups:
        - { category: b, items: [schreiben, kleben] }
        - { category: p, items: [hupen] }
      help: [Beim p pustest du etwas Luft aus.]
      solution: [Schreiben und kleben haben ein b. Hupen hat ein p.]
  - id: wo-hilft-verlaengern
    difficulty: 3
    format: multipleChoice
    prompt: Bei welchen Wörtern klingt der letzte Buchstabe anders, als du ihn schreibst?
    correct: [Mund @mouth, Korb @basket]
    wrong: [Baum @deciduous-tree, Wal @spouting-whale]
    help:
      - Sprich jedes Wort und lausche auf den letzten Laut.
      - Aufpassen musst du bei b, d und g am Ende.
    solution:
      - In **Mund** klingt das d wie t. In **Korb** klingt das b wie p.
      - "Hier hilft Verlängern: Münder, Körbe."
    altRoute:
      format: trueFalse
      prompt: „Mund“ und „bunt“ klingen am Ende gleich.
      answer: true
      help: [Schließe die Augen und sprich beide Wörter.]
      solution: [Beide klingen am Ende wie t. „Mund“ schreibst du aber mit d.]
  - id: fehler-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Verlängere jedes Wort. Wie viele haben am Ende einen Fehler?
    figure: { type: wordCards, words: [Hemt, Saft, Freunt, Nest, Feld], picture: magnifying-glass-tilted-left }
    answer: 2
    help:
      - Prüfe Karte für Karte mit der Mehrzahl.
      - "Vergleiche mit diesen Wörtern: Hemden, Säfte, Freunde, Nester, Felder."
    solution:
      - In „Hemden“ und „Freunde“ hörst du d. Richtig sind Hemd und Freund.
      - Es sind **2** Fehler.
    altRoute:
      format: clozeSelect
      prompt: Die Mehrzahl hilft dir. Was fehlt?
      isReadingTask: true
      text: viele Freunde, ein Freun_
      gaps: [[d, t]]
      help: [Schau in der Mehrzahl hinter das n.]
      solution: [Du schreibst „Freund“ mit d.]
  - id: handschuh
    difficulty: 3
    format: singleChoice
    prompt: Die Lücke ist mitten im Wort. Welche Verlängerung hilft dir?
    figure: { type: text, text: der Han_schuh, picture: gloves }
    correct: Hände
    wrong: [Schuhe, Hähne]
    help:
      - Zerlege das lange Wort in zwei Nomen.
      - Verlängere das Nomen, an dessen Ende die Lücke steht.
    solution:
      - Der Handschuh besteht aus Hand und Schuh.
      - In **Hände** hörst du das d. Also schreibst du „Handschuh“.
    altRoute:
      format: singleChoice
      prompt: Welchen Körperteil wärmt dieses Kleidungsstück?
      figure: (Handschuhe) @gloves
      correct: (Hand) @raised-hand-light
      wrong: [(Fuß) @foot-light]
      help: [Es hat Platz für fünf Finger.]
      solution: [Es wärmt die Hand. Dieses Wort musst du verlängern.]
