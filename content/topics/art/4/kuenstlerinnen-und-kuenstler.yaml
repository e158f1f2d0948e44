title: Künstlerinnen und Künstler
order: 3
picture: art-swirls
competenceArea: Reflektieren
prerequisites: [art-3-portraet-landschaft-stillleben]
acceptedWords: [Piet, Seurat, Arcimboldo, Wassily, Sibylla]
exercises:
  - id: marc
    difficulty: 1
    format: singleChoice
    prompt: Franz Marc malte Tiere in Farben, die sie in der Natur nicht haben. Welches Bild ist nach seiner Art gemalt?
    correct: (Pferd) @art-blue-horse
    wrong: [(Teich) @art-pond, (Küste) @art-coast]
    help: [Suche zuerst ein Tier., Gibt es diese Fellfarbe wirklich?]
    solution: [Das blaue **Pferd** ist nach Art von Franz Marc gemalt., Sein berühmtes blaues Pferd aus dem Jahr 1911 hängt in München.]
    altRoute: fantasiefarbe
  - id: van-gogh
    difficulty: 1
    format: singleChoice
    prompt: Vincent van Gogh malte einen Himmel aus wirbelnden Pinselstrichen. Welches Bild ist nach seiner Art gemalt?
    correct: (Sterne) @art-swirls
    wrong: [(Haus) @art-night, (Wüste) @art-desert]
    help: [Vergleiche nur die Himmel., Wo scheint sich alles zu drehen?]
    solution: [Um die **Sterne** kreisen viele kurze Striche., So ähnlich malte van Gogh im Jahr 1889 seine „Sternennacht“.]
    altRoute: wirbel
  - id: mondrian-farben
    difficulty: 1
    format: multipleChoice
    prompt: Dieses Bild ist nach Art von Piet Mondrian gemalt. Was ist typisch für ihn?
    figure: (Bild nach Art von Mondrian) @art-rectangles
    correct: [gerade schwarze Linien, die drei Grundfarben]
    wrong: [geschwungene Linien, viele Mischfarben]
    help: [Bräuchtest du für dieses Bild ein Lineal?, Benenne die bunten Felder.]
    solution: [Mondrian teilte seine Bilder mit **geraden schwarzen Linien**., Einige Felder füllte er mit den **drei Grundfarben**.]
    altRoute: nur-formen
  - id: seurat
    difficulty: 1
    format: clozeSelect
    prompt: Dieses Bild ist nach Art von ((Georges Seurat|Schorsch Söra)) gemalt. Ergänze.
    figure: (Baum) @art-dotted-tree
    text: Er setzte seine Bilder aus _ zusammen.
    gaps: [[Punkten, Streifen, Dreiecken]]
    help: [Schau dir die Baumkrone ganz nah an., Der Pinsel hat das Bild immer nur kurz berührt.]
    solution: [Er malte mit unzähligen kleinen **Punkten**., Aus der Ferne verschmelzen sie zu Flächen.]
    altRoute: tupfen
  - id: monet
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild nach Art von ((Claude Monet|Klood Monee)) zeigt sein Lieblingsmotiv, einen Teich mit Seerosen.
    figure: (Bild nach Art von Monet) @art-pond
    answer: true
    help: [Was könnte die blaue Fläche sein?, Welche Blüten sitzen auf schwimmenden Blättern?]
    solution: [Der Satz stimmt. Der Teich lag in seinem eigenen Garten in Frankreich., Er malte die **Seerosen** mehr als 200 Mal.]
    altRoute:
      format: singleChoice
      prompt: Welche Blume wächst im Wasser?
      correct: (Blüte auf flachem Blatt) @lotus
      wrong: [(Blüte auf hohem Stängel) @sunflower]
      help: [Ihre Blätter können schwimmen.]
      solution: [Die **Blüte auf dem flachen Blatt** wächst im Teich.]
  - id: arcimboldo
    difficulty: 1
    format: tapImage
    prompt: ((Giuseppe Arcimboldo|Dschuseppe Artschimboldo)) malte Köpfe aus Obst und Gemüse. Tippe auf das Bild nach seiner Art.
    figure: { type: scene, backdrop: plain, rows: [[(Stillleben) @art-fruit, (Obstkopf) @art-fruit-face, (Kind) @art-portrait]] }
    answer: [Obstkopf]
    help: [Das Bild muss zugleich Früchte und ein Gesicht zeigen., Wo sind die Haare aus Trauben?]
    solution: ['Beim **Obstkopf** bilden Birne, Äpfel und Trauben ein Gesicht.', Solche Köpfe malte er vor über 400 Jahren für den Kaiser.]
    altRoute:
      format: singleChoice
      prompt: Woraus bestehen hier die Haare?
      figure: (Kopf) @art-fruit-face
      correct: Trauben @grapes
      wrong: [Wolle @yarn]
      help: [Es sind viele violette Kugeln.]
      solution: [Die Haare sind **Trauben**.]
  - id: kandinsky
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild nach Art von Wassily Kandinsky zeigt Dinge so genau wie ein Foto.
    figure: (Bild nach Art von Kandinsky) @art-abstract
    answer: false
    help: [Erkennst du einen Menschen oder einen Gegenstand?, Beschreibe das Bild mit drei Wörtern.]
    solution: ['Der Satz stimmt nicht. Du siehst nur Farben, Linien und Formen.', Solche Bilder heißen **abstrakt**.]
    altRoute:
      format: singleChoice
      prompt: Was findest du in diesem Bild?
      figure: (Bild nach Art von Kandinsky) @art-abstract
      correct: Kreise und Linien
      wrong: [Häuser und Bäume]
      help: [Fahre einige Formen mit dem Finger nach.]
      solution: [Du findest nur **Kreise und Linien** und ein Dreieck. Ein Foto sähe anders aus.]
  - id: klee
    difficulty: 1
    format: singleChoice
    prompt: Diese Stadt ist nach Art von Paul Klee gemalt. Woraus sind ihre Häuser gebaut?
    figure: (Bild nach Art von Klee) @art-block-town
    correct: aus Vierecken und Dreiecken
    wrong: [aus Kreisen und Spiralen, aus Punkten und Wellen]
    help: [Schau dir einen einzelnen Turm an., Zähle die Ecken eines Bausteins und eines Daches.]
    solution: [Die Häuser bestehen **aus Vierecken und Dreiecken**., So ähnlich baute Klee im Jahr 1928 sein Bild „Burg und Sonne“ auf.]
    altRoute:
      format: tapImage
      prompt: Auch dieses Haus ist aus Formen gebaut. Tippe auf das Dreieck.
      figure: { type: diagram, picture: art-shape-house }
      answer: [Dach]
      help: [Es läuft oben spitz zu.]
      solution: [Das **Dach** ist ein Dreieck. Die Wand ist ein Viereck.]
  - id: malweisen
    difficulty: 2
    format: matchPairs
    prompt: Diese Bilder sind nach Art berühmter Maler gemalt. Verbinde sie mit der Malweise.
    pairs: [[(Sterne) @art-swirls, 'van Gogh: Wirbel'], [(Felder) @art-rectangles, 'Mondrian: Gitter'], [(Baum) @art-dotted-tree, '((Seurat|Söra)): Punkte']]
    help: [Stell dir die Bewegung des Pinsels vor., Wo hat er gekreist und wo getupft?]
    solution: [Der Sternenhimmel hat **Wirbel** und der Baum besteht aus **Punkten**., Die bunten Felder liegen in einem **Gitter**. So eine eigene Malweise heißt Stil.]
    altRoute: wirbel
  - id: abstrakt-sortieren
    difficulty: 2
    format: sorting
    prompt: Abstrakte Bilder zeigen keine erkennbaren Dinge. Sortiere.
    groups:
      - { category: abstrakt, items: [(Kreise und Linien) @art-abstract, (Farbfelder) @art-rectangles] }
      - { category: zeigt Dinge, items: [(Pferd) @art-blue-horse, (Blumen) @art-vase, (Baum) @art-dotted-tree] }
    help: [Kannst du im Bild etwas aus der Welt benennen?, Eine ungewohnte Farbe macht ein Tier nicht unkenntlich.]
    solution: [Die Bilder nur aus Formen und Linien sind **abstrakt**., 'Pferd, Blumen und Baum erkennst du wieder. Solche Bilder heißen **gegenständlich**.']
    altRoute: nur-formen
  - id: mona-lisa
    difficulty: 2
    format: singleChoice
    prompt: Wer malte die Mona Lisa, das berühmte Porträt einer lächelnden Frau?
    correct: ((Leonardo da Vinci|Leonardo da Wintschi))
    wrong: [Vincent van Gogh, Albrecht Dürer]
    help: [Der Maler lebte vor etwa 500 Jahren., Er stammte aus Italien. Das hörst du an seinem Namen.]
    solution: ['**((Leonardo da Vinci|Leonardo da Wintschi))** begann das Bild um das Jahr 1503.', Heute hängt es in einem Museum in Paris.]
    altRoute:
      format: singleChoice
      prompt: Früher hießen viele Maler nach ihrem Heimatort. Der gesuchte Maler kam aus ((Vinci|Wintschi)) in Italien. Welcher Name passt dazu?
      correct: ((da Vinci|da Wintschi))
      wrong: [van Gogh]
      help: [Das italienische Wort „da“ bedeutet „aus“.]
      solution: ['**((Da Vinci|Da Wintschi))** bedeutet „aus ((Vinci|Wintschi))“.']
  - id: merian
    difficulty: 2
    format: dragOrder
    prompt: Maria Sibylla Merian beobachtete Insekten und malte ihre Verwandlung. Ordne die Stufen. Beginne mit den Eiern.
    order: [Eier @butterfly-eggs, Raupe @bug, Puppe @chrysalis, Falter @butterfly]
    help: [Nach dem Schlüpfen frisst das Tier viele Blätter., Die Flügel entstehen in einer festen Hülle.]
    solution: ['Die Stufen heißen **Eier, Raupe, Puppe, Falter**.', Merian zeigte sie vor über 300 Jahren zusammen mit der Futterpflanze.]
    altRoute: raupe
  - id: duerer-zeichen
    difficulty: 2
    format: singleChoice
    prompt: Der Maler des berühmten „Feldhasen“ unterschrieb mit zwei Buchstaben. Hier sind sie nachgezeichnet. Wer war es?
    figure: { type: drawing, label: Ein Zeichen aus zwei Buchstaben, width: 300, height: 130, svg: '<rect x="75" width="150" height="130" rx="8" fill="#F3E3C3"/><path d="M114 18h72M136 18q-6 60-34 98M164 18q6 60 34 98M131 46h38M140 70v40h6c22 0 22-40 0-40z" fill="none" stroke="#4A2C1A" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>' }
    correct: Albrecht Dürer
    wrong: [August Macke, Franz Marc]
    help: [Ein kleiner Buchstabe steht unter einem großen., Es sind die Anfänge von Vorname und Nachname.]
    solution: [A und D stehen für **Albrecht Dürer** aus Nürnberg., So ein Zeichen heißt Monogramm.]
    altRoute:
      format: singleChoice
      prompt: Welche Anfangsbuchstaben hat der Name Paul Klee?
      correct: P und K
      wrong: [P und L]
      help: [Nimm von jedem der beiden Wörter den ersten Buchstaben.]
      solution: [Paul beginnt mit **P** und Klee mit **K**.]
  - id: atelier
    difficulty: 2
    format: matchPairs
    prompt: Was bedeuten diese Wörter aus der Kunst? Verbinde.
    figure: (Künstler) @man-artist-medium
    pairs: [[Atelier, Arbeitsraum], [Staffelei, Gestell für das Bild], [Palette, Brett zum Mischen], [Signatur, Name auf dem Bild]]
    help: [Signieren heißt unterschreiben., Eines der Dinge hat Beine und eines hält man in der Hand.]
    solution: [Im **Atelier** steht das Bild auf der **Staffelei**., Auf der **Palette** wird gemischt. Die **Signatur** ist die Unterschrift.]
    altRoute:
      format: singleChoice
      prompt: Das ist eine Palette. Wozu dient sie?
      figure: (Palette) @artist-palette
      correct: Farben mischen
      wrong: [Bilder aufhängen]
      help: [Schau auf die Kleckse.]
      solution: [Auf der Palette kann man **Farben mischen**.]
  - id: modersohn-becker
    difficulty: 2
    format: clozeSelect
    prompt: Paula Modersohn-Becker lebte im Künstlerdorf Worpswede. Oft malte sie ihr eigenes Gesicht. Ergänze.
    figure: (Spiegel) @mirror
    text: So ein Bild heißt _.
    gaps: [[Selbstporträt, Stillleben, Gruppenbild]]
    help: [Malerin und Modell sind dieselbe Person., Wie heißt das Bild eines einzelnen Menschen?]
    solution: [Ein Bild von sich selbst ist ein **Selbstporträt**., In Bremen gibt es ein eigenes Museum für ihre Bilder.]
    altRoute:
      format: singleChoice
      prompt: Welches Bild ist ein Porträt?
      correct: (Frau) @art-profile
      wrong: [(Obst) @art-fruit]
      help: [Ein Porträt zeigt einen Menschen.]
      solution: [Das Bild der **Frau** ist ein Porträt.]
  - id: original
    difficulty: 2
    format: trueFalse
    prompt: Eine Postkarte mit der Mona Lisa ist ein Original.
    figure: (Gemälde) @framed-picture
    answer: false
    help: [Hatte der Maler die Postkarte selbst in der Hand?, Wie viele solcher Karten gibt es wohl?]
    solution: [Der Satz stimmt nicht. Das **Original** hat der Künstler selbst gemalt., Die Postkarte ist nur eine gedruckte Abbildung davon.]
    altRoute: stempel
  - id: monet-licht
    difficulty: 3
    format: singleChoice
    prompt: ((Claude Monet|Klood Monee)) malte dieselbe Kirche morgens, mittags und abends. Was wollte er damit zeigen?
    correct: wie das Licht die Farben ändert
    wrong: [wie die Kirche gebaut wurde, wie die Kirche innen aussieht]
    help: [Das Gebäude blieb den ganzen Tag gleich., Was wandert vom Morgen bis zum Abend über den Himmel?]
    solution: ['Er zeigte, **wie das Licht die Farben ändert**.', Solche Maler des Augenblicks heißen Impressionisten.]
    altRoute:
      format: trueFalse
      prompt: Dieselbe Hauswand hat am Mittag und am Abend verschiedene Farben.
      figure: { type: scene, backdrop: plain, rows: [[(Mittag) @art-day, (Abend) @art-dusk]] }
      answer: true
      help: [Vergleiche nur die Wand.]
      solution: [Der Satz stimmt. Das Licht färbt die Wand.]
  - id: punkte-mischen
    difficulty: 3
    format: multipleChoice
    prompt: Du tupfst winzige Punkte wie ((Seurat|Söra)). Aus der Ferne soll die Fläche orange wirken. Welche zwei Farben nimmst du?
    correct: [Gelb @#FDE021, Rot @#E02127]
    wrong: [Blau @#2369C0, Violett @#74389B]
    help: [Aus der Ferne verschmelzen die Punkte im Auge., Denke an die Nachbarn von Orange im Farbkreis.]
    solution: [Das Auge kann winzige Punkte nicht mehr trennen., '**Gelb und Rot** dicht nebeneinander wirken orange.']
    altRoute:
      format: singleChoice
      prompt: Auf der Palette soll aus Gelb Orange werden. Was mischst du dazu?
      correct: Rot @#E02127
      wrong: [Blau @#2369C0]
      help: [Mit einer der beiden Farben entstünde Grün.]
      solution: [Du brauchst **Rot**. Als Punkte mischen sich dieselben Farben im Auge.]
  - id: zeitleiste
    difficulty: 3
    format: dragOrder
    prompt: Ordne diese Kunst nach ihrem Alter. Beginne mit der ältesten.
    order: [Tiere an Höhlenwänden, Mosaike der Römer, Leonardos Mona Lisa, Marcs blaue Pferde]
    help: [Schon in der Steinzeit haben Menschen gemalt., Leonardo lebte vor etwa 500 Jahren. Zu Marcs Zeit gab es schon Autos.]
    solution: ['**Höhlenbilder** sind viele Tausend Jahre alt, römische **Mosaike** etwa 2000 Jahre.', Die **Mona Lisa** ist gut 500 Jahre alt. **Marcs Pferde** sind gut 100 Jahre alt.]
    altRoute:
      format: singleChoice
      prompt: Wer lebte früher?
      correct: Jäger der Steinzeit
      wrong: [die alten Römer]
      help: [Die einen kannten noch keine Städte.]
      solution: [Die **Jäger der Steinzeit** lebten viel früher. Sie bemalten Höhlen.]
  - id: duerer-druck
    difficulty: 3
    format: singleChoice
    prompt: Albrecht Dürers Nashorn wurde schon vor 500 Jahren in vielen Ländern bekannt. Es war ein Holzschnitt. Warum half das?
    figure: (Nashorn) @rhinoceros
    correct: Man konnte es oft drucken.
    wrong: [Man konnte es fotografieren., Es gab das Bild nur einmal.]
    help: [Beim Holzschnitt wird das Bild in eine Platte geschnitten., Die Platte wirkt wie ein großer Stempel.]
    solution: [Von einer Holzplatte entstehen viele gleiche Blätter., '**Man konnte es oft drucken** und überall verkaufen.']
    altRoute: stempel
  - id: merian-genau
    difficulty: 3
    format: trueFalse
    prompt: Maria Sibylla Merians genaue Bilder von Insekten waren auch für die Forschung nützlich.
    figure: (Falter) @butterfly
    answer: true
    help: [Vor 300 Jahren gab es noch keine Fotos., Wie konnte man damals Tiere aus fernen Ländern kennenlernen?]
    solution: [Der Satz stimmt. Merian reiste im Jahr 1699 bis nach Südamerika und malte dort Insekten., Sie war **Künstlerin und Forscherin** zugleich.]
    altRoute:
      format: singleChoice
      prompt: Ein Forscher will einen fremden Falter kennenlernen. Fotos gibt es noch nicht. Was hilft ihm mehr?
      figure: (Falter) @butterfly
      correct: ein ganz genaues Bild
      wrong: [ein ausgedachtes Bild]
      help: [Er will das echte Muster der Flügel sehen.]
      solution: [Ihm hilft **ein ganz genaues Bild**. Solche Bilder malte Merian.]
  - id: wie-marc
    difficulty: 3
    format: singleChoice
    prompt: Franz Marc wählte Farben nach dem Gefühl und nicht nach der Natur. Wer arbeitet wie er?
    correct: Ida malt eine gelbe Kuh voller Freude.
    wrong: [Tom malt ein Reh genau wie im Tierbuch., Aylin paust das Foto eines Hundes ab.]
    help: [Zwei Kinder wollen ein Tier möglichst echt zeigen., Wer drückt mit der Farbe eine Stimmung aus?]
    solution: [Bei **Ida** zeigt die Farbe ein Gefühl., Auch Franz Marc malte im Jahr 1911 eine springende gelbe Kuh.]
    altRoute: fantasiefarbe
  - id: kuenstlerinnen-frueher
    difficulty: 3
    format: singleChoice
    prompt: In Museen hängen viel weniger alte Bilder von Malerinnen als von Malern. Was ist ein Grund dafür?
    correct: Viele Kunstschulen nahmen keine Frauen auf.
    wrong: [Frauen hatten damals keine Freude am Malen., Damals gab es noch keine einzige Malerin.]
    help: [Maria Sibylla Merian malte schon vor 300 Jahren mit Begeisterung., Durften Mädchen früher jeden Beruf lernen?]
    solution: ['**Viele Kunstschulen nahmen keine Frauen auf.**', Paula Modersohn-Becker lernte darum an einer eigenen Schule für Künstlerinnen.]
    altRoute:
      format: trueFalse
      prompt: Vor 150 Jahren hatten Frauen in Deutschland dieselben Rechte wie Männer.
      answer: false
      help: [Wählen dürfen Frauen hier erst seit dem Jahr 1918.]
      solution: [Der Satz stimmt nicht. Viele Schulen und Berufe waren ihnen verschlossen.]
  - id: musik-malen
    difficulty: 3
    format: listenAndChoose
    prompt: Kandinsky verglich Formen mit Klängen. Hör zu. Welche Spur zeigt genau diese Töne?
    listen: { instrument: xylophone, notes: G5/8 r/8 G5/8 r/8 G5/8 r/8 G5/8 r/8 G5/8 r/8 G5/8 }
    correct: (Punkte) @art-line-dotted
    wrong: [(lange Linie) @art-line-straight, (Welle) @art-line-wavy]
    help: [Hörst du einen langen Ton oder mehrere kurze?, Bewege beim Hören einen Finger wie einen Pinsel.]
    solution: [Du hörst sechs kurze Töne in gleicher Höhe., Dazu passen sechs **Punkte** in einer Reihe.]
    altRoute:
      format: listenAndChoose
      prompt: Hör zu. Ist dieser Ton kurz oder lang?
      listen: { instrument: xylophone, notes: G5/8 }
      correct: kurz wie ein Tupfer
      wrong: [lang wie eine Linie]
      help: [Kannst du beim Hören bis drei zählen?]
      solution: [Der Ton ist sofort vorbei. Er ist **kurz wie ein Tupfer**.]
altRoutes:
  - id: fantasiefarbe
    format: trueFalse
    prompt: Dieses Pferd hat eine Fellfarbe, die es in der Natur gibt.
    figure: (Pferd) @art-blue-horse
    answer: false
    help: [Denke an Pferde auf einem Reiterhof.]
    solution: [Der Satz stimmt nicht. Die Farbe ist frei gewählt wie bei Franz Marc.]
  - id: wirbel
    format: singleChoice
    prompt: Welche Linie sieht aus wie ein Wirbel?
    correct: (Spirale) @art-line-spiral
    wrong: [(Strich) @art-line-straight]
    help: [Denke an Wasser im Abfluss.]
    solution: [Die **Spirale** dreht sich wie die Striche bei van Gogh.]
  - id: nur-formen
    format: singleChoice
    prompt: Welches Bild besteht nur aus Vierecken und geraden Linien?
    correct: (Farbfelder) @art-rectangles
    wrong: [(Blumen) @art-vase]
    help: [Suche ein Bild ohne Rundungen.]
    solution: [Die **Farbfelder** sind reine Formen. Sie stellen keinen Gegenstand dar.]
  - id: tupfen
    format: singleChoice
    prompt: Du berührst das Papier immer nur kurz mit der Pinselspitze. Welche Spur entsteht?
    correct: (Punkte) @art-line-dotted
    wrong: [(Schleifen) @art-line-loops]
    help: [Der Pinsel wird dabei nicht gezogen.]
    solution: [Beim Tupfen entstehen **Punkte**. Aus der Ferne verschmelzen sie.]
  - id: raupe
    format: singleChoice
    prompt: Merian beobachtete Raupen ganz genau. Was sah sie aus ihnen werden?
    figure: (Raupe) @bug
    correct: Falter @butterfly
    wrong: [Schnecke @snail]
    help: [Das Tier bekommt Flügel.]
    solution: [Aus Raupen werden **Falter**. Merians Bilder machten das vielen Menschen bekannt.]
  - id: stempel
    format: singleChoice
    prompt: Womit entstehen schnell viele gleiche Bilder?
    correct: Stempel @art-potato-stamp
    wrong: [Pinsel @art-brush-round]
    help: [In einem Werkzeug steckt die Form schon drin.]
    solution: [Mit dem **Stempel** druckst du viele Bilder. Ein gemaltes Bild gibt es nur einmal.]
