import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: '担当エリアを1枚の地図に',
  tagline: '外回り営業の連絡先、商談、ルートをひとつに。圏外でも使えます。',
  title: 'ようこそ',
  titleAfterExpiry: '再度サインイン',
  submit: 'サインイン',
  or: 'または',
  useOfflineOnly: 'オフラインのみで使う',
  offlineExplanation:
    'アカウントは不要です。レコードはこのデバイスに保存され、ピンの配置とルート作成のために住所と訪問先だけが送信されます。',
  soloWorkspaceName: 'マイワークスペース',
  soloExplanation: 'アップロードするまで、ワークスペースはこのデバイスにのみ保存されます。',
  expiryExplanation: 'レコードと未送信の変更は、このデバイスに残っています。',
  invitePending:
    'チームに招待されています。参加するには、サインインするかアカウントを作成してください。',
  fields: {
    name: '名前',
    email: 'メールアドレス',
    password: 'パスワード',
    currentPassword: '現在のパスワード',
    newPassword: '新しいパスワード',
    passwordLength: '%{min}文字以上で入力してください。',
    showPassword: 'パスワードを表示',
    hidePassword: 'パスワードを隠す',
  },
  signUp: {
    action: 'アカウントを作成',
    title: 'アカウントの作成',
    explanation: 'ワークスペースをチームと共有し、すべてのデバイスで利用できます。',
  },
  reset: {
    action: 'パスワードをお忘れですか？',
    title: 'パスワードの再設定',
    explanation: 'アカウントのメールアドレスを入力してください。コードをお送りします。',
    sendCode: 'コードを送信',
    codeTitle: 'メールをご確認ください',
    codeExplanation: '%{email}のアカウントがある場合、コードが届きます。有効期限は1時間です。',
    code: 'メールに記載のコード',
    submit: '設定してサインイン',
    resend: 'コードを再送信',
    resent: '新しいコードを送信しました',
  },
};
