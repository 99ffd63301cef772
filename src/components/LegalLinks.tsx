import { Linking, StyleSheet, View } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function FinePrintLinks({ links }: { links: Record<string, string> }) {
  return (
    <View style={styles.links}>
      {Object.entries(links).map(([label, url]) => (
        <Touchable
          key={label}
          role="link"
          label={label}
          onPress={() => Linking.openURL(url)}
        >
          <Text variant="small" color="quiet" style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useRuntime().settings;
  return (
    <FinePrintLinks
      links={{ 'Terms of Use': termsUrl, 'Privacy Policy': privacyUrl }}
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
