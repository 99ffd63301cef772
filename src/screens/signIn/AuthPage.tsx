import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { Banner } from '../../components/Banner';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen, ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Problem } from '../../domain/errors';
import { layout } from '../../theme/measures';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  problem?: Problem;
  footer: ReactNode;
}>;

export function AuthPage({
  title,
  subtitle,
  problem,
  footer,
  children,
}: Props) {
  return (
    <Screen>
      <ScreenBody style={styles.page}>
        <View style={styles.welcome}>
          <AppMark size={76} />
          <Text
            role="heading"
            variant="display"
            color="heading"
            style={[layout.centeredText, styles.title]}
          >
            {title}
          </Text>
          <Text color="quiet" style={layout.centeredText}>
            {subtitle}
          </Text>
        </View>
        {problem && <Banner tone="error" message={problem.message} />}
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
    paddingTop: 24,
    paddingBottom: 20,
  },
  title: { marginTop: 12 },
  footer: { marginTop: 'auto', paddingTop: 12 },
});
