label: Eine Kreuzung ohne Schilder. Ein Fahrrad will links abbiegen. Ein Auto kommt ihm geradeaus entgegen.
regions:
  - { label: Auto, box: [96, 4, 60, 74] }
  - { label: Fahrrad, box: [138, 222, 68, 74] }
