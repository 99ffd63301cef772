import type { KnowledgeCategory } from '../../src/domain/records/knowledgeEntry';

function entry(
  category: KnowledgeCategory,
  title: string,
  body: string,
  keywords: string[] = [],
) {
  return { category, title, body, keywords };
}

export const DEMO_VOICE_NOTES =
  'Warm, short and specific. Use first names. Never oversell.';

export const DEMO_KNOWLEDGE = [
  entry(
    'brand_rule',
    'No gambling sponsors',
    'No casinos, betting apps or loot boxes, whatever the fee.',
  ),
  entry(
    'product_fact',
    'Lumora P60 fan noise',
    'The key light’s fan stays off below 60%. I film at 40%, one meter from the mic.',
  ),
  entry(
    'brand_rule',
    'Say when it is paid',
    'Every sponsored video says so in its first ten seconds.',
  ),
  entry(
    'sponsor_note',
    'February sponsor slots',
    'One left, the week of February 15. Ask for the brief before quoting.',
    ['Lumora'],
  ),
  entry(
    'faq',
    'Which overhead arm?',
    'It’s a steel C-stand with a 1 m boom and a 5 kg counterweight.',
  ),
  entry(
    'faq',
    'What size softbox?',
    'For a small room, {name}, 60 cm is plenty if it sits close.',
  ),
  entry(
    'faq',
    'Do you sell your LUTs?',
    'They’re free, linked under every video.',
  ),
];
