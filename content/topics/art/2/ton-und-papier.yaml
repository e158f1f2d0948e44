title: Ton und Papier
order: 5
picture: art-clay-pot
competenceArea: Gestalten
prerequisites: [art-1-punkt-linie-form]
acceptedWords: [geknüllt, Schlicker]
exercises:
  - id: tonformen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen diese Formen aus Ton? Verbinde.
    pairs: [[(runde Form) @art-clay-ball, Kugel], [(lange Form) @art-clay-coil, Rolle], [(flache Form) @art-clay-slab, Platte]]
    help: [Eine Form sieht aus wie ein Ball., Eine ähnelt einer Schlange und eine einem Brett.]
    solution: [Die **Kugel** ist rund und die **Platte** flach., Die lange **Rolle** heißt beim Töpfern auch Wulst.]
    altRoute: kugel-finden
  - id: aus-ton
    difficulty: 1
    format: singleChoice
    prompt: Was wird aus Ton gemacht?
    correct: Vase @amphora
    wrong: [Socken @socks, Schlüssel @key]
    help: [Ton ist eine besondere Erde., Aus ihm töpfert man Gefäße.]
    solution: [Socken sind aus Garn und Schlüssel aus Metall., Die **Vase** ist aus Ton geformt.]
    altRoute: ton-weich
  - id: feuchter-ton
    difficulty: 1
    format: trueFalse
    prompt: Feuchten Ton kannst du mit den Händen formen.
    figure: (Tonklumpen) @art-clay-lump
    answer: true
    help: [Denke an Matsch nach dem Regen., Bleibt eine Delle von deinem Finger zurück?]
    solution: [Der Satz stimmt. Feuchter Ton ist weich., 'Du kannst ihn **drücken, rollen und ziehen**.']
    altRoute: ton-weich
  - id: gefaltet
    difficulty: 1
    format: singleChoice
    prompt: Welches Papier wurde gefaltet?
    correct: (Schiff) @art-paper-boat
    wrong: [(Röhre) @art-paper-tube, (Schnipsel) @art-paper-torn]
    help: [Beim Falten entstehen gerade Knicke., Suche Dreiecke mit spitzen Ecken.]
    solution: [Die Röhre ist gerollt und der Schnipsel gerissen., Das **Schiff** ist gefaltet.]
    altRoute: knick
  - id: ton-oder-papier
    difficulty: 1
    format: sorting
    prompt: Aus Ton oder aus Papier? Sortiere.
    groups:
      - { category: Ton, items: [Schale @art-clay-bowl, Schnecke @art-clay-snail] }
      - { category: Papier, items: [Schiff @art-paper-boat, Zeitung @newspaper] }
    help: [Was ist dünn und hat Knicke?, Geknetete Dinge sind dick und rundlich.]
    solution: [Schale und Schnecke sind aus **Ton** geformt., Schiff und Zeitung sind aus **Papier**.]
    altRoute: ton-weich
  - id: platte-werkzeug
    difficulty: 1
    format: singleChoice
    prompt: Womit machst du aus Ton so eine Platte?
    figure: (Tonplatte) @art-clay-slab
    correct: Nudelholz @art-rolling-pin
    wrong: [Schere @scissors, Pinsel @art-brush-round]
    help: [Die Platte soll überall gleich dick sein., Denke an den Teig beim Plätzchenbacken.]
    solution: [Ton lässt sich ausrollen wie Teig., Dazu nimmst du ein **Nudelholz**.]
    altRoute:
      format: singleChoice
      prompt: Du rollst mit etwas Schwerem über weichen Ton. Wie wird er?
      figure: (Tonkugel) @art-clay-ball
      correct: flach
      wrong: [spitz]
      help: [Denke an eine Walze beim Straßenbau.]
      solution: [Er wird **flach**. Du brauchst also ein Werkzeug zum Rollen.]
  - id: papier-gerollt
    difficulty: 1
    format: trueFalse
    prompt: Dieses Papier wurde gerollt.
    figure: (Papier) @art-paper-crumpled
    answer: false
    help: [Gerolltes Papier bleibt glatt., Woher kommen die vielen kleinen Knicke?]
    solution: [Der Satz stimmt nicht. Das Papier hat Knicke kreuz und quer., Es wurde **geknüllt**.]
    altRoute: knick
  - id: schneckenhaus
    difficulty: 1
    format: singleChoice
    prompt: Aus welcher Form wickelst du dieses Schneckenhaus?
    figure: (Schnecke aus Ton) @art-clay-snail
    correct: Rolle @art-clay-coil
    wrong: [Kugel @art-clay-ball, Klumpen @art-clay-lump]
    help: [Fahre die Spirale mit dem Finger nach., Wickle sie in Gedanken wieder ab.]
    solution: [Abgewickelt ist das Schneckenhaus lang und dünn., Es entsteht aus einer **Rolle**.]
    altRoute: rolle-finden
  - id: daumenschale
    difficulty: 2
    format: dragOrder
    prompt: Wie entsteht eine Daumenschale? Beginne mit dem ersten Schritt.
    figure: (Schale) @art-clay-bowl
    order: [Kugel formen, Daumen hineindrücken, Wand dünner drücken, Trocknen lassen]
    help: [Eine Wand gibt es erst nach dem Loch., Formen kannst du nur feuchten Ton.]
    solution: [Du formst eine Kugel und drückst den Daumen hinein., Dann drückst du die Wand dünner. Zuletzt trocknet die Schale.]
    altRoute:
      format: singleChoice
      prompt: Du drückst den Daumen tief in diese Tonkugel. Was entsteht?
      figure: (Tonkugel) @art-clay-ball
      correct: Schale @art-clay-bowl
      wrong: [Rolle @art-clay-coil]
      help: [Der Daumen hinterlässt eine Mulde.]
      solution: [Aus der Kugel wird eine **Schale**. Ihre Wand ist zuerst noch dick.]
  - id: papier-verben
    difficulty: 2
    format: matchPairs
    prompt: Was wurde mit dem Papier gemacht? Verbinde.
    pairs: [[(Zickzack) @art-paper-zigzag, gefaltet], [(Röhre) @art-paper-tube, gerollt], [(Ball) @art-paper-crumpled, geknüllt], [(Schnipsel) @art-paper-torn, gerissen]]
    help: [Mache jede Bewegung mit den Händen nach., Achte auf Knicke und auf Ränder.]
    solution: [Der Zickzack ist **gefaltet** und die Röhre **gerollt**., Der Ball ist **geknüllt** und der Schnipsel **gerissen**.]
    altRoute: knick
  - id: topfwand
    difficulty: 2
    format: singleChoice
    prompt: Wie wurde die Wand dieses Topfes gebaut?
    figure: (Topf aus Ton) @art-clay-pot
    correct: aus Rollen
    wrong: [aus Kugeln, aus Würfeln]
    help: [Schau auf die Rillen in der Wand., Jede Schicht läuft einmal ganz herum.]
    solution: [Lange Tonwülste liegen als Ringe übereinander., Die Wand ist **aus Rollen** gebaut.]
    altRoute: rolle-finden
  - id: ton-trocknet
    difficulty: 2
    format: clozeSelect
    prompt: Deine Tonfigur steht eine Woche an der Luft. Ergänze.
    figure: (Schnecke aus Ton) @art-clay-snail
    text: Der Ton wird _.
    gaps: [[hart, weich, klebrig]]
    help: [Das Wasser verschwindet aus dem Ton., Denke an Matsch in der Sonne.]
    solution: [An der Luft trocknet der Ton., Ohne Wasser wird er **hart**.]
    altRoute: wasser-im-ton
  - id: muster-eindruecken
    difficulty: 2
    format: multipleChoice
    prompt: Du rollst diese Dinge über feuchten Ton. Welche hinterlassen ein Muster?
    correct: [Zapfen @cone-pine, Schraube @wood-screw]
    wrong: [Nudelholz @art-rolling-pin, glatte Flasche @glass-bottle]
    help: [Streiche in Gedanken über jedes Ding., Glatte Dinge machen den Ton nur flach.]
    solution: ['**Zapfen und Schraube** haben hohe und tiefe Stellen.', Diese drücken sich als Muster in den weichen Ton.]
    altRoute:
      format: singleChoice
      prompt: Woran fühlst du viele Rillen?
      correct: Schraube @wood-screw
      wrong: [Nudelholz @art-rolling-pin]
      help: [Wo bleibt dein Fingernagel hängen?]
      solution: [Die **Schraube** hat Rillen. Im Ton bleibt ihr Abdruck zurück.]
  - id: zweimal-falten
    difficulty: 2
    format: numberInput
    prompt: Du faltest Papier zur Hälfte, dann noch einmal. Wie viele Felder entstehen?
    figure: (Faltpapier) @art-paper-cut
    answer: 4
    help: [Nach dem ersten Falten gibt es zwei Felder., Der zweite Knick teilt jedes Feld noch einmal.]
    solution: [Der erste Knick macht zwei Felder., Der zweite teilt beide. Aufgeklappt siehst du **4** Felder.]
    altRoute: einmal-falten
  - id: brennofen
    difficulty: 2
    format: trueFalse
    prompt: Ton wird in einem Ofen gebrannt, der viel heißer als ein Backofen ist.
    figure: (Vase) @amphora
    answer: true
    help: [In der Töpferei steht ein besonderer Ofen., Der Ton muss darin glühen.]
    solution: [Der Satz stimmt. Ein **Brennofen** wird etwa 1000 Grad heiß., Erst diese Hitze macht Ton dauerhaft fest.]
    altRoute: hitze
  - id: ton-aufheben
    difficulty: 2
    format: singleChoice
    prompt: Du willst morgen weiterformen. Wie hebst du den Ton auf?
    figure: (Tonklumpen) @art-clay-lump
    correct: in einer dichten Tüte
    wrong: [auf der warmen Heizung, am offenen Fenster]
    help: [Der Ton soll weich bleiben., Wo kann sein Wasser nicht entweichen?]
    solution: [Luft und Wärme trocknen den Ton aus., '**In einer dichten Tüte** bleibt er feucht.']
    altRoute: wasser-im-ton
  - id: henkel
    difficulty: 3
    format: dragOrder
    prompt: Ein Henkel soll am Tonbecher halten. Ordne die Schritte.
    order: [Beide Stellen anritzen, Tonbrei auf die Ritzen geben, Henkel andrücken, Übergang glatt streichen]
    help: [Tonbrei wirkt wie Kleber und hält auf rauen Stellen., Glätten kannst du erst mit dem Henkel am Becher.]
    solution: [Du ritzt beide Stellen an und gibst Tonbrei darauf. Er heißt Schlicker., Dann drückst du den Henkel an und verstreichst den Übergang.]
    altRoute:
      format: singleChoice
      prompt: Du klebst zwei Teile zusammen. Was kommt zuerst?
      correct: Kleber auftragen
      wrong: [Teile andrücken]
      help: [Ohne etwas dazwischen hält nichts.]
      solution: [Zuerst kommt der **Kleber**. Beim Töpfern nimmst du dafür Tonbrei.]
  - id: papier-steht
    difficulty: 3
    format: multipleChoice
    prompt: Welche Papiere können von allein aufrecht stehen?
    correct: [Zickzack @art-paper-zigzag, Röhre @art-paper-tube]
    wrong: [glattes Blatt @art-paper-cut, Schnipsel @art-paper-torn]
    help: [Stell jedes Papier in Gedanken auf seine Kante., Ganz flaches Papier kippt um.]
    solution: [Falten und Rollen machen Papier stabil., Darum stehen **Zickzack und Röhre** von allein.]
    altRoute:
      format: trueFalse
      prompt: Eine geknickte Geburtstagskarte kann auf dem Tisch stehen.
      answer: true
      help: [Klappe die Karte in Gedanken halb auf.]
      solution: [Der Satz stimmt. Geknicktes oder gebogenes Papier stützt sich selbst.]
  - id: ungebrannt-wasser
    difficulty: 3
    format: trueFalse
    prompt: Eine getrocknete, ungebrannte Tonschale kann tagelang Wasser halten.
    figure: (Tonschale) @art-clay-bowl
    answer: false
    help: [Trockener Ton saugt Wasser auf., Was wird aus trockener Erde im Regen?]
    solution: [Der Satz stimmt nicht. Ungebrannter Ton **weicht wieder auf**., Dicht wird die Schale durch Brennen und eine Glasur.]
    altRoute: wasser-im-ton
  - id: faltschnitt
    difficulty: 3
    format: singleChoice
    prompt: Du schneidest am Knick einen Halbkreis heraus. Welches Loch siehst du aufgeklappt?
    figure: { type: drawing, label: Gefaltetes Papier mit Ausschnitt am Knick, width: 300, height: 130, svg: '<path d="M120 10h70v110h-70V92a27 27 0 0 0 0-54z" fill="#F4A95B"/><path d="M120 2v126" stroke="#23272B" stroke-width="2" stroke-dasharray="6 5"/>' }
    correct: einen Kreis
    wrong: [einen Halbkreis, zwei Kreise]
    help: [Du schneidest durch zwei Lagen zugleich., Spiegle das Loch an der gestrichelten Linie.]
    solution: [In jeder Lage fehlt ein Halbkreis., Am Knick treffen sie sich und bilden **einen Kreis**.]
    altRoute:
      format: singleChoice
      prompt: Du schiebst diese beiden Hälften zusammen. Welche Form entsteht?
      figure: { type: drawing, label: Zwei Halbkreise, width: 300, height: 100, svg: '<path d="M142 10a40 40 0 0 0 0 80zM158 10a40 40 0 0 1 0 80z" fill="#F4A95B"/>' }
      correct: ein Kreis
      wrong: [ein Viereck]
      help: [Die geraden Seiten treffen sich in der Mitte.]
      solution: [Zwei Halbkreise ergeben **einen Kreis**.]
  - id: loecher
    difficulty: 3
    format: numberInput
    prompt: Du faltest Papier zweimal zur Hälfte und stichst einmal hindurch. Wie viele Löcher entstehen?
    answer: 4
    help: [Wie viele Lagen liegen übereinander?, Jedes Falten verdoppelt die Lagen.]
    solution: [Nach zweimal Falten liegen vier Lagen übereinander., Jede bekommt ein Loch. Das sind **4** Löcher.]
    altRoute: einmal-falten
  - id: risse
    difficulty: 3
    format: singleChoice
    prompt: Dein Ton bekommt beim Formen kleine Risse. Was hilft?
    figure: (Tonkugel) @art-clay-ball
    correct: mit feuchtem Finger glätten
    wrong: [mit dem Föhn anpusten, mit trockenem Sand bestreuen]
    help: [Warme Hände trocknen den Ton aus., Was fehlt dem Ton jetzt?]
    solution: [Risse zeigen zu trockenen Ton an., Du kannst sie **mit feuchtem Finger glätten**.]
    altRoute: wasser-im-ton
  - id: blumentopf
    difficulty: 3
    format: dragOrder
    prompt: Wie wird aus Ton ein Blumentopf? Beginne mit dem ersten Schritt.
    figure: (Blumentopf) @potted-plant
    order: [formen, trocknen, brennen, bepflanzen]
    help: [Nasser Ton kann im Ofen platzen., Erde kommt erst in den fertigen Topf.]
    solution: [Nach dem **Formen** muss der Topf ganz **trocknen**., Dann kannst du ihn **brennen** und zuletzt **bepflanzen**.]
    altRoute: hitze
  - id: pappmaschee
    difficulty: 3
    format: clozeSelect
    prompt: Du formst eine Maske aus vielen Lagen Zeitung. Ergänze.
    figure: (Zeitung) @newspaper
    text: Mit _ wird das Papier erst weich und nach dem Trocknen hart.
    gaps: [[Kleister, Speiseöl, Sand]]
    help: [Die Lagen müssen fest zusammenhalten., Damit klebt man auch Tapeten an die Wand.]
    solution: ['**Kleister** weicht das Papier auf und verklebt die Lagen.', Getrocknet ist die Maske fest. Das Material heißt Pappmaschee.]
    altRoute:
      format: trueFalse
      prompt: Kleber wird beim Trocknen fest.
      figure: (Klebestift) @art-glue-stick
      answer: true
      help: [Denke an einen alten Klebertropfen auf dem Tisch.]
      solution: [Der Satz stimmt. Darum wird verklebtes Papier steif.]
altRoutes:
  - id: kugel-finden
    format: singleChoice
    prompt: Du lässt Ton zwischen deinen Händen kreisen. Was entsteht?
    correct: Kugel @art-clay-ball
    wrong: [Platte @art-clay-slab]
    help: [Der Ton wird von allen Seiten rund.]
    solution: [Es entsteht eine **Kugel**. Für eine Platte rollst du sie flach aus.]
  - id: rolle-finden
    format: singleChoice
    prompt: Welche Form kannst du zu einem Ring biegen?
    correct: Rolle @art-clay-coil
    wrong: [Kugel @art-clay-ball]
    help: [Die Form muss lang sein.]
    solution: [Eine **Rolle** lässt sich biegen und aufwickeln.]
  - id: ton-weich
    format: singleChoice
    prompt: Ton ist weiche Erde zum Formen. Welches Bild zeigt Ton?
    correct: (brauner Klumpen) @art-clay-lump
    wrong: [(Wollknäuel) @yarn]
    help: [Ton sieht ähnlich aus wie Knete.]
    solution: [Der **braune Klumpen** ist Ton. Daraus formst du Gefäße und Figuren.]
  - id: knick
    format: singleChoice
    prompt: Welches Papier hat gerade Knicke?
    correct: (Zickzack) @art-paper-zigzag
    wrong: [(Röhre) @art-paper-tube]
    help: [Ein Knick ist eine scharfe Kante.]
    solution: [Der **Zickzack** hat Knicke vom Falten. Die gerollte Röhre ist glatt.]
  - id: wasser-im-ton
    format: singleChoice
    prompt: Was macht trockene Erde weich?
    correct: Regen @cloud-with-rain
    wrong: [Sonne @sun]
    help: [Wann gibt es draußen Matsch?]
    solution: ['**Regen** macht Erde weich. Auch Ton ist nur mit Wasser weich.']
  - id: einmal-falten
    format: numberInput
    prompt: Du faltest ein Blatt einmal zur Hälfte. Wie viele Lagen liegen übereinander?
    answer: 2
    help: [Denke an eine zugeklappte Geburtstagskarte.]
    solution: [Es sind **2** gleiche Lagen.]
  - id: hitze
    format: singleChoice
    prompt: Was macht Ton für immer fest?
    correct: große Hitze @fire
    wrong: [viel Wasser @droplet]
    help: [Ziegel kommen dafür in einen Ofen.]
    solution: ['**Große Hitze** macht getrockneten Ton fest. Das heißt Brennen.']
