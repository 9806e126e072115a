import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: '화면', data: '내 데이터' },
  language: { title: '언어', device: '기기 설정과 동일' },
  appearance: { title: '화면 모드', system: '자동', light: '라이트', dark: '다크' },
  units: { title: '거리 단위', km: '킬로미터', mi: '마일' },
  deleted: {
    title: '최근 삭제된 항목',
    subtitle: '30일 보관 후 영구 삭제',
    contact: '모든 거래 및 활동 포함',
    route: '경로',
    remainingDays: { other: '%{count}일 남음' },
    restore: '복원',
    restored: '복원했습니다',
    emptyTitle: '복원할 항목이 없습니다',
    emptyMessage: '삭제한 연락처, 거래, 활동, 경로는 여기에 30일 동안 보관됩니다.',
  },
  about: {
    title: '앱 정보 및 개인정보 보호',
    version: '버전 %{version}',
    dataFlowsTitle: '기기 밖으로 전송되는 정보',
    addresses: {
      title: '주소',
      description:
        '핀을 표시하기 위해 이름 없이 Pinroute 서버로 전송됩니다. 서버에는 보관되지 않습니다.',
    },
    routes: {
      title: '경로 방문지',
      description:
        '경로 계획을 위해 좌표와 시간이 전송되며, 현재 위치에서 출발하면 그 위치도 포함됩니다. 이 정보는 보관되지 않습니다.',
    },
    sync: {
      title: '공유 워크스페이스',
      description:
        '로그인하면 계정과 공유 워크스페이스가 서버에 저장됩니다. 오프라인 전용 워크스페이스는 업로드할 때까지 이 기기에만 남습니다.',
    },
    map: {
      title: '지도 이미지',
      description: '보고 있는 지역을 Google 지도가 불러옵니다. 내 데이터는 전달되지 않습니다.',
    },
    nothingElse: {
      title: '그 외에는 없습니다',
      description:
        'Pinroute에는 사용 분석, 오류 보고, 광고가 없습니다. 어시스턴트와 파일 가져오기는 이 기기에서 작동합니다.',
    },
    credits: '출처',
    openStreetMap: {
      title: '© OpenStreetMap 기여자',
      description:
        '주소 검색과 경로에는 Open Database License에 따라 OpenStreetMap 데이터를 사용합니다.',
    },
  },
};
