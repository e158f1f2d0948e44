label: Ein Stromkreis mit offenem Schalter
regions:
  - { label: Lampe, box: [104, 10, 84, 100] }
  - { label: Kabel, box: [8, 110, 56, 84] }
  - { label: Schalter, box: [216, 108, 76, 84] }
  - { label: Batterie, box: [94, 188, 108, 56] }
