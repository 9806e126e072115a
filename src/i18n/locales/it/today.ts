import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Io', team: 'Team' },
  sections: {
    overdue: 'Scaduti',
    dueToday: 'Per oggi',
    upcoming: 'Prossimi',
    appointments: 'Agenda di oggi',
    dueVisits: 'Da visitare',
    deals: 'Trattative da seguire',
  },
  noFollowUps: {
    title: 'Nessun follow-up aperto',
    message: 'Imposta una data di follow-up quando registri un’attività e la ritroverai qui.',
  },
  noAppointments: {
    title: 'Niente in programma',
    message: 'Qui compaiono le riunioni e le visite di oggi e le trattative da seguire.',
  },
  pastCloseDate: {
    one: 'Chiusura scaduta da %{count} giorno',
    other: 'Chiusura scaduta da %{count} giorni',
  },
  idle: { one: 'Ferma da %{count} giorno', other: 'Ferma da %{count} giorni' },
  showMore: 'Mostra altro',
  call: 'Chiama %{name}',
  email: 'Scrivi a %{name}',
  directions: 'Indicazioni per %{name}',
  summary: {
    followUpCount: { one: '%{count} follow-up da fare', other: '%{count} follow-up da fare' },
    noFollowUps: 'Tutto fatto',
    nextAppointment: 'A seguire: %{name}, ore %{time}',
    noAppointment: 'Oggi non restano riunioni né visite',
    planRoute: 'Crea percorso',
    planVisit: 'Pianifica visita',
  },
  recentActivity: {
    title: 'Ultimi 7 giorni',
    total: { one: '%{count} attività', other: '%{count} attività' },
    day: { one: '%{date}: %{count} attività', other: '%{date}: %{count} attività' },
  },
  reminders: {
    title: 'Promemoria',
    switch: 'Avvisami su questo dispositivo',
    description: 'Follow-up alle ore %{time}, riunioni e visite %{minutes} minuti prima',
    denied:
      'Le notifiche di Pinroute sono disattivate. Consentile nelle impostazioni per ricevere i promemoria.',
    failed: 'Impossibile aggiornare i promemoria.',
    appointment: '%{type} alle ore %{time}',
    followUp: 'Per oggi: %{title}',
    followUpCount: {
      one: 'Hai %{count} follow-up per oggi.',
      other: 'Hai %{count} follow-up per oggi.',
    },
  },
};
