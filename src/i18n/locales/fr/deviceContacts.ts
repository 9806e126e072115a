import type { Catalog } from '../../messages';

export const deviceContacts: Catalog['deviceContacts'] = {
  title: 'Contacts de l’appareil',
  rowTitle: 'Importer depuis cet appareil',
  rowSubtitle: 'Choisissez dans votre carnet d’adresses',
  fields: {
    firstName: 'Prénom',
    lastName: 'Nom',
    company: 'Société',
    phones: 'Téléphone',
    emails: 'E-mail',
    address: 'Adresse',
  },
  intro: {
    title: 'Utilisez votre carnet d’adresses',
    message: 'Pinroute a besoin de votre autorisation pour lire les contacts de cet appareil.',
    selectionTitle: 'Vous choisissez qui importer',
    selectionMessage: 'Seuls les contacts que vous sélectionnez sont copiés.',
    safetyTitle: 'Votre carnet d’adresses reste intact',
    safetyMessage: 'Rien n’y change tant que vous n’y recopiez pas vos modifications.',
    separationTitle: 'Vos données commerciales restent dans Pinroute',
    separationMessage:
      'Les étiquettes, affaires et activités ne vont jamais dans votre carnet d’adresses.',
  },
  denied: {
    title: 'L’accès aux contacts est désactivé',
    message:
      'Pinroute a besoin de cet accès pour importer des contacts et recopier vos modifications. Vous pouvez l’autoriser dans les réglages du système.',
  },
  limited: {
    message: 'Pinroute ne voit que les contacts que vous avez partagés avec l’app.',
    chooseMore: 'Choisir des contacts',
  },
  list: {
    emptyTitle: 'Aucun contact à importer',
    emptyMessage: 'Pinroute ne trouve aucun contact avec un nom ou une société sur cet appareil.',
    deselectAll: 'Tout désélectionner',
    alreadyImported: 'Déjà importé',
  },
  options: {
    title: { one: 'Importer %{count} contact', other: 'Importer %{count} contacts' },
    masterTitle: 'Pinroute fait foi pour',
    masterMessage:
      'Si vous réimportez un contact, ces champs gardent leur valeur dans Pinroute. Les autres sont actualisés depuis l’appareil.',
    teamNotice:
      'Tous les membres de l’espace « %{workspace} » verront les contacts que vous importez.',
    confirm: 'Importer',
  },
  progress: 'Import des contacts…',
  summary: {
    title: 'Import terminé',
    message: 'Votre carnet d’adresses n’a pas été modifié.',
    createdCount: 'Nouveaux contacts',
    matchedCount: 'Associés à des contacts existants',
    refreshedCount: 'Actualisés depuis l’appareil',
    unchangedCount: 'Inchangés',
    showContacts: 'Voir les contacts',
    showMap: 'Voir la carte',
  },
  writeBack: {
    title: 'Recopier sur l’appareil',
    action: 'Recopier',
    pending:
      'Certaines modifications de ce contact ne sont pas encore dans votre carnet d’adresses.',
    preview:
      'Seules ces valeurs changent dans votre carnet d’adresses. Tout le reste est conservé.',
    added: 'Ajouté',
    removed: 'Retiré',
    changed: 'Modifié',
    oldValue: 'Ancienne valeur : %{value}',
    newValue: 'Nouvelle valeur : %{value}',
    conflict: 'Ce contact a aussi été modifié sur l’appareil. Choisissez la valeur à conserver.',
    appValue: 'Dans Pinroute',
    deviceValue: 'Sur cet appareil',
    update: 'Mettre à jour le carnet',
    done: 'Carnet d’adresses mis à jour',
    failed:
      'Impossible de mettre à jour le carnet d’adresses. Vos modifications restent dans Pinroute.',
    outdated: 'Ce contact vient d’être modifié. Vérifiez à nouveau les valeurs.',
    notWritten: 'Contact enregistré, mais pas recopié dans votre carnet d’adresses',
    review: 'Vérifier',
    upToDateTitle: 'Rien à recopier',
    upToDateMessage:
      'Votre carnet d’adresses contient déjà toutes les modifications faites dans Pinroute.',
    missing:
      'Ce contact n’est pas dans votre carnet d’adresses. Vous pouvez l’y ajouter avec ces informations.',
    create: 'Ajouter au carnet',
    hiddenTitle: 'Pinroute ne voit pas ce contact',
    hiddenMessage:
      'Partagez-le avec Pinroute, ou autorisez l’accès complet pour l’ajouter à votre carnet d’adresses.',
    unlink: 'Dissocier du carnet d’adresses',
    unlinked: 'Ce contact n’est plus associé à votre carnet d’adresses',
  },
  setting: {
    title: 'Recopier automatiquement',
    subtitle: 'Mettre à jour le carnet d’adresses quand vous modifiez un contact importé',
  },
};
