title: Turnen
order: 3
picture: person-cartwheeling-medium
competenceArea: Turnen und Tanzen
prerequisites: [physicalEducation-2-turngeraete, physicalEducation-1-balancieren]
acceptedWords: [hindurchrollen, Stütz]
exercises:
  - id: figuren-benennen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen die Übungen? Verbinde.
    pairs: [[(Kind im Bogen) @pose-bridge, Brücke], [(Kind auf den Schultern) @pose-candle, Kerze], [(Kind auf einem Bein) @pose-scale, Standwaage]]
    help: [Die Namen beschreiben die Form des Körpers., Eine Form ist gebogen und eine ragt gerade nach oben.]
    solution: [Die **Brücke** ist ein Bogen. Bei der **Kerze** zeigen die Beine nach oben., In der **Standwaage** stehst du auf einem Bein.]
    altRoute:
      format: singleChoice
      prompt: Unter welchem Kind könnte ein Ball hindurchrollen?
      correct: (Kind im Bogen) @pose-bridge
      wrong: [(Kind auf den Schultern) @pose-candle]
      help: [Suche eine Lücke über der Matte.]
      solution: [Das Kind im Bogen bildet eine Brücke.]
  - id: rad-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Das Kind dreht sich seitwärts über die Hände. Wie heißt die Übung?
    figure: (Turnendes Kind) @person-cartwheeling-medium-dark
    correct: Rad
    wrong: [Rolle, Kerze]
    help: [Arme und Beine stehen ab wie Speichen., Wo findest du sonst Speichen?]
    solution: [Die Übung heißt **Rad**., Übe sie nur mit einem Erwachsenen und viel Platz.]
    altRoute:
      format: singleChoice
      prompt: Was hat Speichen und dreht sich?
      correct: Rad @wheel
      wrong: [Kerze @candle]
      help: [Es gehört an einen Wagen.]
      solution: [Ein Rad hat Speichen.]
  - id: runder-ruecken
    difficulty: 1
    format: clozeSelect
    prompt: Worauf kommt es bei der Rolle vorwärts an?
    figure: (Rolle vorwärts) @pose-roll
    text: Der Rücken ist _.
    gaps: [[rund, gerade, hohl]]
    help: [Du willst ohne Poltern über die Matte kommen., Welche Form hat ein Ball?]
    solution: [Der Rücken ist **rund**. So rollst du weich ab., Umarme im Sitzen deine Knie und spüre den runden Rücken.]
    altRoute: kugel-rollt
  - id: kopfueber
    difficulty: 1
    format: tapImage
    prompt: Bei welchen Übungen zeigen beide Füße zur Decke? Tippe alle an.
    figure: { type: scene, backdrop: gym, rows: [[(Handstand) @pose-handstand, (Brücke) @pose-bridge, (Kerze) @pose-candle, (Hang) @pose-hang]] }
    answer: [Handstand, Kerze]
    help: [Suche auf jedem Bild die roten Schuhe., Sie müssen der höchste Punkt sein.]
    solution: [Im **Handstand** und in der **Kerze** sind die Füße oben., Beides übst du nur mit einem Erwachsenen.]
    altRoute:
      format: trueFalse
      prompt: Bei der Brücke stehen die Füße auf der Matte.
      figure: (Brücke) @pose-bridge
      answer: true
      help: [Schau rechts unten.]
      solution: [Der Satz stimmt. Die Brücke gehört also nicht dazu.]
  - id: haare-und-schmuck
    difficulty: 1
    format: trueFalse
    prompt: Lange Haare bindest du vor dem Turnen zusammen.
    figure: (Reck) @gym-bar
    answer: true
    help: [Beim Turnen bist du oft kopfüber., Wohin fallen offene Haare dann?]
    solution: [Der Satz **stimmt**., Offene Haare nehmen dir die Sicht und können sich verfangen.]
    altRoute:
      format: trueFalse
      prompt: Mit Haaren vor den Augen siehst du das Gerät gut.
      answer: false
      help: [Denke an einen Vorhang.]
      solution: [Haare vor den Augen stören die Sicht.]
  - id: strecksprung
    difficulty: 1
    format: singleChoice
    prompt: Welche Form hat dein Körper beim Strecksprung in der Luft?
    correct: (lang und gerade) @pose-stretch
    wrong: [(klein und gebeugt) @pose-squat, (weit geöffnet) @pose-jumping-jack]
    help: [Der Name des Sprungs verrät es., Du siehst aus wie ein Bleistift.]
    solution: [Beim Strecksprung bist du **lang und gerade**., Ist über und neben dir Platz? Dann probiere einen kleinen Strecksprung.]
    altRoute:
      format: singleChoice
      prompt: Wie ist ein gestrecktes Bein?
      correct: gerade
      wrong: [geknickt]
      help: [Strecken ist das Gegenteil von Beugen.]
      solution: [Gestreckt heißt gerade.]
  - id: handstand-allein
    difficulty: 1
    format: trueFalse
    prompt: Deinen ersten Handstand übst du am besten allein im Kinderzimmer.
    figure: (Handstand) @pose-handstand
    answer: false
    help: [Am Anfang kippt fast jedes Kind um., Wer hält dich dann? Was steht im Weg?]
    solution: [Der Satz **stimmt nicht**., "Du brauchst einen Erwachsenen, eine Matte und viel Platz."]
    altRoute:
      format: singleChoice
      prompt: Was schützt dich, wenn du beim Turnen kippst?
      correct: Hilfe und eine Matte
      wrong: [Möbel in der Nähe]
      help: [Kanten sind hart.]
      solution: [Helfende Hände und eine Matte schützen dich.]
  - id: rolle-unterlage
    difficulty: 1
    format: multipleChoice
    prompt: Du lernst die Rolle vorwärts. Was brauchst du dafür?
    correct: [Matte @gym-mat, Lehrkraft @teacher-medium-light]
    wrong: [Springseil @gym-rope, Fahrradhelm @bicycle-helmet]
    help: [Dein Rücken mag keinen harten Boden., Jemand soll auf deinen Nacken achten.]
    solution: [Die **Matte** polstert deinen Rücken., Die **Lehrkraft** zeigt die Rolle und hilft dir.]
    altRoute:
      format: singleChoice
      prompt: Worauf rollt das Kind?
      figure: (Rolle vorwärts) @pose-roll
      correct: auf einer Matte
      wrong: [auf einer Bank]
      help: [Die Unterlage ist flach und blau.]
      solution: [Es rollt auf einer Matte.]
  - id: rolle-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Rolle vorwärts von Anfang bis Ende.
    figure: (Matte) @gym-mat
    order: [in die Hocke gehen, Hände aufsetzen, über den Rücken rollen, zum Stand aufstehen]
    help: [Zuerst musst du nah an die Matte kommen., Vor dem Rollen übernehmen die Arme dein Gewicht.]
    solution: [Du **hockst** dich hin und **setzt die Hände auf**., Dann **rollst** du und **stehst auf**. Übe das nur mit Erwachsenen.]
    altRoute:
      format: singleChoice
      prompt: Was stützt dich, bevor du losrollst?
      figure: (Rolle vorwärts) @pose-roll
      correct: die Hände
      wrong: [die Stirn]
      help: [Der Kopf soll kein Gewicht tragen.]
      solution: [Die Hände stützen dich.]
  - id: kinn-zur-brust
    difficulty: 2
    format: singleChoice
    prompt: Wohin gehört dein Kinn bei der Rolle vorwärts?
    correct: an die Brust
    wrong: [weit nach oben, auf eine Schulter]
    help: [Auch der Nacken soll Teil der Kugel sein., Du schaust dabei zu deinem Bauchnabel.]
    solution: [Das Kinn gehört **an die Brust**. Das schützt Kopf und Nacken., Schau im Sitzen einmal langsam zu deinem Bauch.]
    altRoute: kugel-rollt
  - id: hang-oder-stuetz
    difficulty: 2
    format: sorting
    prompt: Im Hang ziehst du am Gerät, im Stütz drückst du darauf. Sortiere.
    groups:
      - { category: Hang, items: [am Tau schwingen, unter der Stange baumeln] }
      - { category: Stütz, items: [auf den Händen stehen, Schubkarre laufen, vom Bock abdrücken] }
    help: [Wo sind jeweils die Hände?, Sind sie höher als die Schultern oder tiefer?]
    solution: [Am Tau und unter der Stange bist du im **Hang**. Die Hände sind oben., "Bei Handstand, Schubkarre und Bock bist du im **Stütz**."]
    altRoute:
      format: singleChoice
      prompt: Welches Kind drückt mit den Händen nach unten?
      correct: (Kind im Handstand) @pose-handstand
      wrong: [(Kind am Reck) @pose-hang]
      help: [Suche Hände auf der Matte.]
      solution: [Im Handstand drücken die Hände. Das ist ein Stütz.]
  - id: rad-folge
    difficulty: 2
    format: sequenceRhythm
    prompt: Du hast Schwung für ein Rad geholt. Was setzt nun nacheinander auf? Tippe viermal.
    figure: (Rad) @person-cartwheeling-light
    pads: [Fuß @foot-light, Hand @raised-hand-light]
    answer: [Hand, Hand, Fuß, Fuß]
    help: [In der Mitte des Rades bist du kopfüber., Am Ende stehst du wieder.]
    solution: ["Der Rhythmus heißt **Hand, Hand, Fuß, Fuß**.", Klopfe und stampfe ihn im Sitzen nach.]
    altRoute:
      format: singleChoice
      prompt: Was trägt dich mitten im Rad?
      figure: (Rad) @person-cartwheeling-light
      correct: die Hände
      wrong: [die Füße]
      help: [Was ist im Bild unten?]
      solution: [Erst tragen dich die Hände. Danach landen die Füße.]
  - id: koerperspannung
    difficulty: 2
    format: singleChoice
    prompt: Die Lehrerin ruft „Körperspannung!“. Wie sollst du sein?
    correct: fest wie ein Brett
    wrong: [weich wie Pudding, zappelig wie ein Fisch]
    help: [Im Wort steckt „spannen“., Bauch und Po arbeiten dabei mit.]
    solution: [Mit Körperspannung bist du **fest wie ein Brett**., Spanne im Stehen Bauch und Po an. Atme dabei weiter.]
    altRoute: stock-und-seil
  - id: sprungformen
    difficulty: 2
    format: matchPairs
    prompt: Was machen die Beine bei diesen Sprüngen?
    pairs: [[Hocksprung, Knie zur Brust], [Grätschsprung, Beine weit auseinander], [Strecksprung, Beine lang und zusammen]]
    help: [Der erste Teil jedes Namens beschreibt die Form., Beginne mit der Hocke. Dabei bist du klein.]
    solution: [Beim Hocksprung kommen die **Knie zur Brust**., In der Grätsche sind die Beine **auseinander**. Beim Strecksprung sind sie **lang und zusammen**.]
    altRoute:
      format: singleChoice
      prompt: Welches Kind zeigt eine Hocke?
      correct: (Knie nah an der Brust) @pose-squat
      wrong: [(Beine weit offen) @pose-jumping-jack]
      help: [Suche das kleinere Paket.]
      solution: [In der Hocke sind die Knie nah an der Brust.]
  - id: absprung-brett
    difficulty: 2
    format: numberInput
    prompt: Du springst über den Bock. Mit wie vielen Füßen drückst du dich vom Sprungbrett ab?
    figure: { type: scene, backdrop: gym, rows: [[(Anlauf) @pose-run, (Sprungbrett) @gym-springboard, (Bock) @gym-buck]] }
    answer: 2
    help: [Es ist anders als beim Weitsprung., Denke an das Hüpfen auf einem Trampolin.]
    solution: [Du springst mit **2** Füßen zugleich ab., So federt dich das Brett gerade nach oben.]
    altRoute:
      format: singleChoice
      prompt: Wie federst du auf einem Trampolin hoch und gerade?
      correct: mit beiden Beinen
      wrong: [mit einem Bein]
      help: [Du willst nicht zur Seite kippen.]
      solution: [Mit beiden Beinen. So geht es auch auf dem Brett.]
  - id: helfer-aufmerksam
    difficulty: 2
    format: trueFalse
    prompt: Wer Hilfestellung gibt, bleibt bis zur sicheren Landung beim turnenden Kind.
    answer: true
    help: [Das Kind verlässt sich auf die Hilfe., Kann es auch ganz am Schluss noch stolpern?]
    solution: [Der Satz **stimmt**., Gerade bei der Landung verliert man leicht das Gleichgewicht.]
    altRoute:
      format: singleChoice
      prompt: Wann ist ein Sprung zu Ende?
      correct: im sicheren Stand
      wrong: [mitten im Flug]
      help: [Ab wann kann nichts mehr passieren?]
      solution: [Erst im sicheren Stand ist er zu Ende.]
  - id: rolle-aufstehen
    difficulty: 3
    format: singleChoice
    prompt: Nach der Rolle bleibt Paula mit langen Beinen sitzen. Was hilft ihr beim Aufstehen?
    correct: die Fersen nah zum Po ziehen
    wrong: [den Kopf nach hinten legen, die Arme hinter sich strecken]
    help: [Ihr Gewicht muss über die Füße kommen., Wo stehen deine Füße beim Aufstehen vom Stuhl?]
    solution: [Paula soll **die Fersen nah zum Po ziehen**., Als kleines Paket rollt sie bis auf die Füße.]
    altRoute:
      format: singleChoice
      prompt: Aus welcher Haltung stehst du leichter auf?
      correct: Hocke @pose-squat
      wrong: [Rückenlage @pose-lie]
      help: [Wo sind die Füße schon unter dir?]
      solution: [In der Hocke sind die Fersen nah am Po.]
  - id: handstand-banane
    difficulty: 3
    format: singleChoice
    prompt: Mit Hilfe steht Leon im Handstand. Er hängt durch wie eine Banane. Was fehlt ihm?
    figure: (Banane) @banana
    correct: Spannung in Bauch und Po
    wrong: [mehr Schwung aus dem Anlauf, eine dickere Matte]
    help: [Leon ist schon oben. Nur seine Mitte biegt sich., Was macht einen Körper gerade und fest?]
    solution: [Leon fehlt **Spannung in Bauch und Po**., Diese Muskeln halten die Körpermitte gerade.]
    altRoute: stock-und-seil
  - id: gute-hilfe
    difficulty: 3
    format: multipleChoice
    prompt: Die Lehrkraft hat dir einen Helfergriff gezeigt. Wie hilfst du gut?
    correct: [nah am Kind stehen, vorher ein Zeichen abmachen]
    wrong: [am T-Shirt festhalten, nebenbei mit anderen reden]
    help: [Du musst im richtigen Moment sicher zufassen., Stoff gibt nach und rutscht aus der Hand.]
    solution: ["**Nah am Kind** hast du die meiste Kraft.", Mit einem **Zeichen** seid ihr beide im selben Moment bereit.]
    altRoute:
      format: singleChoice
      prompt: Wie hältst du eine schwere Tasche leichter?
      correct: nah am Körper
      wrong: [weit von mir weg]
      help: [Wann werden die Arme schnell müde?]
      solution: [Nah am Körper hast du mehr Kraft. Das gilt auch beim Helfen.]
  - id: angst-am-kasten
    difficulty: 3
    format: multipleChoice
    prompt: Sami traut sich noch nicht über den hohen Kasten. Was sind gute Wege?
    figure: (Kasten) @gym-box
    correct: [niedriger anfangen, um Hilfestellung bitten]
    wrong: [mit Augen zu springen, heimlich allein üben]
    help: [Angst zeigt eine Grenze. Das ist in Ordnung., Was macht den Sprung wirklich sicherer?]
    solution: [Sami kann **niedriger anfangen** und **um Hilfestellung bitten**., Mut wächst in kleinen Schritten.]
    altRoute:
      format: singleChoice
      prompt: Wie lernst du etwas Neues sicher?
      correct: vom Leichten zum Schweren
      wrong: [vom Schweren zum Leichten]
      help: [Denke an das Lesenlernen.]
      solution: [Du beginnst leicht und steigerst dich.]
  - id: kuer-planen
    difficulty: 3
    format: dragOrder
    prompt: Nora turnt die Rolle direkt nach der Standwaage. Sie endet mit dem Sprung, davor zeigt sie die Kerze. Ordne.
    order: [Standwaage @pose-scale, Rolle @pose-roll, Kerze @pose-candle, Sprung @pose-jump]
    help: [Lege zuerst das Ende fest., Für die ersten beiden Plätze bleibt ein festes Paar.]
    solution: ["Nora turnt **Standwaage, Rolle, Kerze, Sprung**.", Eine selbst ausgedachte Folge heißt Kür. Du übst sie mit der Lehrkraft.]
    altRoute:
      format: singleChoice
      prompt: Die Rolle kommt nach der Standwaage. Was ist früher dran?
      correct: Standwaage @pose-scale
      wrong: [Rolle @pose-roll]
      help: [„Nach“ bedeutet später.]
      solution: [Die Standwaage ist früher dran.]
  - id: pyramide
    difficulty: 3
    format: trueFalse
    prompt: Bei einer Pyramide darfst du dich mitten auf den Rücken des unteren Kindes stellen.
    figure: (Kind auf Händen und Knien) @pose-crawl
    answer: false
    help: [Wo stützen Arme und Beine den Rücken?, Was ist unter seiner Mitte?]
    solution: [Der Satz **stimmt nicht**. Das kann die Wirbelsäule verletzen., Gewicht kommt nur auf Becken und Schultern. Pyramiden baut ihr nur mit der Lehrkraft.]
    altRoute:
      format: singleChoice
      prompt: Ein dünnes Brett liegt auf zwei Steinen. Wo biegt es sich am stärksten?
      correct: in der Mitte
      wrong: [über einem Stein]
      help: [Wo fehlt die Stütze?]
      solution: [Die Mitte gibt nach. Beim Rücken ist es genauso.]
  - id: bocksprung-schwung
    difficulty: 3
    format: clozeSelect
    prompt: Jule stoppt vor dem Sprungbrett ab und bleibt auf dem Bock sitzen. Erkläre es.
    figure: (Bock) @gym-buck
    text: Ihr fehlt der _. Sie soll _ auf das Brett springen.
    gaps: [[Schwung, Platz, Halt], [aus dem Lauf, aus dem Stand]]
    help: [Was soll Jule über den Bock tragen?, Wozu war ihr Anlauf gedacht?]
    solution: [Beim Stoppen geht der **Schwung** verloren., Jule soll **aus dem Lauf** auf das Brett springen.]
    altRoute:
      format: trueFalse
      prompt: Wer mit dem Roller vor einem Hügel bremst, rollt leichter hinauf.
      answer: false
      help: [Was trägt dich den Hügel hoch?]
      solution: [Bremsen nimmt den Schwung weg.]
  - id: standwaage-ausgleich
    difficulty: 3
    format: trueFalse
    prompt: In der Standwaage gleicht das hintere Bein das Gewicht des Oberkörpers aus.
    figure: (Standwaage) @pose-scale
    answer: true
    help: [Das Standbein ist wie die Mitte einer Wippe., Was liegt links davon und was rechts?]
    solution: [Der Satz **stimmt**. Beide Seiten halten sich die Waage., Halte dich an der Wand fest und hebe ein Bein etwas nach hinten.]
    altRoute:
      format: singleChoice
      prompt: Wann bleibt eine Wippe gerade?
      figure: (Wippe) @seesaw
      correct: mit Gewicht auf beiden Seiten
      wrong: [mit Gewicht auf einer Seite]
      help: [Kannst du allein wippen?]
      solution: [Sie braucht auf beiden Seiten Gewicht.]
altRoutes:
  - id: kugel-rollt
    format: singleChoice
    prompt: Ein Igel macht sich rund wie eine Kugel. Was tut er mit dem Kopf?
    figure: (Igel) @hedgehog
    correct: Er zieht ihn zum Bauch.
    wrong: [Er streckt ihn nach oben.]
    help: [Aus einer Kugel schaut nichts heraus.]
    solution: [Er zieht ihn ein. So rund machst du dich für die Rolle.]
  - id: stock-und-seil
    format: singleChoice
    prompt: Spanne deinen Arm kräftig an. Wie wird er?
    figure: (Arm) @flexed-biceps-medium-light
    correct: fest
    wrong: [schlaff]
    help: [Drücke mit der anderen Hand darauf.]
    solution: [Angespannte Muskeln machen den Körper fest.]
