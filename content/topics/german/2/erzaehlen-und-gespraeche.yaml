title: Erzählen und Gespräche
order: 12
picture: speech-balloon
competenceArea: Sprechen und Zuhören
prerequisites: [german-1-geschichten-hoeren]
exercises:
  - id: was-sagst-du
    difficulty: 1
    format: matchPairs
    prompt: Was sagst du in diesem Moment? Verbinde.
    pairs: [[(vor dem Essen) @spaghetti, "Guten Appetit!"], [(vor dem Schlafen) @bed, "Gute Nacht!"], [(jemand ist krank) @face-with-thermometer, "Gute Besserung!"]]
    help:
      - Stell dir zu jedem Bild eine kleine Szene vor.
      - Wem soll es bald besser gehen? Wem soll es schmecken?
    solution:
      - Am Tisch wünschst du **Guten Appetit**, am Bett **Gute Nacht**.
      - Einem kranken Menschen wünschst du **Gute Besserung**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „Gute Besserung“?
      correct: Werde bald gesund.
      wrong: [Lass es dir schmecken.]
      help: [Darin steckt das Wort „besser“.]
      solution: [Dem kranken Menschen soll es bald besser gehen.]
  - id: melden
    difficulty: 1
    format: singleChoice
    prompt: Im Erzählkreis möchte jemand etwas sagen. Wer meldet sich?
    correct: (eine Hand heben) @person-raising-hand-medium-dark
    wrong: [(mit den Schultern zucken) @person-shrugging-light, (das Gesicht verdecken) @person-facepalming-medium]
    help:
      - Auch ohne Worte kannst du ein Zeichen geben.
      - Was tust du in der Klasse, wenn du eine Antwort weißt?
    solution:
      - Wer sich meldet, **hebt eine Hand**.
      - So wird niemand beim Erzählen unterbrochen.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet dieses Zeichen im Unterricht?
      figure: (erhobene Hand) @raised-hand-medium-dark
      correct: Ich möchte etwas sagen.
      wrong: [Ich habe keine Ahnung.]
      help: [Danach wirst du oft aufgerufen.]
      solution: [Mit der erhobenen Hand meldest du dich.]
  - id: bildergeschichte-kueken
    difficulty: 1
    format: dragOrder
    prompt: Erzähle der Reihe nach. Was passiert zuerst?
    order: [Da liegt ein Ei. @egg, Die Schale bricht. @hatching-chick, Das Küken läuft los. @front-facing-baby-chick]
    help:
      - Auf welchem Bild ist noch kein Tier zu sehen?
      - Bevor das Küken laufen kann, muss es schlüpfen.
    solution:
      - Zuerst liegt da ein **Ei**. Dann bricht die **Schale**.
      - Zum Schluss läuft das **Küken** los.
    altRoute:
      format: singleChoice
      prompt: Woraus schlüpft ein Küken?
      correct: (Ei) @egg
      wrong: [(Feder) @feather]
      help: [Die Henne hat es gelegt.]
      solution: [Mit dem Ei beginnt die Geschichte.]
  - id: danke-geschenk
    difficulty: 1
    format: clozeSelect
    prompt: Tante Rosa schenkt dir etwas. Was sagst du?
    figure: (Geschenk) @wrapped-gift
    text: _, das freut mich sehr!
    gaps: [[Danke, Bitte, Verzeihung]]
    help:
      - Gibst du gerade etwas, oder bekommst du etwas?
      - Auf dein Wort antwortet die Tante mit „Gern geschehen“.
    solution:
      - Du hast etwas bekommen.
      - Mit **Danke** zeigst du, dass du dich freust.
    altRoute:
      format: matchPairs
      prompt: Wer sagt was?
      pairs: [[Ich gebe etwas., "Bitte schön!"], [Ich bekomme etwas., "Danke schön!"]]
      help: [Denke an das Austeilen von Heften.]
      solution: [Beim Geben sagst du „Bitte“. Beim Bekommen sagst du „Danke“.]
  - id: zuhoeren-regeln
    difficulty: 1
    format: multipleChoice
    prompt: Ein Kind erzählt. Was gehört zum guten Zuhören?
    figure: (Ohr) @ear-medium
    correct: [ausreden lassen, leise sein]
    wrong: [dazwischenrufen, nebenbei lesen]
    help:
      - Stell dir vor, du erzählst selbst. Was wünschst du dir?
      - Wobei bekommst du jedes Wort mit?
    solution:
      - Wer dazwischenruft oder liest, verpasst etwas.
      - Zum Zuhören gehört **leise sein** und **ausreden lassen**.
    altRoute:
      format: trueFalse
      prompt: Wenn alle gleichzeitig reden, versteht man jedes Kind gut.
      answer: false
      help: [Denke an den Lärm auf dem Schulhof.]
      solution: [Am besten verstehst du eine Stimme allein.]
  - id: gesicht-staunen
    difficulty: 1
    format: tapImage
    prompt: Auch Gesichter erzählen. Welches sagt „Sei bitte leise“?
    figure: { type: scene, backdrop: plain, rows: [[(offener Mund) @astonished-face, (Finger vor dem Mund) @shushing-face], [(lachender Mund) @grinning-face, (Träne im Gesicht) @crying-face]] }
    answer: ["#2"]
    help:
      - Schau bei jedem Gesicht auf den Mund.
      - Welches Zeichen machst du, wenn nebenan ein Baby schläft?
    solution:
      - Der **Finger vor dem Mund** bittet um Ruhe.
      - Dieses Zeichen versteht man ohne Worte.
    altRoute:
      format: singleChoice
      prompt: Was möchte dieses Gesicht?
      figure: (Finger vor dem Mund) @shushing-face
      correct: Ruhe
      wrong: [Applaus]
      help: [Der Finger verschließt die Lippen.]
      solution: [Das Gesicht bittet um Ruhe.]
  - id: hoeren-wochenende
    difficulty: 1
    format: listenAndChoose
    prompt: Mila erzählt vom Wochenende. Worauf ist sie stolz?
    listen: Am Sonntag war ich mit Papa im Park. Er hat Ball gespielt. Und ich bin zum ersten Mal allein Fahrrad gefahren! Darauf bin ich stolz.
    correct: (Fahrrad fahren) @bicycle
    wrong: [(Ball spielen) @soccer-ball, (Roller fahren) @kick-scooter]
    help:
      - Unterscheide, was Papa tut und was Mila tut.
      - Höre auf die Stelle nach „zum ersten Mal“.
    solution:
      - Ball gespielt hat der Papa.
      - Mila ist stolz, weil sie allein **Fahrrad** gefahren ist.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur einen Satz. Womit ist Mila gefahren?
      listen: Ich bin allein Fahrrad gefahren.
      correct: (Fahrrad) @bicycle
      wrong: [(Roller) @kick-scooter]
      help: [Es hat Pedale.]
      solution: [Mila ist Fahrrad gefahren.]
  - id: maerchen-anfang
    difficulty: 1
    format: trueFalse
    prompt: Mit diesen Worten beginnen viele Märchen.
    figure: { type: text, text: Es war einmal …, picture: castle, isSpoken: true }
    answer: true
    help:
      - Denke an ein Märchen, das dir vorgelesen wurde.
      - Lernst du nach diesen Worten die Hauptfigur erst kennen?
    solution:
      - Nach „Es war einmal“ erfährst du, um wen es geht.
      - So klingt der **Anfang** vieler Märchen.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz stellt eine Figur vor?
      correct: Es war einmal eine Fee.
      wrong: [Nun ist das Märchen aus.]
      help: [In einem Satz kommt gar keine Figur vor.]
      solution: [Mit „Es war einmal“ wird die Fee vorgestellt.]

  - id: zuerst-dann-schluss
    difficulty: 2
    format: clozeSelect
    prompt: Welche Satzanfänge zeigen die Reihenfolge?
    figure: (Pizza) @pizza
    text: _ kneten wir den Teig. _ belegen wir ihn. _ essen wir die Pizza.
    gaps: [[Zuerst, Zuletzt], [Danach, Vorher], [Zum Schluss, Am Anfang]]
    help:
      - Die Sätze stehen schon in der richtigen Reihenfolge.
      - Suche ein Wort für den Start, eines für die Mitte und eines für das Ende.
    solution:
      - "**Zuerst** wird geknetet, **danach** belegt und **zum Schluss** gegessen."
      - Solche Satzanfänge helfen beim Zuhören.
    altRoute:
      format: dragOrder
      prompt: Ordne die Wörter vom Anfang bis zum Ende.
      order: [zuerst, danach, zum Schluss]
      help: [In einem Wort steckt „erst“.]
      solution: ["Du erzählst mit zuerst, danach und zum Schluss."]
  - id: hoeflich-bitten
    difficulty: 2
    format: singleChoice
    prompt: Du brauchst Leos Schere. Welcher Satz ist eine höfliche Bitte?
    figure: (Schere) @scissors
    correct: "Leihst du sie mir kurz?"
    wrong: ["Gib sie mir sofort her!", Ich nehme sie mir jetzt.]
    help:
      - Eine Bitte ist kein Befehl.
      - Bei welchem Satz darf Leo selbst entscheiden?
    solution:
      - Auf eine Frage kann Leo Ja oder Nein sagen.
      - Höflich ist **Leihst du sie mir kurz?**
    altRoute:
      format: trueFalse
      prompt: „Gib sie mir sofort her!“ klingt wie ein Befehl.
      answer: true
      help: [Wird Leo dabei gefragt?]
      solution: [Leo wird nicht gefragt. Das ist ein Befehl.]
  - id: telefon-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Ordne das Telefongespräch. Beginne mit der Begrüßung.
    figure: (Telefon) @telephone
    order: ["Hallo, hier ist Ida.", "Hallo Ida! Spielen wir?", "Ja, ich komme gleich.", "Prima, bis dann!"]
    help:
      - Am Telefon nennst du zuerst deinen Namen.
      - Auf die Frage folgt die Antwort. Der Abschied kommt zuletzt.
    solution:
      - Ida **meldet sich**. Dann hört sie die **Frage**.
      - Sie gibt die **Antwort**. Danach kommt der **Abschied**.
    altRoute:
      format: singleChoice
      prompt: Was antwortet Ida auf „Spielen wir?“
      correct: "Ja, ich komme gleich."
      wrong: ["Hallo, hier ist Ida."]
      help: [Auf diese Frage passt eine Zusage.]
      solution: [Ida sagt zu und kommt gleich.]
  - id: begruessen-verabschieden
    difficulty: 2
    format: sorting
    prompt: Sagst du das zur Begrüßung oder zum Abschied?
    figure: (winkende Hand) @waving-hand-medium
    groups:
      - { category: Begrüßung, items: ["Guten Morgen!", "Willkommen!", "Komm herein!"] }
      - { category: Abschied, items: ["Bis morgen!", "Auf Wiedersehen!", "Komm gut heim!"] }
    help:
      - Stell dir vor, Besuch steht an der Tür.
      - Kommt der Besuch gerade an, oder geht er fort?
    solution:
      - Wer ankommt, hört **Guten Morgen**, **Willkommen** oder **Komm herein**.
      - Wer geht, hört **Bis morgen**, **Auf Wiedersehen** oder **Komm gut heim**.
    altRoute:
      format: singleChoice
      prompt: Die Schule ist aus. Was rufst du beim Gehen?
      correct: "Bis morgen!"
      wrong: ["Guten Morgen!"]
      help: [Ihr seht euch erst am nächsten Tag wieder.]
      solution: [Mit „Bis morgen“ verabschiedest du dich.]
  - id: durchsage
    difficulty: 2
    format: multipleChoice
    prompt: Höre der Lehrerin zu. Was sollen alle mitbringen?
    listen: Morgen wandern wir in den Wald. Bringt bitte einen Rucksack und eine Lupe mit. Eure Bücher bleiben zu Hause. Den Ball bringe ich mit.
    correct: [(Rucksack) @backpack, (Lupe) @magnifying-glass-tilted-left]
    wrong: [(Bücher) @books, (Ball) @soccer-ball]
    help:
      - Die Lehrerin nennt vier Dinge. Nicht alle sollst du einpacken.
      - Merke dir, was nach „Bringt bitte“ kommt.
    solution:
      - Die Bücher bleiben zu Hause. Den Ball hat die Lehrerin.
      - Alle brauchen **Rucksack** und **Lupe**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur die Bitte. Was wird genannt?
      listen: Bringt bitte einen Rucksack und eine Lupe mit.
      correct: (Lupe) @magnifying-glass-tilted-left
      wrong: [(Ball) @soccer-ball]
      help: [Damit siehst du kleine Käfer ganz groß.]
      solution: [Die Lehrerin nennt den Rucksack und die Lupe.]
  - id: nachfragen
    difficulty: 2
    format: singleChoice
    prompt: Elias erzählt. Welche Frage zeigt, dass du zugehört hast?
    figure: { type: text, text: Seit gestern habe ich eine Katze. Sie heißt Luna., picture: boy-medium, isSpoken: true }
    correct: "Wie alt ist Luna?"
    wrong: ["Wie heißt deine Katze?", "Hast du ein Haustier?"]
    help:
      - Eine gute Nachfrage bringt etwas Neues heraus.
      - Zwei Fragen hat Elias schon beantwortet.
    solution:
      - Das Tier und seinen Namen kennst du schon.
      - Neu ist nur die Frage **Wie alt ist Luna?**
    altRoute:
      format: trueFalse
      prompt: Elias hat den Namen seiner Katze schon verraten.
      figure: { type: text, text: Sie heißt Luna., isSpoken: true }
      answer: true
      help: [Achte auf das Wort nach „heißt“.]
      solution: [Die Katze heißt Luna. Danach musst du nicht mehr fragen.]
  - id: entschuldigung
    difficulty: 2
    format: trueFalse
    prompt: Tom hat Avas Turm umgestoßen. Dieser Satz ist eine Entschuldigung.
    figure: { type: text, text: Dein Turm stand eben im Weg!, picture: boy-light, isSpoken: true }
    answer: false
    help:
      - Sagt Tom, dass es ihm leidtut?
      - Wem gibt Tom mit diesem Satz die Schuld?
    solution:
      - Tom schiebt die Schuld weg. Das ist **keine Entschuldigung**.
      - "Er könnte sagen: Es tut mir leid. Ich helfe dir beim Aufbauen."
    altRoute:
      format: singleChoice
      prompt: Mit welchen Worten entschuldigt man sich?
      correct: Es tut mir leid.
      wrong: [Das ist mir egal.]
      help: [Welcher Satz tröstet das andere Kind?]
      solution: [„Es tut mir leid“ ist eine Entschuldigung.]
  - id: anweisung-merken
    difficulty: 2
    format: sequenceRhythm
    prompt: Spiel mit! Tippe die Dinge in der gehörten Reihenfolge.
    listen: "Ich packe meinen Koffer und nehme mit: eine Hose, ein Buch, einen Teddy und eine Brille."
    pads: [(Teddy) @teddy-bear, (Brille) @glasses, (Hose) @jeans, (Schal) @scarf, (Buch) @closed-book]
    answer: [Hose, Buch, Teddy, Brille]
    help:
      - Sprich die Dinge beim Hören leise mit.
      - Merke dir erst zwei Dinge. Höre dann noch einmal zu.
    solution:
      - Zuerst kommen **Hose** und **Buch** in den Koffer.
      - Danach folgen **Teddy** und **Brille**.
    altRoute:
      format: listenAndChoose
      prompt: Höre nur den Anfang. Was kommt zuerst in den Koffer?
      listen: Eine Hose und ein Buch.
      correct: (Hose) @jeans
      wrong: [(Buch) @closed-book]
      help: [Du kannst es anziehen.]
      solution: [Zuerst wird die Hose genannt.]

  - id: was-fehlt-einladung
    difficulty: 3
    format: listenAndChoose
    prompt: Höre die Nachricht. Wonach musst du noch fragen?
    figure: (Handy) @mobile-phone
    listen: Hallo, hier ist Anna. Ich lade dich zu meinem Geburtstag ein. Wir feiern im Schwimmbad. Bis bald!
    correct: "Wann feierst du?"
    wrong: ["Wo feierst du?", "Was feierst du?"]
    help:
      - Versuche, alle drei Fragen selbst zu beantworten.
      - Könntest du das Fest schon in den Kalender eintragen?
    solution:
      - Anna nennt den Anlass und den Ort, aber keinen Tag.
      - "Du musst noch fragen: **Wann feierst du?**"
    altRoute:
      format: singleChoice
      prompt: Anna sagt „Wir feiern im Schwimmbad“. Was weißt du jetzt?
      correct: den Ort
      wrong: [die Uhrzeit]
      help: [Zum Schwimmbad kannst du hingehen.]
      solution: [Du kennst den Ort. Die Zeit fehlt noch.]
  - id: anfang-mitte-schluss
    difficulty: 3
    format: matchPairs
    prompt: Drei Sätze aus einer Geschichte. Zu welchem Teil gehören sie?
    figure: (Zelt) @tent
    pairs: [[Anfang, Eines Tages zeltete Jan.], [Hauptteil, Plötzlich knackte es.], [Schluss, Da war alles wieder gut.]]
    help:
      - Zuerst erfährst du, um wen es geht.
      - In der Mitte wird es spannend. Danach löst sich die Spannung.
    solution:
      - „Eines Tages“ eröffnet den **Anfang**. „Plötzlich“ macht den **Hauptteil** spannend.
      - Am **Schluss** ist alles wieder gut.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Satz wird es spannend?
      correct: Plötzlich knackte es.
      wrong: [Da war alles wieder gut.]
      help: [Wo möchtest du unbedingt weiterhören?]
      solution: [Das plötzliche Knacken ist spannend. Es gehört in die Mitte.]
  - id: meinung-begruenden
    difficulty: 3
    format: singleChoice
    prompt: Wohin soll der Ausflug gehen? Welcher Satz nennt einen Grund für den Zoo?
    figure: { type: text, text: Ich bin für den Zoo., picture: giraffe, isSpoken: true }
    correct: Dort lernen wir Tiere kennen.
    wrong: [Ich bin wirklich sehr dafür., Alle müssen für den Zoo sein.]
    help:
      - Ein Grund antwortet auf die Frage „Warum?“.
      - Welcher Satz sagt, was die Klasse von dem Ausflug hat?
    solution:
      - Zwei Sätze wiederholen nur den Wunsch oder drängen.
      - Ein Grund ist **Dort lernen wir Tiere kennen.**
    altRoute:
      format: singleChoice
      prompt: Warum nimmst du einen Schirm mit? Finde den Grund.
      correct: Es regnet gleich.
      wrong: [Ich nehme ihn mit.]
      help: [Ein Satz wiederholt nur die Frage.]
      solution: [Der Regen ist der Grund. Ein Grund erklärt etwas.]
  - id: du-oder-sie
    difficulty: 3
    format: clozeSelect
    prompt: Du sprichst eine fremde Polizistin höflich an. Was sagst du?
    figure: (Polizistin) @woman-police-officer-medium-dark
    text: Guten Tag, _ mir bitte helfen? Ich danke _.
    gaps: [[können Sie, kannst du], [Ihnen, dir]]
    help:
      - Mit fremden Erwachsenen sprichst du anders als mit Freunden.
      - Wie sprechen Erwachsene einander in der Arztpraxis an?
    solution:
      - Zu fremden Erwachsenen sagst du höflich „Sie“.
      - Du fragst mit **können Sie** und sagst „Ich danke **Ihnen**“.
    altRoute:
      format: matchPairs
      prompt: Wen sprichst du wie an?
      pairs: [[mein Freund @boy-medium, du], [eine fremde Frau @woman-light, Sie]]
      help: [Beginne mit deinem Freund.]
      solution: [Zu Freunden sagst du „du“. Zu fremden Erwachsenen sagst du „Sie“.]
  - id: wortfeld-sagen
    difficulty: 3
    format: sorting
    prompt: Beim Erzählen gibt es viele Wörter für „sagen“. Leise oder laut?
    groups:
      - { category: leise @shushing-face, items: [flüstern, murmeln, tuscheln] }
      - { category: laut @megaphone, items: [brüllen, jubeln, kreischen] }
    help:
      - Sprich das Wort „Hallo“ auf jede dieser Arten.
      - Was passt zu einem Geheimnis? Was passt ins Stadion?
    solution:
      - Leise sind **flüstern, murmeln** und **tuscheln**.
      - Laut sind **brüllen, jubeln** und **kreischen**.
    altRoute:
      format: singleChoice
      prompt: Zwei Kinder tuscheln über ein Geheimnis. Wer soll es hören?
      correct: nur die beiden
      wrong: [die ganze Klasse]
      help: [Sie stecken dabei die Köpfe zusammen.]
      solution: [Tuscheln ist ganz leises Sprechen.]
  - id: roter-faden
    difficulty: 3
    format: singleChoice
    prompt: Sofia erzählt vom Strand. Welcher Satz gehört nicht zu ihrer Geschichte?
    figure: { type: text, text: Wir bauten eine Sandburg. Dann kam eine Welle. Mein Füller ist blau. Die Burg war weg., picture: beach-with-umbrella, isSpoken: true }
    correct: Mein Füller ist blau.
    wrong: [Dann kam eine Welle., Wir bauten eine Sandburg.]
    help:
      - In einer Geschichte führt ein Satz zum nächsten.
      - Lass jeden Satz einmal weg. Bei welchem fehlt nichts?
    solution:
      - Die Welle spült die Sandburg fort. Das gehört zusammen.
      - "**Mein Füller ist blau** hat damit nichts zu tun."
    altRoute:
      format: multipleChoice
      prompt: Was gehört zu einem Tag am Meer?
      correct: [Welle @water-wave, Sonnenschirm @umbrella-on-ground]
      wrong: [Füller @fountain-pen]
      help: [Ein Ding bleibt in der Schultasche.]
      solution: [Welle und Sonnenschirm passen zum Meer.]
  - id: streit-loesen
    difficulty: 3
    format: listenAndChoose
    prompt: Höre das Gespräch. Worauf einigen sich die Kinder?
    listen: "Nina sagt: „Ich will schaukeln.“ Paul sagt: „Ich aber auch!“ Nina schlägt vor: „Erst du zwanzigmal, dann ich zwanzigmal.“ Paul nickt."
    correct: Sie wechseln sich ab.
    wrong: [Nur Paul darf schaukeln., Sie spielen etwas anderes.]
    help:
      - Höre besonders auf Ninas Vorschlag.
      - Wie viele Kinder kommen dabei an die Reihe?
    solution:
      - Erst schaukelt Paul, dann Nina. Pauls Nicken bedeutet Ja.
      - "**Sie wechseln sich ab.**"
    altRoute:
      format: singleChoice
      prompt: Nina sagt „Erst du, dann ich“. Wer darf schaukeln?
      correct: beide nacheinander
      wrong: [keiner von beiden]
      help: [Nina nennt Paul und sich selbst.]
      solution: [Beide kommen nacheinander dran.]
  - id: ich-botschaft
    difficulty: 3
    format: multipleChoice
    prompt: Jemand drängelt. Mit welchen Sätzen wehrst du dich, ohne zu beleidigen?
    figure: (erhobene Hand) @raised-hand-medium-light
    correct: ["Stopp, das ärgert mich.", Stell dich bitte hinten an.]
    wrong: ["Weg da, du Trampeltier!", "Hau ab, du Nervensäge!"]
    help:
      - Du darfst deutlich sagen, was dich stört.
      - Welche Sätze nennen dein Gefühl oder deinen Wunsch?
    solution:
      - "**Stopp, das ärgert mich** nennt dein Gefühl."
      - "**Stell dich bitte hinten an** nennt deinen Wunsch. Beides verletzt niemanden."
    altRoute:
      format: singleChoice
      prompt: Welcher Satz sagt, wie es dir selbst geht?
      correct: Ich bin verärgert.
      wrong: [Du bist gemein.]
      help: [Achte auf das erste Wort.]
      solution: [Mit „Ich“ sprichst du von deinem Gefühl.]
