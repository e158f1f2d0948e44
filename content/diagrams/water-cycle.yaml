label: Der Kreislauf des Wassers
regions:
  - { label: Sonne, box: [6, 6, 70, 70] }
  - { label: Wolke, box: [160, 6, 128, 62] }
  - { label: Verdunstung, box: [14, 92, 92, 80] }
  - { label: Niederschlag, box: [176, 70, 104, 54] }
  - { label: Fluss, box: [124, 150, 124, 60] }
  - { label: Meer, box: [2, 186, 98, 78] }
  - { label: Grundwasser, box: [130, 226, 166, 50] }
