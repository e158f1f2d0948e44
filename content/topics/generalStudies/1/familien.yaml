title: Familien
order: 5
picture: house-with-garden
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: []
exercises:
  - id: mamas-mutter
    difficulty: 1
    format: singleChoice
    prompt: Wer ist die Mutter von Mama?
    correct: Oma @old-woman-medium
    wrong: [Tante @woman-medium, Schwester @girl-medium]
    help:
      - Auch Mama war einmal ein Baby.
      - Ihre Mutter ist viel älter als sie.
    solution:
      - Die Mutter von Mama ist die **Oma**.
      - Man sagt auch Großmutter.
    altRoute:
      format: singleChoice
      prompt: Wer ist älter als Mama?
      correct: Oma @old-woman-medium
      wrong: [Baby @baby-medium]
      help: [Schau auf die Haare.]
      solution: [Die **Oma** ist älter. Mama ist ihr Kind.]
  - id: juengstes-mitglied
    difficulty: 1
    format: tapImage
    prompt: Wer ist in dieser Familie am jüngsten? Tippe darauf.
    figure: { type: scene, backdrop: room, rows: [[(Vater) @man-dark, (Opa) @old-man-dark], [(Baby) @baby-dark, (Mädchen) @girl-dark]] }
    answer: [Baby]
    help:
      - Am jüngsten ist, wer zuletzt geboren wurde.
      - Wer kann noch nicht laufen?
    solution:
      - Das **Baby** wurde zuletzt geboren.
      - Darum ist es am jüngsten.
    altRoute:
      format: singleChoice
      prompt: Wer trinkt noch aus dem Fläschchen?
      figure: (Fläschchen) @baby-bottle
      correct: Baby @baby-dark
      wrong: [Schulkind @girl-dark]
      help: [Wer hat noch keine Zähne?]
      solution: [Das **Baby** trinkt daraus. Es ist noch ganz jung.]
  - id: kinder-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Kinder leben in dieser Familie?
    figure: { type: scene, backdrop: room, rows: [[Papa @man-beard-medium-light, Oma @old-woman-medium-light, null], [Mädchen @girl-medium-light, Junge @boy-medium-light, Baby @baby-medium-light]] }
    answer: 3
    help:
      - Die Erwachsenen zählst du nicht mit.
      - Auch ein Baby ist ein Kind.
    solution:
      - Papa und Oma sind erwachsen.
      - Mädchen, Junge und Baby sind **3** Kinder.
    altRoute:
      format: multipleChoice
      prompt: Wer ist schon erwachsen?
      correct: [Papa @man-beard-medium-light, Oma @old-woman-medium-light]
      wrong: [Baby @baby-medium-light]
      help: [Erwachsene wachsen nicht mehr.]
      solution: ['**Papa** und **Oma** sind erwachsen.']
  - id: familien-verschieden
    difficulty: 1
    format: trueFalse
    prompt: Ein Papa und sein Kind sind eine Familie.
    figure: { type: scene, backdrop: room, rows: [[(Papa) @man-curly-hair-medium, (Kind) @child-medium]] }
    answer: true
    help:
      - In einer Familie sorgen Menschen füreinander.
      - Geht das auch zu zweit?
    solution:
      - Der Satz stimmt. Auch zwei Menschen können eine **Familie** sein.
      - Familien können klein oder groß sein.
    altRoute:
      format: trueFalse
      prompt: Alle Familien sind gleich groß.
      answer: false
      help: [Haben alle Kinder deiner Klasse gleich viele Geschwister?]
      solution: [Der Satz stimmt nicht. Jede Familie ist anders.]
  - id: lebensalter
    difficulty: 1
    format: dragOrder
    prompt: Ordne von jung nach alt.
    order: [Baby @baby-light, Schulkind @boy-light, Vater @man-beard-light, Opa @old-man-light]
    help:
      - Wie fängt jedes Leben an?
      - Graue Haare kommen erst spät.
    solution:
      - Aus dem **Baby** wird ein **Schulkind**.
      - Als Erwachsener kann der Junge **Vater** werden und später **Opa**.
    altRoute:
      format: singleChoice
      prompt: Was warst du gleich nach deiner Geburt?
      correct: Baby @baby-light
      wrong: [Schulkind @boy-light]
      help: [Damals hattest du noch Windeln an.]
      solution: [Du warst ein **Baby**. So fängt jeder Mensch an.]
  - id: andere-namen
    difficulty: 1
    format: matchPairs
    prompt: Wie sagt man noch? Verbinde.
    pairs:
      - [Mama @woman-medium-dark, Mutter]
      - [Papa @man-medium-dark, Vater]
      - [Oma @old-woman-medium-dark, Großmutter]
      - [Opa @old-man-medium-dark, Großvater]
    help:
      - Suche zuerst die zwei Wörter für Frauen.
      - Die Wörter mit „Groß“ gehören zu den Ältesten.
    solution:
      - Mama heißt auch **Mutter**, Papa heißt auch **Vater**.
      - Oma ist die **Großmutter**, Opa ist der **Großvater**.
    altRoute:
      format: singleChoice
      prompt: Rotkäppchen besucht die Großmutter. Wer ist das?
      correct: Oma @old-woman-medium-dark
      wrong: [Mama @woman-medium-dark]
      help: [Im Märchen ist es eine alte Frau.]
      solution: [Die Großmutter ist die **Oma**.]
  - id: geschwister
    difficulty: 1
    format: multipleChoice
    prompt: Wer gehört zu den Geschwistern eines Kindes?
    correct: [Bruder @boy-medium, Schwester @girl-medium]
    wrong: [Opa @old-man-medium, Mama @woman-with-headscarf-medium]
    help:
      - Geschwister sind die Kinder in einer Familie.
      - Eltern und Großeltern gehören nicht dazu.
    solution:
      - '**Bruder** und **Schwester** sind Geschwister.'
      - Manche Kinder haben viele Geschwister, manche keine.
    altRoute:
      format: singleChoice
      prompt: Mias Eltern bekommen einen Jungen. Wer ist er?
      figure: (Baby) @baby-medium
      correct: Mias Bruder
      wrong: [Mias Opa]
      help: [Er ist jünger als Mia.]
      solution: [Er ist **Mias Bruder**. Die beiden sind Geschwister.]
  - id: wer-holt-ab
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Wer holt Amir heute ab?
    listen: Mama muss heute lange arbeiten. Darum kommt mein Großvater zur Schule.
    correct: Opa @old-man-medium
    wrong: [Mama @woman-medium, Papa @man-medium]
    help:
      - Wer arbeitet, kann nicht kommen.
      - Für wen gibt es ein Wort mit „Groß“?
    solution:
      - Amir sagt, der Großvater kommt.
      - Das ist der **Opa**.
    altRoute:
      format: trueFalse
      prompt: Großvater ist ein anderes Wort für Opa.
      figure: (alter Mann) @old-man-medium
      answer: true
      help: [Oma und Opa heißen zusammen Großeltern.]
      solution: [Der Satz stimmt. Beide Wörter meinen denselben Menschen.]
  - id: stammbaum-grosseltern
    difficulty: 2
    format: tapImage
    prompt: Lina trägt Gelb. Tippe im Stammbaum auf beide Großeltern.
    figure: &familyTree { type: diagram, picture: family-tree }
    answer: [Inge, Karl]
    help:
      - Lina ist unten. Ihre Linie führt hinauf zu den Eltern.
      - Schau dann noch eine Reihe höher.
    solution:
      - Ganz oben stehen **Oma Inge** und **Opa Karl**.
      - Sie sind die Eltern von Linas Mama.
    altRoute:
      format: multipleChoice
      prompt: Wer gehört zu den Großeltern?
      correct: [Oma @old-woman-light, Opa @old-man-light]
      wrong: [Bruder @boy-medium]
      help: [Großeltern sind die Eltern der Eltern.]
      solution: ['**Oma** und **Opa** sind die Großeltern.']
  - id: papas-bruder
    difficulty: 2
    format: clozeSelect
    prompt: Toms Papa hat Geschwister. Was sind sie für Tom?
    figure: { type: scene, backdrop: plain, rows: [[(Papas Bruder) @man-beard-medium, Papa @man-medium, (Papas Schwester) @woman-curly-hair-medium]] }
    text: Papas Bruder ist Toms _. Papas Schwester ist Toms _.
    gaps: [[Onkel, Opa, Cousin], [Tante, Oma, Cousine]]
    help:
      - Es sind nicht Papas Eltern.
      - Cousin und Cousine heißen erst ihre Kinder.
    solution:
      - Der Bruder von Papa oder Mama ist der **Onkel**.
      - Die Schwester von Papa oder Mama ist die **Tante**.
    altRoute:
      format: singleChoice
      prompt: Wen nennt Tom Opa?
      correct: Papas Vater
      wrong: [Papas Bruder]
      help: [Opa hat Papa großgezogen.]
      solution: [Opa ist **Papas Vater**. Für Papas Bruder gibt es ein anderes Wort.]
  - id: wer-frueher-geboren
    difficulty: 2
    format: trueFalse
    prompt: Oma wurde später geboren als ihre Tochter.
    figure: { type: scene, backdrop: plain, rows: [[Oma @old-woman-dark, Tochter @woman-dark]] }
    answer: false
    help:
      - Wer von beiden ist älter?
      - Wer älter ist, war zuerst auf der Welt.
    solution:
      - Der Satz stimmt nicht. Oma wurde **früher** geboren.
      - Sie war schon groß, als ihre Tochter zur Welt kam.
    altRoute:
      format: singleChoice
      prompt: Wer war zuerst auf der Welt?
      correct: die Mutter @woman-dark
      wrong: [ihr Baby @baby-dark]
      help: [Wer hatte schon mehr Geburtstage?]
      solution: [Die **Mutter** war zuerst da.]
  - id: stammbaum-bruder
    difficulty: 2
    format: tapImage
    prompt: Lina trägt Gelb. Tippe im Stammbaum auf ihren Bruder.
    figure: *familyTree
    answer: [Emil]
    help:
      - Geschwister stehen in derselben Reihe.
      - Seine Linie führt zu denselben Eltern wie Linas.
    solution:
      - Unten neben Lina steht **Emil**.
      - Beide haben dieselben Eltern. Er ist ihr Bruder.
    altRoute:
      format: tapImage
      prompt: Finde zuerst Lina. Sie trägt Gelb.
      figure: *familyTree
      answer: [Lina]
      help: [Die Kinder stehen ganz unten.]
      solution: ['**Lina** steht in der untersten Reihe.']
  - id: zwillinge
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Was sind Ella und Jan?
    figure: { type: scene, backdrop: room, rows: [[Ella @girl-light, Jan @boy-light]] }
    listen: Ella und Jan haben dieselbe Mama. Sie waren zusammen in ihrem Bauch.
    correct: Zwillinge
    wrong: [Einzelkinder, Cousin und Cousine]
    help:
      - Achte darauf, wo beide gleichzeitig waren.
      - Das gesuchte Wort beginnt wie „zwei“.
    solution:
      - Ella und Jan sind **Zwillinge**.
      - Zwillinge sind gleich alt. Sie müssen nicht gleich aussehen.
    altRoute:
      format: trueFalse
      prompt: Ein Einzelkind hat einen Bruder.
      figure: (Kind) @child-light
      answer: false
      help: [„Einzeln“ heißt so viel wie „nur eines“.]
      solution: [Der Satz stimmt nicht. Ein Einzelkind hat keine Geschwister.]
  - id: mithelfen
    difficulty: 2
    format: sorting
    prompt: Was dürfen auch Kinder, was nur Erwachsene? Sortiere.
    groups:
      - { category: auch Kinder, items: [Tisch decken @fork-and-knife-with-plate, fegen @broom] }
      - { category: nur Erwachsene, items: [Auto steuern @automobile, Grill anzünden @fire] }
    help:
      - Wobei kann etwas Gefährliches passieren?
      - Wobei hast du schon selbst geholfen?
    solution:
      - Tisch decken und fegen dürfen **auch Kinder**. So helfen alle mit.
      - Das Auto steuern und den Grill anzünden dürfen **nur Erwachsene**.
    altRoute:
      format: singleChoice
      prompt: Wofür braucht man einen Führerschein?
      correct: Auto steuern @automobile
      wrong: [Tisch decken @fork-and-knife-with-plate]
      help: [Man lernt es in der Fahrschule.]
      solution: [Nur mit Führerschein darf man ein **Auto steuern**.]
  - id: familienfeste
    difficulty: 2
    format: matchPairs
    prompt: Was feiert die Familie? Verbinde.
    pairs:
      - [(Schultüte) @school-cone, Einschulung]
      - [(Torte mit Kerzen) @birthday-cake, Geburtstag]
      - [(Ring) @ring, Hochzeit]
    help:
      - Was tragen viele Kinder am ersten Schultag?
      - Kerzen zeigen, wie alt jemand wird.
    solution:
      - Die Schultüte gibt es zur **Einschulung**, die Kerzen zum **Geburtstag**.
      - Bei einer **Hochzeit** schenken sich zwei Menschen oft Ringe.
    altRoute:
      format: singleChoice
      prompt: Wann wirst du ein Jahr älter?
      figure: (Torte mit Kerzen) @birthday-cake
      correct: am Geburtstag
      wrong: [bei einer Hochzeit]
      help: [An diesem Datum bist du zur Welt gekommen.]
      solution: [Du wirst **am Geburtstag** ein Jahr älter.]
  - id: gemeinsam-essen
    difficulty: 2
    format: sequenceRhythm
    prompt: Alle helfen beim Mittagessen. Tippe der Reihe nach.
    pads: [essen @spaghetti, einkaufen @shopping-cart, Teller spülen @sponge, kochen @pot-of-food]
    answer: [einkaufen, kochen, essen, Teller spülen]
    help:
      - Am Anfang ist der Kühlschrank leer.
      - Wann sind die Teller schmutzig?
    solution:
      - Erst **einkaufen**, dann **kochen**, dann **essen** und zuletzt **spülen**.
      - Das ist viel Arbeit. Zusammen geht es schneller.
    altRoute:
      format: singleChoice
      prompt: Es sind keine Nudeln da. Was kommt zuerst?
      correct: einkaufen @shopping-cart
      wrong: [kochen @pot-of-food]
      help: [Ohne Zutaten bleibt der Topf leer.]
      solution: [Zuerst muss jemand **einkaufen**.]
  - id: stammbaum-onkel
    difficulty: 3
    format: tapImage
    prompt: Lina trägt Gelb. Tippe im Stammbaum auf ihren Onkel.
    figure: *familyTree
    answer: [Jan]
    help:
      - Dieser Onkel ist der Bruder von Linas Mama.
      - Von den Großeltern führen Linien zu ihren beiden Kindern.
    solution:
      - Der Mann ganz links hat dieselben Eltern wie Linas Mama.
      - Er ist ihr Bruder und damit Linas **Onkel Jan**.
    altRoute:
      format: tapImage
      prompt: Lina trägt Gelb. Tippe auf ihre Mama.
      figure: *familyTree
      answer: [Anna]
      help: [Suche die Frau in der mittleren Reihe.]
      solution: [Das ist **Mama Anna**. Eine Linie führt von ihr zu ihren Eltern.]
  - id: enkelkind
    difficulty: 3
    format: singleChoice
    prompt: Was ist Lina für ihren Opa?
    figure: { type: scene, backdrop: room, rows: [[Opa @old-man-light, Lina @girl-medium]] }
    correct: seine Enkelin
    wrong: [seine Tochter, seine Schwester]
    help:
      - Opas Kind ist Linas Mama.
      - Gesucht ist das Wort für das Kind vom eigenen Kind.
    solution:
      - Lina ist das Kind von Opas Tochter.
      - Sie ist **seine Enkelin**.
    altRoute:
      format: singleChoice
      prompt: Wer ist die Tochter von Linas Opa?
      correct: Linas Mama @woman-light
      wrong: [Lina @girl-medium]
      help: [Wer sagt „Papa“ zu ihm?]
      solution: ['**Linas Mama** ist seine Tochter. Lina ist sein Enkelkind.']
  - id: geschwister-raetsel
    difficulty: 3
    format: numberInput
    prompt: Mia hat zwei Geschwister. Wie viele Kinder hat die Familie?
    figure: Mia @girl-medium-dark
    equation: _ Kinder
    answer: 3
    help:
      - Stell dir alle Kinder auf einem Foto vor.
      - Vergiss Mia selbst nicht.
    solution:
      - Zu den zwei Geschwistern kommt Mia dazu.
      - In der Familie sind **3** Kinder.
    altRoute:
      format: numberInput
      prompt: Tim hat eine Schwester. Wie viele Kinder siehst du?
      figure: { type: scene, backdrop: plain, rows: [[Tim @boy-light, Schwester @girl-light]] }
      answer: 2
      help: [Tim ist auch ein Kind.]
      solution: [Es sind **2** Kinder. Tim zählt mit.]
  - id: cousine
    difficulty: 3
    format: clozeSelect
    prompt: Deine Tante bekommt eine Tochter. Wer ist das?
    figure: { type: scene, backdrop: plain, rows: [[Tante @woman-red-hair-light, (Baby) @baby-light]] }
    text: Das Baby ist meine _.
    gaps: [[Cousine, Schwester, Enkelin]]
    help:
      - Das Baby hat andere Eltern als du.
      - Bei einem Jungen würdest du Cousin sagen.
    solution:
      - Die Tochter von Tante oder Onkel ist deine **Cousine**.
      - Ihr habt gemeinsame Großeltern.
    altRoute:
      format: singleChoice
      prompt: Mias Schwester ist die Tochter von wem?
      correct: von Mias Eltern
      wrong: [von Mias Tante]
      help: [Zu wem sagt sie Mama oder Papa?]
      solution: [Sie ist die Tochter **von Mias Eltern**. Das Kind der Tante heißt anders.]
  - id: mutter-und-tochter
    difficulty: 3
    format: trueFalse
    prompt: Eine Frau kann Mutter und Tochter zugleich sein.
    figure: { type: scene, backdrop: plain, rows: [[(Oma) @old-woman-medium, (Mama) @woman-with-headscarf-medium, (Kind) @girl-medium]] }
    answer: true
    help:
      - Schau auf die Frau in der Mitte.
      - Was ist sie für das Kind? Was ist sie für die Oma?
    solution:
      - Der Satz stimmt. Für ihr Kind ist sie die **Mutter**.
      - Für die Oma bleibt sie die **Tochter**.
    altRoute:
      format: trueFalse
      prompt: Auch jede Mama war einmal ein Baby.
      figure: (Baby) @baby-medium
      answer: true
      help: [Kommt jemand erwachsen zur Welt?]
      solution: [Der Satz stimmt. Auch eine Mama ist das Kind von jemandem.]
  - id: generationen
    difficulty: 3
    format: dragOrder
    prompt: Wer wurde zuerst geboren? Beginne mit der Ältesten.
    order: [Omas Mutter, Oma, Omas Tochter, Omas Enkelin]
    help:
      - Eine Mutter ist immer älter als ihr Kind.
      - Die Enkelin ist hier das Kind der Tochter.
    solution:
      - '**Omas Mutter** ist die Uroma. Nach ihr kam **Oma** zur Welt.'
      - Dann folgten Omas **Tochter** und zuletzt die **Enkelin**.
    altRoute:
      format: singleChoice
      prompt: Wer ist älter?
      correct: Omas Mutter
      wrong: [Oma selbst]
      help: [Wer hat wen im Kinderwagen geschoben?]
      solution: ['**Omas Mutter** ist älter.']
  - id: zwei-zuhause
    difficulty: 3
    format: trueFalse
    prompt: Leos Papa wohnt woanders. Er bleibt trotzdem sein Papa.
    figure: { type: scene, backdrop: plain, rows: [[(Haus) @house, Leo @boy-medium-light, (anderes Haus) @house-with-garden]] }
    answer: true
    help:
      - Auch viele Omas wohnen in einem anderen Haus.
      - Ändert ein Umzug, wer mit wem verwandt ist?
    solution:
      - Der Satz stimmt. **Eltern bleiben Eltern**, auch in zwei Wohnungen.
      - Manche Kinder sind darum an zwei Orten zu Hause.
    altRoute:
      format: trueFalse
      prompt: Alle Verwandten müssen im selben Haus wohnen.
      figure: (Haus) @house
      answer: false
      help: [Wen besuchst du manchmal?]
      solution: [Der Satz stimmt nicht. Verwandte können weit auseinander wohnen.]
  - id: familie-hoeren
    difficulty: 3
    format: listenAndChoose
    prompt: Hör zu. Wie viele Menschen wohnen hier zusammen?
    figure: (Haus) @house-with-garden
    listen: Ich bin Jule. Ich wohne mit meinen zwei Mamas, meinem Bruder und unserem Hund zusammen.
    correct: 4
    wrong: [3, 5]
    help:
      - Strecke für jeden Menschen einen Finger aus, auch für Jule.
      - Tiere zählen hier nicht mit.
    solution:
      - Dort wohnen Jule, zwei Mamas und ein Bruder.
      - Das sind **4** Menschen.
    altRoute:
      format: tapImage
      prompt: Das ist Jules Familie. Tippe auf das Tier.
      figure: { type: scene, backdrop: room, rows: [[(Mama) @woman-light, (Mami) @woman-curly-hair-medium-dark, null], [(Jule) @girl-medium, (Bruder) @boy-medium, (Hund) @dog]] }
      answer: [Hund]
      help: [Wer läuft auf vier Pfoten?]
      solution: [Der **Hund** ist ein Tier. Alle anderen zählst du mit.]
