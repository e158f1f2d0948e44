title: Kalender
order: 2
picture: spiral-calendar
competenceArea: Historische Perspektive
prerequisites: [generalStudies-1-tag-und-woche, generalStudies-1-jahreszeiten]
exercises:
  - id: monate-im-jahr
    difficulty: 1
    format: numberInput
    prompt: Wie viele Monate hat ein Jahr?
    figure: &months { type: wordCards, words: [Januar, Februar, März, April, Mai, Juni, Juli, August, September, Oktober, November, Dezember] }
    answer: 12
    help:
      - Auf jeder Karte steht ein Monat.
      - Zähle vom Januar bis zum Dezember.
    solution:
      - Der Januar ist der erste Monat, der Dezember der zwölfte.
      - Ein Jahr hat also **12** Monate.
    altRoute:
      format: numberInput
      prompt: Das ist ein halbes Jahr. Wie viele Monate zählst du?
      figure: { type: wordCards, words: [Januar, Februar, März, April, Mai, Juni] }
      answer: 6
      help: [Zeige beim Zählen auf jede Karte.]
      solution: [Ein halbes Jahr hat **6** Monate. Ein ganzes hat doppelt so viele.]
  - id: erster-monat
    difficulty: 1
    format: singleChoice
    prompt: Mit welchem Monat beginnt das Jahr in unserem Kalender?
    figure: (Feuerwerk) @fireworks
    correct: Januar
    wrong: [Dezember, März, September]
    help:
      - Das neue Jahr beginnt mitten im Winter.
      - Gesucht ist der Monat gleich nach Silvester.
    solution:
      - Mit dem Dezember endet das alte Jahr.
      - Das neue Jahr beginnt mit dem **Januar**.
    altRoute:
      format: tapImage
      prompt: Die Monate stehen der Reihe nach. Tippe auf den ersten.
      figure: { type: wordCards, words: [Januar, Februar, März, April] }
      answer: [Januar]
      help: [Du liest von links nach rechts.]
      solution: [Ganz vorn steht der **Januar**.]
  - id: erste-monate-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Monate. Beginne mit dem Januar.
    order: [Januar @snowman, Februar @clown-face, März @seedling, April @umbrella-with-rain-drops]
    help:
      - Erst kommen die Wintermonate, dann beginnt der Frühling.
      - Der Monat mit Fasching oder Karneval ist der zweite.
    solution:
      - '**Januar** und **Februar** liegen im Winter.'
      - Im **März** beginnt der Frühling. Dann folgt der **April**.
    altRoute:
      format: singleChoice
      prompt: Welcher Monat folgt direkt auf den Januar?
      figure: *months
      correct: Februar
      wrong: [April]
      help: [Lies die zweite Karte.]
      solution: [Auf den Januar folgt der **Februar**.]
  - id: weihnachtsmonat
    difficulty: 1
    format: trueFalse
    prompt: Der Nikolaustag ist im Dezember.
    figure: (Stiefel) @hiking-boot
    answer: true
    help:
      - Am Nikolaustag stellen viele Kinder Stiefel vor die Tür.
      - In welchem Monat öffnet man auch den Adventskalender?
    solution:
      - Der Satz stimmt. Der Nikolaustag ist am **6. Dezember**.
      - Er hat jedes Jahr dasselbe Datum.
    altRoute:
      format: singleChoice
      prompt: Vor welchem Fest kommt der Nikolaus?
      correct: Weihnachten @christmas-tree
      wrong: [Ostern @easter-eggs]
      help: [Zu dieser Zeit gibt es Plätzchen und Lebkuchen.]
      solution: [Der Nikolaus kommt vor **Weihnachten**. Beides ist im letzten Monat des Jahres.]
  - id: sommermonat
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Monat, der bei uns im Sommer liegt.
    figure: { type: wordCards, words: [Februar, April, Juli, November], picture: beach-with-umbrella }
    answer: [Juli]
    help:
      - Wann ist es warm genug für das Freibad?
      - Der Sommer liegt in der Mitte des Jahres.
    solution:
      - Der Sommer beginnt im Juni und endet im September.
      - Der **Juli** liegt dazwischen.
    altRoute:
      format: singleChoice
      prompt: Im Juni beginnt der Sommer. Welcher Monat kommt danach?
      figure: *months
      correct: Juli
      wrong: [Mai]
      help: [Suche den Juni und lies eine Karte weiter.]
      solution: [Nach dem Juni kommt der **Juli**.]
  - id: monate-und-tage
    difficulty: 1
    format: sorting
    prompt: Monat oder Wochentag? Sortiere die Namen.
    figure: (Kalender) @spiral-calendar
    groups:
      - { category: Monat, items: [Mai, August, Oktober] }
      - { category: Wochentag, items: [Montag, Mittwoch, Freitag] }
    help:
      - Welche Namen stehen auf deinem Stundenplan?
      - Die anderen Namen hörst du, wenn jemand seinen Geburtstag nennt.
    solution:
      - Montag, Mittwoch und Freitag kommen jede Woche. Es sind **Wochentage**.
      - Mai, August und Oktober kommen einmal im Jahr. Es sind **Monate**.
    altRoute:
      format: singleChoice
      prompt: Was kommt jede Woche wieder?
      correct: Mittwoch
      wrong: [Oktober]
      help: [Sprich die Tage der Woche vor dich hin.]
      solution: [Der **Mittwoch** kommt jede Woche. Er ist ein Wochentag.]
  - id: monatsreihe-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir die Monate an. Welcher kommt als Nächstes?
    listen: Februar, März, April.
    correct: Mai
    wrong: [Juni, Januar]
    help:
      - Merke dir den Monat, den du zuletzt hörst.
      - Sprich die Reihe mit und mache ohne Pause weiter.
    solution:
      - Zuletzt hörst du den April, den vierten Monat.
      - Der fünfte Monat ist der **Mai**.
    altRoute:
      format: tapImage
      prompt: Tippe auf den Monat direkt nach dem April.
      figure: { type: wordCards, words: [März, April, Mai, Juni] }
      answer: [Mai]
      help: [Lege den Finger auf den April und rücke eins weiter.]
      solution: [Nach dem April kommt der **Mai**.]
  - id: monat-und-woche
    difficulty: 1
    format: trueFalse
    prompt: Ein Monat ist länger als eine Woche.
    figure: (Kalenderblatt) @calendar
    answer: true
    help:
      - Ein Monat hat ungefähr 30 Tage.
      - Vergleiche das mit den Tagen von Montag bis Sonntag.
    solution:
      - Der Satz stimmt. Eine Woche hat nur 7 Tage.
      - Ein Monat ist **länger**. In ihn passen 4 ganze Wochen.
    altRoute:
      format: numberInput
      prompt: Wie viele Tage hat eine Woche?
      figure: &week { type: wordCards, words: [Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag] }
      answer: 7
      help: [Zähle auch das Wochenende mit.]
      solution: [Eine Woche hat **7** Tage. Ein Monat hat viel mehr.]
  - id: monatszahlen
    difficulty: 2
    format: matchPairs
    prompt: Jeder Monat hat eine Nummer. Verbinde.
    pairs: [[März, 3], [Juni, 6], [Juli, 7], [Oktober, 10]]
    help:
      - Der Januar hat die Nummer 1.
      - { text: Zähle die Karten bis zum gesuchten Monat., figure: *months }
    solution:
      - Der März hat die **3**, der Juni die **6**.
      - Gleich danach kommt der Juli mit der **7**. Der Oktober hat die **10**.
    altRoute:
      format: numberInput
      prompt: Der Januar hat die Nummer 1. Welche Nummer hat der März?
      figure: { type: wordCards, words: [Januar, Februar, März, April] }
      answer: 3
      help: [Zähle ab der ersten Karte.]
      solution: [Der März ist der dritte Monat. Er hat die Nummer **3**.]
  - id: datum-lesen
    difficulty: 2
    format: singleChoice
    prompt: In welchem Monat feiert Elif?
    figure: { type: text, title: Einladung, text: Elif feiert am 4.9., picture: birthday-cake }
    correct: September
    wrong: [April, August, November]
    help:
      - Im Datum steht zuerst der Tag und dann der Monat.
      - Zähle die Monate bis zum neunten.
    solution:
      - Die 4 nennt den Tag, die 9 nennt den Monat.
      - Der neunte Monat ist der **September**.
    altRoute:
      format: singleChoice
      prompt: Erst kommt der Tag, dann der Monat. Welche Zahl nennt den Monat?
      figure: { type: text, text: 4.9. }
      correct: 9
      wrong: [4]
      help: [Schau hinter den ersten Punkt.]
      solution: [Die **9** steht an zweiter Stelle. Sie nennt den Monat.]
  - id: jahresende-tippen
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe die Monate der Reihe nach. Beginne mit dem August.
    pads: [Oktober, Dezember, August, November, September]
    answer: [August, September, Oktober, November, Dezember]
    help:
      - Nimm Anlauf und sprich ab dem Mai leise mit.
      - Ganz am Ende steht der Monat mit Silvester.
    solution:
      - Auf den **August** folgen **September** und **Oktober**.
      - Mit **November** und **Dezember** endet das Jahr.
    altRoute:
      format: singleChoice
      prompt: Welcher Monat steht direkt hinter dem August?
      figure: *months
      correct: September
      wrong: [November]
      help: [Der August ist die achte Karte.]
      solution: [Hinter dem August steht der **September**.]
  - id: kuerzester-monat
    difficulty: 2
    format: singleChoice
    prompt: Welcher Monat hat die wenigsten Tage?
    figure: (Kalender) @tear-off-calendar
    correct: Februar
    wrong: [Mai, Dezember, Juni]
    help:
      - Es geht nicht um die Länge des Namens.
      - Ein Monat am Ende des Winters erreicht nie 30 Tage.
    solution:
      - Der **Februar** hat nur 28 oder 29 Tage.
      - Alle anderen Monate haben 30 oder 31 Tage.
    altRoute:
      format: singleChoice
      prompt: Welcher Monat in der Tabelle ist am kürzesten?
      figure: { type: table, rows: [[Monat, Tage], [Januar, 31], [Februar, 28], [März, 31]] }
      correct: Februar
      wrong: [Januar, März]
      help: [Suche rechts die kleinste Zahl.]
      solution: [28 ist weniger als 31. Der **Februar** ist am kürzesten.]
  - id: beginn-der-jahreszeiten
    difficulty: 2
    format: matchPairs
    prompt: In welchem Monat beginnt die Jahreszeit bei uns? Verbinde.
    pairs:
      - [Frühling @apple-tree-spring, März]
      - [Sommer @apple-tree-summer, Juni]
      - [Herbst @apple-tree-autumn, September]
      - [Winter @apple-tree-winter, Dezember]
    help:
      - Der Winter beginnt kurz vor dem Ende des Jahres.
      - Alle drei Monate fängt eine neue Jahreszeit an.
    solution:
      - Der Frühling beginnt im **März**, der Sommer im **Juni**.
      - Der Herbst beginnt im **September**, der Winter im **Dezember**.
    altRoute:
      format: dragOrder
      prompt: Ordne diese Monate wie im Kalender. Beginne mit dem März.
      figure: *months
      order: [März, Juni, September, Dezember]
      help: [Suche die vier Namen auf den Karten.]
      solution: ['**März, Juni, September, Dezember**: So beginnen Frühling, Sommer, Herbst und Winter.']
  - id: termin-ablesen
    difficulty: 2
    format: singleChoice
    prompt: Was hat Noah am 14. Mai vor?
    figure: { type: table, rows: [[Datum, Termin], [12. Mai, Zahnarzt], [13. Mai, Fußball], [14. Mai, Bücherei], [14. Juni, Schulfest]] }
    correct: Bücherei
    wrong: [Schulfest, Fußball, Zahnarzt]
    help:
      - Suche links das Datum. Tag und Monat müssen passen.
      - Fahre in dieser Zeile nach rechts.
    solution:
      - Die 14 steht zweimal da, aber nur einmal mit dem Mai.
      - In dieser Zeile steht **Bücherei**.
    altRoute:
      format: tapImage
      prompt: Tippe auf den 14. Mai.
      figure: { type: wordCards, words: [13. Mai, 14. Mai, 14. Juni] }
      answer: [14. Mai]
      help: [Vergleiche erst die Zahl und dann den Namen.]
      solution: [Nur beim **14. Mai** passen Tag und Monat.]
  - id: silvester-neujahr
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißen die Tage am Jahreswechsel? Ergänze.
    figure: (Feuerwerk) @fireworks
    text: Der letzte Tag im Jahr heißt _. Der erste Tag heißt _.
    gaps: [[Silvester, Neujahr, Heiligabend], [Neujahr, Silvester, Rosenmontag]]
    help:
      - An welchem Abend bleiben viele bis Mitternacht wach?
      - Der Name des ersten Tages verrät, dass etwas anfängt.
    solution:
      - Der 31. Dezember heißt **Silvester**.
      - Um Mitternacht beginnt der 1. Januar. Er heißt **Neujahr**.
    altRoute:
      format: singleChoice
      prompt: Was feiert man an Neujahr?
      correct: Ein Jahr beginnt.
      wrong: [Der Sommer beginnt.]
      help: [Zerlege das Wort in zwei Teile.]
      solution: [An Neujahr **beginnt ein Jahr**. Es ist sein erster Tag.]
  - id: zeitspannen-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Was dauert wie lange? Beginne mit der kürzesten Zeit.
    figure: (Sanduhr) @hourglass-not-done
    order: [ein Tag, eine Woche, ein Monat, eine Jahreszeit, ein Jahr]
    help:
      - Überlege, was mehrmals in das andere hineinpasst.
      - Der Sommer dauert ungefähr drei Monate.
    solution:
      - 7 **Tage** sind eine **Woche**. Gut 4 Wochen sind ein **Monat**.
      - 3 Monate sind eine **Jahreszeit**. 4 Jahreszeiten sind ein **Jahr**.
    altRoute:
      format: singleChoice
      prompt: Was dauert länger?
      correct: der ganze Sommer
      wrong: [der ganze August]
      help: [Auch im Juli ist schon Sommer.]
      solution: [Der **Sommer** dauert länger. Eine Jahreszeit hat mehrere Monate.]
  - id: eine-woche-spaeter
    difficulty: 3
    format: numberInput
    prompt: In genau einer Woche ist der Ausflug. Am wievielten Juni?
    figure: { type: text, title: Heute, text: 'Dienstag, 9. Juni', picture: bus }
    answer: 16
    help:
      - In genau einer Woche ist wieder Dienstag.
      - Zähle vom 9. Juni so viele Tage weiter, wie eine Woche hat.
    solution:
      - Eine Woche hat 7 Tage. 9 + 7 = 16.
      - Der Ausflug ist am **16. Juni**.
    altRoute:
      format: numberInput
      prompt: Wie oft schläfst du von einem Dienstag bis zum nächsten?
      figure: *week
      answer: 7
      help: [Zähle ab Mittwoch. Nach Sonntag geht es vorn weiter.]
      solution: [Nach **7** Nächten ist wieder Dienstag.]
  - id: lange-monate
    difficulty: 3
    format: multipleChoice
    prompt: Welche Monate haben 31 Tage? Deine Faust hilft dir.
    figure: (Faust) @oncoming-fist-medium
    correct: [Januar, März, Mai]
    wrong: [April, Juni]
    help:
      - Zähle die Monate an deiner Faust ab, auf Knöcheln und in den Tälern.
      - Beginne auf einem Knöchel. Jeder Knöchel ist ein langer Monat.
    solution:
      - '**Januar**, **März** und **Mai** liegen auf Knöcheln. Sie haben 31 Tage.'
      - April und Juni liegen in Tälern. Sie haben 30 Tage.
    altRoute:
      format: singleChoice
      prompt: Knöchel und Tal wechseln sich ab. Wo landet der April?
      figure: { type: table, rows: [[Monat, Faust], [Januar, Knöchel], [Februar, Tal], [März, Knöchel], [April, '?']] }
      correct: im Tal
      wrong: [auf dem Knöchel]
      help: [Setze das Muster in der rechten Spalte fort.]
      solution: [Der April landet **im Tal**. Nur Monate auf Knöcheln haben 31 Tage.]
  - id: schaltjahr
    difficulty: 3
    format: trueFalse
    prompt: Dieses Datum steht jedes Jahr im Kalender.
    figure: { type: text, text: 29. Februar, isSpoken: true }
    answer: false
    help:
      - Der Februar ist nicht immer gleich lang.
      - Was ist an einem Schaltjahr besonders?
    solution:
      - Der Satz stimmt nicht. Den 29. Februar gibt es nur im **Schaltjahr**.
      - Das kommt alle 4 Jahre und hat 366 Tage statt 365.
    altRoute:
      format: singleChoice
      prompt: In welchem Jahr hat der Februar einen Tag mehr?
      figure: { type: table, rows: [[Jahr, Februar], ['2026', 28 Tage], ['2027', 28 Tage], ['2028', 29 Tage]] }
      correct: '2028'
      wrong: ['2026', '2027']
      help: [Eine Zeile ist anders als die übrigen.]
      solution: [Im Jahr **2028** hat er 29 Tage. Das ist ein Schaltjahr.]
  - id: aeltestes-kind
    difficulty: 3
    format: dragOrder
    prompt: Alle sind im selben Jahr geboren. Ordne sie, das älteste Kind zuerst.
    figure: { type: table, rows: [[Kind, Geburtstag], [Ben, 2. November], [Mila, 25. Februar], [Yusuf, 10. Juni]] }
    order: [Mila, Yusuf, Ben]
    help:
      - Wer früher geboren ist, ist älter.
      - Vergleiche die Monate, nicht die Zahlen davor.
    solution:
      - Im Jahr kommt erst der Februar, dann der Juni, dann der November.
      - '**Mila** ist am ältesten. Dann folgen **Yusuf** und **Ben**.'
    altRoute:
      format: singleChoice
      prompt: Welcher Tag kommt im Jahr früher?
      figure: *months
      correct: 25. Februar
      wrong: [2. November]
      help: [Welcher Monat steht weiter vorn?]
      solution: [Der **25. Februar** kommt früher. Der November ist fast am Ende.]
  - id: unmoegliches-datum
    difficulty: 3
    format: tapImage
    prompt: Ein Datum kann es nicht geben. Tippe es an.
    figure: { type: wordCards, words: [13.5., 31.12., 5.13., 1.1.] }
    answer: ['#3']
    help:
      - Schau dir bei jedem Datum die zweite Zahl an.
      - Wie groß kann die Nummer eines Monats höchstens sein?
    solution:
      - Die zweite Zahl nennt den Monat. Es gibt nur 12 Monate.
      - Das Datum **mit der 13 an zweiter Stelle** gibt es darum nicht.
    altRoute:
      format: numberInput
      prompt: Welche Nummer hat der letzte Monat im Jahr?
      figure: *months
      answer: 12
      help: [Zähle bis zur letzten Karte.]
      solution: [Der Dezember hat die Nummer **12**. Eine größere Nummer hat kein Monat.]
  - id: monatswechsel-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Welches Datum ist morgen?
    listen: Heute ist der letzte Tag im September.
    correct: 1. Oktober
    wrong: [1. September, 1. November, 31. August]
    help:
      - Nach dem letzten Tag beginnt ein neuer Monat.
      - Welcher Monat folgt auf den, den du gehört hast?
    solution:
      - Heute endet der September. Nach ihm kommt der Oktober.
      - Morgen ist also der **1. Oktober**.
    altRoute:
      format: clozeSelect
      prompt: Welcher Monat fehlt in der Reihe?
      text: August, September, _, November
      gaps: [[Oktober, Dezember]]
      help: [Gesucht ist der zehnte Monat.]
      solution: [Zwischen September und November liegt der **Oktober**.]
  - id: zeitleiste
    difficulty: 3
    format: numberInput
    prompt: Das ist Idas Zeitleiste. Welchen Geburtstag feierte sie im Jahr des Umzugs?
    figure: &timeline { type: table, rows: [[Jahr, Ereignis], ['2018', Geburt], ['2021', Kindergarten], ['2023', Umzug], ['2024', Einschulung]] }
    equation: Sie wurde _ Jahre alt.
    answer: 5
    help:
      - Suche das Jahr der Geburt und das Jahr des Umzugs.
      - Im Jahr 2019 wurde Ida ein Jahr alt. Zähle so weiter.
    solution:
      - Ida wurde 2018 geboren. Der Umzug war 2023.
      - Dazwischen liegen 5 Jahre. Sie wurde **5** Jahre alt.
    altRoute:
      format: singleChoice
      prompt: In welchem Jahr ist Ida umgezogen?
      figure: *timeline
      correct: '2023'
      wrong: ['2021', '2024']
      help: [Suche das Wort Umzug und schau nach links.]
      solution: [Der Umzug war **2023**. Bis dahin zählst du die Jahre ab der Geburt.]
  - id: halbes-jahr
    difficulty: 3
    format: singleChoice
    prompt: Leo wird im Oktober geboren. Wann ist er ein halbes Jahr alt?
    figure: (Baby) @baby-medium
    correct: im April
    wrong: [im Februar, im Juni, im Dezember]
    help:
      - Wie viele Monate hat die Hälfte eines Jahres?
      - Im November ist das Baby einen Monat alt. Zähle über Neujahr weiter.
    solution:
      - 'Ein halbes Jahr hat 6 Monate: November, Dezember, Januar, Februar, März, April.'
      - Das Baby ist **im April** ein halbes Jahr alt.
    altRoute:
      format: numberInput
      prompt: Ein Jahr hat 12 Monate. Wie viele hat ein halbes Jahr?
      figure: { type: dotArray, rowCount: 2, columnCount: 6, splitAfterRow: 1 }
      answer: 6
      help: [Jeder Punkt ist ein Monat. Zähle eine Reihe.]
      solution: [Die Hälfte von 12 Monaten sind **6** Monate.]
