import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Badge } from '../components/Badge';
import { EmptyState } from '../components/EmptyState';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SearchBar } from '../components/SearchBar';
import { showProblem } from '../components/Toast';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { setTimeZone } from '../data/actions/settings';
import { AppError } from '../domain/errors';
import { matcherFor } from '../domain/folding';
import { isTimeZone } from '../domain/time';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useNow } from '../hooks/useNow';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../theme/measures';
import { clockTime, phoneTimeZone } from '../utils/formatTime';
import { listTimeZones, type ZoneChoice } from './settings/timeZones';

const FROM_THE_TOP = { disabled: true };

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>) {
  const data = useUserData();
  const { id, timeZone } = useWorkspace();
  const now = useNow();
  const paddingBottom = useBottomSpace();
  const [typed, setTyped] = useState('');
  const [zones] = useState(() => listTimeZones([timeZone, phoneTimeZone()]));
  const found = useMemo(() => {
    const matches = matcherFor(typed);
    return zones.filter(zone => matches(zone.searchText));
  }, [zones, typed]);
  const choose = useTask(async (name?: string) => {
    if (!name) {
      throw new AppError(
        'invalid',
        'This phone does not know that time zone. Choose a city nearby.',
      );
    }
    await setTimeZone(data, id, name);
    navigation.goBack();
  }, showProblem);

  function drawZone({ item: { names, city, region } }: { item: ZoneChoice }) {
    // An older phone may know a renamed zone only by its earlier name.
    const name = names.find(isTimeZone);
    return (
      <Row
        title={city}
        detail={[name && clockTime(now, name), region]
          .filter(Boolean)
          .join(' · ')}
        action={names[0] === timeZone && <Badge label="Current" />}
        trailing={null}
        onPress={() => choose.run(name)}
      />
    );
  }

  return (
    <Screen>
      <SearchBar
        label="Search time zones"
        onChange={setTyped}
        onClose={navigation.goBack}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={layout.fill}
      >
        <FlashList
          data={found}
          renderItem={drawZone}
          keyExtractor={zone => zone.names.join()}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FROM_THE_TOP}
          contentContainerStyle={{ paddingBottom }}
          ListEmptyComponent={
            <EmptyState
              icon="globe-outline"
              title="No time zone found"
              message="Try your country or a larger city."
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
