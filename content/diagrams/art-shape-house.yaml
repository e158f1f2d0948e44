label: Ein Bild aus vier Formen
regions:
  - { label: Sonne, box: [14, 14, 64, 64] }
  - { label: Dach, box: [88, 38, 120, 70] }
  - { label: Hauswand, box: [100, 112, 96, 94] }
  - { label: Turm, box: [218, 96, 56, 110] }
