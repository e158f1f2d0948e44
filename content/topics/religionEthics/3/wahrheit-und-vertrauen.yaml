title: Wahrheit und Vertrauen
order: 3
picture: old-key
competenceArea: Zusammenleben
prerequisites: [religionEthics-3-die-goldene-regel]
exercises:
  - id: pinocchio
    difficulty: 1
    format: singleChoice
    prompt: Woran erkennt man in der Geschichte, dass die Holzpuppe Pinocchio lügt?
    correct: an der Nase @nose
    wrong: [an den Ohren @ear, an den Füßen @foot]
    help:
      - Bei jeder Lüge wächst etwas an ihm.
      - Es sitzt mitten im Gesicht.
    solution:
      - Pinocchio erkennt man **an der Nase**. Sie wird immer länger.
      - Echten Menschen sieht man eine Lüge nicht sicher an. Darum brauchen wir Vertrauen.
    altRoute:
      format: singleChoice
      prompt: Dieses Gesicht steht für das Lügen. Was ist daran besonders lang?
      figure: (Gesicht eines Lügners) @lying-face
      correct: die Nase
      wrong: [die Zunge]
      help: [Schau zwischen Augen und Mund.]
      solution: ["Lang ist **die Nase**, wie bei Pinocchio."]
  - id: aussage-pruefen
    difficulty: 1
    format: multipleChoice
    prompt: Wahr ist ein Satz, der zur Wirklichkeit passt. Welche Sätze über das Bild sind wahr?
    figure: { type: scene, backdrop: room, rows: [[(Katze) @cat, (Keks) @cookie, (Keks) @cookie]] }
    correct: [Da ist eine Katze., Es gibt noch Kekse.]
    wrong: [Da ist ein Hund., Alle Kekse sind weg.]
    help:
      - Vergleiche jeden Satz mit dem Bild.
      - Kannst du auf das zeigen, was behauptet wird?
    solution:
      - Du siehst **eine Katze** und **zwei Kekse**.
      - Ob etwas wahr ist, lässt sich oft durch Nachsehen prüfen.
    altRoute: nachpruefen
  - id: ehrlich-wort
    difficulty: 1
    format: clozeSelect
    prompt: Welches Wort passt? Setze ein.
    figure: (Sprechblase) @speech-balloon
    text: Wer die Wahrheit sagt, ist _.
    gaps: [[ehrlich, ehrgeizig, neugierig]]
    help:
      - Es geht nicht ums Gewinnen und nicht ums Fragenstellen.
      - Suche das Gegenteil von „verlogen“.
    solution:
      - Wer die Wahrheit sagt, ist **ehrlich**.
      - Ehrlichen Menschen glaubt man gern.
    altRoute: zugeben
  - id: vase
    difficulty: 1
    format: singleChoice
    prompt: Nele hat mit dem Ball die Vase getroffen. Mit welchem Satz sagt sie die Wahrheit?
    figure: { type: scene, backdrop: room, rows: [[(Nele) @girl-light, (Ball) @soccer-ball, (Vase) @amphora]] }
    correct: Das war mein Ball.
    wrong: [Das war wohl der Wind., Ich habe nichts gesehen.]
    help:
      - Was ist wirklich passiert?
      - Zwei Sätze sollen von Nele ablenken.
    solution:
      - Nur **„Das war mein Ball“** passt zu dem, was geschehen ist.
      - Etwas zuzugeben braucht Mut.
    altRoute: zugeben
  - id: blindenhund
    difficulty: 1
    format: trueFalse
    prompt: Wer sich von einem Blindenhund führen lässt, vertraut ihm.
    figure: (Blindenhund) @guide-dog
    answer: true
    help:
      - Vertrauen heißt, sich auf jemanden zu verlassen.
      - Wer achtet unterwegs auf Hindernisse?
    solution:
      - Die Aussage stimmt. Der Mensch verlässt sich darauf, dass der Hund am Bordstein hält.
      - Dieses Vertrauen wächst durch langes gemeinsames Üben.
    altRoute: verlassen
  - id: maerchen-luege
    difficulty: 1
    format: trueFalse
    prompt: Wer ein Märchen vorliest, belügt seine Zuhörer.
    figure: { type: scene, backdrop: forest, rows: [[(Buch) @open-book, (Drache) @dragon, (Schloss) @castle]] }
    answer: false
    help:
      - Wissen die Zuhörer, dass die Geschichte erfunden ist?
      - Zum Lügen gehört, dass man jemanden täuschen will.
    solution:
      - Die Aussage stimmt nicht. Alle wissen, dass ein Märchen ausgedacht ist.
      - Fantasie ist keine Lüge.
    altRoute: absicht
  - id: hirtenjunge
    difficulty: 1
    format: dragOrder
    prompt: Ordne die Fabel vom Hirtenjungen. Beginne mit seinem Streich.
    order: [Er ruft zum Spaß „Wolf!“. @lying-face, Die Leute kommen umsonst. @person-running-medium, Später kommt ein Wolf. @wolf, Nun hilft ihm niemand. @crying-face]
    help:
      - Beim ersten Ruf glauben ihm die Leute noch.
      - Die Folge seiner Lüge zeigt sich erst, als es ernst wird.
    solution:
      - Der Junge ruft zum Spaß, und die Leute kommen umsonst.
      - Als der Wolf wirklich kommt, hilft niemand. Die Lüge hat das Vertrauen zerstört.
    altRoute: oft-gelogen
  - id: versprechen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör Ben zu. Was hat er fest versprochen?
    listen: Vielleicht gieße ich die Blumen. Mal sehen, ob ich fege. Aber das Kaninchen füttere ich ganz bestimmt.
    correct: füttern @rabbit
    wrong: [gießen @potted-plant, fegen @broom]
    help:
      - Bei zwei Aufgaben legt Ben sich nicht fest.
      - Achte auf die Worte „ganz bestimmt“.
    solution:
      - „Vielleicht“ und „mal sehen“ sind keine Versprechen.
      - Fest versprochen hat Ben das **Füttern**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz ist ein festes Versprechen?
      correct: Ich komme ganz bestimmt.
      wrong: [Ich komme vielleicht.]
      help: [Wann kannst du dich darauf verlassen?]
      solution: [Mit **„ganz bestimmt“** legt sich jemand fest.]
  - id: irrtum
    difficulty: 2
    format: singleChoice
    prompt: Wie nennt man das, was Ali passiert ist?
    figure: { type: text, picture: running-shoe, text: "Ali sagt: „Morgen haben wir Sport.“ Er ist ganz sicher. Er weiß nicht, dass der Plan geändert wurde.", isSpoken: true }
    correct: einen Irrtum
    wrong: [eine Lüge, eine Ausrede]
    help:
      - Glaubt Ali selbst, was er sagt?
      - Will er jemanden täuschen oder sich herausreden?
    solution:
      - Ali sagt etwas, das nicht stimmt. Aber er weiß es nicht besser.
      - Das ist **ein Irrtum** und keine Lüge.
    altRoute: absicht
  - id: vertrauen-waechst
    difficulty: 2
    format: sorting
    prompt: Was stärkt Vertrauen, was schwächt es?
    groups:
      - { category: stärkt es @seedling, items: [Wort halten, Fehler zugeben, Geliehenes zurückgeben] }
      - { category: schwächt es @wilted-flower, items: [Ausreden erfinden, fremde Briefe lesen, heimlich schummeln] }
    help:
      - Kann man sich danach mehr oder weniger auf das Kind verlassen?
      - Auch wer etwas Unangenehmes offen sagt, zeigt sich ehrlich.
    solution:
      - Wort halten, zugeben und zurückgeben **stärken** Vertrauen.
      - Ausreden, Schnüffeln und Schummeln **schwächen** es.
    altRoute: verlassen
  - id: kurze-beine
    difficulty: 2
    format: singleChoice
    prompt: Was bedeutet das Sprichwort „Lügen haben kurze Beine“?
    figure: (Fußspuren) @footprints
    correct: Lügen kommen oft bald heraus.
    wrong: [Kleine Kinder lügen häufiger., Kurze Lügen sind nicht schlimm.]
    help:
      - Stell dir die Lüge als Läuferin vor.
      - Mit kurzen Beinen wird sie schnell eingeholt.
    solution:
      - Mit einer Lüge kommt man nicht weit. Die Wahrheit holt sie ein.
      - Das heißt, **Lügen kommen oft bald heraus**.
    altRoute:
      format: trueFalse
      prompt: "Max hat Schokolade am Mund und sagt: „Ich habe nicht genascht.“ Das bleibt lange unentdeckt."
      figure: (Schokolade) @chocolate-bar
      answer: false
      help: [Was sieht man in seinem Gesicht?]
      solution: [Die Aussage stimmt nicht. Diese Lüge kommt nicht weit.]
  - id: tatsache-meinung
    difficulty: 2
    format: sorting
    prompt: Eine Tatsache kann man nachprüfen. Eine Meinung darf jeder anders haben. Sortiere.
    groups:
      - { category: Tatsache, items: [Spinnen haben acht Beine., Eis schmilzt bei Wärme.] }
      - { category: Meinung, items: [Spinnen sind eklig., Vanille schmeckt am besten.] }
    help:
      - Könntest du es zählen oder in einem Versuch zeigen?
      - Über Geschmack kann man verschieden denken.
    solution:
      - Beine kann man zählen und das Schmelzen beobachten. Das sind **Tatsachen**.
      - Was eklig oder lecker ist, ist **Meinung**.
    altRoute:
      format: singleChoice
      prompt: Welchen Satz kannst du durch Zählen prüfen?
      figure: (Katze) @cat
      correct: Die Katze hat vier Beine.
      wrong: [Die Katze ist niedlich.]
      help: [Worüber kann man verschieden denken?]
      solution: ["Die **Beine** kannst du zählen. Ob die Katze niedlich ist, ist eine Meinung."]
  - id: gruende-fuer-luegen
    difficulty: 2
    format: matchPairs
    prompt: Diese Sätze sind geflunkert. Was will das Kind damit erreichen?
    pairs:
      - [Ich war das nicht!, Ärger vermeiden]
      - [Ich habe zehn Pferde!, bewundert werden]
      - [Deine Suppe ist lecker!, niemanden kränken]
    help:
      - Stell dir vor, wann jemand so etwas sagt.
      - Ein Kind hat Angst, eines gibt an, eines will nett sein.
    solution:
      - Abstreiten soll Ärger vermeiden, Angeben soll Bewunderung bringen.
      - Das Lob für die Suppe soll niemanden kränken. Lügen haben verschiedene Gründe.
    altRoute:
      format: singleChoice
      prompt: "Ein Kind prahlt: „Ich bin stärker als ein Bär.“ Was wünscht es sich wohl?"
      figure: (Bär) @bear
      correct: dass alle staunen
      wrong: [dass keiner hinhört]
      help: ["Es macht sich größer, als es ist."]
      solution: [Es wünscht sich **staunende** Zuhörer.]
  - id: wechselgeld
    difficulty: 2
    format: trueFalse
    prompt: Zoe handelt ehrlich.
    figure: { type: text, picture: coin, text: "Der Bäcker gibt Zoe aus Versehen zu viel Geld zurück. Niemand merkt es. Zoe sagt: „Das ist ein Euro zu viel.“", isSpoken: true }
    answer: true
    help:
      - Wem gehört der Euro eigentlich?
      - Nutzt Zoe das Versehen aus?
    solution:
      - Die Aussage stimmt. Zoe klärt den Irrtum auf.
      - Sie ist ehrlich, obwohl es niemand gemerkt hätte.
    altRoute:
      format: singleChoice
      prompt: Der Bäcker gibt aus Versehen einen Euro zu viel heraus. Wem steht der Euro zu?
      figure: (Münze) @coin
      correct: dem Bäcker
      wrong: [der Kundin]
      help: [Wollte er ihn verschenken?]
      solution: [Der Euro steht **dem Bäcker** zu.]
  - id: ueberraschung
    difficulty: 2
    format: multipleChoice
    prompt: Gute Geheimnisse machen Freude. Welche sind gute Geheimnisse?
    figure: (Finger vor dem Mund) @shushing-face
    correct: [Wir basteln ein Geschenk für Papa., Wir üben ein Lied für Omas Fest.]
    wrong: [Ein Großer nimmt Tim Geld weg., Jemand droht Lea auf dem Schulweg.]
    help:
      - Freuen sich am Ende alle, wenn es herauskommt?
      - Ein Geheimnis, das Angst macht, ist kein gutes.
    solution:
      - Das **Geschenk** und das **Lied** sind schöne Überraschungen.
      - Geheimnisse, die Angst machen, darfst du immer weitersagen.
    altRoute: geheimnis-bauchweh
  - id: wort-halten
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißen die Redewendungen? Setze ein.
    figure: (Handschlag) @handshake
    text: Wer tut, was er versprochen hat, _ sein Wort. Wer es nicht tut, _ es.
    gaps: [[hält, sucht, verliert], [bricht, biegt, trägt]]
    help:
      - Dieselben Verben passen auch zum Wort „Versprechen“.
      - Stell dir das Wort als Stab vor, der heil bleibt oder entzweigeht.
    solution:
      - Man **hält** sein Wort oder man **bricht** es.
      - Wer sein Wort hält, ist zuverlässig.
    altRoute: verlassen
  - id: ehrlich-und-freundlich
    difficulty: 3
    format: singleChoice
    prompt: Omas selbst gestrickter Schal kratzt. Welcher Satz ist ehrlich und zugleich freundlich?
    figure: (Schal) @scarf
    correct: Danke für die Mühe! Er kratzt nur etwas.
    wrong: [Danke! So einen weichen hatte ich noch nie., Der kratzt. Den kannst du gleich behalten.]
    help:
      - Prüfe zuerst, welche Sätze wahr sind.
      - Welcher davon achtet auch auf Omas Gefühle?
    solution:
      - Ein Satz ist nett, aber gelogen. Einer ist wahr, aber verletzend.
      - "**„Danke für die Mühe! Er kratzt nur etwas“** ist wahr und freundlich."
    altRoute:
      format: trueFalse
      prompt: Der Schal kratzt. Dann ist der Satz „Er ist so weich“ ehrlich.
      answer: false
      help: [Passt der Satz zur Wirklichkeit?]
      solution: [Die Aussage stimmt nicht. Für die Mühe kann man aber ehrlich danken.]
  - id: geruecht
    difficulty: 3
    format: singleChoice
    prompt: Jemand hat gehört, dass Pia angeblich wegzieht. Wie findest du am sichersten heraus, ob das stimmt?
    figure: (Ohr) @ear-medium-dark
    correct: Ich frage Pia selbst.
    wrong: ["Ich zähle, wie viele es sagen.", Ich frage meinen besten Freund.]
    help:
      - Beim Weitersagen verändert sich eine Nachricht oft.
      - Wer weiß es aus erster Hand?
    solution:
      - Am sichersten ist es, **Pia selbst zu fragen**.
      - Ein Gerücht wird nicht wahrer, wenn viele es erzählen.
    altRoute:
      format: singleChoice
      prompt: Wer weiß am sichersten, was du heute gefrühstückt hast?
      correct: ich selbst
      wrong: [ein Kind aus der Nachbarklasse]
      help: [Wer war dabei?]
      solution: [Das weißt **du selbst** am besten. So ist es auch bei Pia.]
  - id: halbe-wahrheit
    difficulty: 3
    format: trueFalse
    prompt: Tom täuscht seinen Vater, obwohl sein Satz stimmt.
    figure: { type: text, picture: exercise-book, text: "Papa fragt: „Sind die Hausaufgaben fertig?“ Tom will spielen und ruft: „Ich habe alles gerechnet!“ Dass der Aufsatz noch fehlt, lässt er mit Absicht weg.", isSpoken: true }
    answer: true
    help:
      - Was glaubt Papa nach dieser Antwort?
      - Will Tom, dass Papa das glaubt?
    solution:
      - Die Aussage stimmt. Papa soll denken, alles sei fertig.
      - Wer Wichtiges absichtlich weglässt, sagt nur die **halbe Wahrheit**.
    altRoute:
      format: trueFalse
      prompt: Tom hat alles gerechnet, aber der Aufsatz fehlt. Seine Hausaufgaben sind fertig.
      figure: (Heft) @exercise-book
      answer: false
      help: [Gehört der Aufsatz auch dazu?]
      solution: [Die Aussage stimmt nicht. Genau das soll Papa aber glauben.]
  - id: schlechtes-versprechen
    difficulty: 3
    format: trueFalse
    prompt: Mia muss schweigen, weil sie es versprochen hat.
    figure: { type: text, picture: railway-track, text: "Mia hat Finn versprochen, nichts zu verraten. Dann erzählt er, dass er morgen auf den Bahngleisen spielen will.", isSpoken: true }
    answer: false
    help:
      - Was kann Finn passieren?
      - Was wiegt schwerer, das Versprechen oder sein Leben?
    solution:
      - Die Aussage stimmt nicht. Bei Gefahr gilt so ein Versprechen nicht.
      - Gleise sind lebensgefährlich. Mia schützt Finn, wenn sie es sofort Erwachsenen sagt.
    altRoute: geheimnis-bauchweh
  - id: drei-siebe
    difficulty: 3
    format: numberInput
    prompt: Durch wie viele der drei Siebe kommt Leas Neuigkeit?
    figure: { type: text, title: Die drei Siebe, text: "Eine alte Geschichte rät, vor dem Weitersagen zu fragen: Ist es wahr? Ist es gut? Ist es nötig?\nLeas Neuigkeit über Ben stimmt. Sie ist aber gemein, und niemand muss sie wissen.", isSpoken: true }
    answer: 1
    help:
      - Jede der drei Fragen ist ein Sieb.
      - Zähle, wie oft die Antwort Ja lautet.
    solution:
      - Die Neuigkeit ist wahr, aber weder gut noch nötig. Sie schafft nur **1** Sieb.
      - Nicht alles, was stimmt, muss man weitererzählen.
    altRoute:
      format: singleChoice
      prompt: Eine Neuigkeit stimmt, ist aber gemein. Auf welche Frage passt ein Ja?
      correct: Ist sie wahr?
      wrong: [Ist sie gut?]
      help: [Gemein ist das Gegenteil von gut.]
      solution: [Sie ist nur **wahr**.]
  - id: vertrauen-zurueck
    difficulty: 3
    format: dragOrder
    prompt: Juri verliert Emmas Vertrauen und gewinnt es zurück. Ordne vom Anfang bis zum Ende.
    order: [Juri belügt Emma., Emma entdeckt die Lüge., Da entschuldigt er sich., Von da an bleibt er ehrlich., Emma glaubt ihm wieder.]
    help:
      - Juri sagt erst etwas, nachdem alles herausgekommen ist.
      - Worte allein reichen Emma nicht. Sie wartet auf Taten.
    solution:
      - Juri lügt, Emma entdeckt es, und er entschuldigt sich.
      - Weil er ehrlich bleibt, glaubt sie ihm wieder. Vertrauen wächst langsam nach.
    altRoute:
      format: singleChoice
      prompt: Wann kann Emma Juri wieder vertrauen?
      correct: wenn er lange ehrlich war
      wrong: [wenn sie die Lüge entdeckt]
      help: [Vertrauen braucht gute Erfahrungen.]
      solution: ["Das geht erst, **wenn er lange ehrlich war**. Es steht also am Ende."]
  - id: luege-merkmale
    difficulty: 3
    format: multipleChoice
    prompt: Was gehört zu jeder Lüge?
    correct: ["Man glaubt selbst nicht, was man sagt.", Der andere soll es für wahr halten.]
    wrong: [Man wird dabei ganz rot im Gesicht., Man wird später dafür bestraft.]
    help:
      - Denk an eine Lüge, die nie entdeckt wird.
      - Was unterscheidet sie von einem Irrtum und von einem Märchen?
    solution:
      - Wer lügt, **glaubt es selbst nicht** und will, dass **der andere es glaubt**.
      - Rot werden kann man auch, wenn man die Wahrheit sagt.
    altRoute: absicht
  - id: gebot
    difficulty: 3
    format: singleChoice
    prompt: Eines der Zehn Gebote verbietet, „falsch gegen andere auszusagen“. Welcher Fall ist gemeint?
    figure: (Schriftrolle) @torah-scroll
    correct: Ole schiebt Ida seine Tat zu.
    wrong: [Ole verrechnet sich an der Tafel., Ole hat eine andere Meinung als Ida.]
    help:
      - Achte auf das Wort „gegen“.
      - In welchem Fall schadet eine Unwahrheit einem Menschen?
    solution:
      - Wenn **Ole Ida seine Tat zuschiebt**, bekommt sie zu Unrecht Ärger.
      - Davor soll das Gebot schützen. Juden und Christen kennen es.
    altRoute: zugeben
altRoutes:
  - id: nachpruefen
    format: singleChoice
    prompt: Jemand sagt „Es regnet“. Wie prüfst du, ob das wahr ist?
    figure: (Fenster) @window
    correct: Ich sehe selbst nach.
    wrong: [Ich werfe eine Münze.]
    help: [Wo zeigt sich das Wetter?]
    solution: [Du **siehst selbst nach**. Tatsachen lassen sich prüfen.]
  - id: zugeben
    format: singleChoice
    prompt: Leo hat den letzten Keks gegessen. Welcher Satz ist ehrlich?
    figure: (Keks) @cookie
    correct: Ich war es.
    wrong: [Mia war es.]
    help: [Wer hat den Keks im Bauch?]
    solution: [Ehrlich ist **„Ich war es“**. Der andere Satz schadet Mia.]
  - id: verlassen
    format: singleChoice
    prompt: Auf wen kann man sich verlassen?
    correct: Ayla tut, was sie zusagt.
    wrong: ["Max vergisst, was er zusagt."]
    help: [Bei wem passen Wort und Tat zusammen?]
    solution: [Auf **Ayla** ist Verlass. Sie hält ihr Wort. So entsteht Vertrauen.]
  - id: absicht
    format: singleChoice
    prompt: Wer will jemanden täuschen?
    correct: Ben erfindet eine Ausrede.
    wrong: [Lina verzählt sich aus Versehen.]
    help: [Täuschen geschieht mit Absicht.]
    solution: [Nur **Ben** weiß es besser und sagt trotzdem etwas anderes.]
  - id: oft-gelogen
    format: singleChoice
    prompt: Jemand hat dich mehrmals hereingelegt. Was passiert dann meist mit dem Vertrauen?
    correct: Es wird kleiner.
    wrong: [Es wird größer.]
    help: [Fällt das Glauben beim nächsten Mal leicht?]
    solution: [Es **wird kleiner**. Beim nächsten Mal glaubt man ihm kaum noch.]
  - id: geheimnis-bauchweh
    format: trueFalse
    prompt: Ein Geheimnis, das Angst macht, darf man einem Erwachsenen erzählen.
    figure: (besorgtes Gesicht) @worried-face
    answer: true
    help: [Niemand muss mit Angst allein bleiben.]
    solution: [Die Aussage stimmt. Hilfe holen ist kein Petzen.]
