import { createStore, type StoreApi } from 'zustand';
import type { PanelName, PanelProps } from '@/navigation/panels';

export interface PanelEntry {
  key: number;
  name: PanelName;
  props: object;
}

type ShowPanel<Result> = <Name extends PanelName>(name: Name, props: PanelProps<Name>) => Result;

/** A stack of panels. The methods that return a promise ask before discarding unsaved input. */
export interface Inspector {
  stack: StoreApi<PanelEntry[]>;
  /** Replaces the whole stack. Resolves to false when the user keeps editing. */
  openPanel: ShowPanel<Promise<boolean>>;
  closeAllPanels: () => Promise<boolean>;
  closeTopPanel: () => Promise<boolean>;
  pushPanel: ShowPanel<void>;
  replacePanel: ShowPanel<void>;
  popPanel: () => void;
  setUnsaved: (panelKey: number, isUnsaved: boolean) => void;
}

export function createInspector(confirmDiscard: () => Promise<boolean>): Inspector {
  const stack = createStore<PanelEntry[]>(() => []);
  const unsavedKeys = new Set<number>();
  let nextKey = 0;

  const createEntry: ShowPanel<PanelEntry> = (name, props) => ({ key: nextKey++, name, props });
  const getLowerEntries = (): PanelEntry[] => stack.getState().slice(0, -1);
  const setEntries = (entries: PanelEntry[]): void => stack.setState(entries, true);

  async function setEntriesIfConfirmed(entries: PanelEntry[]): Promise<boolean> {
    const discardsInput = stack
      .getState()
      .some((entry) => unsavedKeys.has(entry.key) && !entries.includes(entry));
    if (discardsInput && !(await confirmDiscard())) {
      return false;
    }
    setEntries(entries);
    return true;
  }

  return {
    stack,
    openPanel: (name, props) => setEntriesIfConfirmed([createEntry(name, props)]),
    closeAllPanels: () => setEntriesIfConfirmed([]),
    closeTopPanel: () => setEntriesIfConfirmed(getLowerEntries()),
    pushPanel: (name, props) => setEntries([...stack.getState(), createEntry(name, props)]),
    replacePanel: (name, props) => setEntries([...getLowerEntries(), createEntry(name, props)]),
    popPanel: () => setEntries(getLowerEntries()),
    setUnsaved(panelKey, isUnsaved) {
      if (isUnsaved) {
        unsavedKeys.add(panelKey);
      } else {
        unsavedKeys.delete(panelKey);
      }
    },
  };
}
