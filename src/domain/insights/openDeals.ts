import { addMonths, startOfMonth } from 'date-fns';
import { range } from 'es-toolkit';
import { type LocalDate, parseLocalDate, toLocalDate } from '../dates';
import type { Stage } from '../stages/stage';
import {
  buildDealFigure,
  type DealCriteria,
  type DealFigure,
  type InsightDealGroup,
} from './dealFigure';

export const FORECAST_MONTH_COUNT = 6;

/** Open deals that are expected before today, after the last forecast month, or on no date. */
const UNCHARTED_BUCKETS = ['overdue', 'later', 'undated'] as const;
export type UnchartedBucket = (typeof UNCHARTED_BUCKETS)[number];

export interface Forecast {
  months: (DealFigure & { month: LocalDate })[];
  uncharted: (DealFigure & { bucket: UnchartedBucket })[];
}

export interface StageFigure extends DealFigure {
  stage: Stage;
}

export interface OpenDealInsights {
  total: DealFigure;
  forecast: Forecast;
  stages: StageFigure[];
}

/** Returns the first date of the month that is `monthIndex` months after that of `today`. */
export function getForecastMonth(today: LocalDate, monthIndex: number): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(today)), monthIndex));
}

export function buildOpenDealInsights(
  criteria: DealCriteria,
  groups: InsightDealGroup[],
  stages: Stage[],
): OpenDealInsights {
  return {
    total: buildDealFigure(criteria, groups),
    forecast: buildForecast(criteria, groups),
    stages: stages.map((stage) => {
      const stageGroups = groups.filter((group) => group.stageId === stage.id);
      return { stage, ...buildDealFigure({ ...criteria, stageId: stage.id }, stageGroups) };
    }),
  };
}

function buildForecast(criteria: DealCriteria, groups: InsightDealGroup[]): Forecast {
  function buildBucketFigure(forecastBucket: string): DealFigure {
    const bucketGroups = groups.filter((group) => group.forecastBucket === forecastBucket);
    return buildDealFigure({ ...criteria, forecastBucket }, bucketGroups);
  }

  return {
    months: range(FORECAST_MONTH_COUNT)
      .map((monthIndex) => getForecastMonth(criteria.today, monthIndex))
      .map((month) => ({ month, ...buildBucketFigure(month) })),
    uncharted: UNCHARTED_BUCKETS.map((bucket) => ({ bucket, ...buildBucketFigure(bucket) })),
  };
}
