import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Werkruimte',
  title: 'Werkruimtes',
  switch: 'Van werkruimte wisselen',
  summary: {
    solo: 'Alleen op dit apparaat',
    owner: { one: 'Eigenaar · %{count} lid', other: 'Eigenaar · %{count} leden' },
    member: { one: 'Lid · team van %{count}', other: 'Lid · team van %{count}' },
    unsent: { one: '%{count} niet verzonden', other: '%{count} niet verzonden' },
  },
  chooser: {
    title: 'Kies een werkruimte',
    firstTitle: 'Aan de slag',
    explanation: 'Een werkruimte bevat de contacten, deals en routes die je met je team deelt.',
    yours: 'Je werkruimtes',
    add: 'Werkruimte toevoegen',
    offline:
      'Je bent offline. Je kunt de werkruimtes op dit apparaat openen, maar er geen toevoegen.',
  },
  fields: {
    name: 'Naam van de werkruimte',
    currency: 'Standaardvaluta',
    currencyHint: 'Voor nieuwe deals',
    setByOwner: 'Ingesteld door de eigenaar',
  },
  create: { action: 'Werkruimte maken', hint: 'Begin leeg en nodig je team uit', submit: 'Maken' },
  join: {
    action: 'Lid worden van een team',
    hint: 'Gebruik de code uit je uitnodigingsmail',
    explanation: 'Je wordt lid als %{email}. Het team ziet je naam en e-mailadres.',
    code: 'Uitnodigingscode',
    submit: 'Lid worden',
    done: 'Je bent nu lid van ‘%{workspace}’',
  },
  upload: {
    action: '‘%{workspace}’ uploaden',
    hint: 'Synchroniseer je apparaten en nodig je team uit',
    title: '‘%{workspace}’ uploaden?',
    message:
      'De contacten, deals, activiteiten en routes worden op de server opgeslagen en horen bij %{email}. Daarna moet je ingelogd zijn om de werkruimte te openen.',
    confirm: 'Uploaden',
  },
  settings: {
    title: 'Werkruimte beheren',
    hint: 'Naam en team',
    general: 'Algemeen',
    name: 'Naam',
    rename: 'Naam van werkruimte wijzigen',
    saved: 'Werkruimte opgeslagen',
    team: 'Team',
    offline: 'Je bent offline. Om de werkruimte en het team te wijzigen is een verbinding nodig.',
  },
  members: {
    title: 'Leden',
    owner: 'Eigenaar',
    actions: 'Acties voor %{name}',
    remove: 'Uit werkruimte verwijderen',
    removeTitle: '%{name} verwijderen?',
    removeWarning:
      'Deze persoon verliest direct de toegang. De werkruimte wordt van diens apparaten gewist, inclusief niet-verzonden wijzigingen.',
    reassignTo: 'Records overdragen aan',
    removed: '%{name} is verwijderd',
  },
  transfer: {
    action: 'Eigenaar maken',
    title: '%{name} eigenaar maken?',
    message: 'Je blijft lid, maar kunt de fasen, het team en de instellingen niet meer wijzigen.',
    done: '%{name} is nu de eigenaar',
  },
  invites: {
    title: 'Uitnodigingen',
    add: 'Collega uitnodigen',
    explanation:
      'Je collega krijgt een e-mail met een link en een eenmalige code die 7 dagen geldig is. Leden kunnen alle records zien en bewerken.',
    submit: 'Uitnodigen',
    sent: 'Uitnodiging verstuurd naar %{email}',
    resend: 'Opnieuw uitnodigen',
    revoke: 'Uitnodiging intrekken',
    revoked: 'Uitnodiging voor %{email} ingetrokken',
    status: {
      open: 'Uitgenodigd · geldig tot %{date}',
      expired: 'Verlopen · verstuur opnieuw',
      undelivered: 'Niet bezorgd · controleer het adres',
    },
  },
  leave: {
    action: 'Werkruimte verlaten',
    title: '‘%{workspace}’ verlaten?',
    message:
      'Je records gaan naar de eigenaar en de werkruimte wordt van je apparaten gewist. Om terug te komen heb je een nieuwe uitnodiging nodig.',
    unsentMessage: {
      one: '%{count} wijziging is niet verzonden en gaat verloren. Je records gaan naar de eigenaar en de werkruimte wordt van je apparaten gewist.',
      other:
        '%{count} wijzigingen zijn niet verzonden en gaan verloren. Je records gaan naar de eigenaar en de werkruimte wordt van je apparaten gewist.',
    },
    confirm: 'Verlaten',
    done: 'Je hebt ‘%{workspace}’ verlaten',
  },
  deletion: {
    action: 'Werkruimte verwijderen',
    warning:
      'Alle contacten, deals, activiteiten en routes worden voor alle leden verwijderd. Dit kan niet ongedaan worden gemaakt.',
    soloWarning:
      'Alle contacten, deals, activiteiten en routes worden verwijderd. Ze staan alleen op dit apparaat, dus dit kan niet ongedaan worden gemaakt.',
    nameHint: 'Typ ‘%{workspace}’ om te bevestigen.',
    done: '‘%{workspace}’ is verwijderd',
  },
};
