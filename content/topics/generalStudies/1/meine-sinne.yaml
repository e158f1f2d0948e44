title: Meine Sinne
order: 2
picture: eyes
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: []
exercises:
  - id: womit-riechen
    difficulty: 1
    format: tapImage
    prompt: Womit riechst du? Tippe darauf.
    figure: { type: diagram, picture: face }
    answer: [Nase]
    help:
      - Stell dir vor, du schnupperst an einer Blume.
      - Es sitzt mitten im Gesicht.
    solution:
      - Du riechst mit der **Nase**.
      - Beim Einatmen kommt der Duft hinein.
    altRoute:
      format: singleChoice
      prompt: Es stinkt! Was hältst du dir zu?
      correct: Nase @nose-medium-light
      wrong: [Ohr @ear-medium-light]
      help: [Der Gestank kommt mit der Atemluft.]
      solution: [Du hältst die **Nase** zu. Dann riechst du nichts.]
  - id: womit-musik
    difficulty: 1
    format: singleChoice
    prompt: Womit hörst du Musik?
    figure: (Noten) @musical-notes
    correct: Ohren @ear-medium-dark
    wrong: [Augen @eyes, Zunge @tongue]
    help:
      - Wo sitzt ein Kopfhörer?
      - Fass dir links und rechts an den Kopf.
    solution:
      - Du hörst mit den **Ohren**.
      - Sie fangen die Töne aus der Luft auf.
    altRoute:
      format: singleChoice
      prompt: Es ist zu laut. Was hältst du dir zu?
      correct: Ohren @ear-medium-dark
      wrong: [Augen @eyes]
      help: [Was machst du bei einer Sirene?]
      solution: [Du hältst die **Ohren** zu. Dann wird es leiser.]
  - id: sinne-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Was kannst du womit? Verbinde.
    pairs:
      - [(Augen) @eyes, sehen]
      - [(Zunge) @tongue, schmecken]
      - [(Hand) @raised-hand-medium, tasten]
    help:
      - Was brauchst du für ein Bilderbuch, was für ein Eis?
      - Tasten heißt, etwas anzufassen und zu fühlen.
    solution:
      - Die Augen **sehen**. Die Zunge **schmeckt**.
      - Mit der Haut an der Hand **tastest** du.
    altRoute:
      format: singleChoice
      prompt: Womit merkst du, dass Eis süß ist?
      figure: (Eis) @soft-ice-cream
      correct: Zunge @tongue
      wrong: [Hand @raised-hand-medium]
      help: [Womit schleckst du?]
      solution: [Die **Zunge** schmeckt das süße Eis.]
  - id: sinne-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Jedes Bild zeigt einen Sinn. Wie viele sind es?
    figure: { type: scene, backdrop: plain, rows: [[sehen @eye, hören @ear-medium, riechen @nose-medium], [schmecken @tongue, tasten @raised-hand-medium, null]] }
    answer: 5
    help:
      - Zeige jeden Sinn an deinem Körper.
      - Strecke für jeden einen Finger aus.
    solution:
      - Menschen können sehen, hören, riechen, schmecken und tasten.
      - Das sind **5** Sinne.
    altRoute:
      format: numberInput
      prompt: Sehen, hören, riechen. Wie viele Sinne sind das?
      figure: { type: scene, backdrop: plain, rows: [[(Auge) @eye, (Ohr) @ear-medium, (Nase) @nose-medium]] }
      answer: 3
      help: [Zeige beim Zählen auf die Bilder.]
      solution: [Das sind **3** Sinne. Schmecken und Tasten kommen noch dazu.]
  - id: zitrone-sauer
    difficulty: 1
    format: clozeSelect
    prompt: Wie schmeckt die Zitrone?
    figure: (Zitrone) @lemon
    text: Die Zitrone schmeckt _.
    gaps: [[sauer, süß, salzig]]
    help:
      - Stell dir vor, du beißt hinein.
      - Dein Gesicht zieht sich zusammen, wie bei Essig.
    solution:
      - Die Zitrone schmeckt **sauer**.
      - Das meldet dir deine Zunge.
    altRoute:
      format: trueFalse
      prompt: Eine Zitrone schmeckt wie Honig.
      figure: { type: scene, backdrop: plain, rows: [[(Zitrone) @lemon, (Honig) @honey-pot]] }
      answer: false
      help: [Wovon naschst du lieber einen Löffel?]
      solution: [Der Satz stimmt nicht. Honig ist süß. Die Zitrone ist es nicht.]
  - id: weich-oder-hart
    difficulty: 1
    format: sorting
    prompt: Fühlt es sich weich oder hart an? Sortiere.
    groups:
      - { category: weich, items: [(Teddy) @teddy-bear, (Wolle) @yarn] }
      - { category: hart, items: [(Stein) @rock, (Schlüssel) @key] }
    help:
      - Drücke jedes Ding in Gedanken zusammen.
      - Womit könntest du kuscheln?
    solution:
      - Teddy und Wolle geben nach. Sie sind **weich**.
      - Stein und Schlüssel geben nicht nach. Sie sind **hart**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du mit der Hand eindrücken?
      correct: Teddy @teddy-bear
      wrong: [Stein @rock]
      help: [Was ist mit Watte gefüllt?]
      solution: [Den **Teddy** kannst du eindrücken. Er ist weich.]
  - id: trommel-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Spitz die Ohren. Was hörst du?
    listen: { instrument: drum, notes: x x x/8 x/8 x }
    correct: Trommel @drum
    wrong: [Flöte @instrument-recorder, Geige @violin]
    help:
      - Mach die Augen zu. So hörst du genauer hin.
      - Wird hier geschlagen, geblasen oder gestrichen?
    solution:
      - Du hörst kurze Schläge. Das ist die **Trommel**.
      - Mit den Ohren erkennst du Dinge, ohne sie zu sehen.
    altRoute:
      format: singleChoice
      prompt: Worauf schlägt man mit Stöcken?
      correct: Trommel @drum
      wrong: [Flöte @instrument-recorder]
      help: [In eines der beiden pustet man hinein.]
      solution: [Man schlägt auf die **Trommel**. Das klingt wie Klopfen.]
  - id: farben-sehen
    difficulty: 1
    format: trueFalse
    prompt: Farben erkennt man mit den Augen.
    figure: (Regenbogen) @rainbow
    answer: true
    help:
      - Schau den Regenbogen an und mach dann die Augen zu.
      - Sind die Farben noch da?
    solution:
      - Der Satz stimmt. Farben kann man nur **sehen**.
      - Man kann sie nicht hören und nicht ertasten.
    altRoute:
      format: trueFalse
      prompt: Ich kann hören, ob ein Ballon rot ist.
      figure: (Ballon) @balloon
      answer: false
      help: [Klingt ein blauer Ballon anders?]
      solution: [Der Satz stimmt nicht. Farben machen kein Geräusch.]
  - id: was-duftet
    difficulty: 2
    format: multipleChoice
    prompt: Was erkennst du am Geruch?
    correct: [Rose @rose, Zwiebel @onion, Käse @cheese-wedge]
    wrong: [Brille @glasses, Spiegel @mirror]
    help:
      - Halte dir jedes Ding in Gedanken unter die Nase.
      - Glas riecht nach nichts.
    solution:
      - '**Rose**, **Zwiebel** und **Käse** haben einen eigenen Geruch.'
      - Du erkennst sie sogar mit geschlossenen Augen.
    altRoute:
      format: singleChoice
      prompt: Was duftet?
      correct: Rose @rose
      wrong: [Brille @glasses]
      help: [Woran schnuppern Menschen gern?]
      solution: [Die **Rose** duftet.]
  - id: geschmack-verbinden
    difficulty: 2
    format: matchPairs
    prompt: Wie schmeckt das? Verbinde.
    pairs:
      - [Honig @honey-pot, süß]
      - [Brezel @pretzel, salzig]
      - [Zitrone @lemon, sauer]
    help:
      - Was schmeckt so ähnlich wie Zucker?
      - Denk an die weißen Körner auf der Brezel.
    solution:
      - Honig ist **süß**. Die Zitrone ist **sauer**.
      - Auf der Brezel liegt Salz. Sie schmeckt **salzig**.
    altRoute:
      format: singleChoice
      prompt: Was sind die weißen Körner auf der Laugenbrezel?
      figure: (Brezel) @pretzel
      correct: Salz @salt
      wrong: [Reis @cooked-rice]
      help: [Sie machen durstig.]
      solution: [Die Körner sind **Salz**.]
  - id: schlaege-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Hör hin. Wie oft wird geklatscht?
    figure: (klatschende Hände) @clapping-hands-medium
    listen: { instrument: clap, notes: x x x x, tempo: 66 }
    answer: 4
    help:
      - Das Bild verrät es nicht. Nur deine Ohren helfen.
      - Klappe bei jedem Klatschen einen Finger auf.
    solution:
      - Es wird **viermal** geklatscht.
      - Du kannst also auch mit den Ohren zählen.
    altRoute:
      format: numberInput
      prompt: Hier klatscht jemand ganz langsam. Wie oft?
      listen: { instrument: clap, notes: x x, tempo: 50 }
      answer: 2
      help: [Zähle laut mit.]
      solution: [Es wird **zweimal** geklatscht.]
  - id: nur-haende-fuehlen
    difficulty: 2
    format: trueFalse
    prompt: Fühlen kann man nur mit den Händen.
    figure: { type: diagram, picture: body }
    answer: false
    help:
      - Wo bist du überall kitzlig?
      - Merkst du einen Stein im Schuh?
    solution:
      - Der Satz stimmt nicht. Du fühlst mit der **Haut**.
      - Sie bedeckt deinen ganzen Körper.
    altRoute:
      format: trueFalse
      prompt: Barfuß spürt man, ob der Boden kalt ist.
      figure: (Fuß) @foot-medium
      answer: true
      help: [Denk an die Fliesen im Bad.]
      solution: [Der Satz stimmt. Auch Füße können fühlen.]
  - id: leise-bis-laut
    difficulty: 2
    format: dragOrder
    prompt: Ordne von leise nach laut.
    order: [Feder fällt @feather, Katze miaut @cat, Flugzeug startet @airplane-departure]
    help:
      - Was hörst du fast gar nicht?
      - Ans Ende kommt, wobei du dir die Ohren zuhältst.
    solution:
      - Die **Feder** hörst du kaum. Die **Katze** hörst du gut.
      - Das **Flugzeug** ist so laut, dass es den Ohren schaden kann.
    altRoute:
      format: singleChoice
      prompt: Was hörst du noch aus großer Ferne?
      correct: Flugzeug @airplane-departure
      wrong: [Katze @cat]
      help: [Was dröhnt hoch am Himmel?]
      solution: [Das **Flugzeug** hörst du von weit her. Es ist sehr laut.]
  - id: fuehlsack
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Was ertastet Mila im Beutel?
    listen: Es ist rund und glatt. Oben fühle ich einen kleinen Stiel.
    correct: Apfel @red-apple
    wrong: [Würfel @game-die, Ball @soccer-ball]
    help:
      - Achte auf die Form.
      - Zwei Dinge sind rund. Was fühlt Mila noch?
    solution:
      - Der Würfel ist eckig. Der Ball hat keinen Stiel.
      - Mila ertastet einen **Apfel**.
    altRoute:
      format: multipleChoice
      prompt: Was fühlt sich rund an?
      correct: [Apfel @red-apple, Ball @soccer-ball]
      wrong: [Würfel @game-die]
      help: [Runde Dinge haben keine Ecken.]
      solution: ['**Apfel** und **Ball** sind rund.']
  - id: sonnenbrille
    difficulty: 2
    format: tapImage
    prompt: Die Sonne blendet. Was schützt deine Augen? Tippe darauf.
    figure: { type: scene, backdrop: shelf, rows: [[(Lupe) @magnifying-glass-tilted-left, (Kopfhörer) @headphone], [(Sonnenbrille) @sunglasses, (Handschuhe) @gloves]] }
    answer: [Sonnenbrille]
    help:
      - Es soll weniger Licht in die Augen kommen.
      - Suche dunkle Gläser.
    solution:
      - Die **Sonnenbrille** hält grelles Licht ab.
      - Schau trotzdem nie direkt in die Sonne.
    altRoute:
      format: matchPairs
      prompt: Was trägst du wo? Verbinde.
      pairs: [[(Sonnenbrille) @sunglasses, (Augen) @eyes], [(Handschuhe) @gloves, (Hand) @raised-hand-medium]]
      help: [Was hat Platz für fünf Finger?]
      solution: [Handschuhe schützen die **Hände**. Die Sonnenbrille schützt die **Augen**.]
  - id: badewasser
    difficulty: 2
    format: singleChoice
    prompt: Wie merkst du, ob das Badewasser warm ist?
    figure: (Badewanne) @bathtub
    correct: fühlen @raised-hand-medium-dark
    wrong: [hören @ear-medium-dark, riechen @nose-medium-dark]
    help:
      - Wärme hat keinen Duft und macht kein Geräusch.
      - Was tauchst du vorsichtig hinein?
    solution:
      - Du **fühlst** vorsichtig mit der Hand.
      - Deine Haut spürt Wärme und Kälte.
    altRoute:
      format: singleChoice
      prompt: Wie merkst du, dass ein Eiswürfel kalt ist?
      figure: (Eiswürfel) @ice
      correct: Ich fühle es.
      wrong: [Ich höre es.]
      help: [Stell ihn dir zwischen deinen Fingern vor.]
      solution: [Du **fühlst** die Kälte mit der Haut.]
  - id: klaenge-merken
    difficulty: 3
    format: sequenceRhythm
    prompt: Hör zu. Tippe die drei Klänge der Reihe nach.
    listen: [{ instrument: triangle, notes: x/2 }, { instrument: drum, notes: x/2 }, { instrument: clap, notes: x/2 }]
    pads:
      - { label: Trommel, picture: drum, listen: { instrument: drum, notes: x } }
      - { label: Klatschen, picture: clapping-hands-medium, listen: { instrument: clap, notes: x } }
      - { label: Triangel, picture: instrument-triangle, listen: { instrument: triangle, notes: x/2 } }
    answer: [Triangel, Trommel, Klatschen]
    help:
      - Hör mehrmals zu und achte jedes Mal auf einen Klang.
      - Kommt der helle, lange Klang am Anfang oder am Ende?
    solution:
      - Zuerst klingt hell die **Triangel**.
      - Dann kommt die **Trommel** und zuletzt das **Klatschen**.
    altRoute:
      format: listenAndChoose
      prompt: Das ist der erste Klang. Was hörst du?
      listen: { instrument: triangle, notes: x/1 }
      correct: Triangel @instrument-triangle
      wrong: [Trommel @drum]
      help: [Klingt es hell wie Metall oder dumpf?]
      solution: [Die **Triangel** klingt hell und lange.]
  - id: sinne-warnen
    difficulty: 3
    format: matchPairs
    prompt: Deine Sinne warnen dich. Womit merkst du es? Verbinde.
    pairs:
      - [rote Ampel @sign-pedestrian-light-red, (Auge) @eye]
      - [Auto hupt @automobile, (Ohr) @ear-medium]
      - [faules Ei @egg, (Nase) @nose-medium]
      - [Kaktus sticht @cactus, (Hand) @raised-hand-medium]
    help:
      - Was leuchtet, was ist laut, was stinkt?
      - Einen Stich spürst du auf der Haut.
    solution:
      - Das **Auge** sieht Rot. Das **Ohr** hört die Hupe.
      - Die **Nase** riecht das faule Ei. Die **Hand** spürt den Stich.
    altRoute:
      format: singleChoice
      prompt: Ein faules Ei stinkt. Was warnt dich?
      correct: Nase @nose-medium
      wrong: [Ohr @ear-medium]
      help: [Gestank ist ein Geruch.]
      solution: [Die **Nase** warnt dich vor verdorbenem Essen.]
  - id: mond-nur-sehen
    difficulty: 3
    format: singleChoice
    prompt: Was kannst du sehen, aber nicht hören oder anfassen?
    correct: Mond @crescent-moon
    wrong: [Regen @cloud-with-rain, Hund @dog]
    help:
      - Prüfe jedes Ding in Gedanken mit Ohren und Händen.
      - Eines ist sehr, sehr weit weg.
    solution:
      - Regen und Hund kannst du auch hören und fühlen.
      - Den **Mond** kannst du nur sehen.
    altRoute:
      format: trueFalse
      prompt: Regen kann man hören und fühlen.
      figure: (Regen) @cloud-with-rain
      answer: true
      help: [Denk an Tropfen auf dem Schirm und im Gesicht.]
      solution: [Der Satz stimmt. Regen prasselt und macht dich nass.]
  - id: blind-unterwegs
    difficulty: 3
    format: multipleChoice
    prompt: Frau Roth ist blind. Was hilft ihr unterwegs?
    correct: [Taststock @white-cane, Führhund @guide-dog]
    wrong: [Spiegel @mirror, Fernrohr @telescope]
    help:
      - Frau Roth findet ihren Weg durch Hören und Tasten.
      - Für welche Dinge müsste sie sehen können?
    solution:
      - Mit dem **Taststock** fühlt sie den Weg.
      - Der **Führhund** leitet sie um Hindernisse herum.
    altRoute:
      format: singleChoice
      prompt: Deine Augen sind zu. Wie findest du die Tür?
      correct: tasten @raised-hand-light
      wrong: [schmecken @tongue]
      help: [Du gehst an der Wand entlang.]
      solution: [Du kannst **tasten**. So finden auch blinde Menschen ihren Weg.]
  - id: schnupfen
    difficulty: 3
    format: trueFalse
    prompt: Mit verstopfter Nase schmeckt das Essen schwächer.
    figure: (Gesicht mit Schnupfen) @sneezing-face
    answer: true
    help:
      - Wie war dein Lieblingsessen beim letzten Schnupfen?
      - Beim Essen steigt auch Duft in die Nase.
    solution:
      - Der Satz stimmt. **Zunge und Nase** arbeiten beim Essen zusammen.
      - Halte dir die Nase zu und probiere einen Löffel Apfelmus!
    altRoute:
      format: trueFalse
      prompt: Mit Schnupfen kann man besonders gut riechen.
      figure: (Nase) @nose-light
      answer: false
      help: [Kommt dann viel Luft durch die Nase?]
      solution: [Der Satz stimmt nicht. Auch den Duft vom Essen riechst du dann kaum.]
  - id: zucker-oder-salz
    difficulty: 3
    format: tapImage
    prompt: Zuckerwasser oder Salzwasser? Tippe an, womit du es herausfindest.
    figure: { type: diagram, picture: face }
    answer: [Mund]
    help:
      - Beides sieht gleich aus und riecht nach nichts.
      - Eines ist süß, das andere salzig.
    solution:
      - Den Unterschied schmeckt die Zunge im **Mund**.
      - Probiere aber nur, was Erwachsene dir erlauben.
    altRoute:
      format: trueFalse
      prompt: Man sieht, in welchem Glas Zucker aufgelöst ist.
      figure: { type: pictureGroups, label: Gläser, groups: [{ picture: drinking-water, count: 2 }] }
      answer: false
      help: [Findest du einen Unterschied?]
      solution: [Der Satz stimmt nicht. Hier brauchst du einen anderen Sinn.]
  - id: augen-brauchen-licht
    difficulty: 3
    format: clozeSelect
    prompt: Nachts im Keller erkennst du nichts. Was fehlt?
    figure: (Augen) @eyes
    text: Zum Sehen brauche ich _.
    gaps: [[Licht, Ruhe, Wärme]]
    help:
      - Wonach tastest du an der Wand?
      - Auch eine Taschenlampe würde helfen.
    solution:
      - Deine Augen brauchen **Licht**.
      - Hören und tasten kannst du auch im Dunkeln.
    altRoute:
      format: singleChoice
      prompt: Womit findest du nachts im Zelt dein Buch?
      correct: Taschenlampe @flashlight
      wrong: [Sonnenbrille @sunglasses]
      help: [Was macht es heller?]
      solution: [Die **Taschenlampe** macht Licht. Dann kannst du sehen.]
  - id: wecker-ohne-ton
    difficulty: 3
    format: singleChoice
    prompt: Ole ist gehörlos. Wie weckt ihn sein Wecker?
    figure: (Wecker) @alarm-clock
    correct: Er rüttelt am Kissen.
    wrong: [Er spielt ein Lied., Er ruft seinen Namen.]
    help:
      - Gehörlos heißt, dass Ole nichts hört.
      - Welchen Wecker kann er spüren?
    solution:
      - Ole hört keine Töne, aber er fühlt Bewegung.
      - Sein Wecker **rüttelt am Kissen**. Andere Wecker blitzen hell.
    altRoute:
      format: singleChoice
      prompt: Jemand tippt dich an. Wie merkst du das?
      correct: Ich fühle es.
      wrong: [Ich rieche es.]
      help: [Tippe dir selbst auf die Schulter.]
      solution: [Du **fühlst** es. Dafür brauchst du keine Ohren.]
