import { View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { Icon } from './Icon';

/** Decoration only: the control around it says whether it is checked. */
export function CheckRing({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAction" />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    borderWidth: 1.5,
    borderColor: palette.fieldOutline,
  },
  checked: { borderColor: palette.action, backgroundColor: palette.action },
}));
