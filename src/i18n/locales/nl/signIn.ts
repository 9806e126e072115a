import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'Je rayon op één kaart',
  tagline: 'Contacten, deals en routes voor de buitendienst, met of zonder bereik.',
  title: 'Welkom',
  titleAfterExpiry: 'Log opnieuw in',
  submit: 'Inloggen',
  or: 'of',
  useOfflineOnly: 'Alleen offline gebruiken',
  offlineExplanation:
    'Geen account nodig. Je records blijven op dit apparaat; alleen adressen en stops worden verzonden, om pins te plaatsen en routes te plannen.',
  soloWorkspaceName: 'Mijn werkruimte',
  soloExplanation: 'Je werkruimte blijft op dit apparaat tot je hem zelf uploadt.',
  expiryExplanation: 'Je records en niet-verzonden wijzigingen staan nog op dit apparaat.',
  invitePending: 'Je bent uitgenodigd voor een team. Log in of maak een account om lid te worden.',
  fields: {
    name: 'Je naam',
    email: 'E-mail',
    password: 'Wachtwoord',
    currentPassword: 'Huidig wachtwoord',
    newPassword: 'Nieuw wachtwoord',
    passwordLength: 'Gebruik minstens %{min} tekens.',
    showPassword: 'Wachtwoord tonen',
    hidePassword: 'Wachtwoord verbergen',
  },
  signUp: {
    action: 'Account maken',
    title: 'Maak je account',
    explanation: 'Deel een werkruimte met je team en gebruik hem op al je apparaten.',
  },
  reset: {
    action: 'Wachtwoord vergeten?',
    title: 'Wachtwoord opnieuw instellen',
    explanation: 'Voer het adres van je account in, dan mailen we je een code.',
    sendCode: 'Code versturen',
    codeTitle: 'Kijk in je inbox',
    codeExplanation:
      'Als er een account is voor %{email}, is er een code onderweg. Die is een uur geldig.',
    code: 'Code uit de e-mail',
    submit: 'Opslaan en inloggen',
    resend: 'Nieuwe code versturen',
    resent: 'Er is een nieuwe code onderweg',
  },
};
