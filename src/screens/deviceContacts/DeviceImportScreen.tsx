import { type ReactNode, useState } from 'react';
import { AddressBookGate } from '@/components/deviceContacts/AddressBookGate';
import { CandidateSelection } from '@/components/deviceContacts/CandidateSelection';
import { DeviceImportResult } from '@/components/deviceContacts/DeviceImportResult';
import { ImportStep } from '@/components/deviceContacts/ImportStep';
import { LimitedAccessBanner } from '@/components/deviceContacts/LimitedAccess';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ReadableColumn, Screen } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';
import { useImportDeviceContacts } from '@/hooks/useAddressBook';
import type { DeviceImportRequest } from '@/services/deviceContacts/importDeviceContacts';

export function DeviceImportScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen kind="detail" title={t('deviceContacts.title')}>
      <AddressBookGate>
        {(access) => <ImportFlow isLimited={access === 'limited'} />}
      </AddressBookGate>
    </Screen>
  );
}

function ImportFlow({ isLimited }: { isLimited: boolean }): ReactNode {
  const { t } = useI18n();
  const importContacts = useImportDeviceContacts();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [progress, setProgress] = useState(0);

  function startImport(request: DeviceImportRequest): void {
    setProgress(0);
    importContacts.mutate({ ...request, onProgress: setProgress });
  }

  if (importContacts.isSuccess) {
    return <DeviceImportResult summary={importContacts.data} />;
  }
  if (importContacts.isPending) {
    return (
      <ImportStep
        icon="download-outline"
        title={t('deviceContacts.progress')}
        message={t('deviceContacts.intro.selectionMessage')}
      >
        <ProgressBar label={t('deviceContacts.progress')} progress={progress} />
      </ImportStep>
    );
  }
  return (
    <ReadableColumn>
      {isLimited && <LimitedAccessBanner />}
      <CandidateSelection checkedIds={checkedIds} onChange={setCheckedIds} onImport={startImport} />
    </ReadableColumn>
  );
}
