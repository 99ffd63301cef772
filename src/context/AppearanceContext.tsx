import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  Appearance as SystemAppearance,
  Platform,
  StatusBar,
  useColorScheme,
} from 'react-native';
import { deviceKey } from '../data/storage';
import { PALETTES, type Palette, type Scheme } from '../theme/palette';
import { useRuntime } from './RuntimeContext';
import { useRequired } from './useRequired';

const CHOICE_KEY = deviceKey('appearance');

export type AppearanceChoice = Scheme | 'system';
type Appearance = {
  palette: Palette;
  scheme: Scheme;
  choice: AppearanceChoice;
  choose(choice: AppearanceChoice): Promise<void>;
};

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({ children }: PropsWithChildren) {
  const { storage } = useRuntime().device;
  const [choice, setChoice] = useState<AppearanceChoice>();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void storage
      .getItem(CHOICE_KEY)
      .catch(() => null)
      .then(stored =>
        setChoice(stored && stored in PALETTES ? (stored as Scheme) : 'system'),
      );
  }, [storage]);

  useEffect(() => {
    // The system draws the keyboard and its dialogs. A browser cannot be told.
    if (choice && Platform.OS !== 'web') {
      SystemAppearance.setColorScheme(
        choice === 'system' ? 'unspecified' : choice,
      );
    }
  }, [choice]);

  const appearance = useMemo((): Appearance | undefined => {
    const scheme = choice === 'system' ? systemScheme : choice;
    function choose(next: AppearanceChoice) {
      setChoice(next);
      return storage.setItem(CHOICE_KEY, next);
    }
    return (
      choice && scheme && { palette: PALETTES[scheme], scheme, choice, choose }
    );
  }, [choice, systemScheme, storage]);

  return (
    appearance && (
      <AppearanceContext value={appearance}>
        <StatusBar
          barStyle={
            appearance.scheme === 'dark' ? 'light-content' : 'dark-content'
          }
        />
        {children}
      </AppearanceContext>
    )
  );
}

export function useAppearance(): Appearance {
  return useRequired(AppearanceContext);
}
