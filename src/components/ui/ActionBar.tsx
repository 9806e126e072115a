import type { ReactNode } from 'react';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { type Action, Button } from './Button';
import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  dismissAction: Action;
}

/** The dark floating bar of a task that is in progress, with one main action. */
export function ActionBar({ action, ...props }: Props & { action: Action }): ReactNode {
  const styles = useStyles();
  return (
    <ActionBarFrame {...props}>
      <Button
        {...action}
        variant="inverse"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        style={styles.action}
      />
    </ActionBarFrame>
  );
}

export function ActionBarFrame({
  title,
  subtitle,
  dismissAction,
  children,
}: Props & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <IconButton icon="close" {...dismissAction} color="onNavigation" background={null} />
      <Column fill>
        <Text
          variant="bodyStrong"
          color="onNavigation"
          numberOfLines={subtitle ? 2 : 4}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="onFloatingBarMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  bar: {
    width: '100%',
    maxWidth: 470,
    alignSelf: 'center',
    padding: 8,
    borderRadius: TAB_BAR_HEIGHT / 2,
    backgroundColor: colors.floatingBar,
    boxShadow: shadow,
  },
  action: { maxWidth: '45%', borderRadius: RADIUS.round },
}));
