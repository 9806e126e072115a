import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createDemoWorkspace } from './demoTerritory';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useActiveWorkspaceId } from '@/hooks/useSession';

/** What the dev entries add to the sign-in screen. */
export function DemoOptions(): ReactNode {
  const { database } = useServices();
  const [, setWorkspaceId] = useActiveWorkspaceId();
  const loadDemo = useMutation({
    mutationFn: () => createDemoWorkspace(database),
    onSuccess: (store) => setWorkspaceId(store.workspaceId),
    throwOnError: true,
  });
  return (
    <Button
      label="Load demo territory"
      icon="flask-outline"
      variant="text"
      isLoading={loadDemo.isPending}
      onPress={loadDemo.mutate}
    />
  );
}
