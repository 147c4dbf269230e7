import { createTransport, type SMTPTransportOptions, type Transporter } from 'nodemailer';
import { SECOND } from '../../utils/durations';
import { isLoopback } from '../../utils/loopback';

interface Login {
  user: string;
  pass: string;
}

function optionsOf(url: string, auth?: Login): SMTPTransportOptions {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  return {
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
  };
}

/** TLS is required off this machine. Without `auth`, the URL's own user and password sign in, if it has them. */
export function smtpTransport(url: string, auth?: Login): Transporter {
  return createTransport(optionsOf(url, auth));
}

/** Keeps its connections open between messages, until it is closed. Retries are left to the caller. */
export function smtpPool(url: string, maxConnections: number): Transporter {
  return createTransport({ ...optionsOf(url), pool: true, maxConnections, maxRequeues: 0 });
}
