import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'Votre secteur sur une seule carte',
  tagline: 'Contacts, affaires et tournées pour les commerciaux terrain, avec ou sans réseau.',
  title: 'Bienvenue',
  titleAfterExpiry: 'Reconnectez-vous',
  submit: 'Se connecter',
  or: 'ou',
  useOfflineOnly: 'Utiliser hors ligne',
  offlineExplanation:
    'Aucun compte requis. Vos fiches restent sur cet appareil ; seuls les adresses et les arrêts sont envoyés, pour placer les repères et planifier les tournées.',
  soloWorkspaceName: 'Mon espace de travail',
  soloExplanation:
    'Votre espace de travail reste sur cet appareil tant que vous ne le mettez pas en ligne.',
  expiryExplanation: 'Vos fiches et vos modifications non envoyées sont toujours sur cet appareil.',
  invitePending: 'Une équipe vous invite. Connectez-vous ou créez un compte pour la rejoindre.',
  fields: {
    name: 'Votre nom',
    email: 'E-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    passwordLength: 'Utilisez au moins %{min} caractères.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
  },
  signUp: {
    action: 'Créer un compte',
    title: 'Créez votre compte',
    explanation:
      'Partagez un espace de travail avec votre équipe et retrouvez-le sur tous vos appareils.',
  },
  reset: {
    action: 'Mot de passe oublié ?',
    title: 'Réinitialiser le mot de passe',
    explanation: 'Saisissez l’adresse de votre compte pour recevoir un code par e-mail.',
    sendCode: 'Envoyer le code',
    codeTitle: 'Consultez vos e-mails',
    codeExplanation:
      'Si un compte existe pour %{email}, un code vient d’être envoyé. Il est valable une heure.',
    code: 'Code reçu par e-mail',
    submit: 'Valider et se connecter',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code a été envoyé',
  },
};
