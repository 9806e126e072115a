import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute muestra tu ubicación en el mapa, encuentra contactos cercanos e inicia rutas desde ahí.',
  contacts:
    'Pinroute importa los contactos que elijas y solo los modifica cuando copias tus cambios a la agenda.',
  camera: 'Pinroute hace las fotos que adjuntas a una visita o a una nota.',
  photos: 'Pinroute adjunta las fotos que elijas a una visita o a una nota.',
};
