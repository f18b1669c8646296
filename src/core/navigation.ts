import { type Href, router } from 'expo-router';

let startRoute: Href = '/';

/** The router ignores a navigation to a protected route, so the start depends on the session. */
export function setStartRoute(route: Href): void {
  startRoute = route;
}

export function goToStart(): void {
  router.dismissTo(startRoute);
}

/** A screen opened by a link or a notification may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(startRoute);
}
