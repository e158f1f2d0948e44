title: Schrift, Comic, Foto
order: 5
picture: camera
competenceArea: Gestalten
prerequisites: [art-4-kontraste, art-4-raum-im-bild]
acceptedWords: [Brumm]
exercises:
  - id: denkblase
    difficulty: 1
    format: tapImage
    prompt: Wo zeigt dieser Comic, was jemand nur denkt? Tippe darauf.
    figure: { type: diagram, picture: art-comic }
    answer: [Denkblase]
    help: [Gedanken kann niemand hören., Suche eine Form wie eine Wolke.]
    solution: [Kleine Kreise führen vom Hund zur **Denkblase**., Er denkt an einen Knochen.]
    altRoute: zipfel
  - id: geraeuschwort
    difficulty: 1
    format: singleChoice
    prompt: Der Luftballon ist geplatzt. Welches Wort zeigt das Geräusch?
    figure: { type: diagram, picture: art-comic }
    correct: Peng
    wrong: [Hoppla, Später]
    help: [Ein Wort sagt das Kind und eines nennt die Zeit., Welches klingt selbst wie ein Knall?]
    solution: ['**Peng** ahmt den Knall nach.', Solche Geräuschwörter stehen groß mitten im Bild.]
    altRoute: klingt-wie
  - id: schreiblase
    difficulty: 1
    format: singleChoice
    prompt: Eine Comicfigur schreit ganz laut. Welche Blase passt?
    correct: (gezackte Blase) @art-bubble-shout
    wrong: [(gestrichelte Blase) @art-bubble-whisper, (wolkige Blase) @art-bubble-thought]
    help: [Der Rand zeigt den Klang der Stimme., Welche Form sieht aus wie eine Explosion?]
    solution: [Spitze Zacken wirken laut und heftig., Zum Schreien passt die **gezackte Blase**.]
    altRoute: laute-linie
  - id: eisschrift
    difficulty: 1
    format: singleChoice
    prompt: Du gestaltest das Wort „Arktis“. Welcher Buchstabe zeigt schon durch sein Aussehen Kälte?
    correct: { label: A mit Zapfen, figure: (A mit Zapfen) @art-letter-icy }
    wrong: [{ label: dickes A, figure: (dickes A) @art-letter-bold }, { label: dünnes A, figure: (dünnes A) @art-letter-thin }]
    help: [Achte auf die Farbe., Was hängt im Winter an der Dachrinne?]
    solution: [Das **A mit Zapfen** ist blau wie Eis., Schrift kann die Bedeutung eines Wortes zeigen.]
    altRoute:
      format: singleChoice
      prompt: Die Arktis liegt am Nordpol. Welches Bild passt zu ihr?
      correct: Eisberg @art-ice
      wrong: [Wüste @art-desert]
      help: [Dort leben Eisbären.]
      solution: [Zur Arktis passt der **Eisberg** mit seinen kalten Farben.]
  - id: nahaufnahme
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild zeigt das Kind ganz aus der Nähe.
    figure: (Kind) @art-shot-close
    answer: true
    help: [Wie viel vom Körper ist zu sehen?, Wie viel Platz bleibt für die Umgebung?]
    solution: [Der Satz stimmt. Das Gesicht füllt fast das ganze Bild., Beim Fotografieren heißt das **Großaufnahme**.]
    altRoute: naeher
  - id: initiale
    difficulty: 1
    format: clozeSelect
    prompt: In alten Büchern gibt es prächtige Initialen wie diese. Ergänze.
    figure: (Buchseite) @art-initial
    text: Eine Initiale ist ein geschmückter _.
    gaps: [[Anfangsbuchstabe, Schlusspunkt, Buchumschlag]]
    help: [Was steht in dem blauen Feld?, An welcher Stelle des Textes steht es?]
    solution: [Das goldene A eröffnet den Text., So ein geschmückter **Anfangsbuchstabe** wurde im Mittelalter von Hand gemalt.]
    altRoute:
      format: singleChoice
      prompt: Was ist auf dieser Seite golden gemalt?
      figure: (Buchseite) @art-initial
      correct: ein Buchstabe
      wrong: [eine Zahl]
      help: [Schau oben links.]
      solution: [Es ist **ein Buchstabe**. Mit ihm beginnt der Text.]
  - id: hund-spricht
    difficulty: 1
    format: trueFalse
    prompt: In diesem Comic sagt der Hund „Hoppla!“.
    figure: { type: diagram, picture: art-comic }
    answer: false
    help: [Die Sprechblase hat einen Zipfel., Auf wen zeigt er?]
    solution: [Der Satz stimmt nicht. Der Zipfel zeigt immer auf den Sprecher., Hier spricht das **Kind**.]
    altRoute: zipfel
  - id: zoom
    difficulty: 1
    format: dragOrder
    prompt: Die Kamera kommt immer näher. Ordne die Bilder von fern nach nah.
    order: [(Kind mit Umgebung) @art-shot-wide, (ganzes Kind) @art-shot-full, (Gesicht) @art-shot-close, (Auge) @art-shot-detail]
    help: [Wo ist das Kind am kleinsten?, Mit jedem Schritt passt weniger ins Bild.]
    solution: [Erst siehst du die **Umgebung** und dann das **ganze Kind**., Danach füllt das **Gesicht** das Bild und zuletzt ein **Auge**.]
    altRoute: naeher
  - id: blasen
    difficulty: 2
    format: matchPairs
    prompt: Was tut die Figur bei dieser Blase? Verbinde.
    pairs: [[(glatte Blase) @art-bubble-speech, sprechen], [(wolkige Blase) @art-bubble-thought, denken], [(gezackte Blase) @art-bubble-shout, schreien], [(gestrichelte Blase) @art-bubble-whisper, flüstern]]
    help: [Ein Rand mit Lücken wirkt besonders leise., Der schlichteste Rand passt zur normalen Stimme.]
    solution: [Glatt bedeutet **sprechen** und wolkig **denken**., Gezackt bedeutet **schreien** und gestrichelt **flüstern**.]
    altRoute: laute-linie
  - id: geraeusche
    difficulty: 2
    format: matchPairs
    prompt: Welches Geräuschwort schreibst du in welches Comicbild? Verbinde.
    pairs: [[Sprung ins Wasser, Platsch], [Ast bricht, Knacks], [Rennwagen startet, Brumm], [Scheibe zerbricht, Klirr]]
    help: [Sprich jedes Wort laut und übertrieben., Welches klingt nass und welches nach Glas?]
    solution: [Wasser macht **Platsch** und der Ast **Knacks**., Der Motor macht **Brumm** und das Glas **Klirr**.]
    altRoute: klingt-wie
  - id: bewegungslinien
    difficulty: 2
    format: singleChoice
    prompt: Was zeigen die Linien in diesem Comicbild?
    figure: { type: drawing, label: Ein Ball mit Linien auf seiner rechten Seite, width: 300, height: 120, svg: '<rect x="3" y="3" width="294" height="114" fill="#FFF3C4" stroke="#23272B" stroke-width="4"/><circle cx="104" cy="60" r="30" fill="#E02127" stroke="#23272B" stroke-width="3"/><path d="M140 38h70M148 53h104M148 68h84M140 83h56" stroke="#23272B" stroke-width="3" stroke-linecap="round"/>' }
    correct: Der Ball fliegt nach links.
    wrong: [Der Ball fliegt nach rechts., Der Ball fällt nach unten.]
    help: [Die Linien sind wie die Spur hinter einem Flugzeug., Dort ist der Ball gerade gewesen.]
    solution: [Bewegungslinien stehen hinter dem bewegten Ding., Sie sind rechts. Also **fliegt der Ball nach links**.]
    altRoute:
      format: singleChoice
      prompt: Du läufst durch Schnee. Wo sind deine Spuren?
      figure: (Spuren) @footprints
      correct: hinter mir
      wrong: [vor mir]
      help: [Wo bist du schon gewesen?]
      solution: [Spuren liegen **hinter dir**. Bewegungslinien sind solche Spuren.]
  - id: panels
    difficulty: 2
    format: numberInput
    prompt: Jedes umrahmte Einzelbild eines Comics heißt <<Panel>>. Wie viele hat dieser Streifen?
    figure: { type: drawing, label: Ein Comicstreifen über einen Luftballon, width: 300, height: 110, svg: '<path d="M3 5h70v100H3zM81 5h86v100H81zM175 5h122v100H175z" fill="#FFF3C4" stroke="#23272B" stroke-width="3"/><path d="M38 70q-6 14 0 28M124 82q-5 10 0 18M236 88q10 10 26 10" fill="none" stroke="#23272B" stroke-width="1.5"/><ellipse cx="38" cy="58" rx="11" ry="14" fill="#E02127"/><ellipse cx="124" cy="48" rx="30" ry="36" fill="#E02127"/><path d="M236 14l9 22 26-12-12 22 26 10-27 6 10 22-23-12-9 18-8-19-25 12 12-22-27-8 27-8-11-22 24 13z" fill="#FDB913" stroke="#23272B" stroke-width="2"/><path d="M188 18l12-4-4 12zM278 76l12 6-10 8zM230 48l14 2-8 12z" fill="#E02127"/>' }
    answer: 3
    help: [Achte auf die schwarzen Rahmen., Die Einzelbilder dürfen verschieden breit sein.]
    solution: [Der Ballon ist erst klein und dann groß. Zuletzt platzt er., Jeder Moment hat ein eigenes Bild. Es sind **3**.]
    altRoute:
      format: trueFalse
      prompt: Kind und Hund stehen hier zusammen in einem einzigen Bildrahmen.
      figure: { type: diagram, picture: art-comic }
      answer: true
      help: [Fahre den dicken schwarzen Rand nach.]
      solution: [Der Satz stimmt. Ein Rahmen zeigt einen Moment der Geschichte.]
  - id: plakat
    difficulty: 2
    format: multipleChoice
    prompt: Die Überschrift deines Plakats soll von Weitem lesbar sein. Was hilft?
    correct: [große Buchstaben, dunkle Schrift auf Hell]
    wrong: [viele feine Schnörkel, gelbe Schrift auf Weiß]
    help: [Denke an ein Ortsschild an der Straße., Was verschwimmt aus zehn Metern Abstand?]
    solution: ['**Große Buchstaben** erkennt man auch von Weitem.', '**Dunkle Schrift auf Hell** hat einen starken Kontrast.']
    altRoute: dicke-schrift
  - id: formate
    difficulty: 2
    format: sorting
    prompt: Das Motiv soll dein Foto gut ausfüllen. Wie hältst du die Kamera? Sortiere.
    groups:
      - { category: Hochformat, items: [Leuchtturm, stehende Giraffe, Rakete am Start] }
      - { category: Querformat, items: [langer Zug, liegendes Krokodil, weiter Strand] }
    help: [Zeige die Form jedes Motivs mit den Armen., Ist es eher hoch oder eher breit?]
    solution: ['Leuchtturm, Giraffe und Rakete passen ins **Hochformat**.', 'Zug, Krokodil und Strand passen ins **Querformat**.']
    altRoute:
      format: singleChoice
      prompt: Was ist höher als breit?
      correct: Tür @door
      wrong: [Bus @bus]
      help: [Vergleiche Höhe und Breite mit zwei Fingern.]
      solution: [Die **Tür** hat ein Hochformat.]
  - id: foto-fragen
    difficulty: 2
    format: trueFalse
    prompt: Ein Foto von einem anderen Kind darfst du ohne Erlaubnis ins Internet stellen.
    figure: (Kamera) @camera
    answer: false
    help: [Wer soll über ein Foto von dir bestimmen?, Dasselbe gilt für alle anderen.]
    solution: [Der Satz stimmt nicht. Jeder Mensch hat das **Recht am eigenen Bild**., Das Kind und seine Eltern müssen einverstanden sein.]
    altRoute:
      format: trueFalse
      prompt: Ein Foto im Internet können viele Fremde sehen und kopieren.
      answer: true
      help: [Das Internet reicht um die ganze Welt.]
      solution: [Der Satz stimmt. Darum fragst du vorher.]
  - id: piktogramm
    difficulty: 2
    format: trueFalse
    prompt: So ein Bildzeichen heißt Piktogramm. Man versteht es auch, ohne Deutsch zu können.
    figure: (Schild) @sign-emergency-exit
    answer: true
    help: [Suche auf dem Schild nach Wörtern., Was erzählt die Figur?]
    solution: [Der Satz stimmt. Das Schild zeigt den Notausgang **ohne Worte**., Ein Piktogramm braucht nur wenige klare Formen.]
    altRoute:
      format: singleChoice
      prompt: Was findest du am Bahnhof bei diesem Zeichen?
      figure: (Messer und Gabel) @fork-and-knife
      correct: etwas zu essen
      wrong: [die Fahrkarten]
      help: [Wozu brauchst du diese Dinge?]
      solution: [Dort gibt es **etwas zu essen**. Das Bild ersetzt das Wort.]
  - id: gefuehl-zeigen
    difficulty: 3
    format: matchPairs
    prompt: Du planst eine Fotogeschichte. Welcher Ausschnitt zeigt was am besten? Verbinde.
    pairs: [[(weiter Ausschnitt) @art-shot-wide, den Ort], [(mittlerer Ausschnitt) @art-shot-full, die Kleidung], [(enger Ausschnitt) @art-shot-close, das Lächeln]]
    help: [Was ist in jedem Bild groß und vollständig zu sehen?, Für ein Gefühl musst du nah heran.]
    solution: [Der weite Ausschnitt zeigt **den Ort** und der mittlere **die Kleidung**., Die Großaufnahme zeigt **das Lächeln**.]
    altRoute: naeher
  - id: gegenlicht
    difficulty: 3
    format: singleChoice
    prompt: Du fotografierst Ben vor einem hellen Fenster. Sein Gesicht wird ganz dunkel. Was hilft?
    figure: (Dunkler Umriss) @bust-in-silhouette
    correct: Ihr tauscht die Plätze.
    wrong: [Du gehst weiter zurück., Du machst die Lampe aus.]
    help: [Das Licht trifft jetzt nur Bens Rücken., Wie kommt es auf sein Gesicht?]
    solution: [Im Gegenlicht liegt das Gesicht im Schatten., '**Ihr tauscht die Plätze.** Dann scheint das Fensterlicht Ben ins Gesicht.']
    altRoute:
      format: singleChoice
      prompt: Welche Seite der Kugel ist hell?
      figure: { type: diagram, picture: art-lit-ball }
      correct: die Seite zum Licht
      wrong: [die Seite weg vom Licht]
      help: [Suche die Sonne.]
      solution: ['**Die Seite zum Licht** ist hell. Das gilt auch für einen Kopf.']
  - id: fototrick
    difficulty: 3
    format: clozeSelect
    prompt: Auf deinem Trickfoto soll Mia winzig auf Omars Hand stehen. Wo stehen die beiden?
    figure: (Kamera) @camera-with-flash
    text: Omar steht _. Mia steht _.
    gaps: [[nah an der Kamera, weit hinten], [weit hinten, nah an der Kamera]]
    help: [Wer soll auf dem Foto groß aussehen?, Die Entfernung lässt Menschen schrumpfen.]
    solution: [Omar steht **nah an der Kamera** und wirkt groß., Mia steht **weit hinten** und wirkt winzig. Auf dem flachen Foto sieht man den Abstand kaum.]
    altRoute: naeher
  - id: comic-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Diese Texte gehören zu vier Comicbildern. Ordne sie zu einer Geschichte.
    figure: (Fußball) @soccer-ball
    order: ['„Pass auf, ich schieße!“', '„Oh nein, viel zu hoch!“', Klirr!, „Wer war das?“]
    help: [Was muss vor dem Geräusch passiert sein?, Die Nachbarin meldet sich erst am Schluss.]
    solution: [Erst wird geschossen und der Ball fliegt zu hoch., Dann klirrt die Scheibe. Zuletzt kommt die Frage.]
    altRoute:
      format: singleChoice
      prompt: Ein Ball trifft ein Fenster. Was passiert zuerst?
      correct: Jemand schießt.
      wrong: [Das Glas zerbricht.]
      help: [Eines ist die Ursache für das andere.]
      solution: [Zuerst **schießt jemand**. Damit beginnt die Geschichte.]
  - id: ausschnitt-luegt
    difficulty: 3
    format: trueFalse
    prompt: Ein Strand kann auf einem Foto leer wirken, obwohl dort viele Menschen sind.
    figure: (Strand) @art-coast
    answer: true
    help: [Ein Foto hat vier Ränder., Was weißt du über alles daneben?]
    solution: [Der Satz stimmt. Ein Foto zeigt immer nur einen **Ausschnitt**., Die Menschen können direkt neben dem Bildrand stehen.]
    altRoute:
      format: trueFalse
      prompt: Auf diesem Bild erkennst du, was das Kind in der Hand hält.
      figure: (Gesicht) @art-shot-close
      answer: false
      help: [Suche die Hände.]
      solution: [Der Satz stimmt nicht. Die Hände liegen außerhalb des Ausschnitts.]
  - id: lauter-werden
    difficulty: 3
    format: singleChoice
    prompt: Dieser Ruf steht in einem Comic. Was verrät die Schrift über ihn?
    figure: { type: drawing, label: Der Ruf Hallo in verschieden großen Buchstaben, width: 300, height: 120, svg: '<g fill="none" stroke="#23272B" stroke-linecap="round" stroke-linejoin="round"><path d="M26 16v88M76 16v88M26 60h50" stroke-width="13"/><path d="M100 106l25-66 25 66M110 86h30" stroke-width="9"/><path d="M172 62v46h26" stroke-width="6"/><path d="M216 79v30h17" stroke-width="3.5"/><ellipse cx="256" cy="101" rx="7" ry="9" stroke-width="2"/></g>' }
    correct: Er wird immer leiser.
    wrong: [Er wird immer lauter., Er bleibt gleich laut.]
    help: [Lies von links nach rechts., Große und dicke Buchstaben stehen für eine kräftige Stimme.]
    solution: [Die Buchstaben werden kleiner und dünner., Der Ruf **wird immer leiser**.]
    altRoute: dicke-schrift
  - id: trickfilm
    difficulty: 3
    format: sequenceRhythm
    prompt: Für einen Trickfilm brauchst du drei Fotos, auf denen deine Knetfigur jedes Mal etwas weiter ist. Sie steht schon am Start. Tippe die fünf Schritte.
    pads: [Foto, Schieben]
    answer: [Foto, Schieben, Foto, Schieben, Foto]
    help: [Halte zuerst den Start fest., Zwischen zwei Aufnahmen muss sich etwas ändern.]
    solution: ['Du wechselst ab: **Foto, Schieben, Foto, Schieben, Foto**.', Schnell hintereinander gezeigt werden die Fotos zur Bewegung.]
    altRoute:
      format: trueFalse
      prompt: In einem Daumenkino ist jedes Bild ein wenig anders als das vorige.
      answer: true
      help: [Würde sich bei lauter gleichen Bildern etwas bewegen?]
      solution: [Der Satz stimmt. Kleine Änderungen ergeben die Bewegung.]
  - id: zeitsprung
    difficulty: 3
    format: tapImage
    prompt: Woran erkennst du, dass seit dem vorigen Comicbild Zeit vergangen ist? Tippe darauf.
    figure: { type: diagram, picture: art-comic }
    answer: [Erzählkasten]
    help: [Diesen Text spricht keine der Figuren., Suche ein Wort für eine Zeit.]
    solution: [Im eckigen **Erzählkasten** steht „Später“., Solche Kästen nennen Ort oder Zeit.]
    altRoute:
      format: singleChoice
      prompt: Welches Wort sagt etwas über die Zeit?
      correct: danach
      wrong: [daneben]
      help: [Es antwortet auf die Frage „Wann?“.]
      solution: ['**Danach** nennt eine Zeit. So ein Wort steht auch im Comic.']
altRoutes:
  - id: zipfel
    format: tapImage
    prompt: Tippe auf die Blase, deren Zipfel zum Kind zeigt.
    figure: { type: diagram, picture: art-comic, regions: [Sprechblase, Denkblase] }
    answer: [Sprechblase]
    help: [Schau direkt über seinen Kopf.]
    solution: [In der **Sprechblase** stehen die Worte des Kindes. Alles andere sagt es nicht.]
  - id: klingt-wie
    format: singleChoice
    prompt: Welches Wort klingt wie diese Glocke?
    figure: (Glocke) @bell
    correct: Bim bam
    wrong: [Metall]
    help: [Sprich beide Wörter laut.]
    solution: ['**Bim bam** ahmt den Klang nach. Es ist ein Geräuschwort.']
  - id: laute-linie
    format: singleChoice
    prompt: Welche Linie sieht aus wie ein krachender Blitz?
    correct: (Zickzack) @art-line-zigzag
    wrong: [(Striche) @art-line-dashed]
    help: [Ein Blitz hat scharfe Ecken.]
    solution: [Der **Zickzack** wirkt laut. Eine gestrichelte Linie wirkt leise.]
  - id: dicke-schrift
    format: singleChoice
    prompt: Welcher Buchstabe fällt stärker auf?
    correct: (dickes A) @art-letter-bold
    wrong: [(dünnes A) @art-letter-thin]
    help: [Halte das Bild weit von dir weg.]
    solution: [Das **dicke A** wirkt kräftig und laut. Das Aussehen einer Schrift erzählt mit.]
  - id: naeher
    format: singleChoice
    prompt: Bei welchem Bild war die Kamera näher am Kind?
    correct: (Gesicht) @art-shot-close
    wrong: [(Wiese) @art-shot-wide]
    help: [Wo erkennst du die Augen besser?]
    solution: [Beim **Gesicht** war sie näher. Nahes wird groß und Fernes klein.]
