import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Etiquetas',
  name: 'Nombre',
  add: 'Nueva etiqueta',
  addShort: '+ Etiqueta',
  edit: 'Editar etiqueta',
  saved: 'Etiqueta guardada',
  findOrCreate: 'Busca o crea una etiqueta',
  createNamed: 'Crear «%{name}»',
  pickerHint: 'Escribe un nombre para crear la primera.',
  nameTaken: 'Ya hay una etiqueta con este nombre.',
  tooMany: 'Cada contacto u oportunidad puede tener hasta %{max} etiquetas.',
  contactCount: { one: '%{count} contacto', other: '%{count} contactos' },
  emptyTitle: 'Aún no hay etiquetas',
  emptyMessage:
    'Las etiquetas agrupan tus contactos y oportunidades para filtrar el mapa y las listas.',
  deletion: {
    title: '¿Eliminar la etiqueta «%{name}»?',
    message: 'Se quitará de todos los contactos y oportunidades.',
    done: 'Etiqueta eliminada',
  },
};
