title: Vorne und hinten
order: 2
picture: art-hills
competenceArea: Wahrnehmen
prerequisites: [art-1-bilder-betrachten]
exercises:
  - id: hintergrund-tippen
    difficulty: 1
    format: tapImage
    prompt: Was ist in dieser Landschaft am weitesten weg? Tippe darauf.
    figure: { type: diagram, picture: art-landscape }
    answer: [Berge]
    help: [Wandere in Gedanken vom unteren Rand ins Bild hinein., Wo kommst du zuletzt an?]
    solution: [Hinter allen Wiesen liegen die **Berge**., Dieser ferne Teil des Bildes heißt Hintergrund.]
    altRoute: nah-finden
  - id: vorderster-kreis
    difficulty: 1
    format: singleChoice
    prompt: Welcher Kreis liegt ganz vorne?
    figure: (Drei Kreise) @art-overlap
    correct: der rote
    wrong: [der gelbe, der blaue]
    help: [Von zwei Kreisen fehlt ein Stück., Welchen Kreis siehst du ganz?]
    solution: [Vordere Dinge verdecken hintere., Nur **der rote** Kreis ist ganz zu sehen.]
    altRoute: verdeckt
  - id: naechstes-boot
    difficulty: 1
    format: tapImage
    prompt: Welches Boot ist dir am nächsten? Tippe darauf.
    figure: { type: diagram, picture: art-boats }
    answer: [linkes Boot]
    help: [Vergleiche die Größe der Boote., Nahe Dinge stehen weit unten im Bild.]
    solution: [Das **linke Boot** ist am größten und liegt am tiefsten., Darum wirkt es ganz nah.]
    altRoute: flugzeug
  - id: schaf-vordergrund
    difficulty: 1
    format: trueFalse
    prompt: Das große Schaf steht im Vordergrund.
    figure: { type: diagram, picture: art-landscape }
    answer: true
    help: [Im Wort Vordergrund steckt „vorder“ wie in Vordertür., Wirkt das große Schaf nah oder fern?]
    solution: [Der Satz stimmt. Das Schaf steht groß am unteren Rand., Dieser nahe Teil heißt **Vordergrund**.]
    altRoute: nah-finden
  - id: ferne-klein
    difficulty: 1
    format: clozeSelect
    prompt: Vergleiche die beiden Tannen. Ergänze den Satz.
    figure: (Landschaft mit zwei Tannen) @art-hills
    text: Die ferne Tanne ist _ gemalt.
    gaps: [[kleiner, größer, breiter]]
    help: [Die ferne Tanne steht rechts auf dem hinteren Hügel., Miss beide Tannen mit zwei Fingern.]
    solution: [Entfernte Dinge sehen für unser Auge klein aus., Darum ist die ferne Tanne **kleiner** gemalt.]
    altRoute: flugzeug
  - id: apfel-hinter-krug
    difficulty: 1
    format: trueFalse
    prompt: Der Apfel liegt hinter dem Krug.
    figure: { type: diagram, picture: art-still-life }
    answer: false
    help: [Schau auf die Stelle zwischen Apfel und Krug., Von welchem der beiden fehlt ein Stück?]
    solution: [Der Satz stimmt nicht. Der Apfel verdeckt ein Stück vom Krug., Er liegt also **vor** dem Krug.]
    altRoute: verdeckt
  - id: gruende-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ein Bild hat drei Bereiche. Ordne sie von nah nach fern.
    figure: (Landschaft) @art-hills
    order: [Vordergrund, Mittelgrund, Hintergrund]
    help: [Achte auf den Anfang der drei Wörter., Vorne bedeutet nah bei dir.]
    solution: [Ganz nah ist der **Vordergrund**., Dann folgt der **Mittelgrund** und in der Ferne der **Hintergrund**.]
    altRoute: nah-finden
  - id: hoeren-wo
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Wovon spricht Jonas?
    figure: { type: diagram, picture: art-landscape }
    listen: Es steht weiter hinten als die Blumen, aber noch vor den Bergen.
    correct: vom Haus
    wrong: [von der Wolke, vom Gipfel]
    help: [Suche die beiden Dinge aus dem Satz., Schau auf die helle Wiese dazwischen.]
    solution: [Zwischen Blumen und Bergen liegt der Mittelgrund., Jonas spricht **vom Haus**.]
    altRoute: haus-mitte
  - id: gruende-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Was liegt in welchem Bereich des Bildes? Verbinde.
    figure: { type: diagram, picture: art-landscape }
    pairs: [[Blumen, Vordergrund], [Haus, Mittelgrund], [Berge, Hintergrund]]
    help: [Was könntest du sofort anfassen?, Wohin müsstest du am längsten wandern?]
    solution: [Die Blumen wachsen ganz nah im **Vordergrund**., Das Haus steht im **Mittelgrund**. Die Berge bilden den **Hintergrund**.]
    altRoute: haus-mitte
  - id: vordergrund-dinge
    difficulty: 2
    format: multipleChoice
    prompt: Was steht in diesem Bild im Vordergrund?
    figure: { type: diagram, picture: art-landscape }
    correct: [der Laubbaum, die Blumen]
    wrong: [die Tannen, das kleine Schaf]
    help: [Achte bei jedem Ding auf die Stelle am Boden., Der Vordergrund ist hier die dunklere Wiese.]
    solution: ['**Laubbaum und Blumen** stehen unten auf der vorderen Wiese.', Die Tannen und das kleine Schaf stehen weiter hinten.]
    altRoute: nah-finden
  - id: formen-stapel
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Formen von vorne nach hinten.
    figure: { type: drawing, label: Drei Formen überdecken sich, width: 300, height: 150, svg: '<circle cx="200" cy="68" r="52" fill="#FDB913"/><rect x="92" y="26" width="92" height="92" fill="#2369C0"/><path d="M40 138l56-96 56 96z" fill="#E02127"/>' }
    pads: [Kreis, Dreieck, Quadrat]
    answer: [Dreieck, Quadrat, Kreis]
    help: [Die vorderste Form ist nirgends verdeckt., Welche Form liegt direkt unter der roten?]
    solution: [Das **Dreieck** verdeckt das **Quadrat**., Das Quadrat verdeckt den **Kreis**. Er liegt ganz hinten.]
    altRoute: verdeckt
  - id: verdeckte-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie viele Luftballons sind zum Teil von einem anderen Ballon verdeckt?
    figure: { type: drawing, label: Fünf Luftballons, width: 300, height: 160, svg: '<path d="M46 88v62M82 104v50M150 84v66M214 88v62M252 104v50" stroke="#566572" stroke-width="1.5"/><ellipse cx="46" cy="52" rx="29" ry="37" fill="#2369C0"/><ellipse cx="82" cy="68" rx="29" ry="37" fill="#FDE021"/><ellipse cx="150" cy="48" rx="27" ry="37" fill="#E02127"/><ellipse cx="214" cy="52" rx="29" ry="37" fill="#1B9E4F"/><ellipse cx="252" cy="68" rx="29" ry="37" fill="#F78B1F"/>' }
    answer: 2
    help: [Fahre den Rand jedes Ballons nach., Zähle nur Ballons mit einem fehlenden Stück.]
    solution: [Der blaue und der grüne Ballon sind nicht ganz zu sehen., Diese **2** Ballons schweben hinter einem anderen.]
    altRoute: verdeckt
  - id: merkmale-sortieren
    difficulty: 2
    format: sorting
    prompt: Wie malst du einen nahen Baum und wie einen fernen? Sortiere.
    groups:
      - { category: naher Baum, items: [groß, kräftige Farben, einzelne Blätter] }
      - { category: ferner Baum, items: [klein, blasse Farben, nur grobe Form] }
    help: [Denke an einen Baum direkt vor deinem Fenster., Was erkennst du noch bei einem Baum am Ende des Feldes?]
    solution: [Einen **nahen Baum** siehst du groß und kräftig mit einzelnen Blättern., Ein **ferner Baum** ist klein und blass. Du erkennst nur seine Form.]
    altRoute: einzelheiten
  - id: fachwort
    difficulty: 2
    format: clozeSelect
    prompt: Ein Kreis verdeckt ein Stück vom nächsten. Wie heißt das in der Kunst?
    figure: (Drei Kreise) @art-overlap
    text: Das ist eine _.
    gaps: [[Überschneidung, Spiegelung, Vergrößerung]]
    help: [Die Kreise liegen zum Teil übereinander., Vom hinteren Kreis scheint etwas abgeschnitten.]
    solution: [Die vordere Form schneidet ein Stück der hinteren ab., Das heißt **Überschneidung** oder Überdeckung.]
    altRoute: sonne-wolke
  - id: berge-blass
    difficulty: 2
    format: trueFalse
    prompt: Die fernen Berge sind kräftiger gefärbt als der nahe Laubbaum.
    figure: { type: diagram, picture: art-landscape }
    answer: false
    help: [Vergleiche beide Farben mit dem Himmel., Was hebt sich stärker von ihm ab?]
    solution: [Der Satz stimmt nicht. Der nahe Baum ist kräftig grün., Die fernen Berge sind **blass und bläulich**.]
    altRoute: einzelheiten
  - id: boot-hoehe
    difficulty: 2
    format: singleChoice
    prompt: Vergleiche die drei Boote. Wo im Bild ist das fernste gemalt?
    figure: { type: diagram, picture: art-boats }
    correct: am weitesten oben
    wrong: [am weitesten unten, am weitesten links]
    help: [Das fernste Boot ist das kleinste., Vergleiche die braunen Rümpfe.]
    solution: [Fernes rückt im Bild näher an den Himmel heran., Das fernste Boot liegt **am weitesten oben**.]
    altRoute:
      format: tapImage
      prompt: Fernes sieht klein aus. Tippe auf das fernste Boot.
      figure: { type: diagram, picture: art-boats }
      answer: [mittleres Boot]
      help: [Vergleiche die Größe der Segel.]
      solution: [Das **mittlere Boot** ist am weitesten weg. Es liegt dicht unter dem Himmel.]
  - id: schaf-groesser
    difficulty: 3
    format: singleChoice
    prompt: Das vordere Schaf ist breiter gemalt als das Haus. Warum stimmt das Bild trotzdem?
    figure: { type: diagram, picture: art-landscape }
    correct: Das Schaf ist viel näher.
    wrong: [Das Haus ist viel näher., Das Schaf ist viel heller.]
    help: [In Wirklichkeit ist ein Haus größer als ein Schaf., Auf welcher Wiese steht das Tier?]
    solution: [Nahes sieht groß aus und Fernes klein., '**Das Schaf ist viel näher** als das Haus.']
    altRoute: daumen
  - id: kulisse-kleben
    difficulty: 3
    format: dragOrder
    prompt: In deinem Klebebild steht ein Reh vor dem Wald und der Wald vor den Bergen. Ordne die Teile. Welches klebst du zuerst auf?
    order: [Himmel, Berge, Wald, Reh]
    help: [Jedes neue Teil verdeckt die früheren., Arbeite von der Ferne in die Nähe.]
    solution: [Du beginnst ganz hinten mit **Himmel** und **Bergen**., Darauf kommt der **Wald** und zuletzt das **Reh**.]
    altRoute:
      format: singleChoice
      prompt: Die Wolke soll ein Stück der Sonne verdecken. Was klebst du zuerst auf?
      figure: (Sonne und Wolke) @sun-behind-cloud
      correct: die Sonne
      wrong: [die Wolke]
      help: [Das zuletzt geklebte Teil liegt obenauf.]
      solution: [Du klebst zuerst **die Sonne**. Hinteres kommt vor dem Vorderen an die Reihe.]
  - id: fehler-im-bild
    difficulty: 3
    format: tapImage
    prompt: Alle vier Tannen sind in Wirklichkeit gleich hoch. Eine ist für ihren Platz zu klein gemalt. Tippe sie an.
    figure:
      type: drawing
      label: Vier Tannen auf einer Wiese
      width: 300
      height: 200
      svg: '<path d="M0 0h300v60H0z" fill="#CDEBFA"/><path d="M0 60h300v140H0z" fill="#B9DC8E"/><path d="M45 170h10v18H45zM122 124h6v10h-6zM188 82h4v5h-4zM248 183h4v5h-4z" fill="#8D5A34"/><path d="M50 66l24 48H62l26 58H12l26-58H26zM125 64l14 28h-7l15 33h-44l15-33h-7zM190 61l5 10h-2l6 12h-18l6-12h-2zM250 162l5 10h-2l6 12h-18l6-12h-2z" fill="#0F5A2D"/>'
      regions: [{ label: Tanne vorne links, box: [8, 62, 84, 130] }, { label: Tanne in der Mitte, box: [98, 60, 56, 78] }, { label: Tanne hinten, box: [162, 46, 56, 56] }, { label: Tanne vorne rechts, box: [222, 142, 56, 56] }]
    answer: [Tanne vorne rechts]
    help: [Zwei Tannen sind winzig. Bei einer ist das richtig., Am unteren Rand ist alles ganz nah.]
    solution: [Die **Tanne vorne rechts** steht so nah wie die große links., Sie müsste darum genauso groß sein.]
    altRoute:
      format: singleChoice
      prompt: Zwei gleich hohe Tannen stehen ganz vorne nebeneinander. Wie malst du sie?
      figure: (Tanne) @evergreen-tree
      correct: beide gleich groß
      wrong: [eine davon winzig]
      help: [Keine von beiden ist weiter weg.]
      solution: [Du malst **beide gleich groß**. Winzig wird eine Tanne erst in der Ferne.]
  - id: weiter-weg-malen
    difficulty: 3
    format: multipleChoice
    prompt: Ein Hund auf deiner gemalten Wiese soll weiter weg wirken. Was hilft?
    figure: (Hund) @dog
    correct: [ihn kleiner malen, ihn halb hinter einen Busch setzen]
    wrong: [ihn an den unteren Rand setzen, jedes Haar genau zeichnen]
    help: [Lass den Hund in Gedanken weglaufen., Zwei Vorschläge holen ihn näher heran.]
    solution: [Ferne Dinge sind **kleiner** und oft **zum Teil verdeckt**., Der untere Rand und viele Einzelheiten wirken dagegen nah.]
    altRoute:
      format: singleChoice
      prompt: Das hintere Schaf ist weiter weg als das vordere. Wie ist es gemalt?
      figure: { type: diagram, picture: art-landscape }
      correct: kleiner
      wrong: [größer]
      help: [Du findest es neben den beiden Tannen.]
      solution: [Es ist **kleiner** gemalt. Außerdem steht es weit weg vom unteren Rand.]
  - id: klein-immer-hinten
    difficulty: 3
    format: trueFalse
    prompt: Kleine Dinge in einem Bild sind immer weit weg.
    figure: { type: diagram, picture: art-landscape }
    answer: false
    help: [Vergleiche die Blumen mit den Bergen., Manche Dinge sind auch in Wirklichkeit klein.]
    solution: [Der Satz stimmt nicht. Die Blumen sind klein und stehen trotzdem vorne., Die Größe hilft nur beim Vergleich **gleicher Dinge** wie der beiden Schafe.]
    altRoute:
      format: singleChoice
      prompt: Eine Blume wächst direkt neben einem Baum. Was malst du kleiner?
      correct: die Blume @tulip
      wrong: [den Baum @deciduous-tree]
      help: [Beide sind gleich weit von dir entfernt.]
      solution: ['**Die Blume** ist auch aus der Nähe kleiner als der Baum.']
  - id: wer-steht-hinten
    difficulty: 3
    format: singleChoice
    prompt: Auf einem Bild verdeckt der Zaun ein Stück der Kuh. Die Kuh verdeckt ein Stück des Traktors. Was ist ganz hinten?
    correct: der Traktor
    wrong: [die Kuh, der Zaun]
    help: [Das verdeckende Ding steht immer weiter vorne., Welches der drei verdeckt selbst gar nichts?]
    solution: [Der Zaun steht vor der Kuh und die Kuh vor dem Traktor., Ganz hinten ist **der Traktor**.]
    altRoute: sonne-wolke
  - id: boot-faehrt-her
    difficulty: 3
    format: clozeSelect
    prompt: Das kleinste Boot segelt auf dich zu. Wie malst du es im nächsten Bild?
    figure: { type: diagram, picture: art-boats }
    text: Ich male es _ und weiter _.
    gaps: [[größer, kleiner], [unten, oben]]
    help: [Das Boot kommt in den Vordergrund., Vergleiche es mit dem nahen Boot links.]
    solution: [Beim Näherkommen wirkt das Boot **größer**., Zugleich rückt es im Bild nach **unten**.]
    altRoute:
      format: singleChoice
      prompt: Das größte Boot ist dir ganz nah. Wo im Bild liegt sein Rumpf?
      figure: { type: diagram, picture: art-boats }
      correct: nah am unteren Rand
      wrong: [nah am Himmel]
      help: [Der Rumpf ist der braune Teil.]
      solution: [Nahe Boote sind groß und liegen **nah am unteren Rand**.]
  - id: papier-flach
    difficulty: 3
    format: trueFalse
    prompt: Auch bei gleich großen Formen kann eine weiter vorne wirken als die andere.
    figure: (Drei Kreise) @art-overlap
    answer: true
    help: [Die drei Kreise sind gleich groß., Wirken sie alle gleich nah?]
    solution: [Der Satz stimmt. Ein Kreis verdeckt den nächsten., Schon diese **Überschneidung** zeigt vorne und hinten.]
    altRoute: sonne-wolke
altRoutes:
  - id: nah-finden
    format: tapImage
    prompt: Was ist so nah, dass du es streicheln könntest? Tippe darauf.
    figure: { type: diagram, picture: art-landscape, regions: [großes Schaf, Berge] }
    answer: [großes Schaf]
    help: [Schau an den unteren Bildrand.]
    solution: [Das **große Schaf** steht im Vordergrund. Die Berge liegen im Hintergrund.]
  - id: verdeckt
    format: singleChoice
    prompt: Du hältst deine Hand vor ein Buch. Was siehst du dann nur noch zum Teil?
    correct: das Buch @closed-book
    wrong: [die Hand @raised-hand]
    help: [Probiere es mit dem Bildschirm aus.]
    solution: ['**Das Buch** ist zum Teil verdeckt. Verdecktes liegt hinten.']
  - id: flugzeug
    format: singleChoice
    prompt: Wie sieht ein Flugzeug aus, das weit weg am Himmel fliegt?
    figure: (Flugzeug) @airplane
    correct: winzig
    wrong: [riesig]
    help: [Könntest du es mit einem Finger zudecken?]
    solution: [Es sieht **winzig** aus. Fernes wirkt klein und Nahes groß.]
  - id: haus-mitte
    format: singleChoice
    prompt: Du gehst vom unteren Rand ins Bild hinein. Was erreichst du zuerst?
    figure: { type: diagram, picture: art-landscape }
    correct: die Blumen
    wrong: [das Haus]
    help: [Dein Weg beginnt auf der dunkleren Wiese.]
    solution: [Zuerst erreichst du **die Blumen**. Dann kommt das Haus und zuletzt das Gebirge.]
  - id: einzelheiten
    format: singleChoice
    prompt: Wann erkennst du Farbe und Punkte eines Marienkäfers deutlich?
    figure: (Marienkäfer) @lady-beetle
    correct: aus der Nähe
    wrong: [aus der Ferne]
    help: [Denke an einen Käfer auf deiner Hand.]
    solution: ['**Aus der Nähe** siehst du kräftige Farben und Einzelheiten.']
  - id: sonne-wolke
    format: singleChoice
    prompt: Die Wolke verdeckt ein Stück der Sonne. Was ist vorne?
    figure: (Sonne und Wolke) @sun-behind-cloud
    correct: die Wolke
    wrong: [die Sonne]
    help: [Was ist ganz zu sehen?]
    solution: ['**Die Wolke** ist vorne. Sie überschneidet die Sonne.']
  - id: daumen
    format: trueFalse
    prompt: Dein Daumen dicht vor dem Auge kann ein fernes Haus verdecken.
    figure: (Daumen) @thumbs-up-medium
    answer: true
    help: [Probiere es mit einem Ding am Ende des Zimmers.]
    solution: [Der Satz stimmt. Nahes sieht **groß** aus.]
