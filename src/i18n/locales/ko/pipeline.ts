import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: '거래 검색',
  closeSearch: '검색 닫기',
  idle: { other: '%{count}일째 정체' },
  noFollowUp: '후속 조치 없음',
  emptyStage: '이 단계에 거래가 없습니다',
  totals: {
    open: { other: '진행 중 금액 · %{count}건' },
    won: { other: '수주 금액 · %{count}건' },
    lost: { other: '실주 금액 · %{count}건' },
  },
  weightedValue: '가중 금액',
  thisMonth: { won: '이번 달 수주', lost: '이번 달 실주' },
  empty: {
    open: {
      title: '아직 거래가 없습니다',
      message: '거래를 추가하고 첫 통화부터 계약까지 관리하세요.',
    },
    won: { title: '아직 수주한 거래가 없습니다', message: '수주 처리한 거래가 여기에 표시됩니다.' },
    lost: { title: '실주한 거래가 없습니다', message: '실주 처리한 거래가 여기에 표시됩니다.' },
  },
  importDeals: '거래 가져오기',
  noOpenDeals: '진행 중인 거래 없음',
};
