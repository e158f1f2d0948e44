title: Wörtliche Rede
order: 9
picture: speech-balloon
competenceArea: Schreiben
prerequisites: [german-2-satzzeichen]
exercises:
  - id: sprechblase-baer
    difficulty: 1
    format: singleChoice
    prompt: Was würde in der Sprechblase des Bären stehen?
    figure: { type: text, text: "Der Bär brummt: „Ich habe Hunger.“", picture: bear }
    correct: Ich habe Hunger.
    wrong: [Der Bär brummt., Der Bär hat Hunger.]
    help:
      - In eine Sprechblase kommen nur die gesprochenen Wörter.
      - Suche im Satz die kleinen Striche unten und oben.
    solution:
      - Zwischen den Anführungszeichen (Redezeichen) steht die wörtliche Rede.
      - "Der Bär sagt: **Ich habe Hunger.**"
    altRoute:
      format: clozeSelect
      prompt: Der Bär spricht von sich selbst. Wie beginnt er?
      text: _ habe Hunger.
      gaps: [[Ich, Er]]
      help: [Wie sagst du es vor dem Mittagessen?]
      solution: ["Er sagt: „Ich habe Hunger.“"]
  - id: rede-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe alle Wörter an, die der Papagei spricht.
    figure: { type: wordCards, words: [Der, Papagei, "ruft:", „Guten, Morgen!“], picture: parrot }
    answer: ["#4", "#5"]
    help:
      - Der Doppelpunkt kündigt an, dass jetzt jemand redet.
      - Was hörst du, wenn du neben dem Vogel stehst?
    solution:
      - „Der Papagei ruft“ ist der Begleitsatz.
      - Die wörtliche Rede heißt **Guten Morgen!**
    altRoute:
      format: singleChoice
      prompt: Wie begrüßt dich ein sprechender Papagei?
      correct: Guten Morgen!
      wrong: [Der Papagei ruft.]
      help: [Suche den Gruß.]
      solution: [Nur den Gruß spricht er wirklich.]
  - id: wer-spricht
    difficulty: 1
    format: singleChoice
    prompt: Wer spricht hier?
    figure: { type: text, text: "Die Maus fragt den Frosch: „Wo ist die Ente?“" }
    correct: Maus @mouse
    wrong: [Frosch @frog, Ente @duck]
    help:
      - Die Antwort steht vor dem Doppelpunkt.
      - Ein Tier fragt, eines hört zu und eines wird gesucht.
    solution:
      - Der Begleitsatz verrät, wer spricht.
      - Dort steht, dass die **Maus** fragt.
    altRoute:
      format: tapImage
      prompt: Wer fragt? Tippe es an.
      figure: { type: wordCards, words: [Die Maus, fragt, den Frosch.] }
      answer: ["#1"]
      help: [Das Tier steht vor dem Verb.]
      solution: [Die Maus stellt die Frage.]
  - id: zeichen-namen
    difficulty: 1
    format: matchPairs
    prompt: Diese Zeichen brauchst du bei der wörtlichen Rede. Wie heißen sie?
    isReadingTask: true
    pairs: [[":", Doppelpunkt], ["„ “", Anführungszeichen], ["?", Fragezeichen], ["!", Ausrufezeichen]]
    help:
      - Ein Name beschreibt genau, wie das Zeichen aussieht.
      - Die kleinen Striche nennt man auch Gänsefüßchen.
    solution:
      - Zwei Punkte übereinander sind ein **Doppelpunkt**. Die **Anführungszeichen** rahmen die Rede ein.
      - Das **Fragezeichen** hat einen Bogen, das **Ausrufezeichen** einen geraden Strich.
    altRoute:
      format: numberInput
      prompt: Aus wie vielen Punkten besteht das Zeichen hinter „sagt“?
      figure: { type: text, text: "Ben sagt:" }
      answer: 2
      help: [Sie stehen übereinander.]
      solution: [Es sind 2. Darum heißt es Doppelpunkt.]
  - id: doppelpunkt-setzen
    difficulty: 1
    format: clozeSelect
    prompt: Welches Zeichen gehört hinter den Begleitsatz?
    figure: (Oma) @old-woman-medium-dark
    text: Oma sagt_ „Der Kuchen ist fertig.“
    gaps: [["((:|Doppelpunkt))", "((.|Punkt))", "((?|Fragezeichen))"]]
    help:
      - Nach „Oma sagt“ ist der Satz noch nicht zu Ende.
      - Gesucht ist ein Zeichen, das die Rede ankündigt.
    solution:
      - Der Begleitsatz „Oma sagt“ steht vorn.
      - Dann folgt ein **Doppelpunkt**.
    altRoute:
      format: trueFalse
      prompt: In diesem Beispiel steht vor der Rede ein Doppelpunkt.
      figure: { type: text, text: "Opa sagt: „Danke.“" }
      answer: true
      help: [Schau hinter das Verb.]
      solution: [Der Doppelpunkt kündigt die Rede an.]
  - id: begleitsatz-oder-rede
    difficulty: 1
    format: sorting
    prompt: Begleitsatz oder wörtliche Rede? Sortiere.
    groups:
      - { category: Begleitsatz, items: ["Mia fragt:", "Papa ruft:", "Er flüstert:"] }
      - { category: Rede, items: [„Wer ist da?“, „Komm her!“, „Gute Nacht.“] }
    help:
      - Ein Begleitsatz sagt, wer spricht und wie.
      - Welche Karten könnten in einer Sprechblase stehen?
    solution:
      - Die Karten mit Doppelpunkt sind **Begleitsätze**.
      - Die Karten mit Anführungszeichen sind **wörtliche Rede**.
    altRoute:
      format: singleChoice
      prompt: Was hörst du, wenn Papa dich ruft?
      correct: Komm her!
      wrong: [Papa ruft.]
      help: [Er möchte dich bei sich haben.]
      solution: [„Komm her!“ ist die wörtliche Rede.]
  - id: unten-oben
    difficulty: 1
    format: trueFalse
    prompt: Am Anfang der Rede stehen die Anführungszeichen unten, am Ende oben.
    figure: { type: text, text: "Die Eule sagt: „Ich bin wach.“", picture: owl }
    answer: true
    help:
      - Schau vor das Wort „Ich“.
      - Vergleiche mit den Strichen hinter dem Punkt.
    solution:
      - Die Zeichen **unten** öffnen die Rede.
      - Die Zeichen **oben** schließen sie.
    altRoute:
      format: singleChoice
      prompt: Wo stehen die Striche vor dem H?
      figure: { type: text, text: „Hallo!“ }
      correct: unten
      wrong: [oben]
      help: [Sind sie am Fuß oder am Kopf des Buchstabens?]
      solution: [Am Anfang stehen sie unten.]
  - id: rede-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre zu. Welche Wörter ruft die Trainerin?
    figure: (Fußball) @soccer-ball
    listen: "Die Trainerin ruft: Lauf zum Tor!"
    correct: Lauf zum Tor!
    wrong: [Die Trainerin ruft., Lauf zum Ball!]
    help:
      - Zuerst hörst du, wer spricht.
      - Merke dir alles nach der kleinen Pause.
    solution:
      - „Die Trainerin ruft“ begleitet die Rede nur.
      - "Sie selbst ruft: **Lauf zum Tor!**"
    altRoute:
      format: listenAndChoose
      prompt: Jetzt hörst du nur die Rede. Wohin soll das Kind laufen?
      listen: Lauf zum Tor!
      correct: Tor @goal-net
      wrong: [Ball @soccer-ball]
      help: [Achte auf das letzte Wort.]
      solution: [Es soll zum Tor laufen.]
  - id: redezeichen-setzen
    difficulty: 2
    format: clozeSelect
    prompt: Setze die Anführungszeichen (Redezeichen) ein.
    figure: (Schneeflocke) @snowflake
    isReadingTask: true
    text: "Emre ruft: _Es schneit!_"
    gaps: [["„", "“"], ["“", "„"]]
    help:
      - Die erste Lücke öffnet die Rede, die zweite schließt sie.
      - Stell dir eine Treppe vor, die du beim Sprechen hinaufgehst.
    solution:
      - Vor „Es“ stehen die Zeichen **unten**.
      - Nach dem Ausrufezeichen stehen sie **oben**.
    altRoute:
      format: singleChoice
      prompt: Wo stehen die Striche am Ende dieser Rede?
      figure: { type: text, text: „Hurra!“ }
      correct: oben
      wrong: [unten]
      help: [Schau hinter das Ausrufezeichen.]
      solution: [Am Ende stehen sie oben.]
  - id: redeverben
    difficulty: 2
    format: matchPairs
    prompt: Welcher Begleitsatz passt zu welcher Rede?
    pairs: [["Lea fragt:", „Wie spät ist es?“], ["Lea jubelt:", „Gewonnen!“], ["Lea jammert:", „Mein Fuß tut weh.“], ["Lea warnt:", „Pass auf!“]]
    help:
      - Sprich jede Rede mit der passenden Stimme.
      - Wann freut sich Lea, wann hat sie Schmerzen, wann droht Gefahr?
    solution:
      - Lea **fragt** nach der Zeit und **jubelt** über den Sieg.
      - Sie **jammert** über den Fuß und **warnt** mit „Pass auf!“.
    altRoute:
      format: singleChoice
      prompt: Welches Gesicht passt zu „jubeln“?
      correct: (fröhlich) @partying-face
      wrong: [(traurig) @crying-face]
      help: [Fans jubeln nach einem Tor.]
      solution: [Man jubelt vor Freude.]
  - id: redesatz-bauen
    difficulty: 2
    format: dragOrder
    prompt: Baue den Satz. Der Begleitsatz steht vorn.
    figure: (Brille) @glasses
    order: [Opa, "fragt:", „Wo, ist, meine, Brille?“]
    help:
      - Sage zuerst, wer spricht, und lege dann die Karte mit dem Doppelpunkt.
      - Die Anführungszeichen zeigen dir das erste und das letzte Wort der Frage.
    solution:
      - Auf den Begleitsatz folgt die Rede.
      - "**Opa fragt: „Wo ist meine Brille?“**"
    altRoute:
      format: dragOrder
      prompt: Baue erst nur die Frage. Beginne mit dem Fragewort.
      order: [Wo, ist, meine Brille?]
      help: [Das Verb kommt als Zweites.]
      solution: [Wo ist meine Brille?]
  - id: richtig-gesetzt
    difficulty: 2
    format: singleChoice
    prompt: Wo stehen alle Zeichen an der richtigen Stelle?
    isReadingTask: true
    correct: "Ida sagt: „Ich komme mit.“"
    wrong: ["„Ida sagt: Ich komme mit.“", "„Ida sagt“: Ich komme mit."]
    help:
      - Welche Wörter spricht Ida wirklich aus?
      - Nur diese Wörter dürfen eingerahmt sein.
    solution:
      - Der Begleitsatz bleibt außerhalb der Anführungszeichen.
      - "**Ida sagt: „Ich komme mit.“**"
    altRoute:
      format: tapImage
      prompt: Welcher Teil gehört in die Sprechblase?
      figure: { type: wordCards, words: [Ida sagt, Ich komme mit], picture: speech-balloon }
      answer: ["#2"]
      help: [Ida nennt ihren eigenen Namen nicht.]
      solution: [Nur „Ich komme mit“ bekommt Anführungszeichen.]
  - id: fluestern
    difficulty: 2
    format: clozeSelect
    prompt: Das Baby soll nicht aufwachen. Welches Verb passt?
    figure: (Finger vor dem Mund) @shushing-face
    text: "Mama _: „Es ist gerade eingeschlafen.“"
    gaps: [[flüstert, brüllt, fragt]]
    help:
      - Wie laut darf Mama jetzt sein?
      - Am Ende der Rede steht kein Fragezeichen.
    solution:
      - Das Verb im Begleitsatz zeigt, wie jemand spricht.
      - Mama spricht ganz leise. Sie **flüstert**.
    altRoute:
      format: dragOrder
      prompt: Ordne die Verben. Beginne mit dem leisesten.
      order: [flüstern, sprechen, brüllen]
      help: [Wie verrätst du ein Geheimnis?]
      solution: [Flüstern ist am leisesten.]
  - id: rede-klein-begonnen
    difficulty: 2
    format: trueFalse
    prompt: In diesem Satz ist alles richtig geschrieben.
    figure: { type: text, text: "Jonas sagt: „heute gehe ich zelten.“", picture: tent }
    isReadingTask: true
    answer: false
    help:
      - Die Zeichen stimmen. Prüfe jetzt die Buchstaben.
      - Mit der Rede fängt ein eigener Satz an.
    solution:
      - Das erste Wort der wörtlichen Rede schreibst du groß.
      - "Jonas sagt: „**Heute** gehe ich zelten.“"
    altRoute:
      format: clozeSelect
      prompt: Wie beginnt ein Satz?
      isReadingTask: true
      text: _ gehe ich zelten.
      gaps: [[Heute, heute]]
      help: [Denke an die Regel für Satzanfänge.]
      solution: [Satzanfänge sind groß. Das gilt auch in der Rede.]
  - id: schlusszeichen-frage
    difficulty: 2
    format: clozeSelect
    prompt: Welches Zeichen fehlt am Ende der Rede?
    figure: (Eis) @soft-ice-cream
    isReadingTask: true
    text: "Lina möchte wissen: „Was kostet ein Eis_“"
    gaps: [["?", ".", ":"]]
    help:
      - Erwartet Lina eine Antwort?
      - Das erste Wort der Rede verrät die Satzart.
    solution:
      - Lina stellt eine Frage.
      - Das **Fragezeichen** steht noch vor den Anführungszeichen oben.
    altRoute:
      format: singleChoice
      prompt: Was tut Lina, wenn sie etwas wissen möchte?
      correct: Sie fragt.
      wrong: [Sie antwortet.]
      help: [Sie kennt den Preis noch nicht.]
      solution: [Sie fragt. Dazu gehört ein Fragezeichen.]
  - id: gesprochene-woerter
    difficulty: 2
    format: numberInput
    prompt: Wie viele Wörter spricht der Zauberer?
    figure: { type: text, text: "Der alte Zauberer murmelt: „Wo steckt mein Rabe?“ Dann sucht er weiter.", picture: man-mage-light }
    answer: 4
    help:
      - Beginne bei den Anführungszeichen unten zu zählen.
      - Den letzten Satz sagt nicht der Zauberer.
    solution:
      - Die Rede heißt „Wo steckt mein Rabe?“.
      - Das sind **4** Wörter.
    altRoute:
      format: singleChoice
      prompt: Welchen Satz sagt der Zauberer selbst?
      correct: Wo steckt mein Rabe?
      wrong: [Dann sucht er weiter.]
      help: [Von seinem Vogel sagt er „mein“.]
      solution: [Er spricht nur die Frage.]
  - id: zeichenfolge
    difficulty: 3
    format: sequenceRhythm
    prompt: Hier fehlen vier Zeichen. Tippe sie in der richtigen Reihenfolge.
    figure: { type: text, text: "Nora fragt\nSpielst du mit" }
    isReadingTask: true
    pads: ["“", "?", ":", ".", "„"]
    answer: [":", "„", "?", "“"]
    help:
      - Erst wird die Rede angekündigt, dann geöffnet.
      - Das Satzzeichen der Frage gehört noch in die Rede hinein.
    solution:
      - Auf den Doppelpunkt folgen die Zeichen unten, am Ende Fragezeichen und Zeichen oben.
      - "**Nora fragt: „Spielst du mit?“**"
    altRoute:
      format: singleChoice
      prompt: Was steht in diesem Beispiel ganz am Ende?
      figure: { type: text, text: "Tim fragt: „Wann?“" }
      correct: Anführungszeichen
      wrong: [Fragezeichen]
      help: [Schau ganz nach rechts.]
      solution: [Zuletzt kommen die Anführungszeichen oben.]
  - id: begleitsatz-hinten
    difficulty: 3
    format: tapImage
    prompt: Ein Begleitsatz kann auch hinten stehen. Tippe alle seine Wörter an.
    figure: { type: wordCards, words: [„Der, Hund, "bellt“,", sagt, die, Nachbarin.] }
    answer: ["#4", "#5", "#6"]
    help:
      - Lass alles weg, was zwischen den Anführungszeichen steht.
      - Welcher Teil erzählt, wer hier redet?
    solution:
      - „Der Hund bellt“ ist die wörtliche Rede.
      - Nach dem Komma folgt der Begleitsatz **sagt die Nachbarin**.
    altRoute:
      format: singleChoice
      prompt: Wer spricht?
      figure: { type: text, text: "Die Nachbarin sagt: „Der Hund bellt.“" }
      correct: die Nachbarin
      wrong: [der Hund]
      help: [Lies bis zum Doppelpunkt.]
      solution: [Die Nachbarin spricht. Sie steht im Begleitsatz.]
  - id: in-rede-verwandeln
    difficulty: 3
    format: singleChoice
    prompt: Milan ist müde und sagt das auch. Wie heißt es in wörtlicher Rede?
    figure: (gähnendes Gesicht) @yawning-face
    correct: "Milan sagt: „Ich bin müde.“"
    wrong: ["Milan sagt: „Er ist müde.“", "Milan sagt, dass er müde ist."]
    help:
      - Spiele Milan. Welche Worte kommen aus deinem Mund?
      - Genau diese Worte brauchen Anführungszeichen.
    solution:
      - Von sich selbst spricht Milan mit „ich“.
      - "**Milan sagt: „Ich bin müde.“**"
    altRoute:
      format: clozeSelect
      prompt: Du gähnst. Was sagst du über dich?
      text: _ müde.
      gaps: [[Ich bin, Er ist]]
      help: [Mit „er“ meinst du jemand anderen.]
      solution: ["Du sagst: „Ich bin müde.“"]
  - id: zeichen-aendern-sinn
    difficulty: 3
    format: singleChoice
    prompt: Achte auf die Zeichen. Wer hat gewonnen?
    figure: { type: text, text: "„Paul“, ruft Anna, „hat gewonnen!“", picture: trophy }
    correct: Paul
    wrong: [Anna, beide]
    help:
      - Der Begleitsatz steht hier mitten in der Rede.
      - Lies nur die eingerahmten Teile hintereinander.
    solution:
      - "Anna ruft: „Paul hat gewonnen!“"
      - Gewonnen hat also **Paul**.
    altRoute:
      format: tapImage
      prompt: Welche Karte hat keine Anführungszeichen?
      figure: { type: wordCards, words: ["„Paul“,", "ruft Anna,", „hat gewonnen!“] }
      answer: ["#2"]
      help: [Suche die Karte ohne Striche oben.]
      solution: [„Ruft Anna“ ist der Begleitsatz. Anna spricht nur.]
  - id: was-fehlt-hier
    difficulty: 3
    format: multipleChoice
    prompt: Welche zwei Zeichen fehlen in diesem Satz?
    figure: { type: text, text: Der Pirat ruft „Land in Sicht!, picture: desert-island }
    correct: [Doppelpunkt, Anführungszeichen oben]
    wrong: [Anführungszeichen unten, Fragezeichen]
    help:
      - Prüfe die Stelle nach dem Begleitsatz.
      - Wird die Rede geöffnet und auch wieder geschlossen?
    solution:
      - Nach „ruft“ fehlt der **Doppelpunkt**, am Ende fehlen die **Anführungszeichen oben**.
      - "Der Pirat ruft: „Land in Sicht!“"
    altRoute:
      format: trueFalse
      prompt: Diese Rede wird am Ende mit Anführungszeichen geschlossen.
      figure: { type: text, text: „Land in Sicht! }
      answer: false
      help: [Was steht hinter dem Ausrufezeichen?]
      solution: [Dort fehlen die Zeichen oben.]
  - id: gespraech-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Der Bäcker spricht mit Pia. Ordne das Gespräch und beginne mit seiner ersten Frage.
    figure: (Brot) @bread
    order: ["Er fragt: „Was möchtest du?“", "Pia antwortet: „Ein Brot.“", "Er fragt nach: „Welches?“", "Pia erklärt: „Das helle.“"]
    help:
      - Der Bäcker und Pia wechseln sich ab.
      - Nachfragen kann er erst, wenn Pia einen Wunsch genannt hat.
    solution:
      - Auf **Was möchtest du?** folgt **Ein Brot.**
      - Auf die Nachfrage **Welches?** folgt **Das helle.**
    altRoute:
      format: singleChoice
      prompt: Pia hat ein Brot verlangt. Was fragt der Bäcker jetzt?
      correct: Welches?
      wrong: [Was möchtest du?]
      help: [Im Regal liegen viele Brote.]
      solution: [Er fragt nach der Sorte.]
  - id: braucht-redezeichen
    difficulty: 3
    format: multipleChoice
    prompt: In welchen Sätzen fehlen Anführungszeichen?
    correct: ["Ole ruft: Warte auf mich!", "Mama fragt: Bist du satt?"]
    wrong: [Ole ruft seinen Hund., Mama fragt nach dem Weg.]
    help:
      - Nicht nach jedem „ruft“ oder „fragt“ folgt eine Rede.
      - Wo erfährst du Wort für Wort, was gesprochen wird?
    solution:
      - "**Warte auf mich!** und **Bist du satt?** werden genau so gesprochen."
      - Die anderen Sätze berichten nur, dass jemand ruft oder fragt.
    altRoute:
      format: singleChoice
      prompt: Was passt in Oles Sprechblase?
      figure: (Sprechblase) @speech-balloon
      correct: Warte auf mich!
      wrong: [seinen Hund]
      help: [Rufe beides einmal selbst.]
      solution: [Nur „Warte auf mich!“ ist wörtliche Rede.]
  - id: nachgestellt-komma
    difficulty: 3
    format: singleChoice
    prompt: Schau dir das Beispiel an. Welcher Satz ist genauso gebaut?
    figure: { type: text, title: Beispiel, text: "„Kommst du?“, fragt Leo." }
    isReadingTask: true
    correct: "„Hilfst du mir?“, fragt Eda."
    wrong: ["„Hilfst du mir?“: fragt Eda.", "„Hilfst du mir, fragt Eda?“"]
    help:
      - Wo endet im Beispiel die Rede?
      - Vergleiche das Zeichen direkt vor „fragt“.
    solution:
      - Steht der Begleitsatz hinten, trennt ihn ein Komma von der Rede.
      - "**„Hilfst du mir?“, fragt Eda.**"
    altRoute:
      format: singleChoice
      prompt: Welches Zeichen steht direkt vor „fragt“?
      figure: { type: text, text: "„Kommst du?“, fragt Leo." }
      correct: ein Komma
      wrong: [ein Doppelpunkt]
      help: [Es ist ein kleiner Strich auf der Linie.]
      solution: [Vor dem Begleitsatz steht ein Komma.]
