label: Eine blühende Pflanze
regions:
  - { label: Blüte, box: [90, 6, 100, 96] }
  - { label: Knospe, box: [198, 58, 60, 66] }
  - { label: Blatt, box: [22, 104, 108, 60] }
  - { label: Stängel, box: [112, 168, 56, 58] }
  - { label: Wurzel, box: [66, 232, 148, 66] }
