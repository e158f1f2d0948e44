title: Tag und Woche
order: 9
picture: alarm-clock
competenceArea: Historische Perspektive
prerequisites: [generalStudies-1-jahreszeiten]
exercises:
  - id: tage-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Tage hat eine Woche?
    figure: &week { type: wordCards, words: [Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag] }
    answer: 7
    help:
      - Jede Karte ist ein Tag.
      - Zähle vom Montag bis zum Sonntag.
    solution:
      - Die Woche hat fünf Schultage und zwei Tage Wochenende.
      - Zusammen sind das **7** Tage.
    altRoute:
      format: numberInput
      prompt: Das sind die Schultage. Wie viele sind es?
      figure: &schoolDays { type: wordCards, words: [Montag, Dienstag, Mittwoch, Donnerstag, Freitag] }
      answer: 5
      help: [Nimm für jede Karte einen Finger.]
      solution: [Es sind **5** Schultage. Das Wochenende kommt noch dazu.]
  - id: fruehstueck
    difficulty: 1
    format: singleChoice
    prompt: Wann gibt es Frühstück?
    figure: { type: scene, backdrop: plain, rows: [[(Brot) @bread, (Milch) @glass-of-milk, (Honig) @honey-pot]] }
    correct: am Morgen
    wrong: [am Mittag, am Abend]
    help:
      - Im Wort Frühstück steckt „früh“.
      - Du bist gerade erst aufgestanden.
    solution:
      - Das Frühstück ist das erste Essen des Tages.
      - Du isst es **am Morgen**.
    altRoute:
      format: singleChoice
      prompt: Was sagst du nach dem Aufstehen?
      figure: (Wecker) @alarm-clock
      correct: Guten Morgen!
      wrong: [Guten Abend!]
      help: [So grüßt ihr auch in der ersten Schulstunde.]
      solution: [Du sagst „**Guten Morgen**“. Dann gibt es Frühstück.]
  - id: tag-oder-nacht
    difficulty: 1
    format: sorting
    prompt: Gehört das zum Tag oder zur Nacht? Sortiere.
    groups:
      - { category: Tag, items: [Sonnenschein @sun, Schule @school] }
      - { category: Nacht, items: [Sternenhimmel @milky-way, tief schlafen @sleeping-face] }
    help:
      - Ist es dabei draußen hell oder dunkel?
      - Wann liegst du viele Stunden im Bett?
    solution:
      - Am **Tag** scheint die Sonne, und du gehst zur Schule.
      - In der **Nacht** sieht man die Sterne, und du schläfst.
    altRoute:
      format: singleChoice
      prompt: Was macht den Tag hell?
      correct: Sonne @sun
      wrong: [Mond @crescent-moon]
      help: [Es wärmt dich auch.]
      solution: [Die **Sonne** macht den Tag hell.]
  - id: wochenende
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tage sind das Wochenende?
    figure: *week
    correct: [Samstag, Sonntag]
    wrong: [Montag, Donnerstag]
    help:
      - An diesen Tagen ist keine Schule.
      - Es sind die letzten beiden Karten.
    solution:
      - '**Samstag** und **Sonntag** stehen am Ende der Woche.'
      - Zum Samstag sagt man auch Sonnabend.
    altRoute:
      format: singleChoice
      prompt: An welchem Tag hast du immer frei?
      correct: Sonntag
      wrong: [Mittwoch]
      help: [An diesem Tag sind auch die meisten Läden zu.]
      solution: [Am **Sonntag** hast du frei. Er gehört zum Wochenende.]
  - id: erster-schultag-der-woche
    difficulty: 1
    format: trueFalse
    prompt: Die Schulwoche beginnt am Montag.
    figure: (Schule) @school
    answer: true
    help:
      - Welcher Tag kommt gleich nach dem Wochenende?
      - Sage die Wochentage auf. Womit fängst du an?
    solution:
      - Der Satz stimmt. Nach dem Sonntag kommt der **Montag**.
      - Dann geht die Schule wieder los.
    altRoute:
      format: singleChoice
      prompt: Welcher Schultag steht ganz vorn?
      figure: *schoolDays
      correct: Montag
      wrong: [Freitag]
      help: [Das Wort beginnt mit M.]
      solution: [Ganz vorn steht der **Montag**.]
  - id: zeit-messen
    difficulty: 1
    format: tapImage
    prompt: Was zeigt dir, wie spät es ist? Tippe darauf.
    figure: { type: scene, backdrop: shelf, rows: [[(Thermometer) @thermometer, (Wecker) @alarm-clock], [(Lineal) @straight-ruler, (Waage) @balance-scale]] }
    answer: [Wecker]
    help:
      - Suche etwas mit Zeigern.
      - Morgens klingelt es neben dem Bett.
    solution:
      - Der **Wecker** ist eine Uhr.
      - Seine Zeiger zeigen die Uhrzeit.
    altRoute:
      format: singleChoice
      prompt: Was misst eine Uhr?
      figure: (Armbanduhr) @watch
      correct: die Zeit
      wrong: [die Wärme]
      help: [Sie zählt Stunden und Minuten.]
      solution: [Eine Uhr misst **die Zeit**.]
  - id: abend-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welche Tageszeit ist es?
    figure: Nils @boy-light
    listen: Die Sonne geht unter. Nils zieht seinen Schlafanzug an.
    correct: Abend
    wrong: [Morgen, Mittag]
    help:
      - Achte darauf, was die Sonne macht.
      - Bald beginnt die Nacht.
    solution:
      - Die Sonne geht unter, und Nils geht bald ins Bett.
      - Es ist **Abend**.
    altRoute:
      format: singleChoice
      prompt: Die Sonne geht unter. Wie wird es draußen?
      correct: dunkel @night-with-stars
      wrong: [hell @cityscape]
      help: [Die Laternen gehen an.]
      solution: [Es wird **dunkel**. Der Tag geht zu Ende.]
  - id: mein-tag
    difficulty: 1
    format: dragOrder
    prompt: Ordne den Tag. Beginne am Morgen.
    order: [aufstehen @alarm-clock, zur Schule gehen @school, zu Mittag essen @spaghetti, schlafen gehen @bed]
    help:
      - Was tust du, wenn der Wecker klingelt?
      - Der Unterricht beginnt lange vor dem Mittagessen.
    solution:
      - Morgens **stehst du auf** und **gehst zur Schule**.
      - Mittags **isst** du. Abends **gehst du schlafen**.
    altRoute:
      format: singleChoice
      prompt: Womit endet dein Tag?
      correct: schlafen gehen @bed
      wrong: [zur Schule gehen @school]
      help: [Am Ende des Tages bist du müde.]
      solution: [Am Ende **gehst du schlafen**.]
  - id: schultage-tippen
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Schultage der Reihe nach. Beginne mit Montag.
    pads: [Mittwoch, Freitag, Montag, Donnerstag, Dienstag]
    answer: [Montag, Dienstag, Mittwoch, Donnerstag, Freitag]
    help:
      - Sprich die Tage laut mit.
      - Der Mittwoch steht zwischen den beiden Tagen mit D.
    solution:
      - Auf **Montag** folgen **Dienstag** und **Mittwoch**.
      - Dann kommen **Donnerstag** und **Freitag**.
    altRoute:
      format: singleChoice
      prompt: Welcher Tag kommt direkt nach dem Montag?
      figure: *schoolDays
      correct: Dienstag
      wrong: [Donnerstag]
      help: [Schau auf die zweite Karte.]
      solution: [Nach dem Montag kommt der **Dienstag**.]
  - id: tageszeiten-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Tageszeiten. Beginne mit dem Morgen.
    figure: (Sonnenaufgang) @sunrise-over-mountains
    order: [Morgen, Vormittag, Mittag, Nachmittag, Abend]
    help:
      - Der Mittag ist die Mitte des Tages.
      - Achte auf „vor“ und „nach“ in den Wörtern.
    solution:
      - Auf den **Morgen** folgen **Vormittag** und **Mittag**.
      - Danach kommen **Nachmittag** und **Abend**.
    altRoute:
      format: singleChoice
      prompt: Welche Tageszeit kommt vor dem Mittag?
      correct: Vormittag
      wrong: [Nachmittag]
      help: [Hör auf den Anfang der beiden Wörter.]
      solution: [Vor dem Mittag ist der **Vormittag**.]
  - id: morgen-ist
    difficulty: 2
    format: clozeSelect
    prompt: Stell dir vor, heute ist Donnerstag. Ergänze.
    figure: (Kalender) @tear-off-calendar
    text: Morgen ist _.
    gaps: [[Freitag, Mittwoch, Dienstag]]
    help:
      - Bis morgen schläfst du einmal.
      - { text: Suche den Donnerstag und geh eine Karte weiter., figure: *week }
    solution:
      - Morgen ist der Tag nach heute.
      - Nach dem Donnerstag kommt der **Freitag**.
    altRoute:
      format: singleChoice
      prompt: Welcher Tag ist mit „morgen“ gemeint?
      correct: der Tag nach heute
      wrong: [der Tag vor heute]
      help: [Beim Abschied sagst du „Bis morgen“.]
      solution: [Morgen ist **der Tag nach heute**.]
  - id: gruesse
    difficulty: 2
    format: matchPairs
    prompt: Was sagst du wann? Verbinde.
    pairs:
      - [beim Aufstehen @alarm-clock, Guten Morgen!]
      - [beim Mittagessen @spaghetti, Guten Appetit!]
      - [vor dem Schlafen @bed, Gute Nacht!]
    help:
      - In zwei Wünschen steckt eine Tageszeit.
      - Appetit ist die Lust auf Essen.
    solution:
      - Der Tag beginnt mit „**Guten Morgen**“ und endet mit „**Gute Nacht**“.
      - Beim Essen wünschst du „**Guten Appetit**“.
    altRoute:
      format: singleChoice
      prompt: Du gehst ins Bett. Welche Zeit kommt jetzt?
      correct: Nacht @night-with-stars
      wrong: [Mittag @sun]
      help: [Bald stehen Sterne am Himmel.]
      solution: [Jetzt kommt die **Nacht**.]
  - id: sonne-am-mittag
    difficulty: 2
    format: tapImage
    prompt: Wo steht die Sonne am Mittag? Tippe darauf.
    figure: &sunPath
      type: drawing
      label: Der Weg der Sonne über den Himmel
      width: 300
      height: 170
      svg: '<rect width="300" height="170" rx="14" fill="#D9EEFB"/><path d="M42 122C70 10 230 10 258 122" fill="none" stroke="#66788C" stroke-width="2.5" stroke-dasharray="6 6"/><path d="M78 55l15-1-6 14M208 47l7 13-15 1" fill="none" stroke="#66788C" stroke-width="3" stroke-linecap="round"/><g fill="#FFC81F" stroke="#F59E2B" stroke-width="3"><circle cx="42" cy="122" r="22"/><circle cx="150" cy="38" r="22"/><circle cx="258" cy="122" r="22"/></g><path d="M0 134h300v22a14 14 0 0 1-14 14H14a14 14 0 0 1-14-14z" fill="#8CC85F"/><path d="M132 116h36v26h-36z" fill="#FFF1DD"/><path d="M126 117l24-20 24 20z" fill="#C5502F"/>'
      regions:
        - { label: Sonne links unten, box: [10, 90, 64, 60] }
        - { label: Sonne ganz oben, box: [118, 8, 64, 60] }
        - { label: Sonne rechts unten, box: [226, 90, 64, 60] }
    answer: [Sonne ganz oben]
    help:
      - Morgens geht die Sonne auf, abends geht sie unter.
      - Mittags hat sie die Hälfte ihres Weges geschafft.
    solution:
      - Am Mittag steht die **Sonne ganz oben** auf ihrem Bogen.
      - Morgens und abends steht sie tief.
    altRoute:
      format: singleChoice
      prompt: Die Sonne geht gerade auf. Wo steht sie?
      figure: (Sonnenaufgang) @sunrise-over-mountains
      correct: tief am Himmel
      wrong: [hoch am Himmel]
      help: [Sie schaut gerade erst hinter dem Berg hervor.]
      solution: [Sie steht **tief am Himmel**. Bis zum Mittag steigt sie höher.]
  - id: tag-fehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Welcher Tag fehlt?
    listen: Montag, Dienstag, Donnerstag, Freitag, Samstag, Sonntag.
    correct: Mittwoch
    wrong: [Dienstag, Freitag]
    help:
      - Sprich die Woche leise mit. Wo stolperst du?
      - Achte auf den dritten Tag.
    solution:
      - Nach dem Dienstag hörst du gleich den Donnerstag.
      - Dazwischen fehlt der **Mittwoch**.
    altRoute:
      format: singleChoice
      prompt: Welcher Tag liegt in der Mitte der Schulwoche?
      figure: *schoolDays
      correct: Mittwoch
      wrong: [Freitag]
      help: [Sein Name klingt fast wie „Mitte“.]
      solution: [In der Mitte liegt der **Mittwoch**.]
  - id: gestern-vorbei
    difficulty: 2
    format: trueFalse
    prompt: „Gestern“ ist ein Tag, der noch kommt.
    figure: (Kalender) @tear-off-calendar
    answer: false
    help:
      - Erzähle, was du gestern gespielt hast.
      - Kannst du dich an etwas erinnern, das noch kommt?
    solution:
      - Der Satz stimmt nicht. Gestern ist **schon vorbei**.
      - Es ist der Tag vor heute.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz passt?
      correct: Gestern war ich im Zoo.
      wrong: [Morgen war ich im Zoo.]
      help: [„Ich war“ erzählt von früher.]
      solution: ['„**Gestern war ich im Zoo**“ passt. Der Besuch ist vorbei.']
  - id: kurz-oder-lang
    difficulty: 2
    format: dragOrder
    prompt: Wie lange dauert das? Ordne von kurz nach lang.
    order: [einmal niesen @sneezing-face, Zähne putzen @toothbrush, nachts schlafen @bed]
    help:
      - Was ist sofort wieder vorbei?
      - Eines dauert Minuten, eines viele Stunden.
    solution:
      - '**Niesen** dauert eine Sekunde, **Zähneputzen** ein paar Minuten.'
      - Nachts **schläfst** du viele Stunden.
    altRoute:
      format: singleChoice
      prompt: Was dauert länger?
      correct: Zähne putzen @toothbrush
      wrong: [einmal klatschen @clapping-hands-medium]
      help: [Wobei kannst du ein ganzes Lied hören?]
      solution: [Das **Zähneputzen** dauert länger.]
  - id: gestern-war
    difficulty: 3
    format: singleChoice
    prompt: Wenn heute Montag ist, welcher Tag war gestern?
    figure: *week
    correct: Sonntag
    wrong: [Dienstag, Freitag]
    help:
      - Du musst einen Tag zurückgehen.
      - Vor der neuen Woche liegt das Ende der alten.
    solution:
      - Die Wochentage laufen im Kreis.
      - Vor dem Montag war der **Sonntag**.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Tag endet die Woche?
      figure: *week
      correct: Sonntag
      wrong: [Dienstag]
      help: [Schau auf die letzte Karte.]
      solution: [Die Woche endet mit dem **Sonntag**. Dann kommt wieder ein Montag.]
  - id: uebermorgen
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. An welchem Tag kommt Oma?
    figure: (Oma) @old-woman-medium-light
    listen: Heute ist Dienstag. Übermorgen kommt Oma zu Besuch.
    correct: Donnerstag
    wrong: [Mittwoch, Sonntag]
    help:
      - Merke dir, welcher Tag heute ist.
      - Übermorgen ist der Tag nach morgen.
    solution:
      - Heute ist Dienstag, morgen ist Mittwoch.
      - Übermorgen ist **Donnerstag**.
    altRoute:
      format: numberInput
      prompt: Wie oft schläfst du bis übermorgen?
      figure: { type: scene, backdrop: plain, rows: [[heute, (erste Nacht) @crescent-moon], [morgen, (zweite Nacht) @crescent-moon]] }
      answer: 2
      help: [Jeder Mond ist eine Nacht.]
      solution: [Du schläfst **zweimal**. Übermorgen ist zwei Tage später.]
  - id: naechte-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Wie viele Nächte sind es von Mittwoch bis Samstag?
    figure: *week
    answer: 3
    help:
      - Zeige auf den Mittwoch.
      - Jeder Sprung zur nächsten Karte ist eine Nacht.
    solution:
      - Du wachst am Donnerstag, am Freitag und am Samstag auf.
      - Das sind **3** Nächte.
    altRoute:
      format: numberInput
      prompt: Wie viele Nächte liegen zwischen Mittwoch und Donnerstag?
      figure: (Bett) @bed
      answer: 1
      help: [Der Donnerstag ist gleich der nächste Tag.]
      solution: [Dazwischen liegt **eine** Nacht.]
  - id: zeitwoerter-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die Tage. Beginne mit vorgestern.
    order: [vorgestern, gestern, heute, morgen, übermorgen]
    help:
      - Heute gehört in die Mitte.
      - Was schon vorbei ist, kommt davor.
    solution:
      - '**Vorgestern** und **gestern** sind vorbei. Jetzt ist **heute**.'
      - '**Morgen** und **übermorgen** kommen noch.'
    altRoute:
      format: sorting
      prompt: Ist der Tag vorbei, oder kommt er noch?
      groups:
        - { category: vorbei, items: [gestern, vorgestern] }
        - { category: kommt noch, items: [morgen] }
      help: [An welche Tage kannst du dich erinnern?]
      solution: [Gestern und vorgestern sind **vorbei**. Morgen **kommt noch**.]
  - id: wochenplan
    difficulty: 3
    format: singleChoice
    prompt: Es ist Dienstag. Was hat Ava gestern gemacht?
    figure: &weekPlan { type: scene, backdrop: plain, rows: [[Montag, Dienstag, Mittwoch], [(Fußball) @soccer-ball, (Flöte) @instrument-recorder, (Schwimmen) @person-swimming-medium]] }
    correct: Fußball gespielt
    wrong: [Flöte gespielt, Schwimmen geübt]
    help:
      - Der Dienstag steht im Plan in der Mitte.
      - Schau auf das Bild für den Tag davor.
    solution:
      - Vor dem Dienstag war der Montag.
      - Am Montag hat Ava **Fußball gespielt**.
    altRoute:
      format: singleChoice
      prompt: Welcher Tag kommt vor dem Dienstag?
      figure: *weekPlan
      correct: Montag
      wrong: [Mittwoch]
      help: [Der Plan beginnt links.]
      solution: [Vor dem Dienstag kommt der **Montag**.]
  - id: eine-woche-spaeter
    difficulty: 3
    format: trueFalse
    prompt: Eine Woche nach einem Freitag ist wieder Freitag.
    figure: *week
    answer: true
    help:
      - Geh vom Freitag sieben Karten weiter.
      - Nach der letzten Karte machst du vorn weiter.
    solution:
      - Der Satz stimmt. Nach sieben Tagen kommt **derselbe Wochentag** wieder.
      - Darum wiederholt sich auch dein Stundenplan.
    altRoute:
      format: numberInput
      prompt: Wie oft kommt der Freitag in einer Woche vor?
      figure: *week
      answer: 1
      help: [Suche alle Karten mit F.]
      solution: [Der Freitag kommt in jeder Woche **einmal** vor.]
  - id: vergangenheit-zukunft
    difficulty: 3
    format: sorting
    prompt: Was war in deinem Leben früher, was kommt später?
    groups:
      - { category: früher, items: [ein Baby sein @baby-medium, eingeschult werden @school-cone] }
      - { category: später, items: [erwachsen sein @person-medium, einen Beruf lernen @mechanic-medium] }
    help:
      - Denk an dein eigenes Leben. Jetzt bist du ein Schulkind.
      - Wovon kann es schon Fotos geben?
    solution:
      - '**Früher** warst du ein Baby und wurdest eingeschult. Das ist Vergangenheit.'
      - '**Später** wirst du erwachsen und lernst einen Beruf. Das ist Zukunft.'
    altRoute:
      format: singleChoice
      prompt: Was hast du schon erlebt?
      correct: den ersten Schultag
      wrong: [den ersten Arbeitstag]
      help: [Woran kannst du dich erinnern?]
      solution: [Den **ersten Schultag** hast du schon erlebt.]
  - id: jeden-tag-wieder
    difficulty: 3
    format: matchPairs
    prompt: Wie oft kommt das wieder? Verbinde.
    pairs:
      - [Sonnenaufgang @sunrise-over-mountains, jeden Tag]
      - [Sonntag @tear-off-calendar, einmal pro Woche]
      - [Geburtstag @birthday-cake, einmal im Jahr]
    help:
      - Worauf musst du am längsten warten?
      - Was passiert nach jeder Nacht?
    solution:
      - Die Sonne geht **jeden Tag** auf. Sonntag ist **einmal pro Woche**.
      - Geburtstag hast du **einmal im Jahr**.
    altRoute:
      format: singleChoice
      prompt: Was kommt öfter?
      correct: ein Sonntag
      wrong: [dein Geburtstag]
      help: [Wirst du an jedem Wochenende ein Jahr älter?]
      solution: [Ein **Sonntag** kommt viel öfter.]
