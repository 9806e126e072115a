import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Algo deu errado. Tente de novo.',
  saveFailed:
    'Sua alteração não foi salva. Verifique o armazenamento livre do dispositivo e tente de novo.',
  loadFailed: 'Não foi possível exibir',
  loadFailedMessage: 'Seus dados estão seguros. Tente de novo.',
  noAppForLink: 'Nenhum app deste dispositivo consegue abrir isso.',
  codes: {
    network_error: 'Não foi possível acessar o servidor. Verifique sua conexão.',
    timeout: 'O servidor demorou demais para responder. Tente de novo.',
    invalid_response: 'Não foi possível acessar o servidor. Talvez esta rede exija login.',
    rate_limited: 'Muitas tentativas. Aguarde um momento e tente de novo.',
    service_unavailable: 'O servidor está indisponível. Tente de novo em alguns minutos.',
    internal_error: 'Algo deu errado no servidor. Tente de novo.',
    bad_request: 'O servidor não conseguiu processar o pedido. Confira os dados e tente de novo.',
    invalid_request: 'O servidor recusou o pedido. Confira os dados e tente de novo.',
    body_too_large: 'O conteúdo é grande demais para enviar.',
    not_found: 'O servidor não encontrou o item. Veja se há uma atualização do app.',
    method_not_allowed: 'O servidor não oferece suporte a isso. Veja se há uma atualização do app.',
    conflict: 'Alguém alterou isso ao mesmo tempo. Tente de novo.',
    forbidden: 'Você não tem permissão para fazer isso.',
    unauthorized: 'O servidor não conseguiu confirmar sua identidade. Tente de novo.',
    session_expired: 'Sua sessão expirou. Seus registros estão seguros neste dispositivo.',
    invalid_refresh_token: 'Sua sessão expirou. Entre de novo.',
    invalid_credentials: 'E-mail ou senha incorretos.',
    wrong_password: 'A senha está incorreta.',
    email_taken: 'Já existe uma conta com este e-mail. Entre ou redefina sua senha.',
    invalid_reset_code: 'O código está incorreto ou expirou. Confira ou peça um novo.',
    membership_ended: 'Você não é mais membro deste espaço de trabalho.',
    not_a_member: 'Você não consta no servidor como membro deste espaço de trabalho.',
    owner_required: 'Só o proprietário do espaço de trabalho pode fazer isso.',
    workspace_id_taken: 'Este espaço de trabalho foi enviado por outra conta ou foi excluído.',
    ownership_transfer_required:
      'Você tem um espaço de trabalho com outros membros. Antes, transfira a propriedade para um deles ou exclua esse espaço.',
    already_member: 'Esta conta já é membro do espaço de trabalho.',
    member_not_found: 'Esta pessoa não é mais membro do espaço de trabalho.',
    invite_not_found: 'Este convite já foi aceito ou revogado.',
    invalid_invite_code:
      'O código está incorreto, já foi usado ou expirou. Peça um novo convite ao proprietário.',
    invalid_cursor:
      'O servidor não conseguiu retomar a sincronização de onde este dispositivo parou.',
    photo_not_found: 'Esta foto não está no servidor.',
    invalid_photo: 'O servidor não consegue ler esta foto.',
    photo_too_large: 'Esta foto é maior do que o servidor permite.',
    too_many_photos: 'Esta atividade tem fotos demais. Exclua algumas e tente de novo.',
    photo_storage_full:
      'O armazenamento de fotos deste espaço de trabalho está cheio. Peça mais a quem administra seu servidor.',
    address_not_found: 'Não foi possível encontrar este endereço.',
    geocoder_unavailable:
      'A busca de endereços está indisponível. Tente de novo em alguns minutos.',
    start_unreachable: 'Não há nenhuma via perto do ponto de partida. Escolha outro.',
    router_unavailable: 'O cálculo de rotas está indisponível. Tente de novo em alguns minutos.',
    solver_busy: 'O servidor está ocupado com outras rotas. Tente de novo em instantes.',
    routing_timeout: 'O cálculo desta rota demorou demais. Tente de novo.',
  },
};
