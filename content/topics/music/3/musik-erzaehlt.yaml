title: Musik erzählt
order: 5
picture: swan
competenceArea: Musik umsetzen und darstellen
prerequisites: [music-2-musik-und-bewegung, music-3-instrumentenfamilien]
acceptedWords: [plitsch]
exercises:
  - id: vogel-floete
    difficulty: 1
    format: listenAndChoose
    prompt: Die Flöte ahmt ein Tier nach. Welches ist es?
    listen: { instrument: flute, notes: E6/16 G6/16 E6/16 G6/16 E6/8 r/8 C6/16 E6/16 G6/8 r/8 G6/16 A6/16 G6/16 A6/16 G6 }
    correct: Vogel @bird
    wrong: [Nilpferd @hippopotamus, Schnecke @snail]
    help:
      - Beschreibe zuerst, wie hoch und wie schnell die Töne sind.
      - So etwas hörst du an einem Frühlingsmorgen im Park.
    solution:
      - Die Flöte trillert hoch und schnell.
      - Das klingt wie ein zwitschernder **Vogel**.
    altRoute: hoch-oder-tief
  - id: elefant-instrument
    difficulty: 1
    format: singleChoice
    prompt: In eurer Klanggeschichte stapft ein Elefant. Welches Instrument klingt am schwersten?
    figure: (Elefant) @elephant
    correct: { text: Tuba, picture: instrument-tuba, listen: { instrument: tuba, notes: C3 G2 C3, tempo: 70 } }
    wrong:
      - { text: Querflöte, picture: instrument-flute, listen: { instrument: flute, notes: C6 G5 C6, tempo: 70 } }
      - { text: Triangel, picture: instrument-triangle, listen: { instrument: triangle, notes: x x x, tempo: 70 } }
    help:
      - Hör dir an, wie jedes Instrument drei Schritte spielt.
      - Großes Gewicht zeigt die Musik mit dunklen Tönen.
    solution:
      - Flöte und Triangel klingen hell und leicht.
      - Die tiefe **Tuba** klingt schwer wie ein Elefant.
    altRoute: tief-ist-gross
  - id: kuckuck-rufe
    difficulty: 1
    format: numberInput
    prompt: Die Klarinette ahmt einen Kuckuck im Wald nach. Wie oft ruft er „Kuckuck“?
    figure: (Nadelbaum) @evergreen-tree
    listen: { instrument: clarinet, notes: C5/8 Ab4 r/4. C5/8 Ab4 r/4. C5/8 Ab4, tempo: 90 }
    answer: 3
    help:
      - Ein Ruf besteht aus einem hohen und einem tieferen Ton.
      - Zwischen den Rufen ist es still.
    solution:
      - Du hörst sechs Töne, immer zwei gehören zusammen.
      - Das sind **3** Rufe.
    altRoute:
      format: numberInput
      prompt: Das ist ein einziger Ruf. Aus wie vielen Tönen besteht er?
      listen: { instrument: clarinet, notes: C5/8 Ab4, tempo: 70 }
      answer: 2
      help: [Sprich „Kuckuck“ dazu.]
      solution: [Ein Ruf hat 2 Töne.]
  - id: wetter-klaenge
    difficulty: 1
    format: matchPairs
    prompt: Welche Musik malt welches Wetter?
    pairs:
      - [{ label: einzelne helle Töne, listen: { instrument: xylophone, notes: G6/8 r/8 E6/8 r A6/8 r/8 D6/8 r/8 G6/8 } }, Regentropfen @droplet]
      - [{ label: lautes Grollen, listen: { instrument: drum, notes: x/16!mf x/16 x/16!f x/16 x/16!ff x/16 x/16 x/16 x/2, tempo: 130 } }, Donner @cloud-with-lightning]
    help:
      - Eine Karte tupft, die andere poltert.
      - Was ist draußen laut, und was macht nur leise „plitsch“?
    solution:
      - Kurze, helle Töne klingen wie **Regentropfen**.
      - Der Trommelwirbel grollt wie **Donner**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist eine der beiden Karten. Welches Wort beschreibt den Klang?
      listen: { instrument: drum, notes: x/16!mf x/16 x/16!f x/16 x/16!ff x/16 x/16 x/16 x/2, tempo: 130 }
      correct: grollen
      wrong: [tröpfeln]
      help: [Ist der Klang dumpf und kräftig oder hell und fein?]
      solution: [Die Trommel grollt. So klingt es bei einem Gewitter.]
  - id: schwan-cello
    difficulty: 1
    format: clozeSelect
    prompt: So beginnt „Der Schwan“ aus dem „Karneval der Tiere“. Wie bewegt er sich?
    figure: (Schwan) @swan
    listen: { instrument: cello, notes: G4 F#4 B3 E4 D4 G3 A3/2, tempo: 72 }
    text: Der Schwan _.
    gaps: [[gleitet ruhig, flattert wild, hüpft eilig]]
    help:
      - Male die Melodie mit dem Arm in die Luft.
      - Sind die Töne abgehackt oder weich verbunden?
    solution:
      - Das Cello spielt langsame, weiche Töne.
      - Der Schwan **gleitet ruhig** über das Wasser.
    altRoute: langsam-oder-schnell
  - id: komponist
    difficulty: 1
    format: singleChoice
    prompt: Eine Frau denkt sich Musik aus und schreibt sie auf. Wie heißt ihr Beruf?
    figure: (Noten) @musical-score
    correct: Komponistin
    wrong: [Dirigentin, Sängerin]
    help:
      - Zwei dieser Berufe führen Musik auf, die es schon gibt.
      - Wer steht mit dem Taktstock vor dem Orchester? Wer arbeitet mit der Stimme? Ein Beruf bleibt übrig.
    solution:
      - Eine **Komponistin** erfindet Musik.
      - Mit Tönen kann sie ganze Geschichten erzählen.
    altRoute:
      format: singleChoice
      prompt: Eine Frau komponiert ein Lied. Was tut sie?
      correct: Sie erfindet es.
      wrong: [Sie hört es an.]
      help: [Vorher gab es das Lied noch nicht.]
      solution: [Komponieren heißt Musik erfinden. Danach ist auch der Beruf benannt.]
  - id: wiegenlied-sturm
    difficulty: 1
    format: trueFalse
    prompt: Diese Musik ist laut und wild wie ein Sturm.
    figure: (Wirbelsturm) @tornado
    listen: { instrument: harp, notes: C4!p E4 G4 E4 C4/2, tempo: 70 }
    answer: false
    help:
      - Ein Sturm tobt und reißt an den Bäumen.
      - Hörst du viel Kraft oder wenig?
    solution:
      - Die Harfe spielt leise und langsam.
      - Der Satz stimmt nicht. Die Musik klingt **ruhig**.
    altRoute: langsam-oder-schnell
  - id: hufe-antippen
    difficulty: 1
    format: tapImage
    prompt: Wen ahmen die Klanghölzer nach? Tippe das Tier an.
    figure: { type: scene, backdrop: meadow, rows: [[(Schlange) @snake, (Pferd) @horse, (Biene) @honeybee]] }
    listen: { instrument: claves, notes: x/16 x/16 x/8 x/16 x/16 x/8 x/16 x/16 x/8 x/16 x/16 x/8 }
    answer: [Pferd]
    help:
      - Hörst du ein Zischen, ein Summen oder ein Klappern?
      - Welches Tier macht mit den Füßen harte Geräusche?
    solution:
      - Die Klanghölzer klappern wie Hufe im Galopp.
      - Sie ahmen das **Pferd** nach.
    altRoute:
      format: listenAndChoose
      prompt: Welches Wort beschreibt diesen Klang?
      listen: { instrument: claves, notes: x/8 x/8 x/8 x/8 }
      correct: klappern
      wrong: [summen]
      help: [Die Töne sind kurz und hart.]
      solution: [Die Klanghölzer klappern.]
  - id: sonnenaufgang
    difficulty: 2
    format: singleChoice
    prompt: Die Sonne steigt und strahlt immer kräftiger. Welche Musik erzählt das?
    figure: (Sonnenaufgang) @sunrise-over-mountains
    correct: { label: höher und lauter, listen: { instrument: violin, notes: C4!p E4 G4!mf C5 E5/2!ff, tempo: 90 } }
    wrong:
      - { label: tiefer und leiser, listen: { instrument: violin, notes: E5!ff C5 G4!mf E4 C4/2!p, tempo: 90 } }
      - { label: immer gleich, listen: { instrument: violin, notes: G4 G4 G4 G4 G4/2, tempo: 90 } }
    help:
      - Die Melodie soll denselben Weg nehmen wie die Sonne.
      - Mehr Licht zeigt die Musik mit mehr Kraft.
    solution:
      - Beim Aufgehen steigt die Sonne, und es wird heller.
      - Dazu wird die Musik **höher und lauter**.
    altRoute: steigt-oder-faellt
  - id: kaenguru
    difficulty: 2
    format: listenAndChoose
    prompt: Welche Bewegung beschreibt das Klavier?
    listen: { instrument: piano, notes: C4/16 C5/8 r E4/16 E5/8 r G4/16 G5/8 r E4/16 E5/8 }
    correct: Ein Känguru springt. @kangaroo
    wrong: [Ein Wurm kriecht. @worm, Ein Fisch gleitet. @fish]
    help:
      - Fließen die Töne ohne Pause dahin?
      - Achte darauf, wie weit sie auseinanderliegen.
    solution:
      - Die Töne schnellen nach oben. Dazwischen sind Pausen.
      - So **springt ein Känguru**.
    altRoute:
      format: listenAndChoose
      prompt: Liegen diese zwei Töne nah beieinander oder weit auseinander?
      figure: { type: toneShapes, notes: C4 C5 }
      listen: { instrument: piano, notes: C4 C5 }
      correct: weit auseinander
      wrong: [nah beieinander]
      help: [Zeige beide Töne mit der Hand.]
      solution: [Die Töne liegen weit auseinander. Das ist ein Sprung.]
  - id: peter-und-wolf
    difficulty: 2
    format: matchPairs
    prompt: In „Peter und der Wolf“ hat jede Figur ihren eigenen Klang. Was passt zusammen?
    pairs:
      - [Vogel @bird, zwitschernde Flöte]
      - [Katze @cat, schleichende Klarinette]
      - [Ente @duck, quakende Oboe]
      - [Großvater @old-man-light, brummendes Fagott]
    help:
      - Das Wort vor dem Instrument beschreibt seinen Klang.
      - Ordne zuerst die beiden Tiere mit Schnabel zu.
    solution:
      - Die **Flöte** spielt den Vogel und die **Oboe** die Ente.
      - Die **Klarinette** schleicht wie die Katze. Das **Fagott** brummt wie der Großvater.
    altRoute:
      format: listenAndChoose
      prompt: So zwitschert eine Flöte. Zu welcher Figur passt das?
      listen: { instrument: flute, notes: E6/16 G6/16 E6/16 G6/16 E6/8 r/8 E6/16 G6/16 E6 }
      correct: Vogel @bird
      wrong: [Großvater @old-man-light]
      help: [Wer von beiden hat eine so hohe Stimme?]
      solution: [Die Flöte passt zum Vogel. Jedes Instrument klingt ähnlich wie seine Figur.]
  - id: gewitter-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Die Musik erzählt vom Wetter. Ordne die Bilder so, wie du sie hörst.
    listen: [{ instrument: xylophone, notes: G6/8 r/8 E6/8 r/8 A6/8 r/8 D6/8 r/8, tempo: 120 }, { instrument: drum, notes: x/16!ff x/16 x/16 x/16 x/16 x/16 x/2, tempo: 120 }, { instrument: flute, notes: E6/16 G6/16 E6/16 G6/16 E6/8 r/8 E6/16 G6/16 E6, tempo: 100 }]
    order: [Tropfen fallen. @droplet, Es donnert. @cloud-with-lightning, Ein Vogel singt. @bird]
    help:
      - Jedes Instrument erzählt einen Teil der Geschichte.
      - Was hörst du vor dem Trommelwirbel, was danach?
    solution:
      - Das Xylofon spielt die **Tropfen** und die Trommel den **Donner**.
      - Zum Schluss singt die Flöte wie ein **Vogel**.
    altRoute:
      format: listenAndChoose
      prompt: So beginnt die Geschichte. Was hörst du?
      listen: { instrument: xylophone, notes: G6/8 r/8 E6/8 r/8 A6/8 r/8 D6/8, tempo: 120 }
      correct: Tropfen @droplet
      wrong: [Donner @cloud-with-lightning]
      help: [Die Töne sind klein und hell.]
      solution: [Am Anfang fallen Tropfen.]
  - id: troll-und-elfe
    difficulty: 2
    format: sorting
    prompt: Ein schwerer Troll stapft, eine winzige Elfe huscht. Welche Töne passen zu wem?
    groups:
      - { category: Troll @troll, items: [tief, laut, langsam] }
      - { category: Elfe @person-fairy-medium, items: [hoch, leise, schnell] }
    help:
      - Denke zu jedem Wort an sein Gegenteil. Welches von beiden wirkt schwerer?
      - Gehe einmal wie der Troll und einmal wie die Elfe.
    solution:
      - Schweres Stapfen klingt **tief, laut und langsam**.
      - Leichtes Huschen klingt **hoch, leise und schnell**.
    altRoute: tief-ist-gross
  - id: hummel
    difficulty: 2
    format: multipleChoice
    prompt: Die Geige ahmt eine Hummel nach. Wie macht sie das?
    figure: (Hummel) @honeybee
    listen: { instrument: violin, notes: E5/16 D#5/16 D5/16 C#5/16 C5/16 F5/16 E5/16 D#5/16 E5/16 D#5/16 D5/16 C#5/16 C5/16 C#5/16 D5/16 D#5/16 E5/8, tempo: 120 }
    correct: [Sie spielt sehr schnell., Die Töne gehen auf und ab.]
    wrong: [Sie macht lange Pausen., Sie bleibt auf einem Ton.]
    help:
      - Könntest du jeden Ton mitklatschen?
      - Zeichne die Flugbahn mit dem Finger nach.
    solution:
      - Die Geige spielt **sehr schnell** und ohne Pause.
      - Die Töne schwirren **auf und ab** wie eine Hummel.
    altRoute:
      format: listenAndChoose
      prompt: Achte nur auf das Tempo. Wie spielt die Geige?
      listen: { instrument: violin, notes: E5/16 D#5/16 D5/16 C#5/16 C5/16 F5/16 E5/16 D#5/16 E5/8, tempo: 120 }
      correct: schnell @rabbit
      wrong: [langsam @snail]
      help: [Kommst du beim Zählen der Töne hinterher?]
      solution: [Die Geige spielt sehr schnell.]
  - id: kapelle-kommt
    difficulty: 2
    format: trueFalse
    prompt: Die Musik klingt, als käme ein Trompeter immer näher.
    figure: (Trompete) @trumpet
    listen: { instrument: trumpet, notes: C4/8!pp E4/8 G4 C4/8!p E4/8 G4 C4/8!mf E4/8 G4 C4/8!ff E4/8 G4 }
    answer: true
    help:
      - Das Signal bleibt gleich. Was verändert sich?
      - Denke an ein Auto, das auf dich zufährt.
    solution:
      - Das Signal wird jedes Mal lauter.
      - Der Satz stimmt. Was lauter wird, scheint **näher zu kommen**.
    altRoute: lauter-oder-leiser
  - id: schreck-antippen
    difficulty: 2
    format: tapImage
    prompt: Eine Katze schleicht. Plötzlich kracht eine Vase zu Boden. Tippe diese Stelle an.
    figure: { type: toneShapes, notes: x!p x x x!ff x!p }
    listen: [{ instrument: clarinet, notes: G3!p C4 E4, tempo: 80 }, { instrument: cymbals, notes: x!ff, tempo: 60 }, { instrument: clarinet, notes: G3!p, tempo: 80 }]
    answer: ["#4"]
    help:
      - Die Pfoten der Katze sind kaum zu hören.
      - Wie sieht ein sehr lauter Klang im Bild aus?
    solution:
      - Die Klarinette schleicht drei Schritte.
      - Beim **vierten Klang** krachen die Becken. Er ist dick gemalt.
    altRoute:
      format: tapImage
      prompt: Du hörst einen Schritt und dann das Krachen. Welcher Strich zeigt das Krachen?
      figure: { type: toneShapes, notes: x!p x!ff }
      listen: [{ instrument: clarinet, notes: E4!p, tempo: 80 }, { instrument: cymbals, notes: x!ff, tempo: 60 }]
      answer: ["#2"]
      help: [Für einen lauten Klang drückst du den Pinsel fest auf.]
      solution: [Der dicke Strich zeigt das laute Krachen.]
  - id: bergkoenig
    difficulty: 3
    format: multipleChoice
    prompt: In der „Halle des Bergkönigs“ werden die Trolle immer wilder. Was ändert sich beim zweiten Mal?
    figure: (Troll) @troll
    listen: [{ instrument: piano, notes: A3/8!p B3/8 C4/8 D4/8 E4/8 C4/8 E4 r, tempo: 85 }, { instrument: piano, notes: A3/8!ff B3/8 C4/8 D4/8 E4/8 C4/8 E4, tempo: 170 }]
    correct: [Es wird schneller., Es wird lauter.]
    wrong: [Es wird tiefer., Eine Flöte spielt mit.]
    help:
      - Prüfe bei jedem Hören nur eine Antwort.
      - Erst schleichen die Trolle. Was tun sie danach?
    solution:
      - Melodie und Instrument bleiben gleich.
      - Die Musik wird **schneller** und **lauter**. So steigt die Spannung.
    altRoute: lauter-oder-leiser
  - id: figuren-folge
    difficulty: 3
    format: sequenceRhythm
    prompt: Jedes Tier hat seine eigene kleine Melodie. In welcher Reihenfolge treten sie auf?
    listen: [{ instrument: xylophone, notes: C5/8 C6/8 r }, { instrument: tuba, notes: C3 G2 r/8 }, { instrument: flute, notes: E6/16 G6/16 E6/16 G6/16 E6/8 r }, { instrument: xylophone, notes: C5/8 C6/8 }]
    pads:
      - { text: Bär, picture: bear, listen: { instrument: tuba, notes: C3 G2 } }
      - { text: Vogel, picture: bird, listen: { instrument: flute, notes: E6/16 G6/16 E6/16 G6/16 E6/8 } }
      - { text: Frosch, picture: frog, listen: { instrument: xylophone, notes: C5/8 C6/8 } }
    answer: [Frosch, Bär, Vogel, Frosch]
    help:
      - Ein Tier hüpft, eines tapst und eines trillert.
      - Wer die Geschichte eröffnet, kommt am Ende zurück.
    solution:
      - Du hörst Xylofon, Tuba, Flöte und wieder Xylofon.
      - Das sind **Frosch, Bär, Vogel, Frosch**.
    altRoute:
      format: listenAndChoose
      prompt: Mit dieser Melodie beginnt die Geschichte. Welches Tier tritt auf?
      listen: { instrument: xylophone, notes: C5/8 C6/8 }
      correct: Frosch @frog
      wrong: [Bär @bear]
      help: [Die Töne machen einen flinken Satz nach oben.]
      solution: [Der Frosch hüpft als Erster herein.]
  - id: geschichte-waehlen
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Geschichte passt genau zu dieser Musik?
    figure: (Schlitten) @sled
    listen: [{ instrument: piano, notes: C4 E4 G4 C5 E5 r/8, tempo: 75 }, { instrument: piano, notes: E5/16 D5/16 C5/16 B4/16 A4/16 G4/16 F4/16 E4/16 D4/16 C4, tempo: 130 }]
    correct: langsam hinauf, schnell hinab
    wrong: ["schnell hinauf, langsam hinab", "langsam hinab, schnell hinauf"]
    help:
      - Die Musik hat zwei Teile. Untersuche erst den ersten.
      - Bestimme dort die Richtung und das Tempo.
    solution:
      - Die Töne steigen mühsam und sausen dann abwärts.
      - Es geht **langsam hinauf und schnell hinab**, wie beim Rodeln.
    altRoute: steigt-oder-faellt
  - id: schildkroeten-witz
    difficulty: 3
    format: clozeSelect
    prompt: Im „Karneval der Tiere“ tanzen Schildkröten einen wilden Tanz auf ihre Art. Du hörst erst den Tanz, dann die Schildkröten.
    figure: (Schildkröte) @turtle
    listen: [{ instrument: piano, notes: C5/2 D5/8 F5/8 E5/8 D5/8 G5 G5 r, tempo: 200 }, { instrument: cello, notes: C3/2 D3/8 F3/8 E3/8 D3/8 G3 G3, tempo: 66 }]
    text: Bei den Schildkröten klingt die Melodie _ und _.
    gaps: [[langsamer, schneller], [tiefer, höher]]
    help:
      - Welcher Teil braucht mehr Zeit für dieselben Töne?
      - Klingt das Cello heller oder dunkler als das Klavier?
    solution:
      - Die Melodie wird viel **langsamer** und **tiefer** gespielt.
      - So wird aus dem wilden Tanz ein Scherz in Zeitlupe.
    altRoute:
      format: listenAndChoose
      prompt: Das Klavier spielt den Tanz zweimal. Wie ist er beim zweiten Mal?
      listen: [{ instrument: piano, notes: C5/2 D5/8 F5/8 E5/8 D5/8 G5 G5 r, tempo: 200 }, { instrument: piano, notes: C5/2 D5/8 F5/8 E5/8 D5/8 G5 G5, tempo: 66 }]
      correct: langsamer @turtle
      wrong: [schneller @rabbit]
      help: [Wann hättest du für jeden Tanzschritt mehr Zeit?]
      solution: [Beim zweiten Mal ist er langsamer. Achte bei den Schildkröten auch auf die Tonhöhe.]
  - id: gespraech
    difficulty: 3
    format: listenAndChoose
    prompt: Zwei Tiere unterhalten sich. Was erzählt die Musik?
    listen: [{ instrument: tuba, notes: C3/8!ff C3/8 C3/8 G2/4. r }, { instrument: flute, notes: E6!p G6 }]
    correct: Der Bär poltert, die Maus flüstert.
    wrong: ["Der Bär flüstert, die Maus schreit.", "Die Maus ruft, der Bär schweigt."]
    help:
      - Die Tonhöhe verrät, wer gerade spricht.
      - Die Lautstärke verrät, wie das Tier spricht.
    solution:
      - Tiefe, laute Töne zeigen, dass der **Bär poltert**.
      - Hohe, leise Töne zeigen, dass die **Maus flüstert**.
    altRoute: tief-ist-gross
  - id: moldau
    difficulty: 3
    format: singleChoice
    prompt: Das Stück „Die Moldau“ erzählt, wie aus kleinen Quellen ein großer Fluss wird. Wie zeigt die Musik das?
    figure: (Fluss) @winding-river
    correct: Immer mehr Instrumente spielen.
    wrong: [Immer weniger Instrumente spielen., Eine Flöte spielt alles allein.]
    help:
      - Was passiert mit der Menge des Wassers?
      - Der Klang soll genauso wachsen wie der Fluss.
    solution:
      - Am Anfang plätschern Flöten wie eine Quelle.
      - Dann spielen **immer mehr Instrumente**, bis der Klang breit strömt.
    altRoute:
      format: singleChoice
      prompt: Was klingt voller und mächtiger?
      correct: ein ganzes Orchester
      wrong: [eine einzelne Flöte]
      help: [Vergleiche ein Kind mit einem ganzen Chor.]
      solution: [Viele Instrumente zusammen klingen mächtiger.]
  - id: spieluhr-planen
    difficulty: 3
    format: trueFalse
    prompt: Diese Musik erzählt von einer Spieluhr, die allmählich stehen bleibt.
    listen: [{ instrument: glockenspiel, notes: C6 E6, tempo: 60 }, { instrument: glockenspiel, notes: G6 E6 C6 E6, tempo: 130 }, { instrument: glockenspiel, notes: G6 E6 C6 E6 G6 E6 C6 E6, tempo: 240 }]
    answer: false
    help:
      - Was macht eine Spieluhr, wenn ihr die Kraft ausgeht?
      - Prüfe, ob die Abstände zwischen den Tönen wachsen.
    solution:
      - Eine Spieluhr wird vor dem Stehenbleiben langsamer.
      - Der Satz stimmt nicht. Diese Musik wird **immer schneller**.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst den Anfang und das Ende. Wie ist das Ende?
      listen: [{ instrument: glockenspiel, notes: C6 E6 r, tempo: 60 }, { instrument: glockenspiel, notes: G6 E6 C6 E6, tempo: 240 }]
      correct: schneller
      wrong: [langsamer]
      help: [Tippe die Töne mit dem Finger mit.]
      solution: [Das Ende ist schneller als der Anfang.]
  - id: klangbild-zur-szene
    difficulty: 3
    format: singleChoice
    prompt: Ein Ballon steigt auf und verschwindet in der Ferne. Welches Klangbild erzählt das?
    figure: (Ballon) @balloon
    correct: { label: steigt und wird leiser, figure: { type: toneShapes, notes: C4!ff E4!mf G4!p C5!pp } }
    wrong:
      - { label: steigt und wird lauter, figure: { type: toneShapes, notes: C4!pp E4!p G4!mf C5!ff } }
      - { label: fällt und wird leiser, figure: { type: toneShapes, notes: C5!ff G4!mf E4!p C4!pp } }
    help:
      - Die Höhe der Striche zeigt die Tonhöhe, ihre Dicke die Lautstärke.
      - Wie klingt etwas, das sich immer weiter entfernt?
    solution:
      - Der Ballon fliegt hinauf, also **steigt** die Melodie.
      - Er entfernt sich, also wird sie **leiser**. Die Striche werden dünner.
    altRoute:
      format: tapImage
      prompt: Was weit weg ist, klingt leise. Tippe den leisen Ton an.
      figure: { type: toneShapes, notes: x/2!ff x/2!p }
      listen: { instrument: piano, notes: G4/2!ff G4/2!p }
      answer: ["#2"]
      help: ["Vergleiche, wie kräftig die beiden Striche gemalt sind."]
      solution: [Der dünne Strich ist leise. So muss das Bild vom Ballon enden.]
altRoutes:
  - id: hoch-oder-tief
    format: listenAndChoose
    prompt: Wie klingen diese Töne?
    listen: { instrument: flute, notes: E6/8 G6/8 E6/8 G6/8 E6 }
    correct: hoch und leicht @feather
    wrong: [tief und schwer @rock]
    help: [Musst du zum Nachmachen piepsen oder brummen?]
    solution: [Die Töne sind hoch. Sie passen zu etwas Kleinem und Leichtem.]
  - id: tief-ist-gross
    format: listenAndChoose
    prompt: Zu welchem Tier passen diese Töne?
    listen: { instrument: tuba, notes: C3 G2, tempo: 60 }
    correct: Bär @bear
    wrong: [Maus @mouse]
    help: [Die Töne brummen.]
    solution: [Tiefe Töne passen zu großen und schweren Figuren.]
  - id: langsam-oder-schnell
    format: singleChoice
    prompt: Achte nur auf das Tempo. Welche Karte klingt ruhig?
    correct: { label: langsame Töne, listen: { instrument: harp, notes: G4 E4 C4, tempo: 50 } }
    wrong: [{ label: schnelle Töne, listen: { instrument: harp, notes: G4/8 E4/8 C4/8 G4/8 E4/8 C4/8, tempo: 170 } }]
    help: [Bei welcher Karte kannst du gemütlich schaukeln?]
    solution: [Langsame Töne wirken ruhig. Schnelle wirken aufgeregt.]
  - id: steigt-oder-faellt
    format: listenAndChoose
    prompt: Wohin bewegt sich diese Melodie?
    listen: { instrument: piano, notes: C4 E4 G4 C5 }
    correct: nach oben @up-arrow
    wrong: [nach unten @down-arrow]
    help: [Werden die Töne heller oder dunkler?]
    solution: [Die Melodie steigt. So erzählt Musik von einem Weg nach oben.]
  - id: lauter-oder-leiser
    format: listenAndChoose
    prompt: Du hörst zwei Töne. Wie ist der zweite?
    listen: { instrument: piano, notes: C5/2!p C5/2!ff }
    correct: lauter
    wrong: [leiser]
    help: [Welcher Ton könnte dich erschrecken?]
    solution: [Der zweite Ton ist lauter.]
