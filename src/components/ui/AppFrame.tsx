import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { ConfirmProvider } from '@/context/ConfirmContext';
import { I18nProvider } from '@/context/I18nContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import type { Settings } from '@/hooks/useSettings';
import { ErrorBoundary } from './ErrorBoundary';
import { OverlayHost } from './OverlayHost';
import { Column } from './Stack';
import { ToastHost } from './ToastHost';

interface Props {
  /** Absent when startup has failed; the device's language and appearance apply then. */
  settings?: Settings;
  children: ReactNode;
}

/** The theme, language, keyboard avoidance, dialogs, toasts and error boundary around every screen. */
export function AppFrame({ settings, children }: Props): ReactNode {
  return (
    <ThemeProvider appearance={settings?.appearance}>
      <I18nProvider language={settings?.language} units={settings?.units}>
        <ThemedRoot>
          <ErrorBoundary>
            <OverlayHost>
              <ConfirmProvider>{children}</ConfirmProvider>
            </OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </ThemedRoot>
      </I18nProvider>
    </ThemeProvider>
  );
}

function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  // Android draws edge to edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Column fill style={{ overflow: 'hidden' }}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}
