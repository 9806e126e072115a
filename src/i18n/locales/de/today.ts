import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Meine', team: 'Team' },
  sections: {
    overdue: 'Überfällig',
    dueToday: 'Heute fällig',
    upcoming: 'Demnächst',
    appointments: 'Heutige Termine',
    dueVisits: 'Besuch fällig',
    deals: 'Deals mit Handlungsbedarf',
  },
  noFollowUps: {
    title: 'Keine offenen Wiedervorlagen',
    message:
      'Legen Sie beim Erfassen einer Aktivität eine Wiedervorlage fest, dann erscheint sie hier.',
  },
  noAppointments: {
    title: 'Nichts geplant',
    message: 'Hier erscheinen die heutigen Meetings und Besuche sowie Deals mit Handlungsbedarf.',
  },
  pastCloseDate: {
    one: 'Abschluss seit %{count} Tag überfällig',
    other: 'Abschluss seit %{count} Tagen überfällig',
  },
  idle: { one: 'Seit %{count} Tag inaktiv', other: 'Seit %{count} Tagen inaktiv' },
  showMore: 'Mehr anzeigen',
  call: '%{name} anrufen',
  email: 'E-Mail an %{name}',
  directions: 'Anfahrt zu %{name}',
  summary: {
    followUpCount: { one: 'Noch %{count} Wiedervorlage', other: 'Noch %{count} Wiedervorlagen' },
    noFollowUps: 'Alles erledigt',
    nextAppointment: 'Als Nächstes: %{name} um %{time}',
    noAppointment: 'Heute keine Meetings oder Besuche mehr',
    planRoute: 'Route planen',
    planVisit: 'Besuch planen',
  },
  recentActivity: {
    title: 'Letzte 7 Tage',
    total: { one: '%{count} Aktivität', other: '%{count} Aktivitäten' },
    day: { one: '%{date}: %{count} Aktivität', other: '%{date}: %{count} Aktivitäten' },
  },
  reminders: {
    title: 'Erinnerungen',
    switch: 'Auf diesem Gerät erinnern',
    description: 'Wiedervorlagen um %{time}, Meetings und Besuche %{minutes} Minuten vorher',
    denied:
      'Mitteilungen sind für Pinroute deaktiviert. Erlauben Sie sie in den Einstellungen, um Erinnerungen zu erhalten.',
    failed: 'Ihre Erinnerungen konnten nicht aktualisiert werden.',
    appointment: '%{type} um %{time}',
    followUp: 'Heute fällig: %{title}',
    followUpCount: {
      one: '%{count} Wiedervorlage ist heute fällig.',
      other: '%{count} Wiedervorlagen sind heute fällig.',
    },
  },
};
