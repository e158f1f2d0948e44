title: Musik und Bewegung
order: 5
picture: woman-dancing-medium
competenceArea: Musik umsetzen und darstellen
prerequisites: [music-1-schnell-und-langsam, music-2-rhythmen]
acceptedWords: [bumm, Klatscher]
exercises:
  - id: rennen-zur-trommel
    difficulty: 1
    format: listenAndChoose
    prompt: Jeder Trommelschlag ist ein Schritt. Wie bewegst du dich?
    listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 130 }
    correct: rennen @pose-run
    wrong: [spazieren @pose-walk, stehen @pose-stand]
    help:
      - Tippe die Schläge mit den Füßen mit.
      - Haben deine Füße viel oder wenig Zeit?
    solution:
      - Die Schläge folgen sehr schnell aufeinander.
      - Dazu musst du **rennen**.
    altRoute: schnelle-schlaege
  - id: elefant-stampft
    difficulty: 1
    format: listenAndChoose
    prompt: Du tanzt zu dieser Musik wie ein Tier. Welches passt?
    listen: { instrument: tuba, notes: C3!ff G2 C3 G2, tempo: 60 }
    correct: Elefant @elephant
    wrong: [Schmetterling @butterfly, Maus @mouse]
    help:
      - Klingen die Schritte leicht oder schwer?
      - Tiefe, langsame Töne passen zu einem großen Körper.
    solution:
      - Die Tuba spielt tief, laut und langsam.
      - Dazu stampfst du wie ein **Elefant**.
    altRoute: schwer-oder-leicht
  - id: stopptanz
    difficulty: 1
    format: singleChoice
    prompt: Ihr spielt Stopptanz. Was tust du, wenn die Musik aufhört?
    correct: stillstehen @pose-stand
    wrong: [hüpfen @pose-jump, rennen @pose-run]
    help:
      - Der Name des Spiels verrät die Regel.
      - Dein Körper macht dasselbe wie die Musik.
    solution:
      - Solange die Musik spielt, tanzt du.
      - Hört sie auf, musst du **stillstehen** wie eine Statue.
    altRoute: stopp-hoeren
  - id: blume-waechst
    difficulty: 1
    format: listenAndChoose
    prompt: Dein Körper folgt der Melodie nach oben oder unten. Wie endest du?
    listen: { instrument: harp, notes: C4 E4 G4 C5 E5 G5 C6/2, tempo: 130 }
    correct: gestreckt @pose-stretch
    wrong: [in der Hocke @pose-squat]
    help:
      - Bei tiefen Tönen bist du klein, bei hohen groß.
      - Achte auf den letzten Ton der Harfe.
    solution:
      - Die Melodie steigt immer höher.
      - Du wächst mit und bist am Ende ganz **gestreckt**.
    altRoute: hoher-ton-gross
  - id: tanz-nach-bildern
    difficulty: 1
    format: sequenceRhythm
    prompt: Die Bilder zeigen einen kleinen Tanz. Tippe ihn nach.
    figure: { type: scene, backdrop: plain, rows: [[(stampfen) @foot-medium, (stampfen) @foot-medium, (klatschen) @clapping-hands-medium, (springen) @pose-jump]] }
    pads:
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
      - { text: springen, picture: pose-jump, listen: { instrument: xylophone, notes: C5/8 C6/8 } }
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x } }
    answer: [stampfen, stampfen, klatschen, springen]
    help:
      - Beginne mit dem Bild ganz links.
      - Eine Bewegung machst du zweimal hintereinander.
    solution:
      - Der Tanz geht **stampfen, stampfen, klatschen, springen**.
      - Probiere ihn aus, wenn du genug Platz hast.
    altRoute:
      format: tapImage
      prompt: Du liest den Tanz von links. Tippe die erste Bewegung an.
      figure: { type: scene, backdrop: plain, rows: [[(stampfen) @foot-medium, (klatschen) @clapping-hands-medium]] }
      answer: ["#1"]
      help: [Auf dieser Seite beginnst du auch beim Schreiben.]
      solution: [Der Tanz beginnt mit Stampfen.]
  - id: schritte-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Gehe bei jedem Schlag einen Schritt. Wie viele Schritte machst du?
    figure: (Fußspuren) @footprints
    listen: { instrument: tambourine, notes: x x x x x, tempo: 80 }
    answer: 5
    help:
      - Gehe auf der Stelle und zähle laut.
      - Wenn die Schellen schweigen, bleibst du stehen.
    solution:
      - Zu jedem Schlag gehört genau ein Schritt.
      - Du machst **5** Schritte.
    altRoute:
      format: numberInput
      prompt: Das sind nur die ersten Schläge. Wie viele Schritte machst du?
      figure: { type: toneShapes, notes: x x }
      listen: { instrument: tambourine, notes: x x, tempo: 60 }
      answer: 2
      help: [Jeder Strich ist ein Schritt.]
      solution: [Zwei Schläge sind 2 Schritte.]
  - id: schleichen-passt
    difficulty: 1
    format: trueFalse
    prompt: Diese Musik passt zu einer Katze, die leise schleicht.
    figure: (Katze) @cat
    listen: [{ instrument: drum, notes: x/8!ff x/8 x/8 x/8 x x, tempo: 130 }, { instrument: cymbals, notes: x/2!ff }]
    answer: false
    help:
      - Wer schleicht, möchte nicht gehört werden.
      - Würde eine Maus bei dieser Musik etwas merken?
    solution:
      - Trommel und Becken spielen laut und wild.
      - Der Satz stimmt nicht. Zum Schleichen passt **leise** Musik.
    altRoute:
      format: singleChoice
      prompt: Welche der zwei Karten klingt nach Schleichen?
      correct: { label: leise Klarinette, listen: { instrument: clarinet, notes: C4!p r E4 r G4, tempo: 90 } }
      wrong: [{ label: wilde Trommel, listen: { instrument: drum, notes: x/8!ff x/8 x/8 x/8 x x, tempo: 130 } }]
      help: [Wozu kannst du vorsichtig auf Zehenspitzen gehen?]
      solution: [Die Klarinette schleicht leise. Die Trommel macht Lärm.]
  - id: feder-musik
    difficulty: 1
    format: singleChoice
    prompt: Du schwebst wie eine Feder. Welche Musik passt dazu?
    figure: (Feder) @feather
    correct: { label: zarte Harfe, listen: { instrument: harp, notes: C6!p A5 G5 E5 G5/2, tempo: 90 } }
    wrong: [{ label: kräftige Trommel, listen: { instrument: drum, notes: x!ff x x x } }]
    help:
      - Eine Feder ist ganz leicht und macht keinen Lärm.
      - Bei welcher Karte bewegen sich deine Arme weich?
    solution:
      - Die Trommel klingt nach festen Schritten.
      - Zum Schweben passt die **zarte Harfe**.
    altRoute:
      format: listenAndChoose
      prompt: Klingen diese Töne schwer oder leicht?
      listen: { instrument: harp, notes: C6 A5 G5/2, tempo: 90 }
      correct: leicht @feather
      wrong: [schwer @rock]
      help: ["Poltert die Harfe, oder klingt sie zart?"]
      solution: [Die Harfe klingt leicht. Dazu kannst du schweben.]
  - id: signale-folgen
    difficulty: 2
    format: sequenceRhythm
    prompt: Trommel heißt gehen, Triangel heißt strecken. Tippe, was du hörst.
    listen: [{ instrument: triangle, notes: x/2 }, { instrument: drum, notes: x/2 x/2 }, { instrument: triangle, notes: x/2 }]
    pads:
      - { text: gehen, picture: pose-walk, listen: { instrument: drum, notes: x/2 } }
      - { text: strecken, picture: pose-stretch, listen: { instrument: triangle, notes: x/2 } }
    answer: [strecken, gehen, gehen, strecken]
    help:
      - Sprich die Klänge mit „kling“ und „bumm“ nach.
      - Ersetze dann jeden Klang durch seine Bewegung.
    solution:
      - Du hörst Triangel, Trommel, Trommel, Triangel.
      - Das heißt **strecken, gehen, gehen, strecken**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist das erste Signal. Welches Instrument spielt?
      listen: { instrument: triangle, notes: x/2 }
      correct: Triangel @instrument-triangle
      wrong: [Trommel @instrument-hand-drum]
      help: [Klingt es nach Metall oder nach Fell?]
      solution: [Die Triangel spielt. Du streckst dich.]
  - id: tiere-und-musik
    difficulty: 2
    format: matchPairs
    prompt: Welche Musik passt zu welcher Bewegung?
    pairs:
      - [{ label: tiefe schwere Töne, listen: { instrument: tuba, notes: C3!f G2 C3, tempo: 60 } }, schwer tapsen @bear]
      - [{ label: hohe schnelle Töne, listen: { instrument: flute, notes: C6/16 D6/16 C6/16 D6/16 C6/16 D6/16 C6/16 D6/16 E6 } }, flink flattern @butterfly]
      - [{ label: Sprünge mit Pausen, listen: { instrument: xylophone, notes: C5/8 C6/8 r C5/8 C6/8 r C5/8 C6/8 } }, weit hüpfen @frog]
    help:
      - Suche zuerst die Musik für das schwerste Tier.
      - Nach jedem Sprung sitzt ein Frosch kurz still.
    solution:
      - Tiefe Töne **tapsen**. Hohe, schnelle Töne **flattern**.
      - Töne mit Sprüngen und Pausen **hüpfen**.
    altRoute: schwer-oder-leicht
  - id: galopp-finden
    difficulty: 2
    format: singleChoice
    prompt: Zu welchem Rhythmus galoppierst du wie ein Pferd?
    figure: (Pferd) @horse
    correct: { label: schneller hüpfender Rhythmus, listen: { instrument: claves, notes: x/16 x/16 x/8 x/16 x/16 x/8 x/16 x/16 x/8 x/16 x/16 x/8 } }
    wrong: [{ label: langsame gleiche Schläge, listen: { instrument: claves, notes: x x x x, tempo: 60 } }]
    help:
      - Mache die Hufe mit den Händen auf den Beinen nach.
      - Im Galopp ist ein Pferd sehr flott unterwegs.
    solution:
      - Die langsamen Schläge passen zum Gehen.
      - Zum Galopp passt der **schnelle, hüpfende Rhythmus**.
    altRoute: schnelle-schlaege
  - id: stopps-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Wie oft stoppt die Musik und spielt danach weiter?
    figure: (stehendes Kind) @pose-stand
    listen: { instrument: piano, notes: C4/8 E4/8 G4/8 E4/8 G4/8 C5/8 r/2. A4/8 F4/8 A4/8 G4/8 E4/8 G4/8 r/2. G4/8 F4/8 E4/8 D4/8 C4, tempo: 130 }
    answer: 2
    help:
      - Wackle mit den Händen und halte sie bei Stille an.
      - Das Ende zählt nicht, denn dort geht es nicht weiter.
    solution:
      - Du hörst Musik, Stopp, Musik, Stopp, Musik.
      - Es sind **2** Stopps.
    altRoute: stopp-hoeren
  - id: kreistanz
    difficulty: 2
    format: clozeSelect
    prompt: Du siehst die Kinder von oben. Wie stehen sie beim Tanz?
    figure:
      type: drawing
      label: Sechs Punkte rund um eine freie Mitte
      width: 300
      height: 140
      svg: '<circle cx="150" cy="70" r="52" fill="none" stroke="#B4ACBC" stroke-width="3"/><g fill="#8D65C5"><circle cx="150" cy="18" r="13"/><circle cx="195" cy="44" r="13"/><circle cx="195" cy="96" r="13"/><circle cx="150" cy="122" r="13"/><circle cx="105" cy="96" r="13"/><circle cx="105" cy="44" r="13"/></g>'
    text: Die Kinder stehen _.
    gaps: [[im Kreis, in einer Reihe, in einer Gasse]]
    help:
      - Fahre mit dem Finger von Kind zu Kind.
      - Welche Form hat dein Finger gemalt?
    solution:
      - Alle fassen sich an den Händen und schauen zur Mitte.
      - Die Kinder stehen **im Kreis**.
    altRoute:
      format: singleChoice
      prompt: Welche Form ist rund und hat kein Ende?
      correct: Kreis @hollow-red-circle
      wrong: [Strich @minus]
      help: [Denke an einen Reifen.]
      solution: [Ein Kreis ist rund. So stehen die Kinder beim Kreistanz.]
  - id: am-platz-oder-im-raum
    difficulty: 2
    format: sorting
    prompt: Bei welchen Tanzbewegungen bleibst du am Platz? Sortiere.
    groups:
      - { category: am Platz, items: [strecken @pose-stretch, hocken @pose-squat] }
      - { category: durch den Raum, items: [gehen @pose-walk, rennen @pose-run, krabbeln @pose-crawl] }
    help:
      - Stell dir vor, du stehst in einem Reifen.
      - Bei welchen Bewegungen verlässt du ihn?
    solution:
      - Strecken und Hocken gehen **am Platz**.
      - Mit Gehen, Rennen und Krabbeln kommst du **durch den Raum**.
    altRoute:
      format: singleChoice
      prompt: Womit kommst du bis zur Tür?
      correct: gehen @pose-walk
      wrong: [strecken @pose-stretch]
      help: [Deine Füße müssen den Platz verlassen.]
      solution: [Beim Gehen kommst du durch den Raum.]
  - id: sprung-im-klangbild
    difficulty: 2
    format: tapImage
    prompt: Beim lauten Schlag springst du hoch. Tippe diese Stelle an.
    figure: { type: toneShapes, notes: x!p x!ff x!p x }
    listen: { instrument: drum, notes: x!p x!ff x!p x, tempo: 70 }
    answer: ["#2"]
    help:
      - Bei den dünnen Strichen machst du kleine Schritte.
      - Ein kräftiger Schlag ist kräftig gemalt.
    solution:
      - Der dicke Strich zeigt den lauten Schlag.
      - Du springst beim **zweiten** Schlag.
    altRoute: laut-oder-leise
  - id: schritte-werden-schneller
    difficulty: 2
    format: trueFalse
    prompt: Zu dieser Musik werden deine Schritte immer schneller.
    figure: (Turnschuh) @running-shoe
    listen: [{ instrument: piano, notes: C4 G4, tempo: 60 }, { instrument: piano, notes: C4 G4 C4 G4, tempo: 120 }, { instrument: piano, notes: C4 G4 C4 G4 C4 G4 C5, tempo: 230 }]
    answer: true
    help:
      - Lass zwei Finger zur Musik über den Tisch laufen.
      - Vergleiche ihre ersten Schritte mit den letzten.
    solution:
      - Die Töne rücken immer enger zusammen.
      - Der Satz stimmt. Aus Gehen wird **Rennen**.
    altRoute:
      format: listenAndChoose
      prompt: Du hörst den Anfang und das Ende. Wie ist das Ende?
      listen: [{ instrument: piano, notes: C4 G4 r, tempo: 60 }, { instrument: piano, notes: C4 G4 C4 G4 C4 G4 C5, tempo: 230 }]
      correct: schneller @rabbit
      wrong: [langsamer @snail]
      help: [Müssen sich deine Füße nach der Pause beeilen?]
      solution: [Das Ende ist schneller als der Anfang.]
  - id: tanzteile-hoeren
    difficulty: 3
    format: sequenceRhythm
    prompt: Zur Trompete gehst du, zur Harfe drehst du dich. Tippe die drei Teile.
    listen: [{ instrument: trumpet, notes: C4 E4 G4 r, tempo: 130 }, { instrument: harp, notes: C5/8 E5/8 G5/8 C6/8 G5/8 E5/8 r, tempo: 130 }, { instrument: trumpet, notes: C4 E4 G4, tempo: 130 }]
    pads:
      - { text: drehen, picture: counterclockwise-arrows-button, listen: { instrument: harp, notes: C5/8 E5/8 G5/8 C6/8 G5/8 E5/8, tempo: 130 } }
      - { text: gehen, picture: pose-walk, listen: { instrument: trumpet, notes: C4 E4 G4, tempo: 130 } }
    answer: [gehen, drehen, gehen]
    help:
      - Die Trompete schmettert, die Harfe wird gezupft.
      - Kommt eine Musik wieder, kommt auch ihre Bewegung wieder.
    solution:
      - Du hörst Trompete, Harfe und wieder Trompete.
      - Der Tanz heißt **gehen, drehen, gehen**.
    altRoute:
      format: listenAndChoose
      prompt: Wer spielt den ersten Teil?
      listen: { instrument: trumpet, notes: C4 E4 G4, tempo: 130 }
      correct: Trompete @trumpet
      wrong: [Harfe @instrument-harp]
      help: [Klingt es geblasen oder gezupft?]
      solution: [Die Trompete beginnt. Dazu gehst du.]
  - id: bewegungsgeschichte
    difficulty: 3
    format: dragOrder
    prompt: Die Trommel erzählt drei Bewegungen. Ordne sie so, wie du sie hörst.
    listen: [{ instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8 r, tempo: 150 }, { instrument: drum, notes: x/2.!ff, tempo: 110 }, { instrument: drum, notes: x!p x x x, tempo: 75 }]
    order: [schnell rennen @pose-run, ein großer Sprung @pose-jump, ruhig gehen @pose-walk]
    help:
      - Ein einzelner lauter Schlag ist die Landung nach dem Sprung.
      - Wie klingen die Schritte davor und wie danach?
    solution:
      - Schnelle Schläge heißen **rennen**. Der laute Schlag ist der **Sprung**.
      - Zuletzt kommen langsame Schläge zum **Gehen**.
    altRoute:
      format: listenAndChoose
      prompt: So beginnt die Trommel. Welche Bewegung ist das?
      listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 150 }
      correct: schnell rennen @pose-run
      wrong: [ruhig gehen @pose-walk]
      help: [Kommst du bei diesen Schritten außer Puste?]
      solution: [Die Geschichte beginnt mit Rennen.]
  - id: tanzmuster
    difficulty: 3
    format: singleChoice
    prompt: Der Tanz wiederholt sich. Welche Bewegung kommt als Nächstes?
    figure: { type: scene, backdrop: plain, rows: [[(hocken) @pose-squat, (strecken) @pose-stretch, (klatschen) @clapping-hands-medium], [(hocken) @pose-squat, (strecken) @pose-stretch, (klatschen) @clapping-hands-medium], [(hocken) @pose-squat, "?", null]] }
    correct: strecken @pose-stretch
    wrong: [hocken @pose-squat, klatschen @clapping-hands-medium]
    help:
      - Drei Bewegungen gehören immer zusammen.
      - Was kam bisher nach der Hocke?
    solution:
      - Das Muster heißt hocken, strecken, klatschen.
      - Nach dem Hocken musst du dich wieder **strecken**.
    altRoute:
      format: tapImage
      prompt: Tippe die Bewegung an, die direkt nach der Hocke kommt.
      figure: { type: scene, backdrop: plain, rows: [[(hocken) @pose-squat, (strecken) @pose-stretch, (klatschen) @clapping-hands-medium]] }
      answer: ["#2"]
      help: [Die Hocke ist ganz links.]
      solution: [Nach der Hocke streckt sich das Kind.]
  - id: kreisel
    difficulty: 3
    format: listenAndChoose
    prompt: Welche Szene kannst du zu dieser Musik am besten spielen?
    listen: [{ instrument: xylophone, notes: G5/8 E5/8 G5/8 E5/8 G5/8 E5/8, tempo: 150 }, { instrument: xylophone, notes: F5 D5 F5 D5, tempo: 130 }, { instrument: xylophone, notes: E5!p C5, tempo: 55 }]
    correct: Ein Roboter wird müde. @robot
    wrong: [Eine Rakete hebt ab. @rocket, Ein Auto gibt Gas. @racing-car]
    help:
      - Wie verändert sich das Tempo?
      - Hat die Musik am Ende mehr oder weniger Kraft?
    solution:
      - Die Musik wird langsamer, tiefer und leiser.
      - So klingt ein **Roboter, der müde wird**.
    altRoute:
      format: listenAndChoose
      prompt: Wird die Musik schneller oder langsamer?
      listen: [{ instrument: xylophone, notes: G5/8 G5/8 G5/8 G5/8 G5/8 G5/8, tempo: 150 }, { instrument: xylophone, notes: G5 G5 G5, tempo: 60 }]
      correct: langsamer @snail
      wrong: [schneller @rabbit]
      help: [Klatsche bis zum Ende mit.]
      solution: [Die Musik wird langsamer.]
  - id: tuch-bewegen
    difficulty: 3
    format: clozeSelect
    prompt: Dein Tuch zeigt, wie hoch die Töne sind. Wie bewegst du es?
    figure: (Tuch) @scarf
    listen: { instrument: flute, notes: C5/8 E5/8 G5/8 C6/8 E6/2 C6/8 G5/8 E5/8 C5/2, tempo: 80 }
    text: Erst geht das Tuch nach _, dann nach _.
    gaps: [[oben, unten], [unten, oben]]
    help:
      - In der Mitte hält die Flöte einen Ton aus.
      - Ist dieser Ton der hellste oder der dunkelste?
    solution:
      - Die Melodie steigt. Das Tuch fliegt nach **oben**.
      - Dann fällt sie. Das Tuch sinkt nach **unten**.
    altRoute: hoher-ton-gross
  - id: tanz-schlaege
    difficulty: 3
    format: numberInput
    prompt: Jeder Trommelschlag ist ein Schritt. Beim Klatschen stehst du. Zähle die Schritte.
    figure: (gehendes Kind) @pose-walk
    listen: [{ instrument: drum, notes: x x x, tempo: 90 }, { instrument: clap, notes: x, tempo: 90 }, { instrument: drum, notes: x x x, tempo: 90 }, { instrument: clap, notes: x, tempo: 90 }]
    answer: 6
    help:
      - Zähle nur die dumpfen Klänge.
      - Nach dem ersten Klatscher zählst du weiter, nicht von vorn.
    solution:
      - Du gehst drei Schritte und klatschst. Dann kommt dasselbe noch einmal.
      - Zusammen sind es **6** Schritte.
    altRoute: zwei-schritte
  - id: maeusetanz
    difficulty: 3
    format: multipleChoice
    prompt: Ihr trippelt wie winzige, flinke Mäuse. Wie soll die Musik dazu sein?
    figure: (Maus) @mouse
    correct: [schnell, hoch, leise]
    wrong: [langsam, tief, laut]
    help:
      - Entscheide dich dreimal, für Tempo, Tonhöhe und Lautstärke.
      - Wie läuft eine Maus, wie piepst sie, und wie gut hörst du ihre Pfoten?
    solution:
      - Flinke Schritte sind **schnell**. Winzige Pfoten sind **leise**.
      - Zu kleinen Tieren passen Töne, die **hoch** sind.
    altRoute:
      format: singleChoice
      prompt: Welche Musik klingt nach einer Maus?
      figure: (Maus) @mouse
      correct: { label: hohe schnelle Töne, listen: { instrument: xylophone, notes: C6/16!p D6/16 E6/16 D6/16 C6/16 D6/16 E6/16 G6/16 } }
      wrong: [{ label: tiefe schwere Töne, listen: { instrument: tuba, notes: C3!f G2 C3, tempo: 60 } }]
      help: [Eine Maus macht winzige Schritte.]
      solution: [Zur Maus passen die hohen und schnellen Töne.]
  - id: leise-heisst-langsam
    difficulty: 3
    format: trueFalse
    prompt: Diese Musik ist leise. Darum passen nur langsame Schritte dazu.
    figure: (Fußspuren) @footprints
    listen: { instrument: piano, notes: C5/8!p E5/8 D5/8 F5/8 E5/8 G5/8 F5/8 D5/8 C5/8 E5/8 D5/8 B4/8 C5, tempo: 150 }
    answer: false
    help:
      - Lautstärke und Tempo sind zwei verschiedene Dinge.
      - Versuche, zu jedem Ton einen Schritt zu machen.
    solution:
      - Die Musik ist leise und trotzdem schnell.
      - Der Satz stimmt nicht. Du kannst **flink auf Zehenspitzen** laufen.
    altRoute:
      format: listenAndChoose
      prompt: Achte nur auf das Tempo. Wie ist es?
      listen: { instrument: piano, notes: C5/8 E5/8 D5/8 F5/8 E5/8 G5/8 F5/8 D5/8 C5, tempo: 150 }
      correct: schnell @rabbit
      wrong: [langsam @snail]
      help: [Tippe jeden Ton mit dem Finger mit.]
      solution: [Die Töne sind schnell.]
altRoutes:
  - id: schnelle-schlaege
    format: singleChoice
    prompt: Bei welcher Karte müssen sich deine Füße beeilen?
    correct: { label: schnelle Schläge, listen: { instrument: drum, notes: x/8 x/8 x/8 x/8 x/8 x/8 x/8 x/8, tempo: 140 } }
    wrong: [{ label: langsame Schläge, listen: { instrument: drum, notes: x x x, tempo: 60 } }]
    help: [Mache bei beiden Karten mit.]
    solution: [Zu schnellen Schlägen gehören schnelle Schritte.]
  - id: schwer-oder-leicht
    format: listenAndChoose
    prompt: Klingt dieser Ton schwer oder leicht?
    listen: { instrument: tuba, notes: G2/2!ff }
    correct: schwer @rock
    wrong: [leicht @feather]
    help: [Möchtest du dazu stampfen oder schweben?]
    solution: [Tiefe und laute Töne wirken schwer. Hohe und leise wirken leicht.]
  - id: stopp-hoeren
    format: trueFalse
    prompt: Mitten in dieser Musik ist es einmal still.
    listen: { instrument: piano, notes: C4/8 E4/8 G4/8 C5/8 r/1 G4/8 E4/8 C4, tempo: 130 }
    answer: true
    help: [Bewege die Finger nur bei Tönen.]
    solution: [Die Musik stoppt einmal. Dann stoppst auch du.]
  - id: hoher-ton-gross
    format: listenAndChoose
    prompt: Zeige beide Töne mit der Hand. Wohin wandert sie?
    listen: { instrument: harp, notes: C4/2 C6/2 }
    correct: hinauf @up-arrow
    wrong: [hinunter @down-arrow]
    help: [Helle Töne zeigst du über dem Kopf.]
    solution: [Der zweite Ton ist höher. Die Hand wandert hinauf.]
  - id: zwei-schritte
    format: numberInput
    prompt: Hör nur den Anfang. Wie viele Schritte sind das?
    figure: (Fußspuren) @footprints
    listen: { instrument: drum, notes: x x x, tempo: 60 }
    answer: 3
    help: [Setze bei jedem Schlag einen Fuß auf.]
    solution: [Drei Schläge sind 3 Schritte.]
  - id: laut-oder-leise
    format: listenAndChoose
    prompt: Du hörst zwei Schläge. Wie ist der zweite?
    listen: { instrument: drum, notes: x/2!p x/2!ff }
    correct: laut @speaker-high-volume
    wrong: [leise @shushing-face]
    help: [Würde er eine schlafende Katze wecken?]
    solution: [Der zweite Schlag ist laut. Dazu passt eine große Bewegung.]
