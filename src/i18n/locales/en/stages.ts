export const stages = {
  title: 'Pipeline stages',
  count: { one: '%{count} stage', other: '%{count} stages' },
  description:
    'Deals move through these stages in order. A pipeline has %{min} to %{max} stages.',
  ownerOnly: 'Only the workspace owner can change the stages.',
  add: 'Add stage',
  edit: 'Edit stage',
  actions: 'Actions for %{name}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  name: 'Name',
  nameTaken: 'Another stage already has this name.',
  defaultProbability: 'Default probability (%)',
  defaultProbabilityHint: 'Open deals in this stage use it, unless they have their own.',
  saved: 'Stage saved',
  tooMany: 'A pipeline can have up to %{max} stages.',
  tooFew: 'A pipeline needs at least %{min} stages.',
  deletion: {
    title: 'Delete %{name}?',
    message: 'This stage holds no deals. Its column is removed from the pipeline.',
    refusedTitle: '%{name} can’t be deleted yet',
    refusedMessage: {
      one: 'This stage still holds %{count} deal, counting won and lost ones. Move it to another stage first.',
      other:
        'This stage still holds %{count} deals, counting won and lost ones. Move them to another stage first.',
    },
    targetStage: 'Move deals to',
    moveAndDelete: 'Move and delete',
    done: 'Stage deleted',
  },
} as const;
