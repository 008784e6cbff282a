import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type TextLimits, textRule } from '@/shared/form/rules';
import { TextInput } from '@/shared/form/TextInput';
import { getErrorMessage } from '@/shared/format/errors';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import type { IconName } from '@/shared/ui/Icon';
import { IconCircle } from '@/shared/ui/IconSquare';
import { InputScrollView } from '@/shared/ui/InputScrollView';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing, type Tone } from '@/theme';

import { Overlay } from './Overlay';

export interface ConfirmOptions {
  icon: IconName;
  /** `danger` also makes the confirm button red. */
  tone?: Tone;
  /** Names the thing. */
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Asks for a text, such as a reason, and passes it to `onConfirm`. */
  input?: { label: string; limits: TextLimits; placeholder?: string };
  /** The dialog stays open while this runs, and shows the error if it rejects. */
  onConfirm: (text: string) => unknown;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: () => void;
  /** Further controls above the buttons. */
  children?: ReactNode;
}

/** It is open while it is mounted. Without further controls, `useConfirm` is shorter. */
export function ConfirmDialog({ tone = 'brand', input, onClose, ...props }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string>();
  const [submission, setSubmission] = useState<{ isRunning?: boolean; error?: unknown }>({});
  const isRunningRef = useRef(false);
  const errorMessage = submission.error ? getErrorMessage(submission.error) : undefined;
  useAnnouncement(errorMessage);

  async function handleConfirm() {
    const validationError = input && textRule(input.limits).safeParse(text).error;
    setInputError(validationError?.issues[0]?.message);
    if (validationError || isRunningRef.current) return;
    isRunningRef.current = true;
    setSubmission({ isRunning: true });
    try {
      await props.onConfirm(text.trim());
      onClose();
    } catch (error) {
      isRunningRef.current = false;
      setSubmission({ error });
    }
  }

  function handleCancel() {
    if (!isRunningRef.current) onClose();
  }

  return (
    <Overlay
      label={props.title}
      position="center"
      hasInput={text !== ''}
      onClose={handleCancel}
      style={[styles.dialog, { marginBottom }]}
    >
      <InputScrollView contentContainerStyle={styles.content}>
        <Column align="center" gap="md">
          <IconCircle icon={props.icon} tone={tone} />
          <Text role="heading" variant="heading" align="center">
            {props.title}
          </Text>
          <Text color="secondaryText" align="center">
            {props.message}
          </Text>
        </Column>
        {props.children}
        {input && (
          <TextInput
            multiline
            label={input.label}
            placeholder={input.placeholder}
            value={text}
            onChangeText={setText}
            error={inputError}
          />
        )}
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </InputScrollView>
      <Row wrap gap="md" style={styles.buttons}>
        <Button
          grow
          variant="neutral"
          label={props.cancelLabel ?? t('common.cancel')}
          onPress={handleCancel}
        />
        <Button
          grow
          variant={tone === 'danger' ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isLoading={submission.isRunning}
          onPress={handleConfirm}
        />
      </Row>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: { margin: spacing.xl, borderRadius: radius.dialog, backgroundColor: colors.card },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  buttons: { padding: spacing.xl },
}));
