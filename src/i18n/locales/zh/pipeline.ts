import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: '搜索商机',
  closeSearch: '关闭搜索',
  idle: { other: '已停滞 %{count} 天' },
  noFollowUp: '无跟进',
  emptyStage: '此阶段没有商机',
  totals: {
    open: { other: '进行中金额 · %{count} 个商机' },
    won: { other: '赢单金额 · %{count} 个商机' },
    lost: { other: '输单金额 · %{count} 个商机' },
  },
  weightedValue: '加权金额',
  thisMonth: { won: '本月赢单', lost: '本月输单' },
  empty: {
    open: { title: '暂无商机', message: '添加商机，从首次通话一直跟进到成交。' },
    won: { title: '暂无赢单', message: '标记为赢单的商机会显示在这里。' },
    lost: { title: '没有输单', message: '标记为输单的商机会显示在这里。' },
  },
  importDeals: '导入商机',
  noOpenDeals: '没有进行中的商机',
};
