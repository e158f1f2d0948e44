label: Ein Bild aus vier Linien
regions:
  - { label: Sonne, box: [14, 12, 74, 74] }
  - { label: Berge, box: [104, 16, 182, 88] }
  - { label: Ufer, box: [14, 107, 272, 50] }
  - { label: Wasser, box: [14, 160, 272, 52] }
