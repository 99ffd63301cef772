import { Linking, StyleSheet, View } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { Text } from './Text';
import { showFailure } from './Toast';
import { Touchable } from './Touchable';

type Props = { links?: Record<string, string> };

export function FinePrintLinks({ links }: Required<Props>) {
  return (
    <View style={styles.links}>
      {Object.entries(links).map(([label, url]) => (
        <Touchable
          key={label}
          role="link"
          label={label}
          onPress={() => Linking.openURL(url).catch(showFailure)}
        >
          <Text variant="small" color="quiet" style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** The terms and the privacy policy, after any other `links`. */
export function LegalLinks({ links }: Props) {
  const { termsUrl, privacyUrl } = useRuntime().settings;
  return (
    <FinePrintLinks
      links={{
        ...links,
        'Terms of Use': termsUrl,
        'Privacy Policy': privacyUrl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
  },
  link: { textDecorationLine: 'underline' },
});
