import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Fotos',
  takePhoto: 'Tirar foto',
  choosePhotos: 'Escolher fotos',
  cameraDenied:
    'O Pinroute não tem acesso à câmera. Permita nos ajustes do dispositivo ou escolha fotos que você já tem.',
  cameraFailed: 'Não foi possível abrir a câmera.',
  libraryFailed: 'Não foi possível abrir suas fotos. Tente de novo.',
  addFailed: {
    one: 'Não foi possível adicionar %{count} foto.',
    other: 'Não foi possível adicionar %{count} fotos.',
  },
  limitReached: 'Uma atividade pode ter até %{max} fotos.',
  position: 'Foto %{number} de %{total}',
  positionWithStatus: 'Foto %{number} de %{total}: %{status}',
  previous: 'Foto anterior',
  next: 'Próxima foto',
  zoom: 'Ampliar ou reduzir',
  delete: 'Excluir foto',
  deleted: 'Foto excluída',
  status: {
    waiting: {
      title: 'Aguardando envio',
      message: 'Ela está salva neste dispositivo. Sua equipe poderá vê-la assim que for enviada.',
    },
    failed: {
      title: 'Falha no envio',
      message: 'O servidor recusou esta foto. Ela continua salva neste dispositivo.',
    },
    notUploaded: {
      title: 'Ainda não enviada',
      message: 'Ela aparece aqui quando o dispositivo que a adicionou voltar a ficar online.',
    },
    notDownloaded: {
      title: 'Ainda não baixada',
      message:
        'Ela será baixada quando este dispositivo estiver online e tiver armazenamento suficiente.',
    },
    missing: {
      title: 'Não está no backup',
      message: 'Esta foto não tinha sido baixada quando o backup foi feito.',
    },
  },
};
