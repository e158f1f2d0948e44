title: Vor- und Nachsilben
order: 5
picture: locomotive
competenceArea: Sprache und Sprachgebrauch untersuchen
prerequisites: [german-3-wortfamilien]
acceptedWords: [aufpusten, heit, keit, lich, wanderung, erlebnis] # the last two are deliberate misspellings
exercises:
  - id: vorsilbe-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe die Vorsilbe von „bemalen“ an.
    figure: { type: wordCards, words: [be, mal, en], picture: artist-palette }
    answer: ["#1"]
    help:
      - Eine Vorsilbe ist ein Wortbaustein vor dem Stamm.
      - Was ist bei „malen“ dazugekommen?
    solution:
      - Der Wortstamm heißt „mal“.
      - Davor steht die Vorsilbe **be**.
    altRoute:
      format: singleChoice
      prompt: Wo steht eine Vorsilbe?
      correct: vorn im Wort
      wrong: [hinten im Wort]
      help: [Ihr Name verrät es.]
      solution: [Die Vorsilbe steht vorn.]
  - id: nachsilbe-antippen
    difficulty: 1
    format: tapImage
    prompt: Tippe die Nachsilbe von „Einladung“ an.
    figure: { type: wordCards, words: [Ein, lad, ung], picture: envelope }
    answer: ["#3"]
    help:
      - Eine Nachsilbe wird an den Stamm angehängt.
      - Denselben Baustein haben „Wohnung“ und „Zeitung“.
    solution:
      - Der Stamm „lad“ steht in der Mitte.
      - Nach ihm kommt die Nachsilbe **ung**.
    altRoute:
      format: singleChoice
      prompt: Welcher Baustein ist bei beiden Wörtern gleich?
      figure: { type: text, text: "Wohnung\nZeitung" }
      correct: ung
      wrong: [Zeit]
      help: [Schau auf das Ende.]
      solution: [Beide enden mit der Nachsilbe „ung“.]
  - id: geschenk-auspacken
    difficulty: 1
    format: clozeSelect
    prompt: Welcher Wortbaustein passt?
    figure: (Geschenk) @wrapped-gift
    text: Was ist wohl darin? Mila will ihr Geschenk sofort _packen.
    gaps: [[aus, ein, ver]]
    help:
      - Mila ist neugierig auf den Inhalt.
      - Will sie das Geschenk in Papier wickeln, oder soll das Papier weg?
    solution:
      - Mila nimmt das Papier ab.
      - Sie will das Geschenk **auspacken**.
    altRoute:
      format: singleChoice
      prompt: Was ist das Gegenteil von „einpacken“?
      correct: auspacken
      wrong: [verpacken]
      help: [Denke an „einatmen“ und sein Gegenteil.]
      solution: [Das Gegenteil heißt „auspacken“.]
  - id: un-gegenteil
    difficulty: 1
    format: singleChoice
    prompt: Welche Vorsilbe macht aus „glücklich“ das Gegenteil?
    figure: (trauriges Gesicht) @crying-face
    correct: un
    wrong: [ver, vor]
    help:
      - Setze jede Vorsilbe vor das Wort und sprich es.
      - Wie nennst du jemanden, der nicht freundlich ist?
    solution:
      - Die Vorsilbe **un** bedeutet „nicht“.
      - Wer unglücklich ist, ist nicht glücklich.
    altRoute:
      format: singleChoice
      prompt: Was bedeutet „ungesund“?
      correct: nicht gesund
      wrong: [sehr gesund]
      help: [Zu viel Zucker ist ungesund.]
      solution: [Mit „un“ entsteht das Gegenteil.]
  - id: wetter-ig
    difficulty: 1
    format: matchPairs
    prompt: Die Nachsilbe „ig“ macht aus Nomen Adjektive. Verbinde.
    pairs: [[(Sonne) @sun, sonnig], [(Wolke) @cloud, wolkig], [(Berg) @mountain, bergig], [(Feuer) @fire, feurig]]
    help:
      - Decke bei jedem Adjektiv die letzten zwei Buchstaben zu.
      - Der Rest erinnert an eines der Bilder.
    solution:
      - Aus Sonne wird **sonnig**, aus Wolke wird **wolkig**.
      - Aus Berg wird **bergig**, aus Feuer wird **feurig**.
    altRoute:
      format: singleChoice
      prompt: Welches Nomen steckt in „bergig“?
      correct: Berg @mountain
      wrong: [Burg @castle]
      help: [Achte auf den zweiten Buchstaben.]
      solution: [In „bergig“ steckt der Berg.]
  - id: vorn-oder-hinten
    difficulty: 1
    format: sorting
    prompt: Ist der markierte Baustein eine Vorsilbe oder eine Nachsilbe?
    groups:
      - { category: Vorsilbe, items: ["**ver**laufen", "**zer**reißen", "**un**klar"] }
      - { category: Nachsilbe, items: ["Frei**heit**", "freund**lich**", "ess**bar**"] }
    help:
      - Suche zuerst den Teil, der die Bedeutung trägt.
      - Steht der markierte Teil davor oder danach?
    solution:
      - Vor dem Stamm stehen **ver**, **zer** und **un**.
      - Nach dem Stamm stehen **heit**, **lich** und **bar**.
    altRoute:
      format: trueFalse
      prompt: In „Freiheit“ steht der Baustein „heit“ hinten.
      answer: true
      help: [Klatsche das Wort. Was kommt zuletzt?]
      solution: [Er steht hinten und ist eine Nachsilbe.]
  - id: gleiche-bedeutung
    difficulty: 1
    format: trueFalse
    prompt: „Aufschließen“ und „abschließen“ bedeuten dasselbe.
    figure: (Schlüssel) @key
    answer: false
    help:
      - Stell dir eine Haustür vor.
      - Was tust du beim Heimkommen, was beim Weggehen?
    solution:
      - Nach dem Aufschließen geht die Tür auf. Nach dem Abschließen ist sie zu.
      - Der Baustein vorn **verändert die Bedeutung**.
    altRoute:
      format: singleChoice
      prompt: Du willst ins Haus. Was musst du mit der Tür tun?
      figure: (Tür) @door
      correct: aufschließen
      wrong: [abschließen]
      help: [Danach soll sie offen sein.]
      solution: [Du schließt sie auf. Abschließen ist das Gegenteil.]
  - id: vorsilbe-hoeren
    difficulty: 1
    format: listenAndChoose
    prompt: Höre drei Verben. Welche Vorsilbe haben alle?
    listen: Verstecken. Verlieren. Verkaufen.
    correct: ver
    wrong: [vor, zer]
    help:
      - Sprich von jedem Wort nur die erste Silbe nach.
      - Sie klingt wie der Anfang von „vergessen“.
    solution:
      - Du hörst verstecken, verlieren und verkaufen.
      - Alle beginnen mit **ver**. Diese Vorsilbe schreibst du immer mit v.
    altRoute:
      format: listenAndChoose
      prompt: Welches Verb hörst du?
      listen: verlaufen
      correct: verlaufen
      wrong: [vorlaufen]
      help: [Hörst du vorn ein o?]
      solution: [Das Verb beginnt mit „ver“.]
  - id: verben-zuordnen
    difficulty: 2
    format: matchPairs
    prompt: Welches Verb passt wozu?
    pairs: [[die Socken @socks, anziehen], [die Kerze @candle, auspusten], [den Ballon @balloon, aufpusten], [das Buch @open-book, vorlesen]]
    help:
      - Zwei Verben unterscheiden sich nur im ersten Baustein.
      - Was soll nach dem Pusten aus sein?
    solution:
      - Du kannst Socken **anziehen** und ein Buch **vorlesen**.
      - Die Kerze musst du **auspusten**, den Ballon **aufpusten**.
    altRoute:
      format: clozeSelect
      prompt: Was passt ans Ende?
      figure: (Kerze) @candle
      text: Ich puste die Kerze _.
      gaps: [[aus, auf]]
      help: [Danach brennt sie nicht mehr.]
      solution: [Das Verb heißt „auspusten“.]
  - id: heit-keit-ung
    difficulty: 2
    format: sorting
    prompt: Mit welcher Nachsilbe wird daraus ein Nomen (Substantiv)?
    groups:
      - { category: heit, items: [frei, dunkel] }
      - { category: keit, items: [höflich, traurig] }
      - { category: ung, items: [heizen, impfen] }
    help:
      - Probiere alle drei Nachsilben aus. Bei Verben fällt „en“ weg.
      - Wörter auf „ig“ und „lich“ bekommen dieselbe Nachsilbe.
    solution:
      - Aus den Adjektiven werden **Freiheit**, **Dunkelheit**, **Höflichkeit** und **Traurigkeit**.
      - Aus den Verben werden **Heizung** und **Impfung**.
    altRoute:
      format: clozeSelect
      prompt: Was macht das Zimmer warm?
      text: die Heiz_
      gaps: [[ung, heit]]
      help: [Das Wort endet wie „Wohnung“.]
      solution: [Aus „heizen“ wird die Heizung.]
  - id: ig-oder-lich
    difficulty: 2
    format: clozeSelect
    prompt: Endet das Adjektiv auf ig oder auf lich? Setze g oder ch ein.
    figure: (Löwe) @lion
    isReadingTask: true
    text: Der Löwe ist hungri_ und gefährli_.
    gaps: [[g, ch], [ch, g]]
    help:
      - "Verlängere die Wörter: der …e Löwe."
      - Hörst du dann ein g oder ein ch?
    solution:
      - In „der hungrige Löwe“ hörst du ein g. Also schreibst du **hungrig**.
      - In „der gefährliche Löwe“ hörst du ch. Also schreibst du **gefährlich**.
    altRoute:
      format: listenAndChoose
      prompt: Was hörst du in der letzten Silbe?
      listen: hungrige
      correct: ge
      wrong: [che]
      help: [Das Wort endet wie „Ziege“.]
      solution: [Du hörst ein g. Darum endet „hungrig“ auf ig.]
  - id: essbar
    difficulty: 2
    format: singleChoice
    prompt: Dieses Wasser kann man trinken. Wie ist es?
    figure: (Trinkwasser) @drinking-water
    correct: trinkbar
    wrong: [getrunken, untrinkbar]
    help:
      - Eine Nachsilbe bedeutet „man kann es tun“.
      - Was man essen kann, ist essbar.
    solution:
      - An den Stamm „trink“ kommt die Nachsilbe „bar“.
      - Das Wasser ist **trinkbar**.
    altRoute:
      format: singleChoice
      prompt: Der Pullover ist waschbar. Was heißt das?
      correct: Man kann ihn waschen.
      wrong: [Er ist schon gewaschen.]
      help: [Das Wort steht schon im Laden auf dem Etikett.]
      solution: [Die Nachsilbe „bar“ zeigt eine Möglichkeit.]
  - id: wolkenlos
    difficulty: 2
    format: trueFalse
    prompt: An einem wolkenlosen Himmel sind besonders viele Wolken.
    answer: false
    help:
      - Achte auf die Nachsilbe „los“.
      - Wie viele Fehler hat ein fehlerloser Text?
    solution:
      - Die Nachsilbe „los“ bedeutet **ohne**.
      - An einem wolkenlosen Himmel ist keine einzige Wolke.
    altRoute:
      format: numberInput
      prompt: Wie viele Zähne hat ein zahnloses Baby?
      figure: (Baby) @baby-light
      answer: 0
      help: [Es kann noch gar nicht kauen.]
      solution: [Es hat 0 Zähne. „Zahnlos“ heißt „ohne Zähne“.]
  - id: echte-verben
    difficulty: 2
    format: multipleChoice
    prompt: Mit welchen Bausteinen wird aus „suchen“ ein neues Verb?
    figure: (Lupe) @magnifying-glass-tilted-left
    correct: [be, ver, aus]
    wrong: [zer, ent]
    help:
      - Sprich jeden Baustein zusammen mit „suchen“.
      - Fällt dir ein Satz mit dem neuen Wort ein?
    solution:
      - Du kannst Oma **besuchen**, einen Handstand **versuchen** und ein Buch **aussuchen**.
      - Mit „zer“ und „ent“ entsteht kein Wort.
    altRoute:
      format: clozeSelect
      prompt: Welche Vorsilbe passt?
      text: Am Sonntag wollen wir Oma _suchen.
      gaps: [[be, zer]]
      help: [Ihr seid dann ihre Gäste.]
      solution: [Das Verb heißt „besuchen“.]
  - id: entdeckung-bauen
    difficulty: 2
    format: dragOrder
    prompt: Die Forscherin hat etwas Neues gefunden. Baue das Nomen von vorn nach hinten.
    figure: (Forscherin) @woman-scientist-medium-dark
    order: [Ent, deck, ung]
    help:
      - Ein Nomen beginnt mit einem großen Buchstaben.
      - Das Verb dazu heißt „entdecken“.
    solution:
      - Vorsilbe „Ent“, Stamm „deck“ und Nachsilbe „ung“ gehören zusammen.
      - Sie hat eine **Entdeckung** gemacht.
    altRoute:
      format: singleChoice
      prompt: Welcher Baustein steht bei vielen Nomen am Ende?
      correct: ung
      wrong: [ent]
      help: [Denke an „Rechnung“.]
      solution: [Die Nachsilbe „ung“ gehört ans Ende.]
  - id: nomen-gross
    difficulty: 2
    format: trueFalse
    prompt: Endet ein Wort mit der Nachsilbe „heit“, „keit“ oder „ung“, schreibst du es groß.
    answer: true
    help:
      - Bilde Beispiele mit „krank“, „süß“ und „wohnen“.
      - Passt vor deine Beispiele ein Artikel?
    solution:
      - Es heißt die Krankheit, die Süßigkeit und die Wohnung.
      - Diese Nachsilben bilden **Nomen**. Darum schreibst du die Wörter groß.
    altRoute:
      format: singleChoice
      prompt: Welche Wortart ist „die Süßigkeit“?
      figure: (Bonbon) @candy
      correct: Nomen
      wrong: [Adjektiv]
      help: [Schau auf das kleine Wort davor.]
      solution: [Es hat einen Artikel und ist ein Nomen.]
  - id: verraten-zwei-r
    difficulty: 3
    format: clozeSelect
    prompt: Zerlege die Verben in Vorsilbe und Grundwort. Was fehlt?
    figure: (Koffer) @luggage
    isReadingTask: true
    text: Wir ve_eisen mit dem Zug. Hoffentlich ve_ändert sich das Wetter nicht.
    gaps: [[rr, r], [r, rr]]
    help:
      - Die Vorsilbe „ver“ bringt immer ein r mit.
      - Beginnt das Verb dahinter auch mit r?
    solution:
      - Aus „ver“ und „reisen“ wird **verreisen** mit zwei r.
      - Aus „ver“ und „ändert“ wird **verändert** mit einem r.
    altRoute:
      format: numberInput
      prompt: Wie viele r siehst du in beiden Bausteinen zusammen?
      figure: { type: wordCards, words: [ver, reisen] }
      answer: 2
      help: [Schau auf das Ende der ersten und den Anfang der zweiten Karte.]
      solution: [Es sind 2. Beim Zusammensetzen bleiben beide stehen.]
  - id: zer-bedeutung
    difficulty: 3
    format: singleChoice
    prompt: Was zeigt die Vorsilbe „zer“ bei diesen Verben an?
    figure: { type: text, text: "zerbrechen\nzerreißen\nzerschneiden" }
    correct: Etwas geht in Stücke.
    wrong: [Etwas wird wieder ganz., Etwas fängt gerade an.]
    help:
      - Stell dir zu jedem Verb einen Gegenstand vor.
      - Wie sieht er danach aus?
    solution:
      - Nach dem Zerbrechen, Zerreißen und Zerschneiden hast du mehrere Teile.
      - "Die Vorsilbe zeigt: **Etwas geht in Stücke.**"
    altRoute:
      format: singleChoice
      prompt: Ein Teller zerbricht. Was liegt dann am Boden?
      correct: viele Scherben
      wrong: [ein ganzer Teller]
      help: [Du brauchst danach einen Besen.]
      solution: [Aus dem Teller werden viele Stücke.]
  - id: nomen-an-nachsilbe
    difficulty: 3
    format: tapImage
    prompt: Zwei kleingeschriebene Nomen verraten sich durch ihre Nachsilbe. Tippe sie an.
    figure: { type: wordCards, words: [Unsere, wanderung, war, wirklich, ein, tolles, erlebnis.], picture: hiking-boot }
    answer: ["#2", "#7"]
    help:
      - Nomen enden oft auf ung, heit, keit oder nis.
      - Die Nachsilbe „lich“ bildet keine Nomen.
    solution:
      - Die **Wanderung** endet auf „ung“, das **Erlebnis** auf „nis“.
      - Beide sind Nomen und beginnen groß.
    altRoute:
      format: singleChoice
      prompt: Welche Nachsilbe haben die Nomen „Zeugnis“ und „Geheimnis“?
      correct: nis
      wrong: [lich]
      help: [Vergleiche die letzten drei Buchstaben.]
      solution: [An „nis“ erkennst du ein Nomen.]
  - id: unsichtbar-bauen
    difficulty: 3
    format: sequenceRhythm
    prompt: Niemand kann das Gespenst sehen. Wie ist es? Baue das Adjektiv.
    figure: (Gespenst) @ghost
    pads: [bar, vor, sicht, un, los]
    answer: [un, sicht, bar]
    help:
      - Du brauchst einen Baustein für „nicht“ und einen für „man kann“.
      - Dazwischen steht ein Stamm aus der Familie „sehen“.
    solution:
      - Was man sehen kann, ist sichtbar.
      - Das Gegenteil heißt **unsichtbar**.
    altRoute:
      format: clozeSelect
      prompt: Man kann den Mond sehen. Wie ist er?
      text: Er ist sicht_.
      gaps: [[bar, los]]
      help: [Denke an „hörbar“.]
      solution: [Er ist sichtbar.]
  - id: nis-schaft
    difficulty: 3
    format: matchPairs
    prompt: Welche Nachsilbe macht daraus ein neues Nomen?
    pairs: [[Freund, schaft], [geheim, nis], [schön, heit], [sauber, keit]]
    help:
      - Beginne mit dem Wort, bei dem du sicher bist.
      - Was verbindet zwei Freunde? Was darf man nicht verraten?
    solution:
      - Es entstehen die **Freundschaft** und das **Geheimnis**.
      - Dazu kommen die **Schönheit** und die **Sauberkeit**.
    altRoute:
      format: clozeSelect
      prompt: Was darfst du nicht weitersagen?
      figure: (Finger vor dem Mund) @shushing-face
      text: ein Geheim_
      gaps: [[nis, keit]]
      help: [Es endet wie „Ergebnis“.]
      solution: [Aus „geheim“ wird das Geheimnis.]
  - id: verschreiben
    difficulty: 3
    format: clozeSelect
    prompt: Ein Verb, viele Bedeutungen. Setze die Bausteine ein.
    figure: (Ärztin) @woman-health-worker-medium
    text: Die Ärztin will mir Hustensaft _schreiben. Das Rezept muss sie mit ihrem Namen _schreiben.
    gaps: [[ver, ab, unter], [unter, ab, vor]]
    help:
      - Wie sagt man, wenn jemand Medizin auf Rezept bekommt?
      - Wo auf dem Blatt steht der Name?
    solution:
      - Eine Ärztin kann Medizin **verschreiben**.
      - Mit ihrem Namen muss sie **unterschreiben**.
    altRoute:
      format: singleChoice
      prompt: Welches Verb gehört zu „Unterschrift“?
      correct: unterschreiben
      wrong: [abschreiben]
      help: [Der erste Baustein bleibt gleich.]
      solution: [Beim Unterschreiben setzt man seinen Namen darunter.]
  - id: keine-vorsilbe
    difficulty: 3
    format: singleChoice
    prompt: In welchem Wort ist „be“ keine Vorsilbe?
    correct: bellen
    wrong: [bezahlen, bestellen, bedienen]
    help:
      - Nimm bei jedem Wort die ersten zwei Buchstaben weg.
      - Bleibt ein richtiges Verb übrig?
    solution:
      - Zahlen, stellen und dienen sind eigene Verben.
      - Bei **bellen** gehört „be“ zum Wortstamm.
    altRoute:
      format: trueFalse
      prompt: Ohne „be“ bleibt von „bezahlen“ ein richtiges Verb übrig.
      answer: true
      help: [Lies ab dem z.]
      solution: [Übrig bleibt „zahlen“. Hier ist „be“ eine Vorsilbe.]
  - id: nachsilbe-wortart
    difficulty: 3
    format: sorting
    prompt: Die Nachsilbe verrät die Wortart. Sortiere.
    groups:
      - { category: Nomen, items: [KINDHEIT, ACHTUNG, WILDNIS] }
      - { category: Adjektiv, items: [KINDLICH, ACHTSAM, MUTLOS] }
    help:
      - Trenne zuerst im Kopf die Nachsilbe ab.
      - Passt das Wort allein hinter „die“ oder besser hinter „sehr“?
    solution:
      - "Nomen enden auf heit, ung und nis: **Kindheit**, **Achtung**, **Wildnis**."
      - "Adjektive enden auf lich, sam und los: **kindlich**, **achtsam**, **mutlos**."
    altRoute:
      format: clozeSelect
      prompt: Welches Wort passt hinter den Artikel?
      text: Opa hatte eine schöne _.
      gaps: [[KINDHEIT, KINDLICH]]
      help: [Gemeint ist eine Zeit in seinem Leben.]
      solution: [Die Kindheit ist ein Nomen.]
