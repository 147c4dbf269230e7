import type { Confirm } from '../../../shared/ui/confirm';

export function blockQuestion(number: string): Parameters<Confirm['ask']>[0] {
  return {
    title: 'services.lost.question',
    message: 'services.lost.effect',
    confirm: 'services.lost.confirm',
    params: { number },
    danger: true,
  };
}
