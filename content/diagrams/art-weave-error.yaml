label: Ein Gewebe aus Papierstreifen
regions:
  - { label: obere Reihe, box: [10, 35, 280, 50] }
  - { label: mittlere Reihe, box: [10, 85, 280, 50] }
  - { label: untere Reihe, box: [10, 135, 280, 50] }
