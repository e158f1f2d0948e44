title: Turngeräte
order: 3
picture: gym-box
competenceArea: Turnen und Tanzen
prerequisites: [physicalEducation-1-in-der-turnhalle]
acceptedWords: [gegrätschten]
exercises:
  - id: reck-erkennen
    difficulty: 1
    format: singleChoice
    prompt: Welches Gerät ist das Reck?
    correct: (Gerät mit einer Stange) @gym-bar
    wrong: [(Gerät mit zwei Holmen) @gym-parallel-bars, (Gerät mit vier Beinen) @gym-buck]
    help: [Es steht auch auf vielen Spielplätzen., Du kannst daran hängen und dich herumdrehen.]
    solution: [Das Reck hat **eine Stange** aus Stahl., Daran kannst du hängen und schwingen.]
    altRoute: stange-greifen
  - id: bock-finden
    difficulty: 1
    format: tapImage
    prompt: Tippe auf den Bock.
    figure: { type: scene, backdrop: gym, rows: [[(Bock) @gym-buck, (Kasten) @gym-box, (Sprungbrett) @gym-springboard]] }
    answer: [Bock]
    help: [Das Gerät heißt wie ein Tier., Es steht da wie eine Ziege.]
    solution: [Der **Bock** hat vier Beine und ein Polster., Man springt mit gegrätschten Beinen darüber.]
    altRoute:
      format: numberInput
      prompt: Wie viele Beine hat ein Ziegenbock?
      figure: (Ziegenbock) @goat
      answer: 4
      help: [Zähle vorn und hinten.]
      solution: [Er hat 4 Beine. Der Bock in der Turnhalle auch.]
  - id: namen-verbinden
    difficulty: 1
    format: matchPairs
    prompt: Wie heißen die Geräte? Verbinde.
    pairs: [[(Gerät aus Holzteilen) @gym-box, Kasten], [(langes schmales Gerät) @gym-beam, Schwebebalken], [(schräges Gerät) @gym-springboard, Sprungbrett]]
    help: [Die Namen verraten die Form., Ein Gerät sieht aus wie eine große Kiste.]
    solution: [Der **Kasten** ähnelt einer Kiste. Der **Schwebebalken** ist lang und schmal., Das **Sprungbrett** ist schräg und federt.]
    altRoute: schmal
  - id: barren-holme
    difficulty: 1
    format: numberInput
    prompt: Die langen Holzstangen am Barren heißen Holme. Wie viele hat er?
    figure: (Barren) @gym-parallel-bars
    answer: 2
    help: [Zähle nur die hellbraunen Stangen., Jede Hand bekommt einen eigenen Holm.]
    solution: [Der Barren hat **2** Holme., Dazwischen stützt du dich mit beiden Armen.]
    altRoute:
      format: singleChoice
      prompt: Wo sind die Holme aus Holz?
      figure: (Barren) @gym-parallel-bars
      correct: oben
      wrong: [unten]
      help: [Die grauen Teile sind aus Metall.]
      solution: [Die Holme liegen oben auf den Stützen.]
  - id: matte-landung
    difficulty: 1
    format: trueFalse
    prompt: Eine Matte macht die Landung weicher.
    figure: (Matte) @gym-mat
    answer: true
    help: [Drücke in Gedanken mit der Hand hinein., Vergleiche sie mit dem Hallenboden.]
    solution: [Der Satz **stimmt**., Die Matte gibt nach. Das schont Füße und Knie.]
    altRoute: weich-landen
  - id: klettergeraete
    difficulty: 1
    format: multipleChoice
    prompt: Woran kannst du hoch hinaufklettern?
    correct: [Tau @gym-climbing-rope, Sprossenwand @gym-wall-bars]
    wrong: [Springseil @gym-rope, Sprungbrett @gym-springboard]
    help: [Welche Geräte reichen weit nach oben?, Sie sind an der Decke oder an der Wand befestigt.]
    solution: ["**Tau** und **Sprossenwand** sind hoch und gut befestigt.", Spare beim Klettern Kraft für den Rückweg.]
    altRoute:
      format: singleChoice
      prompt: Welches Seil hängt fest an der Decke?
      correct: Tau @gym-climbing-rope
      wrong: [Springseil @gym-rope]
      help: [Welches Seil ist oben festgemacht?]
      solution: [Das Tau hängt fest. Es trägt dich.]
  - id: haengen
    difficulty: 1
    format: clozeSelect
    prompt: Was tut das Kind? Setze ein.
    figure: (Kind am Reck) @pose-hang
    text: Das Kind _ am Reck.
    gaps: [[hängt, steht, rollt]]
    help: [Berühren die Füße den Boden?, Nur die Hände halten das ganze Kind.]
    solution: [Die Hände sind oben und die Füße in der Luft., Das Kind **hängt**. Das macht die Hände stark.]
    altRoute: stange-greifen
  - id: balken-breit
    difficulty: 1
    format: trueFalse
    prompt: Der Schwebebalken ist so breit wie eine Matte.
    figure: (Schwebebalken) @gym-beam
    answer: false
    help: [Auf einer Matte kannst du bequem liegen., Warum wackelt man auf dem Balken so leicht?]
    solution: [Der Satz **stimmt nicht**. Der Balken ist nur 10 cm breit., Gehe am Boden Fuß vor Fuß wie auf einem Balken.]
    altRoute: schmal
  - id: geraet-und-bewegung
    difficulty: 2
    format: matchPairs
    prompt: Wofür ist das Gerät vor allem da? Verbinde.
    pairs: [[Schwebebalken @gym-beam, balancieren], [Sprossenwand @gym-wall-bars, klettern], [Sprungbrett @gym-springboard, abspringen], [Matte @gym-mat, landen]]
    help: [Beginne mit dem Gerät in Form einer Leiter., Ein Gerät federt und eines dämpft.]
    solution: [Auf dem Balken **balancierst** du. An der Sprossenwand **kletterst** du., Vom Brett **springst** du ab. Auf der Matte **landest** du.]
    altRoute: weich-landen
  - id: sprung-aufbau
    difficulty: 2
    format: dragOrder
    prompt: Du springst über den Bock. Was berührst du nacheinander?
    order: [Sprungbrett @gym-springboard, Bock @gym-buck, Matte @gym-mat]
    help: [Wo holst du dir Schwung nach oben?, Zum Schluss soll es weich sein.]
    solution: [Du springst vom **Sprungbrett** ab und stützt dich auf den **Bock**., Dann landest du auf der **Matte**.]
    altRoute: weich-landen
  - id: matte-tragen
    difficulty: 2
    format: singleChoice
    prompt: Wie bringt ihr eine Turnmatte an ihren Platz?
    figure: (Matte) @gym-mat
    correct: gemeinsam tragen
    wrong: [an einer Ecke schleifen, mit den Füßen schieben]
    help: [Eine Matte ist schwer und soll lange halten., Am Boden scheuert ihre Hülle kaputt.]
    solution: [Ihr sollt sie **gemeinsam tragen**., Das schont euren Rücken und die Matte.]
    altRoute: zusammen-tragen
  - id: landung-knie
    difficulty: 2
    format: clozeSelect
    prompt: Du springst vom kleinen Kasten. Wie landest du sicher?
    figure: (Springendes Kind) @pose-jump
    text: Ich lande auf _. Die Knie sind _.
    gaps: [[beiden Füßen, einem Fuß, den Händen], [gebeugt, steif]]
    help: [Wie stehst du am sichersten?, Deine Beine sollen wie eine Feder nachgeben.]
    solution: [Du landest auf **beiden Füßen**. Die Knie sind **gebeugt** und federn., Übe es mit einem kleinen Hüpfer auf freiem Boden.]
    altRoute:
      format: singleChoice
      prompt: Welches Kind federt gerade eine Landung ab?
      correct: (Kind mit gebeugten Knien) @pose-squat
      wrong: [(Kind mit geraden Beinen) @pose-stand]
      help: [Eine Feder wird beim Drücken kürzer.]
      solution: [Gebeugte Knie fangen den Schwung auf.]
  - id: haengen-oder-springen
    difficulty: 2
    format: sorting
    prompt: Daran hängen oder darüber springen? Sortiere die Geräte.
    groups:
      - { category: hängen, items: [Reck @gym-bar, Tau @gym-climbing-rope, Sprossenwand @gym-wall-bars] }
      - { category: springen, items: [Bock @gym-buck, Kasten @gym-box] }
    help: [Wo kannst du über deinem Kopf zugreifen?, Sprunggeräte haben oben ein Polster.]
    solution: ["An Reck, Tau und Sprossenwand kannst du **hängen**.", Über Bock und Kasten kannst du **springen**.]
    altRoute: stange-greifen
  - id: freigabe
    difficulty: 2
    format: trueFalse
    prompt: Sobald ein Gerät steht, darfst du ohne Erlaubnis daran turnen.
    figure: (Barren) @gym-parallel-bars
    answer: false
    help: [Vielleicht ist ein Hebel noch locker., Wer schaut nach dem Aufbau alles an?]
    solution: [Der Satz **stimmt nicht**., Erst prüft die Lehrkraft das Gerät. Dann gibt sie es frei.]
    altRoute: wer-prueft
  - id: stationen
    difficulty: 2
    format: sequenceRhythm
    prompt: Erst balancieren, dann klettern, dann rollen, dann wieder balancieren. Tippe die Geräte.
    pads: [Matte @gym-mat, Balken @gym-beam, Tau @gym-climbing-rope]
    answer: [Balken, Tau, Matte, Balken]
    help: [Suche zu jeder Bewegung das passende Gerät., Das erste Gerät brauchst du am Ende noch einmal.]
    solution: [Du balancierst auf dem **Balken** und kletterst am **Tau**., Du rollst auf der **Matte** und gehst zurück zum **Balken**.]
    altRoute: schmal
  - id: kasten-hoehe
    difficulty: 2
    format: singleChoice
    prompt: Der Kasten ist zu hoch. Wie wird er niedriger?
    figure: (Kasten) @gym-box
    correct: ein Teil herausnehmen
    wrong: [die Luft herauslassen, an einer Kurbel drehen]
    help: [Schau auf die Linien im Holz., Der Kasten ist gestapelt wie ein Turm.]
    solution: [Der Kasten besteht aus mehreren Teilen., Mit der Lehrkraft könnt ihr **ein Teil herausnehmen**.]
    altRoute:
      format: trueFalse
      prompt: Ein Turm wird niedriger, wenn du einen Baustein abnimmst.
      answer: true
      help: [Baue ihn in Gedanken ab.]
      solution: [Der Satz stimmt. Beim Kasten ist es genauso.]
  - id: was-fehlt
    difficulty: 3
    format: singleChoice
    prompt: Hier soll gleich gesprungen werden. Was fehlt für die Sicherheit?
    figure: { type: scene, backdrop: gym, rows: [[(Kind) @pose-stand, (Sprungbrett) @gym-springboard, (Kasten) @gym-box, null]] }
    correct: Matte @gym-mat
    wrong: [Bank @gym-bench, Reifen @gym-hoop]
    help: [Verfolge den Weg des Kindes bis zum Ende., Hinter dem Kasten ist nur harter Boden.]
    solution: [Hinter dem Kasten fehlt die **Matte**., Ohne sie darf niemand springen.]
    altRoute: weich-landen
  - id: tau-rutschen
    difficulty: 3
    format: singleChoice
    prompt: Warum sollst du am Tau nicht herunterrutschen?
    figure: (Tau) @gym-climbing-rope
    correct: Die Hände werden heiß und wund.
    wrong: [Das Tau wird dabei immer länger., Die Hände werden kalt und steif.]
    help: [Das Tau ist rau., Reibe deine Hände schnell aneinander.]
    solution: [Rutschen reibt stark. **Die Hände werden heiß und wund.**, Greife beim Abstieg Hand unter Hand.]
    altRoute:
      format: singleChoice
      prompt: Reibe deine Hände kräftig. Wie werden sie?
      correct: warm
      wrong: [kalt]
      help: [Halte sie danach an deine Wangen.]
      solution: [Reiben macht warm. Am Tau ist das viel stärker.]
  - id: bank-heben
    difficulty: 3
    format: multipleChoice
    prompt: Ihr tragt eine Bank. Was ist dabei richtig?
    figure: (Bank) @gym-bench
    correct: [auf ein Zeichen anheben, zum Heben in die Knie gehen]
    wrong: [ein Kind darauf mitnehmen, am Ziel plötzlich loslassen]
    help: [Alle müssen im selben Moment zupacken., Denke an euren Rücken und eure Zehen.]
    solution: [Ihr **geht in die Knie** und hebt **auf ein Zeichen** an., So arbeiten die starken Beine. Niemand trägt allein.]
    altRoute: zusammen-tragen
  - id: aufbau-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Ihr wollt am Kasten turnen. Ordne von Anfang bis Ende.
    order: [Geräte holen, Geräte aufbauen, Lehrkraft prüft, turnen, Geräte abbauen]
    help: [Am Anfang steht alles im Geräteraum., Zwischen Aufbau und erstem Sprung fehlt noch ein Schritt.]
    solution: [Ihr **holt** die Geräte und **baut sie auf**. Die **Lehrkraft prüft** alles., Erst dann **turnt** ihr. Zum Schluss **baut ihr ab**.]
    altRoute: wer-prueft
  - id: luecke
    difficulty: 3
    format: trueFalse
    prompt: Eine Lücke zwischen zwei Matten ist beim Landen gefährlich.
    figure: { type: scene, backdrop: gym, rows: [[(Matte) @gym-mat, (Matte) @gym-mat]] }
    answer: true
    help: [Dein Fuß könnte genau die Kante treffen., Steht er dort gerade oder schief?]
    solution: [Der Satz **stimmt**. In der Lücke kann der Fuß umknicken., Schiebt verrutschte Matten wieder dicht zusammen.]
    altRoute:
      format: singleChoice
      prompt: Wo steht dein Fuß sicherer?
      correct: auf einer ebenen Fläche
      wrong: [halb auf einer Kante]
      help: [Wo kann er nicht kippen?]
      solution: [Auf einer ebenen Fläche knickt er nicht um.]
  - id: wann-anlaufen
    difficulty: 3
    format: singleChoice
    prompt: Vor dir springt Samira über den Bock. Wann läufst du los?
    figure: (Bock) @gym-buck
    correct: wenn die Matte frei ist
    wrong: [wenn Samira abspringt, wenn Samira gerade landet]
    help: [Samira könnte nach dem Sprung hinfallen., In der Luft kannst du nicht mehr bremsen.]
    solution: ["Du startest erst, **wenn die Matte frei ist**.", Achte auch auf das Zeichen der Lehrkraft.]
    altRoute:
      format: trueFalse
      prompt: Mitten im Sprung kannst du anhalten.
      answer: false
      help: [Deine Füße sind dann in der Luft.]
      solution: [Der Satz stimmt nicht. Darum muss vorher alles frei sein.]
  - id: geraete-raetsel
    difficulty: 3
    format: listenAndChoose
    prompt: Höre das Rätsel. Welches Gerät spricht?
    listen: Du kannst auf mir sitzen. Drehst du mich um, kannst du auf meinem schmalen Balken balancieren.
    correct: Bank @gym-bench
    wrong: [Bock @gym-buck, Barren @gym-parallel-bars, Kasten @gym-box]
    help: [Worauf passen viele Kinder nebeneinander?, Schau unter die Geräte. Wo ist eine Holzleiste?]
    solution: [Die **Bank** ist oben breit und hat unten einen schmalen Balken., Umgedreht wird sie zum Gerät fürs Balancieren.]
    altRoute:
      format: singleChoice
      prompt: Worauf sitzen Kinder beim Warten?
      correct: Bank @gym-bench
      wrong: [Reck @gym-bar]
      help: [Es ist niedrig und lang.]
      solution: [Sie sitzen auf der Bank.]
  - id: geraet-wackelt
    difficulty: 3
    format: multipleChoice
    prompt: Der Deckel des Kastens sitzt schief und wackelt. Was tust du?
    figure: (Achtung) @warning
    correct: [die anderen warnen, die Lehrkraft holen]
    wrong: [vorsichtig springen, mehr Anlauf nehmen]
    help: [Der Deckel könnte beim nächsten Sprung abrutschen., Denke auch an die Kinder hinter dir.]
    solution: [An einem wackligen Gerät turnt niemand., Du **warnst die anderen** und **holst die Lehrkraft**.]
    altRoute: wer-prueft
altRoutes:
  - id: stange-greifen
    format: singleChoice
    prompt: Das Kind turnt am Reck. Womit hält es sich?
    figure: (Kind am Reck) @pose-hang
    correct: mit den Händen
    wrong: [mit den Füßen]
    help: [Schau oben an die Stange.]
    solution: [Es hängt mit den Händen an der Stange.]
  - id: schmal
    format: singleChoice
    prompt: Welches Gerät ist lang und schmal?
    correct: Schwebebalken @gym-beam
    wrong: [Turnmatte @gym-mat]
    help: [Wo passt nur ein Fuß vor den anderen?]
    solution: [Der Schwebebalken ist schmal. Darauf balancierst du.]
  - id: weich-landen
    format: singleChoice
    prompt: Was ist weicher?
    correct: Matte @gym-mat
    wrong: [Bank @gym-bench]
    help: [Holz gibt nicht nach.]
    solution: [Die Matte ist weicher. Darum landest du auf ihr.]
  - id: zusammen-tragen
    format: singleChoice
    prompt: Wie trägt sich etwas Schweres leichter?
    correct: zusammen
    wrong: [allein]
    help: [Denke an eine volle Getränkekiste.]
    solution: [Zusammen verteilt sich das Gewicht.]
  - id: wer-prueft
    format: singleChoice
    prompt: Wer entscheidet, ob ein Gerät sicher steht?
    correct: die Lehrkraft @teacher-medium
    wrong: [das erste Kind @child-light]
    help: [Wer kennt sich mit den Geräten aus?]
    solution: [Die Lehrkraft prüft jedes Gerät vor dem Turnen.]
