import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const email = z.string().trim().pipe(z.email());

export const credentialSchemas = {
  signIn: z.object({ email, password: z.string().min(1) }),
  signUp: z.object({ email, password: z.string().min(MIN_PASSWORD_LENGTH) }),
};

export type AuthMode = keyof typeof credentialSchemas;
export type Credentials = z.infer<(typeof credentialSchemas)[AuthMode]>;
