import type { ReactElement } from 'react';

import { Avatar, Column, Decoration, Row, Text } from '../ui';

/** A person's avatar and name above one line of detail, for use on the hero. */
export function AccountIdentity({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Row gap="md">
      <Decoration>
        <Avatar isOnHero name={name} size={60} />
      </Decoration>
      <Column fill>
        <Text role="heading" aria-level={2} variant="title" color="onHero">
          {name}
        </Text>
        <Text color="onHeroAccent">{detail}</Text>
      </Column>
    </Row>
  );
}
