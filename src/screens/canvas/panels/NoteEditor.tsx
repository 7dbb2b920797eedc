import { useState, type ReactElement } from 'react';
import type { Ecomap } from '../../../domain/ecomap';
import {
  addTextAnnotation,
  deleteAnnotations,
  setAnnotationText,
  type AnnotationPlacement,
} from '../../../domain/edits/annotationEdits';
import { TEXT_LIMITS } from '../../../domain/limits';
import { useCanvas } from '../CanvasContext';
import { LiveTextField } from './LiveTextField';
import { PanelContent } from './PanelContent';

export function NoteEditor({
  id,
  placement,
}: {
  id: string;
  placement: AnnotationPlacement;
}): ReactElement {
  const { shownMap, isReadOnly, applyEdit, closePanel } = useCanvas();
  const note = shownMap.annotations.find(annotation => annotation.id === id);
  const [isNew] = useState(note === undefined);
  // The note can move while its editor is open, and clearing its text deletes it.
  const [lastPlacement, setLastPlacement] = useState(placement);
  if (note && note !== lastPlacement) {
    setLastPlacement(note);
  }

  /** A note without text is not kept. */
  function setNoteText(map: Ecomap, text: string): Ecomap {
    if (text === '') {
      return deleteAnnotations(map, [id]);
    }
    return map.annotations.some(annotation => annotation.id === id)
      ? setAnnotationText(map, id, text)
      : addTextAnnotation(map, id, text, lastPlacement);
  }

  function removeNote(): void {
    applyEdit(map => deleteAnnotations(map, [id]));
    closePanel();
  }

  return (
    <PanelContent
      title="Note"
      deleteAction={{ label: 'Delete note', onPress: removeNote }}
    >
      <LiveTextField
        label="Note text"
        isLabelHidden
        multiline
        autoFocus={isNew && !isReadOnly}
        placeholder="Write a note to show on the ecomap"
        value={note?.text ?? ''}
        maxLength={TEXT_LIMITS.annotationText}
        edit={setNoteText}
      />
    </PanelContent>
  );
}
