import { Rejection } from '../bridge';

export class BiometricsPlugin {
  readonly name = 'BiometricAuthNative';
  /** What the phone has set up. */
  screenLock: 'biometrics' | 'pin' | 'none' = 'biometrics';
  /** What the person holding it can show. With nothing, they cancel the prompt. */
  holder: 'finger' | 'pin' | 'nothing' = 'finger';

  readonly methods = {
    checkBiometry: () => {
      const isAvailable = this.screenLock === 'biometrics';
      const code = isAvailable ? '' : 'biometryNotEnrolled';
      return {
        isAvailable,
        deviceIsSecure: this.screenLock !== 'none',
        biometryType: 1,
        biometryTypes: [1],
        reason: '',
        code,
      };
    },
    internalAuthenticate: ({ allowDeviceCredential = false } = {}) => {
      if (this.screenLock === 'none') throw new Rejection('No screen lock is set.', 'passcodeNotSet');
      if (this.holder === 'nothing') throw new Rejection('Canceled by user.', 'userCancel');
      if (this.screenLock === 'biometrics' && this.holder === 'finger') return;
      if (!allowDeviceCredential) throw new Rejection('Biometry is locked out.', 'biometryLockout');
    },
  };
}
