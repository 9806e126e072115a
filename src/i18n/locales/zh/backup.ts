import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: '备份此工作区',
  createSubtitle: '将全部内容保存为一个文件',
  createFailed: '备份未保存。请检查此设备的可用存储空间后重试。',
  restoreTitle: '从备份恢复',
  restoreSubtitle: '作为新工作区打开，不会覆盖任何内容',
  restoredName: '%{name}（已恢复）',
  restored: '备份已恢复',
  errors: {
    not_a_backup: '此文件不是 Pinroute 备份。',
    newer_version: '此备份由更新版本的 Pinroute 创建，请先更新应用。',
    damaged: '此备份不完整或已损坏，未恢复任何内容。',
    unexpected: '未恢复任何内容。请检查此设备的可用存储空间后重试。',
  },
};
