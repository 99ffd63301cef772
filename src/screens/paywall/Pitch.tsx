import { View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TIER_NAMES, type PaywallReason } from '../../domain/plans';
import type { Entitlement } from '../../domain/records/account';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';

const PITCHES: Record<
  PaywallReason,
  { title: string; why(tierName: string): string }
> = {
  connect: {
    title: 'Bring your accounts in',
    why: () => 'Connecting an account needs a plan.',
  },
  accountLimit: {
    title: 'Room for every account',
    why: tierName => `You’ve reached ${tierName}’s account limit.`,
  },
  sync: {
    title: 'Keep your inbox current',
    why: () => 'Syncing needs an active plan.',
  },
  send: {
    title: 'Answer from one place',
    why: () => 'Sending needs an active plan.',
  },
  ai: {
    title: 'Put Copilot to work',
    why: () => 'Copilot needs an active plan.',
  },
  elite: {
    title: 'Made for teams',
    why: () => 'Brand kits, clients and approvals need Elite.',
  },
};

const SERVICES: Record<string, IconName> = {
  Syncing: 'sync-outline',
  Inbox: 'file-tray-outline',
  Analytics: 'stats-chart-outline',
  Copilot: 'sparkles-outline',
};

export function Pitch({
  reason,
  plan,
}: {
  reason?: PaywallReason;
  plan: Entitlement;
}) {
  const styles = useStyles();
  // The tiers matter more than the pictures.
  const isBrief = useIsNarrow();
  const pitch = reason && PITCHES[reason];
  return (
    <View style={styles.pitch}>
      {!isBrief && <AppMark size={52} />}
      <Text
        role="heading"
        variant={isBrief ? 'title' : 'display'}
        color="heading"
        style={layout.centeredText}
      >
        {pitch?.title ?? 'Choose your plan'}
      </Text>
      <View style={styles.words}>
        {pitch && (
          <Text weight="semibold" style={layout.centeredText}>
            {pitch.why(TIER_NAMES[plan.tier])}
          </Text>
        )}
        <Text color="supporting" style={layout.centeredText}>
          Every tier is a one-time unlock plus a monthly plan that covers
          {isBrief ? ' syncing, the inbox, analytics and Copilot.' : ':'}
        </Text>
      </View>
      {!isBrief && (
        <View style={styles.services}>
          {Object.entries(SERVICES).map(([name, icon]) => (
            <View key={name} style={styles.service}>
              <View style={styles.circle}>
                <Icon name={icon} />
              </View>
              <Text variant="caption" weight="medium" color="supporting">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pitch: { alignItems: 'center', gap: 8 },
  words: { maxWidth: 310, gap: 4 },
  services: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: 8,
    marginTop: 4,
  },
  service: { minWidth: 66, alignItems: 'center', gap: 5 },
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
}));
