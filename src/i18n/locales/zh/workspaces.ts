import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: '工作区',
  title: '工作区',
  switch: '切换工作区',
  summary: {
    solo: '仅在此设备上',
    owner: { other: '所有者 · %{count} 名成员' },
    member: { other: '成员 · %{count} 人团队' },
    unsent: { other: '%{count} 项未发送' },
  },
  chooser: {
    title: '选择工作区',
    firstTitle: '开始使用',
    explanation: '工作区用于存放你和团队共享的联系人、商机和路线。',
    yours: '你的工作区',
    add: '添加工作区',
    offline: '当前处于离线状态。你可以打开此设备上的工作区，但无法添加。',
  },
  fields: {
    name: '工作区名称',
    currency: '默认币种',
    currencyHint: '用于新商机',
    setByOwner: '由所有者设置',
  },
  create: { action: '创建工作区', hint: '从零开始，并邀请团队', submit: '创建' },
  join: {
    action: '加入团队',
    hint: '使用邀请邮件中的邀请码',
    explanation: '你将以 %{email} 的身份加入，团队会看到你的姓名和邮箱。',
    code: '邀请码',
    submit: '加入',
    done: '已加入“%{workspace}”',
  },
  upload: {
    action: '上传“%{workspace}”',
    hint: '在设备间同步，并邀请团队',
    title: '要上传“%{workspace}”吗？',
    message:
      '其中的联系人、商机、活动和路线将存储在服务器上，并归 %{email} 所有。此后需要登录才能打开。',
    confirm: '上传',
  },
  settings: {
    title: '工作区设置',
    hint: '名称和团队',
    general: '通用',
    name: '名称',
    rename: '重命名工作区',
    saved: '工作区已保存',
    team: '团队',
    offline: '当前处于离线状态，修改工作区和团队需要联网。',
  },
  members: {
    title: '成员',
    owner: '所有者',
    actions: '对%{name}的操作',
    remove: '移出工作区',
    removeTitle: '要移除%{name}吗？',
    removeWarning: '对方将立即失去访问权限。工作区及其未发送的更改将从对方的设备上清除。',
    reassignTo: '将其记录转交给',
    removed: '已移除%{name}',
  },
  transfer: {
    action: '设为所有者',
    title: '要将%{name}设为所有者吗？',
    message: '你仍是成员，但无法再修改阶段、团队或设置。',
    done: '%{name}已成为所有者',
  },
  invites: {
    title: '邀请',
    add: '邀请同事',
    explanation:
      '对方会收到一封邮件，内含链接和 7 天内有效的一次性邀请码。成员可以查看和编辑所有记录。',
    submit: '发送邀请',
    sent: '已向 %{email} 发送邀请',
    resend: '重新发送邀请',
    revoke: '撤销邀请',
    revoked: '已撤销对 %{email} 的邀请',
    status: {
      open: '已邀请 · 有效期至%{date}',
      expired: '已过期 · 请重新发送',
      undelivered: '未送达 · 请检查邮箱地址',
    },
  },
  leave: {
    action: '退出工作区',
    title: '要退出“%{workspace}”吗？',
    message: '你的记录将转交给所有者，工作区将从你的设备上清除。再次加入需要新的邀请。',
    unsentMessage: {
      other:
        '有 %{count} 项未发送的更改将会丢失。你的记录将转交给所有者，工作区将从你的设备上清除。',
    },
    confirm: '退出',
    done: '已退出“%{workspace}”',
  },
  deletion: {
    action: '删除工作区',
    warning: '其中所有联系人、商机、活动和路线都将被删除，全体成员均无法再访问。此操作无法撤销。',
    soloWarning: '其中所有联系人、商机、活动和路线都将被删除。这些数据仅存于此设备，因此无法撤销。',
    nameHint: '请输入“%{workspace}”以确认。',
    done: '已删除“%{workspace}”',
  },
};
