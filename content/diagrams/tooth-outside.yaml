label: Ein Backenzahn im Kiefer
regions:
  - { label: Zahnkrone, box: [54, 10, 192, 116] }
  - { label: Zahnhals, box: [66, 126, 168, 48] }
  - { label: Zahnwurzel, box: [80, 174, 140, 116] }
