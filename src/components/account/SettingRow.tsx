import type { ReactElement } from 'react';

import { IconTile, ListRow, type IconSource } from '../ui';

export const SETTING_ICON_SIZE = 36;

interface SettingRowProps {
  icon: IconSource;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingRow({
  icon,
  isDestructive = false,
  ...rowProps
}: SettingRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <IconTile
          icon={icon}
          tone={isDestructive ? 'danger' : 'success'}
          size={SETTING_ICON_SIZE}
        />
      }
    />
  );
}
