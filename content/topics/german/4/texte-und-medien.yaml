title: Texte und Medien
order: 10
picture: newspaper
competenceArea: Lesen
prerequisites: [german-3-sachtexte, german-3-nachschlagen]
exercises:
  - id: wo-nachsehen
    difficulty: 1
    format: matchPairs
    prompt: Wo findest du die Information?
    pairs: [[Rezept für Waffeln @waffle, Kochbuch], [Karte von Afrika @globe-showing-europe-africa, Atlas], [Abfahrt des Busses @bus, Fahrplan], [Spielbericht von gestern @soccer-ball, Zeitung]]
    help:
      - Was davon erscheint jeden Tag neu?
      - Ein Atlas ist ein Buch voller Landkarten.
    solution:
      - Rezepte stehen im **Kochbuch**, Karten im **Atlas**.
      - Abfahrten nennt der **Fahrplan**, Neues von gestern die **Zeitung**.
    altRoute:
      format: singleChoice
      prompt: Was hängt an der Haltestelle?
      figure: (Haltestelle) @sign-bus-stop
      correct: ein Fahrplan
      wrong: [ein Atlas]
      help: [Darauf stehen viele Uhrzeiten.]
      solution: [Der Fahrplan nennt die Abfahrten.]
  - id: lesen-oder-hoeren
    difficulty: 1
    format: sorting
    prompt: Medien bringen uns Wissen und Geschichten. Liest oder hörst du sie?
    groups:
      - { category: lesen, items: [Zeitung @newspaper, Lexikon @blue-book, E-Mail @e-mail] }
      - { category: hören, items: [Radio @radio, Hörspiel @headphone, Podcast @studio-microphone] }
    help:
      - Wofür brauchst du einen Lautsprecher?
      - Ein Podcast ist eine Sendung, die du jederzeit abspielen kannst.
    solution:
      - "**Zeitung**, **Lexikon** und **E-Mail** bestehen aus Schrift."
      - "**Radio**, **Hörspiel** und **Podcast** bestehen aus Ton."
    altRoute:
      format: singleChoice
      prompt: Ein Podcast wird mit dem Mikrofon aufgenommen. Was nimmt es auf?
      correct: Stimmen
      wrong: [Buchstaben]
      help: [Man spricht hinein.]
      solution: [Einen Podcast hörst du.]
  - id: buchdeckel
    difficulty: 1
    format: matchPairs
    prompt: Was steht auf diesem Buchdeckel?
    figure: { type: text, title: Die Nebelinsel, text: "von Karla Sommer\nMöwen-Verlag", picture: green-book }
    isReadingTask: true
    pairs: [[Titel, Die Nebelinsel], [Autorin, Karla Sommer], [Verlag, Möwen-Verlag]]
    help:
      - Der Titel ist der Name des Buches.
      - Eine Autorin ist die Frau, die den Text geschrieben hat.
    solution:
      - Das Buch heißt **Die Nebelinsel** und ist von **Karla Sommer**.
      - Der **Möwen-Verlag** lässt es drucken und verkauft es.
    altRoute:
      format: singleChoice
      prompt: Was ist der Name einer Person?
      correct: Karla Sommer
      wrong: [Die Nebelinsel]
      help: [Suche einen Vornamen.]
      solution: [Karla Sommer ist die Autorin.]
  - id: plakat-flohmarkt
    difficulty: 1
    format: numberInput
    prompt: Lies das Plakat. Um wie viel Uhr beginnt der Flohmarkt?
    figure: { type: text, title: Flohmarkt, text: "am 12. Mai\nvon 14 bis 17 Uhr\nSchulstraße 8", picture: teddy-bear }
    equation: _ Uhr
    answer: 14
    help:
      - Nur eine Zeile nennt Uhrzeiten.
      - Der Beginn steht hinter „von“.
    solution:
      - Die 12 gehört zum Datum, die 8 zur Adresse.
      - Der Flohmarkt beginnt um **14** Uhr und endet um 17 Uhr.
    altRoute:
      format: tapImage
      prompt: Welche Zeile nennt die Uhrzeit?
      figure: { type: wordCards, words: [am 12. Mai, von 14 bis 17 Uhr, Schulstraße 8] }
      answer: ["#2"]
      help: [Datum und Adresse brauchst du nicht.]
      solution: [Der Flohmarkt dauert von 14 bis 17 Uhr.]
  - id: comic-denkblase
    difficulty: 1
    format: singleChoice
    prompt: Eine Comicfigur denkt etwas, ohne es zu sagen. Welche Blase passt?
    correct: (Blase wie eine Wolke) @thought-balloon
    wrong: [(runde Blase mit Spitze) @speech-balloon, (Blase mit Zacken) @right-anger-bubble]
    help:
      - Eine Spitze zeigt auf den Mund der Figur. Zacken wirken laut.
      - Gedanken steigen in kleinen Bläschen auf.
    solution:
      - In der runden Blase wird gesprochen, in der gezackten geschrien.
      - Gedanken stehen in der **Blase, die wie eine Wolke aussieht**.
    altRoute:
      format: singleChoice
      prompt: Welche Blase passt zu einem lauten Schrei?
      correct: (Blase mit Zacken) @right-anger-bubble
      wrong: [(Blase wie eine Wolke) @thought-balloon]
      help: [Sie sieht aus wie ein Knall.]
      solution: [Die Zacken stehen für Lärm. Die Wolke ist still.]
  - id: textsorte-werbung
    difficulty: 1
    format: singleChoice
    prompt: Was für ein Text ist das?
    figure: { type: text, text: Der beste Keks der Welt! Hol ihn dir! Nur heute zum halben Preis!, picture: cookie }
    isReadingTask: true
    correct: Werbung
    wrong: [Rezept, Lexikontext]
    help:
      - Was sollst du nach dem Lesen tun?
      - Der Text nennt keine Zutaten, aber einen Preis.
    solution:
      - Der Text übertreibt und fordert dich zum Kaufen auf.
      - Daran erkennst du **Werbung**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet hier „Hol ihn dir“?
      correct: Kauf den Keks.
      wrong: [Back den Keks.]
      help: [Der Satz steht im Supermarkt.]
      solution: [Du sollst etwas kaufen.]
  - id: buecherei-tabelle
    difficulty: 1
    format: trueFalse
    prompt: Die Bücherei hat am Mittwoch geöffnet.
    figure: { type: table, rows: [[Tag, Bücherei], [Montag, 14 bis 18 Uhr], [Dienstag, 10 bis 16 Uhr], [Mittwoch, geschlossen], [Donnerstag, 14 bis 18 Uhr]] }
    answer: false
    help:
      - Suche den Tag in der linken Spalte.
      - Lies in derselben Zeile nach rechts.
    solution:
      - Neben „Mittwoch“ steht keine Uhrzeit.
      - An diesem Tag ist die Bücherei **geschlossen**.
    altRoute:
      format: singleChoice
      prompt: An der Tür steht „geschlossen“. Was heißt das?
      correct: Die Bücherei ist zu.
      wrong: [Die Bücherei ist offen.]
      help: [Das Wort kommt von „schließen“.]
      solution: [Du kannst nicht hinein.]
  - id: meldung-kueken
    difficulty: 1
    format: clozeSelect
    prompt: Lies die Zeitungsmeldung und ergänze.
    figure: { type: text, title: Küken gerettet, text: Am Montag fielen drei Entenküken in einen Schacht. Eine Schülerin hörte sie piepsen. Die Feuerwehr holte die Tiere heraus., picture: duck }
    isReadingTask: true
    text: Entdeckt hat die Küken _.
    gaps: [[eine Schülerin, die Feuerwehr, eine Lehrerin]]
    help:
      - Entdecken und Herausholen sind zwei verschiedene Dinge.
      - Wer hat das Piepsen bemerkt?
    solution:
      - "**Eine Schülerin** hörte die Küken zuerst."
      - Die Feuerwehr kam erst danach.
    altRoute:
      format: tapImage
      prompt: Wer hörte die Küken?
      figure: { type: wordCards, words: [Eine Schülerin, hörte, sie, piepsen.] }
      answer: ["#1"]
      help: [Suche einen Menschen.]
      solution: [Die Schülerin hat sie entdeckt.]
  - id: schlagzeile
    difficulty: 2
    format: singleChoice
    prompt: Welche Schlagzeile passt zu dieser Meldung?
    figure: { type: text, text: Beim Spendenlauf der Waldschule rannten 200 Kinder um den Sportplatz. Für jede Runde gab es Geld. Damit kauft das Tierheim nun Futter und Decken., picture: newspaper }
    isReadingTask: true
    correct: Kinder laufen für Tiere
    wrong: [Tiere laufen über Sportplatz, Waldschule bekommt neue Decken]
    help:
      - Eine Schlagzeile nennt das Wichtigste in wenigen Wörtern.
      - Wer ist gerannt, und wer hat etwas davon?
    solution:
      - Die Kinder sind gelaufen, und das Geld bekommt das Tierheim.
      - Dazu passt **Kinder laufen für Tiere**.
    altRoute:
      format: singleChoice
      prompt: Das Tierheim kauft Futter und Decken. Für wen?
      correct: für die Tiere @dog
      wrong: [für die Schule @school]
      help: [Wer wohnt im Tierheim?]
      solution: [Der Lauf hilft den Tieren.]
  - id: tatsache-meinung
    difficulty: 2
    format: sorting
    prompt: Diese Sätze stehen in einem Buchtipp. Tatsache oder Meinung?
    isReadingTask: true
    groups:
      - { category: Tatsache, items: [Das Buch hat 96 Seiten., Es kostet zwölf Euro.] }
      - { category: Meinung, items: [Das Buch ist zu kurz., Die Bilder sind toll.] }
    help:
      - Was kannst du im Laden nachprüfen?
      - Worüber könnten zwei Kinder verschieden denken?
    solution:
      - Seitenzahl und Preis sind **Tatsachen**.
      - „Zu kurz“ und „toll“ bewerten das Buch. Das sind **Meinungen**.
    altRoute:
      format: singleChoice
      prompt: Vor welchen Satz passt „Ich finde“?
      correct: Die Bilder sind toll.
      wrong: [Das Buch hat 96 Seiten.]
      help: [Es geht um deinen Geschmack.]
      solution: [„Toll“ drückt eine Meinung aus.]
  - id: suchbegriffe
    difficulty: 2
    format: singleChoice
    prompt: Du willst wissen, wie lange Igel Winterschlaf halten. Was gibst du in die Kindersuchmaschine ein?
    figure: (Laptop) @laptop
    correct: Igel Winterschlaf Dauer
    wrong: [Tiere im Garten Bilder, wie lange dauert das]
    help:
      - Die Suchmaschine kennt dein Thema noch nicht.
      - Gute Suchwörter nennen das Tier und das, was du erfahren willst.
    solution:
      - Zu allgemeine Wörter bringen viele unpassende Treffer.
      - Mit **Igel Winterschlaf Dauer** suchst du genau.
    altRoute:
      format: tapImage
      prompt: Tippe die zwei Nomen in deiner Frage an.
      figure: { type: wordCards, words: [Wie, lange, halten, Igel, Winterschlaf?] }
      answer: ["#4", "#5"]
      help: [Das Fragewort am Anfang ist keines.]
      solution: [Die Nomen sind gute Suchwörter.]
  - id: fahrplan
    difficulty: 2
    format: singleChoice
    prompt: Du bist um 9:10 Uhr am Markt und nimmst den nächsten Bus. Wann bist du am Zoo?
    figure: { type: table, rows: [[Halt, Bus 1, Bus 2, Bus 3], [Markt, "9:00", "9:20", "9:40"], [Schule, "9:05", "9:25", "9:45"], [Zoo, "9:15", "9:35", "9:55"]] }
    correct: 9:35 Uhr
    wrong: [9:15 Uhr, 9:20 Uhr]
    help:
      - Suche in der Zeile „Markt“ den ersten Bus, den du noch erreichst.
      - Gehe in seiner Spalte nach unten bis zum Ziel.
    solution:
      - Bus 1 ist schon weg. Du nimmst Bus 2 um 9:20 Uhr.
      - Er hält um **9:35 Uhr** am Zoo.
    altRoute:
      format: singleChoice
      prompt: Es ist 9:10 Uhr. Welche Abfahrt schaffst du noch?
      correct: 9:20 Uhr
      wrong: [9:00 Uhr]
      help: [Eine Zeit ist schon vorbei.]
      solution: [Du nimmst den Bus um 9:20 Uhr.]
  - id: absicht
    difficulty: 2
    format: matchPairs
    prompt: Jeder Text hat eine Absicht. Was will er vor allem?
    pairs: [[Nachricht, informieren], [Witz, zum Lachen bringen], [Werbespot, zum Kaufen bringen], [Bastelanleitung, Schritte erklären]]
    help:
      - Überlege, warum jemand diesen Text verfasst hat.
      - Was weißt oder tust du, nachdem du ihn kennst?
    solution:
      - Eine Nachricht will **informieren**, eine Anleitung **Schritte erklären**.
      - Ein Witz will dich **zum Lachen**, ein Werbespot **zum Kaufen bringen**.
    altRoute:
      format: singleChoice
      prompt: Warum bezahlt eine Firma für einen Werbespot?
      figure: (Fernseher) @television
      correct: Sie will mehr verkaufen.
      wrong: [Sie will beim Basteln helfen.]
      help: [Im Spot zeigt sie ihre Ware.]
      solution: [Werbung soll zum Kaufen bringen.]
  - id: hoerspiel-mittel
    difficulty: 2
    format: multipleChoice
    prompt: Ihr macht aus einer Geschichte ein Hörspiel. Womit könnt ihr ein Gewitter darstellen?
    figure: (Mikrofon) @studio-microphone
    correct: [mit Geräuschen, mit Musik, mit einem Erzähler]
    wrong: [mit Blitzlicht, mit dunklen Kostümen]
    help:
      - Euer Publikum hat nur Kopfhörer.
      - Was bemerkt es auch mit geschlossenen Augen?
    solution:
      - Ein Hörspiel hat kein Bild. Licht und Kostüme sieht niemand.
      - Es erzählt mit **Geräuschen**, **Musik** und Stimmen wie der des **Erzählers**.
    altRoute:
      format: trueFalse
      prompt: Ein Mikrofon kann die Farbe eines Kostüms aufnehmen.
      answer: false
      help: [Ein Mikrofon arbeitet wie ein Ohr.]
      solution: [Es nimmt nur Töne auf.]
  - id: radio-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Höre die Meldung aus dem Radio. Ab wann kann man wieder schwimmen?
    figure: (Radio) @radio
    listen: Das Hallenbad ist seit Montag geschlossen, weil eine Pumpe kaputt ist. Am Mittwoch wird sie repariert. Am Freitag öffnet das Bad wieder für alle Gäste.
    correct: ab Freitag
    wrong: [ab Mittwoch, ab Montag]
    help:
      - Du hörst drei Wochentage. Zu jedem gehört ein Ereignis.
      - Warte auf das Wort „öffnet“.
    solution:
      - Montag wurde geschlossen, Mittwoch wird repariert.
      - Schwimmen kann man **ab Freitag**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den letzten Satz. Was geschieht am Freitag?
      listen: Am Freitag öffnet das Bad wieder.
      correct: Das Bad öffnet.
      wrong: [Das Bad schließt.]
      help: [Achte auf das Verb.]
      solution: [Am Freitag öffnet das Bad.]
  - id: klappentext
    difficulty: 2
    format: trueFalse
    prompt: Dieser Text von der Rückseite eines Buches soll neugierig machen.
    figure: { type: text, text: Jede Nacht blinkt ein Licht im alten Turm. Dabei wohnt dort seit Jahren niemand. Jette und Can schleichen sich hinein. Was werden sie finden?, picture: flashlight }
    answer: true
    help:
      - Erfährst du, woher das Licht kommt?
      - Schau auf das letzte Satzzeichen.
    solution:
      - Der Text endet mit einer offenen Frage.
      - So ein **Klappentext** macht Lust aufs Lesen und verrät das Ende nicht.
    altRoute:
      format: singleChoice
      prompt: „Was werden sie finden?“ Wie bekommst du die Antwort?
      correct: Ich lese das Buch.
      wrong: [Ich lese das Preisschild.]
      help: [Die Lösung steht in der Geschichte.]
      solution: [Die Frage soll dich zum Lesen bringen.]
  - id: verlaessliche-quelle
    difficulty: 3
    format: singleChoice
    prompt: Du willst wissen, ob Limonade den Zähnen schadet. Welche Quelle ist am verlässlichsten?
    figure: (Zahn) @tooth
    correct: das Heft einer Zahnklinik
    wrong: [die Seite einer Limonadenfirma, ein Kommentar ohne Namen]
    help:
      - Wer kennt sich mit dem Thema wirklich aus?
      - Wer verdient Geld, wenn du viel Limonade trinkst?
    solution:
      - Die Firma will verkaufen. Beim Kommentar weißt du nicht, wer schreibt.
      - Das **Heft einer Zahnklinik** stammt von Fachleuten.
    altRoute:
      format: singleChoice
      prompt: Was möchte eine Limonadenfirma vor allem?
      correct: Limonade verkaufen
      wrong: [vor Limonade warnen]
      help: [Davon lebt die Firma.]
      solution: [Sie wird ihre Ware eher loben.]
  - id: zwei-texte
    difficulty: 3
    format: singleChoice
    prompt: Vergleiche die beiden Meldungen. Worin widersprechen sie sich?
    figure: { type: text, text: "**Zeitung:** Am Sonntag liefen zwei Ziegen aus dem Tierpark weg.\n\n**Internet:** Fünf Ziegen sind am Wochenende aus dem Tierpark entwischt.", picture: goat }
    isReadingTask: true
    correct: in der Zahl der Tiere
    wrong: [im Zeitpunkt der Flucht, im Ort der Flucht]
    help:
      - Stelle an beide Texte dieselben W-Fragen.
      - Andere Wörter sind noch kein Widerspruch. Was kann nicht zugleich stimmen?
    solution:
      - Der Sonntag gehört zum Wochenende, und der Ort ist gleich.
      - Zwei oder fünf? Der Widerspruch liegt **in der Zahl der Tiere**.
    altRoute:
      format: trueFalse
      prompt: „Am Sonntag“ und „am Wochenende“ können beide stimmen.
      answer: true
      help: [Aus welchen Tagen besteht das Wochenende?]
      solution: [Die Zeitangaben passen zusammen.]
  - id: versteckte-werbung
    difficulty: 3
    format: tapImage
    prompt: In diesem Bastelvideo versteckt sich Werbung. Tippe den Satz an.
    figure: { type: wordCards, words: [Heute basteln wir eine Laterne., Faltet zuerst das Papier., Holt euch meinen Zauberkleber!, Klebt dann die Ränder fest.], picture: video-camera }
    isReadingTask: true
    answer: ["#3"]
    help:
      - Die meisten Sätze erklären nur die Arbeit.
      - Bei welchem Satz sollst du Geld ausgeben?
    solution:
      - "**Holt euch meinen Zauberkleber!** preist eine bestimmte Ware an."
      - Auch in Videos kann Werbung stecken, mit der jemand Geld verdient.
    altRoute:
      format: singleChoice
      prompt: Was ist ein Arbeitsschritt?
      correct: Faltet das Papier.
      wrong: [Kauft meinen Kleber.]
      help: [Du tust es am Basteltisch.]
      solution: [Das Falten gehört zur Anleitung. Der andere Satz wirbt.]
  - id: falschmeldung
    difficulty: 3
    format: multipleChoice
    prompt: Diese Nachricht kommt im Klassenchat an. Was macht sie verdächtig?
    figure: { type: text, text: "Unglaublich! Die Sommerferien werden für immer abgeschafft! Das hat irgendwer gehört. Schick das sofort an alle!", picture: mobile-phone }
    isReadingTask: true
    correct: [Sie nennt keine Quelle., Sie drängt zum Weiterleiten.]
    wrong: [Sie handelt von der Schule., Sie hat kurze Sätze.]
    help:
      - Erfährst du, von wem die Neuigkeit stammt?
      - Was davon käme auch in einer wahren Meldung vor?
    solution:
      - Die Nachricht **nennt keine Quelle** und **drängt zum Weiterleiten**.
      - Prüfe so etwas erst mit einem Erwachsenen.
    altRoute:
      format: singleChoice
      prompt: Bei wem kannst du nachfragen?
      correct: bei der Schulleiterin
      wrong: [bei „irgendwem“]
      help: [Du musst die Person finden können.]
      solution: [„Irgendwer“ ist keine Quelle.]
  - id: tabelle-umfrage
    difficulty: 3
    format: multipleChoice
    prompt: Die Schülerzeitung hat nach Lieblingsmedien gefragt. Was beweist die Tabelle?
    figure: { type: table, rows: [[Medium, Klasse 3, Klasse 4], [Buch, 8, 6], [Hörspiel, 10, 4], [Film, 6, 14]] }
    isReadingTask: true
    correct: [In Klasse 3 liegt das Hörspiel vorn., Insgesamt gewinnt der Film.]
    wrong: [In Klasse 4 liegt das Buch vorn., Filme sind besser als Bücher.]
    help:
      - Vergleiche für eine Klasse die Zahlen in ihrer Spalte. Für „insgesamt“ addierst du die Zeile.
      - Eine Umfrage zeigt, was beliebt ist, aber nicht, was gut ist.
    solution:
      - In Klasse 3 hat das **Hörspiel** mit 10 die meisten Stimmen.
      - Zusammen hat der **Film** 20 Stimmen, die anderen haben je 14.
    altRoute:
      format: singleChoice
      prompt: Was hat in Klasse 3 die meisten Stimmen?
      figure: { type: table, rows: [[Medium, Klasse 3], [Buch, 8], [Hörspiel, 10], [Film, 6]] }
      correct: Hörspiel
      wrong: [Buch, Film]
      help: [Suche die größte Zahl.]
      solution: [Das Hörspiel liegt vorn.]
  - id: recherche-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du suchst im Internet Wissen für ein Plakat. Ordne. Womit fängst du an?
    figure: (Lupe) @magnifying-glass-tilted-left
    order: [eine Frage überlegen, Suchwörter eingeben, einen Treffer öffnen, den Text lesen, das Gelesene zusammenfassen]
    help:
      - Vor dem Tippen musst du wissen, was du herausfinden willst.
      - Treffer sind die Seiten, die dir die Suchmaschine vorschlägt.
    solution:
      - Aus deiner **Frage** machst du **Suchwörter** und öffnest einen **Treffer**.
      - Dann kannst du den Text **lesen** und mit eigenen Worten **zusammenfassen**.
    altRoute:
      format: singleChoice
      prompt: Was musst du tun, damit Treffer erscheinen?
      correct: Suchwörter eingeben
      wrong: [den Text zusammenfassen]
      help: [Das Suchfeld ist noch leer.]
      solution: [Erst kommen die Suchwörter und dann die Treffer.]
  - id: kleingedrucktes
    difficulty: 3
    format: trueFalse
    prompt: Laut dieser Anzeige bleibt das Spiel für immer kostenlos.
    figure: { type: text, title: Jetzt gratis spielen!, text: Baue deine eigene Dracheninsel! Nach der ersten Woche kostet das Spiel 5 € im Monat., picture: video-game }
    answer: false
    help:
      - Lies mehr als nur die Überschrift.
      - Was ändert sich nach sieben Tagen?
    solution:
      - Gratis ist **nur die erste Woche**.
      - In Werbung stehen die Kosten oft ganz am Ende.
    altRoute:
      format: numberInput
      prompt: Wie viel kostet das Spiel später im Monat?
      figure: { type: text, text: Nach der ersten Woche kostet das Spiel 5 € im Monat. }
      equation: _ €
      answer: 5
      help: [Suche das Eurozeichen.]
      solution: [Es kostet jeden Monat 5 €.]
  - id: reisserische-schlagzeile
    difficulty: 3
    format: clozeSelect
    prompt: Vergleiche die Schlagzeile mit dem Text.
    figure: { type: text, title: Bestie stürmt Schule!, text: Gestern lief ein Dackel durch die offene Tür der Parkschule. Er ließ sich streicheln und schlief dann im Flur ein. }
    isReadingTask: true
    text: Die Schlagzeile ist _. Sie soll Leser _.
    gaps: [[übertrieben, sachlich], [anlocken, beruhigen]]
    help:
      - Was hast du nach der Überschrift erwartet?
      - Wäre „Dackel schläft im Flur“ genauso aufregend?
    solution:
      - Ein friedlicher Dackel ist keine Bestie. Die Schlagzeile ist **übertrieben**.
      - So will sie Leser **anlocken**. Lies darum immer auch den Text.
    altRoute:
      format: singleChoice
      prompt: Was ist eine Bestie?
      correct: ein gefährliches Tier
      wrong: [ein verschmustes Tier]
      help: [Vor ihr laufen alle weg.]
      solution: [Das Wort passt nicht zu einem friedlichen Dackel.]
