import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

const DIGIT_GROUP_PATTERN = /\d{1,5}/g;

interface DigitGroupsProps {
  /** What the digits are. The accessible name is this label followed by the groups. */
  label: string;
  digits: string;
  columnCount?: number;
}

/** A key code or safety number, in groups of five digits. */
export function DigitGroups({ label, digits, columnCount = 3 }: DigitGroupsProps): ReactElement {
  const groups = digits.match(DIGIT_GROUP_PATTERN) ?? [];
  // Rounded down, because fractional widths can add up to more than one line.
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View accessible role="group" aria-label={`${label}: ${groups.join(' ')}`} style={styles.grid}>
      {groups.map((group, index) => (
        <Text key={index} variant="digits" style={[styles.group, { minWidth }]}>
          {group}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { paddingRight: spacing.sm },
});
