label: Eine Kirche von innen
regions:
  - { label: Orgel, box: [10, 16, 84, 88] }
  - { label: Kreuz, box: [116, 16, 68, 88] }
  - { label: Fenster, box: [215, 12, 68, 92] }
  - { label: Taufbecken, box: [12, 132, 76, 76] }
  - { label: Altar, box: [102, 110, 96, 96] }
  - { label: Bank, box: [208, 138, 86, 72] }
