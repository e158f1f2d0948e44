title: Karte und Kompass
order: 3
picture: compass
competenceArea: Geographische Perspektive
prerequisites: [generalStudies-2-verkehr-und-wege]
exercises:
  - id: sueden-tippen
    difficulty: 1
    format: tapImage
    prompt: Auf der Windrose steht nur N für Norden. Tippe auf Süden.
    figure: { type: compass, labeledPoints: [N] }
    answer: [S]
    help:
      - Denk an Nordpol und Südpol auf dem Globus.
      - Die beiden liegen so weit auseinander wie möglich.
    solution:
      - Süden liegt gegenüber von Norden.
      - Norden ist hier oben. Also ist **Süden unten**.
    solutionFigure: { type: compass, labeledPoints: [N, O, S, W] }
    altRoute:
      format: tapImage
      prompt: Hier stehen alle Anfangsbuchstaben. Tippe auf Süden.
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      answer: [S]
      help: [Womit beginnt das Wort Süden?]
      solution: [Das **S** steht unten.]
  - id: pfeil-westen
    difficulty: 1
    format: singleChoice
    prompt: In welche Himmelsrichtung zeigt der Pfeil?
    figure: { type: compass, labeledPoints: [N, O, S], arrowDegrees: 270 }
    correct: Westen
    wrong: [Osten, Süden, Norden]
    help:
      - Jeder Buchstabe steht für eine Himmelsrichtung.
      - Der Pfeil zeigt dorthin, wo der Buchstabe fehlt.
    solution:
      - Norden, Osten und Süden stehen schon da.
      - Links, gegenüber von Osten, liegt **Westen**.
    altRoute:
      format: singleChoice
      prompt: Welcher Buchstabe steht auf der Windrose links?
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      correct: W
      wrong: [O]
      help: [Links beginnst du auch beim Lesen.]
      solution: [Links steht **W** für Westen.]
  - id: richtungen-im-kreis
    difficulty: 1
    format: sequenceRhythm
    prompt: Tippe die vier Himmelsrichtungen im Uhrzeigersinn. Beginne im Norden.
    figure: { type: compass, labeledPoints: [N] }
    pads: [Westen, Norden, Süden, Osten]
    answer: [Norden, Osten, Süden, Westen]
    help:
      - Ein Merkspruch heißt „Nie ohne Seife waschen“.
      - Achte auf den ersten Buchstaben jedes Wortes im Spruch.
    solution:
      - „Nie ohne Seife waschen“ ergibt N, O, S, W.
      - Das sind **Norden, Osten, Süden, Westen**.
    altRoute:
      format: tapImage
      prompt: Ein Uhrzeiger startet bei N. Welchen Buchstaben erreicht er als Nächstes?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 30 }
      answer: [O]
      help: [Auf der Uhr steht dort die 3.]
      solution: [Nach Norden kommt **Osten**.]
  - id: geraet-fuer-richtung
    difficulty: 1
    format: singleChoice
    prompt: Welches Gerät zeigt dir auch im Nebel, wo Norden ist?
    correct: Kompass @compass
    wrong: [Stoppuhr @stopwatch, Fernrohr @telescope, Thermometer @thermometer]
    help:
      - Überlege, was jedes Gerät misst oder zeigt.
      - Das gesuchte Gerät hat eine magnetische Nadel.
    solution:
      - Die Nadel im **Kompass** dreht sich nach Norden.
      - Dafür braucht sie weder Sonne noch gute Sicht.
    altRoute:
      format: matchPairs
      prompt: Was zeigen diese Geräte an? Verbinde.
      pairs: [[Stoppuhr @stopwatch, Zeit], [Kompass @compass, Richtung]]
      help: [Eines brauchst du beim Wettlauf.]
      solution: [Die Stoppuhr zeigt die Zeit. Der Kompass zeigt die **Richtung**.]
  - id: karte-von-oben
    difficulty: 1
    format: trueFalse
    prompt: Eine Landkarte zeigt ein Gebiet verkleinert und von oben.
    figure: (Landkarte) @world-map
    answer: true
    help:
      - Von wo aus könntest du alle Straßen einer Stadt zugleich sehen?
      - Vergleiche die Größe einer Stadt mit einem Blatt Papier.
    solution:
      - Der Satz stimmt. Eine Karte zeigt alles **von oben**, wie ein Vogel es sieht.
      - Damit es auf das Papier passt, wird es **verkleinert**.
    altRoute:
      format: singleChoice
      prompt: Wer sieht eine Landschaft so wie auf einer Karte?
      correct: Adler @eagle
      wrong: [Maus @mouse]
      help: [Wer überblickt Wälder und Flüsse auf einmal?]
      solution: [Der **Adler** sieht im Flug alles klein und von oben.]
  - id: noerdlich-vom-markt
    difficulty: 1
    format: tapImage
    prompt: Der Marktplatz liegt in der Mitte. Was liegt genau nördlich davon? Tippe darauf.
    figure: { type: diagram, picture: town-map }
    answer: [Bahnhof]
    help:
      - Der Pfeil neben dem N zeigt dir die Richtung.
      - Geh von den Marktständen ein Feld in Pfeilrichtung.
    solution:
      - Auf diesem Plan ist Norden oben.
      - Über dem Marktplatz liegt der **Bahnhof**.
    altRoute:
      format: singleChoice
      prompt: Wo ist auf diesem Plan Norden?
      figure: { type: diagram, picture: town-map }
      correct: oben
      wrong: [unten]
      help: [Suche das N.]
      solution: [Der Nordpfeil zeigt nach **oben**.]
  - id: kartenfarben
    difficulty: 1
    format: matchPairs
    prompt: Welche Farbe hat das auf einer Wanderkarte? Verbinde.
    pairs:
      - [Fluss @winding-river, Blau @#2F8FDD]
      - [Wald @evergreen-tree, Grün @#43A047]
      - [Felsen @rock, Grau @#8A929B]
    help:
      - Die Farben auf Karten erinnern an die Natur.
      - Mit welchem Stift würdest du Wasser malen?
    solution:
      - Gewässer sind **blau**, Wälder **grün** und Felsen **grau**.
      - So erkennst du die Landschaft auf einen Blick.
    altRoute:
      format: tapImage
      prompt: Tippe im Plan auf das Gewässer.
      figure: { type: diagram, picture: town-map }
      answer: [See]
      help: [Dort fährt ein Boot.]
      solution: [Der **See** ist blau gezeichnet.]
  - id: sonnenaufgang
    difficulty: 1
    format: clozeSelect
    prompt: Ergänze den Merkspruch über die Sonne.
    figure: (Sonnenaufgang) @sunrise-over-mountains
    text: Im _ geht die Sonne auf, im Süden nimmt sie ihren Lauf, im _ wird sie untergehen.
    gaps: [[Osten, Westen, Norden], [Westen, Osten, Norden]]
    help:
      - Die Sonne wandert bei uns im Uhrzeigersinn über die Windrose.
      - Welche Richtung kommt direkt vor dem Süden, welche danach?
    solution:
      - Morgens steht die Sonne im **Osten**.
      - Mittags steht sie bei uns im Süden und abends im **Westen**.
    altRoute:
      format: singleChoice
      prompt: Der Pfeil zeigt zur Morgensonne. Welche Richtung ist das?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 90 }
      correct: Osten
      wrong: [Westen]
      help: [Lies den Buchstaben an der Pfeilspitze.]
      solution: [Die Morgensonne steht im **Osten**. Abends steht sie gegenüber.]
  - id: westlich-vom-spielplatz
    difficulty: 2
    format: tapImage
    prompt: Amir geht vom Spielplatz ein Feld nach Westen. Tippe auf sein Ziel.
    figure: { type: diagram, picture: town-map }
    answer: [See]
    help:
      - Lege den Finger auf Schaukel und Rutsche.
      - Sprich „Nie ohne Seife waschen“ und zeige dabei im Uhrzeigersinn auf die vier Seiten. Beginne oben.
    solution:
      - Wenn Norden oben ist, liegt Westen links.
      - Links vom Spielplatz liegt der **See**.
    altRoute:
      format: singleChoice
      prompt: Auf welcher Seite liegt Westen?
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      correct: links
      wrong: [rechts]
      help: [Suche das W.]
      solution: [Westen liegt **links**. Dorthin geht Amir.]
  - id: nebenrichtung
    difficulty: 2
    format: singleChoice
    prompt: Der Pfeil zeigt zwischen zwei Himmelsrichtungen. Wie heißt diese Richtung?
    figure: { type: compass, labeledPoints: [N], arrowDegrees: 135 }
    correct: Südosten
    wrong: [Südwesten, Nordosten, Nordwesten]
    help:
      - Benenne zuerst die beiden leeren Kreise neben dem Pfeil.
      - Setze ihre Namen zu einem Wort zusammen.
    solution:
      - Unten liegt Süden, rechts liegt Osten.
      - Genau dazwischen liegt **Südosten**.
    altRoute:
      format: tapImage
      prompt: Tippe auf die beiden Buchstaben, zwischen die der Pfeil zeigt.
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 135 }
      answer: [S, O]
      help: [Welche liegen der Spitze am nächsten?]
      solution: [Er zeigt zwischen **Süden** und **Osten**.]
  - id: planquadrat-tippen
    difficulty: 2
    format: tapImage
    prompt: Der Schatz liegt im Planquadrat C2. Tippe darauf.
    figure: { type: grid, label: Eine Schatzkarte mit Wasser und Wald, rows: [bbyy, bygg, bygg, bbyy], hasCoordinates: true }
    answer: [C2]
    help:
      - Der Buchstabe nennt die Spalte, die Zahl nennt die Zeile.
      - Fahre beide mit je einem Finger entlang, bis sie sich treffen.
    solution:
      - C ist die dritte Spalte, 2 ist die zweite Zeile.
      - Wo sie sich kreuzen, liegt **C2**.
    altRoute:
      format: tapImage
      prompt: Tippe auf das Feld in der Spalte C.
      figure: { type: grid, label: Eine Zeile der Schatzkarte, rows: [bbyy], hasCoordinates: true }
      answer: [C1]
      help: [Die Buchstaben stehen am Rand.]
      solution: [Spalte **C** ist die dritte von links.]
  - id: teile-der-karte
    difficulty: 2
    format: matchPairs
    prompt: Wobei helfen dir diese Teile einer Karte? Verbinde.
    pairs:
      - [Legende, Zeichen verstehen]
      - [Maßstab, Entfernung bestimmen]
      - [Nordpfeil, Richtung erkennen]
    help:
      - In einem der Wörter steckt etwas vom Messen.
      - Die Legende ist der Kasten mit den kleinen Bildern am Kartenrand.
    solution:
      - Die **Legende** erklärt Zeichen und Farben. Der **Nordpfeil** zeigt die Richtung.
      - Der **Maßstab** sagt, wie lang eine Strecke in Wirklichkeit ist.
    altRoute:
      format: singleChoice
      prompt: Das ist eine Legende. Was bedeutet hier eine rote Linie?
      figure: { type: table, rows: [[Zeichen, Bedeutung], [blaue Linie, Bach], [rote Linie, Wanderweg]] }
      correct: Wanderweg
      wrong: [Bach]
      help: [Lies die untere Zeile.]
      solution: [Sie bedeutet **Wanderweg**. Eine Legende erklärt also Zeichen.]
  - id: gegenrichtungen
    difficulty: 2
    format: clozeSelect
    prompt: Wo liegen die Orte auf dem Plan? Ergänze.
    figure: { type: diagram, picture: town-map }
    text: Die Kirche liegt _ vom Marktplatz. Die Schule liegt _ vom Wald.
    gaps: [[östlich, westlich, nördlich], [südlich, nördlich, östlich]]
    help:
      - Starte immer bei dem Ort, der hinter dem Wort „vom“ steht.
      - Wohin schiebst du den Finger vom Marktplatz zur Kirche? Und vom Wald zur Schule?
    solution:
      - Vom Marktplatz zur Kirche geht es nach rechts. Sie liegt **östlich**.
      - Vom Wald zur Schule geht es nach unten. Sie liegt **südlich**.
    altRoute:
      format: matchPairs
      prompt: Welche Himmelsrichtung ist wo? Verbinde.
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      pairs: [[rechts, Osten], [unten, Süden]]
      help: [Suche O und S auf der Windrose.]
      solution: [Rechts liegt **Osten**. Unten liegt **Süden**.]
  - id: passende-karte
    difficulty: 2
    format: matchPairs
    prompt: Auf welcher Karte findest du das am besten? Verbinde.
    pairs:
      - [eine Straße in Köln, Stadtplan]
      - [einen Pfad zum Gipfel, Wanderkarte]
      - [einen Ozean, Weltkarte]
      - [den Notausgang, Gebäudeplan]
    help:
      - Überlege, wie groß das Gebiet ist, in dem du suchst.
      - Je kleiner das Gebiet, desto mehr Einzelheiten zeigt die Karte.
    solution:
      - Der **Gebäudeplan** zeigt Türen, der **Stadtplan** Straßen.
      - Die **Wanderkarte** zeigt Pfade. Ganze Ozeane passen auf die **Weltkarte**.
    altRoute:
      format: trueFalse
      prompt: Auf einer Weltkarte kannst du deine Straße finden.
      figure: (Weltkarte) @world-map
      answer: false
      help: [Selbst eine Großstadt ist dort nur ein Punkt.]
      solution: [Straßen sind dafür **zu klein**. Du brauchst einen Stadtplan.]
  - id: nadel-zeigt-ziel
    difficulty: 2
    format: trueFalse
    prompt: Die Kompassnadel zeigt immer in die Richtung, in die du gerade gehst.
    figure: (Kompass) @compass
    answer: false
    help:
      - Kann die Nadel wissen, wohin du möchtest?
      - Die Erde wirkt wie ein riesiger Magnet auf die Nadel.
    solution:
      - Der Satz stimmt nicht. Die Nadel zeigt nach **Norden**.
      - Auch wenn du dich drehst, pendelt sie dorthin zurück.
    altRoute:
      format: singleChoice
      prompt: Der Pfeil steht wie eine Kompassnadel. Wohin zeigt er?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 0 }
      correct: nach Norden
      wrong: [nach Westen]
      help: [Wofür steht der Buchstabe ganz oben?]
      solution: [Die Nadel zeigt **nach Norden**. Dein Weg ändert daran nichts.]
  - id: weg-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu und geh auf dem Plan mit. Wo kommst du an?
    figure: { type: diagram, picture: town-map }
    listen: Starte am Bahnhof. Gehe ein Feld nach Süden. Gehe dann ein Feld nach Osten.
    correct: Kirche
    wrong: [Schule, Sportplatz]
    help:
      - Lege den Finger auf den Start und höre noch einmal zu.
      - Nach dem ersten Schritt stehst du in der Mitte des Plans.
    solution:
      - Südlich vom Bahnhof liegt der Marktplatz.
      - Östlich davon, also rechts, steht die **Kirche**.
    altRoute:
      format: tapImage
      prompt: Geh vom Bahnhof ein Feld nach Süden. Tippe dorthin.
      figure: { type: diagram, picture: town-map }
      answer: [Marktplatz]
      help: [Schiebe den Finger vom Zug nach unten.]
      solution: [Du stehst auf dem **Marktplatz**.]
  - id: suedwestlich
    difficulty: 3
    format: tapImage
    prompt: "Linh sagt: „Von mir aus liegt der Marktplatz genau im Südwesten.“ Wo steht Linh? Tippe dorthin."
    figure: { type: diagram, picture: town-map }
    answer: [Krankenhaus]
    help:
      - Linh schaut auf dem Plan schräg nach links unten zum Marktplatz.
      - Geh vom Marktplatz aus in die Gegenrichtung.
    solution:
      - Die Gegenrichtung von Südwesten ist Nordosten.
      - Nordöstlich vom Marktplatz liegt das **Krankenhaus**. Dort steht Linh.
    altRoute:
      format: singleChoice
      prompt: Der Pfeil zeigt nach Südwesten. Welche Richtung liegt genau gegenüber?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 225 }
      correct: Nordosten
      wrong: [Nordwesten]
      help: [Verlängere den Pfeil nach hinten.]
      solution: [Gegenüber liegt **Nordosten**. Das ist rechts oben.]
  - id: mittagsschatten
    difficulty: 3
    format: tapImage
    prompt: Es ist Mittag in Deutschland, die Sonne steht am höchsten. In welche Richtung fällt dein Schatten? Tippe darauf.
    figure: { type: compass, labeledPoints: [N, O, S, W] }
    answer: [N]
    help:
      - In welcher Himmelsrichtung steht bei uns die Mittagssonne?
      - Dein Schatten liegt auf der Seite, die von der Sonne abgewandt ist.
    solution:
      - Mittags steht die Sonne bei uns im Süden.
      - Der Schatten fällt in die Gegenrichtung, nach **Norden**.
    altRoute:
      format: singleChoice
      prompt: Die Sonne scheint dir ins Gesicht. Wo ist dein Schatten?
      correct: hinter mir
      wrong: [vor mir]
      help: [Dein Körper hält das Licht auf.]
      solution: [Er liegt **hinter dir**. Schatten zeigen von der Sonne weg.]
  - id: massstab
    difficulty: 3
    format: numberInput
    prompt: 1 cm auf dem Plan sind 100 m in Wirklichkeit. Dein Weg ist auf dem Plan so lang wie dieser Stift. Wie weit musst du gehen?
    figure: { type: ruler, lengthCm: 8, fromMm: 0, toMm: 60 }
    equation: _ m
    answer: 600
    help:
      - Lies zuerst am Lineal die Zentimeter ab.
      - Zähle für jeden Zentimeter 100 Meter weiter.
    solution:
      - Auf dem Plan ist der Weg 6 cm lang.
      - Jeder Zentimeter steht für 100 m. Das sind zusammen **600 m**.
    altRoute:
      format: numberInput
      prompt: 1 cm auf dem Plan steht für 100 m. Wofür stehen 2 cm?
      equation: _ m
      answer: 200
      help: [Die Strecke ist doppelt so lang.]
      solution: [Zweimal 100 m sind **200 m**.]
  - id: rueckweg
    difficulty: 3
    format: sequenceRhythm
    prompt: "Kofi geht vom See zur Kirche: ein Feld nach Norden, dann zwei nach Osten. Tippe denselben Weg zurück, Feld für Feld."
    figure: { type: diagram, picture: town-map }
    pads: [Norden, Osten, Süden, Westen]
    answer: [Westen, Westen, Süden]
    help:
      - Der Rückweg beginnt mit dem letzten Stück des Hinwegs.
      - Aus jeder Richtung wird ihre Gegenrichtung.
    solution:
      - Von der Kirche geht Kofi **zweimal nach Westen** bis zur Schule.
      - Dann geht er nach **Süden** zum See.
    altRoute:
      format: singleChoice
      prompt: Du bist nach Osten gegangen. In welche Richtung gehst du zurück?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 90 }
      correct: nach Westen
      wrong: [nach Norden]
      help: [Dreh den Pfeil in Gedanken um.]
      solution: [Zurück geht es **nach Westen**.]
  - id: kompass-stoeren
    difficulty: 3
    format: multipleChoice
    prompt: Was kann die Kompassnadel ablenken, wenn es dicht daneben liegt?
    correct: [Magnet @magnet, Zange aus Stahl @pliers]
    wrong: [Radiergummi @rubber-eraser, Holzstück @wood, Papierkarte @world-map]
    help:
      - Die Nadel ist selbst magnetisch.
      - Worauf reagiert etwas Magnetisches? Denk an das Material.
    solution:
      - Die Kompassnadel ist ein kleiner Magnet.
      - Ein anderer **Magnet** und die **Zange aus Stahl** lenken sie ab. Gummi, Holz und Papier tun das nicht.
    altRoute:
      format: singleChoice
      prompt: Was zieht ein Magnet an?
      correct: Eisennagel @iron-nail
      wrong: [Holzstück @wood]
      help: [Suche das Metall.]
      solution: [Er zieht den **Eisennagel** an. Auch in Stahl steckt Eisen.]
  - id: rechte-hand
    difficulty: 3
    format: singleChoice
    prompt: Du schaust nach Süden und streckst den rechten Arm zur Seite. Wohin zeigt er?
    correct: nach Westen
    wrong: [nach Osten, nach Norden]
    help:
      - Rechts ist nur dann Osten, wenn du nach Norden schaust.
      - Geh auf der Windrose von Süden einen Schritt im Uhrzeigersinn weiter.
    solution:
      - Rechts von dir liegt immer die nächste Richtung im Uhrzeigersinn.
      - Nach Süden folgt Westen. Dein Arm zeigt **nach Westen**.
    altRoute:
      format: tapImage
      prompt: Der Pfeil macht eine Vierteldrehung wie ein Uhrzeiger. Wohin zeigt er dann?
      figure: { type: compass, labeledPoints: [N, O, S, W], arrowDegrees: 180 }
      answer: [W]
      help: [Auf der Uhr wandert er von der 6 zur 9.]
      solution: [Er zeigt nach **Westen**. Das war eine Drehung nach rechts.]
  - id: hoehenlinien
    difficulty: 3
    format: singleChoice
    prompt: Die Karte zeigt einen Berg von oben. Von Linie zu Linie geht es 10 Meter höher. Auf welcher Seite ist er am steilsten?
    figure:
      type: drawing
      label: Höhenlinien, links dicht zusammen und rechts weit auseinander. Norden ist oben.
      width: 300
      height: 190
      svg: '<g stroke="#8A5A2B" stroke-width="2"><ellipse cx="150" cy="100" rx="125" ry="84" fill="#CFE8B4"/><ellipse cx="124" cy="100" rx="92" ry="62" fill="#EDE7A6"/><ellipse cx="98" cy="100" rx="59" ry="40" fill="#EBC98A"/><ellipse cx="71" cy="100" rx="25" ry="18" fill="#D6A066"/></g><path d="M68 93l7 12H61zM268 8l8 22-8-5-8 5z" fill="#1B2A3D"/><text x="280" y="27" font-size="18" fill="#1B2A3D">N</text>'
    correct: im Westen
    wrong: [im Osten, im Süden, im Norden]
    help:
      - Steil ist es, wenn du auf kurzem Weg viel höher kommst.
      - Suche die Stelle, an der die Linien am engsten liegen.
    solution:
      - Enge Höhenlinien bedeuten viel Anstieg auf kurzem Weg.
      - Am engsten liegen sie links, also **im Westen**.
    altRoute:
      format: singleChoice
      prompt: So sieht der Berg von der Seite aus. Wo ist er steiler?
      figure:
        type: drawing
        label: Ein Berg mit kurzem Hang links und langem Hang rechts
        width: 300
        height: 120
        svg: '<path d="M20 110L52 22q12-18 34-4l200 92z" fill="#A9D88E" stroke="#4F8F3A" stroke-width="2"/><path d="M29 85h202M38 60h139M47 35h76" stroke="#8A5A2B" stroke-width="2"/>'
      correct: links
      wrong: [rechts]
      help: [Wo müsstest du klettern?]
      solution: [Er ist **links** steiler. Dort ist der Weg von Linie zu Linie kurz.]
  - id: norden-ist-nicht-hoch
    difficulty: 3
    format: trueFalse
    prompt: Kein Fluss kann nach Norden fließen, denn Norden ist auf der Karte oben.
    figure: (Fluss) @winding-river
    answer: false
    help:
      - Lege eine Karte in Gedanken flach auf den Tisch.
      - Sagt eine Himmelsrichtung etwas darüber, wie hoch das Land ist?
    solution:
      - Der Satz stimmt nicht. „Oben“ auf der Karte heißt **nicht bergauf**.
      - Die Weser fließt nach Norden, weil das Land zur Nordsee hin tiefer liegt.
    altRoute:
      format: singleChoice
      prompt: Im Süden Deutschlands sind die Alpen, im Norden ist das Meer. Was liegt tiefer?
      correct: das Meer @water-wave
      wrong: [die Alpen @snow-capped-mountain]
      help: [Wohin müsstest du hinaufsteigen?]
      solution: [Tiefer liegt **das Meer**. Nach Norden kann es also bergab gehen.]
