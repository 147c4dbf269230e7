import { inject, Pipe, type PipeTransform } from '@angular/core';
import { ServicesStore } from '../store/account/services.store';

/** A connection's number as people write it. */
@Pipe({ name: 'lineNumber', pure: false })
export class LineNumberPipe implements PipeTransform {
  private readonly services = inject(ServicesStore);

  transform(number: string): string {
    return this.services.displayNumber(number);
  }
}
