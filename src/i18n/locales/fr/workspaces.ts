import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Espace de travail',
  title: 'Espaces de travail',
  switch: 'Changer d’espace de travail',
  summary: {
    solo: 'Uniquement sur cet appareil',
    owner: { one: 'Propriétaire · %{count} membre', other: 'Propriétaire · %{count} membres' },
    member: { one: 'Membre · équipe de %{count}', other: 'Membre · équipe de %{count}' },
    unsent: { one: '%{count} en attente', other: '%{count} en attente' },
  },
  chooser: {
    title: 'Choisissez un espace de travail',
    firstTitle: 'Pour commencer',
    explanation:
      'Un espace de travail réunit les contacts, affaires et tournées que vous partagez avec votre équipe.',
    yours: 'Vos espaces de travail',
    add: 'Ajouter un espace de travail',
    offline:
      'Vous êtes hors ligne. Vous pouvez ouvrir les espaces de travail de cet appareil, mais pas en ajouter.',
  },
  fields: {
    name: 'Nom de l’espace de travail',
    currency: 'Devise par défaut',
    currencyHint: 'Pour les nouvelles affaires',
    setByOwner: 'Définie par le propriétaire',
  },
  create: {
    action: 'Créer un espace de travail',
    hint: 'Partez de zéro et invitez votre équipe',
    submit: 'Créer',
  },
  join: {
    action: 'Rejoindre une équipe',
    hint: 'Utilisez le code de votre e-mail d’invitation',
    explanation:
      'Vous rejoindrez l’équipe avec le compte %{email}. Elle verra votre nom et votre adresse e-mail.',
    code: 'Code d’invitation',
    submit: 'Rejoindre',
    done: 'Vous avez rejoint « %{workspace} »',
  },
  upload: {
    action: 'Mettre « %{workspace} » en ligne',
    hint: 'Synchronisez vos appareils et invitez votre équipe',
    title: 'Mettre « %{workspace} » en ligne ?',
    message:
      'Ses contacts, affaires, activités et tournées seront stockés sur le serveur et appartiendront à %{email}. Il faudra ensuite vous connecter pour l’ouvrir.',
    confirm: 'Mettre en ligne',
  },
  settings: {
    title: 'Réglages de l’espace',
    hint: 'Nom et équipe',
    general: 'Général',
    name: 'Nom',
    rename: 'Renommer l’espace de travail',
    saved: 'Espace de travail enregistré',
    team: 'Équipe',
    offline:
      'Vous êtes hors ligne. Une connexion est nécessaire pour modifier l’espace de travail et son équipe.',
  },
  members: {
    title: 'Membres',
    owner: 'Propriétaire',
    actions: 'Actions pour %{name}',
    remove: 'Retirer de l’espace de travail',
    removeTitle: 'Retirer %{name} ?',
    removeWarning:
      'Cette personne perd aussitôt son accès. L’espace de travail est effacé de ses appareils, avec ses modifications non envoyées.',
    reassignTo: 'Transférer ses fiches à',
    removed: '%{name} ne fait plus partie de l’équipe',
  },
  transfer: {
    action: 'Nommer propriétaire',
    title: 'Nommer %{name} propriétaire ?',
    message:
      'Vous restez membre, mais ne pourrez plus modifier les étapes, l’équipe ni les réglages.',
    done: '%{name} est maintenant propriétaire',
  },
  invites: {
    title: 'Invitations',
    add: 'Inviter un collègue',
    explanation:
      'La personne reçoit un e-mail avec un lien et un code à usage unique, valable 7 jours. Les membres peuvent voir et modifier toutes les fiches.',
    submit: 'Envoyer l’invitation',
    sent: 'Invitation envoyée à %{email}',
    resend: 'Renvoyer l’invitation',
    revoke: 'Révoquer l’invitation',
    revoked: 'Invitation révoquée pour %{email}',
    status: {
      open: 'Invitation valable jusqu’au %{date}',
      expired: 'Expirée · à renvoyer',
      undelivered: 'Non distribuée · vérifiez l’adresse',
    },
  },
  leave: {
    action: 'Quitter l’espace de travail',
    title: 'Quitter « %{workspace} » ?',
    message:
      'Vos fiches reviennent au propriétaire et l’espace de travail est effacé de vos appareils. Il vous faudra une nouvelle invitation pour revenir.',
    unsentMessage: {
      one: '%{count} modification non envoyée sera perdue. Vos fiches reviennent au propriétaire et l’espace de travail est effacé de vos appareils.',
      other:
        '%{count} modifications non envoyées seront perdues. Vos fiches reviennent au propriétaire et l’espace de travail est effacé de vos appareils.',
    },
    confirm: 'Quitter',
    done: 'Vous avez quitté « %{workspace} »',
  },
  deletion: {
    action: 'Supprimer l’espace de travail',
    warning:
      'Tous ses contacts, affaires, activités et tournées seront supprimés pour tous les membres. Cette action est irréversible.',
    soloWarning:
      'Tous ses contacts, affaires, activités et tournées seront supprimés. Comme ils n’existent que sur cet appareil, cette action est irréversible.',
    nameHint: 'Saisissez « %{workspace} » pour confirmer.',
    done: 'L’espace « %{workspace} » a été supprimé',
  },
};
