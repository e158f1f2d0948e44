label: Ein Schwimmbecken von der Seite
regions:
  - { label: linker Teil, box: [12, 32, 88, 64] }
  - { label: mittlerer Teil, box: [104, 58, 84, 68] }
  - { label: rechter Teil, box: [194, 58, 94, 104] }
