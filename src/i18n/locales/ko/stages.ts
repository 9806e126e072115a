import type { Catalog } from '../../messages';

export const stages: Catalog['stages'] = {
  title: '파이프라인 단계',
  description: '거래는 이 단계를 순서대로 거칩니다. 단계는 %{min}~%{max}개까지 만들 수 있습니다.',
  ownerOnly: '워크스페이스 소유자만 단계를 변경할 수 있습니다.',
  add: '단계 추가',
  edit: '단계 편집',
  actions: '%{name} 관련 작업',
  dragHandle: '드래그하여 %{name} 순서 변경',
  moveUp: '위로 이동',
  moveDown: '아래로 이동',
  name: '이름',
  nameTaken: '같은 이름의 단계가 이미 있습니다.',
  defaultProbability: '기본 확률(%)',
  defaultProbabilityHint:
    '이 단계에서 진행 중인 거래 중 확률을 따로 정하지 않은 거래에 적용됩니다.',
  saved: '단계를 저장했습니다',
  tooMany: '단계는 최대 %{max}개까지 만들 수 있습니다.',
  tooFew: '단계는 %{min}개 이상 필요합니다.',
  notSynced: {
    title: '아직 단계가 없습니다',
    message: '이 워크스페이스의 단계가 동기화되면 거래를 추가할 수 있습니다.',
  },
  deletion: {
    title: '‘%{name}’ 단계를 삭제할까요?',
    message: '이 단계에는 거래가 없습니다. 파이프라인에서 해당 열이 제거됩니다.',
    refusedTitle: '‘%{name}’ 단계는 아직 삭제할 수 없습니다',
    refusedMessage: {
      other:
        '이 단계에 수주·실주를 포함해 거래 %{count}건이 남아 있습니다. 먼저 다른 단계로 옮기세요.',
    },
    targetStage: '거래를 옮길 단계',
    moveAndDelete: '옮기고 삭제',
    done: '단계를 삭제했습니다',
  },
};
