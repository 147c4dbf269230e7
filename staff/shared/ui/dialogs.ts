import { inject, Injectable, type InputSignal, type Type } from '@angular/core';
import { ModalController } from '@ionic/angular/modal-controller';
import { ToastController } from '@ionic/angular/toast-controller';
import { explain } from '../api-error';
import { ConfirmDialog, type Confirmation } from './confirm-dialog';

type Inputs<Component> = {
  [Key in keyof Component]?: Component[Key] extends InputSignal<infer Value> ? Value : never;
};

export type Done<Result> = Result extends object ? Result : true;

export interface DialogOptions {
  /** Names the dialog to screen readers. */
  label: string;
  /** `cover` hides the whole screen, and only its own component can close it. */
  size?: 'wide' | 'cover';
}

const TOAST_MS = 4000;

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly modals = inject(ModalController);
  private readonly toasts = inject(ToastController);

  /** Gives the result of the dialog's submission, or undefined if it was cancelled. */
  async open<Component, Result = unknown>(
    component: Type<Component>,
    inputs: Inputs<Component>,
    { label, size }: DialogOptions,
  ): Promise<Result | undefined> {
    const modal = await this.modals.create({
      component,
      componentProps: inputs,
      cssClass: size,
      backdropDismiss: size !== 'cover',
      htmlAttributes: { 'aria-label': label },
    });
    const dismissed = modal.onDidDismiss<Result>();
    await modal.present();
    return (await dismissed).data;
  }

  /** Shows what an action will do, and runs it once confirmed. Gives its result, or true if it has none. */
  confirm<Result>(confirmation: Confirmation<Result>): Promise<Done<Result> | undefined> {
    return this.open(ConfirmDialog, { confirmation }, { label: confirmation.heading });
  }

  /** For a click that has no form to show a failure in. Gives undefined after showing one. */
  async attempt<Result>(work: Promise<Result>): Promise<Result | undefined> {
    try {
      return await work;
    } catch (error) {
      await this.toast(explain(error));
      return undefined;
    }
  }

  async toast(message: string): Promise<void> {
    await (await this.toasts.create({ message, duration: TOAST_MS, keyboardClose: false })).present();
  }
}
