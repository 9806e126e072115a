import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: 'パイプラインのステージ',
  description: '商談はこの順にステージを進みます。ステージは%{min}〜%{max}個設定できます。',
  ownerOnly: 'ステージを変更できるのはワークスペースのオーナーだけです。',
  add: 'ステージを追加',
  edit: 'ステージを編集',
  actions: '%{name}の操作',
  dragHandle: 'ドラッグして%{name}の順番を変更',
  moveUp: '上に移動',
  moveDown: '下に移動',
  name: '名前',
  nameTaken: '同じ名前のステージがすでにあります。',
  defaultProbability: '既定の確度（%）',
  defaultProbabilityHint:
    'このステージの進行中の商談で、確度を個別に設定していないものに適用されます。',
  saved: 'ステージを保存しました',
  tooMany: 'ステージは%{max}個まで設定できます。',
  tooFew: 'ステージは%{min}個以上必要です。',
  notSynced: {
    title: 'ステージはまだありません',
    message: 'このワークスペースのステージが同期されると、商談を追加できます。',
  },
  deletion: {
    title: '「%{name}」を削除しますか？',
    message: 'このステージに商談はありません。パイプラインから列が削除されます。',
    refusedTitle: '「%{name}」は削除できません',
    refusedMessage: {
      other:
        'このステージには、受注・失注を含めて%{count}件の商談があります。先に別のステージへ移動してください。',
    },
    targetStage: '商談の移動先',
    moveAndDelete: '移動して削除',
    done: 'ステージを削除しました',
  },
};
