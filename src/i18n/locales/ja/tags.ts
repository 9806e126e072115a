import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'タグ',
  name: '名前',
  add: '新規タグ',
  addShort: '+ タグ',
  edit: 'タグを編集',
  saved: 'タグを保存しました',
  findOrCreate: 'タグを検索または作成',
  createNamed: '「%{name}」を作成',
  pickerHint: '名前を入力して最初のタグを作成しましょう。',
  nameTaken: '同じ名前のタグがすでにあります。',
  tooMany: '連絡先や商談に付けられるタグは%{max}個までです。',
  contactCount: { other: '連絡先%{count}件' },
  emptyTitle: 'タグはまだありません',
  emptyMessage: '連絡先や商談をタグで分類すると、地図やリストを絞り込めます。',
  deletion: {
    title: 'タグ「%{name}」を削除しますか？',
    message: 'すべての連絡先と商談からこのタグが外れます。',
    done: 'タグを削除しました',
  },
};
