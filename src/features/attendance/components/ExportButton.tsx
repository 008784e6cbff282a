import { useTranslation } from 'react-i18next';

import type { AttendanceStaffMember } from '@/services/api';
import { useSpreadsheetExport } from '@/shared/hooks/useSpreadsheetExport';
import { Button } from '@/shared/ui/Button';

interface ExportButtonProps {
  month: string;
  /** Without it, everyone is exported. */
  user?: AttendanceStaffMember;
}

export function ExportButton({ month, user }: ExportButtonProps) {
  const { t } = useTranslation();
  const { run, isRunning } = useSpreadsheetExport();
  const nameParts = user?.displayName.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const fileName = [t('attendance.exportFileName'), ...nameParts, month].join('-');
  return (
    <Button
      variant="secondary"
      icon="file-excel-outline"
      label={t('common.exportSpreadsheet')}
      isLoading={isRunning}
      onPress={() =>
        run({ url: '/attendance/export', params: { month, userId: user?.id }, fileName })
      }
    />
  );
}
