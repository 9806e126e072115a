import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: '标签',
  name: '名称',
  add: '新建标签',
  addShort: '+ 标签',
  edit: '编辑标签',
  saved: '标签已保存',
  findOrCreate: '查找或新建标签',
  createNamed: '新建“%{name}”',
  pickerHint: '输入名称，创建第一个标签。',
  nameTaken: '已有同名标签。',
  tooMany: '每位联系人或每个商机最多可有 %{max} 个标签。',
  contactCount: { other: '%{count} 位联系人' },
  emptyTitle: '暂无标签',
  emptyMessage: '用标签为联系人和商机分组，方便筛选地图和列表。',
  deletion: {
    title: '要删除标签“%{name}”吗？',
    message: '该标签将从所有联系人和商机中移除。',
    done: '标签已删除',
  },
};
