title: Hello
order: 1
picture: waving-hand-medium
competenceArea: Interkulturelle Kompetenz
prerequisites: []
exercises:
  - id: hello
    difficulty: 1
    format: listenAndChoose
    prompt: Was macht die Eule gerade?
    listen: <<Hello! Hello!>>
    correct: grüßen @waving-hand-medium
    wrong: [schlafen @sleeping-face, weinen @crying-face]
    help: [Ein deutsches Wort klingt fast genauso., Sie sieht dich kommen und freut sich.]
    solution: [<<Hello>> heißt „Hallo“., Die Eule möchte dich **grüßen**.]
    altRoute: word-hello
  - id: good-night
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Bild passt zum Gruß?
    listen: <<Good night!>>
    correct: (Bett) @bed
    wrong: [(Schule) @school, (Ball) @soccer-ball]
    help: [Bei <<night>> ist es draußen dunkel., Nach diesem Gruß machst du die Augen zu.]
    solution: [<<Good night>> heißt „Gute Nacht“., Danach gehst du ins **Bett**.]
    altRoute: word-night
  - id: yes-thumb
    difficulty: 1
    format: listenAndChoose
    prompt: Darfst du mitspielen? Höre die Antwort.
    listen: <<Yes! Yes!>>
    correct: Ja @thumbs-up-medium
    wrong: [Nein @thumbs-down-medium]
    help: [Das deutsche Wort beginnt mit demselben Laut., Bei <<yes>> nickst du mit dem Kopf.]
    solution: [<<Yes>> heißt **Ja**., Du darfst also mitspielen.]
    altRoute: word-yes
  - id: happy-birthday
    difficulty: 1
    format: tapImage
    prompt: Wozu passt dieser Wunsch? Tippe darauf.
    listen: <<Happy birthday!>>
    figure: { type: scene, backdrop: room, rows: [[(Zahnbürste) @toothbrush, (Geburtstagstorte) @birthday-cake, (Regenschirm) @umbrella]] }
    answer: [Geburtstagstorte]
    help: [Vielleicht kennst du die Wörter aus einem Lied., An diesem Tag wirst du ein Jahr älter.]
    solution: [Mit <<Happy birthday>> gratulierst du zum Geburtstag., Dazu passt die **Geburtstagstorte**.]
    altRoute: word-birthday
  - id: good-morning
    difficulty: 1
    format: trueFalse
    prompt: Dieser Gruß passt zum Aufstehen.
    listen: <<Good morning!>>
    figure: (Wecker) @alarm-clock
    answer: true
    help: [<<Good>> heißt „gut“., Welche Tageszeit klingt ähnlich wie <<morning>>?]
    solution: [<<Good morning>> heißt **Guten Morgen**., Das passt zum Aufstehen.]
    altRoute: word-morning
  - id: goodbye
    difficulty: 1
    format: trueFalse
    prompt: So begrüßt du einen Gast.
    listen: <<Goodbye! Bye-bye!>>
    figure: (Tür) @door
    answer: false
    help: [Zur Begrüßung sagst du <<hello>>. Hörst du das?, <<Bye-bye>> rufst du einem abfahrenden Zug hinterher.]
    solution: [<<Goodbye>> heißt **Auf Wiedersehen**., Das sagst du erst zum Abschied.]
    altRoute: word-goodbye
  - id: happy
    difficulty: 1
    format: listenAndChoose
    prompt: Wie geht es dem Kind?
    listen: <<I am happy.>>
    correct: (fröhlich) @grinning-face-with-smiling-eyes
    wrong: [(traurig) @crying-face, (wütend) @angry-face]
    help: [<<Happy>> kennst du aus dem Geburtstagslied., Bei <<happy>> gehen die Mundwinkel nach oben.]
    solution: [<<I am>> heißt „ich bin“., <<Happy>> heißt glücklich oder **fröhlich**.]
    altRoute: word-happy
  - id: thank-you
    difficulty: 1
    format: clozeSelect
    prompt: Was sagt das Kind? Ergänze auf Deutsch.
    listen: <<Thank you!>>
    figure: (Kind) @child-medium-light
    text: Das Kind sagt _.
    gaps: [[Danke, Hallo, Tschüss]]
    help: [Das Kind hat gerade ein Geschenk bekommen., <<Thank>> klingt ein wenig wie das deutsche Wort.]
    solution: [So antwortest du auf ein Geschenk., <<Thank you>> heißt **Danke**.]
    altRoute: word-thanks
  - id: my-name
    difficulty: 2
    format: listenAndChoose
    prompt: Wie heißt das Kind, das hier spricht?
    listen: <<Hello, Anna! My name is Lisa.>>
    correct: Lisa @girl-dark
    wrong: [Anna @girl-light, Emma @girl-medium]
    help: [Zuerst begrüßt das Kind eine Freundin., Sein eigener Name kommt nach <<my name is>>.]
    solution: [<<My name is>> heißt „mein Name ist“., Das Kind heißt **Lisa**.]
    altRoute: word-name
  - id: three-wishes
    difficulty: 2
    format: matchPairs
    prompt: Höre die Karten an. Welches Bild passt?
    pairs:
      - [{ label: <<Good morning!>>, listen: <<Good morning!>> }, (Sonnenaufgang) @sunrise]
      - [{ label: <<Good night!>>, listen: <<Good night!>> }, (Mond) @crescent-moon]
      - [{ label: <<Happy birthday!>>, listen: <<Happy birthday!>> }, (Torte) @birthday-cake]
    help: [Zwei Karten beginnen mit <<good>>. Vergleiche ihr Ende., Einen Wunsch hörst du nur einmal im Jahr.]
    solution: [<<Morning>> passt zum **Sonnenaufgang** und <<night>> zum **Mond**., <<Happy birthday>> passt zur **Torte**.]
    altRoute: word-morning
  - id: say-goodbye
    difficulty: 2
    format: singleChoice
    prompt: Oma fährt nach Hause. Was rufst du zum Abschied?
    figure: (Bus) @bus
    correct: { label: <<Goodbye!>>, listen: <<Goodbye!>> }
    wrong: [{ label: <<Hello!>>, listen: <<Hello!>> }, { label: <<Sorry!>>, listen: <<Sorry!>> }]
    help: [Auf Deutsch würdest du „Tschüss“ rufen., Das gesuchte Wort endet wie „bei“.]
    solution: [Oma fährt weg. Ihr verabschiedet euch., Du rufst **<<Goodbye!>>**]
    altRoute: word-goodbye
  - id: count-hellos
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder werden begrüßt?
    listen: <<Hello, Tom! Goodbye, Anna! Hello, Ben!>>
    figure: (Eule) @owl
    answer: 2
    help: [Strecke bei jedem <<hello>> einen Finger aus., Ein Kind wird verabschiedet. Es zählt nicht mit.]
    solution: [Zu Anna sagt die Eule <<goodbye>>., Sie begrüßt Tom und Ben. Das sind **2** Kinder.]
    altRoute:
      format: matchPairs
      prompt: Höre beide Grüße. Was heißen sie?
      pairs: [[{ label: <<Hello!>>, listen: <<Hello!>> }, Hallo], [{ label: <<Goodbye!>>, listen: <<Goodbye!>> }, Tschüss]]
      help: [Ein Gruß klingt fast wie auf Deutsch.]
      solution: [Nur <<hello>> ist eine Begrüßung. <<Goodbye>> heißt Tschüss.]
  - id: tired
    difficulty: 2
    format: tapImage
    prompt: Wer sagt das? Tippe auf das Gesicht.
    listen: <<I am tired. Good night!>>
    figure: { type: scene, backdrop: plain, rows: [[(müde) @yawning-face, (wütend) @angry-face, (fröhlich) @grinning-face]] }
    answer: [müde]
    help: [Der Gruß am Ende hilft dir., Bei <<tired>> musst du gähnen.]
    solution: [Das Kind sagt Gute Nacht., <<I am tired>> heißt „Ich bin **müde**“.]
    altRoute:
      format: listenAndChoose
      prompt: Teddy gähnt beim Sprechen. Was braucht er?
      listen: <<I am tired.>>
      correct: (Bett) @bed
      wrong: [(Ball) @soccer-ball]
      help: [Ihm fallen schon die Augen zu.]
      solution: [<<Tired>> heißt müde. Teddy braucht sein Bett.]
  - id: say-sorry
    difficulty: 2
    format: singleChoice
    prompt: Du trittst jemandem auf den Fuß. Was sagst du?
    figure: (Fuß) @foot-medium
    correct: { label: <<Sorry!>>, listen: <<Sorry!>> }
    wrong: [{ label: <<Thank you!>>, listen: <<Thank you!>> }, { label: <<Good night!>>, listen: <<Good night!>> }]
    help: [Es war ein Versehen. Du möchtest dich entschuldigen., Du brauchst dafür nur ein Wort.]
    solution: [Du sagst **<<Sorry!>>**, Das heißt „Entschuldigung“. In England hört man es sehr oft.]
    altRoute:
      format: singleChoice
      prompt: Ben stößt deinen Turm um. Was meint er mit „<<sorry>>“?
      listen: <<Sorry.>>
      correct: Entschuldigung
      wrong: [Guten Morgen]
      help: [Es tut Ben leid.]
      solution: [<<Sorry>> heißt Entschuldigung.]
  - id: no-thank-you
    difficulty: 2
    format: trueFalse
    prompt: Du bietest Tee an. Tom möchte welchen.
    listen: <<No, thank you.>>
    figure: (Teekanne) @teapot
    answer: false
    help: [Toms erstes Wort entscheidet., Bei <<no>> schüttelt er den Kopf.]
    solution: [Tom sagt „**Nein** danke“., So lehnt man in England höflich ab.]
    altRoute: word-no
  - id: greeting-chant
    difficulty: 2
    format: sequenceRhythm
    prompt: Tippe den Vers nach.
    listen: <<Yes, yes, no, yes.>>
    pads: [Nein @thumbs-down-dark, Ja @thumbs-up-dark]
    answer: [Ja, Ja, Nein, Ja]
    help: [Nicke beim Hören mit oder schüttle den Kopf., Nur das dritte Wort ist anders.]
    solution: [<<Yes>> heißt Ja und <<no>> heißt Nein., "Du tippst **Ja, Ja, Nein, Ja**."]
    altRoute: word-yes
  - id: whats-your-name
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Frage. Welche Antwort passt?
    listen: <<What's your name?>>
    figure: (Junge) @boy-medium
    correct: { label: <<My name is Ben.>>, listen: <<My name is Ben.>> }
    wrong:
      - { label: <<I am happy.>>, listen: <<I am happy.>> }
      - { label: <<Good night!>>, listen: <<Good night!>> }
    help: [Merke dir das letzte Wort der Frage., Dieses Wort steckt auch in der Antwort.]
    solution: [Die Frage heißt „Wie heißt du?“, Dazu passt **<<My name is Ben.>>**]
    altRoute: word-name
  - id: how-are-you
    difficulty: 3
    format: listenAndChoose
    prompt: Die Eule fragt dich etwas. Was antwortest du?
    listen: <<How are you?>>
    figure: (Eule) @owl
    correct: { label: <<I am fine.>>, listen: "<<I am fine, thank you.>>" }
    wrong:
      - { label: <<My name is Tom.>>, listen: <<My name is Tom.>> }
      - { label: <<Happy birthday!>>, listen: <<Happy birthday to you!>> }
    help: [Die Frage heißt „Wie geht es dir?“, Suche ein Wort mit dem Klang von „fein“.]
    solution: ["**<<I am fine, thank you>>** heißt „Mir geht es gut, danke“.", In England gehört diese Frage oft zur Begrüßung.]
    altRoute:
      format: singleChoice
      prompt: "Mia lacht und sagt: „<<I am fine.>>“ Was passt?"
      listen: <<I am fine.>>
      correct: gut @thumbs-up-light
      wrong: [schlecht @thumbs-down-light]
      help: [Wie geht es dir beim Lachen?]
      solution: [<<I am fine>> heißt „Mir geht es gut“.]
  - id: come-or-go
    difficulty: 3
    format: sorting
    prompt: Begrüßung oder Abschied? Höre und sortiere.
    groups:
      - category: Begrüßung @handshake
        items: [{ label: <<Hello!>>, listen: <<Hello!>> }, { label: <<Hi!>>, listen: <<Hi!>> }, { label: <<Good morning!>>, listen: <<Good morning!>> }]
      - category: Abschied @door
        items: [{ label: <<Goodbye!>>, listen: <<Goodbye!>> }, { label: <<Bye-bye!>>, listen: <<Bye-bye!>> }]
    help: [Sagst du das beim Kommen oder beim Gehen?, In beiden Abschiedsgrüßen steckt <<bye>>.]
    solution: [<<Hello>> und <<hi>> sind wie <<good morning>> eine **Begrüßung**., <<Goodbye>> und <<bye-bye>> sagst du zum **Abschied**.]
    altRoute: word-hello
  - id: teddys-day
    difficulty: 3
    format: dragOrder
    prompt: Wie fühlt sich Teddy? Ordne der Reihe nach.
    listen: <<Teddy is sad. Now Teddy is happy. Now Teddy is tired.>>
    order: [(traurig) @crying-face, (fröhlich) @grinning-face, (müde) @yawning-face]
    help: [Bei <<sad>> kullert eine Träne., <<Happy>> hörst du in der Mitte.]
    solution: [Zuerst ist Teddy <<sad>>. Das heißt **traurig**., Dann ist er **fröhlich** und zuletzt **müde**.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Wie fühlt sich Teddy?
      listen: <<Teddy is sad.>>
      correct: (traurig) @crying-face
      wrong: [(fröhlich) @grinning-face]
      help: [Teddy braucht Trost.]
      solution: [<<Sad>> heißt traurig. Dieses Gesicht kommt zuerst.]
  - id: yes-please
    difficulty: 3
    format: singleChoice
    prompt: Opa bietet Eis an. Mia möchte eins. Was sagt sie?
    figure: (Eis) @soft-ice-cream
    correct: { label: "<<Yes, please.>>", listen: "<<Yes, please.>>" }
    wrong:
      - { label: "<<No, thank you.>>", listen: "<<No, thank you.>>" }
      - { label: <<Good morning.>>, listen: <<Good morning.>> }
    help: [Mia nickt. Welches Wort gehört dazu?, Das höfliche Wort <<please>> heißt „bitte“.]
    solution: [Mia möchte das Eis und bleibt höflich., "Sie sagt **<<Yes, please.>>**"]
    altRoute: word-yes
  - id: who-leaves
    difficulty: 3
    format: multipleChoice
    prompt: Welche Kinder gehen nach Hause? Wähle alle.
    listen: <<Goodbye, Max! Hello, Emma! Good morning, Ben! Bye-bye, Lisa!>>
    correct: [Max @boy-light, Lisa @girl-dark]
    wrong: [Emma @girl-medium, Ben @boy-medium]
    help: [Vor jedem Namen steht ein Gruß., Merke dir die Namen nach <<bye>>.]
    solution: [Emma und Ben werden begrüßt., Einen Abschiedsgruß hören **Max** und **Lisa**.]
    altRoute: word-goodbye
  - id: whose-birthday
    difficulty: 3
    format: listenAndChoose
    prompt: Zwei Kinder sprechen. Wer hat Geburtstag?
    listen: <<Happy birthday, Tom! Thank you, Anna!>>
    correct: Tom @boy-medium-dark
    wrong: [Anna @girl-light, Ben @boy-medium]
    help: [Ein Kind gratuliert. Das andere bedankt sich., Welcher Name folgt auf den Glückwunsch?]
    solution: [Anna sagt <<Happy birthday>> zu Tom., Also hat **Tom** Geburtstag.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Glückwunsch. Für wen ist er?
      listen: <<Happy birthday, Tom!>>
      correct: Tom @boy-medium-dark
      wrong: [Anna @girl-light]
      help: [Das letzte Wort ist ein Name.]
      solution: [Jemand gratuliert Tom zum Geburtstag.]
  - id: are-you-sad
    difficulty: 3
    format: trueFalse
    prompt: Max geht es gut.
    listen: <<Are you sad, Max? No, I am happy!>>
    figure: (Max) @boy-light
    answer: true
    help: [Erst kommt eine Frage. Dann antwortet Max., Sein letztes Wort verrät sein Gefühl.]
    solution: [Max ist nicht traurig. Er sagt <<no>>., Er ist <<happy>>. Es geht ihm **gut**.]
    altRoute: word-happy
altRoutes:
  - id: word-hello
    format: listenAndChoose
    prompt: Welches deutsche Wort klingt fast genauso?
    listen: <<Hello!>>
    figure: (winkende Hand) @waving-hand-light
    correct: Hallo
    wrong: [Danke]
    help: [Beide Wörter beginnen gleich.]
    solution: [<<Hello>> heißt Hallo.]
  - id: word-night
    format: singleChoice
    prompt: „<<Night>>“ heißt Nacht. Was leuchtet dann?
    listen: <<Night.>>
    correct: (Mond) @crescent-moon
    wrong: [(Sonne) @sun]
    help: [Der Himmel ist dann dunkel.]
    solution: [Der Mond leuchtet. Dann sagen wir <<good night>>.]
  - id: word-yes
    format: singleChoice
    prompt: Ben nickt und sagt „<<yes>>“. Was meint er?
    listen: <<Yes.>>
    correct: Ja @thumbs-up-light
    wrong: [Nein @thumbs-down-light]
    help: [Nicke selbst einmal.]
    solution: [<<Yes>> heißt Ja.]
  - id: word-no
    format: listenAndChoose
    prompt: Welche Antwort beginnt mit demselben Laut?
    listen: <<No!>>
    correct: Nein @thumbs-down-medium
    wrong: [Ja @thumbs-up-medium]
    help: [Der Anfang klingt wie bei „Nase“.]
    solution: [<<No>> heißt Nein.]
  - id: word-birthday
    format: listenAndChoose
    prompt: Wann singen viele Leute diese Wörter?
    listen: <<Happy birthday to you!>>
    correct: Geburtstag @partying-face
    wrong: [Zähneputzen @toothbrush]
    help: [Oft brennen dabei Kerzen.]
    solution: [<<Birthday>> heißt Geburtstag.]
  - id: word-morning
    format: listenAndChoose
    prompt: Welche Tageszeit beginnt mit demselben Laut?
    listen: <<Morning.>>
    correct: Morgen @sunrise
    wrong: [Nacht @crescent-moon]
    help: [Am Anfang sind deine Lippen geschlossen.]
    solution: [<<Morning>> heißt Morgen.]
  - id: word-goodbye
    format: singleChoice
    prompt: Papa geht und ruft „<<goodbye>>“. Was heißt das?
    listen: <<Goodbye.>>
    figure: (Papa geht) @man-walking-medium
    correct: Tschüss
    wrong: [Hallo]
    help: [Was sagst du beim Weggehen?]
    solution: [<<Goodbye>> heißt Tschüss oder Auf Wiedersehen.]
  - id: word-happy
    format: singleChoice
    prompt: Wer „<<happy>>“ ist, lacht. Wer ist „<<happy>>“?
    listen: <<Happy.>>
    correct: (lachendes Gesicht) @grinning-face
    wrong: [(weinendes Gesicht) @crying-face]
    help: [Schau auf den Mund.]
    solution: [Das lachende Gesicht ist <<happy>>. Es ist fröhlich.]
  - id: word-thanks
    format: listenAndChoose
    prompt: Mia bekommt ein Geschenk. Was bedeutet ihre Antwort?
    listen: <<Thank you!>>
    figure: (Geschenk) @wrapped-gift
    correct: Danke
    wrong: [Gute Nacht]
    help: [Was sagst du nach einem Geschenk?]
    solution: [Für ein Geschenk bedankst du dich mit <<thank you>>.]
  - id: word-name
    format: listenAndChoose
    prompt: Welchen Namen hörst du?
    listen: <<My name is Max.>>
    correct: Max @boy-light
    wrong: [Tom @boy-medium-dark]
    help: [Der Name kommt ganz am Ende.]
    solution: [Mit <<my name is>> stellt sich Max vor.]
