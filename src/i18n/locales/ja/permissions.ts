import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    '地図への現在地の表示、周辺の連絡先の検索、現在地からのルート作成に位置情報を使用します。',
  contacts:
    '選択した連絡先をPinrouteにインポートします。反映の操作をしない限り、連絡先は変更されません。',
  camera: '訪問やメモに添付する写真の撮影にカメラを使用します。',
  photos: '選択した写真を訪問やメモに添付します。',
};
