import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Fasi della pipeline',
  description:
    'Le trattative attraversano queste fasi in ordine. Una pipeline ha da %{min} a %{max} fasi.',
  ownerOnly: 'Solo il proprietario dell’area di lavoro può modificare le fasi.',
  add: 'Aggiungi fase',
  edit: 'Modifica fase',
  actions: 'Azioni per %{name}',
  dragHandle: 'Trascina per riordinare %{name}',
  moveUp: 'Sposta su',
  moveDown: 'Sposta giù',
  name: 'Nome',
  nameTaken: 'Un’altra fase ha già questo nome.',
  defaultProbability: 'Probabilità predefinita (%)',
  defaultProbabilityHint:
    'Vale per le trattative aperte in questa fase che non ne hanno una propria.',
  saved: 'Fase salvata',
  tooMany: 'Una pipeline può avere fino a %{max} fasi.',
  tooFew: 'Una pipeline deve avere almeno %{min} fasi.',
  notSynced: {
    title: 'Ancora nessuna fase',
    message:
      'Potrai aggiungere trattative appena le fasi di quest’area di lavoro saranno sincronizzate.',
  },
  deletion: {
    title: 'Eliminare “%{name}”?',
    message: 'Questa fase non contiene trattative. La sua colonna verrà rimossa dalla pipeline.',
    refusedTitle: 'Non puoi ancora eliminare “%{name}”',
    refusedMessage: {
      one: 'Questa fase contiene ancora %{count} trattativa, contando quelle vinte e perse. Spostala prima in un’altra fase.',
      other:
        'Questa fase contiene ancora %{count} trattative, contando quelle vinte e perse. Spostale prima in un’altra fase.',
    },
    targetStage: 'Sposta le trattative in',
    moveAndDelete: 'Sposta ed elimina',
    done: 'Fase eliminata',
  },
};
