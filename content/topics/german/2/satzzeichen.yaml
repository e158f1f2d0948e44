title: Satzzeichen
order: 6
picture: red-question-mark
competenceArea: Schreiben
prerequisites: [german-1-saetze-lesen-und-bauen]
exercises:
  - id: zeichen-namen
    difficulty: 1
    format: matchPairs
    prompt: Wie heißt das Zeichen am Ende? Verbinde.
    pairs: [["Es regnet.", Punkt], ["Wo bist du?", Fragezeichen], ["Hilfe!", Ausrufezeichen]]
    help:
      - Schau nur auf das letzte Zeichen jeder Karte.
      - Wo wird gefragt? Wo wird laut gerufen?
    solution:
      - Nach der Aussage „Es regnet“ steht ein **Punkt**.
      - Nach der Frage steht ein **Fragezeichen**, nach dem Hilferuf ein **Ausrufezeichen**.
    altRoute:
      format: singleChoice
      prompt: Dieses Zeichen steht nach einer Frage. Wie heißt es?
      figure: (gebogenes Satzzeichen) @red-question-mark
      correct: Fragezeichen
      wrong: [Ausrufezeichen]
      help: [Sein Name verrät seine Aufgabe.]
      solution: [Nach einer Frage steht das Fragezeichen.]
  - id: wo-ist-der-schluessel
    difficulty: 1
    format: clozeSelect
    prompt: Welches Satzzeichen gehört ans Ende?
    figure: (Schlüssel) @key
    text: Wo ist mein Schlüssel_
    gaps: [["((?|Fragezeichen))", "((.|Punkt))"]]
    help:
      - Schau auf das erste Wort des Satzes.
      - Erzählt hier jemand etwas, oder möchte jemand etwas wissen?
    solution:
      - Mit „Wo“ fragt jemand nach einem Ort.
      - Nach einer Frage steht ein **Fragezeichen**.
    altRoute:
      format: trueFalse
      prompt: Wer „Wo ist mein Schlüssel“ sagt, wartet auf eine Antwort.
      answer: true
      help: [Könntest du „In der Tasche“ darauf sagen?]
      solution: [Jemand möchte etwas wissen. Das ist eine Frage.]
  - id: kuh-frisst
    difficulty: 1
    format: clozeSelect
    prompt: Ida erzählt vom Bauernhof. Welches Satzzeichen passt?
    figure: (Kuh) @cow
    text: Die Kuh steht im Stall_
    gaps: [["((.|Punkt))", "((?|Fragezeichen))"]]
    help:
      - Ida weiß schon, wo die Kuh ist.
      - Beim Erzählen geht die Stimme am Ende nach unten.
    solution:
      - Ida erzählt etwas. Das ist ein Aussagesatz (Erzählsatz).
      - Am Ende steht ein **Punkt**.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Satz erzählst du etwas?
      correct: Die Kuh frisst.
      wrong: ["Frisst die Kuh?"]
      help: [Auf diesen Satz muss niemand antworten.]
      solution: [„Die Kuh frisst“ erzählt etwas und endet mit einem Punkt.]
  - id: ausruf-feuer
    difficulty: 1
    format: singleChoice
    prompt: Welcher Satz ist ein lauter Ausruf?
    figure: (Feuer) @fire
    correct: "Hilfe, es brennt!"
    wrong: [Die Kerze brennt., "Wo brennt es denn?"]
    help:
      - Welchen Satz würdest du ganz laut rufen?
      - Suche am Satzende einen geraden Strich mit einem Punkt darunter.
    solution:
      - Wer Hilfe braucht, ruft laut.
      - "**Hilfe, es brennt!** Darum steht dort ein Ausrufezeichen."
    altRoute:
      format: singleChoice
      prompt: Wonach steht dieses Zeichen?
      figure: (Ausrufezeichen) @red-exclamation-mark
      correct: nach einem Ausruf
      wrong: [nach einer Frage]
      help: [Du siehst es auch hinter „Aua“ und „Hurra“.]
      solution: [Das Ausrufezeichen steht nach einem Ausruf.]
  - id: frage-eis
    difficulty: 1
    format: trueFalse
    prompt: Dieser Satz ist ein Fragesatz.
    figure: { type: text, text: "Magst du Eis?", picture: soft-ice-cream }
    answer: true
    help:
      - Welches Zeichen steht hinter „Eis“?
      - Kannst du darauf mit Ja oder Nein antworten?
    solution:
      - Jemand möchte wissen, ob du Eis magst.
      - Das ist ein **Fragesatz** mit Fragezeichen.
    altRoute:
      format: singleChoice
      prompt: Was passt als Antwort auf „Magst du Eis?“
      correct: "Ja, sehr gern."
      wrong: [Um drei Uhr.]
      help: [Es geht nicht um die Uhrzeit.]
      solution: [Du kannst darauf antworten. Also ist es eine Frage.]
  - id: saetze-zaehlen-hamster
    difficulty: 1
    format: numberInput
    prompt: Wie viele Sätze hat der Text?
    figure: { type: text, text: Das ist Krümel. Er ist mein Hamster. Am Tag schläft er., picture: hamster }
    answer: 3
    help:
      - Jeder Satz endet mit einem Satzzeichen.
      - Zähle die Punkte am Ende der Sätze.
    solution:
      - Nach „Krümel“, „Hamster“ und „er“ steht je ein Punkt.
      - Der Text hat **3** Sätze.
    altRoute:
      format: tapImage
      prompt: Tippe das letzte Wort des ersten Satzes an.
      figure: { type: wordCards, words: [Das, ist, Krümel., Er, schläft.] }
      answer: ["#3"]
      help: [Suche den ersten Punkt.]
      solution: [Nach „Krümel“ ist der erste Satz zu Ende.]
  - id: satzanfang-gross
    difficulty: 1
    format: tapImage
    prompt: Ein Wort muss großgeschrieben werden. Tippe es an.
    figure: { type: wordCards, words: [wir, fahren, mit, dem, Bus.], picture: bus }
    answer: ["#1"]
    help:
      - Das Nomen „Bus“ ist schon groß.
      - Der Punkt zeigt das Ende. Woran erkennst du den Anfang eines Satzes?
    solution:
      - Das erste Wort im Satz schreibst du groß.
      - Richtig ist „**Wir** fahren mit dem Bus“.
    altRoute:
      format: singleChoice
      prompt: Welches Wort im Satz schreibst du immer groß?
      figure: { type: text, text: "Ich lache.\nDu singst." }
      correct: das erste
      wrong: [das letzte]
      help: [Suche in beiden Sätzen den großen Buchstaben.]
      solution: [Das erste Wort ist immer groß.]
  - id: hoeren-frage
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Welches Zeichen gehört ans Ende?
    figure: (Geburtstagstorte) @birthday-cake
    listen: Wann hast du Geburtstag?
    correct: Fragezeichen
    wrong: [Punkt, Ausrufezeichen]
    help:
      - Mit welchem Wort beginnt der gesprochene Satz?
      - Sollst du darauf antworten?
    solution:
      - „Wann hast du Geburtstag?“ ist eine Frage.
      - Ans Ende gehört ein **Fragezeichen**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist ein Fragewort?
      correct: wann
      wrong: [dann]
      help: [Viele Fragewörter beginnen mit W.]
      solution: [Mit „wann“ fragst du nach der Zeit.]

  - id: frage-oder-aussage
    difficulty: 2
    format: sorting
    prompt: Hier fehlen die Satzzeichen. Ist es eine Frage oder eine Aussage?
    isReadingTask: true
    groups:
      - { category: Frage @red-question-mark, items: [Kommst du mit, Wer ist da] }
      - { category: Aussage @speech-balloon, items: [Ich komme mit, Oma ist da] }
    help:
      - Auf welche Sätze erwartest du eine Antwort?
      - Fragen beginnen oft mit einem Fragewort oder mit dem Verb.
    solution:
      - "**Kommst du mit?** und **Wer ist da?** sind Fragen."
      - Die beiden anderen Sätze teilen etwas mit. Es sind Aussagen.
    altRoute:
      format: matchPairs
      prompt: Welche Antwort gehört zu welcher Frage?
      pairs: [["Kommst du mit?", Ich komme mit.], ["Wer ist da?", Oma ist da.]]
      help: [Suche gleiche Wörter in Frage und Antwort.]
      solution: [Die Fragen enden mit Fragezeichen. Die Antworten enden mit Punkt.]
  - id: fragewoerter-antworten
    difficulty: 2
    format: matchPairs
    prompt: Welche Antwort passt zu welchem Fragewort?
    pairs: [["Wer?", mein Opa @old-man-medium], ["Wo?", im Zelt @tent], ["Wann?", um drei Uhr @three-oclock]]
    help:
      - Bilde ganze Fragen, zum Beispiel „Wer kommt?“.
      - Gesucht sind eine Person, ein Ort und eine Zeit.
    solution:
      - "„Wer“ fragt nach einer Person: **mein Opa**."
      - "„Wo“ fragt nach dem Ort: **im Zelt**. „Wann“ fragt nach der Zeit: **um drei Uhr**."
    altRoute:
      format: singleChoice
      prompt: Wo schläfst du beim Camping?
      correct: im Zelt
      wrong: [um drei Uhr]
      help: [Gefragt ist nach einem Ort.]
      solution: [Auf „Wo?“ antwortest du mit einem Ort.]
  - id: frage-bauen
    difficulty: 2
    format: dragOrder
    prompt: Baue aus den Karten eine Frage.
    figure: (Pinguin) @penguin
    order: [Kann, ein, Pinguin, "fliegen?"]
    help:
      - Diese Frage beginnt mit einem Verb.
      - Die Karte mit dem Satzzeichen kommt ans Ende.
    solution:
      - Vorn steht das Verb „Kann“. Hinten steht das Fragezeichen.
      - Die Frage heißt **Kann ein Pinguin fliegen?**
    altRoute:
      format: singleChoice
      prompt: Welche Karte muss die letzte sein?
      correct: "fliegen?"
      wrong: [Kann, Pinguin]
      help: [Suche das Fragezeichen.]
      solution: [Das Fragezeichen beendet die Frage.]
  - id: gespraech-zeichen
    difficulty: 2
    format: clozeSelect
    prompt: Zwei Kinder unterhalten sich. Setze die Satzzeichen ein.
    figure: (Hund) @dog
    text: Wie heißt dein Hund_ Er heißt Flocke_
    gaps: [["((?|Fragezeichen))", "((.|Punkt))"], ["((.|Punkt))", "((?|Fragezeichen))"]]
    help:
      - Ein Kind kennt den Hund noch nicht.
      - Welcher Satz ist die Antwort auf den anderen?
    solution:
      - „Wie heißt dein Hund“ ist eine Frage. Sie bekommt ein **Fragezeichen**.
      - Die Antwort ist eine Aussage. Sie bekommt einen **Punkt**.
    altRoute:
      format: singleChoice
      prompt: Mit welchem Satz möchte jemand etwas erfahren?
      correct: Wie heißt dein Hund
      wrong: [Mein Hund heißt Flocke]
      help: [Suche ein Fragewort.]
      solution: [Der Satz mit „Wie“ ist die Frage.]
  - id: punkt-nach-frage
    difficulty: 2
    format: trueFalse
    prompt: Am Ende dieses Satzes steht das passende Zeichen.
    figure: { type: text, text: Warum ist die Banane krumm., picture: banana }
    answer: false
    help:
      - Was für ein Wort ist „Warum“?
      - Ein Punkt steht nach einer Aussage. Ist das hier eine?
    solution:
      - Mit „Warum“ beginnt eine Frage.
      - Statt des Punktes muss ein **Fragezeichen** stehen.
    altRoute:
      format: multipleChoice
      prompt: Welche Wörter sind Fragewörter?
      correct: [warum, wer]
      wrong: [krumm]
      help: [Fragewörter kannst du auch ganz allein als Frage sagen.]
      solution: [„Warum“ und „wer“ sind Fragewörter.]
  - id: fragezeichen-noetig
    difficulty: 2
    format: multipleChoice
    prompt: Welche Sätze brauchen ein Fragezeichen?
    figure: (Pizza) @pizza
    isReadingTask: true
    correct: [Hast du Hunger, Was essen wir]
    wrong: [Wir backen Pizza, Ich decke den Tisch]
    help:
      - Nicht jedes Wort mit W ist ein Fragewort.
      - Versuche, auf jeden Satz zu antworten.
    solution:
      - "**Was essen wir?** beginnt mit einem Fragewort."
      - "**Hast du Hunger?** beginnt mit dem Verb. Beides sind Fragen."
    altRoute:
      format: trueFalse
      prompt: Auf „Hast du Hunger“ kannst du mit Ja oder Nein antworten.
      answer: true
      help: [Stell dir den Satz vor dem Mittagessen vor.]
      solution: [Es ist eine Frage ohne Fragewort.]
  - id: warnung-ruf
    difficulty: 2
    format: clozeSelect
    prompt: Mama ruft laut eine Warnung. Welches Zeichen zeigt das?
    figure: (Auto) @automobile
    text: Halt, bleib stehen_
    gaps: [["((!|Ausrufezeichen))", "((.|Punkt))", "((?|Fragezeichen))"]]
    help:
      - Sprich den Satz so, als käme gerade ein Auto.
      - Dasselbe Zeichen steht hinter „Achtung“ und „Hilfe“.
    solution:
      - Mama fordert laut und dringend zu etwas auf.
      - Das zeigt das **Ausrufezeichen**.
    altRoute:
      format: singleChoice
      prompt: Welche Karte wird laut gerufen?
      isReadingTask: true
      correct: "Stopp!"
      wrong: ["Stopp?"]
      help: [Das gebogene Zeichen gehört zu einer Frage.]
      solution: [Der Strich mit dem Punkt zeigt einen Ruf.]
  - id: fragewort-einsetzen
    difficulty: 2
    format: singleChoice
    prompt: Welche Frage passt zu dieser Antwort?
    figure: { type: text, text: Weil es regnet., picture: umbrella-with-rain-drops }
    correct: "Warum bleibst du hier?"
    wrong: ["Wann kommst du zu mir?", "Wo ist dein Schirm?"]
    help:
      - Die Antwort beginnt mit „Weil“.
      - Nennt sie eine Zeit, einen Ort oder einen Grund?
    solution:
      - Mit „weil“ nennst du einen Grund.
      - "Nach einem Grund fragst du so: **Warum bleibst du hier?**"
    altRoute:
      format: matchPairs
      prompt: Welche Antwort passt?
      pairs: [["Wann?", morgen früh], ["Warum?", weil ich müde bin]]
      help: [Eine Antwort nennt eine Zeit.]
      solution: [Auf „Warum?“ antwortest du mit „weil“.]

  - id: satzgrenze-finden
    difficulty: 3
    format: tapImage
    prompt: Das sind zwei Sätze. Nach welchem Wort fehlt der Punkt?
    figure: { type: wordCards, words: [Emma, hat, ein, Pony, es, heißt, Blitz.], picture: horse }
    answer: [Pony]
    help:
      - Lies laut. Wo machst du von selbst eine Pause?
      - Der erste Satz sagt, was Emma hat.
    solution:
      - Der erste Gedanke endet nach **Pony**.
      - "So ist es richtig: Emma hat ein Pony. Es heißt Blitz."
    altRoute:
      format: singleChoice
      prompt: Was ist ein ganzer Satz?
      correct: Emma hat ein Pony.
      wrong: [Emma hat ein., Emma hat ein Pony es.]
      help: [Es darf kein Wort fehlen und keines übrig sein.]
      solution: [„Emma hat ein Pony“ ist vollständig.]
  - id: punkte-fehlen
    difficulty: 3
    format: numberInput
    prompt: Hier fehlen alle Punkte. Wie viele Sätze sind es?
    figure: { type: text, text: Es schneit Wir holen den Schlitten Dann sausen wir los Das macht Spaß, picture: sled }
    answer: 4
    help:
      - Suche großgeschriebene Wörter, die keine Nomen sind. Dort beginnt ein Satz.
      - Jeder dieser Sätze hat genau ein Verb.
    solution:
      - Es schneit. Wir holen den Schlitten. Dann sausen wir los. Das macht Spaß.
      - Es sind **4** Sätze.
    altRoute:
      format: tapImage
      prompt: Tippe die beiden Satzanfänge an.
      figure: { type: wordCards, words: [Es, schneit, Wir, holen, den, Schlitten] }
      answer: [Es, Wir]
      help: [„Schlitten“ ist ein Nomen. Es beginnt auch mitten im Satz groß.]
      solution: [Die Sätze beginnen mit „Es“ und „Wir“.]
  - id: aussage-zur-frage
    difficulty: 3
    format: sequenceRhythm
    prompt: Stelle den Satz so um, dass eine Frage entsteht.
    figure: { type: text, text: Der Affe mag Nüsse., picture: monkey }
    isReadingTask: true
    pads: [Affe, Nüsse., der, "Nüsse?", Mag]
    answer: [Mag, der, Affe, "Nüsse?"]
    help:
      - Das Verb wandert an den Anfang.
      - Ein Wort gibt es zweimal. Achte auf sein Satzzeichen.
    solution:
      - Das Verb steht jetzt vorn. Aus dem Punkt wird ein Fragezeichen.
      - Die Frage heißt **Mag der Affe Nüsse?**
    altRoute:
      format: tapImage
      prompt: Tippe das Verb an. Damit beginnt später die Frage.
      figure: { type: wordCards, words: [Der, Affe, mag, Nüsse.] }
      answer: [mag]
      help: [Es ist das einzige kleingeschriebene Wort.]
      solution: [Das Verb heißt „mag“.]
  - id: gleiche-woerter
    difficulty: 3
    format: matchPairs
    prompt: Gleiche Wörter, anderes Zeichen. Wie wird der Satz gesprochen?
    figure: (Schneeflocke) @snowflake
    isReadingTask: true
    pairs: [[Es schneit., ruhig erzählt], ["Es schneit?", erstaunt gefragt], ["Es schneit!", laut gejubelt]]
    help:
      - Nur das Zeichen am Ende verrät hier den Ton.
      - Lies den Satz dreimal vor wie im Theater.
    solution:
      - Mit Punkt wird **ruhig erzählt**, mit Fragezeichen **erstaunt gefragt**.
      - Mit Ausrufezeichen wird **laut gejubelt**.
    altRoute:
      format: singleChoice
      prompt: Du jubelst über ein Tor. Wie schreibst du das?
      isReadingTask: true
      correct: "Tor!"
      wrong: ["Tor?"]
      help: [Du bist ganz sicher und rufst laut.]
      solution: [Zum Jubeln gehört das Ausrufezeichen.]
  - id: alles-richtig
    difficulty: 3
    format: singleChoice
    prompt: Wo stimmen Satzanfang und Satzzeichen?
    figure: (Wecker) @alarm-clock
    isReadingTask: true
    correct: "Wie spät ist es?"
    wrong: ["wie spät ist es?", Wie spät ist es., wie spät ist es.]
    help:
      - Prüfe bei jeder Karte zuerst den ersten Buchstaben.
      - Jemand möchte die Uhrzeit wissen. Welches Zeichen braucht das?
    solution:
      - Der Satz beginnt groß. Als Frage endet er mit einem Fragezeichen.
      - Richtig ist **Wie spät ist es?**
    altRoute:
      format: trueFalse
      prompt: Eine Frage darf mit einem kleinen Buchstaben beginnen.
      answer: false
      help: [Auch eine Frage ist ein Satz.]
      solution: [Jeder Satz beginnt mit einem großen Buchstaben.]
  - id: drei-zeichen
    difficulty: 3
    format: clozeSelect
    prompt: Tim schreit auf. Mama fragt. Tim antwortet ruhig. Setze die Satzzeichen ein.
    text: Aua_ Was ist denn los_ Ich habe mich gestochen_
    gaps:
      - ["((!|Ausrufezeichen))", "((?|Fragezeichen))", "((.|Punkt))"]
      - ["((?|Fragezeichen))", "((!|Ausrufezeichen))", "((.|Punkt))"]
      - ["((.|Punkt))", "((?|Fragezeichen))", "((!|Ausrufezeichen))"]
    help:
      - Spiele das Gespräch mit zwei Stimmen nach.
      - Wer schreit auf? Wer will etwas wissen? Wer erklärt?
    solution:
      - „Aua“ ist ein Ausruf mit **Ausrufezeichen**.
      - Dann folgt eine Frage mit **Fragezeichen** und die Antwort mit **Punkt**.
    altRoute:
      format: matchPairs
      prompt: Was ist das?
      pairs: [[Aua, ein Ausruf], [Was ist denn los, eine Frage]]
      help: [Was sagst du bei einem plötzlichen Schmerz?]
      solution: [„Aua“ wird gerufen. Mit „Was“ beginnt die Frage.]
  - id: zeichen-reparieren
    difficulty: 3
    format: tapImage
    prompt: Hinter einem Wort passt das Satzzeichen nicht. Tippe das Wort an.
    figure: { type: wordCards, words: ["Hurra!", Wir, zelten., Wo, ist, die, Lampe.], picture: tent }
    answer: ["#7"]
    help:
      - Hier stehen ein Ausruf und zwei Sätze. Prüfe sie einzeln.
      - Ein Satz beginnt mit einem Fragewort. Wie endet er?
    solution:
      - „Wo ist die Lampe“ ist eine Frage.
      - Hinter **Lampe** gehört darum ein Fragezeichen.
    altRoute:
      format: singleChoice
      prompt: Welcher der beiden Sätze ist eine Frage?
      correct: Wo ist die Lampe
      wrong: [Wir zelten im Garten]
      help: [Jemand sucht etwas.]
      solution: [Mit „Wo“ beginnt eine Frage.]
  - id: fragen-im-aussagesatz
    difficulty: 3
    format: trueFalse
    prompt: Dieser Satz braucht ein Fragezeichen, weil „fragt“ darin steht.
    figure: { type: text, text: Mats fragt seine Lehrerin, picture: woman-teacher-medium-dark }
    answer: false
    help:
      - Sollst du auf diesen Satz antworten?
      - Vergleiche mit dem Satz „Mats grüßt seine Lehrerin“.
    solution:
      - Der Satz erzählt nur, was Mats tut.
      - Er ist eine Aussage und endet mit einem **Punkt**.
    altRoute:
      format: singleChoice
      prompt: Auf welchen Satz kann die Lehrerin antworten?
      correct: Darf ich vorlesen
      wrong: [Mats fragt sie etwas]
      help: [Wozu passt die Antwort „Ja“?]
      solution: [Nur „Darf ich vorlesen“ ist selbst eine Frage.]
