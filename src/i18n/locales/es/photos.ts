import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Fotos',
  takePhoto: 'Hacer foto',
  choosePhotos: 'Elegir fotos',
  cameraDenied:
    'Pinroute no tiene acceso a la cámara. Permítelo en los ajustes del dispositivo o elige fotos que ya tengas.',
  cameraFailed: 'No se ha podido abrir la cámara.',
  libraryFailed: 'No se han podido abrir tus fotos. Inténtalo de nuevo.',
  addFailed: {
    one: 'No se ha podido añadir %{count} foto.',
    other: 'No se han podido añadir %{count} fotos.',
  },
  limitReached: 'Una actividad puede tener hasta %{max} fotos.',
  position: 'Foto %{number} de %{total}',
  positionWithStatus: 'Foto %{number} de %{total}: %{status}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoom: 'Acercar o alejar',
  delete: 'Eliminar foto',
  deleted: 'Foto eliminada',
  status: {
    waiting: {
      title: 'Pendiente de subir',
      message: 'Está guardada en este dispositivo. Tu equipo la verá en cuanto se suba.',
    },
    failed: {
      title: 'Error al subir',
      message: 'El servidor ha rechazado esta foto. Sigue guardada en este dispositivo.',
    },
    notUploaded: {
      title: 'Aún sin subir',
      message: 'Aparecerá aquí cuando el dispositivo que la añadió vuelva a tener conexión.',
    },
    notDownloaded: {
      title: 'Aún sin descargar',
      message: 'Se descargará cuando este dispositivo tenga conexión y almacenamiento suficiente.',
    },
    missing: {
      title: 'No está en la copia',
      message: 'Esta foto no se había descargado cuando se creó la copia de seguridad.',
    },
  },
};
