import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { layout } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be pressed shows a chevron unless this is given. Pass null for neither. */
  trailing?: ReactNode;
  isDanger?: boolean;
  onPress?(): void;
};

export function Row({
  title,
  detail,
  detailColor = 'quiet',
  icon,
  leading,
  trailing,
  isDanger,
  onPress,
}: Props) {
  const styles = useStyles();
  const color = isDanger ? 'error' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={layout.fill}>
        <Text variant="row" weight={icon ? 'medium' : 'semibold'} color={color}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={17} color="quiet" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  pressed: { backgroundColor: palette.fill },
}));
