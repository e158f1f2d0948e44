label: Ein Dreieck mit Ball, rechts ein Tor und drei freie Plätze
regions:
  - { label: Platz links, box: [18, 82, 56, 56] }
  - { label: Platz rechts, box: [182, 82, 56, 56] }
  - { label: Platz unten, box: [102, 152, 56, 56] }
