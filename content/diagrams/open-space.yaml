label: Ein Spielfeld aus vier Teilen mit sechs Dreiecken
regions:
  - { label: oben links, box: [12, 12, 136, 96] }
  - { label: oben rechts, box: [152, 12, 136, 96] }
  - { label: unten links, box: [12, 112, 136, 96] }
  - { label: unten rechts, box: [152, 112, 136, 96] }
