import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LinkSheet } from '../../components/LinkSheet';
import { Text } from '../../components/Text';
import { ownWords } from '../../domain/priority';
import type { Message } from '../../domain/records/inboxItem';
import { LINK_PATTERN } from '../../domain/text';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { directionOf } from '../../utils/textDirection';

const FOLDED_LINES = 12;
const FOLD_FROM_CHARACTERS = 700;
/** Splitting on this puts each link at an odd place. */
const AROUND_LINKS = new RegExp(`(${LINK_PATTERN.source})`, 'i');

/** What someone else wrote: always plain text, behind its content warning, with links that show their address first. */
export function MessageContent({
  message: { text, warning, media },
  isMain,
}: {
  message: Message;
  isMain?: boolean;
}) {
  const styles = useStyles();
  const [isRevealed, setRevealed] = useState(false);
  const [isUnfolded, setUnfolded] = useState(false);
  const [link, setLink] = useState<string>();
  const isFolded =
    !isUnfolded &&
    (text.length > FOLD_FROM_CHARACTERS ||
      text.split('\n').length > FOLDED_LINES);

  return (
    <View style={styles.content}>
      {!!warning && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title="Content warning"
          message={warning}
          action={{
            label: isRevealed ? 'Hide' : 'Show',
            onPress: () => setRevealed(!isRevealed),
          }}
        />
      )}
      {(!warning || isRevealed) && (
        <>
          {!!text && (
            <Text
              variant={isMain ? 'body' : 'text'}
              color={isMain ? 'text' : 'supporting'}
              selectable={!isFolded}
              numberOfLines={isFolded ? FOLDED_LINES : undefined}
              style={directionOf(ownWords(text))}
            >
              {text.split(AROUND_LINKS).map((part, place) =>
                place % 2 === 0 ? (
                  part
                ) : (
                  <Text
                    key={place}
                    role="link"
                    variant={isMain ? 'body' : 'text'}
                    color="link"
                    style={styles.link}
                    onPress={() => setLink(part)}
                  >
                    {part}
                  </Text>
                ),
              )}
            </Text>
          )}
          {isFolded && (
            <Button
              kind="plain"
              size="small"
              label="Read all"
              onPress={() => setUnfolded(true)}
            />
          )}
          {media?.map(({ url, alt }) => (
            <View key={url} style={layout.tightStack}>
              <Image
                source={url}
                contentFit="contain"
                accessibilityLabel={alt || 'An image with no description'}
                style={styles.image}
              />
              {!!alt && (
                <Text aria-hidden variant="caption" color="quiet">
                  {alt}
                </Text>
              )}
            </View>
          ))}
          {!text && !media && (
            <Text color="quiet">
              This is an attachment that opens only on its platform.
            </Text>
          )}
        </>
      )}
      {link && <LinkSheet url={link} onClose={() => setLink(undefined)} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  content: { gap: 8 },
  link: { textDecorationLine: 'underline' },
  image: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.button,
    backgroundColor: palette.fill,
  },
}));
