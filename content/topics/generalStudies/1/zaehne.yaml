title: Zähne
order: 8
picture: tooth
competenceArea: Naturwissenschaftliche Perspektive
prerequisites: [generalStudies-1-obst-und-gemuese]
exercises:
  - id: womit-putzen
    difficulty: 1
    format: singleChoice
    prompt: Womit putzt du deine Zähne?
    correct: (Zahnbürste) @toothbrush
    wrong: [(Pinsel) @paintbrush, (Schwamm) @sponge]
    help:
      - Es steht im Bad in einem Becher.
      - Auf seine Borsten kommt die Zahnpasta.
    solution:
      - Du putzt mit der **Zahnbürste**.
      - Ihre Borsten kommen auch in kleine Rillen.
    altRoute:
      format: singleChoice
      prompt: Was gehört auf diese Bürste?
      figure: (Zahnbürste) @toothbrush
      correct: Zahnpasta
      wrong: [Wasserfarbe]
      help: [Es kommt aus einer Tube und schäumt.]
      solution: [Auf die Zahnbürste gehört **Zahnpasta**.]
  - id: wurzel-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf die Zahnwurzel.
    figure: { type: diagram, picture: tooth-outside }
    answer: [Zahnwurzel]
    help:
      - Denk an die Wurzeln von einem Baum.
      - Diesen Teil kannst du im Spiegel nicht sehen.
    solution:
      - Die **Zahnwurzel** steckt tief im Kiefer.
      - Sie hält den Zahn fest.
    altRoute:
      format: tapImage
      prompt: Wo hat der Baum seine Wurzeln? Tippe darauf.
      figure: { type: diagram, picture: tree, regions: [Krone, Wurzel] }
      answer: [Wurzel]
      help: [Sie halten ihn im Boden.]
      solution: [Die **Wurzeln** stecken im Boden. Beim Zahn stecken sie im Kiefer.]
  - id: schneidezaehne-finden
    difficulty: 1
    format: tapImage
    prompt: Mit welchen Zähnen beißt du ab? Tippe darauf.
    figure: { type: diagram, picture: milk-teeth, regions: [Backenzähne links, Backenzähne rechts, Schneidezähne] }
    answer: [Schneidezähne]
    help:
      - Stell dir vor, du beißt in ein Brot.
      - Welche Zähne sitzen gleich hinter den Lippen?
    solution:
      - Du beißt mit den **Schneidezähnen** ab.
      - Sie sitzen ganz vorn und haben eine scharfe Kante.
    altRoute:
      format: singleChoice
      prompt: Welche Zähne berühren beim Abbeißen den Apfel?
      figure: (Apfel) @red-apple
      correct: die vorderen
      wrong: [die hinteren]
      help: [Der ganze Apfel passt nicht in den Mund.]
      solution: [Die **vorderen** Zähne beißen ab.]
  - id: gut-fuer-zaehne
    difficulty: 1
    format: sorting
    prompt: Was ist gut für die Zähne? Sortiere.
    groups:
      - { category: gut @thumbs-up, items: [(Karotte) @carrot, (Wasser) @drinking-water, (Gurke) @cucumber] }
      - { category: nicht gut @thumbs-down, items: [(Lutscher) @lollipop, (Schokolade) @chocolate-bar] }
    help:
      - Zucker schadet den Zähnen.
      - Suche zuerst die Süßigkeiten.
    solution:
      - Karotte, Gurke und Wasser sind **gut** für die Zähne.
      - Lutscher und Schokolade haben viel Zucker. Das ist **nicht gut** für sie.
    altRoute:
      format: singleChoice
      prompt: Was ist süß und klebt an den Zähnen?
      correct: Lutscher @lollipop
      wrong: [Gurke @cucumber]
      help: [Wovon bekommst du klebrige Finger?]
      solution: [Der **Lutscher** klebt. Er ist aus Zucker.]
  - id: wackelzahn
    difficulty: 1
    format: trueFalse
    prompt: Milchzähne fallen aus und machen Platz für neue Zähne.
    figure: (Zahn) @tooth
    answer: true
    help:
      - Viele Kinder in deiner Klasse haben Zahnlücken.
      - Bleiben diese Lücken für immer?
    solution:
      - Der Satz stimmt. Die ersten Zähne heißen **Milchzähne**.
      - Nach ihnen kommen die bleibenden Zähne.
    altRoute:
      format: singleChoice
      prompt: Ein Milchzahn wackelt immer stärker. Was passiert bald?
      correct: Er fällt aus.
      wrong: [Er wird größer.]
      help: [Woher kommen Zahnlücken?]
      solution: [Er **fällt aus**. Der neue Zahn wartet schon.]
  - id: wann-putzen
    difficulty: 1
    format: multipleChoice
    prompt: Wann sollst du jeden Tag Zähne putzen?
    correct: [am Morgen @sunrise-over-mountains, vor dem Schlafen @bed]
    wrong: [vor dem Abendessen @fork-and-knife-with-plate, mitten in der Nacht @night-with-stars]
    help:
      - Du putzt mindestens zweimal am Tag.
      - Denk an den Anfang und an das Ende des Tages.
    solution: [Du putzt **am Morgen** und abends **vor dem Schlafen**., Abends putzt du erst nach dem Essen. So bleiben die Zähne nachts sauber.]
    altRoute:
      format: trueFalse
      prompt: Einmal in der Woche Zähne putzen reicht.
      figure: (Zahnbürste) @toothbrush
      answer: false
      help: [Wie oft isst du etwas?]
      solution: [Der Satz stimmt nicht. Zähne brauchen morgens und abends Pflege.]
  - id: zahnarzt-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Wer spricht hier?
    listen: Mach bitte den Mund weit auf. Ich schaue mit meinem kleinen Spiegel hinein.
    correct: Zahnärztin @woman-health-worker-medium-dark
    wrong: [Lehrerin @woman-teacher-light, Köchin @woman-cook-medium]
    help:
      - Achte darauf, wohin die Frau schaut.
      - Bei ihr liegst du auf einem großen Stuhl.
    solution:
      - Die **Zahnärztin** prüft, ob alle Zähne gesund sind.
      - Mit dem Spiegel sieht sie auch die Rückseite.
    altRoute:
      format: singleChoice
      prompt: Was untersucht eine Zahnärztin?
      correct: Mund @mouth
      wrong: [Fuß @foot-medium]
      help: [Wo sind deine Zähne?]
      solution: [Sie schaut in den **Mund**.]
  - id: backenzahn-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Welcher Zahn ist ein Backenzahn?
    correct: (breiter Zahn) @tooth-molar
    wrong: [(spitzer Zahn) @tooth-canine, (schmaler Zahn) @tooth-incisor]
    help:
      - Fühle mit der Zunge ganz hinten im Mund.
      - Er hat oben mehrere kleine Hügel.
    solution:
      - Der Backenzahn ist der **breite Zahn**.
      - Auf seiner großen Fläche wird das Essen zermahlen.
    altRoute:
      format: singleChoice
      prompt: Hier sind Backenzähne markiert. Wie sehen sie aus?
      figure: { type: diagram, picture: milk-teeth, markedRegions: [Backenzähne links] }
      correct: groß und breit
      wrong: [klein und schmal]
      help: [Vergleiche sie mit den anderen Zähnen.]
      solution: [Backenzähne sind **groß und breit**.]
  - id: zahnarten
    difficulty: 2
    format: matchPairs
    prompt: Wie heißen die Zähne? Verbinde.
    pairs:
      - [(Zahn mit gerader Kante) @tooth-incisor, Schneidezahn]
      - [(Zahn mit Spitze) @tooth-canine, Eckzahn]
      - [(Zahn mit Höckern) @tooth-molar, Backenzahn]
    help:
      - Schau dir den weißen Teil von jedem Zahn an.
      - Eine gerade Kante schneidet. Eine Ecke ist spitz.
    solution:
      - Der **Schneidezahn** hat eine gerade Kante. Der **Eckzahn** ist spitz.
      - Der **Backenzahn** ist breit und hat Höcker.
    altRoute:
      format: singleChoice
      prompt: Welcher Zahn hat oben nur eine Spitze?
      correct: Eckzahn @tooth-canine
      wrong: [Backenzahn @tooth-molar]
      help: [Er ist der schmalere von beiden.]
      solution: [Der **Eckzahn** hat eine Spitze.]
  - id: milchzaehne-zaehlen
    difficulty: 2
    format: numberInput
    prompt: Das sind die unteren Milchzähne. Wie viele sind es?
    figure: { type: diagram, picture: milk-teeth }
    answer: 10
    help:
      - Beginne links oben beim großen Zahn.
      - Zähle im Bogen weiter bis zur anderen Seite.
    solution:
      - Unten sind **10** Milchzähne.
      - Oben sind genauso viele. Zusammen sind es 20.
    altRoute:
      format: numberInput
      prompt: Zähle nur die großen Backenzähne auf beiden Seiten.
      figure: { type: diagram, picture: milk-teeth }
      answer: 4
      help: [Sie haben oben feine Rillen.]
      solution: [Es sind **4** Backenzähne. Dazu kommen die kleineren Zähne vorn.]
  - id: kai-regel
    difficulty: 2
    format: sequenceRhythm
    prompt: Putze nach der Regel ((K-A-I|K, A, I)). Tippe die Reihenfolge.
    figure: (Zahnbürste) @toothbrush
    pads: [Außenflächen, Innenflächen, Kauflächen]
    answer: [Kauflächen, Außenflächen, Innenflächen]
    help:
      - Jeder Buchstabe steht für einen Teil der Zähne.
      - Hör auf den ersten Laut von jedem Wort.
    solution:
      - K steht für **Kauflächen**, A für **Außenflächen**, I für **Innenflächen**.
      - So vergisst du keine Seite. Abends putzt ein Erwachsener nach.
    altRoute:
      format: singleChoice
      prompt: Welches Wort beginnt mit K?
      correct: Kauflächen
      wrong: [Innenflächen]
      help: [Es beginnt wie „Kamel“.]
      solution: ['**Kauflächen** beginnt mit K. Dort fängst du an zu putzen.']
  - id: karies
    difficulty: 2
    format: clozeSelect
    prompt: Wie heißt die Krankheit, die Löcher in Zähne macht?
    figure: (Zahn mit Loch) @tooth-cavity
    text: Sie heißt _.
    gaps: [[Karies, Masern, Grippe]]
    help:
      - Bei zwei dieser Krankheiten bekommt man Fieber.
      - Das gesuchte Wort hörst du beim Zahnarzt.
    solution:
      - Die Krankheit heißt **Karies**.
      - Gutes Putzen und wenig Zucker schützen davor.
    altRoute:
      format: singleChoice
      prompt: Was hat man bei einer Grippe?
      correct: Fieber und Husten
      wrong: [Löcher im Zahn]
      help: [Man muss dann im Bett bleiben.]
      solution: [Man hat **Fieber und Husten**. Die Zahnkrankheit heißt anders.]
  - id: nach-dem-putzen
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu. Was ist jetzt gut für Leas Zähne?
    listen: Lea hat ihre Zähne geputzt und liegt im Bett. Da bekommt sie Durst.
    correct: Wasser @drinking-water
    wrong: [Apfelsaft @beverage-box, Limonade @cup-with-straw]
    help:
      - Was Lea jetzt trinkt, bleibt lange an den Zähnen.
      - Suche das Getränk ohne Zucker.
    solution:
      - In Saft und Limonade steckt Zucker.
      - Nach dem Putzen trinkt Lea nur noch **Wasser**.
    altRoute:
      format: trueFalse
      prompt: Auch in Apfelsaft steckt Zucker.
      figure: (Apfelsaft) @beverage-box
      answer: true
      help: [Schmeckt er süß?]
      solution: [Der Satz stimmt. Der Zucker kommt aus den Äpfeln.]
  - id: krone-finden
    difficulty: 2
    format: tapImage
    prompt: Welchen Teil vom Zahn siehst du im Spiegel? Tippe darauf.
    figure: { type: diagram, picture: tooth-outside }
    answer: [Zahnkrone]
    help:
      - Das rosa Zahnfleisch verdeckt ein großes Stück vom Zahn.
      - Welche Farbe haben deine Zähne beim Lächeln?
    solution:
      - Du siehst den weißen Teil über dem Zahnfleisch.
      - Er heißt **Zahnkrone**.
    altRoute:
      format: trueFalse
      prompt: Beim Lachen sieht man die Zahnwurzeln.
      figure: (lachendes Gesicht) @beaming-face-with-smiling-eyes
      answer: false
      help: [Sieht man bei einer Blume im Topf die Wurzeln?]
      solution: [Der Satz stimmt nicht. Die Wurzeln sind im Kiefer versteckt.]
  - id: buerste-teilen
    difficulty: 2
    format: trueFalse
    prompt: Eine Zahnbürste reicht für die ganze Familie.
    figure: (Zahnbürste) @toothbrush
    answer: false
    help:
      - Nach dem Putzen sitzen Keime in den Borsten.
      - Wohin kommen sie, wenn der Nächste damit putzt?
    solution:
      - Der Satz stimmt nicht. Mit der Bürste wandern Keime von Mund zu Mund.
      - Jeder braucht eine **eigene Zahnbürste**.
    altRoute:
      format: singleChoice
      prompt: Dein Bruder ist erkältet. Aus welchem Glas trinkst du?
      figure: (Gesicht mit Schnupfen) @sneezing-face
      correct: aus meinem
      wrong: [aus seinem]
      help: [Du willst dich nicht anstecken.]
      solution: [Du trinkst **aus deinem** Glas. So bekommst du seine Keime nicht.]
  - id: backenzaehne-kauen
    difficulty: 2
    format: tapImage
    prompt: Welche Zähne zermahlen das Essen? Tippe auf beide Stellen.
    figure: { type: diagram, picture: milk-teeth }
    answer: [Backenzähne links, Backenzähne rechts]
    help:
      - Wohin schiebt deine Zunge ein Stück Karotte?
      - Zum Mahlen braucht man große Flächen.
    solution:
      - Die **Backenzähne** links und rechts zermahlen das Essen.
      - Danach kannst du es gut schlucken.
    altRoute:
      format: singleChoice
      prompt: Auf welchem Zahn ist mehr Platz zum Kauen?
      correct: Backenzahn @tooth-molar
      wrong: [Schneidezahn @tooth-incisor]
      help: [Vergleiche die Breite.]
      solution: [Der **Backenzahn** hat die größere Fläche.]
  - id: wie-karies-entsteht
    difficulty: 3
    format: dragOrder
    prompt: Wie entsteht ein Loch? Beginne mit dem Zucker.
    order: [Zucker klebt am Zahn. @candy, Bakterien machen Säure. @microbe, Säure macht ein Loch. @tooth-cavity]
    help:
      - Winzige Lebewesen im Mund fressen den Zucker.
      - Der Schaden am Zahn kommt ganz zuletzt.
    solution:
      - '**Zucker** klebt am Zahn. **Bakterien** machen daraus Säure.'
      - Die **Säure** greift den Zahn an. Mit der Zeit entsteht ein Loch.
    altRoute:
      format: singleChoice
      prompt: Was fressen die Bakterien im Mund am liebsten?
      figure: (Bakterie) @microbe
      correct: Zucker @candy
      wrong: [Wasser @droplet]
      help: [Sie mögen es süß.]
      solution: [Sie fressen **Zucker** und machen daraus Säure.]
  - id: zahnschmelz
    difficulty: 3
    format: tapImage
    prompt: Welche harte Schicht schützt den Zahn? Tippe darauf.
    figure: { type: diagram, picture: tooth-section, regions: [Zahnschmelz, Zahnmark, Zahnfleisch] }
    answer: [Zahnschmelz]
    help:
      - Sie sitzt auf dem Zahn wie ein Helm.
      - Alles, was hier rot oder rosa ist, ist weich.
    solution:
      - Die weiße Schicht außen heißt **Zahnschmelz**.
      - Er ist sogar härter als deine Knochen.
    altRoute:
      format: singleChoice
      prompt: Wo hat ein Ei seine schützende Schicht?
      figure: (Ei) @egg
      correct: ganz außen
      wrong: [ganz innen]
      help: [Worauf klopfst du mit dem Löffel?]
      solution: [Die Schale liegt **ganz außen**. Beim Zahn ist es ähnlich.]
  - id: bleibender-zahn
    difficulty: 3
    format: trueFalse
    prompt: Fällt ein bleibender Zahn aus, wächst ein neuer nach.
    figure: (Zahn) @tooth-molar
    answer: false
    help:
      - Bleibende Zähne kommen nach den Milchzähnen.
      - Warum haben manche alte Menschen künstliche Zähne?
    solution:
      - Der Satz stimmt nicht. Bleibende Zähne **wachsen nicht nach**.
      - Sie sollen dein ganzes Leben halten.
    altRoute:
      format: singleChoice
      prompt: Bei wem wachsen noch neue Zähne?
      correct: Schulkind @child-medium
      wrong: [Opa @old-man-medium]
      help: [Wer hat noch Milchzähne?]
      solution: [Nur beim **Schulkind** warten noch neue Zähne im Kiefer.]
  - id: zahnwechsel
    difficulty: 3
    format: dragOrder
    prompt: Wie läuft der Zahnwechsel ab? Beginne mit dem Wackeln.
    figure: (Zahn) @tooth-incisor
    order: [Der Milchzahn wackelt., Er fällt aus., Du hast eine Lücke., Ein neuer Zahn füllt sie.]
    help:
      - Wodurch entsteht eine Lücke?
      - Am Ende ist die Reihe wieder geschlossen.
    solution:
      - Der Milchzahn **wackelt** und **fällt aus**.
      - Eine Weile bleibt die **Lücke**. Dann füllt sie der **neue Zahn**.
    altRoute:
      format: singleChoice
      prompt: Dein Zahn ist gerade ausgefallen. Was fühlt die Zunge?
      correct: eine Lücke
      wrong: [einen Wackelzahn]
      help: [Der Zahn liegt in deiner Hand.]
      solution: [Sie fühlt **eine Lücke**. Der neue Zahn braucht noch Zeit.]
  - id: zahn-wie-werkzeug
    difficulty: 3
    format: singleChoice
    prompt: Welches Werkzeug arbeitet wie deine vorderen Zähne?
    figure: (vorderer Zahn) @tooth-incisor
    correct: Schere @scissors
    wrong: [Hammer @hammer, Löffel @spoon]
    help:
      - Beim Abbeißen gleiten zwei scharfe Kanten aneinander vorbei.
      - Wie heißen die vorderen Zähne?
    solution:
      - Die Schneidezähne arbeiten wie eine **Schere**.
      - Zwei Kanten trennen ein Stück ab.
    altRoute:
      format: singleChoice
      prompt: Was tun Schneidezähne mit dem Brot?
      figure: (Brot) @bread
      correct: ein Stück abtrennen
      wrong: [es platt klopfen]
      help: [Ihr Name verrät ihre Arbeit.]
      solution: [Sie **trennen ein Stück ab**.]
  - id: kontrolle
    difficulty: 3
    format: singleChoice
    prompt: Warum gehst du auch ohne Schmerzen zum Zahnarzt?
    figure: (Zahnarzt) @man-health-worker-medium
    correct: Er findet Löcher früh.
    wrong: [Er ersetzt das Putzen., Er zieht alle Milchzähne.]
    help:
      - Ein winziger Schaden tut noch nicht weh.
      - Was kann der Zahnarzt mit Lampe und Spiegel sehen?
    solution:
      - Der Zahnarzt **findet Löcher früh**, wenn sie noch klein sind.
      - Darum gehen Kinder zweimal im Jahr zur Kontrolle.
    altRoute:
      format: singleChoice
      prompt: Welches Loch in der Socke ist schneller gestopft?
      figure: (Socken) @socks
      correct: ein kleines
      wrong: [ein großes]
      help: [Wofür brauchst du weniger Faden?]
      solution: [Ein **kleines** Loch ist schnell repariert. Das gilt auch für Zähne.]
  - id: milchzaehne-putzen
    difficulty: 3
    format: trueFalse
    prompt: Auch Milchzähne können Löcher bekommen.
    figure: { type: diagram, picture: milk-teeth }
    answer: true
    help:
      - Zucker klebt an jedem Zahn.
      - Warum putzt man schon kleinen Kindern die Zähne?
    solution:
      - Der Satz stimmt. Milchzähne bekommen sogar **schneller Löcher**.
      - Ihre Schutzschicht ist dünner. Darum putzt du sie gründlich.
    altRoute:
      format: singleChoice
      prompt: Ab wann muss man Zähne putzen?
      correct: ab dem ersten Zahn @baby-medium
      wrong: [ab dem ersten Schultag @school-cone]
      help: [Auch Brei bleibt an Zähnen kleben.]
      solution: [Man putzt **ab dem ersten Zahn**.]
  - id: zaehne-schonen
    difficulty: 3
    format: multipleChoice
    prompt: Wobei kann ein gesunder Zahn abbrechen?
    correct: [Nussschale knacken @fruit-hazel, Flasche aufbeißen @glass-bottle]
    wrong: [Banane kauen @banana, Gurke abbeißen @cucumber]
    help:
      - Zähne sind hart, aber sie können splittern.
      - Wofür gibt es extra ein Werkzeug?
    solution:
      - '**Nussschalen** und **Flaschen** sind zu hart für deine Zähne.'
      - Dafür gibt es Nussknacker und Flaschenöffner.
    altRoute:
      format: singleChoice
      prompt: Was ist außen steinhart?
      correct: Haselnuss @fruit-hazel
      wrong: [Banane @banana]
      help: [Was bekommst du mit den Fingern nicht auf?]
      solution: [Die **Haselnuss** hat eine sehr harte Schale.]
