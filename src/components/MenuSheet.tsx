import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export type MenuChoice = {
  title: string;
  detail?: string;
  icon: IconName;
  isDanger?: boolean;
  onPress(): void;
};

/** A list of actions. Falsy entries are left out, and choosing one closes the sheet first. */
export function MenuSheet({
  choices,
  children,
  ...sheet
}: SheetProps & { choices: (MenuChoice | false | undefined)[] }) {
  return (
    <Sheet {...sheet}>
      {children}
      <RowGroup>
        {choices.map(
          (choice, index) =>
            choice && (
              <Row
                key={index}
                {...choice}
                trailing={null}
                onPress={() => {
                  sheet.onClose();
                  choice.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
