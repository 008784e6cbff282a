import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { type TextLimits, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { Chip } from '@/shared/ui/Chips';
import { Row } from '@/shared/ui/Layout';

interface TextEntrySheetProps {
  title: string;
  label: string;
  hint?: string;
  limits: TextLimits;
  /** Common phrases. A tap adds one as a line of the text, or removes that line again. */
  suggestions?: string[];
  submitLabel?: string;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one text, and closes itself once `onSubmit` has resolved. */
export function TextEntrySheet({
  label,
  hint,
  limits,
  suggestions,
  ...props
}: TextEntrySheetProps) {
  const form = useAppForm({
    schema: z.object({ text: textRule(limits) }),
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await props.onSubmit(text);
      props.onClose();
    },
  });
  const lines = useWatch({ control: form.control, name: 'text' }).split('\n').filter(Boolean);

  function togglePhrase(phrase: string) {
    const otherLines = lines.filter(line => line !== phrase);
    const newLines = lines.includes(phrase) ? otherLines : [...lines, phrase];
    form.setValue('text', newLines.join('\n'), {
      shouldDirty: true,
      shouldValidate: newLines.length > 0,
    });
  }

  return (
    <FormSheet
      title={props.title}
      form={form}
      submitLabel={props.submitLabel}
      onClose={props.onClose}
    >
      <TextField multiline control={form.control} name="text" label={label} hint={hint} />
      {suggestions && (
        <Row wrap style={{ rowGap: 0 }}>
          {suggestions.map(phrase => (
            <Chip
              key={phrase}
              role="checkbox"
              label={phrase}
              isSelected={lines.includes(phrase)}
              onPress={() => togglePhrase(phrase)}
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
