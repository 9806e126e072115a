import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Account',
  signedOut: {
    title: 'Inloggen of account maken',
    subtitle: 'Deel met een team en synchroniseer je apparaten',
  },
  offline: 'Je bent offline. Hiervoor is een verbinding nodig.',
  changesOffline: 'Je bent offline. Om je account te wijzigen is een verbinding nodig.',
  editName: 'Naam wijzigen',
  nameHint: 'Je team ziet deze naam bij je records en activiteiten.',
  nameSaved: 'Naam opgeslagen',
  password: {
    action: 'Wachtwoord wijzigen',
    explanation: 'Op je andere apparaten moet je daarna opnieuw inloggen.',
    changed: 'Wachtwoord gewijzigd',
  },
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen?',
    message: 'Je gedeelde werkruimtes zijn op dit apparaat verborgen tot je weer inlogt.',
    unsentTitle: 'Uitloggen met niet-verzonden wijzigingen?',
    unsentMessage: {
      one: '%{count} wijziging heeft je team nog niet bereikt. Die blijft op dit apparaat en wordt pas verzonden als je hier weer inlogt.',
      other:
        '%{count} wijzigingen hebben je team nog niet bereikt. Ze blijven op dit apparaat en worden pas verzonden als je hier weer inlogt.',
    },
  },
  deletion: {
    action: 'Account verwijderen',
    warning:
      'Je account en alle werkruimtes waarvan je het enige lid bent, worden definitief verwijderd.',
    explanation:
      'In andere werkruimtes gaan je records naar de eigenaar. Een werkruimte die alleen op dit apparaat staat, blijft bestaan.',
    done: 'Account verwijderd',
  },
};
