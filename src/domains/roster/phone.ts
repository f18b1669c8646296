import * as Linking from 'expo-linking';

/** Rejects on a device that cannot make calls. */
export async function dialPhoneNumber(phoneNumber: string): Promise<void> {
  await Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);
}
