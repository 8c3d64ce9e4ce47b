import { createHmac } from 'node:crypto';

/** 32 bytes that only a holder of the server's secret can work out. */
export function keyedDigest(secret: string, purpose: string, value = ''): Buffer {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest();
}
