title: Müll trennen
order: 7
picture: recycling-symbol
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-1-material-und-werkzeug]
exercises:
  - id: altpapier
    difficulty: 1
    format: multipleChoice
    prompt: Was gehört ins Altpapier?
    correct: [Zeitung @newspaper, Karton @package]
    wrong: [Dose @canned-food, Bananenschale @banana-peel]
    help:
      - Papier kannst du falten und beschreiben.
      - Auch Pappe ist dickes Papier.
    solution:
      - Die **Zeitung** ist aus Papier, der **Karton** aus Pappe.
      - Aus beiden kann neues Papier werden.
    altRoute:
      format: singleChoice
      prompt: Woraus ist dieser Karton?
      figure: (Karton) @package
      correct: aus Pappe
      wrong: [aus Metall]
      help: [Im Regen weicht er auf.]
      solution: [Er ist **aus Pappe**. Pappe zählt zum Papier.]
  - id: apfelrest
    difficulty: 1
    format: singleChoice
    prompt: Wohin gehört der Apfelrest?
    figure: (Apfelrest) @apple-core
    correct: Biomüll
    wrong: [Altpapier, Altglas]
    help:
      - Der Apfel ist an einer Pflanze gewachsen.
      - Pflanzenreste sammelt man, damit Erde daraus wird.
    solution:
      - Der Apfelrest kann verrotten.
      - Er gehört in den **Biomüll** oder auf den Kompost.
    altRoute:
      format: singleChoice
      prompt: Was sammelt man im Biomüll?
      correct: Reste von Pflanzen
      wrong: [Scherben von Flaschen]
      help: [„Bio“ bedeutet Leben.]
      solution: [In den Biomüll kommen **Reste von Pflanzen**.]
  - id: altglas-finden
    difficulty: 1
    format: tapImage
    prompt: Alles ist leer und ohne Pfand. Tippe auf beide Dinge fürs Altglas.
    figure: { type: scene, backdrop: shelf, rows: [[(grüne Flasche) @glass-bottle, (Saftpäckchen) @beverage-box], [(Dose) @canned-food, (Marmeladenglas) @jar]] }
    answer: [grüne Flasche, Marmeladenglas]
    help:
      - Durch Glas scheint Licht hindurch.
      - Was würde in Scherben zerbrechen?
    solution:
      - Die **grüne Flasche** und das **Marmeladenglas** sind aus Glas.
      - Sie kommen in den Glascontainer.
    altRoute:
      format: singleChoice
      prompt: Was ist durchsichtig und zerbrechlich?
      correct: (Marmeladenglas) @jar
      wrong: [(Dose) @canned-food]
      help: [Wo siehst du den Inhalt von außen?]
      solution: [Das **Marmeladenglas** ist aus Glas. Die Dose ist aus Metall.]
  - id: muell-im-wald
    difficulty: 1
    format: trueFalse
    prompt: Müll im Wald kann Tiere verletzen.
    figure: { type: scene, backdrop: forest, rows: [[(Dose) @canned-food, (Igel) @hedgehog, (Flasche) @glass-bottle]] }
    answer: true
    help:
      - Tiere stecken ihre Nase in alles, was nach Futter riecht.
      - Der Rand einer offenen Dose ist scharf.
    solution:
      - Der Satz stimmt. Tiere können sich schneiden oder stecken bleiben.
      - Darum **nimmst du deinen Müll wieder mit**.
    altRoute:
      format: singleChoice
      prompt: Woran kann sich ein Fuchs die Pfote schneiden?
      figure: (Fuchs) @fox
      correct: an Scherben
      wrong: [an weichem Moos]
      help: [Worauf würdest du nie barfuß treten?]
      solution: [Er kann sich **an Scherben** schneiden. Tiere tragen keine Schuhe.]
  - id: papier-oder-bio
    difficulty: 1
    format: sorting
    prompt: Altpapier oder Biomüll? Sortiere.
    groups:
      - { category: Altpapier, items: [Umschlag @envelope, Zettel @page-facing-up] }
      - { category: Biomüll, items: [Bananenschale @banana-peel, welke Blume @wilted-flower] }
    help:
      - Was kommt vom Schreibtisch?
      - Was wird nach ein paar Tagen braun und matschig?
    solution:
      - Umschlag und Zettel sind aus Papier. Sie kommen ins **Altpapier**.
      - Schale und Blume sind Pflanzenreste. Sie kommen in den **Biomüll**.
    altRoute:
      format: singleChoice
      prompt: Was ist der Rest einer Frucht?
      correct: Bananenschale @banana-peel
      wrong: [Umschlag @envelope]
      help: [Was bleibt nach dem Essen übrig?]
      solution: [Die **Bananenschale** ist ein Obstrest. Obstreste sind Biomüll.]
  - id: material-erkennen
    difficulty: 1
    format: matchPairs
    prompt: Woraus ist der Abfall? Verbinde.
    pairs:
      - [Dose @canned-food, Metall]
      - [Joghurtbecher @yogurt-cup, Kunststoff]
      - [Zeitung @newspaper, Papier]
    help:
      - Kunststoff ist ein anderes Wort für Plastik.
      - Was scheppert laut, wenn es herunterfällt?
    solution:
      - Die Dose ist aus **Metall**, der Becher aus **Kunststoff**, die Zeitung aus **Papier**.
      - Wer das Material kennt, kann den Müll trennen.
    altRoute:
      format: singleChoice
      prompt: Was ist aus Blech und kann rosten?
      correct: Dose @canned-food
      wrong: [Joghurtbecher @yogurt-cup]
      help: [Blech ist hart und glänzt.]
      solution: [Die **Dose** ist aus Blech. Blech ist dünnes Metall.]
  - id: raetsel-flasche
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welcher Abfall erzählt hier?
    listen: Es klirrt, wenn du mich einwirfst. Später werden meine Scherben geschmolzen.
    correct: Flasche @glass-bottle
    wrong: [Karton @package, Apfelrest @apple-core]
    help:
      - Achte auf das Geräusch, von dem erzählt wird.
      - Was davon kann zerspringen?
    solution:
      - Glas klirrt und wird zu Scherben.
      - Es erzählt die **Flasche**. Aus ihr wird neues Glas.
    altRoute:
      format: trueFalse
      prompt: Ein Karton zerbricht beim Fallen in Scherben.
      figure: (Karton) @package
      answer: false
      help: [Ist dir schon einmal eine Schachtel heruntergefallen?]
      solution: [Der Satz stimmt nicht. Pappe bekommt nur Dellen. Scherben gibt es bei Glas.]
  - id: einkaufskorb
    difficulty: 1
    format: singleChoice
    prompt: Du gehst jede Woche einkaufen. Was macht am wenigsten Müll?
    correct: derselbe Korb @basket
    wrong: [immer neue Tüten @shopping-bags, immer neue Kartons @package]
    help:
      - Was landet nach dem Einkauf in der Tonne?
      - Suche etwas, das viele Jahre hält.
    solution:
      - '**Derselbe Korb** kommt jede Woche wieder mit.'
      - So musst du nichts wegwerfen.
    altRoute:
      format: singleChoice
      prompt: Wann entsteht weniger Müll?
      correct: Ich nutze etwas oft.
      wrong: [Ich nutze etwas einmal.]
      help: [Wann musst du seltener etwas Neues holen?]
      solution: ['Nutzt du etwas **oft**, wirfst du weniger weg.']
  - id: drei-sammlungen
    difficulty: 2
    format: sorting
    prompt: Alle Verpackungen sind leer. Sortiere sie nach ihrem Material.
    groups:
      - { category: Papier, items: [Karton @package, Umschlag @envelope] }
      - { category: 'Plastik, Metall', items: [Joghurtbecher @yogurt-cup, Dose @canned-food] }
      - { category: Glas, items: [Gurkenglas @jar] }
    help:
      - Was lässt sich zerreißen, was kann zerspringen?
      - Becher und Blech kommen hier in denselben Korb.
    solution:
      - Karton und Umschlag sind aus **Papier**. Das Gurkenglas ist aus **Glas**.
      - Der Becher ist aus **Plastik**, die Dose ist aus **Metall**.
    altRoute:
      format: trueFalse
      prompt: Ein Becher aus Plastik gehört ins Altpapier.
      figure: (Joghurtbecher) @yogurt-cup
      answer: false
      help: [Kann aus ihm ein Heft werden?]
      solution: [Der Satz stimmt nicht. Er kommt zu den Verpackungen aus Plastik.]
  - id: batterien
    difficulty: 2
    format: singleChoice
    prompt: Wohin gehört eine leere Batterie?
    figure: (leere Batterie) @low-battery
    correct: in die Sammelbox im Laden
    wrong: [in die Tonne für Restmüll, zu den leeren Dosen]
    help:
      - In Batterien stecken schädliche Stoffe.
      - Sie dürfen zu Hause in keinen Mülleimer.
    solution:
      - Batterien können der Umwelt schaden und Brände auslösen.
      - Darum kommen sie **in die Sammelbox im Laden** oder zum Wertstoffhof.
    altRoute:
      format: singleChoice
      prompt: Auf Batterien ist eine durchgestrichene Mülltonne. Was bedeutet das?
      correct: nicht in die Mülltonne
      wrong: [schnell in die Mülltonne]
      help: [Durchgestrichen heißt verboten.]
      solution: [Batterien dürfen **nicht in die Mülltonne**. Sie werden extra gesammelt.]
  - id: restmuell
    difficulty: 2
    format: singleChoice
    prompt: Was gehört in den Restmüll?
    correct: altes Pflaster @adhesive-bandage
    wrong: [alte Zeitung @newspaper, leere Dose @canned-food]
    help:
      - Restmüll ist das, woraus nichts Neues werden kann.
      - Für Papier und Metall gibt es eigene Sammlungen.
    solution:
      - Aus Zeitung und Dose kann man Neues machen.
      - Ein **altes Pflaster** ist schmutzig. Es kommt in den Restmüll.
    altRoute:
      format: trueFalse
      prompt: Aus einer alten Zeitung kann neues Papier werden.
      figure: (Zeitung) @newspaper
      answer: true
      help: [Wozu wird Altpapier abgeholt?]
      solution: [Der Satz stimmt. Für den Restmüll ist die Zeitung zu schade.]
  - id: aus-alt-wird-neu
    difficulty: 2
    format: matchPairs
    prompt: Was kann aus dem Abfall werden? Verbinde.
    pairs:
      - [Zeitung @newspaper, Klopapier @roll-of-paper]
      - [Dose @canned-food, Schraube @wood-screw]
      - [Apfelrest @apple-core, Blumenerde @potted-plant]
    help:
      - Metall bleibt Metall, und Papier bleibt Papier.
      - Was machen Würmer aus Obstresten?
    solution:
      - Aus Zeitungen wird **Klopapier**. Aus geschmolzenen Dosen kann eine **Schraube** werden.
      - Der Apfelrest wird zu Kompost für **Blumenerde**.
    altRoute:
      format: singleChoice
      prompt: Was ist aus Metall, genau wie die Dose?
      figure: (Dose) @canned-food
      correct: Schraube @wood-screw
      wrong: [Klopapier @roll-of-paper]
      help: [Metall fühlt sich hart und kühl an.]
      solution: [Die **Schraube** ist auch aus Metall.]
  - id: recycling-wort
    difficulty: 2
    format: clozeSelect
    prompt: Was bedeutet dieses Zeichen? Ergänze.
    figure: (drei grüne Pfeile) @recycling-symbol
    text: Beim Recycling wird Abfall _.
    gaps: [[neu verwertet, tief vergraben, weit verstreut]]
    help:
      - Folge den Pfeilen mit dem Finger. Wo kommst du an?
      - Das Material soll nicht verloren gehen.
    solution:
      - Die Pfeile zeigen einen Kreislauf.
      - Beim Recycling wird Abfall **neu verwertet**. Aus Alt wird Neu.
    altRoute:
      format: singleChoice
      prompt: Wie laufen die drei Pfeile?
      figure: (drei grüne Pfeile) @recycling-symbol
      correct: immer rundherum
      wrong: [alle nach unten]
      help: [Jeder Pfeil zeigt auf den nächsten.]
      solution: [Sie laufen **immer rundherum**. So kommt auch das Material immer wieder.]
  - id: plastik-im-kompost
    difficulty: 2
    format: trueFalse
    prompt: Eine Plastiktüte wird auf dem Kompost zu guter Erde.
    figure: (Regenwurm) @worm
    answer: false
    help:
      - Im Kompost fressen kleine Tiere die Abfälle.
      - Schmeckt einem Wurm wohl Kunststoff?
    solution:
      - Der Satz stimmt nicht. **Plastik wird nicht zu Erde.**
      - Es zerfällt nur in winzige Stücke, die im Boden bleiben.
    altRoute:
      format: singleChoice
      prompt: Was frisst ein Regenwurm?
      correct: altes Laub @fallen-leaf
      wrong: [Plastikbecher @yogurt-cup]
      help: [Er lebt von Pflanzenresten.]
      solution: [Er frisst **altes Laub** und macht Erde daraus.]
  - id: fehlwurf
    difficulty: 2
    format: tapImage
    prompt: Das alles lag im Biomüll. Was gehört nicht hinein? Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[(Salatblatt) @leafy-green, (Apfelrest) @apple-core, (Saftpäckchen) @beverage-box], [(Laub) @fallen-leaf, (Bananenschale) @banana-peel, (welke Blume) @wilted-flower]] }
    answer: [Saftpäckchen]
    help:
      - Fünf Dinge sind in der Natur gewachsen.
      - Eines kommt aus einer Fabrik.
    solution:
      - Im **Saftpäckchen** steckt Folie aus Kunststoff. Sie verrottet nicht.
      - Es gehört zu den Verpackungen aus Plastik und Metall.
    altRoute:
      format: singleChoice
      prompt: Was davon ist eine Verpackung?
      correct: Saftpäckchen @beverage-box
      wrong: [Salatblatt @leafy-green]
      help: [In eine Verpackung wird etwas eingefüllt.]
      solution: [Das **Saftpäckchen** ist eine Verpackung und kein Pflanzenrest.]
  - id: muell-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Die Klasse zählt ihren Müll. Wie viele Teile sind Biomüll?
    figure: &wasteTally { type: tallyChart, rows: [{ label: Apfelreste, picture: apple-core, value: 5 }, { label: Joghurtbecher, picture: yogurt-cup, value: 4 }, { label: Bananenschalen, picture: banana-peel, value: 3 }] }
    answer: 8
    help:
      - Entscheide erst, welche Zeilen zum Biomüll gehören.
      - Zähle nur die Striche bei den Obstresten.
    solution:
      - Apfelreste und Bananenschalen sind Biomüll, die Becher nicht.
      - 5 Apfelreste und 3 Schalen sind zusammen **8** Teile.
    altRoute:
      format: tapImage
      prompt: Welche Zeile zeigt keinen Biomüll? Tippe darauf.
      figure: *wasteTally
      answer: [Joghurtbecher]
      help: [Suche das Ding aus Kunststoff.]
      solution: [Die **Joghurtbecher** sind kein Biomüll. Sie zählen nicht mit.]
  - id: weg-des-glases
    difficulty: 3
    format: dragOrder
    prompt: Wie wird aus Altglas eine neue Flasche? Beginne am Container.
    figure: (Flasche) @glass-bottle
    order: [Altglas einwerfen, zur Glasfabrik fahren, Scherben schmelzen, Flasche formen, Saft einfüllen]
    help:
      - Der heiße Ofen steht in der Fabrik.
      - Hartes Glas lässt sich nicht in eine Form bringen.
    solution:
      - Das Altglas wird **eingeworfen** und **zur Glasfabrik** gefahren.
      - Dort wird es **geschmolzen** und neu **geformt**. Zuletzt wird **Saft eingefüllt**.
    altRoute:
      format: singleChoice
      prompt: Wann kann man Glas formen?
      correct: wenn es heiß und weich ist
      wrong: [wenn es kalt und hart ist]
      help: [Bei Kerzenwachs ist es ähnlich.]
      solution: [Glas muss **heiß und weich** sein. Darum wird es zuerst geschmolzen.]
  - id: fruehstueck-ohne-muell
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Bei wem bleibt nach der Pause kein Müll übrig?
    listen: Paul hat sein Brot in Folie gewickelt. Samira hat eine Brotdose und eine Trinkflasche. Lotte trinkt ein Päckchen Saft.
    correct: Samira @girl-medium-dark
    wrong: [Paul @boy-light, Lotte @girl-medium-light]
    help:
      - Merke dir, worin jedes Kind sein Frühstück hat.
      - Wer kann alles spülen und morgen wieder benutzen?
    solution:
      - Folie und Päckchen werden weggeworfen.
      - '**Samira** nimmt Dose und Flasche wieder mit nach Hause.'
    altRoute:
      format: singleChoice
      prompt: Was kannst du ein ganzes Schuljahr lang benutzen?
      figure: (Pausenbrot) @sandwich
      correct: eine Brotdose
      wrong: [ein Stück Folie]
      help: [Was reißt nicht beim Auspacken?]
      solution: [Eine **Brotdose** hält lange und macht keinen Müll.]
  - id: teekanne-ins-altglas
    difficulty: 3
    format: trueFalse
    prompt: Eine kaputte Kanne aus Porzellan gehört ins Altglas.
    figure: (Teekanne) @teapot
    answer: false
    help:
      - Nicht alles, was Scherben macht, ist Glas.
      - Im Ofen muss alles gleich gut schmelzen.
    solution:
      - Der Satz stimmt nicht. Porzellan schmilzt nicht mit und verdirbt das neue Glas.
      - Die Kanne gehört in den **Restmüll**.
    altRoute:
      format: singleChoice
      prompt: Ins Altglas dürfen nur Verpackungen aus Glas. Was darf hinein?
      correct: Gurkenglas @jar
      wrong: [Teekanne @teapot]
      help: [Worin wurde im Laden ein Lebensmittel verkauft?]
      solution: [Das **Gurkenglas** ist eine Verpackung aus Glas.]
  - id: vermeiden-oder-trennen
    difficulty: 3
    format: sorting
    prompt: Wird hier Müll vermieden oder nur getrennt? Sortiere.
    groups:
      - { category: vermieden, items: [Hose flicken @jeans, Buch ausleihen @open-book] }
      - { category: getrennt, items: [Karton ins Altpapier @package, Schale zum Biomüll @banana-peel] }
    help:
      - Vermeiden heißt, dass gar kein Abfall entsteht.
      - Prüfe bei jeder Karte, ob etwas in einer Tonne landet.
    solution:
      - Wer flickt oder ausleiht, wirft nichts weg. So wird Müll **vermieden**.
      - Karton und Schale sind schon Abfall. Sie werden **getrennt**.
    altRoute:
      format: trueFalse
      prompt: Eine geflickte Hose kannst du weiter tragen.
      figure: (Hose) @jeans
      answer: true
      help: [Was ist nach dem Flicken mit dem Loch?]
      solution: [Der Satz stimmt. So wird die Hose nicht zu Müll.]
  - id: mehrwegflasche
    difficulty: 3
    format: dragOrder
    prompt: Du hast eine volle Mehrwegflasche gekauft. Was passiert nacheinander? Ordne.
    figure: (Flasche) @glass-bottle
    order: [austrinken, zurückgeben, in der Fabrik spülen, neu füllen]
    help:
      - Der Laden nimmt nur leere Flaschen an.
      - Ein frisches Getränk kommt nur in eine saubere Flasche.
    solution:
      - Du **trinkst** sie aus und **gibst sie zurück**. Dafür bekommst du das Pfand.
      - In der Fabrik wird sie **gespült** und **neu gefüllt**, bis zu 50 Mal.
    altRoute:
      format: singleChoice
      prompt: Was passiert mit einer Mehrwegflasche?
      correct: Sie wird oft gefüllt.
      wrong: [Sie wird einmal gefüllt.]
      help: [Sie macht ihren Weg mehr als einmal.]
      solution: [Sie wird **oft gefüllt**. Vorher muss sie jedes Mal sauber sein.]
  - id: glas-nach-farben
    difficulty: 3
    format: singleChoice
    prompt: Warum wird weißes Altglas getrennt von buntem gesammelt?
    figure: { type: scene, backdrop: plain, rows: [[(klares Glas) @jar, (grüne Flasche) @glass-bottle]] }
    correct: Es soll farblos bleiben.
    wrong: [Buntes Glas ist giftig., Buntes Glas schmilzt nicht.]
    help:
      - Im Ofen fließen alle Scherben zusammen.
      - Denk an einen bunten Pinsel im klaren Wasser.
    solution:
      - Schon wenig buntes Glas färbt beim Schmelzen alles ein.
      - Weißes Glas **soll farblos bleiben**. Darum hat es einen eigenen Container.
    altRoute:
      format: singleChoice
      prompt: Grüne Farbe tropft in klares Wasser. Was passiert?
      figure: (Glas Wasser) @drinking-water
      correct: Alles wird grünlich.
      wrong: [Alles bleibt farblos.]
      help: [Wie sieht dein Becher beim Malen aus?]
      solution: ['**Alles wird grünlich.** So ist es auch bei geschmolzenem Glas.']
  - id: roller-weitergeben
    difficulty: 3
    format: multipleChoice
    prompt: Dein Roller ist heil, aber zu klein. Wie wird er nicht zu Müll?
    figure: (Roller) @kick-scooter
    correct: [verschenken, verkaufen, tauschen]
    wrong: [zum Sperrmüll geben, im Wald abstellen]
    help:
      - Für ein jüngeres Kind passt er genau.
      - Suche alle Wege, auf denen er zu so einem Kind kommt.
    solution:
      - Du kannst ihn **verschenken**, **verkaufen** oder **tauschen**.
      - Dann fährt ein anderes Kind damit, und es muss kein neuer gebaut werden.
    altRoute:
      format: singleChoice
      prompt: Wo finden gebrauchte Spielsachen ein neues Zuhause?
      figure: (Teddy) @teddy-bear
      correct: auf dem Flohmarkt
      wrong: [in der Mülltonne]
      help: [Wo schauen sich andere Kinder um?]
      solution: [Sie werden **auf dem Flohmarkt** verkauft und weiter benutzt.]
  - id: papier-sparen
    difficulty: 3
    format: clozeSelect
    prompt: Warum hilft Altpapier der Natur? Ergänze.
    figure: (Zeitung) @rolled-up-newspaper
    text: Frisches Papier macht man aus _. Hefte aus Altpapier schonen darum _.
    gaps: [[Holz, Sand, Erdöl], [die Wälder, die Strände, die Wüsten]]
    help:
      - Papier besteht aus feinen Fasern von großen Pflanzen.
      - Für diese Fasern wird etwas gefällt. Wo wächst es?
    solution:
      - Für frisches Papier braucht man **Holz**.
      - Mit Altpapier werden weniger Bäume gefällt. Das schont **die Wälder**.
    altRoute:
      format: singleChoice
      prompt: Papier besteht aus Pflanzenfasern. Woher können sie kommen?
      correct: vom Baum @evergreen-tree
      wrong: [vom Felsen @rock]
      help: [Was davon lebt und wächst?]
      solution: [Die Fasern kommen **vom Baum**. Sie stecken im Holz.]
