import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Affichage', data: 'Vos données' },
  language: { title: 'Langue', device: 'Langue de l’appareil' },
  appearance: { title: 'Apparence', system: 'Auto', light: 'Clair', dark: 'Sombre' },
  units: { title: 'Distances', km: 'Kilomètres', mi: 'Miles' },
  deleted: {
    title: 'Suppressions récentes',
    subtitle: 'Éléments conservés 30 jours, puis effacés',
    contact: 'Avec toutes ses affaires et activités',
    route: 'Tournée',
    remainingDays: { one: 'Encore %{count} jour', other: 'Encore %{count} jours' },
    restore: 'Restaurer',
    restored: 'Élément restauré',
    emptyTitle: 'Rien à restaurer',
    emptyMessage:
      'Les contacts, affaires, activités et tournées que vous supprimez restent ici pendant 30 jours.',
  },
  about: {
    title: 'À propos et confidentialité',
    version: 'Version %{version}',
    dataFlowsTitle: 'Ce qui quitte cet appareil',
    addresses: {
      title: 'Adresses',
      description:
        'Envoyées sans les noms à votre serveur Pinroute pour placer les repères. Il ne les conserve pas.',
    },
    routes: {
      title: 'Arrêts des tournées',
      description:
        'Les coordonnées et les horaires, y compris votre position si la tournée en part, sont envoyés pour calculer l’itinéraire. Ils ne sont pas conservés.',
    },
    sync: {
      title: 'Espaces de travail partagés',
      description:
        'Après connexion, votre compte et ses espaces de travail partagés sont stockés sur le serveur. Un espace hors ligne reste ici jusqu’à sa mise en ligne.',
    },
    map: {
      title: 'Fonds de carte',
      description:
        'Google Maps charge la zone que vous consultez et ne reçoit aucune de vos fiches.',
    },
    nothingElse: {
      title: 'Rien d’autre',
      description:
        'Pinroute n’a ni mesure d’audience, ni rapports de plantage, ni publicité. L’assistant et l’import de fichiers fonctionnent sur cet appareil.',
    },
    credits: 'Crédits',
    openStreetMap: {
      title: '© les contributeurs d’OpenStreetMap',
      description:
        'La recherche d’adresses et les tournées utilisent les données d’OpenStreetMap, sous Open Database License.',
    },
  },
};
