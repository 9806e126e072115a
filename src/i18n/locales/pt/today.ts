import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Meus', team: 'Equipe' },
  sections: {
    overdue: 'Atrasados',
    dueToday: 'Para hoje',
    upcoming: 'Próximos',
    appointments: 'Compromissos de hoje',
    dueVisits: 'A visitar',
    deals: 'Negócios que pedem atenção',
  },
  noFollowUps: {
    title: 'Nenhum follow-up pendente',
    message: 'Defina uma data de follow-up ao registrar uma atividade, e ela aparece aqui.',
  },
  noAppointments: {
    title: 'Nada agendado',
    message: 'As reuniões e visitas de hoje e os negócios que pedem atenção aparecem aqui.',
  },
  pastCloseDate: {
    one: 'Fechamento atrasado há %{count} dia',
    other: 'Fechamento atrasado há %{count} dias',
  },
  idle: { one: 'Parado há %{count} dia', other: 'Parado há %{count} dias' },
  showMore: 'Ver mais',
  call: 'Ligar para %{name}',
  email: 'Enviar e-mail para %{name}',
  directions: 'Navegar até %{name}',
  summary: {
    followUpCount: { one: 'Falta %{count} follow-up', other: 'Faltam %{count} follow-ups' },
    noFollowUps: 'Tudo em dia',
    nextAppointment: 'A seguir: %{name}, %{time}',
    noAppointment: 'Sem mais reuniões ou visitas hoje',
    planRoute: 'Planejar rota',
    planVisit: 'Planejar visita',
  },
  recentActivity: {
    title: 'Últimos 7 dias',
    total: { one: '%{count} atividade', other: '%{count} atividades' },
    day: { one: '%{date}: %{count} atividade', other: '%{date}: %{count} atividades' },
  },
  reminders: {
    title: 'Lembretes',
    switch: 'Receber lembretes neste dispositivo',
    description: 'Follow-ups às %{time}, reuniões e visitas %{minutes} minutos antes',
    denied:
      'As notificações do Pinroute estão desativadas. Permita-as nos ajustes para receber lembretes.',
    failed: 'Não foi possível atualizar seus lembretes.',
    appointment: '%{type} · %{time}',
    followUp: 'Para hoje: %{title}',
    followUpCount: {
      one: 'Você tem %{count} follow-up para hoje.',
      other: 'Você tem %{count} follow-ups para hoje.',
    },
  },
};
