label: Eine Kreuzung ohne Schilder. Ein Fahrrad kommt von unten, ein Auto von rechts.
regions:
  - { label: Fahrrad, box: [138, 222, 68, 74] }
  - { label: Auto, box: [222, 96, 74, 60] }
