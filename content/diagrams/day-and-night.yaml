label: Links steht die Sonne, rechts die Erde
regions:
  - { label: linke Erdhälfte, box: [156, 16, 63, 128] }
  - { label: rechte Erdhälfte, box: [221, 16, 63, 128] }
