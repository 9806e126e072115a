import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'O Pinroute mostra sua localização no mapa, encontra contatos por perto e inicia rotas a partir dela.',
  contacts:
    'O Pinroute importa os contatos que você escolher e só os altera quando você grava as alterações na agenda.',
  camera: 'O Pinroute tira fotos que você anexa a uma visita ou nota.',
  photos: 'O Pinroute anexa as fotos que você escolher a uma visita ou nota.',
};
