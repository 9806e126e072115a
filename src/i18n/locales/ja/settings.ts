import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: '表示', data: 'データ' },
  language: { title: '言語', device: 'デバイスと同じ' },
  appearance: { title: '外観', system: '自動', light: 'ライト', dark: 'ダーク' },
  units: { title: '距離の単位', km: 'キロメートル', mi: 'マイル' },
  deleted: {
    title: '最近削除した項目',
    subtitle: '30日後に完全に削除されます',
    contact: 'すべての商談と活動を含む',
    route: 'ルート',
    remainingDays: { other: '残り%{count}日' },
    restore: '復元',
    restored: '復元しました',
    emptyTitle: '復元できる項目はありません',
    emptyMessage: '削除した連絡先、商談、活動、ルートは、ここに30日間保管されます。',
  },
  about: {
    title: 'アプリ情報とプライバシー',
    version: 'バージョン%{version}',
    dataFlowsTitle: 'デバイスの外に送信される情報',
    addresses: {
      title: '住所',
      description:
        'ピンを配置するため、名前を含めずにPinrouteサーバーへ送信されます。サーバーには保存されません。',
    },
    routes: {
      title: 'ルートの訪問先',
      description:
        'ルート作成のため、座標と時刻が送信されます。現在地から出発する場合はその位置も含まれます。これらは保存されません。',
    },
    sync: {
      title: '共有ワークスペース',
      description:
        'サインインすると、アカウントと共有ワークスペースがサーバーに保存されます。オフライン専用のワークスペースは、アップロードするまでこのデバイスにのみ保存されます。',
    },
    map: {
      title: '地図画像',
      description:
        '表示中のエリアをGoogleマップが読み込みます。レコードが送信されることはありません。',
    },
    nothingElse: {
      title: 'ほかには何も送信しません',
      description:
        'Pinrouteには利用状況の解析、クラッシュレポート、広告がありません。アシスタントとファイルのインポートはこのデバイス上で動作します。',
    },
    credits: 'クレジット',
    openStreetMap: {
      title: '© OpenStreetMapの貢献者',
      description:
        '住所検索とルートには、Open Database Licenseに基づきOpenStreetMapのデータを使用しています。',
    },
  },
};
