import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Divider, Row } from '@/shared/ui/Layout';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';

const ICON_SIZE = 24;

interface ImportProgressProps {
  uploadedPercent: number;
  /** What the server does after the upload. It reports no progress, so this stage has no percentage. */
  serverStageLabel: string;
}

export function ImportProgress({ uploadedPercent, serverStageLabel }: ImportProgressProps) {
  const { t } = useTranslation();
  const isUploaded = uploadedPercent === 100;
  const uploadLabel = t(`subscriberImport.progress.${isUploaded ? 'uploaded' : 'uploading'}`);
  return (
    <Card>
      <Stage
        status={isUploaded ? 'done' : 'running'}
        label={uploadLabel}
        detail={`${uploadedPercent}%`}
      />
      <ProgressBar
        label={uploadLabel}
        fraction={uploadedPercent / 100}
        tone={isUploaded ? 'success' : 'brand'}
      />
      <Divider />
      <Stage status={isUploaded ? 'running' : 'waiting'} label={serverStageLabel} />
    </Card>
  );
}

interface StageProps {
  status: 'waiting' | 'running' | 'done';
  label: string;
  detail?: string;
}

function Stage({ status, label, detail }: StageProps) {
  return (
    <Row gap="md">
      <View style={styles.icon}>
        {status === 'waiting' && (
          <Icon name="circle-outline" size={ICON_SIZE} color="inputBorder" />
        )}
        {status === 'running' && <Spinner size={ICON_SIZE} />}
        {status === 'done' && <Icon name="check-circle" size={ICON_SIZE} tone="success" />}
      </View>
      <Text
        variant={status === 'running' ? 'strong' : 'body'}
        color={status === 'running' ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      {detail ? <Text variant="strong">{detail}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
