title: Orchester
order: 2
picture: instrument-cello
competenceArea: Musik hören und verstehen
prerequisites: [music-3-instrumentenfamilien]
exercises:
  - id: wer-leitet
    difficulty: 1
    format: singleChoice
    prompt: Wer steht vor dem Orchester und zeigt mit einem Stab das Tempo?
    figure: (Noten) @musical-score
    correct: die Dirigentin
    wrong: [die Solistin, die Pianistin]
    help:
      - Diese Person spielt dabei selbst kein Instrument.
      - Eine Pianistin sitzt am Klavier. Eine Solistin spielt oder singt die Hauptstimme.
    solution:
      - Die **Dirigentin** oder der Dirigent leitet das Orchester.
      - Der Taktstock zeigt allen das Tempo und die Einsätze.
    altRoute: gemeinsam-beginnen
  - id: streicher-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe die beiden Streichinstrumente an.
    figure: { type: scene, backdrop: stage, rows: [[Posaune @instrument-trombone, Cello @instrument-cello], [Geige @violin, Klarinette @instrument-clarinet]] }
    answer: [Cello, Geige]
    help:
      - Gestrichen wird mit einem Bogen über Saiten.
      - Die zwei gesuchten Instrumente haben fast dieselbe Form.
    solution:
      - Mit dem Bogen spielt man **Geige** und **Cello**.
      - Die Streicher sind die größte Gruppe im Orchester.
    altRoute: bogen
  - id: blech-finden
    difficulty: 1
    format: multipleChoice
    prompt: Welche Instrumente gehören zu den Blechbläsern?
    correct: [Trompete @trumpet, Posaune @instrument-trombone, Tuba @instrument-tuba]
    wrong: [Klarinette @instrument-clarinet, Becken @instrument-cymbals]
    help:
      - Streiche in Gedanken alles, in das man nicht hineinbläst.
      - Suche gebogene Metallrohre mit einem großen Trichter.
    solution:
      - Blechblasinstrumente sind **Trompete**, **Posaune** und **Tuba**.
      - Die Klarinette gehört zu den Holzbläsern. Becken werden geschlagen.
    altRoute: blech-sehen
  - id: harfe-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Instrument aus dem Orchester hörst du?
    listen: { instrument: harp, notes: C4/16 E4/16 G4/16 C5/16 E5/16 G5/16 C6/8 G5/8 E5/8 C5/2, tempo: 70 }
    correct: Harfe @instrument-harp
    wrong: [Posaune @instrument-trombone, Querflöte @instrument-flute]
    help:
      - Hörst du Atem in den Tönen?
      - Jeder Ton wird einzeln gezupft und verklingt.
    solution:
      - Die Töne perlen wie Wassertropfen.
      - Das ist die **Harfe**. Im Orchester hat sie meist 47 Saiten.
    altRoute:
      format: listenAndChoose
      prompt: Wird dieser Ton gezupft oder geblasen?
      listen: { instrument: harp, notes: C5/1 }
      correct: gezupft
      wrong: [geblasen]
      help: [Der Ton wird von selbst immer leiser.]
      solution: [Der Ton wird gezupft.]
  - id: gruppen-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: In welcher Gruppe des Orchesters spielt das Instrument?
    pairs: [[Geige @violin, Streicher], [Klarinette @instrument-clarinet, Holzbläser], [Trompete @trumpet, Blechbläser], [Pauke @instrument-timpani, Schlagwerk]]
    help:
      - Beginne mit den zwei Instrumenten, die keinen Atem brauchen.
      - Das schwarze Rohr ist aus einem sehr dunklen Holz gebaut.
    solution:
      - Die Geige gehört zu den **Streichern**, die Pauke zum **Schlagwerk**.
      - Die Klarinette spielt bei den **Holzbläsern**, die Trompete bei den **Blechbläsern**.
    altRoute: bogen
  - id: posaune-zug
    difficulty: 1
    format: clozeSelect
    prompt: Bei diesem Instrument schiebt man ein langes Rohr vor und zurück.
    figure: (Blechblasinstrument mit langem Zug) @instrument-trombone
    text: Es ist die _.
    gaps: [[Posaune, Trompete, Tuba]]
    help:
      - Das bewegliche Rohr heißt Zug.
      - Trompete und Tuba haben stattdessen Ventile zum Drücken.
    solution:
      - Die **Posaune** hat einen Zug.
      - Zieht man ihn aus, wird das Rohr länger und der Ton tiefer.
    altRoute:
      format: singleChoice
      prompt: Welches Instrument hat drei Knöpfe zum Drücken?
      correct: Trompete @trumpet
      wrong: [Posaune @instrument-trombone]
      help: [Die Knöpfe stehen oben auf dem Rohr.]
      solution: [Die Trompete hat drei Ventile. Die Posaune hat dafür einen Zug.]
  - id: cello-tiefer
    difficulty: 1
    format: trueFalse
    prompt: Du hörst erst die Geige, dann das Cello. Das Cello klingt tiefer.
    figure: { type: scene, backdrop: stage, rows: [[Geige @violin, Cello @instrument-cello]] }
    listen: [{ instrument: violin, notes: D5 F#5 A5 r }, { instrument: cello, notes: D3 F#3 A3 }]
    answer: true
    help:
      - Welcher Teil klingt dunkler?
      - Ein Cello ist so groß, dass man es zwischen die Knie stellt.
    solution:
      - Das Cello hat längere und dickere Saiten als die Geige.
      - Der Satz stimmt. Es klingt **tiefer**.
    altRoute: gross-und-tief
  - id: tuba-karte
    difficulty: 1
    format: singleChoice
    prompt: Die Tuba ist das größte Blechblasinstrument im Orchester. Auf welcher Karte spielt sie?
    figure: (Tuba) @instrument-tuba
    correct: { label: tiefe weiche Töne, listen: { instrument: tuba, notes: C3 G2 C3/2 } }
    wrong: [{ label: helle schmetternde Töne, listen: { instrument: trumpet, notes: C5 G4 C5/2 } }]
    help:
      - Ausgerollt wäre ihr Rohr mehrere Meter lang.
      - Was bedeutet ein langes Rohr für die Tonhöhe?
    solution:
      - Je länger das Rohr ist, desto tiefer klingt es.
      - Die **tiefen Töne** spielt die Tuba, die hellen eine Trompete.
    altRoute: gross-und-tief
  - id: streicher-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Streichinstrumente nach ihrer Größe. Beginne mit dem kleinsten.
    order: [Geige, Bratsche, Cello, Kontrabass]
    help:
      - Zwei hält man unter dem Kinn. Von ihnen klingt die Bratsche etwas tiefer.
      - Das Wort „Bass“ bedeutet, dass ein Instrument sehr tief klingt.
    solution:
      - Die Reihe heißt **Geige, Bratsche, Cello, Kontrabass**.
      - Mit der Größe wird auch der Klang immer tiefer.
    altRoute:
      format: singleChoice
      prompt: Geige und Bratsche sehen fast gleich aus. Lies die Tabelle. Welche ist größer?
      figure: { type: table, rows: [[Instrument, Länge etwa], [Bratsche, 67 cm], [Cello, 120 cm], [Geige, 60 cm]] }
      correct: Bratsche
      wrong: [Geige]
      help: [Vergleiche die oberste Länge mit der untersten.]
      solution: ["Die Bratsche ist etwas größer als die Geige, aber viel kleiner als das Cello."]
  - id: holz-und-blech
    difficulty: 2
    format: sorting
    prompt: Sortiere die Blasinstrumente des Orchesters.
    groups:
      - { category: Holzbläser, items: [Klarinette, Oboe, Fagott] }
      - { category: Blechbläser, items: [Horn, Posaune, Trompete] }
    help:
      - Welche Instrumente glänzen golden und enden in einem weiten Trichter?
      - Oboe und Fagott haben Löcher mit Klappen, genau wie die Klarinette.
    solution:
      - Klarinette, Oboe und Fagott sind **Holzbläser**. Bei ihnen schwingt ein Rohrblatt.
      - Horn, Posaune und Trompete sind **Blechbläser**. Bei ihnen schwingen die Lippen.
    altRoute: blech-sehen
  - id: gruppe-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Aus welcher Gruppe des Orchesters kommt dieses Instrument?
    listen: { instrument: cello, notes: D3 A3 F#3 D4/2 A3/2, tempo: 80 }
    correct: Streicher
    wrong: [Blechbläser, Schlagwerk]
    help:
      - Die Töne werden ausgehalten. Welche Gruppe scheidet damit aus?
      - Hörst du ein Schmettern oder das feine Reiben eines Bogens?
    solution:
      - Du hörst den warmen Klang eines Cellos.
      - Es gehört zur Gruppe der **Streicher**.
    altRoute:
      format: listenAndChoose
      prompt: Vergleiche den Ton mit beiden Karten. Welches Instrument spielt ihn?
      listen: { instrument: cello, notes: D4/2, tempo: 80 }
      correct: { text: Cello, picture: instrument-cello, listen: { instrument: cello, notes: A3 D4/2 } }
      wrong: [{ text: Trompete, picture: trumpet, listen: { instrument: trumpet, notes: A3 D4/2 } }]
      help: [Klingt der Ton warm oder schmetternd?]
      solution: [Das ist ein Cello. Man spielt es mit dem Bogen.]
  - id: sitzordnung
    difficulty: 2
    format: clozeSelect
    prompt: So sitzt ein Orchester meistens. Das Publikum ist unten. Ergänze.
    figure: { type: scene, backdrop: stage, rows: [[(Pauke) @instrument-timpani, (Trompete) @trumpet, (Posaune) @instrument-trombone], [(Querflöte) @instrument-flute, (Klarinette) @instrument-clarinet, (Klarinette) @instrument-clarinet], [(Geige) @violin, (Geige) @violin, (Cello) @instrument-cello]] }
    text: Ganz vorn sitzen die _. Direkt dahinter sitzen die _.
    gaps: [[Streicher, Blechbläser, Holzbläser], [Holzbläser, Blechbläser, Streicher]]
    help:
      - Die unterste Reihe ist dem Publikum am nächsten.
      - In der mittleren Reihe siehst du Querflöte und Klarinetten.
    solution:
      - Vorn sitzen die **Streicher**, dahinter die **Holzbläser**.
      - Die lauten Blechbläser und das Schlagwerk hört man auch von hinten gut.
    altRoute: bogen
  - id: einsaetze-geben
    difficulty: 2
    format: sequenceRhythm
    prompt: Du dirigierst. Gib die Einsätze in der Reihenfolge, die du hörst.
    listen: [{ instrument: trumpet, notes: G4 C5 r/8 }, { instrument: flute, notes: G5 C6 r/8 }, { instrument: cello, notes: G3 C3 r/8 }, { instrument: trumpet, notes: G4 C5 }]
    pads:
      - { text: Cello, picture: instrument-cello, listen: { instrument: cello, notes: G3 C3 } }
      - { text: Trompete, picture: trumpet, listen: { instrument: trumpet, notes: G4 C5 } }
      - { text: Flöte, picture: instrument-flute, listen: { instrument: flute, notes: G5 C6 } }
    answer: [Trompete, Flöte, Cello, Trompete]
    help:
      - Jeder Einsatz besteht aus zwei Tönen.
      - Merke dir, wann der höchste und wann der tiefste Klang kommt.
    solution:
      - Es klingt schmetternd, luftig, tief und wieder schmetternd.
      - Die Einsätze gehen an **Trompete, Flöte, Cello, Trompete**.
    altRoute: streicher-oder-blech
  - id: schulorchester
    difficulty: 2
    format: numberInput
    prompt: Das ist die Liste für ein Schulorchester. Wie viele Kinder spielen ein Streichinstrument?
    figure: { type: table, rows: [[Instrument, Kinder], [Geige, 6], [Oboe, 1], [Bratsche, 2], [Horn, 2], [Kontrabass, 1]] }
    answer: 9
    help:
      - Entscheide in jeder Zeile, ob man einen Bogen braucht.
      - Zwei Instrumente der Liste werden geblasen.
    solution:
      - Geige, Bratsche und Kontrabass sind Streichinstrumente.
      - 6 + 2 + 1 = 9. Es sind **9** Kinder.
    altRoute:
      format: singleChoice
      prompt: Die Bratsche sieht aus wie eine etwas größere Geige. Wie wird sie gespielt?
      figure: (Geige) @violin
      correct: mit einem Bogen
      wrong: [mit dem Atem]
      help: [Sie hat vier Saiten.]
      solution: [Die Bratsche wird mit einem Bogen gestrichen.]
  - id: xylofon-gruppe
    difficulty: 2
    format: trueFalse
    prompt: Das Xylofon gehört zu den Holzbläsern, weil seine Stäbe aus Holz sind.
    figure: (Xylofon) @instrument-xylophone
    answer: false
    help:
      - Im Namen der Gruppe stecken zwei Wörter. Prüfe auch das zweite.
      - Womit bringst du die Stäbe zum Klingen?
    solution:
      - Das Xylofon wird mit Schlägeln gespielt und nicht geblasen.
      - Der Satz stimmt nicht. Es gehört zum **Schlagwerk**.
    altRoute:
      format: singleChoice
      prompt: Wie spielst du ein Xylofon?
      figure: (Xylofon) @instrument-xylophone
      listen: { instrument: xylophone, notes: C5 E5 G5 C6 }
      correct: Ich schlage es an.
      wrong: [Ich blase hinein.]
      help: [Siehst du ein Mundstück?]
      solution: [Das Xylofon wird angeschlagen.]
  - id: fachwoerter
    difficulty: 2
    format: matchPairs
    prompt: Was bedeuten diese Wörter aus dem Orchester?
    pairs: [[Probe, gemeinsam üben], [Solo, allein spielen], [Partitur, Noten aller Stimmen], [Applaus, Beifall klatschen]]
    help:
      - Was passiert vor dem Konzert, und was am Ende?
      - Eines der Wörter meint das dicke Buch auf dem Pult der Dirigentin.
    solution:
      - In der **Probe** wird geübt. In der **Partitur** stehen die Noten aller Stimmen.
      - Ein **Solo** spielt jemand allein. Dafür gibt es **Applaus**.
    altRoute:
      format: singleChoice
      prompt: Die Dirigentin muss wissen, was alle spielen. Was steht in ihrer Partitur?
      correct: die Noten für alle
      wrong: [nur die Noten der Pauke]
      help: [Sie gibt jedem Instrument den Einsatz.]
      solution: [In der Partitur stehen alle Stimmen untereinander.]
  - id: saxofon-gruppe
    difficulty: 3
    format: singleChoice
    prompt: Lies den Text. Zu welcher Gruppe gehört das Saxofon?
    figure: { type: text, picture: saxophone, isSpoken: true, text: "Für die Gruppe zählt, wie der Ton entsteht. Das Saxofon ist aus Metall. An seinem Mundstück schwingt ein Rohrblatt, wie bei der Klarinette." }
    correct: Holzbläser
    wrong: [Blechbläser, Schlagwerk]
    help:
      - Lass dich vom goldenen Glanz nicht täuschen.
      - Wo sitzt das Instrument, bei dem der Ton genauso entsteht?
    solution:
      - Der Ton entsteht wie bei der Klarinette durch ein Rohrblatt.
      - Darum zählt das Saxofon zur Gruppe der **Holzbläser**.
    altRoute: klarinette-gruppe
  - id: tonerzeugung
    difficulty: 3
    format: matchPairs
    prompt: Wie entsteht bei diesen Blasinstrumenten der Ton?
    pairs:
      - [Trompete @trumpet, Die Lippen schwingen.]
      - [Klarinette @instrument-clarinet, Ein Rohrblatt schwingt.]
      - [Querflöte @instrument-flute, Luft trifft eine Kante.]
    help:
      - Über eines der Instrumente bläst man wie über den Rand einer Flasche.
      - Blechbläser prusten in ein Mundstück, das wie ein kleiner Kessel aussieht.
    solution:
      - Bei der Trompete schwingen die **Lippen**, bei der Klarinette ein **Rohrblatt**.
      - Bei der Querflöte trifft die Luft auf eine **Kante**.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Instrument bläst man seitlich über ein Loch?
      correct: Querflöte @instrument-flute
      wrong: [Trompete @trumpet]
      help: [Man hält es quer zum Gesicht.]
      solution: [Bei der Querflöte bläst man gegen die Kante des Lochs.]
  - id: stumme-gruppe
    difficulty: 3
    format: listenAndChoose
    prompt: Drei Instrumente spielen nacheinander. Aus welcher Gruppe ist **keines** dabei?
    listen: [{ instrument: flute, notes: G5/8 A5/8 B5/8 C6/8 D6 r/8 }, { instrument: trumpet, notes: G4/8 G4/8 G4/8 G4/8 C5 r/8 }, { instrument: cymbals, notes: x/2. }]
    correct: Streicher
    wrong: [Holzbläser, Blechbläser, Schlagwerk]
    help:
      - Benenne zuerst die drei Instrumente.
      - Denke daran, dass die Querflöte zu den Holzbläsern zählt.
    solution:
      - Du hörst Querflöte, Trompete und Becken, also Holz, Blech und Schlagwerk.
      - Die **Streicher** spielen nicht mit.
    altRoute:
      format: listenAndChoose
      prompt: Das ist das erste der drei Instrumente. Welches ist es?
      listen: { instrument: flute, notes: G5/8 A5/8 B5/8 C6/8 D6/2 }
      correct: Querflöte @instrument-flute
      wrong: [Cello @instrument-cello]
      help: [Der Klang ist hoch und luftig.]
      solution: [Zuerst spielt die Querflöte. Die Holzbläser sind also dabei.]
  - id: viele-geigen
    difficulty: 3
    format: singleChoice
    prompt: Im großen Orchester spielen oft über 20 Geigen, aber nur 3 Trompeten. Warum?
    figure: { type: scene, backdrop: stage, rows: [[(Geige) @violin, (Geige) @violin, (Geige) @violin, (Trompete) @trumpet]] }
    correct: Eine Geige klingt viel leiser.
    wrong: [Eine Geige klingt viel tiefer., Eine Geige hat nur vier Töne.]
    help:
      - Im Saal sollen alle Gruppen gut zu hören sein.
      - Stell dir eine einzige Geige neben einer schmetternden Trompete vor.
    solution:
      - Eine einzelne Geige klingt **viel leiser** als eine Trompete.
      - Erst viele Geigen zusammen halten mit den Bläsern mit.
    altRoute:
      format: singleChoice
      prompt: Welches Instrument hörst du noch am anderen Ende eines Sportplatzes?
      correct: Trompete @trumpet
      wrong: [Geige @violin]
      help: [Damit gab man früher Signale von Türmen.]
      solution: [Die Trompete ist viel lauter als eine Geige.]
  - id: einstimmen
    difficulty: 3
    format: listenAndChoose
    prompt: Vor dem Konzert stimmen alle ihr Instrument auf den Ton a. Welche Geige trifft genau diesen Ton?
    figure: { type: staff, notes: A4/1, captions: [a] }
    listen: { instrument: violin, notes: A4/1 }
    correct: { label: gleicher Ton, listen: { instrument: violin, notes: A4/2 } }
    wrong:
      - { label: tieferer Ton, listen: { instrument: violin, notes: F4/2 } }
      - { label: höherer Ton, listen: { instrument: violin, notes: C5/2 } }
    help:
      - Summe den Ton weiter, während du eine Karte anhörst.
      - Bei der passenden Karte muss deine Stimme nicht rutschen.
    solution:
      - Eine Geige ist zu hoch, eine zu tief. Nur eine spielt den **gleichen Ton**.
      - Im Orchester gibt meistens die Oboe das a vor.
    altRoute:
      format: trueFalse
      prompt: Diese beiden Töne sind gleich hoch.
      listen: { instrument: violin, notes: A4/2 r F4/2 }
      answer: false
      help: [Singe beide Töne nacheinander.]
      solution: [Der zweite Ton ist tiefer.]
  - id: melodie-wandert
    difficulty: 3
    format: dragOrder
    prompt: Eine Melodie wandert durch das Orchester. Ordne die Gruppen so, wie du sie hörst.
    listen: [{ instrument: cello, notes: C3 E3 G3 r/8, tempo: 115 }, { instrument: xylophone, notes: C5 E5 G5 r/8, tempo: 115 }, { instrument: flute, notes: C6 E6 G6 r/8, tempo: 115 }, { instrument: trumpet, notes: C4 E4 G4, tempo: 115 }]
    order: [Streicher, Schlagwerk, Holzbläser, Blechbläser]
    help:
      - Es spielen Trompete, Cello, Querflöte und Xylofon, aber in anderer Reihenfolge.
      - Überlege bei jedem Instrument, wie es gespielt wird.
    solution:
      - Das Cello steht für die **Streicher** und das Xylofon für das **Schlagwerk**.
      - Dann folgen die Querflöte für die **Holzbläser** und die Trompete für die **Blechbläser**.
    altRoute:
      format: listenAndChoose
      prompt: Das Cello beginnt. Zu welcher Gruppe gehört es?
      figure: (Cello) @instrument-cello
      listen: { instrument: cello, notes: C3 E3 G3, tempo: 115 }
      correct: Streicher
      wrong: [Holzbläser]
      help: [Wozu dient der Bogen auf dem Bild?]
      solution: [Das Cello wird gestrichen. Die Streicher kommen zuerst.]
  - id: tiefe-instrumente
    difficulty: 3
    format: multipleChoice
    prompt: Ein Komponist braucht sehr tiefe Töne für einen Drachen. Welche Instrumente eignen sich?
    figure: (Drache) @dragon
    correct: [Kontrabass, Tuba, Fagott]
    wrong: [Geige, Querflöte, Triangel]
    help:
      - Stell dir vor, du müsstest jedes Instrument zur Schule tragen.
      - Was in einen kleinen Koffer passt, klingt meistens hoch.
    solution:
      - Tiefe Töne brauchen lange Saiten oder lange Rohre.
      - Die haben **Kontrabass**, **Tuba** und **Fagott**.
    altRoute: gross-und-tief
  - id: dirigat-deuten
    difficulty: 3
    format: trueFalse
    prompt: Große Bewegungen beim Dirigieren bedeuten laut. Zu dieser Musik passen immer kleinere Bewegungen.
    listen: { instrument: violin, notes: D5!ff A4 D5!mf A4 D5!p A4 D5/2!pp, tempo: 90 }
    answer: true
    help:
      - Dirigiere mit einer Hand mit.
      - Vergleiche die Lautstärke am Anfang und am Ende.
    solution:
      - Die Geige spielt immer leiser.
      - Der Satz stimmt. Dafür werden die Bewegungen **immer kleiner**.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst den ersten und den letzten Ton. Wie ist der letzte?
      listen: { instrument: violin, notes: D5/2!ff r D5/2!p }
      correct: leiser
      wrong: [lauter]
      help: [Bei welchem Ton musst du die Ohren spitzen?]
      solution: [Der letzte Ton ist leiser.]
altRoutes:
  - id: gemeinsam-beginnen
    format: singleChoice
    prompt: Was bedeutet „dirigieren“?
    correct: Musik mit Zeichen leiten
    wrong: [die Hauptstimme singen]
    help: [Dabei bewegt man die Arme im Takt.]
    solution: [Beim Dirigieren leitet man die Musik mit Zeichen.]
  - id: bogen
    format: singleChoice
    prompt: Welches Instrument wird mit einem Bogen gestrichen?
    correct: Geige @violin
    wrong: [Trompete @trumpet]
    help: [Der Bogen braucht Saiten.]
    solution: [Die Geige wird gestrichen. Sie gehört zu den Streichern.]
  - id: blech-sehen
    format: singleChoice
    prompt: Welches Blasinstrument ist aus glänzendem Blech gebogen?
    correct: Trompete @trumpet
    wrong: [Blockflöte @instrument-recorder]
    help: [Blech ist dünnes Metall.]
    solution: [Die Trompete ist ein Blechblasinstrument.]
  - id: gross-und-tief
    format: tapImage
    prompt: Großes klingt tiefer als Kleines. Welcher Stab klingt am tiefsten?
    figure: { type: diagram, picture: chime-bars }
    answer: [längster Stab]
    help: [Vergleiche den linken Stab mit dem rechten.]
    solution: [Der längste Stab klingt am tiefsten. Bei Saiten und Rohren ist es ähnlich.]
  - id: streicher-oder-blech
    format: singleChoice
    prompt: Hör beide an. Welches Instrument schmettert?
    correct: { text: Trompete, picture: trumpet, listen: { instrument: trumpet, notes: G4 C5 } }
    wrong: [{ text: Cello, picture: instrument-cello, listen: { instrument: cello, notes: G3 C3 } }]
    help: [Schmettern klingt hell und strahlend.]
    solution: [Die Trompete schmettert. Das gestrichene Cello klingt warm und dunkel.]
  - id: klarinette-gruppe
    format: singleChoice
    prompt: Die Klarinette ist aus Holz und hat ein Rohrblatt. Wohin gehört sie?
    figure: (Klarinette) @instrument-clarinet
    correct: zu den Holzbläsern
    wrong: [zu den Streichern]
    help: [Sie hat keine Saiten.]
    solution: [Die Klarinette gehört zu den Holzbläsern.]
