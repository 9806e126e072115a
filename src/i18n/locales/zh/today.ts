import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: '我的', team: '团队' },
  sections: {
    overdue: '已逾期',
    dueToday: '今天到期',
    upcoming: '即将到期',
    appointments: '今日日程',
    dueVisits: '待拜访',
    deals: '需要关注的商机',
  },
  noFollowUps: { title: '没有待办的跟进', message: '记录活动时设置跟进日期，就会显示在这里。' },
  noAppointments: {
    title: '暂无安排',
    message: '今天的会议、拜访以及需要关注的商机会显示在这里。',
  },
  pastCloseDate: { other: '已超过预计成交日期 %{count} 天' },
  idle: { other: '已停滞 %{count} 天' },
  showMore: '显示更多',
  call: '给%{name}打电话',
  email: '给%{name}发邮件',
  directions: '导航到%{name}',
  summary: {
    followUpCount: { other: '还有 %{count} 项待跟进' },
    noFollowUps: '全部处理完毕',
    nextAppointment: '下一项：%{time} %{name}',
    noAppointment: '今天接下来没有会议或拜访',
    planRoute: '规划路线',
    planVisit: '安排拜访',
  },
  recentActivity: {
    title: '最近 7 天',
    total: { other: '%{count} 条活动' },
    day: { other: '%{date}：%{count} 条活动' },
  },
  reminders: {
    title: '提醒',
    switch: '在此设备上提醒我',
    description: '跟进在 %{time} 提醒，会议和拜访提前 %{minutes} 分钟提醒',
    denied: 'Pinroute 的通知已关闭。请在设置中开启，以接收提醒。',
    failed: '无法更新提醒。',
    appointment: '%{time} %{type}',
    followUp: '今天到期：%{title}',
    followUpCount: { other: '今天有 %{count} 项跟进到期。' },
  },
};
