import { type ReactNode, useCallback, useState } from 'react';
import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/ConfirmDialog';
import { createRequiredContext } from './createRequiredContext';

/** Shows a dialog and resolves to true when the user confirms. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmContext');

export { useConfirmation };

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setPending({ options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmDialog {...pending.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
