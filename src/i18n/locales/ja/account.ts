import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'アカウント',
  signedOut: {
    title: 'サインインまたはアカウント作成',
    subtitle: 'チームで共有し、デバイス間で同期',
  },
  offline: 'オフラインです。この操作には接続が必要です。',
  changesOffline: 'オフラインです。アカウントの変更には接続が必要です。',
  editName: '名前を変更',
  nameHint: '担当するレコードや活動で、チームに表示されます。',
  nameSaved: '名前を保存しました',
  password: {
    action: 'パスワードを変更',
    explanation: 'ほかのデバイスでは、再度サインインが必要になります。',
    changed: 'パスワードを変更しました',
  },
  signOut: {
    action: 'サインアウト',
    title: 'サインアウトしますか？',
    message: '再度サインインするまで、共有ワークスペースはこのデバイスに表示されません。',
    unsentTitle: '未送信の変更を残してサインアウトしますか？',
    unsentMessage: {
      other:
        '%{count}件の変更がまだチームに届いていません。変更はこのデバイスに残り、ここで再度サインインすると送信されます。',
    },
  },
  deletion: {
    action: 'アカウントを削除',
    warning: 'アカウントと、メンバーが自分だけのワークスペースはすべて完全に削除されます。',
    explanation:
      'その他のワークスペースでは、担当レコードがオーナーに引き継がれます。このデバイスにのみあるワークスペースは残ります。',
    done: 'アカウントを削除しました',
  },
};
