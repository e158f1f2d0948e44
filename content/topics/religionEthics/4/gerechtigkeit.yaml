title: Gerechtigkeit
order: 2
picture: balance-scale
competenceArea: Zusammenleben
prerequisites: [religionEthics-3-die-goldene-regel, religionEthics-2-verschieden-und-gleich]
exercises:
  - id: waage
    difficulty: 1
    format: tapImage
    prompt: Welches Zeichen steht an vielen Gerichten für die Gerechtigkeit?
    figure: { type: scene, backdrop: plain, rows: [[(Anker) @anchor, (Sanduhr) @hourglass-done], [(Waage) @balance-scale, (Kompass) @compass]] }
    answer: [Waage]
    help:
      - Vor Gericht gibt es meist zwei Seiten.
      - Womit lässt sich prüfen, was mehr Gewicht hat?
    solution:
      - Die **Waage** steht für Gerechtigkeit.
      - Vor dem Urteil sollen die Gründe beider Seiten abgewogen werden.
    altRoute: beide-seiten
  - id: gleich-verteilen
    difficulty: 1
    format: singleChoice
    prompt: Nach welchem Grundsatz wurde hier verteilt?
    figure: { type: scene, backdrop: plain, rows: [[Ida hat viel Hunger. @girl-light, (ein Stück Pizza) @pizza], [Can hat gebacken. @boy-medium, (ein Stück Pizza) @pizza], [Lou ist fast satt. @child-dark, (ein Stück Pizza) @pizza]] }
    correct: Alle bekommen gleich viel.
    wrong: [Hungrige Kinder bekommen mehr., Fleißige bekommen mehr.]
    help:
      - Zähle die Stücke bei jedem Kind.
      - Machen Hunger oder Arbeit hier einen Unterschied?
    solution:
      - Jedes Kind hat ein Stück. **Alle bekommen gleich viel.**
      - Man könnte auch nach Bedarf oder nach Leistung verteilen.
    altRoute: drei-arten
  - id: schiedsrichter
    difficulty: 1
    format: clozeSelect
    prompt: Welches Wort passt zu einer fairen Schiedsrichterin?
    figure: (Fußball) @soccer-ball
    text: Sie hält zu keiner Mannschaft. Sie ist _.
    gaps: [[unparteiisch, unentschlossen, unaufmerksam]]
    help:
      - Sie schaut genau hin und entscheidet schnell.
      - Die Seiten in einem Wettstreit nennt man auch Parteien.
    solution:
      - Wer keine Seite bevorzugt, ist **unparteiisch**.
      - Dasselbe Foul wird dann bei beiden Mannschaften gleich behandelt.
    altRoute: beide-seiten
  - id: los
    difficulty: 1
    format: trueFalse
    prompt: Beim Münzwurf haben beide Mannschaften die gleiche Chance auf den Anstoß.
    figure: (Münze) @coin
    answer: true
    help:
      - Wie viele Seiten hat eine Münze?
      - Weiß die Münze, wer stärker oder beliebter ist?
    solution:
      - Die Aussage stimmt. Der Zufall bevorzugt niemanden.
      - Darum wird oft gelost, wenn sich etwas nicht teilen lässt.
    altRoute: gleiche-chance
  - id: kinderrechte
    difficulty: 1
    format: matchPairs
    prompt: Alle Kinder haben dieselben Rechte. Welches Bild passt zu welchem Recht?
    pairs:
      - [(Schulbücher) @books, Bildung]
      - [(Stethoskop) @stethoscope, Gesundheit]
      - [(Rutsche) @playground-slide, Spiel und Freizeit]
      - [(Sprechblase) @speech-balloon, eigene Meinung]
    help:
      - Wo begegnet dir jedes dieser Dinge?
      - Bildung bedeutet, lernen zu dürfen.
    solution:
      - Die Bücher stehen für Bildung, das Stethoskop für Gesundheit.
      - Die Rutsche steht für Spiel und Freizeit, die Sprechblase für die eigene Meinung.
    altRoute:
      format: singleChoice
      prompt: Jedes Kind hat ein Recht auf Bildung. Wo wird es erfüllt?
      correct: in der Schule @school
      wrong: [beim Arzt @stethoscope]
      help: [Bildung hat mit Lernen zu tun.]
      solution: [Bildung gibt es **in der Schule**. Beim Arzt geht es um Gesundheit.]
  - id: vor-dem-gesetz
    difficulty: 1
    format: trueFalse
    prompt: Nach dem Grundgesetz haben reiche Menschen vor Gericht mehr Rechte als arme.
    figure: (Richter) @man-judge-medium-dark
    answer: false
    help:
      - Das Grundgesetz enthält die wichtigsten Regeln Deutschlands.
      - Wäre ein Urteil fair, das vom Geldbeutel abhängt?
    solution:
      - Die Aussage stimmt nicht. Geld darf vor Gericht keinen Unterschied machen.
      - "Im Grundgesetz steht: „Alle Menschen sind vor dem Gesetz gleich.“"
    altRoute: recht-fuer-alle
  - id: redezeit
    difficulty: 1
    format: listenAndChoose
    prompt: Zwei Kinder sollen gleich lange vorspielen dürfen, erst Flöte, dann Trommel. Was hörst du?
    figure: (Stoppuhr) @stopwatch
    listen: [{ instrument: flute, notes: C5 D5 E5 F5 G5 E5 F5 D5 C5/2, tempo: 120 }, { instrument: drum, notes: x x, tempo: 120 }]
    correct: Die Flöte hat mehr Zeit.
    wrong: [Die Trommel hat mehr Zeit., Beide haben gleich viel Zeit.]
    help:
      - Zähle bei jedem Instrument langsam mit.
      - Wo kommst du beim Zählen weiter?
    solution:
      - "**Die Flöte hat mehr Zeit.** Die Abmachung wurde nicht eingehalten."
      - Auch Zeit und Aufmerksamkeit kann man gerecht oder ungerecht verteilen.
    altRoute:
      format: trueFalse
      prompt: Mia darf zehn Minuten vorspielen und Tom eine. Beide haben gleich viel Zeit.
      answer: false
      help: [Vergleiche die Minuten.]
      solution: [Die Aussage stimmt nicht. Mia hat viel mehr Zeit.]
  - id: fairer-handel
    difficulty: 1
    format: singleChoice
    prompt: Auf einer Schokolade steht „fair gehandelt“. Was verspricht das?
    figure: (Schokolade) @chocolate-bar
    correct: gerechtere Preise für die Bauern
    wrong: [besonders niedrige Preise im Laden, gleich große Stücke in der Tafel]
    help:
      - Wer arbeitet ganz am Anfang für die Schokolade?
      - Viele Familien können vom Kakaoanbau kaum leben.
    solution:
      - Fairer Handel verspricht **gerechtere Preise für die Bauern**.
      - Ihre Kinder sollen zur Schule gehen können, statt arbeiten zu müssen.
    altRoute:
      format: singleChoice
      prompt: Eine Bäuerin arbeitet hart. Welcher Preis für ihre Ernte heißt „fair“?
      figure: (Bäuerin) @woman-farmer-medium
      correct: Er reicht zum Leben.
      wrong: [Er ist möglichst niedrig.]
      help: [Sie muss ihre Familie versorgen.]
      solution: [Ein fairer Preis **reicht zum Leben**.]
  - id: grundsaetze
    difficulty: 2
    format: sorting
    prompt: Wird hier gleich, nach Bedarf oder nach Leistung verteilt?
    groups:
      - { category: gleich, items: [ein Heft für jedes Kind, eine Stimme pro Person] }
      - { category: nach Bedarf, items: [Decke für den Frierenden, Sitzplatz für Verletzte] }
      - { category: nach Leistung, items: [Pokal für die Schnellste, mehr Lohn für mehr Arbeit] }
    help:
      - Frage jedes Mal, warum jemand etwas bekommt.
      - Bedarf ist, was jemand braucht. Leistung ist, was jemand schafft.
    solution:
      - Heft und Stimme gibt es für alle **gleich**. Decke und Sitzplatz gibt es **nach Bedarf**.
      - Pokal und Lohn gibt es **nach Leistung**. Jede Art passt zu anderen Fällen.
    altRoute: drei-arten
  - id: teilen-und-waehlen
    difficulty: 2
    format: singleChoice
    prompt: „Einer teilt, der andere wählt.“ Warum schneidet Leo bei dieser Regel möglichst genau?
    figure: (Kuchen) @shortcake
    correct: Sonst bleibt ihm das kleine Stück.
    wrong: [Sonst muss er zuerst aussuchen., Sonst bekommt er am Ende beide Stücke.]
    help:
      - Wer darf nach dem Schneiden zuerst zugreifen?
      - Spiele durch, was bei ungleichen Teilen passiert.
    solution:
      - Das andere Kind kann das größere Stück nehmen. **Leo bleibt dann das kleine.**
      - Die Regel sorgt dafür, dass sich faires Teilen lohnt.
    altRoute:
      format: singleChoice
      prompt: Es gibt ein großes und ein kleines Stück. Mia nimmt das große. Was bleibt für Leo?
      correct: das kleine
      wrong: [das große]
      help: [Ein Stück ist schon weg.]
      solution: [Leo bleibt **das kleine** Stück.]
  - id: augenbinde
    difficulty: 2
    format: singleChoice
    prompt: Die Figur Justitia steht für Gerechtigkeit. Warum trägt sie eine Augenbinde?
    correct: Es soll egal sein, wer vor ihr steht.
    wrong: [Sie will von Beweisen nichts wissen., Sie überlässt das Urteil dem Zufall.]
    help:
      - Was kann sie mit verbundenen Augen nicht erkennen?
      - Denk an eine Königin und einen Bettler vor Gericht.
    solution:
      - Justitia sieht weder Kleidung noch Hautfarbe. **Es soll egal sein, wer vor ihr steht.**
      - Für das Urteil soll zählen, was geschehen ist.
    altRoute:
      format: singleChoice
      prompt: Was kann eine Richterin auch mit verbundenen Augen?
      figure: (Richterin) @woman-judge-light
      correct: die Gründe anhören
      wrong: [teure Kleidung erkennen]
      help: [Welcher Sinn ist nicht verdeckt?]
      solution: ["Sie kann **die Gründe anhören**. Ob jemand reich aussieht, merkt sie nicht."]
  - id: fair-urteilen
    difficulty: 2
    format: dragOrder
    prompt: Der Klassenrat will fair entscheiden. Ordne vom ersten bis zum letzten Schritt.
    order: [die Beschwerde vorlesen, beide Seiten dazu anhören, das Gehörte abwägen, eine Lösung beschließen]
    help:
      - Zuerst müssen alle wissen, worum es geht.
      - Ein faires Urteil steht nie am Anfang.
    solution:
      - Die Beschwerde wird vorgelesen. Dann sprechen beide Seiten.
      - Erst nach dem Abwägen wird eine Lösung beschlossen.
    altRoute: beide-seiten
  - id: reihum
    difficulty: 2
    format: sequenceRhythm
    prompt: Der Tafeldienst geht reihum, erst Ali, dann Mia, dann Zoe. Heute war Mia dran. Tippe die nächsten vier Tage.
    pads: [Ali @boy-medium, Mia @girl-light, Zoe @girl-dark]
    answer: [Zoe, Ali, Mia, Zoe]
    help:
      - Wer steht in der Reihe hinter Mia?
      - Nach dem letzten Kind beginnt die Runde von vorn.
    solution:
      - Es folgen **Zoe, Ali, Mia, Zoe**.
      - Reihum werden auch Pflichten auf Dauer gleich verteilt.
    altRoute:
      format: singleChoice
      prompt: Ali und Mia hatten schon Dienst, Zoe noch nie. Wer ist reihum als Nächstes dran?
      correct: Zoe
      wrong: [Mia]
      help: [Alle sollen gleich oft drankommen.]
      solution: [Jetzt ist **Zoe** dran. Dann beginnt die Runde neu.]
  - id: diskriminierung
    difficulty: 2
    format: multipleChoice
    prompt: Diskriminierung heißt, jemanden etwa wegen Herkunft, Religion oder Geschlecht zu benachteiligen. Wo geschieht das?
    correct: [Lea darf als Mädchen nicht ins Tor., Amir wird als Muslim ausgeladen.]
    wrong: [Tom muss nach einem Foul aussetzen., Pia verliert beim Auslosen.]
    help:
      - Suche in jedem Satz den Grund für den Nachteil.
      - Hätte es jedes andere Kind genauso treffen können?
    solution:
      - "**Lea** und **Amir** werden wegen Geschlecht und Religion benachteiligt."
      - Foulregel und Los gelten dagegen für alle gleich.
    altRoute:
      format: singleChoice
      prompt: Tom muss nach einem Foul aussetzen. Was ist der Grund?
      figure: (Pfeife) @referee-whistle
      correct: was er getan hat
      wrong: [woher er kommt]
      help: [Die Regel gilt für jedes Kind.]
      solution: ["Der Grund ist, **was er getan hat**. Das ist keine Diskriminierung."]
  - id: bedarf-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Vier Kinder überlegen, wer die letzte Flasche Wasser bekommt. Wie viele gehen nach dem Bedarf?
    figure: { type: text, text: "Ela: „Wer den größten Durst hat.“\nJan: „Wer am schnellsten war.“\nNuri: „Wer nichts zu trinken dabeihat.“\nKim: „Wer das Los zieht.“", isSpoken: true }
    answer: 2
    help:
      - Beim Bedarf geht es darum, wem etwas fehlt.
      - Streiche die Vorschläge, bei denen Können oder Glück entscheidet.
    solution:
      - Ela und Nuri fragen, wer das Wasser braucht. Das sind **2** Kinder.
      - Jan geht nach der Leistung, Kim nach dem Zufall.
    altRoute: drei-arten
  - id: zweierlei-mass
    difficulty: 2
    format: trueFalse
    prompt: Der Trainer misst hier „mit zweierlei Maß“.
    figure: { type: text, picture: alarm-clock, text: "Ben und Juri haben getrödelt und kommen beide zum ersten Mal zu spät. Ben muss auf die Bank. Juri darf spielen, weil der Trainer ihn lieber mag.", isSpoken: true }
    answer: true
    help:
      - Die Redewendung meint, gleiche Fälle verschieden zu beurteilen.
      - Vergleiche, was die Jungen getan haben und was daraus folgt.
    solution:
      - Die Aussage stimmt. Beide haben dasselbe getan und werden verschieden behandelt.
      - Gerechtigkeit verlangt, gleiche Fälle gleich zu behandeln.
    altRoute:
      format: trueFalse
      prompt: Zwei Kinder tun genau dasselbe. Nur eines wird bestraft. Für beide gilt dasselbe Maß.
      figure: (Waage) @balance-scale
      answer: false
      help: [Vergleiche die Folgen für die beiden.]
      solution: [Die Aussage stimmt nicht. Hier gibt es zwei verschiedene Maße.]
  - id: kisten-am-zaun
    difficulty: 3
    format: tapImage
    prompt: Alle drei sollen über den Zaun sehen können. Wer kann dafür seine Kiste abgeben?
    figure:
      type: drawing
      label: Drei verschieden große Kinder stehen auf je einer Kiste vor einem Zaun
      width: 300
      height: 200
      svg: >-
        <rect width="300" height="200" rx="12" fill="#E3F4FF"/>
        <path d="M0 85h300v100H0z" fill="#F3D9AE"/>
        <path d="M0 85h300M25 85v100M75 85v100M125 85v100M175 85v100M225 85v100M275 85v100" stroke="#C9A46B" stroke-width="2"/>
        <path d="M0 185h300v3a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12z" fill="#86D72F"/>
        <path d="M28 155h54v30H28zM123 155h54v30h-54zM218 155h54v30h-54z" fill="#A56953" stroke="#7D4533" stroke-width="3"/>
        <path d="M48 100v53M62 100v53M143 117v36M157 117v36M239 134v19M251 134v19" stroke="#3B4A7A" stroke-width="10"/>
        <rect x="38" y="51" width="34" height="53" rx="11" fill="#F92F60"/>
        <rect x="134" y="81" width="32" height="40" rx="11" fill="#00A6ED"/>
        <rect x="230" y="111" width="30" height="27" rx="10" fill="#8D65C5"/>
        <circle cx="55" cy="38" r="14" fill="#E0A97E"/>
        <circle cx="150" cy="68" r="14" fill="#A56953"/>
        <circle cx="245" cy="100" r="13" fill="#FFC69B"/>
        <path d="M40 37a15 15 0 0 1 30 0q-15-12-30 0M135 67a15 15 0 0 1 30 0q-15-12-30 0" fill="#3F2A22"/>
        <path d="M231 100a14 14 0 0 1 28 0q-14-13-28 0" fill="#C8551B"/>
        <path d="M50 37v2M60 37v2M50 44q5 4 10 0M145 67v2M155 67v2M145 74q5 4 10 0M240 99v2M250 99v2M241 108q4-3 8 0" fill="none" stroke="#321B41" stroke-width="2" stroke-linecap="round"/>
        <path d="M42 59L31 92M68 59l11 33" stroke="#F92F60" stroke-width="9" stroke-linecap="round"/>
        <path d="M138 89l-11 25M162 89l11 25" stroke="#00A6ED" stroke-width="9" stroke-linecap="round"/>
        <path d="M234 118l-10 17M256 118l10 17" stroke="#8D65C5" stroke-width="8" stroke-linecap="round"/>
      regions:
        - { label: großes Kind, box: [18, 16, 74, 172] }
        - { label: mittleres Kind, box: [113, 46, 74, 142] }
        - { label: kleines Kind, box: [208, 78, 74, 110] }
    answer: [großes Kind]
    help:
      - Wessen Kopf reicht noch nicht über die Bretter?
      - Denk dir bei den anderen beiden die Kiste weg. Wer sieht dann noch hinüber?
    solution:
      - Das **große Kind** sieht auch ohne Kiste hinüber. Das kleine braucht zwei.
      - Für gleiche Chancen brauchen Menschen manchmal ungleiche Hilfe.
    altRoute:
      format: singleChoice
      prompt: Wer kann am ehesten ohne Kiste über einen Zaun sehen?
      correct: ein großes Kind
      wrong: [ein kleines Kind]
      help: [Wessen Augen sind weiter oben?]
      solution: [Ein **großes Kind** braucht die Kiste am wenigsten.]
  - id: nachteil-ausgleichen
    difficulty: 3
    format: singleChoice
    prompt: Nele hat die Schreibhand in Gips und bekommt beim Test mehr Zeit. Welches Ziel hat das?
    correct: einen Nachteil ausgleichen
    wrong: [eine gute Leistung belohnen, ihr einen Vorsprung geben]
    help:
      - Wie weit käme Nele in der üblichen Zeit?
      - Der Test soll zeigen, was sie weiß, und nicht, wie schnell ihre Hand ist.
    solution:
      - Mit Gips schreibt Nele langsamer. Die Zeit soll **diesen Nachteil ausgleichen**.
      - So hat sie dieselbe Chance wie die anderen.
    altRoute: gleiche-schuhe
  - id: kletterpruefung
    difficulty: 3
    format: trueFalse
    prompt: Alle Tiere bekommen dieselbe Aufgabe und sollen auf den Baum klettern. Also haben alle die gleiche Chance.
    figure: { type: scene, backdrop: meadow, rows: [[(Affe) @monkey, (Elefant) @elephant, (Robbe) @seal, (Baum) @deciduous-tree]] }
    answer: false
    help:
      - Stell dir jedes Tier am Stamm vor.
      - Steht der Sieger schon vorher fest?
    solution:
      - Die Aussage stimmt nicht. Die Aufgabe passt nur zum Affen.
      - Gleiche Behandlung bedeutet nicht immer gleiche Chancen.
    altRoute:
      format: singleChoice
      prompt: Welches Tier kann auf einen Baum klettern?
      correct: Affe @monkey
      wrong: [Robbe @seal]
      help: [Wer kann einen Ast greifen?]
      solution: [Das kann nur der **Affe**. Der Robbe hilft auch kein Üben.]
  - id: weinberg
    difficulty: 3
    format: clozeSelect
    prompt: Jesus erzählt dieses Gleichnis. Worauf schauen die beiden Seiten?
    figure: { type: text, text: "Manche arbeiten den ganzen Tag im Weinberg, andere nur eine Stunde. Der Besitzer gibt jedem so viel, wie man für einen Tag zum Leben braucht. Die Ersten murren: „Wir haben viel mehr getan!“", isSpoken: true }
    text: Die Murrenden schauen auf _. Der Besitzer schaut auf _.
    gaps: [[die Leistung, den Bedarf, das Alter], [den Bedarf, die Leistung, das Alter]]
    help:
      - Womit begründen die Ersten ihren Ärger?
      - Wofür soll der Lohn bei jedem reichen?
    solution:
      - Die Murrenden vergleichen **die Leistung**. Der Besitzer sieht **den Bedarf**.
      - Beide Seiten haben Gründe. Christen sehen im Besitzer ein Bild für Gottes Güte.
    altRoute: drei-arten
  - id: regeln-ohne-wissen
    difficulty: 3
    format: singleChoice
    prompt: Die Klasse legt erst die Regeln für ein Spiel fest. Die Rollen werden danach ausgelost. Warum werden die Regeln so eher fair?
    figure: (Würfel) @game-die
    correct: Jeder könnte jede Rolle bekommen.
    wrong: [Jeder kennt schon seinen Vorteil., Jeder darf die Regeln später ändern.]
    help:
      - Was wissen die Kinder beim Festlegen noch nicht?
      - Würde jemand eine Rolle benachteiligen, die er vielleicht selbst zieht?
    solution:
      - "**Jeder könnte jede Rolle bekommen.** Darum achten alle auf jede Rolle."
      - So kannst du Regeln prüfen. Wärst du auf jedem Platz einverstanden?
    altRoute:
      format: singleChoice
      prompt: Ein Kind soll ganz allein aufräumen. Wer es ist, wird erst später ausgelost. Wen kann es treffen?
      figure: (Besen) @broom
      correct: jeden, auch mich
      wrong: [nur die anderen]
      help: [Auch dein Name ist im Lostopf.]
      solution: [Es kann **jeden** treffen. Darum will kaum jemand so eine Regel.]
  - id: mehrheit
    difficulty: 3
    format: trueFalse
    prompt: Dieser Beschluss behandelt alle gleich, denn die Mehrheit war dafür.
    figure: { type: text, picture: broom, text: "Die Klasse stimmt ab: Von nun an soll immer Tim fegen, weil er neu ist. 20 Kinder sind dafür, 3 dagegen.", isSpoken: true }
    answer: false
    help:
      - Wer trägt nach der Abstimmung die ganze Last?
      - Ändert die Zahl der Stimmen daran etwas?
    solution:
      - Die Aussage stimmt nicht. Tim wird ohne guten Grund benachteiligt.
      - Auch eine Mehrheit muss die Rechte des Einzelnen achten.
    altRoute: alle-plaetze
  - id: gute-gruende
    difficulty: 3
    format: multipleChoice
    prompt: Ungleiche Behandlung braucht einen Grund, der zur Sache passt. Wo gibt es so einen Grund?
    correct: [Schwerverletzte kommen zuerst dran., "Wer schlecht sieht, sitzt vorn."]
    wrong: ["Wer teure Schuhe hat, wählt zuerst.", Blonde Kinder haben länger Pause.]
    help:
      - Bilde zu jedem Satz eine Begründung mit „weil“.
      - Hat das Merkmal etwas mit dem zu tun, was verteilt wird?
    solution:
      - "**Schwerverletzte** können nicht warten. **Wer schlecht sieht**, muss nah an die Tafel."
      - Schuhe und Haarfarbe haben mit der Sache nichts zu tun.
    altRoute:
      format: singleChoice
      prompt: Was hat mit einem Platz nah an der Tafel zu tun?
      figure: (Brille) @glasses
      correct: wie gut ein Kind sieht
      wrong: [ob ein Kind blond ist]
      help: ["Alle sollen lesen können, was dort steht."]
      solution: ["Zur Sache passt nur, **wie gut ein Kind sieht**."]
  - id: folge-passt
    difficulty: 3
    format: matchPairs
    prompt: Eine gerechte Folge gleicht den Schaden aus. Was passt zu welcher Tat?
    pairs:
      - [Gerücht verbreitet, vor allen richtigstellen]
      - [Tisch bekritzelt, gründlich putzen]
      - [fremden Ball verloren, Ersatz besorgen]
      - [vor dem Dienst gedrückt, die Arbeit nachholen]
    help:
      - Was ist durch die Tat jeweils schlechter geworden?
      - Suche, was den alten Zustand wiederherstellt.
    solution:
      - Das Gerücht wird richtiggestellt und der Tisch geputzt.
      - Der Ball wird ersetzt und der Dienst nachgeholt. Das ist Ausgleich statt Rache.
    altRoute:
      format: singleChoice
      prompt: Ole hat Idas Stift zerbrochen. Wodurch hat Ida wieder einen Stift?
      figure: (Stift) @pencil
      correct: Ole ersetzt ihn.
      wrong: [Ida zerbricht Oles Stift.]
      help: [Womit kann sie danach schreiben?]
      solution: [Ole **ersetzt** ihn. So ist der Schaden ausgeglichen.]
altRoutes:
  - id: beide-seiten
    format: singleChoice
    prompt: Eine Richterin will zwei Seiten gegeneinander abwägen. Was muss sie dafür tun?
    figure: (Richterin) @woman-judge-light
    correct: beide anhören
    wrong: [zu einer halten]
    help: [In jede Waagschale gehört etwas hinein.]
    solution: [Sie muss **beide anhören** und darf keine Partei bevorzugen.]
  - id: drei-arten
    format: matchPairs
    prompt: Man kann auf drei Arten verteilen. Was bedeutet was?
    pairs:
      - [gleich, für alle dasselbe]
      - [nach Bedarf, wer mehr braucht]
      - [nach Leistung, wer mehr schafft]
    help: ["Wer etwas leistet, strengt sich an."]
    solution: [Gleich heißt für alle dasselbe. Bedarf meint das Brauchen und Leistung das Schaffen.]
  - id: gleiche-chance
    format: singleChoice
    prompt: Wer darf anfangen? Bei welcher Regel wird kein Kind bevorzugt?
    figure: (Würfel) @game-die
    correct: Der Würfel entscheidet.
    wrong: [Der Liebling fängt immer an.]
    help: [Wo kann jedes Kind gewinnen?]
    solution: [Beim **Würfeln** haben alle dieselbe Chance.]
  - id: recht-fuer-alle
    format: trueFalse
    prompt: Arme und reiche Kinder haben dasselbe Recht, zur Schule zu gehen.
    figure: (Schule) @school
    answer: true
    help: [Rechte muss man nicht kaufen.]
    solution: [Die Aussage stimmt. Das Recht auf Bildung gilt für alle gleich.]
  - id: gleiche-schuhe
    format: singleChoice
    prompt: Alle Kinder sollen gut laufen können. Welche Schuhe brauchen sie?
    figure: (Schuh) @running-shoe
    correct: jedes seine Größe
    wrong: [alle dieselbe Größe]
    help: [Sind alle Füße gleich?]
    solution: [Jedes braucht **seine Größe**. Erst dann haben alle dieselbe Chance.]
  - id: alle-plaetze
    format: singleChoice
    prompt: "Eine Regel heißt: „Einer räumt immer auf, alle anderen spielen.“ Wer hat den Nachteil?"
    correct: der eine
    wrong: [die anderen]
    help: [Stell dich im Kopf auf jeden Platz.]
    solution: [Den Nachteil hat **der eine**. Eine faire Regel denkt auch an ihn.]
