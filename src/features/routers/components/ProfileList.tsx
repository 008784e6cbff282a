import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { ListGroup, Summary } from '@/shared/ui/ListRow';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing } from '@/theme';

interface ProfileListProps {
  label: string;
  profiles: string[];
  value: string;
  onChange: (profile: string) => void;
}

/** A radio group of PPP profiles. */
export function ProfileList({ label, profiles, value, onChange }: ProfileListProps) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {profiles.map(profile => (
          <Touchable
            key={profile}
            role="radio"
            aria-checked={profile === value}
            onPress={() => onChange(profile)}
            style={styles.row}
          >
            <Summary
              title={profile}
              leading={
                profile === value ? (
                  <Icon name="radiobox-marked" color="link" />
                ) : (
                  <Icon name="radiobox-blank" color="inputBorder" />
                )
              }
            />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'center', paddingVertical: spacing.sm },
});
