title: au, ei, eu
order: 8
picture: owl
competenceArea: Schreiben
prerequisites: [german-1-selbstlaute, german-1-woerter-lesen]
acceptedWords: [noin, Heis]
exercises:
  - id: wo-klingt-au
    difficulty: 1
    format: singleChoice
    prompt: In welchem Tiernamen hörst du **au**?
    correct: (Maus) @mouse
    wrong: [(Hase) @rabbit, (Kuh) @cow]
    help:
      - So rufst du, wenn dir etwas wehtut.
      - Dein Mund geht erst weit auf und wird dann rund.
    solution:
      - In **Maus** hörst du au.
      - Zwei Selbstlaute klingen zusammen. Das heißt Zwielaut oder Doppellaut.
    altRoute:
      format: trueFalse
      prompt: „Haus“ und „Maus“ klingen in der Mitte gleich.
      answer: true
      help: [Lass den ersten Laut weg.]
      solution: [In beiden Wörtern klingt au.]
  - id: beginnt-mit-ei
    difficulty: 1
    format: singleChoice
    prompt: Was beginnt mit **Ei**?
    figure: (Ei) @egg
    correct: (Einhorn) @unicorn
    wrong: [(Esel) @donkey, (Igel) @hedgehog]
    help:
      - E und i klingen zusammen ganz anders als allein.
      - Sage „Ei“. Zu welchem Bild kannst du gleich weitersprechen?
    solution:
      - Esel beginnt nur mit E und Igel nur mit I.
      - Das **Einhorn** beginnt mit Ei.
    altRoute:
      format: trueFalse
      prompt: „Ei“ und „Esel“ klingen am Anfang gleich.
      answer: false
      help: [Höre mit geschlossenen Augen hin.]
      solution: [Esel beginnt nur mit einem langen E.]
  - id: anfang-eule
    difficulty: 1
    format: clozeSelect
    prompt: Womit beginnt ((dieses Tier|Eule))?
    figure: (Eule) @owl
    isReadingTask: true
    text: _le
    gaps: [[Eu, Au, Ei]]
    help:
      - Sprich nur die erste Silbe((| von Eule)).
      - Genauso beginnt ((der Name unseres Geldes|das Wort Euro)).
    solution:
      - Du schwingst Eu-le.
      - Den Anfang schreibst du mit E und u, also **Eu**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie ((dieses Tier|Eule))?
      figure: (Eule) @owl
      correct: Euro @euro-banknote
      wrong: [Auto @automobile]
      help: [Vergleiche die ersten Silben.]
      solution: [Eule und Euro beginnen mit Eu.]
  - id: anlautbilder
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Bild mit seinem Anfang.
    pairs: [[(Auto) @automobile, Au], [(Eis) @soft-ice-cream, Ei], [(Eule) @owl, Eu]]
    help:
      - Sage zu jedem Bild nur den Anfang des Wortes.
      - Vergleiche ihn mit „Auge“, „Eimer“ und „Euro“.
    solution:
      - Auto beginnt mit **Au** und Eis mit **Ei**.
      - Eule beginnt mit **Eu**.
    altRoute:
      format: singleChoice
      prompt: Was beginnt wie **Auge**?
      figure: (Auge) @eye
      correct: (Auto) @automobile
      wrong: [(Eis) @soft-ice-cream]
      help: [Deine Lippen werden rund.]
      solution: [Auge und Auto beginnen mit Au.]
  - id: au-in-baum
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Baum)) hörst du **au**.
    figure: (Baum) @deciduous-tree
    answer: true
    help:
      - Dehne die Mitte von ((dem Wort|Baum)).
      - Klingt sie wie der Anfang von „Auto“?
    solution:
      - Du hörst B, au und m.
      - In der Mitte von „Baum“ steht **au**.
    altRoute:
      format: tapImage
      prompt: Tippe die Mitte von „Baum“ an.
      figure: { type: wordCards, words: [B, au, m] }
      answer: ["#2"]
      help: [Dort stehen zwei Buchstaben auf einer Karte.]
      solution: [In der Mitte steht au.]
  - id: eu-in-bein
    difficulty: 1
    format: trueFalse
    prompt: In ((diesem Wort|Bein)) hörst du **eu** wie in Eule.
    figure: (Bein) @leg-medium
    answer: false
    help:
      - Beim eu sind deine Lippen zuerst rund.
      - Sind sie das bei ((diesem Wort|Bein)) auch?
    solution:
      - „Bein“ klingt in der Mitte wie „Eis“.
      - Du hörst **ei** und nicht eu.
    altRoute:
      format: singleChoice
      prompt: Was hörst du mitten in „Bein“?
      figure: (Bein) @leg-medium
      correct: ei wie Eis @soft-ice-cream
      wrong: [eu wie Eule @owl]
      help: [Das Wort reimt sich auf „klein“.]
      solution: [In Bein klingt ei.]
  - id: ei-in-kleid
    difficulty: 1
    format: tapImage
    prompt: Welche zwei Buchstaben klingen in „Kleid“ zusammen als **ei**?
    figure: { type: wordCards, words: [K, l, e, i, d], picture: dress }
    answer: ["#3", "#4"]
    help:
      - Suche zwei Selbstlaute, die nebeneinanderstehen.
      - Der zweite davon trägt einen Punkt.
    solution:
      - Das **e** und das **i** stehen nebeneinander.
      - Du liest sie zusammen als ei.
    altRoute:
      format: multipleChoice
      prompt: Aus welchen Buchstaben besteht dieser Zwielaut?
      figure: { type: text, text: ei, picture: egg }
      correct: [e, i]
      wrong: [l]
      help: [Vergleiche mit der großen Karte.]
      solution: [Er besteht aus e und i.]
  - id: hoeren-eu
    difficulty: 1
    format: listenAndChoose
    prompt: Höre die Wörter. Welcher Zwielaut (Doppellaut) steckt in allen?
    figure: (Ohr) @ear-medium
    listen: neu, Heu, Leute
    correct: eu
    wrong: [au, ei]
    help:
      - Sprich das erste Wort ohne seinen ersten Laut.
      - Klingt der Rest wie in Auto, Eis oder Eule?
    solution:
      - Du hast neu, Heu und Leute gehört.
      - In allen klingt **eu**.
    altRoute:
      format: singleChoice
      prompt: Welches Bild beginnt so, wie „Heu“ endet?
      correct: (Eule) @owl
      wrong: [(Eis) @soft-ice-cream]
      help: [Lass bei „Heu“ den Hauch weg.]
      solution: [Heu endet mit eu. Eule beginnt damit.]

  - id: drei-koerbe
    difficulty: 2
    format: sorting
    prompt: Welchen Zwielaut hörst du? Sortiere.
    groups:
      - { category: au, items: [(Haus) @house, (Raupe) @bug] }
      - { category: ei, items: [(Leiter) @ladder, (Seife) @soap] }
      - { category: eu, items: [(Feuer) @fire, (Flugzeug) @airplane] }
    help:
      - Vergleiche jedes Wort mit Auto, Eis und Eule.
      - Bei einem Wort steckt der Zwielaut erst in der zweiten Silbe.
    solution:
      - "**Haus** und **Raupe** haben au. **Leiter** und **Seife** haben ei."
      - "**Feuer** und **Flugzeug** haben eu."
    altRoute:
      format: singleChoice
      prompt: Wo hörst du **eu** wie in Eule?
      correct: (Feuer) @fire
      wrong: [(Leiter) @ladder]
      help: [Vergleiche den ersten Bogen mit „Eule“.]
      solution: [In Feuer klingt eu.]
  - id: luecke-trauben
    difficulty: 2
    format: clozeSelect
    prompt: Welcher Zwielaut fehlt((| in Trauben))?
    figure: (Trauben) @grapes
    isReadingTask: true
    text: Tr_ben
    gaps: [[au, ei, eu]]
    help:
      - Schwinge ((das Wort|Trauben)) und bleib beim ersten Bogen.
      - Der Zwielaut beginnt mit dem Buchstaben von „Affe“.
    solution:
      - Du schwingst Trau-ben.
      - In der ersten Silbe steht **au**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat denselben Zwielaut wie ((dieses Obst|Trauben))?
      figure: (Trauben) @grapes
      correct: Maus @mouse
      wrong: [Eis @soft-ice-cream]
      help: [Es klingt wie ein kleiner Schmerz.]
      solution: [In Trauben und Maus steht au.]
  - id: luecke-ameise
    difficulty: 2
    format: clozeSelect
    prompt: Was fehlt in der Mitte((| von Ameise))?
    figure: (Ameise) @ant
    isReadingTask: true
    text: Am_se
    gaps: [[ei, eu, au]]
    help:
      - Klatsche ((den Tiernamen|Ameise)). Höre auf die zweite Silbe.
      - Darin versteckt sich etwas, das ein Huhn legt.
    solution:
      - Du schwingst A-mei-se.
      - In der zweiten Silbe steht **ei**.
    altRoute:
      format: singleChoice
      prompt: Welches kurze Wort steckt in ((diesem Tiernamen|Ameise))?
      figure: (Ameise) @ant
      correct: Eis @soft-ice-cream
      wrong: [Maus @mouse]
      help: [Lass den Anfang „Am“ weg.]
      solution: [In Ameise steckt „Eis“ mit ei.]
  - id: zahlen-mit-ei
    difficulty: 2
    format: multipleChoice
    prompt: In welchen Zahlen hörst du **ei**?
    figure: (Ei) @egg
    correct: [1, 2, 3]
    wrong: [4, 9]
    help:
      - Sprich jede Zahl ganz gedehnt.
      - In einer Zahl klingt ein langes I, in einer anderen eu.
    solution:
      - In **eins, zwei** und **drei** klingt ei.
      - In vier hörst du ein langes I und in neun eu.
    altRoute:
      format: singleChoice
      prompt: Welche Zahl reimt sich auf **Ei**?
      correct: 3
      wrong: [9]
      help: [Sie reimt sich auch auf „Brei“.]
      solution: [Drei endet mit ei.]
  - id: haus-bauen
    difficulty: 2
    format: sequenceRhythm
    prompt: Baue ((das Wort|das Wort Haus)) aus drei Teilen.
    figure: (Haus) @house
    isReadingTask: true
    pads: [ei, s, H, au, eu]
    answer: [H, au, s]
    help:
      - Vorn hauchst du und hinten zischst du.
      - Dazwischen passt nur einer der drei Zwielaute. Probiere sie aus.
    solution:
      - Du hörst H, au und s.
      - Zusammen heißt das **Haus**.
    altRoute:
      format: clozeSelect
      prompt: Die Wörter reimen sich. Was fehlt?
      figure: (Haus) @house
      isReadingTask: true
      text: Maus und H_s
      gaps: [[au, ei]]
      help: [Schau in die Mitte von „Maus“.]
      solution: [Maus und Haus haben beide au.]
  - id: lesen-auge
    difficulty: 2
    format: singleChoice
    prompt: Lies das Wort mit dem Zwielaut. Welches Bild passt?
    figure: { type: syllableArcs, syllables: [Au, ge] }
    correct: (Auge) @eye
    wrong: [(Auto) @automobile, (Geige) @violin]
    help:
      - Lies die beiden Buchstaben im ersten Bogen in einem Schwung.
      - Der zweite Bogen beginnt wie „Gabel“.
    solution:
      - Du liest Au-ge.
      - Das Wort heißt **Auge**.
    altRoute:
      format: singleChoice
      prompt: Wie klingen diese zwei Buchstaben zusammen?
      figure: { type: text, text: Au }
      correct: (wie in Baum) @deciduous-tree
      wrong: [(wie in Eis) @soft-ice-cream]
      help: [Rutsche schnell vom A zum u.]
      solution: [Sie klingen wie das au in Baum.]
  - id: ei-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie oft steht **ei** in diesem Satz?
    figure: { type: text, text: Mein Kleid ist zu klein., picture: dress }
    answer: 3
    help:
      - Suche jedes i. Steht direkt davor ein e?
      - In einem Wort steht das i allein. Es zählt nicht mit.
    solution:
      - Du findest es in M**ei**n, Kl**ei**d und kl**ei**n.
      - Die Antwort ist **3**.
    altRoute:
      format: tapImage
      prompt: In welchem Wort steht **ei**?
      figure: { type: wordCards, words: [ist, klein] }
      answer: [klein]
      help: [Du brauchst ein e und ein i.]
      solution: [In „klein“ steht ei.]
  - id: gleicher-zwielaut
    difficulty: 2
    format: matchPairs
    prompt: Welche Bilder haben denselben Zwielaut? Verbinde.
    pairs: [[(Pfau) @peacock, (Baum) @deciduous-tree], [(Ameise) @ant, (Leiter) @ladder], [(Eule) @owl, (Feuer) @fire]]
    help:
      - Finde zuerst den Zwielaut in jedem Tiernamen.
      - Beim Partner darf er an einer anderen Stelle stehen.
    solution:
      - "**Pfau und Baum** haben au. **Ameise und Leiter** haben ei."
      - "**Eule und Feuer** haben eu."
    altRoute:
      format: singleChoice
      prompt: Womit endet ((dieses Tier|Pfau))?
      figure: (Pfau) @peacock
      correct: au
      wrong: [ei]
      help: [Es reimt sich auf „blau“.]
      solution: [Pfau endet mit au.]

  - id: zaubern-feuer
    difficulty: 3
    format: singleChoice
    prompt: Tausche in **Feier** das ei gegen eu. Was entsteht?
    correct: (Feuer) @fire
    wrong: [(Feder) @feather, (Eule) @owl]
    help:
      - Das F am Anfang bleibt. Das Ende bleibt auch.
      - Das neue Ding ist sehr heiß.
    solution:
      - Aus Fei-er wird Feu-er.
      - Das neue Wort heißt **Feuer**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort mit F hat ein **eu**?
      correct: (Feuer) @fire
      wrong: [(Feder) @feather]
      help: [In einem Wort hörst du nur ein langes E.]
      solution: [Feuer hat ein eu.]
  - id: richtig-geschrieben-neun
    difficulty: 3
    format: singleChoice
    prompt: Wie schreibst du diese Zahl als Wort?
    figure: { type: text, text: "9" }
    isReadingTask: true
    correct: neun
    wrong: [noin, nein]
    help:
      - Diesen Zwielaut schreibst du anders, als er klingt.
      - Denke daran, wie ((unser Vogel|das Wort Eule)) am Anfang geschrieben wird.
    solution:
      - Es klingt wie o und i. Du schreibst aber e und u.
      - Richtig ist **neun**.
    altRoute:
      format: tapImage
      prompt: Welche zwei Buchstaben bilden den Zwielaut in „Eule“?
      figure: { type: wordCards, words: [E, u, l, e], picture: owl }
      answer: ["#1", "#2"]
      help: [Sie sind die ganze erste Silbe.]
      solution: [Den Zwielaut schreibst du mit E und u.]
  - id: ei-oder-ie
    difficulty: 3
    format: sorting
    prompt: Lies leise. Klingt es wie in Eis oder Biene?
    isReadingTask: true
    groups:
      - { category: ei @soft-ice-cream, items: [Reise, Seil] }
      - { category: ie @honeybee, items: [Riese, Wiese] }
    help:
      - Schau, welcher der beiden Selbstlaute vorn steht.
      - Steht das i vorn, liest du ein langes I.
    solution:
      - In **Reise** und **Seil** steht erst e, dann i.
      - In **Riese** und **Wiese** steht erst i, dann e.
    altRoute:
      format: singleChoice
      prompt: Wo steht das e vor dem i?
      isReadingTask: true
      correct: ei
      wrong: [ie]
      help: [Der Punkt muss hinten sein.]
      solution: [Nur diese Reihenfolge klingt wie in Eis.]
  - id: satz-luecken
    difficulty: 3
    format: clozeSelect
    prompt: Lies den Satz. Setze die Zwielaute ein.
    figure: { type: scene, backdrop: meadow, rows: [[(Maus) @mouse, (Stein) @rock]] }
    isReadingTask: true
    text: H_te sitzt die M_s neben dem St_n.
    gaps: [[eu, au, ei], [au, ei, eu], [ei, eu, au]]
    help:
      - Zwei Wörter findest du im Bild.
      - Das erste Wort meint den Tag zwischen gestern und morgen.
    solution:
      - Der Satz heißt „Heute sitzt die Maus neben dem Stein“.
      - Du brauchst **eu**, **au** und **ei**.
    altRoute:
      format: matchPairs
      prompt: Welcher Zwielaut steckt in den Bildern?
      pairs: [[(Maus) @mouse, au], [(Stein) @rock, ei]]
      help: [Dehne bei beiden die Mitte.]
      solution: [Maus hat au. Stein hat ei.]
  - id: quatschsatz
    difficulty: 3
    format: tapImage
    prompt: In einem Wort ist der Zwielaut vertauscht. Tippe darauf.
    figure: { type: wordCards, words: [Mein, Freund, baut, ein, Heis.], picture: house }
    answer: ["#5"]
    help:
      - Lies den Satz laut. Welches Wort klingt nach Quatsch?
      - Das Bild zeigt dir, was gebaut wird.
    solution:
      - Im letzten Wort muss au statt ei stehen.
      - Mein Freund baut ein **Haus**.
    altRoute:
      format: singleChoice
      prompt: Welchen Zwielaut braucht ((dieses Wort|das Wort Haus))?
      figure: (Haus) @house
      correct: au
      wrong: [ei]
      help: [Es reimt sich auf „raus“.]
      solution: [Haus schreibst du mit au.]
  - id: zwei-zwielaute
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe beide Zwielaute((| in Feuerwehrauto)) der Reihe nach.
    figure: { type: text, text: F_erwehr_to, picture: fire-engine }
    pads: [au, ei, eu]
    answer: [eu, au]
    help:
      - Teile das lange Wort in kleine Wörter.
      - Vorn steht etwas Heißes. Hinten steht ein Fahrzeug.
    solution:
      - In „Feuer“ klingt **eu**.
      - Danach klingt in „Auto“ **au**.
    altRoute:
      format: matchPairs
      prompt: Welcher Zwielaut gehört zu welchem Teil?
      pairs: [[(Feuer) @fire, eu], [(Auto) @automobile, au]]
      help: [Das Fahrzeug beginnt mit seinem Zwielaut.]
      solution: [Feuer hat eu. Auto hat au.]
  - id: silben-mit-zwielaut
    difficulty: 3
    format: numberInput
    prompt: Lies und schwinge das Wort. Wie viele Silben sind es?
    figure: { type: text, text: Raupe, picture: bug }
    answer: 2
    help:
      - Ein Zwielaut wird beim Schwingen nie getrennt.
      - Das a und das u teilen sich einen Bogen.
    solution:
      - Du schwingst Rau-pe. Das au bleibt zusammen.
      - Das sind **2** Silben.
    solutionFigure: { type: syllableArcs, syllables: [Rau, pe], picture: bug }
    altRoute:
      format: numberInput
      prompt: Auch „Baum“ hat ein au. Wie oft klatschst du?
      figure: { type: syllableArcs, syllables: [Baum] }
      answer: 1
      help: [Zähle die Bögen.]
      solution: [Du klatschst einmal. Das au gehört in eine Silbe.]
  - id: farbe-raetsel
    difficulty: 3
    format: multipleChoice
    prompt: Welche Farben haben ein **au** im Namen?
    correct:
      - (Blau) @blue-circle
      - (Braun) @brown-circle
    wrong:
      - (Weiß) @white-circle
      - (Gelb) @yellow-circle
    help:
      - Nenne jede Farbe laut beim Namen.
      - Eine Farbe hat einen anderen Zwielaut. Eine hat gar keinen.
    solution:
      - In „weiß“ klingt ei. „Gelb“ hat nur ein e.
      - In **blau** und **braun** klingt au.
    altRoute:
      format: singleChoice
      prompt: Welche Farbe reimt sich auf **Frau**?
      correct: (Blau) @blue-circle
      wrong: [(Gelb) @yellow-circle]
      help: [Es ist die Farbe des Himmels.]
      solution: [Blau endet mit au.]
