label: Ein gemalter Garten
regions:
  - { label: Sonne, box: [10, 10, 64, 64] }
  - { label: Wolke, box: [122, 8, 78, 54] }
  - { label: Haus, box: [90, 66, 82, 86] }
  - { label: Baum, box: [202, 40, 90, 112] }
  - { label: Ente, box: [184, 158, 106, 56] }
  - { label: Blumen, box: [10, 156, 94, 58] }
