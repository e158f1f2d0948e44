label: Die Stockwerke der Wiese
regions:
  - { label: Blütenschicht, box: [2, 4, 296, 68] }
  - { label: Blattschicht, box: [2, 76, 296, 78] }
  - { label: Bodenschicht, box: [2, 158, 296, 54] }
  - { label: Wurzelschicht, box: [2, 215, 296, 62] }
