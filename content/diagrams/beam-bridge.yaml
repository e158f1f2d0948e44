label: Eine Balkenbrücke über einen Fluss
regions:
  - { label: Fahrbahn, box: [14, 14, 272, 52] }
  - { label: Pfeiler, box: [122, 70, 56, 98] }
  - { label: Ufer, box: [2, 76, 62, 90] }
