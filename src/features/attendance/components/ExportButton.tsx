import { useTranslation } from 'react-i18next';

import type { AttendanceStaffMember } from '@/services/api';
import { HeaderExportButton } from '@/shared/ui/HeaderExportButton';

interface ExportButtonProps {
  month: string;
  /** Without it, everyone is exported. */
  user?: AttendanceStaffMember;
}

export function ExportButton({ month, user }: ExportButtonProps) {
  const { t } = useTranslation();
  const nameParts = user?.displayName.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const fileName = [t('attendance.exportFileName'), ...nameParts, month].join('-');
  return (
    <HeaderExportButton
      url="/attendance/export"
      params={{ month, userId: user?.id }}
      fileName={fileName}
    />
  );
}
