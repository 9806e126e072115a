import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Compte',
  signedOut: {
    title: 'Se connecter ou créer un compte',
    subtitle: 'Partagez en équipe et synchronisez vos appareils',
  },
  offline: 'Vous êtes hors ligne. Une connexion est nécessaire.',
  changesOffline: 'Vous êtes hors ligne. Une connexion est nécessaire pour modifier votre compte.',
  editName: 'Modifier le nom',
  nameHint: 'Votre équipe le voit sur vos fiches et vos activités.',
  nameSaved: 'Nom enregistré',
  password: {
    action: 'Changer de mot de passe',
    explanation: 'Vous devrez vous reconnecter sur vos autres appareils.',
    changed: 'Mot de passe modifié',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos espaces de travail partagés seront masqués sur cet appareil jusqu’à votre prochaine connexion.',
    unsentTitle: 'Se déconnecter sans envoyer les modifications ?',
    unsentMessage: {
      one: '%{count} modification n’est pas encore parvenue à votre équipe. Elle reste sur cet appareil et ne sera envoyée que lorsque vous vous y reconnecterez.',
      other:
        '%{count} modifications ne sont pas encore parvenues à votre équipe. Elles restent sur cet appareil et ne seront envoyées que lorsque vous vous y reconnecterez.',
    },
  },
  deletion: {
    action: 'Supprimer le compte',
    warning:
      'Votre compte et tous les espaces de travail dont vous êtes le seul membre seront définitivement supprimés.',
    explanation:
      'Dans les autres espaces de travail, vos fiches reviennent au propriétaire. Un espace présent uniquement sur cet appareil est conservé.',
    done: 'Compte supprimé',
  },
};
