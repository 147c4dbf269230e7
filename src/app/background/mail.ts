import { removeAttachmentAtSignOut } from '../../store/attachment-cleanup';

export function startMail(): void {
  removeAttachmentAtSignOut();
}
