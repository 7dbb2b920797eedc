import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldLabel } from '../../../components/common/FieldLabel';
import { Grid } from '../../../components/common/Grid';
import { categoryColors } from '../../../constants/theme';
import type { SystemNode } from '../../../domain/ecomap';
import { setNodeCategory, updateNode } from '../../../domain/edits/nodeEdits';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { useCanvas } from '../CanvasContext';
import { CATEGORY_OPTIONS } from './chipOptions';
import { ColorSwatch } from './ColorSwatch';
import { LiveTextField } from './LiveTextField';

const COLUMN_COUNT = 5;
const NODE_COLORS = {
  Orange: categoryColors.family,
  Blue: categoryColors.work_school,
  Gold: categoryColors.friends,
  Teal: categoryColors.healthcare,
  Purple: categoryColors.religion,
  Green: categoryColors.community,
  Grey: categoryColors.government_legal,
  Pink: categoryColors.recreation,
  Brown: categoryColors.custom,
};

/** A system's category, custom name and colour. */
export function NodeAppearanceFields({
  node,
}: {
  node: SystemNode;
}): ReactElement {
  const { applyEdit } = useCanvas();
  const { id } = node;
  return (
    <>
      <ChipGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        columnCount={COLUMN_COUNT}
        value={node.category}
        onChange={category =>
          applyEdit(map => setNodeCategory(map, id, category))
        }
      />
      {node.category === 'custom' && (
        <LiveTextField
          label="Custom name"
          value={node.customName ?? ''}
          maxLength={TEXT_LIMITS.customName}
          rule={{
            schema: fieldSchemas.customName,
            message: 'Enter a name for this kind of system.',
          }}
          edit={(map, customName) => updateNode(map, id, { customName })}
        />
      )}
      <View>
        <FieldLabel text="Colour" />
        <Grid
          role="radiogroup"
          aria-label="Colour"
          columnCount={COLUMN_COUNT}
          gap={0}
        >
          {Object.entries(NODE_COLORS).map(([name, color]) => (
            <ColorSwatch
              key={name}
              color={color}
              name={name}
              isSelected={color === node.color.toUpperCase()}
              onPress={() => applyEdit(map => updateNode(map, id, { color }))}
            />
          ))}
        </Grid>
      </View>
    </>
  );
}
