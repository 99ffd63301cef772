import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { showToast } from '../../components/Toast';
import {
  useAppearance,
  type AppearanceChoice,
} from '../../context/AppearanceContext';
import { layout } from '../../theme/measures';

const CHOICES: [AppearanceChoice, string][] = [
  ['system', 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

export function AppearanceSection() {
  const { choice, choose } = useAppearance();
  return (
    <RowGroup title="Appearance">
      <View
        role="radiogroup"
        aria-label="Appearance"
        style={[layout.wrap, styles.choices]}
      >
        {CHOICES.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === choice}
            onPress={() =>
              choose(value).catch(() =>
                showToast(
                  'This choice could not be saved, and lasts until you close the app.',
                ),
              )
            }
          />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { paddingVertical: 8, paddingHorizontal: 14 },
});
