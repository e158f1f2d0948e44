title: Tanzen
order: 4
picture: man-dancing-medium
competenceArea: Turnen und Tanzen
prerequisites: [physicalEducation-1-so-bewege-ich-mich]
exercises:
  - id: musik-tempo
    difficulty: 1
    format: listenAndChoose
    prompt: Du machst zu jedem Ton einen Schritt. Wie bewegst du dich?
    listen: { instrument: cello, notes: C3/2 E3/2 G3/2 C3/2, tempo: 76 }
    correct: langsam schreiten @pose-walk
    wrong: [schnell laufen @pose-run]
    help: [Wippe bei jedem neuen Ton mit., Wie lange wartest du auf den nächsten?]
    solution: [Die Töne sind lang und ruhig. Dazu kannst du **langsam schreiten**., Schreite vier Schritte wie eine Königin oder ein König.]
    altRoute:
      format: singleChoice
      prompt: Welche Schritte passen zu langen, ruhigen Tönen?
      correct: langsame
      wrong: [hastige]
      help: [Ein Schritt dauert so lange wie ein Ton.]
      solution: [Lange Töne ergeben langsame Schritte.]
  - id: aufstellung-kreis
    difficulty: 1
    format: singleChoice
    prompt: Jeder Punkt ist ein Kind, von oben gesehen. Wie heißt die Aufstellung?
    figure: { type: drawing, label: Acht Punkte um eine freie Mitte, width: 300, height: 160, svg: '<path d="M150 22h.1M191 39h.1M208 80h.1M191 121h.1M150 138h.1M109 121h.1M92 80h.1M109 39h.1" stroke="#8D5FC7" stroke-width="26" stroke-linecap="round"/>' }
    correct: Kreis
    wrong: [Reihe, Gasse]
    help: [Verbinde die Punkte mit dem Finger., Gibt es ein erstes und ein letztes Kind?]
    solution: [Die Kinder stehen im **Kreis**., So kann jedes Kind alle anderen sehen.]
    altRoute:
      format: trueFalse
      prompt: In einer Reihe stehen alle auf einer geraden Linie.
      answer: true
      help: [Denke an Stühle im Kino.]
      solution: [Der Satz stimmt. Eine Reihe ist nicht rund.]
  - id: ebenen
    difficulty: 1
    format: dragOrder
    prompt: Du kannst tief am Boden oder hoch oben tanzen. Ordne von tief nach hoch.
    order: [liegen @pose-lie, hocken @pose-squat, stehen @pose-stand, springen @pose-jump]
    help: [Achte auf die Höhe des Kopfes., Ganz am Ende verlässt du den Boden.]
    solution: ["Von tief nach hoch: **liegen, hocken, stehen, springen**.", Der Wechsel der Höhe macht einen Tanz spannend.]
    altRoute:
      format: singleChoice
      prompt: Wobei ist dein Kopf näher am Boden?
      correct: liegen @pose-lie
      wrong: [hocken @pose-squat]
      help: [Wo berührt er die Matte?]
      solution: [Im Liegen bist du am tiefsten.]
  - id: klatsch-stampf
    difficulty: 1
    format: sequenceRhythm
    prompt: Höre den Tanzrhythmus und tippe ihn nach.
    listen: [{ instrument: stomp, notes: x x, tempo: 80 }, { instrument: clap, notes: x, tempo: 80 }]
    pads:
      - { text: klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
      - { text: stampfen, picture: foot-medium, listen: { instrument: stomp, notes: x } }
    answer: [stampfen, stampfen, klatschen]
    help: [Füße klingen dumpf. Hände klingen hell., Die ersten beiden Geräusche sind gleich.]
    solution: ["Du hörst **stampfen, stampfen, klatschen**.", Mache es viermal hintereinander nach!]
    altRoute:
      format: listenAndChoose
      prompt: So beginnt der Rhythmus. Was hörst du?
      listen: { instrument: stomp, notes: x x, tempo: 70 }
      correct: stampfen @foot-medium
      wrong: [klatschen @clapping-hands-medium]
      help: [Es klingt tief.]
      solution: [Am Anfang wird gestampft.]
  - id: tanzen-fuer-alle
    difficulty: 1
    format: trueFalse
    prompt: Man kann auch im Rollstuhl tanzen.
    figure: (Mensch im Rollstuhl) @person-in-manual-wheelchair-medium
    answer: true
    help: [Tanzen heißt Bewegung zu Musik., Was lässt sich außer den Beinen bewegen?]
    solution: [Der Satz **stimmt**. Im Rollstuhltanz gibt es sogar Weltmeisterschaften., Tanze im Sitzen nur mit Armen und Schultern.]
    altRoute:
      format: trueFalse
      prompt: Arme und Kopf können sich zur Musik bewegen.
      answer: true
      help: [Nicke zu einem Lied.]
      solution: [Der Satz stimmt. Auch das ist Tanzen.]
  - id: ballettschuhe
    difficulty: 1
    format: tapImage
    prompt: Welche Schuhe gehören zum Ballett? Tippe darauf.
    figure: { type: scene, backdrop: shelf, rows: [[(Schlittschuh) @ice-skate, (Ballettschuhe) @ballet-shoes, (Wanderschuh) @hiking-boot]] }
    answer: [Ballettschuhe]
    help: [Beim Ballett tanzt man leicht und leise., Gekreuzte Bänder halten die Schuhe am Fuß.]
    solution: [Die **Ballettschuhe** in der Mitte sind leicht und biegsam., Hebe die Fersen und gehe drei leise Schritte.]
    altRoute:
      format: singleChoice
      prompt: Wo tanzt man Ballett?
      correct: auf einer Bühne
      wrong: [auf einem Bergweg]
      help: [Man sieht es im Theater.]
      solution: [Auf der Bühne braucht man leichte Schuhe.]
  - id: stopptanz
    difficulty: 1
    format: clozeSelect
    prompt: Ihr spielt Stopptanz. Setze ein.
    figure: (Musik aus) @muted-speaker
    text: Geht die Musik aus, _ alle.
    gaps: [[erstarren, rennen, hüpfen]]
    help: [Der Name des Spiels hilft dir., Ohne Musik sehen alle aus wie Statuen.]
    solution: [Ohne Musik **erstarren** alle., Zapple kurz und friere dann plötzlich ein!]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „Stopp“?
      correct: anhalten
      wrong: [schneller werden]
      help: [Denke an das rote Verkehrsschild.]
      solution: [Stopp heißt anhalten.]
  - id: eng-tanzen
    difficulty: 1
    format: trueFalse
    prompt: Für Drehungen mit offenen Armen stellt ihr euch am besten dicht zusammen.
    figure: (Tänzerin) @woman-dancing-medium-dark
    answer: false
    help: [Deine Hände ziehen dabei einen großen Kreis., Wer steht in diesem Kreis?]
    solution: [Der Satz **stimmt nicht**. Ihr würdet euch treffen., Schau dich vorher um und halte zwei Armlängen Abstand.]
    altRoute:
      format: singleChoice
      prompt: Wer braucht beim Drehen mehr Platz?
      correct: Arme offen @pose-one-leg
      wrong: [Arme am Körper @pose-stand]
      help: [Vergleiche die Breite.]
      solution: [Offene Arme brauchen mehr Platz.]
  - id: schlaege-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Zu jedem Schlag gehört ein Schritt. Wie viele Schritte hat dieser Tanzteil?
    listen: { instrument: claves, notes: x x x x x x x x, tempo: 92 }
    answer: 8
    help: [Gehe auf der Stelle mit., Zähle laut vom ersten Schlag an.]
    solution: [Der Teil hat **8** Schritte., Bei vielen Tänzen zählt man bis acht und beginnt dann neu.]
    altRoute:
      format: numberInput
      prompt: Das ist die erste Hälfte. Wie viele Schläge hörst du?
      listen: { instrument: claves, notes: x x x x, tempo: 76 }
      answer: 4
      help: [Nimm die Finger dazu.]
      solution: [Es sind 4 Schläge.]
  - id: nachstellschritt
    difficulty: 2
    format: sequenceRhythm
    prompt: Der rechte Fuß macht einen Schritt zur Seite, der linke tippt daneben. Dann geht es genauso nach links. Welcher Fuß ist jeweils dran?
    pads: [linker Fuß, rechter Fuß]
    answer: [rechter Fuß, linker Fuß, linker Fuß, rechter Fuß]
    help: [Stehe auf und probiere es langsam., "Der Fuß, der gerade getippt hat, beginnt den Rückweg."]
    solution: ["Hin geht es mit **rechts, links**. Zurück geht es mit **links, rechts**.", "Sprich dazu: Seit, tipp, seit, tipp."]
    altRoute:
      format: singleChoice
      prompt: Du machst einen Schritt nach links, ohne die Beine zu kreuzen. Welcher Fuß beginnt?
      correct: der linke
      wrong: [der rechte]
      help: [Welcher Fuß hat dort freie Bahn?]
      solution: [Nach links beginnt der linke Fuß.]
  - id: raumwege
    difficulty: 2
    format: matchPairs
    prompt: Diese Wege kannst du durch den Raum tanzen. Wie heißen sie?
    pairs:
      - [{ label: Weg mit Ecken, figure: { type: drawing, label: Weg mit Ecken, width: 120, height: 70, svg: '<path d="M10 55L30 15L50 55L70 15L90 55L110 15" fill="none" stroke="#8D5FC7" stroke-width="5"/>' } }, Zickzack]
      - [{ label: Weg mit Bögen, figure: { type: drawing, label: Weg mit Bögen, width: 120, height: 70, svg: '<path d="M9 35a17 20 0 0 1 34 0a17 20 0 0 0 34 0a17 20 0 0 1 34 0" fill="none" stroke="#8D5FC7" stroke-width="5"/>' } }, Schlangenlinie]
      - [{ label: Weg zur Mitte, figure: { type: drawing, label: Weg zur Mitte, width: 120, height: 70, svg: '<path d="M28 38a32 32 0 0 1 64 0a26 26 0 0 1-52 0a20 20 0 0 1 40 0a14 14 0 0 1-28 0a8 8 0 0 1 16 0" fill="none" stroke="#8D5FC7" stroke-width="5"/>' } }, Spirale]
    help: [Fahre jeden Weg mit dem Finger nach., Einer hat Spitzen. Einer sieht aus wie ein Schneckenhaus.]
    solution: [Der **Zickzack** hat Ecken und die **Schlangenlinie** Bögen., Die **Spirale** windet sich zur Mitte. Male sie mit dem Arm in die Luft.]
    altRoute:
      format: singleChoice
      prompt: Wie bewegt sich eine Schlange?
      figure: (Schlange) @snake
      correct: in weichen Bögen
      wrong: [mit spitzen Ecken]
      help: [Schau auf ihren Körper.]
      solution: [Eine Schlangenlinie hat weiche Bögen.]
  - id: choreografie
    difficulty: 2
    format: singleChoice
    prompt: Die Klasse übt für das Fest eine Choreografie ein. Was ist das?
    figure: (Tänzer) @man-dancing-dark
    correct: eine feste Folge von Bewegungen
    wrong: [ein Lied für mehrere Stimmen, ein Kostüm für den Auftritt]
    help: [Man kann sie üben und auswendig lernen., Durch sie wissen alle den nächsten Schritt.]
    solution: [Eine Choreografie ist **eine feste Folge von Bewegungen**., Erfinde drei Bewegungen und wiederhole sie. Schon hast du eine!]
    altRoute:
      format: singleChoice
      prompt: Alle sollen gleich tanzen. Was müsst ihr absprechen?
      correct: die Schritte
      wrong: [die Schuhgröße]
      help: [Was sehen die Zuschauer?]
      solution: [Ihr legt die Folge der Schritte fest.]
  - id: fliessend-oder-eckig
    difficulty: 2
    format: sorting
    prompt: Du tanzt diese Dinge nach. Bewegst du dich fließend oder ruckartig?
    groups:
      - { category: fließend, items: [Seifenblase @bubbles, schwebende Feder @feather] }
      - { category: ruckartig, items: [alter Roboter @robot, zuckender Blitz @high-voltage] }
    help: [Zeige jedes Ding mit einem Arm., Wo stoppt die Bewegung immer wieder plötzlich?]
    solution: [Seifenblase und Feder bewegen sich **fließend**., Roboter und Blitz bewegen sich **ruckartig**. Probiere beides!]
    altRoute:
      format: trueFalse
      prompt: Eine Feder sinkt weich und ohne Ruck zu Boden.
      figure: (Feder) @feather
      answer: true
      help: [Sie schaukelt in der Luft.]
      solution: [Der Satz stimmt. So eine Bewegung heißt fließend.]
  - id: solo-paar-gruppe
    difficulty: 2
    format: matchPairs
    prompt: Wie viele tanzen? Verbinde.
    pairs: [[Solo, ein Kind], [Paartanz, zwei Kinder], [Gruppentanz, viele Kinder]]
    help: [Beginne mit den Wörtern aus deinem Alltag., Wie viele Socken sind ein Paar?]
    solution: [Ein Paar sind **zwei**. Eine Gruppe sind **viele**., Solo bedeutet allein. Da tanzt **ein Kind**.]
    altRoute:
      format: numberInput
      prompt: Wie viele Schuhe sind ein Paar?
      figure: (Tanzschuhe) @ballet-shoes
      answer: 2
      help: [Zähle im Bild.]
      solution: [Ein Paar sind 2.]
  - id: betonung
    difficulty: 2
    format: listenAndChoose
    prompt: Beim lauten Schlag stampfst du, bei den leisen tippst du. Welches Muster passt?
    listen: { instrument: drum, notes: x!ff x!pp x x!ff x!pp x x!ff x!pp x, tempo: 100 }
    correct: stampf, tipp, tipp
    wrong: ["stampf, stampf, tipp", "stampf, tipp, tipp, tipp"]
    help: [Achte zuerst nur auf die lauten Schläge., Zähle dann die leisen dazwischen.]
    solution: ["Auf einen lauten Schlag folgen zwei leise: **stampf, tipp, tipp**.", So zählt man auch beim Walzer.]
    altRoute:
      format: numberInput
      prompt: Wie viele leise Schläge folgen auf den lauten?
      listen: { instrument: drum, notes: x!ff x!pp x, tempo: 70 }
      answer: 2
      help: [Zähle den ersten Schlag nicht mit.]
      solution: [Es folgen 2 leise Schläge.]
  - id: mitzaehlen
    difficulty: 2
    format: trueFalse
    prompt: Leises Mitzählen hilft einer Gruppe, gleichzeitig zu tanzen.
    figure: (Noten) @musical-notes
    answer: true
    help: [Jede Bewegung gehört zu einem bestimmten Schlag., Woher wissen alle den Moment für den Sprung?]
    solution: [Der Satz **stimmt**., Zähle bis vier und klatsche immer auf die Eins.]
    altRoute:
      format: singleChoice
      prompt: Ihr wollt zugleich hochspringen. Was hilft?
      correct: gemeinsam bis drei zählen
      wrong: [sich die Ohren zuhalten]
      help: [Ihr braucht ein gemeinsames Zeichen.]
      solution: [Zählen gibt allen denselben Moment.]
  - id: spiegeltanz
    difficulty: 3
    format: singleChoice
    prompt: Mara steht dir gegenüber und hebt ihren rechten Arm. Du bist ihr Spiegelbild. Was hebst du?
    figure: (Spiegel) @mirror
    correct: meinen linken Arm
    wrong: [meinen rechten Arm, meine beiden Arme]
    help: [Eure erhobenen Hände sollen sich genau gegenüber sein., Beim Händeschütteln gehen die Arme über Kreuz. Hier nicht.]
    solution: [Du hebst **deinen linken Arm**., Er liegt genau gegenüber von Maras rechtem Arm.]
    altRoute:
      format: trueFalse
      prompt: Zwei Kinder geben sich die rechte Hand. Ihre Arme laufen dabei schräg zur anderen Seite.
      figure: (Handschlag) @handshake
      answer: true
      help: [Stelle dir eine Begrüßung vor.]
      solution: [Der Satz stimmt. Gerade gegenüber von rechts liegt links.]
  - id: vierteldrehungen
    difficulty: 3
    format: numberInput
    prompt: Du schaust zum Publikum. Nach wie vielen Vierteldrehungen nach rechts schaust du zum ersten Mal wieder hin?
    figure: (Drehpfeile) @clockwise-vertical-arrows
    answer: 4
    help: [Mit jeder Vierteldrehung schaust du zur nächsten Wand., Probiere es langsam aus und zähle die Wände.]
    solution: ["Du schaust zur Seite, nach hinten, zur anderen Seite und nach vorn.", "**4** Vierteldrehungen sind eine ganze Drehung."]
    altRoute:
      format: singleChoice
      prompt: Zwei Vierteldrehungen sind eine halbe Drehung. Wohin schaust du danach?
      correct: nach hinten
      wrong: [wieder nach vorn]
      help: [Die Hälfte des Weges fehlt noch.]
      solution: [Du schaust nach hinten. Es fehlen noch zwei Viertel.]
  - id: rueckwaerts-tanzen
    difficulty: 3
    format: sequenceRhythm
    prompt: Tanze diese Folge rückwärts wie einen zurückgespulten Film. Tippe sie.
    figure: { type: scene, backdrop: plain, rows: [[Hocke @pose-squat, Sprung @pose-jump, Sprung @pose-jump, Stand @pose-stand]] }
    pads: [Hocke @pose-squat, Stand @pose-stand, Sprung @pose-jump]
    answer: [Stand, Sprung, Sprung, Hocke]
    help: [Das Ende wird zum Anfang., Lies die Bilder von rechts nach links.]
    solution: ["Rückwärts heißt es **Stand, Sprung, Sprung, Hocke**.", So wird aus einer Folge ein neuer Tanzteil.]
    altRoute:
      format: singleChoice
      prompt: Hocke, Sprung, Sprung, Stand. Womit endet die Folge?
      correct: Stand @pose-stand
      wrong: [Hocke @pose-squat]
      help: [Lies das letzte Wort.]
      solution: [Sie endet im Stand. Rückwärts beginnst du damit.]
  - id: schritt-vergessen
    difficulty: 3
    format: singleChoice
    prompt: Beim Auftritt vergisst du einen Schritt. Wie passt du schnell wieder zur Gruppe?
    correct: Ich steige beim nächsten Schritt ein.
    wrong: [Ich beginne den Tanz noch mal von vorn., Ich hole den Schritt in Ruhe nach.]
    help: [Die Musik wartet nicht., Wo sind die anderen inzwischen?]
    solution: [Du **steigst beim nächsten Schritt ein**., So machen es auch Profis. Oft merkt es niemand.]
    altRoute:
      format: singleChoice
      prompt: Im Chor verpasst du ein Wort. Wo singst du weiter?
      correct: da, wo die anderen sind
      wrong: [ganz am Anfang des Liedes]
      help: [Ihr wollt zusammen klingen.]
      solution: [Du singst mit den anderen weiter.]
  - id: musikteile
    difficulty: 3
    format: listenAndChoose
    prompt: Zur Flöte geht ihr im Kreis, zur Trommel klatscht ihr. Welcher Tanzplan passt?
    listen: [{ instrument: flute, notes: C5 E5 G5 E5 }, { instrument: drum, notes: x x x x }, { instrument: flute, notes: C5 E5 G5 C5 }]
    correct: gehen, klatschen, gehen
    wrong: ["klatschen, gehen, klatschen", "gehen, gehen, klatschen"]
    help: [Die Musik hat drei Teile., Merke dir für jeden Teil das Instrument.]
    solution: ["Du hörst Flöte, Trommel und wieder Flöte.", "Der Plan heißt **gehen, klatschen, gehen**."]
    altRoute:
      format: listenAndChoose
      prompt: Welches Instrument beginnt?
      listen: { instrument: flute, notes: C5 E5 G5 E5 }
      correct: Flöte @flute
      wrong: [Trommel @drum]
      help: [Du hörst eine Melodie.]
      solution: [Die Flöte beginnt. Ihr geht also zuerst.]
  - id: zurueck-zum-platz
    difficulty: 3
    format: clozeSelect
    prompt: Du tanzt vier Schritte vor und zwei nach rechts, ohne dich zu drehen. Wie kommst du an deinen Platz zurück?
    text: Ich tanze zwei Schritte nach _ und vier Schritte nach _.
    gaps: [[links, rechts], [hinten, vorn]]
    help: [Zeichne den Weg mit dem Finger auf den Tisch., Jede Richtung braucht ihr Gegenteil.]
    solution: [Zwei Schritte nach **links** heben die Schritte nach rechts auf., Vier Schritte nach **hinten** bringen dich zum Start.]
    altRoute:
      format: singleChoice
      prompt: Du gehst einen Schritt vor. Wie kommst du zurück?
      correct: ein Schritt nach hinten
      wrong: [ein Schritt zur Seite]
      help: [Probiere es aus.]
      solution: [Du brauchst die Gegenrichtung.]
  - id: kreis-zur-mitte
    difficulty: 3
    format: trueFalse
    prompt: Alle im Kreis schauen zur Mitte und gehen rückwärts. Dabei wird der Kreis kleiner.
    answer: false
    help: [Die Mitte liegt vor jedem Kind., Kommt ihr euch näher oder entfernt ihr euch?]
    solution: [Der Satz **stimmt nicht**. Alle entfernen sich von der Mitte., Der Kreis wird größer wie eine Blüte beim Öffnen.]
    altRoute:
      format: singleChoice
      prompt: Du schaust zur Tür und gehst rückwärts. Wo bist du dann?
      correct: weiter weg von der Tür
      wrong: [näher an der Tür]
      help: [Dein Rücken geht voran.]
      solution: [Du entfernst dich von ihr.]
  - id: bewegung-veraendern
    difficulty: 3
    format: sorting
    prompt: Du veränderst einen Tanzschritt. Änderst du das Tempo, die Richtung oder die Kraft?
    groups:
      - { category: Tempo, items: [in Zeitlupe, doppelt so schnell] }
      - { category: Richtung, items: [rückwärts, seitwärts] }
      - { category: Kraft, items: [federleicht, fest stampfend] }
    help: [Probiere jede Karte mit einem Schritt aus., "Frage dich: wie schnell, wohin oder wie stark?"]
    solution: [Zeitlupe und doppelt so schnell ändern das **Tempo**., Rückwärts und seitwärts sind **Richtungen**., Federleicht und stampfend brauchen verschieden viel **Kraft**.]
    altRoute:
      format: singleChoice
      prompt: Auf welche Frage antwortet „rückwärts“?
      correct: Wohin?
      wrong: [Wie schnell?]
      help: [Rückwärts geht langsam und auch flott.]
      solution: [Rückwärts nennt die Richtung.]
