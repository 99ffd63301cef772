import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useStyles';
import { layout, RADIUS } from '../theme/measures';
import { TONES, type Tone } from '../theme/palette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WrapCell } from './TextScale';

type Props = {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = 'alert-circle-outline',
  action,
}: Props) {
  const { color, fill } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: palette[tone === 'neutral' ? 'outline' : fill] },
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={[layout.fill, layout.wrap]}>
        <WrapCell width={120}>
          {title && (
            <Text variant="section" color={tone === 'neutral' ? 'text' : color}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </WrapCell>
        {action && <Button size="small" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
});
