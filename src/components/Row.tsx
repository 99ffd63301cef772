import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { layout } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsCramped, WrapCell } from './TextScale';

const LEAST_WIDTH = { title: 80, detail: 135 };

type Props = PropsWithChildren<{
  title: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** A button or badge. It drops below the words before it squeezes them. */
  action?: ReactNode;
  /** A row that can be pressed shows a chevron unless this is given. Pass null for neither. */
  trailing?: ReactNode;
  isDanger?: boolean;
  onPress?(): void;
}>;

/** Decoration, so it gives way to large text. */
function RowIcon(props: { name: IconName; color: ColorName }) {
  return !useIsCramped() && <Icon {...props} />;
}

/** `children` go under the detail. */
export function Row({
  title,
  detail,
  detailColor = 'quiet',
  icon,
  leading,
  action,
  trailing,
  isDanger,
  onPress,
  children,
}: Props) {
  const styles = useStyles();
  const color = isDanger ? 'error' : 'text';
  const words = (
    <>
      <Text variant="row" weight={icon ? 'medium' : 'semibold'} color={color}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      )}
      {children}
    </>
  );
  const content = (
    <>
      {icon ? <RowIcon name={icon} color={color} /> : leading}
      {action ? (
        <View style={[layout.fill, layout.wrap, styles.wrapped]}>
          <WrapCell width={LEAST_WIDTH[detail ? 'detail' : 'title']}>
            {words}
          </WrapCell>
          {action}
        </View>
      ) : (
        <View style={layout.fill}>{words}</View>
      )}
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
  wrapped: { rowGap: 2 },
  pressed: { backgroundColor: palette.fill },
}));
