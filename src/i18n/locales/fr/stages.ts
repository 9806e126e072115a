import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'Étapes du pipeline',
  description:
    'Les affaires passent par ces étapes dans l’ordre. Un pipeline compte de %{min} à %{max} étapes.',
  ownerOnly: 'Seul le propriétaire de l’espace de travail peut modifier les étapes.',
  add: 'Ajouter une étape',
  edit: 'Modifier l’étape',
  actions: 'Actions pour %{name}',
  dragHandle: 'Faire glisser pour déplacer %{name}',
  moveUp: 'Monter',
  moveDown: 'Descendre',
  name: 'Nom',
  nameTaken: 'Une autre étape porte déjà ce nom.',
  defaultProbability: 'Probabilité par défaut (%)',
  defaultProbabilityHint:
    'S’applique aux affaires en cours à cette étape, sauf si elles ont la leur.',
  saved: 'Étape enregistrée',
  tooMany: 'Un pipeline peut compter jusqu’à %{max} étapes.',
  tooFew: 'Un pipeline doit compter au moins %{min} étapes.',
  notSynced: {
    title: 'Pas encore d’étapes',
    message:
      'Vous pourrez ajouter des affaires dès que les étapes de cet espace de travail seront synchronisées.',
  },
  deletion: {
    title: 'Supprimer « %{name} » ?',
    message: 'Cette étape ne contient aucune affaire. Sa colonne sera retirée du pipeline.',
    refusedTitle: 'Impossible de supprimer « %{name} » pour l’instant',
    refusedMessage: {
      one: 'Cette étape contient encore %{count} affaire, en comptant les affaires gagnées et perdues. Déplacez-la d’abord vers une autre étape.',
      other:
        'Cette étape contient encore %{count} affaires, en comptant les affaires gagnées et perdues. Déplacez-les d’abord vers une autre étape.',
    },
    targetStage: 'Déplacer les affaires vers',
    moveAndDelete: 'Déplacer et supprimer',
    done: 'Étape supprimée',
  },
};
