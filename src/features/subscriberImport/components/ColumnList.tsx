import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn, ImportField } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { type ColumnMapping, FIELD_ICONS } from '../columnMapping';

const FIELD_OPTIONS = [null, ...(Object.keys(FIELD_ICONS) as ImportField[])].map(field => ({
  id: String(field),
  field,
}));

interface ColumnListProps {
  columns: ImportColumn[];
  mapping: ColumnMapping;
  onMapColumn: (columnIndex: number, field: ImportField | null) => void;
}

export function ColumnList({ columns, mapping, onMapColumn }: ColumnListProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();

  function getColumnName({ header, index }: ImportColumn): string {
    return header || t('subscriberImport.columns.unnamed', { number: index + 1 });
  }

  function describeField(field: ImportField | null = null) {
    return {
      icon: field ? FIELD_ICONS[field] : 'eye-off-outline',
      tone: field ? 'brand' : 'neutral',
      title: t(field ? `subscriberImport.fields.${field}` : 'subscriberImport.columns.ignored'),
    } as const;
  }

  /** Names the column that is mapped to `field`, which choosing `field` would unmap. */
  function describeSource(field: ImportField | null): string | undefined {
    const column = field && columns.find(({ index }) => mapping[index] === field);
    if (!column) return undefined;
    return t('subscriberImport.columns.source', { name: getColumnName(column) });
  }

  return (
    <Section
      title={t('subscriberImport.columns.title')}
      caption={t('subscriberImport.columns.mappedCount', {
        count: mapping.filter(Boolean).length,
        total: columns.length,
      })}
    >
      <ListGroup>
        {columns.map(column => {
          const { title: fieldName, ...appearance } = describeField(mapping[column.index]);
          return (
            <ListRow
              key={column.index}
              {...appearance}
              title={getColumnName(column)}
              subtitle={
                <>
                  <Text variant="label" tone={appearance.tone}>
                    → {fieldName}
                  </Text>
                  <Text variant="caption" numberOfLines={1}>
                    {joinDetails(...new Set(column.sampleValues)) ||
                      t('subscriberImport.columns.noValues')}
                  </Text>
                </>
              }
              onPress={() => setEditedColumn(column)}
            />
          );
        })}
      </ListGroup>
      {editedColumn && (
        <SelectSheet
          title={t('subscriberImport.columns.pickerTitle', { name: getColumnName(editedColumn) })}
          query={{ items: FIELD_OPTIONS, refetch: () => undefined }}
          selectedId={String(mapping[editedColumn.index])}
          describeItem={({ field }) => ({
            ...describeField(field),
            subtitle: describeSource(field),
          })}
          empty={null}
          onSelect={({ field }) => onMapColumn(editedColumn.index, field)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Section>
  );
}
