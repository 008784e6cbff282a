import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import {
  languageChanged,
  selectLanguage,
  selectServerUrl,
} from '@/services/store/preferencesSlice';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { LANGUAGE_NAMES } from '../languages';
import { formatServerAddress } from '../serverAddress';

export function SignInFooter({ onChangeServer }: { onChangeServer: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const address = formatServerAddress(useAppSelector(selectServerUrl));
  const otherLanguage = useAppSelector(selectLanguage) === 'en' ? 'id' : 'en';
  return (
    <Row gap="lg" style={{ marginTop: 'auto' }}>
      <Row grow>
        <Text variant="caption" numberOfLines={2} style={{ flexShrink: 1 }}>
          {address ? t('account.server.current', { address }) : t('account.server.notSet')}
        </Text>
        <Button variant="link" label={t('account.server.change')} onPress={onChangeServer} />
      </Row>
      <Button
        variant="link"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(languageChanged(otherLanguage))}
      />
    </Row>
  );
}
