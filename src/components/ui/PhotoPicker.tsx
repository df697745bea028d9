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
  onPick: (...photos: PickedPhoto[]) => void;
  /** How many the library may give at once. */
  most?: number;
  /** Give it when there is a photo to remove. */
  onRemove?: () => void;
}

interface PhotoPick {
  pick(origin: PhotoOrigin, most?: number): Promise<void>;
  /** Why the last pick failed, to show in the page. */
  problem: ReactElement | null;
}

export function usePhotoPick(onPick: Props['onPick']): PhotoPick {
  const [problem, setProblem] = useState<{ message: string; isDenied: boolean } | null>(null);
  return {
    async pick(origin, most) {
      setProblem(null);
      const result = await photos.pick(origin, most);
      if (result.kind === 'picked') onPick(...result.photos);
      if (result.kind === 'denied') setProblem({ message: DENIED[origin], isDenied: true });
      if (result.kind === 'refused') setProblem({ message: result.message, isDenied: false });
    },
    problem: problem && (
      <Notice tone="error" message={problem.message}>
        {problem.isDenied && <SettingsLink />}
      </Notice>
    ),
  };
}

/** The camera-or-library menu. When a pick fails, it says why at its own place in the page. */
export function PhotoPicker({ onPick, onRemove, most, ...menu }: Props): ReactElement {
  const { pick, problem } = usePhotoPick(onPick);
  const actions: MenuAction[] = [
    { label: 'Take a photo', icon: Camera, onPress: () => pick('camera') },
    { label: 'Choose from library', icon: Images, onPress: () => pick('library', most) },
  ];
  if (onRemove) actions.push({ label: 'Remove photo', icon: Trash, danger: true, onPress: onRemove });

  return (
    <>
      <ActionMenu {...menu} actions={actions} />
      {problem}
    </>
  );
}
