import { Injectable } from '@angular/core';
import { isPhone } from '../../shared/platform';

export type LocationRefusal = 'denied' | 'off' | 'timeout' | 'unavailable';
export type LocationPermission = 'granted' | 'prompt' | 'denied' | 'off';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** The customer shared only a rough position, or the fix is poor. */
  approximate: boolean;
}

const OPTIONS = { timeout: 10_000, maximumAge: 60_000, enableHighAccuracy: true };
const APPROXIMATE_FROM_METRES = 1000;

/** The plugin's codes on phones, and GeolocationPositionError's in browsers. */
const REFUSALS: Record<string, LocationRefusal> = {
  'OS-PLUG-GLOC-0003': 'denied',
  'OS-PLUG-GLOC-0007': 'off',
  'OS-PLUG-GLOC-0008': 'denied',
  'OS-PLUG-GLOC-0009': 'off',
  'OS-PLUG-GLOC-0010': 'timeout',
  'OS-PLUG-GLOC-0017': 'off',
  1: 'denied',
  3: 'timeout',
};

function toRefusal(error: unknown): LocationRefusal {
  return REFUSALS[String((error as { code?: string | number }).code)] ?? 'unavailable';
}

@Injectable({ providedIn: 'root' })
export class DeviceLocation {
  /** Never shows a prompt. */
  async permission(): Promise<LocationPermission> {
    try {
      const { Geolocation } = await import('@capacitor/geolocation');
      const { location, coarseLocation } = await Geolocation.checkPermissions();
      if (location === 'granted' || coarseLocation === 'granted') return 'granted';
      return location === 'denied' ? 'denied' : 'prompt';
    } catch (error) {
      // Phones throw while location is switched off, and some browsers cannot say.
      return toRefusal(error) === 'off' ? 'off' : 'prompt';
    }
  }

  /** Shows the system's prompt, unless the customer has already agreed or the system no longer asks. */
  async request(): Promise<LocationPermission> {
    if (isPhone()) return this.requestOnPhone();
    // A browser asks only when a position is wanted.
    const result = await this.locate();
    return 'refused' in result && result.refused === 'denied' ? 'denied' : 'granted';
  }

  /** Asks for permission where it is missing. To avoid a prompt, check `permission()` first. */
  async locate(): Promise<DevicePosition | { refused: LocationRefusal }> {
    try {
      const { Geolocation } = await import('@capacitor/geolocation');
      let precise = true;
      if (isPhone()) {
        const permission = await this.requestOnPhone();
        if (permission !== 'granted') return { refused: permission === 'off' ? 'off' : 'denied' };
        precise = (await Geolocation.checkPermissions()).location === 'granted';
      }
      // With a rough permission, wanting accuracy would make Android ask again.
      const { coords } = await Geolocation.getCurrentPosition({ ...OPTIONS, enableHighAccuracy: precise });
      const approximate = !precise || coords.accuracy >= APPROXIMATE_FROM_METRES;
      return { lat: coords.latitude, lng: coords.longitude, approximate };
    } catch (error) {
      return { refused: toRefusal(error) };
    }
  }

  private async requestOnPhone(): Promise<LocationPermission> {
    const before = await this.permission();
    if (before === 'granted' || before === 'off') return before;
    const { Geolocation } = await import('@capacitor/geolocation');
    await Geolocation.requestPermissions().catch(() => undefined);
    return this.permission();
  }
}
