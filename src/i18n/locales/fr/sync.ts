import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser',
  statusLabel: 'Synchronisation : %{status}',
  status: {
    local: 'Sur cet appareil',
    synced: 'À jour',
    syncing: 'Synchronisation',
    offline: 'Hors ligne',
    attention: 'À vérifier',
  },
  unsentCount: { one: '%{count} en attente', other: '%{count} en attente' },
  lastSynced: 'Dernière synchronisation',
  never: 'Jamais',
  waitingChanges: 'Modifications en attente d’envoi',
  states: {
    local: {
      title: 'Uniquement sur cet appareil',
      message:
        'Cet espace de travail ne sera synchronisé qu’une fois mis en ligne sur votre compte.',
    },
    synced: {
      title: 'Tout est à jour',
      message: 'Votre équipe voit vos modifications dès que vous les enregistrez.',
    },
    syncing: {
      title: 'Synchronisation avec votre équipe',
      message: 'Vous pouvez continuer à travailler.',
    },
    uploading: {
      title: 'Mise en ligne de votre espace de travail',
      message:
        'Vous pouvez continuer à travailler. En cas d’interruption, l’envoi reprend là où il s’est arrêté.',
    },
    rejected: {
      title: 'Certaines modifications ont été refusées',
      message:
        'Elles restent ci-dessous jusqu’à ce que vous les renvoyiez ou les abandonniez. Le reste se synchronise normalement.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Vos modifications sont enregistrées sur cet appareil et seront envoyées au retour de la connexion.',
    },
    unreachable: {
      title: 'Le serveur est injoignable',
      message:
        'Vos modifications sont enregistrées sur cet appareil. Pinroute réessaie toutes les minutes.',
    },
    signInRequired: {
      title: 'Reconnectez-vous pour synchroniser',
      message:
        'Votre session a expiré. Vos modifications sont conservées sur cet appareil jusqu’à votre reconnexion.',
    },
    noAccess: {
      title: 'Cet espace de travail est indisponible',
      message:
        'Le serveur ne vous compte pas parmi les membres. Vos données sont conservées sur cet appareil. Demandez une nouvelle invitation au propriétaire.',
    },
    storage: {
      title: 'Impossible d’enregistrer les mises à jour',
      message:
        'Libérez du stockage sur cet appareil et réessayez. Aucune de vos modifications n’est perdue.',
    },
  },
  signIn: 'Se connecter',
  view: 'Voir',
  later: 'Plus tard',
  uploadComplete: 'Votre espace de travail est en ligne.',
  wiped: 'Vous n’avez plus accès à l’espace « %{name} » : il a été retiré de cet appareil.',
  firstPull: {
    title: 'Préparation de l’espace « %{name} »',
    message:
      'Les contacts et les affaires de votre équipe se téléchargent. Ils seront ensuite disponibles hors ligne.',
    paused: 'Le téléchargement reprendra là où il s’est arrêté.',
    progress: 'Progression du téléchargement',
  },
  rejections: {
    title: 'Refusées',
    notice: {
      one: '%{count} modification a été refusée.',
      other: '%{count} modifications ont été refusées.',
    },
    open: 'Ouvrir %{name}',
    retryAll: 'Tout réessayer',
    discard: 'Abandonner',
    discardAll: 'Tout abandonner',
    discardTitle: {
      one: 'Abandonner cette modification ?',
      other: 'Abandonner %{count} modifications ?',
    },
    discardMessage: 'Votre saisie n’existe que sur cet appareil et ne pourra pas être récupérée.',
    actions: {
      create: 'Ajout',
      edit: 'Modification',
      delete: 'Suppression',
      restore: 'Restauration',
    },
    entities: {
      contact: 'Contact',
      deal: 'Affaire',
      stage: 'Étape',
      activity: 'Activité',
      tag: 'Étiquette',
      route: 'Tournée',
      photo: 'Photo',
    },
    fields: {
      firstName: 'Prénom',
      lastName: 'Nom',
      company: 'Société',
      address: 'Adresse',
      phones: 'Téléphone',
      emails: 'E-mail',
      title: 'Titre',
      value: 'Montant',
      probability: 'Probabilité',
      expectedClose: 'Clôture prévue',
      lostReason: 'Motif de perte',
      name: 'Nom',
      defaultProbability: 'Probabilité',
      note: 'Note',
      followUpDue: 'Relance',
      date: 'Date',
    },
    unknownReason: 'Le serveur a refusé cette modification.',
    reasons: {
      invalid_payload: 'L’une des valeurs n’est pas autorisée. Ouvrez la fiche pour la corriger.',
      invalid_reference: 'Elle dépend d’une fiche qui n’est pas parvenue au serveur.',
      record_not_found:
        'Cette fiche n’est pas parvenue au serveur. Réessayez pour l’envoyer en entier.',
      record_purged: 'Cette fiche ou son contact a été définitivement supprimé.',
      owner_required: 'Seul le propriétaire de l’espace de travail peut modifier les étapes.',
      route_owner_required: 'Cette tournée ne peut être modifiée que par son responsable.',
      too_many_stages: 'Le pipeline a déjà le nombre maximal d’étapes.',
      too_few_stages: 'Le pipeline doit compter au moins deux étapes.',
      stage_not_empty: 'Cette étape contient encore des affaires. Déplacez-les d’abord.',
      body_too_large: 'Cette modification est trop volumineuse pour être envoyée.',
    },
  },
};
