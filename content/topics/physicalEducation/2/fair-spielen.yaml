title: Fair spielen
order: 2
picture: handshake
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-1-in-der-turnhalle]
acceptedWords: [antippen, Antippen]
exercises:
  - id: nach-dem-spiel
    difficulty: 1
    format: singleChoice
    prompt: Das Spiel ist aus. Was ist fair zum anderen Team?
    correct: Hand geben @handshake
    wrong: [Zunge zeigen @squinting-face-with-tongue, schimpfen @angry-face]
    help: [Ohne das andere Team gäbe es kein Spiel., Womit kannst du Danke sagen?]
    solution: [Faire Kinder **geben sich die Hand**., "Das heißt: Danke für das Spiel!"]
    altRoute: fair-bedeutet
  - id: pfeife
    difficulty: 1
    format: tapImage
    prompt: Womit stoppt die Schiedsrichterin das Spiel? Tippe darauf.
    figure: { type: scene, backdrop: gym, rows: [[(Pokal) @trophy, (Springseil) @gym-rope, (Pfeife) @referee-whistle]] }
    answer: [Pfeife]
    help: [Alle müssen das Zeichen hören., Sie pustet kräftig hinein.]
    solution: [Die **Pfeife** ist lauter als alle Rufe., Beim Pfiff halten alle an und hören zu.]
    altRoute:
      format: singleChoice
      prompt: Was bemerken alle, auch wenn sie gerade wegschauen?
      correct: einen lauten Ton @loudspeaker
      wrong: [ein stilles Winken @waving-hand-medium]
      help: [Beim Spielen schauen alle auf den Ball.]
      solution: [Einen lauten Ton hören alle. Suche ein Ding für laute Töne.]
  - id: regeln-fuer-alle
    difficulty: 1
    format: trueFalse
    prompt: Wer am besten spielt, darf die Regeln brechen.
    figure: (Fußball) @soccer-ball
    answer: false
    help: [Wie fänden das die anderen Kinder?, Für wen habt ihr die Regeln abgemacht?]
    solution: [Der Satz **stimmt nicht**., An abgemachte Regeln halten sich alle. Nur so klappt das Spiel.]
    altRoute: schummeln
  - id: fair-unfair
    difficulty: 1
    format: sorting
    prompt: Fair oder unfair? Sortiere.
    groups:
      - { category: fair @thumbs-up-medium, items: [trösten, sich abwechseln] }
      - { category: unfair @thumbs-down-medium, items: [schubsen, auslachen] }
    help: [Was wünschst du dir von den anderen?, Was tut weh oder macht traurig?]
    solution: [Trösten und Abwechseln sind **fair**. Sie tun allen gut., Schubsen und Auslachen sind **unfair**. Beides verletzt.]
    altRoute: fair-bedeutet
  - id: freundlicher-ruf
    difficulty: 1
    format: listenAndChoose
    prompt: Höre, was Noah ruft. Was tut er?
    listen: Weiter so, Mila! Du schaffst das!
    correct: Er feuert an.
    wrong: [Er beschwert sich., Er entschuldigt sich.]
    help: [Wie fühlt sich Mila nach diesen Worten?, Solche Rufe hörst du oft bei einem Wettlauf.]
    solution: [Noah macht Mila Mut., Er **feuert sie an**. Das gibt neue Kraft.]
    altRoute: mut-machen
  - id: sturz
    difficulty: 1
    format: singleChoice
    prompt: Neben dir stürzt ein Kind und weint. Was tust du?
    figure: (Weinendes Gesicht) @crying-face
    correct: anhalten und helfen
    wrong: [schnell ein Tor schießen, wegschauen und warten]
    help: [Vielleicht hat sich das Kind verletzt., Was bräuchtest du nach einem Sturz?]
    solution: [Ein Kind ist wichtiger als jedes Tor., Darum heißt es **anhalten und helfen**. Hole auch die Lehrkraft.]
    altRoute:
      format: singleChoice
      prompt: Was ist im Spiel wichtiger?
      correct: Alle bleiben gesund.
      wrong: [Mein Team führt.]
      help: [Was zählt auch morgen noch?]
      solution: [Die Gesundheit geht immer vor.]
  - id: schiedsrichter-aufgabe
    difficulty: 1
    format: clozeSelect
    prompt: Was macht ein Schiedsrichter? Setze ein.
    figure: (Pfeife) @referee-whistle
    text: Er achtet auf die _.
    gaps: [[Regeln, Getränke, Jacken]]
    help: [Wann pfeift er?, Er greift bei einem Foul ein.]
    solution: [Der Schiedsrichter achtet auf die **Regeln**., Er hält zu keinem Team.]
    altRoute:
      format: singleChoice
      prompt: Wann pfeift der Schiedsrichter?
      correct: Ein Kind schubst.
      wrong: [Ein Kind schwitzt.]
      help: [Was ist verboten?]
      solution: [Schubsen ist gegen die Regeln. Darum pfeift er.]
  - id: traurig-sein
    difficulty: 1
    format: trueFalse
    prompt: Du kannst nach dem Verlieren traurig sein und trotzdem fair bleiben.
    figure: (Trauriges Gesicht) @pensive-face
    answer: true
    help: [Auch Profis sind manchmal enttäuscht., Tut dein Gefühl einem anderen Kind weh?]
    solution: [Der Satz **stimmt**. Jedes Gefühl ist erlaubt., Atme dreimal langsam aus. Dann fällt das Gratulieren leichter.]
    altRoute: wut
  - id: passende-worte
    difficulty: 2
    format: matchPairs
    prompt: Was sagst du wann? Verbinde.
    figure: (Sprechblase) @speech-balloon
    pairs: [[Ich remple jemanden an., Entschuldigung!], [Die anderen gewinnen., Glückwunsch!], [Jemand hilft mir auf., Danke!]]
    help: [Wann tut dir etwas leid?, Wann hat jemand etwas für dich getan?]
    solution: [Nach dem Rempeln sagst du **Entschuldigung**. Für Hilfe sagst du **Danke**., Zu den Siegern sagst du **Glückwunsch**.]
    altRoute: versehen
  - id: teams-ausgleichen
    difficulty: 2
    format: numberInput
    prompt: Jede Reihe ist ein Team. Wie viele müssen für gleich große Teams wechseln?
    figure: { type: scene, backdrop: gym, rows: [[(Kind) @girl-dark, (Kind) @boy-light, (Kind) @child-medium, (Kind) @girl-light, (Kind) @boy-medium-dark], [(Kind) @boy-medium, (Kind) @girl-medium, (Kind) @child-light, null, null]] }
    answer: 1
    help: [Zähle die Kinder in jeder Reihe., "Wer wechselt, fehlt oben und kommt unten dazu."]
    solution: [Oben sind 5 Kinder und unten 3., Es wechselt **((1|ein))** Kind. Dann spielen 4 gegen 4.]
    altRoute:
      format: singleChoice
      prompt: Acht Kinder spielen. Welche Teams sind gleich groß?
      correct: 4 gegen 4
      wrong: [5 gegen 3]
      help: [Kein Team soll mehr Kinder haben.]
      solution: [Bei 4 gegen 4 sind die Teams gleich groß.]
  - id: abwechseln
    difficulty: 2
    format: sequenceRhythm
    prompt: Erst wirft Ali, dann Pia, dann Tom. Tippe zwei Runden in dieser Reihenfolge.
    pads: [Pia @girl-light, Tom @boy-dark, Ali @boy-medium]
    answer: [Ali, Pia, Tom, Ali, Pia, Tom]
    help: [In jeder Runde wirft jedes Kind einmal., Nach dem Wurf stellt man sich hinten an.]
    solution: ["Die Reihenfolge bleibt gleich: **Ali, Pia, Tom, Ali, Pia, Tom**.", So sind alle gleich oft dran.]
    altRoute:
      format: singleChoice
      prompt: Ali, Pia und zuletzt Tom haben geworfen. Wer wartet schon länger?
      correct: Ali @boy-medium
      wrong: [Tom @boy-dark]
      help: [Wer hat angefangen?]
      solution: [Ali wartet am längsten. Er ist wieder dran.]
  - id: abschlagen
    difficulty: 2
    format: singleChoice
    prompt: Ihr spielt Fangen. Wie fängst du ein Kind fair?
    figure: (Laufendes Kind) @pose-run
    correct: leicht am Rücken antippen
    wrong: [fest am Ärmel ziehen, kräftig von hinten stoßen]
    help: [Das andere Kind läuft gerade schnell., Wobei kann es nicht hinfallen?]
    solution: [Ziehen und Stoßen bringen andere zu Fall., Es reicht ein **leichtes Antippen am Rücken**.]
    altRoute: foul-tut-weh
  - id: fouls
    difficulty: 2
    format: multipleChoice
    prompt: Ein Foul ist gegen die Regeln. Was ist beim Fußball ein Foul?
    figure: (Kind schießt) @pose-kick
    correct: [ein Bein stellen, am Trikot festhalten]
    wrong: [den Ball abspielen, schneller laufen]
    help: [Wobei wird ein anderes Kind behindert?, Gespielt wird der Ball und nicht der Gegner.]
    solution: ["**Ein Bein stellen** und **am Trikot festhalten** sind Fouls.", Dabei kann sich jemand verletzen.]
    altRoute: foul-tut-weh
  - id: wer-beginnt
    difficulty: 2
    format: singleChoice
    prompt: Beide Teams wollen anfangen. Wie entscheidet ihr fair?
    correct: Münze werfen @coin
    wrong: [lauter schreien @megaphone, Ball wegnehmen @soccer-ball]
    help: [Beide Teams sollen die gleiche Chance haben., Wobei entscheidet nur der Zufall?]
    solution: [Ihr könnt eine **Münze werfen**. Sie bevorzugt niemanden., So machen es auch die Profis beim Fußball.]
    altRoute:
      format: trueFalse
      prompt: Es ist fair, wenn immer das lauteste Kind bestimmt.
      answer: false
      help: [Denke an die leisen Kinder.]
      solution: [Der Satz stimmt nicht. Alle brauchen die gleiche Chance.]
  - id: regeln-vorher
    difficulty: 2
    format: clozeSelect
    prompt: Wie vermeidet ihr Streit? Setze ein.
    figure: (Basketball) @basketball
    text: Wir besprechen die Regeln _ dem Spiel. Sie gelten für _.
    gaps: [[vor, nach], [alle, die Kleinen, die Verlierer]]
    help: [Ab wann musst du die Regeln kennen?, Darf sich jemand davor drücken?]
    solution: [Ihr besprecht die Regeln **vor** dem Spiel. Dann kennt sie jedes Kind., Sie gelten für **alle**.]
    altRoute:
      format: trueFalse
      prompt: Um eine Regel einzuhalten, musst du sie kennen.
      answer: true
      help: [Denke an ein ganz neues Spiel.]
      solution: [Der Satz stimmt. Darum erklärt man Regeln zuerst.]
  - id: jubeln
    difficulty: 2
    format: trueFalse
    prompt: Faire Sieger dürfen sich über ihren Sieg freuen.
    figure: (Pokal) @trophy
    answer: true
    help: [Ist Freuen dasselbe wie Auslachen?, Unfair wird es erst beim Verspotten.]
    solution: [Der Satz **stimmt**. Jubeln gehört zum Sport., Faire Sieger danken auch dem anderen Team.]
    altRoute:
      format: singleChoice
      prompt: Welcher Jubel tut niemandem weh?
      correct: Wir haben es geschafft!
      wrong: [Ihr könnt ja gar nichts!]
      help: [Höre mit den Ohren der Verlierer.]
      solution: [„Wir haben es geschafft!“ macht niemanden klein.]
  - id: ehrlich-getroffen
    difficulty: 3
    format: singleChoice
    prompt: Du wirst abgeworfen und müsstest zur Bank. Niemand sieht es. Was ist fair?
    figure: (Bank) @gym-bench
    correct: Ich gehe von selbst zur Bank.
    wrong: [Ich spiele unauffällig weiter., Ich gehe beim nächsten Treffer.]
    help: ["Gilt eine Regel nur, wenn jemand hinschaut?", "Was erwartest du von einem Kind, das du abwirfst?"]
    solution: [Regeln gelten auch ohne Zuschauer., Du **gehst von selbst zur Bank**. So können dir alle vertrauen.]
    altRoute: schummeln
  - id: streit-loesen
    difficulty: 3
    format: dragOrder
    prompt: Tor oder kein Tor? Ordne, wie ihr den Streit löst.
    figure: (Tor) @goal-net
    order: [Spiel anhalten, beide Seiten anhören, sich einigen, weiterspielen]
    help: [Beim Rennen kann niemand gut zuhören., Eine Lösung findet ihr erst nach dem Reden.]
    solution: [Ihr **haltet an** und **hört beide Seiten an**., Dann **einigt ihr euch** und **spielt weiter**.]
    altRoute:
      format: singleChoice
      prompt: Was braucht ihr, bevor ihr euch einigen könnt?
      correct: ein Gespräch
      wrong: [ein neues Tor]
      help: [Jedes Team hat etwas anderes gesehen.]
      solution: [Erst sprecht ihr miteinander. Dann einigt ihr euch.]
  - id: nie-den-ball
    difficulty: 3
    format: singleChoice
    prompt: Juri bekommt nie den Ball. Welche neue Regel hilft?
    figure: (Juri) @boy-medium-light
    correct: Tore zählen erst, wenn alle am Ball waren.
    wrong: ["Tore zählen nur, wenn die Schnellsten werfen.", "Tore zählen doppelt, wenn sie früh fallen."]
    help: [Spiele jede Regel im Kopf durch., Bei welcher Regel braucht das Team Juri?]
    solution: ["Die Regel heißt: **Tore zählen erst, wenn alle am Ball waren.**", Nun muss das Team auch Juri anspielen.]
    altRoute: alle-dabei
  - id: wut-im-bauch
    difficulty: 3
    format: multipleChoice
    prompt: Du bist im Spiel wütend. Was hilft und bleibt fair?
    figure: (Wütendes Gesicht) @face-with-steam-from-nose
    correct: [tief durchatmen, kurz Pause machen]
    wrong: [den Ball wegschießen, andere anschreien]
    help: [Wut darf sein. Sie soll aber niemandem schaden., Wobei können die anderen in Ruhe weiterspielen?]
    solution: ["**Durchatmen** und eine **kurze Pause** machen die Wut kleiner.", Balle die Fäuste. Atme aus und öffne sie langsam.]
    altRoute: wut
  - id: echte-entschuldigung
    difficulty: 3
    format: listenAndChoose
    prompt: Drei Kinder haben gefoult. Wer entschuldigt sich wirklich?
    listen: "Ben sagt: Stell dich nicht so an. Lea sagt: Das tut mir leid. Mia sagt: Du warst im Weg."
    correct: Lea @girl-medium
    wrong: [Ben @boy-light, Mia @girl-medium-light]
    help: [Wer schiebt die Schuld nicht weg?, Nach welchem Satz ginge es dir besser?]
    solution: ["**Lea** sagt: „Das tut mir leid.“", Nur sie steht zu ihrem Foul.]
    altRoute: versehen
  - id: faire-teams
    difficulty: 3
    format: trueFalse
    prompt: Gleich große Teams sind immer auch gleich stark.
    figure: (Waage) @balance-scale
    answer: false
    help: [Manche Kinder üben das Spiel im Verein., Stelle dir diese Kinder alle in einem Team vor.]
    solution: [Der Satz **stimmt nicht**. Auch die Übung zählt., Mischt geübte und neue Kinder. Dann wird es spannend.]
    altRoute:
      format: singleChoice
      prompt: Drei Profis spielen gegen drei Anfänger. Wer hat einen Vorteil?
      correct: die Profis
      wrong: [die Anfänger]
      help: [Wer hat mehr geübt?]
      solution: [Die Profis sind im Vorteil. Dabei sind die Teams gleich groß.]
  - id: stopp-beim-raufen
    difficulty: 3
    format: clozeSelect
    prompt: Ihr ringt auf der Matte. Deine Partnerin ruft „Stopp“. Setze ein.
    figure: (Matte) @gym-mat
    text: Ich lasse _ los.
    gaps: [[sofort, nach dem Sieg, beim Pfiff]]
    help: [Vielleicht tut ihr gerade etwas weh., Kann sie dann noch warten?]
    solution: [Bei „Stopp“ lässt du **sofort** los., Jedes Kind bestimmt selbst über seine Grenze.]
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „Stopp“?
      figure: (Erhobene Hand) @raised-hand-medium
      correct: Hör auf!
      wrong: [Mach weiter!]
      help: [Denke an das Schild im Verkehr.]
      solution: [Stopp heißt aufhören.]
  - id: nach-dem-fehlwurf
    difficulty: 3
    format: sorting
    prompt: Ida wirft daneben. Welche Sätze machen ihr Mut, welche verletzen?
    groups:
      - { category: macht Mut @smiling-face-with-smiling-eyes, items: [Guter Versuch!, Wir üben zusammen.] }
      - { category: verletzt @crying-face, items: [Immer du!, Ohne dich geht es besser.] }
    help: [Versetze dich in Ida., Nach welchen Sätzen würdest du gern wieder werfen?]
    solution: [Lob und ein Angebot zum Üben **machen Mut**., Vorwürfe **verletzen**. Alle werfen mal daneben.]
    altRoute: mut-machen
altRoutes:
  - id: fair-bedeutet
    format: singleChoice
    prompt: Wie gehen faire Kinder miteinander um?
    correct: freundlich @smiling-face-with-smiling-eyes
    wrong: [gemein @angry-face]
    help: [Mit wem spielst du gern?]
    solution: [Faire Kinder sind freundlich. Das gilt auch beim anderen Team.]
  - id: schummeln
    format: trueFalse
    prompt: Heimlich schummeln ist fair.
    answer: false
    help: [Die anderen halten sich an die Abmachung.]
    solution: [Der Satz stimmt nicht. Schummeln ist ungerecht.]
  - id: mut-machen
    format: singleChoice
    prompt: Welcher Satz macht Mut?
    correct: Du schaffst das!
    wrong: [Das wird nie was!]
    help: [Was hörst du selbst lieber?]
    solution: [„Du schaffst das!“ macht Mut.]
  - id: wut
    format: singleChoice
    prompt: Was schadet einem anderen Kind?
    correct: Ich beschimpfe es.
    wrong: [Ich bin enttäuscht.]
    help: [Eines ist ein Gefühl. Das andere ist eine Tat.]
    solution: [Beschimpfen verletzt. Ein Gefühl allein schadet niemandem.]
  - id: versehen
    format: singleChoice
    prompt: Du trittst jemandem auf den Fuß. Was sagst du?
    correct: Tut mir leid!
    wrong: [Selber schuld!]
    help: [Das andere Kind kann nichts dafür.]
    solution: [Mit „Tut mir leid!“ entschuldigst du dich.]
  - id: foul-tut-weh
    format: trueFalse
    prompt: Wer beim Rennen festgehalten wird, kann stürzen.
    figure: (Laufendes Kind) @pose-run
    answer: true
    help: [Die Beine wollen weiter. Der Oberkörper kann nicht.]
    solution: [Der Satz stimmt. Darum ist Festhalten unfair.]
  - id: alle-dabei
    format: singleChoice
    prompt: Wie kommt ein anderes Kind an den Ball?
    correct: Ich spiele ab.
    wrong: [Ich behalte ihn.]
    help: [Der Ball muss zu ihm wandern.]
    solution: [Durch Abspielen können alle mitmachen.]
