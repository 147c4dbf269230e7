import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { SessionStore } from '../store/shell/session.store';

/** For a button that needs an account, on a screen that does not. */
@Injectable({ providedIn: 'root' })
export class SignInGate {
  private readonly session = inject(SessionStore);
  private readonly router = inject(Router);

  /** True for a customer. A guest is taken to Sign in, and from there to `returnUrl`. */
  pass(returnUrl = this.router.url): boolean {
    if (this.session.signedIn()) return true;
    void this.router.navigate(['/sign-in'], { queryParams: { returnUrl, from: this.router.url } });
    return false;
  }
}
