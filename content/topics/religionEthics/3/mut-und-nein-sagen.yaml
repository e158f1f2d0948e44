title: Mut und Nein sagen
order: 5
picture: lion
competenceArea: Ich und mein Leben
prerequisites: [religionEthics-1-ich-bin-ich, religionEthics-3-wahrheit-und-vertrauen]
acceptedWords: [dazwischengehen]
exercises:
  - id: stopp-zeigen
    difficulty: 1
    format: tapImage
    prompt: Auch der Körper kann Nein sagen. Tippe auf die zwei Zeichen für Nein oder Stopp.
    figure: { type: scene, backdrop: plain, rows: [[(gekreuzte Arme) @person-gesturing-no-medium, (Daumen hoch) @thumbs-up-medium], [(Herz aus Händen) @heart-hands-medium, (flache Hand) @raised-hand-medium]] }
    answer: [gekreuzte Arme, flache Hand]
    help:
      - Mach jedes Zeichen einmal nach.
      - Welche halten jemanden auf Abstand?
    solution:
      - Die **gekreuzten Arme** und die **flache Hand** zeigen eine Grenze.
      - Probiere es aus. Stehe fest, strecke die Hand vor und sage „Stopp!“.
    altRoute: stoppschild
  - id: koerper-gehoert-mir
    difficulty: 1
    format: trueFalse
    prompt: Ein Kind darf eine Umarmung ablehnen, auch bei Verwandten.
    figure: { type: scene, backdrop: room, rows: [[(Tante) @woman-medium-light, (Stopp-Hand) @raised-hand-medium-light, (Kind) @child-medium-light]] }
    answer: true
    help:
      - Wem gehört der Körper des Kindes?
      - Eine Umarmung sollen beide wollen.
    solution:
      - Die Aussage stimmt. **Dein Körper gehört dir.**
      - Du kannst jemanden lieb haben und trotzdem Nein sagen.
    altRoute: wer-bestimmt
  - id: klares-nein
    difficulty: 1
    format: singleChoice
    prompt: Mila will nicht gekitzelt werden. Welcher Satz sagt das am deutlichsten?
    figure: (Stopp-Hand) @raised-hand-light
    correct: Stopp, ich will das nicht!
    wrong: [Muss das denn jetzt sein?, Vielleicht lieber nachher?]
    help:
      - Zwei Sätze sind Fragen.
      - Bei welchem Satz bleibt nichts offen?
    solution:
      - Am deutlichsten ist **„Stopp, ich will das nicht!“**.
      - Aber auch ein leises oder unsicheres Nein gilt.
    altRoute: stoppschild
  - id: warnzeichen
    difficulty: 1
    format: matchPairs
    prompt: Der Körper warnt uns manchmal. Wie sagt man dazu? Finde die Paare.
    pairs:
      - [Das Herz @anatomical-heart, klopft bis zum Hals.]
      - [Die Knie @leg-medium, werden weich.]
      - [Der Atem @lungs, stockt.]
    help:
      - Sprich jeden Anfang mit jedem Ende.
      - Was kannst du in der Brust pochen hören?
    solution:
      - Das Herz klopft, die Knie werden weich, der Atem stockt.
      - Solche Zeichen darfst du ernst nehmen und jemandem davon erzählen.
    altRoute: angst-warnt
  - id: mutige-ohne-angst
    difficulty: 1
    format: trueFalse
    prompt: Mutige Menschen haben niemals Angst.
    figure: (Feuerwehrfrau) @woman-firefighter-medium-dark
    answer: false
    help:
      - Denk an eine Feuerwehrfrau vor einem brennenden Haus.
      - Braucht man Mut für etwas, das einem ganz leichtfällt?
    solution:
      - Die Aussage stimmt nicht. Auch Mutige haben Angst.
      - Mut heißt, etwas Wichtiges zu tun, obwohl es schwerfällt.
    altRoute: mut-im-alltag
  - id: nummer-gegen-kummer
    difficulty: 1
    format: sequenceRhythm
    prompt: Bei Sorgen hilft die Nummer gegen Kummer. Tippe sie zum Üben ein.
    figure: { type: text, picture: telephone-receiver, title: Nummer gegen Kummer, text: "((116 111|eins eins sechs, eins eins eins))", isSpoken: true }
    pads: [0, 1, 2, 6]
    answer: [1, 1, 6, 1, 1, 1]
    help:
      - Die Nummer hat zwei Teile mit je drei Ziffern.
      - Nur die dritte Ziffer ist anders als die übrigen.
    solution:
      - Die Nummer gegen Kummer ist **((116 111|eins eins sechs, eins eins eins))**.
      - Der Anruf kostet nichts, und du musst deinen Namen nicht sagen.
    altRoute: kummer-telefon
  - id: vertrauensperson
    difficulty: 1
    format: clozeSelect
    prompt: Wie nennt man so einen Menschen? Setze ein.
    figure: { type: scene, backdrop: plain, rows: [[(Lehrerin) @woman-teacher-medium, (Opa) @old-man-dark, (Nachbarin) @woman-with-headscarf-medium-light]] }
    text: Ein Mensch, dem ich meine Sorgen erzählen kann, ist eine _.
    gaps: [[Vertrauensperson, Hauptperson, Begleitperson]]
    help:
      - Bei diesem Menschen fühlst du dich sicher.
      - Im Wort steckt, dass du dich auf ihn verlassen kannst.
    solution:
      - So ein Mensch heißt **Vertrauensperson**.
      - Wer das für dich ist, entscheidest du selbst.
    altRoute: hilfe-erlaubt
  - id: nein-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Hör Can zu. Welche Begrüßung möchte er?
    listen: Bitte drück mich heute nicht. Die Hand geben mag ich auch nicht. Lass uns lieber winken.
    correct: winken @waving-hand-medium
    wrong: [umarmen @people-hugging, Hand geben @handshake]
    help:
      - Can sagt zu zwei Dingen Nein.
      - Was kommt nach dem Wort „lieber“?
    solution:
      - Can möchte **winken**.
      - Jeder bestimmt selbst, wie viel Nähe er mag.
    altRoute:
      format: listenAndChoose
      prompt: Hör nur den letzten Satz. Was schlägt Can vor?
      listen: Lass uns lieber winken.
      correct: winken @waving-hand-medium
      wrong: [umarmen @people-hugging]
      help: [Achte auf das letzte Wort.]
      solution: [Can schlägt das **Winken** vor.]
  - id: mut-oder-leichtsinn
    difficulty: 2
    format: sorting
    prompt: Leichtsinn bringt jemanden ohne guten Grund in Gefahr. Was ist Mut, was ist Leichtsinn?
    groups:
      - { category: Mut @lion, items: [einen Fehler zugeben, um Hilfe bitten, vor der Klasse reden] }
      - { category: Leichtsinn @warning, items: [auf dünnes Eis gehen, bei Rot losrennen] }
    help:
      - Wobei kann jemand schwer verletzt werden?
      - Manches kostet Überwindung und ist doch ungefährlich.
    solution:
      - Zugeben, um Hilfe bitten und vor anderen reden brauchen **Mut**.
      - Dünnes Eis und rote Ampeln sind lebensgefährlich. Das ist **Leichtsinn**.
    altRoute: mut-im-alltag
  - id: auto-haelt
    difficulty: 2
    format: multipleChoice
    prompt: Ein Auto hält. Jemand will Ida mitnehmen, ohne dass es zu Hause abgesprochen ist. Was schützt sie?
    figure: (Auto) @automobile
    correct: [Abstand halten und weggehen, es gleich Erwachsenen erzählen]
    wrong: [näher herangehen und nachfragen, nur ein kurzes Stück mitfahren]
    help:
      - Ida muss hier nicht höflich sein.
      - Sicher ist sie weit weg vom Auto und bei anderen Menschen.
    solution:
      - Ida **hält Abstand, geht weg** und **erzählt es**.
      - Das gilt auch, wenn die Person nett wirkt oder Ida sie kennt.
    altRoute:
      format: trueFalse
      prompt: Ein Kind muss stehen bleiben, wenn jemand aus einem Auto ruft.
      answer: false
      help: [Erwachsene können andere Erwachsene fragen.]
      solution: [Die Aussage stimmt nicht. Du darfst ohne ein Wort weitergehen.]
  - id: petzen
    difficulty: 2
    format: singleChoice
    prompt: Ben sieht, dass Große jeden Tag ein Kind bedrohen. Er sagt es der Lehrerin. Wie nennt man das?
    figure: (Lehrerin) @woman-teacher-light
    correct: Hilfe holen
    wrong: [petzen, sich wichtigmachen]
    help:
      - Will Ben jemandem schaden oder jemanden schützen?
      - Kann das bedrohte Kind die Sache allein beenden?
    solution:
      - Ben will ein Kind schützen. Das heißt **Hilfe holen**.
      - Wenn jemand Angst hat oder in Gefahr ist, ist Bescheid sagen nie Petzen.
    altRoute:
      format: singleChoice
      prompt: Wer petzt, will einem anderen nur Ärger machen. Was will Ben erreichen?
      figure: { type: text, text: "Ben sagt Bescheid, weil ein Kind jeden Tag Angst hat.", isSpoken: true }
      correct: Das Kind soll sicher sein.
      wrong: [Alle sollen Ben bewundern.]
      help: [An wen denkt Ben?]
      solution: [Das Kind soll **sicher sein**. Das ist kein Petzen.]
  - id: geheimnis-drueckt
    difficulty: 2
    format: trueFalse
    prompt: Lea darf davon erzählen, obwohl sie versprochen hat zu schweigen.
    figure: { type: text, picture: locked, text: "Jemand sagt zu Lea: „Das bleibt unser Geheimnis. Versprich es!“ Lea verspricht es. Doch das Geheimnis macht ihr Bauchweh.", isSpoken: true }
    answer: true
    help:
      - Ist das ein Geheimnis, das Freude macht?
      - Niemand darf verlangen, dass ein Kind mit Kummer allein bleibt.
    solution:
      - Die Aussage stimmt. Geheimnisse, die bedrücken, darfst du **immer** erzählen.
      - Lea hat nichts falsch gemacht, auch nicht mit ihrem Versprechen.
    altRoute:
      format: singleChoice
      prompt: Ein Geheimnis macht Bauchweh. Was für ein Geheimnis ist das?
      figure: (besorgtes Gesicht) @worried-face
      correct: ein bedrückendes Geheimnis
      wrong: [eine schöne Überraschung]
      help: [Ein gutes Geheimnis macht Freude.]
      solution: [Es ist ein **bedrückendes Geheimnis**. So eines darfst du immer erzählen.]
  - id: mutprobe
    difficulty: 2
    format: singleChoice
    prompt: "Die anderen rufen: „Spring vom Dach, du Feigling!“ Juri will nicht. Mit welchem Satz bleibt er dabei?"
    correct: Nein, da mache ich nicht mit.
    wrong: ["Na gut, aber nur ein einziges Mal.", "Nur, wenn ihr vor mir springt."]
    help:
      - Bei welchen Sätzen springt Juri am Ende doch?
      - Suche den Satz ohne Hintertür.
    solution:
      - Mit **„Nein, da mache ich nicht mit“** bleibt Juri bei seiner Entscheidung.
      - Vor einer Gruppe Nein zu sagen ist mutig.
    altRoute:
      format: singleChoice
      prompt: "Juri antwortet: „Na gut.“ Was verstehen die anderen?"
      correct: Er macht mit.
      wrong: [Er lehnt ab.]
      help: [Ist das eher ein Ja oder ein Nein?]
      solution: ["Sie verstehen, dass er **mitmacht**. Zum Ablehnen passt ein klares Nein."]
  - id: gezielt-ansprechen
    difficulty: 2
    format: singleChoice
    prompt: Ayla wird im Bus bedrängt. Mit welchem Satz spricht sie einen bestimmten Helfer an?
    figure: (Bus) @bus
    correct: Sie mit dem Hut, helfen Sie mir!
    wrong: [Kann mir vielleicht mal jemand helfen?, Warum tut denn hier keiner etwas?]
    help:
      - In einer Menge wartet oft jeder auf die anderen.
      - Bei welchem Satz weiß ein Mensch genau, dass er gemeint ist?
    solution:
      - Bei **„Sie mit dem Hut“** fühlt sich jemand direkt angesprochen.
      - Jeder Hilferuf ist erlaubt. Ayla kann auch zum Fahrer gehen.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Ruf weiß Tom, dass er gemeint ist?
      correct: Tom, komm her!
      wrong: [Kommt mal einer?]
      help: [Wo wird er selbst genannt?]
      solution: ["Wer direkt angesprochen wird, hilft eher."]
  - id: nein-der-anderen
    difficulty: 2
    format: multipleChoice
    prompt: Beim Toben achtet Finn auf Sams Grenzen. Welche Zeichen bedeuten „Hör auf“?
    correct: [Sam dreht sich weg., Sam wird starr und still., Sam sagt leise „nicht“.]
    wrong: [Sam ruft „Noch mal!“.]
    help:
      - Ein Nein kann leise sein oder ganz ohne Worte.
      - Nur ein deutliches Ja heißt weitermachen.
    solution:
      - "**Wegdrehen**, **starr werden** und ein **leises „nicht“** bedeuten Nein."
      - Wer unsicher ist, hört auf und fragt nach.
    altRoute: leises-nein
  - id: welche-nummer
    difficulty: 2
    format: matchPairs
    prompt: Wen erreichst du unter welcher Nummer?
    pairs:
      - [Polizei @police-car, "((110|eins eins null))"]
      - [Feuerwehr @fire-engine, "((112|eins eins zwei))"]
      - [Nummer gegen Kummer @telephone-receiver, "((116 111|eins eins sechs, eins eins eins))"]
    help:
      - Die beiden Notrufe sind ganz kurz.
      - Die Nummer der Polizei endet mit einer Null.
    solution:
      - Bei Gefahr helfen sofort die Polizei unter ((110|eins eins null)) und die Feuerwehr unter ((112|eins eins zwei)).
      - Über Sorgen kannst du unter **((116 111|eins eins sechs, eins eins eins))** reden. Wenn niemand abnimmt, versuche es später noch einmal.
    altRoute: kummer-telefon
  - id: nie-schuld
    difficulty: 3
    format: singleChoice
    prompt: Was erklärt die Lehrerin Noah?
    figure: { type: text, text: "Ein Jugendlicher hat Noah festgehalten. Vor Schreck brachte Noah kein Wort heraus. Seine Lehrerin sagt: „Das geht vielen so. Er durfte das nicht. Verantwortlich ist nur er.“", isSpoken: true }
    correct: Noah hat keine Schuld.
    wrong: [Es war nur ein Versehen., Es war nur ein Spiel.]
    help:
      - Wer hat etwas getan, das er nicht durfte?
      - Achte auf das Wort „nur“ in ihrem letzten Satz.
    solution:
      - "**Noah hat keine Schuld.** Schuld hat, wer die Grenze verletzt."
      - Das gilt für jedes Kind, auch wenn es nicht Nein sagen konnte.
    altRoute:
      format: singleChoice
      prompt: Jemand hält ein Kind gegen dessen Willen fest. Wer hat sich dazu entschieden?
      correct: wer festhält
      wrong: [wer vorbeikommt]
      help: [Wessen Hände greifen zu?]
      solution: ["Entschieden hat, **wer festhält**. Das Kind kann nichts dafür."]
  - id: weiter-erzaehlen
    difficulty: 3
    format: multipleChoice
    prompt: Zoe erzählt von ihrem Kummer, aber der Erwachsene hört nicht zu. Auf welchen Wegen erfährt doch jemand davon?
    correct: [Sie sagt es einer anderen Person., Sie schreibt der Lehrerin einen Zettel., Sie ruft die Nummer gegen Kummer an.]
    wrong: [Sie schreibt es in ihr geheimes Tagebuch.]
    help:
      - Prüfe, ob die Nachricht bei einem Menschen ankommt.
      - Es geht mit der Stimme, auf Papier oder am Telefon.
    solution:
      - Ein Tagebuch kann guttun. Hilfe bringen **eine andere Person**, **der Zettel** oder **der Anruf** bei ((116 111|eins eins sechs, eins eins eins)).
      - Es liegt nicht an Zoe, wenn jemand nicht zuhört. Sie darf es erzählen, bis ihr jemand hilft.
    altRoute:
      format: singleChoice
      prompt: Wer liest ein geheimes Tagebuch?
      figure: (Tagebuch) @notebook
      correct: nur das Kind selbst
      wrong: [auch die Lehrerin]
      help: ["Geheim heißt, dass es niemand zu sehen bekommt."]
      solution: [Das liest **nur das Kind selbst**. Für Hilfe muss jemand davon erfahren.]
  - id: meinung-aendern
    difficulty: 3
    format: trueFalse
    prompt: Wer zuerst Ja gesagt hat, darf später trotzdem Nein sagen.
    figure: { type: text, text: "Emma wollte beim Raufen mitmachen. Jetzt wird es ihr zu wild.", isSpoken: true }
    answer: true
    help:
      - Ein Gefühl kann sich mitten im Spiel ändern.
      - Ist es noch ein Spiel, wenn eine nicht mehr will?
    solution:
      - Die Aussage stimmt. Du darfst es dir jederzeit anders überlegen.
      - Ab Emmas Nein müssen die anderen aufhören.
    altRoute: wer-bestimmt
  - id: druck-erkennen
    difficulty: 3
    format: sorting
    prompt: Lässt der Satz dir die Wahl oder macht er Druck?
    groups:
      - { category: freie Wahl, items: [Hast du Lust dazu?, Ein Nein ist auch okay.] }
      - { category: Druck, items: [Sonst mag ich dich nicht., Alle anderen trauen sich!, Sei doch kein Baby!] }
    help:
      - Könntest du danach ohne Sorge ablehnen?
      - Drohen, vergleichen und beschämen sind Tricks zum Überreden.
    solution:
      - Wer fragt und ein Nein annimmt, lässt dir die **freie Wahl**.
      - Die anderen Sätze machen **Druck**. Auch dann darfst du Nein sagen.
    altRoute: echte-frage
  - id: zivilcourage
    difficulty: 3
    format: multipleChoice
    prompt: Ältere schubsen ein Kind herum. Wie kann Lina helfen, ohne sich selbst in Gefahr zu bringen?
    correct: [die Aufsicht holen, andere zum Helfen rufen]
    wrong: [allein dazwischengehen, den Größten festhalten]
    help:
      - Die Älteren sind stärker als Lina.
      - Was geht auch aus sicherem Abstand?
    solution:
      - Lina kann **die Aufsicht holen** und **andere rufen**.
      - Sich für andere einzusetzen heißt Zivilcourage. Die eigene Sicherheit geht dabei vor.
    altRoute:
      format: singleChoice
      prompt: Wer kann ältere Kinder auf dem Schulhof sicher stoppen?
      correct: die Aufsicht @woman-teacher-medium
      wrong: [ein jüngeres Kind allein @girl-light]
      help: [Wessen Aufgabe ist das?]
      solution: [Das kann **die Aufsicht**. Lina muss nicht selbst eingreifen.]
  - id: geschenk-verpflichtet
    difficulty: 3
    format: trueFalse
    prompt: Wer ein Geschenk macht, darf dafür einen Kuss verlangen.
    figure: (Geschenk) @wrapped-gift
    answer: false
    help:
      - Ist ein Geschenk ein Tauschgeschäft?
      - Wer entscheidet, wen du küsst?
    solution:
      - Die Aussage stimmt nicht. Für ein Geschenk schuldest du niemandem Nähe.
      - Du darfst Nein sagen, auch wenn du es schon angenommen hast.
    altRoute: wer-bestimmt
  - id: rosa-parks
    difficulty: 3
    format: singleChoice
    prompt: Wogegen richtete sich das Nein von Rosa Parks?
    figure: { type: text, picture: bus, text: "In Teilen der USA mussten schwarze Menschen früher im Bus für weiße aufstehen. Im Jahr 1955 blieb Rosa Parks sitzen. Viele schlossen sich ihrem Protest an, bis die Vorschrift fiel.", isSpoken: true }
    correct: gegen eine ungerechte Regel
    wrong: [gegen zu teure Fahrkarten, gegen die vielen Verspätungen]
    help:
      - Wer musste aufstehen und wer nicht?
      - Was wurde am Ende abgeschafft?
    solution:
      - Menschen wurden wegen ihrer Hautfarbe schlechter behandelt.
      - Rosa Parks sagte Nein **zu einer ungerechten Regel** und machte vielen Mut.
    altRoute:
      format: trueFalse
      prompt: Eine Regel, nach der nur blonde Kinder sitzen dürfen, behandelt alle gleich.
      figure: (Stuhl) @chair
      answer: false
      help: [Was ist mit den anderen Kindern?]
      solution: [Die Aussage stimmt nicht. So eine Regel ist ungerecht.]
  - id: gruppendruck
    difficulty: 3
    format: clozeSelect
    prompt: Alle drängen Ole, beim Klingelstreich mitzumachen. Er will nicht, möchte aber dazugehören.
    text: Was Ole hier erlebt, heißt _.
    gaps: [[Gruppendruck, Gruppenarbeit, Lampenfieber]]
    help:
      - Ole steht auf keiner Bühne und löst keine Aufgabe.
      - Viele schieben ihn in eine Richtung, in die er nicht will.
    solution:
      - Wenn viele einen Einzelnen drängen, heißt das **Gruppendruck**.
      - Das ist für jeden schwer. Mit einem Verbündeten fällt das Nein leichter.
    altRoute: echte-frage
altRoutes:
  - id: stoppschild
    format: singleChoice
    prompt: Welches Wort passt zu dieser Hand?
    figure: (flache Hand) @raised-hand-dark
    correct: Stopp!
    wrong: [Vielleicht.]
    help: [Die Hand ist wie eine Schranke.]
    solution: [Die Hand sagt **Stopp**. Das ist kurz und klar.]
  - id: wer-bestimmt
    format: trueFalse
    prompt: Du bestimmst selbst, mit wem du kuscheln oder toben magst.
    figure: (Kind) @child-medium
    answer: true
    help: [Es geht um deinen eigenen Körper.]
    solution: ["Die Aussage stimmt. Dein Körper gehört dir, und zwar jederzeit."]
  - id: angst-warnt
    format: singleChoice
    prompt: Was macht das Herz bei einem Schreck meistens?
    figure: (Herz) @anatomical-heart
    correct: Es klopft schneller.
    wrong: [Es klopft langsamer.]
    help: [Denk an einen lauten Knall.]
    solution: [Es **klopft schneller**. So warnt dich dein Körper.]
  - id: mut-im-alltag
    format: singleChoice
    prompt: Pia hat Herzklopfen und sagt trotzdem ihr Gedicht auf. Was zeigt sie?
    figure: (Mikrofon) @microphone
    correct: Mut
    wrong: [Leichtsinn]
    help: [Ist ein Gedicht gefährlich?]
    solution: [Pia zeigt **Mut**. Angst und Mut gehören oft zusammen.]
  - id: kummer-telefon
    format: singleChoice
    prompt: Die Nummer gegen Kummer ist ((116 111|eins eins sechs, eins eins eins)). Wofür ist sie da?
    figure: (Telefon) @telephone-receiver
    correct: um über Sorgen zu reden
    wrong: [um einen Brand zu melden]
    help: [Ihr Name verrät es.]
    solution: [Dort kannst du **über Sorgen reden**. Kein Kummer ist zu klein.]
  - id: hilfe-erlaubt
    format: trueFalse
    prompt: Bei Angst darf jedes Kind zu einem Erwachsenen gehen, dem es vertraut.
    figure: (Lehrer) @man-teacher-medium-dark
    answer: true
    help: ["Erwachsene haben die Aufgabe, Kinder zu schützen."]
    solution: [Die Aussage stimmt. Hilfe holen ist immer erlaubt.]
  - id: leises-nein
    format: trueFalse
    prompt: Wer merkt, dass ein Kind etwas nicht will, muss mit dem Festhalten oder Toben aufhören.
    answer: true
    help: [Ein Nein braucht keine laute Stimme.]
    solution: ["Die Aussage stimmt. Wer trotzdem weitermacht, ist allein dafür verantwortlich."]
  - id: echte-frage
    format: singleChoice
    prompt: Welcher Satz setzt ein Kind unter Druck?
    correct: Mach mit, sonst bist du raus!
    wrong: [Möchtest du gern mitmachen?]
    help: [Wo steckt eine Drohung?]
    solution: [Das Wort **„sonst“** droht. Das ist Druck.]
