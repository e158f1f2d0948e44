title: s, ss, ß
order: 5
picture: foot-medium
competenceArea: Schreiben
prerequisites: [german-3-doppelte-mitlaute-ck-tz, german-2-woerter-verlaengern]
acceptedWords: [heisse, Schlüßel, grossen, Zeugniss, Zeugnise] # deliberate misspellings
exercises:
  - id: schluessel
    difficulty: 1
    format: clozeSelect
    prompt: Schreibst du ss oder ß?
    figure: (Schlüssel) @key
    isReadingTask: true
    text: der Schlü_el
    gaps: [[ss, ß]]
    help:
      - Der Selbstlaut (Vokal) vor der Lücke entscheidet.
      - Klingt das ü wie in „Mütze“ oder wie in „Tüte“?
    solution:
      - Das ü klingt kurz.
      - "Nach einem kurzen Selbstlaut steht ss: **Schlüssel**."
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das ü kurz?
      correct: (Schlüssel) @key
      wrong: [(Tür) @door]
      help: [Versuche beide Wörter zu dehnen.]
      solution: [In „Schlüssel“ ist das ü kurz.]
  - id: fuss
    difficulty: 1
    format: clozeSelect
    prompt: Höre auf das u. Was fehlt?
    figure: (Fuß) @foot-medium-dark
    isReadingTask: true
    text: der Fu_
    gaps: [[ß, ss]]
    help:
      - Vergleiche das u mit dem in „Nuss“.
      - Nach einem langen Selbstlaut steht nie ein doppelter Mitlaut.
    solution:
      - Das u klingt lang, und der s-Laut zischt auch in „Füße“.
      - Darum schreibst du **Fuß**.
    altRoute:
      format: listenAndChoose
      prompt: Wie klingt das u?
      listen: Fuß
      correct: lang
      wrong: [kurz]
      help: [Klingt es wie in „Hut“?]
      solution: [In „Fuß“ ist das u lang.]
  - id: rose
    difficulty: 1
    format: clozeSelect
    prompt: Das Wort reimt sich auf „Hose“. Was fehlt?
    figure: (Rose) @rose
    isReadingTask: true
    text: die Ro_e
    gaps: [[s, ss, ß]]
    help:
      - Das o klingt lang. Den s-Laut danach sprechen viele weich wie ein Summen.
      - Schau dir die Mitte des Reimworts an.
    solution:
      - Den weichen s-Laut schreibst du immer mit einem s.
      - Es heißt **Rose**, genau wie Hose und Dose.
    altRoute:
      format: numberInput
      prompt: Wie viele s hat das Wort „Hose“?
      answer: 1
      help: [Schau zwischen o und e.]
      solution: [Es hat nur ein s. So ist es auch bei „Rose“.]
  - id: kurz-lang-sortieren
    difficulty: 1
    format: sorting
    prompt: Klingt der Selbstlaut vor dem s-Laut kurz oder lang?
    groups:
      - { category: kurz, items: [Schloss @castle, Tasse @hot-beverage, Wasser @droplet] }
      - { category: lang, items: [Straße @motorway, Füße @footprints, süß @candy] }
    help:
      - Sprich jedes Wort und zeige die Länge mit den Händen.
      - Was fällt dir an der Schreibung der kurzen Wörter auf?
    solution:
      - Kurz klingen **Schloss**, **Tasse** und **Wasser**. Sie haben ss.
      - Lang klingen **Straße**, **Füße** und **süß**. Sie haben ß.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort klingt das a lang?
      correct: Straße
      wrong: [Tasse]
      help: [Es klingt wie in „Tal“.]
      solution: [In „Straße“ ist das a lang.]
  - id: reime-s
    difficulty: 1
    format: matchPairs
    prompt: Diese Reimwörter schreibst du mit demselben s-Laut. Verbinde.
    pairs: [[Nase @nose, Vase], [Tasse @hot-beverage, Klasse], [Fuß @foot-light, Gruß], [Nuss @fruit-hazel, Fluss]]
    help:
      - Ein echter Reim hat einen gleich langen Selbstlaut.
      - Suche zu jedem Wort eines mit demselben Ende.
    solution:
      - Lang klingen **Nase – Vase** und **Fuß – Gruß**.
      - Kurz klingen **Tasse – Klasse** und **Nuss – Fluss**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich genau auf „Nuss“?
      correct: Fluss
      wrong: [Gruß]
      help: [Das u muss kurz sein.]
      solution: [Nuss und Fluss haben beide ss.]
  - id: zwielaut-strauss
    difficulty: 1
    format: tapImage
    prompt: Zwielaute zählen wie lange Selbstlaute. Tippe den Zwielaut in „Strauß“ an.
    figure: { type: wordCards, words: [St, r, au, ß], picture: bouquet }
    answer: ["#3"]
    help:
      - Ein Zwielaut besteht aus zwei Selbstlauten.
      - Du hörst ihn auch in „Baum“.
    solution:
      - Der Zwielaut heißt **au**.
      - Nach au, ei und eu steht im Wortstamm kein ss.
    altRoute:
      format: singleChoice
      prompt: Wo stehen zwei Selbstlaute?
      correct: au
      wrong: [St]
      help: ["Denke an a, e, i, o, u."]
      solution: [A und u bilden zusammen einen Zwielaut.]
  - id: regel-kurz
    difficulty: 1
    format: trueFalse
    prompt: In „Kuss“ steht ss, weil das u kurz klingt.
    figure: (Kussmund) @kiss-mark
    answer: true
    help:
      - Sprich „Kuss“ und „Kuh“ nacheinander.
      - Erinnere dich, wann Mitlaute verdoppelt werden.
    solution:
      - Das u in „Kuss“ ist **kurz**.
      - Wie bei nn oder tt wird auch das s danach verdoppelt.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat ein kurzes u?
      correct: Kuss @kiss-mark
      wrong: [Kuh @cow]
      help: [Es ist schnell vorbei wie in „Mund“.]
      solution: [„Kuss“ hat ein kurzes u.]
  - id: wissen-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre den Satz. Wie schreibst du das letzte Wort?
    listen: Das möchte ich gern wissen.
    isReadingTask: true
    correct: wissen
    wrong: [Wiesen]
    help:
      - Ist das i im letzten Wort kurz oder lang?
      - Mit langem i würde dort Gras wachsen.
    solution:
      - Du hörst ein kurzes i und ein zischendes s.
      - Das Wort heißt **wissen**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort liest du mit langem i?
      isReadingTask: true
      correct: Wiesen
      wrong: [wissen]
      help: [Suche das ie.]
      solution: [„Wiesen“ klingt lang. „Wissen“ klingt kurz.]
  - id: maus-verlaengern
    difficulty: 2
    format: clozeSelect
    prompt: Am Wortende zischt jedes s. Verlängere und setze ein.
    figure: (Maus) @mouse
    isReadingTask: true
    text: Die Mau_ ist wei_.
    gaps: [[s, ß, ss], [ß, s, ss]]
    help:
      - Bilde die Mehrzahl des Tieres und setze die Farbe davor.
      - Wird der s-Laut weich, oder bleibt er scharf?
      - In manchen Gegenden klingt beides gleich. Dann helfen dir die Reimwörter „Läuse“ und „heiße“.
    solution:
      - "In „Mäuse“ ist das s weich: **Maus**."
      - "In „weiße“ bleibt es nach dem Zwielaut scharf: **weiß**."
    altRoute:
      format: clozeSelect
      prompt: Der Wortstamm bleibt gleich. Was fehlt?
      isReadingTask: true
      text: viele Mäuse, eine Mau_
      gaps: [[s, ß]]
      help: [Schau auf die Mehrzahl.]
      solution: [„Maus“ hat ein s wie „Mäuse“.]
  - id: drei-koerbe
    difficulty: 2
    format: sorting
    prompt: Was gehört in die Lücke?
    isReadingTask: true
    groups:
      - { category: s, items: [Gemü_e, Amei_e] }
      - { category: ss, items: [Me_er, Ki_en] }
      - { category: ß, items: [drau_en, flei_ig] }
    help:
      - Prüfe zuerst, ob der Selbstlaut vor der Lücke kurz klingt.
      - Nach einem langen Selbstlaut oder Zwielaut hörst du hin, ob der s-Laut weich oder scharf ist.
      - Klingt beides bei dir gleich? Vergleiche mit „Düse“, „Reise“, „außen“ und „Fleiß“.
    solution:
      - "**Messer** und **Kissen** haben einen kurzen Selbstlaut."
      - Weich klingen **Gemüse** und **Ameise**, scharf **draußen** und **fleißig**.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat vor dem s-Laut einen kurzen Selbstlaut?
      correct: (Messer) @kitchen-knife
      wrong: [(Ameise) @ant]
      help: [Ein Zwielaut zählt als lang.]
      solution: [„Messer“ klingt kurz und hat ss.]
  - id: verben-grundform
    difficulty: 2
    format: clozeSelect
    prompt: Bilde im Kopf die Grundform. Setze dann ein.
    figure: (Kuh) @cow
    isReadingTask: true
    text: Die Kuh fri_t Klee. Danach dö_t sie in der Sonne.
    gaps: [[ss, s, ß], [s, ss, ß]]
    help:
      - Vor einem t klingen alle s-Laute gleich.
      - Sprich beide Verben mit „wir“ in zwei Silben.
      - Die Grundformen reimen sich auf „messen“ und „lösen“.
    solution:
      - "**Frisst** kommt von „fressen“ und hat einen kurzen Selbstlaut."
      - "**Döst** kommt von „dösen“ mit weichem s."
    altRoute:
      format: matchPairs
      prompt: Welcher s-Laut steht in der Grundform?
      isReadingTask: true
      pairs: [[fressen, ss], [dösen, s]]
      help: [Schau in die Wortmitte.]
      solution: [Diese Schreibung bleibt in „frisst“ und „döst“.]
  - id: bilder-mit-ss
    difficulty: 2
    format: multipleChoice
    prompt: Welche Wörter schreibst du mit ss?
    correct: [(Messer) @kitchen-knife, (Schloss) @locked]
    wrong: [(Käse) @cheese-wedge, (Besen) @broom, (Eis) @ice-cream]
    help:
      - Sprich die fünf Wörter deutlich.
      - Lange Selbstlaute und Zwielaute scheiden aus.
    solution:
      - Nur **Messer** und **Schloss** haben einen kurzen Selbstlaut.
      - Käse, Besen und Eis schreibst du mit einem s.
    altRoute:
      format: trueFalse
      prompt: In „Käse“ klingt das ä kurz.
      figure: (Käse) @cheese-wedge
      answer: false
      help: [Vergleiche mit „Fässer“.]
      solution: [Das ä ist lang. Darum steht kein ss.]
  - id: beweiswort-glas
    difficulty: 2
    format: singleChoice
    prompt: Du prüfst den s-Laut in „Glas“. In welchem Wort steht er am Anfang einer Silbe?
    figure: (Glas) @glass-of-milk
    correct: Gläser
    wrong: [Glastür, Trinkglas]
    help:
      - Schwinge alle drei Wörter in Silben.
      - Hinter dem s muss ein Selbstlaut folgen.
    solution:
      - In **Gläser** rutscht das s an den Anfang der zweiten Silbe.
      - Dort klingt es wie in „Hase“. Also schreibst du auch „Glas“ mit s.
    altRoute:
      format: clozeSelect
      prompt: Verlängere mit der Mehrzahl.
      text: ein Glas, viele _
      gaps: [[Gläser, Glastür]]
      help: [Aus a wird ä.]
      solution: [Das Verlängerungswort heißt „Gläser“.]
  - id: fehler-heisse
    difficulty: 2
    format: tapImage
    prompt: In einem Wort ist der s-Laut nicht richtig geschrieben. Tippe es an.
    figure: { type: wordCards, words: [Das, heisse, Wasser, fließt, in, die, Tasse.], picture: teapot }
    isReadingTask: true
    answer: ["#2"]
    help:
      - Prüfe, was vor jedem ss steht.
      - Einmal ist es kein kurzer Selbstlaut.
    solution:
      - Nach dem Zwielaut ei schreibst du den scharfen s-Laut als ß.
      - Richtig ist **heiße**.
    altRoute:
      format: singleChoice
      prompt: Was steht in „beißen“ nach dem ei?
      isReadingTask: true
      correct: ß
      wrong: [ss]
      help: [Schau auf den vierten Buchstaben.]
      solution: [Nach ei steht ß. So ist es auch bei „heiß“.]
  - id: gross-buchstabieren
    difficulty: 2
    format: sequenceRhythm
    prompt: Wie heißt das Gegenteil von „klein“? Buchstabiere.
    figure: (Elefant) @elephant
    isReadingTask: true
    pads: [o, s, g, ß, r]
    answer: [g, r, o, ß]
    help:
      - Das Wort beschreibt einen Elefanten.
      - Sein o klingt lang, und der s-Laut bleibt beim Verlängern scharf.
      - Es endet genauso wie „Stoß“.
    solution:
      - In „große“ hörst du ein langes o und ein scharfes s.
      - Du schreibst **groß**.
    altRoute:
      format: clozeSelect
      prompt: Der s-Laut bleibt in der Wortfamilie gleich.
      isReadingTask: true
      text: die Größe, sehr gro_
      gaps: [[ß, s]]
      help: [Schau auf das Nomen.]
      solution: [„Groß“ hat ein ß wie „Größe“.]
  - id: nach-lang-immer
    difficulty: 2
    format: trueFalse
    prompt: Nach einem langen Selbstlaut schreibt man jeden s-Laut als ß.
    figure: { type: text, text: Der Hase hoppelt über die Straße., picture: rabbit }
    answer: false
    help:
      - Beide Nomen im Beispiel haben ein langes a.
      - Werden ihre s-Laute gleich geschrieben?
    solution:
      - „Hase“ hat ein langes a und trotzdem ein s.
      - Das ß steht nur für den **scharfen** s-Laut wie in „Straße“.
    altRoute:
      format: singleChoice
      prompt: Wie klingt das a in „Hase“?
      correct: lang
      wrong: [kurz]
      help: [Vergleiche mit „Kasse“.]
      solution: [Es klingt lang. Trotzdem folgt ein s.]
  - id: fliessen-fluss
    difficulty: 3
    format: clozeSelect
    prompt: In einer Wortfamilie können ss und ß wechseln. Setze ein.
    isReadingTask: true
    text: Der Flu_ flie_t ins Meer. Auf ihm treibt ein Flo_ aus Holz.
    gaps: [[ss, ß], [ß, ss], [ß, ss]]
    help:
      - Prüfe in jedem der drei Wörter den Selbstlaut neu.
      - Das Fahrzeug aus Baumstämmen reimt sich auf „groß“.
    solution:
      - Das u in **Fluss** ist kurz.
      - Das ie in **fließt** und das o in **Floß** sind lang.
    altRoute:
      format: singleChoice
      prompt: Welches Wort hat einen kurzen Selbstlaut?
      correct: Fluss
      wrong: [fließen]
      help: [Ein ie klingt lang.]
      solution: [„Fluss“ klingt kurz und hat ss.]
  - id: beissen-biss
    difficulty: 3
    format: sorting
    prompt: Bilde das Präteritum (1. Vergangenheit). Schreibst du es mit ss oder mit ß?
    isReadingTask: true
    groups:
      - { category: mit ss, items: [beißen, gießen, schließen] }
      - { category: mit ß, items: [essen, messen, vergessen] }
    help:
      - Sprich jedes Verb mit „Gestern … er“.
      - Entscheidend ist der Selbstlaut der neuen Form, nicht der Grundform.
    solution:
      - Kurz klingen er **biss**, er **goss** und er **schloss**.
      - Lang klingen er **aß**, er **maß** und er **vergaß**.
    altRoute:
      format: clozeSelect
      prompt: Das a klingt lang. Was fehlt?
      figure: (Apfel) @red-apple
      isReadingTask: true
      text: Gestern a_ er einen Apfel.
      gaps: [[ß, ss]]
      help: [Das Wort reimt sich auf „saß“.]
      solution: [Aus „essen“ wird „er aß“.]
  - id: ist-isst
    difficulty: 3
    format: clozeSelect
    prompt: Die Wörter klingen gleich. Welches passt wo?
    figure: (Brezel) @pretzel
    isReadingTask: true
    text: Jana _ hungrig. Darum _ sie eine Brezel.
    gaps: [[ist, isst], [isst, ist]]
    help:
      - Sprich beide Sätze mit „wir“.
      - Einmal kommt das Verb von „sein“, einmal von „essen“.
    solution:
      - "Wir sind hungrig: Jana **ist** hungrig."
      - "Wir essen eine Brezel: Jana **isst** eine Brezel."
    altRoute:
      format: singleChoice
      prompt: Welche Form gehört zu „essen“?
      isReadingTask: true
      correct: sie isst
      wrong: [sie ist]
      help: [Der doppelte Mitlaut bleibt erhalten.]
      solution: [Von „essen“ kommt „sie isst“.]
  - id: reist-reisst
    difficulty: 3
    format: matchPairs
    prompt: Der s-Laut verrät die Bedeutung. Wie geht der Satz weiter?
    isReadingTask: true
    pairs: [[Sie reist, nach Italien.], [Sie reißt, das Paket auf.], [Sie liest, einen Krimi.], [Sie ließ, den Stift fallen.]]
    help:
      - Suche zu jedem Verb die Grundform.
      - Zur Auswahl stehen lassen, reißen, lesen und reisen.
    solution:
      - Sie **reist** nach Italien und **liest** einen Krimi. Reisen und lesen haben ein weiches s.
      - Sie **reißt** das Paket auf und **ließ** den Stift fallen.
    altRoute:
      format: singleChoice
      prompt: Welches Verb gehört zu „die Reise“?
      figure: (Koffer) @luggage
      isReadingTask: true
      correct: reist
      wrong: [reißt]
      help: [Der Stamm wird gleich geschrieben.]
      solution: [„Reist“ hat ein s wie „Reise“.]
  - id: zeugnis-mehrzahl
    difficulty: 3
    format: singleChoice
    prompt: Für die Nachsilbe „nis“ gilt eine eigene Regel. Welches Paar stimmt?
    isReadingTask: true
    correct: Zeugnis – Zeugnisse
    wrong: [Zeugniss – Zeugnisse, Zeugnis – Zeugnise]
    help:
      - In der Einzahl steht die Nachsilbe so da wie in der Frage.
      - Die Mehrzahl geht wie bei „Bus“ und „Busse“.
    solution:
      - Die Nachsilbe „nis“ hat ein s. Erst in der Mehrzahl wird es verdoppelt.
      - Richtig ist **Zeugnis – Zeugnisse**.
    altRoute:
      format: singleChoice
      prompt: Wo steht im Beispiel ss?
      figure: { type: text, text: "das Geheimnis\ndie Geheimnisse" }
      correct: nur in der Mehrzahl
      wrong: [in beiden Wörtern]
      help: [Zähle die s in jeder Zeile.]
      solution: [Nur die Mehrzahl hat ss.]
  - id: zwei-fehler-schloss
    difficulty: 3
    format: tapImage
    prompt: In zwei Wörtern sind ss und ß vertauscht. Tippe sie an.
    figure: { type: wordCards, words: [Der, Schlüßel, passt, bloß, zum, grossen, Schloss.], picture: old-key }
    isReadingTask: true
    answer: ["#2", "#6"]
    help:
      - Lies vor jedem ß lang und vor jedem ss kurz.
      - Zwei Wörter klingen dann seltsam.
    solution:
      - "**Schlüssel** hat ein kurzes ü und braucht ss."
      - Das Wort **großen** hat ein langes o und braucht ß.
    altRoute:
      format: matchPairs
      prompt: Was folgt beim scharfen s-Laut worauf?
      isReadingTask: true
      pairs: [[kurzer Selbstlaut, ss], [langer Selbstlaut, ß]]
      help: [Denke an „Nuss“ und „Fuß“.]
      solution: [Auf kurz folgt ss. Auf lang folgt ß.]
  - id: begruendung-weiss
    difficulty: 3
    format: singleChoice
    prompt: Warum schreibt man „wir wissen“ mit ss, aber „ich weiß“ mit ß?
    correct: In „weiß“ steht ein Zwielaut.
    wrong: [Am Wortende steht immer ß., Nach „ich“ steht immer ß.]
    help:
      - Teste die Regeln an „ich muss“.
      - Was hat sich vor dem s-Laut verändert?
    solution:
      - Aus dem kurzen i wird ei.
      - "**In „weiß“ steht ein Zwielaut.** Danach schreibst du ß."
    altRoute:
      format: trueFalse
      prompt: „Ich muss“ endet mit ß.
      answer: false
      help: [Schau auf die letzten zwei Buchstaben.]
      solution: [Es endet mit ss. Auf den Platz im Wort kommt es also nicht an.]
  - id: eszett-zaehlen
    difficulty: 3
    format: numberInput
    prompt: In wie viele Lücken gehört ein ß?
    figure: { type: text, text: "Viele Grü_e von der In_el!\nDas Wa_er ist warm.\nIch e_e sü_e Melonen." }
    isReadingTask: true
    answer: 2
    help:
      - Nach einem Mitlaut oder einem kurzen Selbstlaut steht nie ß.
      - Wo hörst du ein langes ü?
    solution:
      - Insel hat ein s. Wasser und esse haben ss.
      - Ein ß steht in „Grüße“ und „süße“. Das sind **2** Lücken.
    altRoute:
      format: clozeSelect
      prompt: Das ü ist lang und der s-Laut scharf.
      isReadingTask: true
      text: Viele Grü_e
      gaps: [[ß, ss]]
      help: [Das Wort reimt sich auf „Füße“.]
      solution: [„Grüße“ hat ein ß.]
