title: Laufen und springen
order: 1
picture: woman-running-medium-dark
competenceArea: Laufen, Springen, Werfen
prerequisites: [physicalEducation-1-so-bewege-ich-mich, physicalEducation-2-aufwaermen]
exercises:
  - id: sprint-begriff
    difficulty: 1
    format: singleChoice
    prompt: Du rennst eine kurze Strecke, so schnell du kannst. Wie heißt das?
    figure: (Rennendes Kind) @pose-run
    correct: Sprint
    wrong: [Dauerlauf, Marathon]
    help: [Dieser Lauf ist nach wenigen Sekunden vorbei., Zwei der Wörter meinen sehr lange Läufe.]
    solution: [Ein kurzer Lauf mit vollem Tempo heißt **Sprint**., Trommle fünf Sekunden lang ganz schnell mit den Füßen!]
    altRoute:
      format: trueFalse
      prompt: Ein Dauerlauf ist nach zehn Sekunden vorbei.
      answer: false
      help: [Im Wort steckt „Dauer“.]
      solution: [Ein Dauerlauf dauert viele Minuten.]
  - id: absprung-finden
    difficulty: 1
    format: tapImage
    prompt: Du siehst eine Anlage für Weitsprung von oben. Wo springst du ab?
    figure: { type: diagram, picture: long-jump }
    answer: [Absprungbalken]
    help: [Der Pfeil zeigt die Laufrichtung., Die Stelle ist kurz vor dem Sand markiert.]
    solution: [Du springst am weißen **Absprungbalken** ab., In der Schule gibt es dafür oft eine breitere Zone.]
    altRoute:
      format: tapImage
      prompt: Wo landest du beim Weitsprung?
      figure: { type: diagram, picture: long-jump, regions: [Anlaufbahn, Sandgrube] }
      answer: [Sandgrube]
      help: [Dort ist der Boden weich.]
      solution: [Du landest im Sand. Kurz davor springst du ab.]
  - id: weitsprung-phasen
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Teile eines Weitsprungs von Anfang bis Ende.
    figure: { type: diagram, picture: long-jump }
    order: [Anlauf, Absprung, Flug, Landung]
    help: [Gehe im Bild von links nach rechts., Vor der Zeit in der Luft drückst du dich vom Boden ab.]
    solution: [Der **Anlauf** bringt Tempo und der **Absprung** Höhe., Auf den **Flug** folgt die **Landung** im Sand.]
    altRoute:
      format: singleChoice
      prompt: Was gibt dir vor dem Sprung Tempo?
      correct: der Anlauf
      wrong: [die Landung]
      help: [Dafür ist die lange Bahn da.]
      solution: [Der Anlauf gibt Tempo. Er kommt zuerst.]
  - id: startkommando
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißt das Kommando beim Wettlauf?
    figure: (Zielflagge) @chequered-flag
    text: Auf die _, _, los!
    gaps: [[Plätze, Füße, Bahnen], [fertig, schneller, weiter]]
    help: [Sprich den Ruf wie auf dem Schulhof., Erst gehen alle an die Linie. Dann machen sie sich bereit.]
    solution: ["Es heißt: Auf die **Plätze**, **fertig**, los!", Erst beim letzten Wort darfst du starten.]
    altRoute:
      format: singleChoice
      prompt: Welches Wort bedeutet dasselbe wie „bereit“?
      correct: fertig
      wrong: [weiter]
      help: [Was rufst du nach dem Anziehen?]
      solution: [Bei „fertig“ bist du bereit zum Start.]
  - id: messgeraete
    difficulty: 1
    format: singleChoice
    prompt: Womit misst man, wie lange du für 50 m brauchst?
    correct: Stoppuhr @stopwatch
    wrong: [Lineal @straight-ruler, Waage @balance-scale]
    help: [Die Länge der Strecke kennst du schon., Das Ergebnis wird in Sekunden angegeben.]
    solution: [Die **Stoppuhr** misst die Zeit., Sie läuft vom Startsignal bis zur Ziellinie.]
    altRoute:
      format: singleChoice
      prompt: Was misst man in Sekunden?
      correct: die Zeit
      wrong: [das Gewicht]
      help: [60 Sekunden sind eine Minute.]
      solution: [In Sekunden misst man die Zeit.]
  - id: eigene-bahn
    difficulty: 1
    format: trueFalse
    prompt: Beim Sprint bleibst du bis ins Ziel in deiner eigenen Bahn.
    figure: (Läuferin) @woman-running-facing-right-medium
    answer: true
    help: [Neben dir rennen andere Kinder., Wozu sind wohl die weißen Linien da?]
    solution: [Der Satz **stimmt**., So stößt niemand zusammen und alle laufen gleich weit.]
    altRoute:
      format: singleChoice
      prompt: Ein Kind läuft plötzlich quer vor deine Füße. Was kann passieren?
      correct: Wir stürzen.
      wrong: [Wir werden schneller.]
      help: [Bei vollem Tempo kannst du kaum bremsen.]
      solution: [Ihr könnt stürzen. Darum hat jedes Kind seine Bahn.]
  - id: staffel-begriff
    difficulty: 1
    format: singleChoice
    prompt: Ein Team läuft nacheinander und gibt einen Stab weiter. Wie heißt der Lauf?
    figure: { type: scene, backdrop: meadow, rows: [[(Läufer) @man-running-facing-right-light, (Läuferin) @woman-running-facing-right-dark]] }
    correct: Staffellauf
    wrong: [Hürdenlauf, Slalomlauf]
    help: [Bei einem dieser Läufe geht es über Hindernisse., Bei einem anderen geht es um Stangen herum.]
    solution: [Das ist ein **Staffellauf**., Jedes Kind läuft ein Stück. Der Stab muss ins Ziel.]
    altRoute:
      format: singleChoice
      prompt: Was ist eine Hürde?
      correct: ein Hindernis
      wrong: [ein Stab zum Weitergeben]
      help: [Man läuft darüber hinweg.]
      solution: [Eine Hürde ist ein Hindernis. Einen Stab gibt es bei der Staffel.]
  - id: steif-landen
    difficulty: 1
    format: trueFalse
    prompt: Nach einem Sprung landest du am besten mit steifen Beinen.
    figure: (Springendes Kind) @pose-jump
    answer: false
    help: [Irgendetwas muss deinen Schwung abfangen., Wie landet eine Katze?]
    solution: [Der Satz **stimmt nicht**. Gebeugte Knie federn den Sprung ab., Hast du Platz? Dann hüpfe einmal und lande ganz leise.]
    altRoute:
      format: singleChoice
      prompt: Welche Haltung federt besser?
      correct: Knie gebeugt @pose-squat
      wrong: [Knie gestreckt @pose-stand]
      help: [Eine Feder gibt nach.]
      solution: [Gebeugte Knie federn besser.]
  - id: absprung-und-landung
    difficulty: 2
    format: clozeSelect
    prompt: Wie geht der Weitsprung mit Anlauf?
    text: Du springst mit _ ab und landest auf _.
    gaps: [[einem Fuß, beiden Füßen], [beiden Füßen, einem Fuß, den Knien]]
    help: [Der Absprung ist wie ein riesiger Laufschritt., Bei der Landung soll sich die Wucht gut verteilen.]
    solution: [Mit **einem Fuß** springst du ab. So behältst du dein Tempo., Auf **beiden Füßen** landest du sicher.]
    altRoute:
      format: singleChoice
      prompt: Wie drückst du dich beim Rennen vom Boden ab?
      figure: (Rennendes Kind) @pose-run
      correct: immer mit einem Fuß
      wrong: [mit beiden Füßen zugleich]
      help: [Die Beine wechseln sich ab.]
      solution: [Es ist immer ein Fuß. So springst du auch aus dem Lauf ab.]
  - id: sprint-oder-dauerlauf
    difficulty: 2
    format: sorting
    prompt: Was gehört zum Sprint, was zum Dauerlauf?
    groups:
      - { category: Sprint, items: [volles Tempo, wenige Sekunden, blitzschneller Start] }
      - { category: Dauerlauf, items: [ruhiges Tempo, viele Minuten, Kraft einteilen] }
    help: [Vergleiche 50 m mit fünf Runden um den Platz., Wo musst du lange durchhalten?]
    solution: [Beim **Sprint** startest du blitzschnell und gibst kurz alles., Beim **Dauerlauf** teilst du deine Kraft ein. So hältst du viele Minuten durch.]
    altRoute: vollgas-kurz
  - id: durchs-ziel
    difficulty: 2
    format: singleChoice
    prompt: Wann wirst du beim Sprint langsamer, wenn du eine gute Zeit willst?
    figure: (Zielflagge) @chequered-flag
    correct: erst hinter der Ziellinie
    wrong: [kurz vor der Ziellinie, nach der halben Strecke]
    help: [Wie lange läuft die Stoppuhr?, Jedes Bremsen auf der Strecke kostet Zeit.]
    solution: [Du wirst **erst hinter der Ziellinie** langsamer., Denke dir das Ziel ein paar Schritte weiter hinten.]
    altRoute:
      format: trueFalse
      prompt: Die Uhr wird erst an der Ziellinie gestoppt.
      figure: (Stoppuhr) @stopwatch
      answer: true
      help: [Die ganze Strecke zählt.]
      solution: [Der Satz stimmt. Bis dort zählt jeder Schritt.]
  - id: schnellste-zeit
    difficulty: 2
    format: singleChoice
    prompt: Elif ist dreimal 50 m gelaufen. An welchem Tag war sie am schnellsten?
    figure: { type: table, rows: [[Tag, Zeit], [Montag, 11 Sekunden], [Mittwoch, 10 Sekunden], [Freitag, 12 Sekunden]] }
    correct: Mittwoch
    wrong: [Montag, Freitag]
    help: [Die Strecke war immer gleich lang., "Wer schneller läuft, ist früher im Ziel."]
    solution: [Beim Laufen ist die kleinste Zeit die schnellste., Am **Mittwoch** brauchte Elif nur 10 Sekunden.]
    altRoute:
      format: singleChoice
      prompt: Du rennst zur Tür, statt zu gehen. Wie viel Zeit brauchst du?
      correct: weniger
      wrong: [mehr]
      help: [Du bist eher dort.]
      solution: [Schneller heißt weniger Zeit.]
  - id: sprinttechnik
    difficulty: 2
    format: multipleChoice
    prompt: Was macht dich beim Sprint schnell?
    figure: (Rennendes Kind) @pose-run
    correct: [Arme kräftig mitschwingen, auf den Fußballen laufen]
    wrong: [oft nach hinten schauen, mit den Fersen stampfen]
    help: [Alle Kraft soll nach vorn gehen., Mit welchem Teil des Fußes kannst du gut federn?]
    solution: [Die **Arme** geben Schwung. Die **Fußballen** drücken dich schnell ab., Sind deine Hände frei? Dann schwinge im Stehen die gebeugten Arme.]
    altRoute:
      format: singleChoice
      prompt: Worauf federst du beim Seilspringen?
      figure: (Seilspringen) @pose-skip-rope
      correct: vorn auf den Fußballen
      wrong: [hinten auf den Fersen]
      help: [Hüpfe kurz und spüre nach.]
      solution: [Du federst auf den Fußballen. So sprintest du auch.]
  - id: hopserlauf
    difficulty: 2
    format: sequenceRhythm
    prompt: Beim Hopserlauf setzt jeder Fuß zweimal auf, dann wechselst du. Beginne links und tippe sechsmal.
    pads: [links @left-arrow, rechts @right-arrow]
    answer: [links, links, rechts, rechts, links, links]
    help: [Auf jeden Schritt folgt ein Hopser mit demselben Fuß., Tippe immer in Paaren.]
    solution: ["Die Folge ist **links, links, rechts, rechts, links, links**.", Probiere den Hopserlauf auf der Stelle.]
    altRoute:
      format: singleChoice
      prompt: Der linke Fuß war zweimal dran. Welcher folgt beim Hopserlauf?
      correct: der rechte
      wrong: [der linke]
      help: [Nach zwei Bodenkontakten wird gewechselt.]
      solution: [Nun ist der rechte Fuß zweimal dran.]
  - id: gleichmaessig-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Du hörst Davids Schritte. Wie läuft er?
    listen: { instrument: stomp, notes: x/2 x/2 x/2 x x x x x/8 x/8 x/8 x/8 x/8 x/8, tempo: 130 }
    correct: Er wird immer schneller.
    wrong: [Er wird immer langsamer., Er hält sein Tempo.]
    help: [Vergleiche den Anfang mit dem Ende., Was passiert mit den Pausen zwischen den Schritten?]
    solution: [Die Schritte folgen immer dichter. **Er wird immer schneller.**, So einen Steigerungslauf nutzt du als Anlauf.]
    altRoute:
      format: listenAndChoose
      prompt: So klingt das Ende. Wie sind die Schritte?
      listen: { instrument: stomp, notes: x/8 x/8 x/8 x/8 x/8 x/8, tempo: 130 }
      correct: schnell
      wrong: [langsam]
      help: [Tippe mit dem Finger mit.]
      solution: [Am Ende sind die Schritte schnell.]
  - id: grube-frei
    difficulty: 2
    format: trueFalse
    prompt: Du darfst schon anlaufen, während ein Kind noch den Sand glättet.
    answer: false
    help: [Dein Anlauf dauert nur wenige Sekunden., Wo stehen dann das Kind und sein Werkzeug?]
    solution: [Der Satz **stimmt nicht**. Ihr könntet euch beide verletzen., Warte auf die freie Grube und das Startzeichen.]
    altRoute:
      format: trueFalse
      prompt: Im Flug kannst du einem Hindernis ausweichen.
      answer: false
      help: [Zum Lenken brauchst du den Boden.]
      solution: [Im Flug kannst du nicht ausweichen. Die Grube muss frei sein.]
  - id: hinterster-abdruck
    difficulty: 3
    format: numberInput
    prompt: Beim Weitsprung zählt der Abdruck, der dem Absprung am nächsten ist. Welche Weite bekommt Mika?
    figure: { type: table, rows: [[Abdruck, Abstand], [linker Fuß, 260 cm], [Hand, 210 cm], [rechter Fuß, 250 cm]] }
    equation: _ cm
    answer: 210
    help: [Jede Spur im Sand zählt. Es muss kein Fuß sein., Am nächsten heißt mit dem kleinsten Abstand.]
    solution: [Mika hat sich hinten mit der Hand abgestützt. Es zählen **210 cm**., Verlasse die Grube darum immer nach vorn.]
    altRoute:
      format: singleChoice
      prompt: Der Absprung ist bei 0. Welcher Abdruck liegt näher daran?
      figure: { type: numberLine, min: 0, max: 300, tickStep: 50, labeledValues: [0, 100, 200, 300], markers: [{ value: 210, label: A }, { value: 260, label: B }] }
      correct: Abdruck A
      wrong: [Abdruck B]
      help: [Wandere von der 0 nach rechts.]
      solution: [Abdruck A liegt näher. Dort wird gemessen.]
  - id: zu-schnell-los
    difficulty: 3
    format: singleChoice
    prompt: Noah will zehn Minuten laufen. Er rast los und muss nach zwei Minuten stehen bleiben. Was rätst du ihm?
    correct: Starte langsamer und bleib dabei.
    wrong: [Starte noch schneller als heute., Atme beim Laufen möglichst wenig.]
    help: [Wann hat Noah seine Kraft verbraucht?, Sie muss fünfmal so lange reichen.]
    solution: [Volles Tempo hält niemand lange durch., Noah soll **langsamer starten** und gleichmäßig laufen.]
    altRoute: vollgas-kurz
  - id: trippeln
    difficulty: 3
    format: singleChoice
    prompt: Lotta bremst kurz vor dem Absprung mit Trippelschritten. Warum wird ihr Sprung kürzer?
    figure: { type: diagram, picture: long-jump }
    correct: Sie verliert ihren Schwung.
    wrong: [Sie springt dadurch zu hoch., Sie wird dadurch zu schnell.]
    help: [Wozu läuft sie überhaupt an?, Was bleibt davon nach dem Bremsen übrig?]
    solution: [Das Tempo aus dem Anlauf trägt Lotta nach vorn., Beim Trippeln **verliert sie ihren Schwung**.]
    altRoute:
      format: singleChoice
      prompt: Wie springst du weiter?
      correct: mit Anlauf @pose-run
      wrong: [aus dem Stand @pose-stand]
      help: [Denke an einen breiten Graben.]
      solution: [Mit Anlauf hast du mehr Schwung.]
  - id: anlauf-verschieben
    difficulty: 3
    format: singleChoice
    prompt: Yusuf tritt beim Absprung jedes Mal eine Fußlänge über den Balken. Wohin verschiebt er seinen Start?
    correct: etwas weiter weg von der Grube
    wrong: [etwas näher an die Grube heran, etwas weiter an den Rand der Bahn]
    help: [Seine Schritte bleiben gleich lang., Der Absprung wandert in dieselbe Richtung wie der Start.]
    solution: ["Yusuf startet **etwas weiter weg von der Grube**, genau eine Fußlänge.", Dann liegt auch sein letzter Schritt eine Fußlänge weiter hinten.]
    altRoute:
      format: singleChoice
      prompt: Du machst fünf gleiche Schritte, startest aber weiter hinten. Wo kommst du an?
      correct: auch weiter hinten
      wrong: [weiter vorn]
      help: [Dein Weg bleibt gleich lang.]
      solution: [Start und Ende verschieben sich gemeinsam.]
  - id: fliegender-wechsel
    difficulty: 3
    format: trueFalse
    prompt: Bei einer Rundenstaffel spart es Zeit, wenn das nächste Kind vor der Übergabe schon anläuft.
    answer: true
    help: [Aus dem Stand brauchst du einige Schritte bis zum vollen Tempo., Der Stab soll nie langsam werden.]
    solution: [Der Satz **stimmt**., Beide Kinder laufen bei der Übergabe. So behält der Stab sein Tempo.]
    altRoute:
      format: singleChoice
      prompt: Zwei Kinder sind auf gleicher Höhe. Wer ist eher zehn Meter weiter?
      correct: das laufende Kind @pose-run
      wrong: [das stehende Kind @pose-stand]
      help: [Eines muss erst in Schwung kommen.]
      solution: [Das laufende Kind hat schon Tempo.]
  - id: gehen-und-laufen
    difficulty: 3
    format: singleChoice
    prompt: Was gibt es nur beim Rennen, aber nie beim Gehen?
    figure: { type: scene, backdrop: plain, rows: [[Gehen @pose-walk, Rennen @pose-run]] }
    correct: Beide Füße sind kurz in der Luft.
    wrong: [Die Arme schwingen vor und zurück., Die Beine wechseln sich ab.]
    help: [Gehe ein paar Schritte und prüfe jeden Satz., Achte auf den Kontakt zum Boden.]
    solution: [Beim Gehen berührt immer ein Fuß den Boden., Beim Rennen sind **beide Füße kurz in der Luft**. Jeder Schritt ist ein kleiner Sprung.]
    altRoute:
      format: trueFalse
      prompt: Beim Gehen berührt immer mindestens ein Fuß den Boden.
      figure: (Gehendes Kind) @pose-walk
      answer: true
      help: [Gehe in Zeitlupe.]
      solution: [Der Satz stimmt. Beim Gehen hebst du nie ganz ab.]
  - id: standweitsprung
    difficulty: 3
    format: dragOrder
    prompt: Du springst ohne Anlauf möglichst weit. Ordne die Bewegungen.
    order: [an die Linie stellen, "Knie beugen, Arme zurück", "abspringen, Arme nach vorn", weich landen]
    help: [Ohne Anlauf müssen die Arme den Schwung liefern., Eine Feder wird erst zusammengedrückt. Dann schnellt sie los.]
    solution: [Du **stellst dich an die Linie**. Dann **beugst du die Knie** und holst aus., Beim **Abspringen** ziehen dich die Arme nach vorn. Du **landest weich**.]
    altRoute:
      format: trueFalse
      prompt: Mit ganz steifen Knien kannst du weit springen.
      answer: false
      help: [Woher käme dann die Kraft?]
      solution: [Vor dem Sprung musst du die Knie beugen.]
  - id: fehler-und-tipps
    difficulty: 3
    format: matchPairs
    prompt: Welcher Tipp hilft bei welchem Problem?
    pairs: [[Ich starte zu spät., Achte auf das Signal.], [Ich streife die Hürde., Zieh das Knie höher.], [Der Stab fällt herunter., Greife fester zu.], [Ich laufe schief., Schau zum Ziel.]]
    help: ["Liegt es an Ohren, Beinen, Händen oder Augen?", Suche den Tipp für genau diesen Körperteil.]
    solution: [Das **Signal** hilft beim Start und das **hohe Knie** an der Hürde., Ein **fester Griff** hält den Stab. Der **Blick zum Ziel** hält dich gerade.]
    altRoute:
      format: singleChoice
      prompt: Dein Fuß bleibt an einem Hindernis hängen. Was muss höher?
      correct: das Bein @leg-medium
      wrong: [die Hand @raised-hand-medium]
      help: [Was muss über das Hindernis?]
      solution: [Hebe das Knie. Dann kommt auch der Fuß höher.]
altRoutes:
  - id: vollgas-kurz
    format: singleChoice
    prompt: Welches Tempo hältst du länger durch?
    correct: lockeres Traben
    wrong: [schnellstes Rennen]
    help: [Wobei geht dir die Puste später aus?]
    solution: [Lockeres Traben hältst du viel länger durch.]
