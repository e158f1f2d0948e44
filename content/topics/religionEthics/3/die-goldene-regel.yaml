title: Die Goldene Regel
order: 1
picture: yellow-heart
competenceArea: Zusammenleben
prerequisites: [religionEthics-2-regeln]
acceptedWords: [Hillel]
exercises:
  - id: wortlaut
    difficulty: 1
    format: clozeSelect
    prompt: Wie lautet die Goldene Regel? Setze ein.
    figure: (goldenes Herz) @yellow-heart
    text: Behandle andere so, wie du selbst _.
    gaps: [[behandelt werden willst, gestern behandelt wurdest, gerade gelaunt bist]]
    help:
      - Die Regel gilt an guten und an schlechten Tagen.
      - Sie geht von deinen Wünschen aus.
    solution:
      - Behandle andere so, wie du selbst **behandelt werden willst**.
      - Du überlegst also, was du dir an ihrer Stelle wünschen würdest.
    altRoute: wunsch-umdrehen
  - id: sprichwort
    difficulty: 1
    format: dragOrder
    prompt: Die Goldene Regel gibt es auch als Reim. Ordne ihn. Er beginnt mit „Was“.
    figure: (Schriftrolle) @scroll
    order: ["Was du nicht willst,", "dass man dir tu,", das füg auch keinem, andern zu.]
    help:
      - In der ersten Hälfte geht es um dich, in der zweiten um die Mitmenschen.
      - Die Reimwörter stehen in der Mitte und ganz am Ende.
    solution:
      - "Der Reim heißt: „Was du nicht willst, dass man dir tu, das füg auch keinem andern zu.“"
      - Jemandem etwas zufügen bedeutet, ihm etwas anzutun.
    altRoute:
      format: singleChoice
      prompt: Die erste Hälfte des Reims endet mit „tu“. Womit endet wohl die zweite?
      correct: zu
      wrong: [keinem]
      help: [Reimwörter klingen am Ende gleich.]
      solution: [Auf „tu“ reimt sich **zu**. Diese Karte kommt ans Ende.]
  - id: wunsch-und-tat
    difficulty: 1
    format: matchPairs
    prompt: Nele lebt nach der Goldenen Regel. Welche Tat folgt aus welchem Wunsch?
    pairs:
      - [Man soll mir zuhören. @ear-light, Ich lasse ausreden.]
      - [Man soll mich grüßen. @waving-hand-light, Ich sage Hallo.]
      - [Man soll mit mir teilen. @cookie, Ich gebe etwas ab.]
    help:
      - Nele tut selbst, was sie sich von anderen wünscht.
      - Suche zu jedem Wunsch dieselbe Sache in anderen Worten.
    solution:
      - Nele lässt ausreden, sagt Hallo und gibt etwas ab.
      - So macht sie aus jedem eigenen Wunsch eine Tat für andere.
    altRoute: wunsch-umdrehen
  - id: nur-fuer-freunde
    difficulty: 1
    format: trueFalse
    prompt: Die Goldene Regel gilt nur für den Umgang mit Freunden.
    figure: { type: scene, backdrop: street, rows: [[(Nachbarin) @old-woman-light, (Junge) @boy-dark, (Frau) @woman-with-headscarf-medium, (Bauarbeiter) @man-construction-worker-medium-light]] }
    answer: false
    help:
      - Die Regel beginnt mit „Behandle andere so …“.
      - Wird bei dem Wort „andere“ jemand ausgenommen?
    solution:
      - Die Aussage stimmt nicht. Mit „andere“ sind alle Menschen gemeint.
      - Die Regel gilt auch bei Fremden und bei Leuten, die man nicht mag.
    altRoute: alle-wuenschen
  - id: warum-golden
    difficulty: 1
    format: singleChoice
    prompt: Warum nennt man die Goldene Regel „golden“?
    figure: (Goldmünze) @coin
    correct: Sie gilt als sehr wertvoll.
    wrong: [Sie macht die Menschen reich., Sie galt früher nur für Könige.]
    help:
      - Das Wort ist hier ein Vergleich.
      - Was meint jemand mit „Dein Tipp war Gold wert“?
    solution:
      - Gold ist kostbar und hält sehr lange.
      - Auch die Regel **gilt als sehr wertvoll**, und das seit über 2000 Jahren.
    altRoute:
      format: singleChoice
      prompt: Oma hat „ein Herz aus Gold“. Was ist gemeint?
      figure: (goldenes Herz) @yellow-heart
      correct: Sie ist besonders gütig.
      wrong: [Sie besitzt viel Schmuck.]
      help: [Ein echtes Herz ist nicht aus Metall.]
      solution: [Sie ist **besonders gütig**. Gold steht für etwas Kostbares.]
  - id: gesicht-lesen
    difficulty: 1
    format: tapImage
    prompt: Für die Goldene Regel achtest du auf andere. Wer findet den Streich nicht lustig?
    figure: { type: scene, backdrop: plain, rows: [[(lacht Tränen) @face-with-tears-of-joy, (grinst) @grinning-squinting-face], [(senkt den Blick) @disappointed-face, (kichert) @face-with-hand-over-mouth]] }
    answer: [senkt den Blick]
    help:
      - Tränen gibt es auch beim Lachen. Achte lieber auf den Mund.
      - Bei wem hängen die Mundwinkel?
    solution:
      - Ein Kind **senkt den Blick** und lacht nicht mit.
      - Ein Spaß ist nur dann einer, wenn alle lachen können.
    altRoute:
      format: singleChoice
      prompt: Welches Gesicht lacht nicht mit?
      correct: (betrübtes Gesicht) @disappointed-face
      wrong: [(lachendes Gesicht) @grinning-squinting-face]
      help: [Vergleiche die beiden Münder.]
      solution: [Das **betrübte Gesicht** findet es nicht lustig.]
  - id: echo
    difficulty: 1
    format: listenAndChoose
    prompt: Zwei Instrumente „reden“ miteinander. Das erste spricht sanft. Wie antwortet das zweite?
    figure: (Noten) @musical-notes
    listen: [{ instrument: flute, notes: C5!p E5 G5/2, tempo: 80 }, { instrument: harp, notes: C4!p E4 G4/2, tempo: 80 }]
    correct: genauso sanft
    wrong: [laut und hart, schnell und hektisch]
    help:
      - Vergleiche die Lautstärke der beiden Teile.
      - Klopfe mit. Ändert sich das Tempo?
    solution:
      - Das zweite Instrument antwortet **genauso sanft**.
      - Bei Menschen ist es oft ähnlich. Ein freundlicher Ton steckt an.
    altRoute:
      format: listenAndChoose
      prompt: Hör nur das zweite Instrument. Wie klingt es?
      listen: { instrument: harp, notes: C4!p E4 G4/2, tempo: 80 }
      correct: ruhig
      wrong: [wild]
      help: [Könnte man dabei einschlafen?]
      solution: [Es klingt **ruhig** und sanft.]
  - id: viele-religionen
    difficulty: 1
    format: trueFalse
    prompt: Die Goldene Regel kommt in vielen Religionen vor.
    figure: { type: scene, backdrop: plain, rows: [[(Davidstern) @star-of-david, (Kreuz) @latin-cross, (Halbmond) @star-and-crescent, (Om) @om, (Rad) @wheel-of-dharma]] }
    answer: true
    help:
      - Überall auf der Welt müssen Menschen miteinander auskommen.
      - Könnten sie an verschiedenen Orten auf dieselbe Idee gekommen sein?
    solution:
      - Die Aussage stimmt. Juden, Christen, Muslime, Hindus und Buddhisten kennen sie.
      - Auch viele Menschen ohne Religion richten sich nach ihr.
    altRoute:
      format: trueFalse
      prompt: Beide Lehrer geben einen ähnlichen Rat.
      figure: { type: text, text: "Von Rabbi Hillel wird überliefert: Tu keinem an, was du selbst nicht magst. Von Buddha wird überliefert: Verletze andere nicht mit dem, was dir selbst wehtut.", isSpoken: true }
      answer: true
      help: ["Wovor warnt der eine, wovor der andere?"]
      solution: [Die Aussage stimmt. Judentum und Buddhismus kennen denselben Gedanken.]
  - id: neu-in-der-klasse
    difficulty: 2
    format: singleChoice
    prompt: Was tut Samir, wenn er der Goldenen Regel folgt?
    figure: { type: text, picture: school, text: "Ein neues Kind steht allein auf dem Hof. Samir denkt: „An seiner Stelle wäre ich froh, wenn mich jemand anspricht.“", isSpoken: true }
    correct: Er geht hin und stellt sich vor.
    wrong: ["Er wartet, bis das Kind zu ihm kommt.", Er lässt das Kind lieber in Ruhe.]
    help:
      - Was würde Samir sich selbst wünschen?
      - Wer macht in seinem Wunsch den ersten Schritt?
    solution:
      - Samir würde gern angesprochen werden.
      - Darum **geht er hin und stellt sich vor**.
    altRoute: wunsch-umdrehen
  - id: drei-schritte
    difficulty: 2
    format: sequenceRhythm
    prompt: Wie geht Ida vor? Tippe ihre drei Schritte der Reihe nach.
    figure: { type: text, text: "Ida bemerkt, dass Bens Ranzen ausgekippt ist. Sie überlegt: „Wie ginge es mir jetzt?“ Dann sammelt sie mit ihm die Hefte ein.", isSpoken: true }
    pads: [handeln @raised-hand-light, hinsehen @eyes, sich einfühlen @thought-balloon]
    answer: [hinsehen, sich einfühlen, handeln]
    help:
      - Zu jedem Satz der Geschichte gehört ein Feld.
      - Ida benutzt erst die Augen und zuletzt die Hände.
    solution:
      - Idas Schritte sind **hinsehen, sich einfühlen, handeln**.
      - So lässt sich die Goldene Regel im Alltag anwenden.
    altRoute: rollen-tauschen
  - id: passt-zur-regel
    difficulty: 2
    format: sorting
    prompt: Leo möchte, dass andere gut mit seinen Sachen umgehen. Was passt dann zur Goldenen Regel?
    groups:
      - { category: passt, items: [Er fragt vor dem Leihen., Er gibt Geliehenes zurück.] }
      - { category: passt nicht, items: [Er kaut an Mias Stift., Er knickt Alis Buch.] }
    help:
      - Tausche die Rollen. Jemand macht das mit Leos Sachen.
      - Wäre Leo damit einverstanden?
    solution:
      - Fragen und Zurückgeben wünscht Leo sich auch. Das **passt**.
      - Zerkaute Stifte und geknickte Bücher will er selbst nicht.
    altRoute: nicht-wollen
  - id: wer-folgt-der-regel
    difficulty: 2
    format: numberInput
    prompt: Wie viele Kinder handeln nach der Goldenen Regel?
    figure: { type: text, text: "Mia wartet ungern und kommt selbst pünktlich.\nTom hasst Spott und verspottet Ben.\nAyla mag Hilfe und hilft selbst.\nFinn will Ruhe und ist selbst leise.", isSpoken: true }
    answer: 3
    help:
      - Vergleiche in jeder Zeile den Wunsch mit der Tat.
      - Wer anderen antut, was er selbst nicht mag, zählt nicht mit.
    solution:
      - Bei Mia, Ayla und Finn passen Wunsch und Tat zusammen.
      - Das sind **3** Kinder. Tom tut, was er selbst nicht erleben will.
    altRoute: nicht-wollen
  - id: torwart
    difficulty: 2
    format: listenAndChoose
    prompt: Hör Lina zu. Heute lässt Can einen Ball durch. Was sagt Lina nach der Goldenen Regel?
    figure: (Tor) @goal-net
    listen: Wenn mir ein Fehler passiert, will ich keine Ratschläge und keine Witze hören. Ich will, dass mir jemand Mut macht.
    correct: Den nächsten hältst du!
    wrong: [Du musst früher springen!, Hast du Butter an den Fingern?]
    help:
      - Lina nennt zwei Dinge, die sie nicht mag, und einen Wunsch.
      - Welcher Satz ist weder ein Tipp noch ein Scherz?
    solution:
      - Lina wünscht sich nach einem Fehler Mut.
      - Also sagt sie **„Den nächsten hältst du!“**.
    altRoute:
      format: singleChoice
      prompt: Welcher Satz macht nach einem Fehler Mut?
      correct: Das wird schon noch!
      wrong: [Stell dich anders hin!]
      help: [Der andere Satz ist ein Ratschlag.]
      solution: ["**„Das wird schon noch!“** macht Mut. Das wünscht sich Lina."]
  - id: hineinversetzen
    difficulty: 2
    format: singleChoice
    prompt: Was bedeutet die Redewendung „in den Schuhen eines anderen gehen“?
    figure: (Schuh) @hiking-boot
    correct: sich seine Lage vorstellen
    wrong: [sich seine Sachen ausleihen, ihm alles genau nachmachen]
    help:
      - Es geht nicht um echte Schuhe.
      - Wer in fremden Schuhen geht, merkt, wo sie den anderen drücken.
    solution:
      - Die Redewendung bedeutet, **sich seine Lage vorzustellen**.
      - Genau das verlangt die Goldene Regel.
    altRoute: rollen-tauschen
  - id: vater-schlaeft
    difficulty: 2
    format: multipleChoice
    prompt: Juri will beim Schlafen nicht gestört werden. Jetzt schläft sein Vater nach der Nachtschicht. Was passt zur Goldenen Regel?
    figure: (schlafender Mensch) @person-in-bed
    correct: [Kopfhörer aufsetzen, die Tür sacht schließen]
    wrong: [im Flur Ball spielen, nebenan Flöte üben]
    help:
      - Wovon würde Juri selbst aufwachen?
      - Auch etwas Nützliches kann zur falschen Zeit zu laut sein.
    solution:
      - Juri **setzt Kopfhörer auf** und **schließt die Tür sacht**.
      - Er schenkt seinem Vater die Ruhe, die er selbst möchte.
    altRoute:
      format: singleChoice
      prompt: Wobei könnte Juri selbst gut weiterschlafen?
      correct: Jemand liest nebenan. @open-book
      wrong: [Jemand übt nebenan Flöte. @flute]
      help: [Was hört man durch die Wand?]
      solution: [Das **Lesen** stört ihn nicht. Auch sein Vater braucht es leise.]
  - id: foto-zeigen
    difficulty: 2
    format: trueFalse
    prompt: Emma handelt hier nach der Goldenen Regel.
    figure: { type: text, picture: camera, text: "Emma will nicht, dass jemand ungefragt Fotos von ihr zeigt. Sie hat ein lustiges Foto von Zoe. Bevor sie es zeigt, fragt sie Zoe.", isSpoken: true }
    answer: true
    help:
      - Was verlangt Emma bei ihren eigenen Fotos?
      - Bekommt Zoe dasselbe von ihr?
    solution:
      - Die Aussage stimmt. Emma will gefragt werden und fragt selbst.
      - Für sie und für Zoe gilt derselbe Maßstab.
    altRoute:
      format: singleChoice
      prompt: Emma will bei ihren Fotos gefragt werden. Was folgt daraus für Fotos von Zoe?
      figure: (Kamera) @camera
      correct: Emma fragt Zoe vorher.
      wrong: [Emma zeigt sie ungefragt.]
      help: [Für beide soll dasselbe gelten.]
      solution: [Nach der Goldenen Regel **fragt Emma vorher**.]
  - id: keine-rache
    difficulty: 3
    format: trueFalse
    prompt: „Er hat mich geschubst, also schubse ich zurück.“ Das ist mit der Goldenen Regel gemeint.
    answer: false
    help:
      - Fragt die Regel danach, was der andere getan hat?
      - Möchte das Kind selbst geschubst werden?
    solution:
      - Die Aussage stimmt nicht. Zurückschubsen ist Vergeltung.
      - Das Kind darf sich aber schützen, „Stopp“ sagen und Hilfe holen.
    altRoute: heimzahlen
  - id: anderer-geschmack
    difficulty: 3
    format: singleChoice
    prompt: Was hat Ole bei der Goldenen Regel übersehen?
    figure: { type: text, picture: wrapped-gift, text: "Ole liebt Lakritz. Darum schenkt er Pia eine große Tüte davon. Pia mag aber gar kein Lakritz.", isSpoken: true }
    correct: Andere haben eigene Wünsche.
    wrong: [Geschenke müssen teuer sein., Die Regel gilt nicht beim Schenken.]
    help:
      - Ole hat es gut gemeint. An wessen Geschmack hat er gedacht?
      - Ole möchte sicher auch etwas bekommen, das zu ihm passt.
    solution:
      - "**Andere haben eigene Wünsche.** Ole will ja auch, dass man seine beachtet."
      - Darum gehört zur Goldenen Regel das Nachfragen.
    altRoute:
      format: singleChoice
      prompt: Du magst Äpfel, dein Freund mag nur Bananen. Worüber freut er sich?
      correct: Banane @banana
      wrong: [Apfel @red-apple]
      help: [Wer soll das Obst essen?]
      solution: [Er freut sich über die **Banane**. Sein Geschmack zählt.]
  - id: tun-oder-lassen
    difficulty: 3
    format: sorting
    prompt: Die Goldene Regel hat zwei Formen, nämlich Gutes tun und Schlechtes lassen. Sortiere.
    groups:
      - { category: etwas tun, items: [Ich tröste dich., Ich lade dich ein., Ich halte die Tür auf.] }
      - { category: etwas lassen, items: [Ich lästere nicht., Ich verzichte auf Spott., Ich drängle nie.] }
    help:
      - Wird das Kind aktiv oder hält es sich zurück?
      - Auch ohne das Wort „nicht“ kann ein Satz sagen, dass etwas unterbleibt.
    solution:
      - Wer tröstet, einlädt oder die Tür aufhält, **tut** etwas Gutes.
      - Wer nicht lästert, spottet oder drängelt, **lässt** etwas Schlechtes.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Satz packt jemand mit an?
      correct: Ich trage deine Tasche.
      wrong: [Ich verstecke sie nicht.]
      help: [Wofür braucht man Kraft?]
      solution: ["Wer die Tasche **trägt**, tut etwas. Im anderen Satz lässt man etwas."]
  - id: hillel-und-jesus
    difficulty: 3
    format: singleChoice
    prompt: Was haben diese drei Sätze gemeinsam?
    figure: { type: text, title: In einfachen Worten, text: "Rabbi Hillel: Was du hasst, tu keinem anderen an.\nJesus: Tut für andere, was ihr von ihnen erwartet.\nMohammed: Wünsche deinem Bruder, was du dir wünschst.", isSpoken: true }
    correct: Andere zählen so viel wie ich.
    wrong: [Andere zählen viel mehr als ich., Andere müssen zuerst nett sein.]
    help:
      - In jedem Satz kommen zwei Seiten vor.
      - Wird eine Seite bevorzugt? Gibt es eine Bedingung?
    solution:
      - Alle drei messen sich und andere mit demselben Maß.
      - Sie sagen damit **„Andere zählen so viel wie ich“**.
    altRoute:
      format: singleChoice
      prompt: „Wünsche deinem Bruder, was du dir wünschst.“ Wie viel Gutes soll er bekommen?
      figure: (Waage) @balance-scale
      correct: genauso viel wie ich
      wrong: [viel weniger als ich]
      help: [Es ist zweimal derselbe Wunsch.]
      solution: [Er soll **genauso viel** Gutes bekommen.]
  - id: grund-erkennen
    difficulty: 3
    format: singleChoice
    prompt: Drei Kinder geben eine gefundene Kappe ab. Wer begründet das mit der Goldenen Regel?
    figure: (Kappe) @billed-cap
    correct: „Ich hätte meine auch gern zurück.“
    wrong: [„Vielleicht gibt es einen Finderlohn.“, „Sonst bekomme ich noch Ärger.“]
    help:
      - Alle tun dasselbe, aber aus verschiedenen Gründen.
      - Wer denkt an das Kind, das die Kappe verloren hat?
    solution:
      - Zwei Kinder denken an Lohn oder Strafe.
      - Nur bei **„Ich hätte meine auch gern zurück“** werden die Rollen getauscht.
    altRoute: heimzahlen
  - id: konfuzius
    difficulty: 3
    format: clozeSelect
    prompt: Welches Wort fasst den Rat des Konfuzius zusammen?
    figure: { type: text, picture: scroll, text: "Konfuzius lehrte vor etwa 2500 Jahren in China. Er riet: Was du dir selbst nicht wünschst, das tu auch anderen nicht an.", isSpoken: true }
    text: Es geht ihm um _.
    gaps: [[Rücksicht, Gehorsam, Sparsamkeit]]
    help:
      - Kommen in dem Rat Befehle oder Geld vor?
      - Gesucht ist ein Wort dafür, an andere zu denken.
    solution:
      - Wer bedenkt, wie es anderen geht, nimmt **Rücksicht**.
      - Die Goldene Regel war also schon im alten China bekannt.
    altRoute:
      format: singleChoice
      prompt: Das Baby schläft. Wer nimmt Rücksicht?
      figure: (Baby) @baby-medium-light
      correct: Lea flüstert.
      wrong: [Max trommelt.]
      help: [Wer denkt an das Baby?]
      solution: [Lea **flüstert**. Rücksicht heißt an andere denken.]
  - id: ohne-gegenleistung
    difficulty: 3
    format: multipleChoice
    prompt: Die Goldene Regel ist kein Tauschgeschäft. In welchen Sätzen hilft jemand ohne Bedingung?
    correct: ["Ich helfe, weil du es brauchst.", "Komm, ich trage das mit dir."]
    wrong: ["Ich helfe, wenn ich Kekse kriege.", "Erst hilfst du, dann vielleicht ich."]
    help:
      - Eine Bedingung muss erfüllt sein, bevor etwas passiert.
      - Prüfe, ob das Kind etwas für sich verlangt.
    solution:
      - Bei **„weil du es brauchst“** und **„ich trage das mit dir“** wird nichts verlangt.
      - Wer der Goldenen Regel folgt, macht selbst den Anfang.
    altRoute:
      format: trueFalse
      prompt: „Ich helfe dir nur, wenn du mir Sticker gibst.“ Dieses Kind verlangt etwas für seine Hilfe.
      answer: true
      help: [Was passiert ohne die Sticker?]
      solution: [Die Aussage stimmt. Das Kind stellt eine **Bedingung**.]
  - id: drei-haltungen
    difficulty: 3
    format: matchPairs
    prompt: Welcher Gedanke steckt hinter welchem Satz?
    pairs:
      - [Das zahle ich dir heim!, Rache]
      - ["Hauptsache, ich gewinne!", Eigennutz]
      - [Wie geht es dir damit?, Mitgefühl]
    help:
      - An wen denkt das Kind jeweils, und was will es erreichen?
      - Eigennutz heißt, nur den eigenen Vorteil zu sehen.
    solution:
      - Heimzahlen ist **Rache**. Nur an den eigenen Sieg zu denken ist **Eigennutz**.
      - Nachfragen zeigt **Mitgefühl**. Darauf baut die Goldene Regel.
    altRoute:
      format: singleChoice
      prompt: Ein Kind ärgert ein anderes, um ihm etwas heimzuzahlen. Wie nennt man das?
      correct: Rache
      wrong: [Mitgefühl]
      help: [Will es dem anderen helfen oder schaden?]
      solution: [Heimzahlen ist **Rache**.]
altRoutes:
  - id: wunsch-umdrehen
    format: clozeSelect
    prompt: Mach aus dem eigenen Wunsch eine Tat für andere.
    figure: (zwei Pfeile im Kreis) @counterclockwise-arrows-button
    text: Ich will, dass man freundlich zu mir ist. Also bin ich selbst _.
    gaps: [[freundlich, abweisend]]
    help: [Dasselbe Wort passt in beide Sätze.]
    solution: [Also bin ich selbst **freundlich**. So geht die Goldene Regel.]
  - id: nicht-wollen
    format: singleChoice
    prompt: Tom will nicht ausgelacht werden. Was folgt daraus nach der Goldenen Regel?
    figure: (betrübtes Gesicht) @disappointed-face
    correct: Er lacht niemanden aus.
    wrong: [Er lacht als Erster andere aus.]
    help: [Anderen tut es genauso weh wie Tom.]
    solution: ["Er **lacht niemanden aus**. Was er nicht will, tut er keinem an."]
  - id: alle-wuenschen
    format: trueFalse
    prompt: Auch fremde Menschen in anderen Ländern möchten gut behandelt werden.
    figure: (Erde) @globe-showing-asia-australia
    answer: true
    help: [Sie haben Gefühle wie du.]
    solution: [Die Aussage stimmt. Diesen Wunsch teilen Menschen überall.]
  - id: rollen-tauschen
    format: singleChoice
    prompt: Mit welcher Frage fühlst du dich in einen anderen ein?
    figure: (Gedankenblase) @thought-balloon
    correct: Wie wäre das an seiner Stelle?
    wrong: [Was springt für mich dabei heraus?]
    help: [Tausche im Kopf die Plätze.]
    solution: [Die Frage **„Wie wäre das an seiner Stelle?“** hilft beim Einfühlen.]
  - id: heimzahlen
    format: singleChoice
    prompt: Wonach fragt die Goldene Regel?
    correct: Was würde ich mir wünschen?
    wrong: [Wie zahle ich es zurück?, Was bekomme ich dafür?]
    help: [Sie endet mit „wie du behandelt werden willst“.]
    solution: [Sie fragt nach dem eigenen **Wunsch**. Um Rache oder Lohn geht es nicht.]
