title: Musik aus Zeiten und Ländern
order: 5
picture: globe-showing-europe-africa
competenceArea: Musik hören und verstehen
prerequisites: [music-3-musik-erzaehlt, music-4-orchester]
acceptedWords: [Djembe, Papageno, Tendai, Mbira, Klatscher]
exercises:
  - id: mozart-kind
    difficulty: 1
    format: singleChoice
    prompt: Warum nannte man Mozart ein Wunderkind?
    figure: { type: text, title: Wolfgang Amadeus Mozart, picture: musical-keyboard, isSpoken: true, text: Mozart wurde in Salzburg geboren. Mit fünf Jahren erfand er erste Stücke. Mit sechs spielte er vor der Kaiserin in Wien. }
    correct: Er komponierte schon als Kind.
    wrong: [Er war der Sohn der Kaiserin., Er baute das erste Klavier.]
    help:
      - Achte im Text auf Mozarts Alter.
      - Musikstücke erfinden heißt auch komponieren.
    solution:
      - Mozart **komponierte schon als Kind**, mit fünf Jahren.
      - Später schrieb er die Oper „Die Zauberflöte“.
    altRoute: komponieren
  - id: bach-orgel
    difficulty: 1
    format: listenAndChoose
    prompt: Johann Sebastian Bach war vor 300 Jahren ein Meister auf diesem Instrument. Welches hörst du?
    listen: { instrument: organ, notes: A5/16 G5/16 A5/2 r/8 G5/16 F5/16 E5/16 D5/16 C#5 D5/2, tempo: 80 }
    correct: Orgel @instrument-organ
    wrong: [Gitarre @instrument-guitar, Xylofon @instrument-xylophone]
    help:
      - Die langen Töne verklingen nicht, sie bleiben gleich kräftig.
      - Du kannst diesen Klang in vielen Kirchen hören.
    solution:
      - Hier strömt Luft durch viele Pfeifen.
      - Das ist die **Orgel**. Bach schrieb viele Stücke für sie.
    altRoute:
      format: singleChoice
      prompt: Welches Instrument hat viele Pfeifen?
      correct: Orgel @instrument-organ
      wrong: [Gitarre @instrument-guitar]
      help: [Pfeifen sind aufrechte Rohre.]
      solution: [Die Orgel hat Pfeifen. Mit Luft hält sie Töne lange aus.]
  - id: beethoven-motiv
    difficulty: 1
    format: sequenceRhythm
    prompt: So beginnt die fünfte Sinfonie von Ludwig van Beethoven. Spiele den berühmten Rhythmus nach.
    figure: { type: toneShapes, notes: G4/8 G4/8 G4/8 Eb4/2 }
    listen: { instrument: violin, notes: G4/8!f G4/8 G4/8 Eb4/2., tempo: 120 }
    pads:
      - { text: lang, listen: { instrument: violin, notes: Eb4/2.!f, tempo: 120 } }
      - { text: kurz, listen: { instrument: violin, notes: G4/8!f, tempo: 120 } }
    answer: [kurz, kurz, kurz, lang]
    help:
      - Es klingt, als ob jemand an eine Tür klopft.
      - Nur ein Ton wird ausgehalten. Das Bild zeigt dir, welcher.
    solution:
      - Der Rhythmus heißt **kurz, kurz, kurz, lang**.
      - Aus diesen vier Tönen baute Beethoven vor über 200 Jahren ein großes Orchesterstück.
    altRoute:
      format: tapImage
      prompt: Tippe den Ton an, der ausgehalten wird.
      figure: { type: toneShapes, notes: G4/8 Eb4/2 }
      answer: ["#2"]
      help: [Vergleiche die Länge der Striche.]
      solution: [Der letzte Ton ist der lange.]
  - id: djembe
    difficulty: 1
    format: tapImage
    prompt: Die Djembe kommt aus Westafrika. Man schlägt ihr Fell mit den Händen. Tippe sie an.
    figure: { type: scene, backdrop: stage, rows: [[(Akkordeon) @accordion, (Djembe) @long-drum, (Saxofon) @saxophone]] }
    answer: [Djembe]
    help:
      - Ein Fell ist eine straff gespannte Haut.
      - Suche ein Instrument ohne Tasten und Klappen.
    solution:
      - Die **Djembe** ist eine Trommel in der Form eines Kelchs.
      - In der Mitte des Fells klingt sie tief, am Rand hell.
    altRoute: fell-trommel
  - id: oper
    difficulty: 1
    format: clozeSelect
    prompt: In Mozarts „Zauberflöte“ wird eine Geschichte auf der Bühne gespielt und gesungen.
    figure: (Theatermasken) @performing-arts
    text: So ein Werk heißt _.
    gaps: [[Oper, Ballett, Sinfonie]]
    help:
      - Im Ballett wird eine Geschichte getanzt.
      - Eine Sinfonie spielt ein Orchester ohne Kostüme und Kulissen.
    solution:
      - Ein Theaterstück mit Gesang und Orchester heißt **Oper**.
      - In der „Zauberflöte“ singt zum Beispiel der Vogelfänger Papageno.
    altRoute: ballett
  - id: ohne-strom
    difficulty: 1
    format: trueFalse
    prompt: Mozart lebte vor etwa 250 Jahren. Er konnte seine Musik im Radio hören.
    figure: (Radio) @radio
    answer: false
    help:
      - Zu Mozarts Zeit machte man abends mit Kerzen Licht.
      - Was braucht ein Radio, damit es spielt?
    solution:
      - Radiosendungen gibt es erst seit etwa 100 Jahren.
      - Der Satz stimmt nicht. Wer Musik hören wollte, **spielte selbst oder hörte anderen zu**.
    altRoute: was-ist-aelter
  - id: vivaldi-voegel
    difficulty: 1
    format: listenAndChoose
    prompt: Antonio Vivaldi aus Italien ließ Geigen die Natur nachahmen. Wonach klingt diese Geige?
    listen: { instrument: violin, notes: B5/16 C#6/16 B5/8 r/8 B5/16 C#6/16 B5/8 r/8 E6/16 F#6/16 E6/16 F#6/16 E6, tempo: 90 }
    correct: Vogelgesang @bird
    wrong: [Donner @cloud-with-lightning, Hundegebell @dog]
    help:
      - Die Geige spielt sehr hohe Triller.
      - Wer trillert im Frühling in den Bäumen?
    solution:
      - Hohe, schnelle Triller klingen wie **Vogelgesang**.
      - Ähnliche Triller hörst du in Vivaldis „Vier Jahreszeiten“.
    altRoute:
      format: listenAndChoose
      prompt: Spielt die Geige hoch oder tief?
      listen: { instrument: violin, notes: E6/16 F#6/16 E6/16 F#6/16 E6, tempo: 90 }
      correct: hoch
      wrong: [tief]
      help: [Klingt es nach Piepsen oder nach Grollen?]
      solution: [Die Geige spielt sehr hoch.]
  - id: alphorn
    difficulty: 1
    format: singleChoice
    prompt: Lies den Text. Wozu brauchten Hirten das Alphorn wohl?
    correct: um Signale zu geben
    wrong: [um Tiere leise zu beobachten, um beim Klettern zu musizieren]
    figure: { type: text, title: Das Alphorn, picture: snow-capped-mountain, isSpoken: true, text: Das Alphorn ist aus Holz und oft über drei Meter lang. Seine Töne hört man weit über Berge und Täler. }
    help:
      - Die Hirten waren weit vom Dorf entfernt und hatten kein Telefon.
      - Was sagt der zweite Satz über den Klang?
    solution:
      - Weil man es so weit hört, konnten Hirten damit **Signale geben** und ihre Kühe rufen.
      - Heute spielt man das Alphorn vor allem in der Schweiz.
    altRoute:
      format: singleChoice
      prompt: Was hört man noch auf der anderen Seite eines Tals?
      figure: (Berg) @mountain
      correct: ein großes Horn
      wrong: [ein Gespräch]
      help: [Der Klang muss sehr kräftig sein.]
      solution: [Ein großes Horn trägt weit. Damit kann man jemanden rufen.]
  - id: tontraeger
    difficulty: 2
    format: dragOrder
    prompt: Womit hörten Menschen Musik? Beginne mit der ältesten Erfindung.
    order: [Schallplatte, CD, Smartphone]
    help:
      - Was hatten wohl schon deine Urgroßeltern?
      - Die kleine silberne Scheibe löste die große schwarze ab.
    solution:
      - Die **Schallplatte** ist über 130 Jahre alt, die **CD** über 40.
      - Das **Smartphone** kam zuletzt.
    altRoute:
      format: singleChoice
      prompt: Uroma hörte als Kind Schallplatten, Papa hörte als Kind CDs. Was ist älter?
      correct: die Schallplatte
      wrong: [die silberne CD]
      help: [Wer von beiden war früher ein Kind?]
      solution: [Die Schallplatte ist älter als die CD.]
  - id: weltinstrumente-sortieren
    difficulty: 2
    format: sorting
    prompt: Lies, wie die Instrumente gespielt werden. Sortiere sie.
    figure: { type: text, isSpoken: true, text: In Indien zupft man die Sitar. In den Anden bläst man die Panflöte. In der Türkei zupft man die Saz. In Schottland füllt man den Dudelsack mit Atemluft. }
    groups:
      - { category: mit Saiten, items: [Sitar, Saz] }
      - { category: mit Luft, items: [Panflöte, Dudelsack] }
    help:
      - Suche in jedem Satz, was man mit dem Instrument tut.
      - Was zupft man denn bei einer Gitarre?
    solution:
      - Sitar und Saz werden gezupft. Sie sind **Saiteninstrumente**.
      - Panflöte und Dudelsack klingen durch Luft. Sie sind **Blasinstrumente**.
    altRoute: zupfen-saiten
  - id: walzer
    difficulty: 2
    format: listenAndChoose
    prompt: In Wien wurde der Walzer berühmt. Du hörst seine Begleitung. Wie zählen die Tanzenden?
    figure: (Klaviertasten) @musical-keyboard
    listen: { instrument: piano, notes: D3!ff A4!mf A4 A3!ff F#4!mf F#4 D3!ff A4!mf A4 A3!ff F#4!mf F#4, tempo: 150 }
    correct: immer bis drei
    wrong: [immer bis zwei, immer bis vier]
    help:
      - Der tiefe, kräftige Ton ist der große Schritt.
      - Zähle ihn und die kleinen Schritte danach.
    solution:
      - Auf einen schweren Schlag folgen zwei leichte.
      - Beim Walzer zählt man **immer bis drei**.
    altRoute:
      format: numberInput
      prompt: Das ist ein einziger Takt. Wie viele Töne hörst du?
      listen: { instrument: piano, notes: D3!ff A4!mf A4, tempo: 80 }
      answer: 3
      help: [Der tiefe Ton zählt mit.]
      solution: [Der Takt hat 3 Schläge.]
  - id: aufgaben-der-musik
    difficulty: 2
    format: matchPairs
    prompt: Musik hat viele Aufgaben. Wozu gehört welche Musik?
    pairs: [[Nationalhymne, Länderspiel @soccer-ball], [Wiegenlied, Einschlafen @sleeping-face], [Ballettmusik, Bühnentanz @ballet-shoes], [Filmmusik, Kino @clapper-board]]
    help:
      - Zerlege die langen Wörter in ihre Teile.
      - Eine Nation ist ein Land. In einer Wiege liegt ein Baby.
    solution:
      - Die Hymne erklingt vor dem **Länderspiel**, das Wiegenlied beim **Einschlafen**.
      - Ballettmusik begleitet den **Bühnentanz**. Filmmusik hörst du im **Kino**.
    altRoute: ballett
  - id: haydn-ueberraschung
    difficulty: 2
    format: listenAndChoose
    prompt: Joseph Haydn baute einen Scherz in eine Sinfonie ein. Womit überrascht er das Publikum?
    listen: [{ instrument: violin, notes: C4/8!p C4/8 E4/8 E4/8 G4/8 G4/8 E4 C5/8 C5/8 F#4/8 F#4/8 G4/8 r/8, tempo: 70 }, { instrument: drum, notes: x!ff, tempo: 70 }]
    correct: mit einem lauten Schlag
    wrong: [mit einem hohen Pfiff, mit einem rasenden Tempo]
    help:
      - Hör bis ganz zum Ende zu.
      - Vergleiche den letzten Klang mit der Melodie davor.
    solution:
      - Die leise Melodie endet plötzlich **mit einem lauten Schlag**.
      - Darum heißt das Werk „Sinfonie mit dem Paukenschlag“.
    altRoute:
      format: listenAndChoose
      prompt: Das ist nur das Ende. Was hörst du zuletzt?
      listen: [{ instrument: violin, notes: G4!p r/8 }, { instrument: drum, notes: x/2!ff }]
      correct: Trommel @drum
      wrong: [Flöte @instrument-flute]
      help: [Der Klang ist dumpf und kräftig.]
      solution: [Zuletzt kracht ein Trommelschlag.]
  - id: rockband
    difficulty: 2
    format: multipleChoice
    prompt: Das alles steht heute auf einer Bühne. Was davon gab es zu Mozarts Zeit noch nicht?
    correct: [Mikrofon @microphone, E-Gitarre @guitar, Lautsprecher @speaker-high-volume]
    wrong: [Trommel @drum, Geige @violin]
    help:
      - Vor 250 Jahren gab es keine Steckdosen.
      - Prüfe bei jedem Bild, ob es Strom braucht.
    solution:
      - Für **Mikrofon**, **E-Gitarre** und **Lautsprecher** braucht man Elektrizität.
      - Trommeln und Geigen kannte Mozart schon.
    altRoute: was-ist-aelter
  - id: europahymne
    difficulty: 2
    format: trueFalse
    prompt: Diese Melodie von Beethoven ist die Europahymne. Ihr Anfang kommt ganz ohne Sprünge aus.
    figure: { type: staff, timeSignature: 4/4, notes: E4 E4 F4 G4 | G4 F4 E4 D4 | }
    listen: { instrument: cello, notes: E4 E4 F4 G4 G4 F4 E4 D4, tempo: 110 }
    answer: true
    help:
      - Bei einem Sprung wird mindestens ein Ton der Tonleiter ausgelassen.
      - Gehe von Kopf zu Kopf und suche eine Lücke.
    solution:
      - Jeder Ton wird wiederholt oder führt zu seinem Nachbarn.
      - Der Satz stimmt. Darum können so viele Menschen die Melodie **leicht mitsingen**.
    altRoute:
      format: singleChoice
      prompt: Die Melodie geht von e zu f. Was ist das?
      figure: { type: staff, notes: E4 F4, captions: [e, f] }
      correct: ein Schritt
      wrong: [ein Sprung]
      help: [Liegt in der Tonleiter ein Ton dazwischen?]
      solution: [Die Töne sind Nachbarn. Das ist ein Schritt.]
  - id: jazz
    difficulty: 2
    format: clozeSelect
    prompt: Lies den Text. Was bedeutet „improvisieren“?
    figure: { type: text, title: Jazz, picture: saxophone, isSpoken: true, text: Schwarze Musikerinnen und Musiker in den USA entwickelten vor über 100 Jahren den Jazz. Dabei wird viel improvisiert. Darum klingt ein Stück jeden Abend anders. }
    text: Man _.
    gaps: [[erfindet Musik beim Spielen, spielt genau nach Noten, lernt ein Stück auswendig]]
    help:
      - Der letzte Satz im Text gibt dir einen Hinweis.
      - Bei welchen zwei Antworten kämen jedes Mal dieselben Töne heraus?
    solution:
      - Wer improvisiert, **erfindet Musik beim Spielen**.
      - So entsteht jedes Mal eine neue Melodie.
    altRoute:
      format: trueFalse
      prompt: Beim zweiten Mal erfindet die Trompete neue Töne dazu.
      listen: { instrument: trumpet, notes: C4 E4 G4 r/2 C4/8 Eb4/8 E4/8 G4/8 Bb4/8 A4/8 G4, tempo: 110 }
      answer: true
      help: [In welchem Teil hörst du mehr Töne?]
      solution: [Die Trompete schmückt die Melodie mit neuen Tönen aus.]
  - id: komponisten-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Lies die Hinweise. Ordne die vier danach, wer zuerst geboren wurde.
    figure: { type: text, isSpoken: true, text: "Als Mozart geboren wurde, lebte Bach nicht mehr. Beethoven war 14 Jahre jünger als Mozart. Clara Schumann war ein Kind, als Beethoven starb." }
    order: [Bach, Mozart, Beethoven, Clara Schumann]
    help:
      - Jeder Satz vergleicht zwei Personen.
      - Wer jünger ist, wurde später geboren.
    solution:
      - Zuerst kam **Bach**, dann **Mozart** und nach ihm **Beethoven**.
      - Die Pianistin und Komponistin **Clara Schumann** wurde zuletzt geboren.
    altRoute:
      format: singleChoice
      prompt: Als Mozart geboren wurde, lebte Bach nicht mehr. Wer lebte früher?
      correct: Bach
      wrong: [Mozart]
      help: [Einer war damals erst ein Baby.]
      solution: [Bach lebte früher als Mozart.]
  - id: pentatonik
    difficulty: 3
    format: numberInput
    prompt: Viele Lieder aus China kommen mit wenigen Tönen aus, wie diese Melodie. Wie viele verschiedene Töne hat sie?
    figure: { type: staff, notes: E4 G4 A4 G4 E4 D4 C4/2 }
    listen: { instrument: harp, notes: E4 G4 A4 G4 E4 D4 C4/2, tempo: 90 }
    answer: 5
    help:
      - Benenne die Noten der Reihe nach.
      - Zwei Namen kommen doppelt vor. Zähle sie nur einmal.
    solution:
      - Die Melodie besteht aus c, d, e, g und a.
      - Das sind **5** Töne. So eine Tonreihe heißt Pentatonik.
    altRoute:
      format: numberInput
      prompt: Wie viele verschiedene Namen stehen unter diesen Noten?
      figure: { type: staff, notes: E4 G4 A4 G4, captions: [e, g, a, g] }
      answer: 3
      help: [Ein Name steht zweimal da.]
      solution: [Es sind 3 verschiedene Töne.]
  - id: mbira
    difficulty: 3
    format: singleChoice
    prompt: Lies den Steckbrief. Wie spielt Tendai auf der Mbira einen tiefen Ton?
    figure: { type: text, title: Die Mbira, isSpoken: true, text: Die Mbira kommt aus Simbabwe. Auf einem Brett sitzen verschieden lange Zungen aus Metall. Man zupft sie vor allem mit den Daumen. }
    correct: Er zupft eine lange Zunge.
    wrong: [Er zupft eine kurze Zunge., Er zupft besonders sanft.]
    help:
      - Mit mehr oder weniger Kraft ändert sich nur die Lautstärke.
      - Denke an die Stäbe eines Glockenspiels.
    solution:
      - Lange Zungen schwingen langsamer und klingen tiefer.
      - Tendai zupft **eine lange Zunge**.
    altRoute:
      format: tapImage
      prompt: Welcher Stab des Glockenspiels klingt am tiefsten?
      figure: { type: diagram, picture: chime-bars }
      answer: [längster Stab]
      help: [Großes klingt dunkler als Kleines.]
      solution: [Der längste Stab klingt am tiefsten.]
  - id: lied-reist
    difficulty: 3
    format: listenAndChoose
    prompt: Kinder in Frankreich, England und der Türkei singen diese Melodie in ihrer Sprache. Wie beginnt sie auf Deutsch?
    figure: (Erdkugel) @globe-showing-europe-africa
    listen: { instrument: guitar, notes: G4 A4 B4 G4 G4 A4 B4 G4 B4 C5 D5/2, tempo: 125 }
    correct: Bruder Jakob
    wrong: [Hänschen klein, Alle meine Entchen]
    help:
      - Die ersten vier Töne werden gleich wiederholt.
      - Welcher Liedanfang hat genau so viele Silben?
    solution:
      - Zur Melodie passt **Bruder Jakob**.
      - Das Lied stammt aus Frankreich. Es reiste um die Welt und bekam viele Texte.
    altRoute:
      format: numberInput
      prompt: Das ist der Anfang. Wie viele Töne hörst du?
      listen: { instrument: guitar, notes: G4 A4 B4 G4, tempo: 90 }
      answer: 4
      help: [Klatsche jeden Ton mit.]
      solution: [Es sind 4 Töne. Der Text braucht also vier Silben.]
  - id: nachtmusik-noten
    difficulty: 3
    format: singleChoice
    prompt: So beginnt „Eine kleine Nachtmusik“ von Mozart. Auf welcher Karte hörst du diese Noten?
    figure: { type: staff, timeSignature: 4/4, notes: G4 r/8 D4/8 G4 r/8 D4/8 | G4/8 D4/8 G4/8 B4/8 D5 r | }
    correct: { label: Sprünge mit hohem Schluss, listen: { instrument: piano, notes: G4 r/8 D4/8 G4 r/8 D4/8 G4/8 D4/8 G4/8 B4/8 D5, tempo: 125 } }
    wrong:
      - { label: gleichmäßige Schritte, listen: { instrument: piano, notes: E4 E4 F4 G4 G4 F4 E4 D4, tempo: 125 } }
      - { label: Pendeln mit tiefem Schluss, listen: { instrument: piano, notes: E5/8 D#5/8 E5/8 D#5/8 E5/8 B4/8 D5/8 C5/8 A4, tempo: 125 } }
    help:
      - In den Noten siehst du kleine Pausen und viele Sprünge.
      - Schau, wo die letzte Note liegt, und achte auf jeden Schluss.
    solution:
      - Mozarts Melodie **springt und endet auf dem höchsten Ton**.
      - Die anderen beiden sind von Beethoven, die Europahymne und „Für Elise“.
    altRoute:
      format: tapImage
      prompt: So endet die Melodie. Tippe den höchsten Ton an.
      figure: { type: staff, notes: D4 G4 B4 D5 }
      answer: ["#4"]
      help: [Welcher Kopf sitzt am weitesten oben?]
      solution: [Der letzte Ton ist der höchste. Die Melodie steigt am Ende.]
  - id: beethoven-gehoer
    difficulty: 3
    format: singleChoice
    prompt: Beethoven konnte im Alter fast nichts mehr hören. Wie konnte er trotzdem komponieren?
    figure: (Noten) @musical-score
    correct: Er stellte sich die Töne vor.
    wrong: [Er drehte Lautsprecher auf., Er ließ einen Computer helfen.]
    help:
      - Beethoven lebte vor 200 Jahren. Welche Geräte gab es da?
      - Singe ein Lied nur in Gedanken. Was passiert dabei?
    solution:
      - Beethoven wusste genau, wie jede Note klingt.
      - Er **stellte sich die Töne vor** und schrieb sie auf.
    altRoute:
      format: trueFalse
      prompt: Man kann an ein bekanntes Lied denken, ohne dass ein Ton erklingt.
      figure: (Denkblase) @thought-balloon
      answer: true
      help: [Hattest du schon einmal einen Ohrwurm?]
      solution: [Eine Melodie kann auch nur im Kopf klingen.]
  - id: ruf-und-antwort
    difficulty: 3
    format: multipleChoice
    prompt: In Westafrika spielt man oft Ruf und Antwort. Hier ruft die Trommel zweimal, und Hände antworten. Was hörst du?
    figure: (Trommel) @long-drum
    listen: [{ instrument: drum, notes: x x x r/8, tempo: 115 }, { instrument: clap, notes: x/8 x/8 x r, tempo: 115 }, { instrument: drum, notes: x/16 x/16 x/8 x/16 x/16 x/8 x/8 x/8 r/8, tempo: 115 }, { instrument: clap, notes: x/8 x/8 x, tempo: 115 }]
    correct: [Der Ruf ändert sich., Die Antwort bleibt gleich.]
    wrong: [Der Ruf bleibt gleich., Die Antwort ändert sich.]
    help:
      - Achte beim ersten Hören nur auf die Trommel.
      - Zähle beim zweiten Hören die Klatscher jeder Antwort.
    solution:
      - Die Trommel ruft erst ruhig und dann wirbelnd. Der **Ruf ändert sich**.
      - Die Hände klatschen beide Male ti-ti, ta. Die **Antwort bleibt gleich**.
    altRoute:
      format: trueFalse
      prompt: Du hörst nur die beiden Rufe der Trommel. Sie sind gleich.
      listen: { instrument: drum, notes: x x x r/2 x/16 x/16 x/8 x/16 x/16 x/8 x/8 x/8, tempo: 115 }
      answer: false
      help: [Trommle beide auf dem Tisch mit.]
      solution: [Der zweite Ruf hat viel mehr Schläge.]
  - id: noten-bewahren
    difficulty: 3
    format: trueFalse
    prompt: Von Bach selbst gibt es keine Tonaufnahme. Wir kennen seine Musik, weil sie in Noten aufgeschrieben wurde.
    figure: (Schriftrolle) @scroll
    answer: true
    help:
      - Töne aufnehmen kann man erst seit etwa 150 Jahren. Bach lebte vor 300 Jahren.
      - Wie lässt sich eine Melodie ohne Geräte aufbewahren?
    solution:
      - Bach schrieb seine Stücke mit Feder und Tinte auf.
      - Der Satz stimmt. Dank der **Noten** können wir sie heute noch spielen.
    altRoute:
      format: singleChoice
      prompt: Womit hältst du eine Melodie auf Papier fest?
      correct: mit Noten @musical-score
      wrong: [mit dem Mikrofon @microphone]
      help: [Du brauchst nur einen Stift.]
      solution: [Noten halten Musik auf Papier fest.]
altRoutes:
  - id: komponieren
    format: singleChoice
    prompt: Was tut jemand, der komponiert?
    figure: (schreibende Hand) @writing-hand-light
    correct: Musik ausdenken
    wrong: [Instrumente bauen]
    help: [Am Ende stehen neue Noten auf dem Papier.]
    solution: [Komponieren heißt Musik ausdenken. Das beginnt im Kopf.]
  - id: fell-trommel
    format: singleChoice
    prompt: Welches Instrument hat ein Fell, auf das man schlägt?
    correct: Trommel @instrument-hand-drum
    wrong: [Trompete @trumpet]
    help: [Das Fell ist über einen Rahmen gespannt.]
    solution: [Die Trommel hat ein Fell.]
  - id: ballett
    format: singleChoice
    prompt: Diese Schuhe trägt man im Ballett. Was tut man dort?
    figure: (Ballettschuhe) @ballet-shoes
    correct: tanzen
    wrong: [singen]
    help: [Mit den Schuhen kann man auf den Zehenspitzen stehen.]
    solution: [Im Ballett wird auf der Bühne getanzt.]
  - id: was-ist-aelter
    format: singleChoice
    prompt: Geräte mit Strom sind noch recht jung. Was gibt es schon länger?
    correct: Geige @violin
    wrong: [Smartphone @mobile-phone]
    help: [Was funktioniert ohne Akku?]
    solution: [Geigen gibt es seit etwa 500 Jahren. Das Smartphone ist ganz neu.]
  - id: zupfen-saiten
    format: singleChoice
    prompt: Was zupfst du bei einer Gitarre?
    figure: (Gitarre) @instrument-guitar
    correct: die Saiten
    wrong: [die Tasten]
    help: [Sie sind lang und straff gespannt.]
    solution: [Gezupft werden die Saiten.]
