import { createTransport, type Transporter } from 'nodemailer';
import { SECOND } from '../../utils/durations';
import { isLoopback } from '../../utils/loopback';

/** TLS is required off this machine. Without `auth`, the URL's own user and password sign in, if it has them. */
export function smtpTransport(url: string, auth?: { user: string; pass: string }): Transporter {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  return createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(url),
    ignoreTLS: isLoopback(url),
    auth:
      auth ??
      (username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined),
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 60 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}
