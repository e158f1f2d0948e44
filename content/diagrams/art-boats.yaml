label: Drei Boote auf dem Meer
regions:
  - { label: linkes Boot, box: [26, 100, 100, 108] }
  - { label: mittleres Boot, box: [148, 50, 56, 56] }
  - { label: rechtes Boot, box: [212, 92, 66, 66] }
