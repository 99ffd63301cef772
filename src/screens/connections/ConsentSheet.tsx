import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { themedStyles } from '../../hooks/useStyles';
import { useTask } from '../../hooks/useTask';
import { GUTTER, layout } from '../../theme/measures';
import { PINNED_TEXT_SCALE } from '../../theme/typography';
import { parseAddress } from '../../utils/parseAddress';

type Props = {
  url: string;
  /** Starts the sign-in again. An address works only in the browser that first opened it. */
  renewUrl(): Promise<string>;
  /** Null if the user closed it. */
  onReturn(returned: string | null): void;
};

/** The platform's own page, under the name of the host that is really being shown. */
export function ConsentSheet({ url, renewUrl, onReturn }: Props) {
  const styles = useStyles();
  const {
    device: { consentBrowser },
    settings: { returnUrl },
  } = useRuntime();
  const [shownUrl, setShownUrl] = useState(url);
  const { host, protocol } = parseAddress(shownUrl);
  const cancel = () => onReturn(null);
  const openInBrowser = useTask(
    async () =>
      onReturn(
        await consentBrowser.openSystemSheet(await renewUrl(), returnUrl),
      ),
    cancel,
  );

  return (
    <Modal
      animationType={useReducedMotion() ? 'fade' : 'slide'}
      presentationStyle="pageSheet"
      aria-label="Sign in"
      onRequestClose={cancel}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.sheet}>
          <View style={[layout.row, styles.bar]}>
            <IconButton label="Cancel sign-in" icon="close" onPress={cancel} />
            <View style={[layout.tightRow, styles.address]}>
              <Icon
                name={
                  protocol === 'https:' ? 'lock-closed' : 'lock-open-outline'
                }
                size={14}
                color="quiet"
              />
              <Text
                variant="section"
                numberOfLines={1}
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                ellipsizeMode="head"
                style={layout.shrink}
              >
                {host}
              </Text>
            </View>
            <IconButton
              label="Open in browser"
              icon="open-outline"
              onPress={openInBrowser.run}
            />
          </View>
          <consentBrowser.View
            url={url}
            returnUrl={returnUrl}
            onNavigate={next => next.startsWith('http') && setShownUrl(next)}
            onReturn={onReturn}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: { flex: 1, backgroundColor: palette.sheet },
  bar: {
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  address: { flex: 1, justifyContent: 'center' },
}));
