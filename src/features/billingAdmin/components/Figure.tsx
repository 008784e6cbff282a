import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing, type Tone } from '@/theme';

interface FigureProps {
  value: string;
  tone?: Tone;
  /** Adds a chevron, for a row that opens a list. */
  isLink?: boolean;
}

/** The amount or count at the end of a row. */
export function Figure({ value, tone, isLink }: FigureProps) {
  return (
    <Row gap="none" style={isLink && { marginRight: -spacing.xs }}>
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      {isLink && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );
}
