label: Eine Kugel in der Sonne
regions:
  - { label: Kugel oben links, box: [94, 56, 58, 58] }
  - { label: Kugel unten rechts, box: [153, 112, 54, 56] }
  - { label: Boden rechts, box: [210, 138, 80, 54] }
