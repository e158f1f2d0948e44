title: Verschieden und gleich
order: 5
picture: rainbow
competenceArea: Ich und mein Leben
prerequisites: [religionEthics-1-ich-bin-ich]
acceptedWords: [Danylo, Merhaba, Salam]
exercises:
  - id: alle-brauchen
    difficulty: 1
    format: multipleChoice
    prompt: Was brauchen alle Kinder auf der Welt?
    correct: [Wasser @droplet, Essen @cooked-rice, Schlaf @sleeping-face]
    wrong: [eine Brille @glasses, einen Roller @kick-scooter]
    help:
      - Manches brauchen nur einige Kinder.
      - Ohne welche Dinge kann niemand leben?
    solution:
      - Jedes Kind braucht **Wasser, Essen und Schlaf**.
      - Darin sind alle Menschen gleich.
    altRoute: jeder-durst
  - id: hilfsmittel
    difficulty: 1
    format: matchPairs
    prompt: Wobei helfen diese Dinge? Finde die Paare.
    pairs:
      - [(Brille) @glasses, beim Sehen]
      - [(Gerät am Ohr) @ear-with-hearing-aid-medium, beim Hören]
      - [(Rollstuhl) @manual-wheelchair, beim Fortbewegen]
    help:
      - Zu welchem Körperteil gehört jedes Ding?
      - Mit Rädern kommt man von Ort zu Ort.
    solution:
      - Die Brille hilft beim **Sehen**, das Hörgerät beim **Hören**.
      - Der Rollstuhl hilft beim **Fortbewegen**.
    altRoute:
      format: singleChoice
      prompt: Welchem Körperteil hilft eine Brille?
      figure: (Brille) @glasses
      correct: den Augen @eyes
      wrong: [den Ohren @ear]
      help: [Man schaut durch die Gläser.]
      solution: [Die Brille hilft **den Augen** beim Sehen.]
  - id: ballspiel-fuer-alle
    difficulty: 1
    format: trueFalse
    prompt: Nur Jungen können gut Ball spielen.
    figure: { type: scene, backdrop: gym, rows: [[(Handballerin) @woman-playing-handball-medium-dark, (Basketballer) @man-bouncing-ball-light]] }
    answer: false
    help:
      - Schau, wer hier in der Halle spielt.
      - Wodurch wird man in einem Sport gut?
    solution:
      - Der Satz stimmt nicht. Gut wird man durch Übung.
      - Jedes Hobby ist für alle Kinder da.
    altRoute: hobby-fuer-alle
  - id: blindenstock
    difficulty: 1
    format: tapImage
    prompt: Frau Berg ist blind. Womit ertastet sie ihren Weg?
    figure: { type: scene, backdrop: plain, rows: [[(Taschenlampe) @flashlight, (weißer Stock) @white-cane], [(Landkarte) @world-map, (Lupe) @magnifying-glass-tilted-left]] }
    answer: [weißer Stock]
    help:
      - Für drei dieser Dinge braucht man die Augen.
      - Was reicht von der Hand bis zum Boden?
    solution:
      - Ein langer **weißer Stock** zeigt ihr Kanten und Stufen.
      - So ist Frau Berg selbstständig unterwegs.
    altRoute: tasten
  - id: gemeinsam-moegen
    difficulty: 1
    format: singleChoice
    prompt: Jede Reihe zeigt, was ein Kind mag. Was mögen beide?
    figure: { type: scene, backdrop: plain, rows: [[Ada @girl-dark, (Bücher) @books, (Hunde) @dog], [Nils @boy-light, (Hunde) @dog, (Gitarre) @guitar]] }
    correct: Hunde @dog
    wrong: [Bücher @books, Gitarre @guitar]
    help:
      - Schau erst in Adas Reihe, dann in die von Nils.
      - Welches Bild kommt zweimal vor?
    solution:
      - Beide mögen **Hunde**.
      - Ada und Nils sind verschieden und haben doch etwas gemeinsam.
    altRoute: gemeinsam-heisst
  - id: familien
    difficulty: 1
    format: trueFalse
    prompt: Leo lebt bei seiner Oma. Auch die beiden sind eine Familie.
    figure: { type: scene, backdrop: room, rows: [[Oma @old-woman-medium, Leo @boy-medium]] }
    answer: true
    help:
      - In einer Familie sorgen Menschen füreinander.
      - Müssen alle Familien gleich aussehen?
    solution:
      - Der Satz stimmt. Leo und seine Oma gehören zusammen.
      - Familien können groß, klein und ganz verschieden sein.
    altRoute:
      format: trueFalse
      prompt: In jeder Familie leben gleich viele Menschen.
      figure: (Häuser) @houses
      answer: false
      help: [Denk an die Kinder in deiner Klasse.]
      solution: [Der Satz stimmt nicht. Schon zwei Menschen können eine Familie sein.]
  - id: hallo-sprachen
    difficulty: 1
    format: singleChoice
    prompt: Drei Kinder kommen herein und winken. Was bedeuten ihre Wörter?
    figure: { type: scene, backdrop: room, rows: [[Merhaba! @girl-medium-light, <<Hello!>> @boy-dark, Salam! @child-medium]] }
    correct: Hallo
    wrong: [Danke, Bitte]
    help:
      - Was sagst du, wenn du irgendwo ankommst?
      - Das englische Wort klingt fast wie das deutsche.
    solution:
      - Alle drei sagen **Hallo**, auf Türkisch, Englisch und Persisch.
      - Die Sprachen sind verschieden. Gegrüßt wird überall.
    altRoute: winken
  - id: lachen-verstehen
    difficulty: 1
    format: tapImage
    prompt: Freude erkennt man auch ohne gemeinsame Sprache. Welches Gesicht zeigt sie?
    figure: { type: scene, backdrop: plain, rows: [[(besorgt) @worried-face, (müde) @yawning-face], [(lachend) @grinning-face-with-smiling-eyes, (nachdenklich) @thinking-face]] }
    answer: [lachend]
    help:
      - Schau auf den Mund.
      - Wo zeigen die Mundwinkel nach oben?
    solution:
      - Das **lachende** Gesicht zeigt Freude.
      - Menschen lachen in allen Ländern der Erde.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Gesicht zeigen die Mundwinkel nach oben?
      correct: (lächelndes Gesicht) @slightly-smiling-face
      wrong: [(besorgtes Gesicht) @worried-face]
      help: [Der Mund sieht aus wie eine Schale.]
      solution: [Das **lächelnde Gesicht** zeigt Freude.]
  - id: alle-oder-manche
    difficulty: 2
    format: sorting
    prompt: Gilt das für alle Menschen oder nur für manche?
    groups:
      - { category: alle, items: [atmen @lungs, waren ein Baby @baby-medium-dark, haben ein Herz @anatomical-heart] }
      - { category: nur manche, items: [haben Locken @person-curly-hair-medium, spielen Geige @violin, mögen Käse @cheese-wedge] }
    help:
      - Kennst du jemanden, auf den die Karte nicht passt?
      - Hobbys, Haare und Geschmack sind verschieden.
    solution:
      - Alle Menschen atmen, haben ein Herz und waren einmal ein Baby.
      - Nur manche haben Locken, spielen Geige oder mögen Käse.
    altRoute: jeder-durst
  - id: gebaerden
    difficulty: 2
    format: clozeSelect
    prompt: Mika ist gehörlos. Er spricht mit Händen und Gesicht. Setze ein.
    figure: (Hände) @open-hands-medium-light
    text: Seine Sprache heißt _.
    gaps: [[Gebärdensprache, Blindenschrift, Geheimsprache]]
    help:
      - Mika kann gut sehen, und jeder darf seine Sprache lernen.
      - Im Namen steckt ein anderes Wort für Handzeichen.
    solution:
      - Mika benutzt die **Gebärdensprache**.
      - Damit kann man alles sagen, auch Witze erzählen.
    altRoute:
      format: singleChoice
      prompt: Eine Gebärde ist ein Zeichen, das man sieht. Was ist eine Gebärde?
      correct: winken @waving-hand-medium
      wrong: [rufen @speaking-head]
      help: [Was geht ganz ohne Stimme?]
      solution: ["**Winken** ist eine Gebärde. Mikas Sprache hat Tausende von Gebärden."]
  - id: rampe
    difficulty: 2
    format: multipleChoice
    prompt: Jule fährt Rollstuhl. Womit kommt sie allein nach oben?
    figure: (Jule im Rollstuhl) @woman-in-manual-wheelchair-light
    correct: [mit einer Rampe, mit einem Aufzug]
    wrong: [mit einer Treppe, mit einer Leiter]
    help:
      - Räder bleiben an Stufen hängen.
      - Wo kann Jule hinaufrollen oder hineinrollen?
    solution:
      - Eine **Rampe** und ein **Aufzug** haben keine Stufen.
      - Ein Haus ohne Hindernisse nennt man barrierefrei.
    altRoute:
      format: singleChoice
      prompt: Wo rollen Räder gut?
      figure: (Rollstuhl) @manual-wheelchair
      correct: auf glattem Boden
      wrong: [auf steilen Stufen]
      help: [Denk an einen Roller oder Kinderwagen.]
      solution: [Räder rollen gut **auf glattem Boden**.]
  - id: neu-ohne-deutsch
    difficulty: 2
    format: singleChoice
    prompt: Danylo versteht noch kein Deutsch. Wie lernt er euer Spiel am leichtesten?
    figure: (Danylo) @boy-light
    correct: Wir machen es vor.
    wrong: [Wir erklären es lauter., Wir schreiben es auf.]
    help:
      - Deutsche Wörter helfen ihm noch nicht weiter.
      - Was klappt ganz ohne Wörter?
    solution:
      - Wenn ihr es **vormacht**, kann Danylo zuschauen und mitspielen.
      - Die Wörter lernt er dabei nach und nach.
    altRoute:
      format: singleChoice
      prompt: Was verstehst du auch in einem Land mit fremder Sprache?
      correct: was jemand zeigt @eyes
      wrong: [was jemand schreibt @memo]
      help: [Wofür brauchst du keine Wörter?]
      solution: ["Du verstehst, **was jemand zeigt**."]
  - id: essen-fuer-alle
    difficulty: 2
    format: singleChoice
    prompt: Was können alle drei Kinder essen?
    figure: { type: text, text: "Samir isst kein Schweinefleisch. Lena isst gar kein Fleisch. Ole wird von Erdnüssen krank.", isSpoken: true }
    correct: Melone @watermelon
    wrong: [Hähnchen @poultry-leg, Erdnüsse @peanuts, Speck @bacon]
    help:
      - Prüfe jedes Essen für jedes Kind.
      - Streiche im Kopf, was ein Kind nicht isst.
    solution:
      - Hähnchen und Speck sind Fleisch. Erdnüsse verträgt Ole nicht.
      - Die **Melone** passt für alle. So muss niemand zuschauen.
    altRoute:
      format: singleChoice
      prompt: Lena isst kein Fleisch. Was kann sie essen?
      correct: Melone @watermelon
      wrong: [Hähnchen @poultry-leg]
      help: [Was wächst an einer Pflanze?]
      solution: [Die **Melone** ist kein Fleisch.]
  - id: ausgrenzen
    difficulty: 2
    format: sorting
    prompt: Lädt der Satz ein Kind ein oder grenzt er es aus?
    groups:
      - { category: lädt ein @open-hands, items: [Hier ist noch Platz., Machst du mit?] }
      - { category: grenzt aus @no-entry, items: [Du passt nicht zu uns., Alle außer dir!] }
    help:
      - Ausgrenzen heißt, jemanden nicht dazugehören zu lassen.
      - Darf das Kind nach dem Satz dabei sein?
    solution:
      - „Hier ist noch Platz“ und „Machst du mit?“ **laden ein**.
      - Die anderen Sätze **grenzen aus**. Das kann sehr wehtun.
    altRoute: dabei-sein
  - id: zwillinge
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Worin unterscheiden sich die Zwillinge?
    figure: { type: scene, backdrop: plain, rows: [[Mia @girl-medium, Lia @girl-medium]] }
    listen: Mia und Lia sind beide acht Jahre alt. Beide haben braune Haare. Mia klettert gern. Lia malt lieber.
    correct: im Hobby
    wrong: [im Alter, in der Haarfarbe]
    help:
      - Das Wort „beide“ zeigt, was gleich ist.
      - Achte auf die letzten zwei Sätze.
    solution:
      - Mia klettert und Lia malt. Sie unterscheiden sich **im Hobby**.
      - Auch wer gleich aussieht, ist ein eigener Mensch.
    altRoute:
      format: listenAndChoose
      prompt: Hör zu. Was tun die beiden gern?
      listen: Mia klettert gern. Lia malt lieber.
      correct: verschiedene Dinge
      wrong: [genau dasselbe]
      help: [Vergleiche Mia mit Lia.]
      solution: ["Sie tun **verschiedene Dinge**. Was man gern tut, heißt Hobby."]
  - id: sprache-ansehen
    difficulty: 2
    format: trueFalse
    prompt: An der Hautfarbe sieht man, welche Sprache ein Kind spricht.
    figure: { type: scene, backdrop: plain, rows: [[(Junge) @boy-dark, (Mädchen) @girl-light, (Kind) @child-medium]] }
    answer: false
    help:
      - Wie lernt ein Kind sprechen?
      - Könnten alle drei in derselben Straße aufgewachsen sein?
    solution:
      - Der Satz stimmt nicht. Sprachen lernt man von den Menschen um sich herum.
      - Das Aussehen verrät darüber nichts.
    altRoute: fragen-statt-raten
  - id: vorurteil-wort
    difficulty: 3
    format: clozeSelect
    prompt: "Pia kennt den Neuen noch nicht. Sie sagt: „Der ist bestimmt langweilig.“ Setze ein."
    text: Das ist ein _.
    gaps: [[Vorurteil, Vorschlag, Vorbild]]
    help:
      - Hat Pia schon einmal mit ihm gespielt?
      - Sie urteilt, bevor sie etwas über ihn weiß.
    solution:
      - Wer urteilt, ohne jemanden zu kennen, hat ein **Vorurteil**.
      - Dagegen hilft, sich kennenzulernen.
    altRoute:
      format: trueFalse
      prompt: Pia kann sicher wissen, wie ein ganz fremdes Kind ist.
      answer: false
      help: [Sie hat noch nie mit ihm gesprochen.]
      solution: [Der Satz stimmt nicht. Ihr Urteil kommt vor dem Kennenlernen.]
  - id: vorurteile-finden
    difficulty: 3
    format: multipleChoice
    prompt: Ein Vorurteil behauptet etwas über eine ganze Gruppe. Welche Sätze sind Vorurteile?
    correct: [Jungen weinen nicht., Alte Leute meckern immer.]
    wrong: [Mein Opa trägt eine Brille., Ben hat heute geweint.]
    help:
      - Geht es um einen einzelnen Menschen oder um sehr viele?
      - Ein Gegenbeispiel zeigt, dass so ein Satz nicht stimmt.
    solution:
      - Die Sätze über **Jungen** und **alte Leute** tun so, als wären alle gleich.
      - In Wirklichkeit ist jeder Mensch anders.
    altRoute: hobby-fuer-alle
  - id: gleiche-rechte
    difficulty: 3
    format: trueFalse
    prompt: Kinder sind verschieden und haben trotzdem die gleichen Rechte.
    figure: (Waage) @balance-scale
    answer: true
    help:
      - Ein Recht ist etwas, das dir zusteht.
      - Dürfen nur bestimmte Kinder lernen und spielen?
    solution:
      - Der Satz stimmt. Die Kinderrechte gelten für jedes Kind.
      - Aussehen, Sprache oder Religion ändern daran nichts.
    altRoute:
      format: singleChoice
      prompt: Wer darf in Deutschland zur Schule gehen?
      figure: (Schule) @school
      correct: jedes Kind
      wrong: [nur manche Kinder]
      help: [Denk an die verschiedenen Kinder in deiner Schule.]
      solution: ["**Jedes Kind** hat das Recht zu lernen."]
  - id: vorne-sitzen
    difficulty: 3
    format: singleChoice
    prompt: Warum macht die Lehrerin bei Nora eine Ausnahme?
    figure: { type: text, picture: ear-with-hearing-aid-light, text: "Alle Kinder wechseln jeden Monat den Platz. Nur Nora bleibt immer vorn. Sie ist schwerhörig.", isSpoken: true }
    correct: damit Nora alles mitbekommt
    wrong: [damit Nora eine Belohnung hat, damit Nora weniger redet]
    help:
      - Was erfährst du im letzten Satz über Nora?
      - Wo ist die Stimme der Lehrerin am deutlichsten?
    solution:
      - Vorn kann Nora besser hören und **alles mitbekommen**.
      - Manchmal braucht ein Kind etwas anderes, um genauso gut zu lernen.
    altRoute: brille-hilft
  - id: klingelball
    difficulty: 3
    format: singleChoice
    prompt: Emre ist blind. Mit welchem Ball kann er gut mitspielen?
    figure: (Ball) @soccer-ball
    correct: mit einem, der rasselt
    wrong: ["mit einem, der leuchtet", "mit einem, der bunt ist"]
    help:
      - Emre muss merken, wohin der Ball rollt.
      - Welcher Sinn hilft ihm dabei aus der Ferne?
    solution:
      - Einen Ball, **der rasselt**, kann Emre hören.
      - Mit so einem Ball wird Blindenfußball gespielt.
    altRoute: tasten
  - id: staerken-verbinden
    difficulty: 3
    format: matchPairs
    prompt: Die Klasse spielt Theater. Welche Aufgabe passt zu welcher Stärke?
    figure: (Theatermasken) @performing-arts
    pairs:
      - [Ava zeichnet gut., Plakat gestalten]
      - [Jan rechnet gut., Kasse führen]
      - [Lou spricht deutlich., Stück ansagen]
      - [Cem näht gut., Kostüme machen]
    help:
      - Was muss man für jede Aufgabe können?
      - Beim Eintritt wird Geld gezählt.
    solution:
      - Ava gestaltet das Plakat, Jan führt die Kasse. Lou sagt an, Cem näht.
      - Weil sie Verschiedenes können, gelingt das Stück.
    altRoute:
      format: singleChoice
      prompt: Ava zeichnet gut. Womit hilft sie der Klasse?
      correct: mit Stiften @crayon
      wrong: [mit Nadeln @sewing-needle]
      help: [Was braucht man zum Zeichnen?]
      solution: [Ava hilft **mit Stiften**. Andere Kinder können anderes gut.]
  - id: meinung-geaendert
    difficulty: 3
    format: dragOrder
    prompt: Tim legt ein Vorurteil ab. Ordne die Geschichte vom Anfang bis zum Ende.
    order: [Tim traut Ela nichts zu., Ela spielt trotzdem mit., Dabei schießt sie ein Tor., Tim merkt seinen Irrtum.]
    help:
      - Am Anfang kennt Tim Ela noch nicht.
      - Was muss er erleben, bevor er anders denkt?
    solution:
      - Tim traut Ela nichts zu. Sie spielt trotzdem mit und trifft.
      - Da merkt er seinen Irrtum. Mitspielen dürfte Ela auch ohne Tor.
    altRoute:
      format: singleChoice
      prompt: Tim meint, Ela trifft nie. Wann merkt er seinen Irrtum?
      figure: (Tor) @goal-net
      correct: nach Elas Tor
      wrong: [vor dem Spiel]
      help: [Er muss es erst selbst sehen.]
      solution: [Er merkt es **nach Elas Tor**. Das ist das Ende der Geschichte.]
  - id: respekt
    difficulty: 3
    format: singleChoice
    prompt: Respekt heißt, andere zu achten. Welcher Satz zu Davids Kippa zeigt Respekt?
    figure: (David mit Kippa) @kippah
    correct: Erzählst du mir, was sie bedeutet?
    wrong: ["Setz sie ab, dann fällst du nicht auf.", "Gib her, ich probiere sie mal an."]
    help:
      - Die Kippa ist David wichtig. Er ist Jude.
      - Bei welchem Satz darf David selbst entscheiden?
    solution:
      - Die Frage **„Erzählst du mir, was sie bedeutet?“** zeigt Interesse.
      - David darf so bleiben, wie er ist.
    altRoute: dabei-sein
altRoutes:
  - id: jeder-durst
    format: singleChoice
    prompt: Wer braucht etwas zu trinken?
    figure: (Wassertropfen) @droplet
    correct: jedes Kind
    wrong: [nur manche Kinder]
    help: [Kennst du jemanden ganz ohne Durst?]
    solution: [Trinken muss **jedes Kind**. Das gilt für alle Menschen.]
  - id: brille-hilft
    format: singleChoice
    prompt: Warum trägt nur Ida eine Brille und Max nicht?
    figure: (Brille) @glasses
    correct: Ida braucht sie.
    wrong: [Ida war braver.]
    help: [Ohne Brille sieht Ida unscharf.]
    solution: [Ida **braucht** die Brille. Damit sieht sie so gut wie Max.]
  - id: hobby-fuer-alle
    format: trueFalse
    prompt: Alle Mädchen mögen und können genau dasselbe.
    answer: false
    help: [Denk an zwei Mädchen aus deiner Schule.]
    solution: [Der Satz stimmt nicht. In jeder Gruppe sind die Menschen verschieden.]
  - id: tasten
    format: multipleChoice
    prompt: Was geht auch mit geschlossenen Augen?
    correct: [tasten @raised-hand, hören @ear]
    wrong: [Farben sehen @rainbow]
    help: [Schließe kurz die Augen und probiere es.]
    solution: [Du kannst **tasten** und **hören**. So finden sich blinde Menschen zurecht.]
  - id: gemeinsam-heisst
    format: trueFalse
    prompt: Ada mag Eis. Nils mag Eis. Darin sind sie gleich.
    figure: (Eis) @soft-ice-cream
    answer: true
    help: [Vergleiche die ersten beiden Sätze.]
    solution: [Der Satz stimmt. Das haben sie gemeinsam.]
  - id: winken
    format: singleChoice
    prompt: Ein Kind lacht und winkt dir zu. Was zeigt es ohne Worte?
    figure: (winkende Hand) @waving-hand-medium-dark
    correct: einen Gruß
    wrong: [eine Warnung]
    help: [Wann winkst du selbst?]
    solution: [Es zeigt **einen Gruß**. Dazu passt ein Wort zur Begrüßung.]
  - id: dabei-sein
    format: singleChoice
    prompt: Welcher Satz sagt „Du bist willkommen, so wie du bist“?
    correct: Schön, dass du da bist.
    wrong: [Werde erst mal so wie wir.]
    help: [Bei welchem Satz muss sich niemand ändern?]
    solution: ["**„Schön, dass du da bist“** heißt ein Kind willkommen."]
  - id: fragen-statt-raten
    format: singleChoice
    prompt: Wie erfährst du, was ein neues Kind kann und mag?
    correct: Ich frage es. @speech-balloon
    wrong: [Ich sehe es nur an. @eyes]
    help: [Vieles sieht man von außen nicht.]
    solution: [Du **fragst** es und lernst es kennen.]
