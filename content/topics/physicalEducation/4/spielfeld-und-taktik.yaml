title: Spielfeld und Taktik
order: 3
picture: goal-net
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-4-mannschaftsspiele]
acceptedWords: [Seitenaus, antäuschen, vorbeidribbeln]
exercises:
  - id: anstoss
    difficulty: 1
    format: tapImage
    prompt: Wo liegt der Ball beim Anstoß? Tippe darauf.
    figure: { type: diagram, picture: sports-field, regions: [Strafraum, Mittelkreis, Ecke, Seitenlinie] }
    answer: [Mittelkreis]
    help: [Mit dem Anstoß beginnt das Spiel., Der Punkt ist von einer runden Linie umgeben.]
    solution: [Der Ball liegt im **Mittelkreis**., Von dort ist es zu beiden Toren gleich weit.]
    altRoute:
      format: singleChoice
      prompt: Wo ist ein Start für beide Teams gerecht?
      correct: in der Mitte
      wrong: [vor einem Tor]
      help: [Niemand soll einen kürzeren Weg haben.]
      solution: [In der Mitte ist es gerecht.]
  - id: einwurf-ort
    difficulty: 1
    format: tapImage
    prompt: Wo wird beim Fußball ein Einwurf gemacht? Tippe darauf.
    figure: { type: diagram, picture: sports-field, regions: [Tor, Mittelkreis, Seitenlinie] }
    answer: [Seitenlinie]
    help: [Vorher ist der Ball ins Aus gerollt., Suche den langen Rand des Feldes.]
    solution: [Eingeworfen wird an der **Seitenlinie**., Beide Hände führen den Ball über den Kopf. Probiere es mit leeren Händen.]
    altRoute:
      format: singleChoice
      prompt: Wo verlässt ein Ball das Spielfeld?
      correct: am Rand
      wrong: [in der Mitte]
      help: [Dahinter stehen die Zuschauer.]
      solution: [Er verlässt es am Rand. Dort kommt er wieder herein.]
  - id: strafraum-name
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt der markierte Bereich vor dem Tor?
    figure: { type: diagram, picture: sports-field, markedRegions: [Strafraum] }
    correct: Strafraum
    wrong: [Mittelfeld, Wechselzone]
    help: [Ein Foul der Abwehr hat hier besondere Folgen., Der Elfmeter heißt auch Strafstoß.]
    solution: [Das ist der **Strafraum**., "Foult die Abwehr hier, gibt es einen Strafstoß."]
    altRoute:
      format: trueFalse
      prompt: Das Mittelfeld liegt direkt vor dem Tor.
      answer: false
      help: [Der Name nennt den Ort.]
      solution: [Das Mittelfeld liegt in der Mitte des Platzes.]
  - id: taktik-begriff
    difficulty: 1
    format: clozeSelect
    prompt: Was ist eine Taktik?
    figure: (Klemmbrett) @clipboard
    text: Eine Taktik ist ein _ für das Spiel.
    gaps: [[Plan, Preis, Platz]]
    help: [Das Team bespricht sie vor dem Anpfiff., Dabei werden Aufgaben und Laufwege verteilt.]
    solution: [Eine Taktik ist ein **Plan**., Mit ihr kennt jedes Kind seine Aufgabe.]
    altRoute:
      format: singleChoice
      prompt: „Du bleibst hinten, ich laufe nach vorn.“ Was tun die Kinder?
      correct: Sie planen.
      wrong: [Sie jubeln.]
      help: [Sie sprechen über den nächsten Angriff.]
      solution: [Sie planen. Das ist schon Taktik.]
  - id: positionen
    difficulty: 1
    format: matchPairs
    prompt: Wer hat vor allem welche Aufgabe?
    pairs: [[Torwart @gloves, Bälle halten], [Abwehr @shield, Gegner decken], [Sturm @soccer-ball, Tore schießen]]
    help: [Wozu braucht jemand Handschuhe?, Abwehren bedeutet verteidigen.]
    solution: [Der Torwart **hält Bälle**. Die Abwehr **deckt die Gegner**., Der Sturm soll **Tore schießen**. Alle Aufgaben sind wichtig.]
    altRoute:
      format: singleChoice
      prompt: Wohin stürmt der Sturm?
      correct: zum Tor der Gegner
      wrong: [zum eigenen Tor]
      help: [Er greift an.]
      solution: [Er stürmt zum Tor der Gegner.]
  - id: eckfahnen
    difficulty: 1
    format: numberInput
    prompt: An wie vielen Stellen eines Fußballfeldes kann ein Eckstoß ausgeführt werden?
    figure: { type: diagram, picture: sports-field }
    answer: 4
    help: [An jeder dieser Stellen steht eine Fahne., Suche auf beiden Seiten beider Tore.]
    solution: [Das Feld ist ein Rechteck mit **4** Ecken., "Einen Eckstoß gibt es, wenn die Abwehr den Ball neben das eigene Tor ins Aus lenkt."]
    altRoute:
      format: singleChoice
      prompt: Welche Form hat das Spielfeld?
      figure: { type: diagram, picture: sports-field }
      correct: Rechteck
      wrong: [Dreieck]
      help: [Fahre die äußere Linie nach.]
      solution: [Es ist ein Rechteck.]
  - id: mittellinie
    difficulty: 1
    format: trueFalse
    prompt: Die Mittellinie teilt das Feld in zwei gleich große Hälften.
    figure: { type: diagram, picture: sports-field }
    answer: true
    help: [Suche die Linie durch den Kreis., Falte das Feld in Gedanken dort zusammen.]
    solution: [Der Satz **stimmt**., So muss jedes Team gleich viel Platz verteidigen.]
    altRoute:
      format: trueFalse
      prompt: Es wäre gerecht, wenn ein Team viel mehr Platz verteidigen müsste.
      answer: false
      help: [Dieses Team müsste mehr laufen.]
      solution: [Gerecht sind zwei gleich große Seiten.]
  - id: ohne-ball
    difficulty: 1
    format: trueFalse
    prompt: Wer gerade nicht den Ball hat, hat im Spiel nichts zu tun.
    figure: (Laufendes Kind) @pose-run
    answer: false
    help: [Die meiste Zeit hat ein anderes Kind den Ball., Stehen Profis dann still herum?]
    solution: [Der Satz **stimmt nicht**., Ohne Ball läufst du dich frei oder deckst einen Gegner.]
    altRoute: frei-stehen
  - id: freier-mitspieler
    difficulty: 2
    format: tapImage
    prompt: Die Kreise sind dein Team, die Dreiecke die Gegner. Du hast links den Ball. Zu wem ist der Weg frei?
    figure: { type: diagram, picture: passing-options }
    answer: [Kreis unten]
    help: [Ziehe vom Ball eine Linie zu jedem Mitspieler., Auf zwei Linien steht ein Dreieck.]
    solution: [Nur zum **Kreis unten** ist der Weg frei., Die anderen Pässe könnten die Gegner abfangen.]
    altRoute: gegner-im-weg
  - id: freier-raum
    difficulty: 2
    format: tapImage
    prompt: Die Dreiecke sind Gegner. In welchen Teil des Feldes läufst du, um frei zu stehen?
    figure: { type: diagram, picture: open-space }
    answer: [oben rechts]
    help: [Zähle die Gegner in jedem Teil., Du brauchst Platz zum Annehmen.]
    solution: ["**Oben rechts** steht kein Gegner.", Der Lauf in so eine Lücke heißt Freilaufen.]
    altRoute: frei-stehen
  - id: zwischen-ball-und-tor
    difficulty: 2
    format: tapImage
    prompt: Das Dreieck greift mit dem Ball dein Tor an. Auf welchen Platz stellst du dich zum Verteidigen?
    figure: { type: diagram, picture: defending-position }
    answer: [Platz rechts]
    help: [Wohin will der Gegner schießen?, Zeichne den Schuss mit dem Finger nach.]
    solution: [Du stellst dich auf den **Platz rechts**., Zwischen Gegner und Tor versperrst du den direkten Weg.]
    altRoute: gegner-im-weg
  - id: von-hinten-nach-vorn
    difficulty: 2
    format: dragOrder
    prompt: Der Ball wandert vom eigenen Tor bis ganz nach vorn. Ordne die Positionen.
    order: [Torwart, Abwehr, Mittelfeld, Sturm]
    help: [Wer steht ganz hinten?, Eine Position verbindet Verteidigung und Angriff.]
    solution: [Vor dem **Torwart** steht die **Abwehr**., Das **Mittelfeld** bringt den Ball zum **Sturm**.]
    altRoute:
      format: singleChoice
      prompt: Wer spielt näher am eigenen Tor?
      correct: die Abwehr
      wrong: [der Sturm]
      help: [Wer soll es beschützen?]
      solution: [Die Abwehr spielt hinten.]
  - id: anbieten
    difficulty: 2
    format: multipleChoice
    prompt: Du möchtest angespielt werden. Was hilft?
    correct: [in eine Lücke laufen, ein Handzeichen geben]
    wrong: [hinter einem Gegner warten, dem Ball den Rücken zudrehen]
    help: [Das Kind am Ball muss dich bemerken., Der Ball braucht eine freie Bahn zu dir.]
    solution: [In der **Lücke** bist du erreichbar., "Dein **Handzeichen** sagt: Ich bin bereit."]
    altRoute: frei-stehen
  - id: spielfortsetzung
    difficulty: 2
    format: matchPairs
    prompt: Wie geht es bei den Fußballprofis danach weiter?
    pairs: [[Ball im Seitenaus, Einwurf], [Ein Tor ist gefallen., Anstoß], [Foul im Mittelfeld, Freistoß]]
    help: [Nach einem Treffer geht es los wie am Anfang., Nur am Rand dürfen Feldspieler die Hände nehmen.]
    solution: [Vom Seitenaus kommt der Ball per **Einwurf** zurück., Nach einem Tor gibt es **Anstoß** und nach dem Foul einen **Freistoß**.]
    altRoute:
      format: singleChoice
      prompt: Womit beginnt jedes Fußballspiel?
      correct: mit dem Anstoß
      wrong: [mit dem Einwurf]
      help: [Der Ball liegt in der Mitte.]
      solution: [Es beginnt mit dem Anstoß. Den gibt es auch nach jedem Tor.]
  - id: pass-schneller
    difficulty: 2
    format: trueFalse
    prompt: Ein kräftiger Pass bringt den Ball schneller nach vorn als Dribbeln.
    figure: (Kind schießt) @pose-kick
    answer: true
    help: [Beim Dribbeln ist der Ball nur so schnell wie du., Kannst du einen festen Schuss überholen?]
    solution: [Der Satz **stimmt**., Der Ball ist schneller als jedes Kind. Die Abwehr hat dann wenig Zeit.]
    altRoute:
      format: singleChoice
      prompt: Du wirfst fest zur Wand und rennst sofort los. Wer ist zuerst dort?
      correct: der Ball
      wrong: [ich selbst]
      help: [Ein Wurf dauert nur einen Augenblick.]
      solution: [Der Ball ist zuerst dort.]
  - id: trainerin-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Höre die Trainerin. Welche Position bekommt Juna?
    listen: Ben geht ins Tor. Juna bleibt hinten und stoppt die Angreifer. Ali wartet vorn auf den Ball.
    correct: Abwehr
    wrong: [Sturm, Torwart]
    help: [Achte auf den zweiten Satz., Soll Juna Treffer erzielen oder verhindern?]
    solution: [Juna soll hinten die Angreifer stoppen., Das ist die Aufgabe der **Abwehr**.]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „einen Angriff abwehren“?
      correct: ihn stoppen
      wrong: [ihn starten]
      help: [Ein Schild wehrt etwas ab.]
      solution: [Abwehren heißt stoppen.]
  - id: alle-zum-ball
    difficulty: 3
    format: singleChoice
    prompt: Dein ganzes Team drängt sich um den Ball. Kein Pass kommt an. Was ändert ihr?
    figure: { type: drawing, label: Fünf Kreise dicht um einen Ball, width: 300, height: 150, svg: '<rect width="300" height="150" rx="12" fill="#BFE3A8"/><path d="M10 10H290V140H10zM150 10V140" fill="none" stroke="#FFFFFF" stroke-width="3"/><path d="M80 45h.1M109 66h.1M98 100h.1M62 100h.1M51 66h.1" stroke="#1F6FD0" stroke-width="28" stroke-linecap="round"/><circle cx="80" cy="75" r="8" fill="#FFFFFF" stroke="#212121" stroke-width="3"/>' }
    correct: Wir verteilen uns im Feld.
    wrong: [Wir rücken enger zusammen., Wir rufen alle noch lauter.]
    help: [Wie viel vom Feld bleibt ungenutzt?, Im Gedränge kann ein Gegner mehrere Kinder zugleich stören.]
    solution: [Ihr **verteilt euch im Feld**., Die Gegner müssen mitgehen. So entstehen Lücken für Pässe.]
    altRoute: frei-stehen
  - id: doppelpass-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du hast den Ball und willst einen Gegner mit einem Doppelpass ausspielen. Ordne.
    order: [zur Mitspielerin passen, ohne Ball vorbeilaufen, Ball zurückbekommen, aufs Tor schießen]
    help: [Der Ball nimmt einen Umweg um den Gegner., Er schaut dem Ball nach. Das ist dein Moment zum Starten.]
    solution: [Du **passt** und **läufst** sofort am Gegner vorbei., Hinter ihm **bekommst du den Ball zurück** und **schießt**.]
    altRoute:
      format: numberInput
      prompt: Aus wie vielen Pässen besteht ein Doppelpass?
      answer: 2
      help: [Einer geht hin und einer zurück.]
      solution: [Es sind 2 Pässe. Dazwischen läufst du.]
  - id: ueberzahl
    difficulty: 3
    format: singleChoice
    prompt: Ihr greift zu zweit an. Die einzige Verteidigerin stürmt auf dich zu. Was ist jetzt am klügsten?
    correct: zum Partner passen
    wrong: [auf mehr Gegner warten, in sie hineinlaufen]
    help: [Sie kann nicht an zwei Orten sein., Wen lässt sie gerade allein?]
    solution: [Du **passt zum Partner**. Er steht jetzt frei., So nutzt ihr eure Überzahl.]
    altRoute:
      format: numberInput
      prompt: Zwei greifen an. Einer davon wird gedeckt. Wie viele sind frei?
      answer: 1
      help: [Es gibt keinen zweiten Verteidiger.]
      solution: [Ein Angreifer ist frei.]
  - id: umschalten
    difficulty: 3
    format: clozeSelect
    prompt: Dein Team verliert vorn den Ball. Die Gegner stürmen los. Setze ein.
    text: Wir schalten auf _ um und schützen _ Tor.
    gaps: [[Abwehr, Angriff], [unser, ihr]]
    help: [Mit dem Ball wechseln auch die Aufgaben., Wo droht jetzt ein Treffer?]
    solution: [Ohne Ball seid ihr sofort in der **Abwehr**., "Alle denken jetzt: Wir schützen **unser** Tor."]
    altRoute:
      format: singleChoice
      prompt: Die Gegner haben den Ball. Wer greift an?
      correct: die Gegner
      wrong: [mein Team]
      help: [Nur mit Ball kann man treffen.]
      solution: [Die Gegner greifen an. Ihr verteidigt.]
  - id: taeuschung
    difficulty: 3
    format: trueFalse
    prompt: Links antäuschen und dann rechts vorbeidribbeln ist ein Foul.
    answer: false
    help: [Wird dabei jemand gehalten oder gestoßen?, Profis bekommen für solche Tricks Applaus.]
    solution: [Der Satz **stimmt nicht**. So eine Finte ist erlaubt., Probiere es in Zeitlupe. Neige dich nach links und gehe dann nach rechts.]
    altRoute:
      format: singleChoice
      prompt: Was ist ein Foul?
      correct: den Gegner stoßen
      wrong: [die Richtung wechseln]
      help: [Was kann wehtun?]
      solution: [Stoßen ist ein Foul. Die Richtung darfst du wechseln.]
  - id: deckungsarten
    difficulty: 3
    format: sorting
    prompt: Ihr könnt einen bestimmten Gegner decken oder einen Raum. Wozu gehört die Ansage?
    groups:
      - { category: Gegner decken, items: [Ich folge Mia überallhin., Ich nehme die Nummer 7.] }
      - { category: Raum decken, items: [Ich sichere die Mitte., Ich bleibe hinten links.] }
    help: [Nennt die Ansage eine Person oder einen Ort?, Auch eine Zahl auf dem Trikot meint jemanden.]
    solution: [Mia und die Nummer 7 sind bestimmte **Gegner**., Die Mitte und hinten links sind **Räume**. Dort übernimmst du jeden Angreifer.]
    altRoute:
      format: singleChoice
      prompt: Was ist ein Raum auf dem Spielfeld?
      correct: die linke Seite
      wrong: [die schnelle Stürmerin]
      help: [Ein Raum läuft nicht weg.]
      solution: [Die linke Seite ist ein Raum.]
  - id: brennball-luecke
    difficulty: 3
    format: singleChoice
    prompt: Beim Brennball darfst du laufen, bis die Fänger den Ball zurückgebracht haben. Wohin wirfst du ihn?
    correct: weit in eine leere Ecke
    wrong: [hoch zur besten Fängerin, kurz vor die Füße der Fänger]
    help: [Du brauchst möglichst viel Zeit., Wann haben die anderen den längsten Weg?]
    solution: [Du wirfst **weit in eine leere Ecke** des Feldes., Schau dir darum vor dem Wurf die Lücken an.]
    altRoute:
      format: singleChoice
      prompt: Welchen Ball holst du schneller?
      correct: einen direkt neben mir
      wrong: [einen weit weg von mir]
      help: [Jeder Schritt kostet Zeit.]
      solution: [Einen nahen Ball hast du sofort. Das gilt auch für die Fänger.]
  - id: ball-auf-linie
    difficulty: 3
    format: trueFalse
    prompt: Beim Fußball ist der Ball erst im Aus, wenn er ganz hinter der Linie ist. Dieser Ball ist noch im Spiel.
    figure: { type: drawing, label: Ein Ball am Rand des grünen Feldes, width: 300, height: 130, svg: '<path d="M0 0H300V130H0z" fill="#C9B79C"/><path d="M0 0H150V130H0z" fill="#4CAF50"/><path d="M140 0h28V130H140z" fill="#FFFFFF"/><circle cx="184" cy="65" r="32" fill="#FFB92E" stroke="#212121" stroke-width="3"/><path d="M184 50l14 10-5 17h-18l-5-17z" fill="#212121"/>' }
    answer: true
    help: [Das Spielfeld ist grün. Schau auf den linken Rand des Balls., Siehst du eine Lücke zwischen Ball und Linie?]
    solution: [Der Satz **stimmt**. Ein Stück vom Ball ist noch auf der Linie., Beim Fußball gehört die Linie zum Feld.]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „ganz hinter der Linie“?
      correct: Kein Stück ist mehr auf ihr.
      wrong: [Die Hälfte ist noch auf ihr.]
      help: [Ganz heißt vollständig.]
      solution: [Kein Stück vom Ball darf mehr auf der Linie sein.]
altRoutes:
  - id: frei-stehen
    format: singleChoice
    prompt: Wo kannst du einen Pass in Ruhe annehmen?
    correct: mit viel Platz um mich
    wrong: [mitten im Gedränge]
    help: [Niemand soll dazwischenkommen.]
    solution: [Du brauchst Platz. Den suchst du dir schon ohne Ball.]
  - id: gegner-im-weg
    format: trueFalse
    prompt: Wer genau im Weg des Balls steht, kann ihn stoppen.
    figure: { type: scene, backdrop: meadow, rows: [[(Schütze) @pose-kick, (Verteidiger) @pose-stand, (Tor) @goal-net]] }
    answer: true
    help: [Verfolge den Ball nach rechts.]
    solution: [Der Satz stimmt. Der Ball kommt dort nicht durch.]
