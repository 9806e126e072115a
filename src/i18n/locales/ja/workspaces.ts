import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'ワークスペース',
  title: 'ワークスペース',
  switch: 'ワークスペースを切り替え',
  summary: {
    solo: 'このデバイスのみ',
    owner: { other: 'オーナー · メンバー%{count}人' },
    member: { other: 'メンバー · %{count}人のチーム' },
    unsent: { other: '未送信%{count}件' },
  },
  chooser: {
    title: 'ワークスペースを選択',
    firstTitle: 'はじめましょう',
    explanation: 'ワークスペースには、チームで共有する連絡先、商談、ルートが保存されます。',
    yours: '参加中のワークスペース',
    add: 'ワークスペースを追加',
    offline: 'オフラインです。このデバイスのワークスペースは開けますが、追加はできません。',
  },
  fields: {
    name: 'ワークスペース名',
    currency: '既定の通貨',
    currencyHint: '新規の商談に適用',
    setByOwner: 'オーナーが設定します',
  },
  create: { action: 'ワークスペースを作成', hint: '新しく始めてチームを招待', submit: '作成' },
  join: {
    action: 'チームに参加',
    hint: '招待メールのコードを使用',
    explanation: '%{email}として参加します。名前とメールアドレスがチームに表示されます。',
    code: '招待コード',
    submit: '参加',
    done: '「%{workspace}」に参加しました',
  },
  upload: {
    action: '「%{workspace}」をアップロード',
    hint: 'デバイス間で同期し、チームを招待',
    title: '「%{workspace}」をアップロードしますか？',
    message:
      '連絡先、商談、活動、ルートが%{email}のデータとしてサーバーに保存されます。以降、開くにはサインインが必要です。',
    confirm: 'アップロード',
  },
  settings: {
    title: 'ワークスペースの設定',
    hint: '名前とチーム',
    general: '一般',
    name: '名前',
    rename: 'ワークスペース名を変更',
    saved: 'ワークスペースを保存しました',
    team: 'チーム',
    offline: 'オフラインです。ワークスペースやチームの変更には接続が必要です。',
  },
  members: {
    title: 'メンバー',
    owner: 'オーナー',
    actions: '%{name}さんの操作',
    remove: 'ワークスペースから削除',
    removeTitle: '%{name}さんを削除しますか？',
    removeWarning:
      'このメンバーはすぐにアクセスできなくなります。ワークスペースは、未送信の変更とともに本人のデバイスから消去されます。',
    reassignTo: 'レコードの引き継ぎ先',
    removed: '%{name}さんを削除しました',
  },
  transfer: {
    action: 'オーナーにする',
    title: '%{name}さんをオーナーにしますか？',
    message: '自分はメンバーとして残りますが、ステージ、チーム、設定は変更できなくなります。',
    done: '%{name}さんがオーナーになりました',
  },
  invites: {
    title: '招待',
    add: 'メンバーを招待',
    explanation:
      'リンクと、7日間有効で1回のみ使えるコードがメールで届きます。メンバーはすべてのレコードを閲覧・編集できます。',
    submit: '招待を送信',
    sent: '%{email}に招待を送信しました',
    resend: '招待を再送信',
    revoke: '招待を取り消す',
    revoked: '%{email}への招待を取り消しました',
    status: {
      open: '招待中 · %{date}まで有効',
      expired: '期限切れ · 再送信してください',
      undelivered: '未配信 · アドレスを確認してください',
    },
  },
  leave: {
    action: 'ワークスペースから退出',
    title: '「%{workspace}」から退出しますか？',
    message:
      '担当レコードはオーナーに引き継がれ、ワークスペースはお使いのデバイスから消去されます。再参加には新しい招待が必要です。',
    unsentMessage: {
      other:
        '未送信の変更%{count}件が失われます。担当レコードはオーナーに引き継がれ、ワークスペースはお使いのデバイスから消去されます。',
    },
    confirm: '退出',
    done: '「%{workspace}」から退出しました',
  },
  deletion: {
    action: 'ワークスペースを削除',
    warning:
      'すべての連絡先、商談、活動、ルートが全メンバーから削除されます。この操作は元に戻せません。',
    soloWarning:
      'すべての連絡先、商談、活動、ルートが削除されます。このデバイスにしかないため、元に戻せません。',
    nameHint: '確認のため「%{workspace}」と入力してください。',
    done: '「%{workspace}」を削除しました',
  },
};
