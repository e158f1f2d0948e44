label: Eine Kreuzung ohne Schilder. Ein Fahrrad kommt von unten, ein Auto von links.
regions:
  - { label: Auto, box: [4, 144, 74, 60] }
  - { label: Fahrrad, box: [138, 222, 68, 74] }
