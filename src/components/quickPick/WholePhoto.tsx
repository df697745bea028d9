import { observer } from 'mobx-react';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServerPhoto } from '../../utils/platform/serverPhotos';
import { session } from '../../utils/stores/session';
import { Photo } from '../ui/Photo';

/** Half a card is too narrow to crop a photo to, so it shows whole, over a blurred copy that fills the rest. */
export const WholePhoto = observer(function WholePhoto({ photoPath }: { photoPath: string }) {
  const source = useServerPhoto({ photoPath, size: 'card', sessionToken: session.token ?? '' });
  const [failed, setFailed] = useState(false);
  // Photo tries once more, and then says that the photo cannot be had.
  if (failed) return <Photo photoPath={photoPath} />;
  if (!source) return null;
  return (
    <>
      <Image source={source} blurRadius={20} style={styles.backdrop} />
      <Image source={source} resizeMode="contain" onError={() => setFailed(true)} style={StyleSheet.absoluteFill} />
    </>
  );
});

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: -24, opacity: 0.4 } });
