title: Porträt, Landschaft, Stillleben
order: 4
picture: art-fruit
competenceArea: Reflektieren
prerequisites: [art-1-bilder-betrachten, art-3-vorne-und-hinten]
exercises:
  - id: portraet-finden
    difficulty: 1
    format: singleChoice
    prompt: Welches Bild ist ein Porträt?
    correct: (Kind) @art-portrait
    wrong: [(Berge) @art-hills, (Obst) @art-fruit]
    help: [Für ein Porträt muss jemand lange still sitzen., Suche ein Gesicht.]
    solution: [Ein Porträt zeigt einen bestimmten Menschen., Das Bild mit dem **Kind** ist ein Porträt.]
    altRoute: passfoto
  - id: landschaft-finden
    difficulty: 1
    format: tapImage
    prompt: Drei Bilder hängen im Museum. Tippe auf die Landschaft.
    figure: { type: scene, backdrop: plain, rows: [[(Vase) @art-vase, (Frau) @art-profile, (Berge) @art-hills]] }
    answer: [Berge]
    help: [Im Wort steckt „Land“., In welchem Bild könntest du wandern?]
    solution: [Eine Landschaft zeigt eine Gegend unter freiem Himmel., Hier ist es das Bild mit den **Bergen**.]
    altRoute: draussen
  - id: stillleben-name
    difficulty: 1
    format: clozeSelect
    prompt: Auf diesem Bild liegen Dinge reglos auf einem Tisch. Ergänze.
    figure: { type: diagram, picture: art-still-life }
    text: So ein Bild heißt _.
    gaps: [[Stillleben, Porträt, Landschaft]]
    help: [Du siehst weder einen Menschen noch eine Gegend., Nichts bewegt sich und alles ist ruhig.]
    solution: [Die Dinge wurden zum Malen aufgestellt und halten still., So ein Bild heißt **Stillleben**.]
    altRoute: haelt-still
  - id: wueste-landschaft
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild ist eine Landschaft.
    figure: (Wüste) @art-desert
    answer: true
    help: [Spielt das Bild drinnen oder draußen?, Eine Landschaft muss nicht grün sein.]
    solution: [Der Satz stimmt. Du siehst Himmel und weites Land., Auch eine Wüste ist eine **Landschaft**.]
    altRoute: draussen
  - id: vase-portraet
    difficulty: 1
    format: trueFalse
    prompt: Dieses Bild ist ein Porträt.
    figure: (Blumen) @art-vase
    answer: false
    help: [Was ist das Wichtigste im Bild?, Schaut dich jemand daraus an?]
    solution: [Der Satz stimmt nicht. Es ist kein Mensch zu sehen., Blumen in einer Vase sind ein **Stillleben**.]
    altRoute: passfoto
  - id: drei-arten
    difficulty: 1
    format: matchPairs
    prompt: Verbinde jedes Bild mit seiner Bildart.
    pairs: [[(Frau) @art-profile, Porträt], [(Küste) @art-coast, Landschaft], [(Krug mit Obst) @art-fruit, Stillleben]]
    help: ['Zeigt das Bild einen Menschen, eine Gegend oder Dinge?', Beginne mit dem Bild unter freiem Himmel.]
    solution: [Die Frau ist ein **Porträt** und die Küste eine **Landschaft**., Der Krug mit Obst ist ein **Stillleben**.]
    altRoute: haelt-still
  - id: dinge-stillleben
    difficulty: 1
    format: multipleChoice
    prompt: Du baust auf dem Tisch ein Stillleben auf. Was eignet sich dafür?
    correct: [Zitrone @lemon, Kerze @candle, Vase @amphora]
    wrong: [Hund @dog, Berg @mountain]
    help: [Die Dinge müssen auf den Tisch passen., Sie dürfen beim Malen nicht weglaufen.]
    solution: [Ein Stillleben zeigt unbewegte Dinge., '**Zitrone, Kerze und Vase** kannst du aufstellen.']
    altRoute: haelt-still
  - id: von-der-seite
    difficulty: 1
    format: singleChoice
    prompt: Ein Profil zeigt den Kopf von der Seite. Welches Bild ist ein Profil?
    correct: (Frau) @art-profile
    wrong: [(Kind) @art-portrait, (Obstkopf) @art-fruit-face]
    help: [Zwei Gesichter schauen dich direkt an., Wo ragt die Nase über den Umriss hinaus?]
    solution: [Die **Frau** blickt zum Bildrand., Du siehst ihren Kopf im Profil.]
    altRoute: zwei-augen
  - id: titel-sortieren
    difficulty: 2
    format: sorting
    prompt: Zu welcher Bildart passen diese Titel? Sortiere.
    groups:
      - { category: Porträt, items: [Meine Großmutter, Junge mit Hut] }
      - { category: Landschaft, items: [Tal im Nebel, Felder am Fluss] }
      - { category: Stillleben, items: [Brot und Käse, Drei Flaschen] }
    help: [Stell dir zu jedem Titel das Bild vor., Was davon steht auf einem Tisch?]
    solution: [Großmutter und Junge sind **Porträts**. Tal und Felder sind **Landschaften**., 'Brot, Käse und Flaschen gehören zum **Stillleben**.']
    altRoute:
      format: singleChoice
      prompt: Was siehst du wohl auf einem Bild mit dem Titel „Junge mit Hut“?
      correct: einen Menschen
      wrong: [eine weite Gegend]
      help: [Wer trägt den Hut?]
      solution: [Du siehst **einen Menschen**. So ein Bild ist ein Porträt.]
  - id: selbstportraet
    difficulty: 2
    format: singleChoice
    prompt: Eine Malerin malt ein Selbstporträt. Was hilft ihr dabei am meisten?
    correct: Spiegel @mirror
    wrong: [Fernrohr @telescope, Landkarte @world-map]
    help: [Wen malt sie bei einem Selbstporträt?, Ihr eigenes Gesicht kann sie nicht direkt sehen.]
    solution: [Beim Selbstporträt malt man sich selbst., Im **Spiegel** sieht sie ihr Gesicht.]
    altRoute:
      format: singleChoice
      prompt: Leyla malt ein Selbstporträt. Wer ist darauf zu sehen?
      correct: Leyla
      wrong: [ihr Bruder]
      help: [Achte auf den ersten Teil des Wortes.]
      solution: ['**Leyla** malt sich selbst. Dazu muss sie ihr Gesicht sehen.']
  - id: augen-im-profil
    difficulty: 2
    format: numberInput
    prompt: Du zeichnest deinen Freund genau im Profil. Wie viele Augen zeichnest du?
    answer: 1
    help: [Im Profil siehst du den Kopf von der Seite., { text: Die andere Gesichtshälfte ist verborgen., figure: (Profil) @art-profile }]
    solution: [Von der Seite siehst du nur eine Gesichtshälfte., Du zeichnest **1** Auge.]
    altRoute: zwei-augen
  - id: augenhoehe
    difficulty: 2
    format: singleChoice
    prompt: Auf welcher Höhe liegen die Augen zwischen Scheitel und Kinn?
    figure: (Gesicht) @art-shot-close
    correct: etwa in der Mitte
    wrong: [dicht am Scheitel, dicht über dem Kinn]
    help: [Der Scheitel ist ganz oben auf den Haaren., Miss von den Augen nach oben und nach unten.]
    solution: [Stirn und Haare brauchen viel Platz., Die Augen liegen **etwa in der Mitte** des Kopfes.]
    altRoute:
      format: trueFalse
      prompt: Über den Augen kommen noch die Stirn und die Haare.
      figure: (Kind) @art-portrait
      answer: true
      help: [Lege eine Hand über deine Augenbrauen.]
      solution: [Der Satz stimmt. Darum sitzen die Augen nicht ganz oben.]
  - id: querformat
    difficulty: 2
    format: clozeSelect
    prompt: Dieses Bild ist breiter als hoch. So passt viel Gegend hinein. Ergänze.
    figure: { type: diagram, picture: art-boats }
    text: Das Bild hat ein _.
    gaps: [[Querformat, Hochformat, Rundformat]]
    help: [Steht das Blatt oder liegt es?, Die lange Seite ist hier unten.]
    solution: [Ein liegendes Blatt hat ein **Querformat**., Landschaften werden oft so gemalt. Porträts haben oft ein Hochformat.]
    altRoute:
      format: singleChoice
      prompt: Was ist breiter als hoch?
      correct: Brief @envelope
      wrong: [Tür @door]
      help: [Vergleiche die untere Kante mit der Seite.]
      solution: [Der **Brief** liegt quer. Die Tür steht hoch.]
  - id: mimik
    difficulty: 2
    format: matchPairs
    prompt: Wie zeichnest du diese Gefühle in einem Porträt? Verbinde.
    pairs: [[fröhlich, Mundwinkel nach oben], [traurig, Mundwinkel nach unten], [erstaunt, Mund rund und offen]]
    help: [Mache jedes Gesicht selbst., Fühle dabei mit dem Finger deinen Mund.]
    solution: [Bei Freude gehen die Mundwinkel **nach oben** und bei Trauer **nach unten**., Beim Staunen wird der Mund **rund und offen**.]
    altRoute:
      format: singleChoice
      prompt: Bei welchem Gesicht zeigen die Mundwinkel nach oben?
      correct: fröhlich @slightly-smiling-face
      wrong: [traurig @slightly-frowning-face]
      help: [Die Mundwinkel sind die Enden des Mundes.]
      solution: [Beim **fröhlichen** Gesicht zeigen sie nach oben.]
  - id: reichtum
    difficulty: 2
    format: tapImage
    prompt: Zwei Dinge aus Gold zeigen in diesem Porträt Macht und Reichtum. Tippe beide an.
    figure: { type: diagram, picture: art-portrait-study }
    answer: [Krone, Kette]
    help: [Achte auf den Schmuck der Person., Schau über und unter das Gesicht.]
    solution: ['**Krone und Kette** sind kostbar.', Solche Dinge erzählen im Porträt etwas über den Menschen.]
    altRoute: beruf
  - id: komposition
    difficulty: 2
    format: trueFalse
    prompt: Für ein Stillleben kann der Maler die Dinge vorher selbst anordnen.
    figure: (Stillleben) @art-fruit
    answer: true
    help: [Wie kommen Krug und Obst auf den Tisch?, Lassen sie sich verschieben?]
    solution: [Der Satz stimmt. Er wählt die Dinge aus und rückt sie zurecht., Diese Anordnung heißt **Komposition**.]
    altRoute:
      format: singleChoice
      prompt: Was kann ein Maler vor dem Malen an einen anderen Platz legen?
      correct: Birne @pear
      wrong: [Berg @mountain]
      help: [Es muss in seine Hand passen.]
      solution: [Die **Birne** kann er verschieben wie alle Dinge in einem Stillleben.]
  - id: frau-vor-bergen
    difficulty: 3
    format: singleChoice
    prompt: Ein Bild zeigt groß das Gesicht einer Frau. Weit hinter ihr liegen kleine Berge. Welche Bildart ist das?
    correct: ein Porträt
    wrong: [eine Landschaft, ein Stillleben]
    help: [Was nimmt den meisten Platz ein?, Der Hintergrund bestimmt die Bildart nicht.]
    solution: [Die Frau ist die Hauptsache und die Berge sind nur Hintergrund., Es ist **ein Porträt**. So ist auch die berühmte Mona Lisa aufgebaut.]
    altRoute: hauptsache
  - id: mensch-in-landschaft
    difficulty: 3
    format: trueFalse
    prompt: Sobald ein Mensch auf einem Bild vorkommt, ist es ein Porträt.
    figure: (Wiese mit Baum, Haus und Kind) @art-shot-wide
    answer: false
    help: [Erkennst du hier das Gesicht des Kindes gut?, Was füllt den größten Teil des Bildes?]
    solution: [Der Satz stimmt nicht. Auch in Landschaften gibt es kleine Menschen., Im Porträt ist der Mensch die **Hauptsache**.]
    altRoute: hauptsache
  - id: blumen-zweimal
    difficulty: 3
    format: clozeSelect
    prompt: Zwei Bilder zeigen Sonnenblumen. Bestimme die Bildart.
    figure: (Sonnenblume) @sunflower
    text: 'Ein Strauß im Krug: _. Ein weites Feld unter Wolken: _.'
    gaps: [[Stillleben, Landschaft, Porträt], [Landschaft, Stillleben, Porträt]]
    help: [Es kommt auf den Ort der Blumen an., Welche Blumen hat jemand zum Malen aufgestellt?]
    solution: [Der Strauß wurde aufgestellt. Er ist ein **Stillleben**., Das Feld ist eine Gegend im Freien und damit eine **Landschaft**.]
    altRoute: draussen
  - id: obstkopf
    difficulty: 3
    format: multipleChoice
    prompt: Dieses Bild mischt zwei Bildarten. Welche sind es?
    figure: (Ein besonderer Kopf) @art-fruit-face
    correct: [Porträt, Stillleben]
    wrong: [Landschaft, Stadtansicht]
    help: [Was siehst du von Weitem?, Woraus bestehen Nase und Haare aus der Nähe?]
    solution: [Von Weitem siehst du einen Kopf wie im **Porträt**., Aus der Nähe ist es angeordnetes Obst wie im **Stillleben**.]
    altRoute:
      format: matchPairs
      prompt: Zu welcher Bildart gehört das? Verbinde.
      pairs: [[(Gesicht) @art-portrait, Porträt], [(Obst) @art-fruit, Stillleben]]
      help: [Eine Bildart zeigt Menschen und die andere Dinge.]
      solution: [Ein Gesicht gehört zum **Porträt** und Obst zum **Stillleben**.]
  - id: zeit-vergeht
    difficulty: 3
    format: multipleChoice
    prompt: Alte Stillleben erinnern oft daran, dass die Zeit vergeht. Welche Dinge zeigen das?
    correct: [Sanduhr @hourglass-not-done, welke Blume @wilted-flower]
    wrong: [Löffel @spoon, Schlüssel @key]
    help: [Was sieht morgen noch genauso aus wie heute?, Bei welchen Dingen geht etwas zu Ende?]
    solution: [In der **Sanduhr** verrinnt die Zeit., Die **welke Blume** war einmal frisch. Beide sind Zeichen für das Vergehen.]
    altRoute:
      format: singleChoice
      prompt: Was verändert sich in einer Woche auf dem Tisch?
      correct: Tulpe @tulip
      wrong: [Stein @rock]
      help: [Was braucht Wasser?]
      solution: [Die **Tulpe** welkt. An ihr siehst du die Zeit vergehen.]
  - id: attribute
    difficulty: 3
    format: matchPairs
    prompt: Dinge im Porträt verraten den Beruf. Wer ließ sich womit malen?
    pairs: [[Sternforscherin, (Fernrohr) @telescope], [Maler, (Palette) @artist-palette], [Musikerin, (Geige) @violin], [Dichter, (Schreibfeder) @feather]]
    help: [Womit arbeitet jeder dieser Menschen?, Früher schrieb man mit Tinte und einem Gänsekiel.]
    solution: [Zur Sternforscherin gehört das **Fernrohr** und zum Maler die **Palette**., Die Musikerin hält die **Geige** und der Dichter die **Schreibfeder**.]
    altRoute: beruf
  - id: warum-portraets
    difficulty: 3
    format: singleChoice
    prompt: Vor 400 Jahren schickte ein Prinz sein gemaltes Porträt an eine ferne Prinzessin. Warum schickte er kein Foto?
    correct: Fotos gab es noch nicht.
    wrong: [Fotos waren zu teuer., Fotos waren zu klein.]
    help: [Welches Gerät braucht man für ein Foto?, Dieses Gerät ist erst etwa 200 Jahre alt.]
    solution: ['**Fotos gab es noch nicht.**', Nur ein Porträt konnte das Aussehen eines Menschen festhalten.]
    altRoute:
      format: singleChoice
      prompt: Was gibt es schon länger?
      correct: Pinsel @paintbrush
      wrong: [Kamera @camera]
      help: [Eines besteht nur aus Holz und Haaren.]
      solution: [Den **Pinsel** gibt es schon seit Tausenden von Jahren.]
  - id: portraet-schritte
    difficulty: 3
    format: dragOrder
    prompt: Ein Porträt zeichnest du vom Groben zum Feinen. Beginne mit dem ersten Schritt.
    order: [Kopfform zeichnen, Hilfslinie für die Augen ziehen, Augen auf die Linie setzen, Wimpern ergänzen]
    help: [Die größte Form kommt zuerst., Jeder Schritt braucht den Schritt davor.]
    solution: [In die **Kopfform** ziehst du eine **Hilfslinie**., Darauf setzt du die **Augen**. Feines wie **Wimpern** kommt zuletzt.]
    altRoute:
      format: singleChoice
      prompt: Was ist in diesem Porträt die größere Form?
      figure: (Kind) @art-portrait
      correct: der Kopf
      wrong: [das Auge]
      help: [Eine Form liegt in der anderen.]
      solution: ['**Der Kopf** ist größer. Mit ihm beginnst du.']
altRoutes:
  - id: passfoto
    format: singleChoice
    prompt: Ein Passfoto ist ein kleines Porträt. Was zeigt es?
    correct: ein Gesicht @girl-medium
    wrong: [einen Baum @deciduous-tree]
    help: [Man soll dich darauf erkennen.]
    solution: [Ein Porträt zeigt **ein Gesicht**.]
  - id: draussen
    format: singleChoice
    prompt: Welches Bild zeigt eine Gegend unter freiem Himmel?
    correct: (Küste) @art-coast
    wrong: [(Vase) @art-vase]
    help: [Suche eine Wolke.]
    solution: [Die **Küste** liegt im Freien. So ein Bild heißt Landschaft.]
  - id: haelt-still
    format: singleChoice
    prompt: Was bleibt beim Malen stundenlang still auf dem Tisch liegen?
    correct: Birne @pear
    wrong: [Katze @cat]
    help: [Eines von beiden hat Beine.]
    solution: [Die **Birne** hält still. Bilder von solchen Dingen heißen Stillleben.]
  - id: zwei-augen
    format: singleChoice
    prompt: Von wo siehst du diesen Kopf?
    figure: (Frau) @art-profile
    correct: von der Seite
    wrong: [von vorne]
    help: [Schaut die Frau dich an?]
    solution: [Du siehst ihn **von der Seite**. Das heißt Profil.]
  - id: beruf
    format: singleChoice
    prompt: Ein Mann trägt auf seinem Porträt dieses Ding. Wer ist er wohl?
    figure: (Krone) @crown
    correct: ein König
    wrong: [ein Bäcker]
    help: [Denke an ein Schloss.]
    solution: [Er ist **ein König**. Dinge im Bild erzählen von der Person.]
  - id: hauptsache
    format: singleChoice
    prompt: Was ist in diesem Bild die Hauptsache?
    figure: { type: diagram, picture: art-portrait-study }
    correct: die Person
    wrong: [das Fenster]
    help: [Was ist groß und in der Mitte?]
    solution: ['**Die Person** ist die Hauptsache. Darum ist das Bild ein Porträt.']
