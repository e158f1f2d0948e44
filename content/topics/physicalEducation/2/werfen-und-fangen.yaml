title: Werfen und fangen
order: 4
picture: pose-throw
competenceArea: Laufen, Springen, Werfen
prerequisites: [physicalEducation-1-baelle]
acceptedWords: [plumpsen]
exercises:
  - id: wer-holt-aus
    difficulty: 1
    format: tapImage
    prompt: Welches Kind holt zum Wurf aus? Tippe es an.
    figure: { type: scene, backdrop: gym, rows: [[(Prellen) @pose-bounce, (Fangen) @pose-catch, (Ausholen) @pose-throw]] }
    answer: [Ausholen]
    help: [Suche auf jedem Bild den Ball., Vor dem Wurf ist die Hand weit hinten.]
    solution: [Das Kind **rechts** hält den Ball hinter dem Kopf., So holt es Schwung. Mache es mit leerer Hand nach!]
    altRoute: ausholen
  - id: blick-beim-fangen
    difficulty: 1
    format: singleChoice
    prompt: Wohin schaust du beim Fangen?
    correct: zum Ball @volleyball
    wrong: [zu den Schuhen @running-shoe, zur Tür @door]
    help: [Deine Augen zeigen den Händen den Weg., Was kommt gerade auf dich zu?]
    solution: [Du schaust **zum Ball**., So sind deine Hände rechtzeitig an der richtigen Stelle.]
    altRoute: augen-zu
  - id: beide-haende
    difficulty: 1
    format: trueFalse
    prompt: Einen großen Ball fängst du mit beiden Händen am sichersten.
    figure: (Kind fängt) @pose-catch
    answer: true
    help: [Schau auf die Arme des Kindes., Passt ein großer Ball gut in eine Hand?]
    solution: [Der Satz **stimmt**., Zwei Hände halten den Ball von beiden Seiten.]
    altRoute: offene-hand
  - id: weitwurf-ball
    difficulty: 1
    format: singleChoice
    prompt: Was kannst du mit einer Hand am weitesten werfen?
    correct: Tennisball @tennis-ball
    wrong: [Luftballon @balloon, Medizinball @medicine-ball]
    help: [Sehr leichte Dinge bremst die Luft., Sehr schwere Dinge plumpsen schnell herunter.]
    solution: [Der **Tennisball** passt gut in die Hand., Er ist nicht zu schwer und nicht zu leicht.]
    altRoute: ballon-schwebt
  - id: fanghaende
    difficulty: 1
    format: singleChoice
    prompt: Welche Hände sind bereit zum Fangen?
    correct: (offene Hände) @open-hands-medium
    wrong: [(Faust) @raised-fist-medium, (geschlossene Hände) @folded-hands-medium]
    help: [Der Ball braucht Platz., Die Finger sollen ihn gleich umschließen.]
    solution: [In **offene Hände** passt der Ball hinein., Spreize die Finger und forme einen Korb vor deiner Brust.]
    altRoute: offene-hand
  - id: ball-verben
    difficulty: 1
    format: matchPairs
    prompt: Wohin bewegt sich der Ball? Verbinde.
    pairs: [[werfen @pose-throw, weit von mir weg], [fangen @pose-catch, in meine Arme], [prellen @pose-bounce, zum Boden und zurück]]
    help: [Die Pfeile und Striche zeigen den Weg., Ein Pfeil zeigt nach unten und nach oben.]
    solution: [Beim Werfen fliegt er **weg**. Beim Fangen kommt er **in deine Arme**., Beim Prellen springt er **zum Boden und zurück**.]
    altRoute:
      format: trueFalse
      prompt: Beim Fangen kommt der Ball zu dir.
      figure: (Kind fängt) @pose-catch
      answer: true
      help: [Wo ist der Ball am Ende?]
      solution: [Der Satz stimmt. Am Ende hältst du ihn fest.]
  - id: wurfspiele
    difficulty: 1
    format: multipleChoice
    prompt: Bei welchen Sportarten wirft man den Ball ins Ziel?
    correct: [Handball @person-playing-handball-medium, Basketball @basketball]
    wrong: [Hockey @field-hockey, Tischtennis @ping-pong]
    help: [Zum Werfen brauchst du nur die Hände., Auf zwei Bildern siehst du einen Schläger.]
    solution: [Beim **Handball** wirfst du aufs Tor., Beim **Basketball** wirfst du auf den Korb.]
    altRoute:
      format: singleChoice
      prompt: Womit spielt man beim Hockey den Ball?
      figure: (Hockey) @field-hockey
      correct: mit dem Schläger
      wrong: [mit den Händen]
      help: [Was siehst du neben dem Ball?]
      solution: [Man spielt mit dem Schläger. Geworfen wird nicht.]
  - id: ruecken-zuwerfen
    difficulty: 1
    format: trueFalse
    prompt: Du wirfst Ella den Ball am besten zu, wenn sie wegschaut.
    figure: (Ella) @girl-medium-light
    answer: false
    help: [Weiß Ella dann vom Ball?, Er könnte sie am Kopf treffen.]
    solution: [Der Satz **stimmt nicht**., "Rufe ihren Namen. Wirf erst, wenn sie dich anschaut."]
    altRoute: augen-zu
  - id: wurf-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Wie geht ein weiter Wurf? Ordne von Anfang an.
    figure: (Tennisball) @tennis-ball
    order: [Ball greifen, weit ausholen, Arm nach vorn ziehen, Ball loslassen]
    help: [Wirf einmal mit leerer Hand in Zeitlupe., Der Arm geht erst zurück.]
    solution: [Du **greifst** den Ball und **holst aus**., Dann **ziehst du den Arm nach vorn** und **lässt los**.]
    altRoute: ausholen
  - id: gegenbein
    difficulty: 2
    format: clozeSelect
    prompt: Du wirfst aus dem Stand mit rechts. Wie stehst du am besten?
    figure: (Füße) @footprints
    text: Vorn steht der _ Fuß.
    gaps: [[linke, rechte]]
    help: [Probiere beides langsam mit leeren Händen aus., Wurfarm und vorderes Bein arbeiten über Kreuz.]
    solution: [Der **linke** Fuß steht vorn. So kannst du weit ausholen., Wirfst du mit links? Dann ist es umgekehrt.]
    altRoute: ueber-kreuz
  - id: fangen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ein Ball fliegt zu dir. Was tust du nacheinander?
    figure: (Kind fängt) @pose-catch
    order: [Arme entgegenstrecken, Ball greifen, Ball zum Körper ziehen]
    help: [Deine Hände holen den Ball in der Luft ab., Am Ende liegt er sicher an deiner Brust.]
    solution: [Du **streckst die Arme** aus und **greifst** zu., Dann **ziehst du den Ball zum Körper**. Das bremst ihn weich.]
    altRoute: nachgeben
  - id: klatschen-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Nuri wirft den Ball hoch und klatscht. Wie oft schafft er es?
    figure: (Klatschende Hände) @clapping-hands-medium
    listen: { instrument: clap, notes: x x x x, tempo: 150 }
    answer: 4
    help: [Nuri klatscht schnell. Höre ruhig mehrmals hin., Tippe jedes Klatschen auf den Tisch.]
    solution: [Nuri schafft es **viermal**., Ein hoher Wurf gibt ihm viel Zeit dafür.]
    altRoute:
      format: numberInput
      prompt: Nun klatscht Nuri in Zeitlupe. Wie oft?
      listen: { instrument: clap, notes: x x x x, tempo: 55 }
      answer: 4
      help: [Zähle mit den Fingern.]
      solution: [Er klatscht viermal.]
  - id: kunststueck
    difficulty: 2
    format: sequenceRhythm
    prompt: Klatsche zweimal, während dein Ball in der Luft ist. Tippe das ganze Kunststück.
    pads: [fangen @pose-catch, werfen @pose-throw, klatschen @clapping-hands-medium]
    answer: [werfen, klatschen, klatschen, fangen]
    help: [Zuerst müssen deine Hände frei werden., Am Schluss hast du den Ball wieder.]
    solution: ["Es geht so: **werfen, klatschen, klatschen, fangen**.", Übe es mit einem unsichtbaren Ball.]
    altRoute:
      format: trueFalse
      prompt: Mit einem Ball in beiden Händen kannst du gut klatschen.
      answer: false
      help: [Was ist dann zwischen deinen Händen?]
      solution: [Der Satz stimmt nicht. Erst musst du den Ball hochwerfen.]
  - id: weit-oder-genau
    difficulty: 2
    format: sorting
    prompt: Geht es ums Treffen oder um die Weite? Sortiere.
    groups:
      - { category: treffen @bullseye, items: [Dosen abwerfen, in den Korb werfen] }
      - { category: Weite @straight-ruler, items: [über die ganze Wiese, möglichst viele Meter] }
    help: [Wo gibt es ein kleines Ziel?, Wo würdest du ein Maßband brauchen?]
    solution: [Dosen und Korb musst du **treffen**. Das ist ein Zielwurf., Bei Wiese und Metern zählt die **Weite**. Das ist ein Weitwurf.]
    altRoute:
      format: singleChoice
      prompt: Wann gewinnst du beim Dosenwerfen?
      correct: Die Dosen fallen um.
      wrong: [Der Ball fliegt weit vorbei.]
      help: [Was wird am Ende gezählt?]
      solution: [Du musst die Dosen treffen.]
  - id: nah-zuwerfen
    difficulty: 2
    format: singleChoice
    prompt: Ein kleines Kind steht nah vor dir. Wie wirfst du ihm zu?
    figure: (Kleines Kind) @child-medium-dark
    correct: sanft von unten
    wrong: [kräftig von oben, schnell zum Kopf]
    help: [Das Kind soll den Ball fangen können., Es braucht Zeit zum Zugreifen.]
    solution: [Du wirfst **sanft von unten**., So fliegt der Ball langsam in seine Arme.]
    altRoute: langsamer-ball
  - id: baelle-holen
    difficulty: 2
    format: trueFalse
    prompt: Beim Weitwurf holt ihr die Bälle erst, wenn niemand mehr wirft.
    figure: (Kind wirft) @pose-throw
    answer: true
    help: [Wo liegen die geworfenen Bälle?, Dort landen auch die nächsten Würfe.]
    solution: [Der Satz **stimmt**. Sonst könnte jemand getroffen werden., Die Lehrkraft gibt das Zeichen zum Holen.]
    altRoute:
      format: singleChoice
      prompt: Ein Kind wirft weit. Wo wartest du sicher?
      correct: mit Abstand dahinter
      wrong: [vorn auf der Wurfwiese]
      help: [Wohin fliegt der Ball?]
      solution: [Hinter dem Kind trifft dich kein Ball.]
  - id: flugbahn
    difficulty: 3
    format: singleChoice
    prompt: In welche Richtung wirfst du ab, damit der Ball weit fliegt?
    correct: schräg nach oben @up-right-arrow
    wrong: [gerade nach oben @up-arrow, schräg nach unten @down-right-arrow]
    help: [Der Ball braucht Höhe und Schwung nach vorn., Wie hältst du einen Gartenschlauch für das hinterste Beet?]
    solution: [Du wirfst **schräg nach oben**., So fliegt der Ball in einem langen Bogen.]
    altRoute: nach-unten
  - id: zu-spaet-losgelassen
    difficulty: 3
    format: singleChoice
    prompt: Finn wirft von oben. Der Ball landet direkt vor seinen Füßen. Was hilft?
    figure: (Tennisball) @tennis-ball
    correct: früher loslassen
    wrong: [später loslassen, zum Boden schauen]
    help: [Bewege deinen Arm langsam wie beim Wurf., Erst ist die Hand oben. Danach saust sie abwärts.]
    solution: [Finns Hand zeigt beim Loslassen schon nach unten., Er muss **früher loslassen**. Dann steigt der Ball.]
    altRoute: nach-unten
  - id: ball-prallt-ab
    difficulty: 3
    format: clozeSelect
    prompt: Der Ball springt Zoe immer aus den Händen. Was hilft ihr?
    figure: (Ball) @volleyball
    text: Ihre Arme sollen beim Fangen _.
    gaps: [[nachgeben, steif bleiben, unten hängen]]
    help: [Von einer harten Wand springt ein Ball zurück., Wie würdest du ein rohes Ei fangen?]
    solution: [Die Arme sollen **nachgeben**. Das nimmt dem Ball den Schwung., Fange einmal ein unsichtbares Ei.]
    altRoute: nachgeben
  - id: leichter-treffen
    difficulty: 3
    format: sorting
    prompt: Du zielst in einen Reifen. Was macht das Treffen leichter, was schwerer?
    figure: (Reifen) @gym-hoop
    groups:
      - { category: leichter, items: [näher herangehen, größerer Reifen] }
      - { category: schwerer, items: [weiter weggehen, kleinerer Reifen, auf einem Bein stehen] }
    help: [Stelle dir jeden Wurf vor., Wann trifft auch ein etwas schiefer Wurf?]
    solution: [Ein nahes und großes Ziel triffst du **leichter**., "Mehr Abstand, ein kleines Ziel und Wackeln machen es **schwerer**."]
    altRoute:
      format: singleChoice
      prompt: Was triffst du leichter?
      correct: großes Tor @goal-net
      wrong: [kleine Dose @canned-food]
      help: [Wo hat der Ball mehr Platz?]
      solution: [Ein großes Ziel triffst du leichter.]
  - id: linkshaender
    difficulty: 3
    format: trueFalse
    prompt: Wer mit links weit werfen will, stellt am besten den linken Fuß vor.
    figure: (Füße) @footprints
    answer: false
    help: [Die Schulter des Wurfarms muss weit nach hinten., Mit welchem Fuß vorn kannst du weiter ausholen?]
    solution: [Der Satz **stimmt nicht**. Arm und Bein arbeiten über Kreuz., "Wer mit links wirft, stellt den rechten Fuß vor."]
    altRoute: ueber-kreuz
  - id: fangen-ueben
    difficulty: 3
    format: singleChoice
    prompt: Warum lernt man das Fangen gut mit einem Luftballon?
    figure: (Luftballon) @balloon
    correct: Er sinkt langsam.
    wrong: [Er fliegt ganz gerade., Er liegt schwer in der Hand.]
    help: [Stupse in Gedanken einen Ballon hoch., Anfänger brauchen viel Zeit zum Zugreifen.]
    solution: [Die Luft bremst den leichten Ballon. **Er sinkt langsam.**, So bleibt Zeit zum Schauen und Greifen.]
    altRoute: langsamer-ball
  - id: wandball
    difficulty: 3
    format: clozeSelect
    prompt: Du wirfst einen Ball fester als vorher gegen die Wand. Setze ein.
    figure: (Mauer) @brick
    text: Der Ball kommt _ zurück.
    gaps: [[schneller, langsamer, gar nicht]]
    help: [Die Wand gibt den Schwung zurück., Ein fester Wurf hat mehr Schwung.]
    solution: [Mit mehr Schwung kommt der Ball **schneller** zurück., Halte die Hände darum gleich bereit.]
    altRoute:
      format: singleChoice
      prompt: Welcher Ball fliegt schneller?
      correct: der fest geworfene
      wrong: [der sanft geworfene]
      help: [In welchem Wurf steckt mehr Kraft?]
      solution: [Mehr Kraft macht den Ball schneller.]
  - id: weiter-werfen
    difficulty: 3
    format: multipleChoice
    prompt: Amira möchte weiter werfen. Welche Tipps helfen?
    figure: (Amira wirft) @pose-throw
    correct: [Hole weit aus., Zieh den Arm schnell vor.]
    wrong: [Stell die Füße eng zusammen., Ziele auf den Boden.]
    help: [Der Ball braucht viel Tempo., Woher bekommt die Hand ihren Schwung?]
    solution: ["**Weites Ausholen** gibt der Hand einen langen Weg.", Ein **schneller Arm** gibt dem Ball Tempo.]
    altRoute: ausholen
altRoutes:
  - id: ausholen
    format: singleChoice
    prompt: Das Kind holt aus. Wo ist der Ball?
    figure: (Kind holt aus) @pose-throw
    correct: hinter dem Kopf
    wrong: [vor dem Bauch]
    help: [Folge dem erhobenen Arm.]
    solution: [Der Ball ist hinter dem Kopf. Von dort bekommt er Schwung.]
  - id: augen-zu
    format: trueFalse
    prompt: Mit geschlossenen Augen fängst du besonders gut.
    answer: false
    help: [Woher wüsstest du den richtigen Moment?]
    solution: [Der Satz stimmt nicht. Zum Fangen musst du den Ball sehen.]
  - id: offene-hand
    format: singleChoice
    prompt: Wie nimmst du eine große Melone entgegen?
    figure: (Melone) @melon
    correct: mit zwei offenen Händen
    wrong: [mit einer festen Faust]
    help: [Sie soll nicht herunterfallen.]
    solution: [Zwei offene Hände halten sie. So ist es auch beim Ball.]
  - id: ballon-schwebt
    format: trueFalse
    prompt: Die Luft bremst einen geworfenen Luftballon stark.
    figure: (Luftballon) @balloon
    answer: true
    help: [Denke an ein Spiel beim Geburtstag.]
    solution: [Der Satz stimmt. Darum fliegt er nicht weit.]
  - id: ueber-kreuz
    format: singleChoice
    prompt: Beim Werfen arbeiten Arm und Bein über Kreuz. Was heißt das?
    correct: verschiedene Seiten
    wrong: [die gleiche Seite]
    help: [Tippe mit der Hand über Kreuz auf ein Knie.]
    solution: [Wurfarm und vorderer Fuß gehören zu verschiedenen Seiten.]
  - id: nachgeben
    format: singleChoice
    prompt: Wo bleibt ein geworfener Ball eher liegen?
    correct: im weichen Bett @bed
    wrong: [auf hartem Stein @rock]
    help: [Was gibt nach?]
    solution: [Das Bett gibt nach. Das tun nach dem Greifen auch deine Arme.]
  - id: langsamer-ball
    format: singleChoice
    prompt: Welchen Ball fängst du leichter?
    correct: einen langsamen
    wrong: [einen schnellen]
    help: [Wann hast du mehr Zeit?]
    solution: [Einen langsamen Ball fängst du leichter.]
  - id: nach-unten
    format: singleChoice
    prompt: Du wirfst nach unten. Wo kommt der Ball auf?
    figure: (Pfeil schräg nach unten) @down-right-arrow
    correct: nah bei mir
    wrong: [weit weg]
    help: [Folge dem Pfeil bis zum Boden.]
    solution: [Er landet nah bei dir. Für Weite muss er steigen.]
