title: Rechtschreibstrategien
order: 8
picture: toolbox
competenceArea: Schreiben
prerequisites: [german-3-ie-und-merkwoerter, german-3-doppelte-mitlaute-ck-tz]
acceptedWords: [Zwerk, Beume, fligt, Farrad, Fahrad, Fahrrat, freude, Berk, glenzt] # deliberate misspellings
exercises:
  - id: verlaengern-korb
    difficulty: 1
    format: clozeSelect
    prompt: Nutze die Strategie Verlängern (Weiterschwingen).
    figure: (Korb) @basket
    isReadingTask: true
    text: der Kor_
    gaps: [[b, p]]
    help:
      - Am Wortende klingen b und p gleich.
      - Bilde die Mehrzahl und höre auf die zweite Silbe.
    solution:
      - In „Körbe“ hörst du ein b.
      - Darum schreibst du **Korb**.
    altRoute:
      format: listenAndChoose
      prompt: Wie beginnt die zweite Silbe?
      listen: Körbe
      correct: wie Ball @soccer-ball
      wrong: [wie Pilz @mushroom]
      help: [Klingt der Laut weich oder hart?]
      solution: [Du hörst ein weiches b.]
  - id: ableiten-blaetter
    difficulty: 1
    format: clozeSelect
    prompt: Nutze die Strategie Ableiten.
    figure: (Blätter) @fallen-leaf
    isReadingTask: true
    text: die Bl_tter
    gaps: [[ä, e]]
    help:
      - Gibt es ein verwandtes Wort mit a?
      - Bilde die Einzahl.
    solution:
      - Die Einzahl heißt „Blatt“.
      - "Aus a wird ä: **Blätter**."
    altRoute:
      format: singleChoice
      prompt: Welches Wort ist mit „Blätter“ verwandt?
      correct: Blatt @leaf-linden
      wrong: [Bett @bed]
      help: [Es wächst am Baum.]
      solution: [„Blätter“ kommt von „Blatt“.]
  - id: silben-schwingen
    difficulty: 1
    format: dragOrder
    prompt: Wer in Silben spricht, vergisst keinen Buchstaben. Baue das Wort von vorn.
    figure: (Wassermelone) @watermelon
    isReadingTask: true
    order: [Was, ser, me, lo, ne]
    help:
      - Schwinge den Namen der Frucht mit dem Arm.
      - Die ersten zwei Silben nennen ein Getränk.
    solution:
      - Du schwingst fünf Silben und sprichst dabei beide s.
      - Das Wort heißt **Wassermelone**.
    altRoute:
      format: numberInput
      prompt: Wie viele Silben hat „Melone“?
      answer: 3
      help: [Jede Silbe hat einen Selbstlaut.]
      solution: [Es sind 3. Davor kommen die zwei Silben von „Wasser“.]
  - id: beweiswoerter
    difficulty: 1
    format: matchPairs
    prompt: Welches Wort beweist die markierte Stelle?
    pairs: [["Han**d** @raised-hand-medium", Hände], ["Zel**t** @tent", Zelte], ["Z**ä**hne @tooth", Zahn], ["H**äu**ser @houses", Haus]]
    help:
      - Für das Wortende brauchst du ein längeres Wort.
      - Für ä und äu brauchst du ein Wort mit a oder au.
    solution:
      - Durch Verlängern findest du **Hände** und **Zelte**.
      - Durch Ableiten findest du **Zahn** und **Haus**.
    altRoute:
      format: singleChoice
      prompt: In welchem Wort hörst du das d deutlich?
      correct: Hände
      wrong: [Hand]
      help: [Es muss eine Silbe damit beginnen.]
      solution: [„Hände“ beweist das d.]
  - id: zerlegen-handschuh
    difficulty: 1
    format: clozeSelect
    prompt: Nutze die Strategie Zerlegen. Verlängere dann den ersten Teil.
    figure: (Handschuhe) @gloves
    isReadingTask: true
    text: die Han_schuhe
    gaps: [[d, t]]
    help:
      - Sprich das Wort mit einer Pause vor „Schuhe“.
      - Setze den ersten Teil in die Mehrzahl. Du hast zwei davon.
    solution:
      - Das Wort besteht aus „Hand“ und „Schuhe“.
      - In „Hände“ hörst du ein d. Darum schreibst du **Handschuhe**.
    altRoute:
      format: singleChoice
      prompt: Was wärmen diese Kleidungsstücke?
      figure: (Handschuhe) @gloves
      correct: die Hände
      wrong: [die Füße]
      help: [Zähle die Finger daran.]
      solution: [Sie wärmen die Hände. In diesem Wort hörst du den gesuchten Laut.]
  - id: aufpass-stelle
    difficulty: 1
    format: tapImage
    prompt: Welcher Buchstabe in „Mond“ klingt anders, als man ihn schreibt?
    figure: { type: wordCards, words: [M, o, n, d], picture: crescent-moon }
    answer: ["#4"]
    help:
      - Sprich das Wort ganz normal.
      - An einer Stelle hörst du ein t.
    solution:
      - Das **d** klingt am Wortende wie t.
      - Das ist die Aufpass-Stelle. Das Wort „Monde“ hilft dir.
    altRoute:
      format: trueFalse
      prompt: „Mond“ und „wohnt“ klingen am Ende gleich.
      answer: true
      help: [Reimen sich die Wörter?]
      solution: [Beide enden mit einem t-Laut.]
  - id: merkwort-hai
    difficulty: 1
    format: trueFalse
    prompt: Das ai in „Hai“ musst du dir merken, denn es klingt wie ei.
    figure: (Hai) @shark
    answer: true
    help:
      - Sprich „Hai“ und „Brei“.
      - Hilft die Mehrzahl „Haie“ deinen Ohren weiter?
    solution:
      - Weder Schwingen noch Verlängern zeigt dir das ai.
      - „Hai“ ist ein **Merkwort**, wie Mai und Kaiser.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich auf „Hai“?
      correct: Ei @egg
      wrong: [Hut @top-hat]
      help: [Lass das H weg.]
      solution: [„Hai“ und „Ei“ klingen gleich und werden verschieden geschrieben.]
  - id: diktat-zwerg
    difficulty: 1
    format: listenAndChoose
    prompt: Höre das Wort und seine Verlängerung. Wie schreibst du die Einzahl?
    listen: Ein Zwerg. Sieben Zwerge.
    isReadingTask: true
    correct: Zwerg
    wrong: [Zwerk]
    help:
      - Achte auf die letzte Silbe der Mehrzahl.
      - Klingt sie wie in „Berge“ oder wie in „Werke“?
    solution:
      - In der Mehrzahl hörst du ein g.
      - Darum schreibst du **Zwerg**.
    altRoute:
      format: singleChoice
      prompt: Was reimt sich genau auf „Zwerge“?
      correct: Berge
      wrong: [Werke]
      help: [Der Laut in der Mitte ist weich.]
      solution: [Zwerge und Berge haben ein g.]
  - id: strategie-sortieren
    difficulty: 2
    format: sorting
    prompt: Welche Strategie hilft an der markierten Stelle?
    groups:
      - { category: verlängern, items: [Die**b**, Stran**d**] }
      - { category: ableiten, items: [K**ä**lte, Tr**äu**me] }
      - { category: merken, items: ["**V**ulkan", M**oo**s] }
    help:
      - Steht die Stelle am Wortende, probiere die Mehrzahl.
      - Bei ä und äu suchst du Verwandte. Für den Rest gibt es keine Probe.
    solution:
      - Du **verlängerst** zu Diebe und Strände. Du **leitest** von kalt und Traum **ab**.
      - Das V in Vulkan und das oo in Moos musst du dir **merken**.
    altRoute:
      format: singleChoice
      prompt: „Kälte“ kommt von „kalt“. Wie heißt diese Strategie?
      correct: ableiten
      wrong: [verlängern]
      help: [Ist „kalt“ länger als „Kälte“?]
      solution: [Du leitest das ä von a ab.]
  - id: verb-verlaengern
    difficulty: 2
    format: clozeSelect
    prompt: Verben verlängerst du mit der Wir-Form. Setze ein.
    figure: (Auto) @automobile
    isReadingTask: true
    text: Das Auto hu_t und bie_t ab.
    gaps: [[p, b], [g, k]]
    help:
      - Vor dem t klingen weiche und harte Laute gleich.
      - Sprich „wir hu…en“ und „wir bie…en ab“.
    solution:
      - "In „hupen“ hörst du p: Es **hupt**."
      - "In „biegen“ hörst du g: Es **biegt** ab."
    altRoute:
      format: singleChoice
      prompt: Welchen Buchstaben hat „wir biegen“ in der Mitte?
      correct: g
      wrong: [k]
      help: [Das Wort reimt sich auf „fliegen“.]
      solution: [Das g bleibt auch in „biegt“.]
  - id: adjektiv-verlaengern
    difficulty: 2
    format: sorting
    prompt: Setze das Adjektiv im Kopf vor ein Nomen. Endet es auf d oder t?
    isReadingTask: true
    groups:
      - { category: d, items: [gesun_, blon_, wüten_] }
      - { category: t, items: [har_, brei_, leich_] }
    help:
      - "Mache es wie hier: rund – ein runder Ball."
      - Mit der Endung „er“ oder „e“ kannst du den Laut hören.
    solution:
      - Ein d hörst du in **gesunde**, **blonde** und **wütende**.
      - Ein t hörst du in **harte**, **breite** und **leichte**.
    altRoute:
      format: clozeSelect
      prompt: Sprich deutlich und setze ein.
      figure: (Apfel) @green-apple
      isReadingTask: true
      text: ein gesun_er Apfel
      gaps: [[d, t]]
      help: [Das Wort reimt sich auf „Wunder“.]
      solution: [„Gesunder“ beweist das d in „gesund“.]
  - id: ableiten-oder-nicht
    difficulty: 2
    format: clozeSelect
    prompt: Gibt es ein verwandtes Wort mit au? Setze ein.
    figure: (Eule) @owl
    isReadingTask: true
    text: Die Eule hört ein Ger_sch und packt ihre B_te.
    gaps: [[äu, eu], [eu, äu]]
    help:
      - Was tun Blätter im Wind oder Wellen am Strand?
      - Findest du keinen Verwandten, bleibt es meist bei eu.
    solution:
      - "**Geräusch** kommt von „rauschen“."
      - Zu **Beute** gibt es kein verwandtes Wort mit au.
    altRoute:
      format: singleChoice
      prompt: Welches Verb ist mit „Geräusch“ verwandt?
      correct: rauschen
      wrong: [rutschen]
      help: [Man kann es hören.]
      solution: [Aus dem au in „rauschen“ wird äu.]
  - id: fehler-baeume
    difficulty: 2
    format: tapImage
    prompt: Prüfe mit der Strategie Ableiten. Welches Wort musst du verbessern?
    figure: { type: wordCards, words: [Heute, pflanzen, die, Leute, neue, Beume.], picture: deciduous-tree }
    isReadingTask: true
    answer: ["#6"]
    help:
      - Vier Wörter sind mit eu geschrieben.
      - Nur eines hat eine Einzahl mit au.
    solution:
      - Die Einzahl heißt „Baum“.
      - Darum schreibst du **Bäume** mit äu.
    altRoute:
      format: clozeSelect
      prompt: Leite ab.
      isReadingTask: true
      text: ein Baum, viele B_me
      gaps: [[äu, eu]]
      help: [Das a bekommt nur zwei Punkte.]
      solution: [Aus „Baum“ wird „Bäume“.]
  - id: schritte-ordnen
    difficulty: 2
    format: dragOrder
    prompt: Mit g oder k? Ordne deine Denkschritte. Beginne mit dem Zerlegen.
    figure: { type: text, text: Bur_tor, picture: castle }
    order: [Ich trenne „Tor“ ab., Ich verlängere zu „Burgen“., Nun höre ich ein g., Ich schreibe das ganze Wort.]
    help:
      - Die schwierige Stelle muss erst ans Wortende kommen.
      - Hören kannst du den Laut erst im längeren Wort.
    solution:
      - Du **zerlegst** das Wort und **verlängerst** den ersten Teil.
      - Dann **hörst** du das g und **schreibst** „Burgtor“.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wort hörst du das g deutlich?
      correct: Burgen
      wrong: [Burgtore]
      help: [Nach dem g muss ein Selbstlaut kommen.]
      solution: [Du musst erst zerlegen und dann verlängern.]
  - id: merkwoerter-finden
    difficulty: 2
    format: multipleChoice
    prompt: Bei welchen Wörtern reicht deutliches Sprechen nicht, um sie richtig zu schreiben?
    correct: [Clown @clown-face, Computer @desktop-computer, Thermometer @thermometer]
    wrong: [Tomate @tomato, Banane @banana]
    help:
      - Vergleiche Laut für Laut mit den Buchstaben.
      - Achte besonders auf die Wortanfänge.
    solution:
      - Tomate und Banane sind Mitsprechwörter.
      - Die Fremdwörter **Clown**, **Computer** und **Thermometer** musst du dir merken oder nachschlagen.
    altRoute:
      format: trueFalse
      prompt: In „Thermometer“ kannst du das h hören.
      answer: false
      help: [Vergleiche den Anfang mit „Teller“.]
      solution: [Das h ist stumm. Es ist eine Merkstelle.]
  - id: kaefer-ableiten
    difficulty: 2
    format: trueFalse
    prompt: Das ä in „Käfer“ kannst du von „Kaffee“ ableiten.
    figure: (Käfer) @beetle
    answer: false
    help:
      - Zum Ableiten brauchst du ein Wort aus derselben Familie.
      - Hat das Tier etwas mit dem Getränk zu tun?
    solution:
      - Die Wörter sind nicht verwandt.
      - „Käfer“ ist ein **Merkwort** mit ä, wie Bär und Käse.
    altRoute:
      format: singleChoice
      prompt: Welche Wörter sind wirklich verwandt?
      correct: Bäcker und backen
      wrong: [Käfer und Kaffee]
      help: [Auch die Bedeutung muss passen.]
      solution: [Nur Bäcker und backen gehören zusammen.]
  - id: fahrrad
    difficulty: 3
    format: singleChoice
    prompt: Hier brauchst du mehrere Strategien. Wie schreibt man das Wort?
    figure: (Fahrrad) @bicycle
    isReadingTask: true
    correct: Fahrrad
    wrong: [Fahrad, Farrad, Fahrrat]
    help:
      - Zerlege das Wort in den Stamm von „fahren“ und ein Nomen.
      - Verlängere das Nomen. An der Nahtstelle geht nichts verloren.
    solution:
      - Der Stamm „fahr“ hat ein h. „Räder“ beweist das d.
      - Zusammen ergibt das **Fahrrad** mit zwei r.
    altRoute:
      format: numberInput
      prompt: Wie viele r haben beide Bausteine zusammen?
      figure: { type: wordCards, words: [fahr, rad] }
      answer: 2
      help: [Schau auf die Nahtstelle.]
      solution: [Es sind 2. Beide bleiben stehen.]
  - id: drei-stellen
    difficulty: 3
    format: clozeSelect
    prompt: Zerlege, verlängere und leite ab.
    isReadingTask: true
    text: Am Wal_ran_ wachsen dichte Str_cher.
    gaps: [[d, t], [d, t], [äu, eu]]
    help:
      - Das erste Nomen besteht aus zwei Wörtern. Setze beide in die Mehrzahl.
      - Das letzte Nomen setzt du in die Einzahl.
    solution:
      - „Wälder“ und „Ränder“ beweisen beide d in **Waldrand**.
      - "**Sträucher** kommt von „Strauch“."
    altRoute:
      format: multipleChoice
      prompt: Welche zwei Wörter helfen dir bei „Waldrand“?
      correct: [Wälder, Ränder]
      wrong: [Welten]
      help: [Sie müssen mit den beiden Teilen verwandt sein.]
      solution: [In beiden Wörtern hörst du ein d.]
  - id: fehlertext
    difficulty: 3
    format: tapImage
    prompt: Kontrolliere Wort für Wort. Tippe die zwei Fehlerwörter an.
    figure: { type: wordCards, words: [Auf, dem, Berk, glenzt, der, helle, Schnee.], picture: snow-capped-mountain }
    isReadingTask: true
    answer: ["#3", "#4"]
    help:
      - Lies von hinten nach vorn. So achtest du auf jedes einzelne Wort.
      - Einmal hilft Verlängern, einmal ein verwandtes Nomen mit a.
    solution:
      - „Berge“ beweist das g in **Berg**.
      - Das Verb **glänzt** kommt von „Glanz“.
    altRoute:
      format: clozeSelect
      prompt: Leite vom Nomen ab.
      isReadingTask: true
      text: der Glanz, es gl_nzt
      gaps: [[ä, e]]
      help: [Welcher Selbstlaut steht im Nomen?]
      solution: [Aus a wird ä.]
  - id: tipp-fuer-fehler
    difficulty: 3
    format: matchPairs
    prompt: Jede Karte hat einen Fehler. Welcher Tipp hilft?
    isReadingTask: true
    pairs: [[die freude, Nomen erkennen], [der Zwerk, verlängern], [die Beume, ableiten], [er fligt, auf langes i hören]]
    help:
      - Verbessere zuerst jedes Wort im Kopf.
      - Liegt der Fehler am Anfang, in der Mitte oder am Ende?
    solution:
      - Die **Freude** ist ein Nomen. Den **Zwerg** verlängerst du zu „Zwerge“.
      - Die **Bäume** leitest du von „Baum“ ab. In **fliegt** klingt das i lang.
    altRoute:
      format: singleChoice
      prompt: Was stimmt bei „die freude“ nicht?
      correct: der erste Buchstabe
      wrong: [der letzte Buchstabe]
      help: [Vor dem Wort steht ein Artikel.]
      solution: [„Freude“ ist ein Nomen und beginnt groß.]
  - id: feld-faellt
    difficulty: 3
    format: clozeSelect
    prompt: Die Wörter klingen gleich. Deine Strategien zeigen den Unterschied.
    figure: (Regenwolke) @cloud-with-rain
    isReadingTask: true
    text: Der Regen _ auf das _.
    gaps: [[fällt, Feld], [Feld, fällt]]
    help:
      - In welche Lücke gehört ein Verb, in welche ein Nomen?
      - Denke an „fallen“ und an „Felder“.
    solution:
      - Das Verb **fällt** hat ä und ll von „fallen“.
      - Das Nomen **Feld** hat ein d wie „Felder“.
    altRoute:
      format: matchPairs
      prompt: Was ist verwandt?
      isReadingTask: true
      pairs: [[fällt, fallen], [Feld, Felder]]
      help: [Suche das doppelte l.]
      solution: [„Fällt“ ist ein Verb und „Feld“ ein Nomen.]
  - id: end-oder-ent
    difficulty: 3
    format: sorting
    prompt: Mit d schreibst du nur, was von „Ende“ kommt. Was gehört in die Lücke?
    isReadingTask: true
    groups:
      - { category: d, items: [En_spiel, en_los, En_station] }
      - { category: t, items: [en_decken, en_fernen, En_schuldigung] }
    help:
      - Erkläre jedes Wort. Brauchst du dabei „Ende“ oder „letzte“?
      - Die Vorsilbe „ent“ wird beim Sprechen nicht betont.
    solution:
      - "**Endspiel**, **endlos** und **Endstation** haben mit dem Ende zu tun."
      - "**Entdecken**, **entfernen** und **Entschuldigung** haben die Vorsilbe „ent“."
    altRoute:
      format: singleChoice
      prompt: Welches Wort bedeutet „ohne Ende“?
      correct: endlos
      wrong: [entfernt]
      help: [Die Nachsilbe bedeutet „ohne“.]
      solution: [„Endlos“ kommt von „Ende“ und hat ein d.]
  - id: rechtschreibpruefung
    difficulty: 3
    format: tapImage
    prompt: Der Computer zeigt keinen Fehler an, denn jedes Wort gibt es. Welches stimmt hier trotzdem nicht?
    figure: { type: wordCards, words: [Das, Rat, an, meinem, Roller, quietscht.], picture: kick-scooter }
    isReadingTask: true
    answer: ["#2"]
    help:
      - Zwei Wörter können gleich klingen und Verschiedenes bedeuten.
      - Ein Roller hat zwei davon. Sprich die Mehrzahl.
    solution:
      - Ein Rat ist ein Tipp. Am Roller sind Räder.
      - Richtig ist **Rad**. Prüfe darum auch am Computer selbst nach.
    altRoute:
      format: clozeSelect
      prompt: Verlängere und setze ein.
      figure: (Rad) @wheel
      isReadingTask: true
      text: zwei Räder, ein Ra_
      gaps: [[d, t]]
      help: [Die Mehrzahl zeigt dir den Buchstaben.]
      solution: [Das Rad schreibst du mit d.]
  - id: strategien-tippen
    difficulty: 3
    format: sequenceRhythm
    prompt: Das Wort hat drei fett gedruckte Stellen. Tippe von links nach rechts die passende Strategie.
    figure: { type: text, text: Er**d**b**ee**rs**ä**fte }
    pads: [ableiten, merken, verlängern]
    answer: [verlängern, merken, ableiten]
    help:
      - Zerlege das Wort in drei Teile.
      - Für einen doppelten Selbstlaut gibt es keine Probe.
    solution:
      - Das d findest du durch **Verlängern** zu „Erde“. Das ee in „Beere“ musst du dir **merken**.
      - Das ä kannst du von „Saft“ **ableiten**.
    altRoute:
      format: matchPairs
      prompt: Welches Wort hilft bei welchem Buchstaben?
      pairs: [[d, Erde], [ä, Saft]]
      help: [Für ä brauchst du ein Wort mit a.]
      solution: [„Erde“ ist eine Verlängerung. Von „Saft“ leitest du ab.]
