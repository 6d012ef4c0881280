import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row } from '../ui';
import { Bar } from '../ui/Bar';

interface PagerBarProps<Item> {
  items: readonly Item[];
  index: number;
  previousLabel: string;
  nextLabel: string;
  onSelect: (item: Item) => void;
  children: ReactNode;
}

/** Previous and next buttons around a description of the item at `index`. */
export function PagerBar<Item>({
  items,
  index,
  previousLabel,
  nextLabel,
  onSelect,
  children,
}: PagerBarProps<Item>): ReactElement {
  const previousItem = items[index - 1];
  const nextItem = items[index + 1];
  return (
    <Row gap="xs">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={previousLabel}
        disabled={!previousItem}
        onPress={() => previousItem && onSelect(previousItem)}
      />
      <Bar style={styles.description}>{children}</Bar>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={nextLabel}
        disabled={!nextItem}
        onPress={() => nextItem && onSelect(nextItem)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ description: { flex: 1 } });
