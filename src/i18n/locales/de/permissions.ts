import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute zeigt Ihren Standort auf der Karte, findet Kontakte in der Nähe und startet Routen von dort.',
  contacts:
    'Pinroute importiert die Kontakte, die Sie auswählen, und ändert sie nur, wenn Sie Änderungen ins Adressbuch übertragen.',
  camera: 'Pinroute nimmt Fotos auf, die Sie an einen Besuch oder eine Notiz anhängen.',
  photos: 'Pinroute hängt die Fotos, die Sie auswählen, an einen Besuch oder eine Notiz an.',
};
