import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: '地图',
  Today: '今天',
  Contacts: '联系人',
  Pipeline: '销售漏斗',
  Routes: '路线',
  Assistant: '助手',
  Settings: '设置',
  more: '更多',
  inspector: '详情',
};
