import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: '写真',
  takePhoto: '写真を撮る',
  choosePhotos: '写真を選択',
  cameraDenied:
    'カメラの使用が許可されていません。デバイスの設定で許可するか、保存済みの写真を選択してください。',
  cameraFailed: 'カメラを起動できませんでした。',
  libraryFailed: '写真を開けませんでした。もう一度お試しください。',
  addFailed: { other: '%{count}枚の写真を追加できませんでした。' },
  limitReached: '1件の活動に追加できる写真は%{max}枚までです。',
  position: '写真%{number}/%{total}',
  positionWithStatus: '写真%{number}/%{total}：%{status}',
  previous: '前の写真',
  next: '次の写真',
  zoom: '拡大・縮小',
  delete: '写真を削除',
  deleted: '写真を削除しました',
  status: {
    waiting: {
      title: 'アップロード待ち',
      message: 'このデバイスに保存されています。アップロードが終わるとチームに表示されます。',
    },
    failed: {
      title: 'アップロード失敗',
      message: 'この写真はサーバーに受け付けられませんでした。このデバイスには保存されています。',
    },
    notUploaded: {
      title: '未アップロード',
      message: '写真を追加したデバイスがオンラインに戻ると、ここに表示されます。',
    },
    notDownloaded: {
      title: '未ダウンロード',
      message: 'このデバイスがオンラインで、空き容量が十分なときにダウンロードされます。',
    },
    missing: {
      title: 'バックアップにありません',
      message: 'バックアップの作成時に、この写真はダウンロードされていませんでした。',
    },
  },
};
