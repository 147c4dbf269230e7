import { Rejection, type PhonePlatform } from '../bridge';

export class SharePlugin {
  readonly name = 'Share';
  /** The customer closes the sheet without choosing an app. */
  cancels = false;
  /** What each sheet offered. A title becomes only a mail subject, so it is not in `text`. */
  readonly sheets: { text: string; subject?: string; files?: string[] }[] = [];

  constructor(private readonly platform: PhonePlatform) {}

  readonly methods = {
    canShare: () => ({ value: true }),
    share: ({ title, text, url, files }) => {
      const android = this.platform === 'android';
      if (text === undefined && url === undefined && !files?.length) {
        throw new Rejection(
          android ? 'Must provide a URL or Message or files' : 'Must provide at least url, text or files',
        );
      }
      if (android && url !== undefined && !/^(http|file:)/.test(url)) throw new Rejection('Unsupported url');
      if (android && files?.some((file) => !file.startsWith('file:'))) {
        throw new Rejection('only file urls are supported');
      }
      this.sheets.push({ text: [text, url].filter(Boolean).join(' '), subject: title, files });
      if (this.cancels) throw new Rejection('Share canceled');
      return { activityType: 'example.messenger' };
    },
  };
}
