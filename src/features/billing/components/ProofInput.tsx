import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/shared/form/FieldFrame';
import { Photo } from '@/shared/photos/Photo';
import { usePhotoPicker } from '@/shared/photos/usePhotoPicker';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

interface ProofInputProps {
  /** The empty string without a photo. */
  photoUri: string;
  onChange: (photoUri: string) => void;
}

export function ProofInput({ photoUri, onChange }: ProofInputProps) {
  const { t } = useTranslation();
  const picker = usePhotoPicker(onChange);
  const label = t('billing.form.proof');
  return (
    <FieldFrame label={label} isOptional>
      {photoUri ? (
        <Row gap="lg">
          <Photo uri={photoUri} label={label} />
          <Button
            variant="dangerLink"
            label={t('billing.form.removeProof')}
            onPress={() => onChange('')}
          />
        </Row>
      ) : (
        <Row wrap align="stretch">
          <Button
            grow
            variant="secondary"
            icon="camera-outline"
            label={t('billing.form.takeProof')}
            disabled={picker.isPicking}
            onPress={() => picker.pickFrom('camera')}
          />
          <Button
            grow
            variant="secondary"
            icon="image-outline"
            label={t('billing.form.chooseProof')}
            disabled={picker.isPicking}
            onPress={() => picker.pickFrom('library')}
          />
        </Row>
      )}
    </FieldFrame>
  );
}
