import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

const CLOSE = { minHeight: 44 };
const BAR = {
  display: 'flex',
  justifyContent: 'space-between',
  alignItems: 'center',
  marginBottom: 12,
};

/** Stands in for a sheet that the phone's system would draw. Resolves to null if it is closed. */
export function showSystemDialog<Result>(
  title: string,
  draw: (finish: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise(resolve => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.ariaLabel = title;
    dialog.style.cssText =
      'width: 340px; border: 0; border-radius: 16px; font: 15px system-ui';
    const root = createRoot(dialog);
    dialog.onclose = () => {
      resolve(null);
      root.unmount();
      dialog.remove();
    };
    root.render(
      <>
        <div style={BAR}>
          <b>{title}</b>
          <button style={CLOSE} onClick={() => dialog.close()}>
            Close
          </button>
        </div>
        {draw(result => {
          resolve(result);
          dialog.close();
        })}
      </>,
    );
    dialog.showModal();
  });
}
