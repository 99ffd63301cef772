import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pinned } from '../../components/TextScale';
import { useCopy } from '../../context/WorkspaceContext';
import type { InboxItem } from '../../domain/records/inboxItem';
import { formatCount } from '../../domain/text';
import { GUTTER, layout } from '../../theme/measures';
import { canBecome, markDone } from './markDone';

type Props = {
  listed: readonly InboxItem[];
  selected: ReadonlySet<string>;
  onChange(selected?: ReadonlySet<string>): void;
};

export function SelectionBar({ listed, selected, onChange }: Props) {
  const copy = useCopy();
  // Only what can be seen under the filter is acted on.
  const chosen = listed.filter(item => selected.has(item.id));
  const done = chosen.length === 0 || !chosen.every(item => item.done);
  const count = chosen.filter(item => canBecome(done, item)).length;
  const hasAll = chosen.length === listed.length;

  function apply() {
    markDone(copy, chosen, done);
    onChange(undefined);
  }

  return (
    <View style={[layout.wrap, styles.bar]}>
      <Pinned>
        <IconButton
          kind="plain"
          size={44}
          icon="close"
          label="Stop selecting"
          onPress={() => onChange(undefined)}
        />
        <Button
          kind="plain"
          size="small"
          label={
            hasAll ? 'Select none' : `Select all ${formatCount(listed.length)}`
          }
          onPress={() =>
            onChange(new Set(hasAll ? [] : listed.map(item => item.id)))
          }
        />
        <Button
          size="small"
          label={
            done
              ? `Mark ${formatCount(count)} Done`
              : `Reopen ${formatCount(count)}`
          }
          disabled={count === 0}
          onPress={apply}
          style={styles.apply}
        />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 0, paddingStart: 4, paddingEnd: GUTTER },
  apply: { marginStart: 'auto' },
});
