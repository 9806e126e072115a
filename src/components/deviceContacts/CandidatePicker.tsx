import { type ReactNode, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { NoResults } from '@/components/ui/EmptyState';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import {
  findCandidateLink,
  type ImportCandidate,
  type LinksByDeviceContactId,
  searchCandidates,
} from '@/domain/deviceContacts/importCandidates';
import { CandidateCard } from './CandidateCard';

interface Props {
  candidates: ImportCandidate[];
  links: LinksByDeviceContactId;
  checkedIds: ReadonlySet<string>;
  onChange: (checkedIds: ReadonlySet<string>) => void;
}

export function CandidatePicker({ candidates, links, checkedIds, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const results = useMemo(() => searchCandidates(candidates, search), [candidates, search]);
  const resultIds = results.map((candidate) => candidate.deviceContactId);
  const areAllChecked = resultIds.every((id) => checkedIds.has(id));

  function setChecked(ids: string[], isChecked: boolean): void {
    const nextIds = new Set(checkedIds);
    ids.forEach((id) => (isChecked ? nextIds.add(id) : nextIds.delete(id)));
    onChange(nextIds);
  }

  const toggleCandidate = useLatestCallback((id: string) => setChecked([id], !checkedIds.has(id)));
  const selectAllAction = {
    label: t(areAllChecked ? 'deviceContacts.list.deselectAll' : 'contacts.selection.selectAll'),
    onPress: (): void => setChecked(resultIds, !areAllChecked),
  };

  return (
    <Column fill gap={10}>
      <SearchField
        label={t('contacts.search')}
        placeholder={t('contacts.searchPlaceholder', { count: candidates.length })}
        value={search}
        onChange={setSearch}
      />
      <SectionHeader
        title={t('contacts.selection.count', { count: checkedIds.size })}
        action={results.length > 0 ? selectAllAction : undefined}
      />
      {results.length === 0 ? (
        <NoResults onClear={() => setSearch('')} />
      ) : (
        <RecyclingList
          data={results}
          keyExtractor={(candidate) => candidate.deviceContactId}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item: candidate }) => (
            <CandidateCard
              candidate={candidate}
              isChecked={checkedIds.has(candidate.deviceContactId)}
              isImported={findCandidateLink(candidate, links) !== null}
              onToggle={toggleCandidate}
            />
          )}
        />
      )}
    </Column>
  );
}
