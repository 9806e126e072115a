import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: '商談を検索',
  closeSearch: '検索を閉じる',
  idle: { other: '%{count}日間動きなし' },
  noFollowUp: 'フォローアップなし',
  emptyStage: 'このステージに商談はありません',
  totals: {
    open: { other: '進行中の金額 · %{count}件' },
    won: { other: '受注金額 · %{count}件' },
    lost: { other: '失注金額 · %{count}件' },
  },
  weightedValue: '加重金額',
  thisMonth: { won: '今月の受注', lost: '今月の失注' },
  empty: {
    open: {
      title: '商談はまだありません',
      message: '商談を追加して、最初の電話から成約まで管理しましょう。',
    },
    won: { title: '受注した商談はまだありません', message: '受注にした商談がここに表示されます。' },
    lost: { title: '失注した商談はありません', message: '失注にした商談がここに表示されます。' },
  },
  importDeals: '商談をインポート',
  noOpenDeals: '進行中の商談はありません',
};
