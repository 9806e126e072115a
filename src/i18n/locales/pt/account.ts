import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Conta',
  signedOut: {
    title: 'Entre ou crie uma conta',
    subtitle: 'Compartilhe com a equipe e sincronize seus dispositivos',
  },
  offline: 'Você está offline. É preciso ter conexão para isso.',
  changesOffline: 'Você está offline. É preciso ter conexão para alterar sua conta.',
  editName: 'Alterar nome',
  nameHint: 'Sua equipe vê esse nome nos seus registros e atividades.',
  nameSaved: 'Nome salvo',
  password: {
    action: 'Alterar senha',
    explanation: 'Você precisará entrar de novo nos outros dispositivos.',
    changed: 'Senha alterada',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Seus espaços de trabalho compartilhados ficam ocultos neste dispositivo até você entrar de novo.',
    unsentTitle: 'Sair com alterações não enviadas?',
    unsentMessage: {
      one: '%{count} alteração ainda não chegou à sua equipe. Ela fica neste dispositivo e só será enviada quando você entrar de novo aqui.',
      other:
        '%{count} alterações ainda não chegaram à sua equipe. Elas ficam neste dispositivo e só serão enviadas quando você entrar de novo aqui.',
    },
  },
  deletion: {
    action: 'Excluir conta',
    warning:
      'Sua conta e todos os espaços de trabalho em que você é o único membro serão excluídos para sempre.',
    explanation:
      'Nos outros espaços de trabalho, seus registros passam para o proprietário. Os espaços que estão só neste dispositivo são mantidos.',
    done: 'Conta excluída',
  },
};
