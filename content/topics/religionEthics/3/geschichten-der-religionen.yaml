title: Geschichten der Religionen
order: 4
picture: noahs-ark
competenceArea: Religionen und Kulturen
prerequisites: [religionEthics-3-kirche-synagoge-moschee]
acceptedWords: [Diwali, Goliat, Musa, Noomi, Sita, Yunus, Zachäus]
exercises:
  - id: arche
    difficulty: 1
    format: clozeSelect
    prompt: Tora, Bibel und Koran erzählen von einer großen Flut. Wer baut das rettende Schiff?
    figure: (großes Schiff aus Holz) @noahs-ark
    text: Die Arche baut _.
    gaps: [[Noah, Mose, David]]
    help:
      - Er nimmt von jeder Tierart ein Paar mit.
      - Im Koran heißt er Nuh.
    solution:
      - In der Erzählung baut **Noah** die Arche.
      - Darin überstehen Menschen und Tiere die Flut.
    altRoute: noah-kurz
  - id: regenbogen
    difficulty: 1
    format: tapImage
    prompt: Die Bibel erzählt, dass Gott nach der Flut ein Zeichen an den Himmel setzt. Tippe darauf.
    figure: { type: scene, backdrop: plain, rows: [[(Sternschnuppe) @shooting-star, (Regenbogen) @rainbow], [(Gewitter) @cloud-with-lightning, (Mond) @crescent-moon]] }
    answer: [Regenbogen]
    help:
      - Man sieht es, wenn nach einem Schauer die Sonne scheint.
      - Es verbindet Himmel und Erde wie eine Brücke.
    solution:
      - Das Zeichen ist der **Regenbogen**.
      - In der Erzählung steht er für Gottes Versprechen, dass nie wieder eine Flut alles Leben vernichtet.
    altRoute: noah-kurz
  - id: mose-korb
    difficulty: 1
    format: singleChoice
    prompt: Die Tora erzählt, wie Moses Mutter ihr Baby am Nil versteckt. Worin liegt es?
    correct: in einem Korb @basket
    wrong: [in einem Krug @amphora, in einem Zelt @tent]
    help:
      - Das Versteck liegt im Schilf auf dem Wasser.
      - Es ist aus Halmen geflochten.
    solution:
      - Mose liegt **in einem Korb**. Die Tochter des Pharao findet ihn.
      - Später führt er sein Volk aus Ägypten.
    altRoute: mose-kurz
  - id: jona
    difficulty: 1
    format: singleChoice
    prompt: Bibel und Koran erzählen, wie Jona ins Meer geworfen wird. Wer verschluckt ihn?
    correct: ein großer Fisch @fish
    wrong: [ein Krokodil @crocodile, ein riesiger Krake @octopus]
    help:
      - Das Tier hat weder Beine noch Arme.
      - Auf Bildern wird es oft als Wal gemalt.
    solution:
      - In der Erzählung verschluckt ihn **ein großer Fisch** und bringt ihn an Land.
      - Jona bekommt eine zweite Chance. Im Koran heißt er Yunus.
    altRoute:
      format: singleChoice
      prompt: Jonas Retter hat Flossen. Welches Tier passt?
      correct: Fisch @fish
      wrong: [Kamel @camel]
      help: [Es lebt im Meer.]
      solution: [Der **Fisch** hat Flossen.]
  - id: david-goliat
    difficulty: 1
    format: trueFalse
    prompt: In dieser Geschichte gewinnt der Größere.
    figure: { type: text, picture: rock, text: "Die Bibel erzählt: Alle fürchten den riesigen Krieger Goliat. Nur der Hirtenjunge David vertraut auf Gott. Er besiegt ihn mit einer Schleuder.", isSpoken: true }
    answer: false
    help:
      - Wer ist riesig, und wer ist noch ein Junge?
      - Der letzte Satz verrät den Ausgang.
    solution:
      - Die Aussage stimmt nicht. Der kleine David gewinnt.
      - Noch heute sagt man „David gegen Goliat“, wenn ein Schwacher gegen einen Starken antritt.
    altRoute:
      format: singleChoice
      prompt: „David besiegt den Riesen.“ Wer gewinnt in diesem Satz?
      correct: David
      wrong: [der Riese]
      help: ["Wer siegt, gewinnt."]
      solution: ["Es gewinnt **David**, der Kleinere."]
  - id: abraham-sterne
    difficulty: 1
    format: listenAndChoose
    prompt: Hör zu. Womit werden Abrahams Nachkommen verglichen?
    listen: Die Bibel erzählt. In der Nacht tritt Abraham vor sein Zelt. Gott sagt, schau zum Himmel und zähle, was dort funkelt. So viele Nachkommen wirst du haben.
    correct: Sterne @sparkles
    wrong: [Regentropfen @cloud-with-rain, Blätter @leaf-fluttering-in-wind]
    help:
      - Zu welcher Tageszeit spielt die Geschichte?
      - Wohin soll Abraham schauen?
    solution:
      - Nachts funkeln am Himmel die **Sterne**. Niemand kann sie zählen.
      - Juden, Christen und Muslime sehen in Abraham einen Stammvater.
    altRoute: abraham-kurz
  - id: buddha-baum
    difficulty: 1
    format: trueFalse
    prompt: Siddhartha gibt ein reiches Leben auf, um eine Antwort zu finden.
    figure: { type: text, picture: person-in-lotus-position-medium, text: "Buddhisten erzählen: Prinz Siddhartha verlässt seinen Palast. Er will wissen, warum Menschen leiden. Unter einem Baum erkennt er es und wird zum Buddha.", isSpoken: true }
    answer: true
    help:
      - Wo wohnt Siddhartha am Anfang?
      - Warum geht er von dort fort?
    solution:
      - Die Aussage stimmt. Er verlässt den Palast, weil ihn eine Frage nicht loslässt.
      - Buddha bedeutet „der Erwachte“.
    altRoute: buddha-kurz
  - id: heilige-buecher
    difficulty: 1
    format: matchPairs
    prompt: Viele Geschichten stehen in heiligen Schriften. Welche gehört zu welcher Religion?
    pairs:
      - [Torarolle @torah-scroll, Judentum]
      - [Neues Testament @bible, Christentum]
      - [Koran @quran, Islam]
    help:
      - Auf einem Buch siehst du das Zeichen seiner Religion.
      - Die Rolle kennst du aus der Synagoge.
    solution:
      - Die Torarolle gehört zum **Judentum**, der Koran zum **Islam**.
      - Das Neue Testament ist der zweite Teil der Bibel im **Christentum**.
    altRoute:
      format: singleChoice
      prompt: Zu welcher Religion gehört das Zeichen auf diesem Buch?
      figure: (Buch mit Kreuz) @bible
      correct: Christentum
      wrong: [Judentum]
      help: [Du siehst es auch auf Kirchen.]
      solution: [Das Kreuz gehört zum **Christentum**.]
  - id: noah-reihenfolge
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Noah-Geschichte der Bibel vom Anfang bis zum Ende.
    order: [Noah baut die Arche. @hammer, Die Tiere steigen ein. @giraffe, Die Flut bedeckt alles. @water-wave, Die Taube bringt ein Blatt. @dove, Alle gehen an Land. @mountain]
    help:
      - Was muss fertig sein, bevor das Wasser kommt?
      - Das frische Grün zeigt, dass das Wasser wieder sinkt.
    solution:
      - Noah baut, die Tiere steigen ein, und die Flut kommt.
      - Dann bringt die Taube ein Blatt vom Ölbaum. Zuletzt gehen alle an Land.
    altRoute: noah-kurz
  - id: gebote-zahl
    difficulty: 2
    format: numberInput
    prompt: Die Tora erzählt, dass Mose am Berg Sinai zwei Steintafeln bekommt. Wie viele Gebote stehen darauf?
    figure: (Berg) @mountain
    answer: 10
    help:
      - Die Zahl gehört zum Namen dieser berühmten Regeln.
      - Du kannst sie genau an den Fingern beider Hände abzählen.
    solution:
      - Auf den Tafeln stehen die **10** Gebote.
      - "Eines davon heißt: „Du sollst nicht stehlen.“"
    altRoute: mose-kurz
  - id: samariter
    difficulty: 2
    format: singleChoice
    prompt: Jesus erzählt diese Geschichte. Wer handelt darin als „Nächster“ des Verletzten?
    figure: { type: text, picture: donkey, text: "Ein Mann liegt verletzt am Weg. Zwei angesehene Männer gehen vorbei. Ein Fremder aus Samarien verbindet ihn und bringt ihn in ein Gasthaus.", isSpoken: true }
    correct: der Fremde
    wrong: [der erste Mann, der zweite Mann]
    help:
      - Es kommt nicht darauf an, wer am nächsten wohnt.
      - Wer bleibt stehen?
    solution:
      - Nur **der Fremde** hilft. Man nennt ihn den barmherzigen Samariter.
      - Für Christen zeigt er, was Nächstenliebe ist.
    altRoute: mitgefuehl
  - id: hund-am-brunnen
    difficulty: 2
    format: singleChoice
    prompt: Muslime überliefern, dass Mohammed diese Geschichte erzählt hat. Was lehrt sie?
    figure: { type: text, picture: dog, text: "Ein Mann sieht einen durstigen Hund. Er steigt in einen Brunnen, füllt seinen Schuh mit Wasser und lässt ihn trinken. Dafür vergibt ihm Gott seine Fehler.", isSpoken: true }
    correct: Sei gut zu Tieren.
    wrong: [Geh sparsam mit Wasser um., Reise nie ohne Vorrat.]
    help:
      - Wofür wird der Mann belohnt?
      - Für wen macht er sich die Mühe?
    solution:
      - Der Mann hat Mitleid mit dem Hund. Die Lehre heißt **„Sei gut zu Tieren“**.
      - Im Islam zählt jede gute Tat an einem Lebewesen.
    altRoute:
      format: singleChoice
      prompt: Ein Mann holt Wasser für einen durstigen Hund. Wem tut er etwas Gutes?
      figure: (Hund) @dog
      correct: einem Tier
      wrong: [einem Nachbarn]
      help: [Wer trinkt das Wasser?]
      solution: [Er hilft **einem Tier**. Dafür wird er in der Geschichte belohnt.]
  - id: personen-und-dinge
    difficulty: 2
    format: matchPairs
    prompt: Wer gehört zu welcher Erzählung?
    pairs:
      - [Mose, Weg durch das Meer]
      - [Jona, im Bauch des Fisches]
      - [David, Kampf mit dem Riesen]
      - [Maria, Kind in der Krippe]
    help:
      - Beginne mit der Weihnachtsgeschichte.
      - Einer führt sein Volk aus Ägypten, einer ist ein Hirtenjunge.
    solution:
      - Mose führt das Volk durchs Meer. Jona wird vom Fisch verschluckt.
      - David besiegt Goliat. Maria ist die Mutter von Jesus.
    altRoute: mose-kurz
  - id: zachaeus
    difficulty: 2
    format: multipleChoice
    prompt: Was ändert Zachäus nach dem Besuch von Jesus?
    figure: { type: text, text: "Die Bibel erzählt: Der Zöllner Zachäus nimmt zu viel Geld, und keiner mag ihn. Jesus kehrt trotzdem bei ihm ein. Da sagt Zachäus: „Die Hälfte gebe ich den Armen. Wen ich betrogen habe, der bekommt es vierfach wieder.“", isSpoken: true }
    correct: [Er teilt seinen Besitz., Er macht Unrecht wieder gut.]
    wrong: [Er zieht in eine andere Stadt., Er schenkt Jesus sein Haus.]
    help:
      - Schau auf das, was Zachäus selbst sagt.
      - Er nennt zwei Gruppen von Menschen.
    solution:
      - Zachäus **teilt** mit den Armen und **macht sein Unrecht wieder gut**.
      - Er ändert sich, nachdem jemand freundlich auf ihn zugegangen ist.
    altRoute:
      format: trueFalse
      prompt: Wer zu viel genommenes Geld zurückgibt, macht etwas wieder gut.
      figure: (Münze) @coin
      answer: true
      help: [Ist der Schaden danach noch da?]
      solution: [Die Aussage stimmt. Der andere hat sein Geld wieder.]
  - id: rama-und-sita
    difficulty: 2
    format: clozeSelect
    prompt: An welchem Fest denken viele Hindus an diese Geschichte?
    figure: { type: text, picture: diya-lamp, text: "Prinz Rama befreit seine Frau Sita von einem Dämon. In dunkler Nacht kehren sie heim. Die Menschen stellen Öllampen an den Weg.", isSpoken: true }
    text: Daran erinnert das Fest _.
    gaps: [[Diwali, Pessach, Pfingsten]]
    help:
      - Gesucht ist ein Lichterfest.
      - Ein Fest in der Auswahl ist jüdisch und eines christlich.
    solution:
      - An **Diwali** stellen Hindus Lampen auf, wie die Menschen in der Geschichte.
      - Sie feiern den Sieg des Guten über das Böse.
    altRoute:
      format: singleChoice
      prompt: Diwali bedeutet „Lichterreihe“. Was passt zu diesem Fest?
      correct: Öllampe @diya-lamp
      wrong: [flaches Brot @matzah]
      help: [Was leuchtet?]
      solution: [Zu Diwali gehört die **Öllampe**.]
  - id: abraham-drei
    difficulty: 2
    format: trueFalse
    prompt: Von Abraham erzählen Juden, Christen und Muslime.
    figure: { type: scene, backdrop: night, rows: [[(Sterne) @sparkles, (Kamel) @camel]] }
    answer: true
    help:
      - Im Koran gibt es einen Propheten namens Ibrahim.
      - Die Bücher der Tora stehen auch in der christlichen Bibel.
    solution:
      - Die Aussage stimmt. Abraham kommt in Tora, Bibel und Koran vor.
      - Die drei Religionen sind miteinander verwandt.
    altRoute: abraham-kurz
  - id: namen-im-koran
    difficulty: 3
    format: matchPairs
    prompt: Viele Menschen aus der Bibel kommen auch im Koran vor. Finde ihre arabischen Namen.
    pairs:
      - [Abraham, Ibrahim]
      - [Mose, Musa]
      - [Josef, Yusuf]
      - [Jesus, Isa]
    help:
      - Sprich die Namen laut. Welche klingen ähnlich?
      - Achte mehr auf die Mitlaute als auf die Selbstlaute.
    solution:
      - Abraham heißt Ibrahim, Mose heißt Musa, Josef heißt Yusuf, und Jesus heißt Isa.
      - Muslime verehren alle vier als Propheten.
    altRoute: abraham-kurz
  - id: verlorenes-schaf
    difficulty: 3
    format: singleChoice
    prompt: In diesem Gleichnis steht der Hirte für Gott. Was will Jesus damit sagen?
    figure: { type: text, picture: ewe, text: "Ein Hirte hat hundert Schafe. Eines geht verloren. Er sucht, bis er es findet, und trägt es voller Freude heim.", isSpoken: true }
    correct: Für Gott zählt jeder Einzelne.
    wrong: [Für Gott zählt nur die Mehrheit., "Gott bestraft jeden, der wegläuft."]
    help:
      - Der Hirte hätte ja noch 99 Schafe. Genügt ihm das?
      - Wie behandelt er das Schaf, als er es findet?
    solution:
      - Der Hirte gibt kein Schaf auf und schimpft auch nicht.
      - Christen verstehen das so, dass **für Gott jeder Einzelne zählt**.
    altRoute: gleichnis-kurz
  - id: schwarzer-stein
    difficulty: 3
    format: singleChoice
    prompt: Warum beendet Mohammeds Idee den Streit?
    figure: { type: text, picture: kaaba, text: "Muslime erzählen: In Mekka streiten die Stämme, wer den Schwarzen Stein an seinen Platz in der Kaaba tragen darf. Mohammed legt ihn auf ein Tuch. Jeder Anführer fasst am Rand an.", isSpoken: true }
    correct: Alle teilen sich die Ehre.
    wrong: [Der Stärkste setzt sich durch., Das Los trifft die Entscheidung.]
    help:
      - Was wollte jeder Stamm für sich allein?
      - Wer trägt den Stein am Ende?
    solution:
      - Mit dem Tuch tragen alle den Stein gemeinsam.
      - "**Alle teilen sich die Ehre**, und niemand verliert."
    altRoute:
      format: trueFalse
      prompt: Vier Kinder tragen zusammen ein Tuch mit einem Ball. Nur eines ist beteiligt.
      answer: false
      help: [Wie viele halten das Tuch?]
      solution: [Die Aussage stimmt nicht. Alle vier sind beteiligt.]
  - id: elefant
    difficulty: 3
    format: singleChoice
    prompt: Diese Geschichte aus Indien erzählen Buddhisten und Hindus. Was zeigt sie?
    figure: { type: text, picture: elephant, text: "Einige Männer betasten einen Elefanten, ohne ihn zu sehen. Einer fühlt das Bein und ruft: „Eine Säule!“ Einer fühlt das Ohr: „Ein Fächer!“ Sie geraten in Streit.", isSpoken: true }
    correct: Jeder kennt nur einen Teil.
    wrong: [Einer von ihnen lügt mit Absicht., Der Erste hat als Einziger recht.]
    help:
      - Beschreibt jeder ehrlich, was er fühlt?
      - Hat einer das ganze Tier betastet?
    solution:
      - "**Jeder kennt nur einen Teil** und hält ihn für das Ganze."
      - Wenn sie einander zuhören, erfahren sie mehr.
    altRoute:
      format: trueFalse
      prompt: Wer nur das Ohr betastet, kennt schon den ganzen Elefanten.
      figure: (Elefant) @elephant
      answer: false
      help: [Was gehört noch zu dem Tier?]
      solution: [Die Aussage stimmt nicht. Das Ohr ist nur ein Teil.]
  - id: gleichnis-wort
    difficulty: 3
    format: clozeSelect
    prompt: Jesus sagt, Gottes Reich sei wie ein winziges Senfkorn, das zu einer großen Pflanze wird.
    figure: (Keimling) @seedling
    text: So eine Rede heißt _. Sie sagt, dass Großes oft _ beginnt.
    gaps: [[Gleichnis, Gebet, Gebot], [klein, laut, schnell]]
    help:
      - Das Wörtchen „wie“ zeigt, dass zwei Dinge verglichen werden.
      - Wie sieht das Korn am Anfang aus?
    solution:
      - Ein **Gleichnis** erklärt etwas mit einem Bild aus dem Alltag.
      - Das Senfkorn zeigt, dass Großes oft **klein** beginnt.
    altRoute:
      format: singleChoice
      prompt: Ein Gleichnis vergleicht etwas mit einem Bild. Welcher Satz vergleicht?
      correct: Freundschaft ist wie ein Baum.
      wrong: [Du sollst nicht stehlen.]
      help: [Suche das Wörtchen „wie“.]
      solution: ["**„Freundschaft ist wie ein Baum“** vergleicht. Der andere Satz ist ein Gebot."]
  - id: siddhartha-weg
    difficulty: 3
    format: dragOrder
    prompt: Wie wird Siddhartha in der Erzählung zum Buddha? Beginne mit seiner Kindheit.
    order: [Er wächst behütet auf., Er sieht erstmals Leid., Darum zieht er fort., Er sucht viele Jahre., Er findet die Antwort.]
    help:
      - Als Kind kennt der Prinz weder Krankheit noch Tod.
      - Was bringt ihn dazu, sein Leben zu ändern?
    solution:
      - Er wächst behütet auf, sieht dann Leid und zieht darum fort.
      - Nach Jahren der Suche findet er die Antwort. Buddhisten nennen das Erleuchtung.
    altRoute: buddha-kurz
  - id: josef-verzeiht
    difficulty: 3
    format: trueFalse
    prompt: Am Ende dieser Geschichte siegt die Rache.
    figure: { type: text, picture: grain-wheat, text: "Tora und Bibel erzählen: Aus Neid verkaufen die Brüder Josef nach Ägypten. Dort wird er mächtig. Jahre später bitten sie hungrig um Korn. Josef umarmt sie und holt die Familie zu sich.", isSpoken: true }
    answer: false
    help:
      - Was könnte der mächtige Josef seinen Brüdern antun?
      - Vergleiche das mit dem letzten Satz.
    solution:
      - Die Aussage stimmt nicht. Josef verzeiht seinen Brüdern.
      - Die Geschichte endet mit **Versöhnung**. Auch der Koran erzählt sie.
    altRoute:
      format: singleChoice
      prompt: Josef umarmt die Brüder, die ihm Unrecht getan haben. Was zeigt er damit?
      figure: (Umarmung) @people-hugging
      correct: Er verzeiht ihnen.
      wrong: [Er zahlt es ihnen heim.]
      help: [Wen nimmt man in den Arm?]
      solution: [Josef **verzeiht**. Das ist das Gegenteil von Rache.]
  - id: rut
    difficulty: 3
    format: multipleChoice
    prompt: Welche Eigenschaften zeigt Rut in dieser Geschichte der Juden und Christen?
    figure: { type: text, text: "Noomi hat Mann und Söhne verloren und kehrt in ihre Heimat zurück. Ihre Schwiegertochter Rut sagt: „Wohin du gehst, gehe auch ich.“ Im fremden Land sammelt Rut Ähren, damit beide satt werden.", isSpoken: true }
    correct: [Treue, Hilfsbereitschaft]
    wrong: [Eifersucht, Bequemlichkeit]
    help:
      - Lässt Rut die alte Frau allein?
      - Für wen arbeitet sie auf dem Feld?
    solution:
      - Rut bleibt bei Noomi. Das ist **Treue**.
      - Sie sorgt für beide. Das ist **Hilfsbereitschaft**.
    altRoute:
      format: singleChoice
      prompt: Jemand hält auch in schweren Zeiten zu dir. Wie nennt man ihn?
      correct: treu
      wrong: [eifersüchtig]
      help: [Auf diesen Menschen ist Verlass.]
      solution: [So ein Mensch ist **treu**.]
altRoutes:
  - id: noah-kurz
    format: singleChoice
    prompt: Wozu dient die Arche in dieser Erzählung?
    figure: { type: text, picture: noahs-ark, text: "Noah baut ein Schiff für Menschen und Tiere. Dann kommt die Flut. Als das Land wieder trocken ist, leuchtet ein Regenbogen.", isSpoken: true }
    correct: zur Rettung
    wrong: [zum Fischfang]
    help: [Wer ist an Bord?]
    solution: [Noahs Arche dient **zur Rettung** vor der Flut.]
  - id: mose-kurz
    format: singleChoice
    prompt: Aus welchem Land führt Mose sein Volk?
    figure: { type: text, text: "Als Baby wird Mose in einem Korb gerettet. Später führt er sein Volk aus Ägypten durch das Meer. Am Sinai erhält er die Zehn Gebote.", isSpoken: true }
    correct: aus Ägypten
    wrong: [aus Indien]
    help: [Es steht im zweiten Satz.]
    solution: [So erzählt es die Tora. Mose führt das Volk **aus Ägypten**.]
  - id: abraham-kurz
    format: singleChoice
    prompt: Abraham soll so viele Nachkommen haben, wie es Sterne gibt. Wie heißt er wohl im Koran?
    figure: (Sternenhimmel) @milky-way
    correct: Ibrahim
    wrong: [Yunus]
    help: [Welcher Name klingt fast gleich?]
    solution: [Abraham heißt im Koran **Ibrahim**.]
  - id: buddha-kurz
    format: singleChoice
    prompt: Siddhartha wird als Prinz geboren. Wo beginnt also sein Weg?
    figure: (Krone) @crown
    correct: in einem Palast
    wrong: [in einer Hütte]
    help: [Wo wohnt die Familie eines Königs?]
    solution: [Er lebt zuerst reich **in einem Palast**. Später geht er fort.]
  - id: mitgefuehl
    format: singleChoice
    prompt: Viele Geschichten loben Barmherzigkeit. Wer ist barmherzig?
    figure: (Herz) @red-heart
    correct: wer in der Not hilft
    wrong: [wer schnell weitergeht]
    help: [In dem Wort steckt „Herz“.]
    solution: ["Barmherzig ist, **wer in der Not hilft**. In der Geschichte heißt dieser Mensch der Nächste."]
  - id: gleichnis-kurz
    format: singleChoice
    prompt: Ein Gleichnis vergleicht. Was meint der Satz „Sie ist wie ein guter Hirte“?
    figure: (Schaf) @ewe
    correct: Sie sorgt für jeden.
    wrong: [Sie verkauft Wolle.]
    help: [Was tut ein Hirte für seine Tiere?]
    solution: [Das Bild meint **„Sie sorgt für jeden“**.]
