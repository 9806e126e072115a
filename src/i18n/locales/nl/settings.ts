import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Weergave', data: 'Je gegevens' },
  language: { title: 'Taal', device: 'Taal van apparaat' },
  appearance: { title: 'Thema', system: 'Auto', light: 'Licht', dark: 'Donker' },
  units: { title: 'Afstanden', km: 'Kilometers', mi: 'Mijlen' },
  deleted: {
    title: 'Onlangs verwijderd',
    subtitle: '30 dagen bewaard, daarna gewist',
    contact: 'Met alle deals en activiteiten',
    route: 'Route',
    remainingDays: { one: 'Nog %{count} dag', other: 'Nog %{count} dagen' },
    restore: 'Herstellen',
    restored: 'Hersteld',
    emptyTitle: 'Niets om te herstellen',
    emptyMessage:
      'Contacten, deals, activiteiten en routes die je verwijdert, blijven hier 30 dagen staan.',
  },
  about: {
    title: 'Info en privacy',
    version: 'Versie %{version}',
    dataFlowsTitle: 'Wat dit apparaat verlaat',
    addresses: {
      title: 'Adressen',
      description:
        'Gaan zonder namen naar je Pinroute-server om pins te plaatsen. De server bewaart ze niet.',
    },
    routes: {
      title: 'Routestops',
      description:
        'Om de route te plannen worden coördinaten en tijden verzonden, ook je locatie als de route daar begint. Ze worden niet bewaard.',
    },
    sync: {
      title: 'Gedeelde werkruimtes',
      description:
        'Na het inloggen staan je account en de gedeelde werkruimtes op de server. Een offline werkruimte blijft hier tot je hem uploadt.',
    },
    map: {
      title: 'Kaartbeelden',
      description: 'Google Maps laadt het gebied dat je bekijkt en ontvangt geen van je records.',
    },
    nothingElse: {
      title: 'Verder niets',
      description:
        'Pinroute heeft geen gebruiksanalyse, crashrapporten of advertenties. De assistent en de bestandsimport werken op dit apparaat.',
    },
    credits: 'Bronnen',
    openStreetMap: {
      title: '© OpenStreetMap-bijdragers',
      description:
        'Adressen zoeken en routes gebruiken gegevens van OpenStreetMap onder de Open Database License.',
    },
  },
};
