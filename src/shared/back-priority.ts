/** Who has Android's back button: the highest that listens. Ionic's sheets and alerts have 100. */
export const BACK_PRIORITY = { tab: 1, screen: 10, interruption: 200 };
