import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { TEXT_RULES } from '../../../domain/text';
import { draft } from '../../utils/stores/draft';
import { OrCoin } from '../poll/OrCoin';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/FormScreen';
import { OfflineBanner } from '../ui/OfflineBanner';
import { OptionEditor } from './OptionEditor';
import { AudiencePicker, CategoryPicker, DurationPicker } from './PollSettings';
import { PostFooter } from './PostFooter';
import { NEXT_FIELD } from './returnKeys';

export function CreateScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useRef<KeyboardAwareScrollViewRef>(null);
  const optionsTop = useRef(0);

  async function post(): Promise<void> {
    Keyboard.dismiss();
    const poll = await draft.post();
    if (poll) navigation.navigate('PollDetail', { id: poll.id, prompt: 'posted' });
    if (poll || draft.errors.question) form.current?.scrollTo({ y: 0, animated: !poll });
    else if (draft.errors.optionA || draft.errors.optionB) form.current?.scrollTo({ y: optionsTop.current });
  }

  return (
    <FormScreen title="New pickle" banner={<OfflineBanner />} scrollRef={form} footer={<PostFooter onPost={post} />}>
      <QuestionField />
      <View onLayout={event => (optionsTop.current = event.nativeEvent.layout.y)}>
        <OptionEditor choice="A" />
        <OrCoin />
        <OptionEditor choice="B" />
      </View>
      <AudiencePicker />
      <CategoryPicker />
      <DurationPicker />
    </FormScreen>
  );
}

const QuestionField = observer(function QuestionField() {
  return (
    <Field
      label="Question (optional)"
      placeholder="What are you stuck on?"
      value={draft.question}
      onChangeText={question => draft.edit({ question })}
      error={draft.errors.question}
      max={TEXT_RULES.question.max}
      {...NEXT_FIELD}
    />
  );
});
