import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { getDefaultMasterFields } from '@/domain/deviceContacts/importCandidates';
import { useImportCandidates } from '@/hooks/useAddressBook';
import type { DeviceImportRequest } from '@/services/deviceContacts/importDeviceContacts';
import { CandidatePicker } from './CandidatePicker';
import { ImportOptionsSheet } from './ImportOptionsSheet';

interface Props {
  checkedIds: ReadonlySet<string>;
  onChange: (checkedIds: ReadonlySet<string>) => void;
  onImport: (request: DeviceImportRequest) => void;
}

/** The address book's contacts with checkboxes, followed by the options of the import. */
export function CandidateSelection({ checkedIds, onChange, onImport }: Props): ReactNode {
  const { t } = useI18n();
  const candidatesQuery = useImportCandidates();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const checkedCandidates =
    candidatesQuery.data?.candidates.filter(({ deviceContactId }) =>
      checkedIds.has(deviceContactId),
    ) ?? [];

  return (
    <QueryView query={candidatesQuery}>
      {({ candidates, links }) =>
        candidates.length === 0 ? (
          <EmptyState
            icon="people-outline"
            tone="neutral"
            title={t('deviceContacts.list.emptyTitle')}
            message={t('deviceContacts.list.emptyMessage')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: candidatesQuery.refetch }}
          />
        ) : (
          <Column fill>
            <CandidatePicker
              candidates={candidates}
              links={links}
              checkedIds={checkedIds}
              onChange={onChange}
            />
            <Button
              label={t('common.continue')}
              disabled={checkedCandidates.length === 0}
              style={styles.continueButton}
              onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
              <ImportOptionsSheet
                contactCount={checkedCandidates.length}
                initialMasterFields={getDefaultMasterFields(checkedCandidates, links)}
                onImport={(appMasterFields) =>
                  onImport({ candidates: checkedCandidates, appMasterFields })
                }
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ continueButton: { marginTop: 8, marginBottom: 16 } });
