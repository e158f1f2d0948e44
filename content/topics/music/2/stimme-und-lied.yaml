title: Stimme und Lied
order: 4
picture: microphone
competenceArea: Musik machen und gestalten
prerequisites: [music-2-melodien, music-1-laut-und-leise]
acceptedWords: [Täubchen]
exercises:
  - id: tiere-einsingen
    difficulty: 1
    format: matchPairs
    prompt: Beim Einsingen machst du Tiere nach. Was tut deine Stimme?
    pairs: [[Biene @honeybee, summen], [Schlange @snake, zischen], [Wolf @wolf, heulen]]
    help:
      - Probiere die drei Klänge mit deiner Stimme aus.
      - Welches Tier fällt dir bei jedem Klang ein?
    solution:
      - Die Biene **summt**, die Schlange **zischt** und der Wolf **heult**.
      - So wärmst du deine Stimme zum Singen auf.
    altRoute:
      format: singleChoice
      prompt: Welches Tier summt?
      correct: Biene @honeybee
      wrong: [Wolf @wolf]
      help: [Es fliegt von Blüte zu Blüte.]
      solution: [Die Biene summt.]
  - id: haltung
    difficulty: 1
    format: singleChoice
    prompt: In welcher Haltung hast du am meisten Luft zum Singen?
    correct: aufrecht stehen @pose-stand
    wrong: [tief hocken @pose-squat, sich einrollen @pose-roll]
    help:
      - Mach dich ganz klein und hole tief Luft. Wie geht das?
      - Bauch und Brust brauchen beim Atmen Platz.
    solution:
      - Wenn du dich klein machst, wird der Bauch eingedrückt.
      - Wer **aufrecht steht** oder gerade sitzt, kann frei atmen.
    altRoute:
      format: singleChoice
      prompt: Zum Atmen braucht dein Bauch Platz. Wann hat er mehr?
      correct: im Stehen @pose-stand
      wrong: [in der Hocke @pose-squat]
      help: [Wobei drücken die Beine gegen den Bauch?]
      solution: [Im Stehen hat dein Bauch mehr Platz.]
  - id: chor
    difficulty: 1
    format: clozeSelect
    prompt: Diese Kinder singen jede Woche zusammen. Wie heißt so eine Gruppe?
    figure: { type: scene, backdrop: stage, rows: [[(Kind) @girl-dark, (Kind) @boy-light, (Kind) @child-medium, (Kind) @girl-medium-light]] }
    text: Die Kinder singen im _.
    gaps: [[Chor, Solo, Orchester]]
    help:
      - Ein Solo singt ein Kind allein.
      - Im Orchester spielen alle ein Instrument.
    solution:
      - Hier machen viele Stimmen gemeinsam Musik.
      - So eine Gruppe heißt **Chor**.
    altRoute: solo-allein
  - id: leiseste-stimme
    difficulty: 1
    format: dragOrder
    prompt: Deine Stimme kann vieles. Ordne von leise nach laut.
    order: [flüstern @shushing-face, sprechen @speaking-head, schreien @face-screaming-in-fear]
    help:
      - Wie verrätst du jemandem ein Geheimnis?
      - Was hört man über den ganzen Schulhof?
    solution:
      - Am leisesten ist **Flüstern**, dann kommt **Sprechen**.
      - Am lautesten ist **Schreien**. Das strengt die Stimme an.
    altRoute:
      format: singleChoice
      prompt: Was ist leiser?
      correct: flüstern @shushing-face
      wrong: [schreien @face-screaming-in-fear]
      help: [Wobei schläft ein Baby weiter?]
      solution: [Flüstern ist viel leiser.]
  - id: schlaflied-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Wozu passt dieses Lied am besten?
    listen: { instrument: harp, notes: E4/8!p E4/8 G4/4. E4/8 E4 G4/2, tempo: 70 }
    correct: zum Einschlafen @sleeping-face
    wrong: [zum Anfeuern @soccer-ball]
    help:
      - Klingt die Melodie wild oder sanft?
      - Möchtest du dazu eher gähnen oder springen?
    solution:
      - Die Melodie ist leise und langsam.
      - Sie gehört zu „Guten Abend, gute Nacht“, einem Lied **zum Einschlafen**.
    altRoute:
      format: listenAndChoose
      prompt: Wie klingt die Melodie?
      listen: { instrument: harp, notes: E4/8!p E4/8 G4/4. E4/8 E4 G4/2, tempo: 70 }
      correct: ruhig
      wrong: [wild]
      help: [Wiege dich zur Musik hin und her.]
      solution: [Die Melodie klingt ruhig.]
  - id: atem-organ
    difficulty: 1
    format: singleChoice
    prompt: Woher kommt die Luft, mit der du singst?
    correct: aus der Lunge @lungs
    wrong: [aus dem Herzen @anatomical-heart, aus dem Ohr @ear]
    help:
      - Lege die Hände auf die Rippen und atme ein.
      - Welches Organ füllt sich dabei wie ein Ballon?
    solution:
      - Beim Einatmen füllt sich deine **Lunge**.
      - Beim Singen strömt die Luft langsam wieder heraus.
    altRoute: luft-zum-singen
  - id: lieder-im-jahr
    difficulty: 1
    format: matchPairs
    prompt: Welches Bild passt zu welchem Lied?
    pairs:
      - [Schneeflöckchen, (Schneemann) @snowman]
      - [Häschen in der Grube, (Hase) @rabbit]
      - [Der Mond ist aufgegangen, (Nacht) @night-with-stars]
    help:
      - Der Name verrät, wovon ein Lied erzählt.
      - Ein Lied handelt vom Winter, eins vom Abend, eins von einem Tier.
    solution:
      - Zu „Schneeflöckchen“ passt der **Schneemann**, zum Häschen der **Hase**.
      - Das Lied vom Mond ist ein Abendlied. Dazu passt die **Nacht**.
    altRoute:
      format: singleChoice
      prompt: Wann singt man das Lied vom Schneeflöckchen?
      correct: im Winter @snowflake
      wrong: [im Sommer @sun]
      help: [Wann fallen Flocken vom Himmel?]
      solution: [Es ist ein Lied für den Winter.]
  - id: summen-mund-zu
    difficulty: 1
    format: trueFalse
    prompt: Du kannst eine Melodie mit geschlossenem Mund summen.
    figure: (Gesicht mit geschlossenem Mund) @relieved-face
    answer: true
    help:
      - Lege die Lippen locker aufeinander.
      - Mache ein Geräusch, als ob dir etwas gut schmeckt.
    solution:
      - Beim Summen strömt die Luft durch die Nase.
      - Der Satz stimmt. Der **Mund bleibt zu**.
    altRoute:
      format: singleChoice
      prompt: Dein Mund ist zu. Wodurch kannst du trotzdem ausatmen?
      correct: Nase @nose-medium
      wrong: [Ohr @ear-medium]
      help: [Halte einen Finger über deine Oberlippe.]
      solution: [Die Luft strömt durch die Nase.]
  - id: refrain
    difficulty: 2
    format: clozeSelect
    prompt: Ein Teil des Liedes kommt mit gleichem Text immer wieder.
    figure: (Wiederholung) @repeat-button
    text: Dieser Teil heißt _.
    gaps: [[Refrain, Strophe, Vorspiel]]
    help:
      - Ein Vorspiel hat gar keinen Text.
      - Jede Strophe erzählt etwas Neues.
    solution:
      - Der Teil mit immer gleichem Text heißt **Refrain** oder Kehrvers.
      - Darum können ihn alle schnell mitsingen.
    altRoute: was-kehrt-wieder
  - id: strophen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Das ist der Plan für ein Lied. Wie viele Strophen hat es?
    figure: { type: wordCards, words: [Vorspiel, Strophe, Refrain, Strophe, Refrain, Strophe, Refrain, Refrain] }
    answer: 3
    help:
      - Gehe den Plan Karte für Karte durch.
      - Vorspiel und Refrain zählst du nicht mit.
    solution:
      - Nach dem Vorspiel wechseln sich Strophe und Refrain ab.
      - Das Lied hat **3** Strophen.
    altRoute:
      format: tapImage
      prompt: So beginnt das Lied. Tippe die Strophe an.
      figure: { type: wordCards, words: [Vorspiel, Strophe, Refrain] }
      answer: ["#2"]
      help: [Das Wort beginnt mit St.]
      solution: [Die Strophe steht zwischen Vorspiel und Refrain.]
  - id: stimme-pflegen
    difficulty: 2
    format: sorting
    prompt: Was tut deiner Stimme gut? Was strengt sie an?
    groups:
      - { category: tut gut, items: [Wasser trinken @drinking-water, sanft summen @honeybee] }
      - { category: strengt an, items: [lange schreien @face-screaming-in-fear, laut brüllen @lion] }
    help:
      - Wonach kratzt es im Hals?
      - Deine Stimme mag es feucht und locker.
    solution:
      - Trinken und sanftes Summen **tun gut**.
      - Schreien und Brüllen **strengen an**. Davon wirst du heiser.
    altRoute:
      format: trueFalse
      prompt: Vom langen Schreien kann man heiser werden.
      figure: (schreiendes Gesicht) @face-screaming-in-fear
      answer: true
      help: [Wie klingen Fans nach einem Fußballspiel?]
      solution: [Schreien strengt die Stimme an. Sie wird rau.]
  - id: stimme-fuehlen
    difficulty: 2
    format: singleChoice
    prompt: Singe ein langes „a“. Wo entsteht der Ton?
    figure: (Gesicht mit offenem Mund) @face-with-open-mouth
    correct: im Hals
    wrong: [in der Nase, in den Zähnen]
    help:
      - Taste beim Singen sanft vom Kinn nach unten.
      - Wo kribbelt es am stärksten unter den Fingern?
    solution:
      - Der Ton entsteht **im Hals**, genauer im Kehlkopf.
      - Dort schwingen deine Stimmbänder.
    altRoute: hals-kribbelt
  - id: zeile-zur-melodie
    difficulty: 2
    format: listenAndChoose
    prompt: Jeder Ton trägt eine Silbe. Welcher Text passt zur Melodie?
    listen: { instrument: flute, notes: G5/2 F5/2 E5/2, tempo: 130 }
    correct: Summ, summ, summ @honeybee
    wrong: [Alle meine Entchen @duck, Bruder Jakob @bell]
    help:
      - Zähle die Töne der Flöte.
      - Singe jeden Text dazu. Bleiben Silben übrig?
    solution:
      - Die Flöte spielt drei lange Töne.
      - Nur **Summ, summ, summ** hat drei Silben.
    altRoute:
      format: numberInput
      prompt: Wie viele Töne spielt die Flöte?
      listen: { instrument: flute, notes: G5/2 F5/2 E5/2, tempo: 130 }
      answer: 3
      help: [Hebe bei jedem neuen Ton einen Finger.]
      solution: [Es sind 3 Töne.]
  - id: solo-duett-chor
    difficulty: 2
    format: matchPairs
    prompt: Wie viele singen hier?
    figure: (Mikrofon) @microphone
    pairs: [[Solo, ein Kind], [Duett, zwei Kinder], [Chor, viele Kinder]]
    help:
      - Das Wort „solo“ bedeutet „allein“.
      - Ein Duo ist ein Paar.
    solution:
      - Ein Kind singt ein **Solo**. Zwei singen ein **Duett**.
      - Viele zusammen sind ein **Chor**.
    altRoute: solo-allein
  - id: echo-singen
    difficulty: 2
    format: listenAndChoose
    prompt: Singe die Töne nach. Welche Karte wiederholt sie wie ein Echo?
    figure: (Berg) @mountain
    listen: { instrument: piano, notes: A4 F#4 D4/2, tempo: 90 }
    correct: { label: drei fallende Töne, listen: { instrument: clarinet, notes: A4 F#4 D4/2, tempo: 90 } }
    wrong:
      - { label: drei steigende Töne, listen: { instrument: clarinet, notes: D4 F#4 A4/2, tempo: 90 } }
      - { label: drei gleiche Töne, listen: { instrument: clarinet, notes: A4 A4 A4/2, tempo: 90 } }
    help:
      - Singe die Töne auf „la, la, la“.
      - Geht deine Stimme dabei hinauf oder hinunter?
    solution:
      - Ein Echo wiederholt genau dieselben Töne.
      - Hier sind es **drei fallende Töne**.
    altRoute:
      format: listenAndChoose
      prompt: Wohin geht deine Stimme bei diesen zwei Tönen?
      listen: { instrument: piano, notes: A4/2 D4/2 }
      correct: nach unten @down-arrow
      wrong: [nach oben @up-arrow]
      help: [Klingt der zweite Ton heller oder dunkler?]
      solution: [Die Stimme geht nach unten.]
  - id: chor-lautester
    difficulty: 2
    format: trueFalse
    prompt: Ein Chor klingt gut, wenn jedes Kind die anderen übertönen will.
    figure: { type: scene, backdrop: stage, rows: [[(Kind) @boy-medium-dark, (Kind) @girl-light, (Kind) @child-medium]] }
    answer: false
    help:
      - Im Chor sollen viele Stimmen wie eine klingen.
      - Hörst du das Kind neben dir noch, wenn du brüllst?
    solution:
      - Wer die anderen übertönt, hört sie nicht mehr.
      - Der Satz stimmt nicht. Im Chor **hören alle aufeinander**.
    altRoute:
      format: singleChoice
      prompt: Du willst genau mit den anderen zusammen singen. Was hilft dir?
      correct: zuhören @ear-medium
      wrong: [Ohren zuhalten @hear-no-evil-monkey]
      help: [Woher weißt du sonst vom Tempo der anderen?]
      solution: [Beim Zuhören passt du dich den anderen an.]
  - id: refrain-im-text
    difficulty: 3
    format: singleChoice
    prompt: Welche Zeile ist der Refrain dieses Liedes?
    figure: { type: text, title: Das Eulenlied, picture: owl, isSpoken: true, text: "Die Eule ist erwacht.\nFlieg mit durch die Nacht!\nDer Mond hält oben Wacht.\nFlieg mit durch die Nacht!" }
    correct: Flieg mit durch die Nacht!
    wrong: [Die Eule ist erwacht., Der Mond hält oben Wacht.]
    help:
      - Ein Refrain heißt auch Kehrvers, weil er wiederkehrt.
      - Suche zwei Zeilen, die Wort für Wort gleich sind.
    solution:
      - Die Zeilen von Eule und Mond kommen nur einmal vor.
      - Der Refrain ist **Flieg mit durch die Nacht!**
    altRoute: was-kehrt-wieder
  - id: strophen-vergleichen
    difficulty: 3
    format: clozeSelect
    prompt: Du singst die zweite Strophe eines Liedes. Was ändert sich meistens?
    figure: (Liederbuch) @open-book
    text: Neu ist _. Gleich bleibt _.
    gaps: [[der Text, die Melodie], [die Melodie, der Text]]
    help:
      - Singe „Alle meine Entchen“ und dann „Alle meine Täubchen“.
      - Summe jetzt beides. Hörst du noch einen Unterschied?
    solution:
      - Jede Strophe erzählt etwas anderes. Neu ist **der Text**.
      - Die Töne kennst du schon. Gleich bleibt **die Melodie**.
    altRoute:
      format: trueFalse
      prompt: Zu dieser Melodie passt „Alle meine Entchen“ und auch „Alle meine Täubchen“.
      listen: { instrument: flute, notes: C5 D5 E5 F5 G5/2 G5/2, tempo: 130 }
      answer: true
      help: [Singe beide Texte einmal mit.]
      solution: [Beide Strophen haben dieselbe Melodie.]
  - id: weg-des-tons
    difficulty: 3
    format: dragOrder
    prompt: Wie entsteht ein gesungener Ton? Beginne mit dem ersten Schritt.
    order: [Ich atme ein. @lungs, Die Stimmbänder schwingen. @wavy-dash, Der Ton kommt aus dem Mund. @mouth, Andere hören den Ton. @ear-medium]
    help:
      - Ohne Luft kann nichts losgehen.
      - Die Luft kommt auf dem Weg nach draußen zuerst durch den Hals.
    solution:
      - Du **atmest ein**. Beim Ausatmen **schwingen die Stimmbänder**.
      - Der Ton kommt **aus dem Mund**, und andere **hören** ihn.
    altRoute:
      format: singleChoice
      prompt: Du willst singen. Was muss zuerst geschehen?
      correct: Ich atme ein. @lungs
      wrong: [Andere hören den Ton. @ear-medium]
      help: ["Was tust du, bevor du eine Kerze ausbläst?"]
      solution: [Zuerst atmest du ein. Mit dieser Luft singst du.]
  - id: atemstelle
    difficulty: 3
    format: tapImage
    prompt: Singe mit. Die Flöte macht unterwegs eine Atempause. Nach welchem Wort?
    figure: { type: wordCards, words: [Alle, Vögel, sind, schon, "da,", alle, Vögel …], picture: bird }
    listen: { instrument: flute, notes: C5/4. E5/8 G5 C6 A5 C6/8 A5/8 G5 r F5/4. G5/8 E5 C5, tempo: 115 }
    answer: ["#5"]
    help:
      - Mitten in einem Satz stört das Luftholen.
      - Wo ist der erste Gedanke zu Ende? Auch die Flöte atmet dort.
    solution:
      - Die Wörter „Alle Vögel sind schon da“ gehören zusammen.
      - Nach **da** hast du Zeit zum Atmen.
    altRoute:
      format: singleChoice
      prompt: Wo stört das Luftholen am wenigsten?
      correct: am Ende einer Zeile
      wrong: [mitten in einem Wort]
      help: [Probiere beides beim Sprechen aus.]
      solution: [Am Ende einer Zeile passt eine kleine Atempause.]
  - id: kanon-kennen
    difficulty: 3
    format: singleChoice
    prompt: Zwei Gruppen singen „Bruder Jakob“ als Kanon. Wie geht das?
    figure: (Glocke) @bell
    correct: Sie beginnen nacheinander.
    wrong: [Sie beginnen gleichzeitig., Eine Gruppe hört nur zu.]
    help:
      - Im Kanon singen alle dieselbe Melodie.
      - Trotzdem hörst du verschiedene Zeilen zur selben Zeit.
    solution:
      - Die Gruppen **beginnen nacheinander**.
      - Die erste singt schon „Schläfst du noch?“, wenn die zweite anfängt.
    altRoute:
      format: singleChoice
      prompt: Das ist der Plan für einen Kanon. Wer beginnt?
      figure: { type: table, rows: [[Gruppe, zuerst, danach], [Rot, Zeile 1, Zeile 2], [Blau, wartet, Zeile 1]] }
      correct: Gruppe Rot
      wrong: [Gruppe Blau]
      help: [Schau in die Spalte „zuerst“.]
      solution: [Gruppe Rot beginnt. Gruppe Blau setzt später ein.]
  - id: zeile-wiederholt
    difficulty: 3
    format: numberInput
    prompt: Wie oft kannst du zu dieser Melodie „Schläfst du noch?“ singen?
    figure: (schlafendes Gesicht) @sleeping-face
    listen: { instrument: clarinet, notes: B4 C5 D5/2 B4 C5 D5/2 }
    answer: 2
    help:
      - Die Frage braucht drei Töne, für jedes Wort einen.
      - Bei jedem langen Ton ist die Frage zu Ende.
    solution:
      - Du hörst drei steigende Töne und dann dieselben noch einmal.
      - Die Frage passt **((2-mal|zweimal))**.
    altRoute:
      format: trueFalse
      prompt: Zu diesen Tönen passt „Schläfst du noch?“ genau einmal.
      listen: { instrument: clarinet, notes: B4 C5 D5/2 }
      answer: true
      help: [Singe zu jedem Ton ein Wort.]
      solution: [Drei Töne passen zu drei Wörtern.]
  - id: schlaflied-singen
    difficulty: 3
    format: multipleChoice
    prompt: Tarek singt seine kleine Schwester in den Schlaf. Wie singt er am besten?
    figure: (Baby) @baby-medium
    correct: [leise, langsam, weich]
    wrong: [abgehackt, hastig]
    help:
      - Das Lied soll die Schwester beruhigen.
      - Überlege bei jedem Wort, ob sie davon müde oder munter wird.
    solution:
      - Hastige und abgehackte Töne machen munter.
      - Ein Schlaflied singst du **leise**, **langsam** und **weich**.
    altRoute:
      format: singleChoice
      prompt: Bei welcher Musik schläft ein Baby eher ein?
      correct: { label: sanfte Harfe, listen: { instrument: harp, notes: G4/2!p E4/2 C4/2, tempo: 90 } }
      wrong: [{ label: laute Trompete, listen: { instrument: trumpet, notes: G4/8!f G4/8 G4/8 G4/8 C5, tempo: 140 } }]
      help: [Bei welcher Karte wirst du selbst ruhig?]
      solution: [Die Harfe spielt leise und langsam. Das beruhigt.]
  - id: fluestern-stimmbaender
    difficulty: 3
    format: trueFalse
    prompt: Beim Flüstern kribbelt dein Hals genauso stark wie beim Singen.
    figure: (flüsterndes Gesicht) @shushing-face
    answer: false
    help:
      - Lege zwei Finger sanft vorn an den Hals.
      - Flüstere „hallo“ und singe es danach.
    solution:
      - Beim Singen schwingen die Stimmbänder. Das spürst du.
      - Der Satz stimmt nicht. Beim Flüstern **rauscht nur die Luft**.
    altRoute: hals-kribbelt
altRoutes:
  - id: luft-zum-singen
    format: trueFalse
    prompt: Zum Singen brauchst du Atemluft.
    figure: (ausatmendes Gesicht) @face-exhaling
    answer: true
    help: [Halte die Hand vor den Mund und singe „hu“.]
    solution: [Du spürst warme Luft. Beim Singen atmest du aus.]
  - id: solo-allein
    format: singleChoice
    prompt: „Solo“ bedeutet „allein“. Wie viele Kinder singen ein Solo?
    correct: ein Kind @bust-in-silhouette
    wrong: [mehrere Kinder @busts-in-silhouette]
    help: [Beim Solo singt niemand mit.]
    solution: [Ein Solo singt nur ein Kind. Eine Gruppe heißt anders.]
  - id: was-kehrt-wieder
    format: singleChoice
    prompt: Jedes Bild ist ein Liedteil. Welches kehrt wieder wie ein Refrain?
    figure: { type: scene, backdrop: plain, rows: [[(Eule) @owl, (Stern) @star, (Mond) @crescent-moon, (Stern) @star]] }
    correct: Stern @star
    wrong: [Eule @owl]
    help: [Welches Bild siehst du zweimal?]
    solution: [Der Stern kehrt wieder. Genau das tut ein Refrain.]
  - id: hals-kribbelt
    format: trueFalse
    prompt: Wenn du summst, kannst du am Hals ein Kribbeln fühlen.
    figure: (Biene) @honeybee
    answer: true
    help: [Summe und berühre dabei vorsichtig deinen Hals.]
    solution: [Das Kribbeln kommt von den schwingenden Stimmbändern.]
