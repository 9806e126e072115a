import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PANEL_PADDING, PanelBody } from '@/components/ui/Panel';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useApplyWriteBack } from '@/hooks/useWriteBack';
import type { WriteBackPlan } from '@/services/deviceContacts/writeBack';
import { ChangeCard } from './ChangeCard';
import { UnlinkButton } from './UnlinkButton';

const CONFLICT_CHOICES = ['appValue', 'deviceValue'] as const;

export function WriteBackReview({ plan }: { plan: WriteBackPlan }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const applyWriteBack = useApplyWriteBack(plan);
  const [choices, setChoices] = useState<Record<number, (typeof CONFLICT_CHOICES)[number]>>({});
  const [conflicts, otherChanges] = partition(plan.changes, (change) => change.isConflict);
  const isNewContact = plan.deviceContact === null;

  function submitPlan(): void {
    const declinedChanges = conflicts.filter((_, index) => choices[index] === 'deviceValue');
    applyWriteBack.mutate(declinedChanges, {
      onSuccess: (isApplied) => isApplied && inspector.popPanel(),
    });
  }

  if (plan.changes.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('deviceContacts.writeBack.upToDateTitle')}
        message={t('deviceContacts.writeBack.upToDateMessage')}
        action={{ label: t('common.done'), onPress: submitPlan }}
      />
    );
  }
  return (
    <>
      <PanelBody>
        <Text color="textMuted">
          {t(`deviceContacts.writeBack.${isNewContact ? 'missing' : 'preview'}`)}
        </Text>
        {conflicts.length > 0 && (
          <Banner
            icon="alert-circle"
            tone="warning"
            message={t('deviceContacts.writeBack.conflict')}
          />
        )}
        {conflicts.map((conflict, index) => (
          <RadioGroup
            key={index}
            title={t(`deviceContacts.fields.${conflict.field}`)}
            options={CONFLICT_CHOICES.map((value) => ({
              value,
              label: conflict[value] || t('common.none'),
              description: t(`deviceContacts.writeBack.${value}`),
            }))}
            value={choices[index]}
            onChange={(choice) => setChoices({ ...choices, [index]: choice })}
          />
        ))}
        {otherChanges.length > 0 && (
          <Column gap={8}>
            {otherChanges.map((change, index) => (
              <ChangeCard key={index} change={change} />
            ))}
          </Column>
        )}
        {plan.link && <UnlinkButton contactId={plan.contact.id} />}
      </PanelBody>
      <Column gap={8} style={styles.footer}>
        {applyWriteBack.isError && (
          <Banner icon="alert-circle" tone="error" message={t('deviceContacts.writeBack.failed')} />
        )}
        <Button
          label={t(`deviceContacts.writeBack.${isNewContact ? 'create' : 'update'}`)}
          disabled={conflicts.some((_, index) => !choices[index])}
          isLoading={applyWriteBack.isPending}
          onPress={submitPlan}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: PANEL_PADDING, paddingTop: 8 } });
