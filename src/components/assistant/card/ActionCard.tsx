import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Command } from '@/domain/assistant/command';
import type { CardRecords, Exchange } from '@/domain/assistant/conversation';
import { useRunCommand } from '@/hooks/useRunCommand';
import { REPLY_MAX_WIDTH } from '../ReplyBubble';
import { CommandSummary } from './CommandSummary';
import { OutcomeRow } from './OutcomeRow';
import { useCardRecords } from './useCardRecords';

interface Props {
  command: Command;
  outcome: Exchange['outcome'];
  onSettle: (outcome: Exchange['outcome']) => void;
}

export function ActionCard({ command, outcome, onSettle }: Props): ReactNode {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const { records, isLoading, warning } = useCardRecords(command);
  const [savingRecords, setSavingRecords] = useState<CardRecords | null>(null);
  // A second tap can arrive before the state has disabled the button.
  const isRunning = useRef(false);
  const title = t(`assistant.intents.${command.intent}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  async function confirmCommand(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setSavingRecords(records);
    // The mutation shows its own error, and the card stays open for another try.
    const link = await runCommand(command).catch(() => null);
    isRunning.current = link !== null;
    onSettle(link && { link, records });
    setSavingRecords(null);
  }

  return (
    <Card isFloating={!outcome} style={styles.card}>
      <Column role="group" aria-label={title} gap={12}>
        <Row gap={6}>
          <Icon name="sparkles" size={16} color="primary" />
          <Text variant="sectionLabel" color="primary" fill>
            {title}
          </Text>
        </Row>
        <CommandSummary command={command} records={outcome?.records ?? savingRecords ?? records} />
        {!outcome && warning && (
          <Banner icon="alert-circle-outline" tone="warning" message={warning} />
        )}
        {outcome ? (
          <OutcomeRow link={outcome.link} />
        ) : (
          <Row align="stretch" wrap>
            <Button
              label={t('common.cancel')}
              variant="outlined"
              fill
              disabled={savingRecords !== null}
              onPress={() => onSettle({ link: null, records })}
            />
            <Button
              label={t('common.confirm')}
              fill
              isLoading={savingRecords !== null}
              disabled={isLoading || warning !== null}
              onPress={confirmCommand}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { maxWidth: REPLY_MAX_WIDTH, padding: 16 } });
