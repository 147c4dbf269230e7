import type { PhonePlatform } from './bridge';

/** One of the system's permissions, and what the customer taps when the system asks for it. */
export class Permission {
  state: 'prompt' | 'prompt-with-rationale' | 'granted' | 'denied' = 'granted';
  answer: 'granted' | 'denied' = 'granted';
  /** How often the system has shown its question. */
  timesAsked = 0;

  constructor(private readonly platform: PhonePlatform) {}

  get granted() {
    return this.state === 'granted';
  }

  /** iOS asks once and Android twice. After that, only the system's settings change the answer. */
  request() {
    if (this.state === 'granted' || this.state === 'denied') return this.state;
    this.timesAsked++;
    const mayAskAgain = this.platform === 'android' && this.state === 'prompt' && this.answer === 'denied';
    this.state = mayAskAgain ? 'prompt-with-rationale' : this.answer;
    return this.state;
  }
}
