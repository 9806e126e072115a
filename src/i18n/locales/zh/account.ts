import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: '账户',
  signedOut: { title: '登录或创建账户', subtitle: '与团队共享，并在设备间同步' },
  offline: '当前处于离线状态，此操作需要联网。',
  changesOffline: '当前处于离线状态，修改账户需要联网。',
  editName: '修改姓名',
  nameHint: '团队会在你的记录和活动中看到此姓名。',
  nameSaved: '姓名已保存',
  password: {
    action: '修改密码',
    explanation: '你的其他设备将需要重新登录。',
    changed: '密码已修改',
  },
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    message: '重新登录前，共享工作区将在此设备上隐藏。',
    unsentTitle: '仍有更改未发送，要退出登录吗？',
    unsentMessage: {
      other:
        '有 %{count} 项更改尚未同步给团队。这些更改会保留在此设备上，待你在此重新登录后才会发送。',
    },
  },
  deletion: {
    action: '删除账户',
    warning: '你的账户以及仅有你一名成员的所有工作区将被永久删除。',
    explanation: '在其他工作区中，你的记录将转交给所有者。仅存于此设备的工作区会保留。',
    done: '账户已删除',
  },
};
