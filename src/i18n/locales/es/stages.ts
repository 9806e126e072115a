import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Etapas del embudo',
  description:
    'Las oportunidades pasan por estas etapas en orden. Un embudo tiene de %{min} a %{max} etapas.',
  ownerOnly: 'Solo el propietario del espacio de trabajo puede cambiar las etapas.',
  add: 'Añadir etapa',
  edit: 'Editar etapa',
  actions: 'Acciones para %{name}',
  dragHandle: 'Arrastra para reordenar %{name}',
  moveUp: 'Subir',
  moveDown: 'Bajar',
  name: 'Nombre',
  nameTaken: 'Ya hay otra etapa con este nombre.',
  defaultProbability: 'Probabilidad predeterminada (%)',
  defaultProbabilityHint:
    'Se aplica a las oportunidades abiertas de esta etapa que no tengan una propia.',
  saved: 'Etapa guardada',
  tooMany: 'Un embudo puede tener hasta %{max} etapas.',
  tooFew: 'Un embudo necesita al menos %{min} etapas.',
  notSynced: {
    title: 'Aún no hay etapas',
    message:
      'Podrás añadir oportunidades en cuanto se sincronicen las etapas de este espacio de trabajo.',
  },
  deletion: {
    title: '¿Eliminar «%{name}»?',
    message: 'Esta etapa no tiene oportunidades. Su columna se quitará del embudo.',
    refusedTitle: 'Aún no se puede eliminar «%{name}»',
    refusedMessage: {
      one: 'Esta etapa aún tiene %{count} oportunidad, contando las ganadas y las perdidas. Muévela antes a otra etapa.',
      other:
        'Esta etapa aún tiene %{count} oportunidades, contando las ganadas y las perdidas. Muévelas antes a otra etapa.',
    },
    targetStage: 'Mover oportunidades a',
    moveAndDelete: 'Mover y eliminar',
    done: 'Etapa eliminada',
  },
};
