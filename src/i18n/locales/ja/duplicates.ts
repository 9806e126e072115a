import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: '重複',
  rowTitle: '重複を検索',
  rowSubtitle: '重複した連絡先を確認して統合',
  count: { other: '重複の候補%{count}件' },
  emptyTitle: '重複は見つかりませんでした',
  emptyMessage: 'メール、電話番号、名前、会社名、住所で連絡先を比較します。',
  reasons: {
    email: 'メールが一致',
    phone: '電話番号が一致',
    company: '名前と会社名が一致',
    address: '名前と住所が一致',
    name: '名前が一致',
  },
  review: '確認',
  dismiss: '両方残す',
  dismissed: '両方の連絡先を残しました',
  merge: {
    title: '連絡先を統合',
    conflict: '内容が異なる項目があります。残す値を選択してください。',
    name: '名前',
    result: '統合後',
    records: '両方の連絡先の商談、活動、タグ、ルートの訪問先は引き継がれます。',
    teammateRoutes: {
      other:
        'ルートは担当者しか変更できないため、ほかのメンバーのルート%{count}件からこの訪問先が外れます。',
    },
    confirm: '統合',
    done: '連絡先を統合しました',
    notFound: 'どちらかの連絡先が削除されています',
  },
};
