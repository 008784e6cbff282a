import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { ListRow, type SummaryProps } from '@/shared/ui/ListRow';

import { Sheet } from './Sheet';

export interface MenuAction extends SummaryProps {
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  /** Falsy entries are skipped, so an action can be written as `condition && action`. */
  actions: (MenuAction | false | null | undefined)[];
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.title}
                trailing={null}
                {...action}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

/** A header's overflow button with its sheet. Renders nothing without an action. */
export function ActionMenu(props: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
