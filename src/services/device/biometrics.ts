import { Injectable } from '@angular/core';
import { isPhone } from '../../shared/platform';

/** The phone's own check of who holds it: a fingerprint or a face, and failing those its PIN. */
@Injectable({ providedIn: 'root' })
export class Biometrics {
  /** False in a browser, and on a phone without a screen lock. */
  async isAvailable(): Promise<boolean> {
    if (!isPhone()) return false;
    const { BiometricAuth } = await import('@aparajita/capacitor-biometric-auth');
    return (await BiometricAuth.checkBiometry()).deviceIsSecure;
  }

  /** False when the person gave up, or the phone could not tell. */
  async recognise(title: string, reason: string): Promise<boolean> {
    const { BiometricAuth } = await import('@aparajita/capacitor-biometric-auth');
    const prompt = {
      reason,
      androidTitle: title,
      allowDeviceCredential: true,
      androidConfirmationRequired: false,
    };
    return BiometricAuth.authenticate(prompt).then(
      () => true,
      () => false,
    );
  }
}
