import ImageOff from 'lucide-react-native/icons/image-off';
import { reaction } from 'mobx';
import { observer } from 'mobx-react';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServerPhoto } from '../../utils/platform/serverPhotos';
import { connection } from '../../utils/stores/connection';
import { session } from '../../utils/stores/session';
import { Icon } from './Icon';

interface Props {
  photoPath: string;
  /** `card` is cropped to fill, and `full` is shown whole. */
  size?: 'card' | 'full';
  /** Leave it out where the control around the photo has the label. */
  label?: string;
  /** Drawn when the photo cannot be had. */
  fallback?: ReactElement | null;
}

/** A photo from the server. It fills its parent. */
export function Photo(props: Props): ReactElement {
  const [tries, setTries] = useState(0);
  const retryOnReconnect = useCallback(
    () =>
      reaction(
        () => connection.offline,
        offline => offline || setTries(count => count + 1),
      ),
    [],
  );
  // The key also stops a recycled card from showing its last photo until this one has loaded.
  return <Attempt key={`${props.photoPath} ${tries}`} {...props} whileBroken={retryOnReconnect} />;
}

const Attempt = observer(function Attempt(props: Props & { whileBroken: () => () => void }) {
  const { photoPath, size = 'card', label, fallback, whileBroken } = props;
  const source = useServerPhoto({ photoPath, size, sessionToken: session.token ?? '' });
  const [isBroken, setIsBroken] = useState(false);
  useEffect(() => (isBroken ? whileBroken() : undefined), [isBroken, whileBroken]);
  if (isBroken) {
    if (fallback !== undefined) return fallback;
    return (
      <View testID="broken-photo" style={styles.broken}>
        <Icon icon={ImageOff} color="muted" size={28} />
      </View>
    );
  }
  if (!source) return null;
  return (
    <Image
      source={source}
      aria-label={label}
      accessible={!!label}
      resizeMode={size === 'card' ? 'cover' : 'contain'}
      onError={() => setIsBroken(true)}
      style={StyleSheet.absoluteFill}
    />
  );
});

const styles = StyleSheet.create({
  broken: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
