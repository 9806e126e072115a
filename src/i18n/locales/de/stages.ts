import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Pipeline-Phasen',
  description:
    'Deals durchlaufen diese Phasen der Reihe nach. Eine Pipeline hat %{min} bis %{max} Phasen.',
  ownerOnly: 'Nur der Inhaber des Arbeitsbereichs kann die Phasen ändern.',
  add: 'Phase hinzufügen',
  edit: 'Phase bearbeiten',
  actions: 'Aktionen für %{name}',
  dragHandle: '%{name} zum Umsortieren ziehen',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  name: 'Name',
  nameTaken: 'Eine andere Phase hat bereits diesen Namen.',
  defaultProbability: 'Standardwahrscheinlichkeit (%)',
  defaultProbabilityHint: 'Gilt für offene Deals in dieser Phase, die keine eigene haben.',
  saved: 'Phase gespeichert',
  tooMany: 'Eine Pipeline kann bis zu %{max} Phasen haben.',
  tooFew: 'Eine Pipeline braucht mindestens %{min} Phasen.',
  notSynced: {
    title: 'Noch keine Phasen',
    message:
      'Sie können Deals anlegen, sobald die Phasen dieses Arbeitsbereichs synchronisiert sind.',
  },
  deletion: {
    title: '„%{name}“ löschen?',
    message: 'Diese Phase enthält keine Deals. Ihre Spalte wird aus der Pipeline entfernt.',
    refusedTitle: '„%{name}“ lässt sich noch nicht löschen',
    refusedMessage: {
      one: 'Diese Phase enthält noch %{count} Deal, gewonnene und verlorene mitgezählt. Verschieben Sie ihn zuerst in eine andere Phase.',
      other:
        'Diese Phase enthält noch %{count} Deals, gewonnene und verlorene mitgezählt. Verschieben Sie sie zuerst in eine andere Phase.',
    },
    targetStage: 'Deals verschieben nach',
    moveAndDelete: 'Verschieben und löschen',
    done: 'Phase gelöscht',
  },
};
