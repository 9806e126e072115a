import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute affiche votre position sur la carte, trouve les contacts à proximité et y fait démarrer vos tournées.',
  contacts:
    'Pinroute importe les contacts que vous choisissez et ne les modifie que lorsque vous y recopiez vos modifications.',
  camera: 'Pinroute prend les photos que vous joignez à une visite ou à une note.',
  photos: 'Pinroute joint les photos que vous choisissez à une visite ou à une note.',
};
