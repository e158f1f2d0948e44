label: Eine Burg
regions:
  - { label: Turm, box: [22, 10, 70, 170] }
  - { label: Zinnen, box: [102, 66, 176, 52] }
  - { label: Tor, box: [146, 126, 60, 58] }
  - { label: Wassergraben, box: [6, 188, 130, 50] }
