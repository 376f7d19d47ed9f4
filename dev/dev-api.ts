import type { DeviceType, Session, User } from '../src/types/api';

// The routes that server/dev adds under /dev/.

export interface TestAccount {
  email: string;
  /** Empty for a user who has not completed the profile. */
  fullName: string;
  phone: string;
  isAdmin: boolean;
  /** Each device type has its own session. */
  deviceType?: DeviceType;
}

export interface TestLogin {
  account: TestAccount;
  description: string;
}

export interface Failures {
  /** The SMTP sink refuses every message. */
  smtp: boolean;
  /** The SMTP sink refuses these recipients. */
  smtpRecipients: string[];
  /** `PushSender` returns an error. */
  push: boolean;
}

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachmentNames: string[];
}

/** Sends `body` as JSON or multipart, and throws unless the status is 2xx. */
export async function requestJson<Result>(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Creates `account` if needed, and returns its fixed session. */
export async function createTestSession(
  serverUrl: string,
  account: TestAccount,
): Promise<Session> {
  const { token } = await requestJson<{ token: string }>(
    'POST',
    `${serverUrl}/dev/sessions`,
    account,
  );
  const user = await requestJson<User>(
    'GET',
    `${serverUrl}/me`,
    undefined,
    token,
  );
  return { token, user };
}
