title: Größer werden
order: 8
picture: seedling
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-3-mein-koerper-und-erste-hilfe]
exercises:
  - id: lebensalter
    difficulty: 1
    format: dragOrder
    prompt: Ein Mensch verändert sich sein Leben lang. Ordne von jung nach alt.
    order: [Baby @baby-medium-dark, Schulkind @boy-medium-dark, Erwachsener @man-beard-medium-dark, alter Mann @old-man-medium-dark]
    help:
      - Was warst du früher, und was bist du jetzt?
      - Achte bei den Großen auf die Farbe der Haare.
    solution:
      - Aus dem **Baby** wird ein **Schulkind**.
      - Nach der Jugend ist man **erwachsen** und wird später **alt**.
    altRoute:
      format: singleChoice
      prompt: Wer ist jünger?
      correct: Baby @baby-medium-dark
      wrong: [Schulkind @boy-medium-dark]
      help: [Wer kann noch nicht laufen?]
      solution: [Das **Baby** steht am Anfang.]
  - id: pubertaet
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt die Zeit, in der sich der Körper eines Kindes zu dem eines Erwachsenen entwickelt?
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-medium-light, (wird zu) @right-arrow, (Frau) @woman-medium-light]] }
    correct: Pubertät
    wrong: [Ruhestand, Schwangerschaft]
    help:
      - Diese Zeit erleben alle Jugendlichen.
      - Ein Wort gehört zum Alter, eines zur Zeit vor der Geburt.
    solution:
      - Diese Zeit heißt **Pubertät**.
      - Sie dauert mehrere Jahre. Körper und Gefühle verändern sich nach und nach.
    altRoute:
      format: matchPairs
      prompt: Zu wem passt das? Verbinde.
      pairs: [[Ruhestand, alte Menschen], [Pubertät, Jugendliche]]
      help: [Im Ruhestand geht man nicht mehr zur Arbeit.]
      solution: [Jugendliche sind in der **Pubertät**.]
  - id: eigenes-tempo
    difficulty: 1
    format: trueFalse
    prompt: Die Pubertät beginnt bei allen Kindern im selben Alter.
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-dark, (Kind) @child-light, (Junge) @boy-medium]] }
    answer: false
    help:
      - Sind in deiner Klasse alle gleich groß?
      - Denk daran, wann ihr eure Milchzähne verloren habt.
    solution:
      - Der Satz stimmt nicht. Jeder Körper hat sein **eigenes Tempo**.
      - Bei manchen beginnt sie mit neun, bei anderen mit dreizehn. Beides ist in Ordnung.
    altRoute:
      format: trueFalse
      prompt: Alle Kinder verlieren ihren ersten Zahn am sechsten Geburtstag.
      figure: (Zahn) @tooth
      answer: false
      help: [Wie war es bei dir?]
      solution: [Das ist bei jedem Kind **anders**.]
  - id: koerperpflege
    difficulty: 1
    format: matchPairs
    prompt: Was hilft wogegen? Verbinde.
    pairs:
      - [Dusche @shower, Schweißgeruch]
      - [Zahnbürste @toothbrush, Karies]
      - [Schlaf @bed, Müdigkeit]
    help:
      - Was tut dir nach dem Sport gut, was nach einem langen Tag?
      - Karies macht Löcher in die Zähne.
    solution:
      - Waschen hilft gegen **Schweißgeruch**, Putzen gegen **Karies**.
      - Schlaf vertreibt **Müdigkeit**. Wer wächst, braucht viel davon.
    altRoute:
      format: singleChoice
      prompt: Womit wäschst du Schweiß von der Haut?
      correct: Seife @soap
      wrong: [Zahnbürste @toothbrush]
      help: [Es schäumt in deinen Händen.]
      solution: [Wasser und **Seife** waschen Schweiß ab.]
  - id: neun-monate
    difficulty: 1
    format: singleChoice
    prompt: Wie lange wächst ein Baby ungefähr im Bauch, bis es geboren wird?
    figure: (schwangere Frau) @pregnant-woman-medium
    correct: 9 Monate
    wrong: [9 Wochen, 3 Monate, 2 Jahre]
    help:
      - Es dauert länger als ein halbes Jahr.
      - Ein ganzes Jahr dauert es aber nicht.
    solution:
      - Eine Schwangerschaft dauert ungefähr **9 Monate**.
      - In dieser Zeit wird aus einer winzigen Zelle ein Baby.
    altRoute:
      format: numberInput
      prompt: Es dauert etwas weniger als ein Jahr. Wie viele Monate hat ein Jahr?
      answer: 12
      help: [Zähle von Januar bis Dezember.]
      solution: [Ein Jahr hat **12** Monate. Die Schwangerschaft ist etwas kürzer.]
  - id: mein-koerper
    difficulty: 1
    format: trueFalse
    prompt: Du darfst Nein sagen, wenn du keinen Kuss möchtest, auch bei Verwandten.
    figure: (Hand zeigt Stopp) @raised-hand-medium
    answer: true
    help:
      - Wem gehört dein Körper?
      - Man kann jemanden mögen und trotzdem lieber winken.
    solution:
      - Der Satz stimmt. **Dein Körper gehört dir.**
      - Du bestimmst, wer dich küssen oder umarmen darf.
    altRoute:
      format: singleChoice
      prompt: Wer spürt am besten, ob dir eine Umarmung angenehm ist?
      correct: ich selbst
      wrong: [die anderen]
      help: [Es geht um dein Gefühl.]
      solution: [Das spürst **du selbst**. Darum entscheidest du.]
  - id: gut-wachsen
    difficulty: 1
    format: multipleChoice
    prompt: Was braucht dein Körper, um gesund zu wachsen?
    correct: [Schlaf @bed, Bewegung @pose-run, gutes Essen @green-salad]
    wrong: [Kaffee @hot-beverage, Bonbons @candy]
    help:
      - Knochen und Muskeln brauchen Baustoffe, Training und Pausen.
      - Auf zwei Dinge kann dein Körper ganz verzichten.
    solution:
      - Gutes **Essen** liefert Baustoffe. **Bewegung** stärkt Knochen und Muskeln.
      - Im **Schlaf** erholt sich der Körper und wächst.
    altRoute:
      format: singleChoice
      prompt: Wovon werden Muskeln stärker?
      correct: vom Klettern @pose-climb
      wrong: [von Bonbons @candy]
      help: [Muskeln wollen arbeiten.]
      solution: [Sie wachsen durch **Bewegung**.]
  - id: bauchnabel
    difficulty: 1
    format: tapImage
    prompt: Vor der Geburt hat dich die Nabelschnur versorgt. Wo war sie angewachsen? Tippe auf die Stelle.
    figure: { type: diagram, picture: body }
    answer: [Bauch]
    help:
      - Von ihr ist eine kleine runde Narbe geblieben.
      - Die Narbe liegt knapp über dem Hosenbund.
    solution:
      - Die Nabelschnur war am **Bauch** angewachsen.
      - Nach der Geburt wird sie durchtrennt. Das tut nicht weh. Übrig bleibt der Nabel.
    altRoute:
      format: singleChoice
      prompt: Was ist von der Nabelschnur geblieben?
      correct: der Nabel
      wrong: [der Daumen]
      help: [Zerlege das lange Wort.]
      solution: [Der **Nabel** an deinem Bauch erinnert an sie.]
  - id: veraenderungen
    difficulty: 2
    format: multipleChoice
    prompt: Was kann sich in der Pubertät bei Mädchen und bei Jungen verändern?
    correct: [Achselhaare wachsen., Man schwitzt mehr., Es gibt Pickel.]
    wrong: [Neue Milchzähne kommen., Die Füße werden kleiner.]
    help:
      - Der Körper wird dem von Erwachsenen ähnlicher.
      - Vieles davon hat mit der Haut zu tun.
    solution:
      - Es wachsen **Achselhaare** und Haare im Intimbereich.
      - Die Haut bildet mehr **Schweiß** und Fett. So können **Pickel** entstehen.
    altRoute:
      format: singleChoice
      prompt: Wer bekommt Milchzähne?
      correct: Babys und Kleinkinder
      wrong: [ältere Jugendliche]
      help: [Es sind die allerersten Zähne.]
      solution: [Milchzähne kommen bei den **Kleinsten**. Mit der Pubertät hat das nichts zu tun.]
  - id: stimmbruch
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu, was der große Bruder erzählt. Wie heißt das?
    listen: Ich bin dreizehn und ganz gesund. Aber seit Wochen klinge ich beim Reden mal hoch und mal tief. Manchmal quietscht es mitten im Wort.
    correct: Stimmbruch
    wrong: [Schluckauf, Erkältung]
    help:
      - Achte darauf, ob er krank ist und wie lange es schon dauert.
      - In seinem Hals wächst gerade der Kehlkopf.
    solution:
      - Im **Stimmbruch** wachsen Kehlkopf und Stimmbänder. Dabei geht nichts kaputt.
      - Bei Jungen wird die Stimme deutlich tiefer, bei Mädchen ein wenig.
    altRoute:
      format: singleChoice
      prompt: Wie klingt eine Männerstimme im Vergleich zu einer Kinderstimme?
      correct: tiefer
      wrong: [höher]
      help: [Denk an einen Chor.]
      solution: [Sie klingt **tiefer**. Der Wechsel heißt Stimmbruch.]
  - id: befruchtung
    difficulty: 2
    format: clozeSelect
    prompt: Wie beginnt ein neuer Mensch? Ergänze.
    text: Eine Samenzelle verschmilzt mit einer _. Das nennt man _.
    gaps: [[Eizelle, Hautzelle, Blutzelle], [Befruchtung, Verdauung, Entbindung]]
    help:
      - Die gesuchte Zelle reift im Eierstock.
      - Das zweite Wort kennst du von Blüten, aus denen Früchte werden.
    solution:
      - Eine Samenzelle und eine **Eizelle** verschmelzen. Das ist die **Befruchtung**.
      - Die neue Zelle teilt sich immer wieder. So entwickelt sich ein Baby.
    altRoute:
      format: singleChoice
      prompt: Woraus entwickelt sich ein Küken?
      correct: aus einem Ei @egg
      wrong: [aus einer Feder @feather]
      help: [Die Henne brütet es aus.]
      solution: [Es kommt **aus einem Ei**. Beim Menschen ist die Eizelle winzig.]
  - id: organe
    difficulty: 2
    format: matchPairs
    prompt: Welches Organ hat welche Aufgabe? Verbinde.
    pairs:
      - [Eierstöcke, Eizellen reifen dort]
      - [Hoden, bilden Samenzellen]
      - [Gebärmutter, ein Baby wächst dort]
    help:
      - Bei zwei Organen hilft dir der Anfang des Namens.
      - „Gebären“ bedeutet, ein Kind zur Welt zu bringen.
    solution:
      - Ab der Pubertät reifen in den **Eierstöcken** Eizellen. Die **Hoden** bilden Samenzellen.
      - In der **Gebärmutter** kann ein Baby heranwachsen.
    altRoute:
      format: singleChoice
      prompt: In welchem Organ wächst das Baby?
      figure: (schwangere Frau) @pregnant-woman-dark
      correct: Gebärmutter
      wrong: [Magen]
      help: [In einem der beiden Organe landet das Essen.]
      solution: [Es wächst geschützt in der **Gebärmutter**.]
  - id: periode
    difficulty: 2
    format: clozeSelect
    prompt: In der Pubertät bekommen Mädchen ihre Periode. Dabei fließt für einige Tage etwas Blut aus der Scheide. Ergänze.
    figure: (Kalender) @spiral-calendar
    text: Das geschieht etwa einmal _. Es ist _.
    gaps: [[im Monat, in der Woche, im Jahr], [ganz natürlich, eine Krankheit, eine Verletzung]]
    help:
      - Von einem Mal zum nächsten vergehen ungefähr vier Wochen.
      - Die Periode zeigt, dass der Körper sich entwickelt.
    solution:
      - Die Periode kommt etwa einmal **im Monat**, am Anfang oft unregelmäßig. Sie ist **ganz natürlich**.
      - Binden, Tampons oder besondere Unterwäsche fangen das Blut auf.
    altRoute:
      format: singleChoice
      prompt: Die Periode heißt auch Monatsblutung. Welche Zeitspanne steckt im Wort?
      correct: Monat
      wrong: [Woche]
      help: [Lies den Anfang des langen Wortes.]
      solution: [Sie kommt etwa jeden **Monat**.]
  - id: samenerguss
    difficulty: 2
    format: trueFalse
    prompt: In der Pubertät kann bei Jungen im Schlaf etwas Samenflüssigkeit aus dem Penis kommen. Das ist harmlos.
    answer: true
    help:
      - In der Pubertät beginnen die Hoden, Samenzellen zu bilden.
      - Vieles im Körper geschieht von selbst, auch nachts.
    solution:
      - Der Satz stimmt. Das nennt man **Samenerguss**.
      - Er gehört zur Entwicklung, und niemand muss sich dafür schämen.
    altRoute:
      format: trueFalse
      prompt: Jede neue Veränderung am Körper ist eine Krankheit.
      answer: false
      help: [Denk an deine Wackelzähne.]
      solution: [Viele Veränderungen gehören zum **Größerwerden**.]
  - id: baby-entwicklung
    difficulty: 2
    format: dragOrder
    prompt: Wie entwickelt sich ein Baby? Ordne von Anfang an.
    figure: (Baby) @baby-light
    order: [Die Eizelle wird befruchtet., Das Herz beginnt zu schlagen., Die Mutter spürt Tritte., Das Baby wird geboren.]
    help:
      - Alles beginnt kleiner als ein Sandkorn.
      - Für kräftige Bewegungen muss das Blut schon lange kreisen.
    solution:
      - Wenige Wochen nach der **Befruchtung** schlägt schon das **Herz**.
      - Etwa im fünften Monat spürt die Mutter **Tritte**. Am Ende steht die **Geburt**.
    altRoute:
      format: singleChoice
      prompt: Wann sind die Tritte des Babys zu spüren?
      correct: wenn es schon größer ist
      wrong: [wenn es eine Zelle ist]
      help: [Zum Treten braucht es Beine.]
      solution: [Es muss dafür schon **größer** sein.]
  - id: geheimnisse
    difficulty: 2
    format: sorting
    prompt: Gute Geheimnisse machen Freude. Belastende darfst du immer weitersagen. Sortiere.
    groups:
      - { category: darf geheim sein, items: [Geschenk für Papa, Überraschung für Oma] }
      - { category: Hilfe holen, items: [Jemand droht mir., Ein Kind wird geschlagen., Eine Berührung macht Angst.] }
    help:
      - Freut sich am Ende jemand darüber?
      - Oder leidet jemand, solange es geheim bleibt?
    solution:
      - Geschenke und Überraschungen **dürfen geheim sein**.
      - Bei Drohungen, Gewalt und Angst darfst du **Hilfe holen**. Das ist kein Petzen.
    altRoute:
      format: singleChoice
      prompt: Was bringt ein verstecktes Geschenk am Geburtstag?
      figure: (Geschenk) @wrapped-gift
      correct: Freude
      wrong: [Gefahr]
      help: [Stell dir das Auspacken vor.]
      solution: [Es bringt **Freude**. Das ist ein gutes Geheimnis.]
  - id: wachstumsschub
    difficulty: 3
    format: tapImage
    prompt: Deniz hat notiert, wie viel er in jedem Lebensjahr gewachsen ist. Tippe auf seinen Wachstumsschub.
    figure:
      type: barChart
      title: Gewachsen in cm
      axisStep: 2
      bars: [{ label: mit 11, value: 4 }, { label: mit 12, value: 6 }, { label: mit 13, value: 10 }, { label: mit 14, value: 6 }]
    answer: [mit 13]
    help:
      - Bei einem Schub geht es plötzlich besonders schnell.
      - In welchem Jahr kamen die meisten Zentimeter dazu?
    solution:
      - Deniz ist **mit 13** um 10 cm gewachsen, mehr als in jedem anderen Jahr.
      - Bei anderen Kindern kommt der Schub früher oder später.
    altRoute:
      format: singleChoice
      prompt: Wann wird eine Hose schneller zu kurz?
      figure: (Hose) @jeans
      correct: bei 10 cm im Jahr
      wrong: [bei 4 cm im Jahr]
      help: [Wann wachsen die Beine mehr?]
      solution: [Ganze **10 cm** im Jahr sind ein Schub.]
  - id: hormone
    difficulty: 3
    format: singleChoice
    prompt: Hormone starten die Pubertät. Sie reisen im Blut und sagen den Organen, was zu tun ist. Womit kann man sie vergleichen?
    correct: mit Briefen @envelope
    wrong: [mit Ziegeln @brick, mit Besen @broom]
    help:
      - Bauen Hormone selbst etwas, putzen sie, oder teilen sie etwas mit?
      - Sie werden an einem Ort losgeschickt und kommen an einem anderen an.
    solution:
      - Hormone überbringen Nachrichten, so wie **Briefe**. Sie heißen auch Botenstoffe.
      - Sie wirken auf den Körper und auch auf die Stimmung.
    altRoute:
      format: singleChoice
      prompt: Hormone heißen auch Botenstoffe. Was tut ein Bote?
      correct: Nachrichten bringen
      wrong: [Mauern hochziehen]
      help: [Denk an den Postboten.]
      solution: [Ein Bote **bringt Nachrichten**.]
  - id: atmen-im-bauch
    difficulty: 3
    format: matchPairs
    prompt: Vor der Geburt ist vieles anders. Was übernimmt danach diese Aufgabe? Verbinde.
    figure: (Baby wird gefüttert) @man-feeding-baby-medium
    pairs:
      - [Sauerstoff per Nabelschnur, eigene Lunge]
      - [Nahrung per Nabelschnur, Milch]
      - [Wärme im Bauch, Kleidung und Nähe]
    help:
      - Im Bauch muss das Baby weder Luft holen noch essen.
      - Was geschieht beim allerersten Schrei?
    solution:
      - Mit dem ersten Atemzug holt die **Lunge** den Sauerstoff.
      - Nahrung bekommt das Baby nun als **Milch**. **Kleidung und Nähe** halten es warm.
    altRoute:
      format: singleChoice
      prompt: Womit holst du Sauerstoff aus der Luft?
      correct: Lunge @lungs
      wrong: [Knochen @bone]
      help: [Atme einmal tief ein.]
      solution: [Das macht die **Lunge**. Beim Baby beginnt sie nach der Geburt.]
  - id: zwillinge
    difficulty: 3
    format: clozeSelect
    prompt: Lina und Emil sind Zwillinge, ein Mädchen und ein Junge. Sie sehen verschieden aus. Ergänze.
    figure: { type: scene, backdrop: plain, rows: [[(Lina) @girl-light, (Emil) @boy-medium-light]] }
    text: Sie sind aus _ entstanden. Solche Zwillinge heißen _.
    gaps: [[zwei Eizellen, einer Eizelle], [zweieiig, eineiig]]
    help:
      - Teilt sich ein einziger Keim, haben beide Kinder denselben Bauplan.
      - Haben Lina und Emil denselben Bauplan?
    solution:
      - Die beiden sind so verschieden wie andere Geschwister.
      - Sie sind aus **zwei Eizellen** entstanden, also **zweieiig**.
    altRoute:
      format: singleChoice
      prompt: Zwei Häuser werden nach demselben Plan gebaut. Wie sehen sie aus?
      correct: fast gleich
      wrong: [ganz verschieden]
      help: [Der Plan legt Türen und Fenster fest.]
      solution: [Sie sind **fast gleich**. So ist es bei eineiigen Zwillingen.]
  - id: hilfe-holen
    difficulty: 3
    format: multipleChoice
    prompt: Ein Bekannter fasst ein Kind so an, dass es sich unwohl fühlt. Er sagt „Das bleibt unser Geheimnis.“ Was stimmt?
    correct: [Das Kind darf es erzählen., Das Kind hat keine Schuld., Das Kind darf weggehen.]
    wrong: [Das Kind muss höflich bleiben., Das Kind muss schweigen.]
    help:
      - Über seinen Körper bestimmt das Kind, auch bei Bekannten.
      - Die Verantwortung trägt immer der Erwachsene.
    solution:
      - Das Kind darf **weggehen** und **es erzählen**. Es hat **keine Schuld**, auch wenn es nicht Nein gesagt hat.
      - Hilfe gibt es bei vertrauten Erwachsenen und kostenlos unter ((116 111|eins eins sechs, eins eins eins)).
    altRoute:
      format: trueFalse
      prompt: Ein Geheimnis, das dir Bauchweh macht, darfst du weitersagen.
      answer: true
      help: [Hilfe holen ist kein Petzen.]
      solution: [Du darfst es **immer** erzählen. Das gilt auch nach einem Versprechen.]
  - id: bearbeitete-bilder
    difficulty: 3
    format: singleChoice
    prompt: Sehr viele Jugendliche haben Pickel. Auf Werbefotos sieht man fast nie welche. Was ist der Grund?
    figure: (Kamera) @camera-with-flash
    correct: Die Fotos sind bearbeitet.
    wrong: [Waschen verhindert jeden Pickel., Berühmte haben eine andere Haut.]
    help:
      - Pickel entstehen durch Hormone, auch bei bester Pflege.
      - Was lässt sich mit Schminke, Licht und Computer machen?
    solution:
      - Werbefotos werden ausgesucht und **bearbeitet**.
      - Echte Körper sind verschieden. Du musst nicht aussehen wie ein Werbebild.
    altRoute:
      format: trueFalse
      prompt: Ein Filter am Handy kann ein Gesicht auf dem Foto verändern.
      answer: true
      help: [Manche Filter zaubern sogar Hasenohren.]
      solution: [Fotos zeigen **nicht immer** die Wirklichkeit.]
  - id: stimmbaender
    difficulty: 3
    format: listenAndChoose
    prompt: Du hörst erst eine kurze Saite, dann eine lange. Stimmbänder schwingen ähnlich. Was passiert, wenn sie wachsen?
    listen: { instrument: harp, notes: C5/2 r C3/2, tempo: 80 }
    correct: Die Stimme wird tiefer.
    wrong: [Die Stimme wird höher., Die Stimme bleibt gleich.]
    help:
      - Summe beide Töne nach. Wie klingt der zweite?
      - Gewachsene Stimmbänder sind wie die lange Saite.
    solution:
      - Die lange Saite schwingt langsamer und klingt tiefer.
      - Wenn die Stimmbänder länger werden, wird auch **die Stimme tiefer**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist die lange Saite. Wie klingt sie?
      listen: { instrument: harp, notes: C3/1 }
      correct: tief wie ein Bär
      wrong: [hoch wie eine Maus]
      help: [Brummt es oder piepst es?]
      solution: [Die lange Saite klingt **tief**.]
  - id: stopp-gilt
    difficulty: 3
    format: trueFalse
    prompt: Mika wollte erst gekitzelt werden und ruft jetzt „Stopp“. Weil Mika vorher Ja gesagt hat, darfst du weitermachen.
    answer: false
    help:
      - Darf man seine Meinung ändern?
      - Was möchte Mika in diesem Augenblick?
    solution:
      - Der Satz stimmt nicht. Ein **Stopp gilt sofort**, auch nach einem Ja.
      - So wie andere deine Grenzen achten, achtest du ihre.
    altRoute:
      format: singleChoice
      prompt: Die Ampel war grün und ist jetzt rot. Was gilt?
      figure: (rote Ampel) @sign-light-red
      correct: anhalten
      wrong: [weiterfahren]
      help: [Es zählt das neueste Zeichen.]
      solution: [Du musst **anhalten**. Bei einem Stopp ist es genauso.]
