import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBackOrHome } from '../../navigation/goBackOrHome';
import { Button, Row } from '../ui';

interface ResultFooterProps {
  repeatLabel: string;
  onRepeat: () => void;
}

export function ResultFooter({ repeatLabel, onRepeat }: ResultFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="sm">
      <Button
        grow
        variant="secondary"
        label={t('common.done')}
        onPress={() => goBackOrHome(navigation)}
      />
      <Button grow icon={RefreshCw} label={repeatLabel} onPress={onRepeat} />
    </Row>
  );
}
