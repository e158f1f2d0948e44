title: Europa und die Welt
order: 4
picture: globe-showing-europe-africa
competenceArea: Geographische Perspektive
prerequisites: [generalStudies-4-deutschland]
exercises:
  - id: europa-finden
    difficulty: 1
    format: tapImage
    prompt: Auf welchem Kontinent liegt Deutschland? Tippe darauf.
    figure: { type: diagram, picture: continents }
    answer: [Europa]
    help:
      - Unser Kontinent ist eher klein und hat viele Halbinseln.
      - Er liegt nördlich von Afrika.
    solution:
      - Deutschland liegt mitten in **Europa**.
      - Auf dieser Karte findest du Europa oben in der Mitte.
    altRoute:
      format: tapImage
      prompt: Tippe auf den Kontinent direkt über Afrika.
      figure: { type: diagram, picture: continents, captionedRegions: [Afrika] }
      answer: [Europa]
      help: [Nur ein schmales Meer liegt dazwischen.]
      solution: [Das ist **Europa**.]
  - id: kontinente-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Jeder Kontinent hat hier eine eigene Farbe, einer ist weiß. Wie viele Kontinente zeigt die Karte?
    figure: { type: diagram, picture: continents }
    answer: 7
    help:
      - Zähle die Farben der Landflächen von links nach rechts.
      - Vergiss das Eis am unteren Rand nicht.
    solution:
      - Es sind Nordamerika, Südamerika, Europa, Afrika, Asien, Australien und die Antarktis.
      - Die Karte zeigt also **7** Kontinente.
    altRoute:
      format: numberInput
      prompt: Links liegt Amerika. In wie viele Farben ist es geteilt?
      figure: { type: diagram, picture: continents }
      answer: 2
      help: [Eine schmale Landbrücke verbindet die Teile.]
      solution: [Nordamerika und Südamerika zählen hier als **2** Kontinente.]
  - id: asien
    difficulty: 1
    format: tapImage
    prompt: Asien ist der größte Kontinent. Dort liegen China und Indien. Tippe darauf.
    figure: { type: diagram, picture: continents }
    answer: [Asien]
    help:
      - Dieser Kontinent hängt mit Europa zusammen.
      - Von uns aus liegt er im Osten.
    solution:
      - Die große Fläche rechts oben ist **Asien**.
      - Dort leben mehr Menschen als auf jedem anderen Kontinent.
    altRoute:
      format: singleChoice
      prompt: Asien liegt östlich von Europa. Wo ist das auf der Karte?
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      correct: rechts von Europa
      wrong: [links von Europa]
      help: [Suche das O.]
      solution: [Osten ist **rechts**.]
  - id: tiere-der-welt
    difficulty: 1
    format: matchPairs
    prompt: Wo leben diese Tiere in freier Natur? Verbinde.
    pairs: [[Känguru @kangaroo, Australien], [Giraffe @giraffe, Afrika], [Panda @panda, Asien]]
    help:
      - Der Panda frisst Bambus in den Bergen von China.
      - Giraffen teilen sich die Savanne mit Zebras und Löwen.
    solution:
      - Giraffen leben in **Afrika**, Pandas in **Asien**.
      - Kängurus hüpfen durch **Australien**.
    altRoute:
      format: singleChoice
      prompt: Pandas leben in China. Zu welchem Kontinent gehört China?
      correct: Asien
      wrong: [Afrika]
      help: [Auch Japan und Indien liegen dort.]
      solution: [China liegt in **Asien**.]
  - id: europaflagge
    difficulty: 1
    format: singleChoice
    prompt: Wofür steht diese Flagge?
    figure: (zwölf goldene Sterne auf Blau) @flag-european-union
    correct: Europäische Union
    wrong: [Vereinigte Staaten, Vereinte Nationen]
    help:
      - Du findest den Sternenkreis auf unseren Autokennzeichen.
      - Er ist auch auf jedem Euroschein zu sehen.
    solution:
      - Das ist die Flagge der **Europäischen Union**, kurz EU.
      - Der Kreis aus zwölf Sternen steht für Zusammenhalt.
    altRoute:
      format: singleChoice
      prompt: Der Sternenkreis ist auch auf dem Euro. Nach welchem Kontinent ist dieses Geld benannt?
      correct: Europa
      wrong: [Amerika]
      help: [Vergleiche die ersten Buchstaben.]
      solution: [Der Euro ist nach **Europa** benannt.]
  - id: flaggen
    difficulty: 1
    format: matchPairs
    prompt: Zu welchem Land gehört die Flagge? Verbinde.
    pairs:
      - [(Blau-Weiß-Rot) @flag-france, Frankreich]
      - [(Grün-Weiß-Rot) @flag-italy, Italien]
      - [(weißes Kreuz auf Rot) @flag-switzerland, Schweiz]
    help:
      - Eine Flagge hat die Farben von Basilikum, Mozzarella und Tomate.
      - Das kleine Land in den Alpen hat eine quadratische Flagge.
    solution:
      - Blau-Weiß-Rot gehört zu **Frankreich**, Grün-Weiß-Rot zu **Italien**.
      - Die **Schweiz** hat ein weißes Kreuz auf Rot.
    altRoute:
      format: singleChoice
      prompt: Diese Flagge hängt an vielen Pizzerien. Aus welchem Land kommt die Pizza?
      figure: (Grün-Weiß-Rot) @flag-italy
      correct: Italien
      wrong: [Frankreich]
      help: [Von dort kommen auch Spaghetti.]
      solution: [Pizza und Flagge gehören zu **Italien**.]
  - id: blauer-planet
    difficulty: 1
    format: trueFalse
    prompt: Auf der Erde gibt es mehr Meer als Land.
    figure: { type: diagram, picture: continents }
    answer: true
    help:
      - Das Meer ist auf der Karte hellblau.
      - Schiebe in Gedanken alle Kontinente zusammen. Füllen sie die halbe Karte?
    solution:
      - Der Satz stimmt. Meere bedecken **mehr als zwei Drittel** der Erde.
      - Darum heißt sie auch der Blaue Planet.
    altRoute:
      format: singleChoice
      prompt: Die Erde heißt auch Blauer Planet. Was ist das viele Blau?
      figure: (Erde) @globe-showing-americas
      correct: Wasser
      wrong: [Wald]
      help: [Darauf fahren Schiffe.]
      solution: [Das Blau ist das **Wasser** der Meere.]
  - id: aequator
    difficulty: 1
    format: singleChoice
    prompt: Die rote Linie teilt die Erde in eine Nordhälfte und eine Südhälfte. Wie heißt sie?
    figure:
      type: drawing
      label: Eine Erdkugel mit einer roten Linie um die Mitte
      width: 300
      height: 150
      svg: '<circle cx="150" cy="75" r="68" fill="#8FCDF3"/><path d="M128 46l22-4 22 8 8 16 10 2-12 18-4 20-14 14-8-22-2-22-20-4-8-12zM134 36l8-16 26-6 24 16 12 22-18 4-12-14-22-6z" fill="#8CCB6B"/><path d="M82 75h136" stroke="#D93425" stroke-width="4"/>'
    correct: Äquator
    wrong: [Erdachse, Polarkreis]
    help:
      - Die Linie ist von beiden Polen gleich weit entfernt.
      - Sie läuft außen herum wie ein Gürtel und nicht durch die Kugel hindurch.
    solution:
      - Die gedachte Linie um die Mitte der Erde heißt **Äquator**.
      - Sie ist etwa 40 000 Kilometer lang.
    altRoute:
      format: trueFalse
      prompt: Ein Polarkreis liegt in der Nähe von Nordpol oder Südpol.
      answer: true
      help: [Achte auf die ersten drei Buchstaben.]
      solution: [Er liegt nahe am **Pol**. Die Linie in der Mitte heißt anders.]
  - id: hauptstaedte
    difficulty: 2
    format: matchPairs
    prompt: Verbinde jedes Land mit seiner Hauptstadt.
    pairs:
      - [Frankreich @flag-france, Paris]
      - [Italien @flag-italy, Rom]
      - [Polen @flag-poland, Warschau]
      - [Österreich @flag-austria, Wien]
    help:
      - Wo steht der Eiffelturm, und wo das Kolosseum?
      - In Wien spricht man Deutsch.
    solution:
      - Zu Frankreich gehört **Paris**, zu Italien **Rom**.
      - Polens Hauptstadt ist **Warschau**, Österreichs Hauptstadt ist **Wien**.
    altRoute:
      format: singleChoice
      prompt: In Paris spricht man Französisch. In welchem Land liegt die Stadt?
      correct: Frankreich
      wrong: [Österreich]
      help: [Die Sprache klingt wie das Land.]
      solution: [Paris liegt in **Frankreich**.]
  - id: nachbarstaaten
    difficulty: 2
    format: multipleChoice
    prompt: Welche Staaten grenzen direkt an Deutschland?
    correct: [Niederlande, Tschechien, Luxemburg]
    wrong: [Italien, Spanien]
    help:
      - Zu einem Nachbarn kommst du, ohne durch ein anderes Land zu fahren.
      - Zwei der Staaten liegen weit im Süden am Mittelmeer.
    solution:
      - Die **Niederlande** und **Luxemburg** grenzen im Westen an uns, **Tschechien** im Osten.
      - Nach Italien und Spanien fährst du erst durch andere Länder.
    altRoute:
      format: singleChoice
      prompt: Ein Zug fährt von Deutschland durch Österreich nach Italien. Welches Land grenzt direkt an Deutschland?
      correct: Österreich @flag-austria
      wrong: [Italien @flag-italy]
      help: [In welches Land kommt der Zug gleich hinter der deutschen Grenze?]
      solution: [Unser Nachbar ist **Österreich**. Italien liegt erst dahinter.]
  - id: land-oder-kontinent
    difficulty: 2
    format: sorting
    prompt: Stadt, Land oder Kontinent? Sortiere.
    groups:
      - { category: Stadt, items: [London, Madrid] }
      - { category: Land, items: [Türkei, Brasilien] }
      - { category: Kontinent, items: [Afrika, Asien] }
    help:
      - Städte liegen in Ländern, und Länder liegen auf Kontinenten.
      - Länder haben eine eigene Nationalmannschaft.
    solution:
      - London und Madrid sind **Städte**. Die Türkei und Brasilien sind **Länder**.
      - Afrika und Asien sind **Kontinente**. Allein Afrika hat mehr als 50 Länder.
    altRoute:
      format: singleChoice
      prompt: Ägypten, Kenia und Ghana liegen alle in Afrika. Was ist Afrika?
      correct: ein Kontinent
      wrong: [ein einzelnes Land]
      help: [Es umfasst viele Staaten.]
      solution: [Afrika ist **ein Kontinent**.]
  - id: weltadresse
    difficulty: 2
    format: dragOrder
    prompt: Jule schreibt ihre Adresse für Außerirdische. Ordne vom kleinsten zum größten Gebiet.
    order: [Erfurt, Thüringen, Deutschland, Europa, Erde]
    help:
      - Jedes Gebiet liegt ganz im nächsten.
      - Beginne mit der Stadt. Dann kommt ihr Bundesland.
    solution:
      - Die Stadt **Erfurt** liegt im Bundesland **Thüringen** und damit in **Deutschland**.
      - Deutschland gehört zu **Europa**, einem Kontinent der **Erde**.
    altRoute:
      format: singleChoice
      prompt: Was ist größer?
      figure: { type: diagram, picture: germany, captionedRegions: [Thüringen] }
      correct: Deutschland
      wrong: [Thüringen]
      help: [Eines ist nur ein Teil der Karte.]
      solution: [Thüringen ist ein Teil von **Deutschland**.]
  - id: atlantik
    difficulty: 2
    format: singleChoice
    prompt: Welcher Ozean liegt zwischen Afrika und Südamerika?
    figure: { type: diagram, picture: continents, markedRegions: [Afrika, Südamerika] }
    correct: Atlantischer Ozean
    wrong: [Pazifischer Ozean, Indischer Ozean]
    help:
      - Indien liegt in Asien, also auf der anderen Seite von Afrika.
      - Denselben Ozean überquerte Kolumbus von Spanien aus.
    solution:
      - Dazwischen liegt der **Atlantische Ozean**, kurz Atlantik.
      - Der Pazifik liegt zwischen Amerika und Asien.
    altRoute:
      format: singleChoice
      prompt: Frankreichs Westküste heißt Atlantikküste. Über welchen Ozean geht es von dort nach Amerika?
      correct: Atlantik
      wrong: [Pazifik]
      help: [Die Küste ist nach ihm benannt.]
      solution: [Der **Atlantik** trennt Amerika von Europa und Afrika.]
  - id: euro-ueberall
    difficulty: 2
    format: trueFalse
    prompt: Alle Länder Europas haben den Euro als Geld.
    figure: { type: money, cents: [1000, 200, 100] }
    answer: false
    help:
      - Hast du schon von Franken oder Pfund gehört?
      - Überlege, warum manche Reisende Geld umtauschen.
    solution:
      - Der Satz stimmt nicht. Viele Länder haben den Euro, aber **nicht alle**.
      - In der Schweiz zahlt man mit Franken, in Großbritannien mit Pfund.
    altRoute:
      format: singleChoice
      prompt: Dieses Preisschild hängt in der Schweiz. Wie heißt das Geld dort?
      figure: { type: text, text: 3 Franken, picture: chocolate-bar, isSpoken: true }
      correct: Franken
      wrong: [Euro]
      help: [Lies das Wort hinter der Zahl.]
      solution: [Die Schweiz liegt in Europa und hat den **Franken**.]
  - id: postkarte-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör den Urlaubsgruß. Aus welchem Land kommt er?
    listen: Viele Grüße vom Mittelmeer! Gestern haben wir einen Vulkan gesehen. Auf der Karte sieht das Land aus wie ein Stiefel. Morgen fahren wir nach Rom.
    correct: Italien
    wrong: [Spanien, Griechenland, Norwegen]
    help:
      - Achte auf die Form des Landes und auf die Stadt.
      - In diesem Land liegen auch Venedig und Pisa.
    solution:
      - Wie ein Stiefel ragt **Italien** ins Mittelmeer.
      - Rom ist seine Hauptstadt. Ätna und Vesuv sind seine bekanntesten Vulkane.
    altRoute:
      format: singleChoice
      prompt: In Rom sprechen die Menschen Italienisch. Wo liegt Rom?
      correct: in Italien
      wrong: [in Spanien]
      help: [Der Name der Sprache verrät es.]
      solution: [Rom liegt **in Italien**.]
  - id: suedpol
    difficulty: 2
    format: tapImage
    prompt: Auf welchem Kontinent liegt der Südpol? Tippe darauf.
    figure: { type: diagram, picture: continents }
    answer: [Antarktis]
    help:
      - Südlicher als dort geht es nicht.
      - Der Kontinent ist fast ganz von Eis bedeckt.
    solution:
      - Der Südpol liegt in der **Antarktis**, ganz unten auf der Karte.
      - Sie ist der kälteste Kontinent. An ihren Küsten leben Pinguine.
    altRoute:
      format: tapImage
      prompt: In welcher Richtung suchst du den Südpol? Tippe darauf.
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      answer: [S]
      help: [Die Richtung steckt in seinem Namen.]
      solution: [Du suchst im **Süden**. Das ist unten.]
  - id: weltreise
    difficulty: 3
    format: sequenceRhythm
    prompt: Du fliegst von Europa nach Afrika, dann quer über den Ozean nach Südamerika und zuletzt zum Südpol. Tippe die drei Flugrichtungen.
    figure: { type: diagram, picture: continents }
    pads: [Norden, Osten, Süden, Westen]
    answer: [Süden, Westen, Süden]
    help:
      - Suche die Kontinente und verbinde sie auf kurzem Weg mit dem Finger.
      - Übersetze dann oben, unten, links und rechts in Himmelsrichtungen.
    solution:
      - Afrika liegt im **Süden** von Europa. Nach Südamerika geht es nach **Westen**.
      - Zum Südpol fliegst du wieder nach **Süden**.
    altRoute:
      format: singleChoice
      prompt: In welche Richtung fliegst du von Europa nach Afrika?
      figure: { type: diagram, picture: continents, captionedRegions: [Europa, Afrika] }
      correct: nach Süden
      wrong: [nach Norden]
      help: [Dein Finger wandert nach unten.]
      solution: [Du fliegst **nach Süden**.]
  - id: kontinent-raetsel
    difficulty: 3
    format: tapImage
    prompt: Im Westen liegt der Atlantik, im Osten der Indische Ozean, im Norden das Mittelmeer. Tippe auf diesen Kontinent.
    figure: { type: diagram, picture: continents }
    answer: [Afrika]
    help:
      - Das Mittelmeer ist das schmale Meer an Europas Südküste.
      - Gesucht ist der Kontinent an seinem anderen Ufer.
    solution:
      - Südlich vom Mittelmeer liegt **Afrika**.
      - Es liegt zwischen dem Atlantik und dem Indischen Ozean.
    altRoute:
      format: singleChoice
      prompt: Das Meer liegt nördlich von dir. Wo bist du dann vom Meer aus gesehen?
      correct: südlich
      wrong: [nördlich]
      help: [Nimm die Gegenrichtung.]
      solution: [Du bist **südlich** vom Meer.]
  - id: weihnachten-im-sommer
    difficulty: 3
    format: clozeSelect
    prompt: Im Januar ruft Mats seine Tante in Sydney in Australien an. Ergänze.
    figure: { type: diagram, picture: continents, markedRegions: [Australien] }
    text: Australien liegt auf der _. Dort ist im Januar _.
    gaps: [[Südhalbkugel, Nordhalbkugel], [Sommer, Winter, Herbst]]
    help:
      - Liegt Australien auf derselben Seite des Äquators wie wir?
      - Auf der anderen Hälfte der Erde sind die Jahreszeiten vertauscht.
    solution:
      - Australien liegt auf der **Südhalbkugel**.
      - Wenn wir Winter haben, ist dort **Sommer**.
    altRoute:
      format: singleChoice
      prompt: Bei uns ist Winter. Welche Jahreszeit ist das Gegenteil?
      figure: (Schneemann) @snowman
      correct: Sommer
      wrong: [Herbst]
      help: [Sie ist ein halbes Jahr entfernt.]
      solution: [Das Gegenteil ist der **Sommer**.]
  - id: klima-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du reist vom Nordpol über Deutschland bis zum Äquator in Afrika. Ordne, was du unterwegs siehst.
    order: [Eis mit Eisbären @polar-bear, Laubwald @deciduous-tree, Sahara mit Kamelen @camel, Regenwald mit Gorillas @gorilla]
    help:
      - Welche Landschaft kennst du aus Deutschland?
      - Nordafrika ist sehr trocken. Am Äquator regnet es dagegen viel.
    solution:
      - Am Pol liegt **Eis**, bei uns wächst **Laubwald**.
      - In Nordafrika folgt die **Sahara** und am Äquator der warme **Regenwald**.
    altRoute:
      format: singleChoice
      prompt: Am Äquator ist es warm und oft sehr nass. Was passt dazu?
      correct: Regenwald
      wrong: [Sandwüste]
      help: [Pflanzen lieben Wärme und Wasser.]
      solution: [Dort wächst **Regenwald**. Er ist das Ziel der Reise.]
  - id: eisbaer-pinguin
    difficulty: 3
    format: singleChoice
    prompt: Warum fressen Eisbären in freier Natur keine Pinguine?
    figure: { type: scene, backdrop: plain, rows: [[(Eisbär) @polar-bear, (Pinguin) @penguin]] }
    correct: Sie begegnen sich nie.
    wrong: [Pinguine fliegen davon., Eisbären fressen nur Pflanzen.]
    help:
      - Auf der Erde gibt es zwei große Eisgebiete.
      - Überlege, welches Tier in der Arktis lebt und welches in der Antarktis.
    solution:
      - Eisbären leben rund um den Nordpol. Pinguine leben weit im Süden der Erde.
      - Darum **begegnen sie sich nie**.
    altRoute:
      format: trueFalse
      prompt: Nordpol und Südpol liegen nah beieinander, weil es an beiden kalt ist.
      figure: (Erde) @globe-showing-europe-africa
      answer: false
      help: [Zeige beide auf der Kugel.]
      solution: [Sie liegen an **entgegengesetzten** Enden der Erde.]
  - id: was-ist-die-eu
    difficulty: 3
    format: multipleChoice
    prompt: Familie Costa zieht von Portugal nach Deutschland. Beide Länder sind in der EU. Was gilt?
    figure: (Flagge der EU) @flag-european-union
    correct: [Die Eltern dürfen hier arbeiten., Der Notruf ((112|eins eins zwei)) gilt auch hier.]
    wrong: [Alle Gesetze sind genau gleich., Die Regierung ist dieselbe.]
    help:
      - In der EU bleibt jedes Land ein eigener Staat.
      - Gemeinsame Regeln sollen Reisen und Umziehen erleichtern.
    solution:
      - Bürger der EU dürfen in jedem Mitgliedsland **arbeiten**. Überall gilt derselbe **Notruf**.
      - Trotzdem hat jedes Land seine eigene Regierung und viele eigene Gesetze.
    altRoute:
      format: singleChoice
      prompt: Was ist die EU?
      correct: ein Bund vieler Staaten
      wrong: [ein einziges großes Land]
      help: [Frankreich und Polen haben eigene Regierungen.]
      solution: [In der EU arbeiten **viele Staaten** zusammen.]
  - id: europa-und-eu
    difficulty: 3
    format: trueFalse
    prompt: Ein Land kann in Europa liegen, ohne zur Europäischen Union zu gehören.
    answer: true
    help:
      - Das eine ist ein Kontinent, das andere so etwas wie ein Verein.
      - Wird man Mitglied, nur weil man in der Nähe wohnt?
    solution:
      - Der Satz stimmt. Europa ist ein Kontinent. Der EU muss ein Land erst **beitreten**.
      - Die Schweiz und Norwegen zum Beispiel sind keine Mitglieder.
    altRoute:
      format: trueFalse
      prompt: Alle Kinder eines Ortes sind von selbst Mitglied im Sportverein.
      figure: (Fußball) @soccer-ball
      answer: false
      help: [Denk an die Anmeldung.]
      solution: [Man muss erst **beitreten**. Bei der EU ist es ähnlich.]
  - id: zeitzonen
    difficulty: 3
    format: singleChoice
    prompt: Die Tabelle zeigt denselben Augenblick im Januar. Wo stehen Kinder wohl gerade für die Schule auf?
    figure: { type: table, rows: [[Stadt, Uhrzeit], [New York, 7 Uhr], [Berlin, 13 Uhr], [Tokio, 21 Uhr]] }
    correct: in New York
    wrong: [in Berlin, in Tokio, in allen drei Städten]
    help:
      - Die Sonne geht nicht überall gleichzeitig auf.
      - Ordne jeder Uhrzeit Morgen, Mittag oder Abend zu.
    solution:
      - In **New York** ist es 7 Uhr am Morgen. In Tokio ist schon Abend.
      - Weil die Erde sich dreht, gibt es verschiedene Zeitzonen.
    altRoute:
      format: matchPairs
      prompt: Welche Tageszeit ist das? Verbinde.
      pairs: [[7 Uhr, Morgen], [21 Uhr, Abend]]
      help: [Wann klingelt dein Wecker?]
      solution: [Um 7 Uhr ist **Morgen**.]
  - id: weite-wege
    difficulty: 3
    format: dragOrder
    prompt: Wie weit reist das Obst bis zu einem Laden in Deutschland? Ordne vom kürzesten zum längsten Weg.
    order: [Apfel aus Polen @red-apple, Mandarine aus Spanien @tangerine, Ananas aus Ghana @pineapple, Kiwi aus Neuseeland @kiwi-fruit]
    help:
      - Zwei Länder liegen in Europa. Eines davon ist unser Nachbar.
      - text: Ghana liegt in Afrika. Neuseeland liegt noch hinter Australien.
        figure: { type: diagram, picture: continents, captionedRegions: [Europa, Afrika, Australien] }
    solution:
      - Am nächsten liegt **Polen**, dann **Spanien**, dann **Ghana**.
      - Am anderen Ende der Welt liegt **Neuseeland**. Lange Wege brauchen viel Treibstoff.
    altRoute:
      format: singleChoice
      prompt: Was ist weiter von Europa entfernt?
      figure: { type: diagram, picture: continents, captionedRegions: [Europa, Afrika, Australien] }
      correct: Australien
      wrong: [Afrika]
      help: [Miss mit zwei Fingern.]
      solution: [Viel weiter ist es nach **Australien**.]
