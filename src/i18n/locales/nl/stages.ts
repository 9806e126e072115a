import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Pipelinefasen',
  description:
    'Deals doorlopen deze fasen op volgorde. Een pipeline heeft %{min} tot %{max} fasen.',
  ownerOnly: 'Alleen de eigenaar van de werkruimte kan de fasen wijzigen.',
  add: 'Fase toevoegen',
  edit: 'Fase bewerken',
  actions: 'Acties voor %{name}',
  dragHandle: 'Sleep om %{name} te verplaatsen',
  moveUp: 'Omhoog',
  moveDown: 'Omlaag',
  name: 'Naam',
  nameTaken: 'Een andere fase heeft deze naam al.',
  defaultProbability: 'Standaardkans (%)',
  defaultProbabilityHint: 'Geldt voor open deals in deze fase die geen eigen kans hebben.',
  saved: 'Fase opgeslagen',
  tooMany: 'Een pipeline kan maximaal %{max} fasen hebben.',
  tooFew: 'Een pipeline heeft minstens %{min} fasen nodig.',
  notSynced: {
    title: 'Nog geen fasen',
    message: 'Je kunt deals toevoegen zodra de fasen van deze werkruimte zijn gesynchroniseerd.',
  },
  deletion: {
    title: '‘%{name}’ verwijderen?',
    message: 'Deze fase bevat geen deals. De kolom verdwijnt uit de pipeline.',
    refusedTitle: '‘%{name}’ kan nog niet worden verwijderd',
    refusedMessage: {
      one: 'Deze fase bevat nog %{count} deal, gewonnen en verloren deals meegeteld. Verplaats die eerst naar een andere fase.',
      other:
        'Deze fase bevat nog %{count} deals, gewonnen en verloren deals meegeteld. Verplaats ze eerst naar een andere fase.',
    },
    targetStage: 'Deals verplaatsen naar',
    moveAndDelete: 'Verplaatsen en verwijderen',
    done: 'Fase verwijderd',
  },
};
