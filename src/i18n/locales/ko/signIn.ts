import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: '담당 지역을 지도 한 장에',
  tagline: '외근 영업을 위한 연락처, 거래, 경로. 신호가 없어도 쓸 수 있습니다.',
  title: '환영합니다',
  titleAfterExpiry: '다시 로그인',
  submit: '로그인',
  or: '또는',
  useOfflineOnly: '오프라인으로만 사용',
  offlineExplanation:
    '계정이 필요 없습니다. 데이터는 이 기기에 저장되며, 핀 표시와 경로 계획을 위해 주소와 방문지만 전송됩니다.',
  soloWorkspaceName: '내 워크스페이스',
  soloExplanation: '직접 업로드할 때까지 워크스페이스는 이 기기에만 저장됩니다.',
  expiryExplanation: '데이터와 전송되지 않은 변경 사항은 이 기기에 남아 있습니다.',
  invitePending: '팀에 초대되었습니다. 로그인하거나 계정을 만들어 참여하세요.',
  fields: {
    name: '이름',
    email: '이메일',
    password: '비밀번호',
    currentPassword: '현재 비밀번호',
    newPassword: '새 비밀번호',
    passwordLength: '%{min}자 이상 입력하세요.',
    showPassword: '비밀번호 표시',
    hidePassword: '비밀번호 숨기기',
  },
  signUp: {
    action: '계정 만들기',
    title: '계정을 만드세요',
    explanation: '워크스페이스를 팀과 공유하고 모든 기기에서 사용하세요.',
  },
  reset: {
    action: '비밀번호를 잊으셨나요?',
    title: '비밀번호 재설정',
    explanation: '계정의 이메일 주소를 입력하면 코드를 보내 드립니다.',
    sendCode: '코드 보내기',
    codeTitle: '이메일을 확인하세요',
    codeExplanation: '%{email} 계정이 있다면 코드가 발송됩니다. 코드는 1시간 동안 유효합니다.',
    code: '이메일로 받은 코드',
    submit: '비밀번호 설정 후 로그인',
    resend: '새 코드 보내기',
    resent: '새 코드를 보냈습니다',
  },
};
