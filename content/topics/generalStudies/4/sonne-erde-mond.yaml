title: Sonne, Erde, Mond
order: 6
picture: ringed-planet
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-2-kalender, generalStudies-3-karte-und-kompass]
exercises:
  - id: stern-oder-planet
    difficulty: 1
    format: singleChoice
    prompt: Ein Stern leuchtet selbst. Welcher Himmelskörper ist ein Stern?
    correct: Sonne @sun
    wrong: [Erde @globe-showing-europe-africa, Mond @moon-full, Saturn @ringed-planet]
    help:
      - Sterne sind riesige Kugeln aus glühend heißem Gas.
      - Wessen Wärme spürst du auf der Haut?
    solution:
      - Die **Sonne** erzeugt ihr Licht selbst. Sie ist ein Stern.
      - Die anderen Sterne wirken nur so klein, weil sie viel weiter weg sind.
    altRoute:
      format: singleChoice
      prompt: Woher kommt das Tageslicht?
      correct: von der Sonne
      wrong: [von den Wolken]
      help: [Was geht am Morgen auf?]
      solution: [Es kommt **von der Sonne**. Sie leuchtet selbst.]
  - id: groessen
    difficulty: 1
    format: dragOrder
    prompt: Ordne nach der wirklichen Größe. Beginne mit dem kleinsten Himmelskörper.
    order: [Mond @moon-full, Erde @globe-showing-europe-africa, Sonne @sun]
    help:
      - Was sehr weit weg ist, sieht kleiner aus, als es ist.
      - Hier kreist jeweils der Kleinere um den Größeren.
    solution:
      - Der **Mond** ist kleiner als die **Erde**.
      - Die **Sonne** ist riesig. Quer über sie passen 109 Erden nebeneinander.
    altRoute:
      format: trueFalse
      prompt: Ein Flugzeug hoch am Himmel ist so klein, wie es aussieht.
      figure: (Flugzeug) @airplane
      answer: false
      help: [Darin sitzen viele Menschen.]
      solution: [Es wirkt nur durch die **Entfernung** klein. Die Sonne auch.]
  - id: mondphasen-namen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißt der Mond, wenn er so aussieht? Verbinde.
    pairs:
      - [(ganz hell) @moon-full, Vollmond]
      - [(eine Seite hell) @moon-waxing-half, Halbmond]
      - [(schmaler heller Bogen) @moon-waxing-crescent, Mondsichel]
      - [(ganz dunkel) @moon-new, Neumond]
    help:
      - Schau, wie viel von der Scheibe hell ist.
      - Eine Sichel ist ein schmales, gebogenes Messer.
    solution:
      - Der **Vollmond** ist ganz hell, der **Halbmond** zur Hälfte.
      - Die **Mondsichel** ist ein schmaler Bogen. Bei **Neumond** siehst du ihn nicht.
    altRoute:
      format: singleChoice
      prompt: Welcher Mond ist voll?
      correct: (runde helle Scheibe) @moon-full
      wrong: [(schmaler Bogen) @moon-waxing-crescent]
      help: [Es darf kein Stück fehlen.]
      solution: [Die **runde helle Scheibe** ist der Vollmond.]
  - id: nachtseite
    difficulty: 1
    format: tapImage
    prompt: Auf welcher Hälfte der Erde ist gerade Nacht? Tippe darauf.
    figure: { type: diagram, picture: day-and-night }
    answer: [rechte Erdhälfte]
    help:
      - Verfolge die Sonnenstrahlen bis zur Erde.
      - Licht kann nicht um die Kugel herumlaufen.
    solution:
      - Die Sonne beleuchtet nur die Seite, die ihr zugewandt ist.
      - Die **rechte Erdhälfte** liegt im Schatten. Dort ist Nacht.
    altRoute:
      format: tapImage
      prompt: Auf welche Hälfte treffen die Strahlen? Tippe darauf.
      figure: { type: diagram, picture: day-and-night }
      answer: [linke Erdhälfte]
      help: [Welche Seite schaut zur Sonne?]
      solution: [Auf der **linken Erdhälfte** ist Tag.]
  - id: eine-drehung
    difficulty: 1
    format: numberInput
    prompt: Die Erde dreht sich um sich selbst. Wie viele Stunden vergehen von einem Mittag bis zum nächsten?
    figure: (Erde) @globe-showing-europe-africa
    equation: _ Stunden
    answer: 24
    help:
      - In dieser Zeit wird es einmal dunkel und wieder hell.
      - Der Stundenzeiger läuft dabei zweimal um die Uhr.
    solution:
      - Von Mittag bis Mitternacht sind es 12 Stunden, bis zum Mittag noch einmal 12.
      - Nach **24 Stunden** hat uns die Erde wieder zur Sonne gedreht.
    altRoute:
      format: numberInput
      prompt: Wie viele Stunden braucht der kleine Zeiger für eine Runde?
      figure: { type: clock, hour: 12, minute: 0 }
      answer: 12
      help: [Suche die größte Zahl auf der Uhr.]
      solution: [Er braucht **12** Stunden. Das ist ein halber Tag.]
  - id: in-die-sonne-schauen
    difficulty: 1
    format: trueFalse
    prompt: Mit einer Sonnenbrille darfst du direkt in die Sonne schauen.
    figure: { type: scene, backdrop: plain, rows: [[(Sonne) @sun, (Sonnenbrille) @sunglasses]] }
    answer: false
    help:
      - Die Sonne kann sogar deine Haut verbrennen.
      - Durch eine Sonnenbrille kommt noch sehr viel Licht.
    solution:
      - Der Satz stimmt nicht. Das Licht kann deine **Augen für immer schädigen**.
      - Schau nie direkt hinein, erst recht nicht mit einem Fernglas.
    altRoute:
      format: trueFalse
      prompt: Eine Sonnenbrille hält das ganze Sonnenlicht von deinen Augen fern.
      figure: (Sonnenbrille) @sunglasses
      answer: false
      help: [Könntest du dann noch etwas durch sie sehen?]
      solution: [Ein Teil des Lichts **kommt hindurch**. Beim Blick in die Sonne ist das viel zu viel.]
  - id: mondlandung
    difficulty: 1
    format: singleChoice
    prompt: Wo landeten im Jahr 1969 zum ersten Mal Menschen?
    figure: (Mensch im Raumanzug) @astronaut-light
    correct: auf dem Mond
    wrong: [auf dem Mars, auf der Venus]
    help:
      - Der Flug dauerte nur wenige Tage.
      - Das Ziel war unser nächster Nachbar im All.
    solution:
      - Die Astronauten landeten **auf dem Mond**. Er ist der Erde am nächsten.
      - Sie trugen Raumanzüge, denn dort gibt es keine Luft.
    altRoute:
      format: singleChoice
      prompt: Was ist uns so nah, dass du ohne Fernrohr Flecken darauf siehst?
      correct: der Mond
      wrong: [der Mars]
      help: [Planeten sehen am Himmel wie Punkte aus.]
      solution: [Am nächsten ist uns **der Mond**.]
  - id: auf-dem-mond
    difficulty: 1
    format: multipleChoice
    prompt: Was gibt es auf dem Mond?
    correct: [Gestein @rock, Sonnenlicht @sun]
    wrong: [Regen @cloud-with-rain, Bäume @deciduous-tree]
    help:
      - Der Mond hat keine Lufthülle und keine Wolken.
      - Denk an Fotos von Astronauten. Worauf stehen sie, und warum ist es hell?
    solution:
      - Der Mond besteht aus **Gestein** und wird vom **Sonnenlicht** beschienen.
      - Ohne Luft und flüssiges Wasser gibt es weder Regen noch Pflanzen.
    altRoute:
      format: trueFalse
      prompt: Ein Baum kann ohne Luft und Wasser wachsen.
      answer: false
      help: [Warum gießt man Pflanzen?]
      solution: [Er braucht **beides**. Auf dem Mond wächst darum nichts.]
  - id: bewegungen
    difficulty: 2
    format: matchPairs
    prompt: Wie lange dauert eine Runde ungefähr? Verbinde.
    pairs:
      - [Erde um sich selbst, ein Tag]
      - [Mond um die Erde, ein Monat]
      - [Erde um die Sonne, ein Jahr]
    help:
      - Eine der Zeitspannen ist nach dem Mond benannt.
      - Auf dem längsten Weg vergehen alle vier Jahreszeiten.
    solution:
      - Die Erde dreht sich an **einem Tag** um sich selbst. Sie umrundet die Sonne in **einem Jahr**.
      - Der Mond braucht für seine Runde etwa **einen Monat**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort klingt fast wie „Mond“?
      figure: (Mond) @moon-full
      correct: Monat
      wrong: [Jahr]
      help: [Vergleiche die ersten drei Buchstaben.]
      solution: [Der **Monat** hat seinen Namen vom Mond.]
  - id: phasen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Mondphasen so, wie wir sie in Deutschland sehen. Beginne mit dem dunklen Neumond.
    order:
      - (Neumond) @moon-new
      - (Sichel rechts hell) @moon-waxing-crescent
      - (rechte Hälfte hell) @moon-waxing-half
      - (Vollmond) @moon-full
      - (linke Hälfte hell) @moon-waning-half
    help:
      - Erst nimmt der Mond zu, dann nimmt er wieder ab.
      - Bei uns wächst das Licht von der rechten Seite her.
    solution:
      - Nach **Neumond** erscheint rechts eine **Sichel**. Sie wächst zum **Halbmond** und zum **Vollmond**.
      - Beim Abnehmen bleibt die **linke Hälfte** hell.
    altRoute:
      format: singleChoice
      prompt: Diese Sichel wächst weiter. Welcher Halbmond wird daraus?
      figure: (Sichel rechts hell) @moon-waxing-crescent
      correct: (rechte Hälfte hell) @moon-waxing-half
      wrong: [(linke Hälfte hell) @moon-waning-half]
      help: [Die helle Seite bleibt dieselbe.]
      solution: [Die **rechte Hälfte** wird hell.]
  - id: mondlicht
    difficulty: 2
    format: clozeSelect
    prompt: Warum können wir den Mond sehen? Ergänze.
    figure: (Vollmond) @moon-full
    text: Sein Licht stammt _. Der Mond wirkt also wie _.
    gaps: [[von der Sonne, aus seinem Inneren], [ein Reflektor, eine Glühlampe]]
    help:
      - Der Mond besteht außen aus grauem Gestein. Kann das leuchten?
      - Denk an ein Fahrrad, das nachts angestrahlt wird.
    solution:
      - Der Mond leuchtet nicht selbst. Sein Licht stammt **von der Sonne**.
      - Er wirft es zurück wie **ein Reflektor**.
    altRoute:
      format: singleChoice
      prompt: Wann siehst du einen Stein im dunklen Zimmer?
      figure: (Stein) @rock
      correct: wenn ich ihn anleuchte
      wrong: [wenn ich ihn hochhalte]
      help: [Ein Stein macht kein Licht.]
      solution: [Er muss **beleuchtet** werden. Der Mond auch.]
  - id: innere-planeten
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die ersten vier Planeten der Reihe nach. Beginne nahe der Sonne.
    pads: [Erde, Mars, Merkur, Venus]
    answer: [Merkur, Venus, Erde, Mars]
    help:
      - Der Merksatz beginnt mit „Mein Vater erklärt mir“. Nutze die Anfangsbuchstaben.
      - Der rote Planet ist weiter von der Sonne entfernt als wir.
    solution:
      - Innen kreist der **Merkur**, dann folgt die **Venus**.
      - Die **Erde** ist der dritte Planet, der rote **Mars** der vierte.
    altRoute:
      format: singleChoice
      prompt: Welcher Planet ist näher an der Sonne?
      figure: { type: table, rows: [[Planet, Millionen km], [Mars, 228], [Merkur, 58]] }
      correct: Merkur
      wrong: [Mars]
      help: [Suche den kleineren Abstand.]
      solution: [Der **Merkur** ist der Sonne am nächsten.]
  - id: acht-planeten
    difficulty: 2
    format: numberInput
    prompt: Jedes Wort im Merksatz steht für einen Planeten. Wie viele Planeten umkreisen die Sonne?
    figure: { type: text, text: Mein Vater erklärt mir jeden Sonntag unseren Nachthimmel., isSpoken: true }
    answer: 8
    help:
      - Tippe beim Lesen auf jedes Wort.
      - „Nachthimmel“ ist ein einziges Wort und steht für Neptun.
    solution:
      - Es sind Merkur, Venus, Erde, Mars, Jupiter, Saturn, Uranus und Neptun.
      - Unser Sonnensystem hat **8** Planeten.
    altRoute:
      format: numberInput
      prompt: „Mein Vater erklärt mir“ ist die erste Hälfte. Wie viele Wörter sind das?
      answer: 4
      help: [Hebe für jedes Wort einen Finger.]
      solution: [Das sind schon **4** Planeten.]
  - id: planet-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Planet stellt sich vor. Welcher ist es?
    listen: Ich bin ein Nachbar der Erde. Auf mir sind schon Roboter herumgefahren. Wegen meines rostigen Staubs nennt man mich den roten Planeten.
    correct: Mars
    wrong: [Saturn, Jupiter, Neptun]
    help:
      - Achte auf die Farbe und auf die Lage.
      - Drei der Planeten sind ferne Riesen ohne festen Boden.
    solution:
      - Der **Mars** ist der rote Planet. Er kreist gleich außerhalb der Erdbahn.
      - Auf Jupiter, Saturn und Neptun könnte kein Roboter fahren.
    altRoute:
      format: singleChoice
      prompt: Diese Planeten folgen aufeinander. Welcher ist ein Nachbar der Erde?
      figure: { type: text, text: "Venus, Erde, Mars, Jupiter, Saturn", isSpoken: true }
      correct: Mars
      wrong: [Saturn]
      help: [Nachbarn stehen direkt nebeneinander.]
      solution: [Neben der Erde kreist der **Mars**.]
  - id: sonne-wandert
    difficulty: 2
    format: singleChoice
    prompt: Es sieht so aus, als ob die Sonne jeden Tag über den Himmel wandert. Woran liegt das?
    figure: (Sonnenaufgang) @sunrise
    correct: Die Erde dreht sich.
    wrong: [Die Sonne umkreist uns., Der Mond zieht die Sonne.]
    help:
      - Auf einem Karussell scheinen die Häuser vorbeizuziehen.
      - Wer bewegt sich dabei wirklich?
    solution:
      - Die **Erde dreht sich**, und wir drehen uns mit.
      - Darum sieht es nur so aus, als ob die Sonne wandert.
    altRoute:
      format: singleChoice
      prompt: Vor dem Zugfenster sausen Bäume vorbei. Was bewegt sich wirklich?
      correct: der Zug @high-speed-train
      wrong: [der Baum @deciduous-tree]
      help: [Was hat Wurzeln?]
      solution: [Der **Zug** bewegt sich mit dir. So ist es auch mit der Erde.]
  - id: sterne-am-tag
    difficulty: 2
    format: trueFalse
    prompt: Auch am Tag stehen viele Sterne am Himmel. Wir sehen sie nur nicht.
    answer: true
    help:
      - Was geschieht in der Morgendämmerung mit dem Himmel?
      - Denk an eine schwache Taschenlampe im hellen Sonnenschein.
    solution:
      - Der Satz stimmt. Die Sterne leuchten **immer**.
      - Am Tag ist der Himmel so hell, dass er sie überstrahlt.
    altRoute:
      format: singleChoice
      prompt: Wann siehst du eine ferne Kerze besser?
      figure: (Kerze) @candle
      correct: im Dunkeln
      wrong: [im Sonnenschein]
      help: [Wann finden Laternenumzüge statt?]
      solution: [Schwaches Licht fällt nur **im Dunkeln** auf.]
  - id: jahreszeiten
    difficulty: 3
    format: singleChoice
    prompt: Warum ist es bei uns im Sommer wärmer als im Winter?
    figure:
      type: drawing
      label: Die Erde im Juni. Das obere Ende ihrer schrägen Achse zeigt zur Sonnenseite.
      width: 300
      height: 160
      svg: '<rect width="300" height="160" rx="12" fill="#23365A"/><circle cx="48" cy="84" r="38" fill="#FFC83D"/><path d="M98 60h62M100 84h56M98 108h62" stroke="#FFE08A" stroke-width="4" stroke-linecap="round" stroke-dasharray="10 8"/><g transform="rotate(-23 224 86)"><path d="M224 26v120" stroke="#FFFFFF" stroke-width="3"/><circle cx="224" cy="86" r="44" fill="#5DB2EE"/><path d="M180 86h88" stroke="#D93425" stroke-width="2"/></g><path d="M224 42a44 44 0 0 1 0 88z" fill="#0E1A30" opacity="0.5"/><text x="186" y="26" font-size="16" fill="#FFFFFF">N</text>'
    correct: Unsere Erdhälfte ist zur Sonne geneigt.
    wrong: [Die Erde ist viel näher an der Sonne., Die Sonne selbst ist dann heißer.]
    help:
      - Das Bild zeigt den Juni. Sieh dir die weiße Erdachse an.
      - Zur selben Zeit ist in Australien Winter. Welche Erklärung passt dazu?
    solution:
      - Die Erdachse steht schräg. Im Sommer ist **unsere Erdhälfte zur Sonne geneigt**, die Nordhalbkugel.
      - Dann steht die Sonne bei uns höher, und die Tage sind länger.
    altRoute:
      format: singleChoice
      prompt: Wann wärmt die Sonne stärker?
      correct: wenn sie hoch steht
      wrong: [wenn sie tief steht]
      help: [Vergleiche Mittag und Abend.]
      solution: [Die **hohe** Sonne wärmt stärker. Es kommt auf die Neigung an.]
  - id: sonnenfinsternis
    difficulty: 3
    format: dragOrder
    prompt: Bei einer Sonnenfinsternis stehen drei Himmelskörper in einer Linie. Ordne sie. Beginne mit der Sonne.
    order: [Sonne @sun, Mond @moon-new, Erde @globe-showing-europe-africa]
    help:
      - Von uns aus gesehen wird die Sonne verdeckt.
      - Was etwas verdeckt, muss dazwischen stehen.
    solution:
      - Der **Mond** schiebt sich zwischen **Sonne** und **Erde**.
      - Wo sein Schatten hinfällt, wird es mitten am Tag dunkel.
      - Zuschauen darfst du nur mit einer besonderen Schutzbrille. Eine Sonnenbrille reicht nicht.
    altRoute:
      format: singleChoice
      prompt: Jemand verdeckt dir den Fernseher. Wo steht er?
      figure: (Fernseher) @television
      correct: zwischen mir und dem Gerät
      wrong: [ein Stück hinter meinem Rücken]
      help: [Er versperrt dir die Sicht.]
      solution: [Er steht **dazwischen**. So macht es auch der Mond.]
  - id: mondfinsternis
    difficulty: 3
    format: clozeSelect
    prompt: Sonne, Erde und Mond stehen genau so in einer Linie. Ergänze.
    figure: { type: scene, backdrop: night, rows: [[(Sonne) @sun, (Erde) @globe-showing-europe-africa, (Mond) @moon-full]] }
    text: Der Schatten der Erde fällt auf _. Das ist eine _.
    gaps: [[den Mond, die Sonne], [Mondfinsternis, Sonnenfinsternis]]
    help:
      - Das Licht kommt von links. Wohin zeigt dann der Schatten?
      - Eine Finsternis heißt nach dem, was für uns dunkel wird.
    solution:
      - Die Erde hält das Sonnenlicht auf. Ihr Schatten fällt auf **den Mond**.
      - Das ist eine **Mondfinsternis**. Es gibt sie nur bei Vollmond.
    altRoute:
      format: singleChoice
      prompt: Eine Lampe leuchtet von links auf einen Ball. Wo liegt sein Schatten?
      correct: rechts vom Ball
      wrong: [links vom Ball]
      help: [Schatten zeigen vom Licht weg.]
      solution: [Er liegt **rechts**. Auch der Erdschatten zeigt von der Sonne weg.]
  - id: schattenstab
    difficulty: 3
    format: tapImage
    prompt: Kinder haben den Schatten eines Stabes an einem Tag viermal gemessen. Wann stand die Sonne am höchsten? Tippe darauf.
    figure:
      type: barChart
      title: Länge des Schattens in cm
      axisStep: 40
      bars: [{ label: A, value: 200 }, { label: B, value: 120 }, { label: C, value: 80 }, { label: D, value: 160 }]
    answer: [C]
    help:
      - Die Säulen zeigen den Schatten und nicht die Höhe der Sonne.
      - Denk an deinen eigenen Schatten am Mittag und am Abend.
    solution:
      - Je höher die Sonne steht, desto kürzer ist der Schatten.
      - Bei Messung **C** war er am kürzesten.
    altRoute:
      format: singleChoice
      prompt: Die Abendsonne steht tief. Wie ist dein Schatten?
      figure: (Abendsonne) @sunset
      correct: sehr lang
      wrong: [sehr kurz]
      help: [Du siehst darin aus wie ein Riese.]
      solution: [Tiefe Sonne macht **lange** Schatten.]
  - id: halbmond-erklaeren
    difficulty: 3
    format: singleChoice
    prompt: Warum sehen wir manchmal nur einen Halbmond?
    figure: (Halbmond) @moon-waxing-half
    correct: Er wird von der Seite beleuchtet.
    wrong: [Der Erdschatten verdeckt die Hälfte., Eine Wolke verdeckt die Hälfte.]
    help:
      - Auch der Mond hat eine Tagseite und eine Nachtseite.
      - Stell dir einen Ball vor, neben dem rechts eine Lampe steht.
    solution:
      - Von uns aus gesehen wird der Mond **von der Seite beleuchtet**.
      - Wir sehen ein Stück Tagseite und ein Stück Nachtseite. Der Erdschatten hat damit nichts zu tun.
    altRoute:
      format: singleChoice
      prompt: Du leuchtest im Dunkeln genau von rechts auf einen Ball. Wie sieht er von vorn aus?
      correct: (rechte Hälfte hell) @moon-waxing-half
      wrong: [(ganz hell) @moon-full]
      help: [Kommt das Licht auch links an?]
      solution: [Nur die **rechte Hälfte** ist hell.]
  - id: mondkalender
    difficulty: 3
    format: singleChoice
    prompt: Heute ist Vollmond. Wie sieht der Mond in etwa 15 Tagen aus?
    correct: Neumond @moon-new
    wrong: [Vollmond @moon-full, Halbmond @moon-waning-half]
    help:
      - Bis er wieder so aussieht wie heute, vergehen knapp 30 Tage.
      - Nach 15 Tagen hat er also eine halbe Runde geschafft.
    solution:
      - Nach einer Woche ist Halbmond, nach etwa 15 Tagen **Neumond**.
      - Dann nimmt der Mond genauso lange wieder zu.
    altRoute:
      format: dragOrder
      prompt: Der Mond nimmt ab. Ordne. Beginne mit dem Vollmond.
      order: [Vollmond @moon-full, Halbmond @moon-waning-half, Neumond @moon-new]
      help: [Der helle Teil wird immer kleiner.]
      solution: [Jeder Schritt dauert etwa **eine Woche**.]
  - id: planetenjahr
    difficulty: 3
    format: trueFalse
    prompt: Je weiter ein Planet von der Sonne entfernt ist, desto länger dauert seine Runde.
    figure: { type: table, rows: [[Planet, Platz, eine Runde], [Merkur, 1, 88 Tage], [Erde, 3, 365 Tage], [Mars, 4, 687 Tage]] }
    answer: true
    help:
      - Platz 1 ist der Sonne am nächsten.
      - Lies die Tage von oben nach unten. Wie verändern sie sich?
    solution:
      - Der Satz stimmt. Außen ist der Weg **länger**, und die Planeten sind langsamer.
      - Ein Jahr auf dem Mars dauert fast zwei Erdenjahre.
    altRoute:
      format: singleChoice
      prompt: Auf welcher Laufbahn im Stadion ist eine ganze Runde länger?
      correct: ganz außen
      wrong: [ganz innen]
      help: [Vergleiche einen großen und einen kleinen Kreis.]
      solution: [Der Weg ist **außen** länger.]
  - id: fussspuren
    difficulty: 3
    format: multipleChoice
    prompt: Fußspuren auf dem Mond bleiben viele Tausend Jahre erhalten. Warum?
    figure: (Mond) @moon-full
    correct: [Dort weht kein Wind., Dort fällt kein Regen.]
    wrong: [Dort ist es immer dunkel., Dort ist der Boden nass.]
    help:
      - Wodurch verschwinden Spuren im Sandkasten?
      - Überlege, ob es ohne Luft ein Wetter geben kann.
    solution:
      - Der Mond hat keine Lufthülle und darum kein Wetter.
      - Es gibt **keinen Wind** und **keinen Regen**, die den Staub verwischen.
    altRoute:
      format: singleChoice
      prompt: Was ist Wind?
      correct: bewegte Luft
      wrong: [kaltes Licht]
      help: [Puste auf deine Hand.]
      solution: [Wind ist **bewegte Luft**. Die fehlt auf dem Mond.]
