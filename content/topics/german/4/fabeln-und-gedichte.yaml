title: Fabeln und Gedichte
order: 9
picture: fox
competenceArea: Sich mit Texten und anderen Medien auseinandersetzen
prerequisites: [german-3-maerchen-und-geschichten]
acceptedWords: [heut] # poetic form
exercises:
  - id: loewe-und-maus-helfer
    difficulty: 1
    format: singleChoice
    prompt: Lies die Fabel. Wer wird am Ende befreit?
    figure: { type: text, title: Der Löwe und die Maus, text: Ein Löwe fing eine Maus und ließ sie wieder laufen. Tage später hing er im Netz eines Jägers. Da kam die Maus und zernagte die Stricke. }
    isReadingTask: true
    correct: der Löwe @lion
    wrong: [die Maus @mouse]
    help:
      - Wer ist im zweiten Satz mit „er“ gemeint?
      - Ein Tier sitzt fest, das andere benutzt seine Zähne.
    solution:
      - "**Der Löwe** hängt im Netz, und die Maus befreit ihn."
      - Die Fabel zeigt, dass auch Kleine den Großen helfen können.
    altRoute:
      format: singleChoice
      prompt: Die Maus zernagt das Netz. Was passiert dadurch?
      correct: Es bekommt ein Loch.
      wrong: [Es wird noch fester.]
      help: [Sie beißt die Stricke durch.]
      solution: [Durch das Loch kommt der Löwe frei.]
  - id: fabeltiere
    difficulty: 1
    format: matchPairs
    prompt: Tiere in Fabeln haben menschliche Eigenschaften. Lies und verbinde.
    figure: { type: text, text: Der Fuchs kennt jeden Trick. Der Hase zittert bei jedem Geräusch. Die Ameise arbeitet den ganzen Tag. Der Löwe herrscht über alle. }
    isReadingTask: true
    pairs: [[Fuchs @fox, listig], [Hase @rabbit, ängstlich], [Ameise @ant, fleißig], [Löwe @lion, mächtig]]
    help:
      - Was ein Tier tut, verrät seine Eigenschaft.
      - Eine List ist ein schlauer Trick.
    solution:
      - In Fabeln ist der Fuchs oft **listig** und der Hase **ängstlich**.
      - Die Ameise gilt als **fleißig**, der Löwe als **mächtig**.
    altRoute:
      format: singleChoice
      prompt: Wie nennt man jemanden, der viel arbeitet?
      correct: fleißig
      wrong: [ängstlich]
      help: [Es ist das Gegenteil von „faul“.]
      solution: [Die Ameise ist fleißig.]
  - id: fabel-merkmal
    difficulty: 1
    format: trueFalse
    prompt: In dieser Fabel verhält sich ein Tier wie ein Mensch.
    figure: { type: text, text: "Der Pfau schlug sein Rad und prahlte: „Niemand im ganzen Land ist so schön wie ich!“", picture: peacock }
    answer: true
    help:
      - Achte auf die Anführungszeichen.
      - Wer gibt sonst mit Worten an?
    solution:
      - Der Pfau spricht und ist eitel.
      - In Fabeln **stehen Tiere für Menschen**.
    altRoute:
      format: singleChoice
      prompt: Was können nur Menschen?
      correct: mit Worten angeben
      wrong: [Federn aufstellen]
      help: [Dazu braucht man eine Sprache.]
      solution: [Der Pfau in der Fabel redet wie ein Mensch.]
  - id: reim-ergaenzen
    difficulty: 1
    format: clozeSelect
    prompt: Ergänze das Gedicht so, dass es sich reimt.
    figure: { type: text, text: "Die Schnecke geht heut nicht hinaus,", picture: snail }
    text: sie bleibt in ihrem kleinen _.
    gaps: [[Haus, Beet, Laub]]
    help:
      - Das Reimwort muss zum Ende der ersten Zeile passen.
      - Ein gleicher Laut in der Mitte reicht nicht. Auch der Schluss muss gleich klingen.
    solution:
      - Die erste Zeile endet mit „hinaus“.
      - Darauf reimt sich **Haus**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf „Maus“?
      correct: Haus @house
      wrong: [Laub @fallen-leaf]
      help: [Am Ende muss es zischen.]
      solution: [„Haus“ reimt sich auf „Maus“ und auf „hinaus“.]
  - id: verse-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Eine Zeile im Gedicht heißt Vers. Wie viele Verse hat dieses Gedicht?
    figure: { type: text, title: Regen, text: "Es tropft aufs Dach,\nich liege wach.\nEs klopft ganz sacht\ndie ganze Nacht." }
    answer: 4
    help:
      - Die Überschrift ist kein Vers.
      - Zähle die Zeilen, nicht die Sätze.
    solution:
      - Die Verse enden mit Dach, wach, sacht und Nacht.
      - Das Gedicht hat **4** Verse.
    altRoute:
      format: numberInput
      prompt: Wie viele Zeilen hat dieser Anfang?
      figure: { type: text, text: "Es tropft aufs Dach,\nich liege wach." }
      answer: 2
      help: [Fahre mit dem Finger von oben nach unten.]
      solution: [Das sind die ersten 2 Verse.]
  - id: reimwoerter-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe die beiden Reimwörter an.
    figure: { type: wordCards, words: [Der, Drachen, tanzt, im, "Wind,", unten, lacht, ein, Kind.], picture: kite }
    answer: ["#5", "#9"]
    help:
      - Reime stehen meistens am Ende eines Verses.
      - Hier endet ein Vers beim Komma und einer beim Punkt.
    solution:
      - Reimwörter klingen ab dem betonten Selbstlaut gleich.
      - Das gilt für **Wind** und **Kind**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf „Wind“?
      correct: Kind
      wrong: [lacht]
      help: [Nur der erste Buchstabe ist anders.]
      solution: [Wind und Kind reimen sich.]
  - id: raetselgedicht
    difficulty: 1
    format: singleChoice
    prompt: Wer spricht in diesem Rätselgedicht?
    figure: { type: text, text: "Ich stehe im Garten,\nganz rund und ganz weiß.\nUnd scheint mal die Sonne,\ndann wird mir zu heiß." }
    isReadingTask: true
    correct: Schneemann @snowman-without-snow
    wrong: [Sonnenblume @sunflower, Baum @deciduous-tree]
    help:
      - Der zweite Vers nennt Form und Farbe.
      - Wer fürchtet sich vor Wärme?
    solution:
      - Er ist rund und weiß, und in der Sonne schmilzt er.
      - Es spricht der **Schneemann**.
    altRoute:
      format: singleChoice
      prompt: Was ist weiß und schmilzt in der Sonne?
      correct: Schnee
      wrong: [Holz]
      help: [Es fällt im Winter.]
      solution: [Die Figur im Gedicht ist aus Schnee.]
  - id: reim-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre zwei Verse. Welches Reimwort fehlt am Schluss?
    listen: Ein kleiner Bär ging an den See und trank dort eine Tasse
    correct: Tee @teacup-without-handle
    wrong: [Milch @glass-of-milk, Saft @beverage-box]
    help:
      - Wohin geht der Bär?
      - Sprich diesen Ort zusammen mit jedem Getränk.
    solution:
      - Der erste Vers endet mit „See“.
      - Darauf reimt sich **Tee**.
    altRoute:
      format: trueFalse
      prompt: „See“ und „Saft“ reimen sich.
      answer: false
      help: [Beim Reim zählt das Ende der Wörter.]
      solution: [Nur ihr Anfang ist gleich. Das ist kein Reim.]
  - id: rabe-und-fuchs
    difficulty: 2
    format: singleChoice
    prompt: Warum lobt der Fuchs den Raben?
    figure: { type: text, title: Der Rabe und der Fuchs, text: "Ein Rabe saß im Baum und hielt ein Stück Käse im Schnabel. „Du Schöner“, rief der Fuchs, „sicher singst du herrlich!“ Stolz öffnete der Rabe den Schnabel. Der Fuchs schnappte zu und lief davon.", picture: fox }
    isReadingTask: true
    correct: Er will den Käse haben.
    wrong: [Er will ein Lied hören., Er will den Raben trösten.]
    help:
      - Was passiert, wenn der Schnabel aufgeht?
      - Bleibt der Fuchs da, um zuzuhören?
    solution:
      - Beim Singen fällt dem Raben die Beute herunter.
      - "Das Lob ist eine List: **Er will den Käse haben.**"
    altRoute:
      format: singleChoice
      prompt: Ein Vogel hält Käse im Schnabel und öffnet ihn. Was geschieht?
      figure: (Käse) @cheese-wedge
      correct: Der Käse fällt.
      wrong: [Der Käse bleibt oben.]
      help: [Nichts hält ihn mehr fest.]
      solution: [Er fällt dem Fuchs vor die Pfoten.]
  - id: wettlauf-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Fabel vom Hasen und der Schildkröte. Was geschieht zuerst?
    figure: { type: scene, backdrop: meadow, rows: [[(Schildkröte) @turtle, (Hase) @rabbit]] }
    isReadingTask: true
    order: [Beide verabreden einen Wettlauf., Der Hase rennt vom Start los., Unterwegs schläft er ein., Die Schildkröte gewinnt.]
    help:
      - Eine Fabel beginnt mit einer Begegnung und endet oft überraschend.
      - Was muss passieren, damit die Langsame vorbeikommt?
    solution:
      - Erst kommt die **Verabredung**, dann der **Start**.
      - Weil der Hase **einschläft**, **gewinnt** die Schildkröte.
    altRoute:
      format: singleChoice
      prompt: Womit endet ein Wettlauf?
      correct: mit dem Sieg
      wrong: [mit dem Start]
      help: [Denke an die Ziellinie.]
      solution: [Der Sieg gehört ans Ende.]
  - id: strophen-zaehlen
    difficulty: 2
    format: clozeSelect
    prompt: Wie ist das Gedicht gebaut?
    figure: { type: text, text: "Der Tag ist aus.\nStill wird das Haus.\n\nEin Stern erwacht\nund grüßt die Nacht.\n\nNun schlaf auch du\nin aller Ruh." }
    text: Es hat _ Strophen. Jede hat _ Verse.
    gaps: [[drei, zwei, sechs], [zwei, drei, sechs]]
    help:
      - Eine Strophe ist ein Abschnitt. Danach folgt eine leere Zeile.
      - Zähle erst die Abschnitte und dann die Zeilen in einem davon.
    solution:
      - Das Gedicht hat **drei** Abschnitte, also drei Strophen.
      - Jede besteht aus **zwei** Versen.
    altRoute:
      format: matchPairs
      prompt: Was bedeuten die Fachwörter?
      pairs: [[Vers, eine Zeile], [Strophe, ein Abschnitt]]
      help: [Denke an die Strophen eines Liedes.]
      solution: [Mehrere Verse bilden eine Strophe.]
  - id: paarreim-tippen
    difficulty: 2
    format: sequenceRhythm
    prompt: Gleiche Reime bekommen denselben Buchstaben. Tippe für jeden Vers einen. Beginne mit a.
    figure: { type: text, text: "Ein Frosch saß am Teich,\ndas Moos war so weich.\nDa kam eine Mücke\nund flog auf die Brücke." }
    pads: [a, b]
    answer: [a, a, b, b]
    help:
      - Lies nur das letzte Wort jeder Zeile.
      - Alles, was wie „Teich“ klingt, bekommt den ersten Buchstaben.
    solution:
      - Teich und weich sind a. Mücke und Brücke sind b.
      - Das Muster **a a b b** heißt Paarreim.
    altRoute:
      format: matchPairs
      prompt: Finde zuerst die Reimpaare.
      pairs: [[Teich, weich], [Mücke, Brücke]]
      help: [Ein Paar hat ein ü.]
      solution: [Jedes Reimpaar bekommt einen eigenen Buchstaben.]
  - id: hund-und-spiegelbild
    difficulty: 2
    format: tapImage
    prompt: Eine Fabel hat eine Lehre (Moral). Tippe sie an.
    figure: { type: wordCards, words: [Ein Hund trug ein Stück Fleisch., Im Bach sah er sein Spiegelbild., Er schnappte danach., Da fiel sein Fleisch ins Wasser., Gier macht am Ende arm.], picture: dog }
    isReadingTask: true
    answer: ["#5"]
    help:
      - Die meisten Sätze erzählen, was geschieht.
      - Ein Satz gilt auch für uns Menschen.
    solution:
      - Der Hund will noch mehr und verliert, was er hat.
      - "Die Lehre heißt: **Gier macht am Ende arm.**"
    altRoute:
      format: singleChoice
      prompt: Was ist eine Lehre?
      correct: ein Rat fürs Leben
      wrong: [der Ort der Handlung]
      help: [Man soll daraus etwas lernen.]
      solution: [Die Lehre ist ein Rat für alle.]
  - id: fabel-oder-gedicht
    difficulty: 2
    format: sorting
    prompt: Ist das typisch für eine Fabel oder für ein Gedicht?
    groups:
      - { category: Fabel @fox, items: [Lehre am Schluss, Tiere als Gegner, eine List] }
      - { category: Gedicht @scroll, items: [Strophen, Reime, Verse] }
    help:
      - Denke an die Geschichte vom Raben und vom Fuchs.
      - Geht es auf der Karte um die Handlung oder darum, wie ein Text aussieht und klingt?
    solution:
      - In Fabeln gibt es oft **Tiere als Gegner**, **eine List** und eine **Lehre**.
      - Gedichte erkennst du an **Versen**, **Strophen** und oft an **Reimen**.
    altRoute:
      format: singleChoice
      prompt: Was fällt dir an diesem Gedicht auf?
      figure: { type: text, text: "Es fällt der Schnee\nauf Feld und See." }
      correct: ein Reim
      wrong: [eine List]
      help: [Sprich die Zeilenenden.]
      solution: [Reime sind typisch für Gedichte.]
  - id: lautmalerei
    difficulty: 2
    format: multipleChoice
    prompt: Manche Wörter klingen wie das Geräusch, das sie meinen. Finde sie.
    figure: { type: text, title: Lagerfeuer, text: "Es knistert und zischt,\nbis die Flamme erlischt.\nWir sitzen im Kreis\nund träumen ganz leis." }
    correct: [knistert, zischt]
    wrong: [sitzen, träumen]
    help:
      - Flüstere jedes Wort ganz langsam.
      - Bei welchen hörst du das Feuer?
    solution:
      - Die Wörter **knistert** und **zischt** ahmen das Feuer nach.
      - Das nennt man Lautmalerei.
    altRoute:
      format: singleChoice
      prompt: Welches Wort klingt wie eine Schlange?
      figure: (Schlange) @snake
      correct: zischen
      wrong: [träumen]
      help: [Ziehe die Mitte des Wortes lang.]
      solution: [„Zischen“ klingt wie das Geräusch selbst.]
  - id: elfchen
    difficulty: 2
    format: trueFalse
    prompt: In diesem kurzen Gedicht, einem Elfchen, reimen sich die Verse.
    figure: { type: text, text: "Gelb\ndie Blätter\nsie segeln leise\nich laufe ihnen nach\nHerbst" }
    answer: false
    help:
      - Sprich von jeder Zeile das letzte Wort.
      - Findest du darunter ein Reimpaar?
    solution:
      - Ein Elfchen hat elf Wörter und braucht keinen Reim.
      - Es gibt also Gedichte **ohne Reim**.
    altRoute:
      format: trueFalse
      prompt: „Blätter“ und „leise“ reimen sich.
      answer: false
      help: [Vergleiche mit „Blätter“ und „Wetter“.]
      solution: [Die Wörter reimen sich nicht.]
  - id: trauben
    difficulty: 3
    format: singleChoice
    prompt: Warum nennt der Fuchs die Trauben sauer?
    figure: { type: text, title: Der Fuchs und die Trauben, text: "Immer wieder sprang der Fuchs nach den reifen Trauben. Doch sie hingen zu hoch. Die Spatzen kicherten schon. Da hob er die Nase und sagte: „Die sind mir sowieso zu sauer.“", picture: grapes }
    isReadingTask: true
    correct: Er will seine Niederlage verbergen.
    wrong: [Er hat eine der Trauben probiert., Er will die Spatzen davor warnen.]
    help:
      - Kann er wissen, wie die Trauben schmecken?
      - Wie fühlt er sich, als die Spatzen kichern?
    solution:
      - Der Fuchs hat keine Traube erreicht und schämt sich.
      - "Es ist eine Ausrede: **Er will seine Niederlage verbergen.**"
    altRoute:
      format: trueFalse
      prompt: Wer immer wieder nach Trauben springt, möchte sie gern haben.
      answer: true
      help: [Würdest du dich sonst so anstrengen?]
      solution: [Der Fuchs wollte sie haben. Er redet sich nur heraus.]
  - id: kraehe-lehre
    difficulty: 3
    format: singleChoice
    prompt: Welche Lehre passt?
    figure: { type: text, title: Die Krähe und der Krug, text: "Eine durstige Krähe kam nicht an das Wasser tief im Krug. Zum Umwerfen war sie zu schwach. Da ließ sie Stein um Stein hineinfallen. Das Wasser stieg, und sie trank.", picture: amphora }
    isReadingTask: true
    correct: Klugheit schafft mehr als Kraft.
    wrong: [Gemeinsam ist man stärker., "Wer lügt, dem glaubt man nicht."]
    help:
      - Was gelingt der Krähe nicht, und was gelingt ihr?
      - Prüfe, ob ihr jemand hilft oder ob jemand schwindelt.
    solution:
      - Mit Muskeln kommt sie nicht weiter, mit einer Idee schon.
      - "**Klugheit schafft mehr als Kraft.**"
    altRoute:
      format: singleChoice
      prompt: Was brauchte die Krähe für den Trick mit den Steinen?
      correct: eine Idee @light-bulb
      wrong: [viel Kraft @flexed-biceps-medium-dark]
      help: [Die Steinchen waren ganz leicht.]
      solution: [Sie hatte eine kluge Idee.]
  - id: ziegen-uebertragen
    difficulty: 3
    format: singleChoice
    prompt: Welche Kinder verhalten sich wie die Ziegen?
    figure: { type: text, title: Die beiden Ziegen, text: "Zwei Ziegen trafen sich auf einem schmalen Steg. Keine wollte Platz machen. Sie stießen sich mit den Hörnern, bis beide in den Bach fielen.", picture: goat }
    isReadingTask: true
    correct: Zwei zerren am Comic, bis er reißt.
    wrong: [Zwei wechseln sich beim Schaukeln ab., Zwei springen zum Spaß ins Wasser.]
    help:
      - Es kommt nicht auf den Bach an, sondern auf das Verhalten.
      - Wo gibt niemand nach, und beide haben den Schaden?
    solution:
      - Die Ziegen sind stur und verlieren beide.
      - "Genauso ist es hier: **Zwei zerren am Comic, bis er reißt.**"
    altRoute:
      format: singleChoice
      prompt: Keine Ziege will Platz machen. Wie sind die beiden?
      correct: stur
      wrong: [rücksichtsvoll]
      help: [Jede denkt nur an sich.]
      solution: [Sie sind stur. Suche zwei sture Kinder.]
  - id: kreuzreim-tippen
    difficulty: 3
    format: sequenceRhythm
    prompt: Bestimme das Reimmuster. Der erste Vers bekommt a, jeder neue Reim den nächsten Buchstaben.
    figure: { type: text, text: "Der Sturm fegt ums Haus\nund rüttelt am Tor.\nDa lugt eine Maus\nganz leise hervor.\nSie huscht ins Versteck\nund knabbert am Speck." }
    pads: [a, b, c]
    answer: [a, b, a, b, c, c]
    help:
      - Reimpartner müssen nicht direkt untereinander stehen.
      - Suche zuerst die Partner von „Haus“ und „Tor“. Was bleibt übrig?
    solution:
      - Haus, Tor, Maus, hervor wechseln sich ab. Das ist ein Kreuzreim.
      - "Dann folgt der Paarreim Versteck – Speck: **a b a b c c**."
    altRoute:
      format: matchPairs
      prompt: Welche Versenden reimen sich?
      pairs: [[Haus, Maus], [Tor, hervor], [Versteck, Speck]]
      help: [Achte auf den letzten Selbstlaut.]
      solution: [Die drei Reimpaare bekommen drei Buchstaben.]
  - id: sprachbild-decke
    difficulty: 3
    format: singleChoice
    prompt: Gedichte sprechen oft in Bildern. Was ist mit der „Decke“ gemeint?
    figure: { type: text, text: "Der Winter hat heut Nacht\neine Decke gebracht.\nKalt, weiß und weich\nliegt sie auf Feld und Teich." }
    isReadingTask: true
    correct: der Schnee
    wrong: [ein Bettlaken, das Herbstlaub]
    help:
      - Sammle die drei Adjektive im Gedicht.
      - Was kann über Nacht ein ganzes Feld bedecken?
    solution:
      - Die Decke ist kalt und weiß und kommt im Winter.
      - Sie ist ein Bild für den **Schnee**.
    altRoute:
      format: trueFalse
      prompt: Ein echtes Bettlaken reicht über ein ganzes Feld.
      answer: false
      help: [Vergleiche dein Bett mit einem Acker.]
      solution: [Es wäre viel zu klein. Gemeint ist etwas anderes.]
  - id: wie-ein-mensch
    difficulty: 3
    format: multipleChoice
    prompt: In Gedichten handelt die Natur oft wie ein Mensch. In welchen Versen ist das so?
    figure: (Nachthimmel) @night-with-stars
    isReadingTask: true
    correct: [Der Mond gähnt leise., Die Bäume erzählen Märchen.]
    wrong: [Die Sterne leuchten hell., Der Bach fließt ins Tal.]
    help:
      - Schau dir in jedem Vers das Verb an.
      - Für welche Tätigkeiten braucht man einen Mund?
    solution:
      - Sterne leuchten und Bäche fließen wirklich.
      - Dass der Mond **gähnt** und Bäume **erzählen**, gibt es nur in der Dichtung.
    altRoute:
      format: singleChoice
      prompt: Wer kann wirklich gähnen?
      correct: Kind @child-medium
      wrong: [Mond @crescent-moon]
      help: [Dazu muss man müde werden können.]
      solution: [Der Mond gähnt nur im Gedicht.]
  - id: verse-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne zu einem Gedicht mit Paarreim (a a b b). Beginne mit dem Morgen.
    figure: (Kater) @cat
    isReadingTask: true
    order: [Am Morgen wird der Kater wach, und klettert auf das rote Dach., Am Abend schleicht er dann nach Haus, und träumt im Korb von einer Maus.]
    help:
      - Beim Paarreim folgen die Reimpartner direkt aufeinander.
      - Nach jeder Tageszeit kommt ein Vers mit „und“.
    solution:
      - Zum Morgen gehören die Verse mit **wach** und **Dach**.
      - Zum Abend gehören die Verse mit **Haus** und **Maus**.
    altRoute:
      format: singleChoice
      prompt: Der erste Vers endet mit „wach“. Wie endet der zweite?
      correct: Dach
      wrong: [Maus]
      help: [Er muss sich reimen.]
      solution: [Auf „wach“ folgt „Dach“.]
  - id: sonne-und-wind
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Fabel. Was will sie uns sagen?
    figure: (Mantel) @coat
    listen: Der Wind und die Sonne wetteten, wer einem Wanderer den Mantel ausziehen könne. Der Wind stürmte und zerrte. Doch der Mann hielt den Mantel nur noch fester. Dann schien die Sonne mild und warm. Bald zog der Mann den Mantel von selbst aus.
    correct: Freundlichkeit erreicht mehr als Gewalt.
    wrong: ["Wer am lautesten tobt, der gewinnt.", Ohne Mantel soll man nicht wandern.]
    help:
      - Wer gewinnt die Wette?
      - Vergleiche, wie die beiden mit dem Wanderer umgehen.
    solution:
      - Der grobe Wind scheitert. Die sanfte Sonne hat Erfolg.
      - "**Freundlichkeit erreicht mehr als Gewalt.**"
    altRoute:
      format: singleChoice
      prompt: Wann ziehst du deine Jacke freiwillig aus?
      correct: bei Sonne @sun
      wrong: [bei Sturm @wind-face]
      help: [Dir muss warm sein.]
      solution: [Die sanfte Sonne gewinnt.]
