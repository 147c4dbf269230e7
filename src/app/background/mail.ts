import { removeAttachmentAtSignOut } from '../../store/more/attachment-cleanup';

export function startMail(): void {
  removeAttachmentAtSignOut();
}
