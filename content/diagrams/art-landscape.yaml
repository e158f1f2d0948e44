label: Eine Landschaft
regions:
  - { label: Berge, box: [104, 22, 96, 76] }
  - { label: Haus, box: [120, 102, 62, 56] }
  - { label: großes Schaf, box: [26, 170, 84, 62] }
  - { label: Laubbaum, box: [202, 104, 92, 126] }
