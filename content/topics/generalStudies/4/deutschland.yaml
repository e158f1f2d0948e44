title: Deutschland
order: 2
picture: flag-germany
competenceArea: Geographische Perspektive
prerequisites: [generalStudies-3-karte-und-kompass]
exercises:
  - id: flagge
    difficulty: 1
    format: singleChoice
    prompt: Welche Flagge gehört zu Deutschland?
    correct: (Schwarz, Rot und Gold übereinander) @flag-germany
    wrong:
      - (Schwarz, Gelb und Rot nebeneinander) @flag-belgium
      - (Rot, Weiß und Rot übereinander) @flag-austria
    help:
      - Die deutsche Flagge hat drei verschiedene Farben.
      - Ihre Streifen liegen waagerecht.
    solution:
      - Die deutsche Flagge zeigt von oben nach unten **Schwarz, Rot und Gold**.
      - Die anderen gehören zu unseren Nachbarn Belgien und Österreich.
    altRoute:
      format: singleChoice
      prompt: Das ist die Flagge von Belgien. Wie verlaufen ihre Streifen?
      figure: (Flagge von Belgien) @flag-belgium
      correct: senkrecht
      wrong: [waagerecht]
      help: [Stehen sie oder liegen sie?]
      solution: [Sie stehen **senkrecht**. Bei der deutschen Flagge liegen sie.]
  - id: zahl-der-laender
    difficulty: 1
    format: numberInput
    prompt: Aus wie vielen Bundesländern besteht Deutschland?
    figure: { type: diagram, picture: germany }
    answer: 16
    help:
      - Zähle zuerst die großen Flächen von Norden nach Süden.
      - Zu den 13 Flächenländern kommen noch drei kleine Stadtstaaten.
    solution:
      - Es gibt 13 Flächenländer und 3 Stadtstaaten. Das Land Bremen hat auf der Karte zwei Teile.
      - Zusammen sind das **16** Bundesländer.
    altRoute:
      format: numberInput
      prompt: Die kleinsten Länder übersieht man leicht. Wie viele sind markiert?
      figure: { type: diagram, picture: germany, markedRegions: [Berlin, Hamburg, Bremen] }
      answer: 3
      help: [Alle liegen in der nördlichen Hälfte.]
      solution: [Diese **3** Städte zählen als eigene Bundesländer.]
  - id: hauptstadt
    difficulty: 1
    format: singleChoice
    prompt: Die Hauptstadt von Deutschland ist markiert. Wie heißt sie?
    figure: { type: diagram, picture: germany, markedRegions: [Berlin] }
    correct: Berlin
    wrong: [Hamburg, München, Köln]
    help:
      - Die Stadt liegt im Osten, an der Spree.
      - Dort steht das Brandenburger Tor.
    solution:
      - Die Hauptstadt heißt **Berlin**.
      - Dort arbeiten der Bundestag und die Bundesregierung.
    altRoute:
      format: singleChoice
      prompt: Die Hauptstadt liegt weit im Osten. Welche der beiden Städte ist es?
      figure: { type: diagram, picture: germany, captionedRegions: [Berlin, Hamburg] }
      correct: Berlin
      wrong: [Hamburg]
      help: [Osten ist auf der Karte rechts.]
      solution: [Im Osten liegt **Berlin**.]
  - id: groesstes-land
    difficulty: 1
    format: tapImage
    prompt: Bayern hat von allen Bundesländern die größte Fläche. Tippe darauf.
    figure: { type: diagram, picture: germany }
    answer: [Bayern]
    help:
      - Vergleiche, wie viel Platz die Länder auf der Karte brauchen.
      - Das Land reicht bis an die Alpen im Süden.
    solution:
      - Die größte Fläche liegt rechts unten, also im Südosten.
      - Das ist **Bayern** mit der Landeshauptstadt München.
    altRoute:
      format: tapImage
      prompt: Welches der beiden markierten Länder ist größer?
      figure: { type: diagram, picture: germany, regions: [Bayern, Sachsen], markedRegions: [Bayern, Sachsen] }
      answer: [Bayern]
      help: [Welches würde mehrmals in das andere passen?]
      solution: [Das untere Land ist viel größer. Es heißt **Bayern**.]
  - id: noerdlichstes-land
    difficulty: 1
    format: tapImage
    prompt: Schleswig-Holstein reicht am weitesten nach Norden. Tippe darauf.
    figure:
      type: diagram
      picture: germany
      regions: [Schleswig-Holstein, Mecklenburg-Vorpommern, Niedersachsen, Brandenburg, Sachsen-Anhalt, Nordrhein-Westfalen, Hessen, Thüringen, Sachsen, Rheinland-Pfalz, Saarland, Baden-Württemberg, Bayern]
    answer: [Schleswig-Holstein]
    help:
      - Wo ist auf einer Landkarte Norden?
      - Suche das Land, das dem oberen Rand am nächsten kommt.
    solution:
      - Ganz oben liegt **Schleswig-Holstein**.
      - Es liegt zwischen zwei Meeren und grenzt an Dänemark.
    altRoute:
      format: tapImage
      prompt: Tippe auf der Windrose auf Norden.
      figure: { type: compass, labeledPoints: [N, O, S, W] }
      answer: [N]
      help: [Achte auf den Anfangsbuchstaben.]
      solution: [Norden ist **oben**.]
  - id: zwei-meere
    difficulty: 1
    format: multipleChoice
    prompt: An welchen Meeren liegt Deutschland?
    figure: (Strand) @beach-with-umbrella
    correct: [Nordsee, Ostsee]
    wrong: [Mittelmeer, Bodensee]
    help:
      - „Der See“ liegt im Land. „Die See“ ist ein Meer.
      - In den gesuchten Namen stecken Himmelsrichtungen.
    solution:
      - Deutschland hat Küsten an **Nordsee** und **Ostsee**.
      - Der Bodensee ist ein See. Das Mittelmeer liegt südlich der Alpen.
    altRoute:
      format: singleChoice
      prompt: Der Bodensee hat Süßwasser und ringsum Land. Was ist er?
      correct: ein See
      wrong: [ein Meer]
      help: [Meerwasser ist salzig.]
      solution: [Er ist **ein See**.]
  - id: zugspitze
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt der höchste Berg Deutschlands?
    figure: (hoher Berg) @snow-capped-mountain
    correct: Zugspitze
    wrong: [Brocken, Feldberg, Fichtelberg]
    help:
      - Er steht in den Alpen und ist fast 3000 Meter hoch.
      - Sein Name beginnt wie ein Fahrzeug auf Schienen.
    solution:
      - Die **Zugspitze** in den Alpen ist 2962 Meter hoch.
      - Die anderen Berge stehen in Mittelgebirgen und sind viel niedriger.
    altRoute:
      format: singleChoice
      prompt: Welcher Berg ist höher?
      figure: { type: table, rows: [[Berg, Höhe], [Feldberg, 1493 m], [Zugspitze, 2962 m]] }
      correct: Zugspitze
      wrong: [Feldberg]
      help: [Vergleiche die Tausender.]
      solution: [Die **Zugspitze** ist etwa doppelt so hoch.]
  - id: alpen-im-norden
    difficulty: 1
    format: trueFalse
    prompt: Die Alpen liegen im Norden Deutschlands.
    figure: (Gebirge) @mountain
    answer: false
    help:
      - Im Norden liegt die Küste. Wie sieht das Land dort aus?
      - Wer von uns nach Italien fährt, überquert die Alpen.
    solution:
      - Der Satz stimmt nicht. Die Alpen liegen ganz im **Süden**.
      - Der Norden ist flaches Tiefland.
    altRoute:
      format: singleChoice
      prompt: Die deutschen Alpen liegen in Bayern. Wo ist das?
      figure: { type: diagram, picture: germany, captionedRegions: [Bayern] }
      correct: im Süden
      wrong: [im Norden]
      help: [Steht der Name oben oder unten?]
      solution: [Bayern liegt **im Süden**.]
  - id: stadtstaaten
    difficulty: 2
    format: multipleChoice
    prompt: Drei Bundesländer sind Stadtstaaten. Welche?
    figure: { type: diagram, picture: germany }
    correct: [Berlin, Hamburg, Bremen]
    wrong: [München, Köln]
    help:
      - Auf der Karte sind die Stadtstaaten klein und orange.
      - Keiner von ihnen liegt in Bayern oder am Rhein.
    solution:
      - Die Stadtstaaten sind **Berlin, Hamburg und Bremen**. Zum Land Bremen gehört auch Bremerhaven.
      - München liegt in Bayern, Köln in Nordrhein-Westfalen.
    altRoute:
      format: singleChoice
      prompt: Ein Stadtstaat ist eine Stadt und zugleich ein Bundesland. Welche Stadt hat auf der Karte eigene Grenzen?
      figure: { type: diagram, picture: germany, captionedRegions: [Hamburg, Bayern] }
      correct: Hamburg
      wrong: [München]
      help: [München gehört zum Bundesland Bayern.]
      solution: [Die Stadt **Hamburg** ist ein eigenes Bundesland.]
  - id: brandenburg
    difficulty: 2
    format: tapImage
    prompt: Ein Bundesland umschließt die deutsche Hauptstadt von allen Seiten. Tippe darauf.
    figure:
      type: diagram
      picture: germany
      regions: [Schleswig-Holstein, Mecklenburg-Vorpommern, Niedersachsen, Brandenburg, Sachsen-Anhalt, Nordrhein-Westfalen, Hessen, Thüringen, Sachsen, Rheinland-Pfalz, Saarland, Baden-Württemberg, Bayern]
    answer: [Brandenburg]
    help:
      - Suche zuerst den kleinen Stadtstaat im Osten.
      - Gesucht ist die große Fläche um ihn herum.
    solution:
      - Berlin liegt wie eine Insel mitten in **Brandenburg**.
      - Brandenburgs Landeshauptstadt ist Potsdam.
    altRoute:
      format: numberInput
      prompt: Die Hauptstadt Berlin ist markiert. An wie viele andere Bundesländer grenzt sie?
      figure: { type: diagram, picture: germany, markedRegions: [Berlin] }
      answer: 1
      help: [Fahre mit dem Finger dicht um die Markierung herum. Wechselt die Farbe?]
      solution: [Berlin grenzt nur an **((1|ein))** Bundesland. Es ist die gelbe Fläche ringsherum.]
  - id: landeshauptstaedte
    difficulty: 2
    format: matchPairs
    prompt: Verbinde jedes Bundesland mit seiner Landeshauptstadt.
    pairs: [[Bayern, München], [Sachsen, Dresden], [Schleswig-Holstein, Kiel], [Baden-Württemberg, Stuttgart]]
    help:
      - Kiel hat einen Hafen an der Ostsee. Welches Land liegt am Meer?
      - text: Dresden liegt im Osten, Stuttgart im Südwesten.
        figure: { type: diagram, picture: germany, captionedRegions: [Sachsen, Baden-Württemberg] }
    solution:
      - Bayern wird von **München** aus regiert, Baden-Württemberg von **Stuttgart**.
      - Zu Sachsen gehört **Dresden**, zu Schleswig-Holstein **Kiel**.
    altRoute:
      format: singleChoice
      prompt: Kiel liegt ganz im Norden. In welchem Land?
      figure: { type: diagram, picture: germany, captionedRegions: [Schleswig-Holstein, Sachsen] }
      correct: Schleswig-Holstein
      wrong: [Sachsen]
      help: [Lies den oberen Namen.]
      solution: [Kiel liegt in **Schleswig-Holstein**.]
  - id: landschaften
    difficulty: 2
    format: dragOrder
    prompt: Du reist von Norden nach Süden durch Deutschland. Ordne die Landschaften.
    order: [Küste, Tiefland, Mittelgebirge, Alpenvorland, Alpen]
    help:
      - Die Reise beginnt am Meer und endet bei den höchsten Gipfeln.
      - Zwei Namen verraten ihre Lage mit „Mittel“ und „vor“.
    solution:
      - Hinter der **Küste** liegt das flache **Tiefland**. Dann folgen die **Mittelgebirge**.
      - Durch das **Alpenvorland** kommst du zu den **Alpen**.
    altRoute:
      format: singleChoice
      prompt: Du fährst auf die Alpen zu. Was erreichst du zuerst?
      correct: das Alpenvorland
      wrong: [die Alpengipfel]
      help: [Denk an einen Vorgarten.]
      solution: [Das **Alpenvorland** liegt vor den Bergen.]
  - id: land-erkennen
    difficulty: 2
    format: singleChoice
    prompt: Im markierten Bundesland liegen Köln und das Ruhrgebiet. Wie heißt es?
    figure: { type: diagram, picture: germany, markedRegions: [Nordrhein-Westfalen] }
    correct: Nordrhein-Westfalen
    wrong: [Mecklenburg-Vorpommern, Rheinland-Pfalz, Sachsen-Anhalt]
    help:
      - An welchem Rand Deutschlands liegt das Land?
      - Diese Himmelsrichtung versteckt sich in seinem Namen.
    solution:
      - Ganz im Westen liegt **Nordrhein-Westfalen**.
      - Seine Landeshauptstadt ist Düsseldorf am Rhein.
    altRoute:
      format: singleChoice
      prompt: Wo liegt das markierte Land?
      figure: { type: diagram, picture: germany, markedRegions: [Nordrhein-Westfalen] }
      correct: im Westen
      wrong: [im Osten]
      help: [Es liegt am linken Rand.]
      solution: [Es liegt **im Westen**.]
  - id: fluss-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Ein Fluss erzählt von seiner Reise. Welcher ist es?
    listen: Meine Quelle liegt in Tschechien. Ich fließe durch Dresden und Magdeburg. Hinter Hamburg münde ich in die Nordsee.
    correct: Elbe
    wrong: [Rhein, Donau, Main]
    help:
      - Merke dir die Städte, die der Fluss nennt.
      - In Hamburg ist ein berühmtes Konzerthaus nach ihm benannt.
    solution:
      - Dresden, Magdeburg und Hamburg liegen an der **Elbe**.
      - Der Rhein fließt im Westen, Main und Donau fließen weiter südlich.
    altRoute:
      format: singleChoice
      prompt: In Hamburg fahren Autos durch den Elbtunnel. Unter welchem Fluss liegt er?
      correct: Elbe
      wrong: [Donau]
      help: [Hör auf die erste Silbe des Tunnels.]
      solution: [Er liegt unter der **Elbe**.]
  - id: fluss-gebirge-insel
    difficulty: 2
    format: sorting
    prompt: Fluss, Gebirge oder Insel? Sortiere.
    groups:
      - { category: Fluss, items: [Weser, Mosel] }
      - { category: Gebirge, items: [Harz, Schwarzwald] }
      - { category: Insel, items: [Rügen, Sylt] }
    help:
      - Probiere die Namen mit „Urlaub auf“, „Urlaub im“ und „Urlaub an der“.
      - Viele Mittelgebirge sind nach ihren Wäldern benannt.
    solution:
      - Weser und Mosel sind **Flüsse**. Harz und Schwarzwald sind **Gebirge**.
      - Rügen ist eine **Insel** in der Ostsee, Sylt eine in der Nordsee.
    altRoute:
      format: singleChoice
      prompt: Rügen ist ringsum von der Ostsee umgeben. Was ist Rügen?
      correct: eine Insel
      wrong: [ein Fluss]
      help: [Es ist Land mitten im Wasser.]
      solution: [Rügen ist Deutschlands größte **Insel**.]
  - id: wattenmeer
    difficulty: 2
    format: clozeSelect
    prompt: An der Nordsee kommt und geht das Wasser. Ergänze.
    figure: (Krebs) @crab
    text: Bei _ zieht sich das Meer zurück. Der freie Meeresboden heißt _.
    gaps: [[Ebbe, Flut], [Watt, Deich, Düne]]
    help:
      - Bei einer Überflutung ist viel Wasser da. Gesucht ist das Gegenteil.
      - Ein Wurm, der dort Sandhäufchen macht, ist nach dem Boden benannt.
    solution:
      - Bei **Ebbe** läuft das Wasser ab, und das **Watt** liegt frei.
      - Die Flut kommt schnell zurück. Geh darum nur mit einer Führung hinaus.
    altRoute:
      format: singleChoice
      prompt: Was macht das Wasser bei Flut?
      correct: Es steigt.
      wrong: [Es sinkt.]
      help: [Deiche schützen vor einer Sturmflut.]
      solution: [Bei Flut **steigt** es. Das Gegenteil heißt Ebbe.]
  - id: ostseelaender
    difficulty: 3
    format: tapImage
    prompt: Zwei Bundesländer liegen an der Ostsee. Tippe auf beide.
    figure:
      type: diagram
      picture: germany
      regions: [Schleswig-Holstein, Mecklenburg-Vorpommern, Niedersachsen, Brandenburg, Sachsen-Anhalt, Nordrhein-Westfalen, Hessen, Thüringen, Sachsen, Rheinland-Pfalz, Saarland, Baden-Württemberg, Bayern]
    answer: [Schleswig-Holstein, Mecklenburg-Vorpommern]
    help:
      - Die Ostsee liegt auf der Karte rechts oben.
      - Eines der Länder hat Küsten an beiden Meeren.
    solution:
      - An der Ostsee liegen **Schleswig-Holstein** und **Mecklenburg-Vorpommern**.
      - Die Küste von Niedersachsen gehört zur Nordsee.
    altRoute:
      format: tapImage
      prompt: Die Ostsee liegt im Nordosten. Welches markierte Land liegt dort?
      figure: { type: diagram, picture: germany, regions: [Niedersachsen, Mecklenburg-Vorpommern], markedRegions: [Niedersachsen, Mecklenburg-Vorpommern] }
      answer: [Mecklenburg-Vorpommern]
      help: [Geh nach oben und dann nach rechts.]
      solution: [Dort liegt **Mecklenburg-Vorpommern**.]
  - id: thueringen-finden
    difficulty: 3
    format: tapImage
    prompt: Gesucht ist das Land östlich von Hessen, nördlich von Bayern und westlich von Sachsen. Es grenzt an alle drei. Tippe darauf.
    figure: { type: diagram, picture: germany }
    answer: [Thüringen]
    help:
      - Beginne bei Bayern und fahre an seiner Nordgrenze entlang.
      - Dort liegen drei Länder nebeneinander. Hessen ist das linke, Sachsen das rechte.
    solution:
      - Nördlich von Bayern liegen Hessen, Thüringen und Sachsen.
      - Das mittlere ist **Thüringen** mit der Landeshauptstadt Erfurt.
    altRoute:
      format: tapImage
      prompt: Tippe auf das Land zwischen Hessen und Sachsen.
      figure: { type: diagram, picture: germany, captionedRegions: [Hessen, Sachsen] }
      answer: [Thüringen]
      help: [Es berührt beide Länder.]
      solution: [Dazwischen liegt **Thüringen**.]
  - id: nachbarn-richtungen
    difficulty: 3
    format: matchPairs
    prompt: Du startest in der Mitte Deutschlands. In welcher Richtung liegt der Nachbarstaat? Verbinde.
    pairs: [[Dänemark, Norden], [Polen, Osten], [Österreich, Süden], [Belgien, Westen]]
    help:
      - Welcher Staat liegt in den Alpen, welcher zwischen Nordsee und Ostsee?
      - Von Berlin ist es nicht weit nach Polen.
    solution:
      - Dänemark liegt im **Norden**, Österreich im **Süden**.
      - Polen liegt im **Osten**, Belgien im **Westen**. Insgesamt hat Deutschland neun Nachbarstaaten.
    altRoute:
      format: singleChoice
      prompt: Polen grenzt an Brandenburg. Auf welcher Seite Deutschlands liegt es also?
      figure: { type: diagram, picture: germany, captionedRegions: [Brandenburg] }
      correct: im Osten
      wrong: [im Westen]
      help: [An welchem Rand steht der Name?]
      solution: [Polen liegt **im Osten**.]
  - id: reiseroute
    difficulty: 3
    format: dragOrder
    prompt: Ein Zug startet in einem Stadtstaat und fährt durch die markierten Länder nach Süden. Ordne sie vom Start bis zum Ziel.
    figure: { type: diagram, picture: germany, markedRegions: [Hamburg, Niedersachsen, Hessen, Baden-Württemberg] }
    order: [Hamburg, Niedersachsen, Hessen, Baden-Württemberg]
    help:
      - Welcher der vier Namen gehört zu einer Stadt?
      - Der Zug hält danach in Hannover, Frankfurt am Main und Stuttgart.
    solution:
      - Von **Hamburg** geht es durch **Niedersachsen** nach Hannover.
      - Frankfurt liegt in **Hessen**, Stuttgart in **Baden-Württemberg**.
    altRoute:
      format: singleChoice
      prompt: Welches Land erreicht der Zug von Norden aus zuerst?
      figure: { type: diagram, picture: germany, captionedRegions: [Niedersachsen, Hessen] }
      correct: Niedersachsen
      wrong: [Hessen]
      help: [Fahre mit dem Finger von oben nach unten.]
      solution: [Zuerst kommt **Niedersachsen**.]
  - id: fliessrichtung
    difficulty: 3
    format: dragOrder
    prompt: In welcher Reihenfolge fließt der Rhein durch diese Städte? Die Tabelle hilft dir. Beginne nahe der Quelle.
    figure: { type: table, rows: [[Stadt, Höhe des Ufers], [Köln, etwa 40 m], [Konstanz, etwa 400 m], [Duisburg, etwa 25 m], [Mainz, etwa 85 m]] }
    order: [Konstanz, Mainz, Köln, Duisburg]
    help:
      - Ein Fluss fließt immer bergab.
      - Von Stadt zu Stadt muss die Zahl kleiner werden.
    solution:
      - Am höchsten liegt **Konstanz**. Dann folgen **Mainz**, **Köln** und **Duisburg**.
      - Von dort fließt der Rhein weiter bergab bis zur Nordsee.
    altRoute:
      format: singleChoice
      prompt: Was liegt bei einem Fluss höher?
      figure: (Fluss) @winding-river
      correct: die Quelle
      wrong: [die Mündung]
      help: [Wo beginnt der Fluss im Bild?]
      solution: [Die **Quelle** liegt am höchsten.]
  - id: groesste-stadt
    difficulty: 3
    format: trueFalse
    prompt: Die Landeshauptstadt ist immer die größte Stadt ihres Bundeslandes.
    figure: { type: table, rows: [[Land, Hauptstadt, größte Stadt], [Bayern, München, München], [Hessen, Wiesbaden, Frankfurt]] }
    answer: false
    help:
      - Prüfe den Satz an beiden Zeilen der Tabelle.
      - Bei „immer“ darf es keine einzige Ausnahme geben.
    solution:
      - Der Satz stimmt nicht. In Hessen ist **Frankfurt größer als Wiesbaden**.
      - Landeshauptstadt ist die Stadt, in der Landtag und Landesregierung arbeiten.
    altRoute:
      format: singleChoice
      prompt: Von welcher Stadt aus wird Hessen regiert?
      figure: { type: table, rows: [[Land, Hauptstadt, größte Stadt], [Hessen, Wiesbaden, Frankfurt]] }
      correct: Wiesbaden
      wrong: [Frankfurt]
      help: [Die Regierung sitzt in der Hauptstadt.]
      solution: [Hessen wird vom kleineren **Wiesbaden** aus regiert.]
  - id: einheit
    difficulty: 3
    format: clozeSelect
    prompt: Warum ist der 3. Oktober ein Feiertag? Ergänze.
    text: Deutschland war rund 40 Jahre lang in _ Staaten geteilt. Im Jahr 1990 wurde es _.
    gaps: [[zwei, drei, sechzehn], [wieder vereint, neu aufgeteilt, ein Königreich]]
    help:
      - Eine Mauer trennte in Berlin den Osten vom Westen.
      - Der Feiertag heißt „Tag der Deutschen Einheit“.
    solution:
      - Es gab **zwei** Staaten, die Bundesrepublik im Westen und die DDR im Osten.
      - Nach dem Fall der Mauer wurde Deutschland im Jahr 1990 **wieder vereint**.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „Einheit“?
      figure: (Handschlag) @handshake
      correct: zusammengehören
      wrong: [getrennt bleiben]
      help: [Aus Teilen wird eins.]
      solution: [Einheit heißt **zusammengehören**.]
  - id: eigene-regeln
    difficulty: 3
    format: trueFalse
    prompt: Ela zieht von Bremen nach Sachsen. Dort können andere Regeln für die Schule gelten.
    figure: { type: diagram, picture: germany, captionedRegions: [Bremen, Sachsen] }
    answer: true
    help:
      - Haben alle Kinder in Deutschland zur selben Zeit Sommerferien?
      - Jedes Bundesland hat ein eigenes Parlament.
    solution:
      - Der Satz stimmt. Über Schulen entscheidet **jedes Bundesland selbst**.
      - Darum unterscheiden sich Lehrpläne und Ferien.
    altRoute:
      format: singleChoice
      prompt: Elas Cousin hat schon Sommerferien, sie noch nicht. Woran liegt das wohl?
      correct: am Bundesland
      wrong: [an den Noten]
      help: [Die beiden wohnen weit auseinander.]
      solution: [Es liegt **am Bundesland**. Jedes hat eigene Ferien.]
