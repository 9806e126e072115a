import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: '태그',
  name: '이름',
  add: '새 태그',
  addShort: '+ 태그',
  edit: '태그 편집',
  saved: '태그를 저장했습니다',
  findOrCreate: '태그 검색 또는 만들기',
  createNamed: '‘%{name}’ 만들기',
  pickerHint: '이름을 입력하여 첫 태그를 만드세요.',
  nameTaken: '같은 이름의 태그가 이미 있습니다.',
  tooMany: '연락처나 거래에 태그를 최대 %{max}개까지 추가할 수 있습니다.',
  contactCount: { other: '연락처 %{count}개' },
  emptyTitle: '아직 태그가 없습니다',
  emptyMessage: '태그로 연락처와 거래를 분류하면 지도와 목록을 필터링할 수 있습니다.',
  deletion: {
    title: '‘%{name}’ 태그를 삭제할까요?',
    message: '모든 연락처와 거래에서 제거됩니다.',
    done: '태그를 삭제했습니다',
  },
};
