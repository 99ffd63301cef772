import { View } from 'react-native';
import { useTask } from '../hooks/useTask';
import { layout } from '../theme/measures';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type Props = Omit<SheetProps, 'hidesClose'> & {
  confirmLabel: string;
  isDanger?: boolean;
  disabled?: boolean;
  /** The sheet closes when this resolves, and shows its error if it rejects. */
  onConfirm(): Promise<unknown>;
};

export function ConfirmSheet({
  confirmLabel,
  isDanger,
  disabled,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const confirm = useTask(() => onConfirm().then(sheet.onClose));
  return (
    <Sheet {...sheet} hidesClose>
      {children}
      {confirm.problem && (
        <Banner tone="error" message={confirm.problem.message} />
      )}
      <View style={layout.stack}>
        <Button
          label={confirmLabel}
          kind={isDanger ? 'danger' : 'main'}
          disabled={disabled}
          isBusy={confirm.isBusy}
          onPress={confirm.run}
        />
        <Button label="Cancel" kind="outline" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
