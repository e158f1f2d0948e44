title: Weltreligionen
order: 1
picture: globe-showing-asia-australia
competenceArea: Religionen und Kulturen
prerequisites: [religionEthics-3-kirche-synagoge-moschee, religionEthics-3-geschichten-der-religionen]
acceptedWords: [halal, Mizwa, Veden]
exercises:
  - id: symbole
    difficulty: 1
    format: matchPairs
    prompt: Welches Zeichen steht für welche Religion?
    pairs:
      - [(Stern mit sechs Zacken) @star-of-david, Judentum]
      - [(Kreuz) @latin-cross, Christentum]
      - [(Halbmond) @star-and-crescent, Islam]
      - [(Rad) @wheel-of-dharma, Buddhismus]
    help:
      - Welche Zeichen kennst du von Kirche, Synagoge und Moschee?
      - Das übrige Zeichen gehört zu einer Religion aus Indien.
    solution:
      - Der Davidstern steht für das Judentum, das Kreuz für das Christentum.
      - Der Halbmond steht für den Islam, das Rad der Lehre für den Buddhismus.
    altRoute: zeichen-am-haus
  - id: om
    difficulty: 1
    format: tapImage
    prompt: Die Silbe „Om“ ist Hindus heilig. Tippe auf ihr Schriftzeichen.
    figure: { type: scene, backdrop: plain, rows: [[(Rad) @wheel-of-dharma, (Halbmond) @star-and-crescent], [(geschwungenes Zeichen) @om, (Stern) @star-of-david]] }
    answer: [geschwungenes Zeichen]
    help:
      - Drei Zeichen zeigen ein Ding. Eines ist geschrieben.
      - Es erinnert ein wenig an die Ziffer 3.
    solution:
      - Das **geschwungene Zeichen** ist die Silbe Om.
      - Viele Gebete im Hinduismus beginnen mit diesem Klang.
    altRoute:
      format: singleChoice
      prompt: Das ist die Silbe Om in indischer Schrift. Welcher Ziffer ähnelt sie?
      figure: (Schriftzeichen Om) @om
      correct: 3
      wrong: [7]
      help: [Schau auf die beiden Bögen links.]
      solution: [Sie ähnelt einer **3**. Daran erkennst du das Zeichen wieder.]
  - id: kaaba
    difficulty: 1
    format: singleChoice
    prompt: Muslime aus aller Welt pilgern zur Kaaba. In welcher Stadt steht sie?
    figure: (Kaaba) @kaaba
    correct: Mekka
    wrong: [Jerusalem, Istanbul, Rom]
    help:
      - In diese Richtung wenden sich Muslime beim Gebet.
      - Die Stadt liegt in Saudi-Arabien.
    solution:
      - Die Kaaba steht in **Mekka**. Dort wurde Mohammed geboren.
      - Die Pilger umrunden sie siebenmal.
    altRoute: fuenf-saeulen-text
  - id: christen-name
    difficulty: 1
    format: clozeSelect
    prompt: Was glauben Christen, was glauben Muslime? Setze ein.
    figure: { type: scene, backdrop: plain, rows: [[(Kreuz) @latin-cross, (Halbmond) @star-and-crescent]] }
    text: Christen glauben, dass _ Gottes Sohn ist. Für Muslime ist _ der letzte Prophet.
    gaps: [[Jesus, Petrus, Noah], [Mohammed, Abraham, Buddha]]
    help:
      - Wessen Geburt wird an Weihnachten gefeiert?
      - Der gesuchte Prophet lebte in Mekka und Medina.
    solution:
      - Christen glauben an **Jesus** Christus und sind nach ihm benannt.
      - Muslime glauben, dass **Mohammed** den Koran von Gott empfangen hat.
    altRoute: fuenf-saeulen-text
  - id: meditation
    difficulty: 1
    format: singleChoice
    prompt: Viele Buddhisten sitzen still und achten auf ihren Atem. Wie heißt diese Übung?
    figure: (still sitzender Mensch) @person-in-lotus-position-medium-dark
    correct: Meditation
    wrong: [Prozession, Konfirmation]
    help:
      - Bei einem der Wörter ziehen Menschen feierlich durch die Straßen.
      - Ein anderes ist ein Fest für evangelische Jugendliche.
    solution:
      - Die stille Übung heißt **Meditation**.
      - Buddhisten wollen dadurch ruhig, aufmerksam und mitfühlend werden.
    altRoute:
      format: singleChoice
      prompt: Dieser Mensch meditiert. Was tut er dabei?
      figure: (Mensch im Schneidersitz) @person-in-lotus-position-medium-dark
      correct: Er sitzt ganz still.
      wrong: [Er zieht durch die Stadt.]
      help: [Schau auf seine Beine.]
      solution: [Bei der Meditation **sitzt er ganz still**.]
  - id: ohne-religion
    difficulty: 1
    format: trueFalse
    prompt: Jeder Mensch gehört zu einer der fünf Weltreligionen.
    figure: (Erde) @globe-showing-europe-africa
    answer: false
    help:
      - Gehen alle Menschen, die du kennst, in ein Gotteshaus?
      - Könnte es noch mehr als fünf Religionen geben?
    solution:
      - Die Aussage stimmt nicht. Es gibt viele weitere Religionen, etwa die der Sikhs und der Jesiden.
      - Sehr viele Menschen gehören keiner Religion an.
    altRoute: frei-entscheiden
  - id: allah
    difficulty: 1
    format: trueFalse
    prompt: „Allah“ ist das arabische Wort für Gott.
    figure: (Koran) @quran
    answer: true
    help:
      - In welcher Sprache ist der Koran geschrieben?
      - Zu wem beten Muslime?
    solution:
      - Die Aussage stimmt. Allah bedeutet Gott.
      - Auch Christen, die Arabisch sprechen, benutzen dieses Wort.
    altRoute: fuenf-saeulen-text
  - id: rad-speichen
    difficulty: 1
    format: numberInput
    prompt: Jede Speiche dieses Rades steht für einen Teil von Buddhas Weg. Wie viele Teile hat der Weg?
    figure: (Rad der Lehre) @wheel-of-dharma
    answer: 8
    help:
      - Speichen führen von der Mitte zum Rand.
      - Beginne oben und zähle einmal im Kreis.
    solution:
      - Das Rad hat **8** Speichen. Der Weg heißt „achtfacher Pfad“.
      - Dazu gehört zum Beispiel, ehrlich zu reden und niemandem zu schaden.
    altRoute:
      format: numberInput
      prompt: Buddhas Weg heißt auch „achtfacher Pfad“. Welche Zahl steckt in diesem Namen?
      answer: 8
      help: [Lies den Anfang des ersten Wortes.]
      solution: [Im Namen steckt die **8**.]
  - id: ein-gott
    difficulty: 2
    format: multipleChoice
    prompt: Welche Religionen berufen sich auf Abraham und glauben an einen einzigen Gott?
    correct: [Judentum @star-of-david, Christentum @latin-cross, Islam @star-and-crescent]
    wrong: [Hinduismus @om, Buddhismus @wheel-of-dharma]
    help:
      - Von Abraham erzählen Tora, Bibel und Koran.
      - Die Religionen aus Indien haben andere Erzählungen.
    solution:
      - "**Judentum, Christentum und Islam** berufen sich auf Abraham."
      - Alle drei lehren, dass es einen einzigen Gott gibt.
    altRoute: drei-schriften
  - id: saeulen
    difficulty: 2
    format: multipleChoice
    prompt: Der Islam kennt fünf Grundpflichten, die „fünf Säulen“. Was gehört dazu?
    figure: (Moschee) @mosque
    correct: [täglich beten, im Ramadan fasten, Armen etwas abgeben]
    wrong: [sich taufen lassen, am Schabbat ruhen]
    help:
      - Zwei Antworten kennst du aus anderen Religionen.
      - Was gehört zur Kirche, was zur jüdischen Woche?
    solution:
      - Zu den Säulen gehören das **Gebet**, das **Fasten** und die **Abgabe für Arme**.
      - Die beiden anderen sind das Glaubensbekenntnis und die Pilgerfahrt.
    altRoute: fuenf-saeulen-text
  - id: ravi-erzaehlt
    difficulty: 2
    format: listenAndChoose
    prompt: Hör Ravi zu. Zu welcher Religion gehört er?
    listen: Zu Hause haben wir einen kleinen Altar. Dort bringen wir unseren Gottheiten Blumen. Mein Opa hat schon im heiligen Fluss Ganges gebadet.
    correct: Hinduismus @om
    wrong: [Judentum @star-of-david, Islam @star-and-crescent, Christentum @latin-cross]
    help:
      - Spricht Ravi von einer Gottheit oder von mehreren?
      - Der Ganges fließt durch Indien.
    solution:
      - Der Ganges und die vielen Gottheiten gehören zum **Hinduismus**.
      - Viele Hindus sehen in den Gottheiten Formen einer einzigen göttlichen Kraft.
    altRoute: aus-indien
  - id: schriften
    difficulty: 2
    format: matchPairs
    prompt: Welche Schrift gehört zu welcher Religion?
    pairs:
      - [Talmud und Tora, Judentum]
      - [Evangelien, Christentum]
      - [Koran, Islam]
      - [Veden, Hinduismus]
    help:
      - Ordne zuerst zu, was du aus Synagoge und Moschee kennst.
      - Die Evangelien erzählen vom Leben Jesu.
    solution:
      - Juden lesen Tora und Talmud, Christen die Evangelien in der Bibel.
      - Muslime lesen den Koran. Die Veden sind die ältesten Schriften der Hindus.
    altRoute: drei-schriften
  - id: bat-mizwa
    difficulty: 2
    format: singleChoice
    prompt: Welches Fest feiert Hannah?
    figure: { type: text, picture: torah-scroll, text: "Hannah ist zwölf und hat lange Hebräisch geübt. Ab heute ist sie selbst dafür verantwortlich, die Gebote der Tora zu halten.", isSpoken: true }
    correct: Bat Mizwa
    wrong: [Erstkommunion, Jugendweihe]
    help:
      - Zu welcher Religion gehört die Tora?
      - Ein Fest in der Auswahl ist katholisch, eines kommt ohne Religion aus.
    solution:
      - Hannah feiert **Bat Mizwa**. Das heißt „Tochter des Gebots“.
      - Jüdische Jungen feiern mit 13 Jahren Bar Mizwa.
    altRoute:
      format: singleChoice
      prompt: „Mizwa“ ist hebräisch und heißt Gebot. Welche Schrift ist auf Hebräisch geschrieben?
      correct: Tora @torah-scroll
      wrong: [Koran @quran]
      help: [Sie wird in der Synagoge gelesen.]
      solution: [Die **Tora**. Ein Fest mit „Mizwa“ im Namen ist also jüdisch.]
  - id: buddha-gott
    difficulty: 2
    format: trueFalse
    prompt: Buddhisten verehren Buddha als den Gott, der die Welt erschaffen hat.
    figure: (Lotosblüte) @lotus
    answer: false
    help:
      - Erinnere dich an die Geschichte von Siddhartha.
      - Gab es die Welt schon, als er geboren wurde?
    solution:
      - Die Aussage stimmt nicht. Buddha war ein Mensch und lebte vor etwa 2500 Jahren.
      - Buddhisten verehren ihn als **Lehrer**.
    altRoute:
      format: singleChoice
      prompt: Buddhisten erzählen, dass Buddha als Prinz Siddhartha geboren wurde und mit 80 Jahren starb. Wer war er demnach?
      figure: (Lotosblüte) @lotus
      correct: ein Mensch
      wrong: [der Schöpfer der Welt]
      help: [Er hatte Eltern und wurde alt.]
      solution: ["Buddha war **ein Mensch**, der andere lehrte."]
  - id: speiseregeln
    difficulty: 2
    format: clozeSelect
    prompt: Manche Religionen haben Regeln für das Essen. Wie heißen erlaubte Speisen?
    figure: (Teller) @fork-and-knife-with-plate
    text: Im Judentum heißen sie _. Im Islam heißen sie _.
    gaps: [[koscher, halal, vegan], [halal, koscher, vegan]]
    help:
      - Vegan heißt nur, dass nichts vom Tier darin ist.
      - Das arabische Wort steht oft an türkischen oder arabischen Läden.
    solution:
      - Juden sagen **koscher**, Muslime sagen **halal**.
      - Schweinefleisch ist nach beiden Regeln nicht erlaubt.
    altRoute:
      format: singleChoice
      prompt: Levi isst koscher und geht in die Synagoge. Zu welcher Religion gehört das Wort „koscher“?
      correct: Judentum @star-of-david
      wrong: [Islam @star-and-crescent]
      help: [Wer betet in einer Synagoge?]
      solution: [Das Wort gehört zum **Judentum**.]
  - id: kreislauf
    difficulty: 2
    format: sequenceRhythm
    prompt: Hindus glauben an die Wiedergeburt. Tippe fünf Schritte dieses Kreislaufs. Beginne mit der Geburt.
    pads: [Tod @fallen-leaf, Geburt @seedling, Leben @deciduous-tree]
    answer: [Geburt, Leben, Tod, Geburt, Leben]
    help:
      - Ein Kreislauf fängt nach dem Ende wieder von vorn an.
      - Zwei Felder brauchst du zweimal.
    solution:
      - Nach diesem Glauben folgen **Geburt, Leben, Tod, Geburt, Leben** aufeinander.
      - Hindus und Buddhisten hoffen, eines Tages aus dem Kreislauf befreit zu werden.
    altRoute: wiedergeburt-wort
  - id: alter-der-religionen
    difficulty: 3
    format: dragOrder
    prompt: Ordne die drei Religionen nach ihrer Entstehung in der Geschichte. Beginne mit der ältesten.
    figure: { type: text, text: "Jesus war Jude. Mohammed lebte etwa 600 Jahre nach Jesus.", isSpoken: true }
    order: [Judentum @star-of-david, Christentum @latin-cross, Islam @star-and-crescent]
    help:
      - Welche Religion gab es schon, als Jesus geboren wurde?
      - Welche Religion verkündete Mohammed?
    solution:
      - Aus dem **Judentum** ging vor etwa 2000 Jahren das **Christentum** hervor.
      - Mohammed verkündete den **Islam** vor etwa 1400 Jahren. Das Alter sagt nichts über den Wert.
    altRoute:
      format: trueFalse
      prompt: Jesus wuchs als Jude auf. Also gab es das Judentum schon vor ihm.
      answer: true
      help: [Auch seine Eltern waren Juden.]
      solution: [Die Aussage stimmt. Das Judentum ist älter als das Christentum.]
  - id: herkunft
    difficulty: 3
    format: sorting
    prompt: Wo sind die Religionen entstanden? Jerusalem und Mekka liegen im Nahen Osten.
    groups:
      - { category: Naher Osten, items: [Judentum, Christentum, Islam] }
      - { category: Indien, items: [Hinduismus, Buddhismus] }
    help:
      - Wo lebten König David, Jesus und Mohammed?
      - Siddhartha wanderte durch das Land am Ganges.
    solution:
      - Judentum, Christentum und Islam entstanden im **Nahen Osten**.
      - Hinduismus und Buddhismus entstanden im alten **Indien**. Heute gibt es alle fünf auch bei uns.
    altRoute: aus-indien
  - id: jerusalem
    difficulty: 3
    format: singleChoice
    prompt: Von welcher Stadt ist die Rede?
    figure: { type: text, text: "Juden beten hier an der Westmauer, die auch Klagemauer heißt. Christen besuchen die Grabeskirche. Muslime kommen zum Felsendom.", isSpoken: true }
    correct: Jerusalem
    wrong: [Mekka, Rom, Bethlehem]
    help:
      - In dieser Stadt stand früher der jüdische Tempel.
      - Dort spielt auch die Ostergeschichte.
    solution:
      - Alle drei Orte liegen in **Jerusalem**.
      - Die Stadt ist darum für drei Religionen heilig.
    altRoute:
      format: singleChoice
      prompt: Die Klagemauer gehörte zur Anlage des Tempels von Jerusalem. Wo steht sie also?
      correct: in Jerusalem
      wrong: [in Istanbul]
      help: [Eine Mauer bleibt an ihrem Ort.]
      solution: [Sie steht bis heute **in Jerusalem**.]
  - id: karma
    difficulty: 3
    format: singleChoice
    prompt: Nach der Lehre vom Karma hat jede Tat Folgen für den, der sie tut. Welches Sprichwort passt dazu?
    correct: Man erntet, was man sät.
    wrong: [Aller Anfang ist schwer., Viele Köche verderben den Brei.]
    help:
      - Übersetze jedes Sprichwort in deine eigenen Worte.
      - Wo kommt das eigene Tun später zu einem zurück?
    solution:
      - Bei **„Man erntet, was man sät“** bestimmt die Tat die Folge.
      - Hindus und Buddhisten glauben, dass Taten bis ins nächste Leben wirken.
    altRoute:
      format: singleChoice
      prompt: Jemand sät Sonnenblumenkerne. Was wächst daraus?
      correct: Sonnenblume @sunflower
      wrong: [Kaktus @cactus]
      help: [Die Saat bestimmt die Pflanze.]
      solution: [Es wächst eine **Sonnenblume**. Die Folge passt zur Tat.]
  - id: jesus-im-islam
    difficulty: 3
    format: trueFalse
    prompt: Jesus ist für Christen und Muslime wichtig, aber sie glauben Verschiedenes über ihn.
    answer: true
    help:
      - Im Koran heißt Jesus Isa.
      - Nennen beide Religionen ihn Gottes Sohn?
    solution:
      - Die Aussage stimmt. Christen glauben an Jesus als Gottes Sohn.
      - Muslime achten ihn als einen großen Propheten.
    altRoute:
      format: trueFalse
      prompt: Beide Kinder sagen dasselbe über Jesus.
      figure: { type: text, text: "Anna ist Christin. Sie sagt: „Für mich ist Jesus Gottes Sohn.“ Elif ist Muslimin. Sie sagt: „Für mich ist Jesus ein großer Prophet.“", isSpoken: true }
      answer: false
      help: [Vergleiche das Ende der beiden Sätze.]
      solution: [Die Aussage stimmt nicht. Wichtig ist Jesus aber für beide.]
  - id: religionsfreiheit
    difficulty: 3
    format: multipleChoice
    prompt: In Deutschland gilt Religionsfreiheit. Was erlaubt sie?
    figure: (Waage) @balance-scale
    correct: [den eigenen Glauben leben, die Religion wechseln, ohne Religion leben]
    wrong: [Nachbarn das Beten verbieten, Mitschüler zum Beten zwingen]
    help:
      - Die Freiheit gilt für alle Menschen gleich.
      - Bei welchen Antworten entscheidet jemand nur über sich selbst?
    solution:
      - Jeder darf **seinen Glauben leben**, **wechseln** oder **keine Religion haben**.
      - Zwang und Verbote würden anderen genau diese Freiheit nehmen.
    altRoute: frei-entscheiden
  - id: vielfalt-im-glauben
    difficulty: 3
    format: singleChoice
    prompt: Was zeigen diese Beispiele?
    figure: { type: text, text: "Zwei Musliminnen: Die eine trägt ein Kopftuch, die andere nicht.\nZwei Christen: Der eine geht jeden Sonntag zur Kirche, der andere nur an Weihnachten.", isSpoken: true }
    correct: Glaube wird verschieden gelebt.
    wrong: [Glauben erkennt man an der Kleidung., In einer Religion leben alle gleich.]
    help:
      - Vergleiche jeweils die beiden Menschen mit derselben Religion.
      - Könntest du jedem von ihnen ansehen, was sie glauben?
    solution:
      - Auch innerhalb einer Religion **wird Glaube verschieden gelebt**.
      - Was einem Menschen wichtig ist, erfährst du von ihm selbst.
    altRoute:
      format: trueFalse
      prompt: Ein Christ geht jede Woche zur Kirche, ein anderer selten. Beide leben ihren Glauben gleich.
      figure: (Kirche) @church
      answer: false
      help: ["Vergleiche, wie oft sie hingehen."]
      solution: [Die Aussage stimmt nicht. Trotzdem sind beide Christen.]
  - id: konfessionen
    difficulty: 3
    format: sorting
    prompt: Religionen haben verschiedene Richtungen. Lies und sortiere.
    figure: { type: text, text: "Paul ist katholisch und Ida evangelisch. Beide sind getauft. Emre ist sunnitisch und Sara schiitisch. Beide beten in Richtung Mekka.", isSpoken: true }
    groups:
      - { category: Christentum @latin-cross, items: [katholisch, evangelisch] }
      - { category: Islam @star-and-crescent, items: [sunnitisch, schiitisch] }
    help:
      - Achte darauf, was je zwei Kinder gemeinsam haben.
      - In welcher Religion gibt es die Taufe?
    solution:
      - Katholisch und evangelisch sind Richtungen im **Christentum**, ebenso orthodox.
      - Sunnitisch und schiitisch sind Richtungen im **Islam**.
    altRoute: zeichen-am-haus
altRoutes:
  - id: zeichen-am-haus
    format: singleChoice
    prompt: In diesem Haus mit dem Kreuz werden Menschen getauft. Zu welcher Religion gehört es?
    figure: (Kirche) @church
    correct: Christentum
    wrong: [Buddhismus]
    help: [Das Kreuz erinnert an Jesus.]
    solution: [Kreuz und Taufe gehören zum **Christentum**.]
  - id: fuenf-saeulen-text
    format: singleChoice
    prompt: Von welcher Religion erzählt Amina?
    figure: { type: text, text: "„Wir nennen Gott Allah. Mohammed ist sein Prophet. Wir beten, fasten und geben den Armen. Einmal möchte ich nach Mekka pilgern.“", isSpoken: true }
    correct: Islam @star-and-crescent
    wrong: [Judentum @star-of-david]
    help: [Amina betet in der Moschee.]
    solution: [Amina erzählt vom **Islam** und seinen fünf Säulen.]
  - id: frei-entscheiden
    format: trueFalse
    prompt: Jan glaubt an Gott, Lou nicht. In Deutschland ist beides erlaubt.
    answer: true
    help: [Darf der Staat einen Glauben vorschreiben?]
    solution: [Die Aussage stimmt. Menschen glauben und leben verschieden.]
  - id: drei-schriften
    format: singleChoice
    prompt: Wer kommt in allen drei Schriften vor?
    figure: { type: text, text: "Die Tora der Juden erzählt von Abraham. Die Bibel der Christen und der Koran der Muslime erzählen von Abraham und von Jesus.", isSpoken: true }
    correct: Abraham
    wrong: [Jesus]
    help: [Welcher Name steht in beiden Sätzen?]
    solution: [Von **Abraham** erzählen alle drei. Jesus kommt in zwei Schriften vor.]
  - id: aus-indien
    format: singleChoice
    prompt: Der Ganges ist Hindus heilig. In seiner Nähe lehrte auch der Mensch, den man Buddha nennt. Wo fließt er?
    figure: (Tempel) @hindu-temple
    correct: in Indien
    wrong: [in Italien]
    help: [Das Land liegt in Asien.]
    solution: [Der Ganges fließt **in Indien**. Dort entstanden Hinduismus und Buddhismus.]
  - id: wiedergeburt-wort
    format: singleChoice
    prompt: Was folgt nach dem Glauben an die Wiedergeburt auf den Tod?
    correct: eine neue Geburt
    wrong: [ein endloser Schlaf]
    help: [Zerlege das lange Wort in zwei Teile.]
    solution: [Nach diesem Glauben folgt **eine neue Geburt**.]
