import { type ComponentType, memo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Column } from '@/components/ui/Stack';
import { PanelContext, type PanelPresentation, useInspector } from '@/context/InspectorContext';
import type { PanelEntry } from '@/context/inspectorStore';
import { type Layout, useLayout } from '@/hooks/useLayout';
import { InspectorFrame } from './InspectorFrame';
import { FORM_PANELS, PANELS } from './panels';

/** With `display: 'none'`, a list would measure its rows as empty and render many more. */
const COVERED_PANEL_PROPS: ViewProps = {
  'aria-hidden': true,
  testID: 'covered-panel',
  style: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
};

/** Null while the inspector is closed. */
export function useInspectorPresentation(isOverMap: boolean): PanelPresentation | null {
  const layout = useLayout();
  return useStore(useInspector().stack, (entries) => {
    const topEntry = entries.at(-1);
    return topEntry ? getPresentation(layout, isOverMap && !(topEntry.name in FORM_PANELS)) : null;
  });
}

export function InspectorHost({ presentation }: { presentation: PanelPresentation }): ReactNode {
  const entries = useStore(useInspector().stack);
  const topEntry = entries.at(-1);
  return (
    <InspectorFrame presentation={presentation}>
      {/* Covered panels stay mounted, so a form below keeps its input. */}
      {entries.map((entry, index) => (
        <PanelContext
          key={entry.key}
          value={{ panelKey: entry.key, hasPanelBelow: index > 0, presentation }}
        >
          <Column fill collapsable={false} {...(entry !== topEntry && COVERED_PANEL_PROPS)}>
            <PanelContent entry={entry} />
          </Column>
        </PanelContext>
      ))}
    </InspectorFrame>
  );
}

const PanelContent = memo(function PanelContent({ entry }: { entry: PanelEntry }): ReactNode {
  const Component = PANELS[entry.name] as ComponentType<object>;
  return (
    <ErrorBoundary>
      <Component {...entry.props} />
    </ErrorBoundary>
  );
});

function getPresentation(layout: Layout, allowsSheet: boolean): PanelPresentation {
  if (layout.isPhone) {
    return allowsSheet ? 'sheet' : 'screen';
  }
  return layout.hasInspectorColumn ? 'column' : 'overlay';
}
