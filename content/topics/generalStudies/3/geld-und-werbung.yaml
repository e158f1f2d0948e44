title: Geld und Werbung
order: 10
picture: shopping-cart
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-2-berufe]
exercises:
  - id: brauchen-wuenschen
    difficulty: 1
    format: sorting
    prompt: Was braucht jeder Mensch zum Leben, und was ist ein Wunsch? Sortiere.
    groups:
      - { category: zum Leben, items: [Wasser @drinking-water, Essen @bread, Kleidung @coat] }
      - { category: Wunsch, items: [Spielkonsole @video-game, Skateboard @skateboard] }
    help:
      - Stell dir einen ganzen Winter ohne diese Sache vor.
      - Würdest du krank, oder wäre es nur schade?
    solution:
      - Wasser, Essen und Kleidung brauchen alle **zum Leben**. Das sind Grundbedürfnisse.
      - Konsole und Skateboard sind **Wünsche**. Sie machen Freude, aber es geht auch ohne.
    altRoute:
      format: singleChoice
      prompt: Was muss auf eine lange Wanderung unbedingt mit?
      correct: Wasser @drinking-water
      wrong: [Spielkonsole @video-game]
      help: [Was verlangt dein Körper unterwegs?]
      solution: [Ohne **Wasser** geht es nicht.]
  - id: bargeld
    difficulty: 1
    format: multipleChoice
    prompt: Am Marktstand steht „Nur Bargeld“. Womit kannst du bezahlen?
    correct: [Münze @coin, Schein @euro-banknote]
    wrong: [Bankkarte @credit-card, Smartphone @mobile-phone]
    help:
      - Bargeld wandert von Hand zu Hand.
      - Was davon darf die Verkäuferin behalten?
    solution:
      - Bargeld sind **Münzen und Scheine**.
      - Mit Karte oder Smartphone zahlt man bargeldlos vom Konto.
    altRoute:
      format: singleChoice
      prompt: Was steckst du in ein Sparschwein?
      correct: Münze @coin
      wrong: [Bankkarte @credit-card]
      help: [Es klimpert beim Schütteln.]
      solution: [Die **Münze** ist Bargeld.]
  - id: kassenzettel
    difficulty: 1
    format: singleChoice
    prompt: Dein neuer Ball verliert Luft. Womit zeigst du im Laden, dass du ihn dort gekauft hast?
    correct: Kassenzettel @receipt
    wrong: [Einkaufsliste @memo, Werbeprospekt @newspaper]
    help:
      - Auf dem Papier müssen Laden, Tag und Preis stehen.
      - Du bekommst es erst nach dem Bezahlen.
    solution:
      - Der **Kassenzettel** zeigt, was du wann und wo gekauft hast.
      - Hebe ihn auf. Fehlerhafte Ware muss der Laden reparieren oder ersetzen.
    altRoute:
      format: singleChoice
      prompt: Wann schreibt man eine Einkaufsliste?
      correct: vor dem Kauf
      wrong: [nach dem Kauf]
      help: [Sie hilft gegen das Vergessen.]
      solution: [Sie entsteht **vor dem Kauf** und beweist ihn darum nicht.]
  - id: werbung-ziel
    difficulty: 1
    format: singleChoice
    prompt: Was will die Firma mit diesem Plakat vor allem erreichen?
    figure: { type: text, text: Der beste Keks der Welt! Hol ihn dir!, picture: cookie, isSpoken: true }
    correct: Ich soll Kekse kaufen.
    wrong: [Ich soll backen lernen., Ich soll gesund essen.]
    help:
      - Lies den zweiten Satz. Wozu fordert er auf?
      - Überlege, womit die Firma ihr Geld verdient.
    solution:
      - Das Plakat ist Werbung. Du sollst **Kekse kaufen**.
      - Darum lobt es den Keks so sehr.
    altRoute:
      format: singleChoice
      prompt: Wann verdient eine Keksfabrik Geld?
      correct: wenn ich Kekse kaufe
      wrong: [wenn ich selbst backe]
      help: [Sie muss ihre Packungen loswerden.]
      solution: [Sie verdient an jedem **Kauf**.]
  - id: ware-dienstleistung
    difficulty: 1
    format: sorting
    prompt: Kaufst du eine Ware, oder tut jemand etwas für dich? Sortiere.
    groups:
      - { category: Ware, items: [Apfel @red-apple, Schuh @running-shoe, Buch @closed-book] }
      - { category: Dienstleistung, items: [Haarschnitt @person-getting-haircut-medium, Taxifahrt @taxi] }
    help:
      - Eine Ware kannst du in die Tasche stecken.
      - Bei einer Dienstleistung bezahlst du für die Arbeit eines Menschen.
    solution:
      - Apfel, Schuh und Buch sind Dinge, also **Waren**.
      - Haare schneiden und Taxi fahren sind **Dienstleistungen**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du in Geschenkpapier einwickeln?
      correct: ein Buch
      wrong: [eine Taxifahrt]
      help: [Du musst es anfassen können.]
      solution: [Ein **Buch** ist eine Ware.]
  - id: bankkarte
    difficulty: 1
    format: trueFalse
    prompt: Wer mit der Bankkarte bezahlt, gibt kein echtes Geld aus.
    figure: (Bankkarte) @credit-card
    answer: false
    help:
      - Würde der Laden seine Waren verschenken?
      - Die Karte gehört zu einem Konto bei der Bank.
    solution:
      - Der Satz stimmt nicht. Der Betrag wird **vom Konto abgebucht**.
      - Das Geld ist genauso weg wie beim Zahlen mit Münzen.
    altRoute:
      format: singleChoice
      prompt: Papa bezahlt den Einkauf mit der Karte. Wie viel ist danach auf seinem Konto?
      correct: weniger
      wrong: [genauso viel]
      help: [Die Bank schickt dem Laden das Geld.]
      solution: [Auf dem Konto ist jetzt **weniger** Geld.]
  - id: lohn
    difficulty: 1
    format: singleChoice
    prompt: Ein Koch bekommt jeden Monat Geld für seine Arbeit. Wie heißt es?
    figure: (Koch) @man-cook-medium-dark
    correct: Lohn
    wrong: [Miete, Pfand, Rabatt]
    help:
      - Welche Wörter kennst du von der Wohnung oder aus dem Laden?
      - Das gesuchte Wort steckt in „Belohnung“.
    solution:
      - Geld für Arbeit heißt **Lohn** oder Gehalt.
      - Davon bezahlt der Koch Wohnung, Essen und Kleidung.
    altRoute:
      format: matchPairs
      prompt: Wofür zahlt man das? Verbinde.
      pairs: [[Miete, Wohnung @house], [Pfand, Flasche @glass-bottle]]
      help: [Eines bekommst du am Automaten zurück.]
      solution: [Miete und Pfand sind **kein Geld für Arbeit**.]
  - id: preise-vergleichen
    difficulty: 1
    format: singleChoice
    prompt: Drei Läden verkaufen genau den gleichen Ball. Wo ist er am günstigsten?
    figure: { type: table, rows: [[Laden, Preis], [Sportladen, 12 €], [Kaufhaus, 9 €], [Spielzeugladen, nur 14 €!]] }
    correct: Kaufhaus
    wrong: [Sportladen, Spielzeugladen]
    help:
      - Günstig heißt, dass du wenig bezahlst.
      - Achte auf die Zahlen und nicht auf das Wort „nur“.
    solution:
      - Im **Kaufhaus** kostet der Ball 9 €. Das ist am wenigsten.
      - Das Wort „nur“ lässt einen Preis bloß klein wirken.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Preisschild zahlst du weniger?
      correct: 9 €
      wrong: [nur 14 €]
      help: [Decke das Wort mit dem Finger ab.]
      solution: [Bei **9 €** zahlst du weniger.]
  - id: werbung-oder-info
    difficulty: 2
    format: sorting
    prompt: Das steht auf einer Müslipackung. Was ist Information, was ist Werbung?
    figure: (Müslischale) @bowl-with-spoon
    groups:
      - { category: Information, items: [Inhalt 500 g, enthält Nüsse, haltbar bis Mai] }
      - { category: Werbung, items: [himmlisch lecker, für echte Helden] }
    help:
      - Was könntest du nachwiegen oder nachprüfen?
      - Manche Wörter sollen nur ein gutes Gefühl machen.
    solution:
      - Gewicht, Zutaten und Haltbarkeit sind **Informationen**.
      - „Himmlisch“ und „für Helden“ kann niemand prüfen. Das ist **Werbung**.
    altRoute:
      format: singleChoice
      prompt: Was kannst du mit einer Waage prüfen?
      figure: (Waage) @balance-scale
      correct: Inhalt 500 g
      wrong: [himmlisch lecker]
      help: [Eine Waage zeigt Gramm an.]
      solution: [Die **500 g** lassen sich prüfen.]
  - id: einnahmen-ausgaben
    difficulty: 2
    format: sorting
    prompt: Emre führt ein Heft über sein Geld. Sortiere die Einträge.
    groups:
      - { category: Einnahme, items: [Taschengeld bekommen, Puzzle verkauft, Pfand zurückerhalten] }
      - { category: Ausgabe, items: [Eis gekauft, Eintritt bezahlt, fürs Tierheim gespendet] }
    help:
      - Schau in Gedanken in Emres Geldbeutel.
      - Ist danach mehr oder weniger darin?
    solution:
      - Bei Taschengeld, Verkauf und Pfand kommt Geld dazu. Das sind **Einnahmen**.
      - Für Eis, Eintritt und Spende gibt er Geld her. Das sind **Ausgaben**.
    altRoute:
      format: singleChoice
      prompt: Emre verkauft sein Puzzle. Wie viel Geld hat er danach?
      figure: (Puzzle) @puzzle-piece
      correct: mehr
      wrong: [weniger]
      help: [Wer bezahlt hier wen?]
      solution: [Er hat **mehr**. Er hat Geld eingenommen.]
  - id: sparplan
    difficulty: 2
    format: numberInput
    prompt: Nala spart für einen Drachen zu 12 €. Jede Woche legt sie diese Münze zurück. Wie viele Wochen muss sie sparen?
    figure: { type: money, cents: [200] }
    equation: _ Wochen
    answer: 6
    help:
      - Wie viel ist die Münze wert?
      - Zähle in Zweierschritten bis zum Preis. Jeder Schritt ist eine Woche.
    solution:
      - Nalas Erspartes wächst auf 2, 4, 6, 8, 10 und 12 €.
      - Nach **6 Wochen** reicht es. Sparen heißt, jetzt zu verzichten und später mehr zu haben.
    altRoute:
      format: numberInput
      prompt: Nala spart jede Woche 2 €. Jetzt hat sie 6 €. Wie viele Wochen hat das gedauert?
      figure: { type: money, cents: [200, 200, 200] }
      equation: _ Wochen
      answer: 3
      help: [Jede Münze steht für eine Woche.]
      solution: [Es hat **3 Wochen** gedauert. Nala hat jetzt die Hälfte des Preises.]
  - id: spot-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör die Werbung. Mit welchem Trick arbeitet sie?
    listen: Der neue Roller ist da! Nur noch heute! Es sind fast keine mehr übrig. Lauf sofort los, sonst ist es zu spät!
    correct: Sie macht Zeitdruck.
    wrong: [Sie verspricht ein Geschenk., Sie lässt einen Star sprechen.]
    help:
      - Achte auf die Wörter „heute“ und „sofort“.
      - Sollst du in Ruhe nachdenken können?
    solution:
      - „Nur noch heute“ und „sofort“ machen **Zeitdruck**.
      - Du sollst kaufen, ohne zu vergleichen. Schlaf lieber eine Nacht darüber.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz drängt dich zur Eile?
      figure: (Sanduhr) @hourglass-not-done
      correct: Nur noch heute!
      wrong: [In vielen Farben!]
      help: [Wo geht es um die Zeit?]
      solution: [Bei „**Nur noch heute**“ sollst du dich beeilen.]
  - id: geldwoerter
    difficulty: 2
    format: matchPairs
    prompt: Was bedeuten diese Wörter? Verbinde.
    pairs:
      - [sparen, für später aufheben]
      - [spenden, zum Helfen verschenken]
      - [sich leihen, später zurückgeben]
      - [tauschen, Ding gegen Ding]
    help:
      - Überlege jedes Mal, wem das Geld am Ende gehört.
      - Bei einem Wort braucht man gar kein Geld.
    solution:
      - Wer **spart**, hebt Geld auf. Wer **spendet**, verschenkt es zum Helfen.
      - Wer sich etwas **leiht**, gibt es zurück. Beim **Tauschen** gibt es Ding gegen Ding.
    altRoute:
      format: singleChoice
      prompt: Du leihst dir ein Buch. Was tust du nach dem Lesen?
      figure: (Bücher) @books
      correct: zurückgeben
      wrong: [verschenken]
      help: [Es gehört dir nicht.]
      solution: [Geliehenes musst du **zurückgeben**. Das gilt auch für Geld.]
  - id: werbung-verschweigt
    difficulty: 2
    format: singleChoice
    prompt: Alle drei Sätze über eine Limonade sind wahr. Welchen lässt die Werbung wohl weg?
    figure: (Becher mit Limonade) @cup-with-straw
    correct: Sie schadet den Zähnen.
    wrong: [Sie prickelt auf der Zunge., Sie schmeckt nach Orange.]
    help:
      - Werbung soll Lust auf das Getränk machen.
      - Bei welchem Satz würdest du zögern?
    solution:
      - Werbung zeigt die guten Seiten einer Ware.
      - Dass die Limonade **den Zähnen schadet**, würde Käufer abschrecken.
    altRoute:
      format: singleChoice
      prompt: Was ist ein Nachteil?
      correct: Löcher in den Zähnen
      wrong: [fruchtiger Geschmack]
      help: [Was möchtest du nicht haben?]
      solution: [Die **Löcher** sind ein Nachteil. Damit wirbt niemand.]
  - id: weniger-ausgeben
    difficulty: 2
    format: multipleChoice
    prompt: Du möchtest ein Buch lesen und wenig Geld ausgeben. Was hilft dabei?
    figure: (Buch) @open-book
    correct: [in der Bücherei leihen, gebraucht kaufen, mit Freunden tauschen]
    wrong: [mit der Bankkarte zahlen, Geld dafür leihen]
    help:
      - Muss das Buch neu sein und dir gehören?
      - Die Art zu bezahlen ändert nichts am Preis.
    solution:
      - Das Buch zu **leihen, gebraucht zu kaufen oder zu tauschen** spart Geld und Papier.
      - Mit Karte oder geliehenem Geld kostet es den vollen Preis.
    altRoute:
      format: trueFalse
      prompt: Ein Buch wird billiger, wenn du dir das Geld dafür leihst.
      answer: false
      help: [Was passiert später mit deinem Taschengeld?]
      solution: [Du musst **alles zurückzahlen** und sparst nichts.]
  - id: muenzen-im-spiel
    difficulty: 2
    format: trueFalse
    prompt: Auch in einem kostenlosen Handyspiel können Extras echtes Geld kosten.
    figure: { type: text, text: "100 Edelsteine für 4,99 €", picture: gem-stone, isSpoken: true }
    answer: true
    help:
      - Sieh dir das Angebot aus dem Spiel an.
      - Welches Zeichen steht hinter dem Preis?
    solution:
      - Der Satz stimmt. Die Edelsteine kosten **echte Euro**.
      - Frag deine Eltern, bevor du auf so ein Angebot tippst.
    altRoute:
      format: singleChoice
      prompt: Wofür steht dieses Zeichen?
      figure: { type: text, text: € }
      correct: für Euro
      wrong: [für Spielpunkte]
      help: [Du kennst es von Preisschildern.]
      solution: [Es steht **für Euro**. Das ist echtes Geld.]
  - id: werbetricks
    difficulty: 3
    format: matchPairs
    prompt: Welcher Trick steckt in dem Spruch? Verbinde.
    pairs:
      - [Alle haben es schon!, dazugehören wollen]
      - [Nur bis morgen!, Zeitdruck]
      - [Mit Gratis-Figur!, Geschenk als Köder]
      - [Der Fußballstar trägt es!, berühmtes Vorbild]
    help:
      - Spüre nach, welches Gefühl jeder Spruch auslöst.
      - Wo sollst du dich beeilen, wo jemanden nachahmen?
    solution:
      - „Alle“ weckt den Wunsch **dazuzugehören**. „Nur bis morgen“ macht **Zeitdruck**.
      - Die Figur ist ein **Köder**, der Star ein **Vorbild**. Über die Ware sagt das nichts.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „gratis“?
      correct: kostenlos
      wrong: [besonders gut]
      help: [Es hat mit dem Preis zu tun.]
      solution: [Es bedeutet **kostenlos**. Das soll dich anlocken.]
  - id: mogelpackung
    difficulty: 3
    format: tapImage
    prompt: In beiden Packungen ist das gleiche Müsli. Wo bekommst du mehr für dein Geld? Tippe darauf.
    figure:
      type: drawing
      label: Eine große Packung mit 300 Gramm und eine kleine mit 400 Gramm. Beide kosten 3 Euro.
      width: 300
      height: 180
      svg: '<rect x="30" y="6" width="108" height="136" rx="5" fill="#E5533D"/><rect x="180" y="46" width="80" height="96" rx="5" fill="#4F9BD9"/><path d="M52 108h64v24H52zM188 108h64v24h-64z" fill="#FFFFFF"/><circle cx="84" cy="56" r="34" fill="#FFE08A"/><circle cx="220" cy="77" r="26" fill="#FFE08A"/><rect x="10" y="142" width="280" height="32" rx="4" fill="#F3D9A4"/><g font-size="17" fill="#1B2A3D" text-anchor="middle"><text x="84" y="62">Müsli</text><text x="220" y="83">Müsli</text><text x="84" y="126">300 g</text><text x="220" y="126">400 g</text><text x="84" y="164">3 €</text><text x="220" y="164">3 €</text></g>'
      regions:
        - { label: große Packung, box: [24, 2, 120, 174] }
        - { label: kleine Packung, box: [172, 40, 96, 136] }
    answer: [kleine Packung]
    help:
      - Der Preis ist gleich. Was steht noch auf den Schachteln?
      - Es zählt das Gewicht des Inhalts, nicht der Karton.
    solution:
      - In der **kleinen Packung** sind 400 g, in der großen nur 300 g.
      - Die große enthält viel Luft. So etwas nennt man Mogelpackung.
    altRoute:
      format: singleChoice
      prompt: Was ist mehr Müsli?
      correct: 400 g
      wrong: [300 g]
      help: [Vergleiche die Hunderter.]
      solution: [Mehr sind **400 g**. Die Schachtel ist dabei egal.]
  - id: kasse-suessigkeiten
    difficulty: 3
    format: singleChoice
    prompt: Warum legen viele Läden Süßigkeiten an die Kasse, genau in Augenhöhe von Kindern?
    figure: { type: scene, backdrop: shelf, rows: [[(Lutscher) @lollipop, (Schokolade) @chocolate-bar, (Bonbon) @candy]] }
    correct: Man greift beim Warten zu.
    wrong: [Sie bleiben dort länger frisch., Sie sind dort am billigsten.]
    help:
      - Denk wie jemand, der möglichst viel verkaufen will.
      - Was tust du, wenn die Schlange lang ist?
    solution:
      - In der Schlange schaut man sich um und **greift beim Warten zu**.
      - So kauft man Ungeplantes. Ein Einkaufszettel hilft dagegen.
    altRoute:
      format: singleChoice
      prompt: Welche Ware wird wohl öfter gekauft?
      correct: die gut sichtbare
      wrong: [die gut versteckte]
      help: [Appetit kommt auch vom Hinsehen.]
      solution: [Die **gut sichtbare** Ware weckt Wünsche.]
  - id: tauschproblem
    difficulty: 3
    format: singleChoice
    prompt: Eine Fischerin will Fisch gegen Schuhe tauschen. Der Schuster mag keinen Fisch. Warum klappt der Handel mit Geld?
    figure: { type: scene, backdrop: plain, rows: [[(Fisch) @fish, (Münze) @coin, (Schuh) @mans-shoe]] }
    correct: Geld nehmen alle an.
    wrong: [Geld macht Schuhe billiger., Geld hält den Fisch frisch.]
    help:
      - Beim Tauschen muss jeder genau das wollen, was der andere hat.
      - Was kann der Schuster mit den Münzen anfangen?
    solution:
      - Die Fischerin verkauft den Fisch an andere und bezahlt den Schuster.
      - Weil **alle Geld annehmen**, kann er sich dafür kaufen, was er mag.
    altRoute:
      format: singleChoice
      prompt: Womit bekommst du in jeder Bäckerei ein Brot?
      correct: mit Geld @coin
      wrong: [mit Fisch @fish]
      help: [Was gehört in die Kasse?]
      solution: [Das klappt nur **mit Geld** überall.]
  - id: angebot-nachfrage
    difficulty: 3
    format: clozeSelect
    prompt: Frost hat viele Erdbeerblüten zerstört. Die Leute wollen aber so viele Erdbeeren wie immer. Ergänze.
    figure: (Erdbeere) @strawberry
    text: Auf dem Markt gibt es _ Erdbeeren. Der Preis wird wohl _.
    gaps: [[weniger, mehr], [steigen, sinken]]
    help:
      - Aus jeder Blüte wäre eine Frucht geworden.
      - Was passiert mit dem Wert einer Sammelkarte, die selten ist und die alle wollen?
    solution:
      - Es gibt **weniger** Erdbeeren, aber genauso viele Käufer.
      - Was knapp und begehrt ist, wird teurer. Der Preis wird **steigen**.
    altRoute:
      format: singleChoice
      prompt: Für welche Sammelkarte bekommst du beim Tauschen mehr?
      correct: für eine seltene
      wrong: [für eine häufige]
      help: [Welche fehlt den meisten Kindern?]
      solution: [Die **seltene** Karte ist mehr wert.]
  - id: gewinn
    difficulty: 3
    format: numberInput
    prompt: Eure Klasse hat Waffeln verkauft. Wie hoch ist der Gewinn?
    figure: { type: table, rows: [[Waffelstand, Betrag], [eingenommen, 50 €], [Zutaten gekauft, 15 €], [Servietten gekauft, 5 €]] }
    equation: _ €
    answer: 30
    help:
      - Gewinn ist das, was nach allen Kosten übrig bleibt.
      - Zwei Zeilen sind Kosten. Ziehe beide von den Einnahmen ab.
    solution:
      - Zutaten und Servietten haben zusammen 20 € gekostet.
      - Von 50 € bleiben **30 €** Gewinn. Nicht alles in der Kasse ist also verdient.
    altRoute:
      format: numberInput
      prompt: Die Zutaten haben 15 € gekostet, die Servietten 5 €. Wie hoch sind die Kosten zusammen?
      figure: (Waffel) @waffle
      equation: _ €
      answer: 20
      help: [Beides musste die Klasse vor dem Verkauf bezahlen.]
      solution: [Die Kosten betragen **20 €**. Sie gehen von den Einnahmen ab.]
  - id: wem-trauen
    difficulty: 3
    format: singleChoice
    prompt: Du willst wissen, ob ein Roller lange hält. Welche Auskunft ist am verlässlichsten?
    figure: (Roller) @kick-scooter
    correct: ein unabhängiger Test
    wrong: [das Plakat des Herstellers, ein bezahltes Video]
    help:
      - Frage dich, wer an deinem Kauf verdient.
      - Wer würde auch Schwächen offen nennen?
    solution:
      - Plakat und bezahltes Video sollen den Roller verkaufen.
      - Ein **unabhängiger Test** wird nicht vom Hersteller bezahlt. Er nennt auch Mängel.
    altRoute:
      format: trueFalse
      prompt: Ein Star bekommt Geld dafür, dass er einen Roller lobt. Das ist Werbung.
      answer: true
      help: [Warum bezahlt die Firma ihn wohl?]
      solution: [Bezahltes Lob ist **Werbung**.]
  - id: angebot-falle
    difficulty: 3
    format: trueFalse
    prompt: Jona braucht nur einen Stift. Mit dem Sparpaket gibt er weniger Geld aus.
    figure: { type: table, rows: [[Angebot, Preis], [ein Stift, 2 €], [Sparpaket mit 3 Stiften, 5 €]] }
    answer: false
    help:
      - Vergleiche, was Jona an der Kasse bezahlt.
      - Was nützen ihm Stifte, die er nicht braucht?
    solution:
      - Der Satz stimmt nicht. Jona zahlt **5 € statt 2 €**.
      - Das Paket lohnt sich nur für jemanden, der drei Stifte braucht.
    altRoute:
      format: singleChoice
      prompt: Jona hat diesen Schein. Wann behält er Geld übrig?
      figure: { type: money, cents: [500] }
      correct: Er zahlt 2 €.
      wrong: [Er zahlt 5 €.]
      help: [Wann bekommt er Wechselgeld?]
      solution: [Bei **2 €** bleiben ihm noch 3 €.]
