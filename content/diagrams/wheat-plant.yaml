label: Eine Weizenpflanze
regions:
  - { label: Ähre, box: [120, 4, 60, 82] }
  - { label: Halm, box: [120, 92, 56, 122] }
  - { label: Blatt, box: [180, 132, 82, 56] }
  - { label: Wurzel, box: [100, 220, 100, 56] }
