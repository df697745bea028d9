import type { ReactElement } from 'react';
import { notices } from '../../utils/stores/notices';
import { ProfileForm } from '../auth/ProfileForm';
import type { ScreenProps } from '../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  function leave(): void {
    notices.show('Profile saved', 'success');
    navigation.goBack();
  }
  return <ProfileForm title="Edit profile" back submitLabel="Save" onSaved={leave} />;
}
