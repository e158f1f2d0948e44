title: Balancieren
order: 5
picture: pose-balance
competenceArea: Turnen und Tanzen
prerequisites: [physicalEducation-1-in-der-turnhalle]
exercises:
  - id: wer-balanciert
    difficulty: 1
    format: tapImage
    prompt: Welches Kind balanciert? Tippe es an.
    figure: { type: scene, backdrop: gym, rows: [[(Hängen) @pose-hang, (Sitzen) @pose-sit, (Balancieren) @pose-balance]] }
    answer: [Balancieren]
    help: [Das Kind will nicht herunterkippen., Es steht auf etwas Schmalem.]
    solution: [Das Kind **rechts** balanciert., Es hält auf dem Balken sein Gleichgewicht.]
    altRoute:
      format: singleChoice
      prompt: Was tust du beim Balancieren auf dem Balken?
      figure: (Schwebebalken) @gym-beam
      correct: vorsichtig gehen @pose-walk
      wrong: [daran hängen @pose-hang]
      help: [Du setzt einen Fuß vor den anderen.]
      solution: [Beim Balancieren gehst du vorsichtig über den Balken.]
  - id: tier-auf-einem-bein
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier steht oft auf einem Bein?
    correct: (Flamingo) @flamingo
    wrong: [(Schwein) @pig, (Schildkröte) @turtle]
    help: [Schau auf die Beine der Tiere., Es ist ein Vogel.]
    solution: [Der **Flamingo** schläft sogar auf einem Bein., Stehe wie er. Du darfst dich dabei festhalten.]
    altRoute: ein-bein
  - id: fuesse-am-boden
    difficulty: 1
    format: numberInput
    prompt: Wie viele Füße berühren hier den Boden?
    figure: (Turnendes Kind) @pose-scale
    answer: 1
    help: [Suche die roten Schuhe., Ein Schuh in der Luft zählt nicht.]
    solution: [Nur **((1|ein))** Fuß steht am Boden., Diese Übung heißt Standwaage.]
    altRoute:
      format: trueFalse
      prompt: Das Kind streckt ein Bein nach hinten.
      figure: (Turnendes Kind) @pose-scale
      answer: true
      help: [Schau links im Bild.]
      solution: [Der Satz stimmt. Dieses Bein ist in der Luft.]
  - id: arme-helfen
    difficulty: 1
    format: trueFalse
    prompt: Ausgebreitete Arme helfen beim Balancieren.
    figure: (Kind auf dem Balken) @pose-balance
    answer: true
    help: [Wie hält das Kind seine Arme?, Was tun deine Arme beim Wackeln?]
    solution: [Der Satz **stimmt**. Die Arme gleichen das Wackeln aus., Breite sie aus wie ein Flugzeug!]
    altRoute: arme-zur-seite
  - id: geraete-zum-balancieren
    difficulty: 1
    format: multipleChoice
    prompt: Über welche Geräte kannst du balancieren?
    correct: [(Bank) @gym-bench, (Schwebebalken) @gym-beam]
    wrong: [(Hütchen) @gym-cone, (Korb) @basketball-hoop]
    help: [Du willst viele Schritte darauf machen., Suche lange Geräte.]
    solution: ["**Bank** und **Schwebebalken** sind lang und fest.", Darauf setzt du Fuß vor Fuß.]
    altRoute:
      format: trueFalse
      prompt: Auf einem Hütchen kannst du entlanggehen.
      figure: (Hütchen) @gym-cone
      answer: false
      help: [Es ist oben spitz.]
      solution: [Ein Hütchen kippt um. Du brauchst ein langes Gerät.]
  - id: tempo-tier
    difficulty: 1
    format: singleChoice
    prompt: Du balancierst zum ersten Mal. Welches Tempo passt?
    correct: langsam @turtle
    wrong: [schnell @racing-car]
    help: [Jeder Fuß muss den Balken treffen., Dafür brauchst du Zeit.]
    solution: [Du gehst **langsam**., So kannst du jeden Schritt gut spüren.]
    altRoute:
      format: singleChoice
      prompt: Wie trägst du ein volles Glas?
      correct: gehen @pose-walk
      wrong: [rennen @pose-run]
      help: [Nichts soll wackeln.]
      solution: [Du gehst ruhig. So ist es auch beim Balancieren.]
  - id: einbeinstand-nennen
    difficulty: 1
    format: clozeSelect
    prompt: Wie steht das Kind?
    figure: (Kind mit ausgebreiteten Armen) @pose-one-leg
    text: Es steht auf _.
    gaps: [[einem Bein, beiden Beinen, den Händen]]
    help: [Was berührt den Boden?, Ein Knie ist angehoben.]
    solution: [Das Kind steht auf **einem Bein**., Probiere es neben einer Wand. Dort kannst du dich abstützen.]
    altRoute: ein-bein
  - id: schubsen
    difficulty: 1
    format: trueFalse
    prompt: Auf der Bank darfst du langsame Kinder anschieben.
    figure: (Bank) @gym-bench
    answer: false
    help: [Schon ein kleiner Stoß bringt ins Wackeln., Was passiert dann mit dem Kind?]
    solution: [Der Satz **stimmt nicht**. Das Kind könnte fallen., Halte Abstand. Jedes Kind hat sein eigenes Tempo.]
    altRoute:
      format: singleChoice
      prompt: Vor dir wackelt ein Kind. Was tust du?
      correct: warten @pose-stand
      wrong: [losrennen @pose-run]
      help: [Es braucht jetzt Ruhe.]
      solution: [Du wartest.]
  - id: sicher-oder-wackelig
    difficulty: 2
    format: sorting
    prompt: Auf einem Fuß oder auf zwei Füßen? Sortiere.
    groups:
      - { category: ein Fuß @foot-medium, items: [(Knie hoch) @pose-one-leg, (Standwaage) @pose-scale] }
      - { category: zwei Füße @footprints, items: [(Stand) @pose-stand, (Hocke) @pose-squat, (Strecken) @pose-stretch] }
    help: [Zähle die Schuhe am Boden., Bei zwei Kindern schwebt ein Schuh.]
    solution: [Mit dem Knie oben und in der Standwaage trägt dich **ein Fuß**., Sonst tragen dich **zwei Füße**. Das wackelt weniger.]
    altRoute: ein-bein
  - id: hilfe-geben
    difficulty: 2
    format: singleChoice
    prompt: Ida möchte Hilfe auf dem Balken. Was tust du?
    correct: Hand anbieten @palm-up-hand-medium
    wrong: [Ball zuwerfen @pose-throw, laut pfeifen @referee-whistle]
    help: [Ida soll sich nicht erschrecken., Woran könnte sie sich festhalten?]
    solution: [Du **bietest deine Hand an** und gehst nebenher., Ida bestimmt das Tempo.]
    altRoute:
      format: trueFalse
      prompt: Wer sich festhält, wackelt weniger.
      figure: (Zwei Hände) @handshake
      answer: true
      help: [Denke an das Stehen im Bus.]
      solution: [Der Satz stimmt. Festhalten gibt Sicherheit.]
  - id: breit-bis-schmal
    difficulty: 2
    format: dragOrder
    prompt: Du gehst darüber. Ordne von breit nach schmal.
    order: [(Matte) @gym-mat, (Bank) @gym-bench, (Seil) @gym-rope]
    help: [Wo haben deine Füße am meisten Platz?, Eines ist so dünn wie dein Finger.]
    solution: [Die **Matte** ist breit. Die **Bank** ist schmaler., Das **Seil** am Boden ist am schmalsten.]
    altRoute:
      format: singleChoice
      prompt: Was ist breiter?
      correct: (Matte) @gym-mat
      wrong: [(Seil) @gym-rope]
      help: [Worauf kannst du liegen?]
      solution: [Die Matte ist breiter.]
  - id: standwaage-finden
    difficulty: 2
    format: tapImage
    prompt: Welches Kind zeigt die Standwaage? Tippe es an.
    figure: { type: scene, backdrop: gym, rows: [[(Brücke) @pose-bridge, (Standwaage) @pose-scale, (Kerze) @pose-candle]] }
    answer: [Standwaage]
    help: [Im Namen steckt das Wort „Stand“., Der Körper liegt quer wie bei einer Wippe.]
    solution: [Das Kind **in der Mitte** zeigt die Standwaage., Ein Bein steht. Das andere zeigt nach hinten.]
    altRoute:
      format: singleChoice
      prompt: Welches Kind steht?
      correct: (Kind in Grün) @pose-scale
      wrong: [(Kind in Gelb) @pose-candle]
      help: [Suche einen Schuh am Boden.]
      solution: [Das Kind in Grün steht.]
  - id: flamingo-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: "Tippe: zwei Beine, ein Bein, zwei Beine, Hocke."
    pads: [(Hocke) @pose-squat, (zwei Beine) @pose-stand, (ein Bein) @pose-one-leg]
    answer: [zwei Beine, ein Bein, zwei Beine, Hocke]
    help: [Du beginnst im festen Stand., Am Ende machst du dich klein.]
    solution: ["Die Reihe ist: **zwei Beine, ein Bein, zwei Beine, Hocke**.", Turne sie ganz langsam nach.]
    altRoute: ein-bein
  - id: matten-daneben
    difficulty: 2
    format: singleChoice
    prompt: Was gehört zur Sicherheit unter den Balken?
    figure: (Schwebebalken) @gym-beam
    correct: (Matte) @gym-mat
    wrong: [(Ball) @basketball, (Hütchen) @gym-cone]
    help: [Alle rutschen einmal ab., Worauf möchtest du dann landen?]
    solution: [Unter den Balken gehört eine **Matte**., Sie macht die Landung weich.]
    altRoute:
      format: trueFalse
      prompt: Auf einem Ball landest du sicher.
      figure: (Ball) @basketball
      answer: false
      help: [Bleibt er liegen?]
      solution: [Ein Ball rollt weg. Du brauchst etwas Flaches.]
  - id: gleichgewicht-fahren
    difficulty: 2
    format: multipleChoice
    prompt: Womit musst du beim Fahren das Gleichgewicht halten?
    correct: [(Fahrrad) @bicycle, (Roller) @kick-scooter]
    wrong: [(Auto) @automobile, (Traktor) @tractor]
    help: [Was kippt ohne Ständer um?, Vier Räder stehen von allein.]
    solution: ["**Fahrrad** und **Roller** haben nur zwei Räder.", Beim Fahren balancierst du die ganze Zeit.]
    altRoute:
      format: numberInput
      prompt: Wie viele Räder hat das Fahrrad?
      figure: (Fahrrad) @bicycle
      answer: 2
      help: [Zähle vorn und hinten.]
      solution: [Es hat 2 Räder. Darum kann es kippen.]
  - id: ueben-hilft
    difficulty: 2
    format: trueFalse
    prompt: Dein Gleichgewicht kannst du üben.
    figure: (Kind auf einem Bein) @pose-one-leg
    answer: true
    help: [Kleine Kinder fallen beim Laufen oft um., Bleibt das für immer so?]
    solution: [Der Satz **stimmt**. Beim Wackeln lernt dein Körper dazu., Stelle einen Fuß genau vor den anderen. Bleibe kurz so.]
    altRoute:
      format: singleChoice
      prompt: Wie lernst du Roller fahren?
      correct: oft probieren @kick-scooter
      wrong: [nur schlafen @sleeping-face]
      help: [Am Anfang wackelt es noch.]
      solution: [Mit jedem Versuch geht es besser.]
  - id: wackelig-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne von ganz sicher bis sehr wackelig.
    order: [(liegen) @pose-lie, (stehen) @pose-stand, (Standwaage) @pose-scale]
    help: [Wobei kannst du gar nicht umfallen?, Wie viel vom Körper berührt den Boden?]
    solution: [Beim **Liegen** trägt dich der ganze Rücken. Beim **Stehen** sind es zwei Füße., In der **Standwaage** ist es nur ein Fuß.]
    altRoute: weniger-wackeln
  - id: augen-zu
    difficulty: 3
    format: trueFalse
    prompt: Augen schließen macht das Stehen auf einem Bein leichter.
    figure: (Gesicht mit geschlossenen Augen) @relieved-face
    answer: false
    help: [Deine Augen bemerken jedes Kippen., Was fehlt dir ohne diese Hilfe?]
    solution: [Der Satz **stimmt nicht**. Die meisten wackeln dann mehr., Die Augen helfen beim Gleichgewicht.]
    altRoute:
      format: singleChoice
      prompt: Wann siehst du deinen Weg besser?
      correct: am Tag @sun
      wrong: [in der Nacht @crescent-moon]
      help: [Deine Augen brauchen Licht.]
      solution: [Am Tag siehst du gut. Dann gehst du sicherer.]
  - id: blickpunkt
    difficulty: 3
    format: singleChoice
    prompt: Du willst ruhig auf einem Bein stehen. Wohin schaust du?
    correct: zum Haus @house
    wrong: [zum Schmetterling @butterfly, zum Rennauto @racing-car]
    help: [Dein Kopf soll ganz still bleiben., Was bewegt sich nicht?]
    solution: [Das **Haus** steht still. Ein fester Punkt macht dich ruhig., Suche dir einen Punkt an der Wand und probiere es.]
    altRoute:
      format: trueFalse
      prompt: Ein fliegender Schmetterling bleibt an einer Stelle.
      figure: (Schmetterling) @butterfly
      answer: false
      help: [Denke an seinen Flug.]
      solution: [Er flattert hin und her. Dein Blick wackelt mit.]
  - id: nasser-stamm
    difficulty: 3
    format: multipleChoice
    prompt: Wann ist ein Baumstamm zu rutschig zum Balancieren?
    figure: (Baumstamm) @fallen-log
    correct: [bei Regen @cloud-with-rain, bei Eis @ice]
    wrong: [ganz trocken @sun]
    help: [Deine Schuhe brauchen Halt., Was macht das Holz glatt?]
    solution: [Bei **Regen** und **Eis** ist Holz glatt., Balanciere dann lieber nicht darauf.]
    altRoute:
      format: trueFalse
      prompt: Auf Eis rutschen deine Schuhe leicht weg.
      figure: (Eis) @ice
      answer: true
      help: [Denke an eine gefrorene Pfütze.]
      solution: [Der Satz stimmt. Eis ist glatt.]
  - id: gleichgewicht-im-ohr
    difficulty: 3
    format: listenAndChoose
    prompt: Höre zu. Wo sitzt dein Sinn für das Gleichgewicht?
    listen: Die Nase riecht. Die Zunge schmeckt. Das Ohr hört. Tief innen spürt es auch jedes Kippen.
    correct: (Ohr) @ear-medium-dark
    wrong: [(Nase) @nose-medium-dark, (Zunge) @tongue]
    help: [Ein Körperteil hat zwei Aufgaben., Achte auf das Wort „Kippen“.]
    solution: [Der Sinn für das Gleichgewicht sitzt tief im **Ohr**., Neige langsam den Kopf. Dein Ohr merkt das.]
    altRoute:
      format: listenAndChoose
      prompt: Was spürt das Kippen?
      listen: Das Ohr spürt das Kippen.
      correct: (Ohr) @ear-medium-dark
      wrong: [(Zunge) @tongue]
      help: [Achte auf die ersten Wörter.]
      solution: [Das Ohr spürt es.]
  - id: schwerer-machen
    difficulty: 3
    format: sorting
    prompt: Was macht Balancieren leichter? Was macht es schwerer?
    groups:
      - { category: leichter, items: [Hand halten @handshake, langsam gehen @pose-walk] }
      - { category: schwerer, items: [Ball prellen @pose-bounce, Augen zu @see-no-evil-monkey] }
    help: [Was gibt dir Halt und Ruhe?, Was lenkt ab oder nimmt dir die Sicht?]
    solution: [Eine Hand und langsames Gehen machen es **leichter**., Prellen und geschlossene Augen machen es **schwerer**.]
    altRoute:
      format: singleChoice
      prompt: Wann wackelst du auf dem Balken weniger?
      figure: (Kind auf dem Balken) @pose-balance
      correct: Augen auf @eyes
      wrong: [Augen zu @see-no-evil-monkey]
      help: [Deine Füße müssen den Balken treffen.]
      solution: [Mit offenen Augen ist es leichter. Du siehst deinen Weg.]
  - id: vom-balken-springen
    difficulty: 3
    format: singleChoice
    prompt: Du springst von der Bank. Wie landest du sicher?
    correct: Knie gebeugt @pose-squat
    wrong: [Beine steif @pose-stand, auf einem Bein @pose-one-leg]
    help: [Die Landung soll leise sein., Deine Beine arbeiten wie zwei Federn.]
    solution: [Du landest auf beiden Füßen. Die **Knie sind gebeugt**., Übe es mit einem kleinen Hüpfer am Boden.]
    altRoute:
      format: singleChoice
      prompt: Welche Beine können bei der Landung federn?
      correct: gebeugte Beine @pose-squat
      wrong: [steife Beine @pose-stand]
      help: [Wippe im Stehen auf und ab. Was tun deine Knie?]
      solution: [Gebeugte Beine federn. So landest du weich.]
  - id: bruecke-stuetzen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Hände und Füße stützen das Kind insgesamt?
    figure: (Kind in der Brücke) @pose-bridge
    answer: 4
    help: [Von der Seite siehst du nicht alle., Zähle erst die Hände und dann die Füße dazu.]
    solution: [Zwei Hände und zwei Füße sind **4** Stützen., So steht das Kind fest wie ein Tisch.]
    altRoute:
      format: numberInput
      prompt: Wie viele Hände stützen dieses Kind?
      figure: (Handstand) @pose-handstand
      answer: 2
      help: [Schau auf die Matte.]
      solution: [Es sind 2 Hände. Bei der Brücke kommen die Füße dazu.]
altRoutes:
  - id: ein-bein
    format: singleChoice
    prompt: Welches Kind steht auf einem Bein?
    correct: (Kind in Grün) @pose-one-leg
    wrong: [(Kind in Orange) @pose-stand]
    help: [Suche einen Fuß in der Luft.]
    solution: [Das Kind in Grün hebt ein Bein an.]
  - id: arme-zur-seite
    format: singleChoice
    prompt: Wohin zeigen die Arme beim Balancieren?
    figure: (Kind auf dem Balken) @pose-balance
    correct: zur Seite @left-right-arrow
    wrong: [nach unten @down-arrow]
    help: [Sie sehen aus wie Flügel.]
    solution: [Sie zeigen zur Seite. Freie Arme helfen gegen das Wackeln.]
  - id: weniger-wackeln
    format: singleChoice
    prompt: Wie wackelst du weniger?
    correct: zwei Füße @pose-stand
    wrong: [ein Fuß @pose-one-leg]
    help: [Probiere beides.]
    solution: [Auf zwei Füßen stehst du sicherer.]
