title: Strom und Energie
order: 3
picture: light-bulb
competenceArea: Technische Perspektive
prerequisites: [generalStudies-2-magnete, generalStudies-3-feuer]
exercises:
  - id: stromquelle
    difficulty: 1
    format: tapImage
    prompt: Welches Teil treibt den Strom an? Tippe auf die Stromquelle.
    figure: { type: diagram, picture: circuit }
    answer: [Batterie]
    help:
      - Dieses Teil wechselst du, wenn die Fernbedienung nicht mehr geht.
      - Es trägt ein Plus und ein Minus.
    solution:
      - In der **Batterie** ist Energie gespeichert.
      - Sie treibt den Strom durch Kabel und Lampe.
    altRoute:
      format: singleChoice
      prompt: Was ist leer, wenn die Taschenlampe immer schwächer wird?
      figure: (Taschenlampe) @flashlight
      correct: die Batterie
      wrong: [der Schalter]
      help: [Man kann es herausnehmen und ersetzen.]
      solution: [Die **Batterie** liefert die Energie.]
  - id: schalter
    difficulty: 1
    format: singleChoice
    prompt: Wie heißt das markierte Teil?
    figure: { type: diagram, picture: circuit, markedRegions: [Schalter] }
    correct: Schalter
    wrong: [Stecker, Fassung]
    help:
      - Es lässt sich auf- und zuklappen wie eine Zugbrücke.
      - Neben deiner Zimmertür drückst du auf so ein Teil.
    solution:
      - Das ist der **Schalter**.
      - Er öffnet und schließt den Stromkreis. So geht die Lampe aus und an.
    altRoute:
      format: singleChoice
      prompt: Du klappst den kleinen Hebel am markierten Teil zu. Was macht die Lampe?
      figure: { type: diagram, picture: circuit, markedRegions: [Schalter] }
      correct: Sie geht an.
      wrong: [Sie bleibt aus.]
      help: [Danach hat der Weg des Stroms keine Lücke mehr.]
      solution: [Sie **geht an**. Mit diesem Teil schaltest du sie ein und aus.]
  - id: wirkungen
    difficulty: 1
    format: matchPairs
    prompt: Was soll der Strom in diesen Geräten erzeugen? Verbinde.
    pairs:
      - [Lampe @light-bulb, Licht]
      - [Radio @radio, Töne]
      - [Straßenbahn @tram-car, Bewegung]
    help:
      - Wozu schaltet man das Gerät ein?
      - Eines ist für die Augen, eines für die Ohren, eines bringt dich fort.
    solution:
      - Die Lampe erzeugt **Licht**, das Radio **Töne**.
      - Der Motor der Straßenbahn macht aus elektrischer Energie **Bewegung**.
    altRoute:
      format: singleChoice
      prompt: Was erzeugt der Elektromotor in einer Straßenbahn?
      figure: (Straßenbahn) @tram-car
      correct: Bewegung
      wrong: [Licht]
      help: [Er ist mit den Rädern verbunden.]
      solution: [Der Motor dreht die Räder. So entsteht **Bewegung**.]
  - id: pole
    difficulty: 1
    format: numberInput
    prompt: Die Anschlüsse einer Batterie heißen Pole. Wie viele Pole hat sie?
    figure: { type: diagram, picture: circuit, markedRegions: [Batterie] }
    answer: 2
    help:
      - Schau, wo Kabel die Batterie berühren.
      - Jeder Pol hat sein eigenes Rechenzeichen.
    solution:
      - Eine Batterie hat **2** Pole, den Pluspol und den Minuspol.
      - Strom fließt nur, wenn beide angeschlossen sind.
      - Verbinde die Pole nie direkt mit einem Draht. Bei so einem Kurzschluss werden Draht und Batterie heiß.
    altRoute:
      format: multipleChoice
      prompt: Welche Zeichen stehen auf der Batterie?
      figure: { type: diagram, picture: circuit }
      correct: [Plus, Minus]
      wrong: [Mal]
      help: [Die Batterie liegt unten im Bild.]
      solution: [Dort stehen **Plus und Minus**. Jedes gehört zu einem Pol.]
  - id: steckdose
    difficulty: 1
    format: trueFalse
    prompt: Für Versuche mit Draht und Lämpchen darfst du Strom aus der Steckdose nehmen.
    figure: (Stecker) @electric-plug
    answer: false
    help:
      - Eine Flachbatterie hat 4,5 Volt, die Steckdose 230 Volt.
      - Strom kann auch durch deinen Körper fließen.
    solution:
      - Der Satz stimmt nicht. Strom aus der Steckdose ist **lebensgefährlich**.
      - Für Versuche nimmst du nur kleine Batterien.
    altRoute:
      format: singleChoice
      prompt: Was verteilt die Lehrerin für Versuche mit Strom?
      correct: kleine Batterien @battery
      wrong: [Kabel mit Stecker @electric-plug]
      help: [Die Stromquelle soll schwach sein.]
      solution: [Sie verteilt **kleine Batterien**.]
  - id: kraftwerke
    difficulty: 1
    format: matchPairs
    prompt: Woher kommt hier die Energie? Verbinde.
    pairs:
      - [(Turm mit drei Flügeln) @wind-turbine, Wind]
      - [(dunkelblaue Platte) @solar-panel, Sonne]
      - [(Fluss) @winding-river, Wasser]
    help:
      - Was bringt die großen Flügel zum Drehen?
      - Die dunklen Platten liegen oft auf Dächern, wo kein Schatten ist.
    solution:
      - Der **Wind** dreht das Windrad. Solarzellen nutzen das Licht der **Sonne**.
      - Im Fluss kann das **Wasser** Turbinen antreiben.
    altRoute:
      format: singleChoice
      prompt: Wann liefern Solarzellen Strom?
      figure: (Solarzellen) @solar-panel
      correct: am Tag @sun
      wrong: [in der Nacht @crescent-moon]
      help: [Sie brauchen viel Licht.]
      solution: [Sie arbeiten **am Tag** mit Sonnenlicht.]
  - id: metall-leitet
    difficulty: 1
    format: singleChoice
    prompt: Metalle leiten Strom. Womit kannst du die Lücke in diesem Batterie-Stromkreis schließen?
    figure: (Stromkreis mit Lücke) @circuit-broken
    correct: Nagel @iron-nail
    wrong: [Wollfaden @yarn, Radiergummi @rubber-eraser]
    help:
      - Ein Faden sieht aus wie ein Kabel. Aber woraus besteht er?
      - Metall glänzt und fühlt sich kühl an.
    solution:
      - Der **Nagel** ist aus Eisen, also aus Metall.
      - Durch ihn fließt Strom, und die Lampe leuchtet.
    altRoute:
      format: singleChoice
      prompt: Welches Material ist ein Metall?
      correct: Eisen
      wrong: [Wolle, Gummi]
      help: [Ein Schmied arbeitet damit.]
      solution: [Das Metall ist **Eisen**.]
  - id: batterie-entsorgen
    difficulty: 1
    format: singleChoice
    prompt: Wohin gehört eine leere Batterie?
    figure: (leere Batterie) @low-battery
    correct: in die Sammelbox im Laden
    wrong: [in die Tonne für Restmüll, zu den leeren Verpackungen]
    help:
      - Auf Batterien ist eine durchgestrichene Mülltonne gedruckt.
      - Wer Batterien verkauft, muss sie auch zurücknehmen.
    solution:
      - Batterien enthalten wertvolle und auch schädliche Stoffe.
      - Sie gehören **in die Sammelbox**. So werden die Stoffe wieder genutzt.
    altRoute:
      format: trueFalse
      prompt: Eine durchgestrichene Mülltonne bedeutet „Nicht in den Hausmüll“.
      answer: true
      help: [Was heißt Durchstreichen auf Schildern?]
      solution: [Solche Dinge werden **getrennt gesammelt**.]
  - id: leiter-sortieren
    difficulty: 2
    format: sorting
    prompt: Du prüfst Dinge mit Batterie und Lämpchen. Was leitet den Strom? Sortiere.
    groups:
      - { category: leitet, items: [Schraube @wood-screw, Schlüssel @key, Nähnadel @sewing-needle] }
      - { category: leitet nicht, items: [Glas @glass-bottle, Papier @page-facing-up, Luftballon @balloon] }
    help:
      - Form und Größe sind egal. Es zählt das Material.
      - Suche alles aus Metall heraus.
    solution:
      - Schraube, Schlüssel und Nadel sind aus Metall. Sie **leiten**.
      - Glas, Papier und Gummi **leiten nicht**. Man nennt sie Nichtleiter.
    altRoute:
      format: singleChoice
      prompt: Durch welchen Teil eines Kabels fließt der Strom?
      correct: durch den Metalldraht
      wrong: [durch die Gummihülle]
      help: [Diesen Teil klemmst du an die Batterie.]
      solution: [Er fließt durch das **Metall**.]
  - id: lampe-dunkel
    difficulty: 2
    format: clozeSelect
    prompt: Warum leuchtet diese Lampe nicht? Ergänze.
    figure: { type: diagram, picture: circuit }
    text: Der Schalter ist _. Darum ist der Stromkreis _.
    gaps: [[offen, geschlossen], [unterbrochen, vollständig]]
    help:
      - Fahre mit dem Finger vom Pluspol am Kabel entlang.
      - Kommst du ohne Sprung bis zum Minuspol?
    solution:
      - Der Schalter ist **offen**. Dort ist eine Lücke.
      - Der Stromkreis ist **unterbrochen**, und es fließt kein Strom.
    altRoute:
      format: tapImage
      prompt: Wo hat der Weg des Stroms eine Lücke? Tippe darauf.
      figure: { type: diagram, picture: circuit }
      answer: [Schalter]
      help: [Ein kleiner Hebel steht schräg ab.]
      solution: [Die Lücke ist am **Schalter**.]
  - id: erneuerbar
    difficulty: 2
    format: sorting
    prompt: Welche Energiequellen sind erneuerbar, und welche gehen irgendwann zu Ende?
    groups:
      - { category: erneuerbar, items: [Sonnenlicht @sun, Windkraft @wind-turbine, Wasserkraft @winding-river] }
      - { category: geht zu Ende, items: [Kohle @coal-lumps, Erdöl @oil-drum] }
    help:
      - Was liefert die Natur jeden Tag neu?
      - Was man aus der Tiefe holt und verbrennt, ist danach weg.
    solution:
      - Sonnenlicht, Windkraft und Wasserkraft sind **erneuerbar**.
      - Kohle und Erdöl sind in Millionen Jahren entstanden. Ihr Vorrat **geht zu Ende**.
    altRoute:
      format: trueFalse
      prompt: Ein Stück Kohle kann man immer wieder verbrennen.
      figure: (Kohle) @coal-lumps
      answer: false
      help: [Was liegt nach dem Grillen im Grill?]
      solution: [Es bleibt nur Asche. Die Kohle ist **verbraucht**.]
  - id: gefahren
    difficulty: 2
    format: multipleChoice
    prompt: Was ist lebensgefährlich?
    figure: (Blitzzeichen) @high-voltage
    correct: [Föhn in der Badewanne, Drachen an Stromleitungen, auf Bahnwagen klettern]
    wrong: [Taschenlampe im Regen, Batterie im Wecker wechseln]
    help:
      - Unterscheide kleine Batterien vom Strom aus Steckdosen und Leitungen.
      - Über Bahngleisen hängt eine Oberleitung.
    solution:
      - Wasser leitet den Strom vom **Föhn** in den Körper. Auch eine **Drachenschnur** kann leiten.
      - Über **Bahnwagen** springt der Strom sogar durch die Luft, ganz ohne Berührung.
      - Halte darum immer großen Abstand zu Stromleitungen und Bahngleisen.
    altRoute:
      format: singleChoice
      prompt: Welches Gerät arbeitet mit dem gefährlichen Strom aus der Steckdose?
      correct: der Föhn
      wrong: [die Taschenlampe]
      help: [Welches hat ein Kabel mit Stecker?]
      solution: [Der **Föhn** darf darum nie ans Wasser.]
  - id: sparen-hoeren
    difficulty: 2
    format: listenAndChoose
    prompt: Hör zu, was Luis am Morgen tut. Wobei verschwendet er Strom?
    listen: Luis macht im Bad das Licht aus. Er holt die Milch und lässt den Kühlschrank beim Frühstück offen. Bevor er geht, schaltet er das Radio ab.
    correct: beim Kühlschrank
    wrong: [beim Licht im Bad, beim Küchenradio]
    help:
      - Achte darauf, was Luis ausmacht und was nicht.
      - Welches Gerät muss wegen ihm mehr arbeiten?
    solution:
      - Durch die offene Tür strömt warme Luft in den **Kühlschrank**.
      - Er muss stärker kühlen und braucht mehr Strom.
    altRoute:
      format: trueFalse
      prompt: Wer beim Hinausgehen das Licht ausmacht, spart Strom.
      figure: (Lampe) @light-bulb
      answer: true
      help: [Der Stromkreis ist dann offen.]
      solution: [Das Ausschalten **spart** Strom.]
  - id: weg-des-stroms
    difficulty: 2
    format: dragOrder
    prompt: Wie kommt die Energie bis zum Toaster? Ordne den Weg von Anfang an.
    order: [Kraftwerk, Leitung über Land, Stromzähler im Haus, Steckdose, Toaster]
    help:
      - Beginne dort, wo der Strom erzeugt wird.
      - Im Haus wird erst gemessen und dann auf die Zimmer verteilt.
    solution:
      - Vom **Kraftwerk** führen **Leitungen** bis in deinen Ort.
      - Im Haus geht es durch den **Stromzähler** zur **Steckdose** und zum **Toaster**.
    altRoute:
      format: singleChoice
      prompt: Wo wird Strom erzeugt?
      correct: im Kraftwerk
      wrong: [in der Steckdose]
      help: [In der Wand stecken nur Kabel.]
      solution: [Er wird **im Kraftwerk** erzeugt.]
  - id: kabel-aufbau
    difficulty: 2
    format: clozeSelect
    prompt: Woraus besteht ein Stromkabel? Ergänze.
    figure: (Kabel mit Stecker) @electric-plug
    text: Innen leitet _ den Strom. Außen schützt dich eine Hülle aus _.
    gaps: [[Kupfer, Wolle, Gummi], [Kunststoff, Aluminium, Eisen]]
    help:
      - Innen soll der Strom gut fließen, außen gar nicht.
      - Teile die Materialien in Metalle und Nichtleiter ein.
    solution:
      - Das Metall **Kupfer** leitet sehr gut. **Kunststoff** leitet nicht.
      - Ist die Hülle kaputt, fasst du das Kabel nicht an und sagst es einem Erwachsenen.
    altRoute:
      format: trueFalse
      prompt: Die Hülle eines Kabels soll den Strom in deine Hand leiten.
      answer: false
      help: [Du willst das Kabel gefahrlos anfassen.]
      solution: [Die Hülle darf **nicht leiten**. Sie ist darum nicht aus Metall.]
  - id: dynamo
    difficulty: 2
    format: trueFalse
    prompt: Ein Dynamo am Fahrrad erzeugt nur dann Strom, wenn sich das Rad dreht.
    figure: (Fahrrad) @bicycle
    answer: true
    help:
      - Im Dynamo steckt keine Batterie. Woher bekommt er Energie?
      - Er arbeitet ähnlich wie ein Windrad.
    solution:
      - Der Satz stimmt. Der Dynamo macht aus **Bewegung** elektrische Energie.
      - Ein Standlicht leuchtet nur weiter, weil es etwas davon gespeichert hat.
    altRoute:
      format: singleChoice
      prompt: Wann erzeugt ein Windrad Strom?
      figure: (Windrad) @wind-turbine
      correct: wenn es sich dreht
      wrong: [wenn es stillsteht]
      help: [Wozu braucht es den Wind?]
      solution: [Es muss sich **drehen**. Das gilt auch für den Dynamo.]
  - id: ein-pol
    difficulty: 3
    format: singleChoice
    prompt: Batterie und Lampe sind neu. Trotzdem bleibt es dunkel. Was musst du ändern?
    figure:
      type: drawing
      label: Zwei Kabel führen von der Lampe zum Pluspol der Batterie
      width: 300
      height: 180
      svg: '<path d="M130 66H100v40h112v38h-14M170 66h76v88h-48" fill="none" stroke="#1E88D9" stroke-width="5" stroke-linejoin="round"/><circle cx="150" cy="30" r="23" fill="#E8EEF2" stroke="#7F8B97" stroke-width="2"/><path d="M145 52l-4-24 9 6 9-6-4 24" fill="none" stroke="#7F8B97" stroke-width="2"/><rect x="140" y="49" width="20" height="11" fill="#98A3AE"/><rect x="126" y="59" width="48" height="14" rx="4" fill="#4A5561"/><rect x="96" y="130" width="58" height="38" rx="3" fill="#4A5561"/><rect x="152" y="130" width="38" height="38" rx="3" fill="#E57F3A"/><rect x="190" y="139" width="9" height="20" fill="#98A3AE"/><path d="M106 149h16M163 149h16M171 141v16" stroke="#FFFFFF" stroke-width="4"/>'
    correct: ein Kabel an den Minuspol
    wrong: [beide Kabel an den Minuspol, beide Kabel kürzer machen]
    help:
      - Verfolge beide Kabel. Wo enden sie?
      - Der Strom braucht einen Weg von einem Pol durch die Lampe zum anderen.
    solution:
      - Beide Kabel hängen am Pluspol. So treibt die Batterie keinen Strom an.
      - Es muss **ein Kabel an den Minuspol**. Dann ist der Kreis geschlossen.
    altRoute:
      format: numberInput
      prompt: Diese Lampe leuchtet. An wie vielen Enden der Batterie hängt ein Kabel?
      figure: (geschlossener Stromkreis) @circuit-closed
      answer: 2
      help: [Schau links und rechts an der Batterie.]
      solution: [Die Kabel hängen an **2** verschiedenen Polen.]
  - id: reihenschaltung
    difficulty: 3
    format: singleChoice
    prompt: Beide Lampen leuchten. Du drehst Lampe A heraus. Was macht Lampe B?
    figure:
      type: drawing
      label: Eine Batterie und die Lampen A und B hintereinander in einem einzigen Kreis
      width: 300
      height: 150
      svg: '<rect x="40" y="34" width="220" height="90" rx="14" fill="none" stroke="#1E88D9" stroke-width="5"/><g fill="#FFE066" stroke="#C99700" stroke-width="2"><circle cx="105" cy="34" r="22"/><circle cx="195" cy="34" r="22"/></g><g font-size="20" fill="#1B2A3D" text-anchor="middle"><text x="105" y="41">A</text><text x="195" y="41">B</text></g><rect x="110" y="108" width="48" height="32" rx="3" fill="#4A5561"/><rect x="156" y="108" width="34" height="32" rx="3" fill="#E57F3A"/><path d="M118 124h14M166 124h14M173 117v14" stroke="#FFFFFF" stroke-width="3"/>'
    correct: Sie geht aus.
    wrong: [Sie wird heller., Sie bleibt gleich hell.]
    help:
      - Halte Lampe A zu. Dort ist jetzt eine Lücke.
      - Gibt es für den Strom einen Umweg?
    solution:
      - Beide Lampen liegen in einem einzigen Kreis. Das heißt Reihenschaltung.
      - Ohne A ist der Kreis unterbrochen. Lampe B **geht aus**.
    altRoute:
      format: trueFalse
      prompt: Eine einzige Lücke stoppt den Strom im ganzen Kreis.
      figure: (Stromkreis mit gerissenem Kabel) @circuit-broken
      answer: true
      help: [Leuchtet die Lampe im Bild?]
      solution: [Schon **eine Lücke** genügt.]
  - id: parallelschaltung
    difficulty: 3
    format: trueFalse
    prompt: Wenn hier Lampe A durchbrennt, leuchtet Lampe B weiter.
    figure:
      type: drawing
      label: Die Lampen A und B sind auf je einem eigenen Weg mit der Batterie verbunden
      width: 300
      height: 190
      svg: '<g fill="none" stroke="#1E88D9" stroke-width="5"><rect x="50" y="28" width="200" height="136" rx="14"/><path d="M50 94h200"/></g><g fill="#FFE066" stroke="#C99700" stroke-width="2"><circle cx="150" cy="28" r="22"/><circle cx="150" cy="94" r="22"/></g><g font-size="20" fill="#1B2A3D" text-anchor="middle"><text x="150" y="35">A</text><text x="150" y="101">B</text></g><rect x="110" y="148" width="48" height="32" rx="3" fill="#4A5561"/><rect x="156" y="148" width="34" height="32" rx="3" fill="#E57F3A"/><path d="M118 164h14M166 164h14M173 157v14" stroke="#FFFFFF" stroke-width="3"/>'
    answer: true
    help:
      - Decke den oberen Weg mit einem Finger ab.
      - Findest du noch eine ganze Runde durch Batterie und Lampe B?
    solution:
      - Der Satz stimmt. Jede Lampe hat ihren **eigenen Weg** zur Batterie.
      - Das heißt Parallelschaltung. So sind auch die Lampen zu Hause angeschlossen.
    altRoute:
      format: trueFalse
      prompt: Wenn in der Küche eine Lampe fehlt, bleibt die ganze Wohnung dunkel.
      answer: false
      help: [Kannst du dann im Flur noch Licht machen?]
      solution: [Die anderen Lampen **leuchten weiter**. Jede hat ihren eigenen Weg.]
  - id: kohlekraftwerk
    difficulty: 3
    format: dragOrder
    prompt: Wie wird aus Kohle Strom? Ordne von Anfang an.
    figure: (Kohle) @coal-lumps
    order: [Kohle verbrennt., Wasser wird zu Dampf., Dampf dreht die Turbine., Der Generator liefert Strom.]
    help:
      - Jeder Schritt braucht etwas aus dem Schritt davor.
      - Ein Generator ist ein riesiger Dynamo. Etwas muss ihn drehen.
    solution:
      - Die **Kohle verbrennt**, und ihre Hitze macht aus Wasser **Dampf**.
      - Der Dampf dreht die **Turbine**. Sie treibt den **Generator** an.
    altRoute:
      format: singleChoice
      prompt: Was braucht Wasser, um zu verdampfen?
      correct: Hitze @fire
      wrong: [Kälte @snowflake]
      help: [Denk an einen Kochtopf.]
      solution: [Es braucht **Hitze**. Die liefert die brennende Kohle.]
  - id: nachteile
    difficulty: 3
    format: matchPairs
    prompt: Jede Art, Strom zu erzeugen, hat einen Nachteil. Verbinde.
    pairs:
      - [Windrad, steht bei Flaute still]
      - [Solaranlage, liefert nachts nichts]
      - [Kohlekraftwerk, stößt Abgase aus]
      - [Staudamm, hält Fische auf]
    help:
      - Wo wird etwas verbrannt, und was steht in einem Fluss?
      - Flaute sagen Segler, wenn sich kein Lüftchen regt.
    solution:
      - Das Windrad ruht bei **Flaute**, die Solaranlage **nachts**. Darum braucht man Speicher.
      - Die **Abgase** der Kohle erwärmen das Klima. Ein Staudamm versperrt **Fischen** den Weg.
    altRoute:
      format: singleChoice
      prompt: Wobei entstehen Abgase?
      correct: Kohle verbrennen @coal-lumps
      wrong: [Sonnenlicht nutzen @solar-panel]
      help: [Wofür braucht man einen Schornstein?]
      solution: [Abgase entstehen beim **Verbrennen**.]
  - id: solar-diagramm
    difficulty: 3
    format: tapImage
    prompt: So viel Energie lieferte ein Solardach an vier Tagen im Juni. Welcher Tag war wohl am stärksten bewölkt? Tippe darauf.
    figure:
      type: barChart
      title: Energie in Kilowattstunden
      axisStep: 10
      bars: [{ label: Tag 1, value: 40 }, { label: Tag 2, value: 10 }, { label: Tag 3, value: 30 }, { label: Tag 4, value: 50 }]
    answer: [Tag 2]
    help:
      - Was machen dicke Wolken mit dem Sonnenlicht?
      - Weniger Licht bedeutet weniger Energie vom Dach.
    solution:
      - Wolken halten einen großen Teil des Lichts ab.
      - An **Tag 2** lieferte das Dach am wenigsten. Da war es wohl am trübsten.
    altRoute:
      format: singleChoice
      prompt: Bei welchem Wetter liefert ein Solardach weniger?
      correct: bewölkt @cloud
      wrong: [sonnig @sun]
      help: [Wann ist es draußen dunkler?]
      solution: [Bei **bewölktem** Himmel liefert es weniger.]
  - id: watt-vergleichen
    difficulty: 3
    format: singleChoice
    prompt: Je mehr Watt, desto mehr Energie braucht ein Gerät pro Minute. Wofür brauchen diese Geräte am meisten?
    figure: { type: table, rows: [[Gerät, Watt], [LED-Lampe, 8], [Föhn, 1800], [Radio, 10], [Wasserkocher, 2000]] }
    correct: um Wärme zu erzeugen
    wrong: [um Licht zu erzeugen, um Töne zu erzeugen]
    help:
      - Suche die beiden größten Zahlen.
      - Was haben diese zwei Geräte gemeinsam?
    solution:
      - Föhn und Wasserkocher heizen. Um **Wärme** zu erzeugen, brauchen sie sehr viel Energie.
      - Koche darum nur so viel Wasser, wie du brauchst.
    altRoute:
      format: multipleChoice
      prompt: Welche Geräte sollen etwas heiß machen?
      correct: [Föhn, Wasserkocher]
      wrong: [Radio]
      help: [Woran kannst du dich verbrennen?]
      solution: [Die Wärme kommt von **Föhn und Wasserkocher**.]
  - id: stromausfall
    difficulty: 3
    format: multipleChoice
    prompt: Im ganzen Ort fällt der Strom aus. Was funktioniert trotzdem?
    correct: [Taschenlampe @flashlight, Fahrradlicht @bicycle]
    wrong: [Waschmaschine @washing-machine, Straßenbahn @tram-car]
    help:
      - Alle vier brauchen Strom. Aber woher bekommen sie ihn?
      - Aus Steckdosen und Leitungen kommt jetzt nichts mehr.
    solution:
      - Die **Taschenlampe** hat Batterien, das **Fahrradlicht** einen Akku oder einen Dynamo.
      - Waschmaschine und Straßenbahn hängen am Stromnetz und bleiben stehen.
    altRoute:
      format: trueFalse
      prompt: Eine volle Batterie liefert auch bei Stromausfall Energie.
      figure: (Batterie) @battery
      answer: true
      help: [Ist sie mit dem Kraftwerk verbunden?]
      solution: [Sie hat ihre Energie **gespeichert**.]
  - id: fehlersuche
    difficulty: 3
    format: singleChoice
    prompt: Zoes Lämpchen bleibt dunkel. Mit neuer Batterie auch. In Tims Stromkreis leuchtet dasselbe Lämpchen. Wo sucht Zoe weiter?
    correct: bei den Kabeln
    wrong: [beim Lämpchen, bei der Batterie]
    help:
      - Streiche alles, was Zoe schon geprüft hat.
      - Was gehört noch zu ihrem Stromkreis?
    solution:
      - Die Batterie ist neu, und das Lämpchen leuchtet bei Tim.
      - Also sucht Zoe **bei den Kabeln**. Vielleicht ist eines locker oder gebrochen.
    altRoute:
      format: trueFalse
      prompt: Ein Lämpchen, das bei Tim leuchtet, ist heil.
      answer: true
      help: [Könnte ein kaputtes irgendwo leuchten?]
      solution: [Es ist **heil**. Der Fehler liegt woanders.]
