import type { LocalDate } from '../dates';
import type { Instant, RecordMetadata } from '../records';

export const DEAL_STATUSES = ['open', 'won', 'lost'] as const;
export type DealStatus = (typeof DEAL_STATUSES)[number];

export const MAX_DEAL_VALUE = 999_999_999_999.99;

export interface DealFields {
  contactId: string;
  title: string;
  /** An amount with two decimals. Convert it with `toCents` before any arithmetic. */
  value: number;
  currency: string;
  stageId: string;
  probability: number;
  /** True once the user has set `probability`, which a stage change then keeps. */
  probabilityEdited: boolean;
  expectedClose: LocalDate | null;
  status: DealStatus;
  closedAt: Instant | null;
  lostReason: string | null;
  tagIds: string[];
  ownerId: string;
}

export type Deal = DealFields & RecordMetadata;
