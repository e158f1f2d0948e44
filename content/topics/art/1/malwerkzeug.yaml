title: Malwerkzeug
order: 3
picture: art-paint-box
competenceArea: Gestalten
prerequisites: [art-1-grundfarben]
exercises:
  - id: pinsel-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Pinsel.
    figure: { type: scene, backdrop: shelf, rows: [[(Bleistift) @pencil, (Schere) @scissors, (Pinsel) @art-brush-round]] }
    answer: [Pinsel]
    help: [Er hat einen langen Stiel., Vorne sitzen weiche Haare.]
    solution: [Der **Pinsel** hat einen Stiel und Haare., Die Haare nehmen die nasse Farbe auf.]
    altRoute: haare
  - id: schneiden
    difficulty: 1
    format: singleChoice
    prompt: Womit schneidest du Papier?
    correct: (Schere) @scissors
    wrong: [(Klebestift) @art-glue-stick, (Spitzer) @pencil-sharpener]
    help: [Das Werkzeug geht auf und zu., Es hat zwei Löcher für deine Finger.]
    solution: [Die **Schere** hat zwei scharfe Klingen., Damit teilt sie das Papier.]
    altRoute: scharf
  - id: farbkasten
    difficulty: 1
    format: trueFalse
    prompt: Das ist ein Farbkasten.
    figure: (Ein Kasten) @art-paint-box
    answer: true
    help: [Schau auf die runden Näpfchen., Was ist darin?]
    solution: [Der Satz stimmt. In den Näpfchen ist Farbe., Der **Farbkasten** heißt auch Malkasten oder Tuschkasten.]
    altRoute: bunt
  - id: damit-malen
    difficulty: 1
    format: multipleChoice
    prompt: Womit kannst du bunt malen?
    correct: [(Wachsmalstift) @crayon, (Filzstift) @art-felt-pen]
    wrong: [(Lineal) @straight-ruler, (Radiergummi) @rubber-eraser]
    help: [Was hinterlässt eine farbige Spur?, Suche zwei Dinge mit bunter Spitze.]
    solution: ['**Wachsmalstift und Filzstift** geben Farbe ab.', Lineal und Radiergummi malen nicht.]
    altRoute:
      format: singleChoice
      prompt: Was macht einen grünen Strich aufs Papier?
      correct: (Wachsmalstift) @crayon
      wrong: [(Radiergummi) @rubber-eraser]
      help: [Eines der Dinge nimmt Striche weg.]
      solution: [Der **Wachsmalstift** gibt seine Farbe an das Papier ab.]
  - id: radieren
    difficulty: 1
    format: singleChoice
    prompt: Womit entfernst du einen Bleistiftstrich?
    correct: (Radiergummi) @rubber-eraser
    wrong: [(Spitzer) @pencil-sharpener, (Pinsel) @art-brush-round]
    help: [Du reibst damit über das Papier., Danach bleiben kleine Krümel liegen.]
    solution: [Der **Radiergummi** nimmt das Grau vom Papier., So verschwindet der Strich.]
    altRoute: bleistift-weg
  - id: wasser-noetig
    difficulty: 1
    format: singleChoice
    prompt: Die Farbe im Näpfchen ist trocken. Was brauchst du?
    figure: (Farbkasten) @art-paint-box
    correct: (Wasser) @art-water-cup
    wrong: [(Kleber) @art-glue-stick, (Schere) @scissors]
    help: [Die Farbe muss flüssig werden., Wohin tauchst du den Pinsel zuerst?]
    solution: ['**Wasser** löst die trockene Farbe.', Dann kann der Pinsel sie aufnehmen.]
    altRoute: nass
  - id: klebestift-malt
    difficulty: 1
    format: trueFalse
    prompt: Mit diesem Werkzeug klebst du Papier fest.
    figure: (Spitzer) @pencil-sharpener
    answer: false
    help: [Das Werkzeug hat ein Loch und eine Klinge., Was steckst du dort hinein?]
    solution: [Der Satz stimmt nicht. Das ist ein **Spitzer**., Er macht stumpfe Stifte wieder spitz.]
    altRoute: kleber
  - id: kittel
    difficulty: 1
    format: singleChoice
    prompt: Was schützt deinen Pullover vor Farbe?
    correct: (Malkittel) @art-smock
    wrong: [(Kappe) @billed-cap, (Socken) @socks]
    help: [Kleckse landen oft auf Bauch und Armen., Was ziehst du darüber?]
    solution: [Der **Malkittel** bedeckt Bauch und Arme., Die Kleckse landen auf ihm.]
    altRoute:
      format: singleChoice
      prompt: Was bedeckt deinen Bauch und deine Arme?
      correct: (Malkittel) @art-smock
      wrong: [(Kappe) @billed-cap]
      help: [Suche zwei lange Ärmel.]
      solution: [Der **Malkittel** passt über deinen Pullover.]
  - id: was-gehoert-zusammen
    difficulty: 2
    format: matchPairs
    prompt: Was gehört zusammen? Verbinde.
    pairs: [[(Pinsel) @art-brush-round, (Farbkasten) @art-paint-box], [(Bleistift) @pencil, (Spitzer) @pencil-sharpener]]
    help: [Wo holt der Pinsel seine Farbe?, Ein Werkzeug wird beim Zeichnen stumpf.]
    solution: [Der Pinsel holt Farbe aus dem **Farbkasten**., Der Bleistift braucht den **Spitzer**.]
    altRoute:
      format: singleChoice
      prompt: Was kannst du anspitzen?
      correct: (Bleistift) @pencil
      wrong: [(Pinsel) @art-brush-round]
      help: [Weiche Haare gehören nicht in den Spitzer.]
      solution: [Den **Bleistift** drehst du im Spitzer.]
  - id: malen-schritte
    difficulty: 2
    format: dragOrder
    prompt: Du malst mit Wasserfarben. Ordne den Weg des trockenen Pinsels.
    order: [ins Wasser @art-water-cup, in die Farbe @art-paint-box, aufs Papier @art-line-wavy]
    help: [Ein trockener Pinsel nimmt keine Farbe auf., Gemalt wird erst am Schluss.]
    solution: [Du tauchst den Pinsel **ins Wasser**., Dann kommt er **in die Farbe** und danach **aufs Papier**.]
    altRoute: nass
  - id: grosse-flaeche
    difficulty: 2
    format: singleChoice
    prompt: Womit malst du einen großen Himmel am schnellsten?
    correct: (breiter Pinsel) @art-brush-flat
    wrong: [(spitzer Pinsel) @art-brush-round, (Filzstift) @art-felt-pen]
    help: [Vergleiche die Werkzeuge vorne., Welches färbt mit einem Strich am meisten Papier?]
    solution: [Der **breite Pinsel** macht breite Striche., So ist eine große Fläche schnell gefüllt.]
    altRoute: breite-spur
  - id: malplatz
    difficulty: 2
    format: multipleChoice
    prompt: Du malst mit dem Farbkasten. Was legst du bereit?
    correct: [(Pinsel) @art-brush-round, (Wasserbecher) @art-water-cup, (Mallappen) @art-rag]
    wrong: [(Klebestift) @art-glue-stick, (Spitzer) @pencil-sharpener]
    help: [Du musst die Farbe anrühren und auftragen., Etwas zum Abtupfen brauchst du auch.]
    solution: [Mit **Pinsel und Wasserbecher** rührst du die Farbe an., Am **Mallappen** tupfst du den Pinsel ab.]
    altRoute:
      format: singleChoice
      prompt: Dein Pinsel tropft. Woran tupfst du ihn ab?
      correct: (Mallappen) @art-rag
      wrong: [(Klebestift) @art-glue-stick]
      help: [Es muss Wasser aufsaugen.]
      solution: [Der **Mallappen** liegt darum neben Pinsel und Wasserbecher.]
  - id: farbe-wechseln
    difficulty: 2
    format: trueFalse
    prompt: Vor einer neuen Farbe wäschst du den Pinsel aus.
    figure: (Wasserbecher) @art-water-cup
    answer: true
    help: [In den Haaren steckt noch die alte Farbe., Was macht ein schwarzer Pinsel mit dem Gelb?]
    solution: [Der Satz stimmt., Mit einem **sauberen Pinsel** bleiben die Näpfchen sauber.]
    altRoute:
      format: singleChoice
      prompt: Du rührst Schwarz ins gelbe Näpfchen. Wie wird das Gelb?
      figure: (Farbkasten) @art-paint-box
      correct: schmutzig
      wrong: [sauber]
      help: [Beim Rühren mischen sich beide Farben.]
      solution: [Es wird **schmutzig**. Das Schwarz muss vorher aus dem Pinsel.]
  - id: stift-oder-pinsel
    difficulty: 2
    format: sorting
    prompt: Stift oder Pinsel? Sortiere.
    groups:
      - { category: Stifte, items: [{ label: Wachsmalstift, figure: (Wachsmalstift) @crayon }, { label: Filzstift, figure: (Filzstift) @art-felt-pen }, { label: Bleistift, figure: (Bleistift) @pencil }] }
      - { category: Pinsel, items: [{ label: Haarpinsel, figure: (Haarpinsel) @art-brush-round }, { label: Borstenpinsel, figure: (Borstenpinsel) @art-brush-flat }] }
    help: [Schau auf das vordere Ende., Wo entdeckst du Haare oder Borsten?]
    solution: [Die beiden **Pinsel** haben Haare oder Borsten., In den drei **Stiften** steckt die Farbe schon drin.]
    altRoute: haare
  - id: kappe
    difficulty: 2
    format: singleChoice
    prompt: Welcher Stift trocknet ohne Kappe aus?
    correct: (Filzstift) @art-felt-pen
    wrong: [(Bleistift) @pencil, (Wachsmalstift) @crayon]
    help: [Nur etwas Feuchtes kann austrocknen., In welchem Stift steckt flüssige Farbe?]
    solution: [Im **Filzstift** ist nasse Farbe., Die Kappe hält seine Spitze feucht.]
    altRoute: trocknen
  - id: tisch-schuetzen
    difficulty: 2
    format: singleChoice
    prompt: Was legst du beim Malen unter dein Blatt?
    correct: (alte Zeitung) @newspaper
    wrong: [(Lesebuch) @open-book, (Schal) @scarf]
    help: [Die Unterlage darf Flecken bekommen., Was kommt sowieso ins Altpapier?]
    solution: [Eine **alte Zeitung** fängt die Kleckse auf., So bleibt der Tisch sauber.]
    altRoute: kleckse
  - id: schnurrhaare
    difficulty: 3
    format: singleChoice
    prompt: Womit malst du die feinen Schnurrhaare?
    figure: (Katze) @cat-face
    correct: (Haarpinsel) @art-brush-round
    wrong: [(Schwamm) @sponge, (Walze) @art-roller]
    help: [Schnurrhaare sind sehr dünn., Suche ein Werkzeug mit einer Spitze.]
    solution: [Schwamm und Walze machen breite Spuren., Feine Linien gelingen mit dem spitzen **Haarpinsel**.]
    altRoute: breite-spur
  - id: pinsel-im-becher
    difficulty: 3
    format: trueFalse
    prompt: Pinsel sollen über Nacht im Wasserbecher stehen.
    figure: (Pinsel) @art-brush-round
    answer: false
    help: [Im Becher steht der Pinsel auf seinen Haaren., Bleibt die Spitze dabei gerade?]
    solution: [Der Satz stimmt nicht. Die Haare würden sich verbiegen., Lass den sauberen Pinsel **liegend trocknen**.]
    altRoute:
      format: trueFalse
      prompt: Weiche Pinselhaare biegen sich beim Aufdrücken.
      figure: (Pinsel) @art-brush-round
      answer: true
      help: [Denke an deine Haare nach dem Schlafen.]
      solution: [Der Satz stimmt. Bei langem Druck bleiben sie krumm.]
  - id: spuren
    difficulty: 3
    format: matchPairs
    prompt: Welches Werkzeug macht welche Spur? Verbinde.
    pairs: [[(Bleistift) @pencil, (dünne Schleifen) @art-line-loops], [(Borstenpinsel) @art-brush-flat, (breite Streifen) @art-stripes], [(Korken) @art-cork, (runde Tupfen) @art-print-circles]]
    help: [Welcher Teil berührt das Papier?, Eine feine Spitze macht eine feine Spur.]
    solution: [Der Bleistift zeichnet **dünne Schleifen**., Der Pinsel malt **breite Streifen**. Der Korken druckt **runde Tupfen**.]
    altRoute:
      format: singleChoice
      prompt: Was ist unten rund wie dieser Abdruck?
      figure: (runde Tupfen) @art-print-circles
      correct: (Korken) @art-cork
      wrong: [(Borstenpinsel) @art-brush-flat]
      help: [Es passt genau in einen Flaschenhals.]
      solution: [Der **Korken** ist unten rund. Seine Spur hat dieselbe Form.]
  - id: kraeftige-farbe
    difficulty: 3
    format: tapImage
    prompt: Wo war am meisten Wasser in der Farbe?
    figure: { type: swatches, swatches: [{ label: kräftiges Blau, hex: '#2369C0' }, { label: blasses Blau, hex: '#CFDFF2' }, { label: mittleres Blau, hex: '#6596D3' }] }
    answer: [blasses Blau]
    help: [Wasser verdünnt die Farbe., Wo scheint das weiße Papier am meisten durch?]
    solution: [Viel Wasser macht die Farbe blass., Am meisten Wasser war im **blassen Blau**.]
    altRoute:
      format: trueFalse
      prompt: Saft wird mit viel Wasser blasser.
      figure: (Wasser) @art-water-cup
      answer: true
      help: [Denke an eine dünne Schorle.]
      solution: [Der Satz stimmt. Bei Farbe ist es genauso.]
  - id: farbwechsel-folge
    difficulty: 3
    format: sequenceRhythm
    prompt: Erst Blau, dann sauberes Gelb. Tippe den Weg des Pinsels.
    pads: [Gelb @yellow-circle, Blau @blue-circle, Wasser @art-water-cup]
    answer: [Blau, Wasser, Gelb]
    help: [Dein Pinsel ist schon nass. Beginne mit der ersten Farbe., Zwischen zwei Farben muss er baden.]
    solution: [Nach dem **Blau** wäschst du den Pinsel im **Wasser**., So bleibt das **Gelb** sauber.]
    altRoute: schmutzig
  - id: vorzeichnen
    difficulty: 3
    format: singleChoice
    prompt: Du willst Striche später noch ändern. Womit zeichnest du?
    correct: (Bleistift) @pencil
    wrong: [(Filzstift) @art-felt-pen, (Wachsmalstift) @crayon]
    help: [Zum Ändern muss der alte Strich weg., Bei welchem Stift hilft der Radiergummi?]
    solution: [Striche vom **Bleistift** kannst du radieren., Darum eignet er sich zum Vorzeichnen.]
    altRoute: bleistift-weg
  - id: nass-in-nass
    difficulty: 3
    format: trueFalse
    prompt: Zwei nasse Farben nebeneinander können ineinanderlaufen.
    figure: (Farbkasten) @art-paint-box
    answer: true
    help: [Denke an zwei Pfützen dicht nebeneinander., Das Wasser nimmt die Farbe mit.]
    solution: [Der Satz stimmt. Nasse Farben fließen zusammen., Für klare Ränder lässt du die erste Farbe **trocknen**.]
    altRoute:
      format: trueFalse
      prompt: Wenn sich zwei Tropfen berühren, fließen sie zusammen.
      figure: (Tropfen) @sweat-droplets
      answer: true
      help: [Denke an Regen auf der Fensterscheibe.]
      solution: [Der Satz stimmt. Auch in nasser Farbe ist viel Wasser.]
  - id: aufraeumen
    difficulty: 3
    format: dragOrder
    prompt: Du räumst den Pinsel auf. Was kommt zuerst? Ordne.
    order: [auswaschen @art-water-cup, abtrocknen @art-rag, einpacken @backpack]
    help: [Zuerst muss die Farbe aus den Haaren., In die Tasche darf nichts Nasses.]
    solution: [Du musst den Pinsel erst **auswaschen** und dann **abtrocknen**., Danach kannst du ihn **einpacken**.]
    altRoute: schmutzig
altRoutes:
  - id: haare
    format: singleChoice
    prompt: Welches Werkzeug hat Haare für nasse Farbe?
    correct: (Pinsel) @art-brush-round
    wrong: [(Schere) @scissors]
    help: [Damit kannst du dich an der Hand kitzeln.]
    solution: [Der **Pinsel** hat Haare. Sie halten die Farbe.]
  - id: scharf
    format: singleChoice
    prompt: Was ist scharf?
    correct: (Schere) @scissors
    wrong: [(Lappen) @art-rag]
    help: [Suche das Ding aus Metall.]
    solution: [Die **Schere** ist scharf. Darum kann sie schneiden.]
  - id: bunt
    format: singleChoice
    prompt: Worin steckt Farbe zum Malen?
    correct: (Farbkasten) @art-paint-box
    wrong: [(Lineal) @straight-ruler]
    help: [Suche das bunteste Bild.]
    solution: [Im **Farbkasten** steckt Farbe. Auch bunte Stifte enthalten Farbe.]
  - id: bleistift-weg
    format: trueFalse
    prompt: Einen Bleistiftstrich kannst du radieren.
    figure: (Radiergummi) @rubber-eraser
    answer: true
    help: [Denke an das Schreiben in deinem Heft.]
    solution: [Der Satz stimmt. Der Radiergummi reibt den Strich weg.]
  - id: nass
    format: singleChoice
    prompt: Wo wird dein Pinsel nass?
    correct: (im Wasserbecher) @art-water-cup
    wrong: [(auf der Zeitung) @newspaper]
    help: [Suche etwas zum Eintauchen.]
    solution: ['**Im Wasserbecher** wird er nass. Erst dann löst er die Farbe.']
  - id: kleber
    format: singleChoice
    prompt: Was fühlt sich vorne klebrig an?
    correct: (Klebestift) @art-glue-stick
    wrong: [(Spitzer) @pencil-sharpener]
    help: [Das Ding hat eine Kappe.]
    solution: [Der **Klebestift** ist klebrig. Er hält Papier fest.]
  - id: kleckse
    format: trueFalse
    prompt: Nasse Farbe kann Flecken machen.
    figure: (Mallappen) @art-rag
    answer: true
    help: [Schau dir den Lappen an.]
    solution: [Der Satz stimmt. Darum deckst du Tisch und Kleidung ab.]
  - id: breite-spur
    format: singleChoice
    prompt: Welcher Pinsel ist vorne breiter?
    correct: (Borstenpinsel) @art-brush-flat
    wrong: [(Haarpinsel) @art-brush-round]
    help: [Einer der beiden endet in einer Spitze.]
    solution: [Der **Borstenpinsel** malt breit. Der spitze Haarpinsel malt fein.]
  - id: schmutzig
    format: singleChoice
    prompt: Was löst Farbe und nimmt sie mit?
    correct: (Wasser) @art-water-cup
    wrong: [(Kleber) @art-glue-stick]
    help: [Womit wäschst du bunte Finger?]
    solution: ['**Wasser** nimmt Farbe mit. So wird auch der Pinsel sauber.']
  - id: trocknen
    format: trueFalse
    prompt: Nasse Farbe trocknet an der Luft.
    figure: (Gemaltes Bild) @art-day
    answer: true
    help: [Wie fühlt sich dein Bild am nächsten Tag an?]
    solution: [Der Satz stimmt. Das passiert auch in einem offenen Stift.]
