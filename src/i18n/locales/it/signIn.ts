import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'La tua zona in un’unica mappa',
  tagline: 'Contatti, trattative e percorsi per chi vende sul territorio, anche senza campo.',
  title: 'Ti diamo il benvenuto',
  titleAfterExpiry: 'Accedi di nuovo',
  submit: 'Accedi',
  or: 'oppure',
  useOfflineOnly: 'Usa solo offline',
  offlineExplanation:
    'Non serve un account. Le schede restano su questo dispositivo; vengono inviati solo indirizzi e tappe, per posizionare i segnaposto e pianificare i percorsi.',
  soloWorkspaceName: 'La mia area di lavoro',
  soloExplanation: 'L’area di lavoro resta su questo dispositivo finché non decidi di caricarla.',
  expiryExplanation: 'Le tue schede e le modifiche non inviate sono ancora su questo dispositivo.',
  invitePending: 'Hai ricevuto un invito da un team. Accedi o crea un account per unirti.',
  fields: {
    name: 'Il tuo nome',
    email: 'E-mail',
    password: 'Password',
    currentPassword: 'Password attuale',
    newPassword: 'Nuova password',
    passwordLength: 'Usa almeno %{min} caratteri.',
    showPassword: 'Mostra password',
    hidePassword: 'Nascondi password',
  },
  signUp: {
    action: 'Crea account',
    title: 'Crea il tuo account',
    explanation: 'Condividi un’area di lavoro con il team e usala su tutti i tuoi dispositivi.',
  },
  reset: {
    action: 'Password dimenticata?',
    title: 'Reimposta la password',
    explanation: 'Inserisci l’indirizzo del tuo account: ti invieremo un codice via e-mail.',
    sendCode: 'Invia codice',
    codeTitle: 'Controlla la posta',
    codeExplanation: 'Se esiste un account per %{email}, il codice è in arrivo. Vale per un’ora.',
    code: 'Codice ricevuto via e-mail',
    submit: 'Salva e accedi',
    resend: 'Invia un nuovo codice',
    resent: 'Il nuovo codice è in arrivo',
  },
};
