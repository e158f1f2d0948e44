title: Zahlen bis 100
order: 1
picture: abacus
competenceArea: Zahl und Operation
prerequisites: [mathematics-1-zahlen-bis-20]
generators:
  - { name: readPlaceValues, difficulty: 1, count: 5, parameters: { tens: [2, 7], ones: [1, 9], display: blocks } }
  - { name: checkBlockNumber, difficulty: 1, rows: [{ isTrue: true }, { isTrue: false }, { isTrue: true }, { isTrue: false }], parameters: { numbers: [21, 79] } }
  - { name: locateOnNumberLine, difficulty: 1, count: 4, parameters: { starts: [0, 0], tickStep: 10 } }
  - { name: continueCounting, difficulty: 1, count: 2, parameters: { starts: [10, 50, 10], step: 10 } }
  - { name: findNeighborNumbers, difficulty: 1, count: 3, parameters: { numbers: [23, 78, 11] } }
  - { name: orderNumbers, difficulty: 1, count: 2, parameters: { numbers: [10, 100, 10], cardCount: 4 } }

  - { name: readPlaceValues, difficulty: 2, count: 3, parameters: { tens: [3, 9], ones: [1, 9], display: table } }
  - { name: locateOnNumberLine, difficulty: 2, count: 3, parameters: { starts: [20, 90, 10], tickStep: 1 } }
  - { name: findNeighborTens, difficulty: 2, count: 3, parameters: { numbers: [22, 88] } }
  - { name: hearNumber, difficulty: 2, count: 3, parameters: { numbers: [21, 99] } }
  - { name: matchPlaceValues, difficulty: 2, count: 2, parameters: { digits: [2, 9] } }
  - { name: compareNumbers, difficulty: 2, count: 2, parameters: { numbers: [21, 99] } }
  - { name: continueCounting, difficulty: 2, count: 2, parameters: { starts: [26, 86, 10], step: 1 } }
  - name: completeHundredChart
    difficulty: 2
    rows: [{ rowOffset: 1, columnOffset: 0 }, { rowOffset: -1, columnOffset: 0 }]

  - { name: readPlaceValues, difficulty: 3, count: 3, parameters: { tens: [2, 7], ones: [11, 17], display: blocks } }
  - { name: locateOnNumberLine, difficulty: 3, count: 3, parameters: { starts: [0, 50, 50], tickStep: 5 } }
  - { name: findNeighborNumbers, difficulty: 3, count: 2, parameters: { numbers: [40, 90, 10] } }
  - { name: continueCounting, difficulty: 3, count: 3, parameters: { starts: [71, 99], step: -10 } }
  - { name: orderNumbers, difficulty: 3, count: 2, parameters: { numbers: [56, 87], cardCount: 5, isDescending: true } }
  - name: completeHundredChart
    difficulty: 3
    rows:
      - { rowOffset: 1, columnOffset: 1 }
      - { rowOffset: 2, columnOffset: -1 }
      - { rowOffset: -1, columnOffset: 2 }
      - { rowOffset: -2, columnOffset: -2 }
exercises:
  - id: eier-in-zehnern
    difficulty: 1
    format: singleChoice
    prompt: Immer 10 Eier liegen zusammen. Wie viele Eier sind es?
    figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 10 }, { picture: egg, count: 10 }, { picture: egg, count: 10 }] }
    correct: 30
    wrong: [3, 13, 40]
    help: [Du musst nicht jedes Ei zählen. Jede Gruppe ist ein Zehner., Zeige auf jede Gruppe und zähle in Zehnerschritten.]
    solution: [Es sind 3 Gruppen mit je 10 Eiern., 10 + 10 + 10 = **30**]
    altRoute:
      format: numberInput
      prompt: Wie viele Eier sind in zwei Gruppen?
      figure: { type: pictureGroups, label: Eier, groups: [{ picture: egg, count: 10 }, { picture: egg, count: 10 }] }
      answer: 20
      help: [In jeder Gruppe liegen 10 Eier.]
      solution: [10 + 10 = **20**]
  - id: vier-zehner
    difficulty: 2
    format: multipleChoice
    prompt: Welche Zahlen haben genau 4 Zehner?
    correct: [41, 48]
    wrong: [14, 84, 54]
    help:
      - Bei einer Zahl mit zwei Ziffern stehen die Zehner vorn.
      - { text: Die Einer dürfen verschieden sein., figure: { type: placeValueTable, values: [4, '?'], display: digits } }
    solution: [Bei **41** und **48** steht die 4 an der Zehnerstelle., Bei den anderen Zahlen steht die 4 an der Einerstelle.]
    altRoute: { format: numberInput, prompt: 'Wie viele Zehner hat die 54?', figure: { type: baseTenBlocks, tens: 5, ones: 4 }, answer: 5, help: [Zähle nur die Stangen.], solution: [Die 54 hat **5** Zehner und 4 Einer.] }
  - id: kleiner-oder-groesser-als-50
    difficulty: 2
    format: sorting
    prompt: Ist die Zahl kleiner oder größer als 50? Sortiere.
    figure: { type: numberLine, min: 0, max: 100, tickStep: 10, labeledValues: [0, 50, 100] }
    groups: [{ category: kleiner als 50, items: [27, 38, 49] }, { category: größer als 50, items: [72, 83, 94] }]
    help: [Schau bei jeder Zahl auf die vordere Ziffer., 'Die 50 hat 5 Zehner. Hat deine Zahl mehr oder weniger Zehner?']
    solution: ['**27, 38 und 49** haben weniger als 5 Zehner. Sie sind kleiner als 50.', '**72, 83 und 94** haben mehr als 5 Zehner. Sie sind größer als 50.']
    altRoute: { format: numberInput, prompt: 'Wie viele Zehner hat die 27?', figure: { type: baseTenBlocks, tens: 2, ones: 7 }, answer: 2, help: [Eine Stange ist ein Zehner.], solution: [Die 27 hat **2** Zehner und 7 Einer.] }
  - id: raetsel-gleiche-ziffern
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl denkt sich die Eule?
    figure: { type: text, picture: owl, isSpoken: true, text: Meine Zahl liegt zwischen 60 und 70. Sie hat genauso viele Einer wie Zehner. }
    answer: 66
    help: ['Wie viele Zehner haben alle Zahlen zwischen 60 und 70?', An der Einerstelle steht dieselbe Ziffer noch einmal.]
    solution: [Zwischen 60 und 70 haben alle Zahlen 6 Zehner., 6 Zehner und 6 Einer sind **66**.]
    altRoute: { format: numberInput, prompt: 'Wie viele Zehner hat die 61?', figure: { type: baseTenBlocks, tens: 6, ones: 1 }, answer: 6, help: [Die Stangen zeigen dir die Zehner.], solution: [Die 61 hat **6** Zehner.] }
  - id: groesste-zahl-aus-ziffern
    difficulty: 3
    format: singleChoice
    prompt: Lege zwei Karten zu einer Zahl. Welche ist die größte mögliche Zahl?
    figure: { type: wordCards, words: ['3', '8', '5'] }
    correct: 85
    wrong: [58, 83, 88]
    help: [Zehner sind mehr wert als Einer. Jede Karte gibt es nur einmal., Lege die größte Ziffer nach vorn und die zweitgrößte dahinter.]
    solution: [Die größte Ziffer ist die 8. Sie kommt an die Zehnerstelle., Von den übrigen Karten ist die 5 größer. So entsteht die **85**.]
    altRoute: { format: singleChoice, prompt: 'Was ist am meisten?', correct: 8 Zehner, wrong: [8 Einer, 5 Zehner], help: [Ein Zehner ist so viel wie zehn Einer.], solution: ['**8 Zehner** sind 80. Das ist mehr als 50 und mehr als 8.'] }
  - id: mitte-von-40-und-70
    difficulty: 3
    format: numberInput
    prompt: Welche Zahl liegt genau in der Mitte zwischen 40 und 70?
    figure: { type: numberLine, min: 40, max: 70, tickStep: 5, labeledValues: [40, 70], markers: [{ value: 55, label: '?' }] }
    answer: 55
    help: [Gehe von beiden Seiten einen Zehner nach innen., Jetzt suchst du die Mitte zwischen 50 und 60.]
    solution: [40 + 15 = 55, 70 − 15 = 55, Die **55** ist von beiden Zahlen gleich weit entfernt.]
    altRoute: { format: numberInput, prompt: 'Welche Zahl liegt genau in der Mitte zwischen 0 und 10?', figure: { type: numberLine, min: 0, max: 10, tickStep: 1, labeledValues: [0, 10] }, answer: 5, help: [Gehe mit zwei Fingern von außen nach innen.], solution: [Die Finger treffen sich bei der **5**.] }
