label: Ein Backenzahn im Kiefer
regions:
  - { label: Zahnkrone, box: [54, 10, 192, 104] }
  - { label: Zahnhals, box: [66, 116, 168, 54] }
  - { label: Zahnwurzel, box: [80, 172, 140, 118] }
