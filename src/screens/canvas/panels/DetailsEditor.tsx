import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { colors } from '../../../constants/theme';
import { createId } from '../../../domain/createId';
import { updateDetails } from '../../../domain/edits/mapEdits';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { useCanvas } from '../CanvasContext';
import { DateField } from './DateField';
import { LiveTextField } from './LiveTextField';
import { PanelContent } from './PanelContent';

export function DetailsEditor(): ReactElement {
  const { shownMap, isReadOnly, applyEdit } = useCanvas();
  const [dateMergeKey] = useState(createId);
  return (
    <PanelContent title="Case details">
      <LiveTextField
        label="Title"
        value={shownMap.title}
        maxLength={TEXT_LIMITS.title}
        rule={{
          schema: fieldSchemas.title,
          message: 'Enter a title for this ecomap.',
        }}
        edit={(map, title) => updateDetails(map, { title })}
      />
      <LiveTextField
        label="Case reference"
        placeholder="Optional"
        autoCorrect={false}
        value={shownMap.caseReference ?? ''}
        maxLength={TEXT_LIMITS.caseReference}
        edit={(map, text) =>
          updateDetails(map, { caseReference: text || undefined })
        }
      />
      <LiveTextField
        label="Author"
        placeholder="Optional"
        autoCapitalize="words"
        value={shownMap.author ?? ''}
        maxLength={TEXT_LIMITS.author}
        edit={(map, text) => updateDetails(map, { author: text || undefined })}
      />
      <DateField
        label="Assessment date"
        initialDate={shownMap.assessmentDate}
        isReadOnly={isReadOnly}
        onChange={assessmentDate =>
          applyEdit(map => updateDetails(map, { assessmentDate }), dateMergeKey)
        }
      />
      <AppText variant="caption" color={colors.TEXT_MUTED}>
        These details print on exports. Without an assessment date, exports show
        the date of the last change.
      </AppText>
    </PanelContent>
  );
}
