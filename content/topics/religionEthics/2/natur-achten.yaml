title: Natur achten
order: 3
picture: seedling
competenceArea: Verantwortung für die Welt
prerequisites: [religionEthics-2-regeln]
exercises:
  - id: lebewesen
    difficulty: 1
    format: sorting
    prompt: Lebewesen brauchen unsere Rücksicht. Was lebt? Sortiere.
    groups:
      - { category: lebt, items: [Schnecke @snail, Baum @deciduous-tree, Ameise @ant] }
      - { category: lebt nicht, items: [Stein @rock, Teddy @teddy-bear] }
    help:
      - Lebewesen wachsen und brauchen Wasser.
      - Auch wer nicht laufen kann, kann lebendig sein.
    solution:
      - Schnecke, Ameise und Baum sind **Lebewesen**. Man kann sie verletzen.
      - Stein und Teddy wachsen nicht und brauchen keine Nahrung.
    altRoute: pflanze-lebt
  - id: muell-auf-der-wiese
    difficulty: 1
    format: tapImage
    prompt: Zwei Dinge haben Menschen hier liegen lassen. Tippe sie an.
    figure: { type: scene, backdrop: meadow, rows: [[(Schmetterling) @butterfly, null, (Feder) @feather, null], [(Laub) @fallen-leaf, (Batterie) @battery, (Pilz) @mushroom, (Becher) @cup-with-straw]] }
    answer: [Becher, Batterie]
    help:
      - Was wurde in einer Fabrik gemacht?
      - Alles, was wächst oder von Tieren stammt, darf bleiben.
    solution:
      - Der **Becher** und die **Batterie** sind Müll.
      - Sie können Tieren und dem Boden schaden.
    altRoute: wohin-muell
  - id: welke-blume
    difficulty: 1
    format: singleChoice
    prompt: Die Erde im Topf ist ganz trocken. Was braucht die Blume?
    figure: (welke Blume) @wilted-flower
    correct: Wasser @droplet
    wrong: [Sonne @sun, Wind @wind-face]
    help:
      - Die Blume lässt den Kopf hängen.
      - Was brauchst du, wenn du Durst hast?
    solution:
      - In trockener Erde fehlt der Blume **Wasser**.
      - Eine Topfblume ist darauf angewiesen, dass jemand sie gießt.
    altRoute: pflanze-lebt
  - id: tiere-fuehlen
    difficulty: 1
    format: trueFalse
    prompt: Hunde und Katzen können Schmerz und Angst spüren.
    figure: { type: scene, backdrop: room, rows: [[(Hund) @dog, (Katze) @cat]] }
    answer: true
    help:
      - Was macht ein Hund, dem jemand auf die Pfote tritt?
      - Viele Katzen verstecken sich, wenn es knallt.
    solution:
      - Der Satz stimmt. Tiere jaulen, zittern oder laufen weg.
      - Sie fühlen etwas. Darum sind sie kein Spielzeug.
    altRoute: tier-oder-teddy
  - id: zuhause-der-tiere
    difficulty: 1
    format: matchPairs
    prompt: Wer Tiere achtet, lässt ihr Zuhause heil. Was gehört zu wem?
    pairs:
      - [Vogel @bird, Nest mit Eiern @nest-with-eggs]
      - [Spinne @spider, Netz @spider-web]
      - [Igel @hedgehog, Laub @fallen-leaf]
    help:
      - Welches Tier baut mit feinen Fäden?
      - Ein Tier schläft im Winter unter Blättern.
    solution:
      - Der Vogel brütet im **Nest**. Die Spinne sitzt im **Netz**.
      - Der Igel schläft im **Laub**. Darum lassen viele Leute einen Haufen liegen.
    altRoute: nest-entdeckt
  - id: gaben-der-natur
    difficulty: 1
    format: multipleChoice
    prompt: An Erntedank danken Christen Gott für die Ernte. Was wird geerntet?
    correct: [Äpfel @red-apple, Möhren @carrot, Trauben @grapes]
    wrong: [Bonbons @candy, Nudeln @spaghetti]
    help:
      - Ernten heißt pflücken, mähen oder ausgraben.
      - Was wächst genau so an einer Pflanze?
    solution:
      - Geerntet werden **Äpfel, Möhren und Trauben**.
      - Bonbons und Nudeln stellen Menschen erst her.
    altRoute: vom-baum
  - id: schnecke-beobachten
    difficulty: 1
    format: singleChoice
    prompt: Nuri will eine Schnecke erforschen, ohne sie zu berühren. Was nimmt er?
    figure: (Schnecke) @snail
    correct: Lupe @magnifying-glass-tilted-left
    wrong: [Löffel @spoon, Pinsel @paintbrush]
    help:
      - Nuri möchte nur mit den Augen forschen.
      - Womit sieht Kleines ganz groß aus?
    solution:
      - Mit der **Lupe** sieht Nuri sogar die winzigen Augen.
      - Im Schatten kann die Schnecke dabei ungestört weiterkriechen.
    altRoute:
      format: singleChoice
      prompt: Wobei berührst du ein Tier nicht?
      correct: anschauen @eyes
      wrong: [anfassen @backhand-index-pointing-right-medium]
      help: [Was geht auch mit Abstand?]
      solution: [Beim **Anschauen** berührst du es nicht. Suche ein Werkzeug zum Schauen.]
  - id: plastik-verschwindet
    difficulty: 1
    format: trueFalse
    prompt: Ein Plastikbecher verrottet im Wald so schnell wie ein Blatt.
    figure: { type: scene, backdrop: forest, rows: [[(Becher) @cup-with-straw, (Laub) @fallen-leaf]] }
    answer: false
    help:
      - Verrotten heißt, wieder zu Erde zu werden.
      - Würmer fressen Laub. Können sie auch von Plastik leben?
    solution:
      - Der Satz stimmt nicht. Plastik bleibt sehr viele Jahre liegen.
      - Darum nehmen wir unseren Müll wieder mit.
    altRoute:
      format: singleChoice
      prompt: Was machen Würmer und Pilze wieder zu Erde?
      correct: Laub @fallen-leaf
      wrong: [Plastikbecher @cup-with-straw]
      help: [Was ist an einem Baum gewachsen?]
      solution: ["**Laub** wird zu Erde. Plastik bleibt liegen."]
  - id: gast-im-wald
    difficulty: 2
    format: sorting
    prompt: Im Wald sind wir Gäste. Was stört die Tiere? Sortiere.
    figure: (Hirsch) @deer
    groups:
      - { category: stört sie, items: [laut Musik hören, im Bau stochern, Rehen nachlaufen] }
      - { category: stört nicht, items: [auf dem Weg gehen, leise lauschen, Spuren ansehen] }
    help:
      - Wilde Tiere erschrecken leicht.
      - Wobei würde ein Tier fliehen?
    solution:
      - Lärm, Stochern und Nachlaufen machen Tieren Angst.
      - Wer auf dem Weg bleibt, lauscht und schaut, lässt sie in Ruhe.
    altRoute:
      format: singleChoice
      prompt: Wann läuft ein Reh erschrocken weg?
      correct: bei Lärm @loudspeaker
      wrong: [bei Stille @shushing-face]
      help: [Rehe hören sehr gut.]
      solution: ["**Lärm** stört das Reh."]
  - id: wasser-sparen
    difficulty: 2
    format: singleChoice
    prompt: Lotta will beim Zähneputzen Wasser sparen. Was hilft dabei?
    figure: (Zahnbürste) @toothbrush
    correct: den Hahn dabei zudrehen
    wrong: [das Licht dabei ausmachen, kaltes Wasser laufen lassen]
    help:
      - Wann fließt Wasser ungenutzt in den Abfluss?
      - Während Lotta bürstet, braucht sie gar keines.
    solution:
      - Lotta kann **den Hahn zudrehen**, solange sie putzt.
      - So geht kein sauberes Wasser verloren.
    altRoute:
      format: singleChoice
      prompt: Wann fließt kein Wasser aus dem Hahn?
      figure: (Wassertropfen) @droplet
      correct: wenn er zu ist
      wrong: [wenn er offen ist]
      help: [Was tust du nach dem Händewaschen?]
      solution: ["**Wenn er zu ist**, wird kein Wasser verbraucht."]
  - id: kaefer-retten
    difficulty: 2
    format: dragOrder
    prompt: Ein Käfer soll heil nach draußen. Ordne vom ersten zum letzten Schritt.
    figure: (Marienkäfer) @lady-beetle
    order: [ein Glas darüberstülpen, Papier unters Glas schieben, beides hinaustragen, den Käfer freilassen]
    help:
      - Zuerst darf der Käfer nicht wegkrabbeln.
      - Vor dem Tragen muss die Öffnung zu sein.
    solution:
      - Stülpe das Glas darüber und schiebe das Papier darunter.
      - Trage beides hinaus und lass den Käfer frei.
    altRoute:
      format: singleChoice
      prompt: Der Käfer sitzt unter einem Glas. Was passt flach darunter?
      correct: Papier @page-facing-up
      wrong: [Schwamm @sponge]
      help: [Es muss ganz dünn sein.]
      solution: [Mit **Papier** ist das Glas zu. Nun kannst du es tragen.]
  - id: bienen-helfen
    difficulty: 2
    format: singleChoice
    prompt: Die Klasse will Bienen helfen. Wo finden Bienen Futter?
    figure: (Biene) @honeybee
    correct: auf einer Blumenwiese
    wrong: [auf ganz kurzem Rasen, in einem Beet voller Kies]
    help:
      - Bienen sammeln Nektar.
      - Den süßen Saft gibt es in Blüten.
    solution:
      - Nur **auf einer Blumenwiese** gibt es viele Blüten.
      - Schon ein Topf mit Wildblumen hilft den Bienen.
    altRoute: biene-besucht
  - id: schoepfung
    difficulty: 2
    format: clozeSelect
    prompt: Juden, Christen und Muslime glauben, dass Gott die Welt erschaffen hat. Setze ein.
    figure: (Erde) @globe-showing-europe-africa
    text: Darum nennen sie die Welt Gottes _.
    gaps: [[Schöpfung, Sammlung, Entdeckung]]
    help:
      - Gesucht ist ein Wort für etwas, das neu gemacht wurde.
      - Sammeln und entdecken kann man nur, was es schon gibt.
    solution:
      - Was erschaffen wurde, heißt **Schöpfung**.
      - Die Natur schützen wollen Menschen mit und ohne Religion.
    altRoute:
      format: singleChoice
      prompt: Ein Schöpfer erschafft etwas. Was bedeutet „erschaffen“?
      correct: etwas Neues machen
      wrong: [etwas Altes finden]
      help: [Eine Malerin erschafft ein Bild.]
      solution: [Erschaffen heißt **etwas Neues machen**.]
  - id: katze-will-ruhe
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Was zeigt die Katze?
    figure: (Katze) @cat
    listen: Emil will die Katze hochheben. Sie legt die Ohren an, faucht und kriecht unter das Bett.
    correct: Lass mich in Ruhe.
    wrong: [Spiel bitte mit mir., Gib mir mein Futter.]
    help:
      - Kommt die Katze näher oder zieht sie sich zurück?
      - Fauchen ist eine Warnung.
    solution:
      - Fauchen und Verstecken heißen **„Lass mich in Ruhe“**.
      - Wer Tiere achtet, hört auf solche Zeichen.
    altRoute:
      format: singleChoice
      prompt: Eine Katze versteckt sich unter dem Bett. Was sucht sie dort?
      figure: (Bett) @bed
      correct: einen ruhigen Platz
      wrong: [ein Kind zum Kuscheln]
      help: [Dort kommt niemand an sie heran.]
      solution: [Sie sucht **einen ruhigen Platz**.]
  - id: natur-schenkt
    difficulty: 2
    format: matchPairs
    prompt: Wir leben von der Natur. Wem verdanken wir was?
    pairs:
      - [Biene @honeybee, Honig @honey-pot]
      - [Schaf @ewe, Wolle @yarn]
      - [Baum @evergreen-tree, Papier @page-facing-up]
      - [Weizen @grain-wheat, Brot @bread]
    help:
      - Fang mit den beiden Tieren an.
      - Aus Körnern wird Mehl. Was wird aus Holz?
    solution:
      - Bienen machen Honig. Schafe geben Wolle.
      - Aus Bäumen wird Papier und aus Weizen Brot.
    altRoute:
      format: singleChoice
      prompt: Von welchem Tier bekommen wir Wolle?
      figure: (Wolle) @yarn
      correct: Schaf @ewe
      wrong: [Biene @honeybee]
      help: [Das Tier hat ein dickes Fell.]
      solution: [Die Wolle verdanken wir dem **Schaf**.]
  - id: rehkitz
    difficulty: 2
    format: trueFalse
    prompt: Ein Rehkitz liegt allein im Gras. Streicheln hilft ihm.
    answer: false
    help:
      - Ein Rehkitz ist ein wildes Tierkind. Kennt es Menschen?
      - Seine Mutter wartet meist ganz in der Nähe.
    solution:
      - Der Satz stimmt nicht. Streicheln macht dem Kitz Angst.
      - Geh leise weiter. Dann kommt die Mutter zurück.
    altRoute:
      format: singleChoice
      prompt: Wer ist an streichelnde Hände gewöhnt?
      correct: ein Hund in der Familie @dog
      wrong: [ein Hirsch im Wald @deer]
      help: [Wer lebt jeden Tag mit Menschen?]
      solution: [Der **Hund** kennt das. Wilde Tiere haben Angst vor Menschen.]
  - id: bluete-bis-ernte
    difficulty: 3
    format: dragOrder
    prompt: In der Natur hängt vieles zusammen. Was geschieht zuerst, was danach?
    order: [Der Apfelbaum blüht. @cherry-blossom, Bienen bestäuben ihn. @honeybee, Äpfel wachsen. @green-apple, Wir ernten. @basket]
    help:
      - Beginne im Frühling. Was lockt die Insekten an?
      - Eine Frucht entsteht erst nach dem Besuch in der Blüte.
    solution:
      - Der Baum blüht, und Bienen bestäuben ihn. Dann wachsen Äpfel für die Ernte.
      - Wer Bienen schützt, hilft also auch uns Menschen.
    altRoute: biene-besucht
  - id: muell-vermeiden
    difficulty: 3
    format: multipleChoice
    prompt: Beim Ausflug soll gar kein Müll entstehen. Was passt zu diesem Ziel?
    figure: (Rucksack) @backpack
    correct: [Brot in der Brotdose, Tee in der Trinkflasche]
    wrong: [Saft im Trinkpäckchen, Kekse in kleinen Tütchen]
    help:
      - Was bleibt nach dem Essen übrig?
      - Suche, was man spülen und wieder füllen kann.
    solution:
      - Die **Brotdose** und die **Trinkflasche** benutzt du immer wieder.
      - Päckchen und Tütchen sind nach einem Mal Müll.
    altRoute:
      format: singleChoice
      prompt: Was kannst du morgen noch einmal füllen?
      correct: eine Brotdose
      wrong: [ein Trinkpäckchen]
      help: [Was lässt sich öffnen und spülen?]
      solution: [Die **Brotdose** wird nicht zu Müll.]
  - id: wenn-alle-pfluecken
    difficulty: 3
    format: singleChoice
    prompt: Was würde passieren, wenn alle so handeln wie Jan?
    figure: { type: text, picture: blossom, text: "Am Wanderweg blühen wenige seltene Blumen. Jeden Tag kommen viele Leute vorbei. Jan denkt: „Ich pflücke ja nur eine.“", isSpoken: true }
    correct: Bald wären alle Blumen weg.
    wrong: [Es würde nur eine Blume fehlen., Es gäbe bald mehr Blumen.]
    help:
      - Vergleiche die Zahl der Blumen mit der Zahl der Leute.
      - Stell dir vor, jeder nimmt eine mit.
    solution:
      - Viele Leute pflücken viele Blumen. **Bald wären alle weg.**
      - Die Frage „Was, wenn das alle tun?“ hilft beim Entscheiden.
    altRoute:
      format: trueFalse
      prompt: Drei Kinder pflücken je eine Blume. Danach steht hier noch eine.
      figure: { type: pictureGroups, label: Blumen, groups: [{ picture: blossom, count: 3 }] }
      answer: false
      help: [Decke für jedes Kind eine Blume zu.]
      solution: [Der Satz stimmt nicht. Keine Blume bleibt übrig.]
  - id: spinne-nicht-moegen
    difficulty: 3
    format: trueFalse
    prompt: Man kann ein Tier schützen, auch wenn man es nicht mag.
    figure: { type: text, picture: spider, text: "Mara gruselt sich vor Spinnen. Sie bittet ihren Vater: „Trag sie bitte vorsichtig nach draußen.“", isSpoken: true }
    answer: true
    help:
      - Was fühlt Mara, und was tut sie?
      - Bleibt die Spinne am Leben?
    solution:
      - Der Satz stimmt. Mara darf sich gruseln.
      - Trotzdem sorgt sie dafür, dass der Spinne nichts passiert.
    altRoute:
      format: trueFalse
      prompt: Wer eine Spinne vorsichtig hinausträgt, lässt sie am Leben.
      figure: (Spinne) @spider
      answer: true
      help: [Kann sie draußen weiterkrabbeln?]
      solution: [Der Satz stimmt. Dafür muss man Spinnen nicht mögen.]
  - id: bewahren
    difficulty: 3
    format: clozeSelect
    prompt: Die Bibel erzählt vom Garten Eden. Der Mensch soll ihn bewahren. Setze ein.
    figure: (Baum) @deciduous-tree
    text: Bewahren bedeutet, etwas zu _.
    gaps: [[schützen, besitzen, verbrauchen]]
    help:
      - Der Garten soll auch später noch schön sein.
      - Denk an einen Schatz, den du gut aufbewahrst.
    solution:
      - Bewahren bedeutet **schützen** und erhalten.
      - Viele Juden und Christen sehen darin den Auftrag, für die Natur zu sorgen.
    altRoute:
      format: singleChoice
      prompt: Oma bewahrt ein Foto auf. Was tut sie damit?
      figure: (Bild im Rahmen) @framed-picture
      correct: Sie passt darauf auf.
      wrong: [Sie wirft es bald weg.]
      help: [Oma will es noch lange ansehen können.]
      solution: [Sie **passt darauf auf**. So bleibt es erhalten.]
  - id: baum-fuer-enkel
    difficulty: 3
    format: singleChoice
    prompt: An wen denkt der Mann in dieser jüdischen Geschichte beim Pflanzen?
    figure: { type: text, picture: seedling, text: "Ein Mann pflanzt einen Baum. Früchte gibt es erst in 70 Jahren. Er sagt: „Meine Großeltern haben ja auch für mich gepflanzt.“", isSpoken: true }
    correct: an seine Enkel
    wrong: [an sich selbst, an seine Eltern]
    help:
      - Wer wird in 70 Jahren ernten können?
      - Der Mann macht es wie seine Großeltern.
    solution:
      - Der Mann wird die Früchte nicht mehr essen. Er denkt **an seine Enkel**.
      - Was wir heute für die Natur tun, hilft den Menschen nach uns.
    altRoute:
      format: singleChoice
      prompt: Wer kann in 70 Jahren wohl noch Früchte pflücken?
      correct: das Baby von heute @baby-medium
      wrong: [der Uropa von heute @old-man-medium]
      help: [Wer hat das Leben noch vor sich?]
      solution: [Das **Baby von heute** ist dann 70 Jahre alt.]
  - id: ziel-und-tat
    difficulty: 3
    format: matchPairs
    prompt: Welche Tat passt zu welchem Ziel?
    pairs:
      - [Papier sparen, Rückseite bemalen]
      - [Abgase vermeiden, zu Fuß gehen]
      - [Trinkwasser sparen, mit Regenwasser gießen]
      - [Essen retten, Reste aufwärmen]
    help:
      - Frage bei jeder Tat, was dadurch weniger verbraucht wird.
      - Abgase kommen aus dem Auspuff.
    solution:
      - Die Rückseite spart ein neues Blatt. Wer zu Fuß geht, macht keine Abgase.
      - Regenwasser ersetzt Trinkwasser. Aufgewärmte Reste landen nicht im Müll.
    altRoute:
      format: singleChoice
      prompt: Du malst auch auf die Rückseite. Was sparst du?
      correct: Papier @page-facing-up
      wrong: [Wasser @droplet]
      help: [Brauchst du ein neues Blatt?]
      solution: [Du sparst **Papier**.]
  - id: franziskus
    difficulty: 3
    format: singleChoice
    prompt: Was wollte Franziskus mit diesen Namen zeigen?
    figure: { type: text, picture: bird, text: "Der Christ Franziskus lebte vor etwa 800 Jahren. Man erzählt, dass er Vögel und sogar einen Wolf „Schwester“ und „Bruder“ nannte.", isSpoken: true }
    correct: Mensch und Tier gehören zusammen.
    wrong: [Tiere sollen im Haus wohnen., Tiere sind wichtiger als alle Menschen.]
    help:
      - Wen nennt man sonst Schwester oder Bruder?
      - Geschwister sind verbunden, und keines ist mehr wert.
    solution:
      - Franziskus sah alle Lebewesen als eine große Familie.
      - Für ihn **gehören Mensch und Tier zusammen**.
    altRoute:
      format: trueFalse
      prompt: Schwester und Bruder gehören zu einer Familie.
      figure: { type: scene, backdrop: room, rows: [[(Schwester) @girl-medium, (Bruder) @boy-medium]] }
      answer: true
      help: [Denk an Geschwister aus deiner Klasse.]
      solution: [Der Satz stimmt. Die Wörter zeigen eine enge Verbindung.]
altRoutes:
  - id: pflanze-lebt
    format: trueFalse
    prompt: Eine Pflanze nimmt Wasser auf und wächst.
    figure: (Keimling) @seedling
    answer: true
    help: [Was wird aus einem Samen nach dem Gießen?]
    solution: [Der Satz stimmt. Pflanzen sind Lebewesen.]
  - id: wohin-muell
    format: singleChoice
    prompt: Der Plastikbecher ist leer. Wo schadet er keinem Tier?
    correct: im Mülleimer @wastebasket
    wrong: [unter dem Baum @deciduous-tree]
    help: [Draußen bleibt Plastik viele Jahre liegen.]
    solution: [Der Becher gehört in den **Mülleimer**.]
  - id: tier-oder-teddy
    format: singleChoice
    prompt: Wer spürt es, wenn man grob zupackt?
    correct: Katze @cat
    wrong: [Teddy @teddy-bear]
    help: [Wer von beiden ist lebendig?]
    solution: [Die **Katze** spürt es und läuft weg. Tiere brauchen Rücksicht.]
  - id: nest-entdeckt
    format: singleChoice
    prompt: Das ist das Zuhause eines Vogels. Was stört ihn nicht?
    figure: (Nest mit Eiern) @nest-with-eggs
    correct: von Weitem schauen
    wrong: [die Eier herausnehmen]
    help: [Wilde Tiere brauchen Abstand.]
    solution: [Du kannst **von Weitem schauen**. So bleibt sein Nest heil.]
  - id: vom-baum
    format: singleChoice
    prompt: Was davon wächst an einem Baum?
    correct: Apfel @red-apple
    wrong: [Bonbon @candy]
    help: [Was kann man pflücken?]
    solution: [Den **Apfel** verdanken wir der Natur.]
  - id: biene-besucht
    format: singleChoice
    prompt: Wohin fliegt eine hungrige Biene?
    correct: Blüte @cherry-blossom
    wrong: [Stein @rock]
    help: [Sie sucht süßen Saft.]
    solution: [Sie fliegt zur **Blüte**. Danach kann dort eine Frucht wachsen.]
