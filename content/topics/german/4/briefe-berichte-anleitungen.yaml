title: Briefe, Berichte, Anleitungen
order: 11
picture: envelope
competenceArea: Schreiben
prerequisites: [german-4-zeitformen, german-3-sachtexte]
exercises:
  - id: brief-ordnen
    difficulty: 1
    format: dragOrder
    prompt: Ordne den Brief von oben nach unten.
    figure: (Brief) @envelope
    order: ["Kiel, 3. Mai", "Liebe Oma,", danke für dein Paket!, Viele Grüße, deine Mila]
    help:
      - Ganz oben steht, wo und wann der Brief geschrieben wurde.
      - Wie bei einem Besuch begrüßt du erst, erzählst dann und verabschiedest dich.
    solution:
      - Auf **Ort und Datum** folgen die **Anrede** und der **Text**.
      - Am Schluss stehen der **Gruß** und der **Name**.
    altRoute:
      format: singleChoice
      prompt: Womit begrüßt Mila ihre Oma?
      correct: Liebe Oma
      wrong: [deine Mila]
      help: [Sie spricht die Oma an.]
      solution: [Die Anrede steht vor dem Text.]
  - id: textsorten-erkennen
    difficulty: 1
    format: matchPairs
    prompt: Aus welchem Text stammt der Satz?
    isReadingTask: true
    pairs: [[Brief @envelope, Wie geht es dir?], [Rezept @cooking, Verrühre zwei Eier.], [Bericht @newspaper, Der Brand begann nachts.]]
    help:
      - Welcher Satz sagt dir, was du tun sollst?
      - Ein Bericht erzählt sachlich, was geschehen ist.
    solution:
      - Im **Brief** sprichst du jemanden an. Das **Rezept** gibt Anweisungen.
      - Der **Bericht** informiert über ein Ereignis.
    altRoute:
      format: singleChoice
      prompt: Wo liest du „Verrühre zwei Eier“?
      correct: im Kochbuch
      wrong: [im Polizeibericht]
      help: [Du stehst dabei in der Küche.]
      solution: [Der Satz gehört zu einem Rezept.]
  - id: bohne-anleitung
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Anleitung. Beginne mit dem ersten Schritt.
    figure: (Keimling) @seedling
    order: [Fülle Erde in einen Topf., Drücke ein Loch in die Erde., Lege eine Bohne in das Loch., Bedecke die Bohne mit Erde.]
    help:
      - Stell dir vor, der leere Topf steht vor dir.
      - Jeder Satz braucht etwas aus dem Satz davor.
    solution:
      - Erst kommt die **Erde** in den Topf, dann das **Loch**.
      - Danach legst du die **Bohne** hinein und **bedeckst** sie.
    altRoute:
      format: singleChoice
      prompt: Der Topf ist noch leer. Was geht jetzt schon?
      correct: Erde einfüllen
      wrong: [ein Loch drücken]
      help: [In Luft hält kein Loch.]
      solution: [Zuerst füllst du Erde ein.]
  - id: zutaten-geraete
    difficulty: 1
    format: sorting
    prompt: Ein Rezept nennt zuerst, was man braucht. Sortiere für einen Obstsalat.
    groups:
      - { category: Zutaten, items: [Apfel @red-apple, Banane @banana, Trauben @grapes] }
      - { category: Geräte, items: [Messer @kitchen-knife, Löffel @spoon] }
    help:
      - Zutaten werden am Ende mitgegessen.
      - Was musst du danach abspülen?
    solution:
      - "**Apfel**, **Banane** und **Trauben** sind Zutaten."
      - "**Messer** und **Löffel** sind Geräte."
    altRoute:
      format: singleChoice
      prompt: Womit arbeitest du in der Küche?
      correct: Messer @kitchen-knife
      wrong: [Trauben @grapes]
      help: [Du schneidest damit.]
      solution: [Das Messer ist ein Gerät.]
  - id: einladung-fehlt
    difficulty: 1
    format: singleChoice
    prompt: Was hat Noah in seiner Einladung vergessen?
    figure: { type: text, text: "Liebe Ela,\nich lade dich zu meinem Geburtstag ein. Wir feiern im Gartenweg 4.\nDein Noah", picture: birthday-cake }
    isReadingTask: true
    correct: wann gefeiert wird
    wrong: [wo gefeiert wird, was gefeiert wird]
    help:
      - Stell dir vor, du bist Ela und möchtest hingehen.
      - Könntest du die Feier in den Kalender eintragen?
    solution:
      - Anlass und Ort stehen in der Einladung.
      - Es fehlt, **wann gefeiert wird**. Noah muss Tag und Uhrzeit ergänzen.
    altRoute:
      format: singleChoice
      prompt: Auf welche Frage antwortet „im Gartenweg 4“?
      correct: Wo?
      wrong: [Wann?]
      help: [Es ist eine Adresse.]
      solution: [Der Ort steht also schon da.]
  - id: satzanfaenge
    difficulty: 1
    format: clozeSelect
    prompt: Satzanfänge zeigen die Reihenfolge. Setze ein.
    figure: (Banane) @banana
    text: _ schälst du die Banane. Dann schneidest du sie. _ streust du Nüsse darüber.
    gaps: [[Zuerst, Danach, Zuletzt], [Zuletzt, Zuerst, Anfangs]]
    help:
      - Die Anleitung hat drei Schritte.
      - Welches Wort eröffnet sie, welches beendet sie?
    solution:
      - Der erste Schritt beginnt mit **Zuerst**.
      - Der letzte Schritt beginnt mit **Zuletzt**.
    altRoute:
      format: dragOrder
      prompt: Ordne die Wörter vom Anfang bis zum Ende.
      order: [zuerst, dann, zuletzt]
      help: [In einem Wort steckt „erst“.]
      solution: [Diese drei Wörter ordnen eine Anleitung.]
  - id: postleitzahl
    difficulty: 1
    format: tapImage
    prompt: Diese Adresse steht auf einem Umschlag. Tippe die Postleitzahl an.
    figure: { type: wordCards, words: [Lena Vogel, Birkenweg, "12", "24103", Kiel], picture: envelope }
    answer: ["#4"]
    help:
      - In Deutschland hat sie immer fünf Ziffern.
      - Sie steht direkt vor dem Ort.
    solution:
      - Die 12 hinter der Straße ist die Hausnummer.
      - Die Postleitzahl **((24103|zwei vier eins null drei))** führt den Brief zum richtigen Ort.
    altRoute:
      format: singleChoice
      prompt: Was ist die 12 in „Birkenweg 12“?
      correct: die Hausnummer
      wrong: [die Postleitzahl]
      help: [Du siehst sie neben der Haustür.]
      solution: [Die 12 ist die Hausnummer. Die Postleitzahl ist länger.]
  - id: bericht-zeit-und-ort
    difficulty: 1
    format: trueFalse
    prompt: Dieser Satz aus einem Bericht nennt Zeit und Ort.
    figure: { type: text, text: Am 5. Juni fand im Stadion das Sportfest statt., picture: stadium }
    answer: true
    help:
      - Frage einmal mit „Wann?“ und einmal mit „Wo?“.
      - Findest du beide Antworten im Satz?
    solution:
      - Wann? **Am 5. Juni.** Wo? **Im Stadion.**
      - Beides gehört an den Anfang eines Berichts.
    altRoute:
      format: matchPairs
      prompt: Verbinde die Angaben.
      pairs: [[Zeit, am 5. Juni], [Ort, im Stadion]]
      help: [Der Juni ist ein Monat.]
      solution: [Der Satz enthält beide Angaben.]
  - id: anrede-waehlen
    difficulty: 2
    format: sorting
    prompt: Schreibst du so an einen Freund oder an eine fremde Erwachsene?
    groups:
      - { category: Freund, items: [Hallo Tim, Bis bald, Kommst du?] }
      - { category: Erwachsene, items: [Sehr geehrte Frau Roth, Mit freundlichen Grüßen, Kommen Sie?] }
    help:
      - Es gibt je eine Anrede, eine Frage und einen Gruß.
      - Was klingt locker, was klingt förmlich?
    solution:
      - Einem Freund schreibst du **Hallo**, **du** und **Bis bald**.
      - Förmlich sind **Sehr geehrte**, **Sie** und **Mit freundlichen Grüßen**.
    altRoute:
      format: singleChoice
      prompt: Wie sprichst du die Bürgermeisterin an?
      correct: mit „Sie“
      wrong: [mit „du“]
      help: [Du kennst sie nicht persönlich.]
      solution: [Zu fremden Erwachsenen sagst du „Sie“.]
  - id: w-fragen-bericht
    difficulty: 2
    format: matchPairs
    prompt: Ein Bericht beantwortet W-Fragen. Verbinde.
    figure: { type: text, text: Am Dienstag stürzte ein Radfahrer in der Bergstraße. Die Fahrbahn war vereist. Er blieb unverletzt., picture: bicycle }
    isReadingTask: true
    pairs: [[Wer?, ein Radfahrer], [Wann?, am Dienstag], [Wo?, in der Bergstraße], [Warum?, wegen Glatteis]]
    help:
      - Drei Antworten stehen gleich im ersten Satz.
      - Der zweite Satz erklärt die Ursache.
    solution:
      - "**Ein Radfahrer** stürzte **am Dienstag** **in der Bergstraße**."
      - Der Grund war **Glatteis**.
    altRoute:
      format: singleChoice
      prompt: Wonach fragt „Warum?“?
      correct: nach dem Grund
      wrong: [nach dem Ort]
      help: [Die Antwort beginnt oft mit „weil“.]
      solution: [Der Grund für den Sturz war das Eis.]
  - id: unsachlicher-satz
    difficulty: 2
    format: tapImage
    prompt: Ein Bericht bleibt sachlich. Welchen Satz streichst du?
    figure: { type: wordCards, words: [Die Klasse besuchte die Feuerwehr., Das war der absolute Wahnsinn!, Die Führung begann um 9 Uhr., Mittags fuhren alle zurück.], picture: fire-engine }
    isReadingTask: true
    answer: ["#2"]
    help:
      - Sachlich heißt ohne Gefühle und ohne eigene Meinung.
      - Welcher Satz beantwortet keine W-Frage?
    solution:
      - Drei Sätze sagen, was wann geschah.
      - "**Das war der absolute Wahnsinn!** ist ein begeisterter Ausruf."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz zeigt ein Gefühl?
      correct: Das war toll!
      wrong: [Es war 9 Uhr.]
      help: [Bei welchem strahlst du?]
      solution: [Solche Ausrufe gehören nicht in einen Bericht.]
  - id: bericht-zeitform
    difficulty: 2
    format: clozeSelect
    prompt: Einen Bericht schreibst du im Präteritum (1. Vergangenheit). Setze ein.
    figure: (Krankenwagen) @ambulance
    text: Eine Zeugin _ den Notruf. Kurz darauf _ der Rettungswagen ein.
    gaps: [[wählte, wählt, gewählt], [traf, trifft, getroffen]]
    help:
      - Der Unfall ist beim Schreiben schon vorbei.
      - Formen mit „ge“ bräuchten ein Hilfsverb.
    solution:
      - Das Präteritum von „wählen“ heißt **wählte**.
      - Von „eintreffen“ kommt „**traf** ein“.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz berichtet von gestern?
      correct: Der Wagen traf ein.
      wrong: [Der Wagen trifft ein.]
      help: [Beim anderen hörst du gerade die Sirene.]
      solution: [„Traf ein“ steht im Präteritum.]
  - id: genaue-angabe
    difficulty: 2
    format: singleChoice
    prompt: Mit welchem Satz gelingt das Rezept am sichersten?
    figure: (Milch) @glass-of-milk
    correct: Gib 200 ml Milch zum Mehl.
    wrong: [Gib etwas Milch zum Mehl., Tu das eine zu dem anderen.]
    help:
      - Wer das Rezept liest, kann dich nichts fragen.
      - Wo erfährst du die Zutat und auch die Menge?
    solution:
      - Unter „etwas“ versteht jeder eine andere Menge.
      - "Genau ist nur: **Gib 200 ml Milch zum Mehl.**"
    altRoute:
      format: singleChoice
      prompt: Was kannst du am Messbecher ablesen?
      correct: 200 ml
      wrong: [etwas]
      help: [Dort stehen Striche mit Zahlen.]
      solution: [Eine genaue Menge hilft beim Nachmachen.]
  - id: nach-der-anrede
    difficulty: 2
    format: clozeSelect
    prompt: Nach der Anrede steht hier ein Komma. Wie geht der Brief weiter?
    figure: (Füller) @fountain-pen
    isReadingTask: true
    text: Lieber Opa, _ war ich im Zirkus.
    gaps: [[gestern, Gestern]]
    help:
      - Ein Komma beendet den Satz nicht.
      - Ist das Wort in der Lücke ein Nomen?
    solution:
      - Nach dem Komma läuft der Satz weiter, auch in einer neuen Zeile.
      - Darum schreibst du **gestern** klein.
    altRoute:
      format: singleChoice
      prompt: Nach welchem Zeichen beginnt ein neuer Satz?
      correct: nach dem Punkt
      wrong: [nach dem Komma]
      help: [Es steht am Satzende.]
      solution: [Nach einem Komma beginnt kein neuer Satz.]
  - id: aufforderungsform
    difficulty: 2
    format: clozeSelect
    prompt: Die Anleitung spricht ein Kind direkt an. Ergänze die passenden Verbformen.
    figure: (Schere) @scissors
    text: Falte das Blatt. _ dann die Schere. _ ein Herz aus.
    gaps: [[Nimm, Nahm, Nehmen], [Schneide, Schnitt, Schneiden]]
    help:
      - Bleibe bei der Form des ersten Satzes.
      - Sage es so, als säße das Kind neben dir.
    solution:
      - Alle Schritte stehen in der Aufforderungsform.
      - Auf „Falte“ folgen **Nimm** und **Schneide**.
    altRoute:
      format: singleChoice
      prompt: Du bietest einem Freund Kekse an. Was sagst du?
      correct: Nimm dir einen!
      wrong: [Nahm dir einen!]
      help: [Er soll jetzt zugreifen.]
      solution: [Die Aufforderung heißt „Nimm“.]
  - id: absender-empfaenger
    difficulty: 2
    format: trueFalse
    prompt: Tante Rosa ist die Absenderin dieser Postkarte.
    figure: { type: text, text: "Liebe Tante Rosa,\nwir baden jeden Tag im Meer.\nViele Grüße\ndein Yusuf", picture: beach-with-umbrella }
    answer: false
    help:
      - Absender ist, wer die Karte schreibt und abschickt.
      - Wer hat unterschrieben?
    solution:
      - "**Yusuf** ist der Absender."
      - Tante Rosa bekommt die Karte. Sie ist die Empfängerin.
    altRoute:
      format: matchPairs
      prompt: Wer tut was?
      pairs: [[Absender, schickt die Karte], [Empfänger, bekommt die Karte]]
      help: [„Senden“ bedeutet „schicken“.]
      solution: [Der Absender schreibt und schickt.]
  - id: unfallbericht-ordnen
    difficulty: 3
    format: dragOrder
    prompt: "Ordne den Bericht: erst Zeit und Ort, dann der Ablauf, zuletzt die Folgen."
    figure: (Fußball) @soccer-ball
    isReadingTask: true
    order: [Am Montag spielte Ben im Hof., Er schoss den Ball zu hoch., Der Ball traf ein Fenster., Die Scheibe zerbrach., Ein Glaser ersetzte sie.]
    help:
      - Jedes Ereignis ist die Ursache für das nächste.
      - Für welches Nomen steht „sie“? Es muss direkt davor vorkommen.
    solution:
      - Die Einleitung nennt **Montag** und den **Hof**.
      - Es folgen **Schuss**, **Treffer** und **Scherben**. Am Schluss kommt der **Glaser**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz nennt Zeit und Ort?
      correct: Am Montag spielte Ben im Hof.
      wrong: [Der Ball traf ein Fenster.]
      help: [Suche einen Wochentag.]
      solution: [Mit diesem Satz beginnt der Bericht.]
  - id: sachlich-umformen
    difficulty: 3
    format: singleChoice
    prompt: Eine Zeugin erzählt. Wie schreibst du es im Bericht?
    figure: { type: text, text: „Und dann ist der Hund voll auf die Straße geflitzt!“, picture: dog }
    isReadingTask: true
    correct: Der Hund lief auf die Straße.
    wrong: [Der dumme Hund lief auf die Straße., Der Hund flitzt voll auf die Straße.]
    help:
      - Lass Umgangssprache weg und bewerte niemanden.
      - Prüfe auch die Zeitform.
    solution:
      - „Dumm“ ist eine Wertung, „flitzt voll“ ist Umgangssprache.
      - "Sachlich heißt es: **Der Hund lief auf die Straße.**"
    altRoute:
      format: tapImage
      prompt: Welches Wort ist nur eine Meinung?
      figure: { type: wordCards, words: [Der, dumme, Hund, lief, weg.] }
      answer: ["#2"]
      help: [Der Besitzer würde widersprechen.]
      solution: [Das Wort „dumme“ gehört nicht in einen Bericht.]
  - id: fehlender-schritt
    difficulty: 3
    format: singleChoice
    prompt: Prüfe die Anleitung. Welcher Schritt fehlt?
    figure: { type: text, title: Kartoffeldruck, text: "Halbiere eine Kartoffel.\nSchnitze eine Form hinein.\nDrücke den Stempel aufs Papier.\nLass das bunte Bild trocknen.", picture: potato }
    isReadingTask: true
    correct: Bestreiche die Form mit Farbe.
    wrong: [Koche die Kartoffel ganz weich., Schneide die Kartoffel durch.]
    help:
      - Führe die Schritte in Gedanken genau so aus.
      - Was wäre danach auf dem Papier zu sehen?
    solution:
      - Am Ende soll das Bild bunt sein, doch Farbe kommt nirgends vor.
      - "Vor dem Drucken fehlt: **Bestreiche die Form mit Farbe.**"
    altRoute:
      format: singleChoice
      prompt: Was braucht ein Stempel für einen bunten Abdruck?
      correct: Farbe @artist-palette
      wrong: [Salz @salt]
      help: [Denke an ein Stempelkissen.]
      solution: [Ohne Farbe bleibt das Papier weiß.]
  - id: betreff
    difficulty: 3
    format: singleChoice
    prompt: Welcher Betreff sagt dem Museum sofort, worum es geht?
    figure: { type: text, text: "Sehr geehrte Damen und Herren,\nunsere Klasse möchte am 8. Juni Ihre Saurier sehen. Können Sie uns durch das Museum führen?", picture: e-mail }
    isReadingTask: true
    correct: Führung am 8. Juni
    wrong: [Eine wichtige Frage, Wir mögen Saurier]
    help:
      - Der Betreff ist die Überschrift einer E-Mail.
      - Was genau soll das Museum für die Klasse tun?
    solution:
      - Ein guter Betreff nennt das Anliegen kurz und genau.
      - Das leistet **Führung am 8. Juni**.
    altRoute:
      format: singleChoice
      prompt: „Können Sie uns durch das Museum führen?“ Worum bittet die Klasse?
      correct: um eine Führung
      wrong: [um einen Lageplan]
      help: [Mache aus dem letzten Verb ein Nomen.]
      solution: [Die Führung gehört in den Betreff.]
  - id: wichtige-notizen
    difficulty: 3
    format: multipleChoice
    prompt: Lea ist in der Turnhalle gestürzt. Welche Notizen gehören in den Unfallbericht?
    figure: (Notizblock) @spiral-notepad
    correct: ["Freitag, 10 Uhr", über ein Seil gestolpert, Knöchel verstaucht]
    wrong: [mag am liebsten Mathe, trug ein hübsches Haarband]
    help:
      - Der Bericht soll klären, wann und wie es geschah und welche Folgen es hatte.
      - Was hat mit dem Sturz nichts zu tun?
    solution:
      - Wichtig sind die Zeit **Freitag, 10 Uhr** und die Ursache, das **Seil**.
      - Der **verstauchte Knöchel** ist die Folge. Alles andere lässt du weg.
    altRoute:
      format: singleChoice
      prompt: Was erklärt, warum Lea stürzte?
      correct: das Seil am Boden
      wrong: [ihr Lieblingsfach]
      help: [Ihr Fuß blieb hängen.]
      solution: [Die Ursache gehört in den Bericht.]
  - id: anrede-wechsel
    difficulty: 3
    format: tapImage
    prompt: Ein Wort passt nicht in den Brief an den Bürgermeister. Tippe es an.
    figure: { type: wordCards, words: [Bitte, helfen, Sie, uns., Wir, danken, dir, sehr.], picture: envelope }
    answer: ["#7"]
    help:
      - Der Bürgermeister wird zweimal angesprochen.
      - Bleibt der Brief beide Male bei der höflichen Form?
    solution:
      - Das Wort **dir** passt nicht zu „Sie“.
      - "Es muss heißen: Wir danken Ihnen sehr."
    altRoute:
      format: matchPairs
      prompt: Welche Pronomen gehören zusammen?
      pairs: [[du, dir], [Sie, Ihnen]]
      help: [Die höflichen Formen beginnen groß.]
      solution: [Zu „Sie“ gehört „Ihnen“.]
  - id: suchanzeige
    difficulty: 3
    format: singleChoice
    prompt: Du schreibst eine Suchanzeige. Mit welchem Satz erkennt ein Fremder deinen Rucksack?
    correct: Er ist rot und hat zwei gelbe Taschen.
    wrong: [Er ist schön und war ein Geschenk von Opa., Er sieht aus wie der von meiner Freundin.]
    help:
      - Der Finder kennt weder dich noch deine Familie.
      - Nach welchem Satz könnte er den Rucksack malen?
    solution:
      - Eine Beschreibung nennt Merkmale, die jeder sehen kann.
      - "**Er ist rot und hat zwei gelbe Taschen.**"
    altRoute:
      format: singleChoice
      prompt: Was sieht man einem Rucksack an?
      figure: (Rucksack) @backpack
      correct: seine Farbe
      wrong: [wer ihn gekauft hat]
      help: [Schau auf das Bild.]
      solution: [Die Farbe hilft beim Suchen.]
  - id: bericht-oder-erzaehlung
    difficulty: 3
    format: sorting
    prompt: Zwei Kinder schreiben über denselben Sturm. Bericht oder spannende Erzählung?
    isReadingTask: true
    groups:
      - { category: Bericht, items: [Um 16 Uhr fiel ein Baum um., Niemand wurde verletzt.] }
      - { category: Erzählung, items: [Mir stockte der Atem., Krach! Was war das?] }
    help:
      - Welche Sätze könnte die Polizei aufschreiben?
      - Eine Erzählung lässt dich mitfühlen.
    solution:
      - Uhrzeit und Folgen gehören in den **Bericht**.
      - Gefühle, Ausrufe und Fragen machen die **Erzählung** spannend.
    altRoute:
      format: singleChoice
      prompt: Was zeigt der Satz „Mir stockte der Atem“?
      correct: einen Schreck
      wrong: [eine Uhrzeit]
      help: [Wann hältst du die Luft an?]
      solution: [Er zeigt ein Gefühl und passt zur Erzählung.]
