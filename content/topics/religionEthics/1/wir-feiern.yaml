title: Wir feiern
order: 5
picture: party-popper
competenceArea: Religionen und Kulturen
prerequisites: [religionEthics-1-teilen-und-helfen]
exercises:
  - id: geburtstag
    difficulty: 1
    format: singleChoice
    prompt: Was gehört bei vielen Kindern zum Geburtstag?
    correct: Torte @birthday-cake
    wrong: [Laterne @stick-lantern, Schultüte @school-cone]
    help:
      - Das Geburtstagskind darf etwas auspusten.
      - Danach bekommt jeder Gast ein Stück.
    solution:
      - Oft gibt es eine **Torte** mit Kerzen.
      - Alle feiern, dass das Kind auf der Welt ist.
    altRoute: kerzen-pusten
  - id: einschulung
    difficulty: 1
    format: tapImage
    prompt: Was bekommen viele Kinder zum ersten Schultag?
    figure: { type: scene, backdrop: shelf, rows: [[(bunte Eier) @easter-eggs, (Kranz) @advent-wreath], [(spitze Tüte) @school-cone, (Kürbis) @jack-o-lantern]] }
    answer: [spitze Tüte]
    help:
      - Darin stecken kleine Überraschungen.
      - Man trägt es im Arm. Oben ist eine Schleife.
    solution:
      - Die **spitze Tüte** heißt Schultüte oder Zuckertüte.
      - Mit ihr feiert man einen neuen Anfang.
    altRoute:
      format: trueFalse
      prompt: Auf dieser Tüte stehen Buchstaben wie in der Schule.
      figure: (Schultüte) @school-cone
      answer: true
      help: [Schau auf die weißen Zeichen.]
      solution: [Der Satz stimmt. Es ist eine Schultüte.]
  - id: schmuecken
    difficulty: 1
    format: multipleChoice
    prompt: Womit schmückt man ein Zimmer für ein Fest?
    correct: [Ballon @balloon, Blumen @bouquet]
    wrong: [Schwamm @sponge, Zahnbürste @toothbrush]
    help:
      - Bei einem Fest soll es besonders schön aussehen.
      - Zwei Dinge sind nur zum Putzen da.
    solution:
      - Man schmückt mit **Ballons** und **Blumen**.
      - So sieht jeder, dass heute ein besonderer Tag ist.
    altRoute:
      format: singleChoice
      prompt: Schmücken heißt schön machen. Was schmückt einen Tisch?
      correct: Blumen @bouquet
      wrong: [Schwamm @sponge]
      help: [Was stellt man in eine Vase?]
      solution: ["**Blumen** schmücken den Tisch."]
  - id: ostereier
    difficulty: 1
    format: trueFalse
    prompt: Bunte Eier gehören zum Osterfest.
    figure: (bunte Eier) @easter-eggs
    answer: true
    help:
      - Wann suchen viele Kinder Nester im Garten?
      - Denk an ein Fest im Frühling.
    solution:
      - Der Satz stimmt. An Ostern werden Eier gefärbt.
      - Für Christen sind sie ein Zeichen für neues Leben.
    altRoute: ei-und-kueken
  - id: laternenfest
    difficulty: 1
    format: singleChoice
    prompt: Was tragen Kinder beim Martinszug durch die Straßen?
    correct: Laterne @stick-lantern
    wrong: [Drachen @kite, Luftballon @balloon]
    help:
      - Der Umzug ist am dunklen Abend.
      - Was davon leuchtet?
    solution:
      - Die Kinder tragen eine **Laterne**.
      - Das Fest erinnert an Martin, der seinen Mantel teilte.
    altRoute: licht-im-dunkeln
  - id: adventskerzen
    difficulty: 1
    format: numberInput
    prompt: Jeder Adventssonntag hat eine Kerze. Wie viele Sonntage sind es?
    figure: (Adventskranz) @advent-wreath
    answer: 4
    help:
      - Schau dir den Kranz an.
      - Zähle jede Flamme einmal.
    solution:
      - Der Advent hat **4** Sonntage.
      - In dieser Zeit warten Christen auf Weihnachten.
    altRoute: zweiter-advent
  - id: geschmueckter-baum
    difficulty: 1
    format: trueFalse
    prompt: So einen Baum schmücken viele Familien zur Einschulung.
    figure: (geschmückter Tannenbaum) @christmas-tree
    answer: false
    help:
      - In welcher Jahreszeit siehst du solche Bäume?
      - Die Schule beginnt im Sommer oder frühen Herbst.
    solution:
      - Der Satz stimmt nicht. Der Baum gehört zu **Weihnachten**.
      - Da feiern Christen die Geburt von Jesus.
    altRoute: winterfest
  - id: festmusik
    difficulty: 1
    format: listenAndChoose
    prompt: Hör das Lied. Zu welchem Fest singt man es?
    listen: { instrument: piano, notes: G4/8. G4/16 A4 G4 C5 B4/2 G4/8. G4/16 A4 G4 D5 C5/2, tempo: 110 }
    correct: Geburtstag @birthday-cake
    wrong: [Weihnachten @christmas-tree, Laternenfest @stick-lantern]
    help:
      - Summe die Melodie mit.
      - Mit dem Lied wünscht man einem Menschen viel Glück.
    solution:
      - Das Lied heißt „Zum **Geburtstag** viel Glück“.
      - Man singt es in vielen Sprachen.
    altRoute: kerzen-pusten
  - id: fest-paare
    difficulty: 2
    format: matchPairs
    prompt: Was gehört zum selben Fest? Finde die Paare.
    pairs:
      - [Hase @rabbit, bunte Eier @easter-eggs]
      - [Krippe @manger, Tannenbaum @christmas-tree]
      - [Ranzen @backpack, Schultüte @school-cone]
    help:
      - Nenne zu jedem Bild das Fest.
      - Eines ist im Frühling, eines im Winter, eines am Schulanfang.
    solution:
      - Hase und Eier gehören zu **Ostern**, Krippe und Baum zu **Weihnachten**.
      - Ranzen und Schultüte gehören zur **Einschulung**.
    altRoute: winterfest
  - id: fest-planen
    difficulty: 2
    format: dragOrder
    prompt: Mila feiert ein Fest. Was kommt zuerst, was zuletzt?
    order: [einladen @envelope, Gäste begrüßen @waving-hand-light, zusammen feiern @partying-face, Reste wegräumen @broom]
    help:
      - Woher wissen die Gäste von dem Fest?
      - Krümel gibt es erst hinterher.
    solution:
      - Mila lädt ein und begrüßt die Gäste.
      - Dann feiern alle. Zuletzt räumen sie die Reste weg.
    altRoute: einladung
  - id: fest-und-alltag
    difficulty: 2
    format: sorting
    prompt: Was gehört zum Fest, was zu jedem Tag?
    groups:
      - { category: Fest @party-popper, items: [Feuerwerk @fireworks, Geschenk @wrapped-gift, Torte @birthday-cake] }
      - { category: jeder Tag @alarm-clock, items: [Zahnbürste @toothbrush, Seife @soap] }
    help:
      - Was benutzt du jeden Morgen?
      - Manches gibt es nur selten im Jahr.
    solution:
      - Zahnbürste und Seife brauchst du jeden Tag.
      - Feuerwerk, Geschenk und Torte machen einen Tag **besonders**.
    altRoute:
      format: singleChoice
      prompt: Was benutzt du jeden Tag?
      correct: Zahnbürste @toothbrush
      wrong: [Schultüte @school-cone]
      help: [Denk an den Morgen im Bad.]
      solution: [Die **Zahnbürste** gehört zu jedem Tag.]
  - id: krippe
    difficulty: 2
    format: singleChoice
    prompt: Worin liegt das Jesuskind in der Weihnachtsgeschichte?
    figure: { type: text, text: "Die Bibel erzählt: Maria und Josef finden kein Zimmer. Sie legen ihr Kind dorthin, wo sonst Tiere fressen.", isSpoken: true, picture: bible }
    correct: Krippe
    wrong: [Wiege, Kinderwagen]
    help:
      - Möbel für Babys gibt es dort nicht.
      - Gesucht ist ein Trog für Heu.
    solution:
      - Das Kind liegt in einer **Krippe**.
      - Darum stellen viele Christen an Weihnachten Krippen auf.
    altRoute:
      format: trueFalse
      prompt: In dieser Krippe liegt ein Baby auf Stroh.
      figure: (Krippe) @manger
      answer: true
      help: [Schau unter den Stern.]
      solution: [Der Satz stimmt. Eine Krippe ist eigentlich für Tierfutter da.]
  - id: ramadanfest
    difficulty: 2
    format: singleChoice
    prompt: Woran sieht Elif, dass das Ramadanfest beginnt?
    figure: { type: text, text: "Elif ist Muslimin. Am Abend sucht sie eine schmale, helle Sichel am Himmel.", isSpoken: true }
    correct: Mond @crescent-moon
    wrong: [Sonne @sun, Regenbogen @rainbow]
    help:
      - Es wird schon dunkel.
      - Was ist mal rund und mal ganz dünn?
    solution:
      - Elif schaut nach dem **Mond**.
      - Mit der neuen Sichel endet der Fastenmonat. Dann feiern Muslime.
    altRoute:
      format: singleChoice
      prompt: Was siehst du nachts am Himmel?
      correct: Mond @crescent-moon
      wrong: [Sonne @sun]
      help: [Es leuchtet zwischen den Sternen.]
      solution: [Nachts siehst du oft den **Mond**.]
  - id: levi-erzaehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Levi feiert ein jüdisches Fest. Was braucht er dafür?
    listen: Wir feiern Chanukka. Jeden Abend zünden wir am Leuchter ein Licht mehr an.
    correct: (Leuchter) @hanukkiah
    wrong: [(Laterne) @stick-lantern, (Adventskranz) @advent-wreath]
    help:
      - Wo stecken bei Levi die Kerzen?
      - Das Ding hat viele Arme.
    solution:
      - Levi braucht den **Leuchter**.
      - Juden feiern Chanukka acht Tage lang.
    altRoute:
      format: singleChoice
      prompt: Ein Leuchter trägt Kerzen auf vielen Armen. Finde ihn.
      correct: (Ständer mit neun Kerzen) @hanukkiah
      wrong: [(Licht am Stab) @stick-lantern]
      help: [Wo siehst du viele Flammen?]
      solution: [Der **Ständer mit neun Kerzen** ist der Leuchter für Chanukka.]
  - id: hochzeit
    difficulty: 2
    format: tapImage
    prompt: Zwei Menschen heiraten. Was stecken sie sich oft an?
    figure: { type: scene, backdrop: plain, rows: [[(Schlüssel) @key, (Ring) @ring], [(Medaille) @sports-medal, (Uhr) @watch]] }
    answer: [Ring]
    help:
      - Es ist klein und rund.
      - Man trägt es am Finger.
    solution:
      - Bei der Hochzeit bekommen oft beide einen **Ring**.
      - Er zeigt „Wir gehören zusammen“.
    altRoute:
      format: singleChoice
      prompt: Was passt an einen Finger?
      correct: Ring @ring
      wrong: [Krone @crown]
      help: [Das andere gehört auf den Kopf.]
      solution: [Der **Ring** passt an den Finger.]
  - id: silvester
    difficulty: 2
    format: clozeSelect
    prompt: Was feiern viele Menschen in der Silvesternacht?
    figure: (Feuerwerk) @fireworks
    text: Ein neues _ beginnt.
    gaps: [[Jahr, Schuljahr, Spiel]]
    help:
      - Silvester ist am letzten Tag im Dezember.
      - Danach braucht man einen neuen Kalender.
    solution:
      - Um Mitternacht beginnt ein neues **Jahr**.
      - Die Menschen wünschen einander Glück.
    altRoute:
      format: trueFalse
      prompt: Nach dem Dezember fängt der Kalender von vorn an.
      figure: (Kalender) @spiral-calendar
      answer: true
      help: [Der Dezember ist der letzte Monat.]
      solution: [Der Satz stimmt. Im Januar beginnt ein neues Jahr.]
  - id: alle-weihnachten
    difficulty: 3
    format: trueFalse
    prompt: Alle drei Kinder feiern dasselbe Fest.
    figure: { type: scene, backdrop: plain, rows: [[Anna @girl-dark, (Weihnachtsbaum) @christmas-tree], [Levi @boy-light, (Leuchter) @hanukkiah], [Elif @girl-medium-light, (Mondsichel) @crescent-moon]] }
    answer: false
    help:
      - Neben jedem Kind siehst du ein Zeichen für sein Fest.
      - Vergleiche die drei Zeichen.
    solution:
      - Der Satz stimmt nicht. Sie feiern Weihnachten, Chanukka und das Ramadanfest.
      - Familien feiern verschiedene Feste. Manche feiern keines davon.
    altRoute:
      format: singleChoice
      prompt: Anna feiert Weihnachten. Welches Zeichen gehört zu ihrem Fest?
      correct: Tannenbaum @christmas-tree
      wrong: [Chanukka-Leuchter @hanukkiah]
      help: [Daran hängen Kugeln.]
      solution: [Zu Weihnachten gehört der **Tannenbaum**. Der Leuchter gehört zu einem anderen Fest.]
  - id: was-ist-gleich
    difficulty: 3
    format: singleChoice
    prompt: Drei Feste. Was ist bei allen dabei?
    figure: { type: scene, backdrop: plain, rows: [[(Adventskranz) @advent-wreath, (Leuchter) @hanukkiah, (Geburtstagstorte) @birthday-cake]] }
    correct: Kerzen @candle
    wrong: [Tannengrün @evergreen-tree, Kuchen @shortcake]
    help:
      - Prüfe jede Antwort an allen drei Bildern.
      - Schau bei jedem Bild ganz nach oben.
    solution:
      - Überall brennen **Kerzen**.
      - Licht steht bei vielen Festen für Freude und Hoffnung.
    altRoute: licht-im-dunkeln
  - id: jahreskreis
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Feste im Jahr. Beginne im Frühling.
    order: [Ostern @easter-eggs, Sankt Martin @stick-lantern, Weihnachten @christmas-tree]
    help:
      - Bei welchem Fest blühen die Tulpen?
      - Laternen leuchten im Herbst.
    solution:
      - Im Frühling ist **Ostern**, im Herbst **Sankt Martin**.
      - Im Winter kommt **Weihnachten**.
    altRoute:
      format: singleChoice
      prompt: Welches Fest ist bei uns im Frühling?
      figure: (Tulpe) @tulip
      correct: Ostern @easter-eggs
      wrong: [Weihnachten @christmas-tree]
      help: [Viele Kinder suchen dann etwas im Garten.]
      solution: [Im Frühling ist **Ostern**.]
  - id: jedes-jahr
    difficulty: 3
    format: multipleChoice
    prompt: Welche Feste kommen für ein Kind jedes Jahr wieder?
    correct: [Geburtstag @birthday-cake, Silvester @fireworks]
    wrong: [seine Einschulung @school-cone, seine Taufe @baptismal-font]
    help:
      - Was hast du schon mehrmals erlebt?
      - Manche Feste feiern einen Anfang, den es nur einmal gibt.
    solution:
      - Jedes Jahr kommen **Geburtstag** und **Silvester** wieder.
      - Einschulung und Taufe feiern einen besonderen Anfang.
    altRoute: kerzen-pusten
  - id: taufe
    difficulty: 3
    format: singleChoice
    prompt: Christen feiern die Taufe. Womit wird getauft?
    figure: { type: text, picture: church, text: "Die Pfarrerin schöpft mit der Hand etwas aus einem Becken. Der Kopf des Babys wird nass.", isSpoken: true }
    correct: Wasser @droplet
    wrong: [Milch @glass-of-milk, Blüten @cherry-blossom]
    help:
      - Es ist klar und durchsichtig.
      - Alle Pflanzen, Tiere und Menschen brauchen es zum Leben.
    solution:
      - Getauft wird mit **Wasser**.
      - Mit der Taufe gehört ein Mensch zu den Christen.
    altRoute:
      format: singleChoice
      prompt: Was ist in diesem Taufbecken?
      figure: (Taufbecken) @baptismal-font
      correct: Wasser @droplet
      wrong: [Feuer @fire]
      help: [Schau auf das Blaue.]
      solution: [Im Taufbecken ist **Wasser**.]
  - id: dritter-advent
    difficulty: 3
    format: numberInput
    prompt: Dritter Advent! Wie viele Kerzen am Adventskranz bleiben aus?
    answer: 1
    help:
      - Auf dem Adventskranz stehen vier Kerzen.
      - Jeden Sonntag brennt eine mehr. Heute brennen drei.
    solution:
      - Drei Kerzen brennen. **1** Kerze bleibt aus.
      - So zeigt der Kranz, dass Weihnachten nah ist.
    altRoute: zweiter-advent
  - id: fest-ohne-geschenke
    difficulty: 3
    format: trueFalse
    prompt: Man kann auch ohne Geschenke feiern.
    figure: { type: text, picture: balloon, text: "Beim Sommerfest essen, singen und tanzen alle zusammen. Päckchen gibt es keine.", isSpoken: true }
    answer: true
    help:
      - Was tun die Menschen beim Sommerfest?
      - Ist das ein besonderer Tag für sie?
    solution:
      - Der Satz stimmt. Auch das Sommerfest ist ein Fest.
      - Feiern heißt, sich gemeinsam zu freuen.
    altRoute:
      format: singleChoice
      prompt: Was tun die Menschen bei diesem Fest?
      figure: { type: text, text: "Beim Sommerfest singen alle zusammen.", isSpoken: true }
      correct: singen @musical-notes
      wrong: [Geschenke auspacken @wrapped-gift]
      help: [Sie machen Musik.]
      solution: [Sie **singen**. Auch so kann man feiern.]
  - id: gute-wuensche
    difficulty: 3
    format: matchPairs
    prompt: Was wünscht man wann? Verbinde.
    pairs:
      - [(bunte Eier) @easter-eggs, Frohe Ostern!]
      - [(Feuerwerk) @fireworks, Gutes neues Jahr!]
      - [(spitze Tüte) @school-cone, Guten Schulstart!]
    help:
      - Zu welchem Tag gehört jedes Bild?
      - Raketen steigen in der Silvesternacht.
    solution:
      - Die Eier passen zu Ostern, das Feuerwerk zum neuen Jahr.
      - Die Tüte passt zum Schulstart. Gute Wünsche zeigen „Ich denke an dich“.
    altRoute: ei-und-kueken
altRoutes:
  - id: kerzen-pusten
    format: singleChoice
    prompt: Ben wird wieder ein Jahr älter. Was feiert er?
    correct: Geburtstag @birthday-cake
    wrong: [Hochzeit @ring]
    help: [An diesem Tag wurde er geboren.]
    solution: [Ben feiert **Geburtstag**. Die Gäste singen für ihn.]
  - id: ei-und-kueken
    format: singleChoice
    prompt: Was suchen viele Kinder im Osternest?
    correct: Eier @easter-eggs
    wrong: [Kastanien @chestnut]
    help: [Hühner legen sie.]
    solution: [Im Osternest liegen **Eier**.]
  - id: licht-im-dunkeln
    format: singleChoice
    prompt: Was macht ein Fest am Abend hell?
    correct: Kerze @candle
    wrong: [Geschenk @wrapped-gift]
    help: [Suche die Flamme.]
    solution: [Die **Kerze** leuchtet. Sie steckt in Laternen und Leuchtern.]
  - id: zweiter-advent
    format: numberInput
    prompt: Wie viele Kerzen brennen am zweiten Advent?
    figure: { type: pictureGroups, label: Kerzen, groups: [{ picture: candle, count: 2 }] }
    answer: 2
    help: [Am ersten Advent brennt eine.]
    solution: [Es brennen **2** Kerzen. Jeden Sonntag kommt eine dazu.]
  - id: winterfest
    format: singleChoice
    prompt: Was gehört zu Weihnachten im Winter?
    correct: Tannenbaum @christmas-tree
    wrong: [bunte Eier @easter-eggs]
    help: [Es hat grüne Nadeln.]
    solution: [Der **Tannenbaum**. Andere Feste haben andere Zeichen.]
  - id: einladung
    format: trueFalse
    prompt: Die Einladung verschickt man erst nach dem Fest.
    figure: (Brief) @envelope
    answer: false
    help: [Könnte dann jemand rechtzeitig kommen?]
    solution: [Der Satz stimmt nicht. Die Einladung kommt zuerst.]
