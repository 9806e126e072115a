import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: '내 담당', team: '팀' },
  sections: {
    overdue: '기한 지남',
    dueToday: '오늘까지',
    upcoming: '예정',
    appointments: '오늘 일정',
    dueVisits: '방문 필요',
    deals: '확인이 필요한 거래',
  },
  noFollowUps: {
    title: '남은 후속 조치가 없습니다',
    message: '활동을 기록할 때 후속 조치 날짜를 정하면 여기에 표시됩니다.',
  },
  noAppointments: {
    title: '일정이 없습니다',
    message: '오늘의 미팅과 방문, 확인이 필요한 거래가 여기에 표시됩니다.',
  },
  pastCloseDate: { other: '마감일 %{count}일 지남' },
  idle: { other: '%{count}일째 정체' },
  showMore: '더 보기',
  call: '전화 걸기: %{name}',
  email: '이메일 보내기: %{name}',
  directions: '%{name}까지 길찾기',
  summary: {
    followUpCount: { other: '남은 후속 조치 %{count}건' },
    noFollowUps: '모두 처리했습니다',
    nextAppointment: '다음 일정: %{time} %{name}',
    noAppointment: '오늘 남은 미팅이나 방문이 없습니다',
    planRoute: '경로 계획',
    planVisit: '방문 계획',
  },
  recentActivity: {
    title: '최근 7일',
    total: { other: '활동 %{count}건' },
    day: { other: '%{date}: 활동 %{count}건' },
  },
  reminders: {
    title: '알림',
    switch: '이 기기에서 알림 받기',
    description: '후속 조치는 %{time}, 미팅과 방문은 %{minutes}분 전에 알림',
    denied: 'Pinroute 알림이 꺼져 있습니다. 알림을 받으려면 설정에서 허용하세요.',
    failed: '알림을 업데이트하지 못했습니다.',
    appointment: '%{time} %{type}',
    followUp: '오늘까지: %{title}',
    followUpCount: { other: '오늘까지 할 후속 조치가 %{count}건 있습니다.' },
  },
};
