label: Ein Webrahmen
regions:
  - { label: gespannte Fäden, box: [70, 28, 160, 60] }
  - { label: Schiffchen, box: [80, 92, 140, 50] }
  - { label: rotes Gewebe, box: [68, 148, 164, 64] }
  - { label: Rahmen, box: [12, 20, 52, 200] }
