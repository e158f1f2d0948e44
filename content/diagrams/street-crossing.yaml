label: Eine Straße von oben
regions:
  - { label: Haltestelle, box: [92, 6, 116, 66] }
  - { label: Ampel, box: [232, 4, 60, 72] }
  - { label: Zebrastreifen, box: [8, 78, 68, 116] }
  - { label: Fahrbahn, box: [86, 80, 142, 62] }
  - { label: parkende Autos, box: [92, 146, 136, 50] }
  - { label: Radweg, box: [2, 198, 296, 48] }
  - { label: Gehweg, box: [2, 248, 296, 50] }
