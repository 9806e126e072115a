import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: '重复项',
  rowTitle: '查找重复项',
  rowSubtitle: '核对并合并重复的联系人',
  count: { other: '%{count} 组疑似重复' },
  emptyTitle: '未发现重复项',
  emptyMessage: '系统会按邮箱、电话、姓名、公司和地址比对联系人。',
  reasons: {
    email: '邮箱相同',
    phone: '电话相同',
    company: '姓名和公司相同',
    address: '姓名和地址相同',
    name: '姓名相同',
  },
  review: '查看',
  dismiss: '都保留',
  dismissed: '已保留两位联系人',
  merge: {
    title: '合并联系人',
    conflict: '以下信息不一致，请选择要保留的内容。',
    name: '姓名',
    result: '合并后',
    records: '两位联系人的商机、活动、标签和路线站点都会保留。',
    teammateRoutes: { other: '路线只能由其负责人修改，因此同事的 %{count} 条路线将失去此站点。' },
    confirm: '合并',
    done: '联系人已合并',
    notFound: '其中一位联系人已被删除',
  },
};
