title: Satzglieder
order: 2
picture: puzzle-piece
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-3-subjekt-und-praedikat]
exercises:
  - id: zeitangabe-fledermaus
    difficulty: 1
    format: tapImage
    prompt: Wann? Tippe die Zeitangabe an.
    figure: { type: wordCards, words: [Die Fledermaus, jagt, in der Nacht, Mücken.], picture: bat }
    answer: ["#3"]
    help:
      - Stelle die ganze Frage „Wann jagt die Fledermaus?“.
      - Eine Karte nennt eine Tageszeit.
    solution:
      - Wann jagt die Fledermaus Mücken?
      - Die Antwort **in der Nacht** ist die Zeitangabe.
    altRoute:
      format: singleChoice
      prompt: Was antwortet auf „Wann?“?
      correct: in der Nacht
      wrong: [in der Höhle]
      help: [Es hat mit der Uhr zu tun.]
      solution: [„In der Nacht“ nennt eine Zeit.]
  - id: ortsangabe-storch
    difficulty: 1
    format: tapImage
    prompt: Wo? Tippe die Ortsangabe an.
    figure: { type: wordCards, words: [Auf dem Dach, baut, der Storch, sein Nest.], picture: white-stork }
    answer: ["#1"]
    help:
      - Frage „Wo baut der Storch sein Nest?“.
      - Ortsangaben beginnen oft mit „in“, „auf“ oder „unter“.
    solution:
      - Der Storch baut **auf dem Dach**.
      - Dieses Satzglied nennt den Ort.
    altRoute:
      format: singleChoice
      prompt: "Jemand fragt: „Wo ist das Nest?“ Welche Antwort passt?"
      correct: auf dem Dach
      wrong: [der Storch]
      help: [Du zeigst dabei auf eine Stelle.]
      solution: [„Auf dem Dach“ ist eine Ortsangabe.]
  - id: fragen-zuordnen
    difficulty: 1
    format: matchPairs
    prompt: Mache die Frageprobe. Welches Satzglied antwortet?
    figure: { type: text, text: Heute schenkt Lara dem Opa einen Schal., picture: scarf }
    pairs: [[Wer?, Lara], [Wem?, dem Opa], [Wen oder was?, einen Schal], [Wann?, heute]]
    help:
      - Baue jede Frage mit dem Verb „schenkt“.
      - Eine Person gibt, eine bekommt, und eine Sache wechselt den Besitzer.
    solution:
      - Wer schenkt? **Lara.** Wem schenkt sie etwas? **Dem Opa.**
      - Wen oder was schenkt sie? **Einen Schal.** Wann? **Heute.**
    altRoute:
      format: singleChoice
      prompt: Lara schenkt dem Opa einen Schal. Wem schenkt sie ihn?
      correct: dem Opa @old-man-medium-light
      wrong: [einen Schal @scarf]
      help: [Wer freut sich über das Geschenk?]
      solution: [Auf „Wem?“ antwortet „dem Opa“.]
  - id: ort-oder-zeit
    difficulty: 1
    format: sorting
    prompt: Ortsangabe oder Zeitangabe? Sortiere.
    groups:
      - { category: Ort @world-map, items: [im Garten, am Bahnhof, unter dem Bett] }
      - { category: Zeit @alarm-clock, items: [im Sommer, am Montag, um acht Uhr] }
    help:
      - Die Wörter „im“ und „am“ gibt es in beiden Körben. Schau auf das Nomen.
      - Kannst du dorthin gehen, oder steht es im Kalender und auf der Uhr?
    solution:
      - Auf „Wo?“ antworten **im Garten**, **am Bahnhof** und **unter dem Bett**.
      - Auf „Wann?“ antworten **im Sommer**, **am Montag** und **um acht Uhr**.
    altRoute:
      format: matchPairs
      prompt: Ihr verabredet euch. Was passt?
      pairs: [[Wo?, am Bahnhof], [Wann?, am Montag]]
      help: [Eine Antwort ist ein Wochentag.]
      solution: [Der Bahnhof ist der Ort. Der Montag ist die Zeit.]
  - id: umstellen-hamster
    difficulty: 1
    format: dragOrder
    prompt: Mache die Umstellprobe. Beginne mit der Zeitangabe.
    figure: { type: text, text: Der Hamster läuft abends im Rad., picture: hamster }
    order: [Abends, läuft, der Hamster, im Rad.]
    help:
      - Das Prädikat (Satzaussage) bleibt auf dem zweiten Platz.
      - Nur zwei Satzglieder tauschen die Plätze.
    solution:
      - Die Wörter eines Satzglieds wandern immer gemeinsam.
      - "**Abends läuft der Hamster im Rad.**"
    altRoute:
      format: clozeSelect
      prompt: Wie geht der Satz weiter?
      text: Abends _ im Rad.
      gaps: [[läuft der Hamster, der Hamster läuft]]
      help: [Nach dem ersten Satzglied kommt das Verb.]
      solution: [Abends läuft der Hamster im Rad.]
  - id: ergaenzung-einsetzen
    difficulty: 1
    format: clozeSelect
    prompt: Wen oder was knabbert der Hase? Setze das Objekt (Satzergänzung) ein.
    figure: (Hase) @rabbit
    text: Der Hase knabbert _.
    gaps: [[eine Möhre, im Stall, am Morgen]]
    help:
      - Alle drei passen in den Satz, aber nur eines zur Frage.
      - Was landet im Bauch des Hasen?
    solution:
      - „Im Stall“ nennt den Ort und „am Morgen“ die Zeit.
      - Auf „Wen oder was?“ antwortet **eine Möhre**.
    altRoute:
      format: tapImage
      prompt: Was wird hier gefressen? Tippe es an.
      figure: { type: wordCards, words: [Das Pferd, frisst, im Stall, einen Apfel.], picture: horse }
      answer: ["#4"]
      help: [Gesucht ist das Futter und nicht der Ort.]
      solution: [„Einen Apfel“ antwortet auf „Wen oder was?“. Das ist das Objekt.]
  - id: satzglied-ein-wort
    difficulty: 1
    format: trueFalse
    prompt: Ein Satzglied besteht immer aus genau einem Wort.
    figure: { type: wordCards, words: [Der kleine Pinguin, taucht, im Meer.], picture: penguin }
    answer: false
    help:
      - Jede Karte zeigt hier ein Satzglied.
      - Zähle die Wörter auf der ersten Karte.
    solution:
      - „Der kleine Pinguin“ ist ein Satzglied aus drei Wörtern.
      - Satzglieder können also **mehrere Wörter** haben.
    altRoute:
      format: numberInput
      prompt: Wie viele Wörter hat das Subjekt „der kleine Pinguin“?
      answer: 3
      help: [Zähle auch den Artikel mit.]
      solution: [Es hat 3 Wörter und ist doch nur ein Satzglied.]
  - id: ort-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welche Ortsangabe kommt darin vor?
    figure: (Fußball) @soccer-ball
    listen: Am Freitag spielen wir im Park Fußball.
    correct: im Park
    wrong: [am Freitag, im Hof]
    help:
      - Wo wird gespielt?
      - Die Antwort hörst du kurz vor dem letzten Wort.
    solution:
      - „Am Freitag“ ist die Zeitangabe.
      - Der Ort im Satz heißt **im Park**.
    altRoute:
      format: trueFalse
      prompt: „Am Freitag“ nennt einen Ort.
      answer: false
      help: [Findest du den Freitag auf einem Stadtplan?]
      solution: [Freitag ist ein Tag. Höre auf einen Ort.]
  - id: satzglieder-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Mache die Umstellprobe. Wie viele Satzglieder hat der Satz? Zähle das Prädikat mit.
    figure: { type: text, text: Meine Tante pflanzt im Herbst einen Baum., picture: deciduous-tree }
    answer: 4
    help:
      - Welche Wortgruppen können allein vor „pflanzt“ stehen?
      - Jede davon zählt einmal. Dazu kommt das Verb.
    solution:
      - Meine Tante – pflanzt – im Herbst – einen Baum.
      - Das sind **4** Satzglieder.
    altRoute:
      format: singleChoice
      prompt: Welche Wörter bleiben beim Umstellen zusammen?
      correct: im Herbst
      wrong: [Herbst einen]
      help: [Mit ihnen kann der Satz beginnen.]
      solution: [„Im Herbst“ ist ein Satzglied.]
  - id: dativobjekt-antippen
    difficulty: 2
    format: tapImage
    prompt: Tippe das Dativobjekt (Wem-Ergänzung) an.
    figure: { type: wordCards, words: [Die Pflegerin, bringt, dem Elefanten, frisches Heu.], picture: elephant }
    answer: ["#3"]
    help:
      - Frage „Wem bringt sie etwas?“.
      - Gesucht ist, wer das Futter bekommt.
    solution:
      - Wem bringt die Pflegerin frisches Heu?
      - Die Antwort **dem Elefanten** ist das Dativobjekt.
    altRoute:
      format: singleChoice
      prompt: Welche Antwort passt zu „Wem?“?
      correct: dem Elefanten
      wrong: [die Pflegerin]
      help: [Fragewort und Artikel reimen sich.]
      solution: [Auf „Wem?“ antwortet „dem Elefanten“.]
  - id: akkusativobjekt-antippen
    difficulty: 2
    format: tapImage
    prompt: Tippe das Akkusativobjekt (Wen-oder-was-Ergänzung) an.
    figure: { type: wordCards, words: [Im Keller, entdeckt, die Detektivin, einen Fußabdruck.], picture: woman-detective-medium }
    answer: ["#4"]
    help:
      - Bestimme zuerst das Subjekt. Es scheidet aus.
      - Frage dann „Wen oder was entdeckt sie?“.
    solution:
      - Die Detektivin ist das Subjekt, „im Keller“ der Ort.
      - Sie entdeckt **einen Fußabdruck**. Das ist das Akkusativobjekt.
    altRoute:
      format: singleChoice
      prompt: Die Detektivin entdeckt einen Fußabdruck. Was wird entdeckt?
      correct: Fußabdruck @footprints
      wrong: [Detektivin @woman-detective-medium]
      help: [Es ist auf dem Boden zu sehen.]
      solution: [Der Fußabdruck wird entdeckt. Er ist das Objekt.]
  - id: namen-der-satzglieder
    difficulty: 2
    format: matchPairs
    prompt: Mit welcher Frage findest du welches Satzglied?
    pairs: [[Subjekt, Wer oder was?], [Prädikat, Was tut jemand?], [Dativobjekt, Wem?], [Akkusativobjekt, Wen oder was?]]
    help:
      - Beginne mit Satzgegenstand und Satzaussage. Die kennst du aus Klasse 3.
      - Der Dativ ist der 3. Fall und antwortet oft mit „dem“.
    solution:
      - "**Wer oder was?** führt zum Subjekt, **Was tut jemand?** zum Prädikat."
      - "**Wem?** führt zum Dativobjekt, **Wen oder was?** zum Akkusativobjekt."
    altRoute:
      format: clozeSelect
      prompt: In „Ich helfe dem Kind“ ist „dem Kind“ das Dativobjekt. Frage danach.
      text: _ helfe ich?
      gaps: [[Wem, Wen]]
      help: [Das Fragewort endet wie der Artikel.]
      solution: [Zum Dativobjekt führt „Wem?“.]
  - id: wie-lange
    difficulty: 2
    format: singleChoice
    prompt: Mit welcher Frage findest du das fett gedruckte Satzglied?
    figure: { type: text, text: Der Kuchen bleibt **eine Stunde** im Ofen., picture: timer-clock }
    correct: Wie lange?
    wrong: [Wie oft?, Wen oder was?]
    help:
      - Das Satzglied ist eine Zeitangabe.
      - Nennt es eine Dauer oder eine Anzahl von Wiederholungen?
    solution:
      - "**Wie lange** bleibt der Kuchen im Ofen? Eine Stunde."
      - Auch eine Dauer ist eine Zeitangabe.
    altRoute:
      format: matchPairs
      prompt: Was antwortest du?
      pairs: [[Wie oft?, dreimal], [Wie lange?, zehn Minuten]]
      help: [Was misst du mit der Stoppuhr?]
      solution: [Minuten und Stunden antworten auf „Wie lange?“.]
  - id: satz-nach-plan
    difficulty: 2
    format: dragOrder
    prompt: "Baue nach Plan: Subjekt, Prädikat, Wem-Ergänzung, Wen-oder-was-Ergänzung."
    figure: (Paket) @package
    order: [Der Bote, übergibt, der Nachbarin, ein Paket.]
    help:
      - Wer handelt, und was tut er?
      - Nenne die Empfängerin vor der Sache.
    solution:
      - Wem übergibt er etwas? Der Nachbarin. Was übergibt er? Ein Paket.
      - "**Der Bote übergibt der Nachbarin ein Paket.**"
    altRoute:
      format: singleChoice
      prompt: Wem übergibt der Bote etwas?
      correct: der Nachbarin
      wrong: [ein Paket]
      help: [Jemand öffnet ihm die Tür.]
      solution: [„Der Nachbarin“ kommt auf Platz drei.]
  - id: ortsangaben-drei-fragen
    difficulty: 2
    format: multipleChoice
    prompt: Ortsangaben antworten auf „Wo?“, „Wohin?“ oder „Woher?“. Finde alle.
    figure: (Kompass) @compass
    correct: [nach Hamburg, aus der Schule, dort]
    wrong: [nach dem Essen, seit gestern]
    help:
      - Auch ein einzelnes Wort kann auf einen Ort zeigen.
      - Vergleiche die beiden Angaben mit „nach“. Welche ist ein Reiseziel?
    solution:
      - Wohin? **Nach Hamburg.** Woher? **Aus der Schule.** Wo? **Dort.**
      - Die beiden anderen sind Zeitangaben.
    altRoute:
      format: singleChoice
      prompt: Nach dem Essen putze ich die Zähne. Welche Frage passt zu „nach dem Essen“?
      correct: Wann?
      wrong: [Wohin?]
      help: [Du könntest auch „um 13 Uhr“ sagen.]
      solution: [Es ist eine Zeitangabe.]
  - id: umstellen-bleibt
    difficulty: 2
    format: trueFalse
    prompt: In beiden Sätzen ist „der Koch“ das Subjekt.
    figure: { type: text, text: "Der Koch würzt die Suppe.\nDie Suppe würzt der Koch.", picture: man-cook-medium-dark }
    answer: true
    help:
      - Frage bei jedem Satz, wer würzt.
      - Kann eine Suppe zum Salzstreuer greifen?
    solution:
      - Beide Male würzt **der Koch**.
      - Beim Umstellen ändert ein Satzglied seinen Platz, aber nicht seine Aufgabe.
    altRoute:
      format: singleChoice
      prompt: Die Suppe würzt der Koch. Wer tut hier etwas?
      correct: der Koch
      wrong: [die Suppe]
      help: [Dafür braucht man Hände.]
      solution: [Der Koch handelt auch am Satzende.]
  - id: bauplan-vier
    difficulty: 3
    format: sequenceRhythm
    prompt: Bestimme die Satzglieder von vorn nach hinten. Ein Objekt ist eine Satzergänzung.
    figure: { type: text, text: Am Morgen holt der Bauer die Eier aus dem Stall. }
    pads: [Subjekt, Prädikat, Objekt, Ort, Zeit]
    answer: [Zeit, Prädikat, Subjekt, Objekt, Ort]
    help:
      - Teile den Satz zuerst in fünf Stücke.
      - Frage dann mit „Woher?“, „Wer?“, „Wann?“ und „Wen oder was?“.
    solution:
      - „Am Morgen“ nennt die **Zeit**, „holt“ ist das **Prädikat**, „der Bauer“ das **Subjekt**.
      - „Die Eier“ sind das **Objekt**, „aus dem Stall“ nennt den **Ort**.
    altRoute:
      format: matchPairs
      prompt: Bestimme erst den kurzen Satz „Der Bauer holt die Eier“.
      pairs: [[der Bauer, Subjekt], [holt, Prädikat], [die Eier, Objekt]]
      help: [Beginne mit dem Verb.]
      solution: [Zu diesen drei Satzgliedern kommen noch Zeit und Ort.]
  - id: objekt-vorn
    difficulty: 3
    format: singleChoice
    prompt: Welches Satzglied ist fett gedruckt?
    figure: { type: text, text: "**Der Lehrerin** gefällt unser Bild.", picture: framed-picture }
    correct: Dativobjekt (Wem?)
    wrong: [Subjekt (Wer oder was?), Akkusativobjekt (Wen oder was?)]
    help:
      - Als Subjekt hieße es „die Lehrerin“.
      - Setze zur Probe „Lehrer“ ein. Welchen Artikel brauchst du?
    solution:
      - Wem gefällt unser Bild? Der Lehrerin.
      - Es ist ein **Dativobjekt**. Das Subjekt ist „unser Bild“.
    altRoute:
      format: clozeSelect
      prompt: Ergänze die Frage nach der Lehrerin.
      text: _ gefällt unser Bild?
      gaps: [[Wem, Wer]]
      help: [Die Antwort könnte auch „dem Lehrer“ sein.]
      solution: [Du fragst mit „Wem?“.]
  - id: langer-satz-zaehlen
    difficulty: 3
    format: numberInput
    prompt: Viele Wörter, aber wie viele Satzglieder? Zähle das Prädikat mit.
    figure: { type: text, text: Der alte Hund meiner Oma vergräbt einen riesigen Knochen., picture: bone }
    answer: 3
    help:
      - Ersetze so viele Wörter wie möglich durch „er“ und „ihn“.
      - Alles vor dem Verb ist zusammen ein einziges Satzglied.
    solution:
      - "Die Ersatzprobe ergibt: Er – vergräbt – ihn."
      - Der Satz hat nur **3** Satzglieder.
    altRoute:
      format: singleChoice
      prompt: Der alte Hund meiner Oma bellt. Welche Wörter ersetzt du zusammen durch „Er“?
      correct: Der alte Hund meiner Oma
      wrong: [nur „Der alte Hund“]
      help: [Nach dem Ersetzen muss ein richtiger Satz bleiben.]
      solution: [Er bellt. Alle fünf Wörter sind zusammen ein Satzglied.]
  - id: zeitangabe-oder-objekt
    difficulty: 3
    format: sorting
    prompt: Ist das markierte Satzglied ein Objekt (Satzergänzung) oder eine Zeitangabe?
    groups:
      - { category: Objekt, items: [Er liest **den ganzen Brief**., Sie kennt **jeden Weg**.] }
      - { category: Zeitangabe, items: [Er liest **den ganzen Tag**., Sie turnt **jeden Montag**.] }
    help:
      - Die Wortgruppen sehen ähnlich aus. Nur die Frage entscheidet.
      - Passt „Wen oder was?“ oder eher „Wie lange?“ und „Wann?“?
    solution:
      - Was liest er, was kennt sie? Brief und Weg sind **Objekte**.
      - Wie lange liest er, wann turnt sie? Tag und Montag gehören zu **Zeitangaben**.
    altRoute:
      format: singleChoice
      prompt: Wie lange liest er?
      correct: den ganzen Tag
      wrong: [den ganzen Brief]
      help: [Gesucht ist eine Dauer.]
      solution: [„Den ganzen Tag“ ist eine Zeitangabe.]
  - id: weglassprobe
    difficulty: 3
    format: tapImage
    prompt: Welche zwei Satzglieder kannst du weglassen, sodass ein ganzer Satz bleibt?
    figure: { type: wordCards, words: [Amira, bekommt, heute, in der Aula, eine Medaille.], picture: sports-medal }
    answer: ["#3", "#4"]
    help:
      - Decke eine Karte nach der anderen zu und lies den Rest.
      - Das Verb „bekommen“ verlangt eine Person und eine Sache.
    solution:
      - „Amira bekommt eine Medaille“ ist schon vollständig.
      - Die Angaben **heute** und **in der Aula** machen den Satz nur genauer.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ist vollständig?
      correct: Amira bekommt eine Medaille.
      wrong: [Amira bekommt in der Aula.]
      help: [Bei einem möchtest du sofort „Was denn?“ fragen.]
      solution: [Das Objekt muss bleiben.]
  - id: praedikat-modal
    difficulty: 3
    format: tapImage
    prompt: Tippe alle Wörter des Prädikats an.
    figure: { type: wordCards, words: [Jonas, möchte, seinem, Freund, ein, Rätsel, stellen.] }
    answer: ["#2", "#7"]
    help:
      - Im Satz stecken zwei Verben.
      - Sie legen sich wie eine Klammer um die beiden Objekte.
    solution:
      - Das erste Verb steht an zweiter Stelle, das andere am Ende.
      - Das zweiteilige Prädikat heißt **möchte stellen**.
    altRoute:
      format: multipleChoice
      prompt: Welche zwei Wörter sind Verben?
      correct: [möchte, stellen]
      wrong: [seinem]
      help: [Probiere „ich“ oder „wir“ davor.]
      solution: [Beide Verben gehören zum Prädikat.]
  - id: was-kommt-vor
    difficulty: 3
    format: multipleChoice
    prompt: Welche Satzglieder hat dieser Satz außer dem Prädikat?
    figure: { type: text, text: Nach dem Spiel gratuliert der Trainer den Kindern., picture: handshake }
    correct: [Subjekt, Zeitangabe, Dativobjekt (Wem?)]
    wrong: [Ortsangabe, Akkusativobjekt (Wen?)]
    help:
      - Frage nach jeder der drei Wortgruppen.
      - Sagt man „Ich gratuliere dir“ oder „Ich gratuliere dich“?
    solution:
      - „Nach dem Spiel“ ist die **Zeitangabe**, „der Trainer“ das **Subjekt**.
      - Wem gratuliert er? „Den Kindern“ ist ein **Dativobjekt**.
    altRoute:
      format: clozeSelect
      prompt: Jetzt ist es nur ein Kind. Was passt?
      text: Der Trainer gratuliert _ Kind.
      gaps: [[dem, das]]
      help: [Es geht wie bei „helfen“.]
      solution: [Er gratuliert dem Kind. Du fragst mit „Wem?“.]
  - id: subjekt-ist-ding
    difficulty: 3
    format: clozeSelect
    prompt: Bestimme die Satzglieder mit der Frageprobe.
    figure: { type: text, text: Den Kapitän weckt ein lauter Donner., picture: cloud-with-lightning }
    text: Das Subjekt heißt _. Nach dem Objekt frage ich mit _.
    gaps: [[ein lauter Donner, den Kapitän], [wen, wem, wer]]
    help:
      - Was macht den Lärm, und wer schlief gerade?
      - Das Fragewort endet wie der Artikel vor „Kapitän“.
    solution:
      - Wer oder was weckt? **Ein lauter Donner** ist das Subjekt.
      - "**Wen** weckt er? „Den Kapitän“ ist das Akkusativobjekt."
    altRoute:
      format: singleChoice
      prompt: Den Kapitän weckt der Donner. Welcher Satz bedeutet dasselbe?
      correct: Der Donner weckt den Kapitän.
      wrong: [Der Kapitän weckt den Donner.]
      help: [Die Artikel müssen bei ihren Nomen bleiben.]
      solution: [Der Donner ist das Subjekt.]
