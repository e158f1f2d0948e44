label: Ein verkehrssicheres Fahrrad
regions:
  - { label: Klingel, box: [152, 10, 52, 52] }
  - { label: Bremse, box: [210, 14, 62, 48] }
  - { label: Scheinwerfer, box: [206, 62, 66, 48] }
  - { label: Frontreflektor, box: [216, 110, 56, 48] }
  - { label: Rücklicht, box: [0, 88, 54, 48] }
  - { label: Rückstrahler, box: [0, 136, 48, 48] }
  - { label: Pedalreflektor, box: [128, 194, 50, 50] }
  - { label: Speichenreflektor, box: [182, 164, 96, 54] }
  - { label: Sattel, box: [80, 58, 62, 50] }
