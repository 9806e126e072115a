import type { Catalog } from '../../messages';

export const today: Catalog['today'] = {
  scope: { mine: '自分', team: 'チーム' },
  sections: {
    overdue: '期限超過',
    dueToday: '今日が期限',
    upcoming: '今後',
    appointments: '今日の予定',
    dueVisits: '要訪問',
    deals: '対応が必要な商談',
  },
  noFollowUps: {
    title: 'フォローアップはありません',
    message: '活動の記録時にフォローアップの日付を設定すると、ここに表示されます。',
  },
  noAppointments: {
    title: '予定はありません',
    message: '今日の会議や訪問、対応が必要な商談がここに表示されます。',
  },
  pastCloseDate: { other: '完了予定日を%{count}日超過' },
  idle: { other: '%{count}日間動きなし' },
  showMore: 'さらに表示',
  call: '%{name}に電話',
  email: '%{name}にメール',
  directions: '%{name}への経路案内',
  summary: {
    followUpCount: { other: 'フォローアップ残り%{count}件' },
    noFollowUps: 'すべて対応済み',
    nextAppointment: '次の予定：%{time} %{name}',
    noAppointment: '今日はこの後、会議や訪問はありません',
    planRoute: 'ルートを作成',
    planVisit: '訪問を計画',
  },
  recentActivity: {
    title: '過去7日間',
    total: { other: '活動%{count}件' },
    day: { other: '%{date}：活動%{count}件' },
  },
  reminders: {
    title: 'リマインダー',
    switch: 'このデバイスで通知',
    description: 'フォローアップは%{time}、会議と訪問は%{minutes}分前に通知',
    denied: 'Pinrouteの通知がオフです。リマインダーを受け取るには、設定で許可してください。',
    failed: 'リマインダーを更新できませんでした。',
    appointment: '%{time}から%{type}',
    followUp: '今日が期限：%{title}',
    followUpCount: { other: '今日が期限のフォローアップが%{count}件あります。' },
  },
};
