import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { OneFieldForm } from '../components/OneFieldForm';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { WorkspaceMark } from '../components/workspaces/WorkspaceMark';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { logoOf } from '../data/account';
import { chooseLogo, saveBrand } from '../data/actions/workspaces';
import { NameSchema } from '../domain/signInForms';
import { useLocalValue } from '../hooks/useLocalValue';
import { useTask } from '../hooks/useTask';
import { layout } from '../theme/measures';
import { VoiceNotesRow } from './knowledge/VoiceNotesRow';
import { BrandColors } from './workspaces/BrandColors';

function LogoButtons() {
  const copy = useCopy();
  const [logo] = useLocalValue(logoOf(copy.workspaceId));
  const choose = useTask(() => chooseLogo(copy));
  const remove = useTask(() => saveBrand(copy, { logoUri: null }));
  const problem = choose.problem ?? remove.problem;
  return (
    <>
      <View style={[layout.wrap, styles.centered]}>
        <Button
          kind="quiet"
          size="small"
          icon="image-outline"
          label={logo ? 'Change logo' : 'Add a logo'}
          onPress={choose.run}
        />
        {logo && (
          <Button
            kind="quiet"
            size="small"
            label="Remove logo"
            onPress={remove.run}
          />
        )}
      </View>
      {problem && <Banner tone="error" message={problem.message} />}
    </>
  );
}

export function BrandKitScreen() {
  const copy = useCopy();
  const workspace = useWorkspace();
  const { isOwner } = workspace;
  const [isRenaming, setRenaming] = useState(false);
  const close = () => setRenaming(false);
  return (
    <Screen>
      <Header title="Brand kit" />
      <ScreenBody>
        <Card>
          <View style={[styles.centered, styles.identity]}>
            <WorkspaceMark workspace={workspace} size={84} />
            <Text variant="title" color="heading" style={layout.centeredText}>
              {workspace.name}
            </Text>
          </View>
          {isOwner && <LogoButtons />}
        </Card>
        <RowGroup>
          {isOwner && (
            <Row
              icon="create-outline"
              title="Rename"
              detail="Shown in headers and before you send"
              onPress={() => setRenaming(true)}
            />
          )}
        </RowGroup>
        <VoiceNotesRow />
        <BrandColors />
        {!isOwner && (
          <Text variant="caption" color="quiet">
            Only the workspace’s owner can change the brand kit.
          </Text>
        )}
      </ScreenBody>
      {isRenaming && (
        <Sheet
          title="Rename workspace"
          subtitle="Copilot writes in this name."
          onClose={close}
        >
          <OneFieldForm
            label="Name"
            schema={NameSchema}
            initial={workspace.name}
            autoCapitalize="words"
            submitLabel="Save"
            onSubmit={name => saveBrand(copy, { name }).then(close)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  identity: { gap: 10, paddingTop: 8 },
});
