import { memo, useCallback, useState } from 'react';
import { Text } from 'react-native';
import Display, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { FONTS, MAX_TEXT_SCALE, TYPE } from '../theme/typography';
import { LinkSheet } from './LinkSheet';

const PARSER = MarkdownIt({ breaks: true });
const RULES: RenderRules = {
  // An image would be fetched without a tap, and its address could carry private text away.
  image: () => null,
  textgroup: ({ key }, words) => (
    <Text key={key} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {words}
    </Text>
  ),
};

export const Markdown = memo(function RichText({
  children,
}: {
  children: string;
}) {
  const [link, setLink] = useState<string>();
  const askBeforeOpening = useCallback((url: string) => {
    setLink(url);
    return false;
  }, []);
  return (
    <>
      <Display
        markdownit={PARSER}
        rules={RULES}
        style={useStyles()}
        onLinkPress={askBeforeOpening}
      >
        {children}
      </Display>
      {link !== undefined && (
        <LinkSheet url={link} onClose={() => setLink(undefined)} />
      )}
    </>
  );
});

const useStyles = themedStyles(palette => {
  const heading = { ...TYPE.row, marginTop: 8, marginBottom: 2 };
  const code = {
    backgroundColor: palette.fill,
    borderWidth: 0,
    borderRadius: RADIUS.badge,
  };
  return {
    body: { ...TYPE.input, lineHeight: 24, color: palette.text },
    paragraph: { marginTop: 4, marginBottom: 6 },
    heading1: { ...heading, ...TYPE.title },
    heading2: { ...heading, ...TYPE.header },
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    em: { fontFamily: FONTS.italic, fontStyle: 'normal' },
    link: { color: palette.link },
    blockquote: { backgroundColor: palette.fill, borderColor: palette.outline },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: palette.outline },
    table: { borderColor: palette.outline },
    tr: { borderColor: palette.outline },
  };
});
