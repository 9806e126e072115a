import { partition } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/context/I18nContext';
import { isWarning, type RowIssue } from '@/domain/fileImport/importIssues';
import { translateRowIssue } from '@/i18n/importMessages';

const INLINE_ISSUE_COUNT = 3;

/** Lists skipped rows before warnings. */
export function RowIssues({ issues }: { issues: RowIssue[] }): ReactNode {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortedIssues = useMemo(
    () => partition(issues, (issue) => !isWarning(issue)).flat(),
    [issues],
  );
  if (issues.length === 0) {
    return null;
  }

  const title = t('fileImport.problems.title');
  const showAllAction = {
    label: t('fileImport.problems.showAll'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <Section title={title} action={issues.length > INLINE_ISSUE_COUNT ? showAllAction : undefined}>
      <ListGroup>
        {sortedIssues.slice(0, INLINE_ISSUE_COUNT).map((issue, index) => (
          <IssueRow key={index} issue={issue} />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <Sheet title={title} isTall onClose={() => setIsSheetOpen(false)}>
          <FlatList data={sortedIssues} renderItem={({ item }) => <IssueRow issue={item} />} />
        </Sheet>
      )}
    </Section>
  );
}

function IssueRow({ issue }: { issue: RowIssue }): ReactNode {
  const { t } = useI18n();
  const isSkipped = !isWarning(issue);
  return (
    <ListRow
      leading={
        <IconBadge
          icon={isSkipped ? 'close' : 'alert'}
          tone={isSkipped ? 'error' : 'warning'}
          size={32}
        />
      }
      title={t(`fileImport.problems.${isSkipped ? 'skippedRow' : 'incompleteRow'}`, {
        number: String(issue.rowNumber),
      })}
      subtitle={translateRowIssue(t, issue)}
    />
  );
}
