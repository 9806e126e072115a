import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute mostra la tua posizione sulla mappa, trova i contatti nei dintorni e fa partire i percorsi da lì.',
  contacts:
    'Pinroute importa i contatti che scegli e li modifica solo quando riporti le modifiche in rubrica.',
  camera: 'Pinroute scatta le foto che alleghi a una visita o a una nota.',
  photos: 'Pinroute allega le foto che scegli a una visita o a una nota.',
};
