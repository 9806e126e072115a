import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { useServices } from '@/context/ServicesContext';
import { useRequestErrorToast } from '@/hooks/useAccountMutation';
import { useOpenWorkspace } from '@/hooks/useSession';
import { useSignIn } from '@/hooks/useSignIn';
import { createDemoWorkspace } from './demoTerritory';
import { DEMO_PASSWORD, TEST_LOGINS } from './testLogins';

/** What the dev entries add to the sign-in screen. */
export function DemoOptions(): ReactNode {
  const { database } = useServices();
  const openWorkspace = useOpenWorkspace();
  const loadDemo = useMutation({
    mutationFn: () => createDemoWorkspace(database),
    onSuccess: (store) => openWorkspace(store.workspaceId),
    throwOnError: true,
  });
  return (
    <Column gap={4}>
      <Row>
        {TEST_LOGINS.map((login) => (
          <TestLoginButton key={login.email} {...login} />
        ))}
      </Row>
      <Button
        label="Load demo territory"
        icon="flask-outline"
        variant="text"
        isCompact
        isLoading={loadDemo.isPending}
        onPress={loadDemo.mutate}
      />
    </Column>
  );
}

function TestLoginButton({ name, email }: { name: string; email: string }): ReactNode {
  const signIn = useSignIn();
  const showRequestError = useRequestErrorToast();
  return (
    <Button
      label={name}
      icon="log-in-outline"
      variant="tonal"
      isCompact
      fill
      isLoading={signIn.isPending}
      onPress={() =>
        signIn.mutate({ email, password: DEMO_PASSWORD }, { onError: showRequestError })
      }
    />
  );
}
