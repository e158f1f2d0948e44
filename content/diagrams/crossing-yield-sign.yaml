label: Ein Fahrrad kommt von unten an ein Dreieck auf der Spitze. Ein Auto kommt von links an eine gelbe Raute.
regions:
  - { label: Auto, box: [4, 144, 74, 60] }
  - { label: Fahrrad, box: [138, 222, 68, 74] }
