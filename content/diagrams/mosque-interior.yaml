label: Eine Moschee von innen
regions:
  - { label: Leuchter, box: [12, 22, 76, 68] }
  - { label: Gebetsnische, box: [102, 30, 92, 128] }
  - { label: Kanzel, box: [202, 20, 90, 138] }
  - { label: Teppich, box: [4, 160, 292, 58] }
