import type { PresentationOption } from '@capacitor/push-notifications';

/** What the system shows for a push while the app is open: nothing, as the app shows a toast. */
export const FOREGROUND_PRESENTATION: PresentationOption[] = [];
