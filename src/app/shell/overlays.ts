/** A sheet or question that stayed open over another screen would act on one that is gone. */
export function closeOverlays(): void {
  const overlays = document.querySelectorAll<HTMLIonModalElement>('ion-modal, ion-alert, ion-popover');
  for (const overlay of overlays) void overlay.dismiss();
}
