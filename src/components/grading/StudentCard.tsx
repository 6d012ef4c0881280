import type { ReactElement } from 'react';

import { Avatar, ListRow, RowGroup } from '../ui';
import type { ListRowProps } from '../ui/ListRow';

interface StudentCardProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  name: string;
}

export function StudentCard({ name, ...rowProps }: StudentCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow title={name} leading={<Avatar name={name} />} {...rowProps} />
    </RowGroup>
  );
}
