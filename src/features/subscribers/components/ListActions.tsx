import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/shared/format/dates';
import { useSpreadsheetExport } from '@/shared/hooks/useSpreadsheetExport';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Spinner } from '@/shared/ui/Spinner';

import type { SubscriberListState } from '../hooks/useSubscriberList';
import type { SubscriberSelection } from '../hooks/useSubscriberSelection';

interface ListActionsProps {
  list: SubscriberListState;
  selection: SubscriberSelection;
  canAdd: boolean;
}

/** The buttons of the list's header. */
export function ListActions({ list, selection, canAdd }: ListActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const spreadsheetExport = useSpreadsheetExport();

  function exportList() {
    const fileName = `${t('subscribers.list.fileName')}-${toLocalDate()}`;
    void spreadsheetExport.run({ url: '/subscribers/export', params: list.listArgs, fileName });
  }

  if (selection.isSelecting) {
    return (
      <>
        <Button
          variant="link"
          label={t('subscribers.selection.selectAll')}
          isLoading={selection.selectAll.isRunning}
          onPress={selection.selectAll.run}
        />
        <IconButton
          variant="filled"
          icon="close"
          label={t('subscribers.selection.end')}
          onPress={selection.endSelection}
        />
      </>
    );
  }

  return (
    <>
      {spreadsheetExport.isRunning ? (
        <Spinner />
      ) : (
        <ActionMenu
          title={t('subscribers.list.title')}
          actions={[
            {
              icon: 'checkbox-multiple-marked-outline',
              title: t('subscribers.selection.start'),
              subtitle: t('subscribers.selection.startHint'),
              onPress: selection.startSelection,
            },
            canAdd && {
              icon: 'file-upload-outline',
              tone: 'info',
              title: t('subscribers.list.import'),
              subtitle: t('subscribers.list.importHint'),
              onPress: () => navigation.navigate('SubscriberImport'),
            },
            {
              icon: 'microsoft-excel',
              tone: 'success',
              title: t('common.exportSpreadsheet'),
              subtitle: t('subscribers.list.exportHint'),
              onPress: exportList,
            },
          ]}
        />
      )}
      {canAdd && (
        <Button
          variant="pill"
          icon="plus"
          label={t('common.add')}
          onPress={() => navigation.navigate('SubscriberForm')}
        />
      )}
    </>
  );
}
