import { createHash } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { z } from 'zod';
import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';

export interface AppleIdentity {
  sub: string;
  /** The bundle id or the Services ID. The code is exchanged, and the token revoked, under the same one. */
  clientId: string;
  /** Only an address that Apple has verified. */
  email: string | null;
}

export interface AppleAccountEvent {
  type: string;
  sub: string;
  happenedAt: Date;
}

const sub = z.string().regex(/^[^\0]{1,255}$/);

const identityClaims = z.object({
  sub,
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const event = z.object({ type: z.string(), sub, event_time: z.number() });

export function hashNonce(rawNonce: string): string {
  return createHash('sha256').update(rawNonce).digest('hex');
}

export function readIdentity(claims: JWTPayload, rawNonce: string): AppleIdentity {
  const { data } = identityClaims.safeParse(claims);
  if (!data) throw new Refusal('unauthorized', 'That is not an identity token with a nonce.');
  if (data.nonce !== hashNonce(rawNonce)) {
    throw new Refusal('unauthorized', 'The identity token was issued for another nonce.');
  }
  return {
    sub: data.sub,
    clientId: data.aud,
    email: data.email_verified ? (data.email ?? null) : null,
  };
}

export function readAccountEvent({ events }: JWTPayload): AppleAccountEvent {
  // Accounts of this claim differ: a JSON string or an object, with its time in milliseconds or in seconds.
  const { data } = event.safeParse(typeof events === 'string' ? JSON.parse(events) : events);
  if (!data) throw new Refusal('invalid', 'The notification holds no account event.');
  const milliseconds = data.event_time < 1e11 ? data.event_time * SECOND : data.event_time;
  return { type: data.type, sub: data.sub, happenedAt: new Date(milliseconds) };
}
