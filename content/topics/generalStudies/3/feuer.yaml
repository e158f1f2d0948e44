title: Feuer
order: 5
picture: fire
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-2-wetter-und-luft]
exercises:
  - id: brennbar
    difficulty: 1
    format: sorting
    prompt: Was kann an einer Kerzenflamme Feuer fangen? Sortiere.
    groups:
      - { category: brennt, items: [Zeitung @newspaper, trockenes Laub @fallen-leaf, Karton @package] }
      - { category: brennt nicht, items: [Stein @rock, Glasflasche @glass-bottle, Nagel @iron-nail] }
    help:
      - Überlege, aus welchem Material jedes Ding ist.
      - Was würde nach einem Lagerfeuer noch in der Asche liegen?
    solution:
      - Papier, Pappe und trockenes Laub **brennen** leicht.
      - Stein, Glas und ein Nagel werden heiß, aber sie **brennen nicht**.
    altRoute:
      format: singleChoice
      prompt: Was legt man als Schutz rund um ein Lagerfeuer?
      correct: Steine @rock
      wrong: [Zeitungen @newspaper]
      help: [Der Rand soll die Flammen aufhalten.]
      solution: [Man nimmt **Steine**. Sie brennen nicht.]
  - id: feuerwehr-waehlen
    difficulty: 1
    format: sequenceRhythm
    prompt: Es brennt, und du bist in Sicherheit. Wähle den Notruf der Feuerwehr.
    figure: (Feuerwehrauto) @fire-engine
    pads: [0, 1, 2, 9]
    answer: [1, 1, 2]
    help:
      - Die Nummer beginnt mit zwei gleichen Ziffern.
      - Zählst du die ersten beiden Ziffern zusammen, erhältst du die dritte.
    solution:
      - Die Feuerwehr erreichst du unter **((112|eins eins zwei))**.
      - Sag, wo es brennt, und warte auf Rückfragen.
    altRoute:
      format: singleChoice
      prompt: Feuerwehr und Rettungsdienst haben dieselbe Nummer. Welche?
      correct: ((112|eins eins zwei))
      wrong: [((110|eins eins null))]
      help: [Die Nummer mit der Null gehört der Polizei.]
      solution: [Beide haben die **((112|eins eins zwei))**.]
  - id: fluchtweg-schild
    difficulty: 1
    format: matchPairs
    prompt: Was siehst du hier? Verbinde.
    pairs:
      - [(laufende Person an einer Tür) @sign-emergency-exit, Notausgang]
      - [(Pfeile um eine Gruppe) @sign-assembly-point, Sammelstelle]
      - [(rote Flasche mit Schlauch) @fire-extinguisher, Feuerlöscher]
    help:
      - Grüne Schilder führen dich in Sicherheit.
      - Wo läuft jemand hinaus, und wo kommen alle zusammen?
    solution:
      - Durch den **Notausgang** kommst du hinaus. An der **Sammelstelle** treffen sich alle.
      - Mit dem roten **Feuerlöscher** bekämpfen Erwachsene kleine Brände.
    altRoute:
      format: singleChoice
      prompt: Alle Pfeile zeigen zur Mitte. Was sollen die Menschen tun?
      figure: (Pfeile um eine Gruppe) @sign-assembly-point
      correct: sich sammeln
      wrong: [sich verteilen]
      help: [Folge den Pfeilen mit dem Finger.]
      solution: [Hier sollen sich alle **sammeln**.]
  - id: kerze-allein
    difficulty: 1
    format: trueFalse
    prompt: Eine kleine Kerze darf weiterbrennen, wenn alle kurz aus dem Haus gehen.
    figure: (brennende Kerze) @candle
    answer: false
    help:
      - Was kann ein Luftzug mit Flamme und Vorhang machen?
      - Wer würde es bemerken, wenn die Kerze umfällt?
    solution:
      - Der Satz stimmt nicht. Auch eine kleine Flamme kann in Minuten ein Zimmer anzünden.
      - Kerzen werden **gelöscht**, bevor alle hinausgehen.
    altRoute:
      format: trueFalse
      prompt: Aus einer kleinen Flamme kann ein großer Brand werden.
      figure: (Feuer) @fire
      answer: true
      help: [Ein Lagerfeuer beginnt mit einem Streichholz.]
      solution: [Feuer **breitet sich aus**. Darum muss immer jemand aufpassen.]
  - id: kerze-unterlage
    difficulty: 1
    format: singleChoice
    prompt: Ihr macht mit der Lehrerin einen Kerzenversuch. Worauf steht das Teelicht sicher?
    correct: Porzellanteller @fork-and-knife-with-plate
    wrong: [Pappkarton @package, Tageszeitung @newspaper]
    help:
      - Ein Teelicht wird auch unten heiß.
      - Die Unterlage darf selbst nicht brennen können.
    solution:
      - Pappe und Papier fangen leicht Feuer.
      - Der **Porzellanteller** brennt nicht. Er ist eine feuerfeste Unterlage.
    altRoute:
      format: trueFalse
      prompt: Papier und Pappe können brennen.
      figure: (Zeitung) @newspaper
      answer: true
      help: [Beides wird aus Holz gemacht.]
      solution: [Beides **brennt leicht** und taugt nicht als Unterlage.]
  - id: kerzenwachs
    difficulty: 1
    format: tapImage
    prompt: Jedes Feuer braucht einen Brennstoff. Wo steckt er bei der Kerze? Tippe darauf.
    figure:
      type: drawing
      label: Eine brennende Kerze in einem Halter
      width: 300
      height: 200
      svg: '<path d="M150 6q24 32 14 46-14 14-28 0-10-14 14-46z" fill="#FFB02E"/><path d="M150 28q11 18 0 28-11-10 0-28z" fill="#FFE9A8"/><path d="M150 48v20" stroke="#1B2A3D" stroke-width="3"/><rect x="128" y="66" width="44" height="86" rx="5" fill="#E5533D"/><path d="M120 148h60v22h30q0 22-30 22h-60q-30 0-30-22h30z" fill="#98A3AE"/>'
      regions:
        - { label: Flamme, box: [115, 2, 70, 60] }
        - { label: Wachs, box: [115, 66, 70, 78] }
        - { label: Halter, box: [86, 148, 128, 50] }
    answer: [Wachs]
    help:
      - Welcher Teil wird immer weniger, wenn die Kerze lange brennt?
      - Dieser Teil wird weich und kann tropfen.
    solution:
      - Der rote Körper der Kerze ist aus **Wachs**.
      - Die Flamme verbraucht es. Darum wird die Kerze kürzer.
    altRoute:
      format: singleChoice
      prompt: Eine Kerze brennt zwei Stunden. Was ist danach kleiner?
      figure: (Kerze) @candle
      correct: die Kerze
      wrong: [der Halter]
      help: [Metall verbrennt dabei nicht.]
      solution: [Kleiner ist **die Kerze**. Ihr Wachs ist verbrannt.]
  - id: schutzkleidung
    difficulty: 1
    format: multipleChoice
    prompt: Was schützt Feuerwehrleute im Einsatz?
    correct: [Helm @rescue-workers-helmet, dicke Handschuhe @gloves, feste Stiefel @hiking-boot]
    wrong: [Schirmmütze @billed-cap, kurze Hose @shorts]
    help:
      - Bei einem Brand gibt es Hitze, Scherben und fallende Teile.
      - Die Kleidung muss fest sein und die ganze Haut bedecken.
    solution:
      - Der **Helm** schützt vor fallenden Teilen.
      - Dicke **Handschuhe** und **feste Stiefel** halten Hitze und Scherben ab.
    altRoute:
      format: singleChoice
      prompt: Ein Dachziegel fällt herab. Was schützt den Kopf?
      correct: Helm @rescue-workers-helmet
      wrong: [Schirmmütze @billed-cap]
      help: [Was davon ist hart?]
      solution: [Nur der **Helm** hält einen Schlag aus.]
  - id: nutzen-des-feuers
    difficulty: 1
    format: trueFalse
    prompt: Menschen konnten schon Feuer machen, bevor es Streichhölzer und Feuerzeuge gab.
    figure: (Feuer) @fire
    answer: true
    help:
      - Streichhölzer gibt es erst seit etwa 200 Jahren.
      - Womit haben sich die Menschen davor gewärmt, und wie haben sie gekocht?
    solution:
      - Der Satz stimmt. Schon in der Steinzeit schlugen Menschen **Funken** aus besonderen Steinen.
      - Das Feuer gab ihnen Wärme und Licht. Sie konnten damit auch Fleisch braten.
    altRoute:
      format: singleChoice
      prompt: Ein heißer Funke fällt in trockenes Gras. Was kann passieren?
      correct: Das Gras fängt Feuer.
      wrong: [Das Gras wird feucht.]
      help: [So beginnen manche Waldbrände.]
      solution: [Schon ein **Funke** kann ein Feuer entzünden. Ein Streichholz ist dafür nicht nötig.]
  - id: feuerdreieck
    difficulty: 2
    format: multipleChoice
    prompt: Welche drei Dinge braucht ein Feuer?
    figure: (Feuer) @fire
    correct: [Brennstoff, Sauerstoff, genug Hitze]
    wrong: [dichten Rauch, graue Asche]
    help:
      - Was muss schon da sein, bevor es brennt?
      - Zwei der Dinge entstehen erst durch das Feuer.
    solution:
      - Feuer braucht **Brennstoff, Sauerstoff und genug Hitze**.
      - Fehlt eines davon, geht es aus. Rauch und Asche bleiben nur übrig.
    altRoute:
      format: singleChoice
      prompt: Wann gibt es beim Lagerfeuer Asche?
      correct: nach dem Brennen
      wrong: [vor dem Anzünden]
      help: [Woraus entsteht sie?]
      solution: [Asche bleibt **nach dem Brennen** übrig. Das Feuer braucht sie nicht.]
  - id: glas-ueber-kerze
    difficulty: 2
    format: clozeSelect
    prompt: Der Lehrer stülpt ein Glas über ein brennendes Teelicht. Ergänze.
    figure:
      type: drawing
      label: Ein Teelicht unter einem umgedrehten Glas
      width: 300
      height: 120
      svg: '<path d="M112 108V24q0-14 14-14h48q14 0 14 14v84" fill="#E3F3FC" stroke="#5B8FB0" stroke-width="3"/><rect x="132" y="92" width="36" height="16" rx="2" fill="#98A3AE"/><path d="M150 62q16 22 0 30-16-8 0-30z" fill="#FFB02E"/><rect x="80" y="108" width="140" height="7" rx="3" fill="#6E7985"/>'
    text: Die Flamme _, denn ihr fehlt bald _.
    gaps: [[geht aus, wird größer], [Sauerstoff, Wachs, Licht]]
    help:
      - Was kommt nicht mehr an die Flamme heran?
      - Feuer verbraucht denselben Teil der Luft wie du beim Atmen.
    solution:
      - Unter das Glas kommt keine frische Luft.
      - Bald reicht der **Sauerstoff** nicht mehr. Die Flamme **geht aus**.
    altRoute:
      format: trueFalse
      prompt: Durch eine Glaswand strömt frische Luft.
      figure: (Fenster) @window
      answer: false
      help: [Warum öffnest du zum Lüften das Fenster?]
      solution: [Glas ist **dicht**. Die Flamme bekommt keine neue Luft.]
  - id: feueralarm-schule
    difficulty: 2
    format: dragOrder
    prompt: Feueralarm in der Schule! Ordne, was nacheinander geschieht.
    order: [Der Alarm ertönt., Wir stellen uns an der Tür auf., Wir folgen dem Fluchtweg., Wir werden draußen gezählt.]
    help:
      - Woran merkt ihr überhaupt, dass etwas los ist?
      - Erst in Sicherheit wird geprüft, ob alle angekommen sind.
    solution:
      - Beim **Alarm** lasst ihr alles liegen und **stellt euch ruhig an der Tür auf**.
      - Der **Fluchtweg** führt zur Sammelstelle. Dort werdet ihr **gezählt**.
    altRoute:
      format: singleChoice
      prompt: Wo endet der Fluchtweg deiner Klasse?
      correct: an der Sammelstelle
      wrong: [an der Garderobe]
      help: [Jacken und Taschen bleiben im Haus.]
      solution: [Er endet draußen **an der Sammelstelle**.]
  - id: aufgaben-der-feuerwehr
    difficulty: 2
    format: matchPairs
    prompt: Die Feuerwehr hat vier Aufgaben. Verbinde mit dem Beispiel.
    figure: (Feuerwehrfrau) @woman-firefighter-medium-dark
    pairs:
      - [retten, Kind vom Balkon holen]
      - [löschen, Flammen bekämpfen]
      - [bergen, Wrack aus dem See ziehen]
      - [schützen, Sandsäcke stapeln]
    help:
      - Menschen und Tiere werden gerettet, Sachen werden geborgen.
      - Wer schützt, handelt schon vor dem Schaden.
    solution:
      - Die Feuerwehr **rettet** das Kind und **löscht** Flammen.
      - Sie **birgt** das Wrack und **schützt** mit Sandsäcken vor Hochwasser.
    altRoute:
      format: singleChoice
      prompt: Ein Mensch wird aus großer Gefahr geholt. Wie sagt man dazu?
      correct: retten
      wrong: [löschen]
      help: [Danach kommt oft ein Wagen mit Blaulicht und Trage.]
      solution: [Das heißt **retten**.]
  - id: rauchmelder
    difficulty: 2
    format: trueFalse
    prompt: Wenn es nachts brennt, weckt dich der Geruch des Rauchs immer rechtzeitig.
    figure: (Mensch im Bett) @person-in-bed
    answer: false
    help:
      - Womit weckt dich ein Wecker, mit Duft oder mit Lärm?
      - Überlege, warum in Schlafzimmern ein Gerät an der Decke hängt.
    solution:
      - Der Satz stimmt nicht. Im Schlaf **bemerkst du Gerüche kaum**.
      - Darum piept ein Rauchmelder so laut. Er weckt dich rechtzeitig.
    altRoute:
      format: singleChoice
      prompt: Womit bemerkst du einen Rauchmelder im Schlaf?
      correct: Ohr @ear-medium-light
      wrong: [Nase @nose-medium-light]
      help: [Er piept.]
      solution: [Dein **Ohr** passt auch nachts auf. Auf die Nase ist dann kein Verlass.]
  - id: es-brennt-im-zimmer
    difficulty: 2
    format: singleChoice
    prompt: In deinem Zimmer brennt der Vorhang. Der Weg zur Tür ist frei. Was tust du?
    correct: rausgehen und Tür schließen
    wrong: [mich im Schrank verstecken, zuerst mein Spielzeug retten]
    help:
      - Rauch ist giftig und kriecht in jede Ecke.
      - Du musst schnell weg vom Rauch. Er soll dir nicht folgen.
    solution:
      - Du **gehst sofort raus und schließt die Tür**. Sie hält den Rauch auf.
      - Warne die anderen und rufe draußen die ((112|eins eins zwei)). Verstecke dich nie.
    altRoute:
      format: trueFalse
      prompt: Rauch kommt auch durch die Ritzen eines Schranks.
      answer: true
      help: [Rauch kommt überall hin wie Luft.]
      solution: [Ein Versteck **schützt nicht**. Sicher bist du draußen.]
  - id: versuchsregeln
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu, wie Lotta einen Kerzenversuch vorbereitet. Was fehlt noch?
    listen: Lotta bindet ihre Haare zusammen. Sie stellt die Kerze auf ein Blech. Daneben steht ein Eimer Wasser. Lotta ist allein zu Hause.
    correct: ein Erwachsener
    wrong: [eine feste Unterlage, Wasser zum Löschen]
    help:
      - Hake beim Hören ab, was Lotta schon hat.
      - Der letzte Satz ist besonders wichtig.
    solution:
      - An Unterlage, Wasser und Haare hat Lotta gedacht.
      - Es fehlt **ein Erwachsener**. Ohne ihn zündet sie nichts an.
    altRoute:
      format: trueFalse
      prompt: Kinder machen Versuche mit Feuer nur zusammen mit Erwachsenen.
      answer: true
      help: [Wer kann bei einem Missgeschick sofort eingreifen?]
      solution: [Bei Feuer ist **immer ein Erwachsener** dabei.]
  - id: waldbrand-gefahr
    difficulty: 2
    format: singleChoice
    prompt: In welchem Wald ist die Gefahr eines Brandes am größten?
    figure:
      type: table
      rows: [[Wald, letzter Regen, Wetter], [A, gestern, heiß], [B, vor 5 Wochen, heiß], [C, vor 2 Tagen, kühl]]
    correct: Wald B
    wrong: [Wald A, Wald C]
    help:
      - Hitze allein entscheidet nicht. Lies auch die mittlere Spalte.
      - Wo hatten Gras und Zweige am längsten Zeit zum Trocknen?
    solution:
      - In **Wald B** ist nach fünf Wochen ohne Regen alles trocken.
      - Dann reicht ein Funke. Darum macht man im Wald kein Feuer.
    altRoute:
      format: singleChoice
      prompt: Was fängt leichter Feuer?
      correct: trockenes Gras
      wrong: [feuchtes Gras]
      help: [Womit löscht die Feuerwehr?]
      solution: [Ohne Wasser darin brennt **trockenes Gras** sofort.]
  - id: drei-glaeser
    difficulty: 3
    format: tapImage
    prompt: Drei gleiche Teelichter werden zugleich abgedeckt. Welches brennt am längsten? Tippe darauf.
    figure:
      type: drawing
      label: Drei Teelichter unter verschieden großen Gläsern
      width: 300
      height: 150
      svg: '<g fill="#E3F3FC" stroke="#5B8FB0" stroke-width="3"><path d="M14 136V58q0-10 10-10h50q10 0 10 10v78"/><path d="M104 136V20q0-12 12-12h82q12 0 12 12v116"/><path d="M234 136V86q0-8 8-8h34q8 0 8 8v50"/></g><path d="M35 123h28v13H35zM143 123h28v13h-28zM245 123h28v13h-28z" fill="#98A3AE"/><path d="M49 99q13 18 0 24-13-6 0-24zM157 99q13 18 0 24-13-6 0-24zM259 99q13 18 0 24-13-6 0-24z" fill="#FFB02E"/><rect x="4" y="136" width="292" height="7" rx="3" fill="#6E7985"/>'
      regions:
        - { label: mittelgroßes Glas, box: [8, 42, 82, 100] }
        - { label: großes Glas, box: [98, 2, 118, 140] }
        - { label: kleines Glas, box: [226, 70, 66, 72] }
    answer: [großes Glas]
    help:
      - Jede Flamme hat nur die Luft, die mit ihr eingesperrt ist.
      - Wo ist der Vorrat an Sauerstoff am größten?
    solution:
      - Im **großen Glas** ist die meiste Luft.
      - Dort reicht der Sauerstoff am längsten.
    altRoute:
      format: singleChoice
      prompt: Worin ist mehr Luft?
      correct: im leeren Eimer
      wrong: [in der leeren Tasse]
      help: [Luft füllt jedes leere Gefäß ganz aus.]
      solution: [Mehr Luft ist **im Eimer**. Eine Flamme hätte dort mehr Vorrat.]
  - id: loeschen-verstehen
    difficulty: 3
    format: matchPairs
    prompt: Was wird dem Feuer hier vor allem weggenommen? Verbinde.
    pairs:
      - [Deckel auflegen, Sauerstoff]
      - [Gashahn zudrehen, Brennstoff]
      - [Glut mit Wasser kühlen, Hitze]
    help:
      - Was verbrennt eigentlich bei einem Gasherd?
      - Ein Deckel wirkt wie ein Glas über einer Kerze.
    solution:
      - Der Deckel sperrt den **Sauerstoff** aus. Wasser nimmt die **Hitze**.
      - Ist der Hahn zu, kommt kein Gas mehr. Der **Brennstoff** fehlt.
    altRoute:
      format: singleChoice
      prompt: Niemand legt Holz nach. Was fehlt dem Lagerfeuer bald?
      figure: (Holz) @wood
      correct: Brennstoff
      wrong: [Sauerstoff]
      help: [Luft gibt es draußen genug.]
      solution: [Ihm fehlt der **Brennstoff**. Auch Gas ist einer.]
  - id: fettbrand
    difficulty: 3
    format: singleChoice
    prompt: In der Pfanne brennt Öl. Du hältst Abstand. Papa schaltet den Herd aus. Was soll er noch tun?
    figure: { type: scene, backdrop: plain, rows: [[(Pfanne) @cooking, (Feuer) @fire]] }
    correct: einen Metalldeckel auflegen
    wrong: [kaltes Wasser hineingießen, kräftig in die Flammen pusten]
    help:
      - Brennendes Öl darf auf keinen Fall herumspritzen.
      - Wie nimmt man den Flammen die Luft?
    solution:
      - Der **Metalldeckel** erstickt die Flammen.
      - Brennendes Fett löscht man nie mit Wasser. Das Wasser verdampft sofort und schleudert das Feuer hoch.
      - Geht das nicht ohne Gefahr, verlasst ihr die Küche, schließt die Tür und ruft die ((112|eins eins zwei)).
    altRoute:
      format: singleChoice
      prompt: Was passiert, wenn ein Wassertropfen in heißes Öl fällt?
      correct: Es spritzt heftig.
      wrong: [Es bleibt ganz ruhig.]
      help: [Denk an das Zischen beim Braten.]
      solution: [Es **spritzt heftig**. Wasser ist hier also gefährlich.]
  - id: rauch-steigt
    difficulty: 3
    format: clozeSelect
    prompt: Wie verteilt sich heißer Rauch im Zimmer? Ergänze.
    text: Er sammelt sich zuerst _. Darum gehört ein Rauchmelder _.
    gaps: [[oben, unten], [an die Decke, auf den Boden, unter das Bett]]
    help:
      - Wohin zieht der Rauch über einem Lagerfeuer?
      - Der Melder soll den Rauch so früh wie möglich bemerken.
    solution:
      - Heißer Rauch steigt auf und sammelt sich **oben**.
      - Der Melder gehört **an die Decke**. Dort erreicht ihn der Rauch zuerst.
    altRoute:
      format: singleChoice
      prompt: Was macht die heiße Luft mit einem Heißluftballon?
      correct: Er steigt.
      wrong: [Er sinkt ab.]
      help: [Vor dem Start wird kräftig geheizt.]
      solution: [Er **steigt**. Heißer Rauch tut das auch.]
  - id: holz-entzuenden
    difficulty: 3
    format: dragOrder
    prompt: Alles ist aus trockenem Holz. Ordne. Beginne mit dem, was am schnellsten Feuer fängt.
    order: [feine Holzwolle, dünner Zweig, dicker Ast, ganzer Baumstamm]
    help:
      - Holz brennt erst, wenn es heiß genug geworden ist.
      - Woran kommen Hitze und Luft von allen Seiten gut heran?
    solution:
      - Je feiner das Holz, desto schneller wird es heiß und desto mehr Luft kommt heran.
      - Zuerst brennt **Holzwolle**, dann **Zweig**, **Ast** und **Baumstamm**.
    altRoute:
      format: singleChoice
      prompt: Womit beginnen Erwachsene ein Lagerfeuer?
      correct: mit feinen Spänen
      wrong: [mit dicken Stämmen]
      help: [Ein Streichholz gibt nur wenig Hitze.]
      solution: [Sie beginnen **mit feinen Spänen**. Die fangen schnell Feuer.]
  - id: was-brennt-an-der-kerze
    difficulty: 3
    format: dragOrder
    prompt: Wie kommt das Wachs in die Kerzenflamme? Ordne. Beginne mit dem festen Wachs.
    figure: (Kerze) @candle
    order: [Festes Wachs schmilzt., Es steigt im Docht hoch., Es verdampft oben., Der Wachsdampf brennt.]
    help:
      - Der Docht saugt Flüssiges auf wie ein Papiertuch.
      - Ganz oben am Docht ist es so heiß, dass aus der Flüssigkeit ein Gas wird.
    solution:
      - Das Wachs **schmilzt** und **steigt im Docht hoch**.
      - Dort **verdampft** es. In der Flamme **brennt der Wachsdampf**.
    altRoute:
      format: dragOrder
      prompt: Wachs wird immer heißer. Ordne seine Zustände von kalt nach heiß.
      order: [fest, flüssig, gasförmig]
      help: [Bei Eis im Kochtopf ist es genauso.]
      solution: [Festes Wachs wird erst **flüssig** und dann **gasförmig**.]
  - id: rauch-im-treppenhaus
    difficulty: 3
    format: multipleChoice
    prompt: Im Keller brennt es. Das Treppenhaus ist voller Rauch, eure Wohnung im dritten Stock nicht. Was tut ihr?
    correct: [die Tür geschlossen halten, die Feuerwehr anrufen, uns am Fenster zeigen]
    wrong: [schnell durch den Rauch rennen, mit dem Aufzug fahren]
    help:
      - Schon wenige Atemzüge Rauch können bewusstlos machen.
      - Wie bleibt eure Luft sauber, und wie finden euch die Retter?
    solution:
      - Ihr **haltet die Wohnungstür geschlossen**. Durch Rauch geht ihr nicht, und der Aufzug ist bei Feuer eine Falle.
      - Ihr **ruft die Feuerwehr an** und **zeigt euch am Fenster**. Sie holt euch heraus.
    altRoute:
      format: singleChoice
      prompt: Was hält Rauch aus dem Treppenhaus von euch fern?
      figure: (Tür) @door
      correct: die geschlossene Tür
      wrong: [die angelehnte Tür]
      help: [Rauch zieht durch jeden Spalt.]
      solution: [Die **geschlossene Tür** hält den Rauch auf.]
  - id: glut-und-wind
    difficulty: 3
    format: trueFalse
    prompt: Ein Lagerfeuer glüht nur noch. Ein Windstoß kann es wieder auflodern lassen.
    answer: true
    help:
      - Hitze und Brennstoff sind in der Glut noch da.
      - Was bringt der Wind dazu?
    solution:
      - Der Satz stimmt. Wind bringt frischen **Sauerstoff** an die heiße Glut.
      - Darum löscht man Glut mit Wasser, bis sie ganz kalt ist.
    altRoute:
      format: singleChoice
      prompt: Oma fächelt Luft auf die Grillkohle. Was passiert mit der Glut?
      correct: Sie wird heller.
      wrong: [Sie wird dunkler.]
      help: [Feuer braucht Luft.]
      solution: [Sie **wird heller** und heißer. Wind wirkt genauso.]
