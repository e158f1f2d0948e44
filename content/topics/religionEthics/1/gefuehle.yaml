title: Gefühle
order: 1
picture: smiling-face-with-smiling-eyes
competenceArea: Ich und mein Leben
prerequisites: []
acceptedWords: [Juhu]
exercises:
  - id: freude-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Welches Gesicht zeigt Freude?
    correct: (lachendes Gesicht) @grinning-face-with-smiling-eyes
    wrong: [(weinendes Gesicht) @crying-face, (gähnendes Gesicht) @yawning-face]
    help:
      - Schau auf den Mund.
      - Wo zeigen die Mundwinkel nach oben?
    solution:
      - Der Mund lacht, und die Augen lachen mit.
      - Das **lachende Gesicht** zeigt Freude.
    altRoute: mund-oben
  - id: trauer-erkennen
    difficulty: 1
    format: tapImage
    prompt: Tippe auf das traurige Gesicht.
    figure: { type: scene, backdrop: plain, rows: [[(lächelnd) @slightly-smiling-face, (staunend) @astonished-face], [(weinend) @crying-face, (zwinkernd) @winking-face]] }
    answer: [weinend]
    help:
      - Schau dir die Augen genau an.
      - Bei einem Gesicht rollt etwas über die Wange.
    solution:
      - Das **weinende** Gesicht hat eine Träne. Sein Mund hängt nach unten.
      - Alle Menschen sind manchmal traurig.
    altRoute: traene
  - id: wut-erkennen
    difficulty: 1
    format: trueFalse
    prompt: Dieses Gesicht sieht wütend aus.
    figure: (rotes Gesicht mit tiefen Augenbrauen) @pouting-face
    answer: true
    help:
      - Mach das Gesicht einmal nach.
      - Achte auf die Farbe und auf die Augenbrauen.
    solution:
      - Der Satz stimmt. Das Gesicht ist rot, die Brauen zeigen nach unten.
      - Daran erkennst du **Wut**.
    altRoute: brauen
  - id: angst-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Mia hat Angst. Welches Gesicht zeigt das?
    correct: (erschrockenes Gesicht) @fearful-face
    wrong: [(entspanntes Gesicht) @relieved-face, (grimmiges Gesicht) @angry-face]
    help:
      - Bei Angst reißen viele die Augen auf.
      - Die Brauen gehen hoch, und der Mund steht offen.
    solution:
      - Das **erschrockene Gesicht** zeigt Angst.
      - Angst darf sein. Sie warnt uns vor Gefahr.
    altRoute: augen-auf
  - id: wut-schlaege
    difficulty: 1
    format: listenAndChoose
    prompt: Tom trommelt seine Wut. Wie klingt sie?
    listen: { instrument: drum, notes: x/8!ff x/8 x/8 x/8 x x x/8 x/8 x, tempo: 140 }
    correct: laut und wild @cloud-with-lightning
    wrong: [leise und sanft @feather]
    help:
      - Klopfe auf deinen Beinen mit.
      - Brauchst du dafür viel Kraft oder wenig?
    solution:
      - Toms Wut klingt **laut und wild**.
      - Beim Trommeln kann sie heraus und tut niemandem weh.
    altRoute:
      format: listenAndChoose
      prompt: Hör diesen Schlag. Wie klingt er?
      listen: { instrument: drum, notes: x/2!ff }
      correct: laut @loudspeaker
      wrong: [leise @shushing-face]
      help: [Könnte ein Baby dabei schlafen?]
      solution: [Der Schlag klingt **laut**.]
  - id: frohe-zaehlen
    difficulty: 1
    format: numberInput
    prompt: Wie viele Gesichter sehen fröhlich aus?
    figure: { type: scene, backdrop: plain, rows: [[(lachend) @grinning-face, (weinend) @crying-face, (lächelnd) @smiling-face-with-smiling-eyes], [(grimmig) @angry-face, (strahlend) @beaming-face-with-smiling-eyes, (besorgt) @worried-face]] }
    answer: 3
    help:
      - Zeige mit dem Finger auf jedes Gesicht.
      - Auch ein stilles Lächeln zählt mit.
    solution:
      - Eines lacht, eines lächelt und eines strahlt.
      - Das sind **3**. Freude kann laut oder leise sein.
    altRoute: mund-oben
  - id: staunen-erkennen
    difficulty: 1
    format: trueFalse
    prompt: Dieses Gesicht sieht müde aus.
    figure: (Gesicht mit großen Augen und hohen Brauen) @astonished-face
    answer: false
    help:
      - Was machen deine Augen kurz vor dem Einschlafen?
      - Dieses Gesicht ruft gerade „Oh!“.
    solution:
      - Der Satz stimmt nicht. Die Augen sind weit offen.
      - Das Gesicht ist **überrascht**.
    altRoute: augen-auf
  - id: gleiche-gefuehle
    difficulty: 1
    format: matchPairs
    prompt: Immer zwei Gesichter zeigen dasselbe Gefühl. Verbinde sie.
    pairs:
      - [(lächelt) @slightly-smiling-face, (lacht) @grinning-squinting-face]
      - [(hat eine Träne) @crying-face, (weint laut) @loudly-crying-face]
      - [(ärgert sich) @angry-face, (ist zornig) @pouting-face]
    help:
      - Ein Gefühl kann klein oder ganz groß sein.
      - Suche zuerst die beiden mit Tränen.
    solution:
      - Zwei Gesichter sind froh, zwei traurig und zwei wütend.
      - Jedes Gefühl gibt es schwach und stark.
    altRoute: traene
  - id: froh-oder-traurig
    difficulty: 2
    format: sorting
    prompt: Froh oder traurig? Sortiere die Gesichter.
    groups:
      - { category: froh @slightly-smiling-face, items: [(strahlt) @beaming-face-with-smiling-eyes, (feiert) @partying-face, (lacht) @grinning-face-with-big-eyes] }
      - { category: traurig @slightly-frowning-face, items: [(schaut zu Boden) @disappointed-face, (weint) @loudly-crying-face] }
    help:
      - Fahre jeden Mund mit dem Finger nach.
      - Man kann auch ohne Tränen Kummer haben.
    solution:
      - Wer strahlt, feiert oder lacht, sieht **froh** aus.
      - Wer weint oder den Mund hängen lässt, sieht **traurig** aus.
    altRoute: mund-oben
  - id: ali-erzaehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Hör Ali zu. Von welchem Gefühl erzählt er?
    listen: Es donnert. Ich zittere und verstecke mich. Ich fürchte mich so.
    correct: Angst @fearful-face
    wrong: [Wut @angry-face, Freude @grinning-face]
    help:
      - Was macht Alis Körper?
      - Suche ein anderes Wort für Furcht.
    solution:
      - Ali zittert und fürchtet sich. Er hat **Angst**.
      - Oft hilft es, jemandem davon zu erzählen.
    altRoute:
      format: singleChoice
      prompt: Ein Kind fürchtet sich. Welches Gesicht passt?
      correct: Angst @fearful-face
      wrong: [Freude @grinning-face]
      help: [Es möchte sich am liebsten verstecken.]
      solution: [Sich fürchten heißt **Angst** haben.]
  - id: ballon-atem
    difficulty: 2
    format: sequenceRhythm
    prompt: Atmen beruhigt. Atme zweimal ein und aus. Tippe mit.
    pads: [aus @face-exhaling, ein @nose-medium]
    answer: [ein, aus, ein, aus]
    help:
      - Leg eine Hand auf deinen Bauch.
      - Erst holst du durch die Nase Luft. Dann pustest du.
    solution:
      - Du atmest **ein, aus, ein, aus**.
      - Langsames Atmen hilft vielen bei Wut oder Angst.
    altRoute:
      format: singleChoice
      prompt: Womit holst du Luft?
      correct: Nase @nose-medium
      wrong: [Ohr @ear-medium]
      help: [Schnuppere einmal.]
      solution: [Durch die **Nase** atmest du ein.]
  - id: ausrufe
    difficulty: 2
    format: matchPairs
    prompt: Was ruft welches Gesicht? Verbinde.
    pairs:
      - [(jubelndes Gesicht) @partying-face, Hurra!]
      - [(grünes Gesicht) @nauseated-face, Igitt!]
      - [(erschrockenes Gesicht) @face-screaming-in-fear, Hilfe!]
    help:
      - Ruf jedes Wort und mach ein Gesicht dazu.
      - Wem schlecht wird, der ekelt sich vielleicht.
    solution:
      - „Hurra“ zeigt **Freude**. „Igitt“ zeigt **Ekel**.
      - „Hilfe“ ruft das Gesicht, das **Angst** hat.
    altRoute:
      format: singleChoice
      prompt: Welches Gesicht ruft „Juhu“?
      correct: (lachendes Gesicht) @grinning-squinting-face
      wrong: [(grünes Gesicht) @nauseated-face]
      help: [So ruft man vor Freude.]
      solution: [Das **lachende Gesicht** ruft „Juhu“.]
  - id: grosse-weinen
    difficulty: 2
    format: trueFalse
    prompt: Auch Erwachsene sind manchmal traurig.
    figure: { type: scene, backdrop: room, rows: [[(Mann) @man-beard-medium-dark, (Oma) @old-woman-light]] }
    answer: true
    help:
      - Hören Gefühle auf, wenn man groß ist?
      - Auch Eltern vermissen manchmal jemanden.
    solution:
      - Der Satz stimmt. Alle Menschen haben Gefühle.
      - Große und Kleine dürfen weinen.
    altRoute:
      format: singleChoice
      prompt: Opa vermisst seinen Freund und weint. Welches Gesicht passt?
      figure: (Opa) @old-man-medium
      correct: traurig @crying-face
      wrong: [müde @yawning-face]
      help: [Suche die Träne.]
      solution: [Opa ist **traurig**. Er ist ein Erwachsener.]
  - id: wut-ohne-wehtun
    difficulty: 2
    format: multipleChoice
    prompt: Lea ist wütend. Was tut dabei niemandem weh?
    correct: [rennen @person-running-medium, malen @crayon]
    wrong: [hauen @oncoming-fist-medium, beleidigen @face-with-symbols-on-mouth]
    help:
      - Stell dir ein Kind neben Lea vor.
      - Auch Wörter können verletzen.
    solution:
      - Lea darf wütend sein.
      - Beim **Rennen** und **Malen** kann die Wut heraus. Niemand wird verletzt.
    altRoute: wut-darf-sein
  - id: ekel-erkennen
    difficulty: 2
    format: tapImage
    prompt: Ben ekelt sich vor saurer Milch. Finde sein Gesicht.
    figure: { type: scene, backdrop: plain, rows: [[(leckt die Lippen) @face-savoring-food, (ist ganz grün) @nauseated-face], [(schläft) @sleeping-face, (überlegt) @thinking-face]] }
    answer: [ist ganz grün]
    help:
      - Ben mag die Milch nicht einmal riechen.
      - Ihm wird ein bisschen übel.
    solution:
      - Das **grüne** Gesicht presst den Mund zu. Es zeigt Ekel.
      - Ekel schützt uns vor verdorbenem Essen.
    altRoute:
      format: singleChoice
      prompt: Welchem Gesicht schmeckt es gar nicht?
      correct: (grünes Gesicht) @nauseated-face
      wrong: [(lächelndes Gesicht) @face-savoring-food]
      help: [Wer macht den Mund fest zu?]
      solution: [Dem **grünen Gesicht** schmeckt es nicht.]
  - id: was-troestet-nuri
    difficulty: 2
    format: singleChoice
    prompt: Was tröstet Nuri?
    figure: { type: text, text: "Nuri ist traurig. Er sagt: „Ich mag nicht toben. Ich möchte kuscheln.“", isSpoken: true }
    correct: Teddy @teddy-bear
    wrong: [Ball @soccer-ball, Trommel @drum]
    help:
      - Nuri sagt selbst, was er braucht.
      - Was ist weich?
    solution:
      - Mit dem **Teddy** kann Nuri kuscheln.
      - Jedem Kind hilft etwas anderes.
    altRoute:
      format: singleChoice
      prompt: Womit kann man gut kuscheln?
      correct: Teddy @teddy-bear
      wrong: [Roller @kick-scooter]
      help: [Was nehmen Kinder mit ins Bett?]
      solution: [Der **Teddy** ist weich.]
  - id: gefuehle-wechseln
    difficulty: 3
    format: dragOrder
    prompt: Ordne Idas Gefühle. Was fühlt sie zuerst?
    figure: { type: text, picture: balloon, text: "Ida lacht über ihren Ballon. Peng! Sie erschrickt. Dann weint sie.", isSpoken: true }
    order: [froh @grinning-face, erschrocken @fearful-face, traurig @crying-face]
    help:
      - Am Anfang ist der Ballon noch heil.
      - Was kommt gleich nach dem Knall?
    solution:
      - Ida ist erst **froh**, dann **erschrocken** und dann **traurig**.
      - Gefühle können schnell wechseln.
    altRoute:
      format: singleChoice
      prompt: Am Anfang lacht Ida. Welches Gesicht passt dazu?
      figure: (Luftballon) @balloon
      correct: froh @grinning-face
      wrong: [traurig @crying-face]
      help: [Suche den lachenden Mund.]
      solution: [Am Anfang ist Ida **froh**.]
  - id: stolz
    difficulty: 3
    format: clozeSelect
    prompt: Wie heißt Emmas Gefühl?
    figure: { type: text, picture: bicycle, text: "Emma strahlt und ruft: „Das habe ich ganz allein geschafft!“", isSpoken: true }
    text: Emma ist _.
    gaps: [[stolz, neidisch, einsam]]
    help:
      - Emma hat lange geübt. Nun klappt es.
      - Sie freut sich über sich selbst.
    solution:
      - Emma freut sich über das, was sie kann.
      - Dazu sagt man, sie ist **stolz**.
    altRoute:
      format: singleChoice
      prompt: Emma strahlt vor Stolz. Wie sieht sie aus?
      correct: (lachendes Gesicht) @beaming-face-with-smiling-eyes
      wrong: [(betrübtes Gesicht) @disappointed-face]
      help: [Stolz ist eine Art Freude.]
      solution: ["Wer stolz ist, hat oft ein **lachendes Gesicht**."]
  - id: alle-fuehlen-gleich
    difficulty: 3
    format: trueFalse
    prompt: Beide Kinder fühlen beim Hund dasselbe.
    figure: { type: scene, backdrop: meadow, rows: [[(Kind lacht) @grinning-face, (Hund) @dog, (Kind erschrickt) @fearful-face]] }
    answer: false
    help:
      - Vergleiche das linke mit dem rechten Gesicht.
      - Wollen wohl beide den Hund streicheln?
    solution:
      - Der Satz stimmt nicht. Ein Kind freut sich, das andere hat Angst.
      - Beide Gefühle sind in Ordnung.
    altRoute:
      format: singleChoice
      prompt: Welches Kind freut sich über den Hund?
      figure: (Hund) @dog
      correct: (Kind lacht) @grinning-face
      wrong: [(Kind erschrickt) @fearful-face]
      help: [Schau auf die Mundwinkel.]
      solution: [Das **lachende Kind** freut sich. Das andere hat Angst.]
  - id: zwei-gefuehle
    difficulty: 3
    format: multipleChoice
    prompt: Von welchen zwei Gefühlen erzählt Can?
    figure: { type: text, picture: school, text: "„Ich freue mich auf die Schule. Ich fürchte mich aber auch ein bisschen.“", isSpoken: true }
    correct: [Freude @grinning-face, Angst @fearful-face]
    wrong: [Wut @angry-face, Ekel @nauseated-face]
    help:
      - In jedem Satz steckt ein Gefühl.
      - Achte auf „freue“ und „fürchte“.
    solution:
      - Can spürt **Freude** und **Angst**.
      - Man kann zwei Gefühle auf einmal haben.
    altRoute:
      format: singleChoice
      prompt: „Ich fürchte mich ein bisschen.“ Welches Gefühl ist das?
      correct: Angst @fearful-face
      wrong: [Wut @angry-face]
      help: ["Wer sich fürchtet, reißt oft die Augen auf."]
      solution: [Can hat ein bisschen **Angst**. Das ist eines seiner Gefühle.]
  - id: wut-waechst
    difficulty: 3
    format: dragOrder
    prompt: Die Wut wird immer größer. Beginne ohne Wut.
    order: [(ruhig) @relieved-face, (verärgert) @angry-face, (rot vor Zorn) @pouting-face]
    help:
      - Welches Gesicht ist noch ganz entspannt?
      - Bei großer Wut wird der Kopf heiß.
    solution:
      - Erst ist das Gesicht **ruhig**, dann **verärgert**, dann **rot vor Zorn**.
      - Wer Ärger früh bemerkt, kann eine Pause machen.
    altRoute: brauen
  - id: heimweh
    difficulty: 3
    format: singleChoice
    prompt: Juri hat Heimweh. Wonach sehnt er sich?
    correct: Zuhause @house-with-garden
    wrong: [Strand @beach-with-umbrella, Spielplatz @playground-slide]
    help:
      - Sprich langsam den Anfang von Heimweh.
      - Wohin gehst du, wenn du heimgehst?
    solution:
      - Bei Heimweh vermisst man sein **Zuhause**.
      - Dieses Gefühl kennen auch viele Große.
    altRoute:
      format: singleChoice
      prompt: "Juri sagt: „Ich will heim.“ Wohin will er?"
      correct: nach Hause @house
      wrong: [in den Zirkus @circus-tent]
      help: [Dort steht sein eigenes Bett.]
      solution: [Heim bedeutet **nach Hause**.]
  - id: erleichtert
    difficulty: 3
    format: singleChoice
    prompt: Wie geht es Zoe am Ende?
    figure: { type: text, picture: cat, text: "Zoe sucht lange ihre Katze. Da ist sie ja! Zoe sagt: „Puh, zum Glück!“", isSpoken: true }
    correct: erleichtert @relieved-face
    wrong: [besorgt @worried-face, enttäuscht @disappointed-face]
    help:
      - Ist die Katze zum Schluss noch weg?
      - Sag selbst „Puh“ und atme dabei aus.
    solution:
      - Die Katze ist wieder da. Die Sorge ist vorbei.
      - Zoe ist **erleichtert**.
    altRoute:
      format: singleChoice
      prompt: „Puh, zum Glück!“ Welches Gesicht sagt das?
      correct: (entspanntes Gesicht) @relieved-face
      wrong: [(besorgtes Gesicht) @worried-face]
      help: [Alles ist gut ausgegangen.]
      solution: [Das **entspannte Gesicht** hat keine Sorge mehr. Es ist erleichtert.]
  - id: wie-geht-es-dir
    difficulty: 3
    format: singleChoice
    prompt: Ole ist still. Wie erfährst du, was er fühlt?
    figure: (Gesicht mit geradem Mund) @neutral-face
    correct: ihn fragen @speech-balloon
    wrong: [selbst raten @thinking-face, nur gucken @eyes]
    help:
      - Nicht jedes Gefühl sieht man im Gesicht.
      - Wer weiß am besten, wie es Ole geht?
    solution:
      - Nur Ole weiß genau, was er fühlt.
      - Du kannst **ihn fragen**. Er entscheidet, was er erzählt.
    altRoute:
      format: trueFalse
      prompt: Mit Worten kann man sagen, was man fühlt.
      figure: (Sprechblase) @speech-balloon
      answer: true
      help: [Denk an den Satz „Ich bin froh“.]
      solution: [Der Satz stimmt. So verstehen dich andere.]
altRoutes:
  - id: mund-oben
    format: singleChoice
    prompt: Bei welchem Gesicht zeigen die Mundwinkel nach oben?
    correct: (lächelndes Gesicht) @slightly-smiling-face
    wrong: [(betrübtes Gesicht) @slightly-frowning-face]
    help: [Der Mund sieht aus wie eine Schale.]
    solution: [Das ist ein Lächeln. Es zeigt **Freude**.]
  - id: traene
    format: singleChoice
    prompt: Wo siehst du eine Träne?
    correct: (weinendes Gesicht) @crying-face
    wrong: [(lachendes Gesicht) @grinning-face]
    help: [Suche einen blauen Tropfen.]
    solution: [Das **weinende Gesicht** ist traurig. Das kennt jeder Mensch.]
  - id: brauen
    format: singleChoice
    prompt: Welches Gesicht schaut finster?
    correct: (grimmiges Gesicht) @angry-face
    wrong: [(lächelndes Gesicht) @smiling-face-with-smiling-eyes]
    help: [Suche schräge Augenbrauen.]
    solution: [Das **grimmige Gesicht** schaut finster. Es ärgert sich.]
  - id: augen-auf
    format: singleChoice
    prompt: Wer reißt die Augen weit auf?
    correct: (erschrockenes Gesicht) @fearful-face
    wrong: [(schlafendes Gesicht) @sleeping-face]
    help: [Wo siehst du viel Weiß?]
    solution: [Bei Angst oder Überraschung werden die Augen groß.]
  - id: wut-darf-sein
    format: singleChoice
    prompt: Worauf darf man bei Wut kräftig schlagen?
    correct: Trommel @drum
    wrong: [Fenster @window]
    help: [Was geht dabei nicht kaputt?]
    solution: [Die **Trommel** klingt dann laut. Das tut niemandem weh.]
