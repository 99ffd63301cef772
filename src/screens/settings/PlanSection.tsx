import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { showFailure } from '../../components/Toast';
import { manageUrlOf } from '../../domain/products';
import { useNow } from '../../hooks/useNow';
import { useOwnPlan } from '../../hooks/usePlan';
import { describePlan } from '../../utils/describePlan';

export function PlanSection() {
  const navigation = useNavigation();
  const plan = useOwnPlan();
  const manageUrl = manageUrlOf(plan);
  return (
    <RowGroup title="Your plan">
      <Row
        icon="card-outline"
        title="Subscription"
        detail={describePlan(plan, useNow())}
        detailColor={
          plan.isLapsed || plan.subscription?.isInGrace ? 'warning' : 'quiet'
        }
        onPress={() => navigation.navigate('Paywall', {})}
      />
      {manageUrl && (
        <Row
          icon="storefront-outline"
          title="Manage or cancel in the store"
          trailing={<Icon name="open-outline" size={17} color="quiet" />}
          onPress={() => Linking.openURL(manageUrl).catch(showFailure)}
        />
      )}
    </RowGroup>
  );
}
