import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: '사진',
  takePhoto: '사진 촬영',
  choosePhotos: '사진 선택',
  cameraDenied: '카메라 권한이 없습니다. 기기 설정에서 허용하거나 저장된 사진을 선택하세요.',
  cameraFailed: '카메라를 열지 못했습니다.',
  libraryFailed: '사진을 열지 못했습니다. 다시 시도하세요.',
  addFailed: { other: '사진 %{count}장을 추가하지 못했습니다.' },
  limitReached: '활동 하나에 사진을 최대 %{max}장까지 추가할 수 있습니다.',
  position: '사진 %{number}/%{total}',
  positionWithStatus: '사진 %{number}/%{total}: %{status}',
  previous: '이전 사진',
  next: '다음 사진',
  zoom: '확대 또는 축소',
  delete: '사진 삭제',
  deleted: '사진을 삭제했습니다',
  status: {
    waiting: {
      title: '업로드 대기 중',
      message: '이 기기에 저장되어 있습니다. 업로드되면 바로 팀에 표시됩니다.',
    },
    failed: {
      title: '업로드 실패',
      message: '서버에서 이 사진을 거부했습니다. 이 기기에는 저장되어 있습니다.',
    },
    notUploaded: {
      title: '아직 업로드되지 않음',
      message: '사진을 추가한 기기가 다시 연결되면 여기에 표시됩니다.',
    },
    notDownloaded: {
      title: '아직 다운로드되지 않음',
      message: '이 기기가 온라인이고 저장 공간이 충분할 때 다운로드됩니다.',
    },
    missing: { title: '백업에 없음', message: '백업할 때 다운로드되어 있지 않았던 사진입니다.' },
  },
};
