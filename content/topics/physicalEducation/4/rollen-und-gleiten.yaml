title: Rollen und gleiten
order: 4
picture: roller-skate
competenceArea: Schwimmen, Rollen und Gleiten
prerequisites: [physicalEducation-1-balancieren]
acceptedWords: [Inlineskates, Skates]
exercises:
  - id: rollt-oder-gleitet
    difficulty: 1
    format: sorting
    prompt: Rollt oder gleitet das Gerät?
    groups:
      - { category: rollt, items: [Skateboard @skateboard, Fahrrad @bicycle, Tretroller @kick-scooter] }
      - { category: gleitet, items: [Schlitten @sled, Schlittschuh @ice-skate, Ski @skis] }
    help: [Schau auf die Unterseite., Dreht sich dort etwas?]
    solution: [Geräte mit Rädern **rollen**., Kufen und Ski **gleiten** über Eis und Schnee.]
    altRoute:
      format: singleChoice
      prompt: Welches Gerät hat Räder?
      correct: (Skateboard) @skateboard
      wrong: [(Schlitten) @sled]
      help: [Suche runde Teile.]
      solution: [Das Skateboard hat Räder und rollt.]
  - id: handgelenkschoner
    difficulty: 1
    format: tapImage
    prompt: Tippe auf einen Handgelenkschoner.
    figure: { type: diagram, picture: inline-skater }
    answer: [Handgelenkschoner]
    help: [An diesem Gelenk trägt man eine Armbanduhr., Wandere am Arm ganz nach unten.]
    solution: [Die **Handgelenkschoner** sitzen zwischen Unterarm und Hand., Ihre feste Schiene schützt dich beim Abstützen.]
    altRoute:
      format: tapImage
      prompt: Welche dieser Schoner sitzen am Arm?
      figure: { type: diagram, picture: inline-skater, regions: [Ellbogenschoner, Knieschoner] }
      answer: [Ellbogenschoner]
      help: [Suche in der oberen Hälfte.]
      solution: [Das sind die Ellbogenschoner. Das Handgelenk liegt weiter unten am Arm.]
  - id: kopfschutz
    difficulty: 1
    format: singleChoice
    prompt: Was schützt deinen Kopf bei einem Sturz vom Skateboard?
    correct: Helm @bicycle-helmet
    wrong: [Kappe @billed-cap, Kopfhörer @headphone]
    help: [Stoff allein dämpft keinen Aufprall., Du brauchst eine feste Schale mit Riemen.]
    solution: [Der **Helm** fängt den Stoß ab., Er schützt nur mit geschlossenem Riemen.]
    altRoute:
      format: trueFalse
      prompt: Eine Kappe aus Stoff ist hart und dick gepolstert.
      figure: (Kappe) @billed-cap
      answer: false
      help: [Du kannst sie zusammenknüllen.]
      solution: [Eine Kappe schützt nur vor der Sonne.]
  - id: kufe
    difficulty: 1
    format: clozeSelect
    prompt: Wie heißt die Schiene aus Stahl?
    figure: (Schlittschuh) @ice-skate
    text: Der Schlittschuh gleitet auf einer _.
    gaps: [[Kufe, Achse, Felge]]
    help: [Zwei der Wörter gehören zu Rädern., Ein Schlitten hat zwei solche Schienen.]
    solution: [Die Schiene heißt **Kufe**., Ihre Kanten sind scharf und greifen ins Eis.]
    altRoute:
      format: singleChoice
      prompt: Wo findest du Achsen und Felgen?
      correct: am Fahrrad @bicycle
      wrong: [am Schlitten @sled]
      help: [Sie gehören zu etwas Rundem.]
      solution: [Sie gehören zu den Rädern. Ein Schlittschuh hat keine.]
  - id: untergrund
    difficulty: 1
    format: matchPairs
    prompt: Für welchen Untergrund ist das Gerät gebaut?
    pairs: [[Schlittschuh @ice-skate, Eis], [Ski @skis, Schnee], [Rollschuh @roller-skate, Asphalt]]
    help: [Rollen brauchen festen und trockenen Boden., Eine schmale Kufe würde in weichem Untergrund einsinken.]
    solution: [Schlittschuhe gleiten auf **Eis** und breite Ski auf **Schnee**., Rollschuhe laufen auf glattem **Asphalt**.]
    altRoute:
      format: singleChoice
      prompt: Worauf fährt dieser Mensch?
      figure: (Skifahrer) @skier
      correct: auf Schnee
      wrong: [auf Asphalt]
      help: [Es ist ein Wintersport.]
      solution: [Ski fährt man auf Schnee.]
  - id: uebungsplatz
    difficulty: 1
    format: singleChoice
    prompt: Du stehst zum ersten Mal auf Inlineskates. Wo übst du mit einem Erwachsenen?
    figure: { type: diagram, picture: inline-skater }
    correct: auf einem leeren Schulhof
    wrong: [auf einem steilen Weg, auf einer Straße mit Autos]
    help: [Du kannst noch nicht bremsen., Wo rollst du nicht von allein los und niemand kreuzt deinen Weg?]
    solution: [Ein **leerer Schulhof** ist eben und ohne Verkehr., Trage Helm und Schoner. Lass dir zuerst das Bremsen und Fallen zeigen.]
    altRoute: bergab
  - id: handschuhe-eis
    difficulty: 1
    format: trueFalse
    prompt: Beim Eislaufen schützen Handschuhe nicht nur vor Kälte.
    figure: (Handschuhe) @gloves
    answer: true
    help: [Nach einem Sturz liegen deine Hände auf dem Eis., Was fährt dort dicht an dir vorbei?]
    solution: [Der Satz **stimmt**., Feste Handschuhe schützen auch vor rauem Eis und scharfen Kufen.]
    altRoute:
      format: singleChoice
      prompt: Wie ist die Kante einer Kufe?
      figure: (Schlittschuh) @ice-skate
      correct: scharf
      wrong: [weich]
      help: [Sie ritzt Spuren ins Eis.]
      solution: [Sie ist scharf. Deine Finger brauchen Schutz.]
  - id: koenner-ohne-helm
    difficulty: 1
    format: trueFalse
    prompt: Wer gut skaten kann, dem nützt ein Helm nichts mehr.
    figure: (Skateboard) @skateboard
    answer: false
    help: [Ein Steinchen kann jede Rolle blockieren., Ist der Boden für Geübte weicher?]
    solution: [Der Satz **stimmt nicht**. Auch Geübte stürzen., Sie fahren sogar oft schneller. Der Helm gehört immer dazu.]
    altRoute:
      format: trueFalse
      prompt: Auch Profis stürzen manchmal.
      answer: true
      help: [Denke an ein Radrennen.]
      solution: [Der Satz stimmt. Darum tragen sie dort Helme.]
  - id: grundhaltung
    difficulty: 2
    format: clozeSelect
    prompt: Wie stehst du sicher auf Inlineskates?
    text: Die Knie sind _. Der Oberkörper neigt sich leicht nach _.
    gaps: [[gebeugt, durchgedrückt], [vorn, hinten]]
    help: [Deine Beine sollen Stöße abfedern., Auf welcher Seite sitzen die Kappen der Knieschoner?]
    solution: [Die Knie sind **gebeugt** und du neigst dich leicht nach **vorn**., Probiere diese Haltung ohne Skates aus.]
    altRoute: nach-vorn-fallen
  - id: helm-sitzt
    difficulty: 2
    format: multipleChoice
    prompt: Woran erkennst du, dass ein Helm richtig sitzt?
    figure: (Helm) @bicycle-helmet
    correct: [Er schützt auch die Stirn., Er wackelt beim Nicken nicht.]
    wrong: [Er sitzt weit im Nacken., Der Riemen hängt lose herab.]
    help: [Bei einem Sturz muss er an seinem Platz bleiben., Oft fällt man nach vorn.]
    solution: [Der Helm sitzt gerade und **schützt die Stirn**. Er **wackelt nicht**., Unter den Riemen passen nur ein bis zwei Finger.]
    altRoute:
      format: trueFalse
      prompt: Ein loser Helm kann beim Sturz vom Kopf rutschen.
      answer: true
      help: [Denke an eine Mütze im Sturm.]
      solution: [Der Satz stimmt. Er muss fest sitzen.]
  - id: fallen-zuerst
    difficulty: 2
    format: tapImage
    prompt: Beim Falltraining gehst du tief und kippst nach vorn. Welcher Schutz berührt den Boden zuerst?
    figure: { type: diagram, picture: inline-skater, regions: [Helm, Ellbogenschoner, Knieschoner] }
    answer: [Knieschoner]
    help: [Der Kopf soll den Boden gar nicht berühren., Welcher Schutz hat den kürzesten Weg nach unten?]
    solution: [Zuerst setzen die **Knieschoner** auf. Dann folgen die Schoner an den Armen., Übe das nur mit Ausrüstung und einem Erwachsenen.]
    altRoute: nach-vorn-fallen
  - id: gefaehrlicher-boden
    difficulty: 2
    format: sorting
    prompt: Wo rollen Inlineskates gut, wo droht ein Sturz?
    groups:
      - { category: rollt gut, items: [trockener Asphalt, sauberer Hallenboden] }
      - { category: Sturzgefahr, items: [nasses Laub, loser Kies, Gitter im Boden] }
    help: [Die Rollen sind klein und schmal., Wo können sie wegrutschen oder stecken bleiben?]
    solution: [Auf ebenem und trockenem Boden **rollt es gut**., "Laub, Kies und Gitter bedeuten **Sturzgefahr**. Bremse vorher ab."]
    altRoute:
      format: singleChoice
      prompt: Was macht ein Steinchen mit einer kleinen Rolle?
      correct: Es kann sie blockieren.
      wrong: [Es macht sie schneller.]
      help: [Denke an einen Einkaufswagen auf Kies.]
      solution: [Die Rolle stoppt plötzlich. Du kannst stürzen.]
  - id: wo-fahren
    difficulty: 2
    format: singleChoice
    prompt: Mit Inlineskates gelten für dich die Regeln für Fußgänger. Bei welchem Schild darfst du rücksichtsvoll fahren?
    correct: (Rundes Schild mit zwei Menschen) @sign-footpath
    wrong: [(Rundes Schild mit Fahrrad) @sign-bike-path, (Schild mit rotem Rand) @sign-no-pedestrians]
    help: [Ein roter Rand bedeutet ein Verbot., Wo dürftest du zu Fuß gehen?]
    solution: [Du fährst auf dem **Gehweg**. Sein Schild ist blau und zeigt zwei Menschen., Nimm Rücksicht und fahre bei Fußgängern nur im Schritttempo.]
    altRoute:
      format: singleChoice
      prompt: Für wen ist dieser Weg?
      figure: (Blaues Schild) @sign-bike-path
      correct: für Radfahrer
      wrong: [für Fußgänger]
      help: [Schau auf das weiße Zeichen.]
      solution: [Das ist ein Radweg. Für Fußgänger gibt es ein anderes Schild.]
  - id: schlittschuhschritt
    difficulty: 2
    format: sequenceRhythm
    prompt: Du stößt dich abwechselnd ab und gleitest nach jedem Abstoß. Beginne links und tippe sechsmal.
    figure: (Schlittschuh) @ice-skate
    pads: [links, gleiten, rechts]
    answer: [links, gleiten, rechts, gleiten, links, gleiten]
    help: [Jedes zweite Feld ist gleich., Kein Bein stößt zweimal nacheinander ab.]
    solution: ["Es heißt **links, gleiten, rechts, gleiten, links, gleiten**.", Verlagere im Stehen dein Gewicht ruhig von Bein zu Bein.]
    altRoute:
      format: singleChoice
      prompt: Du hast dich links abgestoßen und bist geglitten. Welches Bein stößt nun ab?
      correct: das rechte
      wrong: [das linke]
      help: [Es ist wie beim Gehen.]
      solution: [Nun ist das rechte Bein dran.]
  - id: fersenbremse
    difficulty: 2
    format: dragOrder
    prompt: Dein Bremsklotz sitzt hinten an einem Skate. Ordne das Bremsen.
    order: [Füße nebeneinander halten, Bremsfuß vorschieben, Klotz auf den Boden drücken, zum Stehen kommen]
    help: [Am Anfang sind beide Füße auf gleicher Höhe., Die Fußspitze lässt sich erst vor dem Körper gut anheben.]
    solution: ["Du rollst mit gebeugten Knien, die **Füße nebeneinander**. Dann **schiebst du den Bremsfuß vor**.", Du **drückst den Klotz** auf den Boden und **kommst zum Stehen**., Übe die Bewegung zuerst ohne Skates.]
    altRoute:
      format: singleChoice
      prompt: Du stellst einen Fuß vor und hebst die Spitze. Was bleibt am Boden?
      correct: die Ferse
      wrong: [die Zehen]
      help: [Probiere es im Sitzen.]
      solution: [Die Ferse bleibt unten. Dort sitzt die Bremse.]
  - id: rodeln-aufstieg
    difficulty: 2
    format: trueFalse
    prompt: Nach dem Rodeln steigst du am Rand der Bahn wieder hinauf.
    figure: (Schlitten) @sled
    answer: true
    help: [Von oben kommen weitere Schlitten., Wo fahren sie entlang?]
    solution: [Der Satz **stimmt**., Schlitten können schlecht ausweichen. Die Mitte bleibt darum frei.]
    altRoute:
      format: singleChoice
      prompt: Wo sausen die meisten Schlitten den Hang hinunter?
      figure: (Schlitten) @sled
      correct: in der Mitte der Bahn
      wrong: [ganz außen am Rand]
      help: [Wo ist der Schnee glatt gefahren?]
      solution: [Sie fahren in der Mitte. Dort ist es zu Fuß gefährlich.]
  - id: bremsweg
    difficulty: 3
    format: multipleChoice
    prompt: Was macht deinen Bremsweg mit dem Roller länger?
    figure: (Roller) @kick-scooter
    correct: [hohes Tempo, nasser Boden, ein Weg bergab]
    wrong: [ein Weg bergauf, starker Gegenwind]
    help: [Der Bremsweg reicht vom Bremsen bis zum Stillstand., Was gibt dir mehr Schwung oder weniger Halt?]
    solution: ["**Tempo** und ein **Weg bergab** geben mehr Schwung. **Nässe** nimmt den Halt.", Bremse dann viel früher.]
    altRoute: bergab
  - id: helm-nach-sturz
    difficulty: 3
    format: singleChoice
    prompt: Toms Helm ist hart aufgeschlagen. Außen sieht man nur einen Kratzer. Was soll mit dem Helm geschehen?
    correct: Er wird ersetzt.
    wrong: [Er wird überklebt., Er wird verschenkt.]
    help: [Der Schaum im Inneren hat den Stoß geschluckt., Kann man Risse unter der Schale sehen?]
    solution: [Der Helm **wird ersetzt**. Innen kann er gebrochen sein., Nach einem Sturz auf den Kopf sagt Tom sofort einem Erwachsenen Bescheid.]
    altRoute:
      format: trueFalse
      prompt: Ein Apfel kann nach einem Sturz innen beschädigt sein, obwohl die Schale heil ist.
      figure: (Apfel) @red-apple
      answer: true
      help: [Denke an braune Stellen.]
      solution: [Der Satz stimmt. Beim Helm ist es ähnlich.]
  - id: zugefrorener-see
    difficulty: 3
    format: singleChoice
    prompt: Der See ist zugefroren. Wann darfst du mit Erwachsenen darauf eislaufen?
    figure: (Schneeflocke) @snowflake
    correct: wenn das Eis freigegeben ist
    wrong: [wenn schon Spuren darauf sind, wenn es am Ufer fest aussieht]
    help: [Eis ist nicht überall gleich dick., Wer kann die Dicke wirklich wissen?]
    solution: ["Du gehst nur darauf, **wenn das Eis freigegeben ist**.", Dafür messen Fachleute die Dicke. Sonst nutzt du eine Eisbahn.]
    altRoute:
      format: trueFalse
      prompt: Vom Ufer aus siehst du, wie dick das Eis in der Mitte ist.
      answer: false
      help: [Du siehst nur die Oberfläche.]
      solution: [Die Dicke müssen Fachleute messen.]
  - id: piste-vorrang
    difficulty: 3
    format: singleChoice
    prompt: Auf der Piste kommt Ina von hinten. Vor ihr fährt Malik langsame Bögen. Wer muss für Abstand sorgen?
    figure: (Skifahrer) @skier
    correct: Ina, denn sie sieht ihn.
    wrong: ["Malik, denn er ist langsam.", "Malik, denn er fährt Bögen."]
    help: [Wohin schauen beide beim Fahren?, Niemand hat Augen im Hinterkopf.]
    solution: ["**Ina** muss Abstand halten. Malik kann sie nicht sehen.", "Die Pistenregel heißt: Wer von hinten kommt, darf niemanden gefährden."]
    altRoute:
      format: singleChoice
      prompt: Wen siehst du beim Fahren gut?
      correct: Menschen vor mir
      wrong: [Menschen hinter mir]
      help: [Du schaust in Fahrtrichtung.]
      solution: [Du siehst die Menschen vor dir. Ihnen kannst du ausweichen.]
  - id: reibung-ordnen
    difficulty: 3
    format: dragOrder
    prompt: Du rollst mit gleichem Schwung auf drei Böden aus. Ordne vom kürzesten zum längsten Weg.
    figure: (Fahrrad) @bicycle
    order: [tiefer Sand, kurzer Rasen, glatter Asphalt]
    help: [Wo sinken die Räder ein?, Ein harter und ebener Boden bremst am wenigsten.]
    solution: ["**Sand** stoppt dich fast sofort. **Rasen** bremst etwas weniger.", Auf **Asphalt** rollst du am weitesten.]
    altRoute:
      format: singleChoice
      prompt: Wo ist Radfahren anstrengender?
      correct: im tiefen Sand
      wrong: [auf dem Radweg]
      help: [Denke an einen Strand.]
      solution: [Sand bremst die Räder stark.]
  - id: abfahrtshocke
    difficulty: 3
    format: clozeSelect
    prompt: Warum gehen Skiprofis bei der Abfahrt tief in die Hocke?
    figure: (Hocke) @pose-squat
    text: Die Luft trifft auf eine _ Fläche und bremst _.
    gaps: [[kleinere, größere], [weniger, stärker]]
    help: [Sie wollen möglichst schnell sein., Vergleiche einen offenen und einen geschlossenen Schirm im Wind.]
    solution: [In der Hocke ist die Fläche **kleiner**., Die Luft bremst **weniger**. Die Profis werden schneller.]
    altRoute:
      format: singleChoice
      prompt: Wogegen drückt der Wind stärker?
      correct: offener Schirm @umbrella
      wrong: [geschlossener Schirm @closed-umbrella]
      help: [Welchen musst du gut festhalten?]
      solution: [Eine große Fläche fängt mehr Luft.]
  - id: ziehen-lassen
    difficulty: 3
    format: trueFalse
    prompt: Mit Helm und Schonern ist es sicher, sich auf Skates von einem Fahrrad ziehen zu lassen.
    answer: false
    help: [Wer bestimmt dann dein Tempo?, Stelle dir eine Vollbremsung des Fahrrads vor.]
    solution: [Der Satz **stimmt nicht**. Du kannst nicht rechtzeitig bremsen., Schoner mildern einen Sturz. Sie verhindern ihn nicht.]
    altRoute:
      format: singleChoice
      prompt: Das Fahrrad vor dir stoppt plötzlich. Was tun deine Skates?
      correct: Sie rollen weiter.
      wrong: [Sie stoppen von selbst.]
      help: [Du hast noch Schwung.]
      solution: [Sie rollen weiter. Du würdest auffahren.]
  - id: kopfhoerer
    difficulty: 3
    format: trueFalse
    prompt: Laute Musik im Ohr macht das Skaten gefährlicher, auch wenn du gut nach vorn schaust.
    figure: (Kopfhörer) @headphone
    answer: true
    help: [Manche Gefahren kommen von hinten., Womit bemerkst du sie?]
    solution: [Der Satz **stimmt**., "Mit lauter Musik überhörst du Klingeln, Rufe und Autos."]
    altRoute:
      format: singleChoice
      prompt: Hinter dir klingelt ein Fahrrad. Womit merkst du das?
      correct: Ohr @ear-light
      wrong: [Auge @eye]
      help: [Du schaust gerade nach vorn.]
      solution: [Du hörst es. Dafür müssen die Ohren frei sein.]
altRoutes:
  - id: bergab
    format: singleChoice
    prompt: Du fährst bergab, ohne zu bremsen. Was passiert?
    correct: Ich werde schneller.
    wrong: [Ich werde langsamer.]
    help: [Denke an eine Kugelbahn.]
    solution: [Du wirst schneller. Anhalten und Ausweichen werden schwerer.]
  - id: nach-vorn-fallen
    format: singleChoice
    prompt: Bei welchem Sturz können dich die Knieschoner auffangen?
    figure: { type: diagram, picture: inline-skater, markedRegions: [Knieschoner] }
    correct: nach vorn
    wrong: [nach hinten]
    help: [Du siehst das Kind von vorn.]
    solution: [Sie fangen einen Sturz nach vorn ab. Der Rücken hat keinen Schoner.]
