title: Instrumentenfamilien
order: 2
picture: violin
competenceArea: Musik hören und verstehen
prerequisites: [music-1-instrumente-der-klasse]
exercises:
  - id: blasinstrument-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe das Blasinstrument an.
    figure: { type: scene, backdrop: stage, rows: [[(Geige) @violin, (Trommel) @drum, (Trompete) @trumpet]] }
    answer: [Trompete]
    help:
      - Stell dir vor, wie man jedes Instrument hält.
      - Suche ein Rohr, durch das Luft strömen kann.
    solution:
      - Die Geige wird gestrichen und die Trommel geschlagen.
      - In die **Trompete** bläst man hinein.
    altRoute: was-braucht-atem
  - id: saiten-finden
    difficulty: 1
    format: multipleChoice
    prompt: Welche Instrumente haben Saiten?
    correct: [Gitarre @instrument-guitar, Harfe @instrument-harp, Geige @violin]
    wrong: [Blockflöte @instrument-recorder, Becken @instrument-cymbals]
    help:
      - Saiten sehen aus wie straff gespannte Fäden.
      - Man kann sie zupfen oder mit einem Bogen streichen.
    solution:
      - Bei **Gitarre**, **Harfe** und **Geige** schwingen Saiten.
      - Darum heißen sie Saiteninstrumente.
    altRoute: saiten-sehen
  - id: spielweisen
    difficulty: 1
    format: matchPairs
    prompt: Wie wird das Instrument meistens gespielt?
    pairs: [[Geige @violin, streichen], [Harfe @instrument-harp, zupfen], [Blockflöte @instrument-recorder, blasen], [Pauke @instrument-timpani, schlagen]]
    help:
      - Spiele jedes Instrument einmal in der Luft.
      - Wofür brauchst du einen Bogen, wofür Schlägel, wofür den Mund?
    solution:
      - Die Geige wird mit dem Bogen **gestrichen**, die Harfe mit den Fingern **gezupft**.
      - Die Blockflöte wird **geblasen**, die Pauke **geschlagen**.
    altRoute: was-braucht-atem
  - id: geige-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Instrument hörst du?
    listen: { instrument: violin, notes: D5 E5 F#5 A5/2 D5/2, tempo: 90 }
    correct: Geige @violin
    wrong: [Klavier @musical-keyboard, Xylofon @instrument-xylophone]
    help:
      - Werden die Töne angeschlagen oder lang gezogen?
      - Hier gleitet ein Bogen hin und her.
    solution:
      - Die Töne singen weiter, solange der Bogen streicht.
      - Das ist die **Geige**. Sie heißt auch Violine.
    altRoute: gestrichen-hoeren
  - id: trompete-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Wer spielt dieses Signal?
    listen: { instrument: trumpet, notes: G4/8!f G4/8 G4/8 C5/4. G4 C5/2, tempo: 110 }
    correct: Trompete @trumpet
    wrong: [Gitarre @instrument-guitar, Harfe @instrument-harp]
    help:
      - Klingt es zart gezupft oder kräftig geblasen?
      - So wird im Märchen ein König angekündigt.
    solution:
      - Der Klang ist hell und schmetternd.
      - So klingt die **Trompete**, ein Blasinstrument.
    altRoute: geblasen-hoeren
  - id: pauke-familie
    difficulty: 1
    format: clozeSelect
    prompt: Zu welcher Familie gehört die Pauke?
    figure: (Pauke) @instrument-timpani
    text: Die Pauke ist ein _.
    gaps: [[Schlaginstrument, Blasinstrument, Tasteninstrument]]
    help:
      - Die Familie heißt danach, wie man spielt.
      - Was tut man mit den beiden Stäben auf dem Bild?
    solution:
      - Man schlägt mit Schlägeln auf das Fell.
      - Die Pauke ist ein **Schlaginstrument**.
    altRoute: was-wird-geschlagen
  - id: klavier-tasten
    difficulty: 1
    format: trueFalse
    prompt: Das Klavier ist ein Tasteninstrument.
    figure: (Klavier) @musical-keyboard
    listen: { instrument: piano, notes: C4/8 E4/8 G4/8 C5/8 E5/2 }
    answer: true
    help:
      - Wie heißen die schwarzen und weißen Teile?
      - Überlege, was die Finger beim Spielen drücken.
    solution:
      - Jeder Ton wird mit einer Taste gespielt.
      - Der Satz stimmt. Das Klavier ist ein **Tasteninstrument**.
    altRoute: tasten-sehen
  - id: gezupfte-karte
    difficulty: 1
    format: singleChoice
    prompt: Auf welcher Karte wird eine Gitarre gezupft?
    figure: (Gitarre) @instrument-guitar
    correct: { label: verklingende Töne, listen: { instrument: guitar, notes: G3 B3 D4 G4/2 } }
    wrong: [{ label: ausgehaltene Töne, listen: { instrument: clarinet, notes: G3 B3 D4 G4/2 } }]
    help:
      - Denke an ein Gummiband, an dem du zupfst.
      - Ein gezupfter Ton beginnt deutlich und wird dann leiser.
    solution:
      - Die Klarinette hält ihre Töne gleich laut aus.
      - Die **verklingenden Töne** kommen von der Gitarre.
    altRoute: gezupft-hoeren
  - id: drei-familien
    difficulty: 2
    format: sorting
    prompt: Sortiere die Instrumente in ihre Familien.
    groups:
      - { category: mit Saiten, items: [Cello @instrument-cello, Gitarre @instrument-guitar] }
      - { category: zum Blasen, items: [Klarinette @instrument-clarinet, Tuba @instrument-tuba] }
      - { category: zum Schlagen, items: [Xylofon @instrument-xylophone, Triangel @instrument-triangle] }
    help:
      - Laufen dünne Fäden über einen langen Hals?
      - Wer ein Mundstück hat, braucht Atemluft.
    solution:
      - Cello und Gitarre sind **Saiteninstrumente**. Klarinette und Tuba sind **Blasinstrumente**.
      - Xylofon und Triangel sind **Schlaginstrumente**.
    altRoute: saiten-sehen
  - id: passt-nicht
    difficulty: 2
    format: singleChoice
    prompt: Drei Instrumente gehören zu einer Familie. Welches gehört nicht dazu?
    correct: Cello @instrument-cello
    wrong: [Posaune @instrument-trombone, Trompete @trumpet, Tuba @instrument-tuba]
    help:
      - Überlege bei jedem Instrument, wie der Ton entsteht.
      - Bei einem Instrument könntest du gleichzeitig singen.
    solution:
      - Posaune, Trompete und Tuba werden geblasen.
      - Das **Cello** hat Saiten und wird gestrichen.
    altRoute: was-braucht-atem
  - id: spielweise-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Wie wird dieses Instrument gespielt?
    listen: { instrument: flute, notes: G5 A5/8 B5/8 D6 B5 G5/2 }
    correct: Es wird geblasen.
    wrong: [Es wird gezupft., Es wird geschlagen.]
    help:
      - Verklingt der letzte Ton sofort, oder wird er gehalten?
      - Im Klang steckt ein leises Hauchen.
    solution:
      - Du hörst eine Querflöte mit ihrem luftigen Klang.
      - Sie wird **geblasen**.
    altRoute: geblasen-hoeren
  - id: geigensaiten
    difficulty: 2
    format: numberInput
    prompt: Die Geige wird gestimmt. Du hörst jede Saite einmal. Wie viele Saiten hat sie?
    listen: { instrument: violin, notes: G3/2 D4/2 A4/2 E5/2, tempo: 110 }
    answer: 4
    help:
      - Jede neue Saite klingt ein Stück höher.
      - Zähle auch den ersten, tiefen Ton mit.
    solution:
      - Du hörst vier verschieden hohe Töne.
      - Eine Geige hat **4** Saiten. Die dickste klingt am tiefsten.
    altRoute:
      format: numberInput
      prompt: Das sind nur die tiefen Saiten. Wie viele Töne hörst du?
      listen: { instrument: violin, notes: G3/2 r D4/2 }
      answer: 2
      help: [Zwischen den Tönen ist eine kleine Pause.]
      solution: [Das sind 2 Saiten. Die hohen kommen noch dazu.]
  - id: klaenge-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Hör dir die Karten an. Welches Instrument spielt?
    pairs:
      - [{ label: perlende Töne, listen: { instrument: harp, notes: C4/8 E4/8 G4/8 C5/8 E5/8 G5/2 } }, Harfe @instrument-harp]
      - [{ label: brummende Töne, listen: { instrument: tuba, notes: C3 G2 C3/2 } }, Tuba @instrument-tuba]
      - [{ label: luftige Töne, listen: { instrument: flute, notes: C6 G5 C6/2 } }, Querflöte @instrument-flute]
    help:
      - Nur eines der drei Instrumente wird gezupft.
      - Von den Blasinstrumenten klingt das größere tiefer.
    solution:
      - Die gezupften Töne spielt die **Harfe**.
      - Die **Tuba** brummt tief. Die **Querflöte** klingt hoch und luftig.
    altRoute: gezupft-hoeren
  - id: reihenfolge-hoeren
    difficulty: 2
    format: dragOrder
    prompt: Drei Instrumente spielen nacheinander. Ordne sie so, wie du sie hörst.
    listen: [{ instrument: xylophone, notes: C5 E5 G5 r, tempo: 120 }, { instrument: trumpet, notes: C4 E4 G4 r, tempo: 120 }, { instrument: piano, notes: C4 E4 G4/2, tempo: 120 }]
    order: [Xylofon @instrument-xylophone, Trompete @trumpet, Klavier @musical-keyboard]
    help:
      - Finde zuerst heraus, wann geblasen wird.
      - Holzstäbe klingen viel kürzer als Klaviersaiten.
    solution:
      - Zuerst klopft das **Xylofon**. Dann schmettert die **Trompete**.
      - Zum Schluss spielt das **Klavier**.
    altRoute: geblasen-hoeren
  - id: tasten-finden
    difficulty: 2
    format: tapImage
    prompt: Tippe die beiden Tasteninstrumente an.
    figure: { type: scene, backdrop: stage, rows: [[Orgel @instrument-organ, Xylofon @instrument-xylophone], [Harfe @instrument-harp, Akkordeon @accordion]] }
    answer: [Orgel, Akkordeon]
    help:
      - Tasten drückt man mit den Fingern herunter.
      - Klangstäbe sehen ähnlich aus, werden aber mit Schlägeln gespielt.
    solution:
      - Das Xylofon hat Stäbe, die Harfe hat Saiten.
      - Auf Tasten spielt man **Orgel** und **Akkordeon**.
    altRoute: tasten-sehen
  - id: gitarre-streichinstrument
    difficulty: 2
    format: trueFalse
    prompt: Die Gitarre ist ein Streichinstrument.
    figure: (Gitarre) @instrument-guitar
    answer: false
    help:
      - Streichinstrumente spielt man mit einem Bogen.
      - Womit bringt man Gitarrensaiten zum Klingen?
    solution:
      - Die Gitarre hat Saiten, aber keinen Bogen.
      - Der Satz stimmt nicht. Sie ist ein **Zupfinstrument**.
    altRoute: gezupft-hoeren
  - id: was-schwingt
    difficulty: 3
    format: matchPairs
    prompt: Jeder Ton entsteht durch Schwingen. Was schwingt hier?
    pairs: [[Cello @instrument-cello, eine Saite], [Pauke @instrument-timpani, ein Fell], [Blockflöte @instrument-recorder, die Luft im Rohr], [Xylofon @instrument-xylophone, ein Holzstab]]
    help:
      - Was berührt der Bogen? Worauf treffen die Schlägel?
      - Bei einem Instrument kannst du das Schwingende nicht sehen.
    solution:
      - Beim Cello schwingt eine **Saite**, bei der Pauke ein **Fell**.
      - Beim Xylofon schwingt ein **Holzstab**, in der Flöte die **Luft**.
    altRoute: was-wird-geschlagen
  - id: klavier-innen
    difficulty: 3
    format: dragOrder
    prompt: Wie entsteht ein Ton im Klavier? Beginne mit dem ersten Schritt.
    figure: (Klaviertasten) @musical-keyboard
    order: [Ein Finger drückt die Taste., Ein Hammer trifft die Saite., Die Saite schwingt., Der Ton erreicht dein Ohr.]
    help:
      - Alles beginnt außen am Klavier.
      - Eine Saite bewegt sich erst, wenn etwas sie anstößt.
    solution:
      - Die **Taste** bewegt einen kleinen **Hammer** mit Filz.
      - Er bringt die **Saite** zum Schwingen. Dann hörst du den **Ton**.
    altRoute:
      format: singleChoice
      prompt: Du willst einen Ton auf dem Klavier spielen. Was tust du?
      correct: eine Taste drücken
      wrong: [in ein Rohr blasen]
      help: [Du brauchst nur einen Finger.]
      solution: [Mit der Taste fängt alles an.]
  - id: unbekanntes-instrument
    difficulty: 3
    format: singleChoice
    prompt: Lies den Steckbrief. Mit welchem Instrument ist das Fagott am nächsten verwandt?
    figure: { type: text, title: Das Fagott, isSpoken: true, text: "Es ist ein langes Rohr aus Holz mit Löchern und Klappen. Wer es spielt, braucht viel Atem." }
    correct: Klarinette @instrument-clarinet
    wrong: [Cello @instrument-cello, Xylofon @instrument-xylophone]
    help:
      - Aus Holz sind alle drei. Das hilft hier nicht weiter.
      - Welches Wort im Steckbrief verrät, wie man spielt?
    solution:
      - Wer Atem braucht, spielt ein Blasinstrument.
      - Das Fagott ist mit der **Klarinette** verwandt.
    altRoute: was-braucht-atem
  - id: selbst-gebaut
    difficulty: 3
    format: clozeSelect
    prompt: Die Kinder bauen Instrumente. Zu welcher Familie gehören sie?
    text: Jona zupft Gummis auf einer Kiste. Das ist ein _. Elif pustet über eine Flasche. Das ist ein _.
    gaps: [[Saiteninstrument, Tasteninstrument, Blasinstrument], [Blasinstrument, Schlaginstrument, Saiteninstrument]]
    help:
      - Das Material ist egal. Es zählt, wie der Ton entsteht.
      - Jonas Kiste ähnelt einer Gitarre, Elifs Flasche einer Flöte.
    solution:
      - Die Gummis schwingen wie Saiten. Jona zupft ein **Saiteninstrument**.
      - In der Flasche schwingt Luft. Elif spielt ein **Blasinstrument**.
    altRoute: saiten-sehen
  - id: spielweisen-folge
    difficulty: 3
    format: sequenceRhythm
    prompt: Du hörst vier Klänge. Tippe der Reihe nach, wie sie gespielt werden.
    listen: [{ instrument: guitar, notes: G3/2 r/8 }, { instrument: cello, notes: G3/2 r/8 }, { instrument: drum, notes: x/2 r/8 }, { instrument: cello, notes: G3/2 }]
    pads:
      - { text: streichen, picture: instrument-cello, listen: { instrument: cello, notes: G3/2 } }
      - { text: schlagen, picture: drum, listen: { instrument: drum, notes: x/2 } }
      - { text: zupfen, picture: instrument-guitar, listen: { instrument: guitar, notes: G3/2 } }
    answer: [zupfen, streichen, schlagen, streichen]
    help:
      - Gitarre und Cello spielen hier denselben Ton. Nur einer davon verklingt.
      - Ein Instrument ist zweimal an der Reihe.
    solution:
      - Du hörst Gitarre, Cello, Trommel und wieder Cello.
      - Das heißt **zupfen, streichen, schlagen, streichen**.
    altRoute: gestrichen-hoeren
  - id: klaenge-sortieren
    difficulty: 3
    format: sorting
    prompt: Sortiere nur nach dem Gehör. Wird geblasen oder gezupft?
    groups:
      - category: geblasen
        items:
          - { label: Klarinette, listen: { instrument: clarinet, notes: E4 G4/2. } }
          - { label: Trompete, listen: { instrument: trumpet, notes: E4 G4/2. } }
      - category: gezupft
        items:
          - { label: Harfe, listen: { instrument: harp, notes: E4 G4/2. } }
          - { label: Gitarre, listen: { instrument: guitar, notes: E4 G4/2. } }
    help:
      - Verfolge auf jeder Karte den langen zweiten Ton.
      - Nur mit Atem bleibt er bis zum Ende gleich kräftig.
    solution:
      - Klarinette und Trompete halten den Ton. Sie werden **geblasen**.
      - Bei Harfe und Gitarre verklingt er. Sie werden **gezupft**.
    altRoute: gezupft-hoeren
  - id: orgel-luft
    difficulty: 3
    format: trueFalse
    prompt: In einer Kirchenorgel entstehen die Töne durch Saiten, wie im Klavier.
    figure: (Orgel) @instrument-organ
    listen: { instrument: organ, notes: C4 G4 C5/1 }
    answer: false
    help:
      - Wozu dienen wohl die vielen Rohre über den Tasten?
      - Der letzte Ton verklingt nicht. Von welcher Familie kennst du das?
    solution:
      - Die Orgel hat zwar Tasten, aber keine Saiten.
      - Der Satz stimmt nicht. Bei ihr strömt **Luft durch Pfeifen**.
    altRoute:
      format: singleChoice
      prompt: Eine Orgelpfeife ist ein Rohr mit einem Schlitz. Welchem Instrument ähnelt sie?
      correct: Blockflöte @instrument-recorder
      wrong: [Gitarre @instrument-guitar]
      help: [Suche ein Instrument in Form eines Rohrs.]
      solution: [Eine Orgelpfeife klingt wie eine Blockflöte durch Luft.]
  - id: saite-kuerzer
    difficulty: 3
    format: listenAndChoose
    prompt: Mara zupft eine Saite. Dann verkürzt sie die Saite mit dem Finger. Was passiert?
    figure: (Gitarre) @instrument-guitar
    listen: { instrument: guitar, notes: E4/2 r C5/2 }
    correct: Der Ton wird höher.
    wrong: [Der Ton wird tiefer., Der Ton bleibt gleich.]
    help:
      - Summe beide Töne nach.
      - Denke an die kurzen Stäbe beim Glockenspiel.
    solution:
      - Eine kürzere Saite schwingt schneller.
      - Darum wird der Ton **höher**.
    altRoute:
      format: tapImage
      prompt: Kurzes klingt höher als Langes. Welcher Stab klingt am höchsten?
      figure: { type: diagram, picture: chime-bars }
      answer: [kürzester Stab]
      help: [Vergleiche die beiden Stäbe am Rand.]
      solution: [Der kürzeste Stab klingt am höchsten. Bei Saiten ist es ähnlich.]
altRoutes:
  - id: was-braucht-atem
    format: singleChoice
    prompt: Welches Instrument setzt du zum Spielen an den Mund?
    correct: Blockflöte @instrument-recorder
    wrong: [Gitarre @instrument-guitar]
    help: [Es ist innen hohl und hat Löcher für die Finger.]
    solution: [In die Blockflöte bläst du. Sie ist ein Blasinstrument.]
  - id: saiten-sehen
    format: singleChoice
    prompt: Wo siehst du gespannte Saiten?
    correct: Harfe @instrument-harp
    wrong: [Trompete @trumpet]
    help: [Suche viele dünne Linien nebeneinander.]
    solution: [Die Harfe hat Saiten. Sie ist ein Saiteninstrument.]
  - id: tasten-sehen
    format: singleChoice
    prompt: Wo siehst du schwarze und weiße Tasten?
    correct: Klavier @musical-keyboard
    wrong: [Geige @violin]
    help: [Tasten liegen dicht an dicht in einer Reihe.]
    solution: [Das Klavier hat Tasten.]
  - id: was-wird-geschlagen
    format: singleChoice
    prompt: Wie bringst du eine Trommel zum Klingen?
    figure: (Trommel) @drum
    correct: auf das Fell schlagen
    wrong: [in ein Rohr blasen]
    help: [Schau auf die beiden Stöcke.]
    solution: [Du schlägst auf das Fell. Dann schwingt es.]
  - id: gestrichen-hoeren
    format: singleChoice
    prompt: Hör beide an. Wo zieht ein Bogen den Ton in die Länge?
    correct: { text: Geige, picture: violin, listen: { instrument: violin, notes: A4/2. } }
    wrong: [{ text: Xylofon, picture: instrument-xylophone, listen: { instrument: xylophone, notes: A5/2 } }]
    help: [Ein gestrichener Ton bleibt eine Weile gleich laut.]
    solution: [Die Geige wird gestrichen.]
  - id: geblasen-hoeren
    format: singleChoice
    prompt: Hör beide an. Welcher Ton wird mit dem Atem gehalten?
    correct: { text: Trompete, picture: trumpet, listen: { instrument: trumpet, notes: G4/2. } }
    wrong: [{ text: Harfe, picture: instrument-harp, listen: { instrument: harp, notes: G4/2. } }]
    help: [Puste beim Hören gleichmäßig mit.]
    solution: [Die Trompete wird geblasen. Ihr Ton bleibt kräftig.]
  - id: gezupft-hoeren
    format: listenAndChoose
    prompt: Eine Gitarrensaite wird gezupft. Was macht der Ton danach?
    figure: (Gitarre) @instrument-guitar
    listen: { instrument: guitar, notes: E4/1 }
    correct: Er wird leiser.
    wrong: [Er wird lauter.]
    help: [Lausche bis ganz zum Schluss.]
    solution: [Ein gezupfter Ton verklingt von selbst.]
