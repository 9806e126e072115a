import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: '显示', data: '你的数据' },
  language: { title: '语言', device: '跟随系统' },
  appearance: { title: '外观', system: '自动', light: '浅色', dark: '深色' },
  units: { title: '距离单位', km: '公里', mi: '英里' },
  deleted: {
    title: '最近删除',
    subtitle: '保留 30 天后永久删除',
    contact: '包含所有商机和活动',
    route: '路线',
    remainingDays: { other: '剩余 %{count} 天' },
    restore: '恢复',
    restored: '已恢复',
    emptyTitle: '没有可恢复的内容',
    emptyMessage: '你删除的联系人、商机、活动和路线会在这里保留 30 天。',
  },
  about: {
    title: '关于与隐私',
    version: '版本 %{version}',
    dataFlowsTitle: '哪些数据会离开此设备',
    addresses: {
      title: '地址',
      description: '发送到你的 Pinroute 服务器以放置图钉，不含姓名。服务器不会保留。',
    },
    routes: {
      title: '路线站点',
      description:
        '规划路线时会发送坐标和时间；如果从当前位置出发，也包括你的位置。这些数据不会被保留。',
    },
    sync: {
      title: '共享工作区',
      description:
        '登录后，你的账户及其共享工作区会存储在服务器上。离线工作区在上传前只保存在本机。',
    },
    map: {
      title: '地图图像',
      description: 'Google 地图会加载你查看的区域，但不会收到你的任何记录。',
    },
    nothingElse: {
      title: '仅此而已',
      description: 'Pinroute 没有使用情况统计、崩溃报告或广告。助手和文件导入均在本机运行。',
    },
    credits: '致谢',
    openStreetMap: {
      title: '© OpenStreetMap 贡献者',
      description: '地址搜索和路线依据开放数据库许可（ODbL）使用 OpenStreetMap 数据。',
    },
  },
};
