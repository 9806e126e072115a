import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Une erreur s’est produite. Réessayez.',
  saveFailed:
    'Votre modification n’a pas été enregistrée. Vérifiez le stockage disponible sur cet appareil et réessayez.',
  loadFailed: 'Affichage impossible',
  loadFailedMessage: 'Vos données sont intactes. Réessayez.',
  noAppForLink: 'Aucune app de cet appareil ne peut ouvrir ce lien.',
  codes: {
    network_error: 'Le serveur est injoignable. Vérifiez votre connexion.',
    timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
    invalid_response: 'Le serveur est injoignable. Ce réseau demande peut-être de vous identifier.',
    rate_limited: 'Trop de tentatives. Patientez un instant et réessayez.',
    service_unavailable: 'Le serveur est indisponible. Réessayez dans quelques minutes.',
    internal_error: 'Une erreur s’est produite sur le serveur. Réessayez.',
    bad_request: 'Le serveur n’a pas pu traiter la demande. Vérifiez votre saisie et réessayez.',
    invalid_request: 'Le serveur a refusé la demande. Vérifiez votre saisie et réessayez.',
    body_too_large: 'Cet envoi est trop volumineux.',
    not_found: 'Le serveur n’a pas trouvé cet élément. Vérifiez que l’app est à jour.',
    method_not_allowed:
      'Le serveur ne prend pas en charge cette action. Vérifiez que l’app est à jour.',
    conflict: 'Quelqu’un a fait une modification au même moment. Réessayez.',
    forbidden: 'Vous n’avez pas l’autorisation nécessaire.',
    unauthorized: 'Le serveur n’a pas pu confirmer votre identité. Réessayez.',
    session_expired: 'Votre session a expiré. Vos fiches sont conservées sur cet appareil.',
    invalid_refresh_token: 'Votre session a expiré. Reconnectez-vous.',
    invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
    wrong_password: 'Ce mot de passe est incorrect.',
    email_taken:
      'Un compte existe déjà pour cette adresse. Connectez-vous ou réinitialisez votre mot de passe.',
    invalid_reset_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    membership_ended: 'Vous n’êtes plus membre de cet espace de travail.',
    not_a_member: 'Le serveur ne vous compte pas parmi les membres de cet espace de travail.',
    owner_required: 'Cette action est réservée au propriétaire de l’espace de travail.',
    workspace_id_taken:
      'Cet espace de travail a été mis en ligne par un autre compte ou a été supprimé.',
    ownership_transfer_required:
      'Vous êtes propriétaire d’un espace de travail qui compte d’autres membres. Nommez d’abord l’un d’eux propriétaire, ou supprimez cet espace.',
    already_member: 'Ce compte est déjà membre de l’espace de travail.',
    member_not_found: 'Cette personne n’est plus membre de l’espace de travail.',
    invite_not_found: 'Cette invitation a déjà été acceptée ou révoquée.',
    invalid_invite_code:
      'Ce code est incorrect, déjà utilisé ou expiré. Demandez une nouvelle invitation au propriétaire.',
    invalid_cursor:
      'Le serveur n’a pas pu reprendre la synchronisation là où cet appareil s’était arrêté.',
    photo_not_found: 'Cette photo n’est pas sur le serveur.',
    invalid_photo: 'Le serveur ne peut pas lire cette photo.',
    photo_too_large: 'Cette photo dépasse la taille autorisée par le serveur.',
    too_many_photos: 'Cette activité contient trop de photos. Supprimez-en et réessayez.',
    photo_storage_full:
      'Le stockage photo de cet espace de travail est plein. Demandez-en plus à l’administrateur de votre serveur.',
    address_not_found: 'Cette adresse est introuvable.',
    geocoder_unavailable:
      'La recherche d’adresses est indisponible. Réessayez dans quelques minutes.',
    start_unreachable: 'Aucune route ne passe près du point de départ. Choisissez-en un autre.',
    router_unavailable: 'Le calcul des tournées est indisponible. Réessayez dans quelques minutes.',
    solver_busy: 'Le serveur calcule d’autres tournées. Réessayez dans un instant.',
    routing_timeout: 'Le calcul de cette tournée a pris trop de temps. Réessayez.',
  },
};
