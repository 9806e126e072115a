import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Anzeige', data: 'Ihre Daten' },
  language: { title: 'Sprache', device: 'Gerätesprache' },
  appearance: { title: 'Darstellung', system: 'Auto', light: 'Hell', dark: 'Dunkel' },
  units: { title: 'Entfernungen', km: 'Kilometer', mi: 'Meilen' },
  deleted: {
    title: 'Zuletzt gelöscht',
    subtitle: 'Wird nach 30 Tagen endgültig gelöscht',
    contact: 'Mit allen Deals und Aktivitäten',
    route: 'Route',
    remainingDays: { one: 'Noch %{count} Tag', other: 'Noch %{count} Tage' },
    restore: 'Wiederherstellen',
    restored: 'Wiederhergestellt',
    emptyTitle: 'Nichts wiederherzustellen',
    emptyMessage:
      'Gelöschte Kontakte, Deals, Aktivitäten und Routen bleiben hier 30 Tage lang erhalten.',
  },
  about: {
    title: 'Info und Datenschutz',
    version: 'Version %{version}',
    dataFlowsTitle: 'Was dieses Gerät verlässt',
    addresses: {
      title: 'Adressen',
      description:
        'Gehen ohne Namen an Ihren Pinroute-Server, um Pins zu setzen. Er speichert sie nicht.',
    },
    routes: {
      title: 'Routenstopps',
      description:
        'Für die Planung werden Koordinaten und Zeiten gesendet, auch Ihr Standort, wenn die Route dort beginnt. Sie werden nicht gespeichert.',
    },
    sync: {
      title: 'Geteilte Arbeitsbereiche',
      description:
        'Nach der Anmeldung liegen Ihr Konto und seine geteilten Arbeitsbereiche auf dem Server. Ein reiner Offline-Arbeitsbereich bleibt hier, bis Sie ihn hochladen.',
    },
    map: {
      title: 'Kartenbilder',
      description:
        'Google Maps lädt den Ausschnitt, den Sie ansehen, und erhält keinen Ihrer Einträge.',
    },
    nothingElse: {
      title: 'Sonst nichts',
      description:
        'Pinroute enthält keine Nutzungsanalyse, Absturzberichte oder Werbung. Assistent und Dateiimport laufen auf diesem Gerät.',
    },
    credits: 'Quellen',
    openStreetMap: {
      title: '© OpenStreetMap-Mitwirkende',
      description:
        'Adresssuche und Routen nutzen Daten von OpenStreetMap unter der Open Database License.',
    },
  },
};
