label: Ein großes blaues Zahnrad dreht sich im Uhrzeigersinn und greift in ein kleines
regions:
  - { label: großes Zahnrad, box: [30, 8, 154, 164] }
  - { label: kleines Zahnrad, box: [186, 44, 84, 92] }
