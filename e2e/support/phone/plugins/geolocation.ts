import { Rejection, type PhonePlatform } from '../bridge';
import { Permission } from '../permission';

export class GeolocationPlugin {
  readonly name = 'Geolocation';
  readonly permission: Permission;
  position = { latitude: 52.52, longitude: 13.405 };
  /** The system's location switch. */
  enabled = true;
  /** No fix arrives in time. */
  timesOut = false;
  /** The customer allowed only an approximate position. */
  coarse = false;

  constructor(
    private readonly platform: PhonePlatform,
    private readonly now: () => number,
  ) {
    this.permission = new Permission(platform);
  }

  readonly methods = {
    checkPermissions: () => {
      this.requireEnabled();
      return this.permissions();
    },
    requestPermissions: () => {
      this.requireEnabled();
      this.permission.request();
      return this.permissions();
    },
    getCurrentPosition: ({ timeout }) => {
      if (this.permission.request() !== 'granted') {
        throw new Rejection('Location permission request was denied.', 'OS-PLUG-GLOC-0003');
      }
      if (this.platform === 'android' && timeout <= 0) {
        throw new Rejection('Timeout needs to be a positive value.', 'OS-PLUG-GLOC-0011');
      }
      // Android offers to turn location on, and this customer declines.
      if (this.platform === 'android' && !this.enabled) {
        throw new Rejection('Request to enable location was denied.', 'OS-PLUG-GLOC-0009');
      }
      this.requireEnabled();
      if (this.timesOut) {
        throw new Rejection(
          'Could not obtain location in time. Try with a higher timeout.',
          'OS-PLUG-GLOC-0010',
        );
      }
      const coords = { ...this.position, accuracy: this.coarse ? 2000 : 12, altitude: 0, speed: 0 };
      return { timestamp: this.now(), coords };
    },
  };

  private requireEnabled() {
    if (!this.enabled) throw new Rejection('Location services are not enabled.', 'OS-PLUG-GLOC-0007');
  }

  // iOS reports the same state for both; there, only the accuracy shows an approximate position.
  private permissions() {
    const { state, granted } = this.permission;
    const coarseOnly = granted && this.coarse && this.platform === 'android';
    return { location: coarseOnly ? 'prompt-with-rationale' : state, coarseLocation: state };
  }
}
