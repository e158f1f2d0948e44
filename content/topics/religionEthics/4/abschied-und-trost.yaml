title: Abschied und Trost
order: 4
picture: mending-heart
competenceArea: Ich und mein Leben
prerequisites: [religionEthics-1-gefuehle, religionEthics-4-weltreligionen]
exercises:
  - id: abschiede-im-leben
    difficulty: 1
    format: multipleChoice
    prompt: Es gibt kleine und große Abschiede. Wo geht etwas zu Ende?
    correct: [letzter Tag der Grundschule @school, Auszug aus der Wohnung @package]
    wrong: [Ankunft eines Gastes @door, Geburt eines Babys @baby-medium]
    help:
      - Bei einem Abschied lässt man etwas Vertrautes zurück.
      - Zweimal kommt jemand neu dazu.
    solution:
      - Der **letzte Schultag** und der **Auszug** sind Abschiede.
      - Dabei kann man traurig, neugierig oder beides zugleich sein.
    altRoute: abschied-wort
  - id: trauer-wort
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißen diese beiden Wörter? Setze ein.
    figure: (Herz mit Verband) @mending-heart
    text: Der Schmerz nach einem Verlust heißt _. Was ihn leichter macht, heißt _.
    gaps: [[Trauer, Neid, Scham], [Trost, Trotz, Stolz]]
    help:
      - Das erste Wort ist mit „traurig“ verwandt.
      - Das zweite kann man spenden, ganz ohne Geld.
    solution:
      - "**Trauer** zeigt, dass uns jemand oder etwas wichtig ist."
      - "**Trost** nimmt den Schmerz nicht weg, aber er hilft, ihn zu tragen."
    altRoute: troesten
  - id: kerze
    difficulty: 1
    format: tapImage
    prompt: Was stellen viele Menschen auf ein Grab, um an jemanden zu denken? Tippe zwei Dinge an.
    figure: { type: scene, backdrop: plain, rows: [[(Kerze) @candle, (Wecker) @alarm-clock], [(Schlüssel) @key, (Blumen) @bouquet]] }
    answer: [Kerze, Blumen]
    help:
      - Eines bringt Licht in die Dunkelheit.
      - Das andere schenkt man auch Lebenden, die man gern hat.
    solution:
      - Viele bringen eine **Kerze** und **Blumen**.
      - Beides sagt ohne Worte „Wir denken an dich“.
    altRoute: erinnern
  - id: trauer-um-ein-tier
    difficulty: 1
    format: trueFalse
    prompt: Menschen können auch um ein Tier trauern.
    figure: (Pfotenspuren) @paw-prints
    answer: true
    help:
      - Ein Haustier gehört oft viele Jahre zur Familie.
      - Kann man ein Tier lieb haben und vermissen?
    solution:
      - Die Aussage stimmt. Trauern kann man um alles, was man lieb hat.
      - Manchen hilft dann eine kleine Abschiedsfeier.
    altRoute: troesten
  - id: woerter
    difficulty: 1
    format: matchPairs
    prompt: Diese Wörter hört man, wenn jemand gestorben ist. Was bedeuten sie?
    figure: (Kerze) @candle
    pairs:
      - [Friedhof, Ort mit Gräbern]
      - [Trauerfeier, gemeinsamer Abschied]
      - [Beileid, Worte des Mitgefühls]
    help:
      - Wohin kann man gehen, und was kann man aussprechen?
      - Zu einer Feier kommen mehrere Menschen zusammen.
    solution:
      - Auf dem **Friedhof** sind die Gräber. Bei der **Trauerfeier** nehmen alle Abschied.
      - „Mein **Beileid**“ bedeutet „Ich fühle mit dir“.
    altRoute:
      format: singleChoice
      prompt: Ida bringt Blumen zum Grab ihrer Uroma. Wohin geht sie?
      figure: (Blumen) @bouquet
      correct: zum Friedhof
      wrong: [zum Rathaus]
      help: [Es ist ein stiller Ort mit vielen Bäumen.]
      solution: [Sie geht **zum Friedhof**. Dort sind die Gräber.]
  - id: leben-einer-blume
    difficulty: 1
    format: dragOrder
    prompt: Alles Lebendige hat seine Zeit. Ordne das Leben einer Blume. Beginne mit dem Keimen.
    order: [Sie keimt. @seedling, Sie wächst. @herb, Sie blüht. @rose, Sie welkt. @wilted-flower]
    help:
      - Denk an ein Beet vom Frühling bis zum Herbst.
      - Vor der Blüte kommen Stängel und Blätter.
    solution:
      - Die Blume **keimt, wächst, blüht und welkt**.
      - Werden und Vergehen gehören zum Leben. Aus ihren Samen wachsen neue Blumen.
    altRoute:
      format: singleChoice
      prompt: Welches Bild zeigt den Anfang eines Pflanzenlebens?
      correct: Keimling @seedling
      wrong: [Herbstlaub @fallen-leaf]
      help: [Was kommt gerade erst aus der Erde?]
      solution: [Am Anfang steht der **Keimling**.]
  - id: alle-trauern-gleich
    difficulty: 1
    format: trueFalse
    prompt: Trauer sieht bei allen Menschen gleich aus.
    figure: { type: scene, backdrop: plain, rows: [[(weint) @crying-face, (ist wütend) @angry-face, (ist still) @neutral-face, (ist müde) @yawning-face]] }
    answer: false
    help:
      - Alle vier Gesichter gehören zu Menschen, die jemanden vermissen.
      - Zeigen sie dasselbe?
    solution:
      - Die Aussage stimmt nicht. Manche weinen, andere sind wütend, still oder müde.
      - Jede dieser Arten zu trauern ist in Ordnung.
    altRoute: verschieden-trauern
  - id: was-mila-hilft
    difficulty: 1
    format: listenAndChoose
    prompt: Milas Freundin ist weggezogen. Hör zu. Was wünscht sich Mila gerade?
    listen: Ich mag jetzt nicht reden und auch nicht spielen. Kannst du dich einfach zu mir setzen?
    correct: still beisammen sein
    wrong: [über alles sprechen, eine Weile allein sein]
    help:
      - Mila sagt zuerst, was sie nicht möchte.
      - Soll das andere Kind gehen oder bleiben?
    solution:
      - Mila möchte **still beisammen sein**.
      - Zum Trösten braucht man nicht immer Worte.
    altRoute: troesten
  - id: ernst-nehmen
    difficulty: 2
    format: sorting
    prompt: Alle Sätze sind gut gemeint. Welche nehmen den Kummer ernst, welche reden ihn klein?
    groups:
      - { category: nimmt ernst, items: [Du vermisst ihn sehr., Ich bin für dich da., Du darfst weinen.] }
      - { category: redet klein, items: [Ist doch halb so wild., Es war ja nur ein Hamster.] }
    help:
      - Darf das Kind nach dem Satz weiter traurig sein?
      - Achte auf Wörter wie „nur“ und „halb“.
    solution:
      - Wer das Gefühl ausspricht, erlaubt oder dabeibleibt, **nimmt es ernst**.
      - „Halb so wild“ und „nur ein Hamster“ **reden den Kummer klein**.
    altRoute: troesten
  - id: erinnerungskiste
    difficulty: 2
    format: singleChoice
    prompt: Warum ist der alte Hut für Jonas so wertvoll?
    figure: { type: text, picture: womans-hat, text: "Jonas hat Omas Gartenhut aufgehoben. Er ist ausgeblichen und viel zu groß. Wenn Jonas ihn ansieht, fällt ihm ein, wie sie zusammen Erdbeeren gepflückt haben.", isSpoken: true }
    correct: Er weckt Erinnerungen.
    wrong: [Er hat viel Geld gekostet., Er passt ihm so gut.]
    help:
      - Was geschieht, wenn Jonas den Hut ansieht?
      - Wäre der Hut für einen Fremden genauso viel wert?
    solution:
      - Der Hut **weckt Erinnerungen** an Oma.
      - So ein Gegenstand heißt Andenken.
    altRoute: erinnern
  - id: lachen-erlaubt
    difficulty: 2
    format: trueFalse
    prompt: Wer trauert, darf zwischendurch spielen und lachen.
    figure: (Sonne hinter einer Regenwolke) @sun-behind-rain-cloud
    answer: true
    help:
      - Können an einem Tag verschiedene Gefühle Platz haben?
      - Auch vom Traurigsein braucht man Pausen.
    solution:
      - Die Aussage stimmt. Frohe Momente geben neue Kraft.
      - Wer lacht, hat den anderen deshalb nicht weniger lieb.
    altRoute: verschieden-trauern
  - id: steine-aufs-grab
    difficulty: 2
    format: singleChoice
    prompt: Was legen Besucher auf jüdischen Friedhöfen nach altem Brauch auf das Grab?
    correct: einen Stein @rock
    wrong: [eine Feder @feather, ein Stück Brot @bread]
    help:
      - Es soll lange liegen bleiben.
      - Es verdirbt nicht und weht nicht fort.
    solution:
      - Besucher legen **einen Stein** auf das Grab.
      - Er zeigt, dass jemand da war und sich erinnert.
    altRoute:
      format: singleChoice
      prompt: Was sieht nach vielen Jahren noch genauso aus?
      correct: Stein @rock
      wrong: [Tulpe @tulip]
      help: [Was welkt nicht?]
      solution: [Der **Stein** bleibt. Darum passt er zum Erinnern.]
  - id: sprichwort-leid
    difficulty: 2
    format: singleChoice
    prompt: Was bedeutet das Sprichwort „Geteiltes Leid ist halbes Leid“?
    figure: (Umarmung) @people-hugging
    correct: Gemeinsam trägt sich Kummer leichter.
    wrong: [Kummer dauert nur einen halben Tag., Man soll nur die Hälfte davon erzählen.]
    help:
      - Hier wird nicht wirklich gerechnet.
      - Denk an eine schwere Tasche, bei der jemand mit anfasst.
    solution:
      - Wer seinen Kummer mitteilt, ist damit nicht mehr allein.
      - "**Gemeinsam trägt er sich leichter.**"
    altRoute: nicht-allein
  - id: wer-hoert-zu
    difficulty: 2
    format: clozeSelect
    prompt: Emre möchte mit jemandem außerhalb der Familie über seine Trauer sprechen.
    figure: (Telefon) @telephone-receiver
    text: Die Nummer gegen Kummer ist _.
    gaps: [["((116 111|eins eins sechs, eins eins eins))", "((110|eins eins null))", "((112|eins eins zwei))"]]
    help:
      - Zwei dieser Nummern sind Notrufe bei Gefahr.
      - Die gesuchte Nummer hat sechs Ziffern.
    solution:
      - Die Nummer gegen Kummer ist **((116 111|eins eins sechs, eins eins eins))**. Der Anruf kostet nichts.
      - Wenn niemand abnimmt, kann Emre es später wieder versuchen oder mit seiner Lehrerin sprechen.
    altRoute:
      format: singleChoice
      prompt: Wofür sind die Notrufe ((110|eins eins null)) und ((112|eins eins zwei)) da?
      correct: für Hilfe bei Gefahr
      wrong: [für lange Gespräche]
      help: [Dort melden sich Polizei und Feuerwehr.]
      solution: [Sie sind **für Hilfe bei Gefahr** da. Zum Reden gibt es eine eigene Nummer.]
  - id: trost-passt
    difficulty: 2
    format: matchPairs
    prompt: Jedem hilft etwas anderes. Welches Angebot passt zu welchem Wunsch?
    pairs:
      - [Ich will erzählen., Ich höre dir zu.]
      - [Ich muss mich bewegen., Lass uns rennen.]
      - [Ich brauche Zeit allein., Ich komme später wieder.]
      - [Ich will Fotos ansehen., Ich hole das Album.]
    help:
      - Nimm jeden Wunsch genau so, wie er gesagt wird.
      - Auch Abstand halten kann ein Trost sein.
    solution:
      - Zum Erzählen passt Zuhören, zum Bewegen das Rennen, zu den Fotos das Album.
      - Wer allein sein will, freut sich vielleicht später über Besuch.
    altRoute:
      format: singleChoice
      prompt: Ein Kind möchte von seinem Opa erzählen. Was braucht es dafür?
      correct: jemanden, der zuhört @ear-medium
      wrong: ["jemanden, der mitrennt @person-running-medium"]
      help: [Was hat sich das Kind gewünscht?]
      solution: ["Es braucht **jemanden, der zuhört**."]
  - id: umschreibungen
    difficulty: 2
    format: multipleChoice
    prompt: Erwachsene umschreiben den Tod oft. Welche Sätze bedeuten „Sie ist gestorben“?
    correct: [Sie ist von uns gegangen., Sie hat ihre letzte Ruhe gefunden.]
    wrong: [Sie ist in Rente gegangen., Sie hat die Ruhe weg.]
    help:
      - Welche Sätze könnten in einer Traueranzeige stehen?
      - Zwei Sätze sagt man über Menschen, die nicht mehr arbeiten oder sehr gelassen sind.
    solution:
      - "**„Von uns gegangen“** und **„letzte Ruhe“** sind behutsame Worte für den Tod."
      - Wenn du so einen Satz nicht verstehst, darfst du immer nachfragen.
    altRoute:
      format: singleChoice
      prompt: Opa ist in Rente gegangen. Was bedeutet das?
      figure: (Opa) @old-man-medium-light
      correct: Er hat im Beruf aufgehört.
      wrong: [Er ist weit weg gezogen.]
      help: [Opa hat jetzt mehr freie Zeit.]
      solution: [Er hat **im Beruf aufgehört**. „Gehen“ kann Verschiedenes bedeuten.]
  - id: hoffnungen
    difficulty: 3
    format: sorting
    prompt: Was kommt nach dem Tod? Darauf gibt es verschiedene Antworten. Welche Religion lehrt was?
    groups:
      - { category: Auferstehung, items: [Christentum @latin-cross, Islam @star-and-crescent] }
      - { category: Wiedergeburt, items: [Hinduismus @om, Buddhismus @wheel-of-dharma] }
    help:
      - Das eine meint ein neues Leben bei Gott, das andere einen Kreislauf vieler Leben.
      - Der Gedanke vom Kreislauf stammt aus Indien.
    solution:
      - Christen und Muslime hoffen wie viele Juden auf die **Auferstehung**. Hindus und Buddhisten glauben an die **Wiedergeburt**.
      - Andere Menschen denken, dass das Leben mit dem Tod endet und die Erinnerung bleibt.
    altRoute:
      format: singleChoice
      prompt: An Ostern wird die Auferstehung gefeiert. Zu welcher Religion gehört das Fest?
      correct: Christentum @latin-cross
      wrong: [Hinduismus @om]
      help: [Es geht dabei um Jesus.]
      solution: [Ostern gehört zum **Christentum**.]
  - id: keine-schuld
    difficulty: 3
    format: singleChoice
    prompt: Was erklärt der Vater Lina?
    figure: { type: text, text: "Lina grübelt, weil sie beim letzten Besuch wütend auf Opa war. Ihr Vater sagt: „Opa ist gestorben, weil er sehr krank war. Gedanken und Worte können so etwas nicht bewirken.“", isSpoken: true }
    correct: Lina hat keine Schuld.
    wrong: [Niemand kennt den Grund., Opa hatte einen Unfall.]
    help:
      - Welchen Grund nennt der Vater?
      - Was sagt er über Gedanken und Worte?
    solution:
      - "**Lina hat keine Schuld.** Niemand stirbt, weil ein Kind wütend war."
      - Viele Kinder grübeln so wie Lina. Darüber zu reden kann erleichtern.
    altRoute:
      format: trueFalse
      prompt: Man kann auf jemanden wütend sein und ihn trotzdem lieb haben.
      figure: (Herz) @red-heart
      answer: true
      help: [Streit gibt es in jeder Familie.]
      solution: [Die Aussage stimmt. Ein wütender Gedanke macht niemanden krank.]
  - id: trauer-wellen
    difficulty: 3
    format: singleChoice
    prompt: "Eine Trauerbegleiterin sagt: „Trauer kommt in Wellen.“ Was meint sie mit diesem Bild?"
    figure: (Welle) @water-wave
    correct: Sie ist mal stärker, mal schwächer.
    wrong: [Sie bleibt jeden Tag gleich stark., Sie ist nach einem Mal für immer weg.]
    help:
      - Stell dir vor, du stehst am Strand.
      - Was macht das Wasser, nachdem es sich zurückgezogen hat?
    solution:
      - Wie Wellen ist Trauer **mal stärker, mal schwächer**.
      - Sie darf auch nach langer Zeit wiederkommen. Meist werden die Wellen sanfter.
    altRoute:
      format: trueFalse
      prompt: Am Meer kommen und gehen die Wellen.
      figure: (Welle) @water-wave
      answer: true
      help: [Denk an das Wasser an deinen Füßen.]
      solution: [Die Aussage stimmt. Mit Gefühlen ist es ähnlich.]
  - id: feste-frist
    difficulty: 3
    format: trueFalse
    prompt: Es gibt eine feste Zeit, nach der niemand mehr traurig sein darf.
    figure: (Kalender) @spiral-calendar
    answer: false
    help:
      - Richten sich Gefühle nach dem Kalender?
      - Manche denken noch nach Jahren an einem Geburtstag an jemanden.
    solution:
      - Die Aussage stimmt nicht. Trauer dauert so lange, wie sie dauert.
      - Manche Religionen kennen Trauerzeiten. Sie sollen Halt geben und verbieten kein Gefühl.
    altRoute: verschieden-trauern
  - id: braeuche-vergleichen
    difficulty: 3
    format: multipleChoice
    prompt: Was haben diese drei Trauerbräuche gemeinsam?
    figure: { type: text, text: "Jüdische Familien bleiben oft sieben Tage daheim, und Gäste bringen Essen. Bei Muslimen kommen oft Nachbarn und kochen. Viele Christen und Menschen ohne Religion sitzen nach der Beerdigung bei Kuchen zusammen.", isSpoken: true }
    correct: [Die Trauernden sind nicht allein., Es gibt etwas zu essen.]
    wrong: [Alle dauern genau sieben Tage., Alle finden im Gotteshaus statt.]
    help:
      - Eine Gemeinsamkeit muss in jedem der drei Sätze vorkommen.
      - Wer ist jeweils dabei, und was steht auf dem Tisch?
    solution:
      - Überall **sind die Trauernden nicht allein**, und **es gibt etwas zu essen**.
      - Bräuche geben Halt, wenn die Worte fehlen.
    altRoute:
      format: singleChoice
      prompt: Gäste bringen Essen. Nachbarn kommen und kochen. Was geschieht beide Male?
      figure: (Topf mit Essen) @pot-of-food
      correct: Jemand kommt zu Besuch.
      wrong: [Alle gehen ins Gotteshaus.]
      help: [Wohin gehen die Gäste und die Nachbarn?]
      solution: [Beide Male **kommt jemand zu Besuch** und sorgt für Essen.]
  - id: spuren
    difficulty: 3
    format: clozeSelect
    prompt: Was meint Noahs Mutter?
    figure: { type: text, picture: footprints, text: "Noah backt nach Omas Rezept und summt dabei ihr Lied. Seine Mutter lächelt: „Oma hat viele Spuren hinterlassen.“", isSpoken: true }
    text: Mit Spuren meint sie, was Noah von Oma _ hat.
    gaps: [[gelernt, gekauft, geliehen]]
    help:
      - Es geht nicht um Abdrücke im Sand.
      - Woher kennt Noah das Rezept und das Lied?
    solution:
      - Was Noah von Oma **gelernt** hat, bleibt bei ihm.
      - Dieser Gedanke tröstet viele Menschen, mit und ohne Religion.
    altRoute:
      format: singleChoice
      prompt: Oma hat Noah oft ihr Lied vorgesungen. Nun kann er es auswendig. Wie kam das?
      figure: (Noten) @musical-notes
      correct: Sie hat es ihm beigebracht.
      wrong: [Sie hat es ihm verkauft.]
      help: [Hat Noah dafür bezahlt?]
      solution: [Oma hat es ihm **beigebracht**. Das bleibt ihm.]
  - id: lachendes-auge
    difficulty: 3
    format: multipleChoice
    prompt: Zoe verlässt die Grundschule „mit einem lachenden und einem weinenden Auge“. Welche Gefühle meint die Redewendung?
    figure: (Schule) @school
    correct: [Vorfreude auf das Neue, Traurigkeit über das Ende]
    wrong: [Ärger über die Noten, Neid auf die Jüngeren]
    help:
      - Jedes Auge steht für ein Gefühl.
      - Zoe schaut nach vorn und zugleich zurück.
    solution:
      - Gemeint sind **Vorfreude auf das Neue** und **Traurigkeit über das Ende**.
      - Bei einem Abschied haben oft beide Gefühle Platz.
    altRoute:
      format: singleChoice
      prompt: Wofür steht in der Redewendung das weinende Auge?
      figure: (Gesicht mit Träne) @crying-face
      correct: für Traurigkeit
      wrong: [für Neid]
      help: [Zoe wird ihre Klasse vermissen.]
      solution: [Es steht **für Traurigkeit**. Das lachende Auge meint das Gegenteil.]
  - id: psalm
    difficulty: 3
    format: matchPairs
    prompt: Dieses alte Gebet tröstet viele Juden und Christen. Wofür stehen seine Bilder?
    figure: { type: text, title: Nach Psalm 23, picture: ewe, text: "Mein Hirte führt mich zum frischen Wasser. Auch im finsteren Tal fürchte ich mich nicht, denn du bist bei mir.", isSpoken: true }
    pairs:
      - [der Hirte, Gott]
      - [das finstere Tal, eine schwere Zeit]
      - [das frische Wasser, neue Kraft]
    help:
      - Zu wem spricht ein Mensch, der betet?
      - Wie geht es einem Wanderer im Dunkeln, und wie nach dem Trinken?
    solution:
      - Der Hirte steht für **Gott**, das Tal für **eine schwere Zeit**, das Wasser für **neue Kraft**.
      - Wer so betet, vertraut darauf, nicht allein zu sein.
    altRoute:
      format: singleChoice
      prompt: "Jemand sagt: „Das waren dunkle Tage für mich.“ Was meint er?"
      correct: Die Zeit war schwer.
      wrong: [Die Lampe war kaputt.]
      help: [Das Dunkel ist ein Bild für ein Gefühl.]
      solution: [Er meint eine **schwere Zeit**.]
altRoutes:
  - id: abschied-wort
    format: singleChoice
    prompt: Welcher Satz gehört zu einem Abschied?
    figure: (winkende Hand) @waving-hand-medium
    correct: Du wirst mir fehlen.
    wrong: [Herzlich willkommen!]
    help: [Bei einem Abschied geht jemand fort.]
    solution: [Man sagt **„Du wirst mir fehlen“**. Etwas endet und Neues beginnt.]
  - id: troesten
    format: singleChoice
    prompt: Ben trauert um seinen Hund. Welcher Satz zeigt Mitgefühl und spendet Trost?
    figure: (Umarmung) @people-hugging
    correct: Ich bleibe bei dir.
    wrong: [Denk nicht mehr daran.]
    help: [Bei welchem Satz darf Ben traurig sein?]
    solution: [Mit **„Ich bleibe bei dir“** ist Ben nicht allein.]
  - id: erinnern
    format: trueFalse
    prompt: Ein Foto, ein Lied oder eine Kerze kann an einen Menschen erinnern.
    figure: (Kerze) @candle
    answer: true
    help: [Fällt dir bei manchen Dingen jemand ein?]
    solution: [Die Aussage stimmt. Erinnerungen bleiben auch nach einem Abschied.]
  - id: verschieden-trauern
    format: trueFalse
    prompt: Mia weint um die Katze. Ihr Bruder geht lieber Fußball spielen. Beide können sie vermissen.
    figure: (Katze) @cat
    answer: true
    help: [Sieht man jedes Gefühl von außen?]
    solution: [Die Aussage stimmt. Jeder trauert auf seine Weise und in seinem Tempo.]
  - id: nicht-allein
    format: singleChoice
    prompt: Kummer ist wie eine schwere Kiste. Wie trägt sich eine Kiste leichter?
    figure: (Kiste) @package
    correct: zu zweit
    wrong: [ganz allein]
    help: [Wann verteilt sich das Gewicht?]
    solution: [Sie trägt sich **zu zweit** leichter. Darum besucht man Trauernde.]
