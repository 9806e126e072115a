import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { DwellField } from '@/components/routes/DwellField';
import { TimeField } from '@/components/ui/DateField';
import { ListGroup } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import { type LocalDate, parseLocalDate } from '@/domain/dates';
import type { StartFields } from '@/domain/routes/route';
import { getStartCoordinates } from '@/domain/routes/routePlan';
import { listWeekDates } from '@/domain/week/week';
import { hasValidHours } from '@/domain/week/workingDays';
import { useToday } from '@/hooks/useToday';
import { usePlannerSettings } from '@/hooks/useWeekSetup';
import { DayToggle } from '../DayToggle';

interface Props {
  firstDate: LocalDate;
  start: StartFields;
  onPressStart: () => void;
}

export function PlannerFields({ firstDate, start, onPressStart }: Props): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const hasTeam = useOwnerOptions().length > 0;
  const [settings, updateSettings] = usePlannerSettings();
  const startText = getStartCoordinates(start)
    ? start.startLabel || t('routes.start.unnamed')
    : t('routes.start.choose');

  return (
    <>
      <Column role="group" aria-label={t('visits.planner.workingDays')} gap={6}>
        <Text variant="secondaryStrong" color="textMuted">
          {t('visits.planner.workingDays')}
        </Text>
        <Row gap={4} align="stretch">
          {listWeekDates(firstDate).map((date) => {
            const weekday = parseLocalDate(date).getDay();
            return (
              <DayToggle
                key={date}
                date={date}
                isChecked={date >= today && settings.weekdays.includes(weekday)}
                disabled={date < today}
                onPress={() => updateSettings({ weekdays: xor(settings.weekdays, [weekday]) })}
              />
            );
          })}
        </Row>
      </Column>
      <Row align="flex-start" wrap>
        <TimeField
          label={t('visits.planner.startTime')}
          value={settings.startTime}
          fill
          onChange={(startTime) => updateSettings({ startTime })}
        />
        <TimeField
          label={t('visits.planner.endTime')}
          value={settings.endTime}
          error={hasValidHours(settings) ? undefined : t('visits.planner.invalidHours')}
          fill
          onChange={(endTime) => updateSettings({ endTime })}
        />
      </Row>
      <PickerField
        label={t('routes.start.title')}
        valueText={startText}
        hint={start.returnToStart ? t('routes.start.returnToStart') : undefined}
        icon="home-outline"
        onPress={onPressStart}
      />
      <DwellField
        value={settings.dwellMinutes}
        onChange={(dwellMinutes) => updateSettings({ dwellMinutes })}
      />
      {hasTeam && (
        <ListGroup>
          <SwitchRow
            title={t('visits.planner.teamContacts')}
            icon="people-outline"
            value={settings.includesTeamContacts}
            onChange={(includesTeamContacts) => updateSettings({ includesTeamContacts })}
          />
        </ListGroup>
      )}
    </>
  );
}
