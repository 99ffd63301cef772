import { useEffect } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen, ScreenBody } from '../components/Screen';
import { useWorkspace } from '../context/WorkspaceContext';
import { isClientWorkspace, isSubscribed } from '../domain/plans';
import { useNow } from '../hooks/useNow';
import { interrupted } from '../hooks/usePlan';
import type { ScreenProps } from '../navigation/routes';
import { Offer } from './paywall/Offer';

/** A member's own plan would change nothing here, so none is offered. */
function AskOwner({ onClose }: { onClose(): void }) {
  const { name, plan } = useWorkspace();
  const [title, remedy] = isSubscribed(plan, useNow())
    ? ['This needs the owner to have Elite', 'upgrade']
    : ['The owner’s subscription has ended', 'renew'];
  return (
    <>
      <Header title={name} closes />
      <ScreenBody>
        <EmptyState
          icon="pause-circle-outline"
          title={title}
          message={`The owner’s plan covers everyone in this workspace, so ask them to ${remedy}. You can still read, plan and edit the knowledge base.`}
        >
          <Button size="capsule" label="Got it" onPress={onClose} />
        </EmptyState>
      </ScreenBody>
    </>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const workspace = useWorkspace();
  const { reason, workspaceId = workspace.id } = route.params;
  const isAboutOpenWorkspace = !!reason && workspaceId === workspace.id;

  useEffect(
    () => navigation.addListener('beforeRemove', () => interrupted.set(null)),
    [navigation],
  );

  function carryOn() {
    // The user may have left while the store was answering.
    if (navigation.isFocused()) {
      const proceed = interrupted.get();
      navigation.goBack();
      proceed?.();
    }
  }

  return (
    <Screen>
      {isAboutOpenWorkspace && !workspace.isOwner ? (
        <AskOwner onClose={navigation.goBack} />
      ) : (
        <Offer
          reason={
            isAboutOpenWorkspace && isClientWorkspace(workspace)
              ? 'elite'
              : reason
          }
          onSatisfied={carryOn}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
