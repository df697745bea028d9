import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { photos } from '../../utils/platform/photos';
import type { PhotoOrigin, PickedPhoto } from '../../utils/platform/photos/types';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { Notice } from './Notice';
import { SettingsLink } from './SettingsLink';

const DENIED = {
  camera: "Quick Poll isn't allowed to use your camera. Turn it on in Settings to take a photo.",
  library: "Quick Poll isn't allowed to see your photos. Turn it on in Settings to choose one.",
};

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  onPick: (photo: PickedPhoto) => void;
  /** Give it when there is a photo to remove. */
  onRemove?: () => void;
}

/** The camera-or-library menu. When a pick fails, it says why at its own place in the page. */
export function PhotoPicker({ onPick, onRemove, ...menu }: Props): ReactElement {
  const [problem, setProblem] = useState<{ message: string; isDenied: boolean } | null>(null);

  async function pick(origin: PhotoOrigin): Promise<void> {
    setProblem(null);
    const result = await photos.pick(origin);
    if (result.kind === 'picked') onPick(result.photo);
    if (result.kind === 'denied') setProblem({ message: DENIED[origin], isDenied: true });
    if (result.kind === 'refused') setProblem({ message: result.message, isDenied: false });
  }

  const actions: MenuAction[] = [
    { label: 'Take a photo', icon: Camera, onPress: () => pick('camera') },
    { label: 'Choose from library', icon: Images, onPress: () => pick('library') },
  ];
  if (onRemove) actions.push({ label: 'Remove photo', icon: Trash, danger: true, onPress: onRemove });

  return (
    <>
      <ActionMenu {...menu} actions={actions} />
      {problem && (
        <Notice tone="error" message={problem.message}>
          {problem.isDenied && <SettingsLink />}
        </Notice>
      )}
    </>
  );
}
