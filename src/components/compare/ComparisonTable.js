import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { scaleWithText, spacing, surfaces } from '../../theme';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import {
  AmountCell,
  AreaCell,
  DeadlineCell,
  EligibilityCell,
  LocationCell,
  MoveInCell,
  RankCell,
  TitleCell,
  WinnersCell,
} from './comparisonCells';

const MAX_TEXT_SCALE = 2;
const LABEL_WIDTH = 64;
// Below the first width per column the labels move above their rows; below the second the table scrolls horizontally.
const PREFERRED_COLUMN_WIDTH = 112;
const MIN_COLUMN_WIDTH = 75;

const isSale = ({ tenure }) => tenure === 'SALE';
const isRental = (notice) => !isSale(notice);

// A row with `appliesTo` is shown only if that holds for one of the notices.
const ROWS = [
  { id: 'notice', Cell: TitleCell },
  { id: 'deadline', Cell: DeadlineCell },
  { id: 'priceKrw', Cell: AmountCell, appliesTo: isSale },
  { id: 'depositKrw', Cell: AmountCell, appliesTo: isRental },
  { id: 'monthlyRentKrw', Cell: AmountCell, appliesTo: isRental },
  { id: 'area', Cell: AreaCell },
  { id: 'location', Cell: LocationCell },
  { id: 'eligibility', Cell: EligibilityCell },
  { id: 'rank', Cell: RankCell },
  { id: 'moveIn', Cell: MoveInCell },
  { id: 'winners', Cell: WinnersCell },
];

/** One column per notice. */
export default function ComparisonTable({ notices }) {
  const { t } = useI18n();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const getColumnsWidth = (columnWidth) => scaleWithText(columnWidth * notices.length, MAX_TEXT_SCALE);
  const renderRow = ({ id, Cell }, index) => (
    <View key={id} role="row" testID={`comparison-${id}`} style={[styles.row, index > 0 && styles.divided]}>
      <StyledText role="rowheader" variant="caption" style={styles.label}>
        {t(`compare.row.${id}`)}
      </StyledText>
      <View style={[styles.cells, { flexBasis: getColumnsWidth(PREFERRED_COLUMN_WIDTH) }]}>
        {notices.map((notice) => (
          <View key={notice.id} role={index === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
            <Cell notice={notice} notices={notices} field={id} />
          </View>
        ))}
      </View>
    </View>
  );
  return (
    <Card>
      {contentWidth > viewportWidth + 1 && <IconRow icon="swap-horizontal" text={t('compare.scrollHint')} />}
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.table}
      >
        <View
          role="table"
          aria-label={t('compare.title')}
          style={[styles.table, { width: getColumnsWidth(MIN_COLUMN_WIDTH) }]}
        >
          {ROWS.filter(({ appliesTo }) => !appliesTo || notices.some(appliesTo)).map(renderRow)}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  divided: surfaces.dividedRow,
  label: { minWidth: scaleWithText(LABEL_WIDTH, MAX_TEXT_SCALE), flexBasis: 0, flexGrow: 1 },
  // Takes all free width from a label on the same line; a label on its own line fills that line.
  cells: { flexGrow: 1000, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, alignItems: 'flex-start', gap: spacing.xs / 2 },
});
