import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Sincronização',
  syncNow: 'Sincronizar agora',
  statusLabel: 'Sincronização: %{status}',
  status: {
    local: 'Neste dispositivo',
    synced: 'Sincronizado',
    syncing: 'Sincronizando',
    offline: 'Offline',
    attention: 'Requer atenção',
  },
  unsentCount: { one: '%{count} a enviar', other: '%{count} a enviar' },
  lastSynced: 'Última sincronização',
  never: 'Nunca',
  waitingChanges: 'Alterações aguardando envio',
  states: {
    local: {
      title: 'Só neste dispositivo',
      message: 'Este espaço de trabalho só será sincronizado quando você o enviar para sua conta.',
    },
    synced: {
      title: 'Tudo atualizado',
      message: 'Sua equipe vê suas alterações assim que você salva.',
    },
    syncing: {
      title: 'Sincronizando com sua equipe',
      message: 'Enquanto isso, você pode continuar trabalhando.',
    },
    uploading: {
      title: 'Enviando seu espaço de trabalho',
      message:
        'Você pode continuar trabalhando. Se o envio for interrompido, ele continua de onde parou.',
    },
    rejected: {
      title: 'Algumas alterações foram recusadas',
      message:
        'Elas ficam abaixo até você tentar de novo ou descartá-las. O restante sincroniza normalmente.',
    },
    offline: {
      title: 'Você está offline',
      message:
        'Suas alterações estão salvas neste dispositivo e serão enviadas quando a conexão voltar.',
    },
    unreachable: {
      title: 'Não foi possível acessar o servidor',
      message:
        'Suas alterações estão salvas neste dispositivo. O Pinroute tenta de novo a cada minuto.',
    },
    signInRequired: {
      title: 'Entre de novo para sincronizar',
      message:
        'Sua sessão terminou. Suas alterações ficam seguras neste dispositivo até você entrar.',
    },
    noAccess: {
      title: 'Este espaço de trabalho está indisponível',
      message:
        'Você não consta no servidor como membro. Seus dados estão seguros neste dispositivo. Peça um novo convite ao proprietário.',
    },
    storage: {
      title: 'Não foi possível salvar as atualizações',
      message:
        'Libere armazenamento neste dispositivo e tente de novo. Nenhuma alteração sua foi perdida.',
    },
  },
  signIn: 'Entrar',
  view: 'Ver',
  later: 'Depois',
  uploadComplete: 'Seu espaço de trabalho foi enviado.',
  wiped:
    'Você não tem mais acesso ao espaço “%{name}”, por isso ele foi removido deste dispositivo.',
  firstPull: {
    title: 'Preparando “%{name}”',
    message:
      'Os contatos e negócios da sua equipe estão sendo baixados. Depois, também funcionam offline.',
    paused: 'O download continua de onde parou.',
    progress: 'Progresso do download',
  },
  rejections: {
    title: 'Recusadas',
    notice: {
      one: '%{count} alteração foi recusada.',
      other: '%{count} alterações foram recusadas.',
    },
    open: 'Abrir %{name}',
    retryAll: 'Reenviar tudo',
    discard: 'Descartar',
    discardAll: 'Descartar tudo',
    discardTitle: { one: 'Descartar esta alteração?', other: 'Descartar %{count} alterações?' },
    discardMessage: 'O que você digitou só existe neste dispositivo e não poderá ser recuperado.',
    actions: { create: 'Inclusão', edit: 'Edição', delete: 'Exclusão', restore: 'Restauração' },
    entities: {
      contact: 'Contato',
      deal: 'Negócio',
      stage: 'Etapa',
      activity: 'Atividade',
      tag: 'Etiqueta',
      route: 'Rota',
      photo: 'Foto',
    },
    fields: {
      firstName: 'Nome',
      lastName: 'Sobrenome',
      company: 'Empresa',
      address: 'Endereço',
      phones: 'Telefone',
      emails: 'E-mail',
      title: 'Título',
      value: 'Valor',
      probability: 'Probabilidade',
      expectedClose: 'Fechamento previsto',
      lostReason: 'Motivo da perda',
      name: 'Nome',
      defaultProbability: 'Probabilidade',
      note: 'Nota',
      followUpDue: 'Follow-up',
      date: 'Data',
    },
    unknownReason: 'O servidor recusou esta alteração.',
    reasons: {
      invalid_payload: 'Um dos valores não é permitido. Abra o registro para corrigir.',
      invalid_reference: 'Ela pertence a um registro que não chegou ao servidor.',
      record_not_found:
        'Este registro não chegou ao servidor. Tente de novo para enviá-lo por inteiro.',
      record_purged: 'Este registro ou o contato dele foi excluído permanentemente.',
      owner_required: 'Só o proprietário do espaço de trabalho pode alterar as etapas.',
      route_owner_required: 'Só a pessoa responsável pode alterar esta rota.',
      too_many_stages: 'O funil já tem o número máximo de etapas.',
      too_few_stages: 'O funil precisa de pelo menos duas etapas.',
      stage_not_empty: 'Esta etapa ainda tem negócios. Mova-os antes.',
      body_too_large: 'Esta alteração é grande demais para enviar.',
    },
  },
};
