title: Raum im Bild
order: 2
picture: art-road
competenceArea: Gestalten
prerequisites: [art-3-vorne-und-hinten]
exercises:
  - id: fluchtpunkt
    difficulty: 1
    format: tapImage
    prompt: Im Fluchtpunkt scheinen sich die Straßenränder zu treffen. Tippe darauf.
    figure: { type: diagram, picture: art-street }
    answer: [Ende der Straße]
    help: [Lege einen Finger auf jeden Rand der Fahrbahn., Fahre mit beiden Fingern ins Bild hinein.]
    solution: [Die Ränder laufen immer enger zusammen., Sie treffen sich am fernen **Ende der Straße**. Dort liegt der Fluchtpunkt.]
    altRoute: strasse-schmal
  - id: horizont
    difficulty: 1
    format: clozeSelect
    prompt: Himmel und Meer berühren sich hier in einer Linie. Wie heißt sie?
    figure: { type: diagram, picture: art-boats }
    text: Die Linie heißt _.
    gaps: [[Horizont, Diagonale, Spiegelachse]]
    help: [Weiter als bis zu dieser Linie kannst du nicht sehen., Abends versinkt die Sonne dahinter.]
    solution: [Die waagerechte Linie trennt den Himmel vom Meer oder vom Land., Sie heißt **Horizont**.]
    altRoute: waagerecht
  - id: tiefes-bild
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild wirkt so, als könntest du weit hineingehen?
    correct: { label: Straße, figure: (Straße) @art-road }
    wrong: [{ label: Rechtecke, figure: (Rechtecke) @art-rectangles }, { label: Fliesen, figure: (Fliesen) @art-tiles }]
    help: [Zwei Bilder wirken flach wie eine Wand., Wo wird etwas nach hinten kleiner?]
    solution: [Die **Straße** wird zum Horizont hin schmaler., So entsteht auf dem flachen Papier Tiefe.]
    altRoute: strasse-schmal
  - id: baeume-kleiner
    difficulty: 1
    format: trueFalse
    prompt: Die Bäume an dieser Straße sind nach hinten immer kleiner gezeichnet.
    figure: { type: diagram, picture: art-street }
    answer: true
    help: [Beginne beim Baum am rechten Rand., Folge der Reihe bis zur Bildmitte.]
    solution: [Der Satz stimmt., Gleich hohe Bäume wirken mit der Entfernung **kleiner**.]
    altRoute: fern-klein
  - id: vogelperspektive
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild zeigt die Vogelperspektive?
    correct: (Dach und Straße) @art-view-above
    wrong: [(Turm) @art-view-below, (Haus und Baum) @art-view-level]
    help: [Fliege in Gedanken über einen Ort., Beim Blick nach unten siehst du keinen Himmel.]
    solution: [Ein Vogel schaut von oben herab., Er sieht **Dach und Straße** wie auf einem Plan.]
    altRoute: wer-schaut
  - id: froschperspektive
    difficulty: 1
    format: trueFalse
    prompt: Diesen Turm siehst du von oben.
    figure: (Turm) @art-view-below
    answer: false
    help: [Was wirkt näher? Die Tür oder das Dach?, Was siehst du hinter dem Turm?]
    solution: [Der Satz stimmt nicht. Du schaust am Turm hinauf in den Himmel., Der Blick von unten heißt **Froschperspektive**.]
    altRoute: wer-schaut
  - id: koerper-flaechen
    difficulty: 1
    format: tapImage
    prompt: Zwei dieser Zeichnungen wirken räumlich. Tippe sie an.
    figure: { type: shapes, shapes: [{ shape: square }, { shape: cylinder }, { shape: triangle }, { shape: cube }] }
    answer: [cylinder, cube]
    help: [Flache Formen sehen aus wie ausgeschnittenes Papier., Bei welchen Formen siehst du auch eine Oberseite?]
    solution: [Bei **Zylinder und Würfel** siehst du mehrere Seiten., Darum wirken sie wie Körper zum Anfassen.]
    altRoute: wuerfel-seiten
  - id: hoeren-blick
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Bild hat Yara gezeichnet?
    listen: Ich lag im Gras und schaute steil nach oben. Das Gebäude wirkte riesig.
    correct: (Turm) @art-view-below
    wrong: [(Dach und Straße) @art-view-above, (Haus und Baum) @art-view-level]
    help: [Wo waren Yaras Augen beim Zeichnen?, Von dort sieht sie keinen Boden mehr.]
    solution: [Yara hat aus der Froschperspektive gezeichnet., Der **Turm** ist unten breit und ragt in den Himmel.]
    altRoute: wer-schaut
  - id: perspektiven
    difficulty: 2
    format: matchPairs
    prompt: Wer sieht die Welt aus welcher Perspektive? Verbinde.
    pairs: [[Pilotin im Flug @woman-pilot-medium, Vogelperspektive], [Käfer im Gras @lady-beetle, Froschperspektive], [Kind vor dem Spiegel @child-medium-dark, Augenhöhe]]
    help: [Wer schaut hinab und wer hinauf?, Einer blickt genau geradeaus.]
    solution: [Die Pilotin blickt aus der **Vogelperspektive** hinab. Der Käfer blickt aus der **Froschperspektive** hinauf., Das Kind sieht sein Spiegelbild auf **Augenhöhe**.]
    altRoute: wer-schaut
  - id: tiefe-mittel
    difficulty: 2
    format: multipleChoice
    prompt: Wodurch wirkt diese Straße räumlich?
    figure: { type: diagram, picture: art-street }
    correct: [Linien laufen zusammen., Bäume überschneiden sich.]
    wrong: [Alle Häuser sind gleich groß gezeichnet., Die Fahrbahn ist überall gleich breit.]
    help: [Prüfe jeden Satz am Bild., Miss Häuser und Fahrbahn vorne und hinten.]
    solution: [Die **Linien laufen zusammen** und führen in die Ferne., Die **Bäume überschneiden sich** und stehen dadurch hintereinander.]
    altRoute: strasse-schmal
  - id: bergketten
    difficulty: 2
    format: dragOrder
    prompt: Du malst vier bewaldete Bergketten hintereinander. Ordne ihre Farben von vorne nach hinten.
    order: [(Tannengrün) @#0F5A2D, (mattes Blaugrün) @#4C8A80, (Graublau) @#93B3CC, (Zartblau) @#D3E3F2]
    help: [In der Nähe siehst du die echte Farbe des Waldes., Die fernste Kette ähnelt dem Himmel.]
    solution: [Vorne steht das kräftige **Tannengrün**., Nach hinten werden die Farben heller und blauer bis zum **Zartblau**. Das heißt Luftperspektive.]
    altRoute: berge-farbe
  - id: nah-fern-sortieren
    difficulty: 2
    format: sorting
    prompt: Was lässt Dinge in einer Landschaft nah wirken und was fern? Sortiere.
    groups:
      - { category: wirkt nah, items: [scharfe Umrisse, warme Farben, viele Einzelheiten] }
      - { category: wirkt fern, items: [weiche Umrisse, blasses Blau, kaum Einzelheiten] }
    help: [Denke an den Blick von einem Aussichtsturm., Dunst liegt wie ein Schleier vor der Ferne.]
    solution: ['**Nah** wirken scharfe Umrisse, warme Farben und viele Einzelheiten.', '**Fern** wirkt alles Weiche, Blasse und Ungenaue.']
    altRoute: berge-farbe
  - id: fluchtlinien-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Du blickst in einen Flur. Wie viele Kanten führen schräg in die Tiefe auf die Rückwand zu?
    figure: { type: drawing, label: Ein Flur, width: 300, height: 180, svg: '<g stroke="#23272B" stroke-width="2" stroke-linejoin="round"><path d="M20 4h260l-90 60h-80z" fill="#F1F6FD"/><path d="M20 176h260l-90-60h-80z" fill="#C98F55"/><path d="M20 4v172l90-60V64z" fill="#A9CBF5"/><path d="M280 4v172l-90-60V64z" fill="#74A9EC"/><path d="M110 64h80v52h-80z" fill="#FFE08A"/></g>' }
    answer: 4
    help: [Waagerechte und senkrechte Linien zählen nicht., Schau an jeder Ecke der gelben Rückwand nach.]
    solution: [Zwei Kanten laufen an der Decke entlang und zwei am Boden., Diese **4** Linien heißen Fluchtlinien. Sie zielen auf den Fluchtpunkt.]
    altRoute:
      format: numberInput
      prompt: Das ist nur der Boden des Flurs. Wie viele seiner Kanten sind schräg?
      figure: { type: drawing, label: Der Boden eines Flurs, width: 300, height: 80, svg: '<path d="M20 70h260l-90-60h-80z" fill="#C98F55" stroke="#23272B" stroke-width="2" stroke-linejoin="round"/>' }
      answer: 2
      help: [Die vordere und die hintere Kante liegen waagerecht.]
      solution: [Am Boden führen **2** Kanten in die Tiefe. Die Decke kommt noch dazu.]
  - id: haeuser-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: Ein Radfahrer kommt vom Horizont auf dich zu. Tippe die Hausfarben in der Reihenfolge, in der er vorbeifährt.
    figure: { type: diagram, picture: art-street }
    pads: [Gelb @#E9C46A, Rot @#D66A4E, Blau @#9FB4D6]
    answer: [Blau, Gelb, Rot]
    help: [Er startet am Fluchtpunkt., Das kleinste Haus erreicht er zuerst.]
    solution: [Das **blaue** Haus ist am kleinsten und am weitesten weg., Danach kommt das **gelbe** und ganz vorne das **rote**.]
    altRoute:
      format: singleChoice
      prompt: Welches Haus steht am weitesten hinten?
      figure: { type: diagram, picture: art-street }
      correct: das blaue
      wrong: [das rote]
      help: [Vergleiche die Größe der Fenster.]
      solution: ['**Das blaue** Haus ist am kleinsten. Es steht dem Horizont am nächsten.']
  - id: schlagschatten
    difficulty: 2
    format: tapImage
    prompt: Einen Schlagschatten wirft ein Ding auf seine Umgebung. Tippe auf den Schlagschatten.
    figure: { type: diagram, picture: art-lit-ball }
    answer: [Boden rechts]
    help: [Es gibt zwei dunkle Stellen im Bild., Die gesuchte gehört nicht zur Kugel selbst.]
    solution: [Der Schlagschatten liegt **rechts auf dem Boden**., Die dunkle Seite der Kugel heißt Eigenschatten. Beide lassen sie räumlich wirken.]
    altRoute: dein-schatten
  - id: strasse-wirklich
    difficulty: 2
    format: trueFalse
    prompt: Bahnschienen scheinen in der Ferne zusammenzulaufen, obwohl ihr Abstand gleich bleibt.
    figure: (Schienen) @railway-track
    answer: true
    help: [Ein Zug passt überall auf die Schienen., Was macht die Entfernung mit jedem Abstand?]
    solution: [Der Satz stimmt. In der Ferne sieht auch ein Abstand kleiner aus., Darum zeichnest du Schienen auf einen **Fluchtpunkt** zu.]
    altRoute: strasse-schmal
  - id: riese
    difficulty: 3
    format: singleChoice
    prompt: Ein Riese soll in deinem Bild gewaltig wirken. Von wo zeigst du ihn?
    correct: von tief unten
    wrong: [von hoch oben, von sehr weit weg]
    help: [Vor dem Bild soll man sich winzig fühlen., Wie sieht eine Maus einen Menschen?]
    solution: [Aus der Froschperspektive ragt alles hoch auf., Du zeigst den Riesen **von tief unten**.]
    altRoute: turm-wirkt
  - id: allee-zeichnen
    difficulty: 3
    format: dragOrder
    prompt: Du zeichnest eine Straße mit Fluchtpunkt. Beginne mit dem ersten Schritt.
    figure: (Straße) @art-road
    order: [Horizont ziehen, Fluchtpunkt daraufsetzen, Ränder zum Punkt ziehen, Fahrbahn ausmalen]
    help: [Der Punkt liegt auf einer Linie., Die Ränder brauchen ein Ziel.]
    solution: [Auf den **Horizont** setzt du den **Fluchtpunkt**., Dorthin ziehst du die **Ränder**. Dazwischen malst du die **Fahrbahn** aus.]
    altRoute: waagerecht
  - id: gleich-grosse-figuren
    difficulty: 3
    format: singleChoice
    prompt: Beide Pfosten sind gleich hoch gezeichnet. Welcher wäre in Wirklichkeit höher?
    figure: { type: drawing, label: Zwei Pfosten an einer Straße, width: 300, height: 180, svg: '<path d="M0 0h300v60H0z" fill="#CDEBFA"/><path d="M0 60h300v120H0z" fill="#B9DC8E"/><path d="M150 60l80 120H70z" fill="#6B7480"/><ellipse cx="55" cy="170" rx="12" ry="3" fill="#7FA85A"/><ellipse cx="183" cy="84" rx="12" ry="3" fill="#7FA85A"/><path d="M50 120h10v50H50z" fill="#E02127"/><path d="M178 34h10v50h-10z" fill="#2369C0"/>' }
    correct: der blaue
    wrong: [der rote, keiner von beiden]
    help: [Vergleiche jeden Pfosten mit der Straßenbreite neben ihm., Gleich hohe Dinge müssten hinten kleiner aussehen.]
    solution: [Der blaue Pfosten steht weit weg und wirkt trotzdem nicht kleiner., In Wirklichkeit wäre **der blaue** also viel höher.]
    altRoute:
      format: singleChoice
      prompt: Auf einem Foto sehen dein naher Daumen und ein ferner Turm gleich hoch aus. Was ist in Wirklichkeit höher?
      correct: der ferne Turm
      wrong: [der nahe Daumen]
      help: [Stell dich in Gedanken direkt neben den Turm.]
      solution: ['**Der ferne Turm** ist höher. Nur die Entfernung lässt ihn so klein aussehen.']
  - id: viel-himmel
    difficulty: 3
    format: clozeSelect
    prompt: Du planst zwei Bilder. Wo ziehst du jeweils den Horizont?
    text: Für viel Himmel liegt er weit _. Für viel Wiese liegt er weit _.
    gaps: [[unten, oben], [oben, unten]]
    help: [Der Horizont teilt dein Blatt in zwei Flächen., Schiebe die Linie in Gedanken. Welche Fläche wächst?]
    solution: [Ein Horizont weit **unten** lässt viel Platz für den Himmel., Ein Horizont weit **oben** lässt viel Platz für die Wiese.]
    altRoute: waagerecht
  - id: schwebender-ball
    difficulty: 3
    format: tapImage
    prompt: Alle Bälle sind auf gleicher Höhe gezeichnet. Einer scheint zu schweben. Tippe ihn an.
    figure:
      type: drawing
      label: Drei Bälle mit Schatten
      width: 300
      height: 140
      svg: '<rect width="300" height="140" rx="12" fill="#F6DDAE"/><g fill="#A8926A"><ellipse cx="55" cy="78" rx="28" ry="7"/><ellipse cx="150" cy="78" rx="28" ry="7"/><ellipse cx="245" cy="118" rx="28" ry="7"/></g><g fill="#2369C0"><circle cx="55" cy="52" r="26"/><circle cx="150" cy="52" r="26"/><circle cx="245" cy="52" r="26"/></g><g fill="#A7C3E6"><ellipse cx="55" cy="37" rx="9" ry="5"/><ellipse cx="150" cy="37" rx="9" ry="5"/><ellipse cx="245" cy="37" rx="9" ry="5"/></g>'
      regions: [{ label: linker Ball, box: [17, 16, 76, 76] }, { label: mittlerer Ball, box: [112, 16, 76, 76] }, { label: rechter Ball, box: [207, 16, 76, 76] }]
    answer: [rechter Ball]
    help: [Vergleiche die Schatten., Ein liegendes Ding berührt seinen Schatten.]
    solution: [Der **rechte Ball** hat Abstand zu seinem Schatten., Darum scheint er in der Luft zu sein.]
    altRoute: dein-schatten
  - id: warum-blau
    difficulty: 3
    format: singleChoice
    prompt: Warum sehen ferne Berge blass und bläulich aus?
    figure: { type: diagram, picture: art-landscape }
    correct: Viel Luft liegt dazwischen.
    wrong: [Dort wachsen blaue Pflanzen., Ihr Gestein ist hellblau.]
    help: [Aus der Nähe sind dieselben Berge grün und grau., Wodurch schaust du auf dem langen Weg hindurch?]
    solution: ['**Viel Luft liegt dazwischen.** Sie wirkt wie ein bläulicher Schleier.', Beim Malen heißt das Luftperspektive.]
    altRoute: berge-farbe
  - id: baum-abstand
    difficulty: 3
    format: trueFalse
    prompt: Bäume stehen in gleichem Abstand an einer Straße, die in die Ferne führt. Im Bild sind dann alle Lücken gleich breit.
    figure: { type: diagram, picture: art-street }
    answer: false
    help: [Schau auf die Stämme im Bild., Vergleiche die vorderste Lücke mit der hintersten.]
    solution: [Der Satz stimmt nicht. Auch Lücken wirken in der Ferne kleiner., Zum Fluchtpunkt hin rücken die Bäume **immer enger** zusammen.]
    altRoute:
      format: singleChoice
      prompt: Die weißen Striche sind in Wirklichkeit gleich lang. Welcher ist am kürzesten gezeichnet?
      figure: (Straße) @art-road
      correct: der hinterste
      wrong: [der vorderste]
      help: [Folge den Strichen bis zum Horizont.]
      solution: ['**Der hinterste** ist am kürzesten. Jede Strecke schrumpft in der Ferne.']
  - id: wuerfel-zeichnen
    difficulty: 3
    format: multipleChoice
    prompt: Dein Quadrat soll wie eine Kiste aussehen. Was hilft?
    figure: { type: shapes, shapes: [{ shape: square, color: orange }] }
    correct: [Deckel und Seite schräg ansetzen, eine Seite dunkler färben]
    wrong: [das Quadrat größer zeichnen, alles gleichmäßig ausmalen]
    help: [Von einer Kiste siehst du mehr als eine Fläche., Bekommen alle Flächen gleich viel Licht?]
    solution: ['**Schräg angesetzte Flächen** führen in die Tiefe.', Eine **dunklere Seite** zeigt den Schatten.]
    solutionFigure: { type: shapes, shapes: [{ shape: cube, color: orange }] }
    altRoute: wuerfel-seiten
altRoutes:
  - id: strasse-schmal
    format: singleChoice
    prompt: Was machen die beiden Straßenränder zum Horizont hin?
    figure: (Straße) @art-road
    correct: Sie laufen zusammen.
    wrong: [Sie laufen auseinander.]
    help: [Wo ist die Straße am schmalsten?]
    solution: ['**Sie laufen zusammen.** Solche schrägen Linien führen in die Tiefe.']
  - id: waagerecht
    format: singleChoice
    prompt: Der Horizont ist die Linie quer durch dieses Bild. Was liegt darüber?
    figure: (Straße) @art-road
    correct: der Himmel
    wrong: [die Wiese]
    help: [Suche die Grenze zwischen Blau und Grün.]
    solution: [Über dem Horizont liegt **der Himmel**. Die Straße endet genau auf der Linie.]
  - id: fern-klein
    format: tapImage
    prompt: Die Boote sind in Wirklichkeit gleich groß. Tippe auf das fernste.
    figure: { type: diagram, picture: art-boats }
    answer: [mittleres Boot]
    help: [Es liegt dicht am Horizont.]
    solution: [Das **mittlere Boot** ist am kleinsten. Darum wirkt es am weitesten weg.]
  - id: wer-schaut
    format: matchPairs
    prompt: Wie sehen diese Tiere ein Haus? Verbinde.
    pairs: [[Vogel im Flug @barn-swallow, von oben], [Frosch im Gras @frog, von unten]]
    help: [Wer ist höher als das Dach?]
    solution: [Der Vogel sieht es **von oben** und der Frosch **von unten**.]
  - id: wuerfel-seiten
    format: numberInput
    prompt: Wie viele Flächen dieses Würfels kannst du sehen?
    figure: { type: cubeBuilding, heights: [[1]] }
    answer: 3
    help: [Jede Fläche ist verschieden hell.]
    solution: [Du siehst **3** Flächen. Dadurch wirkt die Zeichnung räumlich.]
  - id: berge-farbe
    format: singleChoice
    prompt: Welche Farbe haben die fernen Berge in diesem Bild?
    figure: (Landschaft) @art-hills
    correct: blasses Blau @#A3B9DA
    wrong: [dunkles Grün @#0F5A2D]
    help: [Schau hinter die Wiesen.]
    solution: [In der Ferne siehst du **blasses Blau**. Die nahe Tanne ist kräftig grün.]
  - id: dein-schatten
    format: singleChoice
    prompt: Du stehst in der Sonne. Wo beginnt dein Schatten auf dem Boden?
    figure: (Sonne) @sun
    correct: an meinen Füßen
    wrong: [drei Schritte entfernt]
    help: [Womit berührst du den Boden?]
    solution: [Er beginnt **an deinen Füßen**. Nur beim Springen löst sich dieser Schlagschatten von dir.]
  - id: turm-wirkt
    format: singleChoice
    prompt: Du schaust von unten an diesem Turm hinauf. Wie wirkt er?
    figure: (Turm) @art-view-below
    correct: sehr hoch
    wrong: [sehr niedrig]
    help: [Wie weit scheint das Dach entfernt?]
    solution: [Von unten wirkt er **sehr hoch**.]
