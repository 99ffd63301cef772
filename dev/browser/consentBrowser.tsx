import { useEffect } from 'react';
import type { ConsentBrowser, ConsentViewProps } from '../../src/device/signIn';
import { showSystemDialog } from './systemDialog';

const FRAME = { flex: 1, width: '100%', minHeight: 420, border: 0 };

function ConsentFrame({
  url,
  returnUrl,
  onReturn,
}: Omit<ConsentViewProps, 'onNavigate'>) {
  useEffect(() => {
    function onMessage({ origin, data }: MessageEvent) {
      if (origin === new URL(returnUrl).origin && data?.returnedTo) {
        onReturn(data.returnedTo);
      }
    }
    addEventListener('message', onMessage);
    return () => removeEventListener('message', onMessage);
  }, [returnUrl, onReturn]);
  return <iframe title="Consent page" src={url} style={FRAME} />;
}

export const framedConsentBrowser: ConsentBrowser = {
  View: ConsentFrame,
  openSystemSheet: (url, returnUrl) =>
    showSystemDialog<string>('System browser', finish => (
      <ConsentFrame url={url} returnUrl={returnUrl} onReturn={finish} />
    )),
};
