label: Ein Apfelbaum
regions:
  - { label: Krone, box: [30, 6, 214, 118] }
  - { label: Ast, box: [168, 128, 62, 56] }
  - { label: Frucht, box: [232, 150, 60, 60] }
  - { label: Stamm, box: [106, 140, 60, 90] }
  - { label: Wurzel, box: [40, 236, 196, 62] }
