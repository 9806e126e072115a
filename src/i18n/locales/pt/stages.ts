import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Etapas do funil',
  description:
    'Os negócios passam por estas etapas em ordem. Um funil tem de %{min} a %{max} etapas.',
  ownerOnly: 'Só o proprietário do espaço de trabalho pode alterar as etapas.',
  add: 'Adicionar etapa',
  edit: 'Editar etapa',
  actions: 'Ações para %{name}',
  dragHandle: 'Arraste para reordenar %{name}',
  moveUp: 'Mover para cima',
  moveDown: 'Mover para baixo',
  name: 'Nome',
  nameTaken: 'Outra etapa já tem este nome.',
  defaultProbability: 'Probabilidade padrão (%)',
  defaultProbabilityHint: 'Vale para os negócios abertos nesta etapa que não têm uma própria.',
  saved: 'Etapa salva',
  tooMany: 'Um funil pode ter até %{max} etapas.',
  tooFew: 'Um funil precisa de pelo menos %{min} etapas.',
  notSynced: {
    title: 'Nenhuma etapa ainda',
    message:
      'Você poderá adicionar negócios assim que as etapas deste espaço de trabalho forem sincronizadas.',
  },
  deletion: {
    title: 'Excluir “%{name}”?',
    message: 'Esta etapa não tem negócios. A coluna será removida do funil.',
    refusedTitle: 'Ainda não é possível excluir “%{name}”',
    refusedMessage: {
      one: 'Esta etapa ainda tem %{count} negócio, contando os ganhos e os perdidos. Mova-o antes para outra etapa.',
      other:
        'Esta etapa ainda tem %{count} negócios, contando os ganhos e os perdidos. Mova-os antes para outra etapa.',
    },
    targetStage: 'Mover negócios para',
    moveAndDelete: 'Mover e excluir',
    done: 'Etapa excluída',
  },
};
