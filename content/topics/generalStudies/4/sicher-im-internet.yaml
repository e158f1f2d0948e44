title: Sicher im Internet
order: 10
picture: locked-with-key
competenceArea: Sozialwissenschaftliche Perspektive
prerequisites: [generalStudies-3-geld-und-werbung]
exercises:
  - id: private-daten
    difficulty: 1
    format: sorting
    prompt: Dein Profil in einem Spiel können alle sehen. Was bleibt geheim? Sortiere.
    groups:
      - { category: bleibt geheim, items: [Adresse @house, Handynummer @mobile-phone, meine Schule @school] }
      - { category: ist harmlos, items: [Lieblingstier @cat, Lieblingsessen @pizza] }
    help:
      - Stell dir vor, es steht auf einem Plakat am Bahnhof.
      - Womit könnte ein Fremder dich finden oder anrufen?
    solution:
      - Adresse, Nummer und Schule **bleiben geheim**. Damit kann man dich erreichen.
      - Lieblingstier und Lieblingsessen verraten nicht, wer du bist.
    altRoute:
      format: singleChoice
      prompt: Was führt einen Fremden bis zu deiner Tür?
      correct: Adresse @house
      wrong: [Lieblingsessen @pizza]
      help: [Was steht auf einem Brief?]
      solution: [Die **Adresse** führt zu dir.]
  - id: passwort-wie-schluessel
    difficulty: 1
    format: singleChoice
    prompt: Womit kannst du ein Passwort am besten vergleichen?
    correct: Hausschlüssel @key
    wrong: [Türglocke @bell, Fensterscheibe @window]
    help:
      - Mit dem Passwort kommst du in dein Konto und andere nicht.
      - Welches Ding würdest du keinem Fremden geben?
    solution:
      - Ein Passwort öffnet dein Konto wie ein **Hausschlüssel** die Tür.
      - Darum kennen es nur du und deine Eltern.
    altRoute:
      format: singleChoice
      prompt: Neben dem Feld für das Passwort ist dieses Bild. Was bedeutet es?
      figure: (Schloss) @locked
      correct: abgeschlossen
      wrong: [offen für alle]
      help: [Denk an dein Fahrradschloss.]
      solution: [Dein Konto ist **abgeschlossen**. Das Passwort schließt auf.]
  - id: internet-woerter
    difficulty: 1
    format: matchPairs
    prompt: Was bedeuten diese Zeichen in vielen Apps? Verbinde.
    pairs:
      - [(Lupe) @magnifying-glass-tilted-left, suchen]
      - [(Papierkorb) @wastebasket, löschen]
      - [(Zahnrad) @gear, Einstellungen]
      - [(Stecknadel) @round-pushpin, Standort]
    help:
      - Wozu benutzt man diese Dinge in der echten Welt?
      - Mit einer Nadel markiert man eine Stelle auf der Landkarte.
    solution:
      - Die Lupe **sucht**, der Papierkorb **löscht**. Die Nadel zeigt deinen **Standort**.
      - Das Zahnrad führt zu den **Einstellungen**. Dort legst du mit deinen Eltern fest, was die App darf.
    altRoute:
      format: singleChoice
      prompt: Wozu nimmt eine Detektivin die Lupe?
      figure: (Lupe) @magnifying-glass-tilted-left
      correct: Spuren suchen
      wrong: [Spuren löschen]
      help: [Die Lupe vergrößert.]
      solution: [Die Lupe steht für **Suchen**.]
  - id: foto-fragen
    difficulty: 1
    format: trueFalse
    prompt: Bevor du ein Foto von einem anderen Kind verschickst, musst du um Erlaubnis fragen.
    figure: (Kamera) @camera
    answer: true
    help:
      - Stell dir vor, du bist selbst auf dem Foto.
      - Wer sollte bestimmen, wer dein Gesicht zu sehen bekommt?
    solution:
      - Der Satz stimmt. Jeder Mensch hat das **Recht am eigenen Bild**.
      - Bei Kindern müssen auch die Eltern einverstanden sein.
    altRoute:
      format: singleChoice
      prompt: Du möchtest Pias Stift weitergeben. Was tust du zuerst?
      correct: Pia fragen
      wrong: [ihn weitergeben]
      help: [Er gehört nicht dir.]
      solution: [Du **fragst** sie. Bei ihrem Foto ist es genauso.]
  - id: angst-video
    difficulty: 1
    format: singleChoice
    prompt: Plötzlich läuft ein Video, das dir Angst macht. Was hilft?
    correct: stoppen und davon erzählen @speaking-head
    wrong: [allein bis zum Ende schauen @eyes, an Freunde weiterschicken @mobile-phone-with-arrow]
    help:
      - Du musst nichts ansehen, was dir nicht guttut.
      - Wie bleibst du mit der Angst nicht allein, ohne andere zu erschrecken?
    solution:
      - Du **stoppst das Video und erzählst** einem Erwachsenen davon.
      - Es ist nicht deine Schuld, wenn so etwas auftaucht.
    altRoute:
      format: trueFalse
      prompt: Du darfst ein Video jederzeit ausmachen.
      answer: true
      help: [Wer hält das Gerät in der Hand?]
      solution: [Das darfst du **immer**.]
  - id: alterszeichen
    difficulty: 1
    format: singleChoice
    prompt: Das steht auf der Hülle eines Spiels. Was bedeutet es?
    figure: { type: text, text: USK ab 12, picture: video-game, isSpoken: true }
    correct: freigegeben ab 12 Jahren
    wrong: [spielbar ab 12 Personen, Schwierigkeit der Stufe 12]
    help:
      - Die Angabe soll Kinder schützen.
      - Ähnliche Zahlen findest du bei Kinofilmen.
    solution:
      - Das Spiel ist **ab 12 Jahren freigegeben**. Jüngeren kann es Angst machen.
      - Wie schwer das Spiel ist, sagt die Zahl nicht.
    altRoute:
      format: singleChoice
      prompt: Ein Kinofilm ist „ab 6“. Wonach fragt man dich an der Kasse?
      correct: nach dem Alter
      wrong: [nach der Uhrzeit]
      help: [Für kleine Kinder ist er zu aufregend.]
      solution: [Die Zahl meint das **Alter**.]
  - id: was-ist-internet
    difficulty: 1
    format: singleChoice
    prompt: Was ist das Internet?
    figure: { type: scene, backdrop: plain, rows: [[(Laptop) @laptop, (Weltkugel) @globe-with-meridians, (Smartphone) @mobile-phone]] }
    correct: ein Netz aus vielen Computern
    wrong: [ein einziger riesiger Computer, ein Programm auf dem Handy]
    help:
      - Du kannst damit auch jemandem in Australien schreiben.
      - Deine Nachricht wird dabei von Gerät zu Gerät weitergereicht.
    solution:
      - Das Internet ist **ein Netz aus vielen Computern** auf der ganzen Welt.
      - Was du hineinstellst, kann darum sehr weit reisen.
    altRoute:
      format: singleChoice
      prompt: Hier ist alles miteinander verbunden. Wie nennt man das?
      figure: (Fäden einer Spinne) @spider-web
      correct: Netz
      wrong: [Stapel]
      help: [Auch Fischer haben so etwas.]
      solution: [Das ist ein **Netz**.]
  - id: chat-regeln
    difficulty: 1
    format: multipleChoice
    prompt: Welche Regeln tun einem Klassenchat gut?
    figure: (Sprechblase) @speech-balloon
    correct: [freundlich schreiben, nachts Ruhe geben]
    wrong: [über andere lästern, Geheimnisse verraten]
    help:
      - Hinter jedem Bildschirm sitzt ein echtes Kind.
      - Was wäre auch im Klassenzimmer oder zu Hause in Ordnung?
    solution:
      - Wer **freundlich schreibt** und **nachts Ruhe gibt**, nimmt Rücksicht.
      - Geschriebene Worte können genauso verletzen wie gesprochene.
    altRoute:
      format: trueFalse
      prompt: Eine Beleidigung kann auch wehtun, wenn sie nur geschrieben ist.
      answer: true
      help: [Denk an einen gemeinen Zettel.]
      solution: [Auch Geschriebenes kann **verletzen**.]
  - id: starkes-passwort
    difficulty: 2
    format: singleChoice
    prompt: Leni braucht ein Passwort. Welche Idee ist am sichersten?
    figure: (Schloss mit Schlüssel) @locked-with-key
    correct: fünf zufällige Wörter
    wrong: [ihr Name und ihr Alter, die Ziffern von 1 bis 8, der Name ihres Hundes]
    help:
      - Was könnte jemand erraten, der Leni kennt?
      - Ein gutes Passwort ist lang und folgt keinem bekannten Muster.
    solution:
      - Namen und Zahlenreihen werden zuerst ausprobiert.
      - Ein Passwort aus **fünf zufälligen Wörtern** ist lang und kaum zu erraten.
    altRoute:
      format: trueFalse
      prompt: Die ganze Klasse kennt Lenis Hund. Sein Name ist also leicht zu erraten.
      figure: (Hund) @dog
      answer: true
      help: [Was würdest du zuerst probieren?]
      solution: [Bekannte Namen sind **unsicher**.]
  - id: merksatz
    difficulty: 2
    format: sequenceRhythm
    prompt: Mit einem Satz merkst du dir ein Passwort. Tippe zur Übung von jedem Wort das erste Zeichen.
    figure: { type: text, text: Mein Kater frisst 7 Kekse, isSpoken: true }
    pads: [f, K, 7, M]
    answer: [M, K, f, 7, K]
    help:
      - Geh den Satz Wort für Wort durch. Die Zahl bleibt eine Zahl.
      - Ein Buchstabe kommt zweimal vor.
    solution:
      - Aus dem Satz wird **M K f 7 K**.
      - Für ein echtes Passwort erfindest du einen eigenen Satz mit mindestens zwölf Wörtern.
    altRoute:
      format: singleChoice
      prompt: Welche Anfangsbuchstaben hat „Mein Kater“?
      correct: M und K
      wrong: [n und r]
      help: [Schau bei jedem Wort ganz nach vorn.]
      solution: [Das Passwort beginnt mit **M und K**.]
  - id: kettenbrief
    difficulty: 2
    format: listenAndChoose
    prompt: Du bekommst diese Sprachnachricht. Was tust du?
    listen: Schicke diese Nachricht sofort an zehn Freunde. Wenn du es nicht tust, hast du ein Jahr lang Pech.
    correct: nicht weiterleiten
    wrong: [an zehn Kinder senden, nur an ein Kind senden]
    help:
      - Kann eine Nachricht wirklich bestimmen, was dir passiert?
      - Überlege, wie es den nächsten Kindern damit ginge.
    solution:
      - Das ist ein Kettenbrief. Die Drohung ist erfunden, dir passiert nichts.
      - Du **leitest ihn nicht weiter**. Zeige ihn einem Erwachsenen und lösche ihn.
    altRoute:
      format: trueFalse
      prompt: Eine gelöschte Nachricht kann Pech herbeizaubern.
      answer: false
      help: [Irgendein Mensch hat sie sich ausgedacht.]
      solution: [Es passiert **gar nichts**.]
  - id: gewinn-falle
    difficulty: 2
    format: multipleChoice
    prompt: Diese Nachricht kommt von einer fremden Nummer. Was daran warnt dich vor Betrug?
    figure: { type: text, text: Hallo! Du hast ein Handy gewonnen! Antworte in 5 Minuten und nenne dein Passwort., isSpoken: true }
    correct: [der Gewinn ohne Grund, die große Eile, die Frage nach dem Passwort]
    wrong: [die Begrüßung mit Hallo, die kurzen Sätze]
    help:
      - Was davon steht auch in ganz normalen Nachrichten?
      - Betrüger locken, drängen und wollen etwas Geheimes.
    solution:
      - Der **Gewinn** lockt, die **Eile** drängt, und das **Passwort** ist die Beute.
      - Antworte nicht, tippe nichts an und zeige die Nachricht deinen Eltern.
    altRoute:
      format: trueFalse
      prompt: Wer dir etwas schenken will, braucht dafür deinen Hausschlüssel.
      figure: (Schlüssel) @key
      answer: false
      help: [Was könnte er damit tun?]
      solution: [Das wäre **verdächtig**. Mit dem Passwort ist es genauso.]
  - id: anzeige-erkennen
    difficulty: 2
    format: tapImage
    prompt: Du suchst etwas über Igel. Tippe auf den Treffer, der bezahlte Werbung ist.
    figure:
      type: drawing
      label: Drei Treffer einer Suchmaschine
      width: 300
      height: 186
      svg: '<g fill="#F5F8FC" stroke="#B8C0C8"><rect x="4" y="4" width="292" height="54" rx="8"/><rect x="4" y="66" width="292" height="54" rx="8"/><rect x="4" y="128" width="292" height="54" rx="8"/></g><g font-size="14" fill="#4A5561"><text x="16" y="24">Kinderlexikon</text><text x="16" y="86">Anzeige</text><text x="16" y="148">Naturmuseum</text></g><g font-size="17" fill="#1F5FBF"><text x="16" y="47">So lebt der Igel</text><text x="16" y="109">Das Beste für deinen Igel</text><text x="16" y="171">Igel im Winter</text></g>'
      regions:
        - { label: Kinderlexikon, box: [4, 4, 292, 54] }
        - { label: Anzeige, box: [4, 66, 292, 54] }
        - { label: Naturmuseum, box: [4, 128, 292, 54] }
    answer: [Anzeige]
    help:
      - Werbung muss gekennzeichnet sein, oft nur ganz klein.
      - Lies die graue Zeile über jeder Überschrift.
    solution:
      - Das Wort **Anzeige** verrät Werbung. Manchmal steht dort auch „gesponsert“.
      - Eine Firma hat für diesen Platz bezahlt und will etwas verkaufen.
    altRoute:
      format: singleChoice
      prompt: Wozu ist ein Lexikon da?
      figure: (Buch) @blue-book
      correct: zum Erklären
      wrong: [zum Verkaufen]
      help: [Wann schlägst du darin nach?]
      solution: [Ein Lexikon **erklärt**. Es ist keine Werbung.]
  - id: foto-zurueckholen
    difficulty: 2
    format: trueFalse
    prompt: Wenn du ein verschicktes Foto auf deinem Handy löschst, ist es überall verschwunden.
    figure: (Papierkorb) @wastebasket
    answer: false
    help:
      - Beim Verschicken entsteht eine Kopie.
      - Was können die anderen inzwischen damit gemacht haben?
    solution:
      - Der Satz stimmt nicht. Andere können das Foto **gespeichert oder weitergeschickt** haben.
      - Überlege darum vor dem Senden, ob es alle sehen dürften.
    altRoute:
      format: numberInput
      prompt: Du verteilst drei Kopien eines Bildes und zerreißt dein eigenes. Wie viele Kopien gibt es noch?
      answer: 3
      help: [Die anderen haben ihre Blätter behalten.]
      solution: [Alle **3** Kopien sind noch da.]
  - id: knoepfe
    difficulty: 2
    format: matchPairs
    prompt: Was bewirken diese Knöpfe? Verbinde.
    pairs:
      - [Blockieren, stoppt einen Kontakt]
      - [Melden, informiert den Anbieter]
      - [Abmelden, verlässt mein Konto]
      - [Teilen, schickt es an andere]
    help:
      - Eine blockierte Tür lässt niemanden mehr durch.
      - Der Anbieter ist die Firma, die in der App für Ordnung sorgen muss.
    solution:
      - Mit **Blockieren** stoppst du einen Kontakt. Mit **Melden** informierst du den Anbieter.
      - Mit **Abmelden** verlässt du dein Konto. **Teilen** schickt etwas weiter.
    altRoute:
      format: singleChoice
      prompt: Jemand soll dir nicht mehr schreiben können. Was tippst du an?
      correct: Blockieren
      wrong: [Weiterleiten]
      help: [Du willst den Weg versperren.]
      solution: [Du tippst auf **Blockieren**.]
  - id: erst-fragen
    difficulty: 2
    format: sorting
    prompt: Du darfst ein Spiel spielen. Wobei fragst du trotzdem erst deine Eltern? Sortiere.
    figure: (Spielsteuerung) @video-game
    groups:
      - { category: erst fragen, items: [Münzen kaufen, neue App laden, E-Mail-Adresse eingeben] }
      - { category: geht allein, items: [Ton leiser stellen, Pause machen] }
    help:
      - Wobei geht es um Geld oder um deine Daten?
      - Was kannst du sofort und ohne Folgen rückgängig machen?
    solution:
      - Käufe, neue Apps und Anmeldungen können Geld oder Daten kosten. Da heißt es **erst fragen**.
      - Leiser stellen und Pause machen **geht allein**.
    altRoute:
      format: singleChoice
      prompt: Welcher Knopf kann Geld kosten?
      correct: Jetzt kaufen
      wrong: [Ton ausschalten]
      help: [Was tust du sonst an einer Kasse?]
      solution: [Vor dem **Kaufen** fragst du deine Eltern.]
  - id: fremder-im-chat
    difficulty: 3
    format: singleChoice
    prompt: Das schreibt dir jemand, den du nur aus einem Spiel kennst. Was tust du?
    figure: { type: text, text: Ich bin auch 10! Wollen wir uns im Park treffen? Sag aber deinen Eltern nichts., isSpoken: true }
    correct: es meinen Eltern zeigen
    wrong: [mit einem Freund hingehen, erst ein Foto verlangen]
    help:
      - Kannst du prüfen, wer da wirklich schreibt? Auch Fotos lassen sich fälschen.
      - Warum sollte ein harmloses Treffen geheim bleiben?
    solution:
      - Manche Erwachsene geben sich als Kinder aus. Die Bitte um Geheimhaltung ist ein Warnzeichen.
      - Geh nicht hin. **Zeige es deinen Eltern** oder einem anderen vertrauten Erwachsenen.
    altRoute:
      format: trueFalse
      prompt: Auch ein Erwachsener kann „Ich bin 10“ in einen Chat tippen.
      figure: (Tastatur) @keyboard
      answer: true
      help: [Du siehst nur die Buchstaben.]
      solution: [Im Chat kann sich **jeder** als Kind ausgeben.]
  - id: warnzeichen
    difficulty: 3
    format: sorting
    prompt: Ein fremder Mitspieler schreibt dir. Bei welchen Sätzen holst du Hilfe? Sortiere.
    groups:
      - { category: Hilfe holen, items: [Bist du allein zu Hause?, Schick ein Foto von dir., Mach die Kamera an.] }
      - { category: harmlos, items: [Gut gespielt!, Der Schatz liegt links.] }
    help:
      - Geht es um das Spiel oder um dich persönlich?
      - Fremde müssen dich weder sehen noch wissen, wer bei dir ist.
    solution:
      - Sätze über das Spiel sind **harmlos**.
      - Fragt jemand nach Fotos, Kamera oder Alleinsein, **holst du Hilfe**. Du bist nie schuld, auch wenn du schon geantwortet hast.
    altRoute:
      format: trueFalse
      prompt: Ein Mitspieler braucht ein Foto von dir, um mit dir zu spielen.
      answer: false
      help: [Im Spiel hast du eine Figur.]
      solution: [Er braucht **kein Foto**. So eine Bitte ist ein Warnzeichen.]
  - id: mobbing
    difficulty: 3
    format: multipleChoice
    prompt: Im Klassenchat wird Tarik seit Tagen beleidigt. Wie hilfst du ihm?
    correct: [ihm zur Seite stehen, Erwachsene einweihen, Beweise sichern]
    wrong: [die anderen beleidigen, alles an Freunde schicken]
    help:
      - Was beendet die Gemeinheiten, und was verbreitet sie weiter?
      - Ein Bildschirmfoto zeigt später, was passiert ist.
    solution:
      - Das ist Cybermobbing. Du kannst Tarik **zur Seite stehen** und **Beweise sichern**.
      - Dann **weihst du Erwachsene ein**. Das ist kein Petzen.
    altRoute:
      format: singleChoice
      prompt: Jemand schickt eine Beleidigung weiter. Wie viele Kinder sehen sie dann?
      correct: noch mehr
      wrong: [weniger]
      help: [Jedes Weiterschicken macht eine Kopie.]
      solution: [Es sehen sie **noch mehr**. Das hilft Tarik nicht.]
  - id: meldung-pruefen
    difficulty: 3
    format: singleChoice
    prompt: "In einem Video heißt es: „Morgen fällt überall die Schule aus!“ Wie prüfst du das am besten?"
    figure: (Smartphone) @mobile-phone
    correct: auf der Seite der Schule nachsehen
    wrong: [die Herzen unter dem Video zählen, das Video noch einmal genau ansehen]
    help:
      - Jeder kann ein Video hochladen, auch mit erfundenem Inhalt.
      - Wer müsste es ganz sicher wissen?
    solution:
      - Viele Herzen machen eine Meldung nicht wahr.
      - Prüfe sie bei einer zweiten, verlässlichen Quelle, hier **auf der Seite der Schule**.
    altRoute:
      format: trueFalse
      prompt: Ein Gerücht wird wahr, wenn viele es weitererzählen.
      answer: false
      help: [Denk an das Spiel Stille Post.]
      solution: [Auch viele Menschen können sich **irren**.]
  - id: app-rechte
    difficulty: 3
    format: matchPairs
    prompt: Eine App soll nur dürfen, was sie wirklich braucht. Verbinde jede App mit der passenden Erlaubnis.
    pairs:
      - [Karten-App, Standort @round-pushpin]
      - [Stimmgerät für Gitarre, Mikrofon @microphone]
      - [Lupen-App, Kamera @camera]
      - [Taschenrechner, nichts davon @prohibited]
    help:
      - Muss die App hören, sehen oder wissen, wo du bist?
      - Eine App kommt allein mit deinen Eingaben aus.
    solution:
      - Die Karte braucht den **Standort**, das Stimmgerät das **Mikrofon**, die Lupe die **Kamera**.
      - Ein Taschenrechner braucht **nichts davon**. Fragt er trotzdem, lehnst du ab.
    altRoute:
      format: trueFalse
      prompt: Ein Taschenrechner muss zum Rechnen wissen, wo du bist.
      answer: false
      help: [Ist das Ergebnis in Köln anders als in Kiel?]
      solution: [Den Standort braucht er **nicht**.]
  - id: schneeball
    difficulty: 3
    format: numberInput
    prompt: Du schickst ein Foto an 3 Kinder. Jedes schickt es an 3 neue Kinder. Wie viele Kinder außer dir haben es jetzt?
    figure:
      type: drawing
      label: Von dir führen Linien zu drei Punkten und von jedem zu drei weiteren
      width: 300
      height: 150
      svg: '<path d="M150 24L54 76M150 24v52M150 24l96 52M54 76l-32 52M54 76v52M54 76l32 52M150 76l-32 52M150 76v52M150 76l32 52M246 76l-32 52M246 76v52M246 76l32 52" stroke="#98A3AE" stroke-width="2.5"/><circle cx="150" cy="24" r="20" fill="#FFE08A"/><text x="150" y="30" font-size="17" fill="#1B2A3D" text-anchor="middle">du</text><path d="M54 76h.1M150 76h.1M246 76h.1M22 128h.1M54 128h.1M86 128h.1M118 128h.1M150 128h.1M182 128h.1M214 128h.1M246 128h.1M278 128h.1" stroke="#2F78B7" stroke-width="24" stroke-linecap="round"/>'
    answer: 12
    help:
      - Jeder blaue Punkt ist ein Kind.
      - Wer ein Foto weiterschickt, behält es auch selbst.
    solution:
      - Zu den ersten 3 Kindern kommen 9 neue. Das sind **12**.
      - So schnell bestimmst du nicht mehr, wer dein Foto sieht.
    altRoute:
      format: trueFalse
      prompt: Wer ein Foto weiterschickt, hat es danach immer noch.
      answer: true
      help: [Verschickt wird nur eine Kopie.]
      solution: [Die ersten Kinder **zählen also mit**.]
  - id: foto-verraet
    difficulty: 3
    format: multipleChoice
    prompt: Auf einem Foto steht Romy vor ihrem Haus. Was darauf hilft Fremden, ihre Adresse zu finden?
    figure: (Haus) @house-with-garden
    correct: [das Straßenschild, die Hausnummer]
    wrong: [der blaue Himmel, das Eis in der Hand]
    help:
      - Auch der Hintergrund eines Fotos erzählt etwas.
      - Was davon gibt es überall, und was nur an diesem Ort?
    solution:
      - Das **Straßenschild** und die **Hausnummer** ergeben zusammen fast die ganze Adresse.
      - Prüfe darum bei jedem Foto auch den Hintergrund.
    altRoute:
      format: singleChoice
      prompt: Was gehört zu einer Adresse?
      figure: (Brief) @envelope
      correct: Straße und Nummer
      wrong: [Wetter und Uhrzeit]
      help: [Was muss die Post wissen?]
      solution: [Zur Adresse gehören **Straße und Nummer**.]
  - id: bild-beweis
    difficulty: 3
    format: trueFalse
    prompt: Ein Bild kann wie ein echtes Foto aussehen und trotzdem etwas zeigen, das nie passiert ist.
    answer: true
    help:
      - Denk an Filme mit Drachen oder sprechenden Tieren.
      - Womit werden solche Bilder gemacht?
    solution:
      - Der Satz stimmt. Computer und künstliche Intelligenz können Bilder und Stimmen **erfinden**.
      - Frage darum, von wem ein Bild stammt und wer noch darüber berichtet.
    altRoute:
      format: singleChoice
      prompt: Im Film fliegt ein Drache, der ganz echt aussieht. Woher kommt er?
      figure: (Drache) @dragon
      correct: aus dem Computer
      wrong: [aus einem Tierpark]
      help: [Gibt es fliegende Drachen wirklich?]
      solution: [Er kommt **aus dem Computer**.]
