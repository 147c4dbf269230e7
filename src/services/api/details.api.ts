import { inject, Injectable } from '@angular/core';
import type { Language } from '../../shared/contract/common';
import type { Details, EmailChange, EmailConfirmation, PostalAddress } from '../../shared/contract/details';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class DetailsApi {
  private readonly api = inject(ApiClient);

  details(): Promise<Details> {
    return this.api.get('/details');
  }

  changeLanguage(language: Language): Promise<Details> {
    return this.api.put('/details/language', { language });
  }

  changeAddress(address: PostalAddress): Promise<Details> {
    return this.api.put('/details/address', address);
  }

  beginEmailChange(change: EmailChange): Promise<Details> {
    return this.api.post('/details/email', change);
  }

  confirmEmailChange(confirmation: EmailConfirmation): Promise<Details> {
    return this.api.post('/details/email/confirmation', confirmation);
  }
}
