# The English voice mispronounces "live", so ((shown|spoken)) respells it.
title: Wild animals
order: 4
picture: lion
competenceArea: Wortschatz und Redemittel
prerequisites: [english-2-farm-animals, english-3-hobbies]
exercises:
  - id: hear-lion
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Tier entdeckt das Kind?
    listen: <<Look, there is a lion!>>
    correct: (Löwe) @lion
    wrong: [(Tiger) @tiger-face, (Bär) @bear]
    help: [Der Name beginnt wie im Deutschen., Das Männchen hat eine große Mähne.]
    solution: [<<There is>> heißt „da ist“., <<Lion>> ist der **Löwe**.]
    altRoute: word-lion
  - id: hear-monkey
    difficulty: 1
    format: tapImage
    prompt: Welches Tier wird gesucht? Tippe darauf.
    listen: <<Can you see the monkey?>>
    figure: { type: scene, backdrop: plain, rows: [[(Papagei) @parrot, (Affe) @monkey], [(Schlange) @snake, (Tiger) @tiger]] }
    answer: [Affe]
    help: [Ein <<monkey>> turnt durch die Bäume., Er greift mit Händen so wie du.]
    solution: [<<Can you see>> heißt „kannst du sehen“., <<Monkey>> ist der **Affe**.]
    altRoute: word-monkey
  - id: hear-snake
    difficulty: 1
    format: listenAndChoose
    prompt: Vor welchem Tier wirst du gewarnt?
    listen: <<Be careful! There is a snake in the grass.>>
    correct: (Schlange) @snake
    wrong: [(Schnecke) @snail, (Krokodil) @crocodile]
    help: [Das Tier hörst du nach <<there is a>>., Eine <<snake>> zischt und züngelt.]
    solution: [<<Snake>> ist die **Schlange**., Die Schnecke heißt <<snail>>.]
    altRoute: word-snake
  - id: similar-names
    difficulty: 1
    format: matchPairs
    prompt: Diese Namen klingen auf Englisch etwas anders. Höre und verbinde.
    pairs:
      - [{ label: <<tiger>>, listen: <<tiger>> }, (Tiger) @tiger]
      - [{ label: <<giraffe>>, listen: <<giraffe>> }, (Giraffe) @giraffe]
      - [{ label: <<crocodile>>, listen: <<crocodile>> }, (Krokodil) @crocodile]
      - [{ label: <<elephant>>, listen: <<elephant>> }, (Elefant) @elephant]
    help: [Aus unserem i wird auf Englisch oft ein „ei“., Das Tier mit dem langen Hals beginnt wie „Dschungel“.]
    solution: [<<Tiger>> ist der **Tiger** und <<giraffe>> die **Giraffe**., <<Crocodile>> ist das **Krokodil** und <<elephant>> der **Elefant**.]
    altRoute:
      format: listenAndChoose
      prompt: Welches der beiden Tiere hörst du?
      listen: <<tiger>>
      correct: (Tiger) @tiger
      wrong: [(Elefant) @elephant]
      help: [Achte auf den ersten Laut.]
      solution: [<<Tiger>> ist der Tiger.]
  - id: fox
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt dieses Waldtier auf Englisch?
    figure: (Fuchs) @fox
    correct: <<fox>>
    wrong: [<<frog>>, <<wolf>>]
    help: [Sprich den deutschen Namen langsam., Der englische Name beginnt und endet mit denselben Lauten.]
    solution: [Das Bild zeigt einen Fuchs., Er heißt **<<fox>>**.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<fox>>“ hat rotbraunes Fell. Wer ist das?
      correct: (Fuchs) @fox
      wrong: [(Frosch) @frog]
      help: [Nur eines der Tiere hat Haare.]
      solution: [<<Fox>> heißt Fuchs.]
  - id: owl
    difficulty: 1
    format: trueFalse
    prompt: Dieses Tier heißt auf Englisch „<<owl>>“.
    figure: (Eule) @owl
    answer: true
    help: [Eine <<owl>> jagt meist in der Nacht., Sie hat Federn und große Augen.]
    solution: [<<Owl>> heißt **Eule**., Genau dieses Tier zeigt das Bild. Die Aussage stimmt.]
    altRoute: word-owl
  - id: hear-bear
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<This is a brown bear.>>
    figure: (Eisbär) @polar-bear
    answer: false
    help: [<<Bear>> heißt Bär. Davor steht eine Farbe., Vergleiche diese Farbe mit dem Fell.]
    solution: [<<A brown bear>> ist ein Braunbär., Das Bild zeigt einen **Eisbären**. Er heißt <<polar bear>>.]
    altRoute:
      format: singleChoice
      prompt: Welcher Bär ist „<<brown>>“?
      correct: (Braunbär) @bear
      wrong: [(Eisbär) @polar-bear]
      help: [Die Farbe klingt wie auf Deutsch.]
      solution: [<<Brown>> heißt braun.]
  - id: hear-whale
    difficulty: 1
    format: listenAndChoose
    prompt: Von welchem Meerestier ist die Rede?
    listen: <<The whale is very, very big.>>
    correct: (Wal) @whale
    wrong: [(Pinguin) @penguin, (Krabbe) @crab]
    help: [Der Name beginnt ähnlich wie der deutsche., <<Very big>> heißt sehr groß.]
    solution: [<<Whale>> ist der **Wal**., Der Blauwal ist das größte Tier der Erde.]
    altRoute:
      format: singleChoice
      prompt: Ein „<<whale>>“ kann länger als ein Bus sein. Wer ist das?
      correct: (Wal) @whale
      wrong: [(Krabbe) @crab]
      help: [Eines der Tiere passt in einen Eimer.]
      solution: [<<Whale>> heißt Wal.]
  - id: long-neck
    difficulty: 2
    format: clozeSelect
    prompt: Beschreibe die Giraffe. Setze ein.
    figure: (Giraffe) @giraffe
    text: <<It has got a _ neck and _ legs.>>
    gaps: [[<<long>>, <<short>>], [<<four>>, <<two>>, <<six>>]]
    help: [<<Neck>> ist der Hals. Wie sieht er aus?, <<Legs>> sind die Beine. Wie viele hat eine Giraffe?]
    solution: [Ihr Hals ist lang. Das heißt **<<long>>**., Sie hat vier Beine. Vier heißt **<<four>>**.]
    altRoute: word-legs
  - id: can-fly
    difficulty: 2
    format: sorting
    prompt: Kann das Tier fliegen? Sortiere.
    groups:
      - { category: <<can fly>>, items: [<<owl>>, <<parrot>>, <<flamingo>>] }
      - { category: <<can't fly>>, items: [<<penguin>>, <<zebra>>, <<snake>>] }
    help: [Ein <<parrot>> ist bunt und plappert Wörter nach., Ein Vogel hier benutzt seine Flügel nur zum Schwimmen.]
    solution: ["Eule, Papagei und Flamingo **können fliegen**.", "Pinguin, Zebra und Schlange **können es nicht**."]
    altRoute: word-owl
  - id: zoo-visit
    difficulty: 2
    format: multipleChoice
    prompt: Welche Tiere sieht Mia im Zoo? Wähle alle aus.
    listen: <<I can see a monkey, a camel and a hippo.>>
    correct: [(Affe) @monkey, (Kamel) @two-hump-camel, (Flusspferd) @hippopotamus]
    wrong: [(Schlange) @snake, (Zebra) @zebra]
    help: [Mia nennt drei Tiere. Eines hat Höcker., Ein <<hippo>> ist schwer und liegt gern im Wasser.]
    solution: [<<Monkey>> ist der **Affe** und <<camel>> das **Kamel**., <<Hippo>> ist das **Flusspferd** oder Nilpferd.]
    altRoute: word-monkey
  - id: animal-food
    difficulty: 2
    format: matchPairs
    prompt: Wer sagt das? Verbinde.
    pairs: [[<<I eat grass.>>, (Zebra) @zebra], [<<I eat fish.>>, (Pinguin) @penguin], [<<I eat bamboo.>>, (Panda) @panda], [<<I eat nuts.>>, (Eichhörnchen) @red-squirrel]]
    help: [Das Futter klingt jeweils ähnlich wie auf Deutsch., <<Nuts>> haben eine harte Schale.]
    solution: [Das Zebra frisst **Gras** und der Pinguin **Fisch**., Der Panda frisst **Bambus** und das Eichhörnchen **Nüsse**.]
    altRoute:
      format: matchPairs
      prompt: Übersetze zuerst das Futter. Verbinde.
      pairs: [[<<grass>>, Gras], [<<bamboo>>, Bambus], [<<nuts>>, Nüsse]]
      help: [Vergleiche die Anfangsbuchstaben.]
      solution: ["<<Grass>> ist Gras, <<bamboo>> ist Bambus und <<nuts>> sind Nüsse."]
  - id: count-snakes
    difficulty: 2
    format: numberInput
    prompt: Höre die Frage und zähle im Bild.
    listen: <<How many snakes are there?>>
    figure: { type: scene, backdrop: plain, rows: [[(Schlange) @snake, (Schnecke) @snail, (Schnecke) @snail, (Frosch) @frog], [(Schnecke) @snail, (Schlange) @snake, null, (Schnecke) @snail]] }
    answer: 2
    help: [<<Snakes>> und <<snails>> sind verschiedene Tiere., Die gesuchten Tiere tragen kein Haus.]
    solution: [<<Snakes>> sind Schlangen., Im Bild sind **2** Schlangen.]
    altRoute: word-snake
  - id: build-sentence
    difficulty: 2
    format: dragOrder
    prompt: Lege den Satz „Löwen leben in Afrika“ auf Englisch.
    figure: (Löwe) @lion
    order: [<<Lions>>, <<((live|liv))>>, <<in>>, <<Africa.>>]
    help: [Beginne mit den Tieren., Das Verb steht wie im Deutschen an zweiter Stelle.]
    solution: [<<((Live|Liv))>> heißt leben., Der Satz lautet **<<Lions ((live|liv)) in Africa.>>**]
    altRoute:
      format: singleChoice
      prompt: „<<Tigers ((live|liv)) in Asia.>>“ Welches Wort heißt „leben“?
      figure: (Tiger) @tiger
      correct: <<((live|liv))>>
      wrong: [<<Asia>>]
      help: [Vergleiche mit „Tiger leben in Asien“.]
      solution: [Erst kommen die Tiere. Dann folgen <<((live|liv)) in>> und der Erdteil.]
  - id: stripes
    difficulty: 2
    format: listenAndChoose
    prompt: Welches Tier wird beschrieben?
    listen: <<It is black and white. It has got four legs.>>
    correct: (Zebra) @zebra
    wrong: [(Pinguin) @penguin, (Giraffe) @giraffe]
    help: [Die Farben passen zu zwei Tieren., Die Zahl vor <<legs>> entscheidet.]
    solution: [Das Tier ist schwarz-weiß und hat vier Beine., Das ist das **Zebra**.]
    altRoute: word-legs
  - id: kangaroo-jump
    difficulty: 2
    format: trueFalse
    prompt: <<Kangaroos can jump.>>
    figure: (Känguru) @kangaroo
    answer: true
    help: [<<Can>> heißt „können“., Bei <<jump>> stößt du dich vom Boden ab.]
    solution: [Der Satz heißt „Kängurus können springen“., Das **stimmt**. Sie hüpfen auf ihren starken Hinterbeinen.]
    altRoute:
      format: singleChoice
      prompt: "Dieses Kind ruft: „<<I can jump!>>“ Was kann es?"
      figure: (Kind in der Luft) @pose-jump
      correct: springen
      wrong: [tauchen]
      help: [Berühren seine Füße den Boden?]
      solution: [<<Jump>> heißt springen.]
  - id: crocodile-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Zu welchem Tier passen alle Hinweise?
    listen: <<I ((live|liv)) in a river. I have got four short legs. I eat meat and fish.>>
    correct: <<crocodile>>
    wrong: [<<snake>>, <<lion>>, <<elephant>>]
    help: [<<River>> heißt Fluss. Wer lebt dort?, Das Tier hat Beine und frisst andere Tiere.]
    solution: [Das Tier lebt im Fluss. Es hat vier kurze Beine und frisst Fleisch und Fisch., Es ist das Krokodil. Es heißt **<<crocodile>>**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den ersten Hinweis. Wo lebt das Tier?
      listen: <<I ((live|liv)) in a river.>>
      correct: im Fluss
      wrong: [in der Wüste]
      help: [In einem <<river>> schwimmen auch Fische.]
      solution: [<<River>> heißt Fluss. Welches Tier mit Beinen lebt dort?]
  - id: koala-facts
    difficulty: 3
    format: multipleChoice
    prompt: Was erfährst du über Koalas? Wähle alles aus, was stimmt.
    figure: { type: text, picture: koala, text: <<Koalas ((live|liv)) in Australia. They are not bears. They eat leaves and they sleep a lot.>>, isSpoken: true }
    correct: [Sie fressen Blätter., Sie schlafen viel.]
    wrong: [Sie sind Bären., Sie leben in Afrika.]
    help: [Ein Satz im Text enthält „<<not>>“., <<Leaves>> wachsen an Bäumen. <<A lot>> heißt „viel“.]
    solution: [Koalas **fressen Blätter** und **schlafen viel**., Sie leben in Australien und sind keine Bären.]
    altRoute:
      format: matchPairs
      prompt: Diese Stellen stehen im Text. Was bedeuten sie?
      pairs: [[<<not bears>>, keine Bären], [<<eat leaves>>, Blätter fressen], [<<sleep a lot>>, viel schlafen]]
      help: [Bei <<sleep>> sind die Augen zu.]
      solution: [Koalas sind keine Bären. Sie fressen Blätter und schlafen viel.]
  - id: feeding-time
    difficulty: 3
    format: numberInput
    prompt: Um wie viel Uhr werden die Affen gefüttert?
    listen: <<We feed the penguins at nine, the lions at ten and the monkeys at eleven.>>
    equation: um _ Uhr
    answer: 11
    help: [Wie heißen Affen auf Englisch?, Die Uhrzeit kommt immer nach dem Tier.]
    solution: [Du hörst <<the monkeys at eleven>>., Die Affen bekommen um **11** Uhr Futter.]
    altRoute: word-monkey
  - id: size-order
    difficulty: 3
    format: dragOrder
    prompt: Ordne die ausgewachsenen Tiere. Beginne mit dem leichtesten.
    order: [<<mouse>>, <<fox>>, <<lion>>, <<elephant>>, <<blue whale>>]
    help: [Übersetze zuerst alle fünf Namen., Das schwerste Tier lebt im Meer.]
    solution: ["Die Reihe ist **Maus, Fuchs, Löwe, Elefant, Blauwal**.", Ein <<blue whale>> wiegt mehr als viele Elefanten zusammen.]
    altRoute:
      format: matchPairs
      prompt: Übersetze zuerst drei der Tiere. Verbinde.
      pairs: [[<<fox>>, (Fuchs) @fox], [<<lion>>, (Löwe) @lion], [<<blue whale>>, (Blauwal) @whale]]
      help: [Alle drei Namen beginnen wie im Deutschen.]
      solution: ["<<Fox>> ist der Fuchs, <<lion>> der Löwe und <<blue whale>> der Blauwal."]
  - id: zoo-sign
    difficulty: 3
    format: singleChoice
    prompt: Dein kleiner Bruder fragt, was auf dem Schild steht. Was sagst du?
    figure: { type: text, text: <<Please do not feed the animals.>>, isSpoken: true }
    correct: Wir dürfen die Tiere nicht füttern.
    wrong: [Wir dürfen die Tiere nicht anfassen., Wir sollen die Tiere bitte füttern.]
    help: [<<Do not>> leitet ein Verbot ein., <<Feed>> ist mit <<food>> verwandt.]
    solution: [<<Feed>> heißt füttern und <<animals>> sind Tiere., "Du sagst: **Wir dürfen die Tiere nicht füttern.**"]
    altRoute:
      format: singleChoice
      prompt: „<<I feed my rabbit a carrot.>>“ Was heißt „<<feed>>“?
      figure: { type: scene, backdrop: meadow, rows: [[(Karotte) @carrot, (Kaninchen) @rabbit]] }
      correct: füttern
      wrong: [bürsten]
      help: [Wozu ist die Karotte da?]
      solution: [<<Feed>> heißt füttern.]
  - id: hedgehog
    difficulty: 3
    format: tapImage
    prompt: Finde heraus, was ein „<<hedgehog>>“ ist. Tippe auf das Tier.
    listen: <<A hedgehog is small. It has got four legs. It does not fly. It sleeps all winter.>>
    figure: { type: scene, backdrop: forest, rows: [[(Fledermaus) @bat, (Hirsch) @deer], [(Igel) @hedgehog, (Schlange) @snake]] }
    answer: [Igel]
    help: [Jeder der ersten drei Sätze schließt ein Tier aus., Das Tier ist klein und hat Beine. Es bleibt am Boden.]
    solution: [Der Hirsch ist groß. Die Schlange hat keine Beine und die Fledermaus fliegt., <<Hedgehog>> ist der **Igel**.]
    altRoute: word-legs
  - id: bigger-than
    difficulty: 3
    format: trueFalse
    prompt: <<A fox is bigger than an elephant.>>
    answer: false
    help: [<<Bigger>> ist die Steigerung von <<big>>., <<Than>> heißt „als“. Stelle dir beide Tiere nebeneinander vor.]
    solution: [Der Satz stimmt nicht. Er heißt „Ein Fuchs ist größer als ein Elefant“., Ein Fuchs ist **kleiner**. Das heißt <<smaller>>.]
    altRoute:
      format: singleChoice
      prompt: „<<Big>>“ heißt groß. Was heißt dann „<<bigger>>“?
      correct: größer
      wrong: [kleiner]
      help: [Die Endung wirkt wie in „schneller“.]
      solution: [<<Bigger>> heißt größer.]
  - id: keeper-interview
    difficulty: 3
    format: matchPairs
    prompt: Du befragst eine Tierpflegerin zu den Tigern. Verbinde Frage und Antwort.
    figure: (Tiger) @tiger
    pairs: [[<<Where do they live?>>, <<In Asia.>>], [<<What do they eat?>>, <<Meat.>>], [<<Can they swim?>>, "<<Yes, they can.>>"], [<<What colour are they?>>, <<Orange and black.>>]]
    help: [Nur eine Frage lässt sich mit Ja beantworten., Zu <<where>> gehört ein Erdteil.]
    solution: [Tiger leben in **Asien** und fressen **Fleisch**., Sie **können schwimmen** und sind **orange und schwarz**.]
    altRoute: word-eat
altRoutes:
  - id: word-lion
    format: singleChoice
    prompt: Ein „<<lion>>“ ist eine große Katze und brüllt. Wer ist das?
    correct: (Löwe) @lion
    wrong: [(Bär) @bear]
    help: [Man nennt ihn den König der Tiere.]
    solution: [<<Lion>> heißt Löwe.]
  - id: word-monkey
    format: singleChoice
    prompt: Ein „<<monkey>>“ schwingt sich von Ast zu Ast. Wer ist das?
    correct: (Affe) @monkey
    wrong: [(Pinguin) @penguin]
    help: [Wer kann sich gut festhalten?]
    solution: [<<Monkey>> heißt Affe.]
  - id: word-snake
    format: singleChoice
    prompt: Eine „<<snake>>“ ist lang und hat Schuppen. Wer ist das?
    correct: (Schlange) @snake
    wrong: [(Schnecke) @snail]
    help: [Manche haben Giftzähne.]
    solution: [<<Snake>> heißt Schlange.]
  - id: word-owl
    format: singleChoice
    prompt: Eine „<<owl>>“ fliegt lautlos durch die Nacht. Wer ist das?
    correct: (Eule) @owl
    wrong: [(Wolf) @wolf]
    help: [Wer hat Flügel?]
    solution: [<<Owl>> heißt Eule.]
  - id: word-legs
    format: singleChoice
    prompt: „<<A flamingo has got two long legs.>>“ Was sind „<<legs>>“?
    figure: (Flamingo) @flamingo
    correct: Beine
    wrong: [Ohren]
    help: [Worauf steht der Flamingo?]
    solution: [<<Legs>> sind Beine.]
  - id: word-eat
    format: singleChoice
    prompt: „<<Cows eat grass.>>“ Was heißt „<<eat>>“?
    figure: (Kuh) @cow
    correct: fressen
    wrong: [wohnen]
    help: [Was machen Kühe mit Gras?]
    solution: [<<Eat>> heißt essen oder fressen.]
