import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'ワークスペースをバックアップ',
  createSubtitle: 'すべてを1つのファイルに保存',
  createFailed:
    'バックアップを保存できませんでした。デバイスの空き容量を確認して、もう一度お試しください。',
  restoreTitle: 'バックアップから復元',
  restoreSubtitle: '上書きせず、新しいワークスペースとして開きます',
  restoredName: '%{name}（復元）',
  restored: 'バックアップから復元しました',
  errors: {
    not_a_backup: 'このファイルはPinrouteのバックアップではありません。',
    newer_version:
      '新しいバージョンのPinrouteで作成されたバックアップです。先にアプリをアップデートしてください。',
    damaged: 'バックアップが不完全か破損しているため、復元できませんでした。',
    unexpected: '復元できませんでした。デバイスの空き容量を確認して、もう一度お試しください。',
  },
};
