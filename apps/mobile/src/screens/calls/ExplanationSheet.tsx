import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface ExplanationSheetProps {
  title: string;
  sections: { heading: string; text: string }[];
  onClose: () => void;
}

export function ExplanationSheet({
  title,
  sections,
  onClose,
}: ExplanationSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {sections.map(({ heading, text }) => (
        <View key={heading}>
          <Text role="heading" variant="labelLarge">
            {heading}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {text}
          </Text>
        </View>
      ))}
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
