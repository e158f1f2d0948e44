label: Eine Synagoge von innen
regions:
  - { label: Davidstern, box: [13, 19, 74, 74] }
  - { label: Ewiges Licht, box: [118, 2, 64, 60] }
  - { label: Toraschrein, box: [102, 68, 96, 130] }
  - { label: Lesepult, box: [10, 130, 80, 78] }
  - { label: Leuchter, box: [210, 112, 80, 96] }
