import { Injectable } from '@angular/core';

export type ShareOutcome = 'done' | 'copied' | 'failed';

@Injectable({ providedIn: 'root' })
export class Sharing {
  /** Opens the share sheet, or copies the text where there is none. `subject` is only for e-mail. */
  async share(subject: string, text: string): Promise<ShareOutcome> {
    try {
      const { Share } = await import('@capacitor/share');
      await Share.share({ title: subject, text });
      return 'done';
    } catch (error) {
      // Closing the sheet rejects too.
      const { name, message } = error as Error;
      return name === 'AbortError' || /cancel/i.test(message) ? 'done' : this.copy(text);
    }
  }

  async copy(text: string): Promise<'copied' | 'failed'> {
    try {
      await navigator.clipboard.writeText(text);
      return 'copied';
    } catch {
      return 'failed';
    }
  }
}
