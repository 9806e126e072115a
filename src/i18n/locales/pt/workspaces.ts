import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Espaço de trabalho',
  title: 'Espaços de trabalho',
  switch: 'Trocar de espaço de trabalho',
  summary: {
    solo: 'Só neste dispositivo',
    owner: { one: 'Proprietário · %{count} membro', other: 'Proprietário · %{count} membros' },
    member: { one: 'Membro · equipe de %{count}', other: 'Membro · equipe de %{count}' },
    unsent: { one: '%{count} a enviar', other: '%{count} a enviar' },
  },
  chooser: {
    title: 'Escolha um espaço de trabalho',
    firstTitle: 'Vamos começar',
    explanation:
      'Um espaço de trabalho reúne os contatos, negócios e rotas que você compartilha com sua equipe.',
    yours: 'Seus espaços de trabalho',
    add: 'Adicionar espaço de trabalho',
    offline:
      'Você está offline. É possível abrir os espaços de trabalho deste dispositivo, mas não adicionar outros.',
  },
  fields: {
    name: 'Nome do espaço de trabalho',
    currency: 'Moeda padrão',
    currencyHint: 'Para novos negócios',
    setByOwner: 'Definida pelo proprietário',
  },
  create: {
    action: 'Criar espaço de trabalho',
    hint: 'Comece do zero e convide sua equipe',
    submit: 'Criar',
  },
  join: {
    action: 'Participar de uma equipe',
    hint: 'Use o código do e-mail de convite',
    explanation: 'Você vai participar como %{email}. A equipe verá seu nome e seu e-mail.',
    code: 'Código do convite',
    submit: 'Participar',
    done: 'Você entrou em “%{workspace}”',
  },
  upload: {
    action: 'Enviar “%{workspace}”',
    hint: 'Sincronize entre dispositivos e convide sua equipe',
    title: 'Enviar “%{workspace}”?',
    message:
      'Os contatos, negócios, atividades e rotas ficarão no servidor e pertencerão a %{email}. Depois disso, será preciso entrar na conta para abrir o espaço.',
    confirm: 'Enviar',
  },
  settings: {
    title: 'Ajustes do espaço',
    hint: 'Nome e equipe',
    general: 'Geral',
    name: 'Nome',
    rename: 'Renomear espaço de trabalho',
    saved: 'Espaço de trabalho salvo',
    team: 'Equipe',
    offline:
      'Você está offline. É preciso ter conexão para alterar o espaço de trabalho e a equipe.',
  },
  members: {
    title: 'Membros',
    owner: 'Proprietário',
    actions: 'Ações para %{name}',
    remove: 'Remover do espaço de trabalho',
    removeTitle: 'Remover %{name}?',
    removeWarning:
      'A pessoa perde o acesso na hora. O espaço de trabalho é apagado dos dispositivos dela, com as alterações não enviadas.',
    reassignTo: 'Passar os registros para',
    removed: '%{name} não faz mais parte da equipe',
  },
  transfer: {
    action: 'Transferir propriedade',
    title: 'Transferir a propriedade para %{name}?',
    message:
      'Você continua como membro, mas não poderá mais alterar as etapas, a equipe nem os ajustes.',
    done: 'O espaço de trabalho agora é de %{name}',
  },
  invites: {
    title: 'Convites',
    add: 'Convidar colega',
    explanation:
      'A pessoa recebe um e-mail com um link e um código de uso único, válido por 7 dias. Os membros podem ver e editar todos os registros.',
    submit: 'Enviar convite',
    sent: 'Convite enviado para %{email}',
    resend: 'Reenviar convite',
    revoke: 'Revogar convite',
    revoked: 'Convite para %{email} revogado',
    status: {
      open: 'Convite válido até %{date}',
      expired: 'Expirado · reenvie',
      undelivered: 'Não entregue · confira o endereço',
    },
  },
  leave: {
    action: 'Sair do espaço de trabalho',
    title: 'Sair de “%{workspace}”?',
    message:
      'Seus registros passam para o proprietário, e o espaço de trabalho é apagado dos seus dispositivos. Para voltar, você precisará de um novo convite.',
    unsentMessage: {
      one: '%{count} alteração não enviada será perdida. Seus registros passam para o proprietário, e o espaço de trabalho é apagado dos seus dispositivos.',
      other:
        '%{count} alterações não enviadas serão perdidas. Seus registros passam para o proprietário, e o espaço de trabalho é apagado dos seus dispositivos.',
    },
    confirm: 'Sair',
    done: 'Você saiu de “%{workspace}”',
  },
  deletion: {
    action: 'Excluir espaço de trabalho',
    warning:
      'Todos os contatos, negócios, atividades e rotas serão excluídos para todos os membros. Não é possível desfazer.',
    soloWarning:
      'Todos os contatos, negócios, atividades e rotas serão excluídos. Como só existem neste dispositivo, não é possível desfazer.',
    nameHint: 'Digite “%{workspace}” para confirmar.',
    done: 'O espaço “%{workspace}” foi excluído',
  },
};
