import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PlatformMark } from '../../components/PlatformMark';
import { Sheet } from '../../components/Sheet';
import { toggled } from '../../domain/lists';
import { usePlatforms } from '../../hooks/usePlatforms';
import { layout } from '../../theme/measures';

type Props = {
  title: string;
  chosen: string[];
  onChange(platformKeys: string[]): void;
  onClose(): void;
};

export function PlatformSheet({ chosen, onChange, ...sheet }: Props) {
  const platforms = usePlatforms();
  return (
    <Sheet {...sheet}>
      <View style={layout.wrap}>
        {platforms.map(({ key, name }) => (
          <Chip
            key={key}
            role="checkbox"
            label={name}
            leading={<PlatformMark platformKey={key} size={14} />}
            isSelected={chosen.includes(key)}
            onPress={() => onChange(toggled(chosen, key))}
          />
        ))}
      </View>
      <View style={layout.row}>
        <Button
          kind="outline"
          label="Clear"
          disabled={chosen.length === 0}
          style={layout.fill}
          onPress={() => onChange([])}
        />
        <Button label="Done" style={layout.fill} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
