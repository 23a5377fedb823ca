import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {MapPin, Text} from '../../../shared/components';
import {lightTheme, radius, spacing} from '../../../theme';

interface StaffMapPinProps extends ComponentProps<typeof MapPin> {
  jobCount?: number;
}

export function StaffMapPin({jobCount = 1, ...pinProps}: StaffMapPinProps) {
  return (
    <View>
      <MapPin {...pinProps} />
      {jobCount > 1 && (
        <View style={styles.count}>
          <Text variant="badge" color="onHeader" allowFontScaling={false}>
            {jobCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Inside the pin's bounds, to which Android crops a marker's bitmap.
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: lightTheme.colors.surface,
    borderRadius: radius.full,
    backgroundColor: lightTheme.colors.header,
  },
});
