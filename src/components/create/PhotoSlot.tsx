import ImagePlus from 'lucide-react-native/icons/image-plus';
import { observer } from 'mobx-react';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Choice } from '../../../domain/poll';
import { draft } from '../../utils/stores/draft';
import { EDGE, makeStyles, radius, space } from '../../utils/theme';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { PhotoPicker } from '../ui/PhotoPicker';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { allowanceOf } from './allowance';

export const PhotoSlot = observer(function PhotoSlot({ choice }: { choice: Choice }) {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const { photo } = draft.options[choice];
  const error = draft.errors[`option${choice}`];
  return (
    <>
      <Tappable
        role="button"
        aria-label={`${photo ? 'Change' : 'Add'} photo for option ${choice}`}
        disabled={draft.posting}
        onPress={() => setIsChoosing(true)}
        style={({ pressed }) => [styles.slot, photo ? styles.filled : styles.empty, pressed && styles.pressed]}
      >
        {photo ? (
          <Image source={{ uri: photo.uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon icon={ImagePlus} color="accent" size={28} />
            <Text variant="button" center>
              Add a photo
            </Text>
            <Text variant="caption" color="muted" center>
              {allowanceOf('photoPolls')?.sentence}
            </Text>
          </>
        )}
      </Tappable>
      {!!error && <FieldError message={error} />}
      <PhotoPicker
        title={`Photo for option ${choice}`}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        onPick={picked => draft.editOption(choice, { photo: picked })}
        onRemove={photo ? () => draft.editOption(choice, { photo: null }) : undefined}
      />
    </>
  );
});

const useStyles = makeStyles(colors => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  empty: { gap: 2, padding: space.lg, borderWidth: EDGE, borderStyle: 'dashed', borderColor: colors.outline },
  filled: { height: 180 },
  pressed: { opacity: 0.7 },
}));
