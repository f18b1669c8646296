import { router, useFocusEffect } from 'expo-router';

function returnToStaffTab() {
  // Redirect would put a second tab navigator on the stack.
  router.dismissTo('/staff');
}

/** The stack falls back to this route when the user's role may not open the requested one. */
export default function ConsoleFallbackScreen() {
  useFocusEffect(returnToStaffTab);
  return null;
}
