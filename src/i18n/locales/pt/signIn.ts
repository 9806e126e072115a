import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'Seu território em um só mapa',
  tagline: 'Contatos, negócios e rotas para vendas externas, com ou sem sinal.',
  title: 'Boas-vindas',
  titleAfterExpiry: 'Entre de novo',
  submit: 'Entrar',
  or: 'ou',
  useOfflineOnly: 'Usar só offline',
  offlineExplanation:
    'Não precisa de conta. Seus registros ficam neste dispositivo; só endereços e paradas são enviados, para posicionar marcadores e planejar rotas.',
  soloWorkspaceName: 'Meu espaço de trabalho',
  soloExplanation: 'Seu espaço de trabalho fica neste dispositivo até você decidir enviá-lo.',
  expiryExplanation: 'Seus registros e as alterações não enviadas continuam neste dispositivo.',
  invitePending: 'Você recebeu um convite de uma equipe. Entre ou crie uma conta para participar.',
  fields: {
    name: 'Seu nome',
    email: 'E-mail',
    password: 'Senha',
    currentPassword: 'Senha atual',
    newPassword: 'Nova senha',
    passwordLength: 'Use pelo menos %{min} caracteres.',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
  },
  signUp: {
    action: 'Criar conta',
    title: 'Crie sua conta',
    explanation:
      'Compartilhe um espaço de trabalho com sua equipe e use-o em todos os seus dispositivos.',
  },
  reset: {
    action: 'Esqueceu a senha?',
    title: 'Redefina sua senha',
    explanation: 'Digite o e-mail da sua conta para receber um código.',
    sendCode: 'Enviar código',
    codeTitle: 'Confira seu e-mail',
    codeExplanation:
      'Se houver uma conta para %{email}, o código está a caminho. Ele vale por uma hora.',
    code: 'Código do e-mail',
    submit: 'Salvar senha e entrar',
    resend: 'Enviar novo código',
    resent: 'Um novo código está a caminho',
  },
};
