label: Vier verschieden lange Klangstäbe
regions:
  - { label: längster Stab, box: [18, 6, 60, 168] }
  - { label: langer Stab, box: [86, 21, 60, 138] }
  - { label: kurzer Stab, box: [154, 36, 60, 108] }
  - { label: kürzester Stab, box: [222, 51, 60, 78] }
