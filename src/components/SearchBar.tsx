import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { themedStyles } from '../hooks/useStyles';
import { GUTTER, HEADER_CIRCLE, layout, RADIUS } from '../theme/measures';
import { Input } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = { label: string; onChange(text: string): void; onClose(): void };

/** Takes a header's place while searching. It keeps its own text, so typing never waits for the results. */
export function SearchBar({ label, onChange, onClose }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={[layout.row, styles.bar]}>
      <Icon name="search" color="quiet" />
      <Input
        label={label}
        placeholder={isNarrow ? 'Search' : label}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        kind="plain"
        size={44}
        icon="close"
        label="Close search"
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    minHeight: HEADER_CIRCLE,
    marginVertical: 8,
    marginHorizontal: GUTTER,
    paddingStart: 14,
    paddingEnd: 2,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.field,
  },
  input: { flex: 1, alignSelf: 'stretch' },
}));
