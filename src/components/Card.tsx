import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with rules between them, under an optional heading. It draws nothing without rows. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    rows.length > 0 && (
      <View>
        {title && (
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
        )}
        <View style={[styles.card, styles.clipped]}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.rule} />}
              {row}
            </Fragment>
          ))}
        </View>
      </View>
    )
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.rule,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: 14, gap: 10 },
  clipped: { overflow: 'hidden' },
  title: { marginTop: 4, marginBottom: 8, marginHorizontal: 2 },
  rule: { height: 1, marginHorizontal: 14, backgroundColor: palette.rule },
}));
