import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import { makeStyles, radius, TOUCH } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { PhotoViewer } from './PhotoViewer';

/** Sits in a photo's top right corner, since a tap on the photo itself is a vote. */
export const EnlargePhotoButton = memo(function EnlargePhotoButton({
  choice,
  photoPath,
}: {
  choice: Choice;
  photoPath: string;
}): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        role="button"
        aria-label={`Enlarge photo ${choice}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {({ pressed }) => (
          <View style={[styles.disc, pressed && styles.pressed]}>
            <Icon icon={Maximize2} color="onBrine" size={15} />
          </View>
        )}
      </Tappable>
      {isOpen && <PhotoViewer choice={choice} photoPath={photoPath} onClose={() => setIsOpen(false)} />}
    </>
  );
});

const useStyles = makeStyles(colors => ({
  button: {
    position: 'absolute',
    top: 2,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.scrim },
  pressed: { opacity: 0.6 },
}));
