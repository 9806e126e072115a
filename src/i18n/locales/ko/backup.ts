import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: '워크스페이스 백업',
  createSubtitle: '모든 내용을 파일 하나로 저장',
  createFailed: '백업을 저장하지 못했습니다. 기기의 저장 공간을 확인한 후 다시 시도하세요.',
  restoreTitle: '백업 복원',
  restoreSubtitle: '덮어쓰지 않고 새 워크스페이스로 엽니다',
  restoredName: '%{name} (복원됨)',
  restored: '백업을 복원했습니다',
  errors: {
    not_a_backup: 'Pinroute 백업 파일이 아닙니다.',
    newer_version: '더 최신 버전의 Pinroute에서 만든 백업입니다. 먼저 앱을 업데이트하세요.',
    damaged: '백업이 불완전하거나 손상되어 복원하지 못했습니다.',
    unexpected: '복원하지 못했습니다. 기기의 저장 공간을 확인한 후 다시 시도하세요.',
  },
};
