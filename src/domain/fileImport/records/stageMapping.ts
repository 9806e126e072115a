import { minBy } from 'es-toolkit';
import type { DealStatus } from '../../deals/deal';
import type { Stage } from '../../stages/stage';
import { buildNameIndex, toLookupKey } from '../lookupKey';

export type ImportStage = Pick<Stage, 'id' | 'name' | 'defaultProbability'>;

/** The id of a stage, or `won` or `lost`. */
export type StageTarget = string;

const STATUS_INDEX = buildNameIndex<DealStatus>({
  open: `open, active, in progress, ouvert, ouverte, en cours, offen, aperto, aperta, abierto,
    abierta, aberto, em aberto, 进行中, 진행 중, 進行中`,
  won: `won, closed won, gagné, gagnée, gewonnen, vinto, vinta, ganado, ganada, ganho, ganha, 赢单,
    已成交, 성사, 수주, 受注, 成約`,
  lost: `lost, closed lost, perdu, perdue, verloren, perso, persa, perdido, perdida, 输单, 丢单, 실패,
    실주, 失注`,
});

/** The default stages of Salesforce, HubSpot and Pipedrive, by their progress in percent. */
const VENDOR_STAGE_PROGRESS = buildNameIndex({
  '25': 'qualification, needs analysis, qualified to buy, contact made, demo scheduled',
  '50': `value proposition, id. decision makers, perception analysis, proposal/price quote,
    presentation scheduled, proposal made`,
  '75': 'negotiation/review, decision maker bought-in, contract sent, negotiations started',
});

export function findStatus(text: string): DealStatus | null {
  return STATUS_INDEX.get(toLookupKey(text)) ?? null;
}

/** Suggests where the deals of the file's stage `name` go. The default is the first stage. */
export function suggestStageTarget(name: string, stages: ImportStage[]): StageTarget {
  const key = toLookupKey(name);
  const namedStage =
    stages.find((stage) => stage.name === name) ??
    stages.find((stage) => toLookupKey(stage.name) === key);
  const status = findStatus(name);
  if (!namedStage && (status === 'won' || status === 'lost')) {
    return status;
  }
  const progress = VENDOR_STAGE_PROGRESS.get(key);
  const closestStage = progress
    ? minBy(stages, (stage) => Math.abs(stage.defaultProbability - Number(progress)))
    : stages[0];
  return (namedStage ?? closestStage)?.id ?? '';
}

/** A closed deal has a stage too: the last one when it is won, and the first when it is lost. */
export function resolveStageTarget(
  target: StageTarget | undefined,
  stages: ImportStage[],
): { stage: ImportStage; status: DealStatus } {
  const stage = stages.find(({ id }) => id === target) ?? stages.at(target === 'won' ? -1 : 0);
  if (!stage) {
    throw new Error('stages must not be empty');
  }
  return { stage, status: getTargetStatus(target) };
}

export function getTargetStatus(target: StageTarget | undefined): DealStatus {
  return target === 'won' || target === 'lost' ? target : 'open';
}
