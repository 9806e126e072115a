import { type ComponentType, memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { InspectorFrame } from './InspectorFrame';
import { FORM_PANELS, PANELS } from './panels';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Column } from '@/components/ui/Stack';
import { PanelContext, type PanelPresentation, useInspector } from '@/context/InspectorContext';
import type { PanelEntry } from '@/context/inspectorStore';
import { type Layout, useLayout } from '@/hooks/useLayout';

export function InspectorHost({ isOverMap }: { isOverMap: boolean }): ReactNode {
  const layout = useLayout();
  const entries = useStore(useInspector().stack);
  const topEntry = entries.at(-1);
  if (!topEntry) {
    return null;
  }

  const presentation = getPresentation(layout, isOverMap && !(topEntry.name in FORM_PANELS));
  return (
    <InspectorFrame presentation={presentation}>
      {/* Covered panels stay mounted, so a form below keeps its input. */}
      {entries.map((entry, index) => (
        <PanelContext
          key={entry.key}
          value={{ panelKey: entry.key, hasPanelBelow: index > 0, presentation }}
        >
          <Column fill style={entry !== topEntry && { display: 'none' }}>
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
