title: Magnete
order: 9
picture: magnet
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-material-und-werkzeug]
exercises:
  - id: was-haftet
    difficulty: 1
    format: singleChoice
    prompt: Was zieht der Magnet an?
    figure: (Magnet) @magnet
    correct: Nagel @iron-nail
    wrong: [Feder @feather, Radiergummi @rubber-eraser]
    help:
      - Es kommt auf das Material an, nicht auf das Gewicht.
      - Suche das Ding aus Eisen.
    solution:
      - Magnete ziehen Eisen an.
      - Der **Nagel** ist aus Eisen und bleibt hängen.
    altRoute:
      format: singleChoice
      prompt: Woraus ist dieser Nagel?
      figure: (Nagel) @iron-nail
      correct: aus Eisen
      wrong: [aus Gummi]
      help: [Er muss harte Schläge aushalten.]
      solution: [Er ist **aus Eisen**. Eisen haftet am Magneten.]
  - id: magnetisch-sortieren
    difficulty: 1
    format: sorting
    prompt: Was haftet am Magneten? Sortiere.
    groups:
      - { category: haftet, items: [Eisenschraube @wood-screw, Nähnadel @sewing-needle] }
      - { category: haftet nicht, items: [Wolle @yarn, Papier @page-facing-up, Holz @wood] }
    help:
      - Welche Dinge sind hart und glänzen silbern?
      - Nadeln sind aus Stahl. Darin steckt Eisen.
    solution:
      - In **Schraube** und **Nadel** steckt Eisen. Sie haften.
      - Wolle, Papier und Holz zieht der Magnet nicht an.
    altRoute:
      format: singleChoice
      prompt: Was davon ist aus Stahl?
      correct: Nähnadel @sewing-needle
      wrong: [Wolle @yarn]
      help: [Stahl ist hart und kann sehr spitz sein.]
      solution: [Die **Nähnadel** ist aus Stahl. Sie haftet am Magneten.]
  - id: magnet-und-glas
    difficulty: 1
    format: trueFalse
    prompt: Ein Magnet zieht Glas an.
    figure: { type: scene, backdrop: plain, rows: [[(Magnet) @magnet, (Glasflasche) @glass-bottle]] }
    answer: false
    help:
      - Stell dir einen Magneten an einer Fensterscheibe vor.
      - Was passiert, wenn du ihn loslässt?
    solution:
      - Der Satz stimmt nicht. An **Glas** haftet ein Magnet nicht.
      - Er braucht dafür ein Material wie Eisen.
    altRoute:
      format: singleChoice
      prompt: Wo bleibt ein Magnet hängen?
      correct: an der Blechdose @canned-food
      wrong: [an der Glasflasche @glass-bottle]
      help: [Worin steckt Eisen?]
      solution: [Er haftet **an der Blechdose**. Von der Flasche fällt er ab.]
  - id: pole-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Die Enden eines Stabmagneten heißen Pole. Wie viele Pole hat er?
    figure: (Stabmagnet) @bar-magnet
    answer: 2
    help:
      - Jeder Pol hat hier seine eigene Farbe.
      - Zähle die Enden des Stabes.
    solution:
      - Ein Ende ist der Nordpol, das andere der Südpol.
      - Der Magnet hat **2** Pole.
    altRoute:
      format: multipleChoice
      prompt: Welche Farben hat dieser Magnet?
      figure: (Stabmagnet) @bar-magnet
      correct: [Rot @#E5402F, Grün @#2E9B4F]
      wrong: [Gelb @#FFC81F]
      help: [Schau erst links und dann rechts.]
      solution: [Er ist **rot** und **grün**. Jede Farbe zeigt einen Pol.]
  - id: magnetangel
    difficulty: 1
    format: tapImage
    prompt: Du angelst mit einem Magneten. Tippe auf beide Dinge, die hängen bleiben.
    figure: { type: scene, backdrop: plain, rows: [[(Büroklammer) @paperclip, (Schneckenhaus) @spiral-shell], [(Blatt) @leaf-oak, (Sicherheitsnadel) @safety-pin]] }
    answer: [Büroklammer, Sicherheitsnadel]
    help:
      - Was von Pflanzen oder Tieren stammt, bleibt liegen.
      - Suche Dinge aus gebogenem Draht.
    solution:
      - '**Büroklammer** und **Sicherheitsnadel** sind aus Stahldraht.'
      - Darin steckt Eisen. Darum bleiben sie am Magneten hängen.
    altRoute:
      format: trueFalse
      prompt: Diese Büroklammer ist aus Draht gebogen.
      figure: (Büroklammer) @paperclip
      answer: true
      help: [Biege sie in Gedanken gerade.]
      solution: [Der Satz stimmt. In diesem Draht steckt Eisen.]
  - id: magnetformen
    difficulty: 1
    format: matchPairs
    prompt: Magnete heißen nach ihrer Form. Verbinde.
    pairs:
      - [(gerader Magnet) @bar-magnet, Stabmagnet]
      - [(gebogener Magnet) @magnet, Hufeisenmagnet]
      - [(runder Magnet mit Loch) @ring-magnet, Ringmagnet]
    help:
      - Lies jeweils den ersten Teil des Namens.
      - Das Eisen am Pferdehuf sieht aus wie ein U.
    solution:
      - Der **Stabmagnet** ist gerade. Der **Ringmagnet** ist rund mit einem Loch.
      - Der **Hufeisenmagnet** ist gebogen wie ein U.
    altRoute:
      format: singleChoice
      prompt: Welcher Magnet ist gerade wie ein Stab?
      correct: (rot-grüner Magnet) @bar-magnet
      wrong: [(rot-grauer Magnet) @magnet]
      help: [Ein Stab hat keine Kurve.]
      solution: [Der **rot-grüne Magnet** ist gerade. Er heißt Stabmagnet.]
  - id: nadeln-aufsammeln
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Was hilft Opa am besten?
    listen: Opa sind viele Stecknadeln aus Stahl in den Teppich gefallen. Er will sie aufheben, ohne sie einzeln anzufassen.
    correct: Magnet @magnet
    wrong: [Pinsel @paintbrush, Lineal @straight-ruler]
    help:
      - Achte darauf, woraus die Nadeln sind.
      - Woran springen sie von allein hoch?
    solution:
      - In den Nadeln aus Stahl steckt Eisen.
      - Ein **Magnet** zieht sie alle aus dem Teppich.
    altRoute:
      format: trueFalse
      prompt: Eine Nadel aus Stahl bleibt an einem Holzlineal hängen.
      figure: (Nadel) @sewing-needle
      answer: false
      help: [Hängt in deinem Mäppchen etwas am Lineal fest?]
      solution: [Der Satz stimmt nicht. Holz hat keine Magnetkraft.]
  - id: magnet-am-kuehlschrank
    difficulty: 1
    format: clozeSelect
    prompt: Warum hält ein Magnet an der Kühlschranktür? Ergänze.
    figure: (Magnet) @magnet
    text: In der Tür steckt _.
    gaps: [[Eisen, Klebstoff, Eis]]
    help:
      - Der Magnet hält auch an einer warmen Heizung.
      - Unter dem Lack ist dasselbe Material wie in einem Nagel.
    solution:
      - Unter dem Lack ist ein Blech mit **Eisen**.
      - Der Magnet zieht es an und hält ganz ohne Kleber.
    altRoute:
      format: trueFalse
      prompt: Ein Magnet ist klebrig wie ein Aufkleber.
      figure: (Stabmagnet) @bar-magnet
      answer: false
      help: [Bleibt er an deinem Finger hängen?]
      solution: [Der Satz stimmt nicht. Er hält durch eine unsichtbare Kraft an Eisen.]
  - id: verschiedene-pole
    difficulty: 2
    format: singleChoice
    prompt: Du schiebst die Magnete so zusammen. Was passiert?
    figure: &oppositePoles
      type: drawing
      label: Ein grünes Ende mit S zeigt auf ein rotes Ende mit N.
      width: 300
      height: 70
      svg: '<path d="M10 15h60v40H10zM170 15h60v40h-60z" fill="#D93425"/><path d="M70 15h60v40H70zM230 15h60v40h-60z" fill="#23853F"/><g font-size="22" fill="#FFFFFF" text-anchor="middle"><text x="30" y="43">N</text><text x="110" y="43">S</text><text x="190" y="43">N</text><text x="270" y="43">S</text></g>'
    correct: Sie ziehen sich an.
    wrong: [Sie stoßen sich ab., Es passiert gar nichts.]
    help:
      - Schau nur auf die beiden Enden in der Mitte.
      - Nur gleiche Pole drücken sich weg.
    solution:
      - In der Mitte treffen Südpol und Nordpol aufeinander.
      - Verschiedene Pole **ziehen sich an**.
    altRoute:
      format: singleChoice
      prompt: Welche Pole treffen sich in der Mitte?
      figure: *oppositePoles
      correct: verschiedene Pole
      wrong: [gleiche Pole]
      help: [Vergleiche die Buchstaben an der Lücke.]
      solution: [S und N sind **verschiedene Pole**. Sie halten zusammen.]
  - id: gleiche-pole
    difficulty: 2
    format: trueFalse
    prompt: Diese beiden Magnete stoßen sich ab.
    figure: &equalPoles
      type: drawing
      label: Zwei rote Enden mit N zeigen zueinander.
      width: 300
      height: 70
      svg: '<path d="M70 15h60v40H70zM170 15h60v40h-60z" fill="#D93425"/><path d="M10 15h60v40H10zM230 15h60v40h-60z" fill="#23853F"/><g font-size="22" fill="#FFFFFF" text-anchor="middle"><text x="30" y="43">S</text><text x="110" y="43">N</text><text x="190" y="43">N</text><text x="270" y="43">S</text></g>'
    answer: true
    help:
      - Welche Farben liegen sich gegenüber?
      - Nur verschiedene Pole halten zusammen.
    solution:
      - Der Satz stimmt. Hier treffen zwei Nordpole aufeinander.
      - '**Gleiche Pole stoßen sich ab.**'
    altRoute:
      format: singleChoice
      prompt: Welche Buchstaben stehen sich an der Lücke gegenüber?
      figure: *equalPoles
      correct: N und N
      wrong: [N und S]
      help: [Die äußeren Enden sind hier nicht wichtig.]
      solution: [Dort stehen **N und N**. Gleiche Pole drücken sich weg.]
  - id: staerkste-stellen
    difficulty: 2
    format: tapImage
    prompt: Wo ist der Stabmagnet am stärksten? Tippe auf alle passenden Stellen.
    figure:
      type: drawing
      label: Ein Stabmagnet
      width: 300
      height: 90
      svg: '<path d="M15 20h135v50H15z" fill="#D93425"/><path d="M150 20h135v50H150z" fill="#23853F"/>'
      regions:
        - { label: linkes Ende, box: [8, 12, 76, 66] }
        - { label: Mitte, box: [112, 12, 76, 66] }
        - { label: rechtes Ende, box: [216, 12, 76, 66] }
    answer: [linkes Ende, rechtes Ende]
    help:
      - Die Kraft ist nicht überall gleich groß.
      - Am stärksten ist sie an den Polen.
    solution:
      - Die Pole liegen am **linken Ende** und am **rechten Ende**.
      - Dort zieht der Magnet am stärksten. In der Mitte hält fast nichts.
    altRoute:
      format: singleChoice
      prompt: Der Magnet lag in kleinen Nägeln. Wo hängen die meisten?
      figure:
        type: drawing
        label: Ein Stabmagnet mit Nägeln
        width: 300
        height: 100
        svg: '<path d="M30 10h120v40H30z" fill="#D93425"/><path d="M150 10h120v40H150z" fill="#23853F"/><path d="M32 50L14 80M38 50l-8 36M46 50v38M54 50l8 34M66 50l10 28M268 50l18 30M262 50l8 36M254 50v38M246 50l-8 34M234 50l-10 28" stroke="#6E7985" stroke-width="4" stroke-linecap="round"/>'
      correct: an den Enden
      wrong: [in der Mitte]
      help: [Suche die grauen Striche.]
      solution: [Die Nägel hängen **an den Enden**. Dort ist die Kraft am größten.]
  - id: alle-metalle
    difficulty: 2
    format: trueFalse
    prompt: Der Versuch zeigt, dass ein Magnet jedes Metall anzieht.
    figure: { type: table, rows: [[Metall, Haftet es?], [Eisen, ja], [Aluminium, nein], [Kupfer, nein]] }
    answer: false
    help:
      - Alle drei Stoffe in der Tabelle sind Metalle.
      - Steht in jeder Zeile ein Ja?
    solution:
      - Der Satz stimmt nicht. Aluminium und Kupfer haften nicht.
      - Ein Magnet zieht **nur wenige Metalle** an, zum Beispiel Eisen und Nickel.
    altRoute:
      format: singleChoice
      prompt: Alufolie ist aus Metall. Sie fällt vom Magneten ab. Was zeigt das?
      correct: Manches Metall haftet nicht.
      wrong: [Alufolie ist aus Eisen.]
      help: [Eisen wäre hängen geblieben.]
      solution: ['**Manches Metall haftet nicht.** Aluminium gehört dazu.']
  - id: staerkster-magnet
    difficulty: 2
    format: dragOrder
    prompt: So viele Büroklammern hält jeder Magnet. Ordne, den stärksten zuerst.
    figure: { type: table, rows: [[Magnet, Klammern], [groß, 4], [mittel, 2], [klein, 9]] }
    order: [kleiner Magnet, großer Magnet, mittlerer Magnet]
    help:
      - Die Größe verrät die Stärke nicht.
      - Ordne nach der Zahl der Klammern.
    solution:
      - Der **kleine** Magnet hält 9 Klammern, der **große** 4 und der **mittlere** 2.
      - Auch ein kleiner Magnet kann also sehr stark sein. Nimm Magnete nie in den Mund.
    altRoute:
      format: singleChoice
      prompt: Welcher Magnet ist stärker?
      figure: (Büroklammern) @linked-paperclips
      correct: Er hält 9 Klammern.
      wrong: [Er hält 4 Klammern.]
      help: [Mehr Klammern sind schwerer zu tragen.]
      solution: [Der Magnet mit **9 Klammern** ist stärker.]
  - id: pole-benennen
    difficulty: 2
    format: clozeSelect
    prompt: Wofür stehen die Buchstaben auf den Magneten? Ergänze.
    figure: *oppositePoles
    text: Das rote Ende ist der _. Das grüne Ende ist der _.
    gaps: [[Nordpol, Südpol, Pluspol], [Südpol, Nordpol, Minuspol]]
    help:
      - Jeder Buchstabe ist der Anfang eines Namens.
      - In „rot“ steckt ein o, in „grün“ ein ü.
    solution:
      - Das N auf Rot steht für **Nordpol**. Beide Wörter haben ein o.
      - Das S auf Grün steht für **Südpol**. Beide Wörter haben ein ü.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe steht auf den roten Enden?
      figure: *oppositePoles
      correct: N
      wrong: [S]
      help: [Schau ganz nach links.]
      solution: [Auf Rot steht ein **N** wie Norden.]
  - id: durch-papier
    difficulty: 2
    format: singleChoice
    prompt: Eine Stahlklammer liegt auf Papier. Du bewegst darunter einen Magneten. Was passiert?
    figure: { type: scene, backdrop: plain, rows: [[(Büroklammer) @paperclip, (Papier) @page-facing-up, (Magnet) @magnet]] }
    correct: Die Klammer wandert mit.
    wrong: [Die Klammer bleibt liegen., Die Klammer springt weg.]
    help:
      - Muss ein Magnet ein Ding berühren, um daran zu ziehen?
      - Denk an einen Zettel unter einem Magneten an der Tafel.
    solution:
      - Die Magnetkraft wirkt durch Papier hindurch.
      - '**Die Klammer wandert mit.** So kannst du ein Labyrinth-Spiel bauen.'
    altRoute:
      format: trueFalse
      prompt: Ein Magnet hält an der Tafel, auch wenn ein Zettel dazwischen ist.
      answer: true
      help: [Wie hängt ihr in der Klasse Bilder auf?]
      solution: [Der Satz stimmt. Papier hält die Magnetkraft nicht auf.]
  - id: magnete-im-alltag
    difficulty: 2
    format: singleChoice
    prompt: Welches Gerät funktioniert mit einem kleinen Magneten?
    correct: Kompass @compass
    wrong: [Lupe @magnifying-glass-tilted-left, Sanduhr @hourglass-not-done]
    help:
      - Der Magnet darin ist eine dünne Nadel.
      - Beim Wandern zeigt dir das Gerät die Richtung.
    solution:
      - Die Nadel im **Kompass** ist ein Magnet.
      - Auch die Erde wirkt wie ein Magnet. Sie dreht die Nadel nach Norden.
    altRoute:
      format: singleChoice
      prompt: Was dreht sich in einem Kompass wie von allein?
      figure: (Kompass) @compass
      correct: die Nadel
      wrong: [das Gehäuse]
      help: [Schau in seine Mitte.]
      solution: [Die **Nadel** dreht sich. Magnetkraft bewegt sie.]
  - id: verdeckter-pol
    difficulty: 3
    format: singleChoice
    prompt: Die Magnete stoßen sich ab. Welcher Pol ist beim Fragezeichen?
    figure:
      type: drawing
      label: Ein Südpol zeigt auf einen grauen Magneten mit Fragezeichen.
      width: 300
      height: 70
      svg: '<path d="M10 15h60v40H10z" fill="#D93425"/><path d="M70 15h60v40H70z" fill="#23853F"/><path d="M170 15h120v40H170z" fill="#66707A"/><g font-size="22" fill="#FFFFFF" text-anchor="middle"><text x="30" y="43">N</text><text x="110" y="43">S</text><text x="190" y="43">?</text></g>'
    correct: ein Südpol
    wrong: [ein Nordpol, gar kein Pol]
    help:
      - Welcher Pol des bunten Magneten zeigt zur Lücke?
      - Stoßen sich gleiche oder verschiedene Pole ab?
    solution:
      - Nur gleiche Pole stoßen sich ab.
      - Links an der Lücke ist ein Südpol. Also ist rechts auch **ein Südpol**.
    altRoute:
      format: clozeSelect
      prompt: Diese Magnete stoßen sich ab. Ergänze die Regel.
      figure: *equalPoles
      text: Es stoßen sich _ Pole ab.
      gaps: [[gleiche, verschiedene]]
      help: [Lies die zwei Buchstaben in der Mitte.]
      solution: [Es stoßen sich **gleiche** Pole ab.]
  - id: zug-kuppeln
    difficulty: 3
    format: singleChoice
    prompt: Zwei Spielzeugwagen mit Magneten drücken sich weg. Wie hängst du sie aneinander?
    figure: { type: pictureGroups, label: Wagen, groups: [{ picture: railway-car, count: 2 }] }
    correct: einen Wagen umdrehen
    wrong: [beide Wagen umdrehen, viel fester drücken]
    help:
      - Jeder Wagen hat vorn den einen Pol und hinten den anderen.
      - Jetzt treffen gleiche Pole aufeinander. Wie viele davon musst du tauschen?
    solution:
      - Du musst **einen Wagen umdrehen**. Dann treffen verschiedene Pole aufeinander.
      - Drehst du beide um, sind die Pole wieder gleich.
    altRoute:
      format: singleChoice
      prompt: Du drehst nur den rechten Magneten um. Welche Pole treffen sich dann?
      figure: *equalPoles
      correct: N und S
      wrong: [S und S]
      help: [Der linke Magnet bleibt genau so liegen.]
      solution: [Dann treffen sich **N und S**. Sie ziehen sich an.]
  - id: gemisch-trennen
    difficulty: 3
    format: multipleChoice
    prompt: Welche Mischungen kannst du mit einem Magneten trennen?
    figure: (Magnet) @magnet
    correct: [Eisennägel und Sand, Stahlnadeln und Reis]
    wrong: [Erbsen und Reis, Eisennägel und Stahlnadeln]
    help:
      - Prüfe bei jeder Mischung beide Teile einzeln.
      - Trennen klappt, wenn eines hängen bleibt und das andere nicht.
    solution:
      - Der Magnet holt **Nägel aus dem Sand** und **Nadeln aus dem Reis**.
      - Erbsen und Reis bleiben beide liegen. Nägel und Nadeln haften beide.
    altRoute:
      format: singleChoice
      prompt: Du hältst einen Magneten über Nägel und Erbsen. Was bleibt liegen?
      correct: Erbsen @pea-pod
      wrong: [Nägel @iron-nail]
      help: [Dinge aus Eisen springen hoch.]
      solution: [Die **Erbsen** bleiben liegen. So ist die Mischung getrennt.]
  - id: schwebender-ring
    difficulty: 3
    format: clozeSelect
    prompt: Der obere Ringmagnet schwebt. Warum? Ergänze.
    figure:
      type: drawing
      label: Zwei Ringmagnete auf einem Holzstab. Der obere schwebt.
      width: 300
      height: 150
      svg: '<rect x="143" y="6" width="14" height="130" rx="6" fill="#C9975B"/><rect x="85" y="130" width="130" height="14" rx="6" fill="#C9975B"/><rect x="105" y="106" width="90" height="24" rx="8" fill="#56606A"/><rect x="105" y="44" width="90" height="24" rx="8" fill="#56606A"/>'
    text: Es zeigen _ Pole zueinander. Die Ringe _.
    gaps: [[gleiche, verschiedene], [stoßen sich ab, ziehen sich an]]
    help:
      - Ohne Magnetkraft würde der Ring nach unten rutschen.
      - Etwas drückt ihn hoch. Bei welchen Polen passiert das?
    solution:
      - Es zeigen **gleiche** Pole zueinander.
      - Die Ringe **stoßen sich ab**. Diese Kraft trägt den oberen Ring.
    altRoute:
      format: singleChoice
      prompt: Zwei Magnete ziehen sich an. Wie liegen sie danach?
      figure: (Ringmagnet) @ring-magnet
      correct: fest aneinander
      wrong: [mit einer Lücke]
      help: [Du hörst dabei ein Klicken.]
      solution: [Sie liegen **fest aneinander**. Eine Lücke bleibt nur beim Abstoßen.]
  - id: magnet-im-wasser
    difficulty: 3
    format: trueFalse
    prompt: Ein starker Magnet kann von außen eine Stahlklammer im Wasserglas bewegen.
    figure: { type: scene, backdrop: plain, rows: [[(Büroklammer) @paperclip, (Glas Wasser) @drinking-water, (Magnet) @magnet]] }
    answer: true
    help:
      - Durch Papier wirkt ein Magnet hindurch.
      - Wie putzt man mit zwei Magneten die Scheibe im Aquarium?
    solution:
      - Der Satz stimmt. Die Magnetkraft wirkt **durch Glas und Wasser**.
      - So holst du die Klammer heraus, ohne nass zu werden.
    altRoute:
      format: singleChoice
      prompt: Ein Nagel springt zum Magneten hoch. Wann beginnt die Kraft zu wirken?
      correct: schon vor der Berührung
      wrong: [erst nach der Berührung]
      help: [Warum hebt der Nagel überhaupt ab?]
      solution: [Die Kraft wirkt **schon vor der Berührung**. Sie reicht ein Stück weit.]
  - id: muenzen-versuch
    difficulty: 3
    format: listenAndChoose
    prompt: Hör dir den Versuch an. Welche Erklärung passt?
    figure: { type: money, cents: [5] }
    listen: Ein Draht aus Kupfer haftet nicht am Magneten. Diese Münze sieht aus wie Kupfer. Aber sie haftet.
    correct: In der Münze steckt Eisen.
    wrong: [Die Münze ist nur aus Kupfer., Alles Runde haftet am Magneten.]
    help:
      - Was ist mit dem Draht passiert, was mit der Münze?
      - Innen kann ein anderes Material sein als außen.
    solution:
      - Reines Kupfer haftet nicht. Die Münze hat nur eine dünne Haut daraus.
      - '**In der Münze steckt Eisen.** Probiere es mit kleinen roten Münzen aus!'
    altRoute:
      format: singleChoice
      prompt: Eine Klammer mit bunter Plastikhülle haftet am Magneten. Was ist innen?
      correct: Eisendraht
      wrong: [ein Wollfaden]
      help: [Plastik allein würde abfallen.]
      solution: [Innen ist **Eisendraht**. Der Magnet findet auch verstecktes Eisen.]
  - id: forschen
    difficulty: 3
    format: sequenceRhythm
    prompt: Haftet der Schlüssel? Tippe der Reihe nach, wie du das erforschst.
    figure: { type: scene, backdrop: plain, rows: [[(Magnet) @magnet, (Schlüssel) @key]] }
    pads: [Ergebnis notieren @memo, vermuten @thinking-face, ausprobieren @magnet]
    answer: [vermuten, ausprobieren, Ergebnis notieren]
    help:
      - Eine Vermutung hast du, solange du es noch nicht weißt.
      - Ein Ergebnis gibt es erst nach dem Versuch.
    solution:
      - Erst **vermutest** du. Dann **probierst** du es aus.
      - Zuletzt **notierst du das Ergebnis** und vergleichst es mit deiner Vermutung.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ist eine Vermutung?
      correct: Vielleicht haftet er.
      wrong: [Er ist abgefallen.]
      help: [Bei welchem Satz ist noch nichts passiert?]
      solution: [„**Vielleicht haftet er**“ sagst du vor dem Versuch.]
  - id: haftende-dinge-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele dieser Dinge zieht ein Magnet an?
    figure: { type: table, rows: [[Ding, Material], [Ring, Gold], [Haken, Eisen], [Folie, Aluminium], [Murmel, Glas], [Kette, Eisen]] }
    answer: 2
    help:
      - Wichtig ist nur die rechte Spalte.
      - Nicht alles, was glänzt, wird angezogen.
    solution:
      - Haken und Kette sind aus Eisen. Das sind **2** Dinge.
      - Gold, Aluminium und Glas haften nicht.
    altRoute:
      format: singleChoice
      prompt: Welches Metall haftet an einem Magneten?
      correct: Eisen
      wrong: [Gold]
      help: [Was hebt der Magnetkran auf dem Schrottplatz?]
      solution: [Er zieht **Eisen** an. Gold bleibt liegen.]
