import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Moi', team: 'Équipe' },
  sections: {
    overdue: 'En retard',
    dueToday: 'Pour aujourd’hui',
    upcoming: 'À venir',
    appointments: 'Programme du jour',
    dueVisits: 'À visiter',
    deals: 'Affaires à surveiller',
  },
  noFollowUps: {
    title: 'Aucune relance à faire',
    message: 'Indiquez une date de relance en notant une activité pour la retrouver ici.',
  },
  noAppointments: {
    title: 'Rien de prévu',
    message:
      'Les réunions et visites du jour, ainsi que les affaires à surveiller, s’affichent ici.',
  },
  pastCloseDate: {
    one: 'Clôture dépassée de %{count} jour',
    other: 'Clôture dépassée de %{count} jours',
  },
  idle: { one: 'Inactive depuis %{count} jour', other: 'Inactive depuis %{count} jours' },
  showMore: 'Voir plus',
  call: 'Appeler %{name}',
  email: 'Écrire à %{name}',
  directions: 'Itinéraire vers %{name}',
  summary: {
    followUpCount: { one: '%{count} relance à faire', other: '%{count} relances à faire' },
    noFollowUps: 'Vous êtes à jour',
    nextAppointment: 'À suivre : %{name} à %{time}',
    noAppointment: 'Plus de réunion ni de visite aujourd’hui',
    planRoute: 'Créer la tournée',
    planVisit: 'Nouvelle visite',
  },
  recentActivity: {
    title: '7 derniers jours',
    total: { one: '%{count} activité', other: '%{count} activités' },
    day: { one: '%{date} : %{count} activité', other: '%{date} : %{count} activités' },
  },
  reminders: {
    title: 'Rappels',
    switch: 'Recevoir les rappels sur cet appareil',
    description: 'Relances à %{time}, réunions et visites %{minutes} minutes avant',
    denied:
      'Les notifications de Pinroute sont désactivées. Autorisez-les dans les réglages pour recevoir des rappels.',
    failed: 'Impossible de mettre à jour vos rappels.',
    appointment: '%{type} à %{time}',
    followUp: 'Pour aujourd’hui : %{title}',
    followUpCount: {
      one: '%{count} relance est prévue aujourd’hui.',
      other: '%{count} relances sont prévues aujourd’hui.',
    },
  },
};
