import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { showFailure } from '../components/Toast';
import { useUser } from '../context/UserContext';
import { manageUrlOf } from '../domain/products';
import { plural } from '../domain/text';
import { useOwnPlan } from '../hooks/usePlan';
import { useWorkspaces } from '../hooks/useWorkspaces';
import { DeleteAccountSheet } from './settings/DeleteAccountSheet';
import { ExportRow } from './settings/ExportRow';

export function DeleteAccountScreen() {
  const { id, email } = useUser();
  const workspaces = useWorkspaces();
  const owned = workspaces.filter(({ ownerId }) => ownerId === id);
  const teammates =
    new Set(owned.flatMap(({ memberIds }) => memberIds)).size - 1;
  const manageUrl = manageUrlOf(useOwnPlan());
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Screen>
      <Header title="Delete account" />
      <ScreenBody>
        <Banner
          tone="warning"
          icon="card-outline"
          title="Store billing continues"
          message="Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play."
          action={
            manageUrl
              ? {
                  label: 'Open',
                  onPress: () => Linking.openURL(manageUrl).catch(showFailure),
                }
              : undefined
          }
        />
        <RowGroup title="Deleted for good">
          <Row
            icon="person-outline"
            title="Your login and profile"
            detail={email}
          />
          <Row
            icon="albums-outline"
            title={
              owned.length > 1
                ? `Your ${owned.length} workspaces`
                : 'Your workspace'
            }
            detail={`Messages, posts, knowledge, chats and figures.${
              teammates > 0
                ? ` ${plural(
                    teammates,
                    'teammate loses',
                    'teammates lose',
                  )} access.`
                : ''
            }`}
          />
          <Row
            icon="link-outline"
            title="Your connections"
            detail="Our access to each platform is given up."
          />
        </RowGroup>
        <RowGroup title="What stays">
          <Row
            icon="globe-outline"
            title="What you published"
            detail="It stays on each platform."
          />
          {owned.length < workspaces.length && (
            <Row
              icon="people-outline"
              title="Work in others’ workspaces"
              detail="It passes to their owners."
            />
          )}
          <Row
            icon="receipt-outline"
            title="Your purchases"
            detail="You can restore them to a new account."
          />
        </RowGroup>
        <RowGroup>
          <ExportRow />
        </RowGroup>
        <Button
          kind="danger"
          label="Continue to delete"
          onPress={() => setConfirming(true)}
        />
      </ScreenBody>
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setConfirming(false)} />
      )}
    </Screen>
  );
}
