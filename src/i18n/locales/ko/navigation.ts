import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: '지도',
  Today: '오늘',
  Contacts: '연락처',
  Pipeline: '파이프라인',
  Routes: '경로',
  Assistant: '어시스턴트',
  Settings: '설정',
  more: '더 보기',
  inspector: '세부 정보',
};
