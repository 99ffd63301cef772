import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { layout } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LEAST_WIDTH = { title: 80, detail: 130 };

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

function BesideAction({
  action,
  leastWidth,
  children,
}: PropsWithChildren<{ action: ReactNode; leastWidth: number }>) {
  const flexBasis = leastWidth * Math.min(2, useWindowDimensions().fontScale);
  const styles = useStyles();
  return (
    <View style={[layout.fill, layout.wrap, styles.wrapped]}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {action}
    </View>
  );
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
      {icon ? <Icon name={icon} color={color} /> : leading}
      {action ? (
        <BesideAction
          action={action}
          leastWidth={LEAST_WIDTH[detail ? 'detail' : 'title']}
        >
          {words}
        </BesideAction>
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
  words: { flexGrow: 1, flexShrink: 1 },
  pressed: { backgroundColor: palette.fill },
}));
