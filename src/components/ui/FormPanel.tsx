import { useFormikContext } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector, usePanelInfo } from '@/context/InspectorContext';
import { Button } from './Button';
import { Panel, PanelBody } from './Panel';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The panel of a `Form`. It has Cancel and Save, and asks before its input is discarded. */
export function FormPanel({ submitLabel, children, ...header }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { panelKey } = usePanelInfo();
  const { dirty, isSubmitting, isValid, submitCount, handleSubmit } = useFormikContext();

  useEffect(() => {
    inspector.setUnsaved(panelKey, dirty);
    return () => inspector.setUnsaved(panelKey, false);
  }, [inspector, panelKey, dirty]);

  return (
    <Panel
      {...header}
      footer={
        <>
          <Button label={t('common.cancel')} variant="outlined" onPress={inspector.closeTopPanel} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            fill
            onPress={handleSubmit}
          />
        </>
      }
    >
      <PanelBody>{children}</PanelBody>
      {submitCount > 0 && !isValid && (
        <Text
          role="alert"
          variant="secondaryStrong"
          color="error"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ paddingTop: 8 }}
        >
          {t('common.validation.summary')}
        </Text>
      )}
    </Panel>
  );
}
