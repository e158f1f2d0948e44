label: Ein Kind mit Schutzausrüstung auf Inlineskates
regions:
  - { label: Helm, box: [114, 4, 72, 56] }
  - label: Ellbogenschoner
    box: [60, 98, 56, 56]
    outline: M60 98L116 98L116 154L60 154ZM184 98L240 98L240 154L184 154Z
  - label: Handgelenkschoner
    box: [38, 158, 56, 56]
    outline: M38 158L94 158L94 214L38 214ZM206 158L262 158L262 214L206 214Z
  - { label: Knieschoner, box: [102, 207, 96, 56] }
  - { label: Inlineskates, box: [82, 270, 136, 56] }
