label: Eine Kreuzung ohne Schilder. Ein Lastwagen kommt von links, ein Fahrrad von unten, ein Auto von rechts.
regions:
  - { label: Lastwagen, box: [2, 144, 76, 60] }
  - { label: Fahrrad, box: [138, 222, 68, 74] }
  - { label: Auto, box: [222, 96, 74, 60] }
