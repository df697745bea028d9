import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react';
import { connection, RECONNECT_MESSAGE } from '../../utils/stores/connection';
import { draft } from '../../utils/stores/draft';
import { session } from '../../utils/stores/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { allowanceOf } from './allowance';
import { UploadProgress } from './UploadProgress';

/** Post, or what stands in its way. */
export const PostFooter = observer(function PostFooter({ onPost }: { onPost: () => void }) {
  const navigation = useNavigation();
  const { quotaKind, posting, progress, errors } = draft;
  const allowance = allowanceOf(quotaKind);

  if (allowance?.isUsedUp && !posting) {
    const openPaywall = (): void => navigation.navigate('Paywall', { reason: quotaKind });
    return (
      <>
        <Notice icon={Hourglass} message={allowance.sentence} />
        {!session.isPro && <Button label="Subscribe to post more" icon={Sparkles} onPress={openPaywall} />}
      </>
    );
  }

  const note = connection.offline ? RECONNECT_MESSAGE : allowance?.sentence;
  return (
    <>
      {!!errors.form && <Notice tone="error" message={errors.form} />}
      <Button label="Post" busy={posting} disabled={connection.offline && !posting} onPress={onPost} />
      {progress !== null && <UploadProgress fraction={progress} />}
      {progress === null && !!note && (
        <Text variant="caption" color="muted" center>
          {note}
        </Text>
      )}
    </>
  );
});
