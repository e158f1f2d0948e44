title: My body
order: 1
picture: raised-hand-medium
competenceArea: Wortschatz und Redemittel
prerequisites: [english-1-numbers-to-10]
exercises:
  - id: nose
    difficulty: 1
    format: listenAndChoose
    prompt: Welchen Körperteil hörst du?
    listen: <<Nose. This is my nose.>>
    correct: (Nase) @nose-medium
    wrong: [(Ohr) @ear-medium, (Fuß) @foot-medium]
    help: [Das deutsche Wort beginnt mit demselben Laut., Damit riechst du an einer Blume.]
    solution: [<<This is my nose>> heißt „Das ist meine Nase“., <<Nose>> ist die **Nase**.]
    altRoute: word-nose
  - id: foot
    difficulty: 1
    format: listenAndChoose
    prompt: Was zeigt dir Ben?
    listen: <<Look at my foot.>>
    correct: (Fuß) @foot-light
    wrong: [(Hand) @raised-hand-light, (Augen) @eyes]
    help: [Du kennst das letzte Wort aus <<football>>., Damit schießt Ben ein Tor.]
    solution: [<<Look>> heißt „schau“., <<Foot>> ist der **Fuß**.]
    altRoute: word-foot
  - id: touch-hand
    difficulty: 1
    format: tapImage
    prompt: Tippe an, was du hörst.
    listen: <<Hand. Show me your hand.>>
    figure: { type: diagram, picture: body, regions: [Kopf, Bauch, Hand, Füße] }
    answer: [Hand]
    help: [Auf Deutsch klingt das Wort fast gleich., Damit winkst du zum Abschied.]
    solution: [<<Show me>> heißt „zeig mir“., <<Your hand>> ist deine **Hand**.]
    altRoute: word-hand
  - id: ear-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is my ear.>>
    figure: (Ohr) @ear-medium-dark
    answer: true
    help: [Das wichtige Wort ist <<ear>>., Mit deinem <<ear>> hörst du Musik.]
    solution: [<<Ear>> heißt **Ohr**., Das Bild zeigt ein Ohr. Der Satz passt.]
    altRoute: word-ear
  - id: eye-picture
    difficulty: 1
    format: trueFalse
    prompt: Der englische Satz passt zum Bild.
    listen: <<This is my mouth.>>
    figure: (Augen) @eyes
    answer: false
    help: [<<Mouth>> beginnt wie das deutsche Wort., Mit deinem <<mouth>> isst und sprichst du.]
    solution: [<<Mouth>> heißt **Mund**., Das Bild zeigt aber Augen. Sie heißen <<eyes>>.]
    altRoute: word-mouth
  - id: three-words
    difficulty: 1
    format: matchPairs
    prompt: Höre die Karten an. Welches Bild passt?
    pairs:
      - [{ label: <<hand>>, listen: <<hand>> }, (Hand) @raised-hand-dark]
      - [{ label: <<foot>>, listen: <<foot>> }, (Fuß) @foot-dark]
      - [{ label: <<nose>>, listen: <<nose>> }, (Nase) @nose-dark]
    help: [Benenne zuerst die drei Bilder auf Deutsch., Jedes Paar beginnt mit dem gleichen Laut.]
    solution: [<<Hand>> ist die **Hand** und <<foot>> der **Fuß**., <<Nose>> ist die **Nase**.]
    altRoute: word-foot
  - id: hair
    difficulty: 1
    format: tapImage
    prompt: Wovon spricht das Kind? Tippe darauf.
    listen: <<Hair. This is my hair.>>
    figure: { type: diagram, picture: face }
    answer: [Haare]
    help: [Sprich <<hair>> nach. Welches deutsche Wort klingt ähnlich?, Dafür brauchst du einen Kamm.]
    solution: [<<Hair>> und das deutsche Wort sind verwandt., Es sind die **Haare**.]
    altRoute: word-hair
  - id: eye
    difficulty: 1
    format: listenAndChoose
    prompt: Welches Bild gehört zum Wort?
    listen: <<Eyes. These are my eyes.>>
    correct: (Augen) @eyes
    wrong: [(Mund) @mouth, (Nase) @nose-light]
    help: [Das Wort klingt fast wie „Eis“. Es gehört aber ins Gesicht., Damit kannst du zwinkern.]
    solution: [Mit deinen <<eyes>> kannst du sehen., <<Eyes>> sind die **Augen**.]
    altRoute: word-eyes
  - id: shake-head
    difficulty: 2
    format: tapImage
    prompt: Was sollst du schütteln? Tippe darauf.
    listen: <<Shake your head.>>
    figure: { type: diagram, picture: body, regions: [Kopf, Arm, Beine, Füße] }
    answer: [Kopf]
    help: [Dein <<head>> sitzt ganz oben., So sagst du ohne Worte Nein.]
    solution: [<<Shake>> heißt „schüttle“., <<Your head>> ist dein **Kopf**.]
    altRoute: word-head
  - id: eyes-and-ears
    difficulty: 2
    format: multipleChoice
    prompt: Welche Körperteile nennt Samira? Wähle alle aus.
    listen: <<I have got two eyes and two ears.>>
    correct: [(Augen) @eyes, (Ohr) @ear-medium]
    wrong: [(Fuß) @foot-medium, (Hand) @raised-hand-medium]
    help: [Nach jedem <<two>> kommt ein Körperteil., Samira braucht sie zum Sehen und zum Hören.]
    solution: [<<Two eyes>> sind zwei **Augen**., <<Two ears>> sind zwei **Ohren**.]
    altRoute: word-ear
  - id: dentist
    difficulty: 2
    format: clozeSelect
    prompt: Oma hat eine Überraschung. Was sagt sie? Ergänze auf Deutsch.
    listen: <<Open your mouth, please.>>
    figure: (Oma) @old-woman-medium-dark
    text: Öffne bitte _.
    gaps: [[den Mund, die Hand, die Augen]]
    help: [Der Körperteil kommt direkt vor <<please>>., Du darfst die Überraschung gleich schmecken.]
    solution: [<<Open>> heißt „öffne“ und <<please>> heißt „bitte“., Du öffnest **den Mund**. Er heißt <<mouth>>.]
    altRoute: word-mouth
  - id: say-leg
    difficulty: 2
    format: singleChoice
    prompt: Wie heißt das Bein auf Englisch? Höre die Karten an.
    figure: (Bein) @leg-medium
    correct: { label: <<leg>>, listen: <<leg>> }
    wrong: [{ label: <<arm>>, listen: <<arm>> }, { label: <<head>>, listen: <<head>> }]
    help: [Das Wort klingt ganz anders als auf Deutsch., Enge Hosen heißen <<leggings>>. Achte auf den Wortanfang.]
    solution: [„<<Arm>>“ ist der Arm und <<head>> der Kopf., Das Bein heißt **<<leg>>**.]
    altRoute: word-legs
  - id: face-order
    difficulty: 2
    format: dragOrder
    prompt: Ordne die Bilder so, wie du sie hörst.
    listen: <<Touch your ear. Touch your mouth. Touch your nose.>>
    order: [(Ohr) @ear-light, (Mund) @mouth, (Nase) @nose-light]
    help: [<<Touch>> heißt „berühre“. Mach gleich mit., Du beginnst an der Seite deines Kopfes.]
    solution: [Zuerst kommt <<ear>>. Das ist das **Ohr**., Dann folgen <<mouth>> und <<nose>>. Das sind **Mund** und **Nase**.]
    altRoute: word-ear
  - id: wash-hands
    difficulty: 2
    format: listenAndChoose
    prompt: Was sollst du waschen?
    listen: <<Wash your hands, please.>>
    correct: (Hände) @open-hands-medium
    wrong: [(Füße) @foot-medium, (Ohren) @ear-medium]
    help: [<<Wash>> heißt „wasche“. Was folgt danach?, Das machst du vor jedem Essen.]
    solution: [Das s in <<hands>> zeigt die Mehrzahl., Du sollst deine **Hände** waschen.]
    altRoute: word-hand
  - id: monster-eyes
    difficulty: 2
    format: numberInput
    prompt: Ein Monster stellt sich vor. Wie viele Augen hat es?
    listen: <<Hello! I have got one nose and five eyes.>>
    answer: 5
    help: [Augen heißen <<eyes>>. Welche Zahl hörst du davor?, Zähle an den Fingern auf Englisch bis <<five>>.]
    solution: [<<One nose>> ist eine Nase., <<Five eyes>> sind **5** Augen.]
    altRoute:
      format: numberInput
      prompt: Die Hand zeigt „<<five>>“. Welche Zahl ist das?
      listen: <<Five.>>
      figure: (Hand) @hand-with-fingers-splayed-light
      answer: 5
      help: [Zähle vom Daumen bis zum kleinen Finger.]
      solution: [<<Five>> ist die 5.]
  - id: red-hair
    difficulty: 2
    format: trueFalse
    prompt: Die Frau beschreibt sich richtig.
    listen: <<My hair is blue.>>
    figure: (Frau mit roten Haaren) @woman-red-hair-light
    answer: false
    help: [Die Frau spricht über ihre Haare., Vergleiche die Haarfarbe mit dem Wort <<blue>>.]
    solution: [Sie sagt „Meine Haare sind blau“., Ihre Haare sind aber **rot**. Das heißt <<red>>.]
    altRoute:
      format: listenAndChoose
      prompt: Höre nur das letzte Wort. Welche Farbe nennt die Frau?
      listen: <<Blue.>>
      correct: (Blau) @#1E66E0
      wrong: [(Rot) @#E53935]
      help: [So sieht der Himmel an Sonnentagen aus.]
      solution: [<<Blue>> heißt blau. Sind ihre Haare so?]
  - id: body-chant
    difficulty: 3
    format: sequenceRhythm
    prompt: Tippe den Sprechvers nach.
    listen: <<Hand, hand, foot, nose, foot.>>
    pads: [(Nase) @nose-medium, (Hand) @raised-hand-medium, (Ohr) @ear-medium, (Fuß) @foot-medium]
    answer: [Hand, Hand, Fuß, Nase, Fuß]
    help: [Zeige beim Hören auf deinen eigenen Körper., Das erste Wort kommt doppelt. Ein Bild bleibt übrig.]
    solution: [Der Vers beginnt mit zweimal <<hand>>., "Du tippst **Hand, Hand, Fuß, Nase, Fuß**."]
    altRoute: word-hand
  - id: face-or-not
    difficulty: 3
    format: sorting
    prompt: Was gehört zum Kopf? Höre und sortiere.
    groups:
      - category: am Kopf
        items: [{ label: <<eyes>>, listen: <<eyes>> }, { label: <<mouth>>, listen: <<mouth>> }]
      - category: nicht am Kopf
        items: [{ label: <<legs>>, listen: <<legs>> }, { label: <<fingers>>, listen: <<fingers>> }]
    help: [Zeige bei jedem Wort auf die Stelle an dir., Liegt die Stelle über deinem Hals?]
    solution: [<<Eyes>> und <<mouth>> sind Augen und Mund. Sie sind **am Kopf**., <<Legs>> und <<fingers>> sind Beine und Finger.]
    altRoute: word-legs
  - id: long-nose
    difficulty: 3
    format: listenAndChoose
    prompt: Welches Tier spricht hier?
    listen: <<I have got big ears and a very long nose.>>
    correct: (Elefant) @elephant
    wrong: [(Kaninchen) @rabbit, (Katze) @cat]
    help: [<<Big>> heißt groß und <<long>> heißt lang., Was ist sehr lang? Achte auf das letzte Wort.]
    solution: [Das Tier hat große Ohren und eine sehr lange Nase., Das ist der **Elefant** mit seinem Rüssel.]
    altRoute: word-nose
  - id: no-legs
    difficulty: 3
    format: listenAndChoose
    prompt: Löse das Rätsel. Wer ist es?
    listen: <<I have got a head, but no legs.>>
    correct: (Schlange) @snake
    wrong: [(Frosch) @frog, (Spinne) @spider]
    help: [<<No>> heißt hier „keine“. Was fehlt dem Tier?, Dieses Tier kann weder laufen noch hüpfen.]
    solution: [Das Tier hat einen Kopf und keine Beine., Das ist die **Schlange**.]
    altRoute: word-legs
  - id: senses
    difficulty: 3
    format: matchPairs
    prompt: Was brauchst du dafür? Höre und verbinde.
    pairs:
      - [{ label: <<I can see.>>, listen: <<I can see.>> }, (Augen) @eyes]
      - [{ label: <<I can hear.>>, listen: <<I can hear.>> }, (Ohr) @ear-dark]
      - [{ label: <<I can sing.>>, listen: <<I can sing.>> }, (Mund) @mouth]
    help: [<<I can>> heißt „ich kann“., „<<See>>“ klingt wie „sieh“ und <<hear>> ein wenig wie „hör“.]
    solution: [„<<See>>“ heißt sehen. Dafür brauchst du die **Augen**., Zu <<hear>> gehört das **Ohr** und zu <<sing>> der **Mund**.]
    altRoute: word-see
  - id: two-feet
    difficulty: 3
    format: singleChoice
    prompt: Alle sollen mit den Füßen stampfen. Was rufst du?
    figure: (Fußspuren) @footprints
    correct: { label: <<Stamp your feet!>>, listen: <<Stamp your feet!>> }
    wrong:
      - { label: <<Clap your hands!>>, listen: <<Clap your hands!>> }
      - { label: <<Close your eyes!>>, listen: <<Close your eyes!>> }
    help: [Ein Satz beginnt fast wie „stampfen“., Die Mehrzahl von <<foot>> klingt in der Mitte anders.]
    solution: [Ein Fuß heißt <<foot>>. Mehrere heißen <<feet>>., Du rufst **<<Stamp your feet!>>**]
    altRoute: word-foot
  - id: simon-says
    difficulty: 3
    format: tapImage
    prompt: Es gilt nur, was Simon sagt. Was berührst du?
    listen: <<Touch your legs! Touch your arm! Simon says, touch your head!>>
    figure: { type: diagram, picture: body, regions: [Kopf, Bauch, Arm, Beine] }
    answer: [Kopf]
    help: [Warte auf die Wörter <<Simon says>>., Auf diesem Körperteil sitzt dein Fahrradhelm.]
    solution: [Nur vor <<touch your head>> hörst du <<Simon says>>., Du berührst den **Kopf**. Das Spiel kennen viele Kinder in England.]
    altRoute: word-head
  - id: bird-legs
    difficulty: 3
    format: trueFalse
    prompt: Alles, was der Hahn sagt, passt zu ihm.
    listen: <<I have got one head and two legs.>>
    figure: (Hahn) @rooster
    answer: true
    help: [Der Hahn nennt zwei Zahlen und zwei Körperteile., Prüfe erst <<one head>> und dann <<two legs>>.]
    solution: [Er sagt „Ich habe einen Kopf und zwei Beine“., Beides **passt** zu einem Hahn.]
    altRoute: word-legs
altRoutes:
  - id: word-nose
    format: singleChoice
    prompt: Mit deiner „<<nose>>“ riechst du den Kuchen. Was ist das?
    listen: <<Nose.>>
    correct: (Nase) @nose-medium
    wrong: [(Ohr) @ear-medium]
    help: [Sie sitzt mitten im Gesicht.]
    solution: [<<Nose>> ist die Nase.]
  - id: word-foot
    format: singleChoice
    prompt: Was ziehst du über deinen „<<foot>>“?
    listen: <<Foot.>>
    correct: (Socken) @socks
    wrong: [(Handschuhe) @gloves]
    help: [An deinem <<foot>> sind fünf Zehen.]
    solution: [<<Foot>> ist der Fuß. Darüber ziehst du eine Socke.]
  - id: word-hand
    format: singleChoice
    prompt: An deiner „<<hand>>“ ist ein Daumen. Was ist das?
    listen: <<Hand.>>
    correct: (Hand) @raised-hand-medium
    wrong: [(Fuß) @foot-medium]
    help: [Damit hältst du deinen Stift.]
    solution: [<<Hand>> heißt Hand. Zwei davon sind <<hands>>.]
  - id: word-ear
    format: singleChoice
    prompt: Jemand flüstert dir etwas ins „<<ear>>“. Wohin?
    listen: <<Ear.>>
    correct: (Ohr) @ear-medium
    wrong: [(Fuß) @foot-medium]
    help: [Womit hörst du das Flüstern?]
    solution: [<<Ear>> ist das Ohr.]
  - id: word-mouth
    format: singleChoice
    prompt: Du steckst eine Erdbeere in deinen „<<mouth>>“. Wohin?
    listen: <<Mouth.>>
    correct: (Mund) @mouth
    wrong: [(Ohr) @ear-light]
    help: [Dort sind auch deine Zähne.]
    solution: [<<Mouth>> ist der Mund.]
  - id: word-hair
    format: singleChoice
    prompt: Die Friseurin schneidet „<<hair>>“. Was schneidet sie?
    listen: <<Hair.>>
    figure: (Beim Friseur) @person-getting-haircut-medium
    correct: Haare
    wrong: [Papier]
    help: [Wo ist die Schere im Bild?]
    solution: [<<Hair>> heißt Haare.]
  - id: word-eyes
    format: singleChoice
    prompt: Zum Schlafen schließt du deine „<<eyes>>“. Was ist das?
    listen: <<Eyes.>>
    correct: (Augen) @eyes
    wrong: [(Ohren) @ear-medium]
    help: [Danach siehst du nichts mehr.]
    solution: [<<Eyes>> sind die Augen. Eines heißt <<eye>>.]
  - id: word-head
    format: singleChoice
    prompt: Die Kappe sitzt auf deinem „<<head>>“. Wo ist das?
    listen: <<Head.>>
    figure: (Kappe) @billed-cap
    correct: auf dem Kopf
    wrong: [auf dem Knie]
    help: [Wo trägst du eine Kappe?]
    solution: [<<Head>> heißt Kopf.]
  - id: word-legs
    format: singleChoice
    prompt: Ein Hund läuft auf vier „<<legs>>“. Was sind „<<legs>>“?
    listen: <<Legs.>>
    figure: (Hund) @dog
    correct: Beine
    wrong: [Ohren]
    help: [Wovon hat der Hund vier?]
    solution: [<<Legs>> sind Beine. Eines heißt <<leg>>.]
  - id: word-see
    format: listenAndChoose
    prompt: Was kann das Kind mit dem Regenbogen tun?
    listen: <<I can see a rainbow.>>
    figure: (Regenbogen) @rainbow
    correct: ihn sehen
    wrong: [ihn hören]
    help: [Macht ein Regenbogen Geräusche?]
    solution: [„<<See>>“ heißt sehen.]
