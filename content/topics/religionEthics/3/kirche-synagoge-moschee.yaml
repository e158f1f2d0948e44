title: Kirche, Synagoge, Moschee
order: 2
picture: place-of-worship
competenceArea: Religionen und Kulturen
prerequisites: [religionEthics-2-feste-der-religionen]
acceptedWords: [Mihrab]
exercises:
  - id: wer-betet-wo
    difficulty: 1
    format: matchPairs
    prompt: Wer trifft sich wo zum Gebet?
    pairs:
      - [Kirche @church, Christen]
      - [Synagoge @synagogue, Juden]
      - [Moschee @mosque, Muslime]
    help:
      - Suche an den Gebäuden nach Zeichen.
      - Das Kreuz erinnert an Jesus. Der Stern ist nach König David benannt.
    solution:
      - Christen beten in der **Kirche**, Juden in der **Synagoge**, Muslime in der **Moschee**.
      - In allen drei Häusern wird auch gelernt und gefeiert.
    altRoute: kreuz-auf-dem-dach
  - id: altar-finden
    difficulty: 1
    format: tapImage
    prompt: Du bist in einer Kirche. Tippe auf den Altar.
    figure: { type: diagram, picture: church-interior }
    answer: [Altar]
    help:
      - Gesucht ist ein besonderer Tisch.
      - Darauf stehen Kerzen, und oft liegt dort eine Bibel.
    solution:
      - Der **Altar** ist der Tisch in der Mitte.
      - Dort feiern Christen ein Mahl mit Brot und Wein. Es heißt Abendmahl oder Eucharistie.
    altRoute: tisch-der-kirche
  - id: synagoge-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Welches Zeichen findest du an vielen Synagogen?
    correct: Davidstern @star-of-david
    wrong: [Kreuz @latin-cross, Halbmond @star-and-crescent]
    help:
      - Die Synagoge gehört zum Judentum.
      - Das Zeichen besteht aus zwei Dreiecken.
    solution:
      - Der **Davidstern** hat sechs Zacken.
      - Er ist ein Zeichen des Judentums.
    altRoute:
      format: singleChoice
      prompt: Das ist eine Synagoge. Was siehst du über der Tür?
      figure: (Synagoge) @synagogue
      correct: einen Stern
      wrong: [einen Mond]
      help: [Schau in das runde Fenster.]
      solution: [Dort ist **ein Stern**. Er heißt Davidstern.]
  - id: schuhe-aus
    difficulty: 1
    format: singleChoice
    prompt: Was ziehen alle aus, bevor sie den Gebetsraum einer Moschee betreten?
    correct: Schuhe @running-shoe
    wrong: [Socken @socks, Jacke @coat, Armbanduhr @watch]
    help:
      - Beim Beten berühren Muslime mit der Stirn den Teppich.
      - Was bringt Schmutz von der Straße herein?
    solution:
      - Alle ziehen die **Schuhe** aus, auch die Gäste.
      - So bleibt der Boden für das Gebet sauber.
    altRoute: teppich
  - id: orgel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Dieses Instrument begleitet in vielen Kirchen den Gesang. Was hörst du?
    figure: (Kirche) @church
    listen: { instrument: organ, notes: F4/2 F4 F4 E4 F4 G4 A4 G4 F4/2., tempo: 96 }
    correct: eine Orgel
    wrong: [eine Gitarre, ein Glockenspiel]
    help:
      - Verklingen die Töne schnell oder bleiben sie gleich stark?
      - Hier strömt Luft durch viele Pfeifen.
    solution:
      - Du hörst **eine Orgel**. Ihre Töne klingen, solange die Taste gedrückt ist.
      - Große Orgeln haben mehrere Tausend Pfeifen.
    altRoute:
      format: tapImage
      prompt: Tippe auf das Instrument mit den vielen Pfeifen.
      figure: { type: diagram, picture: church-interior, regions: [Orgel, Fenster, Bank] }
      answer: [Orgel]
      help: [Es hat Tasten wie ein Klavier.]
      solution: [Das ist die **Orgel**.]
  - id: tora-rolle
    difficulty: 1
    format: trueFalse
    prompt: In der Synagoge wird aus einer Schriftrolle vorgelesen.
    figure: { type: diagram, picture: synagogue-interior }
    answer: true
    help:
      - Schau auf das Pult unten links.
      - Hat das, was dort liegt, Seiten zum Blättern?
    solution:
      - Die Aussage stimmt. Auf der Rolle steht die **Tora**, die heilige Schrift der Juden.
      - Sie ist von Hand auf Hebräisch geschrieben.
    altRoute: tora-bild
  - id: baenke-moschee
    difficulty: 1
    format: trueFalse
    prompt: Im Gebetsraum einer Moschee stehen viele Reihen von Bänken.
    figure: { type: diagram, picture: mosque-interior }
    answer: false
    help:
      - Schau dir den Boden im Bild an.
      - Muslime stehen, verbeugen sich und knien beim Gebet.
    solution:
      - Die Aussage stimmt nicht. Der Raum ist mit **Teppich** ausgelegt.
      - So ist Platz für die Bewegungen beim Gebet.
    altRoute: teppich
  - id: kippa
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißt die kleine Kappe, die Männer und Jungen in der Synagoge tragen?
    figure: (Junge mit kleiner Kappe) @kippah
    text: Sie heißt _.
    gaps: [[Kippa, Turban, Kapuze]]
    help:
      - Sie wird nicht gewickelt und hängt an keiner Jacke.
      - Ihr hebräischer Name klingt ähnlich wie „Kappe“.
    solution:
      - Die kleine runde Kappe heißt **Kippa**.
      - Juden zeigen damit ihre Ehrfurcht vor Gott.
    altRoute:
      format: singleChoice
      prompt: David trägt eine Kippa. Wo sitzt sie?
      figure: (David) @kippah
      correct: auf dem Kopf
      wrong: [um den Hals]
      help: [Suche das Blaue im Bild.]
      solution: [Die Kippa sitzt **auf dem Kopf**.]
  - id: gebetsnische
    difficulty: 2
    format: tapImage
    prompt: Muslime beten in Richtung Mekka. Tippe auf die Gebetsnische, die diese Richtung zeigt.
    figure: { type: diagram, picture: mosque-interior }
    answer: [Gebetsnische]
    help:
      - Eine Nische ist eine Vertiefung in der Wand.
      - Sie sieht aus wie ein verziertes Tor.
    solution:
      - Die **Gebetsnische** ist der Bogen in der Mitte. Sie heißt Mihrab.
      - Alle Betenden schauen in diese Richtung.
    altRoute:
      format: singleChoice
      prompt: Was ist eine Nische?
      correct: eine Vertiefung in der Wand
      wrong: [eine Treppe mit einem Geländer]
      help: [In eine Nische kann man sich hineinstellen.]
      solution: [Eine Nische ist **eine Vertiefung in der Wand**.]
  - id: toraschrein
    difficulty: 2
    format: tapImage
    prompt: Wo werden die Torarollen nach dem Vorlesen aufbewahrt? Tippe darauf.
    figure: { type: diagram, picture: synagogue-interior }
    answer: [Toraschrein]
    help:
      - Die Rollen sind kostbar und bleiben nicht offen liegen.
      - Suche einen Schrank mit einem Vorhang.
    solution:
      - Die Rollen stehen im **Toraschrein**.
      - Er steht an der Wand, die nach Jerusalem zeigt.
    altRoute:
      format: singleChoice
      prompt: Wo ist etwas Kostbares gut geschützt?
      figure: (Torarolle) @torah-scroll
      correct: in einem Schrank
      wrong: [offen auf einem Pult]
      help: [Kein Staub soll darauf fallen.]
      solution: [Geschützt ist es **in einem Schrank**. Ein Schrank für Heiliges heißt Schrein.]
  - id: dinge-zuordnen
    difficulty: 2
    format: sorting
    prompt: In welches Gotteshaus gehört das?
    groups:
      - { category: Kirche @church, items: [Taufbecken @baptismal-font, Adventskranz @advent-wreath] }
      - { category: Synagoge @synagogue, items: [Torarolle @torah-scroll, Kippa @kippah] }
      - { category: Moschee @mosque, items: [Koran @quran, Gebetsteppich @prayer-rug] }
    help:
      - Überlege zuerst, zu welcher Religion jedes Ding gehört.
      - In jedes Haus kommen zwei Karten.
    solution:
      - Taufbecken und Adventskranz gehören in die Kirche, Torarolle und Kippa in die Synagoge.
      - Koran und Gebetsteppich findest du in der Moschee.
    altRoute: drei-kinder
  - id: minarett
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißt das bei der Moschee? Setze ein.
    figure: (Moschee) @mosque
    text: Der schlanke Turm heißt _. Zum Gebet ruft der _.
    gaps: [[Minarett, Kuppel, Kanzel], [Muezzin, Rabbiner, Küster]]
    help:
      - Eine Kuppel ist ein rundes Dach, und auf der Kanzel wird gepredigt.
      - Zwei der Männer arbeiten in der Synagoge und in der Kirche.
    solution:
      - Der Turm heißt **Minarett**. Zum Gebet ruft der **Muezzin**.
      - In Deutschland ruft er meist im Inneren der Moschee.
    altRoute:
      format: singleChoice
      prompt: „Der Muezzin steigt auf das Minarett und ruft.“ Was ist also ein Minarett?
      figure: (Moschee) @mosque
      correct: ein Turm
      wrong: [ein Buch]
      help: [Man kann hinaufsteigen.]
      solution: [Ein Minarett ist **ein Turm**.]
  - id: wer-leitet
    difficulty: 2
    format: matchPairs
    prompt: Wer lehrt und predigt in welchem Haus?
    pairs:
      - [Pfarrerin oder Pfarrer, Kirche @church]
      - [Rabbinerin oder Rabbiner, Synagoge @synagogue]
      - [Imam, Moschee @mosque]
    help:
      - Beginne mit dem Wort, das du schon kennst.
      - „Rabbi“ ist hebräisch, so wie die Tora.
    solution:
      - Pfarrer arbeiten in der Kirche, Rabbiner in der Synagoge.
      - In der Moschee leitet der Imam das Gebet.
    altRoute: drei-kinder
  - id: menora-arme
    difficulty: 2
    format: numberInput
    prompt: Der goldene Leuchter heißt Menora. Wie viele Lichter trägt er?
    figure: { type: diagram, picture: synagogue-interior }
    answer: 7
    help:
      - Der Leuchter steht unten rechts.
      - Zähle beide Seiten und auch die Mitte.
    solution:
      - Die Menora trägt **7** Lichter. Der Chanukka-Leuchter hat zwei mehr.
      - Sie ist ein Zeichen des Judentums und erinnert an den Leuchter im alten Tempel von Jerusalem.
    altRoute:
      format: tapImage
      prompt: Tippe auf den goldenen Leuchter mit den vielen Armen.
      figure: { type: diagram, picture: synagogue-interior, regions: [Leuchter, Davidstern, Lesepult] }
      answer: [Leuchter]
      help: [Er sieht ein wenig aus wie ein Baum.]
      solution: [Das ist die Menora. Auf jedem Arm brennt ein Licht.]
  - id: fuehrung
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Welches Haus hat die Klasse besucht?
    listen: Zuerst haben wir den Waschraum gesehen. Dann saßen wir in Socken auf dem Teppich. An den Wänden war arabische Schrift.
    correct: Moschee @mosque
    wrong: [Kirche @church, Synagoge @synagogue]
    help:
      - Achte darauf, wo die Kinder sitzen.
      - Der Koran ist auf Arabisch geschrieben.
    solution:
      - Waschraum, Teppich und arabische Schrift gehören zur **Moschee**.
      - Vor dem Gebet waschen sich Muslime.
    altRoute: teppich
  - id: glocken
    difficulty: 2
    format: singleChoice
    prompt: Warum läuten am Sonntagmorgen minutenlang die Kirchenglocken?
    figure: (Glocke) @bell
    correct: Sie laden zum Gottesdienst ein.
    wrong: [Sie warnen vor einem Gewitter., Sie eröffnen den Wochenmarkt.]
    help:
      - Der Sonntag ist für Christen ein besonderer Tag.
      - Was beginnt kurz nach dem Läuten in der Kirche?
    solution:
      - Die Glocken **laden zum Gottesdienst ein**.
      - Sie hängen hoch im Turm, damit man sie weit hört.
    altRoute:
      format: singleChoice
      prompt: Auch die Schulglocke läutet am Morgen. Was sagt sie?
      figure: (Schule) @school
      correct: Kommt, es geht los!
      wrong: [Bleibt heute zu Hause!]
      help: [Was tun die Kinder danach?]
      solution: [Sie ruft alle zusammen. Das tun Kirchenglocken auch.]
  - id: gemeinsam
    difficulty: 3
    format: multipleChoice
    prompt: Was geschieht in allen drei Häusern, also in Kirche, Synagoge und Moschee?
    correct: [Menschen beten., Man hört heilige Texte., Die Gemeinde trifft sich.]
    wrong: [Kinder werden getauft., Alle ziehen die Schuhe aus.]
    help:
      - Prüfe jeden Satz dreimal, für jedes Haus einmal.
      - Zwei Bräuche kennst du nur aus einer der drei Religionen.
    solution:
      - Überall **trifft sich die Gemeinde**, **betet** und **hört heilige Texte**.
      - Getauft wird in der Kirche. Die Schuhe zieht man in der Moschee aus.
    altRoute: drei-kinder
  - id: wochentage
    difficulty: 3
    format: dragOrder
    prompt: Wo trifft sich die Gemeinde vor allem am Freitagmittag, wo am Samstagmorgen, wo am Sonntagmorgen? Beginne mit dem Freitag.
    order: [Moschee @mosque, Synagoge @synagogue, Kirche @church]
    help:
      - Der jüdische Schabbat dauert von Freitagabend bis Samstagabend.
      - An welchem Morgen läuten die Glocken besonders lange?
    solution:
      - Am Freitagmittag beten Muslime in der **Moschee**, am Schabbat Juden in der **Synagoge**.
      - Am Sonntag feiern Christen in der **Kirche**.
    altRoute:
      format: singleChoice
      prompt: An welchem Tag feiern die meisten Christen Gottesdienst?
      figure: (Kirche) @church
      correct: am Sonntag
      wrong: [am Freitag]
      help: [Auch Ostern beginnt an diesem Wochentag.]
      solution: [Christen feiern **am Sonntag**. Der Freitag ist für Muslime wichtig.]
  - id: gebetshaltungen
    difficulty: 3
    format: sequenceRhythm
    prompt: Yusuf geht zum Gebet in die Moschee. Tippe der Reihe nach, was er tut.
    figure: { type: text, text: "Yusuf sagt: „Bevor ich bete, stelle ich mich in die Reihe. Noch davor wasche ich mich. Tee gibt es erst ganz zum Schluss.“", isSpoken: true }
    pads: [beten @palms-up-together-medium, Tee trinken @teacup-without-handle, waschen @droplet, aufstellen @person-standing-medium]
    answer: [waschen, aufstellen, beten, Tee trinken]
    help:
      - Yusuf erzählt nicht der Reihe nach.
      - Achte auf die Wörter „bevor“ und „noch davor“.
    solution:
      - Die Reihenfolge ist **waschen, aufstellen, beten, Tee trinken**.
      - Mit der Waschung bereiten sich Muslime auf das Gebet vor.
    altRoute:
      format: singleChoice
      prompt: Muslime wollen rein vor Gott treten. Wann waschen sie sich also?
      figure: (Wasser) @droplet
      correct: vor dem Gebet
      wrong: [nach dem Gebet]
      help: [Beim Beten wollen sie schon sauber sein.]
      solution: [Sie waschen sich **vor dem Gebet**.]
  - id: zeigestab
    difficulty: 3
    format: singleChoice
    prompt: Warum benutzt man beim Lesen der Tora einen Zeigestab?
    figure: { type: text, picture: torah-scroll, text: "An einer Torarolle schreibt ein Schreiber etwa ein Jahr lang mit Feder und Tinte. Für Juden ist jeder Buchstabe heilig.", isSpoken: true }
    correct: Kein Finger soll die Schrift berühren.
    wrong: [Man schlägt damit den Takt der Lieder., Man verbessert damit Schreibfehler.]
    help:
      - Wie geht man mit etwas sehr Kostbarem um?
      - Was passiert mit Tinte, wenn viele Hände darüber streichen?
    solution:
      - "**Kein Finger soll die Schrift berühren.** Das zeigt Achtung und schützt die Tinte."
      - Der Stab heißt Jad. Das bedeutet Hand.
    altRoute:
      format: singleChoice
      prompt: Viele Finger streichen jahrelang über eine Schrift aus Tinte. Was geschieht?
      correct: Die Schrift nutzt sich ab.
      wrong: [Die Schrift wird deutlicher.]
      help: [Finger sind immer ein wenig feucht.]
      solution: [Die Schrift **nutzt sich ab**. Darum fasst man sie nicht an.]
  - id: bilder-moschee
    difficulty: 3
    format: multipleChoice
    prompt: In Moscheen gibt es keine Bilder von Gott, Menschen oder Tieren. Welcher Schmuck passt dorthin?
    correct: [kunstvolle Schrift, Fliesen mit Mustern]
    wrong: [ein Gemälde eines Königs, eine Löwenfigur]
    help:
      - Prüfe, ob ein Lebewesen mit Gesicht dargestellt wird.
      - Buchstaben und Formen sind keine Lebewesen.
    solution:
      - Moscheen sind mit **Schrift** und **Mustern** geschmückt.
      - Muslime glauben, dass kein Bild Gott zeigen kann.
    altRoute:
      format: trueFalse
      prompt: In dieser Moschee hängen Bilder von Menschen.
      figure: { type: diagram, picture: mosque-interior }
      answer: false
      help: [Suche nach einem Gesicht.]
      solution: [Die Aussage stimmt nicht. Du siehst Bögen und Muster.]
  - id: gast-sein
    difficulty: 3
    format: trueFalse
    prompt: Wer als Gast ein Gotteshaus besucht, muss dort mitbeten.
    answer: false
    help:
      - Auch Schulklassen mit ganz verschiedenen Kindern kommen zu Besuch.
      - Kann man Achtung zeigen, ohne dasselbe zu glauben?
    solution:
      - Die Aussage stimmt nicht. Beten ist freiwillig.
      - Gäste sind leise und beachten die Regeln des Hauses.
    altRoute:
      format: singleChoice
      prompt: Andere beten gerade. Wie stört ein Gast sie nicht?
      correct: Er schaut still zu.
      wrong: [Er fotografiert mit Blitz.]
      help: ["Wer betet, braucht Ruhe."]
      solution: [Er **schaut still zu**. Das genügt.]
  - id: ohne-turm
    difficulty: 3
    format: trueFalse
    prompt: Auch das Haus von Aminas Gemeinde ist eine Moschee.
    figure: { type: text, picture: prayer-rug, text: "Aminas Gemeinde betet in einer früheren Werkstatt. Es gibt weder Kuppel noch Turm. Innen liegt Teppich, und eine Nische zeigt nach Mekka.", isSpoken: true }
    answer: true
    help:
      - Wozu wird das Haus heute genutzt?
      - Braucht man zum Beten einen Turm?
    solution:
      - Die Aussage stimmt. Eine Moschee ist ein Ort, an dem Muslime gemeinsam beten.
      - Viele Moscheen in Deutschland sehen von außen wie gewöhnliche Häuser aus.
    altRoute:
      format: singleChoice
      prompt: Was macht ein Haus zu einer Schule?
      figure: (Schule) @school
      correct: Dort wird unterrichtet.
      wrong: [Es hat einen Turm mit Uhr.]
      help: [Sehen alle Schulen gleich aus?]
      solution: ["Es kommt darauf an, **was dort geschieht**. So ist es auch bei einer Moschee."]
  - id: kirche-bedeutung
    difficulty: 3
    format: matchPairs
    prompt: Jeder Ort in der Kirche hat eine Aufgabe. Was geschieht wo?
    pairs:
      - [Altar, Mahl mit Brot und Wein]
      - [Taufbecken, Aufnahme in die Kirche]
      - [Kanzel, Predigt]
      - [Orgel, Begleitung der Lieder]
    help:
      - Wofür braucht man einen Tisch, wofür Wasser?
      - Von einem erhöhten Platz aus ist eine Rede gut zu hören.
    solution:
      - Am Altar wird das Mahl gefeiert. Mit der Taufe wird man aufgenommen.
      - Von der Kanzel wird gepredigt, und die Orgel begleitet die Lieder.
    altRoute: tisch-der-kirche
altRoutes:
  - id: kreuz-auf-dem-dach
    format: singleChoice
    prompt: Das Kreuz ist das Zeichen der Christen. Welches Haus trägt eines?
    correct: Kirche @church
    wrong: [Moschee @mosque]
    help: [Schau auf die Spitze der Türme.]
    solution: [Die **Kirche** trägt ein Kreuz.]
  - id: tisch-der-kirche
    format: singleChoice
    prompt: Auf dem Altar stehen Kerzen, Brot und Wein. Welchem Möbel ähnelt er?
    correct: einem Tisch
    wrong: [einem Stuhl]
    help: [Wo steht bei dir das Essen?]
    solution: [Der Altar ähnelt **einem Tisch**.]
  - id: teppich
    format: singleChoice
    prompt: Muslime knien beim Beten auf dem Boden. Was gehört darum in den Gebetsraum?
    correct: sauberer Teppich @prayer-rug
    wrong: [viele Stühle @chair]
    help: [Auch die Stirn berührt den Boden.]
    solution: [Dort liegt **sauberer Teppich**. In der Moschee betritt man ihn ohne Schuhe.]
  - id: tora-bild
    format: singleChoice
    prompt: Die Tora ist auf zwei Stäbe gewickelt. Welches Bild zeigt sie?
    correct: (Rolle) @torah-scroll
    wrong: [(Buch) @bible]
    help: [Suche die Griffe aus Holz.]
    solution: [Die Tora ist eine **Rolle**. Aus ihr wird vorgelesen.]
  - id: drei-kinder
    format: singleChoice
    prompt: Wer erzählt von der Synagoge?
    figure: { type: text, text: "Anna: „Wir beten, und die Pfarrerin liest aus der Bibel.“\nLevi: „Wir beten, und der Rabbiner erklärt die Tora.“\nElif: „Wir beten, und der Imam trägt den Koran vor.“", isSpoken: true }
    correct: Levi
    wrong: [Anna, Elif]
    help: [In der Synagoge liegt die Torarolle.]
    solution: [Das ist **Levi**. Anna erzählt von der Kirche und Elif von der Moschee.]
