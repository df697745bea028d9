import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { reportError } from '../errorReports';
import { distinctEmails, type ReadContactEmails } from './emails';

// The library's `checkPermission` can hang on iOS 18, and its `requestPermission` on Android.
async function askPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') return ['authorized', 'limited'].includes(await Contacts.requestPermission());
  return (await PermissionsAndroid.request('android.permission.READ_CONTACTS')) === 'granted';
}

export const readContactEmails: ReadContactEmails = async () => {
  try {
    if (!(await askPermission())) return { kind: 'denied' };
    const contacts = await Contacts.getAllWithoutPhotos();
    const entries = contacts.flatMap(contact => contact.emailAddresses.map(({ email }) => email));
    return { kind: 'granted', emails: distinctEmails(entries) };
  } catch (error) {
    reportError(error);
    return { kind: 'failed' };
  }
};
