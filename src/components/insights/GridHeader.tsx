import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { Column, IconButton, Row, Text, Touchable } from '../ui';
import { getHeadingMargin } from './columnLayout';
import type { ColumnPage } from './useColumnPage';

/** The header does not scroll, so a 120-character quiz title must not fill the screen. */
const MAX_HEADING_LINE_COUNT = 4;

export interface GridHeading {
  id: string;
  label: string;
  detail?: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

function ColumnPager({ page }: { page: ColumnPage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xxs" style={styles.pager}>
      <Text aria-live="polite" variant="micro" color="textMuted" align="center">
        {t('insights.grid.page', { pageNumber: page.index + 1, pageCount: page.count })}
      </Text>
      <Row style={styles.pagerButtons}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('insights.grid.previousColumns')}
          disabled={page.index === 0}
          onPress={() => page.setIndex(page.index - 1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('insights.grid.nextColumns')}
          disabled={page.index === page.count - 1}
          onPress={() => page.setIndex(page.index + 1)}
        />
      </Row>
    </Column>
  );
}

interface GridHeaderProps {
  /** The headings of the visible columns. */
  headings: readonly GridHeading[];
  page: ColumnPage;
}

export function GridHeader({ headings, page }: GridHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-end">
      <Column fill>{page.count > 1 && <ColumnPager page={page} />}</Column>
      {headings.map(({ id, label, detail, accessibilityLabel, isSelected, onPress }) => (
        <Touchable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[
            styles.heading,
            isSelected && styles.selectedHeading,
            { width: page.columnWidth },
          ]}
        >
          <Column style={{ marginHorizontal: getHeadingMargin(label) }}>
            <Text
              variant="micro"
              color={isSelected ? 'primary' : 'textBody'}
              align="center"
              numberOfLines={MAX_HEADING_LINE_COUNT}
            >
              {label}
            </Text>
            {detail ? (
              <Text variant="micro" weight="regular" color="textMuted" align="center">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pager: { alignSelf: 'flex-start' },
  pagerButtons: { borderRadius: RADIUS.capsule, backgroundColor: colors.surfaceMuted },
  heading: {
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xxs / 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedHeading: { borderColor: colors.primary },
}));
