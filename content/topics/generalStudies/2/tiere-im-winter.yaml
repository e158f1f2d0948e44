title: Tiere im Winter
order: 1
picture: hedgehog
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-jahreszeiten]
acceptedWords: [Kobel]
exercises:
  - id: winterschlaefer
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tiere halten Winterschlaf?
    correct: [Igel @hedgehog, Fledermaus @bat]
    wrong: [Fuchs @fox, Hirsch @deer]
    help:
      - Wer im Schnee viele Spuren hinterlässt, ist wach.
      - Wer Insekten frisst, findet im Winter kaum Futter.
    solution:
      - Im Winter gibt es kaum Insekten zu fressen.
      - Darum halten **Igel** und **Fledermaus** Winterschlaf.
    altRoute:
      format: trueFalse
      prompt: Im Schnee findet der Igel viele Käfer zum Fressen.
      figure: (Käfer) @beetle
      answer: false
      help: [Wann hast du zuletzt einen Käfer gesehen? War es warm?]
      solution: [Der Satz stimmt nicht. Bei Kälte verstecken sich Käfer. Dem Igel fehlt dann das Futter.]
  - id: nuesse-vergraben
    difficulty: 1
    format: singleChoice
    prompt: Welches Tier vergräbt im Herbst Nüsse als Vorrat?
    correct: Eichhörnchen @red-squirrel
    wrong: [Wildschwein @boar, Igel @hedgehog]
    help:
      - Das Tier kann harte Schalen knacken.
      - Es klettert flink und hat einen buschigen Schwanz.
    solution:
      - Im Winter wachsen keine Nüsse.
      - Darum versteckt das **Eichhörnchen** im Herbst viele und gräbt sie später aus.
    altRoute:
      format: singleChoice
      prompt: Die Haselnüsse hängen hoch oben. Wer klettert hinauf?
      figure: (Haselnüsse) @fruit-hazel
      correct: Eichhörnchen @red-squirrel
      wrong: [Wildschwein @boar]
      help: [Zum Klettern muss ein Tier leicht sein und Krallen haben.]
      solution: [Das **Eichhörnchen** klettert hinauf und sammelt die Nüsse.]
  - id: zugvogel-finden
    difficulty: 1
    format: tapImage
    prompt: Welcher Vogel verbringt den Winter in Afrika? Tippe ihn an.
    figure: { type: scene, backdrop: meadow, rows: [[Meise @great-tit, Schwalbe @barn-swallow, Amsel @common-blackbird]] }
    answer: [Schwalbe]
    help:
      - Zwei dieser Vögel siehst du auch am Futterhaus im Schnee.
      - Suche den Vogel mit den langen, spitzen Flügeln.
    solution:
      - Die **Schwalbe** frisst fliegende Insekten. Die findet sie im Winter in Afrika.
      - Meise und Amsel finden bei uns Samen und Beeren.
    altRoute:
      format: singleChoice
      prompt: Schwalben jagen Mücken. Wo fliegen viele Mücken?
      correct: wo es warm ist @sun
      wrong: [wo es friert @snowflake]
      help: [In welcher Jahreszeit bekommst du Mückenstiche?]
      solution: ['Viele Mücken fliegen, **wo es warm ist**. Dorthin ziehen die Schwalben.']
  - id: winterfell-fuchs
    difficulty: 1
    format: trueFalse
    prompt: Der Fuchs bekommt im Winter ein dichteres Fell.
    figure: { type: scene, backdrop: snow, rows: [[(Fuchs) @fox]] }
    answer: true
    help:
      - Der Fuchs ist auch bei Frost draußen unterwegs.
      - Er kann keine Jacke anziehen. Was wärmt ihn?
    solution:
      - Der Satz stimmt. Im Herbst wachsen dem Fuchs viele neue Haare.
      - Dieses **Winterfell** hält ihn warm.
    altRoute:
      format: singleChoice
      prompt: Was hält dich bei Frost warm?
      correct: dicker Mantel @coat
      wrong: [dünnes T-Shirt @t-shirt]
      help: [Was trägst du beim Schlittenfahren?]
      solution: [Ein **dicker Mantel** wärmt dich. Bei Tieren macht das ein dichtes Fell.]
  - id: igel-schlafplatz
    difficulty: 1
    format: singleChoice
    prompt: Wo verbringt der Igel den Winter?
    figure: (Igel) @hedgehog
    correct: unter Laub @fallen-leaf
    wrong: [auf dem Baum @deciduous-tree, im Vogelnest @empty-nest]
    help:
      - Der Igel lebt am Boden.
      - Was liegt dort im Herbst und wärmt wie eine Decke?
    solution:
      - Der Igel baut sein Nest **unter Laub** und Zweigen.
      - Dort ist er vor Wind und Kälte geschützt.
    altRoute:
      format: trueFalse
      prompt: Ein Igel klettert hoch hinauf in die Bäume.
      figure: (Igel) @hedgehog
      answer: false
      help: [Schau dir seine kurzen Beine an.]
      solution: [Der Satz stimmt nicht. Der Igel bleibt am Boden und schläft auch dort.]
  - id: vogelfutter
    difficulty: 1
    format: multipleChoice
    prompt: Was darfst du Vögeln im Winter geben?
    correct: [Haselnüsse @fruit-hazel, Apfel @red-apple]
    wrong: [Salzbrezel @pretzel, Pommes @french-fries]
    help:
      - Salz macht Vögel krank.
      - Was davon wächst an einem Baum oder Strauch?
    solution:
      - Gehackte **Haselnüsse** und ein **Apfel** sind gutes Vogelfutter.
      - Salziges Essen und Brot vertragen Vögel schlecht.
    altRoute:
      format: singleChoice
      prompt: Was wächst im Garten und schmeckt der Amsel?
      figure: (Amsel) @common-blackbird
      correct: Apfel @red-apple
      wrong: [Salzbrezel @pretzel]
      help: [Eines davon kommt aus der Bäckerei.]
      solution: [Der **Apfel** wächst im Garten. Solches Futter verträgt die Amsel.]
  - id: raetsel-kopfueber
    difficulty: 1
    format: listenAndChoose
    prompt: Hör dir das Rätsel an. Welches Tier spricht?
    listen: Im Winter schlafe ich in einer Höhle. Dabei hänge ich mit dem Kopf nach unten.
    correct: Fledermaus @bat
    wrong: [Dachs @badger, Eichhörnchen @red-squirrel]
    help:
      - Achte darauf, wie das Tier schläft.
      - Wer kommt bis an die Decke einer Höhle?
    solution:
      - Die **Fledermaus** krallt sich mit den Füßen an der Decke fest.
      - So hängt sie im Winterschlaf kopfüber.
    altRoute:
      format: singleChoice
      prompt: Welches Tier kann an die Höhlendecke fliegen?
      correct: Fledermaus @bat
      wrong: [Dachs @badger]
      help: [Suche im Bild nach Flügeln.]
      solution: [Die **Fledermaus** hat Flügel aus dünner Haut.]
  - id: fettpolster
    difficulty: 1
    format: clozeSelect
    prompt: Wie bereitet sich der Igel auf den Winter vor? Ergänze.
    figure: { type: scene, backdrop: forest, rows: [[(Igel) @hedgehog, (Herbstlaub) @fallen-leaf]] }
    text: Im Herbst frisst der Igel _.
    gaps: [[sehr viel, sehr wenig, gar nichts]]
    help:
      - Im Winterschlaf frisst er monatelang nicht.
      - Sein Vorrat steckt in seinem Körper. Wie kommt er dorthin?
    solution:
      - Der Igel frisst im Herbst **sehr viel** und wird rund.
      - Von diesem Fett lebt er bis zum Frühling.
    altRoute:
      format: singleChoice
      prompt: Welcher Igel hält länger ohne Futter durch?
      correct: ein runder Igel
      wrong: [ein magerer Igel]
      help: [Fett ist ein Vorrat im Körper.]
      solution: [Ein **runder Igel** hat mehr Fett. Das hat er sich angefressen.]
  - id: zugvogel-oder-nicht
    difficulty: 2
    format: sorting
    prompt: Wer zieht in den Süden, wer kommt ans Futterhaus? Sortiere.
    groups:
      - { category: in den Süden, items: [Storch @white-stork, Schwalbe @barn-swallow] }
      - { category: ans Futterhaus, items: [Meise @great-tit, Amsel @common-blackbird] }
    help:
      - Welche Vögel hast du schon im Schnee gesehen?
      - Wer Frösche oder Mücken jagt, wird von Körnern und Obst nicht satt.
    solution: ['**Storch** und **Schwalbe** sind Zugvögel. Im Süden finden sie genug Futter. Nur wenige Störche bleiben hier.', '**Meise** und **Amsel** fressen im Winter Kerne oder Obst am Futterhaus.']
    altRoute:
      format: singleChoice
      prompt: Wer pickt im Winter an einem Knödel aus Fett und Körnern?
      correct: Meise @great-tit
      wrong: [Storch @white-stork]
      help: [Der Knödel hängt an einem dünnen Zweig.]
      solution: [Die kleine **Meise** pickt daran. Sie ist auch im Winter bei uns.]
  - id: arten-zu-ueberwintern
    difficulty: 2
    format: matchPairs
    prompt: Wie kommen die Tiere durch den Winter? Verbinde.
    pairs:
      - [Igel @hedgehog, Winterschlaf]
      - [Eichhörnchen @red-squirrel, Winterruhe]
      - [Frosch @frog, Winterstarre]
    help:
      - Wer ruht, wacht oft auf und frisst von seinem Vorrat.
      - Starr wird hier das Tier, das kein einziges Haar hat.
    solution:
      - Der Igel hält **Winterschlaf** und lebt von seinem Fett.
      - Das Eichhörnchen hält **Winterruhe** und frisst zwischendurch.
      - Der Frosch kühlt ganz aus und fällt in **Winterstarre**.
    altRoute:
      format: singleChoice
      prompt: Welches Tier kannst du an einem Wintertag beim Fressen sehen?
      correct: Eichhörnchen @red-squirrel
      wrong: [Frosch @frog]
      help: [Wer hat im Herbst etwas versteckt?]
      solution: [Das **Eichhörnchen** ruht nur. Es steht zum Fressen auf.]
  - id: igeljahr
    difficulty: 2
    format: dragOrder
    prompt: Was tut der Igel nacheinander? Beginne im Herbst.
    figure: (Igel) @hedgehog
    order: [sich Fett anfressen, sich im Nest einrollen, monatelang schlafen, mager aufwachen]
    help: [Woher hat der Igel seinen Vorrat für den Winter?, Am Ende ist dieser Vorrat aufgebraucht.]
    solution: [Im Herbst **frisst** sich der Igel Fett an. Dann **rollt** er sich im Nest ein., Im Winter **schläft** er. Im Frühling **wacht** er mager auf.]
    altRoute:
      format: singleChoice
      prompt: Wann ist ein Igel am dicksten?
      figure: (Igel) @hedgehog
      correct: vor dem Winterschlaf
      wrong: [nach dem Winterschlaf]
      help: [Im Schlaf frisst er nichts.]
      solution: ['**Vor dem Winterschlaf** ist er am dicksten. Danach ist sein Fett verbraucht.']
  - id: starre-tiere
    difficulty: 2
    format: tapImage
    prompt: Welche zwei Tiere fallen in Winterstarre? Tippe sie an.
    figure: { type: scene, backdrop: forest, rows: [[Eidechse @lizard, Dachs @badger], [Wildschwein @boar, Marienkäfer @lady-beetle]] }
    answer: [Eidechse, Marienkäfer]
    help:
      - Manche Tiere können ihren Körper nicht selbst warm halten.
      - Suche die Tiere ohne Fell.
    solution:
      - '**Eidechse** und **Marienkäfer** werden so kalt wie ihre Umgebung.'
      - Bei Kälte sind sie starr. Erst die Wärme weckt sie wieder.
    altRoute:
      format: singleChoice
      prompt: Wer muss sich morgens erst in der Sonne aufwärmen?
      correct: Eidechse @lizard
      wrong: [Dachs @badger]
      help: [Wen siehst du auf warmen Steinen liegen?]
      solution: [Die **Eidechse** braucht Wärme von außen. Sonst wird sie starr.]
  - id: eichhoernchen-schlaeft-durch
    difficulty: 2
    format: trueFalse
    prompt: Das Eichhörnchen schläft den ganzen Winter, ohne zu fressen.
    figure: { type: scene, backdrop: snow, rows: [[(Nadelbaum) @evergreen-tree, (Eichhörnchen) @red-squirrel]] }
    answer: false
    help:
      - Was tut das Eichhörnchen im Herbst mit Nüssen?
      - Überlege, wann es seinen Vorrat braucht.
    solution:
      - Der Satz stimmt nicht. Das Eichhörnchen hält nur **Winterruhe**.
      - Es verlässt sein Nest immer wieder und holt sich Futter.
    altRoute:
      format: singleChoice
      prompt: Wozu versteckt das Eichhörnchen Nüsse?
      figure: (Haselnüsse) @fruit-hazel
      correct: als Futter für den Winter
      wrong: [als Polster für sein Nest]
      help: [Nüsse sind hart und machen satt.]
      solution: [Die Nüsse sind sein **Futter für den Winter**. Zum Fressen muss es wach sein.]
  - id: fuchsspur
    difficulty: 2
    format: numberInput
    prompt: Ein Fuchs lief durch den Schnee. Wie viele Zehen zeigt der Abdruck?
    figure:
      type: drawing
      label: Pfotenabdruck eines Fuchses
      width: 300
      height: 170
      svg: '<rect width="300" height="170" rx="14" fill="#EAF3FA"/><g fill="#66788C"><ellipse cx="136" cy="50" rx="11" ry="19"/><ellipse cx="164" cy="50" rx="11" ry="19"/><ellipse cx="116" cy="92" rx="11" ry="18"/><ellipse cx="184" cy="92" rx="11" ry="18"/><path d="M150 108q16 8 26 34-26 12-52 0 10-26 26-34zM134 27l4-14 3 14zM159 27l3-14 4 14zM111 70l3-13 4 13zM182 70l4-13 3 13z"/></g>'
    answer: 4
    help:
      - Der große Ballen hinten ist keine Zehe.
      - Vor jeder Zehe siehst du eine spitze Kralle.
    solution:
      - Zwei Zehen sind vorn und zwei an den Seiten.
      - Der Abdruck zeigt **4** Zehen. An Spuren erkennst du, wer im Winter wach ist.
    altRoute:
      format: singleChoice
      prompt: Wo sitzen bei einer Pfote die Krallen?
      figure: (Pfotenabdrücke) @paw-prints
      correct: vorn an den Zehen
      wrong: [hinten am Ballen]
      help: [Wo sind an deinem Fuß die Nägel?]
      solution: [Die Krallen sitzen **vorn an den Zehen**. Zu jeder Kralle gehört eine Zehe.]
  - id: raetsel-teich
    difficulty: 2
    format: listenAndChoose
    prompt: Wer erzählt hier von seinem Winter? Hör zu.
    listen: Ich liege am Grund des Teiches. Mein Körper ist so kalt wie das Wasser. Ich atme nur durch die Haut.
    correct: Frosch @frog
    wrong: [Ente @duck, Biber @beaver]
    help:
      - Das Tier bleibt viele Wochen unter Wasser.
      - Tiere mit Fell oder Federn müssen zum Atmen auftauchen.
    solution:
      - Der **Frosch** kann durch seine dünne Haut atmen.
      - Darum können manche Frösche am Grund eines Teiches überwintern.
    altRoute:
      format: singleChoice
      prompt: Welches Tier hat eine nackte, feuchte Haut?
      correct: Frosch @frog
      wrong: [Biber @beaver]
      help: [Eines der Tiere trägt einen dichten Pelz.]
      solution: [Der **Frosch** hat nackte Haut. Durch sie kann er sogar atmen.]
  - id: kobel
    difficulty: 2
    format: clozeSelect
    prompt: Wo halten die beiden ihre Winterruhe? Ergänze.
    figure: { type: scene, backdrop: snow, rows: [[Dachs @badger, Eichhörnchen @red-squirrel]] }
    text: Der Dachs ruht _. Das Eichhörnchen ruht _.
    gaps: [[unter der Erde, hoch im Baum], [hoch im Baum, unter der Erde]]
    help:
      - Eines der Tiere gräbt gut, das andere klettert gut.
      - Der Dachs ist schwer und hat Pfoten wie Schaufeln.
    solution:
      - Der Dachs gräbt einen Bau **unter der Erde**.
      - Das Eichhörnchen baut **hoch im Baum** ein rundes Nest. Es heißt Kobel.
    altRoute:
      format: singleChoice
      prompt: Der Dachs hat kurze Beine und lange Krallen. Was kann er gut?
      figure: (Dachs) @badger
      correct: tiefe Gänge graben
      wrong: [von Ast zu Ast springen]
      help: [Ein Dachs wiegt so viel wie ein kleines Kind.]
      solution: [Der Dachs kann **tiefe Gänge graben**. Darin wohnt er.]
  - id: grund-fuer-vogelzug
    difficulty: 3
    format: singleChoice
    prompt: Warum ziehen Schwalben im Herbst fort?
    figure: (Schwalbe) @barn-swallow
    correct: Ihnen fehlt hier das Futter.
    wrong: [Sie brüten nur im Süden., Sie halten dort Winterschlaf.]
    help:
      - Was fangen Schwalben im Flug?
      - Denk daran, was im Januar durch die Luft summt.
    solution:
      - Schwalben fressen fliegende Insekten. Im Winter gibt es kaum welche.
      - Ihnen **fehlt das Futter**. Zum Brüten kommen sie im Frühling zurück.
    altRoute:
      format: singleChoice
      prompt: Die Schwalbe schnappt ihr Futter in der Luft. Was frisst sie?
      correct: Fliegen @fly
      wrong: [Eicheln @fruit-oak]
      help: [Ihr Futter hat Flügel.]
      solution: [Sie frisst **Fliegen** und Mücken. Bei Frost findet sie keine.]
  - id: igel-nicht-wecken
    difficulty: 3
    format: singleChoice
    prompt: Warum darfst du einen Igel im Winter nicht wecken?
    figure: { type: scene, backdrop: snow, rows: [[(Laub) @fallen-leaf, (Igel) @hedgehog]] }
    correct: Er verbraucht dann viel Fett.
    wrong: [Er verliert dann seine Stacheln., Er vergisst dann seine Nüsse.]
    help:
      - Zum Aufwachen muss der Igel seinen Körper aufheizen.
      - Woher nimmt er die Kraft dafür, wenn er nichts frisst?
    solution:
      - Beim Aufwachen **verbraucht der Igel viel Fett**.
      - Wird er gestört, reicht sein Fett vielleicht nicht bis zum Frühling.
    altRoute:
      format: singleChoice
      prompt: Wovon lebt der Igel im Winterschlaf?
      correct: von seinem Fett
      wrong: [von frischen Käfern]
      help: [Im Schlaf kann er nicht jagen.]
      solution: [Er lebt **von seinem Fett**. Damit muss er sparsam sein.]
  - id: koerper-im-winterschlaf
    difficulty: 3
    format: clozeSelect
    prompt: Im Winterschlaf spart die Fledermaus Kraft. Ergänze die Sätze.
    figure: (Fledermaus) @bat
    text: Ihr Herz schlägt _. Ihr Körper wird _.
    gaps: [[langsamer, schneller], [kälter, wärmer]]
    help:
      - Beim Rennen verbrauchst du viel Kraft. Was spürst du dann?
      - Im Winterschlaf passiert genau das Gegenteil.
    solution:
      - Jeder Herzschlag kostet Kraft. Darum schlägt das Herz **langsamer**.
      - Auch Wärme kostet Kraft. Darum wird der Körper **kälter**.
    altRoute:
      format: singleChoice
      prompt: Wann schlägt dein Herz langsamer?
      correct: beim Liegen @pose-lie
      wrong: [beim Rennen @pose-run]
      help: [Wann bist du gar nicht außer Atem?]
      solution: [Dein Herz schlägt **beim Liegen** langsamer. Das spart Kraft.]
  - id: schlafmonate
    difficulty: 3
    format: numberInput
    prompt: Ein Igel schläft von Anfang November bis Ende März. Wie viele Monate?
    figure: (Igel) @hedgehog
    equation: _ Monate
    answer: 5
    help:
      - Sage die Monate auf und strecke für jeden einen Finger.
      - November und März zählen mit. Nach dem Dezember kommt der Januar.
    solution:
      - Er schläft im November, Dezember, Januar, Februar und März.
      - Das sind **5** Monate, also fast ein halbes Jahr.
    altRoute:
      format: dragOrder
      prompt: Ordne die kalten Monate. Beginne mit dem November.
      order: [November, Dezember, Januar, Februar]
      help: [Erst endet das alte Jahr. Dann beginnt das neue.]
      solution: ['Auf November folgen **Dezember, Januar und Februar**. Dann kommt der März.']
  - id: frisst-im-winter
    difficulty: 3
    format: sorting
    prompt: Es ist Januar, und es friert. Wer sucht jetzt Futter? Sortiere.
    groups:
      - { category: sucht Futter, items: [Wildschwein @boar, Eichhörnchen @red-squirrel, Fuchs @fox] }
      - { category: frisst nichts, items: [Schnecke @snail, Eidechse @lizard, Fledermaus @bat] }
    help:
      - Wer starr ist oder Winterschlaf hält, kann nicht fressen.
      - In der Winterruhe stehen Tiere zwischendurch auf.
    solution:
      - '**Fuchs** und **Wildschwein** sind wach. Das **Eichhörnchen** holt seine Vorräte.'
      - Schnecke und Eidechse sind starr. Die Fledermaus hält Winterschlaf.
    altRoute:
      format: trueFalse
      prompt: Eine Schnecke in Winterstarre kriecht herum und frisst.
      figure: (Schnecke) @snail
      answer: false
      help: [Mach dich einmal ganz starr. Kannst du so laufen?]
      solution: [Der Satz stimmt nicht. In der Starre bewegt sie sich nicht und frisst nichts.]
  - id: marienkaefer-im-schuppen
    difficulty: 3
    format: trueFalse
    prompt: Ein starrer Marienkäfer überwintert am besten im warmen Zimmer.
    figure: (Marienkäfer) @lady-beetle
    answer: false
    help:
      - Was passiert mit einem starren Tier, wenn es warm wird?
      - Ein wacher Marienkäfer braucht jeden Tag Blattläuse.
    solution:
      - Der Satz stimmt nicht. Im Warmen wacht er auf und findet kein Futter.
      - Er braucht ein **kühles Versteck**, zum Beispiel im Schuppen.
    altRoute:
      format: singleChoice
      prompt: Was weckt einen Käfer aus der Winterstarre?
      correct: Wärme @sun
      wrong: [Lärm @drum]
      help: [Was ist im Frühling anders als im Winter?]
      solution: [Die **Wärme** weckt ihn. Danach braucht er Futter.]
  - id: weg-der-nuss
    difficulty: 3
    format: dragOrder
    prompt: Was macht das Eichhörnchen mit einer Vorratsnuss? Beginne am Strauch.
    figure: (Eichhörnchen) @red-squirrel
    order: [pflücken, vergraben, ausgraben, knacken, fressen]
    help:
      - Am Anfang hängt die Nuss noch am Strauch.
      - Im Boden hält sich die Nuss nur mit ihrer Schale.
    solution:
      - Im Herbst heißt es **pflücken** und **vergraben**.
      - Im Winter folgen **ausgraben**, **knacken** und **fressen**.
      - Aus vergessenen Nüssen wachsen neue Sträucher.
    altRoute:
      format: singleChoice
      prompt: Welche Nuss bleibt in der Erde lange frisch?
      correct: die Nuss mit Schale
      wrong: [die geknackte Nuss]
      help: [Was schützt den Kern vor Schimmel?]
      solution: [Die **Nuss mit Schale** bleibt frisch. Geknackt wird sie erst vor dem Fressen.]
  - id: aufplustern
    difficulty: 3
    format: singleChoice
    prompt: Bei Frost plustert sich die Amsel kugelrund auf. Warum?
    figure: { type: scene, backdrop: snow, rows: [[(Amsel) @common-blackbird]] }
    correct: Luft in den Federn hält warm.
    wrong: [So kann sie schneller fliegen., Sie versteckt dort ihr Futter.]
    help:
      - Denk an eine dicke, bauschige Bettdecke.
      - Die Amsel macht das vor allem an eisigen Tagen.
    solution:
      - Beim Aufplustern kommt viel Luft zwischen die Federn.
      - Diese **Luft hält warm**, genau wie in einer Daunenjacke.
    altRoute:
      format: singleChoice
      prompt: Was hält dich nachts wärmer?
      figure: (Bett) @bed
      correct: dickes Federbett
      wrong: [flaches Bettlaken]
      help: [Womit deckst du dich im Winter zu?]
      solution: [Ein **dickes Federbett** wärmt gut. Zwischen den Federn steckt viel Luft.]
