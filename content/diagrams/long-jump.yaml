label: Eine Weitsprunganlage von oben
regions:
  - { label: Anlaufbahn, box: [8, 36, 116, 58] }
  - { label: Absprungbalken, box: [128, 36, 56, 58] }
  - { label: Sandgrube, box: [187, 26, 105, 78] }
