import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { layout } from '../theme/measures';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** `children` is the next step, usually one button. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; message?: string }>) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.empty, isNarrow && styles.compact]}>
      <Icon name={icon} size={isNarrow ? 32 : 48} color="quiet" />
      <View style={styles.words}>
        <Text variant="row" style={layout.centeredText}>
          {title}
        </Text>
        {message && (
          <Text color="quiet" style={layout.centeredText}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: 10,
    paddingVertical: 48,
    paddingHorizontal: 32,
  },
  words: { gap: 6, maxWidth: 420, marginBottom: 4 },
  compact: { paddingVertical: 16, paddingHorizontal: 16 },
});
