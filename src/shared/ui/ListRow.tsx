import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SummaryProps {
  title: string;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  /** An `Avatar` or similar. `icon` and `tone` are a shorthand for an `IconSquare`. */
  leading?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** One or more badges. They share only the title's line, and wrap below a long title. */
  badge?: ReactNode;
  /** An amount or a control beside both lines, which is never cut off. */
  trailing?: ReactNode;
}

/** The heading of a card or row: a picture, a title over a subtitle, and a status. */
export function Summary({ title, subtitle, leading, icon, tone, badge, trailing }: SummaryProps) {
  const picture = icon ? <IconSquare icon={icon} tone={tone} /> : leading;
  return (
    <Row gap="md">
      {picture && badge ? <View style={styles.topAligned}>{picture}</View> : picture}
      <Column grow style={styles.texts}>
        {badge ? (
          <Row wrap justify="space-between" style={styles.titleLine}>
            <Text variant="strong" style={styles.shrinking}>
              {title}
            </Text>
            <Row wrap gap="xs" style={styles.shrinking}>
              {badge}
            </Row>
          </Row>
        ) : (
          <Text variant="strong">{title}</Text>
        )}
        {typeof subtitle === 'string' ? (
          subtitle !== '' && <Text variant="caption">{subtitle}</Text>
        ) : (
          <>{subtitle}</>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends SummaryProps {
  onPress?: () => void;
}

/** A row of a `ListGroup`. With `onPress` and neither `badge` nor `trailing`, it shows a chevron. */
export function ListRow({ onPress, trailing, ...props }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <Summary {...props} trailing={trailing} />
      </View>
    );
  }
  const chevron = !props.badge && <Icon name="chevron-right" color="secondaryText" />;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Summary {...props} trailing={trailing === undefined ? chevron : trailing} />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A label and its value on one line, for a `ListGroup` or a receipt. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="lg" align="flex-start" style={styles.detail}>
      <Text color="secondaryText" style={styles.detailLabel}>
        {label}
      </Text>
      <Text variant="strong" align="right" selectable style={styles.detailValue}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignSelf: 'flex-start' },
  texts: { gap: 2 },
  titleLine: { rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: spacing.md },
  group: { paddingVertical: 0, gap: 0 },
  detail: { paddingVertical: spacing.md },
  detailLabel: { maxWidth: '50%' },
  detailValue: { flex: 1 },
});
