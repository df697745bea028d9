import { z } from 'zod';
import { time } from './common';

const appConfig = z.object({
  mode: z.enum(['local', 'production']),
  publicUrl: z.string().describe('Where share and invite links point.'),
  apple: z.object({ servicesId: z.string(), redirectUri: z.string() }),
  bugsnag: z.object({ apiKey: z.string(), notifyUrl: z.string(), sessionsUrl: z.string() }).nullable(),
});

const clock = z.object({ now: time });

export const serviceRoutes = {
  'GET /health': { summary: 'Liveness: answers without the database', access: 'probe', answer: clock },
  'GET /ready': { summary: 'Readiness: 503 while the database is out of reach', access: 'probe', answer: clock },
  'GET /config': { summary: 'Read what an app needs before sign-in', access: 'anyone', answer: appConfig },
} as const;

export type AppConfig = z.output<typeof appConfig>;
