import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import { buildCallUrl, buildNavigationUrl, buildWhatsAppUrl, type Destination } from './links';
import { useOpenLink } from './useOpenLink';

interface ContactActionsProps {
  phone: string;
  destination?: Destination;
}

/** Call, Chat and Navigate, each only when there is something to open. */
export function ContactActions({ phone, destination }: ContactActionsProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const navigationUrl = destination && buildNavigationUrl(destination);
  const actions = [
    { name: 'call', icon: 'phone-outline', url: phone && buildCallUrl(phone) },
    { name: 'chat', icon: 'whatsapp', url: phone && buildWhatsAppUrl(phone) },
    { name: 'navigate', icon: 'navigation-variant-outline', url: navigationUrl },
  ] as const;
  if (!phone && !navigationUrl) return null;

  return (
    <Row wrap>
      {actions.map(({ name, icon, url }) =>
        url ? (
          <Button
            key={name}
            grow
            variant="secondary"
            icon={icon}
            label={t(`common.contact.${name}`)}
            onPress={() => openLink(url)}
          />
        ) : null,
      )}
    </Row>
  );
}
