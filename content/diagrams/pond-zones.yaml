label: Ein Teich von der Seite, vom flachen Ufer bis ins tiefe Wasser
regions:
  - { label: Röhricht, box: [6, 16, 92, 112] }
  - { label: Schwimmblattzone, box: [102, 68, 96, 90] }
  - { label: Tauchblattzone, box: [206, 106, 88, 82] }
