import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '@/components/ui/ActionBar';
import { EnterTransition } from '@/components/ui/EnterTransition';
import { showToast } from '@/components/ui/toast';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatContactName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useCreateActivity } from '@/hooks/useActivities';
import { useContact } from '@/hooks/useContacts';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { type LogOffer, useLogOffer } from '@/hooks/useLogOffer';

/** Leaves room below the bar for the tab bar and a two-line toast. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 116;

/** Offers to log the last call or e-mail. It stays on every screen until it is answered. */
export function LogOfferBar(): ReactNode {
  const { t, formatTime } = useI18n();
  const insets = useSafeAreaInsets();
  const inspector = useInspector();
  const isKeyboardVisible = useIsKeyboardVisible();
  const createActivity = useCreateActivity();
  const [offer, setOffer] = useLogOffer();
  const contact = useContact(offer?.contactId ?? null).data;

  function acceptOffer(acceptedOffer: LogOffer): void {
    setOffer(null);
    createActivity.mutate(acceptedOffer, {
      onSuccess: (activity) =>
        showToast(t(`activities.offer.${acceptedOffer.type}.logged`), {
          label: t('activities.offer.addNote'),
          onPress: () => inspector.pushPanel('ActivityForm', { activity }),
        }),
      onError: () => setOffer(acceptedOffer),
    });
  }

  if (!offer || !contact || isKeyboardVisible) {
    return null;
  }
  return (
    <EnterTransition
      aria-live="polite"
      offsetY={24}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ActionBar
        title={t(`activities.offer.${offer.type}.question`)}
        subtitle={joinNonEmpty([formatContactName(contact), formatTime(new Date(offer.at))])}
        action={{
          label: t(`activities.offer.${offer.type}.accept`),
          onPress: () => acceptOffer(offer),
        }}
        dismissAction={{ label: t('activities.offer.dismiss'), onPress: () => setOffer(null) }}
      />
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 14, left: 14, pointerEvents: 'box-none' },
});
