label: Ein Bild mit Dingen auf einem Tisch
regions:
  - { label: Kerze, box: [14, 42, 54, 124] }
  - { label: Krug, box: [86, 52, 100, 94] }
  - { label: Apfel, box: [68, 150, 58, 58] }
  - { label: Birne, box: [180, 146, 52, 58] }
  - { label: Trauben, box: [235, 140, 56, 66] }
