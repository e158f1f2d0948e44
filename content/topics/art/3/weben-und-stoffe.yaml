title: Weben und Stoffe
order: 5
picture: art-woven
competenceArea: Gestalten
prerequisites: [art-1-muster, art-2-ton-und-papier]
exercises:
  - id: gewebe-finden
    difficulty: 1
    format: singleChoice
    prompt: Beim Weben kreuzen sich Längsfäden und Querfäden. Welches Bild zeigt ein Gewebe?
    correct: { label: Gitter, figure: (Gitter) @art-woven }
    wrong: [{ label: Maschen, figure: (Maschen) @art-knitted }, { label: Zopf, figure: (Zopf) @art-braid }]
    help: [Suche gerade Streifen in zwei Richtungen., Sie laufen von oben nach unten und von links nach rechts.]
    solution: [Im **Gitter** kreuzen sich blaue und orange Streifen., Das ist ein Gewebe.]
    altRoute: quer-farbe
  - id: wolle-tier
    difficulty: 1
    format: singleChoice
    prompt: Von welchem Tier stammt die meiste Wolle?
    figure: (Wolle) @yarn
    correct: Schaf @ewe
    wrong: [Kuh @cow, Schwein @pig]
    help: [Das Tier hat ein dichtes und krauses Fell., Im Frühling wird es geschoren.]
    solution: [Das **Schaf** wird geschoren., Aus seinen Haaren spinnt man Wolle.]
    altRoute:
      format: singleChoice
      prompt: Welches Tier hat ein dickes, lockiges Fell?
      correct: Schaf @ewe
      wrong: [Schwein @pig]
      help: [Eines der Tiere hat nur kurze Borsten.]
      solution: [Das **Schaf** hat lange und weiche Haare. Daraus lassen sich Fäden spinnen.]
  - id: schiffchen
    difficulty: 1
    format: tapImage
    prompt: Das Schiffchen trägt den Faden hin und her. Tippe es an.
    figure: { type: diagram, picture: art-loom }
    answer: [Schiffchen]
    help: [Folge dem losen roten Faden., Das Werkzeug ist an beiden Enden spitz.]
    solution: [Auf das **Schiffchen** ist die rote Wolle gewickelt., Es fährt zwischen den gespannten Fäden hindurch.]
    altRoute: rahmen-rot
  - id: drueber-drunter
    difficulty: 1
    format: trueFalse
    prompt: In diesem Gewebe läuft jeder Querstreifen abwechselnd drüber und drunter.
    figure: (Gewebe) @art-woven
    answer: true
    help: [Verfolge den obersten orangen Streifen., Siehst du ihn an jeder Kreuzung?]
    solution: [Der Satz stimmt. Mal liegt Orange oben und mal Blau., Dieses **Drüber und Drunter** hält das Gewebe zusammen.]
    altRoute: quer-farbe
  - id: kettfaeden-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Die gespannten Fäden heißen Kettfäden. Wie viele hat dieser Webrahmen?
    figure: { type: diagram, picture: art-loom }
    answer: 8
    help: [Sie sind grau und laufen von oben nach unten., Zähle oberhalb des Schiffchens.]
    solution: [Die Kettfäden werden vor dem Weben aufgespannt., Hier sind es **8**.]
    altRoute: gespannt
  - id: naehen
    difficulty: 1
    format: multipleChoice
    prompt: Du willst einen Knopf annähen. Was brauchst du?
    correct: [Nadel @sewing-needle, Faden @thread]
    wrong: [Klebestift @art-glue-stick, Hammer @hammer]
    help: [Etwas muss durch die kleinen Löcher im Knopf., Etwas Spitzes zieht es durch den Stoff.]
    solution: [Die **Nadel** sticht durch Stoff und Knopf., Der **Faden** hält beide zusammen.]
    altRoute: nadel
  - id: baumwolle-tier
    difficulty: 1
    format: trueFalse
    prompt: Baumwolle stammt von einem Tier.
    figure: (Baumwolle) @art-cotton
    answer: false
    help: [Schau unter den weißen Bausch., Wer hat einen Stängel?]
    solution: [Der Satz stimmt nicht. Baumwolle wächst an einem **Strauch**., Die weichen Fasern sitzen in seinen Samenkapseln.]
    altRoute: fell
  - id: aus-stoff
    difficulty: 1
    format: sorting
    prompt: Dinge aus Fäden heißen Textilien. Sortiere.
    groups:
      - { category: Textilien, items: [Schal @scarf, Hose @jeans, Socken @socks] }
      - { category: andere Dinge, items: [Vase @amphora, Schlüssel @key] }
    help: [Was lässt sich weich zusammenlegen?, Was darf in die Waschmaschine?]
    solution: ['Schal, Hose und Socken bestehen aus Fäden. Sie sind **Textilien**.', Die Vase ist aus Ton und der Schlüssel aus Metall.]
    altRoute:
      format: singleChoice
      prompt: Was kannst du aus diesem Faden machen?
      figure: (Wolle) @yarn
      correct: Handschuhe @gloves
      wrong: [Löffel @spoon]
      help: [Das Ergebnis ist weich.]
      solution: ['**Handschuhe** werden aus Fäden gemacht.']
  - id: techniken
    difficulty: 2
    format: matchPairs
    prompt: Wie wurden die Fäden verarbeitet? Verbinde.
    pairs: [[(Gitter) @art-woven, gewebt], [(Maschen) @art-knitted, gestrickt], [(Zopf) @art-braid, geflochten], [(Herz) @art-cross-stitch, gestickt]]
    help: [Maschen sehen aus wie viele kleine V., Beim Sticken verzierst du fertigen Stoff mit der Nadel.]
    solution: [Das Gitter ist **gewebt** und die Maschen sind **gestrickt**., Der Zopf ist **geflochten**. Das Herz ist aus Kreuzen **gestickt**.]
    altRoute: nadel
  - id: kette-schuss
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißen die Fäden im Webrahmen?
    figure: { type: diagram, picture: art-loom }
    text: Fest gespannt ist die _. Hin und her läuft der _.
    gaps: [[Kette, Masche, Naht], [Schuss, Saum, Knoten]]
    help: [Die grauen Fäden heißen wie ein Schmuckstück., Das Schiffchen schießt mit dem roten Faden hindurch.]
    solution: [Die gespannten Kettfäden bilden die **Kette**., Der Faden im Schiffchen heißt Schussfaden oder **Schuss**.]
    altRoute: gespannt
  - id: vom-schaf
    difficulty: 2
    format: dragOrder
    prompt: Wie wird aus Schafwolle eine Jacke? Beginne mit dem ersten Schritt.
    figure: (Schaf) @ewe
    order: [Schaf scheren, Faden spinnen, Stoff weben, Jacke nähen]
    help: [Zuerst braucht man die losen Haare., Ohne Faden gibt es keinen Stoff.]
    solution: [Nach dem **Scheren** wird die Wolle zum Faden **gesponnen**., Daraus **webt** man Stoff und **näht** die Jacke.]
    altRoute: fell
  - id: webfehler
    difficulty: 2
    format: tapImage
    prompt: In einer Reihe steckt ein Webfehler. Tippe auf diese Reihe.
    figure: { type: diagram, picture: art-weave-error }
    answer: [mittlere Reihe]
    help: [Sprich in jeder Reihe „drüber“ und „drunter“ mit., Wo liegt Orange zu lange oben?]
    solution: [In der **mittleren Reihe** läuft Orange über drei Streifen hintereinander., In der Mitte müsste es unter dem blauen Streifen liegen.]
    altRoute: nach-drueber
  - id: fasern
    difficulty: 2
    format: sorting
    prompt: Stammt die Faser von einer Pflanze oder von einem Tier? Sortiere.
    groups:
      - { category: Pflanze, items: [Baumwolle, Leinen aus Flachs] }
      - { category: Tier, items: [Schafwolle, Seide aus Kokons] }
    help: [Flachs blüht blau auf dem Feld., Wer spinnt sich in einen Kokon ein?]
    solution: [Baumwolle und Flachs sind **Pflanzen**., Wolle kommt vom Schaf und Seide von einer Raupe. Beide sind **Tiere**.]
    altRoute: fell
  - id: zopf
    difficulty: 2
    format: numberInput
    prompt: Jeder Strang hat eine eigene Farbe. Aus wie vielen Strängen ist dieser Zopf geflochten?
    figure: (Zopf) @art-braid
    answer: 3
    help: [Derselbe Strang taucht immer wieder auf., Zähle nur die verschiedenen Farben.]
    solution: ['Du siehst Rot, Gelb und Blau.', Der Zopf hat **3** Stränge. Der äußere kommt immer in die Mitte.]
    altRoute:
      format: multipleChoice
      prompt: Welche dieser Farben findest du im Zopf?
      figure: (Zopf) @art-braid
      correct: [Rot @#E02127, Gelb @#FDE021, Blau @#2369C0]
      wrong: [Grün @#1B9E4F]
      help: [Gehe den Zopf von oben nach unten durch.]
      solution: ['Du findest **Rot, Gelb und Blau**. Jede Farbe ist ein Strang.']
  - id: kamm
    difficulty: 2
    format: singleChoice
    prompt: Zwischen deinen gewebten Reihen sind Lücken. Womit schiebst du die Reihen zusammen?
    correct: mit einem Kamm
    wrong: [mit einer Schere, mit einem Pinsel]
    help: [Das Werkzeug muss zwischen viele Kettfäden zugleich greifen., Es darf die Fäden nicht verletzen.]
    solution: [Die Zinken greifen zwischen die Kettfäden., '**Mit einem Kamm** wird das Gewebe dicht.']
    altRoute:
      format: singleChoice
      prompt: Was hat Zinken, die zwischen Fäden passen?
      correct: Kamm @hair-pick
      wrong: [Löffel @spoon]
      help: [Damit fährst du auch durch Haare.]
      solution: [Der **Kamm** hat Zinken.]
  - id: spinnen
    difficulty: 2
    format: trueFalse
    prompt: Beim Spinnen werden viele kurze Fasern zu einem langen Faden verdreht.
    figure: (Wollfaden) @yarn
    answer: true
    help: [Ein Schafhaar ist viel kürzer als ein Wollfaden., Was siehst du an einem ausgefransten Fadenende?]
    solution: [Der Satz stimmt. Einzelne Fasern reißen schnell auseinander., Durch das **Verdrehen** halten sie fest zusammen.]
    altRoute:
      format: trueFalse
      prompt: Ein Wollfaden besteht aus vielen feinen Haaren.
      figure: (Schaf) @ewe
      answer: true
      help: [Schau dir einen Wollpullover ganz nah an.]
      solution: [Der Satz stimmt. Diese Haare heißen Fasern.]
  - id: zweite-reihe
    difficulty: 3
    format: sequenceRhythm
    prompt: 'Die erste Reihe liegt von links so: drüber, drunter, drüber, drunter. Tippe von links, wie die zweite Reihe liegt.'
    pads: [drüber, drunter]
    answer: [drunter, drüber, drunter, drüber]
    help: [{ text: Vergleiche hier die beiden obersten Reihen., figure: (Gewebe) @art-woven }, Jede Reihe macht das Gegenteil der Reihe davor.]
    solution: [Nur versetzte Reihen halten sich gegenseitig fest., 'Die zweite Reihe liegt **drunter, drüber, drunter, drüber**.']
    altRoute: nach-drueber
  - id: taille
    difficulty: 3
    format: singleChoice
    prompt: Elifs Webstück wird in der Mitte immer schmaler. Woran liegt das?
    figure: { type: drawing, label: Ein Webstück mit schmaler Mitte, width: 300, height: 150, svg: '<path d="M90 20q44 55 0 110h120q-44-55 0-110z" fill="#E02127"/><path d="M90 4v16q44 55 0 110v16M120 4v16q22 55 0 110v16M150 4v142M180 4v16q-22 55 0 110v16M210 4v16q-44 55 0 110v16" fill="none" stroke="#566572" stroke-width="2.5"/><path d="M76 5h148M76 145h148" stroke="#C98F55" stroke-width="10"/>' }
    correct: Sie zieht den Faden zu fest.
    wrong: [Sie lässt den Faden zu locker., Sie nimmt zu lange Fäden.]
    help: [Schau auf die äußeren Kettfäden., Was biegt sie nach innen?]
    solution: ['**Sie zieht den Faden zu fest.** Er zerrt die Ränder nach innen.', Mit einem locker eingelegten Faden bleibt der Rand gerade.]
    altRoute:
      format: singleChoice
      prompt: Du ziehst die Schnur an einem Turnbeutel fest. Wie wird die Öffnung?
      correct: enger
      wrong: [weiter]
      help: [Die Schnur nimmt den Stoff mit.]
      solution: [Sie wird **enger**. Ein straffer Faden zieht Stoff zusammen.]
  - id: weben-schritte
    difficulty: 3
    format: dragOrder
    prompt: Du webst einen kleinen Teppich. Beginne mit dem ersten Schritt.
    order: [Kettfäden spannen, Erste Reihe weben, Am Rand wenden, Zweite Reihe weben, Teppich abnehmen]
    help: [Ohne gespannte Fäden findet das Schiffchen keinen Halt., Was geschieht zwischen zwei Reihen?]
    solution: [Du spannst die Kettfäden und webst die erste Reihe., Am Rand wendest du für die zweite Reihe. Den fertigen Teppich nimmst du ab.]
    altRoute: gespannt
  - id: streifen-weben
    difficulty: 3
    format: singleChoice
    prompt: Du webst von links nach rechts und zurück. Nach einigen Reihen wechselst du immer die Wollfarbe. Welches Muster entsteht?
    correct: { text: Querstreifen, figure: { type: grid, label: Querstreifen, rows: [rrrr, yyyy, rrrr, yyyy] } }
    wrong: [{ text: Längsstreifen, figure: { type: grid, label: Längsstreifen, rows: [ryry, ryry, ryry, ryry] } }, { text: Rahmen, figure: { type: grid, label: Rahmen, rows: [rrrr, ryyr, ryyr, rrrr] } }]
    help: [In welche Richtung läuft dein Wollfaden?, Jede Farbe reicht von einem Rand zum anderen.]
    solution: [Der Schussfaden läuft quer durch das Gewebe., Jeder Farbwechsel ergibt darum **Querstreifen**.]
    altRoute: rahmen-rot
  - id: gleiche-reihen
    difficulty: 3
    format: trueFalse
    prompt: Ein Gewebe hält auch, wenn der Schussfaden immer nur über den Kettfäden liegt.
    answer: false
    help: [Drehe den Webrahmen in Gedanken um., Was hält den Faden dann noch fest?]
    solution: [Der Satz stimmt nicht. Der Faden würde herunterfallen., Erst das **Drüber und Drunter** verbindet Kette und Schuss.]
    altRoute: nach-drueber
  - id: filz
    difficulty: 3
    format: singleChoice
    prompt: Du reibst lose Schafwolle lange mit warmem Seifenwasser. Sie wird zu festem Stoff. Wie heißt das?
    figure: (Seife) @soap
    correct: Filzen
    wrong: [Weben, Stricken, Sticken]
    help: [Hier wird gar kein Faden gebraucht., Drei der Techniken gehen nur mit Fäden.]
    solution: [Beim Reiben verhaken sich die Fasern ineinander., Das heißt **Filzen**.]
    altRoute:
      format: trueFalse
      prompt: Zum Weben und Stricken brauchst du lange Fäden.
      figure: (Maschen) @art-knitted
      answer: true
      help: [Denke an ein Wollknäuel.]
      solution: [Der Satz stimmt. Filz entsteht dagegen aus losen Fasern.]
  - id: dehnbar
    difficulty: 3
    format: clozeSelect
    prompt: Eine gestrickte Mütze dehnt sich stärker als ein gewebtes Geschirrtuch. Warum?
    figure: (Gestricktes) @art-knitted
    text: Im Gestrickten liegt der Faden in _.
    gaps: [[lockeren Schlingen, geraden Linien, festen Knoten]]
    help: [Ein gerade gespannter Faden gibt kaum nach., Welche Form kann sich noch in die Länge ziehen?]
    solution: [Gestricktes besteht aus **lockeren Schlingen**. Sie heißen Maschen., Beim Ziehen strecken sie sich.]
    altRoute:
      format: singleChoice
      prompt: Welcher Faden wird länger, wenn du an beiden Enden ziehst?
      correct: (gewellter Faden) @art-line-wavy
      wrong: [(gerader Faden) @art-line-straight]
      help: [Einer ist schon ganz gestreckt.]
      solution: [Der **gewellte Faden** kann sich noch strecken.]
  - id: sieben-kettfaeden
    difficulty: 3
    format: numberInput
    prompt: Dein Rahmen hat 7 Kettfäden. Du beginnst mit „drüber“ und wechselst bei jedem Faden. Unter wie vielen Fäden läuft die Reihe hindurch?
    figure: { type: drawing, label: Sieben Kettfäden, width: 300, height: 90, svg: '<path d="M60 8v74M90 8v74M120 8v74M150 8v74M180 8v74M210 8v74M240 8v74" stroke="#566572" stroke-width="5"/><path d="M22 45h52" stroke="#E02127" stroke-width="10" stroke-linecap="round"/>' }
    answer: 3
    help: [Webe mit dem Finger weiter., Bei jedem zweiten Faden tauchst du ab.]
    solution: ['Du webst unter dem zweiten, vierten und sechsten Faden hindurch.', Das sind **3** Fäden.]
    altRoute: nach-drueber
altRoutes:
  - id: quer-farbe
    format: singleChoice
    prompt: Verfolge einen Streifen von links nach rechts. Welche Farbe hat er?
    figure: (Gewebe) @art-woven
    correct: Orange @#F78B1F
    wrong: [Blau @#2369C0]
    help: [Beginne am linken Rand.]
    solution: [Er ist **orange**. Er verschwindet kurz und taucht wieder auf.]
  - id: fell
    format: matchPairs
    prompt: Wie bekommt man diese weichen Fasern? Verbinde.
    pairs: [[Schafwolle @ewe, Fell scheren], [Baumwolle @art-cotton, vom Strauch pflücken]]
    help: [Nur eines von beiden wächst auf dem Feld.]
    solution: [Schafwolle wird **geschoren** und Baumwolle **gepflückt**. Danach spinnt man Fäden daraus.]
  - id: rahmen-rot
    format: singleChoice
    prompt: Wie läuft die rote Wolle durch den Webrahmen?
    figure: { type: diagram, picture: art-loom }
    correct: quer hin und her
    wrong: [längs auf und ab]
    help: [Fahre eine rote Reihe nach.]
    solution: [Das Schiffchen trägt sie **quer hin und her**.]
  - id: gespannt
    format: tapImage
    prompt: Welche Fäden waren zuerst im Rahmen? Tippe darauf.
    figure: { type: diagram, picture: art-loom, regions: [gespannte Fäden, rotes Gewebe] }
    answer: [gespannte Fäden]
    help: [Sie sind oben und unten am Holz befestigt.]
    solution: [Die grauen **Kettfäden** kommen zuerst. Dann webst du den Schussfaden hinein.]
  - id: nadel
    format: singleChoice
    prompt: Womit wurde der rote Faden durch diesen Stoff gezogen?
    figure: (Herz auf Stoff) @art-cross-stitch
    correct: Nadel @sewing-needle
    wrong: [Pinsel @paintbrush]
    help: [Das Werkzeug muss stechen können.]
    solution: [Mit der **Nadel** kannst du sticken und nähen.]
  - id: nach-drueber
    format: singleChoice
    prompt: Der oberste orange Streifen liegt über dem ersten blauen. Wo liegt er beim zweiten?
    figure: (Gewebe) @art-woven
    correct: drunter
    wrong: [drüber]
    help: [Welche Farbe siehst du an der zweiten Kreuzung?]
    solution: [Dort liegt er **drunter**. Beim Weben wechselst du an jedem Faden.]
