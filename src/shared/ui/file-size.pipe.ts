import { inject, Pipe, type PipeTransform } from '@angular/core';
import { Translator } from '../i18n/translator';

const KILO = 1024;

@Pipe({ name: 'fileSize', pure: false })
export class FileSizePipe implements PipeTransform {
  private readonly locale = inject(Translator).locale;

  transform(bytes: number): string {
    const [amount, unit] =
      bytes < KILO * KILO ? [Math.ceil(bytes / KILO), 'kilobyte'] : [bytes / KILO / KILO, 'megabyte'];
    return amount.toLocaleString(this.locale(), { style: 'unit', unit, maximumFractionDigits: 1 });
  }
}
