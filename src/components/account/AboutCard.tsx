import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Decoration, IconTile, Row, Text, type IconSource } from '../ui';
import { SETTING_ICON_SIZE } from './SettingRow';

interface AboutCardProps {
  icon: IconSource;
  title: string;
  paragraphs: readonly string[];
  children?: ReactNode;
}

export function AboutCard({ icon, title, paragraphs, children }: AboutCardProps): ReactElement {
  return (
    <Card>
      <Row gap="sm">
        <Decoration>
          <IconTile icon={icon} size={SETTING_ICON_SIZE} />
        </Decoration>
        <Column fill>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        </Column>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textBody">
          {paragraph}
        </Text>
      ))}
      {children}
    </Card>
  );
}
