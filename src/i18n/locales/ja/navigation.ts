import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: '地図',
  Today: '今日',
  Contacts: '連絡先',
  Pipeline: 'パイプライン',
  Routes: 'ルート',
  Assistant: 'アシスタント',
  Settings: '設定',
  more: 'その他',
  inspector: '詳細',
};
