import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AI_STATUS } from '../../data/copilot/askCopilot';
import type { Grounding } from '../../domain/records/copilot';
import { useLocalValue } from '../../hooks/useLocalValue';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function RulesOverflowNotice() {
  return (
    <Banner
      tone="warning"
      message="Your brand rules alone are longer than Copilot’s budget, so no other entry was used. Shorten them to make room."
    />
  );
}

/** Says that a model wrote what follows, and whose. */
export function AiByline({ label }: { label: string }) {
  const [status] = useLocalValue(AI_STATUS);
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon name="sparkles" size={14} color="quiet" />
      <Text
        variant="caption"
        weight="semibold"
        color="quiet"
        numberOfLines={1}
        style={layout.shrink}
      >
        {status?.provider ? `${label} · ${status.provider}` : label}
      </Text>
    </View>
  );
}

/** The cited knowledge entries, by title. Each opens its entry. */
export function SourceChips({
  grounding: { citations, rulesOverflow },
  onLeave,
}: {
  grounding: Grounding;
  onLeave?(): void;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      {rulesOverflow && <RulesOverflowNotice />}
      <View style={layout.wrap}>
        {citations.map(({ id, title }) => (
          <Touchable
            key={id}
            label={`Source: ${title}`}
            shape={[layout.tightRow, styles.chip]}
            onPress={() => {
              onLeave?.();
              navigation.navigate('KnowledgeEntry', { entryId: id });
            }}
          >
            <Icon name="book-outline" size={14} color="quiet" />
            <Text
              variant="small"
              weight="medium"
              color="supporting"
              numberOfLines={1}
              style={layout.shrink}
            >
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
