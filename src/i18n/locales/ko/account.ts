import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: '계정',
  signedOut: { title: '로그인 또는 계정 만들기', subtitle: '팀과 공유하고 기기 간에 동기화하세요' },
  offline: '오프라인 상태입니다. 인터넷 연결이 필요합니다.',
  changesOffline: '오프라인 상태입니다. 계정을 변경하려면 인터넷 연결이 필요합니다.',
  editName: '이름 변경',
  nameHint: '내 담당 항목과 활동에서 팀에 표시됩니다.',
  nameSaved: '이름을 저장했습니다',
  password: {
    action: '비밀번호 변경',
    explanation: '다른 기기에서는 다시 로그인해야 합니다.',
    changed: '비밀번호를 변경했습니다',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '다시 로그인할 때까지 이 기기에서 공유 워크스페이스가 숨겨집니다.',
    unsentTitle: '전송되지 않은 변경 사항을 두고 로그아웃할까요?',
    unsentMessage: {
      other:
        '변경 사항 %{count}건이 아직 팀에 전달되지 않았습니다. 이 기기에 보관되며, 여기에서 다시 로그인해야 전송됩니다.',
    },
  },
  deletion: {
    action: '계정 삭제',
    warning: '계정과 나만 멤버로 있는 모든 워크스페이스가 영구 삭제됩니다.',
    explanation:
      '다른 워크스페이스의 내 담당 항목은 소유자에게 이관됩니다. 이 기기에만 있는 워크스페이스는 유지됩니다.',
    done: '계정을 삭제했습니다',
  },
};
