import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute toont je locatie op de kaart, vindt contacten in de buurt en start routes vanaf daar.',
  contacts:
    'Pinroute importeert de contacten die je kiest en wijzigt ze alleen als je ze terugschrijft.',
  camera: 'Pinroute maakt foto’s die je aan een bezoek of notitie toevoegt.',
  photos: 'Pinroute voegt de foto’s die je kiest toe aan een bezoek of notitie.',
};
