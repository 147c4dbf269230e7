import { DefaultUrlSerializer, type UrlTree } from '@angular/router';
import { asPage, fromPage } from '../../utils/app-path';

/** Addresses that Capacitor can load again, as it does after the system has ended the WebView's process. */
export class PhoneUrls extends DefaultUrlSerializer {
  override parse(url: string): UrlTree {
    return super.parse(fromPage(url));
  }

  override serialize(tree: UrlTree): string {
    return asPage(super.serialize(tree));
  }
}
