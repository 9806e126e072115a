import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Etiquetas',
  name: 'Nome',
  add: 'Nova etiqueta',
  addShort: '+ Etiqueta',
  edit: 'Editar etiqueta',
  saved: 'Etiqueta salva',
  findOrCreate: 'Busque ou crie uma etiqueta',
  createNamed: 'Criar “%{name}”',
  pickerHint: 'Digite um nome para criar a primeira.',
  nameTaken: 'Já existe uma etiqueta com este nome.',
  tooMany: 'Um contato ou negócio pode ter até %{max} etiquetas.',
  contactCount: { one: '%{count} contato', other: '%{count} contatos' },
  emptyTitle: 'Nenhuma etiqueta ainda',
  emptyMessage: 'As etiquetas agrupam contatos e negócios para você filtrar o mapa e as listas.',
  deletion: {
    title: 'Excluir a etiqueta “%{name}”?',
    message: 'Ela será removida de todos os contatos e negócios.',
    done: 'Etiqueta excluída',
  },
};
