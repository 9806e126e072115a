import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge, type Tone } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

/** A centered heading above the content of one step of the import. */
export function ImportStep({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column align="center" gap={16}>
        <IconBadge icon={icon} tone={tone} size={72} />
        <Column gap={6}>
          <Text role="heading" variant="largeTitle" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: 24,
    padding: 16,
    paddingBottom: 48,
  },
});
