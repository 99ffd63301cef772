import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { useBottomInset } from '../hooks/useBottomSpace';
import { useUnansweredCount } from '../hooks/useInbox';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { themedStyles } from '../hooks/useStyles';
import {
  GUTTER,
  layout,
  RADIUS,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} from '../theme/measures';
import { SHADOWS } from '../theme/shadows';

const ICONS: Partial<Record<string, [idle: IconName, active: IconName]>> = {
  Home: ['home-outline', 'home'],
  Inbox: ['file-tray-outline', 'file-tray'],
  Pipeline: ['albums-outline', 'albums'],
  Copilot: ['sparkles-outline', 'sparkles'],
  Analytics: ['stats-chart-outline', 'stats-chart'],
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const unanswered = useUnansweredCount();
  const isNarrow = useIsNarrow();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.dock, { paddingBottom }]}>
      <View style={styles.ground} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'heading' : 'quiet';
          const icon = ICONS[name]?.[isActive ? 1 : 0];
          const count = name === 'Inbox' ? unanswered : 0;
          function open() {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          }
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isActive}
              aria-label={count ? `${name}, ${count} unanswered` : name}
              onPress={open}
              style={({ pressed }) => [
                styles.tab,
                isNarrow ? styles.fitted : layout.fill,
                (isActive || pressed) && styles.active,
              ]}
            >
              {icon && <Icon name={icon} size={22} color={color} />}
              <Text
                variant={isNarrow ? 'badge' : 'small'}
                weight="semibold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {name}
              </Text>
              {count > 0 && (
                <View style={styles.count}>
                  <Text
                    variant="badge"
                    color="onAction"
                    allowFontScaling={false}
                  >
                    {count > 999 ? '999+' : count}
                  </Text>
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dock: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: GUTTER - 4,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  ground: {
    position: 'absolute',
    top: TAB_BAR_HEIGHT / 2,
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: palette.canvas,
    boxShadow: `0 -14px 16px 8px ${palette.canvas}`,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    padding: 3,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.capsule,
  },
  fitted: { flexGrow: 1, minWidth: TOUCH_TARGET + 4 },
  active: { backgroundColor: palette.fill },
  count: {
    position: 'absolute',
    top: 0,
    start: '54%',
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.capsule,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.action,
  },
}));
