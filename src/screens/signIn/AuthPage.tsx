import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen, ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/measures';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  footer: ReactNode;
}>;

export function AuthPage({ title, subtitle, footer, children }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Screen>
      <ScreenBody style={styles.page}>
        <View style={[styles.welcome, !isNarrow && styles.roomy]}>
          <View style={isNarrow ? [layout.wrap, styles.beside] : styles.above}>
            <AppMark size={isNarrow ? 36 : 76} />
            <Text
              role="heading"
              variant={isNarrow ? 'title' : 'display'}
              color="heading"
              style={layout.centeredText}
            >
              {title}
            </Text>
          </View>
          <Text color="quiet" style={layout.centeredText}>
            {subtitle}
          </Text>
        </View>
        {children}
        <View style={styles.footer}>
          {footer}
          <LegalLinks />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: 24,
    gap: 14,
  },
  welcome: {
    alignItems: 'center',
    gap: 6,
    marginTop: 'auto',
    paddingTop: 16,
  },
  roomy: { paddingTop: 24, paddingBottom: 20 },
  above: { alignItems: 'center', gap: 18 },
  beside: { justifyContent: 'center', rowGap: 6 },
  footer: { marginTop: 'auto' },
});
