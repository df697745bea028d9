import { observer } from 'mobx-react';
import type { Choice } from '../../../domain/poll';
import { cleanText } from '../../../domain/text';
import { draft } from '../../utils/stores/draft';
import type { ShownOption } from '../poll/optionView';
import { PollPreview } from '../poll/PollPreview';
import { Section } from '../ui/Section';

function shown(choice: Choice): ShownOption {
  const { kind, text, caption, photo } = draft.options[choice];
  if (kind === 'text' || !photo) return { kind: 'text', text: cleanText(text) };
  return { kind, localUri: photo.uri, width: photo.width, height: photo.height, caption: cleanText(caption) };
}

/** The card that voters will get, once there are two options to put on it. */
export const DraftPreview = observer(function DraftPreview() {
  if (draft.isEmpty('A') || draft.isEmpty('B')) return null;
  return (
    <Section title="What voters will see">
      <PollPreview
        question={cleanText(draft.question)}
        optionA={shown('A')}
        optionB={shown('B')}
        audience={draft.audience}
        category={draft.category}
        durationMinutes={draft.durationMinutes}
      />
    </Section>
  );
});
