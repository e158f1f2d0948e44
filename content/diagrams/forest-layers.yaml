label: Die Stockwerke des Waldes
regions:
  - { label: Baumschicht, box: [2, 2, 296, 110] }
  - { label: Strauchschicht, box: [2, 114, 296, 68] }
  - { label: Krautschicht, box: [2, 184, 296, 52] }
  - { label: Moosschicht, box: [2, 238, 296, 48] }
  - { label: Wurzelschicht, box: [2, 288, 296, 50] }
