label: Ein Spielfeld mit vier Kreisen und zwei Dreiecken. Der linke Kreis hat den Ball.
regions:
  - { label: Kreis oben, box: [162, 14, 56, 56] }
  - { label: Kreis rechts, box: [222, 82, 56, 56] }
  - { label: Kreis unten, box: [152, 152, 56, 56] }
