import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TicketFigure } from '@/services/api';
import { Dot } from '@/shared/ui/Badge';
import { Divider, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing, type Tone, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

import { type CountName, useFigures } from '../hooks/useFigures';

interface FigureTableProps<Name extends CountName> {
  columns: { name: Name; label: string }[];
  rows: { label: string; tone?: Tone; figures: Record<Name, TicketFigure> }[];
  /** Called before a figure opens its list. */
  onNavigate?: () => void;
}

/** Counts in columns. Each one above zero opens its tickets. */
export function FigureTable<Name extends CountName>(props: FigureTableProps<Name>) {
  const { tones } = useTheme();
  const { buildCountStat } = useFigures();
  return (
    <View>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.header}>
        <View style={styles.rowLabel} />
        {props.columns.map(({ name, label }) => (
          <Text
            key={name}
            variant="small"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={1}
            style={styles.column}
          >
            {label}
          </Text>
        ))}
      </Row>
      {props.rows.map(row => (
        <Fragment key={row.label}>
          <Divider />
          <Row gap="xs">
            <Row style={styles.rowLabel}>
              {row.tone && <Dot color={tones[row.tone].graphic} />}
              <Text variant="label" style={styles.column}>
                {row.label}
              </Text>
            </Row>
            {props.columns.map(({ name }) => {
              const { label, value, onPress } = buildCountStat(name, row.figures[name], row.label);
              return (
                <Touchable
                  key={name}
                  aria-label={`${row.label}, ${label}: ${value}`}
                  disabled={!onPress}
                  onPress={() => {
                    props.onNavigate?.();
                    onPress?.();
                  }}
                  style={[styles.column, styles.cell]}
                >
                  <Text variant="subheading" color={onPress ? 'link' : 'placeholder'} align="right">
                    {value}
                  </Text>
                </Touchable>
              );
            })}
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  rowLabel: { flex: 1.5 },
  column: { flex: 1 },
  cell: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
