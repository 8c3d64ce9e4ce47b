import { client } from '../client';

export async function endSignIn(): Promise<void> {
  await client.post('/auth/signout', {}, { timeout: 3000 });
}
