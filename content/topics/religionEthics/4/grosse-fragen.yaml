title: Große Fragen
order: 5
picture: milky-way
competenceArea: Ich und mein Leben
prerequisites: [religionEthics-3-wahrheit-und-vertrauen, religionEthics-4-weltreligionen]
acceptedWords: [Bello, Demir, theos]
exercises:
  - id: grosse-frage-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Große Fragen lassen sich nicht durch Messen oder Nachschlagen klären. Welche ist so eine?
    figure: (Sternenhimmel) @milky-way
    correct: Wozu sind wir auf der Welt?
    wrong: [Wie weit ist der Mond entfernt?, Wie heißt der größte Planet?]
    help:
      - Eine Frage ist nicht groß, nur weil es um große Dinge geht.
      - Auf welche geben kluge Menschen ganz verschiedene Antworten?
    solution:
      - Entfernungen und Namen stehen im Lexikon.
      - Über **„Wozu sind wir auf der Welt?“** denken Menschen seit Jahrtausenden nach.
    altRoute: messen-oder-denken
  - id: philosophieren
    difficulty: 1
    format: clozeSelect
    prompt: Wie nennt man das gründliche Nachdenken über große Fragen?
    figure: (nachdenkliches Gesicht) @thinking-face
    text: Man nennt es _.
    gaps: [[Philosophieren, Experimentieren, Buchstabieren]]
    help:
      - Man braucht dafür weder ein Labor noch das Abc.
      - Das Wort kommt aus dem Griechischen. „Sophia“ heißt Weisheit.
    solution:
      - Das gründliche Nachdenken heißt **Philosophieren**.
      - Philosophie bedeutet „Liebe zur Weisheit“. Auch Kinder können philosophieren.
    altRoute:
      format: singleChoice
      prompt: "Eine Philosophin fragt: „Was ist Glück?“ Was braucht sie dafür vor allem?"
      correct: Gedanken @thought-balloon
      wrong: [Mikroskop @microscope]
      help: [Kann man Glück vergrößern und ansehen?]
      solution: [Sie braucht ihre **Gedanken**. Sie philosophiert.]
  - id: eule
    difficulty: 1
    format: tapImage
    prompt: Welches Tier ist seit den alten Griechen ein Zeichen für Weisheit?
    figure: { type: scene, backdrop: plain, rows: [[(Löwe) @lion, (Taube) @dove], [(Eule) @owl, (Biene) @honeybee]] }
    answer: [Eule]
    help:
      - Die anderen drei stehen für Mut, Frieden und Fleiß.
      - Das Tier sieht auch dort etwas, wo es für uns zu dunkel ist.
    solution:
      - Die **Eule** war das Tier der Athene, der griechischen Göttin der Weisheit.
      - Weise ist, wer gut nachdenkt und klug handelt.
    altRoute:
      format: singleChoice
      prompt: Weise Menschen „sehen auch im Dunkeln klar“. Welches Tier kann das?
      correct: Eule @owl
      wrong: [Huhn @chicken]
      help: [Es jagt in der Nacht.]
      solution: [Die **Eule** sieht auch bei wenig Licht.]
  - id: messbar
    difficulty: 1
    format: sorting
    prompt: Was kann man mit einem Gerät messen, was nicht?
    groups:
      - { category: messbar, items: [Fieber @face-with-thermometer, Regenmenge @cloud-with-rain, Tempo @racing-car] }
      - { category: nicht messbar, items: [Liebe @red-heart, Freundschaft @people-hugging] }
    help:
      - Fällt dir eine Einheit wie Grad oder Liter ein?
      - Manches spürt man deutlich, ohne dass es eine Zahl dafür gibt.
    solution:
      - Fieber, Regenmenge und Tempo sind **messbar**.
      - Für Liebe und Freundschaft gibt es kein Messgerät. Wichtig sind sie trotzdem.
    altRoute: messen-oder-denken
  - id: erwachsene-wissen-alles
    difficulty: 1
    format: trueFalse
    prompt: Forscherinnen und Forscher haben schon alle Fragen beantwortet.
    figure: { type: scene, backdrop: night, rows: [[(Forscherin) @woman-scientist-medium-dark, (Fernrohr) @telescope, (Planet) @ringed-planet]] }
    answer: false
    help:
      - Warum wird heute noch geforscht?
      - Weiß jemand sicher, ob es auf fernen Planeten Leben gibt?
    solution:
      - Die Aussage stimmt nicht. Vieles weiß bis heute niemand.
      - Aus einer Antwort entstehen oft neue Fragen.
    altRoute: nicht-wissen
  - id: staunen
    difficulty: 1
    format: singleChoice
    prompt: Griechische Philosophen sagten, das Nachdenken beginne mit dem Staunen. Welches Kind staunt?
    figure: (Baum) @deciduous-tree
    correct: Wie wird aus einem Kern bloß ein Baum?
    wrong: [Bäume gibt es doch an jeder Ecke., Wann ist der Ausflug endlich vorbei?]
    help:
      - Wer staunt, findet etwas gar nicht selbstverständlich.
      - Welches Kind wundert sich und möchte mehr wissen?
    solution:
      - Wer fragt, **wie aus einem Kern ein Baum wird**, staunt über etwas Alltägliches.
      - Mit solchen Fragen beginnt das Nachdenken.
    altRoute:
      format: singleChoice
      prompt: Was ruft jemand, der über einen Regenbogen staunt?
      figure: (Regenbogen) @rainbow
      correct: Oh, wie geht das?
      wrong: ["Ach, kenne ich schon."]
      help: [Staunen macht neugierig.]
      solution: ["Wer staunt, wundert sich und fragt: **„Wie geht das?“**"]
  - id: glueck-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör den Kindern zu. Über welche große Frage sprechen sie?
    listen: Mia sagt, mir geht es am besten, wenn alle zusammen sind. Can sagt, ich könnte jubeln, wenn mir etwas Schweres gelingt.
    correct: Was ist Glück? @four-leaf-clover
    wrong: [Was ist Zeit? @hourglass-not-done, Was ist gerecht? @balance-scale]
    help:
      - Wie fühlen sich die beiden in diesen Momenten?
      - Suche ein Wort, das zu beiden Antworten passt.
    solution:
      - Beide antworten auf die Frage **„Was ist Glück?“**.
      - Ihre Antworten sind verschieden. Deine darf wieder anders sein.
    altRoute: mehrere-antworten
  - id: verschiedene-antworten
    difficulty: 1
    format: trueFalse
    prompt: Auf eine große Frage kann es mehrere gut begründete Antworten geben.
    figure: { type: scene, backdrop: plain, rows: [[(Mädchen) @girl-medium, (Fragezeichen) @red-question-mark, (Junge) @boy-light]] }
    answer: true
    help:
      - Frage im Kopf drei Menschen, was ein gutes Leben ist.
      - Müssen zwei sich irren, wenn alle etwas anderes sagen?
    solution:
      - Die Aussage stimmt. Große Fragen sind keine Rechenaufgaben.
      - Man kann aber die Gründe vergleichen und voneinander lernen.
    altRoute: mehrere-antworten
  - id: begruendung
    difficulty: 2
    format: multipleChoice
    prompt: Kinder überlegen, ob Tiere denken können. Welche Antworten nennen einen Grund?
    figure: (Vogel) @blackbird
    correct: ["Ja, denn Krähen bauen Werkzeug.", "Nein, denn ihnen fehlen Wörter."]
    wrong: ["Ja, das ist doch wohl völlig klar.", "Nein, und dabei bleibe ich auch."]
    help:
      - Es ist hier egal, ob ein Kind Ja oder Nein sagt.
      - Wo erfährst du, warum es so denkt?
    solution:
      - Das **Werkzeug** und die **fehlenden Wörter** sind Gründe. Darüber kann man weiterreden.
      - Die anderen Sätze behaupten nur etwas.
    altRoute: grund-finden
  - id: gibt-es-gott
    difficulty: 2
    format: matchPairs
    prompt: Auf die Frage nach Gott antworten Menschen verschieden. Wie nennt man ihre Haltung?
    pairs:
      - [Ich vertraue auf Gott., gläubig]
      - [Ich glaube an keinen Gott., atheistisch]
      - [Ich bin mir nicht sicher., zweifelnd]
    help:
      - Ordne zuerst die beiden Wörter zu, die du kennst.
      - Das griechische „theos“ heißt Gott. Ein „a“ davor bedeutet „ohne“.
    solution:
      - Wer auf Gott vertraut, ist **gläubig**. Wer an keinen Gott glaubt, ist **atheistisch**. Wer unsicher ist, **zweifelt**.
      - Jeder Mensch darf seine eigene Antwort suchen.
    altRoute:
      format: singleChoice
      prompt: Was tut jemand, der zweifelt?
      figure: (nachdenkliches Gesicht) @thinking-face
      correct: Er überlegt hin und her.
      wrong: [Er ist sich völlig sicher.]
      help: [Im Wort steckt „zwei“.]
      solution: [Er **überlegt hin und her** zwischen zwei Antworten.]
  - id: midas
    difficulty: 2
    format: singleChoice
    prompt: Was erkennt König Midas in dieser griechischen Sage?
    figure: { type: text, picture: crown, text: "Midas wünscht sich, dass alles zu Gold wird, was er berührt. Doch nun werden auch Brot und Wasser zu Gold. Hungrig fleht er, den Wunsch zurückzunehmen.", isSpoken: true }
    correct: Von Reichtum allein lebt niemand.
    wrong: [Er hat sich zu wenig Gold gewünscht., Gold muss man sehr gut verstecken.]
    help:
      - Was hat Midas im Überfluss, und was fehlt ihm?
      - Warum will er seine Gabe wieder loswerden?
    solution:
      - Midas ist reich und müsste doch verhungern.
      - Er erkennt, dass **niemand von Reichtum allein lebt**.
    altRoute:
      format: singleChoice
      prompt: Was hilft einem Hungrigen auf einer einsamen Insel?
      correct: Brot @bread
      wrong: [Gold @coin]
      help: [Dort gibt es keinen Laden.]
      solution: [Nur das **Brot** macht satt.]
  - id: zeit-gefuehl
    difficulty: 2
    format: trueFalse
    prompt: Das Beispiel zeigt, dass sich gleich lange Zeiten verschieden lang anfühlen können.
    figure: { type: text, picture: hourglass-not-done, text: "Ben sagt: „Zehn Minuten im Wartezimmer dauern ewig. Zehn Minuten auf dem Trampolin sind sofort vorbei.“", isSpoken: true }
    answer: true
    help:
      - Was würde eine Stoppuhr beide Male anzeigen?
      - Vergleiche das mit Bens Erleben.
    solution:
      - Die Aussage stimmt. Die Uhr misst beide Male dasselbe.
      - Gemessene Zeit und erlebte Zeit sind nicht das Gleiche.
    altRoute:
      format: singleChoice
      prompt: Ben wartet zehn Minuten und spielt zehn Minuten. Was zeigt die Stoppuhr?
      figure: (Stoppuhr) @stopwatch
      correct: zweimal dieselbe Zeit
      wrong: [beim Warten mehr Zeit]
      help: [Vergleiche nur die Minuten.]
      solution: [Sie zeigt **zweimal dieselbe Zeit**. Nur für Ben fühlt es sich verschieden an.]
  - id: gedankenexperiment
    difficulty: 2
    format: singleChoice
    prompt: Bei einem Gedankenexperiment probiert man etwas nur im Kopf aus. Welche Frage beginnt eines?
    figure: (Gedankenblase) @thought-balloon
    correct: Was wäre, wenn keiner lügen könnte?
    wrong: [Wer hat gestern in der Pause gelogen?, Wie schreibt man das Wort „Lüge“?]
    help:
      - Zwei Fragen betreffen etwas, das es wirklich gibt oder gab.
      - Wofür musst du dir eine andere Welt ausdenken?
    solution:
      - Mit **„Was wäre, wenn …“** stellt man sich eine andere Welt vor.
      - Dabei merkt man oft, was in unserer Welt wichtig ist.
    altRoute:
      format: singleChoice
      prompt: Was kannst du nur im Kopf ausprobieren?
      figure: (Gedankenblase) @thought-balloon
      correct: unsichtbar zu sein
      wrong: [ein Wort zu schreiben]
      help: [Was geht in Wirklichkeit nicht?]
      solution: ["**Unsichtbar sein** geht nur in Gedanken. Du fragst dich, was dann wäre."]
  - id: sokrates
    difficulty: 2
    format: clozeSelect
    prompt: Worin bestand die Weisheit des Sokrates?
    figure: { type: text, picture: classical-building, text: "Sokrates lebte vor über 2400 Jahren in Athen. Er fragte Leute aus, die sich für sehr klug hielten. Anders als sie gab er offen zu, wenn er etwas nicht wusste.", isSpoken: true }
    text: Er kannte _.
    gaps: [[die Grenzen seines Wissens, die Antwort auf jede Frage, alle Bücher seiner Stadt]]
    help:
      - Was unterscheidet ihn von den anderen Leuten?
      - Lies, was er offen zugab.
    solution:
      - Sokrates kannte **die Grenzen seines Wissens**.
      - Wer merkt, dass er etwas nicht weiß, kann weiterfragen.
    altRoute: nicht-wissen
  - id: wer-antwortet
    difficulty: 2
    format: sorting
    prompt: Klärt man die Frage durch Forschen und Messen oder durch Nachdenken über Werte?
    groups:
      - { category: forschen @microscope, items: [Wie alt ist die Erde?, Was fressen Wale?] }
      - { category: nachdenken @thought-balloon, items: [Was ist ein gutes Leben?, Darf man jemals lügen?, Was schulden wir Tieren?] }
    help:
      - Manche Fragen wollen wissen, wie etwas ist.
      - Andere wollen wissen, was gut ist oder was wir tun sollen.
    solution:
      - Das Alter der Erde und die Nahrung der Wale kann man **erforschen**.
      - Was gut oder erlaubt ist, zeigt kein Messgerät. Darüber muss man **nachdenken**.
    altRoute: messen-oder-denken
  - id: gespraech
    difficulty: 2
    format: dragOrder
    prompt: Ordne das Gespräch. Erst kommt die Frage, dann Meinung, Grund und Einwand.
    order: [Macht Geld glücklich?, "Ich glaube, ja.", Denn man kann viel kaufen., Aber Freunde doch nicht!]
    help:
      - Achte auf das erste Wort jeder Karte.
      - Ein Einwand sagt, was gegen den Grund spricht.
    solution:
      - Auf die Frage folgt die Meinung „Ich glaube, ja“.
      - Mit „denn“ beginnt der Grund, mit „aber“ der Einwand.
    altRoute: grund-finden
  - id: gegenbeispiel
    difficulty: 3
    format: tapImage
    prompt: "Jemand behauptet: „Alles, was sich bewegt, lebt.“ Tippe auf das Gegenbeispiel."
    figure: { type: scene, backdrop: plain, rows: [[laufender Hund @dog, ziehende Wolke @cloud], [liegender Stein @rock, kriechende Schnecke @snail]] }
    answer: [ziehende Wolke]
    help:
      - Ein Gegenbeispiel zeigt, dass der Satz nicht immer stimmt.
      - Suche etwas, das in Bewegung und trotzdem kein Lebewesen ist.
    solution:
      - Die **ziehende Wolke** bewegt sich, lebt aber nicht.
      - Ein einziges Gegenbeispiel widerlegt einen Satz mit „alles“.
    altRoute: alle-voegel
  - id: schiff-des-theseus
    difficulty: 3
    format: singleChoice
    prompt: Welche Frage über uns Menschen steckt in diesem alten Rätsel?
    figure: { type: text, picture: sailboat, text: "An einem Schiff wird jedes Jahr ein Brett ersetzt. Irgendwann ist kein altes Brett mehr da. Ist es noch dasselbe Schiff?", isSpoken: true }
    correct: Bleibe ich ich, wenn ich mich ändere?
    wrong: ["Darf ich behalten, was ich finde?", "Bin ich frei, wenn ich Regeln befolge?"]
    help:
      - Was geschieht nach und nach mit dem Schiff?
      - Vergleiche dich mit einem Babyfoto von dir.
    solution:
      - Auch wir wandeln uns nach und nach. **Bleibe ich ich, wenn ich mich ändere?**
      - Darauf gibt es verschiedene Antworten. Frag einmal deine Familie.
    altRoute:
      format: trueFalse
      prompt: Ein Mensch verändert sich im Leben Stück für Stück.
      figure: { type: scene, backdrop: plain, rows: [[(Baby) @baby-dark, (Junge) @boy-dark, (Mann) @man-dark, (alter Mann) @old-man-dark]] }
      answer: true
      help: [Vergleiche das erste Bild mit dem letzten.]
      solution: [Die Aussage stimmt. Darin ähnelt er dem Schiff.]
  - id: schluss-ziehen
    difficulty: 3
    format: singleChoice
    prompt: Alle Menschen machen Fehler. Die Königin ist ein Mensch. Was folgt daraus sicher?
    figure: (Krone) @crown
    correct: Auch die Königin macht Fehler.
    wrong: ["Wer Fehler macht, ist eine Königin.", Die Königin macht die meisten Fehler.]
    help:
      - Benutze nur, was in den beiden Sätzen steht.
      - Was für eine ganze Gruppe gilt, gilt für jedes Mitglied.
    solution:
      - Die Königin gehört zu den Menschen. Also **macht auch sie Fehler**.
      - So einen Denkschritt nennt man einen logischen Schluss.
    altRoute:
      format: trueFalse
      prompt: Alle Hunde sind Tiere. Bello ist ein Hund. Also ist Bello ein Tier.
      figure: (Hund) @dog
      answer: true
      help: [Gehört Bello zu „alle Hunde“?]
      solution: ["Die Aussage stimmt. Was für alle Hunde gilt, gilt auch für Bello."]
  - id: viele-glauben-es
    difficulty: 3
    format: trueFalse
    prompt: Wenn fast alle etwas für wahr halten, ist es damit bewiesen.
    figure: { type: text, picture: sun, text: "Früher waren fast alle Menschen sicher, dass die Sonne um die Erde kreist.", isSpoken: true }
    answer: false
    help:
      - Was kreist nach heutigem Wissen um was?
      - Hatte die Mehrheit damals recht?
    solution:
      - Die Aussage stimmt nicht. Die Erde kreist um die Sonne, auch wenn es kaum jemand dachte.
      - Auch sehr viele Menschen können sich irren.
    altRoute: alle-voegel
  - id: sinne-taeuschen
    difficulty: 3
    format: trueFalse
    prompt: Die beiden roten Linien sind gleich lang.
    figure:
      type: drawing
      label: Zwei rote Linien übereinander, eine mit Pfeilspitzen und eine mit gespreizten Enden
      width: 300
      height: 150
      svg: >-
        <rect width="300" height="150" rx="12" fill="#FFFFFF"/>
        <path d="M95 22L70 42l25 20M205 22l25 20-25 20M45 88l25 20-25 20M255 88l-25 20 25 20" fill="none" stroke="#321B41" stroke-width="4"/>
        <path d="M70 42h160M70 108h160" stroke="#E53935" stroke-width="4"/>
    answer: true
    help:
      - Decke die dunklen Enden mit zwei Fingern ab.
      - Halte den Rand eines Zettels an beide Linien.
    solution:
      - Die Aussage stimmt. Die untere Linie wirkt nur länger.
      - "Sinne können täuschen. Darum fragen Philosophen: „Was können wir sicher wissen?“"
    altRoute:
      format: singleChoice
      prompt: Womit findest du sicherer heraus, wie lang eine Linie ist?
      correct: nachmessen @straight-ruler
      wrong: [kurz hinsehen @eyes]
      help: [Wobei kann man sich leicht verschätzen?]
      solution: [Sicherer ist das **Nachmessen**.]
  - id: ring-des-gyges
    difficulty: 3
    format: multipleChoice
    prompt: Ein Ring macht unsichtbar, niemand wird erwischt. Welche Gründe gegen das Stehlen gelten dann immer noch?
    figure: (Ring) @ring
    correct: [Dem Bestohlenen fehlt etwas., Ich will selbst ehrlich sein.]
    wrong: [Jemand könnte mich dabei sehen., Ich bekäme dafür eine Strafe.]
    help:
      - Was ändert der Ring, und was ändert er nicht?
      - Streiche alle Gründe, bei denen man entdeckt werden muss.
    solution:
      - Der **Schaden für den anderen** bleibt, ebenso der **Wunsch, ehrlich zu sein**.
      - Mit so einem Ring fragte schon der Philosoph Platon, warum Menschen gerecht handeln.
    altRoute: nur-im-kopf
  - id: anfang-der-welt
    difficulty: 3
    format: multipleChoice
    prompt: Zwei Menschen sprechen über den Anfang der Welt. Worin sind sie sich einig?
    figure: { type: text, picture: milky-way, text: "Frau Roth: „Das Weltall begann mit dem Urknall. Ich staune darüber und glaube, dass Gott es gewollt hat.“\nHerr Demir: „Ich staune auch über den Urknall. An einen Gott glaube ich nicht.“", isSpoken: true }
    correct: [Es gab einen Urknall., Das Weltall ist zum Staunen.]
    wrong: [Gott hat die Welt gewollt., Hinter der Welt steht kein Gott.]
    help:
      - Gefragt ist nicht, was du selbst denkst.
      - Prüfe bei jedem Satz, ob beide ihn sagen würden.
    solution:
      - Beide gehen vom **Urknall** aus, und beide **staunen**.
      - Über Gott denken sie verschieden. Diese Frage entscheidet keine Messung.
    altRoute:
      format: trueFalse
      prompt: Frau Roth glaubt an Gott, Herr Demir nicht. In dieser Frage sind sie sich einig.
      answer: false
      help: [Einig sein heißt dasselbe denken.]
      solution: ["Die Aussage stimmt nicht. Suche also Sätze, in denen es nicht um Gott geht."]
  - id: widerspruch
    difficulty: 3
    format: numberInput
    prompt: Ein Satz widerspricht Satz 1. Welche Nummer hat er?
    figure: { type: text, title: Ole denkt über das Lügen nach, text: "Satz 1: Man darf niemals lügen.\nSatz 2: Lügen zerstören Vertrauen.\nSatz 3: Aus Höflichkeit darf man lügen.\nSatz 4: Ehrlich sein ist manchmal schwer.", isSpoken: true }
    answer: 3
    help:
      - Bei einem Widerspruch können nicht beide Sätze zugleich stimmen.
      - Das Wort „niemals“ lässt keine Ausnahme zu.
    solution:
      - Satz **3** erlaubt eine Ausnahme. Satz 1 verbietet jede.
      - Ole muss einen der beiden ändern. Welchen, darüber streiten auch Philosophen.
    altRoute:
      format: trueFalse
      prompt: „Ich esse nie Eis“ und „Sonntags esse ich Eis“ können beide zugleich stimmen.
      figure: (Eis) @soft-ice-cream
      answer: false
      help: [Gilt „nie“ auch am Sonntag?]
      solution: [Die Aussage stimmt nicht. Die Sätze widersprechen sich.]
altRoutes:
  - id: messen-oder-denken
    format: singleChoice
    prompt: Welche Frage kann eine Stoppuhr beantworten?
    figure: (Stoppuhr) @stopwatch
    correct: Wie lang war die Pause?
    wrong: [Wie schön war die Pause?]
    help: [Die Uhr zeigt nur Zahlen.]
    solution: ["Die **Länge** kann man messen. Was schön oder wichtig ist, zeigt kein Gerät."]
  - id: nicht-wissen
    format: singleChoice
    prompt: Wer wird eher etwas Neues herausfinden?
    figure: (Lupe) @magnifying-glass-tilted-left
    correct: wer noch Fragen hat
    wrong: [wer alles zu wissen meint]
    help: [Wer hat einen Grund zu suchen?]
    solution: ["Neues findet, **wer noch Fragen hat**."]
  - id: mehrere-antworten
    format: singleChoice
    prompt: Ida ist beim Singen glücklich, Ali im Wald. Was weißt du über beide?
    correct: Sie kennen Glück.
    wrong: [Sie lieben den Wald.]
    help: [Es muss zu Ida und zu Ali passen.]
    solution: [Beide **kennen Glück**. Sie finden es in verschiedenen Dingen.]
  - id: grund-finden
    format: singleChoice
    prompt: Mit welchem Wort beginnt oft eine Begründung?
    correct: denn
    wrong: [aber, oder]
    help: [Es bedeutet fast dasselbe wie „weil“.]
    solution: [Nach **denn** folgt ein Grund.]
  - id: nur-im-kopf
    format: trueFalse
    prompt: Probiere es im Kopf aus. Wenn ein Unsichtbarer Mias Keks isst, fehlt Mia der Keks trotzdem.
    figure: (Keks) @cookie
    answer: true
    help: [Was liegt danach auf ihrem Teller?]
    solution: [Die Aussage stimmt. Das hast du mit einem Gedankenexperiment herausgefunden.]
  - id: alle-voegel
    format: singleChoice
    prompt: "Viele denken: „Alle Vögel können fliegen.“ Welches Tier zeigt, dass sie sich irren?"
    correct: Pinguin @penguin
    wrong: [Adler @eagle]
    help: ["Suche einen Vogel, der nie abhebt."]
    solution: [Der **Pinguin** ist ein Gegenbeispiel.]
