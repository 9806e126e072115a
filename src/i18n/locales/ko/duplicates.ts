import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: '중복 항목',
  rowTitle: '중복 항목 찾기',
  rowSubtitle: '중복된 연락처를 검토하고 병합하세요',
  count: { other: '중복 의심 %{count}건' },
  emptyTitle: '중복 항목이 없습니다',
  emptyMessage: '이메일, 전화번호, 이름, 회사, 주소로 연락처를 비교합니다.',
  reasons: {
    email: '이메일 일치',
    phone: '전화번호 일치',
    company: '이름과 회사 일치',
    address: '이름과 주소 일치',
    name: '이름 일치',
  },
  review: '검토',
  dismiss: '둘 다 유지',
  dismissed: '두 연락처를 모두 유지했습니다',
  merge: {
    title: '연락처 병합',
    conflict: '서로 다른 정보가 있습니다. 유지할 값을 선택하세요.',
    name: '이름',
    result: '병합 후',
    records: '두 연락처의 거래, 활동, 태그, 경로 방문지는 모두 유지됩니다.',
    teammateRoutes: {
      other: '경로는 담당자만 변경할 수 있어 팀원의 경로 %{count}개에서 이 방문지가 빠집니다.',
    },
    confirm: '병합',
    done: '연락처를 병합했습니다',
    notFound: '두 연락처 중 하나가 삭제되었습니다',
  },
};
