import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Doublons',
  rowTitle: 'Rechercher les doublons',
  rowSubtitle: 'Vérifiez et fusionnez les contacts en double',
  count: { one: '%{count} doublon possible', other: '%{count} doublons possibles' },
  emptyTitle: 'Aucun doublon trouvé',
  emptyMessage: 'Les contacts sont comparés par e-mail, téléphone, nom, société et adresse.',
  reasons: {
    email: 'Même e-mail',
    phone: 'Même téléphone',
    company: 'Même nom et même société',
    address: 'Même nom et même adresse',
    name: 'Même nom',
  },
  review: 'Vérifier',
  dismiss: 'Garder les deux',
  dismissed: 'Les deux contacts sont conservés',
  merge: {
    title: 'Fusionner les contacts',
    conflict: 'Ces informations diffèrent. Choisissez celles à conserver.',
    name: 'Nom',
    result: 'Après la fusion',
    records:
      'Les affaires, activités, étiquettes et arrêts de tournée des deux contacts sont conservés.',
    teammateRoutes: {
      one: '%{count} tournée d’un collègue perd cet arrêt, car vous ne pouvez modifier que vos propres tournées.',
      other:
        '%{count} tournées de collègues perdent cet arrêt, car vous ne pouvez modifier que vos propres tournées.',
    },
    confirm: 'Fusionner',
    done: 'Contacts fusionnés',
    notFound: 'L’un de ces contacts a été supprimé',
  },
};
