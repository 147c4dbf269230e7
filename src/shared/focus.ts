/** An `<ion-button>` takes no focus itself. The part that it calls `native` does. */
export function focusButton(button: HTMLElement | undefined): void {
  // A new button draws that part a frame after Angular has made it.
  requestAnimationFrame(() =>
    button?.shadowRoot?.querySelector<HTMLElement>('[part~="native"]')?.focus({ preventScroll: true }),
  );
}

export type IonField = HTMLIonInputElement | HTMLIonTextareaElement | HTMLIonSelectElement;
export type NativeField = HTMLInputElement | HTMLTextAreaElement;

export function isSelect(field: IonField): field is HTMLIonSelectElement {
  return field.localName === 'ion-select';
}

/** Waits for Ionic to draw the field, and resolves to the native one, if there is such. */
export async function focusField(field: IonField, options?: FocusOptions): Promise<NativeField | undefined> {
  if (isSelect(field)) {
    field.shadowRoot?.querySelector('button')?.focus(options);
    return undefined;
  }
  const native = (await field.getInputElement()) as NativeField | undefined;
  native?.focus(options);
  return native;
}
