import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: 'Yo', team: 'Equipo' },
  sections: {
    overdue: 'Vencidos',
    dueToday: 'Para hoy',
    upcoming: 'Próximos',
    appointments: 'Citas de hoy',
    dueVisits: 'Toca visitar',
    deals: 'Oportunidades que requieren atención',
  },
  noFollowUps: {
    title: 'No hay seguimientos pendientes',
    message: 'Pon una fecha de seguimiento al registrar una actividad y aparecerá aquí.',
  },
  noAppointments: {
    title: 'No hay nada programado',
    message:
      'Aquí aparecen las reuniones y visitas de hoy, y las oportunidades que requieren atención.',
  },
  pastCloseDate: {
    one: 'Cierre vencido hace %{count} día',
    other: 'Cierre vencido hace %{count} días',
  },
  idle: { one: '%{count} día sin actividad', other: '%{count} días sin actividad' },
  showMore: 'Ver más',
  call: 'Llamar a %{name}',
  email: 'Escribir a %{name}',
  directions: 'Cómo llegar a %{name}',
  summary: {
    followUpCount: {
      one: '%{count} seguimiento pendiente',
      other: '%{count} seguimientos pendientes',
    },
    noFollowUps: 'Todo al día',
    nextAppointment: 'Siguiente: %{name}, %{time}',
    noAppointment: 'Hoy no quedan reuniones ni visitas',
    planRoute: 'Planificar ruta',
    planVisit: 'Planificar visita',
  },
  recentActivity: {
    title: 'Últimos 7 días',
    total: { one: '%{count} actividad', other: '%{count} actividades' },
    day: { one: '%{date}: %{count} actividad', other: '%{date}: %{count} actividades' },
  },
  reminders: {
    title: 'Recordatorios',
    switch: 'Avisarme en este dispositivo',
    description: 'Seguimientos: %{time}. Reuniones y visitas: %{minutes} minutos antes',
    denied:
      'Las notificaciones de Pinroute están desactivadas. Permítelas en los ajustes para recibir recordatorios.',
    failed: 'No se han podido actualizar tus recordatorios.',
    appointment: '%{type} · %{time}',
    followUp: 'Para hoy: %{title}',
    followUpCount: {
      one: 'Tienes %{count} seguimiento para hoy.',
      other: 'Tienes %{count} seguimientos para hoy.',
    },
  },
};
