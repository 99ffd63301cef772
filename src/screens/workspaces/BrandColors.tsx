import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showFailure } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { saveBrand } from '../../data/actions/workspaces';
import { toggled } from '../../domain/lists';
import { ColorSchema, MAX_BRAND_COLORS } from '../../domain/team';
import { themedStyles } from '../../hooks/useStyles';
import { BRAND_PRESETS } from '../../theme/brand';
import { RADIUS } from '../../theme/measures';

function Swatch({ color }: { color: string }) {
  return <View style={[useStyles().swatch, { backgroundColor: color }]} />;
}

export function BrandColors() {
  const styles = useStyles();
  const copy = useCopy();
  const { isOwner, brandKit } = useWorkspace();
  const { colors } = brandKit;
  const [isAdding, setAdding] = useState(false);
  const close = () => setAdding(false);
  const add = (color: string) =>
    saveBrand(copy, { colors: [...new Set([...colors, color])] }).then(close);
  const remove = (color: string) =>
    saveBrand(copy, { colors: toggled(colors, color) }).catch(showFailure);

  return (
    <>
      <RowGroup title="Colors">
        {colors.map((color, index) => (
          <Row
            key={color}
            leading={<Swatch color={color} />}
            title={color.toUpperCase()}
            detail={index === 0 ? 'Main color' : undefined}
            trailing={
              isOwner && (
                <IconButton
                  kind="plain"
                  size={36}
                  icon="close"
                  label={`Remove ${color}`}
                  onPress={() => remove(color)}
                />
              )
            }
          />
        ))}
        {isOwner && colors.length < MAX_BRAND_COLORS && (
          <Row
            icon="add"
            title="Add a color"
            trailing={null}
            onPress={() => setAdding(true)}
          />
        )}
      </RowGroup>
      {isAdding && (
        <Sheet title="Add a color" onClose={close}>
          <View style={styles.presets}>
            {Object.entries(BRAND_PRESETS).map(([label, color]) => (
              <Touchable
                key={color}
                label={label}
                style={styles.preset}
                onPress={() => add(color).catch(showFailure)}
              >
                <Swatch color={color} />
              </Touchable>
            ))}
          </View>
          <OneFieldForm
            label="Or its exact hex code"
            placeholder="#1D4ED8"
            schema={ColorSchema}
            autoCapitalize="characters"
            autoCorrect={false}
            submitLabel="Add"
            onSubmit={add}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  swatch: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  preset: { width: '20%', alignItems: 'center' },
}));
