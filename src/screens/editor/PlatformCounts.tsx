import { useDeferredValue, useMemo, useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { PlatformMark } from '../../components/PlatformMark';
import { LengthCount } from '../../components/SendFacts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_BODY_LENGTH, type ContentForm } from '../../domain/contentForm';
import { measure } from '../../domain/length';
import { toggled } from '../../domain/lists';
import { platformOf } from '../../domain/platforms';
import { postRuleOf } from '../../domain/posting';
import { postTextOf } from '../../domain/postText';
import { usePlatforms } from '../../hooks/usePlatforms';
import { useRecords } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useStyles';
import { layout } from '../../theme/measures';
import { PlatformSheet } from '../pipeline/PlatformSheet';

const OFFER_HEIGHT = 54;

/** The target platforms, each with the length of the text as it would count it. */
export function PlatformCounts({ control }: { control: Control<ContentForm> }) {
  const styles = useStyles();
  const platforms = usePlatforms();
  const connections = useRecords('connections');
  const { value: chosen, onChange } = useController({
    control,
    name: 'platforms',
  }).field;
  const body = useDeferredValue(useWatch({ control, name: 'body' }));
  const [isChoosing, setChoosing] = useState(false);

  const offers = useMemo(() => {
    const text = body.length > MAX_BODY_LENGTH ? undefined : postTextOf(body);
    const live = platforms
      .filter(({ status }) => status === 'live')
      .map(({ key }) => key);
    return [...new Set([...live, ...chosen])].map(key => {
      const platform = platformOf(key, platforms);
      const [strictest = postRuleOf(platform)] = connections
        .filter(connection => connection.platformKey === key)
        .map(connection => postRuleOf(platform, connection))
        .sort((a, b) => a.max - b.max);
      const isChosen = chosen.includes(key);
      return {
        key,
        name: platform.name,
        isChosen,
        measured:
          isChosen && text !== undefined ? measure(strictest, text) : undefined,
      };
    });
  }, [body, chosen, connections, platforms]);

  return (
    <View>
      <View style={layout.row}>
        <Text role="heading" variant="section" style={styles.heading}>
          Platforms
        </Text>
        <Button
          kind="plain"
          size="small"
          label="More"
          spokenLabel="More platforms"
          iconAfter="chevron-forward"
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={layout.tightStack}>
        <View style={[layout.wrap, styles.offers]}>
          {offers.map(({ key, name, isChosen, measured }) => (
            <Touchable
              key={key}
              role="checkbox"
              aria-checked={isChosen}
              label={
                measured
                  ? `${name}, ${measured.length} of ${measured.max} characters`
                  : name
              }
              onPress={() => onChange(toggled(chosen, key))}
              style={styles.target}
              shape={[
                styles.offer,
                isChosen && styles.chosen,
                !!measured?.problem && styles.over,
              ]}
            >
              <View style={layout.tightRow}>
                <PlatformMark platformKey={key} size={13} />
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isChosen ? 'text' : 'quiet'}
                >
                  {name}
                </Text>
              </View>
              {measured && <LengthCount measured={measured} />}
            </Touchable>
          ))}
        </View>
        {offers.map(({ key, name, measured }) => (
          <FieldError
            key={key}
            message={measured?.problem && `${name}: ${measured.problem}`}
          />
        ))}
      </View>
      {isChoosing && (
        <PlatformSheet
          title="Platforms"
          chosen={chosen}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  heading: { flex: 1, marginStart: 2 },
  offers: { rowGap: 8 },
  target: { flexGrow: 1, minWidth: '30%' },
  offer: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: OFFER_HEIGHT,
    padding: 6,
    borderRadius: OFFER_HEIGHT / 2,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.card },
  over: { borderColor: palette.error },
}));
