import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { abbreviateText } from '@/domain/fileImport/cellText';
import type { CsvColumn } from '@/domain/fileImport/csv/csvMapping';
import { IMPORT_FIELDS } from '@/domain/fileImport/importFields';
import type { PreviewProps } from './previewProps';

const MAX_UNCOLLAPSED_COUNT = 12;

export function ColumnMapping({
  preview,
  choices: { fieldsByColumn = {} },
  onChange,
}: PreviewProps): ReactNode {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedColumn, setEditedColumn] = useState<CsvColumn | null>(null);
  if (!preview.mapping) {
    return null;
  }

  const { columns } = preview.mapping;
  const usedColumns = columns.filter(
    ({ index, field, example }) => (field && example) || index in fieldsByColumn,
  );
  const hasAutomaticMapping = usedColumns.some(({ index }) => !(index in fieldsByColumn));
  const showsAllColumns =
    isExpanded || !hasAutomaticMapping || columns.length <= MAX_UNCOLLAPSED_COUNT;
  const visibleColumns = showsAllColumns ? columns : usedColumns;
  const hiddenCount = columns.length - visibleColumns.length;
  const getColumnName = ({ header, index }: CsvColumn): string =>
    abbreviateText(header) || t('fileImport.preview.columnName', { number: index + 1 });

  return (
    <Section title={t('fileImport.preview.columns')}>
      <ListGroup>
        {visibleColumns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            subtitle={abbreviateText(column.example)}
            value={
              <Text variant="secondaryStrong" color={column.field ? 'primary' : 'textMuted'}>
                {t(`fileImport.fields.${column.field ?? 'ignored'}`)}
              </Text>
            }
            hasChevron
            onPress={() => setEditedColumn(column)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t('fileImport.preview.showColumns', { count: hiddenCount })}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {editedColumn && (
        <OptionSheet
          title={getColumnName(editedColumn)}
          options={(['ignored', ...IMPORT_FIELDS[preview.recordType]] as const).map((value) => ({
            value,
            label: t(`fileImport.fields.${value}`),
          }))}
          value={editedColumn.field ?? 'ignored'}
          onSelect={(value) =>
            onChange({
              fieldsByColumn: {
                ...fieldsByColumn,
                [editedColumn.index]: value === 'ignored' ? null : value,
              },
            })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
}
