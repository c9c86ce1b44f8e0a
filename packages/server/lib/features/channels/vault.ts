import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each channel has a key of its own, so a sealed secret opens in no other row. */
const keyOf = (secretKey: string, channelId: string) =>
  Buffer.from(hkdfSync('sha256', secretKey, channelId, 'channel secret', 32));

export function seal(secretKey: string, channelId: string, secret: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(secretKey, channelId), nonce);
  const parts = [nonce, cipher.update(secret), cipher.final()];
  return Buffer.concat([...parts, cipher.getAuthTag()]).toString('base64');
}

/** Null if the server's secret key is no longer the one that sealed it. */
export function unseal(secretKey: string, channelId: string, sealed: string) {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    keyOf(secretKey, channelId),
    bytes.subarray(0, NONCE_BYTES),
  ).setAuthTag(bytes.subarray(-TAG_BYTES));
  const secret = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  try {
    return Buffer.concat([secret, decipher.final()]).toString();
  } catch {
    return null;
  }
}
