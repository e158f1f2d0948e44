export const about = {
  privacy: {
    title: 'Was wir speichern',
    summary: 'Keine Namen, keine Fotos, keine Aufnahmen. Nur den Lernstand.',
    never: {
      title: 'Niemals',
      text: 'Namen, Fotos, Tonaufnahmen, Standorte oder frei geschriebene Texte Ihres Kindes. Die App hat keinen Zugriff auf Kamera oder Mikrofon.',
    },
    device: {
      title: 'Auf diesem Gerät',
      text: 'Tiername, Klassenstufe und Einstellungen jedes Profils. Dazu, welche Aufgabe wann und mit wie viel Hilfe gelöst wurde. Ohne Konto verlassen diese Daten das Gerät nicht.',
    },
    server: {
      title: 'Mit Konto',
      text: 'Dieselben Daten liegen auch auf unserem Server. E-Mail-Adresse und Passwort speichern wir nur als Prüfwert, aus dem sie sich nicht zurücklesen lassen.',
    },
    teacher: {
      title: 'In einer Klasse',
      text: 'Die Lehrkraft sieht den Tiernamen und ob ihre Aufgaben erledigt sind. Wie gut es lief, sieht sie nur für die ganze Klasse. Freies Üben bleibt privat.',
    },
    ads: {
      title: 'Kein Tracking',
      text: 'Es gibt keine Werbe-ID und keine Analysedienste. Werbung in der kostenlosen Version ist kindgerecht, nicht personalisiert und nie in einer Aufgabe.',
    },
    control: {
      title: 'Sie entscheiden',
      text: 'Unter „Konto“ können Sie jederzeit alles löschen und die Daten Ihres Kontos exportieren.',
    },
  },
  credits: {
    title: 'Über die App',
    version: 'Version {{version}}',
    exercises: {
      title: 'Aufgaben',
      text: 'Von KI-Modellen nach den Bildungsstandards geschrieben und von KI-Modellen geprüft. Kein amtlich zugelassenes Lehrmittel.',
    },
    fonts: {
      title: 'Schriften',
      text: 'Atkinson Hyperlegible (Braille Institute of America) und Andika (SIL International), SIL Open Font License 1.1',
    },
    pictures: {
      title: 'Bilder und Symbole',
      text: 'Fluent Emoji (Microsoft) und Ionicons (Ionic), MIT-Lizenz',
    },
    map: {
      title: 'Deutschlandkarte',
      text: 'MapSVG und Victor Cazanave (svg-maps), CC BY 4.0, vereinfacht und eingefärbt',
    },
    sounds: {
      title: 'Instrumente',
      text: 'FluidR3Mono (Frank Wen, Michael Cowgill, Ethan Winer, Michael Schorsch), MIT-Lizenz',
    },
    voice: { title: 'Vorlesestimme', text: 'SVOX Pico (SVOX AG), Apache-Lizenz 2.0' },
  },
};
