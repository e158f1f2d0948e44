label: Die unteren Milchzähne von oben
regions:
  - { label: Backenzähne links, box: [26, 30, 60, 96] }
  - { label: Backenzähne rechts, box: [214, 30, 60, 96] }
  - { label: Eckzahn links, box: [48, 127, 50, 50] }
  - { label: Eckzahn rechts, box: [202, 127, 50, 50] }
  - { label: Schneidezähne, box: [99, 160, 102, 56] }
