label: Ein griechischer Tempel
regions:
  - { label: Giebel, box: [30, 12, 240, 58] }
  - { label: Säulen, box: [36, 84, 228, 90] }
  - { label: Stufen, box: [14, 176, 272, 50] }
