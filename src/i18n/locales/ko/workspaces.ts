import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: '워크스페이스',
  title: '워크스페이스',
  switch: '워크스페이스 전환',
  summary: {
    solo: '이 기기에만 저장됨',
    owner: { other: '소유자 · 멤버 %{count}명' },
    member: { other: '멤버 · 팀원 %{count}명' },
    unsent: { other: '미전송 %{count}건' },
  },
  chooser: {
    title: '워크스페이스 선택',
    firstTitle: '시작하기',
    explanation: '워크스페이스에는 팀과 공유하는 연락처, 거래, 경로가 저장됩니다.',
    yours: '내 워크스페이스 목록',
    add: '워크스페이스 추가',
    offline:
      '오프라인 상태입니다. 이 기기의 워크스페이스는 열 수 있지만 새로 추가할 수는 없습니다.',
  },
  fields: {
    name: '워크스페이스 이름',
    currency: '기본 통화 단위',
    currencyHint: '새 거래에 적용',
    setByOwner: '소유자가 설정',
  },
  create: {
    action: '워크스페이스 만들기',
    hint: '새로 시작하고 팀을 초대하세요',
    submit: '만들기',
  },
  join: {
    action: '팀에 참여',
    hint: '초대 이메일의 코드를 사용하세요',
    explanation: '%{email} 계정으로 참여합니다. 이름과 이메일 주소가 팀에 표시됩니다.',
    code: '초대 코드',
    submit: '참여',
    done: '‘%{workspace}’에 참여했습니다',
  },
  upload: {
    action: '‘%{workspace}’ 업로드',
    hint: '기기 간에 동기화하고 팀을 초대하세요',
    title: '‘%{workspace}’ 워크스페이스를 업로드할까요?',
    message:
      '연락처, 거래, 활동, 경로가 서버에 저장되고 %{email} 계정에 속하게 됩니다. 이후에는 로그인해야 열 수 있습니다.',
    confirm: '업로드',
  },
  settings: {
    title: '워크스페이스 설정',
    hint: '이름 및 팀',
    general: '일반',
    name: '이름',
    rename: '워크스페이스 이름 변경',
    saved: '워크스페이스를 저장했습니다',
    team: '팀',
    offline: '오프라인 상태입니다. 워크스페이스와 팀을 변경하려면 인터넷 연결이 필요합니다.',
  },
  members: {
    title: '멤버',
    owner: '소유자',
    actions: '%{name} 님 관련 작업',
    remove: '워크스페이스에서 내보내기',
    removeTitle: '%{name} 님을 내보낼까요?',
    removeWarning:
      '즉시 접근할 수 없게 됩니다. 전송되지 않은 변경 사항과 함께 해당 멤버의 기기에서 워크스페이스가 지워집니다.',
    reassignTo: '담당 항목을 넘겨받을 멤버',
    removed: '%{name} 님을 내보냈습니다',
  },
  transfer: {
    action: '소유자로 지정',
    title: '%{name} 님을 소유자로 지정할까요?',
    message: '멤버로는 남지만 단계, 팀, 설정을 더 이상 변경할 수 없습니다.',
    done: '이제 %{name} 님이 소유자입니다',
  },
  invites: {
    title: '초대',
    add: '팀원 초대',
    explanation:
      '링크와 7일 동안 유효한 일회용 코드가 이메일로 발송됩니다. 멤버는 모든 항목을 보고 편집할 수 있습니다.',
    submit: '초대 보내기',
    sent: '%{email} 주소로 초대를 보냈습니다',
    resend: '초대 다시 보내기',
    revoke: '초대 취소',
    revoked: '%{email} 초대를 취소했습니다',
    status: {
      open: '초대됨 · %{date}까지 유효',
      expired: '만료됨 · 다시 보내세요',
      undelivered: '전달 실패 · 주소를 확인하세요',
    },
  },
  leave: {
    action: '워크스페이스 나가기',
    title: '‘%{workspace}’에서 나갈까요?',
    message:
      '내 담당 항목은 소유자에게 이관되고 내 기기에서 워크스페이스가 지워집니다. 다시 참여하려면 새 초대가 필요합니다.',
    unsentMessage: {
      other:
        '전송되지 않은 변경 사항 %{count}건이 사라집니다. 내 담당 항목은 소유자에게 이관되고 내 기기에서 워크스페이스가 지워집니다.',
    },
    confirm: '나가기',
    done: '‘%{workspace}’에서 나갔습니다',
  },
  deletion: {
    action: '워크스페이스 삭제',
    warning: '모든 멤버에게서 연락처, 거래, 활동, 경로가 전부 삭제됩니다. 되돌릴 수 없습니다.',
    soloWarning:
      '연락처, 거래, 활동, 경로가 전부 삭제됩니다. 이 기기에만 있는 데이터이므로 되돌릴 수 없습니다.',
    nameHint: '확인을 위해 ‘%{workspace}’ 이름을 그대로 입력하세요.',
    done: '‘%{workspace}’ 워크스페이스를 삭제했습니다',
  },
};
