label: Eine Straße mit Häusern und Bäumen
regions:
  - { label: Ende der Straße, box: [122, 72, 56, 56] }
  - { label: rotes Haus, box: [6, 30, 54, 140] }
  - { label: großer Baum, box: [230, 116, 64, 92] }
  - { label: Wolke, box: [204, 12, 66, 54] }
  - { label: Anfang der Straße, box: [90, 162, 120, 54] }
