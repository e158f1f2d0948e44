label: Ein gemaltes Bild vom Meer
regions:
  - { label: Mond, box: [16, 10, 64, 62] }
  - { label: Boot, box: [94, 76, 86, 94] }
  - { label: Leuchtturm, box: [220, 24, 68, 120] }
  - { label: Fisch, box: [14, 156, 72, 56] }
