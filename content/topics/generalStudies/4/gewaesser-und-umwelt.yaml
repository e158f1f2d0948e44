title: Gewässer und Umwelt
order: 7
picture: duck
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-3-wasser, generalStudies-2-muell-trennen]
acceptedWords: [durchnagen]
exercises:
  - id: fliessend-stehend
    difficulty: 1
    format: sorting
    prompt: Fließendes oder stehendes Gewässer? Sortiere.
    groups:
      - { category: fließend, items: [Bach, Fluss] }
      - { category: stehend, items: [Teich, See, Tümpel] }
    help:
      - Setze in Gedanken ein Papierboot darauf. Es weht kein Wind.
      - Wo treibt das Boot davon?
    solution:
      - Bach und Fluss haben eine Strömung. Sie sind **fließende** Gewässer.
      - In Teich, See und Tümpel **steht** das Wasser in einer Mulde.
    altRoute:
      format: singleChoice
      prompt: Was macht das Wasser in einem Fluss?
      figure: (Fluss) @winding-river
      correct: Es strömt bergab.
      wrong: [Es bleibt am Ort.]
      help: [Es ist auf dem Weg zum Meer.]
      solution: [Es **strömt**. Ein Bach ist ein kleiner Fluss.]
  - id: tiere-am-wasser
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tiere leben bei uns an Flüssen und Seen?
    correct: [Biber @beaver, Schwan @swan, Fischotter @otter]
    wrong: [Krake @octopus, Hai @shark]
    help:
      - Flüsse und Seen haben Süßwasser.
      - Zwei der Tiere brauchen das salzige Meer.
    solution:
      - Am Süßwasser leben **Biber, Schwan und Fischotter**.
      - Krake und Hai sind Meerestiere.
    altRoute:
      format: singleChoice
      prompt: Wen kannst du auf einem Parkteich sehen?
      correct: Schwan @swan
      wrong: [Krake @octopus]
      help: [Das Tier baut sein Nest am Ufer.]
      solution: [Dort schwimmt der **Schwan**.]
  - id: froschentwicklung
    difficulty: 1
    format: dragOrder
    prompt: Wie entwickelt sich ein Frosch? Ordne. Beginne mit den Eiern.
    order: [Laich @frog-spawn, Kaulquappe @tadpole, mit Hinterbeinen @tadpole-with-legs, Frosch @frog]
    help:
      - Die Eier sind durchsichtige Kugeln mit einem dunklen Punkt.
      - Nach dem Schlüpfen schwimmt das Tier nur mit dem Schwanz.
    solution:
      - Aus dem **Laich** schlüpft die **Kaulquappe**. Ihr wachsen zuerst **Hinterbeine**.
      - Dann kommen die Vorderbeine, und der Schwanz schrumpft. Der **Frosch** geht an Land.
    altRoute:
      format: singleChoice
      prompt: Welche Kaulquappe ist älter?
      correct: (mit Beinen) @tadpole-with-legs
      wrong: [(ohne Beine) @tadpole]
      help: [Welche ähnelt schon mehr einem Frosch?]
      solution: [Die Kaulquappe **mit Beinen** ist älter.]
  - id: schwimmblaetter
    difficulty: 1
    format: tapImage
    prompt: Ein Teich hat mehrere Zonen. Tippe auf die Schwimmblattzone.
    figure: { type: diagram, picture: pond-zones }
    answer: [Schwimmblattzone]
    help:
      - Der Name verrät, was die Blätter dort tun.
      - Suche Blätter, auf denen ein Frosch sitzen könnte.
    solution:
      - In der **Schwimmblattzone** wächst die Seerose.
      - Ihre Blätter liegen auf dem Wasser. Lange Stiele reichen bis zum Grund.
    altRoute:
      format: singleChoice
      prompt: Wo ist ein Blatt, das schwimmt?
      correct: auf dem Wasser
      wrong: [tief am Grund]
      help: [Denk an eine Luftmatratze.]
      solution: [Es liegt **auf dem Wasser**.]
  - id: biberdamm
    difficulty: 1
    format: singleChoice
    prompt: Wer fällt Bäume und staut Bäche mit einem Damm?
    correct: Biber @beaver
    wrong: [Fischotter @otter, Ente @duck]
    help:
      - Dafür braucht das Tier sehr starke Nagezähne.
      - Es hat einen flachen, breiten Schwanz.
    solution:
      - Der **Biber** nagt Bäume um und baut Dämme.
      - So bleibt der Eingang seiner Burg geschützt unter Wasser.
    altRoute:
      format: trueFalse
      prompt: Eine Ente kann mit dem Schnabel einen Stamm durchnagen.
      figure: (Ente) @duck
      answer: false
      help: [Hat sie Zähne?]
      solution: [Dafür braucht man **Nagezähne**.]
  - id: kiemen
    difficulty: 1
    format: singleChoice
    prompt: Womit atmen Fische wie die Forelle?
    figure: (Fisch) @fish
    correct: mit Kiemen
    wrong: [mit Lungen, mit Flossen]
    help:
      - Sie muss zum Atmen nicht auftauchen.
      - Hinter ihrem Kopf klappen zwei Deckel auf und zu.
    solution:
      - Die Forelle atmet **mit Kiemen**.
      - Damit holt sie Sauerstoff aus dem Wasser.
    altRoute:
      format: trueFalse
      prompt: Mit einer Lunge kann man unter Wasser atmen.
      figure: (Lunge) @lungs
      answer: false
      help: [Was tust du beim Tauchen?]
      solution: [Eine Lunge braucht **Luft**. Die Forelle hat etwas anderes.]
  - id: enten-fuettern
    difficulty: 1
    format: trueFalse
    prompt: Altes Brot ist gutes Futter für die Enten im Teich.
    figure: { type: scene, backdrop: water, rows: [[(Ente) @duck, (Brot) @bread]] }
    answer: false
    help:
      - Was fressen Enten, wenn kein Mensch kommt?
      - Überlege auch, was mit den Resten im Wasser geschieht.
    solution:
      - Der Satz stimmt nicht. Brot ist für Enten **ungesund**.
      - Die Reste faulen und verschmutzen den Teich. Enten finden selbst genug.
    altRoute:
      format: singleChoice
      prompt: Was findet eine Ente von Natur aus im Teich?
      correct: Schnecken @snail
      wrong: [Brot @bread]
      help: [Was lebt dort?]
      solution: [Sie frisst **Schnecken** und Wasserpflanzen.]
  - id: nicht-ins-klo
    difficulty: 1
    format: multipleChoice
    prompt: Was darf nicht in die Toilette?
    correct: [Tabletten @pill, Farbreste @artist-palette, Pflaster @adhesive-bandage]
    wrong: [Toilettenpapier @roll-of-paper]
    help:
      - Das Abwasser fließt nach der Kläranlage in einen Fluss.
      - Nur eines der Dinge ist dafür gemacht, im Wasser zu zerfallen.
    solution:
      - Stoffe aus **Tabletten** und **Farbresten** kann die Kläranlage nicht ganz entfernen.
      - Auch **Pflaster** gehören nicht hinein. Sie verstopfen Rohre und Pumpen.
    altRoute:
      format: trueFalse
      prompt: Medizin für Menschen kann Fischen schaden.
      answer: true
      help: [Schon winzige Mengen wirken im Körper.]
      solution: [Medizin darf darum **nicht ins Wasser**.]
  - id: flusslauf
    difficulty: 2
    format: dragOrder
    prompt: Ordne den Weg des Wassers vom Berg bis zum Meer.
    figure: (Fluss) @winding-river
    order: [Quelle, Bach, Fluss, Mündung]
    help:
      - Wo kommt das Wasser aus der Erde?
      - Unterwegs fließt immer mehr Wasser dazu.
    solution:
      - Aus der **Quelle** wird ein **Bach**. Viele Bäche bilden einen **Fluss**.
      - An der **Mündung** fließt er ins Meer.
    altRoute:
      format: singleChoice
      prompt: Wie heißt der Anfang eines Flusses?
      correct: Quelle
      wrong: [Mündung]
      help: [Dort quillt Wasser hervor.]
      solution: [Er beginnt an der **Quelle**.]
  - id: ente-angepasst
    difficulty: 2
    format: matchPairs
    prompt: Die Stockente ist an das Leben auf dem Wasser angepasst. Was hilft ihr wobei? Verbinde.
    figure: (Stockente) @duck
    pairs:
      - [Schwimmhäute, paddeln]
      - [gefettete Deckfedern, trocken bleiben]
      - [Schnabel mit Rillen, Futter aussieben]
    help:
      - Was erinnert an Taucherflossen, was an eine Regenjacke?
      - Von Fett perlt Wasser ab.
    solution:
      - Mit Schwimmhäuten **paddelt** sie. Unter den gefetteten Federn **bleibt sie trocken**.
      - Ihr Schnabel **siebt Futter** aus dem Wasser.
    altRoute:
      format: singleChoice
      prompt: Womit schiebst du mehr Wasser weg?
      correct: mit einem Paddel
      wrong: [mit einer Gabel]
      help: [Durch Lücken fließt es hindurch.]
      solution: [Schwimmhäute machen den Fuß zum **Paddel**.]
  - id: nahrungskette-teich
    difficulty: 2
    format: dragOrder
    prompt: Baue eine Nahrungskette im See. Beginne mit dem, was vom Sonnenlicht lebt.
    order: [Alge, Wasserfloh, kleiner Fisch, Hecht]
    help:
      - Wasserflöhe sind winzige Krebse, die Grünes aus dem Wasser filtern.
      - Ein großer Raubfisch steht am Schluss.
    solution:
      - Die **Alge** wird vom **Wasserfloh** gefressen.
      - Ihn schnappt ein **kleiner Fisch**, und den jagt der **Hecht**.
    altRoute:
      format: singleChoice
      prompt: Wer muss nichts fressen und wächst mit Licht?
      correct: die Alge
      wrong: [der Hecht]
      help: [Sie ist grün wie ein Blatt.]
      solution: [Die **Alge** steht am Anfang der Kette.]
  - id: libelle-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör das Rätsel. Welches Tier ist gemeint?
    listen: Als Larve lebe ich lange unter Wasser. Dann klettere ich an einem Halm hoch und schlüpfe. Mit vier Flügeln jage ich Mücken und kann in der Luft stehen.
    correct: Libelle
    wrong: [Eisvogel, Wasserläufer, Teichmolch]
    help:
      - Achte darauf, wo das erwachsene Tier jagt.
      - Es ist ein Insekt und fliegt wie ein Hubschrauber.
    solution:
      - Die **Libelle** jagt mit vier Flügeln in der Luft.
      - Ihre Larve lebt im Wasser. Darum braucht sie saubere Gewässer.
    altRoute:
      format: singleChoice
      prompt: Das gesuchte Tier hat vier Flügel. Zu welcher Gruppe gehört es?
      correct: Insekten @butterfly
      wrong: [Vögel @great-tit]
      help: [Wie viele Flügel hat eine Meise?]
      solution: [Vögel haben zwei Flügel. Vier gibt es nur bei **Insekten**.]
  - id: klaeranlage
    difficulty: 2
    format: matchPairs
    prompt: Was entfernt die Kläranlage an welcher Station? Verbinde.
    pairs:
      - [Rechen, grober Abfall]
      - [Sandfang, kleine Steinchen]
      - [Becken mit Bakterien, gelöster Schmutz]
    help:
      - Ein Rechen ist ein Gitter, ähnlich wie ein großer Kamm.
      - Was weder hängen bleibt noch absinkt, muss aufgefressen werden.
    solution:
      - Im Rechen bleibt **grober Abfall** hängen. Im Sandfang sinken **Steinchen** ab.
      - Bakterien fressen den **gelösten Schmutz**.
    altRoute:
      format: singleChoice
      prompt: Was bleibt in einem groben Gitter hängen?
      correct: eine Socke
      wrong: [ein Sandkorn]
      help: [Kleines rutscht hindurch.]
      solution: [Die **Socke** bleibt hängen. So arbeitet der Rechen.]
  - id: kroetenzaun
    difficulty: 2
    format: clozeSelect
    prompt: An manchen Straßen stehen niedrige Zäune mit Eimern. Ergänze.
    text: Erdkröten wandern im _ zum Teich. Dort wollen sie _.
    gaps: [[Frühling, Hochsommer], [Eier ablegen, Nester bauen, Vorräte sammeln]]
    help:
      - Die Wanderung beginnt gleich nach der Winterstarre.
      - Kaulquappen können nur im Wasser leben.
    solution:
      - Im **Frühling** wandern die Kröten zum Teich, um **Eier abzulegen**.
      - Der Zaun hält sie auf. Helfer tragen sie sicher über die Straße.
    altRoute:
      format: singleChoice
      prompt: Wo schlüpft diese Kaulquappe aus dem Ei?
      figure: (Kaulquappe) @tadpole
      correct: im Wasser
      wrong: [im Laub]
      help: [Sie hat noch keine Beine.]
      solution: [Sie schlüpft **im Wasser**. Darum müssen die Eltern dorthin.]
  - id: versteck-im-roehricht
    difficulty: 2
    format: tapImage
    prompt: Ein kleiner Vogel baut sein Nest zwischen hohen Halmen. Tippe auf die Zone, in der er brütet.
    figure: { type: diagram, picture: pond-zones }
    answer: [Röhricht]
    help:
      - Das Nest muss trocken und gut versteckt sein.
      - Welche Pflanzen ragen weit aus dem Wasser?
    solution:
      - Im **Röhricht** wachsen Schilf und Rohrkolben.
      - Dort brüten viele Vögel. Betritt es darum nicht.
    altRoute:
      format: trueFalse
      prompt: Ein Vogel kann seine Eier unter Wasser ausbrüten.
      figure: (Nest mit Eiern) @nest-with-eggs
      answer: false
      help: [Eier brauchen Wärme und Luft.]
      solution: [Das Nest muss **über dem Wasser** liegen.]
  - id: muell-reist
    difficulty: 2
    format: trueFalse
    prompt: Ein Plastikbecher aus einem Bach kann bis ins Meer gelangen.
    figure: (Plastikbecher) @yogurt-cup
    answer: true
    help:
      - Wohin fließt ein Bach, und wohin geht es danach?
      - Plastik löst sich unterwegs nicht auf.
    solution:
      - Der Satz stimmt. Bäche und Flüsse tragen Müll **bis ins Meer**.
      - Dort zerfällt Plastik in winzige Teilchen, die Tiere verschlucken.
    altRoute:
      format: tapImage
      prompt: Wo endet der Fluss? Tippe darauf.
      figure: { type: diagram, picture: water-cycle, regions: [Meer, Wolke, Sonne] }
      answer: [Meer]
      help: [Folge ihm bergab.]
      solution: [Er endet im **Meer** und bringt alles mit.]
  - id: einleitung-finden
    difficulty: 3
    format: singleChoice
    prompt: Larven der Steinfliege brauchen sauberes Wasser. Der Bach fließt von A nach D. Wo kommt wohl Schmutz hinein?
    figure:
      type: barChart
      title: Gefundene Larven
      axisStep: 5
      bars: [{ label: A, value: 20 }, { label: B, value: 20 }, { label: C, value: 2 }, { label: D, value: 2 }]
    correct: zwischen B und C
    wrong: [zwischen A und B, zwischen C und D]
    help:
      - Viele Larven bedeuten gutes Wasser.
      - Wo ändert sich ihre Zahl plötzlich?
    solution:
      - Bis B leben viele Larven, ab C fast keine mehr.
      - Der Schmutz kommt wohl **zwischen B und C** hinein. Solche Tiere heißen Zeigertiere.
    altRoute:
      format: singleChoice
      prompt: Die Larven vertragen keinen Schmutz. Wo ist das Wasser wohl sauber?
      correct: wo 20 Larven leben
      wrong: [wo 2 Larven leben]
      help: [Wo geht es ihnen gut?]
      solution: [Viele Larven zeigen **sauberes** Wasser an.]
  - id: see-kippt-um
    difficulty: 3
    format: dragOrder
    prompt: Regen spült zu viel Dünger in einen See. Ordne die Folgen. Beginne mit der ersten.
    order: [Algen wachsen stark., Viele Algen sterben ab., Ihr Abbau verbraucht Sauerstoff., Fische ersticken.]
    help:
      - Dünger wirkt im Wasser genauso wie auf dem Feld.
      - Bakterien zersetzen Totes und verbrauchen dabei, was Fische zum Atmen brauchen.
    solution:
      - Der Dünger lässt **Algen wachsen**. Später **sterben sie ab**.
      - Ihr Abbau **verbraucht Sauerstoff**, und **Fische ersticken**. Man sagt, der See kippt um.
    altRoute:
      format: singleChoice
      prompt: Was bewirkt Dünger bei Pflanzen und Algen?
      figure: (junge Pflanze) @seedling
      correct: Sie wachsen stärker.
      wrong: [Sie bleiben kleiner.]
      help: [Wozu streut ein Gärtner ihn aus?]
      solution: [Sie **wachsen stärker**. Damit fängt alles an.]
  - id: hochwasser
    difficulty: 3
    format: sorting
    prompt: Was bremst ein Hochwasser, und was verstärkt es? Sortiere.
    groups:
      - { category: bremst, items: [Wiesen zum Überfluten, Wald am Hang, viele Flusskurven] }
      - { category: verstärkt, items: [Plätze aus Asphalt, Flussbett aus Beton] }
    help:
      - Gefährlich wird es, wenn viel Wasser auf einmal ankommt.
      - Wo kann Wasser versickern, sich ausbreiten oder langsamer fließen?
    solution:
      - Wiesen, Wald und Kurven halten Wasser zurück. Das **bremst**.
      - Über Asphalt und Beton schießt es schnell weiter. Das **verstärkt** Hochwasser.
    altRoute:
      format: singleChoice
      prompt: Du leerst einen Eimer aus. Wo versickert das Wasser?
      figure: (Eimer) @bucket
      correct: auf der Wiese
      wrong: [auf dem Asphalt]
      help: [Wo bleibt keine Pfütze?]
      solution: [Die **Wiese** nimmt das Wasser auf.]
  - id: fische-im-winter
    difficulty: 3
    format: singleChoice
    prompt: Dieser tiefe See ist zugefroren. Warum können die Fische darin trotzdem überleben?
    figure:
      type: drawing
      label: Ein See im Winter mit 0 Grad unter dem Eis, 2 Grad in der Mitte und 4 Grad am Grund
      width: 300
      height: 190
      svg: '<rect width="300" height="190" rx="12" fill="#B98F5F"/><path d="M10 0h280l-14 70H24z" fill="#C5E6FA"/><path d="M24 70h252l-16 54H40z" fill="#9CD1F4"/><path d="M40 124h220l-26 54H66z" fill="#74B9EA"/><path d="M10 0h280l-3 16H13z" fill="#F4FAFE"/><g font-size="17" fill="#1B2A3D" text-anchor="middle"><text x="150" y="49">0 Grad</text><text x="150" y="103">2 Grad</text><text x="150" y="157">4 Grad</text></g>'
    correct: Unten bleibt das Wasser flüssig.
    wrong: [Direkt unter dem Eis ist es am wärmsten., Der See friert vom Grund her zu.]
    help:
      - Vergleiche die drei Temperaturen. Wo ist es am wärmsten?
      - Wasser gefriert erst bei 0 Grad.
    solution:
      - Wasser mit 4 Grad ist am schwersten und sinkt zum Grund. Das Eis schwimmt oben.
      - Darum **bleibt das Wasser unten flüssig**. Dort ruhen viele Fische bis zum Frühling.
    altRoute:
      format: singleChoice
      prompt: Im Kühlschrank sind es 4 Grad. Wie ist das Wasser in einer Flasche dort?
      figure: (Flasche) @glass-bottle
      correct: flüssig
      wrong: [gefroren]
      help: [Kannst du ein Getränk aus dem Kühlschrank eingießen?]
      solution: [Bei 4 Grad ist Wasser **flüssig**. Das gilt auch im See.]
  - id: wasserfloehe-fehlen
    difficulty: 3
    format: clozeSelect
    prompt: Jemand setzt viele Goldfische in einen Teich. Sie fressen Wasserflöhe, und Wasserflöhe fressen Algen. Ergänze.
    text: Bald gibt es _ Wasserflöhe. Dann wird das Wasser _.
    gaps: [[weniger, mehr], [grün und trüb, klar und sauber]]
    help:
      - Geh die Kette Schritt für Schritt durch.
      - Wer hält danach noch die Algen kurz?
    solution:
      - Es gibt **weniger** Wasserflöhe. Die Algen vermehren sich, und das Wasser wird **grün und trüb**.
      - Haustiere darf man darum nie in der Natur aussetzen.
    altRoute:
      format: singleChoice
      prompt: Die Schafe verlassen die Weide. Was macht das Gras?
      figure: (Schaf) @ewe
      correct: Es wächst hoch.
      wrong: [Es wird kürzer.]
      help: [Niemand frisst es mehr.]
      solution: [Es **wächst**. So geht es auch Algen ohne Wasserflöhe.]
  - id: verstecktes-wasser
    difficulty: 3
    format: singleChoice
    prompt: Für eine neue Jeans werden mehrere Tausend Liter Wasser gebraucht. Wofür das meiste?
    figure: (Jeans) @jeans
    correct: für den Anbau der Baumwolle
    wrong: [für das Nähen in der Fabrik, für den Transport zum Laden]
    help:
      - Verfolge die Hose zurück bis zu ihrem Rohstoff.
      - Was braucht monatelang jeden Tag Wasser?
    solution:
      - Das meiste Wasser braucht der **Anbau der Baumwolle**.
      - Wer Kleidung lange trägt oder weitergibt, spart also Wasser.
    altRoute:
      format: singleChoice
      prompt: Jeans sind aus Baumwolle. Woher kommt sie?
      correct: von einer Pflanze @seedling
      wrong: [von einem Schaf @ewe]
      help: [Baumwolle wird auf Feldern geerntet.]
      solution: [Sie kommt **von einer Pflanze**. In trockenen Ländern muss man die Felder bewässern.]
  - id: klima-und-meer
    difficulty: 3
    format: dragOrder
    prompt: Was hat Kohle mit dem Meer zu tun? Ordne von der Ursache bis zur letzten Folge.
    order: [Kohle und Öl verbrennen., Abgase erwärmen die Erde., Gletscher schmelzen., Der Meeresspiegel steigt.]
    help:
      - Verbinde die Sätze probeweise mit „darum“.
      - Wohin fließt das Wasser, wenn Eis an Land taut?
    solution:
      - Beim **Verbrennen** entsteht Kohlendioxid. Dieses Gas **erwärmt die Erde**.
      - Dann **schmelzen Gletscher**. Ihr Wasser lässt den **Meeresspiegel steigen**.
    altRoute:
      format: singleChoice
      prompt: Ein Gletscher besteht aus Eis. Was geschieht, wenn es wärmer wird?
      figure: (Berg mit Eis) @snow-capped-mountain
      correct: Er schrumpft.
      wrong: [Er wird größer.]
      help: [Denk an einen Eiswürfel in der Hand.]
      solution: [Er **schrumpft**. Sein Wasser fließt ins Meer.]
  - id: klar-ist-nicht-sauber
    difficulty: 3
    format: trueFalse
    prompt: Teichwasser läuft durch Kies und Sand und sieht danach klar aus. Jetzt kannst du es sicher trinken.
    answer: false
    help:
      - Kannst du alles sehen, was krank macht?
      - Zwischen Sandkörnern sind winzige Lücken.
    solution:
      - Der Satz stimmt nicht. Der Filter hält nur den groben Schmutz zurück.
      - Unsichtbare **Keime und gelöste Stoffe** können noch darin sein.
    altRoute:
      format: singleChoice
      prompt: Womit kann man Bakterien sehen?
      correct: Mikroskop @microscope
      wrong: [bloßes Auge @eye]
      help: [Sie sind viel kleiner als ein Sandkorn.]
      solution: [Man sieht sie nur im **Mikroskop**.]
