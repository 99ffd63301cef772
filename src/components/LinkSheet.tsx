import { Linking } from 'react-native';
import { parseAddress } from '../utils/parseAddress';
import { Card } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { Text } from './Text';

function webAddress(url: string): URL | undefined {
  try {
    const address = parseAddress(url);
    return /^https?:$/.test(address.protocol) ? address : undefined;
  } catch {
    return undefined;
  }
}

/** Shows where a link that someone else wrote really goes, before it opens. */
export function LinkSheet({ url, onClose }: { url: string; onClose(): void }) {
  const address = webAddress(url);
  const shown = address?.href ?? url;
  return (
    <ConfirmSheet
      title="Open this link?"
      subtitle={
        address
          ? `It goes to ${address.host}.`
          : 'Only web addresses can be opened.'
      }
      confirmLabel="Open"
      disabled={!address}
      onConfirm={() => Linking.openURL(shown)}
      onClose={onClose}
    >
      <Card>
        <Text selectable>{shown}</Text>
      </Card>
    </ConfirmSheet>
  );
}
