title: Sport für alle
order: 5
picture: person-in-manual-wheelchair-medium-dark
competenceArea: Spielen und Fairness
prerequisites: [physicalEducation-2-fair-spielen, physicalEducation-4-mannschaftsspiele]
acceptedWords: [Danylo]
exercises:
  - id: rasselball
    difficulty: 1
    format: singleChoice
    prompt: Was ist beim Blindenfußball am Ball besonders?
    figure: (Fußball) @soccer-ball
    correct: Er rasselt beim Rollen.
    wrong: [Er leuchtet im Dunkeln., Er ist doppelt so groß.]
    help: [Die Feldspieler tragen dunkle Masken., Mit welchem Sinn können sie den Ball aus der Ferne finden?]
    solution: ["Der Ball **rasselt beim Rollen**. So hören die Spieler, wo er ist.", Schließe im Sitzen die Augen. Zeige auf ein Geräusch im Raum.]
    altRoute: hoeren-statt-sehen
  - id: rollstuhlbasketball
    difficulty: 1
    format: trueFalse
    prompt: Basketball kann man auch im Rollstuhl spielen.
    figure: { type: scene, backdrop: gym, rows: [[(Spielerin) @woman-in-manual-wheelchair-facing-right-medium, (Ball) @basketball, (Korb) @basketball-hoop]] }
    answer: true
    help: [Womit prellt und wirft man?, Über das Feld kommt man auch auf Rädern.]
    solution: [Der Satz **stimmt**. Der Korb hängt dabei genauso hoch wie sonst., Wirf im Sitzen einen unsichtbaren Ball. Alle Kraft kommt aus dem Oberkörper.]
    altRoute:
      format: trueFalse
      prompt: Du kannst im Sitzen einen Ball werfen.
      answer: true
      help: [Deine Arme sind frei.]
      solution: [Der Satz stimmt. Werfen geht auch im Sitzen.]
  - id: olympische-spiele
    difficulty: 1
    format: numberInput
    prompt: Wie viele Jahre liegen normalerweise zwischen zwei Olympischen Sommerspielen?
    figure: { type: table, rows: [[Jahr, Stadt], ["2008", Peking], ["2012", London], ["2016", Rio]] }
    equation: _ Jahre
    answer: 4
    help: [Vergleiche zwei Jahreszahlen untereinander., Zähle von London bis Rio weiter.]
    solution: [Die Sommerspiele finden alle **4** Jahre statt., Dort treffen sich Menschen aus rund 200 Ländern.]
    altRoute:
      format: numberInput
      prompt: Bei den einen Spielen ist Mia 8, bei den nächsten 12. Wie viele Jahre liegen dazwischen?
      answer: 4
      help: [Zähle ihre Geburtstage.]
      solution: [Es liegen 4 Jahre dazwischen.]
  - id: paralympics
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt das weltweite Sportfest für Menschen mit Behinderung, das auf die Olympischen Spiele folgt?
    figure: (Medaille) @sports-medal
    correct: Paralympics
    wrong: [Bundesliga, Bundesjugendspiele]
    help: [Zwei der Namen gehören zu Wettbewerben in Deutschland., Der gesuchte Name klingt ähnlich wie Olympia.]
    solution: [Es sind die **Paralympics**., Sie finden am selben Ort statt wie die Olympischen Spiele.]
    altRoute:
      format: trueFalse
      prompt: In der Bundesliga spielen Vereine aus der ganzen Welt.
      answer: false
      help: [Denke an das Wort Bundesrepublik.]
      solution: [Dort spielen Vereine aus einem Land.]
  - id: maedchen-jungen
    difficulty: 1
    format: trueFalse
    prompt: Ballett ist nur für Mädchen und Fußball nur für Jungen.
    figure: { type: scene, backdrop: plain, rows: [[(Ballettschuhe) @ballet-shoes, (Fußball) @soccer-ball]] }
    answer: false
    help: [Wer tanzt im Theater den Prinzen?, Denke auch an die deutschen Weltmeisterinnen.]
    solution: [Der Satz **stimmt nicht**., Jedes Kind darf seinen Sport selbst wählen.]
    altRoute:
      format: singleChoice
      prompt: Was ist bei der Wahl einer Sportart wichtig?
      correct: Sie macht mir Freude.
      wrong: [Alle anderen wählen sie.]
      help: [Du selbst gehst jede Woche hin.]
      solution: [Wichtig ist deine Freude daran.]
  - id: startsignal-sehen
    difficulty: 1
    format: tapImage
    prompt: Lena ist gehörlos. Womit gibst du ihr das Startsignal? Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[Pfeife @referee-whistle, Fahne @triangular-flag, Glocke @bell]] }
    answer: [Fahne]
    help: [Lena achtet mit den Augen auf den Start., Zwei der Dinge geben vor allem Töne von sich.]
    solution: [Die **Fahne** können alle sehen., So starten alle Kinder im selben Moment.]
    altRoute: sehen-statt-hoeren
  - id: verein
    difficulty: 1
    format: clozeSelect
    prompt: Du möchtest nachmittags regelmäßig mit anderen Judo lernen. Setze ein.
    figure: (Judoanzug) @martial-arts-uniform
    text: Dafür werde ich Mitglied in einem _.
    gaps: [[Verein, Turnier, Stadion]]
    help: [Gesucht ist eine Gemeinschaft von Menschen., Ein Wettkampf oder ein Gebäude hat keine Mitglieder.]
    solution: [Im **Verein** treiben Menschen gemeinsam Sport., Meist darfst du erst einmal zur Probe mitmachen.]
    altRoute:
      format: singleChoice
      prompt: Was ist ein Stadion?
      figure: (Stadion) @stadium
      correct: ein Bauwerk
      wrong: [eine Gruppe]
      help: [Es hat Tribünen.]
      solution: [Ein Stadion ist ein Bauwerk. Mitglied wirst du in einer Gruppe.]
  - id: hilfsmittel
    difficulty: 1
    format: matchPairs
    prompt: Wobei hilft das? Verbinde.
    pairs: [[Prothese @mechanical-leg, laufen], [Hörgerät @ear-with-hearing-aid-medium, Zurufe verstehen], [Brille @glasses, den Ball scharf sehen]]
    help: [Zu welchem Körperteil gehört jedes Ding?, Eine Prothese ersetzt einen fehlenden Körperteil.]
    solution: [Mit der Prothese kann man **laufen**. Das Hörgerät hilft bei **Zurufen**., Mit der Brille **sieht man scharf**. Für den Sport gibt es bruchsichere.]
    altRoute:
      format: singleChoice
      prompt: Welchen Körperteil ersetzt diese Prothese?
      figure: (Prothese) @mechanical-leg
      correct: ein Bein
      wrong: [einen Arm]
      help: [Unten siehst du einen Fuß.]
      solution: [Sie ersetzt ein Bein.]
  - id: ball-kommt-naeher
    difficulty: 2
    format: listenAndChoose
    prompt: Spiele nur mit den Ohren. Was macht der Rasselball?
    listen: { instrument: shaker, notes: x/8!pp x/8 x/8 x/8!p x/8 x/8 x/8!mf x/8 x/8 x/8!f x/8 x/8!ff x/8 x/8, tempo: 100 }
    correct: Er kommt näher.
    wrong: [Er rollt weg., Er liegt still.]
    help: [Vergleiche die Lautstärke am Anfang und am Ende., Wie klingt ein Auto auf dem Weg zu dir?]
    solution: [Das Rasseln wird lauter. Der Ball **kommt näher**., So schätzen blinde Spieler die Entfernung.]
    altRoute:
      format: singleChoice
      prompt: Wo klingt eine Rassel lauter?
      correct: nah bei mir
      wrong: [weit weg]
      help: [Denke an Rufe über den Schulhof.]
      solution: [In der Nähe klingt sie lauter.]
  - id: erst-fragen
    difficulty: 2
    format: singleChoice
    prompt: Jonas fährt mit seinem Rollstuhl zum Spielfeld. Du möchtest helfen. Was tust du zuerst?
    figure: (Jonas) @person-in-manual-wheelchair-light
    correct: Ich frage, ob er Hilfe will.
    wrong: [Ich schiebe ihn sofort los., Ich frage seinen Freund danach.]
    help: [Wie fändest du plötzliches Anschieben?, Wer kennt die Wünsche von Jonas am besten?]
    solution: ["Du **fragst, ob er Hilfe will**.", Jonas entscheidet selbst. Auch ein Nein ist in Ordnung.]
    altRoute: selbst-fragen
  - id: signale-sortieren
    difficulty: 2
    format: sorting
    prompt: Mio ist blind, Lena ist gehörlos. Wem hilft das?
    groups:
      - { category: Mio, items: [am Ziel klatschen, den Weg ansagen, Ball mit Glöckchen] }
      - { category: Lena, items: [Handzeichen geben, Regeln aufmalen, mit einem Tuch winken] }
    help: [Ist das Zeichen zum Hören oder zum Sehen?, Welchen dieser Sinne nutzt jedes Kind?]
    solution: ["**Mio** hört Klatschen, Ansagen und Glöckchen.", "**Lena** sieht Handzeichen, Bilder und das Tuch."]
    altRoute: sehen-statt-hoeren
  - id: begleitlaeufer
    difficulty: 2
    format: multipleChoice
    prompt: Eine blinde Läuferin ist durch ein Band mit ihrem Begleiter verbunden. Was ist im Wettkampf seine Aufgabe?
    figure: { type: scene, backdrop: plain, rows: [[(Läuferin) @woman-running-facing-right-medium-dark, (Begleiter) @man-running-facing-right-medium-light]] }
    correct: [Kurven ansagen, im selben Takt laufen]
    wrong: [sie ins Ziel ziehen, weit vorauslaufen]
    help: [Er übernimmt nur das Sehen., Die Leistung soll ihre eigene bleiben.]
    solution: [Er **sagt Kurven an** und **läuft im selben Takt**., Ziehen ist verboten. Die Läuferin läuft aus eigener Kraft.]
    altRoute: hoeren-statt-sehen
  - id: leises-publikum
    difficulty: 2
    format: trueFalse
    prompt: Beim Blindenfußball hilft das Publikum am meisten, wenn es ständig laut trommelt.
    figure: (Trommel) @drum
    answer: false
    help: [Die Spieler achten auf Rasseln und Zurufe., Was passiert damit bei Lärm?]
    solution: [Der Satz **stimmt nicht**. Lärm übertönt den Ball., Das Publikum bleibt leise und jubelt erst beim Tor.]
    altRoute: hoeren-statt-sehen
  - id: neue-sprache
    difficulty: 2
    format: singleChoice
    prompt: Danylo ist neu und versteht noch wenig Deutsch. Wie erklärst du ihm euer Spiel am besten?
    correct: Ich mache es langsam vor.
    wrong: [Ich rede besonders laut., Ich gebe ihm einen langen Text.]
    help: [Danylo hört gut. Ihm fehlen nur die Wörter., Wie würdest du ein Spiel in einem fremden Land lernen?]
    solution: [Du **machst es langsam vor**., Bewegungen versteht man in jeder Sprache.]
    altRoute:
      format: trueFalse
      prompt: Ein unbekanntes Wort verstehst du, sobald es lauter gesagt wird.
      answer: false
      help: [Es bleibt dasselbe Wort.]
      solution: [Lautstärke erklärt nichts. Zeigen hilft mehr.]
  - id: ohne-geld
    difficulty: 2
    format: multipleChoice
    prompt: Welcher Sport geht ohne besondere Ausrüstung und ohne Eintritt?
    correct: [Fangen spielen @pose-run, zu Hause tanzen @man-dancing-medium-light]
    wrong: [Ski fahren @skier, Eishockey @ice-hockey]
    help: [Was müsstest du dafür erst kaufen oder leihen?, Womit könntest du sofort anfangen?]
    solution: ["**Fangen** und **Tanzen** kosten nichts.", Bei solchen Spielen können alle Freunde dabei sein.]
    altRoute:
      format: singleChoice
      prompt: Was brauchst du zum Fangenspielen?
      correct: Kinder und Platz
      wrong: [Schläger und Helm]
      help: [Denke an die Hofpause.]
      solution: [Kinder und Platz reichen.]
  - id: jedes-alter
    difficulty: 2
    format: trueFalse
    prompt: Auch mit 80 Jahren kann man Kraft und Gleichgewicht noch trainieren.
    figure: (Ältere Frau) @old-woman-medium
    answer: true
    help: [Viele Vereine haben Gruppen für ältere Menschen., Warum gehen sie wohl jede Woche hin?]
    solution: [Der Satz **stimmt**. Muskeln lernen in jedem Alter dazu., Frage einen älteren Menschen nach seinem liebsten Sport.]
    altRoute:
      format: trueFalse
      prompt: Wandern und Schwimmen sind nur für junge Leute.
      answer: false
      help: [Wen triffst du im Hallenbad?]
      solution: [Menschen jeden Alters wandern und schwimmen.]
  - id: regel-anpassen
    difficulty: 3
    format: singleChoice
    prompt: Ava nutzt einen Rollstuhl und möchte bei der Staffel mitmachen. Die Strecke führt über eine Bank. Was ändert ihr?
    correct: Alle nehmen einen Slalom.
    wrong: [Ava stoppt nur die Zeit., Ava übt allein am Rand.]
    help: [Was genau wünscht sich Ava?, Das Hindernis liegt in der Strecke.]
    solution: [Einen **Slalom** kann man laufen und fahren., So gehört Ava zum Team. Plant die Strecke mit ihr zusammen.]
    altRoute:
      format: singleChoice
      prompt: Was geht zu Fuß und auch im Rollstuhl?
      correct: um Hütchen kurven @gym-cone
      wrong: [über die Bank steigen @gym-bench]
      help: [Räder brauchen ebenen Boden.]
      solution: [Um Hütchen kommen alle herum.]
  - id: gewichtsklassen
    difficulty: 3
    format: singleChoice
    prompt: Im Judo gibt es Gewichtsklassen, bei den Paralympics Startklassen. Wozu dienen beide?
    correct: Die Chancen sollen ähnlich sein.
    wrong: [Alle sollen eine Medaille bekommen., Niemand soll trainieren müssen.]
    help: [Wer tritt in einer Klasse gegeneinander an?, Stelle dir einen Kampf zwischen sehr ungleichen Gegnern vor.]
    solution: [In einer Klasse sind die **Chancen ähnlich**., Dann entscheiden Können und Training.]
    altRoute: gleiche-chancen
  - id: gleich-und-gerecht
    difficulty: 3
    format: trueFalse
    prompt: Ein Wurfspiel kann fair sein, obwohl jüngere Kinder näher am Ziel stehen dürfen.
    figure: (Zielscheibe) @bullseye
    answer: true
    help: [Ein Kind ist fünf und das andere zehn., Wann haben beide eine echte Chance?]
    solution: [Der Satz **stimmt**. Der Abstand gleicht den Unterschied aus., Sprecht solche Regeln vorher gemeinsam ab.]
    altRoute: gleiche-chancen
  - id: spiel-veraendern
    difficulty: 3
    format: dragOrder
    prompt: Bei eurem Spiel können nicht alle mitmachen. Ordne, wie ihr es verbessert.
    order: [das Hindernis erkennen, Ideen dazu sammeln, eine Idee ausprobieren, das Ergebnis besprechen]
    help: [Vor jeder Lösung steht das Problem., Beurteilen könnt ihr eine Regel erst nach dem Spielen.]
    solution: [Ihr **erkennt das Hindernis** und **sammelt Ideen**., Dann **probiert** ihr eine aus und **besprecht das Ergebnis**.]
    altRoute:
      format: singleChoice
      prompt: Ihr wollt euer Spiel verbessern. Was müsst ihr zuerst wissen?
      correct: was beim Mitmachen stört
      wrong: [ob die neue Regel klappt]
      help: [Eine neue Regel gibt es noch gar nicht.]
      solution: ["Zuerst findet ihr heraus, was stört. Dann sucht ihr Ideen."]
  - id: hindernis-und-loesung
    difficulty: 3
    format: matchPairs
    prompt: Welche Änderung löst welches Problem?
    pairs: [[Angst vor harten Bällen, Ball aus Schaumstoff], [schnell außer Atem, öfter auswechseln], [verwechselt Rot und Grün, Leibchen mit Muster], [Lärm ist zu viel, Winken statt Pfeifen]]
    help: [Was genau stört das Kind jeweils?, "Ihr könnt Material, Pausen, Kleidung oder Signale ändern."]
    solution: ["**Schaumstoff** tut nicht weh. **Auswechseln** bringt Pausen.", Ein **Muster** erkennt man ohne Farben. **Winken** macht keinen Lärm.]
    altRoute:
      format: singleChoice
      prompt: Woran erkennst du ein Team auch auf einem Foto ohne Farben?
      correct: an Streifen
      wrong: [an roten Hemden]
      help: [Rot und Grün sehen dort beide grau aus.]
      solution: [Ein Muster erkennt man auch ohne Farben.]
  - id: asthma
    difficulty: 3
    format: multipleChoice
    prompt: Nele hat Asthma und macht beim Sport mit. Plötzlich bekommt sie schlecht Luft. Was tust du?
    figure: (Lunge) @lungs
    correct: [sofort die Lehrkraft rufen, ruhig bei ihr bleiben]
    wrong: [sie zum Weiterlaufen anfeuern, sie allein hinausschicken]
    help: [Bei Asthma werden die Atemwege eng., Nele braucht jetzt ihr Spray und darf nicht ohne Hilfe sein.]
    solution: [Du **rufst sofort die Lehrkraft** und **bleibst ruhig bei Nele**., Gut behandelt können Menschen mit Asthma sogar Spitzensport treiben.]
    altRoute:
      format: singleChoice
      prompt: Was braucht ein Kind mit Atemnot?
      correct: Pause und Hilfe
      wrong: [mehr Anstrengung]
      help: [Beim Laufen braucht man noch mehr Luft.]
      solution: [Es braucht sofort eine Pause und einen Erwachsenen.]
  - id: sportrollstuhl
    difficulty: 3
    format: singleChoice
    prompt: Bei diesem Sportrollstuhl stehen die Räder unten weit auseinander. Was bringt das?
    figure: { type: drawing, label: Ein Sportrollstuhl von vorn mit schrägen Rädern, width: 300, height: 170, svg: '<path d="M60 162H240" stroke="#C9D3DC" stroke-width="4"/><path d="M104 122H196M120 98H180M128 98V152H172V98" fill="none" stroke="#2E9BEA" stroke-width="6"/><path d="M116 86L90 156M184 86L210 156" stroke="#33404C" stroke-width="9" stroke-linecap="round"/><path d="M134 52L108 64L110 86M166 52L192 64L190 86" fill="none" stroke="#C98B5E" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/><rect x="131" y="43" width="38" height="54" rx="12" fill="#F8603C"/><path d="M141 96V142M159 96V142" stroke="#2F5488" stroke-width="14" stroke-linecap="round"/><circle cx="150" cy="26" r="16" fill="#C98B5E"/><path d="M134 23a16 16 0 0 1 32 0z" fill="#221A18"/><path d="M144 28h.1M156 28h.1M146 35q4 3 8 0" fill="none" stroke="#221A18" stroke-width="2.5" stroke-linecap="round"/>' }
    correct: Er kippt in Kurven nicht so leicht.
    wrong: [Er passt besser durch enge Türen., Er kann damit Treppen hochfahren.]
    help: [Im Spiel wird schnell gedreht und gerempelt., Wie stellst du deine Füße im wackelnden Bus?]
    solution: [Der Rollstuhl steht breit. **Er kippt in Kurven nicht so leicht.**, Stelle dich erst eng und dann breit hin. Spürst du den Unterschied?]
    altRoute:
      format: singleChoice
      prompt: Wie kippst du weniger leicht zur Seite?
      correct: Füße breit @pose-jumping-jack
      wrong: [Füße eng @pose-stand]
      help: [Schaukle sanft hin und her.]
      solution: [Ein breiter Stand ist sicherer.]
  - id: unsichtbar
    difficulty: 3
    format: trueFalse
    prompt: Wenn ein Kind beim Sport mehr Pausen braucht, sieht man ihm den Grund immer an.
    answer: false
    help: [Herz und Lunge liegen im Inneren., Sieht man dir Kopfweh immer an?]
    solution: [Der Satz **stimmt nicht**. Viele Krankheiten und Behinderungen sind unsichtbar., Nimm es darum ernst und lass dem Kind seine Pause.]
    altRoute:
      format: singleChoice
      prompt: Was kannst du von außen sehen?
      correct: einen Gips
      wrong: [Bauchweh]
      help: [Eines spürt nur das Kind selbst.]
      solution: [Den Gips siehst du. Bauchweh ist unsichtbar und trotzdem da.]
altRoutes:
  - id: hoeren-statt-sehen
    format: singleChoice
    prompt: Deine Augen sind verbunden. Was zeigt dir die Richtung?
    correct: ein Ruf @speaking-head
    wrong: [ein Winken @waving-hand-medium]
    help: [Was bemerkst du auch im Dunkeln?]
    solution: [Den Ruf kannst du hören. Blinde Menschen nutzen beim Sport Geräusche.]
  - id: sehen-statt-hoeren
    format: singleChoice
    prompt: Was bemerkst du auch, wenn du gar nichts hörst?
    correct: ein Winken @waving-hand-medium-dark
    wrong: [einen Pfiff @referee-whistle]
    help: [Deine Augen sind offen.]
    solution: [Das Winken siehst du. Gehörlose Menschen nutzen sichtbare Zeichen.]
  - id: selbst-fragen
    format: singleChoice
    prompt: Wie erfährst du am sichersten, was ein Kind zum Mitmachen braucht?
    correct: Ich frage es selbst.
    wrong: [Ich rate drauflos.]
    help: [Jeder Mensch kennt sich selbst am besten.]
    solution: [Frage zuerst das Kind. Dann sucht ihr eine Lösung.]
  - id: gleiche-chancen
    format: singleChoice
    prompt: Wann ist ein Wettkampf spannend?
    correct: Beide können gewinnen.
    wrong: [Der Sieger steht schon fest.]
    help: [Wann fieberst du bis zum Ende mit?]
    solution: [Spannend und fair ist es mit ähnlichen Chancen.]
