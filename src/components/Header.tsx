import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplayName } from '../hooks/useDisplayName';
import { useIsInvited, useWorkspaces } from '../hooks/useWorkspaces';
import { GUTTER, HEADER_CIRCLE, layout } from '../theme/measures';
import { initialsOf } from './Avatar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Pinned } from './TextScale';
import { WorkspaceCapsule } from './workspaces/WorkspaceCapsule';

type Props = { title: string; subtitle?: ReactNode; actions?: ReactNode };

export function HeaderNote({ children }: { children: string }) {
  return (
    <Text
      variant="caption"
      color="quiet"
      numberOfLines={1}
      style={layout.shrink}
    >
      {children}
    </Text>
  );
}

function Subtitle({ children }: { children: ReactNode }) {
  return typeof children === 'string' ? (
    <HeaderNote>{children}</HeaderNote>
  ) : (
    children
  );
}

/** The header of a pushed screen: the way back, a centred title and its actions. */
export function Header({
  title,
  subtitle,
  actions,
  closes,
}: Props & { closes?: boolean }) {
  const navigation = useNavigation();
  return (
    <Pinned>
      <View style={styles.header}>
        <IconButton
          label={closes ? 'Close' : 'Back'}
          icon={closes ? 'close' : 'chevron-back'}
          onPress={navigation.goBack}
        />
        <View style={styles.center}>
          <Text
            role="heading"
            variant="header"
            color="heading"
            numberOfLines={2}
            style={layout.centeredText}
          >
            {title}
          </Text>
          <View style={styles.within}>
            <Subtitle>{subtitle}</Subtitle>
          </View>
        </View>
        <View style={[layout.row, styles.actions]}>{actions}</View>
      </View>
    </Pinned>
  );
}

/** The header of a tab. It ends with the user's initials, which open Settings. */
export function TabHeader({
  title,
  subtitle,
  actions,
  above,
}: Props & { above?: ReactNode }) {
  const navigation = useNavigation();
  const name = useDisplayName();
  const isInvited = useIsInvited();
  const canSwitch = useWorkspaces().length > 1 || isInvited;
  return (
    <Pinned>
      {canSwitch && <WorkspaceCapsule />}
      <View style={[styles.header, canSwitch && styles.withCapsule]}>
        <View style={styles.start}>
          <Subtitle>{above}</Subtitle>
          <Text
            role="heading"
            variant="title"
            color="heading"
            numberOfLines={2}
          >
            {title}
          </Text>
          <Subtitle>{subtitle}</Subtitle>
        </View>
        {actions}
        <IconButton
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        >
          <Text variant="row" weight="bold" allowFontScaling={false}>
            {initialsOf(name)}
          </Text>
        </IconButton>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  // The capsule's touch target brings its own margin.
  withCapsule: { paddingTop: 0 },
  center: { flex: 1, alignItems: 'center' },
  within: { maxWidth: '100%' },
  start: { flex: 1, paddingStart: 2 },
  actions: { minWidth: HEADER_CIRCLE },
});
