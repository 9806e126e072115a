import type { ReactNode } from 'react';
import type { Option } from '@/components/ui/OptionList';
import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/context/I18nContext';
import { useMembers } from '@/hooks/useMembers';

/** The members that a record can be assigned to. Empty unless there are at least two. */
export function useOwnerOptions(): Option<string>[] {
  const members = useMembers().data ?? [];
  return members.length < 2
    ? []
    : members.map((member) => ({ value: member.userId, label: member.name || member.email }));
}

interface Props {
  value: string;
  onChange: (ownerId: string) => void;
}

export function OwnerField({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const options = useOwnerOptions();
  return (
    options.length > 0 && (
      <SelectField label={t('common.owner')} options={options} value={value} onChange={onChange} />
    )
  );
}
