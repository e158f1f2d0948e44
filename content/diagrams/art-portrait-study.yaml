label: Das Bild einer Person
regions:
  - { label: Krone, box: [100, 10, 100, 60] }
  - { label: Augen, box: [108, 84, 84, 48] }
  - { label: Mund, box: [116, 136, 68, 48] }
  - { label: Kette, box: [116, 192, 68, 54] }
  - { label: Fenster, box: [224, 32, 62, 84] }
