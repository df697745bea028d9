import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServerPhoto } from '../../utils/platform/serverPhotos';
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
export const Photo = observer(function Photo({ photoPath, size = 'card', label, fallback }: Props) {
  const source = useServerPhoto({ photoPath, size, sessionToken: session.token ?? '' });
  const [brokenPath, setBrokenPath] = useState<string>();
  if (brokenPath === photoPath) {
    if (fallback !== undefined) return fallback;
    return (
      <View style={styles.broken}>
        <Icon icon={ImageOff} color="muted" size={28} />
      </View>
    );
  }
  if (!source) return null;
  return (
    <Image
      // A recycled card would otherwise show its last photo until this one has loaded.
      key={photoPath}
      source={source}
      aria-label={label}
      accessible={!!label}
      resizeMode={size === 'card' ? 'cover' : 'contain'}
      onError={() => setBrokenPath(photoPath)}
      style={StyleSheet.absoluteFill}
    />
  );
});

const styles = StyleSheet.create({
  broken: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
