title: ie und Merkwörter
order: 4
picture: honeybee
competenceArea: Schreiben
prerequisites: [german-2-lange-und-kurze-selbstlaute]
acceptedWords: [Zige, Tieger, Fater] # deliberate misspellings
exercises:
  - id: biene
    difficulty: 1
    format: clozeSelect
    prompt: Schreibst du i oder ie?
    figure: (Biene) @honeybee
    isReadingTask: true
    text: die B_ne
    gaps: [[ie, i]]
    help:
      - Schwinge die Silben. Wie klingt das Ende der ersten Silbe?
      - Für ein langes i brauchst du meistens zwei Buchstaben.
    solution:
      - Die erste Silbe endet mit einem langen i.
      - Darum schreibst du **Biene** mit ie.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das i lang?
      correct: (Biene) @honeybee
      wrong: [(Spinne) @spider]
      help: [Ziehe das i wie ein Gummiband.]
      solution: [In „Biene“ ist das i lang.]
  - id: pinsel
    difficulty: 1
    format: clozeSelect
    prompt: Sprich das Wort. Was fehlt?
    figure: (Pinsel) @paintbrush
    isReadingTask: true
    text: der P_nsel
    gaps: [[i, ie]]
    help:
      - Die erste Silbe endet mit einem Mitlaut.
      - Klingt der Selbstlaut wie in „Insel“ oder wie in „Wiese“?
    solution:
      - Das i klingt kurz.
      - Darum schreibst du **Pinsel** nur mit i.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf das Bild?
      figure: (Pinsel) @paintbrush
      correct: Insel
      wrong: [Wiesel]
      help: [Lass beim Sprechen das P weg.]
      solution: [Pinsel und Insel haben beide ein kurzes i.]
  - id: i-oder-ie-bilder
    difficulty: 1
    format: sorting
    prompt: Kurzes i oder langes ie? Sortiere.
    groups:
      - { category: kurzes i, items: [(Fisch) @fish, (Ring) @ring, (Brille) @glasses] }
      - { category: langes ie, items: [(Ziege) @goat, (Zwiebel) @onion, (Spiegel) @mirror] }
    help:
      - Sprich jedes Wort einmal mit kurzem und einmal mit langem i.
      - Das kurze klingt wie in „Kind“, das lange wie in „lieb“.
    solution:
      - Kurz klingen **Fisch**, **Ring** und **Brille**.
      - Lang klingen **Ziege**, **Zwiebel** und **Spiegel**.
    altRoute:
      format: singleChoice
      prompt: Wo hörst du ein kurzes i wie in „Tisch“?
      correct: (Fisch) @fish
      wrong: [(Ziege) @goat]
      help: [Suche das Reimwort.]
      solution: [„Fisch“ hat ein kurzes i.]
  - id: ie-reime
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Reimwörter mit ie.
    pairs: [[Fliege @fly, Wiege], [Brief @envelope, tief], [Klavier @musical-keyboard, Papier], [Biene @honeybee, Schiene]]
    help:
      - Schau, wie jedes Wort nach dem ie weitergeht.
      - Sprich die Paare laut. Klingen sie wie in einem Gedicht?
    solution:
      - Ab dem ie sind **Fliege – Wiege** und **Brief – tief** gleich.
      - Das gilt auch für **Klavier – Papier** und **Biene – Schiene**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf „Brief“?
      correct: tief
      wrong: [Papier]
      help: [Das Wort muss auf f enden.]
      solution: [Brief und tief reimen sich.]
  - id: tiger-merkwort
    difficulty: 1
    format: trueFalse
    prompt: In „Tiger“ klingt das i lang, obwohl dort kein ie steht.
    figure: (Tiger) @tiger
    answer: true
    help:
      - Sprich „Tiger“ und „Sieger“ nacheinander.
      - Hörst du beim i einen Unterschied?
    solution:
      - „Tiger“ klingt wie „Sieger“, hat aber nur ein i.
      - Solche Ausnahmen heißen **Merkwörter**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort reimt sich auf „Tiger“?
      correct: Flieger
      wrong: [Finger]
      help: [Vor dem g darf kein n zu hören sein.]
      solution: [Tiger und Flieger haben beide ein langes i.]
  - id: vogel-v
    difficulty: 1
    format: multipleChoice
    prompt: Welche Merkwörter beginnen mit V?
    correct: [(Vogel) @bird, (Vulkan) @volcano]
    wrong: [(Fuchs) @fox, (Wal) @spouting-whale]
    help:
      - Das V klingt manchmal wie F und manchmal wie W.
      - Schreibe die Wörter mit dem Finger auf den Tisch. Was sieht vertraut aus?
    solution:
      - Fuchs und Wal beginnen so, wie du es hörst.
      - Das V in **Vogel** und **Vulkan** musst du dir merken.
    altRoute:
      format: tapImage
      prompt: Tippe die beiden Wörter mit V an.
      figure: { type: wordCards, words: [Ein, Vogel, fliegt, zum, Vulkan.] }
      answer: ["#2", "#5"]
      help: [Beide sind großgeschrieben.]
      solution: [Vogel und Vulkan beginnen mit V.]
  - id: stummes-h-zahn
    difficulty: 1
    format: tapImage
    prompt: Einen Buchstaben in „Zahn“ kannst du nicht hören. Tippe ihn an.
    figure: { type: wordCards, words: [Z, a, h, n], picture: tooth }
    answer: ["#3"]
    help:
      - Sprich langsam und zeige bei jedem Laut auf seinen Buchstaben.
      - Vergleiche mit dem Reimwort „Kran“.
    solution:
      - Du hörst nur Z, ein langes a und n.
      - Das stumme **h** ist die Merkstelle.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du ein gehauchtes h?
      correct: Hut @top-hat
      wrong: [Zahn @tooth]
      help: [Halte beim Sprechen die Hand vor den Mund.]
      solution: [In „Hut“ hörst du das H. In „Zahn“ ist es stumm.]
  - id: schief-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches Wort steht am Ende?
    listen: Der alte Turm ist schief.
    isReadingTask: true
    correct: schief
    wrong: [Schiff]
    help:
      - Die beiden Wörter unterscheiden sich in der Länge des i.
      - Mit kurzem i wäre es ein Fahrzeug auf dem Wasser.
    solution:
      - Am Ende hörst du ein Wort mit langem i.
      - Du schreibst **schief** mit ie.
    altRoute:
      format: singleChoice
      prompt: Welches Wort passt zum Bild?
      figure: (Schiff) @ship
      isReadingTask: true
      correct: Schiff
      wrong: [schief]
      help: [Nach einem kurzen i steht oft ein doppelter Mitlaut.]
      solution: [„Schiff“ klingt kurz. Das andere Wort klingt lang.]
  - id: doppelte-selbstlaute
    difficulty: 2
    format: sorting
    prompt: Diese Merkwörter haben einen doppelten Selbstlaut (Vokal). Welchen?
    groups:
      - { category: aa, items: [(Waage) @balance-scale] }
      - { category: ee, items: [(Erdbeere) @strawberry, (Schneemann) @snowman, (Kleeblatt) @four-leaf-clover] }
      - { category: oo, items: [(Boot) @canoe] }
    help:
      - Suche in jedem Wort den Laut, der am längsten klingt.
      - Genau dieser Selbstlaut wird doppelt geschrieben.
    solution:
      - Die **Waage** hat aa, das **Boot** hat oo.
      - Mit ee schreibst du **Erdbeere**, **Schneemann** und **Kleeblatt**.
    altRoute:
      format: clozeSelect
      prompt: Welchen langen Laut hörst du?
      figure: (Schneemann) @snowman
      isReadingTask: true
      text: der Schn_mann
      gaps: [[ee, aa]]
      help: [Woraus baust du ihn?]
      solution: [„Schnee“ hat ein doppeltes e.]
  - id: krokodil-liegt
    difficulty: 2
    format: clozeSelect
    prompt: Ein Wort folgt der Regel, eines ist ein Merkwort. Setze ein.
    figure: (Krokodil) @crocodile
    isReadingTask: true
    text: Das Krokod_l l_gt am Ufer.
    gaps: [[i, ie], [ie, i]]
    help:
      - Beide Male klingt das i lang.
      - Der Tiername stammt aus einer anderen Sprache, so wie „Pinguin“.
    solution:
      - "**Krokodil** ist ein Merkwort mit i."
      - Das Verb **liegt** folgt der Regel und hat ie.
    altRoute:
      format: singleChoice
      prompt: Wie schreibt man das lange i in diesen Tiernamen?
      figure: { type: text, text: "Pinguin\nKrokodil", picture: penguin }
      isReadingTask: true
      correct: i
      wrong: [ie]
      help: [Schau auf den vorletzten Buchstaben.]
      solution: [In beiden Merkwörtern steht nur i.]
  - id: stummes-h-finden
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter schreibst du mit einem stummen h?
    correct: [(Stuhl) @chair, (Ohr) @ear, (Uhr) @mantelpiece-clock]
    wrong: [(Tür) @door, (Krone) @crown]
    help:
      - Alle fünf haben einen langen Selbstlaut. Hören hilft hier nicht.
      - Schreibe jedes Wort mit und ohne h auf. Drei brauchen es.
    solution:
      - Tür und Krone kommen ohne h aus.
      - "Merke dir mit h: **Stuhl**, **Ohr** und **Uhr**."
    altRoute:
      format: tapImage
      prompt: Tippe die Wörter mit einem stummen h an.
      figure: { type: wordCards, words: [Stuhl, Tür, Ohr] }
      answer: ["#1", "#3"]
      help: [Schau hinter den Selbstlaut.]
      solution: [Stuhl und Ohr haben ein stummes h.]
  - id: v-klingt-wie
    difficulty: 2
    format: sorting
    prompt: Wie klingt das V in diesen Merkwörtern?
    isReadingTask: true
    groups:
      - { category: wie F, items: [Vater, vier, voll] }
      - { category: wie W, items: [Vase, Video, Vampir] }
    help:
      - Lies jedes Wort halblaut.
      - Lege die Finger an den Hals. Beim W brummt es dort.
    solution:
      - Wie F klingt es in **Vater**, **vier** und **voll**.
      - Wie W klingt es in **Vase**, **Video** und **Vampir**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort klingt am Anfang wie „Vase“?
      correct: Wal @spouting-whale
      wrong: [Fisch @fish]
      help: [Halte den ersten Laut lange aus.]
      solution: [Vase und Wal beginnen mit demselben Laut.]
  - id: fehler-ziege
    difficulty: 2
    format: tapImage
    prompt: In einem Wort fehlt das e nach dem langen i. Tippe es an.
    figure: { type: wordCards, words: [Die, Zige, springt, hinter, den, Stall.], picture: goat }
    isReadingTask: true
    answer: ["#2"]
    help:
      - In drei Wörtern steht ein i allein.
      - In welchem davon sprichst du es lang?
    solution:
      - In „springt“ und „hinter“ ist das i kurz.
      - In **Ziege** ist es lang. Dort gehört ie hin.
    altRoute:
      format: singleChoice
      prompt: Wie klingt das i in diesem Tiernamen?
      figure: (Ziege) @goat
      correct: lang
      wrong: [kurz]
      help: [Das Wort reimt sich auf „Fliege“.]
      solution: [Es klingt lang. Du schreibst „Ziege“.]
  - id: taxi-buchstabieren
    difficulty: 2
    format: sequenceRhythm
    prompt: Dieses Auto bringt Fahrgäste ans Ziel. Buchstabiere das Merkwort.
    figure: (Taxi) @taxi
    isReadingTask: true
    pads: [k, i, T, x, s, a]
    answer: [T, a, x, i]
    help:
      - In der Mitte hörst du „ks“.
      - Dafür steht nur ein Buchstabe, wie in „Hexe“.
    solution:
      - Den Laut „ks“ schreibst du hier mit x.
      - Das Merkwort heißt **Taxi**.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe in „Hexe“ klingt wie „ks“?
      figure: { type: wordCards, words: [H, e, x, e] }
      answer: ["#3"]
      help: [Er steht zwischen den Selbstlauten.]
      solution: [Das x klingt wie „ks“.]
  - id: fuchs-mit-x
    difficulty: 2
    format: trueFalse
    prompt: Den Namen dieses Tieres schreibt man mit x.
    figure: (Fuchs) @fox
    answer: false
    help:
      - Für den Laut „ks“ gibt es mehrere Schreibweisen.
      - Das Tier endet wie sein Nachbar im Wald, der Dachs.
    solution:
      - Man schreibt **Fuchs** mit chs.
      - Merke ihn dir zusammen mit Dachs und Luchs.
    altRoute:
      format: clozeSelect
      prompt: Die Reimwörter enden gleich. Was fehlt?
      isReadingTask: true
      text: der Luchs und der Fu_
      gaps: [[chs, x]]
      help: [Schau auf das erste Tier.]
      solution: [Luchs und Fuchs enden auf chs.]
  - id: teddy-y
    difficulty: 2
    format: clozeSelect
    prompt: Diese Merkwörter kommen aus dem Englischen. Was fehlt?
    figure: (Teddy) @teddy-bear
    isReadingTask: true
    text: Das Bab_ kuschelt mit dem Tedd_.
    gaps: [[y, i, ie], [y, i, ie]]
    help:
      - Beide Wörter enden mit demselben Buchstaben.
      - Denke an „Pony“ und „Hobby“.
    solution:
      - Am Ende hörst du ein i, schreibst aber y.
      - Merke dir **Baby** und **Teddy**.
    altRoute:
      format: tapImage
      prompt: Welcher Buchstabe klingt in „Pony“ wie ein i?
      figure: { type: wordCards, words: [P, o, n, "y"] }
      answer: ["#4"]
      help: [Du hörst ihn ganz zuletzt.]
      solution: [Das y klingt am Wortende wie i.]
  - id: ie-zaehlen
    difficulty: 2
    format: numberInput
    prompt: In wie viele Lücken gehört ie?
    figure: { type: text, text: S_ben K_nder s_ngen ein L_d., picture: musical-notes }
    isReadingTask: true
    answer: 2
    help:
      - Lies den Satz und setze überall einen i-Laut ein.
      - Strecke für jedes lange i einen Finger aus.
    solution:
      - In „Kinder“ und „singen“ ist das i kurz.
      - Lang ist es in „sieben“ und „Lied“. Das sind **2** Lücken.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat ein langes i?
      correct: Lied
      wrong: [singen]
      help: [Singe beide Wörter ganz langsam.]
      solution: [„Lied“ hat ein langes i und wird mit ie geschrieben.]
  - id: meer-und-mehr
    difficulty: 3
    format: clozeSelect
    prompt: Die Wörter klingen gleich. Welche Schreibung passt wo?
    figure: (Welle) @water-wave
    isReadingTask: true
    text: Im _ ist _ Wasser als im See.
    gaps: [[Meer, mehr], [mehr, Meer]]
    help:
      - Eine Lücke meint den Ozean, die andere das Gegenteil von „weniger“.
      - Das Gewässer hat dieselbe Merkstelle wie „See“.
    solution:
      - Das **Meer** ist ein Nomen mit ee.
      - Das Vergleichswort **mehr** hat ein stummes h.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Nomen?
      isReadingTask: true
      correct: Meer
      wrong: [mehr]
      help: [Achte auf den Anfangsbuchstaben.]
      solution: [Das Meer ist ein Gewässer. Du schreibst es groß.]
  - id: wal-und-wahl
    difficulty: 3
    format: matchPairs
    prompt: Gleicher Klang, andere Bedeutung. Verbinde.
    isReadingTask: true
    pairs: [[Wal, lebt im Meer], [Wahl, eine Abstimmung], [Lied, wird gesungen], [Lid, schützt das Auge]]
    help:
      - Das Verb „wählen“ verrät dir, welches Wort ein h hat.
      - Denke an die Aufschrift „Liederbuch“.
    solution:
      - Der **Wal** lebt im Meer. Die **Wahl** kommt von „wählen“.
      - Ein **Lied** singst du. Das **Lid** schützt dein Auge.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist mit „wählen“ verwandt?
      isReadingTask: true
      correct: Wahl
      wrong: [Wal]
      help: [Das stumme h bleibt in der Familie.]
      solution: [Bei einer Wahl wird gewählt.]
  - id: ihn-oder-in
    difficulty: 3
    format: clozeSelect
    prompt: Kleine Wörter, großer Unterschied. Setze ein.
    figure: (Hamster) @hamster
    isReadingTask: true
    text: Der Hamster schläft _ seinem Haus. Wir wecken _ nicht.
    gaps: [[in, ihn], [ihn, in]]
    help:
      - Wo geht es um einen Ort, wo um den Hamster selbst?
      - Das Pronomen sprichst du mit langem i.
    solution:
      - Das kurze **in** sagt, wo er schläft.
      - Das Pronomen **ihn** steht für den Hamster. Es ist ein Merkwort mit ih.
    altRoute:
      format: singleChoice
      prompt: Welches Wort gehört zu den Pronomen „ihm“ und „ihr“?
      isReadingTask: true
      correct: ihn
      wrong: [in]
      help: [Vergleiche die ersten zwei Buchstaben.]
      solution: ["Die Pronomen ihm, ihn und ihr schreibst du mit ih."]
  - id: ausnahmen-langes-i
    difficulty: 3
    format: multipleChoice
    prompt: Welche Wörter sind Ausnahmen von der Regel „Langes i schreibst du ie“?
    isReadingTask: true
    correct: [Biber, Kino, Maschine]
    wrong: [Winter, Riese]
    help:
      - Eine Ausnahme klingt lang und hat trotzdem kein ie.
      - Lege das Wort mit kurzem i und das Wort mit ie beiseite.
    solution:
      - „Winter“ klingt kurz. „Riese“ folgt der Regel.
      - "**Biber**, **Kino** und **Maschine** haben ein langes i ohne e."
    altRoute:
      format: singleChoice
      prompt: Beide Wörter haben nur ein i. Wo klingt es lang?
      correct: Biber @beaver
      wrong: [Fisch @fish]
      help: [Das Wort reimt sich auf „Fieber“.]
      solution: [„Biber“ klingt lang und ist ein Merkwort.]
  - id: zwei-fehler-zoo
    difficulty: 3
    format: tapImage
    prompt: Zwei Merkwörter sind nicht richtig geschrieben. Tippe sie an.
    figure: { type: wordCards, words: [Mein, Fater, sieht, im, Zoo, vier, Tieger.], picture: tiger-face }
    isReadingTask: true
    answer: ["#2", "#7"]
    help:
      - Beide wurden so geschrieben, wie man sie hört.
      - Prüfe jeden f-Laut und jedes lange i.
    solution:
      - "**Vater** beginnt mit V."
      - "**Tiger** hat ein langes i ohne e."
    altRoute:
      format: clozeSelect
      prompt: Das Wort beginnt wie „Vogel“. Was fehlt?
      isReadingTask: true
      text: Mutter und _ater
      gaps: [[V, F]]
      help: [Schau auf den ersten Buchstaben von „Vogel“.]
      solution: [„Vater“ ist ein Merkwort mit V.]
  - id: viel-und-fiel
    difficulty: 3
    format: clozeSelect
    prompt: Mit f oder mit v? Denke an die Bedeutung.
    figure: (Schneewolke) @cloud-with-snow
    isReadingTask: true
    text: In der Nacht _iel sehr _iel Schnee.
    gaps: [[f, v], [v, f]]
    help:
      - Ein Wort ist ein Verb. Wie heißt seine Grundform?
      - Das Gegenteil von „wenig“ ist ein Merkwort.
    solution:
      - Der Schnee **fiel**. Das kommt von „fallen“.
      - Die Menge **viel** schreibst du mit v.
    altRoute:
      format: singleChoice
      prompt: Welches Wort gehört zu „fallen“?
      isReadingTask: true
      correct: fiel
      wrong: [viel]
      help: [Der erste Buchstabe bleibt gleich.]
      solution: [Von „fallen“ kommt „fiel“.]
  - id: merkwort-strategie
    difficulty: 3
    format: singleChoice
    prompt: Du weißt nicht, ob man das grüne Polster im Wald mit o, oo oder oh schreibt. Was hilft sicher?
    figure: { type: text, text: das M_s }
    correct: im Wörterbuch nachschlagen
    wrong: [das Wort ganz deutlich sprechen, die Silben des Wortes klatschen]
    help:
      - Vergleiche das o in „Hose“, „Boot“ und „Sohn“.
      - Wenn alles gleich klingt, können deine Ohren nicht entscheiden.
    solution:
      - Ein langes o klingt in allen drei Schreibungen gleich.
      - Du musst **im Wörterbuch nachschlagen**. Dort steht „Moos“.
    altRoute:
      format: trueFalse
      prompt: Das o klingt in „Boot“ genauso wie in „Brot“.
      answer: true
      help: [Reimen sich die beiden Wörter?]
      solution: [Es klingt gleich. Das doppelte o kannst du nicht hören.]
  - id: ie-in-verbformen
    difficulty: 3
    format: sorting
    prompt: Bilde im Kopf die Er-Form. Schreibst du sie mit i oder mit ie?
    isReadingTask: true
    groups:
      - { category: mit i, items: [helfen, werfen, essen] }
      - { category: mit ie, items: [lesen, sehen, stehlen] }
    help:
      - "Mache es wie hier: sprechen – er spricht."
      - Höre bei jeder neuen Form, ob das i kurz oder lang klingt.
    solution:
      - Kurz klingen er **hilft**, er **wirft** und er **isst**.
      - Lang klingen er **liest**, er **sieht** und er **stiehlt**.
    altRoute:
      format: clozeSelect
      prompt: Das i klingt hier lang. Was fehlt?
      figure: (Buch) @open-book
      isReadingTask: true
      text: Er l_st ein Buch.
      gaps: [[ie, i]]
      help: [Ein langes i braucht meist einen zweiten Buchstaben.]
      solution: [Aus „lesen“ wird „er liest“.]
