title: Wasser
order: 2
picture: droplet
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-2-wetter-und-luft]
exercises:
  - id: fest-oder-fluessig
    difficulty: 1
    format: sorting
    prompt: Ist das Wasser hier fest oder flüssig? Sortiere.
    groups:
      - { category: fest, items: [Eiswürfel @ice, Schneeflocke @snowflake] }
      - { category: flüssig, items: [Regen @cloud-with-rain, Welle @water-wave, Tautropfen @droplet] }
    help:
      - Was davon kann fließen oder tropfen?
      - Festes Wasser behält seine Form, solange es kalt bleibt.
    solution:
      - Eiswürfel und Schneeflocken sind gefroren, also **fest**.
      - Regen, Wellen und Tau fließen. Sie sind **flüssig**.
    altRoute:
      format: singleChoice
      prompt: Woraus besteht eine Schneeflocke?
      figure: (Schneeflocke) @snowflake
      correct: aus Eis
      wrong: [aus Dampf]
      help: [Auf deiner warmen Hand schmilzt sie.]
      solution: [Sie besteht **aus Eis**. Eis ist festes Wasser.]
  - id: schmelzpunkt
    difficulty: 1
    format: numberInput
    prompt: Bei wie viel Grad Celsius beginnt ein Eiswürfel zu schmelzen?
    figure: { type: scene, backdrop: plain, rows: [[(Eiswürfel) @ice, (Thermometer) @thermometer]] }
    equation: _ Grad
    answer: 0
    help:
      - Bei Minusgraden bleibt das Eis hart, bei Plusgraden taut es.
      - Welche Zahl steht auf dem Thermometer genau dazwischen?
    solution:
      - Bei **0 Grad** schmilzt Eis.
      - Wird es kälter als 0 Grad, gefriert das Wasser wieder.
    altRoute:
      format: singleChoice
      prompt: Im Wetterbericht heißt es „unter null Grad“. Was passiert mit den Pfützen?
      correct: Sie frieren zu.
      wrong: [Sie tauen auf.]
      help: [An solchen Tagen brauchst du Handschuhe.]
      solution: [Sie **frieren zu**. Die Null ist die Grenze zwischen Eis und Wasser.]
  - id: niederschlag-finden
    difficulty: 1
    format: tapImage
    prompt: Das ist der Kreislauf des Wassers. Tippe auf den Niederschlag.
    figure: { type: diagram, picture: water-cycle }
    answer: [Niederschlag]
    help:
      - „Nieder“ bedeutet „nach unten“.
      - Wo fällt Wasser vom Himmel?
    solution:
      - Regen, Schnee und Hagel heißen **Niederschlag**.
      - Im Bild sind das die Tropfen unter der Wolke.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wetter fällt Wasser zur Erde nieder?
      correct: Regen @cloud-with-rain
      wrong: [Sonnenschein @sun]
      help: [Wann wirst du draußen nass?]
      solution: [Der **Regen** ist ein Niederschlag.]
  - id: was-schwimmt
    difficulty: 1
    format: multipleChoice
    prompt: Du legst diese Dinge in eine volle Wanne. Welche schwimmen?
    correct: [Fichtenholz @wood, Fußball @soccer-ball]
    wrong: [Münze @coin, Schlüssel @key, Kieselstein @rock]
    help:
      - Es kommt auf das Material an und darauf, ob Luft darin ist.
      - Was hast du schon einmal auf einem Teich treiben sehen?
    solution:
      - Im **Fichtenholz** und im **Fußball** steckt viel Luft. Beide schwimmen.
      - Münze, Schlüssel und Kiesel sinken, obwohl sie kleiner sind.
    altRoute:
      format: trueFalse
      prompt: Eine Münze schwimmt, weil sie so klein ist.
      figure: (Münze) @coin
      answer: false
      help: [Wo liegen die Münzen in einem Brunnen?]
      solution: [Die Münze **sinkt**. Sie besteht durch und durch aus Metall.]
  - id: schneemann
    difficulty: 1
    format: singleChoice
    prompt: In der Sonne wird der Schneemann zu einer Pfütze. Wie nennt man das?
    figure: { type: scene, backdrop: snow, rows: [[(Sonne) @sun, (Schneemann) @snowman-without-snow]] }
    correct: schmelzen
    wrong: [gefrieren, verdampfen]
    help:
      - Aus festem Schnee wird flüssiges Wasser.
      - Das Gleiche passiert mit Butter in der warmen Pfanne.
    solution:
      - Die Sonne erwärmt den Schnee.
      - Wenn Festes durch Wärme flüssig wird, heißt das **schmelzen**.
    altRoute:
      format: singleChoice
      prompt: Was tut ein Eis am Stiel in der Sonne?
      correct: Es schmilzt.
      wrong: [Es gefriert.]
      help: [Bald tropft es auf deine Finger.]
      solution: [Es **schmilzt**. Dem Schneemann geht es genauso.]
  - id: meerwasser-trinken
    difficulty: 1
    format: trueFalse
    prompt: Meerwasser löscht den Durst genauso gut wie Leitungswasser.
    figure: (Meereswelle) @water-wave
    answer: false
    help:
      - Wie schmeckt das Wasser der Nordsee?
      - Denk daran, wie du dich nach vielen Salzstangen fühlst.
    solution:
      - Der Satz stimmt nicht. Das **Salz** im Meerwasser macht noch durstiger.
      - Zum Trinken brauchen wir sauberes Süßwasser.
    altRoute:
      format: singleChoice
      prompt: Was ist im Meerwasser gelöst?
      correct: Salz
      wrong: [Zucker]
      help: [Es schmeckt ähnlich wie Tränen.]
      solution: [Im Meer ist viel **Salz**. Das macht durstig.]
  - id: was-loest-sich
    difficulty: 1
    format: singleChoice
    prompt: Du rührst kräftig um. Was löst sich im Wasser auf?
    correct: Salz @salt
    wrong: [Reis @cooked-rice, Steinchen @rock]
    help:
      - Was sich auflöst, kannst du danach nicht mehr sehen.
      - Was verschwindet im Nudelwasser und ist doch zu schmecken?
    solution:
      - Das **Salz** verteilt sich unsichtbar im Wasser. Es löst sich.
      - Reis und Steinchen sinken auf den Boden.
    altRoute:
      format: trueFalse
      prompt: In einer gesalzenen Suppe kannst du die Salzkörner sehen.
      figure: (Suppe) @pot-of-food
      answer: false
      help: [Hattest du schon einmal Salzkörner auf dem Suppenlöffel?]
      solution: [Du schmeckst das Salz nur. Es hat sich **aufgelöst**.]
  - id: wasser-sparen
    difficulty: 1
    format: dragOrder
    prompt: Wofür brauchst du wie viel Wasser? Ordne von wenig nach viel.
    order: [eine Tasse Tee @teacup-without-handle, Toilette spülen @toilet, ein Vollbad @bathtub]
    help:
      - Stell dir vor, du trägst das Wasser im Eimer herbei.
      - Wofür müsstest du am häufigsten laufen?
    solution:
      - Eine **Tasse** fasst weniger als einen Liter, eine **Spülung** etwa 6 Liter.
      - Für ein **Vollbad** fließen etwa 150 Liter. Kurz duschen spart viel Wasser.
    altRoute:
      format: singleChoice
      prompt: Ein Eimer Wasser reicht zum Spülen der Toilette. Wo passt mehr hinein?
      correct: Badewanne @bathtub
      wrong: [Eimer @bucket]
      help: [Worin kannst du liegen?]
      solution: [In die **Badewanne** passen etwa 15 Eimer.]
  - id: waesche-trocknet
    difficulty: 2
    format: clozeSelect
    prompt: Die nasse Wäsche hing in der Sonne. Jetzt ist sie trocken. Ergänze.
    figure: { type: scene, backdrop: meadow, rows: [[(Sonne) @sun, (T-Shirt) @t-shirt, (Socken) @socks]] }
    text: Das Wasser ist _. Es ist jetzt _.
    gaps: [[verdunstet, geschmolzen, gefroren], [in der Luft, für immer weg, im Stoff]]
    help:
      - Wasser verschwindet nicht. Es kann aber unsichtbar werden.
      - Es wird zu einem Gas, das der Wind mitnimmt.
    solution:
      - Wärme macht aus Wasser unsichtbaren Dampf. Es **verdunstet**.
      - Der Wasserdampf verteilt sich **in der Luft**.
    altRoute:
      format: tapImage
      prompt: Wo steigt Wasser als Dampf nach oben? Tippe darauf.
      figure: { type: diagram, picture: water-cycle, regions: [Verdunstung, Niederschlag, Grundwasser] }
      answer: [Verdunstung]
      help: [Achte auf die Richtung der Pfeile.]
      solution: [Die Wellenpfeile zeigen die **Verdunstung**. Wasser geht in die Luft.]
  - id: siedepunkt
    difficulty: 2
    format: numberInput
    prompt: Wenn Wasser sprudelnd kocht, hat es seinen Siedepunkt erreicht. Bei wie viel Grad Celsius liegt er?
    equation: _ Grad
    answer: 100
    help:
      - Sieden heißt sprudelnd kochen. Das ist viel heißer als Badewasser.
      - Gesucht ist die kleinste Zahl mit drei Stellen.
    solution:
      - Bei **100 Grad** siedet Wasser. Die Blasen bestehen aus Wasserdampf.
      - Auf hohen Bergen siedet es schon etwas früher.
    altRoute:
      format: singleChoice
      prompt: Badewasser hat etwa 37 Grad. Wie heiß ist wohl kochendes Wasser?
      correct: 100 Grad
      wrong: [40 Grad]
      help: [An kochendem Wasser verbrüht man sich.]
      solution: [Mit **100 Grad** ist es sehr viel heißer als Badewasser.]
  - id: kreislauf-tippen
    difficulty: 2
    format: sequenceRhythm
    prompt: Ein Tropfen reist vom Meer durch die Luft zum Berg und zurück. Tippe seinen Weg. Beginne und ende im Meer.
    pads: [Regen @cloud-with-rain, Meer @water-wave, Fluss @winding-river, Wolke @cloud]
    answer: [Meer, Wolke, Regen, Fluss, Meer]
    help:
      - Zuerst verdunstet der Tropfen und steigt auf. Was entsteht dort oben?
      - Überlege dann, wie er herunterkommt und wie er zurückfließt.
    solution:
      - Aus dem **Meer** steigt Dampf auf und wird zur **Wolke**.
      - Als **Regen** fällt das Wasser herab. Ein **Fluss** trägt es zurück ins **Meer**.
    solutionFigure: { type: diagram, picture: water-cycle }
    altRoute:
      format: tapImage
      prompt: Dampf steigt aus dem Meer auf. Wo sammelt sich das Wasser am Himmel?
      figure: { type: diagram, picture: water-cycle }
      answer: [Wolke]
      help: [Folge dem grauen Pfeil.]
      solution: [Es sammelt sich in der **Wolke**. Das ist die zweite Station.]
  - id: motor-des-kreislaufs
    difficulty: 2
    format: tapImage
    prompt: Was liefert die Wärme, die den Wasserkreislauf antreibt? Tippe darauf.
    figure: { type: diagram, picture: water-cycle }
    answer: [Sonne]
    help:
      - An welchen Tagen trocknen Pfützen am schnellsten?
      - Gesucht ist etwas, das selbst nicht aus Wasser besteht.
    solution:
      - Die **Sonne** erwärmt Meere, Seen und Boden.
      - Dadurch verdunstet Wasser, und neue Wolken entstehen.
    altRoute:
      format: singleChoice
      prompt: Wo trocknet ein nasses Handtuch schneller?
      correct: in der Sonne
      wrong: [im kühlen Keller]
      help: [Wohin legst du es im Freibad?]
      solution: [Wasser verdunstet **in der Sonne** schneller.]
  - id: uebergaenge
    difficulty: 2
    format: matchPairs
    prompt: Wasser verwandelt sich. Verbinde mit dem Fachwort.
    pairs:
      - [Eis wird zu Wasser, schmelzen]
      - [Wasser wird zu Eis, gefrieren]
      - [Wasser wird zu Dampf, verdampfen]
      - [Dampf wird zu Wasser, kondensieren]
    help:
      - Beginne mit den beiden Karten, auf denen Eis vorkommt.
      - In einem Fachwort steckt schon das, was dabei entsteht.
    solution:
      - Wärme lässt Eis **schmelzen** und Wasser **verdampfen**.
      - Kälte lässt Dampf **kondensieren** und Wasser **gefrieren**.
    altRoute:
      format: singleChoice
      prompt: Was entsteht, wenn Wasser gefriert?
      correct: Eis
      wrong: [Dampf]
      help: [Denk an das Gefrierfach.]
      solution: [Beim Gefrieren wird Wasser zu **Eis**.]
  - id: weg-des-trinkwassers
    difficulty: 2
    format: dragOrder
    prompt: Ordne den Weg des Wassers. Beginne beim Grundwasser.
    order: [Grundwasser, Wasserwerk, Wasserhahn, Abwasserkanal, Kläranlage, Fluss]
    help:
      - Was kommt vor deinem Zuhause, was danach?
      - Schmutziges Wasser muss gereinigt werden, bevor es in die Natur darf.
    solution:
      - Das **Wasserwerk** macht aus Grundwasser Trinkwasser für den **Wasserhahn**.
      - Benutztes Wasser fließt im **Abwasserkanal** zur **Kläranlage** und gereinigt in den **Fluss**.
    altRoute:
      format: singleChoice
      prompt: Wohin fließt das Wasser aus der Toilette?
      figure: (Toilette) @toilet
      correct: zur Kläranlage
      wrong: [zum Wasserwerk]
      help: [Dort wird es wieder klar.]
      solution: [Abwasser fließt **zur Kläranlage**. Das Wasserwerk liefert Trinkwasser.]
  - id: raetsel-nebel
    difficulty: 2
    format: listenAndChoose
    prompt: Hör das Rätsel. Welche Form von Wasser ist gemeint?
    listen: Ich bestehe aus winzigen Tropfen. Ich schwebe dicht über dem Boden. Wenn ich da bin, kannst du nicht weit sehen.
    correct: Nebel
    wrong: [Hagel, Tau, Raureif]
    help:
      - Achte darauf, ob das Wasser liegt, fällt oder schwebt.
      - Es ist wie eine Wolke, durch die du gehen kannst.
    solution:
      - Hagel und Raureif sind Eis. Tau liegt auf dem Gras.
      - Im **Nebel** schweben Tröpfchen und nehmen dir die Sicht.
    altRoute:
      format: singleChoice
      prompt: Was schwebt in der Luft?
      correct: Nebel
      wrong: [Tau]
      help: [Eines von beiden sitzt morgens auf den Grashalmen.]
      solution: [Der **Nebel** schwebt wie eine Wolke am Boden.]
  - id: eis-schwimmt
    difficulty: 2
    format: trueFalse
    prompt: Auch ein riesiger, schwerer Eisblock schwimmt im Wasser.
    figure: (Eisblock) @ice
    answer: true
    help:
      - Wo bleiben Eiswürfel in einem Getränk?
      - Ob etwas schwimmt, hängt nicht von der Größe ab.
    solution:
      - Der Satz stimmt. Eis ist **leichter** als Wasser, das genauso viel Platz braucht.
      - Darum schwimmen sogar Eisberge.
    altRoute:
      format: singleChoice
      prompt: Wo ist das Eis auf einem zugefrorenen Teich?
      correct: oben
      wrong: [unten]
      help: [Enten watscheln darauf herum.]
      solution: [Die ganze Eisdecke schwimmt **oben**.]
  - id: kaltes-glas
    difficulty: 3
    format: singleChoice
    prompt: Eine dichte Flasche kommt aus dem Kühlschrank. Bald ist sie außen nass. Woher kommen die Tropfen?
    figure: (Glasflasche) @glass-bottle
    correct: aus der Luft im Zimmer
    wrong: [aus dem Inneren der Flasche, aus dem Glas selbst]
    help:
      - Auch eine kalte Brille beschlägt, obwohl in ihr kein Wasser ist.
      - Wo gibt es unsichtbaren Wasserdampf?
    solution:
      - Die Tropfen kommen **aus der Luft**. Sie enthält Wasserdampf.
      - Am kalten Glas kühlt er ab und wird flüssig. Er kondensiert.
    altRoute:
      format: singleChoice
      prompt: Du hauchst an einen kalten Spiegel. Woher kommen die Tröpfchen?
      figure: (Spiegel) @mirror
      correct: aus dem Atem
      wrong: [aus dem Spiegel]
      help: [Vor dem Hauchen war alles trocken.]
      solution: [Der Dampf **aus dem Atem** wird am kalten Glas flüssig.]
  - id: gefaesse-verdunsten
    difficulty: 3
    format: tapImage
    prompt: In jedem Gefäß ist gleich viel Wasser. Alle stehen auf derselben Fensterbank. Welches ist zuerst trocken? Tippe darauf.
    figure:
      type: drawing
      label: Eine offene Flasche, ein flacher Teller und ein Glas mit Deckel
      width: 300
      height: 130
      svg: '<g fill="#7CC4F2"><path d="M22 72h40v44H22z"/><path d="M99 107h102l-8 9h-86z"/><path d="M232 84h48v32h-48z"/></g><g fill="none" stroke="#4A5561" stroke-width="3" stroke-linejoin="round" stroke-linecap="round"><path d="M35 12v24L22 54v62h40V54L49 36V12"/><path d="M91 98l16 18h86l16-18"/><path d="M232 52v64h48V52"/></g><rect x="228" y="42" width="56" height="12" rx="3" fill="#E57F3A"/><rect x="4" y="118" width="292" height="8" rx="3" fill="#C99A68"/>'
      regions:
        - { label: Flasche, box: [8, 6, 68, 116] }
        - { label: Teller, box: [86, 62, 128, 60] }
        - { label: Glas mit Deckel, box: [222, 34, 68, 88] }
    answer: [Teller]
    help:
      - Wasser verdunstet dort, wo es die Luft berührt.
      - Wo ist die offene Wasserfläche am größten?
    solution:
      - Auf dem **Teller** berührt viel Wasser die Luft. Es verdunstet am schnellsten.
      - Aus der Flasche entweicht wenig Dampf, aus dem geschlossenen Glas keiner.
    altRoute:
      format: singleChoice
      prompt: Wie trocknet ein nasses T-Shirt schneller?
      figure: (T-Shirt) @t-shirt
      correct: ausgebreitet
      wrong: [zusammengeknüllt]
      help: [Die Luft soll überall herankommen.]
      solution: [Es trocknet **ausgebreitet** schneller. Eine große Fläche hilft.]
  - id: flasche-im-frost
    difficulty: 3
    format: clozeSelect
    prompt: Eine randvolle, verschlossene Glasflasche liegt bei starkem Frost draußen. Ergänze.
    text: Eis braucht _ Platz als Wasser. Darum kann die Flasche _.
    gaps: [[mehr, weniger], [platzen, schrumpfen]]
    help:
      - Eiswürfel wölben sich in ihrer Form nach oben.
      - Glas kann sich nicht dehnen wie ein Luftballon.
    solution:
      - Beim Gefrieren dehnt sich Wasser aus. Eis braucht **mehr** Platz.
      - Es drückt so stark, dass Flaschen und sogar Rohre **platzen** können.
    altRoute:
      format: singleChoice
      prompt: Du siehst denselben Becher vor und nach dem Einfrieren. Was reicht höher?
      figure:
        type: drawing
        label: Wasser steht bis zum roten Strich, Eis reicht darüber
        width: 300
        height: 140
        svg: '<path d="M55 40h60v70H55z" fill="#7CC4F2"/><path d="M185 32q30-8 60 0v78h-60z" fill="#CDEBFA"/><path d="M55 10v100h60V10M185 10v100h60V10" fill="none" stroke="#4A5561" stroke-width="3"/><path d="M48 40h74M178 40h74" stroke="#D93425" stroke-width="2"/><g font-size="16" fill="#1B2A3D" text-anchor="middle"><text x="85" y="132">Wasser</text><text x="215" y="132">Eis</text></g>'
      correct: das Eis
      wrong: [das Wasser]
      help: [Vergleiche mit dem roten Strich.]
      solution: [Höher reicht **das Eis**. Es hat sich ausgedehnt.]
  - id: knetboot
    difficulty: 3
    format: singleChoice
    prompt: Eine Kugel aus Knete sinkt. Aus derselben Knete formt Elif ein Boot. Warum schwimmt es?
    correct: Es verdrängt mehr Wasser.
    wrong: [Es wiegt jetzt viel weniger., Es ist jetzt viel weicher.]
    help:
      - Elif hat keine Knete weggenommen. Was hat sich verändert?
      - Drück in Gedanken eine leere Schüssel ins Wasser. Was schiebt sie zur Seite?
    solution:
      - Das Boot wiegt so viel wie die Kugel. Aber es **verdrängt mehr Wasser**.
      - Darum drückt das Wasser es stärker nach oben. So schwimmen auch Schiffe aus Stahl.
    altRoute:
      format: trueFalse
      prompt: Knete wird leichter, wenn du sie nur anders formst.
      figure: (Waage) @balance-scale
      answer: false
      help: [Kommt beim Formen etwas weg?]
      solution: [Das Gewicht **bleibt gleich**. Es muss also an der Form liegen.]
  - id: salz-zurueckholen
    difficulty: 3
    format: singleChoice
    prompt: Juri hat Salz in Wasser aufgelöst. Wie bekommt er das Salz zurück?
    correct: das Wasser verdunsten lassen
    wrong: [alles durch einen Kaffeefilter gießen, einen Magneten hineinhalten]
    help:
      - Gelöstes Salz ist so fein verteilt, dass es durch Papier passt.
      - Nach dem Baden im Meer bleiben weiße Ränder auf der trockenen Haut.
    solution:
      - Gelöstes Salz läuft durch den Filter mit. Magnetisch ist es nicht.
      - Juri muss **das Wasser verdunsten lassen**. Das Salz bleibt als Kruste zurück.
    altRoute:
      format: trueFalse
      prompt: Regen aus verdunstetem Meerwasser schmeckt so salzig wie das Meer.
      figure: { type: diagram, picture: water-cycle }
      answer: false
      help: [Hattest du schon einmal einen Regentropfen auf der Zunge?]
      solution: [Regen ist Süßwasser. Beim Verdunsten **bleibt das Salz zurück**.]
  - id: boden-staut
    difficulty: 3
    format: singleChoice
    prompt: Kinder gießen je 100 ml Wasser auf drei Böden. Über welcher Schicht staut sich in der Natur das Grundwasser?
    figure:
      type: table
      rows: [[Boden, durchgelaufen], [Kies, 95 ml], [Sand, 70 ml], [Ton, 0 ml]]
    correct: Ton
    wrong: [Kies, Sand]
    help:
      - Wasser staut sich dort, wo es nicht weiterkommt.
      - Bei welchem Boden kam unten nichts heraus?
    solution:
      - Durch Kies und Sand sickert der Regen hindurch.
      - Der **Ton** ist dicht. Über ihm sammelt sich das Grundwasser.
    altRoute:
      format: singleChoice
      prompt: Worin bleibt Wasser stehen?
      correct: in einer Schüssel
      wrong: [in einem Nudelsieb]
      help: [Achte auf Löcher.]
      solution: [Es bleibt **in einer Schüssel** stehen. Ein dichter Boden wirkt genauso.]
  - id: fairer-versuch
    difficulty: 3
    format: multipleChoice
    prompt: Löst sich Zucker in warmem Wasser schneller als in kaltem? Nele testet es mit zwei Gläsern. Was muss in beiden gleich sein?
    correct: [die Menge Zucker, die Menge Wasser, das Umrühren]
    wrong: [die Temperatur]
    help:
      - In einem fairen Versuch veränderst du nur eine einzige Sache.
      - Lies Neles Frage. Was soll sich bei den Gläsern unterscheiden?
    solution:
      - Nele untersucht die Temperatur. Nur sie darf verschieden sein.
      - Gleich bleiben **Zucker, Wasser und Umrühren**. Sonst weiß sie nicht, woran es lag.
    altRoute:
      format: trueFalse
      prompt: In ein Glas kommt ein Löffel Zucker, in das andere kommen fünf. So ist der Vergleich fair.
      answer: false
      help: [Denk an einen Wettlauf mit verschieden langen Strecken.]
      solution: [Fair ist es nur mit **gleich viel** Zucker.]
  - id: altes-wasser
    difficulty: 3
    format: trueFalse
    prompt: Im Regen von heute kann Wasser sein, das schon ein Dinosaurier getrunken hat.
    figure: { type: scene, backdrop: meadow, rows: [[(Dinosaurier) @sauropod, (Regen) @cloud-with-rain]] }
    answer: true
    help:
      - Bleibt getrunkenes Wasser für immer im Körper?
      - Ein Kreislauf hat keinen Anfang und kein Ende.
    solution:
      - Der Satz stimmt. Tiere scheiden Wasser wieder aus, und es verdunstet.
      - So wandert das Wasser seit vielen Millionen Jahren im **Kreislauf**.
    altRoute:
      format: singleChoice
      prompt: Woher haben die Wolken ihr Wasser?
      figure: { type: diagram, picture: water-cycle }
      correct: von der Erde
      wrong: [aus dem Weltall]
      help: [Wo beginnen die Wellenpfeile?]
      solution: [Es kommt **von der Erde**. Regen ist also kein neues Wasser.]
