import { inject, Injectable } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import { Translator, type TextParams } from '../i18n/translator';

/** `title`, `message`, `confirm` and `cancel` are text keys, and share `params`. */
interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  params?: TextParams;
  danger?: boolean;
}

@Injectable({ providedIn: 'root' })
export class Confirm {
  private readonly alerts = inject(AlertController);
  private readonly translator = inject(Translator);

  async ask({
    title,
    message,
    confirm,
    cancel = 'shell.cancel',
    params,
    danger,
  }: Question): Promise<boolean> {
    const t = (key: string): string => this.translator.t(key, params);
    const yes = danger ? 'destructive' : 'confirm';
    const alert = await this.alerts.create({
      header: t(title),
      message: message && t(message),
      buttons: [
        { text: t(cancel), role: 'cancel' },
        { text: t(confirm), role: yes, cssClass: yes },
      ],
    });
    const answer = alert.onDidDismiss();
    await alert.present();
    return (await answer).role === yes;
  }
}
