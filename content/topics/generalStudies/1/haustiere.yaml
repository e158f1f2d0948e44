title: Haustiere
order: 6
picture: dog
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-meine-sinne]
exercises:
  - id: haustier-oder-wildtier
    difficulty: 1
    format: sorting
    prompt: Haustier oder Wildtier? Sortiere.
    groups:
      - { category: Haustier @house, items: [(Hund) @dog, (Katze) @cat, (Meerschweinchen) @guinea-pig] }
      - { category: Wildtier @evergreen-tree, items: [(Fuchs) @fox, (Eichhörnchen) @red-squirrel] }
    help:
      - Wer bekommt sein Futter im Napf?
      - Wer lebt im Wald und sorgt für sich selbst?
    solution:
      - Hund, Katze und Meerschweinchen leben bei Menschen. Sie sind **Haustiere**.
      - Fuchs und Eichhörnchen leben frei. Sie sind **Wildtiere**.
    altRoute:
      format: singleChoice
      prompt: Mit wem gehen Menschen an der Leine spazieren?
      correct: Hund @dog
      wrong: [Fuchs @fox]
      help: [Eines der Tiere läuft vor Menschen weg.]
      solution: [Sie gehen mit dem **Hund** spazieren. Er ist ein Haustier.]
  - id: wer-schnurrt
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Welches Tier erzählt hier?
    listen: Ich schleiche auf leisen Pfoten. Wenn du mich streichelst, schnurre ich.
    correct: Katze @cat
    wrong: [Hund @dog, Papagei @parrot]
    help:
      - Achte auf das Geräusch beim Streicheln.
      - Das Tier kann auch miauen.
    solution:
      - Die **Katze** schnurrt.
      - Zum Schleichen zieht sie ihre Krallen ein.
    altRoute:
      format: matchPairs
      prompt: Wer macht welches Geräusch? Verbinde.
      pairs: [[(Hund) @dog, bellen], [(Katze) @cat, schnurren]]
      help: [Wer wird an der Haustür oft laut?]
      solution: [Der Hund **bellt**. Die Katze **schnurrt**.]
  - id: kaninchen-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das Kaninchen.
    figure: { type: scene, backdrop: meadow, rows: [[(Meerschweinchen) @guinea-pig, (Maus) @mouse], [(Katze) @cat, (Kaninchen) @rabbit]] }
    answer: [Kaninchen]
    help:
      - Es sieht einem Hasen ähnlich.
      - Vergleiche die Ohren der Tiere.
    solution:
      - Das **Kaninchen** hat lange Ohren und einen kurzen Schwanz.
      - Mit den Ohren hört es sehr gut.
    altRoute:
      format: singleChoice
      prompt: Welches Tier hat längere Ohren?
      correct: Kaninchen @rabbit
      wrong: [Katze @cat]
      help: [Schau oben auf die Köpfe.]
      solution: [Das **Kaninchen** hat die längeren Ohren.]
  - id: jeden-tag-wasser
    difficulty: 1
    format: trueFalse
    prompt: Ein Hund braucht jeden Tag frisches Wasser.
    figure: (Hund) @dog
    answer: true
    help:
      - Wie oft hast du selbst Durst?
      - Der Hund kann keinen Wasserhahn aufdrehen.
    solution:
      - Der Satz stimmt. Auch Tiere haben jeden Tag Durst.
      - Im Napf muss immer **frisches Wasser** sein.
    altRoute:
      format: singleChoice
      prompt: Der Hund hat Durst. Was gibst du ihm?
      correct: Wasser @droplet
      wrong: [Limonade @cup-with-straw]
      help: [Was trinken Tiere in der Natur?]
      solution: [Du gibst ihm **Wasser**.]
  - id: wer-schlaeft-wo
    difficulty: 1
    format: matchPairs
    prompt: Wer hat wo seinen Platz? Verbinde.
    pairs:
      - [(Fisch) @tropical-fish, Aquarium]
      - [(Hund) @dog, Körbchen]
      - [(Pferd) @horse, Stall]
    help:
      - Ein Aquarium ist ein Glaskasten voller Wasser.
      - Das größte Tier passt in keine Wohnung.
    solution:
      - Der Fisch lebt im **Aquarium**. Der Hund schläft im **Körbchen**.
      - Das Pferd braucht einen **Stall** und viel Auslauf.
    altRoute:
      format: singleChoice
      prompt: Welches Tier atmet unter Wasser?
      correct: Fisch @tropical-fish
      wrong: [Hund @dog]
      help: [Es hat Flossen.]
      solution: [Der **Fisch** atmet unter Wasser. Darum braucht er ein Aquarium.]
  - id: pfoten-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Pfoten hat eine Katze?
    figure: (Katze) @cat
    answer: 4
    help:
      - Pfoten sind die Füße der Katze.
      - Zähle vorn und hinten, auf beiden Seiten.
    solution:
      - Die Katze hat zwei Vorderpfoten und zwei Hinterpfoten.
      - Das sind **4** Pfoten.
    altRoute:
      format: singleChoice
      prompt: Wo hat ein Tier seine Pfoten?
      figure: (Pfotenabdrücke) @paw-prints
      correct: an den Beinen
      wrong: [an den Ohren]
      help: [Pfoten machen Spuren im Sand.]
      solution: [Die Pfoten sind **an den Beinen**. Jedes Bein hat eine.]
  - id: wer-hat-fell
    difficulty: 1
    format: multipleChoice
    prompt: Welche Tiere haben ein Fell?
    correct: [Hamster @hamster, Pudel @poodle]
    wrong: [Papagei @parrot, Fisch @tropical-fish]
    help:
      - Ein Fell besteht aus vielen Haaren.
      - Federn und Schuppen sind kein Fell.
    solution:
      - '**Hamster** und **Pudel** haben ein Fell.'
      - Der Papagei hat Federn. Der Fisch hat Schuppen.
    altRoute:
      format: singleChoice
      prompt: Zu wem gehört eine Feder?
      figure: (Feder) @feather
      correct: Papagei @parrot
      wrong: [Hamster @hamster]
      help: [Federn helfen beim Fliegen.]
      solution: [Der **Papagei** hat Federn und kein Fell.]
  - id: welpe
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißt das Kind vom Hund?
    figure: (junger Hund) @dog-face
    text: Ein Hundebaby heißt _.
    gaps: [[Welpe, Fohlen, Küken]]
    help:
      - Eines der Tierkinder schlüpft aus einem Ei.
      - Ein anderes gehört zum Pferd.
    solution:
      - Ein Hundebaby heißt **Welpe**.
      - Am Anfang trinkt es Milch bei seiner Mutter.
    altRoute:
      format: matchPairs
      prompt: Wie heißen ihre Kinder? Verbinde.
      pairs: [[(Huhn) @chicken, Küken], [(Pferd) @horse, Fohlen]]
      help: [Wer ist klein und gelb und piepst?]
      solution: [Das Huhn hat **Küken**. Das Pferd hat ein **Fohlen**.]
  - id: kaninchenfutter
    difficulty: 2
    format: multipleChoice
    prompt: Was darf ein Kaninchen fressen?
    figure: (Kaninchen) @rabbit
    correct: [Löwenzahn @dandelion, Karotte @carrot]
    wrong: [Keks @cookie, Käse @cheese-wedge]
    help:
      - Kaninchen fressen Pflanzen.
      - Was wächst auf der Wiese oder im Beet?
    solution:
      - Es darf **Löwenzahn** fressen und ab und zu ein Stück **Karotte**.
      - Am wichtigsten sind Heu und Gras.
    altRoute:
      format: singleChoice
      prompt: Was findet ein wildes Kaninchen auf der Wiese?
      correct: Löwenzahn @dandelion
      wrong: [Keks @cookie]
      help: [Eines davon kommt aus dem Backofen.]
      solution: [Es findet **Löwenzahn**. Solches Futter verträgt es gut.]
  - id: schokolade-fuer-hunde
    difficulty: 2
    format: trueFalse
    prompt: Ein Hund darf von meiner Schokolade fressen.
    figure: { type: scene, backdrop: room, rows: [[(Schokolade) @chocolate-bar, (Hund) @dog]] }
    answer: false
    help:
      - Tiere vertragen nicht alles, was uns schmeckt.
      - Warum gibt es wohl eigenes Hundefutter?
    solution:
      - Der Satz stimmt nicht. Schokolade ist für Hunde **giftig**.
      - Auch Katzen dürfen sie nicht fressen.
    altRoute:
      format: singleChoice
      prompt: Was ist gutes Futter für einen Hund?
      correct: Fleisch @cut-of-meat
      wrong: [Bonbons @candy]
      help: [Der Hund stammt vom Wolf ab.]
      solution: [Ein Hund frisst **Fleisch**. Süßigkeiten machen ihn krank.]
  - id: hamster-am-tag
    difficulty: 2
    format: singleChoice
    prompt: Der Hamster ist nachts wach. Was braucht er tagsüber?
    figure: (Hamster) @hamster
    correct: Ruhe @sleeping-face
    wrong: [Musik @musical-notes, Spiele @soccer-ball]
    help:
      - Er ist die ganze Nacht herumgelaufen.
      - Bei ihm sind Tag und Nacht vertauscht. Was tust du nachts?
    solution:
      - Der Hamster schläft am Tag. Dann braucht er **Ruhe**.
      - Darum darf man ihn nicht zum Spielen wecken.
    altRoute:
      format: singleChoice
      prompt: Wie ist man nach einer Nacht ohne Schlaf?
      correct: müde @yawning-face
      wrong: [munter @grinning-face]
      help: [Die Augen fallen fast zu.]
      solution: [Man ist **müde**. So geht es auch dem Hamster am Morgen.]
  - id: fremder-hund
    difficulty: 2
    format: dragOrder
    prompt: Du möchtest einen fremden Hund streicheln. Ordne die Schritte.
    order: [um Erlaubnis fragen @speaking-head, Hund schnuppern lassen @dog-face, sanft streicheln @palm-down-hand-medium]
    help:
      - Nur sein Mensch weiß, ob der Hund das mag.
      - Vor dem Anfassen will der Hund dich kennenlernen.
    solution:
      - Du **fragst** zuerst den Menschen, dem der Hund gehört.
      - Sagt er Ja, lässt du den Hund **schnuppern**. Dann **streichelst** du sanft.
    altRoute:
      format: trueFalse
      prompt: Jeder Hund will von Fremden gestreichelt werden.
      figure: (Hund) @dog
      answer: false
      help: [Auch Hunde können Angst haben.]
      solution: [Der Satz stimmt nicht. Darum fragst du immer zuerst.]
  - id: meerschweinchen-gesellschaft
    difficulty: 2
    format: singleChoice
    prompt: Wen braucht ein Meerschweinchen, damit es nicht einsam ist?
    correct: (Meerschweinchen) @guinea-pig
    wrong: [(Kaninchen) @rabbit, (Teddy) @teddy-bear]
    help:
      - Es verständigt sich mit Pfeifen und Quieken.
      - Wer spricht dieselbe Sprache?
    solution:
      - Nur ein anderes **Meerschweinchen** versteht seine Laute.
      - Darum hält man immer mindestens zwei.
    altRoute:
      format: trueFalse
      prompt: Ein Kaninchen macht dieselben Laute wie ein Meerschweinchen.
      figure: { type: scene, backdrop: meadow, rows: [[(Kaninchen) @rabbit, (Meerschweinchen) @guinea-pig]] }
      answer: false
      help: [Eines ist fast immer still. Das andere quiekt viel.]
      solution: [Der Satz stimmt nicht. Die beiden verstehen einander kaum.]
  - id: was-hunde-brauchen
    difficulty: 2
    format: matchPairs
    prompt: Was braucht der Hund jetzt? Verbinde.
    pairs:
      - [Er hat Hunger., Futter @cut-of-meat]
      - [Er ist krank., Tierärztin @woman-health-worker-medium]
      - [Er will toben., Ball @softball]
    help:
      - Überlege, was dir selbst dann helfen würde.
      - Was kann er fangen und zurückbringen?
    solution:
      - Gegen Hunger hilft **Futter**. Zum Toben passt der **Ball**.
      - Ein kranker Hund muss zur **Tierärztin**.
    altRoute:
      format: singleChoice
      prompt: Wer untersucht eine verletzte Pfote?
      correct: Tierärztin @woman-health-worker-medium
      wrong: [Köchin @woman-cook-light]
      help: [Wer hat Verbände und Medizin?]
      solution: [Die **Tierärztin** hilft kranken Tieren.]
  - id: backen-raetsel
    difficulty: 2
    format: listenAndChoose
    prompt: Hör dir das Rätsel an. Wer ist es?
    listen: Ich stopfe mir Körner in die Backen. So trage ich sie in mein Versteck.
    correct: Hamster @hamster
    wrong: [Kaninchen @rabbit-face, Katze @cat-face]
    help:
      - Achte darauf, wie das Tier sein Futter trägt.
      - Es ist von allen dreien das kleinste.
    solution:
      - Der **Hamster** hat Taschen in den Backen.
      - Darin bringt er Futter in seine Vorratskammer.
    altRoute:
      format: singleChoice
      prompt: Wer knabbert gern Körner?
      figure: (Getreide) @grain-wheat
      correct: Hamster @hamster
      wrong: [Katze @cat-face]
      help: [Eines der Tiere frisst lieber Fleisch.]
      solution: [Der **Hamster** frisst Körner und sammelt sie.]
  - id: kratzbaum
    difficulty: 2
    format: clozeSelect
    prompt: Wozu braucht die Katze einen Kratzbaum?
    figure: (Katze) @cat
    text: Dort schärft sie ihre _.
    gaps: [[Krallen, Zähne, Ohren]]
    help:
      - Schau auf die Pfoten.
      - Womit hält sie sich beim Klettern fest?
    solution:
      - Am Kratzbaum schärft die Katze ihre **Krallen**.
      - Die braucht sie zum Klettern und Jagen.
    altRoute:
      format: singleChoice
      prompt: Womit kratzt du dich, wenn es juckt?
      correct: mit den Nägeln
      wrong: [mit den Zähnen]
      help: [Probiere es an deinem Arm aus.]
      solution: [Du nimmst die **Fingernägel**. Bei der Katze heißen sie Krallen.]
  - id: hund-knurrt
    difficulty: 3
    format: singleChoice
    prompt: Ein Hund knurrt und zeigt Zähne. Was heißt das?
    correct: Bleib weg von mir!
    wrong: [Bitte streichle mich!, Ich lache dich an!]
    help:
      - Hunde sprechen mit ihrem Körper.
      - Knurren ist eine Warnung.
    solution:
      - Der Hund sagt damit „**Bleib weg von mir**“.
      - Fass ihn nicht an. Bleib ruhig und lauf nicht weg.
    altRoute:
      format: singleChoice
      prompt: Wie klingt ein tiefes Knurren?
      correct: drohend @angry-face
      wrong: [fröhlich @grinning-face]
      help: [Knurre selbst einmal.]
      solution: [Es klingt **drohend**. So warnt ein Hund.]
  - id: katzensprache
    difficulty: 3
    format: sorting
    prompt: Was will die Katze dir sagen? Sortiere.
    figure: (Katze) @cat-face
    groups:
      - { category: Ich mag dich., items: [schmiegt sich an, reibt den Kopf an dir] }
      - { category: Lass mich!, items: [faucht, legt die Ohren flach] }
    help:
      - Wann kommt die Katze von selbst ganz nah?
      - Mit welchen Zeichen will sie dich abschrecken?
    solution:
      - Schmiegt sie sich an oder reibt sie den Kopf an dir, **mag sie dich**.
      - Fauchen und flache Ohren heißen „**Lass mich**“.
    altRoute:
      format: singleChoice
      prompt: Eine Katze faucht dich an. Was ist klug?
      correct: Abstand halten
      wrong: [sie hochheben]
      help: [Als Nächstes könnte sie kratzen.]
      solution: [Du **hältst Abstand**. Sie will ihre Ruhe.]
  - id: urlaub
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Was brauchen die Kaninchen?
    figure: { type: pictureGroups, label: Kaninchen, groups: [{ picture: rabbit, count: 2 }] }
    listen: Eine Familie verreist für zwei Wochen. Die beiden Kaninchen bleiben zu Hause.
    correct: jeden Tag Pflege
    wrong: [einen Berg Futter, ein neues Spielzeug]
    help:
      - Achte darauf, wie lange die Familie weg ist.
      - Grünes Futter welkt schnell, und das Gehege wird schmutzig.
    solution: [Die Kaninchen brauchen **jeden Tag Pflege**., Jemand muss Futter und Wasser bringen und sauber machen.]
    altRoute:
      format: trueFalse
      prompt: Salat bleibt im Napf zwei Wochen lang frisch.
      figure: (Salat) @leafy-green
      answer: false
      help: [Wie sieht ein gepflücktes Blatt nach drei Tagen aus?]
      solution: [Der Satz stimmt nicht. Jemand muss täglich neues Futter bringen.]
  - id: taegliche-pflichten
    difficulty: 3
    format: multipleChoice
    prompt: Was braucht ein Hund jeden Tag?
    figure: (Hund) @dog
    correct: [Spaziergang @pose-walk, Futter @cut-of-meat]
    wrong: [Schaumbad @bathtub, Impfung @syringe]
    help:
      - Ein Hund kann nicht auf die Toilette gehen.
      - Manches ist nur ganz selten nötig.
    solution:
      - Ein Hund braucht täglich **Futter** und mehr als einen **Spaziergang**.
      - Das gilt auch bei Regen und in den Ferien.
    altRoute:
      format: trueFalse
      prompt: Ein Hund muss auch bei Regen nach draußen.
      figure: (Regen) @cloud-with-rain
      answer: true
      help: [Wo macht er sein Geschäft?]
      solution: [Der Satz stimmt. Er muss jeden Tag mehrmals hinaus.]
  - id: wilde-verwandte
    difficulty: 3
    format: matchPairs
    prompt: Welches wilde Tier ist mit wem verwandt? Verbinde.
    pairs:
      - [Hund @dog-face, Wolf @wolf]
      - [Katze @cat-face, Tiger @tiger-face]
      - [Pferd @horse-face, Zebra @zebra]
    help:
      - Vergleiche die Form der Köpfe, nicht die Farbe.
      - Zwei haben Hufe. Zwei können ihre Krallen einziehen.
    solution:
      - Der Hund stammt vom **Wolf** ab. Der **Tiger** ist eine große Katze.
      - Das **Zebra** hat Hufe und eine Mähne wie das Pferd.
    altRoute:
      format: singleChoice
      prompt: Wer schleicht und jagt wie eine riesige Katze?
      correct: Tiger @tiger-face
      wrong: [Zebra @zebra]
      help: [Eines der Tiere frisst nur Pflanzen.]
      solution: [Der **Tiger** jagt wie eine Katze. Beide sind verwandt.]
  - id: spuernase
    difficulty: 3
    format: tapImage
    prompt: Wer hilft der Polizei mit seiner Nase? Tippe darauf.
    figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Papagei) @parrot], [(Hund) @dog, (Kaninchen) @rabbit]] }
    answer: [Hund]
    help:
      - Das Tier folgt einer Spur am Boden.
      - Es lernt Kommandos wie „Sitz“ und „Such“.
    solution:
      - Der **Hund** riecht viel besser als wir.
      - So kann er sogar vermisste Menschen finden.
    altRoute:
      format: singleChoice
      prompt: Wie findet ein Hund verstecktes Futter?
      figure: (Hund) @dog-face
      correct: Er schnüffelt.
      wrong: [Er lauscht.]
      help: [Futter macht kein Geräusch.]
      solution: [Er **schnüffelt**. Seine Nase ist sehr fein.]
  - id: katze-viele-jahre
    difficulty: 3
    format: trueFalse
    prompt: Eine Katze kann älter als zehn Jahre werden.
    figure: { type: scene, backdrop: room, rows: [[(Kind) @child-medium-dark, (Katze) @cat]] }
    answer: true
    help:
      - Manche Kinder bekommen zur Einschulung ein Kätzchen.
      - Oft lebt es noch, wenn die Kinder erwachsen sind.
    solution:
      - Der Satz stimmt. Viele Katzen werden **15 Jahre oder älter**.
      - So lange muss jemand jeden Tag für sie sorgen.
    altRoute:
      format: singleChoice
      prompt: Tim ist 7. Seine Katze ist 12. Wer ist älter?
      correct: die Katze @cat
      wrong: [Tim @boy-medium-dark]
      help: [Die Größe verrät das Alter nicht.]
      solution: [Die **Katze** ist älter. 12 ist mehr als 7.]
  - id: nagezaehne
    difficulty: 3
    format: singleChoice
    prompt: Kaninchenzähne wachsen immer weiter. Was hält sie kurz?
    figure: (Kaninchen) @rabbit-face
    correct: viel Heu kauen
    wrong: [viel Wasser trinken, viel Brei schlecken]
    help:
      - Ein Buntstift wird kürzer, wenn du viel malst.
      - Wobei haben die Zähne am meisten zu tun?
    solution:
      - Kaninchen müssen **viel Heu kauen**.
      - Dabei reiben die Zähne aneinander und nutzen sich ab.
    altRoute:
      format: singleChoice
      prompt: Wobei wird ein Radiergummi kleiner?
      figure: (Radiergummi) @rubber-eraser
      correct: beim Reiben
      wrong: [beim Liegen]
      help: [Wann entstehen die Krümel?]
      solution: [Er nutzt sich **beim Reiben** ab. So ist es auch bei Kaninchenzähnen.]
