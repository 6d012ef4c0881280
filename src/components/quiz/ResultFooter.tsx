import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, Row, type ButtonProps } from '../ui';
import { goBackOrHome } from '../../navigation/goBackOrHome';

/** Done, beside `action`. Done is the main button unless `action` has the default variant. */
export function ResultFooter({ action }: { action?: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="sm">
      <Button
        grow
        variant={action && !action.variant ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => goBackOrHome(navigation)}
      />
      {action && <Button grow {...action} />}
    </Row>
  );
}
