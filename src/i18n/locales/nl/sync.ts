import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Synchronisatie',
  syncNow: 'Nu synchroniseren',
  statusLabel: 'Synchronisatie: %{status}',
  status: {
    local: 'Op dit apparaat',
    synced: 'Bijgewerkt',
    syncing: 'Synchroniseren',
    offline: 'Offline',
    attention: 'Actie nodig',
  },
  unsentCount: { one: '%{count} niet verzonden', other: '%{count} niet verzonden' },
  lastSynced: 'Laatst gesynchroniseerd',
  never: 'Nooit',
  waitingChanges: 'Nog te verzenden wijzigingen',
  states: {
    local: {
      title: 'Alleen op dit apparaat',
      message: 'Deze werkruimte wordt pas gesynchroniseerd als je hem naar je account uploadt.',
    },
    synced: {
      title: 'Alles is bijgewerkt',
      message: 'Je team ziet je wijzigingen zodra je ze opslaat.',
    },
    syncing: { title: 'Synchroniseren met je team', message: 'Je kunt intussen doorwerken.' },
    uploading: {
      title: 'Je werkruimte wordt geüpload',
      message:
        'Je kunt doorwerken. Na een onderbreking gaat de upload verder waar hij was gebleven.',
    },
    rejected: {
      title: 'Sommige wijzigingen zijn geweigerd',
      message:
        'Ze blijven hieronder staan tot je ze opnieuw verzendt of weggooit. De rest wordt gewoon gesynchroniseerd.',
    },
    offline: {
      title: 'Je bent offline',
      message:
        'Je wijzigingen staan op dit apparaat en worden verzonden zodra je weer online bent.',
    },
    unreachable: {
      title: 'De server is niet bereikbaar',
      message: 'Je wijzigingen staan op dit apparaat. Pinroute probeert het elke minuut opnieuw.',
    },
    signInRequired: {
      title: 'Log opnieuw in om te synchroniseren',
      message: 'Je sessie is beëindigd. Je wijzigingen staan veilig op dit apparaat tot je inlogt.',
    },
    noAccess: {
      title: 'Deze werkruimte is niet beschikbaar',
      message:
        'Je staat op de server niet als lid vermeld. Je gegevens staan veilig op dit apparaat. Vraag de eigenaar om een nieuwe uitnodiging.',
    },
    storage: {
      title: 'Updates konden niet worden opgeslagen',
      message:
        'Maak opslag vrij op dit apparaat en probeer het opnieuw. Er gaan geen wijzigingen verloren.',
    },
  },
  signIn: 'Inloggen',
  view: 'Bekijken',
  later: 'Later',
  uploadComplete: 'Je werkruimte is geüpload.',
  wiped:
    'Je hebt geen toegang meer tot ‘%{name}’. De werkruimte is daarom van dit apparaat verwijderd.',
  firstPull: {
    title: '‘%{name}’ wordt klaargezet',
    message: 'De contacten en deals van je team worden gedownload. Daarna werken ze ook offline.',
    paused: 'De download gaat verder waar hij was gebleven.',
    progress: 'Voortgang van de download',
  },
  rejections: {
    title: 'Geweigerd',
    notice: {
      one: '%{count} wijziging is geweigerd.',
      other: '%{count} wijzigingen zijn geweigerd.',
    },
    open: '%{name} openen',
    retryAll: 'Alles opnieuw',
    discard: 'Weggooien',
    discardAll: 'Alles weggooien',
    discardTitle: { one: 'Deze wijziging weggooien?', other: '%{count} wijzigingen weggooien?' },
    discardMessage: 'Wat je hebt ingevuld, staat alleen op dit apparaat en is niet terug te halen.',
    actions: { create: 'Toegevoegd', edit: 'Bewerkt', delete: 'Verwijderd', restore: 'Hersteld' },
    entities: {
      contact: 'Contact',
      deal: 'Deal',
      stage: 'Fase',
      activity: 'Activiteit',
      tag: 'Tag',
      route: 'Route',
      photo: 'Foto',
    },
    fields: {
      firstName: 'Voornaam',
      lastName: 'Achternaam',
      company: 'Bedrijf',
      address: 'Adres',
      phones: 'Telefoon',
      emails: 'E-mail',
      title: 'Titel',
      value: 'Waarde',
      probability: 'Kans',
      expectedClose: 'Verwachte sluitdatum',
      lostReason: 'Reden van verlies',
      name: 'Naam',
      defaultProbability: 'Kans',
      note: 'Notitie',
      followUpDue: 'Opvolging',
      date: 'Datum',
    },
    unknownReason: 'De server heeft deze wijziging geweigerd.',
    reasons: {
      invalid_payload:
        'Een van de waarden is niet toegestaan. Open het record om dit te verbeteren.',
      invalid_reference: 'Dit hoort bij een record dat de server niet heeft bereikt.',
      record_not_found:
        'Dit record heeft de server niet bereikt. Probeer het opnieuw om het volledig te verzenden.',
      record_purged: 'Dit record of het bijbehorende contact is definitief verwijderd.',
      owner_required: 'Alleen de eigenaar van de werkruimte kan fasen wijzigen.',
      route_owner_required: 'Alleen de eigenaar kan deze route wijzigen.',
      too_many_stages: 'De pipeline heeft al het maximale aantal fasen.',
      too_few_stages: 'De pipeline heeft minstens twee fasen nodig.',
      stage_not_empty: 'Deze fase bevat nog deals. Verplaats ze eerst.',
      body_too_large: 'Deze wijziging is te groot om te verzenden.',
    },
  },
};
