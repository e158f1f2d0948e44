label: Ein Stadtplan, Norden ist oben
regions:
  - { label: Wald, box: [8, 38, 88, 88] }
  - { label: Bahnhof, box: [106, 38, 88, 88] }
  - { label: Krankenhaus, box: [204, 38, 88, 88] }
  - { label: Schule, box: [8, 136, 88, 88] }
  - { label: Marktplatz, box: [106, 136, 88, 88] }
  - { label: Kirche, box: [204, 136, 88, 88] }
  - { label: See, box: [8, 234, 88, 88] }
  - { label: Spielplatz, box: [106, 234, 88, 88] }
  - { label: Sportplatz, box: [204, 234, 88, 88] }
