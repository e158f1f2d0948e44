# The English voice mispronounces "live", so ((shown|spoken)) respells it.
title: At home
order: 5
picture: house-with-garden
competenceArea: Wortschatz und Redemittel
prerequisites: [english-3-about-me]
exercises:
  - id: hear-bed
    difficulty: 1
    format: listenAndChoose
    prompt: Was zeigt dir Lotta in ihrem Zimmer?
    listen: <<This is my bed.>>
    correct: (Bett) @bed
    wrong: [(Badewanne) @bathtub, (Stuhl) @chair]
    help: [Das letzte Wort klingt fast deutsch., Darin träumt Lotta.]
    solution: [<<This is my>> heißt „das ist mein“., <<Bed>> ist das **Bett**.]
    altRoute: word-bed
  - id: hear-window
    difficulty: 1
    format: tapImage
    prompt: Was sollst du öffnen? Tippe darauf.
    listen: <<Open the window, please.>>
    figure: { type: scene, backdrop: room, rows: [[(Tür) @door, (Karton) @package, (Fenster) @window]] }
    answer: [Fenster]
    help: [In <<window>> steckt der Wind., Es hat eine Scheibe aus Glas.]
    solution: [<<Open>> heißt „öffne“., <<Window>> ist das **Fenster**.]
    altRoute: word-window
  - id: hear-kitchen
    difficulty: 1
    format: listenAndChoose
    prompt: Wo ist Papa?
    listen: <<Dad is in the kitchen.>>
    correct: Küche @cooking
    wrong: [Bad @bathtub, Schlafzimmer @bed]
    help: [Der Raum heißt <<kitchen>>., Dort stehen Herd und Kühlschrank.]
    solution: [<<Kitchen>> beginnt wie das deutsche Wort., Papa ist in der **Küche**.]
    altRoute: word-kitchen
  - id: furniture
    difficulty: 1
    format: matchPairs
    prompt: Verbinde die Wörter mit den Bildern.
    pairs: [[<<door>>, (Tür) @door], [<<chair>>, (Stuhl) @chair], [<<house>>, (Haus) @house]]
    help: [Ein Wort klingt genau wie auf Deutsch., <<Door>> ist mit „Tor“ verwandt.]
    solution: [<<House>> ist das **Haus** und <<door>> die **Tür**., <<Chair>> ist der **Stuhl**.]
    altRoute: word-chair
  - id: bathroom
    difficulty: 1
    format: singleChoice
    prompt: In welchem Raum steht das?
    figure: (Badewanne) @bathtub
    correct: <<bathroom>>
    wrong: [<<bedroom>>, <<living room>>]
    help: [<<Room>> heißt Zimmer. Vergleiche die Wörter davor., Eine Badewanne heißt <<bath>>.]
    solution: [Die Wanne steht im Badezimmer., Es heißt **<<bathroom>>**.]
    altRoute: bed-or-bath
  - id: sofa-and-lamp
    difficulty: 1
    format: trueFalse
    prompt: Zum Bild passt „<<a sofa and a lamp>>“.
    figure: (Sofa und Lampe) @couch-and-lamp
    answer: true
    help: [Welche zwei Dinge siehst du?, Hänge an <<lamp>> ein e an.]
    solution: [<<A sofa and a lamp>> heißt „ein Sofa und eine Lampe“., Beides siehst du im Bild. Das **passt**.]
    altRoute: word-sofa
  - id: hear-chair
    difficulty: 1
    format: trueFalse
    prompt: Der gehörte Satz passt zum Bild.
    listen: <<This is a table.>>
    figure: (Stuhl) @chair
    answer: false
    help: [Auf einen <<table>> stellst du Teller und Gläser., Ist das Möbelstück im Bild dafür gemacht?]
    solution: [<<Table>> heißt **Tisch**., Das Bild zeigt einen Stuhl. Er heißt <<chair>>.]
    altRoute: word-chair
  - id: hear-key
    difficulty: 1
    format: listenAndChoose
    prompt: Was sucht Mama?
    listen: <<Oh no! Where is my key?>>
    correct: (Schlüssel) @key
    wrong: [(Brille) @glasses, (Handy) @mobile-phone]
    help: [Das gesuchte Ding ist das letzte Wort., Ein <<key>> gehört ins Schloss.]
    solution: [<<Where is>> heißt „wo ist“., <<Key>> ist der **Schlüssel**.]
    altRoute:
      format: singleChoice
      prompt: Du drehst den „<<key>>“ im Schloss. Was geht dann auf?
      correct: (Tür) @door
      wrong: [(Regenschirm) @umbrella]
      help: [Was davon kann man abschließen?]
      solution: [Mit dem Schlüssel öffnest du die Tür. Er heißt <<key>>.]
  - id: under-table
    difficulty: 2
    format: clozeSelect
    prompt: Wo ist der Ball? Setze das Wort ein.
    figure:
      type: drawing
      label: Ein Ball unter einem Tisch
      width: 300
      height: 140
      svg: '<path d="M30 131H270" stroke="#B0A89C" stroke-width="3"/><path d="M78 46h14v84H78zM208 46h14v84h-14z" fill="#7D4533"/><rect x="62" y="32" width="176" height="16" rx="5" fill="#A56953"/><circle cx="150" cy="106" r="24" fill="#F8312F"/><path d="M127 102Q150 116 173 102" fill="none" stroke="#FFFFFF" stroke-width="5"/>'
    text: <<The ball is _ the table.>>
    gaps: [[<<under>>, <<on>>, <<in>>]]
    help: [Beschreibe das Bild zuerst auf Deutsch., Das englische Wort unterscheidet sich nur in einem Buchstaben.]
    solution: [Der Ball liegt unter dem Tisch., „Unter“ heißt **<<under>>**.]
    altRoute: on-under
  - id: room-things
    difficulty: 2
    format: sorting
    prompt: In welchen Raum gehören diese Dinge?
    groups:
      - { category: <<kitchen>> @cooking, items: [<<oven>>, <<toaster>>, <<teapot>>] }
      - { category: <<bathroom>> @bathtub, items: [<<toilet>>, <<shower>>, <<shampoo>>] }
    help: [Viele dieser Wörter ähneln den deutschen., <<Shower>> klingt wie „Schauer“. Wo regnet es in der Wohnung?]
    solution: ["Ofen, Toaster und Teekanne gehören in die **Küche**.", "Toilette, Dusche und Shampoo gehören ins **Bad**."]
    altRoute: word-kitchen
  - id: count-rooms
    difficulty: 2
    format: numberInput
    prompt: Wie viele Zimmer hat Amirs Wohnung?
    listen: <<I ((live|liv)) in a flat. It has got three rooms and six windows.>>
    answer: 3
    help: [<<Flat>> heißt Wohnung., <<Rooms>> klingt ähnlich wie „Raum“. Welche Zahl steht davor?]
    solution: [Die Wohnung hat sechs Fenster., <<Three rooms>> sind **3** Zimmer.]
    altRoute:
      format: singleChoice
      prompt: „<<Bedroom>>“ heißt Schlafzimmer. Was sind dann „<<rooms>>“?
      correct: Zimmer
      wrong: [Fenster]
      help: [Vergleiche den zweiten Teil beider Wörter.]
      solution: [<<Rooms>> sind Zimmer.]
  - id: my-room
    difficulty: 2
    format: multipleChoice
    prompt: Was gibt es in Leos Zimmer? Wähle alles aus, was er nennt.
    listen: <<In my room there is a bed, a chair and a big box.>>
    correct: [(Bett) @bed, (Stuhl) @chair, (Karton) @package]
    wrong: [(Fernseher) @television, (Spiegel) @mirror]
    help: [<<There is>> heißt „es gibt“. Dann folgen drei Dinge., "Leo kann dort schlafen, sitzen und etwas verstauen."]
    solution: [<<Bed>> ist das **Bett** und <<chair>> der **Stuhl**., <<A big box>> ist ein großer **Karton**.]
    altRoute: word-bed
  - id: build-where
    difficulty: 2
    format: dragOrder
    prompt: Du suchst dein Buch. Lege die Frage „Wo ist mein Buch?“
    figure: (Buch) @blue-book
    order: [<<Where>>, <<is>>, <<my>>, <<book?>>]
    help: [Das Fragewort steht ganz vorne., Die Reihenfolge ist dieselbe wie im Deutschen.]
    solution: [<<Where>> klingt wie „wer“. Es heißt aber „wo“., Die Frage lautet **<<Where is my book?>>**]
    altRoute: word-where
  - id: where-grandma
    difficulty: 2
    format: listenAndChoose
    prompt: Höre die Frage. Welche Antwort passt?
    listen: <<Where is Grandma?>>
    figure: (Oma) @old-woman-medium-light
    correct: <<She is in the garden.>>
    wrong: [<<She is very happy.>>, <<Her name is Mary.>>]
    help: [Das Fragewort ist <<where>>., Die Antwort muss einen Ort nennen.]
    solution: [Die Frage heißt „Wo ist Oma?“, Sie ist im Garten. Das heißt **<<She is in the garden.>>**]
    altRoute: word-where
  - id: room-actions
    difficulty: 2
    format: matchPairs
    prompt: Was machst du wo? Verbinde.
    pairs: [[<<I sleep.>>, <<bedroom>>], [<<I cook.>>, <<kitchen>>], [<<I wash my hair.>>, <<bathroom>>], [<<I plant a tree.>>, <<garden>>]]
    help: ["<<Cook>>, <<wash>> und <<plant>> ähneln deutschen Verben.", Bei <<sleep>> machst du die Augen zu.]
    solution: [Du schläfst im **<<bedroom>>** und kochst in der **<<kitchen>>**., Haare wäschst du im **<<bathroom>>**. Einen Baum pflanzt du im **<<garden>>**.]
    altRoute: bed-or-bath
  - id: on-the-sofa
    difficulty: 2
    format: trueFalse
    prompt: Der Hund liegt auf dem Sofa.
    listen: <<The dog is on the sofa.>>
    answer: true
    help: [Achte auf das kleine Wort vor <<the sofa>>., Hörst du <<on>> oder <<under>>?]
    solution: [<<The dog>> ist der Hund., <<On the sofa>> heißt **auf dem Sofa**. Die Aussage stimmt.]
    altRoute: on-under
  - id: next-to
    difficulty: 3
    format: tapImage
    prompt: Welche Katze ist gemeint? „<<My cat is next to the bed.>>“
    figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Stuhl) @chair, (Bett) @bed, (Katze) @cat]] }
    answer: ["#4"]
    help: [<<Next to>> heißt „neben“., Suche zuerst das Möbelstück zum Schlafen.]
    solution: [Der Satz heißt „Meine Katze ist neben dem Bett“., Das ist die **Katze ganz rechts**.]
    altRoute:
      format: singleChoice
      prompt: „<<The dog is next to the chair.>>“ Was heißt „<<next to>>“?
      figure: { type: scene, backdrop: room, rows: [[(Hund) @dog, (Stuhl) @chair]] }
      correct: neben
      wrong: [unter]
      help: [Wo steht der Hund im Bild?]
      solution: [<<Next to>> heißt „neben“.]
  - id: room-riddle
    difficulty: 3
    format: listenAndChoose
    prompt: Welcher Raum wird beschrieben?
    listen: <<There is no bed in this room. There is a sofa and a television.>>
    correct: <<living room>>
    wrong: [<<bedroom>>, <<bathroom>>]
    help: [<<No bed>> heißt „kein Bett“., Wo stehen meistens Sofa und Fernseher?]
    solution: [Es gibt kein Bett. Dafür gibt es Sofa und Fernseher., Das ist das Wohnzimmer. Es heißt **<<living room>>**.]
    altRoute: word-sofa
  - id: hamster-hunt
    difficulty: 3
    format: singleChoice
    prompt: Wo steckt der Hamster?
    figure: { type: text, picture: hamster, text: "<<Is he under the bed? No. Is he on the chair? No. Look, he is under the table!>>", isSpoken: true }
    correct: unter dem Tisch
    wrong: [unter dem Bett, auf dem Tisch, auf dem Stuhl]
    help: [An zwei Orten wird vergeblich gesucht., Der Fundort steht hinter <<look>>.]
    solution: [Bei Bett und Stuhl lautet die Antwort <<no>>., <<Under the table>> heißt **unter dem Tisch**.]
    altRoute: on-under
  - id: house-tour
    difficulty: 3
    format: dragOrder
    prompt: Ein Gespenst schwebt durchs Haus. Ordne die Räume wie in der Geschichte.
    listen: <<The ghost is in the bathroom. Then it goes to the kitchen. Then it goes to the living room. Now it is in the bedroom.>>
    order: [Bad @bathtub, Küche @cooking, Wohnzimmer @couch-and-lamp, Schlafzimmer @bed]
    help: [Der erste und der letzte Raum klingen ähnlich., Am Ende ist das Gespenst müde.]
    solution: [Es startet im **Bad** und schwebt in die **Küche**., Dann folgen **Wohnzimmer** und **Schlafzimmer**.]
    altRoute: bed-or-bath
  - id: silly-house
    difficulty: 3
    format: multipleChoice
    prompt: Im Quatschhaus steht einiges am verkehrten Platz. Welche zwei Sätze sind Quatsch?
    correct: [<<The toilet is in the kitchen.>>, <<The bed is in the bathroom.>>]
    wrong: [<<The sofa is in the living room.>>, <<The oven is in the kitchen.>>]
    help: [Jeder Satz nennt ein Ding und einen Raum., Male dir jeden Satz als Bild aus.]
    solution: [Eine **Toilette in der Küche** ist Quatsch., Ein **Bett im Badezimmer** ist auch Quatsch.]
    altRoute:
      format: singleChoice
      prompt: „<<The bed is in the bathroom.>>“ Wo steht das Bett in diesem Satz?
      correct: im Badezimmer
      wrong: [im Schlafzimmer]
      help: [In diesem Raum steht auch die Wanne.]
      solution: [<<Bathroom>> heißt Badezimmer. Dorthin gehört kein Bett.]
  - id: count-chairs
    difficulty: 3
    format: numberInput
    prompt: Wie viele Stühle stehen in der Küche?
    figure: { type: text, text: <<There are two chairs in the garden. In the kitchen there are three lamps and five chairs.>>, isSpoken: true }
    answer: 5
    help: [Suche den Satz mit <<kitchen>>., Dort stehen zwei Zahlen. Welche gehört zu <<chairs>>?]
    solution: [Zwei Stühle stehen im Garten., In der Küche stehen <<five chairs>>. Das sind **5** Stühle.]
    altRoute:
      format: matchPairs
      prompt: Diese Wörter brauchst du für den Text. Verbinde.
      pairs: [[<<kitchen>>, Küche], [<<chairs>>, Stühle], [<<lamps>>, Lampen]]
      help: [Zwei Paare haben denselben Anfangsbuchstaben.]
      solution: [Die Küche heißt <<kitchen>>. Suche dort die Zahl vor <<chairs>>.]
  - id: upstairs
    difficulty: 3
    format: trueFalse
    prompt: Das Badezimmer liegt in diesem Haus unten.
    figure: { type: text, picture: house, text: <<The kitchen is downstairs. My bedroom and the bathroom are upstairs.>>, isSpoken: true }
    answer: false
    help: [<<Stairs>> ist die Treppe., Suche den Satz mit <<bathroom>>. Wie beginnt sein letztes Wort?]
    solution: [Der Satz stimmt nicht. Unten liegt die Küche., Das Bad ist <<upstairs>>. Das heißt **oben**.]
    altRoute:
      format: matchPairs
      prompt: Denk an „<<stand up>>“ und „<<sit down>>“. Welcher Pfeil passt?
      pairs: [[<<up>>, (nach oben) @up-arrow], [<<down>>, (nach unten) @down-arrow]]
      help: [Wohin bewegst du dich beim Aufstehen?]
      solution: [<<Up>> heißt hinauf und <<down>> heißt hinunter.]
  - id: describe-table
    difficulty: 3
    format: clozeSelect
    prompt: Beschreibe das Bild. Setze die Wörter ein.
    figure:
      type: drawing
      label: Ein Ball auf einem Tisch und ein Karton darunter
      width: 300
      height: 160
      svg: '<path d="M30 151H270" stroke="#B0A89C" stroke-width="3"/><path d="M78 70h14v80H78zM208 70h14v80h-14z" fill="#7D4533"/><rect x="62" y="56" width="176" height="16" rx="5" fill="#A56953"/><circle cx="150" cy="32" r="24" fill="#0074BA"/><path d="M127 28Q150 42 173 28" fill="none" stroke="#FFFFFF" stroke-width="5"/><rect x="118" y="104" width="64" height="46" rx="3" fill="#F3AD61"/><path d="M143 104h14v18h-14z" fill="#D3883E"/>'
    text: <<The _ is on the table. The _ is under the table.>>
    gaps: [[<<ball>>, <<box>>, <<lamp>>], [<<box>>, <<ball>>, <<bed>>]]
    help: [Die Sätze unterscheiden sich durch <<on>> und <<under>>., Im ersten Satz geht es um die Tischplatte.]
    solution: [<<On>> heißt „auf“. Dort liegt der **<<ball>>**., <<Under>> heißt „unter“. Dort steht die **<<box>>**.]
    altRoute: on-under
altRoutes:
  - id: word-bed
    format: singleChoice
    prompt: Nachts liegst du im „<<bed>>“. Wo ist das?
    correct: (Bett) @bed
    wrong: [(Badewanne) @bathtub]
    help: [Dort sind Kissen und Decke.]
    solution: [<<Bed>> heißt Bett.]
  - id: word-window
    format: singleChoice
    prompt: Durch ein „<<window>>“ fällt Licht ins Zimmer. Was ist das?
    correct: (Fenster) @window
    wrong: [(Stuhl) @chair]
    help: [Du kannst hindurchschauen.]
    solution: [<<Window>> heißt Fenster.]
  - id: word-kitchen
    format: singleChoice
    prompt: In der „<<kitchen>>“ steht der Herd. Was tust du dort?
    correct: kochen @cooking
    wrong: [duschen @shower]
    help: [Auf den Herd gehören Töpfe und Pfannen.]
    solution: [<<Kitchen>> heißt Küche.]
  - id: word-chair
    format: singleChoice
    prompt: „<<I sit on a chair.>>“ Worauf sitzt das Kind?
    correct: (Stuhl) @chair
    wrong: [(Tür) @door]
    help: [Es hat eine Lehne.]
    solution: [<<Chair>> heißt Stuhl.]
  - id: bed-or-bath
    format: matchPairs
    prompt: Was steht in welchem Zimmer? Verbinde.
    pairs: [[<<bedroom>>, (Bett) @bed], [<<bathroom>>, (Badewanne) @bathtub]]
    help: [Vergleiche die ersten zwei Buchstaben mit „Bett“ und „Bad“.]
    solution: [<<Bedroom>> heißt Schlafzimmer und <<bathroom>> heißt Badezimmer.]
  - id: word-sofa
    format: singleChoice
    prompt: Auf einem „<<sofa>>“ sitzt die Familie gemütlich. Was ist das?
    correct: (Sofa) @couch-and-lamp
    wrong: [(Dusche) @shower]
    help: [Es hat weiche Polster.]
    solution: [<<Sofa>> heißt Sofa. Es steht oft im Wohnzimmer.]
  - id: on-under
    format: matchPairs
    prompt: Verbinde die Ortswörter.
    pairs: [[<<under>>, unter], [<<on>>, auf]]
    help: [Ein Paar sieht fast gleich aus.]
    solution: [<<Under>> heißt „unter“ und <<on>> heißt „auf“.]
  - id: word-where
    format: singleChoice
    prompt: „<<Where is Tom? In the garden.>>“ Was heißt „<<where>>“?
    correct: wo
    wrong: [wer]
    help: [Die Antwort lautet „im Garten“.]
    solution: [<<Where>> heißt „wo“.]
