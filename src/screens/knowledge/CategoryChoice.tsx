import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { CATEGORY_NAMES } from '../../domain/knowledge/entryForm';
import {
  KNOWLEDGE_CATEGORIES,
  type KnowledgeCategory,
} from '../../domain/records/knowledgeEntry';
import { NAME_PLACEHOLDER } from '../../domain/savedReplies';
import { layout } from '../../theme/measures';

const PURPOSES: Record<KnowledgeCategory, string> = {
  brand_rule: 'Copilot is given every brand rule, every time. Keep them short.',
  faq: `FAQs are also your saved replies. ${NAME_PLACEHOLDER} becomes the person’s name.`,
  sponsor_note: 'Messages with one of its keywords become high priority.',
  product_fact: 'Copilot uses product facts when they match the question.',
};

export function CategoryChoice({
  value,
  onChange,
}: {
  value: KnowledgeCategory;
  onChange(category: KnowledgeCategory): void;
}) {
  return (
    <View>
      <View role="radiogroup" aria-label="Category" style={layout.wrap}>
        {KNOWLEDGE_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={CATEGORY_NAMES[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
      <Text variant="caption" color="quiet">
        {PURPOSES[value]}
      </Text>
    </View>
  );
}
