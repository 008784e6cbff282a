import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE } from '@/config';
import { useListSubscriberAreasQuery } from '@/services/api';
import { type FieldBinding, TextField } from '@/shared/form/fields';
import { Chips } from '@/shared/ui/Chips';
import { Column } from '@/shared/ui/Layout';

const MAX_SUGGESTION_COUNT = 12;

/** A free text with the areas in use as suggestions, so that one area keeps one spelling. */
export function AreaField<Values extends FieldValues, Output>(props: FieldBinding<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController(props);
  const text: string = field.value;
  const areas = useListSubscriberAreasQuery({ limit: MAX_PAGE_SIZE }).data?.items ?? [];
  const suggestions = areas
    .filter(({ area }) => area !== text && area.toLowerCase().includes(text.trim().toLowerCase()))
    .sort((first, second) => second.subscriberCount - first.subscriberCount)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="xs">
      <TextField
        {...props}
        label={t('subscribers.fields.area')}
        placeholder={t('subscribers.form.areaPlaceholder')}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <Chips
          accessibilityLabel={t('subscribers.form.areaSuggestions')}
          options={suggestions.map(({ area }) => ({ value: area, label: area }))}
          value={text}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
