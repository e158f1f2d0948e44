label: Ein Bild aus einem Comic
regions:
  - { label: Erzählkasten, box: [4, 4, 104, 48] }
  - { label: Sprechblase, box: [16, 56, 102, 58] }
  - { label: Geräuschwort, box: [104, 116, 96, 84] }
  - { label: Denkblase, box: [194, 52, 96, 66] }
