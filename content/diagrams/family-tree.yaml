label: Linas Stammbaum
regions:
  - { label: Inge, box: [23, 13, 64, 64] }
  - { label: Karl, box: [113, 13, 64, 64] }
  - { label: Jan, box: [18, 113, 64, 64] }
  - { label: Anna, box: [118, 113, 64, 64] }
  - { label: Sami, box: [218, 113, 64, 64] }
  - { label: Lina, box: [123, 214, 64, 64] }
  - { label: Emil, box: [213, 214, 64, 64] }
