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
    figure: { type: scene, backdrop: plain, rows: [[(Baby) @baby-medium-dark, (wird zu) @right-arrow, (Mann) @man-beard-medium-dark]] }
    order: [Säugling, Kleinkind, Grundschulkind, Jugendlicher, Erwachsener]
    help:
      - Was warst du früher, was bist du jetzt, und was kommt danach?
      - Ganz am Anfang trinkt ein Mensch nur Milch.
    solution:
      - Aus dem **Säugling** wird ein **Kleinkind** und dann ein **Grundschulkind**.
      - Danach ist man **Jugendlicher** und mit 18 Jahren **Erwachsener**.
    altRoute:
      format: singleChoice
      prompt: Wen nennt man auch Säugling?
      correct: Baby @baby-medium-dark
      wrong: [Schulkind @boy-medium-dark]
      help: [Im Wort steckt „saugen“.]
      solution: [Ein **Baby** im ersten Lebensjahr heißt Säugling.]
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
    format: multipleChoice
    prompt: In der Pubertät schwitzt man mehr. Was hilft gegen Schweißgeruch?
    correct: [sich waschen @shower, frische Wäsche @t-shirt]
    wrong: [weniger trinken @drinking-water, eine dicke Jacke @coat]
    help:
      - Frischer Schweiß riecht kaum. Der Geruch entsteht erst nach einiger Zeit.
      - Wie wirst du alten Schweiß auf der Haut und im Stoff wieder los?
    solution:
      - Der Geruch entsteht, wenn Bakterien den Schweiß zersetzen.
      - Dagegen helfen **Waschen** und **frische Wäsche**. Wer schwitzt, sollte genug trinken.
    altRoute:
      format: singleChoice
      prompt: Dein T-Shirt ist nach dem Sport verschwitzt. Wohin gehört es?
      figure: (T-Shirt) @t-shirt
      correct: in die Wäsche
      wrong: [in den Schrank]
      help: [Wie würde es morgen riechen?]
      solution: [Es gehört **in die Wäsche**. Wasser und Waschmittel entfernen den Schweiß.]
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
    prompt: Was braucht dein Körper, um gut zu wachsen?
    correct: [Schlaf @bed, Bewegung @pose-run, gesundes Essen @green-salad]
    wrong: [Kaffee @hot-beverage, Bonbons @candy]
    help:
      - Knochen und Muskeln brauchen Baustoffe, Training und Pausen.
      - Auf zwei Dinge kann dein Körper ganz verzichten.
    solution:
      - Gesundes **Essen** liefert Baustoffe. **Bewegung** stärkt Knochen und Muskeln.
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
      format: trueFalse
      prompt: Dein Nabel ist die Stelle, an der die Nabelschnur angewachsen war.
      answer: true
      help: [Zerlege das lange Wort.]
      solution: [Der **Nabel** ist ihre Narbe. Du findest ihn an deinem eigenen Körper.]
  - id: veraenderungen
    difficulty: 2
    format: multipleChoice
    prompt: Welche Veränderungen in der Pubertät gibt es bei Mädchen ebenso wie bei Jungen?
    correct: [Achselhaare wachsen., Man schwitzt mehr., Pickel können kommen.]
    wrong: [Die Periode beginnt., Die Hoden wachsen.]
    help:
      - Zwei Veränderungen haben mit den Geschlechtsorganen zu tun.
      - Die Haut verändert sich bei allen Jugendlichen.
    solution:
      - Bei Mädchen und Jungen wachsen **Achselhaare**. Die Haut bildet mehr **Schweiß** und Fett, und **Pickel** können entstehen.
      - Die Periode bekommen Mädchen. Die Hoden wachsen bei Jungen.
    altRoute:
      format: singleChoice
      prompt: Pickel entstehen, wenn die Haut mehr Fett bildet. Wer kann sie bekommen?
      correct: Mädchen und Jungen
      wrong: [nur die Jungen, nur die Mädchen]
      help: [Denk an ältere Jugendliche aus deiner Nachbarschaft.]
      solution: [Die Haut verändert sich bei **Mädchen und Jungen**.]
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
      - [Eierstöcke, Hier reifen Eizellen.]
      - [Hoden, Hier entstehen Samenzellen.]
      - [Gebärmutter, Hier wächst ein Baby.]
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
    prompt: Gute Geheimnisse machen Freude. Schlechte machen Kummer, und du darfst sie immer weitersagen. Sortiere.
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
    format: singleChoice
    prompt: Deniz wurde an jedem Geburtstag gemessen. Wann hatte er einen Wachstumsschub?
    figure: { type: table, rows: [[Alter, Größe], [12 Jahre, 149 cm], [13 Jahre, 154 cm], [14 Jahre, 164 cm], [15 Jahre, 169 cm]] }
    correct: zwischen 13 und 14
    wrong: [zwischen 12 und 13, zwischen 14 und 15]
    help:
      - Bei einem Schub wächst man besonders schnell.
      - Rechne aus, wie viele Zentimeter von Zeile zu Zeile dazukommen.
    solution:
      - Deniz ist **zwischen 13 und 14** um 10 cm gewachsen, in den anderen Jahren nur um 5 cm.
      - Bei anderen Kindern kommt der Schub früher oder später.
    altRoute:
      format: numberInput
      prompt: Mit 12 Jahren war Deniz 149 cm groß, ein Jahr später 154 cm. Wie viel ist er gewachsen?
      equation: _ cm
      answer: 5
      help: [Ergänze von 149 bis 154.]
      solution: [Er ist **5 cm** gewachsen. Bei einem Schub ist es deutlich mehr.]
  - id: hormone
    difficulty: 3
    format: singleChoice
    prompt: Jana ist zwölf. Seit einiger Zeit ist sie mal fröhlich und kurz darauf gereizt. Was stimmt?
    figure: (Jana) @girl-medium
    correct: Das erleben viele in der Pubertät.
    wrong: [Das erleben immer nur Mädchen., Das bleibt jetzt ihr Leben lang so.]
    help:
      - In Janas Alter bildet der Körper mehr Hormone. Das sind Botenstoffe.
      - Hormone wirken bei allen Jugendlichen, auch auf die Gefühle.
    solution:
      - Hormone verändern den Körper und wirken auch auf die Stimmung. **Das erleben viele in der Pubertät**, Mädchen wie Jungen.
      - Mit der Zeit wird es ruhiger. Darüber zu reden tut oft gut.
    altRoute:
      format: trueFalse
      prompt: In der Pubertät können sich auch die Gefühle verändern.
      answer: true
      help: [Auch das Gehirn entwickelt sich in dieser Zeit weiter.]
      solution: [Körper **und Gefühle** verändern sich. Das gehört zum Größerwerden.]
  - id: atmen-im-bauch
    difficulty: 3
    format: matchPairs
    prompt: Im Bauch wird das Baby rundum versorgt. Was übernimmt diese Aufgaben nach der Geburt? Verbinde.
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
      - Zwillinge aus derselben Eizelle haben denselben Bauplan. Sie sehen fast gleich aus.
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
    prompt: "Ein erwachsener Bekannter fasst ein Kind so an, dass es sich unwohl fühlt. Er sagt: „Das bleibt unser Geheimnis.“ Was stimmt?"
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
