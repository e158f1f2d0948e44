# The competence areas that a topic may name. docs/curriculum.md gives their sources.
mathematics:
  - Zahl und Operation
  - Größen und Messen
  - Muster, Strukturen und funktionaler Zusammenhang
  - Raum und Form
  - Daten und Zufall
german:
  - Sprechen und Zuhören
  - Schreiben
  - Lesen
  - Sich mit Texten und anderen Medien auseinandersetzen
  - Sprache und Sprachgebrauch untersuchen
generalStudies:
  - Sozialwissenschaftliche Perspektive
  - Naturwissenschaftliche Perspektive
  - Geographische Perspektive
  - Historische Perspektive
  - Technische Perspektive
english:
  - Kommunikative Kompetenz
  - Wortschatz und Redemittel
  - Interkulturelle Kompetenz
music:
  - Musik machen und gestalten
  - Musik hören und verstehen
  - Musik umsetzen und darstellen
art:
  - Wahrnehmen
  - Gestalten
  - Reflektieren
physicalEducation:
  - Körper und Gesundheit
  - Spielen und Fairness
  - Laufen, Springen, Werfen
  - Turnen und Tanzen
  - Schwimmen, Rollen und Gleiten
religionEthics:
  - Ich und mein Leben
  - Zusammenleben
  - Religionen und Kulturen
  - Verantwortung für die Welt
