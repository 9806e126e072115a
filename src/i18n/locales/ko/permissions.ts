import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location:
    'Pinroute는 지도에 현재 위치를 표시하고, 주변 연락처를 찾고, 그곳에서 경로를 시작합니다.',
  contacts: 'Pinroute는 선택한 연락처를 가져오며, 직접 반영할 때만 주소록을 변경합니다.',
  camera: 'Pinroute는 방문이나 메모에 첨부할 사진을 촬영합니다.',
  photos: 'Pinroute는 선택한 사진을 방문이나 메모에 첨부합니다.',
};
