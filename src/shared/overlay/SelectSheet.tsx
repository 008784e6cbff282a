import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PagedQuery } from '@/services/api/usePagedQuery';
import { NoResults } from '@/shared/ui/EmptyState';
import { Icon } from '@/shared/ui/Icon';
import { ListRow, type SummaryProps } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { SearchBar } from '@/shared/ui/SearchBar';
import { spacing } from '@/theme';

import { Sheet } from './Sheet';

interface CommonProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  /** `useSearch().inputProps`. */
  searchInput?: Omit<ComponentProps<typeof SearchBar>, 'placeholder'>;
  /** Shown when there is nothing to choose from. */
  empty: ReactNode;
  footer?: ReactNode;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

type RowProps<Item> =
  | { describeItem: (item: Item) => SummaryProps; selectedId?: string | null }
  /** For a row that is not a `ListRow`. */
  | { renderRow: (item: Item, onPress: () => void) => ReactNode };

type SelectSheetProps<Item> = CommonProps<Item> & RowProps<Item>;

/** A long, searchable choice. It closes itself after a selection. */
export function SelectSheet<Item extends { id: string }>(props: SelectSheetProps<Item>) {
  const { t } = useTranslation();
  const { searchInput, onSelect, onClose } = props;

  function renderRow(item: Item) {
    const selectItem = () => {
      onClose();
      onSelect(item);
    };
    if ('renderRow' in props) return props.renderRow(item, selectItem);
    return (
      <ListRow
        trailing={null}
        {...props.describeItem(item)}
        {...(item.id === props.selectedId && {
          trailing: <Icon name="check-circle" color="link" />,
        })}
        onPress={selectItem}
      />
    );
  }

  return (
    <Sheet hasList title={props.title} footer={props.footer} onClose={onClose}>
      {searchInput && (
        <View style={{ paddingHorizontal: spacing.lg }}>
          <SearchBar placeholder={t('common.search')} {...searchInput} />
        </View>
      )}
      <PagedList
        query={props.query}
        scrollResetKey={searchInput?.value}
        empty={searchInput?.value ? <NoResults /> : props.empty}
        renderItem={item => <View style={{ marginBottom: -spacing.sm }}>{renderRow(item)}</View>}
      />
    </Sheet>
  );
}
