import { View } from 'react-native';

import { getInitials } from '@/shared/format/text';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { MapBubble } from './MapBubble';
import { FRESHNESS_TONES, type TrackedPerson } from '../freshness';

interface StaffMarkerProps {
  person: TrackedPerson;
  /** The other people that the marker stands for. Their count is green only if all are live. */
  others: TrackedPerson[];
  isSelected: boolean;
}

export function StaffMarker({ person, others, isSelected }: StaffMarkerProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const othersTone =
    FRESHNESS_TONES[others.every(other => other.freshness === 'live') ? 'live' : 'stale'];
  return (
    <View aria-hidden style={others.length > 0 && styles.clusterFrame}>
      <MapBubble tone={FRESHNESS_TONES[person.freshness]} isSelected={isSelected}>
        <Text variant="action" color="onPrimary" maxFontSizeMultiplier={1}>
          {getInitials(person.displayName)}
        </Text>
      </MapBubble>
      {others.length > 0 && (
        <View style={[styles.count, { backgroundColor: tones[othersTone].solid }]}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            +{others.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Android clips a marker to its view, so the frame includes the count.
  clusterFrame: { width: 68, height: 60, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
}));
