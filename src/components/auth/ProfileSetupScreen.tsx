import type { ReactElement } from 'react';
import { session } from '../../utils/stores/session';
import { Button } from '../ui/Button';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  return (
    <ProfileForm
      title="Your profile"
      submitLabel="Save"
      actions={<Button label="Sign out" variant="quiet" small onPress={session.signOut} />}
    />
  );
}
