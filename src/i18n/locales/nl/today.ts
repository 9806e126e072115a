import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Van mij', team: 'Team' },
  sections: {
    overdue: 'Te laat',
    dueToday: 'Voor vandaag',
    upcoming: 'Binnenkort',
    appointments: 'Agenda van vandaag',
    dueVisits: 'Te bezoeken',
    deals: 'Deals die aandacht vragen',
  },
  noFollowUps: {
    title: 'Geen open opvolgingen',
    message: 'Kies een opvolgdatum als je een activiteit vastlegt, dan verschijnt die hier.',
  },
  noAppointments: {
    title: 'Niets gepland',
    message: 'De meetings en bezoeken van vandaag en deals die aandacht vragen, verschijnen hier.',
  },
  pastCloseDate: {
    one: '%{count} dag over de sluitdatum',
    other: '%{count} dagen over de sluitdatum',
  },
  idle: { one: '%{count} dag inactief', other: '%{count} dagen inactief' },
  showMore: 'Meer tonen',
  call: '%{name} bellen',
  email: '%{name} mailen',
  directions: 'Navigeren naar %{name}',
  summary: {
    followUpCount: { one: 'Nog %{count} opvolging', other: 'Nog %{count} opvolgingen' },
    noFollowUps: 'Je bent helemaal bij',
    nextAppointment: 'Hierna: %{name} om %{time}',
    noAppointment: 'Vandaag geen meetings of bezoeken meer',
    planRoute: 'Route plannen',
    planVisit: 'Bezoek plannen',
  },
  recentActivity: {
    title: 'Laatste 7 dagen',
    total: { one: '%{count} activiteit', other: '%{count} activiteiten' },
    day: { one: '%{date}: %{count} activiteit', other: '%{date}: %{count} activiteiten' },
  },
  reminders: {
    title: 'Herinneringen',
    switch: 'Herinner me op dit apparaat',
    description: 'Opvolgingen om %{time}, meetings en bezoeken %{minutes} minuten vooraf',
    denied:
      'Meldingen staan uit voor Pinroute. Sta ze toe in de instellingen om herinneringen te krijgen.',
    failed: 'Je herinneringen konden niet worden bijgewerkt.',
    appointment: '%{type} om %{time}',
    followUp: 'Voor vandaag: %{title}',
    followUpCount: {
      one: 'Je hebt vandaag %{count} opvolging.',
      other: 'Je hebt vandaag %{count} opvolgingen.',
    },
  },
};
