import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { type ActivitySummary, getNoteTitle, isPlanned } from '@/domain/activities/activity';
import { getDirectionsDestination } from '@/domain/contacts/links';
import { formatCustomerName } from '@/domain/contacts/names';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useLayout } from '@/hooks/useLayout';
import { useCurrentMinute } from '@/hooks/useToday';
import { ActivityCard } from './ActivityCard';
import { ContactChannelButton } from './ContactChannelButton';

export function AppointmentCard({ appointment }: { appointment: ActivitySummary }): ReactNode {
  const { t, formatTime } = useI18n();
  const { openDirections } = useExternalLinks();
  const isUpcoming = isPlanned(appointment, useCurrentMinute());
  const { type, contact } = appointment;
  const name = formatCustomerName(contact);
  const { hasLargeText } = useLayout();
  const time = formatTime(new Date(appointment.at));
  const destination = type === 'call' ? null : getDirectionsDestination(contact);

  return (
    <ActivityCard
      activity={appointment}
      title={name}
      details={[
        hasLargeText ? time : null,
        t(`activities.types.${type}`),
        getNoteTitle(appointment),
      ]}
      leading={
        <View style={styles.badge}>
          <IconBadge icon={ACTIVITY_ICONS[type]} tone={isUpcoming ? 'primary' : 'neutral'} />
        </View>
      }
      trailing={
        <>
          {!hasLargeText && (
            <Text
              variant="secondaryStrong"
              color={isUpcoming ? 'text' : 'textMuted'}
              style={styles.time}
            >
              {time}
            </Text>
          )}
          {destination ? (
            <IconButton
              icon="navigate-outline"
              label={t('today.directions', { name })}
              color="primary"
              background={null}
              onPress={() => openDirections(destination)}
            />
          ) : (
            <ContactChannelButton activity={appointment} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingLeft: 8, paddingRight: 10 },
  time: { paddingLeft: 8 },
});
