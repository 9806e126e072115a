import { type AnyObjectSchema, object, string } from 'yup';
import type { Translate } from '@/i18n/messages';
import { isVisitInterval, MAX_VISIT_INTERVAL_WEEKS } from './visitInterval';

export function buildVisitIntervalSchema(t: Translate): AnyObjectSchema {
  const message = t('visits.interval.invalidWeekCount', { max: MAX_VISIT_INTERVAL_WEEKS });
  return object({
    weekCount: string().test('interval', message, (text) => isVisitInterval(Number(text))),
  });
}
