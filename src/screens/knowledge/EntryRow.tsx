import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { CATEGORY_NAMES } from '../../domain/knowledge/entryForm';
import type {
  KnowledgeCategory,
  KnowledgeEntry,
} from '../../domain/records/knowledgeEntry';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

const ICONS: Record<KnowledgeCategory, IconName> = {
  brand_rule: 'shield-checkmark-outline',
  faq: 'help-circle-outline',
  sponsor_note: 'pricetag-outline',
  product_fact: 'cube-outline',
};

export const EntryRow = memo(function Row({
  entry,
  isFirst,
  isLast,
}: {
  entry: KnowledgeEntry;
  isFirst: boolean;
  isLast: boolean;
}) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${entry.title}, ${CATEGORY_NAMES[entry.category]}`}
      onPress={() =>
        navigation.navigate('KnowledgeEntry', { entryId: entry.id })
      }
      style={({ pressed }) => [
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.disc}>
        <Icon name={ICONS[entry.category]} size={18} />
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <View style={!isCramped && [layout.row, styles.heading]}>
          <Text
            variant="row"
            numberOfLines={2}
            style={!isCramped && layout.fill}
          >
            {entry.title}
          </Text>
          <Text variant="small" color="quiet">
            {CATEGORY_NAMES[entry.category]}
          </Text>
        </View>
        <Text color="quiet" numberOfLines={2}>
          {entry.body.slice(0, 300).replace(/\s+/g, ' ')}
        </Text>
      </View>
    </Pressable>
  );
});

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  heading: { alignItems: 'baseline' },
  pressed: { backgroundColor: palette.fill },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fill,
  },
}));
