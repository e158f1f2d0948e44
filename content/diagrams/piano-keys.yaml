label: Sechs weiße Klaviertasten. Nur zwischen der dritten und der vierten liegt keine schwarze Taste.
regions:
  - { label: c, box: [0, 88, 50, 62] }
  - { label: d, box: [50, 88, 50, 62] }
  - { label: e, box: [100, 88, 50, 62] }
  - { label: f, box: [150, 88, 50, 62] }
  - { label: g, box: [200, 88, 50, 62] }
  - { label: a, box: [250, 88, 50, 62] }
